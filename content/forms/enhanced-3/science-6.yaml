subject: science
passage:
  id: enhanced-3-science-passage-6
  title: Testing Heat Pipes
  passageType: research-summary
  body: |
    *The experiments and data in this passage are hypothetical.*

    A *heat pipe* is a sealed metal tube that is used to cool electronics. Water inside it evaporates at the heated end and condenses at the cooled end. A porous lining, the *wick*, returns the liquid to the heated end.

    Engineers tested heat pipes of identical size. In each trial, a heater supplied a constant power, in watts (W), to one end of a pipe while the other end was held at 20 °C. Once the temperatures were steady, the engineers recorded $\Delta T$, the temperature of the heated end minus that of the cooled end.

    ## Experiment 1

    Horizontal pipes with Wick 2 were tested at 40 W. The pipes differed in *fill*, the percent of the space inside that was occupied by liquid water (see Table 1).

    ![](table-1)

    ## Experiment 2

    Pipes with a 30% fill and Wick 1, 2, or 3 were tested at 40 W and at 5 *tilts* (angles from the horizontal). A tilt was positive if the heated end was higher than the cooled end, and negative if it was lower (see Figure 1).

    ![](figure-1)

    ## Experiment 3

    The 3 pipes from Experiment 2 were laid horizontally and tested at 5 powers (see Table 2).

    ![](table-2)
  figures:
    table-1:
      type: table
      label: Table 1
      rows:
        - [Fill (%), '$\Delta T$ (°C)']
        - [10, 22]
        - [20, 14]
        - [30, 10]
        - [40, 12]
        - [50, 17]
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of temperature difference by tilt. At −60, −30, 0, 30 and 60 degrees, Wick 1 reads 3, 3, 5, 25 and 40 °C; Wick 2 reads 8, 8, 10, 20 and 30 °C; and Wick 3 reads 14, 14, 15, 17 and 20 °C.
      xAxis: { label: Tilt (°), min: -60, max: 60, step: 30 }
      yAxis: { label: ΔT (°C), min: 0, max: 40, step: 10, minorStep: 5 }
      series:
        - { name: Wick 1, points: [[-60, 3], [-30, 3], [0, 5], [30, 25], [60, 40]] }
        - { name: Wick 2, points: [[-60, 8], [-30, 8], [0, 10], [30, 20], [60, 30]] }
        - { name: Wick 3, points: [[-60, 14], [-30, 14], [0, 15], [30, 17], [60, 20]] }
    table-2:
      type: table
      label: Table 2
      caption: ΔT (°C) at each power
      rows:
        - [Power (W), Wick 1, Wick 2, Wick 3]
        - [20, 2.5, 5.0, 7.5]
        - [40, 5.0, 10.0, 15.0]
        - [60, 16.0, 15.0, 22.5]
        - [80, 38.0, 27.0, 30.0]
        - [100, 66.0, 52.0, 37.5]
questions:
  - id: enhanced-3-science-30
    conceptId: combining-data
    difficulty: 2
    stem: In Experiment 1, what was the steady temperature of the heated end of the pipe that had a 20% fill?
    choices:
      - text: 14 °C
        rationale: This is the difference between the 2 ends, not the temperature of the heated end.
      - text: 20 °C
        rationale: This is the temperature of the cooled end.
      - text: 30 °C
        rationale: This is the temperature of the heated end with a 30% fill.
      - text: 34 °C
        correct: true
        rationale: The heated end was 14 °C warmer than the 20 °C cooled end.
    explanation: |
      1. Table 1 shows that $\Delta T$ was 14 °C with a 20% fill.
      2. The introduction defines $\Delta T$ as the heated end's temperature minus the cooled end's, and the cooled end was held at 20 °C. The heated end was at $20 + 14 = 34$ °C.

  - id: enhanced-3-science-31
    conceptId: procedures
    difficulty: 3
    stem: 'Consider the trial in Experiment 2 that produced the greatest $\Delta T$. In that trial, water changed from a gas to a liquid mainly at the:'
    choices:
      - text: lower end of the pipe, releasing heat as it did so.
        correct: true
        rationale: At a positive tilt, the cooled end is the lower end, and condensation releases heat.
      - text: lower end of the pipe, absorbing heat as it did so.
        rationale: The end is right, but water absorbs heat when it evaporates, not when it condenses.
      - text: upper end of the pipe, releasing heat as it did so.
        rationale: This assumes that vapor must rise before it condenses. At a positive tilt, the upper end is the heated end.
      - text: upper end of the pipe, absorbing heat as it did so.
        rationale: This describes the opposite change, evaporation, at the heated end.
    explanation: |
      1. In Figure 1, the greatest $\Delta T$ occurred at a tilt of 60°. That tilt is positive, so the cooled end was the lower end.
      2. The change from gas to liquid is condensation, which the passage says occurs at the cooled end.
      3. Recall that a gas releases heat as it condenses. That is how the pipe delivers heat.

  - id: enhanced-3-science-32
    conceptId: judging-conclusions
    difficulty: 1
    stem: A handheld 40 W device needs a heat pipe whose $\Delta T$ stays below 25 °C at every tilt from −60° to 60°. Based on Experiment 2, which of the wicks would meet this requirement?
    choices:
      - text: Wick 1 only
        rationale: Wick 1 is best at negative tilts, but it reaches 40 °C at a tilt of 60°.
      - text: Wick 2 only
        rationale: Wick 2 is always the middle line, but it reaches 30 °C at a tilt of 60°.
      - text: Wick 3 only
        correct: true
        rationale: The line for Wick 3 never rises above 20 °C.
      - text: Wicks 2 and 3 only
        rationale: This checks only as far as 30°. Wick 2 exceeds the limit at 60°.
    explanation: |
      1. A pipe must meet the limit at every tilt, so check the highest point on each line in Figure 1.
      2. All 3 lines are highest at 60°, where Wick 1 reads 40 °C, Wick 2 reads 30 °C and Wick 3 reads 20 °C. Only Wick 3 stays below 25 °C.

  - id: enhanced-3-science-33
    conceptId: variables-controls
    difficulty: 2
    stem: Exactly 1 set of conditions was tested in all 3 experiments. Which wick and fill were part of that set?
    choices:
      - text: Wick 1 and a 20% fill
        rationale: Wick 1 was not used in Experiment 1, and a 20% fill was used only in Experiment 1.
      - text: Wick 1 and a 30% fill
        rationale: This pipe was tested in Experiments 2 and 3 but not in Experiment 1.
      - text: Wick 2 and a 20% fill
        rationale: This pipe was tested only in Experiment 1.
      - text: Wick 2 and a 30% fill
        correct: true
        rationale: This pipe was tested horizontally at 40 W in every experiment.
    explanation: |
      1. A shared set of conditions must include whatever each experiment held constant. Experiment 1 used only Wick 2, and Experiments 2 and 3 used only a 30% fill.
      2. Check the results. With that pipe horizontal at 40 W, all 3 experiments show a $\Delta T$ of 10 °C.

  - id: enhanced-3-science-34
    conceptId: judging-conclusions
    difficulty: 3
    stem: 'The ratio of $\Delta T$ to power stays constant until the power is high enough that part of the wick dries out. Based on Experiment 3, Wick 2 began to dry out at a power that was:'
    choices:
      - text: between 40 W and 60 W.
        rationale: This is where Wick 1 began to dry out. The ratio for Wick 2 was the same at both powers.
      - text: between 60 W and 80 W.
        correct: true
        rationale: The ratio was 0.25 °C per watt through 60 W but about 0.34 °C per watt at 80 W.
      - text: between 80 W and 100 W.
        rationale: This is the largest jump for Wick 2, but its ratio had already risen by 80 W.
      - text: greater than 100 W.
        rationale: This is true of Wick 3, whose ratio never changed.
    explanation: |
      1. Divide each $\Delta T$ for Wick 2 by its power. At 20, 40 and 60 W, the ratio is 0.25 °C per watt.
      2. At that ratio, 80 W would give 20 °C. Table 2 shows 27 °C instead.
      3. The ratio first changed between 60 W and 80 W, so the drying began there.

  - id: enhanced-3-science-35
    conceptId: extending-experiments
    difficulty: 3
    stem: In a new trial, the Wick 3 pipe will be tested at 60 W and a tilt of 60°, with its cooled end held 5 °C warmer than in the experiments. Assume that, at this tilt, $\Delta T$ depends only on power and is proportional to it. The heated end will be closest to what temperature?
    choices:
      - text: 35 °C
        rationale: This adds the 5 °C to the new temperature difference but leaves out the cooled end's original 20 °C.
      - text: 45 °C
        rationale: This uses the value in Figure 1 without scaling it from 40 W to 60 W.
      - text: 48 °C
        rationale: This uses the value for 60 W in Table 2, which applies to a horizontal pipe.
      - text: 55 °C
        correct: true
        rationale: The heated end will be 30 °C warmer than the 25 °C cooled end.
    explanation: |
      1. Figure 1 shows a $\Delta T$ of 20 °C for Wick 3 at a tilt of 60°. That trial used 40 W.
      2. A power of 60 W is 1.5 times as great, so $\Delta T$ will be 30 °C.
      3. The cooled end will be at 25 °C, so the heated end will be at $25 + 30 = 55$ °C.
