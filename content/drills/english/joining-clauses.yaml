subject: english
questions:
  - id: drill-english-joining-clauses-01
    conceptId: joining-clauses
    difficulty: 1
    stem: |
      The sofa would not fit through the front [door, or](#) the movers had to bring it in through the garage.

      Which choice joins the clauses most logically?
    choices:
      - text: NO CHANGE
        rationale: The word *or* offers alternatives, but both of these things happened.
      - text: door, so
        correct: true
        rationale: Using the garage was the result of the narrow door.
      - text: door because
        rationale: This reverses cause and effect. Using the garage did not make the sofa too big.
      - text: door, although
        rationale: This signals a surprise, but trying another entrance is just what you would expect.
    explanation: |
      1. Cover the joining word and state the two ideas: the sofa did not fit, and the movers used the garage.
      2. Name the relationship. The first event caused the second.
      3. The conjunction that introduces a result is *so*. *Because* also involves cause, but it would have to go in front of the cause.
  - id: drill-english-joining-clauses-02
    conceptId: joining-clauses
    difficulty: 1
    stem: |
      Because an owl can barely move its eyes in their sockets, [so](#) it must turn its whole head to look to the side.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The clauses are already joined by *Because*, and a second joining word leaves no main clause.
      - text: and
        rationale: This conjunction joins equal clauses, but the opening clause is dependent.
      - text: which means
        rationale: This makes the second clause dependent too, so the sentence becomes a fragment.
      - text: DELETE the underlined portion.
        correct: true
        rationale: The dependent *Because* clause now leads directly into a main clause.
    explanation: |
      1. Check the start of the sentence. *Because* already links the two clauses and shows that one is the cause.
      2. Two clauses need only one joining word. The other clause must be left free to act as the main clause.
      3. With nothing after the comma, *it must turn its whole head* stands as that main clause.
  - id: drill-english-joining-clauses-03
    conceptId: joining-clauses
    difficulty: 1
    stem: |
      The greenhouse gets very hot in July. The seedlings will wilt by noon [unless](#) someone opens the roof vents to cool them.

      Which choice joins the clauses most logically?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: Opening the vents is the one thing that would prevent the wilting.
      - text: because
        rationale: This makes cooling the cause of the wilting, when heat is the cause.
      - text: if
        rationale: This states the condition backward. The plants wilt if the vents are not opened.
      - text: as soon as
        rationale: This has the seedlings wilting at the moment they get relief from the heat.
    explanation: |
      1. Use the first sentence: heat is the danger, and open vents are the remedy.
      2. Put the link in your own words. The seedlings will wilt *if no one* opens the vents.
      3. *Unless* means *if not*, so it expresses that condition. Every other choice blames the wilting on the vents.
  - id: drill-english-joining-clauses-04
    conceptId: joining-clauses
    difficulty: 2
    stem: |
      The original blueprints were lost in a [fire, therefore,](#) the restorers had to work from old photographs.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This uses *therefore* as though it were the conjunction *so*, which creates a comma splice.
      - text: fire therefore
        rationale: With no punctuation, the two independent clauses run together.
      - text: fire, therefore
        rationale: Dropping the second comma leaves the splice, since the first comma still joins two sentences.
      - text: fire; therefore,
        correct: true
        rationale: The semicolon joins the clauses, and *therefore* introduces the result.
    explanation: |
      1. Both *the blueprints were lost* and *the restorers had to work from old photographs* can stand alone.
      2. *Therefore* shows how the ideas are related, but it is not one of the conjunctions (*for, and, nor, but, or, yet, so*) that can join sentences with a comma.
      3. Put a semicolon before it and a comma after it.
  - id: drill-english-joining-clauses-05
    conceptId: joining-clauses
    difficulty: 2
    stem: |
      The prize went to a retired bus [driver, her](#) first collection of poems had been rejected by eleven publishers.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The word *her* begins a new independent clause, which a comma alone cannot attach.
      - text: driver, who her
        rationale: This gives the second clause two subjects, *who* and *collection*.
      - text: driver, of which the
        rationale: The word *which* cannot refer to a person, and the collection is not part of the prize.
      - text: driver whose
        correct: true
        rationale: The word *whose* both shows possession and makes the second clause dependent.
    explanation: |
      1. As written, the sentence has two independent clauses and only a comma between them.
      2. The second clause describes the driver, so it can be attached with a relative pronoun.
      3. The pronoun has to replace the possessive *her*. The possessive relative pronoun is *whose*: *a driver whose first collection had been rejected*.
  - id: drill-english-joining-clauses-06
    conceptId: joining-clauses
    difficulty: 2
    stem: |
      By midnight, the fog lying over the marsh and the coast road had grown so [thick that](#) we could not see the hood of our own car.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The pattern *so thick that* links a degree to its result.
      - text: thick, so
        rationale: This shows a result, but it leaves the earlier *so* without the *that* clause it calls for.
      - text: thick as
        rationale: The word *as* completes a comparison such as *as thick as*, not a result.
      - text: thick, which
        rationale: The pronoun *which* has no job in the next clause, which already has a subject and an object.
    explanation: |
      1. Look just before the underline. *So thick* raises a question: how thick?
      2. The second clause answers with a result, *we could not see the hood*.
      3. English joins a degree to its result with the pair *so . . . that*. Once the first half appears, no other connector can take the place of the second.
  - id: drill-english-joining-clauses-07
    conceptId: joining-clauses
    difficulty: 2
    stem: |
      The two instruments look alike but make sound differently. A piano's strings are struck by [hammers, whereas](#) a harpsichord's are plucked.

      Which choice joins the clauses most logically and grammatically?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The conjunction *whereas* joins the clauses and sets two facts in contrast.
      - text: hammers, whereby
        rationale: This look-alike means *by which*, as though a piano's hammers plucked a harpsichord.
      - text: hammers, by contrast,
        rationale: The meaning is right, but a transition between commas cannot join two sentences.
      - text: hammers; while
        rationale: The word *while* makes its clause dependent, so it cannot follow a semicolon.
    explanation: |
      1. The first sentence promises a difference, so the link must show contrast. That rules out *whereby*.
      2. Check the punctuation that each contrast word needs. *By contrast* needs a semicolon before it, and *while* needs a comma. Both are offered with the wrong mark.
      3. *Whereas* takes a comma, and it has one.
  - id: drill-english-joining-clauses-08
    conceptId: joining-clauses
    difficulty: 2
    stem: |
      [Despite](#) the youngest member of the climbing team had never been above the tree line, she reached the summit an hour before the others.

      Which choice joins the clauses most logically and grammatically?
    choices:
      - text: NO CHANGE
        rationale: The preposition *despite* can introduce a noun but not a clause with its own verb.
      - text: Nevertheless,
        rationale: This leaves the first clause independent, so the later comma becomes a splice.
      - text: Even though
        correct: true
        rationale: This conjunction can introduce a full clause, and it shows the contrast.
      - text: Given that
        rationale: The grammar works, but inexperience is not a reason for finishing first.
    explanation: |
      1. Name the relationship. A beginner's arriving first is a surprise, so you need contrast.
      2. Read all the way to the comma. *The youngest member had never been above the tree line* is a clause, with a subject and a verb.
      3. *Despite* takes only a noun (*despite her inexperience*). A clause needs a conjunction such as *even though*.
  - id: drill-english-joining-clauses-09
    conceptId: joining-clauses
    difficulty: 3
    stem: |
      The council expected the new parking garage to fill immediately. Drivers have mostly stayed [away; however,](#) on a typical weekday, three of its four levels are empty.

      Which choice joins the clauses most logically and grammatically?
    choices:
      - text: NO CHANGE
        rationale: The pattern looks familiar, but it sets the empty levels against drivers' staying away, and those ideas agree.
      - text: away, however;
        correct: true
        rationale: This keeps *however* in the clause that contrasts with the council's expectation.
      - text: away, however,
        rationale: Commas alone cannot join the two independent clauses.
      - text: away, but
        rationale: The grammar works, but the empty levels confirm the first clause instead of opposing it.
    explanation: |
      1. There are three ideas: the council expected crowds, drivers stayed away, and the levels are empty.
      2. Locate the contrast. It falls between the first idea and the second. The third only gives evidence for the second.
      3. *However* must therefore belong to *Drivers have mostly stayed away*. Put a comma before it and the semicolon after it, where that clause ends.
  - id: drill-english-joining-clauses-10
    conceptId: joining-clauses
    difficulty: 3
    stem: |
      The composer never explained why she abandoned the symphony after two movements, [nor she left](#) any sketches for a third.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This uses ordinary word order, but a clause joined by *nor* puts a helping verb before its subject.
      - text: nor did she leave
        correct: true
        rationale: The conjunction *nor* adds a second negative statement and takes inverted word order.
      - text: she also did not leave
        rationale: The meaning is right, but *also* is an adverb, so the comma is left splicing two sentences.
      - text: nor did she not leave
        rationale: The word *nor* is already negative, so *not* creates a double negative.
    explanation: |
      1. The sentence makes two negative statements: she never explained, and she left no sketches.
      2. Only a comma separates them, so you need one of the seven coordinating conjunctions. *Nor* is on that list, and *also* is not.
      3. *Nor* supplies the negative by itself and is followed by the word order of a question: *nor did she leave*.
  - id: drill-english-joining-clauses-11
    conceptId: joining-clauses
    difficulty: 3
    stem: |
      The orchard's owners have worked out an [arrangement, which](#) neighbors who help with the spring pruning receive a share of the fruit that ripens in the fall.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: A bare *which* must be the subject or object of its clause, but this clause already has both.
      - text: arrangement, under it
        rationale: The pronoun *it* leaves the second clause independent, so the comma is a splice.
      - text: arrangement under which
        correct: true
        rationale: The neighbors receive fruit *under the arrangement*, and *which* makes the clause dependent.
      - text: arrangement, of which
        rationale: The preposition is wrong. The neighbors get a share of the fruit, not of the arrangement.
    explanation: |
      1. Strip the second clause to its core: *neighbors receive a share of the fruit*. It already has a subject and an object, so a bare *which* has no role to fill.
      2. Work the noun into that clause: neighbors receive a share *under the arrangement*.
      3. Keep that preposition and replace the noun with *which*. Using *it* instead would leave two independent clauses.
  - id: drill-english-joining-clauses-12
    conceptId: joining-clauses
    difficulty: 3
    stem: |
      No one in the village was alarmed when the spring stopped flowing in [August, as a result,](#) it had done the same thing every summer that anyone could remember.

      Which choice joins the clauses most logically and grammatically?
    choices:
      - text: NO CHANGE
        rationale: This splices two sentences and also presents the reason as a result.
      - text: August, so
        rationale: The grammar works, but the villagers' calm did not cause the spring's earlier behavior.
      - text: August, for
        correct: true
        rationale: As a conjunction, *for* means *because* and can join two sentences after a comma.
      - text: August; since
        rationale: The meaning is right, but a dependent *since* clause cannot stand alone after a semicolon.
    explanation: |
      1. Name the relationship. The spring's yearly habit is the reason that no one was alarmed, so the link must introduce a cause and not a result.
      2. Both *since* and *for* can mean *because*. *Since* makes its clause dependent, so a semicolon before it is wrong.
      3. *For* may sound old-fashioned, but it is a coordinating conjunction, correctly used after a comma.
