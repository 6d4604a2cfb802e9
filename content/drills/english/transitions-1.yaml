subject: english
passage:
  id: drill-english-transitions-1
  title: Why Water Is Kept in the Sky
  passageType: informational
  body: |
    In many small towns, the tallest structure is the water tower. Its height has a purpose. Water in a raised tank presses down on the water in the pipes below. [However,](#q1) a faucet anywhere in town flows the moment it is opened.

    A tower also evens out the day's demand. Early in the morning, when thousands of people are showering, a town may use water faster than its pumps can supply it, and the tank makes up the difference. Late at night, [by contrast,](#q2) the town uses very little. The pumps keep running, and the level in the tank slowly climbs. [Eventually,](#q3) the tank is full again and ready for another morning.

    This arrangement saves money, since a town with a tower can get by with smaller pumps. [For example,](#q4) it offers protection in an emergency. When a storm knocks out the electricity, the pumps may stop, but gravity keeps the water moving for hours.
questions:
  - id: drill-english-transitions-1-01
    conceptId: transitions
    difficulty: 1
    anchorId: q1
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: NO CHANGE
        rationale: This signals a contrast, but flowing faucets are just what the pressure would produce.
      - text: Earlier,
        rationale: The faucet does not flow before the water presses on the pipes.
      - text: As a result,
        correct: true
        rationale: The pressure in the pipes is what makes the faucet flow.
      - text: Instead,
        rationale: This would replace the previous idea, but both statements are true.
    explanation: |
      1. Ignore the printed transition and sum up the two sentences. Before: the raised water creates pressure. After: faucets flow.
      2. Name the link yourself. The first fact causes the second.
      3. Choose the transition that introduces an effect. You can check it by joining the ideas with *so*.
  - id: drill-english-transitions-1-02
    conceptId: transitions
    difficulty: 1
    anchorId: q2
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: Low use at night is the opposite of heavy use in the morning.
      - text: similarly,
        rationale: This says that night and morning are alike, but they are opposites.
      - text: for instance,
        rationale: Using little water at night is not an example of the morning rush.
      - text: in other words,
        rationale: The sentence gives a new fact and does not restate the previous one.
    explanation: |
      1. A transition in the middle of a sentence still links that sentence to the one before it.
      2. Compare the two. In the morning, the town uses a great deal of water. At night, it uses *very little*.
      3. The ideas are opposites, so *by contrast* is right as written.
  - id: drill-english-transitions-1-03
    conceptId: transitions
    difficulty: 1
    anchorId: q3
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: This marks the end of a slow process.
      - text: Suddenly,
        rationale: This is a time word, but the level has been climbing *slowly*.
      - text: Nevertheless,
        rationale: A full tank is the expected outcome of a rising level and not a surprise.
      - text: At first,
        rationale: The tank is full at the end of the process and not at its beginning.
    explanation: |
      1. These sentences describe steps in time: the pumps run, the level climbs, and the tank is full.
      2. Several choices are time words, so decide what kind of time is involved. This is the last step, and it is reached *slowly*.
      3. *Eventually* means after a long while, which fits both facts.
  - id: drill-english-transitions-1-04
    conceptId: transitions
    difficulty: 2
    anchorId: q4
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: NO CHANGE
        rationale: Protection in an emergency is not an example of saving money on pumps.
      - text: Therefore,
        rationale: The protection comes from gravity and is not caused by the savings.
      - text: In addition,
        correct: true
        rationale: The sentence adds a second, separate benefit.
      - text: In short,
        rationale: This promises a summary, but the sentence raises a new point.
    explanation: |
      1. Sum up each side. Before: a tower saves money. After: a tower helps in an emergency.
      2. The ideas point in the same direction, so ask how they are related. The second is not an instance, a result or a summary of the first.
      3. They are simply two benefits, and a second item takes a transition of addition.
