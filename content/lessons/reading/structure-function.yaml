conceptId: structure-function
body: |
  ## The rule

  When a question says that a detail or paragraph "mainly serves to" do something, it is asking **why the author put it there**. Answer with a verb. A piece of text can introduce a topic, illustrate a claim, raise an objection, explain a cause or mark a shift.

  The reason is usually just outside the cited words, so read what comes before and after them. It also helps to ask what the passage would lose without them.

  For the structure of a whole passage, label its beginning, middle and end, as in *old belief, new evidence, revised view*. Every part of your answer must match, in order.

  ## Worked example

  > A well-designed object tells you how to use it. A badly designed one misleads you, however clever you are. [I once watched a physics professor tug three times at the handle of a door that opened with a push.](#) The fault lay with the handle, whose shape invited pulling.

  The sentence about the professor mainly serves to:

  - illustrate a claim about poor design.
  - suggest that experts often lack common sense.
  - describe how a particular door operates.
  - introduce an exception to a general rule.

  1. Read before it. The author claims that bad design misleads even clever people.
  2. Read after it. The author blames the handle, not the professor.
  3. Name the job. A clever person is misled by an object, just as the author said. The story is there to **illustrate a claim about poor design**.

  ## The usual trap

  One choice often reports what the lines say instead of what they do. The sentence does tell you how a door opens, but the author did not write it to teach you about that door. Pick the choice that connects to the larger point.
