subject: english
passage:
  id: drill-english-style-tone-1
  title: A Date in Every Tie
  passageType: informational
  body: |
    In the early 1900s, American railroads had an expensive problem. Their rails rested on hundreds of millions of wooden ties, and untreated wood often [got all gross and crumbly](#q1) within a decade. Chemical preservatives promised to help, but the companies needed to know which treatments were worth the cost.

    Their solution was the date nail, a short steel nail with two digits on its head. A nail marked 26, for example, was driven into a tie in 1926. When that tie finally wore out, a worker could [cast his gaze upon the numerals](#q2) and record how long the wood had lasted. Thousands of such records allowed engineers to compare one preservative with another.

    By about 1970, most railroads had [heartlessly turned their backs on](#q3) the nails, in part because dates could be stamped directly into the wood. Collectors now buy and trade the surviving examples, sorting them by year, shape, and railroad. [Most are inexpensive, although rare ones bring higher prices.](#q4)
questions:
  - id: drill-english-style-tone-1-01
    conceptId: style-tone
    difficulty: 1
    anchorId: q1
    stem: Which choice most effectively maintains the essay's tone?
    choices:
      - text: NO CHANGE
        rationale: The phrase *all gross* is playground slang in a factual history.
      - text: was pretty much shot
        rationale: Both *pretty much* and *shot* belong to casual conversation.
      - text: decayed
        correct: true
        rationale: This plain, neutral verb matches the rest of the paragraph.
      - text: went kaput
        rationale: This joking expression is too informal for the essay.
    explanation: |
      1. Listen to the words around the underline: *untreated wood*, *chemical preservatives*, *treatments*. The voice is that of an encyclopedia or a magazine.
      2. All four choices say that the wood rotted, so only the level of formality matters.
      3. Rule out anything that you would say to a friend but not write in a report. *Decayed* remains.
  - id: drill-english-style-tone-1-02
    conceptId: style-tone
    difficulty: 1
    anchorId: q2
    stem: Which choice is most consistent with the style of the essay?
    choices:
      - text: NO CHANGE
        rationale: This poetic wording is far too grand for a routine task.
      - text: undertake a perusal of the inscription
        rationale: These stiff, showy words clash with the essay's simple ones.
      - text: behold the ancient markings
        rationale: This sounds like a fantasy tale and not a description of track work.
      - text: read the number
        correct: true
        rationale: This is as direct as *record how long the wood had lasted*.
    explanation: |
      1. The rest of the sentence uses everyday words: *wore out*, *worker*, *how long the wood had lasted*.
      2. Wording can break a tone by being too fancy as well as by being too casual.
      3. The worker is simply checking a nail, and *read the number* says so in the essay's own voice.
  - id: drill-english-style-tone-1-03
    conceptId: style-tone
    difficulty: 1
    anchorId: q3
    stem: Which choice best maintains the essay's neutral tone?
    choices:
      - text: NO CHANGE
        rationale: This accuses the railroads of cruelty for making a practical change.
      - text: foolishly given up on
        rationale: The word *foolishly* adds a judgment that the essay does not make.
      - text: at long last freed themselves from
        rationale: This cheers for the change, as though the nails had been a terrible burden.
      - text: stopped using
        correct: true
        rationale: This reports the change without praising or blaming anyone.
    explanation: |
      1. A neutral writer reports what happened and does not tell you how to feel about it.
      2. Look for emotion in each choice. *Heartlessly* and *foolishly* blame the railroads, while *at long last freed* celebrates.
      3. *Stopped using* gives only the fact, which suits the practical reason offered in the rest of the sentence.
  - id: drill-english-style-tone-1-04
    conceptId: style-tone
    difficulty: 2
    anchorId: q4
    stem: Which choice is most consistent with the way the rest of the essay addresses its readers?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: Like every other sentence, this states a fact in the third person.
      - text: Start your own collection today, while prices are still low.
        rationale: The vocabulary is standard, but the command turns the essay into an advertisement.
      - text: I was surprised to learn how little most of them cost.
        rationale: This introduces a personal narrator who appears nowhere else.
      - text: Buyers are hereby advised that prices vary with rarity.
        rationale: This has the voice of a legal notice and not of an article.
    explanation: |
      1. Style includes the writer's relationship with the reader. This essay never says *I* or *you* and never gives advice.
      2. Ask where you would expect to find each choice. One belongs in an advertisement, one in a personal essay and one in a contract.
      3. The original simply informs, as the rest of the essay does.
