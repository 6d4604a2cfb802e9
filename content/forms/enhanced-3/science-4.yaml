subject: science
passage:
  id: enhanced-3-science-passage-4
  title: Extracting Compounds from Water
  passageType: research-summary
  body: |
    *The substances and data in this passage are hypothetical.*

    In an *extraction*, a compound dissolved in water is transferred to a solvent that does not mix with water. Students performed extractions as follows.

    A 50 mL sample of water containing 200 mg of a compound was adjusted to a chosen pH. The sample was shaken with a solvent in a stoppered funnel and left to separate into 2 layers. The layers were then drained, one after the other, through a valve at the bottom of the funnel. Finally, the percent of the compound that had moved into the solvent was determined.

    ## Experiment 1

    Compound 1 was extracted at pH 2 with 50 mL of each of 4 solvents (see Table 1).

    ![](table-1)

    ## Experiment 2

    Compounds 1, 2, and 3 were each extracted at 5 pH values with 50 mL of Solvent Y (see Figure 1).

    ![](figure-1)

    ## Experiment 3

    Compound 1 was extracted at pH 2 with a total of 150 mL of Solvent X, divided into 1 or more equal portions. The same water sample was shaken with each fresh portion in turn. Table 2 shows the total percent extracted.

    ![](table-2)
  figures:
    table-1:
      type: table
      label: Table 1
      rows:
        - [Solvent, Density (g/mL), Extracted (%)]
        - [W, 0.66, 15]
        - [X, 1.33, 60]
        - [Y, 0.90, 80]
        - [Z, 1.48, 45]
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of percent extracted by pH. At pH 2, 4, 6, 8 and 10, Compound 1 reads 80, 70, 20, 2 and 0 percent; Compound 2 reads 0, 5, 50, 85 and 90 percent; and Compound 3 reads 60 percent throughout.
      xAxis: { label: pH, min: 0, max: 12, step: 2 }
      yAxis: { label: Extracted (%), min: 0, max: 100, step: 20, minorStep: 10 }
      series:
        - { name: Compound 1, points: [[2, 80], [4, 70], [6, 20], [8, 2], [10, 0]] }
        - { name: Compound 2, points: [[2, 0], [4, 5], [6, 50], [8, 85], [10, 90]] }
        - { name: Compound 3, points: [[2, 60], [4, 60], [6, 60], [8, 60], [10, 60]] }
    table-2:
      type: table
      label: Table 2
      rows:
        - [Number of portions, Total extracted (%)]
        - [1, 82]
        - [2, 91]
        - [3, 94]
        - [5, 96]
questions:
  - id: enhanced-3-science-18
    conceptId: interpolation
    difficulty: 1
    stem: 'Based on Figure 1, equal percents of Compounds 1 and 2 would most likely be extracted at a pH between:'
    choices:
      - text: 2 and 4.
        rationale: Both lines are nearly level here, but they are far apart.
      - text: 4 and 6.
        correct: true
        rationale: Compound 1 is higher at pH 4 and Compound 2 is higher at pH 6, so the lines cross between them.
      - text: 6 and 8.
        rationale: This is where the line for Compound 2 crosses the line for Compound 3.
      - text: 8 and 10.
        rationale: The 2 lines level off here, but at very different percents.
    explanation: |
      1. Equal percents are extracted where the lines for the 2 compounds cross.
      2. At pH 4, Compound 1 is far above Compound 2, 70% to 5%. At pH 6, it is below, 20% to 50%. The lines must cross between those pH values.

  - id: enhanced-3-science-19
    conceptId: procedures
    difficulty: 3
    stem: In Experiment 1, the water layer was the *first* layer to be drained from the funnel in the trial(s) with which of the solvents?
    choices:
      - text: Solvent W only
        rationale: Solvent W is the least dense, but Solvent Y is also less dense than water.
      - text: Solvent Z only
        rationale: Solvent Z is the densest, so it would sink below the water and drain first.
      - text: Solvents X and Z only
        rationale: With these solvents, the water would be the top layer. The funnel drains from the bottom.
      - text: Solvents W and Y only
        correct: true
        rationale: These solvents float on water, which leaves the water next to the valve.
    explanation: |
      1. The valve is at the bottom of the funnel, so the lower layer drains first.
      2. Recall that the denser liquid forms the lower layer and that water has a density of about 1.0 g/mL.
      3. Water is on the bottom when the solvent's density is below that value. In Table 1, this is true of Solvents W and Y.

  - id: enhanced-3-science-20
    conceptId: judging-conclusions
    difficulty: 2
    stem: A water sample contains equal masses of Compounds 2 and 3. A chemist wants 1 extraction with Solvent Y to give a solvent layer that contains one of these compounds and almost none of the other. Based on Experiment 2, which pH should be used?
    choices:
      - text: pH 2
        correct: true
        rationale: At this pH, 60% of Compound 3 and none of Compound 2 moved into the solvent.
      - text: pH 6
        rationale: Similar percents of the 2 compounds are extracted here, so they would hardly be separated.
      - text: pH 8
        rationale: This pH would separate Compound 3 from Compound 1, not from Compound 2.
      - text: pH 10
        rationale: This extracts the most Compound 2, but 60% of Compound 3 would come with it.
    explanation: |
      1. In Figure 1, 60% of Compound 3 enters the solvent at every pH, so it cannot be the compound that is left out.
      2. The chemist therefore needs a pH at which almost no Compound 2 is extracted. Its line is at 0% at pH 2.

  - id: enhanced-3-science-21
    conceptId: procedures
    difficulty: 2
    stem: In the trial of Experiment 3 in which 94% of the compound was extracted, approximately what total volume of liquid was in the funnel each time it was shaken?
    choices:
      - text: 50 mL
        rationale: This counts the portion of solvent but leaves out the water sample.
      - text: 100 mL
        correct: true
        rationale: The funnel held the 50 mL water sample and one 50 mL portion of solvent.
      - text: 125 mL
        rationale: This is the volume for the trial with 2 portions, which extracted 91%.
      - text: 200 mL
        rationale: This puts all 150 mL of solvent in the funnel at once, but the portions were used in turn.
    explanation: |
      1. Table 2 shows that 94% was extracted with 3 portions. Each portion was $150 \div 3 = 50$ mL.
      2. Each time, the funnel held one portion of solvent together with the 50 mL water sample, for a total of about 100 mL.

  - id: enhanced-3-science-22
    conceptId: extending-experiments
    difficulty: 3
    stem: Suppose that the water layer from a Compound 3 trial in Experiment 2 is extracted again, with a fresh 50 mL of Solvent Y. If each extraction removes the same percent of the compound present, what mass of Compound 3 will then remain in the water?
    choices:
      - text: 32 mg
        correct: true
        rationale: Each extraction leaves 40%, so 200 mg becomes 80 mg and then 32 mg.
      - text: 48 mg
        rationale: This is the mass removed by the second extraction, not the mass left behind.
      - text: 72 mg
        rationale: This treats 60% as the share that remains each time. It is the share that is removed.
      - text: 80 mg
        rationale: This is the mass that remains after only the first extraction.
    explanation: |
      1. Each sample began with 200 mg of a compound. Figure 1 shows that an extraction removes 60% of Compound 3, leaving 40%.
      2. After the first extraction, $0.40 \times 200 = 80$ mg remains in the water.
      3. The second extraction leaves 40% of that: $0.40 \times 80 = 32$ mg.

  - id: enhanced-3-science-23
    conceptId: tables-graphs
    difficulty: 1
    stem: 'According to Table 1, compared with the solvent used in Experiment 2, the solvent used in Experiment 3 is:'
    choices:
      - text: more dense and extracted more of Compound 1.
        rationale: This uses the high percents in Table 2, which came from 3 times as much solvent.
      - text: more dense and extracted less of Compound 1.
        correct: true
        rationale: Solvent X has the greater density, 1.33 g/mL, and it extracted 60% rather than 80%.
      - text: less dense and extracted more of Compound 1.
        rationale: This reverses the comparison. It describes Solvent Y.
      - text: less dense and extracted less of Compound 1.
        rationale: This describes Solvent W, which was used only in Experiment 1.
    explanation: |
      1. The descriptions show that Experiment 2 used Solvent Y and Experiment 3 used Solvent X.
      2. Compare their rows in Table 1. Solvent X is denser (1.33 g/mL versus 0.90 g/mL), and it extracted less of the compound (60% versus 80%).
