conceptId: stated-goal
body: |
  ## The rule

  Some questions tell you exactly what the writer wants: to emphasize a difficulty, to give a specific example, to suggest a mood. All four choices are usually grammatical and true, so your ear cannot help you. **The goal in the question decides the answer.**

  Shrink that goal to two or three words. Then ask of each choice, "Which words here do that?" If you cannot point to any, cross it out. When the goal has two parts, the answer must meet both.

  ## Worked example

  > At seven each morning, the diner fills and the orders pile up. The cook [works at a grill that he has used for years](#).

  Which choice best emphasizes both the cook's speed and his accuracy?

  - NO CHANGE
  - races from one pan to the next in a blur of elbows and steam
  - turns out three plates a minute without mixing up an order
  - checks each plate carefully

  1. Shrink the goal: *fast and accurate*.
  2. Look for speed. *Races* and *three plates a minute* both show it. The old grill and the careful checking do not, so those two choices are out.
  3. Look for accuracy in what remains. A blur of elbows could be getting everything wrong. Only **turns out three plates a minute without mixing up an order** does both jobs.

  ## The usual trap

  The most vivid choice is tempting, and so is the shortest. But the question did not ask for the best writing in general. A plain or long choice wins if it is the only one that meets the goal. Before you move on, reread the question and make sure that your answer does all of it.
