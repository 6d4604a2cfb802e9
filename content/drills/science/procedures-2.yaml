subject: science
passage:
  id: drill-science-procedures-2
  title: Soil Crumbs in Water
  passageType: research-summary
  body: |
    *The experiments and data in this passage are hypothetical.*

    Soil *aggregates* are crumbs made of sand grains and finer particles that are stuck together. Researchers measured how well aggregates hold together in water, using these steps:

    1. Dry soil was shaken through a stack of 4 sieves with openings of 4, 2, 1, and 0.5 mm, from top to bottom. Only the material resting on the third sieve from the top was kept.
    2. A 10.0 g sample of this material was spread in a thin layer on a sieve with 0.25 mm openings.
    3. The sample was misted until it was damp throughout.
    4. The sieve was raised 2 cm and lowered again, 30 times per minute for 5 min, in a can of water (see Figure 1). The sample always stayed under water, and the sieve's rim always stayed above water.
    5. The material left on the sieve was dried and weighed. Its mass was $M_1$.
    6. That material was soaked in a solution that breaks up all aggregates and was rinsed on the same sieve. The sand left on the sieve was dried and weighed. Its mass was $M_2$.

    ![](figure-1)

    With masses in grams, the sample's *stability* was calculated as:

    $\dfrac{M_1 - M_2}{10.0 - M_2} \times 100\%$

    ## Experiment 1

    Soils W, X, Y, and Z were tested (see Table 1).

    ![](table-1)

    ## Experiment 2

    Eight samples of Soil X were tested. The duration of Step 4 was varied, and half of the samples were not misted (see Figure 2).

    ![](figure-2)
  figures:
    figure-1:
      type: diagram
      label: Figure 1
      caption: The sieve at its lowest position, before water is added
      description: A sieve hangs from a motor inside a can. At the sieve's lowest position, its mesh is 3 cm above the floor of the can, and its rim is 5 cm above its mesh.
      elements:
        - { shape: line, points: [[0, 12], [0, 0], [20, 0], [20, 12]] }
        - { shape: line, points: [[6, 8], [6, 3]], accent: true }
        - { shape: line, points: [[13, 8], [13, 3]], accent: true }
        - { shape: line, points: [[6, 3], [13, 3]], accent: true, dashed: true }
        - { shape: line, points: [[6, 8], [9.5, 11], [13, 8]] }
        - { shape: line, points: [[9.5, 11], [9.5, 13]] }
        - { shape: polygon, points: [[6.5, 13], [12.5, 13], [12.5, 15], [6.5, 15]], fill: light }
        - { shape: label, at: [9.5, 14], text: motor }
        - { shape: label, at: [9.5, 5.6], text: sieve }
        - { shape: label, at: [6, 8], text: rim, position: left }
        - { shape: label, at: [6, 3], text: mesh, position: left }
        - { shape: label, at: [20, 11], text: can, position: right }
        - { shape: line, points: [[14.5, 0], [14.5, 3]], arrow: both }
        - { shape: line, points: [[14.5, 3], [14.5, 8]], arrow: both }
        - { shape: label, at: [14.7, 1.5], text: 3 cm, position: right }
        - { shape: label, at: [14.7, 5.5], text: 5 cm, position: right }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Soil, '$M_1$ (g)', '$M_2$ (g)', Stability (%)]
        - [W, 7.0, 4.0, 50]
        - [X, 6.8, 2.0, 60]
        - [Y, 3.7, 1.0, 30]
        - [Z, 9.5, 5.0, 90]
    figure-2:
      type: line-graph
      label: Figure 2
      description: Line graph of stability by the duration of Step 4. At 5, 10, 15 and 20 min, misted samples read 60, 50, 45 and 40 percent, and samples that were not misted read 35, 25, 20 and 15 percent.
      xAxis: { label: Duration of Step 4 (min), min: 0, max: 20, step: 5 }
      yAxis: { label: Stability (%), min: 0, max: 70, step: 10, minorStep: 5 }
      series:
        - { name: Misted, points: [[5, 60], [10, 50], [15, 45], [20, 40]] }
        - { name: Not misted, points: [[5, 35], [10, 25], [15, 20], [20, 15]] }
questions:
  - id: drill-science-procedures-2-01
    conceptId: procedures
    difficulty: 2
    stem: An aggregate in one of the samples prepared in Step 2 could have had which of the following diameters?
    choices:
      - text: 0.4 mm
        rationale: This considers only the 0.25 mm sieve of Step 2. Such an aggregate would have fallen through the entire stack in Step 1.
      - text: 0.8 mm
        rationale: This aggregate would have passed through the third sieve instead of resting on it.
      - text: 1.5 mm
        correct: true
        rationale: This aggregate would pass through the 2 mm sieve and be caught by the 1 mm sieve.
      - text: 3.0 mm
        rationale: This aggregate would rest on the 2 mm sieve, which is third from the bottom.
    explanation: |
      1. The samples came from the third sieve from the top in Step 1, which had 1 mm openings. Anything resting there was wider than 1 mm.
      2. To get that far, it had to fall through the 2 mm sieve above.
      3. Each aggregate was therefore between 1 mm and 2 mm across.

  - id: drill-science-procedures-2-02
    conceptId: procedures
    difficulty: 2
    stem: When water rushes into the pores of a dry aggregate, the air trapped inside can burst the aggregate. Which step was most likely included to limit this effect?
    choices:
      - text: Step 2
        rationale: Spreading the sample exposes the aggregates equally to the water, but it leaves them dry.
      - text: Step 3
        correct: true
        rationale: Misting wets the aggregates slowly, so air can escape before they go under water.
      - text: Step 4
        rationale: This is the step in which the bursting would occur, not the step that limits it.
      - text: Step 6
        rationale: The soaking in this step is meant to break aggregates apart, not to protect them.
    explanation: |
      1. The bursting happens when a dry aggregate is wetted suddenly, as it would be on entering the can in Step 4.
      2. A step that limits it must come earlier and must wet the aggregates gradually. The misting in Step 3 does this.
      3. Figure 2 agrees: samples that were not misted had much lower stabilities.

  - id: drill-science-procedures-2-03
    conceptId: procedures
    difficulty: 3
    stem: Suppose that the researchers had skipped Step 6 in Experiment 1 and had assumed that the samples contained no sand. The calculated stability would have changed by the most percentage points for which soil?
    choices:
      - text: Soil W
        correct: true
        rationale: Its stability would have been 70% instead of 50%, a change of 20 points.
      - text: Soil X
        rationale: This soil has the greatest difference between its two masses, but its stability would have changed by only 8 points.
      - text: Soil Y
        rationale: This soil has the lowest stability, but it has little sand, and the change would have been only 7 points.
      - text: Soil Z
        rationale: This soil has the most sand, but its stability would have risen only from 90% to 95%.
    explanation: |
      1. Step 6 measures the sand, $M_2$. Assuming that there is none sets $M_2 = 0$, so the stability becomes $M_1$ as a percent of 10.0 g.
      2. From Table 1, Soils W, X, Y and Z would score 70%, 68%, 37% and 95%.
      3. Compared with 50%, 60%, 30% and 90%, those are changes of 20, 8, 7 and 5 points.

  - id: drill-science-procedures-2-04
    conceptId: procedures
    difficulty: 3
    stem: Suppose that, for one sample of Soil W, plain water was mistakenly used in place of the solution in Step 6. How would this error most likely affect $M_2$ and the calculated stability?
    choices:
      - text: $M_2$ would be too high, and the stability would be too low.
        correct: true
        rationale: Unbroken aggregates would be weighed as sand and subtracted from the material that survived.
      - text: $M_2$ would be too high, and the stability would be too high.
        rationale: This notices only that the denominator shrinks. The numerator shrinks by the same amount, which is a greater share of it.
      - text: $M_2$ would be too low, and the stability would be too low.
        rationale: This treats $M_2$ as the material that washes through the sieve and then follows only the denominator.
      - text: $M_2$ would be too low, and the stability would be too high.
        rationale: This assumes that sand still locked in aggregates would go unweighed, but those aggregates stay on the sieve too.
    explanation: |
      1. The aggregates in Step 6 have already survived plain water. Without the solution, many would stay on the sieve and be weighed along with the sand, making $M_2$ too high.
      2. Try a number. If $M_2$ for Soil W were 6.0 g instead of 4.0 g, the formula would give $\frac{1.0}{4.0}$, or 25%, instead of 50%. The stability would be too low.

  - id: drill-science-procedures-2-05
    conceptId: procedures
    difficulty: 3
    stem: Based on Figure 1 and the description of Step 4, the depth of the water in the can could have been which of the following?
    choices:
      - text: 4 cm
        rationale: This covers the sample at the sieve's lowest position only. The mesh rises to 5 cm.
      - text: 7 cm
        correct: true
        rationale: This is above the mesh at its highest, 5 cm, and below the rim at its lowest, 8 cm.
      - text: 9 cm
        rationale: This checks the rim only at the sieve's highest position, 10 cm. The rim descends to 8 cm and would go under water.
      - text: 11 cm
        rationale: This keeps the entire sieve under water, but the rim had to stay above the surface.
    explanation: |
      1. Step 4 sets two conditions. Test each at the position where it is hardest to meet.
      2. The sample must stay covered when the sieve is highest. The mesh is then $3 + 2 = 5$ cm above the floor.
      3. The rim must stay clear when the sieve is lowest. The rim is then $3 + 5 = 8$ cm above the floor. The depth must be between 5 cm and 8 cm.

  - id: drill-science-procedures-2-06
    conceptId: procedures
    difficulty: 3
    stem: For one sample in Experiment 2, the mass recorded in Step 5 was 4.0 g and the mass recorded in Step 6 was 2.0 g. Was this sample misted, and how many times was its sieve raised in the can?
    choices:
      - text: It was not misted, and its sieve was raised 300 times.
        correct: true
        rationale: Its stability was 25%, which matches the sample that was not misted and was sieved for 10 min.
      - text: It was not misted, and its sieve was raised 600 times.
        rationale: This finds the right sample but counts each lowering as another raising.
      - text: It was misted, and its sieve was raised 300 times.
        rationale: This divides by 4.0 g instead of 8.0 g and finds the point at 50%.
      - text: It was misted, and its sieve was raised 600 times.
        rationale: This leaves out the sand, divides 4.0 g by 10.0 g and finds the point at 40%.
    explanation: |
      1. Step 5 gives $M_1$ and Step 6 gives $M_2$, so the stability was $\frac{4.0 - 2.0}{10.0 - 2.0}$, or 25%.
      2. The only point at 25% in Figure 2 is for a sample that was not misted and was sieved for 10 min.
      3. Step 4 raises the sieve 30 times per minute, which makes 300 times in 10 min.
