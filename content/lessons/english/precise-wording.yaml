conceptId: precise-wording
body: |
  ## The rule

  When the choices are four similar words, they may all sit together in a thesaurus, but only one fits this sentence. Put your own word in the gap first. Then test each choice in three ways.

  - **Meaning:** Does it say exactly what happened? A *glance* is quick, and a *stare* is long.
  - **Feeling:** Does it match the writer's attitude? *Confident* praises, and *arrogant* criticizes.
  - **Partners:** Does it go with the words around it? You *raise* a question, but you do not *hoist* one.

  A specific word also beats a vague one, such as *things* or *somehow*, even if it is longer.

  ## Worked example

  > No rain fell in July or August. Week by week, the town's water supply [shortened](#), until the reservoir was little more than a pond.

  Which choice is clearest and most precise in context?

  - NO CHANGE
  - dwindled
  - vanished
  - changed

  1. Collect the clues. *Week by week* means that the change was gradual. *Little more than a pond* means that some water was left.
  2. Predict: *slowly got smaller*.
  3. Test the choices. *Shortened* describes length or time, not an amount of water. *Vanished* would leave no pond. *Changed* is true but does not say how. **Dwindled** means "gradually became less," which matches both clues.

  ## The usual trap

  An impressive word is not necessarily a precise one, and an unfamiliar word is not necessarily wrong. Judge the words you know first. If one fits every clue, take it, however plain it is. If each of them fails for a reason you can name, choose the unfamiliar one with confidence.
