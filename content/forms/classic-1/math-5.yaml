subject: math
questions:
  - id: classic-1-math-41
    conceptId: complex-numbers
    difficulty: 3
    stem: |
      In the expression below, $k$ is a real number and $i^2 = -1$.

      $\dfrac{k + 6i}{3 - 2i}$

      For what value of $k$ is the expression equal to a real number?
    choices:
      - text: $-9$
        correct: true
        rationale: The numerator $-9 + 6i$ is exactly $-3$ times the denominator.
      - text: $-3$
        rationale: This is the real number that the expression equals, not the value of $k$.
      - text: $3$
        rationale: This matches the real parts of the numerator and denominator, which does not remove $i$ from the quotient.
      - text: $4$
        rationale: This makes the real part, $3k - 12$, equal to 0. The quotient is then $2i$, which is not real.
      - text: $9$
        rationale: This multiplies the numerator by $3 - 2i$ instead of by the conjugate, giving $18 - 2k = 0$.
    explanation: |
      1. Multiply the numerator and denominator by the conjugate, $3 + 2i$. The denominator becomes $9 + 4 = 13$.
      2. The numerator becomes $(3k - 12) + (2k + 18)i$.
      3. A real number has an imaginary part of 0, so $2k + 18 = 0$ and $k = -9$.
      4. For a faster route, note that the numerator must be a real multiple of the denominator. Since $6i$ is $-3$ times $-2i$, $k$ is $-3$ times 3.

  - id: classic-1-math-42
    conceptId: exponentials-logarithms
    difficulty: 3
    stem: The numbers $a$, $b$, and $c$ are each greater than 1, with $\log_a b = 3$ and $\log_b c = 2$. What is the value of $\log_{ab}(bc)$?
    choices:
      - text: $\frac{5}{4}$
        rationale: This uses $c = a^2$, but the base of the second logarithm is $b$, so $c = b^2$.
      - text: $\frac{9}{4}$
        correct: true
        rationale: The base is $a^4$ and the argument is $a^9$, so the exponent needed is $\frac{9}{4}$.
      - text: $\frac{9}{2}$
        rationale: This multiplies the exponents in $a^3 \cdot a^6$ to get $a^{18}$ instead of adding them.
      - text: $5$
        rationale: This subtracts the exponents 9 and 4. Solving $(a^4)^x = a^9$ requires dividing them.
      - text: $6$
        rationale: This cancels $b$ from the base and the argument, leaving $\log_a c$. Logarithms do not reduce like fractions.
    explanation: |
      1. Rewrite the logarithms as powers: $b = a^3$ and $c = b^2$. Substituting gives $c = (a^3)^2 = a^6$.
      2. Express the new base and argument as powers of $a$. They are $ab = a^4$ and $bc = a^9$.
      3. The logarithm is the exponent $x$ for which $(a^4)^x = a^9$. So $4x = 9$ and $x = \frac{9}{4}$.

  - id: classic-1-math-43
    conceptId: solids
    difficulty: 3
    stem: A container shaped like a right circular cone has a radius of 9 centimeters and a height of 18 centimeters. With its vertex pointing straight down, it holds oil to a depth of 12 centimeters, as shown. All the oil is poured into a tall, empty, upright cylindrical jar with an inside *diameter* of 8 centimeters. How many centimeters deep is the oil in the jar?
    figure:
      type: diagram
      description: A cone with its vertex down. Its top has a radius of 9 centimeters, and its height is 18 centimeters. Oil fills it from the vertex to a depth of 12 centimeters.
      elements:
        - { shape: polygon, points: [[0, 0], [6, 12], [-6, 12]], fill: shaded }
        - { shape: circle, center: [0, 12], radius: 6, radiusY: 1, fill: blank }
        - { shape: circle, center: [0, 12], radius: 6, radiusY: 1, fill: light }
        - { shape: line, points: [[-9, 18], [0, 0], [9, 18]] }
        - { shape: circle, center: [0, 18], radius: 9, radiusY: 1.5 }
        - { shape: line, points: [[0, 18], [9, 18]], dashed: true }
        - { shape: point, at: [0, 18] }
        - { shape: label, at: [4.5, 19.3], text: 9 cm, position: above }
        - { shape: line, points: [[-10.5, 0], [-10.5, 18]], arrow: both }
        - { shape: label, at: [-10.5, 9], text: 18 cm, position: left }
        - { shape: line, points: [[8.5, 0], [8.5, 12]], arrow: both }
        - { shape: label, at: [8.5, 6], text: 12 cm, position: right }
    choices:
      - text: $2.25$
        rationale: This uses the jar's diameter, 8, as its radius.
      - text: $9$
        correct: true
        rationale: The oil's volume is $144\pi$, and the jar's base has area $16\pi$.
      - text: $20.25$
        rationale: This uses 9 as the radius of the oil's surface, but the cone is narrower at a depth of 12.
      - text: $27$
        rationale: This leaves the factor $\frac{1}{3}$ out of the volume of the cone.
      - text: $36$
        rationale: This divides the volume by $4\pi$, without squaring the jar's radius.
    explanation: |
      1. The oil forms a cone similar to the container. Its radius $r$ satisfies $\frac{r}{12} = \frac{9}{18}$, so $r = 6$.
      2. A cone's volume is $\frac{1}{3}\pi r^2h$, so the oil's volume is $\frac{1}{3}\pi(6^2)(12) = 144\pi$.
      3. The jar's radius is 4, so oil of depth $d$ has volume $16\pi d$.
      4. Pouring does not change the volume: $16\pi d = 144\pi$, so $d = 9$ centimeters.

  - id: classic-1-math-44
    conceptId: polynomials
    difficulty: 3
    stem: |
      For certain constants $a$ and $b$, the polynomial below has $x^2 - x - 6$ as a factor.

      $p(x) = 2x^3 + ax^2 + bx + 18$

      What is the remainder when $p(x)$ is divided by $x + 1$?
    choices:
      - text: $-5$
        rationale: This evaluates only the linear factor, $2x - 3$, at $x = -1$.
      - text: $-4$
        rationale: This uses $2x + 3$ as the other factor, which would make the constant term $-18$.
      - text: $6$
        rationale: This is $p(1)$, the remainder for division by $x - 1$.
      - text: $16$
        rationale: This uses $x - 3$ as the other factor, overlooking the leading coefficient 2.
      - text: $20$
        correct: true
        rationale: The other factor is $2x - 3$, so $p(-1) = (-4)(-5) = 20$.
    explanation: |
      1. A cubic with a quadratic factor has one more factor, which is linear. Its first term must be $2x$ to produce $2x^3$, and its constant must be $-3$ because $(-6)(-3) = 18$.
      2. So $p(x) = (x^2 - x - 6)(2x - 3)$. You do not need $a$ or $b$.
      3. By the remainder theorem, dividing by $x + 1$ leaves $p(-1)$, which is $(-4)(-5) = 20$.

  - id: classic-1-math-45
    conceptId: ratios-rates
    difficulty: 3
    stem: A freight train traveled the first $\frac{1}{3}$ of the *distance* of its route at an average speed of 24 miles per hour. Its average speed for the entire route was 40 miles per hour. What was its average speed, in miles per hour, for the last $\frac{2}{3}$ of the distance?
    choices:
      - text: $48$
        rationale: This weights the two speeds by distance, solving $\frac{1}{3}(24) + \frac{2}{3}v = 40$. Speeds must be weighted by time.
      - text: $56$
        rationale: This makes 40 the simple average of the two speeds, but the two parts did not take equal times.
      - text: $60$
        correct: true
        rationale: On a 360-mile route, the train would cover the last 240 miles in 4 hours.
      - text: $90$
        rationale: This divides the entire distance, instead of the last two-thirds, by the time that remained.
      - text: $120$
        rationale: This is the speed needed if the slow part had been half of the distance instead of one-third.
    explanation: |
      1. The length of the route does not affect the result, so choose one that divides easily, such as 360 miles.
      2. The entire trip then takes $360 \div 40 = 9$ hours, and the first 120 miles take $120 \div 24 = 5$ hours.
      3. That leaves 4 hours for the last 240 miles, so the speed was $240 \div 4 = 60$ miles per hour.

  - id: classic-1-math-46
    conceptId: expected-value
    difficulty: 3
    stem: A bag holds 5 tokens marked \$2, \$5, \$20, \$20, and \$20. A contestant draws 2 tokens at random, without replacement, and wins the lesser of the 2 amounts. If the amounts are equal, the contestant wins that amount once. What is the expected value of the contestant's winnings?
    choices:
      - text: $\$2.30$
        rationale: This counts the 3 pairs of matching \$20 tokens as winning nothing.
      - text: $\$8.30$
        correct: true
        rationale: The prizes \$2, \$5 and \$20 have probabilities 0.4, 0.3 and 0.3.
      - text: $\$9.00$
        rationale: This averages \$2, \$5 and \$20 as though the 3 prizes were equally likely.
      - text: $\$9.32$
        rationale: This draws with replacement, which gives probabilities of 0.36, 0.28 and 0.36.
      - text: $\$13.40$
        rationale: This is the expected value of a single token, not of the lesser of 2 tokens.
    explanation: |
      1. There are $\frac{5 \cdot 4}{2} = 10$ equally likely pairs of tokens.
      2. The \$2 token is in 4 pairs, each of which wins \$2. The \$5 token is paired with a \$20 token in 3 pairs, each of which wins \$5. The other 3 pairs win \$20.
      3. Multiply each prize by its probability and add: $0.4(2) + 0.3(5) + 0.3(20) = 8.30$ dollars.

  - id: classic-1-math-47
    conceptId: triangle-trigonometry
    difficulty: 3
    stem: A survey boat leaves a harbor at $H$ and travels 15 miles in a direction $40^\circ$ clockwise from north to a buoy at $B$. It then travels 8 miles in a direction $160^\circ$ clockwise from north to a reef at $R$, as shown. To the nearest 0.1 mile, what is the straight-line distance from $H$ to $R$?
    figure:
      type: diagram
      description: Dashed arrows point north from H and from B. Segment HB is 15 miles long and is 40 degrees clockwise from the arrow at H. Segment BR is 8 miles long and is 160 degrees clockwise from the arrow at B.
      elements:
        - { shape: line, points: [[0, 0], [0, 7]], dashed: true, arrow: end }
        - { shape: line, points: [[9.642, 11.491], [9.642, 15]], dashed: true, arrow: end }
        - { shape: line, points: [[0, 0], [9.642, 11.491], [12.378, 3.973]], accent: true }
        - { shape: angle, points: [[0, 7], [0, 0], [9.642, 11.491]], text: '$40^\circ$' }
        - { shape: angle, points: [[9.642, 15], [9.642, 11.491], [12.378, 3.973]], text: '$160^\circ$' }
        - { shape: point, at: [0, 0], text: $H$, position: left }
        - { shape: point, at: [9.642, 11.491], text: $B$, position: above-left }
        - { shape: point, at: [12.378, 3.973], text: $R$, position: below }
        - { shape: label, at: [0, 7.2], text: north, position: above }
        - { shape: label, at: [9.642, 15.2], text: north, position: above }
        - { shape: label, at: [4.8, 5.7], text: 15 mi, position: below-right }
        - { shape: label, at: [11.3, 7.5], text: 8 mi, position: right }
    choices:
      - text: $13.0$
        correct: true
        rationale: The angle inside the triangle at $B$ is $60^\circ$, and the law of cosines gives $\sqrt{169}$.
      - text: $15.1$
        rationale: This leaves the 2 out of the last term of the law of cosines, giving $\sqrt{289 - 60}$.
      - text: $17.0$
        rationale: This uses the Pythagorean theorem, but the angle at $B$ is not a right angle.
      - text: $20.2$
        rationale: This uses $120^\circ$, the angle through which the boat turns. The angle inside the triangle is its supplement.
      - text: $22.7$
        rationale: This uses $160^\circ$ as the angle of the triangle, but that angle is measured from north.
    explanation: |
      1. At $B$, the boat's direction changes by $160^\circ - 40^\circ = 120^\circ$. That turn is an exterior angle of $\triangle HBR$, so $\angle HBR$ measures $60^\circ$.
      2. You know two sides and the angle between them, so use the law of cosines: $HR^2 = 15^2 + 8^2 - 2(15)(8)\cos 60^\circ$.
      3. This gives $HR^2 = 289 - 120 = 169$, so the distance is 13.0 miles.

  - id: classic-1-math-48
    conceptId: trigonometric-functions
    difficulty: 3
    stem: Part of the graph of $f(x) = a\cos(b(x - c)) + d$, where $a$, $b$, $c$, and $d$ are constants, is shown. A maximum point and the next minimum point are labeled. What is the value of $f(100)$?
    figure:
      type: diagram
      description: A cosine curve in the coordinate plane with a maximum at (2, 7) and the next minimum at (8, −1).
      xAxis: { min: -2, max: 13, step: 1 }
      yAxis: { min: -3, max: 9, step: 1 }
      hidesGrid: true
      elements:
        - { shape: curve, expression: '4*cos(0.5235988*(x-2))+3', from: -2, to: 12.5 }
        - { shape: point, at: [2, 7], text: '$(2, 7)$', position: above }
        - { shape: point, at: [8, -1], text: '$(8, -1)$', position: below }
    choices:
      - text: $1$
        rationale: This takes the period to be 6, but the distance from a maximum to the next minimum is only half a period.
      - text: $2$
        rationale: This finds $4\cos\frac{\pi}{3}$ and does not add the midline value, 3.
      - text: $\frac{13}{3}$
        rationale: This moves one-third of the way from 7 down to $-1$, as though the graph were straight between the labeled points.
      - text: $5$
        correct: true
        rationale: The period is 12, so $f(100) = f(4)$, which is $4\cos\frac{\pi}{3} + 3$.
      - text: $3 + 2\sqrt{3}$
        rationale: This uses $\frac{\sqrt{3}}{2}$ for $\cos\frac{\pi}{3}$, but that is the sine of the angle.
    explanation: |
      1. The midline is halfway between 7 and $-1$, so $d = 3$, and the amplitude is 4.
      2. A maximum and the next minimum are half a period apart. The period is $2(8 - 2) = 12$, so $b = \frac{2\pi}{12} = \frac{\pi}{6}$.
      3. A cosine starts at its maximum, so $f(x) = 4\cos(\frac{\pi}{6}(x - 2)) + 3$.
      4. Remove 8 full periods from 100 to leave 4. Then $f(100) = f(4) = 4\cos\frac{\pi}{3} + 3 = 5$.

  - id: classic-1-math-49
    conceptId: area-perimeter
    difficulty: 3
    stem: In rectangle $ABCD$ shown, $E$ lies on $\overline{DC}$, and $\overline{BE}$ intersects diagonal $\overline{AC}$ at $F$. The lengths $AB = 15$, $AD = 8$, and $DE = 10$ are in meters. What is the area, in square meters, of shaded quadrilateral $AFED$?
    figure:
      type: diagram
      description: Rectangle ABCD has bottom side AB of 15 and left side AD of 8. E is on the top side, 10 from D. Diagonal AC and segment BE cross at F. Quadrilateral AFED is shaded.
      elements:
        - { shape: polygon, points: [[0, 0], [11.25, 6], [10, 8], [0, 8]], fill: shaded }
        - { shape: polygon, points: [[0, 0], [15, 0], [15, 8], [0, 8]] }
        - { shape: line, points: [[0, 0], [15, 8]] }
        - { shape: line, points: [[15, 0], [10, 8]] }
        - { shape: label, at: [0, 0], text: $A$, position: below-left }
        - { shape: label, at: [15, 0], text: $B$, position: below-right }
        - { shape: label, at: [15, 8], text: $C$, position: above-right }
        - { shape: label, at: [0, 8], text: $D$, position: above-left }
        - { shape: label, at: [10, 8], text: $E$, position: above }
        - { shape: label, at: [10.95, 5.7], text: $F$, position: below }
        - { shape: label, at: [7.5, 0], text: $15$, position: below }
        - { shape: label, at: [0, 4], text: $8$, position: left }
        - { shape: label, at: [5, 8], text: $10$, position: above }
    choices:
      - text: $45$
        rationale: This gives $\triangle CEF$ the height 6, which belongs to $\triangle ABF$, and computes $60 - 15$.
      - text: $55$
        correct: true
        rationale: Triangle $ACD$ has area 60, and its unshaded part, $\triangle CEF$, has area 5.
      - text: $60$
        rationale: This is all of $\triangle ACD$, including the unshaded $\triangle CEF$.
      - text: $70$
        rationale: This subtracts the two similar triangles from the rectangle but leaves in $\triangle BCF$.
      - text: $100$
        rationale: This is all of trapezoid $ABED$, including the unshaded $\triangle ABF$.
    explanation: |
      1. The shaded region is $\triangle ACD$ without $\triangle CEF$. Triangle $ACD$ is half of the rectangle, so its area is 60.
      2. Because $\overline{EC}$ is parallel to $\overline{AB}$, $\triangle CEF$ is similar to $\triangle ABF$. Their bases are 5 and 15, a ratio of 1 to 3.
      3. Their heights have the same ratio and total 8, so the heights are 2 and 6.
      4. The area of $\triangle CEF$ is $\frac{1}{2}(5)(2) = 5$, which leaves $60 - 5 = 55$ square meters.

  - id: classic-1-math-50
    conceptId: counting
    difficulty: 3
    stem: A festival will show 6 different short films, one after another. There are 2 cartoons, 2 documentaries, 1 comedy, and 1 drama. The cartoons must be shown consecutively, and the documentaries must NOT be shown consecutively. In how many different orders can the 6 films be shown?
    choices:
      - text: $72$
        rationale: This meets both conditions but forgets that the 2 cartoons can be shown in either order.
      - text: $96$
        rationale: This counts the orders in which the documentaries are also consecutive, which are the ones to exclude.
      - text: $120$
        rationale: This arranges the cartoon block and the other 4 films in $5!$ ways and stops there.
      - text: $144$
        correct: true
        rationale: Of the 240 orders with consecutive cartoons, 96 also have consecutive documentaries.
      - text: $192$
        rationale: This subtracts only 48 orders from 240, forgetting that consecutive documentaries can come in either order.
    explanation: |
      1. Treat the cartoons as one block. The block and the other 4 films can be arranged in $5!$ ways, and the block has 2 internal orders: $120(2) = 240$.
      2. Count the orders among these that break the second rule. With the documentaries as another block, there are 4 items and 2 internal orders for each block: $4!(2)(2) = 96$.
      3. Subtract: $240 - 96 = 144$ orders.

  - id: classic-1-math-51
    conceptId: conics
    difficulty: 3
    stem: |
      In the standard $(x, y)$ coordinate plane, the graph of the equation below is an ellipse.

      $9x^2 + 25y^2 - 36x + 150y = -36$

      Which of the following points is a focus of the ellipse?
    choices:
      - text: $(2, 1)$
        rationale: This moves 4 units up from the center, but the foci lie on the major axis, which is horizontal.
      - text: $(2, 3)$
        rationale: This reverses the signs of the center, using $(-2, 3)$, and then moves 4 units right.
      - text: $(4, -3)$
        rationale: This uses $5 - 3$ as the distance to a focus. It is the squares of 5 and 3 that are subtracted.
      - text: $(5, -3)$
        rationale: This uses 3, half the length of the minor axis, as the distance to a focus.
      - text: $(6, -3)$
        correct: true
        rationale: The foci are 4 units to the left and right of the center, $(2, -3)$.
    explanation: |
      1. Factor 9 from the $x$-terms and 25 from the $y$-terms, and complete both squares. This adds 36 and 225 to each side: $9(x - 2)^2 + 25(y + 3)^2 = 225$.
      2. Divide by 225: $\frac{(x - 2)^2}{25} + \frac{(y + 3)^2}{9} = 1$. The center is $(2, -3)$, and the major axis is horizontal.
      3. Each focus is $\sqrt{25 - 9} = 4$ units from the center along that axis, at $(-2, -3)$ and $(6, -3)$.

  - id: classic-1-math-52
    conceptId: fractions-percentages
    difficulty: 3
    stem: A 60-pound batch of sliced apricots is 85% water by weight. The batch is dried until it is 25% water by weight. Only water is lost during drying. How many pounds of water are lost?
    choices:
      - text: $12$
        rationale: This is the weight of the dried batch, not the weight lost.
      - text: $36$
        rationale: This takes $85\% - 25\%$ of 60 pounds, but the 25% is a percent of the new, lighter batch.
      - text: $48$
        correct: true
        rationale: The 9 pounds of solids are 75% of the dried batch, so the batch goes from 60 pounds to 12.
      - text: $48.75$
        rationale: This makes the remaining water 25% of the 9 pounds of solids instead of 25% of the whole dried batch.
      - text: $51$
        rationale: This is all the water in the fresh batch, but some water remains after drying.
    explanation: |
      1. Follow the part that does not change. The solids are 15% of the fresh batch: $0.15(60) = 9$ pounds.
      2. After drying, those same 9 pounds are 75% of the new weight $w$. So $0.75w = 9$ and $w = 12$.
      3. All the lost weight is water: $60 - 12 = 48$ pounds.

  - id: classic-1-math-53
    conceptId: quadratics
    difficulty: 3
    stem: For how many integer values of $k$ do the line $y = kx - 5$ and the parabola $y = 2x^2 + 3x + 3$ have NO points in common in the standard $(x, y)$ coordinate plane?
    choices:
      - text: $10$
        rationale: This counts only the positive integers that work, leaving out 0 and $-1$ through $-4$.
      - text: $15$
        correct: true
        rationale: The discriminant is negative for the integers from $-4$ through 10.
      - text: $16$
        rationale: This is the length of the interval from $-5$ to 11, not the number of integers strictly inside it.
      - text: $17$
        rationale: This includes $-5$ and 11, for which the line touches the parabola at 1 point.
      - text: Infinitely many
        rationale: This makes the discriminant positive, which describes the lines that cross the parabola twice.
    explanation: |
      1. Set the two expressions for $y$ equal and collect the terms: $2x^2 + (3 - k)x + 8 = 0$.
      2. The graphs share no point when this equation has no real solution, so its discriminant must be negative: $(3 - k)^2 - 64 < 0$.
      3. That means $k$ is less than 8 units from 3, or $-5 < k < 11$.
      4. The integers from $-4$ through 10 number $10 - (-4) + 1 = 15$.

  - id: classic-1-math-54
    conceptId: sequences-series
    difficulty: 3
    stem: The sum of all the terms of an infinite geometric series is 40. The sum of only its even-numbered terms (the 2nd, 4th, 6th, and so on) is 15. What is the 1st term of the series?
    choices:
      - text: $0.6$
        rationale: This is the common ratio, not the 1st term.
      - text: $9.6$
        rationale: This is the first of the even-numbered terms, which is the 2nd term of the series.
      - text: $10$
        rationale: This gives the odd-numbered terms the ratio 0.6 and computes $25(1 - 0.6)$. Their ratio is $0.6^2$.
      - text: $16$
        correct: true
        rationale: The common ratio is 0.6, and $40(1 - 0.6) = 16$.
      - text: $25$
        rationale: This uses $\frac{15}{40}$ as the ratio, comparing the even-numbered terms with all the terms instead of with the odd-numbered terms.
    explanation: |
      1. The odd-numbered terms have the sum $40 - 15 = 25$.
      2. Each even-numbered term is $r$ times the term before it, where $r$ is the common ratio. The two sums are related in the same way: $25r = 15$, so $r = 0.6$.
      3. An infinite geometric series with 1st term $a$ has the sum $\frac{a}{1 - r}$. So $\frac{a}{0.4} = 40$ and $a = 16$.

  - id: classic-1-math-55
    conceptId: center-spread
    difficulty: 3
    stem: Each of the 9 members of a trivia team answered at least 1 question correctly during a tournament, and no 2 members answered the same number correctly. The mean number of correct answers per member was 14. What is the greatest possible value of the median number of correct answers per member?
    choices:
      - text: $21$
        correct: true
        rationale: The counts 1, 2, 3, 4, 21, 22, 23, 24 and 26 total 126, while a median of 22 needs a total of at least 130.
      - text: $22$
        rationale: This lets the 4 lowest counts all be 1, but the counts must be different.
      - text: $23$
        rationale: This divides the remaining 116 by 5 and rounds down, as though the 5 highest counts could be equal.
      - text: $24$
        rationale: This allows repeats throughout, with 4 counts of 1 and the other 122 shared among 5 members.
      - text: $25$
        rationale: This shares all 126 correct answers among the top 5 members, leaving none for the other 4.
    explanation: |
      1. The 9 counts total $9(14) = 126$, and the median $m$ is the 5th count in order.
      2. To leave as much as possible for $m$, make every other count as small as it can be. The lowest 4 are 1, 2, 3 and 4, and the highest 4 are $m + 1$ through $m + 4$.
      3. The total is then at least $5m + 20$, so $5m + 20 \le 126$ and $m \le 21.2$. The greatest whole number that works is 21.

  - id: classic-1-math-56
    conceptId: coordinate-geometry
    difficulty: 3
    stem: A standard $(x, y)$ coordinate plane is printed on a sheet of paper. The paper is folded along the line $y = 2x - 1$ so that the point $P(-1, 7)$ lands on a point $Q$. What are the coordinates of $Q$?
    choices:
      - text: $(-1, -13)$
        rationale: This moves vertically to the line and the same distance beyond it. A reflection moves perpendicular to the line.
      - text: $(3, 5)$
        rationale: This is the point on the fold nearest to $P$, which is only halfway to $Q$.
      - text: $(7, -1)$
        rationale: Swapping the coordinates reflects a point across $y = x$, not across this line.
      - text: $(7, 3)$
        correct: true
        rationale: The segment from $P$ to this point has slope $-\frac{1}{2}$, and its midpoint, $(3, 5)$, is on the fold.
      - text: $(9, 7)$
        rationale: This moves horizontally to the line and the same distance beyond it, so the path is not perpendicular to the fold.
    explanation: |
      1. The fold is the perpendicular bisector of $\overline{PQ}$. Its slope is 2, so $\overline{PQ}$ has slope $-\frac{1}{2}$ and lies on the line $y = -\frac{1}{2}x + \frac{13}{2}$.
      2. Find where the lines meet: $2x - 1 = -\frac{1}{2}x + \frac{13}{2}$ gives $x = 3$. The midpoint of $\overline{PQ}$ is $(3, 5)$.
      3. From $P$ to the midpoint is 4 units right and 2 units down. Repeat that move to reach $Q(7, 3)$.

  - id: classic-1-math-57
    conceptId: function-graphs
    difficulty: 3
    stem: |
      In the standard $(x, y)$ coordinate plane, the graph of the equation below crosses its slant asymptote at exactly 1 point.

      $y = \dfrac{2x^3 + 3x^2 + 7x - 9}{x^2 + 2x + 3}$

      What is the $y$-coordinate of that point?
    choices:
      - text: $-5$
        rationale: This solves $3x - 6 = 0$ as $x = -2$ and substitutes that into the asymptote's equation.
      - text: $2$
        rationale: This is the $x$-coordinate of the point.
      - text: $3$
        correct: true
        rationale: At $x = 2$, the graph and its asymptote, $y = 2x - 1$, both have the height 3.
      - text: $4$
        rationale: This substitutes $x = 2$ into $y = 2x$, which is only the first term of the quotient.
      - text: $7$
        rationale: This substitutes $x = 2$ into $y = 2x + 3$, the result of dividing by $x^2$ instead of by the whole denominator.
    explanation: |
      1. Divide the numerator by the denominator. The quotient is $2x - 1$ and the remainder is $3x - 6$.
      2. So $y = 2x - 1 + \frac{3x - 6}{x^2 + 2x + 3}$, and the slant asymptote is the line $y = 2x - 1$.
      3. The graph meets that line where the leftover fraction equals 0. Solving $3x - 6 = 0$ gives $x = 2$.
      4. Substitute into the line's equation: $y = 2(2) - 1 = 3$.

  - id: classic-1-math-58
    conceptId: number-properties
    difficulty: 3
    stem: How many of the positive integer factors of $60^4$ are both perfect squares and multiples of 24?
    choices:
      - text: $6$
        rationale: This counts the possible exponents of 2 and 3 but ignores the factors that also contain 5.
      - text: $12$
        rationale: This leaves out 0 as an exponent of 5, although a multiple of 24 need not be divisible by 5.
      - text: $18$
        correct: true
        rationale: There are 3 possible exponents of 2, 2 possible exponents of 3, and 3 possible exponents of 5.
      - text: $24$
        rationale: This allows $2^2$ as the power of 2, but a multiple of 24 needs at least $2^3$.
      - text: $45$
        rationale: This counts every factor that is a perfect square, whether or not it is a multiple of 24.
    explanation: |
      1. Since $60 = 2^2 \cdot 3 \cdot 5$, it follows that $60^4 = 2^8 \cdot 3^4 \cdot 5^4$. A factor uses the same primes with exponents no greater than these.
      2. A perfect square has only even exponents. A multiple of $24 = 2^3 \cdot 3$ has at least three 2s and one 3.
      3. The exponent of 2 can be 4, 6 or 8. That of 3 can be 2 or 4. That of 5 can be 0, 2 or 4.
      4. Multiply the counts: $3 \cdot 2 \cdot 3 = 18$.

  - id: classic-1-math-59
    conceptId: area-perimeter
    difficulty: 3
    stem: A circular polishing pad with a radius of 2 inches lies flat in a rectangular tray that measures 20 inches by 14 inches inside, as shown from above. The pad slides once all the way around the tray, always touching at least 1 wall. What is the area, in square inches, of the part of the tray's floor that the pad passes over?
    figure:
      type: diagram
      description: A rectangle 20 inches by 14 inches. A circle of radius 2 inches inside it touches the bottom side. An arrow shows the circle moving along the bottom side and turning up along the right side.
      elements:
        - { shape: polygon, points: [[0, 0], [20, 0], [20, 14], [0, 14]] }
        - { shape: circle, center: [7, 2], radius: 2, fill: shaded }
        - { shape: line, points: [[9.6, 2], [18, 2], [18, 7]], dashed: true, arrow: end }
        - { shape: label, at: [7, 4], text: pad, position: above }
        - { shape: label, at: [10, 0], text: 20 in, position: below }
        - { shape: label, at: [0, 7], text: 14 in, position: left }
    choices:
      - text: $192 + 4\pi$
        correct: true
        rationale: The pad misses a central rectangle of area 72 and 4 corner pieces of total area $16 - 4\pi$.
      - text: $208$
        rationale: This is the entire 4-inch border, but a round pad cannot reach all the way into the corners.
      - text: $208 + 4\pi$
        rationale: This adds the 4 quarter circles to the border without first removing the corner squares that contain them.
      - text: $272$
        rationale: This multiplies the tray's perimeter by the pad's width, which counts each 4-by-4 corner twice.
      - text: $264 + 4\pi$
        rationale: This removes the corner pieces from the floor but not the central rectangle that the pad never reaches.
    explanation: |
      1. The pad is 4 inches across, so it reaches 4 inches in from each wall. It misses a central rectangle of area $(20 - 8)(14 - 8) = 72$.
      2. In each corner, it also misses the part of a 2-by-2 square that lies outside a quarter circle of radius 2. That area is $4 - \pi$ per corner, or $16 - 4\pi$ in all.
      3. Subtract both from the floor's area: $280 - 72 - (16 - 4\pi) = 192 + 4\pi$.

  - id: classic-1-math-60
    conceptId: algebraic-fractions
    difficulty: 3
    stem: |
      In the equation below, $k$ is a constant.

      $\dfrac{2}{x - 3} + \dfrac{kx}{x^2 - 9} = \dfrac{5}{x + 3}$

      What is the sum of all the values of $k$ for which the equation has NO solution for $x$?
    choices:
      - text: $-1$
        rationale: This adds 3 and $-4$ but misses $k = 10$, which leads to the excluded value $x = -3$.
      - text: $3$
        rationale: This finds only the value that makes the $x$-terms cancel and overlooks extraneous solutions.
      - text: $6$
        rationale: This adds $-4$ and 10 but misses $k = 3$, which makes the $x$-terms cancel.
      - text: $9$
        correct: true
        rationale: The equation has no solution when $k$ is 3, $-4$ or 10.
      - text: $13$
        rationale: This adds 3 and 10 but misses $k = -4$, which leads to the excluded value $x = 3$.
    explanation: |
      1. Multiply by $(x - 3)(x + 3)$ to get $2(x + 3) + kx = 5(x - 3)$, which simplifies to $(k - 3)x = -21$.
      2. If $k = 3$, this says $0 = -21$, so there is no solution.
      3. There is also no solution when the only candidate makes a denominator 0. The candidate is $x = 3$ when $k = -4$, and it is $x = -3$ when $k = 10$.
      4. Add the three values: $3 - 4 + 10 = 9$.
