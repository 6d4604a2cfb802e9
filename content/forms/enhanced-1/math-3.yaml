subject: math
questions:
  - id: enhanced-1-math-31
    conceptId: ratios-rates
    difficulty: 3
    stem: Three rowers start a 400-meter race together, and each rows at a constant speed. When the winner finishes, the second-place rower has 40 meters to go. When the second-place rower finishes, the third-place rower has 50 meters to go. How many meters did the third-place rower have to go when the winner finished?
    choices:
      - text: $85$
        correct: true
        rationale: The third-place rower had covered $\frac{7}{8}$ of 360 meters, or 315 meters.
      - text: $90$
        rationale: This adds the 2 gaps, but the second gap had not yet grown to 50 meters when the winner finished.
      - text: $95$
        rationale: This compounds the gaps as increases of 10% and 12.5% on 400 meters, but they are decreases.
      - text: $315$
        rationale: This is the distance that the third-place rower had covered, not the distance remaining.
    explanation: |
      1. At constant speeds, the distances covered stay in a constant ratio. The third rower covers 350 meters while the second covers 400, a ratio of $\frac{7}{8}$.
      2. When the winner finishes, the second rower has covered 360 meters, so the third has covered $\frac{7}{8}(360) = 315$ meters.
      3. The distance remaining is $400 - 315 = 85$ meters.

  - id: enhanced-1-math-32
    conceptId: algebraic-fractions
    difficulty: 3
    stem: The members of a ski club agreed to share equally the \$1,440 cost of chartering a bus. After 4 members withdrew, the share of each remaining member rose by \$12. If 2 more members withdraw, what will the share of each remaining member be?
    choices:
      - text: $\$60$
        rationale: This is the original share, before anyone withdrew.
      - text: $\$72$
        rationale: This is the share after only the first 4 members withdrew.
      - text: $\$78$
        rationale: This assumes that every withdrawal adds \$3, but each one adds more as the group shrinks.
      - text: $\$80$
        correct: true
        rationale: The club began with 24 members, so 18 will share the \$1,440.
    explanation: |
      1. With $n$ members at first, the 2 shares differ by 12 dollars: $\frac{1{,}440}{n - 4} - \frac{1{,}440}{n} = 12$.
      2. Multiply by $n(n - 4)$ to get $5{,}760 = 12n(n - 4)$, or $n^2 - 4n - 480 = 0$.
      3. This factors as $(n - 24)(n + 20) = 0$, and only $n = 24$ is positive.
      4. After 6 withdrawals in all, each of 18 members pays $1{,}440 \div 18 = 80$ dollars.

  - id: enhanced-1-math-33
    conceptId: exponentials-logarithms
    difficulty: 3
    stem: Two cultures of bacteria grow exponentially. At noon, one has 500 cells and triples every 2 hours. The other has 4,000 cells and doubles every 3 hours. Which of the following gives the number of hours after noon when the cultures have equal numbers of cells?
    choices:
      - text: $\dfrac{6\log 8}{\log 27 - \log 4}$
        correct: true
        rationale: Every 6 hours, the ratio of the first culture to the second is multiplied by $\frac{27}{4}$, and it must grow by a factor of 8.
      - text: $\dfrac{6\log 8}{\log 9 - \log 8}$
        rationale: This exchanges the time periods, tripling every 3 hours and doubling every 2 hours.
      - text: $\dfrac{\log 8}{\log 9 - \log 8}$
        rationale: This uses the exponents $2t$ and $3t$, multiplying by each time period instead of dividing.
      - text: $\dfrac{\log 8}{\log 27 - \log 4}$
        rationale: This is the number of 6-hour periods needed, not the number of hours.
    explanation: |
      1. Use a common period of 6 hours. In that time, the first culture is multiplied by $3^3 = 27$ and the second by $2^2 = 4$.
      2. After $n$ such periods, $500(27^n) = 4{,}000(4^n)$, so $\left(\frac{27}{4}\right)^n = 8$.
      3. Take logarithms: $n(\log 27 - \log 4) = \log 8$.
      4. Solve for $n$, and multiply by 6 to convert periods to hours. The time is about 6.5 hours.

  - id: enhanced-1-math-34
    conceptId: circles
    difficulty: 3
    stem: In rectangle $ABCD$, $AB = 24$ inches and $AD = 18$ inches. A circle passes through $A$ and $B$ and is tangent to $\overline{CD}$. The circle intersects $\overline{AD}$ at a second point, $E$. How many inches long is $\overline{AE}$?
    choices:
      - text: $5$
        rationale: This is the distance from the center to $\overline{AB}$, which is only half of $AE$.
      - text: $8$
        rationale: This is $DE$, the part of the side that lies outside the circle.
      - text: $10$
        correct: true
        rationale: The diameter $\overline{BE}$ is 26 inches long, and $\sqrt{26^2 - 24^2} = 10$.
      - text: $12$
        rationale: This takes the radius to be half of $AB$, which puts the center 6 inches from $\overline{AB}$. That chord is not a diameter.
    explanation: |
      1. Sketch the figure. The center is one radius, $r$, from $\overline{CD}$, so it is $18 - r$ from the midpoint of chord $\overline{AB}$.
      2. The center, that midpoint, and $A$ form a right triangle: $12^2 + (18 - r)^2 = r^2$. This gives $36r = 468$, so $r = 13$.
      3. Inscribed $\angle EAB$ is a right angle, so $\overline{BE}$ is a diameter of length 26.
      4. Then $AE = \sqrt{26^2 - 24^2} = 10$ inches.

  - id: enhanced-1-math-35
    conceptId: counting
    difficulty: 3
    stem: Each of the 4 numbered panes of the window shown will be made from 1 of 5 available colors of glass. A color may be used more than once, but 2 panes that share a side must be different colors. In how many ways can colors be assigned to the 4 panes?
    figure:
      type: diagram
      description: A window is divided into 2 rows of 2 panes. Panes 1 and 2 are in the top row. Pane 3 is below pane 1, and pane 4 is below pane 2.
      elements:
        - { shape: polygon, points: [[0, 0], [8, 0], [8, 4], [0, 4]], fill: light }
        - { shape: line, points: [[4, 0], [4, 4]] }
        - { shape: line, points: [[0, 2], [8, 2]] }
        - { shape: label, at: [2, 3], text: '1' }
        - { shape: label, at: [6, 3], text: '2' }
        - { shape: label, at: [2, 1], text: '3' }
        - { shape: label, at: [6, 1], text: '4' }
    choices:
      - text: $120$
        rationale: This requires 4 different colors, but panes that meet only at a corner may match.
      - text: $180$
        rationale: This leaves out the assignments in which panes 2 and 3 are the same color.
      - text: $240$
        rationale: This always allows 3 colors for pane 4, but 4 colors are allowed when panes 2 and 3 match.
      - text: $260$
        correct: true
        rationale: Panes 2 and 3 match in 80 assignments and differ in 180.
    explanation: |
      1. The number of colors allowed for pane 4 depends on whether its neighbors, panes 2 and 3, match. Count the cases separately, taking the panes in numerical order.
      2. If they match, pane 4 must avoid only 1 color: $5 \cdot 4 \cdot 1 \cdot 4 = 80$.
      3. If they differ, pane 4 must avoid 2 colors: $5 \cdot 4 \cdot 3 \cdot 3 = 180$.
      4. Add the cases to get 260.

  - id: enhanced-1-math-36
    conceptId: complex-numbers
    difficulty: 3
    stem: The square of the complex number $a + bi$ is $21 - 20i$, where $a$ and $b$ are real numbers, $a > 0$, and $i^2 = -1$. What is the value of $a + b$?
    choices:
      - text: $-9$
        rationale: This uses $1 - 10i$, which satisfies $2ab = -20$ but does not give a real part of 21.
      - text: $-3$
        rationale: This writes the real part as $b^2 - a^2$ and gets $2 - 5i$, whose square is $-21 - 20i$.
      - text: $3$
        correct: true
        rationale: The number is $5 - 2i$, since $(5 - 2i)^2 = 25 - 20i - 4$.
      - text: $7$
        rationale: This takes $b$ to be positive, but the square of $5 + 2i$ is $21 + 20i$.
    explanation: |
      1. Expand the square: $(a + bi)^2 = (a^2 - b^2) + 2abi$.
      2. Match the real parts and the imaginary parts: $a^2 - b^2 = 21$ and $2ab = -20$.
      3. Substitute $b = -\frac{10}{a}$ to get $a^4 - 21a^2 - 100 = 0$, or $(a^2 - 25)(a^2 + 4) = 0$. Testing factor pairs of $-10$ is a faster route.
      4. Since $a$ is real and positive, $a = 5$ and $b = -2$. Their sum is 3.

  - id: enhanced-1-math-37
    conceptId: polynomials
    difficulty: 3
    unscored: true
    stem: A polynomial $p(x)$ leaves a remainder of 7 when divided by $x - 2$ and a remainder of $-8$ when divided by $x + 3$. What remainder does $p(x)$ leave when divided by $x^2 + x - 6$?
    choices:
      - text: $-56$
        rationale: This multiplies the 2 remainders because the divisors were multiplied, but remainders do not combine that way.
      - text: $3x + 1$
        correct: true
        rationale: This remainder equals 7 at $x = 2$ and $-8$ at $x = -3$, just as $p(x)$ does.
      - text: $-3x + 1$
        rationale: This reverses the signs of the inputs, using $p(-2) = 7$ and $p(3) = -8$.
      - text: $-3x - 2$
        rationale: This pairs each remainder with the other divisor, using $p(2) = -8$ and $p(-3) = 7$.
    explanation: |
      1. By the remainder theorem, $p(2) = 7$ and $p(-3) = -8$.
      2. The new divisor is $(x - 2)(x + 3)$. Dividing by a quadratic leaves a remainder of the form $ax + b$, so $p(x) = (x - 2)(x + 3)q(x) + ax + b$.
      3. At $x = 2$ and $x = -3$, the first term is 0. That leaves $2a + b = 7$ and $-3a + b = -8$.
      4. Subtract to get $a = 3$, and then $b = 1$.

  - id: enhanced-1-math-38
    conceptId: triangle-trigonometry
    difficulty: 3
    stem: A skylight is a pyramid with square base $ABCD$, as shown. Its vertex $V$ is directly above $O$, the center of the base, and $M$ is the midpoint of $\overline{AB}$. The measure of $\angle VBO$ is $38^\circ$. To the nearest degree, what is the measure of $\angle VMO$?
    figure:
      type: diagram
      description: A pyramid with square base ABCD and vertex V. Dashed segments join O, the center of the base, to V, to corner B, and to M, the midpoint of edge AB. A segment joins V to M.
      elements:
        - { shape: line, points: [[0, 0], [10, 0], [15, 3], [7.5, 7.02], [0, 0]] }
        - { shape: line, points: [[10, 0], [7.5, 7.02], [5, 0]] }
        - { shape: line, points: [[0, 0], [5, 3], [15, 3]], dashed: true }
        - { shape: line, points: [[5, 3], [7.5, 7.02], [7.5, 1.5]], dashed: true }
        - { shape: line, points: [[5, 0], [7.5, 1.5], [10, 0]], dashed: true }
        - { shape: point, at: [7.5, 1.5], text: $O$, position: above-right }
        - { shape: point, at: [5, 0], text: $M$, position: below }
        - { shape: label, at: [0, 0], text: $A$, position: below-left }
        - { shape: label, at: [10, 0], text: $B$, position: below }
        - { shape: label, at: [15, 3], text: $C$, position: right }
        - { shape: label, at: [5.1, 3.3], text: $D$, position: left }
        - { shape: label, at: [7.5, 7.02], text: $V$, position: above }
    choices:
      - text: $29^\circ$
        rationale: This divides $\tan 38^\circ$ by $\sqrt{2}$, as though $M$ were farther from the center than $B$ is.
      - text: $38^\circ$
        rationale: This assumes that a face and an edge are equally steep, but $\overline{OM}$ is shorter than $\overline{OB}$.
      - text: $48^\circ$
        correct: true
        rationale: The tangent of the angle is $\sqrt{2}\tan 38^\circ$, or about 1.105.
      - text: $54^\circ$
        rationale: This multiplies the angle itself by $\sqrt{2}$, but that factor applies to the angle's tangent.
    explanation: |
      1. The size of the pyramid does not affect its angles, so let $OM = 1$. In the base, $\triangle OMB$ is an isosceles right triangle, so $OB = \sqrt{2}$.
      2. In right triangle $\triangle VOB$, the height is $VO = \sqrt{2}\tan 38^\circ \approx 1.105$.
      3. In right triangle $\triangle VOM$, the tangent of $\angle VMO$ is $\frac{VO}{OM} \approx 1.105$. The inverse tangent gives about $48^\circ$.

  - id: enhanced-1-math-39
    conceptId: trigonometric-functions
    difficulty: 3
    stem: |
      The depth of the water in a tidal channel, in feet, $t$ hours after midnight is modeled by the function below.

      $d(t) = 10 - 6\cos\left(\dfrac{\pi t}{6}\right)$

      A barge can use the channel only when the depth is at least 13 feet. According to the model, for how many hours between 6:00 a.m. and 7:00 p.m. can the barge use the channel?
    choices:
      - text: $5$
        correct: true
        rationale: The water is deep enough from 6:00 to 8:00 a.m. and from 4:00 to 7:00 p.m.
      - text: $7$
        rationale: This counts the hours when the depth is at least the midline value of 10 feet.
      - text: $8$
        rationale: This counts both 4-hour intervals in full, including the time before 6:00 a.m. and after 7:00 p.m.
      - text: $9$
        rationale: This loses a negative sign and finds when the cosine is at most $\frac{1}{2}$.
    explanation: |
      1. Set $d(t) \ge 13$. Dividing by $-6$ reverses the inequality: $\cos\frac{\pi t}{6} \le -\frac{1}{2}$.
      2. In the first cycle, this holds for angles from $\frac{2\pi}{3}$ to $\frac{4\pi}{3}$, which means $4 \le t \le 8$.
      3. The period is 12 hours, so it holds again for $16 \le t \le 20$.
      4. Keep only the parts between $t = 6$ and $t = 19$. They last 2 hours and 3 hours, for a total of 5.

  - id: enhanced-1-math-40
    conceptId: expected-value
    difficulty: 3
    stem: A lab screens 4 soil samples for a fungus by running 1 test on a mixture of all 4. If any of the samples contains the fungus, that test is positive, and the lab then tests each of the 4 samples separately. Otherwise, it runs no more tests. Each sample, independently, has a 0.1 probability of containing the fungus. To the nearest 0.01, what is the expected total number of tests?
    choices:
      - text: $2.38$
        correct: true
        rationale: The lab always runs 1 test and runs 4 more with probability 0.3439.
      - text: $2.60$
        rationale: This adds the 4 probabilities to get 0.4 for a positive mixture, but more than 1 sample can contain the fungus.
      - text: $2.72$
        rationale: This counts the first test twice when the mixture is positive, computing $1 + 5(0.3439)$.
      - text: $3.62$
        rationale: This uses 0.6561, the probability of a negative mixture, as the probability of running the extra tests.
    explanation: |
      1. The mixture is negative only if all 4 samples are free of the fungus. That has probability $0.9^4 = 0.6561$, and the lab runs 1 test.
      2. Otherwise, with probability $1 - 0.6561 = 0.3439$, the lab runs 5 tests in all.
      3. Weight each total by its probability: $1(0.6561) + 5(0.3439) \approx 2.38$.

  - id: enhanced-1-math-41
    conceptId: conics
    difficulty: 3
    stem: |
      In the standard $(x, y)$ coordinate plane, the ellipse below has foci $F$ and $G$.

      $\dfrac{x^2}{100} + \dfrac{y^2}{36} = 1$

      Point $P$ lies on the ellipse in Quadrant I, and $\angle FPG$ is a right angle. What is the $y$-coordinate of $P$?
    choices:
      - text: $2.25$
        rationale: This divides 36, the area of $\triangle FPG$, by the base of 16 without doubling the area first.
      - text: $3.6$
        rationale: This puts $P$ directly above a focus, which makes the right angle at that focus instead of at $P$.
      - text: $4.5$
        correct: true
        rationale: At this height, the point on the ellipse is 8 units from the origin, so it lies on the circle with diameter $\overline{FG}$.
      - text: $6$
        rationale: This assumes that the right angle is at the top of the ellipse, where the angle is actually about $106^\circ$.
    explanation: |
      1. The foci are $c$ units from the center, where $c^2 = 100 - 36$. They are $(-8, 0)$ and $(8, 0)$.
      2. A right angle at $P$ puts $P$ on the circle with diameter $\overline{FG}$, so $x^2 + y^2 = 64$.
      3. Clear the ellipse's fractions to get $9x^2 + 25y^2 = 900$, and substitute $64 - y^2$ for $x^2$.
      4. Then $576 + 16y^2 = 900$, so $y^2 = 20.25$ and $y = 4.5$.

  - id: enhanced-1-math-42
    conceptId: number-properties
    difficulty: 3
    stem: For how many integers $n$ is the value of $\dfrac{4n + 26}{n - 1}$ a *positive* integer?
    choices:
      - text: $3$
        rationale: This lets $n - 1$ equal only the prime factors of 30.
      - text: $6$
        rationale: This rewrites the fraction as $4 + \frac{22}{n - 1}$, subtracting 4 from 26 instead of adding it.
      - text: $8$
        rationale: This counts only the positive factors of 30, but 3 negative values of $n - 1$ also give positive results.
      - text: $11$
        correct: true
        rationale: The denominator can be any of the 8 positive factors of 30, or $-10$, $-15$, or $-30$.
    explanation: |
      1. Since $4n + 26 = 4(n - 1) + 30$, the fraction equals $4 + \frac{30}{n - 1}$. It is an integer when $n - 1$ divides 30.
      2. All 8 positive factors work: 1, 2, 3, 5, 6, 10, 15, and 30.
      3. A negative factor works if $\frac{30}{n - 1} > -4$. That is true only for $-10$, $-15$, and $-30$.
      4. Each factor gives one value of $n$, so there are 11.

  - id: enhanced-1-math-43
    conceptId: inequalities
    difficulty: 3
    stem: |
      The equation below has exactly 4 different real solutions for $x$.

      $|2x^2 - 12x + 10| = k$

      Given that $k$ is an integer, how many values of $k$ are possible?
    choices:
      - text: $7$
        correct: true
        rationale: There are 4 solutions exactly when $0 < k < 8$.
      - text: $8$
        rationale: This includes $k = 8$, for which the 2 middle solutions merge and only 3 remain.
      - text: $9$
        rationale: This uses the $y$-intercept, 10, as the upper limit for $k$ instead of the height of the reflected vertex.
      - text: $15$
        rationale: This counts every integer from $-7$ through 7, but an absolute value is never negative, and $k = 0$ gives only 2 solutions.
    explanation: |
      1. The parabola $y = 2(x - 1)(x - 5)$ has zeros at 1 and 5 and its vertex at $(3, -8)$.
      2. The absolute value reflects the part below the $x$-axis upward, making a W shape whose middle peak is $(3, 8)$.
      3. The horizontal line $y = k$ meets this graph 4 times only when it is above the axis and below the peak.
      4. The integers with $0 < k < 8$ are 1 through 7.

  - id: enhanced-1-math-44
    conceptId: sequences-series
    difficulty: 3
    stem: A spiral begins at $S$ with a segment 100 millimeters long. After each segment, the spiral turns $90^\circ$ to the left, and the next segment is $\frac{3}{4}$ as long as the one before. The first 4 segments are shown. Continued without end, the spiral closes in on a single point. To the nearest millimeter, what is the straight-line distance from $S$ to that point?
    figure:
      type: diagram
      description: A path starts at S and goes 100 millimeters right, then 75 millimeters up, then a shorter distance left, then a still shorter distance down, ending in an arrow.
      elements:
        - { shape: line, points: [[0, 0], [100, 0], [100, 75], [43.75, 75], [43.75, 32.813]], accent: true, arrow: end }
        - { shape: point, at: [0, 0], text: $S$, position: left }
        - { shape: label, at: [50, 0], text: 100 mm, position: below }
        - { shape: label, at: [100, 37.5], text: 75 mm, position: left }
    choices:
      - text: $55$
        rationale: This is the distance to the end of the 4th segment, but the spiral continues.
      - text: $64$
        rationale: This is only the horizontal distance from $S$ to the point.
      - text: $80$
        correct: true
        rationale: The point is 64 millimeters to the right of $S$ and 48 millimeters above it.
      - text: $112$
        rationale: This adds the horizontal and vertical distances instead of using the Pythagorean theorem.
    explanation: |
      1. Each horizontal segment is $\left(\frac{3}{4}\right)^2$ as long as the previous horizontal one and points the opposite way. These moves form a geometric series with $r = -\frac{9}{16}$.
      2. An infinite geometric series has the sum $\frac{a}{1 - r}$, so the net horizontal move is $100 \div \frac{25}{16} = 64$.
      3. The vertical moves have the same ratio, so their sum is $75 \div \frac{25}{16} = 48$.
      4. The distance is $\sqrt{64^2 + 48^2} = 80$ millimeters.

  - id: enhanced-1-math-45
    conceptId: triangles
    difficulty: 3
    stem: Square $DEFG$ is inscribed in right triangle $\triangle ABC$ with $\overline{DE}$ on the hypotenuse, as shown. Given that $AD = 5$ centimeters and $EB = 20$ centimeters, what is the area of $\triangle ABC$, in square centimeters?
    figure:
      type: diagram
      description: Triangle ABC has a right angle at C. Points A, D, E, and B lie in that order on the hypotenuse, with AD = 5 and EB = 20. Square DEFG has F on side BC and G on side AC.
      elements:
        - { shape: polygon, points: [[5, 0], [15, 0], [15, 10], [5, 10]], fill: light }
        - { shape: polygon, points: [[0, 0], [35, 0], [7, 14]] }
        - { shape: angle, points: [[0, 0], [7, 14], [35, 0]], right: true }
        - { shape: label, at: [0, 0], text: $A$, position: left }
        - { shape: label, at: [35, 0], text: $B$, position: right }
        - { shape: label, at: [7, 14], text: $C$, position: above }
        - { shape: label, at: [5.3, 0], text: $D$, position: below }
        - { shape: label, at: [15, 0], text: $E$, position: below }
        - { shape: label, at: [15, 10], text: $F$, position: above-right }
        - { shape: label, at: [5, 10], text: $G$, position: above-left }
        - { shape: label, at: [2.3, 0], text: $5$, position: below }
        - { shape: label, at: [25, 0], text: $20$, position: below }
    choices:
      - text: $175$
        rationale: This uses the side of the square, 10, as the height of $\triangle ABC$.
      - text: $225$
        rationale: This adds the square and the 2 lower triangles but leaves out $\triangle GFC$.
      - text: $245$
        correct: true
        rationale: The hypotenuse is 35, and the legs are $7\sqrt{5}$ and $14\sqrt{5}$.
      - text: $250$
        rationale: This treats $\triangle GFC$ as an isosceles right triangle with area 25, but its legs are in the ratio 1 to 2.
    explanation: |
      1. Angles $A$ and $B$ are complementary, so $\triangle ADG$ is similar to $\triangle FEB$. If the square has side $s$, then $\frac{5}{s} = \frac{s}{20}$ and $s = 10$.
      2. The hypotenuse is $AB = 5 + 10 + 20 = 35$.
      3. The large triangle is similar to $\triangle ADG$, so its legs are $x$ and $2x$. Then $x^2 + 4x^2 = 35^2$, and $x^2 = 245$.
      4. Its area is $\frac{1}{2}(x)(2x) = x^2 = 245$.
