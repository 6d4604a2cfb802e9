subject: reading
passage:
  id: drill-reading-inference-2
  title: Number Ninety
  passageType: literary-narrative
  body: |
    I clerked eleven years for Lyman Stroh, and at the Tidwell sale, as at every other, I sat below him on the hay wagon and wrote down the lot, the price, and the buyer's number. We had given out eighty-three numbers that morning. Lyman had told the church women to make sandwiches for two hundred, and he kept glancing from the empty end of the pasture to the sky, which was cloudless for the first time in nine days. On every side of us, far off, you could hear combines running.

    Orpha Tidwell had been advised, as sellers always were, to spend the day elsewhere. She brought out a kitchen chair and sat in front. Her son had flown in to help, and it was he who had written the tags. She listened to Lyman read off "metal tool" and "large metal tool" and "part of something," and each time she said, not loudly, "Fence stretcher," or "Hay knife," and Lyman said, "Fence stretcher, I beg your pardon."

    She watched the bedroom set go without a flicker. She watched the wedding china go, and the piano, and remarked to a neighbor that she had dusted that piano for fifty years. When the boys carried up the platform scale from the egg house, where she had run her own business and kept her own accounts, she became interested in a button on her cuff.

    Gaskill, the dealer, was leaning on the fence with his back to us. He had faced the wagon all morning, chatting, and bought nothing. I had seen that back at a good many sales, and I had his number half written before the bidding opened.

    He lifted one finger at twenty dollars. "Thirty," said Lyman, nodding toward the lilacs. Gaskill went forty. The lilacs went fifty. At a hundred and ten Gaskill turned all the way around to see who was over there, and Lyman, who could ordinarily spin out a last call for a full minute, said, "Sold, number ninety," and was halfway through a box of canning jars before I had lifted my pencil.

    I looked up at him. "Ninety, Renny," he said. "Nine, zero."

    We settled up that evening at her kitchen table. Lyman's commission was ten percent, and I had known him to drive back twelve miles over an error of two dollars. He looked at my total, said that I had overpaid him by a hundred and ten, and pushed that much across to her side. [I had never been out a nickel in my life.](#q5) I said I was sorry and would be more careful.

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
        rationale: The tags quoted in the passage give descriptions, not prices or hopes.
      - text: is embarrassed that his mother attends the sale.
        rationale: She was advised to stay away, but so are all sellers. His feelings about her presence are never shown.
      - text: is unfamiliar with some of the goods for sale.
        correct: true
        rationale: He labels a fence stretcher and a hay knife with phrases such as "metal tool."
    explanation: |
      1. Collect everything that the passage says about the son. It is all in paragraph 2: he flew in, and he wrote the tags.
      2. The tags read "metal tool" and "part of something," and his mother has to supply the real names.
      3. Someone who cannot name the tools is not familiar with them. Guesses about his motives or feelings go beyond the evidence.
  - id: drill-reading-inference-2-03
    conceptId: inference
    difficulty: 3
    stem: 'The passage suggests that the possession Mrs. Tidwell finds hardest to give up is one that she associates with:'
    choices:
      - text: a way in which she once earned money.
        correct: true
        rationale: She looks away only from the scale, from the place "where she had run her own business and kept her own accounts."
      - text: the early years of her marriage.
        rationale: She watches both the bedroom set and the wedding china go without any sign of distress.
      - text: a talent that she had to set aside.
        rationale: She speaks up about the piano, but only to recall dusting it. Nothing suggests that she played.
      - text: the daily work of her husband.
        rationale: She knows the old tools by name, but the scale belonged to "her own business," not to anyone else's work.
    explanation: |
      1. Paragraph 3 sets up a pattern: she *watched* the bedroom set go, and she *watched* the china and the piano go.
      2. Find the break in the pattern. When the scale comes up, she studies a button. It is the one thing that she cannot bear to watch.
      3. The sentence tells you what the scale stands for by repeating a phrase: "her own business" and "her own accounts."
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
        rationale: The narrator's total is correct. The kindly deception is Lyman's idea.
      - text: is stung by an accusation but too proud to show it.
        rationale: The narrator knows that there was no number ninety and can see what the money is for, so there is no real accusation.
      - text: is loyally taking the blame for Lyman's carelessness.
        rationale: The narrator does take the blame, but Lyman has not been careless. The sum that he names is exactly the price of the scale.
      - text: is willing to go along with another person's deception.
        correct: true
        rationale: The narrator knows that the total is right but apologizes so that Lyman can pay for the scale without admitting it.
    explanation: |
      1. Connect the numbers. Only eighty-three bidders registered, so "number ninety" is Lyman's invention, as the clerk well knows.
      2. The supposed error of a hundred and ten dollars equals the winning bid. Lyman is paying for the scale out of his commission.
      3. The highlighted sentence tells you that the books are right. By apologizing anyway, the narrator takes the hint and joins in the cover story.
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
