subject: english
passage:
  id: enhanced-4-english-passage-3
  title: Written in Icing
  passageType: narrative
  body: |
    I was hired at the supermarket bakery to slice bread. One Saturday, though, the assistant decorator quit, and Bogdana, who by then [had been running](#q16) the cake counter for nineteen years, handed me a bag of blue icing. She had seen my handwriting on a time sheet and judged it [to be sufficiently adequate.](#q17)

    Writing on a cake, I discovered, is not so much a matter of drawing letters [as of](#q18) dropping them. The tip hovers above the surface, and the strand of icing falls into place like a rope. After a week of practice, I could make every letter in the alphabet. [My capital *G*, however, still looked a lot like a 6.](#q19)

    [1] Bogdana had a remedy for such poor planning. [2] Before I piped a single stroke, she made me count the letters in each line and find the middle one. [3] That letter went in the center. [4] From there, I worked outward in both directions. [5] Spelling half of every message backward felt ridiculous, but I never had that trouble again. [](#q20)

    By spring I could turn out a *Happy Birthday* in under a minute. The orders that I looked forward to [most. Were](#q21) the ones I couldn't figure out. One man wanted *Sorry About the Canoe*. A woman in hospital scrubs asked for the number 412 and nothing else. Bogdana's rule was that a [customers reasons](#q22) were none of our business. "Check the spelling," she said. "Don't check the story."

    I broke the rule only once. An elderly man ordered our smallest cake and, after a long, uncertain [intermission,](#q23) asked me to write *You Were Right*. "About what?" I blurted, and I braced for him to take offense. [Accordingly,](#q24) he only smiled. He said that he no longer remembered but that he hadn't spoken to his brother in eleven years.

    I counted the letters twice. When I finished, Bogdana, who had heard everything, took the box and tied it with [the ribbon we saved for weddings.](#q25)
questions:
  - id: enhanced-4-english-16
    conceptId: verb-tense
    difficulty: 2
    anchorId: q16
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: This tense describes an action that continued up to a moment in the past.
      - text: has been running
        rationale: This counts the years up to the present, but *by then* counts them up to that Saturday.
      - text: had ran
        rationale: The past participle of *run* is *run*, so *ran* cannot follow *had*.
      - text: was running
        rationale: This shows an action in progress but cannot express how long it had lasted *by then*.
    explanation: |
      1. Collect the time clues: *by then* points to a past Saturday, and *for nineteen years* measures a stretch leading up to it.
      2. An action that began earlier and continued until a past moment takes *had been* plus the *-ing* form.
      3. Bogdana *had been running* the counter when she *handed* over the icing.
  - id: enhanced-4-english-17
    conceptId: concision
    difficulty: 1
    anchorId: q17
    stem: Which choice is least redundant in context?
    choices:
      - text: No Change
        rationale: The words *sufficiently* and *adequate* both mean good enough.
      - text: adequate, in her estimation.
        rationale: The verb *judged* already shows that this was her estimation.
      - text: adequate when she saw it.
        rationale: The sentence has already said that she *had seen* the handwriting.
      - text: adequate.
        correct: true
        rationale: This gives her verdict in one word.
    explanation: |
      1. The sentence needs only Bogdana's verdict, and *adequate* supplies it.
      2. Check the extra words in each longer choice against the rest of the sentence. They repeat *had seen*, *judged* or *adequate* itself.
      3. *She had seen my handwriting on a time sheet and judged it adequate* says everything once.
  - id: enhanced-4-english-18
    conceptId: idioms
    difficulty: 3
    anchorId: q18
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: The expression *not so much* is completed by *as*.
      - text: than of
        rationale: The word *than* would follow *less a matter of*, but it cannot complete *not so much*.
      - text: rather than
        rationale: This conveys a contrast but does not pair with *not so much*.
      - text: as for
        rationale: The first word is right, but the phrase being continued is *a matter of* and not *a matter for*.
    explanation: |
      1. Look earlier in the sentence for the first half of a fixed pair: *not so much*.
      2. That expression is completed by *as*, as in *not so much angry as tired*. *Than* needs a comparative such as *more* or *less*.
      3. Repeat the preposition to keep the halves matched: *of drawing letters as of dropping them*.
  - id: enhanced-4-english-19
    conceptId: stated-goal
    difficulty: 3
    anchorId: q19
    stem: Which choice best sets up the information in the next paragraph?
    choices:
      - text: No Change
        rationale: A badly shaped letter would not be fixed by counting letters and starting in the center.
      - text: My first *Congratulations*, however, had a *d* where the first *t* belonged.
        rationale: The next paragraph mentions spelling, but its method would not correct a misspelled word.
      - text: My first *Congratulations*, however, had to finish down the side of the cake.
        correct: true
        rationale: Running out of room is the poor planning that centering the message would prevent.
      - text: My first bag of icing, however, ran out in the middle of a customer's name.
        rationale: This is poor planning too, but working from the center would not make the icing last longer.
    explanation: |
      1. Read the next paragraph to see what problem it solves. The narrator learns to put the middle letter *in the center* and work outward.
      2. That method controls only one thing, which is where the words fall on the cake. It does nothing for penmanship, spelling or supplies.
      3. The setup must therefore show a message that did not fit.
  - id: enhanced-4-english-20
    conceptId: sentence-order
    difficulty: 2
    anchorId: q20
    stem: Which sequence of sentences makes this paragraph most logical?
    choices:
      - text: No Change
        correct: true
        rationale: The remedy is announced, its three steps follow in order, and the result comes last.
      - text: 1, 3, 2, 4, 5
        rationale: This refers to *That letter* before any letter has been singled out.
      - text: 1, 2, 5, 3, 4
        rationale: This mentions spelling backward before the step that requires it.
      - text: 2, 3, 1, 4, 5
        rationale: This announces the remedy halfway through and separates *From there* from *the center*.
    explanation: |
      1. Follow the words that point backward. *Such poor planning* refers to the previous paragraph, so Sentence 1 comes first.
      2. *That letter* needs *the middle one* just before it, and *From there* needs *the center*. That fixes the order 2, 3, 4.
      3. Spelling *backward* makes sense only after working *in both directions*, so Sentence 5 stays last.
  - id: enhanced-4-english-21
    conceptId: fragments-run-ons
    difficulty: 1
    anchorId: q21
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The period splits one sentence into a subject with no verb and a verb with no subject.
      - text: most, being
        rationale: The form *being* cannot be a main verb, so the result is a fragment.
      - text: most were
        correct: true
        rationale: The subject runs directly into its verb, forming one complete sentence.
      - text: most, which were
        rationale: The word *which* takes the verb into a dependent clause and leaves *The orders* without one.
    explanation: |
      1. *The orders that I looked forward to most* is only a subject. The verb *looked* belongs to the *that* clause.
      2. The main verb is *were*, which follows the period.
      3. Join the two with nothing in between: *The orders that I looked forward to most were the ones I couldn't figure out.*
  - id: enhanced-4-english-22
    conceptId: apostrophes
    difficulty: 2
    anchorId: q22
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The reasons belong to the customer, so an apostrophe is needed.
      - text: customers' reasons
        rationale: This is a plural possessive, but the article *a* shows that there is one customer.
      - text: customer's reasons
        correct: true
        rationale: The singular possessive follows *a*, and *reasons* is a plain plural.
      - text: customer's reason's
        rationale: The word *reasons* is the subject of *were* and owns nothing.
    explanation: |
      1. Turn the phrase around: *the reasons of a customer*. The customer is the owner.
      2. The word *a* just before the underline shows that the owner is singular, so the apostrophe goes before the *s*.
      3. The plural verb *were* agrees with *reasons*, which needs no apostrophe.
  - id: enhanced-4-english-23
    conceptId: precise-wording
    difficulty: 2
    anchorId: q23
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: No Change
        rationale: An intermission is a scheduled break in a performance.
      - text: recess,
        rationale: A recess is an official break in a school day or a court session.
      - text: suspension,
        rationale: This is a halt imposed on an activity and not a silence in someone's speech.
      - text: pause,
        correct: true
        rationale: This is the word for a short silence while a person decides what to say.
    explanation: |
      1. Picture the moment. The man orders a cake and then stands silent, unsure whether to go through with the message.
      2. All four nouns name a kind of break, but three of them are formal or scheduled and could hardly be *uncertain*.
      3. A break in one person's speech is a *pause*.
  - id: enhanced-4-english-24
    conceptId: transitions
    difficulty: 1
    anchorId: q24
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        rationale: His smile is not the expected result of a question that might have offended him.
      - text: As I had feared,
        rationale: The narrator feared that he would take offense, and he did not.
      - text: In addition,
        rationale: The man smiled instead of taking offense and not as well as taking it.
      - text: To my relief,
        correct: true
        rationale: The narrator expected a bad reaction and received a kind one.
    explanation: |
      1. Note what the narrator expected: *I braced for him to take offense*.
      2. Note what happened: *he only smiled*. The feared reaction never came.
      3. The transition should show that the outcome was better than expected, and *To my relief* is the only choice that does.
  - id: enhanced-4-english-25
    conceptId: adding-deleting
    difficulty: 3
    anchorId: q25
    stem: 'If the writer were to replace the underlined portion with the words "a ribbon," the essay would primarily lose a suggestion that Bogdana:'
    choices:
      - text: has misunderstood the occasion for which the man wants the cake.
        rationale: She *had heard everything*, so she knows that there is no wedding.
      - text: wants to make up for the offense that the narrator has given a customer.
        rationale: The man smiled and answered willingly, so there is no offense to make up for.
      - text: has been moved by the man's story in spite of her own rule.
        correct: true
        rationale: She claims that stories are none of her business, yet she honors this one with the best ribbon.
      - text: now considers the narrator skilled enough to work on wedding cakes.
        rationale: The ribbon is linked to what she *heard* and not to the quality of the lettering.
    explanation: |
      1. Identify what the shorter version drops: this ribbon is reserved for the most important occasions, yet it goes on the *smallest cake*.
      2. Find the reason in the same sentence. Bogdana *had heard everything* about the two brothers.
      3. The woman who said *Don't check the story* is quietly treating this story as special.
