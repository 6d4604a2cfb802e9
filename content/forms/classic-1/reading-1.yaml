subject: reading
passage:
  id: classic-1-reading-passage-1
  title: The Scale House
  passageType: literary-narrative
  body: |
    Every truck that came to the piling station got weighed twice, once going in with its sugar beets and once going out without them, and the farmer was paid for the difference. That was the whole job. Noreen Tvedt had been doing it for twenty-six Octobers, and she explained it to me on my first night as though I might need to hear it again in the morning. I was nineteen, with a year of college behind me. She showed me how to tear a ticket off the printer. Then she watched me tear one, and showed me again.

    The scale house stood between the two lanes, a plywood box with a sliding window on each side. Noreen took the outbound window because it faced away from the wind. From eight at night until eight in the morning we sat back to back, and in the first week I doubt we traded fifty words that weren't numbers. She knew every truck's empty weight by heart. She would say it aloud while the truck was still rolling onto the platform, and the red digits would flutter and settle and, give or take some mud, agree with her.

    On the ninth night, a little before three, they didn't. Mr. Halbakken's green truck went out a hundred and sixty pounds heavy. On its next trip it was back to normal. The following night, at the same hour, the same thing happened.

    "Mud," I suggested.

    "Mud doesn't keep appointments," said Noreen.

    I knew perfectly well it wasn't mud. My window looked toward the pile, and both nights I had seen my cousin Ysidro, who shoveled spilled beets there, start his break by climbing into Mr. Halbakken's cab and sliding down below the dash. Riders were against company rules. But the Halbakken field lay along the only rise in the township, where a phone could find a signal, and Ysidro was in love with someone who started work at a bakery at three. He rode out, talked for ten minutes, and rode back in with the next load. [Whatever he cost Mr. Halbakken going, he repaid coming.](#q3)

    I have sometimes told this story as though I kept quiet to protect him. It goes over well that way. But Ysidro never asked me to, and the foreman, who was short six workers, would not have fired him for anything less than arson. The truth is that I had been shown twice how to tear a piece of paper, and it was delicious to sit eighteen inches from Noreen Tvedt knowing something she didn't.

    She went after it methodically. She would end up hauling the old ticket books down from the rafters, a decade at a time, but not until she had exhausted the equipment. She crawled along the edge of the platform with a flashlight, looking for a wedged beet. She brought a thermometer from home, on the theory that the cold did something to the cables at that hour. She had me go out and stand on the scale at five-minute intervals. The one thing she would not do was ask Mr. Halbakken. That, she said, would be like looking in the back of the book.

    And she talked. She swiveled her chair [clear](#q7) around to try theories on me, and the theories had things stuck to them, [the way beets come up with half the field attached](#q9). I learned that she had once been accepted to a surveying program and had gone so far as to buy the boots. I learned that she didn't care for sugar. She began arriving early, with graph paper, and with two sandwiches instead of one.

    It was the sandwiches that did it. I could have gone on fooling a woman who thought I was an idiot, but not one who had remembered that I didn't like mustard. On the sixteenth night, when the green truck had pulled away, I told her, addressing most of it to the printer.

    I had braced for anger. I had also thought she might be relieved, since it meant her scale had been right all along. But she only sat over her graph, with its eight neat spikes, looking [like someone who has been given a ride home from the middle of a good walk](#q6).

    "A hundred and sixty," she said finally. "I'd have guessed he was lighter." She squared the sheets of graph paper, slid them into the drawer, and turned to face her own window. A truck came, and she said its weight. Another came, and she said that one.

    The sky was getting gray before she spoke anything but a number. "I hadn't got to the moon yet," she said. "I had a whole idea about the moon."

    A load of beets rolled up to my window. I tore off the ticket, the way I'd been shown. "Well," I said, "what was it?" Behind me, I heard the chair begin to turn.
questions:
  - id: classic-1-reading-01
    conceptId: purpose-tone
    difficulty: 2
    stem: 'The passage is told from the point of view of a narrator who:'
    choices:
      - text: has related these events to other people before.
        correct: true
        rationale: In paragraph 7, the narrator mentions having "sometimes told this story" and knows how it goes over.
      - text: learned the cause of these events only long afterward.
        rationale: The narrator is looking back but knew the cause of the extra weight as soon as it appeared.
      - text: admits to inventing details that time has erased.
        rationale: The narrator admits to having claimed a nobler motive, but never to having forgotten anything.
      - text: remembers these events differently than a relative does.
        rationale: Paragraph 7 contrasts two versions of the story, but both are the narrator's. Ysidro gives none.
    explanation: |
      1. For point of view, look for a moment when the narrator steps outside the story to comment on telling it.
      2. Paragraph 7 begins, "I have sometimes told this story as though I kept quiet to protect him."
      3. The next sentence, "It goes over well that way," confirms that other people have heard the story, though in a more flattering form.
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
    anchorId: q3
    stem: 'The highlighted sentence in paragraph 6 most nearly means that Mr. Halbakken was credited with:'
    choices:
      - text: too many beets on one load and too few on the next.
        rationale: This reverses the order. Extra weight on the way out shrinks the difference for which the farmer is paid.
      - text: too few beets on one load and given free labor on the next.
        rationale: This takes *repaid* as returning a favor, but Ysidro spends his time at the field talking.
      - text: too few beets on one load and too many on the next.
        correct: true
        rationale: Ysidro's weight is subtracted as part of the empty truck and then added as part of the next full one.
      - text: too many beets on one load and charged a fee on the next.
        rationale: This assumes that a heavy empty truck helps the farmer, and the passage mentions no fee.
    explanation: |
      1. Paragraph 1 gives the rule: a farmer is paid for the weight going in minus the weight going out.
      2. When Ysidro rides out, the empty truck is 160 pounds heavier, so that load seems 160 pounds smaller. That is the cost.
      3. When he rides back in, the full truck is 160 pounds heavier, so the next load seems 160 pounds larger. That is the repayment.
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
      - text: tired now that she is finally free to rest.
        rationale: A ride can rescue a weary walker, but this one interrupts a *good* walk that is only half over.
      - text: foolish for having taken the long way to a simple answer.
        rationale: Nothing in the comparison suggests shame, and she later volunteers her oddest theory.
      - text: touched by a kindness that she would not have asked for.
        rationale: A ride is usually a kindness, but Noreen responds by turning her back and speaking only numbers.
      - text: unhappy about having to stop what she was doing.
        correct: true
        rationale: Like a walker who is driven home, she has reached the end and lost the part that she enjoyed.
    explanation: |
      1. Work out the comparison by itself. Someone on a good walk wants the walking, so a ride home takes away the pleasure.
      2. Match the parts: the walk is Noreen's investigation, and the ride is being handed the answer.
      3. Confirm with paragraph 13, where she says wistfully, "I hadn't got to the moon yet."
  - id: classic-1-reading-07
    conceptId: words-in-context
    difficulty: 1
    anchorId: q7
    stem: 'As it is used in paragraph 9, the highlighted word most nearly means:'
    choices:
      - text: openly.
        rationale: This draws on *clear* as easy to see, but the word tells how far the chair turned.
      - text: promptly.
        rationale: Noreen is eager to talk, but the word tells how far she turned and not how soon.
      - text: easily.
        rationale: This draws on *clear* as free of obstacles, but the point is the extent of the turn.
      - text: fully.
        correct: true
        rationale: The two sit back to back, so Noreen must turn all the way around to talk.
    explanation: |
      1. Cover the word and supply your own: she swiveled her chair *all the way* around.
      2. Check it against the scene. Paragraph 2 says that the two sit "back to back," so Noreen must turn all the way around to face the narrator.
      3. *Fully* is closest to *all the way*.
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
      - text: contain sound ideas beneath a rough surface.
        rationale: This takes the soil for poor wording, but the paragraph judges neither her wording nor her ideas.
      - text: are brought into the open only with effort.
        rationale: Harvesting suggests digging, but Noreen turns around on her own and talks freely.
      - text: include information that is off the subject.
        correct: true
        rationale: Personal facts come along with her theories about the scale, as soil comes along with beets.
      - text: are shaped by a lifetime spent around farms.
        rationale: The farm image is the narrator's. Noreen's theories involve such things as cables and the moon.
    explanation: |
      1. Match the parts of the comparison. The beets are what Noreen means to bring up, her theories. The soil is whatever comes along with them.
      2. Read on to learn what that is: the surveying program, the boots and her dislike of sugar.
      3. These personal details have nothing to do with the heavy truck. They slip out while she is talking about it.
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
