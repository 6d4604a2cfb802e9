subject: english
passage:
  id: enhanced-2-english-passage-5
  title: Smaller for the Winter
  passageType: informational
  body: |
    The common shrew of Europe burns energy so [rapidly that](#q31) it can starve in a matter of hours. It neither migrates nor hibernates, and it cannot store much fat. Instead, as winter approaches, it shrinks.

    Polish zoologist August Dehnel reported the first evidence in 1949, having noticed that the skulls of shrews collected in winter were flatter than those of shrews collected in summer. His measurements, however, came from different individuals. [Each skull was tiny and had to be handled with great care.](#q32)

    To settle the question, researchers in Germany X-rayed wild shrews, released them, and caught the same animals in later seasons. The results, which were published in [2017 and showed](#q33) that the braincase lost about 15 percent of its height by winter and partly regrew in spring.

    The brain and several other organs shrink as well. Because a smaller body needs less food, the change is thought to help the shrew survive the months when insects and worms are [slight.](#q34) [In addition,](#q35) the animal copes with having less to eat by giving itself less to feed.
questions:
  - id: enhanced-2-english-31
    conceptId: adjectives-adverbs
    difficulty: 1
    anchorId: q31
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: The adverb *rapidly* modifies *burns*, and *that* completes the pattern begun by *so*.
      - text: rapid that
        rationale: The adjective *rapid* cannot describe the verb *burns*.
      - text: more rapidly than
        rationale: A comparative cannot follow *so*, and the sentence compares nothing.
      - text: rapidly as
        rationale: The result that follows *so rapidly* must be introduced by *that*.
    explanation: |
      1. Ask what the word describes. It tells how the shrew *burns* energy, and a verb is modified by an adverb: *rapidly*.
      2. The rest of the sentence gives a result and not a comparison.
      3. The pattern for a result is *so* plus an adverb plus *that*: *so rapidly that it can starve*.
  - id: enhanced-2-english-32
    conceptId: stated-goal
    difficulty: 3
    anchorId: q32
    stem: Which choice best explains why the fact in the preceding sentence left room for doubt that shrews shrink?
    choices:
      - text: No Change
        rationale: Small skulls might be hard to measure, but that has nothing to do with their coming from different individuals.
      - text: Perhaps the shrews with taller skulls simply died off each fall.
        correct: true
        rationale: This would produce flatter winter skulls without any one shrew changing size.
      - text: Perhaps the bone at the seams of each skull dissolved as the weather cooled.
        rationale: This suggests how shrinking might happen and so gives no reason to doubt it.
      - text: The skulls of adult mammals were generally believed to stay the same size.
        rationale: This is a reason for doubt, but it does not arise from the use of different individuals.
    explanation: |
      1. Identify the fact: the summer skulls and the winter skulls came from *different individuals*, so Dehnel never saw one animal change.
      2. Ask what else could make the winter group flatter. If taller-skulled shrews died first, the survivors would differ without shrinking.
      3. Confirm with the next sentence. Measuring *the same animals* again is exactly the way to rule that out.
  - id: enhanced-2-english-33
    conceptId: fragments-run-ons
    difficulty: 3
    anchorId: q33
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The *and* keeps *showed* inside the *which* clause, so *The results* has no main verb.
      - text: 2017, showing
        rationale: This closes the *which* clause, but *showing* cannot be a main verb.
      - text: 2017 and which showed
        rationale: A second *which* clause makes the fragment longer without completing it.
      - text: 2017, showed
        correct: true
        rationale: The comma closes the *which* clause, and *showed* becomes the main verb.
    explanation: |
      1. Find the subject, *The results*, and look for its verb. *Were published* belongs to *which*, and *lost* and *regrew* belong to *braincase*.
      2. That leaves *showed*, so it must stand outside the *which* clause.
      3. Close the clause with a comma after *2017*. The core is then *The results showed that the braincase lost height*.
  - id: enhanced-2-english-34
    conceptId: precise-wording
    difficulty: 1
    anchorId: q34
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: No Change
        rationale: This would mean that the insects and worms are small or slender.
      - text: scarce.
        correct: true
        rationale: This means in short supply, which is why needing less food would help.
      - text: brief.
        rationale: This describes a short length of time and not a small supply.
      - text: exceptional.
        rationale: This can mean rare, but only in the sense of unusually good or remarkable.
    explanation: |
      1. Predict the meaning from the logic. Needing *less food* helps in months when there is little food to be found.
      2. The word must therefore describe the number of insects and worms and not their size or quality.
      3. *Scarce* means too few to meet a need.
  - id: enhanced-2-english-35
    conceptId: transitions
    difficulty: 3
    anchorId: q35
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        rationale: This announces a second strategy, but *giving itself less to feed* is the shrinking just described.
      - text: In effect,
        correct: true
        rationale: The sentence restates the previous explanation in a compact form.
      - text: By contrast,
        rationale: The sentence balances two phrases within itself, but it agrees with the sentence before it.
      - text: Afterward,
        rationale: The coping happens during the lean months and not after them.
    explanation: |
      1. Translate the last sentence. *Having less to eat* is the winter shortage, and *giving itself less to feed* is growing smaller.
      2. Both ideas appeared in the previous sentence, so this is the same point in new words.
      3. *In effect* introduces what something amounts to. The other transitions all require a different point or a later event.
