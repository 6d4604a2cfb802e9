subject: reading
passage:
  id: drill-reading-structure-function-2
  title: Second Row, on the Aisle
  passageType: humanities
  body: |
    > *The artist profiled in this passage is fictional.*

    The jury has sent word that it has a verdict, and Hollis Nakagawa has already drawn most of it. The paneling is done, and the flag, and the judge. The lawyers are in their places. In the middle of the sheet, above a carefully rendered necktie, is a bare oval the size of an egg.

    Nakagawa has spent thirty-four years sketching trials in courtrooms where cameras are not allowed. [He carries sixty pastels, a pair of opera glasses, and a cushion.](#q3) Younger artists, he says, ask him about the first two. But a trial is mostly waiting, and the people who have lasted in his profession are not the most gifted ones; they are the ones who were still in their seats at ten past four, when something finally happened.

    [It is often said that a drawing can capture a truth that a photograph misses.](#q4) Nakagawa has heard this at every gallery opening he has ever attended. Drawing a jury, he gathers a yawn from the morning and a frown from the afternoon, until the sheet holds the mood of a whole day as no click of a shutter could. Drawing a single face, he chases one instant, and he gets less of it than the cheapest camera would. The saying, he suspects, was made up by someone who drew crowds.

    Early in his career he drew an accountant, charged with fraud, whom he had privately decided was guilty. Then the real embezzler confessed. Nakagawa was certain that his opinion had leaked into the sketch, into the narrow eyes and the sideways glance, and he still calls it a slander in chalk. He may be the only one who can see it. [The accountant's wife wrote to ask whether she could buy the picture.](#q5) It was the only one from that whole year, she said, in which her husband looked like himself.

    Nevertheless, he has worn earplugs in court ever since, and he asks the reporters to tap his shoulder when someone important stands up. Colleagues consider this irresponsible. An artist who follows the testimony, they insist, is bound to get the truer likeness. At one recent trial two of them, following every word, drew the same defendant as a wolf during the prosecution's case and as a lamb during the defense's.

    On the night of the verdict, Nakagawa props the sheet against the teapot on his kitchen table. The oval is filled. He had perhaps four seconds, and afterward he left by the side stairs with his earplugs still in. The face above the necktie has gone slack, as faces do at very good news and at very bad. He studies it through most of a bowl of soup. Then he calls to his wife, who has the radio on in the next room, and asks what happened.
questions:
  - id: drill-reading-structure-function-2-01
    conceptId: structure-function
    difficulty: 2
    stem: Which choice best describes the overall structure of the passage?
    choices:
      - text: A scene at work and a later scene at home are separated by background.
        correct: true
        rationale: The passage opens in a courtroom, explains the artist's methods for four paragraphs, and closes in his kitchen.
      - text: A single scene is broken off for background and resumed where it stopped.
        rationale: The same drawing returns, but hours have passed and the setting has changed. The verdict itself is skipped.
      - text: A scene is presented twice, the second time from another person's viewpoint.
        rationale: Nakagawa's wife appears at the end, but the courtroom scene is never retold through her eyes or anyone else's.
      - text: Two similar scenes, years apart, are placed on either side of a career summary.
        rationale: The two scenes fall on the same day. The oval left blank in the first has been filled by the second.
    explanation: |
      1. Compare the first and last paragraphs. The first is in a courtroom before a verdict, and the last is at Nakagawa's "kitchen table" that night.
      2. Label the middle. Paragraphs 2 through 5 leave that day to explain his career and habits.
      3. Choose the description that fits all three parts: work, background, home.
  - id: drill-reading-structure-function-2-02
    conceptId: structure-function
    difficulty: 2
    stem: 'The last sentence of paragraph 5 functions mainly as:'
    choices:
      - text: an illustration of Nakagawa's eye for overlooked subjects.
        rationale: The drawings in the sentence are by two colleagues, not by Nakagawa.
      - text: a piece of evidence that Nakagawa's critics have a fair point.
        rationale: The sentence follows the critics' claim, but two opposite pictures of one person cannot both be true likenesses.
      - text: a sign that his colleagues have begun to adopt his methods.
        rationale: The two colleagues are "following every word," which is the opposite of his method.
      - text: a reply that exposes a weakness in his colleagues' view.
        correct: true
        rationale: The colleagues say that listening gives a truer likeness, yet what they heard changed how they drew one face.
    explanation: |
      1. Read the claim just before the sentence: an artist who follows the testimony gets "the truer likeness."
      2. Test the example against it. Artists who followed every word drew one defendant as a wolf and then as a lamb, depending on which side was speaking.
      3. Listening distorted their drawings. Although no *but* announces it, the example undercuts the claim.
  - id: drill-reading-structure-function-2-03
    conceptId: structure-function
    difficulty: 3
    anchorId: q3
    stem: 'The highlighted list in paragraph 2 mainly serves to set up a point about the importance of:'
    choices:
      - text: working quickly.
        rationale: Speed matters in paragraphs 3 and 6, but this paragraph says that a trial is "mostly waiting."
      - text: having endurance.
        correct: true
        rationale: The last item, the cushion, leads to the claim that success comes from staying in one's seat.
      - text: keeping tools simple.
        rationale: The list is short, but the paragraph never recommends carrying less. It singles out one item for another reason.
      - text: observing closely.
        rationale: This fits the opera glasses, one of the two items that the paragraph sets aside as less important.
    explanation: |
      1. See what the author does with the list. Younger artists ask about "the first two" items, which singles out the third, the cushion.
      2. The cushion is never named again, but *But* introduces its meaning: a trial is "mostly waiting," and those who last are "still in their seats."
      3. The list is there so that its least impressive item can make a point about staying power.
  - id: drill-reading-structure-function-2-04
    conceptId: structure-function
    difficulty: 3
    anchorId: q4
    stem: 'The two examples of Nakagawa''s technique in paragraph 3 relate to the highlighted sentence by:'
    choices:
      - text: supporting the view it reports on unexpected grounds.
        rationale: This fits the jury alone. In the second example, he captures less than "the cheapest camera would."
      - text: restricting the view it reports to one kind of subject.
        correct: true
        rationale: Drawing outdoes a camera for a jury but falls short of one for a single face.
      - text: showing that the view it reports has become outdated.
        rationale: Both examples describe his present practice, and neither contrasts the past with today.
      - text: giving two practical reasons to reject the view it reports.
        rationale: This fits the single face alone. His drawing of a jury does what "no click of a shutter could."
    explanation: |
      1. "It is often said" introduces other people's view, that drawings capture something that photographs miss.
      2. Check each example separately. The jury supports the view, and the single face contradicts it.
      3. The last sentence combines them. The saying must come from "someone who drew crowds," so it holds for groups only.
  - id: drill-reading-structure-function-2-05
    conceptId: structure-function
    difficulty: 3
    anchorId: q5
    stem: 'In the context of paragraph 4, the highlighted detail mainly serves to:'
    choices:
      - text: reveal the resentment behind a show of politeness.
        rationale: The wife has cause for resentment, but the reason that she gives is sincere praise.
      - text: explain how a work came to leave Nakagawa's hands.
        rationale: She asks to buy the picture, but the passage never says whether he sold it.
      - text: mark the moment when Nakagawa learned of an error.
        rationale: He learned that he had been wrong when "the real embezzler confessed," not from the letter.
      - text: suggest that Nakagawa has judged a work too harshly.
        correct: true
        rationale: He calls the sketch a slander, but the person who knows the face best finds it faithful and wants to own it.
    explanation: |
      1. Establish Nakagawa's view. He believes that he made an innocent man look guilty.
      2. Read the sentence just before the detail: "He may be the only one who can see it." The detail is evidence for that claim.
      3. The man's wife would hardly want a slanderous picture, and she says that in this one he "looked like himself."
  - id: drill-reading-structure-function-2-06
    conceptId: structure-function
    difficulty: 3
    stem: 'In the last paragraph, the remark that begins "as faces do" mainly serves to:'
    choices:
      - text: show how expertly Nakagawa has learned to read emotion.
        rationale: The remark says that the expression could mean opposite things, and he has to ask what happened.
      - text: explain why Nakagawa had so little time to finish.
        rationale: The "four seconds" come in the previous sentence. The remark concerns what the look means, not how long it lasts.
      - text: show that Nakagawa cannot tell how an event turned out.
        correct: true
        rationale: The look fits "very good news" and "very bad" alike, so he draws it without knowing the verdict.
      - text: link the person Nakagawa has drawn to an earlier subject.
        rationale: The accountant was described by his narrow eyes and sideways glance. No resemblance is suggested.
    explanation: |
      1. Read the whole remark. Faces go slack "at very good news and at very bad," so this face does not reveal the verdict.
      2. Recall that Nakagawa left with his earplugs still in. The face is his only clue.
      3. The remark sets up the last line, in which he finally "asks what happened." He has drawn only what he saw, with no opinion to slant it.
