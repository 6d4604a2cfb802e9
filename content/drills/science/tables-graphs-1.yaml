subject: science
passage:
  id: drill-science-tables-graphs-1
  title: Three Snow Pits
  passageType: data-representation
  body: |
    *The study and data in this passage are hypothetical.*

    Mountain snow builds up in layers, and the layers change as the winter goes on. To study them, researchers dig a *snow pit*, a hole with a smooth vertical wall that reaches from the snow's surface to the ground.

    On one day in February, researchers dug 3 pits (Pits X, Y, and Z) on different slopes. At each pit, the snow was 100 cm deep. Figure 1 shows the temperature of the snow at 6 depths below the surface in each pit.

    ![](figure-1)

    The researchers found 5 layers in Pit Y. Table 1 shows each layer's range of depths, its density, and the average size of its snow grains.

    ![](table-1)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of snow temperature by depth. At 0, 20, 40, 60, 80 and 100 cm, Pit X reads −14, −12, −10, −7, −4 and −1 °C; Pit Y reads −6, −10, −12, −9, −6 and −3 °C; and Pit Z reads −10, −6, −4, −3, −2 and 0 °C.
      xAxis: { label: Depth below surface (cm), min: 0, max: 100, step: 20 }
      yAxis: { label: Temperature (°C), min: -16, max: 0, step: 2 }
      series:
        - { name: Pit X, points: [[0, -14], [20, -12], [40, -10], [60, -7], [80, -4], [100, -1]] }
        - { name: Pit Y, points: [[0, -6], [20, -10], [40, -12], [60, -9], [80, -6], [100, -3]] }
        - { name: Pit Z, points: [[0, -10], [20, -6], [40, -4], [60, -3], [80, -2], [100, 0]] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Layer, Depth (cm), Density (kg/m³), Grain size (mm)]
        - [1, 0–10, 120, 0.5]
        - [2, 10–30, 210, 0.3]
        - [3, 30–50, 340, 0.8]
        - [4, 50–70, 260, 2.0]
        - [5, 70–100, 300, 1.5]
questions:
  - id: drill-science-tables-graphs-1-01
    conceptId: tables-graphs
    difficulty: 1
    stem: According to Figure 1, the temperature of the snow at a depth of 20 cm in Pit X was closest to which of the following?
    choices:
      - text: −12 °C
        correct: true
        rationale: The point for Pit X at 20 cm lies on the −12 °C gridline.
      - text: −10 °C
        rationale: This reads the line for Pit Y at 20 cm.
      - text: −6 °C
        rationale: This reads the line for Pit Z at 20 cm.
      - text: −4 °C
        rationale: This counts 20 cm from the wrong end of the axis and reads Pit X at a depth of 80 cm.
    explanation: |
      1. Check the legend first. Pit X is the solid line with round markers.
      2. Find 20 cm on the horizontal axis and move straight up until you meet that line.
      3. Move across to the vertical axis. The point is level with −12 °C.

  - id: drill-science-tables-graphs-1-02
    conceptId: tables-graphs
    difficulty: 1
    stem: According to Table 1, what was the density of the layer that had an average grain size of 0.8 mm?
    choices:
      - text: 120 kg/m³
        rationale: This is the density of the layer with 0.5 mm grains.
      - text: 210 kg/m³
        rationale: This reads one row too high, in the layer with 0.3 mm grains.
      - text: 260 kg/m³
        rationale: This reads one row too low, in the layer with 2.0 mm grains.
      - text: 340 kg/m³
        correct: true
        rationale: Layer 3 had 0.8 mm grains and a density of 340 kg/m³.
    explanation: |
      1. Start with the value you are given. Run down the grain size column of Table 1 until you reach 0.8 mm, which is in the row for Layer 3.
      2. Stay in that row and move left to the density column. It reads 340 kg/m³.

  - id: drill-science-tables-graphs-1-03
    conceptId: tables-graphs
    difficulty: 1
    stem: According to Figure 1, the lowest temperature in Pit Y was measured at which depth?
    choices:
      - text: 0 cm
        rationale: The surface was the coldest point in Pits X and Z, but not in Pit Y.
      - text: 20 cm
        rationale: This stops at the first drop in the line. Pit Y was colder still at the next depth.
      - text: 40 cm
        correct: true
        rationale: The line for Pit Y reaches its lowest point, −12 °C, at 40 cm.
      - text: 100 cm
        rationale: This ignores the minus signs. The reading of −3 °C was the highest in Pit Y.
    explanation: |
      1. Use the legend to find the dashed line for Pit Y.
      2. Even when the values are negative, the lowest temperature is the lowest point on the graph. For Pit Y, that point is at −12 °C.
      3. Move straight down to the horizontal axis, which reads 40 cm.

  - id: drill-science-tables-graphs-1-04
    conceptId: tables-graphs
    difficulty: 2
    stem: At how many of the depths at which temperature was measured was the snow colder in Pit Y than in Pit X?
    choices:
      - text: '2'
        rationale: This counts the depths at which Pit Y was warmer than Pit X, 0 cm and 20 cm.
      - text: '3'
        rationale: This misses the pair of points on the right edge of the graph, at 100 cm.
      - text: '4'
        correct: true
        rationale: The line for Pit Y is below the line for Pit X at 40, 60, 80 and 100 cm.
      - text: '5'
        rationale: This compares Pit Y with Pit Z instead of with Pit X.
    explanation: |
      1. Colder means lower on the graph, so look for the depths at which the Pit Y marker is below the Pit X marker. You do not need the exact temperatures.
      2. The two lines cross between 20 cm and 40 cm. After that, Pit Y stays lower.
      3. Count the markers after the crossing: 40, 60, 80 and 100 cm, or 4 depths.

  - id: drill-science-tables-graphs-1-05
    conceptId: tables-graphs
    difficulty: 2
    stem: 'According to Figure 1, the snow at a depth of 40 cm in Pit Z had the same temperature as the snow at a depth of:'
    choices:
      - text: 60 cm in Pit X.
        rationale: This stops one marker too early on the line for Pit X, at −7 °C.
      - text: 80 cm in Pit X.
        correct: true
        rationale: Both points lie on the −4 °C gridline.
      - text: 60 cm in Pit Y.
        rationale: This follows the wrong line to the wrong depth. That snow was at −9 °C.
      - text: 80 cm in Pit Y.
        rationale: That snow was at −6 °C, which matches Pit Z at 20 cm rather than at 40 cm.
    explanation: |
      1. Read the value that the question describes. At 40 cm, the line for Pit Z is at −4 °C.
      2. Points with equal temperatures lie on the same horizontal gridline, so slide along the −4 °C line instead of checking every choice.
      3. The only other marker on that gridline belongs to Pit X, at 80 cm.

  - id: drill-science-tables-graphs-1-06
    conceptId: tables-graphs
    difficulty: 2
    stem: A sample of snow was taken from the wall of Pit Y at a point 80 cm above the ground. Based on Table 1, the density of the sample was most likely closest to which of the following?
    choices:
      - text: 210 kg/m³
        correct: true
        rationale: A point 80 cm above the ground is 20 cm below the surface, in Layer 2.
      - text: 260 kg/m³
        rationale: This takes the second layer from the bottom instead of the second layer from the top.
      - text: 300 kg/m³
        rationale: This treats 80 cm as a depth below the surface, which would be in Layer 5.
      - text: 340 kg/m³
        rationale: This matches 80 cm to the 0.8 in the grain size column instead of using the depth column.
    explanation: |
      1. Compare the question's wording with the table's heading. The question gives a height above the ground, but Table 1 lists depth below the surface.
      2. The snow was 100 cm deep, so the sample came from a depth of $100 - 80 = 20$ cm.
      3. That depth is in Layer 2 (10–30 cm), whose density was 210 kg/m³.
