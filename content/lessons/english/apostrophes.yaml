conceptId: apostrophes
body: |
  ## The rule

  An apostrophe shows possession or marks missing letters. It does not make an ordinary noun plural. Ask two questions: **Does the noun own something? If so, how many owners are there?**

  - No ownership: *the dogs barked*
  - One owner: *the dog's leash*
  - Several owners: *the dogs' leashes*
  - A plural without an *s*: *the children's dog*

  Pronouns work differently. The possessives *its*, *their*, *your* and *whose* have no apostrophe. *It's*, *they're*, *you're* and *who's* are contractions, so test them by saying both words.

  ## Worked example

  > The two [beekeeper's hives](#) stand side by side, but the women sell their honey separately.

  Which choice makes the sentence most grammatically acceptable?

  - NO CHANGE
  - beekeepers hives
  - beekeepers' hives
  - beekeepers' hive's

  1. Test for ownership by turning the phrase around. *The hives of the beekeepers* makes sense, so the first noun needs an apostrophe.
  2. Count the owners. *The women* tells you that there is more than one. Write the plural, *beekeepers*, and put the apostrophe after it.
  3. Test the second noun. *Hives* is followed by the verb *stand* and owns nothing, so it is a plain plural. The answer is **beekeepers' hives**.

  Notice that all four choices sound the same. The clue to the number of owners was outside the underline, as it usually is.

  ## The usual trap

  *It's* looks possessive because possessive nouns have apostrophes. But *it's* always means *it is* or *it has*. Expand it every time: *the hive lost it is queen* is nonsense, so write *its queen*. If a choice puts an apostrophe after *its*, cross it out. That word does not exist.
