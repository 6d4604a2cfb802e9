subject: science
passage:
  id: enhanced-3-science-passage-1
  title: Rock Debris on a Glacier
  passageType: data-representation
  body: |
    *The glacier and data in this passage are hypothetical.*

    Many glaciers are partly covered by *debris* (broken rock). Debris absorbs sunlight and passes heat to the ice below, but it can also act as insulation. The *melt rate* is the distance by which melting lowers the surface of the ice each day.

    Table 1 gives summer averages for 4 sites on a glacier.

    ![](table-1)

    At one of the sites, researchers covered plots of ice with different thicknesses of debris made of Rock X or Rock Y. Figure 1 shows the average melt rates in these plots during the same summer.

    ![](figure-1)
  figures:
    table-1:
      type: table
      label: Table 1
      rows:
        - [Site, Elevation (m), Air temp. (°C), Melt rate of bare ice (mm/day)]
        - [1, '3,000', 7.2, 48]
        - [2, '3,200', 6.0, 40]
        - [3, '3,400', 4.8, 32]
        - [4, '3,600', 3.6, 24]
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of melt rate by debris thickness. At 0, 2, 4, 6, 8, 10 and 12 cm, Rock X reads 40, 60, 50, 40, 32, 25 and 20 mm per day, and Rock Y reads 40, 47, 30, 22, 17, 13 and 10 mm per day.
      xAxis: { label: Debris thickness (cm), min: 0, max: 12, step: 2 }
      yAxis: { label: Melt rate (mm/day), min: 0, max: 70, step: 10 }
      series:
        - { name: Rock X, points: [[0, 40], [2, 60], [4, 50], [6, 40], [8, 32], [10, 25], [12, 20]] }
        - { name: Rock Y, points: [[0, 40], [2, 47], [4, 30], [6, 22], [8, 17], [10, 13], [12, 10]] }
questions:
  - id: enhanced-3-science-01
    conceptId: tables-graphs
    difficulty: 1
    stem: According to Figure 1, the melt rate beneath 4 cm of Rock X debris was closest to which of the following?
    choices:
      - text: 30 mm/day
        rationale: This is the melt rate beneath 4 cm of Rock Y.
      - text: 40 mm/day
        rationale: This reads the line for Rock X one point too far to the right, at 6 cm.
      - text: 50 mm/day
        correct: true
        rationale: The point for Rock X at 4 cm lies on the 50 mm/day gridline.
      - text: 60 mm/day
        rationale: This is the peak for Rock X, which occurs at 2 cm.
    explanation: |
      1. Find 4 cm on the horizontal axis of Figure 1, and use the legend to identify Rock X as the upper line.
      2. Go up to that line and then across to the vertical axis. The melt rate was 50 mm/day.

  - id: enhanced-3-science-02
    conceptId: trends
    difficulty: 1
    stem: According to Table 1, for each 100 m increase in elevation, the melt rate of bare ice decreased by how much?
    choices:
      - text: 4 mm/day
        correct: true
        rationale: The rate falls by 8 mm/day for every 200 m, which is 4 mm/day for every 100 m.
      - text: 6 mm/day
        rationale: This divides the total decrease by the 4 sites instead of by the 6 steps of 100 m.
      - text: 8 mm/day
        rationale: This is the decrease from one site to the next, but the sites are 200 m apart in elevation.
      - text: 24 mm/day
        rationale: This is the decrease over the entire 600 m.
    explanation: |
      1. Compare any 2 neighboring rows of Table 1. The elevation rises by 200 m, and the melt rate of bare ice falls by 8 mm/day.
      2. A rise of 100 m is half as great, so it goes with half the decrease, or 4 mm/day.

  - id: enhanced-3-science-03
    conceptId: interpolation
    difficulty: 2
    stem: If the trend in Table 1 continues higher on the glacier, the summer melt rate of bare ice will first reach zero at an elevation closest to which of the following?
    choices:
      - text: 3,800 m
        rationale: This extends the table by only 1 row, where the rate would still be 16 mm/day.
      - text: 3,900 m
        rationale: This subtracts 8 mm/day for every 100 m instead of for every 200 m.
      - text: 4,000 m
        rationale: This stops 1 row early, where the rate would still be 8 mm/day.
      - text: 4,200 m
        correct: true
        rationale: Three more steps of 200 m bring the rate from 24 mm/day to zero.
    explanation: |
      1. In Table 1, the melt rate falls by 8 mm/day with each 200 m of elevation, reaching 24 mm/day at 3,600 m.
      2. Extend the table: 16 mm/day at 3,800 m, 8 mm/day at 4,000 m, and zero at 4,200 m.

  - id: enhanced-3-science-04
    conceptId: combining-data
    difficulty: 2
    stem: The plots described in Figure 1 were most likely located at which site?
    choices:
      - text: Site 1
        rationale: Its 48 mm/day is near the rate beneath 2 cm of Rock Y, but Table 1 lists rates for bare ice.
      - text: Site 2
        correct: true
        rationale: Its bare ice melted at 40 mm/day, the rate in Figure 1 at a thickness of 0 cm.
      - text: Site 3
        rationale: Its 32 mm/day matches the rate beneath 8 cm of Rock X, not the rate with no debris.
      - text: Site 4
        rationale: Its 24 mm/day is reached in Figure 1 only under several centimeters of debris.
    explanation: |
      1. Look for a quantity that the table and the graph share. A debris thickness of 0 cm means bare ice.
      2. Both lines in Figure 1 start at 40 mm/day. In Table 1, the site where bare ice melted at that rate is Site 2.

  - id: enhanced-3-science-05
    conceptId: combining-data
    difficulty: 3
    stem: 'Suppose that the ice surfaces in all the plots began at the same level. After 20 days at the rates in Figure 1, the highest ice surface in any plot and the lowest ice surface in any plot would differ in level by about:'
    choices:
      - text: 40 cm.
        rationale: This compares the fastest-melting plot with bare ice, but some covered plots melted more slowly than bare ice.
      - text: 60 cm.
        rationale: This assumes that bare ice melted fastest. Ice beneath a thin layer of debris melted faster.
      - text: 80 cm.
        rationale: This compares only the plots covered with Rock X. The slowest melting was beneath Rock Y.
      - text: 100 cm.
        correct: true
        rationale: The fastest and slowest rates differ by 50 mm/day, which amounts to 1,000 mm in 20 days.
    explanation: |
      1. The lowest surface belongs to the plot that melts fastest: 60 mm/day, beneath 2 cm of Rock X.
      2. The highest surface belongs to the plot that melts slowest: 10 mm/day, beneath 12 cm of Rock Y.
      3. The gap grows by 50 mm each day. After 20 days, it is 1,000 mm, or 100 cm.

  - id: enhanced-3-science-06
    conceptId: judging-conclusions
    difficulty: 2
    stem: Assume that the 2 rocks differed only in how much sunlight they reflected. Which rock reflected *less* sunlight, and by what process did heat travel through each solid piece of that rock?
    choices:
      - text: Rock X; convection
        rationale: The rock is right, but convection requires a liquid or gas that can flow.
      - text: Rock Y; convection
        rationale: This links less reflection with less melting, and it names a process that occurs in fluids.
      - text: Rock X; conduction
        correct: true
        rationale: Rock X melted more ice, so it absorbed more sunlight, and heat crosses a solid by conduction.
      - text: Rock Y; conduction
        rationale: The process is right, but Rock Y melted less ice, so it must have reflected more sunlight.
    explanation: |
      1. Rock that reflects less sunlight absorbs more, so it has more heat to pass to the ice. In Figure 1, ice melted faster beneath Rock X at every thickness of debris.
      2. Recall from physics that heat travels through a solid by conduction. Convection is the transfer of heat by a moving fluid.
