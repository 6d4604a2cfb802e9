conceptId: main-idea
body: |
  ## The rule

  The topic is what a passage is about. The main idea is **the point that the author makes about that topic**. Say it in one sentence of your own before you read the choices.

  In nonfiction, look at the end of the introduction, at the conclusion and just after a turning word such as *but* or *yet*. In a story, ask what the main character comes to understand. That usually gives you the theme.

  Then check the size. The right answer covers most of the text and nothing beyond it.

  ## Worked example

  > The person who turns pages for a concert pianist seems to have the easiest job onstage. Yet a turner must follow every note of a racing score. She must learn whether this pianist likes the page turned early or at the last instant. And she must rise, reach, and sit so quietly that the audience forgets she is there.

  The main idea of the paragraph is that:

  - pianists differ in when they want their pages turned.
  - concerts depend on many workers whom audiences overlook.
  - turning pages takes more skill than it appears to.
  - page turners have a simpler task than other performers do.

  1. Name the topic: page turners.
  2. Find the turn. The job *seems* easy, *yet* three demands follow.
  3. Ask what all three demands show: **turning pages takes more skill than it appears to**. The choice about many workers is too broad, and the one about a simpler task is the view that the author rejects.

  ## The usual trap

  The most tempting wrong answer is true. The paragraph does suggest that pianists differ, but only one sentence is about that. Ask of each choice, "Is the rest of the text here to support this?"
