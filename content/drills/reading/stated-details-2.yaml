subject: reading
passage:
  id: drill-reading-stated-details-2
  title: Four Hundred Galls
  passageType: natural-science
  body: |
    > *The insects in this passage are real. The teacher and her survey are fictional.*

    In late spring, a small fly lays an egg in the growing tip of a goldenrod. The stem swells around the larva into a ball, called a gall, which feeds and houses it for nearly a year. In fall the larva chews an exit tunnel almost to the surface, returns to the center, and waits out the winter, often frozen. Many never use the tunnel. A parasitic wasp lays eggs through the walls of smaller galls, a beetle larva bores in from outside, and chickadees and downy woodpeckers hammer their way to a meal.

    Corliss Abara's biology students have tallied these fates for nineteen winters. They collect a hundred galls from each of four plots: an abandoned orchard, a pond margin, a railroad bank, and a former ball field. The orchard is the largest plot and the pond margin the nearest to the school. The railroad bank, added when a meadow was paved, is the only one that has not been in the survey from the start.

    Abara once held the collection in December, during her unit on insects, and later tried March, when the birds have finished their work. She settled on February because the school's vans were free then. She is less casual about method. Left to themselves, she found, students did not favor big galls, as she had feared, or pecked ones; they favored those they could reach without stooping. Now they stretch a rope across the plot and take every gall on a stem that touches it.

    Each gall is numbered where it stands, and its width is noted before the stem is cut. On the ride back, students match its color against a chart. Only in the classroom is it weighed, checked for holes, and split open. A gall that a bird has broken into is scored as a bird kill, even though the bird may have found a wasp inside. An unbroken gall with nothing recognizable in it goes down as an early death. The label "unknown" is reserved for galls whose contents are crushed by a careless knife.

    The plots have proved to have steady characters. Birds do their worst in the largest plot, and wasps in the newest. Beetles are the main hazard at the ball field. At the remaining site more than half of the flies are usually found alive, though no one has been able to say why.

    Abara keeps the records in a row of green binders and has never tried to publish them. Former students, she says, rarely remember the percentages, and only a few bring up the cold or the sight of a thawed larva beginning to stir. What nearly all of them mention is the squeak a dry gall makes as the blade goes in.
questions:
  - id: drill-reading-stated-details-2-01
    conceptId: stated-details
    difficulty: 2
    stem: 'According to the passage, Abara chose the month in which galls are now collected on the basis of when:'
    choices:
      - text: birds have finished feeding on them.
        rationale: This describes March, a month that she tried and gave up.
      - text: her class is studying insects.
        rationale: This describes December, when she used to hold the collection.
      - text: transportation can be arranged.
        correct: true
        rationale: She settled on February "because the school's vans were free then."
      - text: the plots are easiest to walk through.
        rationale: Students do cross the plots with a rope, but the passage never links the footing to her schedule.
    explanation: |
      1. Scan for the names of months. Paragraph 3 has three, and "settled on" marks the one she uses now.
      2. Read the reason attached to February: "the school's vans were free then." Free vans are available transportation.
      3. A scientific reason may sound more fitting, but a detail question asks only for the reason that the passage states.
  - id: drill-reading-stated-details-2-02
    conceptId: stated-details
    difficulty: 2
    stem: 'The passage states that what Abara''s former students most commonly recall about the survey is:'
    choices:
      - text: the sound of a gall being cut.
        correct: true
        rationale: Nearly all of them mention "the squeak a dry gall makes as the blade goes in."
      - text: the sight of a larva reviving.
        rationale: Only "a few" bring up the thawed larva beginning to stir.
      - text: the chill of the collecting trips.
        rationale: The cold is one of the two memories that only "a few" bring up.
      - text: the share of flies that died.
        rationale: Former students "rarely remember the percentages."
    explanation: |
      1. Former students appear only in the last paragraph, which mentions all four memories.
      2. Sort the memories by their quantity words: *rarely* for the percentages, *only a few* for the cold and the larva, and *nearly all* for the squeak.
      3. The squeak "as the blade goes in" is the sound of a gall being cut.
  - id: drill-reading-stated-details-2-03
    conceptId: stated-details
    difficulty: 3
    stem: 'The passage indicates that when students chose galls freely, their samples included too few galls that were:'
    choices:
      - text: low on the stem.
        correct: true
        rationale: Students favored galls that they "could reach without stooping," so they passed over the low ones.
      - text: small in diameter.
        rationale: Abara feared that students would favor big galls, but she found that they did not.
      - text: undamaged by birds.
        rationale: This would follow if students had favored pecked galls. The passage says that they did not.
      - text: high on the stem.
        rationale: This seizes on *reach* and misses "without stooping." High galls were the ones that students favored.
    explanation: |
      1. The words *chose galls freely* paraphrase "Left to themselves" in paragraph 3.
      2. That sentence rules out two preferences, for big galls and for pecked ones, before it gives the real one: galls that students "could reach without stooping."
      3. The question asks which galls were left out, so turn the detail around. Students who will not stoop miss the galls low on the stem.
  - id: drill-reading-stated-details-2-04
    conceptId: stated-details
    difficulty: 3
    stem: According to the passage, in which plot do wasps take their heaviest toll?
    choices:
      - text: The abandoned orchard
        rationale: The orchard is the largest plot, which is where birds do their worst.
      - text: The pond margin
        rationale: The pond margin is the *nearest* plot, not the *newest*. It is the site where most flies survive.
      - text: The railroad bank
        correct: true
        rationale: Wasps do their worst in the newest plot, and the railroad bank is the only one added after the survey began.
      - text: The former ball field
        rationale: The ball field is named right after the wasps, but its main hazard is beetles.
    explanation: |
      1. The results are in paragraph 5: birds do their worst in the largest plot, "and wasps in the newest." The plot is described but not named.
      2. Go back to paragraph 2, where the plots are introduced. The railroad bank is "the only one that has not been in the survey from the start."
      3. Join the two statements. The newest plot is the railroad bank.
  - id: drill-reading-stated-details-2-05
    conceptId: stated-details
    difficulty: 3
    stem: Which information about a gall do students obtain after leaving the plot but before reaching the classroom?
    choices:
      - text: How much it weighs
        rationale: Galls are weighed "only in the classroom."
      - text: Whether it is punctured
        rationale: The check for holes comes after the weighing, in the classroom.
      - text: How far across it is
        rationale: Width is noted "before the stem is cut," while students are still in the plot.
      - text: What shade it is
        correct: true
        rationale: Students match its color against a chart "on the ride back."
    explanation: |
      1. Paragraph 4 spreads the observations over three locations. List them: width in the plot, color on the ride back, and weight and holes in the classroom.
      2. Translate the question. The time after leaving the plot and before reaching the classroom is "the ride back."
      3. Translate the answer too. Matching a gall's color against a chart tells what shade it is.
  - id: drill-reading-stated-details-2-06
    conceptId: stated-details
    difficulty: 3
    stem: Under the survey's rules, which gall would be recorded as "unknown"?
    choices:
      - text: One that is intact but holds no identifiable insect
        rationale: This sounds like an unknown, but the survey records it as "an early death."
      - text: One whose occupant was mangled by a student
        correct: true
        rationale: The label is reserved for galls "whose contents are crushed by a careless knife."
      - text: One whose occupant was removed by a bird
        rationale: No one can tell what the bird ate, yet the gall is still "scored as a bird kill."
      - text: One that holds both a wasp and a beetle larva
        rationale: The passage gives no rule for such a gall, and it reserves "unknown" for a different case.
    explanation: |
      1. Scan for the quoted word. It is in the last sentence of paragraph 4, the third of three scoring rules.
      2. "Reserved for" means that only one case gets the label: contents "crushed by a careless knife." The students split the galls, so the knife is a student's.
      3. The other two rules also cover uncertain cases, but they assign different labels. Use the passage's definition rather than the word's everyday meaning.
