conceptId: sentence-order
body: |
  ## The rule

  You do not have to try a sentence in every position and listen for the best flow. The sentence contains clues to where it belongs. **Find the words that point backward.**

  - *This*, *these*, *such* and *they* need something to refer to.
  - *The letter* usually comes after *a letter*, and a last name comes after the full name.
  - *Then*, *later* and *instead* need an earlier event or idea.

  To place a whole paragraph, use the same clues in its first sentence, and match them to the last sentence of another paragraph.

  ## Worked example

  > [1] Last fall, I bought a coat at a thrift store. [2] In one pocket was a folded grocery list. [3] It called for nothing but lemons, candles, and glue. [4] I finally decided that the party had involved lemonade and a broken chair.

  Where should the writer add this sentence?

  > For days, I wondered what sort of party could require those three items.

  - Before Sentence 1
  - After Sentence 1
  - After Sentence 2
  - After Sentence 3

  1. Find the clue: *those three items*. The reader must already know what they are.
  2. Find what it points to. The lemons, candles and glue first appear in Sentence 3.
  3. Check the other side. Sentence 4 mentions *the party*, which the new sentence introduces, and *finally decided* follows from *wondered*. The sentence belongs **after Sentence 3**.

  ## The usual trap

  A position can be on the right topic and still be one sentence too early. After Sentence 2 looks good because a list has just appeared, but it cuts *It* off from the list it refers to. Always read the sentence that would come next.
