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

    The actor I worry about is never the one with the poor ear. His vowels may slip when he is tired, but he will be carried along by the others, like a weak singer in a good choir. I worry about the gifted mimic, who goes on privately improving after the rest have settled, until she stands out among them like a visitor. More than once I have had to take such a person aside and ask her to be a little less right.

    ## Passage B

    I grew up on an island of nine hundred people, and I have heard our accent mangled by enough television actors to have grown fond of the mangling. So when a city theater staged a play about our oyster fleet, I bought a ticket in anticipation of a comfortable evening of feeling superior. The lights rose. A young woman walked on and remarked that it looked like rain, and the hair stood up on my arms. It was perfect. Then her father answered, and he was perfect too, and so was the minister, and by the time the schoolteacher came in I had realized that they were all Harmon Scull.

    Mr. Scull repaired engines at our boatyard. Nobody at home ever knew that a folklorist had taped him. Yet by the end of intermission, without leaving my seat or speaking to a soul, I could have told you the year of the tape and the library where the director found it; I had only to put on my glasses. The microphone had evidently made him careful, for the whole cast spoke a shade more slowly than he did among friends. The actors had his vowels, which were the island's. [They also had his way of stopping for breath in the middle of a phrase, which was asthma.](#q26)

    I don't say it was badly done. My companion, who is from Ohio, wept, and said she had never seen so convincing a community. But I could not follow the story, because I could not tell who anyone was. At home, nobody has "the accent." The harbor, from shouting over engines, talks louder than the north end. People who went away to school sharpen their consonants. A girl does not talk like her father, nor a minister like a mechanic. So when that young woman, supposedly home from four years of mainland waitressing, sounded as old-fashioned as her father, I decided that she was overdoing it on purpose. I waited two acts for someone to find the diploma.

    Outsiders suppose that a way of speaking is a kind of uniform. To those inside, it is more like a seating chart. I don't expect a theater to reproduce the whole chart for the sake of one islander in Row M; it had four hundred other customers, and it served them well.

    Still, I went back alone for the closing performance. Nobody, I reasoned, could go on being Harmon Scull for six weeks; by now the actors must have drifted, and I wanted to catch them at it. Not a vowel had budged. So I shut my eyes and let the plot go. Mr. Scull has been dead for twenty years, and it was good to hear him get so many lines.
questions:
  - id: classic-1-reading-21
    conceptId: inference
    difficulty: 2
    stem: 'In Passage A, the question at the end of paragraph 1 most strongly suggests that the person who asked it had:'
    choices:
      - text: been unsure how the characters were connected.
        correct: true
        rationale: The characters were a family, but they sounded so unlike one another that she wondered whether they were strangers.
      - text: been unable to make out much of the dialogue.
        rationale: The mother is puzzled about the characters' relationships and not about their words.
      - text: noticed how hard the actors were concentrating.
        rationale: Stiff acting could prompt such a question, but paragraph 2 blames only the mismatched accents.
      - text: caught mispronunciations that an expert had missed.
        rationale: The linguist was right about the pronunciation. Paragraph 2 calls all five accents "correct."
    explanation: |
      1. The play is "a family drama," yet the mother asks whether the characters "were supposed to have just met."
      2. The author interprets this in paragraph 2: "Five actors had reached five correct destinations," so no one believed that they shared a home.
      3. Because the accents did not match, she could not tell that the characters belonged together.
  - id: classic-1-reading-22
    conceptId: stated-details
    difficulty: 1
    stem: 'The author of Passage A compares an actor who is especially good at accents to a:'
    choices:
      - text: singer.
        rationale: It is the actor with the poor ear who is compared to a singer in a choir.
      - text: visitor.
        correct: true
        rationale: The gifted mimic improves until she stands out from the cast "like a visitor."
      - text: witness.
        rationale: A court is mentioned in paragraph 1, but only to stress how accurate the accents were.
      - text: bird.
        rationale: The flock in paragraph 3 describes how the whole cast's accent moves, not one skilled actor.
    explanation: |
      1. The author discusses weak and strong actors in paragraph 4. An actor who is especially good at accents is "the gifted mimic."
      2. The paragraph has two comparisons, so match each to its subject. The actor with the poor ear is "like a weak singer," while the mimic stands out "like a visitor."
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
    stem: 'In Passage B, the author''s account of where the actors got their accent is most likely based on:'
    choices:
      - text: a note printed in the program.
        correct: true
        rationale: The author learns the facts while seated in the theater, in silence, by putting on a pair of glasses.
      - text: a conversation with a cast member.
        rationale: The author learns the facts without "speaking to a soul."
      - text: a memory of a researcher's visit.
        rationale: The author remembers Mr. Scull, but "nobody at home ever knew" about the folklorist.
      - text: a letter from a relative on the island.
        rationale: The glasses do suggest reading, but no islander knew of the tape, much less where the director found it.
    explanation: |
      1. The account is in paragraph 6, which never names its source. Collect the clues.
      2. The author gets the information during intermission, "without leaving my seat or speaking to a soul," and needs only "to put on my glasses."
      3. The author must be reading, and what a playgoer has at hand to read about a production is the program.
  - id: classic-1-reading-25
    conceptId: stated-details
    difficulty: 2
    stem: 'The author of Passage B mistakenly assumed that the young woman in the play was:'
    choices:
      - text: preparing to ask her father for a favor.
        rationale: The author does think that her speech is deliberate, but the diploma points to a secret and not to a request.
      - text: meant to be much older than she looked.
        rationale: She sounds old-fashioned, but the author takes this for an act and not for a sign of her age.
      - text: concealing that she had been away at school.
        correct: true
        rationale: The author thinks that she is exaggerating her island speech and expects someone "to find the diploma."
      - text: taking her father's side in a quarrel.
        rationale: She shares her father's way of speaking, but no quarrel is mentioned.
    explanation: |
      1. The mistake is at the end of paragraph 7. Just before it, the author explains that going away to school changes an islander's speech.
      2. The young woman has "supposedly" been waitressing, and the author decides that she is "overdoing" her accent on purpose.
      3. Waiting for someone "to find the diploma" shows what the author thought she was hiding.
  - id: classic-1-reading-26
    conceptId: structure-function
    difficulty: 3
    anchorId: q26
    stem: 'In Passage B, the highlighted sentence mainly serves to suggest that the actors had:'
    choices:
      - text: revealed a local habit that the author had never noticed.
        rationale: The author knows the pauses well and attributes them to one man's asthma, not to the island.
      - text: misjudged what the local accent consisted of.
        correct: true
        rationale: They copied one man's breathing along with his vowels, as if both belonged to the island.
      - text: mastered the local rhythm as well as the vowels.
        rationale: This reads *also* as further praise and misses the last word. The rhythm came from asthma and was not local.
      - text: preserved a habit that islanders have since lost.
        rationale: The pauses were never an island habit. They belonged to Mr. Scull alone.
    explanation: |
      1. Read the sentence with the one before it. They are built alike: the vowels "were the island's," but the pausing "was asthma."
      2. The pairing separates what belonged to the region from what belonged to one man.
      3. The actors reproduced both. With only one speaker to go by, they took his breathing for part of the accent.
  - id: classic-1-reading-27
    conceptId: sequence-cause
    difficulty: 1
    stem: 'The author of Passage B attends the closing performance mainly in order to:'
    choices:
      - text: give the play's story a fairer hearing.
        rationale: On the second visit, the author chooses to "let the plot go."
      - text: learn whether the cast had changed its speech.
        correct: true
        rationale: The author expects that the actors "must have drifted" and wants "to catch them at it."
      - text: let another islander hear a familiar voice.
        rationale: The voice is familiar, but the author goes back "alone."
      - text: settle a disagreement with a friend about the play.
        rationale: The companion reacted differently to the first performance, but the two are never said to argue.
    explanation: |
      1. Find *closing performance* in the last paragraph, and read the next sentence for the reason.
      2. The author supposes that after six weeks "the actors must have drifted" from Mr. Scull's way of talking and wants "to catch them at it."
      3. Enjoying his voice is a result of the visit. The purpose was to check for a change.
  - id: classic-1-reading-28
    conceptId: paired-passages
    difficulty: 2
    stem: 'Both passages support the idea that the way a person speaks can be affected by:'
    choices:
      - text: a need to be heard over noise.
        rationale: Only Passage B mentions this, in describing the harbor and its engines.
      - text: an awareness of being recorded.
        correct: true
        rationale: In Passage A, people perform unless they "forget the microphone." In Passage B, the microphone made Mr. Scull careful.
      - text: a period of formal schooling.
        rationale: Only Passage B mentions people who went away to school.
      - text: a feeling of physical fatigue.
        rationale: Only Passage A mentions this, in describing the actor with the poor ear.
    explanation: |
      1. An answer to a *both* question needs evidence from each passage, so test every choice twice.
      2. In paragraph 3, the coach prefers speakers who "forget the microphone," because others "tend to perform."
      3. In paragraph 6, the islander concludes that "the microphone had evidently made him careful." Noise, schooling and tiredness each appear in just one passage.
  - id: classic-1-reading-29
    conceptId: paired-passages
    difficulty: 3
    stem: 'Compared with the accent in the production described in Passage B, the accent in a production that the author of Passage A coached today would most likely be:'
    choices:
      - text: drawn from a wider range of speakers.
        rationale: Both casts learn from a single speaker, so this is not a difference.
      - text: more closely fitted to each character.
        rationale: That describes the coach's first ten years. Today the entire cast learns from one speaker.
      - text: easier for outsiders to understand.
        rationale: Neither passage suggests that outsiders have trouble understanding a stage accent.
      - text: less true to the region portrayed.
        correct: true
        rationale: The coach lets an accent wander from the recording, but the cast in Passage B keeps the island's vowels exactly.
    explanation: |
      1. List the coach's current steps from paragraph 3: use one speaker, take the recording away, and let the accent wander until it is "spoken nowhere else on earth."
      2. Compare the cast in Passage B. It also learned from one speaker, but its accent did not wander. An islander calls it "perfect."
      3. The coach's version would therefore be further from the speech of the real place.
  - id: classic-1-reading-30
    conceptId: paired-passages
    difficulty: 3
    stem: Which practice mentioned in Passage A would have done the most to prevent the difficulty that the author of Passage B describes in paragraph 7?
    choices:
      - text: Sending actors off with their own sets of recordings
        correct: true
        rationale: Those recordings were matched to age and trade, the kinds of difference that the islander needs in order to tell who is who.
      - text: Choosing a speaker who has forgotten the microphone
        rationale: The speech would be natural, but the whole cast would still sound like one person.
      - text: Taking a recording away partway through rehearsals
        rationale: The cast might stop sounding like Mr. Scull, but its accent would wander "all together," so the characters would still sound alike.
      - text: Asking the most accurate actor to be less exact
        rationale: The coach does this to make a cast more uniform, and uniformity is what confuses the islander.
    explanation: |
      1. Name the difficulty in paragraph 7: the islander "could not tell who anyone was," because all the characters spoke alike.
      2. At home, a girl does not talk like her father, nor a minister like a mechanic. Those are differences of age and trade.
      3. In paragraph 1, each actor gets separate recordings "matched to the character's age and trade." The method that the coach abandoned supplies the variety that the islander misses.
