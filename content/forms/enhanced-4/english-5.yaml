subject: english
passage:
  id: enhanced-4-english-passage-5
  title: The Freshwater Carriers
  passageType: informational
  body: |
    Early in World War II, the US Navy had to teach thousands of pilots to land on aircraft carriers. It had [far less carriers than](#q31) it needed for combat, let alone for practice, and enemy submarines threatened both coasts. The solution was to train on Lake Michigan, hundreds of miles from any ocean.

    In 1942, the navy acquired two [luxurious, passenger steamers,](#q32) stripped away their cabins and parlors, and laid flight decks on top. Renamed the *Wolverine* and the *Sable*, the ships kept their coal furnaces and their paddle wheels.

    The converted steamers were far from ideal. They were so slow that on calm days they could not produce the headwind that heavy planes needed, and training had to be [postponed for lack of wind.](#q33) Their decks were also much shorter than those of the big combat carriers. [A pilot who could land in so little space would find a full-size deck roomy.](#q34)

    By the end of the war, more than seventeen thousand pilots had qualified on two ships that never touched salt water.
questions:
  - id: enhanced-4-english-31
    conceptId: adjectives-adverbs
    difficulty: 2
    anchorId: q31
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The word *less* is for amounts that cannot be counted, but carriers can be.
      - text: far fewer carriers than
        correct: true
        rationale: The word *fewer* suits a countable noun, and *than* completes the comparison.
      - text: far fewer carriers then
        rationale: The word *then* refers to time and cannot complete a comparison.
      - text: the fewest carriers than
        rationale: A superlative cannot be followed by *than*.
    explanation: |
      1. Ask whether the noun can be counted. A navy can have one carrier or eight, so the word is *fewer*. *Less* is for such things as fuel or time.
      2. Two quantities are being compared: what the navy had and what it needed.
      3. A comparison of two takes the *-er* form followed by *than*.
  - id: enhanced-4-english-32
    conceptId: commas
    difficulty: 3
    anchorId: q32
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The words *luxurious* and *passenger* are not equal adjectives, so no comma belongs between them.
      - text: luxurious passenger steamers,
        correct: true
        rationale: The noun phrase is unbroken, and the comma ends the first of three actions.
      - text: luxurious passenger steamers
        rationale: Without a comma, the first action in the list runs into the second.
      - text: luxurious, passenger steamers
        rationale: This adds a comma inside the noun phrase and omits the one that the list needs.
    explanation: |
      1. Test the two modifiers by adding *and* or reversing them. *Luxurious and passenger steamers* fails, so they take no comma.
      2. Read on before choosing the version with no commas at all. The navy *acquired* the ships, *stripped* them and *laid* decks, which makes a list of three actions.
      3. The first action ends at *steamers*, so a comma goes there.
  - id: enhanced-4-english-33
    conceptId: concision
    difficulty: 2
    anchorId: q33
    stem: Which choice is least redundant in context?
    choices:
      - text: No Change
        rationale: The sentence has already explained that the days were *calm* and the headwind too weak.
      - text: postponed.
        correct: true
        rationale: This gives the result without repeating its causes.
      - text: postponed until a later time.
        rationale: To postpone something is to move it to a later time.
      - text: postponed out of necessity.
        rationale: The words *had to be* already express necessity.
    explanation: |
      1. Read the whole sentence and note what it has established: the days were calm, there was too little headwind, and something *had to be* done.
      2. The only new information is what happened to the training.
      3. *Postponed* supplies that, and it already includes the idea of a later time.
  - id: enhanced-4-english-34
    conceptId: stated-goal
    difficulty: 3
    anchorId: q34
    stem: Given that all the choices are accurate, which one best suggests that the shortcoming described in the preceding sentence had a benefit?
    choices:
      - text: No Change
        correct: true
        rationale: Learning on a short deck would make later landings seem easier.
      - text: A pilot who misjudged the landing could end up in the frigid water of the lake.
        rationale: This gives a danger of the short decks and not a benefit.
      - text: A pilot who trained on the lake had the advantage of sleeping ashore each night.
        rationale: This is a benefit, but it does not come from the length of the decks.
      - text: A pilot could still stop in time by catching a cable with a hook on the plane's tail.
        rationale: This shows that the shortcoming could be overcome and not that it did any good.
    explanation: |
      1. Identify the shortcoming: the decks were *much shorter* than those of combat carriers.
      2. The right choice must show something good that resulted from that shortness. A way of coping with it, or an unrelated advantage, does not count.
      3. If practice on a short deck made a real one feel *roomy*, the flaw made the training more effective.
  - id: enhanced-4-english-35
    conceptId: essay-purpose
    difficulty: 2
    stem: Suppose the writer's primary purpose had been to trace advances in the design of aircraft carriers during World War II. Would this essay accomplish that purpose?
    choices:
      - text: Yes, because it explains how two ships served as models for later combat carriers.
        rationale: The two ships trained pilots, and nothing suggests that their design was copied.
      - text: Yes, because it shows how shorter decks improved on those of earlier carriers.
        rationale: The short decks are presented as a limitation of the steamers and not as an advance.
      - text: No, because it describes one makeshift answer to a wartime training problem.
        correct: true
        rationale: The essay covers only two converted steamers and the need that they met.
      - text: No, because it focuses on the passenger ships of the Great Lakes before the war.
        rationale: The steamers' earlier life is mentioned only in passing.
    explanation: |
      1. Sum up the essay: the navy needed a safe place to train pilots, so it converted two old paddle steamers.
      2. Tracing *advances in design* would require a series of improved ships. These two were slow, coal-burning and *far from ideal*.
      3. The essay does not fit the purpose. Choose the reason that describes what it does cover.
