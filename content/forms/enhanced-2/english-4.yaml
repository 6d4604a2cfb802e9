subject: english
passage:
  id: enhanced-2-english-passage-4
  title: The Numerals from Kaktovik
  passageType: informational
  body: |
    In 1994, a math class in [Kaktovik a village on Alaska's Arctic coast,](#q21) took on an unusual problem. The students did their schoolwork with the familiar digits 0 through 9, which group quantities by tens. But Iñupiaq, the language of their community, groups quantities by fives and twenties, following the pattern of a person's fingers and toes. Its name for seventeen, for instance, means "fifteen-two."

    With the encouragement of their teacher, William Bartley, the middle schoolers set out to design numerals that fit the language. Their first symbols proved [to be a total pain to memorize,](#q22) so they started over. This time, they agreed that each numeral should be quick to write, distinct from the standard digits, and [its shape should reveal its value.](#q23)

    [1] The system they devised is built from just two kinds of strokes. [2] Steep strokes, joined in a zigzag, stand for ones. [3] Seven thus combines one of the flatter strokes with two of the steep ones. [4] Flatter strokes, written across the top, stand for fives. [5] Zero, the sole exception to this scheme, resembles a pair of crossed arms. [](#q24)

    The students soon found, to their surprise, that their invention did more than record answers. Every quantity is visible in the [strokes, a feature that allows](#q25) many problems to be solved by sight. [To subtract two from seven, a child can erase two strokes and see that a five remains.](#q26) Even long division can become a matter of spotting one pattern inside another.

    When some of the inventors left for high school, they taught the numerals to children in their new town. Other Arctic classrooms [adapted to the system to](#q27) their own lessons. For years, [likewise,](#q28) the symbols were difficult to use on computers, since ordinary fonts had no place for them. That began to change in 2022, when they were added to Unicode, the [international standard used by many nations](#q29) for digital text. There they are listed along with the numerals of the Romans and the Maya.
questions:
  - id: enhanced-2-english-21
    conceptId: commas
    difficulty: 1
    anchorId: q21
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The description of Kaktovik has a closing comma but no opening one.
      - text: Kaktovik, a village on Alaska's Arctic coast
        rationale: The description has an opening comma but no closing one.
      - text: Kaktovik a village, on Alaska's Arctic coast,
        rationale: The first comma comes too late, leaving *a village* jammed against the name.
      - text: Kaktovik, a village on Alaska's Arctic coast,
        correct: true
        rationale: A pair of commas sets off the whole description.
    explanation: |
      1. Find the main sentence: *a math class in Kaktovik took on an unusual problem*.
      2. The words *a village on Alaska's Arctic coast* add extra information about a place that has already been named.
      3. Extra information in the middle of a sentence needs one comma before it and one after it.
  - id: enhanced-2-english-22
    conceptId: style-tone
    difficulty: 1
    anchorId: q22
    stem: Which choice most effectively maintains the essay's tone?
    choices:
      - text: No Change
        rationale: The slang *a total pain* does not fit a factual account.
      - text: most vexatious to commit to memory,
        rationale: This is much stiffer and more old-fashioned than the essay's style.
      - text: way too tough to get the hang of,
        rationale: Both *way too* and *get the hang of* are conversational.
      - text: difficult to remember,
        correct: true
        rationale: The plain, neutral wording matches the rest of the essay.
    explanation: |
      1. Sample the essay's voice: *set out to design numerals*, *the system they devised*. It is clear and moderately formal.
      2. The essay is about middle schoolers, but it does not talk like one, and it does not show off either.
      3. *Difficult to remember* gives the fact at the same level as the surrounding sentences.
  - id: enhanced-2-english-23
    conceptId: parallelism
    difficulty: 3
    anchorId: q23
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: A full clause cannot be the third item in a list of adjectives.
      - text: have a shape that revealed its value.
        rationale: This could follow *should*, but the list begins after *should be*, as the second item shows.
      - text: be shaped to reveal its value.
        rationale: Repeating *be* before the third item but not the second breaks the pattern.
      - text: shaped to reveal its value.
        correct: true
        rationale: Like *quick* and *distinct*, the word *shaped* completes *should be*.
    explanation: |
      1. Use the second item to find where the list starts. *Distinct from the standard digits* has no verb, so all the items share *should be*.
      2. Read each choice directly after those words. *Should be have* and *should be be* fail at once.
      3. *Should be quick*, *distinct* and *shaped* is a list of three matching descriptions.
  - id: enhanced-2-english-24
    conceptId: sentence-order
    difficulty: 2
    anchorId: q24
    stem: Which sequence of sentences makes this paragraph most logical?
    choices:
      - text: No Change
        rationale: The example refers to *the flatter strokes* before they have been introduced.
      - text: 1, 2, 4, 3, 5
        correct: true
        rationale: Both kinds of strokes are explained before the example that combines them.
      - text: 1, 4, 3, 2, 5
        rationale: The example now refers to *the steep ones* before they have been introduced.
      - text: 1, 5, 3, 2, 4
        rationale: This gives the exception and the example before the scheme itself.
    explanation: |
      1. Sentence 1 promises *two kinds of strokes*, and Sentences 2 and 4 each explain one kind.
      2. Sentence 3 uses both kinds, and its *thus* draws a conclusion from them, so it must follow both explanations.
      3. Sentence 5 names the exception to *this scheme* and makes sense once the scheme is complete.
  - id: enhanced-2-english-25
    conceptId: joining-clauses
    difficulty: 3
    anchorId: q25
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: The words after the comma are a noun phrase that comments on the main clause, so a comma is enough.
      - text: strokes, this feature allows
        rationale: Without *that*, the second part is a complete sentence, and the comma creates a splice.
      - text: strokes; a feature that allows
        rationale: The verb *allows* is inside a *that* clause, so the words after the semicolon cannot stand alone.
      - text: strokes; thereby allowing
        rationale: An *-ing* phrase could follow a comma, but it cannot stand alone after a semicolon.
    explanation: |
      1. *Every quantity is visible in the strokes* is a complete sentence.
      2. Test the rest. *A feature that allows many problems to be solved by sight* is only a noun with a description, while *this feature allows* would begin a new sentence.
      3. A noun phrase that sums up a clause attaches with a comma. A semicolon is for the version that can stand alone.
  - id: enhanced-2-english-26
    conceptId: stated-goal
    difficulty: 2
    anchorId: q26
    stem: Given that all the choices are accurate, which one best illustrates the claim made in the preceding sentence?
    choices:
      - text: No Change
        correct: true
        rationale: This walks through a problem whose answer can be seen in the strokes.
      - text: To write the numeral for nineteen, a child does not need to lift the pencil from the page.
        rationale: This shows that the numerals are easy to write, but no problem is solved.
      - text: To express twenty, a child writes the numeral for one and follows it with a zero.
        rationale: This shows how a number is recorded, while the claim is that the numerals do more than record.
      - text: To add two and two, a child can rely on a fact that was memorized long before.
        rationale: This problem is solved from memory and not by sight.
    explanation: |
      1. Find the claim: the strokes allow *many problems to be solved by sight*.
      2. An illustration must include an actual problem, and the answer must come from looking at the numeral.
      3. Erasing two strokes from seven and *seeing* that five is left does both. It also leads naturally to *Even long division*.
  - id: enhanced-2-english-27
    conceptId: idioms
    difficulty: 2
    anchorId: q27
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: This blends two patterns, *adapt to something* and *adapt something to a purpose*.
      - text: adopted to the system for
        rationale: The verb *adopt* takes a direct object and is not followed by *to*.
      - text: adopted the system at
        rationale: A method is adopted *for* or *in* lessons and not *at* them.
      - text: adopted the system for
        correct: true
        rationale: To *adopt* something *for* a purpose is to take it up and use it.
    explanation: |
      1. Separate the look-alike verbs. To *adopt* is to take something as your own, and to *adapt* is to adjust.
      2. In either case, the thing being used, *the system*, must follow the verb directly, with no *to* before it.
      3. The preposition that introduces a purpose is *for*: they *adopted the system for their own lessons*.
  - id: enhanced-2-english-28
    conceptId: transitions
    difficulty: 2
    anchorId: q28
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        rationale: This promises another success, but the sentence describes an obstacle.
      - text: though,
        correct: true
        rationale: The sentence turns from the numerals' spread to something that limited it.
      - text: therefore,
        rationale: Use in classrooms did not cause the trouble with computers.
      - text: moreover,
        rationale: This would add a second difficulty, but the paragraph has not named a first one.
    explanation: |
      1. Sum up the paragraph so far: the numerals were spreading from one school to others.
      2. Sum up this sentence: they were hard to use on computers.
      3. Good news followed by a setback is a contrast. Placed between commas, *though* works just as *however* does.
  - id: enhanced-2-english-29
    conceptId: concision
    difficulty: 1
    anchorId: q29
    stem: Which choice is least redundant in context?
    choices:
      - text: No Change
        rationale: The phrase *used by many nations* only defines *international*.
      - text: global, worldwide standard
        rationale: The two adjectives mean the same thing.
      - text: international standard
        correct: true
        rationale: This tells what Unicode is and how widely it is used, once each.
      - text: standardized international standard
        rationale: Calling a standard *standardized* adds nothing.
    explanation: |
      1. List the ideas that the phrase must carry: Unicode is a standard, and it is used around the world.
      2. Check each choice for an idea that appears twice, whether in the same word or in a synonym.
      3. *International standard* covers both ideas in two words and repeats neither.
  - id: enhanced-2-english-30
    conceptId: essay-purpose
    difficulty: 3
    stem: Suppose the writer's primary purpose had been to describe a project whose results went beyond its original goal. Would this essay accomplish that purpose?
    choices:
      - text: Yes, because numerals meant to suit a language also simplified arithmetic and gained wide recognition.
        correct: true
        rationale: This names the original goal and the two further results that the last paragraphs describe.
      - text: Yes, because numerals meant for one classroom went on to change how Iñupiaq speakers group quantities.
        rationale: The language grouped quantities by fives and twenties first, and the numerals followed it.
      - text: No, because the numerals did just what the students intended, which was to make calculation easier.
        rationale: The students set out to fit the language. The easier calculation came *to their surprise*.
      - text: No, because the numerals fell short of the students' goal of being usable on computers.
        rationale: Computer use is never given as their goal, and that obstacle has begun to lift.
    explanation: |
      1. Find the original goal in the second paragraph: *to design numerals that fit the language*.
      2. Look for results beyond it. The students found *to their surprise* that the numerals helped solve problems, and the symbols spread to other schools and into Unicode.
      3. The essay fits the purpose. Choose the reason that keeps the order right: the language shaped the numerals and not the reverse.
