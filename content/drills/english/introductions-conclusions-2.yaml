subject: english
passage:
  id: drill-english-introductions-conclusions-2
  title: Closed for Inventory
  passageType: narrative
  body: |
    Other families spend New Year's Day watching football. [Mine has owned a fabric shop since before I was born.](#q1) We count the zippers. We count the spools, the thimbles, and the packets of needles. Then we unroll every bolt of cloth in our fabric shop and measure what is left.

    [My father is the fastest counter among us.](#q2) He works from left to right and refuses to be spoken to. My sister sorts everything into piles of ten. My mother, who claims that she can judge yardage by weight, simply lifts each bolt and announces a number.

    I used to think of the totals as nothing but arithmetic. Last year, though, I was the one who wrote them down, and I began to see what they meant. We were low on white satin because three of our neighbors had gotten married. The green felt had gone to the school play, and the flannel had gone to the twins born down the street. [We would have to order more flannel soon.](#q3)

    It was dark when we finished. Up and down the block, televisions glowed in the windows as the last game of the day wound down. [I was glad to get home and have some dinner.](#q4)
questions:
  - id: drill-english-introductions-conclusions-2-01
    conceptId: introductions-conclusions
    difficulty: 2
    anchorId: q1
    stem: Which choice best completes the essay's opening and leads into the rest of the paragraph?
    choices:
      - text: NO CHANGE
        rationale: This gives background but does not say how the family spends the day, so the counting arrives unexplained.
      - text: Mine has never taken much interest in sports.
        rationale: This follows from the first sentence but leads away from the counting.
      - text: Mine spends it finding out exactly what we own.
        correct: true
        rationale: This completes the contrast with other families and introduces the counting and measuring.
      - text: Mine believes that a holiday should be a time for rest.
        rationale: The paragraph describes a full day of work.
    explanation: |
      1. *Other families spend New Year's Day* sets up a contrast, so the next sentence should tell how this family spends it.
      2. The rest of the paragraph lists things being counted and measured.
      3. *Finding out exactly what we own* answers the first sentence and gives the general idea that the list then illustrates.
  - id: drill-english-introductions-conclusions-2-02
    conceptId: introductions-conclusions
    difficulty: 2
    anchorId: q2
    stem: Which choice best introduces this paragraph?
    choices:
      - text: NO CHANGE
        rationale: This fits the next sentence alone, and the paragraph is not about speed.
      - text: My father has trained us all to count in the same way.
        rationale: This covers the whole family, but their methods are all different.
      - text: Everyone has a method, beginning with my father.
        correct: true
        rationale: This covers all three people and leads into the first example.
      - text: The day usually ends in an argument with my father.
        rationale: The family members differ, but the paragraph shows no argument.
    explanation: |
      1. Every choice mentions the father, so each one connects to *He*. You need to read further.
      2. The paragraph gives one sentence each to the father, the sister and the mother, and each counts in a different way.
      3. The topic sentence must cover all three accurately. *Everyone has a method* does.
  - id: drill-english-introductions-conclusions-2-03
    conceptId: introductions-conclusions
    difficulty: 2
    anchorId: q3
    stem: Which choice best concludes the paragraph by expressing what the narrator came to understand?
    choices:
      - text: NO CHANGE
        rationale: This responds to the last detail only and expresses no new understanding.
      - text: Weddings, I realized, were the most profitable part of our business.
        rationale: This is a realization, but it covers one example and brings in profit, which is never discussed.
      - text: Keeping accurate records was harder than I had imagined.
        rationale: The paragraph concerns what the numbers mean and not how hard they are to record.
      - text: I was writing down the story of our town's year.
        correct: true
        rationale: The weddings, the play and the births together make up that story.
    explanation: |
      1. The paragraph promises an insight: *I began to see what they meant*.
      2. Ask what the three examples have in common. In each, missing fabric stands for an event in the neighbors' lives.
      3. The conclusion should state that shared idea. The totals are not just arithmetic but a record of the town's year.
  - id: drill-english-introductions-conclusions-2-04
    conceptId: introductions-conclusions
    difficulty: 2
    anchorId: q4
    stem: Which choice best concludes the essay by echoing its opening while reflecting the narrator's changed attitude?
    choices:
      - text: NO CHANGE
        rationale: This ends the day but recalls neither the opening nor the narrator's discovery.
      - text: Those families had their final score, but I liked our numbers better.
        correct: true
        rationale: This returns to the football-watching families and shows that the totals now matter to the narrator.
      - text: Once again, I wished that we could watch football like other families.
        rationale: This echoes the opening but ignores the narrator's new appreciation of the inventory.
      - text: I had discovered that even a dull chore can be rewarding.
        rationale: This reflects a changed attitude but has no link to the opening.
    explanation: |
      1. Reread the opening. It contrasts families who watch football with a family that counts.
      2. Recall the change. The narrator once saw the totals as mere arithmetic and now finds them meaningful.
      3. The ending must do both jobs. *Their final score* recalls the football, and *I liked our numbers better* shows the new attitude.
