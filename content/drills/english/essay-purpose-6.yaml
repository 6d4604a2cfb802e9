subject: english
passage:
  id: drill-english-essay-purpose-6
  title: A Clean Copy
  passageType: narrative
  body: |
    My grandfather's address book was held together with a rubber band, so for his birthday I bought a new one and secretly began copying the entries. I expected the job to take an hour.

    His friend Lucjan alone filled a page. There were seven addresses, six of them crossed out: a barracks, two apartments, a farm, a smaller house, a daughter's spare room. I copied the seventh, a nursing home in Toledo. Other names had been crossed out altogether, with a date in the margin, and those I skipped. When I finished, sixty years fit on nine tidy pages. I was proud of how much space I had saved.

    My grandfather turned every one of those pages. He praised my handwriting and the quality of the leather. Then he asked, a little too casually, whether I had thrown the old one away.

    I had not. The new book now sits beside his telephone, and he uses it whenever he needs a number. The old one stays by his armchair. Some evenings I see him reading it, slowly, the way that other people read a novel, and I no longer offer to replace the rubber band.
questions:
  - id: drill-english-essay-purpose-6-01
    conceptId: essay-purpose
    difficulty: 3
    stem: Suppose the writer's primary purpose had been to portray a person who stubbornly resists anything new. Would this essay accomplish that purpose?
    choices:
      - text: Yes, because the grandfather asks for his old book as soon as he has looked through the new one.
        rationale: He does ask about it, but wanting to keep the old book is not the same as refusing the new one.
      - text: Yes, because the grandfather praises the gift politely but never puts it to use.
        rationale: He uses the new book *whenever he needs a number*.
      - text: No, because the grandfather adopts the new book while valuing the old one for a different reason.
        correct: true
        rationale: One book gives him telephone numbers, and the other holds his memories.
      - text: No, because the grandfather comes to agree that the new book is an adequate replacement.
        rationale: He goes on reading the old book, so the new one has not replaced it.
    explanation: |
      1. Test the proposed purpose against the ending, where a narrative usually reveals its point.
      2. The grandfather uses the new book readily, so he is not resisting it. He reads the old one like *a novel* because it records his friends' lives.
      3. The answer is no, and the right reason must account for both books.
  - id: drill-english-essay-purpose-6-02
    conceptId: essay-purpose
    difficulty: 3
    stem: Suppose one of the writer's goals in Paragraph 2 had been to suggest the course of a person's life without narrating it. Would the paragraph accomplish that goal?
    choices:
      - text: Yes, because the dates in the margin mark the main events of the grandfather's life.
        rationale: The dates stand beside other people's crossed-out names and imply their deaths.
      - text: Yes, because a series of addresses implies one man's passage from youth to old age.
        correct: true
        rationale: The list runs from a barracks through a farm to a nursing home.
      - text: No, because it reveals nothing about Lucjan except that he moved often.
        rationale: The kinds of places reveal military service, a family and growing frailty.
      - text: No, because it covers only the short time that the narrator spent copying.
        rationale: The action is brief, but the entries being copied span sixty years.
    explanation: |
      1. The words *suggest* and *without narrating* tell you to look for something implied, so the lack of a life story is no reason to say no.
      2. Read Lucjan's addresses in order: barracks, apartments, farm, smaller house, daughter's room, nursing home.
      3. They outline a soldier who settled down, raised a family and grew old. The paragraph meets the goal through that list.
