subject: science
passage:
  id: classic-1-science-passage-2
  title: Splash Cups
  passageType: research-summary
  body: |
    *The experiments and data in this passage are hypothetical.*

    Some liverworts (small, low-growing plants) reproduce by means of *gemmae*, tiny disks of tissue that form in cups on the plant's surface. A raindrop that strikes a cup can splash the gemmae away from the parent plant.

    Students made 4 plastic model cups (Cups W–Z), each 5 mm wide. In each trial, they followed these steps:

    1. A cup holding 40 gemmae was fixed at the center of a circle, 10 cm in diameter, drawn on a large sheet of paper.
    2. One water drop was released from above the cup. The horizontal distance between the center of the drop and the center of the cup was called the *offset*.
    3. Each gemma that landed outside the circle was counted as *dispersed*, and its distance from the cup was measured.

    In each experiment, 5 trials were run for every combination of conditions, and the results were averaged.

    ## Experiment 1

    Each cup was tested with drops 3 mm in diameter, a release height of 100 cm, and an offset of 1.0 mm. Table 1 gives each cup's wall angle (measured from the horizontal), its type of rim, and the results.

    ![](table-1)

    ## Experiment 2

    One of the 4 cups was tested with drops of 3 diameters at each of 4 release heights. The offset was 1.0 mm (see Figure 1).

    ![](figure-1)

    ## Experiment 3

    Cup X was tested as in Experiment 1, except that the offset was varied (see Figure 2).

    ![](figure-2)
  figures:
    table-1:
      type: table
      label: Table 1
      rows:
        - [Cup, Wall angle, Rim, Number dispersed, Distance (cm)]
        - [W, 60°, toothed, 10, 40]
        - [X, 40°, smooth, 22, 35]
        - [Y, 50°, smooth, 18, 50]
        - [Z, 40°, toothed, 14, 25]
    figure-1:
      type: line-graph
      label: Figure 1
      caption: Results for each drop diameter
      description: Line graph of average distance by release height. At heights of 50, 100, 150 and 200 cm, 2 mm drops read 15, 25, 30 and 32 cm; 3 mm drops read 25, 40, 50 and 55 cm; and 4 mm drops read 20, 35, 42 and 45 cm.
      xAxis: { label: Release height (cm), min: 0, max: 200, step: 50, minorStep: 25 }
      yAxis: { label: Distance (cm), min: 10, max: 60, step: 10, minorStep: 5 }
      series:
        - { name: 2 mm, points: [[50, 15], [100, 25], [150, 30], [200, 32]] }
        - { name: 3 mm, points: [[50, 25], [100, 40], [150, 50], [200, 55]] }
        - { name: 4 mm, points: [[50, 20], [100, 35], [150, 42], [200, 45]] }
    figure-2:
      type: bar-graph
      label: Figure 2
      description: Bar graph of the average number of gemmae dispersed by offset. At offsets of 0, 0.5, 1.0, 1.5 and 2.0 mm, the numbers are 30, 28, 22, 14 and 10.
      xAxis: { label: Offset (mm), categories: [0, 0.5, 1.0, 1.5, 2.0] }
      yAxis: { label: Number dispersed, min: 0, max: 32, step: 4, minorStep: 2 }
      series:
        - { values: [30, 28, 22, 14, 10] }
questions:
  - id: classic-1-science-07
    conceptId: trends
    difficulty: 1
    stem: 'In Experiment 3, as the offset increased, the average number of gemmae dispersed:'
    choices:
      - text: increased only.
        rationale: This reads Figure 2 from right to left, the direction in which the offset decreases.
      - text: decreased only.
        correct: true
        rationale: Each bar in Figure 2 is shorter than the bar to its left.
      - text: increased and then decreased.
        rationale: This is the pattern down the rows of Table 1, which compares cups rather than offsets.
      - text: decreased and then increased.
        rationale: The decrease becomes smaller at the last offset, but the number still falls, from 14 to 10.
    explanation: |
      1. The results of Experiment 3 are in Figure 2, where the offset increases from left to right.
      2. Read the bars in that direction: 30, 28, 22, 14 and 10 gemmae. Every value is less than the one before it, so the number only decreased.

  - id: classic-1-science-08
    conceptId: variables-controls
    difficulty: 1
    stem: To determine how the type of rim, by itself, affected the dispersal of gemmae, the students should compare the results of Experiment 1 for which 2 cups?
    choices:
      - text: Cups W and X
        rationale: These cups differ in wall angle as well as in rim, so either feature could explain a difference.
      - text: Cups W and Z
        rationale: Both of these cups have toothed rims. This pair isolates the effect of wall angle.
      - text: Cups X and Z
        correct: true
        rationale: These cups have different rims and the same 40° wall angle.
      - text: Cups Y and Z
        rationale: These cups have different rims, but their wall angles also differ, by 10°.
    explanation: |
      1. To isolate one variable, compare two cases that differ in that variable and in nothing else.
      2. Table 1 lists two features of each cup, the wall angle and the rim, so the wall angles must match.
      3. Only Cups X and Z share a wall angle, and one is smooth while the other is toothed.

  - id: classic-1-science-09
    conceptId: extending-experiments
    difficulty: 3
    stem: Based on the results of Experiments 1 and 2, which cup was most likely used in Experiment 2?
    choices:
      - text: Cup W
        correct: true
        rationale: For 3 mm drops released from 100 cm, Figure 1 shows 40 cm, the distance that Table 1 gives for this cup.
      - text: Cup X
        rationale: This cup's 35 cm matches the 4 mm drops at 100 cm, but Experiment 1 used 3 mm drops.
      - text: Cup Y
        rationale: This cup's 50 cm matches the 3 mm drops at 150 cm, but Experiment 1 used a height of 100 cm.
      - text: Cup Z
        rationale: This cup's 25 cm matches the 2 mm drops at 100 cm, but Experiment 1 used 3 mm drops.
    explanation: |
      1. Find the conditions that the two experiments share: 3 mm drops, a release height of 100 cm and an offset of 1.0 mm.
      2. In Figure 1, the line for 3 mm drops shows a distance of 40 cm at that height.
      3. The same cup should give about the same result under the same conditions. In Table 1, the cup with a distance of 40 cm is Cup W.

  - id: classic-1-science-10
    conceptId: interpolation
    difficulty: 2
    stem: If 4 mm drops had been released from a height of 125 cm in Experiment 2, the average distance of the dispersed gemmae from the cup would most likely have been closest to which of the following?
    choices:
      - text: 28 cm
        rationale: This reads the line for 2 mm drops at 125 cm.
      - text: 35 cm
        rationale: This is the result for 4 mm drops at 100 cm, and the distance was still rising at that height.
      - text: 39 cm
        correct: true
        rationale: This is about halfway between the results for 4 mm drops at 100 cm and at 150 cm.
      - text: 45 cm
        rationale: This reads the top line at 125 cm, but the top line is for 3 mm drops, not for the largest drops.
    explanation: |
      1. Check the legend of Figure 1. The line for 4 mm drops is the middle line, not the top one.
      2. That line shows 35 cm at a height of 100 cm and about 42 cm at a height of 150 cm.
      3. A height of 125 cm is halfway between those heights, so the distance would be about 39 cm.

  - id: classic-1-science-11
    conceptId: procedures
    difficulty: 2
    stem: In total, how many water drops did the students release in the trials of Experiment 2?
    choices:
      - text: '20'
        rationale: This counts 5 trials at each of the 4 heights for only 1 drop diameter.
      - text: '35'
        rationale: This adds the 3 diameters and 4 heights to get 7 combinations, but every diameter was tested at every height.
      - text: '60'
        correct: true
        rationale: There were 12 combinations of conditions, with 5 one-drop trials for each.
      - text: '105'
        rationale: This is the total for all 3 experiments, not for Experiment 2 alone.
    explanation: |
      1. Experiment 2 tested 3 drop diameters at each of 4 heights, which makes 12 combinations. Figure 1 has one point for each.
      2. The general procedure says that every combination was run in 5 trials and that each trial used 1 drop.
      3. The total is $12 \times 5 = 60$ drops.

  - id: classic-1-science-12
    conceptId: procedures
    difficulty: 2
    stem: Suppose that after an additional trial, the gemmae that had left the cup were found at the distances shown in the table. According to the students' procedure, how many of these gemmae would be counted as dispersed?
    figure:
      type: table
      rows:
        - [Distance from cup (cm), Number of gemmae]
        - [2, 4]
        - [7, 9]
        - [12, 8]
        - [30, 12]
    choices:
      - text: '12'
        rationale: This counts only the farthest group, but two other groups also landed outside the circle.
      - text: '20'
        rationale: This treats 10 cm as the circle's radius, but 10 cm is its diameter.
      - text: '29'
        correct: true
        rationale: The circle's edge is 5 cm from the cup, so the gemmae at 7, 12 and 30 cm all count.
      - text: '33'
        rationale: This counts every gemma that left the cup, including the 4 that landed inside the circle.
    explanation: |
      1. Step 3 counts a gemma as dispersed only if it lands outside the circle.
      2. Step 1 puts the cup at the center of a circle 10 cm in diameter, so the circle's edge is 5 cm from the cup.
      3. Add the groups that are more than 5 cm away: $9 + 8 + 12 = 29$.

  - id: classic-1-science-13
    conceptId: judging-conclusions
    difficulty: 3
    stem: Consider the test of Cup X in Experiment 1. A student claimed that switching to Cup Y would change the average number of gemmae dispersed by more than switching to an offset of 1.5 mm would. Do the results of Experiments 1 and 3 support this claim?
    choices:
      - text: Yes; switching the cup changed the number by 8, and switching the offset changed it by 4.
        rationale: This reverses the two changes. The change of 8 came from the offset.
      - text: Yes; switching the cup changed the number by 12, and switching the offset changed it by 8.
        rationale: A change of 12 compares Cup X with Cup W, not with Cup Y.
      - text: No; switching the cup changed the number by 8, and switching the offset changed it by 12.
        rationale: This reads one row and one bar too far, using Cup Z and an offset of 2.0 mm.
      - text: No; switching the cup changed the number by 4, and switching the offset changed it by 8.
        correct: true
        rationale: From 22 gemmae, the number fell to 18 with Cup Y and to 14 with the 1.5 mm offset.
    explanation: |
      1. Find the starting value. In Experiment 1, Cup X dispersed 22 gemmae at an offset of 1.0 mm.
      2. Table 1 shows that Cup Y dispersed 18 under the same conditions, a change of 4.
      3. Figure 2 shows that Cup X dispersed 14 at an offset of 1.5 mm, a change of 8.
      4. The cup made the smaller change, so the results do not support the claim.
