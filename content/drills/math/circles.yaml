subject: math
questions:
  - id: drill-math-circles-01
    conceptId: circles
    difficulty: 1
    stem: A circular drumhead has an area of $49\pi$ square inches. What is its circumference, in inches?
    choices:
      - text: $14\pi$
        correct: true
        rationale: The radius is 7, so the circumference is $2\pi(7)$.
      - text: $28\pi$
        rationale: This puts the diameter, 14, in place of the radius in $2\pi r$.
      - text: $49\pi$
        rationale: This finds the radius by halving 49 instead of taking its square root.
      - text: $98\pi$
        rationale: This uses 49 as the radius, but 49 is the square of the radius.
    explanation: |
      1. The radius links the area to the circumference, so find it first. From $\pi r^2=49\pi$, you get $r^2=49$ and $r=7$.
      2. Put that radius into the circumference formula. The distance around the drumhead is $2\pi r=2\pi(7)=14\pi$ inches, or about 44 inches.

  - id: drill-math-circles-02
    conceptId: circles
    difficulty: 1
    stem: Points $J$, $K$, and $L$ lie on the circle with center $O$, and $\angle JKL$ measures $52^\circ$. What is the measure of $\angle JOL$?
    figure:
      type: diagram
      description: A circle with center O. Inscribed angle JKL of 52 degrees and central angle JOL both open onto minor arc JL.
      elements:
        - { shape: circle, center: [0, 0], radius: 5 }
        - { shape: polygon, points: [[-3.94, -3.078], [-0.868, 4.924], [3.94, -3.078], [0, 0]] }
        - { shape: angle, points: [[-3.94, -3.078], [-0.868, 4.924], [3.94, -3.078]], text: '$52^\circ$' }
        - { shape: angle, points: [[-3.94, -3.078], [0, 0], [3.94, -3.078]], text: '?' }
        - { shape: point, at: [0, 0], text: $O$ }
        - { shape: point, at: [-3.94, -3.078], text: $J$, position: below-left }
        - { shape: point, at: [-0.868, 4.924], text: $K$ }
        - { shape: point, at: [3.94, -3.078], text: $L$, position: below-right }
    choices:
      - text: $26^\circ$
        rationale: This halves the inscribed angle. The central angle is the larger of the two.
      - text: $38^\circ$
        rationale: This subtracts from $90^\circ$, as if the two angles were complementary.
      - text: $52^\circ$
        rationale: This treats both angles as inscribed in the same arc, but $O$ is the center.
      - text: $104^\circ$
        correct: true
        rationale: A central angle is twice an inscribed angle that opens onto the same arc.
    explanation: |
      1. The vertex of $\angle JKL$ is on the circle, so it is an inscribed angle and measures half its arc. Minor arc $JL$ is therefore $2(52^\circ)=104^\circ$.
      2. The vertex of $\angle JOL$ is the center, so that angle equals the same arc, $104^\circ$.

  - id: drill-math-circles-03
    conceptId: circles
    difficulty: 1
    stem: The seat of a swing moves along a circular arc with a radius of 12 feet as its ropes turn through $75^\circ$. How many feet long is the arc?
    choices:
      - text: $5\pi$
        correct: true
        rationale: The arc is $\frac{75}{360}$ of the circumference, $24\pi$.
      - text: $10\pi$
        rationale: This divides the angle by 180 instead of 360 before multiplying by the circumference.
      - text: $24\pi$
        rationale: This is the circumference of the whole circle.
      - text: $30\pi$
        rationale: This takes the fraction of the circle's area, which gives the area of the sector.
    explanation: |
      1. A full circle with a radius of 12 feet has a circumference of $2\pi(12)=24\pi$ feet.
      2. The swing turns through 75 of the circle's 360 degrees, which is $\frac5{24}$ of a full turn.
      3. The arc is that same fraction of the circumference: $\frac5{24}(24\pi)=5\pi$.

  - id: drill-math-circles-04
    conceptId: circles
    difficulty: 2
    stem: A straight wiper turns through $120^\circ$ about point $P$ on a flat window. Its 15-inch blade begins 6 inches from $P$ and clears the shaded region shown. What is the area of that region, in square inches?
    figure:
      type: diagram
      description: A shaded band lies between two 120 degree arcs centered at P. The inner arc is 6 inches from P, and the band is 15 inches wide.
      elements:
        - { shape: arc, center: [0, 0], radius: 21, from: 0, to: 120, fill: shaded }
        - { shape: arc, center: [0, 0], radius: 6, from: 0, to: 120, fill: blank }
        - { shape: point, at: [0, 0], text: $P$, position: below-left }
        - { shape: label, at: [3.2, 0], text: 6 in, position: below }
        - { shape: label, at: [13.5, 0], text: 15 in, position: below }
    choices:
      - text: $75\pi$
        rationale: This treats the region as one sector of radius 15, as if the blade began at $P$.
      - text: $135\pi$
        correct: true
        rationale: The large sector's area is $147\pi$, and the small sector's is $12\pi$.
      - text: $147\pi$
        rationale: This is the whole large sector, including the part near $P$ that the blade misses.
      - text: $405\pi$
        rationale: This is the area of a full ring, as if the wiper turned through $360^\circ$.
    explanation: |
      1. The region is a large sector with a small sector removed. Their radii are $6+15=21$ inches and 6 inches.
      2. Full circles with those radii would differ in area by $441\pi-36\pi=405\pi$.
      3. The wiper covers $\frac{120}{360}=\frac13$ of a turn, so it clears $135\pi$ square inches.

  - id: drill-math-circles-05
    conceptId: circles
    difficulty: 2
    stem: The figure shows the circular cross section of a drainpipe that is less than half full. The pipe's inside radius is 20 centimeters, and the water's surface is 32 centimeters wide. How many centimeters deep is the water at its deepest point?
    figure:
      type: diagram
      description: A circle with a radius of 20 centimeters. A horizontal chord 32 centimeters long, below the center, marks the surface of the water.
      elements:
        - { shape: circle, center: [0, 0], radius: 20 }
        - { shape: line, points: [[-16, -12], [16, -12]], accent: true }
        - { shape: line, points: [[0, 0], [20, 0]], dashed: true }
        - { shape: point, at: [0, 0] }
        - { shape: label, at: [10, 0], text: 20 cm, position: above }
        - { shape: label, at: [0, -12], text: 32 cm, position: above }
        - { shape: label, at: [0, -15.7], text: water }
    choices:
      - text: $4$
        rationale: This subtracts half the width, 16, from the radius, but that length is horizontal.
      - text: $8$
        correct: true
        rationale: The surface is 12 centimeters below the center, and the bottom is 20 below it.
      - text: $12$
        rationale: This is the distance from the center down to the surface, not from the surface to the bottom.
      - text: $16$
        rationale: This halves the width, as if the water formed a semicircle.
    explanation: |
      1. Draw a perpendicular from the center to the surface. It cuts the 32-centimeter chord into halves of 16.
      2. Draw a radius to one end of the chord to complete a right triangle. The center is $\sqrt{20^2-16^2}=12$ centimeters above the surface.
      3. The bottom is one radius below the center, so the depth is $20-12=8$.

  - id: drill-math-circles-06
    conceptId: circles
    difficulty: 2
    stem: A bicycle wheel with a diameter of 26 inches rolls 500 *feet* along a straight path without slipping. Which of the following is closest to the number of revolutions that the wheel makes?
    choices:
      - text: $73$
        correct: true
        rationale: The wheel covers 6,000 inches at $26\pi$ inches per revolution.
      - text: $147$
        rationale: This uses $\pi r$ for the circumference, which is only halfway around.
      - text: $231$
        rationale: This divides the distance by the diameter instead of the circumference.
      - text: $462$
        rationale: This divides the distance by the radius, which counts radians instead of revolutions.
    explanation: |
      1. In one revolution, a wheel rolls forward by its circumference. Here that is $26\pi\approx81.7$ inches.
      2. Put the distance in the same unit: $500(12)=6{,}000$ inches.
      3. Divide the total distance by the distance per revolution. The wheel turns about $6{,}000\div81.7\approx73$ times.

  - id: drill-math-circles-07
    conceptId: circles
    difficulty: 2
    stem: Two segments from $P$ are tangent at $A$ and $B$ to the circle with center $O$, forming the $48^\circ$ angle shown. What is the degree measure of the arc from $A$ to $B$ that passes through $C$?
    figure:
      type: diagram
      description: Tangents PA and PB meet at a 48 degree angle at P, outside a circle with center O. Point C is on the side of the circle farthest from P.
      elements:
        - { shape: circle, center: [0, 0], radius: 5 }
        - { shape: line, points: [[2.034, 4.568], [12.293, 0], [2.034, -4.568]] }
        - { shape: angle, points: [[2.034, 4.568], [12.293, 0], [2.034, -4.568]], text: '$48^\circ$' }
        - { shape: point, at: [0, 0], text: $O$, position: left }
        - { shape: point, at: [2.034, 4.568], text: $A$, position: above-right }
        - { shape: point, at: [2.034, -4.568], text: $B$, position: below-right }
        - { shape: point, at: [-5, 0], text: $C$, position: left }
        - { shape: label, at: [12.293, 0], text: $P$, position: right }
    choices:
      - text: $96^\circ$
        rationale: This doubles $48^\circ$ as if it were an inscribed angle, but $P$ is not on the circle.
      - text: $132^\circ$
        rationale: This is the minor arc, which does not pass through $C$.
      - text: $228^\circ$
        correct: true
        rationale: The minor arc is $132^\circ$, and this is the rest of the circle.
      - text: $312^\circ$
        rationale: This subtracts $48^\circ$ from $360^\circ$ as if it were the central angle.
    explanation: |
      1. Draw radii $\overline{OA}$ and $\overline{OB}$. Each meets its tangent at a right angle.
      2. The angles of quadrilateral $OAPB$ total $360^\circ$, so the central angle is $360^\circ-90^\circ-90^\circ-48^\circ=132^\circ$. That is also the measure of the minor arc.
      3. The arc through $C$ is the rest of the circle: $360^\circ-132^\circ=228^\circ$.

  - id: drill-math-circles-08
    conceptId: circles
    difficulty: 2
    stem: Quadrilateral $WXYZ$ is inscribed in a circle with diameter $\overline{WX}$, and $\angle XWY$ measures $28^\circ$. What is the measure of $\angle WZY$?
    figure:
      type: diagram
      description: Points W, X, Y, and Z lie in that order on a circle, and WX is a diameter. Diagonal WY makes a 28 degree angle with WX.
      elements:
        - { shape: circle, center: [0, 0], radius: 5 }
        - { shape: polygon, points: [[-5, 0], [5, 0], [2.796, 4.145], [-2.113, 4.532]], fill: light }
        - { shape: line, points: [[-5, 0], [2.796, 4.145]] }
        - { shape: angle, points: [[5, 0], [-5, 0], [2.796, 4.145]], text: '$28^\circ$' }
        - { shape: label, at: [-5, 0], text: $W$, position: left }
        - { shape: label, at: [5, 0], text: $X$, position: right }
        - { shape: label, at: [2.796, 4.145], text: $Y$, position: above-right }
        - { shape: label, at: [-2.113, 4.532], text: $Z$, position: above-left }
    choices:
      - text: $56^\circ$
        rationale: This doubles $28^\circ$, which gives the measure of minor arc $XY$.
      - text: $62^\circ$
        rationale: This copies $\angle X$. Opposite angles of an inscribed quadrilateral are supplementary, not necessarily equal.
      - text: $90^\circ$
        rationale: This is $\angle WYX$. The sides of $\angle WZY$ do not end at both ends of a diameter.
      - text: $118^\circ$
        correct: true
        rationale: This angle is supplementary to $\angle X$, which measures $62^\circ$.
    explanation: |
      1. Angle $WYX$ is inscribed in a semicircle, so it is a right angle.
      2. The remaining angle of $\triangle WXY$, at $X$, measures $90^\circ-28^\circ=62^\circ$.
      3. Opposite angles of an inscribed quadrilateral total $180^\circ$, and $Z$ is opposite $X$. So $\angle WZY$ measures $180^\circ-62^\circ=118^\circ$.

  - id: drill-math-circles-09
    conceptId: circles
    difficulty: 3
    stem: Two spotlights make circles on a stage floor. Each circle has a radius of 6 feet and passes through the center of the other, as shown. What is the area, in square feet, of the shaded region that is lit by both?
    figure:
      type: diagram
      description: Two equal circles overlap so that each passes through the other's center. The centers are 6 feet apart, and the overlap is shaded.
      elements:
        - { shape: polygon, fill: shaded, points: [[3, -5.196], [3.857, -4.596], [4.596, -3.857], [5.196, -3], [5.638, -2.052], [5.909, -1.042], [6, 0], [5.909, 1.042], [5.638, 2.052], [5.196, 3], [4.596, 3.857], [3.857, 4.596], [3, 5.196], [2.143, 4.596], [1.404, 3.857], [0.804, 3], [0.362, 2.052], [0.091, 1.042], [0, 0], [0.091, -1.042], [0.362, -2.052], [0.804, -3], [1.404, -3.857], [2.143, -4.596]] }
        - { shape: circle, center: [0, 0], radius: 6 }
        - { shape: circle, center: [6, 0], radius: 6 }
        - { shape: line, points: [[0, 0], [6, 0]] }
        - { shape: point, at: [0, 0] }
        - { shape: point, at: [6, 0] }
        - { shape: label, at: [3, 0], text: 6 ft, position: above }
    choices:
      - text: $12\pi-9\sqrt3$
        rationale: This is one sector minus its triangle, which is only half of the overlap.
      - text: $18\sqrt3$
        rationale: This counts the two equilateral triangles and leaves out the four curved slivers beside them.
      - text: $24\pi-18\sqrt3$
        correct: true
        rationale: Each half of the overlap has an area of $12\pi-9\sqrt3$.
      - text: $24\pi$
        rationale: This adds two $120^\circ$ sectors, counting the rhombus that they share twice.
    explanation: |
      1. Join both centers to the two points where the circles cross. Every segment is a radius, so you get two equilateral triangles, each with an area of $\frac12(6)(3\sqrt3)=9\sqrt3$.
      2. At each center, the triangles span $120^\circ$. That sector has an area of $\frac13(36\pi)=12\pi$.
      3. The two sectors cover the overlap, but they cover both triangles twice. Subtract the triangles once: $24\pi-18\sqrt3$.

  - id: drill-math-circles-10
    conceptId: circles
    difficulty: 3
    stem: A tight belt runs around 2 pulleys whose radii are 8 inches and 2 inches and whose centers are 12 inches apart, as shown. Ignoring its thickness, how many inches long is the belt?
    figure:
      type: diagram
      description: A belt wraps, without crossing itself, around a large pulley of radius 8 inches and a small pulley of radius 2 inches. Its two straight parts are tangent to both pulleys. The centers are 12 inches apart.
      elements:
        - { shape: circle, center: [0, 0], radius: 8, fill: light }
        - { shape: circle, center: [12, 0], radius: 2, fill: light }
        - { shape: arc, center: [0, 0], radius: 8, from: 60, to: 300, accent: true }
        - { shape: arc, center: [12, 0], radius: 2, from: -60, to: 60, accent: true }
        - { shape: line, points: [[4, 6.928], [13, 1.732]], accent: true }
        - { shape: line, points: [[4, -6.928], [13, -1.732]], accent: true }
        - { shape: line, points: [[0, 0], [12, 0]], dashed: true }
        - { shape: line, points: [[0, 0], [0, 8]] }
        - { shape: point, at: [0, 0] }
        - { shape: point, at: [12, 0] }
        - { shape: label, at: [0, 4], text: 8 in, position: left }
        - { shape: line, points: [[12, 0], [14, 0]] }
        - { shape: label, at: [14, 0], text: 2 in, position: right }
    choices:
      - text: $8\pi+12\sqrt3$
        rationale: This switches the arcs, wrapping $120^\circ$ of the large pulley and $240^\circ$ of the small one.
      - text: $12\pi+6\sqrt3$
        rationale: This includes only one of the two straight parts.
      - text: $10\pi+12\sqrt3$
        rationale: This wraps half of each pulley, which happens only when the pulleys are the same size.
      - text: $12\pi+12\sqrt3$
        correct: true
        rationale: The two arcs total $12\pi$, and each straight part is $6\sqrt3$.
    explanation: |
      1. Draw radii to the ends of one straight part, then slide that part inward to the small center. You get a right triangle with hypotenuse 12 and one leg $8-2=6$.
      2. This is a 30°-60°-90° triangle, so each straight part is $6\sqrt3$, and the angle at the large center is $60^\circ$.
      3. The belt misses $2(60^\circ)$ of the large pulley and wraps $240^\circ$. It wraps $120^\circ$ of the small one. The arcs total $\frac23(16\pi)+\frac13(4\pi)=12\pi$.
      4. Add both straight parts: $12\pi+12\sqrt3$.

  - id: drill-math-circles-11
    conceptId: circles
    difficulty: 3
    stem: Perpendicular chords $\overline{AB}$ and $\overline{CD}$ intersect at $E$, with $AE=3$, $EB=15$, and $CE=5$. What is the area of the circle?
    figure:
      type: diagram
      description: In a circle, horizontal chord AB and vertical chord CD cross at a right angle at E. AE is 3, EB is 15, and CE is 5.
      elements:
        - { shape: circle, center: [6, -2], radius: 9.22 }
        - { shape: line, points: [[-3, 0], [15, 0]] }
        - { shape: line, points: [[0, 5], [0, -9]] }
        - { shape: angle, points: [[15, 0], [0, 0], [0, -9]], right: true }
        - { shape: label, at: [-3, 0], text: $A$, position: left }
        - { shape: label, at: [15, 0], text: $B$, position: right }
        - { shape: label, at: [0, 5], text: $C$, position: above-left }
        - { shape: label, at: [0, -9], text: $D$, position: below-left }
        - { shape: label, at: [0, 0], text: $E$, position: below-left }
        - { shape: label, at: [-1.2, 1.1], text: $3$ }
        - { shape: label, at: [7.5, 1.1], text: $15$ }
        - { shape: label, at: [0, 2.7], text: $5$, position: right }
    choices:
      - text: $81\pi$
        rationale: This treats $\overline{AB}$ as a diameter, but a diameter would bisect a chord that is perpendicular to it.
      - text: $85\pi$
        correct: true
        rationale: The center is 2 units from a chord of length 18, so $r^2=2^2+9^2$.
      - text: $117\pi$
        rationale: This pairs half of $\overline{AB}$ with 6, which is the center's distance from the other chord.
      - text: $130\pi$
        rationale: This uses the two half chords, 9 and 7, as legs, but they do not form a triangle with a radius.
    explanation: |
      1. When chords cross, the products of their parts are equal: $3(15)=5(ED)$. So $ED=9$ and $CD=14$.
      2. The center is level with the midpoint of $\overline{CD}$, which is $7-5=2$ units below $\overline{AB}$.
      3. That distance and half of $\overline{AB}$ are the legs of a right triangle whose hypotenuse is a radius. So $r^2=2^2+9^2=85$, and the area is $85\pi$.

  - id: drill-math-circles-12
    conceptId: circles
    difficulty: 3
    stem: A jeweler cuts a disk from a quarter circle of silver that has a radius of 10 millimeters. The disk is tangent to both straight edges and to the arc, as shown. What is the radius of the disk, in millimeters?
    figure:
      type: diagram
      description: A quarter circle of radius 10 millimeters contains a smaller circle that touches both straight edges and the curved edge.
      elements:
        - { shape: arc, center: [0, 0], radius: 10, from: 0, to: 90, fill: light }
        - { shape: circle, center: [4.142, 4.142], radius: 4.142, fill: shaded }
        - { shape: angle, points: [[10, 0], [0, 0], [0, 10]], right: true }
        - { shape: point, at: [4.142, 4.142] }
        - { shape: label, at: [5, 0], text: 10 mm, position: below }
    choices:
      - text: $\dfrac{10}{3}$
        rationale: This takes the distance from the corner to the disk's center to be $r+r$ instead of $r\sqrt2$.
      - text: $\dfrac{5\sqrt2}{2}$
        rationale: This fits the disk inside a square whose diagonal is 10. That disk would not reach the arc.
      - text: $10\sqrt2-10$
        correct: true
        rationale: This radius satisfies $r\sqrt2+r=10$.
      - text: $5$
        rationale: This uses 10 as the disk's diameter, ignoring the gap between the disk and the corner.
    explanation: |
      1. Draw the disk's radii to the two straight edges. They complete a square of side $r$, so the disk's center is $r\sqrt2$ from the corner.
      2. Continue along that diagonal for one more radius to reach the arc. The whole length is the quarter circle's radius: $r\sqrt2+r=10$.
      3. So $r=\frac{10}{\sqrt2+1}$. Multiply the top and bottom by $\sqrt2-1$ to get $10\sqrt2-10$, or compare decimals (about 4.14).
