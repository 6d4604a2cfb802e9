conceptId: words-in-context
body: |
  ## The rule

  "As it is used in the passage, this word most nearly means . . ." is less a vocabulary question than a reading question. The word is often a common one with several meanings, and more than one choice may be a real definition.

  **Treat the word as a blank.** Read the sentences around it, looking for a restatement, an example or a contrast. Fill the blank with a simple word of your own, pick the closest choice and read it back into the sentence.

  The same method works for a figurative phrase or a word that you have never seen.

  ## Worked example

  > In conversation, the retired judge could spend twenty minutes describing a sandwich. Her letters, however, were [spare](#). "Roof fixed," one read in full. "Come Sunday."

  As it is used in the passage, *spare* most nearly means:

  - extra.
  - infrequent.
  - concise.
  - merciful.

  1. Blank out the word and gather clues. *However* sets the letters against her long-winded talk, and the sample letter has just four words.
  2. Predict: her letters were *short*.
  3. Match and reread: *Her letters, however, were* **concise**. That completes the contrast. *Infrequent* makes a sensible sentence too, but the clues are about how much she wrote in a letter, not how often she wrote.

  ## The usual trap

  The word's most familiar meaning is usually among the choices, and it is often wrong. If you answer without going back, *spare* calls up a spare tire, and *extra* looks perfect. Returning to the sentence takes about fifteen seconds and turns this into one of the most dependable points in the section.
