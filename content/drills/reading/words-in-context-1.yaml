subject: reading
passage:
  id: drill-reading-words-in-context-1
  title: Under the Shed Roof
  passageType: natural-science
  body: |
    Look along the wall of an old shed, where the eaves keep the ground dry, and you may find a row of neat, cone-shaped dents in the dust. Each is a trap, and at the bottom of each, buried up to its jaws, lies the larva of an insect called an antlion. A single shower can ruin its work, so the antlion usually digs where there is some [cover](#q1), such as a rock ledge, a porch, or the trunk of a leaning tree.

    The larva is plump, bristly, and no bigger than a fingernail, and it walks backward. To build, it plows a circle in the sand with its hind end, then a smaller circle inside that one, spiraling inward and downward. As it goes, it loads its flat head with sand and gives a flick so hard that the sand [clears](#q2) the rim and lands outside. When it meets a pebble too heavy to throw, it may push the thing up the slope and out of the way.

    The finished walls are about as steep as loose sand can be. They will [stand](#q3) for days if nothing touches them, but the footstep of an ant is enough to start a slide. The harder the ant scrambles, the faster the ground runs out from under it. If it seems about to [gain](#q4) the rim anyway, the antlion hurls sand from below, and the little avalanche brings the climber back down.

    The hunter does all this with hardly any help from its eyes. It depends on vibrations that travel through the sand, and it is a [close](#q5) reader of them. Little escapes it. From the faint tremor of six feet several centimeters away, it can tell in which direction to aim.

    Trapping may look like an easy living, but it has a drawback: the trapper must take what comes, and often nothing does. An antlion can go for weeks without a meal. It could move and dig again, and eventually it will, but digging burns far more energy than lying still, and the new site may be no better. For an animal on so narrow a budget, waiting frequently [answers](#q6) better than wandering. Depending on its luck, a larva may take a year or two, or even longer, to finish growing.

    At last it spins a round cocoon of silk and sand. What climbs out some weeks later is a slender, gauzy-winged creature that looks a little like a damselfly and flutters weakly around porch lights. It will live for perhaps a month. Few people who see it there would connect it with the dents in the dust below.
questions:
  - id: drill-reading-words-in-context-1-01
    conceptId: words-in-context
    difficulty: 1
    anchorId: q1
    stem: 'As it is used in paragraph 1, the word *cover* most nearly means:'
    choices:
      - text: disguise.
        rationale: The antlion does hide, but this sentence is about keeping rain off the trap.
      - text: vegetation.
        rationale: Plants can be called ground cover, but a rock ledge and a porch are not plants.
      - text: shelter.
        correct: true
        rationale: A ledge, a porch, and a leaning trunk all protect the trap from showers.
      - text: wrapping.
        rationale: A cover can be wrapped around an object, but the things listed only hang over the ground.
    explanation: |
      1. Read the whole sentence. It gives a reason, "a single shower can ruin its work," and three examples: a ledge, a porch, and a leaning tree.
      2. Supply your own word before you look at the choices. All three examples are *protection* from rain.
      3. Choose the closest match to your word, which is *shelter*.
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
    stem: 'As it is used in paragraph 3, the word *stand* most nearly means:'
    choices:
      - text: tolerate.
        rationale: This is the sense in *can't stand the noise*. It needs an object, and the sentence has none.
      - text: last.
        correct: true
        rationale: The walls stay in place "for days" unless something makes them slide.
      - text: rise.
        rationale: A person stands by getting up, but the walls are already finished and do not keep rising for days.
      - text: rank.
        rationale: This is the sense in *stands first in the class*. The walls are not being rated.
    explanation: |
      1. Use the contrast in the sentence. The walls will *stand* if nothing touches them, "but" a footstep starts "a slide."
      2. The word must therefore mean the opposite of collapsing, and "for days" shows that it refers to a length of time.
      3. Test the answer in the sentence. The walls will *last* for days.
  - id: drill-reading-words-in-context-1-04
    conceptId: words-in-context
    difficulty: 2
    anchorId: q4
    stem: 'As it is used in paragraph 3, the word *gain* most nearly means:'
    choices:
      - text: build up.
        rationale: This is the sense in *gain speed*. The ant is knocking sand down, not adding to the rim.
      - text: win over.
        rationale: This is the sense in *gain supporters*. A rim cannot be persuaded.
      - text: arrive at.
        correct: true
        rationale: The ant is a "climber" that is about to reach the top of the pit.
      - text: profit from.
        rationale: Escaping would benefit the ant, but the sentence describes where it is about to get to.
    explanation: |
      1. Look at the word's object. The thing to be gained is "the rim," which is a location.
      2. Look at what follows. The ant is called a "climber," and the antlion acts to bring it "back down."
      3. A climber who is about to gain the rim is about to reach it, or *arrive at* it.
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
