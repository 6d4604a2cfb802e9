subject: science
passage:
  id: drill-science-procedures-1
  title: Distilling Oil from Seeds
  passageType: research-summary
  body: |
    *The experiments and data in this passage are hypothetical.*

    Steam passing through crushed seeds carries off their fragrant oil as a vapor. Students collected oil from 3 kinds of seeds (Seeds P, Q, and R) with the apparatus in Figure 1.

    ![](figure-1)

    Each batch of seeds was handled as follows:

    1. A 200 g batch was weighed out, ground, and then soaked in water for 10 min.
    2. The batch was drained and loaded above the boiling water.
    3. A timer was started when the vapor above the seeds reached 95 °C.
    4. The oil and water were collected in a graduated tube, where they formed 2 layers, and the volume of oil was read.
    5. After the last reading, the tube was drained through a valve at its bottom.
    6. The apparatus was washed with ethanol and dried.

    The oils of Seeds P, Q, and R have densities of 0.90, 1.06, and 0.96 g/mL, respectively. The density of water is 1.00 g/mL.

    ## Experiment 1

    Starting with a new apparatus, the students tested 1 batch of Seed Q, then 1 of Seed R, and finally 1 of Seed P. Each batch was ground for 30 s, and the volume of oil was read every 15 min (see Figure 2).

    ![](figure-2)

    ## Experiment 2

    Two batches of Seed P were tested at each of 4 grinding times. Table 1 shows the average volume of oil at 60 min.

    ![](table-1)
  figures:
    figure-1:
      type: diagram
      label: Figure 1
      description: A heater sits under Part L, a vessel of water. Part L opens upward into Part M, which holds the seeds. A pipe runs from the top of Part M through Part K, a jacket with cold water flowing through it, and ends above Part J, an upright tube with a valve at its bottom.
      elements:
        - { shape: polygon, points: [[0, 0], [70, 0], [70, 22], [0, 22]] }
        - { shape: label, at: [35, 11], text: heater }
        - { shape: polygon, points: [[5, 22], [65, 22], [65, 52], [5, 52]], fill: light }
        - { shape: line, points: [[28, 88], [28, 78], [5, 66], [5, 22], [65, 22], [65, 66], [42, 78], [42, 88]] }
        - { shape: label, at: [35, 37], text: water }
        - { shape: label, at: [5, 48], text: L, position: left }
        - { shape: polygon, points: [[8, 88], [62, 88], [62, 116], [8, 116]], fill: light }
        - { shape: polygon, points: [[8, 88], [62, 88], [62, 132], [8, 132]] }
        - { shape: label, at: [35, 102], text: seeds }
        - { shape: label, at: [8, 110], text: M, position: left }
        - { shape: polygon, points: [[95, 143], [175, 133], [175, 157], [95, 167]], fill: light }
        - { shape: line, points: [[35, 132], [35, 162.5], [225, 138.75], [225, 108]], accent: true, arrow: end }
        - { shape: label, at: [135, 163], text: K, position: above }
        - { shape: line, points: [[163, 110], [163, 133]], arrow: end }
        - { shape: line, points: [[107, 141], [107, 110]], arrow: end }
        - { shape: label, at: [135, 110], text: cold water, position: below }
        - { shape: line, points: [[212, 112], [212, 36], [225, 24], [238, 36], [238, 112]] }
        - { shape: line, points: [[212, 92], [220, 92]] }
        - { shape: line, points: [[212, 72], [220, 72]] }
        - { shape: line, points: [[212, 52], [220, 52]] }
        - { shape: line, points: [[225, 24], [225, 4]] }
        - { shape: point, at: [225, 15], open: true, text: valve, position: left }
        - { shape: label, at: [238, 74], text: J, position: right }
    figure-2:
      type: line-graph
      label: Figure 2
      description: Line graph of oil collected by time. At 15, 30, 45 and 60 min, Seed P reads 2, 3.5, 4.5 and 5 mL; Seed Q reads 1.5, 2.5, 3 and 3 mL; and Seed R reads 0.5, 1, 1.5 and 2 mL.
      xAxis: { label: Time (min), min: 0, max: 60, step: 15 }
      yAxis: { label: Oil collected (mL), min: 0, max: 6, step: 1, minorStep: 0.5 }
      series:
        - { name: Seed P, points: [[15, 2], [30, 3.5], [45, 4.5], [60, 5]] }
        - { name: Seed Q, points: [[15, 1.5], [30, 2.5], [45, 3], [60, 3]] }
        - { name: Seed R, points: [[15, 0.5], [30, 1], [45, 1.5], [60, 2]] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Grinding time (s), Average oil (mL)]
        - [10, 3.1]
        - [20, 4.4]
        - [40, 5.2]
        - [80, 4.6]
questions:
  - id: drill-science-procedures-1-01
    conceptId: procedures
    difficulty: 1
    stem: Which part of the apparatus in Figure 1 was included to change vapor into liquid?
    choices:
      - text: Part J
        rationale: The liquid collected in this tube, but it had already formed before it arrived.
      - text: Part K
        correct: true
        rationale: Cold water flowing through Part K cooled the vapor so that it condensed.
      - text: Part L
        rationale: This part did the reverse, changing liquid water into steam.
      - text: Part M
        rationale: This part held the seeds. Oil became a vapor there rather than a liquid.
    explanation: |
      1. A vapor condenses into a liquid when it is cooled, so look for the part that removes heat.
      2. Follow the path in Figure 1. Steam rises from Part L, picks up oil in Part M and then passes through Part K, where cold water surrounds the pipe. Part J only catches the liquid.

  - id: drill-science-procedures-1-02
    conceptId: procedures
    difficulty: 1
    stem: To know when to start the timer for a batch, the students most likely watched which of the following?
    choices:
      - text: A graduated tube
        rationale: The tube was used to read the oil's volume after the timer was already running.
      - text: A pressure gauge
        rationale: This assumes that the steam was monitored by its pressure, but Step 3 gives a value in degrees Celsius.
      - text: A balance
        rationale: A balance was needed in Step 1 to weigh the seeds, not to start the timer.
      - text: A thermometer
        correct: true
        rationale: The timer was started when the vapor reached 95 °C.
    explanation: |
      1. Find the step that mentions the timer. Step 3 says that it was started when the vapor above the seeds reached 95 °C.
      2. Let the unit identify the instrument. Degrees Celsius measure temperature, so the students must have been watching a thermometer.

  - id: drill-science-procedures-1-03
    conceptId: procedures
    difficulty: 1
    stem: In what order were the following 3 things done to each batch of seeds before it was loaded into the apparatus?
    choices:
      - text: Weighing, soaking, grinding
        rationale: This reverses the last two actions. The seeds were ground before they were soaked.
      - text: Weighing, grinding, soaking
        correct: true
        rationale: Step 1 says that each batch was weighed out, ground and then soaked.
      - text: Grinding, weighing, soaking
        rationale: This assumes that the 200 g was measured after grinding, but whole seeds were weighed.
      - text: Grinding, soaking, weighing
        rationale: This puts the weighing last, when absorbed water would have been part of the mass.
    explanation: |
      1. The seeds were loaded in Step 2, so everything that was done to them beforehand is in Step 1.
      2. That step lists the actions in order: the batch was weighed out, ground and then soaked. Weighing first ensured that every batch began with the same mass of dry seeds.

  - id: drill-science-procedures-1-04
    conceptId: procedures
    difficulty: 2
    stem: When the valve was opened in Step 5, the oil layer flowed out ahead of the water layer for which of the seeds?
    choices:
      - text: Seed P only
        rationale: This picks the least dense oil, which floated and therefore drained last.
      - text: Seed Q only
        correct: true
        rationale: Only this oil is denser than water, so only it settled next to the valve.
      - text: Seeds P and R only
        rationale: These oils formed the top layer. They would come out first only if the tube were poured from the top.
      - text: Seeds Q and R only
        rationale: This picks the two densest oils, but Seed R's oil, at 0.96 g/mL, is still less dense than water.
    explanation: |
      1. The valve is at the bottom of the tube, so the bottom layer leaves first.
      2. The denser of two liquids forms the bottom layer. The oil must be denser than water, 1.00 g/mL, to drain first.
      3. Of 0.90, 1.06 and 0.96 g/mL, only the value for Seed Q is greater.

  - id: drill-science-procedures-1-05
    conceptId: procedures
    difficulty: 2
    stem: In Experiments 1 and 2 combined, how many times did the students carry out Step 1?
    choices:
      - text: '7'
        rationale: This counts one batch for each row of Table 1, but each row is the average of 2 batches.
      - text: '8'
        rationale: This counts only the batches in Experiment 2.
      - text: '10'
        rationale: This doubles the 3 batches of Experiment 1 instead of the 4 grinding times of Experiment 2.
      - text: '11'
        correct: true
        rationale: Experiment 1 used 3 batches and Experiment 2 used 8.
    explanation: |
      1. Step 1 was done once for each batch, so count batches rather than data points.
      2. Experiment 1 used 1 batch of each of 3 seeds. The four points on each line are readings of the same batch.
      3. Experiment 2 used 2 batches at each of 4 grinding times, or 8. The total is 11.

  - id: drill-science-procedures-1-06
    conceptId: procedures
    difficulty: 2
    stem: Step 6 was included to prevent a certain error. If this step had been skipped throughout Experiment 1, that error could have affected the oil collected from which of the seeds?
    choices:
      - text: Seeds P, Q, and R
        rationale: Seed Q was tested first, in a new apparatus, so no earlier oil could have reached its sample.
      - text: Seeds Q and R only
        rationale: This assumes that the seeds were tested in alphabetical order, with Seed P first.
      - text: Seeds P and Q only
        rationale: This picks the seeds that gave the most oil, but the risk depends on the order of testing.
      - text: Seeds P and R only
        correct: true
        rationale: These seeds were tested after another kind of seed had left oil in the apparatus.
    explanation: |
      1. Ask what would go wrong without the step. Washing removes leftover oil, which would otherwise mix into the next batch's oil.
      2. Only a batch that follows another batch is at risk.
      3. The order in Experiment 1 was Q, R, P, and the apparatus was new at the start. Seeds R and P could have been affected.
