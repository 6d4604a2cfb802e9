subject: english
passage:
  id: enhanced-1-english-passage-4
  title: Lost on Purpose
  passageType: narrative
  body: |
    Every other Saturday, I get lost on purpose. My neighbor Ms. Vandersloot belongs to a volunteer search team, and the [teams dog's](#q26) need people to practice on. When she first asked me to help, she explained that the only requirement [that I would be obliged to meet was](#q27) an ability to sit still. I was sure I could do better than that. I intended to be unfindable.

    On my first morning, I was given a radio and a thirty-minute head start. By the time Ms. Vandersloot unclipped the leash from her shepherd, Turnip, I [had doubled](#q28) back twice, waded up a creek, and wedged myself under a fallen hemlock. [The trunk was so wide that it hid me from head to toe.](#q29) No dog alive, I thought, could untangle the trail I had left.

    [1] Twenty minutes later, I heard the bell on Turnip's collar. [2] The sound came not from the creek but from a ridge where I had never set foot. [3] Up there it swung left, then right, then left again, each swing shorter than the last. [4] Finally, it came straight downhill. [5] A wet nose pushed through the branches, and Turnip began to bark. [](#q30)

    I expected Ms. Vandersloot to be impressed when I described my route. [Likewise,](#q31) she laughed so hard that she had to sit down. Turnip, she told me, pays no attention to footprints. He is trained to sample the air.

    A person's scent [disperses](#q32) as it drifts downwind, forming a cone like the smoke from a chimney. The dog simply zigzags between the edges of the [cone, it](#q33) narrows as he nears the source. For all the good my tricks did, I might [as well of](#q34) walked in a straight line.

    I have hidden for the team some thirty times since then, and I no longer try to win. Last October, Turnip found a six-year-old who had wandered away from a campground after dark. [She was curled up under a fallen tree.](#q35) I think about her whenever my legs cramp and the morning drags. Then I hold still and listen for the bell.
questions:
  - id: enhanced-1-english-26
    conceptId: apostrophes
    difficulty: 1
    anchorId: q26
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The apostrophe is on the wrong word, since the team has the dogs and the dogs own nothing.
      - text: team's dogs
        correct: true
        rationale: One team has the dogs, and *dogs* is a plain plural.
      - text: teams' dogs
        rationale: An apostrophe after the *s* means several teams, but the sentence mentions one.
      - text: team's dogs'
        rationale: The word *need* is a verb here and not something that belongs to the dogs.
    explanation: |
      1. Turn the phrase around: *the dogs of the team*. The team is the owner and needs the apostrophe.
      2. The sentence speaks of *a volunteer search team*, just one, so write *team's*.
      3. *Dogs* is the subject of the verb *need*. It owns nothing and takes no apostrophe.
  - id: enhanced-1-english-27
    conceptId: concision
    difficulty: 2
    anchorId: q27
    stem: Which choice is least redundant in context?
    choices:
      - text: No Change
        rationale: A *requirement* is already something that a person is obliged to meet.
      - text: was nothing other than
        rationale: The phrase *nothing other than* repeats *only*.
      - text: was
        correct: true
        rationale: The verb alone links *the only requirement* to what it is.
      - text: was being capable of having
        rationale: Being *capable* repeats *an ability*, which comes next.
    explanation: |
      1. Note what the words around the underline already say: *only*, *requirement* and *ability*.
      2. Each longer choice restates one of those three ideas in different words.
      3. The sentence needs nothing here but a verb: *the only requirement was an ability to sit still*.
  - id: enhanced-1-english-28
    conceptId: verb-tense
    difficulty: 2
    anchorId: q28
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: The past perfect shows that the narrator finished these moves before the dog was released.
      - text: have doubled
        rationale: The present perfect connects an action to now, but this one ended before another past event.
      - text: was doubling
        rationale: This leaves the first move still in progress, although the narrator had gone on to wade and hide.
      - text: will have doubled
        rationale: The future perfect can follow *By the time* only when the other event is still to come.
    explanation: |
      1. The sentence has two past moments: the narrator hid, and later Ms. Vandersloot *unclipped* the leash.
      2. *By the time* signals that the hiding was already complete, and the earlier of two past actions takes *had*.
      3. The one helping verb serves the whole list: *had doubled*, *waded* and *wedged*.
  - id: enhanced-1-english-29
    conceptId: stated-goal
    difficulty: 1
    anchorId: q29
    stem: Which choice most vividly conveys that the hiding place was uncomfortable?
    choices:
      - text: No Change
        rationale: This shows that the spot was well hidden and not that it was unpleasant.
      - text: A root jabbed my ribs, and icy mud oozed into my collar.
        correct: true
        rationale: The jabbing root and the cold mud let the reader feel the discomfort.
      - text: It was not exactly the nicest place that I had ever been.
        rationale: This hints at discomfort but gives nothing to see or feel, so it is not vivid.
      - text: Soft green moss glowed wherever the sunlight touched the bark.
        rationale: This is vivid, but it makes the spot sound pleasant.
    explanation: |
      1. The goal has two parts: the sentence must be *vivid*, and it must show that the place was *uncomfortable*.
      2. Vivid writing uses details that appeal to the senses, so a vague complaint is not enough.
      3. *Jabbed my ribs* and *icy mud* are sensory details, and both are unpleasant.
  - id: enhanced-1-english-30
    conceptId: sentence-order
    difficulty: 2
    anchorId: q30
    stem: 'For the sake of logic and cohesion, Sentence 3 in this paragraph should be placed:'
    choices:
      - text: where it is now.
        correct: true
        rationale: Here *Up there* refers to the ridge, and the swinging comes before the final run downhill.
      - text: before Sentence 1.
        rationale: The bell has not been heard yet, so *it* would seem to mean the narrator's trail.
      - text: after Sentence 1.
        rationale: The pronoun *it* could mean the bell, but no high place has been named for *Up there*.
      - text: after Sentence 4.
        rationale: The sound cannot still be swinging on the ridge after it has *finally* come downhill.
    explanation: |
      1. Look for words that point backward. *Up there* needs a high place, and *it* needs the sound.
      2. Sentence 2 supplies both: *The sound* came from *a ridge*.
      3. Check the other side. *Finally, it came straight downhill* ends the swinging, so the sentence belongs between those two, where it already is.
  - id: enhanced-1-english-31
    conceptId: transitions
    difficulty: 1
    anchorId: q31
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        rationale: Her laughter is not similar to the admiration that the narrator expected.
      - text: Sure enough,
        rationale: This says that the expectation came true, but she was amused and not impressed.
      - text: Instead,
        correct: true
        rationale: Her laughter takes the place of the reaction that the narrator expected.
      - text: Besides,
        rationale: This adds a further reason, but the narrator is not listing reasons.
    explanation: |
      1. The first sentence gives an expectation: she would *be impressed*.
      2. The second gives what really happened: she laughed, and then she explained that the clever route had made no difference.
      3. When one outcome replaces another that was expected, the logical transition is *Instead*.
  - id: enhanced-1-english-32
    conceptId: precise-wording
    difficulty: 3
    anchorId: q32
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: No Change
        correct: true
        rationale: This means spreads over a wider area, which is how a scent would form a cone.
      - text: dispels
        rationale: To dispel is to drive something else away, as in dispelling a rumor. It needs an object.
      - text: defuses
        rationale: This sounds like *diffuses* but means makes a bomb or a tense situation harmless.
      - text: disbands
        rationale: Only an organized group, such as a club or an army, can disband.
    explanation: |
      1. Picture the comparison. Smoke leaves a chimney at one point and spreads as it travels, so the verb must mean *spreads out*.
      2. Define each choice exactly and do not rely on its sound. People dispel doubts, defuse arguments and disband clubs.
      3. *Disperses* is the verb for particles that scatter through the air.
  - id: enhanced-1-english-33
    conceptId: joining-clauses
    difficulty: 2
    anchorId: q33
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The pronoun *it* begins a second complete sentence, which a comma alone cannot attach.
      - text: cone, which
        correct: true
        rationale: The word *which* turns the second clause into a description of the cone.
      - text: cone; which
        rationale: A semicolon must be followed by a clause that can stand alone.
      - text: cone, this shape
        rationale: Replacing the pronoun with a noun still leaves two sentences joined by a comma.
    explanation: |
      1. Test both sides of the comma. *The dog simply zigzags between the edges of the cone* and *it narrows as he nears the source* are both complete.
      2. A comma alone cannot join two complete sentences.
      3. Changing *it* to *which* makes the second clause dependent, and then the comma is correct.
  - id: enhanced-1-english-34
    conceptId: idioms
    difficulty: 1
    anchorId: q34
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The preposition *of* only sounds like the helping verb *have*.
      - text: as good of
        rationale: The expression is *might as well*, and *of* cannot be a helping verb.
      - text: as well have
        correct: true
        rationale: This completes both the expression *might as well* and the verb *might have walked*.
      - text: so well have
        rationale: The verb is right, but the fixed expression is *might as well*.
    explanation: |
      1. Set aside the middle words and look at the verb: *I might have walked*. In speech, *have* often sounds like *of*, but *might of* is never correct.
      2. The expression for an equally good option is *might as well*.
      3. Together they give *I might as well have walked in a straight line*.
  - id: enhanced-1-english-35
    conceptId: adding-deleting
    difficulty: 3
    anchorId: q35
    stem: 'If the writer were to delete the underlined sentence, the essay would primarily lose a detail that:'
    choices:
      - text: establishes that Turnip's training has led to an actual rescue.
        rationale: The previous sentence establishes the rescue, and it would remain.
      - text: suggests that the child, like the narrator, had hoped to outwit the dog.
        rationale: The child had *wandered away*, and nothing suggests that she wanted to stay hidden.
      - text: links a real emergency to the narrator's first practice session.
        correct: true
        rationale: The child was found in the same kind of spot as the fallen hemlock that the narrator chose.
      - text: explains why the searchers were unable to find the child before dark.
        rationale: She did not wander off until after dark, and no failed search is mentioned.
    explanation: |
      1. Read the paragraph without the sentence. The rescue is still there, and only the place where the child was found is gone.
      2. Ask why that place matters. In the second paragraph, the narrator hid *under a fallen hemlock*.
      3. The echo shows that what felt like a game was a rehearsal for the real thing, which is why the narrator thinks of her.
