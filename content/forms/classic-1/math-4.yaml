subject: math
questions:
  - id: classic-1-math-34
    conceptId: quadratics
    difficulty: 2
    stem: For a certain constant $k$, one solution of $2x^2 + kx - 24 = 0$ is $-\frac{3}{2}$. What is the other solution?
    choices:
      - text: $-13$
        rationale: This is the value of $k$, not the other solution.
      - text: $-8$
        rationale: This reads the factor $x - 8$ as the solution $-8$.
      - text: $\frac{3}{2}$
        rationale: This assumes that the solutions are opposites, which is true only when $k = 0$.
      - text: $\frac{13}{2}$
        rationale: This is the sum of the two solutions, $-\frac{k}{2}$.
      - text: $8$
        correct: true
        rationale: The equation factors as $(2x + 3)(x - 8) = 0$.
    explanation: |
      1. The solutions of $ax^2 + bx + c = 0$ have the product $\frac{c}{a}$. Here that product is $\frac{-24}{2} = -12$.
      2. If $r$ is the other solution, then $-\frac{3}{2}r = -12$, so $r = 8$.
      3. A longer route is to substitute $-\frac{3}{2}$ for $x$, find $k = -13$, and factor.

  - id: classic-1-math-35
    conceptId: composition-inverses
    difficulty: 2
    stem: The one-to-one functions $f$ and $g$ are completely defined by the table, and $g^{-1}$ is the inverse of $g$. What is the value of $f(g^{-1}(4))$?
    figure:
      type: table
      rows:
        - [$x$, $f(x)$, $g(x)$]
        - [1, 3, 4]
        - [2, 5, 1]
        - [3, 4, 5]
        - [4, 1, 2]
        - [5, 2, 3]
    choices:
      - text: $1$
        rationale: This is $g^{-1}(4)$. The function $f$ has not yet been applied.
      - text: $2$
        rationale: This applies the functions in the wrong order, finding $g^{-1}(f(4))$.
      - text: $3$
        correct: true
        rationale: Because $g(1) = 4$, the inner value is 1, and $f(1) = 3$.
      - text: $4$
        rationale: This cancels $f$ with $g^{-1}$, but only $g$ undoes $g^{-1}$.
      - text: $5$
        rationale: This ignores the inverse and finds $f(g(4)) = f(2)$.
    explanation: |
      1. Work from the inside out. The value $g^{-1}(4)$ is the input that makes $g$ produce 4.
      2. Find 4 in the $g(x)$ column and read back to the $x$ column. It is in the row for $x = 1$.
      3. Use that result as the input of $f$. The table shows $f(1) = 3$.

  - id: classic-1-math-36
    conceptId: ratios-rates
    difficulty: 2
    stem: On a set designer's scale drawing, $\frac{1}{2}$ inch represents 3 feet. A rectangular platform measures 2 inches by $3\frac{1}{2}$ inches on the drawing. What is the area of the actual platform, in square *yards*? (1 yard = 3 feet)
    choices:
      - text: $7$
        rationale: This lets a full inch, instead of a half inch, represent 1 yard.
      - text: $28$
        correct: true
        rationale: The actual platform measures 4 yards by 7 yards.
      - text: $42$
        rationale: This multiplies the drawing's area, 7, by the length scale of 6 feet per inch. A length scale cannot convert an area.
      - text: $84$
        rationale: This divides 252 square feet by 3, but a square yard contains 9 square feet.
      - text: $252$
        rationale: This is the area in square feet, not square yards.
    explanation: |
      1. Convert the lengths before finding the area. A half inch represents 3 feet, or 1 yard, so each inch represents 2 yards.
      2. The actual sides are $2(2) = 4$ yards and $3.5(2) = 7$ yards.
      3. Multiply the sides: $4(7) = 28$ square yards.

  - id: classic-1-math-37
    conceptId: circles
    difficulty: 2
    stem: In the figure, $\overline{PT}$ is tangent at $T$ to the circle with center $O$, and $\overline{OP}$ intersects the circle at $S$. The radius of the circle is 8 centimeters, and $PT = 15$ centimeters. What is the length of $\overline{SP}$, in centimeters?
    figure:
      type: diagram
      description: A circle with center O and a point P outside it. Segment PT, of length 15, is tangent to the circle at T. Radius OT is 8. Segment OP crosses the circle at S.
      elements:
        - { shape: circle, center: [0, 0], radius: 8 }
        - { shape: polygon, points: [[0, 0], [17, 0], [3.765, 7.059]] }
        - { shape: point, at: [0, 0], text: $O$, position: below-left }
        - { shape: point, at: [8, 0], text: $S$, position: below-right }
        - { shape: point, at: [17, 0], text: $P$, position: below-right }
        - { shape: point, at: [3.765, 7.059], text: $T$, position: above-right }
        - { shape: label, at: [1.8, 3.4], text: $8$, position: above-left }
        - { shape: label, at: [10.4, 3.5], text: $15$, position: above-right }
    choices:
      - text: $9$
        correct: true
        rationale: The hypotenuse $\overline{OP}$ is 17 centimeters long, and 8 of those are inside the circle.
      - text: $\sqrt{161}$
        rationale: This computes $\sqrt{15^2 - 8^2}$, treating the tangent segment as the hypotenuse.
      - text: $15$
        rationale: Two tangent segments from $P$ would be equal in length, but $\overline{SP}$ is not tangent to the circle.
      - text: $17$
        rationale: This is the length of all of $\overline{OP}$, including the radius $\overline{OS}$.
      - text: $25$
        rationale: This adds the radius to $OP$ instead of subtracting it.
    explanation: |
      1. A tangent is perpendicular to the radius at the point of tangency, so $\triangle OTP$ has a right angle at $T$.
      2. Find the hypotenuse: $OP = \sqrt{8^2 + 15^2} = 17$.
      3. Segment $\overline{OS}$ is also a radius, so $SP = 17 - 8 = 9$ centimeters.

  - id: classic-1-math-38
    conceptId: center-spread
    difficulty: 2
    stem: A volunteer counted the eggs in each of 24 nest boxes and made the frequency table shown. What is the median number of eggs per box?
    figure:
      type: table
      rows:
        - [Number of eggs, Number of boxes]
        - [2, 3]
        - [3, 3]
        - [4, 6]
        - [5, 9]
        - [6, 3]
    choices:
      - text: $3$
        rationale: This is the median of the 5 frequencies, not of the 24 egg counts.
      - text: $4$
        rationale: This is the middle entry of the first column, which ignores how many boxes had each count.
      - text: $4.25$
        rationale: This is the mean, $102 \div 24$, not the median.
      - text: $4.5$
        correct: true
        rationale: In order, the 12th count is 4 and the 13th count is 5.
      - text: $5$
        rationale: This is the mode, the count that occurs most often.
    explanation: |
      1. With 24 values in order, the median is the mean of the 12th and 13th values.
      2. Keep a running total of the boxes. There are $3 + 3 + 6 = 12$ boxes with 4 or fewer eggs, so the 12th value is 4 and the 13th is 5.
      3. The median is $\frac{4 + 5}{2} = 4.5$.

  - id: classic-1-math-39
    conceptId: function-graphs
    difficulty: 2
    stem: The entire graph of $y = f(x)$ is shown in the standard $(x, y)$ coordinate plane. What are the coordinates of the highest point on the graph of $y = -f(x - 4) + 1$?
    figure:
      type: diagram
      description: The graph of f consists of three segments that join (−4, 1), (−2, 3), (1, −2) and (4, 1), in that order.
      xAxis: { min: -5, max: 5, step: 1 }
      yAxis: { min: -3, max: 4, step: 1 }
      hidesGrid: true
      elements:
        - { shape: line, points: [[-4, 1], [-2, 3], [1, -2], [4, 1]], accent: true }
        - { shape: point, at: [-4, 1], text: '$(-4, 1)$', position: below }
        - { shape: point, at: [-2, 3], text: '$(-2, 3)$', position: above }
        - { shape: point, at: [1, -2], text: '$(1, -2)$', position: below-right }
        - { shape: point, at: [4, 1], text: '$(4, 1)$', position: above }
    choices:
      - text: $(-3, 3)$
        rationale: This shifts the graph left 4 units. Replacing $x$ with $x - 4$ shifts it right.
      - text: $(2, -2)$
        rationale: This transforms the highest point of $f$, which the reflection turns into the lowest point.
      - text: $(2, 4)$
        rationale: This shifts the highest point of $f$ and ignores the reflection.
      - text: $(5, 1)$
        rationale: This adds 1 before reflecting, which gives the graph of $y = -(f(x - 4) + 1)$.
      - text: $(5, 3)$
        correct: true
        rationale: The lowest point, $(1, -2)$, reflects to $(1, 2)$ and then moves right 4 and up 1.
    explanation: |
      1. The minus sign in front of $f$ reflects the graph across the $x$-axis, so the lowest point becomes the highest. The point $(1, -2)$ goes to $(1, 2)$.
      2. Replacing $x$ with $x - 4$ moves that point right 4 units, to $(5, 2)$.
      3. Adding 1 moves it up 1 unit, to $(5, 3)$.

  - id: classic-1-math-40
    conceptId: fractions-percentages
    difficulty: 2
    stem: Of the instruments that a music shop rents out, 60% are violins and the rest are cellos. Last year, 15% of the violins and 40% of the cellos needed repair. Of the instruments that needed repair, what percent were violins?
    choices:
      - text: $9\%$
        rationale: This compares the repaired violins with all the instruments, not with those that needed repair.
      - text: $25\%$
        rationale: This is the percent of all the instruments that needed repair.
      - text: $36\%$
        correct: true
        rationale: Of every 25 instruments that needed repair, 9 were violins.
      - text: $60\%$
        rationale: This is the violins' share of all the instruments. It would apply only if both repair rates were equal.
      - text: $64\%$
        rationale: This is the percent of the repaired instruments that were cellos.
    explanation: |
      1. Pick a convenient total, such as 100 instruments. Then there are 60 violins and 40 cellos.
      2. The repairs were $0.15(60) = 9$ violins and $0.40(40) = 16$ cellos, or 25 instruments in all.
      3. The question asks for a percent of those 25 instruments: $\frac{9}{25} = 36\%$.
