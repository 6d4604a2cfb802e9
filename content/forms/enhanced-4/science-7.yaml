subject: science
passage:
  id: enhanced-4-science-passage-7
  title: Holes in the Foil
  passageType: conflicting-viewpoints
  body: |
    *The demonstration and viewpoints in this passage are hypothetical.*

    A teacher filled a steel pan with a salty tomato sauce that had a pH of 4. He covered the pan with aluminum foil, pressing the foil against the rim. Two days later, the foil had small holes wherever it had touched the sauce, and nowhere else. Three students each explained how the holes had formed.

    ## Student 1

    Acid in the sauce dissolved the foil. Hydrogen ions took electrons directly from aluminum atoms, producing aluminum ions and hydrogen gas (H₂).

    Holes will form whenever foil touches a liquid with a pH below 5, but not in a liquid with a pH from 5 to 8. Salt, oxygen (O₂), and the material of the pan play no part.

    ## Student 2

    The foil, the pan, and the sauce acted as a battery. Aluminum atoms became ions by giving up electrons. The electrons traveled through the foil, crossed into the steel at the rim, and were taken up by O₂ dissolved in the sauce. No gas was produced.

    Holes will form if, and only if, the foil touches steel directly and both metals touch a liquid that contains O₂ and conducts electricity. Either salt or acid alone makes a liquid conduct well enough.

    ## Student 3

    Foil is normally protected by a very thin coating of aluminum oxide. Chloride ions from the salt broke through this coating. Water molecules then took electrons from the exposed aluminum atoms, producing aluminum hydroxide and H₂.

    Holes will form whenever foil touches a salty liquid, whatever its pH. The acids in foods cannot break through the coating without salt. Neither O₂ nor the material of the pan plays any part.
questions:
  - id: enhanced-4-science-35
    conceptId: comparing-viewpoints
    difficulty: 1
    stem: Which of the students would predict that no holes would form if the demonstration were repeated with an equally salty sauce that had a pH of 7?
    choices:
      - text: Student 1 only
        correct: true
        rationale: Student 1 says that holes do not form in a liquid with a pH from 5 to 8.
      - text: Student 3 only
        rationale: Student 3 says that a salty liquid makes holes whatever its pH.
      - text: Students 1 and 2 only
        rationale: Student 2 mentions acid but says that salt alone makes a liquid conduct well enough.
      - text: Students 2 and 3 only
        rationale: These are the students who would still expect holes.
    explanation: |
      1. The new sauce has salt but is not acidic, so look for a student whose explanation requires acid.
      2. Student 1 says that holes do not form at a pH from 5 to 8. Students 2 and 3 both say that a salty sauce can produce holes without acid.

  - id: enhanced-4-science-36
    conceptId: comparing-viewpoints
    difficulty: 2
    stem: Based on the explanation given by Student 3, which of the following was chemically *reduced* as the holes formed?
    choices:
      - text: Aluminum atoms
        rationale: The amount of aluminum metal decreased, but its atoms lost electrons, which is oxidation.
      - text: Dissolved oxygen
        rationale: Dissolved O₂ gains the electrons in the explanation given by Student 2.
      - text: Hydrogen ions
        rationale: Hydrogen ions gain the electrons in the explanation given by Student 1.
      - text: Water molecules
        correct: true
        rationale: Student 3 says that water molecules took the electrons, and gaining electrons is reduction.
    explanation: |
      1. Recall from chemistry that a substance is reduced when it gains electrons and oxidized when it loses them.
      2. Follow the electrons in the explanation given by Student 3. Once the coating is broken, water molecules take electrons from aluminum atoms, so the water is reduced.

  - id: enhanced-4-science-37
    conceptId: new-evidence
    difficulty: 2
    stem: Suppose that the demonstration was repeated in a sealed box and that, as the holes formed, a gas that had not been present at the start collected in the box. This finding would be consistent with the explanations of which students?
    choices:
      - text: Students 1 and 2 only
        rationale: Student 2 mentions O₂, but as a substance that is used up. That student says that no gas is produced.
      - text: Students 1 and 3 only
        correct: true
        rationale: Both students say that the reaction produces H₂.
      - text: Students 2 and 3 only
        rationale: These students both give salt a role, but only one of them says that a gas is produced.
      - text: Students 1, 2, and 3
        rationale: All 3 students say that aluminum loses electrons, but Student 2 says that no gas results.
    explanation: |
      1. A new gas in the box must be a product of the reaction, so check the products that each student names.
      2. Student 1 names aluminum ions and hydrogen gas, H₂. Student 3 names aluminum hydroxide and H₂.
      3. Student 2 states that no gas was produced, which conflicts with the finding.

  - id: enhanced-4-science-38
    conceptId: comparing-viewpoints
    difficulty: 3
    stem: The demonstration will be repeated with other pans and liquids, each liquid containing dissolved O₂. For which combination would Student 3, but neither of the other students, predict that holes will form?
    choices:
      - text: A steel pan and a salt-free liquid with a pH of 3
        rationale: This reverses the question. Student 3 is the only one who would not expect holes here.
      - text: A steel pan and a salty liquid with a pH of 6
        rationale: This rules out Student 1, but Student 2 would predict holes with steel and a salty liquid.
      - text: A glass pan and a salt-free liquid with a pH of 3
        rationale: Only one student would predict holes here, but it is Student 1. Student 3 requires salt.
      - text: A glass pan and a salty liquid with a pH of 6
        correct: true
        rationale: Salt is present, but there is no steel and the pH is not below 5.
    explanation: |
      1. Student 3 predicts holes with any salty liquid and none without salt, so the liquid must be salty.
      2. Student 1 predicts no holes if the pH is from 5 to 8. A pH of 6 qualifies, even though it is slightly acidic.
      3. Student 2 predicts no holes unless the foil touches steel, so the pan must be glass.

  - id: enhanced-4-science-39
    conceptId: new-evidence
    difficulty: 3
    stem: The demonstration was repeated in steel pans with 3 sauces. The table shows the pH of each sauce, whether it contained salt and O₂, and whether holes formed. Taken together, these results contradict the explanation(s) of which of the students?
    figure:
      type: table
      rows:
        - [Trial, pH, Salt, O₂, Holes]
        - [1, 3, 'yes', 'no', 'yes']
        - [2, 6, 'no', 'no', 'no']
        - [3, 6, 'yes', 'yes', 'yes']
    choices:
      - text: Student 2 only
        rationale: This assumes that any acidic sauce satisfies Student 1. That student predicts no holes at pH 6, yet they formed in Trial 3.
      - text: Students 1 and 2 only
        correct: true
        rationale: Holes formed at a pH that Student 1 rules out and without the O₂ that Student 2 requires.
      - text: Students 1 and 3 only
        rationale: This assigns the need for O₂ to the wrong student. Student 3 says that O₂ plays no part.
      - text: Students 2 and 3 only
        rationale: This assigns the need for a low pH to the wrong student. Student 3 expects holes in a salty sauce at any pH.
    explanation: |
      1. In Trial 1, holes formed without O₂. That contradicts Student 2, who says that the liquid must contain O₂.
      2. In Trial 3, holes formed at pH 6. That contradicts Student 1, who says that none form at a pH from 5 to 8.
      3. Holes formed with both salty sauces and not with the salt-free sauce, just as Student 3 predicts.

  - id: enhanced-4-science-40
    conceptId: comparing-viewpoints
    difficulty: 2
    stem: Consider 2 separate changes to the original demonstration. In Change 1, the foil touches the sauce but is kept off the pan by a rubber strip. In Change 2, the salt is left out of the sauce. Which students would predict that Change 1 and Change 2, respectively, would prevent the holes?
    choices:
      - text: Student 1 and Student 2
        rationale: Student 1 says that the pan plays no part, and Student 2 says that the sauce's acid alone lets it conduct.
      - text: Student 1 and Student 3
        rationale: Student 3 does require salt, but Student 1 requires only that the foil touch the sauce, not the pan.
      - text: Student 3 and Student 2
        rationale: This reverses the students. The coating that Student 3 describes is on the foil, not between the foil and the pan.
      - text: Student 2 and Student 3
        correct: true
        rationale: Student 2 requires direct contact between the metals, and Student 3 requires salt.
    explanation: |
      1. Change 1 leaves the foil touching the sauce but not the steel. Only Student 2 says that the foil must touch the steel directly.
      2. Change 2 leaves an acidic sauce with no salt. Acid is enough for Students 1 and 2, but Student 3 says that it cannot break through the coating without salt.
