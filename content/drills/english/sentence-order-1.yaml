subject: english
passage:
  id: drill-english-sentence-order-1
  title: Catch of the Day
  passageType: narrative
  body: |
    [1] They bounced once and slid through the grate of a storm drain. [2] On my way home from school, I dropped my house keys. [3] Peering between the bars, I could see a glint of metal five feet down. [4] My arm was not nearly long enough. [A]

    [1] Our neighbor Mrs. Tuiasosopo noticed me from her porch. [2] Without a word, she disappeared into her garage. [3] I heard several boxes hit the floor. [4] At last she came out carrying a fishing rod and a magnet.

    [1] I lowered the line through the grate. [2] My first catch was a bottle cap. [3] My second was a rusty hinge. [4] On the third try, I felt a solid click, and up came the keys on their steel ring. [B]

    I tried to thank Mrs. Tuiasosopo, but she was busy examining the hinge. It was just the size she needed for her gate. [C] She told me that I could borrow the rod whenever I liked, as long as she got to keep any hardware I caught. [D] We shook hands on it.
questions:
  - id: drill-english-sentence-order-1-01
    conceptId: sentence-order
    difficulty: 1
    stem: 'For the sake of logic and cohesion, Sentence 2 of Paragraph 1 should be placed:'
    choices:
      - text: where it is now.
        rationale: The essay would open with *They* before the reader knows what bounced.
      - text: before Sentence 1.
        correct: true
        rationale: The keys are named and dropped before they bounce.
      - text: after Sentence 3.
        rationale: The narrator would be peering into the drain before dropping anything.
      - text: after Sentence 4.
        rationale: The event that starts the story would come after all of its results.
    explanation: |
      1. Look for a word that points backward. Sentence 1 begins with *They*, which needs a plural noun before it.
      2. That noun, *keys*, is in Sentence 2.
      3. Confirm with the order of events. The keys must be dropped before they can bounce, so Sentence 2 belongs at the beginning.
  - id: drill-english-sentence-order-1-02
    conceptId: sentence-order
    difficulty: 1
    stem: |
      The writer wants to add the following sentence to Paragraph 2:

      > She tied the magnet to the line and handed me the rod.

      The sentence would most logically be placed:
    choices:
      - text: after Sentence 1.
        rationale: She is still on her porch and has no rod or magnet.
      - text: after Sentence 2.
        rationale: She is inside the garage, where she cannot hand the narrator anything.
      - text: after Sentence 3.
        rationale: This is one sentence too early, since the rod and the magnet have not been introduced.
      - text: after Sentence 4.
        correct: true
        rationale: She has just brought out both objects, and the narrator uses them next.
    explanation: |
      1. The new sentence says *the magnet* and *the rod*. The word *the* shows that the reader has already met these objects.
      2. They first appear in Sentence 4, as *a fishing rod and a magnet*.
      3. Place the sentence after that one, where it also leads into the narrator's lowering the line.
  - id: drill-english-sentence-order-1-03
    conceptId: sentence-order
    difficulty: 1
    stem: 'To present the events of Paragraph 3 in the most logical order, the writer should put Sentence 3:'
    choices:
      - text: where it is now.
        correct: true
        rationale: The second catch belongs between the first catch and the third try.
      - text: before Sentence 1.
        rationale: Nothing can be caught before the line is lowered.
      - text: after Sentence 1.
        rationale: The second catch would come before the first.
      - text: after Sentence 4.
        rationale: The hinge appears in the next paragraph, but the second catch cannot follow the third try.
    explanation: |
      1. Find the sequence words in the paragraph: *first*, *second* and *third*.
      2. Sentence 3 says only *My second*, so it also relies on the previous sentence for the word *catch*.
      3. The sentences are already in counting order. When every link holds, leave the sentence where it is.
  - id: drill-english-sentence-order-1-04
    conceptId: sentence-order
    difficulty: 2
    stem: |
      The writer wants to add the following sentence to the essay:

      > That seemed like a fair price.

      The sentence would most logically be placed at:
    choices:
      - text: Point A in Paragraph 1.
        rationale: Nothing has been offered or asked for yet.
      - text: Point B in Paragraph 3.
        rationale: The narrator has the keys back, but no one has asked for anything in return.
      - text: Point C in Paragraph 4.
        rationale: The previous sentence gives the hinge's size, and no exchange has been proposed.
      - text: Point D in Paragraph 4.
        correct: true
        rationale: Giving up the hardware is the price of borrowing the rod, and the handshake seals the deal.
    explanation: |
      1. *That* must point to something that could be called a *price*.
      2. No money appears in the essay, so look for an exchange. The neighbor will lend the rod *as long as* she keeps the hardware.
      3. Put the sentence right after those terms. The narrator judges them fair and then shakes hands.
