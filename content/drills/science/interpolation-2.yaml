subject: science
passage:
  id: drill-science-interpolation-2
  title: Layers of Volcanic Ash
  passageType: data-representation
  body: |
    *The volcano, model, and data in this passage are hypothetical.*

    An explosive eruption sends a *plume* of gas, ash, and rock fragments high above a volcano's vent. The solid material drifts downwind and settles in a layer.

    Geologists studied Layers 1, 2, and 3, each left by a different eruption from the same vent. Figure 1 shows the thickness of each layer at 4 sites along a line running downwind from the vent.

    ![](figure-1)

    Table 1 shows the diameter of the largest fragments in each layer at 4 distances along the same line.

    ![](table-1)

    A layer's *fragment range* is the distance from the vent at which its largest fragments are 20 mm in diameter. Table 2 shows the plume height that a model gives for each of 4 fragment ranges.

    ![](table-2)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of layer thickness by distance from the vent. At 10, 20, 30 and 40 km, Layer 1 reads 80, 40, 20 and 10 cm; Layer 2 reads 50, 45, 40 and 35 cm; and Layer 3 reads 90, 80, 70 and 60 cm.
      xAxis: { label: Distance from vent (km), min: 0, max: 40, step: 10 }
      yAxis: { label: Thickness (cm), min: 0, max: 100, step: 10 }
      series:
        - { name: Layer 1, points: [[10, 80], [20, 40], [30, 20], [40, 10]] }
        - { name: Layer 2, points: [[10, 50], [20, 45], [30, 40], [40, 35]] }
        - { name: Layer 3, points: [[10, 90], [20, 80], [30, 70], [40, 60]] }
    table-1:
      type: table
      label: Table 1
      caption: Diameter of the largest fragments
      rows:
        - [Distance (km), Layer 1 (mm), Layer 2 (mm), Layer 3 (mm)]
        - [5, 40, 64, 52]
        - [10, 24, 44, 32]
        - [20, 14, 28, 20]
        - [40, 6, 12, 8]
    table-2:
      type: table
      label: Table 2
      rows:
        - [Fragment range (km), Plume height (km)]
        - [10, 16]
        - [20, 26]
        - [30, 32]
        - [40, 36]
questions:
  - id: drill-science-interpolation-2-01
    conceptId: interpolation
    difficulty: 2
    stem: Based on Table 1, the diameter of the largest fragments in Layer 2 at a distance of 35 km from the vent is most likely closest to which of the following?
    choices:
      - text: 8 mm
        rationale: This is the estimate at 35 km for Layer 1.
      - text: 16 mm
        correct: true
        rationale: This is three-quarters of the way from 28 mm down to 12 mm.
      - text: 20 mm
        rationale: This averages 28 mm and 12 mm, but 35 km is not halfway between 20 km and 40 km.
      - text: 24 mm
        rationale: This moves three-quarters of the way from the wrong end, which gives the estimate at 25 km.
    explanation: |
      1. The neighbors of 35 km in Table 1 are 20 km and 40 km, where the Layer 2 fragments measure 28 mm and 12 mm.
      2. The new distance is three-quarters of the way from 20 km to 40 km.
      3. Three-quarters of the 16 mm drop is 12 mm, so the diameter is about $28 - 12 = 16$ mm.

  - id: drill-science-interpolation-2-02
    conceptId: interpolation
    difficulty: 2
    stem: If the trend in Figure 1 continues, the thickness of Layer 3 at a site 60 km downwind from the vent is closest to which of the following?
    choices:
      - text: 25 cm
        rationale: This extends the line for Layer 2 to 60 km.
      - text: 30 cm
        rationale: This takes three 10 km steps past the last point, which reaches 70 km.
      - text: 40 cm
        correct: true
        rationale: Two more 10 km steps take 20 cm from the 60 cm measured at 40 km.
      - text: 50 cm
        rationale: This takes only one 10 km step past the last point.
    explanation: |
      1. The line for Layer 3 is straight. Its values are 90, 80, 70 and 60 cm, a loss of 10 cm for every 10 km.
      2. A site at 60 km is two steps beyond the last point, at 40 km.
      3. Subtract two steps from the last thickness: $60 - 20 = 40$ cm.

  - id: drill-science-interpolation-2-03
    conceptId: interpolation
    difficulty: 3
    stem: Suppose that the pattern shown by each layer in Figure 1 holds all the way back to the vent. At the vent, the thicknesses of Layers 1 and 3 would differ by approximately how much?
    choices:
      - text: 20 cm
        rationale: This extends Layer 1 as a straight line, to 120 cm. Its thickness doubles with each step toward the vent.
      - text: 60 cm
        correct: true
        rationale: Layer 1 would be 160 cm thick and Layer 3 would be 100 cm thick.
      - text: 70 cm
        rationale: This extends Layer 1 to the vent but leaves Layer 3 at its 10 km value of 90 cm.
      - text: 105 cm
        rationale: This compares Layer 1 with Layer 2, which would be 55 cm thick.
    explanation: |
      1. The vent is at 0 km, one step to the left of the first points. The two layers follow different patterns.
      2. Moving toward the vent, Layer 1 reads 10, 20, 40 and 80 cm. It doubles each time, so the next value is 160 cm.
      3. Layer 3 gains 10 cm each time, so its next value is 100 cm. The difference is 60 cm.

  - id: drill-science-interpolation-2-04
    conceptId: interpolation
    difficulty: 3
    stem: According to the model, the plume of the eruption that left Layer 1 most likely reached a height closest to which of the following?
    choices:
      - text: 14 km
        rationale: This is the fragment range of Layer 1. It still has to be converted to a height with Table 2.
      - text: 20 km
        correct: true
        rationale: The fragment range is about 14 km, which corresponds to a height a little less than halfway from 16 km to 26 km.
      - text: 26 km
        rationale: This treats the 20 mm diameter in the definition as a fragment range of 20 km.
      - text: 32 km
        rationale: This uses Layer 2, whose fragment range is about 30 km.
    explanation: |
      1. The model needs the fragment range, the distance at which the largest fragments measure 20 mm.
      2. In Table 1, Layer 1 falls from 24 mm at 10 km to 14 mm at 20 km. It passes 20 mm at about 14 km.
      3. In Table 2, ranges of 10 km and 20 km give heights of 16 km and 26 km. A range of 14 km gives about 20 km.

  - id: drill-science-interpolation-2-05
    conceptId: interpolation
    difficulty: 3
    stem: If the trends in Figure 1 continue, there is a site at which Layers 2 and 3 are both present and are equally thick. The thickness of each layer at that site is closest to which of the following?
    choices:
      - text: 10 cm
        correct: true
        rationale: The lines meet at 90 km, where both layers are 10 cm thick.
      - text: 25 cm
        rationale: This is the gap between the two layers at 40 km, not the thickness at which they meet.
      - text: 35 cm
        rationale: This lets Layer 3 thin while Layer 2 stays at its last measured value.
      - text: 45 cm
        rationale: This uses the crossing that is visible in Figure 1, which is between Layers 1 and 2.
    explanation: |
      1. At 40 km, Layer 3 is 60 cm thick and Layer 2 is 35 cm thick, a gap of 25 cm.
      2. With each 10 km step, Layer 3 loses 10 cm and Layer 2 loses 5 cm, so the gap closes by 5 cm. Closing it takes 5 steps.
      3. After 5 steps, Layer 3 is $60 - 50 = 10$ cm thick, and Layer 2 is $35 - 25 = 10$ cm thick.

  - id: drill-science-interpolation-2-06
    conceptId: interpolation
    difficulty: 3
    stem: At another site on the same line, Layer 1 is about 1.3 cm thick. If the patterns in Figure 1 continue, the combined thickness of Layers 2 and 3 at this site is closest to which of the following?
    choices:
      - text: 50 cm
        correct: true
        rationale: The site is about 70 km from the vent, where Layer 2 is 20 cm thick and Layer 3 is 30 cm thick.
      - text: 65 cm
        rationale: This stops one step early, at 60 km, where Layer 1 is still 2.5 cm thick.
      - text: 80 cm
        rationale: This extends Layer 1 as a straight line, which would put the site near 50 km.
      - text: 95 cm
        rationale: This adds the last plotted values, at 40 km, where Layer 1 is 10 cm thick.
    explanation: |
      1. Use Layer 1 to locate the site. Its thickness halves every 10 km, so it is 5 cm at 50 km, 2.5 cm at 60 km and about 1.3 cm at 70 km.
      2. Extend the two straight lines by the same 3 steps. Layer 2 is $35 - 15 = 20$ cm, and Layer 3 is $60 - 30 = 30$ cm.
      3. Together they are 50 cm thick.
