subject: reading
passage:
  id: enhanced-4-reading-passage-1
  title: Four Lines Facing the Highway
  passageType: literary-narrative
  body: |
    The Wheatland Motor Lodge belonged in equal shares to my mother, Hansa, and her brother Nilesh, and from the age of eleven I belonged to the sign. Every Sunday I dragged a ladder and a crate of black plastic letters out to the edge of the highway, took down one message, and put up another. I ranked this job somewhat below cleaning the lint traps.

    [I was not yet born when we got the letters, but my uncle can still tell you what he was wearing. He had been outbid by a church for the set from the old movie theater, and he was driving home in despair when he saw two men dismantling the signboard in front of the high school. He remembers that it was beginning to snow. He remembers offering them everything in his wallet and the thermos besides, and how the whole alphabet slid from side to side in the trunk, all the way back, like applause.](#q6)

    The partners composed in alternate weeks. My mother's contributions used all four lines and most of the crate: POOL CLOSED FOR REPAIR WE REGRET ANY TROUBLE TO OUR VALUED GUESTS. My uncle's were on the order of BEST BEDS IN KANSAS. We were always low on vowels, and he had once manufactured an extra E out of an F and some electrical tape. [Whenever it was in use he would walk guests out to see it, like a duke conducting visitors through the new wing.](#q9)

    The only guest who took this tour more than once was Mr. Purefoy, a bachelor who sold veterinary supplies and stayed with us every other week. He always asked for Room 1, our worst. It was nearest the road, he had to pin the curtains shut against the glare of the sign, and every pot lid and argument in our kitchen came straight through behind his headboard. My mother, mortified, once made us cook and eat in whispers for the whole of his stay. He came to the desk looking as if he hadn't slept, and asked whether he had done something to offend us.

    In eighth grade I won the county spelling bee. It was my uncle's week, and on Sunday he handed me a slip of paper that read HOME OF A GENIUS. I carried it out to the highway. It was a mild evening, and I had all the letters I needed. I stood on the ladder looking across the road at the spot where, at seven-ten the next morning, the school bus would sit for a full minute with its door open and thirty faces at the windows.

    I had been told to put up the word GENIUS, and I was an obedient child, so I put it up. Then I began trying other words around it. I had never before noticed that a sentence had moving parts. It got dark; I was called to supper twice. What I finally climbed down from was FREE COFFEE FOR GENIUSES, and I remember walking backward across the lot, unable to stop reading it.

    My mother saw it in the morning. She did not ask what had become of her brother's message, or what this one was supposed to say about us. She went into the pantry, took down the coffee can, and hefted it.

    "How many of them," she said, "do you think use this highway?" That afternoon she ordered smaller cups.

    Nineteen came the first week. They sidled up to the desk, truckers mostly, and said they understood there was an offer. But what interested me more were the ones who didn't stop. From the office window I could see the joke arrive, windshield after windshield, about one second after the sign did. It had not occurred to me that you could [entertain](#q3) people who never set foot on the property, who would be in Colorado by suppertime and still grinning. Mr. Purefoy, accepting his cup, asked who had written it, and I heard that verb applied to myself for the first time.

    After that the partners' slips of paper were understood to be suggestions. I began going out on Wednesdays as well.

    I have now spent twenty-six years writing headlines for a newspaper. Younger colleagues complain about the space, five or six words to carry a whole story, and ask how I can stand it. I tell them it is a great luxury to work indoors, with all the E's you want.
questions:
  - id: enhanced-4-reading-01
    conceptId: main-idea
    difficulty: 2
    stem: 'In the passage as a whole, the sign functions mainly as:'
    choices:
      - text: a means by which two people conduct a disagreement.
        rationale: The partners write in different styles, but they take turns and never use the sign to argue.
      - text: a chore through which a person finds a vocation.
        correct: true
        rationale: A job that the narrator dislikes teaches her to love arranging words, and she becomes a headline writer.
      - text: a record of a family's changing fortunes.
        rationale: The messages change weekly, but they trace no rise or fall in the family's circumstances.
      - text: a link between a family and a wary town.
        rationale: The sign reaches passing drivers, and nothing suggests that the town distrusts the family.
    explanation: |
      1. At the start, the narrator ranks changing the sign "somewhat below cleaning the lint traps."
      2. In the middle, she rewrites a message and discovers that "a sentence had moving parts."
      3. At the end, she has spent "twenty-six years writing headlines." The story follows the sign from unwelcome duty to the beginning of a career.
  - id: enhanced-4-reading-02
    conceptId: stated-details
    difficulty: 1
    stem: 'The passage indicates that the family''s set of letters had previously been used by a:'
    choices:
      - text: movie theater.
        rationale: Nilesh tried to buy the theater's set but was outbid.
      - text: country church.
        rationale: A church was the rival buyer for a different set of letters.
      - text: veterinary clinic.
        rationale: Veterinary supplies are what Mr. Purefoy sells. They have no connection with the letters.
      - text: high school.
        correct: true
        rationale: Nilesh bought the letters from two men who were taking down the school's signboard.
    explanation: |
      1. Paragraph 2 mentions two sets of letters. Nilesh was "outbid by a church" for the theater's set.
      2. On the way home, he saw men "dismantling the signboard in front of the high school" and made them an offer.
      3. He drove back with "the whole alphabet" in the trunk, so that is the set that he got.
  - id: enhanced-4-reading-03
    conceptId: words-in-context
    difficulty: 1
    anchorId: q3
    stem: 'As it is used in paragraph 9, the word *entertain* most nearly means:'
    choices:
      - text: amuse.
        correct: true
        rationale: The drivers get the joke and go on their way "still grinning."
      - text: host.
        rationale: A motel does host people, but these drivers "never set foot on the property."
      - text: consider.
        rationale: This is the meaning in *entertain an idea*, but the sentence describes an effect on other people.
      - text: detain.
        rationale: The people in this sentence are "the ones who didn't stop."
    explanation: |
      1. Identify who is being entertained. They are drivers who pass without stopping, so they are not guests.
      2. Identify what happens to them. The narrator sees "the joke arrive," and she imagines them "still grinning" hours later.
      3. To make people grin at a joke is to *amuse* them.
  - id: enhanced-4-reading-04
    conceptId: sequence-cause
    difficulty: 2
    stem: 'Compared with Hansa''s messages, Nilesh''s messages are generally:'
    choices:
      - text: briefer and more boastful.
        correct: true
        rationale: His four-word claims contrast with her four-line apology.
      - text: briefer and more modest.
        rationale: His are briefer, but claiming the best beds in the state is not modest.
      - text: wordier and more boastful.
        rationale: He does boast, but it is her messages that use "all four lines and most of the crate."
      - text: wordier and more modest.
        rationale: This reverses the comparison and describes Hansa's messages.
    explanation: |
      1. Paragraph 1 identifies Hansa as the narrator's mother and Nilesh as her uncle.
      2. In paragraph 3, the mother's messages fill "all four lines" and express regret. The uncle's are like "BEST BEDS IN KANSAS."
      3. His later message, "HOME OF A GENIUS," confirms the pattern of few words and large claims.
  - id: enhanced-4-reading-05
    conceptId: inference
    difficulty: 3
    stem: 'It can reasonably be inferred that Mr. Purefoy asks for the same room on each visit because it:'
    choices:
      - text: costs less than the other rooms.
        rationale: The worst room might be the cheapest, but no price is mentioned, and thrift would not explain his distress at the quiet.
      - text: gives him a view of the sign.
        rationale: He takes an interest in the sign, but in his room he pins the curtains shut against it.
      - text: allows him to leave without fuss.
        rationale: The room is nearest the road, but that is listed as a drawback, and he is never shown hurrying away.
      - text: lets him overhear the family.
        correct: true
        rationale: When the kitchen noise stops, he sleeps badly and fears that he has given offense.
    explanation: |
      1. Paragraph 4 lists three apparent faults of the room: the road, the glare, and the noise from the family's kitchen.
      2. One of them is removed when the family eats "in whispers." Instead of being pleased, he looks sleepless and asks whether he has "done something to offend" them.
      3. The noise must be what he comes for. A bachelor who travels for work, he likes the sound of a household.
  - id: enhanced-4-reading-06
    conceptId: structure-function
    difficulty: 2
    anchorId: q6
    stem: 'The highlighted paragraph differs from the rest of the passage mainly in that it:'
    choices:
      - text: describes an event that the narrator has invented.
        rationale: She did not witness the event, but its details come from her uncle and not from her imagination.
      - text: reports an event from another character's memory.
        correct: true
        rationale: The event took place before the narrator's birth, and she repeats what her uncle remembers.
      - text: looks ahead to a time after the main events.
        rationale: The present tense in "He remembers" introduces an event that came before the main story.
      - text: questions the accuracy of a family story.
        rationale: The narrator stresses how vivid her uncle's account is and expresses no doubt about it.
    explanation: |
      1. Elsewhere, the narrator tells what she herself saw and did.
      2. This paragraph begins, "I was not yet born," so it must have another source.
      3. The source is named repeatedly: "my uncle can still tell you," and twice, "He remembers." The paragraph passes along his recollection.
  - id: enhanced-4-reading-07
    conceptId: sequence-cause
    difficulty: 2
    stem: 'The narrator first decides to alter one of the messages mainly because she:'
    choices:
      - text: has run short of a particular letter.
        rationale: Vowels are often scarce, but that evening she has all the letters that she needs.
      - text: dreads what other children will think.
        correct: true
        rationale: She pictures a busload of schoolmates reading that she is a genius.
      - text: believes that the message is untrue.
        rationale: The message exaggerates, but she has put up boasts before. What stops her now is who will see it.
      - text: hopes to bring in more customers.
        rationale: The new message does attract people, but that is its result and not her motive.
    explanation: |
      1. In paragraph 5, the message calls the narrator a genius for winning a spelling bee.
      2. She does not name her feeling, so notice where she looks: at the spot where the school bus will stop with "thirty faces at the windows."
      3. She is imagining her embarrassment, and she begins changing the message immediately afterward.
  - id: enhanced-4-reading-08
    conceptId: inference
    difficulty: 3
    stem: 'Hansa''s response to the altered message most strongly suggests that she:'
    choices:
      - text: is hurt that she was not consulted about it.
        rationale: Her silence about the change could suggest hurt, but she turns directly to a practical matter and makes no complaint.
      - text: doubts that anyone will pay attention to it.
        rationale: Her question may sound like a sneer that geniuses are scarce, but ordering smaller cups shows that she expects takers.
      - text: cares more about its cost than its meaning.
        correct: true
        rationale: She ignores the joke, checks the coffee supply, and finds a way to give less away.
      - text: sees in it a criticism that no one intended.
        rationale: She does not even ask what the message is "supposed to say about us."
    explanation: |
      1. Paragraph 7 first tells what Hansa does not ask about, namely the old message and the point of the new one.
      2. It then tells what she does. She takes down the coffee can and judges its weight.
      3. Her question about how many geniuses use the highway is an estimate of demand, as the "smaller cups" confirm. She is thinking about the expense.
  - id: enhanced-4-reading-09
    conceptId: structure-function
    difficulty: 2
    anchorId: q9
    stem: 'The highlighted comparison mainly serves to emphasize Nilesh''s:'
    choices:
      - text: pride in a small accomplishment.
        correct: true
        rationale: He shows off a taped plastic letter as though it were an addition to a mansion.
      - text: formality in dealing with strangers.
        rationale: A duke may suggest stiff manners, but the comparison concerns what Nilesh is showing off.
      - text: ambition to enlarge the business.
        rationale: This takes "the new wing" literally. It stands for the homemade letter and not for a building plan.
      - text: longing for a grander way of life.
        rationale: The grandeur is the narrator's joke. Nilesh is delighted with what he already has.
    explanation: |
      1. Identify what is being shown. In the previous sentence, Nilesh makes "an extra E out of an F and some electrical tape."
      2. Match the parts of the comparison. Nilesh is the duke, and the letter is "the new wing" of a great house.
      3. The mismatch in scale shows how much satisfaction he takes in a tiny achievement.
