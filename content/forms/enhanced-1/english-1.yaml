subject: english
passage:
  id: enhanced-1-english-passage-1
  title: Water by Air
  passageType: informational
  body: |
    The Namaqua sandgrouse, a pigeon-sized [bird of southern Africa's deserts,](#q1) nests in a shallow scrape on open ground, often miles from the nearest water hole. Its chicks can walk and feed themselves within a day of hatching. They cannot, [however,](#q2) get a drink on their own. The dry seeds they eat supply almost no moisture, and weeks will pass before the young birds can fly. [A]

    Each morning, the chicks' father [makes a daily flight](#q3) to a water hole and wades in up to his belly. [He rocks back and forth, fluffing his feathers in the shallows until they are soaked through.](#q4) Then he heads home with a load of nearly two tablespoons. When he lands and stands [upright. The](#q5) chicks crowd beneath him and pull the wet feathers through their bills.

    British naturalist Edmund Meade-Waldo described this behavior in 1896 after watching a related species raise young in captivity. [B] For some seventy years, many experts [dismissed](#q6) his account as a fable. Feathers, after all, are known for shedding water, and any drops that did cling would surely evaporate during a long trip through desert air. [C] The doubts lasted until the 1960s, when biologists Tom Cade and Gordon Maclean saw wild sandgrouse do just what Meade-Waldo had reported.

    A microscope revealed how the feat is possible. Packed along the inner surface of each belly feather, in an arrangement too fine for the eye to see, [is](#q7) hairlike filaments of a special kind. Tightly coiled when dry, [the filaments' response to water is to unwind.](#q8) Their tips rise like the bristles of a brush, forming a dense thicket that holds liquid in place even during flight. Afterward, the feather dries and the coils tighten again, ready for the next morning. [D]

    Engineers have lately begun studying these structures in the hope of copying them. One possible use is in nets that collect drinking water from fog in dry regions. [Such regions are found on nearly every continent.](#q9)
questions:
  - id: enhanced-1-english-01
    conceptId: commas
    difficulty: 2
    anchorId: q1
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: The comma after *deserts* closes the description that the comma after *sandgrouse* opened.
      - text: bird of southern Africa's deserts
        rationale: This opens the description with a comma but never closes it.
      - text: bird, of southern Africa's deserts
        rationale: This closes the description too early, cutting *bird* off from the phrase that completes it.
      - text: bird of southern Africa's deserts—
        rationale: A dash cannot close a description that a comma opened.
    explanation: |
      1. Find the core of the sentence: *The Namaqua sandgrouse nests in a shallow scrape.*
      2. Everything from *a pigeon-sized* through *deserts* renames the bird and can be lifted out.
      3. A removable description needs matching marks on both sides. This one opens with a comma, so it closes with a comma just before *nests*.
  - id: enhanced-1-english-02
    conceptId: transitions
    difficulty: 1
    anchorId: q2
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        correct: true
        rationale: The sentence turns from what the chicks can do to what they cannot.
      - text: therefore,
        rationale: Being able to walk and feed does not cause the chicks to be unable to drink.
      - text: for example,
        rationale: Something the chicks cannot do is not an example of their independence.
      - text: similarly,
        rationale: This signals a second ability, but the sentence names a limitation.
    explanation: |
      1. Sum up the previous sentence: the chicks can do a great deal for themselves.
      2. Sum up this one without its transition: there is one thing they cannot do.
      3. The move from *can* to *cannot* is a contrast, and *however* is the only choice that signals one.
  - id: enhanced-1-english-03
    conceptId: concision
    difficulty: 1
    anchorId: q3
    stem: Which choice is least redundant in context?
    choices:
      - text: No Change
        rationale: The word *daily* repeats *Each morning*.
      - text: flies
        correct: true
        rationale: This gives the action and leaves the timing to *Each morning*.
      - text: flies through the air
        rationale: All flying is done through the air, so the phrase adds nothing.
      - text: starts the day by flying
        rationale: The opening words, *Each morning*, already place the trip at the start of the day.
    explanation: |
      1. Read the whole sentence, since the repeated idea may lie outside the underline. It begins *Each morning*.
      2. Those words already tell how often and how early the father travels.
      3. The underlined portion needs to supply only the action, and *flies* does that in one word.
  - id: enhanced-1-english-04
    conceptId: stated-goal
    difficulty: 1
    anchorId: q4
    stem: Given that all the choices are accurate, which one most specifically describes how the male collects the water?
    choices:
      - text: No Change
        correct: true
        rationale: Rocking and fluffing are the particular motions that load the feathers with water.
      - text: He stays alert the whole time, since falcons often hunt where the flocks gather to drink.
        rationale: This describes a danger at the water hole and not a way of collecting water.
      - text: He spends several minutes there, doing what is necessary to gather a supply for his young.
        rationale: This mentions gathering water, but *doing what is necessary* does not say how.
      - text: He is seldom alone, as hundreds of other sandgrouse may visit the same pool.
        rationale: This is specific about the crowd but says nothing of the male's method.
    explanation: |
      1. Pick out the goal: a *specific* description of *how* the water is collected.
      2. Set aside sentences about other subjects, such as predators or the size of the flock.
      3. Of those that remain, choose the one with actions you can picture: the bird *rocks back and forth*, *fluffing his feathers* until they are soaked.
  - id: enhanced-1-english-05
    conceptId: fragments-run-ons
    difficulty: 1
    anchorId: q5
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The period leaves the *When* clause standing alone as a fragment.
      - text: upright, the
        correct: true
        rationale: The comma attaches the dependent *When* clause to the main clause.
      - text: upright; the
        rationale: A semicolon, like a period, needs a complete sentence before it.
      - text: upright, and the
        rationale: Adding *and* extends the *When* clause, so the sentence never reaches a main clause.
    explanation: |
      1. Test the words before the period. *When he lands and stands upright* leaves you waiting to hear what happens, so it is a dependent clause.
      2. The next words tell what happens: *the chicks crowd beneath him*.
      3. Join an opening dependent clause to its main clause with a comma and nothing else.
  - id: enhanced-1-english-06
    conceptId: precise-wording
    difficulty: 2
    anchorId: q6
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: No Change
        correct: true
        rationale: To dismiss an account as a fable is to decide that it does not deserve belief.
      - text: discharged
        rationale: This matches *dismissed* only in the sense of releasing a person from a job or duty.
      - text: expelled
        rationale: This means forced out of a place or group, which cannot be done to a report.
      - text: withdrew
        rationale: Only the person who gave an account can withdraw it, and this one was not the experts' own.
    explanation: |
      1. Use the context to predict the meaning. The experts had *doubts* and thought the report was *a fable*, so they refused to take it seriously.
      2. All four verbs involve sending something away, so test each with the object *his account*.
      3. Only *dismissed* can mean rejected someone else's idea as unworthy of belief.
  - id: enhanced-1-english-07
    conceptId: subject-verb-agreement
    difficulty: 3
    anchorId: q7
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The singular *is* agrees with *feather* or *arrangement*, but both are objects of prepositions.
      - text: lies
        rationale: This verb suits the meaning, but it is singular and the subject, *filaments*, is plural.
      - text: there is
        rationale: Adding *there* does not change the subject, which is still the plural *filaments*.
      - text: are
        correct: true
        rationale: The plural verb agrees with *filaments*, the subject that follows it.
    explanation: |
      1. *Surface*, *feather* and *arrangement* all sit inside prepositional phrases, so none of them can be the subject.
      2. When no subject comes before the verb, look after it. In normal order the sentence reads *Hairlike filaments are packed along the inner surface.*
      3. *Filaments* is plural, so the verb must be plural too.
  - id: enhanced-1-english-08
    conceptId: modifiers
    difficulty: 3
    anchorId: q8
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The possessive *filaments'* is not the subject. The subject is *response*, which cannot be coiled or dry.
      - text: water causes the filaments to unwind almost at once.
        rationale: This says that the water is tightly coiled when dry.
      - text: the filaments unwind as soon as they get wet.
        correct: true
        rationale: The things that are coiled, the filaments, come directly after the opening phrase as its subject.
      - text: it takes only a wetting for the filaments to unwind.
        rationale: The opening phrase is left describing *it*, which stands for nothing here.
    explanation: |
      1. Ask what is *tightly coiled when dry*. The filaments are.
      2. An opening description attaches to the subject of the main clause, so *filaments* must be that subject.
      3. Watch for a possessive that only looks like the subject. In *the filaments' response*, the subject is *response*. Only *the filaments unwind* puts the right noun in place.
  - id: enhanced-1-english-09
    conceptId: introductions-conclusions
    difficulty: 2
    anchorId: q9
    stem: Which choice best concludes the essay by connecting the engineers' work to the behavior described earlier?
    choices:
      - text: No Change
        rationale: This follows from *dry regions* but never returns to the sandgrouse.
      - text: Years of testing may be needed before any such net is ready to be manufactured and sold.
        rationale: This stays with the engineers and makes no link to the birds.
      - text: Thirsty people, like thirsty chicks, may someday owe a drink to the sandgrouse.
        correct: true
        rationale: This ties the future nets to the father bird's deliveries of water.
      - text: The male sandgrouse keeps up his routine until the chicks are about two months old.
        rationale: This returns to the behavior but leaves out the engineers' work.
    explanation: |
      1. The question asks for a link between two things: the engineers' nets and the bird's habit of carrying water.
      2. Check each choice for both. A sentence about only nets, or only birds, does half the job.
      3. Comparing *thirsty people* with *thirsty chicks* joins the two and brings the essay back to where it began.
  - id: enhanced-1-english-10
    conceptId: sentence-order
    difficulty: 2
    stem: |
      The writer wants to add the following sentence to the essay:

      > In the meantime, they depend on an unusual delivery service.

      The sentence would most logically be placed at:
    choices:
      - text: Point A in Paragraph 1.
        correct: true
        rationale: Here *they* means the young birds, and *the meantime* is the weeks before they can fly.
      - text: Point B in Paragraph 3.
        rationale: The delivery has already been described, and the year 1896 gives no waiting period for *the meantime*.
      - text: Point C in Paragraph 3.
        rationale: A span of seventy years is nearby, but *they* would refer to feathers or drops.
      - text: Point D in Paragraph 4.
        rationale: The wait for the next morning could be a *meantime*, but *they* would refer to the coils.
    explanation: |
      1. List what the new sentence needs before it: a waiting period for *In the meantime* and a group in need for *they*.
      2. The end of the first paragraph has both: *weeks will pass before the young birds can fly*.
      3. Confirm with what follows. The next paragraph describes the *delivery service*, the father's morning trip.
