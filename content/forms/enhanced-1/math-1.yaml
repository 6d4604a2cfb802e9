subject: math
questions:
  - id: enhanced-1-math-01
    conceptId: fractions-percentages
    difficulty: 1
    stem: A salesperson at a rug store earns \$450 per week plus a commission of 6% of her sales for the week. How much does she earn for a week in which her sales total \$3,500?
    choices:
      - text: $\$210$
        rationale: This is the commission alone, without the weekly pay of \$450.
      - text: $\$660$
        correct: true
        rationale: The \$210 commission is added to the weekly pay of \$450.
      - text: $\$687$
        rationale: This pays the 6% commission on the \$450 as well as on the sales.
      - text: $\$2{,}550$
        rationale: This writes 6% as 0.6 instead of 0.06.
    explanation: |
      1. Write the percent as a decimal by moving the decimal point 2 places to the left: $6\% = 0.06$.
      2. The commission applies only to the sales, so it is $0.06(3{,}500) = 210$ dollars.
      3. Add the fixed weekly pay to get $450 + 210 = 660$ dollars.

  - id: enhanced-1-math-02
    conceptId: polynomials
    difficulty: 1
    stem: Which of the following expressions is equivalent to $7(x + 2) - 3(x - 4)$?
    choices:
      - text: $4x + 2$
        rationale: This takes the product of $-3$ and $-4$ to be $-12$.
      - text: $4x + 26$
        correct: true
        rationale: Distributing gives $7x + 14 - 3x + 12$.
      - text: $10x + 2$
        rationale: This adds $3(x - 4)$ instead of subtracting it.
      - text: $10x + 26$
        rationale: This loses the minus sign on $3x$ when combining the $x$-terms.
    explanation: |
      1. Distribute the 7 to both terms in the first parentheses to get $7x + 14$.
      2. Distribute $-3$, with its sign, to both terms in the second parentheses to get $-3x + 12$.
      3. Combine like terms. The $x$-terms give $4x$ and the constants give 26.

  - id: enhanced-1-math-03
    conceptId: angles-polygons
    difficulty: 1
    unscored: true
    stem: Three lines intersect at a single point, forming the angles shown. What is the value of $x$?
    figure:
      type: diagram
      description: Three lines cross at one point and form 6 angles. Going around the point, the angles are 38 degrees, unmarked, 67 degrees, unmarked, x degrees, and unmarked.
      elements:
        - { shape: line, points: [[-6, 0], [6, 0]], arrow: both }
        - { shape: line, points: [[-4.728, -3.694], [4.728, 3.694]], arrow: both }
        - { shape: line, points: [[1.758, -4.142], [-1.758, 4.142]], arrow: both }
        - { shape: angle, points: [[6, 0], [0, 0], [4.728, 3.694]], text: '$38^\circ$' }
        - { shape: angle, points: [[-1.758, 4.142], [0, 0], [-6, 0]], text: '$67^\circ$' }
        - { shape: angle, points: [[-4.728, -3.694], [0, 0], [1.758, -4.142]], text: '$x^\circ$' }
    choices:
      - text: $38$
        rationale: This treats the $x^\circ$ and $38^\circ$ angles as vertical angles, but they are not directly opposite each other.
      - text: $67$
        rationale: This treats the $x^\circ$ and $67^\circ$ angles as vertical angles, but different pairs of lines form them.
      - text: $75$
        correct: true
        rationale: The angle opposite the $x^\circ$ angle completes a straight angle with the 2 given angles.
      - text: $105$
        rationale: This adds the 2 given measures and does not subtract the sum from 180.
    explanation: |
      1. The 3 angles above the horizontal line form a straight angle, so their measures add to $180^\circ$.
      2. The unmarked angle between the 2 given angles measures $180^\circ - 38^\circ - 67^\circ = 75^\circ$.
      3. That angle and the $x^\circ$ angle are vertical angles, which are congruent, so $x = 75$.

  - id: enhanced-1-math-04
    conceptId: averages-charts
    difficulty: 1
    stem: The graph shows all the jars of jam that a roadside stand sold on Saturday. What fraction of the jars sold were either fig or plum?
    figure:
      type: bar-graph
      description: Bar graph of jars sold by flavor. Fig is 10, peach is 25, plum is 15, and quince is 30.
      xAxis: { label: Flavor, categories: [Fig, Peach, Plum, Quince] }
      yAxis: { label: Jars sold, min: 0, max: 35, step: 5 }
      series:
        - { values: [10, 25, 15, 30] }
    choices:
      - text: $\frac{1}{8}$
        rationale: This counts only the 10 jars of fig jam.
      - text: $\frac{3}{16}$
        rationale: This counts only the 15 jars of plum jam.
      - text: $\frac{5}{16}$
        correct: true
        rationale: Fig and plum account for 25 of the 80 jars.
      - text: $\frac{5}{11}$
        rationale: This compares the 25 jars with the other 55 jars instead of with all 80.
    explanation: |
      1. Read the 4 bars and add them to find the whole: $10 + 25 + 15 + 30 = 80$ jars.
      2. Add the fig and plum bars to find the part: $10 + 15 = 25$ jars.
      3. Write the part over the whole and reduce: $\frac{25}{80} = \frac{5}{16}$.

  - id: enhanced-1-math-05
    conceptId: function-notation
    difficulty: 1
    stem: Given $f(x) = x^2 + 3$ and $g(x) = 4x - 1$, what is the value of $f(2) - g(5)$?
    choices:
      - text: $-12$
        correct: true
        rationale: The 2 outputs are $f(2) = 7$ and $g(5) = 19$, and $7 - 19 = -12$.
      - text: $0$
        rationale: This uses 2 as the input of both functions.
      - text: $12$
        rationale: This subtracts in the wrong order, finding $g(5) - f(2)$.
      - text: $21$
        rationale: This exchanges the inputs, finding $f(5) - g(2)$.
    explanation: |
      1. The number in parentheses is the input. Replace $x$ with 2 in the rule for $f$ to get $2^2 + 3 = 7$.
      2. Replace $x$ with 5 in the rule for $g$ to get $4(5) - 1 = 19$.
      3. Subtract in the order given: $7 - 19 = -12$.

  - id: enhanced-1-math-06
    conceptId: exponents-radicals
    difficulty: 1
    stem: A quarry shipped 46,000 tons of gravel last year. Which of the following gives this weight in *pounds*, written in scientific notation? (1 ton = 2,000 pounds)
    choices:
      - text: $2.3 \times 10^1$
        rationale: This divides by 2,000. Changing to a smaller unit requires multiplying.
      - text: $4.6 \times 10^4$
        rationale: This is the weight in tons, not in pounds.
      - text: $9.2 \times 10^6$
        rationale: This counts the 6 zeros in 92,000,000, but the decimal point moves 7 places.
      - text: $9.2 \times 10^7$
        correct: true
        rationale: The gravel weighed 92,000,000 pounds.
    explanation: |
      1. Each ton is 2,000 pounds, so multiply 46,000 by 2,000 to get 92,000,000 pounds.
      2. Scientific notation begins with a number that is at least 1 and less than 10. Moving the decimal point 7 places to the left gives 9.2, so the weight is $9.2 \times 10^7$ pounds.

  - id: enhanced-1-math-07
    conceptId: ratios-rates
    difficulty: 1
    stem: A marching band's bus leaves school at 9:40 a.m. for a stadium 117 miles away, in the same time zone. The bus averages 52 miles per hour while moving and makes one 20-minute stop. At what time does it reach the stadium?
    choices:
      - text: '11:55 a.m.'
        rationale: This leaves out the 20-minute stop.
      - text: '12:15 p.m.'
        correct: true
        rationale: The bus moves for 2 hours 15 minutes and is stopped for 20 minutes.
      - text: '12:25 p.m.'
        rationale: This reads 2.25 hours as 2 hours 25 minutes.
      - text: '1:00 p.m.'
        rationale: This rounds the driving time up to 3 whole hours.
    explanation: |
      1. Time is distance divided by speed, so the bus is moving for $117 \div 52 = 2.25$ hours.
      2. A quarter of an hour is 15 minutes. With the stop, the trip takes 2 hours 35 minutes.
      3. Two hours after 9:40 a.m. is 11:40 a.m., and 35 minutes after that is 12:15 p.m.

  - id: enhanced-1-math-08
    conceptId: center-spread
    difficulty: 1
    stem: On 7 mornings, a ranger counted 12, 5, 9, 5, 14, 8, and 17 elk in a meadow. Which of the following correctly compares the mean, median, and mode of these counts?
    choices:
      - text: mean < median < mode
        rationale: This lists the measures from greatest to least, reading the symbol backward.
      - text: median = mode < mean
        rationale: This takes 5, the middle of the unsorted list, as the median.
      - text: mode < mean < median
        rationale: This takes 11, halfway between the least and greatest counts, as the median.
      - text: mode < median < mean
        correct: true
        rationale: The mode is 5, the median is 9, and the mean is 10.
    explanation: |
      1. Sort the counts: 5, 5, 8, 9, 12, 14, 17. The median is the middle value, 9, and the mode is the most frequent value, 5.
      2. The counts add to 70, so the mean is $70 \div 7 = 10$.
      3. Since $5 < 9 < 10$, the mode is least and the mean is greatest.

  - id: enhanced-1-math-09
    conceptId: triangles
    difficulty: 1
    stem: The front of a tent is the isosceles triangle shown. A vertical pole runs from the midpoint of the base to the top. To the nearest inch, how tall is the pole?
    figure:
      type: diagram
      description: An isosceles triangle with a base of 66 inches and two sides of 65 inches. A dashed segment joins the top vertex to the midpoint of the base at a right angle.
      elements:
        - { shape: polygon, points: [[0, 0], [66, 0], [33, 56]], fill: light }
        - { shape: line, points: [[33, 0], [33, 56]], dashed: true }
        - { shape: angle, points: [[66, 0], [33, 0], [33, 56]], right: true }
        - { shape: label, at: [33, 0], text: 66 in, position: below }
        - { shape: label, at: [16.5, 28], text: 65 in, position: above-left }
        - { shape: label, at: [49.5, 28], text: 65 in, position: above-right }
    choices:
      - text: $32$
        rationale: This subtracts the lengths, $65 - 33$, instead of their squares.
      - text: $33$
        rationale: This is half of the base, which would equal the height only if the base angles measured $45^\circ$.
      - text: $56$
        correct: true
        rationale: The pole is a leg of a right triangle whose other leg is 33 and whose hypotenuse is 65.
      - text: $73$
        rationale: This adds $65^2$ and $33^2$, as though the pole were the hypotenuse.
    explanation: |
      1. The pole divides the front into 2 right triangles. Each has a hypotenuse of 65 inches and a horizontal leg of $66 \div 2 = 33$ inches.
      2. By the Pythagorean theorem, the height $h$ satisfies $h^2 = 65^2 - 33^2 = 3{,}136$.
      3. Take the square root to get $h = 56$ inches.

  - id: enhanced-1-math-10
    conceptId: sequences-series
    difficulty: 1
    stem: The 5 numbers $5, a, b, c, 41$ form an arithmetic sequence in that order. What is the value of $a$?
    choices:
      - text: $9$
        rationale: This is the common difference, which must still be added to 5.
      - text: $14$
        correct: true
        rationale: The sequence is 5, 14, 23, 32, 41.
      - text: $17$
        rationale: This divides the total increase by the 3 missing terms instead of by the 4 steps.
      - text: $23$
        rationale: This is the mean of 5 and 41, which is the middle term, $b$.
    explanation: |
      1. An arithmetic sequence adds the same amount at every step. From the 1st term to the 5th term there are 4 steps.
      2. The total increase is $41 - 5 = 36$, so each step adds $36 \div 4 = 9$.
      3. The 2nd term is $a = 5 + 9 = 14$.

  - id: enhanced-1-math-11
    conceptId: quadratics
    difficulty: 1
    stem: Which of the following is a factored form of $9x^2 - 49$?
    choices:
      - text: $(3x - 7)(3x + 7)$
        correct: true
        rationale: The middle terms, $21x$ and $-21x$, cancel and leave $9x^2 - 49$.
      - text: $(3x - 7)(3x - 7)$
        rationale: This treats a difference of squares as the square of a difference. It expands to $9x^2 - 42x + 49$.
      - text: $(9x - 7)(x + 7)$
        rationale: This matches only the first and last terms. It also produces a middle term, $56x$.
      - text: $(9x - 7)(9x + 7)$
        rationale: This does not take the square root of 9, so its first term is $81x^2$.
    explanation: |
      1. Both terms are perfect squares: $9x^2 = (3x)^2$ and $49 = 7^2$.
      2. A difference of squares follows the pattern $a^2 - b^2 = (a - b)(a + b)$. The opposite signs make the middle terms cancel.
      3. With $a = 3x$ and $b = 7$, the factors are $3x - 7$ and $3x + 7$.

  - id: enhanced-1-math-12
    conceptId: area-perimeter
    difficulty: 1
    stem: A fin for a model rocket is the shaded triangle shown. The lengths are given in centimeters. What is the area of the fin, in square centimeters?
    figure:
      type: diagram
      description: A shaded obtuse triangle has a horizontal base of 11 and other sides of 13 and 20. A dashed segment of length 12 drops from the top vertex, at a right angle, to an extension of the base.
      elements:
        - { shape: polygon, points: [[0, 0], [11, 0], [16, 12]], fill: shaded }
        - { shape: line, points: [[11, 0], [16, 0], [16, 12]], dashed: true }
        - { shape: angle, points: [[11, 0], [16, 0], [16, 12]], right: true }
        - { shape: label, at: [5.5, 0], text: $11$, position: below }
        - { shape: label, at: [8, 6], text: $20$, position: above-left }
        - { shape: label, at: [12.9, 4.2], text: $13$, position: right }
        - { shape: label, at: [16, 6], text: $12$, position: right }
    choices:
      - text: $44$
        rationale: This adds the 3 side lengths, which gives the perimeter.
      - text: $66$
        correct: true
        rationale: The base is 11 and the height perpendicular to it is 12.
      - text: $71.5$
        rationale: This uses the slanted 13-centimeter side as the height.
      - text: $132$
        rationale: This multiplies the base by the height but leaves out the factor $\frac{1}{2}$.
    explanation: |
      1. A triangle's height is measured at a right angle to its base. In an obtuse triangle, the height can lie outside the triangle, as the dashed 12-centimeter segment does here.
      2. The area is half of the base times the height: $\frac{1}{2}(11)(12) = 66$ square centimeters.

  - id: enhanced-1-math-13
    conceptId: linear-equations
    difficulty: 2
    stem: A theater stores all its costumes on 2 racks. The long rack holds 4 times as many costumes as the short rack. If 18 costumes were moved from the long rack to the short rack, the racks would hold equal numbers. How many costumes does the theater have?
    choices:
      - text: $12$
        rationale: This is the number on the short rack only.
      - text: $30$
        rationale: This removes 18 costumes from the long rack without adding them to the short rack, solving $4x - 18 = x$.
      - text: $48$
        rationale: This is the number on the long rack only.
      - text: $60$
        correct: true
        rationale: The racks hold 48 and 12 costumes, and moving 18 would leave 30 on each.
    explanation: |
      1. Let the short rack hold $x$ costumes, so the long rack holds $4x$.
      2. The move changes both racks: $4x - 18 = x + 18$. Then $3x = 36$ and $x = 12$.
      3. The question asks for the total on both racks, which is $12 + 48 = 60$.

  - id: enhanced-1-math-14
    conceptId: coordinate-geometry
    difficulty: 2
    stem: In the standard $(x, y)$ coordinate plane, a line contains the points $(-2, 9)$ and $(2, 3)$. At what value of $x$ does the line cross the $x$-axis?
    choices:
      - text: $-4$
        rationale: This drops the negative sign of the slope in the last step, solving $0 = \frac{3}{2}x + 6$.
      - text: $4$
        correct: true
        rationale: The line is $y = -\frac{3}{2}x + 6$, and $y = 0$ when $x = 4$.
      - text: $6$
        rationale: This is the value of $y$ where the line crosses the $y$-axis.
      - text: $6.5$
        rationale: This inverts the slope, continuing from $(2, 3)$ with a slope of $-\frac{2}{3}$.
    explanation: |
      1. The slope is the change in $y$ over the change in $x$: $\frac{3 - 9}{2 - (-2)} = -\frac{3}{2}$.
      2. Substitute $(2, 3)$ into $y = -\frac{3}{2}x + b$ to find $b = 6$.
      3. Every point on the $x$-axis has $y = 0$. Solving $0 = -\frac{3}{2}x + 6$ gives $x = 4$.

  - id: enhanced-1-math-15
    conceptId: vectors-matrices
    difficulty: 2
    stem: |
      The real numbers $x$ and $y$ make the matrix equation below true.

      $2\begin{bmatrix} x & 3 \\ -1 & y \end{bmatrix} + \begin{bmatrix} 4 & 1 \\ 5 & x \end{bmatrix} = \begin{bmatrix} 14 & 7 \\ 3 & 19 \end{bmatrix}$

      What is the value of $y$?
    choices:
      - text: $4.5$
        rationale: This does not double $x$ in the upper left entry, so it uses $x = 10$.
      - text: $5$
        rationale: This is the value of $x$, not of $y$.
      - text: $7$
        correct: true
        rationale: With $x = 5$, the lower right entries give $2y + 5 = 19$.
      - text: $14$
        rationale: This does not double $y$ in the lower right entry, solving $y + 5 = 19$.
    explanation: |
      1. The 2 multiplies every entry of the first matrix, and matrices are added entry by entry. Each position therefore gives its own equation.
      2. The upper left entries give $2x + 4 = 14$, so $x = 5$.
      3. The lower right entries give $2y + x = 19$, so $2y = 14$ and $y = 7$.
