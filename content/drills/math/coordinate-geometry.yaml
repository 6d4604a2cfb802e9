subject: math
questions:
  - id: drill-math-coordinate-geometry-01
    conceptId: coordinate-geometry
    difficulty: 1
    stem: In the standard $(x,y)$ coordinate plane, what is the slope of every line that is parallel to $5x+2y=14$?
    choices:
      - text: $-\dfrac52$
        correct: true
        rationale: The given line is $y=-\frac52x+7$, and parallel lines share its slope.
      - text: $\dfrac25$
        rationale: This is the opposite reciprocal, the slope of a perpendicular line.
      - text: $\dfrac52$
        rationale: This moves $5x$ to the other side without changing its sign.
      - text: $5$
        rationale: This reads the coefficient of $x$ before the equation is solved for $y$.
    explanation: |
      1. You can read the slope only after $y$ is alone. Subtract $5x$ to get $2y=-5x+14$.
      2. Divide by 2 to get $y=-\frac52x+7$. The slope is the coefficient of $x$.
      3. Parallel lines have equal slopes, so every parallel line also has a slope of $-\frac52$.

  - id: drill-math-coordinate-geometry-02
    conceptId: coordinate-geometry
    difficulty: 1
    stem: On a park map drawn in the standard $(x,y)$ coordinate plane, a straight boardwalk runs from $(-3,8)$ to $(9,2)$. A bench is exactly halfway along it. What are the coordinates of the bench?
    choices:
      - text: $(3,5)$
        correct: true
        rationale: The $x$-coordinates average 3, and the $y$-coordinates average 5.
      - text: $(6,-3)$
        rationale: This halves the differences of the coordinates instead of their sums.
      - text: $(6,5)$
        rationale: This drops the negative sign and averages 3 and 9.
      - text: $(6,10)$
        rationale: This adds the coordinates without dividing by 2.
    explanation: |
      1. The point halfway along a segment is its midpoint. Find it by averaging each coordinate separately.
      2. The $x$-coordinate is $\frac{-3+9}{2}=3$, and the $y$-coordinate is $\frac{8+2}{2}=5$.
      3. Check the point $(3,5)$. Each half of the boardwalk goes 6 units right and 3 units down.

  - id: drill-math-coordinate-geometry-03
    conceptId: coordinate-geometry
    difficulty: 1
    stem: How many coordinate units long is $\overline{MN}$, shown in the standard $(x,y)$ coordinate plane?
    figure:
      type: diagram
      description: A segment joins M at (−4, −1) and N at (2, 3).
      xAxis: { min: -6, max: 4, step: 1 }
      yAxis: { min: -2, max: 4, step: 1 }
      hidesGrid: true
      elements:
        - { shape: line, points: [[-4, -1], [2, 3]], accent: true }
        - { shape: point, at: [-4, -1], text: '$M(-4,-1)$', position: below }
        - { shape: point, at: [2, 3], text: '$N(2,3)$' }
    choices:
      - text: $\sqrt8$
        rationale: This ignores the negative signs, which makes both the run and the rise 2.
      - text: $\sqrt{52}$
        correct: true
        rationale: The run is 6 and the rise is 4, and $6^2+4^2=52$.
      - text: $10$
        rationale: This adds the run and the rise, which measures a path around the corner.
      - text: $52$
        rationale: This adds the squares but does not take the square root.
    explanation: |
      1. Picture a right triangle that has the segment as its hypotenuse.
      2. The horizontal leg is $2-(-4)=6$, and the vertical leg is $3-(-1)=4$.
      3. By the Pythagorean theorem, the length of the segment is $\sqrt{6^2+4^2}=\sqrt{52}$, which is a little more than 7 units.

  - id: drill-math-coordinate-geometry-04
    conceptId: coordinate-geometry
    difficulty: 2
    stem: Which of the following is an equation of the line that passes through $(6,-1)$ and is perpendicular to the line $y=-\frac32x+4$?
    choices:
      - text: $y=-\frac32x+8$
        rationale: This keeps the same slope, so it is parallel to the given line.
      - text: $y=-\frac23x+3$
        rationale: This takes the reciprocal of the slope without changing its sign.
      - text: $y=\frac23x-1$
        rationale: This uses the point's $y$-coordinate as the $y$-intercept, but the point is not on the $y$-axis.
      - text: $y=\frac23x-5$
        correct: true
        rationale: The slope is the opposite reciprocal of $-\frac32$, and $x=6$ gives $y=-1$.
    explanation: |
      1. For a perpendicular slope, flip the fraction and change its sign. The slope $-\frac32$ becomes $\frac23$.
      2. Substitute the given point into $y=\frac23x+b$ to find the intercept: $-1=\frac23(6)+b$.
      3. That simplifies to $-1=4+b$, so $b=-5$ and the line is $y=\frac23x-5$.

  - id: drill-math-coordinate-geometry-05
    conceptId: coordinate-geometry
    difficulty: 2
    stem: Point $P$ lies on the segment from $A(-7,9)$ to $B(8,-1)$, and the ratio of $AP$ to $PB$ is $3:2$. What are the coordinates of $P$?
    choices:
      - text: $(-1,5)$
        rationale: This goes $\frac25$ of the way from $A$, which reverses the ratio.
      - text: $\left(\frac12,4\right)$
        rationale: This is the midpoint, which divides the segment in the ratio $1:1$.
      - text: $(2,3)$
        correct: true
        rationale: This point is $\frac35$ of the way from $A$ to $B$.
      - text: $\left(3,\frac73\right)$
        rationale: This goes $\frac23$ of the way from $A$, using a part-to-part ratio as a fraction of the whole.
    explanation: |
      1. A ratio of $3:2$ splits the segment into 5 equal parts, so $P$ is $\frac35$ of the way from $A$ to $B$.
      2. The whole trip is 15 units right and 10 units down. Three fifths of it is 9 right and 6 down.
      3. Start at $A$ and make that move: $(-7+9,\ 9-6)=(2,3)$.

  - id: drill-math-coordinate-geometry-06
    conceptId: coordinate-geometry
    difficulty: 2
    stem: The triangle shown is rotated $90^\circ$ clockwise about the origin, and the result is then reflected across the $x$-axis. What are the coordinates of the final image of vertex $V$?
    figure:
      type: diagram
      description: A triangle in Quadrant II has its top vertex, V, at (−2, 5).
      xAxis: { min: -7, max: 7, step: 3, minorStep: 1 }
      yAxis: { min: -6, max: 7, step: 3, minorStep: 1 }
      elements:
        - { shape: polygon, points: [[-2, 5], [-5, 1], [-2, 1]], fill: shaded }
        - { shape: point, at: [-2, 5], text: '$V(-2,5)$', position: above-left }
    choices:
      - text: $(-5,2)$
        rationale: This rotates counterclockwise, to $(-5,-2)$, before reflecting.
      - text: $(-2,-5)$
        rationale: This reflects the original vertex and skips the rotation.
      - text: $(2,-5)$
        rationale: This rotates to $(2,5)$, changing a sign without swapping the coordinates.
      - text: $(5,-2)$
        correct: true
        rationale: The rotation takes $V$ to $(5,2)$, and the reflection changes the sign of $y$.
    explanation: |
      1. A clockwise quarter turn sends $(x,y)$ to $(y,-x)$, so $V$ moves to $(5,2)$. You can also picture the turn: "5 up" becomes "5 right," and "2 left" becomes "2 up."
      2. Reflecting across the $x$-axis keeps $x$ and changes the sign of $y$, which gives $(5,-2)$.

  - id: drill-math-coordinate-geometry-07
    conceptId: coordinate-geometry
    difficulty: 2
    stem: Three vertices of parallelogram $EFGH$ are $E(-3,-2)$, $F(4,0)$, and $G(6,5)$. Given that $\overline{EG}$ is a diagonal, what are the coordinates of $H$?
    choices:
      - text: $(-5,-7)$
        rationale: This moves from $E$ in the direction from $G$ to $F$, which makes $\overline{EF}$ a diagonal.
      - text: $(-1,3)$
        correct: true
        rationale: The move from $E$ to $H$ then matches the move from $F$ to $G$.
      - text: $(-1,5)$
        rationale: This makes $\overline{HG}$ horizontal, but it must be parallel to $\overline{EF}$, which rises 2 units.
      - text: $(13,7)$
        rationale: This moves from $G$ in the direction from $E$ to $F$, which makes $\overline{FG}$ a diagonal.
    explanation: |
      1. Opposite sides of a parallelogram are parallel and equal, so the move from $E$ to $H$ must match the move from $F$ to $G$.
      2. From $F$ to $G$ is 2 units right and 5 units up.
      3. Make the same move from $E$ to reach $(-3+2,\ -2+5)=(-1,3)$.

  - id: drill-math-coordinate-geometry-08
    conceptId: coordinate-geometry
    difficulty: 2
    stem: The shaded triangle is bounded by the $x$-axis and the lines $y=2x+6$ and $y=9-x$. What is its area, in square coordinate units?
    figure:
      type: diagram
      description: A shaded triangle has its base on the x-axis. Its left side lies on y = 2x + 6, and its right side lies on y = 9 − x.
      xAxis: { min: -7, max: 11, step: 1 }
      yAxis: { min: -1, max: 10, step: 1 }
      hidesGrid: true
      elements:
        - { shape: polygon, points: [[-3, 0], [9, 0], [1, 8]], fill: shaded }
        - { shape: label, at: [-1.3, 4], text: $y=2x+6$, position: left }
        - { shape: label, at: [5, 4], text: $y=9-x$, position: above-right }
    choices:
      - text: $6$
        rationale: This uses the top vertex's $x$-coordinate, 1, as the height.
      - text: $24$
        rationale: This finds the base as $9-3$ instead of $9-(-3)$.
      - text: $48$
        correct: true
        rationale: The base is 12 and the height is 8.
      - text: $96$
        rationale: This multiplies the base by the height without taking half.
    explanation: |
      1. Set $y=0$ in each equation to find the ends of the base. They are at $x=-3$ and $x=9$, so the base is 12.
      2. The top vertex is where the lines meet. Solving $2x+6=9-x$ gives $x=1$ and $y=8$, so the height is 8.
      3. The area is $\frac12(12)(8)=48$.

  - id: drill-math-coordinate-geometry-09
    conceptId: coordinate-geometry
    difficulty: 3
    stem: Two opposite sides of a square lie on the lines $y=2x+7$ and $4x-2y=16$ in the standard $(x,y)$ coordinate plane. What is the area of the square, in square coordinate units?
    choices:
      - text: $\dfrac15$
        rationale: This takes the second line's $y$-intercept to be 8 instead of $-8$, so the vertical gap is only 1.
      - text: $3\sqrt5$
        rationale: This is the side length of the square, not its area.
      - text: $45$
        correct: true
        rationale: The lines are $\sqrt{45}$ units apart, and that distance is the side of the square.
      - text: $225$
        rationale: This uses the vertical gap, 15, as the side. The side must be perpendicular to both lines.
    explanation: |
      1. The second line is $y=2x-8$. The side of the square is the perpendicular distance between these parallel lines.
      2. Start at $(0,7)$ on the first line and follow the perpendicular, $y=-\frac12x+7$. It meets the second line where $2x-8=-\frac12x+7$, at $(6,4)$.
      3. That side has a run of 6 and a drop of 3, so the area is $s^2=6^2+3^2=45$.

  - id: drill-math-coordinate-geometry-10
    conceptId: coordinate-geometry
    difficulty: 3
    stem: On a county map, 2 farms are at $(-2,5)$ and $(4,1)$, and a straight road follows the line $y=2x-2$. A well will be dug at the point on the road that is the same distance from both farms. What is the $x$-coordinate of that point?
    choices:
      - text: $1$
        rationale: This uses the midpoint of the farms, $(1,3)$, which is not on the road.
      - text: $\dfrac{17}{8}$
        rationale: This is where the road crosses the segment between the farms, at a point nearer to $(4,1)$.
      - text: $\dfrac{13}{4}$
        rationale: This gives the bisector a slope of $\frac23$, changing the sign without taking the reciprocal.
      - text: $7$
        correct: true
        rationale: The point $(7,12)$ is on the road and is $\sqrt{130}$ units from each farm.
    explanation: |
      1. The points that are equally far from both farms form the perpendicular bisector of the segment between them.
      2. That segment has the midpoint $(1,3)$ and a slope of $-\frac23$. The bisector has a slope of $\frac32$, so its equation is $y=\frac32x+\frac32$.
      3. Find where it meets the road: $2x-2=\frac32x+\frac32$, so $x=7$.

  - id: drill-math-coordinate-geometry-11
    conceptId: coordinate-geometry
    difficulty: 3
    stem: A robot travels in a straight line from $A(1,2)$ to a point $P$ on the $x$-axis and then in a straight line to $B(13,7)$. One possible path is shown. To the nearest 0.1 coordinate unit, how long is the *shortest* possible path?
    figure:
      type: diagram
      description: A dashed path goes from A at (1, 2) down to a point P on the x-axis and then up to B at (13, 7).
      xAxis: { min: -1, max: 15, step: 1 }
      yAxis: { min: -1, max: 8, step: 1 }
      hidesGrid: true
      elements:
        - { shape: line, points: [[1, 2], [9, 0], [13, 7]], dashed: true, accent: true }
        - { shape: point, at: [1, 2], text: '$A(1,2)$', position: above-right }
        - { shape: point, at: [9, 0], text: $P$, position: below }
        - { shape: point, at: [13, 7], text: '$B(13,7)$' }
    choices:
      - text: $13.0$
        rationale: This is the direct distance from $A$ to $B$, along a path that never touches the $x$-axis.
      - text: $15.0$
        correct: true
        rationale: This is the straight-line distance to $B$ from $(1,-2)$, the reflection of $A$.
      - text: $15.5$
        rationale: This puts $P$ halfway across, at $(7,0)$, which is best only when $A$ and $B$ have the same height.
      - text: $15.9$
        rationale: This goes straight down to $(1,0)$, which shortens the first part but not the total.
    explanation: |
      1. Reflect $A$ across the $x$-axis to $(1,-2)$. Every point on the axis is as far from this image as it is from $A$, so starting at the image changes no path's length.
      2. The shortest path from the image to $B$ is a straight segment, and it crosses the axis on the way.
      3. Its run is 12 and its rise is 9, so its length is $\sqrt{144+81}=15$.

  - id: drill-math-coordinate-geometry-12
    conceptId: coordinate-geometry
    difficulty: 3
    stem: The trapezoid shown has one vertex at the origin. The line $y=mx$ divides it into 2 regions of equal area. What is the value of $m$?
    figure:
      type: diagram
      description: A trapezoid has vertices at the origin, (10, 0), (10, 4), and (0, 8).
      xAxis: { min: -1, max: 13, step: 1 }
      yAxis: { min: -1, max: 9.5, step: 1 }
      hidesGrid: true
      elements:
        - { shape: polygon, points: [[0, 0], [10, 0], [10, 4], [0, 8]], fill: light }
        - { shape: point, at: [10, 0], text: '$(10,0)$', position: below }
        - { shape: point, at: [10, 4], text: '$(10,4)$', position: right }
        - { shape: point, at: [0, 8], text: '$(0,8)$', position: above-right }
    choices:
      - text: $\dfrac23$
        correct: true
        rationale: This line meets the top side at $(7.5,5)$ and cuts off a triangle with an area of 30.
      - text: $\dfrac{16}{15}$
        rationale: This pairs $x=7.5$ with $y=8$, as if the top side were horizontal.
      - text: $\dfrac65$
        rationale: This aims at the midpoint of the top side, $(5,6)$, which makes areas of 20 and 40.
      - text: $\dfrac32$
        rationale: This finds the point $(7.5,5)$ but divides the run by the rise.
    explanation: |
      1. The trapezoid's area is $\frac{8+4}{2}(10)=60$, so each region needs 30. A line to $(10,4)$ leaves only 20 below it, so the line must cross the top side.
      2. The upper region is then a triangle with a base of 8 on the $y$-axis. From $\frac12(8)x=30$, its third vertex has $x=7.5$.
      3. The top side is $y=8-0.4x$, so that vertex is $(7.5,5)$ and $m=\frac{5}{7.5}=\frac23$.
