subject: reading
passage:
  id: drill-reading-main-idea-3
  title: The Leaves That Stay
  passageType: natural-science
  body: |
    We speak of bare trees as though they had been robbed, but consider what a maple would face in full leaf. Broad leaves give off water, which roots cannot easily replace from frozen ground. They catch the wind. Worst of all, they catch snow: when a heavy storm arrives in October, limbs that have stood through fifty Januaries can break under the load. By sealing the base of each stalk and letting go, the tree takes in its sails.

    Young beeches, though perfectly healthy, leave the job unfinished until spring. All winter their dead leaves hang on, pale and rattling. Botanists call the habit marcescence, and they have been generous in supplying it with purposes. Perhaps a mouthful of dry leaves discourages deer from eating the buds. Perhaps the leaves trap snow, and so water the roots. Perhaps, by dropping late, they deliver compost just when growth resumes.

    Each proposal has an observation or two in its favor. Yet a study showing that deer prefer bare twigs has not shown that leafy saplings go on to produce more offspring, and that is the measure that counts in evolution. A beech may take forty years to bear its first good crop of nuts. An experiment that followed the matter to its end would outlast the funding, and quite possibly the experimenter.

    There is a humbler way to begin. Here and there in a beech wood stands a sapling that has gone bare with the maples. It is easy to walk past, since it does not display the thing one came to study. I would go straight to it. Is it more bitten than its neighbors, or thirstier, or slower in spring? Much of what we know about genes was learned from flies in which one was broken, and much of what we know about vitamins, from people who went without. The rattling trees have had our attention long enough.
questions:
  - id: drill-reading-main-idea-3-01
    conceptId: main-idea
    difficulty: 2
    stem: Which statement best expresses the main idea of paragraph 1?
    choices:
      - text: A tree wastes little of what it puts into its leaves.
        rationale: The paragraph mentions losing water but says nothing about recovering what the leaves contain.
      - text: A tree starts preparing for winter well before the cold.
        rationale: October appears only as the date of an early storm. The paragraph explains why leaves are shed, not when.
      - text: A tree has to do work in order to get rid of its leaves.
        rationale: This stretches one detail, the sealing of each stalk. The other sentences concern what leaves would cost in winter.
      - text: A tree avoids several dangers by shedding its leaves.
        correct: true
        rationale: Leaves would expose the tree to drying, wind, and the weight of snow.
    explanation: |
      1. The first sentence sets the topic: "what a maple would face in full leaf."
      2. The next three sentences list the hazards, which are water loss, wind, and snow.
      3. The closing image sums them up. A ship "takes in its sails" to get safely through a storm, and a tree drops its leaves for the same reason.
  - id: drill-reading-main-idea-3-02
    conceptId: main-idea
    difficulty: 2
    stem: 'The main point of paragraph 3 is that the botanists'' proposals:'
    choices:
      - text: count a habit's benefits while ignoring its costs.
        rationale: The costs of keeping leaves come up only in paragraph 1. The complaint here is that the benefits have not been followed far enough.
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
      - text: A trait that has lasted for ages is not necessarily a useful one.
        rationale: The author doubts that any purpose has been proved but goes on to suggest a way of finding one.
      - text: A trait may serve different purposes in different surroundings.
        rationale: Paragraph 2 lists several possible purposes but never ties them to different locations.
      - text: A trait may be best understood by studying cases that lack it.
        correct: true
        rationale: The passage builds to the proposal that bare saplings could show what the leafy ones gain.
      - text: An explanation of a trait may win favor by making a good story.
        rationale: The author says that each proposal has some evidence and never attributes its appeal to storytelling.
    explanation: |
      1. Follow the argument. Paragraph 2 presents a puzzling habit, and paragraph 3 explains why a full test is impractical.
      2. Paragraph 4 gives the author's own proposal: go to the sapling that "has gone bare" and see what it suffers.
      3. The flies and the vitamins turn that proposal into a general principle. We learn what something does from cases in which it is missing.
