subject: reading
passage:
  id: drill-reading-main-idea-1
  title: Behind the Lanes
  passageType: literary-narrative
  body: |
    The summer she was sixteen, Dovie was hired for the front counter of her uncle's bowling alley, and everyone warned her that she would be bored. She had a stool, a fan, and a great many shoes to spray. But the whole town came past that counter. The morning league showed her pictures of its grandchildren. Her friends leaned there all afternoon, trading news. Even the man who filled the soda machine stayed to talk, and she was always surprised when it was time to go home.

    In July the mechanic's helper quit, and Uncle Fermin sent her to the back. "Two weeks," he promised. "Just until I find somebody." She went like a person going to the dentist.

    Twelve pinsetting machines stood in a row back there, great iron brutes, and it took almost nothing to upset them. Number three quit over a gum wrapper. Number eight dropped pins if the air was a little damp. Eleven once sat out a whole league night on account of one loose screw. Five, which groaned so terribly that she kept running to check, turned out to want a single drop of oil.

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
        rationale: The stool and fan get only part of one sentence. They are details, not the point.
      - text: dull, because the hours seem to go by so slowly.
        rationale: Other people predict boredom, but she is "always surprised" that the day is over.
      - text: tiring, because the small chores never end.
        rationale: There are many shoes to spray, but the paragraph turns away from the chores at *But*.
      - text: pleasant, because she has plenty of company.
        correct: true
        rationale: The bowlers, her friends, and the man who fills the soda machine all stop to talk, and the time flies.
    explanation: |
      1. Watch for the turn. The paragraph begins with a warning about boredom and then says, "But the whole town came past that counter."
      2. Ask what the details after the turn have in common. Sharing pictures, trading news, and staying to talk are all ways of keeping her company.
      3. The main idea is the statement that covers all of those details.
  - id: drill-reading-main-idea-1-02
    conceptId: main-idea
    difficulty: 1
    stem: 'The main idea of paragraph 3 is that the pinsetting machines:'
    choices:
      - text: give warning before they break down.
        rationale: This stretches the groaning of number five. The other machines give no warning.
      - text: tend to fail when the alley is busiest.
        rationale: This stretches one example. Only number eleven fails on a league night.
      - text: are sensitive to very small things.
        correct: true
        rationale: The paragraph says that "it took almost nothing to upset them" and then gives four examples.
      - text: can be told apart by their sounds.
        rationale: Only number five is described by its sound.
    explanation: |
      1. Check the paragraph's first sentence for a general statement. It ends with one: "it took almost nothing to upset them."
      2. Test it against the rest. A gum wrapper, damp air, one screw, and a drop of oil are all tiny causes of trouble, so every sentence supports it.
      3. Reject any choice that fits only one machine. A main idea has to cover the whole paragraph.
  - id: drill-reading-main-idea-1-03
    conceptId: main-idea
    difficulty: 1
    stem: Which statement best summarizes the passage as a whole?
    choices:
      - text: A teenager wins the respect of a relative who had doubted her.
        rationale: Uncle Fermin neither doubts nor praises her. He only needs a position filled.
      - text: A teenager discovers a talent with the help of a patient mechanic.
        rationale: The mechanic never appears. Dovie learns from the machines and the manual.
      - text: A teenager returns to an easy job with new respect for a hard one.
        rationale: She is offered her stool back, but her last line gives the counter to the new worker.
      - text: A teenager gives up a job that she likes for one that she likes more.
        correct: true
        rationale: She enjoys the counter and leaves it unwillingly, but in the end she chooses the machines.
    explanation: |
      1. To summarize a story, compare the main character at the beginning and at the end.
      2. At first Dovie is happy at the counter and goes to the back "like a person going to the dentist." In the last line she gives away the counter job so that she can stay.
      3. The best summary names that change. She has found work that she likes even more.
