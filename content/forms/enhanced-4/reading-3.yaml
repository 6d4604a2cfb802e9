subject: reading
passage:
  id: enhanced-4-reading-passage-3
  title: Eight Hundred Stones
  passageType: natural-science
  body: |
    > *The beaches and the study described in this passage are hypothetical.*

    Two beaches lie on either side of a small harbor, each a steep ridge of gray stones about the size of potatoes. They face the same direction and receive the same waves. A visitor shown a photograph could not say which was which. Yet after a winter gale, North Beach stands taller than it did before, while South Beach is found slumped and scattered, with part of itself lying in the coast road.

    To learn why, geologists needed to know where individual stones went. Earlier investigators had tried coating a few hundred in yellow marine enamel. Beachcombers, asked to leave these alone, cooperated fully, but a beach of this kind is a grinding mill, and within two weeks the stones were as gray as their neighbors. The new team drilled eight hundred stones and sealed a radio tag inside each. An antenna swept over the beach could then identify a stone by number, even beneath a foot or two of others.

    The surveys took place whenever weather allowed, sometimes two days apart and sometimes forty. The [regular](#q21) procedure was to begin at the water's edge and work upward to the crest. One afternoon, however, a student left the antenna switched on while crossing the parking lot, and it announced Stone 212. The team changed the battery. They replaced the cable, and the following week they came back with a borrowed antenna. Only when that one agreed did anybody lift the grate of the storm drain, where the stone lay, sixty yards from the spot on South Beach where it had started.

    Few stones were so adventurous. On both beaches, the rounder ones rolled readily and stayed on the surface, while the flat ones tended to shuffle a short way, slip into a gap, and be covered over. And for months at a stretch, hardly anything happened at all. [A stone's year is like that of a fireworks shop, whose owner might as well stay home for fifty weeks but had better not miss the other two.](#q23) Nine-tenths of all the movement that the team recorded took place in three storms.

    During one of these, the researchers watched North Beach from the harbor wall. The result that everyone notices, the raising of the crest, came last, as the biggest waves flung stones to the top and left them there. Those stones had been quarried from the lower slope, which had been growing flatter for some hours, losing what little grit it contained as it did so. But before a single stone had shifted, while the swell was still building, the back of the ridge had begun to weep. Seawater was passing clear through the beach and trickling out into the marsh behind.

    That trickle was the clue. North Beach is stones all the way down, with open spaces between them. A wave rushes up it carrying cobbles, sinks in, and has little water left on the surface with which to drag them back. At South Beach, the team's shovels struck sand a foot below the surface, packed into every gap. Unable to drain, each wave there either slides back at nearly full strength, pulling the slope down with it, or sweeps over the top. Old maps show that the ridge has been creeping inland and losing height for a century. [That long decline, the team's leader maintains, is entirely the work of storms.](#q25)

    Why should one beach be clogged and the other clean? The harbormaster believes that North Beach is not natural at all. Sailing ships, he says, once dumped their ballast stones there before taking on cargo, and so built up a ridge with no sand in it. It is a delightful thought that the town's best defense might be a heap of its own litter, and the geologists would love for it to be true. Unfortunately, such ships would have gathered their ballast along this same coast, so the stones would be identical either way. The earliest map was drawn after the trade had ended, and the port's records were lost in a fire.

    The town, meanwhile, had been planning to strengthen South Beach by trucking in the cheapest fill available, a mixture of gravel and sand. It has changed the order. What a beach of this kind needs in order to stand up to the sea, it turns out, is a sufficient supply of holes.
questions:
  - id: enhanced-4-reading-19
    conceptId: main-idea
    difficulty: 1
    unscored: true
    stem: 'The passage is best described as an explanation of:'
    choices:
      - text: why beaches keep their shape while their stones keep moving.
        rationale: Neither beach keeps its shape. One grows taller in a storm, and the other slumps.
      - text: how beaches recover stones that they seem to have lost.
        rationale: Researchers recover one lost stone, but the passage describes no way in which a beach does so.
      - text: why two similar beaches behave in different ways.
        correct: true
        rationale: The passage asks why storms build up one beach and damage its twin, and it finds the answer in drainage.
      - text: how an effort to protect a beach ended up harming it.
        rationale: The town's plan to add sandy fill appears only at the end and is changed before it can do harm.
    explanation: |
      1. Paragraph 1 poses a puzzle. Two beaches look alike and "receive the same waves," yet a gale raises one and flattens the other.
      2. The next paragraph begins "To learn why," so the study is aimed at that puzzle.
      3. Paragraph 6 solves it. One beach has "open spaces" that drain the waves, while the other is packed with sand.
  - id: enhanced-4-reading-20
    conceptId: stated-details
    difficulty: 1
    unscored: true
    stem: 'The passage indicates that an earlier attempt to follow individual stones failed because:'
    choices:
      - text: paint wore off the stones too quickly.
        correct: true
        rationale: The yellow enamel was ground away within two weeks.
      - text: visitors carried the stones away.
        rationale: Beachcombers "cooperated fully" with the request to leave the stones alone.
      - text: drilling caused the stones to split.
        rationale: Drilling belongs to the new method, which worked.
      - text: the stones were washed out to sea.
        rationale: The stones remained on the beach but could no longer be told from their neighbors.
    explanation: |
      1. Paragraph 2 describes the earlier attempt, in which stones were coated in "yellow marine enamel," a kind of paint.
      2. The beach acts as "a grinding mill," and soon the stones were "as gray as their neighbors."
      3. The paint had been rubbed off, so the stones could not be recognized.
  - id: enhanced-4-reading-21
    conceptId: words-in-context
    difficulty: 2
    anchorId: q21
    unscored: true
    stem: 'As it is used in paragraph 3, the word *regular* most nearly means:'
    choices:
      - text: customary.
        correct: true
        rationale: The word describes what the team usually did, in contrast to what happened one afternoon.
      - text: symmetrical.
        rationale: This is the meaning in *a regular shape*, but the word describes a way of working.
      - text: periodic.
        rationale: The surveys did not come at even intervals. They were "sometimes two days apart and sometimes forty."
      - text: moderate.
        rationale: This is the meaning in *a regular size*, but the procedure is not being compared with larger or smaller ones.
    explanation: |
      1. The sentence tells how the team normally searched, from the water's edge up to the crest.
      2. The next sentence gives an exception: "One afternoon, however," the antenna was left on in the parking lot.
      3. The opposite of an exception is the usual, or *customary*, practice.
  - id: enhanced-4-reading-22
    conceptId: sequence-cause
    difficulty: 2
    unscored: true
    stem: 'Compared with rounder stones, flatter stones in the study tended to travel:'
    choices:
      - text: longer distances and be buried more often.
        rationale: Flat stones were buried more often, but they moved only "a short way."
      - text: longer distances and be buried less often.
        rationale: This reverses the comparison and describes the rounder stones.
      - text: shorter distances and be buried more often.
        correct: true
        rationale: Flat stones would "shuffle a short way" and then "be covered over."
      - text: shorter distances and be buried less often.
        rationale: Flat stones did move less, but it was the round ones that "stayed on the surface."
    explanation: |
      1. The two shapes are compared in paragraph 4. Rounder stones "rolled readily and stayed on the surface."
      2. Flat ones tended to "shuffle a short way, slip into a gap, and be covered over."
      3. Check both parts of the answer. The flat stones moved less, and being covered over means being buried.
  - id: enhanced-4-reading-23
    conceptId: structure-function
    difficulty: 2
    anchorId: q23
    unscored: true
    stem: 'The highlighted analogy mainly helps the author convey that:'
    choices:
      - text: small changes can add up to a large effect.
        rationale: In the analogy, the ordinary weeks add up to almost nothing.
      - text: a stable arrangement can conceal a danger.
        rationale: Fireworks may suggest danger, but the analogy concerns when the shop does its business.
      - text: brief periods can matter more than long ones.
        correct: true
        rationale: The shop's two busy weeks outweigh the other fifty, just as a few storms outweigh months of calm.
      - text: irregular events can be predicted in advance.
        rationale: A shop's busy season is predictable, but the author never claims that the storms were.
    explanation: |
      1. Work out the analogy. A fireworks shop does almost no business for "fifty weeks" and nearly all of it in "the other two."
      2. Check the sentences on either side. For months "hardly anything happened," and nine-tenths of the movement came "in three storms."
      3. In both cases, a small part of the year accounts for most of the result.
  - id: enhanced-4-reading-24
    conceptId: inference
    difficulty: 2
    unscored: true
    stem: 'It can reasonably be inferred that the researchers at first attributed the signal from Stone 212 to:'
    choices:
      - text: a fault in their equipment.
        correct: true
        rationale: They responded by changing the battery, the cable, and finally the antenna.
      - text: a prank by a local resident.
        rationale: Had they thought that someone had moved the stone, they would have searched the parking lot at once.
      - text: an error in their records.
        rationale: They never rechecked their list of stones. Everything that they checked was hardware.
      - text: a tag from another study.
        rationale: The earlier study used enamel and had no tags.
    explanation: |
      1. Paragraph 3 does not say what the team thought, so reason from what it did.
      2. It "changed the battery," replaced the cable, and returned with "a borrowed antenna," all before looking for the stone.
      3. People replace the parts of a device when they believe that the device is giving a false reading.
  - id: enhanced-4-reading-25
    conceptId: claims-evidence
    difficulty: 3
    anchorId: q25
    unscored: true
    stem: Which of the following findings about the change referred to in the highlighted claim, if true, would most weaken that claim?
    choices:
      - text: It continued at its usual pace through a run of calm years.
        correct: true
        rationale: If storms were the only cause, the decline should have slowed or stopped when storms were absent.
      - text: It was already under way before the first map was drawn.
        rationale: This would make the decline older, but storms could have caused it then as well.
      - text: It took place in a few sudden steps separated by pauses.
        rationale: Sudden steps are just what occasional storms would produce, so this would support the claim.
      - text: It was greatest along the stretch that holds the most sand.
        rationale: Sand is what makes the beach vulnerable to storm waves, so this fits the claim and offers no rival cause.
    explanation: |
      1. Identify the claim. South Beach's century of retreat is "entirely the work of storms."
      2. Derive a prediction. With fewer storms, there should be less retreat.
      3. A decline that kept its pace in calm years would contradict that prediction and point to some other cause. Findings about when the decline began or where it was worst leave storms as a possible sole cause.
  - id: enhanced-4-reading-26
    conceptId: sequence-cause
    difficulty: 3
    unscored: true
    stem: According to the passage, which of the following happened first during the storm that the researchers watched?
    choices:
      - text: The crest of the ridge grew higher.
        rationale: This is described first, but the passage says that it "came last."
      - text: The lower slope became flatter.
        rationale: This preceded the raising of the crest, but it required stones to move, and the seeping began before any had.
      - text: Grit was washed from between the stones.
        rationale: The grit was lost while the lower slope was flattening, after the seeping had begun.
      - text: Water seeped from the landward side.
        correct: true
        rationale: The back of the ridge began to "weep" before "a single stone had shifted."
    explanation: |
      1. Paragraph 5 tells the events in reverse, so rely on its time words.
      2. The raising of the crest "came last." Earlier, the lower slope "had been growing flatter," losing grit at the same time.
      3. Earliest of all, "before a single stone had shifted," seawater was trickling out of the back of the ridge, the side that faces the land.
  - id: enhanced-4-reading-27
    conceptId: purpose-tone
    difficulty: 3
    unscored: true
    stem: 'The author presents the harbormaster''s view as:'
    choices:
      - text: charming, but at odds with the evidence.
        rationale: The stones "would be identical either way," so the evidence does not count against his view.
      - text: reasonable, but now out of date.
        rationale: His view concerns the past, but no newer explanation has replaced it.
      - text: overstated, but worth investigating.
        rationale: The author does not say that he exaggerates and shows that an investigation would have nothing to go on.
      - text: appealing, but impossible to test.
        correct: true
        rationale: The idea is "delightful," but stones, maps, and records can neither confirm nor refute it.
    explanation: |
      1. In paragraph 7, the author calls the ballast theory "a delightful thought."
      2. "Unfortunately" introduces the difficulty. The stones would look the same "either way," the maps begin too late, and the records have burned.
      3. None of these facts shows that the theory is wrong. Together they show that there is no way to find out.
