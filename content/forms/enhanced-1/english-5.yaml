subject: english
passage:
  id: enhanced-1-english-passage-5
  title: The Standard Jar
  passageType: informational
  body: |
    [Peanut butter has been an American staple for more than a century.](#q36) It comes from the National Institute of Standards and Technology (NIST), a federal agency, and it sells for hundreds of dollars a jar. What buyers are really paying for is the accompanying certificate. The concentration of each of dozens of substances, from minerals to fatty acids, [have been measured](#q37) with extraordinary care.

    Food laboratories need such a sample because their instruments can [get all out of whack](#q38) over time. To check for trouble, a technician analyzes the NIST peanut butter and determines whether the lab's results are higher or lower than [the agency.](#q39) If the two sets of numbers match, the lab can trust its measurements of similar foods. [Consequently,](#q40) something in its equipment or its methods needs to be corrected.

    NIST sells more than a thousand such reference materials, including steel, spinach leaves, and household dust. Few shoppers will ever see one of them, but anyone who relies on a nutrition label has reason to be glad that they exist.
questions:
  - id: enhanced-1-english-36
    conceptId: introductions-conclusions
    difficulty: 2
    anchorId: q36
    stem: Given that all the choices are accurate, which one most effectively introduces the essay and leads into the next sentence?
    choices:
      - text: No Change
        rationale: The next sentence would then claim that all peanut butter comes from a federal agency.
      - text: One remarkably expensive peanut butter is not meant to be eaten.
        correct: true
        rationale: This introduces one particular product for *It* to refer to and raises the question that the essay answers.
      - text: The nutrition label on a jar of peanut butter is required by federal law.
        rationale: Labels appear at the end of the essay, but a label is not what sells for hundreds of dollars a jar.
      - text: The price of peanut butter depends partly on the size of the year's harvest.
        rationale: This anticipates the mention of price, but the essay is not about crops or grocery costs.
    explanation: |
      1. Read the next sentence: *It comes from* a federal agency and *sells for hundreds of dollars a jar*.
      2. *It* must be one special product, so the opening cannot be about peanut butter in general, its label or its price.
      3. A costly peanut butter that is *not meant to be eaten* fits, and the rest of the essay explains what it is for.
  - id: enhanced-1-english-37
    conceptId: subject-verb-agreement
    difficulty: 2
    anchorId: q37
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The plural *have* agrees with the nearby *acids* and not with the subject.
      - text: are measured
        rationale: The plural *are* agrees with *substances*, which is the object of a preposition.
      - text: has been measured
        correct: true
        rationale: The singular *has* agrees with *concentration*.
      - text: were measured
        rationale: Changing the tense leaves the verb plural.
    explanation: |
      1. Cross out the prepositional phrases: *of each*, *of dozens*, *of substances* and *from minerals to fatty acids*.
      2. What remains is the subject, *The concentration*, which is singular.
      3. A singular subject takes *has*. As a quick check, notice that three of the choices are plural and only one is singular.
  - id: enhanced-1-english-38
    conceptId: style-tone
    difficulty: 1
    anchorId: q38
    stem: Which choice most effectively maintains the essay's tone?
    choices:
      - text: No Change
        rationale: The slang *out of whack* clashes with a factual account of laboratory work.
      - text: become less accurate
        correct: true
        rationale: The neutral wording matches the rest of the explanation.
      - text: start messing up big-time
        rationale: Both *messing up* and *big-time* are conversational.
      - text: stray from the path of truth
        rationale: This lofty, moral language does not suit a small error in a machine.
    explanation: |
      1. Sample the essay's voice: *a technician analyzes*, *the lab can trust its measurements*. It is clear, neutral and factual.
      2. Eliminate choices that are much more casual or much more grand than that.
      3. *Become less accurate* names the problem in the same plain terms.
  - id: enhanced-1-english-39
    conceptId: adjectives-adverbs
    difficulty: 3
    anchorId: q39
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: This compares results with an agency instead of with other results.
      - text: the agency's.
        correct: true
        rationale: The possessive stands for *the agency's results*, so like is compared with like.
      - text: that of the agency.
        rationale: The singular *that* cannot stand for the plural *results*.
      - text: the agency is.
        rationale: Adding a verb still compares the results with the agency itself.
    explanation: |
      1. Identify the first half of the comparison: *the lab's results*. The second half must also be results.
      2. There are two ways to say so without repeating the noun: *those of the agency* or simply *the agency's*.
      3. Only the second is offered. *That of* looks like the usual repair, but it is singular.
  - id: enhanced-1-english-40
    conceptId: transitions
    difficulty: 2
    anchorId: q40
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        rationale: A need for correction is not a result of numbers that match.
      - text: Otherwise,
        correct: true
        rationale: This means *if the numbers do not match*, the case in which something needs correcting.
      - text: In that case,
        rationale: This points to the case just described, in which the lab has nothing to correct.
      - text: Even so,
        rationale: This would mean that the lab is faulty even when it passes, which would make the test pointless.
    explanation: |
      1. The previous sentence gives one possible outcome: *If* the numbers match, all is well.
      2. This sentence describes a lab with a problem, so it must cover the opposite outcome.
      3. *Otherwise* means *if not*. It is the transition that introduces the second branch of an *if* statement.
