conceptId: polynomials
body: |
  ## The rule

  To add or subtract polynomials, combine terms with the same power. To multiply, pair every term of one with every term of the other.

  To factor, pull out the greatest common factor first. With four terms, try grouping them in pairs. And know these patterns on sight:

  - $a^2-b^2=(a+b)(a-b)$
  - $(a+b)^2=a^2+2ab+b^2$
  - $a^3+b^3=(a+b)(a^2-ab+b^2)$

  One idea unlocks most harder questions: **when you divide $p(x)$ by $x-r$, the remainder is $p(r)$.** So these three statements say the same thing:

  - $p(r)=0$.
  - $x-r$ is a factor of $p(x)$.
  - The graph meets the $x$-axis at $r$.

  The graph **crosses** the axis when the factor has an odd exponent. It **touches and turns back** when the exponent is even.

  ![](zeros)

  ## Worked example

  *For what value of $k$ is $x+2$ a factor of $x^3+kx^2-x-6$?*

  1. Skip the long division. The factor $x+2$ is 0 when $x=-2$, so the whole polynomial must be 0 there.
  2. Substitute, using parentheses: $(-2)^3+k(-2)^2-(-2)-6=0$.
  3. Simplify: $-8+4k+2-6=0$. Then $4k=12$, so $k=3$.

  ## The usual trap

  **Squaring a sum makes a middle term.** The square $(x+4)^2$ is $x^2+8x+16$, not $x^2+16$.

  When you are unsure whether two expressions are equivalent, test a number. At $x=2$, the square is $6^2=36$, but $x^2+16$ is only 20. Avoid testing 0 and 1, which often make different expressions agree.
figures:
  zeros:
    type: diagram
    caption: y = (x + 1)(x − 3)²
    description: A cubic curve rises and crosses the x-axis at −1, peaks, falls to touch the x-axis at 3, and rises again.
    xAxis: { min: -3, max: 5, step: 1 }
    yAxis: { min: -6, max: 12, step: 2 }
    hidesGrid: true
    stretches: true
    elements:
      - { shape: curve, expression: (x+1)*(x-3)^2, from: -1.5, to: 4.6 }
      - { shape: point, at: [-1, 0], text: $-1$, position: below-right }
      - { shape: label, at: [-1, 0], text: crosses, position: above-left }
      - { shape: point, at: [3, 0], text: $3$, position: below }
      - { shape: label, at: [3, -3.2], text: touches }
