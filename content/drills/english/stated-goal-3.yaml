subject: english
passage:
  id: drill-english-stated-goal-3
  title: The Seed That Plants Itself
  passageType: informational
  body: |
    Redstem filaree is a low weed of pastures and roadsides. [Thousands of people step over it daily without suspecting that it builds drills.](#q1) Each of its seeds ends in a long, slender tail called an awn. As the fruit dries, tension builds in the awns until they spring loose and fling the seeds away from the parent plant.

    On the ground, the awn twists into a corkscrew. When dew or rain dampens it, it unwinds, and when the air dries, it coils again. The awn [repeats this motion tirelessly, determined to find a way underground.](#q2) Because its tip is braced against the soil, each change in the weather turns the seed like the bit of a drill.

    Turning alone would accomplish little, since a seed that was screwed in by one motion might be unscrewed by the next. The seed, however, is covered with stiff hairs [that are so fine that they are best seen through a magnifying glass.](#q3) After several cycles, it may be completely buried.

    The arrangement works well. [A buried seed has a number of important advantages.](#q4) Native to Eurasia and North Africa, filaree now grows across much of the world.
questions:
  - id: drill-english-stated-goal-3-01
    conceptId: stated-goal
    difficulty: 3
    anchorId: q1
    stem: Which choice most effectively suggests a contrast between how ordinary the plant seems and what it can do?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: Being stepped over shows that it seems ordinary, and building drills is a startling ability.
      - text: Although its stems are hairy and coarse, its small pink flowers are surprisingly delicate.
        rationale: This has the form of a contrast, but both halves concern the plant's appearance.
      - text: It is equipped with one of the most remarkable tools in the plant kingdom.
        rationale: This gives the remarkable ability without the ordinary appearance.
      - text: It looks much like any other weed, and most gardeners pull it up without a second glance.
        rationale: This shows twice that the plant seems ordinary and never mentions what it can do.
    explanation: |
      1. The goal names both sides of the contrast: *seems ordinary* and *what it can do*.
      2. Do not be drawn to a contrast word. The choice with *although* sets one feature of the plant's looks against another.
      3. Check for each side in turn. People who *step over it* find it unremarkable, and *it builds drills* is the ability that they miss.
  - id: drill-english-stated-goal-3-02
    conceptId: stated-goal
    difficulty: 3
    anchorId: q2
    stem: Which choice best emphasizes that the awn's movement requires no effort from the plant?
    choices:
      - text: NO CHANGE
        rationale: The words *tirelessly* and *determined* present the awn as making a great effort.
      - text: moves so gradually that a casual observer might not notice any motion.
        rationale: Slow movement is not the same as effortless movement.
      - text: can complete several full turns without cracking or losing its shape.
        rationale: This shows that the awn is durable and does not say what powers it.
      - text: is dead tissue, powered only by the moisture that comes and goes.
        correct: true
        rationale: Dead tissue can do no work of its own, so the energy comes from the surroundings.
    explanation: |
      1. Restate the goal. If the plant makes no effort, something else must supply the energy.
      2. No choice uses the word *effortless*, so look for facts that imply it. Slowness and toughness do not.
      3. An awn that is *dead* and *powered only by* moisture costs the plant nothing. *Tirelessly* is a trap, since it describes unending effort.
  - id: drill-english-stated-goal-3-03
    conceptId: stated-goal
    difficulty: 3
    anchorId: q3
    stem: Which choice most clearly explains how the seed overcomes the problem described in the preceding sentence?
    choices:
      - text: NO CHANGE
        rationale: The size of the hairs does not show what they do.
      - text: that slant backward, sliding into the soil easily but catching when pulled.
        correct: true
        rationale: Hairs that allow movement in only one direction keep the seed from backing out.
      - text: that brush the soil aside, allowing it to turn freely in either direction.
        rationale: Turning freely both ways is the problem and not the solution.
      - text: that play an essential part in solving this difficult mechanical problem.
        rationale: This announces that the hairs solve the problem but does not say how.
    explanation: |
      1. The goal points to another sentence, so go back and name the problem: the seed might be *unscrewed* as easily as it was screwed in.
      2. A solution must make going down easier than coming up.
      3. Hairs that slide in but catch when pulled do exactly that. Saying that the hairs are *essential* asserts a solution without explaining it.
  - id: drill-english-stated-goal-3-04
    conceptId: stated-goal
    difficulty: 3
    anchorId: q4
    stem: The writer wants to indicate both a danger that burial helps a seed avoid and a resource that burial helps it obtain. Which choice best accomplishes that goal?
    choices:
      - text: NO CHANGE
        rationale: This promises advantages but names neither a danger nor a resource.
      - text: A buried seed lies out of sight of birds, pressed against damp soil.
        correct: true
        rationale: Birds are the danger, and the water in the soil is the resource.
      - text: A buried seed escapes both hungry insects and the heat of grass fires.
        rationale: The word *both* echoes the goal, but these are two dangers.
      - text: A buried seed finds steady moisture, and its first root is surrounded by nutrients.
        rationale: These are two resources, and no danger is mentioned.
    explanation: |
      1. Turn the goal into a checklist: one thing avoided and one thing gained.
      2. Label the details in each choice. Insects and fire are both threats. Moisture and nutrients are both resources.
      3. *Out of sight of birds* implies not being eaten, and *damp soil* implies water. That choice meets both requirements without naming either one outright.
