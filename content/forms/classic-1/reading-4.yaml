subject: reading
passage:
  id: classic-1-reading-passage-4
  title: The Caddisfly's Lumber
  passageType: natural-science
  body: |
    > *Caddisflies are real insects, but the study described in this passage is hypothetical.*

    Look into a cold stream for long enough and you may see a bit of debris get up and walk away. It is the larva of a caddisfly, a mothlike insect that spends its youth underwater. Many caddisfly larvae build portable cases, binding sand or scraps of plants with silk, and they are so [particular](#q34) about materials and design that a specialist can often identify the builder from the building. Some add a feature that looks like a blunder. Along a neat tube of sand they fasten one or two twigs, far longer than the tube itself, and then haul this lumber wherever they go.

    A stream ecologist and her students, working with one such population in a mountain creek, began by measuring the inconvenience. They snipped the overhanging ends from the twigs of some larvae and left others intact. To their surprise, the trimmed animals walked no faster than the others and ate no more. But the twigs were expensive to install: lashing a single one in place took a third as much silk as building the entire tube. Silk is protein, and since adult caddisflies eat little, protein spent in youth cannot be spent later on eggs. Something, the team reasoned, must be worth the price.

    The leading candidate was defense. A long twig might make a larva too awkward a mouthful for a trout. In laboratory tanks, however, trout spat out trimmed and intact larvae equally often; it was evidently the sand they objected to. Stonefly nymphs, the creek's other main predators, did better against the intact larvae, whose twigs they used as handles. A second idea was that the twigs work like the tail of a weather vane, swinging the case into line with the current so that it is less easily swept away. The twigs did swing the cases. But when the team turned up the flow in an artificial channel, both groups lost their footing at the same speed.

    The answer emerged from a chore. After each trial in the channel, someone had to retrieve the dislodged larvae from the bed of loose stones at its downstream end, and a student complained that the trimmed ones took her all afternoon. The intact larvae lay on top. The trimmed ones had slipped into the gaps and had to be excavated stone by stone.

    A streambed, the ecologist realized, is less a floor than a grate. A larva weighted with sand sinks readily into the spaces between stones, where no light reaches and the algae it grazes on cannot grow. Climbing out is slow work: in later trials, a buried larva needed an average of two days to regain the surface. But a twig that is longer than a gap is wide catches on the rim, much as a pole carried by a traveler on thin ice catches on the edges of a hole. The twigs do nothing to prevent [an accident](#q39). They limit its consequences.

    If so, twig length should suit the local streambed. The team sampled eighteen sites and found that the wider the gaps, the longer the twigs. By itself this proved little, because large stones and swift water usually occur together, and either might have been responsible. The creek, however, offered a lucky exception: a nearly still pool below an old rockslide, floored with coarse rubble. The larvae there carried some of the longest twigs of all.

    How does a larva know what length to choose? The ecologist supposed that it gauged the gaps with its legs as it walked. Her students wagered that the preference was fixed at birth. To settle the matter, they gathered eggs from the rubble pool and reared the larvae in quiet tanks, some on sand and some on widely spaced stones set firmly in plaster. Both groups chose short twigs. Only when the team began lifting larvae and letting them drop through the water, once a day, did the animals switch to long ones, and they did so on either surface. The cue appears to be the experience of falling. [Nobody collected on the bet.](#q35)

    The ecologist is careful not to claim too much. Caddisflies in other waters may well use their twigs to foil fish, and she has no quarrel with researchers who say so. What she would like to know next is why her larvae, in the last days before they seal their cases and begin changing into adults, chew the twigs off. Her guess is that an animal about to spend weeks motionless, with no need to eat, may for once be better off slipping through the cracks.
questions:
  - id: classic-1-reading-31
    conceptId: main-idea
    difficulty: 2
    stem: 'The main conclusion of the study is that the twigs benefit the larvae by:'
    choices:
      - text: making them harder for predators to handle.
        rationale: Defense was the leading idea, but the twigs did not deter trout and actually helped stonefly nymphs.
      - text: holding them steady in a strong current.
        rationale: The twigs swung the cases, but larvae with and without them were swept away at the same speed.
      - text: helping them turn upright after a tumble.
        rationale: The twigs matter after a tumble, but the passage never mentions turning upright.
      - text: keeping them within reach of their food.
        correct: true
        rationale: The twigs stop larvae from sinking into dark gaps where the algae they eat cannot grow.
    explanation: |
      1. Paragraph 3 rejects two ideas, and paragraph 4 begins, "The answer emerged."
      2. Paragraph 5 explains that a twig catches on the rim of a gap, so the larva stays on top of the streambed.
      3. It also says why that matters. In the gaps, "the algae it grazes on cannot grow," and climbing out takes two days.
  - id: classic-1-reading-32
    conceptId: stated-details
    difficulty: 1
    stem: 'The team''s first measurements showed that having twigs causes a larva to:'
    choices:
      - text: walk more slowly.
        rationale: The team expected this, but trimmed larvae "walked no faster."
      - text: eat less food.
        rationale: Trimmed larvae "ate no more" than those with whole twigs.
      - text: need more oxygen.
        rationale: Hauling a load might seem to require this, but the passage reports no such measurement.
      - text: use more silk.
        correct: true
        rationale: Attaching one twig takes a third as much silk as building the whole tube.
    explanation: |
      1. The team "began by measuring the inconvenience" in paragraph 2.
      2. Two possible costs are ruled out there, since trimming changed neither walking speed nor eating.
      3. The real cost follows *But*: lashing on a single twig "took a third as much silk as building the entire tube."
  - id: classic-1-reading-33
    conceptId: sequence-cause
    difficulty: 2
    stem: 'According to the passage, compared with trimmed larvae, larvae with intact twigs were:'
    choices:
      - text: more likely to be eaten by trout.
        rationale: Trout spat out both kinds equally often.
      - text: more likely to be caught by stonefly nymphs.
        correct: true
        rationale: The nymphs "did better against the intact larvae," using the twigs as handles.
      - text: less likely to be eaten by trout.
        rationale: This is what the defense idea predicted, but the test showed no difference.
      - text: less likely to be caught by stonefly nymphs.
        rationale: This misreads who "did better." It was the predators and not the larvae.
    explanation: |
      1. Both predators are discussed in paragraph 3. Keep the prediction apart from the results.
      2. Trout rejected the two groups "equally often," so there is no difference to report for trout.
      3. Stonefly nymphs "did better against the intact larvae." Success for a predator means that those larvae were caught more often.
  - id: classic-1-reading-34
    conceptId: words-in-context
    difficulty: 1
    anchorId: q34
    stem: 'As it is used in paragraph 1, the highlighted word most nearly means:'
    choices:
      - text: inventive.
        rationale: The cases may seem ingenious, but a builder that kept trying new designs would be hard to identify.
      - text: economical.
        rationale: The larvae do use scraps, but the point is which materials they pick and not how little they use.
      - text: selective.
        correct: true
        rationale: Each kind of larva insists on certain materials and a certain design.
      - text: skillful.
        rationale: Building a case takes skill, but skill alone would not make each builder's case recognizable.
    explanation: |
      1. Read the word with what follows it: the larvae are "particular about materials and design."
      2. The result is that a specialist can tell the builder from the case, so each kind must keep choosing the same things.
      3. Someone who accepts only certain things is *selective*.
  - id: classic-1-reading-35
    conceptId: inference
    difficulty: 3
    anchorId: q35
    stem: 'In context, the highlighted sentence in paragraph 7 most strongly implies that:'
    choices:
      - text: the results were too mixed to settle the disagreement.
        rationale: The results were clear, since dropped larvae switched to long twigs on either surface.
      - text: each side had predicted one part of the outcome.
        rationale: The surface made no difference and the preference could change, so neither prediction held.
      - text: the students' prediction had proved to be wrong.
        correct: true
        rationale: The preference was not fixed at birth, so the students had no more claim to the bet than the ecologist did.
      - text: the students were too tactful to claim a victory.
        rationale: If the students had been right, larvae from the rubble pool would have chosen long twigs from the start.
    explanation: |
      1. The ecologist's idea predicts long twigs on widely spaced stones and short ones on sand. Both groups chose short twigs, so she was wrong.
      2. The students' idea predicts that larvae from the rubble pool will always choose long twigs. They began with short ones and later switched, so the students were wrong too.
      3. Nobody collected because nobody won.
  - id: classic-1-reading-36
    conceptId: claims-evidence
    difficulty: 3
    stem: 'The site singled out at the end of paragraph 6 helps the team rule out the possibility that twig length is determined by the:'
    choices:
      - text: speed of the water.
        correct: true
        rationale: The pool had wide gaps without swift water, so the current could not account for its long twigs.
      - text: size of the stones.
        rationale: The pool had coarse rubble and very long twigs, so it supports this explanation instead of ruling it out.
      - text: number of predators.
        rationale: Predators were tested in paragraph 3, and the passage does not say whether any live in the pool.
      - text: kind of wood available.
        rationale: A rockslide may suggest bare ground, but the supply of twigs is never discussed.
    explanation: |
      1. Find the problem that the pool solves: "large stones and swift water usually occur together," so either might explain long twigs.
      2. The pool separates the two. It has coarse rubble but is "nearly still."
      3. Its larvae had very long twigs without a strong current, which leaves the wide gaps as the explanation.
  - id: classic-1-reading-37
    conceptId: sequence-cause
    difficulty: 1
    stem: 'Larvae that the team reared from eggs changed their choice of twigs after being:'
    choices:
      - text: moved onto a coarser surface.
        rationale: Larvae on stones chose the same short twigs as larvae on sand.
      - text: exposed to a predator's scent.
        rationale: Predators belong to the earlier tests and play no part in the rearing experiment.
      - text: placed in faster water.
        rationale: The flow was raised in the artificial channel. These larvae lived in quiet tanks.
      - text: picked up and released daily.
        correct: true
        rationale: They switched to long twigs only when the team began lifting them and letting them drop once a day.
    explanation: |
      1. The larvae reared from eggs appear in paragraph 7. At first, all of them chose short twigs.
      2. The words "Only when" mark the cause of the change: the team "began lifting larvae and letting them drop through the water, once a day."
      3. That is being picked up and released daily.
  - id: classic-1-reading-38
    conceptId: purpose-tone
    difficulty: 2
    stem: 'The ecologist regards the explanation favored by the researchers mentioned in the last paragraph as:'
    choices:
      - text: plausible for populations that she did not study.
        correct: true
        rationale: She grants that caddisflies "in other waters may well use their twigs to foil fish."
      - text: a lesser benefit that works alongside the one she found.
        rationale: In her own creek, the twigs gave no protection from trout at all.
      - text: reasonable but too dependent on laboratory tests.
        rationale: She offers no criticism of their methods, and her own tests used laboratory tanks.
      - text: likely to hold for just one stage of a larva's life.
        rationale: The stage of life matters to her next question and not to her view of the other researchers.
    explanation: |
      1. The researchers in the last paragraph say that twigs "foil fish."
      2. The ecologist has "no quarrel" with them, although her own trout test found no such effect.
      3. The words "in other waters" reconcile the two. She thinks that the explanation may be right for caddisflies elsewhere.
  - id: classic-1-reading-39
    conceptId: words-in-context
    difficulty: 3
    anchorId: q39
    stem: 'In the context of the passage, the highlighted phrase in paragraph 5 refers to a larva''s:'
    choices:
      - text: losing its grip on a stone.
        correct: true
        rationale: This is what the twigs fail to prevent, since both groups "lost their footing at the same speed."
      - text: being seized by a predator.
        rationale: The twigs do not prevent this, but they do not limit its consequences either.
      - text: becoming trapped under stones.
        rationale: This is the consequence that the twigs do prevent, so it cannot be the accident.
      - text: cracking its case open.
        rationale: The thin ice may suggest cracking, but no case is ever said to break.
    explanation: |
      1. The accident must pass two tests: the twigs do not prevent it, and they do make its result less serious.
      2. Paragraph 3 shows that larvae with and without twigs "lost their footing at the same speed."
      3. Paragraph 4 shows that only the trimmed ones then sank into the gaps. Losing hold is the accident, and being buried is the consequence.
  - id: classic-1-reading-40
    conceptId: claims-evidence
    difficulty: 3
    stem: Which of the following findings, if true, would best support the guess that the ecologist makes in the last paragraph?
    choices:
      - text: Larvae that eat wood before sealing their cases become larger adults.
        rationale: This would suggest that the twigs are chewed for food, which is a different explanation.
      - text: Adults escape more quickly from sealed cases that have no twigs.
        rationale: This would explain removing the twigs, but not by any benefit of sinking between stones.
      - text: Insects in sealed cases get more oxygen where the current is strongest.
        rationale: This would favor staying out in the current, on top of the streambed, and so would weaken her guess.
      - text: Insects in sealed cases survive best where algae are unable to grow.
        correct: true
        rationale: Algae cannot grow in the gaps between stones, so this would suggest that sinking into them is an advantage at that stage.
    explanation: |
      1. Put the guess in plain words. "Slipping through the cracks" is literal here: a larva removes its twigs because it is now "better off" between the stones.
      2. Support must show an advantage to being down in those gaps once the case is sealed.
      3. Paragraph 5 describes the gaps as the place where algae "cannot grow." Better survival in such a place is the advantage that she needs.
