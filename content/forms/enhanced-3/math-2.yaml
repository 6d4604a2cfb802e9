subject: math
questions:
  - id: enhanced-3-math-16
    conceptId: trigonometric-functions
    difficulty: 2
    stem: A point starts at $(10, 0)$ and moves counterclockwise along a circle centered at the origin, through an angle of $\frac{5\pi}{6}$ radians. It stops at $P$, as shown. What is the $x$-coordinate of $P$?
    figure:
      type: diagram
      description: A circle centered at the origin passes through (10, 0). An arc runs counterclockwise from that point to P in Quadrant II, and a radius is drawn to P.
      xAxis: { min: -12, max: 12, step: 2 }
      yAxis: { min: -12, max: 12, step: 2 }
      hidesGrid: true
      elements:
        - { shape: circle, center: [0, 0], radius: 10 }
        - { shape: arc, center: [0, 0], radius: 10, from: 0, to: 150, accent: true }
        - { shape: line, points: [[0, 0], [-8.66, 5]] }
        - { shape: angle, points: [[10, 0], [0, 0], [-8.66, 5]] }
        - { shape: label, at: [1.1, 1.1], text: '$\frac{5\pi}{6}$', position: above-right }
        - { shape: point, at: [10, 0], text: '$(10, 0)$', position: below-left }
        - { shape: point, at: [-8.66, 5], text: $P$, position: above-left }
    choices:
      - text: $-5\sqrt{3}$
        correct: true
        rationale: The $x$-coordinate is the radius, 10, times the cosine, $-\frac{\sqrt{3}}{2}$.
      - text: $-5$
        rationale: This uses $\frac{1}{2}$ as the cosine of the $30^\circ$ reference angle, but that is its sine.
      - text: $-\frac{\sqrt{3}}{2}$
        rationale: This is the coordinate on a circle of radius 1. It must be multiplied by 10.
      - text: $5\sqrt{3}$
        rationale: This uses the reference angle but ignores that $x$ is negative in Quadrant II.
    explanation: |
      1. On a circle of radius $r$ centered at the origin, the point at angle $\theta$ has $x = r\cos\theta$.
      2. The angle $\frac{5\pi}{6}$ is $150^\circ$. It ends in Quadrant II with a reference angle of $30^\circ$, so its cosine is $-\frac{\sqrt{3}}{2}$.
      3. Multiply by the radius to get $x = -5\sqrt{3}$.

  - id: enhanced-3-math-17
    conceptId: expected-value
    difficulty: 2
    stem: A shop sells a protection plan for sewing machines. The table lists the 3 possible outcomes of a plan, with the probability and the cost to the shop of each. What price for a plan gives the shop an expected profit of \$15 per plan?
    figure:
      type: table
      rows:
        - [Outcome, Probability, Cost]
        - [No claim, 0.87, '\$0']
        - [Repair, 0.10, '\$90']
        - [Replacement, 0.03, '\$400']
    choices:
      - text: $\$6$
        rationale: This subtracts the profit from the expected cost instead of adding it.
      - text: $\$21$
        rationale: This only covers the expected cost, leaving an expected profit of \$0.
      - text: $\$27$
        rationale: This allows for replacements but not for repairs.
      - text: $\$36$
        correct: true
        rationale: This price is \$15 more than the expected cost of \$21.
    explanation: |
      1. To find the expected cost of a plan, multiply each cost by its probability and add: $0 + 0.10(90) + 0.03(400) = 21$ dollars.
      2. The expected profit is the price minus the expected cost, so the price must be $21 + 15 = 36$ dollars.

  - id: enhanced-3-math-18
    conceptId: exponents-radicals
    difficulty: 2
    stem: When $x$ and $y$ are positive, which of the following is the simplified form of $\sqrt{72x^5y^{16}}$?
    choices:
      - text: $6x^2y^8\sqrt{2x}$
        correct: true
        rationale: The square of $6x^2y^8$ is $36x^4y^{16}$, and multiplying by $2x$ restores the original expression under the radical.
      - text: $6x^2y^4\sqrt{2x}$
        rationale: This takes the square root of the exponent 16 instead of halving it.
      - text: $2x^2y^8\sqrt{6x}$
        rationale: This writes $\sqrt{72}$ as $2\sqrt{6}$, exchanging the numbers inside and outside the radical.
      - text: $36x^2y^8\sqrt{x}$
        rationale: This halves 72 along with the exponents instead of taking its square root.
    explanation: |
      1. Separate the greatest perfect square from the rest: $72x^5y^{16} = (36x^4y^{16})(2x)$. A power is a perfect square when its exponent is even.
      2. Take the square root of 36 and halve each even exponent to get $6x^2y^8$.
      3. The remaining factor, $2x$, stays under the radical.

  - id: enhanced-3-math-19
    conceptId: quadratics
    difficulty: 2
    stem: A stone is thrown upward from the edge of a sea cliff. Its height above the water, in meters, after $t$ seconds is modeled by $h = -5t^2 + 20t + 25$. How many seconds after it is thrown does the stone hit the water?
    choices:
      - text: $1$
        rationale: This reverses the signs when factoring, using $(t - 1)(t + 5)$.
      - text: $2$
        rationale: This is when the stone reaches its greatest height.
      - text: $4$
        rationale: This is when the stone returns to its starting height of 25 meters.
      - text: $5$
        correct: true
        rationale: At this time, the height is $-125 + 100 + 25 = 0$.
    explanation: |
      1. The stone hits the water when its height is 0, so solve $-5t^2 + 20t + 25 = 0$.
      2. Divide by $-5$ to get $t^2 - 4t - 5 = 0$, which factors as $(t - 5)(t + 1) = 0$.
      3. The solution $t = -1$ is before the throw, so the time is 5 seconds.

  - id: enhanced-3-math-20
    conceptId: solids
    difficulty: 2
    stem: A foam wedge is the right triangular prism shown, with lengths given in inches. All 5 of its faces will be covered with vinyl. What is the total surface area of the wedge, in square inches?
    figure:
      type: diagram
      description: A prism whose bases are right triangles with legs of 5 and 12. The distance between the bases is 8.
      elements:
        - { shape: polygon, points: [[0, 5], [12, 0], [16.5, 4], [4.5, 9]], fill: light }
        - { shape: polygon, points: [[0, 0], [12, 0], [0, 5]] }
        - { shape: angle, points: [[12, 0], [0, 0], [0, 5]], right: true }
        - { shape: line, points: [[0, 0], [4.5, 4], [16.5, 4]], dashed: true }
        - { shape: line, points: [[4.5, 4], [4.5, 9]], dashed: true }
        - { shape: label, at: [0, 2.5], text: $5$, position: left }
        - { shape: label, at: [6, 0], text: $12$, position: below }
        - { shape: label, at: [14.25, 2], text: $8$, position: below-right }
    choices:
      - text: $196$
        rationale: This leaves out the slanted face.
      - text: $240$
        rationale: This includes the 3 rectangular faces but neither triangular face.
      - text: $270$
        rationale: This includes only 1 of the 2 triangular faces.
      - text: $300$
        correct: true
        rationale: The 2 triangles total 60 square inches, and the 3 rectangles total 240.
    explanation: |
      1. Each triangular face has an area of $\frac{1}{2}(5)(12) = 30$ and a hypotenuse of $\sqrt{5^2 + 12^2} = 13$.
      2. Each rectangular face is 8 inches wide, so together they have an area of $8(5 + 12 + 13) = 240$.
      3. The total is $2(30) + 240 = 300$ square inches.

  - id: enhanced-3-math-21
    conceptId: composition-inverses
    difficulty: 2
    unscored: true
    stem: A circular ink stain is spreading on a cloth. Its radius after $t$ seconds is $r(t) = 2t + 3$ millimeters, and its area is $A(r) = \pi r^2$ square millimeters. Which of the following is $A(r(t))$?
    choices:
      - text: $2\pi t^2 + 3$
        rationale: This composes the functions in the opposite order, finding $r(A(t))$.
      - text: $\pi(4t^2 + 9)$
        rationale: This squares each term separately and loses the middle term.
      - text: $\pi(2t^2 + 12t + 9)$
        rationale: This squares the $t$ in $2t$ but not the 2.
      - text: $\pi(4t^2 + 12t + 9)$
        correct: true
        rationale: This is $\pi$ times the square of the entire radius, $2t + 3$.
    explanation: |
      1. In $A(r(t))$, the output of the radius function becomes the input of the area function. Replace $r$ with $2t + 3$ to get $\pi(2t + 3)^2$.
      2. Square the binomial, including its middle term: $(2t + 3)(2t + 3) = 4t^2 + 12t + 9$.

  - id: enhanced-3-math-22
    conceptId: ratios-rates
    difficulty: 2
    stem: A 300-gallon dunk tank contains 60 gallons of water. A hose begins adding 9 gallons per minute while a leak lets out 4 *quarts* per minute. At these rates, how many minutes will it take to fill the tank? (1 gallon = 4 quarts)
    choices:
      - text: $30$
        correct: true
        rationale: The tank needs 240 gallons and gains 8 gallons each minute.
      - text: $37.5$
        rationale: This fills all 300 gallons, ignoring the water already in the tank.
      - text: $45$
        rationale: This adds the 60 gallons to the capacity instead of subtracting them.
      - text: $48$
        rationale: This treats the leak as 4 gallons per minute.
    explanation: |
      1. Put the rates in the same unit. The leak of 4 quarts per minute is 1 gallon per minute, so the tank gains $9 - 1 = 8$ gallons per minute.
      2. The tank needs $300 - 60 = 240$ more gallons.
      3. Filling it takes $240 \div 8 = 30$ minutes.

  - id: enhanced-3-math-23
    conceptId: counting
    difficulty: 2
    stem: Of the 90 guides at a museum, 52 can give tours in Spanish, 41 can give tours in French, and 15 can give tours in neither language. How many of the guides can give tours in both Spanish and French?
    choices:
      - text: $3$
        rationale: This subtracts all 90 guides from $52 + 41$, ignoring the 15 who are in neither group.
      - text: $18$
        correct: true
        rationale: The 2 groups total 93 but include only 75 different guides.
      - text: $23$
        rationale: This is the number who can give tours in French but not in Spanish.
      - text: $34$
        rationale: This is the number who can give tours in Spanish but not in French.
    explanation: |
      1. Remove the guides who use neither language. That leaves $90 - 15 = 75$ who use at least 1 of the languages.
      2. Adding the 2 groups gives $52 + 41 = 93$, which counts each guide who uses both languages twice.
      3. The excess is the overlap: $93 - 75 = 18$.

  - id: enhanced-3-math-24
    conceptId: coordinate-geometry
    difficulty: 2
    stem: The triangle shown in the standard $(x, y)$ coordinate plane will be dilated by a scale factor of 3, with the center of dilation at $C(1, 2)$. What will be the coordinates of the image of vertex $P(3, 1)$?
    figure:
      type: diagram
      description: A triangle has vertices at P(3, 1), (5, 2), and (3, 4). Point C is outside the triangle at (1, 2).
      xAxis: { min: -1, max: 7, step: 1 }
      yAxis: { min: -1, max: 5, step: 1 }
      elements:
        - { shape: polygon, points: [[3, 1], [5, 2], [3, 4]], fill: light }
        - { shape: point, at: [1, 2], text: $C$, position: above-right }
        - { shape: point, at: [3, 1], text: $P$, position: below-right }
    choices:
      - text: $(6, -3)$
        rationale: This triples the move from $C$ to $P$ but starts it from the origin instead of from $C$.
      - text: $(7, -1)$
        correct: true
        rationale: The image is 6 units to the right of $C$ and 3 units below it.
      - text: $(9, -2)$
        rationale: This starts the tripled move from $P$, which makes the scale factor 4.
      - text: $(9, 3)$
        rationale: This triples the coordinates of $P$, which works only when the center is the origin.
    explanation: |
      1. A dilation multiplies each point's distance from the center. To get from $C$ to $P$, you move 2 units right and 1 unit down.
      2. Triple that move to get 6 units right and 3 units down.
      3. Start again from $C$. The image is $(1 + 6, 2 - 3)$, or $(7, -1)$.

  - id: enhanced-3-math-25
    conceptId: function-graphs
    difficulty: 2
    stem: |
      The function below is graphed in the standard $(x, y)$ coordinate plane.

      $y = (3 - x)(x + 1)^2(2x - 5)$

      Which of the following describes the far left and far right ends of the graph?
    choices:
      - text: Both ends point up.
        rationale: This overlooks the negative coefficient of $x$ in the factor $3 - x$.
      - text: Both ends point down.
        correct: true
        rationale: The leading term, $-2x^4$, is negative for both positive and negative $x$.
      - text: The left end points up, and the right end points down.
        rationale: This ignores the exponent on $x + 1$ and uses the leading term $-2x^3$.
      - text: The left end points down, and the right end points up.
        rationale: This assumes that a graph with 3 zeros has the same ends as $y = x^3$.
    explanation: |
      1. Far from the origin, a polynomial behaves like its leading term.
      2. Find that term without expanding by multiplying the highest-degree terms of the factors: $(-x)(x^2)(2x) = -2x^4$.
      3. An even degree makes the 2 ends point the same way, and a negative coefficient makes that direction down.

  - id: enhanced-3-math-26
    conceptId: vectors-matrices
    difficulty: 2
    stem: Which of the following vectors has a magnitude of 20 and points in the direction exactly *opposite* that of $\langle -3, 4 \rangle$?
    choices:
      - text: $\langle -12, 16 \rangle$
        rationale: This multiplies by 4 instead of $-4$, so it points in the original direction.
      - text: $\langle 12, -16 \rangle$
        correct: true
        rationale: Multiplying by $-4$ reverses the direction and changes the magnitude from 5 to 20.
      - text: $\langle 16, -12 \rangle$
        rationale: This reverses the order of the components instead of reversing their signs.
      - text: $\langle 60, -80 \rangle$
        rationale: This multiplies by $-20$ as though the given vector had a magnitude of 1.
    explanation: |
      1. The given vector has a magnitude of $\sqrt{(-3)^2 + 4^2} = 5$, so the new vector must be $20 \div 5 = 4$ times as long.
      2. A negative multiplier reverses a vector's direction. Multiply both components by $-4$ to get $\langle 12, -16 \rangle$.

  - id: enhanced-3-math-27
    conceptId: algebraic-fractions
    difficulty: 2
    unscored: true
    stem: |
      For $x > 3$, what is the quotient below in simplest form?

      $\dfrac{x^2 - 9}{4x} \div \dfrac{x + 3}{8x^2}$
    choices:
      - text: $2x(x + 3)$
        rationale: This factors $x^2 - 9$ as $(x + 3)^2$.
      - text: $2x(x - 3)$
        correct: true
        rationale: After the second fraction is inverted, the factors $x + 3$ and $4x$ cancel.
      - text: $\dfrac{x - 3}{2x}$
        rationale: This reduces $8x^2$ and $4x$ to $2x$ but leaves the result in the denominator.
      - text: $\dfrac{1}{2x(x - 3)}$
        rationale: This inverts the first fraction instead of the second.
    explanation: |
      1. To divide by a fraction, multiply by its reciprocal, $\frac{8x^2}{x + 3}$.
      2. Factor $x^2 - 9$ as $(x - 3)(x + 3)$, and cancel the common factor $x + 3$.
      3. Reduce $\frac{8x^2}{4x}$ to $2x$. What remains is $2x(x - 3)$.

  - id: enhanced-3-math-28
    conceptId: sequences-series
    difficulty: 2
    stem: A branching design has 6 tips at Stage 1, 18 tips at Stage 2, and 54 tips at Stage 3. The numbers of tips continue in a geometric sequence. Which of the following gives the number of tips at Stage $n$?
    choices:
      - text: $2(3^n)$
        correct: true
        rationale: This equals $6(3^{n - 1})$ and gives 6, 18, and 54 for the first 3 stages.
      - text: $6(3^n)$
        rationale: This multiplies the first term by 3 one time too many, giving 18 at Stage 1.
      - text: $3(6^{n - 1})$
        rationale: This exchanges the first term and the common ratio.
      - text: $18^{n - 1}$
        rationale: This multiplies 6 by 3 before applying the exponent, which belongs to the 3 alone.
    explanation: |
      1. The first term is 6, and the common ratio is $18 \div 6 = 3$.
      2. Reaching Stage $n$ takes $n - 1$ multiplications by 3, so the number of tips is $6(3^{n - 1})$.
      3. Write 6 as $2 \cdot 3$ and combine the powers of 3 to get $2(3^n)$. Testing $n = 1$ in each expression is a faster route.

  - id: enhanced-3-math-29
    conceptId: compound-probability
    difficulty: 2
    stem: The table classifies all the passengers on a train. For a passenger chosen at random, the events "is an adult" and "checked a bag" are independent. What is the value of $x$?
    figure:
      type: table
      rows:
        - [Passenger, Checked a bag, Did not]
        - [Adult, 45, 30]
        - [Child, '$x$', 12]
    choices:
      - text: $18$
        correct: true
        rationale: With this value, 60% of the adults and 60% of the children checked a bag.
      - text: $27$
        rationale: This gives both rows a difference of 15, but independence requires equal ratios.
      - text: $45$
        rationale: This makes the numbers who checked a bag equal, but the groups are different sizes.
      - text: $63$
        rationale: This makes the numbers of adults and children equal, which independence does not require.
    explanation: |
      1. Independence means that knowing whether a passenger is an adult does not change the probability that the passenger checked a bag. The 2 rows must therefore have the same ratio.
      2. Write the proportion $\frac{x}{12} = \frac{45}{30}$.
      3. Multiply by 12 to get $x = 18$.

  - id: enhanced-3-math-30
    conceptId: ratios-rates
    difficulty: 2
    stem: An embroidery machine makes $p$ patches every $m$ minutes. At this rate, how many *hours* does the machine take to make $n$ patches?
    choices:
      - text: $\dfrac{np}{60m}$
        rationale: This multiplies by the number of patches per minute instead of by the number of minutes per patch.
      - text: $\dfrac{mn}{60p}$
        correct: true
        rationale: The job takes $\frac{mn}{p}$ minutes, and dividing by 60 converts that to hours.
      - text: $\dfrac{60p}{mn}$
        rationale: This divides the hourly rate by the number of patches instead of the other way around.
      - text: $\dfrac{60mn}{p}$
        rationale: This multiplies the number of minutes by 60, which converts it to seconds.
    explanation: |
      1. One patch takes $\frac{m}{p}$ minutes, so $n$ patches take $\frac{mn}{p}$ minutes.
      2. Divide by 60 to convert to hours, which gives $\frac{mn}{60p}$.
      3. Check the expression with easy numbers. At 2 patches every 10 minutes, 36 patches take 3 hours, and $\frac{10(36)}{60(2)} = 3$.
