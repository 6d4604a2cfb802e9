subject: english
passage:
  id: classic-1-english-passage-2
  title: Post Rock Country
  passageType: informational
  body: |
    [North-central Kansas has long been known for its wheat and its cattle.](#q16) The farmers who settled there in the 1870s and 1880s needed to keep roaming livestock out of their crops. Barbed wire could do the job, but wire has to hang on something, and the few trees along the [region's creeks](#q17) could not supply enough posts. Lumber shipped in by rail [cost an arm and a leg.](#q18) [A]

    The solution lay underfoot. Just beneath the sod is a layer of [limestone, it formed](#q19) at the bottom of a sea that covered Kansas in the age of the dinosaurs. The layer is remarkably [monotonous,](#q20) measuring eight to twelve inches thick for mile after mile. Better still, the stone is soft enough to be worked with hand tools when it is first uncovered. Only after it has been exposed to the air for some time [and has hardened.](#q21) [B]

    To make posts, workers cleared away the soil and drilled a row of holes across the slab. Into each hole went two curved strips of iron—quarry workers called them [feathers, and](#q22) a wedge. The wedges were tapped one after another until the rock split along a [relative straight](#q23) line. A finished post [could weigh four hundred pounds and had to be hauled to the fence line by horses.](#q24)

    The labor paid off. The life span of a stone post, which could neither rot nor burn in a prairie fire, was far longer than [a wooden one.](#q25) [C] By the 1920s, [therefore,](#q26) inexpensive factory-made posts were easy to obtain, and the quarrying [gradually dwindled little by little.](#q27) [D]

    Today, thousands of the old posts, many with a rust-colored stripe running down the side, still [lines](#q28) the roads of what Kansans call Post Rock Country. Any [traveler, who stops to examine one closely,](#q29) has a chance of finding the shell of an ancient clam, stranded beside a wheat field hundreds of miles from the nearest ocean.
questions:
  - id: classic-1-english-16
    conceptId: introductions-conclusions
    difficulty: 3
    anchorId: q16
    stem: Given that all the choices are accurate, which one best introduces the main subject of the essay?
    choices:
      - text: NO CHANGE
        rationale: Crops and livestock appear in the next sentence, but the essay is not about what the region produces.
      - text: In north-central Kansas, the arrival of barbed wire helped bring the open range to an end.
        rationale: This fits the first paragraph alone. The rest of the essay concerns the posts and not the wire.
      - text: In north-central Kansas, a lack of one building material led to an inventive use of another.
        correct: true
        rationale: This previews both the shortage of wood and the stone posts that fill the rest of the essay.
      - text: The rocks of north-central Kansas preserve a detailed record of prehistoric life.
        rationale: Fossils are only a closing detail, and this does not lead into the farmers' problem.
    explanation: |
      1. Save a question about the main subject until you have read the whole essay.
      2. Sum it up: settlers had too little wood for fence posts, so they cut posts from limestone.
      3. The introduction should cover both halves. *A lack of one building material* is the wood, and *an inventive use of another* is the stone, even though neither is named.
  - id: classic-1-english-17
    conceptId: apostrophes
    difficulty: 1
    anchorId: q17
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The creeks belong to one region, and *creeks* is a simple plural.
      - text: regions creeks
        rationale: Without an apostrophe, *regions* is a plural and cannot show possession.
      - text: regions' creeks
        rationale: An apostrophe after the *s* means several regions, but the essay discusses one.
      - text: region's creek's
        rationale: The creeks own nothing in the sentence, so that word takes no apostrophe.
    explanation: |
      1. Turn the phrase around: *the creeks of the region*. The region is the owner, so it needs an apostrophe.
      2. There is one region, north-central Kansas, so the apostrophe goes before the *s*.
      3. *Creeks* is followed by a verb and owns nothing, so it stays a plain plural.
  - id: classic-1-english-18
    conceptId: style-tone
    difficulty: 1
    anchorId: q18
    stem: Which choice most effectively maintains the essay's tone?
    choices:
      - text: NO CHANGE
        rationale: This cliché is too casual for a factual historical account.
      - text: cost more than most could afford.
        correct: true
        rationale: The plain, neutral wording matches the rest of the essay.
      - text: was just way too pricey.
        rationale: The expressions *way too* and *pricey* belong to conversation.
      - text: necessitated a most grievous pecuniary sacrifice.
        rationale: This is far stiffer and more dramatic than the essay's plain style.
    explanation: |
      1. Listen to the surrounding sentences. Wording such as *could not supply enough posts* is plain and factual.
      2. Rule out anything noticeably more casual, such as slang or a cliché, and anything noticeably more ornate.
      3. *Cost more than most could afford* gives the same fact in the essay's own voice.
  - id: classic-1-english-19
    conceptId: joining-clauses
    difficulty: 2
    anchorId: q19
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The pronoun *it* starts a second complete sentence, which a comma alone cannot attach.
      - text: limestone, and which formed
        rationale: The words *and which* need an earlier *which* clause to pair with, and there is none.
      - text: limestone that formed
        correct: true
        rationale: The word *that* turns the second clause into a description of the limestone.
      - text: limestone; forming
        rationale: A semicolon needs a complete sentence after it, but *forming* begins only a phrase.
    explanation: |
      1. *Just beneath the sod is a layer of limestone* is a complete sentence, although its subject comes last.
      2. The next clause must either stand alone after a period or semicolon or be made dependent.
      3. Replacing *it* with *that* makes the clause dependent and joins it directly to the noun it describes.
  - id: classic-1-english-20
    conceptId: precise-wording
    difficulty: 2
    anchorId: q20
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: NO CHANGE
        rationale: This means tediously unvarying, but *Better still* shows that the even thickness is an advantage.
      - text: repetitive,
        rationale: This describes something that happens again and again, not one layer that keeps its thickness.
      - text: uniform,
        correct: true
        rationale: This means the same throughout, which is what the measurements show.
      - text: equivalent,
        rationale: This needs a second thing for the layer to be equal to, and none is given.
    explanation: |
      1. Let the rest of the sentence define the word: the layer stays *eight to twelve inches thick for mile after mile*.
      2. Check the attitude. The next sentence begins *Better still*, so this quality is a good one.
      3. All four words involve sameness, but only *uniform* means even throughout without suggesting dullness.
  - id: classic-1-english-21
    conceptId: fragments-run-ons
    difficulty: 3
    anchorId: q21
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The word *and* only lengthens the *after* clause, so the sentence never reaches a main clause.
      - text: so that it hardens.
        rationale: This adds a second dependent clause and leaves the sentence a fragment.
      - text: to become hard.
        rationale: An infinitive cannot be the main verb, so the sentence is still a fragment.
      - text: does it harden.
        correct: true
        rationale: This supplies the main clause, in the inverted order that an opening *Only after* requires.
    explanation: |
      1. *Only after it has been exposed to the air for some time* is a dependent clause. The underlined words must supply the main clause.
      2. Endings that begin with *and*, *so that* or *to* just extend the dependent clause.
      3. After an opening *Only*, the main clause takes the word order of a question, as in *Only then did I understand*. *Does it harden* completes the sentence.
  - id: classic-1-english-22
    conceptId: colons-semicolons-dashes
    difficulty: 2
    anchorId: q22
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: A comma cannot close an interruption that a dash opened.
      - text: feathers—and
        correct: true
        rationale: The second dash closes the interruption and returns to the list of what went into each hole.
      - text: feathers; and
        rationale: A semicolon does not pair with the dash, and *and a wedge* is not a complete sentence.
      - text: feathers and
        rationale: With no closing mark, the sentence says that the two strips were called *feathers and a wedge*.
    explanation: |
      1. Look earlier in the sentence: a dash after *iron* opens an interruption.
      2. Find where the main sentence resumes: *Into each hole went two curved strips of iron and a wedge.* The interruption is *quarry workers called them feathers*.
      3. An interruption that opens with a dash must close with one, so a dash follows *feathers*.
  - id: classic-1-english-23
    conceptId: adjectives-adverbs
    difficulty: 1
    anchorId: q23
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The adjective *relative* cannot modify another adjective, *straight*.
      - text: relative straightness
        rationale: The noun *straightness* cannot describe *line*.
      - text: relatively straightest
        rationale: The superlative needs *the* and a group of lines to compare.
      - text: relatively straight
        correct: true
        rationale: The adverb *relatively* modifies the adjective *straight*, which describes *line*.
    explanation: |
      1. Work backward from the noun. The word that describes *line* must be an adjective, and no group of lines is being ranked, so it is *straight*.
      2. The word before it tells how straight the line was.
      3. A word that modifies an adjective must be an adverb, so it takes *-ly*: *a relatively straight line*.
  - id: classic-1-english-24
    conceptId: stated-goal
    difficulty: 1
    anchorId: q24
    stem: Given that all the choices are accurate, which one most clearly conveys how difficult the posts were to move?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The weight and the need for horses both show how hard a post was to move.
      - text: was taken from the quarry to the edge of a field and set upright in the ground.
        rationale: This says that the post was moved but gives no sign that moving it was hard.
      - text: often had notches cut into its edges so that the wire could be held firmly in place.
        rationale: This concerns attaching the wire and not moving the post.
      - text: still showed the marks of the drill that had been used to free it.
        rationale: This recalls the work of quarrying but says nothing about transport.
    explanation: |
      1. Pick out the goal in the question: *how difficult* the posts were *to move*. The answer must do both things.
      2. Two choices mention moving a post, so set the others aside.
      3. Of those two, only the one with *four hundred pounds* and *hauled* by horses shows any difficulty.
  - id: classic-1-english-25
    conceptId: adjectives-adverbs
    difficulty: 3
    anchorId: q25
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This compares a life span with a wooden post instead of with that post's life span.
      - text: those of a wooden one.
        rationale: The plural *those* cannot stand for the singular *life span*.
      - text: that of a wooden one.
        correct: true
        rationale: The word *that* stands for *the life span*, so one life span is compared with another.
      - text: a wooden post was.
        rationale: Adding a verb still leaves a span of time being compared with a post.
    explanation: |
      1. Skip the clause between the commas: *The life span of a stone post was far longer than a wooden one.*
      2. A comparison must match like with like. The subject is *life span*, so the other side must be a life span too.
      3. Use *that of* to stand for a singular noun and *those of* for a plural one.
  - id: classic-1-english-26
    conceptId: transitions
    difficulty: 2
    anchorId: q26
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: NO CHANGE
        rationale: The durability of stone did not cause factory-made posts to become available.
      - text: for instance,
        rationale: The decline of quarrying is not an example of how long stone posts lasted.
      - text: likewise,
        rationale: This promises another advantage of stone, but the sentence tells why stone fell out of use.
      - text: however,
        correct: true
        rationale: The sentence turns from the success of stone posts to their decline.
    explanation: |
      1. Sum up what comes before: stone posts were worth the labor because they lasted.
      2. Sum up what comes after: people stopped making them once cheaper posts arrived.
      3. The second idea goes against what the first leads you to expect, so the sentence needs a contrast word.
  - id: classic-1-english-27
    conceptId: concision
    difficulty: 1
    anchorId: q27
    stem: Which choice is least redundant in context?
    choices:
      - text: NO CHANGE
        rationale: Both *gradually* and *little by little* repeat an idea already contained in *dwindled*.
      - text: dwindled.
        correct: true
        rationale: This one word says that the quarrying slowly decreased.
      - text: dwindled and declined.
        rationale: The two verbs mean the same thing here.
      - text: dwindled, becoming less common.
        rationale: The added phrase only defines the verb before it.
    explanation: |
      1. Every choice contains *dwindled*, which means became gradually less.
      2. Ask whether the extra words in the longer choices add anything to that meaning. Each one repeats either *gradually* or *less*.
      3. When the choices say the same thing and all are grammatical, choose the shortest.
  - id: classic-1-english-28
    conceptId: subject-verb-agreement
    difficulty: 2
    anchorId: q28
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The singular *lines* agrees with *stripe* or *side*, which are inside an interrupting phrase.
      - text: is lining
        rationale: The helping verb *is* is singular, but the subject is plural.
      - text: lining
        rationale: An *-ing* form alone leaves the sentence without a main verb.
      - text: line
        correct: true
        rationale: The plural verb agrees with *thousands of the old posts*.
    explanation: |
      1. Cross out the phrase between the commas, *many with a rust-colored stripe running down the side*.
      2. What remains is *thousands of the old posts still*, followed by the verb. That subject is plural.
      3. A plural subject takes the present-tense verb without an *s*: the posts *line* the roads.
  - id: classic-1-english-29
    conceptId: commas
    difficulty: 3
    anchorId: q29
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The pair of commas treats the clause as removable, but it tells which travelers might find a shell.
      - text: traveler who stops to examine one closely
        correct: true
        rationale: The clause is essential to the subject, so no commas set it off.
      - text: traveler who stops to examine one closely,
        rationale: A reader may pause after this long subject, but a comma cannot separate it from its verb, *has*.
      - text: traveler, who stops to examine one closely
        rationale: This comma cuts an essential clause off from the noun it limits.
    explanation: |
      1. Try removing the *who* clause: *Any traveler has a chance of finding the shell.* The meaning changes, because someone speeding past has no such chance.
      2. A clause that narrows down which people are meant is essential and takes no commas.
      3. The whole phrase from *Any* to *closely* is the subject, and no comma belongs between a subject and its verb.
  - id: classic-1-english-30
    conceptId: sentence-order
    difficulty: 3
    stem: |
      The writer wants to add the following sentence to the essay:

      > Even so, many farmers saw no reason to replace what was already standing.

      The sentence would most logically be placed at:
    choices:
      - text: Point A in Paragraph 1.
        rationale: Farmers are mentioned here, but they have no fences yet to replace.
      - text: Point B in Paragraph 2.
        rationale: At this point the stone has not been made into posts, so nothing is standing.
      - text: Point C in Paragraph 4.
        rationale: Keeping the posts would be a result of their long life, so *Even so* would signal a contrast that is not there.
      - text: Point D in Paragraph 4.
        correct: true
        rationale: The sentence contrasts with the arrival of cheap new posts and explains why the old ones remain today.
    explanation: |
      1. *What was already standing* means finished fences, so the sentence must come after the posts have been made.
      2. *Even so* means despite that. The previous sentence must give a reason that farmers might have replaced their posts.
      3. Inexpensive factory-made posts are such a reason. Placed after them, the sentence also leads into the thousands of posts that survive.
