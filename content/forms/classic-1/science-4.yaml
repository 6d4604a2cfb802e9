subject: science
passage:
  id: classic-1-science-passage-4
  title: Spittlebug Foam
  passageType: conflicting-viewpoints
  body: |
    *The study and viewpoints in this passage are hypothetical.*

    A spittlebug *nymph* (an immature spittlebug) feeds on plant sap. As it feeds, it excretes a liquid and forces air into it, making a white foam that covers its body.

    A class studied one species of spittlebug in a sunny meadow. Of the nymphs that were left covered, 80% survived for 1 week. Of the nymphs that were kept bare by having their foam gently removed, 30% survived. Three students each explained this result.

    ## Student 1

    The foam protects nymphs only from predators, such as ants. Sap contains a bitter compound that passes unchanged through a nymph's gut and into the foam. A predator that touches the compound retreats. The bubbles themselves are unimportant: a thin film of the liquid protects a nymph as well as a thick layer of foam does.

    Because foam is a by-product of feeding, a nymph makes it at a steady rate, whatever the surrounding conditions. Bare nymphs do not dry out, since sap replaces any water that they lose.

    ## Student 2

    The foam protects nymphs only from overheating. Its bubbles reflect sunlight, so in direct sun a covered nymph stays several degrees cooler than a bare one. In shade, foam gives no advantage. A protein made in the nymph's body keeps the bubbles from bursting. Without bubbles, the liquid is transparent and gives no protection.

    A nymph makes foam faster as the light becomes brighter. Predators are not repelled by foam. In fact, its whiteness helps them find nymphs.

    ## Student 3

    The foam protects nymphs only from drying out. Water evaporates through a bare nymph's thin body covering faster than feeding can replace it, unless the air is very humid. Glands in the nymph produce a gel that holds water in the foam, and the thicker the foam, the less water the nymph loses.

    A nymph makes foam faster as the air becomes drier. Foam has no effect on a nymph's temperature, and ants capture covered nymphs as often as they capture bare ones.
questions:
  - id: classic-1-science-21
    conceptId: comparing-viewpoints
    difficulty: 1
    stem: 'According to Student 2, a nymph makes foam faster when there is an increase in the:'
    choices:
      - text: brightness of the light.
        correct: true
        rationale: Student 2 says that a nymph makes foam faster as the light becomes brighter.
      - text: dryness of the air.
        rationale: This is the condition that Student 3 links to faster foam production.
      - text: number of nearby predators.
        rationale: Student 2 says that foam helps predators find nymphs, not that nymphs respond to predators.
      - text: bitterness of the sap.
        rationale: Only Student 1 mentions a bitter compound, and that student says that the rate is steady.
    explanation: |
      1. Go to the section for Student 2, and look for a statement about how fast foam is made.
      2. The second paragraph says that a nymph makes foam faster as the light becomes brighter. This fits the student's main idea that foam reflects sunlight.

  - id: classic-1-science-22
    conceptId: comparing-viewpoints
    difficulty: 1
    stem: Each student names one substance in the foam that makes the foam effective. Which of the students claimed that the nymph obtains this substance from its food rather than producing it?
    choices:
      - text: Student 1 only
        correct: true
        rationale: Student 1 says that the bitter compound comes from sap and passes through the nymph unchanged.
      - text: Student 2 only
        rationale: Student 2 says that the protein is made in the nymph's body.
      - text: Student 3 only
        rationale: Student 3 mentions feeding as a source of water, but says that the nymph's glands produce the gel.
      - text: Students 2 and 3 only
        rationale: These are the students who say that the nymph produces the substance itself.
    explanation: |
      1. Find each student's substance. Student 1 names a bitter compound, Student 2 a protein and Student 3 a gel.
      2. Find each source. The protein is made in the nymph's body, and the gel comes from its glands. Only the bitter compound is already in the sap that the nymph eats.

  - id: classic-1-science-23
    conceptId: comparing-viewpoints
    difficulty: 2
    stem: Which of the students would agree that a covering of foam does NOT lower a nymph's risk of being eaten?
    choices:
      - text: Student 1 only
        rationale: This overlooks the word NOT. Student 1 is the one who says that foam drives predators away.
      - text: Student 3 only
        rationale: Student 3 would agree, but so would Student 2, who says that foam does not repel predators.
      - text: Students 1 and 2 only
        rationale: Both students mention predators, but Student 1 says that predators retreat from the foam.
      - text: Students 2 and 3 only
        correct: true
        rationale: Student 2 says that foam helps predators find nymphs, and Student 3 says that it makes no difference to capture.
    explanation: |
      1. Student 1 says that a predator that touches the foam's bitter compound retreats, so foam lowers the risk.
      2. Student 2 says that foam does not repel predators and even helps them find nymphs, so the risk is not lowered.
      3. Student 3 says that covered and bare nymphs are captured equally often, so again the risk is not lowered.

  - id: classic-1-science-24
    conceptId: new-evidence
    difficulty: 2
    stem: 'Suppose that covered nymphs and bare nymphs on the same sunlit stems were found to have the same average body temperature. This finding would support a claim made by:'
    choices:
      - text: Student 1 and contradict a claim made by Student 3.
        rationale: Student 3 says that foam has no effect on temperature, which agrees with the finding.
      - text: Student 2 and contradict a claim made by Student 3.
        rationale: This reverses the two students. Student 2 is the one who expects a difference in temperature.
      - text: Student 3 and contradict a claim made by Student 1.
        rationale: The finding does support Student 3, but Student 1 never claims that foam changes a nymph's temperature.
      - text: Student 3 and contradict a claim made by Student 2.
        correct: true
        rationale: Student 3 says that foam does not affect temperature, while Student 2 says that covered nymphs stay cooler in the sun.
    explanation: |
      1. Restate the finding: even in sunlight, foam did not change a nymph's temperature.
      2. Student 3 claims exactly that, so the finding supports Student 3.
      3. Student 2 claims that a covered nymph in direct sun stays several degrees cooler than a bare one, so the finding contradicts Student 2.

  - id: classic-1-science-25
    conceptId: comparing-viewpoints
    difficulty: 3
    stem: Covered nymphs and bare nymphs will be kept on plants in an enclosure. Under which set of conditions would Students 1 and 2, but NOT Student 3, predict a lower survival rate for the bare nymphs than for the covered nymphs?
    choices:
      - text: Direct sun, dry air, and predators absent
        rationale: With no predators, Student 1 expects no difference. These conditions fit Students 2 and 3.
      - text: Direct sun, very humid air, and predators present
        correct: true
        rationale: The dangers named by Students 1 and 2 are present, and the humid air removes the danger named by Student 3.
      - text: Full shade, dry air, and predators present
        rationale: In shade, Student 2 expects no advantage from foam. These conditions fit Students 1 and 3.
      - text: Full shade, very humid air, and predators present
        rationale: This rules out Student 3's danger, but the shade also rules out Student 2's, leaving only Student 1.
    explanation: |
      1. Each student says that foam protects against only one danger, so each predicts that bare nymphs do worse only when that danger is present.
      2. Student 1 needs predators to be present, and Student 2 needs direct sun.
      3. Student 3 must predict no difference. That student says that bare nymphs dry out unless the air is very humid, so the air must be very humid.

  - id: classic-1-science-26
    conceptId: new-evidence
    difficulty: 3
    stem: Suppose that a researcher measured how fast nymphs of this species made foam under 4 sets of conditions, all at the same air temperature, and obtained the results in the table. These results would be INCONSISTENT with claims made by which students?
    figure:
      type: table
      rows:
        - [Light, Relative humidity, Foam made (mg/hr)]
        - [dim, 85%, 12]
        - [bright, 40%, 21]
        - [bright, 85%, 12]
        - [dim, 40%, 21]
    choices:
      - text: Students 1 and 2 only
        correct: true
        rationale: The rate was not steady, as Student 1 claims, and it did not rise with brightness, as Student 2 claims.
      - text: Students 1 and 3 only
        rationale: This credits light for the rise between the first two rows, but the humidity also changed between those rows.
      - text: Students 2 and 3 only
        rationale: This takes the repeated values as a steady rate, but the rate changed from 12 to 21 mg/hr with humidity.
      - text: Students 1, 2, and 3
        rationale: This treats higher humidity as drier air. The rate was greater in the drier air, as Student 3 claims.
    explanation: |
      1. Compare rows with the same humidity. Changing the light from dim to bright did not change the rate, which contradicts Student 2.
      2. Compare rows with the same light. Lowering the humidity from 85% to 40% raised the rate from 12 to 21 mg/hr, which agrees with Student 3.
      3. Student 1 claims that the rate is steady whatever the conditions, so any change in rate contradicts that student too.

  - id: classic-1-science-27
    conceptId: judging-conclusions
    difficulty: 2
    stem: Suppose that the class had studied a third group of nymphs in the meadow, harmlessly bursting all the bubbles as they formed so that each nymph stayed coated with only a thin film of the liquid. Which 1-week survival rates for this group would be most consistent with the explanations of Student 1 and Student 2?
    choices:
      - text: 'Student 1: about 80%; Student 2: about 80%'
        rationale: This assumes that Student 2's protein protects the nymph directly, but its only role is to preserve the bubbles.
      - text: 'Student 1: about 80%; Student 2: about 30%'
        correct: true
        rationale: Student 1 says that a thin film protects as well as foam, and Student 2 says that it gives no protection.
      - text: 'Student 1: about 30%; Student 2: about 80%'
        rationale: This reverses the two views. Student 2 is the one whose explanation depends on bubbles.
      - text: 'Student 1: about 30%; Student 2: about 30%'
        rationale: This treats the nymphs as bare for both students, but the film still holds Student 1's bitter compound.
    explanation: |
      1. The introduction gives two reference values: 80% survival with full protection and 30% with none.
      2. Student 1 says that a thin film protects as well as thick foam does, which predicts about 80%.
      3. Student 2 says that the liquid gives no protection without bubbles, which predicts about 30% in the sunny meadow.
