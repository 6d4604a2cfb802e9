conceptId: inequalities
body: |
  ## The rule

  Solve an inequality as you would an equation, with one exception: **multiplying or dividing by a negative number reverses the symbol.** You can see why with plain numbers, since $2<5$ but $-2>-5$.

  On a graph, $<$ and $>$ get an open circle or a dashed line. The symbols $\le$ and $\ge$ get a closed circle or a solid line. To decide which side to shade, test an easy point.

  **Absolute value is distance.** Read $|x-3|$ as "the distance between $x$ and 3." That gives three patterns:

  - $|x-3|=4$ means exactly 4 away, so $x=-1$ or $x=7$.
  - $|x-3|<4$ means closer than 4, which is one interval: $-1<x<7$.
  - $|x-3|>4$ means farther than 4, which is two pieces: $x<-1$ or $x>7$.

  ![](distance)

  ## Worked example

  *Solve $10-|2x+1|\ge3$.*

  1. Get the absolute value alone first. Subtract 10 to get $-|2x+1|\ge-7$.
  2. Multiply by $-1$ and reverse the symbol: $|2x+1|\le7$.
  3. "Less than" means one interval, so $-7\le2x+1\le7$.
  4. Subtract 1 from all three parts and divide by 2 to get $-4\le x\le3$.

  ## The usual trap

  The wrong choices usually have the right numbers and the wrong direction, because forgetting to reverse the symbol is so easy.

  A five-second test catches it. Pick an easy number from your solution and put it into the *original* inequality. Above, $x=0$ gives $10-1\ge3$. That is true, so the solution should include 0, and it does.
figures:
  distance:
    type: diagram
    caption: The solutions of |x − 3| < 4 are less than 4 units from 3.
    description: Number line with open circles at −1 and 7 and the segment between them shaded. Arrows from 3 show a distance of 4 in each direction.
    xAxis: { min: -2, max: 8, step: 1 }
    elements:
      - { shape: line, points: [[-1, 0], [7, 0]], accent: true }
      - { shape: point, at: [-1, 0], open: true }
      - { shape: point, at: [7, 0], open: true }
      - { shape: line, points: [[3, 0.4], [3, 1]] }
      - { shape: line, points: [[-1, 0.7], [7, 0.7]], arrow: both }
      - { shape: label, at: [1, 0.7], text: 4 units, position: above }
      - { shape: label, at: [5, 0.7], text: 4 units, position: above }
