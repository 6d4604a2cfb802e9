subject: english
passage:
  id: drill-english-sentence-order-2
  title: A Sponge from the Garden
  passageType: informational
  body: |
    [1] Many people assume that the scratchy bath sponge called a luffa comes from the sea. [2] It is actually the fruit of a vine related to the cucumber. [3] Growing luffas takes a long, warm season and a sturdy trellis. [4] Gardeners in cool regions often start the seeds indoors. [5] By late summer, the plants are dangling green gourds overhead.

    [1] The timing of the harvest depends on what the grower wants. [2] Gourds picked young are tender enough to be cooked like zucchini. [3] During the extra weeks, a mesh of tough fibers develops inside. [4] Finally, the skin turns brown and dry.

    [1] Once these have been shaken out, the mesh needs only a rinse and a day in the sun. [2] Turning a dried gourd into a sponge begins with cracking off the brittle skin. [3] Underneath is a pale cylinder, still rattling with seeds.

    [1] The finished luffa can scrub dishes as well as elbows. [2] Like any sponge, it eventually wears out. [3] Unlike a plastic one, though, it can then be tossed on the compost pile. [4] There it breaks down into food for next year's vines.
questions:
  - id: drill-english-sentence-order-2-01
    conceptId: sentence-order
    difficulty: 2
    stem: 'The writer wants to divide Paragraph 1 into two paragraphs, each with its own focus. The second paragraph would most logically begin with:'
    choices:
      - text: Sentence 2.
        rationale: This would separate the mistaken belief from its correction.
      - text: Sentence 3.
        correct: true
        rationale: Here the subject changes from what a luffa is to how it is grown.
      - text: Sentence 4.
        rationale: Gardeners first appear here, but the sentence depends on the long season mentioned just before it.
      - text: Sentence 5.
        rationale: The time phrase looks like a fresh start, but the sentence continues the account of growing.
    explanation: |
      1. Label each sentence. Sentences 1 and 2 tell what a luffa is. Sentences 3, 4 and 5 tell how the plant is grown.
      2. A paragraph break belongs where the label changes.
      3. Check that the new paragraph has a good opening. *Growing luffas takes a long, warm season* introduces both of the sentences after it.
  - id: drill-english-sentence-order-2-02
    conceptId: sentence-order
    difficulty: 2
    stem: |
      The writer wants to add the following sentence to Paragraph 2:

      > Those meant for the bathtub must hang on the vine much longer.

      The sentence would most logically be placed:
    choices:
      - text: after Sentence 1.
        rationale: The word *Those* would have no plural noun to stand for, and *longer* would have nothing to be compared with.
      - text: after Sentence 2.
        correct: true
        rationale: The sentence contrasts with the gourds picked young and explains *the extra weeks* that follow.
      - text: after Sentence 3.
        rationale: The word *Those* would seem to mean the fibers, and *the extra weeks* would come unexplained.
      - text: after Sentence 4.
        rationale: This implies that the gourds must hang much longer after the final stage.
    explanation: |
      1. Find the backward links. *Those* stands for gourds, and *much longer* needs an earlier harvest for comparison. Sentence 2 supplies both.
      2. Look for a gap in the paragraph. Sentence 3 mentions *the extra weeks*, but no extra time has been introduced.
      3. The new sentence fills that gap, so it goes between the two.
  - id: drill-english-sentence-order-2-03
    conceptId: sentence-order
    difficulty: 2
    stem: Which sequence of sentences makes Paragraph 3 most logical?
    choices:
      - text: NO CHANGE
        rationale: The paragraph would open with the last step, and *these* would refer to nothing.
      - text: 3, 1, 2
        rationale: This links *these* to the seeds but ends with the step that *begins* the process.
      - text: 2, 1, 3
        rationale: This starts well but has the seeds still rattling after they have been shaken out.
      - text: 2, 3, 1
        correct: true
        rationale: The skin comes off, the seeds are revealed, and then they are shaken out.
    explanation: |
      1. Find the opener. Sentence 2 says how the process *begins* and depends on no other sentence.
      2. Follow the links. *Underneath* in Sentence 3 means under the skin, so it comes next.
      3. *These* in Sentence 1 means the seeds, which Sentence 3 introduces. That sentence comes last.
  - id: drill-english-sentence-order-2-04
    conceptId: sentence-order
    difficulty: 2
    stem: 'For the sake of logic and cohesion, Sentence 3 of Paragraph 4 should be placed:'
    choices:
      - text: where it is now.
        correct: true
        rationale: The word *then* follows from wearing out, and *There* in the next sentence means the compost pile.
      - text: before Sentence 1.
        rationale: The luffa would be thrown away before it had been used.
      - text: after Sentence 1.
        rationale: The words *a plastic one* would come before *sponge*, and *There* would be cut off from the compost pile.
      - text: after Sentence 4.
        rationale: Throwing the luffa away sounds like an ending, but *There* would have no place to refer to.
    explanation: |
      1. Check the link backward. *Unlike a plastic one* answers *Like any sponge*, and *then* means after it wears out. Both point to Sentence 2.
      2. Check the link forward. Sentence 4 begins with *There*, which needs the compost pile just before it.
      3. The sentence is tied to both of its neighbors, so it should stay.
