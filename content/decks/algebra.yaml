id: algebra
name: Algebraic fractions and functions
subject: math
order: 5
cards:
  - id: algebra-001
    front:
      text: Write $x^m \cdot x^n$ as a single power of $x$.
      plainText: Write xᵐ · xⁿ as a single power of x.
    back:
      text: |
        $x^{m+n}$

        To multiply powers of the same base, add the exponents: $x^3 \cdot x^4 = x^7$.
      plainText: |
        xᵐ⁺ⁿ

        To multiply powers of the same base, add the exponents: x³ · x⁴ = x⁷.
  - id: algebra-002
    front:
      text: |
        Simplify, for $x \ne 0$:

        $\frac{x^{12}}{x^4}$
      plainText: |
        Simplify, for x ≠ 0:

        x¹²/x⁴
    back:
      text: |
        $x^8$

        To divide powers of the same base, subtract the exponents. Do not divide them.
      plainText: |
        x⁸

        To divide powers of the same base, subtract the exponents. Do not divide them.
  - id: algebra-003
    front:
      text: |
        Simplify:

        $(2x^4)^3$
      plainText: |
        Simplify:

        (2x⁴)³
    back:
      text: |
        $8x^{12}$

        Raise every factor to the outer power, including the coefficient. For a power of a power, multiply the exponents.
      plainText: |
        8x¹²

        Raise every factor to the outer power, including the coefficient. For a power of a power, multiply the exponents.
  - id: algebra-004
    front:
      text: For $x \ne 0$, write $5x^{-2}$ with a positive exponent.
      plainText: For x ≠ 0, write 5x⁻² with a positive exponent.
    back:
      text: |
        $\frac{5}{x^2}$

        A negative exponent means a reciprocal. It applies only to $x$ here, so the 5 stays in the numerator.
      plainText: |
        5/x²

        A negative exponent means a reciprocal. It applies only to x here, so the 5 stays in the numerator.
  - id: algebra-005
    front:
      text: Write $x^{2/3}$ in radical form.
      plainText: Write x^(2/3) in radical form.
    back:
      text: |
        $\sqrt[3]{x^2}$

        The denominator is the root, and the numerator is the power. So $27^{2/3} = 3^2 = 9$.
      plainText: |
        ∛(x²)

        The denominator is the root, and the numerator is the power. So 27^(2/3) = 3² = 9.
  - id: algebra-006
    front:
      text: |
        Factor:

        $a^2 - b^2$
      plainText: |
        Factor:

        a² − b²
    back:
      text: |
        $(a + b)(a - b)$

        This is a difference of squares. For example, $9x^2 - 25$ factors as $(3x + 5)(3x - 5)$.
      plainText: |
        (a + b)(a − b)

        This is a difference of squares. For example, 9x² − 25 factors as (3x + 5)(3x − 5).
  - id: algebra-007
    front:
      text: |
        Expand:

        $(a + b)^2$
      plainText: |
        Expand:

        (a + b)²
    back:
      text: |
        $a^2 + 2ab + b^2$

        Do not drop the middle term. In $(a - b)^2$, that term is $-2ab$.
      plainText: |
        a² + 2ab + b²

        Do not drop the middle term. In (a − b)², that term is −2ab.
  - id: algebra-008
    front:
      text: |
        Factor:

        $x^2 - 3x - 28$
      plainText: |
        Factor:

        x² − 3x − 28
    back:
      text: |
        $(x - 7)(x + 4)$

        Find two numbers whose product is the constant, $-28$, and whose sum is the middle coefficient, $-3$.
      plainText: |
        (x − 7)(x + 4)

        Find two numbers whose product is the constant, −28, and whose sum is the middle coefficient, −3.
  - id: algebra-009
    front:
      text: |
        For which values of $x$ is this expression undefined?

        $\frac{x - 1}{x(x + 6)}$
      plainText: |
        For which values of x is this expression undefined?

        (x − 1)/(x(x + 6))
    back:
      text: |
        ## 0 and −6

        A fraction is undefined where its denominator is zero. Set each factor of the denominator equal to zero.
  - id: algebra-010
    front:
      text: |
        Solve:

        $\frac{x - 8}{x + 3} = 0$
      plainText: |
        Solve:

        (x − 8)/(x + 3) = 0
    back:
      text: |
        $x = 8$

        A fraction equals zero when its numerator is zero and its denominator is not.
      plainText: |
        x = 8

        A fraction equals zero when its numerator is zero and its denominator is not.
  - id: algebra-011
    front:
      text: |
        Simplify, for $x \ne -4$:

        $\frac{x^2 - 16}{x + 4}$
      plainText: |
        Simplify, for x ≠ −4:

        (x² − 16)/(x + 4)
    back:
      text: |
        $x - 4$

        Factor the numerator as $(x + 4)(x - 4)$, then cancel. You may cancel common factors, never individual terms.
      plainText: |
        x − 4

        Factor the numerator as (x + 4)(x − 4), then cancel. You may cancel common factors, never individual terms.
  - id: algebra-012
    front:
      text: |
        Simplify, for $a \ne b$:

        $\frac{a - b}{b - a}$
      plainText: |
        Simplify, for a ≠ b:

        (a − b)/(b − a)
    back:
      text: |
        $-1$

        Reversing a subtraction changes its sign: $b - a = -(a - b)$.
      plainText: |
        −1

        Reversing a subtraction changes its sign: b − a = −(a − b).
  - id: algebra-013
    front:
      text: |
        Write as a sum of two simplified terms, for $x \ne 0$:

        $\frac{6x + 5}{3x}$
      plainText: |
        Write as a sum of two simplified terms, for x ≠ 0:

        (6x + 5)/(3x)
    back:
      text: |
        $2 + \frac{5}{3x}$

        Divide each term of the numerator by the whole denominator. A sum in a denominator cannot be split this way.
      plainText: |
        2 + 5/(3x)

        Divide each term of the numerator by the whole denominator. A sum in a denominator cannot be split this way.
  - id: algebra-014
    front:
      text: |
        Multiply and simplify, for nonzero $x$ and $y$:

        $\frac{3x}{y^2} \cdot \frac{y}{6x}$
      plainText: |
        Multiply and simplify, for nonzero x and y:

        (3x/y²) · (y/(6x))
    back:
      text: |
        $\frac{1}{2y}$

        Multiply straight across, then cancel the common factor $3xy$. Multiplication needs no common denominator.
      plainText: |
        1/(2y)

        Multiply straight across, then cancel the common factor 3xy. Multiplication needs no common denominator.
  - id: algebra-015
    front:
      text: |
        Write as a single fraction, with all variables nonzero:

        $\frac{a}{b} \div \frac{c}{d}$
      plainText: |
        Write as a single fraction, with all variables nonzero:

        (a/b) ÷ (c/d)
    back:
      text: |
        $\frac{ad}{bc}$

        To divide by a fraction, multiply by its reciprocal. Flip only the second fraction.
      plainText: |
        ad/(bc)

        To divide by a fraction, multiply by its reciprocal. Flip only the second fraction.
  - id: algebra-016
    front:
      text: |
        Write as a single fraction:

        $\frac{1}{x} + \frac{1}{y}$
      plainText: |
        Write as a single fraction:

        1/x + 1/y
    back:
      text: |
        $\frac{x + y}{xy}$

        Rewrite both over the common denominator $xy$, then add the numerators. Never add the denominators.
      plainText: |
        (x + y)/(xy)

        Rewrite both over the common denominator xy, then add the numerators. Never add the denominators.
  - id: algebra-017
    front:
      text: |
        Subtract and simplify:

        $\frac{3x}{x + 1} - \frac{x - 5}{x + 1}$
      plainText: |
        Subtract and simplify:

        3x/(x + 1) − (x − 5)/(x + 1)
    back:
      text: |
        $\frac{2x + 5}{x + 1}$

        The minus sign applies to the entire second numerator: $3x - (x - 5) = 2x + 5$.
      plainText: |
        (2x + 5)/(x + 1)

        The minus sign applies to the entire second numerator: 3x − (x − 5) = 2x + 5.
  - id: algebra-018
    front:
      text: What is the least common denominator of $\frac{1}{x^2 - 9}$ and $\frac{1}{2x + 6}$?
      plainText: What is the least common denominator of 1/(x² − 9) and 1/(2x + 6)?
    back:
      text: |
        $2(x + 3)(x - 3)$

        Factor each denominator first. Both contain $x + 3$ once, so include that factor only once.
      plainText: |
        2(x + 3)(x − 3)

        Factor each denominator first. Both contain x + 3 once, so include that factor only once.
  - id: algebra-019
    front:
      text: |
        Simplify, for $x > 0$:

        $\dfrac{1}{1 + \frac{1}{x}}$
      plainText: |
        Simplify, for x > 0:

        1/(1 + 1/x)
    back:
      text: |
        $\frac{x}{x + 1}$

        To clear a fraction within a fraction, multiply the main numerator and denominator by the inner denominator, $x$.
      plainText: |
        x/(x + 1)

        To clear a fraction within a fraction, multiply the main numerator and denominator by the inner denominator, x.
  - id: algebra-020
    front:
      text: |
        Solve:

        $\frac{3}{x} = \frac{5}{x + 4}$
      plainText: |
        Solve:

        3/x = 5/(x + 4)
    back:
      text: |
        $x = 6$

        When one fraction equals another, cross-multiply: $3(x + 4) = 5x$, so $12 = 2x$.
      plainText: |
        x = 6

        When one fraction equals another, cross-multiply: 3(x + 4) = 5x, so 12 = 2x.
  - id: algebra-021
    front:
      text: One pump fills a tank in 4 hours, and another fills it in 12 hours. How long do they take together?
    back:
      text: |
        ## 3 hours

        Add the rates, not the times: $\frac{1}{4} + \frac{1}{12} = \frac{1}{3}$ of the tank per hour.
      plainText: |
        3 hours

        Add the rates, not the times: 1/4 + 1/12 = 1/3 of the tank per hour.
  - id: algebra-022
    front:
      text: |
        Rationalize the denominator:

        $\frac{1}{3 - \sqrt{2}}$
      plainText: |
        Rationalize the denominator:

        1/(3 − √2)
    back:
      text: |
        $\frac{3 + \sqrt{2}}{7}$

        Multiply the numerator and denominator by the conjugate, $3 + \sqrt{2}$. The denominator becomes $9 - 2 = 7$.
      plainText: |
        (3 + √2)/7

        Multiply the numerator and denominator by the conjugate, 3 + √2. The denominator becomes 9 − 2 = 7.
  - id: algebra-023
    front:
      text: Squaring $\sqrt{x + 12} = x$ leads to $x = 4$ or $x = -3$. Which value is extraneous?
      plainText: Squaring √(x + 12) = x leads to x = 4 or x = −3. Which value is extraneous?
    back:
      text: |
        $x = -3$

        It fails the original equation, because $\sqrt{9}$ is 3. Squaring can create false solutions, so check each one.
      plainText: |
        x = −3

        It fails the original equation, because √9 is 3. Squaring can create false solutions, so check each one.
  - id: algebra-024
    front:
      text: |
        Solve:

        $-4x > 20$
      plainText: |
        Solve:

        −4x > 20
    back:
      text: |
        $x < -5$

        Multiplying or dividing both sides by a negative number reverses the inequality sign.
      plainText: |
        x < −5

        Multiplying or dividing both sides by a negative number reverses the inequality sign.
  - id: algebra-025
    front:
      text: |
        Solve:

        $|x - 2| < 3$
      plainText: |
        Solve:

        |x − 2| < 3
    back:
      text: |
        $-1 < x < 5$

        Absolute value is distance. The solutions are the numbers less than 3 units from 2.
      plainText: |
        −1 < x < 5

        Absolute value is distance. The solutions are the numbers less than 3 units from 2.
      figure:
        type: diagram
        description: A number line shaded between open circles at negative 1 and 5. Each is 3 units from 2.
        xAxis: { min: -2, max: 6, step: 1 }
        elements:
          - { shape: line, points: [[-1, 0], [5, 0]], accent: true }
          - { shape: point, at: [-1, 0], open: true }
          - { shape: point, at: [5, 0], open: true }
          - { shape: line, points: [[-0.95, 0.6], [1.92, 0.6]], arrow: both }
          - { shape: line, points: [[2.08, 0.6], [4.95, 0.6]], arrow: both }
          - { shape: label, at: [0.5, 0.6], text: $3$, position: above }
          - { shape: label, at: [3.5, 0.6], text: $3$, position: above }
  - id: algebra-026
    front:
      text: In $y = mx + b$, what feature of the line does $b$ give?
      plainText: In y = mx + b, what feature of the line does b give?
    back:
      text: |
        ## The $y$-intercept

        The line passes through $(0, b)$. In a word problem, $b$ is the starting amount and the slope $m$ is the rate.
      plainText: |
        The y-intercept

        The line passes through (0, b). In a word problem, b is the starting amount and the slope m is the rate.
  - id: algebra-027
    front:
      text: Two lines have the same slope but different $y$-intercepts. How many solutions does their system of equations have?
      plainText: Two lines have the same slope but different y-intercepts. How many solutions does their system of equations have?
    back:
      text: |
        ## None

        The lines are parallel, so they never meet. With the same slope and the same intercept, there would be infinitely many solutions.
  - id: algebra-028
    front:
      text: |
        Solve:

        $(2x - 1)(x + 9) = 0$
      plainText: |
        Solve:

        (2x − 1)(x + 9) = 0
    back:
      text: |
        $x = \frac{1}{2},\ x = -9$

        A product is zero when any factor is zero, so solve $2x - 1 = 0$ and $x + 9 = 0$ separately.
      plainText: |
        x = 1/2, x = −9

        A product is zero when any factor is zero, so solve 2x − 1 = 0 and x + 9 = 0 separately.
  - id: algebra-029
    front:
      text: Which formula gives the solutions of any quadratic equation $ax^2 + bx + c = 0$?
      plainText: Which formula gives the solutions of any quadratic equation ax² + bx + c = 0?
    back:
      text: |
        $x = \frac{-b \pm \sqrt{b^2 - 4ac}}{2a}$

        Move every term to one side before you read off $a$, $b$, and $c$.
      plainText: |
        x = (−b ± √(b² − 4ac))/(2a)

        Move every term to one side before you read off a, b, and c.
  - id: algebra-030
    front:
      text: If $b^2 - 4ac$ is negative, how many real solutions does $ax^2 + bx + c = 0$ have?
      plainText: If b² − 4ac is negative, how many real solutions does ax² + bx + c = 0 have?
    back:
      text: |
        ## None

        The parabola never meets the $x$-axis. A positive discriminant gives two real solutions, and a discriminant of zero gives one.
      plainText: |
        None

        The parabola never meets the x-axis. A positive discriminant gives two real solutions, and a discriminant of zero gives one.
  - id: algebra-031
    front:
      text: What is the sum of the two roots of the quadratic equation $ax^2 + bx + c = 0$?
      plainText: What is the sum of the two roots of the quadratic equation ax² + bx + c = 0?
    back:
      text: |
        $-\frac{b}{a}$

        There is no need to solve. The roots of $2x^2 - 10x + 3 = 0$ add to 5.
      plainText: |
        −b/a

        There is no need to solve. The roots of 2x² − 10x + 3 = 0 add to 5.
  - id: algebra-032
    front:
      text: What is the $x$-coordinate of the vertex of the parabola $y = ax^2 + bx + c$?
      plainText: What is the x-coordinate of the vertex of the parabola y = ax² + bx + c?
    back:
      text: |
        $x = -\frac{b}{2a}$

        This is also the equation of the axis of symmetry. Substitute the value into the quadratic to find its maximum or minimum.
      plainText: |
        x = −b/(2a)

        This is also the equation of the axis of symmetry. Substitute the value into the quadratic to find its maximum or minimum.
  - id: algebra-033
    front:
      text: What is the vertex of the parabola $y = (x - 3)^2 + 1$?
      plainText: What is the vertex of the parabola y = (x − 3)² + 1?
    back:
      text: |
        $(3, 1)$

        In vertex form, $y = a(x - h)^2 + k$, the vertex is $(h, k)$. Watch the minus sign before $h$.
      plainText: |
        (3, 1)

        In vertex form, y = a(x − h)² + k, the vertex is (h, k). Watch the minus sign before h.
      figure:
        type: diagram
        description: An upward-opening parabola with its vertex at (3, 1) and a dashed axis of symmetry at x = 3.
        xAxis: { min: -1, max: 7, step: 2, minorStep: 1 }
        yAxis: { min: -1, max: 5, step: 2, minorStep: 1 }
        elements:
          - { shape: line, points: [[3, 1], [3, 5]], dashed: true }
          - { shape: curve, expression: (x-3)^2 + 1, from: 0, to: 6 }
          - { shape: point, at: [3, 1], text: '$(3, 1)$', position: below }
  - id: algebra-034
    front:
      text: A polynomial $p$ has $p(-2) = 0$. Which binomial must be a factor of $p(x)$?
      plainText: A polynomial p has p(−2) = 0. Which binomial must be a factor of p(x)?
    back:
      text: |
        $x + 2$

        By the factor theorem, $p(c) = 0$ exactly when $x - c$ is a factor.
      plainText: |
        x + 2

        By the factor theorem, p(c) = 0 exactly when x − c is a factor.
  - id: algebra-035
    front:
      text: What is the remainder when a polynomial $p(x)$ is divided by $x - c$?
      plainText: What is the remainder when a polynomial p(x) is divided by x − c?
    back:
      text: |
        $p(c)$

        Substitute instead of dividing. Dividing $x^3 + 5$ by $x - 2$ leaves $2^3 + 5 = 13$.
      plainText: |
        p(c)

        Substitute instead of dividing. Dividing x³ + 5 by x − 2 leaves 2³ + 5 = 13.
  - id: algebra-036
    front:
      text: If $f(x) = x^2 - 2x$, what is $f(-3)$?
      plainText: If f(x) = x² − 2x, what is f(−3)?
    back:
      text: |
        $15$

        Replace every $x$ with the input, in parentheses: $(-3)^2 - 2(-3) = 9 + 6$.
      plainText: |
        15

        Replace every x with the input, in parentheses: (−3)² − 2(−3) = 9 + 6.
  - id: algebra-037
    front:
      text: If $f(x) = 4x - 1$, what is $f(a + 2)$?
      plainText: If f(x) = 4x − 1, what is f(a + 2)?
    back:
      text: |
        $4a + 7$

        The whole input replaces $x$, giving $4(a + 2) - 1$. This is not the same as $f(a) + 2$.
      plainText: |
        4a + 7

        The whole input replaces x, giving 4(a + 2) − 1. This is not the same as f(a) + 2.
  - id: algebra-038
    front:
      text: Which visual test tells you whether a graph shows $y$ as a function of $x$?
      plainText: Which visual test tells you whether a graph shows y as a function of x?
    back:
      text: |
        ## The vertical line test

        Each input must have only one output, so no vertical line may cross the graph more than once. A circle fails.
      figure:
        type: diagram
        description: A dashed vertical line crosses a circle at two points.
        xAxis: { min: -6, max: 6, step: 1 }
        yAxis: { min: -4, max: 4, step: 1 }
        hidesGrid: true
        elements:
          - { shape: circle, center: [0, 0], radius: 3, accent: true }
          - { shape: line, points: [[1.8, -4], [1.8, 4]], dashed: true }
          - { shape: point, at: [1.8, 2.4] }
          - { shape: point, at: [1.8, -2.4] }
  - id: algebra-039
    front:
      text: In the real numbers, what is the domain of $f(x) = \sqrt{x - 7}$?
      plainText: In the real numbers, what is the domain of f(x) = √(x − 7)?
    back:
      text: |
        $x \ge 7$

        The domain is the set of allowed inputs. The expression under a square root must be zero or positive.
      plainText: |
        x ≥ 7

        The domain is the set of allowed inputs. The expression under a square root must be zero or positive.
  - id: algebra-040
    front:
      text: What is the range of $y = 3 - |x|$?
      plainText: What is the range of y = 3 − |x|?
    back:
      text: |
        $y \le 3$

        The range is the set of outputs. Since $|x|$ is never negative, the graph peaks at 3.
      plainText: |
        y ≤ 3

        The range is the set of outputs. Since |x| is never negative, the graph peaks at 3.
      figure:
        type: diagram
        description: An upside-down V with its highest point at (0, 3). Both sides continue downward.
        xAxis: { min: -5, max: 5, step: 1 }
        yAxis: { min: -2, max: 4, step: 1 }
        hidesGrid: true
        elements:
          - { shape: line, points: [[-4.8, -1.8], [0, 3], [4.8, -1.8]], arrow: both, accent: true }
          - { shape: point, at: [0, 3], text: '$(0, 3)$', position: above-right }
  - id: algebra-041
    front:
      text: |
        What is $f(2)$?

        $f(x) = \begin{cases} 5x, & x < 2 \\ x + 1, & x \ge 2 \end{cases}$
      plainText: If f(x) = 5x for x < 2 and f(x) = x + 1 for x ≥ 2, what is f(2)?
    back:
      text: |
        $3$

        Use only the piece whose condition the input meets. Since $2 \ge 2$, the rule is $x + 1$.
      plainText: |
        3

        Use only the piece whose condition the input meets. Since 2 ≥ 2, the rule is x + 1.
  - id: algebra-042
    front:
      text: If $f(x) = x^2$ and $g(x) = x + 5$, what is $(f \circ g)(x)$?
      plainText: If f(x) = x² and g(x) = x + 5, what is (f ∘ g)(x)?
    back:
      text: |
        $(x + 5)^2$

        The notation means $f(g(x))$, so apply $g$ first. The opposite order would give $x^2 + 5$.
      plainText: |
        (x + 5)²

        The notation means f(g(x)), so apply g first. The opposite order would give x² + 5.
  - id: algebra-043
    front:
      text: If $f(x) = 3x - 8$, what is $f^{-1}(x)$?
      plainText: If f(x) = 3x − 8, what is f⁻¹(x)?
    back:
      text: |
        $\frac{x + 8}{3}$

        To find an inverse, write $y = 3x - 8$, swap $x$ and $y$, and solve for $y$.
      plainText: |
        (x + 8)/3

        To find an inverse, write y = 3x − 8, swap x and y, and solve for y.
  - id: algebra-044
    front:
      text: The graphs of a function and its inverse are reflections of each other across which line?
    back:
      text: |
        $y = x$

        An inverse swaps inputs and outputs. If $(2, 4)$ is on one graph, $(4, 2)$ is on the other.
      plainText: |
        y = x

        An inverse swaps inputs and outputs. If (2, 4) is on one graph, (4, 2) is on the other.
      figure:
        type: diagram
        description: A curve through (2, 4) and its inverse through (4, 2) are mirror images across the dashed line y = x.
        xAxis: { min: -3, max: 8, step: 1 }
        yAxis: { min: -2, max: 6, step: 1 }
        hidesGrid: true
        elements:
          - { shape: line, points: [[-2, -2], [5.6, 5.6]], dashed: true }
          - { shape: curve, expression: 2^x, from: -3, to: 2.58 }
          - { shape: curve, expression: log(x)/log(2), from: 0.25, to: 7.5 }
          - { shape: point, at: [2, 4], text: '$(2, 4)$', position: above-left }
          - { shape: point, at: [4, 2], text: '$(4, 2)$', position: below-right }
          - { shape: label, at: [5.6, 5.4], text: $y = x$, position: right }
  - id: algebra-045
    front:
      text: What is the average rate of change of a function $f$ from $x = a$ to $x = b$?
      plainText: What is the average rate of change of a function f from x = a to x = b?
    back:
      text: |
        $\frac{f(b) - f(a)}{b - a}$

        It is the slope of the line through the two points on the graph.
      plainText: |
        (f(b) − f(a))/(b − a)

        It is the slope of the line through the two points on the graph.
  - id: algebra-046
    front:
      text: Which transformation turns the graph of $y = f(x)$ into that of $y = f(x) + 2$?
      plainText: Which transformation turns the graph of y = f(x) into that of y = f(x) + 2?
    back:
      text: |
        ## A shift up 2 units

        Adding outside the function raises every output. Subtracting would shift the graph down.
      figure:
        type: diagram
        caption: The dashed curve is the original.
        description: A dashed parabola has its vertex at the origin. An identical solid parabola has its vertex at (0, 2).
        xAxis: { min: -5, max: 5, step: 1 }
        yAxis: { min: -0.5, max: 6, step: 1 }
        hidesGrid: true
        elements:
          - { shape: curve, expression: x^2/4, from: -5, to: 5, dashed: true }
          - { shape: curve, expression: x^2/4 + 2, from: -5, to: 5 }
          - { shape: point, at: [0, 2], text: '$(0, 2)$', position: below-right }
  - id: algebra-047
    front:
      text: Which transformation turns the graph of $y = f(x)$ into that of $y = f(x + 4)$?
      plainText: Which transformation turns the graph of y = f(x) into that of y = f(x + 4)?
    back:
      text: |
        ## A shift left 4 units

        Each output now comes from an input that is 4 smaller. To shift right, use $f(x - 4)$.
      plainText: |
        A shift left 4 units

        Each output now comes from an input that is 4 smaller. To shift right, use f(x − 4).
      figure:
        type: diagram
        caption: The dashed curve is the original.
        description: A dashed parabola has its vertex at the origin. An identical solid parabola has its vertex at (negative 4, 0).
        xAxis: { min: -7, max: 3, step: 1 }
        yAxis: { min: -1, max: 5, step: 1 }
        hidesGrid: true
        elements:
          - { shape: curve, expression: x^2, from: -3, to: 3, dashed: true }
          - { shape: curve, expression: (x+4)^2, from: -7, to: -1 }
          - { shape: point, at: [-4, 0], text: '$(-4, 0)$', position: below }
  - id: algebra-048
    front:
      text: Which transformation turns the graph of $y = f(x)$ into that of $y = -f(x)$?
      plainText: Which transformation turns the graph of y = f(x) into that of y = −f(x)?
    back:
      text: |
        ## A reflection across the $x$-axis

        Every output changes sign. By contrast, $y = f(-x)$ is a reflection across the $y$-axis.
      plainText: |
        A reflection across the x-axis

        Every output changes sign. By contrast, y = f(−x) is a reflection across the y-axis.
      figure:
        type: diagram
        description: The dashed graph of f rises from the origin above the x-axis. The solid graph of negative f is its mirror image below the x-axis.
        xAxis: { min: -1, max: 9, step: 1 }
        yAxis: { min: -3.2, max: 3.2, step: 1 }
        hidesGrid: true
        elements:
          - { shape: curve, expression: sqrt(x), from: 0, to: 9, dashed: true }
          - { shape: curve, expression: -sqrt(x), from: 0, to: 9 }
          - { shape: label, at: [7, 1.6], text: $y = f(x)$ }
          - { shape: label, at: [7, -1.6], text: $y = -f(x)$ }
  - id: algebra-049
    front:
      text: Which transformation turns the graph of $y = f(x)$ into that of $y = 3f(x)$?
      plainText: Which transformation turns the graph of y = f(x) into that of y = 3f(x)?
    back:
      text: |
        ## A vertical stretch by 3

        Every $y$-coordinate is tripled, so the $x$-intercepts stay where they are.
      plainText: |
        A vertical stretch by 3

        Every y-coordinate is tripled, so the x-intercepts stay where they are.
  - id: algebra-050
    front:
      text: If $f$ is an even function, what does $f(-x)$ equal?
      plainText: If f is an even function, what does f(−x) equal?
    back:
      text: |
        $f(x)$

        Opposite inputs give the same output, so the graph is symmetric about the $y$-axis. Examples are $x^2$ and $|x|$.
      plainText: |
        f(x)

        Opposite inputs give the same output, so the graph is symmetric about the y-axis. Examples are x² and |x|.
  - id: algebra-051
    front:
      text: If $f$ is an odd function and $f(2) = 8$, what is $f(-2)$?
      plainText: If f is an odd function and f(2) = 8, what is f(−2)?
    back:
      text: |
        $-8$

        For an odd function, $f(-x) = -f(x)$. Its graph is symmetric about the origin, like that of $y = x^3$.
      plainText: |
        −8

        For an odd function, f(−x) = −f(x). Its graph is symmetric about the origin, like that of y = x³.
  - id: algebra-052
    front:
      text: |
        What is the vertical asymptote of this function's graph?

        $y = \frac{1}{x - 2}$
      plainText: |
        What is the vertical asymptote of this function's graph?

        y = 1/(x − 2)
    back:
      text: |
        $x = 2$

        A vertical asymptote occurs where the denominator of the fully simplified fraction is zero.
      plainText: |
        x = 2

        A vertical asymptote occurs where the denominator of the fully simplified fraction is zero.
      figure:
        type: diagram
        description: The graph has two branches. It falls without bound just left of the dashed line x = 2 and rises without bound just right of it.
        xAxis: { min: -3, max: 7, step: 1 }
        yAxis: { min: -3.5, max: 3.5, step: 1 }
        hidesGrid: true
        elements:
          - { shape: line, points: [[2, -3.5], [2, 3.5]], dashed: true }
          - { shape: curve, expression: 1/(x-2), from: -3, to: 7 }
          - { shape: label, at: [2, -2.5], text: $x = 2$, position: right }
  - id: algebra-053
    front:
      text: |
        What is the horizontal asymptote of this function's graph?

        $y = \frac{6x^2}{2x^2 + 1}$
      plainText: |
        What is the horizontal asymptote of this function's graph?

        y = 6x²/(2x² + 1)
    back:
      text: |
        $y = 3$

        When the numerator and denominator have the same degree, divide their leading coefficients. If the denominator's degree is greater, the asymptote is $y = 0$.
      plainText: |
        y = 3

        When the numerator and denominator have the same degree, divide their leading coefficients. If the denominator's degree is greater, the asymptote is y = 0.
      figure:
        type: diagram
        description: The graph touches the origin and rises on both sides toward the dashed horizontal line y = 3.
        xAxis: { min: -4, max: 4, step: 1 }
        yAxis: { min: -0.5, max: 4, step: 1 }
        hidesGrid: true
        elements:
          - { shape: line, points: [[-4, 3], [4, 3]], dashed: true }
          - { shape: curve, expression: 6*x^2/(2*x^2+1), from: -4, to: 4 }
          - { shape: label, at: [2.5, 3], text: $y = 3$, position: above }
  - id: algebra-054
    front:
      text: |
        What feature does this function's graph have at $x = 2$?

        $y = \frac{(x - 2)(x + 1)}{x - 2}$
      plainText: |
        What feature does this function's graph have at x = 2?

        y = (x − 2)(x + 1)/(x − 2)
    back:
      text: |
        ## A hole

        The factor $x - 2$ cancels, so there is no asymptote. The graph is the line $y = x + 1$ with the point $(2, 3)$ missing.
      plainText: |
        A hole

        The factor x − 2 cancels, so there is no asymptote. The graph is the line y = x + 1 with the point (2, 3) missing.
      figure:
        type: diagram
        description: The line y = x + 1 with an open circle at (2, 3).
        xAxis: { min: -4, max: 6, step: 1 }
        yAxis: { min: -1.5, max: 5, step: 1 }
        hidesGrid: true
        elements:
          - { shape: line, points: [[-2.4, -1.4], [3.9, 4.9]], arrow: both, accent: true }
          - { shape: point, at: [2, 3], open: true, text: '$(2, 3)$', position: below-right }
  - id: algebra-055
    front:
      text: |
        What is the slant asymptote of this function's graph?

        $y = \frac{x^2 + 4x + 1}{x}$
      plainText: |
        What is the slant asymptote of this function's graph?

        y = (x² + 4x + 1)/x
    back:
      text: |
        $y = x + 4$

        Divide to get $x + 4 + \frac{1}{x}$. The leftover fraction approaches zero as $|x|$ grows, so the quotient is the asymptote.
      plainText: |
        y = x + 4

        Divide to get x + 4 + 1/x. The leftover fraction approaches zero as |x| grows, so the quotient is the asymptote.
  - id: algebra-056
    front:
      text: A population of 500 grows by 4% each year. Which expression gives its size after $t$ years?
      plainText: A population of 500 grows by 4% each year. Which expression gives its size after t years?
    back:
      text: |
        $500(1.04)^t$

        Multiply the starting amount by the growth factor, $1 + r$, once per year. A 4% yearly decrease would use 0.96.
      plainText: |
        500(1.04)ᵗ

        Multiply the starting amount by the growth factor, 1 + r, once per year. A 4% yearly decrease would use 0.96.
  - id: algebra-057
    front:
      text: What is the value after $t$ years of $P$ dollars invested at annual rate $r$, compounded $n$ times a year?
      plainText: What is the value after t years of P dollars invested at annual rate r, compounded n times a year?
    back:
      text: |
        $P\left(1 + \frac{r}{n}\right)^{nt}$

        Write $r$ as a decimal. Each period earns the rate $\frac{r}{n}$, and there are $nt$ periods.
      plainText: |
        P(1 + r/n)ⁿᵗ

        Write r as a decimal. Each period earns the rate r/n, and there are nt periods.
  - id: algebra-058
    front:
      text: |
        Solve:

        $2^{x+1} = 8^2$
      plainText: |
        Solve:

        2ˣ⁺¹ = 8²
    back:
      text: |
        $x = 5$

        Write both sides with the same base, then equate the exponents. Since $8^2 = 2^6$, you get $x + 1 = 6$.
      plainText: |
        x = 5

        Write both sides with the same base, then equate the exponents. Since 8² = 2⁶, you get x + 1 = 6.
  - id: algebra-059
    front:
      text: Write $\log_a x = n$ in exponential form.
      plainText: Write logₐ x = n in exponential form.
    back:
      text: |
        $a^n = x$

        A logarithm is an exponent. For example, $\log_2 32 = 5$ because $2^5 = 32$.
      plainText: |
        aⁿ = x

        A logarithm is an exponent. For example, log₂ 32 = 5 because 2⁵ = 32.
  - id: algebra-060
    front:
      text: For positive $x$ and $y$, write $\log_a x + \log_a y$ as a single logarithm.
      plainText: For positive x and y, write logₐ x + logₐ y as a single logarithm.
    back:
      text: |
        $\log_a(xy)$

        Adding logarithms with the same base multiplies their arguments. There is no such rule for $\log_a(x + y)$.
      plainText: |
        logₐ(xy)

        Adding logarithms with the same base multiplies their arguments. There is no such rule for logₐ(x + y).
  - id: algebra-061
    front:
      text: What is the value of $\log_3 54 - \log_3 6$?
      plainText: What is the value of log₃ 54 − log₃ 6?
    back:
      text: |
        $2$

        Subtracting logarithms with the same base divides their arguments: $54 \div 6 = 9$, and $\log_3 9 = 2$.
      plainText: |
        2

        Subtracting logarithms with the same base divides their arguments: 54 ÷ 6 = 9, and log₃ 9 = 2.
  - id: algebra-062
    front:
      text: If $\log_a x = 4$, what is $\log_a(x^3)$?
      plainText: If logₐ x = 4, what is logₐ(x³)?
    back:
      text: |
        $12$

        An exponent inside a logarithm becomes a multiplier: $\log_a(x^n) = n\log_a x$.
      plainText: |
        12

        An exponent inside a logarithm becomes a multiplier: logₐ(xⁿ) = n logₐ x.
  - id: algebra-063
    front:
      text: What is the $n$th term of an arithmetic sequence with first term $a_1$ and common difference $d$?
      plainText: What is the nth term of an arithmetic sequence with first term a₁ and common difference d?
    back:
      text: |
        $a_n = a_1 + (n - 1)d$

        Reaching the $n$th term takes $n - 1$ steps. The 10th term of 2, 7, 12, … is 47.
      plainText: |
        aₙ = a₁ + (n − 1)d

        Reaching the nth term takes n − 1 steps. The 10th term of 2, 7, 12, … is 47.
  - id: algebra-064
    front:
      text: What is the $n$th term of a geometric sequence with first term $a_1$ and common ratio $r$?
      plainText: What is the nth term of a geometric sequence with first term a₁ and common ratio r?
    back:
      text: |
        $a_n = a_1r^{n-1}$

        Multiply by $r$ once for each step after the first term. The 5th term of 3, 6, 12, … is 48.
      plainText: |
        aₙ = a₁rⁿ⁻¹

        Multiply by r once for each step after the first term. The 5th term of 3, 6, 12, … is 48.
  - id: algebra-065
    front:
      text: What is the sum of an arithmetic series with $n$ terms, first term $a_1$, and last term $a_n$?
      plainText: What is the sum of an arithmetic series with n terms, first term a₁, and last term aₙ?
    back:
      text: |
        $S_n = \frac{n(a_1 + a_n)}{2}$

        Multiply the number of terms by the average of the first and last terms.
      plainText: |
        Sₙ = n(a₁ + aₙ)/2

        Multiply the number of terms by the average of the first and last terms.
  - id: algebra-066
    front:
      text: What is the sum of an infinite geometric series with first term $a_1$ and common ratio $r$, where $|r| < 1$?
      plainText: What is the sum of an infinite geometric series with first term a₁ and common ratio r, where |r| < 1?
    back:
      text: |
        $S = \frac{a_1}{1 - r}$

        For $8 + 4 + 2 + \cdots$, the ratio is $\frac{1}{2}$ and the sum is 16.
      plainText: |
        S = a₁/(1 − r)

        For 8 + 4 + 2 + …, the ratio is 1/2 and the sum is 16.
