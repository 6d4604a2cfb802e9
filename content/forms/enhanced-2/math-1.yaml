subject: math
questions:
  - id: enhanced-2-math-01
    conceptId: linear-equations
    difficulty: 1
    stem: When a weight of $w$ ounces hangs from a certain spring, the spring's length, $L$ inches, is given by $L = 0.5w + 12$. What weight, in ounces, makes the spring 20 inches long?
    choices:
      - text: $4$
        rationale: This multiplies 8 by 0.5 instead of dividing 8 by 0.5.
      - text: $7.5$
        rationale: This subtracts 0.5 from 8, but multiplication is undone by division.
      - text: $16$
        correct: true
        rationale: Substituting this weight gives $0.5(16) + 12 = 20$.
      - text: $22$
        rationale: This substitutes 20 for the weight instead of for the length.
    explanation: |
      1. The 20 inches is a length, so substitute it for $L$ to get $20 = 0.5w + 12$.
      2. Subtract 12 from both sides to get $8 = 0.5w$.
      3. Divide both sides by 0.5, which is the same as doubling. The weight is 16 ounces.

  - id: enhanced-2-math-02
    conceptId: fractions-percentages
    difficulty: 1
    stem: Advertisements fill $\frac{2}{3}$ of the pages in a concert program. Of these advertising pages, $\frac{3}{8}$ are for restaurants. What fraction of all the pages in the program are advertising pages for restaurants?
    choices:
      - text: $\frac{1}{4}$
        correct: true
        rationale: Three-eighths of $\frac{2}{3}$ is $\frac{6}{24}$, which reduces to $\frac{1}{4}$.
      - text: $\frac{7}{24}$
        rationale: This subtracts $\frac{3}{8}$ from $\frac{2}{3}$ instead of multiplying.
      - text: $\frac{5}{12}$
        rationale: This is the fraction of the pages that advertise something other than restaurants.
      - text: $\frac{9}{16}$
        rationale: This divides $\frac{3}{8}$ by $\frac{2}{3}$ instead of multiplying.
    explanation: |
      1. To find a fraction of a fraction, multiply: $\frac{3}{8} \cdot \frac{2}{3} = \frac{6}{24} = \frac{1}{4}$.
      2. Check with a convenient number. A 24-page program would have 16 advertising pages, and 6 of those would be for restaurants. That is one-fourth of the program.

  - id: enhanced-2-math-03
    conceptId: function-graphs
    difficulty: 1
    stem: A function is graphed in the standard $(x, y)$ coordinate plane shown. Throughout which of the following intervals is the function decreasing?
    figure:
      type: diagram
      description: Three connected segments run from (−5, 4) to (−2, −2), then to (2, 2), and then to (5, 2).
      xAxis: { min: -6, max: 6, step: 2, minorStep: 1 }
      yAxis: { min: -3, max: 5, step: 2, minorStep: 1 }
      elements:
        - { shape: line, points: [[-5, 4], [-2, -2], [2, 2], [5, 2]], accent: true }
        - { shape: point, at: [-5, 4] }
        - { shape: point, at: [5, 2] }
    choices:
      - text: $-5 < x < -2$
        correct: true
        rationale: Over this interval, the graph falls from a height of 4 to a height of $-2$.
      - text: $-3 < x < 0$
        rationale: This is where the function is negative. The graph rises over part of this interval.
      - text: $-2 < x < 2$
        rationale: This reads the graph from right to left. The function is increasing here.
      - text: $-2 < x < 4$
        rationale: This uses the $y$-values of the falling segment as though they were $x$-values.
    explanation: |
      1. A function is decreasing where its graph falls as you move from left to right.
      2. Only the first segment falls. It runs from $(-5, 4)$ to $(-2, -2)$.
      3. Describe the interval with the $x$-coordinates of those endpoints: $-5 < x < -2$.

  - id: enhanced-2-math-04
    conceptId: averages-charts
    difficulty: 1
    stem: The table gives the prices, including tax, of 3 items at a salvage shop. Oriol buys 4 hinges, 2 knobs, and 1 latch. How much change should he receive from \$25.00?
    figure:
      type: table
      rows:
        - [Item, Price each]
        - [Hinge, '\$2.75']
        - [Knob, '\$1.60']
        - [Latch, '\$4.25']
    choices:
      - text: $\$6.55$
        correct: true
        rationale: The items cost \$18.45, which is \$6.55 less than \$25.00.
      - text: $\$8.85$
        rationale: This exchanges 2 of the quantities, charging for 2 hinges and 4 knobs.
      - text: $\$16.40$
        rationale: This charges for only 1 of each item.
      - text: $\$18.45$
        rationale: This is the total cost, not the change.
    explanation: |
      1. Multiply each price by its quantity. The 4 hinges cost \$11.00, the 2 knobs cost \$3.20, and the latch costs \$4.25.
      2. Add these amounts to get a total cost of \$18.45.
      3. Subtract the cost from the payment: $25.00 - 18.45 = 6.55$ dollars.

  - id: enhanced-2-math-05
    conceptId: coordinate-geometry
    difficulty: 1
    stem: In the standard $(x, y)$ coordinate plane, the point $(3, -2)$ is translated 7 units left and 5 units up. What are the coordinates of its image?
    choices:
      - text: $(-4, 3)$
        correct: true
        rationale: The $x$-coordinate decreases by 7, and the $y$-coordinate increases by 5.
      - text: $(8, -9)$
        rationale: This applies the vertical move to $x$ and the horizontal move to $y$.
      - text: $(10, -7)$
        rationale: This reverses the translation, moving 7 units right and 5 units down.
      - text: $(10, 3)$
        rationale: This adds 7 to the $x$-coordinate, which moves the point right instead of left.
    explanation: |
      1. A horizontal move changes only the $x$-coordinate. Left is the negative direction, so the new value is $3 - 7 = -4$.
      2. A vertical move changes only the $y$-coordinate. Up is the positive direction, so the new value is $-2 + 5 = 3$.

  - id: enhanced-2-math-06
    conceptId: exponents-radicals
    difficulty: 1
    stem: A square picnic blanket has an area of 55 square feet. The length of each side, in feet, is between which 2 consecutive integers?
    choices:
      - text: $3$ and $4$
        rationale: This estimates the cube root of 55 instead of the square root.
      - text: $7$ and $8$
        correct: true
        rationale: The area is between $7^2 = 49$ and $8^2 = 64$.
      - text: $13$ and $14$
        rationale: This divides 55 by 4, as though 55 were the perimeter.
      - text: $27$ and $28$
        rationale: This halves 55 instead of taking its square root.
    explanation: |
      1. The area of a square is its side length squared, so each side is $\sqrt{55}$ feet long.
      2. Find the perfect squares just below and just above 55. They are 49 and 64.
      3. Their square roots are 7 and 8, so the side length is between those integers.

  - id: enhanced-2-math-07
    conceptId: inequalities
    difficulty: 1
    stem: Perpetua has \$85 saved toward a used trombone and will save \$15 more each week. Which of the following inequalities gives the numbers of weeks, $w$, after which she will have at least \$310?
    choices:
      - text: $15 + 85w \ge 310$
        rationale: This treats \$85 as the weekly amount and \$15 as the starting amount.
      - text: $85 + 15w \le 310$
        rationale: This says that her savings are at most \$310 rather than at least \$310.
      - text: $85 + 15w \ge 310$
        correct: true
        rationale: Her starting amount plus \$15 for each week must be \$310 or more.
      - text: $15w - 85 \ge 310$
        rationale: This subtracts the \$85 as though it were a debt rather than money already saved.
    explanation: |
      1. The amount that repeats is multiplied by the variable. In $w$ weeks, she adds $15w$ dollars to her savings.
      2. The \$85 is counted only once, so her total is $85 + 15w$.
      3. *At least* means greater than or equal to, so $85 + 15w \ge 310$.

  - id: enhanced-2-math-08
    conceptId: solids
    difficulty: 1
    unscored: true
    stem: A block of carving wax is a cube. The area of 1 of its faces is 49 square centimeters. What is the volume of the block, in cubic centimeters?
    choices:
      - text: $21$
        rationale: This multiplies the edge length by 3 instead of cubing it.
      - text: $147$
        rationale: This multiplies the area of a face by 3 instead of by the edge length.
      - text: $294$
        rationale: This is the total area of the 6 faces, not the volume.
      - text: $343$
        correct: true
        rationale: Each edge is 7 centimeters long, and $7^3 = 343$.
    explanation: |
      1. Each face of a cube is a square, so the edge length is the square root of a face's area: $\sqrt{49} = 7$ centimeters.
      2. The volume is the area of the base times the height, which is $49(7) = 343$ cubic centimeters.

  - id: enhanced-2-math-09
    conceptId: ratios-rates
    difficulty: 1
    stem: In a board game, 1 gem is worth 4 coins, and 2 coins are worth 7 shells. How many shells are 6 gems worth?
    choices:
      - text: $21$
        rationale: This converts 6 coins, rather than 6 gems, to shells.
      - text: $24$
        rationale: This is the value of the gems in coins, not in shells.
      - text: $42$
        rationale: This values each gem at 7 shells, but 7 shells are worth only half of a gem.
      - text: $84$
        correct: true
        rationale: The gems are worth 24 coins, and each of the 12 pairs of coins is worth 7 shells.
    explanation: |
      1. Convert one unit at a time. The 6 gems are worth $6(4) = 24$ coins.
      2. The second rate is given for pairs of coins, and 24 coins make 12 pairs.
      3. Each pair is worth 7 shells, for a total of $12(7) = 84$ shells.

  - id: enhanced-2-math-10
    conceptId: function-notation
    difficulty: 1
    stem: Which of the following rules produces all 4 values of $h(x)$ in the table?
    figure:
      type: table
      rows:
        - ['$x$', '$h(x)$']
        - [0, 2]
        - [1, 3]
        - [2, 6]
        - [3, 11]
    choices:
      - text: $h(x) = x^2 + 2$
        correct: true
        rationale: Adding 2 to the squares 0, 1, 4, and 9 gives all 4 outputs.
      - text: $h(x) = 2^x + 1$
        rationale: This fits only the first 2 rows. It gives 5 when $x = 2$.
      - text: $h(x) = 3x + 2$
        rationale: This fits only the first and last rows. It gives 5 when $x = 1$.
      - text: $h(x) = 5x - 4$
        rationale: This fits only the last 2 rows. It gives $-4$ when $x = 0$.
    explanation: |
      1. The outputs rise by 1, then 3, then 5. The increase is not constant, so the rule cannot be linear.
      2. Test a remaining rule on every row, because a wrong rule can fit 1 or 2 rows. Squaring each input and adding 2 gives 2, 3, 6, and 11.

  - id: enhanced-2-math-11
    conceptId: compound-probability
    difficulty: 1
    stem: Each pair of skates returned to a rink is sorted into exactly 1 of the 4 groups in the table. The table gives the probabilities for 3 of the groups. What is the probability that a returned pair is sorted into the group that needs sharpening?
    figure:
      type: table
      rows:
        - [Group, Probability]
        - [Ready to rent, 0.48]
        - [Needs sharpening, '?']
        - [Needs laces, 0.14]
        - [Worn out, 0.06]
    choices:
      - text: $0.25$
        rationale: This assumes that the 4 groups are equally likely.
      - text: $0.32$
        correct: true
        rationale: With this value, the 4 probabilities add to 1.
      - text: $0.52$
        rationale: This subtracts only 0.48 from 1, so it includes the last 2 groups.
      - text: $0.68$
        rationale: This is the probability that a pair is sorted into one of the other 3 groups.
    explanation: |
      1. Every pair goes into exactly 1 group, so the 4 probabilities must add to 1.
      2. The 3 known probabilities add to $0.48 + 0.14 + 0.06 = 0.68$.
      3. The probability that a pair needs sharpening is what remains: $1 - 0.68 = 0.32$.

  - id: enhanced-2-math-12
    conceptId: area-perimeter
    difficulty: 1
    stem: A square has the same perimeter as a rectangle that is 4 meters wide and 16 meters long. What is the area of the square, in square meters?
    choices:
      - text: $25$
        rationale: This adds only 2 sides of the rectangle, which gives a perimeter of 20 and a side of 5.
      - text: $40$
        rationale: This is the perimeter of each figure, not the area of the square.
      - text: $64$
        rationale: This is the area of the rectangle. Figures with equal perimeters need not have equal areas.
      - text: $100$
        correct: true
        rationale: A square with a perimeter of 40 meters has 10-meter sides.
    explanation: |
      1. The rectangle's perimeter is $2(4) + 2(16) = 40$ meters.
      2. The square has the same perimeter and 4 equal sides, so each side is $40 \div 4 = 10$ meters long.
      3. The square's area is $10^2 = 100$ square meters.

  - id: enhanced-2-math-13
    conceptId: ratios-rates
    difficulty: 2
    stem: The force of the wind on a certain sign varies directly as the *square* of the wind's speed. The force is 18 pounds when the speed is 15 miles per hour. What is the force, in pounds, when the speed is 40 miles per hour?
    choices:
      - text: $43$
        rationale: This adds the increase in speed, 25, to the force instead of using a ratio.
      - text: $48$
        rationale: This makes the force vary as the speed rather than as its square.
      - text: $96$
        rationale: This doubles the ratio of the speeds instead of squaring it.
      - text: $128$
        correct: true
        rationale: The speed is multiplied by $\frac{8}{3}$, so the force is multiplied by $\frac{64}{9}$.
    explanation: |
      1. Direct variation as a square means that $F = kv^2$ for some constant $k$.
      2. Use the known pair to find the constant: $18 = k(15^2)$, so $k = 0.08$.
      3. At 40 miles per hour, the force is $0.08(40^2) = 128$ pounds.

  - id: enhanced-2-math-14
    conceptId: angles-polygons
    difficulty: 2
    stem: In the figure, $ABCD$ is a square and $\triangle ABE$ is equilateral. What is the measure of $\angle AED$?
    figure:
      type: diagram
      description: Square ABCD has bottom side AB. Point E is inside the square, and triangle ABE is equilateral. Segments also join E to C and to D.
      elements:
        - { shape: polygon, points: [[0, 0], [10, 0], [5, 8.66]], fill: light }
        - { shape: polygon, points: [[0, 0], [10, 0], [10, 10], [0, 10]] }
        - { shape: line, points: [[0, 10], [5, 8.66], [10, 10]] }
        - { shape: label, at: [0, 0], text: $A$, position: below-left }
        - { shape: label, at: [10, 0], text: $B$, position: below-right }
        - { shape: label, at: [10, 10], text: $C$, position: above-right }
        - { shape: label, at: [0, 10], text: $D$, position: above-left }
        - { shape: label, at: [5, 7.9], text: $E$, position: below }
    choices:
      - text: $60^\circ$
        rationale: This treats $\triangle AED$ as equilateral, but only 2 of its sides are congruent.
      - text: $75^\circ$
        correct: true
        rationale: This is a base angle of an isosceles triangle whose vertex angle measures $30^\circ$.
      - text: $100^\circ$
        rationale: This splits the other $300^\circ$ around $E$ into 3 equal angles, but those angles are not all congruent.
      - text: $150^\circ$
        rationale: This is the sum of both base angles of $\triangle AED$.
    explanation: |
      1. The square's corner measures $90^\circ$ and the equilateral triangle uses $60^\circ$ of it, so $\angle DAE$ measures $30^\circ$.
      2. Both $AD$ and $AE$ equal $AB$, so $\triangle AED$ is isosceles, with congruent angles at $D$ and $E$.
      3. Those 2 angles share the remaining $150^\circ$, so each measures $75^\circ$.

  - id: enhanced-2-math-15
    conceptId: systems
    difficulty: 2
    stem: The difference of 2 positive numbers is 5, and the difference of their squares is 65. What is the greater of the 2 numbers?
    choices:
      - text: $4$
        rationale: This is the lesser of the 2 numbers.
      - text: $9$
        correct: true
        rationale: The numbers are 9 and 4, since $81 - 16 = 65$.
      - text: $13$
        rationale: This is $65 \div 5$, which is the sum of the 2 numbers.
      - text: $18$
        rationale: This adds the sum and the difference, which gives twice the greater number.
    explanation: |
      1. Let $x$ be the greater number. Then $x - y = 5$ and $x^2 - y^2 = 65$.
      2. Factor the second equation as $(x - y)(x + y) = 65$. Since the first factor is 5, $x + y = 13$.
      3. Add this equation to $x - y = 5$ to get $2x = 18$, so $x = 9$.
