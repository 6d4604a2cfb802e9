conceptId: variables-controls
body: |
  ## The rule

  A fair test changes one thing at a time. Learn the four parts.

  - The **independent variable** is what the experimenters change on purpose. They know its values before they start.
  - The **dependent variable** is the result that they measure.
  - **Constants**, or controlled variables, are kept the same in every trial.
  - The **control** is the trial that leaves out the treatment being tested. It shows what would have happened anyway.

  To find the effect of one variable, compare trials that differ in **that variable and no other condition**.

  ## Worked example

  A student cut equal slices from one pear and dipped some of them in a liquid. After storing each slice for 2 hours, she recorded how much of its surface had turned brown.

  ![](table-1)

  Which two trials should she compare to find the effect of temperature on browning?

  - Trials 1 and 3
  - Trials 1 and 4
  - Trials 2 and 4
  - Trials 3 and 4

  1. Sort the columns. She chose the dip and the temperature, so those are independent variables. She measured the brown area, so it is the dependent variable.
  2. The temperature must differ. Only Trial 4 was cold, so it has to be in the pair.
  3. The dip must match. Trial 4 used lemon juice, and so did Trial 3. Compare **Trials 3 and 4**.

  ## The usual trap

  The control is not part of every comparison. Trial 1, with no dip, is the control for testing the liquids, and Trials 1 and 4 show the biggest gap in browning. But those two differ in both dip and temperature, so you cannot tell how much of the gap each one caused.
figures:
  table-1:
    type: table
    label: Table 1
    rows:
      - [Trial, Dip, Temp. (°C), Brown area (%)]
      - [1, None, 22, 70]
      - [2, Water, 22, 55]
      - [3, Lemon juice, 22, 20]
      - [4, Lemon juice, 4, 5]
