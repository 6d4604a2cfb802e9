conceptId: angles-polygons
body: |
  ## The rule

  You rarely need to see the whole route in an angle problem. **Write in every angle you can find**, and one will lead to the next.

  - Angles that form a straight line total $180^\circ$. Two angles with that total are *supplementary*, and two that total $90^\circ$ are *complementary*.
  - Angles around a point total $360^\circ$.
  - Where two lines cross, opposite (*vertical*) angles are equal.

  When a line slants across two **parallel** lines, it makes only two sizes of angle. All the small ones are equal, all the large ones are equal, and small plus large is $180^\circ$.

  ![](transversal)

  The corners of a parallelogram work the same way. If a path bends between parallel lines, draw a third parallel line through the bend.

  A polygon with $n$ sides splits into $n-2$ triangles, so its **interior angles** total

  $(n-2)\cdot180^\circ$

  The **exterior angles** of a convex polygon, one at each vertex, always total $360^\circ$. They are the turns that you make in walking once around it.

  ## Worked example

  *Each interior angle of a regular polygon measures $140^\circ$. How many sides does it have?*

  1. Switch to the exterior angle: $180^\circ-140^\circ=40^\circ$.
  2. *Regular* means that all sides and all angles are equal, so every turn is $40^\circ$.
  3. A full trip takes $360\div40=9$ turns, so there are 9 sides.

  ## The usual trap

  When angles are labeled with expressions, it feels as if you are done once you find $x$. If the angle is $(3x+10)^\circ$ and $x=20$, expect both 20 and 70 among the choices, and 110 for the angle next door. Reread the question and make sure that you have the angle it names.
figures:
  transversal:
    type: diagram
    caption: With parallel lines, one angle gives you all eight.
    description: A line crosses two horizontal parallel lines. At both crossings, the upper right angle is 55 degrees and the upper left angle is 125 degrees.
    elements:
      - { shape: line, points: [[-4, 0], [6, 0]], arrow: both }
      - { shape: line, points: [[-4, 3], [6, 3]], arrow: both }
      - { shape: line, points: [[-0.91, -1.3], [3.361, 4.8]], accent: true }
      - { shape: angle, points: [[6, 0], [0, 0], [2.101, 3]], text: '$55^\circ$' }
      - { shape: angle, points: [[-4, 0], [0, 0], [2.101, 3]], text: '$125^\circ$' }
      - { shape: angle, points: [[6, 3], [2.101, 3], [3.361, 4.8]], text: '$55^\circ$' }
      - { shape: angle, points: [[-4, 3], [2.101, 3], [3.361, 4.8]], text: '$125^\circ$' }
