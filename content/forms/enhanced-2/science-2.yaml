subject: science
passage:
  id: enhanced-2-science-passage-2
  title: Controlling Humidity with Salts
  passageType: data-representation
  body: |
    *The salts, materials, and data in this passage are hypothetical.*

    A sealed chamber can be kept at a steady relative humidity (RH) by an open dish that holds a saturated solution of a salt in water, along with some undissolved salt. The RH that the air reaches is that salt's *equilibrium RH*. A dry sample of the salt will absorb water and dissolve only in air whose RH is above this value.

    Figure 1 shows the equilibrium RH of 4 salts at different temperatures.

    ![](figure-1)

    Table 1 shows the mass of water absorbed by 100 g of each of 3 dry materials after long storage at 30 °C and a steady RH.

    ![](table-1)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of equilibrium RH by temperature. At 10, 20, 30, 40 and 50 °C, Salt Q reads 95, 90, 83, 75 and 65 percent; Salt R reads 75 percent throughout; Salt S reads 65, 57, 50, 44 and 40 percent; and Salt T reads 34, 32, 30, 28 and 26 percent.
      xAxis: { label: Temperature (°C), min: 0, max: 60, step: 10 }
      yAxis: { label: Equilibrium RH (%), min: 20, max: 100, step: 10 }
      series:
        - { name: Salt Q, points: [[10, 95], [20, 90], [30, 83], [40, 75], [50, 65]] }
        - { name: Salt R, points: [[10, 75], [20, 75], [30, 75], [40, 75], [50, 75]] }
        - { name: Salt S, points: [[10, 65], [20, 57], [30, 50], [40, 44], [50, 40]] }
        - { name: Salt T, points: [[10, 34], [20, 32], [30, 30], [40, 28], [50, 26]] }
    table-1:
      type: table
      label: Table 1
      caption: Water absorbed (g) by 100 g of dry material
      rows:
        - [RH (%), Material 1, Material 2, Material 3]
        - [10, 6, 2, 4]
        - [30, 18, 4, 9]
        - [50, 28, 7, 13]
        - [70, 34, 11, 17]
        - [90, 36, 18, 25]
questions:
  - id: enhanced-2-science-07
    conceptId: tables-graphs
    difficulty: 1
    stem: According to Figure 1, 2 of the salts have the same equilibrium RH at which of the following temperatures?
    choices:
      - text: 10 °C
        rationale: Salts R and S are closest here, but they still differ by 10 percentage points.
      - text: 30 °C
        rationale: The lines for Salts Q and R are approaching each other here but have not yet met.
      - text: 40 °C
        correct: true
        rationale: Salts Q and R both have an equilibrium RH of 75% at this temperature.
      - text: 50 °C
        rationale: This is the first point at which Salt Q is below Salt R, after the lines have crossed.
    explanation: |
      1. Two salts have the same equilibrium RH at the same temperature wherever their lines meet.
      2. In Figure 1, only the lines for Salts Q and R meet. Read down from the crossing point to the horizontal axis: it is at 40 °C.

  - id: enhanced-2-science-08
    conceptId: trends
    difficulty: 2
    stem: For which of the materials in Table 1 did each increase in RH add *less* water than the previous increase in RH had added?
    choices:
      - text: Material 1 only
        correct: true
        rationale: Its successive gains are 12, 10, 6 and 2 g.
      - text: Material 2 only
        rationale: Material 2 absorbs the least water, but its gains grow from 2 g to 7 g.
      - text: Materials 1 and 3 only
        rationale: This checks only the first 2 gains for Material 3. Its last gain, 8 g, is its largest.
      - text: Materials 2 and 3 only
        rationale: These are the materials whose last gain is greater than their first.
    explanation: |
      1. Every column increases, so the question is about the size of each step. Subtract each value from the one below it.
      2. The steps are 12, 10, 6 and 2 g for Material 1; 2, 3, 4 and 7 g for Material 2; and 5, 4, 4 and 8 g for Material 3.
      3. Only the steps for Material 1 keep shrinking.

  - id: enhanced-2-science-09
    conceptId: judging-conclusions
    difficulty: 2
    stem: Dry samples of all 4 salts are left uncovered in a room that is kept at 20 °C and an RH of 50%. Which of the samples will absorb water and dissolve?
    choices:
      - text: Salts Q, R, and S only
        rationale: This reverses the rule. The room's RH is below the equilibrium RH of these salts, so they stay dry.
      - text: Salts S and T only
        rationale: This reads Figure 1 at 50 °C. At 20 °C, Salt S needs an RH above about 57%.
      - text: Salt S only
        rationale: This picks the line nearest to the room's RH, but that line is above 50% at 20 °C.
      - text: Salt T only
        correct: true
        rationale: Its equilibrium RH, about 32%, is the only one below the room's RH.
    explanation: |
      1. The passage says that a dry salt dissolves only when the air's RH is above the salt's equilibrium RH.
      2. In Figure 1, locate 20 °C and 50%, and look for the lines that pass below that point.
      3. Only Salt T, at about 32%, is below it. Salts S, R and Q are at about 57%, 75% and 90%.

  - id: enhanced-2-science-10
    conceptId: combining-data
    difficulty: 3
    stem: A dry sample of Material 3 gained 6.0 g during long storage at 30 °C in a chamber whose RH was controlled with Salt S. The mass of the sample when it was dry was closest to which of the following?
    choices:
      - text: 21 g
        rationale: This uses the column for Material 1, which absorbs 28 g per 100 g.
      - text: 46 g
        correct: true
        rationale: At an RH of 50%, Material 3 gains 13% of its dry mass, and 6.0 g is 13% of about 46 g.
      - text: 67 g
        rationale: This mistakes the temperature, 30 °C, for the RH and uses the wrong row of Table 1.
      - text: 86 g
        rationale: This uses the column for Material 2, which absorbs 7 g per 100 g.
    explanation: |
      1. Figure 1 shows that Salt S holds a chamber at an RH of 50% when the temperature is 30 °C.
      2. Table 1 shows that 100 g of Material 3 absorbs 13 g of water at that RH, or 0.13 g per gram of dry material.
      3. To absorb 6.0 g, the sample must have had a dry mass of $6.0 \div 0.13 \approx 46$ g.

  - id: enhanced-2-science-11
    conceptId: judging-conclusions
    difficulty: 3
    stem: A chamber at 20 °C is controlled with Salt R. Its air is replaced with 20 °C air that has an RH of 65%, and it is resealed. What will most likely happen in the dish as the RH returns to equilibrium?
    choices:
      - text: Water will condense into the solution, and the mass of undissolved salt will increase.
        rationale: Condensation would lower the RH further, and added water would dissolve more of the salt.
      - text: Water will condense into the solution, and the mass of undissolved salt will decrease.
        rationale: This would happen if the new air were more humid than the equilibrium RH, as it would be with Salt S.
      - text: Water will evaporate from the solution, and the mass of undissolved salt will increase.
        correct: true
        rationale: Evaporation raises the RH to 75%, and the remaining water cannot hold all the salt that was dissolved.
      - text: Water will evaporate from the solution, and the mass of undissolved salt will decrease.
        rationale: Water does evaporate, but salt does not leave with it, and a saturated solution cannot take up more salt.
    explanation: |
      1. Salt R has an equilibrium RH of 75%. To rise from 65% to 75%, the air must gain water vapor, so water evaporates from the dish.
      2. Recall from chemistry that a saturated solution already holds as much dissolved salt as it can.
      3. With less water in the dish, some dissolved salt must crystallize, adding to the undissolved salt.
