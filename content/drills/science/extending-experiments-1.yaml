subject: science
passage:
  id: drill-science-extending-experiments-1
  title: A Row of Toppling Blocks
  passageType: research-summary
  body: |
    *The experiments and data in this passage are hypothetical.*

    When the first block in a row of upright blocks is tipped over, a wave of toppling travels along the row. In each trial, students built a row of identical, evenly spaced blocks, each 5 cm tall (see Figure 1). They timed the wave between 2 sensors that were 100 cm apart and calculated its speed.

    ![](figure-1)

    ## Experiment 1

    Five rows of Type N blocks were built on Surface W. Each row had a different gap between its blocks (see Figure 2).

    ![](figure-2)

    ## Experiment 2

    One row of each of 4 types of blocks was built on Surface W with a gap of 2.0 cm (see Table 1).

    ![](table-1)

    ## Experiment 3

    A row of Type K blocks with a gap of 1.0 cm was built on each of 4 surfaces (see Table 2).

    ![](table-2)
  figures:
    figure-1:
      type: diagram
      label: Figure 1
      caption: Part of a row, seen from the side
      description: Five blocks stand in a row on a surface. The first is tipping into the second, and an arrow shows the wave moving along the row. The gap is the open distance between the faces of two neighboring blocks.
      elements:
        - { shape: line, points: [[-0.8, 0], [14, 0]] }
        - { shape: polygon, points: [[0.8, 0], [3.2, 4.39], [2.5, 4.77], [0.1, 0.38]], fill: shaded }
        - { shape: polygon, points: [[3.2, 0], [4, 0], [4, 5], [3.2, 5]], fill: shaded }
        - { shape: polygon, points: [[6.4, 0], [7.2, 0], [7.2, 5], [6.4, 5]], fill: shaded }
        - { shape: polygon, points: [[9.6, 0], [10.4, 0], [10.4, 5], [9.6, 5]], fill: shaded }
        - { shape: polygon, points: [[12.8, 0], [13.6, 0], [13.6, 5], [12.8, 5]], fill: shaded }
        - { shape: line, points: [[7.2, 2.2], [9.6, 2.2]], arrow: both }
        - { shape: label, at: [8.4, 2.4], text: gap, position: above }
        - { shape: line, points: [[4, 5.9], [9.6, 5.9]], arrow: end, accent: true }
        - { shape: label, at: [6.8, 5.9], text: wave, position: above }
        - { shape: label, at: [6.8, 0], text: surface, position: below }
    figure-2:
      type: line-graph
      label: Figure 2
      description: Line graph of wave speed by gap. At gaps of 1.0, 1.5, 2.0, 2.5 and 3.0 cm, the speed is 110, 100, 90, 80 and 70 cm/s.
      xAxis: { label: Gap (cm), min: 0.5, max: 3.5, step: 0.5 }
      yAxis: { label: Wave speed (cm/s), min: 50, max: 120, step: 10 }
      series:
        - { points: [[1, 110], [1.5, 100], [2, 90], [2.5, 80], [3, 70]] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Type, Thickness (mm), Mass (g), Speed (cm/s)]
        - [K, 8, 16, 90]
        - [L, 12, 16, 115]
        - [M, 6, 8, 75]
        - [N, 8, 8, 90]
    table-2:
      type: table
      label: Table 2
      rows:
        - [Surface, Speed (cm/s)]
        - [W, 110]
        - [X, 120]
        - [Y, 90]
        - [Z, 100]
questions:
  - id: drill-science-extending-experiments-1-01
    conceptId: extending-experiments
    difficulty: 1
    stem: Which of the following was held constant in Experiment 1 but was varied in Experiment 2?
    choices:
      - text: The gap between the blocks
        rationale: This reverses the experiments. The gap was varied in Experiment 1 and fixed in Experiment 2.
      - text: The type of block in the row
        correct: true
        rationale: Experiment 1 used only Type N, and Experiment 2 used 4 types.
      - text: The surface under the row
        rationale: The surface was varied in Experiment 3. Experiments 1 and 2 both used Surface W.
      - text: The distance between the sensors
        rationale: The sensors were 100 cm apart in every trial of every experiment.
    explanation: |
      1. Note what varied and what was fixed in each experiment. Experiment 1 varied the gap and used Type N blocks on Surface W.
      2. Experiment 2 fixed the gap at 2.0 cm, kept Surface W and used 4 types of blocks. The type of block went from a constant to a variable.

  - id: drill-science-extending-experiments-1-02
    conceptId: extending-experiments
    difficulty: 1
    stem: The students want to add a fifth trial to Experiment 3 that can be compared fairly with the other 4. Which type of block and which gap should they use?
    choices:
      - text: Type K with a gap of 1.0 cm
        correct: true
        rationale: Every trial in Experiment 3 used Type K blocks and a 1.0 cm gap.
      - text: Type K with a gap of 2.0 cm
        rationale: This takes the gap from Experiment 2.
      - text: Type N with a gap of 1.0 cm
        rationale: This takes the type of block from Experiment 1.
      - text: Type N with a gap of 2.0 cm
        rationale: This combines the block from Experiment 1 with the gap from Experiment 2.
    explanation: |
      1. A trial added to an experiment should change only what that experiment varied. Experiment 3 varied the surface.
      2. Everything else must match the earlier trials. Those fixed values are in the text rather than in Table 2: Type K blocks and a gap of 1.0 cm.

  - id: drill-science-extending-experiments-1-03
    conceptId: extending-experiments
    difficulty: 1
    stem: The students would need to perform a new experiment to learn whether the wave's speed depends on which of the following?
    choices:
      - text: The height of the blocks
        correct: true
        rationale: Every block was 5 cm tall, so the effect of height was never tested.
      - text: The thickness of the blocks
        rationale: Types K and L already test this. They have equal masses and different thicknesses.
      - text: The mass of the blocks
        rationale: Types K and N already test this. Their equal speeds are a result, not a missing test.
      - text: The spacing of the blocks
        rationale: The spacing is the gap, which was tested in Experiment 1.
    explanation: |
      1. An experiment can reveal the effect of a factor only if that factor was varied.
      2. Experiment 1 varied the spacing, and Experiment 2 varied the thickness and the mass.
      3. The introduction says that every block was 5 cm tall, so a test of height would take a new experiment.

  - id: drill-science-extending-experiments-1-04
    conceptId: extending-experiments
    difficulty: 2
    stem: 'Suppose that a row of Type L blocks is built on Surface W with a gap of 1.5 cm. Based on Experiments 1 and 2, the speed of the wave will most likely be:'
    choices:
      - text: less than 90 cm/s.
        rationale: This starts from the speed for Type N and also assumes that a narrower gap slows the wave.
      - text: between 90 cm/s and 100 cm/s.
        rationale: This stays with the Type N speeds in Figure 2 and ignores the change in block type.
      - text: between 100 cm/s and 115 cm/s.
        rationale: This averages the two closest trials, but the two changes each raise the speed.
      - text: greater than 115 cm/s.
        correct: true
        rationale: Type L gave 115 cm/s with a 2.0 cm gap, and a narrower gap gives a faster wave.
    explanation: |
      1. Start from the closest real trial. In Experiment 2, Type L blocks on Surface W gave 115 cm/s with a gap of 2.0 cm.
      2. The new trial differs only in its narrower gap.
      3. Figure 2 shows that narrowing the gap speeds up the wave, so the new speed should exceed 115 cm/s.

  - id: drill-science-extending-experiments-1-05
    conceptId: extending-experiments
    difficulty: 2
    stem: In a new trial with a gap of 3.0 cm, the students want the wave to take as long as possible to travel between the sensors. Based on the results, which of the following should they use?
    choices:
      - text: Type L blocks on Surface X
        rationale: This picks the greatest values in both tables, but the greatest speed gives the shortest time.
      - text: Type L blocks on Surface Y
        rationale: This pairs the slowest surface with the fastest blocks, as though thick, heavy blocks toppled slowly.
      - text: Type M blocks on Surface X
        rationale: This picks the slowest blocks but reads the greatest value in Table 2 as the longest time.
      - text: Type M blocks on Surface Y
        correct: true
        rationale: Type M and Surface Y each gave the lowest speed in their experiments.
    explanation: |
      1. The distance between the sensors is fixed, so the longest time goes with the lowest speed.
      2. In Table 1, the slowest blocks are Type M, at 75 cm/s.
      3. In Table 2, the slowest surface is Surface Y, at 90 cm/s. Combine the two.

  - id: drill-science-extending-experiments-1-06
    conceptId: extending-experiments
    difficulty: 2
    stem: If Experiment 3 were repeated with a gap of 2.5 cm, the speed of the wave on Surface W would most likely be closest to which of the following?
    choices:
      - text: 70 cm/s
        rationale: This reads Figure 2 at a gap of 3.0 cm.
      - text: 80 cm/s
        correct: true
        rationale: Type K behaves like Type N, which gave 80 cm/s with a 2.5 cm gap on Surface W.
      - text: 90 cm/s
        rationale: This is the speed for Type K in Table 1, where the gap was 2.0 cm.
      - text: 110 cm/s
        rationale: This copies the original result in Table 2, as though the gap did not matter.
    explanation: |
      1. The new trial would use Type K blocks on Surface W, but only Type N was tested with a 2.5 cm gap.
      2. Check whether the two types behave alike. Both gave 90 cm/s at 2.0 cm, and both gave 110 cm/s at 1.0 cm.
      3. Figure 2 should therefore apply to Type K as well. At 2.5 cm, it shows 80 cm/s.
