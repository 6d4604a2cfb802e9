subject: english
questions:
  - id: drill-english-colons-semicolons-dashes-01
    conceptId: colons-semicolons-dashes
    difficulty: 1
    stem: |
      My grandfather's shortbread has only three [ingredients;](#) flour, butter, and sugar.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: A semicolon needs a full sentence after it, and a list is not one.
      - text: ingredients
        rationale: With no mark, the statement runs straight into the list.
      - text: 'ingredients:'
        correct: true
        rationale: A colon follows a complete statement and introduces the list that it promised.
      - text: 'ingredients, which are:'
        rationale: A colon cannot follow *are*, because the statement is unfinished.
    explanation: |
      1. Test the left side. *My grandfather's shortbread has only three ingredients* is a complete sentence.
      2. Test the right side. *Flour, butter, and sugar* is a list that names those ingredients, and it cannot stand alone.
      3. The mark that leads from a complete statement into a list is the colon.
  - id: drill-english-colons-semicolons-dashes-02
    conceptId: colons-semicolons-dashes
    difficulty: 1
    stem: |
      The north side of the mountain was still buried in [snow; the](#) south side was already covered with wildflowers.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: A semicolon joins two closely related complete sentences.
      - text: snow, the
        rationale: A comma alone between two sentences is a comma splice.
      - text: snow the
        rationale: With no punctuation, the two sentences run together.
      - text: snow; while the
        rationale: The word *while* makes the second clause dependent, so it can no longer follow a semicolon.
    explanation: |
      1. A semicolon works wherever a period would, so read each side by itself.
      2. *The north side was still buried in snow* is complete. So is *the south side was already covered with wildflowers*.
      3. The two statements are closely related and have no conjunction between them, so the semicolon is right.
  - id: drill-english-colons-semicolons-dashes-03
    conceptId: colons-semicolons-dashes
    difficulty: 1
    stem: |
      The smallest dog in the class—a terrier named [Admiral,](#) was the only one to finish the obstacle course.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: A comma cannot close an interruption that a dash opened.
      - text: Admiral
        rationale: The interruption is never closed, so the subject is cut off from its verb.
      - text: Admiral;
        rationale: A semicolon does not pair with a dash, and neither side of it is a sentence.
      - text: Admiral—
        correct: true
        rationale: A second dash closes the interruption and returns to the main sentence.
    explanation: |
      1. Look before the underline. A dash after *class* opens an interruption.
      2. Find where the main sentence resumes: *The smallest dog in the class was the only one to finish.* The interruption is *a terrier named Admiral*.
      3. The marks on the two sides of an interruption must match, so close it with another dash.
  - id: drill-english-colons-semicolons-dashes-04
    conceptId: colons-semicolons-dashes
    difficulty: 2
    stem: |
      Workers draining the canal recovered hundreds of lost objects, [including:](#) bicycles, umbrellas, and a cash register.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: A list follows, but the words before the colon are not a finished statement.
      - text: including;
        rationale: A semicolon needs a complete sentence on each side and has neither here.
      - text: 'such as:'
        rationale: The phrase *such as* leaves the statement just as unfinished as *including* does.
      - text: including
        correct: true
        rationale: The word *including* leads directly into its objects with no punctuation.
    explanation: |
      1. Read up to the colon and stop. *Workers recovered hundreds of lost objects, including* is not a complete sentence.
      2. A colon can follow only a complete statement.
      3. *Including* already does the job of introducing the list. Use either that word or a colon after *objects*, but never both.
  - id: drill-english-colons-semicolons-dashes-05
    conceptId: colons-semicolons-dashes
    difficulty: 2
    stem: |
      All three of the town's [bridges, the stone arch,](#) the iron truss, and the concrete span by the mill—were closed during the flood.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: A comma cannot open an interruption that a dash closes, and it makes *bridges* look like part of the list.
      - text: bridges—the stone arch,
        correct: true
        rationale: This dash pairs with the one after *mill* to set off the whole list.
      - text: 'bridges: the stone arch,'
        rationale: A list follows, but a colon needs a complete sentence before it.
      - text: bridges—the stone arch—
        rationale: This closes the interruption after one bridge and leaves the later dash without a partner.
    explanation: |
      1. Read to the end of the sentence. A dash appears after *mill*, just before the main verb.
      2. The main sentence is *All three of the town's bridges were closed during the flood.* The list of bridges interrupts it.
      3. The interruption ends with a dash, so it must begin with one. Commas separate the items inside it.
  - id: drill-english-colons-semicolons-dashes-06
    conceptId: colons-semicolons-dashes
    difficulty: 2
    stem: |
      The glassblower kept the long steel pipe turning in her [hands; never](#) letting the molten bulb at its tip sag toward the floor.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The words after the semicolon are many, but they have no subject or main verb.
      - text: hands, never
        correct: true
        rationale: A comma attaches the descriptive phrase to the main clause.
      - text: hands; and never
        rationale: Adding *and* does not turn the phrase into a sentence.
      - text: hands. Never
        rationale: A period has the same problem as the semicolon and creates a fragment.
    explanation: |
      1. A semicolon needs a complete sentence on both sides. The left side passes.
      2. Read the right side alone: *never letting the molten bulb at its tip sag toward the floor*. *Letting* is not a main verb, so this is only a phrase.
      3. A phrase that describes the main action is attached with a comma.
  - id: drill-english-colons-semicolons-dashes-07
    conceptId: colons-semicolons-dashes
    difficulty: 2
    stem: |
      The choir's spring tour includes concerts in Boise, Idaho; [Spokane; Washington,](#) and Eugene, Oregon.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The two marks are reversed, so Spokane is separated from its state.
      - text: Spokane, Washington,
        rationale: The list begins with a semicolon between items and cannot switch to a comma.
      - text: Spokane, Washington;
        correct: true
        rationale: A comma goes inside the item, and a semicolon ends it.
      - text: 'Spokane, Washington:'
        rationale: A colon can introduce a list but cannot separate its items.
    explanation: |
      1. When the items in a list contain commas, semicolons mark the boundaries between the items.
      2. Take the pattern from the first item, *Boise, Idaho*. It has a comma between the city and the state and a semicolon after the state.
      3. Punctuate the second item in the same way, including the semicolon before *and*.
  - id: drill-english-colons-semicolons-dashes-08
    conceptId: colons-semicolons-dashes
    difficulty: 2
    stem: |
      After searching the entire house for her glasses, my mother found them in the one place she had not thought to [look; on](#) top of her head.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The phrase *on top of her head* is not a sentence, so it cannot follow a semicolon.
      - text: look. On
        rationale: The period leaves a prepositional phrase standing alone as a fragment.
      - text: 'look on:'
        rationale: A colon could work after *look*, but here it splits the phrase *on top of*.
      - text: look—on
        correct: true
        rationale: A single dash after a complete statement introduces the detail that explains it.
    explanation: |
      1. The words through *look* form a complete sentence, and they make you wonder what the place was.
      2. The answer, *on top of her head*, is only a phrase. That rules out both the semicolon and the period.
      3. Either a colon or a single dash can deliver such an answer, provided that it comes right where the complete statement ends.
  - id: drill-english-colons-semicolons-dashes-09
    conceptId: colons-semicolons-dashes
    difficulty: 3
    stem: |
      The night watchman soon discovered what the trouble [was: a](#) raccoon had learned to set off the motion detector.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The words before the colon are a complete sentence, and the clause after it explains them.
      - text: was a
        rationale: A colon after *was* is usually wrong, but removing this one runs two sentences together.
      - text: was, a
        rationale: Both sides are independent clauses, so a comma creates a splice.
      - text: was; that a
        rationale: The word *that* makes the second clause dependent, so it cannot follow a semicolon.
    explanation: |
      1. Do not judge a colon by the one word before it. Read the whole left side: *The night watchman soon discovered what the trouble was.* That is a finished sentence.
      2. The right side is also a sentence, so some strong mark is required.
      3. A colon can join two sentences when the second explains the first, as it does here by naming the trouble.
  - id: drill-english-colons-semicolons-dashes-10
    conceptId: colons-semicolons-dashes
    difficulty: 3
    stem: |
      The translator's notes are as long [as—and often more entertaining—than](#) the poems that they explain.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The dashes match, but removing what they enclose leaves *as long as than the poems*.
      - text: as—and often more entertaining than
        rationale: With no closing dash, *as long as* never reaches its object.
      - text: as—and often more entertaining than—
        correct: true
        rationale: The dashes enclose the whole second comparison, and the sentence reads correctly without it.
      - text: as and—often more entertaining than—
        rationale: The first dash comes too late, leaving *as long as and the poems*.
    explanation: |
      1. Having two dashes is not enough. The sentence must still work when everything between them is removed.
      2. The main sentence is *The translator's notes are as long as the poems that they explain.*
      3. Every other word, from *and* through *than*, belongs to the interruption and must go inside the pair.
  - id: drill-english-colons-semicolons-dashes-11
    conceptId: colons-semicolons-dashes
    difficulty: 3
    stem: |
      A cracked compass, a wool blanket, and half a tin of [biscuits; these](#) were all that the surveyor had left when she reached the coast.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The right side is a sentence, but the list before the semicolon is not.
      - text: biscuits—these
        correct: true
        rationale: A dash links an opening list to the clause that sums it up.
      - text: biscuits—which
        rationale: The word *which* makes the only clause dependent, so the whole is a fragment.
      - text: 'biscuits:'
        rationale: Without *these*, the list is the subject, and the colon separates it from its verb.
    explanation: |
      1. The sentence opens with a list of nouns that has no verb, so a semicolon cannot follow it.
      2. The list could be the subject of *were*, but only with no punctuation between them, and that is not offered.
      3. The other way is to break off after the list and restart with a summarizing word such as *these*. The mark for that break is a dash.
  - id: drill-english-colons-semicolons-dashes-12
    conceptId: colons-semicolons-dashes
    difficulty: 3
    stem: |
      The letter—unsigned, undated, and smelling of smoke—that the librarian found inside a donated [atlas turned](#) out to be the work of a well-known novelist.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The earlier dashes form a complete pair, and nothing should separate the subject from its verb.
      - text: atlas—turned
        rationale: This treats the dash after *smoke* as an opening mark, but that dash closes the interruption.
      - text: atlas, turned
        rationale: The *that* clause is essential, so this comma only splits the subject from its verb.
      - text: atlas; it turned
        rationale: The verb *found* is inside the *that* clause, so the words before the semicolon are not a sentence.
    explanation: |
      1. Account for the dashes that are already there. One opens the interruption before *unsigned*, and the other closes it after *smoke*.
      2. Remove that interruption: *The letter that the librarian found inside a donated atlas turned out to be the work of a well-known novelist.*
      3. The underline falls between the end of the subject and the main verb, where no mark belongs.
