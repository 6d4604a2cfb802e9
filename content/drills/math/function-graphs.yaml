subject: math
questions:
  - id: drill-math-function-graphs-01
    conceptId: function-graphs
    difficulty: 1
    stem: The graph of $y=\sqrt{x}$ is shifted 6 units left and 1 unit down in the standard $(x,y)$ coordinate plane. Which of the following is an equation of the new graph?
    choices:
      - text: $y=\sqrt{x-6}-1$
        rationale: Subtracting 6 from the input shifts the graph right, not left.
      - text: $y=\sqrt{x+6}-1$
        correct: true
        rationale: Adding 6 inside shifts the graph left, and subtracting 1 outside shifts it down.
      - text: $y=\sqrt{x+6}+1$
        rationale: This reverses the sign of the vertical shift too. Adding 1 outside moves the graph up.
      - text: $y=\sqrt{x+1}-6$
        rationale: This switches the two shifts, moving the graph 1 unit left and 6 units down.
    explanation: |
      1. A horizontal shift goes inside the function and works backward, so moving left 6 replaces $x$ with $x+6$.
      2. A vertical shift goes outside, so moving down 1 gives $y=\sqrt{x+6}-1$.
      3. Check one point. The endpoint $(0,0)$ should move to $(-6,-1)$, and that point fits the equation.

  - id: drill-math-function-graphs-02
    conceptId: function-graphs
    difficulty: 1
    stem: The function $f$ is graphed over its whole domain, $-5\le x\le5$. For how many values of $x$ does $f(x)=2$?
    figure:
      type: diagram
      description: Four connected segments join (−5, 1), (−3, −2), (−1, 4), (2, 1), and (5, 5), in that order.
      xAxis: { min: -6, max: 6, step: 3, minorStep: 1 }
      yAxis: { min: -3, max: 6, step: 2, minorStep: 1 }
      elements:
        - { shape: line, points: [[-5, 1], [-3, -2], [-1, 4], [2, 1], [5, 5]], accent: true }
        - { shape: point, at: [-5, 1] }
        - { shape: point, at: [5, 5] }
    choices:
      - text: $1$
        rationale: This looks at $x=2$ instead of $y=2$. The 2 is an output.
      - text: $2$
        rationale: This counts the $x$-intercepts, which solve $f(x)=0$.
      - text: $3$
        correct: true
        rationale: The horizontal line $y=2$ crosses the graph 3 times.
      - text: $4$
        rationale: This counts one solution for each segment, but the leftmost segment never rises above 1.
    explanation: |
      1. The equation $f(x)=2$ asks where the graph has a height of 2, so picture the horizontal line $y=2$.
      2. Follow the graph from left to right. It crosses that line on the way up to $(-1,4)$, on the way down to $(2,1)$, and on the way up to $(5,5)$. That makes 3 values.

  - id: drill-math-function-graphs-03
    conceptId: function-graphs
    difficulty: 1
    stem: Which of the following lines is the vertical asymptote of the graph of $y=\dfrac{3x-6}{x+4}$?
    choices:
      - text: $x=-4$
        correct: true
        rationale: At $x=-4$, the denominator is 0 and the numerator is not.
      - text: $x=2$
        rationale: This makes the numerator 0, so it locates the $x$-intercept.
      - text: $x=3$
        rationale: This uses the ratio of the leading coefficients, which gives the horizontal asymptote, $y=3$.
      - text: $x=4$
        rationale: This solves $x+4=0$ with the wrong sign.
    explanation: |
      1. A vertical asymptote occurs where the denominator of a fully reduced fraction is 0.
      2. The numerator factors as $3(x-2)$, so nothing cancels with the denominator.
      3. Solve $x+4=0$ to get $x=-4$. Near that line, the graph rises or falls without bound.

  - id: drill-math-function-graphs-04
    conceptId: function-graphs
    difficulty: 2
    stem: The graph shown is the image of $y=|x|$ after a sequence of transformations. Which of the following is its equation?
    figure:
      type: diagram
      description: An upside-down V has its vertex at (2, 4) and crosses the x-axis at 0 and 4.
      xAxis: { min: -3, max: 7, step: 2, minorStep: 1 }
      yAxis: { min: -3, max: 6, step: 2, minorStep: 1 }
      hidesGrid: true
      elements:
        - { shape: line, points: [[-1.4, -2.8], [2, 4], [5.4, -2.8]], accent: true, arrow: both }
        - { shape: point, at: [2, 4], text: '$(2,4)$' }
        - { shape: point, at: [4, 0], text: '$(4,0)$', position: above-right }
    choices:
      - text: $y=-2|x+2|+4$
        rationale: Adding 2 inside moves the vertex left, to $(-2,4)$.
      - text: $y=-2|x-2|+4$
        correct: true
        rationale: This graph has its vertex at $(2,4)$ and passes through $(4,0)$.
      - text: $y=-|x-2|+4$
        rationale: This leaves out the vertical stretch, so it passes through $(4,2)$.
      - text: $y=-\frac12|x-2|+4$
        rationale: This finds the stretch by dividing the run by the rise.
    explanation: |
      1. The vertex has moved from the origin to $(2,4)$, so the equation has the form $y=a|x-2|+4$.
      2. Substitute the other labeled point to find the stretch: $0=a|4-2|+4$.
      3. Solving gives $a=-2$. The negative sign agrees with a graph that opens downward.

  - id: drill-math-function-graphs-05
    conceptId: function-graphs
    difficulty: 2
    stem: |
      Brine flows into a large tank. The salt concentration in the tank after $t$ minutes, in grams per liter, is modeled by the function below.

      $C(t)=\dfrac{40+18t}{200+3t}$

      According to the model, what value does the concentration approach as $t$ increases without bound?
    choices:
      - text: $0$
        rationale: This considers only the growing denominator. The numerator has the same degree and grows too.
      - text: $0.2$
        rationale: This divides the constant terms, which gives the starting concentration, $C(0)$.
      - text: $6$
        correct: true
        rationale: The degrees are equal, so the horizontal asymptote is at $\frac{18}{3}=6$.
      - text: $18$
        rationale: This takes the leading coefficient of the numerator without dividing by that of the denominator.
    explanation: |
      1. The value that a function approaches in the long run is the height of its horizontal asymptote.
      2. When $t$ is huge, the constants 40 and 200 hardly matter, even though they are written first. Keep only the highest-degree terms.
      3. The concentration approaches $\frac{18t}{3t}=6$ grams per liter.

  - id: drill-math-function-graphs-06
    conceptId: function-graphs
    difficulty: 2
    stem: The graph of the function $f$ is symmetric about the origin, and the graph of the function $g$ is symmetric about the $y$-axis. Given that $f(3)=8$ and $g(3)=5$, what is $f(-3)-g(-3)$?
    choices:
      - text: $-13$
        correct: true
        rationale: The symmetries give $f(-3)=-8$ and $g(-3)=5$.
      - text: $-3$
        rationale: This changes the sign of both outputs, but symmetry about the $y$-axis keeps the output the same.
      - text: $3$
        rationale: This keeps both outputs the same, but symmetry about the origin changes the sign of the output.
      - text: $13$
        rationale: This switches the two symmetries and computes $8-(-5)$.
    explanation: |
      1. Symmetry about the origin means that $f$ is odd. Both coordinates change sign, so $(3,8)$ is matched by $(-3,-8)$.
      2. Symmetry about the $y$-axis means that $g$ is even. Only $x$ changes sign, so $(3,5)$ is matched by $(-3,5)$.
      3. Subtract: $-8-5=-13$.

  - id: drill-math-function-graphs-07
    conceptId: function-graphs
    difficulty: 2
    stem: One of the following equations is graphed in the standard $(x,y)$ coordinate plane shown. Which one?
    figure:
      type: diagram
      description: A curve falls from the upper left, touches the x-axis at −2 without crossing it, rises to (0, 4), and then falls, crossing the x-axis at 1.
      xAxis: { min: -4, max: 3, step: 1 }
      yAxis: { min: -6, max: 9, step: 3, minorStep: 1 }
      stretches: true
      elements:
        - { shape: curve, expression: -(x+2)^2*(x-1), from: -3.6, to: 1.6 }
    choices:
      - text: $y=(x+2)^2(x-1)$
        rationale: This has the right zeros but the wrong sign. Its $y$-intercept is $-4$, and it rises on the right.
      - text: $y=(x-2)^2(x+1)$
        rationale: This copies the signs of the zeros into the factors, so it touches at 2 and crosses at $-1$.
      - text: $y=-(x+2)(x-1)^2$
        rationale: This squares the wrong factor, so it crosses at $-2$ and touches at 1.
      - text: $y=-(x+2)^2(x-1)$
        correct: true
        rationale: This touches the axis at $-2$, crosses it at 1, and has a $y$-intercept of 4.
    explanation: |
      1. The zeros are $-2$ and 1, so the factors are $x+2$ and $x-1$.
      2. A graph touches the axis and turns back where a factor has an even power. That happens at $-2$, so $x+2$ is squared.
      3. At $x=0$, the product $(x+2)^2(x-1)$ is $-4$. The graph shows 4, so a negative sign belongs in front.

  - id: drill-math-function-graphs-08
    conceptId: function-graphs
    difficulty: 2
    stem: The graph of $r(x)=\dfrac{x^2+x-6}{x^2-9}$ has a hole where a single point is missing. What are the coordinates of the hole?
    choices:
      - text: $\left(-3,\frac56\right)$
        correct: true
        rationale: The factor $x+3$ cancels, and the reduced fraction equals $\frac56$ at $x=-3$.
      - text: $(-3,1)$
        rationale: This substitutes $-3$ into the original fraction and treats $\frac00$ as 1.
      - text: $(2,0)$
        rationale: This uses the numerator's other factor. That point is the $x$-intercept, and it is on the graph.
      - text: $(3,6)$
        rationale: This evaluates only the numerator at $x=3$. The factor $x-3$ does not cancel, so it gives an asymptote.
    explanation: |
      1. Factor the numerator as $(x+3)(x-2)$ and the denominator as $(x+3)(x-3)$.
      2. A hole comes from the factor that cancels. That factor is $x+3$, so the hole is at $x=-3$.
      3. Find its height from the reduced fraction, $\frac{x-2}{x-3}$. Substituting $-3$ gives $\frac{-5}{-6}=\frac56$.

  - id: drill-math-function-graphs-09
    conceptId: function-graphs
    difficulty: 3
    stem: The graph of $y=f(x)$ has exactly 3 $x$-intercepts, at $-4$, 2, and 10. What is the sum of the $x$-intercepts of the graph of $y=-3f(2x+6)$?
    choices:
      - text: $-14$
        rationale: This halves each intercept and then subtracts 6. Because $2x+6=2(x+3)$, the shift after halving is only 3.
      - text: $-5$
        correct: true
        rationale: The new intercepts are $-5$, $-2$, and 2.
      - text: $13$
        rationale: This adds 6 to each intercept before halving, which shifts the graph the wrong way.
      - text: $34$
        rationale: This substitutes each old intercept into $2x+6$ instead of setting $2x+6$ equal to it.
    explanation: |
      1. Multiplying an output of 0 by $-3$ leaves it 0, so the outside factor does not move any $x$-intercept.
      2. The new graph meets the axis when the input of $f$ is one of its zeros. Set $2x+6$ equal to $-4$, 2, and 10.
      3. Subtract 6 and then halve, which gives $-5$, $-2$, and 2. Their sum is $-5$.

  - id: drill-math-function-graphs-10
    conceptId: function-graphs
    difficulty: 3
    stem: The complete graph of $y=f(x)$ consists of the 3 segments shown. Let $g(x)=f(|x|)$. How many solutions does the equation $|g(x)|=2$ have?
    figure:
      type: diagram
      description: Three connected segments join (−5, −1), (0, −3), (2, 3), and (5, −3), in that order.
      xAxis: { min: -6, max: 6, step: 3, minorStep: 1 }
      yAxis: { min: -4, max: 4, step: 2, minorStep: 1 }
      elements:
        - { shape: line, points: [[-5, -1], [0, -3], [2, 3], [5, -3]], accent: true }
        - { shape: point, at: [-5, -1] }
        - { shape: point, at: [5, -3] }
    choices:
      - text: $2$
        rationale: This ignores both absolute values and solves $f(x)=2$.
      - text: $4$
        rationale: This counts the solutions of $g(x)=2$ but not those of $g(x)=-2$.
      - text: $5$
        rationale: This solves $|f(x)|=2$. The graph of $g$ replaces the left side of $f$ with a mirror image of the right side.
      - text: $8$
        correct: true
        rationale: There are 4 positive solutions, and the opposite of each is also a solution.
    explanation: |
      1. Because $|x|$ is never negative, $g$ uses only the right side of $f$. Its graph is that side together with its mirror image across the $y$-axis.
      2. The equation $|g(x)|=2$ is true where the height is 2 or $-2$.
      3. For positive $x$, the graph crosses $y=2$ twice and $y=-2$ twice. The mirror image adds 4 more crossings, for a total of 8.

  - id: drill-math-function-graphs-11
    conceptId: function-graphs
    difficulty: 3
    stem: For certain constants $a$, $b$, and $c$, the graph of $y=\dfrac{ax+b}{2x+c}$ has the 2 dashed asymptotes shown and passes through $(-4,5)$. What is the value of $b$?
    figure:
      type: diagram
      description: A curve with two branches has the vertical asymptote x = −2 and the horizontal asymptote y = 3. Its upper left branch passes through (−4, 5).
      xAxis: { min: -10, max: 7, step: 1 }
      yAxis: { min: -4, max: 10, step: 1 }
      hidesGrid: true
      elements:
        - { shape: line, points: [[-2, -4], [-2, 10]], dashed: true }
        - { shape: line, points: [[-10, 3], [7, 3]], dashed: true }
        - { shape: curve, expression: (6*x+4)/(2*x+4), from: -10, to: 7 }
        - { shape: point, at: [-4, 5], text: '$(-4,5)$', position: above-left }
        - { shape: label, at: [-2, -3], text: $x=-2$, position: left }
        - { shape: label, at: [5, 3], text: $y=3$, position: above }
    choices:
      - text: $-36$
        rationale: This uses $c=-4$, which would put the vertical asymptote at $x=2$.
      - text: $-8$
        rationale: This uses $a=3$, but the horizontal asymptote is at $\frac a2$, not $a$.
      - text: $-6$
        rationale: This uses $c=2$, ignoring the coefficient of $x$ in the denominator.
      - text: $4$
        correct: true
        rationale: With $a=6$ and $c=4$, the given point requires $-24+b=-20$.
    explanation: |
      1. The denominator is 0 at the vertical asymptote, so $2(-2)+c=0$ and $c=4$.
      2. The horizontal asymptote is at the ratio of the leading coefficients, so $\frac a2=3$ and $a=6$.
      3. Substitute the point $(-4,5)$ to get $5=\frac{-24+b}{-4}$. Then $-24+b=-20$, which means that $b=4$.

  - id: drill-math-function-graphs-12
    conceptId: function-graphs
    difficulty: 3
    stem: The graph of $y=\dfrac{3x^2+kx+1}{x+2}$, where $k$ is a constant, has exactly 2 asymptotes. They intersect each other at $(-2,-5)$. What is the value of $k$?
    choices:
      - text: $-5$
        rationale: This divides by $x-2$ instead of $x+2$, which gives the line $y=3x+k+6$.
      - text: $1$
        rationale: This divides by $x$ alone, which gives the line $y=3x+k$. The 2 in the divisor changes the quotient.
      - text: $7$
        correct: true
        rationale: The slant asymptote is then $y=3x+1$, which meets $x=-2$ at a height of $-5$.
      - text: $9$
        rationale: This sets the numerator equal to $-5$ at $x=-2$. That value is the remainder, not the height of the asymptote.
    explanation: |
      1. One asymptote is $x=-2$. The numerator's degree is 1 more than the denominator's, so the other is a slant asymptote.
      2. Divide. Subtracting $3x(x+2)$ from the numerator leaves $(k-6)x+1$, so the quotient is $3x+(k-6)$.
      3. The line $y=3x+k-6$ must contain $(-2,-5)$. Solve $-5=-6+k-6$ to get $k=7$.
