conceptId: triangles
body: |
  ## The rule

  In **every triangle**, the angles total $180^\circ$, and any two sides add to more than the third. Equal sides face equal angles, and the longest side faces the largest angle.

  In a **right triangle** with hypotenuse $c$, use $a^2+b^2=c^2$. You will save time by recognizing 3-4-5, 5-12-13, and their multiples, along with two special shapes:

  - **45°-45°-90°:** the sides are $x$, $x$, and $x\sqrt2$.
  - **30°-60°-90°:** the sides are $x$, $x\sqrt3$, and $2x$, with $x$ facing the $30^\circ$ angle.

  **Similar** triangles have the same shape, and two pairs of equal angles are enough to prove it. Look for them whenever you see parallel lines, shadows, or an altitude to a hypotenuse. If lengths are multiplied by $k$, then area is multiplied by $k^2$.

  **Congruent** triangles also have the same size. Matching sides (S) and angles (A) in the order SSS, SAS, ASA, or AAS proves it. SSA does not.

  ## Worked example

  *In the figure, $\overline{DE}$ is parallel to $\overline{BC}$. How long is $\overline{BC}$?*

  ![](nested)

  1. The parallel lines make equal angles, so $\triangle ADE$ is similar to $\triangle ABC$.
  2. Match whole sides. Side $AD=8$ corresponds to $AB=8+6=14$.
  3. The scale factor is $\frac{14}{8}=1.75$, so $BC=4(1.75)=7$.

  ## The usual trap

  When one triangle sits inside another, it is tempting to use the two numbers you can see, 8 and 6. But 6 is only a leftover piece, and it is **not a side of either triangle**. Using it gives $BC=3$, shorter than $\overline{DE}$.

  Sketch the two triangles separately and label their full sides before you write a proportion.
figures:
  nested:
    type: diagram
    description: Triangle ABC with D on side AB and E on side AC. Segment DE is parallel to BC. AD is 8, DB is 6, and DE is 4.
    elements:
      - { shape: polygon, points: [[0, 0], [8, 0], [8, 4]], fill: light }
      - { shape: polygon, points: [[0, 0], [14, 0], [14, 7]] }
      - { shape: label, at: [0, 0], text: $A$, position: below }
      - { shape: label, at: [8, 0], text: $D$, position: below }
      - { shape: label, at: [14, 0], text: $B$, position: below }
      - { shape: label, at: [14, 7], text: $C$, position: above }
      - { shape: label, at: [8, 4], text: $E$, position: above-left }
      - { shape: label, at: [4, 0], text: $8$, position: below }
      - { shape: label, at: [11, 0], text: $6$, position: below }
      - { shape: label, at: [8, 2], text: $4$, position: right }
