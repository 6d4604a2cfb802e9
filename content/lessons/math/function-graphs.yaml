conceptId: function-graphs
body: |
  ## The rule

  A change **outside** a function moves its graph vertically, just as you would expect. A change **inside** moves it horizontally, and works backward.

  - $f(x)+2$ moves up 2, but $f(x+2)$ moves **left** 2.
  - $2f(x)$ is twice as tall, but $f(2x)$ is **half** as wide.
  - $-f(x)$ flips across the $x$-axis, and $f(-x)$ flips across the $y$-axis.

  ![](translation)

  An **even** function is symmetric about the $y$-axis, so $f(-x)=f(x)$. An **odd** function is symmetric about the origin, so $f(-x)=-f(x)$.

  For a fraction of polynomials, factor and cancel first. Each zero still left in the denominator gives a **vertical asymptote**. A zero that cancels away leaves only a **hole**.

  To see what happens far to the left and right, compare degrees:

  - **Bottom is higher:** the horizontal asymptote is $y=0$.
  - **Equal:** it is at the ratio of the leading coefficients.
  - **Top is higher by 1:** divide, and the quotient is a slant asymptote.

  ## Worked example

  *What are the asymptotes of this graph?*

  $y=\dfrac{2x^2-2}{x^2+4x-5}$

  1. Factor. The top is $2(x-1)(x+1)$, and the bottom is $(x-1)(x+5)$.
  2. The factor $x-1$ cancels, so there is a hole at $x=1$.
  3. The factor $x+5$ stays, so $x=-5$ is the vertical asymptote.
  4. The degrees are equal, so $y=\frac21=2$ is the horizontal asymptote.

  ## The usual trap

  It is tempting to move $f(x-4)$ to the left because of the minus sign. Ask instead, "Which $x$ makes the inside 0?" Whatever used to happen at 0 now happens at 4, so the graph moved **right**. When in doubt, follow one point.
figures:
  translation:
    type: diagram
    caption: The dashed graph is y = |x|. The solid graph, y = |x − 4| + 1, is 4 units right and 1 unit up.
    description: A dashed V has its vertex at the origin. A solid V of the same shape has its vertex at (4, 1).
    xAxis: { min: -3, max: 8, step: 2, minorStep: 1 }
    yAxis: { min: -1, max: 5, step: 2, minorStep: 1 }
    elements:
      - { shape: line, points: [[-3, 3], [0, 0], [3, 3]], dashed: true }
      - { shape: line, points: [[1, 4], [4, 1], [7, 4]], accent: true }
      - { shape: point, at: [4, 1] }
      - { shape: label, at: [4.2, 0.7], text: '$(4,1)$', position: right }
