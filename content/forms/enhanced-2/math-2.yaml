subject: math
questions:
  - id: enhanced-2-math-16
    conceptId: function-notation
    difficulty: 2
    stem: A function has the form $g(x) = ax^2 + 5$, where $a$ is a constant. If $g(2) = 17$, what is $g(6)$?
    choices:
      - text: $51$
        rationale: This triples the output because the input was tripled, but $g$ is not proportional to $x$.
      - text: $113$
        correct: true
        rationale: The constant $a$ is 3, and $3(36) + 5 = 113$.
      - text: $153$
        rationale: This multiplies all of 17 by $3^2$, but the added 5 does not grow with $x$.
      - text: $221$
        rationale: This does not square the 2 when finding $a$, so it uses $a = 6$.
    explanation: |
      1. The statement $g(2) = 17$ means that the input 2 gives the output 17, so $a(2^2) + 5 = 17$.
      2. Then $4a = 12$ and $a = 3$. The rule is $g(x) = 3x^2 + 5$.
      3. Substitute the new input: $g(6) = 3(36) + 5 = 113$.

  - id: enhanced-2-math-17
    conceptId: counting
    difficulty: 2
    stem: A stage has 6 different spotlights, each with its own on-off switch. A lighting pattern is any setting of the switches in which at least 1 spotlight is on. How many different lighting patterns are possible?
    choices:
      - text: $11$
        rationale: This uses $2 \cdot 6$ settings instead of $2^6$ before removing the setting with every light off.
      - text: $35$
        rationale: This uses $6^2$ settings instead of $2^6$ before removing the setting with every light off.
      - text: $62$
        rationale: This also removes the setting with all 6 lights on, which is allowed.
      - text: $63$
        correct: true
        rationale: Of the 64 settings, only the one with every light off is not a pattern.
    explanation: |
      1. Each switch has 2 positions, and the switches are set independently. Multiply the choices for all 6 switches to get $2^6 = 64$ settings.
      2. For an *at least 1* condition, subtract the cases with none. Only 1 setting has no light on, so there are $64 - 1 = 63$ patterns.

  - id: enhanced-2-math-18
    conceptId: complex-numbers
    difficulty: 2
    unscored: true
    stem: |
      In the equation below, $x$ and $y$ are real numbers and $i$ is the imaginary unit.

      $x(2 + i) + y(1 - i) = 7 + 8i$

      What is the value of $x$?
    choices:
      - text: $-1$
        rationale: This loses the minus sign in $1 - i$ and uses $x + y = 8$.
      - text: $5$
        correct: true
        rationale: With $x = 5$ and $y = -3$, the left side is $10 + 5i - 3 + 3i$.
      - text: $7$
        rationale: This sets $x$ alone equal to the real part, but the real part of the left side is $2x + y$.
      - text: $15$
        rationale: This adds the 2 equations and stops at the value of $3x$.
    explanation: |
      1. Distribute, and group the real and imaginary terms. The left side is $(2x + y) + (x - y)i$.
      2. Equal complex numbers have equal real parts and equal imaginary parts, so $2x + y = 7$ and $x - y = 8$.
      3. Add the equations to get $3x = 15$, so $x = 5$.

  - id: enhanced-2-math-19
    conceptId: triangle-trigonometry
    difficulty: 2
    stem: A camera at $C$ is 12 meters above level ground and a horizontal distance of 30 meters from a vertical mast, as shown. The angle of elevation from the camera to the top of the mast is $35^\circ$. To the nearest meter, how tall is the mast?
    figure:
      type: diagram
      description: Point C is on top of a 12-meter post. A dashed horizontal segment 30 meters long runs from C to a taller mast. The line of sight from C to the top of the mast is 35 degrees above the horizontal.
      elements:
        - { shape: line, points: [[-4, 0], [34, 0]] }
        - { shape: line, points: [[0, 0], [0, 12]] }
        - { shape: line, points: [[30, 0], [30, 33.006]], accent: true }
        - { shape: line, points: [[30, 12], [0, 12], [30, 33.006]], dashed: true }
        - { shape: angle, points: [[30, 12], [0, 12], [30, 33.006]], text: '$35^\circ$' }
        - { shape: angle, points: [[0, 12], [30, 12], [30, 33.006]], right: true }
        - { shape: point, at: [0, 12], text: $C$, position: above-left }
        - { shape: label, at: [0, 6], text: 12 m, position: left }
        - { shape: label, at: [15, 12], text: 30 m, position: below }
        - { shape: label, at: [30, 18], text: mast, position: right }
    choices:
      - text: $21$
        rationale: This is only the part of the mast that is above the camera.
      - text: $29$
        rationale: This uses the sine, which treats the 30 meters as the hypotenuse.
      - text: $33$
        correct: true
        rationale: The mast rises about 21 meters above the camera's height of 12 meters.
      - text: $55$
        rationale: This divides 30 by $\tan 35^\circ$ instead of multiplying.
    explanation: |
      1. In the right triangle, the 30-meter leg is adjacent to the $35^\circ$ angle and the upper part of the mast is opposite it. Use the tangent.
      2. The upper part is $30\tan 35^\circ \approx 21$ meters tall.
      3. Add the part below the camera: $21 + 12 = 33$ meters.

  - id: enhanced-2-math-20
    conceptId: quadratics
    difficulty: 2
    stem: The side lengths of a right triangular shelf bracket are given in inches in the figure. What is the area of the triangle, in square inches?
    figure:
      type: diagram
      description: A right triangle has legs of x and x + 7 and a hypotenuse of x + 9.
      elements:
        - { shape: polygon, points: [[0, 0], [0, 8], [15, 8]], fill: light }
        - { shape: angle, points: [[0, 0], [0, 8], [15, 8]], right: true }
        - { shape: label, at: [0, 4], text: $x$, position: left }
        - { shape: label, at: [7.5, 8], text: $x + 7$, position: above }
        - { shape: label, at: [7.5, 4], text: $x + 9$, position: below-right }
    choices:
      - text: $8$
        rationale: This is the value of $x$, the length of the shorter leg.
      - text: $22$
        rationale: This reverses the signs when factoring and uses $x = 4$, but 4, 11, and 13 do not form a right triangle.
      - text: $40$
        rationale: This is the perimeter of the triangle, not its area.
      - text: $60$
        correct: true
        rationale: The sides are 8, 15, and 17 inches long, so the area is $\frac{1}{2}(8)(15)$.
    explanation: |
      1. By the Pythagorean theorem, $x^2 + (x + 7)^2 = (x + 9)^2$.
      2. Expand and collect the terms on one side to get $x^2 - 4x - 32 = 0$, or $(x - 8)(x + 4) = 0$.
      3. A length is positive, so $x = 8$. The legs are 8 and 15, and the area is $\frac{1}{2}(8)(15) = 60$.

  - id: enhanced-2-math-21
    conceptId: scatterplots-studies
    difficulty: 2
    stem: A coach wants to learn whether a new warm-up *causes* faster sprint times than the usual warm-up. She will split 40 swimmers into 2 groups, give each group one of the warm-ups, and compare the groups' times. Which of the following ways of choosing the group for the new warm-up best serves her purpose?
    choices:
      - text: Take the first 20 swimmers who volunteer to try it.
        rationale: This mistakes volunteering for chance. Eager swimmers may already train harder than the others.
      - text: Take the 20 swimmers with the slowest times last month.
        rationale: This makes the groups differ in speed before either warm-up is used.
      - text: Take 20 swimmers whose names are drawn from a bag.
        correct: true
        rationale: Random assignment tends to balance the groups in every way except the warm-up.
      - text: Take the 20 swimmers who attend the morning practice.
        rationale: This uses an existing group, so the time of day could explain any difference in the results.
    explanation: |
      1. To show cause, the groups must be alike in everything except the treatment being tested.
      2. Any rule based on the swimmers' choices, abilities, or schedules builds in a second difference that could explain the results.
      3. Assigning swimmers by chance avoids this, so a large difference in times can be credited to the warm-up.

  - id: enhanced-2-math-22
    conceptId: exponentials-logarithms
    difficulty: 2
    stem: |
      For positive $x$ and $y$, which of the following expresses the quantity below as a single logarithm?

      $2\log x - \frac{1}{2}\log y + \log 3$
    choices:
      - text: $\log\dfrac{x^2}{3\sqrt{y}}$
        rationale: This applies the minus sign to $\log 3$ as well, but that term is added.
      - text: $\log\dfrac{3x^2}{\sqrt{y}}$
        correct: true
        rationale: The 2 added terms form the numerator, and the subtracted term forms the denominator.
      - text: $\log\dfrac{12x}{y}$
        rationale: This moves the coefficients inside as factors, $2x$ and $\frac{y}{2}$, instead of as exponents.
      - text: $\log(x^2 - \sqrt{y} + 3)$
        rationale: This adds and subtracts the arguments, but they must be multiplied and divided.
    explanation: |
      1. A coefficient of a logarithm becomes an exponent on its argument. The expression equals $\log x^2 - \log\sqrt{y} + \log 3$.
      2. Adding logarithms multiplies their arguments, and subtracting a logarithm divides by its argument.
      3. So $x^2$ and 3 go in the numerator, and $\sqrt{y}$ goes in the denominator.

  - id: enhanced-2-math-23
    conceptId: area-perimeter
    difficulty: 2
    stem: Six congruent circles are cut from an 18-inch by 12-inch rectangular sheet of cork. The circles just touch one another and the edges of the sheet, as shown. To the nearest square inch, what is the area of the shaded cork that is left over?
    figure:
      type: diagram
      description: An 18-inch by 12-inch rectangle holds 2 rows of 3 congruent circles that touch their neighbors and the sides. The region outside the circles is shaded.
      elements:
        - { shape: polygon, points: [[0, 0], [18, 0], [18, 12], [0, 12]], fill: shaded }
        - { shape: circle, center: [3, 3], radius: 3, fill: blank }
        - { shape: circle, center: [9, 3], radius: 3, fill: blank }
        - { shape: circle, center: [15, 3], radius: 3, fill: blank }
        - { shape: circle, center: [3, 9], radius: 3, fill: blank }
        - { shape: circle, center: [9, 9], radius: 3, fill: blank }
        - { shape: circle, center: [15, 9], radius: 3, fill: blank }
        - { shape: label, at: [9, 0], text: 18 in, position: below }
        - { shape: label, at: [0, 6], text: 12 in, position: left }
    choices:
      - text: $8$
        rationale: This is the cork left in the 6-inch square around just 1 circle.
      - text: $21$
        rationale: This is the percent of the sheet that is left over, not the area.
      - text: $46$
        correct: true
        rationale: The sheet's area is 216, and the 6 circles remove $54\pi$, or about 170.
      - text: $103$
        rationale: This subtracts the circumference of each circle, $6\pi$, instead of its area.
    explanation: |
      1. Three circles span the 18-inch length, so each has a diameter of 6 inches and a radius of 3 inches.
      2. The 6 circles have a total area of $6\pi(3^2) = 54\pi$, or about 169.6 square inches.
      3. Subtract from the area of the sheet: $18(12) - 169.6 \approx 46$ square inches.

  - id: enhanced-2-math-24
    conceptId: conics
    difficulty: 2
    stem: In the standard $(x, y)$ coordinate plane, a circle centered at $(-3, 5)$ is tangent to the $x$-axis. Which of the following equations represents this circle?
    choices:
      - text: $(x - 3)^2 + (y + 5)^2 = 25$
        rationale: This copies the signs of the coordinates, which puts the center at $(3, -5)$.
      - text: $(x + 3)^2 + (y - 5)^2 = 9$
        rationale: This takes the radius from the $x$-coordinate, which makes the circle tangent to the $y$-axis.
      - text: $(x + 3)^2 + (y - 5)^2 = 25$
        correct: true
        rationale: The center is 5 units above the $x$-axis, so the radius is 5.
      - text: $(x + 3)^2 + (y - 5)^2 = 34$
        rationale: This uses the distance to the origin as the radius. That circle crosses the $x$-axis twice.
    explanation: |
      1. A circle tangent to the $x$-axis touches it at the point directly above or below the center. Here that point is $(-3, 0)$, so the radius is 5.
      2. A circle with center $(h, k)$ and radius $r$ has the equation $(x - h)^2 + (y - k)^2 = r^2$.
      3. Substitute $h = -3$, $k = 5$, and $r = 5$.

  - id: enhanced-2-math-25
    conceptId: exponents-radicals
    difficulty: 2
    stem: A designer models the area of foil, $A$ square centimeters, needed to wrap a chocolate figure that has a mass of $m$ grams by $A = 7m^{2/3}$. According to the model, what is the mass, in grams, of a figure that needs 252 square centimeters of foil?
    choices:
      - text: $18$
        rationale: This takes the square root of 36 and then multiplies by 3 instead of cubing.
      - text: $24$
        rationale: This multiplies 36 by the exponent, $\frac{2}{3}$.
      - text: $54$
        rationale: This multiplies 36 by $\frac{3}{2}$ instead of raising it to that power.
      - text: $216$
        correct: true
        rationale: The cube root of 216 is 6, and $7(6^2) = 252$.
    explanation: |
      1. Substitute 252 for $A$ and divide by 7 to isolate the power: $m^{2/3} = 36$.
      2. Undo the exponent by raising both sides to its reciprocal, so $m = 36^{3/2}$.
      3. The denominator is a root and the numerator is a power: $(\sqrt{36})^3 = 6^3 = 216$ grams.

  - id: enhanced-2-math-26
    conceptId: polynomials
    difficulty: 2
    stem: When $(3x + a)(x - 4)$ is multiplied out, the result is $3x^2 + bx - 20$, where $a$ and $b$ are constants. What is the value of $b$?
    choices:
      - text: $-17$
        rationale: This uses $a = -5$, which would make the constant term $+20$.
      - text: $-12$
        rationale: This includes the product of $3x$ and $-4$ but leaves out the product of $a$ and $x$.
      - text: $-7$
        correct: true
        rationale: With $a = 5$, the middle terms are $-12x$ and $5x$.
      - text: $1$
        rationale: This adds 5 and $-4$, a shortcut that works only when both coefficients of $x$ are 1.
    explanation: |
      1. Multiply out the product to get $3x^2 + (a - 12)x - 4a$.
      2. Equal polynomials have matching coefficients. The constant terms give $-4a = -20$, so $a = 5$.
      3. The coefficients of $x$ give $b = a - 12 = -7$.

  - id: enhanced-2-math-27
    conceptId: center-spread
    difficulty: 2
    stem: The box plot summarizes the lengths of the 240 interviews in an oral history collection. No 2 interviews have the same length. How many of the interviews are longer than 40 minutes?
    figure:
      type: diagram
      description: Box plot of interview length in minutes. The left whisker starts at 20, the box runs from 25 to 40 with a line at 30, and the right whisker ends at 60.
      xAxis: { label: Length (minutes), min: 15, max: 65, step: 5 }
      elements:
        - { shape: polygon, points: [[25, 3], [40, 3], [40, 9], [25, 9]], fill: light }
        - { shape: line, points: [[30, 3], [30, 9]] }
        - { shape: line, points: [[20, 6], [25, 6]] }
        - { shape: line, points: [[40, 6], [60, 6]] }
        - { shape: line, points: [[20, 4.5], [20, 7.5]] }
        - { shape: line, points: [[60, 4.5], [60, 7.5]] }
    choices:
      - text: $20$
        rationale: This is the length of the right whisker in minutes, not a number of interviews.
      - text: $60$
        correct: true
        rationale: The third quartile is 40 minutes, and one-fourth of the interviews lie above it.
      - text: $120$
        rationale: This assumes that half of the plot's width holds half of the data. A long whisker shows only that its values are spread out.
      - text: $180$
        rationale: This is the number of interviews that are shorter than 40 minutes.
    explanation: |
      1. A box plot divides the data into 4 parts. Each whisker and each section of the box holds one-fourth of the values, however wide it is drawn.
      2. The box ends at 40 minutes, so only the right whisker lies above 40.
      3. That whisker represents $\frac{1}{4}(240) = 60$ interviews.

  - id: enhanced-2-math-28
    conceptId: sequences-series
    difficulty: 2
    stem: In a certain sequence, each term after the 2nd is the sum of the 2 terms just before it. The 3rd term is 11, and the 6th term is 37. What is the 1st term?
    choices:
      - text: $-4$
        rationale: This treats 37 as the 5th term, which makes the 4th term 26 and the 2nd term 15.
      - text: $2$
        rationale: This is the 2nd term, one step short of the 1st.
      - text: $9$
        correct: true
        rationale: The sequence is 9, 2, 11, 13, 24, 37.
      - text: $13$
        rationale: This is the 4th term, from which you must still work backward.
    explanation: |
      1. Call the 4th term $x$. The 5th term is $11 + x$, and the 6th is $x + (11 + x)$.
      2. Solve $2x + 11 = 37$ to get $x = 13$.
      3. Work backward by subtracting. The 2nd term is $13 - 11 = 2$, and the 1st term is $11 - 2 = 9$.

  - id: enhanced-2-math-29
    conceptId: inequalities
    difficulty: 2
    unscored: true
    stem: Given that $-1 \le x < 5$ and $2x + y = 7$, which of the following describes all the possible values of $y$?
    choices:
      - text: $-10 < y \le 2$
        rationale: These are the values of $-2x$. The 7 must still be added.
      - text: $-3 < y \le 9$
        correct: true
        rationale: The included value $x = -1$ gives 9, and the excluded value $x = 5$ gives $-3$.
      - text: $-3 \le y < 9$
        rationale: This keeps the included endpoint on the left, but the least value of $x$ gives the greatest value of $y$.
      - text: $5 \le y < 17$
        rationale: This solves the equation as $y = 7 + 2x$.
    explanation: |
      1. Solve the equation for $y$ to get $y = 7 - 2x$.
      2. Multiply all 3 parts of the inequality by $-2$. A negative multiplier reverses both symbols: $2 \ge -2x > -10$.
      3. Add 7 to each part to get $9 \ge y > -3$, which is the same as $-3 < y \le 9$.

  - id: enhanced-2-math-30
    conceptId: fractions-percentages
    difficulty: 2
    stem: The price per ream of a school's copy paper is 25% higher this year than last year, but the school will spend 10% less on the paper than it did last year. By what percent will the number of reams that the school buys decrease?
    choices:
      - text: $15\%$
        rationale: This subtracts 10% from 25%, but both changes reduce the amount that the school can buy.
      - text: $20\%$
        rationale: This offsets the higher price only, leaving the total spending unchanged.
      - text: $28\%$
        correct: true
        rationale: The school can buy $0.90 \div 1.25 = 0.72$ times as many reams.
      - text: $35\%$
        rationale: This adds the 2 percents, but percent changes combine by multiplying and dividing.
    explanation: |
      1. Choose easy numbers. Suppose that last year the school bought 100 reams at \$4 each, spending \$400.
      2. This year a ream costs $1.25(4) = 5$ dollars, and the school will spend $0.9(400) = 360$ dollars.
      3. It can buy $360 \div 5 = 72$ reams, which is 28% fewer than 100.
