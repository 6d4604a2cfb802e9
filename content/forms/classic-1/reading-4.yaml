subject: reading
passage:
  id: classic-1-reading-passage-4
  title: The Caddisfly's Lumber
  passageType: natural-science
  body: |
    > *Caddisflies are real insects, but the study described in this passage is hypothetical.*

    Look into a cold stream for long enough and you may see a bit of debris get up and walk away. It is the larva of a caddisfly, a mothlike insect that spends its youth underwater. Many caddisfly larvae build portable cases, binding sand or scraps of plants with silk, and a specialist, alert to [fine](#q34) differences that the rest of us would overlook, can often identify the builder from the building. Some add a feature that looks like a blunder. Along a neat tube of sand they fasten one or two twigs, far longer than the tube itself, and then haul this lumber wherever they go.

    A stream ecologist and her students, working in a mountain creek, began by measuring the inconvenience. They snipped the overhanging ends from the twigs of some larvae and left others intact. The trimmed animals walked no faster and ate no more. But lashing a single twig in place took a third as much silk as building the entire tube, and the expense recurred: long before it could rot or be outgrown, a twig usually jammed against a rock and broke. Silk is protein, and since adult caddisflies eat little, protein spent in youth cannot be spent later on eggs. Something, the team reasoned, must be worth the price.

    The leading candidate was defense. A long twig might make a larva too awkward a mouthful for a trout. In pens set in the creek, however, wild trout spat out trimmed and intact larvae equally often; it was evidently the sand they objected to. Stonefly nymphs, the creek's other main predators, did better against the intact larvae, whose twigs they used as handles. A second idea was that the twigs work like the tail of a weather vane, swinging the case into line with the current so that it is less easily swept away. The twigs did swing the cases. But when the team turned up the flow in an artificial channel, both groups lost their footing at the same speed.

    The answer emerged from a chore. After each trial in the channel, someone had to retrieve the dislodged larvae from the bed of loose stones at its downstream end, and a student complained that the trimmed ones took her all afternoon. The intact larvae lay on top. The trimmed ones had slipped into the gaps and had to be excavated stone by stone.

    A streambed, the ecologist realized, is less a floor than a grate. A larva weighted with sand sinks readily into the spaces between stones, where no light reaches and the algae it grazes on cannot grow. Climbing out is slow work: in later trials, a buried larva needed an average of two days to regain the surface. But a twig that is longer than a gap is wide catches on the rim, much as a pole carried by a traveler on thin ice catches on the edges of a hole. The twigs do nothing to prevent [an accident](#q39). They limit its consequences.

    If so, twig length should suit the local streambed. The team sampled eighteen sites and found that the wider the gaps, the longer the twigs. By itself this proved little, because the sites with the coarsest stones also tended to grow the heftiest animals, and either might have been responsible. The creek, however, offered a lucky exception: a deep, cold pool below an old rockslide, floored with coarse rubble. Its inhabitants were the runts of the survey, and they carried some of the longest twigs of all.

    How does a larva know what length to choose? The ecologist supposed that it gauged the gaps with its legs as it walked. Her students bet her a pie that the preference was fixed at birth. They gathered eggs from the rubble pool and reared the larvae in quiet tanks, some on sand and some on widely spaced stones set firmly in plaster. Both groups chose short twigs. Only when the team began lifting larvae and letting them drop through the water, once a day, did the animals switch to long ones, and they did so on either surface. The cue appears to be the experience of falling. [On Monday the ecologist, carrying a pie, met her students, carrying another.](#q35)

    Other researchers maintain that twigs foil fish, and the ecologist does not doubt their counts. But their fish, she points out, were raised on pellets and met their first larvae on bare glass; she wonders what that can reveal about a creek. What she would like to know next is why her larvae, in the last days before they seal their cases and begin changing into adults, chew the twigs off. Her guess is that an animal about to spend weeks motionless, with no need to eat, may for once be better off slipping through the cracks.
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
        rationale: Hauling twigs might be expected to do this, but trimmed larvae "walked no faster."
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
    stem: 'According to the passage, a larva in the creek most often has to replace a twig because the twig has been:'
    choices:
      - text: softened by decay.
        rationale: A twig usually breaks "long before it could rot."
      - text: snapped against a stone.
        correct: true
        rationale: Paragraph 2 says that a twig "usually jammed against a rock and broke."
      - text: taken by another larva.
        rationale: Stonefly nymphs grab the twigs, but larvae are never said to take them from one another.
      - text: outgrown by its owner.
        rationale: The passage raises this possibility only to say that breakage comes first.
    explanation: |
      1. The cost of twigs is discussed in paragraph 2. "The expense recurred" means that twigs have to be replaced.
      2. The rest of that sentence names three possible causes, and "long before" rules out two of them, rotting and being outgrown.
      3. The usual cause is that a twig "jammed against a rock and broke."
  - id: classic-1-reading-34
    conceptId: words-in-context
    difficulty: 1
    anchorId: q34
    stem: 'As it is used in paragraph 1, the highlighted word most nearly means:'
    choices:
      - text: slender.
        rationale: This sense fits a strand of silk, but the word describes differences.
      - text: excellent.
        rationale: The cases may be well made, but the sentence does not praise the differences among them.
      - text: subtle.
        correct: true
        rationale: The differences are so slight that only a specialist notices them.
      - text: acceptable.
        rationale: This is the sense in *that will be fine*, but no one is approving anything.
    explanation: |
      1. Read the word with what follows it: "fine differences that the rest of us would overlook."
      2. Supply your own word. Differences that only a specialist notices are *slight* or *hard to see*.
      3. *Subtle* has that meaning, and it fits when you put it back into the sentence.
  - id: classic-1-reading-35
    conceptId: inference
    difficulty: 3
    anchorId: q35
    stem: 'In context, the highlighted sentence in paragraph 7 most strongly implies that:'
    choices:
      - text: the ecologist thought that the result was still in doubt.
        rationale: Two pies may suggest a draw, but a person who doubted the result would not yet pay the bet.
      - text: the students believed that their prediction had held.
        rationale: The students also bring a pie, which is what the loser of the bet owes.
      - text: the ecologist accepted that her prediction had failed.
        correct: true
        rationale: She brings the pie that the loser owes. So do the students, since neither prediction held.
      - text: the students hoped to try again for higher stakes.
        rationale: The second pie is a payment on the first bet, not an offer of a new one.
    explanation: |
      1. Earlier in the paragraph, the students "bet her a pie," so bringing a pie is an admission of losing.
      2. The ecologist predicted that larvae measure gaps with their legs, but the surface made no difference. The students predicted a preference fixed at birth, but the preference changed.
      3. Each side saw that it had been wrong, and each arrived ready to pay.
  - id: classic-1-reading-36
    conceptId: claims-evidence
    difficulty: 3
    stem: 'The site singled out at the end of paragraph 6 helps the team rule out the possibility that twig length is determined by the:'
    choices:
      - text: size of the larva.
        correct: true
        rationale: The pool had wide gaps but small larvae, so body size could not account for its long twigs.
      - text: depth of the water.
        rationale: The pool is deep, but the passage gives no depths for the other sites, so no comparison is possible.
      - text: temperature of the water.
        rationale: The pool is cold, but temperature is not one of the two explanations that the team needed to separate.
      - text: kind of wood available.
        rationale: A rockslide may suggest bare ground, but the supply of twigs is never discussed.
    explanation: |
      1. Find the problem that the pool solves: sites with coarse stones also grew "the heftiest animals," so either might explain long twigs.
      2. The pool separates the two. It has coarse rubble, but its larvae are "runts."
      3. Those small larvae carried very long twigs, which leaves the wide gaps as the explanation.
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
      - text: resting on tests that were too artificial.
        correct: true
        rationale: Their fish were raised on pellets and tested on bare glass, and she doubts that this reveals much about a creek.
      - text: more likely true of the larvae's ancestors.
        rationale: She never discusses what twigs may have done for earlier generations.
      - text: accepted mainly because it is often repeated.
        rationale: She grants that the researchers have evidence and "does not doubt their counts."
      - text: likely to hold for just one stage of a larva's life.
        rationale: The stage of life matters to her next question and not to her view of the other researchers.
    explanation: |
      1. The researchers in the last paragraph say that "twigs foil fish."
      2. The ecologist accepts their counts. Her objection follows *But*: the fish "were raised on pellets and met their first larvae on bare glass."
      3. By wondering "what that can reveal about a creek," she suggests that the conditions were too unlike nature.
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
