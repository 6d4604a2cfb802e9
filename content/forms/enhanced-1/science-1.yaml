subject: science
passage:
  id: enhanced-1-science-passage-1
  title: Water Loss from Eggs
  passageType: data-representation
  body: |
    *The species and data in this passage are hypothetical.*

    The shell of a bird's egg has thousands of tiny pores. Throughout the *incubation period* (the time for which an egg is kept warm before it hatches), water vapor escapes through the pores, so the egg loses mass.

    Table 1 describes a typical egg of each of 4 bird species.

    ![](table-1)

    Figure 1 shows the rate at which a typical egg of each species lost water at 37 °C in air of different relative humidities.

    ![](figure-1)
  figures:
    table-1:
      type: table
      label: Table 1
      caption: Initial mass, shell thickness, pores and incubation period
      rows:
        - [Species, Mass (g), Shell (mm), Pores per cm², Period (days)]
        - [W, 30, 0.28, 90, 30]
        - [X, 80, 0.36, 120, 28]
        - [Y, 15, 0.22, 60, 18]
        - [Z, 40, 0.32, 150, 20]
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of water loss by relative humidity. At 20, 40, 60 and 80 percent, Species W reads 400, 300, 200 and 100 mg per day; Species X reads 800, 600, 400 and 200; Species Y reads 200, 150, 100 and 50; and Species Z reads 600, 450, 300 and 150.
      xAxis: { label: Relative humidity (%), min: 10, max: 90, step: 10 }
      yAxis: { label: Water loss (mg/day), min: 0, max: 800, step: 100 }
      series:
        - { name: W, points: [[20, 400], [40, 300], [60, 200], [80, 100]] }
        - { name: X, points: [[20, 800], [40, 600], [60, 400], [80, 200]] }
        - { name: Y, points: [[20, 200], [40, 150], [60, 100], [80, 50]] }
        - { name: Z, points: [[20, 600], [40, 450], [60, 300], [80, 150]] }
questions:
  - id: enhanced-1-science-01
    conceptId: tables-graphs
    difficulty: 1
    stem: According to Figure 1, at a relative humidity of 40%, the rate of water loss from a Species Y egg was closest to which of the following?
    choices:
      - text: 150 mg/day
        correct: true
        rationale: At 40%, the point for Species Y lies halfway between 100 mg/day and 200 mg/day.
      - text: 200 mg/day
        rationale: This is the rate for Species Y at 20%, the first point on its line.
      - text: 300 mg/day
        rationale: This reads the line for Species W at 40%.
      - text: 450 mg/day
        rationale: This reads the line for Species Z at 40%.
    explanation: |
      1. Use the legend of Figure 1 to find the line for Species Y. It is the lowest of the 4 lines.
      2. Go up from 40% on the horizontal axis to that line, and then across to the vertical axis. The rate is 150 mg/day.

  - id: enhanced-1-science-02
    conceptId: interpolation
    difficulty: 2
    stem: Consider the species that has the thickest eggshell. At 37 °C and a relative humidity of 70%, an egg of this species would most likely lose water at a rate closest to which of the following?
    choices:
      - text: 225 mg/day
        rationale: This is the estimate for Species Z, which has the most pores per cm² but not the thickest shell.
      - text: 300 mg/day
        correct: true
        rationale: Species X has the thickest shell, and its line passes through 300 mg/day at 70%.
      - text: 400 mg/day
        rationale: This is the rate for Species X at 60%. The rate keeps falling as the humidity rises.
      - text: 500 mg/day
        rationale: This reads the line for Species X on the wrong side of the 60% point, at 50%.
    explanation: |
      1. In Table 1, the greatest shell thickness is 0.36 mm, for Species X.
      2. In Figure 1, a Species X egg loses 400 mg/day at 60% and 200 mg/day at 80%.
      3. A humidity of 70% is halfway between those points on a straight line, so the rate is about 300 mg/day.

  - id: enhanced-1-science-03
    conceptId: trends
    difficulty: 2
    stem: 'Based on Table 1 and Figure 1, as the number of pores per cm² increases from species to species, the rate of water loss at a relative humidity of 20%:'
    choices:
      - text: increases and then decreases.
        correct: true
        rationale: In order of pores per cm², the rates are 200, 400, 800 and 600 mg/day.
      - text: decreases and then increases.
        rationale: This follows the last 3 rows of Table 1 as printed, without sorting them by pores per cm².
      - text: increases only.
        rationale: This stops before Species Z, which has the most pores per cm² but loses water more slowly than Species X.
      - text: decreases only.
        rationale: This describes how the rate changes with humidity, not with the number of pores.
    explanation: |
      1. Table 1 is not sorted by pores, so sort it first: Species Y (60), W (90), X (120) and Z (150).
      2. Read Figure 1 at 20% in that order: 200, 400, 800 and 600 mg/day.
      3. The rate rises through the first 3 species and then falls for the last.

  - id: enhanced-1-science-04
    conceptId: judging-conclusions
    difficulty: 2
    stem: Assume that the faster an egg loses water at a given humidity, the faster other gases can cross its shell. Which gas must enter an egg for the embryo to carry out aerobic respiration, and which species' egg could take in this gas fastest?
    choices:
      - text: O₂; Species Z
        rationale: The gas is right, but this goes by pores per cm². The assumption concerns the rate of water loss.
      - text: O₂; Species X
        correct: true
        rationale: Aerobic respiration consumes O₂, and Species X loses water fastest at every humidity.
      - text: CO₂; Species Z
        rationale: Respiration produces CO₂ rather than consuming it, and Species Z has only the second-highest rate of water loss.
      - text: CO₂; Species X
        rationale: The species is right, but CO₂ is a product of respiration and must leave the egg.
    explanation: |
      1. Recall from biology that aerobic respiration consumes oxygen (O₂) and produces carbon dioxide (CO₂). The gas that must enter is O₂.
      2. By the assumption, the egg that loses water fastest also lets gases through fastest. In Figure 1, the line for Species X is the highest at every humidity.

  - id: enhanced-1-science-05
    conceptId: combining-data
    difficulty: 3
    stem: Suppose that a typical egg of each species is kept at 37 °C and a relative humidity of 60% for its entire incubation period and loses water at a constant rate. The egg of which species will lose the greatest percent of its initial mass as water?
    choices:
      - text: Species W
        correct: true
        rationale: This egg loses 6 g of its 30 g, or 20%.
      - text: Species X
        rationale: This egg loses the most water, 11.2 g, but that is only 14% of its 80 g.
      - text: Species Y
        rationale: This assumes that the lightest egg loses the greatest share. It loses 1.8 g of 15 g, or 12%.
      - text: Species Z
        rationale: This egg loses the greatest percent per day, but in its 20 days it loses only 15%.
    explanation: |
      1. Read the rates at 60% and convert them to grams: 0.2, 0.4, 0.1 and 0.3 g/day for Species W, X, Y and Z.
      2. Multiply each by its incubation period in Table 1. The losses are 6, 11.2, 1.8 and 6 g.
      3. Divide each by the initial mass. The results are 20%, 14%, 12% and 15%, so Species W loses the greatest percent.
