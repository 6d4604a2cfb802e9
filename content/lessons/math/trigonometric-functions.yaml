conceptId: trigonometric-functions
body: |
  ## The rule

  Start at $(1,0)$ on a circle of radius 1 and turn counterclockwise through an angle $\theta$. **Cosine is your $x$-coordinate, and sine is your $y$-coordinate.** Half a turn is $180^\circ$, or $\pi$ radians.

  ![](unit-circle)

  That picture gives you the signs: cosine is positive on the right, and sine is positive on top. With the Pythagorean theorem, it also gives the identity you will use most:

  $\sin^2\theta+\cos^2\theta=1$

  To simplify an expression, rewrite everything in sines and cosines:

  - $\tan\theta=\frac{\sin\theta}{\cos\theta}$ and $\cot\theta=\frac{\cos\theta}{\sin\theta}$
  - $\sec\theta=\frac1{\cos\theta}$ and $\csc\theta=\frac1{\sin\theta}$

  In the graph of $y=a\sin(b(x-c))+d$, or the same with cosine, each constant has one job:

  - **Amplitude:** $|a|$, half the distance from lowest to highest.
  - **Period:** $\frac{2\pi}{|b|}$, the length of one cycle. For tangent, use $\frac{\pi}{|b|}$.
  - **Shift:** $c$ units to the right.
  - **Midline:** $y=d$.

  ## Worked example

  *If $\sin\theta=\frac7{25}$ and $\frac\pi2<\theta<\pi$, what is $\tan\theta$?*

  1. Find the size from a right triangle. The opposite side is 7 and the hypotenuse is 25, so the adjacent side is $\sqrt{625-49}=24$.
  2. Find the sign from the quadrant. This angle ends in Quadrant II, where $x$ is negative and $y$ is positive.
  3. Tangent is $\frac yx$, so $\tan\theta=-\frac7{24}$.

  ## The usual trap

  Your calculator reports only **one** angle. Ask it to solve $\sin\theta=0.5$ and it says $30^\circ$, but the circle has the same height at $150^\circ$. Sketch the circle and look for the second point. Before you press anything, check whether you need degree or radian mode.
figures:
  unit-circle:
    type: diagram
    caption: In Quadrant II, cosine is negative and sine is positive.
    description: A unit circle with a radius drawn at an obtuse angle theta from the positive x-axis. The radius ends at the point (cosine theta, sine theta), in the upper left quadrant.
    xAxis: { min: -1.3, max: 1.3, step: 1 }
    yAxis: { min: -1.3, max: 1.3, step: 1 }
    hidesGrid: true
    elements:
      - { shape: circle, center: [0, 0], radius: 1 }
      - { shape: line, points: [[-0.6, 0.8], [-0.6, 0]], dashed: true }
      - { shape: line, points: [[0, 0], [-0.6, 0.8]], accent: true }
      - { shape: angle, points: [[1, 0], [0, 0], [-0.6, 0.8]], text: '$\theta$' }
      - { shape: point, at: [-0.6, 0.8], text: '$(\cos\theta,\sin\theta)$', position: above-left }
      - { shape: label, at: [-0.33, 0.44], text: $1$, position: above-right }
