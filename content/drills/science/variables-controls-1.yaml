subject: science
passage:
  id: drill-science-variables-controls-1
  title: Winter Buds of a Pond Plant
  passageType: research-summary
  body: |
    *The experiments and data in this passage are hypothetical.*

    Some bladderworts (rootless pond plants) survive the winter as dormant buds called *turions*. Students collected turions of equal size in the fall and chilled them in the dark at 4 °C. In each trial, they put turions in a jar with 500 mL of pond water and kept the jar in a growth chamber.

    ## Experiment 1

    Four groups of 20 turions were chilled for 2, 4, 8, and 12 weeks, respectively. Each group was then kept in its own jar at 20 °C with 12 hr of light per day. After 10 days, the percent that had sprouted was recorded (see Figure 1).

    ![](figure-1)

    ## Experiment 2

    Jars 1–6 each received 20 turions that had been chilled for 8 weeks. Table 1 shows the conditions for each jar and the percent that had sprouted after 10 days.

    ![](table-1)

    ## Experiment 3

    Jars 7–10 each received 10 turions that had been chilled for 12 weeks. A plant hormone was added to some of the jars. Because the hormone dissolves poorly in water, it was first dissolved in ethanol. After 14 days at 20 °C with 16 hr of light per day, the shoots growing from the turions were measured (see Table 2).

    ![](table-2)
  figures:
    figure-1:
      type: bar-graph
      label: Figure 1
      description: Bar graph of percent sprouted by chilling time. After 2, 4, 8 and 12 weeks of chilling, 10, 25, 60 and 90 percent sprouted.
      xAxis: { label: Chilling time (weeks), categories: [2, 4, 8, 12] }
      yAxis: { label: Sprouted (%), min: 0, max: 100, step: 20, minorStep: 10 }
      series:
        - { values: [10, 25, 60, 90] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Jar, Temp. (°C), Light (hr/day), Sprouted (%)]
        - [1, 15, 8, 20]
        - [2, 15, 16, 45]
        - [3, 20, 12, 60]
        - [4, 20, 16, 75]
        - [5, 25, 8, 50]
        - [6, 25, 12, 70]
    table-2:
      type: table
      label: Table 2
      rows:
        - [Jar, Hormone (mg), Ethanol (mL), Average shoot length (mm)]
        - [7, 0.5, 1, 24]
        - [8, 1.0, 1, 13]
        - [9, 0, 0, 41]
        - [10, 0, 1, 37]
questions:
  - id: drill-science-variables-controls-1-01
    conceptId: variables-controls
    difficulty: 1
    stem: Which of the following was the independent variable in Experiment 1?
    choices:
      - text: The hours of light per day
        rationale: Light was varied in Experiment 2. Every jar in Experiment 1 had 12 hr per day.
      - text: The number of turions per jar
        rationale: This was a constant. Every group in Experiment 1 had 20 turions.
      - text: The weeks spent in chilling
        correct: true
        rationale: The students chose a different chilling time for each group.
      - text: The days spent in the chamber
        rationale: This confuses the two periods. Every group spent 10 days in the chamber after being chilled.
    explanation: |
      1. The independent variable is the condition that the experimenters change on purpose from one trial to the next.
      2. The four groups in Experiment 1 were treated alike except that they were chilled for 2, 4, 8 or 12 weeks. As a quick check, the independent variable usually appears on a graph's horizontal axis.

  - id: drill-science-variables-controls-1-02
    conceptId: variables-controls
    difficulty: 1
    stem: Which of the following was the dependent variable in Experiment 3?
    choices:
      - text: The average length of the shoots
        correct: true
        rationale: Shoot length was the result that the students measured at the end of Experiment 3.
      - text: The percent of turions that sprouted
        rationale: This was the dependent variable in Experiments 1 and 2, but it was not recorded in Experiment 3.
      - text: The mass of hormone in each jar
        rationale: The students chose this amount beforehand, so it was an independent variable.
      - text: The average size of the turions
        rationale: This was a constant. The students collected turions of equal size.
    explanation: |
      1. The dependent variable is the result, the quantity that the experimenters cannot know until the trial is over.
      2. In Table 2, the amounts of hormone and ethanol were set at the start. Only the average shoot length was measured after the 14 days.

  - id: drill-science-variables-controls-1-03
    conceptId: variables-controls
    difficulty: 1
    stem: Which of the following was the same for every jar in all 3 experiments?
    choices:
      - text: The number of turions
        rationale: This overlooks Experiment 3, which used 10 turions per jar instead of 20.
      - text: The volume of pond water
        correct: true
        rationale: The introduction says that each trial used 500 mL of pond water.
      - text: The time in the growth chamber
        rationale: This overlooks Experiment 3, which lasted 14 days instead of 10.
      - text: The daily period of light
        rationale: This was constant within Experiment 1 and within Experiment 3, but it ranged from 8 to 16 hr in Experiment 2.
    explanation: |
      1. Conditions that apply to every experiment are usually stated once, in the introduction. Here, each trial used a jar with 500 mL of pond water.
      2. Confirm that the other conditions changed somewhere. Experiment 3 used fewer turions and more days, and Experiment 2 varied the light.

  - id: drill-science-variables-controls-1-04
    conceptId: variables-controls
    difficulty: 2
    stem: To determine the effect of the growth chamber's temperature alone, the students should compare the results for which 2 jars?
    choices:
      - text: Jars 1 and 2
        rationale: These jars had the same temperature. They show the effect of light.
      - text: Jars 1 and 3
        rationale: These jars differed in both temperature and light, so either could explain the results.
      - text: Jars 2 and 4
        correct: true
        rationale: Both had 16 hr of light, and one was at 15 °C while the other was at 20 °C.
      - text: Jars 3 and 4
        rationale: This matches the temperature instead of varying it. Both jars were at 20 °C.
    explanation: |
      1. To isolate a variable, find two trials that differ in that variable and in no other condition.
      2. In Table 1, that means different temperatures and equal hours of light.
      3. Jars 2 and 4 both had 16 hr of light, and they were kept at 15 °C and 20 °C.

  - id: drill-science-variables-controls-1-05
    conceptId: variables-controls
    difficulty: 2
    stem: The turions in which jar in Experiment 2 were treated in exactly the same way as one of the groups in Experiment 1?
    choices:
      - text: Jar 1
        rationale: This matches the jar's 8 hr of light to the 8 weeks of chilling in Experiment 1.
      - text: Jar 3
        correct: true
        rationale: Jar 3 had 20 °C and 12 hr of light, as did the group chilled for 8 weeks in Experiment 1.
      - text: Jar 4
        rationale: This matches only the temperature. Jar 4 had 16 hr of light rather than 12 hr.
      - text: Jar 6
        rationale: This matches only the light. Jar 6 was at 25 °C rather than 20 °C.
    explanation: |
      1. List the constants of Experiment 1 from its text: 20 turions, 10 days, 20 °C and 12 hr of light.
      2. Every jar in Experiment 2 had 20 turions, 10 days and 8 weeks of chilling, which is one of the times in Experiment 1.
      3. That leaves temperature and light to match. In Table 1, only Jar 3 has both 20 °C and 12 hr.

  - id: drill-science-variables-controls-1-06
    conceptId: variables-controls
    difficulty: 2
    stem: A student suspected that the ethanol used in Experiment 3 had an effect of its own. Comparing which 2 jars would best test this suspicion?
    choices:
      - text: Jars 7 and 8
        rationale: These jars had equal amounts of ethanol. They show the effect of doubling the hormone.
      - text: Jars 7 and 9
        rationale: These jars differed in both ethanol and hormone, so the two effects cannot be separated.
      - text: Jars 8 and 10
        rationale: This is a fair test of the hormone. Both jars had 1 mL of ethanol.
      - text: Jars 9 and 10
        correct: true
        rationale: Neither jar had any hormone, and only Jar 10 had ethanol.
    explanation: |
      1. A test of the ethanol needs one jar with it and one without it. In Table 2, Jar 9 is the only jar without ethanol.
      2. The other jar must match Jar 9 in everything else, so it must have no hormone.
      3. Jar 10 fits. It is a control that received only the liquid used to dissolve the hormone.
