subject: math
questions:
  - id: drill-math-systems-01
    conceptId: systems
    difficulty: 1
    stem: The ordered pair $(x,y)$ makes both $y=2x-1$ and $3x+y=19$ true. What is its $x$-value?
    choices:
      - text: $\frac{18}{5}$
        rationale: This subtracts 1 from 19 instead of adding it, giving $5x=18$.
      - text: $4$
        correct: true
        rationale: When $x=4$, the first equation gives $y=7$, and $3(4)+7=19$.
      - text: $7$
        rationale: This is the value of $y$, not $x$.
      - text: $20$
        rationale: This stops at $5x=20$ without dividing by 5.
    explanation: |
      1. The first equation already has $y$ alone, so substitution is quickest. Replace $y$ in the second equation with $2x-1$ to get $3x+(2x-1)=19$.
      2. Combine like terms: $5x-1=19$.
      3. Add 1 to both sides and then divide by 5. The result is $x=4$.

  - id: drill-math-systems-02
    conceptId: systems
    difficulty: 1
    stem: Lines $m$ and $n$, shown in the standard $(x,y)$ coordinate plane, are the graphs of the 2 equations in a system. Which ordered pair is the solution of the system?
    figure:
      type: diagram
      description: Coordinate plane with line m passing through (−5, 0), (−2, 3) and (0, 5), and line n passing through (−2, 3), (0, 2) and (4, 0).
      xAxis: { min: -6, max: 5, step: 1 }
      yAxis: { min: -2, max: 7, step: 1 }
      elements:
        - { shape: line, points: [[-5.2, -0.2], [2, 7]], accent: true }
        - { shape: line, points: [[-6, 5], [4.4, -0.2]], accent: true }
        - { shape: label, at: [1.4, 6.3], text: $m$, position: right }
        - { shape: label, at: [-5.4, 4.8], text: $n$, position: above }
    choices:
      - text: $(-2,3)$
        correct: true
        rationale: This is the only point that lies on both lines.
      - text: $(0,2)$
        rationale: This is the $y$-intercept of line $n$, so it satisfies only one equation.
      - text: $(0,5)$
        rationale: This is the $y$-intercept of line $m$, so it satisfies only one equation.
      - text: $(3,-2)$
        rationale: This reverses the coordinates of the intersection. The $x$-coordinate comes first.
    explanation: |
      1. Each line shows all the points that satisfy one equation. A solution of the system satisfies both, so it is the point where the lines cross.
      2. The lines cross 2 units to the left of the origin and 3 units above it, at $(-2,3)$.

  - id: drill-math-systems-03
    conceptId: systems
    difficulty: 1
    stem: A garden club sold 140 plants for a total of \$1,020. Each large plant sold for \$9, and each small plant sold for \$5. Which of the following systems can be solved to find the number of large plants, $x$, and the number of small plants, $y$, that were sold?
    choices:
      - text: $\begin{cases}x+y=140\\9x+5y=1{,}020\end{cases}$
        correct: true
        rationale: The first equation counts the plants, and the second counts the dollars.
      - text: $\begin{cases}x+y=140\\5x+9y=1{,}020\end{cases}$
        rationale: This attaches each price to the wrong size of plant.
      - text: $\begin{cases}x+y=1{,}020\\9x+5y=140\end{cases}$
        rationale: This swaps the totals, setting the number of plants equal to the number of dollars.
      - text: $\begin{cases}x+y=140\\14(x+y)=1{,}020\end{cases}$
        rationale: This adds the two prices, as if every plant sold for \$14.
    explanation: |
      1. Write one equation for each total. The numbers of large and small plants add to 140, so $x+y=140$.
      2. The large plants bring in $9x$ dollars and the small plants bring in $5y$ dollars, so $9x+5y=1{,}020$.

      Check the units. Every term in one equation should count the same thing.

  - id: drill-math-systems-04
    conceptId: systems
    difficulty: 2
    stem: |
      The graphs of these equations intersect at one point in the standard $(x,y)$ coordinate plane.

      $\begin{cases}3x+4y=6\\2x-3y=21\end{cases}$

      What is the $y$-coordinate of that point?
    choices:
      - text: $-51$
        rationale: This stops at $17y=-51$ without dividing by 17.
      - text: $-3$
        correct: true
        rationale: The point $(6,-3)$ satisfies both equations.
      - text: $-\frac{15}{17}$
        rationale: This multiplies only the left sides of the equations, giving $17y=6-21$.
      - text: $6$
        rationale: This is the $x$-coordinate of the intersection.
    explanation: |
      1. You need $y$, so eliminate $x$. Multiply the whole first equation by 2 and the whole second equation by 3 to get $6x+8y=12$ and $6x-9y=63$.
      2. Subtract the second result from the first. Since $8y-(-9y)=17y$, this leaves $17y=-51$.
      3. Divide by 17 to get $y=-3$.

  - id: drill-math-systems-05
    conceptId: systems
    difficulty: 2
    stem: A boathouse charges one fixed price to rent a canoe and another to rent a paddleboard. The table shows what 2 groups rented and paid. What is the price to rent 1 paddleboard?
    figure:
      type: table
      rows:
        - [Canoes, Paddleboards, Total paid]
        - [3, 2, '\$86']
        - [5, 4, '\$158']
    choices:
      - text: $\$14.00$
        rationale: This is the price of a canoe, not a paddleboard.
      - text: $\$17.20$
        rationale: This divides \$86 equally among 5 rentals, as if the two prices were the same.
      - text: $\$22.00$
        correct: true
        rationale: With canoes at \$14, the totals are $42+44=86$ and $70+88=158$ dollars.
      - text: $\$36.00$
        rationale: This halves the \$72 difference between the totals, which gives the price of 1 canoe and 1 paddleboard together.
    explanation: |
      1. Let $c$ and $p$ be the prices in dollars. The rows of the table give $3c+2p=86$ and $5c+4p=158$.
      2. Double the first equation so that the paddleboard terms match: $6c+4p=172$.
      3. Subtract the second equation to get $c=14$.
      4. Substitute into the first equation: $42+2p=86$, so $p=22$.

  - id: drill-math-systems-06
    conceptId: systems
    difficulty: 2
    stem: Two numbers, $a$ and $b$, are such that $13a+8b=45$ and $8a+13b=60$. What is the difference $a-b$?
    choices:
      - text: $-3$
        correct: true
        rationale: Subtracting the second equation from the first gives $5a-5b=-15$.
      - text: $1$
        rationale: This is the value of $a$ alone.
      - text: $3$
        rationale: This subtracts in the wrong order and finds $b-a$.
      - text: $5$
        rationale: This adds the equations to get $21a+21b=105$, so it is $a+b$.
    explanation: |
      1. The question asks for a combination of the variables, so try adding or subtracting the equations before you solve for either one.
      2. Subtract the second equation from the first, term by term: $5a-5b=45-60=-15$.
      3. Divide both sides by 5 to get $a-b=-3$.

  - id: drill-math-systems-07
    conceptId: systems
    difficulty: 2
    stem: |
      For certain constants $a$ and $b$, infinitely many ordered pairs $(x,y)$ satisfy this system.

      $\begin{cases}4x-6y=10\\ax-15y=b\end{cases}$

      What is $a+b$?
    choices:
      - text: $-35$
        rationale: This uses a multiplier of $-2.5$. Both $y$-coefficients are negative, so the multiplier is positive.
      - text: $14$
        rationale: This copies 4 and 10 from the first equation without scaling them.
      - text: $20$
        rationale: This scales the 4 but not the 10, which gives parallel lines and no solution.
      - text: $35$
        correct: true
        rationale: The second equation must be 2.5 times the first, so $a=10$ and $b=25$.
    explanation: |
      1. Two linear equations share infinitely many solutions only when they describe the same line. One equation must be a multiple of the other.
      2. The $y$-coefficients reveal the multiplier: $-15\div(-6)=2.5$.
      3. Apply it to the other two numbers. Then $a=2.5(4)=10$ and $b=2.5(10)=25$, so $a+b=35$.

  - id: drill-math-systems-08
    conceptId: systems
    difficulty: 2
    stem: A mail boat travels 36 miles downstream in 2 hours and returns the same distance upstream in 3 hours. The boat's speed in still water and the speed of the current are both constant. What is the boat's speed in still water, in miles per hour?
    choices:
      - text: $14.4$
        rationale: This is the average speed for the round trip, $72\div5$. It is lower because more time is spent going upstream.
      - text: $15$
        correct: true
        rationale: With a current of 3 miles per hour, the boat travels at 18 downstream and 12 upstream.
      - text: $18$
        rationale: This is the downstream speed, which includes the current.
      - text: $30$
        rationale: This adds the downstream and upstream speeds but does not divide by 2.
    explanation: |
      1. Divide distance by time. The boat travels at 18 miles per hour downstream and 12 miles per hour upstream.
      2. Let $b$ be its speed in still water and $c$ the speed of the current. The current helps one way and hinders the other, so $b+c=18$ and $b-c=12$.
      3. Add the equations to get $2b=30$, so $b=15$.

  - id: drill-math-systems-09
    conceptId: systems
    difficulty: 3
    stem: The line $y=2x+2$ intersects the parabola $y=x^2-2x-1$ at points $A$ and $B$, as shown in the standard $(x,y)$ coordinate plane. What is the length of $\overline{AB}$, in coordinate units?
    figure:
      type: diagram
      description: A parabola that opens upward is crossed by a rising line at point A, just left of the y-axis, and at point B, high in the first quadrant.
      xAxis: { min: -5, max: 8, step: 1 }
      yAxis: { min: -3, max: 13, step: 1 }
      hidesGrid: true
      elements:
        - { shape: curve, expression: x^2-2*x-1, from: -2.9, to: 4.9 }
        - { shape: line, points: [[-2.5, -3], [5.5, 13]] }
        - { shape: point, at: [-0.646, 0.708] }
        - { shape: label, at: [-0.85, 0.75], text: $A$, position: left }
        - { shape: point, at: [4.646, 11.292], text: $B$, position: right }
    choices:
      - text: $2\sqrt{5}$
        rationale: This gets the sign of the constant wrong and solves $x^2-4x+3=0$, giving $(1,4)$ and $(3,8)$.
      - text: $2\sqrt{7}$
        rationale: This is only the horizontal distance between the points.
      - text: $4\sqrt{7}$
        rationale: This is only the vertical distance between the points.
      - text: $2\sqrt{35}$
        correct: true
        rationale: The horizontal and vertical distances are $2\sqrt{7}$ and $4\sqrt{7}$, so the length is $\sqrt{140}$.
    explanation: |
      1. Set the expressions for $y$ equal: $x^2-2x-1=2x+2$, or $x^2-4x-3=0$.
      2. The quadratic formula gives $x=2\pm\sqrt{7}$, so the points are $2\sqrt{7}$ apart horizontally.
      3. You do not need the $y$-coordinates. The line has a slope of 2, so the vertical distance is twice the horizontal distance, or $4\sqrt{7}$.
      4. By the Pythagorean theorem, $AB=\sqrt{28+112}=2\sqrt{35}$.

  - id: drill-math-systems-10
    conceptId: systems
    difficulty: 3
    stem: A bin holds identical bolts, identical nuts, and identical washers. The table gives the total mass of each of 2 handfuls from the bin. What is the total mass, in grams, of 4 bolts, 4 nuts, and 4 washers?
    figure:
      type: table
      rows:
        - [Bolts, Nuts, Washers, Mass (g)]
        - [2, 3, 5, 95]
        - [3, 5, 9, 151]
    choices:
      - text: $39$
        rationale: This is the mass of only 1 bolt, 1 nut, and 1 washer.
      - text: $114$
        rationale: This gives all 12 pieces the first handful's average mass of 9.5 grams, although the mix of pieces is different.
      - text: $156$
        correct: true
        rationale: One piece of each kind totals $2(95)-151=39$ grams, and $4(39)=156$.
      - text: $224$
        rationale: This treats the 56-gram difference between the handfuls as one piece of each kind. It is 1 bolt, 2 nuts, and 4 washers.
    explanation: |
      1. The table gives $2b+3n+5w=95$ and $3b+5n+9w=151$. Two equations cannot determine all three masses, so look for a combination that produces $b+n+w$.
      2. Double the first equation: $4b+6n+10w=190$. Each coefficient is now exactly 1 more than in the second equation.
      3. Subtract the second equation to get $b+n+w=39$.
      4. Four of each piece have a mass of $4(39)=156$ grams.

  - id: drill-math-systems-11
    conceptId: systems
    difficulty: 3
    stem: The rectangular gate shown has an area of 52 square feet and a diagonal brace 11 feet long. What is the perimeter of the gate, in feet?
    figure:
      type: diagram
      description: Rectangle with length x, height y, and a diagonal of 11 feet.
      elements:
        - { shape: polygon, points: [[0, 0], [9.56, 0], [9.56, 5.44], [0, 5.44]], fill: light }
        - { shape: line, points: [[0, 0], [9.56, 5.44]], accent: true }
        - { shape: angle, points: [[0, 0], [9.56, 0], [9.56, 5.44]], right: true }
        - { shape: label, at: [4.78, 2.72], text: 11 ft, position: above-left }
        - { shape: label, at: [4.78, 0], text: $x$, position: below }
        - { shape: label, at: [9.56, 2.72], text: $y$, position: right }
    choices:
      - text: $15$
        rationale: This is $x+y$, which is only half of the perimeter.
      - text: $2\sqrt{173}$
        rationale: This expands $(x+y)^2$ with a middle term of $xy$ instead of $2xy$, giving $121+52$.
      - text: $8\sqrt{13}$
        rationale: This treats the gate as a square with sides of $\sqrt{52}$ feet. That square would not have an 11-foot diagonal.
      - text: $30$
        correct: true
        rationale: Since $(x+y)^2=121+104=225$, the length and height total 15 feet.
    explanation: |
      1. The area gives $xy=52$, and the Pythagorean theorem gives $x^2+y^2=121$.
      2. Solving for each side is messy, and the perimeter needs only their sum. Use the identity $(x+y)^2=x^2+y^2+2xy$.
      3. Substitute both known values: $(x+y)^2=121+2(52)=225$. Lengths are positive, so $x+y=15$.
      4. The perimeter is twice that sum, or 30 feet.

  - id: drill-math-systems-12
    conceptId: systems
    difficulty: 3
    stem: The table shows the hours of cutting and sanding that a woodworker needs to make a stool or a bench, and the profit on each. This week she can spend at most 16 hours cutting and at most 24 hours sanding. What is the greatest profit she can earn on the stools and benches she makes this week?
    figure:
      type: table
      rows:
        - [Item, Cutting (hr), Sanding (hr), Profit]
        - [Stool, 1, 3, '\$30']
        - [Bench, 2, 2, '\$40']
    choices:
      - text: $\$240$
        rationale: This makes only stools. Eight stools use all the sanding time but leave 8 cutting hours unused.
      - text: $\$320$
        rationale: This makes only the item with the higher profit. Eight benches leave 8 sanding hours unused.
      - text: $\$360$
        correct: true
        rationale: Making 4 stools and 6 benches uses exactly 16 hours of cutting and 24 hours of sanding.
      - text: $\$480$
        rationale: This makes 16 stools, which meets the cutting limit but ignores the sanding limit.
    explanation: |
      1. For $s$ stools and $b$ benches, the limits are $s+2b\le16$ and $3s+2b\le24$. The greatest profit occurs at a corner of the region they enclose.
      2. Making only one kind of item gives the corners of 8 stools (\$240) and 8 benches (\$320).
      3. At the remaining corner, both limits are reached. Subtract $s+2b=16$ from $3s+2b=24$ to get $s=4$ and then $b=6$.
      4. That profit is $30(4)+40(6)=360$ dollars, the greatest of the three.
