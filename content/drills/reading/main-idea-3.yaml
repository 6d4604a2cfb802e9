subject: reading
passage:
  id: drill-reading-main-idea-3
  title: The Leaves That Stay
  passageType: natural-science
  body: |
    We say that leaves fall, as though the tree had nothing to do with it. In fact a maple spends weeks preparing. It withdraws nutrients from each leaf, seals the base of the stalk, and releases enzymes that loosen a thin layer of cells there. A branch killed in midsummer can do none of this, which is why its withered leaves may still be hanging when the living branches are bare.

    Young beeches, though perfectly healthy, leave the job unfinished until spring. All winter their dead leaves hang on, pale and rattling. Botanists call the habit marcescence, and they have been generous in supplying it with purposes. Perhaps a mouthful of dry leaves discourages deer from eating the buds. Perhaps the leaves trap snow, and so water the roots. Perhaps, by dropping late, they deliver compost just when growth resumes.

    Each proposal has an observation or two in its favor. Yet a study showing that deer prefer bare twigs has not shown that leafy saplings go on to produce more offspring, and that is the measure that counts in evolution. A beech may take forty years to bear its first good crop of nuts. An experiment that followed the matter to its end would outlast the funding, and quite possibly the experimenter.

    Meanwhile, a plainer possibility gets little attention. Beeches belong to a family with many evergreen members. Their slowness to shed may be merely an inheritance, one that costs too little to have been eliminated. That would be no easier to prove, and I do not insist on it. But I notice how reluctant we are even to put it on the list. Shown any feature of a living thing, we ask what it is for, and the question has already assumed that it must be for something.
questions:
  - id: drill-reading-main-idea-3-01
    conceptId: main-idea
    difficulty: 2
    stem: Which statement best expresses the main idea of paragraph 1?
    choices:
      - text: A tree wastes little of what it puts into its leaves.
        rationale: This stretches one detail. Withdrawing nutrients is only the first of three steps in a larger process.
      - text: A tree is safer in winter without its leaves.
        rationale: This may be true of trees, but the paragraph explains how leaves are shed and never discusses the dangers of winter.
      - text: A tree may keep its leaves after its neighbors are bare.
        rationale: This is the subject of paragraph 2. Paragraph 1 mentions one dead branch, and only as evidence for a different point.
      - text: A tree has to do work in order to get rid of its leaves.
        correct: true
        rationale: The tree withdraws, seals, and releases, and a dead branch that cannot do so keeps its leaves.
    explanation: |
      1. The paragraph opens with a common impression, that the tree has "nothing to do with it," and corrects it with *In fact*.
      2. The verbs that follow all belong to the tree: it *withdraws*, *seals*, and *releases*.
      3. The dead branch supports the same point from the other side. Where the tree cannot act, the leaves stay on.
  - id: drill-reading-main-idea-3-02
    conceptId: main-idea
    difficulty: 2
    stem: 'The main point of paragraph 3 is that the botanists'' proposals:'
    choices:
      - text: count a habit's benefits while ignoring its costs.
        rationale: Cost comes up only in paragraph 4. The complaint here is that the benefits have not been followed far enough.
      - text: would take an impractically long time to confirm.
        correct: true
        rationale: A real test would have to count offspring, which would take longer than a researcher's career.
      - text: may each account for part of the same effect.
        rationale: Each has a little support, but the paragraph never suggests combining them.
      - text: rest on observations that others have disputed.
        rationale: The author does not dispute the deer study. The complaint is that it stops short of counting offspring.
    explanation: |
      1. The first sentence is a concession. The paragraph's own point begins at *Yet*.
      2. The author says that a true test must count offspring, and that a beech may need forty years to produce many.
      3. The last sentence draws the conclusion: such an experiment would "outlast the funding." The proposals have not been disproved, but they are very hard to prove.
  - id: drill-reading-main-idea-3-03
    conceptId: main-idea
    difficulty: 3
    stem: Which general statement best expresses the central idea of the passage?
    choices:
      - text: A trait that looks like a failure may prove to be an advantage.
        rationale: This is the hope behind the botanists' proposals in paragraph 2, which the author goes on to question.
      - text: The simplest explanation of a trait is the likeliest to be correct.
        rationale: The author calls inheritance "plainer" but not likelier, and adds, "I do not insist on it."
      - text: A trait that has lasted for ages is not necessarily a useful one.
        correct: true
        rationale: The passage builds to the complaint that we assume any feature "must be for something."
      - text: An explanation of a trait has little value until it can be tested.
        rationale: The author wants the inheritance idea "on the list" even though it "would be no easier to prove."
    explanation: |
      1. Separate the views that the author reports from the view that the author holds. The three purposes in paragraph 2 belong to botanists.
      2. The author's own voice is clearest in paragraph 4. Even the inheritance idea is offered only as something that belongs "on the list."
      3. What the author does insist on comes last: asking what a feature is for assumes "that it must be for something." The passage questions that assumption.
