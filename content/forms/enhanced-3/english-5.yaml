subject: english
passage:
  id: enhanced-3-english-passage-5
  title: Permission to Land
  passageType: narrative
  body: |
    A hot-air balloon cannot be steered, at least not in the usual sense. My cousin Ignatius, a pilot, can climb or descend in search of a helpful breeze, but he never knows exactly where he will come down. Someone has to follow in a van and ask the landowner's permission. Last summer, that job fell to [my sister and I.](#q31) She had the driver's license, so I did the asking.

    I was badly suited to the work. [I could barely read a road map.](#q32) To make matters worse, balloons fly just after dawn, when the winds are calmest and most people are [still asleep, not having woken up.](#q33) I wrote a speech on an index card and hoped for landings in public parks.

    One morning in July, the radio crackled. Ignatius was ready to come down, and the only open ground ahead of him was a mowed hayfield behind a farmhouse. The mailbox said *Rademacher*. I [sprung from the van, run](#q34) up the steps, and knocked. A woman in a bathrobe opened the door about four inches.

    "Good morning," I read. "I represent the ground crew of a lighter-than-air craft." The four inches became two. [In general,](#q35) the burner roared overhead, and seven stories of red and yellow nylon [lurched](#q36) over her roof as smoothly as a cloud. I forgot the rest of my speech. "That's my cousin," I said. "Can he use your field?"

    Mrs. Rademacher stepped into a pair of rubber boots and took off across the [yard, her bathrobe flapping](#q37) behind her. By the time I caught up, she was whooping and waving Ignatius in with both arms. [](#q38) Afterward, she helped us pack the balloon and made us promise to get blown her way again.

    I threw out the card that afternoon. All summer I had thought of myself [as: a nuisance, a stranger](#q39) begging favors at sunrise. It had never occurred to me that I might be bringing people the best part of their week. [I have since written a much more persuasive speech.](#q40)
questions:
  - id: enhanced-3-english-31
    conceptId: pronouns
    difficulty: 2
    anchorId: q31
    unscored: true
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The subject pronoun *I* cannot be the object of *to*.
      - text: my sister and myself.
        rationale: The reflexive *myself* needs *I* as the subject of the clause, but the subject is *job*.
      - text: my sister and me.
        correct: true
        rationale: The object pronoun *me* follows the preposition *to*.
      - text: I and my sister.
        rationale: Changing the order does not let *I* serve as an object.
    explanation: |
      1. Drop the other person and listen to what is left: *that job fell to I* or *that job fell to me*.
      2. A pronoun after a preposition such as *to* is an object, so *me* is correct.
      3. Adding *my sister and* does not change the pronoun's role.
  - id: enhanced-3-english-32
    conceptId: stated-goal
    difficulty: 2
    anchorId: q32
    unscored: true
    stem: Which choice best explains why the narrator was badly suited to the particular task that the narrator was given?
    choices:
      - text: No Change
        rationale: This would hinder a navigator, but the narrator's task was to do the asking.
      - text: I had been afraid of heights all my life.
        rationale: The narrator stayed on the ground, so heights did not matter.
      - text: I had to rehearse before ordering a pizza.
        correct: true
        rationale: A person this nervous about talking to strangers would dread asking them for permission.
      - text: I had never driven anything as large as a van.
        rationale: The sister did the driving.
    explanation: |
      1. Find the narrator's task at the end of the first paragraph: *I did the asking*.
      2. The weakness must interfere with talking to strangers and not with flying, driving or finding the way.
      3. Needing to rehearse a pizza order shows that kind of shyness, and it prepares for the speech on the index card.
  - id: enhanced-3-english-33
    conceptId: concision
    difficulty: 1
    anchorId: q33
    unscored: true
    stem: Which choice is least redundant in context?
    choices:
      - text: No Change
        rationale: People who are still asleep have obviously not woken up.
      - text: still asleep at that early hour.
        rationale: The sentence has already said *just after dawn*.
      - text: still continuing to sleep.
        rationale: The words *still* and *continuing* express the same idea.
      - text: still asleep.
        correct: true
        rationale: This makes the point once.
    explanation: |
      1. Identify the one idea that this part of the sentence needs: people are not up yet.
      2. *Still asleep* expresses it fully. Check whether the longer choices add anything, and remember that *just after dawn* has already given the time.
      3. They add only repetition, so choose the two-word version.
  - id: enhanced-3-english-34
    conceptId: verb-tense
    difficulty: 1
    anchorId: q34
    unscored: true
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The form *run* is not the simple past, and the usual past of *spring* is *sprang*.
      - text: spring from the van, run
        rationale: These present-tense verbs do not match *knocked*.
      - text: sprang from the van, ran
        correct: true
        rationale: Both verbs are in the simple past, like *knocked*.
      - text: had sprang from the van, ran
        rationale: The simple past form *sprang* cannot follow *had*.
    explanation: |
      1. The sentence lists three actions, and the last, *knocked*, is in the simple past. The other two must match it.
      2. Both verbs are irregular: *spring*, *sprang*, *sprung* and *run*, *ran*, *run*.
      3. The middle form of each is the simple past, so the narrator *sprang*, *ran* and *knocked*.
  - id: enhanced-3-english-35
    conceptId: transitions
    difficulty: 1
    anchorId: q35
    unscored: true
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        rationale: This introduces something that usually happens, but the sentence describes one moment.
      - text: Just then,
        correct: true
        rationale: The balloon arrives at the very moment when the door is closing.
      - text: As a result,
        rationale: The closing of the door did not cause the burner to roar.
      - text: Similarly,
        rationale: The balloon's arrival does not resemble the closing of the door.
    explanation: |
      1. Follow the scene. The narrator reads the speech, the woman starts to shut the door, and the balloon appears.
      2. The last two events are not linked by cause or likeness. One simply interrupts the other.
      3. A transition of time is needed, and *Just then* marks a sudden interruption.
  - id: enhanced-3-english-36
    conceptId: precise-wording
    difficulty: 1
    anchorId: q36
    unscored: true
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: No Change
        rationale: To lurch is to move with a jerk, the opposite of moving smoothly.
      - text: scrambled
        rationale: This suggests hurried, clumsy climbing.
      - text: tumbled
        rationale: This would mean that the balloon was falling end over end.
      - text: glided
        correct: true
        rationale: This means moved smoothly and without effort, as a cloud does.
    explanation: |
      1. Read to the end of the sentence. The balloon passed over the roof *as smoothly as a cloud*.
      2. The verb must agree with that comparison, so it cannot suggest anything rough, hurried or out of control.
      3. *Glided* is the only choice that describes steady, effortless motion.
  - id: enhanced-3-english-37
    conceptId: fragments-run-ons
    difficulty: 3
    anchorId: q37
    unscored: true
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: The words after the comma form a descriptive phrase and not a second sentence.
      - text: yard; her bathrobe flapping
        rationale: The phrase has its own noun but no main verb, so it cannot follow a semicolon.
      - text: yard, her bathrobe flapped
        rationale: With *flapped*, the second part becomes a complete sentence, and the comma creates a splice.
      - text: yard, while her bathrobe flapping
        rationale: The word *while* begins a clause, and *flapping* alone cannot be its verb.
    explanation: |
      1. The words through *yard* form a complete sentence.
      2. Test the rest. *Her bathrobe flapping behind her* looks like a clause because it begins with a noun, but an *-ing* form without *was* is not a main verb.
      3. Such a phrase adds a detail to the sentence and is correctly attached with just a comma.
  - id: enhanced-3-english-38
    conceptId: adding-deleting
    difficulty: 3
    anchorId: q38
    unscored: true
    stem: |
      At this point, the writer is considering adding the following sentence:

      > She appeared to be willing to let the balloon land on her property.

      Should the writer make this addition?
    choices:
      - text: Yes, because the reader would otherwise not know how the narrator's request was received.
        rationale: She never says yes aloud, but waving the pilot in is an unmistakable answer.
      - text: Yes, because it explains why Mrs. Rademacher changed her mind about the narrator.
        rationale: The sentence gives no reason. The sight of the balloon has already supplied one.
      - text: No, because it is inconsistent with Mrs. Rademacher's behavior at the door.
        rationale: Her attitude has changed since then, so the sentence is accurate, though unnecessary.
      - text: No, because it states what Mrs. Rademacher's actions have already made clear.
        correct: true
        rationale: Someone who is whooping and waving the balloon in is plainly willing to let it land.
    explanation: |
      1. A sentence can be true and on topic and still not belong. Ask whether it tells the reader anything new.
      2. The previous sentence shows Mrs. Rademacher *whooping and waving Ignatius in with both arms*.
      3. That action answers the narrator's question more vividly than the new sentence does, so the addition would be redundant.
  - id: enhanced-3-english-39
    conceptId: colons-semicolons-dashes
    difficulty: 2
    anchorId: q39
    unscored: true
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: A colon must follow a complete sentence and cannot come directly after *as*.
      - text: as a nuisance; a stranger
        rationale: The words after the semicolon have no main verb and cannot stand alone.
      - text: as a nuisance—a stranger
        correct: true
        rationale: The dash follows a complete sentence and introduces a phrase that explains *nuisance*.
      - text: as a nuisance a stranger
        rationale: With no punctuation, the two noun phrases run together.
    explanation: |
      1. Find where the sentence could end: *I had thought of myself as a nuisance.*
      2. The remaining words, *a stranger begging favors at sunrise*, are a phrase that renames *nuisance*.
      3. A single dash can attach such a phrase to the end of a sentence. A semicolon cannot, because it needs a complete sentence on each side.
  - id: enhanced-3-english-40
    conceptId: introductions-conclusions
    difficulty: 3
    anchorId: q40
    unscored: true
    stem: Which choice best concludes the essay by showing the effect of the realization described in the preceding sentence?
    choices:
      - text: No Change
        rationale: A better speech assumes that people still need persuading, and the narrator has thrown the card away.
      - text: Now I knock, point at the sky, and say, "You'll want to see this."
        correct: true
        rationale: The narrator now approaches people as someone offering a treat.
      - text: Now I knock, stand up straight, and say, "I'm so sorry to bother you."
        rationale: The posture is confident, but the apology shows that the narrator still feels like a nuisance.
      - text: I have since ridden in the balloon, and it was the best part of my week.
        rationale: This echoes the previous sentence's words, but the realization was about the landowners' enjoyment.
    explanation: |
      1. State the realization: the narrator is not begging a favor but *bringing people the best part of their week*.
      2. Ask how someone who believed that would act at the next door. There would be no need to persuade or to apologize.
      3. *You'll want to see this* is what a person says when offering something good.
