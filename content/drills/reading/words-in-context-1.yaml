subject: reading
passage:
  id: drill-reading-words-in-context-1
  title: Under the Shed Roof
  passageType: natural-science
  body: |
    Look along the wall of an old shed, where the eaves keep the ground dry, and you may find a row of [neat](#q1), cone-shaped dents in the dust, as round and even as if they had been pressed there with a funnel. Each is a trap, and at the bottom of each, buried up to its jaws, lies the larva of an insect called an antlion. A single shower can ruin its work, so the antlion usually digs where there is some cover, such as a rock ledge, a porch, or the trunk of a leaning tree.

    The larva is plump, bristly, and no bigger than a fingernail, and it walks backward. To build, it plows a circle in the sand with its hind end, then a smaller circle inside that one, spiraling inward and downward. As it goes, it loads its flat head with sand and gives a flick so hard that the sand [clears](#q2) the rim and lands outside. When it meets a pebble too heavy to throw, it may push the thing up the slope and out of the way.

    The [finished](#q3) walls are about as steep as loose sand can be. They will stand for days if nothing touches them, but the footstep of an ant is enough to start a slide. The harder the ant scrambles, the faster the ground [runs out](#q4) from under it. If it seems about to gain the rim anyway, the antlion hurls sand from below, and the little avalanche brings the climber back down.

    The hunter does all this with hardly any help from its eyes. It depends on vibrations that travel through the sand, and it is a [close](#q5) reader of them. Little escapes it. From the faint tremor of an insect's steps several centimeters away, it can tell in which direction to aim.

    Trapping may look like an easy living, but it has a drawback: the trapper must take what comes, and often nothing does. An antlion can go for weeks without a meal. It could move and dig again, and eventually it will, but digging burns far more energy than lying still, and the new site may be no better. For an animal on so narrow a budget, waiting frequently [answers](#q6) better than wandering. Depending on its luck, a larva may take a year or two, or even longer, to finish growing.

    At last it spins a round cocoon of silk and sand. What climbs out some weeks later is a slender, gauzy-winged creature that looks a little like a damselfly and flutters weakly around porch lights. It will live for perhaps a month. Few people who see it there would connect it with the dents in the dust below.
questions:
  - id: drill-reading-words-in-context-1-01
    conceptId: words-in-context
    difficulty: 1
    anchorId: q1
    stem: 'As it is used in paragraph 1, the word *neat* most nearly means:'
    choices:
      - text: ingenious.
        rationale: This is the sense in *a neat trick*. The traps may be clever, but this sentence describes only how the dents look.
      - text: spotless.
        rationale: A neat room is clean, but these dents are made of dust.
      - text: regular.
        correct: true
        rationale: The dents are "round and even," as if made with a funnel.
      - text: efficient.
        rationale: This is the sense in *a neat solution*. The sentence has not yet said that the dents do anything.
    explanation: |
      1. Read the whole sentence. It goes on to describe the dents: "as round and even as if they had been pressed there with a funnel."
      2. Supply your own word before you look at the choices. Dents like these are *evenly shaped*.
      3. Choose the closest match to your word, which is *regular*.
  - id: drill-reading-words-in-context-1-02
    conceptId: words-in-context
    difficulty: 1
    anchorId: q2
    stem: 'As it is used in paragraph 2, the word *clears* most nearly means:'
    choices:
      - text: tidies up.
        rationale: This is the sense in *clears the table*. Flying sand does not make the rim neater.
      - text: empties out.
        rationale: The larva is emptying the pit, but the subject of this verb is the sand, and its object is the rim.
      - text: breaks through.
        rationale: The sand is thrown through the air. If it broke through the rim, it would spoil the trap.
      - text: passes over.
        correct: true
        rationale: The sand is flicked into the air, goes above the rim, and "lands outside."
    explanation: |
      1. Find the subject and the object. It is the *sand* that clears the *rim*.
      2. Picture the action. The sand starts inside the pit, gets a hard flick, and "lands outside."
      3. Put each choice into the sentence. Only *passes over* gets the sand from inside to outside, as when a jumper clears a bar.
  - id: drill-reading-words-in-context-1-03
    conceptId: words-in-context
    difficulty: 1
    anchorId: q3
    stem: 'As it is used in paragraph 3, the word *finished* most nearly means:'
    choices:
      - text: polished.
        rationale: This is the sense in *finished wood*. These walls are "loose sand."
      - text: completed.
        correct: true
        rationale: Paragraph 2 describes the digging, and paragraph 3 describes the walls once it is done.
      - text: doomed.
        rationale: This is the sense in *his career is finished*. It may describe the ant, but the walls can "stand for days."
      - text: expert.
        rationale: This is the sense in *a finished performer*, which describes a person with a skill.
    explanation: |
      1. Look at what comes just before. Paragraph 2 follows the larva as it builds the pit.
      2. Paragraph 3 moves to the next stage, when the digging is over and the trap is ready for an ant.
      3. Test the answer in the sentence: the *completed* walls are steep. Sometimes the familiar meaning is the right one, so let the context decide.
  - id: drill-reading-words-in-context-1-04
    conceptId: words-in-context
    difficulty: 2
    anchorId: q4
    stem: 'As it is used in paragraph 3, the phrase *runs out* most nearly means:'
    choices:
      - text: gets used up.
        rationale: This is the sense in *the milk runs out*. The sand is moving, but there is no shortage of it.
      - text: stretches ahead.
        rationale: This is the sense in *the pier runs out into the bay*, which describes something that stays still.
      - text: spills away.
        correct: true
        rationale: The loose sand slides from under the ant as it scrambles.
      - text: comes to an end.
        rationale: This is the sense in *the trail runs out*. The ant has not reached an edge; the slope is sliding beneath it.
    explanation: |
      1. Read the phrase with the words around it. The ground runs out "from under" the ant, and does so "faster" as the ant scrambles.
      2. Look at the sentences before. The ground is "loose sand," and a footstep starts "a slide."
      3. Sand that slides from under a climber *spills away*.
  - id: drill-reading-words-in-context-1-05
    conceptId: words-in-context
    difficulty: 2
    anchorId: q5
    stem: 'As it is used in paragraph 4, the word *close* most nearly means:'
    choices:
      - text: attentive.
        correct: true
        rationale: The next sentence, "Little escapes it," shows that the antlion notices every detail.
      - text: secretive.
        rationale: The antlion is hidden, but the word describes how well it reads vibrations.
      - text: nearby.
        rationale: This is the most common meaning, but the sentence is about skill in reading, not distance.
      - text: confined.
        rationale: This is the sense in *close quarters*. It might describe the pit, but not a reader.
    explanation: |
      1. Identify what the word describes. The antlion is a close *reader* of vibrations, so *close* tells how it reads.
      2. Read on for a restatement: "Little escapes it," not even a "faint tremor."
      3. A reader that misses little is *attentive*. Other choices may be true of the animal without being what this word means.
  - id: drill-reading-words-in-context-1-06
    conceptId: words-in-context
    difficulty: 2
    anchorId: q6
    stem: 'As it is used in paragraph 5, the word *answers* most nearly means:'
    choices:
      - text: reacts.
        rationale: An animal can react, but the subject here is *waiting*, a strategy.
      - text: corresponds.
        rationale: This is the sense in *answers to the description*. Nothing is being matched here.
      - text: succeeds.
        correct: true
        rationale: The paragraph explains why waiting often works out better than moving.
      - text: explains.
        rationale: An answer can explain something, but the sentence compares two ways to survive, not two explanations.
    explanation: |
      1. Blank out the word: "waiting frequently ___ better than wandering."
      2. The sentence before gives the reasoning. Moving costs a great deal of energy and may not lead to more food, so waiting often *works* better.
      3. The closest match to *works* is *succeeds*. When a familiar word is used in an unfamiliar way, trust the logic of the paragraph.
