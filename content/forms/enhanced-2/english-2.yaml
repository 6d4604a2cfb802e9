subject: english
passage:
  id: enhanced-2-english-passage-2
  title: The Bounce Test
  passageType: informational
  body: |
    Most fruit must be protected from the slightest fall, but cranberries are dropped on purpose. A good cranberry bounces. Its skin is taut, and its firm flesh surrounds four small air [chambers these](#q11) features make the fruit light and springy. A bruised or rotten berry simply lands with a thud. [A]

    According to growers' lore, a nineteenth-century New Jersey farmer [invented](#q12) this difference by accident. [B] Rather than carry his crop down from a storage loft, he poured it down the stairs. [The sound berries hopped all the way to the bottom, while the soft ones stayed on the steps.](#q13)

    The same principle was soon built into a machine. In a bounce separator, berries drop onto a slanted board and must spring over a low barrier. [C] Any berry that has still not succeeded after several tries lands in a bin of rejects. [D] Many packing houses now inspect their fruit with electronic cameras. In others, though, the clatter of wooden separators built generations ago still [fill](#q14) the air every autumn, as millions of cranberries leap for a place on the table.
questions:
  - id: enhanced-2-english-11
    conceptId: fragments-run-ons
    difficulty: 1
    anchorId: q11
    unscored: true
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: Two complete sentences run together with nothing between them.
      - text: chambers, these
        rationale: A comma alone cannot join two complete sentences.
      - text: chambers. These
        correct: true
        rationale: The period separates two complete sentences.
      - text: chambers, together these
        rationale: The adverb *together* is not a conjunction, so this is still a comma splice.
    explanation: |
      1. Find where the first thought ends: the flesh *surrounds four small air chambers*.
      2. A new subject and verb follow: *these features make the fruit light and springy*. That is a complete sentence too.
      3. Two complete sentences need a period, a semicolon, or a comma with a conjunction. Only the period is offered.
  - id: enhanced-2-english-12
    conceptId: precise-wording
    difficulty: 1
    anchorId: q12
    unscored: true
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: No Change
        rationale: To invent is to make something new, but the difference already existed in the berries.
      - text: discovered
        correct: true
        rationale: The farmer noticed a natural fact that had been true all along.
      - text: settled
        rationale: To settle a difference is to end a quarrel.
      - text: founded
        rationale: This resembles *found* but means started an organization or a town.
    explanation: |
      1. Identify *this difference*: good berries bounce and bad ones do not.
      2. That was a fact of nature before the farmer came along, so he did not create it. He only became aware of it.
      3. The verb for learning of something that already exists is *discovered*.
  - id: enhanced-2-english-13
    conceptId: stated-goal
    difficulty: 2
    anchorId: q13
    unscored: true
    stem: Which choice most clearly shows that the stairs sorted the fruit by quality?
    choices:
      - text: No Change
        correct: true
        rationale: Good and bad berries end up in different places, which is what sorting means.
      - text: The berries rattled from step to step like hail on a roof, making a racket that filled the barn.
        rationale: This describes the bouncing vividly but treats all the berries alike.
      - text: Some of the berries rolled off toward the left wall, while the others rolled toward the right.
        rationale: The berries are divided, but not according to whether they are good.
      - text: The heap at the bottom contained some of the finest berries he had grown and some of the worst.
        rationale: This mentions quality, but the good and bad berries remain mixed.
    explanation: |
      1. Break the goal into parts: the fruit must be *sorted*, and the sorting must be *by quality*.
      2. Reject a sentence that separates the berries at random, and one that names good and bad berries but leaves them together.
      3. *Sound* berries at the bottom and *soft* ones on the steps satisfy both parts.
  - id: enhanced-2-english-14
    conceptId: subject-verb-agreement
    difficulty: 2
    anchorId: q14
    unscored: true
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The plural *fill* agrees with *separators*, which is the object of *of*.
      - text: are filling
        rationale: The helping verb *are* is plural, but the subject is singular.
      - text: filling
        rationale: An *-ing* form alone leaves the sentence without a main verb.
      - text: fills
        correct: true
        rationale: The singular verb agrees with *clatter*.
    explanation: |
      1. Ask what is in the air. It is the *clatter* and not the machines themselves.
      2. The words *of wooden separators built generations ago* only describe that subject, so ignore them when choosing the verb.
      3. *Clatter* is singular: *the clatter still fills the air every autumn*.
  - id: enhanced-2-english-15
    conceptId: sentence-order
    difficulty: 2
    unscored: true
    stem: |
      The writer wants to add the following sentence to the essay:

      > Those that fall short tumble to a lower level for another chance.

      The sentence would most logically be placed at:
    choices:
      - text: Point A in Paragraph 1.
        rationale: No barrier or levels have been described yet, so there is nothing to fall short of.
      - text: Point B in Paragraph 2.
        rationale: The stairs have not been mentioned, and *Those* would have no plural noun to refer to.
      - text: Point C in Paragraph 3.
        correct: true
        rationale: The sentence follows the first attempt at the barrier and prepares for *several tries*.
      - text: Point D in Paragraph 3.
        rationale: Berries in the bin of rejects have already used all their chances.
    explanation: |
      1. *Those that fall short* must follow a mention of berries trying to clear something.
      2. *Another chance* must come before the berries are finally rejected.
      3. Only one point lies between the first jump at the *low barrier* and the bin. There the sentence also explains how a berry gets *several tries*.
