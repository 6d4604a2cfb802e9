subject: reading
passage:
  id: enhanced-3-reading-passage-2
  title: The Release
  passageType: literary-narrative
  body: |
    They had driven all night, past the quarry where Casimir Udoh used to stop and the airstrip where he had stopped last June, and at five he pulled in beside the empty pens of a cattle auction and shut off the engine. Behind the cab, in sixty crates, were twelve hundred racing pigeons. Their lofts lay three hundred miles to the east. His whole job, apart from the driving, was to look at the sky and say when.

    Last June he had said it at six sharp, on a pretty morning, because he wanted his breakfast. There had been a wall of rain beyond the river that one more phone call would have found. A third of the birds never got home. This year he had brought a barometer, bought with his own money, and a list of nine people along the route who had agreed to be woken up.

    He had also brought Bettany, the club secretary's niece, or she had been brought upon him. She had said that she'd always wanted to see this part of the country, and had then slept through it. Now, whenever he made a call or tapped the barometer, she turned a little aside and typed something. Once her phone buzzed in reply, and she read it and asked, in a voice not quite her own, whether he had remembered to give the birds water.

    "Tell him yes," said Casimir, and she went pink.

    They walked down the side of the trailer. [To Bettany it was one gray animal with a great many eyes, muttering to itself. Casimir saw the Dunleavy hen who always stood on her neighbor, and a checkered yearling off his feed, and old Number 40, already facing east.](#q13) He had always been a [keen](#q12) judge of a pigeon, even on mornings like this one, when he would sooner have been anywhere else. It was only the sky he had been careless with.

    At six he began on the list. Clear at the river. Clear at the county line. The ninth name was Gorringe, the club's president, at the home end, who could be heard buttering toast.

    "Bit of haze," Gorringe said. "Or it's the window. Oh, let them go whenever you like, Caz, it's all one to me. Did you see the ball game?"

    "Could you go outside and look?"

    "I'm in my socks."

    Casimir waited. He waited through seven o'clock and eight, under a sky like a clean plate, calling his nine people over again, until Gorringe reported that it had probably been the window. He knew what the waiting cost. Every hour on the ground was an hour the birds would have to fly in the afternoon, and the afternoon was going to be hot.

    "My uncle says nobody even blames you," Bettany offered. "He says it's a numbers game. They all say that. You lose some stock, you breed some more."

    "They do say that," Casimir agreed. Her uncle had said it to him personally. Her uncle also still had an empty perch in his loft with a name penciled over it, and would not let another bird sit there. Dunleavy, who called his pigeons *units*, had been seen out in his yard at dusk as late as October, rattling a can of corn.

    At twenty past nine there was no one left to call. He poured out the last of his tea and walked once around the truck, checking overhead for wires. He took hold of the lever, let go of it, got out the log, and printed *9:26*. Then he pulled. The side of the trailer fell open and the birds went out with a noise like a great deck of cards, wheeled twice, and drew off eastward. He found that he had taken off his cap.

    "That looked perfect," Bettany said, typing.

    "Nobody could say I rushed it," said Casimir.

    He reached for the door of the cab and snatched his hand back; the handle was already too hot to touch.
questions:
  - id: enhanced-3-reading-10
    conceptId: main-idea
    difficulty: 2
    stem: 'The passage mainly focuses on Casimir''s effort to:'
    choices:
      - text: make up for an earlier error of judgment.
        correct: true
        rationale: Having lost birds by releasing them hastily last June, he now takes every precaution.
      - text: defend a decision that he cannot explain.
        rationale: No one challenges his decision, and his reason for waiting is clear.
      - text: hand over a responsibility without seeming to.
        rationale: He gathers reports from nine people, but he keeps the decision for himself.
      - text: avoid taking sides in a dispute between friends.
        rationale: Several club members are mentioned, but they have no quarrel. Bettany reports that they all say the same thing.
    explanation: |
      1. Paragraph 2 gives the background. Last June, Casimir released the birds too casually, and "A third of the birds never got home."
      2. Nearly everything that he does now answers that mistake: the barometer, the nine calls, and the long wait.
      3. His final words, "Nobody could say I rushed it," show that it is still on his mind.
  - id: enhanced-3-reading-11
    conceptId: stated-details
    difficulty: 1
    stem: 'According to the passage, Casimir parks the truck beside:'
    choices:
      - text: a rural airstrip.
        rationale: The airstrip is where he stopped last June. This time he drives past it.
      - text: a livestock market.
        correct: true
        rationale: He pulls in beside "the empty pens of a cattle auction."
      - text: a river crossing.
        rationale: The river lies along the birds' route home and is one of the places that he calls.
      - text: a stone quarry.
        rationale: The quarry is where he "used to stop."
    explanation: |
      1. The first sentence names three places, so check what Casimir does at each.
      2. He drives *past* the quarry and the airstrip, which were his stops in other years.
      3. He pulls in "beside the empty pens of a cattle auction," a place where livestock is sold.
  - id: enhanced-3-reading-12
    conceptId: words-in-context
    difficulty: 2
    anchorId: q12
    stem: 'As it is used in paragraph 5, the word *keen* most nearly means:'
    choices:
      - text: eager.
        rationale: He is keen even when he "would sooner have been anywhere else," so the word cannot mean eager.
      - text: biting.
        rationale: This is the meaning in *a keen wind*, but there is nothing harsh in his view of the birds.
      - text: perceptive.
        correct: true
        rationale: He can pick out individual birds and notice that one is not eating.
      - text: competitive.
        rationale: A keen contest is a competitive one, but Casimir is observing the birds and not racing them.
    explanation: |
      1. The sentence sums up what Casimir has just done. Among twelve hundred birds, he notices one hen's habit and "a checkered yearling off his feed."
      2. The next sentence supplies an opposite: it was only the sky that he had been "careless" with.
      3. A judge who misses nothing is *perceptive*.
  - id: enhanced-3-reading-13
    conceptId: structure-function
    difficulty: 1
    anchorId: q13
    stem: 'The highlighted description of the birds mainly serves to:'
    choices:
      - text: mirror a feeling that Casimir does not express.
        rationale: The birds' habits are their own and do not stand for his anxiety.
      - text: provide a clue that Casimir later acts on.
        rationale: He bases his decision on telephone reports and not on the birds' behavior.
      - text: contrast two people's ways of seeing them.
        correct: true
        rationale: Bettany sees a single gray mass, while Casimir sees individuals.
      - text: indicate how much time has gone by.
        rationale: The description comes before the long wait and mentions no change over time.
    explanation: |
      1. The description has two sentences, one beginning "To Bettany" and the other "Casimir saw."
      2. She perceives "one gray animal with a great many eyes." He perceives particular birds, each with its own habits.
      3. Placing the two views side by side shows the difference between an outsider and an expert.
  - id: enhanced-3-reading-14
    conceptId: purpose-tone
    difficulty: 1
    stem: 'Gorringe''s tone on the telephone is best described as:'
    choices:
      - text: flattering.
        rationale: He leaves the decision to Casimir out of indifference and pays him no compliment.
      - text: anxious.
        rationale: It is Casimir who worries about the haze. Gorringe will not even step outside.
      - text: bullying.
        rationale: Although he is the club's president, he puts no pressure on Casimir.
      - text: offhand.
        correct: true
        rationale: He butters toast, says that the timing is all one to him, and changes the subject.
    explanation: |
      1. Gather what Gorringe says. He is unsure whether he sees haze or a dirty window, and he tells Casimir to "let them go whenever you like."
      2. He then asks about a ball game and declines to go outside in his socks.
      3. He treats a serious question casually, so his tone is *offhand*.
  - id: enhanced-3-reading-15
    conceptId: inference
    difficulty: 3
    stem: 'It can reasonably be inferred that Bettany has come on the trip because she:'
    choices:
      - text: has been asked to report on Casimir.
        correct: true
        rationale: She types after each thing that he does and relays a question from her uncle, the club secretary.
      - text: wants to see an unfamiliar region.
        rationale: This is the reason that she gives, but she sleeps through the scenery.
      - text: hopes to take over Casimir's job.
        rationale: Her typing might look like a learner's notes, but it brings a reply from her uncle.
      - text: has a bird of her own in the race.
        rationale: Her uncle keeps pigeons, but she cannot tell one bird from another.
    explanation: |
      1. In paragraph 3, her stated reason is undercut at once, since she "slept through" the country that she wanted to see.
      2. She types whenever Casimir acts, receives a reply, and asks a question "in a voice not quite her own."
      3. He answers, "Tell him yes," having guessed that the question comes from her uncle, the club secretary. Her blush confirms it.
  - id: enhanced-3-reading-16
    conceptId: sequence-cause
    difficulty: 2
    stem: Of the following, which is the last thing that Casimir does before releasing the birds?
    choices:
      - text: He pours out his tea.
        rationale: This is the first of his final preparations.
      - text: He makes a phone call.
        rationale: By twenty past nine, six minutes before the release, there is "no one left to call."
      - text: He writes down the time.
        correct: true
        rationale: He lets go of the lever to print the time in the log, and then he pulls.
      - text: He walks around the truck.
        rationale: This comes just before he first takes hold of the lever, but he lets go without pulling it.
    explanation: |
      1. Find the release, at "Then he pulled," and read backward.
      2. Just before it, Casimir "got out the log, and printed" the figures *9:26*. Since it was twenty past nine a moment earlier, those figures are the time.
      3. The calls, the tea, and the walk all come before he touches the lever.
  - id: enhanced-3-reading-17
    conceptId: inference
    difficulty: 3
    stem: 'The passage suggests that Casimir regards the birds'' owners as:'
    choices:
      - text: more businesslike than they should be.
        rationale: They talk of "stock" and a "numbers game," but Casimir recalls behavior that belies the talk.
      - text: less observant than they claim to be.
        rationale: Gorringe is unobservant, but he makes no claim to be otherwise, and the other owners are not described this way.
      - text: more sentimental than they admit to being.
        correct: true
        rationale: Men who speak of birds as stock keep an empty perch and go on calling for the lost ones.
      - text: less competitive than they used to be.
        rationale: Gorringe seems indifferent, but the passage never compares the owners' ambition with what it once was.
    explanation: |
      1. Bettany reports what the owners say: "You lose some stock, you breed some more." Casimir's reply, "They do say that," agrees only that they say it.
      2. He then recalls what they do. One preserves a lost bird's perch, and another was still "rattling a can of corn" four months after the race.
      3. Their actions reveal a grief that their words deny.
  - id: enhanced-3-reading-18
    conceptId: structure-function
    difficulty: 3
    stem: 'In the context of the passage, the last sentence mainly serves to:'
    choices:
      - text: confirm that a danger Casimir feared has passed.
        rationale: Hot sun may seem to rule out rain, but the passage has identified heat as a danger of its own.
      - text: cast doubt on whether Casimir chose rightly.
        correct: true
        rationale: The hot handle suggests that his long wait has sent the birds into dangerous heat.
      - text: show that Casimir's routine has resumed unchanged.
        rationale: He does turn to the cab, but the sentence stresses the shock that interrupts him.
      - text: suggest that Casimir is reluctant to go home.
        rationale: He snatches his hand back because the metal burns and not because he is hesitating.
    explanation: |
      1. The key words are "already too hot," at only half past nine.
      2. Connect them to the cost of waiting that was mentioned earlier. Each hour on the ground meant another hour of flying in the afternoon, "and the afternoon was going to be hot."
      3. Just after Casimir says that he did not rush, the detail hints that he has made the opposite mistake.
