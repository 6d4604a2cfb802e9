subject: english
passage:
  id: enhanced-2-english-passage-3
  title: Whatever Happened?
  passageType: argumentative
  body: |
    Local news is full of beginnings. A mayor promises that a warehouse will bring five hundred [jobs; a school district](#q16) unveils a plan to raise reading scores. Cameras record each announcement, and then the reporters move on to the next one. Readers seldom find out whether the jobs or the higher scores ever [materialize.](#q17)

    Every newsroom should set aside space each week to revisit a story that it ran a few years earlier. Even for a small staff, the task would not be burdensome. [As a result,](#q18) the background research has already been done, and the sources' phone numbers are already on file. The practice might even change how promises are made. Officials will think twice about giving an inflated figure to a reporter [whom they know](#q19) will call back.

    Editors may worry that old stories will bore an audience accustomed to breaking news. But people who have been told the first half of a story generally want to hear the rest, and taxpayers who have paid for it deserve to.
questions:
  - id: enhanced-2-english-16
    conceptId: colons-semicolons-dashes
    difficulty: 2
    anchorId: q16
    unscored: true
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: The semicolon joins two complete sentences that give matching examples.
      - text: jobs, a school district
        rationale: A comma alone between two complete sentences creates a splice.
      - text: 'jobs, a school district:'
        rationale: This makes the district something the warehouse will bring and leaves *unveils* without a subject.
      - text: jobs—a school district—
        rationale: The dashes turn the subject of *unveils* into an aside that renames the jobs.
    explanation: |
      1. Find the subjects and verbs: *A mayor promises* and *a school district unveils*.
      2. Each begins a complete sentence, and the boundary between them falls after *jobs*.
      3. With no conjunction there, the boundary needs a semicolon or a period. Nothing should come between *district* and its verb.
  - id: enhanced-2-english-17
    conceptId: precise-wording
    difficulty: 3
    anchorId: q17
    unscored: true
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: No Change
        correct: true
        rationale: This is the verb for something promised or expected that becomes real.
      - text: originate.
        rationale: This tells where or how something began and needs a source, as in *originate in*.
      - text: prevail.
        rationale: This means win out over an opponent or be widespread, neither of which is in question.
      - text: culminate.
        rationale: This means reach a climax, which assumes that the jobs already exist.
    explanation: |
      1. Predict the meaning. The jobs and scores were only promised, and readers never learn whether they came to exist.
      2. Define each choice: to become real, to have a source, to triumph and to reach a high point.
      3. Only *materialize* describes the step from a promise to a fact.
  - id: enhanced-2-english-18
    conceptId: transitions
    difficulty: 3
    anchorId: q18
    unscored: true
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        rationale: This reverses cause and effect. The finished research is why the task is easy and not a result of its ease.
      - text: Admittedly,
        rationale: This concedes a point against the writer, but the sentence supports the writer's claim.
      - text: After all,
        correct: true
        rationale: This introduces the reason that the task would not be burdensome.
      - text: In the meantime,
        rationale: The research was done years earlier and not during some period of waiting.
    explanation: |
      1. The previous sentence makes a claim: the task *would not be burdensome*.
      2. Try linking the ideas with *because* and then with *so*. The task is easy *because* the research is already done, which means that the second sentence is the cause.
      3. *After all* introduces a reason for what was just said. *As a result* would introduce an effect.
  - id: enhanced-2-english-19
    conceptId: pronouns
    difficulty: 3
    anchorId: q19
    unscored: true
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: This treats the pronoun as the object of *know*, but it is the subject of *will call*.
      - text: who he or she knows
        rationale: The first pronoun is right, but the singular *he or she* cannot refer to *Officials*.
      - text: which they know
        rationale: The pronoun *which* refers to things and not to a person.
      - text: who they know
        correct: true
        rationale: The pronoun *who* is the subject of *will call*, and *they* agrees with *Officials*.
    explanation: |
      1. Lift out the inserted words *they know*. What remains is *a reporter who will call back*.
      2. Check by substitution: they know *she* will call back, not *her*. A subject takes *who* and not *whom*.
      3. The people who know this are the *Officials*, so the second pronoun stays plural.
  - id: enhanced-2-english-20
    conceptId: essay-purpose
    difficulty: 1
    unscored: true
    stem: Suppose the writer's primary purpose had been to recommend a change in how local news is covered. Would this essay accomplish that purpose?
    choices:
      - text: Yes, because it urges reporters to stop attending officials' announcements.
        rationale: The writer wants announcements followed up and never suggests skipping them.
      - text: Yes, because it urges newsrooms to report regularly on how earlier stories turned out.
        correct: true
        rationale: This is the proposal that the second paragraph makes and the rest of the essay supports.
      - text: No, because it describes a weakness of local news without offering a remedy.
        rationale: Only the first paragraph stops at the weakness. The second offers a remedy.
      - text: No, because it focuses on one mayor's failure to keep a promise about jobs.
        rationale: The mayor is a passing illustration, and the outcome of the promise is never given.
    explanation: |
      1. Look for a sentence that tells someone what to do: *Every newsroom should set aside space each week to revisit a story*.
      2. The first paragraph shows the need for that change, and the last defends it, so recommending it is the primary purpose.
      3. Choose the reason that restates the proposal accurately.
