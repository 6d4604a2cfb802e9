subject: english
passage:
  id: drill-english-essay-purpose-2
  title: A Fence Full of Gaps
  passageType: informational
  body: |
    Travelers crossing Wyoming often wonder about the tall wooden fences that stand far back from the highway, enclosing nothing. These are snow fences, and although about half of each one is open space, they keep a great deal of snow off the road.

    A snow fence does not work as a wall does. Wind can carry snow only while it is moving fast. As the air passes between the boards, it slows down and drops much of its load. A long drift builds up on the downwind side of the fence, and the air that reaches the highway is far clearer.

    Placement is therefore essential. The drift can stretch about thirty times as far as the fence is tall, so a fence built too near the pavement will bury the very road that it was meant to protect. Engineers study the direction of the winter winds before choosing a site.

    Once in place, the fence needs no fuel and no driver. It simply persuades the wind to leave its snow somewhere else.
questions:
  - id: drill-english-essay-purpose-2-01
    conceptId: essay-purpose
    difficulty: 1
    stem: Suppose the writer's primary purpose had been to explain how a simple structure works. Would this essay accomplish that purpose?
    choices:
      - text: Yes, because it shows how a snow fence keeps animals away from traffic.
        rationale: The verdict is right, but the fences enclose nothing, and animals are never mentioned.
      - text: Yes, because it describes how a snow fence slows the wind to control drifting.
        correct: true
        rationale: The whole essay explains this one process.
      - text: No, because it focuses on the experiences of travelers in Wyoming.
        rationale: Travelers appear only in the opening sentence.
      - text: No, because it describes how snow fences look but not what they do.
        rationale: The second paragraph tells exactly what they do.
    explanation: |
      1. Sum up the essay: a fence with gaps slows the wind, so snow falls before it reaches the road.
      2. Match the general words of the purpose to the essay. The *simple structure* is the fence, and *how it works* is by slowing the wind. The answer is yes.
      3. Check both yes reasons against the text, and choose the true one.
  - id: drill-english-essay-purpose-2-02
    conceptId: essay-purpose
    difficulty: 2
    stem: Suppose a magazine had asked the writer for a guide that landowners could follow to build their own snow fences. Would this essay fulfill that request?
    choices:
      - text: Yes, because it states that the fences are wooden and about half open.
        rationale: These details are in the essay, but no one could build a fence from them.
      - text: Yes, because it warns against putting a fence too near a road.
        rationale: One useful caution does not make a set of instructions.
      - text: No, because it claims that only engineers are permitted to put up the fences.
        rationale: The essay mentions engineers but never says that others may not build.
      - text: No, because it gives no steps for assembling or anchoring a fence.
        correct: true
        rationale: A building guide needs directions, and the essay has none.
    explanation: |
      1. Picture what the request calls for: materials, measurements and steps in order.
      2. The essay has a few facts that a builder might like to know, but it never tells the reader to do anything. Being on the right topic is not enough.
      3. Of the two reasons for saying no, only the lack of steps is true of the essay.
