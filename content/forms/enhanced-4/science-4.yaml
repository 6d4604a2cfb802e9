subject: science
passage:
  id: enhanced-4-science-passage-4
  title: A Record in a Fish's Ear
  passageType: data-representation
  body: |
    *The fish and data in this passage are hypothetical.*

    An *otolith* is a stony structure in a fish's inner ear. It grows outward from its center, adding layers throughout the fish's life. The ratio of strontium to calcium (Sr:Ca) in each layer depends on the *salinity* (saltiness) of the water in which the fish was living when that layer formed.

    Table 1 shows the Sr:Ca of otoliths from fish of one species raised at 4 salinities, in parts per thousand (ppt). Sr:Ca is given in atoms of strontium per 1,000 atoms of calcium.

    ![](table-1)

    Table 2 shows the radius of an otolith in this species at different ages.

    ![](table-2)

    Figure 1 shows the Sr:Ca from the center to the outer edge of an otolith from each of 3 wild fish of this species.

    ![](figure-1)
  figures:
    table-1:
      type: table
      label: Table 1
      rows:
        - [Salinity (ppt), 'Sr:Ca']
        - [0, 1.0]
        - [10, 3.0]
        - [20, 5.0]
        - [30, 7.0]
    table-2:
      type: table
      label: Table 2
      rows:
        - [Age (years), Radius (mm)]
        - [1, 0.4]
        - [2, 0.8]
        - [3, 1.0]
        - [4, 1.2]
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of the strontium-to-calcium ratio by distance from the center. At 0, 0.2, 0.4, 0.6, 0.8, 1.0 and 1.2 mm, Fish 1 reads 8, 8, 5, 2, 1, 1 and 1; Fish 2 reads 1, 1, 1, 7, 8, 8 and 8; and Fish 3 reads 3, 4, 3, 4, 4, 5 and 4.
      xAxis: { label: Distance from center (mm), min: 0, max: 1.2, step: 0.2 }
      yAxis: { label: 'Sr:Ca', min: 0, max: 10, step: 2, minorStep: 1 }
      series:
        - { name: Fish 1, points: [[0, 8], [0.2, 8], [0.4, 5], [0.6, 2], [0.8, 1], [1.0, 1], [1.2, 1]] }
        - { name: Fish 2, points: [[0, 1], [0.2, 1], [0.4, 1], [0.6, 7], [0.8, 8], [1.0, 8], [1.2, 8]] }
        - { name: Fish 3, points: [[0, 3], [0.2, 4], [0.4, 3], [0.6, 4], [0.8, 4], [1.0, 5], [1.2, 4]] }
questions:
  - id: enhanced-4-science-18
    conceptId: tables-graphs
    difficulty: 1
    stem: According to Figure 1, what was the Sr:Ca of the otolith from Fish 1 at 0.6 mm from its center?
    choices:
      - text: '1'
        rationale: This reads the line for Fish 1 one point too far out, at 0.8 mm.
      - text: '2'
        correct: true
        rationale: At 0.6 mm, the point for Fish 1 lies on the gridline for 2.
      - text: '4'
        rationale: This is the value for Fish 3 at that distance.
      - text: '7'
        rationale: This is the value for Fish 2, whose line has crossed above the others by 0.6 mm.
    explanation: |
      1. Use the legend of Figure 1 to find Fish 1. Its line starts highest and then falls, crossing both of the other lines.
      2. Stay on that line to 0.6 mm, and read across to the vertical axis. The Sr:Ca there is 2.

  - id: enhanced-4-science-19
    conceptId: trends
    difficulty: 2
    stem: Which of the following equations gives the Sr:Ca, $R$, in Table 1 in terms of the salinity, $S$, in ppt?
    choices:
      - text: $R = 0.1S + 2$
        rationale: This checks only the row for 10 ppt. At 30 ppt, the equation gives 5.0 instead of 7.0.
      - text: $R = 0.2S + 2$
        rationale: The slope is right, but this uses the increase from row to row, 2.0, as the value at 0 ppt.
      - text: $R = 0.2S + 1$
        correct: true
        rationale: The ratio starts at 1.0 and rises by 0.2 for each 1 ppt.
      - text: $R = 0.3S + 1$
        rationale: This finds the slope by dividing 3.0 by 10 ppt without first subtracting the starting value of 1.0.
    explanation: |
      1. At a salinity of 0 ppt, the ratio is 1.0, so the equation must have a constant term of 1.
      2. The ratio rises by 2.0 for every 10 ppt, which is 0.2 per ppt.
      3. Check with the last row: $0.2 \times 30 + 1 = 7$.

  - id: enhanced-4-science-20
    conceptId: combining-data
    difficulty: 3
    stem: When Fish 3 was 2 years old, it was most likely living in water with a salinity closest to which of the following?
    choices:
      - text: 15 ppt
        correct: true
        rationale: The layer at 0.8 mm has an Sr:Ca of 4, halfway between the values for 10 ppt and 20 ppt.
      - text: 20 ppt
        rationale: This uses the layer at 1.0 mm, which formed when the fish was 3 years old.
      - text: 35 ppt
        rationale: This uses the Sr:Ca of Fish 2 at the correct distance.
      - text: 40 ppt
        rationale: This multiplies the Sr:Ca by 10 instead of converting it with Table 1.
    explanation: |
      1. Table 2 shows that the layer formed at an age of 2 years is 0.8 mm from the center.
      2. At 0.8 mm, Figure 1 shows an Sr:Ca of 4 for Fish 3.
      3. In Table 1, 4 is halfway between 3.0 and 5.0, so the salinity was halfway between 10 ppt and 20 ppt.

  - id: enhanced-4-science-21
    conceptId: judging-conclusions
    difficulty: 2
    stem: A biologist concluded that one of the fish began life in a freshwater river and later moved to the sea. The data best support this conclusion for which fish, and between what ages did it move?
    choices:
      - text: Fish 1, between 1 and 2 years
        rationale: This reads the record from the edge inward. The center formed first, so Fish 1 began life in salty water.
      - text: Fish 1, between 2 and 3 years
        rationale: Fish 1 moved toward fresh water, and its Sr:Ca did not change between these ages.
      - text: Fish 2, between 1 and 2 years
        correct: true
        rationale: Its Sr:Ca rose from 1 to 8 between 0.4 mm and 0.8 mm from the center.
      - text: Fish 2, between 2 and 3 years
        rationale: This counts each 0.2 mm in Figure 1 as a year instead of using Table 2.
    explanation: |
      1. Fresh water has a salinity near 0 ppt, which gives an Sr:Ca of 1. Only Fish 2 has that value at the center, the oldest part of the otolith.
      2. Its Sr:Ca climbs to 8 between 0.4 mm and 0.8 mm.
      3. Table 2 shows that those layers formed between the ages of 1 and 2 years.

  - id: enhanced-4-science-22
    conceptId: judging-conclusions
    difficulty: 3
    stem: Assume that the body fluids of this species have the same solute concentration as water with a salinity of 10 ppt. In the water where they lived just before they were caught, which of the fish would have tended to *lose* water by osmosis?
    choices:
      - text: Fish 1 only
        rationale: This reverses the direction of osmosis. Fish 1 was in fresh water and would have tended to gain water.
      - text: Fish 2 only
        rationale: Fish 2 was in the saltiest water, but Fish 3, at about 15 ppt, was also in water saltier than its body fluids.
      - text: Fish 2 and Fish 3 only
        correct: true
        rationale: Their outermost layers indicate salinities of about 35 ppt and 15 ppt.
      - text: Fish 1 and Fish 3 only
        rationale: This uses layers near the center, which formed early in life rather than just before capture.
    explanation: |
      1. Recall from biology that osmosis moves water toward the higher solute concentration. A fish loses water if its surroundings are saltier than 10 ppt.
      2. By Table 1, that means an Sr:Ca above 3.0.
      3. The newest layer is at the outer edge, 1.2 mm. There, Fish 2 reads 8 and Fish 3 reads 4, while Fish 1 reads only 1.
