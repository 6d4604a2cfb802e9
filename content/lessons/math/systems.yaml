conceptId: systems
body: |
  ## The rule

  A solution of a system makes **every** equation true at once. On a graph, it is a point where the graphs meet.

  ![](intersection)

  Your goal is always to get down to one equation with one variable. Let the system choose the method:

  - **Substitute** when a variable is already alone, as in $y=x-1$. This also works when one graph is a parabola or a circle.
  - **Eliminate** when both equations look like $ax+by=c$. Scale them until one variable cancels when you add or subtract.

  Two lines with different slopes have **one solution**. Parallel lines have **none**. If one whole equation is a multiple of the other, they are the same line, with **infinitely many**.

  ## Worked example

  *A ferry carries 30 vehicles, all cars and trucks. Cars pay \$8 and trucks pay \$15, for a total of \$296. How many cars are aboard?*

  1. Write one equation that counts vehicles and one that counts dollars: $c+t=30$ and $8c+15t=296$.
  2. You want cars, so eliminate trucks. Multiply the first equation by 15 to get $15c+15t=450$.
  3. Subtract the second equation: $7c=154$, so $c=22$.
  4. Check it. There are 8 trucks, and $176+120=296$.

  ## The usual trap

  You solve for $x$, see that number among the choices, and pick it, but the question asked for $y$. Decide what you need before you start.

  That habit can save time, too. If the question asks for $x+y$, try adding or subtracting the equations first. Adding $4x+y=17$ and $x+4y=23$ gives $5x+5y=40$, so $x+y=8$ without your finding either variable.
figures:
  intersection:
    type: diagram
    caption: Only (4, 3) is on both lines, so only x = 4 and y = 3 satisfy both equations.
    description: Coordinate plane in which the lines y = x − 1 and x + 2y = 10 cross at (4, 3).
    xAxis: { min: 0, max: 10, step: 2, minorStep: 1 }
    yAxis: { min: 0, max: 7, step: 2, minorStep: 1 }
    elements:
      - { shape: line, points: [[1, 0], [8, 7]], accent: true }
      - { shape: line, points: [[0, 5], [10, 0]] }
      - { shape: point, at: [4, 3] }
      - { shape: label, at: [6.6, 5.5], text: $y=x-1$, position: right }
      - { shape: label, at: [0.1, 5.5], text: $x+2y=10$, position: right }
      - { shape: label, at: [4.5, 3.15], text: '$(4,3)$', position: right }
