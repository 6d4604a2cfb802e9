subject: english
passage:
  id: drill-english-essay-purpose-4
  title: A Bend in the Straw
  passageType: informational
  body: |
    One day in the 1930s, Joseph Friedman sat in a San Francisco soda shop watching his small daughter struggle with a milkshake. Her straight paper straw ended above her mouth, and bending it only pinched it shut.

    Friedman, who had been inventing things since his teens, slid a screw into a straw and wound dental floss around the outside, pressing the paper into the screw's threads. When he removed the screw, a band of ridges remained. The straw could now curve without collapsing. He received a patent in 1937.

    Existing straw makers showed little interest, so Friedman formed a company and designed the machinery himself. His first sale did not come until 1947, and the buyer was not a soda shop but a hospital. Nurses had been giving bedridden patients glass drinking tubes, which had to be sterilized and often broke. The new straw was cheap and disposable, and it let a patient drink while lying down.

    Restaurants and households eventually followed. Few of the people who bend a straw today suspect that the ridges began as the threads of a screw.
questions:
  - id: drill-english-essay-purpose-4-01
    conceptId: essay-purpose
    difficulty: 2
    stem: Which of the following purposes does the essay as a whole most fully accomplish?
    choices:
      - text: Summarizing the life and career of an inventor
        rationale: The essay gives one clause to Friedman's other inventing and nothing to the rest of his life.
      - text: Tracing one product from an idea to the marketplace
        correct: true
        rationale: The paragraphs move from the problem to the design, the patent and the sales.
      - text: Surveying the history of the drinking straw
        rationale: This is too broad, since the essay covers a single improvement.
      - text: Describing how an inventor obtains a patent
        rationale: The patent gets one short sentence, and the process is not described.
    explanation: |
      1. Give each paragraph a label: the problem, the invention, the first sale and later success.
      2. The right purpose must cover all four labels without promising more.
      3. A whole career and the whole history of straws are too large, and the patent is too small. The story of one product is the right size.
  - id: drill-english-essay-purpose-4-02
    conceptId: essay-purpose
    difficulty: 2
    stem: Suppose one of the writer's goals had been to show that a device can meet a need other than the one that inspired it. Would this essay accomplish that goal?
    choices:
      - text: Yes, because a straw prompted by a child's difficulty proved useful to hospital patients.
        correct: true
        rationale: This names both the original need and the different one that the straw met.
      - text: Yes, because a straw designed for hospitals later became popular in restaurants.
        rationale: Hospitals were the first buyers, but the design was inspired by a child in a soda shop.
      - text: No, because the straw was used mainly in soda shops, just as Friedman had expected.
        rationale: The essay stresses that the first buyer was not a soda shop.
      - text: No, because hospitals already had drinking tubes that met their needs.
        rationale: The tubes existed, but they broke and had to be sterilized.
    explanation: |
      1. The question asks about *one of* the writer's goals, so the idea need not fill the whole essay.
      2. Find the need that inspired the straw: a child could not reach her drink. Then look for another: patients needed to drink lying down.
      3. Both are present, so the answer is yes. Choose the reason that keeps them in the right order.
