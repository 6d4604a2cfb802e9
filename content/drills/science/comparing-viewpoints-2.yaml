subject: science
passage:
  id: drill-science-comparing-viewpoints-2
  title: A Ridge Around a Moon
  passageType: conflicting-viewpoints
  body: |
    *The moon, model, and viewpoints in this passage are hypothetical.*

    A ridge 12 km high runs along the equator of an icy moon. The plains on both sides are the moon's original crust, made of pure, solid ice. Impact craters have accumulated at the same rate on every exposed surface.

    Three scientists discuss how the ridge formed. All accept the model in Figure 1, which shows the moon's *rotation period* (the time it takes to spin once) and the thickness of its crust early in its history.

    ![](figure-1)

    ## Scientist 1

    The moon's spin steered warm currents in a buried ocean toward the equator. There, salty water repeatedly erupted through cracks and froze, burying the old surface and building the ridge. The salt makes this ice denser than pure ice. Eruptions can break through only a crust that is less than 20 km thick. The ridge was complete before the moon's spin began to slow.

    ## Scientist 2

    The young moon spun so fast that it bulged at the equator. As the spin slowed, the bulge shrank, squeezing the crust until it buckled upward. The ridge rose only while the spin was slowing. Nothing was deposited on the crust, and its density did not change: the ridge is simply a strip of the original surface, lifted with its craters intact.

    ## Scientist 3

    A collision left a ring of pure ice fragments orbiting above the equator. The fragments gradually fell, burying the old surface under a loose heap with many empty spaces. Changes in the moon's spin played no part. A crust less than 45 km thick would have given way under the falling material, and no ridge could have formed.
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph with two vertical axes. At moon ages of 0, 200, 400, 600, 800 and 1,000 million years, the rotation period reads 20, 20, 60, 100, 100 and 100 hr on the left axis, and the crust thickness reads 5, 15, 25, 35, 45 and 55 km on the right axis.
      xAxis: { label: Age of moon (millions of years), min: 0, max: 1000, step: 200 }
      yAxis: { label: Rotation period (hr), min: 0, max: 120, step: 20, minorStep: 10 }
      rightAxis: { label: Crust thickness (km), min: 0, max: 60, step: 10 }
      series:
        - { name: Period, points: [[0, 20], [200, 20], [400, 60], [600, 100], [800, 100], [1000, 100]] }
        - { name: Thickness, usesRightAxis: true, points: [[0, 5], [200, 15], [400, 25], [600, 35], [800, 45], [1000, 55]] }
questions:
  - id: drill-science-comparing-viewpoints-2-01
    conceptId: comparing-viewpoints
    difficulty: 2
    stem: Which of the scientists would expect the ridge to have fewer impact craters per square kilometer than the plains have?
    choices:
      - text: Scientist 2 only
        rationale: Scientist 2 is the one who would expect equal numbers, because the ridge was lifted with its craters intact.
      - text: Scientist 3 only
        rationale: This overlooks that Scientist 1's eruptions also buried the old surface.
      - text: Scientists 1 and 2 only
        rationale: This assumes that buckling made a new surface. Scientist 2 says that the original surface was preserved.
      - text: Scientists 1 and 3 only
        correct: true
        rationale: Both say that the old surface was buried, so the ridge has had less time to collect craters.
    explanation: |
      1. The introduction says that craters accumulate at the same rate everywhere, so fewer craters means a younger surface.
      2. Scientist 1 buries the original surface under frozen water, and Scientist 3 buries it under ring fragments. Both make the ridge's surface younger than the plains.
      3. Scientist 2 says that the ridge is the original surface.

  - id: drill-science-comparing-viewpoints-2-02
    conceptId: comparing-viewpoints
    difficulty: 2
    stem: Consider the material that is now at the top of the ridge. Which of the scientists would agree that, just before the ridge began to form, this material was at or below the level of the moon's surface?
    choices:
      - text: Scientists 1 and 2 only
        correct: true
        rationale: Scientist 1's material was in a buried ocean, and Scientist 2's was part of the original surface.
      - text: Scientists 2 and 3 only
        rationale: The heap grows taller in Scientist 3's view, but its material arrives by falling toward the moon.
      - text: Scientist 1 only
        rationale: This counts only material that came from inside the moon. Scientist 2's material began at the surface, which also qualifies.
      - text: Scientist 3 only
        rationale: This reverses the comparison. Only Scientist 3's material began above the surface.
    explanation: |
      1. Trace the ridge's material back to its starting point in each view.
      2. For Scientist 1, it was water in an ocean below the surface. For Scientist 2, it was a strip of the surface itself.
      3. For Scientist 3, it was in orbit above the surface, so only Scientists 1 and 2 would agree.

  - id: drill-science-comparing-viewpoints-2-03
    conceptId: comparing-viewpoints
    difficulty: 3
    stem: Suppose that a 1,000 kg sample could be lifted from the ridge without being disturbed. Which of the following lists the scientists in order of the volume they would predict for the sample, from least to greatest?
    choices:
      - text: Scientist 1, Scientist 2, Scientist 3
        correct: true
        rationale: Salty ice is the densest material and a loose heap is the least dense, and greater density means less volume.
      - text: Scientist 1, Scientist 3, Scientist 2
        rationale: This assumes that the fallen fragments were packed tighter than solid ice, but the heap has many empty spaces.
      - text: Scientist 2, Scientist 1, Scientist 3
        rationale: This assumes that squeezing made the crust denser, but Scientist 2 says that its density did not change.
      - text: Scientist 3, Scientist 2, Scientist 1
        rationale: This is the order of increasing density. For a fixed mass, the order of volume is the reverse.
    explanation: |
      1. Compare each scientist's material with the pure, solid ice of the plains. Scientist 1's salty ice is denser, and Scientist 2's lifted crust is equally dense.
      2. Scientist 3's heap is pure ice with empty spaces, so it is less dense.
      3. For a fixed mass, the densest material takes up the least volume. The order is Scientist 1, Scientist 2, Scientist 3.

  - id: drill-science-comparing-viewpoints-2-04
    conceptId: comparing-viewpoints
    difficulty: 3
    stem: Based on Figure 1, consider how fast the moon was spinning while the ridge formed. The rate of spin implied by Scientist 3 is how many times the rate implied by Scientist 1?
    choices:
      - text: $5$
        rationale: This is the ratio of the rotation periods. A longer period means a slower spin.
      - text: $3$
        rationale: This uses the period at 400 million years for Scientist 3 and treats a longer period as a faster spin.
      - text: $\frac{1}{3}$
        rationale: This uses the period at 400 million years, where the thickness line is above 45 only if it is read on the wrong axis.
      - text: $\frac{1}{5}$
        correct: true
        rationale: The period was 100 hr in Scientist 3's account and 20 hr in Scientist 1's.
    explanation: |
      1. Scientist 1 says that the ridge was complete before the spin began to slow. The period was then 20 hr.
      2. Scientist 3 needs a crust at least 45 km thick. On the right axis, that means an age of at least 800 million years, when the period was 100 hr.
      3. A moon that takes 5 times as long to turn is spinning one-fifth as fast.

  - id: drill-science-comparing-viewpoints-2-05
    conceptId: comparing-viewpoints
    difficulty: 3
    stem: Based on Figure 1, at which of the following crust thicknesses would one scientist say that the ridge was already complete, another that it was still growing, and the third that it had not begun to form?
    choices:
      - text: 5 km
        rationale: This was the thickness at an age of zero, when no scientist would say that the ridge was complete.
      - text: 10 km
        rationale: The spin had not begun to slow, so Scientists 2 and 3 would both say that the ridge had not begun to form.
      - text: 30 km
        correct: true
        rationale: The spin was slowing, which comes after Scientist 1's eruptions and before Scientist 3's ridge could form.
      - text: 40 km
        rationale: This confuses a slow spin with a slowing one. The period had stopped changing, so Scientists 1 and 2 would both say that the ridge was complete.
    explanation: |
      1. Put all three views on one scale. The spin slowed while the period was rising, from 200 to 600 million years. The crust grew from 15 km to 35 km in that time.
      2. Scientist 1's ridge was complete by 15 km. Scientist 2's grew from 15 km to 35 km. Scientist 3's could not begin until 45 km.
      3. All three descriptions hold only between 15 km and 35 km.

  - id: drill-science-comparing-viewpoints-2-06
    conceptId: comparing-viewpoints
    difficulty: 3
    stem: A second icy moon has always had a rotation period of 20 hr, a bulging equator, and a 12 km thick crust over a salty ocean. It once had a ring of ice fragments. A ridge could have formed on this moon by the process described by which of the scientists?
    choices:
      - text: Scientist 1 only
        correct: true
        rationale: The crust is thin enough for eruptions, but the spin never slowed and the crust could not support a fallen ring.
      - text: Scientist 2 only
        rationale: A bulge is not enough for Scientist 2. The bulge must shrink, and this moon's spin has never slowed.
      - text: Scientists 1 and 3 only
        rationale: A ring is not enough for Scientist 3. A 12 km crust would give way under the falling material.
      - text: Scientists 2 and 3 only
        rationale: This matches the bulge and the ring to these scientists without checking the other condition that each requires.
    explanation: |
      1. List what each process requires. Scientist 1 needs a spinning moon, a buried ocean and a crust less than 20 km thick. This moon has all three.
      2. Scientist 2 needs a slowing spin, but this moon's period has never changed.
      3. Scientist 3 needs a ring and a crust at least 45 km thick. This moon had the ring, but its crust is too thin.
