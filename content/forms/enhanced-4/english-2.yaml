subject: english
passage:
  id: enhanced-4-english-passage-2
  title: Which Bones Are Real?
  passageType: argumentative
  body: |
    Dinosaur skeletons are almost never found complete. Scavengers, floods, and erosion usually carry off many of the bones first. To assemble a skeleton for display, a museum typically fills the gaps [with: casts](#q11) from other specimens, mirror images of surviving bones, and pieces sculpted by artists. These substitutes are often painted with such skill that a visitor cannot pick [it](#q12) out. Every mounted skeleton should come with a diagram showing which bones are real.

    Some museums already provide one, but others may fear that the truth will [be a major downer for](#q13) the public. It is more likely to make people curious. [Children, in particular, can often recite the names of dozens of dinosaurs.](#q14) That question leads straight to the way scientists reason from evidence.

    Diagrams would also protect a museum's credibility. When a new discovery forces a change in a familiar skeleton, visitors who believed that every bone was genuine may feel deceived. [Likewise,](#q15) those who knew all along which parts were educated guesses will simply see science working as it should.
questions:
  - id: enhanced-4-english-11
    conceptId: colons-semicolons-dashes
    difficulty: 2
    anchorId: q11
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: A list follows, but a colon needs a complete sentence before it and cannot come after *with*.
      - text: with casts
        correct: true
        rationale: The preposition leads directly into its objects.
      - text: with; casts
        rationale: Neither side of the semicolon is a complete sentence.
      - text: 'with casts:'
        rationale: A complete sentence precedes this colon, but it falls in the middle of the list's first item.
    explanation: |
      1. Stop at the punctuation mark and ask whether the sentence could end there. *A museum typically fills the gaps with* could not.
      2. The three items in the list are the objects of *with*, so they are needed to complete the thought.
      3. When a list completes the sentence in this way, no punctuation introduces it.
  - id: enhanced-4-english-12
    conceptId: pronouns
    difficulty: 1
    anchorId: q12
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The singular *it* matches the nearby *skill*, but the visitor is looking for the substitutes.
      - text: them
        correct: true
        rationale: The plural pronoun agrees with *These substitutes*.
      - text: that
        rationale: This is also singular and cannot refer to *substitutes*.
      - text: themselves
        rationale: A reflexive pronoun would point back to the visitor doing the picking.
    explanation: |
      1. Ask what a visitor cannot pick out. The painted parts, called *These substitutes*, are what blend in with the real bones.
      2. A pronoun agrees with the noun that it stands for and not with the nearest noun.
      3. *Substitutes* is plural, and the pronoun is an object, so use *them*.
  - id: enhanced-4-english-13
    conceptId: style-tone
    difficulty: 1
    anchorId: q13
    stem: Which choice most effectively maintains the essay's tone?
    choices:
      - text: No Change
        rationale: The slang *a major downer* is too casual for a reasoned argument.
      - text: totally bum out
        rationale: Both *totally* and *bum out* belong to conversation.
      - text: visit bitter sorrow upon
        rationale: This is far too solemn and old-fashioned for a reaction to a museum label.
      - text: disappoint
        correct: true
        rationale: The plain verb matches the essay's reasonable voice.
    explanation: |
      1. Sample the essay's wording: *typically fills the gaps*, *protect a museum's credibility*. It is measured and fairly formal.
      2. All the choices mean about the same thing, so compare only their style. Two are slang, and one is melodramatic.
      3. *Disappoint* is the word that this writer would use.
  - id: enhanced-4-english-14
    conceptId: stated-goal
    difficulty: 3
    anchorId: q14
    stem: Which choice best supports the claim in the preceding sentence while leading logically into the sentence that follows?
    choices:
      - text: No Change
        rationale: This shows an interest in dinosaurs, but it raises no question and has nothing to do with replicas.
      - text: A child who stands beneath a towering skeleton will want to know how much the animal ate.
        rationale: This is a question, but it is prompted by the skeleton's size and not by the truth about its bones.
      - text: A child who learns that half the bones were missing will ask how anyone knew their shapes.
        correct: true
        rationale: The truth prompts a question, and that question is about reasoning from evidence.
      - text: A child who learns that the skull is a copy will ask whether the gift shop sells one like it.
        rationale: The truth prompts a question here, but not one that leads to scientific reasoning.
    explanation: |
      1. Look back. The claim is that *the truth* about substitute bones will make people curious, so the example must involve learning that truth.
      2. Look ahead. *That question* must be one that leads to *the way scientists reason from evidence*.
      3. Only asking how anyone knew the shapes of missing bones meets both conditions.
  - id: enhanced-4-english-15
    conceptId: transitions
    difficulty: 2
    anchorId: q15
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        rationale: The two sentences are built alike, but they describe opposite reactions.
      - text: On the other hand,
        correct: true
        rationale: Informed visitors react differently from those who feel deceived.
      - text: As a result,
        rationale: One group's sense of being deceived does not cause the other group's understanding.
      - text: Specifically,
        rationale: This would narrow the focus to part of the first group, but the sentence turns to a different group.
    explanation: |
      1. The previous sentence describes visitors who were not told the truth and who *may feel deceived*.
      2. This sentence describes visitors who were told and who *simply see science working*.
      3. Two groups are having opposite reactions to the same event, so the transition must signal a contrast.
