id: geometry
name: Geometry
subject: math
order: 6
cards:
  - id: geometry-001
    front:
      text: What is the sum of the measures of two complementary angles?
    back:
      text: |
        $90^\circ$

        Side by side, they form a right angle. The complement of a $25^\circ$ angle measures $65^\circ$.
      plainText: |
        90°

        Side by side, they form a right angle. The complement of a 25° angle measures 65°.
  - id: geometry-002
    front:
      text: Adjacent angles of $130^\circ$ and $x^\circ$ together form a straight line. What is $x$?
      plainText: Adjacent angles of 130° and x° together form a straight line. What is x?
      figure:
        type: diagram
        description: A ray rises from a straight line, forming angles of 130 degrees and x degrees.
        elements:
          - { shape: line, points: [[-5, 0], [5, 0]], arrow: both }
          - { shape: line, points: [[0, 0], [3.214, 3.83]], arrow: end }
          - { shape: angle, points: [[-5, 0], [0, 0], [3.214, 3.83]], text: $130^\circ$ }
          - { shape: angle, points: [[5, 0], [0, 0], [3.214, 3.83]], text: $x^\circ$ }
    back:
      text: |
        $x = 50$

        Two angles that form a straight line are supplementary: they add to $180^\circ$.
      plainText: |
        x = 50

        Two angles that form a straight line are supplementary: they add to 180°.
  - id: geometry-003
    front:
      text: Two lines cross, forming a $56^\circ$ angle. The angle directly opposite it measures $x^\circ$. What is $x$?
      plainText: Two lines cross, forming a 56° angle. The angle directly opposite it measures x°. What is x?
      figure:
        type: diagram
        description: Two lines cross. The angle on the left is 56 degrees, and the opposite angle on the right is x degrees.
        elements:
          - { shape: line, points: [[-4.415, -2.347], [4.415, 2.347]] }
          - { shape: line, points: [[-4.415, 2.347], [4.415, -2.347]] }
          - { shape: angle, points: [[-4.415, 2.347], [0, 0], [-4.415, -2.347]], text: $56^\circ$ }
          - { shape: angle, points: [[4.415, 2.347], [0, 0], [4.415, -2.347]], text: $x^\circ$ }
    back:
      text: |
        $x = 56$

        Opposite angles formed by two crossing lines are vertical angles, which are always congruent.
      plainText: |
        x = 56

        Opposite angles formed by two crossing lines are vertical angles, which are always congruent.
  - id: geometry-004
    front:
      text: A transversal crosses two parallel lines. How are the measures of alternate interior angles $a$ and $b$ related?
      plainText: A transversal crosses two parallel lines. How are the measures of alternate interior angles a and b related?
      figure:
        type: diagram
        description: A transversal crosses two parallel lines. Angles a and b lie between the parallel lines, at different intersections and on opposite sides of the transversal.
        elements:
          - { shape: line, points: [[0, 0], [10, 0]], arrow: both }
          - { shape: line, points: [[0, 3], [10, 3]], arrow: both }
          - { shape: line, points: [[2.3, -1.2], [7.7, 4.2]] }
          - { shape: angle, points: [[0, 3], [6.5, 3], [3.5, 0]], text: $a$ }
          - { shape: angle, points: [[10, 0], [3.5, 0], [6.5, 3]], text: $b$ }
    back:
      text: |
        $a = b$

        When a slanted transversal crosses parallel lines, all four acute angles are congruent, and so are all four obtuse angles.
      plainText: |
        a = b

        When a slanted transversal crosses parallel lines, all four acute angles are congruent, and so are all four obtuse angles.
  - id: geometry-005
    front:
      text: A transversal crosses two parallel lines. How are the measures of same-side interior angles $c$ and $d$ related?
      plainText: A transversal crosses two parallel lines. How are the measures of same-side interior angles c and d related?
      figure:
        type: diagram
        description: A transversal crosses two parallel lines. Angles c and d lie between the parallel lines, on the same side of the transversal.
        elements:
          - { shape: line, points: [[0, 0], [10, 0]], arrow: both }
          - { shape: line, points: [[0, 3], [10, 3]], arrow: both }
          - { shape: line, points: [[6.8, -1.2], [3.2, 4.2]] }
          - { shape: angle, points: [[10, 3], [4, 3], [6, 0]], text: $c$ }
          - { shape: angle, points: [[10, 0], [6, 0], [4, 3]], text: $d$ }
    back:
      text: |
        $c + d = 180^\circ$

        They are supplementary. For the same reason, neighboring angles of a parallelogram add to $180^\circ$.
      plainText: |
        c + d = 180°

        They are supplementary. For the same reason, neighboring angles of a parallelogram add to 180°.
  - id: geometry-006
    front:
      text: Two angles of a triangle measure $48^\circ$ and $62^\circ$. What is the measure of the third?
      plainText: Two angles of a triangle measure 48° and 62°. What is the measure of the third?
    back:
      text: |
        $70^\circ$

        The three interior angles of a triangle add to $180^\circ$.
      plainText: |
        70°

        The three interior angles of a triangle add to 180°.
  - id: geometry-007
    front:
      text: A triangle has interior angles of $45^\circ$ and $75^\circ$. The exterior angle at the third vertex measures $x^\circ$. What is $x$?
      plainText: A triangle has interior angles of 45° and 75°. The exterior angle at the third vertex measures x°. What is x?
      figure:
        type: diagram
        description: A triangle with angles of 45 and 75 degrees. Its base extends past the third vertex, forming an exterior angle of x degrees.
        elements:
          - { shape: polygon, points: [[0, 0], [6.309, 0], [4, 4]], fill: light }
          - { shape: line, points: [[6.309, 0], [9, 0]], arrow: end }
          - { shape: angle, points: [[6.309, 0], [0, 0], [4, 4]], text: $45^\circ$ }
          - { shape: angle, points: [[0, 0], [4, 4], [6.309, 0]], text: $75^\circ$ }
          - { shape: angle, points: [[9, 0], [6.309, 0], [4, 4]], text: $x^\circ$ }
    back:
      text: |
        $x = 120$

        An exterior angle of a triangle equals the sum of the two interior angles that are not next to it.
      plainText: |
        x = 120

        An exterior angle of a triangle equals the sum of the two interior angles that are not next to it.
  - id: geometry-008
    front:
      text: In $\triangle ABC$, $AB = AC$ and $\angle A$ measures $80^\circ$. What is the measure of $\angle B$?
      plainText: In △ABC, AB = AC and ∠A measures 80°. What is the measure of ∠B?
      figure:
        type: diagram
        description: Triangle ABC with sides AB and AC marked congruent and an 80 degree angle at A.
        elements:
          - { shape: polygon, points: [[-4, 0], [4, 0], [0, 4.767]], fill: light }
          - { shape: line, points: [[-4, 0], [0, 4.767]], tickCount: 1 }
          - { shape: line, points: [[4, 0], [0, 4.767]], tickCount: 1 }
          - { shape: angle, points: [[-4, 0], [0, 4.767], [4, 0]], text: $80^\circ$ }
          - { shape: label, at: [0, 4.767], text: $A$, position: above }
          - { shape: label, at: [-4, 0], text: $B$, position: below }
          - { shape: label, at: [4, 0], text: $C$, position: below }
    back:
      text: |
        $50^\circ$

        In an isosceles triangle, the angles opposite the equal sides are equal. They split the remaining $100^\circ$.
      plainText: |
        50°

        In an isosceles triangle, the angles opposite the equal sides are equal. They split the remaining 100°.
  - id: geometry-009
    front:
      text: Two sides of a triangle have lengths 5 and 9. What are the possible lengths $x$ of the third side?
      plainText: Two sides of a triangle have lengths 5 and 9. What are the possible lengths x of the third side?
    back:
      text: |
        $4 < x < 14$

        The third side must be longer than the difference of the other two and shorter than their sum.
      plainText: |
        4 < x < 14

        The third side must be longer than the difference of the other two and shorter than their sum.
  - id: geometry-010
    front:
      text: In $\triangle PQR$, $\angle Q$ is the largest angle. Which side is the longest?
      plainText: In △PQR, ∠Q is the largest angle. Which side is the longest?
    back:
      text: |
        $\overline{PR}$

        The longest side lies opposite the largest angle, and the shortest side lies opposite the smallest.
      plainText: |
        PR

        The longest side lies opposite the largest angle, and the shortest side lies opposite the smallest.
  - id: geometry-011
    front:
      text: Which equation relates the legs $a$ and $b$ of a right triangle to its hypotenuse $c$?
      plainText: Which equation relates the legs a and b of a right triangle to its hypotenuse c?
      figure:
        type: diagram
        description: A right triangle with legs a and b and hypotenuse c.
        elements:
          - { shape: polygon, points: [[0, 0], [8, 0], [0, 4]], fill: light }
          - { shape: angle, points: [[8, 0], [0, 0], [0, 4]], right: true }
          - { shape: label, at: [0, 2], text: $a$, position: left }
          - { shape: label, at: [4, 0], text: $b$, position: below }
          - { shape: label, at: [4, 2], text: $c$, position: above-right }
    back:
      text: |
        $a^2 + b^2 = c^2$

        This is the Pythagorean theorem. To find a missing leg, subtract the squares before taking the square root.
      plainText: |
        a² + b² = c²

        This is the Pythagorean theorem. To find a missing leg, subtract the squares before taking the square root.
  - id: geometry-012
    front:
      text: A right triangle has a leg of length 10 and a hypotenuse of length 26. How long is the other leg?
    back:
      text: |
        $24$

        This is the 5-12-13 triple, doubled. Watch also for multiples of 3-4-5, 8-15-17, and 7-24-25.
      plainText: |
        24

        This is the 5-12-13 triple, doubled. Watch also for multiples of 3-4-5, 8-15-17, and 7-24-25.
  - id: geometry-013
    front:
      text: Each leg of a 45°-45°-90° triangle has length $x$. How long is the hypotenuse?
      plainText: Each leg of a 45°-45°-90° triangle has length x. How long is the hypotenuse?
    back:
      text: |
        $x\sqrt{2}$

        This triangle is half of a square, so a square's diagonal is its side times $\sqrt{2}$.
      plainText: |
        x√2

        This triangle is half of a square, so a square's diagonal is its side times √2.
      figure:
        type: diagram
        description: A right triangle with two 45 degree angles, legs of length x and a hypotenuse of x times the square root of 2.
        elements:
          - { shape: polygon, points: [[0, 0], [5, 0], [5, 5]], fill: light }
          - { shape: angle, points: [[0, 0], [5, 0], [5, 5]], right: true }
          - { shape: angle, points: [[5, 0], [0, 0], [5, 5]], text: $45^\circ$ }
          - { shape: angle, points: [[0, 0], [5, 5], [5, 0]], text: $45^\circ$ }
          - { shape: label, at: [2.5, 0], text: $x$, position: below }
          - { shape: label, at: [5, 2.5], text: $x$, position: right }
          - { shape: label, at: [2.5, 2.5], text: '$x\sqrt{2}$', position: above-left }
  - id: geometry-014
    front:
      text: From shortest to longest, what is the ratio of the sides of a 30°-60°-90° triangle?
    back:
      text: |
        $1 : \sqrt{3} : 2$

        Find the short leg first. It lies opposite the $30^\circ$ angle and is half the hypotenuse.
      plainText: |
        1 : √3 : 2

        Find the short leg first. It lies opposite the 30° angle and is half the hypotenuse.
      figure:
        type: diagram
        description: A right triangle with side x opposite the 30 degree angle, x times the square root of 3 opposite the 60 degree angle, and hypotenuse 2x.
        elements:
          - { shape: polygon, points: [[0, 0], [6.928, 0], [6.928, 4]], fill: light }
          - { shape: angle, points: [[0, 0], [6.928, 0], [6.928, 4]], right: true }
          - { shape: angle, points: [[6.928, 0], [0, 0], [6.928, 4]], text: $30^\circ$ }
          - { shape: angle, points: [[0, 0], [6.928, 4], [6.928, 0]], text: $60^\circ$ }
          - { shape: label, at: [3.464, 0], text: '$x\sqrt{3}$', position: below }
          - { shape: label, at: [6.928, 2], text: $x$, position: right }
          - { shape: label, at: [3.464, 2], text: $2x$, position: above-left }
  - id: geometry-015
    front:
      text: 'Which of these does not prove that two triangles are congruent: SSS, SAS, SSA, ASA, or AAS?'
    back:
      text: |
        ## SSA

        Two sides and an angle that is not between them can fit two different triangles.
  - id: geometry-016
    front:
      text: To prove two triangles similar from angles alone, at least how many pairs of angles must you show are congruent?
    back:
      text: |
        ## Two

        The third pair must then match too. Similar triangles have the same shape, so their corresponding sides are proportional.
  - id: geometry-017
    front:
      text: In $\triangle ABC$, $\overline{DE} \parallel \overline{BC}$, with $D$ on $\overline{AB}$ and $E$ on $\overline{AC}$. If $AD = 4$, $DB = 2$, and $DE = 6$, find $BC$.
      plainText: In △ABC, DE ∥ BC, with D on AB and E on AC. If AD = 4, DB = 2, and DE = 6, find BC.
      figure:
        type: diagram
        description: Triangle ABC with segment DE parallel to base BC. D is on AB and E is on AC. AD is 4, DB is 2 and DE is 6.
        elements:
          - { shape: polygon, points: [[0, 0], [9, 0], [3.6, 4.8]], fill: light }
          - { shape: line, points: [[1.2, 1.6], [7.2, 1.6]] }
          - { shape: label, at: [3.6, 4.8], text: $A$, position: above }
          - { shape: label, at: [0, 0], text: $B$, position: below }
          - { shape: label, at: [9, 0], text: $C$, position: below }
          - { shape: point, at: [1.2, 1.6], text: $D$, position: above-left }
          - { shape: point, at: [7.2, 1.6], text: $E$, position: above-right }
          - { shape: label, at: [2.4, 3.2], text: $4$, position: above-left }
          - { shape: label, at: [0.5, 0.67], text: $2$, position: above-left }
          - { shape: label, at: [4.2, 1.6], text: $6$, position: above }
    back:
      text: |
        $BC = 9$

        The parallel segment makes $\triangle ADE$ similar to $\triangle ABC$. Compare whole sides: $AB = 6$, so $\frac{4}{6} = \frac{6}{BC}$.
      plainText: |
        BC = 9

        The parallel segment makes △ADE similar to △ABC. Compare whole sides: AB = 6, so 4/6 = 6/BC.
  - id: geometry-018
    front:
      text: Two similar figures have corresponding sides in the ratio $2:5$. What is the ratio of their areas?
      plainText: Two similar figures have corresponding sides in the ratio 2:5. What is the ratio of their areas?
    back:
      text: |
        $4 : 25$

        Square the ratio of lengths to get the ratio of areas. Perimeters are lengths, so they stay at $2 : 5$.
      plainText: |
        4 : 25

        Square the ratio of lengths to get the ratio of areas. Perimeters are lengths, so they stay at 2 : 5.
  - id: geometry-019
    front:
      text: What is the sum of the interior angle measures of a polygon with $n$ sides?
      plainText: What is the sum of the interior angle measures of a polygon with n sides?
    back:
      text: |
        $(n - 2) \cdot 180^\circ$

        The polygon splits into $n - 2$ triangles. A pentagon makes three, for a total of $540^\circ$.
      plainText: |
        (n − 2) · 180°

        The polygon splits into n − 2 triangles. A pentagon makes three, for a total of 540°.
      figure:
        type: diagram
        description: Two diagonals from one vertex split a pentagon into three triangles, each labeled 180 degrees.
        elements:
          - { shape: polygon, points: [[0, 5], [-4.755, 1.545], [-2.939, -4.045], [2.939, -4.045], [4.755, 1.545]], fill: light }
          - { shape: line, points: [[-2.939, -4.045], [0, 5], [2.939, -4.045]], dashed: true }
          - { shape: label, at: [-2.8, 0.9], text: $180^\circ$ }
          - { shape: label, at: [0, -1.6], text: $180^\circ$ }
          - { shape: label, at: [2.9, 0.9], text: $180^\circ$ }
  - id: geometry-020
    front:
      text: What is the sum of the exterior angle measures of a convex polygon, taking one at each vertex?
    back:
      text: |
        $360^\circ$

        The number of sides does not matter. Walking once around the polygon turns you through one full circle.
      plainText: |
        360°

        The number of sides does not matter. Walking once around the polygon turns you through one full circle.
  - id: geometry-021
    front:
      text: What is the measure of each interior angle of a regular octagon?
    back:
      text: |
        $135^\circ$

        Each exterior angle is $360^\circ \div 8 = 45^\circ$. Subtract that from $180^\circ$. This method works for any regular polygon.
      plainText: |
        135°

        Each exterior angle is 360° ÷ 8 = 45°. Subtract that from 180°. This method works for any regular polygon.
  - id: geometry-022
    front:
      text: The diagonals of parallelogram $ABCD$ meet at $E$. If $AC = 14$, what is $AE$?
      plainText: The diagonals of parallelogram ABCD meet at E. If AC = 14, what is AE?
    back:
      text: |
        $AE = 7$

        The diagonals of a parallelogram bisect each other. They have equal lengths only when the parallelogram is a rectangle.
      plainText: |
        AE = 7

        The diagonals of a parallelogram bisect each other. They have equal lengths only when the parallelogram is a rectangle.
  - id: geometry-023
    front:
      text: At what angle do the diagonals of a rhombus meet?
    back:
      text: |
        $90^\circ$

        They cut the rhombus into four congruent right triangles, so you can find a side with the Pythagorean theorem.
      plainText: |
        90°

        They cut the rhombus into four congruent right triangles, so you can find a side with the Pythagorean theorem.
      figure:
        type: diagram
        description: A rhombus whose dashed diagonals cross at a right angle.
        elements:
          - { shape: polygon, points: [[-5, 0], [0, -2.6], [5, 0], [0, 2.6]], fill: light }
          - { shape: line, points: [[-5, 0], [5, 0]], dashed: true }
          - { shape: line, points: [[0, -2.6], [0, 2.6]], dashed: true }
          - { shape: angle, points: [[5, 0], [0, 0], [0, 2.6]], right: true }
  - id: geometry-024
    front:
      text: What is the perimeter of a rectangle with length $l$ and width $w$?
      plainText: What is the perimeter of a rectangle with length l and width w?
    back:
      text: |
        $P = 2l + 2w$

        Perimeter is the distance around. Fencing and trim call for perimeter, while carpet and paint call for area, $lw$.
      plainText: |
        P = 2l + 2w

        Perimeter is the distance around. Fencing and trim call for perimeter, while carpet and paint call for area, lw.
  - id: geometry-025
    front:
      text: What is the area of a triangle with base $b$ and height $h$?
      plainText: What is the area of a triangle with base b and height h?
      figure:
        type: diagram
        description: A triangle with base b and a dashed height h drawn perpendicular to the base.
        elements:
          - { shape: polygon, points: [[0, 0], [9, 0], [3, 4.5]], fill: light }
          - { shape: line, points: [[3, 0], [3, 4.5]], dashed: true }
          - { shape: angle, points: [[9, 0], [3, 0], [3, 4.5]], right: true }
          - { shape: label, at: [4.5, 0], text: $b$, position: below }
          - { shape: label, at: [3, 2], text: $h$, position: right }
    back:
      text: |
        $A = \frac{1}{2}bh$

        The height must be perpendicular to the base. In a right triangle, use the two legs.
      plainText: |
        A = (1/2)bh

        The height must be perpendicular to the base. In a right triangle, use the two legs.
  - id: geometry-026
    front:
      text: What is the area of an equilateral triangle with side length $s$?
      plainText: What is the area of an equilateral triangle with side length s?
    back:
      text: |
        $A = \frac{s^2\sqrt{3}}{4}$

        An altitude splits it into two 30°-60°-90° triangles, so its height is $\frac{s\sqrt{3}}{2}$.
      plainText: |
        A = (s²√3)/4

        An altitude splits it into two 30°-60°-90° triangles, so its height is (s√3)/2.
  - id: geometry-027
    front:
      text: A parallelogram has base 8, slanted side 5, and height 4. What is its area?
      figure:
        type: diagram
        description: A parallelogram with base 8, slanted side 5 and a dashed perpendicular height of 4.
        elements:
          - { shape: polygon, points: [[0, 0], [8, 0], [11, 4], [3, 4]], fill: light }
          - { shape: line, points: [[3, 0], [3, 4]], dashed: true }
          - { shape: angle, points: [[8, 0], [3, 0], [3, 4]], right: true }
          - { shape: label, at: [7, 4], text: $8$, position: above }
          - { shape: label, at: [1.5, 2], text: $5$, position: above-left }
          - { shape: label, at: [3, 2], text: $4$, position: right }
    back:
      text: |
        $32$

        Use $A = bh$ with the perpendicular height. The slanted side is not needed.
      plainText: |
        32

        Use A = bh with the perpendicular height. The slanted side is not needed.
  - id: geometry-028
    front:
      text: What is the area of a trapezoid with bases $b_1$ and $b_2$ and height $h$?
      plainText: What is the area of a trapezoid with bases b₁ and b₂ and height h?
      figure:
        type: diagram
        description: A trapezoid with parallel bases b sub 1 and b sub 2 and a dashed perpendicular height h.
        elements:
          - { shape: polygon, points: [[0, 0], [10, 0], [7, 4], [2, 4]], fill: light }
          - { shape: line, points: [[2, 0], [2, 4]], dashed: true }
          - { shape: angle, points: [[10, 0], [2, 0], [2, 4]], right: true }
          - { shape: label, at: [4.5, 4], text: $b_1$, position: above }
          - { shape: label, at: [5, 0], text: $b_2$, position: below }
          - { shape: label, at: [2, 2], text: $h$, position: right }
    back:
      text: |
        $A = \frac{1}{2}(b_1 + b_2)h$

        Average the two parallel sides, then multiply by the height.
      plainText: |
        A = (1/2)(b₁ + b₂)h

        Average the two parallel sides, then multiply by the height.
  - id: geometry-029
    front:
      text: A 4-by-2 rectangle is cut from one corner of a 10-by-5 rectangle. What area remains?
      figure:
        type: diagram
        description: A 10 by 5 rectangle with a dashed 4 by 2 rectangle removed from its upper right corner.
        elements:
          - { shape: polygon, points: [[0, 0], [10, 0], [10, 3], [6, 3], [6, 5], [0, 5]], fill: shaded }
          - { shape: line, points: [[6, 5], [10, 5], [10, 3]], dashed: true }
          - { shape: label, at: [5, 0], text: $10$, position: below }
          - { shape: label, at: [0, 2.5], text: $5$, position: left }
          - { shape: label, at: [8, 5], text: $4$, position: above }
          - { shape: label, at: [10, 4], text: $2$, position: right }
    back:
      text: |
        $42$

        For a shaded or irregular region, subtract the missing part from the whole: $50 - 8 = 42$.
      plainText: |
        42

        For a shaded or irregular region, subtract the missing part from the whole: 50 − 8 = 42.
  - id: geometry-030
    front:
      text: How many square feet are in one square yard?
    back:
      text: |
        ## 9 square feet

        A square yard is 3 feet by 3 feet. To convert an area, square the conversion factor for length.
  - id: geometry-031
    front:
      text: What is the circumference of a circle with radius $r$?
      plainText: What is the circumference of a circle with radius r?
    back:
      text: |
        $C = 2\pi r$

        This equals $\pi$ times the diameter. A rolling wheel travels one circumference per revolution.
      plainText: |
        C = 2πr

        This equals π times the diameter. A rolling wheel travels one circumference per revolution.
  - id: geometry-032
    front:
      text: What is the area of a circle with radius $r$?
      plainText: What is the area of a circle with radius r?
    back:
      text: |
        $A = \pi r^2$

        If you are given the diameter, halve it first. A circle with diameter 10 has area $25\pi$.
      plainText: |
        A = πr²

        If you are given the diameter, halve it first. A circle with diameter 10 has area 25π.
  - id: geometry-033
    front:
      text: In a circle with radius $r$, how long is the arc cut off by a central angle of $n^\circ$?
      plainText: In a circle with radius r, how long is the arc cut off by a central angle of n°?
      figure:
        type: diagram
        description: A circle with two radii of length r that form a central angle of n degrees. The arc between them is emphasized.
        elements:
          - { shape: circle, center: [0, 0], radius: 5 }
          - { shape: line, points: [[5, 0], [0, 0], [0.868, 4.924]] }
          - { shape: arc, center: [0, 0], radius: 5, from: 0, to: 80, accent: true }
          - { shape: angle, points: [[5, 0], [0, 0], [0.868, 4.924]], text: $n^\circ$ }
          - { shape: point, at: [0, 0] }
          - { shape: label, at: [2.5, 0], text: $r$, position: below }
    back:
      text: |
        $\frac{n}{360} \cdot 2\pi r$

        The arc is the same fraction of the circumference as its central angle is of $360^\circ$.
      plainText: |
        (n/360) · 2πr

        The arc is the same fraction of the circumference as its central angle is of 360°.
  - id: geometry-034
    front:
      text: What is the area of a $120^\circ$ sector of a circle with radius 6?
      plainText: What is the area of a 120° sector of a circle with radius 6?
      figure:
        type: diagram
        description: A circle of radius 6 with a shaded sector whose central angle is 120 degrees.
        elements:
          - { shape: circle, center: [0, 0], radius: 6 }
          - { shape: arc, center: [0, 0], radius: 6, from: 0, to: 120, fill: light }
          - { shape: angle, points: [[6, 0], [0, 0], [-3, 5.196]], text: $120^\circ$ }
          - { shape: point, at: [0, 0] }
          - { shape: label, at: [3, 0], text: $6$, position: below }
    back:
      text: |
        $12\pi$

        Take the angle's fraction of the whole circle's area: $\frac{120}{360} \cdot 36\pi$.
      plainText: |
        12π

        Take the angle's fraction of the whole circle's area: (120/360) · 36π.
  - id: geometry-035
    front:
      text: An inscribed angle of $x^\circ$ intercepts the same arc as a central angle of $100^\circ$. What is $x$?
      plainText: An inscribed angle of x° intercepts the same arc as a central angle of 100°. What is x?
      figure:
        type: diagram
        description: A central angle of 100 degrees and an inscribed angle of x degrees intercept the same arc of a circle.
        elements:
          - { shape: circle, center: [0, 0], radius: 5 }
          - { shape: arc, center: [0, 0], radius: 5, from: 220, to: 320, accent: true }
          - { shape: polygon, points: [[-3.83, -3.214], [0, 0], [3.83, -3.214], [0, 5]] }
          - { shape: angle, points: [[-3.83, -3.214], [0, 0], [3.83, -3.214]], text: $100^\circ$ }
          - { shape: angle, points: [[-3.83, -3.214], [0, 5], [3.83, -3.214]], text: $x^\circ$ }
          - { shape: point, at: [0, 0] }
    back:
      text: |
        $x = 50$

        An inscribed angle, whose vertex is on the circle, measures half of the arc it intercepts. A central angle equals its arc.
      plainText: |
        x = 50

        An inscribed angle, whose vertex is on the circle, measures half of the arc it intercepts. A central angle equals its arc.
  - id: geometry-036
    front:
      text: Segment $AB$ is a diameter of a circle, and $C$ is another point on the circle. What is the measure of $\angle ACB$?
      plainText: Segment AB is a diameter of a circle, and C is another point on the circle. What is the measure of ∠ACB?
      figure:
        type: diagram
        description: Triangle ABC is inscribed in a circle, and side AB passes through the center.
        elements:
          - { shape: circle, center: [0, 0], radius: 5 }
          - { shape: polygon, points: [[-5, 0], [5, 0], [-1.4, 4.8]], fill: light }
          - { shape: point, at: [0, 0] }
          - { shape: label, at: [-5, 0], text: $A$, position: left }
          - { shape: label, at: [5, 0], text: $B$, position: right }
          - { shape: label, at: [-1.4, 4.8], text: $C$, position: above }
    back:
      text: |
        $90^\circ$

        The angle intercepts a semicircle, so it measures half of $180^\circ$. The diameter is the triangle's hypotenuse.
      plainText: |
        90°

        The angle intercepts a semicircle, so it measures half of 180°. The diameter is the triangle's hypotenuse.
  - id: geometry-037
    front:
      text: What angle does a line tangent to a circle make with the radius drawn to the point of tangency?
    back:
      text: |
        $90^\circ$

        When a problem has a tangent line, draw this radius. It often completes a right triangle.
      plainText: |
        90°

        When a problem has a tangent line, draw this radius. It often completes a right triangle.
      figure:
        type: diagram
        description: A radius meets a tangent line at a right angle. A dashed segment from the center to another point on the tangent completes a right triangle.
        elements:
          - { shape: circle, center: [0, 3], radius: 3, fill: light }
          - { shape: line, points: [[-4, 0], [8, 0]], arrow: both, accent: true }
          - { shape: line, points: [[0, 3], [0, 0]] }
          - { shape: line, points: [[0, 3], [6.5, 0]], dashed: true }
          - { shape: angle, points: [[0, 3], [0, 0], [6.5, 0]], right: true }
          - { shape: point, at: [0, 3] }
          - { shape: label, at: [0, 1.5], text: $r$, position: left }
  - id: geometry-038
    front:
      text: A chord lies 3 units from the center of a circle with radius 5. How long is the chord?
      figure:
        type: diagram
        description: A circle with a chord. The perpendicular segment from the center to the chord is 3, and the radius to one end of the chord is 5.
        elements:
          - { shape: circle, center: [0, 0], radius: 5 }
          - { shape: line, points: [[-4, -3], [4, -3]], accent: true }
          - { shape: line, points: [[0, -3], [0, 0], [4, -3]], dashed: true }
          - { shape: angle, points: [[0, 0], [0, -3], [4, -3]], right: true }
          - { shape: point, at: [0, 0] }
          - { shape: label, at: [0, -1.5], text: $3$, position: left }
          - { shape: label, at: [2, -1.5], text: $5$, position: above-right }
    back:
      text: |
        ## 8 units

        A perpendicular from the center bisects the chord. Each half is $\sqrt{5^2 - 3^2} = 4$.
      plainText: |
        8 units

        A perpendicular from the center bisects the chord. Each half is √(5² − 3²) = 4.
  - id: geometry-039
    front:
      text: A square is inscribed in a circle. Which length in the square equals the circle's diameter?
    back:
      text: |
        ## Its diagonal

        The diagonal passes through the center. If the circle were inscribed in the square instead, the diameter would equal a side.
      figure:
        type: diagram
        description: A square with all four vertices on a circle. Its diagonal passes through the center and is a diameter.
        elements:
          - { shape: circle, center: [0, 0], radius: 4.243 }
          - { shape: polygon, points: [[-3, -3], [3, -3], [3, 3], [-3, 3]], fill: light }
          - { shape: line, points: [[-3, -3], [3, 3]], accent: true }
          - { shape: point, at: [0, 0] }
  - id: geometry-040
    front:
      text: What is the volume of a prism with base area $B$ and height $h$?
      plainText: What is the volume of a prism with base area B and height h?
    back:
      text: |
        $V = Bh$

        The base can be any polygon. For a rectangular box, this becomes $V = lwh$.
      plainText: |
        V = Bh

        The base can be any polygon. For a rectangular box, this becomes V = lwh.
  - id: geometry-041
    front:
      text: What is the surface area of a closed rectangular box with length $l$, width $w$, and height $h$?
      plainText: What is the surface area of a closed rectangular box with length l, width w, and height h?
      figure:
        type: diagram
        description: A rectangular box with length l, width w and height h.
        elements:
          - { shape: polygon, points: [[0, 0], [7, 0], [7, 3], [0, 3]], fill: light }
          - { shape: polygon, points: [[7, 0], [9, 1.5], [9, 4.5], [7, 3]], fill: shaded }
          - { shape: polygon, points: [[0, 3], [7, 3], [9, 4.5], [2, 4.5]] }
          - { shape: label, at: [3.5, 0], text: $l$, position: below }
          - { shape: label, at: [8, 0.75], text: $w$, position: below-right }
          - { shape: label, at: [0, 1.5], text: $h$, position: left }
    back:
      text: |
        $2lw + 2lh + 2wh$

        The six faces come in three matching pairs. For a cube with edge $s$, this becomes $6s^2$.
      plainText: |
        2lw + 2lh + 2wh

        The six faces come in three matching pairs. For a cube with edge s, this becomes 6s².
  - id: geometry-042
    front:
      text: How long is the diagonal through the interior of a rectangular box with dimensions $l$, $w$, and $h$?
      plainText: How long is the diagonal through the interior of a rectangular box with dimensions l, w, and h?
    back:
      text: |
        $\sqrt{l^2 + w^2 + h^2}$

        This is the Pythagorean theorem used twice: once across the base, then up to the opposite corner.
      plainText: |
        √(l² + w² + h²)

        This is the Pythagorean theorem used twice: once across the base, then up to the opposite corner.
      figure:
        type: diagram
        description: A box with dimensions l, w and h. Its interior diagonal is the hypotenuse of a right triangle formed with a diagonal of the base and a vertical edge.
        elements:
          - { shape: polygon, points: [[0, 0], [9, 1.8], [9, 5.3]], fill: light, dashed: true }
          - { shape: polygon, points: [[0, 0], [6.5, 0], [9, 1.8], [9, 5.3], [2.5, 5.3], [0, 3.5]] }
          - { shape: line, points: [[0, 3.5], [6.5, 3.5], [9, 5.3]] }
          - { shape: line, points: [[6.5, 0], [6.5, 3.5]] }
          - { shape: line, points: [[0, 0], [9, 5.3]], accent: true }
          - { shape: label, at: [3.25, 0], text: $l$, position: below }
          - { shape: label, at: [7.75, 0.9], text: $w$, position: below-right }
          - { shape: label, at: [9, 3.5], text: $h$, position: right }
  - id: geometry-043
    front:
      text: What is the volume of a cylinder with radius $r$ and height $h$?
      plainText: What is the volume of a cylinder with radius r and height h?
      figure:
        type: diagram
        description: A cylinder with radius r and height h.
        elements:
          - { shape: circle, center: [0, 5], radius: 3, radiusY: 1, fill: light }
          - { shape: arc, center: [0, 0], radius: 3, radiusY: 1, from: 180, to: 360 }
          - { shape: arc, center: [0, 0], radius: 3, radiusY: 1, from: 0, to: 180, dashed: true }
          - { shape: line, points: [[-3, 0], [-3, 5]] }
          - { shape: line, points: [[3, 0], [3, 5], [0, 5]] }
          - { shape: point, at: [0, 5] }
          - { shape: label, at: [1.3, 4.95], text: $r$, position: above }
          - { shape: label, at: [3, 2.5], text: $h$, position: right }
    back:
      text: |
        $V = \pi r^2h$

        Multiply the area of the circular base by the height. Doubling only the radius quadruples the volume.
      plainText: |
        V = πr²h

        Multiply the area of the circular base by the height. Doubling only the radius quadruples the volume.
  - id: geometry-044
    front:
      text: What is the total surface area of a closed right cylinder with radius $r$ and height $h$?
      plainText: What is the total surface area of a closed right cylinder with radius r and height h?
    back:
      text: |
        $2\pi r^2 + 2\pi rh$

        Add the two circular ends to the curved side, which unrolls into a rectangle measuring $2\pi r$ by $h$.
      plainText: |
        2πr² + 2πrh

        Add the two circular ends to the curved side, which unrolls into a rectangle measuring 2πr by h.
  - id: geometry-045
    front:
      text: What is the volume of a cone with radius $r$ and height $h$?
      plainText: What is the volume of a cone with radius r and height h?
      figure:
        type: diagram
        description: A cone with base radius r and a dashed height h from the center of the base to the tip.
        elements:
          - { shape: arc, center: [0, 0], radius: 3.5, radiusY: 1.1, from: 180, to: 360 }
          - { shape: arc, center: [0, 0], radius: 3.5, radiusY: 1.1, from: 0, to: 180, dashed: true }
          - { shape: line, points: [[-3.5, 0.1], [0, 6], [3.5, 0.1]] }
          - { shape: line, points: [[0, 6], [0, 0], [3.5, 0]], dashed: true }
          - { shape: angle, points: [[0, 6], [0, 0], [3.5, 0]], right: true }
          - { shape: label, at: [1.5, 0], text: $r$, position: below }
          - { shape: label, at: [0, 2.7], text: $h$, position: right }
    back:
      text: |
        $V = \frac{1}{3}\pi r^2h$

        A cone holds one-third as much as a cylinder with the same base and height.
      plainText: |
        V = (1/3)πr²h

        A cone holds one-third as much as a cylinder with the same base and height.
  - id: geometry-046
    front:
      text: What is the volume of a pyramid with base area $B$ and height $h$?
      plainText: What is the volume of a pyramid with base area B and height h?
    back:
      text: |
        $V = \frac{1}{3}Bh$

        Use the perpendicular height from the tip to the base, not the slant height along a face.
      plainText: |
        V = (1/3)Bh

        Use the perpendicular height from the tip to the base, not the slant height along a face.
  - id: geometry-047
    front:
      text: What is the volume of a sphere with radius $r$?
      plainText: What is the volume of a sphere with radius r?
    back:
      text: |
        $V = \frac{4}{3}\pi r^3$

        Cube the radius, not the diameter. A sphere with diameter 6 has volume $36\pi$.
      plainText: |
        V = (4/3)πr³

        Cube the radius, not the diameter. A sphere with diameter 6 has volume 36π.
  - id: geometry-048
    front:
      text: Every dimension of a solid is tripled. By what factor is its volume multiplied?
    back:
      text: |
        $27$

        Multiplying every length by $k$ multiplies the volume by $k^3$.
      plainText: |
        27

        Multiplying every length by k multiplies the volume by k³.
  - id: geometry-049
    front:
      text: In which quadrant of the coordinate plane is $x$ negative and $y$ positive?
      plainText: In which quadrant of the coordinate plane is x negative and y positive?
    back:
      text: |
        ## Quadrant II

        The quadrants are numbered counterclockwise, starting at the upper right.
      figure:
        type: diagram
        description: The signs of x and y are plus, plus in Quadrant I; minus, plus in Quadrant II; minus, minus in Quadrant III; and plus, minus in Quadrant IV.
        xAxis: { min: -5, max: 5, step: 1 }
        yAxis: { min: -3, max: 3, step: 1 }
        hidesGrid: true
        elements:
          - { shape: label, at: [2.5, 1.5], text: 'I (+, +)' }
          - { shape: label, at: [-2.5, 1.5], text: 'II (−, +)' }
          - { shape: label, at: [-2.5, -1.5], text: 'III (−, −)' }
          - { shape: label, at: [2.5, -1.5], text: 'IV (+, −)' }
  - id: geometry-050
    front:
      text: What is the slope of the nonvertical line through $(x_1, y_1)$ and $(x_2, y_2)$?
      plainText: What is the slope of the nonvertical line through (x₁, y₁) and (x₂, y₂)?
    back:
      text: |
        $m = \frac{y_2 - y_1}{x_2 - x_1}$

        Slope is rise over run. Subtract the coordinates in the same order in the numerator and denominator.
      plainText: |
        m = (y₂ − y₁)/(x₂ − x₁)

        Slope is rise over run. Subtract the coordinates in the same order in the numerator and denominator.
      figure:
        type: diagram
        description: A rising line through two points. A dashed horizontal segment labeled run and a dashed vertical segment labeled rise connect the points.
        xAxis: { min: -1, max: 9, step: 1 }
        yAxis: { min: -0.5, max: 5.5, step: 1 }
        hidesGrid: true
        elements:
          - { shape: line, points: [[0.5, 0.6], [8.5, 5.4]], arrow: both, accent: true }
          - { shape: line, points: [[2, 1.5], [7, 1.5], [7, 4.5]], dashed: true }
          - { shape: point, at: [2, 1.5] }
          - { shape: point, at: [7, 4.5] }
          - { shape: label, at: [4.5, 1.5], text: Run, position: below }
          - { shape: label, at: [7, 3], text: Rise, position: right }
  - id: geometry-051
    front:
      text: What is the slope of the line $x = 4$?
      plainText: What is the slope of the line x = 4?
    back:
      text: |
        ## Undefined

        The line is vertical, so its run is zero. A horizontal line, such as $y = 4$, has slope 0.
      plainText: |
        Undefined

        The line is vertical, so its run is zero. A horizontal line, such as y = 4, has slope 0.
  - id: geometry-052
    front:
      text: What is the slope of any line parallel to $3x + 5y = 10$?
      plainText: What is the slope of any line parallel to 3x + 5y = 10?
    back:
      text: |
        $-\frac{3}{5}$

        Parallel lines have equal slopes. Solving $Ax + By = C$ for $y$ shows that its slope is $-\frac{A}{B}$.
      plainText: |
        −3/5

        Parallel lines have equal slopes. Solving Ax + By = C for y shows that its slope is −A/B.
  - id: geometry-053
    front:
      text: A line has slope $\frac{2}{7}$. What is the slope of a line perpendicular to it?
      plainText: A line has slope 2/7. What is the slope of a line perpendicular to it?
    back:
      text: |
        $-\frac{7}{2}$

        Perpendicular slopes are negative reciprocals: flip the fraction and change its sign. Their product is $-1$.
      plainText: |
        −7/2

        Perpendicular slopes are negative reciprocals: flip the fraction and change its sign. Their product is −1.
  - id: geometry-054
    front:
      text: What is the point-slope equation of the line through $(x_1, y_1)$ with slope $m$?
      plainText: What is the point-slope equation of the line through (x₁, y₁) with slope m?
    back:
      text: |
        $y - y_1 = m(x - x_1)$

        The line through $(2, -5)$ with slope 3 is $y + 5 = 3(x - 2)$.
      plainText: |
        y − y₁ = m(x − x₁)

        The line through (2, −5) with slope 3 is y + 5 = 3(x − 2).
  - id: geometry-055
    front:
      text: What is the midpoint of the segment from $(x_1, y_1)$ to $(x_2, y_2)$?
      plainText: What is the midpoint of the segment from (x₁, y₁) to (x₂, y₂)?
    back:
      text: |
        $\left(\frac{x_1 + x_2}{2}, \frac{y_1 + y_2}{2}\right)$

        Average the $x$-coordinates, then average the $y$-coordinates.
      plainText: |
        ((x₁ + x₂)/2, (y₁ + y₂)/2)

        Average the x-coordinates, then average the y-coordinates.
  - id: geometry-056
    front:
      text: What is the distance between the points $(x_1, y_1)$ and $(x_2, y_2)$?
      plainText: What is the distance between the points (x₁, y₁) and (x₂, y₂)?
    back:
      text: |
        $\sqrt{(x_2 - x_1)^2 + (y_2 - y_1)^2}$

        The distance is the hypotenuse of a right triangle whose legs are the horizontal and vertical changes.
      plainText: |
        √((x₂ − x₁)² + (y₂ − y₁)²)

        The distance is the hypotenuse of a right triangle whose legs are the horizontal and vertical changes.
  - id: geometry-057
    front:
      text: What is the image of the point $(x, y)$ after a translation 3 units left and 5 units up?
      plainText: What is the image of the point (x, y) after a translation 3 units left and 5 units up?
    back:
      text: |
        $(x - 3, y + 5)$

        Moving right or up adds to a coordinate. Moving left or down subtracts from it.
      plainText: |
        (x − 3, y + 5)

        Moving right or up adds to a coordinate. Moving left or down subtracts from it.
  - id: geometry-058
    front:
      text: What is the image of the point $(x, y)$ after a reflection across the $y$-axis?
      plainText: What is the image of the point (x, y) after a reflection across the y-axis?
    back:
      text: |
        $(-x, y)$

        The point switches sides but keeps its height. A reflection across the $x$-axis would give $(x, -y)$.
      plainText: |
        (−x, y)

        The point switches sides but keeps its height. A reflection across the x-axis would give (x, −y).
  - id: geometry-059
    front:
      text: What is the image of the point $(x, y)$ after a $90^\circ$ counterclockwise rotation about the origin?
      plainText: What is the image of the point (x, y) after a 90° counterclockwise rotation about the origin?
    back:
      text: |
        $(-y, x)$

        Swap the coordinates, then change the sign of the new first one. So $(4, 2)$ moves to $(-2, 4)$.
      plainText: |
        (−y, x)

        Swap the coordinates, then change the sign of the new first one. So (4, 2) moves to (−2, 4).
      figure:
        type: diagram
        description: Segments from the origin to (4, 2) and to its image (negative 2, 4) form a right angle.
        xAxis: { min: -5, max: 6, step: 1 }
        yAxis: { min: -1, max: 5.5, step: 1 }
        hidesGrid: true
        elements:
          - { shape: line, points: [[4, 2], [0, 0], [-2, 4]], accent: true }
          - { shape: arc, center: [0, 0], radius: 4.472, from: 26.57, to: 116.57, dashed: true }
          - { shape: angle, points: [[4, 2], [0, 0], [-2, 4]], right: true }
          - { shape: point, at: [4, 2], text: '$(4, 2)$', position: right }
          - { shape: point, at: [-2, 4], text: '$(-2, 4)$', position: left }
  - id: geometry-060
    front:
      text: What is the standard equation of a circle with center $(h, k)$ and radius $r$?
      plainText: What is the standard equation of a circle with center (h, k) and radius r?
    back:
      text: |
        $(x - h)^2 + (y - k)^2 = r^2$

        Watch the signs and the square: $(x + 1)^2 + (y - 4)^2 = 9$ has center $(-1, 4)$ and radius 3.
      plainText: |
        (x − h)² + (y − k)² = r²

        Watch the signs and the square: (x + 1)² + (y − 4)² = 9 has center (−1, 4) and radius 3.
  - id: geometry-061
    front:
      text: What is the radius of the circle $x^2 + 6x + y^2 = 16$?
      plainText: What is the radius of the circle x² + 6x + y² = 16?
    back:
      text: |
        $5$

        Complete the square. Half of 6 is 3, so add $3^2$ to both sides: $(x + 3)^2 + y^2 = 25$.
      plainText: |
        5

        Complete the square. Half of 6 is 3, so add 3² to both sides: (x + 3)² + y² = 25.
  - id: geometry-062
    front:
      text: |
        How long is the major axis of this ellipse?

        $\frac{x^2}{25} + \frac{y^2}{9} = 1$
      plainText: |
        How long is the major axis of this ellipse?

        x²/25 + y²/9 = 1
    back:
      text: |
        $10$

        The larger denominator is 25. Its square root, 5, is the distance from the center to each end of the major axis, so double it.
      plainText: |
        10

        The larger denominator is 25. Its square root, 5, is the distance from the center to each end of the major axis, so double it.
      figure:
        type: diagram
        description: An ellipse centered at the origin. Its major axis runs from (negative 5, 0) to (5, 0), and its top is at (0, 3).
        xAxis: { min: -6, max: 6, step: 1 }
        yAxis: { min: -3.6, max: 4.2, step: 1 }
        hidesGrid: true
        elements:
          - { shape: circle, center: [0, 0], radius: 5, radiusY: 3, fill: light }
          - { shape: line, points: [[-5, 0], [5, 0]], accent: true }
          - { shape: point, at: [-5, 0] }
          - { shape: point, at: [5, 0] }
          - { shape: label, at: [-3.4, 0], text: '$(-5, 0)$', position: above }
          - { shape: label, at: [3.7, 0], text: '$(5, 0)$', position: above }
          - { shape: point, at: [0, 3], text: '$(0, 3)$', position: above-right }
  - id: geometry-063
    front:
      text: |
        Which conic section has this equation?

        $\frac{x^2}{a^2} - \frac{y^2}{b^2} = 1$
      plainText: |
        Which conic section has this equation?

        x²/a² − y²/b² = 1
    back:
      text: |
        ## A hyperbola

        The squared terms have opposite signs. Because the $x^2$ term is the positive one, the branches open left and right.
      plainText: |
        A hyperbola

        The squared terms have opposite signs. Because the x² term is the positive one, the branches open left and right.
      figure:
        type: diagram
        description: A hyperbola centered at the origin. Its two branches open left and right and approach two dashed diagonal asymptotes.
        xAxis: { min: -6, max: 6, step: 1 }
        yAxis: { min: -3.6, max: 3.6, step: 1 }
        hidesGrid: true
        elements:
          - { shape: line, points: [[-6, -3.6], [6, 3.6]], dashed: true }
          - { shape: line, points: [[-6, 3.6], [6, -3.6]], dashed: true }
          - { shape: curve, expression: 0.6*sqrt(x^2-4), from: 2, to: 6 }
          - { shape: curve, expression: -0.6*sqrt(x^2-4), from: 2, to: 6 }
          - { shape: curve, expression: 0.6*sqrt(x^2-4), from: -6, to: -2 }
          - { shape: curve, expression: -0.6*sqrt(x^2-4), from: -6, to: -2 }
