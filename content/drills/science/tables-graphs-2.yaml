subject: science
passage:
  id: drill-science-tables-graphs-2
  title: A Bloom That Heats Itself
  passageType: data-representation
  body: |
    *The study and data in this passage are hypothetical.*

    The bloom of an arum plant has a central spike called a *spadix*. In some species, the spadix produces heat and releases a scent. Insects drawn by the scent slip into a chamber at the base of the bloom and cannot leave until the next day.

    Botanists monitored one bloom for 12 hr, starting when it opened. Figure 1 shows the temperatures of the spadix and of the surrounding air (left axis) and the rate at which scent was released, in micrograms per hour (right axis).

    ![](figure-1)

    The chamber was empty when the bloom opened. Figure 2 shows the numbers of flies and beetles, the only visitors, that were in the chamber at 6 later times.

    ![](figure-2)

    The scent was a mixture of Compounds P, Q, and R. Table 1 shows each compound's share of the scent, by mass, at 4 times.

    ![](table-1)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph with two vertical axes. At 0, 2, 4, 6, 8, 10 and 12 hr, the spadix reads 30, 40, 35, 30, 30, 20 and 15 °C and the air reads 25, 25, 20, 15, 10, 10 and 10 °C on the left axis. Scent reads 20, 40, 100, 140, 80, 60 and 20 micrograms per hour on the right axis.
      xAxis: { label: Time after opening (hr), min: 0, max: 12, step: 2 }
      yAxis: { label: Temperature (°C), min: 0, max: 45, step: 5 }
      rightAxis: { label: Scent release (μg/hr), min: 0, max: 180, step: 20 }
      series:
        - { name: Spadix, points: [[0, 30], [2, 40], [4, 35], [6, 30], [8, 30], [10, 20], [12, 15]] }
        - { name: Air, points: [[0, 25], [2, 25], [4, 20], [6, 15], [8, 10], [10, 10], [12, 10]] }
        - { name: Scent, usesRightAxis: true, points: [[0, 20], [2, 40], [4, 100], [6, 140], [8, 80], [10, 60], [12, 20]] }
    figure-2:
      type: bar-graph
      label: Figure 2
      description: Bar graph of insects in the chamber. At 2, 4, 6, 8, 10 and 12 hr, there were 5, 25, 35, 40, 45 and 45 flies and 10, 15, 20, 30, 50 and 55 beetles.
      xAxis: { label: Time after opening (hr), categories: [2, 4, 6, 8, 10, 12] }
      yAxis: { label: Number in chamber, min: 0, max: 60, step: 10, minorStep: 5 }
      series:
        - { name: Flies, values: [5, 25, 35, 40, 45, 45] }
        - { name: Beetles, values: [10, 15, 20, 30, 50, 55] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Time (hr), P (%), Q (%), R (%)]
        - [0, 20, 70, 10]
        - [2, 10, 60, 30]
        - [4, 35, 45, 20]
        - [6, 60, 25, 15]
questions:
  - id: drill-science-tables-graphs-2-01
    conceptId: tables-graphs
    difficulty: 2
    stem: According to Figure 1, when the air temperature was 15 °C, the rate of scent release was closest to which of the following?
    choices:
      - text: 20 μg/hr
        rationale: This is the rate when the spadix, not the air, was at 15 °C.
      - text: 35 μg/hr
        rationale: This finds the right point but reads it against the left axis, which shows temperature.
      - text: 60 μg/hr
        rationale: This goes straight across from 15 on the left axis to the right axis without finding the time.
      - text: 140 μg/hr
        correct: true
        rationale: The air was at 15 °C at 6 hr, when the scent line reads 140 on the right axis.
    explanation: |
      1. The lines share only the time axis, so use time to get from one line to another. The air line reaches 15 °C, on the left axis, at 6 hr.
      2. Move straight up to the scent line at 6 hr.
      3. Scent is measured on the right axis, which reads 140 μg/hr at that height.

  - id: drill-science-tables-graphs-2-02
    conceptId: tables-graphs
    difficulty: 2
    stem: At which of the following times after the bloom opened did the temperature of the spadix exceed that of the air by the greatest amount?
    choices:
      - text: 2 hr
        rationale: The spadix was hottest then, but the air was also warm, so the difference was only 15 °C.
      - text: 6 hr
        rationale: This is the peak of the scent line. The two temperatures differed by 15 °C.
      - text: 8 hr
        correct: true
        rationale: The spadix was at 30 °C and the air was at 10 °C, a difference of 20 °C.
      - text: 10 hr
        rationale: This looks only for cold air. The spadix had cooled too, leaving a difference of 10 °C.
    explanation: |
      1. The question asks about a difference, so look for the widest vertical gap between the spadix line and the air line. Ignore the scent line.
      2. The gap is 15 °C at 2 hr, 15 °C at 6 hr, 20 °C at 8 hr and 10 °C at 10 hr. It is widest at 8 hr.

  - id: drill-science-tables-graphs-2-03
    conceptId: tables-graphs
    difficulty: 3
    stem: Consider the 2 hr interval between measurements during which the most beetles entered the chamber. From the start to the end of that interval, the rate of scent release changed by approximately how much?
    choices:
      - text: 20 μg/hr
        correct: true
        rationale: The beetle count rose most from 8 hr to 10 hr, while the rate fell from 80 to 60 μg/hr.
      - text: 40 μg/hr
        rationale: This uses the interval that ends at the tallest beetle bar. Only 5 beetles entered from 10 hr to 12 hr.
      - text: 60 μg/hr
        rationale: This uses the interval from 2 hr to 4 hr, when the most flies entered.
      - text: 80 μg/hr
        rationale: This is the rate at the start of the correct interval, not the change in the rate.
    explanation: |
      1. Insects cannot leave, so each bar in Figure 2 is a running total. The number that entered during an interval is the rise from one bar to the next.
      2. The beetle bars rise most, from 30 to 50, between 8 hr and 10 hr.
      3. On the right axis of Figure 1, scent release goes from 80 to 60 μg/hr in that interval, a change of 20 μg/hr.

  - id: drill-science-tables-graphs-2-04
    conceptId: tables-graphs
    difficulty: 3
    stem: Suppose that a bloom is called *active* whenever its spadix is at least 10 °C warmer than the air and it is also releasing more than 50 μg of scent per hour. The bloom was active at how many of the times plotted in Figure 1?
    choices:
      - text: '1'
        rationale: This counts only 6 hr, when the scent line is above both of the others. Lines on different axes cannot be compared by height.
      - text: '3'
        rationale: This leaves out 10 hr. A difference of exactly 10 °C counts as at least 10 °C.
      - text: '4'
        correct: true
        rationale: Both conditions were met at 4, 6, 8 and 10 hr.
      - text: '5'
        rationale: This checks only the temperatures. At 2 hr, the bloom released just 40 μg/hr.
    explanation: |
      1. Test one condition at a time. On the left axis, the spadix line is at least 10 °C above the air line at 2, 4, 6, 8 and 10 hr.
      2. On the right axis, scent release at those times is 40, 100, 140, 80 and 60 μg/hr.
      3. Only the first of these fails to exceed 50 μg/hr, which leaves 4 times.

  - id: drill-science-tables-graphs-2-05
    conceptId: tables-graphs
    difficulty: 3
    stem: At which of the following times after opening was the bloom releasing the greatest mass of Compound Q per hour?
    choices:
      - text: 0 hr
        rationale: Compound Q had its greatest share then, but 70% of 20 μg/hr is only 14 μg/hr.
      - text: 2 hr
        rationale: This applies the percents to the spadix line. On the scent line, 60% of 40 μg/hr is 24 μg/hr.
      - text: 4 hr
        correct: true
        rationale: Compound Q made up 45% of 100 μg/hr, or 45 μg/hr.
      - text: 6 hr
        rationale: Total scent release peaked then, but 25% of 140 μg/hr is only 35 μg/hr.
    explanation: |
      1. Check the units. Table 1 gives percents of the scent, not masses, so its largest entry need not be the answer.
      2. Figure 1 gives the total release at the four times: 20, 40, 100 and 140 μg/hr.
      3. Take Compound Q's share of each total. The results are 14, 24, 45 and 35 μg/hr, so the greatest is at 4 hr.

  - id: drill-science-tables-graphs-2-06
    conceptId: tables-graphs
    difficulty: 3
    stem: How many insects entered the chamber between the time the spadix first cooled back to the temperature it had at opening and the end of the study?
    choices:
      - text: '10'
        rationale: This counts only the flies, which rose from 35 to 45.
      - text: '25'
        rationale: This counts only the insects that entered from 8 hr to 10 hr, when the spadix first fell below 30 °C.
      - text: '30'
        rationale: This starts at 8 hr. The spadix had already returned to 30 °C at 6 hr.
      - text: '45'
        correct: true
        rationale: The chamber held 55 insects at 6 hr and 100 insects at 12 hr.
    explanation: |
      1. In Figure 1, the spadix starts at 30 °C, warms, and first returns to 30 °C at 6 hr.
      2. In Figure 2, add both kinds of insects. The chamber held $35 + 20 = 55$ at 6 hr and $45 + 55 = 100$ at 12 hr.
      3. The bars are running totals, so subtract: $100 - 55 = 45$ insects entered.
