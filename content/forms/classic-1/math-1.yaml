subject: math
questions:
  - id: classic-1-math-01
    conceptId: ratios-rates
    difficulty: 1
    stem: A bookbinder uses 18 feet of thread to sew 4 identical notebooks. At this rate, how many feet of thread will the bookbinder use to sew 10 of these notebooks?
    choices:
      - text: $24$
        rationale: This adds 1 foot for each of the 6 extra notebooks, but each notebook takes 4.5 feet.
      - text: $27$
        rationale: This is the thread for only the 6 extra notebooks, not for all 10.
      - text: $45$
        correct: true
        rationale: Each notebook takes 4.5 feet, so 10 notebooks take 45 feet.
      - text: $63$
        rationale: This adds the original 18 feet to the thread for 10 notebooks, which is enough for 14 notebooks.
      - text: $180$
        rationale: This treats 18 feet as the thread for 1 notebook instead of 4.
    explanation: |
      1. Find the unit rate by dividing the thread by the number of notebooks: $18 \div 4 = 4.5$ feet per notebook.
      2. Multiply by the new number of notebooks: $4.5(10) = 45$ feet.
      3. Check the size. Ten notebooks are between 2 and 3 times as many as 4, so the result must be between 36 and 54.

  - id: classic-1-math-02
    conceptId: linear-equations
    difficulty: 1
    stem: What value of $x$ makes the equation $5(x - 3) = 2x + 21$ true?
    choices:
      - text: $\frac{6}{7}$
        rationale: This moves both $2x$ and $-15$ across the equal sign without changing their signs, giving $7x = 6$.
      - text: $2$
        rationale: This subtracts 15 from 21 instead of adding it, giving $3x = 6$.
      - text: $\frac{36}{7}$
        rationale: This adds $2x$ to $5x$ instead of subtracting it, giving $7x = 36$.
      - text: $8$
        rationale: This multiplies only the $x$ by 5, giving $5x - 3 = 2x + 21$.
      - text: $12$
        correct: true
        rationale: With $x = 12$, both sides equal 45.
    explanation: |
      1. Distribute the 5 to both terms in the parentheses: $5x - 15 = 2x + 21$.
      2. Subtract $2x$ from both sides and add 15 to both sides: $3x = 36$.
      3. Divide by 3 to get $x = 12$. Substituting confirms it, because $5(9)$ and $24 + 21$ both equal 45.

  - id: classic-1-math-03
    conceptId: averages-charts
    difficulty: 1
    stem: The graph shows the number of pairs of snowshoes that a park office rented out on each of 5 days. What is the mean number of pairs rented per day for these 5 days?
    figure:
      type: bar-graph
      description: Bar graph of pairs rented by day. Monday is 12, Tuesday 6, Wednesday 10, Thursday 18 and Friday 24.
      xAxis: { label: Day, categories: [Mon, Tue, Wed, Thu, Fri] }
      yAxis: { label: Pairs rented, min: 0, max: 28, step: 4, minorStep: 2 }
      series:
        - { values: [12, 6, 10, 18, 24] }
    choices:
      - text: $10$
        rationale: This is the height of the middle bar, which shows only Wednesday's rentals.
      - text: $12$
        rationale: This is the median of the 5 values, not the mean.
      - text: $14$
        correct: true
        rationale: The 5 values total 70, and $70 \div 5 = 14$.
      - text: $15$
        rationale: This averages only the least and greatest values, 6 and 24.
      - text: $18$
        rationale: This is the range, $24 - 6$, not the mean.
    explanation: |
      1. Read the height of each bar. The grid lines are 2 apart, and the bars show 12, 6, 10, 18 and 24 pairs.
      2. Add the values to get a total of 70 pairs.
      3. The mean is the total divided by the number of days: $70 \div 5 = 14$.

  - id: classic-1-math-04
    conceptId: fractions-percentages
    difficulty: 1
    stem: A hammock with a regular price of \$160 is on sale for 25% off. A shopper buys the hammock with a coupon that takes \$10 off the sale price. How much does she pay before tax?
    choices:
      - text: $\$110.00$
        correct: true
        rationale: The sale price is \$120, and the coupon lowers it to \$110.
      - text: $\$112.50$
        rationale: This subtracts the coupon first and then takes 25% off \$150. The coupon applies to the sale price.
      - text: $\$120.00$
        rationale: This is the sale price before the coupon is used.
      - text: $\$125.00$
        rationale: This treats 25% off as \$25 off and then subtracts the coupon.
      - text: $\$130.00$
        rationale: This adds the \$10 coupon to the sale price instead of subtracting it.
    explanation: |
      1. Taking 25% off leaves 75% of the regular price, so the sale price is $0.75(160) = 120$ dollars.
      2. The coupon comes off the sale price: $120 - 10 = 110$ dollars. Apply discounts in the order that the problem gives, because a percent of a smaller price is a smaller discount.

  - id: classic-1-math-05
    conceptId: function-notation
    difficulty: 1
    stem: A function $f$ is defined for all real numbers by $f(x) = 2x^2 - 5x + 1$. Which of the following is equal to $f(-3)$?
    choices:
      - text: $-32$
        rationale: This makes both variable terms negative because the input is negative, giving $-18 - 15 + 1$.
      - text: $-2$
        rationale: This evaluates $(-3)^2$ as $-9$, giving $-18 + 15 + 1$.
      - text: $4$
        rationale: This evaluates $-5(-3)$ as $-15$, giving $18 - 15 + 1$.
      - text: $34$
        correct: true
        rationale: Substituting gives $18 + 15 + 1 = 34$.
      - text: $52$
        rationale: This multiplies by 2 before squaring, giving $(-6)^2 + 15 + 1$.
    explanation: |
      1. Replace every $x$ with $-3$, in parentheses: $2(-3)^2 - 5(-3) + 1$.
      2. Square before you multiply. Since $(-3)^2 = 9$, the first term is 18.
      3. The product of two negative numbers is positive, so the second term is 15. The total is $18 + 15 + 1 = 34$.

  - id: classic-1-math-06
    conceptId: angles-polygons
    difficulty: 1
    stem: In the figure, lines $m$ and $n$ are parallel, $A$ lies on $m$, and $B$ and $C$ lie on $n$. Two angle measures are given. What is the measure of $\angle BAC$?
    figure:
      type: diagram
      description: Horizontal line m lies above parallel line n. Triangle ABC has A on m, and B (left) and C (right) on n. Angle ABC is 64 degrees. The angle between segment AC and the part of m to the right of A is 71 degrees.
      elements:
        - { shape: line, points: [[-3.6, 4], [3.4, 4]], arrow: both }
        - { shape: line, points: [[-3.6, 0], [3.4, 0]], arrow: both }
        - { shape: line, points: [[-1.951, 0], [0, 4], [1.377, 0]] }
        - { shape: angle, points: [[1.377, 0], [-1.951, 0], [0, 4]], text: '$64^\circ$' }
        - { shape: angle, points: [[1.377, 0], [0, 4], [3, 4]], text: '$71^\circ$' }
        - { shape: point, at: [0, 4], text: $A$, position: above }
        - { shape: point, at: [-1.951, 0], text: $B$, position: below }
        - { shape: point, at: [1.377, 0], text: $C$, position: below }
        - { shape: label, at: [3.5, 4], text: $m$, position: right }
        - { shape: label, at: [3.5, 0], text: $n$, position: right }
    choices:
      - text: $45^\circ$
        correct: true
        rationale: The triangle's other angles measure $64^\circ$ and $71^\circ$, which leaves $45^\circ$.
      - text: $52^\circ$
        rationale: This assumes that the triangle is isosceles with two $64^\circ$ angles.
      - text: $64^\circ$
        rationale: This pairs the wrong alternate interior angles. The angle equal to $\angle ABC$ lies between $\overline{AB}$ and line $m$.
      - text: $109^\circ$
        rationale: This subtracts only $71^\circ$ from $180^\circ$, but three angles share the straight line at $A$.
      - text: $135^\circ$
        rationale: This adds the two given angles and does not subtract the sum from $180^\circ$.
    explanation: |
      1. Segment $\overline{AC}$ crosses two parallel lines, so its alternate interior angles are equal. That makes the measure of $\angle ACB$ equal to $71^\circ$.
      2. The three angles of a triangle total $180^\circ$, so the measure of $\angle BAC$ is $180^\circ - 64^\circ - 71^\circ = 45^\circ$.

  - id: classic-1-math-07
    conceptId: averages-charts
    difficulty: 1
    stem: A locksmith's drawer holds 9 brass keys, 6 steel keys, 5 aluminum keys, and nothing else. One key will be taken from the drawer at random. What is the probability that the key will NOT be steel?
    choices:
      - text: $\frac{3}{10}$
        rationale: This is the probability that the key will be steel.
      - text: $\frac{3}{7}$
        rationale: This compares the 6 steel keys with the 14 other keys instead of comparing a part with the total.
      - text: $\frac{9}{20}$
        rationale: This counts only the brass keys. The aluminum keys are not steel either.
      - text: $\frac{7}{10}$
        correct: true
        rationale: Of the 20 keys, 14 are brass or aluminum.
      - text: $\frac{3}{4}$
        rationale: This leaves out the 5 aluminum keys instead of the 6 steel keys.
    explanation: |
      1. Count all the possible outcomes: $9 + 6 + 5 = 20$ keys.
      2. Count the favorable outcomes, which are the keys that are not steel: $9 + 5 = 14$.
      3. Divide the favorable count by the total: $\frac{14}{20} = \frac{7}{10}$. Subtracting the probability of steel from 1 gives the same result.

  - id: classic-1-math-08
    conceptId: area-perimeter
    difficulty: 1
    stem: The figure shows the floor of a darkroom. All adjacent sides meet at right angles. What is the area of the floor, in square feet?
    figure:
      type: diagram
      description: An L-shaped floor, formed by removing the upper right corner of a rectangle. The bottom side is 14 feet, the left side 10 feet, the top side 8 feet and the right side 6 feet.
      elements:
        - { shape: polygon, points: [[0, 0], [14, 0], [14, 6], [8, 6], [8, 10], [0, 10]], fill: light }
        - { shape: label, at: [7, 0], text: 14 ft, position: below }
        - { shape: label, at: [0, 5], text: 10 ft, position: left }
        - { shape: label, at: [4, 10], text: 8 ft, position: above }
        - { shape: label, at: [14, 3], text: 6 ft, position: right }
    choices:
      - text: $48$
        rationale: This is the perimeter of the floor, not its area.
      - text: $92$
        rationale: This subtracts an 8-by-6 corner from 140. The missing corner is 6 feet by 4 feet.
      - text: $116$
        correct: true
        rationale: A 14-by-10 rectangle without a 6-by-4 corner has area $140 - 24 = 116$.
      - text: $140$
        rationale: This is the whole 14-by-10 rectangle, including the missing corner.
      - text: $164$
        rationale: This adds an 8-by-10 rectangle and a 14-by-6 rectangle, which counts their overlap twice.
    explanation: |
      1. Picture the full rectangle around the floor. Its area is $14(10) = 140$ square feet.
      2. The missing corner is $14 - 8 = 6$ feet wide and $10 - 6 = 4$ feet tall, so its area is 24 square feet.
      3. Subtract the corner: $140 - 24 = 116$ square feet.

  - id: classic-1-math-09
    conceptId: number-properties
    difficulty: 1
    stem: A camp nurse will pack 72 gauze pads and 120 bandages into first aid kits, with none left over. Every kit will have the same contents. What is the greatest number of kits that the nurse can pack?
    choices:
      - text: $12$
        rationale: This is a common factor of 72 and 120, but not the greatest one.
      - text: $24$
        correct: true
        rationale: The greatest common factor of 72 and 120 is 24. Each kit gets 3 pads and 5 bandages.
      - text: $48$
        rationale: This is the difference $120 - 72$, which divides neither supply evenly.
      - text: $72$
        rationale: This puts 1 pad in each kit, but 120 bandages cannot be shared equally among 72 kits.
      - text: $360$
        rationale: This is the least common multiple, not the greatest common factor.
    explanation: |
      1. The number of kits must divide both 72 and 120, so you need their greatest common factor.
      2. Factor each number into primes: $72 = 2^3 \cdot 3^2$ and $120 = 2^3 \cdot 3 \cdot 5$.
      3. Multiply the factors that the numbers share: $2^3 \cdot 3 = 24$ kits.

  - id: classic-1-math-10
    conceptId: fractions-percentages
    difficulty: 1
    stem: An upholsterer has a 9-yard length of velvet. She cuts off one piece $2\frac{3}{4}$ yards long and another piece $3\frac{2}{3}$ yards long. How many yards of the velvet remain?
    choices:
      - text: $\frac{11}{12}$
        rationale: This is the difference between the lengths of the two pieces.
      - text: $2\frac{7}{12}$
        correct: true
        rationale: The pieces total $6\frac{5}{12}$ yards, which is $2\frac{7}{12}$ less than 9.
      - text: $3\frac{2}{7}$
        rationale: This adds the numerators and the denominators to get $5\frac{5}{7}$ yards cut off.
      - text: $3\frac{5}{12}$
        rationale: This subtracts the 6 in $6\frac{5}{12}$ from 9 and then attaches the fraction instead of subtracting it.
      - text: $6\frac{5}{12}$
        rationale: This is the length cut off, not the length that remains.
    explanation: |
      1. Rewrite both pieces with the common denominator 12. They measure $2\frac{9}{12}$ yards and $3\frac{8}{12}$ yards.
      2. Add them to find the length cut off: $5\frac{17}{12} = 6\frac{5}{12}$ yards.
      3. Write 9 as $8\frac{12}{12}$ so that you can subtract the fraction: $8\frac{12}{12} - 6\frac{5}{12} = 2\frac{7}{12}$ yards.

  - id: classic-1-math-11
    conceptId: polynomials
    difficulty: 1
    stem: Which of the following polynomials is the product of $3w - 4$ and $2w + 5$?
    choices:
      - text: $6w^2 - 7w - 20$
        rationale: This reverses the signs of the middle products, using $-15w + 8w$.
      - text: $6w^2 + 7w - 20$
        correct: true
        rationale: The four products are $6w^2$, $15w$, $-8w$ and $-20$.
      - text: $6w^2 + 7w + 1$
        rationale: This adds the constants $-4$ and 5 instead of multiplying them.
      - text: $6w^2 + 23w + 20$
        rationale: This drops the minus sign and multiplies $3w + 4$ by $2w + 5$.
      - text: $6w^2 - 20$
        rationale: This multiplies only the first terms and the last terms, leaving out both middle products.
    explanation: |
      1. Multiply $3w$ by each term of the second binomial to get $6w^2 + 15w$.
      2. Multiply $-4$ by each term of the second binomial, keeping its sign, to get $-8w - 20$.
      3. Combine the like terms, $15w - 8w = 7w$. The product is $6w^2 + 7w - 20$.

  - id: classic-1-math-12
    conceptId: ratios-rates
    difficulty: 1
    stem: A potting mix for orchids consists of charcoal, moss, and bark in the ratio $2:3:7$ by weight. How many ounces of charcoal are in 84 ounces of the mix?
    choices:
      - text: $14$
        correct: true
        rationale: Charcoal is 2 of the 12 parts, and each part weighs 7 ounces.
      - text: $16.8$
        rationale: This takes $\frac{2}{10}$ of 84, leaving the charcoal's own 2 parts out of the total.
      - text: $21$
        rationale: This is the weight of the moss, which is 3 of the 12 parts.
      - text: $24$
        rationale: This takes $\frac{2}{7}$ of 84, comparing charcoal with bark instead of with the whole mix.
      - text: $28$
        rationale: This divides the mix equally among the 3 ingredients and ignores the ratio.
    explanation: |
      1. Add the terms of the ratio to find the number of equal parts in the whole mix: $2 + 3 + 7 = 12$.
      2. Each part weighs $84 \div 12 = 7$ ounces.
      3. Charcoal is listed first, so it makes up 2 parts: $2(7) = 14$ ounces.

  - id: classic-1-math-13
    conceptId: coordinate-geometry
    difficulty: 1
    stem: A line passes through the 2 labeled points in the standard $(x, y)$ coordinate plane shown. What is the slope of the line?
    figure:
      type: diagram
      description: A coordinate plane with a line through the labeled points (−1, −2) and (3, 4).
      xAxis: { min: -5, max: 6, step: 1 }
      yAxis: { min: -4, max: 6, step: 1 }
      hidesGrid: true
      elements:
        - { shape: line, points: [[-2.2, -3.8], [4.2, 5.8]], arrow: both, accent: true }
        - { shape: point, at: [-1, -2], text: '$(-1, -2)$', position: above-left }
        - { shape: point, at: [3, 4], text: '$(3, 4)$', position: below-right }
    choices:
      - text: $-\frac{3}{2}$
        rationale: This subtracts the $y$-coordinates in one order and the $x$-coordinates in the other.
      - text: $-\frac{2}{3}$
        rationale: This is the negative reciprocal of the slope, which belongs to a perpendicular line.
      - text: $\frac{2}{3}$
        rationale: This divides the run by the rise.
      - text: $1$
        rationale: This drops the negative signs of the coordinates and computes $\frac{4 - 2}{3 - 1}$.
      - text: $\frac{3}{2}$
        correct: true
        rationale: The line rises 6 units over a run of 4 units.
    explanation: |
      1. Find the rise, the change in $y$ from the left point to the right point: $4 - (-2) = 6$.
      2. Find the run, the change in $x$ in the same order: $3 - (-1) = 4$.
      3. Slope is rise over run: $\frac{6}{4} = \frac{3}{2}$. The line climbs from left to right, so a positive slope makes sense.

  - id: classic-1-math-14
    conceptId: ratios-rates
    difficulty: 1
    stem: A dehumidifier collects water at a constant rate of 15 milliliters per minute. How many *liters* of water does it collect in 8 hours? (1 liter = 1,000 milliliters)
    choices:
      - text: $0.002$
        rationale: This divides by 60 instead of multiplying by 60 to change hours to minutes.
      - text: $0.12$
        rationale: This multiplies 15 by 8 without changing hours to minutes, so it is the amount for 8 minutes.
      - text: $0.9$
        rationale: This is the amount collected in 1 hour, not 8 hours.
      - text: $7.2$
        correct: true
        rationale: In 480 minutes the dehumidifier collects 7,200 milliliters, or 7.2 liters.
      - text: $72$
        rationale: This divides 7,200 milliliters by 100 instead of by 1,000.
    explanation: |
      1. The rate is given per minute, so change the time to minutes: $8(60) = 480$.
      2. Multiply the rate by the time: $15(480) = 7{,}200$ milliliters.
      3. A liter is the larger unit, so the number must get smaller. Divide by 1,000 to get 7.2 liters.

  - id: classic-1-math-15
    conceptId: averages-charts
    difficulty: 1
    stem: The table lists all the loans that a tool library made last month. In a circle graph of these data, what will be the measure of the central angle of the sector for sanders?
    figure:
      type: table
      rows:
        - [Tool, Number of loans]
        - [Drills, 48]
        - [Ladders, 30]
        - [Sanders, 18]
        - [Saws, 24]
    choices:
      - text: $15^\circ$
        rationale: Sanders are 15% of the loans, but that percent must still be applied to $360^\circ$.
      - text: $54^\circ$
        correct: true
        rationale: Sanders are $\frac{18}{120}$ of the loans, and that fraction of $360^\circ$ is $54^\circ$.
      - text: $64.8^\circ$
        rationale: This treats 18 loans as 18% of the circle, but the total is 120 loans, not 100.
      - text: $90^\circ$
        rationale: This divides the circle equally among the 4 kinds of tools.
      - text: $306^\circ$
        rationale: This is the combined angle for all the tools other than sanders.
    explanation: |
      1. Find the total number of loans: $48 + 30 + 18 + 24 = 120$.
      2. A sector takes the same fraction of the circle that its category takes of the total. For sanders, that fraction is $\frac{18}{120}$.
      3. Multiply: $\frac{18}{120}(360^\circ) = 54^\circ$. More quickly, 120 loans share $360^\circ$, so each loan gets $3^\circ$.

  - id: classic-1-math-16
    conceptId: area-perimeter
    difficulty: 1
    stem: A rectangular parade banner is 6 feet wide and has an area of 96 square feet. Fringe will be sewn along all 4 edges of the banner. How many feet of fringe are needed?
    choices:
      - text: $16$
        rationale: This is the length of the banner, which is only 1 of its edges.
      - text: $22$
        rationale: This adds 1 length and 1 width, which is half of the perimeter.
      - text: $24$
        rationale: This treats the banner as a square with 6-foot sides.
      - text: $28$
        rationale: This doubles the width but not the length, giving $2(6) + 16$.
      - text: $44$
        correct: true
        rationale: The banner is 6 feet by 16 feet, so its perimeter is 44 feet.
    explanation: |
      1. The area of a rectangle is its length times its width, so the length is $96 \div 6 = 16$ feet.
      2. Fringe along all the edges covers the perimeter, which is 2 lengths plus 2 widths: $2(16) + 2(6) = 44$ feet.
