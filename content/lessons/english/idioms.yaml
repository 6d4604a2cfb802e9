conceptId: idioms
body: |
  ## The rule

  Some words go together purely by custom: *capable of*, *interested in*, *insist on*, *prevent from*. When the choices are different prepositions, **find the word that controls the preposition**, and try the pair in a short sentence of your own.

  Other questions test words that sound alike. For these, your ear is no help, so learn the differences.

  - *Than* compares, and *then* tells when.
  - *Affect* is usually a verb, and *effect* is usually a noun.
  - *Led* is the past tense of *lead*.
  - *Could have* is correct, and *could of* is a misspelling of it.

  ## Worked example

  > The coach attributed the team's long and unexpected winning streak [on patience rather then](#) talent.

  Which choice makes the sentence most grammatically acceptable?

  - NO CHANGE
  - to patience rather than
  - on patience rather than
  - to patience rather then

  1. See what changes among the choices: *on* or *to*, and *then* or *than*. Settle one at a time.
  2. Find the controlling word. It is not *streak* but *attributed*, well before the underline. Make a short sentence: *I attribute it to luck.* You need *to*.
  3. Patience is being weighed against talent, and nothing is happening next, so you need *than*. The answer is **to patience rather than**.

  ## The usual trap

  A wrong preposition is often borrowed from a similar phrase. You *blame* a loss *on* something, so *attributed on* can seem familiar, especially with many words in between. Rereading the long sentence four times only makes every choice sound possible. Shrink it to five or six words, and your ear will work again.
