subject: math
questions:
  - id: drill-math-composition-inverses-01
    conceptId: composition-inverses
    difficulty: 1
    stem: Let $p(x)=x^2+1$ and $q(x)=2x-1$. What is $p(q(3))$?
    choices:
      - text: $5$
        rationale: This stops at $q(3)$ without putting the result into $p$.
      - text: $15$
        rationale: This adds $p(3)$ and $q(3)$ instead of composing the functions.
      - text: $19$
        rationale: This is $q(p(3))$, which applies the functions in the wrong order.
      - text: $26$
        correct: true
        rationale: The inner function gives $q(3)=5$, and $p(5)=26$.
    explanation: |
      1. Work from the inside out. The function next to the 3 acts first, so find $q(3)=2(3)-1=5$.
      2. That output becomes the input of the outer function: $p(5)=5^2+1=26$. When the input is a number, you do not need a formula for the composition.

  - id: drill-math-composition-inverses-02
    conceptId: composition-inverses
    difficulty: 1
    stem: In the standard $(x,y)$ coordinate plane, the graph of a one-to-one function $f$ passes through $(7,-2)$. The graph of its inverse, $f^{-1}$, must pass through which of the following points?
    choices:
      - text: $(-2,7)$
        correct: true
        rationale: An inverse swaps each input with its output.
      - text: $(2,-7)$
        rationale: This swaps the coordinates but also changes their signs, which reflects across $y=-x$.
      - text: $\left(7,-\frac12\right)$
        rationale: This takes the reciprocal of the output. The $-1$ in $f^{-1}$ is not an exponent.
      - text: $(7,2)$
        rationale: This takes the opposite of the output, which gives a point on $y=-f(x)$.
    explanation: |
      1. The point $(7,-2)$ tells you that $f$ turns the input 7 into the output $-2$.
      2. The inverse runs that step backward, turning $-2$ into 7. Its graph therefore contains $(-2,7)$. The coordinates trade places, and each keeps its own sign.

  - id: drill-math-composition-inverses-03
    conceptId: composition-inverses
    difficulty: 1
    stem: Which of the following expressions defines the inverse of the function $f(x)=4x-7$?
    choices:
      - text: $\dfrac{1}{4x-7}$
        rationale: This is the reciprocal of $f(x)$, not the function that undoes it.
      - text: $\dfrac{x-7}{4}$
        rationale: This subtracts 7 again. Undoing a subtraction takes addition.
      - text: $\dfrac{x+7}{4}$
        correct: true
        rationale: Adding 7 and then dividing by 4 undoes both steps of $f$.
      - text: $\dfrac{x}{4}+7$
        rationale: This divides before it adds. The last step of $f$ must be undone first.
    explanation: |
      1. The function multiplies by 4 and then subtracts 7.
      2. Undo those steps in reverse order. Add 7 and then divide by 4, which gives $\frac{x+7}{4}$.
      3. Check with a number. The function sends 3 to 5, and $\frac{5+7}{4}$ returns 3.

  - id: drill-math-composition-inverses-04
    conceptId: composition-inverses
    difficulty: 2
    stem: For $x>0$, the functions $f$ and $g$ are defined by $f(x)=\dfrac{6}{x+1}$ and $g(x)=\dfrac{2}{x}$. Which of the following is equivalent to $(f\circ g)(x)$?
    choices:
      - text: $\dfrac{6x}{x+2}$
        correct: true
        rationale: This is 6 divided by $\frac2x+1$, with the numerator and denominator multiplied by $x$.
      - text: $\dfrac{x+1}{3}$
        rationale: This is $g(f(x))$, the composition in the opposite order.
      - text: $\dfrac{12}{x^2+x}$
        rationale: This multiplies the functions. The small open circle means composition.
      - text: $2x$
        rationale: This adds $\frac2x+1$ as $\frac3x$, without a common denominator.
    explanation: |
      1. The notation $(f\circ g)(x)$ means $f(g(x))$, so replace the $x$ in $f$ with $\frac2x$. The numerator stays 6, and the denominator becomes $\frac2x+1$.
      2. Clear the small fraction by multiplying the numerator and the denominator by $x$. The result is $\frac{6x}{2+x}$.

  - id: drill-math-composition-inverses-05
    conceptId: composition-inverses
    difficulty: 2
    stem: The graphs of $f$ (solid) and $g$ (dashed) are shown in the standard $(x,y)$ coordinate plane. What is the value of $g(f(-2))$?
    figure:
      type: diagram
      description: The graph of f is made of segments joining (−4, −2), (−2, 4), (2, 2), and (5, 5). The graph of g is a dashed segment from (−3, −5) to (5, 3) that passes through (−2, −4), (0, −2), (2, 0), and (4, 2).
      xAxis: { min: -5, max: 6, step: 2, minorStep: 1 }
      yAxis: { min: -5, max: 5, step: 2, minorStep: 1 }
      elements:
        - { shape: line, points: [[-4, -2], [-2, 4], [2, 2], [5, 5]], accent: true }
        - { shape: line, points: [[-3, -5], [5, 3]], dashed: true }
        - { shape: label, at: [5, 4.6], text: $f$, position: right }
        - { shape: label, at: [5, 2.6], text: $g$, position: right }
    choices:
      - text: $-16$
        rationale: This multiplies $g(-2)=-4$ by $f(-2)=4$ instead of composing.
      - text: $-2$
        rationale: This is $f(g(-2))$, which reads the graphs in the wrong order.
      - text: $2$
        correct: true
        rationale: The graphs show that $f(-2)=4$ and $g(4)=2$.
      - text: $4$
        rationale: This stops at $f(-2)$ and never uses the graph of $g$.
    explanation: |
      1. Start with the inner function. At $x=-2$, the solid graph has a height of 4, so $f(-2)=4$.
      2. Use that height as a new $x$-value. Go back to the horizontal axis and find $x=4$.
      3. There the dashed graph has a height of 2, so $g(f(-2))=2$.

  - id: drill-math-composition-inverses-06
    conceptId: composition-inverses
    difficulty: 2
    stem: |
      A store's register uses these 3 functions: $f(x)=x-15$, $g(x)=0.8x$, and $h(x)=1.06x$. For a tent priced at $x$ dollars, the register first takes 20% off, then subtracts a \$15 coupon, and finally adds 6% sales tax. Which of the following gives the final cost, in dollars?
    choices:
      - text: $f(h(g(x)))$
        rationale: This adds the tax before it subtracts the coupon.
      - text: $g(f(h(x)))$
        rationale: This lists the steps from left to right, so the tax acts first and the discount last.
      - text: $h(g(f(x)))$
        rationale: This subtracts the coupon before it takes 20% off.
      - text: $h(f(g(x)))$
        correct: true
        rationale: From the inside out, this applies the discount, the coupon, and the tax.
    explanation: |
      1. Match each step with a function. Taking 20% off leaves 80%, which is $g$. The coupon is $f$, and the tax is $h$.
      2. The first step goes on the inside, so begin with $g(x)$.
      3. Wrap each later step around the result: first $f(g(x))$, then $h(f(g(x)))$.

  - id: drill-math-composition-inverses-07
    conceptId: composition-inverses
    difficulty: 2
    stem: The function $h(x)=2x^3+11$ has the inverse function $h^{-1}$. What is $h^{-1}(-5)$?
    choices:
      - text: $-2$
        correct: true
        rationale: Running it forward gives $h(-2)=2(-8)+11=-5$.
      - text: $-\dfrac{1}{239}$
        rationale: This is the reciprocal of $h(-5)$. An inverse function is not a reciprocal.
      - text: $\sqrt[3]{3}$
        rationale: This adds 11 to $-5$ instead of subtracting it, which leads to $x^3=3$.
      - text: $2$
        rationale: This drops the sign in $x^3=-8$. The cube root of a negative number is negative.
    explanation: |
      1. The value $h^{-1}(-5)$ is the input that makes $h$ equal $-5$, so you can skip finding a formula for the inverse.
      2. Set $2x^3+11=-5$. Subtract 11 and divide by 2 to get $x^3=-8$.
      3. Take the cube root of both sides: $x=-2$.

  - id: drill-math-composition-inverses-08
    conceptId: composition-inverses
    difficulty: 2
    stem: Suppose that $f(x)=3x+4$ and that $f(g(x))=6x^2-5$ for all real $x$. Which of the following must be $g(x)$?
    choices:
      - text: $2x^2-9$
        rationale: This divides only the first term of $6x^2-9$ by 3.
      - text: $2x^2-3$
        correct: true
        rationale: Putting it into $f$ gives $3(2x^2-3)+4=6x^2-5$.
      - text: $2x^2-\frac13$
        rationale: This adds 4 instead of subtracting it before dividing by 3.
      - text: $18x^2-11$
        rationale: This applies $f$ to $6x^2-5$ instead of undoing $f$.
    explanation: |
      1. The function $f$ triples its input and adds 4, so $f(g(x))=3g(x)+4$.
      2. Set this equal to the given composition, and treat $g(x)$ as the unknown: $3g(x)+4=6x^2-5$.
      3. Subtract 4 to get $3g(x)=6x^2-9$. Then divide every term by 3 to get $g(x)=2x^2-3$.

  - id: drill-math-composition-inverses-09
    conceptId: composition-inverses
    difficulty: 3
    stem: For $f(x)=\dfrac{5x+2}{2x-6}$, the domain of the inverse function $f^{-1}$ contains every real number except one. What is that number?
    choices:
      - text: $-\dfrac25$
        rationale: This sets the numerator of $f$ equal to 0, which finds an $x$-intercept and not a missing output.
      - text: $-\dfrac13$
        rationale: This makes the numerator of $f^{-1}$ equal 0. Only a zero denominator is a problem.
      - text: $\dfrac52$
        correct: true
        rationale: The function $f$ never outputs $\frac52$, so its inverse cannot accept that input.
      - text: $3$
        rationale: This is missing from the domain of $f$, so it is missing from the range of $f^{-1}$, not its domain.
    explanation: |
      1. Swap $x$ and $y$, and clear the fraction: $x(2y-6)=5y+2$.
      2. Collect the $y$-terms and factor to get $y(2x-5)=6x+2$. So $f^{-1}(x)=\frac{6x+2}{2x-5}$, which is undefined at $x=\frac52$.
      3. For a faster route, recall that the domain of the inverse is the range of $f$. This graph reaches every height except that of its horizontal asymptote, $y=\frac52$.

  - id: drill-math-composition-inverses-10
    conceptId: composition-inverses
    difficulty: 3
    stem: Let $f_1(x)=\dfrac{1+x}{1-x}$, and for each integer $n\ge2$, let $f_n(x)=f_1(f_{n-1}(x))$. What is the value of $f_{75}(-2)$?
    choices:
      - text: $-2$
        rationale: This treats the cycle as 3 steps long, so that 75 steps would return to the start. The cycle has 4 steps.
      - text: $-\dfrac13$
        rationale: This applies the function only once, which gives $f_1(-2)$.
      - text: $\dfrac12$
        rationale: This counts the starting value, $-2$, as the first output and ends one step early.
      - text: $3$
        correct: true
        rationale: The outputs repeat every 4 steps, so $f_{75}(-2)=f_3(-2)=3$.
    explanation: |
      1. Each step puts the previous output back into the same function. With 75 steps to take, look for a cycle.
      2. Starting from $-2$, the first four outputs are $-\frac13$, $\frac12$, 3, and $-2$. You are back at the start after 4 steps.
      3. Because $75=4(18)+3$, step 75 matches step 3, whose output is 3.

  - id: drill-math-composition-inverses-11
    conceptId: composition-inverses
    difficulty: 3
    stem: The function $f(x)=x^2-6x+4$ is made one-to-one by restricting its domain to $x\le3$. Which of the following is then $f^{-1}(x)$?
    choices:
      - text: $-3-\sqrt{x+5}$
        rationale: This completes the square with $(x+3)^2$ instead of $(x-3)^2$.
      - text: $3-\sqrt{x+5}$
        correct: true
        rationale: This undoes $(x-3)^2-5$ and returns only values that are at most 3.
      - text: $3-\sqrt{x-4}$
        rationale: This rewrites $f$ as $(x-3)^2+4$, adding 9 to complete the square without also subtracting it.
      - text: $3+\sqrt{x+5}$
        rationale: This takes the positive root, which inverts the half of the parabola where $x\ge3$.
    explanation: |
      1. Complete the square so that the variable appears only once: $y=(x-3)^2-5$.
      2. Swap $x$ and $y$ and solve. From $(y-3)^2=x+5$, you get $y=3\pm\sqrt{x+5}$.
      3. The outputs of the inverse are the inputs of $f$, which are at most 3, so use the minus sign.
      4. Check with a point. Because $f(0)=4$, the inverse must send 4 to 0, and $3-\sqrt9=0$.

  - id: drill-math-composition-inverses-12
    conceptId: composition-inverses
    difficulty: 3
    stem: Some values of a one-to-one function $f$ are given in the table. A second function is defined by $g(x)=2f(3x-1)+5$. What is $g^{-1}(11)$?
    figure:
      type: table
      rows:
        - [$x$, $f(x)$]
        - [3, 8]
        - [5, 3]
        - [11, 2]
        - [17, 11]
    choices:
      - text: $\dfrac43$
        rationale: This solves $3x-1=5$ by subtracting 1 instead of adding it.
      - text: $2$
        correct: true
        rationale: Running it forward gives $g(2)=2f(5)+5=11$.
      - text: $3$
        rationale: This reads the table forward, using $f(3)=8$, and solves $3x-1=8$. The 3 is an output of $f$.
      - text: $6$
        rationale: This solves $f(3x-1)=11$ without first subtracting 5 and dividing by 2.
    explanation: |
      1. You need the input that makes $g$ equal 11, so write $2f(3x-1)+5=11$.
      2. Undo the outside steps. Subtract 5 and divide by 2 to get $f(3x-1)=3$.
      3. Find 3 in the output column. It comes from the input 5, and from no other input because $f$ is one-to-one.
      4. Solve $3x-1=5$ to get $x=2$.
