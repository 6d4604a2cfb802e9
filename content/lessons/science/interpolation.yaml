conceptId: interpolation
body: |
  ## The rule

  When a question asks about a value that nobody measured, use the pattern in the values that were measured.

  - To **interpolate** is to estimate between data points. Find the two neighbors of the new value. Your answer lies between their results.
  - To **extrapolate** is to go beyond the data. Find how much the result changes with each step, and continue for the right number of steps.

  Glance at the choices before you calculate. They are often ranges or widely spaced numbers, so a rough estimate may be enough. If the data curve, continue the curve instead of drawing a straight line.

  ## Worked example

  A student measured the height of a burning candle every 2 hours.

  ![](figure-1)

  If the trend continues, the candle's height at 10 hours will be closest to:

  - 0 cm
  - 4 cm
  - 8 cm
  - 12 cm

  1. Locate the new value. The data stop at 6 hours, when the height is 12 cm. At 10 hours, the candle must be shorter than that.
  2. Find the step. The heights are 24, 20, 16 and 12 cm, so the candle loses 4 cm every 2 hours.
  3. Continue the pattern: 8 cm at 8 hours and **4 cm** at 10 hours.

  If you were asked about 3 hours, you would interpolate. The height would be halfway between 20 cm and 16 cm, or 18 cm.

  ## The usual trap

  After spotting a pattern, it is natural to give the very next number, which here is 8 cm. But the question may jump two or three steps past the data. Count the steps along the horizontal axis first. In a table, check that the rows are evenly spaced before you rely on them.
figures:
  figure-1:
    type: line-graph
    label: Figure 1
    description: Line graph of candle height by time. The height is 24, 20, 16 and 12 cm at 0, 2, 4 and 6 hours.
    xAxis: { label: Time (hours), min: 0, max: 10, step: 2 }
    yAxis: { label: Height (cm), min: 0, max: 28, step: 4 }
    series:
      - { points: [[0, 24], [2, 20], [4, 16], [6, 12]] }
