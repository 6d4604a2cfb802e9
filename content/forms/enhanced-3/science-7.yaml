subject: science
passage:
  id: enhanced-3-science-passage-7
  title: Surfactants and Micelles
  passageType: data-representation
  body: |
    *The surfactants and data in this passage are hypothetical.*

    A *surfactant* is a substance that lowers the surface tension of water. The surface tension falls as surfactant is added, but only until the *critical micelle concentration* (CMC) is reached. All the surfactant in excess of the CMC gathers into clusters, called *micelles*, that do not affect the surface tension.

    Figure 1 shows the surface tension, in millinewtons per meter (mN/m), of solutions of 3 surfactants in pure water at 25 °C. Concentrations are in millimoles per liter (mmol/L).

    ![](figure-1)

    Table 1 shows how dissolved sodium chloride (NaCl) affects Surfactant 2 at 25 °C.

    ![](table-1)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of surface tension by concentration. Every line starts at 72 mN/m. At 2, 4, 6, 8, 10 and 12 mmol/L, Surfactant 1 reads 50, 40, 40, 40, 40 and 40 mN/m; Surfactant 2 reads 58, 46, 37, 30, 30 and 30; and Surfactant 3 reads 64, 56, 50, 50, 50 and 50.
      xAxis: { label: Concentration (mmol/L), min: 0, max: 12, step: 2 }
      yAxis: { label: Surface tension (mN/m), min: 20, max: 80, step: 10 }
      series:
        - { name: Surfactant 1, points: [[0, 72], [2, 50], [4, 40], [6, 40], [8, 40], [10, 40], [12, 40]] }
        - { name: Surfactant 2, points: [[0, 72], [2, 58], [4, 46], [6, 37], [8, 30], [10, 30], [12, 30]] }
        - { name: Surfactant 3, points: [[0, 72], [2, 64], [4, 56], [6, 50], [8, 50], [10, 50], [12, 50]] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [NaCl (mmol/L), CMC (mmol/L), Molecules per micelle]
        - [0, 8.0, 60]
        - [10, 5.5, 64]
        - [30, 3.2, 72]
        - [100, 1.5, 90]
        - [300, 0.7, 120]
questions:
  - id: enhanced-3-science-36
    conceptId: tables-graphs
    difficulty: 1
    stem: According to Figure 1, a 10 mmol/L solution of Surfactant 3 has a surface tension closest to which of the following?
    choices:
      - text: 30 mN/m
        rationale: This is the value for Surfactant 2 at that concentration.
      - text: 40 mN/m
        rationale: This is the value for Surfactant 1 at that concentration.
      - text: 50 mN/m
        correct: true
        rationale: The line for Surfactant 3 is level at 50 mN/m from 6 mmol/L onward.
      - text: 68 mN/m
        rationale: This reads the line for Surfactant 3 at 1.0 mmol/L instead of 10 mmol/L.
    explanation: |
      1. Find 10 mmol/L on the horizontal axis of Figure 1. The lines there are not in numerical order, so check the legend.
      2. Surfactant 3 is the highest line. Reading across from it to the vertical axis gives a surface tension of 50 mN/m.

  - id: enhanced-3-science-37
    conceptId: trends
    difficulty: 2
    stem: Based on Figure 1, which of the following lists the surfactants in order from the highest CMC to the lowest CMC in pure water?
    choices:
      - text: Surfactant 1, Surfactant 3, Surfactant 2
        rationale: This is the order from the lowest CMC to the highest.
      - text: Surfactant 3, Surfactant 1, Surfactant 2
        rationale: This ranks the final surface tensions. The CMC is a concentration, read on the horizontal axis.
      - text: Surfactant 2, Surfactant 1, Surfactant 3
        rationale: This ranks how far the surface tension falls, not the concentration at which it stops falling.
      - text: Surfactant 2, Surfactant 3, Surfactant 1
        correct: true
        rationale: Their lines level off at 8, 6 and 4 mmol/L.
    explanation: |
      1. The passage says that surface tension stops falling at the CMC. For each line, find the concentration at which it becomes level.
      2. That happens at 4 mmol/L for Surfactant 1, 8 mmol/L for Surfactant 2 and 6 mmol/L for Surfactant 3. From highest to lowest, the order is 2, 3, 1.

  - id: enhanced-3-science-38
    conceptId: interpolation
    difficulty: 2
    stem: 'In a certain NaCl solution at 25 °C, Surfactant 2 forms micelles of 100 molecules each. Based on Table 1, its CMC in that solution is most likely between:'
    choices:
      - text: 0.7 mmol/L and 1.5 mmol/L.
        correct: true
        rationale: A micelle of 100 molecules falls between the rows with 90 and 120 molecules.
      - text: 1.5 mmol/L and 3.2 mmol/L.
        rationale: This goes the wrong way from the row with 90 molecules. These CMCs go with micelles of 72 to 90 molecules.
      - text: 3.2 mmol/L and 5.5 mmol/L.
        rationale: This reads the CMC column 2 rows too high. These CMCs go with micelles of 64 to 72 molecules.
      - text: 5.5 mmol/L and 8.0 mmol/L.
        rationale: This assumes that large micelles go with a high CMC, but the 2 columns change in opposite directions.
    explanation: |
      1. Locate 100 in the column for molecules per micelle, not in the column for NaCl. It falls between 90 and 120, in the last 2 rows.
      2. The CMCs in those rows are 1.5 mmol/L and 0.7 mmol/L, so the CMC most likely lies between those values.

  - id: enhanced-3-science-39
    conceptId: combining-data
    difficulty: 3
    stem: One liter of a solution at 25 °C contains 100 mmol of NaCl and 12.3 mmol of Surfactant 2. Approximately how many millimoles of *micelles* does it contain?
    choices:
      - text: 0.017 mmol
        rationale: This divides the CMC by 90, but the CMC is the part of the surfactant that is not in micelles.
      - text: 0.048 mmol
        rationale: This subtracts the CMC in pure water, 8.0 mmol/L, instead of the CMC in this NaCl solution.
      - text: 0.072 mmol
        rationale: This takes both the CMC and the micelle size from the row with no NaCl.
      - text: 0.120 mmol
        correct: true
        rationale: The 10.8 mmol of surfactant in excess of the CMC forms micelles of 90 molecules each.
    explanation: |
      1. With 100 mmol/L of NaCl, Table 1 gives a CMC of 1.5 mmol/L and 90 molecules per micelle.
      2. Only the surfactant in excess of the CMC forms micelles: $12.3 - 1.5 = 10.8$ mmol.
      3. It takes 90 molecules to make 1 micelle, so there is $10.8 \div 90 = 0.120$ mmol of micelles.

  - id: enhanced-3-science-40
    conceptId: combining-data
    difficulty: 3
    stem: A chemist has 100 mL of a solution of Surfactant 2 in pure water at 1.5 times its CMC. If 200 mL of pure water is mixed in at 25 °C, the surface tension will be closest to which of the following?
    choices:
      - text: 30 mN/m
        rationale: This assumes that the solution stays above the CMC, where dilution has no effect on surface tension.
      - text: 37 mN/m
        rationale: This halves the concentration, but adding 200 mL to 100 mL triples the volume.
      - text: 46 mN/m
        correct: true
        rationale: The concentration falls from 12 mmol/L to 4 mmol/L, where the line reads about 46 mN/m.
      - text: 54 mN/m
        rationale: This dilutes a solution that is at the CMC, 8 mmol/L, instead of at 1.5 times the CMC.
    explanation: |
      1. The CMC of Surfactant 2 in pure water is 8 mmol/L, so the solution starts at 12 mmol/L.
      2. Recall that dilution spreads the same amount of solute through a larger volume. The volume triples, from 100 mL to 300 mL, so the concentration falls to 4 mmol/L.
      3. At 4 mmol/L, Figure 1 shows about 46 mN/m.
