subject: science
passage:
  id: drill-science-judging-conclusions-2
  title: Steadying a Tower with Water
  passageType: research-summary
  body: |
    *The experiments and data in this passage are hypothetical.*

    Water sloshing in a rooftop tank can change how much a building sways. Students mounted a tank on a model tower and shook the tower's base back and forth (see Figure 1). The *sway* was the greatest distance that the top moved from its resting position. Frequencies were measured in hertz (Hz; cycles per second). All the tanks had the same mass when empty.

    ![](figure-1)

    ## Experiment 1

    The sway was measured at 7 shaking frequencies, first with a 20 cm long tank empty and then with 400 g of water in it (see Figure 2).

    ![](figure-2)

    ## Experiment 2

    The tower was shaken at 1.1 Hz with tanks of 2 lengths holding various masses of water. Table 1 shows the sway and the *slosh frequency* (the frequency at which the water naturally rocks in the tank).

    ![](table-1)

    ## Experiment 3

    The tank was left empty or was given 400 g of Fill P, Q, or R. The top of the tower was pulled aside and released, and the *settling time* (the time it took to stop moving) was measured in 3 runs (see Table 2). The students accepted that 2 setups differed in settling time only if the ranges of their results did not overlap.

    ![](table-2)
  figures:
    figure-1:
      type: diagram
      label: Figure 1
      description: A model tower stands on a base that is shaken from side to side. A tank partly filled with water is fixed to the top of the tower. The tank's length is measured in the direction of the shaking.
      elements:
        - { shape: polygon, points: [[0, 0], [120, 0], [120, 22], [0, 22]] }
        - { shape: label, at: [60, 11], text: base }
        - { shape: polygon, points: [[35, 22], [85, 22], [85, 127], [35, 127]] }
        - { shape: line, points: [[35, 57], [85, 57]] }
        - { shape: line, points: [[35, 92], [85, 92]] }
        - { shape: label, at: [85, 80], text: tower, position: right }
        - { shape: polygon, points: [[25, 127], [95, 127], [95, 145], [25, 136]], fill: shaded }
        - { shape: line, points: [[25, 156], [25, 127], [95, 127], [95, 156]] }
        - { shape: label, at: [95, 141], text: tank, position: right }
        - { shape: line, points: [[25, 165], [95, 165]], arrow: both }
        - { shape: label, at: [60, 166], text: length, position: above }
        - { shape: line, points: [[130, 9], [190, 9]], arrow: both, accent: true }
        - { shape: label, at: [160, 12], text: shaking, position: above }
    figure-2:
      type: line-graph
      label: Figure 2
      description: Line graph of sway by shaking frequency. At 0.8, 0.9, 1.0, 1.1, 1.2, 1.3 and 1.4 Hz, the sway is 5, 10, 25, 50, 25, 10 and 5 mm with the tank empty, and 10, 20, 15, 10, 20, 15 and 10 mm with water.
      xAxis: { label: Shaking frequency (Hz), min: 0.8, max: 1.4, step: 0.1 }
      yAxis: { label: Sway (mm), min: 0, max: 60, step: 10, minorStep: 5 }
      series:
        - { name: Empty, points: [[0.8, 5], [0.9, 10], [1.0, 25], [1.1, 50], [1.2, 25], [1.3, 10], [1.4, 5]] }
        - { name: With water, points: [[0.8, 10], [0.9, 20], [1.0, 15], [1.1, 10], [1.2, 20], [1.3, 15], [1.4, 10]] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Trial, Length (cm), Water (g), Slosh (Hz), Sway (mm)]
        - [1, 20, 800, 1.5, 32]
        - [2, 20, 400, 1.1, 10]
        - [3, 20, 200, 0.8, 26]
        - [4, 30, '1,200', 1.0, 14]
        - [5, 30, 600, 0.7, 40]
    table-2:
      type: table
      label: Table 2
      caption: Settling time
      rows:
        - [Setup, Run 1 (s), Run 2 (s), Run 3 (s)]
        - [Empty, 25, 20, 24]
        - [Fill P, 15, 16, 21]
        - [Fill Q, 12, 9, 9]
        - [Fill R, 14, 11, 14]
questions:
  - id: drill-science-judging-conclusions-2-01
    conceptId: judging-conclusions
    difficulty: 2
    stem: The results of Experiment 1 support the conclusion that water in the tank reduces the sway at both of which 2 shaking frequencies?
    choices:
      - text: 0.8 Hz and 1.4 Hz
        rationale: The sway with water was small at these frequencies, but the sway with an empty tank was smaller still.
      - text: 0.9 Hz and 1.1 Hz
        rationale: This checks only 1.1 Hz. At 0.9 Hz, the water doubled the sway.
      - text: 0.9 Hz and 1.3 Hz
        rationale: This swaps the two lines. The water increased the sway at both frequencies.
      - text: 1.0 Hz and 1.2 Hz
        correct: true
        rationale: The water cut the sway from 25 mm to 15 mm at 1.0 Hz and from 25 mm to 20 mm at 1.2 Hz.
    explanation: |
      1. *Reduces* calls for a comparison with the empty tank at the same frequency. A small sway is not enough.
      2. In Figure 2, the line for water is below the line for the empty tank only at 1.0, 1.1 and 1.2 Hz. Both frequencies must come from that group.

  - id: drill-science-judging-conclusions-2-02
    conceptId: judging-conclusions
    difficulty: 2
    stem: A student hypothesized that, for a tank of a given length, more water always results in less sway. The results of Experiment 2 are consistent with this hypothesis for which of the tanks, if either?
    choices:
      - text: Both the 20 cm tank and the 30 cm tank
        rationale: This stops at 400 g for the 20 cm tank. With 800 g, the sway rose to 32 mm.
      - text: The 20 cm tank only
        rationale: This reads down the rows as though the mass increased, from Trial 1 to 2 and from Trial 4 to 5.
      - text: The 30 cm tank only
        correct: true
        rationale: More water lowered the sway for the 30 cm tank, but 800 g gave more sway than 400 g for the 20 cm tank.
      - text: Neither the 20 cm tank nor the 30 cm tank
        rationale: This sees the sway rise from Trial 4 to Trial 5, but Trial 5 had less water.
    explanation: |
      1. Test each tank separately, with its trials in order of increasing mass.
      2. For the 20 cm tank, 200, 400 and 800 g gave 26, 10 and 32 mm. The last step contradicts the hypothesis.
      3. For the 30 cm tank, 600 and 1,200 g gave 40 and 14 mm, which agrees with it.

  - id: drill-science-judging-conclusions-2-03
    conceptId: judging-conclusions
    difficulty: 3
    stem: A tower's *design sway* is the greatest sway that it shows at any tested frequency. A student claims that adding the water in Experiment 1 cut the design sway by more than half. Do the results support this claim?
    choices:
      - text: Yes; the design sway decreased by 80%.
        rationale: This compares the two lines at 1.1 Hz. With water, the greatest sway occurred at other frequencies.
      - text: Yes; the design sway decreased by 60%.
        correct: true
        rationale: The greatest sway fell from 50 mm to 20 mm, a decrease of 30 mm out of 50 mm.
      - text: No; the design sway decreased by 40%.
        rationale: This is the percent of the design sway that remained, not the percent that was removed.
      - text: No; the design sway decreased by 20%.
        rationale: This compares the two lines at 1.2 Hz. With the tank empty, the greatest sway occurred at 1.1 Hz.
    explanation: |
      1. Apply the definition to each line in Figure 2 separately. The two peaks need not be at the same frequency.
      2. With the tank empty, the design sway is 50 mm. With water, it is 20 mm, at 0.9 Hz and 1.2 Hz.
      3. The decrease is 30 mm out of 50 mm, or 60%, which is more than half.

  - id: drill-science-judging-conclusions-2-04
    conceptId: judging-conclusions
    difficulty: 3
    stem: A student concludes that the sway in Experiment 2 was determined solely by how far the slosh frequency was from the shaking frequency, regardless of which was higher. The results of which 2 trials, taken together, contradict this conclusion?
    choices:
      - text: Trials 1 and 5
        correct: true
        rationale: Both slosh frequencies were 0.4 Hz from 1.1 Hz, yet the sways were 32 mm and 40 mm.
      - text: Trials 1 and 3
        rationale: These slosh frequencies lie on opposite sides of 1.1 Hz, but at different distances from it, so their sways may differ.
      - text: Trials 2 and 4
        rationale: More water gave more sway in this pair, but the conclusion is about frequency, and Trial 4 was farther from 1.1 Hz.
      - text: Trials 3 and 5
        rationale: This treats 0.8 Hz and 0.7 Hz as equal. The conclusion allows different sways at different distances from 1.1 Hz.
    explanation: |
      1. If one quantity *solely* determines the sway, trials with equal values of that quantity must have equal sways.
      2. The shaking frequency was 1.1 Hz. In Trials 1–5, the slosh frequency differed from it by 0.4, 0, 0.3, 0.1 and 0.4 Hz.
      3. Trials 1 and 5 have equal differences but unequal sways, so something else must also matter.

  - id: drill-science-judging-conclusions-2-05
    conceptId: judging-conclusions
    difficulty: 3
    stem: Which of the following conclusions would the students have accepted based on the results of Experiment 3?
    choices:
      - text: The tower settles sooner with Fill P than with no fill.
        rationale: Fill P has the lower average, but its range, 15–21 s, overlaps the empty tank's range, 20–25 s.
      - text: The tower settles sooner with Fill Q than with Fill R.
        rationale: This compares the fills run by run. Their ranges, 9–12 s and 11–14 s, overlap.
      - text: The tower settles sooner with Fill R than with Fill P.
        correct: true
        rationale: The longest time for Fill R, 14 s, is less than the shortest time for Fill P, 15 s.
      - text: The tower settles sooner with Fill P than with Fill Q.
        rationale: These ranges do not overlap, but the direction is reversed. A longer time means slower settling.
    explanation: |
      1. Use the students' own standard, given in the description of Experiment 3. A difference counts only if the ranges do not overlap.
      2. The ranges are 20–25 s for the empty tank, 15–21 s for Fill P, 9–12 s for Fill Q and 11–14 s for Fill R.
      3. The range for Fill R lies entirely below the range for Fill P, so that difference is accepted.

  - id: drill-science-judging-conclusions-2-06
    conceptId: judging-conclusions
    difficulty: 3
    stem: A tank's *efficiency* is the decrease in sway, compared with an empty tank, per gram of water. A student claims that the trial with the least sway in Experiment 2 also had the greatest efficiency. Do the results of Experiments 1 and 2 support this claim?
    choices:
      - text: Yes; the efficiency was greatest in Trial 2.
        rationale: Trial 2 had the greatest decrease, 40 mm, but that is only 0.10 mm per gram.
      - text: Yes; the efficiency was greatest in Trial 4.
        rationale: This looks for the least sway per gram of water instead of the greatest decrease per gram.
      - text: No; the efficiency was greatest in Trial 5.
        rationale: This divides the mass of water by the decrease instead of the decrease by the mass.
      - text: No; the efficiency was greatest in Trial 3.
        correct: true
        rationale: Trial 3 removed 0.12 mm of sway per gram, more than Trial 2, which had the least sway.
    explanation: |
      1. Table 1 has no empty tank, so get that value from Figure 2. At 1.1 Hz, the sway with an empty tank was 50 mm.
      2. Trial 2 had the least sway. Its decrease was 40 mm for 400 g, or 0.10 mm per gram.
      3. Trial 3 had a decrease of 24 mm for only 200 g, or 0.12 mm per gram. The other trials used more water than Trial 2 for smaller decreases.
