subject: english
questions:
  - id: drill-english-concision-01
    conceptId: concision
    difficulty: 1
    stem: |
      The pumpkin that won the contest was so [huge and enormous](#) that it had to be moved with a forklift.

      Which choice is least redundant in context?
    choices:
      - text: NO CHANGE
        rationale: The two adjectives mean the same thing.
      - text: enormous in size
        rationale: The word *enormous* already refers to size.
      - text: enormous
        correct: true
        rationale: One adjective gives the whole idea.
      - text: enormously large
        rationale: This uses two words to say what *enormous* says alone.
    explanation: |
      1. Compare the choices. All four say that the pumpkin was very big.
      2. Ask whether any extra word adds a new fact. *Huge*, *large* and *in size* each repeat part of *enormous*.
      3. When the choices mean the same thing and all are grammatical, take the shortest.
  - id: drill-english-concision-02
    conceptId: concision
    difficulty: 1
    stem: |
      So as not to wake the baby, Corwin [whispered](#) the score of the game to his father.

      Which choice is least redundant in context?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The verb alone tells how Corwin spoke.
      - text: quietly whispered
        rationale: A whisper is quiet by definition.
      - text: whispered, in a low voice,
        rationale: The added phrase only defines the verb.
      - text: spoke softly and whispered
        rationale: This describes one action twice.
    explanation: |
      1. Every choice includes *whispered*, so start with what that word means: spoke very softly.
      2. Check the additions against that meaning. *Quietly*, *in a low voice* and *spoke softly* are all contained in it.
      3. A precise verb needs no help, so the sentence is best as written.
  - id: drill-english-concision-03
    conceptId: concision
    difficulty: 1
    stem: |
      The graduation ceremony will be moved to the gym [in the event that it happens to rain.](#)

      Which choice expresses the idea most clearly and concisely?
    choices:
      - text: NO CHANGE
        rationale: Both *in the event that* and *happens to* are padding around a simple condition.
      - text: if it rains.
        correct: true
        rationale: Three words state the same condition completely.
      - text: should rainy weather conditions occur.
        rationale: This sounds official, but *weather conditions* adds nothing to *rain*.
      - text: if it is the case that there is rain.
        rationale: The words *it is the case that* can be cut with no loss.
    explanation: |
      1. Say the underlined idea as simply as you can. The ceremony moves *if it rains*.
      2. Stock phrases such as *in the event that* and *it is the case that* take several words to do the work of one.
      3. Formal-sounding padding earns nothing on the test. Choose the short version when it keeps the whole meaning.
  - id: drill-english-concision-04
    conceptId: concision
    difficulty: 2
    stem: |
      Every night at closing time, the jeweler moves the rings from the window to a safe. She then [sets the alarm, as she does each evening,](#) and leaves by the back door.

      Which choice is least redundant in context?
    choices:
      - text: NO CHANGE
        rationale: The words *each evening* echo *Every night* in the previous sentence.
      - text: sets the alarm
        correct: true
        rationale: This gives the one new fact and repeats nothing.
      - text: sets the alarm, once the rings are in the safe,
        rationale: The previous sentence and the word *then* already establish this order.
      - text: sets the alarm after that
        rationale: The phrase *after that* repeats *then*.
    explanation: |
      1. Nothing inside the underline repeats itself, so look outside it, starting with the previous sentence.
      2. You already know that this happens *every night*, that the rings are in the safe and, from *then*, that the alarm comes next.
      3. Each longer choice restates one of those facts. Only *sets the alarm* is entirely new.
  - id: drill-english-concision-05
    conceptId: concision
    difficulty: 2
    stem: |
      After three residents complained about the taste of the tap water, the county [made the decision to conduct an investigation of](#) the pipes.

      Which choice expresses the idea most clearly and concisely?
    choices:
      - text: NO CHANGE
        rationale: Two actions are buried in nouns, and each needs an empty verb to carry it.
      - text: decided on the conducting of an investigation of
        rationale: This frees one verb but turns another into a noun.
      - text: decided to investigate
        correct: true
        rationale: Both actions are expressed directly as verbs.
      - text: came to a decision that it would investigate
        rationale: The phrase *came to a decision that it would* takes seven words to say *decided to*.
    explanation: |
      1. Look for actions hidden inside nouns. *Decision* hides *decide*, and *investigation* hides *investigate*.
      2. The verbs attached to those nouns, *made* and *conduct*, carry no meaning of their own.
      3. Turn the nouns back into verbs, and eight words become three: the county *decided to investigate* the pipes.
  - id: drill-english-concision-06
    conceptId: concision
    difficulty: 2
    stem: |
      No one counted the crowd at the kite festival, but organizers estimate that [four thousand people](#) attended.

      Which choice is least redundant in context?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The verb *estimate* already tells the reader that the number is not exact.
      - text: roughly four thousand people or so
        rationale: Both *roughly* and *or so* repeat the uncertainty in *estimate*.
      - text: four thousand people, at a guess,
        rationale: An estimate made without counting is already a guess.
      - text: a crowd of four thousand attendees
        rationale: The word *crowd* repeats the first clause, and *attendees* repeats *attended*.
    explanation: |
      1. Note what the rest of the sentence establishes. *No one counted* and *estimate* both show that the figure is approximate.
      2. Further hedges such as *or so* and *at a guess* may feel careful, but they say the same thing again.
      3. *Attendees attended* is a repetition of another kind. The plain original is enough.
  - id: drill-english-concision-07
    conceptId: concision
    difficulty: 2
    stem: |
      The vineyard does not own a mower. Instead, [there are a dozen sheep by which the grass is trimmed](#) between the rows.

      Which choice expresses the idea most clearly and concisely?
    choices:
      - text: NO CHANGE
        rationale: An empty *there are* and a passive verb stretch out a simple statement.
      - text: the trimming of the grass is done by a dozen sheep
        rationale: This turns the action into a noun and props it up with *is done by*.
      - text: a dozen sheep trim the grass
        correct: true
        rationale: The doer comes first, followed by an active verb and its object.
      - text: what happens is that a dozen sheep trim the grass
        rationale: The opening *what happens is that* delays the point and adds nothing.
    explanation: |
      1. A sentence can be wordy without repeating anything. Watch for empty openings such as *there are* and for passive verbs.
      2. Ask who does what. The sheep trim the grass.
      3. The choice that states those three things in that order keeps all the information and uses the fewest words.
  - id: drill-english-concision-08
    conceptId: concision
    difficulty: 2
    stem: |
      An anonymous donor [whose name was not revealed](#) has paid for new uniforms for the entire marching band.

      Which choice is least redundant in context?
    choices:
      - text: NO CHANGE
        rationale: This clause only defines *anonymous*.
      - text: who gave money
        rationale: The words *donor* and *paid* already say this.
      - text: of unknown identity
        rationale: This is shorter, but it still repeats *anonymous*.
      - text: DELETE the underlined portion.
        correct: true
        rationale: The sentence remains complete and loses no information.
    explanation: |
      1. When deleting is offered, try it first: *An anonymous donor has paid for new uniforms.* The sentence is complete.
      2. Check whether any fact has been lost. *Anonymous* means unnamed, and a *donor* is someone who gives.
      3. Each of the other choices defines a word that the sentence already contains, so delete the portion.
  - id: drill-english-concision-09
    conceptId: concision
    difficulty: 3
    stem: |
      The two chemists, working on different continents and unaware of each other, arrived at the same formula almost simultaneously. Historians now credit [both of them, who worked independently,](#) with the discovery.

      Which choice is least redundant in context?
    choices:
      - text: NO CHANGE
        rationale: The word *independently* restates *unaware of each other*.
      - text: both of the widely separated researchers
        rationale: The phrase *widely separated* restates *on different continents*.
      - text: both, given their nearly concurrent results,
        rationale: The phrase *nearly concurrent* restates *almost simultaneously*.
      - text: both
        correct: true
        rationale: This clearly refers to the two chemists and repeats nothing.
    explanation: |
      1. List the facts in the first sentence: the chemists were far apart, they did not know of each other, and they finished at about the same time.
      2. Hard redundancy questions disguise a repeated fact with a synonym. *Widely separated*, *independently* and *concurrent* each match one fact on that list.
      3. *Both* is clear without help, since only two people are in question.
  - id: drill-english-concision-10
    conceptId: concision
    difficulty: 3
    stem: |
      The restorer removed the painting from its frame and examined both under a lamp. She concluded that [the frame](#) was at least a century older.

      Which choice is clearest and least redundant in context?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: These two words are the fewest that tell the reader which object is older.
      - text: it
        rationale: This is the shortest wording, but it could mean either the painting or the frame.
      - text: the frame, in terms of age,
        rationale: The word *older* already shows that age is being compared.
      - text: the frame that had held the painting
        rationale: The first sentence has already said that the painting was in this frame.
    explanation: |
      1. Try the shortest choice first. *She concluded that it was at least a century older* leaves you asking which of two objects is meant.
      2. Brevity wins only when the meaning survives, so move to the next shortest. *The frame* settles the question.
      3. The longer choices add only what *older* and the first sentence already tell you.
  - id: drill-english-concision-11
    conceptId: concision
    difficulty: 3
    stem: |
      The unusual sweetness of parsnips dug after a frost is attributable to [the fact that the cold causes them to convert](#) stored starch into sugar.

      Which choice expresses the idea most concisely while keeping the sentence grammatical?
    choices:
      - text: NO CHANGE
        rationale: The words *the fact that* are padding, and *the cold causes* repeats *frost* and *attributable to*.
      - text: their conversion of
        correct: true
        rationale: This names the cause once, in a noun phrase that can follow *attributable to*.
      - text: they convert
        rationale: This is the shortest wording, but a clause cannot be the object of *to*.
      - text: the result of their converting
        rationale: The phrase *the result of* repeats the idea of cause in *attributable to*.
    explanation: |
      1. *Is attributable to* means *is caused by*, so any further wording about causes or results is redundant.
      2. Two choices avoid that repetition. Read each in place before you pick the shorter one.
      3. *Attributable to they convert* is ungrammatical, because a preposition needs a noun. *Their conversion of* is the briefest choice that fits.
  - id: drill-english-concision-12
    conceptId: concision
    difficulty: 3
    stem: |
      The council's vote to preserve the old ferry landing was unanimous, an outcome that was [entirely without precedent and](#) unique in the history of that quarrelsome body.

      Which choice is least redundant in context?
    choices:
      - text: NO CHANGE
        rationale: Anything unique in the council's history is necessarily without precedent.
      - text: reached without dissent and
        rationale: This restates *unanimous*.
      - text: favorable to the landing and
        rationale: A vote to preserve the landing is plainly favorable to it.
      - text: DELETE the underlined portion.
        correct: true
        rationale: The sentence still says what was decided, that all agreed and that this had never happened before.
    explanation: |
      1. Read the sentence without the underline: *an outcome that was unique in the history of that quarrelsome body*. It is grammatical.
      2. Check each alternative against the words on both sides. *Without dissent* repeats *unanimous*, and *favorable to the landing* repeats *preserve*.
      3. *Without precedent* seems new until you read on to *unique in the history*. A repetition can come after the underline too.
