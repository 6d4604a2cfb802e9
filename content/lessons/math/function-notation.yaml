conceptId: function-notation
body: |
  ## The rule

  A function gives **exactly one output for each input**. Read $f(3)=7$ as "put in 3, get out 7." It also tells you that $(3,7)$ is on the graph.

  To evaluate, replace **every** $x$ with the input, in parentheses. If $f(x)=x^2-x$, then $f(-5)=(-5)^2-(-5)=30$. For a piecewise function, first find the condition that your input meets, and use only that rule.

  The **domain** is all the inputs, so read a graph from left to right. The **range** is all the outputs, so read from the lowest point to the highest.

  ![](domain-range)

  Given only a formula, start with all real numbers and throw out any input that would make you:

  - divide by zero
  - take the square root of a negative number
  - take the logarithm of zero or a negative number

  ## Worked example

  *If $f(x+2)=5x-1$ for all $x$, what is $f(6)$?*

  1. The input is everything inside the parentheses, so you need $x+2=6$.
  2. That happens when $x=4$.
  3. Put 4 in for $x$ on both sides: $f(6)=5(4)-1=19$.

  Substituting 6 for $x$ would have given you $f(8)$ instead.

  ## The usual trap

  "Find $f(4)$" and "solve $f(x)=4$" look alike but run in opposite directions. The first hands you the input, and the second hands you the output.

  For $f(x)=2x+10$, the first answer is 18 and the second is $-3$. Expect to see both among the choices. Before you calculate, ask, "Is this number going in or coming out?"
figures:
  domain-range:
    type: diagram
    caption: The domain runs from −3 to 4. The range runs from 1 to 5, and its top is not at an endpoint.
    description: A curve starts at (−3, 1), rises to its highest point at (1, 5), and falls to end at (4, 2.75).
    xAxis: { min: -4, max: 5, step: 1 }
    yAxis: { min: -1, max: 6, step: 1 }
    elements:
      - { shape: curve, expression: 5-0.25*(x-1)^2, from: -3, to: 4 }
      - { shape: point, at: [-3, 1] }
      - { shape: point, at: [1, 5] }
      - { shape: point, at: [4, 2.75] }
