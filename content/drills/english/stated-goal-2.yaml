subject: english
passage:
  id: drill-english-stated-goal-2
  title: The Boat That Doesn't Stop
  passageType: informational
  body: |
    Each summer, dozens of houses on Wisconsin's Geneva Lake receive their mail by boat. The custom began more than a century ago, [when the lake was already a popular place to spend the summer.](#q1) It survives largely because of the way the deliveries are made: the boat never stops.

    As the vessel glides past a pier, a young employee known as a mail jumper leaps from the bow. The jumper [goes to the mailbox, puts the letters inside, and returns](#q2) before the stern has slipped by. The whole errand takes only a few seconds. A jumper who hesitates [has not made the best use of the time available.](#q3)

    The job is popular enough that candidates must try out for it, and agility alone will not earn them a place. The boat also carries sightseers, so a jumper must be able to [land a leap and then calmly narrate the history of the next mansion.](#q4) The passengers listen politely, but many of them are keeping their cameras ready for a splash.
questions:
  - id: drill-english-stated-goal-2-01
    conceptId: stated-goal
    difficulty: 2
    anchorId: q1
    stem: Given that all the choices are accurate, which one best explains why the mail was first delivered by water instead of by land?
    choices:
      - text: NO CHANGE
        rationale: This explains why there was mail to deliver but not why it went by boat.
      - text: when many of the houses belonged to wealthy families from Chicago.
        rationale: This tells who received the mail and not why a boat brought it.
      - text: when the roads around the shore were still few and rough.
        correct: true
        rationale: Poor roads are a reason to prefer the water.
      - text: when letters were the usual way of keeping in touch.
        rationale: This shows that mail mattered, but it applies equally to delivery by land.
    explanation: |
      1. The goal is a *reason* for choosing *water over land*.
      2. Put *The mail went by boat because* in front of each choice. Summer visitors, wealthy owners and frequent letters would be served just as well by a wagon.
      3. Only the state of the roads tells you what was wrong with going by land.
  - id: drill-english-stated-goal-2-02
    conceptId: stated-goal
    difficulty: 2
    anchorId: q2
    stem: Which choice most effectively conveys the urgency of the jumper's movements?
    choices:
      - text: NO CHANGE
        rationale: These neutral verbs list the steps without suggesting any speed.
      - text: strides to the mailbox, tucks the letters inside, and steps aboard
        rationale: These verbs are more specific, but they suggest calm confidence.
      - text: dashes to the mailbox, crams the letters inside, and lunges aboard
        correct: true
        rationale: All three verbs show someone with no time to spare.
      - text: skips to the mailbox, pops the letters inside, and twirls aboard
        rationale: These verbs are lively, but they suggest playfulness and not pressure.
    explanation: |
      1. Every choice reports the same three actions, so the difference lies in the verbs.
      2. Name the impression that each set creates. One is neutral, one is composed, one is hurried and one is carefree.
      3. *Urgency* means pressure to act fast. *Dashes*, *crams* and *lunges* all convey it.
  - id: drill-english-stated-goal-2-03
    conceptId: stated-goal
    difficulty: 2
    anchorId: q3
    stem: Which choice most clearly indicates a specific consequence of being too slow?
    choices:
      - text: NO CHANGE
        rationale: This only restates that the jumper was slow.
      - text: may miss the deck and finish the route dripping wet.
        correct: true
        rationale: This tells exactly what can happen as a result of the delay.
      - text: is usually new to the job or unsure of the footing.
        rationale: This offers causes of hesitation instead of its consequence.
      - text: will soon have good reason to regret the delay.
        rationale: This hints at a consequence without saying what it is.
    explanation: |
      1. A *consequence* is what happens afterward, and a *specific* one is something that you could picture.
      2. Set aside the choice that gives causes and the one that merely repeats the idea of slowness.
      3. Of the two that remain, *good reason to regret* is vague. Missing the deck and falling into the lake is a definite event.
  - id: drill-english-stated-goal-2-04
    conceptId: stated-goal
    difficulty: 2
    anchorId: q4
    stem: Which choice best shows that the job requires two very different kinds of skill?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: This pairs an athletic skill with a speaking skill.
      - text: spring across open water and then stop short on a slippery wooden pier.
        rationale: These are two actions, but both are athletic.
      - text: memorize the history of the shoreline and then recite it clearly.
        rationale: These are two actions, but both belong to guiding a tour.
      - text: handle the many demands that arise in the course of a morning.
        rationale: This says that the job is demanding but shows no particular skill.
    explanation: |
      1. The key words in the goal are *two* and *very different*.
      2. Three choices name two actions, so ask whether the actions in each pair are of different kinds.
      3. Springing and stopping are both physical. Memorizing and reciting are both a guide's work. Only leaping and then narrating takes one skill from each group.
