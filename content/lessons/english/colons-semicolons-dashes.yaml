conceptId: colons-semicolons-dashes
body: |
  ## The rule

  For each of these marks, ask whether the words on either side could stand alone as a sentence.

  - A **semicolon** needs a full sentence on both sides: *The shop was dark; everyone had left.* Its only other job is separating list items that contain commas.
  - A **colon** needs a full sentence before it. What follows explains that sentence and can be a word, a list or another sentence: *I heard one sound: snoring.*
  - A **single dash** can do the same job as a colon.
  - A **pair of dashes** sets off an interruption. If a dash opens one in the middle of a sentence, a dash must close it, not a comma.

  ## Worked example

  > After a week of searching, the plumber found the source of the [leak; a](#) nail driven through a pipe.

  Which choice makes the sentence most grammatically acceptable?

  - NO CHANGE
  - leak: a
  - leak. A
  - leak, which was: a

  1. Test the left side. *The plumber found the source of the leak* is a full sentence.
  2. Test the right side. *A nail driven through a pipe* has no main verb. That rules out the semicolon and the period together.
  3. Compare the colons. A statement that ends in *which was* is unfinished, so no colon can follow it. **Leak: a** puts the colon after a complete statement and then names the source.

  ## The usual trap

  A list does not automatically call for a colon. *We packed: rope, food, and water* is wrong because the colon cuts the verb off from its objects. Colons after *such as* and *including* fail too. Always read up to the colon and stop. The statement should be finished.
