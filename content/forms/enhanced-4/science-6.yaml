subject: science
passage:
  id: enhanced-4-science-passage-6
  title: Radon from Crushed Rock
  passageType: research-summary
  body: |
    *The rocks and data in this passage are hypothetical.*

    Radon-222 is a radioactive gas with a half-life of about 4 days. It forms continually in rocks that contain radium. Some of the radon stays trapped in the rock, and some escapes. An amount of radon is described by its *activity*, in becquerels (Bq).

    Geologists crushed 3 rocks and poured each through a stack of sieves whose openings were, from top to bottom, 8, 4, 2, 1, and 0.5 mm wide. A sample's *grain size* was defined as the width of the openings in the sieve that caught it.

    In each trial, a 1.0 kg sample was sealed in a chamber of radon-free air, and the activity of the radon in the air was monitored for 20 days.

    ## Study 1

    A dry sample of each rock, with a grain size of 2 mm, was tested (see Figure 1).

    ![](figure-1)

    Table 1 shows the *total activity* in each chamber on Day 20, which includes both the radon in the air and the radon trapped in the rock.

    ![](table-1)

    ## Study 2

    Samples of Rock 2 with 4 grain sizes were tested. Before being sealed in, each was mixed with a mass of water equal to 0%, 5%, 10%, or 15% of its own mass (see Table 2).

    ![](table-2)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of activity in the air by day. Every line starts at 0. On Days 4, 8, 12, 16 and 20, Rock 1 reads 8.2, 12.2, 14.2, 15.2 and 15.7 Bq; Rock 2 reads 4.1, 6.1, 7.1, 7.6 and 7.8 Bq; and Rock 3 reads 2.0, 3.1, 3.6, 3.8 and 3.9 Bq.
      xAxis: { label: Day, min: 0, max: 20, step: 4 }
      yAxis: { label: Activity in air (Bq), min: 0, max: 16, step: 4, minorStep: 2 }
      series:
        - { name: Rock 1, points: [[0, 0], [4, 8.2], [8, 12.2], [12, 14.2], [16, 15.2], [20, 15.7]] }
        - { name: Rock 2, points: [[0, 0], [4, 4.1], [8, 6.1], [12, 7.1], [16, 7.6], [20, 7.8]] }
        - { name: Rock 3, points: [[0, 0], [4, 2], [8, 3.1], [12, 3.6], [16, 3.8], [20, 3.9]] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Rock, Total activity (Bq)]
        - [1, 160]
        - [2, 40]
        - [3, 80]
    table-2:
      type: table
      label: Table 2
      caption: Activity in air (Bq) on Day 20
      rows:
        - [Grain size (mm), 0% water, 5% water, 10% water, 15% water]
        - [0.5, 12.0, 18.3, 16.1, 15.4]
        - [1, 9.9, 15.2, 13.4, 12.9]
        - [2, 7.8, 12.0, 10.5, 10.1]
        - [4, 5.8, 8.9, 7.7, 7.4]
questions:
  - id: enhanced-4-science-29
    conceptId: interpolation
    difficulty: 1
    stem: In Study 1, the activity in the air of the Rock 2 chamber most likely reached 5 Bq on approximately which day?
    choices:
      - text: Day 6
        correct: true
        rationale: The activity was about 4 Bq on Day 4 and about 6 Bq on Day 8.
      - text: Day 8
        rationale: This takes the unlabeled gridline above 4 Bq to be 5 Bq. It is 6 Bq.
      - text: Day 12
        rationale: This reads halfway between 6 Bq and 8 Bq instead of halfway between 4 Bq and 6 Bq.
      - text: Day 20
        rationale: This is when the activity was greatest, at nearly 8 Bq.
    explanation: |
      1. In Figure 1, the gridlines are 2 Bq apart, so 5 Bq lies halfway between the gridlines for 4 Bq and 6 Bq.
      2. The line for Rock 2 reaches that height about midway between its points for Day 4 and Day 8, which is close to Day 6.

  - id: enhanced-4-science-30
    conceptId: tables-graphs
    difficulty: 1
    stem: In Study 2, which grain size and amount of water gave the same result as the dry sample with the smallest grain size?
    choices:
      - text: 1 mm and 5% water
        rationale: This is the correct column but one row too high. Its entry is 15.2 Bq.
      - text: 1 mm and 15% water
        rationale: This entry, 12.9 Bq, is close to 12.0 Bq but not the same.
      - text: 2 mm and 5% water
        correct: true
        rationale: This sample and the dry 0.5 mm sample both gave 12.0 Bq.
      - text: 2 mm and 15% water
        rationale: This entry, 10.1 Bq, is close to the result for the dry 1 mm sample, which was not the smallest.
    explanation: |
      1. In Table 2, the dry samples are in the column for 0% water. The smallest grain size, 0.5 mm, gave 12.0 Bq.
      2. Scan the rest of the table for 12.0. It appears in the row for 2 mm and the column for 5% water.

  - id: enhanced-4-science-31
    conceptId: judging-conclusions
    difficulty: 3
    stem: A geologist claims that the more tiny cracks a rock's grains have, the greater the *fraction* of its radon that escapes. If so, which of the following lists the rocks in Study 1 from most cracked to least cracked?
    choices:
      - text: Rock 1, Rock 2, Rock 3
        rationale: This ranks the amounts of radon in the air without comparing them with the totals.
      - text: Rock 2, Rock 1, Rock 3
        correct: true
        rationale: The fractions in the air on Day 20 were about 20%, 10% and 5%.
      - text: Rock 1, Rock 3, Rock 2
        rationale: This ranks the total activities, which include the radon that did not escape.
      - text: Rock 2, Rock 3, Rock 1
        rationale: This assumes that a smaller total always means a greater fraction. Rock 3 released only about 5% of its radon.
    explanation: |
      1. The fraction that escaped is the activity in the air divided by the total activity, both on Day 20.
      2. Figure 1 and Table 1 give about 16 out of 160 for Rock 1, 8 out of 40 for Rock 2, and 4 out of 80 for Rock 3.
      3. These are 10%, 20% and 5%, so the order is Rock 2, Rock 1, Rock 3.

  - id: enhanced-4-science-32
    conceptId: combining-data
    difficulty: 2
    stem: Suppose that, at the end of Study 1, all the air in the Rock 1 chamber had been moved to a sealed container with no rock. After 8 more days, the activity of the radon in that air would have been closest to which of the following?
    choices:
      - text: 1 Bq
        rationale: This halves the activity 4 times. The 4 is the length of a half-life in days, not the number of half-lives.
      - text: 2 Bq
        rationale: This divides the activity by the 8 days instead of halving it once for every 4 days.
      - text: 4 Bq
        correct: true
        rationale: Two half-lives reduce about 16 Bq to 8 Bq and then to 4 Bq.
      - text: 8 Bq
        rationale: This halves the activity only once, which accounts for 4 days.
    explanation: |
      1. On Day 20, the air in the Rock 1 chamber had an activity of about 16 Bq. Away from the rock, no new radon is added.
      2. Recall that half of a radioactive sample decays during each half-life. The passage gives a half-life of about 4 days, so 8 days is 2 half-lives.
      3. Halving 16 Bq twice leaves 4 Bq.

  - id: enhanced-4-science-33
    conceptId: procedures
    difficulty: 2
    stem: The grains that were tested in Study 1 had passed completely through how many of the sieves?
    choices:
      - text: '2'
        correct: true
        rationale: They passed through the 8 mm and 4 mm sieves and were caught by the 2 mm sieve.
      - text: '3'
        rationale: This includes the 2 mm sieve, which caught the grains instead of letting them through.
      - text: '4'
        rationale: This counts every sieve except the one that caught the grains, but they never reached the 2 sieves below it.
      - text: '5'
        rationale: This is the number of sieves in the stack. Only particles smaller than 0.5 mm passed through all of them.
    explanation: |
      1. Study 1 used a grain size of 2 mm. By the passage's definition, those grains were *caught* by the sieve with 2 mm openings.
      2. From the top, the sieves had openings of 8, 4, 2, 1 and 0.5 mm. The grains passed through only the first 2 before being caught.

  - id: enhanced-4-science-34
    conceptId: extending-experiments
    difficulty: 3
    stem: Assume that, as water is added to Rock 2, the activity in the air rises to a single peak and then falls. The geologists will run more trials to locate that peak. Based on Study 2, which range of water amounts is *certain* to include it?
    choices:
      - text: 0% to 5%
        rationale: This assumes that the peak cannot lie beyond the highest measured value, but it could be at 6% or 7%.
      - text: 0% to 10%
        correct: true
        rationale: The activity at 5% exceeded the activities at both 0% and 10%, so the peak lies between those amounts.
      - text: 5% to 15%
        rationale: This assumes that the activity was still rising at 5%, but it could have peaked at 3% or 4%.
      - text: 10% to 20%
        rationale: This compares the wettest samples only with the dry ones. The activity was already falling by 10%.
    explanation: |
      1. In every row of Table 2, the activity is higher at 5% than at 0%, so the peak comes after 0%.
      2. The activity is lower at 10% than at 5%, so the peak comes before 10%.
      3. No nearby amounts were tested, so the peak could be on either side of 5%. Only the range from 0% to 10% is certain.
