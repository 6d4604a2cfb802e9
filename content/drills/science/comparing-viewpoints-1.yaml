subject: science
passage:
  id: drill-science-comparing-viewpoints-1
  title: The Flask on the Windowsill
  passageType: conflicting-viewpoints
  body: |
    *The demonstration and viewpoints in this passage are hypothetical.*

    A teacher dissolved a violet dye and a small amount of sugar in water and left the solution in an open flask on a windowsill. During the day, sunlight warmed the solution from 20 °C to 35 °C, and the solution became colorless. Overnight, it cooled to 20 °C and became violet again. The same changes occurred on each of the next 2 days.

    The teacher asked 4 students to explain the changes.

    ## Student 1

    Light splits each dye molecule into 2 colorless fragments. In darkness, the fragments rejoin, and the color returns. The change in temperature plays no part. Nothing needs to enter or leave the solution, and nothing is used up, so the cycle can repeat without limit.

    ## Student 2

    The dye is violet only when the solution is acidic enough. Warming drives dissolved carbon dioxide out of the solution, making it less acidic, so the color fades. As the solution cools, it absorbs carbon dioxide from the air and regains its acidity. Light matters only as a source of heat. The cycle can repeat without limit.

    ## Student 3

    Light causes the dye to react with the sugar, forming a colorless product. In darkness, this reaction stops, and oxygen absorbed from the air changes the product back into violet dye. The change in temperature plays no part. Each cycle destroys some of the sugar, and the dye cannot fade without it.

    ## Student 4

    A dye molecule is violet when it is flat. Above 30 °C, each molecule twists into a colorless form, and below 30 °C it flattens again. Light matters only as a source of heat. Neither the sugar nor any gas is involved, so the cycle can repeat without limit.
questions:
  - id: drill-science-comparing-viewpoints-1-01
    conceptId: comparing-viewpoints
    difficulty: 1
    stem: Which student claims that the color fades because each dye molecule changes its shape while staying in one piece?
    choices:
      - text: Student 1
        rationale: Student 1 says that each molecule breaks into 2 fragments, so it does not stay in one piece.
      - text: Student 2
        rationale: Student 2 explains the fading by a change in acidity and says nothing about shape.
      - text: Student 3
        rationale: Student 3 says that the dye reacts with sugar to form a different substance.
      - text: Student 4
        correct: true
        rationale: Student 4 says that a flat, violet molecule twists into a colorless form.
    explanation: |
      1. The question puts one student's idea into different words, so scan for words that describe a shape.
      2. Student 4 says that a molecule is violet when it is *flat* and colorless when it *twists*. Twisting changes the molecule's shape without breaking it apart.

  - id: drill-science-comparing-viewpoints-1-02
    conceptId: comparing-viewpoints
    difficulty: 1
    stem: 'According to Student 2, compared with the violet solution, the colorless solution contains:'
    choices:
      - text: less dissolved sugar.
        rationale: It is Student 3 who says that fading uses up sugar.
      - text: more dye fragments.
        rationale: It is Student 1 who says that the dye splits into fragments.
      - text: less dissolved gas.
        correct: true
        rationale: Student 2 says that the color fades when carbon dioxide is driven out.
      - text: more dissolved acid.
        rationale: This reverses the claim. Student 2 says that the colorless solution is less acidic.
    explanation: |
      1. Reduce Student 2's view to a chain: warming drives out carbon dioxide, the solution becomes less acidic, and the color fades.
      2. The colorless solution is at the end of that chain, so it has lost carbon dioxide, which is a dissolved gas.

  - id: drill-science-comparing-viewpoints-1-03
    conceptId: comparing-viewpoints
    difficulty: 1
    stem: Suppose that the flask stays on the windowsill for many more sunny days, and any water that evaporates is replaced. Which student would predict that the solution will eventually stop fading?
    choices:
      - text: Student 1
        rationale: Student 1 says that the dye splits, but also that the fragments rejoin and nothing is used up.
      - text: Student 2
        rationale: Student 2 says that a gas escapes, but also that it is replaced from the air each night.
      - text: Student 3
        correct: true
        rationale: Student 3 says that each cycle destroys some of the sugar that the fading requires.
      - text: Student 4
        rationale: Student 4 says that the twisting is reversed by cooling and can repeat without limit.
    explanation: |
      1. Compare the last sentence of each viewpoint. Students 1, 2 and 4 all say that the cycle can repeat without limit.
      2. Student 3 says that each cycle destroys some sugar and that the dye cannot fade without sugar. Once the sugar runs out, the fading would stop.

  - id: drill-science-comparing-viewpoints-1-04
    conceptId: comparing-viewpoints
    difficulty: 2
    stem: Suppose that an open flask of the violet solution is kept at 35 °C in complete darkness for a day. Which students would predict that the solution will become colorless?
    choices:
      - text: Students 1 and 2
        rationale: Student 2 would, but Student 1 says that it takes light to split the dye.
      - text: Students 1 and 3
        rationale: These are the two students who would predict that the solution stays violet without light.
      - text: Students 2 and 4
        correct: true
        rationale: Both say that warming causes the fading and that light matters only as a source of heat.
      - text: Students 3 and 4
        rationale: Student 4 would, but Student 3 says that the reaction with sugar stops in darkness.
    explanation: |
      1. The new flask gets the warmth of the windowsill without the light, so sort the students by which of the two causes the fading.
      2. Students 1 and 3 name light and say that temperature plays no part.
      3. Students 2 and 4 say that light matters only as a source of heat. They would expect fading at 35 °C even in darkness.

  - id: drill-science-comparing-viewpoints-1-05
    conceptId: comparing-viewpoints
    difficulty: 2
    stem: Which of the students would agree that the solution regained its color each night by taking in a substance from outside the flask?
    choices:
      - text: Student 1 only
        rationale: The fragments that rejoin in Student 1's view are already in the solution.
      - text: Student 3 only
        rationale: This finds the oxygen in Student 3's view but misses the carbon dioxide in Student 2's.
      - text: Students 1 and 2 only
        rationale: Student 2 would agree, but Student 1 says that nothing needs to enter the solution.
      - text: Students 2 and 3 only
        correct: true
        rationale: Student 2 names carbon dioxide from the air, and Student 3 names oxygen from the air.
    explanation: |
      1. Look only at how each student explains the return of the color. Students who disagree about the fading can still share this point.
      2. Student 2 says that the solution absorbs carbon dioxide from the air, and Student 3 says that it absorbs oxygen.
      3. Students 1 and 4 describe changes that need nothing from outside.

  - id: drill-science-comparing-viewpoints-1-06
    conceptId: comparing-viewpoints
    difficulty: 2
    stem: Suppose that, after fading, the solution is kept in sunlight but is cooled to 20 °C for several hours. What would Student 1 and Student 4 each predict about its final appearance?
    choices:
      - text: Student 1 would predict colorless; Student 4 would predict violet.
        correct: true
        rationale: The light that Student 1 blames is still present, but the warmth that Student 4 blames is gone.
      - text: Student 1 would predict violet; Student 4 would predict colorless.
        rationale: This swaps the two students' causes.
      - text: Both Student 1 and Student 4 would predict colorless.
        rationale: This treats sunlight itself as Student 4's cause. In that view, the molecules flatten below 30 °C.
      - text: Both Student 1 and Student 4 would predict violet.
        rationale: This assumes that cooling restores the color in both views. Student 1 says that darkness does.
    explanation: |
      1. Make each prediction from that student's view alone. For Student 1, light keeps the dye split and temperature plays no part, so the solution stays colorless.
      2. For Student 4, only temperature matters. At 20 °C, which is below 30 °C, the molecules flatten and the solution turns violet.
