conceptId: joining-clauses
body: |
  ## The rule

  A word that joins two clauses has two jobs: it must make the sentence grammatical, and it must show the right relationship. There are three common patterns.

  - **Comma and conjunction:** *It rained, but we played.* This works with *for, and, nor, but, or, yet* and *so*.
  - **Dependent clause:** *Although it rained, we played.* Other openers include *because, when, if* and *unless*.
  - **Semicolon and transition:** *It rained; however, we played.*

  Use **one pattern at a time**. *Although it rained, but we played* has two joining words and no main clause.

  ## Worked example

  > The bakery had no sign and never [advertised, so](#) a line formed outside it every morning.

  Which choice joins the clauses most logically and grammatically?

  - NO CHANGE
  - advertised, yet
  - advertised, however,
  - advertised; although

  1. Find the clauses. *The bakery had no sign and never advertised* and *a line formed outside it every morning* can each stand alone.
  2. Name the relationship. The line is a surprise, not a result of having no sign. That rules out *so*.
  3. Check the grammar of the three contrast words. *However* needs a semicolon before it. *Although* makes its clause dependent, so it cannot follow the semicolon here. **Advertised, yet** gets both the meaning and the punctuation right.

  ## The usual trap

  *However* means about the same as *but*, and *therefore* means about the same as *so*, but they cannot join clauses with just a comma. To tell the two kinds apart, try moving the word. *A line, however, formed* works, and *a line, but, formed* does not. If the word can move, the clauses need a semicolon or a period between them.
