conceptId: fragments-run-ons
body: |
  ## The rule

  Every sentence needs an **independent clause**: a subject and a verb that can stand alone, such as *the kettle whistled*.

  A **fragment** has none. Watch for an *-ing* word posing as the verb (*the kettle whistling*) or a word that leaves the thought hanging (*when the kettle whistled*).

  A **run-on** has two independent clauses with nothing between them, or with only a comma, which is called a comma splice. You can fix it in several ways.

  - Use a period or a semicolon.
  - Use a comma with *for, and, nor, but, or, yet* or *so*.
  - Rewrite one clause so that it cannot stand alone.

  Whenever the choices move a period or a comma, test the words on each side.

  ## Worked example

  > The old elevator stopped between [floors, it trapped](#) two movers and a sofa.

  Which choice makes the sentence most grammatically acceptable?

  - NO CHANGE
  - floors. Trapping
  - floors, trapping
  - floors it trapped

  1. Test the left side. *The old elevator stopped between floors* stands alone.
  2. Test the right side. *It trapped two movers and a sofa* stands alone too. A comma cannot join them, and neither can a blank space.
  3. Test the rewrites. *Trapping two movers and a sofa* cannot stand alone, so after a period it is a fragment. Attached with a comma, it works. The answer is **floors, trapping**.

  ## The usual trap

  A clause that begins with *it*, *they* or *this* can feel incomplete, because you need the earlier words to know what the pronoun means. Grammatically, it is a full sentence. Swap in the noun (*the elevator trapped two movers*), and the comma splice is easy to see.
