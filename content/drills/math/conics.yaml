subject: math
questions:
  - id: drill-math-conics-01
    conceptId: conics
    difficulty: 1
    stem: |
      What are the center and the radius of the circle with this equation?

      $(x-4)^2+(y+7)^2=36$
    choices:
      - text: Center $(-4,7)$, radius $6$
        rationale: This copies the signs in the parentheses. The center's coordinates have the opposite signs.
      - text: Center $(-4,7)$, radius $36$
        rationale: This copies all three numbers as they appear, without reversing the signs or taking a square root.
      - text: Center $(4,-7)$, radius $6$
        correct: true
        rationale: Both squared terms are 0 at $(4,-7)$, and $\sqrt{36}=6$.
      - text: Center $(4,-7)$, radius $36$
        rationale: This reports the square of the radius as the radius.
    explanation: |
      1. Compare the equation with the standard form, $(x-h)^2+(y-k)^2=r^2$.
      2. The center is the point that makes both sets of parentheses equal 0, so $x=4$ and $y=-7$.
      3. The right side is the square of the radius, so the radius is $\sqrt{36}=6$.

  - id: drill-math-conics-02
    conceptId: conics
    difficulty: 1
    stem: The ellipse shown is centered at the origin. Which of the following is its equation?
    figure:
      type: diagram
      description: An ellipse centered at the origin crosses the x-axis at −5 and 5 and the y-axis at −2 and 2.
      xAxis: { min: -6, max: 7.5, step: 1 }
      yAxis: { min: -3, max: 3.5, step: 1 }
      hidesGrid: true
      elements:
        - { shape: circle, center: [0, 0], radius: 5, radiusY: 2, accent: true }
        - { shape: point, at: [5, 0], text: '$(5,0)$', position: above-right }
        - { shape: point, at: [0, 2], text: '$(0,2)$', position: above-right }
    choices:
      - text: $\dfrac{x^2}{5}+\dfrac{y^2}{2}=1$
        rationale: This uses the distances from the center without squaring them.
      - text: $\dfrac{x^2}{25}+\dfrac{y^2}{4}=1$
        correct: true
        rationale: Both $(5,0)$ and $(0,2)$ satisfy this equation.
      - text: $\dfrac{x^2}{4}+\dfrac{y^2}{25}=1$
        rationale: This switches the denominators, which makes the ellipse tall instead of wide.
      - text: $\dfrac{x^2}{100}+\dfrac{y^2}{16}=1$
        rationale: This squares the full width and height instead of the distances from the center.
    explanation: |
      1. The ellipse reaches 5 units from its center in the $x$-direction, so $5^2=25$ goes under $x^2$.
      2. It reaches 2 units in the $y$-direction, so $2^2=4$ goes under $y^2$.
      3. You can also substitute the point $(5,0)$ into each equation. It satisfies only one of them.

  - id: drill-math-conics-03
    conceptId: conics
    difficulty: 1
    stem: In the standard $(x,y)$ coordinate plane, the graph of which of the following equations is a hyperbola?
    choices:
      - text: $4x^2+4y^2=36$
        rationale: Two squared terms with equal coefficients make a circle.
      - text: $4x^2+9y^2=36$
        rationale: Unequal coefficients are not enough. These have the same sign, so the graph is an ellipse.
      - text: $4x^2-9y=36$
        rationale: A minus sign is not enough. Only one variable is squared, so the graph is a parabola.
      - text: $4x^2-9y^2=36$
        correct: true
        rationale: Both variables are squared, and the squared terms have opposite signs.
    explanation: |
      1. First check that both variables are squared. If only one is, the graph is a parabola.
      2. Then compare the signs of the squared terms. Matching signs give a circle or an ellipse, and opposite signs give a hyperbola. Only $4x^2-9y^2=36$ passes both checks.

  - id: drill-math-conics-04
    conceptId: conics
    difficulty: 2
    stem: The points $(-5,2)$ and $(3,8)$ are the endpoints of a diameter of a circle. Which of the following is an equation of the circle?
    choices:
      - text: $(x+1)^2+(y-5)^2=25$
        correct: true
        rationale: The center is the midpoint, $(-1,5)$, and the radius is 5.
      - text: $(x+1)^2+(y-5)^2=100$
        rationale: This squares the diameter, 10, instead of the radius.
      - text: $(x-1)^2+(y+5)^2=25$
        rationale: This adds the center's coordinates instead of subtracting them, which puts the center at $(1,-5)$.
      - text: $(x+5)^2+(y-2)^2=100$
        rationale: This centers the circle at one endpoint and treats the segment as a radius.
    explanation: |
      1. The center is the midpoint of the diameter. Averaging the coordinates gives $(-1,5)$.
      2. From the center to the endpoint $(3,8)$ is 4 units right and 3 units up, so $r^2=4^2+3^2=25$.
      3. Subtract the center's coordinates inside the parentheses to write $(x+1)^2+(y-5)^2=25$.

  - id: drill-math-conics-05
    conceptId: conics
    difficulty: 2
    stem: |
      On a map whose coordinates are in miles, the edge of a radio station's broadcast area is the circle below.

      $x^2+y^2-10x+4y-7=0$

      What is the radius of the circle, in miles?
    choices:
      - text: $\sqrt7$
        rationale: This completes the squares on the left without adding 25 and 4 on the right.
      - text: $\sqrt{22}$
        rationale: This moves $-7$ to the right side without changing its sign.
      - text: $6$
        correct: true
        rationale: The equation is equivalent to $(x-5)^2+(y+2)^2=36$.
      - text: $36$
        rationale: This is the square of the radius.
    explanation: |
      1. Group the terms and move the constant to the right: $(x^2-10x)+(y^2+4y)=7$.
      2. Complete each square by adding the square of half the coefficient. Add 25 and 4 to both sides to get $(x-5)^2+(y+2)^2=36$.
      3. The right side is $r^2$, so the radius is 6 miles.

  - id: drill-math-conics-06
    conceptId: conics
    difficulty: 2
    stem: One of the 2 asymptotes of the hyperbola $\dfrac{y^2}{36}-\dfrac{x^2}{16}=1$ has a positive slope. What is that slope?
    choices:
      - text: $\dfrac49$
        rationale: This divides the denominator under $x^2$ by the one under $y^2$, which is the square of run over rise.
      - text: $\dfrac23$
        rationale: This divides the run, 4, by the rise, 6. The $y$-term gives the rise even when it comes first.
      - text: $\dfrac32$
        correct: true
        rationale: The asymptote rises $\sqrt{36}=6$ for each run of $\sqrt{16}=4$.
      - text: $\dfrac94$
        rationale: This divides 36 by 16 without taking square roots.
    explanation: |
      1. Far from the center, the 1 hardly matters, so replace it with 0 to find the asymptotes: $\frac{y^2}{36}=\frac{x^2}{16}$.
      2. Take the square root of both sides to get $\frac y6=\pm\frac x4$.
      3. Solve for $y$. The asymptotes are $y=\pm\frac32x$, and the positive slope is $\frac32$.

  - id: drill-math-conics-07
    conceptId: conics
    difficulty: 2
    stem: The parabola shown has its vertex at $(-3,1)$ and a horizontal axis of symmetry, and it passes through $(5,5)$. Which of the following equations represents it?
    figure:
      type: diagram
      description: A parabola opens to the right from its vertex at (−3, 1) and passes through (5, 5).
      xAxis: { min: -7, max: 8, step: 1 }
      yAxis: { min: -4, max: 7, step: 1 }
      hidesGrid: true
      elements:
        - { shape: curve, expression: 1+sqrt(2*(x+3)), from: -3, to: 7.5 }
        - { shape: curve, expression: 1-sqrt(2*(x+3)), from: -3, to: 7.5 }
        - { shape: point, at: [-3, 1], text: '$(-3,1)$', position: left }
        - { shape: point, at: [5, 5], text: '$(5,5)$', position: above-left }
    choices:
      - text: $x=\frac12(y-1)^2-3$
        correct: true
        rationale: This opens to the right from $(-3,1)$, and $y=5$ gives $x=5$.
      - text: $x=\frac12(y+1)^2-3$
        rationale: This adds the vertex's $y$-coordinate instead of subtracting it, which puts the vertex at $(-3,-1)$.
      - text: $x=2(y-1)^2-3$
        rationale: This forgets to square $5-1$ when solving for the leading coefficient.
      - text: $y=\frac1{16}(x+3)^2+1$
        rationale: This fits both labeled points but squares $x$, so it opens upward.
    explanation: |
      1. A parabola that opens sideways has $y$ squared. With its vertex at $(-3,1)$, the equation has the form $x=a(y-1)^2-3$.
      2. Substitute the point $(5,5)$ to get $5=16a-3$.
      3. Solving gives $a=\frac12$. A positive coefficient agrees with a graph that opens to the right.

  - id: drill-math-conics-08
    conceptId: conics
    difficulty: 2
    stem: The floor of a whispering gallery is an ellipse that is 34 feet long and 16 feet wide. Two visitors stand at its 2 foci. To the nearest foot, how far apart are they?
    choices:
      - text: $15$
        rationale: This is the distance from the center to one focus.
      - text: $30$
        correct: true
        rationale: Each focus is $\sqrt{17^2-8^2}=15$ feet from the center.
      - text: $38$
        rationale: This adds the squares, as for a hyperbola, which would put the visitors outside the room.
      - text: $60$
        rationale: This uses the full length and width, instead of half of each, to find the distance from the center.
    explanation: |
      1. Measure from the center by halving both dimensions: $a=17$ and $b=8$.
      2. In an ellipse, the distance $c$ from the center to a focus satisfies $c^2=a^2-b^2$. Here $c^2=289-64=225$, so $c=15$.
      3. The foci are on opposite sides of the center, so the visitors are 30 feet apart.

  - id: drill-math-conics-09
    conceptId: conics
    difficulty: 3
    stem: A parabola in the standard $(x,y)$ coordinate plane has the focus $(3,5)$ and the directrix $y=-1$. The point $(15,k)$ is on the parabola. What is the value of $k$?
    choices:
      - text: $8$
        rationale: This uses 6 as the distance from the vertex to the focus. The vertex is halfway to the directrix, so the distance is 3.
      - text: $14$
        correct: true
        rationale: The point $(15,14)$ is 15 units from both the focus and the directrix.
      - text: $17$
        rationale: This puts the vertex at the focus, $(3,5)$, instead of at $(3,2)$.
      - text: $21$
        rationale: This writes the distance to the directrix as $k-1$ instead of $k-(-1)$.
    explanation: |
      1. Every point on a parabola is equally far from the focus and the directrix.
      2. The distance from $(15,k)$ to the line $y=-1$ is $k+1$. The square of its distance to the focus is $12^2+(k-5)^2$.
      3. Set $(k+1)^2=144+(k-5)^2$. The $k^2$-terms cancel and leave $12k=168$, so $k=14$.

  - id: drill-math-conics-10
    conceptId: conics
    difficulty: 3
    stem: A line is tangent to the circle $x^2+y^2-4x+2y=20$ at the point $(6,2)$. What is the $y$-intercept of the line?
    choices:
      - text: $-6$
        rationale: This uses a slope of $\frac43$, taking the reciprocal of the radius's slope without changing its sign.
      - text: $-\dfrac52$
        rationale: This uses the slope of the radius, $\frac34$, as the slope of the tangent.
      - text: $\dfrac{13}{2}$
        rationale: This uses a slope of $-\frac34$, changing the sign of the radius's slope without taking its reciprocal.
      - text: $10$
        correct: true
        rationale: The tangent passes through $(6,2)$ with a slope of $-\frac43$.
    explanation: |
      1. Complete the squares to get $(x-2)^2+(y+1)^2=25$. The center is $(2,-1)$.
      2. The radius to $(6,2)$ rises 3 over a run of 4. A tangent is perpendicular to that radius, so its slope is $-\frac43$.
      3. Substitute the point into $y=-\frac43x+b$ to get $2=-8+b$, so $b=10$.

  - id: drill-math-conics-11
    conceptId: conics
    difficulty: 3
    stem: The opening of a tunnel is the top half of an ellipse, 40 feet wide and 15 feet high. A truck with a rectangular cross section is 8 feet wide and drives with its nearer side 4 feet from the center line, as shown. To the nearest 0.1 foot, what truck height would just touch the tunnel?
    figure:
      type: diagram
      description: A half ellipse is 40 feet wide at the ground and 15 feet high at its center line. A rectangle 8 feet wide stands on the ground, beginning 4 feet to the right of the center line.
      elements:
        - { shape: arc, center: [0, 0], radius: 20, radiusY: 15, from: 0, to: 180, accent: true }
        - { shape: line, points: [[-20, 0], [20, 0]] }
        - { shape: line, points: [[0, 0], [0, 15]], dashed: true }
        - { shape: polygon, points: [[4, 0], [12, 0], [12, 9], [4, 9]], fill: light }
        - { shape: line, points: [[-20, -4], [20, -4]], arrow: both }
        - { shape: label, at: [0, 7.5], text: 15 ft, position: left }
        - { shape: label, at: [8, 4.5], text: truck }
        - { shape: label, at: [2, 0], text: 4 ft, position: below }
        - { shape: label, at: [8, 0], text: 8 ft, position: below }
        - { shape: label, at: [0, -4], text: 40 ft, position: below }
    choices:
      - text: $12.0$
        correct: true
        rationale: The truck's outer side is 12 feet from the center line, where the tunnel is 12 feet high.
      - text: $13.7$
        rationale: This finds the height 8 feet from the center line, above the middle of the truck.
      - text: $14.3$
        rationale: This uses the full width, 40, in the equation instead of the half width, 20.
      - text: $14.7$
        rationale: This finds the height above the truck's nearer side, but the outer corner touches first.
    explanation: |
      1. Put the origin on the ground at the center line. The ellipse reaches 20 feet sideways and 15 feet up, so $\frac{x^2}{400}+\frac{y^2}{225}=1$.
      2. The ceiling is lowest above the truck's outer side, where $x=4+8=12$.
      3. Substitute to get $\frac{y^2}{225}=1-0.36=0.64$. Then $y=15(0.8)=12$ feet.

  - id: drill-math-conics-12
    conceptId: conics
    difficulty: 3
    stem: Which of the following describes all values of $k$ for which the circle $x^2+y^2=16$ and the parabola $y=x^2-k$ intersect at exactly 4 points?
    choices:
      - text: $-4<k<4$
        rationale: This puts the vertex inside the circle, so each arm crosses only once, for 2 points in all.
      - text: $k>4$
        rationale: This overlooks that a parabola that starts low enough is too wide to touch the circle.
      - text: $4<k<16$
        rationale: This assumes that the last contact is at $(\pm4,0)$. When $k=16$, the graphs also meet at two points where $y=-1$.
      - text: $4<k<\dfrac{65}{4}$
        correct: true
        rationale: The vertex is then below the circle, and each arm both enters and leaves it.
    explanation: |
      1. For 4 points, each arm must enter and leave the circle. The vertex, $(0,-k)$, must be below the circle, so $k>4$.
      2. If the parabola drops too far, its arms miss the circle. To find that limit, substitute $x^2=y+k$ into the circle's equation: $y^2+y+(k-16)=0$.
      3. You need two different heights, so the discriminant must be positive. From $1-4(k-16)>0$, you get $k<\frac{65}{4}$.
