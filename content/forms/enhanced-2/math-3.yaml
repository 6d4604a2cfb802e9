subject: math
questions:
  - id: enhanced-2-math-31
    conceptId: fractions-percentages
    difficulty: 3
    stem: A grocer pays \$1.80 per pound for a shipment of nectarines. He expects to discard 10% of the shipment, to sell $\frac{2}{3}$ of the rest at full price, and to sell all that then remains at 30% off. What full price per pound will make his total sales 35% greater than the cost of the shipment?
    choices:
      - text: $\$2.43$
        rationale: This adds 35% to the cost and ignores both the discarded fruit and the discount.
      - text: $\$2.70$
        rationale: This allows for the discount but not for the discarded fruit.
      - text: $\$2.94$
        rationale: This offsets each of two 10% losses with a 10% increase, but undoing a 10% loss requires dividing by 0.9.
      - text: $\$3.00$
        correct: true
        rationale: On 100 pounds that cost \$180, this price brings in \$180 plus \$63, or \$243.
    explanation: |
      1. Suppose that the shipment is 100 pounds. It costs \$180, so sales must total $1.35(180) = 243$ dollars.
      2. He sells 90 pounds, of which 60 go at the full price, $p$, and 30 go at $0.7p$.
      3. Sales are $60p + 21p = 81p$. Solving $81p = 243$ gives a full price of \$3.00.

  - id: enhanced-2-math-32
    conceptId: center-spread
    difficulty: 3
    stem: The frequency table shows the lengths of all the stays at a campground last week, where $k$ is a positive integer. The median length was exactly 3 nights. How many different values of $k$ are possible?
    figure:
      type: table
      rows:
        - [Nights, Number of stays]
        - [1, 6]
        - [2, '$k$']
        - [3, 4]
        - [4, 9]
        - [5, 8]
    choices:
      - text: $1$
        rationale: This requires equal numbers of stays below and above 3 nights, but the middle can fall anywhere among the 3-night stays.
      - text: $7$
        correct: true
        rationale: The median is 3 for each value of $k$ from 8 through 14.
      - text: $9$
        rationale: This includes $k = 7$ and $k = 15$, which give medians of 3.5 and 2.5.
      - text: $14$
        rationale: This applies only the upper limit on $k$. A small value of $k$ pushes the median above 3.
    explanation: |
      1. There are $6 + k$ stays shorter than 3 nights and 17 stays longer. The median is 3 when each of these groups is less than half of the $27 + k$ stays.
      2. For the shorter stays, $2(6 + k) < 27 + k$, so $k < 15$.
      3. For the longer stays, $2(17) < 27 + k$, so $k > 7$.
      4. The integers 8 through 14 make 7 values.

  - id: enhanced-2-math-33
    conceptId: solids
    difficulty: 3
    stem: A thin heating cable is wrapped tightly around a cylindrical pipe that is 60 inches long and 10 inches in diameter. The cable advances at a constant rate and makes exactly 3 turns from one end of the pipe to the other, as shown. To the nearest inch, how long is the cable?
    figure:
      type: diagram
      description: Side view of a pipe 60 inches long and 10 inches in diameter. A cable starts at the top of the left end, spirals around the pipe 3 times, and stops at the top of the right end. Its hidden parts are dashed.
      elements:
        - { shape: polygon, points: [[0, -5], [60, -5], [60, 5], [0, 5]], fill: light }
        - { shape: curve, expression: '5*cos(0.314159*x)', from: 0, to: 10 }
        - { shape: curve, expression: '5*cos(0.314159*x)', from: 10, to: 20, dashed: true }
        - { shape: curve, expression: '5*cos(0.314159*x)', from: 20, to: 30 }
        - { shape: curve, expression: '5*cos(0.314159*x)', from: 30, to: 40, dashed: true }
        - { shape: curve, expression: '5*cos(0.314159*x)', from: 40, to: 50 }
        - { shape: curve, expression: '5*cos(0.314159*x)', from: 50, to: 60, dashed: true }
        - { shape: line, points: [[0, -8], [60, -8]], arrow: both }
        - { shape: label, at: [30, -8], text: 60 in, position: below }
        - { shape: label, at: [0, 0], text: 10 in, position: left }
        - { shape: label, at: [30, 6], text: side view, position: above }
    choices:
      - text: $68$
        rationale: This is the length of a cable that makes only 1 turn along the 60 inches.
      - text: $85$
        rationale: This measures a flat zigzag across the diameter, but each half turn follows half of the circumference.
      - text: $94$
        rationale: This is 3 circumferences, which ignores the cable's advance along the pipe.
      - text: $112$
        correct: true
        rationale: Unrolled, the cable is the hypotenuse of a right triangle with legs of 60 and $30\pi$.
    explanation: |
      1. Imagine rolling the pipe across a floor so that the cable unwinds. Because it advances at a constant rate, the cable lies in a straight line.
      2. In 3 turns, the pipe rolls 3 circumferences, or $30\pi$ inches. At a right angle to that direction, the cable advances 60 inches.
      3. By the Pythagorean theorem, its length is $\sqrt{(30\pi)^2 + 60^2} \approx 112$ inches.

  - id: enhanced-2-math-34
    conceptId: quadratics
    difficulty: 3
    stem: A farmer will fence 3 sides of a rectangle against a long barn wall and split it into 3 pens with 2 dividers perpendicular to the wall, shown dashed. The outer fence costs \$10 per foot, the dividers cost \$5 per foot, and the wall needs no fence. What is the greatest total area, in square feet, that the pens can have if she spends \$1,800?
    figure:
      type: diagram
      caption: One possible layout
      description: A rectangle has a barn wall along its top side and fence on its other 3 sides. Two dashed dividers, perpendicular to the wall, run from the wall to the opposite side.
      elements:
        - { shape: polygon, points: [[-14, 36], [86, 36], [86, 46], [-14, 46]], fill: light }
        - { shape: label, at: [36, 41], text: barn }
        - { shape: line, points: [[0, 36], [0, 0], [72, 0], [72, 36]], accent: true }
        - { shape: line, points: [[24, 0], [24, 36]], dashed: true }
        - { shape: line, points: [[48, 0], [48, 36]], dashed: true }
    choices:
      - text: $2{,}700$
        correct: true
        rationale: The best rectangle extends 30 feet from the wall and 90 feet along it.
      - text: $3{,}240$
        rationale: This pays for only 1 of the 2 dividers.
      - text: $4{,}050$
        rationale: This spends all \$1,800 on the outer fence and nothing on the dividers.
      - text: $5{,}400$
        rationale: This multiplies the best depth, 30, by 180 instead of by the remaining length, $180 - 3(30)$.
    explanation: |
      1. Let the rectangle extend $x$ feet from the wall and $y$ feet along it. The cost is $10(2x + y) + 5(2x) = 1{,}800$.
      2. Solve for $y$ to get $y = 180 - 3x$, so the area is $x(180 - 3x)$.
      3. This parabola opens downward and has zeros at 0 and 60. Its maximum is halfway between them, at $x = 30$.
      4. Then $y = 90$, and the area is 2,700 square feet.

  - id: enhanced-2-math-35
    conceptId: coordinate-geometry
    difficulty: 3
    stem: |
      On a map whose coordinates are in kilometers, a straight highway follows the line $3x + 4y = 61$, and the shore of a crater lake is the circle below.

      $(x - 1)^2 + (y - 2)^2 = 9$

      What is the shortest distance, in kilometers, from the highway to the shore?
    choices:
      - text: $7$
        correct: true
        rationale: The highway is 10 kilometers from the center, and the radius accounts for 3 of them.
      - text: $9.5$
        rationale: This measures straight up from the top of the circle, but the shortest path is perpendicular to the highway.
      - text: $10$
        rationale: This is the distance from the highway to the center of the lake.
      - text: $13$
        rationale: This adds the radius, which gives the distance to the far shore.
    explanation: |
      1. The shortest path lies on the line through the center, $(1, 2)$, that is perpendicular to the highway. The highway's slope is $-\frac{3}{4}$, so this line's slope is $\frac{4}{3}$.
      2. Its points have the form $(1 + 3t, 2 + 4t)$. Substituting into the highway's equation gives $11 + 25t = 61$, so $t = 2$ and the point is $(7, 10)$.
      3. That point is $\sqrt{6^2 + 8^2} = 10$ kilometers from the center.
      4. Subtract the radius, 3, to get 7 kilometers.

  - id: enhanced-2-math-36
    conceptId: circles
    difficulty: 3
    stem: The figure shows the circular ends of 2 rolls of carpet in a rack whose vertical walls are 19 inches apart. The larger circle has a radius of 8 inches and is tangent to the floor and the left wall. The smaller has a radius of 5 inches and is tangent to the larger circle and the right wall. To the nearest 0.1 inch, how far above the floor is the top of the smaller circle?
    figure:
      type: diagram
      description: An open rack is 19 inches wide. A circle of radius 8 inches sits in its lower left corner. A circle of radius 5 inches rests on the upper right of that circle and against the right wall.
      elements:
        - { shape: line, points: [[0, 27], [0, 0], [19, 0], [19, 27]] }
        - { shape: circle, center: [8, 8], radius: 8, fill: light }
        - { shape: circle, center: [14, 19.533], radius: 5, fill: light }
        - { shape: line, points: [[8, 8], [0, 8]], dashed: true }
        - { shape: line, points: [[14, 19.533], [19, 19.533]], dashed: true }
        - { shape: point, at: [8, 8] }
        - { shape: point, at: [14, 19.533] }
        - { shape: label, at: [4, 8], text: $8$, position: above }
        - { shape: label, at: [16.2, 19.533], text: $5$, position: above }
        - { shape: label, at: [9.5, 0], text: $19$, position: below }
    choices:
      - text: $24.5$
        correct: true
        rationale: The centers differ in height by $\sqrt{133}$, and the 2 radii add 13 inches more.
      - text: $25.6$
        rationale: This uses the difference of the radii, 3, as the horizontal distance between the centers, as though both circles touched the same wall.
      - text: $26.0$
        rationale: This adds the 2 diameters, as though one center were directly above the other.
      - text: $27.3$
        rationale: This adds $13^2$ and $6^2$, but the segment joining the centers is the hypotenuse.
    explanation: |
      1. The circles are tangent, so their centers are $8 + 5 = 13$ inches apart.
      2. Each center is one radius from its wall, so the horizontal distance between the centers is $19 - 8 - 5 = 6$ inches.
      3. The vertical distance between them is $\sqrt{13^2 - 6^2} \approx 11.5$ inches.
      4. Add the 8 inches below the lower center and the 5 inches above the upper center to get 24.5 inches.

  - id: enhanced-2-math-37
    conceptId: systems
    difficulty: 3
    stem: The lines $3x + 2y = k$ and $x - y = 6$ intersect at a point in Quadrant IV of the standard $(x, y)$ coordinate plane, not on either axis. How many different integers could $k$ be?
    choices:
      - text: $5$
        rationale: This counts only the intersections with integer coordinates, but only $k$ must be an integer.
      - text: $17$
        rationale: This counts only positive values of $k$, leaving out 0 and the negative values.
      - text: $29$
        correct: true
        rationale: Every integer from $-11$ through 17 makes $x$ positive and $y$ negative.
      - text: $31$
        rationale: This includes $-12$ and 18, which put the intersection on an axis.
    explanation: |
      1. Substitute $y = x - 6$ into the first equation to get $5x - 12 = k$.
      2. In Quadrant IV, $x > 0$ and $y < 0$. Since $y = x - 6$, these conditions mean $0 < x < 6$.
      3. Over that interval, $5x - 12$ takes every value strictly between $-12$ and 18.
      4. Those values include 11 negative integers, 0, and 17 positive integers, for a total of 29.

  - id: enhanced-2-math-38
    conceptId: composition-inverses
    difficulty: 3
    stem: The function $f$ is defined only for $-5 \le x \le 5$, and its graph is shown. How many values of $x$ satisfy $f(f(x)) = -1$?
    figure:
      type: diagram
      description: The graph of f is 3 connected segments, from (−5, −3) up to (−2, 3), down to (1, −3), and up to (5, 5).
      xAxis: { min: -6, max: 6, step: 5, minorStep: 1 }
      yAxis: { min: -5, max: 6, step: 2, minorStep: 1 }
      elements:
        - { shape: line, points: [[-5, -3], [-2, 3], [1, -3], [5, 5]], accent: true }
        - { shape: point, at: [-5, -3] }
        - { shape: point, at: [-2, 3] }
        - { shape: point, at: [1, -3] }
        - { shape: point, at: [5, 5] }
    choices:
      - text: $3$
        rationale: This counts the solutions of $f(x) = -1$, applying the function only once.
      - text: $6$
        correct: true
        rationale: The inner value can be 0 or 2, and the graph reaches each of those heights 3 times.
      - text: $7$
        rationale: This extends the graph past its left endpoint to reach a height of $-4$.
      - text: $9$
        rationale: This assumes that each of the 3 inner values occurs 3 times, but $f(x)$ never equals $-4$.
    explanation: |
      1. Work from the outside in. The graph has a height of $-1$ at the inputs $-4$, 0, and 2, so the inner value, $f(x)$, must be one of those numbers.
      2. The graph never falls below $-3$, so $f(x) = -4$ has no solution.
      3. The horizontal lines $y = 0$ and $y = 2$ each cross the graph 3 times, which gives 6 values of $x$.

  - id: enhanced-2-math-39
    conceptId: vectors-matrices
    difficulty: 3
    stem: Vector $\mathbf{u}$ has a magnitude of 7, vector $\mathbf{v}$ has a magnitude of 9, and their sum, $\mathbf{u} + \mathbf{v}$, has a magnitude of 14. What is the magnitude of $\mathbf{u} - \mathbf{v}$?
    choices:
      - text: $8$
        correct: true
        rationale: The squared magnitude of the sum is $130 + 66$, so that of the difference is $130 - 66 = 64$.
      - text: $\sqrt{97}$
        rationale: This subtracts 33 instead of 66 from 130, leaving the factor of 2 out of the middle term when squaring the difference.
      - text: $\sqrt{130}$
        rationale: This treats the vectors as perpendicular, but then their sum would also have this magnitude.
      - text: $14$
        rationale: This assumes that reversing $\mathbf{v}$ does not change the magnitude of the result.
    explanation: |
      1. Choose axes so that $\mathbf{u} = \langle 7, 0 \rangle$, and let $\mathbf{v} = \langle a, b \rangle$, where $a^2 + b^2 = 81$.
      2. The squared magnitude of the sum is $(7 + a)^2 + b^2 = 130 + 14a$. This equals 196, so $14a = 66$.
      3. The squared magnitude of the difference is $(7 - a)^2 + b^2 = 130 - 14a = 64$.
      4. The magnitude is $\sqrt{64} = 8$.

  - id: enhanced-2-math-40
    conceptId: number-properties
    difficulty: 3
    stem: When the product $12 \cdot 8^{111} \cdot 25^{169}$ is written out as a whole number, how many digits does it have?
    choices:
      - text: $280$
        rationale: This adds the exponents 111 and 169, but they are not exponents of 10.
      - text: $335$
        rationale: This counts only the zeros at the end of the number.
      - text: $338$
        correct: true
        rationale: The number is 375 followed by 335 zeros.
      - text: $339$
        rationale: This adds the 3 digits of 375 to all 336 digits of $10^{335}$, but 375 replaces the leading 1.
    explanation: |
      1. Factor into primes. Since $12 = 3 \cdot 2^2$, $8^{111} = 2^{333}$, and $25^{169} = 5^{338}$, the product is $3 \cdot 2^{335} \cdot 5^{338}$.
      2. Pair each 2 with a 5 to make a 10. The product becomes $3 \cdot 5^3 \cdot 10^{335}$.
      3. This is 375 followed by 335 zeros, which has $3 + 335 = 338$ digits.

  - id: enhanced-2-math-41
    conceptId: trigonometric-functions
    difficulty: 3
    stem: |
      For a certain constant $k$, the maximum value of the function below is 12.

      $f(x) = k + 8\sin x - 8\cos^2 x$

      What is the minimum value of the function?
    choices:
      - text: $-6$
        correct: true
        rationale: With $k = 4$, the minimum occurs when $\sin x = -\frac{1}{2}$.
      - text: $-4$
        rationale: This assumes that the minimum occurs when $\sin x = -1$, but the function is quadratic in the sine.
      - text: $-\frac{1}{2}$
        rationale: This is the value of $\sin x$ at the minimum, not the value of the function.
      - text: $4$
        rationale: This is the value of $k$, not the minimum of the function.
    explanation: |
      1. Let $s = \sin x$, so $-1 \le s \le 1$. Since $\cos^2 x = 1 - s^2$, the function equals $8s^2 + 8s + k - 8$.
      2. This parabola opens upward and has its vertex at $s = -\frac{1}{2}$.
      3. The maximum is at the endpoint farther from the vertex, $s = 1$. So $k + 8 = 12$ and $k = 4$.
      4. The minimum is at the vertex: $2 - 4 + 4 - 8 = -6$.

  - id: enhanced-2-math-42
    conceptId: polynomials
    difficulty: 3
    stem: |
      The 3 real zeros of the polynomial below, listed from least to greatest, form an arithmetic sequence.

      $p(x) = x^3 - 12x^2 + kx - 44$

      What is the value of the constant $k$?
    choices:
      - text: $11$
        rationale: This is the product of the least and greatest zeros, which is only one part of $k$.
      - text: $21$
        rationale: This changes the sign of the constant term, solving $64 - 192 + 4k + 44 = 0$.
      - text: $32$
        rationale: This leaves out the constant term, solving $64 - 192 + 4k = 0$.
      - text: $43$
        correct: true
        rationale: With this value, the zeros are $4 - \sqrt{5}$, 4, and $4 + \sqrt{5}$.
    explanation: |
      1. Write the zeros as $m - d$, $m$, and $m + d$. Their sum is $3m$.
      2. When a cubic's leading coefficient is 1, the sum of its zeros is the opposite of the coefficient of $x^2$. So $3m = 12$ and $m = 4$.
      3. Since 4 is a zero, $p(4) = 64 - 192 + 4k - 44 = 0$.
      4. Then $4k = 172$, and $k = 43$.

  - id: enhanced-2-math-43
    conceptId: compound-probability
    difficulty: 3
    unscored: true
    stem: A bread van and a dairy truck will arrive at a market independently, each at a random time between 6:00 a.m. and 7:00 a.m., with all times equally likely. The van will stay for 10 minutes, and the truck will stay for 20 minutes. What is the probability that both will be at the market at the same time?
    choices:
      - text: $\frac{31}{72}$
        correct: true
        rationale: The arrival times that overlap cover 1,550 of the 3,600 square units of possible pairs.
      - text: $\frac{1}{2}$
        rationale: This allows a 30-minute window for every arrival, but the window is cut short near 6:00 and 7:00.
      - text: $\frac{5}{9}$
        rationale: This has both vehicles stay for 20 minutes.
      - text: $\frac{41}{72}$
        rationale: This is the probability that the vehicles miss each other.
    explanation: |
      1. Let the van arrive $x$ minutes after 6:00 and the truck $y$ minutes after. The pairs $(x, y)$ fill a square with an area of $60^2 = 3{,}600$.
      2. The vehicles miss each other if $y > x + 10$ or $x > y + 20$.
      3. Those regions are corner triangles, one with legs of 50 and one with legs of 40. Their areas total $1{,}250 + 800 = 2{,}050$.
      4. The rest of the square gives the probability $\frac{1{,}550}{3{,}600} = \frac{31}{72}$.

  - id: enhanced-2-math-44
    conceptId: triangle-trigonometry
    difficulty: 3
    stem: Posts $A$, $B$, $C$, and $D$ stand in that order on the edge of a circular plaza, with $AB = 8$ meters, $BC = 15$ meters, and $CD = 7$ meters. The measure of $\angle ABC$ is $60^\circ$. To the nearest 0.1 square meter, what is the area of quadrilateral $ABCD$?
    choices:
      - text: $44.0$
        rationale: This uses $\frac{1}{2}$, the cosine of $60^\circ$, in place of the sine in both triangle areas.
      - text: $52.0$
        rationale: This is the area of $\triangle ABC$ only.
      - text: $73.2$
        rationale: This assumes that $AD = CD = 7$ instead of solving for $AD$.
      - text: $76.2$
        correct: true
        rationale: Diagonal $\overline{AC}$ divides the quadrilateral into triangles with areas of $30\sqrt{3}$ and $14\sqrt{3}$.
    explanation: |
      1. By the law of cosines, $AC^2 = 8^2 + 15^2 - 2(8)(15)\cos 60^\circ = 169$.
      2. Opposite angles of an inscribed quadrilateral are supplementary, so $\angle D$ measures $120^\circ$.
      3. Let $AD = x$. The law of cosines in $\triangle ACD$ gives $169 = x^2 + 49 + 7x$, whose positive solution is 8.
      4. A triangle's area is $\frac{1}{2}ab\sin C$, so the total is $60\sin 60^\circ + 28\sin 120^\circ \approx 76.2$ square meters.

  - id: enhanced-2-math-45
    conceptId: exponentials-logarithms
    difficulty: 3
    stem: Points $A$ and $B$ lie on the graph of $y = \log_6 x$ in the standard $(x, y)$ coordinate plane. The midpoint of $\overline{AB}$ is $(39, 2)$. What is the positive difference between the $x$-coordinates of $A$ and $B$?
    choices:
      - text: $15$
        rationale: This is the horizontal distance from the midpoint to either point, which is half of the difference.
      - text: $30$
        correct: true
        rationale: The $x$-coordinates are 24 and 54, whose mean is 39 and whose product is $6^4$.
      - text: $54$
        rationale: This is the greater $x$-coordinate, from which the lesser must still be subtracted.
      - text: $78$
        rationale: This is the sum of the $x$-coordinates, not their difference.
    explanation: |
      1. The $x$-coordinates have a mean of 39, so write them as $39 - d$ and $39 + d$.
      2. The $y$-coordinates have a mean of 2, so $\log_6(39 - d) + \log_6(39 + d) = 4$.
      3. A sum of logarithms is the logarithm of a product. Therefore $39^2 - d^2 = 6^4$, which gives $d^2 = 225$ and $d = 15$.
      4. The coordinates differ by $2d = 30$.
