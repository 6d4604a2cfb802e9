subject: english
passage:
  id: enhanced-3-english-passage-6
  title: No Number, Please
  passageType: informational
  body: |
    In the early twentieth century, placing a telephone call meant lifting the receiver and giving an operator a number. In San Francisco's Chinatown, however, many callers considered it [rude and impolite](#q41) to refer to a person that way. They simply asked for a cousin, a doctor, or a grocer by name and expected to be connected.

    Those requests went to the Chinese Telephone Exchange, which after 1909 occupied a pagoda-roofed building on Washington Street. Inside, a row of women sat at a long switchboard, joining one line to another with plugs and cords. At the exchange's peak, the number of customers in the neighborhood's apartments, shops, and restaurants [were](#q42) well over two thousand. There was no time to consult a directory, so the whole system ran on the [womens' memories.](#q43)

    Keeping track of that many people was no simple matter. An operator had to know each customer's name, which several neighbors might [share; address, which could change at any time;](#q44) and occupation, which often settled who was meant. She needed a gift for languages as well. [Calls came in at every hour of the day and night.](#q45)

    All these skills made the operators [notorious](#q46) far beyond the neighborhood, and admiring visitors added the exchange to their sightseeing lists. Although the tourists who gathered at the windows marveled at how quickly so many hands could move among the tangled [cords, yet the](#q47) more impressive work was taking place out of sight, in the operators' heads.

    The show ended in 1949, when automatic equipment made the switchboard unnecessary. Customers could now reach one another directly [and without a go-between](#q48) by spinning a dial. The new system was fast and private, but it could do nothing for a caller [who knew only that she wanted Mr. Lee, the one who sold herbs.](#q49) The building, which later became a bank, still stands. The neighborhood's best directory, though, walked out the door with the last shift.
questions:
  - id: enhanced-3-english-41
    conceptId: concision
    difficulty: 1
    anchorId: q41
    stem: Which choice is least redundant in context?
    choices:
      - text: No Change
        rationale: The two adjectives mean the same thing.
      - text: rude, in their opinion,
        rationale: The verb *considered* already shows that this was their opinion.
      - text: rude
        correct: true
        rationale: One adjective expresses the whole idea.
      - text: a rude lack of courtesy
        rationale: Rudeness is a lack of courtesy, so the idea appears twice.
    explanation: |
      1. Every choice contains *rude*, so look at what each one adds to it.
      2. *Impolite* and *lack of courtesy* are synonyms for it, and *in their opinion* repeats the verb *considered*.
      3. Since none of the additions changes the meaning, the single word is best.
  - id: enhanced-3-english-42
    conceptId: subject-verb-agreement
    difficulty: 3
    anchorId: q42
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The plural *were* agrees with *customers* or the list of places, but the subject is *the number*.
      - text: was
        correct: true
        rationale: The singular past-tense verb agrees with *the number*.
      - text: has been
        rationale: This is singular, but the present perfect cannot describe a peak that ended long ago.
      - text: were said to be
        rationale: The added words do not change the plural *were*.
    explanation: |
      1. Cross out *of customers* and *in the neighborhood's apartments, shops, and restaurants*. The subject is *the number*.
      2. *A number of* means several and is plural, but *the number of* names one figure and is singular.
      3. The sentence describes a time in the past, so the number *was* well over two thousand.
  - id: enhanced-3-english-43
    conceptId: apostrophes
    difficulty: 1
    anchorId: q43
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: This treats *womens* as the plural, but the plural is *women*.
      - text: women's memories.
        correct: true
        rationale: A plural that does not end in *s* forms its possessive with an apostrophe and *s*.
      - text: womens memories.
        rationale: The memories belong to the women, so an apostrophe is needed.
      - text: women's memory's.
        rationale: The second noun owns nothing and should be the plain plural *memories*.
    explanation: |
      1. Turn the phrase around: *the memories of the women*. The owner is *women*.
      2. That word is already plural and does not end in *s*, so add an apostrophe and then *s*, as in *children's*.
      3. The thing owned, *memories*, is an ordinary plural with no apostrophe.
  - id: enhanced-3-english-44
    conceptId: colons-semicolons-dashes
    difficulty: 3
    anchorId: q44
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: Semicolons separate the three items because each item contains a comma.
      - text: share, address, which could change at any time;
        rationale: This separates the first two items with a comma and the last two with a semicolon.
      - text: 'share: address, which could change at any time,'
        rationale: A colon would introduce a list, but this list has already begun with *name*.
      - text: share; address; which could change at any time,
        rationale: The second semicolon cuts *address* off from its own description.
    explanation: |
      1. Find the list. An operator had to know three things: *name*, *address* and *occupation*.
      2. Each item is followed by a comma and a *which* clause. When items contain commas, semicolons separate them, even though they are not complete sentences.
      3. Put a semicolon at the end of each full item, after *share* and after *time*.
  - id: enhanced-3-english-45
    conceptId: stated-goal
    difficulty: 1
    anchorId: q45
    stem: Given that all the choices are accurate, which one best supports the statement in the preceding sentence?
    choices:
      - text: No Change
        rationale: This shows that the exchange was busy and says nothing about languages.
      - text: Some operators stayed at the same switchboard for decades.
        rationale: Long service does not show a need for languages.
      - text: Calls came in English and in several different Chinese dialects.
        correct: true
        rationale: This shows why an operator had to understand more than one language.
      - text: Callers expected to be greeted promptly and with good manners.
        rationale: This concerns speaking, but courtesy is not a gift for languages.
    explanation: |
      1. Find the statement to be supported: an operator *needed a gift for languages*.
      2. Support must show that the job involved more than one language. Long hours, long careers and good manners are other matters.
      3. Calls in *English* and *several different Chinese dialects* explain exactly why she needed that gift.
  - id: enhanced-3-english-46
    conceptId: precise-wording
    difficulty: 2
    anchorId: q46
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: No Change
        rationale: This means widely known for something bad, but the visitors were *admiring*.
      - text: blatant
        rationale: This describes bad behavior that is done openly.
      - text: prevalent
        rationale: This means common or widespread, but the operators worked in only one place.
      - text: renowned
        correct: true
        rationale: This means widely known and respected.
    explanation: |
      1. Predict the meaning. People *far beyond the neighborhood* had heard of the operators, so the word means well known.
      2. Check the attitude. The fame came from *skills* and drew *admiring visitors*, so the word must be positive.
      3. *Renowned* meets both tests, while *notorious* meets only the first.
  - id: enhanced-3-english-47
    conceptId: joining-clauses
    difficulty: 3
    anchorId: q47
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The sentence already begins with *Although*, so *yet* joins the clauses a second time.
      - text: cords; however, the
        rationale: The words before the semicolon begin with *Although* and cannot stand alone.
      - text: cords, the
        correct: true
        rationale: A comma alone links the dependent *Although* clause to the main clause.
      - text: cords, while the
        rationale: This makes both clauses dependent and leaves no main clause.
    explanation: |
      1. Go back to the first word of the sentence. *Although* makes everything through *cords* dependent, however long that clause is.
      2. *Although* also supplies the contrast, so no second contrast word is needed.
      3. What must follow is a comma and a plain main clause: *the more impressive work was taking place out of sight*.
  - id: enhanced-3-english-48
    conceptId: concision
    difficulty: 2
    anchorId: q48
    stem: Which choice is least redundant in context?
    choices:
      - text: No Change
        rationale: To reach someone *directly* is to do so without a go-between.
      - text: from that time on
        rationale: The word *now* already marks the change.
      - text: and get in touch
        rationale: This repeats *reach one another*.
      - text: DELETE the underlined portion.
        correct: true
        rationale: The sentence is complete without these words and loses no information.
    explanation: |
      1. Try the deletion first: *Customers could now reach one another directly by spinning a dial.* The sentence is clear and complete.
      2. Compare each other choice with the words that remain. One restates *directly*, one restates *now*, and one restates *reach*.
      3. Words that only repeat should be left out.
  - id: enhanced-3-english-49
    conceptId: adding-deleting
    difficulty: 2
    anchorId: q49
    stem: 'If the writer were to replace the underlined portion with the phrase "without a number," the essay would primarily lose:'
    choices:
      - text: evidence that the dial system often connected callers to the wrong person.
        rationale: The caller cannot place the call at all, and no wrong connection is described.
      - text: an introduction to a merchant who was important in the exchange's history.
        rationale: Mr. Lee is only an illustration and plays no part in the history.
      - text: an example of the kind of request that the operators had been able to handle.
        correct: true
        rationale: A name and an occupation are just what the operators used to identify customers.
      - text: the point that the dial system had a disadvantage as well as advantages.
        rationale: That point would remain, since the system could still *do nothing* for some callers.
    explanation: |
      1. Compare the two versions. Both say that the dial was useless to a caller who lacked a number, so that idea is not lost.
      2. Only the original shows what such a caller did know: a name and a trade.
      3. Those details recall the earlier paragraphs, where a name and an occupation were all that an operator needed.
  - id: enhanced-3-english-50
    conceptId: sentence-order
    difficulty: 3
    stem: 'For the sake of logic and cohesion, Paragraph 3 should be placed:'
    choices:
      - text: where it is now.
        correct: true
        rationale: Here *that many people* follows the count of customers, and *All these skills* comes next.
      - text: before Paragraph 1.
        rationale: The essay would open with *that many people* before any people had been mentioned.
      - text: after Paragraph 1.
        rationale: Asking by name leads naturally to knowing names, but no quantity has been given for *that many*.
      - text: after Paragraph 4.
        rationale: This would follow *in the operators' heads*, but *All these skills* would come before the skills were described.
    explanation: |
      1. Check the paragraph's opening for a backward link. *That many people* needs a quantity, and Paragraph 2 gives one: *well over two thousand*.
      2. Check what depends on the paragraph. Paragraph 4 begins *All these skills*, which needs both the memorizing and the languages.
      3. Both links hold only if the paragraph stays between those two.
