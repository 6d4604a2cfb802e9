subject: reading
passage:
  id: drill-reading-inference-1
  title: Ten Miles an Hour
  passageType: literary-narrative
  body: |
    My mother gave me exactly one driving lesson. Afterward she sat for a while with her eyes closed, unbending her fingers from the door handle one at a time, and then she went next door and had a talk with Mrs. Pruszko.

    Mrs. Pruszko taught me in the cemetery. It had four miles of paved lanes, a traffic circle, and a speed limit of ten. We went on Sundays in her long brown sedan, and she sat beside me with her purse on her knees. She never raised her voice. When I took a corner badly she only said, "There, Jamari, you've just put all your standing passengers on the floor," and when I pulled over she looked down at the gap and asked how anybody with a cane and a transfer was supposed to get from there to the curb.

    On the first Sunday the groundskeeper came out of his shed with one arm up and his mouth already open, pointing toward a sign by the gate. Then he stooped and saw who was in the passenger seat. The arm came down. He took off his cap, and after that, whenever we came, we found the chain across the back lanes already unhooked.

    I learned to signal for nobody. I learned to back around a marble angel. When we started, the lanes were so deep in yellow leaves that I had to guess at the edges; by the time she let me try the traffic circle, the last gray heaps left by the plow were trickling away across the pavement, and there were crocuses along the fence.

    Every lesson ended with parallel parking, always in Section 14, although the lane there was no different from any other. She would get out to inspect my distance from the grass. This took her about five seconds. Then she would walk a little way up the slope, take a pair of kitchen scissors from her purse, and trim around one of the stones, talking the whole time in the comfortable, complaining voice I used to hear through our wall at suppertime, back when there had been a lower voice to answer it.

    The first time, I tapped the horn to ask whether I had passed. [I only did that once.](#q5) Afterward I shut off the engine and studied the driver's manual, and if she came back saying that she hadn't meant to be so long, I said I had barely gotten through a page.

    I got my license on a Friday. That Sunday I slept late, for the first time in months, and when I raised the blind I saw the brown sedan in its driveway and Mrs. Pruszko on her porch, in her house slippers, not looking at our door. I found my shoes. I went over and told her that the examiner had been very concerned about my parallel parking. The score sheet, with its column of perfect marks, I left in my pocket.
questions:
  - id: drill-reading-inference-1-01
    conceptId: inference
    difficulty: 1
    stem: 'Paragraph 1 suggests that the narrator''s mother goes next door because she:'
    choices:
      - text: thinks that her neighbor is lonely.
        rationale: The ending hints that Mrs. Pruszko is lonely, but nothing in paragraph 1 shows that the mother has this in mind.
      - text: has just had a bad scare.
        correct: true
        rationale: She has gripped the door handle so hard that she must unbend her fingers one at a time, and she never gives another lesson.
      - text: regrets having lost her temper.
        rationale: Closed eyes might suggest anger, but no quarrel is mentioned, and clutching a door handle shows fear.
      - text: needs to borrow a car.
        rationale: Later lessons use the neighbor's sedan, but the mother has just given a lesson in a car.
    explanation: |
      1. The mother's reason is not stated, so look at what she does just before she goes.
      2. She sits with her eyes closed, "unbending her fingers from the door handle one at a time."
      3. Take one small step from that evidence. A passenger who grips the handle so tightly has been scared, and she wants someone else to do the teaching.
  - id: drill-reading-inference-1-02
    conceptId: inference
    difficulty: 1
    stem: 'The passage most strongly suggests that Mrs. Pruszko once drove:'
    choices:
      - text: a school bus.
        rationale: A school bus has passengers, but they do not ride standing or carry transfers.
      - text: a city bus.
        correct: true
        rationale: She speaks of standing passengers, transfers, and the step to the curb.
      - text: an ambulance.
        rationale: This builds on the cane alone. Patients do not ride standing up.
      - text: a taxicab.
        rationale: A taxi pulls up to the curb, but it has no standing passengers.
    explanation: |
      1. Her old job is never named, so listen to how she talks in paragraph 2.
      2. She imagines "standing passengers" and a rider with "a transfer," which is a ticket for changing from one route to another.
      3. Choose the answer that fits every clue. Several vehicles carry passengers, but only a city bus has both standing riders and transfers.
  - id: drill-reading-inference-1-03
    conceptId: inference
    difficulty: 1
    stem: 'The narrator most likely first drives around the traffic circle in:'
    choices:
      - text: early winter.
        rationale: The plow suggests winter, but its "last" heaps are melting, so winter is ending.
      - text: early spring.
        correct: true
        rationale: The last plowed snow is melting, and crocuses are up.
      - text: late summer.
        rationale: This notices the flowers and overlooks the melting snow in the same sentence.
      - text: late autumn.
        rationale: The yellow leaves belong to the first lessons, before he was allowed on the circle.
    explanation: |
      1. Paragraph 4 describes two times in one sentence. Keep only the part that follows "by the time she let me try the traffic circle."
      2. The "last gray heaps left by the plow" are old snow, and they are "trickling away" while flowers come up.
      3. Melting snow and first flowers together point to early spring.
  - id: drill-reading-inference-1-04
    conceptId: inference
    difficulty: 2
    stem: 'It can reasonably be inferred that the groundskeeper:'
    choices:
      - text: has been told to expect Mrs. Pruszko on the first Sunday.
        rationale: He does not know who is in the car until he stoops, and then his manner changes.
      - text: was once a pupil of Mrs. Pruszko himself.
        rationale: He clearly knows her, but nothing shows that she ever taught him. Her visits to Section 14 would be enough.
      - text: tends one plot with special care for Mrs. Pruszko.
        rationale: She trims around the stone herself. His favor is unhooking the chain.
      - text: comes close to ordering Mrs. Pruszko's car to stop.
        correct: true
        rationale: He comes out ready to shout and pointing at a sign, and he gives way only when he recognizes her.
    explanation: |
      1. Picture the start of paragraph 3: an arm up, a mouth "already open," a finger pointing at a sign. This is a man about to stop someone.
      2. *Then* marks a reversal. He sees Mrs. Pruszko, lowers his arm, and takes off his cap.
      3. Only one thing has changed: he now knows who the passenger is. Until then, he meant to put an end to the lesson.
  - id: drill-reading-inference-1-05
    conceptId: inference
    difficulty: 2
    anchorId: q5
    stem: 'The highlighted sentence and the rest of its paragraph most strongly suggest that the narrator:'
    choices:
      - text: feels that he has behaved in an impolite way.
        correct: true
        rationale: He had honked while she was talking at a grave, and afterward he takes care never to hurry her.
      - text: has learned to judge his own progress.
        rationale: He stops asking whether he has passed, but out of tact. Nothing shows that he now grades himself.
      - text: is more anxious than he cares to admit.
        rationale: He does hide something from her, but it is how long he has waited, not any worry of his own.
      - text: has begun to take his lessons seriously.
        rationale: This takes the manual at face value. He reads it so that she will not feel she is keeping him waiting.
    explanation: |
      1. Work out what the horn interrupted. In paragraph 5, Mrs. Pruszko tends a stone and talks as she once did at supper, so she is visiting someone she lived with.
      2. See what the narrator does from then on. He shuts off the engine and pretends that hardly any time has passed.
      3. His new tact shows what he understood: the moment was private, and it was rude to break in on it.
  - id: drill-reading-inference-1-06
    conceptId: inference
    difficulty: 2
    stem: 'In the last paragraph, the narrator most likely mentions the examiner in order to:'
    choices:
      - text: give Mrs. Pruszko credit for his success.
        rationale: The perfect score would do that, and he keeps it hidden.
      - text: break some disappointing news to Mrs. Pruszko gently.
        rationale: This believes what he says about the examiner. The sheet has a "column of perfect marks."
      - text: get Mrs. Pruszko to give him another lesson.
        correct: true
        rationale: He invents a fault in the one skill that they always practice in Section 14.
      - text: coax Mrs. Pruszko into taking the wheel again herself.
        rationale: He does want her back in the car, but a fault in his parking is a reason for him to drive, not for her to.
    explanation: |
      1. Put the last two sentences together. He says that the examiner was "very concerned" about his parallel parking, yet his marks are perfect. His report is untrue.
      2. Ask why he picks that skill. Parallel parking is what takes them to the grave in Section 14.
      3. He has just seen her in her slippers, expecting no more Sunday drives. The fib gives her a reason to continue them.
