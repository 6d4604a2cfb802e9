conceptId: essay-purpose
body: |
  ## The rule

  A passage often ends with a question like this: "Suppose the writer's primary purpose had been to . . . Would this essay accomplish that purpose?" It is a main-idea question in disguise.

  Before you read the choices, finish the sentence "This essay mainly . . ." The title and the first and last paragraphs will help. Then compare your summary with the proposed purpose in two ways.

  - **Scope:** Is it about one case or a whole field?
  - **Action:** Does it tell a story, explain, compare or argue?

  Answer yes only if both match.

  ## Worked example

  An essay titled "Saving the Screen" opens with a storm wrecking a small town's drive-in theater. One sentence notes that many American drive-ins have closed. Three paragraphs follow the volunteers who rebuild the screen, and the last describes reopening night.

  Would this essay accomplish the purpose of explaining the decline of American drive-ins?

  - Yes, because it notes that many drive-ins have closed.
  - Yes, because it shows that storms closed most drive-ins.
  - No, because it argues that towns should build new theaters.
  - No, because it focuses on the repair of one drive-in.

  1. Summarize: the essay mainly *tells how volunteers saved one theater*.
  2. Compare. The proposed purpose covers a whole country, so the scope is wrong. The answer is no.
  3. Check the reasons. The essay never argues for new theaters. It **focuses on the repair of one drive-in**.

  ## The usual trap

  Mentioning a subject is not the same as being about it. A wrong choice will point to a detail that you really do remember reading. Ask how much of the essay that detail takes up. One sentence cannot be the primary purpose.
