subject: reading
passage:
  id: enhanced-2-reading-passage-4
  title: Rings in the Snow
  passageType: natural-science
  body: |
    > *Thaw circles are common in snowy forests. The study described here and its data are hypothetical.*

    Late in a northern winter, while the snow in the woods is still knee-deep, a ring of bare ground opens around the foot of nearly every tree. These thaw circles can appear weeks before the rest of the forest floor is uncovered, and insects and early wildflowers make prompt use of them. Ask why they form and you will get the same answer from a skier as from a textbook. Snow reflects most of the sunlight that strikes it, but dark bark absorbs that light, grows warm, and gives off heat to its surroundings. The tree is a stove, and the circle is its hearth.

    [The ecologists who decided to look further are quick to say that the idea was not theirs. For three generations, a family of maple syrup makers had noted the state of the snow at each tree they tapped, and they lent the team the whole shelf of notebooks. "Rings jumped overnight," the entries say, again and again. Without those pages, the team's leader says, it would never have occurred to her that there was anything to study.](#q31)

    She spent her [spare](#q30) evenings that winter, the few not claimed by teaching or meetings, matching the entries against weather records. Sunshine could hardly account for something that happened overnight. Almost every jump, she found, had coincided with rain. A bare tree's branches work like a funnel, gathering water from a wide area and sending some of it down the trunk. Perhaps that stream was eating away the snow at the bottom.

    To separate the two influences, the team chose forty maples of equal size on one south-facing slope and divided them into four groups. The trunks in Group 1 were wrapped in white sheeting, which reflected sunlight but let water run down as usual. Group 2 was left alone. Each tree in Group 3 kept its dark bark exposed but was fitted with a collar that caught descending water and piped it away. Group 4 received both the sheeting and the collar. One student, an enthusiastic convert to the new idea, went further than his colleagues. [He predicted that so long as water could reach the foot of a tree, it would not matter how much sunlight the trunk absorbed.](#q35)

    Every fifth day, the team measured the distance from bark to snow. Footprints would have spoiled the circles, so the researchers stayed on plank walkways and dangled a ruler from the end of a fishing pole. They went out at dawn, although the light was poor and the edges were hard to see, because by midmorning a breeze had generally come up and the ruler would not hang still. Deer wandered through without doing harm, and a falling limb just missed one collar. The only casualty was a tree in Group 4 whose numbered stake had been set beside the wrong maple; by the time anyone noticed, two readings had been missed, and it was left out.

    ![](figure-1)

    The twenty days brought a mixture of clouds and sun, ending in a brilliantly clear spell, and exactly one storm, a night of steady rain. That was enough. By the end, the circles around collared trees were well behind those around otherwise similar trees without collars, and the whole of that gap had opened at once. Running water accounted for about a third of the width of an ordinary circle.

    The stove had not been put out of business. Wrapping a trunk cost its circle somewhat more than collaring it did, and in a dry spring sunlight would presumably do nearly all the work. But the textbook account describes a tree as though it were a post, and a tree is a post with a watershed on top. That may help explain why circles sometimes differ so much between neighbors whose bark is equally dark. Branches that sweep upward deliver water to the trunk, while branches that droop carry it away.

    One result still nags at the team. Even the trees that had both treatments developed small circles, which suggests some third source of heat, possibly warmth stored in the ground and conducted up through the wood. If so, the effect should be strongest when that store is fullest, before months of cold have drained it. The same maples are still wearing their numbers, and the walkways have been left in place. The students, who had been counting on a rest until March, have been told to be ready for the first snow of November.
  figures:
    figure-1:
      type: line-graph
      caption: Average width of thaw circles, from bark to snow
      description: Line graph of average circle width in centimeters on Days 0, 5, 10, 15 and 20. Group 1 reads 0, 5, 25, 30 and 35. Group 2 reads 0, 10, 35, 45 and 60. Group 3 reads 0, 10, 15, 25 and 40. Group 4 reads 0, 5, 5, 10 and 15.
      xAxis: { label: Day, min: 0, max: 20, step: 5 }
      yAxis: { label: Width (cm), min: 0, max: 70, step: 10, minorStep: 5 }
      series:
        - { name: Group 1, points: [[0, 0], [5, 5], [10, 25], [15, 30], [20, 35]] }
        - { name: Group 2, points: [[0, 0], [5, 10], [10, 35], [15, 45], [20, 60]] }
        - { name: Group 3, points: [[0, 0], [5, 10], [10, 15], [15, 25], [20, 40]] }
        - { name: Group 4, points: [[0, 0], [5, 5], [10, 5], [15, 10], [20, 15]] }
questions:
  - id: enhanced-2-reading-28
    conceptId: main-idea
    difficulty: 2
    stem: 'The passage as a whole is best described as an account of:'
    choices:
      - text: a familiar explanation that proved to be incomplete.
        correct: true
        rationale: Sun-warmed bark does melt the snow, but the study shows that water running down the trunk contributes too.
      - text: a small effect that proved to have wide consequences.
        rationale: Insects and wildflowers get a single clause. The passage is about the circles' causes and not their consequences.
      - text: a simple measurement that proved hard to make.
        rationale: The awkwardness of measuring takes up only paragraph 5.
      - text: a local oddity that proved to be widespread.
        rationale: The circles are described as common from the first sentence, and the study covers just one slope.
    explanation: |
      1. Paragraph 1 gives the explanation that everyone knows: "The tree is a stove."
      2. The experiment finds a second cause, running water, which supplies "about a third" of a circle's width.
      3. Paragraph 7 says that the stove "had not been put out of business." The old account is right as far as it goes but leaves something out.
  - id: enhanced-2-reading-29
    conceptId: stated-details
    difficulty: 1
    stem: 'According to the passage, the researchers took their measurements early in the morning because at that hour the:'
    choices:
      - text: snow would bear their weight.
        rationale: They stayed on plank walkways and did not walk on the snow.
      - text: light was most even.
        rationale: They went at dawn in spite of the light, which "was poor."
      - text: air was usually calm.
        correct: true
        rationale: Later in the morning, a breeze kept the dangling ruler from hanging still.
      - text: melting had paused.
        rationale: This is a plausible reason, but the passage never gives it, and it notes that circles can grow overnight.
    explanation: |
      1. Find "at dawn" in paragraph 5. The sentence has both an *although* clause and a *because* clause.
      2. The reason is in the second: "by midmorning a breeze had generally come up and the ruler would not hang still."
      3. At dawn, then, there was usually no wind.
  - id: enhanced-2-reading-30
    conceptId: words-in-context
    difficulty: 1
    anchorId: q30
    stem: 'As it is used in paragraph 3, the word *spare* most nearly means:'
    choices:
      - text: replacement.
        rationale: This is the meaning in *a spare tire*, but the evenings do not stand in for other evenings.
      - text: slender.
        rationale: This meaning describes a person's build and cannot describe an evening.
      - text: unoccupied.
        correct: true
        rationale: These are the evenings "not claimed by teaching or meetings."
      - text: undecorated.
        rationale: This is the meaning in *a spare style*, but the sentence concerns her schedule.
    explanation: |
      1. The phrase right after the word defines it. Her spare evenings are "the few not claimed by teaching or meetings."
      2. Time that no duty has claimed is free, or *unoccupied*.
      3. Substitute the other meanings to check. None of them describes time that is available for a project.
  - id: enhanced-2-reading-31
    conceptId: structure-function
    difficulty: 2
    anchorId: q31
    stem: 'The main function of the highlighted paragraph is to:'
    choices:
      - text: question the reliability of a source of evidence.
        rationale: The notebooks are informal, but the team trusts them and builds its study on them.
      - text: define a term on which later paragraphs rely.
        rationale: Thaw circles are defined in paragraph 1. This paragraph quotes a phrase without defining anything.
      - text: acknowledge a debt to earlier observers.
        correct: true
        rationale: The ecologists credit a family's notebooks with showing them that there was something to study.
      - text: explain why an original plan was abandoned.
        rationale: There was no earlier plan. Before seeing the notebooks, the leader had not thought of studying the circles.
    explanation: |
      1. Read the paragraph's first and last sentences, which frame its point.
      2. The first says that "the idea was not theirs." The last says that "Without those pages" there would have been no study.
      3. Both give credit to the syrup makers, who had recorded the snow for three generations.
  - id: enhanced-2-reading-32
    conceptId: inference
    difficulty: 3
    stem: 'It can reasonably be inferred that the researchers'' next study will differ from the one described mainly in involving a different:'
    choices:
      - text: kind of tree.
        rationale: Paragraph 7 mentions differently shaped trees, but the team is keeping "the same maples."
      - text: time of year.
        correct: true
        rationale: The first study took place in late winter, and the students must now be ready in November.
      - text: direction of slope.
        rationale: The walkways "have been left in place," so the site will not change.
      - text: type of soil.
        rationale: The new idea concerns warmth in the ground, but the same trees will be standing in the same soil.
    explanation: |
      1. The last paragraph proposes a third cause, stored ground warmth, which should be strongest "before months of cold have drained it."
      2. Note what stays the same: the maples and the walkways, and so the slope and the soil.
      3. Note what changes. Students who expected to resume in March must be ready for "the first snow of November."
  - id: enhanced-2-reading-33
    conceptId: text-graphics
    difficulty: 1
    stem: According to the graph, which group had the widest circles on Day 10?
    choices:
      - text: Group 1
        rationale: Group 1 was second on Day 10, at 25 cm.
      - text: Group 2
        correct: true
        rationale: Group 2 averaged 35 cm on Day 10, more than any other group.
      - text: Group 3
        rationale: Group 3 shared the lead on Day 5 but had reached only 15 cm by Day 10.
      - text: Group 4
        rationale: Group 4 had the narrowest circles on Day 10, at 5 cm.
    explanation: |
      1. Find Day 10 on the horizontal axis and move straight up to the highest point, at 35 cm.
      2. Match that point's line to the legend. It belongs to Group 2.
      3. The other groups are lower on that day, at 25, 15, and 5 cm.
  - id: enhanced-2-reading-34
    conceptId: text-graphics
    difficulty: 3
    stem: 'Based on the passage and the graph, the storm most likely occurred between:'
    choices:
      - text: Day 0 and Day 5.
        rationale: The gap that opens here separates wrapped trunks from dark ones, so it is due to sunlight.
      - text: Day 5 and Day 10.
        correct: true
        rationale: Only in this interval do the groups without collars gain more than the matching groups with collars.
      - text: Day 10 and Day 15.
        rationale: Growth slows here for Groups 1 and 2, as it might after a snowfall, but the storm brought rain, which widens circles.
      - text: Day 15 and Day 20.
        rationale: Groups 2 and 3 both gain 15 cm here. Since Group 3 had collars, the cause was the clear spell and not rain.
    explanation: |
      1. Paragraph 6 says that the storm was rain and that the gap between trees with and without collars "opened at once."
      2. Pick two groups that differ only in the collar, such as Group 2 (untreated) and Group 3 (collared).
      3. They are equal on Day 5 and 20 cm apart on Day 10, and the gap never grows again. The rain fell between those days.
  - id: enhanced-2-reading-35
    conceptId: text-graphics
    difficulty: 3
    anchorId: q35
    stem: The highlighted prediction is most directly contradicted by a comparison of the graph's results for which two groups?
    choices:
      - text: Groups 1 and 2
        correct: true
        rationale: Water reached the foot of the trees in both groups, yet the wrapped trees' circles were much narrower.
      - text: Groups 1 and 3
        rationale: These groups differ in both sunlight and water, so they cannot isolate the effect of sunlight.
      - text: Groups 2 and 4
        rationale: This is the widest gap on the graph, but it could be due to the collars on Group 4.
      - text: Groups 3 and 4
        rationale: These groups show that sunlight matters when water is piped away, a situation that the prediction does not cover.
    explanation: |
      1. The prediction has a condition: "so long as water could reach the foot of a tree." It applies only to trees without collars.
      2. By paragraph 4, those are Group 1 (wrapped) and Group 2 (untreated). If sunlight did not matter, their circles would match.
      3. On Day 20, the graph shows 35 cm for Group 1 and 60 cm for Group 2, so the prediction fails.
  - id: enhanced-2-reading-36
    conceptId: sequence-cause
    difficulty: 1
    stem: 'The passage indicates that one tree was dropped from the study because:'
    choices:
      - text: deer had trampled the snow beside it.
        rationale: Deer "wandered through without doing harm."
      - text: a limb had damaged its equipment.
        rationale: The falling limb "just missed" a collar.
      - text: someone had stepped too near it.
        rationale: Footprints were a risk that the researchers avoided by using walkways.
      - text: its marker had been misplaced.
        correct: true
        rationale: Its numbered stake "had been set beside the wrong maple."
    explanation: |
      1. Paragraph 5 mentions several possible mishaps, but footprints, deer, and a falling limb all did no damage.
      2. "The only casualty" was a tree "whose numbered stake had been set beside the wrong maple."
      3. That error cost two readings, and so the tree was left out.
