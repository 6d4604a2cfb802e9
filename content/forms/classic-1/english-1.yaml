subject: english
passage:
  id: classic-1-english-passage-1
  title: Five Kilometers, at Least
  passageType: narrative
  body: |
    When my next-door [neighbor, Mrs. Dombrowicz](#q1) asked for help measuring the course for our town's five-kilometer race, I assumed we would drive the route and read the odometer. Instead, she appeared at dawn one Sunday with two bicycles. Attached to the front wheel of hers, just beside the spokes, [were](#q2) a mechanical counter whose digits advanced every few inches.

    [1] Before we could measure the course, we had to measure the bicycle [ahead of time](#q3). [2] Behind the fairgrounds, Mrs. Dombrowicz had driven two nails into the pavement three hundred meters [apart, she had checked](#q4) the distance with a steel tape. [3] She rode from nail to nail four times and called out the counter's readings, which I [wrote](#q5) on a clipboard as she spoke. [4] With that figure in hand, we pedaled off to the starting line. [5] Averaging the results, we found the number of counts in a kilometer. [](#q6)

    A course must be measured along the shortest path that a runner is allowed to take. Mrs. Dombrowicz, [however,](#q7) did not stay in the middle of the empty streets. She hugged the inside of each corner, aimed straight for the next, and [refusing](#q8) to swerve even for puddles. Pedaling along the same line behind her, [my socks were soon soaked.](#q9) [](#q10)

    At the finish, she rolled five extra meters before marking the pavement. The rules require this small [detour,](#q11) she explained, because a runner [whose](#q12) record was set on a short course loses that record. Then we measured the whole route again. Our last stop was the fairgrounds, where she repeated her four rides for a reason I would never have [guessed, tires](#q13) expand as the morning warms, so each turn of the wheel covers slightly more ground.

    On race day, I stood at the sharpest corner and watched the runners go by. Nearly all of them swung wide. Then one girl skimmed past the curb and headed straight for the next turn. [Her bright orange shoes looked brand-new.](#q14)
questions:
  - id: classic-1-english-01
    conceptId: commas
    difficulty: 1
    anchorId: q1
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The comma before the name opens an interruption that nothing closes.
      - text: neighbor, Mrs. Dombrowicz,
        correct: true
        rationale: A pair of commas sets off the name, which renames *my next-door neighbor*.
      - text: neighbor Mrs. Dombrowicz,
        rationale: A lone comma after the name separates the subject from its verb, *asked*.
      - text: neighbor—Mrs. Dombrowicz,
        rationale: An interruption cannot open with a dash and close with a comma.
    explanation: |
      1. Lift out the name: *When my next-door neighbor asked for help* still makes sense, so the name can be treated as extra information.
      2. Extra information in the middle of a sentence needs the same mark on both sides.
      3. Only *neighbor, Mrs. Dombrowicz,* has a matching pair.
  - id: classic-1-english-02
    conceptId: subject-verb-agreement
    difficulty: 2
    anchorId: q2
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The plural *were* agrees with the nearby *spokes*, which is the object of *beside* and not the subject.
      - text: have been
        rationale: This verb is plural, but the subject is the singular *counter*.
      - text: are
        rationale: This plural verb matches *spokes* or *digits* rather than *counter*, and it leaves the past tense.
      - text: was
        correct: true
        rationale: The singular *was* agrees with *a mechanical counter*, the subject that follows it.
    explanation: |
      1. The sentence opens with a description of a location, so its subject comes after the verb. Ask what was attached: *a mechanical counter*.
      2. Put the sentence in its usual order: *A mechanical counter was attached to the front wheel.*
      3. One counter takes the singular verb *was*, whatever plural nouns stand nearby.
  - id: classic-1-english-03
    conceptId: concision
    difficulty: 1
    anchorId: q3
    stem: Which choice is least redundant in context?
    choices:
      - text: NO CHANGE
        rationale: The phrase *ahead of time* repeats what *Before* has already said.
      - text: as a first step
        rationale: The opening clause already shows that this step came first.
      - text: in advance
        rationale: This is shorter, but it still repeats the meaning of *Before*.
      - text: DELETE the underlined portion.
        correct: true
        rationale: The word *Before* gives the order of the two tasks, so nothing more is needed.
    explanation: |
      1. When deleting is offered, try it first: *Before we could measure the course, we had to measure the bicycle.*
      2. Check whether any meaning was lost. *Before* already tells which task came first, so none was.
      3. Each of the three phrases states that order a second time, so the sentence is best without one.
  - id: classic-1-english-04
    conceptId: fragments-run-ons
    difficulty: 2
    anchorId: q4
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: A comma alone joins two complete sentences, which makes a comma splice.
      - text: apart, checking
        correct: true
        rationale: The second clause becomes a descriptive phrase, which a comma can attach.
      - text: apart she had checked
        rationale: Removing the comma runs two complete sentences together.
      - text: apart. Having checked
        rationale: The words after the period have no subject or main verb, so they form a fragment.
    explanation: |
      1. Test each side. *Mrs. Dombrowicz had driven two nails* is a complete thought, and so is *she had checked the distance*.
      2. Two complete thoughts cannot be joined by a comma alone or by nothing.
      3. Changing the second to *checking the distance with a steel tape* makes it a phrase, and a phrase belongs with the main clause after a comma.
  - id: classic-1-english-05
    conceptId: verb-tense
    difficulty: 1
    anchorId: q5
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The simple past matches *rode*, *called* and *spoke*.
      - text: write
        rationale: The present tense breaks away from a story told in the past.
      - text: have written
        rationale: The present perfect connects an action to the present, but this one happened *as she spoke*.
      - text: had wrote
        rationale: The form after *had* would be *written*, and the writing did not come before the speaking.
    explanation: |
      1. Find the other verbs in the sentence: *rode*, *called* and *spoke* are all in the simple past.
      2. The words *as she spoke* show that the writing happened at the same time as those actions.
      3. Actions at the same time take the same tense, so *wrote* is right.
  - id: classic-1-english-06
    conceptId: sentence-order
    difficulty: 3
    anchorId: q6
    stem: 'For the sake of logic and cohesion, Sentence 4 of Paragraph 2 should be placed:'
    choices:
      - text: where it is now.
        rationale: Sentence 3 mentions several *readings*, so the singular *that figure* has nothing to refer to.
      - text: after Sentence 1.
        rationale: No figure has been mentioned yet, and the pair would leave before measuring the bicycle.
      - text: after Sentence 2.
        rationale: Three hundred meters is a figure, but the pair cannot leave for the starting line before riding between the nails.
      - text: after Sentence 5.
        correct: true
        rationale: Here *that figure* is the number of counts in a kilometer, and the departure leads into the next paragraph.
    explanation: |
      1. Sentence 4 has two clues. *That figure* must follow a single number, and *pedaled off* must follow all the work at the fairgrounds.
      2. Two sentences offer a single number: Sentence 2 (three hundred meters) and Sentence 5 (the number of counts in a kilometer).
      3. Only after Sentence 5 is the work finished, so the sentence belongs at the end.
  - id: classic-1-english-07
    conceptId: transitions
    difficulty: 3
    anchorId: q7
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: NO CHANGE
        rationale: The words *did not* sound like a contrast, but she is obeying the rule in the previous sentence.
      - text: meanwhile,
        rationale: This signals a second event at the same time, but the previous sentence states a rule and not an event.
      - text: accordingly,
        correct: true
        rationale: She leaves the middle of the street because the rule calls for the shortest path.
      - text: similarly,
        rationale: This signals a comparison between two cases, but her riding is a result of the rule.
    explanation: |
      1. Read the two ideas without a transition. A course must follow the shortest path. She did not stay in the middle of the streets.
      2. Read on to see what she did: she hugged the corners, which is the shortest path.
      3. Her riding follows from the rule, so the link is cause and effect. A negative verb does not by itself make a contrast.
  - id: classic-1-english-08
    conceptId: parallelism
    difficulty: 1
    anchorId: q8
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: An *-ing* form does not match *hugged* and *aimed*.
      - text: a refusal
        rationale: A noun cannot complete a series of verbs.
      - text: to refuse
        rationale: This copies the form of *to swerve* instead of the other verbs in the series.
      - text: refused
        correct: true
        rationale: The three verbs *hugged*, *aimed* and *refused* share one form.
    explanation: |
      1. The commas and the word *and* mark a series of three things that Mrs. Dombrowicz did.
      2. Items in a series take the same form. The first two begin with the past-tense verbs *hugged* and *aimed*.
      3. Test the third directly after the subject: *She refused to swerve.*
  - id: classic-1-english-09
    conceptId: modifiers
    difficulty: 2
    anchorId: q9
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This says that the socks were pedaling.
      - text: the spray soon soaked my socks.
        rationale: The verb is now active, but the sentence says that the spray was pedaling.
      - text: it was not long before my socks were soaked.
        rationale: The subject is an empty *it*, so no one in the sentence is doing the pedaling.
      - text: I was soon soaked to the ankles.
        correct: true
        rationale: The person who was pedaling, *I*, comes directly after the opening phrase.
    explanation: |
      1. An opening *-ing* phrase describes the subject that follows the comma.
      2. Ask who was *pedaling along the same line behind her*. It was the narrator.
      3. The main clause must therefore begin with *I*. The fast route is to read only the first word or two of each choice.
  - id: classic-1-english-10
    conceptId: adding-deleting
    difficulty: 2
    anchorId: q10
    stem: |
      At this point, the writer is considering adding the following sentence:

      > Our town had received more rain than usual that spring.

      Should the writer make this addition?
    choices:
      - text: Yes, because it explains why the course had to be measured so early in the day.
        rationale: The sentence says nothing about the time of day, and a wet spring would not require a dawn ride.
      - text: Yes, because it identifies the obstacle that forced the pair to alter their route.
        rationale: The route was never altered. Mrs. Dombrowicz would not swerve even for puddles.
      - text: No, because it strays from the paragraph's focus on the path a measurer must follow.
        correct: true
        rationale: The puddles matter only as proof that she held her line, and the season's rainfall adds nothing to that.
      - text: No, because it repeats a point about the weather that is made earlier in the essay.
        rationale: The sentence should be left out, but nothing earlier in the essay describes that spring's weather.
    explanation: |
      1. State the paragraph's job: it shows how strictly Mrs. Dombrowicz followed the shortest path.
      2. Ask whether the new sentence helps with that job. It connects to one word, *puddles*, but tells nothing about measuring.
      3. A sentence that is tied only to a minor detail distracts from the focus and should be left out.
  - id: classic-1-english-11
    conceptId: precise-wording
    difficulty: 2
    anchorId: q11
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: NO CHANGE
        rationale: A detour leaves the route, but she only continues a little farther along it.
      - text: margin,
        correct: true
        rationale: A margin is an extra amount allowed in case of error, which is the purpose of the five meters.
      - text: boundary,
        rationale: This describes the finish line itself and not the distance added before it.
      - text: remainder,
        rationale: A remainder is what happens to be left over, but these meters are added on purpose.
    explanation: |
      1. The word *this* points back to the *five extra meters*, so the noun must name them.
      2. The rest of the sentence gives their purpose: they make sure that the course is not short.
      3. An extra amount added for safety is a *margin*, as in *margin of error*.
  - id: classic-1-english-12
    conceptId: pronouns
    difficulty: 1
    anchorId: q12
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The possessive *whose* shows that the record belongs to the runner.
      - text: who's
        rationale: This contraction means *who is*, and *a runner who is record* makes no sense.
      - text: whom
        rationale: This is an object pronoun and cannot show possession.
      - text: their
        rationale: This is possessive, but it cannot link the descriptive clause to *a runner*.
    explanation: |
      1. The pronoun has two jobs: it shows who owns the record, and it attaches a description to *a runner*.
      2. *Whose* is the only pronoun that does both.
      3. To check *who's*, expand it to *who is*. If the sentence falls apart, the contraction is wrong.
  - id: classic-1-english-13
    conceptId: colons-semicolons-dashes
    difficulty: 3
    anchorId: q13
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: A complete sentence stands on each side of the comma, so this is a comma splice.
      - text: guessed tires
        rationale: The words *guessed tires expand* sound smooth, but what was not guessed is the *reason*. Two sentences are run together.
      - text: guessed; because tires
        rationale: Adding *because* makes the next clause dependent, and it then has no main clause to attach to before *so*.
      - text: 'guessed: tires'
        correct: true
        rationale: The colon follows a complete sentence and introduces the reason that it promised.
    explanation: |
      1. Read from the start of the sentence. It is complete at *for a reason I would never have guessed*.
      2. What follows, *tires expand as the morning warms*, begins a second complete thought that reveals the reason.
      3. When one complete thought announces something and the next delivers it, join them with a colon.
  - id: classic-1-english-14
    conceptId: introductions-conclusions
    difficulty: 2
    anchorId: q14
    stem: Which choice best concludes the essay by linking the race to the work described earlier?
    choices:
      - text: NO CHANGE
        rationale: The shoes are a race-day detail with no connection to measuring the course.
      - text: Without knowing it, she was running in our tire tracks.
        correct: true
        rationale: The girl takes the same shortest path that the two bicycles took, which ties the race to the measuring.
      - text: She had clearly put in months of work to prepare for the race.
        rationale: This mentions work, but it is the girl's training and not the work that the essay describes.
      - text: I decided that next year I would enter the race myself.
        rationale: This sounds like an ending, but it looks ahead instead of recalling the measuring.
    explanation: |
      1. Identify *the work described earlier*: measuring the course by bicycle along the shortest path.
      2. Notice that the girl skims the curb and heads straight for the next turn, just as Mrs. Dombrowicz did in Paragraph 3.
      3. The image of running *in our tire tracks* makes that connection and closes the story.
  - id: classic-1-english-15
    conceptId: essay-purpose
    difficulty: 2
    stem: Suppose the writer's primary purpose had been to compare the accuracy of several methods of measuring a racecourse. Would the essay as a whole accomplish that purpose?
    choices:
      - text: Yes, because it shows that a bicycle gave a better result than a car's odometer did.
        rationale: The odometer is only the narrator's first guess. No one measures the course by car.
      - text: Yes, because it explains that the route was measured twice, each time with a different tool.
        rationale: The route is measured twice, but nothing suggests that the tool changed.
      - text: No, because it recounts how the narrator came to understand a single method.
        correct: true
        rationale: The essay follows one morning spent learning the bicycle method and tests no other method against it.
      - text: No, because it focuses on the strategies that runners use to shorten a race.
        rationale: Runners' paths are a detail of the ending. Most of the essay is about measuring.
    explanation: |
      1. Sum up the essay before reading the choices: the narrator helps a neighbor measure a course by bicycle and learns how careful the job is.
      2. A comparison would need results from at least two methods. The odometer is never used, and the steel tape only checks the distance between the nails.
      3. The answer is no, because the essay describes one method.
