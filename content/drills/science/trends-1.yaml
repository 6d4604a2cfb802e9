subject: science
passage:
  id: drill-science-trends-1
  title: Anodized Aluminum
  passageType: data-representation
  body: |
    *The data in this passage are hypothetical.*

    In *anodizing*, an electric current is passed through a piece of aluminum in an acid bath. A hard oxide film, pierced by tiny pores, grows on the metal. At the same time, the acid slowly dissolves the film.

    A chemist anodized plates of 4 aluminum alloys (Alloys P, Q, R, and S). Figure 1 shows the thickness of the film, in micrometers (μm), on each alloy over time.

    ![](figure-1)

    Figure 2 shows the *gloss* (the percent of light reflected as from a mirror) of Alloy R plates that were anodized for 30 min at 5 bath temperatures.

    ![](figure-2)

    In 5 more trials with Alloy R, the chemist varied the concentration of an additive in the bath. Table 1 shows the film's average pore width, in nanometers (nm); its hardness, in gigapascals (GPa); and the voltage needed to maintain the current.

    ![](table-1)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of film thickness by time. At 10, 20, 30, 40, 50 and 60 min, Alloy P reads 2, 4, 6, 8, 8 and 8 μm; Alloy Q reads 8, 14, 18, 20, 18 and 14 μm; Alloy R reads 4, 8, 12, 16, 20 and 24 μm; and Alloy S reads 10, 18, 24, 26, 28 and 30 μm.
      xAxis: { label: Time (min), min: 0, max: 60, step: 10 }
      yAxis: { label: Film thickness (μm), min: 0, max: 32, step: 4, minorStep: 2 }
      series:
        - { name: P, points: [[10, 2], [20, 4], [30, 6], [40, 8], [50, 8], [60, 8]] }
        - { name: Q, points: [[10, 8], [20, 14], [30, 18], [40, 20], [50, 18], [60, 14]] }
        - { name: R, points: [[10, 4], [20, 8], [30, 12], [40, 16], [50, 20], [60, 24]] }
        - { name: S, points: [[10, 10], [20, 18], [30, 24], [40, 26], [50, 28], [60, 30]] }
    figure-2:
      type: bar-graph
      label: Figure 2
      description: Bar graph of gloss by bath temperature. At 5, 10, 15, 20 and 25 °C, the gloss is 60, 45, 35, 50 and 65 percent.
      xAxis: { label: Bath temperature (°C), categories: [5, 10, 15, 20, 25] }
      yAxis: { label: Gloss (%), min: 0, max: 70, step: 10, minorStep: 5 }
      series:
        - { values: [60, 45, 35, 50, 65] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Trial, Additive (g/L), Pore width (nm), Hardness (GPa), Voltage (V)]
        - [1, 10, 18, 3.8, 17]
        - [2, 0, 24, 3.0, 20]
        - [3, 20, 20, 3.5, 14]
        - [4, 5, 21, 3.4, 19]
        - [5, 15, 16, 4.1, 16]
questions:
  - id: drill-science-trends-1-01
    conceptId: trends
    difficulty: 1
    stem: 'According to Figure 1, from 10 min to 60 min, the thickness of the film on Alloy Q:'
    choices:
      - text: increased only.
        rationale: This compares only the first and last points and misses the drop after 40 min.
      - text: decreased only.
        rationale: This describes only the last 20 min. Before that, the film was growing.
      - text: increased and then stayed the same.
        rationale: This follows the line for Alloy P, which levels off at 8 μm.
      - text: increased and then decreased.
        correct: true
        rationale: The film grew from 8 μm to 20 μm and then thinned to 14 μm.
    explanation: |
      1. Use the legend to find Alloy Q, and follow its line from left to right through every point.
      2. The line climbs from 8 μm at 10 min to a peak of 20 μm at 40 min.
      3. It then falls to 14 μm at 60 min, so the thickness increased and then decreased.

  - id: drill-science-trends-1-02
    conceptId: trends
    difficulty: 1
    stem: For which alloy did the thickness of the film change by the same amount during every 10 min interval shown in Figure 1?
    choices:
      - text: Alloy P
        rationale: This checks only the first part of the line. The film gained 2 μm per interval until 40 min and then stopped growing.
      - text: Alloy Q
        rationale: This mistakes a smooth arch for a steady change. The changes range from a gain of 6 μm to a loss of 4 μm.
      - text: Alloy R
        correct: true
        rationale: Its film gained 4 μm in each interval.
      - text: Alloy S
        rationale: This checks only the last part of the line. The film gained 8 μm in the first interval but 2 μm in the last.
    explanation: |
      1. A quantity that changes by equal amounts in equal times makes a straight line, so look for the line with no bend.
      2. Only the line for Alloy R is straight from end to end. Its values are 4, 8, 12, 16, 20 and 24 μm, a gain of 4 μm each time.

  - id: drill-science-trends-1-03
    conceptId: trends
    difficulty: 1
    stem: 'According to Figure 2, as the bath temperature increased, the gloss of the plates:'
    choices:
      - text: decreased only.
        rationale: This stops at the third bar. The last two bars are taller.
      - text: increased only.
        rationale: This compares only the first and last bars and misses the dip between them.
      - text: decreased and then increased.
        correct: true
        rationale: The gloss fell from 60% to 35% and then rose to 65%.
      - text: increased and then decreased.
        rationale: This reverses the pattern. The middle bar is the shortest, not the tallest.
    explanation: |
      1. The temperatures in Figure 2 increase from left to right, so trace the tops of the bars in that direction.
      2. The gloss falls from 60% at 5 °C to 35% at 15 °C.
      3. It then rises to 65% at 25 °C. The trend turns around at a low point.

  - id: drill-science-trends-1-04
    conceptId: trends
    difficulty: 2
    stem: 'According to Table 1, as the concentration of the additive increased, the pore width:'
    choices:
      - text: decreased until 15 g/L and then increased.
        correct: true
        rationale: In order of concentration, the widths are 24, 21, 18, 16 and 20 nm.
      - text: decreased until 10 g/L and then increased.
        rationale: This skips Trial 5 in the last row, where the width fell further, to 16 nm.
      - text: increased until 15 g/L and then decreased.
        rationale: This follows the hardness column instead of the pore width column.
      - text: increased until 10 g/L and then decreased.
        rationale: This treats the first row as the peak. The width of 18 nm at 10 g/L is less than the widths at 0 and 5 g/L.
    explanation: |
      1. The rows are not in order of concentration, so sort them first: Trials 2, 4, 1, 5 and 3 used 0, 5, 10, 15 and 20 g/L.
      2. Read the pore widths in that order: 24, 21, 18, 16 and 20 nm.
      3. The width falls until 15 g/L and rises only at the last step.

  - id: drill-science-trends-1-05
    conceptId: trends
    difficulty: 2
    stem: According to Figure 1, how did the difference between the film thicknesses on Alloys S and R change from 10 min to 60 min?
    choices:
      - text: It grew the entire time.
        rationale: Both films grew the entire time, but the difference between them did not.
      - text: It shrank the entire time.
        rationale: This describes only the period after 30 min.
      - text: It stayed about the same.
        rationale: This checks only the two ends, where the difference is 6 μm. At 30 min it is twice as large.
      - text: It grew and then shrank.
        correct: true
        rationale: The difference rose from 6 μm to 12 μm and then fell back to 6 μm.
    explanation: |
      1. The difference between two lines is the vertical gap between them. Follow the gap, not either line alone.
      2. From 10 min to 60 min, the gaps between Alloys S and R are 6, 10, 12, 10, 8 and 6 μm.
      3. The gap widens until 30 min and narrows afterward.

  - id: drill-science-trends-1-06
    conceptId: trends
    difficulty: 2
    stem: Consider the hardness and the voltage in Table 1. Which of these quantities, if either, increased with every increase in the concentration of the additive?
    choices:
      - text: The hardness only
        rationale: This stops at 15 g/L. From 15 to 20 g/L, the hardness fell from 4.1 to 3.5 GPa.
      - text: The voltage only
        rationale: This reverses the relationship. The voltage fell with every increase in concentration.
      - text: Both the hardness and the voltage
        rationale: This reads each column from its least value to its greatest without matching the values to concentrations.
      - text: Neither the hardness nor the voltage
        correct: true
        rationale: The hardness fell at the last step, and the voltage fell at every step.
    explanation: |
      1. Put the trials in order of increasing concentration: 2, 4, 1, 5, 3.
      2. The hardness reads 3.0, 3.4, 3.8, 4.1 and 3.5 GPa. One drop is enough to rule out an increase at every step.
      3. The voltage reads 20, 19, 17, 16 and 14 V, which is an inverse relationship. Neither quantity qualifies.
