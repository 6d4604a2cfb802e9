subject: reading
passage:
  id: enhanced-1-reading-passage-1
  title: The Okerlund Mill
  passageType: literary-narrative
  body: |
    The summer I was sixteen I worked for my aunt Philippa, who bought dead windmills from farmers, rebuilt them, and sold them to people who had never pumped water in their lives. My cousin Tavish did the climbing. I did the knocking on doors. I liked to think this was because I had an honest face, or because I never forgot a name, but the truth is that every farm in that country kept something on the porch that barked, and I was the only one of us who could walk past it at an ordinary speed. Once the door opened, I was to say good morning and step aside for my aunt.

    One night in July I left a coil of her best rope out in the rain. At breakfast she told me, in front of the waitress, that I was careless, that she had hired me as a favor to my mother, and that I would never be any use in the business. The first charge was [fair](#q4), but I did not think I had earned the rest. Then she sent Tavish and me ahead to the day's job while she saw about a trailer tire.

    We were lost within the hour. The radio faded to nothing somewhere past the second creek, and Tavish drove on in the quiet, insisting that he recognized things. Every lane we passed was chained. When at last we came to one that wasn't, he turned in, swung the truck around until it faced the road again, and sat with the engine running and his seat belt fastened, shaking out the county map across the wheel. "Just find out where we are," he said. The yard was mostly mud. I traded my sneakers for boots and got out.

    An old man had come down the steps. He looked past me at the truck, which had my aunt's name and trade painted on the door, and he did not answer my good morning. I turned and saw the two ruts Tavish had just cut through the only grass on the place. So that was it. I had been raised by people who could stand like that all day until you produced the proper words, so I produced them, twice, and offered to come back with a rake.

    "Never mind the grass," he said. "Go ahead. Tell me what it's worth."

    He jerked his head, and I noticed for the first time, behind the barn, a tower with a great wooden wheel on it, the slats as gray and fine as the gills of a mushroom. Several had been replaced with pieces of yardstick.

    "I have no idea," I said. "I've never seen one like it. How does it turn out of the wind without a tail?"

    His arms came uncrossed. "Eleven people have stood where you're standing," he said, "and every one of them explained that mill to me." He walked me out to it. He showed me how the sections of the wheel folded back in a gale, and where his mother had scratched her initials, and how far up the ladder he could still get, which was the fourth rung. He gave me a peppermint. I kept waiting for a gap in which to ask for directions. Before one came, he said he supposed it ought to go to somebody who could reach it with an oil can, and that I had better use his telephone.

    That was how I learned that he was Mr. Okerlund, whom my aunt had been writing to for nine years. She had never gotten beyond the gate. He had unchained it at dawn that day only because he was expecting a load of gravel.

    We had the wheel down by noon. [It came off the tower like a patient getting out of bed after a long illness, with someone at each elbow and someone else calling out where the floor was.](#q6) By then Tavish was already telling the gravel driver how I had sized the old man up at a glance and played dumb, the shrewdest thing he ever saw. I said that I hadn't been playing. They both laughed admiringly. It is still told his way in the family.

    My aunt shook my hand and called it a masterly piece of work. Afterward she stood beside me at the trailer, retying a knot that had nothing wrong with it, her ears slowly turning red.

    ["If you ever have people working for you," she said, "don't tell them what they'll amount to before you've had your coffee."](#q9)

    I said I would remember that.
questions:
  - id: enhanced-1-reading-01
    conceptId: main-idea
    difficulty: 2
    stem: 'The passage can best be described as an account of a morning on which the narrator:'
    choices:
      - text: gets credit for a success that was largely accidental.
        correct: true
        rationale: She stops only to ask for directions, yet her family praises the purchase as a piece of shrewd bargaining.
      - text: discovers that a relative has been less than candid.
        rationale: She learns late who Mr. Okerlund is, but nothing suggests that her aunt hid the letters. Tavish believes the story that he tells.
      - text: loses interest in a reward that had long seemed desirable.
        rationale: It is the aunt who has wanted the mill for years, and no one loses interest in it.
      - text: makes a promise that someone else will have to keep.
        rationale: Her only offer is to come back with a rake, a minor detail that Mr. Okerlund brushes aside.
    explanation: |
      1. Trace how the mill is obtained. The cousins are lost, the gate happens to be open, and the narrator is still waiting "to ask for directions" when the owner decides to part with it.
      2. Compare how others see it. Tavish calls it "the shrewdest thing he ever saw," and the aunt calls it "masterly."
      3. The story turns on that gap between luck and reputation.
  - id: enhanced-1-reading-02
    conceptId: stated-details
    difficulty: 1
    stem: 'The passage indicates that the narrator was given her particular job on the crew because she:'
    choices:
      - text: looked younger than she was.
        rationale: She mentions an honest face, not a young one, and she rejects that explanation anyway.
      - text: had a good memory for names.
        rationale: This is a reason that she "liked to think" was true, not the real one.
      - text: was not nervous around dogs.
        correct: true
        rationale: She alone could walk calmly past the barking animal on every porch.
      - text: was too light for the other work.
        rationale: Tavish does the climbing, but the passage never links that to the narrator's size.
    explanation: |
      1. Paragraph 1 names her job, knocking on doors, and offers three reasons for it.
      2. The words "but the truth is" discard the first two and introduce the real one.
      3. Every farm had "something on the porch that barked," and only she could pass it "at an ordinary speed."
  - id: enhanced-1-reading-03
    conceptId: sequence-cause
    difficulty: 3
    stem: Which of the following events occurs first chronologically?
    choices:
      - text: Tavish unfolds a map.
        rationale: He does this only after driving through the gate, which is already open.
      - text: The truck's radio goes silent.
        rationale: Of the four events, this is the first to be narrated, but it happens after breakfast, and the gate was opened at dawn.
      - text: Mr. Okerlund opens a gate.
        correct: true
        rationale: Paragraph 9 reveals that he had unchained the gate at dawn, before the cousins set out.
      - text: The narrator changes her shoes.
        rationale: She puts on boots in Mr. Okerlund's yard, which makes this the last of the four events.
    explanation: |
      1. Paragraph 3 gives three of the events in order: the radio fades, Tavish shakes out the map, and the narrator puts on boots. All come after breakfast.
      2. The fourth is told much later. In paragraph 9, Mr. Okerlund "had unchained it at dawn."
      3. The word *had* signals a step back in time, so the event told last happened first.
  - id: enhanced-1-reading-04
    conceptId: words-in-context
    difficulty: 1
    anchorId: q4
    stem: 'As it is used in paragraph 2, the word *fair* most nearly means:'
    choices:
      - text: just.
        correct: true
        rationale: She did leave the rope out, so she accepts that she deserved to be called careless.
      - text: sizable.
        rationale: This is the meaning in *a fair amount*, but she is judging whether the charge was deserved and not how large it was.
      - text: favorable.
        rationale: This is the meaning in *a fair wind*, but being called careless is not favorable.
      - text: mediocre.
        rationale: This is the meaning in a rating such as *fair to poor*, but she is not grading the quality of the remark.
    explanation: |
      1. Identify "the first charge." The aunt has called the narrator careless for leaving a rope in the rain.
      2. Use the contrast. That charge was fair, "but I did not think I had earned the rest."
      3. A fair charge is therefore one that she did earn, or a *just* one.
  - id: enhanced-1-reading-05
    conceptId: inference
    difficulty: 2
    stem: 'The narrator at first takes Mr. Okerlund''s silence to mean that he:'
    choices:
      - text: has not heard what she said.
        rationale: She does say something twice, but it is her regret about the grass and not her greeting.
      - text: is deciding how much to charge.
        rationale: Money comes up only after the silence ends, and she has not yet noticed the mill.
      - text: has mistaken her for someone else.
        rationale: He does wrongly assume that she has come to buy, but she does not realize this while he is silent.
      - text: is waiting for an apology.
        correct: true
        rationale: She sees the ruts in his grass and concludes that he expects "the proper words."
    explanation: |
      1. In paragraph 4, the old man does not answer. The narrator turns, sees the ruts in his grass, and thinks, "So that was it."
      2. She then produces "the proper words" and offers to bring a rake. Words that go with repairing damage are an apology.
      3. The question asks what she believes. He is really reacting to the sign on the truck.
  - id: enhanced-1-reading-06
    conceptId: structure-function
    difficulty: 2
    anchorId: q6
    stem: 'The highlighted comparison mainly serves to emphasize the wheel''s:'
    choices:
      - text: resistance to being moved.
        rationale: The patient in the comparison is weak but not unwilling, and the wheel is down by noon.
      - text: strangeness in its surroundings.
        rationale: The mill is unfamiliar to the narrator in paragraph 7, but nothing in this comparison is out of place.
      - text: sudden loss of dignity.
        rationale: The scene is one of slow, attentive care. Nothing in it is sudden or humiliating.
      - text: dependence on its handlers.
        correct: true
        rationale: Like the patient, the wheel needs support on each side and someone to guide it down.
    explanation: |
      1. Ask which feature of the patient the sentence develops.
      2. All of its detail goes to the helpers: "someone at each elbow and someone else calling out where the floor was."
      3. Apply that feature to the wheel. It can reach the ground only because several people steady and direct it.
  - id: enhanced-1-reading-07
    conceptId: inference
    difficulty: 1
    stem: 'The passage most strongly suggests that Tavish stays in the truck because he:'
    choices:
      - text: has been told to do so.
        rationale: The aunt sends the cousins ahead but gives no such order. It is Tavish who gives the instruction here.
      - text: is afraid of being recognized.
        rationale: Tavish claims to recognize landmarks, but he has no idea whose farm this is.
      - text: resents an earlier remark.
        rationale: The harsh remarks at breakfast were aimed at the narrator and not at Tavish.
      - text: expects to leave right away.
        correct: true
        rationale: He points the truck at the road and keeps the engine running while she asks for directions.
    explanation: |
      1. Collect Tavish's actions in paragraph 3. He turns the truck to face the road and sits "with the engine running and his seat belt fastened."
      2. Add his words: "Just find out where we are."
      3. Each detail belongs to a driver who thinks that the stop will take only a moment.
  - id: enhanced-1-reading-08
    conceptId: sequence-cause
    difficulty: 2
    stem: 'Mr. Okerlund''s manner toward the narrator changes mainly as a result of her:'
    choices:
      - text: admitting that she does not know something.
        correct: true
        rationale: He uncrosses his arms when she says that she has no idea what the mill is worth and asks how it works.
      - text: noticing a repair that he has made.
        rationale: She sees the pieces of yardstick but never mentions them, so they cannot affect him.
      - text: correcting him on a small point.
        rationale: Earlier visitors lectured him about the mill. She differs from them by telling him nothing.
      - text: turning down something that he offers.
        rationale: He offers a peppermint and his telephone only after he has softened, and she refuses neither.
    explanation: |
      1. Locate the change. Paragraph 8 begins, "His arms came uncrossed."
      2. Look just before it for the cause. The narrator says, "I have no idea," and asks him a question.
      3. He confirms why this matters. Eleven earlier visitors all "explained that mill" to him, and she is the first to confess ignorance.
  - id: enhanced-1-reading-09
    conceptId: purpose-tone
    difficulty: 3
    anchorId: q9
    stem: 'In the context of the passage, Aunt Philippa''s highlighted remark is best described as:'
    choices:
      - text: a compliment phrased as a complaint.
        rationale: She has already paid her compliment openly. This remark finds fault with no one but herself.
      - text: a job offer phrased as a prediction.
        rationale: This takes "If you ever have people working for you" literally. The imagined employer stands for the aunt herself.
      - text: an apology phrased as advice.
        correct: true
        rationale: The mistake that she tells the narrator to avoid is the one that she herself made at breakfast.
      - text: a warning phrased as a joke.
        rationale: This catches only the surface of the remark. Her red ears show embarrassment about the past and not concern about the narrator's future.
    explanation: |
      1. Connect the remark to paragraph 2. At breakfast, the aunt said that the narrator "would never be any use in the business."
      2. Notice her behavior now. She reties a good knot, "her ears slowly turning red," so she is embarrassed.
      3. By advising against exactly what she did, she takes it back without having to say that she is sorry.
