subject: english
passage:
  id: enhanced-2-english-passage-1
  title: Sixty Feet in Reverse
  passageType: narrative
  body: |
    Three weeks after I earned my driver's license, Aunt Leocadia stopped her pickup at the top of the boat ramp, climbed out, and [tosses](#q1) me the keys. All I had to do was back the trailer sixty feet to the water. [It was a bright Saturday morning, and the lake was already dotted with sails.](#q2)

    I had watched her do the job so often that I assumed the skill had somehow soaked into me. A trailer in reverse, however, has [ideas of it's](#q3) own. When I steered left, it veered right. When I hauled the wheel the other way, it folded toward the truck like a pocketknife. Each correction I made only [compounded](#q4) the error it was meant to fix, until the boat sat crosswise on the ramp, blocking both lanes.

    Sweating through my shirt, [my only hope was that my aunt would take over.](#q5) She strolled up to the window but made no move to open the door. She told me to pull forward and then shift my hand from the top of the steering wheel to the bottom. "Whichever way your hand goes, the trailer goes," she said. "And move it half as far as you want to."

    The advice sounded too simple to be of any use. [Accordingly,](#q6) I tried it. I slid my hand an inch to the left, and the trailer crept [slowly leftward at an unhurried pace.](#q7) I slid my hand back. The same [tires, that had been wandering all over the concrete,](#q8) rolled down the middle of the lane and into the lake. Somebody on the dock clapped twice.

    Later, out on the water, I asked my aunt why she hadn't told me the trick at the start. She finished tying on a lure before she answered. She had told me, she said, on the drive over. [I had been busy explaining how easy it all looked.](#q9) To this day, I have no memory of her saying a word. [The rest of the morning, at least, went exactly as we had planned.](#q10)
questions:
  - id: enhanced-2-english-01
    conceptId: verb-tense
    difficulty: 1
    anchorId: q1
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The present tense does not match *stopped* and *climbed*.
      - text: has tossed
        rationale: The present perfect connects the action to now, but the story is set at a finished time.
      - text: will toss
        rationale: The future tense cannot describe the next step in a past event.
      - text: tossed
        correct: true
        rationale: The simple past matches the aunt's other two actions.
    explanation: |
      1. Find the other verbs that share this subject: Aunt Leocadia *stopped* and *climbed*.
      2. All three actions happened one after another on the same morning, so nothing calls for a change of tense.
      3. Keep the third verb in the simple past: she *stopped*, *climbed* and *tossed*.
  - id: enhanced-2-english-02
    conceptId: stated-goal
    difficulty: 2
    anchorId: q2
    stem: Which choice most effectively suggests that the narrator was under pressure from other people?
    choices:
      - text: No Change
        rationale: The sails show that other people were around, but none of them is affected by the narrator.
      - text: The ramp was steep and narrow, and its lower end was slick with green algae.
        rationale: This shows that the task was hard, but the difficulty does not come from people.
      - text: Four trucks were waiting for a turn, and one driver was checking his watch.
        correct: true
        rationale: A line of drivers, one visibly impatient, puts pressure on the narrator.
      - text: Several people I knew from school kept their boats at the marina next door.
        rationale: This mentions acquaintances without saying that any were present or watching.
    explanation: |
      1. The goal has two parts: there must be *pressure*, and it must come from *other people*.
      2. A slippery ramp supplies only the first part. Distant sailors and absent classmates supply only the second.
      3. Drivers who cannot launch until the narrator finishes supply both, and the glance at a watch shows their impatience.
  - id: enhanced-2-english-03
    conceptId: apostrophes
    difficulty: 1
    anchorId: q3
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The contraction *it's* means *it is* or *it has*.
      - text: ideas of its
        correct: true
        rationale: Neither the plural *ideas* nor the possessive *its* takes an apostrophe.
      - text: idea's of its
        rationale: The word *ideas* is a plain plural and owns nothing.
      - text: ideas of its'
        rationale: There is no such form as *its'*.
    explanation: |
      1. Expand the contraction to test it. *Ideas of it is own* makes no sense, so *it's* is wrong.
      2. The sentence needs the possessive pronoun *its*, which, like *his* and *hers*, has no apostrophe.
      3. *Ideas* simply means more than one idea, so it has no apostrophe either.
  - id: enhanced-2-english-04
    conceptId: precise-wording
    difficulty: 3
    anchorId: q4
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: No Change
        correct: true
        rationale: To compound an error is to make it worse by adding to it.
      - text: compiled
        rationale: This means gathered separate items into a collection, which cannot be done to one error.
      - text: enriched
        rationale: This means added to something in a way that improves it.
      - text: accumulated
        rationale: Errors can accumulate, but one action cannot accumulate a single error.
    explanation: |
      1. Use the outcome to predict the meaning. The boat ended up *crosswise on the ramp*, so each correction made the error worse.
      2. All four verbs involve adding, so test each with the object *the error* and with that negative result.
      3. Only *compounded* means made an existing problem greater.
  - id: enhanced-2-english-05
    conceptId: modifiers
    difficulty: 3
    anchorId: q5
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The word *my* points to the narrator, but the subject is *hope*, which cannot sweat.
      - text: all I wanted was for my aunt to take over.
        rationale: The subject is *all*. The pronoun *I* is only inside a clause that describes it.
      - text: I waited for my aunt to take over.
        correct: true
        rationale: The subject, *I*, is the person who was sweating.
      - text: it seemed to me that my aunt should take over.
        rationale: The opening phrase is left describing *it* and not the narrator.
    explanation: |
      1. Ask who was *sweating through my shirt*. The narrator was.
      2. An opening *-ing* phrase describes the subject of the main clause, so that subject must be *I*.
      3. Every choice mentions the narrator somewhere, so find each true subject: *hope*, *all*, *I* and *it*. Only *I waited* passes the test.
  - id: enhanced-2-english-06
    conceptId: transitions
    difficulty: 1
    anchorId: q6
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        rationale: Thinking that advice is useless is not a reason to follow it.
      - text: In other words,
        rationale: Trying the advice is a new event and not a restatement of the narrator's doubt.
      - text: For example,
        rationale: Trying the advice does not illustrate how useless it sounded.
      - text: Still,
        correct: true
        rationale: The narrator follows the advice in spite of doubting it.
    explanation: |
      1. The first sentence gives the narrator's opinion: the advice seemed *too simple to be of any use*.
      2. You would expect a person with that opinion to ignore the advice, yet the narrator *tried it*.
      3. An action that goes against expectation needs a contrast word, and *Still* means *in spite of that*.
  - id: enhanced-2-english-07
    conceptId: concision
    difficulty: 1
    anchorId: q7
    stem: Which choice is least redundant in context?
    choices:
      - text: No Change
        rationale: Both *slowly* and *at an unhurried pace* repeat what *crept* already says.
      - text: leftward, moving toward that side.
        rationale: The added phrase only defines *leftward*.
      - text: leftward.
        correct: true
        rationale: This gives the direction, and *crept* gives the speed.
      - text: leftward without much speed.
        rationale: Anything that creeps is moving without much speed.
    explanation: |
      1. Look at the verb just before the underline. *Crept* means moved slowly.
      2. Any further words about speed repeat that verb, and any further words about direction repeat *leftward*.
      3. *The trailer crept leftward* states each idea once, so nothing more is needed.
  - id: enhanced-2-english-08
    conceptId: commas
    difficulty: 2
    anchorId: q8
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The commas treat the *that* clause as removable, but it completes the meaning of *The same tires*.
      - text: tires that had been wandering all over the concrete,
        rationale: This comma separates the subject from its verb, *rolled*.
      - text: tires that had been wandering, all over the concrete
        rationale: This comma cuts *wandering* off from the phrase that tells where.
      - text: tires that had been wandering all over the concrete
        correct: true
        rationale: The clause is essential, and the subject runs into its verb without a break.
    explanation: |
      1. Remove the clause: *The same tires rolled down the middle of the lane.* The same as what? The clause is needed to answer that.
      2. An essential clause, especially one beginning with *that*, is not set off by commas.
      3. Everything through *concrete* is the subject, so no comma belongs before *rolled* either.
  - id: enhanced-2-english-09
    conceptId: adding-deleting
    difficulty: 3
    anchorId: q9
    stem: The writer is considering deleting the underlined sentence. Should the writer make this deletion?
    choices:
      - text: Yes, because the sentence conflicts with the earlier account of how hard the task was.
        rationale: The sentence reports what the narrator believed before trying, so there is no conflict.
      - text: Yes, because the sentence turns away from the aunt's answer to an unrelated conversation.
        rationale: The conversation is the very one in which the aunt gave her advice.
      - text: No, because the sentence implies that overconfidence kept the narrator from listening.
        correct: true
        rationale: It explains how the aunt could have given advice that the narrator never took in.
      - text: No, because the sentence explains why the aunt decided to hold back her advice.
        rationale: She did not hold it back. The previous sentence says that she gave it on the drive.
    explanation: |
      1. Read the paragraph without the sentence. The aunt says that she explained the trick, the narrator remembers nothing, and the reader is not told why.
      2. *Had been busy* places the sentence during the drive, when the narrator was talking instead of listening.
      3. That fills the gap and recalls the narrator's assumption that the skill had *soaked into me*, so the sentence should stay.
  - id: enhanced-2-english-10
    conceptId: introductions-conclusions
    difficulty: 2
    anchorId: q10
    stem: Which choice best concludes the essay with an insight that follows from the narrator's experience?
    choices:
      - text: No Change
        rationale: This finishes the day's events but offers no insight.
      - text: Apparently, I couldn't hear the solution until I had met the problem.
        correct: true
        rationale: The narrator ignored the advice before failing and used it at once afterward.
      - text: Apparently, the best way to learn a skill is to watch an expert perform it.
        rationale: The narrator had watched often and still could not do the job.
      - text: Apparently, I do my best work when I am left to figure things out alone.
        rationale: Left alone, the narrator blocked the ramp. Success came only with help.
    explanation: |
      1. Trace what happened: the narrator missed the advice in the truck, failed on the ramp, and then heard the same advice and succeeded.
      2. Test each lesson against those events. Neither watching nor working alone did any good.
      3. What changed between the two tellings was that the narrator had *met the problem* and was finally ready to listen.
