subject: science
passage:
  id: enhanced-1-science-passage-6
  title: Beads Draining from a Bin
  passageType: research-summary
  body: |
    *The experiments and data in this passage are hypothetical.*

    Students who were designing a bead dispenser studied how fast beads drain through a round hole in the floor of a bin (see Figure 1).

    ![](figure-1)

    In each trial, the hole was covered and the bin was filled with identical beads to a depth of 30 cm. A balance was set to zero, and then an empty 150 g cup was placed on it. The hole was uncovered for exactly 5 s. From the final balance reading, the students calculated the *flow rate*: the mass of beads that left the bin per second.

    ## Experiment 1

    Glass beads with a diameter of 1 mm, 2 mm, or 3 mm were tested with holes of 4 diameters (see Figure 2).

    ![](figure-2)

    ## Experiment 2

    Beads of 4 materials, all 2 mm in diameter, were tested with the 16 mm hole (see Table 1).

    ![](table-1)

    ## Experiment 3

    Glass beads 3 mm in diameter were tested with the 20 mm hole. In all but 1 of the trials, a horizontal rod was fixed inside the bin at a certain height directly above the hole (see Table 2).

    ![](table-2)
  figures:
    figure-1:
      type: diagram
      label: Figure 1
      description: A bin of beads has a hole in the middle of its floor. Beads fall from the hole into a cup that stands on a balance.
      elements:
        - { shape: polygon, points: [[0, 6], [5, 6], [5, 10.5], [0, 10.5]], fill: light }
        - { shape: line, points: [[0, 11.5], [0, 6]] }
        - { shape: line, points: [[5, 11.5], [5, 6]] }
        - { shape: circle, center: [2.5, 6], radius: 0.6, radiusY: 0.2, fill: blank }
        - { shape: line, points: [[2.5, 5.6], [2.5, 2.8]], arrow: end, accent: true }
        - { shape: line, points: [[0.8, 4], [1.2, 1.6], [3.8, 1.6], [4.2, 4]] }
        - { shape: polygon, points: [[-0.5, 0], [5.5, 0], [5.5, 1.6], [-0.5, 1.6]] }
        - { shape: line, points: [[3.1, 5.8], [5.6, 5]] }
        - { shape: label, at: [5.6, 5], text: hole, position: right }
        - { shape: label, at: [2.5, 8.3], text: beads }
        - { shape: label, at: [0, 9], text: bin, position: left }
        - { shape: label, at: [0.9, 3], text: cup, position: left }
        - { shape: label, at: [2.5, 0.8], text: balance }
    figure-2:
      type: line-graph
      label: Figure 2
      description: Line graph of flow rate by hole diameter. For holes of 12, 16, 20 and 24 mm, 1 mm beads read 30, 70, 125 and 200 g/s; 2 mm beads read 20, 50, 100 and 170 g/s; and 3 mm beads read 10, 35, 80 and 140 g/s.
      xAxis: { label: Hole diameter (mm), min: 10, max: 26, step: 2 }
      yAxis: { label: Flow rate (g/s), min: 0, max: 200, step: 40, minorStep: 20 }
      series:
        - { name: 1 mm beads, points: [[12, 30], [16, 70], [20, 125], [24, 200]] }
        - { name: 2 mm beads, points: [[12, 20], [16, 50], [20, 100], [24, 170]] }
        - { name: 3 mm beads, points: [[12, 10], [16, 35], [20, 80], [24, 140]] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Material, Density (g/cm³), Flow rate (g/s)]
        - [plastic, 1.0, 20]
        - [glass, 2.5, 50]
        - [ceramic, 4.0, 80]
        - [steel, 7.8, 156]
    table-2:
      type: table
      label: Table 2
      rows:
        - [Height of rod (mm), Flow rate (g/s)]
        - [no rod, 80]
        - [10, 44]
        - [20, 71]
        - [30, 88]
        - [40, 83]
questions:
  - id: enhanced-1-science-30
    conceptId: tables-graphs
    difficulty: 1
    stem: In Experiment 1, which combination of beads and hole produced a flow rate closest to 140 g/s?
    choices:
      - text: 2 mm beads and the 20 mm hole
        rationale: This point is at 100 g/s, the unlabeled gridline below 120 g/s rather than the one above it.
      - text: 2 mm beads and the 24 mm hole
        rationale: This reads the middle line at the correct hole. That point is at 170 g/s.
      - text: 3 mm beads and the 20 mm hole
        rationale: This reads the correct line one point too early, at 80 g/s.
      - text: 3 mm beads and the 24 mm hole
        correct: true
        rationale: The last point on the line for 3 mm beads is at 140 g/s.
    explanation: |
      1. In Figure 2, 140 g/s is the gridline halfway between 120 g/s and 160 g/s.
      2. Follow that gridline to the only point that lies on it. The point is above 24 mm, and the legend shows that its line is for 3 mm beads.

  - id: enhanced-1-science-31
    conceptId: procedures
    difficulty: 2
    stem: In the trial with glass beads in Experiment 2, the final balance reading was most likely which of the following?
    choices:
      - text: 200 g
        rationale: This adds the cup to only 1 s of flow. The hole was open for 5 s.
      - text: 250 g
        rationale: This is the mass of the beads alone. The balance was set to zero before the cup was placed on it.
      - text: 400 g
        correct: true
        rationale: The reading included 250 g of beads and the 150 g cup.
      - text: 550 g
        rationale: This uses the 80 g/s measured for glass beads in Experiment 3, which had larger beads and a larger hole.
    explanation: |
      1. Table 1 gives a flow rate of 50 g/s for glass. In 5 s, 250 g of beads fell into the cup.
      2. Check the order of the procedure. The balance was set to zero *before* the 150 g cup was added, so the cup counts toward the reading.
      3. The reading was $250 + 150 = 400$ g.

  - id: enhanced-1-science-32
    conceptId: variables-controls
    difficulty: 1
    stem: 'Compared with the trials in Experiment 3, the trials in Experiment 2 were done with:'
    choices:
      - text: larger beads and a larger hole.
        rationale: This reverses the comparison. It describes Experiment 3.
      - text: larger beads and a smaller hole.
        rationale: Some beads in Experiment 2 were denser, but at 2 mm they were all smaller.
      - text: smaller beads and a larger hole.
        rationale: This infers a larger hole from the high flow rate of steel. The hole was 16 mm rather than 20 mm.
      - text: smaller beads and a smaller hole.
        correct: true
        rationale: Experiment 2 used 2 mm beads and a 16 mm hole, while Experiment 3 used 3 mm beads and a 20 mm hole.
    explanation: |
      1. Conditions that are held constant appear in the description of an experiment rather than in its table.
      2. Experiment 2 used 2 mm beads and the 16 mm hole. Experiment 3 used 3 mm beads and the 20 mm hole. Both were smaller in Experiment 2.

  - id: enhanced-1-science-33
    conceptId: combining-data
    difficulty: 3
    stem: In Experiment 2, the total *weight* of the ceramic beads that left the bin was closest to which of the following, in newtons (N)?
    choices:
      - text: 0.8 N
        rationale: This is the weight of the 80 g of beads that left in 1 s, not in the whole trial.
      - text: 3.9 N
        correct: true
        rationale: The beads had a mass of 0.40 kg, and each kilogram weighs about 9.8 N.
      - text: 5.4 N
        rationale: This includes the 150 g cup along with the beads.
      - text: 7.6 N
        rationale: This uses the flow rate for steel, in the row below ceramic.
    explanation: |
      1. Ceramic beads flowed at 80 g/s for 5 s, so their mass was 400 g, or 0.40 kg.
      2. Recall from physics that weight is mass times the acceleration due to gravity, which is about 9.8 m/s² on Earth.
      3. The weight was $0.40 \times 9.8 \approx 3.9$ N. Rounding 9.8 to 10 gets close enough.

  - id: enhanced-1-science-34
    conceptId: extending-experiments
    difficulty: 3
    stem: The students want the dispenser, with no rod, to release 2 mm ceramic beads at 120 g/s. Assume that the relationship between density and flow rate in Experiment 2 holds for any hole. Which hole diameter should they test?
    choices:
      - text: 13 mm
        rationale: This divides 120 g/s by 4.0, as if Figure 2 showed plastic beads. It shows glass beads.
      - text: 16 mm
        rationale: This converts the target correctly but reads the line for 1 mm beads. Table 1 shows only 80 g/s for ceramic beads with this hole.
      - text: 18 mm
        correct: true
        rationale: Glass beads would flow through this hole at about 75 g/s, and ceramic beads flow at 1.6 times that rate.
      - text: 21 mm
        rationale: This is where 2 mm glass beads reach about 120 g/s. The denser ceramic beads would exceed the target.
    explanation: |
      1. In Table 1, flow rate is proportional to density. Ceramic beads flow at $80 \div 50 = 1.6$ times the rate of glass beads.
      2. Figure 2 is for glass, so convert the target: $120 \div 1.6 = 75$ g/s of glass beads.
      3. The line for 2 mm beads reads 50 g/s at 16 mm and 100 g/s at 20 mm, so it reaches 75 g/s at about 18 mm.

  - id: enhanced-1-science-35
    conceptId: judging-conclusions
    difficulty: 2
    stem: A student hypothesized that placing a rod above the hole would slow the flow of beads. The results of Experiment 3 support this hypothesis for which rod heights?
    choices:
      - text: 10 mm only
        rationale: This height slowed the flow the most, but 71 g/s at 20 mm is also below the rate with no rod.
      - text: 10 mm and 20 mm only
        correct: true
        rationale: Only these heights gave flow rates below the 80 g/s measured with no rod.
      - text: 10 mm and 40 mm only
        rationale: This compares each row with the row above it instead of with the trial that had no rod.
      - text: 10 mm, 20 mm, and 40 mm only
        rationale: This compares each rate with the greatest rate, 88 g/s, instead of with the trial that had no rod.
    explanation: |
      1. To tell whether a rod slows the flow, compare each trial with the control, which had no rod and a flow rate of 80 g/s.
      2. The rates at 10 mm and 20 mm, 44 g/s and 71 g/s, are lower than that. The rates at 30 mm and 40 mm, 88 g/s and 83 g/s, are higher.
