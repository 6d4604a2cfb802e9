conceptId: coordinate-geometry
body: |
  ## The rule

  Given two points, **sketch the right triangle between them**. Its legs are the *run* (the change in $x$) and the *rise* (the change in $y$).

  ![](slope-triangle)

  - **Slope** is rise over run: $m=\frac{y_2-y_1}{x_2-x_1}$. Here it is $\frac48=\frac12$.
  - **Distance** is the hypotenuse. Here it is $\sqrt{8^2+4^2}=4\sqrt5$.
  - The **midpoint** is the average of the $x$-values and the average of the $y$-values. For any other fraction of the way, add that fraction of both the run and the rise to the starting point.

  To read a line's slope, solve for $y$. In $y=mx+b$, the slope is $m$ and the $y$-intercept is $b$.

  **Parallel** lines have equal slopes. **Perpendicular** lines have slopes that are opposite reciprocals, such as $\frac34$ and $-\frac43$.

  Reflecting across the $x$-axis changes the sign of $y$, and reflecting across the $y$-axis changes the sign of $x$. A $90^\circ$ turn about the origin sends $(x,y)$ to $(-y,x)$ counterclockwise, or to $(y,-x)$ clockwise.

  ## Worked example

  *Find the perpendicular bisector of the segment from $(1,2)$ to $(9,6)$.*

  1. A bisector passes through the midpoint, $(5,4)$.
  2. The segment's slope is $\frac12$, so the perpendicular slope is $-2$.
  3. Put the midpoint into $y=-2x+b$ to get $4=-10+b$. The line is $y=-2x+14$.

  Every point on this line is equally far from the two endpoints.

  ## The usual trap

  Most misses here are **sign errors**. From $x=-3$ to $x=5$, the run is $5-(-3)=8$, not 2. And if you subtract the $y$-values in one order, you must subtract the $x$-values in the same order.

  A five-second sketch catches both. If your line rises to the right, its slope must be positive.
figures:
  slope-triangle:
    type: diagram
    description: A segment from (1, 2) to (9, 6) is the hypotenuse of a right triangle with a horizontal run of 8 and a vertical rise of 4.
    xAxis: { min: -1, max: 12, step: 1 }
    yAxis: { min: -0.5, max: 7, step: 1 }
    hidesGrid: true
    elements:
      - { shape: polygon, points: [[1, 2], [9, 2], [9, 6]], fill: light, dashed: true }
      - { shape: line, points: [[1, 2], [9, 6]], accent: true }
      - { shape: angle, points: [[1, 2], [9, 2], [9, 6]], right: true }
      - { shape: point, at: [1, 2] }
      - { shape: label, at: [1.3, 2], text: '$(1,2)$', position: below }
      - { shape: point, at: [9, 6], text: '$(9,6)$' }
      - { shape: label, at: [5.5, 2], text: run 8, position: below }
      - { shape: label, at: [9, 4], text: rise 4, position: right }
