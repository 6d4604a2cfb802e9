subject: english
passage:
  id: enhanced-4-english-passage-6
  title: The Ride Home
  passageType: narrative
  body: |
    Until I was twelve, I assumed that everyone saw the world the way I did. I recognized friends by their walks, and I got the homework assignment from [whomever happened](#q36) to be sitting next to me. Then a school screening sent me to Dr. Amankwah, who asked me to read her chart. I made it as far as the big *E*.

    [Two weeks later,](#q37) I walked out of her office wearing my first pair of glasses. Everyone had told me that I would be amazed by the leaves on the trees. [What no one had mentioned, that](#q38) the whole town was covered in writing. Words [crowded](#q39) the awnings, the mud flaps, and the sides of buses, leaving hardly a bare spot anywhere. I read them aloud all the way home, until my mother, who had been laughing, went quiet.

    "You never told me you couldn't see those," she said.

    [I hadn't known there was anything there to see.](#q40) I patted her arm and started on the next billboard.
questions:
  - id: enhanced-4-english-36
    conceptId: pronouns
    difficulty: 3
    anchorId: q36
    unscored: true
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: This treats the pronoun as the object of *from*, but it is the subject of *happened*.
      - text: whom happened
        rationale: An object pronoun cannot be the subject of *happened*.
      - text: them who happened
        rationale: Standard English uses *those who* and not *them who*.
      - text: whoever happened
        correct: true
        rationale: The subject form is needed because the pronoun has its own verb.
    explanation: |
      1. A pronoun's form depends on its job inside its own clause and not on the word before it.
      2. The clause is *whoever happened to be sitting next to me*. Test it: *he* happened to be sitting there, not *him*.
      3. The pronoun is a subject, so use *whoever*. The object of *from* is the entire clause.
  - id: enhanced-4-english-37
    conceptId: transitions
    difficulty: 1
    anchorId: q37
    unscored: true
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        correct: true
        rationale: This moves the story from the eye exam to the day the glasses were ready.
      - text: Nevertheless,
        rationale: Getting glasses is the expected outcome of a failed eye test and not a contrast with it.
      - text: Until then,
        rationale: The narrator had no glasses before the exam.
      - text: From time to time,
        rationale: A person gets a *first* pair of glasses only once.
    explanation: |
      1. The first paragraph ends with the narrator failing to read an eye chart.
      2. The second begins with the narrator wearing new glasses, a single event that must have come after the exam.
      3. The transition needs only to move the story forward in time, as *Two weeks later* does.
  - id: enhanced-4-english-38
    conceptId: fragments-run-ons
    difficulty: 3
    anchorId: q38
    unscored: true
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: A *What* clause and a *that* clause sit side by side with no main verb to connect them.
      - text: What no one had mentioned was that
        correct: true
        rationale: The *What* clause is the subject, and *was* is the main verb.
      - text: Although no one had mentioned that
        rationale: The contrast is logical, but *Although* makes the whole sentence a dependent clause.
      - text: No one having mentioned that
        rationale: The form *having mentioned* cannot be a main verb.
    explanation: |
      1. Look for a main verb. *Had mentioned* is inside the *What* clause, and *was covered* is inside the *that* clause, so the original has none.
      2. *What no one had mentioned* acts as a noun, like *the surprise*, and needs a verb of its own.
      3. Adding *was* completes the sentence: the surprise *was* that the town was covered in writing.
  - id: enhanced-4-english-39
    conceptId: precise-wording
    difficulty: 2
    anchorId: q39
    unscored: true
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: No Change
        correct: true
        rationale: This means filled with little room to spare, which matches *hardly a bare spot*.
      - text: dotted
        rationale: This suggests a few scattered words with plenty of bare space between them.
      - text: grazed
        rationale: This means touched lightly in passing, but the words stay where they are.
      - text: clogged
        rationale: This means blocked a passage, but nothing flows through an awning or a mud flap.
    explanation: |
      1. Use the clues on both sides: the town was *covered in writing*, with *hardly a bare spot anywhere*.
      2. The verb must mean that the words filled the surfaces, without suggesting that they were sparse or that they blocked something.
      3. *Crowded* conveys a great many things packed into the available space.
  - id: enhanced-4-english-40
    conceptId: adding-deleting
    difficulty: 2
    anchorId: q40
    unscored: true
    stem: The writer is considering deleting the underlined sentence. Should the sentence be kept or deleted?
    choices:
      - text: Kept, because it explains why the narrator had never mentioned the problem.
        correct: true
        rationale: A child who assumed that everyone saw the same way would have had nothing to report.
      - text: Kept, because it reveals that the narrator had been hiding the problem on purpose.
        rationale: The sentence says the opposite, that the narrator was unaware of the problem.
      - text: Deleted, because it contradicts the statement that the narrator read the signs aloud.
        rationale: The verb *hadn't known* refers to the time before the glasses, so there is no contradiction.
      - text: Deleted, because it only repeats what the narrator's mother has just said.
        rationale: She says that she was never told, and the sentence adds the reason.
    explanation: |
      1. The mother's remark raises a question: why did the narrator never speak up?
      2. The underlined sentence answers it and echoes the first line, *I assumed that everyone saw the world the way I did*.
      3. Without it, the remark would go unanswered and the ending would lose its link to the beginning, so it should be kept.
