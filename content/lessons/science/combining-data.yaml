conceptId: combining-data
body: |
  ## The rule

  When a question begins "Based on Table 1 and Figure 1," expect neither source to hold the whole answer. **Find the quantity that appears in both.** Use what you are given to look up that shared quantity in one source, and then carry it to the other.

  Some questions add a calculation or a unit conversion. You have no calculator in Science, so the arithmetic will be simple or the choices far enough apart for rounding. Know that *milli-* means one thousandth and *kilo-* means one thousand, and keep a unit attached to every number.

  ## Worked example

  Students recorded the voltage at each setting of a fountain pump. They also measured the pump's flow rate at several voltages.

  ![](table-1)

  ![](figure-1)

  On the Medium setting, how much water would the pump move in 2 minutes?

  - 0.06 L
  - 1.8 L
  - 2.4 L
  - 3.6 L

  1. Find the link. Voltage appears in both sources, and Table 1 shows that Medium is 9 V.
  2. Carry it over. In Figure 1, the flow rate at 9 V is 30 mL per second.
  3. Match the time units. Two minutes is 120 seconds, and 120 seconds at 30 mL each makes 3,600 mL.
  4. Match the choices' unit. There are 1,000 mL in a liter, so the answer is **3.6 L**.

  ## The usual trap

  The figure and the question often use different units. Multiply 30 by 2 without turning minutes into seconds, and you get 60 mL, or 0.06 L. Stop after one minute, and you get 1.8 L. Both are waiting among the choices, as is 2.4 L, the result for the Low setting. Reread the question before you commit.
figures:
  table-1:
    type: table
    label: Table 1
    rows:
      - [Setting, Voltage (V)]
      - [Low, 6]
      - [Medium, 9]
      - [High, 12]
  figure-1:
    type: line-graph
    label: Figure 1
    description: Line graph of flow rate by voltage. The flow rate is 10, 20, 30 and 40 mL per second at 3, 6, 9 and 12 volts.
    xAxis: { label: Voltage (V), min: 0, max: 15, step: 3 }
    yAxis: { label: Flow rate (mL/s), min: 0, max: 50, step: 10 }
    series:
      - { points: [[3, 10], [6, 20], [9, 30], [12, 40]] }
