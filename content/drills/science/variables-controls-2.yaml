subject: science
passage:
  id: drill-science-variables-controls-2
  title: Bands in a Gel
  passageType: research-summary
  body: |
    *The experiments and data in this passage are hypothetical.*

    When a salt solution (the *outer solution*) is poured on a gel that contains a second salt (the *inner salt*), the two salts may react to form a solid. Under some conditions, the solid appears in separate bands (see Figure 1).

    ![](figure-1)

    Students used the following standard procedure, except as noted. A tube was partly filled with a gel containing 5% gelatin and 0.1 mole per liter (mol/L) of Salt M. Then 10 mL of a 2 mol/L solution of Salt N was poured on the gel. The tube was sealed and kept at 20 °C, and the bands were counted after 5 days.

    ## Experiment 1

    Four tubes were prepared, each with a different concentration of the outer solution (see Figure 2).

    ![](figure-2)

    ## Experiment 2

    Tubes 1–5 were prepared and kept as shown in Table 1.

    ![](table-1)

    ## Experiment 3

    For each of Tubes 6–9, the students dissolved 0.030 mol of Salt N in enough water to make the volume shown in Table 2. They poured all of this solution on the gel.

    ![](table-2)
  figures:
    figure-1:
      type: diagram
      label: Figure 1
      description: An upright tube holds a column of gel with the outer solution on top of it. Thin horizontal bands of solid lie in the gel, farther apart toward the bottom.
      elements:
        - { shape: polygon, points: [[0, 0], [40, 0], [40, 120], [0, 120]] }
        - { shape: polygon, points: [[0, 120], [40, 120], [40, 160], [0, 160]], fill: light }
        - { shape: line, points: [[0, 180], [0, 0], [40, 0], [40, 180]] }
        - { shape: line, points: [[0, 108], [40, 108]], accent: true }
        - { shape: line, points: [[0, 99], [40, 99]], accent: true }
        - { shape: line, points: [[0, 87], [40, 87]], accent: true }
        - { shape: line, points: [[0, 70], [40, 70]], accent: true }
        - { shape: line, points: [[0, 46], [40, 46]], accent: true }
        - { shape: line, points: [[75, 140], [28, 140]], arrow: end }
        - { shape: line, points: [[75, 70], [43, 70]], arrow: end }
        - { shape: line, points: [[75, 20], [28, 20]], arrow: end }
        - { shape: label, at: [75, 140], text: outer solution, position: right }
        - { shape: label, at: [75, 70], text: band of solid, position: right }
        - { shape: label, at: [75, 20], text: gel with inner salt, position: right }
    figure-2:
      type: bar-graph
      label: Figure 2
      description: Bar graph of the number of bands by outer solution concentration. At 1, 2, 3 and 4 mol/L, there were 6, 10, 13 and 15 bands.
      xAxis: { label: Outer solution (mol/L), categories: [1, 2, 3, 4] }
      yAxis: { label: Number of bands, min: 0, max: 16, step: 2 }
      series:
        - { values: [6, 10, 13, 15] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Tube, Gelatin (%), Inner salt (mol/L), Temp. (°C), Bands]
        - [1, 3, 0.1, 20, 8]
        - [2, 5, 0.2, 10, 15]
        - [3, 3, 0.2, 20, 11]
        - [4, 7, 0.2, 10, 17]
        - [5, 7, 0.3, 15, 19]
    table-2:
      type: table
      label: Table 2
      rows:
        - [Tube, Outer solution (mL), Bands]
        - [6, 7.5, 14]
        - [7, 10, 13]
        - [8, 15, 11]
        - [9, 30, 8]
questions:
  - id: drill-science-variables-controls-2-01
    conceptId: variables-controls
    difficulty: 2
    stem: Comparing Tube 1 with the tube that formed 10 bands in Experiment 1 shows the effect of which variable?
    choices:
      - text: The temperature of the tube
        rationale: Table 1 has a column for temperature, but both of these tubes were kept at 20 °C.
      - text: The percent of gelatin in the gel
        correct: true
        rationale: Tube 1 had 3% gelatin and the other tube had the standard 5%. Everything else matched.
      - text: The concentration of the inner salt
        rationale: This varied within Experiment 2, but both of these tubes had the standard 0.1 mol/L.
      - text: The concentration of the outer solution
        rationale: This varied within Experiment 1, but both of these tubes received a 2 mol/L solution.
    explanation: |
      1. In Figure 2, the tube with 10 bands had a 2 mol/L outer solution, so it followed the standard procedure exactly.
      2. Compare Tube 1 with the standard. Its inner salt (0.1 mol/L), temperature (20 °C) and outer solution all match.
      3. The only difference is the gelatin, 3% instead of 5%.

  - id: drill-science-variables-controls-2-02
    conceptId: variables-controls
    difficulty: 2
    stem: 'The students want to add a control to Experiment 1 to confirm that bands do not form unless the gel contains the inner salt. They should prepare a salt-free gel with:'
    choices:
      - text: 5% gelatin and pour a Salt N solution on it.
        correct: true
        rationale: This tube matches those in Experiment 1 except that the inner salt is missing.
      - text: 5% gelatin and pour a Salt M solution on it.
        rationale: This swaps the salts. Salt M is the inner salt, the one that the control must leave out.
      - text: 3% gelatin and pour a Salt N solution on it.
        rationale: This takes the gelatin from Tube 1 of Experiment 2, so the control would differ from Experiment 1 in two ways.
      - text: 3% gelatin and pour a Salt M solution on it.
        rationale: This changes the gelatin and the outer solution as well as removing the inner salt.
    explanation: |
      1. A control leaves out the factor being tested and copies everything else.
      2. Experiment 1 used the standard gel, with 5% gelatin and Salt M, and an outer solution of Salt N.
      3. Removing only Salt M leaves a 5% gelatin gel under a Salt N solution.

  - id: drill-science-variables-controls-2-03
    conceptId: variables-controls
    difficulty: 3
    stem: For which of the variables in Table 1 does Experiment 2 include a pair of tubes that isolates the effect of that variable?
    choices:
      - text: Gelatin and temperature only
        rationale: This accepts Tubes 4 and 5 as a test of temperature, but they also differed in inner salt.
      - text: Gelatin and inner salt only
        correct: true
        rationale: Tubes 2 and 4 isolate gelatin, Tubes 1 and 3 isolate inner salt, and no pair isolates temperature.
      - text: Inner salt and temperature only
        rationale: This accepts Tubes 2 and 3 as a test of temperature, but they also differed in gelatin.
      - text: Gelatin, inner salt, and temperature
        rationale: All three were varied, but temperature never changed without another condition changing too.
    explanation: |
      1. A pair isolates a variable only if the tubes match in both of the other columns.
      2. Tubes 2 and 4 differ only in gelatin. Tubes 1 and 3 differ only in inner salt.
      3. A test of temperature needs two tubes with the same gelatin and the same inner salt. All five tubes have different combinations of those two, so there is no such pair.

  - id: drill-science-variables-controls-2-04
    conceptId: variables-controls
    difficulty: 3
    stem: A student wants to know whether the volume of the outer solution affects the number of bands when its concentration is held constant. The student should compare Tube 8 with the tube in Experiment 1 that had which outer solution?
    choices:
      - text: The 1 mol/L solution
        rationale: This matches Tube 9, in which 0.030 mol was dissolved to make 30 mL.
      - text: The 2 mol/L solution
        correct: true
        rationale: Tube 8 received 15 mL of a 2 mol/L solution, and this tube received 10 mL of one.
      - text: The 3 mol/L solution
        rationale: This tube received the same amount of salt as Tube 8, 0.030 mol, but not the same concentration.
      - text: The 4 mol/L solution
        rationale: This matches the 15 mL in Table 2 to the 15 bands in Figure 2.
    explanation: |
      1. Table 2 does not list concentration, so work it out. Tube 8 received 0.030 mol of salt in 15 mL, or 0.015 L.
      2. Its concentration was $0.030 \div 0.015 = 2$ mol/L.
      3. The 2 mol/L tube in Experiment 1 had the same concentration and the same gel but received the standard 10 mL, so the pair tests volume.

  - id: drill-science-variables-controls-2-05
    conceptId: variables-controls
    difficulty: 3
    stem: The students will add 1 tube, with 0.2 mol/L of inner salt, to Experiment 2. Comparing it with Tube 2 must show the effect of temperature alone, and comparing it with Tube 3 must show the effect of gelatin alone. Which conditions should they use?
    choices:
      - text: 3% gelatin at 10 °C
        rationale: This reverses the comparisons. It tests gelatin against Tube 2 and temperature against Tube 3.
      - text: 5% gelatin at 15 °C
        rationale: This works with Tube 2, but it differs from Tube 3 in both gelatin and temperature.
      - text: 5% gelatin at 20 °C
        correct: true
        rationale: This differs from Tube 2 only in temperature and from Tube 3 only in gelatin.
      - text: 7% gelatin at 15 °C
        rationale: This picks a new value for each variable, so it differs from each tube in two ways.
    explanation: |
      1. To test temperature against Tube 2, the new tube must match Tube 2 in everything else. It needs 5% gelatin.
      2. To test gelatin against Tube 3, it must match Tube 3 in everything else. It needs 20 °C.
      3. Check that each tested variable does change: 20 °C differs from Tube 2's 10 °C, and 5% differs from Tube 3's 3%.

  - id: drill-science-variables-controls-2-06
    conceptId: variables-controls
    difficulty: 3
    stem: 'Consider these 5 conditions: percent gelatin, inner salt concentration, temperature, outer solution volume, and outer solution concentration. Tubes 3 and 7 differed in how many of these conditions?'
    choices:
      - text: '1'
        rationale: This counts only the volume, because Experiment 3 varied it, but both tubes received 10 mL.
      - text: '2'
        rationale: This counts the gelatin and the inner salt but assumes that Tube 7 had the standard outer solution.
      - text: '3'
        correct: true
        rationale: The tubes differed in gelatin, inner salt and outer solution concentration.
      - text: '4'
        rationale: This also counts the volume, but Tube 7 received 10 mL, the same as the standard.
    explanation: |
      1. Fill in whatever a table omits from the standard procedure. Tube 3 had 3% gelatin, 0.2 mol/L of inner salt, 20 °C and 10 mL of a 2 mol/L solution.
      2. Tube 7 had 5% gelatin, 0.1 mol/L of inner salt, 20 °C and 10 mL of solution. That solution held 0.030 mol in 0.010 L, which is 3 mol/L.
      3. Temperature and volume match, and the other 3 conditions differ.
