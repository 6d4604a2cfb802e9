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
      - text: an impression formed in the theater.
        correct: true
        rationale: The author recognizes Mr. Scull's voice onstage and reasons backward to what "must have" happened.
      - text: a note printed in the program.
        rationale: No program is mentioned, and a reader of such a note would not need to say "must have."
      - text: a memory of a researcher's visit.
        rationale: The words "Some folklorist must have taped him" show that the author only supposes that there was a visit.
      - text: a recording heard years earlier.
        rationale: The author knew Mr. Scull's voice in person and never claims to have heard a tape.
    explanation: |
      1. The account is in paragraph 6: "Some folklorist must have taped him once, and the tape must have found its way to a library."
      2. *Some* and *must have* signal a guess, so the author has no direct knowledge of a folklorist or a tape.
      3. The only evidence is in paragraph 5, where the author listens to the actors and realizes that "they were all Harmon Scull."
  - id: classic-1-reading-25
    conceptId: stated-details
    difficulty: 2
    stem: 'The author of Passage B mistakenly assumed that the young woman in the play was:'
    choices:
      - text: concealing that she had been away at school.
        rationale: Going away to school is a separate example of how island speech varies.
      - text: meant to be much older than she looked.
        rationale: She does talk like her father, but the author takes this as a sign of her attitude and not of her age.
      - text: behaving rudely toward another character.
        correct: true
        rationale: An island girl would speak exactly like her father only "to be insolent."
      - text: being played by someone from the island.
        rationale: Her accent is perfect, but the author never supposes that the performer is from the island.
    explanation: |
      1. The young woman appears in paragraphs 5 and 7. The mistake is in paragraph 7, at "I took it for part of the plot."
      2. She speaks exactly like her father, which "no island girl would do" except "to be insolent."
      3. *Insolent* means rude, which is why the author keeps waiting for the father to notice.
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
      - text: give the story a fairer hearing.
        rationale: On the second visit, the author chooses to "let the plot go."
      - text: be reminded of an acquaintance.
        correct: true
        rationale: With eyes shut, the author listens to the voice of Mr. Scull, who died twenty years ago.
      - text: hear a voice like that of a parent.
        rationale: The father is a character in the play. The voice that the author misses belonged to a boatyard mechanic.
      - text: recover an accent lost at school.
        rationale: School is said to change some islanders' speech, but the author never mentions losing an accent.
    explanation: |
      1. Find *closing performance* in the last paragraph. The author listens with closed eyes and ignores the plot.
      2. The next sentences give the reason: Mr. Scull is dead, "he was always kind to me," and "it was good to hear him."
      3. The author returns for the sound of a remembered person.
  - id: classic-1-reading-28
    conceptId: paired-passages
    difficulty: 2
    stem: 'Both passages support the idea that most theatergoers:'
    choices:
      - text: stop noticing an accent once the story takes hold.
        rationale: Neither passage says this. In Passage A, the accents shape how a playgoer understands the whole story.
      - text: respond well to a cast whose speech has little variety.
        correct: true
        rationale: Passage A says that audiences accept sounds that everyone onstage shares, and in Passage B a cast with one voice serves them well.
      - text: find a familiar imitation more convincing than the real thing.
        rationale: Television imitations appear only in Passage B, where the companion is convinced by an accurate accent.
      - text: can sense that an accent is inaccurate without knowing why.
        rationale: The mother in Passage A senses a mismatch among accurate accents. Audiences, the author says, do not know how a region talks.
    explanation: |
      1. Find Passage A's claim about audiences. They accept "nearly any set of sounds" that everyone onstage uses.
      2. Find the ordinary playgoers in Passage B. The actors all sound like one man, yet the companion has "never seen so convincing a community," and the other customers are served well.
      3. In both, sameness persuades people who do not know the accent.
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
