subject: english
passage:
  id: enhanced-4-english-passage-4
  title: The Post Inside the Violin
  passageType: informational
  body: |
    Just visible through one of the curved openings in a violin is a spruce rod about as thick as a pencil. This is the sound post. Wedged upright between the front and the back of the instrument, it braces the wood against the pressure of the strings and [carrying](#q26) vibrations from one surface to the other.

    No glue holds the post in place. [As a result,](#q27) a violin maker can reach in with a bent metal tool and nudge it to a new position. A shift of less than a millimeter can have a noticeable [affect on](#q28) the tone, making it brighter or mellower. Finding the best spot is [exacting](#q29) work. The maker taps the post, listens to the musician play, and taps again, sometimes for an hour or more.

    If the post falls over, as it can when all the strings are loosened at once, the violin looks just as it did before. Its voice, however, turns thin and hollow. [It is no wonder that Italians call the little rod the *anima*, or soul.](#q30)
questions:
  - id: enhanced-4-english-26
    conceptId: parallelism
    difficulty: 1
    anchorId: q26
    unscored: true
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The *-ing* form does not match *braces*.
      - text: carries
        correct: true
        rationale: This matches *braces* as a second verb for the subject *it*.
      - text: carry
        rationale: This agrees with the nearby *strings*, but the subject is *it*.
      - text: to carry
        rationale: There is no earlier infinitive for this one to pair with.
    explanation: |
      1. Ask what *and* is joining. The sentence names two jobs that the post does, and the first is that it *braces the wood*.
      2. Verbs that share a subject and are joined by *and* should have the same form.
      3. Test the pair without the words between them: *it braces and carries*.
  - id: enhanced-4-english-27
    conceptId: transitions
    difficulty: 2
    anchorId: q27
    unscored: true
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        correct: true
        rationale: The post can be moved because it is not glued.
      - text: Even so,
        rationale: This would fit if the post were glued, but the lack of glue is no obstacle to moving it.
      - text: Otherwise,
        rationale: This would mean that the post could be moved only if it were glued.
      - text: In the same way,
        rationale: The sentence gives a consequence of the lack of glue and not a comparable case.
    explanation: |
      1. The first sentence states a fact: nothing glues the post in place.
      2. The second tells what that fact makes possible: a maker can *nudge it to a new position*.
      3. A negative word such as *No* does not always lead to a contrast. Here the link is cause and effect.
  - id: enhanced-4-english-28
    conceptId: idioms
    difficulty: 2
    anchorId: q28
    unscored: true
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: In the sense of influence, *affect* is a verb, but *a noticeable* must be followed by a noun.
      - text: affect to
        rationale: This uses both the wrong word and the wrong preposition.
      - text: effect of
        rationale: The noun is right, but *of* would make the tone the cause and not the thing changed.
      - text: effect on
        correct: true
        rationale: The noun *effect* takes *on* before the thing that is changed.
    explanation: |
      1. The words *a noticeable* signal that a noun comes next. The noun meaning result is *effect*, while *affect* is the verb.
      2. Choose the preposition. An effect *of* something names the cause, and an effect *on* something names what is changed.
      3. The tone is what changes, so write *effect on*.
  - id: enhanced-4-english-29
    conceptId: precise-wording
    difficulty: 3
    anchorId: q29
    unscored: true
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: No Change
        correct: true
        rationale: This means demanding great care and accuracy.
      - text: strenuous
        rationale: This means physically hard, but the maker only taps and listens.
      - text: cursory
        rationale: This means quick and careless, while the job can take an hour or more.
      - text: stern
        rationale: This can describe a demanding person's manner but not a delicate task.
    explanation: |
      1. Gather the clues on both sides: *less than a millimeter* matters, and the maker may adjust and listen for *an hour or more*.
      2. The work is difficult because it requires precision and not because it requires strength.
      3. *Exacting* describes a task that leaves almost no room for error.
  - id: enhanced-4-english-30
    conceptId: introductions-conclusions
    difficulty: 2
    anchorId: q30
    unscored: true
    stem: Given that all the choices are accurate, which one best concludes the essay by emphasizing the sound post's importance?
    choices:
      - text: No Change
        correct: true
        rationale: Calling the post the soul sums up its role as the hidden source of the violin's voice.
      - text: Fortunately, a repair shop can usually stand the little rod up again in minutes.
        rationale: This follows from the accident but makes it seem minor instead of stressing the post's role.
      - text: The quality of the bow is also of great importance to a violin's sound.
        rationale: This stresses the importance of something else.
      - text: Violas and cellos contain similar rods, which are cut from the same kind of wood.
        rationale: This adds a fact about other instruments without saying that the post matters.
    explanation: |
      1. The question asks for an ending that stresses how much the *sound post* matters.
      2. The paragraph has just said that a violin without its post looks the same but loses its voice.
      3. A *soul* is something unseen that gives life to a body, so that name captures the point and closes the essay.
