subject: reading
passage:
  id: drill-reading-main-idea-4
  title: See Also
  passageType: humanities
  body: |
    > *The narrator of this essay is a fictional maker of book indexes.*

    People who learn that I write indexes ask whether a computer couldn't do it, and I have stopped arguing. Perhaps it could. I would rather tell them what the work has shown me about books.

    A book reaches me last, after the editor and the proofreader, when the pages are numbered and the printer is booked. I have found a duke who dies in chapter four and attends a wedding in chapter nine. I have found the same anecdote told of two different sopranos. I send my little note, and the publisher thanks me warmly and explains that nothing can be moved now. I am like a building inspector who is always called on the day after the sale.

    Prose is a great smoother. A graceful writer can carry you from one page to the next on rhythm alone, and you close the book feeling that something has been established. Then I take it apart. I gather every mention of the announced subject, *liberty*, say, and try to sort the pile into subheadings: *defined*; *origins of*; *objections to*. With some books the pile sorts itself, and an author I had thought plodding turns out to have built a cathedral. With others I am left holding sixty page numbers and no way to divide them, since the same thing has been said sixty times.

    Authors, when they see the result, seldom look at those large entries. They write to ask why a beloved teacher, thanked once in passing, has been omitted, or why a rival has three more lines than a friend. One historian accepted without a murmur an entry that laid bare the hole in his thesis, then fought me for a week over his dog.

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
        rationale: The printer is booked, but the narrator never complains of haste and evidently reads very carefully.
      - text: comes to a book too late to be able to improve it.
        correct: true
        rationale: The narrator finds errors when "nothing can be moved," like an inspector called after the sale.
      - text: works too far behind the scenes to be thanked.
        rationale: The publisher thanks the narrator "warmly." What is missing is a chance to act on the note.
      - text: reads a book too closely to be able to enjoy it.
        rationale: The duke and the sopranos show close reading, but the complaint is that the errors cannot be fixed, not that they spoil any pleasure.
    explanation: |
      1. The paragraph has no sentence that states its point, so follow its shape: the book arrives last, the narrator finds errors, and "nothing can be moved now."
      2. Interpret the closing comparison. An inspector called "the day after the sale" may find real faults, but the findings can no longer change anything.
      3. The opening and the comparison both stress lateness, so the main point must include it.
  - id: drill-reading-main-idea-4-03
    conceptId: main-idea
    difficulty: 3
    stem: 'Taken as a whole, paragraph 4 conveys the idea that authors who review their indexes tend to:'
    choices:
      - text: object to entries that expose weak reasoning.
        rationale: The historian accepted just such an entry "without a murmur."
      - text: give their attention to the lesser entries.
        correct: true
        rationale: They ignore the major entries and argue about a teacher, a rival, a friend, and a dog.
      - text: notice themes that they had not known were there.
        rationale: It is the narrator who makes discoveries. The authors overlook what the index shows.
      - text: accept unflattering entries with good grace.
        rationale: This misreads "without a murmur." The historian was not being gracious; his attention was on his dog.
    explanation: |
      1. List what authors care about in the paragraph: a beloved teacher, a rival, a friend, a dog. All are personal attachments, and all are minor in the book.
      2. List what they pass over: the "large entries" and a hole in a thesis.
      3. The historian's story puts the two side by side. His silence is an example of misplaced attention, so do not read it apart from the rest of its sentence.
