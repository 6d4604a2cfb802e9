subject: reading
passage:
  id: drill-reading-inference-1
  title: Ten Miles an Hour
  passageType: literary-narrative
  body: |
    My mother gave me exactly one driving lesson. Afterward she sat for a while with her eyes closed, unbending her fingers from the door handle one at a time, and then she went next door and had a talk with Mrs. Pruszko.

    Mrs. Pruszko taught me in the cemetery. It had four miles of paved lanes, a traffic circle, and a speed limit of ten. We went on Sundays in her long brown sedan, and she sat beside me with her purse on her knees. She never raised her voice. When I took a corner badly she only said, "There, Jamari, you've tipped over your trays, and now Alder Street is all mixed in with Route 9," and when I pulled over she stretched an arm out the window and asked how anybody was supposed to reach the box from there, let alone put the little flag down.

    On the first Sunday the groundskeeper came out of his shed with one arm up and his mouth already open, pointing toward a sign by the gate. Then he stooped and saw who was in the passenger seat. The arm came down. He took off his cap, and after that, whenever we came, we found the chain across the back lanes already unhooked.

    I learned to signal for nobody. I learned to back around a marble angel. When we started, the lanes were so deep in yellow leaves that I had to guess at the edges; by the time she let me try the traffic circle, the last gray heaps left by the plow were trickling away across the pavement, and there were crocuses along the fence.

    Every lesson ended with parallel parking, always in Section 14, although the lane there was no different from any other. She would get out to inspect my distance from the grass. This took her about five seconds. Then she would walk a little way up the slope, take a pair of kitchen scissors from her purse, and trim around one of the stones, talking the whole time in the comfortable, complaining voice I used to hear through our wall at suppertime, back when there had been a lower voice to answer it.

    The first time, I tapped the horn to ask whether I had passed. [I only did that once.](#q5) Afterward I shut off the engine and studied the driver's manual, and if she came back saying that she hadn't meant to be so long, I said I had barely gotten through a page.

    I got my license on a Friday. The waiting list for the test was eleven weeks long, but the office had telephoned out of nowhere with an opening, and the examiner, as I backed into the last space, had said that it must be easier without the angel. I had told no one about the angel. That Sunday I found Mrs. Pruszko on her porch. I remarked, as if it had just come to me, that my examiner had grown up on Alder Street. Then I watched her face very closely. She said that it looked like rain.
questions:
  - id: drill-reading-inference-1-01
    conceptId: inference
    difficulty: 1
    stem: 'Paragraph 1 suggests that the narrator''s mother goes next door because she:'
    choices:
      - text: thinks that her neighbor is lonely.
        rationale: Paragraph 5 hints that Mrs. Pruszko is lonely, but nothing in paragraph 1 shows that the mother has this in mind.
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
      - text: a bakery van.
        rationale: This builds on the trays alone. A baker would not reach for a box with a flag.
      - text: a mail truck.
        correct: true
        rationale: She speaks of trays sorted by street and of reaching a roadside box with a little flag.
      - text: a city bus.
        rationale: A bus follows a route and pulls over often, but it carries no trays sorted by street.
      - text: a taxicab.
        rationale: A taxi driver knows the streets but has no reason to reach out the window for a box.
    explanation: |
      1. Her old job is never named, so listen to how she talks in paragraph 2.
      2. She imagines trays arranged by street, and she wants the car close enough to "reach the box" and "put the little flag down."
      3. Choose the answer that fits every clue. Several vehicles follow routes, but only a mail truck stops at boxes with flags.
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
    stem: 'In the last paragraph, the narrator most likely speaks of the examiner in order to:'
    choices:
      - text: give Mrs. Pruszko credit for teaching him well.
        rationale: He has passed, but his remark concerns where the examiner grew up and includes no praise.
      - text: prepare Mrs. Pruszko for some disappointing news.
        rationale: He has no bad news to break. He got his license on Friday.
      - text: learn whether Mrs. Pruszko has done him a favor.
        correct: true
        rationale: He suspects that she arranged his early test, so he drops a hint and watches her reaction.
      - text: draw Mrs. Pruszko into talking about her youth.
        rationale: Alder Street belongs to her working past, but the sudden opening and the angel are what he wants explained.
    explanation: |
      1. Collect the two oddities. A test date appears "out of nowhere," and the examiner knows about the angel from the cemetery lessons.
      2. The examiner grew up on a street that Mrs. Pruszko names in paragraph 2, so she may have called an old acquaintance.
      3. The narrator only pretends that his remark is casual and then watches her face "very closely." He is testing a suspicion.
