subject: reading
passage:
  id: drill-reading-purpose-tone-2
  title: Second Notice
  passageType: humanities
  body: |
    > *In this fictional column, an architecture critic returns to an early subject.*

    Thirty years ago, in my first month at this newspaper, I described the new Canal Street bus terminal as "a filing cabinet for people." The phrase has had a better career than I have. It has appeared in two guidebooks and on a tote bag, and last week a council member read it aloud in support of tearing the building down. It seemed time to go and look again.

    Readers who enjoy a conversion will be disappointed. The terminal is still ugly. The concrete has aged like a bruise, the entrance is still impossible to find, and the ceiling still presses on the back of the neck. The young man who wrote that review named all three faults and left the architect out of it. He also left out that he had toured the building at the elbow of the paper's senior critic, who sighed at the concrete, the entrance, and the ceiling, in that order. Had she sighed at the benches, he would have hated the benches. Only the filing cabinet was his.

    The architect, Ansel Ferreby, never answered me, for the simple reason that he did not read reviews. He went on to design eleven schools, none distinguished, all dry. I met him once, at a dinner, where he described a gymnasium roof with such contentment that I lost my appetite. He can drive across this county and point to what he did with his life, and children are running in and out of it. I have some boxes of clippings.

    The terminal now has defenders, most of them under thirty, who come on weekends to photograph its bare walls and praise their "fearless refusal of ornament." [It was certainly a refusal; I have seen the letter in which the city treasurer declined to pay for Ferreby's tiles.](#q3) They would like it declared a landmark, with every discomfort protected by law.

    The council prefers a "mobility plaza," and the way it decided is a disgrace. Four thousand people a day change buses at Canal Street, and not one was asked. The hearing was held on a weekday morning, in a building that no bus goes to! But I have sat through thirty years of hearings, and they were all on weekday mornings, and I suppose they always will be. The votes are there. One may as well argue with November. Let the old thing come down.

    The plaza, however, is still only a drawing. It shows six glass canopies, open at the sides. On the morning of my visit it was nine degrees outside, and under that dreadful ceiling some two hundred people were sitting with their coats unbuttoned. Find room in the drawing for four walls and a furnace, and I will swing the first hammer myself.

    Friends tell me that none of this is my affair, since a writer cannot help who quotes him. But I sharpened that phrase and left it lying about, and if it serves to turn people out into the cold, some of the cold is my doing. A filing cabinet, whatever else may be said of it, keeps things out of the rain.
questions:
  - id: drill-reading-purpose-tone-2-01
    conceptId: purpose-tone
    difficulty: 2
    stem: 'The author''s attitude toward Ansel Ferreby is best described as:'
    choices:
      - text: guilt over the harm done to his career.
        rationale: No harm is reported. He never read the review and went on to design eleven schools.
      - text: irritation at his high opinion of himself.
        rationale: The lost appetite may suggest annoyance, but the next sentences show that the author wishes he had as much to point to.
      - text: envy of the satisfaction that he has found.
        correct: true
        rationale: Ferreby's contentment spoils the author's appetite, and the author sets Ferreby's schools against his own "boxes of clippings."
      - text: puzzlement at his failure to defend himself.
        rationale: Ferreby did stay silent, but the author knows the "simple reason."
    explanation: |
      1. Paragraph 3 never names a feeling, so look at the author's reaction. Ferreby's "contentment" makes him lose his appetite.
      2. The next two sentences explain why. Ferreby can "point to what he did with his life," while the author has "some boxes of clippings."
      3. Being pained by a comparison with another person's happiness is envy.
  - id: drill-reading-purpose-tone-2-02
    conceptId: purpose-tone
    difficulty: 2
    stem: 'Over the course of paragraph 5, the author''s tone shifts from:'
    choices:
      - text: indignant to resigned.
        correct: true
        rationale: The author begins by calling the decision "a disgrace" and ends with "Let the old thing come down."
      - text: hopeful to disappointed.
        rationale: The ending is downcast, but the first sentence already condemns the council.
      - text: amused to remorseful.
        rationale: The opening is angry, and the author does not take any blame until the last paragraph.
      - text: puzzled to alarmed.
        rationale: The author understands the council all too well, and he grows calmer as the paragraph goes on.
    explanation: |
      1. Sample the beginning. "A disgrace," "not one was asked," and an exclamation point all express anger at unfairness.
      2. Find the turn. At *But*, the author recalls thirty years of similar hearings.
      3. Sample the end. "One may as well argue with November" means that protest is useless, so anger has given way to acceptance.
  - id: drill-reading-purpose-tone-2-03
    conceptId: purpose-tone
    difficulty: 3
    anchorId: q3
    stem: 'In the highlighted sentence, the author most likely means to suggest that the people described in paragraph 4:'
    choices:
      - text: have noticed a strength that older observers missed.
        rationale: This takes "It was certainly a refusal" as agreement. The rest of the sentence changes who did the refusing.
      - text: know the building only from pictures of it.
        rationale: They take the photographs themselves, so they have been there.
      - text: admire the building mainly because others dislike it.
        rationale: The author mocks their phrase but never suggests that they chose it to be contrary.
      - text: are giving credit for something that was unplanned.
        correct: true
        rationale: They praise the bare walls as a bold choice, but the architect wanted tiles and was denied the money.
    explanation: |
      1. Be suspicious when a sharp-tongued writer agrees too readily. "It was certainly a refusal" may be ironic.
      2. The defenders mean that the architect bravely rejected decoration. The author means that a treasurer would not pay for it.
      3. If Ferreby wanted tiles, the bare walls were never his design. The defenders are admiring a budget cut.
  - id: drill-reading-purpose-tone-2-04
    conceptId: purpose-tone
    difficulty: 3
    stem: 'The author now regards the review that he wrote thirty years ago as:'
    choices:
      - text: original in its wording but borrowed in its opinions.
        correct: true
        rationale: He criticized exactly what the senior critic sighed at, and "only the filing cabinet was his."
      - text: sound in its verdict but aimed at the wrong faults.
        rationale: The review named the same three faults that the author finds today.
      - text: harsh in its reputation but too gentle in its content.
        rationale: He finds the terminal as ugly as before but never says that the review should have gone further.
      - text: fair to the building but too hard on the architect.
        rationale: The review "left the architect out of it."
    explanation: |
      1. Recognize that "the young man who wrote that review" in paragraph 2 is the author himself.
      2. His three complaints were the three things that a senior critic sighed at. Had she disliked the benches, "he would have hated the benches."
      3. "Only the filing cabinet was his" separates the phrase, which he invented, from the judgments, which he took from her.
  - id: drill-reading-purpose-tone-2-05
    conceptId: purpose-tone
    difficulty: 3
    stem: 'The author''s primary purpose in the passage is to argue that officials should:'
    choices:
      - text: put off a decision until they have visited a site.
        rationale: The author makes a visit himself, but he asks for no delay and accepts the demolition.
      - text: alter the design of a planned project.
        correct: true
        rationale: He asks that "four walls and a furnace" be added to the drawing of the plaza.
      - text: repair a building instead of replacing it.
        rationale: He values the terminal's warmth but says, "Let the old thing come down."
      - text: let a building's users determine its future.
        rationale: He is angry that riders were not asked, but he gives up on changing how the council decides.
    explanation: |
      1. Find what prompted the column. In paragraph 1, a council member quotes the author in support of demolition.
      2. Separate what he gives up on from what he asks for. Paragraph 5 accepts both the demolition and the way that it was decided.
      3. His one request is in paragraph 6. The plaza is "still only a drawing," and he wants a heated room added to it.
  - id: drill-reading-purpose-tone-2-06
    conceptId: purpose-tone
    difficulty: 3
    stem: Which statement about critics best reflects the author's present point of view?
    choices:
      - text: They should judge a building only after years of use.
        rationale: He returns after thirty years, but his judgment of the building is unchanged.
      - text: They have less influence than they like to believe.
        rationale: He despairs of changing the hearings, but what troubles him is how much influence one phrase has had.
      - text: They do their best work before they know any architects.
        rationale: He has met Ferreby, but he never says that this affected his work, and he takes little pride in his early review.
      - text: They share the blame for what others do with their words.
        correct: true
        rationale: If his phrase helps to leave riders in the cold, he says, "some of the cold is my doing."
    explanation: |
      1. Look for a passage in which the author rejects someone else's view of his profession. In the last paragraph, friends say that "a writer cannot help who quotes him."
      2. His own view follows *But*. He compares his phrase to a blade that he "sharpened" and then left where anyone could pick it up.
      3. "Some of the cold is my doing" accepts part of the responsibility for the council's use of it.
