subject: science
passage:
  id: enhanced-2-science-passage-4
  title: The Pitch of a Tapped Mug
  passageType: conflicting-viewpoints
  body: |
    *The data and viewpoints in this passage are hypothetical.*

    A teacher tapped the bottom of a mug of hot water, producing a tone with a frequency of 4,000 hertz (Hz). She then stirred in a spoonful of drink powder and resumed tapping. The frequency was now much lower, but it gradually recovered (see Figure 1). Four students each explained why.

    ![](figure-1)

    ## Student 1

    The tone comes from the vibration of the liquid, and its wavelength is fixed by the liquid's depth. The grains of any powder, whether or not it dissolves, carry air into the liquid. The air forms tiny bubbles, which lower the speed of sound in the liquid. The frequency recovers as the bubbles rise and escape. Each new spoonful brings in just as much air as the first.

    ## Student 2

    The tone comes from the vibration of the mug's wall. The grains of any powder cling to the wall, and their added mass makes it vibrate more slowly. The frequency recovers only because the grains dissolve. Each new spoonful coats the wall again. The speed of sound in the liquid does not change.

    ## Student 3

    Student 2 is correct about the source of the tone and the speed of sound, but the powder plays no part. Each stirring makes the liquid swirl, and swirling liquid presses outward on the wall, slowing its vibration. The frequency recovers as friction brings the liquid to rest.

    ## Student 4

    Student 1 is correct about the source of the tone and the effect of bubbles, but grains carry in no air. Instead, they provide surfaces on which gas that was already dissolved in the water forms bubbles. The first spoonful releases nearly all of this gas, so later spoonfuls produce almost no bubbles.
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of frequency by time after stirring. At 0, 20, 40, 60, 80 and 100 s, the frequency is 1,000, 1,500, 3,000, 3,750, 4,000 and 4,000 Hz.
      xAxis: { label: Time after stirring (s), min: 0, max: 100, step: 20 }
      yAxis: { label: Frequency (Hz), min: 0, max: 5000, step: 1000, minorStep: 500 }
      series:
        - { points: [[0, 1000], [20, 1500], [40, 3000], [60, 3750], [80, 4000], [100, 4000]] }
questions:
  - id: enhanced-2-science-18
    conceptId: comparing-viewpoints
    difficulty: 1
    stem: Which of the students claimed that the tone is produced by the vibration of a solid?
    choices:
      - text: Student 1 only
        rationale: Student 1 mentions solid grains but says that the tone comes from the liquid.
      - text: Student 2 only
        rationale: This overlooks Student 3, who accepts what Student 2 says about the source of the tone.
      - text: Students 1 and 4 only
        rationale: These are the students who say that the tone comes from the vibration of the liquid.
      - text: Students 2 and 3 only
        correct: true
        rationale: Student 2 says that the mug's wall vibrates, and Student 3 agrees.
    explanation: |
      1. Student 1 says that the tone comes from the liquid. Student 2 says that it comes from the mug's wall, which is a solid.
      2. The other students each begin by agreeing with someone about the source of the tone. Student 3 sides with Student 2, and Student 4 sides with Student 1.

  - id: enhanced-2-science-19
    conceptId: comparing-viewpoints
    difficulty: 1
    stem: 'According to Student 4, the frequency of the tone fell because:'
    choices:
      - text: the grains carried air into the liquid.
        rationale: This is the view of Student 1. Student 4 says that grains carry in no air.
      - text: the grains added mass to the mug's wall.
        rationale: This is the view of Student 2. Student 4 agrees with Student 1 that the tone comes from the liquid.
      - text: gas in the water came out of solution.
        correct: true
        rationale: Student 4 says that gas already dissolved in the water formed bubbles on the grains.
      - text: moving liquid pushed on the mug's wall.
        rationale: This is the view of Student 3.
    explanation: |
      1. Student 4 accepts what Student 1 says about bubbles: they lower the speed of sound, and so the frequency.
      2. The 2 students differ about where the bubbles come from. Student 4 says that they form from gas that was already dissolved in the water.

  - id: enhanced-2-science-20
    conceptId: new-evidence
    difficulty: 2
    stem: Suppose that, after the frequency had recovered, the teacher stirred a second spoonful of powder into the same mug and the frequency barely changed. This result would be consistent with the explanation(s) of which of the students?
    choices:
      - text: Student 3 only
        rationale: Student 3 says that the powder plays no part, but the second stirring should have lowered the frequency again.
      - text: Student 4 only
        correct: true
        rationale: Student 4 says that the first spoonful releases nearly all the gas, leaving almost none for a second.
      - text: Students 1 and 4 only
        rationale: Both students rely on bubbles, but Student 1 says that each spoonful brings in as much air as the first.
      - text: Students 2 and 3 only
        rationale: These students say that the speed of sound does not change, but both expect the frequency to fall again.
    explanation: |
      1. Students 1 and 2 each say that a new spoonful acts just as the first did, so both expect another full drop.
      2. Student 3 says that each stirring lowers the frequency, and the teacher stirred again.
      3. Student 4 says that later spoonfuls produce almost no bubbles, so only that student expects little or no drop.

  - id: enhanced-2-science-21
    conceptId: combining-data
    difficulty: 3
    stem: Assume that the speed of sound in the water was 1,500 m/s before the powder was added. If Student 1 is correct, the speed of sound in the liquid 20 s after stirring was closest to which of the following?
    choices:
      - text: 375 m/s
        rationale: This is the speed at 0 s, when the frequency was one-fourth of its original value.
      - text: 563 m/s
        correct: true
        rationale: At a fixed wavelength, three-eighths of the original frequency means three-eighths of the original speed.
      - text: 938 m/s
        rationale: This is the amount by which the speed had decreased, not the speed itself.
      - text: 1,125 m/s
        rationale: This uses the frequency at 40 s, 3,000 Hz.
    explanation: |
      1. Recall from physics that a wave's speed equals its frequency times its wavelength. Student 1 says that the wavelength is fixed, so speed is proportional to frequency.
      2. At 20 s, Figure 1 shows 1,500 Hz, which is three-eighths of the original 4,000 Hz.
      3. The speed was three-eighths of 1,500 m/s, or about 563 m/s.

  - id: enhanced-2-science-22
    conceptId: comparing-viewpoints
    difficulty: 3
    stem: A spoonful of a fine powder will be stirred into a fresh mug of hot water. For which kind of powder, and at what time after stirring, would Students 1 and 2 *disagree* about whether the frequency will be below its original value?
    choices:
      - text: An insoluble powder, at 1 s
        rationale: Both students say that any powder lowers the frequency at first.
      - text: An insoluble powder, at 300 s
        correct: true
        rationale: Student 1 expects the bubbles to have escaped by then, while Student 2 expects the grains to remain on the wall.
      - text: A soluble powder, at 1 s
        rationale: This repeats the start of the demonstration, where both students expect a low frequency.
      - text: A soluble powder, at 300 s
        rationale: The students give different reasons, but both expect the frequency to have recovered.
    explanation: |
      1. Both students say that any powder lowers the frequency, so they agree about the first moments.
      2. They differ about recovery. For Student 1, bubbles escape whether or not the powder dissolves. For Student 2, the frequency recovers only if the grains dissolve.
      3. Long after an insoluble powder is added, Student 1 expects the original frequency and Student 2 expects a lower one.

  - id: enhanced-2-science-23
    conceptId: new-evidence
    difficulty: 2
    stem: Which of the following findings, if true, would weaken the explanation given by Student 4 but NOT the explanation given by Student 3?
    choices:
      - text: Stirring powder into gas-free water leaves the frequency unchanged.
        rationale: Student 4 would predict this. It weakens Student 3, who says that any stirring lowers the frequency.
      - text: Stirring in the powder leaves the speed of sound unchanged.
        correct: true
        rationale: Student 4 accepts that bubbles lower the speed of sound, while Student 3 accepts that the speed does not change.
      - text: Stirring in an insoluble powder lowers the frequency permanently.
        rationale: This would weaken Student 3, who expects the frequency to recover once the liquid stops swirling.
      - text: Adding powder without any swirling lowers the frequency.
        rationale: This reverses the students. Student 3 requires swirling, and Student 4 does not.
    explanation: |
      1. Student 4 agrees with Student 1 about the effect of bubbles, which is to lower the speed of sound in the liquid.
      2. Student 3 agrees with Student 2 that the speed of sound does not change.
      3. An unchanged speed of sound therefore contradicts Student 4 and is just what Student 3 expects.

  - id: enhanced-2-science-24
    conceptId: comparing-viewpoints
    difficulty: 2
    stem: Student 3 would attribute the trend in Figure 1 from 0 s to 80 s to a decrease in which of the following?
    choices:
      - text: The temperature of the liquid
        rationale: The hot water would slowly cool, but no student links the frequency to temperature.
      - text: The volume of gas in the liquid
        rationale: 'This is how Student 1 explains the recovery: the bubbles rise and escape.'
      - text: The mass of undissolved powder
        rationale: This is how Student 2 explains the recovery. Student 3 says that the powder plays no part.
      - text: The kinetic energy of the liquid
        correct: true
        rationale: Student 3 says that the frequency recovers as friction stops the swirling liquid.
    explanation: |
      1. The trend from 0 s to 80 s is the recovery of the frequency. Student 3 says that this happens as friction brings the liquid to rest.
      2. Recall from physics that kinetic energy is the energy of motion. As the liquid slows, its kinetic energy decreases.
