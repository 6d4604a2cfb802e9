subject: science
passage:
  id: enhanced-2-science-passage-1
  title: Woodlice in a Maze
  passageType: research-summary
  body: |
    *The experiments and data in this passage are hypothetical.*

    A *woodlouse* (a small land crustacean) that has just turned in one direction often makes its next turn in the opposite direction. This behavior is called *alternation*. Students studied alternation in 2 species, M and N.

    Each woodlouse walked from the start of a maze, around a forced turn, and along a straight *run* to a junction, where it turned toward 1 of 2 exits (see Figure 1). A new group of 40 woodlice of a single species was used for each set of conditions. Half of each group walked the maze shown, and half walked its mirror image. Each woodlouse was tested once, alone.

    ![](figure-1)

    ## Experiment 1

    Each species was tested with runs of 5 different lengths (see Figure 2).

    ![](figure-2)

    ## Experiment 2

    Species M was tested with a 4 cm run. A gate held each woodlouse in the run for a set delay (see Table 1).

    ![](table-1)

    ## Experiment 3

    Woodlice of each species were kept for 1 hr on paper that had either no scent or the scent of a predator. They were then tested with a 16 cm run (see Figure 3).

    ![](figure-3)
  figures:
    figure-1:
      type: diagram
      label: Figure 1
      caption: The maze, seen from above
      description: An alley leads from the start toward the top of the page, then bends toward the right side of the page and becomes the run. The run ends at a T-shaped junction. Exit 1 is toward the top of the page, and Exit 2 is toward the bottom.
      elements:
        - { shape: line, points: [[0, 0], [0, 4], [7, 4], [7, 6.5]] }
        - { shape: line, points: [[1.2, 0], [1.2, 2.8], [7, 2.8], [7, 0.3]] }
        - { shape: line, points: [[8.2, 0.3], [8.2, 6.5]] }
        - { shape: line, points: [[0.6, 0.3], [0.6, 3.4], [6.4, 3.4]], arrow: end, dashed: true, accent: true }
        - { shape: label, at: [0.6, 0], text: start, position: below }
        - { shape: label, at: [0.6, 4], text: forced turn, position: above }
        - { shape: label, at: [4.1, 2.8], text: run, position: below }
        - { shape: label, at: [7.6, 6.5], text: Exit 1, position: above }
        - { shape: label, at: [7.6, 0.3], text: Exit 2, position: below }
    figure-2:
      type: line-graph
      label: Figure 2
      description: Line graph of the percent of woodlice that alternated, by run length. At 4, 8, 12, 16 and 20 cm, Species M reads 90, 85, 70, 55 and 50 percent, and Species N reads 80, 75, 70, 65 and 60 percent.
      xAxis: { label: Run length (cm), min: 0, max: 24, step: 4 }
      yAxis: { label: Alternated (%), min: 40, max: 100, step: 10, minorStep: 5 }
      series:
        - { name: Species M, points: [[4, 90], [8, 85], [12, 70], [16, 55], [20, 50]] }
        - { name: Species N, points: [[4, 80], [8, 75], [12, 70], [16, 65], [20, 60]] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Delay (s), Number that alternated]
        - [0, 36]
        - [5, 34]
        - [10, 28]
        - [20, 22]
        - [40, 20]
    figure-3:
      type: bar-graph
      label: Figure 3
      description: Bar graph of the percent of woodlice that alternated, by scent. For no scent, spider, centipede and ant, Species M reads 55, 80, 55 and 70 percent, and Species N reads 65, 65, 85 and 80 percent.
      xAxis: { label: Scent, categories: [None, Spider, Centipede, Ant] }
      yAxis: { label: Alternated (%), min: 0, max: 100, step: 20, minorStep: 10 }
      series:
        - { name: Species M, values: [55, 80, 55, 70] }
        - { name: Species N, values: [65, 65, 85, 80] }
questions:
  - id: enhanced-2-science-01
    conceptId: tables-graphs
    difficulty: 1
    stem: In Experiment 1, 75% of the Species N woodlice alternated when the run had what length?
    choices:
      - text: 8 cm
        correct: true
        rationale: At 8 cm, the point for Species N lies halfway between 70% and 80%.
      - text: 12 cm
        rationale: This is where the 2 lines cross, at 70%.
      - text: 16 cm
        rationale: This point is on the unlabeled gridline below 70%, which is 65%.
      - text: 20 cm
        rationale: This is the last point for Species N, at 60%.
    explanation: |
      1. The results of Experiment 1 are in Figure 2. Find 75% on the vertical axis, halfway between 70% and 80%.
      2. Move across to the point on the line for Species N, and then down to the horizontal axis. The run length is 8 cm.

  - id: enhanced-2-science-02
    conceptId: procedures
    difficulty: 2
    stem: 'A woodlouse in the maze shown in Figure 1 was counted as having alternated if, at the junction, it turned to its own:'
    choices:
      - text: left, toward Exit 1.
        correct: true
        rationale: The forced turn is a right turn, and a left turn at the junction leads to Exit 1.
      - text: left, toward Exit 2.
        rationale: The direction is correct, but Exit 2 is on the right of a woodlouse that is facing the junction.
      - text: right, toward Exit 1.
        rationale: This describes alternation in the mirror-image maze, where the forced turn is to the left.
      - text: right, toward Exit 2.
        rationale: This would be a second right turn, which repeats the forced turn instead of reversing it.
    explanation: |
      1. Take the woodlouse's point of view. It walks toward the top of Figure 1 and is forced to turn to its right.
      2. To alternate, it must make its next turn to its left.
      3. In the run, it faces the right side of the page, so its left is toward the top, where Exit 1 is.

  - id: enhanced-2-science-03
    conceptId: extending-experiments
    difficulty: 3
    stem: Suppose that the students want to reproduce the result of the 10 s delay in Experiment 2 by removing the gate and lengthening the run instead. Based on Experiment 1, they should *add* how much length to the run?
    choices:
      - text: 4 cm
        rationale: This would make an 8 cm run, whose 85% matches the 5 s delay.
      - text: 8 cm
        correct: true
        rationale: A 12 cm run gives the same 70% as the 10 s delay, and the run is already 4 cm long.
      - text: 12 cm
        rationale: This is the total length needed, not the length to be added.
      - text: 16 cm
        rationale: This reads the 28 in Table 1 as a percent and so chooses the run with the least alternation.
    explanation: |
      1. Table 1 gives counts, while Figure 2 gives percents. With a 10 s delay, 28 of 40 woodlice alternated, which is 70%.
      2. In Figure 2, 70% of Species M alternated with a 12 cm run.
      3. Experiment 2 used a 4 cm run, so the students should add $12 - 4 = 8$ cm.

  - id: enhanced-2-science-04
    conceptId: judging-conclusions
    difficulty: 2
    stem: A student hypothesized that woodlice alternate more often after exposure to the scent of an arachnid. The results of Experiment 3 support this hypothesis for which species, if either?
    choices:
      - text: Species M only
        correct: true
        rationale: Spider scent raised alternation from 55% to 80% in Species M and left Species N at 65%.
      - text: Species N only
        rationale: This uses the results for centipede scent, but centipedes are not arachnids.
      - text: Both Species M and Species N
        rationale: This uses the results for ant scent, but ants are insects.
      - text: Neither Species M nor Species N
        rationale: This extends the unchanged result for Species N to both species. The bar for Species M rose.
    explanation: |
      1. Recall from biology that spiders are arachnids. Ants are insects, and centipedes belong to neither group.
      2. In Figure 3, compare the bars for spider scent with the bars for no scent. Species M rose from 55% to 80%, while Species N stayed at 65%.

  - id: enhanced-2-science-05
    conceptId: procedures
    difficulty: 2
    stem: What was the total number of woodlice tested in Experiment 3?
    choices:
      - text: '80'
        rationale: This uses 1 group of each species for all the scents, but each woodlouse was tested only once.
      - text: '240'
        rationale: This counts the 6 groups exposed to a predator's scent and omits the 2 groups given no scent.
      - text: '320'
        correct: true
        rationale: Two species under 4 conditions required 8 groups of 40.
      - text: '400'
        rationale: This is the total for Experiment 1, which had 10 groups.
    explanation: |
      1. The introduction says that a new group of 40 woodlice of one species was used for each set of conditions.
      2. Each bar in Figure 3 therefore stands for one group. There are 8 bars, so $8 \times 40 = 320$ woodlice were tested.

  - id: enhanced-2-science-06
    conceptId: combining-data
    difficulty: 3
    stem: Consider the Species N group that was tested with the longest run in Experiment 1. If the percent that alternated was the same in both versions of the maze, how many woodlice in this group made 2 left turns in a row?
    choices:
      - text: '8'
        correct: true
        rationale: Twenty woodlice were forced to turn left, and 40% of them did not alternate.
      - text: '12'
        rationale: This is the number that turned left and then alternated by turning right.
      - text: '16'
        rationale: This counts every woodlouse that did not alternate, including those that made 2 right turns.
      - text: '24'
        rationale: This is 60% of the whole group, which is the number that alternated.
    explanation: |
      1. In Figure 2, 60% of Species N alternated with the 20 cm run, so 40% turned the same way twice.
      2. Only half of the 40 woodlice walked the version of the maze with a forced left turn. That is 20 woodlice.
      3. Of those, $0.40 \times 20 = 8$ turned left again.
