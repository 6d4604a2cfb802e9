subject: english
passage:
  id: enhanced-3-english-passage-3
  title: The Mussel That Goes Fishing
  passageType: informational
  body: |
    On the gravel bottom of a Midwestern river, a minnow appears to be struggling in the current. [It has a number of the features that one would expect.](#q16) A hungry bass would have no reason to look twice. The minnow, however, is not a fish at [all, rather, it is](#q17) a pair of fleshy flaps protruding from the shell of a female pocketbook mussel. [A]

    The disguise solves a transportation problem. An adult mussel may spend decades within a few yards of one spot, and any young that it released into the current could travel only downstream. Over many generations, the whole population would wash toward the sea. Fish, [for instance,](#q18) can swim in either direction. [B]

    When a bass strikes at the lure, it gets a mouthful of larvae instead of a meal. [No bigger than grains of salt, the fish's gills are where the larvae attach.](#q19) There they ride for several weeks, usually doing their host little harm. [C] Bass move around as they feed, so by the time [they](#q20) drop off and settle into the gravel, their parents may be far downstream.

    Remarkably, the mussel has no eyes and has never seen the animal that it imitates. The resemblance is the work of the fish themselves. Mussels whose flaps happened to look slightly more like prey drew more [strikes and thus left](#q21) more offspring. By falling for the most convincing fakes, each generation of bass [shrewdly](#q22) improved the next generation of lures. [D]

    Relying so completely on another animal carries a risk. [If a dam keeps the right fish away, the larvae have nowhere to develop.](#q23) The damage can be easy to miss, since a bed of long-lived adults may look healthy for years while producing no young at all. [Therefore,](#q24) biologists who survey a river do more than count shells. They sift the gravel for juveniles, and they pay close attention to what is swimming overhead.
questions:
  - id: enhanced-3-english-16
    conceptId: stated-goal
    difficulty: 1
    anchorId: q16
    stem: Given that all the choices are accurate, which one gives the most specific picture of how lifelike the "minnow" is?
    choices:
      - text: No Change
        rationale: This says that there are features without naming any of them.
      - text: It is most likely to be seen in shallow water during the warmer months of the year.
        rationale: This tells where and when to look and not what the minnow looks like.
      - text: It is, in nearly every respect, remarkably realistic in its appearance.
        rationale: This claims that the minnow is lifelike but gives nothing to picture.
      - text: It has a dark eye, a striped side, and a tail that twitches every few seconds.
        correct: true
        rationale: Three visible details show exactly what makes the minnow convincing.
    explanation: |
      1. The goal is a *specific picture*, so look for details that a reader could see.
      2. General statements, even ones using a word such as *realistic*, only tell the reader what to conclude.
      3. The *dark eye*, *striped side* and twitching tail let the reader see a living fish and be fooled along with the bass.
  - id: enhanced-3-english-17
    conceptId: colons-semicolons-dashes
    difficulty: 2
    anchorId: q17
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The adverb *rather* is not a conjunction, so the commas leave two sentences spliced together.
      - text: all; rather, it is
        correct: true
        rationale: The semicolon separates two complete sentences, and *rather* introduces the second.
      - text: 'all, rather it is:'
        rationale: The splice remains, and a colon cannot come between *is* and the words that complete it.
      - text: all; rather being
        rationale: With *being* in place of *it is*, the words after the semicolon cannot stand alone.
    explanation: |
      1. Test each side. *The minnow is not a fish at all* and *it is a pair of fleshy flaps* are both complete sentences.
      2. *Rather* shows how they relate, but it cannot join them as *but* could.
      3. Put a semicolon at the boundary, after *all*, and keep a subject and verb on each side.
  - id: enhanced-3-english-18
    conceptId: transitions
    difficulty: 1
    anchorId: q18
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        rationale: Fish are not an example of animals that can travel only downstream.
      - text: as a result,
        rationale: The mussels' problem does not cause fish to be able to swim.
      - text: by contrast,
        correct: true
        rationale: Fish can go both ways, while drifting young can go only one.
      - text: in the same way,
        rationale: The sentence points out how fish differ from mussels and not how they are alike.
    explanation: |
      1. Sum up the previous sentences: young mussels on their own could travel *only downstream*.
      2. Sum up this one: fish can travel *in either direction*.
      3. The paragraph sets one animal's limitation against another's ability, so the transition must signal a difference between the two.
  - id: enhanced-3-english-19
    conceptId: modifiers
    difficulty: 2
    anchorId: q19
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The opening phrase attaches to *gills*, making them the size of salt grains.
      - text: The larvae attach to the gills of the fish no bigger than grains of salt.
        rationale: At the end of the sentence, the phrase seems to describe the fish.
      - text: The fish, no bigger than grains of salt, has the larvae attach to its gills.
        rationale: Placed directly after *The fish*, the phrase shrinks the bass.
      - text: No bigger than grains of salt, the larvae attach to the fish's gills.
        correct: true
        rationale: The phrase sits next to *the larvae*, which it describes.
    explanation: |
      1. Decide what is *no bigger than grains of salt*. A bass can take in a mouthful of larvae, so the larvae are the tiny things.
      2. A descriptive phrase must sit next to the noun that it describes.
      3. Check the noun beside the phrase in each choice. Only one version puts *the larvae* there.
  - id: enhanced-3-english-20
    conceptId: pronouns
    difficulty: 3
    anchorId: q20
    stem: Which choice makes the meaning of the sentence clearest?
    choices:
      - text: No Change
        rationale: The sentence has just used *they* for the bass, so the fish seem to drop off and settle.
      - text: some of them
        rationale: The pronoun *them* still points to the bass, the only plural noun before it in the sentence.
      - text: these animals
        rationale: This is a noun phrase, but it fits the bass as well as it fits their passengers.
      - text: the young mussels
        correct: true
        rationale: Naming the mussels shows that the subject has changed.
    explanation: |
      1. Ask who drops off and settles into the gravel. The mussels do.
      2. Now see what a pronoun would point to. The sentence begins *Bass move around as they feed*, so another *they* would also mean the bass.
      3. When a pronoun would point to the wrong noun, name the right one, even though that takes more words.
  - id: enhanced-3-english-21
    conceptId: joining-clauses
    difficulty: 3
    anchorId: q21
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: The conjunction *and* joins two verbs, *drew* and *left*, that share a subject.
      - text: strikes, thus they left
        rationale: The adverb *thus* cannot join two complete sentences, so this is a comma splice.
      - text: strikes, thus left
        rationale: Without *and*, nothing connects the second verb to the first.
      - text: strikes; thus leaving
        rationale: The phrase *thus leaving* could follow a comma, but it cannot stand alone after a semicolon.
    explanation: |
      1. Strip the sentence to its core: *Mussels drew more strikes* and *left more offspring*.
      2. *Thus* means *as a result*, but it is an adverb. Unlike *and* or *so*, it cannot connect verbs or clauses by itself.
      3. Remove *thus* from each choice to test the structure. Only *drew more strikes and left more offspring* holds together.
  - id: enhanced-3-english-22
    conceptId: precise-wording
    difficulty: 3
    anchorId: q22
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: No Change
        rationale: This credits the bass with a clever plan, but they were being fooled.
      - text: grudgingly
        rationale: This means with resentment, which would require the bass to know that they were helping.
      - text: unwittingly
        correct: true
        rationale: This means without realizing it, as is true of fish that fall for a fake.
      - text: anonymously
        rationale: This means without being identified. The point is that the bass did not know, not that they were unknown.
    explanation: |
      1. Use the opening phrase. The bass improved the lures *by falling for* them, so they had no idea what they were doing.
      2. Rule out any word that implies a choice to help, whether clever, reluctant or secret.
      3. *Unwittingly* describes an effect that someone produces without being aware of it.
  - id: enhanced-3-english-23
    conceptId: stated-goal
    difficulty: 3
    anchorId: q23
    stem: Given that all the choices are accurate, which one best illustrates the risk mentioned in the preceding sentence?
    choices:
      - text: No Change
        correct: true
        rationale: Here the mussels are harmed only because the animal that they depend on is missing.
      - text: If a dam traps too much silt, an entire bed of mussels can be smothered.
        rationale: This danger would exist whether or not the mussels relied on fish.
      - text: If muskrats find a bed, they can eat hundreds of mussels in one season.
        rationale: This involves another animal, but a predator is not one that the mussels rely on.
      - text: If the mussels disappear, the river loses some of its best natural filters.
        rationale: This shows the river relying on mussels and not the mussels relying on another animal.
    explanation: |
      1. Pin down the risk. It is not just any danger but one that comes from *relying so completely on another animal*.
      2. The animal that mussels rely on is the host fish, so the example must show what happens without it.
      3. Larvae with *nowhere to develop* fit, and they explain the next sentence, in which healthy adults produce *no young at all*.
  - id: enhanced-3-english-24
    conceptId: transitions
    difficulty: 2
    anchorId: q24
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        correct: true
        rationale: Biologists look further because a count of adults can be misleading.
      - text: Even so,
        rationale: The extra care is taken because the damage is easy to miss and not in spite of that.
      - text: Likewise,
        rationale: The biologists' method is a response to the problem and not a similar problem.
      - text: In other words,
        rationale: The sentence introduces the biologists and does not restate the point about the adults.
    explanation: |
      1. The previous sentence presents a problem: a bed of adult mussels can *look healthy* while it is failing.
      2. This sentence presents what people do about it: they *do more than count shells*.
      3. The problem is the reason for the action, so the transition should signal a result.
  - id: enhanced-3-english-25
    conceptId: sentence-order
    difficulty: 2
    stem: |
      The writer wants to add the following sentence to the essay:

      > The challenge is to coax one of these vehicles close enough to take on passengers.

      The sentence would most logically be placed at:
    choices:
      - text: Point A in Paragraph 1.
        rationale: Transportation has not been mentioned yet, so *these vehicles* would be baffling.
      - text: Point B in Paragraph 2.
        correct: true
        rationale: The fish have just been presented as transportation, and the next paragraph shows one being coaxed close.
      - text: Point C in Paragraph 3.
        rationale: The word *ride* fits the image, but the passengers are already aboard.
      - text: Point D in Paragraph 4.
        rationale: The challenge has long since been solved, and *these vehicles* would seem to mean the lures.
    explanation: |
      1. Translate the figure of speech. The *vehicles* are fish, and the *passengers* are larvae.
      2. *These vehicles* must follow a sentence that presents fish as a way to travel, and *The challenge* must come before the larvae get on board.
      3. The end of the second paragraph meets both conditions, falling just before the bass strikes.
