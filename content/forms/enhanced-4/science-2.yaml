subject: science
passage:
  id: enhanced-4-science-passage-2
  title: Shaking Pollen Loose
  passageType: research-summary
  body: |
    *The studies and data in this passage are hypothetical.*

    Some flowers release pollen only when a bee grips them and vibrates, an action called a *buzz*. A buzz is described by its frequency, in hertz (Hz), and its *amplitude* (how far the flower moves from its resting position).

    Researchers studied a plant whose newly opened flowers each hold about 80,000 pollen grains. In Studies 1 and 2, a machine gave artificial buzzes, each lasting 0.5 s, to new flowers that no bee had visited. The grains released by each buzz were collected and counted.

    ## Study 1

    At each of 12 combinations of frequency and amplitude, 10 flowers were given 1 buzz apiece. Figure 1 shows the average results.

    ![](figure-1)

    ## Study 2

    Each flower in 2 groups of 10 was given 4 buzzes at 300 Hz and an amplitude of 0.3 mm. The buzzes were 60 min apart for Group 1 and 1 min apart for Group 2. Table 1 shows the average results.

    ![](table-1)

    ## Study 3

    The researchers measured the typical body mass and buzz of 4 bee species that visit the plant (see Table 2).

    ![](table-2)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      caption: Grains released per flower at each amplitude
      description: Line graph of thousands of grains released by frequency. At 200, 300, 400 and 500 Hz, an amplitude of 0.1 mm reads 2, 4, 6 and 4; 0.2 mm reads 6, 12, 16 and 10; and 0.3 mm reads 12, 20, 24 and 18.
      xAxis: { label: Frequency (Hz), min: 100, max: 600, step: 100 }
      yAxis: { label: Grains (thousands), min: 0, max: 28, step: 4, minorStep: 2 }
      series:
        - { name: 0.1 mm, points: [[200, 2], [300, 4], [400, 6], [500, 4]] }
        - { name: 0.2 mm, points: [[200, 6], [300, 12], [400, 16], [500, 10]] }
        - { name: 0.3 mm, points: [[200, 12], [300, 20], [400, 24], [500, 18]] }
    table-1:
      type: table
      label: Table 1
      caption: Grains released per flower by each buzz
      rows:
        - [Buzz, Group 1, Group 2]
        - [first, '20,000', '20,000']
        - [second, '15,000', '8,000']
        - [third, '12,000', '3,000']
        - [fourth, '9,000', '1,000']
    table-2:
      type: table
      label: Table 2
      rows:
        - [Species, Mass (mg), Frequency (Hz), Amplitude (mm)]
        - [R, 90, 400, 0.1]
        - [S, 150, 300, 0.3]
        - [T, 210, 200, 0.3]
        - [U, 120, 500, 0.2]
questions:
  - id: enhanced-4-science-06
    conceptId: tables-graphs
    difficulty: 1
    stem: In Study 1, buzzes with an amplitude of 0.1 mm released an average of 6,000 grains per flower at which frequency?
    choices:
      - text: 200 Hz
        rationale: This is where the 0.2 mm buzzes released 6,000 grains.
      - text: 300 Hz
        rationale: The 0.1 mm line is at 4,000 grains here, one gridline too low.
      - text: 400 Hz
        correct: true
        rationale: The 0.1 mm line reaches 6 on an axis that counts thousands of grains.
      - text: 500 Hz
        rationale: This assumes that the line keeps rising, but it falls back to 4,000 grains here.
    explanation: |
      1. The vertical axis of Figure 1 is in thousands, so 6,000 grains is the gridline halfway between 4 and 8.
      2. The lowest line is for an amplitude of 0.1 mm. It touches that gridline only once, at a frequency of 400 Hz.

  - id: enhanced-4-science-07
    conceptId: variables-controls
    difficulty: 1
    stem: 'In Study 2, compared with the buzzes given to Group 1, the buzzes given to Group 2 were:'
    choices:
      - text: longer in duration.
        rationale: The introduction says that every artificial buzz lasted 0.5 s.
      - text: shorter in duration.
        rationale: This takes 60 min and 1 min as the durations of the buzzes. They were the waits between buzzes.
      - text: farther apart in time.
        rationale: This reverses the groups. The 60 min waits were used for Group 1.
      - text: closer together in time.
        correct: true
        rationale: The buzzes were 1 min apart for Group 2 and 60 min apart for Group 1.
    explanation: |
      1. The treatment of each group is given in the description of the study, not in its table of results.
      2. Both groups received 4 buzzes of the same duration, frequency and amplitude. Only the time between the buzzes differed: 60 min for Group 1 and 1 min for Group 2.

  - id: enhanced-4-science-08
    conceptId: combining-data
    difficulty: 2
    stem: At the end of Study 2, approximately what percent of its original pollen remained in an average Group 2 flower?
    choices:
      - text: 30%
        rationale: This is the percent that remained in a Group 1 flower.
      - text: 40%
        rationale: This is the percent that was released, not the percent that remained.
      - text: 60%
        correct: true
        rationale: Of 80,000 grains, 32,000 were released and 48,000 remained.
      - text: 75%
        rationale: This subtracts only the grains released by the first buzz.
    explanation: |
      1. Table 1 lists each buzz separately, so add the Group 2 column. The 4 buzzes released 32,000 grains.
      2. The introduction says that a new flower holds about 80,000 grains, so 48,000 remained.
      3. That is $48 \div 80 = 0.60$ of the original pollen, or 60%.

  - id: enhanced-4-science-09
    conceptId: procedures
    difficulty: 2
    stem: Over all of Study 2, the machine moved each flower through how many complete cycles of vibration?
    choices:
      - text: '600'
        correct: true
        rationale: Four buzzes of 0.5 s make 2 s of vibration at 300 cycles per second.
      - text: '800'
        rationale: This uses 400 Hz, the most effective frequency in Study 1. Study 2 used 300 Hz.
      - text: 1,200
        rationale: This treats each buzz as lasting a full second.
      - text: 2,400
        rationale: This divides the frequency by the 0.5 s duration instead of multiplying.
    explanation: |
      1. Recall from physics that 1 hertz is 1 cycle per second. The buzzes in Study 2 had 300 cycles per second.
      2. The introduction says that each buzz lasted 0.5 s, so each had 150 cycles.
      3. Each flower received 4 buzzes, for a total of $4 \times 150 = 600$ cycles.

  - id: enhanced-4-science-10
    conceptId: extending-experiments
    difficulty: 3
    stem: The researchers plan to repeat Study 2 with only 1 change, so that the first buzz releases about one-eighth of a flower's pollen. Based on Study 1, which amplitude should they use?
    choices:
      - text: 0.04 mm
        rationale: This is one-eighth of the amplitude used in Study 2. The target is one-eighth of the pollen.
      - text: 0.14 mm
        rationale: This releases 10,000 grains at 400 Hz, but the frequency in Study 2 must stay at 300 Hz.
      - text: 0.18 mm
        correct: true
        rationale: At 300 Hz, 10,000 grains is three-fourths of the way from the result for 0.1 mm to the result for 0.2 mm.
      - text: 0.27 mm
        rationale: This releases 10,000 grains at 200 Hz, the first frequency in Figure 1, rather than at 300 Hz.
    explanation: |
      1. A new flower holds about 80,000 grains, so one-eighth is 10,000 grains.
      2. The frequency stays at the 300 Hz used in Study 2. There, Figure 1 shows 4,000 grains for 0.1 mm and 12,000 grains for 0.2 mm.
      3. The target is three-fourths of the way from the first result to the second, so the amplitude should be about 0.18 mm.

  - id: enhanced-4-science-11
    conceptId: judging-conclusions
    difficulty: 3
    stem: A researcher claimed that the heavier a bee is, the more pollen its buzz releases. Assume that each bee's buzz acts like an artificial buzz of the same frequency and amplitude. Based on Studies 1 and 3, a comparison of which 2 species would *contradict* the claim?
    choices:
      - text: Species R and T
        rationale: Species T has the less effective frequency, but its greater amplitude lets this heavier bee release more pollen.
      - text: Species S and T
        correct: true
        rationale: Species T is heavier than Species S but would release 12,000 grains rather than 20,000.
      - text: Species R and U
        rationale: Species U buzzes above the best frequency, yet this heavier bee would still release 10,000 grains to the other's 6,000.
      - text: Species S and U
        rationale: This assumes that a higher frequency releases more pollen. The heavier Species S would release twice as much.
    explanation: |
      1. Look up each species' frequency and amplitude in Figure 1, taking the species in order of mass.
      2. Species R (90 mg) would release 6,000 grains; U (120 mg), 10,000; S (150 mg), 20,000; and T (210 mg), 12,000.
      3. The only heavier bee that releases less than a lighter one is Species T, compared with Species S.
