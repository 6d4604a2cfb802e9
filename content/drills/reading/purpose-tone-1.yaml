subject: reading
passage:
  id: drill-reading-purpose-tone-1
  title: To the Next Catfish
  passageType: literary-narrative
  body: |
    If you are reading this, you have found the pocket inside the left fin, which means you have been hired and it is too late to back out. I was the Catfish for the past three summers. I leave for college on Tuesday, and since nobody told me anything when I started, I am writing down what you will need to know.

    You see out through the mouth, when you see at all. The suit weighs nineteen pounds dry, and it is never dry. The tail catches in every door. The whiskers fall off, and you screw them back in, and they fall off. I asked for a fan in the head three years running, and three years running I was told that it was being looked into. My neck aches just from writing this down.

    Mr. Dubicki, who owns the team, will call you into his office to explain the Catfish's personality. [He has prepared eleven pages on the subject, and they have footnotes.](#q5) You will learn that the Catfish is "mischievous but never sarcastic" and has a sister in Tulsa. Nod. He has lost money on this ballpark for twenty years, he knows every usher's birthday, and he once drove me home in a thunderstorm at fifteen miles an hour, explaining the sister. I would not trade him for a sensible man.

    In the sixth inning you will race a child around the bases, and you will lose. The running is easy, and the children hardly care; one stopped at second base to look at a bug. The ones to watch are the parents. I have seen a father bring a stopwatch. I have seen a mother walk the base path beforehand, checking for soft spots, and another ask whether her four-year-old's time would be kept on file. It is a good thing the head is padded, because nobody can hear you laughing.

    You may have heard that wearing the suit sets a shy person free, and that you will discover your true self in there. A reporter once tried for half an hour to get me to say so, and I told her that I mostly felt damp. Between you and me, she had it exactly. I knew by the end of my first week, when I caught myself dancing on the dugout roof. I just didn't see why it should be in the newspaper, where my relatives could read it.

    As for the players, they will mostly ignore you. They are all hoping to be somewhere else by August, and that's their business; I never learned half their names, and I don't expect they learned mine. The person to know is Lorna at the snow cone stand. She controls the ice.

    One last thing. On Thursdays fans may bring their dogs, and there is a beagle behind third base who has waited all his life for a six-foot fish. He looks asleep. He is not asleep. The patch on the tail marks the day I believed otherwise. Go around by the ticket booth, however late it makes you.
questions:
  - id: drill-reading-purpose-tone-1-01
    conceptId: purpose-tone
    difficulty: 1
    stem: 'The narrator''s main purpose in the last paragraph is to:'
    choices:
      - text: apologize for a past mistake.
        rationale: The patch records a mistake, but the narrator offers it as evidence and does not apologize.
      - text: ask the reader for a favor.
        rationale: Going around by the ticket booth is for the reader's benefit, not the narrator's.
      - text: alert the reader to a hazard.
        correct: true
        rationale: The narrator describes a dog that attacks the costume and tells the reader how to avoid it.
      - text: offer the reader future help.
        rationale: The narrator gives advice now and says nothing about staying in touch.
    explanation: |
      1. Sum up the paragraph: a beagle that only looks asleep has already torn the costume once.
      2. See what the reader is asked to do about it: "Go around by the ticket booth."
      3. Describing a danger and explaining how to avoid it is giving a warning.
  - id: drill-reading-purpose-tone-1-02
    conceptId: purpose-tone
    difficulty: 1
    stem: 'The tone of paragraph 2 is best described as:'
    choices:
      - text: stern and urgent.
        rationale: The paragraph gives no orders and describes nuisances, not emergencies.
      - text: weary and complaining.
        correct: true
        rationale: The paragraph lists one discomfort after another and ends with an aching neck.
      - text: wistful and reflective.
        rationale: The narrator looks back on three years but misses nothing that this paragraph describes.
      - text: warm and reassuring.
        rationale: The paragraph speaks to the reader but offers no comfort or encouragement.
    explanation: |
      1. Tone comes from the details and the sentences that a writer chooses. Every detail here is a grievance: the weight, the damp, the tail, the whiskers.
      2. Listen to the repetition in "they fall off" and "three years running." It sounds like someone worn down by the same problems.
      3. A tired list of grievances makes a weary, complaining tone.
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
      - text: amusement at how seriously they were taken.
        correct: true
        rationale: The parents bring a stopwatch and inspect the base path, and the narrator laughs inside the costume.
      - text: relief at being done with an exhausting chore.
        rationale: The narrator complains about the suit elsewhere but says that "the running is easy."
      - text: admiration for the determination of the children.
        rationale: The children "hardly care," and one stops to look at a bug.
      - text: regret over the way that one of them turned out.
        rationale: The narrator always loses but expresses no regret about any race.
    explanation: |
      1. Find the races in paragraph 4, and notice where the narrator directs your attention: "The ones to watch are the parents."
      2. The examples show adults treating a small child's race as a championship.
      3. The last sentence gives the narrator's reaction: "nobody can hear you laughing."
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
