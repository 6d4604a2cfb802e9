conceptId: quadratics
body: |
  ## The rule

  To solve a quadratic, first **get 0 on one side**: $ax^2+bx+c=0$. Then try to factor. For $x^2-6x+5=0$, find two numbers that multiply to 5 and add to $-6$. That gives $(x-1)(x-5)=0$, so $x=1$ or $x=5$.

  If no factors appear in ten seconds, use the formula:

  $x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}$

  The real solutions are the parabola's $x$-intercepts, and its vertex sits halfway between them.

  ![](parabola)

  Many questions do not need the solutions at all:

  - **How many real solutions?** Check the discriminant, $b^2-4ac$. Positive means two, zero means one, and negative means none.
  - **Maximum or minimum?** It is at the vertex, where $x=-\frac{b}{2a}$. The form $y=a(x-h)^2+k$ shows the vertex $(h,k)$ directly.
  - **Sum or product of the solutions?** The sum is $-\frac{b}{a}$ and the product is $\frac{c}{a}$.

  ## Worked example

  *A banner is 5 feet longer than it is wide, and its area is 36 square feet. How wide is it?*

  1. Call the width $w$, so $w(w+5)=36$.
  2. Get 0 on one side: $w^2+5w-36=0$.
  3. The numbers 9 and $-4$ multiply to $-36$ and add to 5, so $(w+9)(w-4)=0$.
  4. The solutions are $-9$ and 4. A width must be positive, so it is 4 feet.

  ## The usual trap

  The number you see in a factor is **not** the solution. The factor $x+9$ is zero when $x=-9$, and $2x+9$ is zero when $x=-\frac{9}{2}$. In the same way, $y=(x+9)^2$ has its vertex at $x=-9$.

  Expect a choice with the right numbers and the wrong signs. Always ask, "What makes these parentheses equal 0?"
figures:
  parabola:
    type: diagram
    caption: y = x² − 6x + 5 is symmetric about the line x = 3.
    description: A parabola opens upward, crosses the x-axis at 1 and 5, and has its vertex at (3, −4) on a dashed vertical line of symmetry.
    xAxis: { min: -1, max: 7, step: 1 }
    yAxis: { min: -6, max: 6, step: 1 }
    hidesGrid: true
    stretches: true
    elements:
      - { shape: line, points: [[3, -4], [3, 6]], dashed: true }
      - { shape: curve, expression: x^2-6*x+5, from: -0.2, to: 6.2 }
      - { shape: point, at: [1, 0], text: '$(1,0)$', position: above-right }
      - { shape: point, at: [5, 0], text: '$(5,0)$', position: above-left }
      - { shape: point, at: [3, -4], text: '$(3,-4)$', position: below }
