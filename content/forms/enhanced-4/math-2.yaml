subject: math
questions:
  - id: enhanced-4-math-16
    conceptId: composition-inverses
    difficulty: 2
    stem: The function $f(x) = 3x + 8$ and its inverse, $f^{-1}$, are graphed in the same standard $(x, y)$ coordinate plane. At what point do the 2 graphs intersect?
    choices:
      - text: $(-6, -10)$
        rationale: This undoes the operations in the wrong order, using $\frac{x}{3} - 8$ as the inverse.
      - text: $(-4, -4)$
        correct: true
        rationale: Since $f(-4) = -4$, it is also true that $f^{-1}(-4) = -4$.
      - text: $\left(-\frac{8}{3}, 0\right)$
        rationale: This uses the opposite of the function, $-3x - 8$, as its inverse.
      - text: $(-2, 2)$
        rationale: This adds 8 instead of subtracting it, using $\frac{x + 8}{3}$ as the inverse.
    explanation: |
      1. To undo $f$, subtract 8 and then divide by 3, so $f^{-1}(x) = \frac{x - 8}{3}$.
      2. Set the rules equal and multiply by 3: $9x + 24 = x - 8$. Then $x = -4$ and $y = -4$.
      3. For a faster route, the graphs are reflections across $y = x$, so they meet where $3x + 8 = x$.

  - id: enhanced-4-math-17
    conceptId: ratios-rates
    difficulty: 2
    stem: Three potters split the rent for a kiln in proportion to the numbers of days they used it, which were 3, 5, and 7. The potter who used it the most paid \$96 more than the potter who used it the least. What was the total rent?
    choices:
      - text: $\$168$
        rationale: This is only the share of the potter who used the kiln the most.
      - text: $\$240$
        rationale: This adds the greatest and least shares but leaves out the middle share.
      - text: $\$288$
        rationale: This treats \$96 as the amount that each of the 3 potters paid.
      - text: $\$360$
        correct: true
        rationale: The rent comes to \$24 per day for 15 days.
    explanation: |
      1. The 2 potters' use differs by $7 - 3 = 4$ days, and those 4 days account for the \$96 difference.
      2. Each day therefore cost $96 \div 4 = 24$ dollars.
      3. The kiln was used for $3 + 5 + 7 = 15$ days, so the rent was $15(24) = 360$ dollars.

  - id: enhanced-4-math-18
    conceptId: counting
    difficulty: 2
    stem: A palindrome, such as 27,472 or 33,033, is a positive integer whose digits read the same forward and backward. How many 5-digit palindromes are odd?
    choices:
      - text: $125$
        rationale: This makes every digit odd, but only the last digit and its match must be odd.
      - text: $360$
        rationale: This requires the first 3 digits to be different, but digits may repeat.
      - text: $450$
        rationale: This takes half of all 900 palindromes, but 5 of the 9 possible first digits are odd.
      - text: $500$
        correct: true
        rationale: There are 5 choices for the first digit and 10 for each of the next 2.
    explanation: |
      1. The first 3 digits determine a 5-digit palindrome, because the last 2 digits mirror the first 2.
      2. The last digit must be odd, so the first digit must be 1, 3, 5, 7, or 9. The second and third digits can each be any of the 10 digits.
      3. Multiply the choices: $5 \cdot 10 \cdot 10 = 500$.

  - id: enhanced-4-math-19
    conceptId: triangle-trigonometry
    difficulty: 2
    stem: |
      A triangular shade cloth has the side lengths shown. What is the cosine of its largest angle?

      (Note: In any triangle, $c^2 = a^2 + b^2 - 2ab\cos C$, where angle $C$ is opposite side $c$.)
    figure:
      type: diagram
      description: A triangle with sides of 5 feet, 7 feet, and 9 feet.
      elements:
        - { shape: polygon, points: [[0, 0], [9, 0], [3.167, 3.869]], fill: light }
        - { shape: label, at: [4.5, 0], text: 9 ft, position: below }
        - { shape: label, at: [1.58, 1.93], text: 5 ft, position: above-left }
        - { shape: label, at: [6.08, 1.93], text: 7 ft, position: above-right }
    choices:
      - text: $-\frac{1}{10}$
        correct: true
        rationale: The law of cosines gives $7 = -70\cos C$ for the angle opposite the 9-foot side.
      - text: $0$
        rationale: This assumes that the largest angle is a right angle, but $5^2 + 7^2$ is not equal to $9^2$.
      - text: $\frac{1}{10}$
        rationale: This drops the minus sign in $-70\cos C$.
      - text: $\frac{5}{6}$
        rationale: This is the cosine of the smallest angle, which is opposite the 5-foot side.
    explanation: |
      1. The largest angle is opposite the longest side, so let $c = 9$.
      2. Substitute into the law of cosines: $81 = 25 + 49 - 70\cos C$.
      3. Then $7 = -70\cos C$, so $\cos C = -\frac{1}{10}$. The negative cosine shows that the angle is obtuse.

  - id: enhanced-4-math-20
    conceptId: algebraic-fractions
    difficulty: 2
    stem: When a certain number is added to both the numerator and the denominator of $\frac{5}{17}$, the new fraction is equal to $\frac{2}{3}$. What is the number?
    choices:
      - text: $19$
        correct: true
        rationale: Adding 19 to both parts gives $\frac{24}{36}$, which reduces to $\frac{2}{3}$.
      - text: $24$
        rationale: This is the new numerator, not the number that was added.
      - text: $29$
        rationale: This does not distribute the 3 to the 5, solving $5 + 3x = 34 + 2x$.
      - text: $49$
        rationale: This adds 15 to 34 instead of subtracting it.
    explanation: |
      1. Call the number $x$ and write the equation $\frac{5 + x}{17 + x} = \frac{2}{3}$.
      2. Cross multiply, distributing to both terms on each side: $15 + 3x = 34 + 2x$.
      3. Subtract $2x$ and 15 from both sides to get $x = 19$.

  - id: enhanced-4-math-21
    conceptId: trigonometric-functions
    difficulty: 2
    stem: Let $k = \cos 20^\circ$. In terms of $k$, what is $\cos 160^\circ$?
    choices:
      - text: $-k$
        correct: true
        rationale: The angle has a reference angle of $20^\circ$ and ends in Quadrant II, where the cosine is negative.
      - text: $-1 - k$
        rationale: This computes $\cos 180^\circ - \cos 20^\circ$, but the cosine does not distribute over subtraction.
      - text: $k$
        rationale: This applies the rule for sines. Supplementary angles have equal sines but opposite cosines.
      - text: $8k$
        rationale: This multiplies the cosine by 8 because the angle was multiplied by 8, but a cosine never exceeds 1.
    explanation: |
      1. The cosine of an angle is the $x$-coordinate of its point on the unit circle.
      2. Since $160^\circ = 180^\circ - 20^\circ$, the points for $20^\circ$ and $160^\circ$ are mirror images across the $y$-axis.
      3. Their $x$-coordinates are opposites, so $\cos 160^\circ = -k$.

  - id: enhanced-4-math-22
    conceptId: exponents-radicals
    difficulty: 2
    stem: For an integer $n$ greater than 1, what is the sum of $4.2 \times 10^n$ and $5 \times 10^{n - 1}$?
    choices:
      - text: $9.2 \times 10^{n - 1}$
        rationale: This adds 4.2 and 5 as though both were multiplied by the smaller power of 10.
      - text: $4.25 \times 10^n$
        rationale: This moves the decimal point of 5 two places, but the exponents differ by only 1.
      - text: $4.7 \times 10^n$
        correct: true
        rationale: The second number equals $0.5 \times 10^n$, and $4.2 + 0.5 = 4.7$.
      - text: $9.2 \times 10^{2n - 1}$
        rationale: This adds the exponents along with the coefficients, but exponents are added only when multiplying.
    explanation: |
      1. Numbers in scientific notation can be added directly only when their powers of 10 match.
      2. Since $10^{n - 1}$ is one-tenth of $10^n$, rewrite the second number as $0.5 \times 10^n$. The sum is $4.7 \times 10^n$.
      3. Check with $n = 2$, which gives $420 + 50 = 470$.

  - id: enhanced-4-math-23
    conceptId: area-perimeter
    difficulty: 2
    stem: Two brick paths, each 4 feet wide, cross a rectangular courtyard parallel to its sides, as shown. The rest of the courtyard, shown shaded, is grass. What is the total area of the grass, in square feet?
    figure:
      type: diagram
      description: A rectangle measures 50 feet by 30 feet. One path runs its full length and another runs its full width. The paths cross, leaving 4 shaded rectangles of different sizes.
      elements:
        - { shape: polygon, points: [[0, 0], [50, 0], [50, 30], [0, 30]] }
        - { shape: polygon, points: [[0, 0], [31, 0], [31, 9], [0, 9]], fill: shaded }
        - { shape: polygon, points: [[35, 0], [50, 0], [50, 9], [35, 9]], fill: shaded }
        - { shape: polygon, points: [[0, 13], [31, 13], [31, 30], [0, 30]], fill: shaded }
        - { shape: polygon, points: [[35, 13], [50, 13], [50, 30], [35, 30]], fill: shaded }
        - { shape: line, points: [[0, -2.5], [50, -2.5]], arrow: both }
        - { shape: line, points: [[-2.5, 0], [-2.5, 30]], arrow: both }
        - { shape: label, at: [25, -2.5], text: 50 ft, position: below }
        - { shape: label, at: [-2.5, 15], text: 30 ft, position: left }
    choices:
      - text: $304$
        rationale: This is the area of the paths, not of the grass.
      - text: $924$
        rationale: This takes 8 feet from each dimension, as though a path ran around the border.
      - text: $1{,}180$
        rationale: This subtracts both paths in full, which removes the square where they cross twice.
      - text: $1{,}196$
        correct: true
        rationale: The paths cover 304 of the courtyard's 1,500 square feet.
    explanation: |
      1. The paths have areas of $4(50) = 200$ and $4(30) = 120$, but they share a square with an area of 16. Together they cover 304 square feet.
      2. The grass covers $1{,}500 - 304 = 1{,}196$ square feet.
      3. For a faster route, slide the 4 grass pieces together to form one 46-foot by 26-foot rectangle.

  - id: enhanced-4-math-24
    conceptId: scatterplots-studies
    difficulty: 2
    unscored: true
    stem: The scatterplot shows the time that each of 9 pickers worked and the weight of the blueberries each picked. The point $(9, 10)$ was recorded in error and will be removed. How will its removal change the slope of the line of best fit and the correlation coefficient, $r$?
    figure:
      type: line-graph
      description: Scatterplot of pounds picked by hours worked. The points are (1, 9), (2, 17), (3, 20), (4, 30), (5, 34), (6, 44), (7, 47), (8, 56), and (9, 10).
      xAxis: { label: Time (hr), min: 0, max: 10, step: 1 }
      yAxis: { label: Weight (lb), min: 0, max: 60, step: 10 }
      series:
        - { style: scatter, points: [[1, 9], [2, 17], [3, 20], [4, 30], [5, 34], [6, 44], [7, 47], [8, 56], [9, 10]] }
    choices:
      - text: The slope will increase, and $r$ will decrease.
        rationale: This assumes that fewer points mean a weaker correlation, but the remaining points fit a line more closely.
      - text: The slope will increase, and $r$ will increase.
        correct: true
        rationale: The point pulls down the right end of the line and lies far from the trend of the others.
      - text: The slope will decrease, and $r$ will decrease.
        rationale: This describes the effect of adding the point rather than removing it.
      - text: The slope will decrease, and $r$ will increase.
        rationale: This assumes that an outlier always steepens a line, but a low point at the far right flattens this one.
    explanation: |
      1. The other 8 points lie close to a rising line, and $(9, 10)$ is far below the right end of that line.
      2. The point pulls that end of the line of best fit downward. Without it, the line becomes steeper.
      3. The remaining points also fit their rising line more closely, so $r$ increases toward 1.

  - id: enhanced-4-math-25
    conceptId: solids
    difficulty: 2
    stem: |
      A solid ball of clay has a radius of 6 centimeters. All of the clay is reshaped into solid cones, each with a radius of 2 centimeters and a height of 3 centimeters. How many cones are made?

      (Note: A sphere's volume is $\frac{4}{3}\pi r^3$, and a cone's volume is $\frac{1}{3}\pi r^2h$.)
    choices:
      - text: $12$
        rationale: This squares the ball's radius instead of cubing it.
      - text: $24$
        rationale: This leaves the factor $\frac{1}{3}$ out of each cone's volume.
      - text: $72$
        correct: true
        rationale: The ball's volume is $288\pi$, and each cone's volume is $4\pi$.
      - text: $144$
        rationale: This does not square the radius of each cone.
    explanation: |
      1. The ball contains $\frac{4}{3}\pi(6^3) = 288\pi$ cubic centimeters of clay.
      2. Each cone uses $\frac{1}{3}\pi(2^2)(3) = 4\pi$ cubic centimeters.
      3. Reshaping the clay does not change its total volume, so divide. The factors of $\pi$ cancel, leaving $288 \div 4 = 72$ cones.

  - id: enhanced-4-math-26
    conceptId: quadratics
    difficulty: 2
    stem: The numbers $3 + \sqrt{5}$ and $3 - \sqrt{5}$ are the solutions of which of the following equations?
    choices:
      - text: $x^2 - 6x + 4 = 0$
        correct: true
        rationale: The solutions have a sum of 6 and a product of $9 - 5 = 4$.
      - text: $x^2 - 6x + 14 = 0$
        rationale: This finds the product of the solutions as $9 + 5$ instead of $9 - 5$.
      - text: $x^2 - 4x + 6 = 0$
        rationale: This exchanges the roles of the sum and the product of the solutions.
      - text: $x^2 + 6x + 4 = 0$
        rationale: This uses the sum as the coefficient of $x$, but that coefficient is the opposite of the sum.
    explanation: |
      1. Write both solutions at once as $x = 3 \pm \sqrt{5}$, and subtract 3 to get $x - 3 = \pm\sqrt{5}$.
      2. Square both sides to remove the radical: $x^2 - 6x + 9 = 5$.
      3. Subtract 5 to get $x^2 - 6x + 4 = 0$.

  - id: enhanced-4-math-27
    conceptId: exponentials-logarithms
    difficulty: 2
    stem: A town has 4,000 residents. One model predicts that the population will grow by 200 residents each year. Another predicts that it will grow each year by 5% of the previous year's population. To the nearest whole number, by how many residents do the 2 predictions for 10 years from now differ?
    choices:
      - text: $0$
        rationale: This treats 5% growth as 200 residents every year, but that is true only in the first year.
      - text: $516$
        correct: true
        rationale: The models predict 6,000 residents and about 6,516 residents.
      - text: $2{,}316$
        rationale: This adds the 200 residents only once, comparing 6,516 with 4,200.
      - text: $2{,}516$
        rationale: This is the total growth under the second model, not the difference between the models.
    explanation: |
      1. Adding the same amount each year is linear growth: $4{,}000 + 10(200) = 6{,}000$.
      2. Growing by the same percent each year is exponential growth. The population is multiplied by 1.05 ten times: $4{,}000(1.05)^{10} \approx 6{,}516$.
      3. The predictions differ by about 516 residents.

  - id: enhanced-4-math-28
    conceptId: compound-probability
    difficulty: 2
    stem: At a diner, 40% of the orders include soup, 50% include salad, and 60% include at least 1 of the 2. An order that includes soup is chosen at random. What is the probability that it also includes salad?
    choices:
      - text: $0.20$
        rationale: This multiplies 0.4 by 0.5, which would give the probability of both items if they were independent.
      - text: $0.30$
        rationale: This is the fraction of all orders that include both items, but the choice is made only from the soup orders.
      - text: $0.60$
        rationale: This divides by the salad orders, which gives the probability that a salad order includes soup.
      - text: $0.75$
        correct: true
        rationale: Of every 40 orders that include soup, 30 also include salad.
    explanation: |
      1. Picture 100 orders. Adding the 40 soup orders and the 50 salad orders gives 90, but only 60 different orders are involved. So 30 orders include both.
      2. The order is chosen from the 40 soup orders only.
      3. The probability that it includes salad is $\frac{30}{40} = 0.75$.

  - id: enhanced-4-math-29
    conceptId: vectors-matrices
    difficulty: 2
    stem: Vectors $\mathbf{u}$, $\mathbf{v}$, and $\mathbf{w}$ have integer components and are drawn from the origin, as shown. Which of the following is equal to $\mathbf{w}$?
    figure:
      type: diagram
      description: Three arrows start at the origin. Vector u ends at (4, 1), vector v ends at (1, 2), and vector w ends at (2, −3).
      xAxis: { min: -2, max: 6, step: 2, minorStep: 1 }
      yAxis: { min: -4, max: 3, step: 2, minorStep: 1 }
      elements:
        - { shape: line, points: [[0, 0], [4, 1]], accent: true, arrow: end }
        - { shape: line, points: [[0, 0], [1, 2]], accent: true, arrow: end }
        - { shape: line, points: [[0, 0], [2, -3]], accent: true, arrow: end }
        - { shape: label, at: [4, 1], text: '$\mathbf{u}$', position: above-right }
        - { shape: label, at: [1, 2], text: '$\mathbf{v}$', position: above-right }
        - { shape: label, at: [2, -3], text: '$\mathbf{w}$', position: below-right }
    choices:
      - text: $\mathbf{u} - 2\mathbf{v}$
        correct: true
        rationale: Subtracting $\langle 2, 4 \rangle$ from $\langle 4, 1 \rangle$ gives $\langle 2, -3 \rangle$.
      - text: $\mathbf{v} - 5\mathbf{u}$
        rationale: This matches only the vertical component. Its horizontal component is $-19$.
      - text: $2\mathbf{u} - \mathbf{v}$
        rationale: This doubles the wrong vector, which gives $\langle 7, 0 \rangle$.
      - text: $2\mathbf{v} - \mathbf{u}$
        rationale: This subtracts in the wrong order, which gives the opposite of $\mathbf{w}$.
    explanation: |
      1. Read each vector's components from its tip: $\mathbf{u} = \langle 4, 1 \rangle$, $\mathbf{v} = \langle 1, 2 \rangle$, and $\mathbf{w} = \langle 2, -3 \rangle$.
      2. To get from the tip of $\mathbf{u}$ to the tip of $\mathbf{w}$, move 2 units left and 4 units down. That move is $-2\mathbf{v}$.
      3. Therefore $\mathbf{w} = \mathbf{u} - 2\mathbf{v}$.

  - id: enhanced-4-math-30
    conceptId: averages-charts
    difficulty: 2
    stem: The graph shows how many people, including the driver, were in each of the 20 cars that entered a fairground. One of the *people* will be chosen at random to win a prize. What is the probability that the winner came in a car that held 3 or more people?
    figure:
      type: bar-graph
      description: Bar graph of cars by number of people. Eight cars held 1 person, 6 cars held 2 people, 2 cars held 3 people, and 4 cars held 4 people.
      xAxis: { label: People in car, categories: ['1', '2', '3', '4'] }
      yAxis: { label: Number of cars, min: 0, max: 10, step: 2 }
      series:
        - { values: [8, 6, 2, 4] }
    choices:
      - text: $\frac{3}{10}$
        rationale: This is the fraction of the cars that held 3 or more people, but a person is being chosen.
      - text: $\frac{8}{21}$
        rationale: This counts only the people in cars that held more than 3.
      - text: $\frac{11}{21}$
        correct: true
        rationale: Of the 42 people, 22 came in cars that held 3 or 4.
      - text: $\frac{11}{17}$
        rationale: This leaves the 8 people who drove alone out of the total.
    explanation: |
      1. The bars count cars, but the outcomes are people. Multiply each bar's height by the number of people per car to get 8, 12, 6, and 16 people.
      2. There are 42 people in all, and $6 + 16 = 22$ of them came in cars that held 3 or more.
      3. The probability is $\frac{22}{42} = \frac{11}{21}$.
