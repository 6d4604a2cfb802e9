subject: science
passage:
  id: enhanced-1-science-passage-2
  title: Oxygen Absorbers
  passageType: research-summary
  body: |
    *The experiments and data in this passage are hypothetical.*

    Some food packages contain a small packet of moist iron powder. As the iron rusts, it removes oxygen gas (O₂) from the package and forms a solid product. Packaging engineers tested several packet designs.

    Each packet held 2.0 g of iron powder and 1.0 g of damp clay inside a porous film. In each trial, a new packet was sealed in a rigid jar of air that contained 210 mg of O₂. The jar was kept at a constant temperature while a sensor tracked the O₂. The *clearing time* was the time required for the O₂ in the jar to decrease to 30 mg.

    ## Experiment 1

    Four packets were made with Film P. One contained no salt. In each of the others, 0.10 g of Salt J, K, or L was mixed with the iron. The packets were tested at 15 °C (see Figure 1).

    ![](figure-1)

    ## Experiment 2

    The engineers chose 1 of the 3 salts. Packets made with Film P and different masses of that salt were tested at 15 °C (see Table 1).

    ![](table-1)

    ## Experiment 3

    Packets containing 0.10 g of Salt K were made with Film P, Q, or R and were tested at 3 temperatures (see Table 2).

    ![](table-2)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of oxygen in the jar by time. Every line starts at 210 mg. At 4, 8, 12, 16 and 20 hours, no salt reads 204, 198, 192, 186 and 180 mg; Salt J reads 153, 112, 82, 60 and 44; Salt K reads 80, 30, 11, 4 and 2; and Salt L reads 129, 79, 49, 30 and 18.
      xAxis: { label: Time (hr), min: 0, max: 20, step: 4 }
      yAxis: { label: O₂ in jar (mg), min: 0, max: 210, step: 30 }
      series:
        - { name: No salt, points: [[0, 210], [4, 204], [8, 198], [12, 192], [16, 186], [20, 180]] }
        - { name: Salt J, points: [[0, 210], [4, 153], [8, 112], [12, 82], [16, 60], [20, 44]] }
        - { name: Salt K, points: [[0, 210], [4, 80], [8, 30], [12, 11], [16, 4], [20, 2]] }
        - { name: Salt L, points: [[0, 210], [4, 129], [8, 79], [12, 49], [16, 30], [20, 18]] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Mass of salt (g), Clearing time (hr)]
        - [0.05, 27]
        - [0.10, 16]
        - [0.20, 8]
        - [0.40, 13]
        - [0.80, 22]
    table-2:
      type: table
      label: Table 2
      caption: Clearing time (hr) at each temperature
      rows:
        - [Film, 5 °C, 15 °C, 25 °C]
        - [P, 15, 8, 4]
        - [Q, 26, 14, 9]
        - [R, 11, 6, 3]
questions:
  - id: enhanced-1-science-06
    conceptId: tables-graphs
    difficulty: 1
    stem: In Experiment 1, approximately how much O₂ remained after 16 hr in the jar with the packet that contained Salt J?
    choices:
      - text: 30 mg
        rationale: This reads the line for Salt L at 16 hr.
      - text: 60 mg
        correct: true
        rationale: The line for Salt J meets the 60 mg gridline at 16 hr.
      - text: 80 mg
        rationale: This reads the line for Salt J one point too early, at 12 hr.
      - text: 150 mg
        rationale: This is the mass of O₂ that had been removed, not the mass that remained.
    explanation: |
      1. The results of Experiment 1 are in Figure 1, whose vertical axis shows the O₂ still in the jar.
      2. Find Salt J in the legend, and follow its line to 16 hr. The point lies on the 60 mg gridline.

  - id: enhanced-1-science-07
    conceptId: variables-controls
    difficulty: 1
    stem: Which trial in Experiment 3 had exactly the same conditions as one of the trials in Experiment 1?
    choices:
      - text: Film P at 15 °C
        correct: true
        rationale: Experiment 1 also tested 0.10 g of Salt K in Film P at 15 °C.
      - text: Film P at 25 °C
        rationale: The film matches, but no trial in Experiment 1 was run at 25 °C.
      - text: Film Q at 15 °C
        rationale: The temperature matches, but Experiment 1 did not use Film Q.
      - text: Film Q at 25 °C
        rationale: Its clearing time is close to that of Salt K in Figure 1, but its film and temperature both differ.
    explanation: |
      1. List what Experiment 1 held constant: every packet was made with Film P and tested at 15 °C.
      2. Every packet in Experiment 3 had 0.10 g of Salt K, as did one packet in Experiment 1. The matching trial is therefore the one with Film P at 15 °C.

  - id: enhanced-1-science-08
    conceptId: extending-experiments
    difficulty: 3
    stem: Which salt was most likely used in Experiment 2? And when a packet held 4 times as much of that salt as was used in Experiment 1, was the clearing time shorter or longer than it was for that salt in Experiment 1?
    choices:
      - text: Salt K; shorter
        rationale: This assumes that the fastest salt was chosen. With 0.10 g, Salt K cleared the jar in 8 hr, not 16 hr.
      - text: Salt K; longer
        rationale: This matches Salt K to the 8 hr in Table 1, but that row is for 0.20 g, a mass not used in Experiment 1.
      - text: Salt L; shorter
        correct: true
        rationale: Salt L matches the 16 hr listed for 0.10 g, and 0.40 g gave 13 hr.
      - text: Salt L; longer
        rationale: This compares 0.40 g with the row just above it rather than with the 0.10 g row.
    explanation: |
      1. Find the conditions that the experiments share: 0.10 g of salt, Film P and 15 °C. Table 1 gives a clearing time of 16 hr.
      2. Clearing means reaching 30 mg. In Figure 1, the line that reaches 30 mg at 16 hr belongs to Salt L.
      3. Four times 0.10 g is 0.40 g. Its clearing time, 13 hr, is shorter than 16 hr.

  - id: enhanced-1-science-09
    conceptId: judging-conclusions
    difficulty: 2
    stem: The jars in Experiment 1 were identical and began at the same gas pressure. Which of the following had the highest gas pressure?
    choices:
      - text: The Salt J jar at 8 hr
        correct: true
        rationale: This jar still held about 110 mg of O₂, the most of the 4, and more gas means a higher pressure.
      - text: The Salt K jar at 4 hr
        rationale: This assumes that the earliest time has the most gas. This jar was already down to 80 mg of O₂.
      - text: The Salt K jar at 8 hr
        rationale: This assumes that more rusting raises the pressure. The product is a solid, so rusting only removes gas.
      - text: The Salt L jar at 8 hr
        rationale: This confuses the lines for Salts J and L. At 8 hr, the Salt L jar held only about 80 mg of O₂.
    explanation: |
      1. Recall from chemistry that, at a fixed volume and temperature, more gas molecules exert a higher pressure.
      2. Rusting turns O₂ into part of a solid, so the pressure is highest where the most O₂ is left.
      3. At 8 hr, Figure 1 shows about 110 mg for Salt J, 30 mg for Salt K and 80 mg for Salt L. At 4 hr, it shows 80 mg for Salt K.

  - id: enhanced-1-science-10
    conceptId: combining-data
    difficulty: 3
    stem: Consider the trial in Experiment 3 that had the shortest clearing time. During that time, what average mass of O₂ was removed per hour by each gram of iron?
    choices:
      - text: 5 mg
        rationale: This uses the 30 mg of O₂ that remained instead of the 180 mg that was removed.
      - text: 30 mg
        correct: true
        rationale: The packet's 2.0 g of iron removed 180 mg of O₂ in 3 hr.
      - text: 35 mg
        rationale: This assumes that all 210 mg was removed, but 30 mg remains at the clearing time.
      - text: 70 mg
        rationale: This divides the starting 210 mg by 3 hr, ignoring both the O₂ that remained and the mass of the iron.
    explanation: |
      1. The shortest clearing time in Table 2 is 3 hr.
      2. The introduction says that O₂ falls from 210 mg to 30 mg during the clearing time, so 180 mg is removed. That is 60 mg per hour.
      3. Each packet held 2.0 g of iron, so each gram removed $60 \div 2.0 = 30$ mg per hour.

  - id: enhanced-1-science-11
    conceptId: interpolation
    difficulty: 2
    stem: A customer needs a packet like those in Experiment 3 that has a clearing time of 14 hr or less at 10 °C. Which of the films would most likely meet this requirement?
    choices:
      - text: Film Q only
        rationale: This reverses the requirement. Film Q is the one that would take more than 14 hr.
      - text: Film R only
        rationale: This uses the 5 °C column. At 10 °C, Film P would take only about 11 hr.
      - text: Films Q and R only
        rationale: This judges Film Q by its time at 15 °C and Film P by its time at 5 °C.
      - text: Films P and R only
        correct: true
        rationale: At 10 °C, Film P would take about 11 hr and Film R about 8 hr.
    explanation: |
      1. A temperature of 10 °C lies halfway between the 5 °C and 15 °C columns of Table 2.
      2. Estimate a time near the middle of each pair: about 11 hr for Film P, 20 hr for Film Q and 8 hr for Film R.
      3. Only Films P and R come in under 14 hr.
