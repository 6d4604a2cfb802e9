subject: reading
passage:
  id: drill-reading-main-idea-1
  title: Behind the Lanes
  passageType: literary-narrative
  body: |
    The summer she was sixteen, Dovie was hired for the front counter of her uncle's bowling alley. She had a stool, a fan, and a great many shoes to spray, and she expected to get some reading done. But the morning league could not work the scoring screens without her. Small boys brought her their knotted laces. One old gentleman, who never remembered his shoe size, simply looked at her and waited. She had not been necessary to anyone before, and she walked home each evening a little taller.

    In July the mechanic's helper quit, and Uncle Fermin sent her to the back. "Two weeks," he promised. "Just until I find somebody." She went like a person going to the dentist.

    Twelve pinsetting machines stood in a row back there, great iron brutes, and not one of them could suffer alone. When number three jammed, its shuddering shook a screw out of number four. A pin flung from eight would land in the gears of nine. Eleven once overheated on a league night and cut off the power to twelve. Whenever she had finished with five, she carried the toolbox straight on to six.

    She counted the days. Still, she was thorough, and she learned to follow the trouble backward from belt to pulley until she could put her finger on the exact spot.

    In August her uncle found somebody, and on Monday she was back on her stool, glad to be clean. Everything was where she had left it. But the noise from the far end of the lanes, which all through June had been only noise, had come apart into belts and rollers and chains. She could not watch a strike without picturing all the hurry behind the wall.

    Halfway through counting out a woman's change, she lifted her head. "Listen to number seven," she said. "Isn't that smooth?"

    "It all sounds alike to me," said the woman.

    "I know," said Dovie. "I remember."
questions:
  - id: drill-reading-main-idea-1-01
    conceptId: main-idea
    difficulty: 1
    stem: 'The main idea of paragraph 1 is that Dovie finds working at the counter:'
    choices:
      - text: restful, because she has time to herself.
        rationale: She expects to get some reading done, but the paragraph turns away from that idea at *But*.
      - text: awkward, because everyone knows her.
        rationale: The regular customers do know her, but their attention makes her proud.
      - text: tiring, because the small chores never end.
        rationale: There are many small chores, but she ends each day feeling taller, not worn out.
      - text: satisfying, because people depend on her.
        correct: true
        rationale: The league, the boys, and the old gentleman all need her help, and she walks home "a little taller."
    explanation: |
      1. Watch for the turn. The paragraph begins with the quiet job that Dovie expects and changes direction at *But*.
      2. Ask what the details after the turn have in common. The screens, the laces, and the shoe size are all things that people need her for.
      3. The last sentence gives the point: she enjoys being "necessary."
  - id: drill-reading-main-idea-1-02
    conceptId: main-idea
    difficulty: 1
    stem: 'The main idea of paragraph 3 is that the pinsetting machines:'
    choices:
      - text: give warning before they break down.
        rationale: Number three shudders after it has jammed, not before. No warnings are described.
      - text: tend to fail when the alley is busiest.
        rationale: This stretches one example. Only number eleven fails on a league night.
      - text: pass their troubles to one another.
        correct: true
        rationale: The paragraph says that none "could suffer alone" and then gives four examples.
      - text: are kept running with makeshift parts.
        rationale: A screw and a toolbox are mentioned, but nothing is said about where parts come from.
    explanation: |
      1. Check the paragraph's first sentence for a general statement. It ends with one: "not one of them could suffer alone."
      2. Test it against the rest. Trouble moves from three to four, from eight to nine, from eleven to twelve, and from five to six.
      3. Reject any choice that fits only one machine. A main idea has to cover the whole paragraph.
  - id: drill-reading-main-idea-1-03
    conceptId: main-idea
    difficulty: 1
    stem: Which statement best summarizes the passage as a whole?
    choices:
      - text: A teenager finds a way to make a temporary job permanent.
        rationale: The job in the back is temporary, but Dovie counts the days and is glad to leave it.
      - text: A teenager wins the respect of a relative who had doubted her.
        rationale: Uncle Fermin neither doubts nor praises her. He only needs a position filled.
      - text: A teenager learns that an unwelcome job was meant as a favor to her.
        rationale: The job is unwelcome, but she is sent to it only because the mechanic's helper quit.
      - text: A teenager goes back to a job and notices more than she used to.
        correct: true
        rationale: After working on the machines, Dovie returns to the counter and hears separate parts in what had been "only noise."
    explanation: |
      1. To summarize a story, compare the main character at the beginning and at the end.
      2. Dovie begins and ends on the same stool. The difference is that what "had been only noise" has "come apart into belts and rollers and chains."
      3. The best summary names that change. Her weeks with the machines have sharpened what she notices.
