subject: science
passage:
  id: enhanced-1-science-passage-3
  title: The Daily Cycle in a Well
  passageType: conflicting-viewpoints
  body: |
    *The observations and viewpoints in this passage are hypothetical.*

    An unused, uncovered well extends into an *aquifer* (an underground layer that holds water) beneath a valley. On sunny days in July, a class found that the water level in the well dropped 6 cm between morning and evening and then rose 6 cm overnight. Three students each explained this daily cycle.

    ## Student 1

    A farm 800 m east of the well pumps water out of the aquifer. A timer runs the pump from morning until evening every day from May through September, whatever the weather, so the daily drop is the same on cloudy days as on sunny days. At night, water seeping from the hills refills the aquifer.

    The cycle occurs only in the months when the pump runs. The closer a well is to the farm, the greater its daily drop. Covering a well has no effect.

    ## Student 2

    Daytime heating of the valley's slopes sets up winds that raise the air pressure over the well. The air pushes some water out of the well and into the aquifer. At night, the pressure falls and the same water returns. An airtight cap on the well would therefore stop the cycle.

    The cycle occurs in every month, although the daily drop is smaller on cloudy days. On any given day, the drop is the same in all the uncovered wells in the valley.

    ## Student 3

    A grove of trees stands 200 m west of the well. In daylight, the trees draw water from the aquifer, carry it up their trunks, and release it from their leaves as vapor. They draw less on cloudy days, so the daily drop is smaller then. At night, water seeping from the hills refills the aquifer.

    The cycle occurs only while the trees have leaves, which is from April through October. The closer a well is to the grove, the greater its daily drop. Covering a well has no effect.
questions:
  - id: enhanced-1-science-12
    conceptId: comparing-viewpoints
    difficulty: 1
    stem: Which of the students claimed that water is removed from the aquifer during the day?
    choices:
      - text: Student 1 only
        rationale: This counts only pumping. Student 3 says that trees also draw water from the aquifer.
      - text: Students 1 and 2 only
        rationale: This confuses leaving the well with leaving the aquifer, and it overlooks the trees of Student 3.
      - text: Students 1 and 3 only
        correct: true
        rationale: Student 1 says that a pump removes the water, and Student 3 says that trees do.
      - text: Students 1, 2, and 3
        rationale: Student 2 says that water leaves the well during the day, but that water enters the aquifer.
    explanation: |
      1. Check where each student says that the water goes during the day.
      2. Student 1 has a farm pumping it out of the aquifer, and Student 3 has trees drawing it from the aquifer.
      3. Student 2 has air pushing water from the well *into* the aquifer, which is the opposite direction.

  - id: enhanced-1-science-13
    conceptId: comparing-viewpoints
    difficulty: 2
    stem: One student's explanation depends on the movement of water through a certain tissue in living things. Which student is it, and what is the tissue?
    choices:
      - text: Student 1; phloem
        rationale: Student 1 mentions a farm, but a pump moves the water in that explanation. Phloem mainly distributes sugars.
      - text: Student 1; xylem
        rationale: Xylem does carry water, but the cycle that Student 1 describes depends on a pump and a timer, not on crops.
      - text: Student 3; phloem
        rationale: The student is right, but phloem distributes sugars. It is not the tissue that supplies leaves with water.
      - text: Student 3; xylem
        correct: true
        rationale: Student 3 says that trees carry water up their trunks to their leaves, which is the function of xylem.
    explanation: |
      1. Only Student 3 makes living things the cause of the cycle: trees carry water up their trunks and release it from their leaves.
      2. Recall from biology that plants have 2 transport tissues. Xylem carries water from the roots to the leaves, while phloem distributes sugars.

  - id: enhanced-1-science-14
    conceptId: new-evidence
    difficulty: 2
    stem: Suppose that the cycle was observed throughout September but on no day in October, even though many October days were sunny. This finding would weaken the explanation(s) given by which of the students?
    choices:
      - text: Student 1 only
        rationale: Student 1 is the one whose explanation predicts that the cycle ends with September.
      - text: Student 2 only
        rationale: This overlooks Student 3, whose cycle should last through October.
      - text: Students 1 and 2 only
        rationale: This swaps the seasons given by Students 1 and 3. The pump stops after September, but the leaves last through October.
      - text: Students 2 and 3 only
        correct: true
        rationale: Both students expect the cycle to continue in October.
    explanation: |
      1. Note the months in which each student expects the cycle: May through September for Student 1, every month for Student 2, and April through October for Student 3.
      2. A finding weakens an explanation that predicts something else. Students 2 and 3 both predict a cycle in October, and none was seen.

  - id: enhanced-1-science-15
    conceptId: comparing-viewpoints
    difficulty: 3
    stem: A second uncovered well is drilled into the aquifer in the valley, 400 m east of the first. Which daily drops in the second well on a sunny July day would be consistent with the explanations of Students 1, 2, and 3, respectively?
    choices:
      - text: 3 cm, 6 cm, and 9 cm
        rationale: This reverses the directions. Moving east brings a well closer to the farm and farther from the grove.
      - text: 3 cm, 9 cm, and 6 cm
        rationale: This halves the drop for Student 1 because the distance is halved, and it gives the unchanged drop to the wrong student.
      - text: 6 cm, 9 cm, and 3 cm
        rationale: Student 1 says that the drop is the same in all weather. It is Student 2 who says that it is the same in all wells.
      - text: 9 cm, 6 cm, and 3 cm
        correct: true
        rationale: The new well is closer to the farm, in the same valley, and farther from the grove.
    explanation: |
      1. The first well drops 6 cm. It is 800 m west of the farm and 200 m east of the grove.
      2. The second well is only 400 m from the farm, so Student 1 expects more than 6 cm.
      3. Student 2 expects the same drop in every uncovered well, 6 cm.
      4. The second well is 600 m from the grove, so Student 3 expects less than 6 cm.

  - id: enhanced-1-science-16
    conceptId: comparing-viewpoints
    difficulty: 1
    stem: 'According to Student 2, the daily drop in the water level is caused by a daytime increase in:'
    choices:
      - text: pumping at a nearby farm.
        rationale: This is the cause proposed by Student 1.
      - text: water use by nearby trees.
        rationale: This is the cause proposed by Student 3.
      - text: air pressure over the well.
        correct: true
        rationale: Student 2 says that higher air pressure pushes water out of the well during the day.
      - text: evaporation from the open well.
        rationale: Student 2 mentions daytime heating, but says that the water moves into the aquifer, not into the air.
    explanation: |
      1. Go to the first paragraph for Student 2, and follow its chain of causes.
      2. Heating of the valley's slopes sets up winds, and the winds raise the air pressure over the well. That air pushes water out of the well and into the aquifer, so the level drops.

  - id: enhanced-1-science-17
    conceptId: new-evidence
    difficulty: 3
    stem: The class measured the daily drop in the original well on 3 more days in July, as shown in the table. All 3 results are consistent with the explanation(s) given by which of the students?
    figure:
      type: table
      rows:
        - [Sky, Top of well, Drop (cm)]
        - [sunny, open, 6]
        - [cloudy, open, 2]
        - [cloudy, airtight cap, 2]
    choices:
      - text: Student 2 only
        rationale: Student 2 accounts for the first 2 results but predicts no drop at all under an airtight cap.
      - text: Student 3 only
        correct: true
        rationale: Only Student 3 says both that clouds reduce the drop and that a cover makes no difference.
      - text: Students 1 and 3 only
        rationale: Both say that a cover has no effect, but Student 1 predicts the full 6 cm on cloudy days.
      - text: Students 2 and 3 only
        rationale: This credits the cap for the small drop in the last row. The open well dropped just as little under clouds.
    explanation: |
      1. Compare the first 2 rows, which differ only in the sky. Clouds reduced the drop, which contradicts Student 1.
      2. Compare the last 2 rows, which differ only in the cap. The cap changed nothing, which contradicts Student 2.
      3. Student 3 predicts a smaller drop under clouds and no effect from a cover, so all 3 results fit.
