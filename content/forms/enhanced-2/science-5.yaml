subject: science
passage:
  id: enhanced-2-science-passage-5
  title: Air in the Stems of Shrubs
  passageType: data-representation
  body: |
    *The species and data in this passage are hypothetical.*

    Water is pulled up a plant's stem through narrow tubes. The strength of the pull, called the *tension*, rises when the leaves lose water faster than the roots replace it. High tension can draw air into some of the tubes and block them. A stem's *flow loss* is the percent by which blockage has reduced its capacity to carry water.

    Figure 1 shows how flow loss depends on tension, in megapascals (MPa), in 3 species of shrubs.

    ![](figure-1)

    Table 1 shows the midday tension in each species on one hillside during 3 months of a dry season.

    ![](table-1)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of flow loss by tension. At 1, 2, 3, 4, 5, 6 and 7 MPa, Species 1 reads 5, 20, 50, 80, 95, 100 and 100 percent; Species 2 reads 0, 0, 5, 10, 20, 50 and 70 percent; and Species 3 reads 0, 10, 20, 50, 70, 85 and 92 percent.
      xAxis: { label: Tension (MPa), min: 0, max: 8, step: 1 }
      yAxis: { label: Flow loss (%), min: 0, max: 100, step: 20, minorStep: 10 }
      series:
        - { name: Species 1, points: [[1, 5], [2, 20], [3, 50], [4, 80], [5, 95], [6, 100], [7, 100]] }
        - { name: Species 2, points: [[1, 0], [2, 0], [3, 5], [4, 10], [5, 20], [6, 50], [7, 70]] }
        - { name: Species 3, points: [[1, 0], [2, 10], [3, 20], [4, 50], [5, 70], [6, 85], [7, 92]] }
    table-1:
      type: table
      label: Table 1
      caption: Midday tension (MPa)
      rows:
        - [Species, May, July, September]
        - [1, 1.4, 1.8, 2.0]
        - [2, 2.0, 4.5, 6.0]
        - [3, 1.0, 3.0, 5.0]
questions:
  - id: enhanced-2-science-25
    conceptId: tables-graphs
    difficulty: 1
    stem: According to Figure 1, a Species 3 stem has lost half of its capacity to carry water when the tension is closest to which of the following?
    choices:
      - text: 3 MPa
        rationale: This is where Species 1 reaches a flow loss of 50%.
      - text: 4 MPa
        correct: true
        rationale: The line for Species 3 reaches 50% at 4 MPa.
      - text: 5 MPa
        rationale: This reads the unlabeled gridline at 70% as if it were 50%.
      - text: 6 MPa
        rationale: This is where Species 2 reaches a flow loss of 50%.
    explanation: |
      1. Losing half of the capacity to carry water is a flow loss of 50%, the gridline between 40% and 60%.
      2. Follow that gridline across Figure 1 to the line for Species 3, the middle line. The point is directly above 4 MPa.

  - id: enhanced-2-science-26
    conceptId: trends
    difficulty: 1
    stem: According to Figure 1, the flow loss of Species 2 increases the most over which of the following intervals of tension?
    choices:
      - text: 2 MPa to 3 MPa
        rationale: Species 1 rises steeply here, but Species 2 rises by only 5 percentage points.
      - text: 3 MPa to 4 MPa
        rationale: This is the steepest interval for Species 3.
      - text: 5 MPa to 6 MPa
        correct: true
        rationale: The flow loss rises from 20% to 50%, its largest step.
      - text: 6 MPa to 7 MPa
        rationale: The flow loss is highest at the end of this interval, but it rises by only 20 percentage points.
    explanation: |
      1. The greatest increase is where a line is steepest, which need not be where it is highest.
      2. The line for Species 2 climbs 30 percentage points between 5 MPa and 6 MPa. No other segment of that line climbs more than 20.

  - id: enhanced-2-science-27
    conceptId: combining-data
    difficulty: 3
    stem: Based on Figure 1 and Table 1, which of the following lists the species on the hillside in order from the greatest to the least midday flow loss in September?
    choices:
      - text: Species 1, Species 2, Species 3
        rationale: This is the order from least flow loss to greatest.
      - text: Species 1, Species 3, Species 2
        rationale: This compares the lines at a single tension, but each species had a different tension in September.
      - text: Species 2, Species 3, Species 1
        rationale: This ranks the September tensions. Species 2 had the highest tension but is the most resistant to blockage.
      - text: Species 3, Species 2, Species 1
        correct: true
        rationale: At their September tensions, these species had flow losses of 70%, 50% and 20%.
    explanation: |
      1. Table 1 gives the September tensions: 2.0 MPa for Species 1, 6.0 MPa for Species 2 and 5.0 MPa for Species 3.
      2. Read each species' line in Figure 1 at its own tension. The flow losses are 20%, 50% and 70%.
      3. From greatest to least, the order is Species 3, Species 2, Species 1.

  - id: enhanced-2-science-28
    conceptId: combining-data
    difficulty: 2
    stem: With no blockage, a certain Species 3 stem has a capacity of 60 mL of water per hour. At the midday tension listed for this species in July, its capacity would be closest to which of the following?
    choices:
      - text: 12 mL/hr
        rationale: This is the capacity that would be lost, not the capacity that would remain.
      - text: 18 mL/hr
        rationale: This uses the September tension, at which the flow loss is 70%.
      - text: 42 mL/hr
        rationale: This is the capacity that would be lost at the September tension.
      - text: 48 mL/hr
        correct: true
        rationale: At 3.0 MPa, the stem loses 20% of its capacity and keeps 80%.
    explanation: |
      1. Table 1 gives a July tension of 3.0 MPa for Species 3.
      2. In Figure 1, Species 3 has a flow loss of 20% at that tension, so 80% of its capacity remains.
      3. The remaining capacity is $0.80 \times 60 = 48$ mL/hr.

  - id: enhanced-2-science-29
    conceptId: judging-conclusions
    difficulty: 2
    stem: As a dry season goes on, some shrubs nearly close their stomata, while others keep them wide open. Assume that the roots of all 3 species had the same supply of water. Table 1 best supports the conclusion that which of the species nearly closed their stomata?
    choices:
      - text: Species 1 only
        correct: true
        rationale: Its tension rose by only 0.6 MPa, as expected if narrowed stomata slowed its loss of water.
      - text: Species 2 only
        rationale: Species 2 has the lowest line in Figure 1, but that shows resistance to blockage. Its tension rose by 4.0 MPa.
      - text: Species 1 and 3 only
        rationale: These species had the lowest tensions in May, but the tension in Species 3 then rose by 4.0 MPa.
      - text: Species 2 and 3 only
        rationale: This treats stomata as openings that take water in. They let water out, so closing them limits the tension.
    explanation: |
      1. Recall from biology that leaves lose water through pores called stomata. Nearly closing them slows the loss.
      2. The passage says that tension rises when leaves lose water too quickly, so nearly closed stomata should keep the tension from rising much.
      3. From May to September, the tension rose by 0.6 MPa in Species 1 and by 4.0 MPa in each of the others.
