subject: science
passage:
  id: enhanced-3-science-passage-3
  title: Mussel Threads
  passageType: research-summary
  body: |
    *The experiments and data in this passage are hypothetical.*

    A marine mussel anchors itself to a surface with threads that it makes from proteins. Researchers studied thread production in 2 species, P and Q.

    Before each experiment, mussels of similar size were collected and their old threads were trimmed away. Twelve mussels of a single species were placed on separate tiles in each tank of flowing seawater. All the tanks received the same food and light.

    ## Experiment 1

    For each species, 5 tanks were kept at different temperatures. After 2 days, the new threads were counted. Figure 1 shows the average number per mussel.

    ![](figure-1)

    ## Experiment 2

    Four tanks of Species P were all kept at one of the temperatures from Experiment 1. Each tank held a mesh cage that let water pass through but kept any animal inside it away from the mussels.

    After 4 days, the new threads were counted. Single threads were then pulled until they broke. Table 1 shows the average number of threads per mussel and the average force, in newtons (N), needed to break 1 thread.

    ![](table-1)
  figures:
    figure-1:
      type: bar-graph
      label: Figure 1
      description: Bar graph of threads per mussel by temperature. At 10, 14, 18, 22 and 26 °C, Species P reads 20, 30, 25, 15 and 5, and Species Q reads 10, 15, 25, 35 and 30.
      xAxis: { label: Temperature (°C), categories: [10, 14, 18, 22, 26] }
      yAxis: { label: Threads per mussel, min: 0, max: 40, step: 10, minorStep: 5 }
      series:
        - { name: Species P, values: [20, 30, 25, 15, 5] }
        - { name: Species Q, values: [10, 15, 25, 35, 30] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Tank, Predator in cage, Threads per mussel, Breaking force (N)]
        - [1, crab, 40, 0.6]
        - [2, sea star, 25, 1.2]
        - [3, snail, 36, 1.0]
        - [4, none, 30, 0.8]
questions:
  - id: enhanced-3-science-13
    conceptId: tables-graphs
    difficulty: 1
    stem: In Experiment 1, at the temperature at which Species Q made the most threads, what was the average number of threads made by a Species P mussel?
    choices:
      - text: '5'
        rationale: This is the result at the highest temperature, which is not where Species Q peaked.
      - text: '15'
        correct: true
        rationale: Species Q peaked at 22 °C, where Species P averaged 15 threads.
      - text: '30'
        rationale: This is the peak for Species P, which occurred at 14 °C.
      - text: '35'
        rationale: This is the result for Species Q at the correct temperature.
    explanation: |
      1. In Figure 1, find the tallest bar for Species Q. It is the bar at 22 °C, which reaches 35 threads.
      2. Read the bar for Species P beside it. At that temperature, Species P made an average of 15 threads per mussel.

  - id: enhanced-3-science-14
    conceptId: variables-controls
    difficulty: 1
    stem: Which tank served as the control in Experiment 2?
    choices:
      - text: Tank 1
        rationale: A control is often listed first, but this tank held a crab.
      - text: Tank 2
        rationale: This tank had the fewest threads, but a control is identified by its treatment, not by its result.
      - text: Tank 3
        rationale: Its breaking force of 1.0 N is a measurement, not a baseline. This tank held a snail.
      - text: Tank 4
        correct: true
        rationale: This tank was set up like the others but had no predator.
    explanation: |
      1. Identify the factor being tested. The tanks in Table 1 differed in the predator that was in the cage.
      2. The control is the setup that lacks this factor but is otherwise the same. Tank 4 had a cage with no predator in it.

  - id: enhanced-3-science-15
    conceptId: combining-data
    difficulty: 2
    stem: A mussel's *attachment strength* can be estimated as the sum of the breaking forces of all its threads. By this estimate, the greatest average attachment strength in any tank in Experiment 2 was closest to which of the following?
    choices:
      - text: 24 N
        rationale: This is the value for the tank with the most threads, but those threads were the weakest.
      - text: 30 N
        rationale: This is the value for the tank with the strongest threads, but those mussels made the fewest.
      - text: 36 N
        correct: true
        rationale: Mussels in Tank 3 averaged 36 threads of 1.0 N each.
      - text: 48 N
        rationale: This multiplies the greatest number of threads by the greatest force, but they come from different tanks.
    explanation: |
      1. Adding the breaking forces of all the threads is the same as multiplying the number of threads by the average force.
      2. Multiply across each row of Table 1. Tanks 1 through 4 give 24 N, 30 N, 36 N and 24 N. The greatest is 36 N.

  - id: enhanced-3-science-16
    conceptId: extending-experiments
    difficulty: 3
    stem: Assume that mussels under steady conditions make threads at a constant rate and that a cage itself has no effect on them. The tanks in Experiment 2 were most likely kept at which temperature?
    choices:
      - text: 10 °C
        rationale: This adjusts for time but uses Tank 1, where a crab was present. Experiment 1 had no predators.
      - text: 14 °C
        rationale: This matches the 30 threads in Tank 4 directly, but Experiment 2 lasted twice as long as Experiment 1.
      - text: 18 °C
        rationale: This matches the 25 threads in Tank 2, ignoring both the sea star and the longer time.
      - text: 22 °C
        correct: true
        rationale: With no predator, 30 threads in 4 days equals 15 threads in 2 days, the result for Species P at 22 °C.
    explanation: |
      1. Only Tank 4, with no predator, is comparable to the tanks in Experiment 1. Its mussels averaged 30 threads.
      2. Experiment 2 lasted 4 days, but Experiment 1 lasted 2. At a constant rate, those mussels made 15 threads in 2 days.
      3. In Figure 1, Species P made 15 threads at 22 °C.

  - id: enhanced-3-science-17
    conceptId: extending-experiments
    difficulty: 2
    stem: The researchers plan to repeat the 10 °C trials with food that contains chemically tagged subunits of the threads' main material. They will use the species that made more threads at that temperature. Which subunits and species should they use?
    choices:
      - text: Simple sugars and Species P
        rationale: The species is right, but simple sugars are the subunits of carbohydrates, and the threads are made of proteins.
      - text: Amino acids and Species P
        correct: true
        rationale: Proteins are built from amino acids, and Species P made twice as many threads at 10 °C.
      - text: Simple sugars and Species Q
        rationale: Sugars are not the subunits of proteins, and Species Q made more threads only at 22 °C and 26 °C.
      - text: Amino acids and Species Q
        rationale: The subunits are right, but Species Q made only 10 threads per mussel at 10 °C.
    explanation: |
      1. The passage says that mussels make their threads from proteins. Recall from biology that proteins are chains of amino acids.
      2. In Figure 1, the bars at 10 °C show 20 threads per mussel for Species P and 10 for Species Q, so the researchers should use Species P.
