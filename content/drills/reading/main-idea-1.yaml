subject: reading
passage:
  id: drill-reading-main-idea-1
  title: Behind the Lanes
  passageType: literary-narrative
  body: |
    The summer she was sixteen, Dovie was hired for the front counter of her uncle's bowling alley, and everyone told her she was lucky. The counter had a stool and a fan. Her friends could stop by. But there was so little to do that she sprayed the same shoes twice. She sorted the pencils by length. She would hold off looking at the clock for what felt like an hour, then look, and find that it had moved nine minutes.

    In July the mechanic's helper quit, and Uncle Fermin sent her to the back. "Two weeks," he promised. "Just until I find somebody." She went like a person going to the dentist.

    Twelve pinsetting machines stood in a row back there, all built in the same factory in the same year, and no two behaved alike. Number three dropped a pin whenever the weather was damp. Number eight ran beautifully for children and jammed on league night. Eleven had to be started twice. Five never gave any trouble at all, but it groaned so terribly that she kept running to check.

    The first week she counted the days. The second week she forgot to. She found that she liked switching off a stalled machine, following the trouble backward from belt to pulley, and putting her finger on the exact spot. She liked the moment when the whole contraption shuddered and went on. She began coming in early, and she took the greasy manual home to read at supper.

    In August her uncle put his head through the door and shouted that he had good news. He had found somebody. She could have her stool back on Monday.

    Dovie went on tightening a bolt. "Can he make change?" she shouted.

    "I suppose so."

    "Then he'll love the counter."
questions:
  - id: drill-reading-main-idea-1-01
    conceptId: main-idea
    difficulty: 1
    stem: 'The main idea of paragraph 1 is that Dovie finds working at the counter:'
    choices:
      - text: comfortable, because she can sit in a cool spot.
        rationale: The stool and fan are why other people call her lucky. The paragraph turns away from that view at *But*.
      - text: sociable, because her friends are able to visit.
        rationale: Her friends get one short sentence. That is a detail, not the paragraph's point.
      - text: tiring, because the small chores never end.
        rationale: This misreads the chores. She invents them because she has too little to do.
      - text: dull, because the hours seem to go by so slowly.
        correct: true
        rationale: The twice-sprayed shoes, the sorted pencils, and the crawling clock all show boredom.
    explanation: |
      1. Watch for the turn. The paragraph lists the counter's advantages and then says, "But there was so little to do."
      2. Ask what the details after the turn have in common. Spraying shoes twice, sorting pencils, and watching the clock are all signs of boredom.
      3. The main idea is the statement that covers all of those details.
  - id: drill-reading-main-idea-1-02
    conceptId: main-idea
    difficulty: 1
    stem: 'The main idea of paragraph 3 is that the pinsetting machines:'
    choices:
      - text: give warning before they break down.
        rationale: This misreads the groaning. The machine that groans is the one that never gives any trouble.
      - text: tend to fail when the alley is busiest.
        rationale: This stretches one example. Only number eight jams on league night.
      - text: differ from one another in their habits.
        correct: true
        rationale: The paragraph says that "no two behaved alike" and then gives four examples.
      - text: sound more troubled than they are.
        rationale: This is true only of number five. The other three have real faults.
    explanation: |
      1. Check the paragraph's first sentence for a general statement. It ends with one: "no two behaved alike."
      2. Test it against the rest. Machines three, eight, eleven, and five each have a different quirk, so every sentence supports it.
      3. Reject any choice that fits only one machine. A main idea has to cover the whole paragraph.
  - id: drill-reading-main-idea-1-03
    conceptId: main-idea
    difficulty: 1
    stem: Which statement best summarizes the passage as a whole?
    choices:
      - text: A teenager wins the respect of a relative who had doubted her.
        rationale: Uncle Fermin neither doubts nor praises her. He only needs a position filled.
      - text: A teenager learns patience by watching a skilled mechanic work.
        rationale: The mechanic never appears. Dovie learns from the machines and the manual.
      - text: A teenager sees how much hidden labor keeps a family business alive.
        rationale: The story follows Dovie's feelings about her own work. The survival of the business never comes up.
      - text: A teenager comes to prefer an assignment that she had dreaded.
        correct: true
        rationale: She goes to the back unwillingly, grows to like the work, and finally refuses to leave it.
    explanation: |
      1. To summarize a story, compare the main character at the beginning and at the end.
      2. In paragraph 2, Dovie goes to the back "like a person going to the dentist." In the last line she gives away the counter job so that she can stay.
      3. The best summary names that change, from dread to preference.
