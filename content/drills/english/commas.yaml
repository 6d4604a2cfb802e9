subject: english
questions:
  - id: drill-english-commas-01
    conceptId: commas
    difficulty: 1
    stem: |
      The tide had left [seaweed driftwood, and,](#) broken shells all along the beach.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The first two items run together, and a comma cuts *and* off from the last item.
      - text: seaweed, driftwood, and
        correct: true
        rationale: Commas separate the three items, and none follows *and*.
      - text: seaweed, driftwood, and,
        rationale: The items are separated, but no comma belongs after the conjunction.
      - text: seaweed driftwood and
        rationale: With no commas, the first two items read as a single thing.
    explanation: |
      1. Count the things that the tide left: seaweed, driftwood and broken shells. Three items make a series.
      2. In a series, a comma follows each item except the last.
      3. *And* leads straight into the final item, so a comma can come before it but not after it.
  - id: drill-english-commas-02
    conceptId: commas
    difficulty: 1
    stem: |
      While the rest of the family was [eating the puppy](#) dragged a boot under the couch.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: With no comma to end the introduction, the family seems to be eating the puppy.
      - text: eating the puppy,
        rationale: The comma comes too late, making the puppy the meal and leaving *dragged* without a subject.
      - text: eating, the puppy
        correct: true
        rationale: The comma marks where the introductory clause ends and the main clause begins.
      - text: eating, the puppy,
        rationale: The second comma separates the subject from its verb.
    explanation: |
      1. *While* opens an introductory clause, and such a clause is followed by a comma.
      2. Find where the main clause starts by asking who *dragged a boot*. The puppy did.
      3. Put the comma just before that subject, after *eating*, and put nothing between the subject and its verb.
  - id: drill-english-commas-03
    conceptId: commas
    difficulty: 1
    stem: |
      The theremin, an early electronic [instrument is](#) played without being touched.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: A comma opens the description of the theremin, but nothing closes it.
      - text: instrument, is
        correct: true
        rationale: The second comma closes the extra information before the verb.
      - text: instrument is,
        rationale: This traps the main verb inside the description.
      - text: instrument, is,
        rationale: The last comma splits the verb phrase *is played*.
    explanation: |
      1. Notice the comma after *theremin*. It opens a phrase that explains what a theremin is.
      2. Find the end of that phrase by lifting it out: *The theremin is played without being touched.* The words you removed are *an early electronic instrument*.
      3. Extra information needs a comma on both sides, so one must follow *instrument*.
  - id: drill-english-commas-04
    conceptId: commas
    difficulty: 2
    stem: |
      The carpenter measured the space between the two [windows and wrote](#) the number on the back of her hand.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: Two verbs that share one subject are joined by *and* with no comma.
      - text: windows, and, wrote
        rationale: This sets off *and* as though the sentence could do without it.
      - text: windows and, wrote
        rationale: This comma separates the conjunction from the verb that it joins.
      - text: windows, and wrote,
        rationale: No new subject follows *and*, and the second comma cuts *wrote* off from its object.
    explanation: |
      1. A comma goes before *and* when a full sentence follows it or when it introduces the last item in a list of three or more.
      2. Test what follows: *wrote the number on the back of her hand* has no subject of its own.
      3. The sentence is simply *the carpenter measured and wrote*. A pair of verbs needs no comma.
  - id: drill-english-commas-05
    conceptId: commas
    difficulty: 2
    stem: |
      The hardest part of learning to drive a delivery van through the narrow streets of the old [city, is](#) judging the corners.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: You may take a breath here, but the comma splits the subject from its verb.
      - text: city is,
        rationale: This comma separates the verb from the words that complete it.
      - text: city is
        correct: true
        rationale: The subject runs directly into its verb, as it should.
      - text: city, is,
        rationale: A pair of commas marks removable words, but the main verb cannot be removed.
    explanation: |
      1. Find the main verb, *is*. Everything before it is one long subject and not an introduction.
      2. Shrink the sentence: *The hardest part is judging the corners.* You would put no comma in that version.
      3. Making the subject longer does not change the rule. A single comma never separates a subject from its verb.
  - id: drill-english-commas-06
    conceptId: commas
    difficulty: 2
    stem: |
      We spent the night in a [damp, drafty, train](#) station, waiting for the tracks to be cleared.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This treats *train* as a third adjective in a list, but it is part of the noun *train station*.
      - text: damp drafty, train
        rationale: The comma is missing between the equal adjectives and intrudes before the noun.
      - text: damp, drafty train,
        rationale: The last comma splits the compound noun *train station*.
      - text: damp, drafty train
        correct: true
        rationale: One comma separates the two adjectives that could be reversed.
    explanation: |
      1. Put a comma between two describing words only if you could reverse them or join them with *and*.
      2. *Damp and drafty* works, and so does *drafty, damp*. That gap takes a comma.
      3. *Drafty and train station* does not work. *Train station* names one thing, so no comma goes before it or inside it.
  - id: drill-english-commas-07
    conceptId: commas
    difficulty: 2
    stem: |
      The pilot had expected to land in [Duluth, Minnesota but](#) the fog over Lake Superior forced her to turn south.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: Nothing closes the name of the state or marks the end of the first clause.
      - text: Duluth Minnesota, but
        rationale: The clauses are separated, but a city and its state need a comma between them.
      - text: Duluth, Minnesota but,
        rationale: The comma belongs before the conjunction and not after it.
      - text: Duluth, Minnesota, but
        correct: true
        rationale: The state is set off on both sides, and a comma precedes the conjunction.
    explanation: |
      1. When a state follows a city, commas go on both sides of the state.
      2. Check what *but* joins. *The pilot had expected to land* and *the fog forced her to turn* are both full sentences, so a comma belongs before it.
      3. One comma after *Minnesota* does both jobs.
  - id: drill-english-commas-08
    conceptId: commas
    difficulty: 2
    stem: |
      In 1950, [poet Gwendolyn Brooks](#) received a Pulitzer Prize for her book *Annie Allen*.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The word *poet* works like a title, and the name is essential to the sentence.
      - text: poet, Gwendolyn Brooks,
        rationale: The commas mark the name as removable, but *poet received a Pulitzer Prize* is not a sentence.
      - text: poet Gwendolyn Brooks,
        rationale: This comma separates the subject from its verb.
      - text: poet, Gwendolyn Brooks
        rationale: This comma cuts a title off from the name that it introduces.
    explanation: |
      1. Commas go around a name only if the sentence works without it.
      2. Lift the name out: *In 1950, poet received a Pulitzer Prize.* The sentence breaks, so the name is essential.
      3. A job label placed directly before a name behaves like *Doctor* or *Senator* and takes no commas.
  - id: drill-english-commas-09
    conceptId: commas
    difficulty: 3
    stem: |
      The geologist chipped a sample from the [ledge, and after examining it, through a lens](#) tossed it aside.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The commas enclose *and*, which the sentence needs, and leave her tossing the sample through a lens.
      - text: ledge and, after examining it through a lens,
        correct: true
        rationale: The commas enclose only the removable phrase, leaving *chipped and tossed* intact.
      - text: ledge and, after examining it through a lens
        rationale: A comma opens the interrupting phrase, but none closes it.
      - text: ledge and after, examining it through a lens,
        rationale: The first comma comes one word late and cuts *after* off from its object.
    explanation: |
      1. Find the core: *The geologist chipped a sample and tossed it aside.* With one subject and two verbs, it needs no comma before *and*.
      2. The interruption is *after examining it through a lens*, and it falls just after *and*.
      3. Check a pair of commas by deleting what lies between them. Only a pair that opens after *and* and closes after *lens* leaves the core intact.
  - id: drill-english-commas-10
    conceptId: commas
    difficulty: 3
    stem: |
      The flood reached only the lowest shelf of the storeroom. The [ledgers stored on that shelf](#) were ruined, but all the other ledgers stayed dry.

      Which choice makes the sentence most logical and grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The phrase tells which ledgers were ruined, so it takes no commas.
      - text: ledgers, stored on that shelf,
        rationale: The commas are properly paired, but they imply that all the ledgers were on that shelf.
      - text: ledgers, which were stored on that shelf,
        rationale: This nonessential clause says that every ledger was ruined, which the rest of the sentence denies.
      - text: ledgers that were stored on that shelf,
        rationale: The clause is rightly treated as essential, but the comma splits the subject from its verb.
    explanation: |
      1. Lift out the phrase and read to the end: *The ledgers were ruined, but all the other ledgers stayed dry.*
      2. The grammar survives, but the sense does not. Without the phrase, you cannot tell which ledgers were ruined or what *other* means.
      3. Words that pick out part of a group are essential and take no commas on either side.
  - id: drill-english-commas-11
    conceptId: commas
    difficulty: 3
    stem: |
      A flat map of the [world, however, carefully it is drawn,](#) must distort the sizes or the shapes of the continents.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This punctuates *however* as a transition and strands the words *carefully it is drawn*.
      - text: world, however carefully it is drawn
        rationale: The interrupting clause is opened with a comma but never closed.
      - text: world, however carefully it is drawn,
        correct: true
        rationale: Here *however* means *no matter how*, and the whole clause is set off as one unit.
      - text: world however, carefully it is drawn,
        rationale: The first comma comes one word late and separates *however* from the adverb it modifies.
    explanation: |
      1. *However* is usually wrapped in commas, so test that reading by removing it: *A flat map, carefully it is drawn, must distort.* That fails.
      2. In this sentence, *however carefully* means *no matter how carefully*. The two words belong together.
      3. The removable unit is the entire clause, so put one comma before *however* and one after *drawn*.
  - id: drill-english-commas-12
    conceptId: commas
    difficulty: 3
    stem: |
      A viola is similar in shape [to, though slightly larger than](#) a violin.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The interruption is never closed, so *similar in shape to* is left without an object.
      - text: to, though slightly larger, than
        rationale: The second comma comes too early, leaving *similar in shape to than a violin*.
      - text: to though, slightly larger than,
        rationale: The first comma comes too late, leaving *though* in the main sentence.
      - text: to, though slightly larger than,
        correct: true
        rationale: Removing the words between the commas leaves a complete sentence.
    explanation: |
      1. Two phrases share one ending: *similar in shape to* a violin and *slightly larger than* a violin.
      2. The second phrase interrupts the first, so it needs a comma on each side, even though a comma after *to* or *than* looks odd.
      3. Place the pair so that removing its contents leaves *A viola is similar in shape to a violin.*
