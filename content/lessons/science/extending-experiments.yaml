conceptId: extending-experiments
body: |
  ## The rule

  A second experiment usually repeats the first with one change. For each experiment, note **what varied and what was held fixed**. The fixed values are often in the text rather than the table.

  That note answers three kinds of question.

  - **How do the experiments differ?** Something fixed in one is varied in the other.
  - **How could a new factor be tested?** Vary that factor, and hold the rest fixed.
  - **What would a new trial show?** Start from the closest real trial, and adjust for the difference.

  ## Worked example

  Students counted the staples lifted by an electromagnet. In Experiment 1, they kept the current at 1.0 amp and varied the number of turns of wire.

  ![](table-1)

  In Experiment 2, they used 40 turns and varied the current.

  ![](table-2)

  With 60 turns and a current of 1.5 amps, how many staples would the magnet most likely lift?

  - Fewer than 12
  - Between 12 and 17
  - Exactly 18
  - More than 18

  1. Find the closest real trial. In Experiment 1, a magnet with 60 turns lifted 18 staples.
  2. Name the difference. That trial used 1.0 amp, and the new one uses 1.5 amps.
  3. Get the direction from the other experiment. More current lifted more staples, so the magnet should lift **more than 18**.

  ## The usual trap

  Both tables show 18 beside a number from the question, so *exactly 18* looks doubly confirmed. But each of those trials matches only one of the two new conditions. Always check the fixed value behind a table. Doing so also reveals the one setup that the experiments share: 40 turns at 1.0 amp, which lifted 12 staples both times.
figures:
  table-1:
    type: table
    label: Experiment 1
    rows:
      - [Turns of wire, Staples lifted]
      - [20, 6]
      - [40, 12]
      - [60, 18]
  table-2:
    type: table
    label: Experiment 2
    rows:
      - [Current (amps), Staples lifted]
      - [0.5, 6]
      - [1.0, 12]
      - [1.5, 18]
