conceptId: algebraic-fractions
body: |
  ## The rule

  Fractions with variables follow the same rules as fractions with numbers.

  - **To simplify,** factor the top and bottom, then cancel matching factors. Opposites, such as $x-2$ and $2-x$, cancel to $-1$.
  - **To add or subtract,** build a common denominator.
  - **To divide,** multiply by the reciprocal.

  To solve an equation, remove whatever is in the way. Multiply every term by the common denominator to clear fractions. To clear a square root, get it alone and then square both sides.

  Either move can create an **extraneous solution**, a number that solves your new equation but not the original. So always check. Reject any value that makes a denominator 0 or sets a square root equal to a negative number.

  ## Worked example

  *Solve $\sqrt{x+3}+3=x$.*

  1. Get the root alone: $\sqrt{x+3}=x-3$.
  2. Square each whole side: $x+3=x^2-6x+9$.
  3. Rearrange to $x^2-7x+6=0$, so $x=1$ or $x=6$.
  4. Check both. For 6, you get $3+3=6$, which is true. For 1, you get $2+3=1$, which is false. The only solution is 6.

  ![](extraneous-solution)

  ## The usual trap

  You can cancel **factors**, which are multiplied, but never **terms**, which are added. In $\frac{x+6}{x+2}$, nothing cancels. It is tempting to cross out each $x$ and get 3, but try $x=2$ and the fraction equals 2.

  Compare $\frac{3x+6}{x+2}$. The top factors as $3(x+2)$, so the whole factor $x+2$ cancels, and this one really is 3 for every $x$ except $-2$.
figures:
  extraneous-solution:
    type: diagram
    caption: The two sides in step 1 meet only at x = 6. At x = 1 they are 2 and −2, which become equal only when squared.
    description: The curve y = square root of (x + 3) and the line y = x − 3 meet at (6, 3). At x = 1, a dashed segment joins (1, 2) on the curve to (1, −2) on the line.
    xAxis: { min: -4, max: 8, step: 1 }
    yAxis: { min: -4, max: 5, step: 1 }
    hidesGrid: true
    elements:
      - { shape: curve, expression: sqrt(x+3), from: -3, to: 8 }
      - { shape: line, points: [[-1, -4], [8, 5]] }
      - { shape: line, points: [[1, -2], [1, 2]], dashed: true }
      - { shape: point, at: [6, 3], text: '$(6,3)$', position: below-right }
      - { shape: point, at: [1, 2] }
      - { shape: label, at: [1.2, 2.15], text: '$(1,2)$', position: above }
      - { shape: point, at: [1, -2], text: '$(1,-2)$', position: below-right }
