subject: reading
passage:
  id: drill-reading-main-idea-4
  title: See Also
  passageType: humanities
  body: |
    > *The narrator of this essay is a fictional maker of book indexes.*

    People who learn that I write indexes ask whether a computer couldn't do it, and I have stopped arguing. Perhaps it could. I would rather tell them what the work has shown me about books.

    A book reaches me when the pages are numbered, and I go through it three times with a ruler under the line. I have found a duke who dies in chapter four and attends a wedding in chapter nine. I once worked through a farewell scene that made reviewers weep, and what I felt was that the ship's name had been spelled two ways. Friends tell me how lucky I am to be paid to read, and I dimly remember what they mean. I am like a piano tuner at a recital.

    Prose is a great smoother. A graceful writer can carry you from one page to the next on rhythm alone, and you close the book feeling that something has been established. Then I take it apart. I gather every mention of the announced subject, *liberty*, say, and try to sort the pile into subheadings: *defined*; *origins of*; *objections to*. With some books the pile sorts itself, and an author I had thought plodding turns out to have built a cathedral. With others I am left holding sixty page numbers and no way to divide them, since the same thing has been said sixty times.

    Authors have their own way of appraising the result. A biographer wrote to ask why she had been given nine pages when a rival had fourteen. A philosopher who was sent the same index twice, the second time in larger type, thanked me for the improvements. One historian accepted without a murmur an entry that laid bare the hole in his thesis; it ran to a column and a half, and he had it framed.

    In bookshops, naturally, I begin at the back. Two minutes there, with the music switched off, and I know whether there is anything in front worth reading.
questions:
  - id: drill-reading-main-idea-4-01
    conceptId: main-idea
    difficulty: 3
    stem: 'The central claim of the passage is that an index:'
    choices:
      - text: provides a dependable test of a book's real quality.
        correct: true
        rationale: Sorting a book into entries strips away its style and shows whether it holds a developed argument or mere repetition.
      - text: depends on judgments that no machine could make.
        rationale: The narrator declines to make this familiar argument and even concedes, "Perhaps it could."
      - text: is an interpretation shaped by the views of its maker.
        rationale: The narrator claims to uncover what is already there. With a good book, "the pile sorts itself."
      - text: frees readers to take their own paths through a book.
        rationale: The narrator begins at the back in order to judge a book, not to read it in a different order.
    explanation: |
      1. Paragraph 1 sets aside the computer question and announces the real subject: "what the work has shown me about books."
      2. Paragraph 3 delivers it. Indexing reveals that a plodding book may be "a cathedral" and that a graceful one may say one thing sixty times.
      3. The ending repeats the idea as a metaphor. With "the music" of the prose switched off, the index shows whether anything is there.
  - id: drill-reading-main-idea-4-02
    conceptId: main-idea
    difficulty: 3
    stem: 'The main point of paragraph 2 is that the narrator:'
    choices:
      - text: is given too little time to do a book justice.
        rationale: The narrator has time to go through each book three times and never complains of haste.
      - text: reads a book too closely to take pleasure in it.
        correct: true
        rationale: Where others are moved, the narrator notices spelling, like a tuner who hears only the piano's faults.
      - text: comes to a book too late to be able to improve it.
        rationale: The pages are already numbered, but the paragraph never says whether the errors get corrected.
      - text: knows a book better than its own author does.
        rationale: The duke suggests this, but it does not account for the farewell scene, the friends, or the recital.
    explanation: |
      1. No sentence states the point, so follow the details: a ruler under every line, a moving scene that leaves the narrator thinking about spelling, and a pleasure only "dimly" remembered.
      2. Interpret the closing comparison. A tuner at a recital listens for faulty notes while everyone else enjoys the music.
      3. The main point must include both the close attention and what it costs.
  - id: drill-reading-main-idea-4-03
    conceptId: main-idea
    difficulty: 3
    stem: 'Taken as a whole, paragraph 4 conveys the idea that authors who review their indexes tend to:'
    choices:
      - text: object to entries that expose weak reasoning.
        rationale: The historian accepted just such an entry "without a murmur."
      - text: treat quantity as the measure of merit.
        correct: true
        rationale: All three authors respond to how much space an index or an entry fills.
      - text: notice themes that they had not known were there.
        rationale: It is the narrator who makes discoveries. The authors overlook what the index shows.
      - text: accept unflattering entries with good grace.
        rationale: This misreads "without a murmur." The historian was not being gracious; he was pleased by the entry's length.
    explanation: |
      1. The paragraph gives three examples and leaves you to find what they share.
      2. The biographer counts pages. The philosopher thinks that larger type, which fills more pages, is an improvement. The historian prizes a damaging entry because it runs "to a column and a half."
      3. Each judges by size and ignores the content.
