subject: math
questions:
  - id: enhanced-1-math-16
    conceptId: function-graphs
    difficulty: 2
    unscored: true
    stem: The graph of $y = f(x)$ is shown in the standard $(x, y)$ coordinate plane. What is the average rate of change of $f$ from $x = 3$ to $x = 5$?
    figure:
      type: diagram
      description: A parabola opens downward from its vertex at (1, 6). It passes through (−1, 4), (3, 4), and (5, −2).
      xAxis: { min: -4, max: 7, step: 2, minorStep: 1 }
      yAxis: { min: -4, max: 7, step: 2, minorStep: 1 }
      elements:
        - { shape: curve, expression: '6-(x-1)^2/2', from: -4, to: 6 }
        - { shape: point, at: [3, 4] }
        - { shape: point, at: [5, -2] }
    choices:
      - text: $-3$
        correct: true
        rationale: The output falls 6 units while the input rises 2 units.
      - text: $-2$
        rationale: This is $f(5)$, the output at the end of the interval, not a rate of change.
      - text: $-\frac{1}{3}$
        rationale: This divides the change in $x$ by the change in $y$.
      - text: $3$
        rationale: This subtracts the outputs and the inputs in opposite orders, which loses the negative sign.
    explanation: |
      1. Read the outputs at the ends of the interval from the graph: $f(3) = 4$ and $f(5) = -2$.
      2. The average rate of change is the slope of the segment joining those points, whatever the curve does between them.
      3. That slope is $\frac{-2 - 4}{5 - 3} = -3$.

  - id: enhanced-1-math-17
    conceptId: compound-probability
    difficulty: 2
    stem: Ilse holds 4 cards, numbered 2, 4, 5, and 8. Dashiell holds 3 cards, numbered 1, 4, and 5. Each will independently lay down 1 card at random. What is the probability that Ilse's number will be greater than Dashiell's?
    choices:
      - text: $\frac{1}{4}$
        rationale: This is the probability that Dashiell's number is the greater one.
      - text: $\frac{7}{12}$
        correct: true
        rationale: Ilse's number is greater in 7 of the 12 equally likely pairs.
      - text: $\frac{7}{10}$
        rationale: This leaves the 2 ties out of the total, but they are possible outcomes.
      - text: $\frac{3}{4}$
        rationale: This counts the 2 ties as though Ilse's number were greater.
    explanation: |
      1. Each of Ilse's 4 cards can be paired with each of Dashiell's 3 cards, so there are 12 equally likely pairs.
      2. Count the cards that each of hers exceeds. Her 2 exceeds one card, her 4 exceeds one, her 5 exceeds two, and her 8 exceeds all three.
      3. That makes 7 favorable pairs, so the probability is $\frac{7}{12}$.

  - id: enhanced-1-math-18
    conceptId: ratios-rates
    difficulty: 2
    stem: A rectangular granite countertop is 2 *meters* long, 50 centimeters wide, and 4 centimeters thick. The granite has a density of 2.7 grams per cubic centimeter. Which of the following is closest to the mass of the countertop, in *kilograms*?
    choices:
      - text: $1$
        rationale: This uses a length of 2 instead of converting it to 200 centimeters.
      - text: $15$
        rationale: This divides the volume by the density instead of multiplying.
      - text: $27$
        rationale: This multiplies the density by the area of the top, leaving out the thickness.
      - text: $108$
        correct: true
        rationale: A volume of 40,000 cubic centimeters has a mass of 108,000 grams.
    explanation: |
      1. The density uses centimeters, so first convert the length: 2 meters is 200 centimeters.
      2. The volume is $200(50)(4) = 40{,}000$ cubic centimeters.
      3. Each cubic centimeter has a mass of 2.7 grams, for a total of 108,000 grams. There are 1,000 grams in a kilogram, so the mass is 108 kilograms.

  - id: enhanced-1-math-19
    conceptId: triangle-trigonometry
    difficulty: 2
    stem: Right triangles $\triangle ABC$ and $\triangle ACD$ share side $\overline{AC}$, as shown. The given lengths are in inches. What is the tangent of $\angle CAD$?
    figure:
      type: diagram
      description: Triangle ABC has a right angle at B, with AB = 12 and BC = 9. Triangle ACD is built on side AC and has a right angle at C, with CD = 8.
      elements:
        - { shape: polygon, points: [[0, 0], [12, 0], [12, 9]] }
        - { shape: polygon, points: [[0, 0], [12, 9], [7.2, 15.4]] }
        - { shape: angle, points: [[0, 0], [12, 0], [12, 9]], right: true }
        - { shape: angle, points: [[0, 0], [12, 9], [7.2, 15.4]], right: true }
        - { shape: label, at: [0, 0], text: $A$, position: left }
        - { shape: label, at: [12, 0], text: $B$, position: right }
        - { shape: label, at: [12, 9], text: $C$, position: right }
        - { shape: label, at: [7.2, 15.4], text: $D$, position: above }
        - { shape: label, at: [6, 0], text: $12$, position: below }
        - { shape: label, at: [12, 4.5], text: $9$, position: right }
        - { shape: label, at: [9.6, 12.2], text: $8$, position: above-right }
    choices:
      - text: $\frac{8}{17}$
        rationale: This divides the opposite leg by the hypotenuse, which gives the sine.
      - text: $\frac{8}{15}$
        correct: true
        rationale: The leg opposite the angle is 8, and the adjacent leg is $AC = 15$.
      - text: $\frac{2}{3}$
        rationale: This uses $AB = 12$ as the adjacent leg, but $\overline{AB}$ is not a side of $\triangle ACD$.
      - text: $\frac{15}{8}$
        rationale: This divides the adjacent leg by the opposite leg, which gives the tangent of $\angle D$.
    explanation: |
      1. The shared side is the hypotenuse of $\triangle ABC$, so $AC = \sqrt{12^2 + 9^2} = 15$.
      2. In $\triangle ACD$, the leg opposite $\angle CAD$ is $\overline{CD}$ and the adjacent leg is $\overline{AC}$.
      3. The tangent is the opposite leg divided by the adjacent leg, which is $\frac{8}{15}$.

  - id: enhanced-1-math-20
    conceptId: quadratics
    difficulty: 2
    stem: A student correctly rewrites $2x^2 - 12x + 23$ by completing the square. Which of the following is the result?
    choices:
      - text: $2(x - 6)^2 - 13$
        rationale: This halves $-12$ and subtracts 36 without first factoring out the 2.
      - text: $2(x - 3)^2 + 14$
        rationale: This subtracts 9 to balance the square, but the 2 outside the parentheses makes the added amount 18.
      - text: $2(x - 3)^2 + 5$
        correct: true
        rationale: Expanding gives $2x^2 - 12x + 18 + 5$.
      - text: $2(x + 3)^2 + 5$
        rationale: This reverses the sign inside the square, which makes the middle term $+12x$.
    explanation: |
      1. Factor 2 from the terms that contain $x$ to get $2(x^2 - 6x) + 23$.
      2. Half of $-6$ is $-3$, and its square is 9. Adding 9 inside the parentheses adds $2(9) = 18$ to the expression, so subtract 18 outside.
      3. The result is $2(x - 3)^2 + 5$.

  - id: enhanced-1-math-21
    conceptId: exponentials-logarithms
    difficulty: 2
    stem: If $\log_3(2x - 5) = 4$, what is the value of $x$?
    choices:
      - text: $4.5$
        rationale: This ignores the logarithm and solves $2x - 5 = 4$.
      - text: $8.5$
        rationale: This multiplies 3 by 4 instead of raising 3 to the 4th power.
      - text: $34.5$
        rationale: This exchanges the base and the exponent, using $4^3 = 64$.
      - text: $43$
        correct: true
        rationale: This value makes $2x - 5$ equal to 81, which is $3^4$.
    explanation: |
      1. A logarithm is an exponent. The equation says that the base, 3, raised to the power 4 equals $2x - 5$.
      2. Since $3^4 = 81$, the equation becomes $2x - 5 = 81$.
      3. Add 5 to both sides and divide by 2 to get $x = 43$.

  - id: enhanced-1-math-22
    conceptId: scatterplots-studies
    difficulty: 2
    stem: A biologist marks 60 turtles in a marsh and releases them. A week later, she catches a random sample of 45 turtles from the marsh and finds that 9 are marked. Assuming that the population has not changed, which of the following is the best estimate of the number of turtles in the marsh?
    choices:
      - text: $96$
        rationale: This counts only the different turtles that she caught, $60 + 36$, and none that she missed.
      - text: $105$
        rationale: This adds the sizes of the 2 catches instead of using the fraction that were marked.
      - text: $240$
        rationale: This estimates only the unmarked turtles, using the ratio of 36 unmarked to 9 marked.
      - text: $300$
        correct: true
        rationale: One-fifth of the sample is marked, and 60 is one-fifth of 300.
    explanation: |
      1. A random sample should resemble the population. In the sample, $\frac{9}{45} = \frac{1}{5}$ of the turtles are marked.
      2. The 60 marked turtles should therefore be about $\frac{1}{5}$ of all $N$ turtles in the marsh.
      3. Solve $\frac{60}{N} = \frac{1}{5}$ to get the estimate $N = 300$.

  - id: enhanced-1-math-23
    conceptId: number-properties
    difficulty: 2
    stem: Let $p$ and $q$ be different prime numbers, each greater than 3. What is the greatest common factor of $18p^2q^5$ and $24p^4q^3$?
    choices:
      - text: $6p^2q^3$
        correct: true
        rationale: It uses each shared prime to the lesser of its 2 powers.
      - text: $6p^4q^5$
        rationale: This takes the greater power of each variable, but $p^4$ is not a factor of the first number.
      - text: $72p^2q^3$
        rationale: This uses the least common multiple of 18 and 24 instead of their greatest common factor.
      - text: $72p^4q^5$
        rationale: This is the least common multiple of the 2 numbers.
    explanation: |
      1. The greatest integer that divides both 18 and 24 is 6.
      2. A common factor cannot contain more copies of a prime than either number has. Take the lesser power of each variable, which gives $p^2$ and $q^3$.
      3. Multiply these parts to get $6p^2q^3$.

  - id: enhanced-1-math-24
    conceptId: circles
    difficulty: 2
    stem: A square beam is cut from a log. In the cross section shown, all 4 vertices of the square lie on the circle. The area of the square is 72 square inches. What is the area of the circle, in square inches?
    figure:
      type: diagram
      description: A shaded square is inscribed in a circle.
      elements:
        - { shape: circle, center: [0, 0], radius: 6 }
        - { shape: polygon, points: [[-4.243, -4.243], [4.243, -4.243], [4.243, 4.243], [-4.243, 4.243]], fill: shaded }
    choices:
      - text: $6\pi$
        rationale: This multiplies $\pi$ by the radius without squaring the radius.
      - text: $12\pi$
        rationale: This is the circumference of the circle, not its area.
      - text: $18\pi$
        rationale: This uses the side of the square, instead of its diagonal, as the diameter.
      - text: $36\pi$
        correct: true
        rationale: The square's 12-inch diagonal is a diameter, so the radius is 6 inches.
    explanation: |
      1. A diagonal of an inscribed square passes through the center, so it is a diameter of the circle.
      2. If the square has side $s$, then $s^2 = 72$. The diagonal is $\sqrt{s^2 + s^2} = \sqrt{144} = 12$.
      3. The radius is 6, so the circle's area is $\pi(6^2) = 36\pi$.

  - id: enhanced-1-math-25
    conceptId: algebraic-fractions
    difficulty: 2
    stem: |
      For a thin lens, the focal length $f$, the object distance $p$, and the image distance $q$ are related by the equation below.

      $\dfrac{1}{f} = \dfrac{1}{p} + \dfrac{1}{q}$

      When $p > f > 0$, which of the following is equal to $q$?
    choices:
      - text: $f - p$
        rationale: This takes the reciprocal of each term separately, but the reciprocal of a sum is not the sum of the reciprocals.
      - text: $\dfrac{fp}{p - f}$
        correct: true
        rationale: This is the reciprocal of $\frac{1}{f} - \frac{1}{p}$.
      - text: $\dfrac{fp}{f - p}$
        rationale: This writes the numerator of $\frac{1}{f} - \frac{1}{p}$ as $f - p$, reversing the subtraction.
      - text: $\dfrac{p - f}{fp}$
        rationale: This is $\frac{1}{q}$. Its reciprocal must still be taken.
    explanation: |
      1. Isolate the term that contains $q$ by subtracting: $\frac{1}{q} = \frac{1}{f} - \frac{1}{p}$.
      2. Combine the right side over the common denominator $fp$ to get $\frac{1}{q} = \frac{p - f}{fp}$.
      3. Now that each side is a single fraction, take the reciprocal of both sides: $q = \frac{fp}{p - f}$.

  - id: enhanced-1-math-26
    conceptId: trigonometric-functions
    difficulty: 2
    stem: One cycle of the graph of $y = 4\sin(bx)$, where $b$ is a positive constant, is shown with its highest point labeled. What is the value of $b$?
    figure:
      type: diagram
      description: One cycle of a sine curve starts at the origin, rises to its highest point at (3 pi over 2, 4), falls below the x-axis, and returns to the x-axis.
      xAxis: { min: -1, max: 20, step: 1 }
      yAxis: { min: -5, max: 6, step: 1 }
      hidesGrid: true
      elements:
        - { shape: curve, expression: '4*sin(x/3)', from: 0, to: 18.85 }
        - { shape: point, at: [4.712, 4], text: '$\left(\frac{3\pi}{2}, 4\right)$', position: above }
    choices:
      - text: $\frac{1}{3}$
        correct: true
        rationale: The period is $6\pi$, and $\frac{2\pi}{6\pi} = \frac{1}{3}$.
      - text: $\frac{2}{3}$
        rationale: This treats the distance to the highest point as half of a period instead of a quarter.
      - text: $\frac{4}{3}$
        rationale: This treats $\frac{3\pi}{2}$ as the entire period.
      - text: $3$
        rationale: This divides the period by $2\pi$ instead of dividing $2\pi$ by the period.
    explanation: |
      1. A sine curve that starts at the origin reaches its highest point one-quarter of the way through its cycle. The period is therefore $4 \cdot \frac{3\pi}{2} = 6\pi$.
      2. The period of $\sin(bx)$ is $\frac{2\pi}{b}$, so $\frac{2\pi}{b} = 6\pi$.
      3. Solving gives $b = \frac{1}{3}$.

  - id: enhanced-1-math-27
    conceptId: averages-charts
    difficulty: 2
    stem: Radomir's grade in a drafting course is the weighted average of 4 scores. The table gives the weights and his first 3 scores. What score on the final exam will make his course grade exactly 80?
    figure:
      type: table
      rows:
        - [Part, Weight, Score]
        - [Quiz, 10%, 60]
        - [Sketchbook, 20%, 75]
        - [Project, 40%, 95]
        - [Final exam, 30%, '?']
    choices:
      - text: $70$
        correct: true
        rationale: The first 3 scores contribute 59 points, and 30% of 70 is the remaining 21.
      - text: $80$
        rationale: This assumes that the exam must match the target, but his weighted average so far is above 80.
      - text: $84$
        rationale: This finds the 21 points needed but treats the exam as one-fourth of the grade.
      - text: $90$
        rationale: This ignores the weights and makes the simple mean of the 4 scores equal 80.
    explanation: |
      1. Multiply each known score by its weight and add: $0.1(60) + 0.2(75) + 0.4(95) = 59$.
      2. The final exam must contribute the other $80 - 59 = 21$ points of the course grade.
      3. An exam score of $s$ contributes $0.3s$, so $0.3s = 21$ and $s = 70$.

  - id: enhanced-1-math-28
    conceptId: solids
    difficulty: 2
    unscored: true
    stem: A tin in the shape of a right circular cylinder has a volume of 40 cubic inches. A second cylindrical tin has 3 times the radius and half the height of the first. What is the volume of the second tin, in cubic inches?
    choices:
      - text: $60$
        rationale: This multiplies by 3 for the radius, but the radius is squared in the volume formula.
      - text: $180$
        correct: true
        rationale: The volume is multiplied by $3^2$ and by $\frac{1}{2}$.
      - text: $360$
        rationale: This accounts for the greater radius but not for the smaller height.
      - text: $540$
        rationale: This cubes the factor of 3 instead of squaring it.
    explanation: |
      1. The first tin's volume is $\pi r^2h = 40$. You do not need $r$ or $h$ separately.
      2. Replace $r$ with $3r$ and $h$ with $\frac{h}{2}$. The new volume is $\pi(3r)^2 \cdot \frac{h}{2} = \frac{9}{2}\pi r^2h$.
      3. So the second tin holds $\frac{9}{2}(40) = 180$ cubic inches.

  - id: enhanced-1-math-29
    conceptId: composition-inverses
    difficulty: 2
    stem: For the functions $f(x) = 2x + k$ and $g(x) = 5x - 12$, the compositions $f(g(x))$ and $g(f(x))$ are equal for every $x$. What is the value of the constant $k$?
    choices:
      - text: $-3$
        correct: true
        rationale: With this value, both compositions equal $10x - 27$.
      - text: $-2$
        rationale: This adds $k$ to $5k$ instead of subtracting it, which gives $6k = -12$.
      - text: $0$
        rationale: This does not multiply $-12$ by 2 in $f(g(x))$, which gives $k - 12 = 5k - 12$.
      - text: $3$
        rationale: This loses the negative sign when solving $4k = -12$.
    explanation: |
      1. Substitute all of $g(x)$ into $f$: $2(5x - 12) + k = 10x - 24 + k$.
      2. Substitute all of $f(x)$ into $g$: $5(2x + k) - 12 = 10x + 5k - 12$.
      3. The $x$-terms already match, so set the constants equal: $-24 + k = 5k - 12$. Then $4k = -12$ and $k = -3$.

  - id: enhanced-1-math-30
    conceptId: fractions-percentages
    difficulty: 2
    stem: Of the 60 trees in a park, 20% are oaks. The city will plant more oaks and will neither plant nor remove any other trees. How many oaks must be planted so that 70% of the park's trees are oaks?
    choices:
      - text: $30$
        rationale: This raises the number of oaks to 70% of 60, but planting also increases the total number of trees.
      - text: $36$
        rationale: This makes the oaks equal in number to the 48 other trees, which reaches only 50%.
      - text: $42$
        rationale: This is 70% of the original 60 trees, not a number of trees to add.
      - text: $100$
        correct: true
        rationale: The park would then have 112 oaks among 160 trees, which is 70%.
    explanation: |
      1. The park has $0.2(60) = 12$ oaks and 48 other trees. The number of other trees will not change.
      2. After the planting, those 48 trees must be 30% of the total, so the total must be $48 \div 0.3 = 160$.
      3. The city must plant $160 - 60 = 100$ oaks.
