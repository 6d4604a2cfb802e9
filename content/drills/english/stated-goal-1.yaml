subject: english
passage:
  id: drill-english-stated-goal-1
  title: Three Weeks in the Corn
  passageType: narrative
  body: |
    The summer I was fifteen, I took a job detasseling corn. The crew bus picked me up [while the stars were still out.](#q1) Our task was to walk the rows of a seed field and pull the tassel from the top of each plant so that the ears would be pollinated only by the variety growing nearby.

    Each tassel came loose [after a firm upward pull.](#q2) I dropped it, took a step, and reached for the next. In the morning, the leaves soaked us with cold dew. By noon, the field was an oven, and the rows [were planted thirty inches apart.](#q3)

    On my third day, I fell far behind the others and began planning how I would quit. Then I heard rustling up ahead. It was our crew leader, Marisela, who [had been detasseling for six summers and was the fastest worker on the bus.](#q4) Neither of us ever mentioned that afternoon. I stayed for the whole season, and the next July, I signed up again.
questions:
  - id: drill-english-stated-goal-1-01
    conceptId: stated-goal
    difficulty: 1
    anchorId: q1
    stem: Which choice best emphasizes how early the narrator's workday began?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: Visible stars show that the day began before dawn.
      - text: in front of the middle school.
        rationale: This tells where the bus came and not when.
      - text: at the same time every morning.
        rationale: This mentions time, but the time could be as late as eleven o'clock.
      - text: along with thirty other teenagers.
        rationale: This gives the size of the crew and not the hour.
    explanation: |
      1. Shrink the goal to one word: *early*.
      2. For each choice, try to point to words that show an early hour. A place and a number of riders do not, and *the same time* shows only that the schedule was regular.
      3. If *the stars were still out*, the sun had not yet risen.
  - id: drill-english-stated-goal-1-02
    conceptId: stated-goal
    difficulty: 1
    anchorId: q2
    stem: Which choice best helps the reader imagine the sound of the work?
    choices:
      - text: NO CHANGE
        rationale: This describes a motion but no sound.
      - text: in a flash of pale green.
        rationale: This is vivid, but it appeals to sight.
      - text: feeling slick and cool in my glove.
        rationale: This appeals to touch and not to hearing.
      - text: with a squeak and a pop.
        correct: true
        rationale: Both *squeak* and *pop* name sounds.
    explanation: |
      1. The question names one sense, *sound*. A detail for any other sense is wrong, however well it is written.
      2. Sort the choices. A pull is a movement, green is a color, and *slick and cool* are things that you feel.
      3. *A squeak and a pop* are the only details that you could hear.
  - id: drill-english-stated-goal-1-03
    conceptId: stated-goal
    difficulty: 1
    anchorId: q3
    stem: Which choice most effectively conveys the narrator's feeling that the work would never end?
    choices:
      - text: NO CHANGE
        rationale: This measurement carries no feeling and says nothing about how long the work took.
      - text: smelled of warm mud and sunscreen.
        rationale: This sets the scene but does not suggest endlessness.
      - text: were marked with numbered stakes at each end.
        rationale: This mentions the ends of the rows, which works against the goal.
      - text: seemed to grow longer with every step.
        correct: true
        rationale: Rows that keep lengthening could never be finished.
    explanation: |
      1. The goal is a *feeling* that the work is *endless*.
      2. Look for a choice that gives the narrator's impression instead of a plain fact. The word *seemed* signals one.
      3. Check the impression against the goal. If the rows grow longer with every step, the narrator can never reach the end.
  - id: drill-english-stated-goal-1-04
    conceptId: stated-goal
    difficulty: 2
    anchorId: q4
    stem: Which choice best illustrates Marisela's kindness through a specific action?
    choices:
      - text: NO CHANGE
        rationale: These details are specific, but they show experience and speed.
      - text: was one of the kindest and most generous people I have ever known.
        rationale: This states that she was kind but shows no action.
      - text: had started at the far end of my row and was working toward me.
        correct: true
        rationale: She is quietly doing part of the narrator's work.
      - text: was checking my row and counting the tassels that I had missed.
        rationale: This is a specific action, but it shows supervision and not kindness.
    explanation: |
      1. The goal has two parts: the choice must show *kindness*, and it must do so through an *action*.
      2. The choice that uses the word *kindest* has no action. The one about counting mistakes has no kindness.
      3. By starting at the far end of the row, Marisela is finishing it for a struggling worker. That meets both parts.
