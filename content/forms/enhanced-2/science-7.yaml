subject: science
passage:
  id: enhanced-2-science-passage-7
  title: Drop Tests of Foam Pads
  passageType: research-summary
  body: |
    *The foams and data in this passage are hypothetical.*

    When a package is dropped, foam padding protects the product inside by bringing it to rest gradually. The lower the product's *peak acceleration* (the greatest acceleration that it undergoes during the impact), the better it is protected.

    Engineers tested square pads of 3 foams. In each trial, a flat-bottomed steel block was released from rest above a new pad that lay on a concrete floor. The *drop height* was measured from the top of the pad to the bottom of the block. A sensor on the block recorded the peak acceleration. All the pads had the same length and width.

    ## Experiment 1

    Blocks of 5 different masses were dropped from a height of 60 cm onto 4 cm thick pads of Foams U, V, and W (see Figure 1).

    ![](figure-1)

    ## Experiment 2

    The 2 kg block was dropped from 3 different heights onto pads of Foam V that had 4 different thicknesses (see Table 1).

    ![](table-1)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of peak acceleration by block mass. At 1, 2, 3, 4 and 5 kg, Foam U reads 500, 400, 600, 800 and 1,100 m/s²; Foam V reads 900, 600, 500, 400 and 450 m/s²; and Foam W reads 1,200, 900, 750, 650 and 600 m/s².
      xAxis: { label: Mass of block (kg), min: 0, max: 6, step: 1 }
      yAxis: { label: Peak acceleration (m/s²), min: 200, max: 1200, step: 200, minorStep: 100 }
      series:
        - { name: Foam U, points: [[1, 500], [2, 400], [3, 600], [4, 800], [5, 1100]] }
        - { name: Foam V, points: [[1, 900], [2, 600], [3, 500], [4, 400], [5, 450]] }
        - { name: Foam W, points: [[1, 1200], [2, 900], [3, 750], [4, 650], [5, 600]] }
    table-1:
      type: table
      label: Table 1
      caption: Peak acceleration (m/s²)
      rows:
        - [Thickness (cm), 30 cm drop, 60 cm drop, 90 cm drop]
        - [2, 650, '1,200', '1,750']
        - [4, 350, 600, 850]
        - [6, 260, 420, 580]
        - [8, 210, 330, 450]
questions:
  - id: enhanced-2-science-36
    conceptId: trends
    difficulty: 1
    stem: 'In Experiment 1, as the mass of the block increased, the peak acceleration on Foam W:'
    choices:
      - text: decreased only.
        correct: true
        rationale: The line for Foam W falls at every step, from 1,200 m/s² to 600 m/s².
      - text: increased only.
        rationale: This assumes that a heavier block must stop more abruptly, but the line slopes downward.
      - text: decreased and then increased.
        rationale: This describes Foams U and V.
      - text: increased and then decreased.
        rationale: This follows the line for Foam U upward and then switches lines where it crosses Foam W.
    explanation: |
      1. Use the legend of Figure 1 to find Foam W, whose line starts highest, and stay on that line where another crosses it.
      2. From left to right, it reads 1,200, 900, 750, 650 and 600 m/s². Each value is lower than the one before.

  - id: enhanced-2-science-37
    conceptId: variables-controls
    difficulty: 1
    stem: The engineers plan to test a fourth foam and add its results to Figure 1. For a fair comparison with the other foams, which pad thickness and drop height should they use?
    choices:
      - text: A 4 cm pad and a 30 cm drop
        rationale: The thickness matches Experiment 1, but a 30 cm drop was used only in Experiment 2.
      - text: A 4 cm pad and a 60 cm drop
        correct: true
        rationale: These are the conditions under which every point in Figure 1 was measured.
      - text: A 6 cm pad and a 30 cm drop
        rationale: Both values come from Experiment 2, and each would make the new foam seem better than it is.
      - text: A 6 cm pad and a 60 cm drop
        rationale: The height matches Experiment 1, but a thicker pad would lower the peak acceleration regardless of the foam.
    explanation: |
      1. A comparison of foams is fair only if everything except the foam stays the same.
      2. Figure 1 shows Experiment 1, in which every pad was 4 cm thick and every drop was from 60 cm. The new foam must be tested under those conditions.

  - id: enhanced-2-science-38
    conceptId: combining-data
    difficulty: 3
    stem: In one trial with Foam V in Experiment 1, the block was released with the same gravitational potential energy, relative to the top of the pad, as the block released from the greatest height in Experiment 2. What was the peak acceleration in that trial of Experiment 1?
    choices:
      - text: 400 m/s²
        rationale: This is the result for the 4 kg block, which doubles the mass although the height differs by a factor of only 1.5.
      - text: 500 m/s²
        correct: true
        rationale: A 3 kg block at 60 cm has the same potential energy as a 2 kg block at 90 cm.
      - text: 600 m/s²
        rationale: This matches the mass, 2 kg, but potential energy also depends on height.
      - text: 850 m/s²
        rationale: This is the result in Experiment 2. Equal energies do not produce equal accelerations when the masses differ.
    explanation: |
      1. Recall from physics that gravitational potential energy is proportional to mass times height.
      2. The highest drop in Experiment 2 had a 2 kg block at 90 cm, and $2 \times 90 = 180$.
      3. Experiment 1 used 60 cm, so the matching mass is $180 \div 60 = 3$ kg.
      4. In Figure 1, Foam V reads 500 m/s² at 3 kg.

  - id: enhanced-2-science-39
    conceptId: interpolation
    difficulty: 2
    stem: A 2 kg product shaped like the block must survive a 70 cm drop, and it will break if its peak acceleration exceeds 750 m/s². Of the Foam V pads tested in Experiment 2, which is the thinnest that would most likely protect it?
    choices:
      - text: The 2 cm pad
        rationale: This pad stays under the limit for a 30 cm drop, but it would give about 1,400 m/s² at 70 cm.
      - text: The 4 cm pad
        correct: true
        rationale: At 70 cm, this pad would give about 680 m/s², which is under the limit.
      - text: The 6 cm pad
        rationale: This is the thinnest pad that would work for a 90 cm drop. A thinner one is enough at 70 cm.
      - text: The 8 cm pad
        rationale: This pad gives the most protection, but it is not the thinnest that gives enough.
    explanation: |
      1. A 70 cm drop is one-third of the way from the 60 cm column of Table 1 to the 90 cm column.
      2. The 2 cm pad already exceeds 750 m/s² at 60 cm, so it fails.
      3. For the 4 cm pad, one-third of the way from 600 to 850 is about 680 m/s², so it protects the product.

  - id: enhanced-2-science-40
    conceptId: extending-experiments
    difficulty: 3
    stem: Suppose that Experiment 2 is repeated with Foam W. If changing a pad's thickness multiplies the peak acceleration by the same factor for Foam W as for Foam V, the result for a 2 cm pad at the drop height used in Experiment 1 will be closest to which of the following?
    choices:
      - text: 800 m/s²
        rationale: This doubles the value for Foam U instead of the value for Foam W.
      - text: 1,500 m/s²
        rationale: This adds the 600 m/s² increase seen for Foam V instead of multiplying by the same factor.
      - text: 1,800 m/s²
        correct: true
        rationale: Foam W gave 900 m/s² with a 4 cm pad, and a 2 cm pad doubles the result.
      - text: 2,400 m/s²
        rationale: This doubles the value for the 1 kg block, but Experiment 2 used the 2 kg block.
    explanation: |
      1. Experiment 2 uses the 2 kg block. Figure 1 shows that this block, dropped 60 cm onto a 4 cm pad of Foam W, reached 900 m/s².
      2. In the 60 cm column of Table 1, going from a 4 cm pad to a 2 cm pad doubles the result, from 600 to 1,200 m/s².
      3. Doubling 900 m/s² gives 1,800 m/s².
