subject: math
questions:
  - id: enhanced-4-math-31
    conceptId: systems
    difficulty: 3
    stem: An airport has 3 snowplows, each of which works at its own constant rate. The table gives the time that each pair of plows takes to clear a runway. To the nearest minute, how long would the *fastest* plow take to clear the runway alone?
    figure:
      type: table
      rows:
        - [Plows, Time (min)]
        - [1 and 2, 30]
        - [1 and 3, 36]
        - [2 and 3, 45]
    choices:
      - text: $51$
        correct: true
        rationale: Plow 1 clears $\frac{7}{360}$ of the runway per minute, so it needs about 51.4 minutes.
      - text: $60$
        rationale: This doubles the time of the fastest pair, as though those 2 plows were equally fast.
      - text: $72$
        rationale: This is the time for Plow 2, the slower member of the fastest pair.
      - text: $120$
        rationale: This subtracts the fastest pair's rate from the total rate, which leaves the slowest plow.
    explanation: |
      1. Rates add, but times do not. Treat the runway as 180 units of work, so the pairs clear 6, 5, and 4 units per minute.
      2. Adding these rates counts every plow twice. All 3 plows together clear $15 \div 2 = 7.5$ units per minute.
      3. The fastest plow is the one missing from the slowest pair. Its rate is $7.5 - 4 = 3.5$.
      4. Alone, it needs $180 \div 3.5 \approx 51$ minutes.

  - id: enhanced-4-math-32
    conceptId: angles-polygons
    difficulty: 3
    stem: A carpenter cuts 4 congruent triangles from the corners of a 20-inch square board, leaving the *regular* octagon shown. To the nearest square inch, what is the area of the octagon?
    figure:
      type: diagram
      description: A shaded regular octagon fits inside a dashed square with 20-inch sides. Four of the octagon's sides lie on the sides of the square.
      elements:
        - { shape: polygon, points: [[0, 0], [20, 0], [20, 20], [0, 20]], dashed: true }
        - { shape: polygon, points: [[5.858, 0], [14.142, 0], [20, 5.858], [20, 14.142], [14.142, 20], [5.858, 20], [0, 14.142], [0, 5.858]], fill: shaded }
        - { shape: line, points: [[22, 0], [22, 20]], arrow: both }
        - { shape: label, at: [22, 10], text: 20 in, position: right }
    choices:
      - text: $263$
        rationale: This uses the octagon's side, about 8.28, as the leg of each corner triangle instead of as its hypotenuse.
      - text: $283$
        rationale: This takes 10 inches as the distance from the center to a vertex, but it is the distance to a side.
      - text: $311$
        rationale: This divides each side of the square into thirds, which makes the slanted sides longer than the others.
      - text: $331$
        correct: true
        rationale: The 4 corner triangles remove about 69 of the board's 400 square inches.
    explanation: |
      1. Each corner is an isosceles right triangle. If its legs are $x$, its hypotenuse is $x\sqrt{2}$, and every side of the regular octagon has that length.
      2. One side of the square consists of 2 legs and 1 side of the octagon: $2x + x\sqrt{2} = 20$. So $x \approx 5.858$.
      3. The 4 triangles have a total area of $2x^2 \approx 68.6$, which leaves about 331 square inches.

  - id: enhanced-4-math-33
    conceptId: sequences-series
    difficulty: 3
    stem: The 1st term of an arithmetic sequence is 60, and $S_n$ is the sum of its first $n$ terms. Given that $S_7 = S_{18}$, what is the greatest value of $S_n$ for any $n$?
    choices:
      - text: $315$
        rationale: This is the value of $S_7$ and $S_{18}$. The sums between them are greater.
      - text: $390$
        correct: true
        rationale: The terms fall by 5 from 60 to 0, and those 13 terms have a mean of 30.
      - text: $420$
        rationale: This takes the 14th term, instead of the 13th, as the term that equals 0.
      - text: $780$
        rationale: This multiplies 13 by the sum of the first and last terms without dividing by 2.
    explanation: |
      1. Since $S_7 = S_{18}$, the 8th through 18th terms add to 0.
      2. Those 11 terms are evenly spaced, so their middle term, the 13th, is 0. The terms before it are positive, and the terms after it are negative.
      3. The sum is greatest just before the negative terms begin: $S_{13} = 13 \cdot \frac{60 + 0}{2} = 390$.

  - id: enhanced-4-math-34
    conceptId: vectors-matrices
    difficulty: 3
    stem: |
      For the matrices below, the products $PQ$ and $QP$ are equal.

      $P = \begin{bmatrix} 2 & -1 \\ 3 & 4 \end{bmatrix}$

      $Q = \begin{bmatrix} x & 2 \\ y & 1 \end{bmatrix}$

      If it can be determined, what is the value of $x + y$?
    choices:
      - text: $-11$
        rationale: This loses the negative sign on $x$ in $3 = -x + 8$ and uses $x = -5$.
      - text: $-1$
        correct: true
        rationale: The products agree in all 4 entries when $x = 5$ and $y = -6$.
      - text: $11$
        rationale: This loses the negative sign on $y$ in $10 = -y + 4$ and uses $y = 6$.
      - text: Cannot be determined from the given information
        rationale: This assumes that $PQ = QP$ for all $x$ and $y$, but order usually matters in matrix multiplication.
    explanation: |
      1. Each entry of a product pairs a row of the first matrix with a column of the second. Start with the second column of $PQ$, which contains no variables. Its entries are 3 and 10.
      2. The second column of $QP$ has the entries $-x + 8$ and $-y + 4$.
      3. Match the entries to get $x = 5$ and $y = -6$. The first columns then agree as well.
      4. The sum is $-1$.

  - id: enhanced-4-math-35
    conceptId: coordinate-geometry
    difficulty: 3
    stem: Square $ABCD$ has vertex $A$ on the positive $y$-axis, vertex $B$ on the positive $x$-axis, and vertex $C$ at $(17, 6)$, as shown. What is the area of the square, in square coordinate units?
    figure:
      type: diagram
      description: A tilted square ABCD lies in Quadrant I, with A on the y-axis, B on the x-axis, and C at (17, 6).
      xAxis: { min: -2, max: 21, step: 1 }
      yAxis: { min: -2, max: 18, step: 1 }
      hidesGrid: true
      elements:
        - { shape: polygon, points: [[0, 11], [6, 0], [17, 6], [11, 17]], fill: light }
        - { shape: point, at: [0, 11], text: $A$, position: left }
        - { shape: point, at: [6, 0], text: $B$, position: below }
        - { shape: point, at: [17, 6], text: '$C(17, 6)$', position: right }
        - { shape: point, at: [11, 17], text: $D$, position: above }
    choices:
      - text: $121$
        rationale: This uses 11, the horizontal distance from $B$ to $C$, as the side length.
      - text: $157$
        correct: true
        rationale: Each side is the hypotenuse of a right triangle with legs of 6 and 11.
      - text: $162.5$
        rationale: This uses the distance from the origin to $C$ as the square's diagonal, but the origin is not a vertex.
      - text: $325$
        rationale: This uses the distance from the origin to $C$ as the side length.
    explanation: |
      1. Call the origin $O$, and draw a vertical segment from $C$ to $E(17, 0)$.
      2. Right triangles $\triangle AOB$ and $\triangle BEC$ have equal hypotenuses, and their angles at $B$ are complementary. The triangles are therefore congruent, with $OB = EC = 6$.
      3. That leaves $BE = 17 - 6 = 11$.
      4. The area of the square is $BC^2 = 11^2 + 6^2 = 157$.

  - id: enhanced-4-math-36
    conceptId: area-perimeter
    difficulty: 3
    stem: Points $D$, $E$, and $F$ lie on the sides of a triangular park, $\triangle ABC$, as shown. Point $D$ is $\frac{1}{3}$ of the way from $A$ to $B$, point $E$ is $\frac{1}{4}$ of the way from $B$ to $C$, and point $F$ is halfway from $C$ to $A$. The shaded playground has an area of 119 square meters. What is the area of the whole park, in square meters?
    figure:
      type: diagram
      description: Triangle ABC has D on side AB, E on side BC, and F on side CA. Triangle DEF is shaded.
      elements:
        - { shape: polygon, points: [[8, 0], [20, 4], [4, 8]], fill: shaded }
        - { shape: polygon, points: [[0, 0], [24, 0], [8, 16]] }
        - { shape: label, at: [0, 0], text: $A$, position: below }
        - { shape: label, at: [24, 0], text: $B$, position: below }
        - { shape: label, at: [8, 16], text: $C$, position: above }
        - { shape: point, at: [8, 0], text: $D$, position: below }
        - { shape: point, at: [20, 4], text: $E$, position: above-right }
        - { shape: point, at: [4, 8], text: $F$, position: above-left }
    choices:
      - text: $168$
        rationale: This treats the playground as $\frac{17}{24}$ of the park, but that is the unshaded fraction.
      - text: $289$
        rationale: This is the area of the 3 unshaded corners, without the playground.
      - text: $357$
        rationale: This assumes that the playground is $\frac{1}{3}$ of the park because $D$ is $\frac{1}{3}$ of the way along the base.
      - text: $408$
        correct: true
        rationale: The playground is $\frac{7}{24}$ of the park, and $\frac{7}{24}(408) = 119$.
    explanation: |
      1. Compare each corner triangle with the park. Triangle $ADF$ has $\frac{1}{3}$ of the base and $\frac{1}{2}$ of the height, so it has $\frac{1}{6}$ of the area.
      2. In the same way, the corner at $B$ has $\frac{2}{3} \cdot \frac{1}{4} = \frac{1}{6}$ of the area, and the corner at $C$ has $\frac{3}{4} \cdot \frac{1}{2} = \frac{3}{8}$.
      3. The corners total $\frac{17}{24}$, leaving $\frac{7}{24}$ for the playground.
      4. The park's area is $119 \div \frac{7}{24} = 408$ square meters.

  - id: enhanced-4-math-37
    conceptId: polynomials
    difficulty: 3
    stem: |
      What is the product of all the *real* solutions of the equation below?

      $(x - 1)(x + 1)(x + 3)(x + 5) = 48$
    choices:
      - text: $-63$
        rationale: This is the product of all 4 solutions, including the 2 that are not real.
      - text: $-9$
        correct: true
        rationale: The real solutions are $-2 + \sqrt{13}$ and $-2 - \sqrt{13}$, whose product is $4 - 13$.
      - text: $7$
        rationale: This is the product of the solutions of $x^2 + 4x + 7 = 0$, which are not real.
      - text: $9$
        rationale: This reads the product from $x^2 + 4x = 9$ without first moving the 9 to the left side.
    explanation: |
      1. Multiply the outer factors and the inner factors to get $(x^2 + 4x - 5)(x^2 + 4x + 3) = 48$.
      2. Let $u = x^2 + 4x$. Then $u^2 - 2u - 63 = 0$, so $u = 9$ or $u = -7$.
      3. The equation $x^2 + 4x + 7 = 0$ has a negative discriminant and no real solutions.
      4. The equation $x^2 + 4x - 9 = 0$ has 2 real solutions, and their product is its constant term, $-9$.

  - id: enhanced-4-math-38
    conceptId: function-graphs
    difficulty: 3
    stem: A function $f$ has exactly 7 different real zeros, and $f(x) = f(10 - x)$ for every real number $x$. If $g(x) = f(x - 2)$, what is the sum of the real zeros of $g$?
    choices:
      - text: $21$
        rationale: This shifts the zeros 2 units left, but replacing $x$ with $x - 2$ shifts a graph right.
      - text: $37$
        rationale: This adds 2 to the sum only once, but each of the 7 zeros increases by 2.
      - text: $42$
        rationale: This adds the 3 pairs of zeros but leaves out the zero on the axis of symmetry.
      - text: $49$
        correct: true
        rationale: The 7 zeros of $g$ are symmetric about $x = 7$, so their mean is 7.
    explanation: |
      1. The inputs $x$ and $10 - x$ are equally far from 5, so the graph of $f$ is symmetric about the line $x = 5$.
      2. Its zeros come in pairs that add to 10. Since there are 7, there are 3 pairs and one zero at 5 itself. Their sum is 35.
      3. The graph of $g$ is shifted 2 units right, which adds 2 to each zero: $35 + 7(2) = 49$.

  - id: enhanced-4-math-39
    conceptId: center-spread
    difficulty: 3
    stem: |
      The masses of the eggs from a farm are normally distributed. About 16% are less than 54 grams, and about 2.5% are greater than 69 grams. The farm sells all the eggs that are at least 54 grams, and no others. Which of the following is closest to the percent of the eggs *sold* that are greater than 64 grams?

      (Note: About 68% of normally distributed values are within 1 standard deviation of the mean, and about 95% are within 2.)
    choices:
      - text: $13\%$
        rationale: This multiplies 16% by 0.84 instead of dividing by 0.84.
      - text: $16\%$
        rationale: This is the percent of all the eggs, including those that are not sold.
      - text: $19\%$
        correct: true
        rationale: Of every 84 eggs sold, about 16 are greater than 64 grams.
      - text: $38\%$
        rationale: This puts all 32% of the eggs that are outside 1 standard deviation above 64 grams, but half of them are below 54 grams.
    explanation: |
      1. Each tail beyond 1 standard deviation holds 16%, and each tail beyond 2 holds 2.5%. So 54 is 1 standard deviation below the mean, and 69 is 2 above it.
      2. Those 15 grams span 3 standard deviations. The standard deviation is 5, and the mean is 59.
      3. Then 64 is 1 standard deviation above the mean, so 16% of all the eggs exceed it.
      4. Only 84% of the eggs are sold, and $\frac{16}{84} \approx 19\%$.

  - id: enhanced-4-math-40
    conceptId: circles
    difficulty: 3
    unscored: true
    stem: A circle is tangent to all 3 sides of right triangle $\triangle ABC$, as shown. It touches the hypotenuse at $T$, where $AT = 7$ inches and $TB = 30$ inches. What is the perimeter of the triangle, in inches?
    figure:
      type: diagram
      description: Triangle ABC has a right angle at C and an inscribed circle. The circle touches hypotenuse AB at T, with AT = 7 and TB = 30.
      elements:
        - { shape: circle, center: [5, 5], radius: 5, fill: light }
        - { shape: polygon, points: [[0, 12], [35, 0], [0, 0]] }
        - { shape: angle, points: [[35, 0], [0, 0], [0, 12]], right: true }
        - { shape: point, at: [6.622, 9.73], text: $T$, position: above-right }
        - { shape: label, at: [0, 12], text: $A$, position: left }
        - { shape: label, at: [35, 0], text: $B$, position: right }
        - { shape: label, at: [0, 0], text: $C$, position: left }
        - { shape: label, at: [3.5, 10.9], text: $7$, position: above }
        - { shape: label, at: [20.8, 4.9], text: $30$, position: above-right }
    choices:
      - text: $47$
        rationale: This adds the 2 legs but not the hypotenuse.
      - text: $74$
        rationale: This takes the legs to be 7 and 30, leaving out the 2 tangent segments from $C$.
      - text: $79$
        rationale: This adds the radius to only 1 of the 2 legs.
      - text: $84$
        correct: true
        rationale: The radius is 5, so the sides are 12, 35, and 37 inches long.
    explanation: |
      1. The 2 tangent segments from a vertex are equal. They measure 7 from $A$ and 30 from $B$. Those from $C$ form a square with 2 radii, so they measure $r$.
      2. The legs are $r + 7$ and $r + 30$, so $(r + 7)^2 + (r + 30)^2 = 37^2$.
      3. This simplifies to $r^2 + 37r - 210 = 0$, whose positive solution is 5.
      4. The perimeter is $12 + 35 + 37 = 84$ inches.

  - id: enhanced-4-math-41
    conceptId: exponents-radicals
    difficulty: 3
    stem: |
      The positive numbers $a$, $b$, and $k$ satisfy $3^a = 5^b = k$ as well as the equation below.

      $\dfrac{2}{a} + \dfrac{1}{b} = \dfrac{1}{2}$

      What is the value of $k$?
    choices:
      - text: $45$
        rationale: This is the value of $\sqrt{k}$, which must still be squared.
      - text: $196$
        rationale: This adds 9 and 5 before squaring, but adding exponents multiplies the powers.
      - text: $900$
        rationale: This takes $k^{2/a}$ to be $2 \cdot 3$ instead of $3^2$.
      - text: $2{,}025$
        correct: true
        rationale: The square root of $k$ is $3^2 \cdot 5 = 45$.
    explanation: |
      1. Raise both sides of $3^a = k$ to the power $\frac{1}{a}$ to get $k^{1/a} = 3$. In the same way, $k^{1/b} = 5$.
      2. Use each side of the fraction equation as an exponent on $k$. Adding exponents multiplies powers, so $k^{2/a} \cdot k^{1/b} = k^{1/2}$.
      3. The left side is $3^2 \cdot 5 = 45$. Therefore $\sqrt{k} = 45$ and $k = 2{,}025$.

  - id: enhanced-4-math-42
    conceptId: function-notation
    difficulty: 3
    stem: |
      A function $f$ has the property below for all real numbers $a$ and $b$.

      $f(a + b) = f(a) + f(b) + 2ab$

      Given that $f(3) = 15$, what is $f(10)$?
    choices:
      - text: $30$
        rationale: This finds $f(1) = 3$ and multiplies by 10, ignoring the term $2ab$ from then on.
      - text: $50$
        rationale: This assumes that the output is always 5 times the input.
      - text: $102$
        rationale: This adds $f(9)$ and $f(1)$ but leaves out the term $2ab$ in that last step.
      - text: $120$
        correct: true
        rationale: With $f(9) = 99$ and $f(1) = 3$, the property gives $99 + 3 + 18$.
    explanation: |
      1. First find $f(1)$. The property gives $f(2) = 2f(1) + 2$, and then $f(3) = f(2) + f(1) + 4 = 3f(1) + 6$. So $f(1) = 3$.
      2. Build up from 3 to get $f(6) = 15 + 15 + 18 = 48$ and $f(9) = 48 + 15 + 36 = 99$.
      3. Use $a = 9$ and $b = 1$ to get $f(10) = 99 + 3 + 18 = 120$.

  - id: enhanced-4-math-43
    conceptId: algebraic-fractions
    difficulty: 3
    stem: The equation $\sqrt{8x + 24} = x + k$ has exactly 2 different real solutions for $x$ if and only if the constant $k$ satisfies which of the following?
    choices:
      - text: $k < 5$
        rationale: This only makes the squared equation have 2 solutions. When $k < 3$, one of them is extraneous.
      - text: $3 \le k < 5$
        correct: true
        rationale: For these values, the squared equation has 2 solutions, and neither makes $x + k$ negative.
      - text: $3 \le k \le 5$
        rationale: This includes $k = 5$, for which the line is tangent to the curve and there is only 1 solution.
      - text: $k \ge 3$
        rationale: This only keeps $x + k$ from being negative. When $k > 5$, the line passes above the entire curve.
    explanation: |
      1. Picture the graphs. The curve starts at $(-3, 0)$ and flattens as it rises. The line has a slope of 1 and moves up as $k$ increases.
      2. For $k < 3$, they meet once. At $k = 3$, the line reaches the curve's endpoint, and a second intersection appears.
      3. Squaring gives $x^2 + (2k - 8)x + k^2 - 24 = 0$. Its discriminant, $160 - 32k$, is positive only when $k < 5$.
      4. Both conditions hold when $3 \le k < 5$.

  - id: enhanced-4-math-44
    conceptId: compound-probability
    difficulty: 3
    stem: Twelve pegs are equally spaced around a circle, as shown. A student will choose 3 different pegs at random and stretch a rubber band around them. What is the probability that the 3 pegs will be the vertices of a *right* triangle?
    figure:
      type: diagram
      description: Twelve points are equally spaced around a circle.
      elements:
        - { shape: circle, center: [0, 0], radius: 10 }
        - { shape: point, at: [10, 0] }
        - { shape: point, at: [8.66, 5] }
        - { shape: point, at: [5, 8.66] }
        - { shape: point, at: [0, 10] }
        - { shape: point, at: [-5, 8.66] }
        - { shape: point, at: [-8.66, 5] }
        - { shape: point, at: [-10, 0] }
        - { shape: point, at: [-8.66, -5] }
        - { shape: point, at: [-5, -8.66] }
        - { shape: point, at: [0, -10] }
        - { shape: point, at: [5, -8.66] }
        - { shape: point, at: [8.66, -5] }
    choices:
      - text: $\frac{1}{11}$
        rationale: This requires the first 2 pegs chosen to be opposite each other, but any of the 3 pairs can be.
      - text: $\frac{3}{22}$
        rationale: This counts the third peg on only 1 side of each diameter, which gives 30 triangles.
      - text: $\frac{3}{11}$
        correct: true
        rationale: Of the 220 possible triangles, 60 have a diameter as a side.
      - text: $\frac{6}{11}$
        rationale: This counts each diameter once from each end, which gives 120 triangles.
    explanation: |
      1. There are $\frac{12 \cdot 11 \cdot 10}{3!} = 220$ equally likely sets of 3 pegs.
      2. An inscribed angle is a right angle exactly when it intercepts a semicircle, so one side of the triangle must be a diameter.
      3. The pegs form 6 diameters, and each can be joined to any of the other 10 pegs. That makes 60 right triangles.
      4. The probability is $\frac{60}{220} = \frac{3}{11}$.

  - id: enhanced-4-math-45
    conceptId: conics
    difficulty: 3
    stem: In the cross section shown, the sides of a cooling tower lie on the 2 branches of a hyperbola. The tower is 104 meters wide at the ground. Its narrowest part, 96 meters above the ground, is 40 meters wide. To the nearest meter, how wide is the tower at its top, 30 meters above the narrowest part?
    figure:
      type: diagram
      description: A tower with sides that curve inward is symmetric about a vertical line. It is 104 meters wide at the ground and 40 meters wide at its narrowest part, 96 meters up. Its top is 30 meters higher.
      elements:
        - { shape: curve, expression: '40*sqrt(x^2/400-1)', from: 20, to: 25 }
        - { shape: curve, expression: '40*sqrt(x^2/400-1)', from: -25, to: -20 }
        - { shape: curve, expression: '-40*sqrt(x^2/400-1)', from: 20, to: 52 }
        - { shape: curve, expression: '-40*sqrt(x^2/400-1)', from: -52, to: -20 }
        - { shape: line, points: [[-25, 30], [25, 30]] }
        - { shape: line, points: [[-52, -96], [52, -96]] }
        - { shape: line, points: [[-20, 0], [20, 0]], dashed: true }
        - { shape: line, points: [[60, -96], [60, -1.5]], arrow: both }
        - { shape: line, points: [[60, 1.5], [60, 30]], arrow: both }
        - { shape: label, at: [0, 0], text: 40 m, position: below }
        - { shape: label, at: [0, -96], text: 104 m, position: below }
        - { shape: label, at: [61, -48], text: 96 m, position: right }
        - { shape: label, at: [61, 15], text: 30 m, position: right }
    choices:
      - text: $25$
        rationale: This is the distance from the center line to one side, which is half of the width.
      - text: $46$
        rationale: This treats each side as a parabola, with the added width proportional to the square of the vertical distance.
      - text: $50$
        correct: true
        rationale: At 30 meters above its center, the hyperbola is 25 meters from the center line on each side.
      - text: $60$
        rationale: This treats the sides as straight, adding 64 meters of width for every 96 meters of height.
    explanation: |
      1. Put the origin at the center of the narrowest part. The vertices are 20 meters to each side, so the hyperbola is $\frac{x^2}{20^2} - \frac{y^2}{b^2} = 1$.
      2. The ground point $(52, -96)$ gives $6.76 - \frac{96^2}{b^2} = 1$, so $b^2 = 1{,}600$.
      3. At the top, $y = 30$, so $\frac{x^2}{400} = 1 + \frac{900}{1{,}600}$ and $x = 25$.
      4. The width is $2(25) = 50$ meters.
