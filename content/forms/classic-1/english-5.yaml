subject: english
passage:
  id: classic-1-english-passage-5
  title: Mark the High Water
  passageType: argumentative
  body: |
    After a flood, a town works hard to erase the evidence. Crews haul away ruined carpet, shopkeepers repaint, and before long the muddy line that once ran across every storefront [had vanished.](#q61) The urge to move on is understandable. [Nevertheless,](#q62) every river town should preserve a trace of its worst days by posting permanent markers that show how high the water rose. [A]

    Memory alone is not enough. Many longtime [resident's recollections](#q63) fade, and newcomers have none to begin with. [B] Official flood maps are [available; however,](#q64) few people consult them. Worse, technical language can mislead. The term "hundred-year flood," which turns up in countless reports and news stories, [suggests](#q65) a disaster that arrives once a century, on schedule. [It actually means a flood that has a one percent chance of occurring in any given year.](#q66)

    A marker needs no translation. A shopper who [happens to pass one while running her weekly errands](#q67) understands the danger at once. [C] She may be prompted not only to ask about flood insurance but also [she may plan](#q68) a route to higher ground. Nor is the idea new. In Passau, Germany, which stands at the confluence of three [rivers that meet there,](#q69) the wall of the town hall records floods dating back five centuries.

    Some property owners are opposed [to advertising](#q70) their town's misfortunes. They fear that markers will [discourage potential buyers.](#q71) [D] But a [risk that no one mentions is](#q72) still a risk, and families who discover it too late will hardly thank the town for its tact. [](#q73)

    Levees and pumping stations can take decades to finance and build. Requiring only a metal plate and four bolts, [a marker can be installed in an afternoon.](#q74) It will not hold back a single drop of water, but it will go on telling the truth about the river long after the last witness has moved away.
questions:
  - id: classic-1-english-61
    conceptId: verb-tense
    difficulty: 3
    anchorId: q61
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The past perfect needs a later past event, but the sentence describes what generally happens in the present.
      - text: vanished.
        rationale: This copies the tense of *ran*, which belongs to a clause about an earlier time.
      - text: has vanished.
        correct: true
        rationale: The present perfect fits with *haul* and *repaint* and shows the result of that work.
      - text: would have vanished.
        rationale: This describes something that did not actually happen, but the line does disappear.
    explanation: |
      1. Find the time frame from the main verbs: a town *works*, crews *haul*, shopkeepers *repaint*. It is the present.
      2. Set aside *that once ran across every storefront*. That clause looks back to the flood and does not control the main verb.
      3. An action that is complete from a present point of view takes the present perfect: before long the line *has vanished*.
  - id: classic-1-english-62
    conceptId: transitions
    difficulty: 2
    anchorId: q62
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The writer grants that towns want to forget and then argues that they should remember anyway.
      - text: Consequently,
        rationale: The wish to move on is not a reason to put up reminders.
      - text: In other words,
        rationale: The sentence opposes the previous one instead of restating it.
      - text: Furthermore,
        rationale: This adds a point on the same side, but the argument changes direction here.
    explanation: |
      1. The previous sentence concedes something: wanting to move on is *understandable*.
      2. This sentence urges the opposite of moving on, which is to keep a permanent trace of the flood.
      3. A concession followed by the writer's own claim calls for a word that means in spite of that.
  - id: classic-1-english-63
    conceptId: apostrophes
    difficulty: 2
    anchorId: q63
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: An apostrophe before the *s* means one resident, which does not fit *Many*.
      - text: residents recollections
        rationale: The recollections belong to the residents, so an apostrophe is needed.
      - text: residents' recollections
        correct: true
        rationale: The plural possessive puts the apostrophe after the *s*.
      - text: residents' recollection's
        rationale: The second noun is the plural subject of *fade* and owns nothing.
    explanation: |
      1. Turn the phrase around: *the recollections of many longtime residents*. The residents are the owners.
      2. *Many* shows that there is more than one. For a plural that ends in *s*, add the apostrophe after the *s*.
      3. *Recollections* is followed by the verb *fade*, so it is a plain plural.
  - id: classic-1-english-64
    conceptId: colons-semicolons-dashes
    difficulty: 2
    anchorId: q64
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The semicolon separates two complete thoughts, and a comma follows *however*.
      - text: available, however,
        rationale: The word *however* is not a conjunction like *but*, so the commas leave a comma splice.
      - text: available however,
        rationale: Nothing marks the end of the first complete thought, so the clauses run together.
      - text: available; although,
        rationale: The conjunction *although* cannot be set off with a comma as if it were *however*.
    explanation: |
      1. *Official flood maps are available* and *few people consult them* are both complete thoughts.
      2. *However* shows how they relate but cannot join them, so a semicolon or period must come between them.
      3. The contrast belongs to the second thought, which gives the pattern of semicolon, *however*, comma.
  - id: classic-1-english-65
    conceptId: subject-verb-agreement
    difficulty: 2
    anchorId: q65
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The singular verb agrees with *The term*.
      - text: suggest
        rationale: This agrees with *reports and news stories*, which are inside the interrupting clause.
      - text: have suggested
        rationale: The helping verb *have* is plural, but the subject is singular.
      - text: suggesting
        rationale: This leaves the sentence without a main verb, since *turns up* belongs to the *which* clause.
    explanation: |
      1. Cross out the clause between the commas, *which turns up in countless reports and news stories*.
      2. The subject that remains is *The term*, which is singular and still needs a main verb.
      3. A singular subject takes the present-tense verb that ends in *s*: the term *suggests*.
  - id: classic-1-english-66
    conceptId: adding-deleting
    difficulty: 3
    anchorId: q66
    stem: The writer is considering deleting the underlined sentence. Should the sentence be kept or deleted?
    choices:
      - text: Kept, because it supports the claim that severe floods are more frequent than they once were.
        rationale: The essay never claims that floods have become more frequent, and the sentence describes no change.
      - text: Kept, because it completes the example of how technical language can be misunderstood.
        correct: true
        rationale: Without the true meaning, the reader could not see what is wrong with the apparent one.
      - text: Deleted, because it restates the preceding sentence's definition in mathematical terms.
        rationale: A one percent chance every year is not the same as once a century on schedule. The sentence corrects that idea.
      - text: Deleted, because it weakens the argument by implying that floods are too rare to worry about.
        rationale: The figure sounds small, but its point is that such a flood can come in any year.
    explanation: |
      1. Trace the reasoning. The writer claims that *technical language can mislead* and offers *hundred-year flood* as the example.
      2. Showing that a term misleads takes two parts: what it seems to mean and what it really means.
      3. The preceding sentence gives the first part. The underlined sentence, with its signal word *actually*, gives the second, so it must stay.
  - id: classic-1-english-67
    conceptId: stated-goal
    difficulty: 3
    anchorId: q67
    stem: Which choice most effectively suggests that a marker gives people a physical sense of a flood's depth?
    choices:
      - text: NO CHANGE
        rationale: This shows that markers are part of daily life but conveys nothing about depth.
      - text: runs her fingers over the cold, raised letters on one
        rationale: This is a physical sensation, but it tells nothing about how deep the water was.
      - text: has to tip her head back to read the date on one
        correct: true
        rationale: Having to look up makes her feel that the water would have been over her head.
      - text: learns from one that the river once crested at a record level
        rationale: This concerns depth, but as an abstract fact and not as something felt.
    explanation: |
      1. The goal has two parts: the sense must be *physical*, and it must be a sense of *depth*.
      2. Recall that a marker is posted at the height the water reached.
      3. A shopper who must tip her head back is measuring the flood against her own body. That meets both parts without naming either.
  - id: classic-1-english-68
    conceptId: parallelism
    difficulty: 2
    anchorId: q68
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: A full clause after *but also* does not match the infinitive after *not only*.
      - text: planning
        rationale: An *-ing* form does not match *to ask*.
      - text: to plan
        correct: true
        rationale: The infinitives *to ask* and *to plan* are parallel, and both complete *prompted*.
      - text: DELETE the underlined portion.
        rationale: This pairs the action *to ask* with the noun phrase *a route*, which cannot follow *prompted*.
    explanation: |
      1. *Not only* and *but also* must be followed by the same kind of wording.
      2. After *not only* comes the infinitive *to ask*, so an infinitive must come after *but also*.
      3. Check by dropping the first half: *She may be prompted to plan a route to higher ground.*
  - id: classic-1-english-69
    conceptId: concision
    difficulty: 3
    anchorId: q69
    stem: Which choice most effectively expresses the idea in this part of the sentence?
    choices:
      - text: NO CHANGE
        rationale: A *confluence* is a place where rivers meet, so the clause repeats it.
      - text: converging rivers,
        rationale: This is compact, but *converging* still repeats the meaning of *confluence*.
      - text: rivers flowing together,
        rationale: Flowing together is exactly what *confluence* already says.
      - text: rivers,
        correct: true
        rationale: The phrase *the confluence of three rivers* is complete without any addition.
    explanation: |
      1. Three choices say in different ways that the rivers join. That is a hint to look for the same idea outside the underline.
      2. It is in *confluence*, which means a place where streams flow together.
      3. Since the sentence has already said it, *rivers* alone is enough.
  - id: classic-1-english-70
    conceptId: idioms
    difficulty: 2
    anchorId: q70
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The expression is *opposed to*, followed by a noun or an *-ing* form.
      - text: to advertise
        rationale: This treats *to* as part of an infinitive, as in *reluctant to advertise*, but here it is a preposition.
      - text: against advertising
        rationale: This blends two expressions, *are against* and *are opposed to*.
      - text: from advertising
        rationale: The preposition *from* follows words such as *prevented* and not *opposed*.
    explanation: |
      1. The word before the underline decides the preposition. People are *opposed to* something.
      2. Test whether *to* is a preposition by putting a noun after it: *opposed to the plan* works, so it is.
      3. A verb that follows a preposition takes the *-ing* form, which gives *opposed to advertising*.
  - id: classic-1-english-71
    conceptId: style-tone
    difficulty: 1
    anchorId: q71
    stem: Which choice most effectively maintains the essay's tone?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The wording states the objection seriously and fairly, in keeping with the essay.
      - text: totally freak buyers out.
        rationale: This slang clashes with the essay's measured voice.
      - text: strike terror into the heart of every buyer.
        rationale: The melodrama mocks an objection that the writer treats seriously.
      - text: be kind of a downer for buyers.
        rationale: Both *kind of* and *downer* are conversational.
    explanation: |
      1. The essay is a calm, reasoned argument. It even calls the opposing urge *understandable*.
      2. This sentence reports the other side's worry, so it should be just as calm and respectful.
      3. *Discourage potential buyers* avoids both slang and exaggeration, so it fits the sentences around it.
  - id: classic-1-english-72
    conceptId: commas
    difficulty: 2
    anchorId: q72
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The essential clause and the verb follow the subject without interruption.
      - text: risk that no one mentions, is
        rationale: Two verbs in a row invite a pause, but this comma separates the subject from its verb.
      - text: risk, that no one mentions, is
        rationale: The commas mark the clause as removable, but the sentence's point depends on it.
      - text: risk that no one mentions is,
        rationale: This comma separates *is* from the words that complete it.
    explanation: |
      1. Remove *that no one mentions* and the sentence loses its point: *a risk is still a risk*. The clause is essential, so it takes no commas.
      2. The full subject is *a risk that no one mentions*, and its verb is *is*.
      3. No single comma belongs between a subject and its verb or directly after that verb.
  - id: classic-1-english-73
    conceptId: adding-deleting
    difficulty: 3
    anchorId: q73
    stem: |
      At this point, the writer is considering adding the following sentence:

      > Besides, a marker can reassure buyers by showing which buildings stood safely above the water.

      Should the writer make this addition?
    choices:
      - text: No, because it contradicts the earlier claim that a marker makes the danger plain.
        rationale: One line can show both where the water reached and where it did not, so the claims are compatible.
      - text: No, because it shifts the paragraph's focus from public safety to property sales.
        rationale: Property sales are already this paragraph's subject, beginning with its first two sentences.
      - text: Yes, because it offers a second reply to the objection raised in the paragraph.
        correct: true
        rationale: After arguing that silence is unfair to buyers, the writer adds that markers may even help some sales.
      - text: Yes, because it gives an example of the hidden risk mentioned in the preceding sentence.
        rationale: The sentence concerns buildings that stayed dry, and *Besides* introduces a new point and not an example.
    explanation: |
      1. Identify this paragraph's job, which differs from that of the others. It answers owners who fear losing buyers.
      2. The first answer is that hiding a risk does not remove it. The new sentence adds that markers can also reassure buyers.
      3. It speaks directly to the owners' fear, and *Besides* marks it as a further reply, so it belongs.
  - id: classic-1-english-74
    conceptId: modifiers
    difficulty: 3
    anchorId: q74
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The marker is what requires only a plate and four bolts, so it must be the subject, even with a passive verb.
      - text: an afternoon is enough time to install a marker.
        rationale: This says that an afternoon requires a plate and bolts.
      - text: there is no need to spend more than an afternoon on a marker.
        rationale: The clause begins with *there*, which gives the opening phrase nothing to describe.
      - text: a marker's cost is within any town's budget.
        rationale: The subject is *cost* and not *marker*, and a cost does not require bolts.
    explanation: |
      1. The opening phrase describes whatever subject follows the comma. Ask what requires *only a metal plate and four bolts*: a marker.
      2. Find each subject. In *a marker's cost*, the subject is *cost*.
      3. Only the original makes *a marker* the subject. Its passive verb is not an error, because it puts the right noun next to the phrase.
  - id: classic-1-english-75
    conceptId: sentence-order
    difficulty: 2
    stem: |
      The writer wants to add the following sentence to the essay:

      > Between the forgetting and the turnover, a street can fill with people who never think of it as a place that floods.

      The sentence would most logically be placed at:
    choices:
      - text: Point A in Paragraph 1.
        rationale: The paragraph hints at forgetting, but nothing in it explains *the turnover*.
      - text: Point B in Paragraph 2.
        correct: true
        rationale: Fading recollections are *the forgetting*, and newcomers are *the turnover*.
      - text: Point C in Paragraph 3.
        rationale: This would separate *She* from the shopper and interrupt the account of what markers do.
      - text: Point D in Paragraph 4.
        rationale: Buyers may suggest turnover, but the sentence would come between an objection and its answer.
    explanation: |
      1. The word *the* in *the forgetting and the turnover* shows that both ideas have just been mentioned.
      2. Look for a sentence with both. In Paragraph 2, recollections *fade* and *newcomers* arrive with none.
      3. The new sentence states the result of those two facts, so it belongs directly after them.
