subject: science
passage:
  id: enhanced-2-science-passage-3
  title: A Wedge of Salt Water
  passageType: research-summary
  body: |
    *The studies and data in this passage are hypothetical.*

    Along a coast, salt water can push inland beneath fresh groundwater, forming a *wedge* that may spoil wells. Engineers modeled this process with a bed of sand 100 cm long, held by screens between 2 reservoirs (see Figure 1).

    ![](figure-1)

    The fresh water's surface was kept higher than the salt water's surface by a set *level difference*. In each trial, once the wedge had stopped moving, its length was measured along the floor from the saltwater end of the sand.

    ## Study 1

    Coarse sand was tested at 4 level differences with salt water of 3 *salinities* (grams of salt per liter, g/L). The results are shown in Figure 2.

    ![](figure-2)

    ## Study 2

    Coarse sand was tested with 35 g/L salt water at one of the level differences from Study 1. In all but 1 of the trials, a watertight wall was pushed down into the sand 70 cm from the freshwater end, leaving a gap between the wall and the floor (see Table 1).

    ![](table-1)

    ## Study 3

    Fine sand was tested with 35 g/L salt water, a level difference of 20 mm, and no wall. Water was pumped at different rates from a well that opened at the floor, 78 cm from the saltwater end (see Table 2).

    ![](table-2)
  figures:
    figure-1:
      type: diagram
      label: Figure 1
      caption: Side view, not to scale
      description: A bed of sand lies between a freshwater reservoir on the left and a saltwater reservoir with a lower surface on the right. A wedge of salt water extends into the sand from the right, thinning to a point on the floor. Its length is measured from that point to the right end of the sand.
      elements:
        - { shape: polygon, points: [[0, 0], [3, 0], [3, 5.4], [0, 5.4]], fill: light }
        - { shape: polygon, points: [[13, 0], [16, 0], [16, 4.4], [13, 4.4]], fill: shaded }
        - { shape: polygon, points: [[3, 0], [13, 0], [13, 6], [3, 6]] }
        - { shape: polygon, points: [[6.5, 0], [13, 0], [13, 3.8]], fill: shaded }
        - { shape: line, points: [[0, 6], [0, 0], [16, 0], [16, 6]] }
        - { shape: line, points: [[6.5, -0.7], [13, -0.7]], arrow: both }
        - { shape: label, at: [9.75, -0.8], text: wedge length, position: below }
        - { shape: label, at: [1.5, 3], text: fresh }
        - { shape: label, at: [1.5, 2], text: water }
        - { shape: label, at: [14.5, 3], text: salt }
        - { shape: label, at: [14.5, 2], text: water }
        - { shape: label, at: [7, 4], text: sand }
        - { shape: label, at: [11.2, 0.9], text: wedge }
    figure-2:
      type: line-graph
      label: Figure 2
      description: Line graph of wedge length by level difference. At 10, 15, 20 and 25 mm, a salinity of 20 g/L reads 30, 20, 15 and 10 cm; 35 g/L reads 60, 40, 30 and 22 cm; and 50 g/L reads 90, 60, 45 and 35 cm.
      xAxis: { label: Level difference (mm), min: 5, max: 30, step: 5 }
      yAxis: { label: Wedge length (cm), min: 0, max: 100, step: 20, minorStep: 10 }
      series:
        - { name: 20 g/L, points: [[10, 30], [15, 20], [20, 15], [25, 10]] }
        - { name: 35 g/L, points: [[10, 60], [15, 40], [20, 30], [25, 22]] }
        - { name: 50 g/L, points: [[10, 90], [15, 60], [20, 45], [25, 35]] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Gap (cm), Wedge length (cm)]
        - [4, 22]
        - [8, 34]
        - [12, 48]
        - [16, 56]
        - [no wall, 60]
    table-2:
      type: table
      label: Table 2
      rows:
        - [Pumping rate (mL/min), Wedge length (cm)]
        - [0, 30]
        - [10, 38]
        - [20, 46]
        - [30, 54]
questions:
  - id: enhanced-2-science-12
    conceptId: tables-graphs
    difficulty: 1
    stem: In Study 1, which salinity and level difference produced a wedge length closest to 35 cm?
    choices:
      - text: 20 g/L and 15 mm
        rationale: This reads the lowest line, which is at 20 cm for this level difference.
      - text: 35 g/L and 25 mm
        rationale: This matches the 35 in the legend instead of 35 cm on the vertical axis. That wedge was about 22 cm long.
      - text: 50 g/L and 20 mm
        rationale: This point is 5 cm above the 40 cm gridline rather than 5 cm below it.
      - text: 50 g/L and 25 mm
        correct: true
        rationale: The last point on the 50 g/L line lies halfway between 30 cm and 40 cm.
    explanation: |
      1. In Figure 2, a wedge length of 35 cm lies halfway between the 30 cm and 40 cm gridlines.
      2. The only point at that height is the last point on the highest line. That line is for 50 g/L, and the point is above 25 mm.

  - id: enhanced-2-science-13
    conceptId: interpolation
    difficulty: 2
    stem: Suppose that the least dense salt water in Study 1 had been tested at a level difference of 12.5 mm. The wedge length would most likely have been closest to which of the following?
    choices:
      - text: 25 cm
        correct: true
        rationale: The 20 g/L water was the least dense, and its wedge measured 30 cm at 10 mm and 20 cm at 15 mm.
      - text: 35 cm
        rationale: This extends the 20 g/L line to the wrong side of 10 mm, to 7.5 mm.
      - text: 50 cm
        rationale: This is the estimate for 35 g/L water, which had the middle density.
      - text: 75 cm
        rationale: This is the estimate for 50 g/L water. More dissolved salt makes water more dense, not less.
    explanation: |
      1. Recall that dissolving salt in water increases its density. The least dense salt water was the one with the lowest salinity, 20 g/L.
      2. In Figure 2, that line reads 30 cm at 10 mm and 20 cm at 15 mm. Halfway between, the wedge would be about 25 cm long.

  - id: enhanced-2-science-14
    conceptId: extending-experiments
    difficulty: 2
    stem: Based on the results of Study 1, which level difference was most likely used in Study 2?
    choices:
      - text: 10 mm
        correct: true
        rationale: With no wall, the wedge was 60 cm long, which matches 35 g/L water at 10 mm.
      - text: 15 mm
        rationale: This level difference gave a 60 cm wedge with 50 g/L water, but Study 2 used 35 g/L water.
      - text: 20 mm
        rationale: This is the level difference that was used in Study 3.
      - text: 25 mm
        rationale: This matches the 22 cm in the first row of Table 1, but that trial had a wall, unlike those in Study 1.
    explanation: |
      1. Find the trial in Study 2 that was set up like Study 1. It is the trial with no wall, and its wedge was 60 cm long.
      2. Study 2 used 35 g/L salt water. In Figure 2, that line is at 60 cm when the level difference is 10 mm.

  - id: enhanced-2-science-15
    conceptId: judging-conclusions
    difficulty: 3
    stem: The engineers judged a wall to be successful if no part of the wedge extended beneath it. Which of the gaps tested in Study 2 resulted in a successful wall?
    choices:
      - text: 4 cm only
        correct: true
        rationale: The wall stood 30 cm from the saltwater end, and only this gap kept the wedge shorter than that.
      - text: 4 cm and 8 cm only
        rationale: With the 8 cm gap, the wedge was 34 cm long, so it extended 4 cm past the wall.
      - text: 8 cm, 12 cm, and 16 cm only
        rationale: These are the gaps for which the wedge did extend beneath the wall.
      - text: 4 cm, 8 cm, 12 cm, and 16 cm
        rationale: This compares the wedge lengths with 70 cm, but that distance was measured from the opposite end of the sand.
    explanation: |
      1. Wedge length is measured from the saltwater end, but the wall's position is given from the freshwater end.
      2. The sand was 100 cm long, so the wall stood $100 - 70 = 30$ cm from the saltwater end.
      3. In Table 1, the only wedge shorter than 30 cm is the 22 cm wedge, which formed with the 4 cm gap.

  - id: enhanced-2-science-16
    conceptId: variables-controls
    difficulty: 1
    stem: Consider the salinity of the salt water and the type of sand. Which of these factors, if either, was the same in Study 3 as in Study 2?
    choices:
      - text: The salinity only
        correct: true
        rationale: Both studies used 35 g/L salt water, but one used coarse sand and the other used fine sand.
      - text: The type of sand only
        rationale: This is what Study 2 shared with all of Study 1. Study 3 used fine sand.
      - text: Both the salinity and the type of sand
        rationale: This overlooks the change from coarse sand to fine sand.
      - text: Neither the salinity nor the type of sand
        rationale: Salinity was varied only in Study 1. It was 35 g/L in both later studies.
    explanation: |
      1. The conditions of each study are in the first sentence of its description, so compare those sentences.
      2. Study 2 used coarse sand and 35 g/L salt water. Study 3 used fine sand and 35 g/L salt water. Only the salinity was the same.

  - id: enhanced-2-science-17
    conceptId: interpolation
    difficulty: 3
    stem: If the trend in Study 3 continues at higher pumping rates, the wedge will just reach the well when approximately what volume of water is pumped each *hour*?
    choices:
      - text: 1.8 L
        rationale: This is 30 mL/min, the highest rate tested, which left the wedge 24 cm short of the well.
      - text: 2.4 L
        rationale: This extends Table 2 by only 1 row, to 40 mL/min and a 62 cm wedge.
      - text: 2.9 L
        rationale: This treats the 48 cm that the wedge must grow as a rate of 48 mL/min.
      - text: 3.6 L
        correct: true
        rationale: The wedge reaches 78 cm at 60 mL/min, which is 3,600 mL per hour.
    explanation: |
      1. The well is 78 cm from the saltwater end, so the wedge must grow 48 cm beyond its unpumped length of 30 cm.
      2. In Table 2, each 10 mL/min adds 8 cm. Adding 48 cm takes 6 such steps, or 60 mL/min.
      3. In 60 min, that rate removes 3,600 mL, which is 3.6 L.
