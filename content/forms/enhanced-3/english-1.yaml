subject: english
passage:
  id: enhanced-3-english-passage-1
  title: The Loudest Package
  passageType: narrative
  body: |
    The phone rang before six on a Wednesday morning. It was Mr. Szeto, the [postmaster. Calling](#q1) to say that our package had arrived and that he would appreciate our coming right away. I could hardly hear him over the peeping.

    I had not believed my father when he said that baby chickens could be sent through the mail. On the drive, he explained that a chick absorbs the last of its yolk just before hatching. [Nevertheless,](#q2) it can go two or three days without food. I still pictured twenty-five miserable creatures that [had lain](#q3) in the dark since Monday, and I dreaded opening the box.

    Mr. Szeto had set it near the heater, with his own cardigan blocking the draft. When Dad raised the lid, the chicks [sauntered](#q4) toward the light in one frantic yellow wave. I counted twenty-five, all on their feet.

    "Noisiest mail I get all year," Mr. Szeto grumbled. "I'll be glad to have some peace." [Then he asked whether he could hold one before we left.](#q5)
questions:
  - id: enhanced-3-english-01
    conceptId: fragments-run-ons
    difficulty: 1
    anchorId: q1
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The period leaves the long *Calling* phrase as a fragment with no subject.
      - text: postmaster, calling
        correct: true
        rationale: The comma closes *the postmaster* and attaches the phrase to the sentence.
      - text: postmaster; calling
        rationale: A semicolon needs a complete sentence after it.
      - text: postmaster, he was calling
        rationale: Adding *he was* makes a second sentence, which a comma alone cannot attach.
    explanation: |
      1. Test the words after the period. *Calling to say that our package had arrived* never tells who is calling, so it is a fragment despite its length.
      2. The phrase describes Mr. Szeto and belongs in the sentence that names him.
      3. Attach it with a comma: *It was Mr. Szeto, the postmaster, calling*.
  - id: enhanced-3-english-02
    conceptId: transitions
    difficulty: 1
    anchorId: q2
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        rationale: The chick goes without food because of the yolk and not in spite of it.
      - text: For that reason,
        correct: true
        rationale: The absorbed yolk is what lets the chick go without food.
      - text: Before that,
        rationale: The days without food come after hatching and not before it.
      - text: On the other hand,
        rationale: The two sentences are parts of one explanation and not opposing points.
    explanation: |
      1. The first sentence says that a chick takes in the last of its yolk, which is a supply of food.
      2. The second says that it does not need to eat for a few days.
      3. The first fact causes the second, so choose the transition that introduces a result.
  - id: enhanced-3-english-03
    conceptId: verb-tense
    difficulty: 3
    anchorId: q3
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: The past participle of *lie*, meaning to rest, is *lain*.
      - text: had laid
        rationale: This is a form of *lay*, meaning to put something down, and it needs an object.
      - text: have lain
        rationale: The verb is right, but the present perfect would mean that the chicks are still in the box today.
      - text: had lay
        rationale: The form *lay* is the simple past of *lie* and cannot follow *had*.
    explanation: |
      1. Choose the verb. The chicks were resting and not putting anything down, so the verb is *lie*, whose forms are *lie*, *lay* and *lain*.
      2. Choose the tense. The resting ran from Monday up to a past moment, when the narrator *pictured* them, so it takes the past perfect.
      3. *Had* plus the past participle gives *had lain*.
  - id: enhanced-3-english-04
    conceptId: precise-wording
    difficulty: 2
    anchorId: q4
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: No Change
        rationale: This means strolled in a relaxed way, which conflicts with *frantic*.
      - text: trickled
        rationale: This suits water, but it means moved a few at a time and not in one wave.
      - text: surged
        correct: true
        rationale: This means rushed forward in a mass, as a wave does.
      - text: trudged
        rationale: This suggests the weary chicks that the narrator feared and not the lively ones in the box.
    explanation: |
      1. Gather the clues in the sentence: the chicks moved *in one frantic yellow wave*.
      2. *Frantic* calls for speed, and *one wave* means that they all moved together.
      3. *Surged* carries both meanings. Each of the other verbs describes a movement that is slow, scattered or both.
  - id: enhanced-3-english-05
    conceptId: introductions-conclusions
    difficulty: 2
    anchorId: q5
    stem: Which choice best concludes the essay by suggesting that Mr. Szeto is fonder of the chicks than he admits?
    choices:
      - text: No Change
        correct: true
        rationale: Wanting to hold a chick gives away a fondness that his complaint denies.
      - text: Then he hurried ahead of us to hold the door wide open.
        rationale: This is polite, but it fits his claim that he wants the chicks gone.
      - text: Then he told us that we had always been his favorite customers.
        rationale: This shows fondness for the family and not for the chicks.
      - text: Then he said that three more boxes were due on Friday.
        rationale: This fact reveals nothing about how he feels.
    explanation: |
      1. Note what Mr. Szeto admits: only that the chicks are noisy and that he wants *some peace*.
      2. The ending must show an action that contradicts those words and is directed at the chicks.
      3. Asking to hold one delays the very peace he claims to want. It also fits his earlier use of *his own cardigan* to keep them warm.
