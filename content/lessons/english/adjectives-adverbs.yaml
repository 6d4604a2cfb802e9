conceptId: adjectives-adverbs
body: |
  ## The rule

  Ask **what the word describes**. An adjective describes a noun: *a smooth landing*. An adverb, which often ends in *-ly*, describes a verb, an adjective or another adverb: *landed smoothly*, *unusually smooth*.

  After a linking verb such as *is*, *seems* or *tastes*, use an adjective, because you are describing the subject: *The soup tastes strange.*

  Comparisons have their own rules.

  - For two things, use *-er* or *more*. To single out one of three or more, use *-est* or *most*.
  - Never double up, as in *more smoother*.
  - *Smoother* pairs with *than*, and *as smooth* pairs with *as*.

  ## Worked example

  > We tested both canoes on the river. The wooden one was [noticeable steadier](#) in rough water.

  Which choice makes the sentence most grammatically acceptable?

  - NO CHANGE
  - noticeably more steadily
  - noticeably more steadier
  - noticeably steadier

  1. Start with the last word. It follows *was* and describes the canoe, so it must be an adjective. *Steadily* is out.
  2. Check the comparison. *Both* tells you that there are two canoes, so *steadier* is right. Adding *more* would double it.
  3. Now take the first word. It tells how much steadier the canoe was. A word that describes an adjective is an adverb, so the answer is **noticeably steadier**.

  ## The usual trap

  When two describing words sit side by side, do not assume that they take the same form. The first may describe the second, as in *a surprisingly light canoe*, or both may describe the noun, as in *a long, light canoe*. Trace each word to the one it describes before you decide on an *-ly*.
