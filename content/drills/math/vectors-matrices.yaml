subject: math
questions:
  - id: drill-math-vectors-matrices-01
    conceptId: vectors-matrices
    difficulty: 1
    stem: A game piece moves by the vector $\mathbf{u}=\langle3,-2\rangle$ twice and then by the vector $\mathbf{v}=\langle-1,5\rangle$ once. What is its total displacement, $2\mathbf{u}+\mathbf{v}$?
    choices:
      - text: $\langle2,3\rangle$
        rationale: This is $\mathbf{u}+\mathbf{v}$, which counts the first move only once.
      - text: $\langle5,1\rangle$
        correct: true
        rationale: The components are $6+(-1)=5$ and $-4+5=1$.
      - text: $\langle5,3\rangle$
        rationale: This doubles only the first component of $\mathbf{u}$. A scalar multiplies both components.
      - text: $\langle7,-9\rangle$
        rationale: This subtracts $\mathbf{v}$ from $2\mathbf{u}$ instead of adding it.
    explanation: |
      1. Multiplying a vector by a number multiplies both of its components, so $2\mathbf{u}=\langle6,-4\rangle$.
      2. Add the horizontal components of $2\mathbf{u}$ and $\mathbf{v}$ to get $6+(-1)=5$.
      3. Add the vertical components to get $-4+5=1$. The total displacement is $\langle5,1\rangle$, or 5 units right and 1 unit up.

  - id: drill-math-vectors-matrices-02
    conceptId: vectors-matrices
    difficulty: 1
    stem: |
      Which of the following matrices is equal to this difference?

      $\begin{bmatrix}6&-1\\0&4\end{bmatrix}-\begin{bmatrix}2&3\\-5&1\end{bmatrix}$
    choices:
      - text: $\begin{bmatrix}-4&4\\-5&-3\end{bmatrix}$
        rationale: This subtracts the first matrix from the second, which reverses every sign.
      - text: $\begin{bmatrix}4&-4\\5&3\end{bmatrix}$
        correct: true
        rationale: Each entry of the second matrix is subtracted from the matching entry of the first.
      - text: $\begin{bmatrix}4&-4\\-5&3\end{bmatrix}$
        rationale: This computes $0-(-5)$ as $-5$. Subtracting a negative number adds its opposite.
      - text: $\begin{bmatrix}8&2\\-5&5\end{bmatrix}$
        rationale: This adds the matrices instead of subtracting them.
    explanation: |
      1. To subtract matrices of the same size, subtract the entries that are in matching positions.
      2. The top row is $6-2=4$ and $-1-3=-4$.
      3. The bottom row is $0-(-5)=5$ and $4-1=3$. Write the parentheses around a negative entry so that you do not lose its sign.

  - id: drill-math-vectors-matrices-03
    conceptId: vectors-matrices
    difficulty: 1
    stem: The vector from $P$ to $Q$ is graphed in the standard $(x,y)$ coordinate plane shown. Which of the following expresses this vector in terms of the unit vectors $\mathbf{i}$ and $\mathbf{j}$?
    figure:
      type: diagram
      description: Coordinate plane with an arrow from P at (−3, 4) to Q at (4, 1).
      xAxis: { min: -5, max: 7, step: 2, minorStep: 1 }
      yAxis: { min: -1, max: 6, step: 2, minorStep: 1 }
      elements:
        - { shape: line, points: [[-3, 4], [4, 1]], arrow: end, accent: true }
        - { shape: point, at: [-3, 4], text: '$P(-3,4)$' }
        - { shape: label, at: [4, 1], text: '$Q(4,1)$', position: above-right }
    choices:
      - text: $-7\mathbf{i}+3\mathbf{j}$
        rationale: This subtracts the tip from the tail, which gives the vector from $Q$ to $P$.
      - text: $\mathbf{i}+5\mathbf{j}$
        rationale: This adds the coordinates of the two points instead of subtracting them.
      - text: $4\mathbf{i}+\mathbf{j}$
        rationale: This uses only the coordinates of $Q$, as if the vector started at the origin.
      - text: $7\mathbf{i}-3\mathbf{j}$
        correct: true
        rationale: The arrow goes 7 units right and 3 units down.
    explanation: |
      1. The coefficient of $\mathbf{i}$ is the horizontal change, and the coefficient of $\mathbf{j}$ is the vertical change.
      2. Subtract the tail from the tip: $4-(-3)=7$ horizontally and $1-4=-3$ vertically.
      3. The vector is $7\mathbf{i}-3\mathbf{j}$.

      Faster: the arrow points right and down, so its components must be positive and then negative.

  - id: drill-math-vectors-matrices-04
    conceptId: vectors-matrices
    difficulty: 2
    stem: The matrix $\begin{bmatrix}k&6\\2&4\end{bmatrix}$ has a determinant of 20. What number does $k$ represent?
    choices:
      - text: $-2$
        rationale: This subtracts the diagonal products in the wrong order and solves $12-4k=20$.
      - text: $2$
        rationale: This adds the diagonal products and solves $4k+12=20$.
      - text: $8$
        correct: true
        rationale: The determinant is $8(4)-6(2)=20$.
      - text: $32$
        rationale: This stops at $4k=32$ without dividing by 4.
    explanation: |
      1. The determinant of $\begin{bmatrix}a&b\\c&d\end{bmatrix}$ is $ad-bc$. Start with the diagonal that runs from the top left to the bottom right, and subtract the product along the other diagonal.
      2. Here the determinant is $4k-6(2)$, so $4k-12=20$.
      3. Add 12 and divide by 4 to get $k=8$.

  - id: drill-math-vectors-matrices-05
    conceptId: vectors-matrices
    difficulty: 2
    stem: |
      Matrices $M$ and $N$ are defined as follows.

      $M=\begin{bmatrix}2&-1\\3&0\end{bmatrix}$

      $N=\begin{bmatrix}1&4\\5&-2\end{bmatrix}$

      What is the matrix product $MN$?
    choices:
      - text: $\begin{bmatrix}14&-1\\4&-5\end{bmatrix}$
        rationale: This is $NM$. Reversing the order of these matrices changes the product.
      - text: $\begin{bmatrix}2&-4\\15&0\end{bmatrix}$
        rationale: This multiplies matching entries instead of pairing rows with columns.
      - text: $\begin{bmatrix}-2&12\\3&15\end{bmatrix}$
        rationale: This pairs the rows of $M$ with the rows of $N$ instead of its columns.
      - text: $\begin{bmatrix}-3&10\\3&12\end{bmatrix}$
        correct: true
        rationale: Each entry comes from one row of $M$ and one column of $N$.
    explanation: |
      1. For each entry, pair a row of $M$ with a column of $N$, multiply the paired numbers, and add.
      2. The top row is $2(1)-1(5)=-3$ and $2(4)-1(-2)=10$.
      3. The bottom row is $3(1)+0(5)=3$ and $3(4)+0(-2)=12$.

      Faster: the choices all have different top-left entries, so you can stop after finding $-3$.

  - id: drill-math-vectors-matrices-06
    conceptId: vectors-matrices
    difficulty: 2
    stem: The table gives the dimensions of matrices $P$, $Q$, and $R$. Which of the following matrix products is defined?
    figure:
      type: table
      rows:
        - [Matrix, Rows, Columns]
        - [$P$, 2, 3]
        - [$Q$, 4, 2]
        - [$R$, 3, 5]
    choices:
      - text: $PQR$
        rationale: This matches the 2 rows of $P$ with the 2 columns of $Q$. The product needs the 3 columns of $P$ to match the 4 rows of $Q$.
      - text: $PRQ$
        rationale: This checks only the first pair. The product $PR$ has 5 columns, but $Q$ has 4 rows.
      - text: $RPQ$
        rationale: This reverses the rule for both pairs, matching the rows of each matrix with the columns of the next.
      - text: $QPR$
        correct: true
        rationale: The sizes $4\times2$, $2\times3$, and $3\times5$ match wherever two matrices meet.
    explanation: |
      1. A product is defined only when the number of columns in each matrix equals the number of rows in the next.
      2. No matrix here has 5 rows, so nothing can follow $R$. It must come last.
      3. Matrix $R$ has 3 rows, so it must follow $P$, which has 3 columns. Matrix $P$ has 2 rows, so it must follow $Q$. The product is $QPR$.

  - id: drill-math-vectors-matrices-07
    conceptId: vectors-matrices
    difficulty: 2
    stem: Let $\mathbf{u}=\langle-3,4\rangle$ and $\mathbf{v}=\langle2,0\rangle$. What is the magnitude of the vector $3\mathbf{u}+2\mathbf{v}$?
    choices:
      - text: $\sqrt{17}$
        rationale: This ignores the scalars and finds the magnitude of $\mathbf{u}+\mathbf{v}=\langle-1,4\rangle$.
      - text: $7$
        rationale: This adds the components $-5$ and 12 instead of using the Pythagorean theorem.
      - text: $13$
        correct: true
        rationale: The vector is $\langle-5,12\rangle$, the hypotenuse of a 5-12-13 right triangle.
      - text: $19$
        rationale: This adds the magnitudes 15 and 4, which works only for vectors that point in the same direction.
    explanation: |
      1. Work with the components first and find the length last. Scale each vector: $3\mathbf{u}=\langle-9,12\rangle$ and $2\mathbf{v}=\langle4,0\rangle$.
      2. Add the matching components to get $\langle-5,12\rangle$.
      3. The magnitude is the hypotenuse of a right triangle whose legs are 5 and 12 units long: $\sqrt{25+144}=13$.

  - id: drill-math-vectors-matrices-08
    conceptId: vectors-matrices
    difficulty: 2
    stem: |
      The table shows the numbers of items sold at 2 snack stands. Its numbers, in the positions shown, form the $2\times3$ matrix $S$. Matrix $P$ lists the prices, in dollars, of cider, pretzels, and popcorn, in that order.

      $P=\begin{bmatrix}2\\4\\3\end{bmatrix}$

      What is the entry in row 2 of the product $SP$?
    figure:
      type: table
      rows:
        - [Stand, Cider, Pretzels, Popcorn]
        - [North, 30, 20, 10]
        - [South, 15, 40, 25]
    choices:
      - text: $170$
        rationale: This uses row 1 of $S$, so it is the revenue of the North stand.
      - text: $265$
        correct: true
        rationale: This is $30+160+75$, the revenue of the South stand in dollars.
      - text: $435$
        rationale: This adds both entries of $SP$, which gives the combined revenue of the stands.
      - text: $720$
        rationale: This multiplies the row total, 80, by the price total, 9. Each quantity must be paired with its own price.
    explanation: |
      1. A $2\times3$ matrix times a $3\times1$ matrix is a $2\times1$ matrix, with one entry for each stand.
      2. Row 2 of the product uses row 2 of $S$, which holds the South stand's sales of 15, 40, and 25.
      3. Multiply each quantity by its price and add: $15(2)+40(4)+25(3)=265$.

  - id: drill-math-vectors-matrices-09
    conceptId: vectors-matrices
    difficulty: 3
    stem: Two cables pull on a hook in a level floor with forces of 30 newtons (N) and 50 N. The cables lie in one vertical plane, at the angles shown. Which of the following is closest to the magnitude, in newtons, of the sum of the 2 forces?
    figure:
      type: diagram
      description: Two force arrows start at one point on a horizontal line. A 30 N arrow points up and to the left, 40 degrees above the line. A 50 N arrow points up and to the right, 20 degrees above the line.
      elements:
        - { shape: line, points: [[-28, 0], [50, 0]] }
        - { shape: angle, points: [[50, 0], [0, 0], [46.98, 17.1]], text: 20° }
        - { shape: angle, points: [[-22.98, 19.28], [0, 0], [-28, 0]], text: 40° }
        - { shape: line, points: [[0, 0], [46.98, 17.1]], arrow: end, accent: true }
        - { shape: line, points: [[0, 0], [-22.98, 19.28]], arrow: end, accent: true }
        - { shape: point, at: [0, 0] }
        - { shape: label, at: [30, 11], text: 50 N, position: above-left }
        - { shape: label, at: [-13, 11], text: 30 N, position: above-right }
    choices:
      - text: $24$
        rationale: This is only the horizontal component of the sum. Both cables also pull upward.
      - text: $44$
        correct: true
        rationale: The sum is about $\langle24.0,36.4\rangle$, which has a magnitude of about 43.6.
      - text: $58$
        rationale: This uses $\sqrt{30^2+50^2}$, as if the forces were perpendicular. The angle between them is 120°.
      - text: $70$
        rationale: This uses 120° in the law of cosines. When the vectors are placed tip to tail, the angle inside the triangle is 60°.
    explanation: |
      1. Split the 50 N force into components: $50\cos20^\circ\approx47.0$ to the right and $50\sin20^\circ\approx17.1$ up.
      2. Split the 30 N force: $30\cos40^\circ\approx23.0$ to the left and $30\sin40^\circ\approx19.3$ up.
      3. The horizontal components oppose each other and leave 24.0. The vertical components add to 36.4.
      4. The magnitude is $\sqrt{24.0^2+36.4^2}\approx44$.

  - id: drill-math-vectors-matrices-10
    conceptId: vectors-matrices
    difficulty: 3
    stem: Consider the vectors $\mathbf{u}=\langle5,-3\rangle$, $\mathbf{v}=\langle1,1\rangle$, and $\mathbf{w}=\langle3,1\rangle$. For what scalar $k$ is $\mathbf{u}+k\mathbf{v}$ perpendicular to $\mathbf{w}$?
    choices:
      - text: $-9$
        rationale: This gives a slope of 3. It takes the reciprocal of the slope of $\mathbf{w}$ without changing the sign.
      - text: $-3$
        correct: true
        rationale: The vector becomes $\langle2,-6\rangle$, and $3(2)+1(-6)=0$.
      - text: $1$
        rationale: This gives a slope of $-\frac{1}{3}$. It changes the sign of the slope of $\mathbf{w}$ without taking the reciprocal.
      - text: $7$
        rationale: This gives $\langle12,4\rangle$, which is parallel to $\mathbf{w}$, not perpendicular to it.
    explanation: |
      1. Write the combined vector in components: $\mathbf{u}+k\mathbf{v}=\langle5+k,-3+k\rangle$.
      2. Two vectors are perpendicular when their dot product is 0. Multiply the matching components and add: $3(5+k)+1(-3+k)=0$.
      3. Simplify to $12+4k=0$, so $k=-3$.

      Slopes work too. The slope of $\mathbf{w}$ is $\frac{1}{3}$, so the combined vector needs a slope of $-3$.

  - id: drill-math-vectors-matrices-11
    conceptId: vectors-matrices
    difficulty: 3
    stem: |
      The $2\times2$ matrix $X$ satisfies this equation.

      $X\begin{bmatrix}2&1\\5&3\end{bmatrix}=\begin{bmatrix}1&2\\4&-3\end{bmatrix}$

      What is the entry in row 1, column 2 of $X$?
    choices:
      - text: $2$
        rationale: This divides the matching entries, $2\div1$. Matrix multiplication does not work entry by entry.
      - text: $3$
        correct: true
        rationale: With a top row of $-7$ and 3, the product has a top row of $-14+15=1$ and $-7+9=2$.
      - text: $7$
        rationale: This multiplies the right side by the known matrix instead of by its inverse.
      - text: $9$
        rationale: This solves the equation with $X$ as the second factor. The order of the factors changes the product.
    explanation: |
      1. Row 1 of the product depends only on row 1 of $X$. Call the entries of that row $a$ and $b$.
      2. Pair that row with each column of the known matrix: $2a+5b=1$ and $a+3b=2$.
      3. Double the second equation to get $2a+6b=4$, and subtract the first. This leaves $b=3$, the entry in row 1, column 2.

  - id: drill-math-vectors-matrices-12
    conceptId: vectors-matrices
    difficulty: 3
    stem: |
      In each step of an animation, the point $(x,y)$ moves to the point whose coordinates are given by this product.

      $\begin{bmatrix}0&-1\\1&1\end{bmatrix}\begin{bmatrix}x\\y\end{bmatrix}$

      A point starts at $(5,2)$. Where is it after 100 steps?
    choices:
      - text: $(-5,-2)$
        rationale: This counts the starting position as the result of step 1, so it is the position after only 99 steps.
      - text: $(-2,7)$
        rationale: This assumes that the positions repeat every 3 steps. After 3 steps both signs are reversed, so the cycle takes 6.
      - text: $(2,-7)$
        correct: true
        rationale: The positions repeat every 6 steps, so step 100 matches step 4.
      - text: $(5,2)$
        rationale: This assumes that the positions repeat every 4 steps, as they would for a 90° rotation.
    explanation: |
      1. Multiply to find the rule: $(x,y)$ moves to $(-y,x+y)$.
      2. Apply it and look for a cycle. The first three steps give $(-2,7)$, $(-7,5)$, and $(-5,-2)$.
      3. Three steps reverse both signs, so 6 steps return the point to its start.
      4. Since $100=16\cdot6+4$, the point ends where it was after step 4. One step from $(-5,-2)$ gives $(2,-7)$.
