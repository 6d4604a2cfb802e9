subject: english
passage:
  id: drill-english-transitions-2
  title: Standing In
  passageType: narrative
  body: |
    Last fall, I volunteered at our community theater as a light walker. [Consequently, a](#q1) light walker stands in for the actors while the designer adjusts the lamps for each scene. I had never been on a stage, and I arrived with a speech from *Macbeth* prepared, just in case.

    The designer, Ms. Etcheverry, did not ask me to say a word. [Likewise,](#q2) she pointed to a strip of tape on the floor and told me to stand on it. I had to stay exactly on the mark. [Therefore,](#q3) she would aim the lamp at the wrong spot, and the real actor would play the scene in the dark. For three hours, I moved from one strip of tape to another while my feet went numb.

    [The theater was built in 1926 as a movie house.](#q4) Without leaving my mark, I stood in a winter dawn, a courtroom, and a forest at dusk, all made from nothing but angles and color. By the end of the night, I had forgotten my speech. I wanted to know how to run the lights.
questions:
  - id: drill-english-transitions-2-01
    conceptId: transitions
    difficulty: 2
    anchorId: q1
    stem: Which choice most logically connects this sentence to the preceding one?
    choices:
      - text: NO CHANGE
        rationale: The narrator's volunteering did not cause the job to be what it is.
      - text: Nevertheless, a
        rationale: The definition does not go against anything in the first sentence.
      - text: Meanwhile, a
        rationale: This suggests a second event at the same time, but the sentence is a definition.
      - text: A
        correct: true
        rationale: A definition can follow the term that it explains with no transition.
    explanation: |
      1. When one choice has no transition, try it first.
      2. The first sentence uses an unfamiliar term, and the second explains it. The repeated words *light walker* already connect them.
      3. Each transition claims a relationship of cause, contrast or time that is not there, so the sentence is best without one.
  - id: drill-english-transitions-2-02
    conceptId: transitions
    difficulty: 2
    anchorId: q2
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: NO CHANGE
        rationale: This needs two similar actions, but the first sentence tells what she did not do.
      - text: For example,
        rationale: Pointing to the tape is not one case of a general statement.
      - text: Instead,
        correct: true
        rationale: This introduces what she did in place of what the narrator had hoped for.
      - text: On the other hand,
        rationale: This weighs two sides of an issue, but here one action replaces another.
    explanation: |
      1. Notice the negative in the previous sentence: she *did not ask* the narrator to speak.
      2. The next sentence tells what she did in place of that.
      3. The pattern *not this but that* calls for *instead*. Contrast transitions are not interchangeable, and *on the other hand* would need two facts to be balanced.
  - id: drill-english-transitions-2-03
    conceptId: transitions
    difficulty: 2
    anchorId: q3
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: NO CHANGE
        rationale: This makes the badly aimed lamp a result of staying on the mark.
      - text: Otherwise,
        correct: true
        rationale: The sentence tells what would happen if the narrator did not stay on the mark.
      - text: Afterward,
        rationale: This treats the mistake as something that really happened next.
      - text: Even so,
        rationale: This says that the lamp would be aimed badly anyway, leaving no reason to stand still.
    explanation: |
      1. The first sentence states a requirement: stay on the mark.
      2. The second describes a bad outcome with *would*. That outcome follows from breaking the requirement and not from meeting it.
      3. Test the phrase *if I did not* in the gap. It fits, and the transition with that meaning is *otherwise*.
  - id: drill-english-transitions-2-04
    conceptId: transitions
    difficulty: 2
    anchorId: q4
    stem: Which choice provides the most effective transition from the preceding paragraph to this one?
    choices:
      - text: NO CHANGE
        rationale: The building's history is connected to neither paragraph.
      - text: To make matters worse, the lamps were uncomfortably hot.
        rationale: This continues the complaints but does not lead to the wonder that follows.
      - text: At last, I was given the chance to do some acting of my own.
        rationale: This signals a turn, but the narrator never acts and ends up forgetting the speech.
      - text: Dull as the job was, what happened around me was not.
        correct: true
        rationale: The first half looks back at the tedium, and the second looks ahead to the lighting effects.
    explanation: |
      1. Sum up both paragraphs. The earlier one says that the work was tedious, and this one says that the lights were marvelous.
      2. A transition sentence should touch both ideas and show the turn between them.
      3. *Dull as the job was* recalls the numb feet, and *what happened around me* introduces the dawn, the courtroom and the forest.
