subject: science
passage:
  id: classic-1-science-passage-5
  title: A Cord Around a Rod
  passageType: research-summary
  body: |
    *The experiments and data in this passage are hypothetical.*

    When a cord that supports a load is wrapped around a fixed rod, friction between the cord and the rod helps hold up the load. The *wrap angle* is the angle through which the cord touches the rod; 1 full turn is 360°. The *holding force* is the least pull on the cord's free end that keeps the load from slipping down.

    Students measured holding forces, in newtons (N), with the apparatus in Figure 1. They had 2 spring scales. They used the more precise Scale L for every holding force of 25 N or less, and Scale M for every greater holding force.

    ![](figure-1)

    ## Experiment 1

    Three cords (Cords S, T, and U) were each tested at 4 wrap angles with a 40 N load. Every trial used Rod 1, an uncoated steel rod 4 cm in diameter (see Figure 2).

    ![](figure-2)

    ## Experiment 2

    Cord T was tested on Rod 1 at a wrap angle of 180° with 4 different loads (see Table 1).

    ![](table-1)

    ## Experiment 3

    Cord S was wrapped half a turn around each of 5 steel rods and tested with a 40 N load. Some of the rods had been painted with Coating X or Coating Y (see Table 2).

    ![](table-2)
  figures:
    figure-1:
      type: diagram
      label: Figure 1
      caption: End view of the rod, with a wrap angle of 90°
      description: A load hangs from a cord. The cord runs straight up to a fixed horizontal rod, bends a quarter turn over it and continues horizontally to a spring scale, which is pulled away from the rod.
      elements:
        - { shape: circle, center: [0, 0], radius: 1.5, fill: light }
        - { shape: line, points: [[-1.5, 0], [0, 0], [0, 1.5]], dashed: true }
        - { shape: line, points: [[-1.5, -4.5], [-1.5, 0]], accent: true }
        - { shape: arc, center: [0, 0], radius: 1.5, from: 90, to: 180, accent: true }
        - { shape: line, points: [[0, 1.5], [5.5, 1.5]], accent: true }
        - { shape: polygon, points: [[-3, -6.5], [0, -6.5], [0, -4.5], [-3, -4.5]] }
        - { shape: polygon, points: [[5.5, 0.7], [9, 0.7], [9, 2.3], [5.5, 2.3]] }
        - { shape: line, points: [[9, 1.5], [11.5, 1.5]], arrow: end }
        - { shape: label, at: [-1.5, -5.5], text: load }
        - { shape: label, at: [7.25, 1.5], text: scale }
        - { shape: label, at: [3, 1.5], text: cord, position: above }
        - { shape: label, at: [10.4, 1.7], text: pull, position: above }
        - { shape: label, at: [1.2, -1], text: fixed rod, position: below-right }
    figure-2:
      type: line-graph
      label: Figure 2
      description: Line graph of holding force by wrap angle. At 90, 180, 270 and 360 degrees, Cord S reads about 28, 20, 14 and 10 N; Cord T reads 20, 10, 5 and 2.5 N; and Cord U reads about 32, 25, 20 and 16 N.
      xAxis: { label: Wrap angle (°), min: 0, max: 360, step: 90 }
      yAxis: { label: Holding force (N), min: 0, max: 35, step: 5 }
      series:
        - { name: Cord S, points: [[90, 28.3], [180, 20], [270, 14.1], [360, 10]] }
        - { name: Cord T, points: [[90, 20], [180, 10], [270, 5], [360, 2.5]] }
        - { name: Cord U, points: [[90, 31.7], [180, 25.2], [270, 20], [360, 15.9]] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Load (N), Holding force (N)]
        - [20, 5]
        - [40, 10]
        - [60, 15]
        - [80, 20]
    table-2:
      type: table
      label: Table 2
      rows:
        - [Rod, Coating, Diameter (cm), Holding force (N)]
        - [1, none, 4, 20]
        - [2, Y, 2, 12]
        - [3, X, 4, 23]
        - [4, none, 8, 20]
        - [5, Y, 4, 12]
questions:
  - id: classic-1-science-28
    conceptId: tables-graphs
    difficulty: 1
    stem: Which of the following lists the cords in order from greatest holding force to least holding force at any one wrap angle in Experiment 1?
    choices:
      - text: Cord S, Cord T, Cord U
        rationale: This is the order of the legend, not the order of the lines from top to bottom.
      - text: Cord T, Cord S, Cord U
        rationale: This is the order from least holding force to greatest.
      - text: Cord U, Cord T, Cord S
        rationale: This confuses the two lower lines. The line for Cord S is above the line for Cord T.
      - text: Cord U, Cord S, Cord T
        correct: true
        rationale: At every wrap angle, the line for Cord U is highest and the line for Cord T is lowest.
    explanation: |
      1. The lines in Figure 2 never cross, so you can compare the cords at whichever angle is easiest to read.
      2. At 180°, the holding force is about 25 N for Cord U, 20 N for Cord S and 10 N for Cord T. That is the order from greatest to least.

  - id: classic-1-science-29
    conceptId: procedures
    difficulty: 2
    stem: In which of the experiments did the students use Scale M for at least 1 measurement?
    choices:
      - text: Experiment 1 only
        correct: true
        rationale: Only Figure 2 shows holding forces greater than 25 N.
      - text: Experiment 2 only
        rationale: Experiment 2 had the heaviest loads, but the scale measured the holding force, which was at most 20 N.
      - text: Experiments 1 and 2 only
        rationale: This reads the load column of Table 1 as scale readings. No holding force in that table exceeds 25 N.
      - text: Experiments 2 and 3 only
        rationale: These are the experiments in which every measurement was made with Scale L.
    explanation: |
      1. The description of the apparatus says that Scale M was used only for holding forces greater than 25 N.
      2. In Experiment 1, Cords S and U both needed more than 25 N at a wrap angle of 90°.
      3. The greatest holding force was 20 N in Experiment 2 and 23 N in Experiment 3, so neither used Scale M.

  - id: classic-1-science-30
    conceptId: interpolation
    difficulty: 2
    stem: Suppose that an additional trial in Experiment 2 had resulted in a holding force of 30 N. The load in that trial would most likely have been closest to which of the following?
    choices:
      - text: 60 N
        rationale: This doubles the holding force, which fits Cord S at 180°. Experiment 2 used Cord T.
      - text: 90 N
        rationale: This adds 10 N to the last load because the holding force rose by 10 N, but the load rises 4 times as fast.
      - text: 100 N
        rationale: This extends Table 1 by only one row, to a holding force of 25 N.
      - text: 120 N
        correct: true
        rationale: Each load in Table 1 is 4 times its holding force.
    explanation: |
      1. Look for the pattern in Table 1. The holding force rises by 5 N for every 20 N of load, and each load is 4 times its holding force.
      2. Apply that ratio to the new trial: $4 \times 30 = 120$ N. Extending the table by two rows gives the same result.

  - id: classic-1-science-31
    conceptId: variables-controls
    difficulty: 2
    stem: Which of the following was the same in all the trials of both Experiment 2 and Experiment 3?
    choices:
      - text: The cord that was used
        rationale: Each experiment used a single cord, but it was Cord T in Experiment 2 and Cord S in Experiment 3.
      - text: The wrap angle of the cord
        correct: true
        rationale: Experiment 2 used 180°, and the half turn in Experiment 3 is also 180°.
      - text: The weight of the load
        rationale: The load was constant in Experiment 3, but it was the variable tested in Experiment 2.
      - text: The diameter of the steel rod
        rationale: The diameter was constant in Experiment 2, but it ranged from 2 cm to 8 cm in Experiment 3.
    explanation: |
      1. Rule out whatever was varied within either experiment. Experiment 2 varied the load, and Experiment 3 varied the rod's diameter and coating.
      2. Compare what is left. The experiments used different cords.
      3. The introduction says that a full turn is 360°, so the half turn in Experiment 3 equals the 180° wrap angle in Experiment 2.

  - id: classic-1-science-32
    conceptId: combining-data
    difficulty: 3
    stem: Assume that the patterns seen in Experiments 2 and 3 apply to all 3 cords at any wrap angle. If Cord U were tested on Rod 4 at a wrap angle of 270° with a 60 N load, the holding force would most likely be closest to which of the following?
    choices:
      - text: 15 N
        rationale: This is the value for a 60 N load in Table 1, which applies to Cord T at 180°.
      - text: 20 N
        rationale: This is the value for Cord U at 270° in Figure 2, which applies to a 40 N load.
      - text: 30 N
        correct: true
        rationale: Rod 4 acts like Rod 1, and 1.5 times the load needs 1.5 times the 20 N holding force.
      - text: 38 N
        rationale: This scales up the value for Cord U at 180° instead of the value at 270°.
    explanation: |
      1. Figure 2 shows that Cord U at 270° needs 20 N to hold a 40 N load on Rod 1.
      2. Table 2 shows the same holding force for Rods 1 and 4, so changing to Rod 4 has no effect.
      3. Table 1 shows that the holding force is proportional to the load. A 60 N load is 1.5 times a 40 N load, so the force is $1.5 \times 20 = 30$ N.

  - id: classic-1-science-33
    conceptId: extending-experiments
    difficulty: 3
    stem: The students want to design a trial in which Cord S, on Rod 1, supports an 80 N load with a holding force of 10 N. If the patterns seen in Experiments 1 and 2 continue and apply to this trial, which wrap angle should they use?
    choices:
      - text: 270°
        rationale: This is the angle at which Cord T, not Cord S, needs one-eighth of its load.
      - text: 360°
        rationale: At this angle Cord S needs 10 N for a 40 N load, so it would need 20 N for an 80 N load.
      - text: 450°
        rationale: This assumes that another 90° halves the force, which is true of Cord T. Cord S takes another 180°.
      - text: 540°
        correct: true
        rationale: With an 80 N load, Cord S would need 40 N at 180°, 20 N at 360° and 10 N at 540°.
    explanation: |
      1. In Figure 2, Cord S needs 20 N at 180° and 10 N at 360°. It also falls from about 28 N at 90° to 14 N at 270°. Each added 180° halves the force.
      2. Table 1 shows that doubling the load doubles the holding force, so an 80 N load would need 20 N at 360°.
      3. Halving that to 10 N takes another 180°, for a total of 540°.

  - id: classic-1-science-34
    conceptId: judging-conclusions
    difficulty: 2
    stem: A student concluded that painting a steel rod increases the friction between the rod and Cord S. The results of Experiment 3 support this conclusion for which of the coatings, if either?
    choices:
      - text: Coating X only
        rationale: This takes a greater holding force to mean more friction. Friction helps hold the load, so more friction lowers the holding force.
      - text: Coating Y only
        correct: true
        rationale: Coating Y lowered the holding force from 20 N to 12 N, so friction supported more of the load.
      - text: Both Coating X and Coating Y
        rationale: Both coatings changed the holding force, but in opposite directions, so only one increased the friction.
      - text: Neither Coating X nor Coating Y
        rationale: This relies on the equal results for Rods 2 and 5, which show only that diameter had no effect.
    explanation: |
      1. The introduction says that friction helps hold up the load. The more friction there is, the less pull is needed on the free end.
      2. Compare the three 4 cm rods in Table 2. The holding force was 20 N with no coating, 23 N with Coating X and 12 N with Coating Y.
      3. Only Coating Y lowered the holding force, so only Coating Y increased the friction.
