subject: math
questions:
  - id: drill-math-complex-numbers-01
    conceptId: complex-numbers
    difficulty: 1
    stem: Given the complex numbers $z=7+2i$ and $w=3-6i$, what is $z-w$?
    choices:
      - text: $-4-8i$
        rationale: This subtracts in the wrong order and finds $w-z$.
      - text: $10-4i$
        rationale: This adds the two numbers instead of subtracting.
      - text: $4-4i$
        rationale: This applies the subtraction to the 3 but not to the $-6i$.
      - text: $4+8i$
        correct: true
        rationale: The real part is $7-3=4$, and the imaginary part is $2-(-6)=8$.
    explanation: |
      1. Put the second number in parentheses so that the subtraction reaches both of its parts: $(7+2i)-(3-6i)$.
      2. Distribute the minus sign: $7+2i-3+6i$.
      3. Combine the real terms and the imaginary terms separately, just as you would combine like terms. The result is $4+8i$.

  - id: drill-math-complex-numbers-02
    conceptId: complex-numbers
    difficulty: 1
    stem: For $i=\sqrt{-1}$, what is the sum of $\sqrt{-36}$ and $\sqrt{-64}$?
    choices:
      - text: $10i$
        rationale: This adds under one radical to get $\sqrt{-100}$. Each root must be taken before adding.
      - text: $14i$
        correct: true
        rationale: The two roots are $6i$ and $8i$.
      - text: $50i$
        rationale: This halves 36 and 64 instead of taking their square roots.
      - text: $100i$
        rationale: This replaces each negative sign with $i$ but never takes the square roots of 36 and 64.
    explanation: |
      1. Separate $\sqrt{-1}$ from each radical and write it as $i$. Then $\sqrt{-36}=6i$ and $\sqrt{-64}=8i$.
      2. Add the results as like terms: $6i+8i=14i$.

      Always simplify each radical before you add, because a sum of square roots is not the square root of the sum.

  - id: drill-math-complex-numbers-03
    conceptId: complex-numbers
    difficulty: 1
    stem: Four points are graphed in the complex plane shown. Which point represents $2-4i$?
    figure:
      type: diagram
      description: Complex plane with a horizontal real axis and a vertical imaginary axis. Point P is at (−4, 2), Q is at (−2, 4), R is at (2, 4), and S is at (2, −4).
      xAxis: { label: real, min: -5, max: 5, step: 2, minorStep: 1 }
      yAxis: { label: imaginary, min: -5, max: 5, step: 2, minorStep: 1 }
      elements:
        - { shape: point, at: [-4, 2], text: $P$ }
        - { shape: point, at: [-2, 4], text: $Q$, position: left }
        - { shape: point, at: [2, 4], text: $R$, position: right }
        - { shape: point, at: [2, -4], text: $S$, position: right }
    choices:
      - text: $P$
        rationale: This swaps the real and imaginary axes. The point represents $-4+2i$.
      - text: $Q$
        rationale: This reverses both signs. The point represents $-2+4i$.
      - text: $R$
        rationale: This drops the negative sign of the imaginary part. The point represents $2+4i$.
      - text: $S$
        correct: true
        rationale: This point is 2 units to the right of the origin and 4 units below it.
    explanation: |
      1. In the complex plane, the number $a+bi$ is graphed at the point $(a,b)$. The real part is horizontal and the imaginary part is vertical.
      2. For $2-4i$, the real part is 2 and the imaginary part is $-4$.
      3. Move 2 units right and 4 units down from the origin to reach $S$.

  - id: drill-math-complex-numbers-04
    conceptId: complex-numbers
    difficulty: 2
    stem: In an alternating-current circuit, the voltage is the product of the current and the impedance. What is the voltage, in volts, when the current is $(4-3i)$ amperes and the impedance is $(2+5i)$ ohms, where $i^2=-1$?
    choices:
      - text: $-7+14i$
        rationale: This treats $-15i^2$ as $-15$. Because $i^2=-1$, that term is $+15$.
      - text: $8-15i$
        rationale: This multiplies the real parts and the coefficients of $i$ separately instead of distributing every term.
      - text: $23+14i$
        correct: true
        rationale: The real terms are $8+15$, and the imaginary terms are $20i-6i$.
      - text: $23+26i$
        rationale: This loses the negative sign in $(-3i)(2)$ and adds $20i+6i$.
    explanation: |
      1. Multiply each term of $4-3i$ by each term of $2+5i$ to get $8+20i-6i-15i^2$.
      2. Replace $i^2$ with $-1$. The last term becomes $-15(-1)=15$.
      3. Combine the real terms, $8+15=23$, and then the imaginary terms, $20i-6i=14i$. The voltage in the circuit is $(23+14i)$ volts.

  - id: drill-math-complex-numbers-05
    conceptId: complex-numbers
    difficulty: 2
    stem: Given that $i$ is the imaginary unit, which of the following is equal to $3i^{46}+2i^{75}$?
    choices:
      - text: $3+2i$
        rationale: This assumes that even powers of $i$ equal 1 and odd powers equal $i$. The cycle has four values, not two.
      - text: $3-2i$
        rationale: This uses $i^{46}=1$ because 46 is even. The exponent would have to be a multiple of 4.
      - text: $-3+2i$
        rationale: This simplifies $i^3$ to $i$. In fact, $i^3=i^2\cdot i=-i$.
      - text: $-3-2i$
        correct: true
        rationale: The powers reduce to $i^2=-1$ and $i^3=-i$.
    explanation: |
      1. Because $i^4=1$, only the remainder matters when you divide an exponent of $i$ by 4.
      2. Dividing 46 by 4 leaves 2, so $i^{46}=i^2=-1$.
      3. Dividing 75 by 4 leaves 3, so $i^{75}=i^3=-i$.
      4. Substitute both values into the original expression: $3(-1)+2(-i)=-3-2i$.

  - id: drill-math-complex-numbers-06
    conceptId: complex-numbers
    difficulty: 2
    stem: What is the quotient when $7+i$ is divided by $1-2i$, where $i^2=-1$?
    choices:
      - text: $-\frac{5}{3}-5i$
        rationale: This simplifies the denominator $1-4i^2$ to $-3$. Because $i^2=-1$, it equals 5.
      - text: $1+3i$
        correct: true
        rationale: Multiplying back confirms it, since $(1+3i)(1-2i)=7+i$.
      - text: $5+15i$
        rationale: This multiplies the numerator by the conjugate but never divides by the new denominator, 5.
      - text: $7-\frac{1}{2}i$
        rationale: This divides the real parts and the imaginary parts separately. Only addition and subtraction work part by part.
    explanation: |
      1. Write $\frac{7+i}{1-2i}$, and multiply the numerator and the denominator by the conjugate of the denominator, $1+2i$.
      2. The numerator becomes $7+14i+i+2i^2$, which simplifies to $5+15i$.
      3. The denominator becomes the real number $1^2+2^2=5$.
      4. Divide both parts of the numerator by 5 to get $1+3i$.

  - id: drill-math-complex-numbers-07
    conceptId: complex-numbers
    difficulty: 2
    stem: The complex numbers $z$ and $w$, each with integer real and imaginary parts, are graphed in the complex plane shown. What is $|w-z|$?
    figure:
      type: diagram
      description: Complex plane with z at (−5, 4) and w at (3, −2).
      xAxis: { label: real, min: -6, max: 5, step: 2, minorStep: 1 }
      yAxis: { label: imaginary, min: -5, max: 6, step: 2, minorStep: 1 }
      elements:
        - { shape: point, at: [-5, 4], text: $z$, position: above-right }
        - { shape: point, at: [3, -2], text: $w$, position: below-right }
    choices:
      - text: $2$
        rationale: This adds the parts of $8-6i$ as $8+(-6)$ instead of using the Pythagorean theorem.
      - text: $2\sqrt{2}$
        rationale: This adds the numbers to get $-2+2i$, so it is $|w+z|$.
      - text: $2\sqrt{7}$
        rationale: This squares $6i$ instead of 6 and gets $\sqrt{64-36}$. The formula uses only the coefficient of $i$.
      - text: $10$
        correct: true
        rationale: The points are 8 units apart horizontally and 6 units apart vertically.
    explanation: |
      1. Read the numbers from the graph: $z=-5+4i$ and $w=3-2i$.
      2. Subtract: $w-z=8-6i$.
      3. The absolute value of $a+bi$ is $\sqrt{a^2+b^2}$, so $|8-6i|=\sqrt{64+36}=10$.

      Faster: $|w-z|$ is the distance between the two points. Count 8 across and 6 down, and recognize a 6-8-10 right triangle.

  - id: drill-math-complex-numbers-08
    conceptId: complex-numbers
    difficulty: 2
    stem: The equation $x^2+34=6x$ has no real solutions. What are its 2 complex solutions?
    choices:
      - text: $-3\pm5i$
        rationale: This uses $b=6$. Moving $6x$ to the left side makes $b=-6$.
      - text: $3\pm10i$
        rationale: This divides only the real part of $6\pm10i$ by 2.
      - text: $3\pm5i$
        correct: true
        rationale: These conjugates have a sum of 6 and a product of $9+25=34$, as the equation requires.
      - text: $6\pm5i$
        rationale: This divides only the imaginary part of $6\pm10i$ by 2.
    explanation: |
      1. Move every term to one side: $x^2-6x+34=0$.
      2. The discriminant is $(-6)^2-4(34)=-100$, and its square root is $10i$.
      3. The quadratic formula gives $x=\frac{6\pm10i}{2}$. Divide both parts by 2 to get $3\pm5i$.

      Completing the square is just as quick here: $(x-3)^2=-25$, so $x-3=\pm5i$.

  - id: drill-math-complex-numbers-09
    conceptId: complex-numbers
    difficulty: 3
    stem: |
      For real numbers $a$ and $b$, the complex number $z=a+bi$ and its complex conjugate $\overline{z}$ satisfy this equation.

      $(2+i)z+\overline{z}=-1-7i$

      What is the value of $a$?
    choices:
      - text: $-2$
        correct: true
        rationale: The real and imaginary parts both match when $z=-2-5i$.
      - text: $-1$
        rationale: This treats $\overline{z}$ as $z$ and solves $(3+i)z=-1-7i$.
      - text: $2$
        rationale: This leaves the cross terms $2bi$ and $ai$ out of the product, which leads to $b=7$.
      - text: $3$
        rationale: This simplifies $bi^2$ to $b$ instead of $-b$, so the real parts give $3a+b=-1$.
    explanation: |
      1. Expand the product: $(2+i)(a+bi)=(2a-b)+(a+2b)i$.
      2. Add the conjugate, $a-bi$. The left side becomes $(3a-b)+(a+b)i$.
      3. Two complex numbers are equal only when their real parts match and their imaginary parts match. So $3a-b=-1$ and $a+b=-7$.
      4. Add these equations to eliminate $b$. Then $4a=-8$, so $a=-2$.

  - id: drill-math-complex-numbers-10
    conceptId: complex-numbers
    difficulty: 3
    stem: |
      The $n$th term of this 50-term sum is $ni^n$, where $i^2=-1$.

      $i+2i^2+3i^3+\cdots+50i^{50}$

      What is the value of the sum?
    choices:
      - text: $74+25i$
        rationale: This uses $i^{50}=1$. Dividing 50 by 4 leaves 2, so the last term is $-50$.
      - text: $24-24i$
        rationale: This totals the 12 complete groups of four but omits the last two terms.
      - text: $-26+25i$
        correct: true
        rationale: The first 48 terms total $24-24i$, and the last two add $49i-50$.
      - text: $-50+49i$
        rationale: This assumes that each group of four terms cancels to 0. With these coefficients, each group totals $2-2i$.
    explanation: |
      1. Powers of $i$ repeat every four, so group the terms in fours. The first group is $i-2-3i+4=2-2i$.
      2. The next group is $5i-6-7i+8$, which is also $2-2i$. Every complete group has this total.
      3. The first 48 terms form 12 groups, totaling $24-24i$.
      4. The two remaining terms are $49i^{49}=49i$ and $50i^{50}=-50$. Adding them gives $-26+25i$.

  - id: drill-math-complex-numbers-11
    conceptId: complex-numbers
    difficulty: 3
    stem: In the equation $x^3+bx^2+cx+d=0$, the coefficients $b$, $c$, and $d$ are real numbers. Two of the solutions are 2 and $3-2i$. What is the value of $c$?
    choices:
      - text: $1$
        rationale: This uses the factor $x+2$ for the solution 2, which gives $13-12$.
      - text: $17$
        rationale: This computes $(3-2i)(3+2i)$ as $9-4=5$ instead of $9+4=13$.
      - text: $25$
        correct: true
        rationale: The equation is $x^3-8x^2+25x-26=0$.
      - text: $26$
        rationale: This is the product of all three solutions, which equals $-d$, not $c$.
    explanation: |
      1. With real coefficients, nonreal solutions come in conjugate pairs. The third solution is $3+2i$.
      2. The conjugates have a sum of 6 and a product of $3^2+2^2=13$, so they come from the factor $x^2-6x+13$.
      3. The solution 2 gives the factor $x-2$. In $(x-2)(x^2-6x+13)$, the $x$-terms are $13x$ and $12x$.
      4. Their sum is $25x$, so $c=25$.

  - id: drill-math-complex-numbers-12
    conceptId: complex-numbers
    difficulty: 3
    stem: For how many integers $n$ from 1 through 100 is $(1+i)^n$ a *positive* real number, where $i^2=-1$?
    choices:
      - text: $12$
        correct: true
        rationale: The exponent must be a multiple of 8, from 8 through 96.
      - text: $13$
        rationale: This counts the exponents 4, 12, 20, and so on through 100, for which the power is a negative real number.
      - text: $25$
        rationale: This counts every multiple of 4. Those powers are all real, but some, such as $(1+i)^4=-4$, are negative.
      - text: $50$
        rationale: This assumes that every even power is positive, as for nonzero real numbers. But $(1+i)^2=2i$ is not even real.
    explanation: |
      1. Square first: $(1+i)^2=1+2i+i^2=2i$. The third power is $-2+2i$, and the fourth is $(2i)^2=-4$.
      2. Every four more factors multiply the value by $-4$, so the power is real only when $n$ is a multiple of 4.
      3. Those real values alternate in sign: $-4$, $16$, $-64$, and so on. The positive ones occur when $n$ is a multiple of 8.
      4. There are 12 multiples of 8 from 1 through 100.
