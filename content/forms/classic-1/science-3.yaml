subject: science
passage:
  id: classic-1-science-passage-3
  title: How Plaster Sets
  passageType: research-summary
  body: |
    *The experiments and data in this passage are hypothetical.*

    When plaster powder is mixed with water, the two react to form solid gypsum, and heat is released. Students studied how the amount of water and 3 additives (Additives P, Q, and R) affect plaster.

    In each trial, 200 g of powder was added to water and stirred for 90 s. Some of the mixture was used to fill a cube-shaped mold, 20 mm on each edge. The rest was poured into a foam cup that held a temperature probe. The *setting time* was the time from this pouring until the mixture in the cup reached its highest temperature.

    The cube was dried for 6 days. A press then pushed on its top face with increasing force until the cube was crushed. The cube's *strength*, in megapascals (MPa), was the crushing force divided by the area of that face. (1 MPa = 1 newton per square millimeter, N/mm².)

    ## Experiment 1

    Four mixtures were made, each with 140 g of water. One had no additive, and each of the others had 1.0 g of an additive. Figure 1 shows their temperatures.

    ![](figure-1)

    ## Experiment 2

    Mixtures were made as in Experiment 1, except that the mass of each additive was varied. Figure 2 shows the strengths of the cubes.

    ![](figure-2)

    ## Experiment 3

    Mixtures were made with no additive and with different masses of water (see Table 1).

    ![](table-1)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      caption: Temperature with each additive
      description: Line graph of temperature by time after pouring. All 4 curves start at 20 °C, rise to a peak and then fall slowly. Additive R passes 30 °C at about 11 min and peaks at 46 °C at 20 min. No additive passes 30 °C at about 20 min and peaks at 43 °C at 30 min. Additive Q passes 30 °C at about 31 min and peaks at 40 °C at 40 min. Additive P passes 30 °C at about 42 min and peaks at 37 °C at 50 min.
      xAxis: { label: Time after pouring (min), min: 0, max: 60, step: 10, minorStep: 5 }
      yAxis: { label: Temperature (°C), min: 15, max: 50, step: 5 }
      series:
        - { name: P, style: curve, points: [[0, 20], [20, 20.3], [30, 21.5], [36, 24], [42, 30], [47, 35.5], [50, 37], [54, 35.5], [60, 32]] }
        - { name: Q, style: curve, points: [[0, 20], [10, 20.3], [20, 21.8], [25, 24], [31, 30], [37, 38.3], [40, 40], [44, 38], [50, 33.5], [60, 28.5]] }
        - { name: R, style: curve, points: [[0, 20], [5, 22.5], [11, 30], [17, 43.5], [20, 46], [24, 43.5], [30, 37.5], [40, 30.5], [50, 26], [60, 23.5]] }
        - { name: None, style: curve, points: [[0, 20], [10, 21.8], [15, 24.5], [20, 30], [27, 41], [30, 43], [34, 40.8], [40, 35.5], [50, 29.5], [60, 25.8]] }
    figure-2:
      type: line-graph
      label: Figure 2
      caption: Strength with each additive
      description: Line graph of strength by mass of additive. At 0, 0.5, 1.0, 1.5 and 2.0 g, Additive P reads 12, 11, 10, 9 and 8 MPa; Additive Q reads 12, 9, 7, 6 and 5 MPa; and Additive R reads 12, 13, 14, 12 and 10 MPa.
      xAxis: { label: Mass of additive (g), min: 0, max: 2, step: 0.5 }
      yAxis: { label: Strength (MPa), min: 4, max: 16, step: 2, minorStep: 1 }
      series:
        - { name: P, points: [[0, 12], [0.5, 11], [1, 10], [1.5, 9], [2, 8]] }
        - { name: Q, points: [[0, 12], [0.5, 9], [1, 7], [1.5, 6], [2, 5]] }
        - { name: R, points: [[0, 12], [0.5, 13], [1, 14], [1.5, 12], [2, 10]] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Water (g), Setting time (min), Strength (MPa)]
        - [100, 20, 20]
        - [120, 25, 15]
        - [140, 30, 12]
        - [160, 34, 9]
        - [180, 38, 7]
questions:
  - id: classic-1-science-14
    conceptId: tables-graphs
    difficulty: 1
    stem: 'In Experiment 1, the mixture that reached 30 °C in the least time was the mixture that contained:'
    choices:
      - text: no additive.
        rationale: This mixture peaked at 30 min, but it was the second to reach 30 °C, at about 20 min.
      - text: Additive P.
        rationale: This mixture took the most time to reach 30 °C, about 42 min.
      - text: Additive Q.
        rationale: This mixture was near 30 °C at 30 min, well after two others had passed that temperature.
      - text: Additive R.
        correct: true
        rationale: This mixture reached 30 °C about 11 min after pouring, before any other.
    explanation: |
      1. In Figure 1, find 30 °C on the vertical axis and follow its grid line to the right.
      2. Time increases from left to right, so the first curve that you meet took the least time.
      3. That curve crosses at about 11 min, and the legend identifies it as Additive R.

  - id: classic-1-science-15
    conceptId: variables-controls
    difficulty: 1
    stem: One mixture in Experiment 3 had the same composition as the mixture that served as the control in Experiment 1. That mixture was made with what mass of water?
    choices:
      - text: 100 g
        rationale: This assumes that the first row of Table 1 is the control, but no mixture in Experiment 1 had 100 g of water.
      - text: 120 g
        rationale: This mixture set in 25 min, whereas the mixture with no additive in Figure 1 set in 30 min.
      - text: 140 g
        correct: true
        rationale: The control in Experiment 1 had no additive and 140 g of water.
      - text: 160 g
        rationale: This reads one row too far in Table 1. This mixture had 20 g more water than the control.
    explanation: |
      1. A control lacks the factor being tested. Experiment 1 tested additives, so its control was the mixture with no additive.
      2. Every mixture in Experiment 1 was made with 140 g of water.
      3. No mixture in Experiment 3 had an additive, so the one with 140 g of water matches. Both set in 30 min.

  - id: classic-1-science-16
    conceptId: procedures
    difficulty: 2
    stem: Suppose that in an additional trial, the powder was added to the water at 10:00 a.m. and the mixture was poured into the cup at 10:03 a.m. Its temperature peaked at 10:27 a.m. and was back to room temperature at 11:25 a.m. What setting time would the students have recorded?
    choices:
      - text: 24 min
        correct: true
        rationale: The setting time runs from pouring, at 10:03, to the highest temperature, at 10:27.
      - text: 27 min
        rationale: This starts timing when the powder was added instead of when the mixture was poured.
      - text: 82 min
        rationale: This stops timing when the mixture had cooled instead of when its temperature peaked.
      - text: 85 min
        rationale: This is the length of the entire trial, from adding the powder until the mixture had cooled.
    explanation: |
      1. Use the passage's own definition. The setting time is the time from pouring the mixture into the cup until the mixture reaches its highest temperature.
      2. Those two events took place at 10:03 a.m. and 10:27 a.m., which are 24 min apart. The other two times are not part of the definition.

  - id: classic-1-science-17
    conceptId: combining-data
    difficulty: 3
    stem: 'Consider the mixture in Experiment 1 that contained Additive R and the mixture in Experiment 3 that had the same setting time. Based on the results of the 3 experiments, compared with the strength of that Experiment 3 mixture, the strength of the mixture with Additive R was:'
    choices:
      - text: 10 MPa lower.
        rationale: This reads Figure 2 at 2.0 g of Additive R, but Experiment 1 used 1.0 g.
      - text: 6 MPa lower.
        correct: true
        rationale: Both mixtures set in 20 min. The strength was 14 MPa with Additive R and 20 MPa in Experiment 3.
      - text: 2 MPa higher.
        rationale: This compares with the mixture that had the same mass of water, 140 g, instead of the same setting time.
      - text: 7 MPa higher.
        rationale: This compares with the last row of Table 1, which has the longest setting time instead of a time of 20 min.
    explanation: |
      1. In Figure 1, the curve for Additive R peaks at 20 min, so that is its setting time.
      2. In Table 1, the mixture that set in 20 min had a strength of 20 MPa.
      3. Experiment 1 used 1.0 g of each additive. Figure 2 shows a strength of 14 MPa for 1.0 g of Additive R.
      4. The mixture with Additive R was therefore $20 - 14 = 6$ MPa weaker.

  - id: classic-1-science-18
    conceptId: combining-data
    difficulty: 3
    stem: 'Suppose that the press could have exerted a force of no more than 3,400 N. Of the 3 cubes made from mixtures with 1.5 g of an additive in Experiment 2, the press could have crushed the cube or cubes containing:'
    choices:
      - text: Additive Q only.
        correct: true
        rationale: The press could apply at most 8.5 MPa, and only this cube, at 6 MPa, was weaker than that.
      - text: Additive R only.
        rationale: This picks the greatest strength, but a stronger cube takes more force to crush, here 4,800 N.
      - text: Additives P and Q only.
        rationale: This reads Figure 2 at 2.0 g. At 1.5 g, the cube with Additive P needed 3,600 N.
      - text: Additives P and R only.
        rationale: These are the cubes with strengths above 8.5 MPa, which the press could not have crushed.
    explanation: |
      1. Each cube is 20 mm on an edge, so its top face has an area of 400 mm².
      2. Strength is force divided by area. The press could crush a cube with a strength of up to $3{,}400 \div 400 = 8.5$ MPa.
      3. At 1.5 g, Figure 2 shows 9 MPa for Additive P, 6 MPa for Additive Q and 12 MPa for Additive R. Only 6 MPa is within the limit.

  - id: classic-1-science-19
    conceptId: judging-conclusions
    difficulty: 2
    stem: A sculptor needs plaster with a setting time of at least 35 min and a strength of at least 9 MPa. The results support the conclusion that which of the following mixtures meets both requirements?
    choices:
      - text: The Experiment 1 mixture with Additive P
        correct: true
        rationale: This mixture set in 50 min, and 1.0 g of Additive P gave a strength of 10 MPa.
      - text: The Experiment 1 mixture with Additive Q
        rationale: Its setting time, 40 min, is long enough, but 1.0 g of Additive Q gave a strength of only 7 MPa.
      - text: The Experiment 1 mixture with Additive R
        rationale: Its strength, 14 MPa, is great enough, but it set in only 20 min.
      - text: The Experiment 3 mixture with the most water
        rationale: Its setting time, 38 min, is long enough, but its strength was only 7 MPa.
    explanation: |
      1. Check the setting times. In Figure 1, the peaks come at 50 min for Additive P, 40 min for Additive Q and 20 min for Additive R. The wettest mixture in Table 1 set in 38 min.
      2. Check the strengths of the three mixtures that set slowly enough. At 1.0 g, Figure 2 shows 10 MPa for Additive P and 7 MPa for Additive Q. Table 1 shows 7 MPa for the wettest mixture.
      3. Only Additive P passes both tests.

  - id: classic-1-science-20
    conceptId: extending-experiments
    difficulty: 2
    stem: The students want to learn whether stirring time affects strength. They will remake one of the Experiment 3 mixtures and compare the new cube's strength with the value in Table 1. Which procedure should they use for the new cube?
    choices:
      - text: Stir for 45 s and dry for 3 days.
        rationale: This changes the drying time as well as the stirring time, so either could explain a difference.
      - text: Stir for 45 s and dry for 6 days.
        correct: true
        rationale: This changes the stirring time from 90 s and keeps the original drying time.
      - text: Stir for 90 s and dry for 3 days.
        rationale: This keeps the original stirring time, so it tests the effect of drying time instead.
      - text: Stir for 90 s and dry for 6 days.
        rationale: This repeats the original procedure and changes nothing.
    explanation: |
      1. Find the original conditions in the general procedure. Every mixture was stirred for 90 s, and every cube was dried for 6 days.
      2. A fair test changes only the variable under study. The new cube needs a different stirring time, 45 s, and the same drying time, 6 days.
