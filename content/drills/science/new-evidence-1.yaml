subject: science
passage:
  id: drill-science-new-evidence-1
  title: How Limpets Get Home
  passageType: conflicting-viewpoints
  body: |
    *The viewpoints and findings in this set are hypothetical.*

    A *limpet* is a sea snail with a cone-shaped shell. In some species, each limpet rests on its own *home scar*, a patch of rock that its shell fits closely. The limpet leaves the scar to graze on algae and later returns to it. Four hypotheses were proposed to explain how the limpets of one species find their way back.

    ## Hypothesis 1

    A limpet learns, by touch, the pattern of bumps and grooves around its scar. Learning takes weeks, and the limpet's knowledge keeps improving with experience. From any familiar spot, it can reach the scar by any route. Chemical signals play no part.

    ## Hypothesis 2

    A limpet lays down a trail of mucus as it crawls. To get home, it turns around and follows the taste of that trail back to its start. No learning is needed, and the shape of the rock is unimportant. The trail can be followed whether the rock is under water or exposed to air.

    ## Hypothesis 3

    A limpet keeps track of each distance that it crawls and each turn that it makes. From these movements alone, it works out the direction and distance to its starting point and crawls there in a straight line. This ability is inborn, and it uses no information from the rock or the water.

    ## Hypothesis 4

    The scar releases a chemical left there by its owner. The chemical spreads only through water, and the limpet crawls toward its source from wherever the limpet happens to be. No learning is needed, and neither the shape of the rock nor the limpet's outward path matters.
questions:
  - id: drill-science-new-evidence-1-01
    conceptId: new-evidence
    difficulty: 1
    stem: Suppose that videos showed limpets returning home along exactly the same winding paths that they had taken on the way out. This finding would most strongly support which hypothesis?
    choices:
      - text: Hypothesis 1
        rationale: This hypothesis lets a limpet take any route, so it gives no reason to expect the outward one.
      - text: Hypothesis 2
        correct: true
        rationale: A limpet that follows its own trail must retrace its outward path.
      - text: Hypothesis 3
        rationale: This confuses keeping track of turns with repeating them. Hypothesis 3 predicts a straight path home.
      - text: Hypothesis 4
        rationale: This hypothesis involves a chemical, but the chemical comes from the scar, and the outward path does not matter.
    explanation: |
      1. Ask what route home each hypothesis predicts. Hypothesis 1 allows any route, Hypothesis 3 predicts a straight line, and Hypothesis 4 says that the outward path does not matter.
      2. Hypothesis 2 says that a limpet follows its own mucus trail back. Only this hypothesis predicts that every bend will be retraced.

  - id: drill-science-new-evidence-1-02
    conceptId: new-evidence
    difficulty: 1
    stem: 'Hypothesis 1 would be best supported by a finding that limpets reach their scars more reliably when they:'
    choices:
      - text: have made fewer turns while grazing.
        rationale: Fewer turns would mean fewer movements to keep track of, which fits Hypothesis 3.
      - text: have lived on the rock for longer.
        correct: true
        rationale: Hypothesis 1 says that a limpet's knowledge of the rock improves with experience.
      - text: have left thicker mucus behind them.
        rationale: Thicker mucus would make a trail easier to follow, which fits Hypothesis 2.
      - text: have grazed downstream of the scar.
        rationale: A current would carry a chemical from the scar to the limpet, which fits Hypothesis 4.
    explanation: |
      1. Find the claim that sets Hypothesis 1 apart. It is the only hypothesis that depends on learning, and it says that a limpet's knowledge keeps improving.
      2. Turn that claim into a prediction: limpets with more time on a rock should be better at getting home than newcomers are.

  - id: drill-science-new-evidence-1-03
    conceptId: new-evidence
    difficulty: 1
    stem: 'Hypothesis 4 would be most weakened by a finding that limpets can return to their scars:'
    choices:
      - text: while the rock is dry at low tide.
        correct: true
        rationale: Hypothesis 4 relies on a chemical that spreads only through water.
      - text: after the nearby rock is ground smooth.
        rationale: This would weaken Hypothesis 1. Hypothesis 4 says that the shape of the rock does not matter.
      - text: without touching their outward paths.
        rationale: This would weaken Hypothesis 2. Hypothesis 4 says that the outward path does not matter.
      - text: after being carried to a nearby spot.
        rationale: This would weaken Hypothesis 3. Hypothesis 4 lets a limpet start from wherever it happens to be.
    explanation: |
      1. A finding weakens a hypothesis when it shows something that the hypothesis says should not happen.
      2. Hypothesis 4 says that the scar's chemical spreads only through water. On dry rock, a limpet would have no signal to follow.
      3. Limpets that get home on dry rock must therefore be using something else.

  - id: drill-science-new-evidence-1-04
    conceptId: new-evidence
    difficulty: 2
    stem: While limpets were away grazing, researchers applied the treatments in the table. Neither treatment disturbed the limpets or changed the shape of the rock. The results weaken which 2 hypotheses?
    figure:
      type: table
      rows:
        - [Treatment, Returned home (%)]
        - [None, 90]
        - [Mucus washed off the rock, 89]
        - [Chemicals sealed into the scar, 91]
    choices:
      - text: Hypotheses 1 and 3
        rationale: These two predict that neither treatment will matter, so the results agree with them.
      - text: Hypotheses 2 and 4
        correct: true
        rationale: The limpets returned as usual without a mucus trail and without a chemical from the scar.
      - text: Hypotheses 1 and 2
        rationale: This assumes that washing removed the cue in Hypothesis 1, but the bumps and grooves were unchanged.
      - text: Hypotheses 3 and 4
        rationale: Hypothesis 4 is weakened, but Hypothesis 3 uses only the limpet's own movements, which were not altered.
    explanation: |
      1. Read the result first. About 90% of the limpets returned in every group, so neither treatment had an effect.
      2. Hypothesis 2 predicts failure without the mucus, and Hypothesis 4 predicts failure without the scar's chemical. Both predictions were wrong.
      3. Hypotheses 1 and 3 use neither cue, so they predict the result that was found.

  - id: drill-science-new-evidence-1-05
    conceptId: new-evidence
    difficulty: 2
    stem: Suppose that limpets grazing under water were each lifted and set down 10 cm to the east, facing the same way. Each then crawled to a point 10 cm east of its scar and stopped. How would this finding affect Hypotheses 2 and 3?
    choices:
      - text: It would support Hypothesis 2 and weaken Hypothesis 3.
        rationale: This treats missing the scar as a failure of Hypothesis 3, but that hypothesis predicts exactly this miss.
      - text: It would weaken Hypothesis 2 and support Hypothesis 3.
        correct: true
        rationale: The limpets made the trip that would have led home, although they had no trail to follow.
      - text: It would support both Hypothesis 2 and Hypothesis 3.
        rationale: This assumes that the trail moved with the limpet. The trail stayed on the rock and ended at the real scar.
      - text: It would weaken both Hypothesis 2 and Hypothesis 3.
        rationale: This assumes that both predict a safe return. In Hypothesis 3, a limpet tracks only its own crawling and turning.
    explanation: |
      1. Under Hypothesis 3, a limpet counts only the movements that it makes itself. It would not allow for being carried, so it would end up 10 cm east of home. That matches.
      2. Under Hypothesis 2, a limpet would either find its trail and reach the real scar or have nothing to guide it. Neither explains a precise 10 cm miss.

  - id: drill-science-new-evidence-1-06
    conceptId: new-evidence
    difficulty: 2
    stem: Researchers made an exact copy of a limpet's rock out of clean plastic and set the limpet on the copy, under water. The limpet crawled in a straight line to the spot that matched its scar. This finding is consistent with which hypothesis?
    choices:
      - text: Hypothesis 1
        correct: true
        rationale: The copy preserved the bumps and grooves, and this hypothesis allows any route home.
      - text: Hypothesis 2
        rationale: This assumes that the copy included the trail, but clean plastic has no mucus on it.
      - text: Hypothesis 3
        rationale: The straight line sounds like this hypothesis, but the limpet had not crawled out from that spot, so it had no movements to work from.
      - text: Hypothesis 4
        rationale: Water could carry a chemical, but the limpet had never left one on the plastic scar.
    explanation: |
      1. List what the copy kept and what it lost. It had the rock's shape, but it had no mucus and no chemical in the scar. The limpet had also made no outward trip on it.
      2. The only cue left was the pattern of bumps and grooves, which is the cue in Hypothesis 1. That hypothesis allows any route, including a straight one.
