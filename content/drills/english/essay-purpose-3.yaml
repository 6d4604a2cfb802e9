subject: english
passage:
  id: drill-english-essay-purpose-3
  title: Save a Page for Tuesday
  passageType: argumentative
  body: |
    To judge from its yearbook, our school consists of dances, championship games, and people in costumes. Those events fill perhaps ten days of the year. The other hundred and seventy deserve some pages too.

    I realized this while looking through my mother's yearbook with her. She flipped past the prom without a glance. What stopped her was the background of one blurry snapshot, which showed the hallway pay phone where she had called home every afternoon. She talked about that phone for twenty minutes.

    Editors may object that no one wants pictures of the bus line or the inside of a locker. Today, that is true. But a yearbook is made for readers thirty years away, and the things that we see daily are the ones that we never think to photograph for ourselves. They will vanish without a record.

    This year's staff should choose one unremarkable Tuesday and cover it as thoroughly as homecoming, from the first bell to the last custodian's cart. Eight pages would be enough.
questions:
  - id: drill-english-essay-purpose-3-01
    conceptId: essay-purpose
    difficulty: 2
    stem: Suppose the writer's primary purpose had been to recommend a change in an established practice. Would this essay accomplish that purpose?
    choices:
      - text: Yes, because it urges the yearbook staff to add coverage of everyday school life.
        correct: true
        rationale: The first and last paragraphs make this proposal, and the middle ones support it.
      - text: Yes, because it urges the yearbook staff to stop covering dances and games.
        rationale: The writer wants ordinary days to have pages *too* and asks for only eight.
      - text: No, because it concedes that students do not want pictures of ordinary scenes.
        rationale: The writer grants this point only in order to answer it.
      - text: No, because it criticizes the yearbook without offering an alternative.
        rationale: The last paragraph offers a specific plan.
    explanation: |
      1. Look for a recommendation. *Deserve some pages* and *should choose* show that the essay is arguing for something.
      2. The *established practice* is filling the yearbook with special events, so the purpose fits.
      3. Compare the two yes reasons closely. The writer asks to add something and not to remove anything.
  - id: drill-english-essay-purpose-3-02
    conceptId: essay-purpose
    difficulty: 2
    stem: Suppose the writer's purpose in Paragraph 2 had been to show how technology has changed students' lives. Would the paragraph accomplish that purpose?
    choices:
      - text: Yes, because it contrasts a pay phone with the phones that students carry now.
        rationale: A reader may think of that contrast, but the paragraph never mentions today's phones.
      - text: Yes, because it notes that photographs used to be blurrier than they are today.
        rationale: One snapshot is called blurry, and no comparison is made.
      - text: No, because it mainly explains why the writer's mother disliked her prom.
        rationale: She skips the prom pictures, but the paragraph does not say that she disliked the event.
      - text: No, because it mainly shows which picture stirred one person's memories.
        correct: true
        rationale: The phone matters as something that the mother remembers and not as technology.
    explanation: |
      1. Reread the paragraph and state what happens. The mother ignores one picture and talks at length about another.
      2. Showing a change requires a before and an after. The paragraph has an old phone but nothing about students today.
      3. Judge by what is on the page and not by what a detail brings to your mind.
