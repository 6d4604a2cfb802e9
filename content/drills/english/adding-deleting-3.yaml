subject: english
passage:
  id: drill-english-adding-deleting-3
  title: Put Down the Cup
  passageType: argumentative
  body: |
    American baking recipes usually measure flour by the cup, and a cup of flour is not a fixed amount. Spooned in lightly, it weighs about 120 grams. Scooped from the bag and packed down, it can weigh 150. In a four-cup recipe, two careful bakers may thus differ by 120 [grams.](#q1) Publishers should end the confusion by printing weights.

    The chief benefit would be consistency. A gram is the same in every kitchen, so a reader who weighs the ingredients starts with the very mixture that the author tested. [](#q2) Beginners, who tend to blame themselves for a dry cake, would gain the most.

    [Many editors fear that readers who own no scale will pass over a book written in grams.](#q3) But a serviceable model now costs less than most hardcover cookbooks, and nothing prevents a publisher from printing both measurements side by side.

    Cooks have always improvised, and they should go on doing so. [At least where baking is concerned,](#q4) a recipe ought to mean the same thing to the person who reads it as it did to the person who wrote it.
questions:
  - id: drill-english-adding-deleting-3-01
    conceptId: adding-deleting
    difficulty: 3
    anchorId: q1
    stem: |
      The writer is considering revising the underlined portion to the following:

      > grams, the equivalent of an entire extra cup.

      Should the writer make this revision?
    choices:
      - text: Yes, because it identifies which of the two bakers has measured correctly.
        rationale: The phrase gives the size of the gap and does not say which method the recipe intended.
      - text: Yes, because it restates a figure in terms that show how large the difference is.
        correct: true
        rationale: Readers who think in cups may not see that 120 grams is a serious error until it is converted.
      - text: No, because it merely repeats the weight of a cup given earlier in the paragraph.
        rationale: The phrase uses that weight to make a new point about the gap between the bakers.
      - text: No, because it weakens the argument by implying that cups are a reliable measure.
        rationale: The phrase uses a cup only to show how far wrong measuring by the cup can go.
    explanation: |
      1. Identify the paragraph's job. It must convince people who measure in cups that the method has a real problem.
      2. To those readers, *120 grams* is an abstract number. *An entire extra cup* is an obvious blunder.
      3. A restatement is redundant only when it does no new work. This one shows why the figure matters, so it should be added.
  - id: drill-english-adding-deleting-3-02
    conceptId: adding-deleting
    difficulty: 3
    anchorId: q2
    stem: |
      At this point, the writer is considering adding the following true sentence:

      > Weighing everything into one bowl also leaves fewer utensils to wash.

      Should the writer make this addition here?
    choices:
      - text: Yes, because it gives an example of the benefit named at the start of the paragraph.
        rationale: That benefit is consistency, and easier cleanup is a different one.
      - text: Yes, because it explains why beginners would gain the most from the change.
        rationale: Beginners gain because their cakes would stop failing and not because they would wash less.
      - text: No, because it does nothing to support the essay's position on weighing.
        rationale: It does favor weighing. The trouble is that it does not belong in this paragraph.
      - text: No, because it interrupts the discussion of one advantage with an unrelated one.
        correct: true
        rationale: The sentences on both sides concern reliable results, and this one concerns cleanup.
    explanation: |
      1. The sentence supports the essay's thesis, which makes it tempting. Judge it against its own paragraph, though.
      2. That paragraph is about *consistency*. Readers get the tested mixture, and so beginners avoid dry cakes. A remark about dishes would break that chain.
      3. Choose the accurate reason for saying no. The sentence is relevant to the essay but out of place here.
  - id: drill-english-adding-deleting-3-03
    conceptId: adding-deleting
    difficulty: 3
    anchorId: q3
    stem: The writer is considering deleting the underlined sentence. Should the sentence be kept or deleted?
    choices:
      - text: Kept, because it offers evidence that books written in grams sell poorly.
        rationale: The sentence reports a fear, which is not evidence about sales.
      - text: Kept, because it states the objection that the rest of the paragraph answers.
        correct: true
        rationale: The next sentence replies to it, and *a serviceable model* depends on its mention of a scale.
      - text: Deleted, because it presents a view that conflicts with the writer's own.
        rationale: The view is attributed to editors and is raised so that the writer can rebut it.
      - text: Deleted, because it shifts attention from home bakers to the publishing business.
        rationale: The essay's proposal is addressed to publishers, so their concerns are relevant.
    explanation: |
      1. Try the deletion. The paragraph would begin *But a serviceable model now costs less*, and you would ask, "A model of what?"
      2. An argument often states an opposing view in order to answer it. That is a strength and not a contradiction.
      3. Compare the reasons for keeping it. The sentence tells what editors *fear*, so it is an objection and not proof.
  - id: drill-english-adding-deleting-3-04
    conceptId: adding-deleting
    difficulty: 3
    anchorId: q4
    stem: 'If the writer were to delete the underlined portion (adjusting the capitalization as needed), the paragraph would primarily lose:'
    choices:
      - text: an admission that the writer is unsure whether weighing improves baking.
        rationale: The words *at least* mark baking as the case about which the writer is most sure.
      - text: a suggestion that baking takes more skill than other kinds of cooking do.
        rationale: The phrase implies that baking needs exact recipes, which is not a claim about skill.
      - text: the essay's only indication of the kind of recipe under discussion.
        rationale: The essay's first sentence already specifies baking recipes.
      - text: a limit on the final claim that reconciles it with the preceding sentence.
        correct: true
        rationale: By confining exactness to baking, the phrase leaves room for cooks to improvise elsewhere.
    explanation: |
      1. Read the paragraph without the phrase. Cooks should improvise, and a recipe should mean one exact thing. The two statements now pull against each other.
      2. Put it back. *At least where baking is concerned* narrows the second statement to one kind of cooking.
      3. Narrowing a claim is different from doubting it. The phrase sets a limit that lets both sentences be true.
