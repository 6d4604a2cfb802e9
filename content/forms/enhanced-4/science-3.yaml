subject: science
passage:
  id: enhanced-4-science-passage-3
  title: Salt and Crumbling Stone
  passageType: research-summary
  body: |
    *The studies and data in this passage are hypothetical.*

    When salty water evaporates inside a stone's pores, growing salt crystals can break grains off the stone. Geologists modeled this kind of weathering with stone cubes of equal size. Each cube was dried, weighed, and put through 20 cycles. A cycle had 4 steps.

    **Step 1.** The cube was submerged in a salt solution for 2 hr.

    **Step 2.** It was kept at 60 °C until its mass stopped changing.

    **Step 3.** It was cooled to 20 °C in a sealed, dry box.

    **Step 4.** It was brushed to remove loose grains and was weighed.

    A cube's *relative mass* was its mass as a percent of its initial mass.

    ## Study 1

    Uncoated cubes of 3 kinds of stone were tested with a 10% solution of Salt X (see Figure 1).

    ![](figure-1)

    ## Study 2

    Uncoated limestone cubes were tested with 5%, 10%, and 15% solutions of Salts X, Y, and Z (see Table 1).

    ![](table-1)

    ## Study 3

    Sandstone cubes were tested with a 10% solution of Salt X. Some had first been painted with a protective coating on either 5 or all 6 of their faces (see Table 2).

    ![](table-2)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of relative mass by cycles completed. Every line starts at 100 percent. After 5, 10, 15 and 20 cycles, limestone reads 105, 90, 75 and 60 percent; sandstone reads 102.5, 105, 90 and 80 percent; and marble reads 100, 95, 85 and 70 percent.
      xAxis: { label: Cycles completed, min: 0, max: 20, step: 5 }
      yAxis: { label: Relative mass (%), min: 50, max: 110, step: 10, minorStep: 5 }
      series:
        - { name: Limestone, points: [[0, 100], [5, 105], [10, 90], [15, 75], [20, 60]] }
        - { name: Sandstone, points: [[0, 100], [5, 102.5], [10, 105], [15, 90], [20, 80]] }
        - { name: Marble, points: [[0, 100], [5, 100], [10, 95], [15, 85], [20, 70]] }
    table-1:
      type: table
      label: Table 1
      caption: Relative mass (%) after 20 cycles
      rows:
        - [Salt, 5% solution, 10% solution, 15% solution]
        - [X, 80, 60, 38]
        - [Y, 99, 97, 94]
        - [Z, 92, 82, 70]
    table-2:
      type: table
      label: Table 2
      rows:
        - [Coating, Faces coated, Relative mass (%) after 20 cycles]
        - [none, 0, 80]
        - [1, 5, 66]
        - [1, 6, 98]
        - [2, 5, 88]
        - [2, 6, 93]
questions:
  - id: enhanced-4-science-12
    conceptId: tables-graphs
    difficulty: 1
    stem: In Study 2, which solution left a cube with a relative mass of 70% after 20 cycles?
    choices:
      - text: The 10% solution of Salt X
        rationale: This is the solution used in the other studies. In Study 2, it left a relative mass of 60%.
      - text: The 15% solution of Salt X
        rationale: This is the correct column but the wrong row. Its entry is 38%.
      - text: The 10% solution of Salt Z
        rationale: This is the correct row but the wrong column. Its entry is 82%.
      - text: The 15% solution of Salt Z
        correct: true
        rationale: The entry for this salt and concentration is 70%.
    explanation: |
      1. The results of Study 2 are in Table 1. The percents in its headings are concentrations, and the entries below them are relative masses.
      2. Find the entry 70. It is in the row for Salt Z and the column for a 15% solution.

  - id: enhanced-4-science-13
    conceptId: tables-graphs
    difficulty: 2
    stem: In Study 1, the relative mass of the cube of metamorphic rock after 20 cycles was closest to which of the following?
    choices:
      - text: 60%
        rationale: This is the value for limestone, the sedimentary rock from which marble forms.
      - text: 70%
        correct: true
        rationale: Marble is metamorphic, and its line ends at 70%.
      - text: 80%
        rationale: This is the value for sandstone, which forms from cemented sediment.
      - text: 85%
        rationale: This reads the line for marble one point too early, at 15 cycles.
    explanation: |
      1. Recall from Earth science that limestone and sandstone are sedimentary rocks. Marble is the metamorphic rock that forms when heat and pressure alter limestone.
      2. In Figure 1, follow the line for marble to its last point, at 20 cycles. That point lies on the 70% gridline.

  - id: enhanced-4-science-14
    conceptId: procedures
    difficulty: 2
    stem: Two of the cubes in Study 1 gained mass at first. Which step of the cycle removed the water that could otherwise have accounted for this gain?
    choices:
      - text: Step 1
        rationale: This is the step in which water entered the pores.
      - text: Step 2
        correct: true
        rationale: Warming a cube until its mass stopped changing evaporated the water from its pores.
      - text: Step 3
        rationale: The dry box kept a cube from taking up new moisture, but the water was already gone.
      - text: Step 4
        rationale: Brushing removed loose grains from the surface, not water from the pores.
    explanation: |
      1. Soaking adds both water and salt to a cube's pores, and either one would add mass.
      2. In Step 2, the warm cube loses mass as water evaporates. When its mass stops changing, the water is gone, so any gain that remains is due to salt.

  - id: enhanced-4-science-15
    conceptId: combining-data
    difficulty: 3
    stem: Suppose that the limestone cube in Study 1 had a mass of 120 g after 15 cycles. Its mass after 5 cycles was closest to which of the following?
    choices:
      - text: 137 g
        rationale: This uses the line for sandstone, which reads 90% after 15 cycles and about 103% after 5.
      - text: 144 g
        rationale: This finds the initial mass correctly but then uses 90%, the value after 10 cycles.
      - text: 156 g
        rationale: This adds 30% of 120 g. The difference between 75% and 105% is 30% of the initial mass, not of 120 g.
      - text: 168 g
        correct: true
        rationale: The initial mass was 160 g, and 105% of that is 168 g.
    explanation: |
      1. In Figure 1, the limestone cube had 75% of its initial mass after 15 cycles. Its initial mass was $120 \div 0.75 = 160$ g.
      2. After 5 cycles, its relative mass was 105%.
      3. Its mass then was $1.05 \times 160 = 168$ g.

  - id: enhanced-4-science-16
    conceptId: judging-conclusions
    difficulty: 2
    stem: A sandstone block in a monument is repeatedly wetted on all sides by water containing Salt X. Workers can coat every face of the block except the bottom. Based on Study 3, which coating, if either, would reduce the block's loss of mass?
    choices:
      - text: Coating 1 only
        rationale: Coating 1 was best on all 6 faces, but on 5 faces it left less mass than no coating did.
      - text: Coating 2 only
        correct: true
        rationale: On 5 faces, Coating 2 left 88% of the mass, compared with 80% for no coating.
      - text: Both Coating 1 and Coating 2
        rationale: This uses the results for 6 coated faces, but one face of the block must stay bare.
      - text: Neither Coating 1 nor Coating 2
        rationale: This compares the results with 100%. A coating helps if it does better than the uncoated cube's 80%.
    explanation: |
      1. A block with a bare bottom is like the cubes that had 5 faces coated.
      2. In Table 2, those cubes kept 66% of their mass with Coating 1 and 88% with Coating 2.
      3. The uncoated cube kept 80%, so only Coating 2 reduced the loss.

  - id: enhanced-4-science-17
    conceptId: variables-controls
    difficulty: 3
    stem: 'In a new trial, an uncoated marble cube will be put through 20 cycles with a 15% solution of Salt Y. Which of the studies included a trial that differs from the new trial in exactly 1 of these 4 factors: stone, coating, salt, and concentration?'
    choices:
      - text: Study 1 only
        rationale: Only Study 1 used marble, but that trial differs in both the salt and its concentration.
      - text: Study 2 only
        correct: true
        rationale: The trial with a 15% solution of Salt Y differs only in the kind of stone.
      - text: Studies 1 and 2 only
        rationale: This counts the solution as a single factor. The marble trial in Study 1 differs in both the salt and its concentration.
      - text: Studies 2 and 3 only
        rationale: The uncoated cube in Study 3 matches the new trial in exactly 1 factor. It differs in the other 3.
    explanation: |
      1. List the new trial's factors: marble, no coating, Salt Y and 15%.
      2. Every trial in Studies 1 and 3 used a 10% solution of Salt X, so each differs in at least 2 factors, the salt and the concentration.
      3. Study 2 tested uncoated limestone with a 15% solution of Salt Y. Only the stone differs.
