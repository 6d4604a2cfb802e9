conceptId: conics
body: |
  ## The rule

  Learn the **circle** first. With center $(h,k)$ and radius $r$, its equation is just the distance formula, squared:

  $(x-h)^2+(y-k)^2=r^2$

  An **ellipse** is a stretched circle. This one reaches $a$ units left and right of its center, and $b$ units up and down:

  $\dfrac{x^2}{a^2}+\dfrac{y^2}{b^2}=1$

  Its two *foci* lie on the longer axis, $c$ units from the center. To get $c^2$, subtract the smaller denominator from the larger.

  ![](ellipse)

  Change the plus to a minus and you have a **hyperbola**. It opens along the axis of the positive term, and its asymptotes have slopes $\pm\frac ba$.

  If only one variable is squared, you have a **parabola**. The graph of $y=ax^2$ opens up or down, and $x=ay^2$ opens right or left. Each of its points is equally far from a point (the *focus*) and a line (the *directrix*).

  To move any of these from the origin to $(h,k)$, replace $x$ with $x-h$ and $y$ with $y-k$.

  ## Worked example

  *Find the center and radius of this circle.*

  $x^2+y^2+6x-8y=24$

  1. Complete each square by halving the coefficient and squaring it. For $6x$, add 9. For $-8y$, add 16.
  2. Add the same amounts on the right: $24+9+16=49$.
  3. Factor to get $(x+3)^2+(y-4)^2=49$. The center is $(-3,4)$, and the radius is 7.

  ## The usual trap

  The numbers you see in the equation are not the numbers you want. **The signs are reversed, and the lengths are squared.** In the example, expect a choice with center $(3,-4)$ and another with radius 49.

  Ask what makes each set of parentheses 0, and take a square root before you report a length.
figures:
  ellipse:
    type: diagram
    caption: For x²/25 + y²/9 = 1, a = 5 and b = 3, so c = 4.
    description: An ellipse with two foci on its horizontal axis. A right triangle joins the center, the top of the ellipse, and one focus. Its vertical leg is b, its horizontal leg is c, and its hypotenuse is a, the same as the distance from the center to the left end.
    elements:
      - { shape: circle, center: [0, 0], radius: 5, radiusY: 3, accent: true }
      - { shape: line, points: [[-5, 0], [5, 0]], dashed: true }
      - { shape: polygon, points: [[0, 0], [4, 0], [0, 3]], fill: light }
      - { shape: angle, points: [[4, 0], [0, 0], [0, 3]], right: true }
      - { shape: point, at: [-4, 0] }
      - { shape: point, at: [4, 0] }
      - { shape: label, at: [-3.8, 0], text: focus, position: below }
      - { shape: label, at: [3.8, 0], text: focus, position: below }
      - { shape: label, at: [0, 1.5], text: $b$, position: left }
      - { shape: label, at: [1.8, 0], text: $c$, position: below }
      - { shape: label, at: [2, 1.5], text: $a$, position: above-right }
