subject: reading
passage:
  id: drill-reading-purpose-tone-2
  title: Second Notice
  passageType: humanities
  body: |
    > *In this fictional column, an architecture critic returns to an early subject.*

    Thirty years ago, in my first month at this newspaper, I described the new Canal Street bus terminal as "a filing cabinet for people." The phrase has had a better career than I have. It has appeared in two guidebooks and on a tote bag, and last week a council member read it aloud in support of tearing the building down. It seemed time to go and look again.

    Readers who enjoy a conversion will be disappointed. The terminal is still ugly. The concrete has aged like a bruise, the entrance is still impossible to find, and the ceiling still presses on the back of the neck. The young man who wrote that review had good eyes. What I notice now is how pleased he was to have found something so bad. He spent twenty minutes on the premises, and I believe he had the filing cabinet ready before he got off the bus.

    The architect, Ansel Ferreby, never answered me. He had been given half the budget he was promised and a site shaped like a slice of pie, and he might have said so. I have since known many architects with better excuses for worse buildings, and have heard every one of the excuses. Ferreby went on to design eleven schools, none distinguished, all dry. I have come to think his silence the best-made thing in the whole affair.

    The terminal now has defenders, most of them under thirty, who photograph it in black and white and call it "uncompromising." [They are quite right; I have watched it refuse to compromise with a woman pushing a stroller.](#q3) They would like it declared a landmark, with every discomfort protected by law.

    The council, for its part, proposes a "mobility plaza." I have studied the drawings, in which slender people stroll among saplings on what is evidently the only day of the year. There are to be six glass canopies, open at the sides. I looked for the waiting room for some time before I understood that there is none. Four thousand people a day change buses at Canal Street, many before dawn, many old, and the persons who approved these drawings all have parking spaces. I can usually find something funny to say. They ought to be ashamed.

    On the morning of my visit it was nine degrees outside. Inside, under that dreadful ceiling, some two hundred people were sitting on benches with their coats unbuttoned. I do not ask anyone to admire this. Build a better warm room, and I will swing the first hammer myself. But until then the council member will kindly find some other author to quote. A filing cabinet, whatever else may be said of it, keeps things out of the rain.
questions:
  - id: drill-reading-purpose-tone-2-01
    conceptId: purpose-tone
    difficulty: 2
    stem: 'The author''s attitude toward Ansel Ferreby is best described as:'
    choices:
      - text: guilt over the harm done to his career.
        rationale: No harm is reported. He went on to design eleven schools.
      - text: belated appreciation of his talent.
        rationale: The author still finds the terminal ugly and calls none of the schools distinguished.
      - text: approval of the way that he behaved.
        correct: true
        rationale: The author calls Ferreby's refusal to make excuses "the best-made thing in the whole affair."
      - text: puzzlement at his failure to defend himself.
        rationale: Ferreby did stay silent, but the author admires the silence instead of wondering about it.
    explanation: |
      1. Paragraph 3 judges two things, Ferreby's buildings and his behavior. Keep them apart.
      2. The buildings get faint praise at best: "none distinguished, all dry."
      3. His behavior gets real praise. He had good excuses and did not use them, and the author calls that silence "the best-made thing in the whole affair."
  - id: drill-reading-purpose-tone-2-02
    conceptId: purpose-tone
    difficulty: 2
    stem: 'Over the course of paragraph 5, the author''s tone shifts from:'
    choices:
      - text: mocking to angry.
        correct: true
        rationale: The author begins by making fun of the drawings and ends with "They ought to be ashamed."
      - text: hopeful to disappointed.
        rationale: The strolling people and saplings sound pleasant, but "the only day of the year" shows that the author is scoffing from the start.
      - text: amused to remorseful.
        rationale: The shame at the end belongs to the people who approved the plan, not to the author.
      - text: indignant to resigned.
        rationale: The indignation comes last, not first, and giving up on jokes is not giving up the fight.
    explanation: |
      1. Sample the beginning. Calling the fine weather in the drawings "the only day of the year" is a joke at the planners' expense.
      2. Find the turn. "I can usually find something funny to say" announces that the joking has stopped.
      3. Sample the end. "They ought to be ashamed" is a blunt accusation, so the tone has moved from mockery to anger.
  - id: drill-reading-purpose-tone-2-03
    conceptId: purpose-tone
    difficulty: 3
    anchorId: q3
    stem: 'In the highlighted sentence, the author most likely means to suggest that the people described in paragraph 4:'
    choices:
      - text: have noticed a strength that older observers missed.
        rationale: This takes "They are quite right" literally. The rest of the sentence turns the supposed strength into a fault.
      - text: know the building only from pictures of it.
        rationale: They take the photographs themselves, so they have been there. The author doubts their judgment.
      - text: admire the building mainly because others dislike it.
        rationale: The author mocks their word for the building but never suggests that they chose it to be contrary.
      - text: are paying too little attention to everyday convenience.
        correct: true
        rationale: The quality that they praise is the one that makes the building hard for a parent with a stroller to use.
    explanation: |
      1. Be suspicious when a sharp-tongued writer agrees too readily. "They are quite right" may be ironic.
      2. The defenders use "uncompromising" to praise the design. The author applies the word to a woman struggling with a stroller, where it means unhelpful.
      3. The next sentence confirms the criticism. They would have "every discomfort protected by law," because they look at the building instead of thinking about its users.
  - id: drill-reading-purpose-tone-2-04
    conceptId: purpose-tone
    difficulty: 3
    stem: 'The author now regards the review that he wrote thirty years ago as:'
    choices:
      - text: correct in its verdict but written with too much pleasure.
        correct: true
        rationale: The young critic "had good eyes" but was "pleased" to have found something so bad.
      - text: mistaken in its verdict but written with real wit.
        rationale: The author warns that there has been no conversion. "The terminal is still ugly."
      - text: mistaken in its verdict and too swayed by fashion.
        rationale: He stands by the verdict. He suspects that he reached it early, but he blames his love of a phrase, not fashion.
      - text: correct in its verdict but too personal about the architect.
        rationale: He now respects Ferreby, but the only words quoted from the review attack the building, not the man.
    explanation: |
      1. Recognize that "the young man who wrote that review" in paragraph 2 is the author himself.
      2. He stands by the judgment. The terminal "is still ugly," and the young man "had good eyes."
      3. What he faults is the spirit: "how pleased he was to have found something so bad." A writer who criticizes his younger self is not necessarily taking back his opinion.
  - id: drill-reading-purpose-tone-2-05
    conceptId: purpose-tone
    difficulty: 3
    stem: 'The author''s primary purpose in the passage is to:'
    choices:
      - text: make amends to a person whom he once treated harshly.
        rationale: Ferreby gets one respectful paragraph, but the column begins and ends with a different matter.
      - text: argue against a project that officials have proposed.
        correct: true
        rationale: A council member quoted him in favor of demolition, and he writes to oppose the replacement.
      - text: win permanent protection for a building that is out of favor.
        rationale: That is the young defenders' goal. The author would "swing the first hammer" if something better were built.
      - text: withdraw a judgment that others have continued to quote.
        rationale: He objects to the use made of his phrase, but he stands by the judgment and repeats the phrase in his last sentence.
    explanation: |
      1. Find what prompted the column. In paragraph 1, a council member quotes the author's old phrase "in support of tearing the building down."
      2. Find what the author asks for at the end: no demolition without "a better warm room," and "some other author to quote."
      3. The primary purpose connects the occasion with the request. His reflections on the review and the architect are steps along the way.
  - id: drill-reading-purpose-tone-2-06
    conceptId: purpose-tone
    difficulty: 3
    stem: Which statement about public buildings best reflects the author's present point of view?
    choices:
      - text: One that is heavily used acquires a beauty of its own.
        rationale: He sees the terminal full of people and still calls the ceiling "dreadful."
      - text: One that serves people well deserves lasting protection.
        rationale: He wants the terminal kept only until something better is built, and he makes fun of the campaign for landmark status.
      - text: One should be judged in light of its architect's constraints.
        rationale: He reports the halved budget, but he does not soften his judgment of the building because of it.
      - text: One may fairly be torn down once another does its job better.
        correct: true
        rationale: He defends the terminal only because it is warm, and he would "swing the first hammer" if a better warm room were built.
    explanation: |
      1. Gather the author's two judgments. The terminal is badly designed, and he says, "I do not ask anyone to admire this." Yet it keeps people warm, and the plaza would not.
      2. Note the condition. He would gladly see it torn down for "a better warm room."
      3. His support is only a comparison between two options. Reject any choice that has him finding beauty, historical worth, or an excuse.
