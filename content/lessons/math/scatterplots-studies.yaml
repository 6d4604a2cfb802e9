conceptId: scatterplots-studies
body: |
  ## The rule

  On a scatterplot, **the dots are what happened, and the line is what a model predicts.** Keep the two apart and most questions become simple reading.

  - The **slope** of the line of best fit is the predicted change in $y$ when $x$ increases by 1. Find it from the numbers on the axes, not by counting grid squares.
  - A **residual** is the actual value minus the predicted value. It is positive for a dot above the line.
  - The **correlation coefficient**, $r$, runs from $-1$ to $1$. Its sign matches the slope. The closer it is to either end, the more tightly the dots hug a line.

  When a question describes a study, look for the word *random* and see what it is attached to.

  - Random **selection** lets you extend a result to the population that was sampled.
  - Random **assignment** to treatments makes a randomized experiment, which can show cause and effect.

  ## Worked example

  *For 7 lemon trees, the line of best fit is $y=4x+6$, where $x$ is age in years and $y$ is the number of lemons. What is the residual for the 5-year-old tree?*

  ![](residual)

  1. Read the dot for the actual value: 36 lemons.
  2. Use the line for the predicted value: $4(5)+6=26$.
  3. Subtract in that order: $36-26=10$. The tree grew 10 more lemons than predicted.

  ## The usual trap

  You see a strong association and conclude that one thing *causes* the other. Suppose a survey finds that students who eat breakfast earn higher grades. Those students might also sleep more, and sleep might be the real reason.

  Ask who decided which group each person was in. If people sorted themselves, the study is **observational**. Choose the answer that says "is associated with" or "tends to," and pass over the one that says "causes."
figures:
  residual:
    type: diagram
    caption: A residual is the vertical gap between a dot and the line.
    description: Scatterplot of 7 points around the line y = 4x + 6. A dashed vertical segment joins the actual point (5, 36) to the predicted point (5, 26) on the line.
    stretches: true
    xAxis: { min: 0, max: 9, step: 1 }
    yAxis: { min: 0, max: 50, step: 10 }
    elements:
      - { shape: line, points: [[0, 6], [9, 42]], accent: true }
      - { shape: line, points: [[5, 26], [5, 36]], dashed: true }
      - { shape: point, at: [2, 12] }
      - { shape: point, at: [3, 19] }
      - { shape: point, at: [4, 18] }
      - { shape: point, at: [5, 36], text: 'Actual: 36', position: left }
      - { shape: point, at: [5, 26], open: true }
      - { shape: label, at: [4.9, 23.5], text: 'Predicted: 26', position: below-right }
      - { shape: point, at: [6, 28] }
      - { shape: point, at: [7, 31] }
      - { shape: point, at: [8, 38] }
