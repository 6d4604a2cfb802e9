conceptId: complex-numbers
body: |
  ## The rule

  A complex number has the form $a+bi$. Treat $i$ like any variable, with one extra move: **replace $i^2$ with $-1$.** That also gives negative numbers square roots, such as $\sqrt{-9}=3i$.

  - **To add or subtract,** combine real parts with real parts and imaginary with imaginary.
  - **To multiply,** distribute every term, then replace $i^2$.
  - **To divide,** multiply the top and bottom by the denominator's **conjugate**. The conjugate of $a+bi$ is $a-bi$, and their product is the real number $a^2+b^2$.
  - **Powers of $i$** repeat every four: $i$, $-1$, $-i$, $1$. Divide the exponent by 4 and keep the remainder, so $i^{23}=i^3=-i$.

  In the complex plane, $a+bi$ is the point $(a,b)$. Its absolute value is its distance from 0, which is $\sqrt{a^2+b^2}$.

  ![](complex-plane)

  If a polynomial has real coefficients, its nonreal zeros come in conjugate pairs. Know one and you know the other.

  ## Worked example

  *Write $\frac{5+5i}{3-i}$ in the form $a+bi$.*

  1. Multiply the top and bottom by $3+i$.
  2. The top becomes $15+5i+15i+5i^2$. Since $5i^2=-5$, that is $10+20i$.
  3. The bottom becomes $3^2+1^2=10$.
  4. Divide both parts by 10 to get $1+2i$.

  ## The usual trap

  Most wrong answers lose the sign change in $i^2$. In $(2+3i)(2-3i)$, the last term is $-9i^2$, which is **positive** 9. The product is 13, not $-5$.

  Give that step its own line. Write $-9(-1)$ before you simplify.
figures:
  complex-plane:
    type: diagram
    caption: Conjugates mirror each other across the real axis. Both of these are 5 units from 0.
    description: Complex plane with 4 + 3i plotted at (4, 3) and its conjugate 4 − 3i at (4, −3). A segment of length 5 joins each point to the origin.
    xAxis: { label: real, min: -2, max: 7, step: 2, minorStep: 1 }
    yAxis: { label: imaginary, min: -4, max: 4, step: 2, minorStep: 1 }
    elements:
      - { shape: line, points: [[0, 0], [4, 3]], accent: true }
      - { shape: line, points: [[0, 0], [4, -3]], dashed: true }
      - { shape: label, at: [2, 1.5], text: $5$, position: above-left }
      - { shape: point, at: [4, 3], text: $4+3i$, position: above-right }
      - { shape: point, at: [4, -3], text: $4-3i$, position: below-right }
