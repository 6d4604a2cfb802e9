subject: science
passage:
  id: classic-1-science-passage-1
  title: Tufa in a Spring-Fed Stream
  passageType: data-representation
  body: |
    *The study and data in this passage are hypothetical.*

    *Tufa* is a porous rock that forms when dissolved calcium leaves fresh water as solid calcium carbonate. Researchers studied 5 sites along a stream that is fed by a single spring. The tufa in this stream is 40% calcium by mass.

    Table 1 gives each site's distance downstream from the spring, its water speed, and its water depth. The speeds and depths were the same in April and in October.

    ![](table-1)

    Figure 1 shows the average concentration of dissolved calcium, in milligrams per liter (mg/L), along the stream in each month.

    ![](figure-1)

    In each month, a clean tile with an exposed area of 50 cm² was left on the streambed at each site for 30 days. Figure 2 shows the mass of tufa that formed on each tile.

    ![](figure-2)
  figures:
    table-1:
      type: table
      label: Table 1
      rows:
        - [Site, Distance (m), Speed (cm/s), Depth (cm)]
        - [1, 200, 20, 35]
        - [2, 400, 85, 10]
        - [3, 600, 40, 15]
        - [4, 800, 110, 20]
        - [5, '1,000', 55, 30]
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of dissolved calcium by distance from the spring. At 0, 200, 400, 600, 800 and 1,000 m, April reads 110, 105, 95, 90, 80 and 75 mg/L, and October reads 135, 125, 105, 95, 70 and 60 mg/L.
      xAxis: { label: Distance from spring (m), min: 0, max: 1000, step: 200, minorStep: 100 }
      yAxis: { label: Calcium (mg/L), min: 50, max: 140, step: 10, minorStep: 5 }
      series:
        - { name: April, points: [[0, 110], [200, 105], [400, 95], [600, 90], [800, 80], [1000, 75]] }
        - { name: October, points: [[0, 135], [200, 125], [400, 105], [600, 95], [800, 70], [1000, 60]] }
    figure-2:
      type: bar-graph
      label: Figure 2
      description: Bar graph of tufa mass by site. At Sites 1 through 5, April reads 1.0, 3.0, 1.5, 4.0 and 2.0 g, and October reads 1.5, 5.0, 3.0, 6.0 and 2.5 g.
      xAxis: { label: Site, categories: [1, 2, 3, 4, 5] }
      yAxis: { label: Tufa on tile (g), min: 0, max: 7, step: 1, minorStep: 0.5 }
      series:
        - { name: April, values: [1, 3, 1.5, 4, 2] }
        - { name: October, values: [1.5, 5, 3, 6, 2.5] }
questions:
  - id: classic-1-science-01
    conceptId: tables-graphs
    difficulty: 1
    stem: According to Figure 1, the average concentration of dissolved calcium 400 m from the spring in April was closest to which of the following?
    choices:
      - text: 80 mg/L
        rationale: This is the April concentration at 800 m, not at 400 m.
      - text: 95 mg/L
        correct: true
        rationale: The April point at 400 m is halfway between 90 mg/L and 100 mg/L.
      - text: 105 mg/L
        rationale: This reads the October line at 400 m instead of the April line.
      - text: 110 mg/L
        rationale: This is the April concentration at the spring itself.
    explanation: |
      1. Use the legend of Figure 1 to identify the April line before reading any value.
      2. Find 400 m on the horizontal axis and move up to that line, which is the lower of the two at this distance.
      3. Read across to the vertical axis. The point is at 95 mg/L.

  - id: classic-1-science-02
    conceptId: tables-graphs
    difficulty: 1
    stem: According to Figure 2, at which site was the mass of tufa that formed in one of the months twice the mass that formed in the other month?
    choices:
      - text: Site 2
        rationale: The masses, 3.0 g and 5.0 g, differ by 2 g, but one is not 2 times the other.
      - text: Site 3
        correct: true
        rationale: The October mass, 3.0 g, is twice the April mass, 1.5 g.
      - text: Site 4
        rationale: This site has the tallest bars, but 6.0 g is only 1.5 times 4.0 g.
      - text: Site 5
        rationale: The April mass here is 2.0 g, but the October mass is 2.5 g rather than 4.0 g.
    explanation: |
      1. "Twice" describes a ratio, so look for a pair of bars in which the shorter bar is half as tall as the taller bar.
      2. At Site 3, the April bar reaches 1.5 g and the October bar reaches 3.0 g. At every other site, the shorter bar is more than half as tall as its partner.

  - id: classic-1-science-03
    conceptId: interpolation
    difficulty: 2
    stem: At a certain point along the stream, the average concentration of dissolved calcium in October was 115 mg/L. Based on Figure 1, the average concentration at that point in April was most likely closest to which of the following?
    choices:
      - text: 90 mg/L
        rationale: This subtracts the 25 mg/L gap seen at the spring, but the gap between the lines narrows downstream.
      - text: 100 mg/L
        correct: true
        rationale: The October line reaches 115 mg/L at about 300 m, where the April line is at about 100 mg/L.
      - text: 105 mg/L
        rationale: This is the April value at 200 m, where the October value was still 125 mg/L.
      - text: 110 mg/L
        rationale: This is the April value nearest to 115 mg/L, but it was measured at the spring, where October read 135 mg/L.
    explanation: |
      1. Locate the point first. On the October line, 115 mg/L is halfway between 125 mg/L at 200 m and 105 mg/L at 400 m, so the point is about 300 m from the spring.
      2. Move to the April line at 300 m. It is halfway between 105 mg/L and 95 mg/L, or about 100 mg/L.

  - id: classic-1-science-04
    conceptId: judging-conclusions
    difficulty: 2
    stem: A researcher predicted that, of any 2 sites, the site with the faster water would have the greater mass of tufa on its tile. This prediction is consistent with the data for which of the months, if either?
    choices:
      - text: April only
        correct: true
        rationale: The April masses rise with every increase in speed, but in October, Site 5 had faster water and less tufa than Site 3.
      - text: October only
        rationale: This confuses the two sets of bars. October is the month in which Sites 3 and 5 break the pattern.
      - text: Both April and October
        rationale: This follows the overall trend and misses the October drop from 3.0 g at 40 cm/s to 2.5 g at 55 cm/s.
      - text: Neither April nor October
        rationale: The bars rise and fall from left to right because they are in order of distance, not in order of speed.
    explanation: |
      1. Use Table 1 to order the sites from slowest to fastest water: 1, 3, 5, 2, 4.
      2. In that order, the April masses in Figure 2 are 1.0, 1.5, 2.0, 3.0 and 4.0 g. They always increase.
      3. The October masses are 1.5, 3.0, 2.5, 5.0 and 6.0 g. One decrease is enough to contradict a prediction about any 2 sites.

  - id: classic-1-science-05
    conceptId: combining-data
    difficulty: 3
    stem: At the site with the shallowest water, approximately what mass of tufa formed on each square centimeter of the tile's exposed area per day, on average, in April?
    choices:
      - text: 2.0 mg
        correct: true
        rationale: At Site 2, 3,000 mg formed on 50 cm² in 30 days.
      - text: 3.3 mg
        rationale: This uses the October mass at Site 2, 5.0 g.
      - text: 60 mg
        rationale: This is the mass per square centimeter for all 30 days, not for 1 day.
      - text: 100 mg
        rationale: This is the mass per day for the whole tile, not for 1 cm².
    explanation: |
      1. Table 1 shows that the shallowest water, 10 cm, was at Site 2.
      2. Figure 2 shows that 3.0 g, or 3,000 mg, of tufa formed there in April.
      3. The text gives the tile's area and the time. Dividing by 50 cm² gives 60 mg on each square centimeter, and dividing that by 30 days gives 2.0 mg per day.

  - id: classic-1-science-06
    conceptId: combining-data
    difficulty: 3
    stem: Suppose that 200 L of water flowed from Site 2 to Site 4 in October and that all the dissolved calcium it lost along the way became part of the stream's tufa. Approximately what mass of tufa would have formed from this water?
    choices:
      - text: 7.0 g
        rationale: This is the mass of calcium lost, which makes up only 40% of the mass of the tufa.
      - text: 14.0 g
        rationale: This is the mass of calcium still dissolved in the water at Site 4.
      - text: 17.5 g
        correct: true
        rationale: The water lost 7.0 g of calcium, which is 40% of 17.5 g.
      - text: 35.0 g
        rationale: This converts the calcium that remained at Site 4 into tufa instead of the calcium that was lost.
    explanation: |
      1. By Table 1, Sites 2 and 4 are 400 m and 800 m from the spring.
      2. In Figure 1, the October concentration falls from 105 mg/L to 70 mg/L between those distances, a loss of 35 mg/L.
      3. For 200 L, the loss is 7,000 mg, or 7.0 g, of calcium.
      4. The text says that the tufa is 40% calcium, so its mass is $7.0 \div 0.40 = 17.5$ g.
