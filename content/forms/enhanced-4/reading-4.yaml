subject: reading
passage:
  id: enhanced-4-reading-passage-4
  title: The Hand in the Balloon
  passageType: humanities
  body: |
    > *This passage is a profile of a fictional artist. In comics, a letterer draws the words and the balloons that contain them.*

    Until this assignment I had never finished a comic book, and I drove to Delphine Maracle's house wondering how I would fill an hour with a person who had spent fifty years copying out other people's sentences. She seemed to have met my kind before. She put a stack of pages in my lap and went to make tea.

    The pages on top were from her first years in the business, when she had just left a job brushing the prices of pork chops onto supermarket windows. The letters were upright and flawless, as impersonal as the names on a map or the engraving on a trophy. Halfway down the stack, something happened. The words began to lean backward, like people walking downhill, and their strokes swelled and thinned.

    What had happened was an icy step. At thirty-four Maracle broke her right wrist, and it healed nearly rigid. Unable to make the small finger-and-wrist motions of her trade, she taught herself to letter from the shoulder, standing up. For a year she fought the slant that this produced. Then she began to see what a whole arm could do. Her [bold](#q30) words, even the ones muttered by cowards, look as if they had been laid on with a thumb, and her balloons stretch into long ribbons that wind through the picture. Collectors can spot a Maracle page from across a room.

    She came back with the tea and showed me how she starts. Before she counts the words or rules a line, before she so much as glances at the drawings, she performs the entire script at the kitchen table, doing the voices. Later she will turn the page upside down to check its balance.

    Then she found me a scene that she had lettered twice, once for its original publication and again, twenty years after the accident, for an anniversary edition. A girl is creeping down a cellar staircase, calling her brother's name. In the first version, the name sits in three tidy ovals along the top of the panel. In the second, a single ribbon sags down the stairs ahead of her, the letters shrinking as they go, and slips behind the furnace. The drawing is identical. I noticed that I did not want to turn the page.

    Not everyone admires the ribbons. Several artists have complained bitterly about having their work covered, and one prominent critic has written that [letting words wander across the figures is a modern stunt, a break with the whole tradition of telling stories in pictures](#q35). I did not have the nerve to bring this up. But over her drawing board, where another person might keep family photographs, Maracle has tacked a dozen postcards of fifteenth-century paintings in which speech unrolls on long scrolls, looping over robes and wings. "The old firm," she said, seeing me look.

    It is often said that lettering is best when nobody notices it. [Maracle's public, however, knew exactly what it was getting.](#q34) When she missed two issues of a long-running series, the only deadlines she ever failed to meet, the publisher substituted a capable imitator and left her name in the credits. She has kept the mail. "Why does everyone sound like they have a cold?" one subscriber demanded. "Something is wrong with the talking," wrote another, aged nine.

    Last spring the industry gave her its lifetime achievement award, for which she had been passed over eleven times. I found it on the back porch, holding the screen door open. She agrees that she earned it, and she thought that the speeches were accurate. ["There was a time I could have raised my rates with that," she said, "and there was a time I could have shown it to my mother."](#q32)

    I had stayed four hours. At the door I asked, as casually as I could, whether the girl ever finds her brother. Maracle said that it was a six-part story, and that she wanted them all back by the first of the month. I read two of them in the driveway.
questions:
  - id: enhanced-4-reading-28
    conceptId: main-idea
    difficulty: 2
    stem: 'The passage mainly portrays Maracle as an artist who:'
    choices:
      - text: turned a setback into a recognizable style.
        correct: true
        rationale: A rigid wrist forced her to letter from the shoulder, which produced the look for which she is known.
      - text: believes that her craft should go unnoticed.
        rationale: This is something that is "often said" about lettering, and the passage presents her as an exception.
      - text: has kept to methods that her peers abandoned.
        rationale: She admires old paintings, but it was she who gave up the standard methods of her trade.
      - text: quietly repairs the work of her collaborators.
        rationale: Her lettering can strengthen a scene, but it is conspicuous, and she is never said to correct anyone's errors.
    explanation: |
      1. Paragraph 2 shows her lettering changing from "impersonal" to distinctive.
      2. Paragraph 3 gives the cause. After breaking her wrist, she discovered "what a whole arm could do," and collectors now know her pages on sight.
      3. The staircase scene, the criticism, and the readers' mail all concern the style that grew out of that injury.
  - id: enhanced-4-reading-29
    conceptId: stated-details
    difficulty: 1
    stem: 'According to the passage, before working in comics, Maracle earned her living by:'
    choices:
      - text: labeling road maps.
        rationale: Names on a map are only a comparison for her early lettering.
      - text: painting grocery signs.
        correct: true
        rationale: She had been "brushing the prices of pork chops onto supermarket windows."
      - text: designing art postcards.
        rationale: She keeps postcards over her drawing board but did not design them.
      - text: engraving trophies.
        rationale: The engraving on a trophy is only a comparison for her early lettering.
    explanation: |
      1. Paragraph 2 describes her first years in comics, when she "had just left a job."
      2. That job was "brushing the prices of pork chops onto supermarket windows," or painting signs for a grocery.
      3. The map and the trophy in the next sentence follow *as*, so they are comparisons and not jobs.
  - id: enhanced-4-reading-30
    conceptId: words-in-context
    difficulty: 1
    anchorId: q30
    stem: 'As it is used in paragraph 3, the word *bold* most nearly means:'
    choices:
      - text: courageous.
        rationale: Some of these words are "muttered by cowards," so the term cannot describe their spirit.
      - text: impudent.
        rationale: A bold remark can be a rude one, but the sentence is about how the words look.
      - text: thick.
        correct: true
        rationale: The words have heavy strokes, as if "laid on with a thumb."
      - text: original.
        rationale: Her style is original, but the word picks out certain words by the width of their strokes.
    explanation: |
      1. The sentence says how the bold words "look," so the term describes their appearance and not their message.
      2. They seem to have been "laid on with a thumb," which would make a much wider line than a pen does.
      3. Bold words are therefore ones drawn with *thick* strokes.
  - id: enhanced-4-reading-31
    conceptId: sequence-cause
    difficulty: 1
    stem: 'When Maracle begins a new job, the first thing that she does is:'
    choices:
      - text: turn the page upside down.
        rationale: She does this "later," to check the page's balance.
      - text: read the script aloud.
        correct: true
        rationale: She begins by performing the script, "doing the voices."
      - text: count the words.
        rationale: Counting is mentioned first, but as something that she does only after performing the script.
      - text: study the drawings.
        rationale: She performs the script "before she so much as glances at the drawings."
    explanation: |
      1. Paragraph 4 shows "how she starts."
      2. Counting words, ruling lines, and looking at the drawings are each introduced by *before*, which means that something else comes ahead of them.
      3. That first step is in the main clause: "she performs the entire script at the kitchen table, doing the voices."
  - id: enhanced-4-reading-32
    conceptId: inference
    difficulty: 3
    anchorId: q32
    stem: 'Maracle''s highlighted remark most strongly suggests that she regards the award as:'
    choices:
      - text: having come too late to do her much good.
        correct: true
        rationale: She names two things that the award could once have done for her and no longer can.
      - text: having lost the prestige that it once carried.
        rationale: Lost prestige might explain the rates, but not why she can no longer show it to her mother. Her life has changed and not the award.
      - text: being a poor substitute for fair payment.
        rationale: She mentions rates as something that the award might once have improved and does not say that it was given in place of pay.
      - text: being proof that her family misjudged her.
        rationale: She wishes that her mother could have seen it, but nothing suggests that her mother doubted her.
    explanation: |
      1. Notice the repeated words "There was a time." Both uses of the award, earning more and pleasing her mother, belong to the past.
      2. Add the context. She was "passed over eleven times," and after a fifty-year career she uses the award as a doorstop.
      3. She thinks that she deserved it, but it arrived after the years in which it would have mattered.
  - id: enhanced-4-reading-33
    conceptId: structure-function
    difficulty: 2
    stem: 'The author describes the scene set on a staircase mainly to:'
    choices:
      - text: show Maracle breaking one of her own rules.
        rationale: The winding ribbon is typical of her mature work and violates no rule that she holds.
      - text: contrast two stages of Maracle's career.
        correct: true
        rationale: The same drawing, lettered early and late, shows how much her work changed.
      - text: explain how Maracle first gained wide notice.
        rationale: The passage reports only the author's reaction to the scene and not the public's.
      - text: link a story to an event in Maracle's own life.
        rationale: She was injured on a step, but the author draws no connection between that fall and the cellar stairs in the story.
    explanation: |
      1. Paragraph 5 introduces the scene as one that she "had lettered twice," the second time long after her accident.
      2. The first version has "three tidy ovals," and the second has a ribbon that sags down the stairs.
      3. Because "The drawing is identical," the example isolates the difference between her early lettering and her later lettering.
  - id: enhanced-4-reading-34
    conceptId: claims-evidence
    difficulty: 2
    anchorId: q34
    stem: 'The author supports the highlighted claim mainly by:'
    choices:
      - text: comparing the sales of two issues.
        rationale: Two issues are mentioned, but no sales figures are given for them.
      - text: quoting letters sent in by readers.
        correct: true
        rationale: Two readers wrote to complain when someone else secretly did the lettering.
      - text: citing the judgment of a publisher.
        rationale: The publisher evidently thought that no one would notice a substitute, the opposite of the claim.
      - text: describing the errors of an imitator.
        rationale: The imitator is called "capable," and no particular error is described.
    explanation: |
      1. The claim is that Maracle's audience noticed and recognized her lettering.
      2. The author describes a time when an imitator worked under her name and then turns to "the mail."
      3. Two quotations, including "Something is wrong with the talking," show that readers detected the change without being told. Those letters are the evidence.
  - id: enhanced-4-reading-35
    conceptId: claims-evidence
    difficulty: 3
    anchorId: q35
    stem: 'Based on the passage, Maracle would most likely respond to the highlighted criticism by arguing that:'
    choices:
      - text: readers notice less than the critic supposes.
        rationale: She has kept mail showing that readers notice her lettering a great deal.
      - text: circumstances left her with no alternative.
        rationale: Her injury caused the slant, but the ribbons were a possibility that she chose to explore. This would also leave the point about tradition unanswered.
      - text: the practice is older than the critic realizes.
        correct: true
        rationale: She displays fifteenth-century paintings with speech looping over the figures and treats their painters as colleagues.
      - text: the people affected have never objected.
        rationale: Several artists "have complained bitterly" about having their drawings covered.
    explanation: |
      1. Pin down the criticism. Running words across figures is called "a modern stunt" that breaks with tradition.
      2. Maracle is never asked about it, so look for indirect evidence. She keeps pictures of "fifteenth-century paintings" in which speech loops "over robes and wings."
      3. By calling them "The old firm," she claims their painters as predecessors in her own business. In her view, the ribbons are traditional.
  - id: enhanced-4-reading-36
    conceptId: purpose-tone
    difficulty: 2
    stem: 'The author''s stance in the passage is best described as that of:'
    choices:
      - text: a longtime admirer who is nervous about meeting Maracle.
        rationale: The author lacks the nerve to raise one criticism but had never finished a comic book before this visit.
      - text: a neutral reporter who withholds judgment of Maracle.
        rationale: The author reports a criticism but is openly gripped by her work.
      - text: a doubtful outsider who is won over by Maracle.
        correct: true
        rationale: The author arrives expecting to be bored and leaves unable to wait to read her comics.
      - text: a fellow artist who works differently from Maracle.
        rationale: The author is a writer on assignment and shows no experience of drawing or lettering.
    explanation: |
      1. In the first paragraph, the author has "never finished a comic book" and dismisses lettering as "copying out other people's sentences."
      2. In the last, the author has "stayed four hours" and reads two borrowed comics "in the driveway."
      3. The movement from doubt to enthusiasm defines the author's stance.
