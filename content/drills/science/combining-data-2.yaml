subject: science
passage:
  id: drill-science-combining-data-2
  title: Removing Nickel from Water
  passageType: data-representation
  body: |
    *The data in this passage are hypothetical.*

    An *ion-exchange resin* consists of small beads that capture dissolved metal ions. Chemists packed each of 3 columns with 10 g of a different fresh resin (Resin R, S, or T). They then pumped wastewater containing 50 mg of nickel per liter through each column.

    Figure 1 shows how the concentration of nickel in the water leaving each column changed with the total volume that had passed through. A column reaches *breakthrough*, and is normally taken out of use, when this concentration rises to 10 mg/L.

    ![](figure-1)

    Table 1 shows each resin's price, its density when packed in a column, and its *recovery* (the percent of the captured nickel that is released when the resin is rinsed with acid).

    ![](table-1)

    Table 2 shows the flow rate at each setting of the pump. The results in Figure 1 were the same at every setting.

    ![](table-2)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of nickel in the outflow by volume passed. At 0, 2, 4, 6, 8, 10, 12 and 14 L, Resin R reads 0, 0, 0, 10, 40, 50, 50 and 50 mg/L; Resin S reads 0, 0, 0, 0, 0, 10, 30 and 45 mg/L; and Resin T reads 0, 0, 10, 20, 30, 40, 45 and 50 mg/L.
      xAxis: { label: Volume passed (L), min: 0, max: 14, step: 2 }
      yAxis: { label: Nickel leaving (mg/L), min: 0, max: 60, step: 10, minorStep: 5 }
      series:
        - { name: Resin R, points: [[0, 0], [2, 0], [4, 0], [6, 10], [8, 40], [10, 50], [12, 50], [14, 50]] }
        - { name: Resin S, points: [[0, 0], [2, 0], [4, 0], [6, 0], [8, 0], [10, 10], [12, 30], [14, 45]] }
        - { name: Resin T, points: [[0, 0], [2, 0], [4, 10], [6, 20], [8, 30], [10, 40], [12, 45], [14, 50]] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Resin, Price (dollars per kg), Density (g/mL), Recovery (%)]
        - [R, 30, 0.8, 90]
        - [S, 80, 0.5, 60]
        - [T, 24, 0.7, 75]
    table-2:
      type: table
      label: Table 2
      rows:
        - [Setting, Flow rate (mL/min)]
        - [1, 25]
        - [2, 50]
        - [3, 100]
questions:
  - id: drill-science-combining-data-2-01
    conceptId: combining-data
    difficulty: 2
    stem: With the pump at Setting 1, approximately how long would a fresh Resin R column take to reach breakthrough?
    choices:
      - text: 160 min
        rationale: This uses 4 L, the volume at which nickel first begins to leave the column.
      - text: 240 min
        correct: true
        rationale: Breakthrough comes at 6,000 mL, and the pump delivers 25 mL each minute.
      - text: 400 min
        rationale: This uses 10 L, the breakthrough volume of Resin S.
      - text: 560 min
        rationale: This uses the entire 14 L shown in Figure 1.
    explanation: |
      1. Breakthrough occurs at 10 mg/L. In Figure 1, Resin R reaches that concentration at 6 L.
      2. Table 2 gives the flow in milliliters, so convert 6 L to 6,000 mL.
      3. Setting 1 delivers 25 mL/min, so the time is $6{,}000 \div 25 = 240$ min.

  - id: drill-science-combining-data-2-02
    conceptId: combining-data
    difficulty: 2
    stem: At the moment when 6 L had passed through the Resin T column, the resin was capturing approximately what percent of the nickel that was entering the column?
    choices:
      - text: 10%
        rationale: This reads the outflow concentration for Resin R and treats it as a percent.
      - text: 20%
        rationale: This treats the outflow concentration, 20 mg/L, as the percent captured.
      - text: 30%
        rationale: This finds the 30 mg captured from each liter but does not divide by the 50 mg that entered.
      - text: 60%
        correct: true
        rationale: The resin captured 30 mg of the 50 mg in each liter.
    explanation: |
      1. The text says that the water entering the column holds 50 mg/L of nickel. Figure 1 shows 20 mg/L leaving Resin T at 6 L.
      2. The resin was capturing the difference, 30 mg from each liter.
      3. As a share of what entered, that is $\frac{30}{50}$, or 60%.

  - id: drill-science-combining-data-2-03
    conceptId: combining-data
    difficulty: 3
    stem: Suppose that 8 L of the wastewater is pumped through a fresh Resin S column and the resin is then rinsed with acid. Approximately what mass of nickel will the rinse release?
    choices:
      - text: 30 mg
        rationale: This takes 60% of the nickel in 1 L instead of the nickel in 8 L.
      - text: 240 mg
        correct: true
        rationale: The resin captures all 400 mg that enter, and the rinse releases 60% of it.
      - text: 320 mg
        rationale: This uses the 80 in the price column as the percent recovered.
      - text: 360 mg
        rationale: This uses 90%, the recovery of Resin R.
    explanation: |
      1. Figure 1 shows no nickel leaving Resin S through the first 8 L. A reading of zero means that all the nickel was captured.
      2. Each liter brought in 50 mg, so the resin holds $8 \times 50 = 400$ mg.
      3. Table 1 gives Resin S a recovery of 60%, and 60% of 400 mg is 240 mg.

  - id: drill-science-combining-data-2-04
    conceptId: combining-data
    difficulty: 3
    stem: Suppose that each column is used once, until breakthrough. Which of the following lists the resins from least to greatest cost of resin per liter of wastewater treated?
    choices:
      - text: Resin T, Resin R, Resin S
        rationale: This ranks the prices per kilogram and ignores how much water each resin treats.
      - text: Resin S, Resin R, Resin T
        rationale: This assumes that the resin that treats the most water is the cheapest and ignores the prices.
      - text: Resin S, Resin T, Resin R
        rationale: This divides volume by cost, which reverses the order.
      - text: Resin R, Resin T, Resin S
        correct: true
        rationale: The costs are 5, 6 and 8 cents per liter.
    explanation: |
      1. Each column holds 10 g, or one hundredth of a kilogram. From Table 1, the resin costs 30 cents for R, 80 cents for S and 24 cents for T.
      2. Figure 1 shows breakthrough at 6 L for R, 10 L for S and 4 L for T.
      3. Divide cost by volume to get 5, 8 and 6 cents per liter. Because the masses are equal, dividing the listed prices by the volumes gives the same order faster.

  - id: drill-science-combining-data-2-05
    conceptId: combining-data
    difficulty: 3
    stem: Assume that the volume treated before breakthrough is proportional to the mass of resin. A larger column is to reach breakthrough after treating 120 L of the wastewater. Approximately what *volume* of packed Resin R should it contain?
    choices:
      - text: 160 mL
        rationale: This multiplies the 200 g of resin by the density instead of dividing.
      - text: 250 mL
        correct: true
        rationale: The column needs 200 g of resin, and each milliliter holds 0.8 g.
      - text: 375 mL
        rationale: This takes breakthrough to be at 4 L, where nickel first begins to leave the column.
      - text: 400 mL
        rationale: This divides the 200 g of resin by 0.5 g/mL, the density of Resin S.
    explanation: |
      1. In Figure 1, 10 g of Resin R treats 6 L before breakthrough.
      2. The new column must treat 20 times as much water, so it needs 20 times as much resin, or 200 g.
      3. Volume is mass divided by density. With the density from Table 1, that is $200 \div 0.8 = 250$ mL.

  - id: drill-science-combining-data-2-06
    conceptId: combining-data
    difficulty: 3
    stem: Two fresh columns are started at the same moment, a Resin T column at Setting 2 and a Resin S column at Setting 3. Both drain into one tank. Exactly 2 hr later, nickel will be entering the tank at approximately what rate?
    choices:
      - text: 3.0 mg/min
        rationale: This counts only the nickel leaving the Resin S column.
      - text: 4.0 mg/min
        correct: true
        rationale: The Resin T column passes 1.0 mg/min, and the Resin S column passes 3.0 mg/min.
      - text: 4.5 mg/min
        rationale: This swaps the settings, which puts 12 L through Resin T and 6 L through Resin S.
      - text: 7.5 mg/min
        rationale: This uses 50 mg/L for both columns, which gives the rate at which nickel enters them.
    explanation: |
      1. Use Table 2 to find the volumes after 120 min. Resin T, at 0.05 L/min, has passed 6 L. Resin S, at 0.1 L/min, has passed 12 L.
      2. At those volumes, Figure 1 shows 20 mg/L leaving Resin T and 30 mg/L leaving Resin S.
      3. Multiply each concentration by its own flow rate and add: $20 \times 0.05 + 30 \times 0.1 = 4.0$ mg/min.
