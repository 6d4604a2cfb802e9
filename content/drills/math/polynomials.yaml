subject: math
questions:
  - id: drill-math-polynomials-01
    conceptId: polynomials
    difficulty: 1
    stem: What polynomial results when $x^3+3x^2-6x$ is subtracted from $5x^3-2x+4$?
    choices:
      - text: $4x^3-3x^2+4x+4$
        correct: true
        rationale: All three subtracted terms change sign before the like terms are combined.
      - text: $4x^3-3x^2-8x+4$
        rationale: This computes $-2x-(-6x)$ as $-8x$. Subtracting $-6x$ adds $6x$.
      - text: $4x^3+3x^2-8x+4$
        rationale: This subtracts only the first term, $x^3$, and adds the other two.
      - text: $6x^3+3x^2-8x+4$
        rationale: This adds the two polynomials instead of subtracting.
    explanation: |
      1. The polynomial after the word "from" comes first: $(5x^3-2x+4)-(x^3+3x^2-6x)$.
      2. Change the sign of every term being subtracted, so that those terms become $-x^3$, $-3x^2$, and $6x$.
      3. Combine the terms that have the same power: $5x^3-x^3=4x^3$ and $-2x+6x=4x$. The result is $4x^3-3x^2+4x+4$.

  - id: drill-math-polynomials-02
    conceptId: polynomials
    difficulty: 1
    stem: Each side of a square quilt is $(3x-5)$ inches long. Which of the following expressions gives the area of the quilt, in square inches?
    choices:
      - text: $9x^2-25$
        rationale: This is the product $(3x-5)(3x+5)$. Both sides of the quilt are $3x-5$.
      - text: $9x^2+25$
        rationale: This squares each term separately and leaves out the middle term.
      - text: $9x^2-15x+25$
        rationale: This includes the product $(3x)(-5)$ only once. It occurs twice.
      - text: $9x^2-30x+25$
        correct: true
        rationale: The four products are $9x^2$, $-15x$, $-15x$, and 25.
    explanation: |
      1. The area of a square is its side length times itself. Write both factors so that you do not miss a term: $(3x-5)(3x-5)$.
      2. Multiply each term of the first factor by each term of the second: $9x^2-15x-15x+25$.
      3. Combine the middle terms to get $9x^2-30x+25$.

  - id: drill-math-polynomials-03
    conceptId: polynomials
    difficulty: 1
    stem: Which of the following shows $12x^4-18x^3+6x^2$ with its greatest common factor correctly factored out?
    choices:
      - text: $6x^2(2x^2-3x)$
        rationale: This drops the last term. Dividing $6x^2$ by itself leaves 1, not 0.
      - text: $6x^2(2x^2-3x+1)$
        correct: true
        rationale: Distributing $6x^2$ gives back all three original terms.
      - text: $6x^2(2x^4-3x^3+x^2)$
        rationale: This divides the coefficients by 6 but does not divide the powers by $x^2$.
      - text: $6x^2(6x^2-12x)$
        rationale: This subtracts 6 from each coefficient instead of dividing by 6.
    explanation: |
      1. The greatest number that divides all three coefficients is 6, and the lowest power of $x$ is $x^2$. The greatest common factor is $6x^2$.
      2. Divide each term by $6x^2$ to get $2x^2$, $-3x$, and 1.
      3. Write the product: $6x^2(2x^2-3x+1)$. You started with three terms, so three must remain in the parentheses.

  - id: drill-math-polynomials-04
    conceptId: polynomials
    difficulty: 2
    stem: A rectangular opening is cut from a rectangular metal plate, as shown. The dimensions are given in centimeters. Which of the following expressions gives the area, in square centimeters, of the shaded metal that remains?
    figure:
      type: diagram
      description: A shaded rectangle that measures 2x + 3 by x + 4 has an unshaded rectangular opening that measures x by x − 1.
      elements:
        - { shape: polygon, points: [[0, 0], [13, 0], [13, 9], [0, 9]], fill: light }
        - { shape: polygon, points: [[3.5, 2.5], [8.5, 2.5], [8.5, 6.5], [3.5, 6.5]], fill: blank }
        - { shape: label, at: [6.5, 0], text: $2x+3$, position: below }
        - { shape: label, at: [0, 4.5], text: $x+4$, position: left }
        - { shape: label, at: [6, 6.5], text: $x$, position: above }
        - { shape: label, at: [8.5, 4.5], text: $x-1$, position: right }
    choices:
      - text: $2x^2+11x+12$
        rationale: This is the area of the whole plate before the opening is removed.
      - text: $x^2+x+12$
        rationale: This expands $(2x+3)(x+4)$ as $2x^2+12$, leaving out both middle terms.
      - text: $x^2+10x+12$
        rationale: This subtracts $x^2-x$ without changing the sign of $-x$.
      - text: $x^2+12x+12$
        correct: true
        rationale: This is the plate's area, $2x^2+11x+12$, minus the opening's area, $x^2-x$.
    explanation: |
      1. The area of the whole plate is $(2x+3)(x+4)=2x^2+11x+12$.
      2. The area of the opening is $x(x-1)=x^2-x$.
      3. Subtract, changing the sign of both terms: $2x^2+11x+12-x^2+x=x^2+12x+12$.

      To check, let $x=2$. The plate is 7 by 6 and the opening is 2 by 1, which leaves 40, and the expression also gives 40.

  - id: drill-math-polynomials-05
    conceptId: polynomials
    difficulty: 2
    stem: The polynomial $2x^3+5x^2-18x-45$ is the product of 3 binomials with integer coefficients. Which of the following could be one of them?
    choices:
      - text: $x-9$
        rationale: This drops the exponent from $x^2-9$, whose factors are $x+3$ and $x-3$.
      - text: $x+5$
        rationale: This drops the coefficient 2 from the common factor $2x+5$.
      - text: $x+3$
        correct: true
        rationale: The polynomial factors as $(2x+5)(x+3)(x-3)$.
      - text: $2x-5$
        rationale: This factors $-18x-45$ as $-9(2x-5)$. Factoring out $-9$ leaves $2x+5$.
    explanation: |
      1. With four terms, try grouping. Take the common factor out of each pair: $x^2(2x+5)-9(2x+5)$.
      2. Both groups contain $2x+5$, so the polynomial equals $(2x+5)(x^2-9)$.
      3. The second factor is a difference of squares, $(x+3)(x-3)$. The three binomials are $2x+5$, $x+3$, and $x-3$.

  - id: drill-math-polynomials-06
    conceptId: polynomials
    difficulty: 2
    stem: Dividing $2x^3-3x^2+x+7$ by $x+2$ gives a quadratic quotient and a constant remainder. What is the remainder?
    choices:
      - text: $-23$
        correct: true
        rationale: At $x=-2$, the polynomial equals $-16-12-2+7=-23$.
      - text: $1$
        rationale: This evaluates $(-2)^2$ as $-4$, which turns the second term into $+12$.
      - text: $7$
        rationale: This is the constant term, which is the remainder when the divisor is $x$.
      - text: $13$
        rationale: This substitutes 2. The divisor $x+2$ equals 0 at $x=-2$.
    explanation: |
      1. You do not need long division. When a polynomial is divided by $x-r$, the remainder is the value of the polynomial at $r$.
      2. The divisor $x+2$ equals 0 when $x=-2$, so substitute $-2$, using parentheses: $2(-2)^3-3(-2)^2+(-2)+7$.
      3. Simplify to find the remainder: $-16-12-2+7=-23$.

  - id: drill-math-polynomials-07
    conceptId: polynomials
    difficulty: 2
    stem: The graph of $y=p(x)$, where $p$ is a polynomial of degree 3, is shown in the standard $(x,y)$ coordinate plane. Which of the following could be $p(x)$?
    figure:
      type: diagram
      description: A curve falls from the upper left, crosses the x-axis at −2, reaches a low point, crosses the y-axis below the origin, rises to touch the x-axis at 1, and falls again.
      xAxis: { min: -4, max: 3, step: 1 }
      yAxis: { min: -6, max: 4, step: 1 }
      hidesGrid: true
      stretches: true
      elements:
        - { shape: curve, expression: -(x+2)*(x-1)^2, from: -2.5, to: 2.4 }
        - { shape: point, at: [-2, 0], text: '$(-2,0)$', position: below-left }
        - { shape: point, at: [1, 0], text: '$(1,0)$' }
    choices:
      - text: $(x+2)(x-1)^2$
        rationale: This has the right zeros but a positive leading coefficient, so its graph would rise on the far right.
      - text: $-(x+2)^2(x-1)$
        rationale: This squares the wrong factor. Its graph would touch the axis at $-2$ and cross it at 1.
      - text: $-(x+2)(x-1)^2$
        correct: true
        rationale: Its graph crosses the axis at $-2$, touches it at 1, and falls on the far right.
      - text: $-(x-2)(x+1)^2$
        rationale: This copies the signs of the zeros into the factors, which puts the zeros at 2 and $-1$.
    explanation: |
      1. The graph crosses the $x$-axis at $-2$, so $x+2$ is a factor with an odd exponent.
      2. It touches the axis and turns back at 1, so $x-1$ has an even exponent. For degree 3, the factors must be $(x+2)(x-1)^2$.
      3. The graph falls on the far right, so the leading coefficient is negative. That gives $-(x+2)(x-1)^2$.

  - id: drill-math-polynomials-08
    conceptId: polynomials
    difficulty: 2
    stem: A rectangular box has a volume of $(2x^3-5x-6)$ cubic inches and a height of $(x-2)$ inches, where $x>2$. Which of the following gives the area of its base, in square inches?
    choices:
      - text: $2x^2+4x+3$
        correct: true
        rationale: Multiplying this by $x-2$ gives $2x^3-5x-6$.
      - text: $2x^2-4x+3$
        rationale: This uses $-2$ in the synthetic division, which divides by $x+2$ and leaves a remainder.
      - text: $2x^2-x-8$
        rationale: This omits the 0 for the missing $x^2$-term and reads the results 2, $-1$, and $-8$ as the quotient.
      - text: $2x^2+3$
        rationale: This divides first term by first term and last by last, and never finds the middle term.
    explanation: |
      1. The area of the base is the volume divided by the height, so divide by $x-2$. Use synthetic division with 2.
      2. List the coefficients, with 0 for the missing $x^2$-term: 2, 0, $-5$, $-6$.
      3. Bring down the 2. Then repeatedly multiply by 2 and add the next coefficient: $2(2)+0=4$, $2(4)-5=3$, and $2(3)-6=0$.
      4. The remainder is 0, and the numbers 2, 4, and 3 give the quotient $2x^2+4x+3$.

  - id: drill-math-polynomials-09
    conceptId: polynomials
    difficulty: 3
    stem: For constants $a$ and $b$, the polynomial $x^3+ax^2+bx+6$ has $x-2$ as a factor and leaves a remainder of 18 when divided by $x+1$. What is the value of $a$?
    choices:
      - text: $-11$
        rationale: This is the value of $b$, not $a$.
      - text: $-4$
        rationale: This treats $x+1$ as a factor too, using a remainder of 0 instead of 18.
      - text: $\frac{4}{3}$
        rationale: This evaluates $(-1)^3$ as 1, which gives $a-b=11$.
      - text: $2$
        correct: true
        rationale: The polynomial $x^3+2x^2-11x+6$ equals 0 at $x=2$ and 18 at $x=-1$.
    explanation: |
      1. Since $x-2$ is a factor, the polynomial equals 0 at $x=2$. So $8+4a+2b+6=0$, which simplifies to $2a+b=-7$.
      2. By the remainder theorem, it equals 18 at $x=-1$. So $-1+a-b+6=18$, which simplifies to $a-b=13$.
      3. Add the two simplified equations to eliminate $b$. Then $3a=6$, so $a=2$.

  - id: drill-math-polynomials-10
    conceptId: polynomials
    difficulty: 3
    stem: The table gives 4 values of a third-degree polynomial $p(x)$. What is $p(5)$?
    figure:
      type: table
      rows:
        - [$x$, $p(x)$]
        - [−2, 4]
        - [0, 16]
        - [1, 4]
        - [3, 4]
    choices:
      - text: $-284$
        rationale: This reverses the signs in the factors and uses $-2(x-2)(x+1)(x+3)+4$.
      - text: $60$
        rationale: This assumes a leading coefficient of 1, which would make $p(0)$ equal 10, not 16.
      - text: $112$
        rationale: This is $p(5)-4$. The 4 must be added back.
      - text: $116$
        correct: true
        rationale: The polynomial is $2(x+2)(x-1)(x-3)+4$, so $p(5)=112+4$.
    explanation: |
      1. The output 4 appears three times, so the cubic $p(x)-4$ has zeros at $-2$, 1, and 3.
      2. Turn those zeros into factors: $p(x)=a(x+2)(x-1)(x-3)+4$.
      3. Use the remaining row of the table to find $a$. At $x=0$, you get $6a+4=16$, so $a=2$.
      4. Then $p(5)=2(7)(4)(2)+4=116$.

  - id: drill-math-polynomials-11
    conceptId: polynomials
    difficulty: 3
    stem: The product $(x+3)(2x-1)^5$ is expanded, and like terms are combined. What is the coefficient of $x^3$ in the result?
    choices:
      - text: $20$
        rationale: This uses the binomial coefficients without the powers of 2, giving $30-10$.
      - text: $200$
        correct: true
        rationale: The two contributions are $3(80x^3)$ and $x(-40x^2)$.
      - text: $240$
        rationale: This counts only $3(80x^3)$. Multiplying $x$ by the $x^2$-term also produces $x^3$.
      - text: $280$
        rationale: This loses the negative sign of $(-1)^3$ and adds 40 instead of subtracting it.
    explanation: |
      1. An $x^3$-term arises in two ways: 3 times the $x^3$-term of $(2x-1)^5$, and $x$ times its $x^2$-term. Find only those two terms.
      2. The binomial coefficients for a fifth power, from Pascal's triangle, are 1, 5, 10, 10, 5, and 1.
      3. The terms you need are $10(2x)^3(-1)^2=80x^3$ and $10(2x)^2(-1)^3=-40x^2$.
      4. The coefficient is $3(80)-40=200$.

  - id: drill-math-polynomials-12
    conceptId: polynomials
    difficulty: 3
    stem: Two solid cubes with edge lengths of $a$ inches and $b$ inches form a stack 5 inches tall, as shown in the front view. Given that $ab=3$, what is the total volume of the 2 cubes, in cubic inches?
    figure:
      type: diagram
      description: Front view of a small cube with edge b resting on a large cube with edge a. The total height is 5 inches.
      elements:
        - { shape: polygon, points: [[0, 0], [4.303, 0], [4.303, 4.303], [0, 4.303]], fill: light }
        - { shape: polygon, points: [[3.606, 4.303], [4.303, 4.303], [4.303, 5], [3.606, 5]], fill: light }
        - { shape: line, points: [[4.8, 0], [4.8, 5]], arrow: both }
        - { shape: label, at: [4.8, 2.5], text: 5 in, position: right }
        - { shape: label, at: [0, 2.15], text: $a$, position: left }
        - { shape: label, at: [3.606, 4.67], text: $b$, position: left }
    choices:
      - text: $65$
        rationale: This factors the sum of cubes with a middle term of $-2ab$ instead of $-ab$, giving $5(19-6)$.
      - text: $80$
        correct: true
        rationale: The sum of cubes is $(a+b)(a^2-ab+b^2)=5(19-3)$.
      - text: $110$
        rationale: This factors the sum of cubes with a middle term of $+ab$, giving $5(19+3)$.
      - text: $125$
        rationale: This is $(a+b)^3$, the volume of a single cube 5 inches tall.
    explanation: |
      1. You know that $a+b=5$ and $ab=3$, and you need $a^3+b^3$. Factor it as a sum of cubes: $(a+b)(a^2-ab+b^2)$.
      2. Only $a^2+b^2$ is missing. Square the known sum to get $a^2+2ab+b^2=25$, so $a^2+b^2=25-6=19$.
      3. Substitute into the factored form. The total volume is $5(19-3)=80$ cubic inches.
