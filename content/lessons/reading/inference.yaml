conceptId: inference
body: |
  ## The rule

  The words *suggests*, *implies* and *can reasonably be inferred* tell you that the answer is not stated outright. They do not invite you to guess. An ACT inference is **one small step from the text**, so small that it may feel too obvious.

  Find the relevant lines and ask, "If this is so, what else is almost certainly so?" In fiction, watch what characters do, especially when it differs from what they say. You should be able to finish the sentence "I know this because the passage says . . ."

  ## Worked example

  > Marit's father said he had no time for the school paper, and she had stopped leaving her sports column on the table. She never spoke of it at home. Then one night, passing the potatoes, he remarked that "glacial" was a hard word to use about a sophomore goalie, and that she had been fairer the week before.

  It can most reasonably be inferred that Marit's father:

  - once played goalie himself.
  - wants her to give up the column.
  - has been attending the school's games.
  - has been reading her column.

  1. Collect the facts. He quotes a word that she used and compares it with what she wrote a week earlier. She did not tell him about either.
  2. Take one step. To know those things, he **has been reading her column**.
  3. Ask for the evidence behind the others. Nothing mentions his past or puts him at a game, and objecting to one word is a long way from wanting her to quit.

  ## The usual trap

  Wrong choices often make a good story. Perhaps he defends the goalie because he was one! When your reasoning needs *perhaps*, you are writing the passage instead of reading it.
