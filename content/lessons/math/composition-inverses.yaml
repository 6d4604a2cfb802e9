conceptId: composition-inverses
body: |
  ## The rule

  A **composition** feeds the output of one function into another. For $f(g(x))$, also written $(f\circ g)(x)$, **work from the inside out**: $g$ acts first.

  Order matters. With $f(x)=x^2$ and $g(x)=x+3$, you get $f(g(2))=f(5)=25$, but $g(f(2))=g(4)=7$.

  An **inverse** runs a function backward. If $f(1)=4$, then $f^{-1}(4)=1$. Inputs and outputs trade places, and everything else follows from that:

  - To find a formula for $f^{-1}$, swap $x$ and $y$, then solve for $y$.
  - The domain of $f^{-1}$ is the range of $f$.
  - The two graphs are mirror images across the line $y=x$.

  ![](reflection)

  Only a *one-to-one* function, which never repeats an output, has an inverse function.

  ## Worked example

  *If $f(x)=\frac{x-1}{3}$ and $g(x)=x^2-4$, what is $f^{-1}(g(3))$?*

  1. Start inside: $g(3)=9-4=5$.
  2. Now $f^{-1}(5)$ asks, "Which input makes $f$ equal 5?"
  3. Solve $\frac{x-1}{3}=5$ to get $x=16$.

  You never needed a formula for the inverse. For a single value, setting the original function equal to that value is faster.

  ## The usual trap

  Both notations look like arithmetic, and neither is. The composition $f(g(x))$ is **not** the product $f(x)\cdot g(x)$, and the inverse $f^{-1}(x)$ is **not** the reciprocal $\frac{1}{f(x)}$.

  You can check any inverse in seconds by running your answer forward. In the example, $f(16)=\frac{15}{3}=5$, just as it should.
figures:
  reflection:
    type: diagram
    caption: Reflecting across y = x swaps the coordinates of every point.
    description: The graph of f passes through (1, 4), and the graph of its inverse passes through (4, 1). They are mirror images across the dashed line y = x.
    xAxis: { min: -3, max: 7, step: 1 }
    yAxis: { min: -3, max: 7, step: 1 }
    hidesGrid: true
    elements:
      - { shape: line, points: [[-2.5, -2.5], [6.5, 6.5]], dashed: true }
      - { shape: curve, expression: 2^(x+1), from: -3, to: 1.8 }
      - { shape: curve, expression: log(x)/log(2)-1, from: 0.25, to: 7 }
      - { shape: point, at: [1, 4], text: '$(1,4)$', position: right }
      - { shape: point, at: [4, 1], text: '$(4,1)$', position: above }
      - { shape: label, at: [1.7, 6.4], text: $f$, position: right }
      - { shape: label, at: [6.6, 1.8], text: '$f^{-1}$', position: above }
