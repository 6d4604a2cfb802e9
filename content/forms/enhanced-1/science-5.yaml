subject: science
passage:
  id: enhanced-1-science-passage-5
  title: How a Pitcher Plant Feeds
  passageType: research-summary
  body: |
    *The studies and data in this passage are hypothetical.*

    A tropical pitcher plant catches insects in jug-shaped traps called *pitchers*. Each pitcher has a ridged rim, a waxy inner wall, and a pool of digestive fluid. Biologists did 3 studies of one species.

    ## Study 1

    Similar pitchers were divided into 4 groups. The rims were either misted with water or dried, and the wax was either left intact or wiped away. For each group, 50 ants were placed on the rims, one at a time. Table 1 shows the percent of the ants that fell into the fluid.

    ![](table-1)

    ## Study 2

    Pitcher fluid and water were used to prepare 5 liquids, each with a volume of 40 mL. A liquid's *concentration* was the percent of its volume that was pitcher fluid. Into each liquid, 20 ants and 20 flies were dropped, one at a time. An insect that did not escape within 5 min was counted as *retained* (see Figure 1).

    ![](figure-1)

    ## Study 3

    Five samples of undiluted pitcher fluid were each adjusted to a different pH. A 60 mg piece of cooked egg white was placed in each sample. Figure 2 shows the mass that had been digested after 48 hr at 28 °C.

    ![](figure-2)
  figures:
    table-1:
      type: table
      label: Table 1
      rows:
        - [Group, Rim, Wax, Ants that fell (%)]
        - [1, dry, removed, 6]
        - [2, wet, intact, 84]
        - [3, dry, intact, 58]
        - [4, wet, removed, 40]
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of insects retained by concentration. At concentrations of 0, 25, 50, 75 and 100 percent, ants read 30, 50, 60, 70 and 80 percent, and flies read 0, 20, 70, 90 and 100 percent.
      xAxis: { label: Concentration (%), min: 0, max: 100, step: 25 }
      yAxis: { label: Insects retained (%), min: 0, max: 100, step: 20, minorStep: 10 }
      series:
        - { name: Ants, points: [[0, 30], [25, 50], [50, 60], [75, 70], [100, 80]] }
        - { name: Flies, points: [[0, 0], [25, 20], [50, 70], [75, 90], [100, 100]] }
    figure-2:
      type: bar-graph
      label: Figure 2
      description: Bar graph of egg white digested by pH. At pH 2, 3, 4, 5 and 6, the masses are 15, 35, 45, 30 and 20 mg.
      xAxis: { label: pH, categories: [2, 3, 4, 5, 6] }
      yAxis: { label: Mass digested (mg), min: 0, max: 50, step: 10, minorStep: 5 }
      series:
        - { values: [15, 35, 45, 30, 20] }
questions:
  - id: enhanced-1-science-24
    conceptId: tables-graphs
    difficulty: 1
    stem: Of the concentrations tested in Study 2, which was the lowest at which a greater percent of the flies than of the ants was retained?
    choices:
      - text: 25%
        rationale: This is the lowest concentration that retained any flies, but it retained more ants.
      - text: 50%
        correct: true
        rationale: This liquid retained 70% of the flies and 60% of the ants, and both weaker liquids retained more ants.
      - text: 75%
        rationale: More flies than ants were retained here, but that was already true at a lower concentration.
      - text: 100%
        rationale: This is where the most flies were retained, not where they first outnumbered the ants.
    explanation: |
      1. In Figure 1, start at the left and look for the first pair of points in which the flies are above the ants.
      2. The ants are higher at 0% and 25%. At 50%, the flies are at 70% and the ants are at 60%, so that is the lowest such concentration.

  - id: enhanced-1-science-25
    conceptId: variables-controls
    difficulty: 2
    stem: To determine whether the wax helps a pitcher catch ants just after rain has fallen on its rim, the biologists should compare the results for which 2 groups in Study 1?
    choices:
      - text: Groups 1 and 3
        rationale: These groups differ only in wax, but their rims were dry.
      - text: Groups 2 and 3
        rationale: Both groups had intact wax, so this pair tests the effect of wetting the rim.
      - text: Groups 2 and 4
        correct: true
        rationale: Both groups had wet rims, and they differed only in whether the wax was present.
      - text: Groups 3 and 4
        rationale: These groups differ in both rim and wax, so the effect of the wax cannot be separated out.
    explanation: |
      1. Rain wets the rim, so both groups in the comparison must have wet rims. In Table 1, those are Groups 2 and 4.
      2. Confirm that the pair differs in the factor being tested. The wax was intact in Group 2 and removed in Group 4.

  - id: enhanced-1-science-26
    conceptId: tables-graphs
    difficulty: 2
    stem: In Study 3, what mass of egg white was digested in the sample that had the highest concentration of hydrogen ions?
    choices:
      - text: 15 mg
        correct: true
        rationale: The sample at pH 2 was the most acidic, and its bar reaches 15 mg.
      - text: 20 mg
        rationale: This is the result at the highest pH, where the concentration of hydrogen ions is lowest.
      - text: 35 mg
        rationale: This reads one bar too far to the right, at pH 3.
      - text: 45 mg
        rationale: This assumes that the tallest bar belongs to the most acidic sample, but that bar is at pH 4.
    explanation: |
      1. Recall from chemistry that the lower the pH of a solution, the higher its concentration of hydrogen ions.
      2. The lowest pH in Figure 2 is 2. Read the top of that bar against the vertical axis: 15 mg of egg white was digested.

  - id: enhanced-1-science-27
    conceptId: procedures
    difficulty: 3
    stem: In Study 2, exactly 2 flies escaped from one of the liquids within 5 min. What volume of water was used to prepare that liquid?
    choices:
      - text: 10 mL
        correct: true
        rationale: The liquid that retained 90% of the flies was 75% pitcher fluid, so 25% of its 40 mL was water.
      - text: 25 mL
        rationale: This reports the percent of water as a volume, as if each liquid measured 100 mL.
      - text: 30 mL
        rationale: This is the volume of pitcher fluid in that liquid, not the volume of water.
      - text: 35 mL
        rationale: This looks up 10% in Figure 1, which gives a concentration near 12.5%. The graph shows the flies that were retained, not those that escaped.
    explanation: |
      1. Each liquid was tested with 20 flies. If 2 escaped, then 18 were retained, which is 90%.
      2. In Figure 1, 90% of the flies were retained at a concentration of 75%.
      3. That liquid was 75% pitcher fluid and 25% water. Its volume was 40 mL, so the water measured $0.25 \times 40 = 10$ mL.

  - id: enhanced-1-science-28
    conceptId: judging-conclusions
    difficulty: 2
    stem: A biologist predicted that, for a pitcher with a wet rim and intact wax, removing the wax would lower the percent of ants that fall by more than drying the rim would. Do the results of Study 1 support this prediction?
    choices:
      - text: Yes; removing the wax lowered it by 44 points, and drying the rim lowered it by 26 points.
        correct: true
        rationale: Starting from 84%, removing the wax gave 40% and drying the rim gave 58%.
      - text: Yes; removing the wax lowered it by 52 points, and drying the rim lowered it by 34 points.
        rationale: These are the effects of each treatment on pitchers that had already received the other one.
      - text: No; removing the wax lowered it by 26 points, and drying the rim lowered it by 44 points.
        rationale: This swaps the 2 treatments. The decrease from 84% to 40% came from removing the wax.
      - text: No; removing the wax lowered it by 34 points, and drying the rim lowered it by 52 points.
        rationale: This compares Groups 4 and 3 with Group 1. The pitchers with a wet rim and intact wax were in Group 2.
    explanation: |
      1. Start with the wet rim and intact wax of Group 2, where 84% of the ants fell.
      2. Removing only the wax gives Group 4, at 40%. That is a decrease of 44 points.
      3. Drying only the rim gives Group 3, at 58%. That decrease, 26 points, is the smaller one, so the prediction is supported.

  - id: enhanced-1-science-29
    conceptId: extending-experiments
    difficulty: 3
    stem: In a new study, 200 ants will be placed, one at a time, on pitchers treated like those in Group 4. Each pitcher will hold 3 parts pitcher fluid to 1 part water. Based on Studies 1 and 2, about how many of the ants will both fall in and be retained?
    choices:
      - text: '24'
        rationale: This is the number expected to fall in and then escape.
      - text: '40'
        rationale: This reverses the mixture and uses the result for a concentration of 25%.
      - text: '56'
        correct: true
        rationale: About 80 ants will fall, and 70% of them will be retained.
      - text: '72'
        rationale: This uses the 90% retention of flies instead of the value for ants.
    explanation: |
      1. In Table 1, 40% of the ants fell in Group 4. Of 200 ants, that is 80.
      2. A mixture of 3 parts fluid to 1 part water has a concentration of 75%. In Figure 1, that liquid retained 70% of the ants.
      3. Only ants that fall can be retained, so the number is $0.70 \times 80 = 56$.
