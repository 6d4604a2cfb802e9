subject: science
passage:
  id: classic-1-science-passage-6
  title: Cloud Points
  passageType: data-representation
  body: |
    *The data in this passage are hypothetical.*

    Certain polymers dissolve in cold water but clump together when the solution is heated, making it cloudy. A solution's *transmittance* is the percent of the light entering it that passes through. Its *cloud point* is the temperature at which its transmittance falls to 50% during heating.

    Figure 1 shows the transmittance of salt-free solutions of Polymers 1–4 as they were heated. Each solution contained 10 g of polymer per liter.

    ![](figure-1)

    Figure 2 shows how the cloud point of the Polymer 1 solution changed when Salt W, Salt X, or Salt Y was dissolved in it. Salt concentration is given in moles per liter (mol/L).

    ![](figure-2)

    Table 1 gives the mass of 1 mole of each salt.

    ![](table-1)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of transmittance by temperature, at every 5 °C from 20 to 60 °C. Polymer 1 reads 100, 100, 100, 100, 90, 50, 10, 0 and 0%. Polymer 2 reads 100, 100, 90, 50, 10, 0, 0, 0 and 0%. Polymer 3 reads 90, 80, 70, 60, 50, 40, 35, 30 and 30%. Polymer 4 reads 100, 100, 100, 100, 100, 90, 50, 20 and 10%.
      xAxis: { label: Temperature (°C), min: 20, max: 60, step: 5 }
      yAxis: { label: Transmittance (%), min: 0, max: 100, step: 10 }
      series:
        - { name: Polymer 1, points: [[20, 100], [25, 100], [30, 100], [35, 100], [40, 90], [45, 50], [50, 10], [55, 0], [60, 0]] }
        - { name: Polymer 2, points: [[20, 100], [25, 100], [30, 90], [35, 50], [40, 10], [45, 0], [50, 0], [55, 0], [60, 0]] }
        - { name: Polymer 3, points: [[20, 90], [25, 80], [30, 70], [35, 60], [40, 50], [45, 40], [50, 35], [55, 30], [60, 30]] }
        - { name: Polymer 4, points: [[20, 100], [25, 100], [30, 100], [35, 100], [40, 100], [45, 90], [50, 50], [55, 20], [60, 10]] }
    figure-2:
      type: line-graph
      label: Figure 2
      description: Line graph of cloud point by salt concentration. At 0, 0.1, 0.2, 0.3 and 0.4 mol/L, Salt W reads 45, 42.5, 40, 37.5 and 35 °C; Salt X reads 45, 40, 35, 30 and 25 °C; and Salt Y reads 45, 48.5, 50, 48.5 and 44 °C.
      xAxis: { label: Salt concentration (mol/L), min: 0, max: 0.4, step: 0.1 }
      yAxis: { label: Cloud point (°C), min: 20, max: 55, step: 5 }
      series:
        - { name: Salt W, points: [[0, 45], [0.1, 42.5], [0.2, 40], [0.3, 37.5], [0.4, 35]] }
        - { name: Salt X, points: [[0, 45], [0.1, 40], [0.2, 35], [0.3, 30], [0.4, 25]] }
        - { name: Salt Y, points: [[0, 45], [0.1, 48.5], [0.2, 50], [0.3, 48.5], [0.4, 44]] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Salt, Mass of 1 mole (g)]
        - [W, 60]
        - [X, 160]
        - [Y, 80]
questions:
  - id: classic-1-science-35
    conceptId: tables-graphs
    difficulty: 1
    stem: According to Figure 1, the solution of which polymer let the greatest percent of light pass through at 60 °C?
    choices:
      - text: Polymer 1
        rationale: This solution was among the clearest at 20 °C, but its transmittance was 0% at 60 °C.
      - text: Polymer 2
        rationale: This solution had a transmittance of 0% at 60 °C, so it blocked the light instead of passing it.
      - text: Polymer 3
        correct: true
        rationale: Its transmittance at 60 °C was 30%, and no other solution's was above 10%.
      - text: Polymer 4
        rationale: This solution was the clearest from 40 °C to 50 °C, but its transmittance had fallen to 10% by 60 °C.
    explanation: |
      1. The text defines transmittance as the percent of light that passes through, so look for the highest point at 60 °C in Figure 1.
      2. At the right edge of the graph, Polymer 3 is at 30%, Polymer 4 is at 10%, and the other two are at 0%.

  - id: classic-1-science-36
    conceptId: trends
    difficulty: 1
    stem: 'According to Figure 2, as the concentration of Salt Y increased, the cloud point of the solution:'
    choices:
      - text: increased only.
        rationale: This describes the line only as far as 0.2 mol/L. Beyond that, the cloud point fell.
      - text: decreased only.
        rationale: This describes the lines for Salts W and X, not the line for Salt Y.
      - text: increased and then decreased.
        correct: true
        rationale: The cloud point rose from 45 °C to 50 °C and then fell to about 44 °C.
      - text: decreased and then increased.
        rationale: This reverses the pattern. The middle of the line is its highest point, not its lowest.
    explanation: |
      1. Use the legend of Figure 2 to find Salt Y, which is the top line.
      2. Follow the entire line from left to right. It rises from 45 °C to a peak of 50 °C at 0.2 mol/L and then falls to about 44 °C at 0.4 mol/L.

  - id: classic-1-science-37
    conceptId: interpolation
    difficulty: 2
    stem: Based on Figure 2, the Polymer 1 solution would most likely have a cloud point of 30 °C at which of the following concentrations of Salt W?
    choices:
      - text: 0.3 mol/L
        rationale: This is the concentration at which Salt X gives a cloud point of 30 °C.
      - text: 0.4 mol/L
        rationale: This is the last concentration graphed, where the cloud point with Salt W is still 35 °C.
      - text: 0.5 mol/L
        rationale: This extends the line by 5 °C per 0.1 mol/L, which is the slope for Salt X.
      - text: 0.6 mol/L
        correct: true
        rationale: Salt W lowers the cloud point by 5 °C for every 0.2 mol/L, and it gives 35 °C at 0.4 mol/L.
    explanation: |
      1. The line for Salt W is straight. It passes through 45 °C at 0 mol/L, 40 °C at 0.2 mol/L and 35 °C at 0.4 mol/L.
      2. Each drop of 5 °C takes another 0.2 mol/L, so extending the line reaches 30 °C at 0.6 mol/L.

  - id: classic-1-science-38
    conceptId: combining-data
    difficulty: 3
    stem: A chemist wants 2.0 L of the Polymer 1 solution to have the same cloud point as the salt-free Polymer 2 solution. Approximately what mass of Salt X should the 2.0 L of solution contain?
    choices:
      - text: 24 g
        rationale: This is the mass of Salt W that would be needed for 1.0 L.
      - text: 32 g
        rationale: This is the mass of Salt X for 1.0 L, but the chemist has 2.0 L.
      - text: 48 g
        rationale: This uses the line and the mass for Salt W, with 0.8 mole at 60 g per mole.
      - text: 64 g
        correct: true
        rationale: A cloud point of 35 °C takes 0.2 mol/L, or 0.4 mole in all, at 160 g per mole.
    explanation: |
      1. In Figure 1, Polymer 2 reaches 50% transmittance at 35 °C, so that is the target cloud point.
      2. In Figure 2, Salt X gives a cloud point of 35 °C at 0.2 mol/L.
      3. At that concentration, 2.0 L contains 0.4 mole of the salt.
      4. Table 1 gives 160 g per mole, so the mass is $0.4 \times 160 = 64$ g.

  - id: classic-1-science-39
    conceptId: combining-data
    difficulty: 3
    stem: 'Three samples of the Polymer 1 solution, each containing a different one of the salts at 0.2 mol/L, are heated from 20 °C to 38 °C. At 38 °C, the transmittance will most likely be greater than 50% for the sample or samples containing:'
    choices:
      - text: Salt X only.
        rationale: This is the only sample that is above its cloud point at 38 °C, so its transmittance is less than 50%.
      - text: Salt Y only.
        rationale: This assumes that any salt that lowers the cloud point makes the sample cloudy, but Salt W lowers it only to 40 °C.
      - text: Salts W and X only.
        rationale: These are the salts that lower the cloud point, which makes a sample turn cloudy sooner, not later.
      - text: Salts W and Y only.
        correct: true
        rationale: Their cloud points, 40 °C and 50 °C, have not been reached at 38 °C.
    explanation: |
      1. Figure 1 shows that transmittance falls during heating, so it is greater than 50% only while a solution is below its cloud point.
      2. At 0.2 mol/L, Figure 2 gives cloud points of 40 °C for Salt W, 35 °C for Salt X and 50 °C for Salt Y.
      3. A temperature of 38 °C is below the cloud points for Salts W and Y only.

  - id: classic-1-science-40
    conceptId: judging-conclusions
    difficulty: 2
    stem: Suppose that the cloud point were redefined as the temperature at which transmittance falls to 80%. A student claimed that the polymer with the lowest cloud point would be the same under the new definition as under the original one. Does Figure 1 support this claim?
    choices:
      - text: Yes; Polymer 2 has the lowest cloud point under both the original definition and the new one.
        rationale: This assumes that the lines keep their order, but the line for Polymer 3 reaches 80% about 6 °C sooner.
      - text: Yes; Polymer 3 has the lowest cloud point under both the original definition and the new one.
        rationale: Polymer 3 starts to cloud first, but Polymer 2 reaches 50% at a lower temperature.
      - text: No; Polymer 2 has the lowest under the original definition, and Polymer 3 under the new one.
        correct: true
        rationale: Polymer 2 is first to reach 50%, at 35 °C, and Polymer 3 is first to reach 80%, at 25 °C.
      - text: No; Polymer 3 has the lowest under the original definition, and Polymer 2 under the new one.
        rationale: This reverses the definitions. The original one uses 50%, which Polymer 2 reaches first.
    explanation: |
      1. Follow the 50% grid line of Figure 1 from left to right. The first line that it meets is Polymer 2's, at 35 °C.
      2. Do the same along the 80% grid line. The first line that it meets is Polymer 3's, at 25 °C.
      3. The two definitions pick different polymers, so the figure does not support the claim.
