subject: english
questions:
  - id: drill-english-fragments-run-ons-01
    conceptId: fragments-run-ons
    difficulty: 1
    stem: |
      The harbor is busiest before sunrise. Crews in rubber overalls [hauling](#) crates of ice down to the boats.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: An *-ing* word with no helping verb cannot be the main verb, so this is a fragment.
      - text: haul
        correct: true
        rationale: This gives the subject, *crews*, a main verb.
      - text: to haul
        rationale: An infinitive names a purpose but cannot be the main verb.
      - text: that haul
        rationale: The word *that* turns the action into a description of the crews and leaves no main verb.
    explanation: |
      1. Find the subject of the second sentence: *crews*.
      2. Look for its verb outside the underline. There is none, so the underlined word has to do that job.
      3. Try each choice in a short version. *Crews hauling crates* only names something, while *crews haul crates* makes a complete statement.
  - id: drill-english-fragments-run-ons-02
    conceptId: fragments-run-ons
    difficulty: 1
    stem: |
      My brother spent all of Saturday building a [bookcase, the shelves](#) turned out to be too short for his books.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: A comma alone between two complete sentences is a comma splice.
      - text: bookcase. The shelves
        correct: true
        rationale: The period separates two statements that can each stand alone.
      - text: bookcase the shelves
        rationale: Removing the comma runs the two sentences together with no boundary at all.
      - text: bookcase, the shelves,
        rationale: This keeps the splice and adds a comma between a subject and its verb.
    explanation: |
      1. Test the words before the comma. *My brother spent all of Saturday building a bookcase* is a sentence.
      2. Test the words after it. *The shelves turned out to be too short for his books* is also a sentence.
      3. Two sentences need more than a comma between them, and a period does the job.
  - id: drill-english-fragments-run-ons-03
    conceptId: fragments-run-ons
    difficulty: 1
    stem: |
      Whenever a freight train passes behind our [apartment. The](#) dishes rattle in the cupboard.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The period leaves the *whenever* clause standing alone as a fragment.
      - text: apartment; the
        rationale: A semicolon, like a period, needs a complete sentence before it.
      - text: apartment, and the
        rationale: The word *and* treats the opening clause as a complete statement, but it is dependent.
      - text: apartment, the
        correct: true
        rationale: The comma attaches the dependent clause to the main clause that completes it.
    explanation: |
      1. Read up to the period and stop. *Whenever a freight train passes behind our apartment* leaves you waiting to hear what happens.
      2. A clause that opens with *whenever* is dependent, even though it has a subject and a verb.
      3. Attach it with a comma to the clause that finishes the thought, *the dishes rattle*.
  - id: drill-english-fragments-run-ons-04
    conceptId: fragments-run-ons
    difficulty: 2
    stem: |
      Everyone on the committee assumed that the old boiler would last one more [winter. It didn't.](#) By January, we were holding meetings in our coats.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: Short as it is, *It didn't* has a subject and a verb and stands alone.
      - text: winter, it didn't,
        rationale: This treats a full sentence as an aside and splices three sentences together.
      - text: winter it didn't.
        rationale: With no punctuation, two independent clauses run together.
      - text: winter. Not doing so.
        rationale: This has neither a subject nor a main verb, so it is a true fragment.
    explanation: |
      1. Judge a sentence by its parts and not by its length. *It didn't* has the subject *it* and the verb *did*, with *last* understood.
      2. No word such as *although* or *which* makes it dependent.
      3. The statements before and after it are complete too, so the periods on both sides are right.
  - id: drill-english-fragments-run-ons-05
    conceptId: fragments-run-ons
    difficulty: 2
    stem: |
      At the back of the closet, Ilse found her mother's first [camera, a](#) heavy black model that still held half a roll of film.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The comma attaches a noun phrase that renames the camera.
      - text: camera. A
        rationale: The verb *held* belongs to the *that* clause, so the words after the period are a fragment.
      - text: camera, it was a
        rationale: Adding *it was* creates a second sentence, which the comma then splices to the first.
      - text: camera. Which was a
        rationale: A *which* clause describes a noun and cannot stand as its own sentence.
    explanation: |
      1. The words through *camera* make a complete sentence.
      2. Test the rest: *a heavy black model that still held half a roll of film*. Its only verb is inside the *that* clause, so the whole thing is just a long name for the camera.
      3. A phrase that renames a noun stays in the same sentence, attached by a comma.
  - id: drill-english-fragments-run-ons-06
    conceptId: fragments-run-ons
    difficulty: 2
    stem: |
      A stuck zipper rarely needs to be replaced. Before giving up on the jacket, [rub](#) the tip of a pencil along both rows of teeth.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: A command is a complete sentence because its subject, *you*, is understood.
      - text: rubbing
        rationale: This copies the form of *giving* and leaves the sentence with no main verb.
      - text: if you rub
        rationale: This supplies a subject, but *if* makes the clause dependent.
      - text: by rubbing
        rationale: A second prepositional phrase still leaves the sentence without a main clause.
    explanation: |
      1. *Before giving up on the jacket* is only an introductory phrase, so the main clause must begin at the underline.
      2. That clause may seem to lack a subject, but a command always has one: the unspoken *you*.
      3. *Rub the tip of a pencil along both rows of teeth* stands alone. None of the other versions does.
  - id: drill-english-fragments-run-ons-07
    conceptId: fragments-run-ons
    difficulty: 2
    stem: |
      The mural on the side of the feed store, painted by students more than forty years ago, [which](#) has faded to a few patches of blue and gold.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The word *which* takes over the only full verb and leaves *mural* without one.
      - text: and
        rationale: This treats *painted* as a first main verb, but that word only begins a description.
      - text: and which
        rationale: This adds a second description of the mural, and the main verb never arrives.
      - text: DELETE the underlined portion.
        correct: true
        rationale: With nothing in the way, *has faded* becomes the main verb for *mural*.
    explanation: |
      1. Lift out the description between the commas. What remains is *The mural on the side of the feed store which has faded*.
      2. That is a fragment, because *which* locks the verb inside a dependent clause.
      3. Remove the word, and the subject meets its verb: *The mural has faded to a few patches of blue and gold.*
  - id: drill-english-fragments-run-ons-08
    conceptId: fragments-run-ons
    difficulty: 2
    stem: |
      The heron stood motionless in the shallows for nearly ten [minutes, then it](#) stabbed the water and came up with a frog.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The word *then* is an adverb and not a conjunction, so this is a comma splice.
      - text: minutes then it
        rationale: Dropping the comma turns the splice into a fused sentence.
      - text: minutes. Then it
        correct: true
        rationale: Each clause has its own subject and verb, and the period separates them.
      - text: minutes, it then
        rationale: Moving *then* changes nothing, since two sentences are still joined by only a comma.
    explanation: |
      1. Find the two subjects and their verbs: *the heron stood* and *it stabbed*. Both clauses are independent.
      2. *Then* feels like a joining word, but it only tells when. You can move it around (*it then stabbed*), which you could never do with *and* or *but*.
      3. With no true conjunction, the clauses need a period or a semicolon.
  - id: drill-english-fragments-run-ons-09
    conceptId: fragments-run-ons
    difficulty: 3
    stem: |
      The county archive holds nearly six thousand glass [negatives, most of them were](#) donated by the family of a single portrait photographer.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The clause *most of them were donated* is independent, so the comma creates a splice.
      - text: negatives; most of which were
        rationale: The word *which* makes the clause dependent, so it cannot follow a semicolon.
      - text: negatives, most of them
        correct: true
        rationale: Without *were*, the second part is a descriptive phrase that a comma can attach.
      - text: negatives, most of which
        rationale: A *which* clause needs a full verb. Without *were*, it says that the negatives did the donating.
    explanation: |
      1. The first part is a complete sentence, so a comma can add only a phrase or a dependent clause.
      2. *Most of them were donated* is a sentence. *Most of which were donated* is a dependent clause. *Most of them donated by the family* is a phrase.
      3. Match each to its punctuation. Only the phrase is offered with the mark it needs, a comma.
  - id: drill-english-fragments-run-ons-10
    conceptId: fragments-run-ons
    difficulty: 3
    stem: |
      Although the first batch of tiles cracked in the [kiln, the potter was not discouraged by the end of the week,](#) she had traced the problem to a faulty thermometer.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: Reading *discouraged by* as a unit hides the boundary and leaves a comma splice before *she had traced*.
      - text: kiln. The potter was not discouraged; by the end of the week,
        rationale: The semicolon is well placed, but the period strands the *although* clause as a fragment.
      - text: kiln, the potter was not discouraged, by the end of the week,
        rationale: Putting commas around the time phrase still leaves two sentences joined by commas alone.
      - text: kiln, the potter was not discouraged. By the end of the week,
        correct: true
        rationale: Each sentence now has one introductory element and one main clause.
    explanation: |
      1. List the clauses. *Although the first batch cracked* is dependent. *The potter was not discouraged* and *she had traced the problem* are independent.
      2. The dependent clause must stay attached to the first main clause, so *kiln* keeps its comma.
      3. The two main clauses need a period or a semicolon between them. *By the end of the week* tells when she had traced the problem, so it opens the second sentence.
  - id: drill-english-fragments-run-ons-11
    conceptId: fragments-run-ons
    difficulty: 3
    stem: |
      The town has flooded four times since the covered bridge was built. That a structure held together by wooden pegs has outlasted two of its steel [neighbors, astonishing](#) the engineers who inspect it.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This would work without the opening *That*, but with it, *has outlasted* is not a main verb.
      - text: neighbors, which astonishes
        rationale: This hangs one dependent clause on another and provides no main verb.
      - text: neighbors astonishes
        correct: true
        rationale: The whole *That* clause is the subject, and *astonishes* is its verb.
      - text: neighbors and astonishes
        rationale: The word *and* pulls the second verb into the *That* clause, leaving a fragment.
    explanation: |
      1. Notice the first word. *That a structure has outlasted its neighbors* means *the fact that it has*, so the clause acts as one long noun.
      2. Replace the clause with *this fact* and try the choices: *this fact, astonishing the engineers* is a fragment.
      3. *This fact astonishes the engineers* is complete. No comma or conjunction belongs between the subject and its verb.
  - id: drill-english-fragments-run-ons-12
    conceptId: fragments-run-ons
    difficulty: 3
    stem: |
      The locksmith refused to blame the cold weather. "Your key is simply worn [out," she explained, "its](#) ridges are too low to lift the pins."

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: Commas on both sides of *she explained* suit one interrupted sentence, but here they splice two.
      - text: out," she explained. "Its
        correct: true
        rationale: The period ends the first quoted sentence, along with its speaker tag, before the second begins.
      - text: out," she explained, "Its
        rationale: A capital letter does not end the previous sentence, so the comma splice remains.
      - text: out," she explained "its
        rationale: With no mark after the speaker tag, the two quoted sentences run together.
    explanation: |
      1. Remove *she explained* and read only what the locksmith says: *Your key is simply worn out, its ridges are too low to lift the pins.*
      2. Those are two independent clauses. A speaker tag between them does not join them.
      3. Keep the tag with the first sentence, end it with a period, and begin the second with a capital letter.
