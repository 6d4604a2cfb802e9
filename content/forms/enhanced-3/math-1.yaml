subject: math
questions:
  - id: enhanced-3-math-01
    conceptId: number-properties
    difficulty: 1
    stem: A thermometer outside an ice-fishing hut read −14°F at dawn and 23°F at noon. What was the change in temperature, in degrees Fahrenheit, from dawn to noon?
    choices:
      - text: $-37$
        rationale: This subtracts the noon reading from the dawn reading, but a rise is a positive change.
      - text: $9$
        rationale: This subtracts 14 instead of $-14$.
      - text: $37$
        correct: true
        rationale: The temperature rose 14 degrees to reach 0 and then 23 degrees more.
      - text: $38$
        rationale: This counts the integers from $-14$ through 23 instead of the steps between them.
    explanation: |
      1. A change is the final value minus the starting value, which here is $23 - (-14)$.
      2. Subtracting a negative number is the same as adding its opposite, so the change is $23 + 14 = 37$ degrees. The result is positive because the temperature rose.

  - id: enhanced-3-math-02
    conceptId: ratios-rates
    difficulty: 1
    stem: A sign painter earns \$16 per hour for the first 40 hours he works in a week and $1\frac{1}{2}$ times that rate for each additional hour. How much does he earn for a 46-hour week?
    choices:
      - text: $\$736$
        rationale: This pays the regular rate for all 46 hours.
      - text: $\$745$
        rationale: This adds \$1.50 to the rate for the extra hours instead of multiplying the rate by 1.5.
      - text: $\$784$
        correct: true
        rationale: He earns \$640 for the first 40 hours and \$144 for the other 6.
      - text: $\$1{,}104$
        rationale: This pays the higher rate for all 46 hours.
    explanation: |
      1. The first 40 hours pay $40(16) = 640$ dollars.
      2. The higher rate is $1.5(16) = 24$ dollars per hour. It applies only to the 6 additional hours, which pay $6(24) = 144$ dollars.
      3. Add the 2 amounts to get \$784 for the week.

  - id: enhanced-3-math-03
    conceptId: linear-equations
    difficulty: 1
    stem: What is the solution of the equation $\frac{2}{3}x - 4 = 10$?
    choices:
      - text: $9$
        rationale: This subtracts 4 from 10 instead of adding 4.
      - text: $19$
        rationale: This multiplies 10 by $\frac{3}{2}$ before adding the 4, undoing the operations in the wrong order.
      - text: $21$
        correct: true
        rationale: Two-thirds of 21 is 14, and $14 - 4 = 10$.
      - text: $42$
        rationale: This multiplies 14 by 3 but does not divide by 2.
    explanation: |
      1. Undo the subtraction first. Adding 4 to both sides gives $\frac{2}{3}x = 14$.
      2. To undo multiplication by a fraction, multiply both sides by its reciprocal: $x = \frac{3}{2}(14) = 21$.
      3. Check the result in the original equation: $14 - 4 = 10$.

  - id: enhanced-3-math-04
    conceptId: triangles
    difficulty: 1
    stem: In the figure, $\triangle ABC$ is similar to $\triangle DEF$, and the lengths are in millimeters. How many millimeters long is $\overline{EF}$?
    figure:
      type: diagram
      description: Triangle ABC has AB = 6, BC = 10, and AC = 12. The larger triangle DEF has DE = 9.
      elements:
        - { shape: polygon, points: [[0, 0], [3.333, 4.989], [12, 0]], fill: light }
        - { shape: polygon, points: [[16, 0], [21, 7.483], [34, 0]], fill: light }
        - { shape: label, at: [0, 0], text: $A$, position: below }
        - { shape: label, at: [3.333, 4.989], text: $B$, position: above }
        - { shape: label, at: [12, 0], text: $C$, position: below }
        - { shape: label, at: [16, 0], text: $D$, position: below }
        - { shape: label, at: [21, 7.483], text: $E$, position: above }
        - { shape: label, at: [34, 0], text: $F$, position: below }
        - { shape: label, at: [1.6, 2.3], text: $6$, position: above-left }
        - { shape: label, at: [7.6, 2.5], text: $10$, position: above-right }
        - { shape: label, at: [6, 0], text: $12$, position: below }
        - { shape: label, at: [18.5, 3.7], text: $9$, position: above-left }
    choices:
      - text: $13$
        rationale: This adds 3 to $BC$, but the sides of similar triangles differ by a common factor, not a common amount.
      - text: $15$
        correct: true
        rationale: Side $\overline{EF}$ corresponds to $\overline{BC}$, and the scale factor is 1.5.
      - text: $18$
        rationale: This scales $\overline{AC}$, which corresponds to $\overline{DF}$.
      - text: $22.5$
        rationale: This squares the scale factor, as you would for an area.
    explanation: |
      1. The order of the letters pairs the sides. Side $\overline{DE}$ corresponds to $\overline{AB}$, and $\overline{EF}$ corresponds to $\overline{BC}$.
      2. The known pair gives the scale factor, $9 \div 6 = 1.5$.
      3. Every side is multiplied by this factor, so $EF = 1.5(10) = 15$ millimeters.

  - id: enhanced-3-math-05
    conceptId: function-notation
    difficulty: 1
    stem: The function $f(x) = x^2 - 1$ has the domain $\{-2, 0, 3\}$. Which of the following sets is its range?
    choices:
      - text: $\{-5, -1, 8\}$
        rationale: This takes the square of $-2$ to be $-4$.
      - text: $\{-1, 3, 8\}$
        correct: true
        rationale: The inputs $-2$, 0, and 3 give the outputs 3, $-1$, and 8.
      - text: $\{0, 4, 9\}$
        rationale: This squares each input but does not subtract 1.
      - text: $\{1, 4, 9\}$
        rationale: This subtracts 1 from each input before squaring.
    explanation: |
      1. The domain lists the inputs, and the range lists the outputs that they produce.
      2. Square each input and then subtract 1. This gives $f(-2) = 3$, $f(0) = -1$, and $f(3) = 8$.
      3. Order does not matter in a set, so the range is $\{-1, 3, 8\}$.

  - id: enhanced-3-math-06
    conceptId: averages-charts
    difficulty: 1
    unscored: true
    stem: The graph shows the amount of road salt in a town's storage shed at the end of each of 5 weeks. Between which 2 consecutive weeks did the amount *decrease* the most?
    figure:
      type: line-graph
      description: Line graph of salt by week. The amounts for Weeks 1 through 5 are 20, 50, 45, 25, and 15 tons.
      xAxis: { label: Week, min: 0, max: 6, step: 1 }
      yAxis: { label: Salt (tons), min: 0, max: 60, step: 10, minorStep: 5 }
      series:
        - { points: [[1, 20], [2, 50], [3, 45], [4, 25], [5, 15]] }
    choices:
      - text: Weeks 1 and 2
        rationale: This is the greatest change, but it is an increase.
      - text: Weeks 2 and 3
        rationale: This decrease starts from the highest point, but it is only 5 tons.
      - text: Weeks 3 and 4
        correct: true
        rationale: The amount fell by 20 tons, from 45 to 25.
      - text: Weeks 4 and 5
        rationale: This decrease ends at the lowest point, but it is only 10 tons.
    explanation: |
      1. A decrease appears as a segment that falls from left to right. The last 3 segments fall, by 5 tons, 20 tons, and 10 tons.
      2. The weeks are evenly spaced, so you can also simply look for the steepest falling segment. It joins Week 3 to Week 4.

  - id: enhanced-3-math-07
    conceptId: polynomials
    difficulty: 1
    stem: For all $x$, the product $-2x^2(3x^3 - 5x)$ is equal to which of the following?
    choices:
      - text: $-6x^5 + 10x^3$
        correct: true
        rationale: Each term is multiplied by $-2x^2$, and the exponents are added.
      - text: $-6x^5 - 10x^3$
        rationale: This takes the product of $-2$ and $-5$ to be negative.
      - text: $-6x^5 - 5x$
        rationale: This multiplies only the first term in the parentheses.
      - text: $-6x^6 + 10x^2$
        rationale: This multiplies the exponents instead of adding them.
    explanation: |
      1. Distribute $-2x^2$ to both terms. In each product, multiply the coefficients and add the exponents.
      2. The first product is $(-2x^2)(3x^3) = -6x^5$.
      3. The second term has an unwritten exponent of 1, and 2 negative factors make a positive product: $(-2x^2)(-5x) = 10x^3$.

  - id: enhanced-3-math-08
    conceptId: fractions-percentages
    difficulty: 1
    stem: The 21 altos in a community chorus make up 35% of its singers. How many singers are in the chorus?
    choices:
      - text: $28$
        rationale: This increases 21 by 35% and rounds, but the 35% is a part of the whole chorus.
      - text: $39$
        rationale: This is the number of singers who are not altos.
      - text: $56$
        rationale: This adds 35 to 21, treating the percent as a number of singers.
      - text: $60$
        correct: true
        rationale: Thirty-five percent of 60 is 21.
    explanation: |
      1. The percent times the whole equals the part. With $n$ singers in all, $0.35n = 21$.
      2. Divide to get $n = 21 \div 0.35 = 60$.
      3. As a mental check, if 35% is 21 singers, then 5% is 3 singers and 100% is 60.

  - id: enhanced-3-math-09
    conceptId: angles-polygons
    difficulty: 1
    stem: The measures of the 4 interior angles of a quadrilateral are in the ratio $2:3:4:6$. What is the measure of the largest angle?
    choices:
      - text: $24^\circ$
        rationale: This is the size of 1 part of the ratio, but the largest angle has 6 parts.
      - text: $48^\circ$
        rationale: This is the measure of the smallest angle.
      - text: $72^\circ$
        rationale: This uses $180^\circ$, the angle sum of a triangle, as the total.
      - text: $144^\circ$
        correct: true
        rationale: The largest angle is $\frac{6}{15}$ of $360^\circ$.
    explanation: |
      1. The interior angles of any quadrilateral add to $360^\circ$.
      2. The ratio has $2 + 3 + 4 + 6 = 15$ equal parts, so each part is $360^\circ \div 15 = 24^\circ$.
      3. The largest angle has 6 parts and measures $6(24^\circ) = 144^\circ$.

  - id: enhanced-3-math-10
    conceptId: scatterplots-studies
    difficulty: 1
    stem: The scatterplot shows the length and the total climb of each of the 10 trails in a state forest. How many of the trails are longer than 4 miles and climb less than 800 feet?
    figure:
      type: line-graph
      description: Scatterplot of climb in feet by length in miles. The points are (1, 100), (2, 300), (3, 500), (3, 900), (5, 300), (5, 700), (6, 500), (7, 700), (7, 1100), and (9, 900).
      xAxis: { label: Length (mi), min: 0, max: 10, step: 2 }
      yAxis: { label: Climb (ft), min: 0, max: 1200, step: 200 }
      series:
        - { style: scatter, points: [[1, 100], [2, 300], [3, 500], [3, 900], [5, 300], [5, 700], [6, 500], [7, 700], [7, 1100], [9, 900]] }
    choices:
      - text: $2$
        rationale: This counts the trails longer than 4 miles that climb *more* than 800 feet.
      - text: $3$
        rationale: This counts the trails *shorter* than 4 miles that climb less than 800 feet.
      - text: $4$
        correct: true
        rationale: Four points lie both to the right of 4 miles and below 800 feet.
      - text: $6$
        rationale: This counts all the trails longer than 4 miles, whatever their climb.
    explanation: |
      1. Each point represents 1 trail. The trails longer than 4 miles are the 6 points to the right of the vertical grid line at 4.
      2. Of those points, keep only the ones below the horizontal grid line at 800. Two are above that line, which leaves 4.

  - id: enhanced-3-math-11
    conceptId: exponentials-logarithms
    difficulty: 1
    stem: The number of people who have heard a rumor $d$ days after it starts is modeled by $N(d) = 5(3^d)$. According to the model, how many people have heard the rumor after 4 days?
    choices:
      - text: $60$
        rationale: This multiplies 3 by 4 instead of raising 3 to the 4th power.
      - text: $320$
        rationale: This exchanges the base and the exponent, using $4^3$.
      - text: $405$
        correct: true
        rationale: The power is $3^4 = 81$, and $5(81) = 405$.
      - text: $50{,}625$
        rationale: This multiplies 5 by 3 before applying the exponent, which gives $15^4$.
    explanation: |
      1. The input is the number of days, so substitute 4 for $d$ to get $N(4) = 5(3^4)$.
      2. Exponents come before multiplication, and this exponent applies only to the 3. Multiplying four 3s together gives 81.
      3. Multiply by the starting number of people: $5(81) = 405$.

  - id: enhanced-3-math-12
    conceptId: area-perimeter
    difficulty: 1
    stem: The rectangular wall shown will be covered with wallpaper, except for a 3-foot by 7-foot door and a 4-foot by 3-foot window, both rectangular. How many square feet of the wall will be covered?
    figure:
      type: diagram
      description: A shaded wall 14 feet wide and 9 feet tall has an unshaded door and an unshaded window.
      elements:
        - { shape: polygon, points: [[0, 0], [14, 0], [14, 9], [0, 9]], fill: shaded }
        - { shape: polygon, points: [[2, 0], [5, 0], [5, 7], [2, 7]], fill: blank }
        - { shape: polygon, points: [[8, 4], [12, 4], [12, 7], [8, 7]], fill: blank }
        - { shape: label, at: [3.5, 3.5], text: door }
        - { shape: label, at: [10, 5.5], text: window }
        - { shape: label, at: [7, 0], text: 14 ft, position: below }
        - { shape: label, at: [14, 4.5], text: 9 ft, position: right }
    choices:
      - text: $93$
        correct: true
        rationale: The door and the window take 33 square feet from the wall's 126.
      - text: $105$
        rationale: This subtracts the door but not the window.
      - text: $114$
        rationale: This subtracts the window but not the door.
      - text: $159$
        rationale: This adds the areas of the door and the window instead of subtracting them.
    explanation: |
      1. Start with the whole wall, whose area is $14(9) = 126$ square feet.
      2. The door's area is $3(7) = 21$ square feet, and the window's is $4(3) = 12$ square feet.
      3. Subtract both openings: $126 - 21 - 12 = 93$ square feet.

  - id: enhanced-3-math-13
    conceptId: averages-charts
    difficulty: 2
    stem: A clerk found that the mean weight of 20 parcels was 45 ounces. She then discovered that she had entered one parcel's weight as 27 ounces when it was actually 87 ounces. What is the correct mean weight, in ounces?
    choices:
      - text: $42$
        rationale: This moves the mean in the wrong direction. Raising a weight must raise the mean.
      - text: $45$
        rationale: This assumes that 1 entry cannot change the mean, but the mean depends on every value.
      - text: $47$
        rationale: This includes 87 ounces as a 21st parcel instead of using it to replace the 27 ounces.
      - text: $48$
        correct: true
        rationale: The correct total is 960 ounces, and $960 \div 20 = 48$.
    explanation: |
      1. The total that the clerk used was $20(45) = 900$ ounces.
      2. The correction adds $87 - 27 = 60$ ounces, so the true mean is $960 \div 20 = 48$ ounces.
      3. For a faster route, spread the extra 60 ounces over the 20 parcels. The mean rises by 3.

  - id: enhanced-3-math-14
    conceptId: circles
    difficulty: 2
    stem: A circular flower bed has a *diameter* of 20 feet. One sector of the bed is planted with tulips and has an area of $35\pi$ square feet. What is the measure of the central angle of this sector?
    choices:
      - text: $31.5^\circ$
        rationale: This uses the diameter as the radius, which makes the bed's area $400\pi$.
      - text: $35^\circ$
        rationale: The sector is 35% of the bed, but that percent must still be applied to $360^\circ$.
      - text: $63^\circ$
        rationale: This takes 35% of $180^\circ$ instead of 35% of a full circle.
      - text: $126^\circ$
        correct: true
        rationale: The sector is 35% of the circle, and 35% of $360^\circ$ is $126^\circ$.
    explanation: |
      1. The radius is half of the diameter, so the area of the whole bed is $\pi(10^2) = 100\pi$ square feet.
      2. The sector covers $\frac{35\pi}{100\pi} = 0.35$ of the bed.
      3. Its central angle is the same fraction of a full turn: $0.35(360^\circ) = 126^\circ$.

  - id: enhanced-3-math-15
    conceptId: systems
    difficulty: 2
    stem: Which of the following ordered pairs $(x, y)$ is a solution of both $y > 2x + 1$ and $x + y \le 4$?
    choices:
      - text: $(-3, -6)$
        rationale: This treats $-6$ as greater than $-5$. The pair satisfies only the second inequality.
      - text: $(-1, 5)$
        correct: true
        rationale: Both $5 > -1$ and $4 \le 4$ are true.
      - text: $(1, 3)$
        rationale: This is where the boundary lines meet, but the first inequality does not allow equality.
      - text: $(2, 6)$
        rationale: This checks only the first inequality. The sum of these coordinates is greater than 4.
    explanation: |
      1. A solution of a system must make every inequality true, so substituting the pairs is faster than graphing.
      2. For $(-1, 5)$, the first inequality becomes $5 > -1$, which is true.
      3. The second becomes $4 \le 4$, which is also true because that symbol allows equality. Each of the other pairs fails one test.
