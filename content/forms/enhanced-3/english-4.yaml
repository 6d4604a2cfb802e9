subject: english
passage:
  id: enhanced-3-english-passage-4
  title: Measuring the King's Rain
  passageType: informational
  body: |
    In fifteenth-century Korea, taxes depended on the harvest, and the harvest depended on rain. Local officials measured each rainfall by digging to see how far the water had soaked into the ground. But of any two fields that received the same shower, the [sandier](#q26) one was likely to be wet to a greater depth. Reports from different districts were therefore [pretty much a hot mess.](#q27)

    In 1441, the court of King Sejong introduced a better method. Rain was collected in an iron cylinder, [and once the storm had passed, an official](#q28) dipped a ruler into the water. He recorded the depth, along with the times when the rain had started and stopped. The next year, gauges of a standard size were ordered for districts across the kingdom. [](#q29) Europe would not have a comparable instrument for about two hundred years.

    The network lapsed during later wars, but it was revived in 1770. As a result, Seoul has one of the longest rainfall records in the world. [Figures once gathered for kings now help scientists study the changing climate.](#q30)
questions:
  - id: enhanced-3-english-26
    conceptId: adjectives-adverbs
    difficulty: 2
    anchorId: q26
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: The comparative form is used when exactly two things are compared.
      - text: sandiest
        rationale: The superlative is for three or more, but the sentence compares *two fields*.
      - text: more sandier
        rationale: Using both *more* and *-er* forms the comparative twice.
      - text: most sandy
        rationale: This is another superlative, so it also needs a group of three or more.
    explanation: |
      1. Count the things being compared. The sentence begins *of any two fields*.
      2. Two things take the comparative, formed with *-er* or *more* but never both. Three or more take *-est* or *most*.
      3. The correct form is *sandier*, which matches *greater* later in the sentence.
  - id: enhanced-3-english-27
    conceptId: style-tone
    difficulty: 1
    anchorId: q27
    stem: Which choice most effectively maintains the essay's tone?
    choices:
      - text: No Change
        rationale: The slang *a hot mess* clashes with a factual historical account.
      - text: not worth a hill of beans.
        rationale: This folksy saying is more casual than the rest of the essay.
      - text: an outrageous insult to reason.
        rationale: This is far more emotional than the essay's calm explanation.
      - text: difficult to compare.
        correct: true
        rationale: The neutral wording states the problem in the essay's own voice.
    explanation: |
      1. Listen to the surrounding sentences: *officials measured each rainfall*, *introduced a better method*. The voice is calm and informative.
      2. Eliminate slang and folksy sayings, and eliminate wording that sounds angry or exaggerated.
      3. *Difficult to compare* names the flaw in the reports without changing that voice.
  - id: enhanced-3-english-28
    conceptId: commas
    difficulty: 2
    anchorId: q28
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: The comma marks the end of the *once* clause and the start of the main clause.
      - text: and, once the storm had passed an official
        rationale: This opens the *once* clause with a comma but never closes it.
      - text: and once the storm had passed an official,
        rationale: This has the storm passing an official and leaves *dipped* without a subject.
      - text: and once, the storm had passed, an official
        rationale: The first comma cuts *once* off from the clause that it introduces.
    explanation: |
      1. After *and*, the sentence starts over with a new main clause: *an official dipped a ruler into the water*.
      2. That clause has its own introduction, *once the storm had passed*.
      3. An introductory clause ends with a comma. Placing it after *passed* keeps the reader from thinking that the storm passed the official.
  - id: enhanced-3-english-29
    conceptId: adding-deleting
    difficulty: 2
    anchorId: q29
    stem: |
      At this point, the writer is considering adding the following accurate sentence:

      > A given reading now meant the same thing no matter where it was taken.

      Should the writer make this addition?
    choices:
      - text: Yes, because it shows that the gauges solved the problem described in the first paragraph.
        correct: true
        rationale: The old readings varied with the soil, and this sentence says that the new ones did not.
      - text: Yes, because it establishes that every district received the same amount of rain.
        rationale: The sentence says that readings could be compared and not that they were all equal.
      - text: No, because it contradicts the earlier statement about differences between fields.
        rationale: That statement concerned the old method, and the word *now* marks the change.
      - text: No, because it shifts attention from the gauges to the officials who used them.
        rationale: The sentence is about the gauges' readings and does not mention officials.
    explanation: |
      1. Recall the problem: the same shower gave different measurements in different soils.
      2. The second paragraph describes the gauges and calls them *better* but never says why a *standard size* mattered.
      3. The new sentence supplies that reason and ties the invention back to the problem, so it should be added.
  - id: enhanced-3-english-30
    conceptId: stated-goal
    difficulty: 2
    anchorId: q30
    stem: Given that all the choices are accurate, which one best indicates that the measurements have served a purpose beyond their original one?
    choices:
      - text: No Change
        correct: true
        rationale: This names both the original use of the figures and a new one.
      - text: One of the old gauges has survived and is now honored as a national treasure.
        rationale: This gives a new role to an instrument and not to the measurements.
      - text: The figures allowed the court to judge how well each year's crops would grow.
        rationale: Judging the harvest was the original purpose.
      - text: The city's rain is now measured by automatic instruments that report every minute.
        rationale: This describes a new method and not a new use for the old measurements.
    explanation: |
      1. Identify the original purpose: the royal government tracked rain because harvests and taxes depended on it.
      2. The right choice must be about the *measurements* themselves and must show them being used for something else.
      3. Studying the climate is a use that the kings' officials did not have in mind.
