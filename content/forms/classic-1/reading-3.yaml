subject: reading
passage:
  id: classic-1-reading-passage-3
  title: Accents Onstage
  passageType: humanities
  paired: true
  body: |
    > *Both passages are personal essays by fictional writers.*

    ## Passage A

    Directors who hire me as a dialect coach usually hope I will make the actors sound authentic, and for my first ten years I tried. I sent each actor off with a separate stack of recordings, matched to the character's age and trade, and each came back with something I could have defended in court. Then I coached a family drama set in a mountain mill town. A linguist who attended told me that he could not fault a single vowel. My own mother, who sat beside him, asked me afterward whether the characters were supposed to have just met.

    She had heard what I had missed. Five actors had reached five correct destinations, and nobody could believe that they had ever shared a breakfast table. An audience, by and large, does not know how people talk in a given valley. What it knows, with an expertise built up from birth, is how people sound when they belong together. It will accept nearly any set of sounds as the custom of the country, provided that the custom is [observed](#q23) by everyone onstage.

    So now I choose one recording of one speaker, and the entire cast learns from it. I look for someone who is explaining how to can peaches or hang a gate, because people telling their life stories tend to perform, whereas people concentrating on the next step forget the microphone. We listen together, never at home. After the second week I take the recording away, and the actors have only one another to copy. The accent begins to wander, of course. By opening night it is spoken nowhere else on earth. But it has wandered as a flock does, all together, and that is how real accents came about in the first place.

    The actor I worry about is never the one with the poor ear. He will be carried along by the others, like a weak singer in a good choir. I worry about the gifted mimic, who goes on privately improving after the rest have settled, until she stands out among them like a visitor. More than once I have had to take such a person aside and ask her to be a little less right.

    ## Passage B

    I grew up on an island of nine hundred people, and I have heard our accent mangled by enough television actors to have grown fond of the mangling. So when a city theater staged a play about our oyster fleet, I bought a ticket in anticipation of a comfortable evening of feeling superior. The lights rose. A young woman walked on and remarked that it looked like rain, and the hair stood up on my arms. It was perfect. Then her father answered, and he was perfect too, and so was the minister, and by the time the schoolteacher came in I had realized that they were all Harmon Scull.

    Mr. Scull repaired engines at our boatyard. Some folklorist must have taped him once, and the tape must have found its way to a library. The actors had his vowels, which were the island's. [They also had his way of stopping for breath in the middle of a phrase, which was asthma.](#q26)

    I don't say it was badly done. My companion, who is from Ohio, wept, and said she had never seen so convincing a community. But I could not follow the story, because I could not tell who anyone was. At home, nobody has "the accent." The north end talks faster than the harbor. People who went away to school sharpen their consonants, and soften them again when they want a favor. A minister would no more borrow a mechanic's speech than his overalls. When that young woman spoke exactly like her father, I took it for part of the plot, since no island girl would do so except to be insolent. I waited two acts for him to notice.

    Outsiders suppose that a way of speaking is a kind of uniform. To those inside, it is more like a seating chart. I don't expect a theater to reproduce the whole chart for the sake of one islander in Row M; it had four hundred other customers, and it served them well. Still, I went back alone for the closing performance, and that time I shut my eyes and let the plot go. Mr. Scull has been dead for twenty years, and he was always kind to me. It was good to hear him get so many lines.
questions:
  - id: classic-1-reading-21
    conceptId: inference
    difficulty: 2
    stem: 'In Passage A, the author takes the question asked at the end of paragraph 1 as a sign that the actors had:'
    choices:
      - text: sounded too different from one another.
        correct: true
        rationale: The author explains that five actors had reached "five correct destinations" and did not seem to be a family.
      - text: been too hard for the audience to understand.
        rationale: The mother is puzzled about the characters' relationships and not about their words.
      - text: attended more to their vowels than to their feelings.
        rationale: Cold acting could prompt such a question, but the author blames only the mismatched accents.
      - text: sounded too old for their roles.
        rationale: The recordings were matched to each character's age, and no one faults the result on that ground.
    explanation: |
      1. The mother asks whether the members of a stage family "were supposed to have just met."
      2. The author interprets this in paragraph 2: "Five actors had reached five correct destinations," so no one believed that they shared a home.
      3. Each accent was accurate, but the accents did not match.
  - id: classic-1-reading-22
    conceptId: stated-details
    difficulty: 1
    stem: 'The author of Passage A prefers recordings in which a speaker is:'
    choices:
      - text: recalling a childhood event.
        rationale: The author avoids life stories because people who tell them "tend to perform."
      - text: giving practical instructions.
        correct: true
        rationale: The author looks for someone explaining how to can peaches or hang a gate.
      - text: arguing with a family member.
        rationale: A family appears in the play, but the chosen recording has only one speaker.
      - text: gossiping about the neighbors.
        rationale: The author wants unguarded speech but finds it in explanations of tasks. Gossip is never mentioned.
    explanation: |
      1. The author describes choosing a recording in paragraph 3.
      2. The ideal speaker is "explaining how to can peaches or hang a gate," because people who are thinking about the next step forget the microphone.
      3. Both examples are instructions for a practical task.
  - id: classic-1-reading-23
    conceptId: words-in-context
    difficulty: 1
    anchorId: q23
    stem: 'As it is used in paragraph 2, the highlighted word most nearly means:'
    choices:
      - text: followed.
        correct: true
        rationale: To observe a custom is to practice it, as the actors do by using the same sounds.
      - text: noticed.
        rationale: This is the most common meaning, but the actors must use the sounds and not merely notice them.
      - text: mentioned.
        rationale: To observe can be to remark, but no one onstage comments on the accent.
      - text: studied.
        rationale: Actors study in rehearsal, but this sentence concerns what they do in front of an audience.
    explanation: |
      1. Read the whole clause: "provided that the custom is observed by everyone onstage."
      2. The "custom" is a set of sounds, and the audience accepts it as long as all the actors speak that way.
      3. Someone who acts according to a custom *follows* it.
  - id: classic-1-reading-24
    conceptId: inference
    difficulty: 2
    stem: 'Before the play began, the author of Passage B most likely expected to:'
    choices:
      - text: enjoy noticing the actors' mistakes.
        correct: true
        rationale: The author is fond of hearing the accent mangled and looks forward to "feeling superior."
      - text: be offended by the actors' exaggerations.
        rationale: The author expects a poor accent but has "grown fond of the mangling."
      - text: feel homesick on hearing the dialogue.
        rationale: The familiar voice comes as a shock, so it was not expected.
      - text: have to explain the story to a friend.
        rationale: A companion does attend, but the author mentions no plan to explain anything.
    explanation: |
      1. Passage B opens with the author's earlier experience: actors mangle the accent, and the author has "grown fond of the mangling."
      2. The author therefore anticipates "a comfortable evening of feeling superior."
      3. The superiority would come from hearing errors, and *fond* and *comfortable* show that this would be a pleasure.
  - id: classic-1-reading-25
    conceptId: stated-details
    difficulty: 2
    stem: 'The author of Passage B mistakenly assumed that the young woman in the play was:'
    choices:
      - text: concealing that she had been away at school.
        rationale: Going away to school is a separate example of how island speech varies.
      - text: preparing to ask someone for a favor.
        rationale: Softening consonants for a favor is mentioned nearby but is not applied to the young woman.
      - text: being disrespectful to a parent.
        correct: true
        rationale: An island girl would speak exactly like her father only "to be insolent."
      - text: being played by an islander.
        rationale: Her accent is perfect, but the author never supposes that the performer is from the island.
    explanation: |
      1. The young woman appears in paragraphs 5 and 7. The mistake is in paragraph 7, at "I took it for part of the plot."
      2. She speaks exactly like her father, which "no island girl would do" except "to be insolent."
      3. *Insolent* means disrespectful, which is why the author keeps waiting for the father to notice.
  - id: classic-1-reading-26
    conceptId: structure-function
    difficulty: 3
    anchorId: q26
    stem: 'In Passage B, the highlighted sentence mainly serves to suggest that the actors had:'
    choices:
      - text: captured the physical toll of the characters' work.
        rationale: The asthma was one man's condition, and the author does not connect it with anyone's work.
      - text: been unable to tell which features were regional.
        correct: true
        rationale: They copied one man's breathing along with his vowels, as if both belonged to the island.
      - text: slowed their delivery so that outsiders could follow.
        rationale: The pauses were copied from Mr. Scull and not added for the audience.
      - text: preserved a habit that younger islanders have lost.
        rationale: The pauses were never an island habit. They belonged to Mr. Scull alone.
    explanation: |
      1. Read the sentence with the one before it. They are built alike: the vowels "were the island's," but the pausing "was asthma."
      2. The pairing separates what belonged to the region from what belonged to one man.
      3. The actors reproduced both, so, with only one speaker to go by, they could not tell the two apart.
  - id: classic-1-reading-27
    conceptId: sequence-cause
    difficulty: 1
    stem: 'The author of Passage B attends the closing performance mainly in order to:'
    choices:
      - text: give the story a fairer hearing.
        rationale: On the second visit, the author chooses to "let the plot go."
      - text: be reminded of an old acquaintance.
        correct: true
        rationale: With eyes shut, the author listens to the voice of Mr. Scull, who died twenty years ago.
      - text: see how a relative will react to it.
        rationale: The author goes back alone.
      - text: learn whether the accents have changed.
        rationale: Changing accents are a topic of Passage A. This author returns to hear the same voice again.
    explanation: |
      1. Find *closing performance* in the last paragraph. The author listens with closed eyes and ignores the plot.
      2. The next sentences give the reason: Mr. Scull is dead, "he was always kind to me," and "it was good to hear him."
      3. The author returns for the sound of a remembered person.
  - id: classic-1-reading-28
    conceptId: paired-passages
    difficulty: 2
    stem: 'Both passages support the idea that most theatergoers:'
    choices:
      - text: care more about following the dialogue than about its accuracy.
        rationale: Neither passage describes an ordinary audience struggling to understand an accent.
      - text: find a cast believable when its members speak alike.
        correct: true
        rationale: Passage A says so directly, and in Passage B a cast with one voice strikes an outsider as a convincing community.
      - text: judge an accent by the versions they have heard on television.
        rationale: Television appears only in Passage B, and only as part of the author's own experience.
      - text: overlook a faulty accent when the acting is heartfelt.
        rationale: Passage A says that audiences accept an inexact accent when it is shared. Neither passage credits heartfelt acting.
    explanation: |
      1. Find Passage A's claim about audiences. They accept "nearly any set of sounds" that everyone onstage uses.
      2. Find the ordinary playgoers in Passage B. The actors all sound like one man, yet the companion has "never seen so convincing a community," and the other customers are served well.
      3. In both, sameness persuades people who do not know the accent.
  - id: classic-1-reading-29
    conceptId: paired-passages
    difficulty: 3
    stem: 'Unlike the accent in a production that the author of Passage A would coach today, the accent in the production described in Passage B:'
    choices:
      - text: was learned from a single speaker.
        rationale: This is true of both productions, so it is not a difference.
      - text: varied with each character's occupation.
        rationale: That describes the real island and the coach's early work. In the play, even the minister sounds like a mechanic.
      - text: was softened for a city audience.
        rationale: The theater is in a city, but the author calls the accent perfect.
      - text: remained close to its original source.
        correct: true
        rationale: The coach lets an accent wander from the recording, but this cast still sounds exactly like Mr. Scull.
    explanation: |
      1. List the coach's current steps from paragraph 3: use one speaker, take the recording away, and let the accent wander until it is "spoken nowhere else on earth."
      2. Compare the cast in Passage B. It also learned from one speaker, so that is a similarity.
      3. Its accent did not wander, because an islander can recognize the very man, down to his breathing.
  - id: classic-1-reading-30
    conceptId: paired-passages
    difficulty: 3
    stem: 'The author of Passage B would most likely say that, compared with the current method of the author of Passage A, that author''s earlier method was:'
    choices:
      - text: truer to the way people in one place actually talk.
        correct: true
        rationale: The earlier method matched speech to age and trade, the same kinds of difference that the islander hears at home.
      - text: more considerate of the people who had been recorded.
        rationale: The islander raises no objection to the use of Mr. Scull's voice and is glad to hear it.
      - text: more likely to reduce a community to a stereotype.
        rationale: It is the current method that gives everyone one voice, which the islander compares to a uniform.
      - text: less likely to help a local listener follow the plot.
        rationale: This is backward. The islander lost the plot because the characters all sounded the same.
    explanation: |
      1. Identify the earlier method in paragraph 1: separate recordings "matched to the character's age and trade."
      2. Identify the islander's view in paragraph 7: a girl does not talk like her father, nor a minister like a mechanic. Those are differences of age and trade.
      3. The method that the coach abandoned therefore produces the variety that the islander considers true to life.
