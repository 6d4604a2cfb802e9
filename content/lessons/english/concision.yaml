conceptId: concision
body: |
  ## The rule

  Say it once. When several choices are grammatical and give the same information, **the shortest clear one is right**. Extra words come in three kinds.

  - **Doubled words:** *quick and rapid*, *return back*
  - **Padding:** *due to the fact that* for *because*
  - **Echoes:** a fact already given earlier in the sentence or paragraph

  Start with the shortest choice, including "DELETE the underlined portion" when it is offered. If the sentence is complete and loses no meaning, you are done. Move to a longer choice only when you can say what its extra words add.

  ## Worked example

  > The hikers had originally planned to camp beside the lake. When they saw the mosquitoes, they abandoned [the idea that they had first had](#) and climbed to a windy ridge.

  Which choice is least redundant in context?

  - NO CHANGE
  - that idea of camping by the lake
  - and gave up that idea
  - that idea

  1. Try the shortest: *they abandoned that idea and climbed to a windy ridge*. It is complete and clear.
  2. See what the others add. *That they had first had* echoes *originally*. *Of camping by the lake* repeats the first sentence. *Gave up* doubles *abandoned*.
  3. None adds anything new, so the answer is **that idea**.

  ## The usual trap

  A redundant choice can look helpfully specific, because the words it repeats are outside the underline. Read the previous sentence and the whole of the current one before you judge.

  Do not pick the shortest choice without reading it in place, though. If it creates a fragment or leaves a pronoun unclear, the sentence needs more words.
