subject: english
passage:
  id: drill-english-essay-purpose-1
  title: Under the B
  passageType: narrative
  body: |
    When I signed up to volunteer at the senior center, I expected to stack chairs. Instead, the director handed me a microphone and told me that the bingo caller had the flu.

    The room held forty players, some with six cards apiece. Ink markers stood in rows on the long tables, beside lucky coins and photographs of grandchildren. A coffee urn gurgled in the corner, and the numbered balls clattered in their wire cage.

    I have always hated speaking in public, so I tried to get it over with. I mumbled the first five numbers in about ten seconds. A man in the front row, Mr. Achterberg, raised his hand. "Nobody here is looking at you," he said kindly. "We're looking at our cards."

    He was right. I took a breath, slowed down, and called the next number to the tops of forty heads. By the last game, my hands had stopped shaking, and I had even risked a joke. When the director asked whether I could come back the next week, I said yes, loudly and clearly.
questions:
  - id: drill-english-essay-purpose-1-01
    conceptId: essay-purpose
    difficulty: 1
    stem: Suppose the writer's primary purpose had been to teach readers the rules of bingo. Would this essay accomplish that purpose?
    choices:
      - text: Yes, because it mentions the cards and numbered balls used in the game.
        rationale: Naming the equipment does not tell anyone how to play.
      - text: Yes, because an experienced player explains the rules to the narrator.
        rationale: Mr. Achterberg offers reassurance and says nothing about rules.
      - text: No, because it tells how the narrator became more comfortable speaking to a group.
        correct: true
        rationale: Bingo is only the setting for a story about overcoming nervousness.
      - text: No, because it argues that more teenagers should become volunteers.
        rationale: The verdict is right, but the essay makes no such argument.
    explanation: |
      1. Finish the sentence "This essay mainly . . ." before reading the choices. It mainly tells how a nervous volunteer gained confidence at the microphone.
      2. Compare that with the proposed purpose. You could not learn to play bingo from this essay, so the answer is no.
      3. Pick the reason that matches your summary.
  - id: drill-english-essay-purpose-1-02
    conceptId: essay-purpose
    difficulty: 1
    stem: Suppose the writer's purpose in Paragraph 2 had been to give the history of the senior center. Would the paragraph accomplish that purpose?
    choices:
      - text: Yes, because it describes old photographs of the center.
        rationale: The photographs show the players' grandchildren and not the center.
      - text: Yes, because it shows how the number of players has grown.
        rationale: It gives one number, forty, and no earlier figure.
      - text: No, because it lists the prizes that the players hope to win.
        rationale: The coins and photographs are good-luck charms and not prizes.
      - text: No, because it describes the sights and sounds of the room on one day.
        correct: true
        rationale: The paragraph sets a scene and says nothing about the past.
    explanation: |
      1. Ask what a history would need: dates, a founding or changes over time.
      2. Reread Paragraph 2 alone. It has markers on tables, a gurgling urn and clattering balls, all at a single moment.
      3. The paragraph describes a scene, so the answer is no. Choose the reason that reports its contents accurately.
