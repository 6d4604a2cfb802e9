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
    stem: 'The main idea of paragraph 1 is that the shedding of leaves is:'
    choices:
      - text: a way of discarding damaged tissue.
        rationale: The damaged branch in the paragraph is the one that fails to shed its leaves.
      - text: a defense against the hazards of winter.
        rationale: This may be true of trees, but the paragraph explains how leaves are shed and never discusses the dangers of winter.
      - text: an event whose timing varies by species.
        rationale: Paragraph 1 discusses only the maple. A second species does not appear until paragraph 2.
      - text: a task that takes work on the part of a tree.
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
      - text: fit young trees better than they fit mature ones.
        rationale: The paragraph mentions saplings and nut-bearing trees to show how long a test would take, not to compare them.
      - text: would be very difficult to test conclusively.
        correct: true
        rationale: A real test would have to count offspring, which would take longer than a researcher's career.
      - text: may each account for part of the same effect.
        rationale: Each has a little support, but the paragraph never suggests combining them.
      - text: conflict with observations of how deer feed.
        rationale: The deer study favors one proposal. The author's complaint is that it does not go far enough.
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
      - text: A trait that arose for one purpose may later come to serve another.
        rationale: The author suggests that the habit may be inherited but gives it no new purpose. It may have none.
      - text: A trait should not be presumed useful just because it exists.
        correct: true
        rationale: The passage builds to the complaint that we assume any feature "must be for something."
      - text: A trait is best explained by studying a species' close relatives.
        rationale: The author raises the evergreen relatives as one possibility and then says, "I do not insist on it."
    explanation: |
      1. Separate the views that the author reports from the view that the author holds. The three purposes in paragraph 2 belong to botanists.
      2. The author's own voice is clearest in paragraph 4. Even the inheritance idea is offered only as something that belongs "on the list."
      3. What the author does insist on comes last: asking what a feature is for assumes "that it must be for something." The passage questions that assumption.
