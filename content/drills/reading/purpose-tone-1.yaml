subject: reading
passage:
  id: drill-reading-purpose-tone-1
  title: To the Next Catfish
  passageType: literary-narrative
  body: |
    If you are reading this, you have found the pocket inside the left fin, which means you have been hired and it is too late to warn you. I was the Catfish for the past three summers. I leave for college on Tuesday, and since nobody told me anything when I started, I am writing down what you will need to know.

    You see out through the mouth. You cannot see your feet, so count the dugout steps now; there are five. Drink a quart of water before the first inning and another in the fourth. Hang the body upside down overnight. The spare whiskers are in the blue bin, and they screw in counterclockwise.

    Mr. Dubicki, who owns the team, will call you into his office to explain the Catfish's personality. [He has prepared eleven pages on the subject, and they have footnotes.](#q5) You will learn that the Catfish is "mischievous but never sarcastic" and has a sister in Tulsa. Nod. He has lost money on this ballpark for twenty years, he knows every usher's birthday, and he once drove me home in a thunderstorm at fifteen miles an hour, explaining the sister. I would not trade him for a sensible man.

    In the sixth inning you will race a child around the bases, and you will lose. People will ask whether this gets you down, and you should know that my record is zero and one hundred ninety-four. But anybody can lose by a mile. To lose by half a step, to a four-year-old who has stopped at second base to look at a bug, takes timing that I have never seen our shortstop equal. Not one of those children ever suspected a thing. I'd like you to keep that streak going.

    You may have heard that wearing the suit sets a shy person free, and that you will discover your true self in there. A reporter once tried for half an hour to get me to say so, and I told her that I mostly felt damp. Between you and me, she had it exactly. I knew by the end of my first week, when I caught myself dancing on the dugout roof. I just didn't see why it should be in the newspaper, where my relatives could read it.

    As for the players, they will mostly ignore you. They are all hoping to be somewhere else by August, and that's their business; I never learned half their names, and I don't expect they learned mine. The person to know is Lorna at the snow cone stand. She controls the ice.

    That's everything, I think. The zipper sticks at the gills. Pull down before you pull up, and don't let anybody see you with your head off.
questions:
  - id: drill-reading-purpose-tone-1-01
    conceptId: purpose-tone
    difficulty: 1
    stem: 'The narrator''s main purpose in writing is to:'
    choices:
      - text: explain a decision to leave a job.
        rationale: Leaving for college is mentioned once, as the occasion for the note. It is not the subject.
      - text: reflect on the personal rewards of a job.
        rationale: Rewards come up along the way, but the stated aim is to tell the reader "what you will need to know."
      - text: give instructions for doing a job.
        correct: true
        rationale: The narrator tells the next mascot, "I am writing down what you will need to know."
      - text: defend a job that others look down on.
        rationale: The reader has already "been hired" and needs no convincing that the job is worthwhile.
    explanation: |
      1. Identify the audience. The first sentence shows that *you* is the person who has just been hired to wear the costume.
      2. Look for a stated purpose. Paragraph 1 ends with one: "I am writing down what you will need to know."
      3. Confirm that it covers the whole passage. Nearly every later paragraph gives advice about some part of the job.
  - id: drill-reading-purpose-tone-1-02
    conceptId: purpose-tone
    difficulty: 1
    stem: 'The tone of paragraph 2 is best described as:'
    choices:
      - text: weary and complaining.
        rationale: The suit sounds uncomfortable, but this paragraph never says how it felt to wear it.
      - text: direct and unemotional.
        correct: true
        rationale: The paragraph is a quick series of facts and instructions.
      - text: wistful and reflective.
        rationale: The narrator is leaving, but this paragraph contains no memories or regrets.
      - text: warm and reassuring.
        rationale: The advice is useful, but the paragraph offers no words of comfort or encouragement.
    explanation: |
      1. Tone comes from the kinds of words and sentences that a writer uses. These sentences are short, and many are commands: *count*, *drink*, *hang*.
      2. Look for words of feeling. There are none, only steps, quarts, and a blue bin.
      3. Plain commands and facts, with no feelings attached, make a direct, unemotional tone.
  - id: drill-reading-purpose-tone-1-03
    conceptId: purpose-tone
    difficulty: 1
    stem: 'The narrator''s attitude toward the players is best described as:'
    choices:
      - text: admiring.
        rationale: The narrator never praises the players and did not learn "half their names."
      - text: indifferent.
        correct: true
        rationale: The narrator shrugs off the players' plans with "that's their business."
      - text: resentful.
        rationale: Being ignored could cause resentment, but the narrator ignores the players in return and makes no complaint.
      - text: sympathetic.
        rationale: The narrator mentions the players' hopes without showing any concern about how they turn out.
    explanation: |
      1. Find the players in paragraph 6, and separate what they do from how the narrator feels about it.
      2. They "mostly ignore you." The narrator's response is "that's their business" and "I never learned half their names."
      3. Those words are neither warm nor hurt. The narrator simply does not care much, which is indifference.
  - id: drill-reading-purpose-tone-1-04
    conceptId: purpose-tone
    difficulty: 2
    stem: 'The narrator looks back on the sixth-inning races mainly with:'
    choices:
      - text: pride in an athletic skill.
        correct: true
        rationale: The narrator boasts that losing convincingly takes better timing than the shortstop has.
      - text: relief at being done with an indignity.
        rationale: Other people assume that losing is an indignity. The narrator rejects that view at *But* and treats it as a feat.
      - text: guilt at having misled small children.
        rationale: The children were fooled, but the narrator counts that as a "streak" worth continuing.
      - text: gratitude for having been cheered by a crowd.
        rationale: The paragraph never mentions the crowd's reaction.
    explanation: |
      1. The record of no wins sounds humiliating, but a fact does not tell you the narrator's attitude. Read on past *But*.
      2. Losing by half a step "takes timing that I have never seen our shortstop equal." That is a boast about skill.
      3. No child "ever suspected a thing," and the narrator wants that "streak" kept up, which confirms the pride.
  - id: drill-reading-purpose-tone-1-05
    conceptId: purpose-tone
    difficulty: 2
    anchorId: q5
    stem: 'In the context of paragraph 3, the narrator most likely intends the highlighted sentence to make Mr. Dubicki seem:'
    choices:
      - text: impressively well informed.
        rationale: This takes the footnotes seriously. They document the personality of an imaginary fish.
      - text: comically hard to please.
        rationale: The sentence is comic, but he never criticizes anyone. All he needs from the mascot is a nod.
      - text: endearingly overenthusiastic.
        correct: true
        rationale: The eleven pages are absurdly many, yet the narrator "would not trade him for a sensible man."
      - text: touchingly unsure of himself.
        rationale: Heavy preparation can be a sign of nerves, but he explains his ideas with complete confidence.
    explanation: |
      1. Hear the exaggeration. Eleven pages with footnotes is far more than a costume needs, so the narrator is teasing him for getting carried away.
      2. Decide whether the teasing is kind. The paragraph goes on to list his generous acts and ends, "I would not trade him for a sensible man."
      3. The answer must include both the excess and the affection.
  - id: drill-reading-purpose-tone-1-06
    conceptId: purpose-tone
    difficulty: 2
    stem: 'The narrator regards the reporter''s idea as:'
    choices:
      - text: appealing but untrue to experience.
        rationale: This takes the reply about feeling damp as sincere. The narrator goes on to admit that "she had it exactly."
      - text: doubtful at first but convincing in the end.
        rationale: The narrator needed no convincing, having known it "by the end of my first week."
      - text: well meant but somewhat exaggerated.
        rationale: The word *exactly* shows that the narrator finds no exaggeration in it.
      - text: accurate but not suitable for publication.
        correct: true
        rationale: The narrator agrees with the idea but did not want it "in the newspaper."
    explanation: |
      1. Identify the idea in paragraph 5: wearing the suit "sets a shy person free."
      2. Separate what the narrator told the reporter from what the narrator believes. "Between you and me" introduces the real opinion: "she had it exactly."
      3. The last sentence explains the dodge. The truth was too personal for the newspaper. When the choices have two parts, find evidence for each.
