subject: science
passage:
  id: enhanced-4-science-passage-5
  title: A Pump with No Motor
  passageType: research-summary
  body: |
    *The experiments and data in this passage are hypothetical.*

    A *ram pump* uses the energy of falling water to raise part of that water above its source. Water runs down a drive pipe and out through a *waste valve* until the flow slams the valve shut. The resulting surge of pressure pushes some water up a delivery pipe. The valve then reopens, and the process repeats.

    Students built the ram pump in Figure 1. The *fall* and the *lift* were both measured upward from the pump.

    ![](figure-1)

    In each trial, the water level in the supply tank was held steady while exactly 20 L of water ran down a drive pipe 3 m long. All of this water left through either the waste valve or the delivery pipe. The *output* was the volume that left through the delivery pipe.

    ## Experiment 1

    With a 100 g waste valve, the students tested 3 falls at each of 4 lifts (see Figure 2).

    ![](figure-2)

    ## Experiment 2

    With a fall of 1.5 m and a lift of 6 m, the students tested waste valves of 4 masses. They also counted how often the valve closed and timed each trial (see Table 1).

    ![](table-1)
  figures:
    figure-1:
      type: diagram
      label: Figure 1
      caption: Not to scale
      description: A drive pipe slopes down from a supply tank to a pump that has a waste valve on top. A delivery pipe rises from the pump to an outlet above the level of the tank. The fall is the height of the water surface in the tank above the pump, and the lift is the height of the outlet above the pump.
      elements:
        - { shape: polygon, points: [[1, 3.5], [4, 3.5], [4, 5.5], [1, 5.5]], fill: light }
        - { shape: line, points: [[3, 3.5], [9.5, 0]], accent: true }
        - { shape: polygon, points: [[9.5, -0.6], [12.5, -0.6], [12.5, 0.6], [9.5, 0.6]], fill: shaded }
        - { shape: polygon, points: [[10.2, 0.6], [11, 0.6], [11, 1.5], [10.2, 1.5]] }
        - { shape: line, points: [[12.5, 0], [13.5, 0], [13.5, 9], [14.5, 9]], accent: true }
        - { shape: line, points: [[0, 0], [9.5, 0]], dashed: true }
        - { shape: line, points: [[0.2, 0], [0.2, 5.5]], arrow: both }
        - { shape: line, points: [[15.2, 0], [15.2, 9]], arrow: both }
        - { shape: label, at: [0.2, 2.7], text: fall, position: left }
        - { shape: label, at: [15.2, 4.5], text: lift, position: right }
        - { shape: label, at: [2.5, 5.6], text: supply tank, position: above }
        - { shape: label, at: [3.6, 1], text: drive pipe }
        - { shape: label, at: [11, -0.6], text: pump, position: below }
        - { shape: label, at: [10.6, 3.4], text: waste }
        - { shape: label, at: [10.6, 2.3], text: valve }
        - { shape: label, at: [13.5, 8], text: delivery pipe, position: left }
    figure-2:
      type: line-graph
      label: Figure 2
      description: Line graph of output by lift. At lifts of 4, 6, 8 and 10 m, a 1.0 m fall reads 3.0, 1.8, 1.0 and 0.5 L; a 1.5 m fall reads 5.0, 3.0, 2.0 and 1.4 L; and a 2.0 m fall reads 7.0, 4.5, 3.0 and 2.2 L.
      xAxis: { label: Lift (m), min: 2, max: 12, step: 2 }
      yAxis: { label: Output (L), min: 0, max: 8, step: 1 }
      series:
        - { name: 1.0 m fall, points: [[4, 3], [6, 1.8], [8, 1], [10, 0.5]] }
        - { name: 1.5 m fall, points: [[4, 5], [6, 3], [8, 2], [10, 1.4]] }
        - { name: 2.0 m fall, points: [[4, 7], [6, 4.5], [8, 3], [10, 2.2]] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Valve mass (g), Closings per min, Trial time (min), Output (L)]
        - [50, 90, 5.0, 2.5]
        - [100, 60, 4.0, 3.0]
        - [150, 45, 3.0, 2.7]
        - [200, 36, 2.0, 2.0]
questions:
  - id: enhanced-4-science-23
    conceptId: tables-graphs
    difficulty: 1
    unscored: true
    stem: In Experiment 1, the output with a fall of 2.0 m and a lift of 6 m was closest to which of the following?
    choices:
      - text: 1.8 L
        rationale: This is the output with a 1.0 m fall at that lift.
      - text: 2.2 L
        rationale: This reads the correct line at its last point, a lift of 10 m.
      - text: 3.0 L
        rationale: This is the output with a 1.5 m fall at that lift.
      - text: 4.5 L
        correct: true
        rationale: At a lift of 6 m, the highest line is halfway between 4 L and 5 L.
    explanation: |
      1. In Figure 2, the lift is on the horizontal axis, and each fall has its own line. The 2.0 m fall is the highest line.
      2. Go up from 6 m to that line and across to the vertical axis. The output was about 4.5 L.

  - id: enhanced-4-science-24
    conceptId: trends
    difficulty: 1
    unscored: true
    stem: In Experiment 2, as the mass of the valve increased from 100 g to 200 g, how did the trial time and the output change?
    choices:
      - text: The time increased, and the output increased.
        rationale: This reads the rows from the heaviest valve to the lighter ones.
      - text: The time increased, and the output decreased.
        rationale: This assumes that fewer closings per minute made a trial longer, but the time fell from 4.0 min to 2.0 min.
      - text: The time decreased, and the output increased.
        rationale: This describes the change from 50 g to 100 g.
      - text: The time decreased, and the output decreased.
        correct: true
        rationale: The time fell from 4.0 min to 2.0 min, and the output fell from 3.0 L to 2.0 L.
    explanation: |
      1. Use only the last 3 rows of Table 1, which cover valves of 100 g to 200 g.
      2. The trial times are 4.0, 3.0 and 2.0 min, and the outputs are 3.0, 2.7 and 2.0 L. Both columns decrease at each step.

  - id: enhanced-4-science-25
    conceptId: procedures
    difficulty: 2
    unscored: true
    stem: Suppose that the students had collected all the water that left the waste valve during the trial in Experiment 1 with a fall of 1.0 m and a lift of 4 m. What volume would they have collected?
    choices:
      - text: 13 L
        rationale: This is the wasted volume with a 2.0 m fall.
      - text: 15 L
        rationale: This is the wasted volume with a 1.5 m fall.
      - text: 17 L
        correct: true
        rationale: Of the 20 L that entered the pump, only 3 L left through the delivery pipe.
      - text: 19 L
        rationale: This reads the correct line at a lift of 8 m, where the output was 1 L.
    explanation: |
      1. The procedure says that 20 L entered the pump in each trial and that all of it left by one of 2 routes.
      2. Figure 2 shows an output of 3 L for this trial. The other $20 - 3 = 17$ L left through the waste valve.

  - id: enhanced-4-science-26
    conceptId: judging-conclusions
    difficulty: 2
    unscored: true
    stem: A gardener with an unlimited water supply wants to use the setup in Experiment 2 to fill a barrel from the delivery pipe in the least possible time. Which valve should the gardener choose?
    choices:
      - text: The 50 g valve
        rationale: This valve closes most often, but it delivers only 0.5 L/min.
      - text: The 100 g valve
        rationale: This valve delivers the most from each 20 L, but its rate is only 0.75 L/min.
      - text: The 150 g valve
        rationale: This looks like a compromise between output and time, but its 0.9 L/min is only the second-highest rate.
      - text: The 200 g valve
        correct: true
        rationale: This valve delivers 2.0 L in 2.0 min, the highest rate.
    explanation: |
      1. With an unlimited supply, wasted water does not matter. The gardener needs the greatest output per minute.
      2. Divide each output in Table 1 by its trial time. From the lightest valve to the heaviest, the rates are 0.5, 0.75, 0.9 and 1.0 L/min.

  - id: enhanced-4-science-27
    conceptId: combining-data
    difficulty: 3
    unscored: true
    stem: A ram pump's *efficiency* is the product of its output and lift, divided by the product of the volume supplied and the fall. In the trial in Experiment 2 that had the fewest valve closings per minute, the efficiency was closest to which of the following?
    choices:
      - text: 30%
        rationale: This uses a fall of 2.0 m. Experiment 2 used a fall of 1.5 m.
      - text: 40%
        correct: true
        rationale: The pump raised 2.0 L by 6 m, using 20 L that fell 1.5 m.
      - text: 50%
        rationale: This is the efficiency with the lightest valve, which had the most closings per minute.
      - text: 60%
        rationale: This takes the output of 3.0 L from Figure 2, which shows results only for the 100 g valve.
    explanation: |
      1. The trial with the fewest closings per minute, 36, had an output of 2.0 L. The lift in Experiment 2 was 6 m, and $2.0 \times 6 = 12$.
      2. Every trial was supplied with 20 L, and the fall was 1.5 m: $20 \times 1.5 = 30$.
      3. The efficiency was $12 \div 30 = 0.40$, or 40%.

  - id: enhanced-4-science-28
    conceptId: extending-experiments
    difficulty: 2
    unscored: true
    stem: To learn whether the length of the drive pipe affects the output, the students will do 1 more trial, using the 150 g valve, and compare it with a trial already done. Which drive pipe and fall should they use?
    choices:
      - text: A 2 m pipe and a 1.5 m fall
        correct: true
        rationale: This changes the pipe's length while keeping the fall that was used with the 150 g valve.
      - text: A 2 m pipe and a 2.0 m fall
        rationale: The 150 g valve was never tested with this fall, so 2 factors would change at once.
      - text: A 3 m pipe and a 1.5 m fall
        rationale: This repeats the earlier trial without changing the length of the pipe.
      - text: A 3 m pipe and a 2.0 m fall
        rationale: This keeps the original pipe, so it would test the fall instead.
    explanation: |
      1. The only earlier trial with the 150 g valve was in Experiment 2. It used a 3 m drive pipe and a 1.5 m fall.
      2. The new trial must change the factor being tested and nothing else. It needs a pipe of a different length and the same 1.5 m fall.
