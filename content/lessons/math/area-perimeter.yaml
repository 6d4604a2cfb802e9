conceptId: area-perimeter
body: |
  ## The rule

  First decide what is being measured. **Perimeter** is the distance around, like a fence. **Area** is the surface inside, like a carpet, and it comes in square units.

  The test gives you no formula sheet, so know these areas:

  - **Rectangle or parallelogram:** $bh$
  - **Triangle:** $\frac{1}{2}bh$
  - **Trapezoid:** $\frac{1}{2}(b_1+b_2)h$, the average of the bases times the height
  - **Circle:** $\pi r^2$, while the distance around is $2\pi r$

  The height always meets the base at a right angle. A slanted side is not the height.

  An odd shape needs no new formula. Either **cut it** into familiar pieces and add, or **box it** in a rectangle and subtract what is missing.

  ## Worked example

  *A rectangular deck has one corner cut off, as shown. What are its area and perimeter?*

  ![](deck)

  1. Restore the corner. The full rectangle has an area of $10\cdot6=60$ square feet.
  2. The missing triangle has legs of $10-6=4$ and $6-3=3$, so its area is $\frac{1}{2}(4)(3)=6$. The deck's area is $60-6=54$ square feet.
  3. The slanted edge is that triangle's hypotenuse, $\sqrt{4^2+3^2}=5$.
  4. Walk around the outside, counting each edge once: $10+3+5+6+6=30$ feet.

  ## The usual trap

  You scale an area as if it were a length. A yard is 3 feet, but a square yard is 3 feet wide *and* 3 feet long, so it holds **9** square feet.

  The same thing happens when you enlarge a shape. Multiply every length by $k$, and the perimeter is multiplied by $k$, but the area is multiplied by $k^2$. When a problem mixes units, the safe habit is to convert the lengths first and find the area afterward.
figures:
  deck:
    type: diagram
    caption: The dashed lines complete the rectangle.
    description: A five-sided deck with a 10 ft bottom edge, 6 ft left edge, 6 ft top edge, 3 ft right edge and one slanted edge. Dashed lines restore the upper right corner.
    elements:
      - { shape: polygon, points: [[0, 0], [10, 0], [10, 3], [6, 6], [0, 6]], fill: light }
      - { shape: line, points: [[6, 6], [10, 6], [10, 3]], dashed: true }
      - { shape: angle, points: [[6, 6], [10, 6], [10, 3]], right: true }
      - { shape: label, at: [5, 0], text: 10 ft, position: below }
      - { shape: label, at: [0, 3], text: 6 ft, position: right }
      - { shape: label, at: [3, 6], text: 6 ft, position: above }
      - { shape: label, at: [10, 1.5], text: 3 ft, position: left }
