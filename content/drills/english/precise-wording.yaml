subject: english
questions:
  - id: drill-english-precise-wording-01
    conceptId: precise-wording
    difficulty: 1
    stem: |
      The tea was far too hot to drink quickly, so Marguerite [gulped](#) it a few drops at a time.

      Which choice is clearest and most precise in context?
    choices:
      - text: NO CHANGE
        rationale: To *gulp* is to swallow large amounts quickly.
      - text: sipped
        correct: true
        rationale: To *sip* is to drink in very small amounts.
      - text: nibbled
        rationale: This suggests small amounts, but it applies only to solid food.
      - text: guzzled
        rationale: To *guzzle* is to drink greedily, which the heat prevents.
    explanation: |
      1. Collect the clues: she cannot *drink quickly*, and she takes *a few drops at a time*.
      2. Predict the meaning before you look at the choices: drank slowly, in small amounts.
      3. *Sipped* matches both clues. *Nibbled* has the right size but the wrong partner, since no one nibbles a liquid.
  - id: drill-english-precise-wording-02
    conceptId: precise-wording
    difficulty: 1
    stem: |
      Before a long ride, a cyclist should check [certain things on the bike,](#) since a failure of either could cause a crash.

      Which choice is clearest and most precise in context?
    choices:
      - text: NO CHANGE
        rationale: The word *things* does not tell the reader what to check.
      - text: a couple of important parts,
        rationale: This gives the number of parts but does not name them.
      - text: whatever needs it,
        rationale: This is brief, but it gives no usable information.
      - text: the tires and the brakes,
        correct: true
        rationale: This names the two parts to which *either* refers.
    explanation: |
      1. Ask whether a reader could follow the advice. *Certain things* could mean anything from the bell to the basket.
      2. The word *either* shows that the writer has two particular parts in mind.
      3. Choose the wording that names them. A specific phrase beats a vague one even when the vague one is shorter.
  - id: drill-english-precise-wording-03
    conceptId: precise-wording
    difficulty: 1
    stem: |
      With a leap of nineteen feet, the freshman [broke](#) a school record that had stood since 1988.

      Which choice is clearest and most precise in context?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: To *break* a record is to do better than it.
      - text: fractured
        rationale: This means *broke* only in the physical sense, as with a bone.
      - text: violated
        rationale: This means *broke* only in the sense of disobeying a rule.
      - text: interrupted
        rationale: This means *broke* only in the sense of cutting into a silence or a conversation.
    explanation: |
      1. All four words can be synonyms, but each matches a different sense of *break*.
      2. Look at the partner word, *record*. The sense you need is *did better than*.
      3. You fracture a bone, violate a law and interrupt a silence, but you *break* a record. The plainest word is the exact one.
  - id: drill-english-precise-wording-04
    conceptId: precise-wording
    difficulty: 2
    stem: |
      Colleagues admired the detective for her [obstinacy,](#) and at her retirement dinner they toasted the nine years she had devoted to solving a single case.

      Which choice is clearest and most precise in context?
    choices:
      - text: NO CHANGE
        rationale: This names an unreasonable refusal to yield, which is a fault and not something to toast.
      - text: rigidity,
        rationale: This criticizes a person for being unable to adapt.
      - text: persistence,
        correct: true
        rationale: This is an approving word for continuing in spite of difficulty.
      - text: permanence,
        rationale: This describes something that lasts forever and says nothing about effort.
    explanation: |
      1. Find the meaning. Nine years on one case shows a refusal to give up.
      2. Find the attitude. *Admired* and *toasted* show that the quality is being praised.
      3. *Obstinacy* and *rigidity* describe similar behavior with disapproval. Only *persistence* has both the right meaning and the right feeling.
  - id: drill-english-precise-wording-05
    conceptId: precise-wording
    difficulty: 2
    stem: |
      The shopping cart rolled across the lot and [mangled](#) the door of our car, leaving a mark so faint that we could find it only in direct sunlight.

      Which choice is clearest and most precise in context?
    choices:
      - text: NO CHANGE
        rationale: A mangled door would be twisted out of shape and not faintly marked.
      - text: grazed
        correct: true
        rationale: To *graze* is to touch or scrape lightly in passing.
      - text: gouged
        rationale: A gouge is a deep groove, which would be visible in any light.
      - text: skirted
        rationale: To *skirt* something is to go around it, which would leave no mark at all.
    explanation: |
      1. The choices differ in force, so look for evidence of how hard the cart hit.
      2. It left a mark, so there was contact. The mark is barely visible, so the contact was light.
      3. *Mangled* and *gouged* are too strong, and *skirted* is too weak. *Grazed* matches the damage exactly.
  - id: drill-english-precise-wording-06
    conceptId: precise-wording
    difficulty: 2
    stem: |
      The syrup is too strong to drink straight from the bottle. Vendors [diminish](#) it with five parts water before pouring it over ice.

      Which choice is clearest and most precise in context?
    choices:
      - text: NO CHANGE
        rationale: This means to make smaller, but adding water increases the amount.
      - text: deplete
        rationale: This means to use up a supply.
      - text: contaminate
        rationale: This means to add something harmful, but the water improves the drink.
      - text: dilute
        correct: true
        rationale: This means to weaken a liquid by adding another.
    explanation: |
      1. Describe the action in your own words. The vendors make the syrup weaker by adding water.
      2. Ask exactly what is reduced. It is the strength and not the quantity, so *diminish* and *deplete* miss.
      3. *Dilute* is the specific word for weakening a liquid, and it carries no suggestion of spoiling it.
  - id: drill-english-precise-wording-07
    conceptId: precise-wording
    difficulty: 2
    stem: |
      For months, the contractor maintained that the roof did not leak. Shown a bucket of rainwater from the attic, he reluctantly [boasted](#) that he had been wrong.

      Which choice is clearest and most precise in context?
    choices:
      - text: NO CHANGE
        rationale: People boast about what makes them proud, and they do not do it reluctantly.
      - text: conceded
        correct: true
        rationale: To *concede* is to admit something after resisting it.
      - text: insisted
        rationale: This describes his earlier firmness and not his giving way.
      - text: alleged
        rationale: To *allege* is to claim without proof, but the proof is in the bucket.
    explanation: |
      1. Each choice means *said*, with a different attitude built in.
      2. Trace the situation. He denied the leak, saw the evidence and then spoke *reluctantly*.
      3. The verb for unwillingly accepting a point that you have argued against is *conceded*. The others suggest pride, firmness or a lack of proof.
  - id: drill-english-precise-wording-08
    conceptId: precise-wording
    difficulty: 2
    stem: |
      Radio contact with the expedition was [perpetual:](#) the signal might come through three times in one day and then not again for two weeks.

      Which choice is clearest and most precise in context?
    choices:
      - text: NO CHANGE
        rationale: This means never stopping, but the signal vanished for weeks.
      - text: 'rhythmic:'
        rationale: This allows for gaps but implies a regular pattern.
      - text: 'sporadic:'
        correct: true
        rationale: This means occurring at irregular, unpredictable intervals.
      - text: 'gradual:'
        rationale: This describes slow, steady change and not stopping and starting.
    explanation: |
      1. A colon often introduces a definition of the word before it, so read what follows.
      2. Three signals in a day and then none for two weeks means that contact came and went with no pattern.
      3. *Sporadic* covers both the gaps and their irregularity. *Rhythmic* would need evenly spaced signals.
  - id: drill-english-precise-wording-09
    conceptId: precise-wording
    difficulty: 3
    stem: |
      No seawall can stop a hurricane or prevent all of its damage, but a well-built one can [placate](#) the effects of the surge.

      Which choice is clearest and most precise in context?
    choices:
      - text: NO CHANGE
        rationale: This means to soothe an angry person and cannot apply to effects.
      - text: nullify
        rationale: This means to cancel completely, which the first clause rules out.
      - text: abridge
        rationale: This means to shorten a text or to limit a right.
      - text: mitigate
        correct: true
        rationale: This means to make something harmful less severe.
    explanation: |
      1. The wall cannot prevent *all* the damage, so the word must mean to reduce and not to eliminate. That removes *nullify*.
      2. The other three all involve lessening, so check what each takes as an object. You placate a person and abridge a book.
      3. You *mitigate* harm, risks or effects, which is the partner that this sentence supplies.
  - id: drill-english-precise-wording-10
    conceptId: precise-wording
    difficulty: 3
    stem: |
      The two vendors never discussed the matter, much less put it in writing, but for twenty years they honored [a tacit](#) agreement that neither would sell on the other's side of the square.

      Which choice is clearest and most precise in context?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The word *tacit* means understood without being stated.
      - text: a taciturn
        rationale: This describes a person who says little and cannot describe an agreement.
      - text: an oral
        rationale: This fits the lack of writing, but the vendors never spoke about the matter either.
      - text: a tentative
        rationale: This means provisional, which does not fit an arrangement honored for twenty years.
    explanation: |
      1. Gather every clue. The agreement was never spoken, was never written and was firm enough to last twenty years.
      2. *Oral* fails the first clue, and *tentative* fails the last.
      3. *Tacit* and *taciturn* share a root meaning silent. People are taciturn, while an understanding that goes unspoken is *tacit*.
  - id: drill-english-precise-wording-11
    conceptId: precise-wording
    difficulty: 3
    stem: |
      The gymnast's relaxed smile [belied](#) the difficulty of the routine; few spectators guessed that she was attempting the hardest dismount of her career.

      Which choice is clearest and most precise in context?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: To *belie* something is to give a false impression of it.
      - text: betrayed
        rationale: An expression that betrays something reveals it, but the spectators did not guess.
      - text: disproved
        rationale: This would mean that the routine was not difficult, but it really was.
      - text: underscored
        rationale: This means emphasized, which would have made the difficulty obvious.
    explanation: |
      1. Use the second clause. The routine really was hard, yet *few spectators guessed* it.
      2. The smile must therefore have hidden the difficulty without changing it. *Betrayed* and *underscored* would reveal it, and *disproved* would make it untrue.
      3. *Belied* means disguised or misrepresented. Even if the word is unfamiliar, you can reach it by ruling out the others.
  - id: drill-english-precise-wording-12
    conceptId: precise-wording
    difficulty: 3
    stem: |
      The biologist first wrote that the species never nests near roads. After finding two nests beside a quiet lane, she did not abandon the claim but [retracted](#) it, changing "never" to "rarely."

      Which choice is clearest and most precise in context?
    choices:
      - text: NO CHANGE
        rationale: To *retract* a claim is to withdraw it, which the sentence says she did not do.
      - text: quantified
        rationale: This means expressed as a number, but *rarely* is not a number.
      - text: qualified
        correct: true
        rationale: To *qualify* a statement is to limit it or make it less absolute.
      - text: amplified
        rationale: This means enlarged or strengthened, but the change weakens the claim.
    explanation: |
      1. Work out what she did. Changing *never* to *rarely* keeps the claim but makes it less sweeping.
      2. *Retracted* goes too far, *amplified* goes in the wrong direction, and *quantified* would require a figure.
      3. *Qualify* most often means to become eligible, but it has a second meaning, to limit a statement. Hard questions often turn on such second meanings.
