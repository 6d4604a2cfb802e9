subject: science
passage:
  id: drill-science-trends-2
  title: Stirring a Suspension
  passageType: data-representation
  body: |
    *The data in this passage are hypothetical.*

    A *suspension* is a liquid with fine solid particles spread through it. Its *viscosity* (resistance to flow), measured in pascal-seconds (Pa·s), can depend on the *shear rate*, a measure of how quickly neighboring layers of the liquid are made to slide past each other.

    Figure 1 shows the viscosities of Suspensions J, K, and L at 6 shear rates.

    ![](figure-1)

    Six batches of a fourth suspension were prepared. The batches differed only in pH and in the concentrations of Additives X and Y. Table 1 shows the viscosity of each batch at a shear rate of 20 per second.

    ![](table-1)

    Two other suspensions, M and N, were stored for 6 weeks. Figure 2 shows the change in each one's viscosity during each week (the value at the end of that week minus the value at the start of that week).

    ![](figure-2)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of viscosity by shear rate. At 10, 20, 30, 40, 50 and 60 per second, Suspension J reads 32, 22, 16, 14, 12 and 11 Pa·s; K reads 12, 8, 6, 18, 28 and 32 Pa·s; and L reads 4, 12, 18, 22, 24 and 25 Pa·s.
      xAxis: { label: Shear rate (per second), min: 0, max: 60, step: 10 }
      yAxis: { label: Viscosity (Pa·s), min: 0, max: 36, step: 4, minorStep: 2 }
      series:
        - { name: J, points: [[10, 32], [20, 22], [30, 16], [40, 14], [50, 12], [60, 11]] }
        - { name: K, points: [[10, 12], [20, 8], [30, 6], [40, 18], [50, 28], [60, 32]] }
        - { name: L, points: [[10, 4], [20, 12], [30, 18], [40, 22], [50, 24], [60, 25]] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Batch, X (g/L), Y (g/L), pH, Viscosity (Pa·s)]
        - [1, 2, 1, 7, 20]
        - [2, 4, 3, 7, 14]
        - [3, 6, 3, 9, 12]
        - [4, 4, 2, 7, 19]
        - [5, 6, 5, 7, 8]
        - [6, 2, 2, 7, 15]
    figure-2:
      type: line-graph
      label: Figure 2
      description: Line graph of the change in viscosity during each week. In Weeks 1 through 6, Suspension M reads 2, 6, 4, 2, −2 and −4 Pa·s, and Suspension N reads −4, −2, 2, 4, 6 and 2 Pa·s.
      xAxis: { label: Week, min: 1, max: 6, step: 1 }
      yAxis: { label: Change (Pa·s), min: -6, max: 8, step: 2 }
      series:
        - { name: M, points: [[1, 2], [2, 6], [3, 4], [4, 2], [5, -2], [6, -4]] }
        - { name: N, points: [[1, -4], [2, -2], [3, 2], [4, 4], [5, 6], [6, 2]] }
questions:
  - id: drill-science-trends-2-01
    conceptId: trends
    difficulty: 2
    stem: 'According to Figure 1, with each successive increase in shear rate, the viscosity of Suspension L:'
    choices:
      - text: increased by a smaller amount.
        correct: true
        rationale: The viscosity rose by 8, 6, 4, 2 and 1 Pa·s.
      - text: increased by a greater amount.
        rationale: This confuses greater values with greater changes. The line rises but becomes flatter.
      - text: decreased by a smaller amount.
        rationale: This confuses a shrinking gain with a loss. The line for Suspension L never falls.
      - text: decreased by a greater amount.
        rationale: This reads the line from right to left, in the direction of decreasing shear rate.
    explanation: |
      1. Find the direction first. The line for Suspension L rises from left to right, so the viscosity increased.
      2. Then look at the steepness. The values are 4, 12, 18, 22, 24 and 25 Pa·s, so each gain is smaller than the one before. A line that flattens always signals shrinking changes.

  - id: drill-science-trends-2-02
    conceptId: trends
    difficulty: 2
    stem: As the shear rate increased, the viscosities of Suspensions J and K changed in the same direction over which range of shear rates?
    choices:
      - text: From 10 to 20 per second only
        rationale: This stops too early. Both viscosities also fell from 20 to 30 per second.
      - text: From 10 to 30 per second only
        correct: true
        rationale: Both lines fall until 30 per second, where the line for Suspension K turns upward.
      - text: From 30 to 60 per second only
        rationale: This is the range in which Suspension K changed in the same direction as Suspension L.
      - text: From 30 to 40 per second only
        rationale: This is where the two lines cross. One is rising there and the other is falling.
    explanation: |
      1. Describe each line separately. The viscosity of Suspension J falls across the entire graph.
      2. The viscosity of Suspension K falls from 10 to 30 per second and rises after that.
      3. The two share a direction only while both are falling, from 10 to 30 per second.

  - id: drill-science-trends-2-03
    conceptId: trends
    difficulty: 3
    stem: Assume that each factor in Table 1, when raised with the others held constant, either always increases the viscosity or always decreases it. How is the viscosity affected by raising the concentration of Additive X, and how is it affected by raising the pH?
    choices:
      - text: Raising X increases it; raising the pH increases it.
        rationale: This judges pH from Batches 5 and 3, but Batch 3 also had less Additive Y.
      - text: Raising X decreases it; raising the pH decreases it.
        rationale: This notices that the batches with the most Additive X were the thinnest, but those batches also had a high pH or the most Additive Y.
      - text: Raising X decreases it; raising the pH increases it.
        rationale: This ignores the Additive Y column, comparing Batches 1 and 5 for Additive X and Batches 5 and 3 for pH.
      - text: Raising X increases it; raising the pH decreases it.
        correct: true
        rationale: Batches 6 and 4 show that Additive X raises the viscosity, so the drop from Batch 2 to Batch 3 must come from the pH.
    explanation: |
      1. Find two batches that differ only in Additive X. From Batch 6 to Batch 4, more X raises the viscosity from 15 to 19 Pa·s.
      2. No pair differs only in pH, so use Batches 2 and 3, which have equal amounts of Additive Y.
      3. Batch 3 has more X, which alone would raise the viscosity above 14 Pa·s. It fell to 12 Pa·s instead, so the higher pH must lower it.

  - id: drill-science-trends-2-04
    conceptId: trends
    difficulty: 3
    stem: 'At each of the 6 shear rates in Figure 1, let the *spread* be the greatest of the 3 viscosities minus the least. As the shear rate increased, the spread:'
    choices:
      - text: decreased until 20 per second and then increased.
        rationale: This follows only the gap between Suspensions K and L at the low shear rates and leaves out Suspension J.
      - text: decreased at every step until 60 per second.
        rationale: This follows the line for Suspension J instead of the distance between the top and bottom lines.
      - text: decreased until 30 per second and then increased.
        rationale: This follows the gap between Suspensions J and L throughout, but Suspension K is far below both at 30 per second.
      - text: decreased until 40 per second and then increased.
        correct: true
        rationale: The spreads are 28, 14, 12, 8, 16 and 21 Pa·s.
    explanation: |
      1. The lines cross, so the top and bottom lines change. At each shear rate, measure from the highest marker to the lowest, whichever suspensions they belong to.
      2. At 10, 20 and 30 per second, the spreads are 28, 14 and 12 Pa·s.
      3. At 40, 50 and 60 per second, they are 8, 16 and 21 Pa·s. The turning point is at 40 per second, where the markers are most tightly bunched.

  - id: drill-science-trends-2-05
    conceptId: trends
    difficulty: 3
    stem: 'The *shear stress* in a suspension equals its viscosity multiplied by the shear rate. Across the 6 shear rates in Figure 1, from least to greatest, the shear stress in Suspension J:'
    choices:
      - text: increased only.
        correct: true
        rationale: The products are 320, 440, 480, 560, 600 and 660 Pa.
      - text: decreased only.
        rationale: This is the trend in viscosity alone. The shear rate grows by a larger factor than the viscosity shrinks.
      - text: remained constant.
        rationale: This assumes that the two changes cancel, but doubling the shear rate never cuts the viscosity in half.
      - text: increased and then decreased.
        rationale: This assumes that the falling viscosity must eventually win, but the line flattens while the shear rate keeps rising.
    explanation: |
      1. One factor rises while the other falls, so the direction of the product cannot be read from the line. Calculate it.
      2. The first three points give $32 \times 10 = 320$, $22 \times 20 = 440$ and $16 \times 30 = 480$.
      3. The last three give 560, 600 and 660. Every product is greater than the one before it.

  - id: drill-science-trends-2-06
    conceptId: trends
    difficulty: 3
    stem: Based on Figure 2, the viscosity of Suspension M rose from week to week until it reached its greatest value at the end of which week?
    choices:
      - text: Week 2
        rationale: This is when the viscosity rose fastest. It kept rising for as long as the change was positive.
      - text: Week 3
        rationale: This is the last week in which the line for M is above the line for N, which says nothing about when M peaked.
      - text: Week 4
        correct: true
        rationale: The change was positive in Weeks 1 through 4 and negative afterward.
      - text: Week 6
        rationale: This follows Suspension N, whose viscosity was still rising in Week 6.
    explanation: |
      1. Figure 2 plots the change during each week, not the viscosity itself. Any point above zero means that the viscosity rose, even where the line slopes down.
      2. Suspension M gained 2, 6, 4 and 2 Pa·s in Weeks 1 through 4.
      3. It lost viscosity in Weeks 5 and 6, so its greatest value came at the end of Week 4.
