subject: math
questions:
  - id: drill-math-area-perimeter-01
    conceptId: area-perimeter
    difficulty: 1
    stem: A quilt piece has the shape of the parallelogram shown. What is its area, in square inches?
    figure:
      type: diagram
      description: Parallelogram with a base of 12 inches, a slanted side of 5 inches and a dashed segment of 4 inches drawn from a top vertex perpendicular to the base.
      elements:
        - { shape: polygon, points: [[0, 0], [12, 0], [15, 4], [3, 4]], fill: light }
        - { shape: line, points: [[3, 4], [3, 0]], dashed: true }
        - { shape: angle, points: [[3, 4], [3, 0], [12, 0]], right: true }
        - { shape: label, at: [6, 0], text: 12 in, position: below }
        - { shape: label, at: [3, 2], text: 4 in, position: right }
        - { shape: label, at: [13.6, 1.7], text: 5 in, position: right }
    choices:
      - text: $24$
        rationale: This uses $\frac{1}{2}bh$, the formula for a triangle.
      - text: $34$
        rationale: This is the perimeter, $2(12+5)$.
      - text: $48$
        correct: true
        rationale: The base is 12 inches, and the height perpendicular to it is 4 inches.
      - text: $60$
        rationale: This uses the 5-inch slanted side as the height.
    explanation: |
      1. The area of a parallelogram is base times height. The height is the segment that meets the base at a right angle, so it is 4 inches.
      2. The area is $12(4)=48$ square inches. The slanted side would matter only for the perimeter.

  - id: drill-math-area-perimeter-02
    conceptId: area-perimeter
    difficulty: 1
    stem: Exactly 54 feet of fencing encloses all 4 sides of a rectangular dog run that is 16 feet long. How many feet wide is the dog run?
    choices:
      - text: $11$
        correct: true
        rationale: Two 16-foot sides and two 11-foot sides total 54 feet.
      - text: $13.5$
        rationale: This divides 54 by 4, as though the dog run were a square.
      - text: $22$
        rationale: This is the total of both widths. It still has to be divided by 2.
      - text: $38$
        rationale: This subtracts only one length from 54, which leaves the total of the other three sides.
    explanation: |
      1. The fencing goes around the outside, so 54 feet is the perimeter. It covers two lengths and two widths.
      2. The two lengths use $2(16)=32$ feet, which leaves $54-32=22$ feet.
      3. The two widths share that amount equally, so each is 11 feet.

  - id: drill-math-area-perimeter-03
    conceptId: area-perimeter
    difficulty: 1
    stem: A strip of lights will run along the entire edge of the stage shown, whose sides all meet at right angles. What is the perimeter of the stage, in meters?
    figure:
      type: diagram
      description: An L-shaped stage with a 14 meter bottom side, 9 meter left side, 6 meter top side and 4 meter right side. The two sides of the notch at the upper right are unlabeled.
      elements:
        - { shape: polygon, points: [[0, 0], [14, 0], [14, 4], [6, 4], [6, 9], [0, 9]], fill: light }
        - { shape: label, at: [7, 0], text: 14 m, position: below }
        - { shape: label, at: [-1.2, 4.5], text: 9 m }
        - { shape: label, at: [3, 9], text: 6 m, position: above }
        - { shape: label, at: [15.2, 2], text: 4 m }
    choices:
      - text: $23$
        rationale: This adds the overall width and height only once, which goes halfway around.
      - text: $33$
        rationale: This adds only the 4 labeled sides, but the stage has 6 sides.
      - text: $41$
        rationale: This includes the unlabeled 8-meter side but misses the unlabeled 5-meter side.
      - text: $46$
        correct: true
        rationale: The 6 sides measure 14, 4, 8, 5, 6, and 9 meters.
    explanation: |
      1. Find the two unlabeled sides. The horizontal one is $14-6=8$ meters, and the vertical one is $9-4=5$ meters.
      2. Add all 6 sides: $14+4+8+5+6+9=46$ meters.

      For a faster route, slide the two sides of the notch outward. They complete a rectangle with the same perimeter, $2(14+9)=46$.

  - id: drill-math-area-perimeter-04
    conceptId: area-perimeter
    difficulty: 2
    stem: A rectangular entryway measures 10 feet by 6 feet. It will be covered, with no gaps or overlaps, by square tiles that measure 8 *inches* on each side. How many tiles are needed?
    choices:
      - text: $90$
        rationale: This divides 60 square feet by a tile's side length, $\frac{2}{3}$ foot, instead of by its area.
      - text: $135$
        correct: true
        rationale: The floor takes 9 rows of 15 tiles.
      - text: $540$
        rationale: This divides 8,640 square inches by 16, doubling the 8-inch side instead of squaring it.
      - text: $8{,}640$
        rationale: This is the area of the floor in square inches, not the number of tiles.
    explanation: |
      1. Convert the lengths before you do anything with area. The entryway is 120 inches by 72 inches.
      2. Along the length, $120\div8=15$ tiles fit. Along the width, $72\div8=9$ tiles fit.
      3. The tiles form a grid, so $15\cdot9=135$ tiles are needed.

  - id: drill-math-area-perimeter-05
    conceptId: area-perimeter
    difficulty: 2
    stem: A rectangular fish pond measures 20 feet by 12 feet. It is surrounded by a walkway, shown shaded, that is 3 feet wide and has a rectangular outer edge. What is the area of the walkway, in square feet?
    figure:
      type: diagram
      description: A 20 foot by 12 foot rectangle centered inside a larger rectangle. The shaded border between them is 3 feet wide on every side.
      elements:
        - { shape: polygon, points: [[0, 0], [26, 0], [26, 18], [0, 18]], fill: shaded }
        - { shape: polygon, points: [[3, 3], [23, 3], [23, 15], [3, 15]], fill: blank }
        - { shape: line, points: [[12, 15], [12, 18]], arrow: both }
        - { shape: label, at: [12.3, 16.5], text: 3 ft, position: right }
        - { shape: label, at: [13, 3], text: 20 ft, position: above }
        - { shape: label, at: [3, 9], text: 12 ft, position: right }
    choices:
      - text: $192$
        rationale: This multiplies the pond's perimeter by 3, which leaves out the 4 corner squares.
      - text: $228$
        correct: true
        rationale: The outer rectangle covers 468 square feet, and the pond takes up 240 of them.
      - text: $264$
        rationale: This multiplies the outer perimeter by 3, which counts each corner square twice.
      - text: $468$
        rationale: This is the area of the walkway and the pond together.
    explanation: |
      1. The walkway adds 3 feet at *both* ends of each dimension, so the outer rectangle is 26 feet by 18 feet.
      2. The outer rectangle's area is $26(18)=468$ square feet, and the pond's area is $20(12)=240$ square feet.
      3. The walkway is the difference, $468-240=228$ square feet.

  - id: drill-math-area-perimeter-06
    conceptId: area-perimeter
    difficulty: 2
    stem: A holder for kite string is made by cutting a semicircle from each end of a 14-centimeter by 8-centimeter rectangle, as shown. What is the perimeter of the shaded holder, in centimeters?
    figure:
      type: diagram
      description: A rectangle 14 centimeters long and 8 centimeters tall. A semicircle whose diameter is the entire 8 centimeter side is removed from each end, and the remaining region is shaded.
      elements:
        - { shape: polygon, points: [[0, 0], [14, 0], [14, 8], [0, 8]], fill: shaded, dashed: true }
        - { shape: arc, center: [0, 4], radius: 4, from: -90, to: 90, fill: blank, dashed: true }
        - { shape: arc, center: [14, 4], radius: 4, from: 90, to: 270, fill: blank, dashed: true }
        - { shape: arc, center: [0, 4], radius: 4, from: -90, to: 90, accent: true }
        - { shape: arc, center: [14, 4], radius: 4, from: 90, to: 270, accent: true }
        - { shape: line, points: [[0, 0], [14, 0]], accent: true }
        - { shape: line, points: [[0, 8], [14, 8]], accent: true }
        - { shape: label, at: [7, 0], text: 14 cm, position: below }
        - { shape: label, at: [0, 4], text: 8 cm, position: right }
    choices:
      - text: $44-8\pi$
        rationale: This subtracts the arcs from the rectangle's perimeter. A cut removes area, but it creates new edge.
      - text: $28+4\pi$
        rationale: This counts only one of the two curved edges.
      - text: $44$
        rationale: This is the perimeter of the original rectangle. Each curved edge is longer than the side it replaces.
      - text: $28+8\pi$
        correct: true
        rationale: The edge consists of two 14-centimeter segments and two arcs of $4\pi$ centimeters each.
    explanation: |
      1. Trace the edge of the shaded region. It has two straight parts and two arcs. The 8-centimeter sides have been cut away.
      2. The straight parts total $2(14)=28$ centimeters.
      3. The two semicircles make one full circle with a diameter of 8, so they total $8\pi$. The perimeter is $28+8\pi$ centimeters.

  - id: drill-math-area-perimeter-07
    conceptId: area-perimeter
    difficulty: 2
    stem: A surveyor's map shows a triangular marsh with corners at $P(1,1)$, $Q(9,3)$, and $R(4,7)$ in the standard $(x,y)$ coordinate plane. What is the area of the marsh, in square coordinate units?
    figure:
      type: diagram
      description: Coordinate plane with a triangle whose vertices are P at (1, 1), Q at (9, 3) and R at (4, 7).
      xAxis: { min: 0, max: 10, step: 2, minorStep: 1 }
      yAxis: { min: 0, max: 8, step: 2, minorStep: 1 }
      elements:
        - { shape: polygon, points: [[1, 1], [9, 3], [4, 7]], fill: light }
        - { shape: point, at: [1, 1], text: $P$, position: below-left }
        - { shape: point, at: [9, 3], text: $Q$, position: below-right }
        - { shape: point, at: [4, 7], text: $R$, position: above-right }
    choices:
      - text: $21$
        correct: true
        rationale: The enclosing rectangle has area 48, and the three corner triangles take up 27 of it.
      - text: $24$
        rationale: This uses the overall width and height, 8 and 6, as a base and height, but neither is a side of the triangle.
      - text: $27$
        rationale: This is the total area of the three corner triangles outside the marsh.
      - text: $48$
        rationale: This is the area of the entire rectangle that encloses the marsh.
    explanation: |
      1. No side is horizontal or vertical, so box the triangle in. The rectangle from $(1,1)$ to $(9,7)$ has area $8(6)=48$.
      2. Three right triangles fill the rest of the box. Their areas are $\frac{1}{2}(8)(2)=8$, $\frac{1}{2}(5)(4)=10$, and $\frac{1}{2}(3)(6)=9$.
      3. Subtract them from the rectangle: $48-27=21$.

  - id: drill-math-area-perimeter-08
    conceptId: area-perimeter
    difficulty: 2
    stem: A logo has an area of 18 square inches and a perimeter of 24 inches. It is enlarged, without changing its shape, until its area is 50 square inches. What is the perimeter of the enlarged logo, in inches?
    choices:
      - text: $14\frac{2}{5}$
        rationale: This multiplies by $\frac{3}{5}$, the reciprocal of the scale factor, which would shrink the logo.
      - text: $40$
        correct: true
        rationale: The area is multiplied by $\frac{25}{9}$, so every length is multiplied by $\frac{5}{3}$.
      - text: $56$
        rationale: This adds the increase in area, 32, to the perimeter.
      - text: $66\frac{2}{3}$
        rationale: This multiplies the perimeter by the area ratio, $\frac{25}{9}$, without taking the square root.
    explanation: |
      1. The enlargement multiplies the area by $\frac{50}{18}=\frac{25}{9}$.
      2. Area grows by the *square* of the scale factor, so the scale factor is $\sqrt{\frac{25}{9}}=\frac{5}{3}$.
      3. Perimeter is a length, so it grows by the scale factor itself. The new perimeter is $24\cdot\frac{5}{3}=40$ inches.

  - id: drill-math-area-perimeter-09
    conceptId: area-perimeter
    difficulty: 3
    stem: The 4 side lengths of a building lot are shown. The 10-meter side is parallel to the 24-meter side. What is the area of the lot, in square meters?
    figure:
      type: diagram
      description: Trapezoid with a bottom side of 24 meters, a top side of 10 meters, a slanted left side of 13 meters and a slanted right side of 15 meters.
      elements:
        - { shape: polygon, points: [[0, 0], [24, 0], [15, 12], [5, 12]], fill: light }
        - { shape: label, at: [12, 0], text: 24 m, position: below }
        - { shape: label, at: [10, 12], text: 10 m, position: above }
        - { shape: label, at: [2.5, 6.6], text: 13 m, position: left }
        - { shape: label, at: [19.5, 6.6], text: 15 m, position: right }
    choices:
      - text: $204$
        correct: true
        rationale: The height is 12 meters, and the average of the bases is 17 meters.
      - text: $221$
        rationale: This uses the 13-meter side as the height, but that side is not perpendicular to the bases.
      - text: $238$
        rationale: This uses the average of the slanted sides, 14, as the height. The height is less than either of them.
      - text: $408$
        rationale: This finds the height of 12 but multiplies it by the sum of the bases instead of their average.
    explanation: |
      1. Drop a height, $h$, from each top corner. The two right triangles share $24-10=14$ meters of the base, but not equally. Call their bases $x$ and $14-x$.
      2. By the Pythagorean theorem, $h^2=13^2-x^2$ and $h^2=15^2-(14-x)^2$.
      3. Set these equal. The $x^2$ terms cancel, leaving $169=29+28x$. So $x=5$ and $h=12$.
      4. The area is $\frac{1}{2}(10+24)(12)=204$ square meters.

  - id: drill-math-area-perimeter-10
    conceptId: area-perimeter
    difficulty: 3
    stem: An electric trimmer is plugged in at corner $P$ of a rectangular shed, shown from above. The shed stands in a large, flat lawn. With its cord, the trimmer can reach 10 meters from $P$. The cord can bend around the shed's corners but cannot cross the shed. What is the area, in square meters, of the lawn that the trimmer can reach?
    figure:
      type: diagram
      description: A rectangular shed measuring 8 meters by 6 meters. A straight 10 meter cord extends away from the shed from corner P.
      elements:
        - { shape: polygon, points: [[0, 0], [8, 0], [8, 6], [0, 6]], fill: light }
        - { shape: line, points: [[0, 0], [-9.6, -2.8]], accent: true }
        - { shape: point, at: [0, 0], text: $P$, position: below }
        - { shape: point, at: [-9.6, -2.8] }
        - { shape: label, at: [4, 3], text: Shed }
        - { shape: label, at: [4, 6], text: 8 m, position: above }
        - { shape: label, at: [8, 3], text: 6 m, position: right }
        - { shape: label, at: [-5.2, -1.2], text: 10 m, position: above }
    choices:
      - text: $55\pi$
        rationale: This uses a half circle for the main region, but the shed's corner blocks only a quarter of the circle.
      - text: $75\pi$
        rationale: This counts the three-quarter circle but leaves out the lawn reached by bending the cord around the corners.
      - text: $79\pi$
        rationale: This bends the cord around the end of the 6-meter wall but not around the end of the 8-meter wall.
      - text: $80\pi$
        correct: true
        rationale: The three regions that the trimmer can reach have areas of $75\pi$, $4\pi$, and $\pi$.
    explanation: |
      1. With the cord straight, the trimmer covers three quarters of a circle of radius 10, an area of $\frac{3}{4}\pi(10)^2=75\pi$.
      2. Past the 6-meter wall, 4 meters of reach remain. They sweep a quarter circle with area $\frac{1}{4}\pi(4)^2=4\pi$.
      3. Past the 8-meter wall, 2 meters remain, which sweep $\frac{1}{4}\pi(2)^2=\pi$.
      4. The regions do not overlap, so the total is $80\pi$ square meters.

  - id: drill-math-area-perimeter-11
    conceptId: area-perimeter
    difficulty: 3
    stem: A loop of wire is bent into an equilateral triangle that encloses 40 square inches. The same loop is then reshaped into a regular hexagon. How many square inches does the hexagon enclose?
    choices:
      - text: $10$
        rationale: This is the area of just one of the 6 small triangles that make up the hexagon.
      - text: $40$
        rationale: This assumes that shapes with equal perimeters have equal areas.
      - text: $60$
        correct: true
        rationale: The hexagon is made of 6 equilateral triangles, each with an area of 10 square inches.
      - text: $120$
        rationale: This gives each of the 6 small triangles half the original area, but halving the sides leaves a quarter of the area.
    explanation: |
      1. The same wire now makes 6 sides instead of 3, so each side of the hexagon is half as long as a side of the triangle.
      2. A regular hexagon splits into 6 equilateral triangles with that shorter side.
      3. Halving the side multiplies the area by $\left(\frac{1}{2}\right)^2=\frac{1}{4}$, so each small triangle has an area of 10. The hexagon encloses $6(10)=60$ square inches.

  - id: drill-math-area-perimeter-12
    conceptId: area-perimeter
    difficulty: 3
    stem: A windowpane in the shape of a rhombus has a perimeter of 40 inches. The sum of the lengths of its 2 diagonals is 26 inches. What is the area of the windowpane, in square inches?
    choices:
      - text: $17.25$
        rationale: This is the area of only one of the 4 right triangles formed by the diagonals.
      - text: $34.5$
        rationale: This is the product of the two half-diagonals, which is only half of the area.
      - text: $69$
        correct: true
        rationale: With half-diagonals $p$ and $q$, the area is $2pq=13^2-10^2$.
      - text: $84.5$
        rationale: This assumes that both diagonals are 13 inches long, but then the sides would not be 10 inches.
    explanation: |
      1. The diagonals of a rhombus bisect each other at right angles. They form 4 right triangles, each with legs $p$ and $q$ and hypotenuse $40\div4=10$.
      2. So $p+q=13$ and $p^2+q^2=100$. The area you need is $4\cdot\frac{1}{2}pq=2pq$.
      3. There is no need to find either leg. Square the sum to get $p^2+2pq+q^2=169$, so $2pq=169-100=69$ square inches.
