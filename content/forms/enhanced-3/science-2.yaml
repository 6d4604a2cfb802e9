subject: science
passage:
  id: enhanced-3-science-passage-2
  title: A Star That Dimmed
  passageType: conflicting-viewpoints
  body: |
    *The star and viewpoints in this passage are hypothetical.*

    A certain giant star normally has an average surface temperature of 3,700 kelvins (K). One year, its brightness in visible light, as seen from Earth, fell to 40% of normal. Four months later, the brightness had recovered. Three scientists each explained the dimming.

    ## Scientist 1

    The currents that carry hot gas up to the star's surface temporarily weakened. The entire surface cooled, to an average of 3,400 K, so the star emitted less energy. Nothing came between the star and Earth.

    Cooling reduces a star's visible light far more than its infrared light, so the infrared brightness stayed above 80% of normal. Because the currents change at random, the date of the next dimming cannot be predicted.

    ## Scientist 2

    The star expelled a clump of gas toward Earth. Far above the surface, the gas cooled and formed a cloud of fine dust, which later dispersed. The star's surface temperature and energy output did not change.

    Fine dust blocks visible light but lets most infrared light pass, so the infrared brightness stayed above 90% of normal. The star expels such clumps at irregular intervals.

    ## Scientist 3

    The star did not change in any way. It has a faint companion that is surrounded by a wide disk of rocks left over from the companion's own formation. The disk passed in front of the star and hid part of it. Rocks block all wavelengths of light equally.

    The companion moves at a steady speed in a circular orbit, taking 15 years to travel from directly in front of the star to directly behind it. The star dims each time the companion passes in front of it, and at no other time.
questions:
  - id: enhanced-3-science-07
    conceptId: comparing-viewpoints
    difficulty: 1
    unscored: true
    stem: Which of the scientists claimed that the star's light was blocked by material that had come from the star itself?
    choices:
      - text: Scientist 1 only
        rationale: Scientist 1 describes gas moving within the star but says that nothing blocked the light.
      - text: Scientist 2 only
        correct: true
        rationale: Scientist 2 says that the dust formed from gas that the star had expelled.
      - text: Scientists 1 and 3 only
        rationale: These are the scientists who do not say that the star expelled anything.
      - text: Scientists 2 and 3 only
        rationale: Both say that light was blocked, but Scientist 3 traces the rocks to the companion's formation.
    explanation: |
      1. First find who says that the light was blocked. Scientist 2 names a cloud of dust, and Scientist 3 names a disk of rocks.
      2. Then check the source of each material. The dust formed from gas expelled by the star, while the rocks were left over from the formation of a companion.

  - id: enhanced-3-science-08
    conceptId: comparing-viewpoints
    difficulty: 2
    unscored: true
    stem: Which of the scientists would agree that, during the dimming, the star would have had its normal brightness for a distant observer on the side opposite Earth?
    choices:
      - text: Scientists 1 and 2 only
        rationale: Scientist 1 says that the star itself emitted less energy, while Scientist 3 says that it did not change.
      - text: Scientists 2 and 3 only
        correct: true
        rationale: Both say that the star shone normally and that something lay between it and Earth.
      - text: Scientist 1 only
        rationale: Scientist 1 is the one who attributes the dimming to the star's own surface rather than to Earth's line of sight.
      - text: Scientist 3 only
        rationale: This overlooks that the dust described by Scientist 2 lay only in the direction of Earth.
    explanation: |
      1. An object between the star and Earth would not block the view from the opposite side. A cooler star would look dimmer from there too.
      2. Scientists 2 and 3 say that the star's output was unchanged and place the dust or the disk on Earth's side of the star. Scientist 1 says that the star's surface cooled.

  - id: enhanced-3-science-09
    conceptId: comparing-viewpoints
    difficulty: 2
    unscored: true
    stem: Which scientist's explanation implies that the color of the light leaving the star's surface changed during the dimming, and in what way?
    choices:
      - text: Scientist 1; it became redder.
        correct: true
        rationale: Scientist 1 says that the surface cooled, and cooler stars are redder.
      - text: Scientist 1; it became bluer.
        rationale: This associates blue with cold, but bluer stars are hotter.
      - text: Scientist 2; it became redder.
        rationale: Dust could alter the light on its way to Earth, but Scientist 2 says that the surface temperature did not change.
      - text: Scientist 2; it became bluer.
        rationale: The cooling that Scientist 2 describes took place in expelled gas, not at the surface, and cooling does not make light bluer.
    explanation: |
      1. Recall that the color of a star depends on its surface temperature. Hotter stars are bluer, and cooler stars are redder.
      2. Only Scientist 1 says that the surface temperature changed. It fell from 3,700 K to 3,400 K, so the light leaving the surface would have become redder.

  - id: enhanced-3-science-10
    conceptId: new-evidence
    difficulty: 3
    unscored: true
    stem: Suppose that the star's infrared brightness is normally 900 units and that it decreased by 540 units during the dimming. This finding would be consistent with the explanation(s) of which of the scientists?
    choices:
      - text: Scientist 1 only
        rationale: Scientist 1 allows some infrared dimming, but the brightness would have to stay above 720 units.
      - text: Scientists 1 and 2 only
        rationale: These scientists mention infrared light, but both say that it stayed far above 40% of normal.
      - text: Scientist 3 only
        correct: true
        rationale: The infrared brightness fell to 40% of normal, just as the visible brightness did.
      - text: None of the scientists
        rationale: This takes 540 units, or 60%, as the brightness that remained. It is the brightness that was lost.
    explanation: |
      1. The infrared brightness fell to $900 - 540 = 360$ units, which is 40% of normal.
      2. Scientists 1 and 2 say that it stayed above 80% and 90% of normal, so the finding contradicts both.
      3. Scientist 3 says that all wavelengths were blocked equally. Visible light fell to 40% of normal, so infrared light should have too.

  - id: enhanced-3-science-11
    conceptId: comparing-viewpoints
    difficulty: 2
    unscored: true
    stem: Scientist 3 would predict that the star will dim how many more times in the 100 years after the dimming described in the passage?
    choices:
      - text: '3'
        correct: true
        rationale: A full orbit takes 30 years, so the star would dim after 30, 60 and 90 years.
      - text: '4'
        rationale: This rounds up or counts the original dimming. A fourth new dimming would come after 120 years.
      - text: '6'
        rationale: This takes 15 years as a full orbit, but it is the time for half an orbit.
      - text: '7'
        rationale: This divides 100 years by the time for half an orbit and then rounds up.
    explanation: |
      1. Scientist 3 says that the companion takes 15 years to go from in front of the star to behind it. That is half an orbit, so a full orbit takes 30 years.
      2. The star dims once per orbit: after 30, 60 and 90 years. That makes 3 dimmings.

  - id: enhanced-3-science-12
    conceptId: new-evidence
    difficulty: 2
    unscored: true
    stem: Suppose that records show 2 earlier dimmings of the same kind, 7 years apart, and that the star's average surface temperature stayed constant during each. These records would weaken the explanations of which scientists?
    choices:
      - text: Scientists 1 and 2 only
        rationale: Scientist 2 expects both a constant surface temperature and irregular timing.
      - text: Scientists 1 and 3 only
        correct: true
        rationale: The constant temperature contradicts Scientist 1, and the 7-year gap contradicts Scientist 3.
      - text: Scientists 2 and 3 only
        rationale: These are the scientists with whom the constant temperature agrees.
      - text: Scientists 1, 2, and 3
        rationale: This takes the cooling gas described by Scientist 2 to be a cooling of the star's surface.
    explanation: |
      1. A dimming with no change in temperature weakens Scientist 1, who says that cooling is the cause.
      2. Dimmings 7 years apart weaken Scientist 3, whose companion passes in front of the star only once every 30 years.
      3. Scientist 2 expects an unchanged temperature and irregular intervals, so neither detail conflicts with that explanation.
