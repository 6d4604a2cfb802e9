id: reading
name: Reading
subject: reading
order: 8
cards:
  # Method and question types
  - id: reading-001
    front:
      text: |
        What does every correct ACT Reading answer have that the wrong choices lack?
    back:
      text: |
        ## Support in the passage

        You should be able to point to the words that prove it. Sounding sensible or being true in real life is not enough.
  - id: reading-002
    front:
      text: |
        On the current (enhanced) ACT, about how long can you spend on each Reading passage and its questions?
    back:
      text: |
        ## 10 minutes

        You have 40 minutes for four sets of nine questions. Check the clock after each set.
  - id: reading-003
    front:
      text: |
        A question begins, "According to the passage . . ." Is the answer stated or implied?
    back:
      text: |
        ## Stated

        This is a detail question. Find the sentence and reread it, then pick the choice that says the same thing in other words.
  - id: reading-004
    front:
      text: |
        Which word is best to scan for?

        "According to the passage, why did the family leave Duluth?"
    back:
      text: |
        ## Duluth

        Names, dates and unusual terms stand out on the page. Find the word, then read the sentences around it.
  - id: reading-005
    front:
      text: |
        "The passage mentions all of the following EXCEPT . . ." What should you do with each choice you find in the passage?
    back:
      text: |
        ## Cross it out

        Three choices are in the text, and the answer is the one left over. These questions take time, so consider doing them last.
  - id: reading-006
    front:
      text: |
        A question says, "It can reasonably be inferred . . ." How far beyond the text should you go?
    back:
      text: |
        ## One small step

        The answer is not stated, but the text makes it very hard to deny. If a choice needs a backstory, reject it.
  - id: reading-007
    front:
      text: |
        What can you infer about the uncle?

        "Before my uncle could open the menu, the waiter brought his usual."
    back:
      text: |
        ## He eats there often

        A waiter knows the "usual" only of a regular customer. Nothing shows that he is rich, lonely or in a hurry.
  - id: reading-008
    front:
      text: |
        What is she feeling?

        "Waiting to audition, the cellist wiped her palms and retuned a string that was already in tune."
    back:
      text: |
        ## Nervousness

        Fiction often shows a feeling through action instead of naming it. Damp palms and needless fussing are your evidence.
  - id: reading-009
    front:
      text: |
        Topic or main idea?

        "The trees that line city streets"
    back:
      text: |
        ## Topic

        A main idea makes a point about the topic: "Street trees save cities more money than they cost."
  - id: reading-010
    front:
      text: |
        In an informational passage, which two places most often reveal the main idea?
    back:
      text: |
        ## The opening and the ending

        If the passage opens with a story, look just after it. Then check that the middle paragraphs support the idea you found.
  - id: reading-011
    front:
      text: |
        Plot or theme?

        "Pride can keep people from the help they need."
    back:
      text: |
        ## Theme

        A theme is a general insight that a story suggests. Plot is what happens: a farmer turns away his neighbors and loses his crop.
  # Distractor patterns
  - id: reading-012
    front:
      text: |
        A main-idea choice accurately sums up just one of a passage's eight paragraphs. What is wrong with it?
    back:
      text: |
        ## It is too narrow

        A choice can be true and still fail to answer the question. The main idea has to cover most of the passage.
  - id: reading-013
    front:
      text: |
        A passage explains how crows recognize faces. What is wrong with this main idea?

        "Animals have many remarkable abilities."
    back:
      text: |
        ## It is too broad

        The passage covers one ability of one kind of bird. The right answer matches the passage's scope.
  - id: reading-014
    front:
      text: |
        Passage: "Many critics admired the film."

        Why is the choice "The film was universally praised" wrong?
    back:
      text: |
        ## It overstates

        *Many* does not mean *all*. An answer can be only as strong as the words that support it.
  - id: reading-015
    front:
      text: |
        Passage: "Falling sales led to staff cuts."

        Why is the choice "Staff cuts led to falling sales" wrong?
    back:
      text: |
        ## It reverses cause and effect

        Wrong choices often reuse the passage's exact words in a different relationship. Match the meaning, not the vocabulary.
  # Sequence, cause and comparison
  - id: reading-016
    front:
      text: |
        Which happened first?

        "She opened the studio in May. She had sold her truck to pay for it."
    back:
      text: |
        ## Selling the truck

        *Had sold* marks an earlier past. The order in which events are told is not always the order in which they happened.
  - id: reading-017
    front:
      text: |
        Which is the cause?

        "The shortage stemmed from a rail strike."
    back:
      text: |
        ## The rail strike

        *Stemmed from*, *arose from* and *resulted from* name the effect first and the cause second.
  - id: reading-018
    front:
      text: |
        Which material did she prefer?

        "She carved both marble and oak but favored the former."
    back:
      text: |
        ## Marble

        *The former* is the first of two things just named. *The latter* is the second.
  - id: reading-019
    front:
      text: |
        What does the author think the book mainly is?

        "The book is less a history than a memoir."
    back:
      text: |
        ## A memoir

        "Less this than that" and "not so much this as that" both put the weight on the second item.
  # Words in context
  - id: reading-020
    front:
      text: |
        A question asks what a word "most nearly means." What should you do before reading the choices?
    back:
      text: |
        ## Predict your own word

        Reread the sentence as if the word were a blank, and fill it from context. The word's most familiar meaning is often a trap.
  - id: reading-021
    front:
      text: |
        What does "checked" mean here?

        "A wide ditch checked the fire's advance."
    back:
      text: |
        ## Stopped or slowed

        A ditch cannot inspect anything. The same meaning appears in "keep in check" and "unchecked growth."
  - id: reading-022
    front:
      text: |
        What does "qualified" mean here?

        "The plan won only qualified approval; the board still had doubts."
    back:
      text: |
        ## Limited

        To *qualify* a statement is to add limits or conditions. Answer choices use it this way too: "qualifies an earlier claim."
  - id: reading-023
    front:
      text: |
        What does "novel" mean here?

        "When the usual repairs failed, she tried a novel approach."
    back:
      text: |
        ## New and original

        The contrast with *usual* gives it away. A nearby opposite is one of the best context clues.
  - id: reading-024
    front:
      text: |
        What does "currency" mean here?

        "Once ignored, the theory gained currency in the 1960s."
    back:
      text: |
        ## Wide acceptance

        An idea with *currency* is in general circulation. *Once ignored* tells you what changed.
  - id: reading-025
    front:
      text: |
        What does "reservations" mean here?

        "Despite his reservations about the ladder, he climbed."
    back:
      text: |
        ## Doubts

        *Despite* signals something that might have kept him from climbing.
  - id: reading-026
    front:
      text: |
        What does "pronounced" mean here?

        "The tower's tilt, once slight, is now pronounced."
    back:
      text: |
        ## Very noticeable

        The sentence contrasts *once slight* with *now pronounced*. It has nothing to do with speech.
  # Structure and function
  - id: reading-027
    front:
      text: |
        A question says a paragraph "mainly serves to . . ." Is it asking what the paragraph says or what it does?
    back:
      text: |
        ## What it does

        Answer with a verb: it illustrates, contrasts, introduces or explains. Look at the paragraphs on either side to see why it is there.
  - id: reading-028
    front:
      text: |
        A passage opens, "For decades, scientists assumed . . ." What is probably coming?
    back:
      text: |
        ## A challenge to that view

        Authors often set up an old idea in order to replace it. Watch for *but* or *recently*; the main idea tends to follow.
  - id: reading-029
    front:
      text: |
        An article on sleep opens with a brief true story about a drowsy pilot. What is such a story called?
    back:
      text: |
        ## An anecdote

        An anecdote draws the reader in and makes a general point concrete. Ask which larger idea it introduces.
  - id: reading-030
    front:
      text: |
        A story pauses during a wedding to show a scene from the bride's childhood. Name the technique.
    back:
      text: |
        ## Flashback

        A flashback interrupts the present action with an earlier event, usually to explain a character's feelings or choices.
  - id: reading-031
    front:
      text: |
        Name the technique.

        "We tied the boat with the frayed rope, as we had always safely done until that night."
    back:
      text: |
        ## Foreshadowing

        The frayed rope and *until that night* hint at trouble to come, which builds suspense.
  - id: reading-032
    front:
      text: |
        Name the figure of speech.

        "The news spread through the office like spilled ink."
    back:
      text: |
        ## Simile

        A simile compares unlike things using *like* or *as*. Ask what they share: here, spreading fast with no way to undo it.
  - id: reading-033
    front:
      text: |
        Name the figure of speech.

        "Her memory was an overstuffed closet."
    back:
      text: |
        ## Metaphor

        A metaphor says that one thing is another, without *like* or *as*. Reject any choice that takes it literally.
  - id: reading-034
    front:
      text: |
        Name the figure of speech.

        "The old furnace sulked all morning and refused to work."
    back:
      text: |
        ## Personification

        Something that is not human is given human feelings or behavior.
  - id: reading-035
    front:
      text: |
        Name the figure of speech.

        "I aged forty years waiting in that line."
    back:
      text: |
        ## Hyperbole

        Hyperbole is deliberate exaggeration for emphasis or humor. An answer choice may call it overstatement.
  - id: reading-036
    front:
      text: |
        Name the figure of speech.

        "With three feet of water in the kitchen, Mom admitted that the floor was a bit damp."
    back:
      text: |
        ## Understatement

        Describing something as much smaller than it is creates dry humor or shows a character's calm.
  - id: reading-037
    front:
      text: |
        The author of a best seller on punctuality arrives late to every book signing. What is this kind of contrast called?
    back:
      text: |
        ## Irony

        Irony is a gap between what you would expect and what happens, or between what is said and what is meant.
  - id: reading-038
    front:
      text: |
        An author explains electric current by comparing it, point by point, to water in pipes. Name the technique.
    back:
      text: |
        ## Analogy

        An analogy explains something unfamiliar through something familiar. Its usual purpose is to make a hard idea clear.
  - id: reading-039
    front:
      text: |
        What is language that appeals to the senses called?

        "Warm tar, sharp salt air, the clang of a buoy."
    back:
      text: |
        ## Imagery

        Imagery, or sensory detail, puts the reader in a scene and helps to set its mood.
  # Viewpoint and tone
  - id: reading-040
    front:
      text: |
        Name the point of view.

        "I never learned why my sister kept the ticket."
    back:
      text: |
        ## First person

        The narrator is a character who says *I*. You know only what that character sees, believes or guesses about others.
  - id: reading-041
    front:
      text: |
        A narrator outside the story uses "he" and "she" and reveals only one character's thoughts. Name the point of view.
    back:
      text: |
        ## Third-person limited

        You see into one mind. Every other character is known only through speech and action.
  - id: reading-042
    front:
      text: |
        Name the point of view.

        "Gus privately feared the move. His wife, though he never knew it, longed for it."
    back:
      text: |
        ## Third-person omniscient

        An all-knowing narrator reports the thoughts of several characters, including things they hide from one another.
  - id: reading-043
    front:
      text: |
        Which term means the author's attitude toward the subject: tone or mood?
    back:
      text: |
        ## Tone

        Find tone in the words that judge, such as *ingenious* or *so-called*. Mood is the atmosphere that the reader feels.
  - id: reading-044
    front:
      text: |
        Indifferent or ambivalent?

        "I longed to leave for college, and I dreaded it."
    back:
      text: |
        ## Ambivalent

        *Ambivalent* means having conflicting feelings. *Indifferent* means not caring either way.
  - id: reading-045
    front:
      text: |
        Skeptical or hostile?

        "The claim is intriguing, but one small study hardly proves it."
    back:
      text: |
        ## Skeptical

        A *skeptical* writer doubts and wants more evidence. *Hostile* is far too strong for someone who calls the claim intriguing.
  - id: reading-046
    front:
      text: |
        Nostalgic or resentful?

        "I still miss those slow evenings on my grandparents' porch."
    back:
      text: |
        ## Nostalgic

        *Nostalgic* means fondly longing for the past. A close relative in answer choices is *wistful*.
  - id: reading-047
    front:
      text: |
        Critical or objective?

        "The tunnel opened in 1974 and carries 30,000 cars a day."
    back:
      text: |
        ## Objective

        An *objective* tone reports facts without judging them. Choices may also call it *neutral*, *impartial* or *detached*.
  - id: reading-048
    front:
      text: |
        Solemn or wry?

        "My garden was a triumph, at least according to the rabbits."
    back:
      text: |
        ## Wry

        *Wry* means dryly humorous, often about a disappointment. *Solemn* means deeply serious.
  - id: reading-049
    front:
      text: |
        Reverent or dismissive?

        "We lowered our voices and stood in awe beneath the ancient trees."
    back:
      text: |
        ## Reverent

        *Reverent* means showing deep respect. *Dismissive* means treating something as unworthy of attention.
  - id: reading-050
    front:
      text: |
        Defiant or resigned?

        "The shop would close, and there was no use fighting it."
    back:
      text: |
        ## Resigned

        A *resigned* person accepts something unwelcome. A *defiant* one openly resists it.
  - id: reading-051
    front:
      text: |
        Indignant or apprehensive?

        "How dare they take credit for her work!"
    back:
      text: |
        ## Indignant

        *Indignant* means angry at something unfair. *Apprehensive* means uneasy about what may happen.
  - id: reading-052
    front:
      text: |
        Idealistic or pragmatic?

        "Forget the perfect design. Build the one we can afford."
    back:
      text: |
        ## Pragmatic

        A *pragmatic* person cares about what will work in practice. An *idealistic* one aims for how things ought to be.
  # Claims and evidence
  - id: reading-053
    front:
      text: |
        Which sentence is the claim?

        "Crashes fell from twenty a year to six. The roundabout has been a success."
    back:
      text: |
        ## The second

        A claim is what the author wants you to accept. The crash figures are the evidence offered for it.
  - id: reading-054
    front:
      text: |
        Which word makes this an opinion?

        "Her third symphony, completed in 1931, is her finest."
    back:
      text: |
        ## finest

        A fact, such as a date, can be checked. An opinion makes a judgment that informed people could dispute.
  - id: reading-055
    front:
      text: |
        An author who favors a new stadium writes, "To be sure, it will be costly." What is this move called?
    back:
      text: |
        ## A concession

        The author admits a point for the other side without changing position. Expect the real view to return after *but* or *yet*.
  - id: reading-056
    front:
      text: |
        A question asks which finding would "undermine" a claim. What must the finding do to the claim?
    back:
      text: |
        ## Weaken it

        It must make the claim less likely to be true. A finding that is merely unrelated does not undermine anything.
  - id: reading-057
    front:
      text: |
        A passage says that a diary "corroborates" a sailor's account. What does the diary do?
    back:
      text: |
        ## Confirms it

        To *corroborate* is to back up with further evidence. *Substantiate* and *bolster* also signal support.
  - id: reading-058
    front:
      text: |
        "Some historians insist that the map is a forgery." Does this show that the author thinks so?
    back:
      text: |
        ## No

        The author is reporting someone else's view. Keep track of who holds each opinion, because wrong choices swap them.
  # Paired passages and graphics
  - id: reading-059
    front:
      text: |
        In a paired set, you have just read Passage A. What can you do next to avoid mixing up the passages?
    back:
      text: |
        ## Answer its questions now

        Then do the same for Passage B. Save the questions about both passages for last.
  - id: reading-060
    front:
      text: |
        A question asks what both authors would agree on. One choice is stated in Passage A and never addressed in Passage B. Keep it or eliminate it?
    back:
      text: |
        ## Eliminate it

        Silence is not agreement. You need evidence from each passage.
  - id: reading-061
    front:
      text: |
        "How would the author of Passage B respond to this claim in Passage A?" Which passage must support your answer?
    back:
      text: |
        ## Passage B

        The response has to match something that its author actually says. A choice that restates Passage A's view is the trap.
  - id: reading-062
    front:
      text: |
        A Reading passage comes with a graph. What should you read before looking at its data?
    back:
      text: |
        ## The title, labels and units

        They tell you what was measured. A graph cannot support a claim about something it does not measure.
  - id: reading-063
    front:
      text: |
        A graph shows that park visits and ice cream sales rose together. Does it show that one caused the other?
    back:
      text: |
        ## No

        It shows only that they changed together. A third factor, such as warm weather, could explain both.
