subject: reading
passage:
  id: drill-reading-structure-function-2
  title: Second Row, on the Aisle
  passageType: humanities
  body: |
    > *The artist profiled in this passage is fictional.*

    The jury has sent word that it has a verdict, and Hollis Nakagawa has already drawn most of it. The paneling is done, and the flag, and the judge. The lawyers are in their places. In the middle of the sheet, above a carefully rendered necktie, is a bare oval the size of an egg.

    Nakagawa has spent thirty-four years sketching trials in courtrooms where cameras are not allowed. [He carries sixty pastels, a pair of opera glasses, and a cushion.](#q3) Younger artists, he says, ask him about the first two. But a trial is mostly waiting, and the people who have lasted in his profession are not the most gifted ones; they are the ones who were still in their seats at ten past four, when something finally happened.

    [It is often said that a drawing can capture a truth that a photograph misses.](#q4) Nakagawa has heard this at every gallery opening he has ever attended, usually from someone who means it kindly, and it makes him wince. He moves the witness closer to the judge so that both will fit. He combines a gesture from the morning with a glare from the afternoon. These are not higher truths, in his view, but the compromises of a man with one sheet of paper, and he would give them all up for a faster hand.

    Early in his career he drew an accountant, charged with fraud, whom he had privately decided was guilty. Nothing in the picture was false. The man did have narrow eyes; he did glance sideways. The sketch ran on the evening news for a week, and then the real embezzler confessed. The accountant never complained. [He wrote, in fact, to ask whether he could buy it.](#q5) Nakagawa, who could have borne an angry letter, was unable to answer this one, and he keeps it in the lid of his pastel box.

    Since then he has worn earplugs during testimony. He reads nothing about a case until it is over, and he asks the reporters to tap his shoulder when someone important stands up. Colleagues consider this eccentric, and one or two consider it irresponsible: how can he know what matters in a scene he cannot hear? He admits that he has missed things. He once spent a famous cross-examination drawing the stenographer.

    Now the jurors file in. A reporter taps his shoulder. The foreman's lips move, and all around the room people are turning to one another, but Nakagawa is looking through the opera glasses at one face, which has gone slack, as faces do at very good news and at very bad. He has perhaps four seconds. He fills in the oval, and then he takes out an earplug and asks what happened.
questions:
  - id: drill-reading-structure-function-2-01
    conceptId: structure-function
    difficulty: 2
    stem: Which choice best describes the overall structure of the passage?
    choices:
      - text: An account of one brief event is interrupted by a much longer stretch of background.
        correct: true
        rationale: The wait for a verdict opens the passage, four paragraphs explain the artist's methods, and the verdict closes it.
      - text: A recent success is described and then traced, step by step, to an early failure.
        rationale: An early failure is recalled in the middle, but the opening shows an unfinished drawing, and the passage closes in the present.
      - text: A common belief is stated at the outset and then tested against one person's career.
        rationale: The saying about drawings does not appear until paragraph 3, and only that paragraph discusses it.
      - text: Two similar scenes, years apart, are placed on either side of a career summary.
        rationale: The first and last paragraphs are one scene. The oval left blank in the first is filled in the last.
    explanation: |
      1. Compare the first and last paragraphs. Both are in the present tense and concern the same jury and the same blank oval.
      2. Label the middle. Paragraphs 2 through 5 leave that moment to explain Nakagawa's career and habits.
      3. *Now*, at the start of paragraph 6, resumes the action where it stopped. One scene frames the background.
  - id: drill-reading-structure-function-2-02
    conceptId: structure-function
    difficulty: 2
    stem: 'The last sentence of paragraph 5 functions mainly as:'
    choices:
      - text: an illustration of Nakagawa's eye for overlooked subjects.
        rationale: This turns a blunder into a virtue. The sentence follows his admission that "he has missed things."
      - text: a reply that exposes a weakness in his colleagues' view.
        rationale: The sentence supports the colleagues' objection instead of answering it.
      - text: an indication of how tedious most of his working days are.
        rationale: Tedium is the subject of paragraph 2. This cross-examination was "famous," not dull.
      - text: a piece of evidence that Nakagawa's critics have a fair point.
        correct: true
        rationale: Colleagues doubt that he can tell what matters, and here he drew the wrong person at a key moment.
    explanation: |
      1. Trace the steps that lead to the sentence. Colleagues ask how he can "know what matters," and he "admits that he has missed things."
      2. Drawing the stenographer during a famous cross-examination is one of the things that he missed.
      3. An example takes its function from the claim it follows. This one backs up a concession to the critics.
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
      - text: demonstrating the skill that has earned the praise it reports.
        rationale: The examples might look like artistry, but the praise makes Nakagawa "wince."
      - text: giving practical reasons to doubt the view it reports.
        correct: true
        rationale: What admirers call a special truth, he calls "the compromises of a man with one sheet of paper."
      - text: showing how small inaccuracies can serve the goal it names.
        rationale: This is how an admirer would read the examples. The paragraph says that they are "not higher truths."
      - text: marking rare exceptions to the general rule that it states.
        rationale: The examples are his regular practice, and he rejects the saying itself instead of limiting it.
    explanation: |
      1. "It is often said" introduces other people's view, that drawings have a special truthfulness.
      2. The examples, moving a witness and combining two moments, could support that view, so look at how the paragraph frames them.
      3. Before them, Nakagawa winces. After them, they are called "not higher truths" but "compromises." The examples recast a supposed strength as something that he is forced to do.
  - id: drill-reading-structure-function-2-05
    conceptId: structure-function
    difficulty: 3
    anchorId: q5
    stem: 'In the context of paragraph 4, the highlighted detail mainly serves to:'
    choices:
      - text: reveal the resentment behind a show of politeness.
        rationale: The accountant "never complained," and his letter is contrasted with an angry one.
      - text: suggest that Nakagawa had judged a work too harshly.
        rationale: The man's wish to own the sketch does not clear it. Nakagawa changed his whole method because of that picture.
      - text: mark the moment when Nakagawa learned of an error.
        rationale: The error came to light when "the real embezzler confessed." The letter came afterward.
      - text: identify what Nakagawa found hardest to bear.
        correct: true
        rationale: He "could have borne an angry letter," but the man's courtesy left him unable to reply, and he still keeps the letter.
    explanation: |
      1. Establish the situation. Nakagawa made an innocent man look guilty, and the man responded with a polite request.
      2. Read the next sentence for the effect. Nakagawa "could have borne an angry letter" but could not answer this one, and he carries it to this day.
      3. The detail shows why the mistake still hurts. The victim's goodwill made it harder to bear.
  - id: drill-reading-structure-function-2-06
    conceptId: structure-function
    difficulty: 3
    stem: 'In the last paragraph, the remark that begins "as faces do" mainly serves to:'
    choices:
      - text: show how expertly Nakagawa has learned to read emotion.
        rationale: The remark says that the expression could mean opposite things, and he has to ask what happened.
      - text: explain why Nakagawa has so little time to finish.
        rationale: The "four seconds" come in the next sentence. The remark concerns what the look means, not how long it lasts.
      - text: show that Nakagawa cannot tell how an event turned out.
        correct: true
        rationale: The look fits "very good news" and "very bad" alike, so he draws it without knowing the verdict.
      - text: link the person Nakagawa is drawing to an earlier subject.
        rationale: The accountant was described by his narrow eyes and sideways glance. No resemblance is suggested.
    explanation: |
      1. Read the whole remark. Faces go slack "at very good news and at very bad," so this face does not reveal the verdict.
      2. Recall that Nakagawa cannot hear the foreman. The face was his only clue.
      3. The remark sets up the last line, in which he draws first and "asks what happened" afterward. He has drawn only what he saw, with no opinion to slant it.
