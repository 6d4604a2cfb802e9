subject: math
questions:
  - id: enhanced-3-math-31
    conceptId: averages-charts
    difficulty: 3
    stem: A rancher keeps all her lambs in 3 pens. The table gives the mean weight of the lambs in each pen and in 2 combinations of pens. To the nearest 0.1 pound, what is the mean weight of all her lambs?
    figure:
      type: table
      rows:
        - [Pens, Mean weight (lb)]
        - [Pen 1, 70]
        - [Pen 2, 80]
        - [Pen 3, 95]
        - [Pens 1 and 2, 72]
        - [Pens 2 and 3, 85]
    choices:
      - text: $74.1$
        correct: true
        rationale: The numbers of lambs in the pens are in the ratio $8:2:1$, which weights the 3 means.
      - text: $78.5$
        rationale: This averages 72 and 85, which counts Pen 2 twice and ignores the sizes of the groups.
      - text: $81.7$
        rationale: This averages 70, 80, and 95 as though the pens held equal numbers of lambs.
      - text: $88.5$
        rationale: This reverses both ratios and uses $1:4:8$. A combined mean is closer to the mean of the larger group.
    explanation: |
      1. Let the pens hold $a$, $b$, and $c$ lambs. Pens 1 and 2 give $70a + 80b = 72(a + b)$, so $a = 4b$.
      2. Pens 2 and 3 give $80b + 95c = 85(b + c)$, so $b = 2c$.
      3. Only the ratio matters, so suppose that the pens hold 8, 2, and 1 lambs.
      4. Their total weight is $560 + 160 + 95 = 815$ pounds, and $815 \div 11 \approx 74.1$.

  - id: enhanced-3-math-32
    conceptId: function-graphs
    difficulty: 3
    stem: For every real number $x$, the function $f$ satisfies both $f(-x) = -f(x)$ and $f(x + 10) = f(x)$. Only the part of its graph from $x = 0$ to $x = 5$ is shown. What is the value of $f(47) + f(-31)$?
    figure:
      type: diagram
      description: Two segments run from (0, 0) up to (3, 6) and then down to (5, 0).
      xAxis: { min: -1, max: 7, step: 1 }
      yAxis: { min: -1, max: 7, step: 1 }
      elements:
        - { shape: line, points: [[0, 0], [3, 6], [5, 0]], accent: true }
        - { shape: point, at: [0, 0] }
        - { shape: point, at: [3, 6] }
        - { shape: point, at: [5, 0] }
    choices:
      - text: $-8$
        correct: true
        rationale: The 2 values are $-f(3) = -6$ and $-f(1) = -2$.
      - text: $-4$
        rationale: This replaces $f(-31)$ with $f(1)$, dropping the negative sign of the input.
      - text: $2$
        rationale: This replaces $f(47)$ with $f(2)$, as though the graph repeated every 5 units.
      - text: $8$
        rationale: This reflects the graph across the $y$-axis, using $f(-x) = f(x)$.
    explanation: |
      1. The second property lets you add or subtract any multiple of 10 from an input. So $f(47) = f(-3)$ and $f(-31) = f(-1)$.
      2. The first property says that opposite inputs have opposite outputs. The graph shows $f(3) = 6$ and $f(1) = 2$, so $f(-3) = -6$ and $f(-1) = -2$.
      3. The sum is $-8$.

  - id: enhanced-3-math-33
    conceptId: ratios-rates
    difficulty: 3
    stem: Two antique clocks run at constant rates. In each hour of actual time, one gains 5 minutes and the other loses 3 minutes. Both are set correctly at 8:00 a.m. What time does the slow clock show when the fast clock shows 9:00 p.m. that day?
    choices:
      - text: '7:16 p.m.'
        rationale: This lets the clocks drift 8 minutes apart for each of 13 hours, but only 12 actual hours pass.
      - text: '7:21 p.m.'
        rationale: This finds the actual time, 8:00 p.m., but then takes off 3 minutes for each of the fast clock's 13 hours.
      - text: '7:24 p.m.'
        correct: true
        rationale: The actual time is 8:00 p.m., and the slow clock has lost 36 minutes.
      - text: '8:00 p.m.'
        rationale: This is the actual time, not the time on the slow clock.
    explanation: |
      1. The fast clock has advanced 13 hours, or 780 minutes, but that is not the actual time that has passed.
      2. It advances 65 minutes in each actual hour, so $780 \div 65 = 12$ actual hours have passed. The actual time is 8:00 p.m.
      3. In 12 hours, the slow clock loses $12(3) = 36$ minutes, so it shows 7:24 p.m.

  - id: enhanced-3-math-34
    conceptId: linear-equations
    difficulty: 3
    stem: Two candles of equal height are lit at the same time, and each burns down at its own constant rate. The thick candle lasts 9 hours, and the thin candle lasts 6 hours. At the moment when the thick candle is 4 times as tall as the thin candle, what fraction of the thick candle's original height remains?
    choices:
      - text: $\frac{1}{10}$
        rationale: This is the fraction of the thin candle that remains.
      - text: $\frac{2}{5}$
        correct: true
        rationale: After 5.4 hours, $\frac{2}{5}$ of the thick candle and $\frac{1}{10}$ of the thin candle remain.
      - text: $\frac{1}{2}$
        rationale: This uses the moment when the thin candle is $\frac{1}{4}$ of its original height, but the thick candle has also become shorter.
      - text: $\frac{3}{5}$
        rationale: This is the fraction of the thick candle that has burned.
    explanation: |
      1. Call the original height 1. After $t$ hours, the thick candle's height is $1 - \frac{t}{9}$ and the thin candle's is $1 - \frac{t}{6}$.
      2. The condition is $1 - \frac{t}{9} = 4\left(1 - \frac{t}{6}\right)$.
      3. Multiply by 18 to get $18 - 2t = 72 - 12t$, so $t = 5.4$.
      4. The thick candle's height is then $1 - \frac{5.4}{9} = \frac{2}{5}$.

  - id: enhanced-3-math-35
    conceptId: angles-polygons
    difficulty: 3
    stem: In the roof truss shown, $B$ lies on $\overline{AD}$, $C$ lies on $\overline{AE}$, and $AB = BC = CD = DE$. The measure of $\angle ADE$ is $104^\circ$. What is the measure of $\angle CDE$?
    figure:
      type: diagram
      description: Triangle ADE has B on side AD and C on side AE. Segments BC and CD are drawn. Segments AB, BC, CD, and DE are marked congruent.
      elements:
        - { shape: polygon, points: [[0, 0], [24.357, 8.387], [29.803, 0]] }
        - { shape: line, points: [[0, 0], [9.455, 3.256]], tickCount: 1 }
        - { shape: line, points: [[9.455, 3.256], [18.91, 0]], tickCount: 1 }
        - { shape: line, points: [[18.91, 0], [24.357, 8.387]], tickCount: 1 }
        - { shape: line, points: [[24.357, 8.387], [29.803, 0]], tickCount: 1 }
        - { shape: label, at: [0, 0], text: $A$, position: below }
        - { shape: label, at: [9.455, 3.256], text: $B$, position: above }
        - { shape: label, at: [18.91, 0], text: $C$, position: below }
        - { shape: label, at: [24.357, 8.387], text: $D$, position: above }
        - { shape: label, at: [29.803, 0], text: $E$, position: below }
    choices:
      - text: $52^\circ$
        rationale: This assumes that $\overline{DC}$ bisects $\angle ADE$.
      - text: $57^\circ$
        rationale: This is a base angle of $\triangle CDE$, not its vertex angle.
      - text: $66^\circ$
        correct: true
        rationale: The other part of the $104^\circ$ angle, $\angle BDC$, measures $38^\circ$.
      - text: $76^\circ$
        rationale: This is the supplement of $104^\circ$, which is the sum of the angles at $A$ and $E$.
    explanation: |
      1. Let $\angle A$ measure $x$. In isosceles $\triangle ABC$, $\angle BCA$ also measures $x$, so exterior $\angle CBD$ measures $2x$.
      2. Since $BC = CD$, $\angle BDC$ measures $2x$. Then $\angle DCE$, an exterior angle of $\triangle ACD$, measures $3x$, and so does $\angle E$.
      3. In $\triangle ADE$, $x + 3x + 104^\circ = 180^\circ$, so $x = 19^\circ$.
      4. The measure of $\angle CDE$ is $104^\circ - 2(19^\circ) = 66^\circ$.

  - id: enhanced-3-math-36
    conceptId: compound-probability
    difficulty: 3
    stem: A laundry bag holds only wool socks and cotton socks, with 5 more wool socks than cotton socks. When 2 socks are drawn at random without replacement, the probability of getting 1 of each kind is exactly $\frac{1}{2}$. What is the probability of getting 2 wool socks?
    choices:
      - text: $\frac{3}{20}$
        rationale: This is the probability of getting 2 cotton socks.
      - text: $\frac{1}{4}$
        rationale: This splits the remaining probability equally between 2 wool socks and 2 cotton socks.
      - text: $\frac{3}{10}$
        rationale: This splits the remaining probability in the ratio of the socks, 15 to 10, instead of the ratio of the pairs.
      - text: $\frac{7}{20}$
        correct: true
        rationale: The bag holds 15 wool socks among 25, and $\frac{15}{25} \cdot \frac{14}{24} = \frac{7}{20}$.
    explanation: |
      1. With $c$ cotton socks, there are $c + 5$ wool socks and $2c + 5$ in all.
      2. One of each kind can be drawn in 2 orders, so $\frac{2c(c + 5)}{(2c + 5)(2c + 4)} = \frac{1}{2}$.
      3. Cross multiply to get $4c^2 + 20c = 4c^2 + 18c + 20$, so $c = 10$.
      4. With 15 wool socks among 25, the probability of drawing 2 is $\frac{15}{25} \cdot \frac{14}{24} = \frac{7}{20}$.

  - id: enhanced-3-math-37
    conceptId: complex-numbers
    difficulty: 3
    stem: In the complex plane, the points that represent 0, $z$, and the product $(3 + 4i)z$ are the vertices of a triangle with an area of 72 square units. To the nearest 0.1, what is $|z|$, the distance from 0 to $z$?
    choices:
      - text: $4.2$
        rationale: This leaves the factor $\frac{1}{2}$ out of the triangle's area, solving $4|z|^2 = 72$.
      - text: $5.4$
        rationale: This uses the side of length $5|z|$ as the height, but the angle at 0 is not a right angle.
      - text: $6.0$
        correct: true
        rationale: The triangle then has a base of 6 and a height of 24.
      - text: $6.9$
        rationale: This uses $3|z|$ as the height, but $3z$ lies along the base rather than perpendicular to it.
    explanation: |
      1. Use the side from 0 to $z$ as the base. The third vertex is $3z + 4iz$.
      2. The part $3z$ lies along the base. Multiplying by $i$ turns a number $90^\circ$, so $4iz$ is perpendicular to the base, and the height is $4|z|$.
      3. The area is $\frac{1}{2}|z| \cdot 4|z| = 72$, so $|z| = 6$.
      4. For a faster route, let $z$ be a positive real number $r$. The vertices are then $(0, 0)$, $(r, 0)$, and $(3r, 4r)$.

  - id: enhanced-3-math-38
    conceptId: solids
    difficulty: 3
    unscored: true
    stem: A wooden cube has 6-inch edges. The corner at $P$ is removed by one flat cut through vertices $A$, $B$, and $C$, as shown. The removed piece is set on a level table with face $\triangle ABC$ down. How many inches above the table is $P$?
    figure:
      type: diagram
      description: A cube with 6-inch edges. Vertices A, B, and C are each joined to vertex P by an edge. Triangle ABC, whose sides are diagonals of 3 faces, is shaded.
      elements:
        - { shape: polygon, points: [[0, 6], [6, 0], [8.6, 8]], fill: light, accent: true }
        - { shape: polygon, points: [[0, 0], [6, 0], [6, 6], [0, 6]] }
        - { shape: line, points: [[0, 6], [2.6, 8], [8.6, 8], [8.6, 2], [6, 0]] }
        - { shape: line, points: [[6, 6], [8.6, 8]] }
        - { shape: point, at: [6, 6], text: $P$, position: below-left }
        - { shape: label, at: [0, 6], text: $A$, position: left }
        - { shape: label, at: [6, 0], text: $B$, position: below }
        - { shape: label, at: [8.6, 8], text: $C$, position: right }
        - { shape: label, at: [0, 3], text: 6 in, position: left }
    choices:
      - text: $2\sqrt{3}$
        correct: true
        rationale: A pyramid with a volume of 36 and a base area of $18\sqrt{3}$ has this height.
      - text: $3\sqrt{2}$
        rationale: This is the distance from $P$ to the midpoint of $\overline{AB}$, which is a slant height.
      - text: $3\sqrt{3}$
        rationale: This is half of the cube's diagonal, but the cut does not pass through the center of the cube.
      - text: $6$
        rationale: This is the height of the piece when it rests on one of its right triangular faces.
    explanation: |
      1. The piece is a pyramid. With $\triangle PAB$ as its base and $\overline{PC}$ as its height, its volume is $\frac{1}{3}(18)(6) = 36$.
      2. Face $\triangle ABC$ is equilateral with sides of $6\sqrt{2}$, so its area is $\frac{\sqrt{3}}{4}(72) = 18\sqrt{3}$.
      3. Turning the piece does not change its volume, so the new height $h$ satisfies $\frac{1}{3}(18\sqrt{3})h = 36$.
      4. Then $h = \frac{6}{\sqrt{3}} = 2\sqrt{3}$ inches.

  - id: enhanced-3-math-39
    conceptId: inequalities
    difficulty: 3
    stem: For a certain integer $k$, exactly 4 integer values of $x$ satisfy $(x - 3)(2x - k) < 0$. What is the difference between the greatest and least possible values of $k$?
    choices:
      - text: $1$
        rationale: This finds only $k = 15$ and $k = 16$, but the solutions can also lie to the left of 3.
      - text: $10$
        rationale: This is the difference between the extreme values of $\frac{k}{2}$, which are 8 and $-2$.
      - text: $14$
        rationale: This counts the zeros of the product as solutions, which gives extreme values of 13 and $-1$.
      - text: $20$
        correct: true
        rationale: The possible values of $k$ are $-4$, $-3$, 15, and 16.
    explanation: |
      1. The product is negative only when $x$ is strictly between its zeros, 3 and $\frac{k}{2}$. Either zero can be the greater one.
      2. If the solutions are 4, 5, 6, and 7, then $7 < \frac{k}{2} \le 8$. The greatest such $k$ is 16.
      3. If the solutions are 2, 1, 0, and $-1$, then $-2 \le \frac{k}{2} < -1$. The least such $k$ is $-4$.
      4. The difference is $16 - (-4) = 20$.

  - id: enhanced-3-math-40
    conceptId: sequences-series
    difficulty: 3
    stem: The positive odd integers are written in order in rows, with $n$ of them in Row $n$. The table shows the first 4 rows. What is the sum of all the numbers in the row that contains 501?
    figure:
      type: table
      rows:
        - [Row, Numbers]
        - [1, '1']
        - [2, '3, 5']
        - [3, '7, 9, 11']
        - [4, '13, 15, 17, 19']
    choices:
      - text: $484$
        rationale: This is the mean of the numbers in the row. It must be multiplied by the 22 numbers.
      - text: $9{,}261$
        rationale: This is the sum of Row 21, the last row completed before 501 appears.
      - text: $10{,}648$
        correct: true
        rationale: Row 22 holds the 22 odd integers from 463 through 505.
      - text: $32{,}768$
        rationale: This treats 501 as the 501st number written, which would put it in Row 32.
    explanation: |
      1. The $k$th odd integer is $2k - 1$, so 501 is the 251st number written.
      2. The first $n$ rows hold $\frac{n(n + 1)}{2}$ numbers. That is 231 for 21 rows and 253 for 22 rows, so 501 is in Row 22.
      3. That row runs from the 232nd odd integer, 463, to the 253rd, 505. Its sum is $22 \cdot \frac{463 + 505}{2} = 10{,}648$.
      4. As a check, the row sums 1, 8, 27, and 64 are cubes, and $22^3 = 10{,}648$.

  - id: enhanced-3-math-41
    conceptId: triangle-trigonometry
    difficulty: 3
    stem: |
      In $\triangle ABC$, the measure of $\angle B$ is twice the measure of $\angle A$. Given that $BC = 9$ feet and $AC = 12$ feet, how many feet long is $\overline{AB}$?

      (Note: For every angle $\theta$, $\sin 2\theta = 2\sin\theta\cos\theta$.)
    choices:
      - text: $7$
        correct: true
        rationale: With sides of 7, 9, and 12, the angles at $A$ and $B$ measure about $48.2^\circ$ and $96.4^\circ$.
      - text: $8$
        rationale: This is $12\cos A$, which would be the length only if $\angle B$ were a right angle.
      - text: $9$
        rationale: This is the other solution of the law of cosines equation, but it makes $\angle B$ about $83.6^\circ$, which is not twice $\angle A$.
      - text: $15$
        rationale: This uses the Pythagorean theorem, but $\angle C$ is not a right angle.
    explanation: |
      1. By the law of sines, $\frac{9}{\sin A} = \frac{12}{2\sin A\cos A}$, so $\cos A = \frac{2}{3}$.
      2. Let $AB = c$. The law of cosines gives $81 = 144 + c^2 - 16c$, or $(c - 7)(c - 9) = 0$.
      3. If $c = 9$, the triangle is isosceles with angles $A$, $2A$, and $A$. That requires $A = 45^\circ$, whose cosine is not $\frac{2}{3}$.
      4. So $AB = 7$ feet.

  - id: enhanced-3-math-42
    conceptId: number-properties
    difficulty: 3
    stem: A collector has a 3-digit number of postcards. When she sorts them into stacks of 8, there are 3 left over. When she sorts them into stacks of 12, there are 7 left over. How many different numbers of postcards could she have?
    choices:
      - text: $10$
        rationale: This counts up from 115 in steps of $8 \cdot 12 = 96$, but the remainders repeat every 24.
      - text: $36$
        rationale: This counts the steps from 115 to 979 and leaves out the starting number.
      - text: $37$
        correct: true
        rationale: The possible numbers are 115, 139, 163, and so on through 979.
      - text: $41$
        rationale: This includes 19, 43, 67, and 91, which have only 2 digits.
    explanation: |
      1. In both sortings, 5 more postcards would complete a stack. So if she has $n$ postcards, $n + 5$ is a multiple of both 8 and 12.
      2. Their least common multiple is 24, so $n = 24k - 5$ for some integer $k$.
      3. The least 3-digit value is 115, when $k = 5$. The greatest is 979, when $k = 41$.
      4. There are $41 - 5 + 1 = 37$ values.

  - id: enhanced-3-math-43
    conceptId: counting
    difficulty: 3
    stem: In the integer 2,569, each digit after the first is greater than the digit before it. In 8,431, each digit after the first is less than the digit before it. How many integers from 1,000 through 9,999 have one of these 2 properties?
    choices:
      - text: $13$
        rationale: This counts only integers whose digits are consecutive, such as 3,456 and 7,654.
      - text: $210$
        rationale: This counts each set of 4 digits once, but a set without 0 can be written in 2 orders.
      - text: $252$
        rationale: This doubles the 126 increasing integers, but a decreasing integer can also end in 0.
      - text: $336$
        correct: true
        rationale: There are 126 increasing integers and 210 decreasing integers.
    explanation: |
      1. Any set of 4 different digits has exactly 1 increasing order and 1 decreasing order, so count sets of digits.
      2. An increasing integer cannot contain 0, which would have to come first. Choosing 4 of the other 9 digits gives $\frac{9 \cdot 8 \cdot 7 \cdot 6}{4!} = 126$.
      3. A decreasing integer can use any 4 of the 10 digits, which gives $\frac{10 \cdot 9 \cdot 8 \cdot 7}{4!} = 210$.
      4. The total is 336.

  - id: enhanced-3-math-44
    conceptId: quadratics
    difficulty: 3
    stem: A square has 2 vertices on the $x$-axis and its other 2 vertices above the $x$-axis on the parabola $y = 8x - x^2$, as shown. How many coordinate units long is each side of the square?
    figure:
      type: diagram
      description: A parabola opens downward, passing through the origin and crossing the positive x-axis. A shaded square stands on the x-axis under it, with both upper vertices on the parabola.
      xAxis: { min: -3, max: 12, step: 1 }
      yAxis: { min: -2, max: 17, step: 1 }
      hidesGrid: true
      elements:
        - { shape: polygon, points: [[0.877, 0], [7.123, 0], [7.123, 6.246], [0.877, 6.246]], fill: shaded }
        - { shape: curve, expression: '8*x-x^2', from: -1, to: 9 }
        - { shape: point, at: [0.877, 6.246] }
        - { shape: point, at: [7.123, 6.246] }
    choices:
      - text: $\sqrt{17} - 1$
        rationale: This is the distance from the axis of symmetry to a vertical side, which is half of the side length.
      - text: $2\sqrt{17} - 2$
        correct: true
        rationale: At this height, about 6.25, the width of the parabola equals the height.
      - text: $\sqrt{17} + 3$
        rationale: This is the $x$-coordinate of the square's right side, but the left side is not on the $y$-axis.
      - text: $2\sqrt{17} + 2$
        rationale: This begins the quadratic formula with $b$ instead of $-b$. The result is wider than the arch.
    explanation: |
      1. Complete the square to get $y = 16 - (x - 4)^2$. By symmetry, the shaded square is centered on the line $x = 4$.
      2. Let it extend $d$ units to each side of that line. Its width is $2d$, and its height is $16 - d^2$.
      3. These are equal, so $d^2 + 2d - 16 = 0$. The positive solution is $d = \sqrt{17} - 1$.
      4. The side length is $2d = 2\sqrt{17} - 2$.

  - id: enhanced-3-math-45
    conceptId: exponentials-logarithms
    difficulty: 3
    stem: |
      For how many integers $x$ is the expression below a real number?

      $\sqrt{2 - \log_6(x^2 - 5x)}$
    choices:
      - text: $4$
        rationale: This rejects every negative $x$, but only the argument $x^2 - 5x$ must be positive.
      - text: $6$
        rationale: This leaves out $-4$ and 9, but the square root of 0 is a real number.
      - text: $8$
        correct: true
        rationale: The integers are $-4$ through $-1$ and 6 through 9.
      - text: $14$
        rationale: This includes 0 through 5, for which the logarithm is undefined.
    explanation: |
      1. The logarithm requires $x^2 - 5x > 0$, so $x < 0$ or $x > 5$.
      2. The square root requires the logarithm to be at most 2, so $x^2 - 5x \le 36$.
      3. That inequality factors as $(x - 9)(x + 4) \le 0$, which means $-4 \le x \le 9$.
      4. The integers that meet both conditions are $-4$, $-3$, $-2$, $-1$, 6, 7, 8, and 9.
