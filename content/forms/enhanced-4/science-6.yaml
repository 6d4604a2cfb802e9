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
        - [0.5, 12.0, 16.1, 18.3, 15.4]
        - [1, 9.9, 13.4, 15.2, 12.9]
        - [2, 7.8, 10.5, 12.0, 10.1]
        - [4, 5.8, 7.7, 8.9, 7.4]
questions:
  - id: enhanced-4-science-29
    conceptId: interpolation
    difficulty: 1
    stem: In Study 1, the activity in the air of the Rock 1 chamber most likely reached 10 Bq on approximately which day?
    choices:
      - text: Day 6
        correct: true
        rationale: The activity was about 8 Bq on Day 4 and about 12 Bq on Day 8.
      - text: Day 10
        rationale: This finds 10 on the horizontal axis instead of the vertical axis. The activity was about 13 Bq by then.
      - text: Day 12
        rationale: This reads the unlabeled gridline above 12 Bq, which is 14 Bq, instead of the one below it.
      - text: Day 20
        rationale: This is when the activity was greatest, at nearly 16 Bq.
    explanation: |
      1. In Figure 1, 10 Bq is the gridline halfway between 8 Bq and 12 Bq.
      2. The line for Rock 1 crosses that gridline about midway between its points for Day 4 and Day 8, which is close to Day 6.

  - id: enhanced-4-science-30
    conceptId: tables-graphs
    difficulty: 1
    stem: In Study 2, which grain size and amount of water gave the same result as the dry sample with the smallest grain size?
    choices:
      - text: 1 mm and 10% water
        rationale: This is the correct column but one row too high. Its entry is 15.2 Bq.
      - text: 1 mm and 15% water
        rationale: This entry, 12.9 Bq, is close to 12.0 Bq but not the same.
      - text: 2 mm and 10% water
        correct: true
        rationale: This sample and the dry 0.5 mm sample both gave 12.0 Bq.
      - text: 2 mm and 15% water
        rationale: This entry, 10.1 Bq, is close to the result for the dry 1 mm sample, which was not the smallest.
    explanation: |
      1. In Table 2, the dry samples are in the column for 0% water. The smallest grain size, 0.5 mm, gave 12.0 Bq.
      2. Scan the rest of the table for 12.0. It appears in the row for 2 mm and the column for 10% water.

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
      - text: Rock 3, Rock 1, Rock 2
        rationale: This divides the total activity by the activity in the air, which reverses the order.
    explanation: |
      1. The fraction that escaped is the activity in the air divided by the total activity, both on Day 20.
      2. Figure 1 and Table 1 give about 16 out of 160 for Rock 1, 8 out of 40 for Rock 2, and 4 out of 80 for Rock 3.
      3. These are 10%, 20% and 5%, so the order is Rock 2, Rock 1, Rock 3.

  - id: enhanced-4-science-32
    conceptId: combining-data
    difficulty: 2
    stem: Suppose that, at the end of Study 1, all the air in the Rock 1 chamber had been moved to a sealed container with no rock. After 12 more days, the activity of the radon in that air would have been closest to which of the following?
    choices:
      - text: 2 Bq
        correct: true
        rationale: Three half-lives reduce about 16 Bq to 8, then 4, then 2 Bq.
      - text: 4 Bq
        rationale: This halves the activity only twice, which accounts for 8 days.
      - text: 5 Bq
        rationale: This divides the activity by 3 instead of halving it 3 times.
      - text: 14 Bq
        rationale: This is the value on Day 12 in Figure 1, when the rock was still supplying new radon.
    explanation: |
      1. On Day 20, the air in the Rock 1 chamber had an activity of about 16 Bq. Away from the rock, no new radon is added.
      2. Recall that half of a radioactive sample decays during each half-life. The passage gives a half-life of about 4 days, so 12 days is 3 half-lives.
      3. Halving 16 Bq 3 times leaves 2 Bq.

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
      - text: 0% to 10%
        rationale: This assumes that the peak cannot lie beyond the highest measured value, but it could be at 11% or 12%.
      - text: 5% to 10%
        rationale: The activity was higher at 5% than at 15%, but that does not rule out a peak just above 10%.
      - text: 5% to 15%
        correct: true
        rationale: The activity at 10% exceeded the activities at both 5% and 15%, so the peak lies between those amounts.
      - text: 10% to 20%
        rationale: This assumes that the activity was still rising at 10%, but it could have peaked at 8% or 9%.
    explanation: |
      1. In every row of Table 2, the activity is higher at 10% than at 5%, so the peak comes after 5%.
      2. The activity is lower at 15% than at 10%, so the peak comes before 15%.
      3. No nearby amounts were tested, so the peak could be on either side of 10%. Only the range from 5% to 15% is certain.
