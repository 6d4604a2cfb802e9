subject: reading
passage:
  id: enhanced-1-reading-passage-4
  title: Enough to Wear
  passageType: natural-science
  body: |
    > *Many sea urchins cover themselves with debris. The study described here and its results are hypothetical.*

    Look into a tide pool and you may see a small heap of shells and seaweed with spines sticking out of it. Underneath is a sea urchin, which assembled the heap itself. Among its spines are hundreds of flexible tube feet, each ending in an adhesive disk. Once a few of these are [fixed](#q31) to a bit of shell, they shorten, others take hold, and the object is passed up the animal's side. [The process resembles a crowded highway seen from a hill at night: all that flickering suggests a great rush, until you pick out one car and time it.](#q30) Biologists have proposed that the coverings serve as sunshades, as ballast against waves, or as disguises.

    One team set out to test the sunshade idea on a rocky shore with three pools. Tags tend to fall off an urchin, and one urchin photographs much like another. Fortunately, each of these animals occupied its own cup in the rock and returned there after every outing, so a chart of the cups served as a list of names. The researchers measured each urchin and weighed every item it wore. The deepest pool took the full force of the surf and was floored with stones, and they had brought a second, sturdier scale especially for its residents' belongings. That scale never left its case. In all three pools, the urchins wore much the same scraps.

    In the laboratory, the team placed urchins under a bright lamp and offered them black disks and clear ones. Large and small animals began collecting equally promptly and were equally unwilling to let go, although the large ones took only what lay within reach, while the small ones would cross the whole tank for a disk. The main result looked decisive. An urchin that happened to pick up black disks stopped at three or four. One that picked up clear disks kept going until it had a dozen, just as if it were still waiting for the shade to arrive.

    Then a student, packing up, dropped a handful of each kind into a bucket and heard two different sounds. The black disks were glass. The clear ones, ordered from another supplier, were plastic and far lighter. The whole series had to be run again, this time with heavy and light disks in both colors, and now color made no difference at all. Urchins stopped at three or four heavy disks even when the lamp shone straight through them.

    It was a disappointment, but an interesting one. Light evidently started the behavior, since urchins in dim tanks seldom collected anything. Yet shade did not end it. The team had been asking why an urchin covers itself, and it now found itself asking something it had never thought to wonder about: how does an animal with no brain, and no way of looking at its own back, know when it has finished?

    The researchers concluded that the urchin goes by the strain on its tube feet. When enough of them are pulling hard enough, it stops searching. Several observations point this way. The urchins held disks on their sloping sides, where more gripping is needed, as often as on top, though that could be mere clumsiness. They shed a few disks when a current began tugging at the load, though the current may simply have pried those loose. Hardest to explain away is what happened in bare tanks. After groping about for an hour under the lamp, many urchins took hold of their own spines, hauled on them, and settled down, entirely exposed and apparently content.

    In a tide pool, of course, such a rule works well. Nearly anything that takes effort to hold also casts a shadow, and the urchin has never needed to tell the two apart. It took a purchasing error to separate them.

    The aquarium that housed the study now has a display of urchins under the heading "Hats." The researchers never use the word among themselves, and it has had no effect, good or bad, on their thinking; it says nothing about what the animal is doing or why. But visitors who would walk straight past a sign reading "Covering Behavior" will stop for a hat, and some of them are still there twenty minutes later, watching a shell go up.
questions:
  - id: enhanced-1-reading-28
    conceptId: main-idea
    difficulty: 2
    unscored: true
    stem: 'The main purpose of the passage is to:'
    choices:
      - text: explain how two rival accounts of a behavior were reconciled.
        rationale: Paragraph 1 lists three proposed functions, but the passage never combines any of them.
      - text: show how a flaw in an experiment led to a new question.
        correct: true
        rationale: A mix-up over disks turned the team from asking why urchins cover themselves to asking how they know when to stop.
      - text: describe how a neglected account of a behavior gained support.
        rationale: The idea about strain is the team's new conclusion and not an older account that had been ignored.
      - text: show why a laboratory result failed to hold in the wild.
        rationale: The first result was overturned in the laboratory itself, and the urchins' rule "works well" in the wild.
    explanation: |
      1. Find the turning point. In paragraph 4, a student discovers that the two kinds of disks differ in weight.
      2. Paragraph 5 states the consequence. The team begins "asking something it had never thought to wonder about."
      3. The rest answers that question and credits "a purchasing error," so the passage is organized around a productive mistake.
  - id: enhanced-1-reading-29
    conceptId: stated-details
    difficulty: 1
    unscored: true
    stem: 'According to the passage, the researchers told individual urchins apart by:'
    choices:
      - text: photographing the pattern of their spines.
        rationale: The passage rules this out, since "one urchin photographs much like another."
      - text: mapping the hollows in which they lived.
        correct: true
        rationale: Each urchin had its own cup in the rock, so "a chart of the cups served as a list of names."
      - text: measuring the width of their bodies.
        rationale: The researchers did measure each urchin, but not as a way of identifying it.
      - text: slipping colored tags over their spines.
        rationale: Tags are mentioned only because they "tend to fall off."
    explanation: |
      1. Paragraph 2 raises the problem of identification and dismisses tags and photographs.
      2. The solution follows "Fortunately." Each animal "occupied its own cup in the rock" and always returned to it.
      3. A "chart of the cups" is a map of the hollows, restated in different words.
  - id: enhanced-1-reading-30
    conceptId: structure-function
    difficulty: 3
    anchorId: q30
    unscored: true
    stem: 'The highlighted comparison mainly serves to emphasize that an urchin''s handling of an object is:'
    choices:
      - text: slower than it first appears.
        correct: true
        rationale: The traffic only "suggests a great rush," an impression that ends when one car is timed.
      - text: coordinated without a leader.
        rationale: Traffic has no leader and an urchin has no brain, but the sentence develops only the matter of speed.
      - text: more orderly than it looks.
        rationale: The false impression is one of haste and not of disorder. Timing a car reveals its speed.
      - text: easily brought to a halt.
        rationale: A crowded highway may bring a traffic jam to mind, but nothing in the comparison interrupts the movement.
    explanation: |
      1. A highway could illustrate many things, so use the part after the colon, where the author says which one is meant.
      2. The flickering "suggests a great rush, until you pick out one car and time it." *Until* signals that the impression proves false.
      3. Likewise, the many tube feet look busy while the shell itself barely moves.
  - id: enhanced-1-reading-31
    conceptId: words-in-context
    difficulty: 1
    anchorId: q31
    unscored: true
    stem: 'As it is used in paragraph 1, the word *fixed* most nearly means:'
    choices:
      - text: repaired.
        rationale: This is a common meaning, but the tube feet are not broken.
      - text: fastened.
        correct: true
        rationale: The tube feet end in adhesive disks, which stick to the shell.
      - text: unvarying.
        rationale: This is the meaning in *a fixed price*, but the feet immediately change by shortening.
      - text: determined.
        rationale: This is the meaning in *the date was fixed*, but nothing is being decided here.
    explanation: |
      1. The preceding sentence says that each tube foot ends in "an adhesive disk."
      2. A few feet are fixed "to a bit of shell," and then "others take hold." The word *others* shows that the first few have also taken hold.
      3. Feet that stick to a shell are *fastened* to it.
  - id: enhanced-1-reading-32
    conceptId: sequence-cause
    difficulty: 2
    unscored: true
    stem: 'Compared with the large urchins in the study, the small urchins:'
    choices:
      - text: began picking up objects sooner.
        rationale: Both sizes "began collecting equally promptly."
      - text: held on to objects longer.
        rationale: Both sizes "were equally unwilling to let go."
      - text: went farther to reach objects.
        correct: true
        rationale: Small urchins would cross the tank, while large ones took only what was within reach.
      - text: rejected objects more often.
        rationale: The passage never describes small urchins as refusing disks. It is the large ones that left distant disks alone.
    explanation: |
      1. The sizes are compared in one sentence of paragraph 3.
      2. That sentence lists two likenesses, each marked by "equally," and then a difference, marked by "although."
      3. The difference is distance. Large urchins "took only what lay within reach," but small ones "would cross the whole tank."
  - id: enhanced-1-reading-33
    conceptId: inference
    difficulty: 2
    unscored: true
    stem: 'The student''s observation in paragraph 4 was important because it revealed that:'
    choices:
      - text: some objects were heavier than others.
        correct: true
        rationale: The disks were meant to differ only in color, but they also differed in weight.
      - text: the urchins were sensitive to sound.
        rationale: It was the student who heard the two sounds, after the trials were over.
      - text: some objects blocked more light than others.
        rationale: The team had planned this difference, so it was not a discovery.
      - text: the urchins preferred a certain material.
        rationale: The urchins collected more plastic disks because it took more of them to make a load, not because they preferred plastic.
    explanation: |
      1. In paragraph 4, the student drops the two kinds of disks and hears "two different sounds." The next sentences explain why.
      2. The black disks were glass, and the clear ones were "plastic and far lighter."
      3. Either color or weight could therefore explain the first result. The second series separated them by using "heavy and light disks in both colors."
  - id: enhanced-1-reading-34
    conceptId: claims-evidence
    difficulty: 3
    unscored: true
    stem: Which of the following observations does the author present as the strongest evidence for the researchers' conclusion?
    choices:
      - text: Where on their bodies the urchins placed objects
        rationale: This is offered as support, but the author admits that it "could be mere clumsiness."
      - text: When the urchins let some of their objects go
        rationale: This is offered as support, but the author admits that the current may have pried the disks loose.
      - text: How seldom the urchins took objects in dim light
        rationale: This shows what starts the behavior, whereas the conclusion concerns what ends it.
      - text: How the urchins behaved when given no objects
        correct: true
        rationale: The author calls the result in bare tanks the "hardest to explain away."
    explanation: |
      1. Paragraph 6 states the conclusion, that an urchin stops collecting when its tube feet feel enough strain.
      2. Three observations follow. The first two are each weakened by a clause beginning with "though."
      3. The third is "Hardest to explain away." In "bare tanks," urchins pulled on their own spines and settled down, so strain ended the search even without any covering.
  - id: enhanced-1-reading-35
    conceptId: inference
    difficulty: 3
    unscored: true
    stem: 'It can reasonably be inferred that the researchers had originally expected the urchins in the deepest pool to:'
    choices:
      - text: carry fewer objects than they did.
        rationale: Deep water might call for less shade, but the team's preparations point to bigger loads and not smaller ones.
      - text: carry heavier objects than they did.
        correct: true
        rationale: The team brought a sturdier scale for those urchins' coverings and never needed it.
      - text: grow to a larger size than they did.
        rationale: The sturdier scale was for the residents' "belongings" and not for the animals themselves.
      - text: stay closer to home than they did.
        rationale: Strong surf might limit movement, but the passage reports no expectation about the animals' outings.
    explanation: |
      1. No prediction is stated, so infer one from the team's preparations in paragraph 2.
      2. The deepest pool had strong surf and stones, and the team brought a "sturdier scale especially for its residents' belongings." They anticipated weighty coverings.
      3. The scale "never left its case," because those urchins wore the same scraps as the others.
  - id: enhanced-1-reading-36
    conceptId: purpose-tone
    difficulty: 2
    unscored: true
    stem: 'In the last paragraph, the author suggests that describing the urchins'' coverings as "hats" is:'
    choices:
      - text: more accurate than scientists once believed.
        rationale: The author says that the word tells nothing about what the animal is doing.
      - text: misleading in a way that has shaped research.
        rationale: The word has had "no effect, good or bad," on the researchers' thinking.
      - text: convenient as a shorthand among specialists.
        rationale: The researchers "never use the word among themselves."
      - text: useful mainly for attracting public interest.
        correct: true
        rationale: Visitors who would ignore a technical sign "will stop for a hat."
    explanation: |
      1. The last paragraph first says what the word does not do. It neither influences the researchers nor explains the behavior.
      2. After "But," the author gives its one merit: visitors "will stop for a hat," and some stay to watch.
      3. The word's value therefore lies in drawing an audience.
