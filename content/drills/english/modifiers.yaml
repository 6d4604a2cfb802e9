subject: english
questions:
  - id: drill-english-modifiers-01
    conceptId: modifiers
    difficulty: 1
    stem: |
      Pedaling hard up the last hill, [the finish line finally came into Odalys's view.](#)

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This says that the finish line was pedaling.
      - text: the finish line was finally seen by Odalys.
        rationale: Odalys is named, but the subject next to the phrase is still the finish line.
      - text: there was finally a view of the finish line.
        rationale: This leaves no one in the sentence to do the pedaling.
      - text: Odalys finally saw the finish line.
        correct: true
        rationale: The person who was pedaling comes right after the phrase that describes her.
    explanation: |
      1. The sentence opens with a description, so stop at the comma and ask who was *pedaling hard*.
      2. Only a person can pedal. That person must be the subject that follows the comma.
      3. Check just the first words of each choice. Only one begins with the rider, *Odalys*.
  - id: drill-english-modifiers-02
    conceptId: modifiers
    difficulty: 1
    stem: |
      At the yard sale, we sold [a dresser to a young couple with brass handles.](#)

      Which choice makes the sentence clearest and most logical?
    choices:
      - text: NO CHANGE
        rationale: The phrase sits next to *couple*, so the buyers seem to have brass handles.
      - text: with brass handles a dresser to a young couple.
        rationale: Next to *sold*, the phrase makes the handles sound like a tool used for selling.
      - text: a dresser with brass handles to a young couple.
        correct: true
        rationale: The phrase directly follows the thing that has the handles.
      - text: a young couple with brass handles a dresser.
        rationale: The words have moved, but the handles are still attached to the couple.
    explanation: |
      1. Find the phrase that moves from choice to choice: *with brass handles*.
      2. Ask what it describes. The handles are on the dresser.
      3. A descriptive phrase attaches itself to the nearest noun, so it has to come directly after *dresser* and nowhere near *couple*.
  - id: drill-english-modifiers-03
    conceptId: modifiers
    difficulty: 1
    stem: |
      Stuffed with mushrooms and wild rice, [our guests loved the peppers.](#)

      Which choice makes the sentence clearest and most logical?
    choices:
      - text: NO CHANGE
        rationale: This describes the guests, instead of the food, as stuffed with rice.
      - text: the peppers delighted our guests.
        correct: true
        rationale: The peppers are what was stuffed, and they directly follow the phrase.
      - text: we delighted our guests with the peppers.
        rationale: The cooks did the stuffing, but this says that they were stuffed.
      - text: our guests' favorite moment was eating the peppers.
        rationale: The subject is now *moment*, which cannot be stuffed with anything.
    explanation: |
      1. Stop at the comma and ask what was *stuffed with mushrooms and wild rice*. It was the peppers.
      2. An opening description applies to the subject of the sentence, whether that is a person or a thing.
      3. Make *the peppers* the subject, and move the guests later in the sentence.
  - id: drill-english-modifiers-04
    conceptId: modifiers
    difficulty: 2
    stem: |
      A former air traffic controller, [Mr. Szabo's calm never wavers](#) when thirty kindergartners start talking at once.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The name is only a possessive. The subject is *calm*, which never held a job.
      - text: Mr. Szabo never loses his calm
        correct: true
        rationale: The opening phrase renames Mr. Szabo, who is now the subject.
      - text: nothing disturbs Mr. Szabo's calm
        rationale: This makes *nothing* the former air traffic controller.
      - text: staying calm is easy for Mr. Szabo
        rationale: The subject is the activity *staying calm*, and the man himself comes too late.
    explanation: |
      1. An opening noun phrase works like any other opening modifier. It must rename the subject that follows.
      2. *A former air traffic controller* is a person, so the subject must be the man himself.
      3. Beware of the possessive. In *Mr. Szabo's calm*, the subject is *calm*. Only *Mr. Szabo never loses* puts the person in that position.
  - id: drill-english-modifiers-05
    conceptId: modifiers
    difficulty: 2
    stem: |
      [While repainting the hallway,](#) the cat stepped in the tray and tracked yellow prints across the floor.

      Which choice makes the sentence clearest and most logical?
    choices:
      - text: NO CHANGE
        rationale: The phrase has no subject of its own, so the cat becomes the painter.
      - text: Having repainted the hallway,
        rationale: Changing the tense still leaves the cat doing the painting.
      - text: While I was repainting the hallway,
        correct: true
        rationale: The opening now has its own subject, so it no longer describes the cat.
      - text: Busy repainting the hallway,
        rationale: This drops *while*, but the description still attaches to the cat.
    explanation: |
      1. The main clause is not underlined, so its subject has to remain *the cat*.
      2. Any opening phrase without a subject will borrow that one, and the cat was not painting.
      3. When you cannot change the main clause, turn the phrase into a clause that names the real doer: *While I was repainting*. Here the longest choice is the only logical one.
  - id: drill-english-modifiers-06
    conceptId: modifiers
    difficulty: 2
    stem: |
      The ranger carried [the turtle across the highway, which had pulled its head into its shell,](#) and set it down beside the pond.

      Which choice makes the sentence clearest and most logical?
    choices:
      - text: NO CHANGE
        rationale: The *which* clause follows *highway*, giving the road a head and a shell.
      - text: the turtle, which had pulled its head into its shell, across the highway
        correct: true
        rationale: The clause follows *turtle*, and *across the highway* still tells where the ranger carried it.
      - text: the turtle, which had pulled its head across the highway into its shell,
        rationale: The clause is in the right place, but *across the highway* now tells where the turtle pulled its head.
      - text: the turtle into its shell, which had pulled its head across the highway,
        rationale: This has the ranger carrying the turtle into its shell and the shell doing the pulling.
    explanation: |
      1. A *which* clause describes the noun just before it. The animal pulled in its head, so the clause must follow *turtle*.
      2. Two choices do that, so check the other modifier. *Across the highway* goes with *carried*.
      3. It has to stay outside the commas. Lift out the clause to confirm: *The ranger carried the turtle across the highway.*
  - id: drill-english-modifiers-07
    conceptId: modifiers
    difficulty: 2
    stem: |
      Of the sixty windows in the old factory, just two were still whole after the storm. The hail had [almost](#) shattered all of the glass in the building.

      The best placement for the underlined word would be:
    choices:
      - text: where it is now.
        rationale: Glass that was *almost shattered* did not break, but fifty-eight windows did.
      - text: before the word *hail*.
        rationale: This suggests that what fell was not quite hail.
      - text: before the word *in*.
        rationale: This describes the glass as not quite in the building.
      - text: before the word *all*.
        correct: true
        rationale: Fifty-eight windows out of sixty is *almost all* of the glass.
    explanation: |
      1. Limiting words such as *almost*, *only* and *nearly* apply to the word that comes right after them.
      2. Get the facts from the first sentence. The hail really did shatter glass, and it fell just short of shattering all of it.
      3. The word being limited is *all*, so write *had shattered almost all of the glass*.
  - id: drill-english-modifiers-08
    conceptId: modifiers
    difficulty: 2
    stem: |
      To qualify as a lifeguard at the lake, [a ten-pound brick must be retrieved](#) from the bottom of the diving area.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The passive verb makes the brick the one that hopes to qualify.
      - text: a ten-pound brick must be retrieved by applicants
        rationale: Adding *by applicants* names the people but leaves the brick as the subject.
      - text: the test requires retrieving a ten-pound brick
        rationale: The test is not trying to become a lifeguard.
      - text: an applicant must retrieve a ten-pound brick
        correct: true
        rationale: The subject is the person who wants to qualify.
    explanation: |
      1. An opening phrase with *to* states someone's goal. Ask who wants *to qualify as a lifeguard*.
      2. That person must be the subject of the main clause. A passive verb usually hides the person or pushes the person to the end.
      3. The active version, *an applicant must retrieve*, puts the right noun directly after the comma.
  - id: drill-english-modifiers-09
    conceptId: modifiers
    difficulty: 3
    stem: |
      Written mostly on night trains and never intended for publication, [the violinist's diaries reveal a wit that she](#) seldom showed on stage.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The subject is *diaries*, which are what was written on trains.
      - text: the violinist reveals in her diaries a wit that she
        rationale: Making the person the subject is often the fix, but the violinist was not written on trains.
      - text: readers of the violinist's diaries discover a wit that she
        rationale: The diaries are inside a prepositional phrase, so the opening describes *readers*.
      - text: there is a wit in the violinist's diaries that she
        rationale: Beginning with *there is* separates the opening phrase from the diaries it describes.
    explanation: |
      1. Ask what was *written on night trains and never intended for publication*. It was the diaries and not their author.
      2. Find the true subject of each choice. In *the violinist's diaries*, the possessive only tells whose they are, and the subject is *diaries*.
      3. A possessive after an opening phrase is often a trap, but here it puts exactly the right noun in place.
  - id: drill-english-modifiers-10
    conceptId: modifiers
    difficulty: 3
    stem: |
      The essay contest drew a record number of entries. The editor promised [on Monday to announce the winner that the judges had chosen.](#)

      Which choice makes it clearest that Monday was the day set for the announcement?
    choices:
      - text: NO CHANGE
        rationale: Directly after *promised*, the phrase tells when the promise was made.
      - text: to announce the winner that the judges had chosen on Monday.
        rationale: At the end of the sentence, the phrase seems to tell when the judges made their choice.
      - text: that on Monday she would announce the winner that the judges had chosen.
        correct: true
        rationale: Inside the *that* clause, the phrase can modify only *would announce*.
      - text: on Monday that she would announce the winner that the judges had chosen.
        rationale: The phrase comes before *that*, so it stays with *promised* and dates the promise.
    explanation: |
      1. The sentence has three actions that could have a date: promising, announcing and choosing.
      2. A time phrase attaches to the verb of the clause it sits in. The *that* after *promised* marks where the clause about announcing begins.
      3. *Promised on Monday that* dates the promise, while *promised that on Monday* dates the announcement.
  - id: drill-english-modifiers-11
    conceptId: modifiers
    difficulty: 3
    stem: |
      Willow is prized for its flexibility, but every basket maker knows that once dried, [the rods must be soaked before they can be woven.](#)

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The rods are what has been dried, and they directly follow *once dried*.
      - text: a weaver must soak the rods before using them.
        rationale: The active voice is appealing, but this says that the weaver has been dried.
      - text: soaking the rods must come before weaving them.
        rationale: The subject is the act of *soaking*, which cannot be dried.
      - text: the rods' stiffness makes soaking necessary.
        rationale: The rods appear only as a possessive, so *once dried* describes *stiffness*.
    explanation: |
      1. A modifier can dangle in the middle of a sentence. Here *once dried* opens the clause that follows *knows that*.
      2. It describes the subject of that clause, so ask what gets dried: the willow rods.
      3. *The rods* must come next, even though that requires the passive voice. A logical passive sentence beats an active one with a dangling modifier.
  - id: drill-english-modifiers-12
    conceptId: modifiers
    difficulty: 3
    stem: |
      [Its mast having snapped in the gale,](#) the sloop had to be towed into port by a passing trawler.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The phrase has its own subject, *mast*, and explains the circumstances of the main clause.
      - text: After watching its mast snap in the gale,
        rationale: The crew may have watched, but this says that the sloop did.
      - text: Its mast had snapped in the gale,
        rationale: The full verb *had snapped* turns the modifier into a sentence and creates a comma splice.
      - text: Noticing that its mast had snapped in the gale,
        rationale: Someone on the trawler noticed, but the phrase attaches to the subject, *the sloop*.
    explanation: |
      1. The subject of the main clause is *the sloop*, a boat. It cannot watch or notice, so those openings dangle.
      2. An opening with a full verb, *had snapped*, is a sentence and cannot be attached by a comma.
      3. *Its mast having snapped* is an absolute phrase: a noun plus a participle. It carries its own subject, so it cannot dangle, and it needs only a comma.
