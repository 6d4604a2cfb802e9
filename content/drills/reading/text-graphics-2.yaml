subject: reading
passage:
  id: drill-reading-text-graphics-2
  title: A Lake Made of Air
  passageType: natural-science
  body: |
    > *The process described here is real. The field study and its data are hypothetical.*

    Hikers expect the air to grow colder as they climb, but on a clear, calm night a mountain sinkhole turns that rule upside down. After sunset the ground radiates its heat to the sky and chills the air that touches it. Cold air is dense, and in a closed basin it has nowhere to drain. It collects like water in a bowl, forming what meteorologists call a cold-air pool. In some such hollows, frost is so frequent that trees grow around the top but not at the bottom.

    One October, three students hung thermometers in a limestone sinkhole sixty meters deep. They put one at the rim, beside a stand of spruce; one on a ledge partway down, among dwarf pines; and one on the floor, where only grass grows. They defined the pool's *strength* as the difference between the temperatures at the highest and lowest stations. The graph shows their readings from sunset until shortly before dawn.

    ![](figure-1)

    A pool can be disturbed in two ways, and each leaves its own signature. Wind works from the top down. A moderate breeze scoops out the upper part of the pool, so that a station there becomes as mild as the rim, while the air below goes on cooling; only a gale reaches the bottom and makes all the readings alike. Clouds, by contrast, send heat back toward the whole landscape. When they pass over, every station warms, though the stations need not reach the same temperature.

    The students, who spent the night in a hut some distance away, had written down four expectations. First, the floor would be the coldest station at every reading. Second, it would cool fastest in the two hours after sunset. Third, it would reach its lowest temperature at the final reading. Fourth, even the rim would drop below freezing, 0 °C, before the night was over.

    They had also left a camera on the floor to photograph the growth of frost. It proved less hardy than the thermometers. The camera was built to take a picture at each reading, but it skipped any reading at which the air around it was colder than −13 °C, and it resumed only when the air was warmer than that.

    In the morning the students walked down to collect their equipment. The sun was already on the spruces, and they had unzipped their jackets. A few steps below the ledge, one of them stopped and laughed. She could feel the cold closing over her ankles, then her knees, exactly as if she were wading into a lake.
  figures:
    figure-1:
      type: line-graph
      caption: Air temperature at three stations
      description: Line graph of temperature in degrees Celsius at 0, 2, 4, 6, 8, 10 and 12 hours after sunset. The rim reads 4, 2, 0, −2, −4, −2 and −4. The ledge reads 2, −4, 0, −6, −10, −6 and −8. The floor reads 0, −8, −12, −14, −18, −10 and −16.
      xAxis: { label: Hours after sunset, min: 0, max: 12, step: 2 }
      yAxis: { label: Temperature (°C), min: -20, max: 8, step: 4, minorStep: 2 }
      series:
        - { name: Rim, points: [[0, 4], [2, 2], [4, 0], [6, -2], [8, -4], [10, -2], [12, -4]] }
        - { name: Ledge, points: [[0, 2], [2, -4], [4, 0], [6, -6], [8, -10], [10, -6], [12, -8]] }
        - { name: Floor, points: [[0, 0], [2, -8], [4, -12], [6, -14], [8, -18], [10, -10], [12, -16]] }
questions:
  - id: drill-reading-text-graphics-2-01
    conceptId: text-graphics
    difficulty: 2
    stem: Based on the passage and the graph, what was the lowest temperature recorded among the dwarf pines?
    choices:
      - text: −10 °C
        correct: true
        rationale: The dwarf pines grow on the ledge, whose lowest reading was −10 °C, at hour 8.
      - text: −8 °C
        rationale: This is the ledge's last reading, not its lowest.
      - text: −6 °C
        rationale: This is the ledge's reading at hours 6 and 10, on either side of its lowest point.
      - text: −4 °C
        rationale: This is the lowest reading at the rim, where the trees are spruces.
    explanation: |
      1. The graph does not mention plants, so use the passage to translate. Paragraph 2 puts the dwarf pines on the ledge.
      2. Find the ledge's line in the legend and follow it to its lowest point, which is at hour 8.
      3. That point lies halfway between −8 and −12, at −10 °C.
  - id: drill-reading-text-graphics-2-02
    conceptId: text-graphics
    difficulty: 2
    stem: Which of the students' four expectations is contradicted by the graph?
    choices:
      - text: The one about how the floor would rank among the stations
        rationale: This expectation was met. The floor's line is the lowest at every reading.
      - text: The one about when the floor would be coldest
        correct: true
        rationale: The floor was coldest at hour 8, not at the final reading.
      - text: The one about when the floor would cool fastest
        rationale: This expectation was met. The floor fell 8 degrees in the first two hours, and its next largest drop was 6.
      - text: The one about how cold the rim would become
        rationale: This expectation was met. The rim was below 0 °C from hour 6 on.
    explanation: |
      1. The expectations are in paragraph 4. Test each one against the graph.
      2. The floor is always the lowest line, its steepest drop comes first, and the rim does go below zero. Three expectations hold.
      3. The students also expected the floor's lowest temperature "at the final reading." It reads −16 °C then, but it had reached −18 °C at hour 8.
  - id: drill-reading-text-graphics-2-03
    conceptId: text-graphics
    difficulty: 3
    stem: 'Based on the passage and the graph, a moderate breeze most likely disturbed the pool between:'
    choices:
      - text: hours 8 and 10.
        rationale: All three stations warmed in this interval, which is the signature of clouds.
      - text: hours 4 and 6.
        rationale: The ledge starts this interval as mild as the rim but then cools quickly, so the pool was re-forming.
      - text: hours 2 and 4.
        correct: true
        rationale: The ledge warmed to match the rim while the floor went on cooling.
      - text: hours 0 and 2.
        rationale: This assumes that a breeze brings the sharpest cooling. According to the passage, it warms the upper pool.
    explanation: |
      1. Get the signature from paragraph 3. In a moderate breeze, an upper station "becomes as mild as the rim, while the air below goes on cooling."
      2. The graph shows two warmings. From hour 2 to hour 4, the ledge rises to meet the rim at 0 °C while the floor keeps falling. That matches.
      3. From hour 8 to hour 10, every station warms, which points to clouds instead.
  - id: drill-reading-text-graphics-2-04
    conceptId: text-graphics
    difficulty: 3
    stem: 'As the students defined it, the pool''s strength was the same at hour 12 as it had been at:'
    choices:
      - text: hours 2 and 10.
        rationale: The strength was 10 degrees at hour 2 and 8 degrees at hour 10, both less than the 12 degrees at hour 12.
      - text: hours 6 and 10.
        rationale: These hours match hour 12 in the gap between the rim and the ledge, but strength is measured from the rim to the floor.
      - text: hours 6 and 8.
        rationale: These hours match hour 12 in the gap between the ledge and the floor, but strength is measured from the rim.
      - text: hours 4 and 6.
        correct: true
        rationale: The rim was 12 degrees warmer than the floor at hours 4, 6, and 12.
    explanation: |
      1. Paragraph 2 defines strength as the difference between "the highest and lowest stations," which are the rim and the floor. Ignore the ledge.
      2. At hour 12, the rim reads −4 °C and the floor reads −16 °C, a gap of 12 degrees.
      3. Look for the same gap elsewhere. It appears at hour 4 (0 and −12) and at hour 6 (−2 and −14).
  - id: drill-reading-text-graphics-2-05
    conceptId: text-graphics
    difficulty: 3
    stem: Based on the passage and the graph, at how many readings did the camera fail to take a picture?
    choices:
      - text: '3'
        correct: true
        rationale: The floor was colder than −13 °C at hours 6, 8, and 12, but it warmed to −10 °C at hour 10.
      - text: '4'
        rationale: This misses that the camera could resume, as it did when the floor warmed at hour 10.
      - text: '5'
        rationale: This counts every reading from hour 4 on, but the floor was warmer than −13 °C at hours 4 and 10.
      - text: '6'
        rationale: This counts every reading at which the floor was below 0 °C. The camera's limit was −13 °C.
    explanation: |
      1. Paragraph 5 gives the location and the rule. The camera was on the floor, and it skipped readings colder than −13 °C.
      2. Imagine a horizontal line across the graph at −13. The floor is above it at hours 0, 2, and 4 and below it at hours 6 and 8.
      3. Keep going. The floor rises above the line at hour 10, allowing one more picture, and is below it again at hour 12. That makes three skipped readings.
  - id: drill-reading-text-graphics-2-06
    conceptId: text-graphics
    difficulty: 3
    stem: 'Based on the passage and the graph, during the two hours in which clouds most likely passed over, the pool''s strength:'
    choices:
      - text: rose by 2 degrees.
        rationale: This is the change from hour 2 to hour 4, when only the ledge warmed. That is not the signature of clouds.
      - text: fell by 2 degrees.
        rationale: This is the change in the gap between the rim and the ledge, but strength is measured from the rim to the floor.
      - text: fell by 4 degrees.
        rationale: This is the change in the gap between the ledge and the floor, but strength is measured from the rim.
      - text: fell by 6 degrees.
        correct: true
        rationale: The gap between the rim and the floor shrank from 14 degrees at hour 8 to 8 degrees at hour 10.
    explanation: |
      1. The graph does not label clouds, so find them by their signature in paragraph 3: "every station warms." That happens only from hour 8 to hour 10.
      2. Paragraph 2 defines strength as the gap between the highest and lowest stations, the rim and the floor.
      3. At hour 8 they read −4 °C and −18 °C, a gap of 14 degrees. At hour 10 they read −2 °C and −10 °C, a gap of 8. The strength fell by 6 degrees.
