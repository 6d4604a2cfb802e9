conceptId: paired-passages
body: |
  ## The rule

  The hard part of a paired set is keeping the two authors apart, so **take one passage at a time**. Read Passage A, sum it up in a few words and answer its questions. Do the same for Passage B.

  Before you start the questions about both, name the relationship. The authors may disagree, but they may also look at different sides of one subject, or one may give a personal example of the other's general point. Even opponents usually share some ground.

  ## Worked example

  > **Passage A:** Applause between the movements of a symphony breaks the spell. The custom of waiting may puzzle newcomers, but the silence is part of the music.

  > **Passage B:** At my first concert, I clapped after the opening movement, and a whole row glared. How was I to know? Orchestras that want new listeners should welcome the noise.

  Both authors would most likely agree that:

  - silence between movements improves a performance.
  - concert customs can be unclear to first-time listeners.
  - orchestras should relax their rules to attract audiences.
  - experienced listeners are often rude to newcomers.

  1. Sum up each view. The first author says *keep the silence*. The second says *let people clap*.
  2. They disagree on the main issue, so look for a smaller shared point.
  3. Find proof in each passage. *May puzzle newcomers* and *How was I to know?* both show that **concert customs can be unclear to first-time listeners**.

  ## The usual trap

  Most wrong choices fit just one passage. Each of the other three above draws on only one author. For a question about both, you need two pieces of evidence. If one author never addresses the point, you cannot count that as agreement.
