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

    Student 1 is correct about the source of the tone and the effect of bubbles, but grains carry in no air. Instead, they provide surfaces on which gas that was already dissolved in the water forms bubbles. The first spoonful releases nearly all of this gas, so later spoonfuls produce almost no bubbles.

    ## Student 4

    Student 2 is correct about the source of the tone and the speed of sound, but the powder plays no part. Each stirring makes the liquid swirl, and swirling liquid presses outward on the wall, slowing its vibration. The frequency recovers as friction brings the liquid to rest.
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
        rationale: This overlooks Student 4, who accepts what Student 2 says about the source of the tone.
      - text: Students 1 and 3 only
        rationale: These are the students who say that the tone comes from the vibration of the liquid.
      - text: Students 2 and 4 only
        correct: true
        rationale: Student 2 says that the mug's wall vibrates, and Student 4 agrees.
    explanation: |
      1. Student 1 says that the tone comes from the liquid. Student 2 says that it comes from the mug's wall, which is a solid.
      2. The other students each begin by agreeing with someone about the source of the tone. Student 3 sides with Student 1, and Student 4 sides with Student 2.

  - id: enhanced-2-science-19
    conceptId: comparing-viewpoints
    difficulty: 1
    stem: Suppose that the demonstration is repeated with hot water from which all dissolved gas has been removed. Which student would predict that stirring in the powder will NOT lower the frequency?
    choices:
      - text: Student 1
        rationale: Student 1 also relies on bubbles but says that the powder itself brings in the air.
      - text: Student 2
        rationale: Student 2 needs only grains that cling to the wall, and the grains would still be there.
      - text: Student 3
        correct: true
        rationale: Student 3 says that the bubbles form from gas that was dissolved in the water.
      - text: Student 4
        rationale: Student 4 says that the powder is unimportant, but the stirring would still lower the frequency.
    explanation: |
      1. Ask whose explanation needs dissolved gas. Student 3 says that the bubbles that lower the frequency form from gas already dissolved in the water. With no such gas, there would be no bubbles.
      2. The other causes (air carried by grains, clinging grains and swirling) would all still be present.

  - id: enhanced-2-science-20
    conceptId: new-evidence
    difficulty: 2
    stem: Suppose that, after the frequency had recovered, the teacher stirred a second spoonful of powder into the same mug and the frequency again fell to 1,000 Hz. This result would be consistent with the explanations of which students?
    choices:
      - text: Students 1 and 2 only
        rationale: This omits Student 4 because the powder is unimportant in that explanation, but the teacher also stirred again.
      - text: Students 3 and 4 only
        rationale: Student 3 expects almost no effect from a second spoonful, while Students 1 and 2 expect the full effect.
      - text: Students 1, 2, and 3 only
        rationale: These students all consider the powder important, but Student 3 says that only the first spoonful works.
      - text: Students 1, 2, and 4 only
        correct: true
        rationale: The second spoonful would bring new air, new grains and a new swirl.
    explanation: |
      1. Students 1 and 2 each say that a new spoonful acts just as the first did, so both expect another full drop.
      2. Student 4 says that each stirring lowers the frequency, and the teacher stirred again.
      3. Student 3 says that later spoonfuls produce almost no bubbles, so only that student expects little or no drop.

  - id: enhanced-2-science-21
    conceptId: combining-data
    difficulty: 3
    stem: Assume that the speed of sound in the water was 1,500 m/s before the powder was added. If Student 1 is correct, the speed of sound in the liquid 40 s after stirring was closest to which of the following?
    choices:
      - text: 375 m/s
        rationale: This is the speed at 0 s, when the frequency was one-fourth of its original value.
      - text: 563 m/s
        rationale: This uses the frequency at 20 s, 1,500 Hz.
      - text: 1,125 m/s
        correct: true
        rationale: At a fixed wavelength, three-fourths of the original frequency means three-fourths of the original speed.
      - text: 2,000 m/s
        rationale: This inverts the ratio of the frequencies. Student 1 says that bubbles lower the speed.
    explanation: |
      1. Recall from physics that a wave's speed equals its frequency times its wavelength. Student 1 says that the wavelength is fixed, so speed is proportional to frequency.
      2. At 40 s, Figure 1 shows 3,000 Hz, which is three-fourths of the original 4,000 Hz.
      3. The speed was three-fourths of 1,500 m/s, or 1,125 m/s.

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
    stem: Suppose that powder was added to a fresh mug of hot water without causing any swirling. The frequency fell sharply, but the speed of sound in the liquid stayed constant. These 2 findings together would best support which student's explanation?
    choices:
      - text: Student 1
        rationale: Student 1 expects the frequency to fall, but only because the speed of sound falls.
      - text: Student 2
        correct: true
        rationale: Student 2 says that grains lower the frequency without changing the speed of sound.
      - text: Student 3
        rationale: Student 3 accepts that bubbles act by lowering the speed of sound, which did not happen.
      - text: Student 4
        rationale: Student 4 expects a constant speed of sound but no drop in frequency without swirling.
    explanation: |
      1. Test the findings one at a time. A drop in frequency with no swirling contradicts Student 4.
      2. A constant speed of sound contradicts Students 1 and 3, who say that bubbles slow the sound.
      3. Student 2, who attributes the drop to grains on the wall, is consistent with both findings.

  - id: enhanced-2-science-24
    conceptId: comparing-viewpoints
    difficulty: 2
    stem: Which student attributed the trend in Figure 1 from 0 s to 80 s to a process that converts the liquid's kinetic energy into thermal energy?
    choices:
      - text: Student 1
        rationale: Student 1 discusses the speed of sound, not the speed of the liquid, and attributes the trend to escaping air.
      - text: Student 2
        rationale: Student 2 attributes the trend to the wall's losing mass as grains dissolve.
      - text: Student 3
        rationale: Student 3 attributes the trend to the escape of bubbles, not to any slowing of the liquid.
      - text: Student 4
        correct: true
        rationale: Student 4 says that the frequency recovers as friction stops the swirling liquid.
    explanation: |
      1. The trend from 0 s to 80 s is the recovery of the frequency, so find each student's reason for the recovery.
      2. Recall from physics that kinetic energy is the energy of motion and that friction converts it into thermal energy.
      3. Only Student 4 says that the frequency recovers as friction brings the liquid to rest.
