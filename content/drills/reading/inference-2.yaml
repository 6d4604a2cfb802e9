subject: reading
passage:
  id: drill-reading-inference-2
  title: Number Ninety
  passageType: literary-narrative
  body: |
    I clerked eleven years for Lyman Stroh, and at the Tidwell sale, as at every other, I sat below him on the hay wagon and wrote down the lot, the price, and the buyer's number. We had given out eighty-three numbers that morning. Lyman had told the church women to make sandwiches for two hundred, and he kept glancing from the empty end of the pasture to the sky, which was cloudless for the first time in nine days. On every side of us, far off, you could hear combines running.

    Orpha Tidwell had been advised, as sellers always were, to spend the day elsewhere. She brought out a kitchen chair and sat in front. Her son had flown in to help, and he had told everyone that a city apartment was no place for any of it. But the hay knife and the fence stretcher kept working their way to the back of the pile he was in charge of, and at noon I came upon him behind the granary, measuring the knife against his suitcase.

    She watched the bedroom set go without a flicker. She watched the wedding china go, and the piano, and remarked to a neighbor that she had dusted that piano for fifty years. When the boys carried up the platform scale from the egg house, she became interested in a button on her cuff. It had weighed a great deal of chicken feed, but the figures penciled on its post were something else: one to a year, each dated the ninth of March, beginning at twenty-one pounds and ending, seventeen lines later, at a hundred and fifty.

    Gaskill, the dealer, was leaning on the fence with his back to us. He had faced the wagon all morning, chatting, and bought nothing. I had seen that back at a good many sales, and I had his number half written before the bidding opened.

    He lifted one finger at twenty dollars. "Thirty," said Lyman, nodding toward the lilacs. Gaskill went forty. The lilacs went fifty. At a hundred and ten Gaskill turned all the way around to see who was over there, and Lyman, who could ordinarily spin out a last call for a full minute, said, "Sold, number ninety," and was halfway through a box of canning jars before I had lifted my pencil.

    I looked up at him. "Ninety, Renny," he said. "Nine, zero." I supposed that some people had come late.

    We settled up that evening at her kitchen table. Lyman's commission was ten percent, and I had known him to drive back twelve miles over an error of two dollars. He looked at my total, said that I had overpaid him by a hundred and ten, and pushed that much across to her side. [I had never been out a nickel in my life.](#q5) I added that column three more times, with my ears burning, and I was home in bed before it came to me where else I had written that sum.

    "That ninety never came for his scale," Lyman said, finding his hat. "It happens. You'd oblige me by keeping it until he does."

    "I'll only have the two rooms in town," said Mrs. Tidwell. She squared the bills and looked at him for some time. "You tell him he went too high. Tell him that Gaskill would have quit at sixty if he hadn't been hurried."
questions:
  - id: drill-reading-inference-2-01
    conceptId: inference
    difficulty: 2
    stem: 'Paragraph 1 most strongly suggests that attendance at the sale is:'
    choices:
      - text: higher than expected, because the fields are too wet to work.
        rationale: There has been a spell of bad weather, but the combines are running now, and part of the pasture stands empty.
      - text: higher than expected, because fine weather has drawn people out.
        rationale: The day is fine, but Lyman planned for two hundred and has given out only eighty-three numbers.
      - text: lower than expected, because neighbors are busy harvesting.
        correct: true
        rationale: On the first clear day in nine, farmers are running their combines instead of coming to the sale.
      - text: lower than expected, because rain has damaged the roads.
        rationale: The turnout is low, but the passage says nothing about roads. It points to the combines.
    explanation: |
      1. Compare the plan with the result: sandwiches for two hundred, but eighty-three bidders and an "empty end of the pasture." Attendance is low.
      2. Follow Lyman's glance to the cause. The sky is clear "for the first time in nine days," and combines are running all around.
      3. The missing bidders are using the good weather to bring in their crops.
  - id: drill-reading-inference-2-02
    conceptId: inference
    difficulty: 2
    stem: 'It can most reasonably be inferred that Mrs. Tidwell''s son:'
    choices:
      - text: pressed his mother to hold the sale.
        rationale: He came "to help." Nothing shows whose idea the sale was.
      - text: has overestimated what the goods will bring.
        rationale: He holds two tools back, but the suitcase shows that he is not waiting for a better price.
      - text: is impatient to get back to the city.
        rationale: The suitcase may suggest leaving, but he is using it to measure a hay knife.
      - text: would like to hold on to some of the goods.
        correct: true
        rationale: He keeps two tools from coming up for sale and checks whether one would fit in his suitcase.
    explanation: |
      1. Collect everything that paragraph 2 says about the son, and separate his words from his actions.
      2. He says that he has no place for anything. Yet two tools keep moving to the back of his pile, and he measures one "against his suitcase."
      3. Someone who privately checks whether a thing will fit in his luggage wants to take it home.
  - id: drill-reading-inference-2-03
    conceptId: inference
    difficulty: 3
    stem: 'The passage suggests that the possession Mrs. Tidwell finds hardest to give up is one that she associates with:'
    choices:
      - text: the years when she was raising a child.
        correct: true
        rationale: The figures on the scale record one person's weight on the same date each year, from infancy to adulthood.
      - text: the early days of her marriage.
        rationale: She watches both the bedroom set and the wedding china go without any sign of distress.
      - text: a talent that she had to set aside.
        rationale: She speaks up about the piano, but only to recall dusting it. Nothing suggests that she played.
      - text: a business that she once ran on her own.
        rationale: The scale did weigh chicken feed, but the narrator says that the penciled figures "were something else."
    explanation: |
      1. Paragraph 3 sets up a pattern: she *watched* the bedroom set, the china, and the piano go. The scale is the one thing that she cannot watch.
      2. Interpret the figures on its post. They were taken once a year on the same date and rise from twenty-one pounds to a hundred and fifty.
      3. That is a child being weighed on each birthday, most likely her son.
  - id: drill-reading-inference-2-04
    conceptId: inference
    difficulty: 3
    stem: 'The narrator expects Gaskill to buy one particular lot most likely because Gaskill has:'
    choices:
      - text: changed the way that he is standing.
        correct: true
        rationale: As soon as Gaskill turns his back, the narrator starts writing him down as the buyer.
      - text: bought similar goods at earlier sales.
        rationale: What the narrator recalls from earlier sales is "that back." The passage never says what Gaskill bought at them.
      - text: given Lyman a small signal with his hand.
        rationale: He does lift a finger, but the narrator had started writing "before the bidding opened."
      - text: made a point of finding fault with it.
        rationale: He does hide his interest, but by turning away. Nothing that he says while chatting is reported.
    explanation: |
      1. Note the contrast in paragraph 4. While Gaskill faced the wagon, he "bought nothing." Now he has turned away.
      2. The narrator has "seen that back" before and starts writing his number. Paragraph 1 says that the clerk records the *buyer's* number.
      3. So the narrator reads a turned back as a sign that Gaskill intends to buy. His indifference is an act.
  - id: drill-reading-inference-2-05
    conceptId: inference
    difficulty: 3
    anchorId: q5
    stem: 'In context, the highlighted sentence and the one after it most strongly suggest that the narrator:'
    choices:
      - text: has miscounted on purpose, out of sympathy.
        rationale: Someone who had miscounted on purpose would not add the column three more times.
      - text: has played this part for Lyman at other sales.
        rationale: The burning ears are real embarrassment, and the narrator does not understand until bedtime.
      - text: is loyally covering for Lyman's carelessness.
        rationale: Lyman has not been careless. The sum that he names is exactly the price of the scale.
      - text: is slow to recognize what Lyman is doing.
        correct: true
        rationale: The narrator rechecks the column in embarrassment and only later connects the sum with the price of the scale.
    explanation: |
      1. Connect the numbers. The supposed error of a hundred and ten dollars equals the winning bid, so Lyman is secretly paying for the scale himself.
      2. Look at the narrator's reaction. Adding the column again "with my ears burning" shows that the narrator takes the accusation seriously.
      3. Only at home does the narrator recall "where else I had written that sum." Understanding comes hours late.
  - id: drill-reading-inference-2-06
    conceptId: inference
    difficulty: 3
    stem: 'Mrs. Tidwell''s words and manner in the last paragraph most strongly suggest that she:'
    choices:
      - text: is moved by a stranger's generosity.
        rationale: This takes "tell him" at face value. Her long look at Lyman shows that she does not believe in the stranger.
      - text: had a private understanding with Gaskill.
        rationale: She can guess where Gaskill would have quit because she is a shrewd trader, not because they had made a deal.
      - text: is finding fault with Lyman's tactics.
        correct: true
        rationale: Her long look and her message for "him" show that she knows Lyman was the bidder and thinks that he bid too fast.
      - text: is too proud to accept what she is offered.
        rationale: Her remark about two rooms sounds like the start of a refusal, but she squares the bills and refuses nothing.
    explanation: |
      1. Notice her manner first. She looks at Lyman "for some time" before she speaks.
      2. Then notice what is odd about her message. Advice on bidding is useless to a vanished stranger, and she assumes that Lyman can deliver it.
      3. The criticism is meant for Lyman. By saying "tell him," she lets him know that she has seen through the story while allowing him to keep it.
