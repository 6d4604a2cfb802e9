subject: english
passage:
  id: enhanced-2-english-passage-7
  title: The Other Name on the Book
  passageType: argumentative
  body: |
    Pick up a novel that was first published in Korean or Portuguese, and you may have to hunt through the small print to learn who wrote the English. No record company would treat the pianist on a Chopin album that way. Publishers should put all [translator's names](#q46) on the front cover.

    Translation is not a mechanical exchange of one word for another. Jokes, rhythms, and shades of meaning seldom survive the trip, so the translator must often [re-create them anew.](#q47) Anthea Bell, who helped bring the French *Asterix* comics into English, faced a pun on nearly every page. A determined little dog named Idéfix, from the French for "fixed idea," [appears in most of the books and is a favorite of readers.](#q48)

    Some publishers fear that advertising a book as a translation will scare off buyers who expect it to be difficult. Hiding the fact costs them a selling [point, however, readers](#q49) who love one book will often follow its translator to an author they have never heard of. [Many of those authors are already famous in their own countries.](#q50)
questions:
  - id: enhanced-2-english-46
    conceptId: apostrophes
    difficulty: 2
    anchorId: q46
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: This is the possessive of one translator, but *all* calls for a plural.
      - text: translators' names
        correct: true
        rationale: The names belong to many translators, so the apostrophe follows the plural *s*.
      - text: translators names
        rationale: Without an apostrophe, nothing shows that the names belong to the translators.
      - text: translators' name's
        rationale: The word *names* is a plain plural and owns nothing.
    explanation: |
      1. Turn the phrase around: *the names of all translators*. The translators are the owners, and there are many of them.
      2. For a plural that ends in *s*, form the possessive by adding only an apostrophe: *translators'*.
      3. The thing owned, *names*, takes no apostrophe.
  - id: enhanced-2-english-47
    conceptId: concision
    difficulty: 2
    anchorId: q47
    stem: Which choice is least redundant in context?
    choices:
      - text: No Change
        rationale: The word *anew* repeats the prefix in *re-create*.
      - text: re-create them.
        correct: true
        rationale: This states the action without repeating any other part of the sentence.
      - text: re-create them as a result.
        rationale: The phrase *as a result* repeats *so*.
      - text: re-create them in many cases.
        rationale: The phrase *in many cases* repeats *often*.
    explanation: |
      1. Every choice contains *re-create them*, so examine what each one adds.
      2. Compare the additions with the whole sentence. *So* already signals a result, *often* already means in many cases, and *re-* already means anew.
      3. None of the additions supplies a new idea, so the verb and its object are enough.
  - id: enhanced-2-english-48
    conceptId: stated-goal
    difficulty: 2
    anchorId: q48
    stem: Given that all the choices are accurate, which one best supports the paragraph's claim about translation?
    choices:
      - text: No Change
        rationale: The dog's popularity shows nothing about a translator's work.
      - text: kept his French name in several other European editions.
        rationale: This concerns translation, but leaving a name alone shows no creativity.
      - text: became Dogmatix, which keeps the stubbornness and adds a dog.
        correct: true
        rationale: This shows a French joke being rebuilt as a new English one.
      - text: howls with grief whenever he sees a tree being knocked down.
        rationale: This is a joke from the comics, but it needs no translating.
    explanation: |
      1. Find the claim: translation is *not a mechanical exchange*, because jokes must be made over in the new language.
      2. Support must show a translator inventing something, and not just give a fact about the character.
      3. *Dogmatix* plays on *dogmatic*, meaning fixed in one's opinions, and on *dog*. No word-for-word exchange would have produced it.
  - id: enhanced-2-english-49
    conceptId: joining-clauses
    difficulty: 3
    anchorId: q49
    stem: Which choice punctuates the sentence so that it is both grammatical and logical in context?
    choices:
      - text: No Change
        rationale: Commas around *however* cannot join two complete sentences.
      - text: point; however, readers
        rationale: This sets the readers' loyalty against the lost selling point, but that loyalty is the selling point.
      - text: point, however; readers
        correct: true
        rationale: The word *however* stays with the clause that answers the publishers, and the semicolon introduces its support.
      - text: point however, readers
        rationale: This is still a comma splice, and *however* is no longer set off.
    explanation: |
      1. *Hiding the fact costs them a selling point* and *readers will often follow its translator* are both complete, so a semicolon must separate them.
      2. Decide which clause owns *however*. The two clauses agree with each other. The contrast is with the publishers' fear in the previous sentence.
      3. *However* therefore ends the first clause, and the semicolon comes after it.
  - id: enhanced-2-english-50
    conceptId: introductions-conclusions
    difficulty: 2
    anchorId: q50
    stem: Which choice best concludes the essay by reinforcing its main argument?
    choices:
      - text: No Change
        rationale: This adds a detail about authors and drops the subject of credit for translators.
      - text: Whenever possible, then, a novel should be read in its original language.
        rationale: This undercuts an essay that praises what translators achieve.
      - text: Publishers should therefore bring out more foreign books every year.
        rationale: This is a new proposal. The essay concerns how translations are credited and not how many appear.
      - text: The person who chose every word inside a book belongs on the outside too.
        correct: true
        rationale: This restates both the proposal and the main reason for it.
    explanation: |
      1. Find the main argument in the first paragraph: translators should be named *on the front cover*.
      2. A conclusion should return to that claim without starting a different one.
      3. *The person who chose every word* is the translator, and *the outside* of the book is the cover, so that sentence makes the claim again in fresh words.
