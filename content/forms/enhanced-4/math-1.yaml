subject: math
questions:
  - id: enhanced-4-math-01
    conceptId: ratios-rates
    difficulty: 1
    stem: A candle maker cuts 9 wicks, each 14 *inches* long, from a 12-*foot* length of cord. How many inches of cord are left?
    choices:
      - text: $18$
        correct: true
        rationale: The wicks use 126 of the cord's 144 inches.
      - text: $126$
        rationale: This is the length used for the wicks, not the length left.
      - text: $130$
        rationale: This subtracts the length of only 1 wick.
      - text: $306$
        rationale: This converts with 36 inches per foot, but 36 inches is a yard.
    explanation: |
      1. Put both lengths in the same unit. There are 12 inches in a foot, so the cord is $12(12) = 144$ inches long.
      2. The wicks use $9(14) = 126$ inches.
      3. Subtract to find what is left: $144 - 126 = 18$ inches.

  - id: enhanced-4-math-02
    conceptId: linear-equations
    difficulty: 1
    stem: The street numbers of 3 neighboring shops are consecutive *even* integers whose sum is 138. What is the greatest of the 3 numbers?
    choices:
      - text: $44$
        rationale: This is the least of the 3 numbers.
      - text: $47$
        rationale: This uses consecutive integers, which differ by 1 instead of by 2.
      - text: $48$
        correct: true
        rationale: The numbers are 44, 46, and 48, which add to 138.
      - text: $50$
        rationale: This treats $138 \div 3 = 46$ as the least number instead of the middle one.
    explanation: |
      1. Consecutive even integers differ by 2, so call the numbers $n$, $n + 2$, and $n + 4$.
      2. Solve $3n + 6 = 138$ to get $n = 44$. The greatest number is 48.
      3. For a faster route, the middle of 3 evenly spaced numbers is their mean, 46. Add 2.

  - id: enhanced-4-math-03
    conceptId: averages-charts
    difficulty: 1
    stem: The pictograph shows the numbers of coats that 3 homerooms collected for a clothing drive. How many coats did the 3 homerooms collect in all?
    figure:
      type: diagram
      description: A pictograph in which each full circle represents 8 coats. Room 1 has 3 and a half circles, Room 2 has 2 circles, and Room 3 has 4 and a half circles.
      elements:
        - { shape: polygon, points: [[0, 2], [17, 2], [17, 10], [0, 10]] }
        - { shape: label, at: [2.5, 8.5], text: Room 1 }
        - { shape: circle, center: [6.5, 8.5], radius: 0.8, fill: shaded }
        - { shape: circle, center: [8.7, 8.5], radius: 0.8, fill: shaded }
        - { shape: circle, center: [10.9, 8.5], radius: 0.8, fill: shaded }
        - { shape: arc, center: [13.1, 8.5], radius: 0.8, from: 90, to: 270, fill: shaded }
        - { shape: label, at: [2.5, 6], text: Room 2 }
        - { shape: circle, center: [6.5, 6], radius: 0.8, fill: shaded }
        - { shape: circle, center: [8.7, 6], radius: 0.8, fill: shaded }
        - { shape: label, at: [2.5, 3.5], text: Room 3 }
        - { shape: circle, center: [6.5, 3.5], radius: 0.8, fill: shaded }
        - { shape: circle, center: [8.7, 3.5], radius: 0.8, fill: shaded }
        - { shape: circle, center: [10.9, 3.5], radius: 0.8, fill: shaded }
        - { shape: circle, center: [13.1, 3.5], radius: 0.8, fill: shaded }
        - { shape: arc, center: [15.3, 3.5], radius: 0.8, from: 90, to: 270, fill: shaded }
        - { shape: circle, center: [6.5, 0.5], radius: 0.8, fill: shaded }
        - { shape: label, at: [7.4, 0.5], text: '= 8 coats', position: right }
    choices:
      - text: $10$
        rationale: This counts the circles without multiplying by the value in the key.
      - text: $72$
        rationale: This leaves out the 2 half circles.
      - text: $73$
        rationale: This counts each half circle as half of a coat instead of half of 8 coats.
      - text: $80$
        correct: true
        rationale: The rows hold the equivalent of 10 full circles, each representing 8 coats.
    explanation: |
      1. Count the symbols in the 3 rows. There are 9 full circles and 2 half circles, which together equal 10 full circles.
      2. The key says that each full circle represents 8 coats, so the homerooms collected $10(8) = 80$ coats.

  - id: enhanced-4-math-04
    conceptId: angles-polygons
    difficulty: 1
    stem: Four ribs of a folding fan meet at $O$, as shown. The measure of $\angle AOD$ is $130^\circ$, the measure of $\angle AOC$ is $95^\circ$, and the measure of $\angle BOD$ is $85^\circ$. What is the measure of $\angle BOC$?
    figure:
      type: diagram
      description: Four segments start at O and end at A, B, C, and D, in that order from left to right.
      elements:
        - { shape: line, points: [[-9.063, 4.226], [0, 0], [9.063, 4.226]] }
        - { shape: line, points: [[-3.42, 9.397], [0, 0], [5, 8.66]] }
        - { shape: point, at: [-9.063, 4.226], text: $A$, position: above }
        - { shape: point, at: [-3.42, 9.397], text: $B$, position: above }
        - { shape: point, at: [5, 8.66], text: $C$, position: above }
        - { shape: point, at: [9.063, 4.226], text: $D$, position: above }
        - { shape: point, at: [0, 0], text: $O$, position: below }
    choices:
      - text: $35^\circ$
        rationale: This stops at $130^\circ - 95^\circ$, which is the measure of $\angle COD$.
      - text: $45^\circ$
        rationale: This stops at $130^\circ - 85^\circ$, which is the measure of $\angle AOB$.
      - text: $50^\circ$
        correct: true
        rationale: The 3 small angles measure $45^\circ$, $50^\circ$, and $35^\circ$, which fits all the given measures.
      - text: $65^\circ$
        rationale: This assumes that the middle angle is half of $\angle AOD$.
    explanation: |
      1. Angles that sit side by side add. Removing $\angle AOC$ from the whole angle leaves $\angle COD$, which measures $130^\circ - 95^\circ = 35^\circ$.
      2. Removing $\angle COD$ from $\angle BOD$ leaves $\angle BOC$, which measures $85^\circ - 35^\circ = 50^\circ$.

  - id: enhanced-4-math-05
    conceptId: function-graphs
    difficulty: 1
    unscored: true
    stem: What is the $y$-intercept of the graph of $f(x) = 2(x - 3)^2 + 5$ in the standard $(x, y)$ coordinate plane?
    choices:
      - text: $-13$
        rationale: This takes the square of $-3$ to be $-9$.
      - text: $5$
        rationale: This is the $y$-coordinate of the vertex, which is not on the $y$-axis.
      - text: $14$
        rationale: This leaves out the factor of 2.
      - text: $23$
        correct: true
        rationale: The graph meets the $y$-axis at a height of $f(0) = 2(9) + 5$.
    explanation: |
      1. Every point on the $y$-axis has $x = 0$, so the $y$-intercept of a function's graph is $f(0)$.
      2. Substitute 0 for $x$ in the rule to get $2(0 - 3)^2 + 5$.
      3. Square first, then multiply, and then add: $2(9) + 5 = 23$.

  - id: enhanced-4-math-06
    conceptId: number-properties
    difficulty: 1
    stem: What number is equal to $20 - 12 \div 2^2 \times 3$?
    choices:
      - text: $-88$
        rationale: This divides 12 by 2 before applying the exponent.
      - text: $6$
        rationale: This subtracts 12 from 20 before dividing and multiplying.
      - text: $11$
        correct: true
        rationale: Dividing 12 by 4 and multiplying by 3 gives 9, and $20 - 9 = 11$.
      - text: $19$
        rationale: This multiplies 4 by 3 before dividing, but those operations are done from left to right.
    explanation: |
      1. Apply the exponent first. The expression becomes $20 - 12 \div 4 \times 3$.
      2. Multiplication and division have equal priority, so work from left to right: $12 \div 4 = 3$, and $3 \times 3 = 9$.
      3. Subtract last to get $20 - 9 = 11$.

  - id: enhanced-4-math-07
    conceptId: quadratics
    difficulty: 1
    stem: What is the sum of the 2 solutions of $(2x - 3)(x + 5) = 0$?
    choices:
      - text: $-\frac{15}{2}$
        rationale: This is the product of the solutions, not their sum.
      - text: $-\frac{7}{2}$
        correct: true
        rationale: The solutions are $\frac{3}{2}$ and $-5$.
      - text: $-2$
        rationale: This takes 3 as a solution, without dividing by the coefficient 2.
      - text: $\frac{7}{2}$
        rationale: This copies the signs in the factors, using $-\frac{3}{2}$ and 5 as the solutions.
    explanation: |
      1. A product is 0 only when one of its factors is 0, so there is no need to multiply out.
      2. Solving $2x - 3 = 0$ gives $x = \frac{3}{2}$, and solving $x + 5 = 0$ gives $x = -5$.
      3. The sum is $\frac{3}{2} - \frac{10}{2} = -\frac{7}{2}$.

  - id: enhanced-4-math-08
    conceptId: fractions-percentages
    difficulty: 1
    stem: A new bridge shortened a mail carrier's route from 80 minutes to 52 minutes. Which of the following is closest to the percent decrease in the time for the route?
    choices:
      - text: $0.35\%$
        rationale: This finds the decimal 0.35 but does not multiply by 100 to make it a percent.
      - text: $28\%$
        rationale: This is the decrease in minutes, not in percent.
      - text: $35\%$
        correct: true
        rationale: The 28-minute decrease is 35% of the original 80 minutes.
      - text: $54\%$
        rationale: This divides the decrease by the new time instead of by the original time.
    explanation: |
      1. Find the amount of the decrease: $80 - 52 = 28$ minutes.
      2. A percent change always compares the change with the original value, so divide by 80 to get 0.35.
      3. Multiply by 100 to write the decimal as a percent. The time decreased by 35%.

  - id: enhanced-4-math-09
    conceptId: coordinate-geometry
    difficulty: 1
    stem: Which of the following is the slope-intercept equation of line $\ell$, shown in the standard $(x, y)$ coordinate plane?
    figure:
      type: diagram
      description: A line crosses the y-axis at (0, 4) and the x-axis at (2, 0).
      xAxis: { min: -5, max: 5, step: 4, minorStep: 1 }
      yAxis: { min: -2, max: 6, step: 2, minorStep: 1 }
      elements:
        - { shape: line, points: [[-0.7, 5.4], [2.9, -1.8]], accent: true, arrow: both }
        - { shape: point, at: [0, 4] }
        - { shape: point, at: [2, 0] }
        - { shape: label, at: [1.2, 2.5], text: '$\ell$', position: right }
    choices:
      - text: $y = -2x + 4$
        correct: true
        rationale: The line crosses the $y$-axis at 4 and falls 2 units for each unit to the right.
      - text: $y = -2x + 2$
        rationale: This uses the $x$-intercept in place of the $y$-intercept.
      - text: $y = -\frac{1}{2}x + 4$
        rationale: This divides the horizontal change by the vertical change to find the slope.
      - text: $y = 2x + 4$
        rationale: This uses a positive slope, but the line falls from left to right.
    explanation: |
      1. In $y = mx + b$, the constant $b$ is the height at which the line crosses the $y$-axis. Here $b = 4$.
      2. From $(0, 4)$ to $(2, 0)$, the line falls 4 units while moving 2 units right, so the slope is $m = \frac{-4}{2} = -2$.

  - id: enhanced-4-math-10
    conceptId: function-notation
    difficulty: 1
    stem: The graph shows the fee, $F(t)$ dollars, for leaving a suitcase in a station locker for $t$ hours. What is $F(2)$?
    figure:
      type: diagram
      description: A step graph has horizontal segments at heights 3, 5, 7, and 9, for t from 0 to 1, 1 to 2, 2 to 3, and 3 to 4. Each segment has an open circle at its left end and a solid dot at its right end.
      xAxis: { label: '$t$', min: 0, max: 4.5, step: 1 }
      yAxis: { label: '$F(t)$', min: 0, max: 10, step: 2, minorStep: 1 }
      stretches: true
      elements:
        - { shape: line, points: [[0, 3], [1, 3]], accent: true }
        - { shape: line, points: [[1, 5], [2, 5]], accent: true }
        - { shape: line, points: [[2, 7], [3, 7]], accent: true }
        - { shape: line, points: [[3, 9], [4, 9]], accent: true }
        - { shape: point, at: [0, 3], open: true }
        - { shape: point, at: [1, 5], open: true }
        - { shape: point, at: [2, 7], open: true }
        - { shape: point, at: [3, 9], open: true }
        - { shape: point, at: [1, 3] }
        - { shape: point, at: [2, 5] }
        - { shape: point, at: [3, 7] }
        - { shape: point, at: [4, 9] }
    choices:
      - text: $5$
        correct: true
        rationale: The solid dot above $t = 2$ is at a height of 5.
      - text: $6$
        rationale: This doubles the 1-hour fee, but the fee is not proportional to the time.
      - text: $7$
        rationale: This reads the open circle, which marks a point that is not on the graph.
      - text: $8$
        rationale: This adds the heights of the first 2 steps, but each step already shows the whole fee.
    explanation: |
      1. The value $F(2)$ is the height of the graph at $t = 2$. Directly above 2, there is a solid dot at 5 and an open circle at 7.
      2. A solid dot is part of the graph and an open circle is not, so $F(2) = 5$.

  - id: enhanced-4-math-11
    conceptId: center-spread
    difficulty: 1
    stem: The flight distances of 5 paper airplanes have a range of 31 feet. The 4 shortest distances are 25, 18, 40, and 33 feet. What is the longest distance, in feet?
    choices:
      - text: $9$
        rationale: This subtracts the range from 40, which would make the missing distance the shortest.
      - text: $49$
        correct: true
        rationale: The longest and shortest distances then differ by $49 - 18 = 31$ feet.
      - text: $56$
        rationale: This adds the range to the first distance listed instead of to the shortest.
      - text: $71$
        rationale: This adds the range to 40 instead of to the shortest distance.
    explanation: |
      1. The range of a data set is its greatest value minus its least value.
      2. The list is not in order, so look for the least value. It is 18 feet.
      3. The longest distance is 31 feet more than that: $18 + 31 = 49$ feet.

  - id: enhanced-4-math-12
    conceptId: area-perimeter
    difficulty: 1
    stem: Flexible padding will go all the way around the rim of a circular trampoline that has a diameter of 14 feet. The padding is sold only in 5-foot pieces. What is the least number of pieces needed?
    choices:
      - text: $5$
        rationale: This multiplies $\pi$ by the radius, which covers only half of the rim.
      - text: $8$
        rationale: This rounds 8.8 down, which leaves about 4 feet of the rim uncovered.
      - text: $9$
        correct: true
        rationale: Nine pieces provide 45 feet of padding for a rim that is about 44 feet long.
      - text: $31$
        rationale: This divides the trampoline's area, rather than its circumference, by 5.
    explanation: |
      1. The distance around a circle is $\pi$ times its diameter, so the rim is $14\pi \approx 44$ feet long.
      2. That length takes about $44 \div 5 = 8.8$ pieces.
      3. Only whole pieces are sold, and 8 would be too few, so round up to 9.

  - id: enhanced-4-math-13
    conceptId: systems
    difficulty: 2
    stem: A tin holding 12 identical fishing sinkers has a total mass of 410 grams. The same tin holding 20 of the sinkers has a total mass of 530 grams. What is the mass of the empty tin, in grams?
    choices:
      - text: $230$
        correct: true
        rationale: Each sinker has a mass of 15 grams, so 12 of them account for 180 of the 410 grams.
      - text: $290$
        rationale: This subtracts the 120-gram difference from 410, which removes only 8 of the 12 sinkers.
      - text: $338$
        rationale: This divides the 120-gram difference by 20 instead of by 8, and then removes twelve 6-gram sinkers.
      - text: $395$
        rationale: This subtracts the mass of only 1 sinker from 410.
    explanation: |
      1. Let $t$ be the mass of the tin and $s$ the mass of a sinker. Then $t + 12s = 410$ and $t + 20s = 530$.
      2. Subtract the equations to eliminate the tin: $8s = 120$, so $s = 15$.
      3. Substitute back to get $t = 410 - 12(15) = 230$ grams.

  - id: enhanced-4-math-14
    conceptId: triangles
    difficulty: 2
    stem: In $\triangle PQR$, the interior angle at $P$ measures $61^\circ$, and an *exterior* angle at $R$ measures $123^\circ$. Which of the following correctly orders the lengths of the sides?
    choices:
      - text: $PQ < PR < QR$
        rationale: This assumes that $61^\circ$ is the largest interior angle, but the angle at $Q$ is larger.
      - text: $PQ < QR < PR$
        correct: true
        rationale: These sides are opposite angles of $57^\circ$, $61^\circ$, and $62^\circ$, respectively.
      - text: $PR < QR < PQ$
        rationale: This reverses the rule and puts the shortest side opposite the largest angle.
      - text: $QR < PR < PQ$
        rationale: This ranks the angle at $R$ by its exterior measure, $123^\circ$, instead of by its interior measure.
    explanation: |
      1. The interior angle at $R$ measures $180^\circ - 123^\circ = 57^\circ$. That leaves $62^\circ$ for the angle at $Q$.
      2. A larger angle is always opposite a longer side. From smallest to largest, the angles are at $R$, $P$, and $Q$.
      3. The sides opposite them are $\overline{PQ}$, $\overline{QR}$, and $\overline{PR}$, in that order.

  - id: enhanced-4-math-15
    conceptId: complex-numbers
    difficulty: 2
    unscored: true
    stem: In the complex numbers, where $i = \sqrt{-1}$, what is the value of $\sqrt{-8} \cdot \sqrt{-18} + (3i)^2$?
    choices:
      - text: $-21$
        correct: true
        rationale: The product of the radicals is $-12$, and the square is $-9$.
      - text: $-15$
        rationale: This squares the $i$ in $3i$ but not the 3.
      - text: $-3$
        rationale: This takes the square of $3i$ to be positive 9.
      - text: $3$
        rationale: This combines the radicals as $\sqrt{144}$, but that rule fails when both numbers are negative.
    explanation: |
      1. Rewrite each square root of a negative number with $i$ before multiplying: $i\sqrt{8} \cdot i\sqrt{18} = i^2\sqrt{144} = -12$.
      2. Square both factors of $3i$ to get $9i^2 = -9$.
      3. Both results are real numbers, so add them: $-12 + (-9) = -21$.
