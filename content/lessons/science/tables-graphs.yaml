conceptId: tables-graphs
body: |
  ## The rule

  Many Science questions ask only that you find a value. You do not need to understand the whole experiment, but you do need to look in exactly the right place. **Read the labels before the numbers.**

  - Go to the figure or table that the question names.
  - Find the axis or column for each quantity, and check its units.
  - Use the legend to pick the right line or bar.
  - Work out what one gridline is worth.

  Then start from the value you are given and trace to the one you need.

  ## Worked example

  A student monitored the temperature and the oxygen (O₂) level inside a heap of grass clippings.

  ![](figure-1)

  On the day when the temperature was highest, the O₂ level was closest to:

  - 5%
  - 15%
  - 20%
  - 60%

  1. Start with what you are given: *the temperature was highest*. The temperature line peaks on Day 4.
  2. Stay on Day 4, and move down to the O₂ line.
  3. O₂ is measured on the right axis, so trace across to the right. The level is **5%**.

  ## The usual trap

  Every wrong choice here is a real reading from the wrong place. Trace the O₂ point to the left axis, and you get 20. Trace the temperature peak to the right axis, and you get 15. Read the temperature itself, and you get 60.

  Finding your number among the choices therefore proves nothing. Before you answer, take two seconds to confirm the figure, the line and the axis. Be most careful when a graph has two vertical axes or when two figures look alike.
figures:
  figure-1:
    type: line-graph
    label: Figure 1
    description: Line graph with temperature on the left axis, from 0 to 80 °C, and oxygen level on the right axis, from 0 to 20 percent. On Days 0, 2, 4, 6, 8 and 10, the temperature is 20, 40, 60, 55, 45 and 30 °C, and the oxygen level is 18, 13, 5, 6, 8 and 13 percent.
    xAxis: { label: Day, min: 0, max: 10, step: 2 }
    yAxis: { label: Temperature (°C), min: 0, max: 80, step: 20 }
    rightAxis: { label: O₂ level (%), min: 0, max: 20, step: 5 }
    series:
      - { name: Temperature, points: [[0, 20], [2, 40], [4, 60], [6, 55], [8, 45], [10, 30]] }
      - { name: O₂ level, usesRightAxis: true, points: [[0, 18], [2, 13], [4, 5], [6, 6], [8, 8], [10, 13]] }
