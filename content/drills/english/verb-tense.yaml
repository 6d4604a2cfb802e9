subject: english
questions:
  - id: drill-english-verb-tense-01
    conceptId: verb-tense
    difficulty: 1
    stem: |
      Last Friday, the power failed in the middle of our band concert. The conductor [borrowed](#) a flashlight from an usher, and we finished the march from memory.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The simple past matches *failed* and *finished*.
      - text: borrows
        rationale: This shifts to the present in the middle of a story about last Friday.
      - text: will borrow
        rationale: The future tense cannot describe a concert that is over.
      - text: has borrowed
        rationale: The present perfect connects an action to now, but this one ended at a stated past time.
    explanation: |
      1. Look for time words. *Last Friday* places the story in the past.
      2. Check the neighboring verbs. *Failed* and *finished* are both in the simple past.
      3. Borrowing the flashlight happened between those two events, so there is no reason for the tense to change. Keep *borrowed*.
  - id: drill-english-verb-tense-02
    conceptId: verb-tense
    difficulty: 1
    stem: |
      A popcorn kernel holds a tiny amount of water. As the kernel heats up, pressure builds inside it until the hull [cracked](#) open.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This shifts to the past tense, but the process is described in the present.
      - text: had cracked
        rationale: The past perfect needs another past event to come before, and there is none.
      - text: was cracking
        rationale: This shifts to an ongoing action in the past.
      - text: cracks
        correct: true
        rationale: The present tense matches *holds*, *heats* and *builds*.
    explanation: |
      1. Collect the other verbs: *holds*, *heats* and *builds*. All are in the present tense.
      2. The sentences explain what happens to any kernel at any time, and general truths stay in the present.
      3. The last step of the process should match the earlier steps, so the hull *cracks*.
  - id: drill-english-verb-tense-03
    conceptId: verb-tense
    difficulty: 1
    stem: |
      With two seconds left in the game, the goalkeeper scooped up the ball and [thrown](#) it the length of the field.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The participle *thrown* needs a helping verb such as *had*.
      - text: throwed
        rationale: This adds the regular *-ed* ending to an irregular verb.
      - text: threw
        correct: true
        rationale: This is the simple past of *throw*, and it matches *scooped*.
      - text: had threw
        rationale: The helper *had* cannot take the simple past form, and the throw did not come before the scoop.
    explanation: |
      1. The goalkeeper did two things, one after the other. The first, *scooped*, is in the simple past, so the second should be too.
      2. Recite the forms of the irregular verb: *throw, threw, thrown*.
      3. The middle form stands alone as the simple past. The last is used only after a helping verb.
  - id: drill-english-verb-tense-04
    conceptId: verb-tense
    difficulty: 2
    stem: |
      Ever since the footpath opened six years ago, a retired welder [sweeps](#) it every morning, and he has no plans to stop.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The simple present suits *every morning* but cannot reach back to the starting point set by *ever since*.
      - text: swept
        rationale: This matches *opened* but treats the sweeping as finished.
      - text: had swept
        rationale: The past perfect ends the action at a past moment, but he is still doing it.
      - text: has swept
        correct: true
        rationale: The present perfect covers an action that began in the past and continues now.
    explanation: |
      1. Mark when the action starts: *ever since the footpath opened six years ago*.
      2. Mark when it ends. It has not ended, because he *has no plans to stop*.
      3. An action that runs from a past point up to the present takes the present perfect, which is *has* or *have* plus the participle.
  - id: drill-english-verb-tense-05
    conceptId: verb-tense
    difficulty: 2
    stem: |
      When Thaddeus opened the cooler at the campsite, he realized that he [has left](#) the sandwiches on the kitchen counter that morning.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The present perfect looks back from now, but the story looks back from a past moment.
      - text: leaves
        rationale: The present tense describes a habit and clashes with *that morning*.
      - text: had left
        correct: true
        rationale: The past perfect shows that the leaving came before the realizing.
      - text: would have left
        rationale: This describes something that did not actually happen, but the sandwiches really were left.
    explanation: |
      1. *Opened* and *realized* set the scene in the past.
      2. Put the events in order. He forgot the sandwiches in the morning and discovered the mistake later, at the campsite.
      3. To step back from one past moment to an earlier one, use the past perfect: *had left*.
  - id: drill-english-verb-tense-06
    conceptId: verb-tense
    difficulty: 2
    stem: |
      Over the years, the courthouse steps have been scrubbed by janitors, cracked by frost, and [wore](#) smooth by thousands of shoes.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This takes *scrubbed* and *cracked* for simple past verbs, but all three follow *have been*.
      - text: worn
        correct: true
        rationale: The helpers *have been* require the past participle.
      - text: wearing
        rationale: The active *have been wearing* cannot go with *by thousands of shoes*.
      - text: were wore
        rationale: A new helper does not fix the form, since *were* also takes the participle.
    explanation: |
      1. Look back for a helping verb. *Have been* comes before the list and applies to every item in it.
      2. *Scrubbed* and *cracked* are therefore participles, though they look just like the simple past.
      3. With *wear, wore, worn*, the two forms differ. Say the helper next to the verb: the steps *have been worn* smooth.
  - id: drill-english-verb-tense-07
    conceptId: verb-tense
    difficulty: 2
    stem: |
      The quarry closed in the 1950s, and rainwater slowly filled the pit. The place where workers once cut granite now [attracts](#) so many swimmers that the town is building a parking lot.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The word *now* and the verb *is building* call for the present tense.
      - text: attracted
        rationale: This matches *closed* and *filled* but ignores the move to the present in *is building*.
      - text: had attracted
        rationale: The past perfect looks back from a past moment, but the swimmers are coming *now*.
      - text: was attracting
        rationale: An ongoing past action does not fit a result that is happening today.
    explanation: |
      1. The early verbs, *closed*, *filled* and *cut*, are in the past, but do not match them automatically.
      2. *Once* and *now* announce a change of time, and *is building* confirms that the sentence has reached the present.
      3. When the time changes, the tense should change with it. *Attracts* is right as written.
  - id: drill-english-verb-tense-08
    conceptId: verb-tense
    difficulty: 2
    stem: |
      My grandparents rented the cottage in 1974, assuming that they [will stay](#) for only one more summer before moving west. They never left.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The helper *will* looks ahead from today, but the assumption was made in 1974.
      - text: have stayed
        rationale: This describes what has really happened since, not what they expected at the time.
      - text: would stay
        correct: true
        rationale: The helper *would* expresses the future as seen from a past moment.
      - text: are staying
        rationale: This describes a present plan and clashes with *rented*.
    explanation: |
      1. Find the viewpoint. The grandparents did their assuming in 1974.
      2. The summer was still ahead of them then, although it is long past for us.
      3. For the future as seen from the past, *will* becomes *would*. They thought, "We will stay," so they assumed that they *would stay*.
  - id: drill-english-verb-tense-09
    conceptId: verb-tense
    difficulty: 3
    stem: |
      Had the night clerk not smelled smoke and called for help, the fire that damaged one storeroom in 1931 [had destroyed](#) the entire block.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This copies the *had* of the condition and states the destruction as a fact.
      - text: would have destroyed
        correct: true
        rationale: This names the past result of a condition that did not come about.
      - text: would destroy
        rationale: This suits an imagined present or future, but the chance of destruction ended in 1931.
      - text: destroyed
        rationale: This matches *damaged*, but the block was not actually destroyed.
    explanation: |
      1. *Had the clerk not smelled smoke* is another way to say *if the clerk had not smelled smoke*. It imagines a different past.
      2. Separate fact from supposition. The fire really *damaged* a storeroom, but it destroyed the block only in the imagined version.
      3. An unreal past condition takes *had*, and its result takes *would have* plus the participle.
  - id: drill-english-verb-tense-10
    conceptId: verb-tense
    difficulty: 3
    stem: |
      The survey team began mapping the cave eight years ago and has returned every summer. By the time the last passage is charted two years from now, the project [has lasted](#) a full decade.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This matches *has returned*, but so far the project has lasted only eight years.
      - text: would have lasted
        rationale: This implies an unreal condition, but the writer expects the mapping to be finished.
      - text: lasts
        rationale: This matches *is charted*, but a present form stands for the future only inside the time clause.
      - text: will have lasted
        correct: true
        rationale: The future perfect measures a span that will be complete at a future moment.
    explanation: |
      1. Locate the moment from which the sentence looks back. *Is charted* looks like the present, but *two years from now* puts it in the future.
      2. The ten years will not be complete until that moment.
      3. An action completed by a future time takes the future perfect, *will have* plus the participle.
  - id: drill-english-verb-tense-11
    conceptId: verb-tense
    difficulty: 3
    stem: |
      Before she agreed to lend the tapestry, its owner demanded that it [be kept](#) away from direct sunlight for the length of the exhibition.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: A *that* clause stating a demand uses the base form of the verb.
      - text: had been kept
        rationale: This puts the keeping before the demand, but the exhibition had not yet begun.
      - text: will be kept
        rationale: This makes a prediction from today's viewpoint instead of stating a past demand.
      - text: was being kept
        rationale: This matches the past tense of *demanded* but reports something already happening, which cannot be demanded.
    explanation: |
      1. Notice the verb that introduces the clause: *demanded that*. What follows is something required and not something that happened.
      2. After verbs such as *demand*, *require* and *recommend*, English uses the subjunctive, which is the plain base form.
      3. That form stays the same whatever the tense of the sentence: she demands, or demanded, that it *be kept*.
  - id: drill-english-verb-tense-12
    conceptId: verb-tense
    difficulty: 3
    stem: |
      When divers finally raised the ship's bell, it [had laid](#) on the floor of the lake for more than a century.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The form *laid* belongs to *lay*, which means to put something down and needs an object.
      - text: had lain
        correct: true
        rationale: This is the past perfect of *lie*, meaning to rest.
      - text: has lain
        rationale: The verb is right, but the present perfect would mean that the bell is still on the bottom.
      - text: had lay
        rationale: This is the simple past of *lie*, which cannot follow *had*.
    explanation: |
      1. Choose the tense. The century on the bottom ended when divers *raised* the bell, so you need the past perfect, with *had*.
      2. Choose the verb. The bell was resting and not placing anything, so the verb is *lie* and not *lay*.
      3. Choose the form. *Lie* goes *lie, lay, lain*, and a helper takes the last of these.
