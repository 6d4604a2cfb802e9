subject: reading
passage:
  id: classic-1-reading-passage-1
  title: The Scale House
  passageType: literary-narrative
  body: |
    Every truck that came to the piling station got weighed twice, once going in with its sugar beets and once going out without them, and the farmer was paid for the difference. That was the whole job. Noreen Tvedt had been doing it for twenty-six Octobers, and she explained it to me on my first night as though I might need to hear it again in the morning. I was nineteen, with a year of college behind me. She showed me how to tear a ticket off the printer. Then she watched me tear one, and showed me again.

    The scale house stood between the two lanes, a plywood box with a sliding window on each side. Noreen took the outbound window because it faced away from the wind. From eight at night until eight in the morning we sat back to back, and in the first week I doubt we traded fifty words that weren't numbers. She knew every truck's empty weight by heart. She would say it aloud while the truck was still rolling onto the platform, and the red digits would flutter and settle and, give or take some mud, agree with her.

    On the ninth night, a little before three, they didn't. Mr. Halbakken's green truck went out a hundred and sixty pounds heavy. Noreen struck the figure from his ticket and wrote in the one she had called. On its next trip the truck was back to normal. The following night, at the same hour, the same thing happened.

    "Mud," I suggested.

    "Mud doesn't keep appointments," said Noreen.

    I knew perfectly well it wasn't mud. My window looked toward the pile, and both nights I had seen my cousin Ysidro, who shoveled spilled beets there, start his break by climbing into Mr. Halbakken's cab and sliding down below the dash. Riders were against company rules. But the Halbakken field lay along the only rise in the township, where a phone could find a signal, and Ysidro was in love with someone who started work at three, at a bakery or possibly a dairy; I have lost that part. He rode out, talked for ten minutes, and jogged back along the ditch.

    I have sometimes told this story as though I kept quiet to protect him. It goes over well that way. But Ysidro never asked me to, and the foreman, who was short six workers, would not have fired him for anything less than arson. The truth is that I had been shown twice how to tear a piece of paper, and it was delicious to sit eighteen inches from Noreen Tvedt knowing something she didn't.

    She went after it methodically. She would end up hauling the old ticket books down from the rafters, a decade at a time, but not until she had exhausted the equipment. She crawled along the edge of the platform with a flashlight, looking for a wedged beet. She [fixed](#q7) a thermometer to the window frame, on the theory that the cold did something to the cables at that hour. She had me go out and stand on the scale at five-minute intervals. The one thing she would not do was ask Mr. Halbakken. That, she said, would be like looking in the back of the book.

    And she talked. She swiveled her chair clear around to try theories on me, and her talk went [the way a country road goes, from blacktop to gravel to somebody's own yard](#q9). She would start with cables. By midnight she would have reached the surveying program that once accepted her, and by four, the boots she had bought for it and still could not give away. She began arriving early, with graph paper, and with two sandwiches instead of one.

    It was the sandwiches that did it. I could have gone on fooling a woman who thought I was an idiot, but not one who had remembered that I didn't like mustard. On the sixteenth night, when the green truck had pulled away, I told her, addressing most of it to the printer.

    I had braced for anger. I had also thought she might be relieved, since it meant her scale had been right all along. But she only looked from her graph, with its eight neat spikes, to the clock, [like someone who has finished her only book an hour into a long train ride](#q6).

    "A hundred and sixty," she said finally. "I'd have guessed he was lighter." She squared the sheets of graph paper, slid them into the drawer, and turned to face her own window. A truck came, and she said its weight. Another came, and she said that one.

    The sky was getting gray before she spoke anything but a number. "I hadn't got to the moon yet," she said. "I had a whole idea about the moon."

    A load of beets rolled up to my window. I tore off the ticket, the way I'd been shown. "Well," I said, "what was it?" Behind me, I heard the chair begin to turn.
questions:
  - id: classic-1-reading-01
    conceptId: purpose-tone
    difficulty: 2
    stem: 'The passage is told from the point of view of a narrator who:'
    choices:
      - text: is no longer sure of one detail of these events.
        correct: true
        rationale: 'In paragraph 6, the narrator cannot say whether the workplace was a bakery or a dairy: "I have lost that part."'
      - text: has since taken over the job of a former coworker.
        rationale: The narrator works beside Noreen for a harvest but never mentions succeeding her.
      - text: kept a written record of these events at the time.
        rationale: The only records in the story are Noreen's graph and the station's tickets.
      - text: remembers these events differently than a relative does.
        rationale: Paragraph 7 contrasts two versions of the story, but both are the narrator's. Ysidro gives none.
    explanation: |
      1. For point of view, look for moments when the narrator steps outside the story to comment on telling it.
      2. In paragraph 6, the person Ysidro calls works "at a bakery or possibly a dairy; I have lost that part."
      3. The shift to *have lost* shows a narrator who is looking back and has forgotten a detail.
  - id: classic-1-reading-02
    conceptId: stated-details
    difficulty: 1
    stem: 'According to the passage, Noreen chose her window because it:'
    choices:
      - text: let her test her memory.
        rationale: She does recite the trucks' empty weights there, but that is not the reason given for her choice.
      - text: gave her a view of the pile.
        rationale: Paragraph 6 says that it is the narrator's window that looks toward the pile.
      - text: spared her from making small talk.
        rationale: She says little at first, but the passage never connects her silence with the window.
      - text: kept her out of the wind.
        correct: true
        rationale: She took the outbound window "because it faced away from the wind."
    explanation: |
      1. Scan for *window*. The two windows of the scale house are introduced in paragraph 2.
      2. The word *because* marks the reason: "Noreen took the outbound window because it faced away from the wind."
      3. The rest of the paragraph tells what she does at that window, which is not the same as why she chose it.
  - id: classic-1-reading-03
    conceptId: inference
    difficulty: 3
    stem: 'It can reasonably be inferred that, for the load delivered just before three on the ninth night and for the load after it, Mr. Halbakken was credited with:'
    choices:
      - text: too few beets the first time and too many beets the second.
        rationale: This would follow only if the heavy reading had stayed on the ticket and Ysidro had ridden back in.
      - text: too few beets the first time and the right amount the second.
        rationale: A heavy empty truck would shrink the first load, but Noreen replaced that reading with the usual weight.
      - text: the right amount the first time and the right amount the second.
        correct: true
        rationale: Noreen corrected the first ticket, and Ysidro returned on foot, so his weight affected neither load.
      - text: the right amount the first time and too many beets the second.
        rationale: This assumes that Ysidro rode back in with the next load. He "jogged back along the ditch."
    explanation: |
      1. Paragraph 1 gives the rule: a farmer is paid for the weight going in minus the weight going out.
      2. With Ysidro aboard, the empty truck is 160 pounds heavy, which would shrink the first load. But in paragraph 3 Noreen replaces that figure with the truck's usual weight.
      3. Riding back in would inflate the next load, but paragraph 6 says that Ysidro "jogged back." Neither ticket includes his weight.
  - id: classic-1-reading-04
    conceptId: sequence-cause
    difficulty: 2
    stem: 'The narrator''s silence, as it is explained in paragraph 7, results mainly from:'
    choices:
      - text: resentment at having been treated as slow to learn.
        correct: true
        rationale: Having been shown twice how to tear a ticket, the narrator enjoys knowing something that Noreen does not.
      - text: reluctance to embarrass a coworker who is rarely wrong.
        rationale: Noreen is rarely wrong, but the narrator relishes her puzzlement instead of trying to spare her.
      - text: concern that a family member could lose his job.
        rationale: This is the motive that the narrator disowns, noting that the foreman would not have fired Ysidro.
      - text: fear that the nights would become lonely again.
        rationale: The silence begins before Noreen starts talking, so there is no companionship yet to lose.
    explanation: |
      1. Paragraph 7 offers one motive, protecting Ysidro, and then rejects it. The real one follows "The truth is."
      2. "I had been shown twice how to tear a piece of paper" recalls the first night, when Noreen treated a college student as slow.
      3. That slight is why knowing more than Noreen feels "delicious."
  - id: classic-1-reading-05
    conceptId: sequence-cause
    difficulty: 2
    stem: Which of the following actions does Noreen take last?
    choices:
      - text: Checking the ticket books
        correct: true
        rationale: The ticket books are mentioned first, but she turns to them only after testing the equipment.
      - text: Crawling beside the platform
        rationale: This is one of the equipment checks, all of which come before the ticket books.
      - text: Questioning the truck's driver
        rationale: Paragraph 8 ends with this possibility, but it is "the one thing she would not do."
      - text: Weighing the narrator repeatedly
        rationale: This is the last test that paragraph 8 lists, but it is not the last to happen.
    explanation: |
      1. Noreen's investigation is in paragraph 8. Use its time words and not the order of its sentences.
      2. She "would end up" hauling down the ticket books, "but not until she had exhausted the equipment."
      3. Searching the platform and weighing the narrator are tests of the equipment, and she refuses to ask Mr. Halbakken at all. The ticket books come last.
  - id: classic-1-reading-06
    conceptId: inference
    difficulty: 2
    anchorId: q6
    stem: 'The highlighted comparison in paragraph 11 most strongly suggests that Noreen feels:'
    choices:
      - text: let down by how ordinary the answer has proved.
        rationale: The comparison says that the book has ended too soon, not that its ending was a poor one.
      - text: embarrassed to think of how her efforts looked.
        rationale: Nothing in the comparison suggests shame, and she later volunteers her oddest theory.
      - text: hurt at being left out of what others knew.
        rationale: She was left out, but the traveler in the comparison has been wronged by no one.
      - text: uncertain about what to do with herself next.
        correct: true
        rationale: Like a traveler with nothing left to read, she has hours ahead of her and has lost what was filling them.
    explanation: |
      1. Work out the comparison by itself. Someone who finishes her only book early in a long trip has nothing to occupy the remaining hours.
      2. Match the parts: the book is Noreen's investigation, and the ride is her time in the scale house.
      3. Confirm with her glance, which moves from the graph "to the clock."
  - id: classic-1-reading-07
    conceptId: words-in-context
    difficulty: 1
    anchorId: q7
    stem: 'As it is used in paragraph 8, the highlighted word most nearly means:'
    choices:
      - text: repaired.
        rationale: This is the most common meaning, but nothing is wrong with the thermometer.
      - text: prepared.
        rationale: This is the sense in *fixed a sandwich*, which does not fit before *to the window frame*.
      - text: determined.
        rationale: This is the sense in *fixed a date*. Noreen wants to determine the temperature, but the word tells what she did with the instrument.
      - text: fastened.
        correct: true
        rationale: Noreen attaches the thermometer to the window frame.
    explanation: |
      1. Read the word with what follows it: she "fixed a thermometer to the window frame."
      2. Cover the word and supply your own. She *attached* the thermometer to the frame so that she could keep track of the cold.
      3. *Fastened* is closest to *attached*.
  - id: classic-1-reading-08
    conceptId: stated-details
    difficulty: 1
    stem: 'According to the narrator, the decision made on the sixteenth night is prompted by:'
    choices:
      - text: hearing about a career that Noreen gave up.
        rationale: The narrator learns of the surveying program but does not name it as the cause.
      - text: being given food that Noreen has brought.
        correct: true
        rationale: Paragraph 10 begins, "It was the sandwiches that did it."
      - text: seeing Noreen crawl about in the cold.
        rationale: The narrator watches this in paragraph 8 and still says nothing.
      - text: finding that Noreen doubts her own memory.
        rationale: Noreen questions the equipment and never her memory of the weights.
    explanation: |
      1. Scan for *sixteenth night*. It is in paragraph 10, where the narrator finally tells Noreen the truth.
      2. The paragraph's first sentence names the cause: "It was the sandwiches that did it."
      3. The narrator cannot keep fooling someone thoughtful enough to bring a second sandwich and leave off the mustard.
  - id: classic-1-reading-09
    conceptId: structure-function
    difficulty: 3
    anchorId: q9
    stem: 'The highlighted comparison in paragraph 9 mainly serves to convey that Noreen''s remarks:'
    choices:
      - text: arrive in bursts separated by long pauses.
        rationale: Gravel may suggest a jolting ride, but the paragraph mentions no pauses.
      - text: keep returning to the point where they began.
        rationale: A yard may suggest coming home, but this road ends far from its start, and so does her talk.
      - text: move toward subjects that are more private.
        correct: true
        rationale: The road runs from a public highway to a person's yard, as her talk runs from cables to a lasting regret.
      - text: give equal weight to large and small matters.
        rationale: She does mention both, but the comparison describes a direction of travel, not a balance.
    explanation: |
      1. Ask what changes along the road. Blacktop belongs to everyone, gravel serves a few, and a yard is "somebody's own."
      2. Read on for three matching stages: cables, the surveying program, and the boots that she "still could not give away."
      3. Both sequences begin with something impersonal and end with something that belongs to one person.
  - id: classic-1-reading-10
    conceptId: inference
    difficulty: 2
    stem: 'The last paragraph most strongly suggests that:'
    choices:
      - text: the narrator has come to take pride in a routine job.
        rationale: The narrator tears the ticket as taught, but the paragraph builds toward the question and Noreen's response.
      - text: Noreen is willing to go back to talking with the narrator.
        correct: true
        rationale: Turning her chair is what Noreen does when she has a theory to share.
      - text: Noreen has known more all along than she has let on.
        rationale: Her surprise at Ysidro's weight and her unused theory show that she did not know.
      - text: the narrator is now trusted to work without being watched.
        rationale: The chair turns in answer to the narrator's question and has nothing to do with supervision.
    explanation: |
      1. Follow the chair through the story. In paragraph 9, Noreen swivels it around to talk. In paragraph 12, she turns away and speaks only numbers.
      2. In the last paragraph, the narrator asks to hear her idea about the moon.
      3. The chair begins to turn again, which signals that their conversation is about to resume.
