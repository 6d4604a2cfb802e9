conceptId: subject-verb-agreement
body: |
  ## The rule

  A singular subject takes a singular verb (*it runs*, *it has*), and a plural subject takes a plural verb (*they run*, *they have*). You rarely miss this when the two are side by side, so the ACT separates them. **Cross out everything between the subject and its verb.**

  A few subjects need extra care.

  - *Each*, *one* and *everyone* are singular.
  - Two subjects joined by *and* are plural. *Along with* and *as well as* do not count as *and*.
  - A subject can follow its verb: *On the porch sit two rocking chairs.*

  ## Worked example

  > The collection of antique maps, which fills eleven drawers, [attract](#) researchers from many countries.

  Which choice makes the sentence most grammatically acceptable?

  - NO CHANGE
  - attracts
  - have attracted
  - are attracting

  1. Cross out the clause between the commas, *which fills eleven drawers*.
  2. Cross out the prepositional phrase, *of antique maps*. The subject that remains is *collection*.
  3. Replace the subject with *it* or *they*. One collection is *it*, and you would say *it* **attracts**.

  There is also a quick way to check. Three of these choices go with *they*, and only one goes with *it*. When the choices split three to one like that, the odd one out is usually right.

  ## The usual trap

  The noun closest to the verb is often a decoy. *Drawers attract* and *maps attract* both sound right, but neither noun is the subject. The choices may also vary in tense to draw your attention away. If several tenses seem to fit equally well, the question is probably testing agreement.
