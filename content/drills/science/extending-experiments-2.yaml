subject: science
passage:
  id: drill-science-extending-experiments-2
  title: Light from Stirred Seawater
  passageType: research-summary
  body: |
    *The experiments and data in this passage are hypothetical.*

    Some *dinoflagellates* (single-celled aquatic organisms) flash when the water around them is disturbed. Biologists grew one species on a daily cycle of 10 hr of light followed by 14 hr of darkness. In each trial, they stirred a previously undisturbed 10 mL sample for 1 min and measured its total *light output*, in relative units. Stirring speed was measured in revolutions per minute (rpm).

    ## Experiment 1

    Six samples, each with 2,000 cells/mL, were stirred at different speeds 4 hr after the dark period began (see Figure 1).

    ![](figure-1)

    ## Experiment 2

    Five samples, each with 1,000 cells/mL, were stirred at different times in the dark period. All were stirred at the same speed, which was one of the speeds tested in Experiment 1 (see Figure 2).

    ![](figure-2)

    ## Experiment 3

    Four samples with different cell concentrations were stirred at 400 rpm 4 hr after the dark period began. Each sample was stirred again, in the same way, 7 hr later (see Table 1).

    ![](table-1)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Graph of light output by stirring speed. At 100, 200, 300, 400, 500 and 600 rpm, the output is 15, 30, 60, 80, 80 and 80 units.
      xAxis: { label: Stirring speed (rpm), min: 0, max: 700, step: 100 }
      yAxis: { label: Light output (units), min: 0, max: 90, step: 10 }
      series:
        - { style: scatter, points: [[100, 15], [200, 30], [300, 60], [400, 80], [500, 80], [600, 80]] }
    figure-2:
      type: bar-graph
      label: Figure 2
      description: Bar graph of light output by time since the dark period began. At 0, 2, 4, 6 and 8 hr, the output is 5, 20, 30, 45 and 25 units.
      xAxis: { label: Time in dark period (hr), categories: [0, 2, 4, 6, 8] }
      yAxis: { label: Light output (units), min: 0, max: 50, step: 10, minorStep: 5 }
      series:
        - { values: [5, 20, 30, 45, 25] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Cells per mL, First output (units), Second output (units)]
        - [500, 20, 5]
        - ['1,000', 40, 10]
        - ['1,500', 60, 15]
        - ['2,000', 80, 20]
questions:
  - id: drill-science-extending-experiments-2-01
    conceptId: extending-experiments
    difficulty: 2
    stem: The first stirring of which sample in Experiment 3 repeated the conditions of a trial in Experiment 1?
    choices:
      - text: The sample with 500 cells/mL
        rationale: This matches a cell concentration to the 500 rpm stirring speed in Figure 1.
      - text: The sample with 1,000 cells/mL
        rationale: This is the concentration used in Experiment 2.
      - text: The sample with 1,500 cells/mL
        rationale: Its output of 60 units matches a result in Figure 1, but that trial had a different speed and concentration.
      - text: The sample with 2,000 cells/mL
        correct: true
        rationale: Experiment 1 included a sample with 2,000 cells/mL that was stirred at 400 rpm at 4 hr.
    explanation: |
      1. Compare the fixed conditions. Both experiments stirred samples 4 hr into the dark period, and the 400 rpm of Experiment 3 is one of the speeds in Experiment 1.
      2. Only the concentration is left to match. Experiment 1 always used 2,000 cells/mL.
      3. The results agree: both trials gave 80 units.

  - id: drill-science-extending-experiments-2-02
    conceptId: extending-experiments
    difficulty: 2
    stem: The biologists want to find more precisely the lowest stirring speed that produces the greatest light output seen in Experiment 1. Which additional speeds would be most useful to test?
    choices:
      - text: 325, 350, and 375 rpm
        correct: true
        rationale: The output was below 80 units at 300 rpm and had reached 80 units by 400 rpm.
      - text: 425, 450, and 475 rpm
        rationale: This looks on the wrong side of 400 rpm, a speed already known to give the greatest output.
      - text: 525, 550, and 575 rpm
        rationale: This looks near the end of the level part of the graph instead of near its beginning.
      - text: 625, 650, and 675 rpm
        rationale: These speeds would show whether the output stays level, not where it first levels off.
    explanation: |
      1. In Figure 1, the greatest output is 80 units. A speed of 300 rpm is too low to produce it, and 400 rpm is high enough.
      2. The lowest speed that works must be above 300 rpm and no higher than 400 rpm, so the new trials belong inside that interval.

  - id: drill-science-extending-experiments-2-03
    conceptId: extending-experiments
    difficulty: 3
    stem: Based on the results of all 3 experiments, the samples in Experiment 2 were most likely stirred at which speed?
    choices:
      - text: 100 rpm
        rationale: This halves the 30 units instead of doubling them when adjusting for concentration.
      - text: 200 rpm
        rationale: This finds 30 units in Figure 1 without noticing that those samples had twice as many cells.
      - text: 300 rpm
        correct: true
        rationale: An output of 30 units at 1,000 cells/mL corresponds to 60 units at 2,000 cells/mL.
      - text: 400 rpm
        rationale: This borrows the speed from Experiment 3, where 1,000 cells/mL gave 40 units at 4 hr rather than 30.
    explanation: |
      1. Compare the experiments at the time they share, 4 hr. Experiment 2 gave 30 units then, with 1,000 cells/mL.
      2. Table 1 shows that output is proportional to concentration. With the 2,000 cells/mL of Experiment 1, the same stirring would give 60 units.
      3. In Figure 1, an output of 60 units goes with 300 rpm.

  - id: drill-science-extending-experiments-2-04
    conceptId: extending-experiments
    difficulty: 3
    stem: Assume that the time in the dark period changes the light output by the same factor at every speed and concentration. An undisturbed 10 mL sample with 3,000 cells/mL is stirred for 1 min at 500 rpm, 6 hr after the dark period begins. Its light output will most likely be closest to which of the following?
    choices:
      - text: 80 units
        rationale: This reads Figure 1 at 500 rpm without adjusting for concentration or time.
      - text: 120 units
        rationale: This makes only one of the two adjustments, for concentration or for time.
      - text: 135 units
        rationale: This triples the 6 hr result in Figure 2 but does not adjust for the faster stirring.
      - text: 180 units
        correct: true
        rationale: The 80 units at 500 rpm are multiplied by 1.5 for concentration and by 1.5 for time.
    explanation: |
      1. Start from the closest real trial. At 500 rpm, Experiment 1 gave 80 units with 2,000 cells/mL at 4 hr.
      2. Output is proportional to concentration (Table 1), so 3,000 cells/mL would give 120 units.
      3. In Figure 2, moving from 4 hr to 6 hr raises the output from 30 to 45 units, a factor of 1.5. That gives $120 \times 1.5 = 180$ units.

  - id: drill-science-extending-experiments-2-05
    conceptId: extending-experiments
    difficulty: 3
    stem: 'A student suggests that the 2 outputs for each sample in Table 1 differ only because of the daily cycle, not because of the earlier stirring. To test this idea, the student will stir an undisturbed sample with 1,000 cells/mL once, at the speed used in Experiment 3. How long after the dark period begins should the student do so?'
    choices:
      - text: 7 hr
        rationale: This uses the wait between the stirrings as the time in the dark period. The second stirring came at 11 hr.
      - text: 11 hr
        correct: true
        rationale: This matches the time of the second stirring while leaving out the first stirring.
      - text: 14 hr
        rationale: This is the end of the dark period, a time at which no sample in Table 1 was stirred.
      - text: 17 hr
        rationale: This adds the 7 hr wait to the 10 hr light period instead of to the time of the first stirring.
    explanation: |
      1. The second stirring differed from the first in two ways: it came later in the cycle, and the cells had already been stirred.
      2. To separate the two, keep the later time and remove the earlier stirring. That time was $4 + 7 = 11$ hr into the dark period.
      3. If the fresh sample gives about 10 units, as in Table 1, the daily cycle explains the drop.

  - id: drill-science-extending-experiments-2-06
    conceptId: extending-experiments
    difficulty: 3
    stem: Another laboratory grows the species with light and dark periods of the same lengths, but its lamps turn on each day at 11 p.m. To repeat the trial that gave the greatest light output in Experiment 2, this laboratory should stir a sample at what time?
    choices:
      - text: 5 a.m.
        rationale: This counts 6 hr from when the lamps turn on instead of from when they turn off.
      - text: 3 p.m.
        correct: true
        rationale: Darkness begins at 9 a.m., and the greatest output came 6 hr into the dark period.
      - text: 5 p.m.
        rationale: This assumes 12 hr of light, but the light period lasts 10 hr.
      - text: 7 p.m.
        rationale: This swaps the two periods and uses 14 hr of light.
    explanation: |
      1. In Figure 2, the greatest output came 6 hr after the dark period began. The new trial must match that point in the cells' cycle.
      2. The introduction gives a light period of 10 hr, so lamps that turn on at 11 p.m. turn off at 9 a.m.
      3. Six hours after 9 a.m. is 3 p.m.
