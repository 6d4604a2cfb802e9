subject: reading
passage:
  id: enhanced-2-reading-passage-1
  title: The Alternates
  passageType: literary-narrative
  body: |
    Fourteen of them have listened to the case of the roofing contractor for nine days, and on the tenth morning the clerk draws two numbers from a box. Twelve jurors file off to deliberate. Ione Baptiste-Kerr and Mr. Szalai, now alternates, follow a court officer named Dacey past the mail room and the alcove where couples wait to be married, to a room where the county keeps its extra desks and chairs. They are to stay there in case somebody falls ill. They are not to discuss the case.

    "I'm not discussing the case," Ione says, as soon as the door shuts. "I'm discussing the jury. That man in the golf shirt had his mind made up by the second day. So did the dental hygienist. You could see them stop listening, like shops pulling down their shutters."

    Mr. Szalai inclines his head. He has been so [close](#q4) about his own affairs that after two weeks of lunches she could not say whether he has a family. He is thinking, at this moment, that the woman has a fine voice, like his late wife's, and that it is going to be a long day.

    Ione wants a better chair. She tugs one from the middle of a stack, and the five above it come down one after another, taking a coat rack with them. She has barely stood the rack up when Dacey is back, breathing hard, a paper napkin still tucked into her collar. Dacey looks at the window, at the ceiling, and at each of them from head to foot. "Just seeing if you folks needed anything," she says.

    What stings is the waste. Of all fourteen, Ione feels, she was the one with a real gift for suspending judgment. [When she told her sisters that the lawyers must have picked her for her open mind, there had been a pause on the line, and then one of them had asked how long, exactly, the lawyers had talked to her.](#q7)

    Box lunches arrive at noon. Ione is hungry, and the name on the lid is very nearly hers, but she has already read the fire regulations and cleaned out her purse, and once the sandwich is gone there will be nothing between her and five o'clock. She sets it on the windowsill for two-thirty. Mr. Szalai, who has spent the trial pushing soup around a bowl and lying awake over the contractor's three children, eats everything, including the pickle.

    "Doesn't it bother you?" she asks. "All that attention, and for nothing?"

    He considers how to put it. ["When the clerk read my number," he says, "I noticed for the first time that the courtroom has a very beautiful ceiling."](#q9)

    Their notebooks lie on a desk, waiting to be collected. She has seen his over his shoulder all through the trial: a page for each day, the date underlined, three or four numbered lines and then white space. She had pitied it. Her own is swollen to twice its thickness, with arrows, and afterthoughts climbing the margins. Having nothing else to read, she opens it to admire what the county is doing without.

    Monday is excellent. She has both lawyers nearly word for word. On Tuesday morning the contractor's bookkeeper takes the stand, and Ione has noted that the contractor was chewing gum. She has underlined *gum*. She turns the page. The prosecution's witnesses go on at their usual length, but something has happened to the other side. *Says he ordered the shingles,* she has written, and then, *Ha.* The defense's expert, who she is almost sure spoke for an entire afternoon, is represented by the words *brown suit*.

    She turns back, looking for the pages that must have stuck together. None have. She counts forward from the beginning, though it is not a difficult sum. Monday, Tuesday.

    Mr. Szalai notices that the room has been quiet for some time, and finds, to his surprise, that he does not care for it. He wonders whether she is unwell. She is sitting with one finger in the notebook, looking at the stacked chairs.

    "That man in the golf shirt," she says at last. "Would you say it was the morning of the second day, or the afternoon?"

    "The afternoon, I think."

    "Yes," says Ione. "He held out pretty well."

    It is only ten past one, but she goes and gets the sandwich, and she offers him the pickle.
questions:
  - id: enhanced-2-reading-01
    conceptId: main-idea
    difficulty: 2
    stem: Which of the following best describes the change that Ione undergoes in the passage?
    choices:
      - text: She is talked out of an opinion that she had been eager to give.
        rationale: No one argues with Ione. She makes her discovery alone, by reading her own notes.
      - text: She comes to value a role that she had considered pointless.
        rationale: She considers being an alternate a waste, and nothing later shows her finding value in the role.
      - text: She becomes curious about a person whom she had dismissed.
        rationale: She asks about the man in the golf shirt only to measure her own conduct against his.
      - text: She finds in herself a fault that she had criticized in others.
        correct: true
        rationale: She blames two jurors for deciding by the second day and then sees that she did the same.
    explanation: |
      1. In paragraph 2, Ione complains that a juror "had his mind made up by the second day."
      2. Her notebook shows that she stopped recording the defense fairly on Tuesday morning, the second day of the trial.
      3. Her remark that the other juror "held out pretty well" admits that she closed her mind even sooner than he did.
  - id: enhanced-2-reading-02
    conceptId: purpose-tone
    difficulty: 2
    stem: 'The point of view from which the passage is told is best described as that of a narrator who:'
    choices:
      - text: reports only what Ione perceives at the time.
        rationale: Most of the passage follows Ione, but she cannot know that her voice reminds Mr. Szalai of his wife.
      - text: moves between Ione's thoughts and Mr. Szalai's.
        correct: true
        rationale: The narrator tells both what Ione feels and what Mr. Szalai privately thinks and wonders.
      - text: occasionally reveals what Ione will learn years later.
        rationale: The narrator reveals things that Ione does not know but never looks beyond this one day.
      - text: has pieced the story together from Ione's retellings.
        rationale: The events unfold in the present tense and include thoughts that Ione could not have reported.
    explanation: |
      1. Test point of view by asking whose unspoken thoughts are reported.
      2. Paragraph 5 gives Ione's: she feels that she has "a real gift for suspending judgment."
      3. Paragraph 3 gives Mr. Szalai's: he is thinking that "it is going to be a long day." The narrator therefore enters both minds.
  - id: enhanced-2-reading-03
    conceptId: stated-details
    difficulty: 1
    stem: 'According to the passage, the room in which Ione waits is ordinarily used for:'
    choices:
      - text: storing furniture.
        correct: true
        rationale: It is where "the county keeps its extra desks and chairs."
      - text: performing weddings.
        rationale: Couples wait to be married in an alcove that Ione only walks past.
      - text: interviewing witnesses.
        rationale: Witnesses appear in Ione's notes on the trial and have no connection with this room.
      - text: sorting mail.
        rationale: The mail room is one of the places that she passes on the way.
    explanation: |
      1. Paragraph 1 traces the walk from the courtroom and names three places.
      2. Follow the prepositions. The alternates go *past* the mail room and the alcove but *to* a room "where the county keeps its extra desks and chairs."
      3. The stack of chairs that later falls confirms that it is a storeroom.
  - id: enhanced-2-reading-04
    conceptId: words-in-context
    difficulty: 2
    anchorId: q4
    stem: 'As it is used in paragraph 3, the word *close* most nearly means:'
    choices:
      - text: stifling.
        rationale: An airless room can be called close, but here the word describes a person.
      - text: secretive.
        correct: true
        rationale: He has revealed so little that Ione does not know whether he has a family.
      - text: attentive.
        rationale: This is the meaning in *a close reader*, but attentiveness would not explain why Ione knows nothing about him.
      - text: intimate.
        rationale: This is the meaning in *close friends*, nearly the opposite of the distance that he keeps.
    explanation: |
      1. The sentence has the form *so close that*, and the result will show the meaning.
      2. The result is that "after two weeks of lunches she could not say whether he has a family."
      3. A person who shares that little about "his own affairs" is *secretive*.
  - id: enhanced-2-reading-05
    conceptId: inference
    difficulty: 2
    stem: 'It can reasonably be inferred that Dacey''s return to the room is prompted by:'
    choices:
      - text: a wish for some company.
        rationale: Someone looking for company would not arrive out of breath and inspect the room for damage.
      - text: a noise that she has heard.
        correct: true
        rationale: She rushes in just after the chairs fall and checks the room and its occupants.
      - text: a schedule that she must follow.
        rationale: This accepts her excuse of a routine check. Her hard breathing and her napkin show that the visit was unplanned.
      - text: a request from another juror.
        rationale: The alternates would be sent for if a juror fell ill, but Dacey brings no message.
    explanation: |
      1. Note the timing in paragraph 4. Five chairs and a coat rack fall, and Dacey appears moments later.
      2. She is "breathing hard," with a napkin in her collar, so she has run from a meal. She then looks for damage and injuries.
      3. Her actions reveal more than her casual words do. She heard the crash.
  - id: enhanced-2-reading-06
    conceptId: sequence-cause
    difficulty: 1
    stem: 'Compared with Ione''s notebook, Mr. Szalai''s notebook is:'
    choices:
      - text: fuller but less orderly.
        rationale: This reverses the comparison. The swollen notebook with arrows is Ione's.
      - text: fuller and more orderly.
        rationale: His is more orderly, but it has only three or four lines a day.
      - text: emptier and less orderly.
        rationale: Ione pities his notebook for its brevity, but its dated pages and numbered lines are tidy.
      - text: emptier but more orderly.
        correct: true
        rationale: His has a few numbered lines under each date, while hers overflows into the margins.
    explanation: |
      1. Paragraph 9 describes both notebooks. His has an underlined date, "three or four numbered lines and then white space."
      2. Hers is "swollen to twice its thickness, with arrows, and afterthoughts climbing the margins."
      3. The question asks about his, which holds less and is neater.
  - id: enhanced-2-reading-07
    conceptId: structure-function
    difficulty: 3
    anchorId: q7
    stem: 'The highlighted recollection mainly serves to:'
    choices:
      - text: trace one of Ione's habits to its source.
        rationale: Her sisters appear, but nothing suggests that she learned her way of judging from her family.
      - text: show that Ione has misunderstood an official procedure.
        rationale: This takes the sister's question as a real inquiry about jury selection. It is a dry comment on Ione.
      - text: suggest that others do not see Ione as she sees herself.
        correct: true
        rationale: The sister implies that anyone who talked to Ione for long would not think her open-minded.
      - text: explain why a casual remark has wounded Ione.
        rationale: What "stings" is being left off the jury. Ione shows no sign of having felt her sister's point.
    explanation: |
      1. The sentence before the recollection gives Ione's opinion of herself. She has "a real gift for suspending judgment."
      2. Her sisters meet that claim with "a pause" and ask "how long, exactly," the lawyers talked to her. They mean that only a brief talk could leave such an impression.
      3. The recollection warns the reader that people who know Ione well doubt her self-portrait.
  - id: enhanced-2-reading-08
    conceptId: sequence-cause
    difficulty: 2
    stem: 'Ione delays eating her lunch mainly because she:'
    choices:
      - text: expects to be called at any moment.
        rationale: She expects the opposite, an empty wait that will last until five o'clock.
      - text: suspects that it was meant for someone else.
        rationale: A name that is "very nearly hers" is only misspelled. She fully intends to eat the sandwich.
      - text: wants to have something left to do.
        correct: true
        rationale: She has used up her other diversions, and the sandwich is the last one.
      - text: is too upset to have an appetite.
        rationale: The passage says that she "is hungry." It was Mr. Szalai who lost his appetite during the trial.
    explanation: |
      1. Paragraph 6 lists what Ione has already done to pass the time. She has "read the fire regulations and cleaned out her purse."
      2. Once the sandwich is eaten, "there will be nothing between her and five o'clock."
      3. She saves it for two-thirty in order to break up an empty afternoon.
  - id: enhanced-2-reading-09
    conceptId: inference
    difficulty: 3
    anchorId: q9
    stem: 'In the context of the passage, Mr. Szalai''s highlighted statement most strongly suggests that he:'
    choices:
      - text: had found it hard to pay attention.
        rationale: He noticed the ceiling only on the tenth day, which shows that the case had absorbed him until then.
      - text: was relieved by the way things turned out.
        correct: true
        rationale: Once he no longer had to judge the contractor, he could look around him and enjoy what he saw.
      - text: was trying to conceal his disappointment.
        rationale: This gives him Ione's feelings. His restored appetite shows that a burden has lifted.
      - text: had known in advance what would happen.
        rationale: His calm might suggest foreknowledge, but the numbers were drawn from a box, and he had been losing sleep.
    explanation: |
      1. Establish how he felt during the trial. In paragraph 6, he was "pushing soup around a bowl and lying awake" over the defendant's children.
      2. Note the change. Now that he is an alternate, he "eats everything."
      3. Asked whether he is bothered, he says that he first saw beauty in the room when his number was read. Being excused from the decision freed him from his worry.
