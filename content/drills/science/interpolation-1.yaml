subject: science
passage:
  id: drill-science-interpolation-1
  title: Twisting Metal Rods
  passageType: data-representation
  body: |
    *The data in this passage are hypothetical.*

    When one end of a rod is clamped and a *torque* (a turning effort) is applied to the other end, the free end rotates through a *twist angle*. Torque is measured in newton-meters (N·m).

    An engineering class tested solid rods made of Metals F, G, and H. Every rod sprang back to its original shape when the torque was removed. Figure 1 shows the twist angles of rods that were 50 cm long and 8 mm in diameter.

    ![](figure-1)

    Table 1 shows the twist angles of Metal F rods of different diameters. Each was 50 cm long and was tested at a torque of 4 N·m.

    ![](table-1)

    Table 2 shows the twist angles of Metal H rods of different lengths. Each was 8 mm in diameter and was tested at a torque of 5 N·m.

    ![](table-2)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of twist angle by torque. At 2, 4, 6 and 8 N·m, Metal F reads 4, 8, 12 and 16 degrees; Metal G reads 2, 4, 6 and 8 degrees; and Metal H reads 6, 12, 18 and 24 degrees.
      xAxis: { label: Torque (N·m), min: 0, max: 8, step: 2, minorStep: 1 }
      yAxis: { label: Twist angle (°), min: 0, max: 28, step: 4, minorStep: 2 }
      series:
        - { name: Metal F, points: [[2, 4], [4, 8], [6, 12], [8, 16]] }
        - { name: Metal G, points: [[2, 2], [4, 4], [6, 6], [8, 8]] }
        - { name: Metal H, points: [[2, 6], [4, 12], [6, 18], [8, 24]] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Diameter (mm), Twist angle (°)]
        - [6, 25.3]
        - [8, 8.0]
        - [10, 3.3]
        - [12, 1.6]
    table-2:
      type: table
      label: Table 2
      rows:
        - [Length (cm), Twist angle (°)]
        - [20, 6]
        - [40, 12]
        - [60, 18]
        - [80, 24]
questions:
  - id: drill-science-interpolation-1-01
    conceptId: interpolation
    difficulty: 1
    stem: If the Metal F rod in Figure 1 had been tested at a torque of 7 N·m, its twist angle would most likely have been closest to which of the following?
    choices:
      - text: 7°
        rationale: This reads the line for Metal G at 7 N·m.
      - text: 12°
        rationale: This uses the measured point at 6 N·m instead of moving on to 7 N·m.
      - text: 14°
        correct: true
        rationale: This is halfway between 12° at 6 N·m and 16° at 8 N·m.
      - text: 21°
        rationale: This reads the line for Metal H at 7 N·m.
    explanation: |
      1. Find the two tested torques on either side of 7 N·m. On the line for Metal F, the angle is 12° at 6 N·m and 16° at 8 N·m.
      2. The line is straight and 7 is halfway between 6 and 8, so the angle is halfway between 12° and 16°, or 14°.

  - id: drill-science-interpolation-1-02
    conceptId: interpolation
    difficulty: 1
    stem: 'Suppose that a rod 7 mm in diameter had been included in the tests shown in Table 1. Its twist angle would most likely have been:'
    choices:
      - text: less than 3.3°.
        rationale: Angles this small belong to rods more than 10 mm in diameter.
      - text: between 3.3° and 8.0°.
        rationale: This places 7 in the angle column instead of the diameter column.
      - text: between 8.0° and 25.3°.
        correct: true
        rationale: A 7 mm rod falls between the 6 mm and 8 mm rods, so its angle falls between theirs.
      - text: greater than 25.3°.
        rationale: This goes to the wrong side of the first row. It would take a rod thinner than 6 mm.
    explanation: |
      1. In the diameter column of Table 1, 7 mm would come between the rows for 6 mm and 8 mm.
      2. The angle falls throughout the table as the diameter grows, so the new angle should lie between the angles in those rows, 25.3° and 8.0°. No calculation is needed.

  - id: drill-science-interpolation-1-03
    conceptId: interpolation
    difficulty: 1
    stem: A 10 cm rod is tested under the same conditions as the rods in Table 2. Its twist angle will most likely be closest to which of the following?
    choices:
      - text: 3°
        correct: true
        rationale: The angle changes by 3° for every 10 cm, and the 20 cm rod twisted 6°.
      - text: 6°
        rationale: This copies the first row, as though the trend stopped at 20 cm.
      - text: 9°
        rationale: This moves 10 cm in the wrong direction from the first row, to a length of 30 cm.
      - text: 12°
        rationale: This doubles the angle when the length is halved, but shorter rods twist less.
    explanation: |
      1. A 10 cm rod is shorter than any rod in Table 2, and shorter rods twist less. The answer must be below 6°.
      2. To confirm, find the step. The angle changes by 6° for every 20 cm, so going 10 cm below the first row takes away 3° and leaves 3°.

  - id: drill-science-interpolation-1-04
    conceptId: interpolation
    difficulty: 2
    stem: If the trend in Figure 1 continues, a torque of 11 N·m would twist the Metal H rod through an angle closest to which of the following?
    choices:
      - text: 22°
        rationale: This extends the line for Metal F instead of the line for Metal H.
      - text: 33°
        correct: true
        rationale: The angle grows by 3° per newton-meter, so 3 N·m more adds 9° to 24°.
      - text: 36°
        rationale: This adds two full 2 N·m steps, which reaches 12 N·m.
      - text: 42°
        rationale: This adds 6° for each extra newton-meter, but 6° is the gain for 2 N·m.
    explanation: |
      1. Find the rate. The line for Metal H rises 6° for every 2 N·m, or 3° per newton-meter.
      2. The last point is 24° at 8 N·m, and 11 N·m is 3 N·m beyond it.
      3. Continue the line for that distance: $24 + 3 \times 3 = 33$ degrees.

  - id: drill-science-interpolation-1-05
    conceptId: interpolation
    difficulty: 2
    stem: Another rod, tested under the same conditions as the rods in Table 2, had a twist angle of 27°. The length of this rod was most likely closest to which of the following?
    choices:
      - text: 70 cm
        rationale: This moves 10 cm from the last row in the wrong direction, to an angle of 21°.
      - text: 90 cm
        correct: true
        rationale: The angle is 3° beyond the last row, which is half of a 20 cm step.
      - text: 100 cm
        rationale: This adds a full row to the table, which gives an angle of 30°.
      - text: 110 cm
        rationale: This adds 10 cm for each extra degree, but 10 cm adds 3°.
    explanation: |
      1. This time you know the result and need the condition. An angle of 27° is 3° more than the last entry in Table 2, so the rod is longer than 80 cm.
      2. Each 6° step in the table takes 20 cm, so 3° takes 10 cm.
      3. The length is $80 + 10 = 90$ cm.

  - id: drill-science-interpolation-1-06
    conceptId: interpolation
    difficulty: 2
    stem: Assume that the trends in Figure 1 continue. At approximately what torque would the twist angle of the Metal H rod be 24° greater than that of the Metal G rod?
    choices:
      - text: 6 N·m
        rationale: At this torque, the two angles add up to 24°. They differ by only 12°.
      - text: 8 N·m
        rationale: At this torque, the Metal H angle itself is 24°. The difference is 16°.
      - text: 10 N·m
        rationale: This extends the lines by only one step, to a difference of 20°.
      - text: 12 N·m
        correct: true
        rationale: The angles would be 36° and 12°, which differ by 24°.
    explanation: |
      1. Track the gap between the lines for Metals H and G. It is 4°, 8°, 12° and 16° at 2, 4, 6 and 8 N·m.
      2. The gap grows by 4° with each 2 N·m step, so it would be 20° at 10 N·m and 24° at 12 N·m.
