subject: english
passage:
  id: drill-english-sentence-order-3
  title: The Bank That Came by Mail
  passageType: informational
  body: |
    [1] In 1916, William Coltharp was putting up a bank in Vernal, Utah. [2] Hauling them by ordinary freight, however, would cost several times that amount. [3] Local bricks would do for most of the building, but for the facade he wanted finer ones from Salt Lake City. [4] The brickyard there asked a price that he could afford. [5] He needed a cheaper carrier. [A]

    The mail, unfortunately, could take no such shortcut. It went east by rail into Colorado, back into Utah on a narrow-gauge track, and the rest of the way over rough roads, some four hundred miles in all. [B] Tons of bricks piled up along the route.

    [1] The Post Office had recently begun accepting packages of up to fifty pounds. [2] Coltharp had his order packed in crates just under that weight and mailed them for far less than the freight charge. [3] Postage depended on distance, and distance was measured straight across the map. [4] By that reckoning, Vernal was only about 125 miles from Salt Lake City.

    Faced with this backlog, postal officials limited how much one customer could send to another in a day. [C] Coltharp's bricks were delivered nonetheless, and the building still stands. [D] It is known as the Parcel Post Bank.
questions:
  - id: drill-english-sentence-order-3-01
    conceptId: sentence-order
    difficulty: 3
    stem: 'For the sake of logic and cohesion, Sentence 2 of Paragraph 1 should be placed:'
    choices:
      - text: where it is now.
        rationale: Neither *them* nor *that amount* has anything to refer to yet.
      - text: after Sentence 3.
        rationale: This gives *them* its bricks, but no *amount* has been mentioned.
      - text: after Sentence 4.
        correct: true
        rationale: The words *that amount* refer to the price, and the high freight cost explains the need for a cheaper carrier.
      - text: after Sentence 5.
        rationale: He would need a *cheaper* carrier before any carrier had been called expensive.
    explanation: |
      1. The sentence has three backward links: *them*, *however* and *that amount*. The right position must satisfy all of them.
      2. *Them* means the finer bricks. *That amount* means their price, and *however* contrasts with its being affordable. Those last two links require Sentence 4.
      3. Check the other side. Costly freight leads directly to *He needed a cheaper carrier*.
  - id: drill-english-sentence-order-3-02
    conceptId: sentence-order
    difficulty: 3
    stem: |
      The writer wants to add the following sentence to Paragraph 3:

      > He owed the difference to a quirk in the rules.

      The sentence would most logically be placed:
    choices:
      - text: before Sentence 1.
        rationale: The sentence sounds like an opener, but no rules or difference in cost have been mentioned.
      - text: after Sentence 1.
        rationale: The weight limit is a rule, but there is not yet any *difference* to explain.
      - text: after Sentence 2.
        correct: true
        rationale: The *difference* is the saving over freight, and the next two sentences explain the quirk.
      - text: after Sentence 3.
        rationale: This announces the quirk after it has been stated and cuts *that reckoning* off from what it means.
    explanation: |
      1. *The difference* requires two amounts that have just been compared. Sentence 2 compares the postage with the freight charge.
      2. *A quirk* introduces something new, so its explanation should follow. Sentence 3 gives it: distance was measured in a straight line.
      3. The sentence is a bridge from the saving to its cause, and it belongs between them.
  - id: drill-english-sentence-order-3-03
    conceptId: sentence-order
    difficulty: 3
    stem: 'For the sake of logic and cohesion, Paragraph 2 should be placed:'
    choices:
      - text: where it is now.
        rationale: The mail is a carrier, but no shortcut has been described and no bricks have been mailed.
      - text: before Paragraph 1.
        rationale: The essay would open with *no such shortcut* and with bricks that have not been introduced.
      - text: after Paragraph 3.
        correct: true
        rationale: The *shortcut* is the straight line across the map, and the piled-up bricks become *this backlog*.
      - text: after Paragraph 4.
        rationale: The bricks would pile up after being delivered, and *this backlog* would refer to nothing.
    explanation: |
      1. Read the paragraph's first sentence for a backward link. *No such shortcut* must follow a short route, which is the 125-mile straight line at the end of Paragraph 3.
      2. Read its last sentence for a forward link. The bricks that *piled up* are *this backlog* at the start of Paragraph 4.
      3. Both links put the paragraph between those two.
  - id: drill-english-sentence-order-3-04
    conceptId: sentence-order
    difficulty: 3
    stem: |
      The writer wants to add the following sentence to the essay:

      > As it happened, the town already had one.

      The sentence would most logically be placed at:
    choices:
      - text: Point A in Paragraph 1.
        correct: true
        rationale: Here *one* means a cheaper carrier, which turns out to be the Post Office.
      - text: Point B in Paragraph 2.
        rationale: Here *one* would mean a track, but the track stopped short of the town.
      - text: Point C in Paragraph 4.
        rationale: Here *one* could mean only a customer or a backlog, and it would separate *nonetheless* from the new limit.
      - text: Point D in Paragraph 4.
        rationale: This suggests that the town had another bank building, which would then wrongly receive the nickname.
    explanation: |
      1. The only clue is *one*, which stands for a singular noun in the sentence before it.
      2. Substitute the available noun at each point: the town already had *a cheaper carrier*, *a track*, *a customer* or *a building*.
      3. Only the first advances the story. Coltharp needs a carrier, the town has one, and the essay goes on to reveal that it is the mail.
