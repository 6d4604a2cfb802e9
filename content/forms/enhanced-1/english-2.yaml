subject: english
passage:
  id: enhanced-1-english-passage-2
  title: How Long Is a Mile?
  passageType: argumentative
  body: |
    Most American trail signs tell hikers only how far away a destination is. What that figure leaves out [is the very thing a beginner needs to know:](#q11) how long the walk will take. Two miles beside a lake may require forty minutes, while two miles up a rocky ridge may require three times that long. Visitors who treat the routes as equal can [wind up in a real pickle](#q12) when daylight runs out.

    Switzerland offers a better model. Its yellow signposts list walking times, which are calculated with a formula that accounts for both distance and steepness. [](#q13) A family reaching a junction at four o'clock can thus see at a glance whether the waterfall is a sensible goal. American parks should add such estimates to [its](#q14) own signs.

    Skeptics object that no posted time could be right for everyone, since people walk at different speeds. [Yet signs wear out and must be replaced anyway, so the change would cost very little.](#q15) Even an imperfect estimate would bring more people back to the parking lot before dark.
questions:
  - id: enhanced-1-english-11
    conceptId: colons-semicolons-dashes
    difficulty: 3
    anchorId: q11
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: A complete sentence precedes the colon, and the words after it identify *the very thing*.
      - text: 'is: the very thing a beginner needs to know,'
        rationale: A colon cannot follow *is*, because the words before it are not yet a complete sentence.
      - text: is the very thing a beginner needs to know;
        rationale: The words *how long the walk will take* have a subject and a verb but cannot stand alone after a semicolon.
      - text: is the very thing a beginner needs to know
        rationale: The phrase *needs to know how long* sounds natural, but *know* already has an object, *the very thing*.
    explanation: |
      1. Find the main clause. The subject is *What that figure leaves out*, the verb is *is*, and the thought is complete at *know*.
      2. The remaining words, *how long the walk will take*, are not a sentence. They name the thing just mentioned.
      3. A colon is the mark that follows a complete sentence and introduces what it promised.
  - id: enhanced-1-english-12
    conceptId: style-tone
    difficulty: 1
    anchorId: q12
    stem: Which choice most effectively maintains the essay's tone?
    choices:
      - text: No Change
        rationale: The joking expression *a real pickle* is too casual for a point about safety.
      - text: get themselves super stuck
        rationale: Using *super* to mean very belongs to conversation.
      - text: be delivered unto grievous peril
        rationale: This is far more old-fashioned and dramatic than the rest of the essay.
      - text: find themselves stranded
        correct: true
        rationale: The wording is plain and serious, like the argument around it.
    explanation: |
      1. Listen to the nearby sentences. Phrases such as *may require forty minutes* and *offers a better model* are calm and straightforward.
      2. Rule out slang, and rule out wording that sounds like an old legend.
      3. *Find themselves stranded* states the danger in the same even voice as the rest of the essay.
  - id: enhanced-1-english-13
    conceptId: adding-deleting
    difficulty: 2
    anchorId: q13
    stem: |
      At this point, the writer is considering adding the following accurate sentence:

      > Many Swiss trails can be reached by train, bus, or cable car.

      Should the writer make this addition?
    choices:
      - text: Yes, because it identifies another factor that is used in calculating the walking times.
        rationale: The sentence tells how hikers get to the trails, which is no part of the formula.
      - text: Yes, because it supports the claim that Swiss signs are more useful than American ones.
        rationale: It praises Swiss transportation and says nothing about signs.
      - text: No, because it separates the description of the signs from the example of their benefit.
        correct: true
        rationale: The word *thus* in the next sentence must follow directly from the posted walking times.
      - text: No, because it contradicts the earlier statement that some routes are steep and rocky.
        rationale: A trail can be both steep and easy to reach, so there is no contradiction.
    explanation: |
      1. Identify the paragraph's job: showing that Swiss signs, which give times, help hikers plan.
      2. Read across the insertion point. The signs list times, and a family *can thus see* whether a goal is sensible.
      3. A sentence about trains and buses is off that subject and would come between the cause and its result.
  - id: enhanced-1-english-14
    conceptId: pronouns
    difficulty: 1
    anchorId: q14
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The singular *its* fit Switzerland earlier in the paragraph, but it cannot refer to *parks*.
      - text: one's
        rationale: This refers to a person in general and not to the parks.
      - text: they're
        rationale: This means *they are* and does not show possession.
      - text: their
        correct: true
        rationale: The plural possessive agrees with *American parks*.
    explanation: |
      1. Ask whose signs are meant. They belong to *American parks*, the subject of the sentence.
      2. *Parks* is plural, so the pronoun must be plural, and it comes before *own signs*, so it must be possessive.
      3. The plural possessive is *their*. The sound-alike *they're* always means *they are*.
  - id: enhanced-1-english-15
    conceptId: stated-goal
    difficulty: 3
    anchorId: q15
    stem: Which choice most directly answers the objection raised in the preceding sentence?
    choices:
      - text: No Change
        rationale: This answers an objection about expense, which the skeptics did not raise.
      - text: Yet hikers soon learn how their own pace compares with the signs and can adjust accordingly.
        correct: true
        rationale: This shows how one posted time can serve both fast and slow walkers.
      - text: Yet a trained runner may finish a route in half the time that a parent with a toddler needs.
        rationale: Despite the word *Yet*, this is evidence for the objection.
      - text: Yet modern maps make it possible to measure the steepness of any trail with great accuracy.
        rationale: This addresses differences among trails, while the objection concerns differences among people.
    explanation: |
      1. State the objection exactly: one posted time cannot suit people who *walk at different speeds*.
      2. A direct answer must deal with walkers' speeds and must favor the signs. Cost and steepness are different issues, and the runner and the toddler only prove the skeptics' point.
      3. If hikers learn that they are usually faster or slower than the signs, the times are useful to all of them.
