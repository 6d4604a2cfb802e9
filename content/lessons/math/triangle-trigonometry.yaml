conceptId: triangle-trigonometry
body: |
  ## The rule

  First ask, "Is there a right angle?"

  **If there is**, stand at the angle you care about and label the sides.

  ![](sides)

  Then use SOH-CAH-TOA to pick the ratio that links the side you know with the side you want:

  - **Sine** is opposite over hypotenuse.
  - **Cosine** is adjacent over hypotenuse.
  - **Tangent** is opposite over adjacent.

  To get an angle from a ratio, use an inverse, such as $\tan^{-1}$. Angles of elevation and depression are measured from the horizontal.

  **If there is not**, call the sides $a$, $b$, and $c$, facing angles $A$, $B$, and $C$. When you know a side and the angle facing it, use the **law of sines**:

  $\dfrac{a}{\sin A}=\dfrac{b}{\sin B}$

  When you know two sides and the angle between them, or all three sides, use the **law of cosines**:

  $c^2=a^2+b^2-2ab\cos C$

  Two sides and the angle between them also give the area, $\frac12ab\sin C$.

  ## Worked example

  *Two straight trails leave a cabin at a $120^\circ$ angle. One is 3 miles long and the other is 5. How far apart are their ends?*

  1. You know two sides and the angle between them, so use the law of cosines.
  2. Substitute: $c^2=9+25-30\cos120^\circ$.
  3. Because $\cos120^\circ=-\frac12$, the last term adds 15. So $c^2=49$, and the ends are 7 miles apart.

  ## The usual trap

  When the unknown is in the denominator, you must **divide**. From $\sin30^\circ=\frac8x$, you get $x=\frac{8}{\sin30^\circ}=16$, not $8\sin30^\circ=4$.

  Check that the longest side faces the largest angle. That also helps with the law of sines, where $\sin^{-1}$ never returns an obtuse angle, even when you need its supplement.
figures:
  sides:
    type: diagram
    caption: From the other acute angle, opposite and adjacent trade places.
    description: A right triangle with one acute angle marked theta. The leg facing theta is labeled opposite, the leg touching theta is labeled adjacent, and the side facing the right angle is labeled hypotenuse.
    elements:
      - { shape: polygon, points: [[0, 0], [8, 0], [8, 5]], fill: light }
      - { shape: angle, points: [[0, 0], [8, 0], [8, 5]], right: true }
      - { shape: angle, points: [[8, 0], [0, 0], [8, 5]], text: '$\theta$' }
      - { shape: label, at: [4, 0], text: adjacent, position: below }
      - { shape: label, at: [9.4, 2.5], text: opposite }
      - { shape: label, at: [4.2, 2.65], text: hypotenuse, position: above-left }
