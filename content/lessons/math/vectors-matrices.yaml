conceptId: vectors-matrices
body: |
  ## The rule

  A **vector** is a move. The vector $\langle4,1\rangle$, also written $4\mathbf{i}+\mathbf{j}$, means 4 right and 1 up. Add, subtract and scale vectors one component at a time.

  ![](vector-sum)

  - From a graph, the components are **tip minus tail**.
  - The magnitude, or length, of $\langle a,b\rangle$ is $\sqrt{a^2+b^2}$.
  - A vector of length $r$ at angle $\theta$ from the positive $x$-axis is $\langle r\cos\theta,r\sin\theta\rangle$.
  - The vectors $\langle a,b\rangle$ and $\langle c,d\rangle$ are perpendicular when $ac+bd=0$.

  A **matrix** is a grid of numbers, and its size is rows × columns. Add, subtract and scale matrices entry by entry. The determinant of $\begin{bmatrix}a&b\\c&d\end{bmatrix}$ is $ad-bc$.

  Multiplication is different: you pair each **row** of the first matrix with each **column** of the second. So the inner sizes must match. A $2\times3$ matrix times a $3\times4$ matrix is a $2\times4$ matrix.

  ## Worked example

  *What is this product?*

  $\begin{bmatrix}3&1\\-2&4\end{bmatrix}\begin{bmatrix}5\\2\end{bmatrix}$

  1. Check the sizes. A $2\times2$ times a $2\times1$ gives a $2\times1$. That alone often eliminates choices.
  2. Pair row 1 with the column, multiply and add: $3(5)+1(2)=17$.
  3. Do the same with row 2: $-2(5)+4(2)=-2$.

  The product is $\begin{bmatrix}17\\-2\end{bmatrix}$.

  ## The usual trap

  Multiplying two matrices entry by entry feels natural, so expect that result among the wrong choices. Trace across a row and down a column instead. Keep the matrices in order, too, because $AB$ is usually not $BA$.

  With vectors, the trap is adding lengths. Walk 3 miles east and 4 miles north, and you are 5 miles from home, not 7. Add the components first, and find the length last.
figures:
  vector-sum:
    type: diagram
    caption: Add tip to tail. The sum goes 4 + 2 = 6 right and 1 + 4 = 5 up.
    description: Vector u runs from the origin to (4, 1). Vector v runs from (4, 1) to (6, 5). Their sum runs from the origin to (6, 5).
    xAxis: { min: 0, max: 8, step: 2, minorStep: 1 }
    yAxis: { min: 0, max: 6, step: 2, minorStep: 1 }
    elements:
      - { shape: line, points: [[0, 0], [4, 1]], arrow: end }
      - { shape: line, points: [[4, 1], [6, 5]], arrow: end }
      - { shape: line, points: [[0, 0], [6, 5]], arrow: end, accent: true }
      - { shape: label, at: [2.6, 0.7], text: '$\mathbf{u}$', position: above }
      - { shape: label, at: [4.9, 2.6], text: '$\mathbf{v}$', position: right }
      - { shape: label, at: [3, 2.5], text: '$\mathbf{u}+\mathbf{v}$', position: above-left }
