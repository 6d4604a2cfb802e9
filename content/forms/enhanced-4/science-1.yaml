subject: science
passage:
  id: enhanced-4-science-passage-1
  title: Power Lost by Bicycle Tires
  passageType: data-representation
  body: |
    *The tires and data in this passage are hypothetical.*

    As a bicycle tire rolls, flexing and vibration convert some of the rider's energy into heat. The rate of this conversion is the tire's *power loss*, measured in watts (W). Engineers measured the power losses of 4 tires, each supporting the same load.

    Figure 1 shows how the power loss of Tire L at a speed of 8 m/s depended on its air pressure, in kilopascals (kPa), on each of 3 road surfaces.

    ![](figure-1)

    Table 1 shows the power loss of each tire at 3 speeds on Surface 2 at a pressure of 500 kPa.

    ![](table-1)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of power loss by pressure. At 300, 400, 500, 600 and 700 kPa, Surface 1 reads 35, 30, 40, 45 and 50 W; Surface 2 reads 18, 15, 12, 11 and 10 W; and Surface 3 reads 25, 22, 20, 25 and 30 W.
      xAxis: { label: Pressure (kPa), min: 200, max: 800, step: 100 }
      yAxis: { label: Power loss (W), min: 0, max: 50, step: 10, minorStep: 5 }
      series:
        - { name: Surface 1, points: [[300, 35], [400, 30], [500, 40], [600, 45], [700, 50]] }
        - { name: Surface 2, points: [[300, 18], [400, 15], [500, 12], [600, 11], [700, 10]] }
        - { name: Surface 3, points: [[300, 25], [400, 22], [500, 20], [600, 25], [700, 30]] }
    table-1:
      type: table
      label: Table 1
      caption: Power loss (W) at each speed
      rows:
        - [Tire, 4 m/s, 8 m/s, 12 m/s]
        - [K, 4.5, 9.0, 13.5]
        - [L, 6.0, 12.0, 18.0]
        - [M, 8.0, 16.0, 24.0]
        - [N, 9.0, 18.0, 27.0]
questions:
  - id: enhanced-4-science-01
    conceptId: tables-graphs
    difficulty: 1
    stem: According to Figure 1, the power loss on Surface 3 was least at which of the following pressures?
    choices:
      - text: 400 kPa
        rationale: This is where the power loss was least on Surface 1.
      - text: 500 kPa
        correct: true
        rationale: The line for Surface 3 reaches its lowest point, 20 W, at this pressure.
      - text: 600 kPa
        rationale: This is one point past the minimum, where the loss has risen to 25 W.
      - text: 700 kPa
        rationale: This is where the power loss was least on Surface 2.
    explanation: |
      1. Use the legend of Figure 1 to find Surface 3, the middle line. Each line has its lowest point at a different pressure.
      2. The middle line dips to 20 W and then rises again. Reading down from that dip gives a pressure of 500 kPa.

  - id: enhanced-4-science-02
    conceptId: interpolation
    difficulty: 2
    stem: If the trend for Tire K in Table 1 continues, its power loss at 16 m/s would be closest to the power loss listed for which tire and speed?
    choices:
      - text: Tire L at 12 m/s
        correct: true
        rationale: Tire K would lose 18.0 W, which is the value in this entry.
      - text: Tire M at 8 m/s
        rationale: This entry is 16.0 W, which matches the new speed rather than the new power loss.
      - text: Tire M at 12 m/s
        rationale: This entry is 24.0 W, the loss that Tire L would have at 16 m/s.
      - text: Tire N at 12 m/s
        rationale: This entry is 27.0 W, which doubles the last value for Tire K although the speed rises by only one-third.
    explanation: |
      1. In Table 1, the power loss of Tire K rises by 4.5 W with each 4 m/s. At 16 m/s, it would be $13.5 + 4.5 = 18.0$ W.
      2. Check the listed entries for that value. Tire L loses 18.0 W at 12 m/s.

  - id: enhanced-4-science-03
    conceptId: trends
    difficulty: 1
    stem: According to Figure 1, raising the pressure from 400 kPa to 500 kPa increased the power loss on which of the surfaces?
    choices:
      - text: Surfaces 1 and 3 only
        rationale: This describes the next interval, from 500 kPa to 600 kPa.
      - text: Surfaces 2 and 3 only
        rationale: These are the surfaces on which the loss decreased.
      - text: Surface 1 only
        correct: true
        rationale: The loss rose from 30 W to 40 W on this surface and fell on the other 2.
      - text: Surface 2 only
        rationale: This reads a falling line as a growing loss. The vertical axis shows the loss itself, and on Surface 2 it fell.
    explanation: |
      1. Look only at the segment of each line between 400 kPa and 500 kPa, and note whether it slopes up or down.
      2. The highest line, for Surface 1, rises from 30 W to 40 W. The lines for Surfaces 2 and 3 both fall slightly.

  - id: enhanced-4-science-04
    conceptId: judging-conclusions
    difficulty: 2
    stem: A cyclist will ride on Tire L at 8 m/s for an equal time on each of the 3 surfaces. Based on Figure 1, which of the following pressures will give the lowest average power loss for the ride?
    choices:
      - text: 400 kPa
        correct: true
        rationale: The 3 losses add to about 67 W, the lowest total.
      - text: 500 kPa
        rationale: This beats 400 kPa on 2 surfaces, but the 5 W saved there is outweighed by 10 W more on Surface 1.
      - text: 600 kPa
        rationale: This splits the difference between the best pressures for Surfaces 2 and 3 and ignores Surface 1.
      - text: 700 kPa
        rationale: This gives the lowest single point in the graph but the highest total, 90 W.
    explanation: |
      1. The times are equal, so the lowest average goes with the lowest sum of the 3 losses.
      2. At 400 kPa, the sum is about $15 + 22 + 30 = 67$ W. At 500 kPa, it is about $12 + 20 + 40 = 72$ W.
      3. Beyond 500 kPa, 2 lines climb while the third barely falls, so the sum only grows.

  - id: enhanced-4-science-05
    conceptId: combining-data
    difficulty: 3
    stem: Under the conditions in Table 1, how much energy, in joules (J), does Tire M convert into heat while rolling 240 m at the lowest speed tested?
    choices:
      - text: 480 J
        correct: true
        rationale: The tire loses 8.0 J each second for 60 s.
      - text: 960 J
        rationale: This pairs the correct time, 60 s, with the 16.0 W listed for 8 m/s.
      - text: 1,440 J
        rationale: This pairs the correct time, 60 s, with the 24.0 W listed for the highest speed.
      - text: 1,920 J
        rationale: This multiplies the power by the distance instead of by the time.
    explanation: |
      1. The lowest speed in Table 1 is 4 m/s, at which Tire M loses 8.0 W.
      2. Recall from physics that 1 watt is 1 joule per second, so energy is power times time.
      3. Rolling 240 m at 4 m/s takes 60 s. The energy is $8.0 \times 60 = 480$ J.
