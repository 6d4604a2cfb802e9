subject: math
questions:
  - id: drill-math-triangles-01
    conceptId: triangles
    difficulty: 1
    stem: Side $\overline{AC}$ of $\triangle ABC$ is extended to $D$, as shown. What is the measure of $\angle A$?
    figure:
      type: diagram
      description: Triangle ABC with side AC extended past C to D. Angle B is 71 degrees, and exterior angle BCD is 124 degrees.
      elements:
        - { shape: polygon, points: [[0, 0], [4.221, 5.602], [8, 0]], fill: light }
        - { shape: line, points: [[8, 0], [11, 0]] }
        - { shape: angle, points: [[0, 0], [4.221, 5.602], [8, 0]], text: '$71^\circ$' }
        - { shape: angle, points: [[4.221, 5.602], [8, 0], [11, 0]], text: '$124^\circ$' }
        - { shape: label, at: [0, 0], text: $A$, position: below }
        - { shape: label, at: [4.221, 5.602], text: $B$, position: above }
        - { shape: label, at: [8, 0], text: $C$, position: below }
        - { shape: point, at: [11, 0], text: $D$, position: below }
    choices:
      - text: $53^\circ$
        correct: true
        rationale: The exterior angle equals the sum of $\angle A$ and $\angle B$, and $124-71=53$.
      - text: $56^\circ$
        rationale: This is $\angle ACB$, the supplement of the exterior angle.
      - text: $62^\circ$
        rationale: This halves the exterior angle, which works only when $\angle A$ and $\angle B$ are equal.
      - text: $109^\circ$
        rationale: This subtracts only $\angle B$ from $180^\circ$, leaving the total of the other two angles.
    explanation: |
      1. The two angles at $C$ form a line, so the one inside the triangle measures $180^\circ-124^\circ=56^\circ$.
      2. The angles of the triangle total $180^\circ$, so $\angle A$ measures $180^\circ-71^\circ-56^\circ=53^\circ$.
      3. For a faster route, an exterior angle equals the sum of the two far interior angles: $124^\circ-71^\circ=53^\circ$.

  - id: drill-math-triangles-02
    conceptId: triangles
    difficulty: 1
    stem: A rectangular pasture gate is 9 feet wide and 4 feet tall. A straight cable runs from one corner to the opposite corner. How many feet long is the cable?
    choices:
      - text: $\sqrt{13}$
        rationale: This adds the sides without squaring them first.
      - text: $\sqrt{26}$
        rationale: This doubles each side instead of squaring it.
      - text: $\sqrt{65}$
        rationale: This subtracts the squares, as if the 9-foot side were the hypotenuse.
      - text: $\sqrt{97}$
        correct: true
        rationale: The cable is the hypotenuse, and $9^2+4^2=97$.
    explanation: |
      1. The diagonal of a rectangle is the hypotenuse of a right triangle whose legs are the width and the height.
      2. By the Pythagorean theorem, $c^2=9^2+4^2=97$, so $c=\sqrt{97}$.
      3. Check the size. The cable must be longer than the 9-foot side, and $\sqrt{97}$ is about 9.8.

  - id: drill-math-triangles-03
    conceptId: triangles
    difficulty: 1
    stem: In $\triangle RST$, sides $\overline{RS}$ and $\overline{ST}$ are congruent, and $\angle S$ measures $44^\circ$. What is the measure of $\angle T$?
    choices:
      - text: $44^\circ$
        rationale: This makes $\angle T$ equal to $\angle S$. The equal angles are the two that face the congruent sides.
      - text: $68^\circ$
        correct: true
        rationale: Angles $R$ and $T$ share the remaining $136^\circ$ equally.
      - text: $92^\circ$
        rationale: This treats $\angle R$ and $\angle S$ as the equal angles and subtracts $44^\circ$ twice.
      - text: $136^\circ$
        rationale: This is the total of $\angle R$ and $\angle T$, before it is halved.
    explanation: |
      1. Sketch the triangle. The congruent sides meet at $S$, so the angles that face them, $\angle R$ and $\angle T$, are equal.
      2. Together, those two angles measure $180^\circ-44^\circ=136^\circ$.
      3. Split that total evenly to find that each measures $68^\circ$.

  - id: drill-math-triangles-04
    conceptId: triangles
    difficulty: 2
    stem: Two sides of a triangle are 7 inches long and 12 inches long. Which of the following CANNOT be the perimeter of the triangle, in inches?
    choices:
      - text: $25$
        rationale: The third side may be shorter than both given sides. A side of 6 works because $6+7>12$.
      - text: $26$
        rationale: Two sides may be equal. A third side of 7 works because $7+7>12$.
      - text: $37$
        rationale: The triangle need not be right or acute. A third side of 18 works because $7+12>18$.
      - text: $38$
        correct: true
        rationale: The third side would be 19, exactly $7+12$, so the sides would lie flat along one line.
    explanation: |
      1. The third side must be longer than the difference of the other two and shorter than their sum. It is strictly between 5 and 19 inches.
      2. Add the 19 inches that you already have. The perimeter is strictly between 24 and 38 inches, so it cannot equal 38.

  - id: drill-math-triangles-05
    conceptId: triangles
    difficulty: 2
    stem: A 6-foot fence post stands 12 feet from a 15-foot lamppost. Both are vertical and on level ground, as shown. How many feet long is the shadow that the fence post casts in the light from the top of the lamppost?
    figure:
      type: diagram
      description: A 15-foot lamppost and a 6-foot post stand 12 feet apart. A dashed ray from the top of the lamppost passes over the top of the post and meets the ground at the tip of the shadow.
      elements:
        - { shape: line, points: [[0, 15], [0, 0], [12, 0], [12, 6]] }
        - { shape: line, points: [[12, 0], [20, 0]], accent: true }
        - { shape: line, points: [[0, 15], [20, 0]], dashed: true }
        - { shape: angle, points: [[0, 15], [0, 0], [12, 0]], right: true }
        - { shape: angle, points: [[12, 6], [12, 0], [20, 0]], right: true }
        - { shape: point, at: [0, 15], open: true }
        - { shape: label, at: [0, 7.5], text: 15 ft, position: left }
        - { shape: label, at: [12, 3], text: 6 ft, position: left }
        - { shape: label, at: [6, 0], text: 12 ft, position: below }
        - { shape: label, at: [16, 0], text: shadow, position: below }
    choices:
      - text: $8$
        correct: true
        rationale: The triangles then have bases of 8 and 20, and $\frac{8}{6}=\frac{20}{15}$.
      - text: $18$
        rationale: The light falls 9 feet over a run of 12 feet. This scales 12 by $\frac96$ instead of by $\frac69$.
      - text: $20$
        rationale: This is the distance from the lamppost to the tip of the shadow.
      - text: $30$
        rationale: This scales 12 by $\frac{15}{6}$, as if 12 were the base of the small triangle.
    explanation: |
      1. Each post forms a right triangle with the ground and the ray of light. The triangles share the angle at the shadow's tip, so they are similar.
      2. Call the shadow's length $s$. The large triangle's whole base is $s+12$, so $\frac s6=\frac{s+12}{15}$.
      3. Cross multiply to get $15s=6s+72$, so $s=8$.

  - id: drill-math-triangles-06
    conceptId: triangles
    difficulty: 2
    stem: In $\triangle FGH$, shown with its altitude from $G$, the length of $\overline{FG}$ is 12 meters. What is the length of $\overline{FH}$, in meters?
    figure:
      type: diagram
      description: Triangle FGH with a 30 degree angle at F, a 45 degree angle at H, and FG equal to 12 meters. A dashed altitude runs from G to side FH.
      elements:
        - { shape: polygon, points: [[0, 0], [10.392, 6], [16.392, 0]], fill: light }
        - { shape: line, points: [[10.392, 6], [10.392, 0]], dashed: true }
        - { shape: angle, points: [[0, 0], [10.392, 0], [10.392, 6]], right: true }
        - { shape: angle, points: [[10.392, 6], [0, 0], [16.392, 0]], text: '$30^\circ$' }
        - { shape: angle, points: [[10.392, 6], [16.392, 0], [0, 0]], text: '$45^\circ$' }
        - { shape: label, at: [0, 0], text: $F$, position: below }
        - { shape: label, at: [10.392, 6], text: $G$, position: above }
        - { shape: label, at: [16.392, 0], text: $H$, position: below }
        - { shape: label, at: [5.196, 3], text: 12 m, position: above-left }
    choices:
      - text: $6\sqrt3$
        rationale: This is only the part of $\overline{FH}$ between $F$ and the altitude.
      - text: $6+6\sqrt2$
        rationale: This uses $\sqrt2$ for the longer leg of the 30°-60°-90° triangle. That ratio is $\sqrt3$.
      - text: $6+6\sqrt3$
        correct: true
        rationale: The altitude splits $\overline{FH}$ into parts of $6\sqrt3$ and 6.
      - text: $12\sqrt3$
        rationale: This doubles $6\sqrt3$, but the altitude does not bisect the base because the base angles differ.
    explanation: |
      1. The left triangle is a 30°-60°-90° triangle with a hypotenuse of 12. The altitude faces the $30^\circ$ angle, so it is 6, and the other leg is $6\sqrt3$.
      2. The other triangle is a 45°-45°-90° triangle, so its base equals its height, 6.
      3. Add the two parts of the base: $FH=6+6\sqrt3$.

  - id: drill-math-triangles-07
    conceptId: triangles
    difficulty: 2
    stem: Two sails are similar triangles with areas of 24 square feet and 54 square feet. The perimeter of the smaller sail is 28 feet. What is the perimeter of the larger sail, in feet?
    choices:
      - text: $42$
        correct: true
        rationale: The area ratio is $\frac94$, so the length ratio is $\frac32$.
      - text: $58$
        rationale: This adds the difference in area, 30, to the perimeter. Similar figures are related by multiplication.
      - text: $63$
        rationale: This multiplies the perimeter by the area ratio without taking its square root.
      - text: $141.75$
        rationale: This squares the area ratio instead of taking its square root.
    explanation: |
      1. Compare the areas: $\frac{54}{24}=\frac94$.
      2. The ratio of the areas is the square of the scale factor, so the scale factor is $\sqrt{\frac94}=\frac32$.
      3. Perimeter is a length, so it grows by the scale factor. The larger sail's perimeter is $28\cdot\frac32=42$ feet.

  - id: drill-math-triangles-08
    conceptId: triangles
    difficulty: 2
    stem: For $\triangle ABC$ and $\triangle XYZ$, it is known that $\overline{AB}\cong\overline{XY}$ and $\angle A\cong\angle X$. Which of the following additional facts is NOT always enough to prove that the triangles are congruent?
    choices:
      - text: $\overline{AC}\cong\overline{XZ}$
        rationale: This is enough. The known angle lies between the two known sides, which is side-angle-side.
      - text: $\overline{BC}\cong\overline{YZ}$
        correct: true
        rationale: The known angle is not between the two known sides, so two different triangles may fit.
      - text: $\angle B\cong\angle Y$
        rationale: This is enough. The known side lies between the two known angles, which is angle-side-angle.
      - text: $\angle C\cong\angle Z$
        rationale: This is enough, even though the side is not between the angles. Two angles fix the third, which is why angle-angle-side works.
    explanation: |
      1. Sketch one triangle and mark $\angle A$ and $\overline{AB}$. Any second angle fixes the shape, and the known side fixes the size.
      2. Knowing $\overline{AC}$ also works, because the angle is then between two known sides.
      3. Side $\overline{BC}$ is opposite the known angle. It may swing from $B$ to meet the third side at either of two points, so it does not guarantee congruence.

  - id: drill-math-triangles-09
    conceptId: triangles
    difficulty: 3
    stem: In right triangle $ABC$, $\overline{CD}$ is the altitude to the hypotenuse, $AC=15$, and $DB=16$. What is the perimeter of $\triangle ABC$?
    figure:
      type: diagram
      description: Triangle ABC has a right angle at C. Altitude CD meets hypotenuse AB at D. AC is 15, and DB is 16.
      elements:
        - { shape: polygon, points: [[0, 0], [25, 0], [9, 12]], fill: light }
        - { shape: line, points: [[9, 12], [9, 0]] }
        - { shape: angle, points: [[0, 0], [9, 12], [25, 0]], right: true }
        - { shape: angle, points: [[9, 12], [9, 0], [25, 0]], right: true }
        - { shape: label, at: [0, 0], text: $A$, position: below }
        - { shape: label, at: [25, 0], text: $B$, position: below }
        - { shape: label, at: [9, 12], text: $C$, position: above }
        - { shape: label, at: [9, 0], text: $D$, position: below }
        - { shape: label, at: [4.5, 6], text: $15$, position: above-left }
        - { shape: label, at: [17, 0], text: $16$, position: below }
    choices:
      - text: $48$
        rationale: This is the perimeter of $\triangle CDB$, whose sides are 12, 16, and 20.
      - text: $51$
        rationale: This adds 15, 20, and 16, leaving $\overline{AD}$ out of the hypotenuse.
      - text: $60$
        correct: true
        rationale: The sides of $\triangle ABC$ are 15, 20, and 25.
      - text: $72$
        rationale: This includes the altitude, 12, which is not a side of $\triangle ABC$.
    explanation: |
      1. Right triangles $ACD$ and $ABC$ share $\angle A$, so they are similar. Let $AD=x$ and compare the leg at $A$ with the hypotenuse in each: $\frac{x}{15}=\frac{15}{x+16}$.
      2. This gives $x^2+16x-225=0$, or $(x+25)(x-9)=0$. So $x=9$ and $AB=25$.
      3. By the Pythagorean theorem, $BC=\sqrt{25^2-15^2}=20$. The perimeter is $15+20+25=60$.

  - id: drill-math-triangles-10
    conceptId: triangles
    difficulty: 3
    stem: The parallel sides of trapezoid $PQRS$ are 8 centimeters and 12 centimeters long, and its diagonals meet at $T$. The area of shaded $\triangle PQT$ is 12 square centimeters. What is the area of the trapezoid, in square centimeters?
    figure:
      type: diagram
      description: Trapezoid PQRS with top side PQ of 8 centimeters parallel to bottom side SR of 12 centimeters. Diagonals PR and QS cross at T, and triangle PQT is shaded.
      elements:
        - { shape: polygon, points: [[1, 7.5], [9, 7.5], [5.4, 4.5]], fill: shaded }
        - { shape: polygon, points: [[1, 7.5], [9, 7.5], [12, 0], [0, 0]] }
        - { shape: line, points: [[0, 0], [5.4, 4.5], [12, 0]] }
        - { shape: label, at: [1, 7.5], text: $P$, position: above-left }
        - { shape: label, at: [9, 7.5], text: $Q$, position: above-right }
        - { shape: label, at: [12, 0], text: $R$, position: below }
        - { shape: label, at: [0, 0], text: $S$, position: below }
        - { shape: label, at: [5.4, 4.3], text: $T$, position: below }
        - { shape: label, at: [5, 7.5], text: 8 cm, position: above }
        - { shape: label, at: [6, 0], text: 12 cm, position: below }
    choices:
      - text: $60$
        rationale: This puts $T$ halfway between the parallel sides, which makes the height 6.
      - text: $75$
        correct: true
        rationale: The height is $3+4.5=7.5$, and the parallel sides average 10.
      - text: $97.5$
        rationale: This scales the height of $\triangle PQT$ by the area ratio, $\frac94$, instead of the length ratio.
      - text: $150$
        rationale: This multiplies the height by the sum of the parallel sides without halving.
    explanation: |
      1. The shaded triangle has a base of 8 and an area of 12, so its height is 3.
      2. The parallel sides make $\triangle RST$ similar to $\triangle PQT$, with a scale factor of $\frac{12}{8}=1.5$. Its height is $3(1.5)=4.5$.
      3. The two heights together span the trapezoid, so its area is $\frac{8+12}{2}(7.5)=75$.

  - id: drill-math-triangles-11
    conceptId: triangles
    difficulty: 3
    stem: A paper right triangle has legs $AC=18$ inches and $BC=12$ inches. It is folded so that $A$ lands on $B$ and is then unfolded, leaving the crease $\overline{DE}$ shown. What is the area of $\triangle ADE$, in square inches?
    figure:
      type: diagram
      description: Triangle ABC has a right angle at C. A dashed crease runs from D on leg AC to E on hypotenuse AB.
      elements:
        - { shape: polygon, points: [[0, 0], [18, 0], [18, 12]], fill: light }
        - { shape: line, points: [[13, 0], [9, 6]], dashed: true }
        - { shape: angle, points: [[0, 0], [18, 0], [18, 12]], right: true }
        - { shape: label, at: [0, 0], text: $A$, position: below }
        - { shape: label, at: [18, 12], text: $B$, position: above }
        - { shape: label, at: [18, 0], text: $C$, position: below }
        - { shape: label, at: [13, 0], text: $D$, position: below }
        - { shape: label, at: [9, 6], text: $E$, position: above-left }
    choices:
      - text: $15$
        rationale: This uses $DC=5$ as the base instead of $AD=13$.
      - text: $27$
        rationale: This assumes that $D$ is the midpoint of $\overline{AC}$. The fold bisects only $\overline{AB}$.
      - text: $30$
        rationale: This is the area of $\triangle BCD$, the part that the folded flap does not cover.
      - text: $39$
        correct: true
        rationale: The base $\overline{AD}$ is 13 inches, and $E$ is 6 inches above it.
    explanation: |
      1. The fold lays $\overline{DA}$ onto $\overline{DB}$, so they have the same length, $x$. That leaves $DC=18-x$.
      2. In right triangle $BCD$, $(18-x)^2+12^2=x^2$. This simplifies to $468=36x$, so $x=13$.
      3. The fold also makes $E$ the midpoint of $\overline{AB}$, so its height above $\overline{AC}$ is half of 12. The area is $\frac12(13)(6)=39$.

  - id: drill-math-triangles-12
    conceptId: triangles
    difficulty: 3
    stem: For how many integers $n$ is there an *obtuse* triangle whose side lengths are 9, 14, and $n$?
    choices:
      - text: $5$
        rationale: This counts only the triangles in which 14 is the longest side.
      - text: $6$
        rationale: This counts only the triangles in which $n$ is the longest side.
      - text: $11$
        correct: true
        rationale: The values are 6 through 10 and 17 through 22.
      - text: $17$
        rationale: This counts every triangle from $n=6$ through $n=22$, including the acute ones.
    explanation: |
      1. A triangle exists only if $5<n<23$. It is obtuse when the square of its longest side exceeds the sum of the other two squares.
      2. If $n$ is longest, $n^2>81+196=277$. That allows 17 through 22, or 6 values.
      3. If 14 is longest, $196>81+n^2$, so $n^2<115$. That allows 6 through 10, or 5 more values, for a total of 11.
