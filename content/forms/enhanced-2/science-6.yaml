subject: science
passage:
  id: enhanced-2-science-passage-6
  title: Dyeing Wool
  passageType: research-summary
  body: |
    *The dyes and data in this passage are hypothetical.*

    Students studied how wool takes up 3 dyes. In each dyeing trial, 2.0 g of white wool yarn was soaked in a 100 mL *dye bath* that initially contained 40 mg of one dye.

    The students found the mass of dye left in a bath by shining light through a sample of it: the more of a given dye a sample contained, the more light it absorbed. They then calculated the *uptake*, the percent of the dye that had moved from the bath into the yarn.

    ## Experiment 1

    Baths of each dye were adjusted to 4 pH values at room temperature. The yarn was then soaked for 60 min at 80 °C (see Table 1).

    ![](table-1)

    ## Experiment 2

    One of the combinations of dye and pH from Experiment 1 was tested at 3 temperatures. The uptake was determined every 15 min (see Figure 1).

    ![](figure-1)

    ## Experiment 3

    With each dye, 2 yarn samples were dyed at pH 5 as in Experiment 1. One of them was then treated with a *fixative* (a substance meant to hold dye in yarn). All the samples were washed in the same way. Figure 2 shows the percent of the dye in each sample that washed out.

    ![](figure-2)
  figures:
    table-1:
      type: table
      label: Table 1
      caption: Uptake (%)
      rows:
        - [pH, Dye X, Dye Y, Dye Z]
        - [3, 98, 80, 15]
        - [5, 70, 90, 35]
        - [7, 30, 75, 60]
        - [9, 10, 40, 82]
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of uptake by time. Every line starts at 0. At 15, 30, 45 and 60 min, 40 °C reads 10, 20, 25 and 30 percent; 60 °C reads 30, 50, 62 and 70 percent; and 80 °C reads 60, 80, 88 and 90 percent.
      xAxis: { label: Time (min), min: 0, max: 60, step: 15 }
      yAxis: { label: Uptake (%), min: 0, max: 100, step: 20, minorStep: 10 }
      series:
        - { name: 40 °C, points: [[0, 0], [15, 10], [30, 20], [45, 25], [60, 30]] }
        - { name: 60 °C, points: [[0, 0], [15, 30], [30, 50], [45, 62], [60, 70]] }
        - { name: 80 °C, points: [[0, 0], [15, 60], [30, 80], [45, 88], [60, 90]] }
    figure-2:
      type: bar-graph
      label: Figure 2
      description: Bar graph of dye washed out. Without and with fixative, Dye X reads 40 and 10 percent, Dye Y reads 25 and 15 percent, and Dye Z reads 30 and 30 percent.
      xAxis: { categories: [Dye X, Dye Y, Dye Z] }
      yAxis: { label: Dye washed out (%), min: 0, max: 50, step: 10, minorStep: 5 }
      series:
        - { name: No fixative, values: [40, 25, 30] }
        - { name: Fixative, values: [10, 15, 30] }
questions:
  - id: enhanced-2-science-30
    conceptId: tables-graphs
    difficulty: 1
    unscored: true
    stem: In Experiment 1, what was the uptake of Dye Z from the bath that had been adjusted to be neither acidic nor basic?
    choices:
      - text: 30%
        rationale: This is the uptake of Dye X in the correct row.
      - text: 35%
        rationale: This is the uptake at pH 5, which is acidic.
      - text: 60%
        correct: true
        rationale: A neutral bath has a pH of 7, where the uptake of Dye Z was 60%.
      - text: 82%
        rationale: This is the uptake at pH 9, which is basic.
    explanation: |
      1. Recall from chemistry that a pH below 7 is acidic, a pH above 7 is basic, and a pH of 7 is neutral.
      2. In Table 1, go across the row for pH 7 to the column for Dye Z. The uptake was 60%.

  - id: enhanced-2-science-31
    conceptId: extending-experiments
    difficulty: 2
    unscored: true
    stem: Which combination of dye and pH was most likely tested in Experiment 2?
    choices:
      - text: Dye X at pH 5
        rationale: Its 70% matches the end of the 60 °C line, but Experiment 1 was run at 80 °C.
      - text: Dye Y at pH 5
        correct: true
        rationale: Its 90% matches the uptake in Figure 1 after 60 min at 80 °C.
      - text: Dye X at pH 7
        rationale: Its 30% matches the end of the 40 °C line, but Experiment 1 was run at 80 °C.
      - text: Dye Z at pH 7
        rationale: Its 60% matches the 80 °C line at 15 min, but the trials in Experiment 1 lasted 60 min.
    explanation: |
      1. Find the point in Figure 1 that has the conditions of Experiment 1, which were 80 °C and 60 min. The uptake there is 90%.
      2. Look for that result in Table 1. The only entry of 90% is for Dye Y at pH 5.

  - id: enhanced-2-science-32
    conceptId: procedures
    difficulty: 2
    unscored: true
    stem: At the end of Experiment 1, the sample from which Dye Z bath absorbed the *least* light?
    choices:
      - text: The bath at pH 3
        rationale: This bath had the lowest uptake, so it kept the most dye and absorbed the most light.
      - text: The bath at pH 5
        rationale: This is the bath that would have absorbed the least light for Dye Y.
      - text: The bath at pH 7
        rationale: This assumes that a neutral bath is the clearest, but it still held 40% of its dye.
      - text: The bath at pH 9
        correct: true
        rationale: This bath had the highest uptake, so only 18% of its dye remained.
    explanation: |
      1. The light passed through a sample of the bath, not through the yarn. The sample that absorbed the least light had the least dye left.
      2. The least dye is left when the uptake is greatest. For Dye Z, Table 1 shows the greatest uptake, 82%, at pH 9.

  - id: enhanced-2-science-33
    conceptId: interpolation
    difficulty: 2
    unscored: true
    stem: If Experiment 2 had included a trial at 50 °C, approximately how long would the uptake in that trial have taken to reach 50%?
    choices:
      - text: 12 min
        rationale: This is about how long the 80 °C trial took to reach 50%.
      - text: 30 min
        rationale: This is how long the 60 °C trial took. A cooler bath would take longer.
      - text: 60 min
        correct: true
        rationale: At 60 min, a line midway between the 40 °C and 60 °C lines would be at 50%.
      - text: 100 min
        rationale: This extends the average rate of the 40 °C trial, but a 50 °C bath would work faster.
    explanation: |
      1. A line for 50 °C would run about midway between the 40 °C and 60 °C lines in Figure 1.
      2. At 30 min, that is midway between 20% and 50%, or only 35%.
      3. At 60 min, it is midway between 30% and 70%, which is the required 50%.

  - id: enhanced-2-science-34
    conceptId: combining-data
    difficulty: 3
    unscored: true
    stem: In Experiment 3, approximately what mass of Dye Y remained in the yarn sample that was washed without first being treated with the fixative?
    choices:
      - text: 9 mg
        rationale: This is the mass of dye that washed out.
      - text: 17 mg
        rationale: This is the result for Dye X, with an uptake of 70% and a loss of 40%.
      - text: 24 mg
        rationale: This uses the uptake at pH 3, but the samples in Experiment 3 were dyed at pH 5.
      - text: 27 mg
        correct: true
        rationale: The yarn took up 36 mg of dye and kept 75% of it.
    explanation: |
      1. The bath began with 40 mg of dye. At pH 5, the uptake of Dye Y was 90%, so the yarn held 36 mg.
      2. Figure 2 shows that 25% of this dye washed out of the untreated sample, leaving 75%.
      3. The mass that remained was $0.75 \times 36 = 27$ mg.

  - id: enhanced-2-science-35
    conceptId: judging-conclusions
    difficulty: 2
    unscored: true
    stem: The maker of the fixative claims that it prevents at least one-third of the dye loss that washing would otherwise cause. The results of Experiment 3 support this claim for which of the dyes?
    choices:
      - text: Dye X only
        rationale: This looks only for a large drop in percentage points. The 10-point drop for Dye Y is two-fifths of its loss.
      - text: Dye Z only
        rationale: This takes the tallest bar with fixative as the best result, but the fixative did nothing for Dye Z.
      - text: Dyes X and Y only
        correct: true
        rationale: The fixative prevented three-fourths of the loss of Dye X and two-fifths of the loss of Dye Y.
      - text: Dyes Y and Z only
        rationale: These dyes lost less than one-third without the fixative, which says nothing about what the fixative prevented.
    explanation: |
      1. For each dye in Figure 2, compare the drop between the bars with the height of the bar for no fixative.
      2. Dye X drops 30 points out of 40, and Dye Y drops 10 points out of 25. Both fractions exceed one-third.
      3. Dye Z does not drop at all.
