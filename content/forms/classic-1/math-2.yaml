subject: math
questions:
  - id: classic-1-math-17
    conceptId: exponents-radicals
    difficulty: 2
    stem: For nonzero $a$ and $b$, what is the result when $(2a^3b)^4$ is divided by $8a^2b^6$?
    choices:
      - text: $\dfrac{a^{10}}{b^2}$
        rationale: This evaluates $2^4$ as $2 \cdot 4 = 8$, so the coefficients appear to cancel.
      - text: $\dfrac{2a^{10}}{b^2}$
        correct: true
        rationale: The dividend is $16a^{12}b^4$, and dividing by $8a^2b^6$ leaves $2a^{10}b^{-2}$.
      - text: $\dfrac{2a^5}{b^2}$
        rationale: This adds the exponents in $(a^3)^4$ to get $a^7$. A power of a power multiplies them.
      - text: $\dfrac{a^{10}}{4b^2}$
        rationale: This does not raise the coefficient 2 to the 4th power.
      - text: $2a^{10}b^2$
        rationale: This subtracts the exponents of $b$ in the wrong order. The divisor has more factors of $b$.
    explanation: |
      1. Raise every factor in the parentheses to the 4th power, multiplying exponents: $(2a^3b)^4 = 16a^{12}b^4$.
      2. Divide the coefficients, and subtract the exponents of matching bases: $2a^{12 - 2}b^{4 - 6} = 2a^{10}b^{-2}$.
      3. A negative exponent moves its factor to the denominator, which gives $\frac{2a^{10}}{b^2}$.

  - id: classic-1-math-18
    conceptId: systems
    difficulty: 2
    stem: At a street fair, an artist sold small linocut prints for \$7 each and large linocut prints for \$12 each. He sold 46 prints for a total of \$397. How many large prints did he sell?
    choices:
      - text: $15$
        correct: true
        rationale: Fifteen large prints and 31 small prints bring in $180 + 217 = 397$ dollars.
      - text: $21$
        rationale: This divides 397 by $7 + 12$ and rounds, as though the prints were sold in pairs.
      - text: $23$
        rationale: This assumes that half of the 46 prints were large, which would bring in \$437.
      - text: $31$
        rationale: This is the number of small prints.
      - text: $33$
        rationale: This divides 397 by 12 and rounds, as though all the money came from large prints.
    explanation: |
      1. Let $s$ and $g$ be the numbers of small and large prints. Then $s + g = 46$ and $7s + 12g = 397$.
      2. Multiply the first equation by 7 to get $7s + 7g = 322$.
      3. Subtract that from the second equation: $5g = 75$, so $g = 15$. In words, 46 small prints would bring in \$322, and each large print adds \$5 toward the other \$75.

  - id: classic-1-math-19
    conceptId: fractions-percentages
    difficulty: 2
    stem: A grower harvested 336 pounds of hazelnuts this year, which is 40% more than she harvested last year. How many pounds of hazelnuts did she harvest last year?
    choices:
      - text: $96$
        rationale: This is the size of the increase, not last year's harvest.
      - text: $134.4$
        rationale: This is 40% of this year's harvest.
      - text: $201.6$
        rationale: This takes 40% off this year's harvest, but the 40% is a percent of last year's.
      - text: $240$
        correct: true
        rationale: Forty percent of 240 is 96, and $240 + 96 = 336$.
      - text: $470.4$
        rationale: This multiplies 336 by 1.4 instead of dividing by 1.4.
    explanation: |
      1. A percent increase is measured from the earlier amount, so call last year's harvest $x$.
      2. An amount that is 40% more than $x$ is 140% of $x$, so $1.4x = 336$.
      3. Divide to undo the increase: $x = 336 \div 1.4 = 240$ pounds.

  - id: classic-1-math-20
    conceptId: triangle-trigonometry
    difficulty: 2
    stem: A straight conveyor carries hay bales from level ground to a loft 9 feet above the ground, as shown. The conveyor makes an angle of $28^\circ$ with the ground. Which of the following expressions gives the length of the conveyor, in feet?
    figure:
      type: diagram
      description: A right triangle whose hypotenuse is the conveyor. The conveyor meets the horizontal ground at 28 degrees, and the vertical side opposite that angle is 9 feet.
      elements:
        - { shape: polygon, points: [[0, 0], [16.927, 0], [16.927, 9]] }
        - { shape: line, points: [[0, 0], [16.927, 9]], accent: true }
        - { shape: angle, points: [[0, 0], [16.927, 0], [16.927, 9]], right: true }
        - { shape: angle, points: [[16.927, 0], [0, 0], [16.927, 9]], text: '$28^\circ$' }
        - { shape: label, at: [16.927, 4.5], text: 9 ft, position: right }
        - { shape: label, at: [8.6, 4.8], text: conveyor, position: above-left }
        - { shape: label, at: [8.5, 0], text: ground, position: below }
    choices:
      - text: $9 \sin 28^\circ$
        rationale: This uses the right ratio but multiplies by the sine instead of dividing. The result is less than 9.
      - text: $9 \tan 28^\circ$
        rationale: This treats 9 feet as the side along the ground and solves for the height.
      - text: $\dfrac{9}{\cos 28^\circ}$
        rationale: This treats the 9-foot side as adjacent to the angle, but it is opposite the angle.
      - text: $\dfrac{9}{\tan 28^\circ}$
        rationale: This is the distance along the ground, not the length of the hypotenuse.
      - text: $\dfrac{9}{\sin 28^\circ}$
        correct: true
        rationale: The hypotenuse equals the opposite side divided by the sine of the angle.
    explanation: |
      1. The 9-foot side is opposite the $28^\circ$ angle, and the conveyor, of length $c$, is the hypotenuse.
      2. The ratio that links the opposite side and the hypotenuse is the sine: $\sin 28^\circ = \frac{9}{c}$.
      3. Multiply both sides by $c$ and divide by the sine: $c = \frac{9}{\sin 28^\circ}$.

  - id: classic-1-math-21
    conceptId: averages-charts
    difficulty: 2
    stem: A player's mean score for her first 5 rounds of disc golf was 74. After her 6th round, her mean score for all 6 rounds was 72. What was her score for the 6th round?
    choices:
      - text: $60$
        rationale: This goes $6(2)$ below the new mean, but only the 5 earlier rounds averaged 2 above it.
      - text: $62$
        correct: true
        rationale: Her total rose from 370 to 432, a difference of 62.
      - text: $64$
        rationale: This subtracts $5(2)$ from the old mean instead of from the new mean.
      - text: $70$
        rationale: This makes 72 the average of 74 and the new score, as though 74 stood for only 1 round.
      - text: $84$
        rationale: This pairs each mean with the wrong number of rounds, computing $6(74) - 5(72)$.
    explanation: |
      1. Turn each mean into a total by multiplying it by the number of rounds. The first 5 rounds total $5(74) = 370$.
      2. All 6 rounds total $6(72) = 432$.
      3. The 6th score is the difference between the two totals: $432 - 370 = 62$.

  - id: classic-1-math-22
    conceptId: sequences-series
    difficulty: 2
    stem: In a pattern for a knitted shawl, the numbers of stitches in consecutive rows form an arithmetic sequence. Row 4 has 25 stitches, and Row 9 has 55 stitches. How many stitches does Row 24 have?
    choices:
      - text: $90$
        rationale: This is the increase from Row 9 to Row 24, without the 55 stitches of Row 9.
      - text: $115$
        rationale: This adds the 15 increases that follow Row 9 to the stitches in Row 4.
      - text: $130$
        rationale: This counts 6 steps from Row 4 to Row 9, which gives a common difference of 5 and $55 + 15(5)$.
      - text: $139$
        rationale: This adds only 14 increases to Row 9, which reaches Row 23.
      - text: $145$
        correct: true
        rationale: The common difference is 6, and $55 + 15(6) = 145$.
    explanation: |
      1. From Row 4 to Row 9 there are $9 - 4 = 5$ steps, and the count grows by 30. The common difference is $30 \div 5 = 6$.
      2. From Row 9 to Row 24 there are 15 more steps.
      3. Row 24 has $55 + 15(6) = 145$ stitches. You never need to find the first term.

  - id: classic-1-math-23
    conceptId: triangles
    difficulty: 2
    stem: The figure shows a triangular frame, $\triangle JKL$, with a brace $\overline{MN}$ that is parallel to $\overline{KL}$. The given lengths are $JM = 6$ feet, $MK = 4$ feet, and $MN = 9$ feet. How many feet long is $\overline{KL}$?
    figure:
      type: diagram
      description: Triangle JKL has J at the top and base KL. M is on side JK and N is on side JL, with MN parallel to KL. JM is 6, MK is 4 and MN is 9.
      elements:
        - { shape: polygon, points: [[0, 0], [15, 0], [6, 8]] }
        - { shape: line, points: [[2.4, 3.2], [11.4, 3.2]] }
        - { shape: label, at: [6, 8], text: $J$, position: above }
        - { shape: label, at: [0, 0], text: $K$, position: below-left }
        - { shape: label, at: [15, 0], text: $L$, position: below-right }
        - { shape: point, at: [2.4, 3.2], text: $M$, position: above-left }
        - { shape: point, at: [11.4, 3.2], text: $N$, position: above-right }
        - { shape: label, at: [4.2, 5.6], text: $6$, position: above-left }
        - { shape: label, at: [1.05, 1.4], text: $4$, position: above-left }
        - { shape: label, at: [6.9, 3.2], text: $9$, position: above }
    choices:
      - text: $6$
        rationale: This scales 9 by $\frac{4}{6}$, but $\overline{MK}$ is not a side of either triangle.
      - text: $13$
        rationale: This adds 4 to 9. The sides of similar triangles share a ratio, not a difference.
      - text: $15$
        correct: true
        rationale: The scale factor is $\frac{10}{6}$, and $\frac{10}{6}(9) = 15$.
      - text: $18$
        rationale: This doubles 9, which works only when $M$ is the midpoint of $\overline{JK}$.
      - text: $22.5$
        rationale: This scales 9 by $\frac{10}{4}$, matching $\overline{JK}$ with $\overline{MK}$ instead of with $\overline{JM}$.
    explanation: |
      1. The parallel segments make equal corresponding angles, so $\triangle JMN$ is similar to $\triangle JKL$.
      2. Compare whole sides. Side $\overline{JM}$ is 6 feet long, and the matching side $\overline{JK}$ is $6 + 4 = 10$ feet long.
      3. Solve $\frac{KL}{9} = \frac{10}{6}$ to get $KL = 15$ feet.

  - id: classic-1-math-24
    conceptId: ratios-rates
    difficulty: 2
    stem: The graph shows the distance that a cyclist had traveled at each time during a 90-minute trip, which included one stop to patch a tire. What was the cyclist's average speed, in miles per hour, for the entire 90 minutes?
    figure:
      type: line-graph
      description: Line graph of distance by time. Segments join 0 miles at 0 minutes, 6 miles at 20 minutes, 6 miles at 50 minutes and 15 miles at 90 minutes.
      xAxis: { label: Time (minutes), min: 0, max: 90, step: 10 }
      yAxis: { label: Distance (miles), min: 0, max: 18, step: 3 }
      series:
        - { points: [[0, 0], [20, 6], [50, 6], [90, 15]] }
    choices:
      - text: $10$
        correct: true
        rationale: The cyclist covered 15 miles in 1.5 hours.
      - text: $10.5$
        rationale: This averages the speeds 18, 0 and 13.5, although the three parts took different amounts of time.
      - text: $13.5$
        rationale: This is the speed during only the last 40 minutes.
      - text: $15$
        rationale: This leaves out the 30-minute stop and divides 15 miles by 1 hour.
      - text: $18$
        rationale: This is the speed during only the first 20 minutes.
    explanation: |
      1. Average speed is total distance divided by total time, including any time spent stopped. Only the last point of the graph matters.
      2. That point shows 15 miles at 90 minutes, and 90 minutes is 1.5 hours.
      3. Divide: $15 \div 1.5 = 10$ miles per hour.

  - id: classic-1-math-25
    conceptId: vectors-matrices
    difficulty: 2
    stem: Vector $\mathbf{w}$ is defined by $\mathbf{w} = 2\mathbf{u} - \mathbf{v}$, where $\mathbf{u} = \langle 3, -1 \rangle$ and $\mathbf{v} = \langle -2, 4 \rangle$. What is the magnitude of $\mathbf{w}$?
    choices:
      - text: $2\sqrt{5}$
        rationale: This adds $\mathbf{v}$ instead of subtracting it, giving $\langle 4, 2 \rangle$.
      - text: $5\sqrt{2}$
        rationale: This does not double $\mathbf{u}$, giving $\langle 5, -5 \rangle$.
      - text: $10$
        correct: true
        rationale: The vector is $\langle 8, -6 \rangle$, and $\sqrt{64 + 36} = 10$.
      - text: $14$
        rationale: This adds the lengths of the components, 8 and 6, instead of using the Pythagorean theorem.
      - text: $100$
        rationale: This adds the squares of the components but does not take the square root.
    explanation: |
      1. Double each component of the first vector: $2\mathbf{u} = \langle 6, -2 \rangle$.
      2. Subtract matching components. Since $6 - (-2) = 8$ and $-2 - 4 = -6$, the result is $\mathbf{w} = \langle 8, -6 \rangle$.
      3. The magnitude is the vector's length, which comes from the Pythagorean theorem: $\sqrt{8^2 + (-6)^2} = 10$.

  - id: classic-1-math-26
    conceptId: counting
    difficulty: 2
    stem: An accordion player will open a show with 3 different polkas, chosen from the 7 polkas she knows, followed by 1 of the 4 waltzes she knows. Playing the same tunes in a different order makes a different opening. How many different openings are possible?
    choices:
      - text: $28$
        rationale: This counts openings with only 1 polka and 1 waltz.
      - text: $84$
        rationale: This multiplies the given numbers 7, 3 and 4, but 3 is the number of positions, not a number of options.
      - text: $140$
        rationale: This uses the 35 unordered sets of 3 polkas, but the order of the polkas matters.
      - text: $214$
        rationale: This adds the 4 waltzes to the 210 polka orders instead of multiplying.
      - text: $840$
        correct: true
        rationale: The 4 positions can be filled in 7, 6, 5 and 4 ways.
    explanation: |
      1. Count the options for each position. There are 7 for the first polka, 6 for the second and 5 for the third, because no polka repeats.
      2. Any of the 4 waltzes can follow any order of polkas.
      3. Multiply the counts: $7 \cdot 6 \cdot 5 \cdot 4 = 840$ openings.

  - id: classic-1-math-27
    conceptId: area-perimeter
    difficulty: 2
    stem: A side panel of a wooden step stool is the trapezoid shown, with lengths given in inches. What is the area of the panel, in square inches?
    figure:
      type: diagram
      description: A trapezoid with a bottom base of 20 and a top base of 11. The unlabeled left side is perpendicular to both bases, and the slanted right side is 15.
      elements:
        - { shape: polygon, points: [[0, 0], [20, 0], [11, 12], [0, 12]], fill: light }
        - { shape: angle, points: [[20, 0], [0, 0], [0, 12]], right: true }
        - { shape: angle, points: [[0, 0], [0, 12], [11, 12]], right: true }
        - { shape: label, at: [10, 0], text: $20$, position: below }
        - { shape: label, at: [5.5, 12], text: $11$, position: above }
        - { shape: label, at: [15.5, 6], text: $15$, position: above-right }
    choices:
      - text: $58$
        rationale: This is the perimeter of the panel, not its area.
      - text: $132$
        rationale: This is the area of the 11-by-12 rectangle alone, without the triangle beside it.
      - text: $186$
        correct: true
        rationale: The height is 12, and the mean of the bases is 15.5.
      - text: $232.5$
        rationale: This uses the slanted side, 15, as the height. The height must be perpendicular to the bases.
      - text: $240$
        rationale: This multiplies the height by the longer base instead of by the mean of the bases.
    explanation: |
      1. Draw a vertical segment down from the upper right corner. It cuts off a right triangle with hypotenuse 15 and base $20 - 11 = 9$.
      2. The height is $\sqrt{15^2 - 9^2} = 12$. You can also spot a 3-4-5 triangle multiplied by 3.
      3. The area is the mean of the bases times the height: $\frac{11 + 20}{2}(12) = 186$ square inches.

  - id: classic-1-math-28
    conceptId: inequalities
    difficulty: 2
    stem: On the real number line, the distance between $2x$ and 5 is greater than 9. Which of the following describes all the possible values of $x$?
    choices:
      - text: $x > 7$
        rationale: This covers only the case in which $2x$ is to the right of 5.
      - text: $-2 < x < 7$
        rationale: These are the values for which the distance is less than 9.
      - text: $x < -7$ or $x > 2$
        rationale: This solves $|2x + 5| > 9$, which measures the distance from $-5$.
      - text: $x < -7$ or $x > 7$
        rationale: This finds $x > 7$ and then reflects it across 0 instead of solving the second case.
      - text: $x < -2$ or $x > 7$
        correct: true
        rationale: These values put $2x$ below $-4$ or above 14, more than 9 units from 5.
    explanation: |
      1. The distance between two numbers is the absolute value of their difference, so $|2x - 5| > 9$.
      2. A "greater than" absolute value splits into two cases: $2x - 5 > 9$ or $2x - 5 < -9$.
      3. Add 5 and divide by 2 in each case to get $x > 7$ or $x < -2$.

  - id: classic-1-math-29
    conceptId: fractions-percentages
    difficulty: 2
    stem: A horse trough was $\frac{1}{4}$ full. After 21 gallons of water were added, it was $\frac{5}{6}$ full. How many *more* gallons must now be added to fill the trough completely?
    choices:
      - text: $6$
        correct: true
        rationale: The trough holds 36 gallons, and $\frac{1}{6}$ of it is still empty.
      - text: $9$
        rationale: This is the amount that was in the trough at the start.
      - text: $15$
        rationale: This subtracts 21 from the capacity and forgets the water that was already there.
      - text: $30$
        rationale: This is the amount now in the trough, not the amount missing.
      - text: $36$
        rationale: This is the capacity of the whole trough.
    explanation: |
      1. The added water filled $\frac{5}{6} - \frac{1}{4} = \frac{7}{12}$ of the trough.
      2. If 7 twelfths of the trough is 21 gallons, then 1 twelfth is 3 gallons.
      3. The empty part is $\frac{1}{6}$, or 2 twelfths, of the trough. Filling it takes $2(3) = 6$ gallons.

  - id: classic-1-math-30
    conceptId: compound-probability
    difficulty: 2
    stem: The table gives the outcomes of 100 grafts made on the pear trees in an orchard. One of the grafts that succeeded will be selected at random. What is the probability that the selected graft was made in spring?
    figure:
      type: table
      rows:
        - [Season, Succeeded, Failed]
        - [Spring, 42, 18]
        - [Summer, 14, 26]
    choices:
      - text: $0.42$
        rationale: This divides by all 100 grafts, but the selection is made only from those that succeeded.
      - text: $0.56$
        rationale: This is the probability that a graft selected from all 100 succeeded.
      - text: $0.60$
        rationale: This is the probability that a graft selected from all 100 was made in spring.
      - text: $0.70$
        rationale: This reverses the condition. It is the probability that a spring graft succeeded, $\frac{42}{60}$.
      - text: $0.75$
        correct: true
        rationale: Of the 56 grafts that succeeded, 42 were made in spring.
    explanation: |
      1. The graft is selected from those that succeeded, so use only that column of the table. It holds $42 + 14 = 56$ grafts.
      2. Within that column, 42 grafts were made in spring.
      3. Divide the favorable count by the column total: $\frac{42}{56} = 0.75$.
