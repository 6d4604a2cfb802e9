subject: science
passage:
  id: enhanced-1-science-passage-4
  title: Loops in Optical Fibers
  passageType: data-representation
  body: |
    *The fibers and data in this passage are hypothetical.*

    An *optical fiber* is a thin strand of glass that guides light. When a fiber is bent into a tight loop, some of the light leaks out. A looped fiber's *transmission* is the percent of the entering light that reaches the far end; the rest is lost. Engineers tested 3 short fibers (Fibers F, G, and H), each of which had a transmission of 100% when straight.

    Figure 1 shows how the transmission of each fiber depended on the radius of a single loop. The light had a wavelength of 1,550 nanometers (nm).

    ![](figure-1)

    Table 1 shows the transmission of Fiber H for 4 wavelengths of light when the fiber had 1, 2, or 3 loops, each with a radius of 8 mm.

    ![](table-1)
  figures:
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of transmission by loop radius. At 4, 6, 8, 10 and 12 mm, Fiber F reads 30, 60, 80, 90 and 95 percent; Fiber G reads 70, 90, 96, 99 and 100 percent; and Fiber H reads 10, 20, 50, 70 and 85 percent.
      xAxis: { label: Loop radius (mm), min: 2, max: 14, step: 2, minorStep: 1 }
      yAxis: { label: Transmission (%), min: 0, max: 100, step: 20, minorStep: 10 }
      series:
        - { name: Fiber F, points: [[4, 30], [6, 60], [8, 80], [10, 90], [12, 95]] }
        - { name: Fiber G, points: [[4, 70], [6, 90], [8, 96], [10, 99], [12, 100]] }
        - { name: Fiber H, points: [[4, 10], [6, 20], [8, 50], [10, 70], [12, 85]] }
    table-1:
      type: table
      label: Table 1
      caption: Transmission (%) of Fiber H
      rows:
        - [Wavelength (nm), 1 loop, 2 loops, 3 loops]
        - ['1,310', 90.0, 81.0, 72.9]
        - ['1,450', 70.0, 49.0, 34.3]
        - ['1,550', 50.0, 25.0, 12.5]
        - ['1,625', 40.0, 16.0, 6.4]
questions:
  - id: enhanced-1-science-18
    conceptId: tables-graphs
    difficulty: 1
    unscored: true
    stem: According to Figure 1, Fiber G had a transmission of 70% when its loop had a radius of approximately what value?
    choices:
      - text: 4 mm
        correct: true
        rationale: The first point on the line for Fiber G is at 4 mm and 70%.
      - text: 6 mm
        rationale: This is the second point for Fiber G, which lies on the 90% gridline.
      - text: 7 mm
        rationale: This is where the line for Fiber F crosses 70%.
      - text: 10 mm
        rationale: This is where the line for Fiber H reaches 70%.
    explanation: |
      1. Locate 70% on the vertical axis of Figure 1. It is the gridline halfway between 60% and 80%.
      2. All 3 lines meet that gridline, so use the legend to pick out Fiber G, the highest line. It is at 70% directly above 4 mm.

  - id: enhanced-1-science-19
    conceptId: interpolation
    difficulty: 2
    unscored: true
    stem: Based on Table 1, if Fiber H had 5 loops, each with a radius of 8 mm, its transmission of 1,450 nm light would most likely be closest to which of the following?
    choices:
      - text: 17%
        correct: true
        rationale: Each loop passes 70% of the light that reaches it, so 34.3% becomes about 24% and then 17%.
      - text: 24%
        rationale: This extends the row by only 1 loop, to 4 loops.
      - text: 34%
        rationale: This is the value for 3 loops. Each added loop loses more light.
      - text: 59%
        rationale: This extends the row for 1,310 nm light to 5 loops.
    explanation: |
      1. The 1,450 nm row reads 70.0%, 49.0% and 34.3%. Each value is 0.7 times the one before it.
      2. Continue the pattern twice. With 4 loops, the transmission is about $0.7 \times 34 \approx 24$ percent, and with 5 loops it is about $0.7 \times 24 \approx 17$ percent.

  - id: enhanced-1-science-20
    conceptId: combining-data
    difficulty: 2
    unscored: true
    stem: Consider the light in Table 1 that has the highest frequency. What percent of this light was *lost* when Fiber H had 2 loops?
    choices:
      - text: 10%
        rationale: This is the loss of 1,310 nm light with only 1 loop.
      - text: 16%
        rationale: This is the percent transmitted, not lost, and it is for the longest wavelength, which has the lowest frequency.
      - text: 19%
        correct: true
        rationale: The shortest wavelength, 1,310 nm, has the highest frequency, and 81% of that light was transmitted.
      - text: 84%
        rationale: This is the loss of 1,625 nm light, which has the longest wavelength and so the lowest frequency.
    explanation: |
      1. Recall from physics that the shorter the wavelength of light, the higher its frequency. The row to use is 1,310 nm.
      2. With 2 loops, the transmission in that row is 81.0%.
      3. Whatever is not transmitted is lost, so the loss is $100 - 81 = 19$ percent.

  - id: enhanced-1-science-21
    conceptId: trends
    difficulty: 1
    unscored: true
    stem: According to Figure 1, the difference between the transmissions of Fibers F and H was greatest at which of the following loop radii?
    choices:
      - text: 4 mm
        rationale: This is where Fibers F and G differ most. Fibers F and H differ by only 20 percentage points here.
      - text: 6 mm
        correct: true
        rationale: The transmissions are 60% and 20%, a difference of 40 percentage points.
      - text: 8 mm
        rationale: This is the end of the steepest rise for Fiber H, which narrows the difference to 30 percentage points.
      - text: 10 mm
        rationale: Both transmissions are high here, but they differ by only 20 percentage points.
    explanation: |
      1. The difference between 2 fibers is the vertical gap between their lines, so look for the widest gap between Fibers F and H.
      2. Check by subtracting. At 4, 6, 8 and 10 mm, the gaps are 20, 40, 30 and 20 percentage points. The widest is at 6 mm.

  - id: enhanced-1-science-22
    conceptId: combining-data
    difficulty: 3
    unscored: true
    stem: Suppose that Fiber F has 2 loops, one with a radius of 6 mm and one with a radius of 8 mm. If the effects of its loops combine in the same way as those in Table 1, its transmission of 1,550 nm light will be closest to which of the following?
    choices:
      - text: 40%
        rationale: This adds the losses of 40% and 20%, but the second loop loses 20% of only the light that reaches it.
      - text: 48%
        correct: true
        rationale: One loop passes 60% of the light, and the other passes 80% of that.
      - text: 64%
        rationale: This gives both loops the 8 mm radius used in Table 1. The 6 mm loop passes only 60% of the light.
      - text: 86%
        rationale: This combines the values for Fiber G, 90% and 96%, instead of those for Fiber F.
    explanation: |
      1. Work out the rule from Table 1. One loop at 90% becomes 81% with 2 loops, and 50% becomes 25%. The transmissions of the loops multiply.
      2. In Figure 1, Fiber F transmits 60% through a 6 mm loop and 80% through an 8 mm loop.
      3. Multiply: $0.60 \times 0.80 = 0.48$, or 48%.

  - id: enhanced-1-science-23
    conceptId: judging-conclusions
    difficulty: 2
    unscored: true
    stem: To fit inside a device, a fiber must make 1 loop with a radius of 9 mm while losing no more than one-fourth of the 1,550 nm light that enters it. Based on Figure 1, which of the fibers would be suitable?
    choices:
      - text: Fiber G only
        rationale: Fiber G loses the least light, but Fiber F, which loses about 15%, also meets the limit.
      - text: Fiber H only
        rationale: This reads the lowest line as the smallest loss. The graph shows the light that gets through.
      - text: Fibers F and G only
        correct: true
        rationale: At 9 mm, these are the fibers with a transmission above 75%.
      - text: Fibers G and H only
        rationale: This confuses the 2 lower lines. Fiber H transmits only about 60% at 9 mm.
    explanation: |
      1. Restate the limit in the graph's terms. Losing no more than one-fourth of the light means a transmission of at least 75%.
      2. Read Figure 1 halfway between 8 mm and 10 mm. Fiber F is near 85%, Fiber G near 98% and Fiber H near 60%.
      3. Fibers F and G are above 75%.
