subject: english
questions:
  - id: drill-english-parallelism-01
    conceptId: parallelism
    difficulty: 1
    stem: |
      Volunteers at the animal shelter spend their mornings filling water bowls, washing blankets, and [they walk](#) the dogs.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This puts a full clause at the end of a list of *-ing* phrases.
      - text: walking
        correct: true
        rationale: This matches *filling* and *washing*.
      - text: to walk
        rationale: An infinitive does not match the two *-ing* forms before it.
      - text: walked
        rationale: A past-tense verb fits neither the list nor the lead-in, *spend their mornings*.
    explanation: |
      1. The commas and *and* mark a list of three chores.
      2. The two items that are not underlined set the pattern: *filling* and *washing*.
      3. The third item needs the same ending. Check it against the words that lead into the list: volunteers *spend their mornings walking the dogs*.
  - id: drill-english-parallelism-02
    conceptId: parallelism
    difficulty: 1
    stem: |
      The magician borrowed a watch from the front row, [wrapping](#) it in a napkin, and reached for a hammer.

      Which choice best matches the structure of the other actions in the series?
    choices:
      - text: NO CHANGE
        rationale: An *-ing* form breaks a series of simple past-tense verbs.
      - text: wrapped
        correct: true
        rationale: This matches *borrowed* before it and *reached* after it.
      - text: she wrapped
        rationale: This repeats the subject for the middle item only, while the other verbs share one subject.
      - text: was wrapping
        rationale: This is in the past, but its form differs from that of the other two verbs.
    explanation: |
      1. Read to the end of the sentence. The underline is the middle of three things that the magician did.
      2. The first and last are simple past verbs with one shared subject: *borrowed* and *reached*.
      3. Say the verbs in a row to hear the match: *borrowed, wrapped, and reached*.
  - id: drill-english-parallelism-03
    conceptId: parallelism
    difficulty: 1
    stem: |
      The trail to the fire tower is steep, narrow, and [it has a lot of rocks.](#)

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This ends a list of adjectives with a whole clause.
      - text: rocks cover it.
        rationale: This is shorter, but it is still a clause in a list of adjectives.
      - text: having rocks.
        rationale: An *-ing* phrase does not match *steep* and *narrow*.
      - text: rocky.
        correct: true
        rationale: A third adjective completes the series.
    explanation: |
      1. Find the words that lead into the list: *The trail is*.
      2. The first two items, *steep* and *narrow*, are single adjectives that follow those words.
      3. The last item must follow them in the same way. *The trail is rocky* works, and *the trail is it has a lot of rocks* does not.
  - id: drill-english-parallelism-04
    conceptId: parallelism
    difficulty: 2
    stem: |
      After pricing the parts, the mechanic told us that replacing the entire transmission would cost less than [repairing](#) the old one.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The two actions being compared, *replacing* and *repairing*, have the same form.
      - text: to repair
        rationale: This compares an *-ing* form with an infinitive.
      - text: if she repairs
        rationale: This compares an action with a condition.
      - text: she repaired
        rationale: A clause with its own subject does not match *replacing* and cannot have a cost.
    explanation: |
      1. *Than* signals a comparison, and the two sides of a comparison must be parallel.
      2. Look back for the first side. The thing that would cost less is *replacing the entire transmission*.
      3. The second side needs the same *-ing* form: *replacing* would cost less than *repairing*.
  - id: drill-english-parallelism-05
    conceptId: parallelism
    difficulty: 2
    stem: |
      Judges score each debater on the strength of the evidence, [the clarity of the reasoning,](#) and the quality of the delivery.

      Which choice best maintains the pattern of the sentence?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: Like its neighbors, this names a quality and follows it with an *of* phrase.
      - text: how clear the reasoning is,
        rationale: This can follow *on*, but it puts a clause between two noun phrases.
      - text: reasoning clearly,
        rationale: This is the briefest wording, but it names an action while the other items name qualities.
      - text: on the clarity of the reasoning,
        rationale: This repeats *on* for the second item although the third item does without it.
    explanation: |
      1. The fixed items share a shape: *the strength of the evidence* and *the quality of the delivery*.
      2. The middle item should have that shape too, even if a shorter wording exists.
      3. Check the preposition. *On* must appear once for the whole list or before every item. The last item lacks it, so the middle one must as well.
  - id: drill-english-parallelism-06
    conceptId: parallelism
    difficulty: 2
    stem: |
      No road leads to the lodge. Guests arrive either by floatplane from the coast or [by canoe](#) from the ranger station.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: A *by* phrase follows *or*, just as one follows *either*.
      - text: they canoe
        rationale: This pairs a prepositional phrase with a full clause.
      - text: arrive by canoe
        rationale: The verb comes before *either* and already covers both halves, so repeating it unbalances the pair.
      - text: canoeing
        rationale: This drops the preposition, which the first half has inside the pair.
    explanation: |
      1. *Either* and *or* form a pair, and the same kind of wording must follow each.
      2. Look at what comes immediately after *either*: the prepositional phrase *by floatplane*.
      3. Put the same structure after *or*. Words that stand before *either*, such as *guests arrive*, apply to both halves and are not repeated.
  - id: drill-english-parallelism-07
    conceptId: parallelism
    difficulty: 2
    stem: |
      From a single line of prints in the snow, a skilled tracker can tell what an animal was, where it was heading, and [the speed of its movement.](#)

      Which choice best maintains the pattern of the sentence?
    choices:
      - text: NO CHANGE
        rationale: This is a noun phrase, but the first two items are clauses.
      - text: how fast was it moving.
        rationale: This has the word order of a direct question, unlike *where it was heading*.
      - text: how fast it was moving.
        correct: true
        rationale: Like the other items, this has a question word, then a subject, then a verb.
      - text: it was moving at what speed.
        rationale: The question word comes at the end here instead of opening the clause.
    explanation: |
      1. Line up the fixed items: *what an animal was* and *where it was heading*.
      2. Each begins with a question word and continues in the order of a statement, with the subject before the verb.
      3. *How fast it was moving* repeats both features. Reversing it to *was it* would turn the item into a direct question.
  - id: drill-english-parallelism-08
    conceptId: parallelism
    difficulty: 2
    stem: |
      The row of poplars not only shields the farmhouse from the north wind but also [a nesting place for orioles is provided.](#)

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: A verb follows *not only*, but a passive clause with a new subject follows *but also*.
      - text: gives orioles a place to nest.
        correct: true
        rationale: The verb *gives* matches *shields* and shares its subject.
      - text: giving orioles a place to nest.
        rationale: An *-ing* form does not match the present-tense verb *shields*.
      - text: as a nesting place for orioles.
        rationale: This pairs a verb with a prepositional phrase and leaves the second half with no action.
    explanation: |
      1. Spot the pair *not only . . . but also*. Its two halves must be built alike.
      2. The word right after *not only* is *shields*, a present-tense verb whose subject is *row*.
      3. The word right after *but also* should be another such verb: the row not only *shields* but also *gives*.
  - id: drill-english-parallelism-09
    conceptId: parallelism
    difficulty: 3
    stem: |
      During her thirty years at the observatory, the astronomer [contributed, commented on,](#) or presided over nearly every major project there.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The first verb has no preposition, so it cannot share the object in the way that the other two do.
      - text: contributed, commented,
        rationale: This makes all three verbs share *over*, but no one contributes or comments over a project.
      - text: contributed to, commented,
        rationale: This repairs the first verb but strips the second of the preposition it needs.
      - text: contributed to, commented on,
        correct: true
        rationale: Each verb has the preposition that links it to *nearly every major project*.
    explanation: |
      1. Three verbs share one object, *nearly every major project*.
      2. Test each verb alone with that object. She contributed *to* a project, commented *on* a project and presided *over* a project.
      3. Verbs in a series can share a preposition only when they all take the same one. These take three different ones, so each must keep its own.
  - id: drill-english-parallelism-10
    conceptId: parallelism
    difficulty: 3
    stem: |
      The auditors concluded that the museum had underestimated the cost of its new wing, that its trustees had relied on pledges that were never paid, and [its need to borrow money by spring.](#)

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: A noun phrase cannot complete a series of *that* clauses after *concluded*.
      - text: that would require it to borrow money by spring.
        rationale: This starts with the right word, but *that* is acting as a subject here and does not introduce a full clause.
      - text: that it would need to borrow money by spring.
        correct: true
        rationale: Like the first two conclusions, this is *that* followed by a subject and a verb.
      - text: would need to borrow money by spring.
        rationale: With no *that* and no subject, this seems to say that the auditors would need to borrow.
    explanation: |
      1. Find the lead-in, *The auditors concluded*, and the items that follow it: *that the museum had underestimated* and *that its trustees had relied*.
      2. Ignore *that were never paid*. It only describes the pledges and is not part of the series.
      3. Each real item is *that* plus a complete sentence. Only *that it would need to borrow money* has both parts.
  - id: drill-english-parallelism-11
    conceptId: parallelism
    difficulty: 3
    stem: |
      The new manager revived the failing hotel by repairing the roof, hiring a chef who could bake bread and cure meats, and [persuade](#) the railroad to restore its weekend stop.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This matches *bake* and *cure*, but that pair describes the chef and is already closed by its own *and*.
      - text: persuaded
        rationale: This matches *revived*, but it leaves *repairing* and *hiring* as a list with no conjunction.
      - text: by persuading
        rationale: This repeats *by* for the third item although the second item, *hiring*, lacks it.
      - text: persuading
        correct: true
        rationale: This completes the series *by repairing, hiring, and persuading*.
    explanation: |
      1. The sentence has one list inside another. The inner one, *bake bread and cure meats*, is complete.
      2. The outer one tells how the manager revived the hotel: *by repairing . . . , hiring . . . , and*. It still needs its last item.
      3. Match the *-ing* form. Since *by* was not repeated before *hiring*, it should not be repeated now.
  - id: drill-english-parallelism-12
    conceptId: parallelism
    difficulty: 3
    stem: |
      Critics now agree that the novel [not so much succeeds because of](#) its plot, which is predictable, as because of its narrator's odd and endearing voice.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This puts a verb after *not so much*, but no verb follows the matching *as*.
      - text: succeeds because of not so much
        rationale: This puts only a noun after *not so much*, while the second half repeats *because of*.
      - text: succeeds not so much because of
        correct: true
        rationale: A *because of* phrase now follows both *not so much* and *as*.
      - text: succeeds not only because of
        rationale: The placement is right, but *not only* needs *but also*, and the sentence continues with *as*.
    explanation: |
      1. This time the second half of the pair is fixed, so start there. Skip the *which* clause to find *as because of its narrator's voice*.
      2. The partner of this *as* is *not so much*.
      3. *Because of* comes directly after *as*, so it must also come directly after *not so much*. The verb *succeeds* applies to both halves and belongs before the pair.
