subject: math
questions:
  - id: drill-math-solids-01
    conceptId: solids
    difficulty: 1
    stem: A wheel of cheese is a right circular cylinder with a diameter of 10 inches and a height of 7 inches. What is its volume, in cubic inches?
    choices:
      - text: $175\pi$
        correct: true
        rationale: The radius is 5, so the volume is $\pi(5^2)(7)$.
      - text: $245\pi$
        rationale: This squares the height instead of the radius.
      - text: $350\pi$
        rationale: This uses $2\pi r^2$ for the base, borrowing the 2 from the circumference formula.
      - text: $700\pi$
        rationale: This uses the diameter, 10, as the radius.
    explanation: |
      1. The problem gives the diameter, so halve it to get a radius of 5 inches.
      2. The circular base has an area of $\pi(5^2)=25\pi$ square inches.
      3. A cylinder has the same cross section all the way up, so multiply by the height: $25\pi(7)=175\pi$.

  - id: drill-math-solids-02
    conceptId: solids
    difficulty: 1
    stem: All 6 faces of the rectangular block shown will be painted. What is the total area to be painted, in square inches?
    figure:
      type: diagram
      description: A rectangular block that is 7 inches long, 4 inches deep, and 3 inches tall.
      elements:
        - { shape: polygon, points: [[0, 0], [7, 0], [7, 3], [0, 3]], fill: light }
        - { shape: polygon, points: [[7, 0], [8.9, 1.5], [8.9, 4.5], [7, 3]], fill: light }
        - { shape: polygon, points: [[0, 3], [7, 3], [8.9, 4.5], [1.9, 4.5]], fill: light }
        - { shape: label, at: [3.5, 0], text: 7 in, position: below }
        - { shape: label, at: [7.9, 0.75], text: 4 in, position: below-right }
        - { shape: label, at: [8.9, 3], text: 3 in, position: right }
    choices:
      - text: $61$
        rationale: This adds only the 3 visible faces.
      - text: $84$
        rationale: This multiplies the three dimensions, which gives the volume.
      - text: $94$
        rationale: This leaves out the bottom face, whose area is 28.
      - text: $122$
        correct: true
        rationale: There are two faces each with areas of 28, 21, and 12.
    explanation: |
      1. Find the area of each face that you can see. The top is $7(4)=28$, the front is $7(3)=21$, and the side is $4(3)=12$.
      2. Each of these has an identical hidden face opposite it, so double their total: $2(28+21+12)=122$ square inches.

  - id: drill-math-solids-03
    conceptId: solids
    difficulty: 1
    stem: A student builds the frame of a prism whose 2 bases are pentagons, using 1 straw for each edge. How many straws does the student use?
    choices:
      - text: $5$
        rationale: This counts the edges of only one base.
      - text: $7$
        rationale: This counts the faces of the prism instead of its edges.
      - text: $10$
        rationale: This counts the edges of both bases but not the edges that connect them.
      - text: $15$
        correct: true
        rationale: Each base has 5 edges, and 5 more edges connect the bases.
    explanation: |
      1. An edge is a segment where two faces meet. Count the edges in groups so that you do not miss any.
      2. The bottom pentagon has 5, and the top pentagon has 5.
      3. Another edge joins each bottom vertex to the top vertex above it. That adds 5 more, for a total of 15.

  - id: drill-math-solids-04
    conceptId: solids
    difficulty: 2
    stem: A level rectangular playground measuring 24 feet by 18 feet will be covered with wood chips to a uniform depth of 3 *inches*. How many cubic *yards* of wood chips are needed?
    choices:
      - text: $4$
        correct: true
        rationale: The volume is 108 cubic feet, and a cubic yard is 27 cubic feet.
      - text: $12$
        rationale: This divides 108 cubic feet by 9, the number of square feet in a square yard.
      - text: $36$
        rationale: This divides 108 cubic feet by 3, which converts only one of the three dimensions.
      - text: $48$
        rationale: This treats the depth as 3 feet instead of 3 inches.
    explanation: |
      1. Put all the lengths in one unit before multiplying. The depth is $\frac3{12}=0.25$ foot.
      2. The volume is $24(18)(0.25)=108$ cubic feet.
      3. A cubic yard measures 3 feet in each direction, so it holds $3^3=27$ cubic feet. You need $108\div27=4$ cubic yards.

  - id: drill-math-solids-05
    conceptId: solids
    difficulty: 2
    stem: Two solid wax candles are similar in shape. The smaller is 6 centimeters tall and contains 160 cubic centimeters of wax. The larger is 9 centimeters tall. How many cubic centimeters of wax does the larger candle contain?
    choices:
      - text: $240$
        rationale: This multiplies by 1.5 only once, as if the candle grew taller without growing wider.
      - text: $360$
        rationale: This multiplies by $1.5^2$, which is the ratio of the surface areas.
      - text: $540$
        correct: true
        rationale: Volume grows by the cube of the scale factor, and $160(1.5)^3=540$.
      - text: $720$
        rationale: This triples the scale factor instead of cubing it.
    explanation: |
      1. Compare the heights to find the scale factor: $\frac96=1.5$.
      2. In similar solids, all three dimensions grow by that factor, so the volume is multiplied by $1.5^3=3.375$.
      3. The larger candle contains $160(3.375)=540$ cubic centimeters. You do not need to know the candles' shape.

  - id: drill-math-solids-06
    conceptId: solids
    difficulty: 2
    stem: |
      The silo shown is a right circular cylinder topped by a hemisphere. Its radius is 6 feet, and its *total* height is 26 feet. What is its volume, in cubic feet?

      Note: A sphere of radius $r$ has a volume of $\frac43\pi r^3$.
    figure:
      type: diagram
      description: A cylinder of radius 6 feet with a hemisphere on top. The height from the ground to the top of the hemisphere is 26 feet.
      elements:
        - { shape: line, points: [[-6, 0], [-6, 20]] }
        - { shape: line, points: [[6, 0], [6, 20]] }
        - { shape: arc, center: [0, 20], radius: 6, from: 0, to: 180 }
        - { shape: arc, center: [0, 20], radius: 6, radiusY: 1.5, from: 180, to: 360 }
        - { shape: arc, center: [0, 20], radius: 6, radiusY: 1.5, from: 0, to: 180, dashed: true }
        - { shape: arc, center: [0, 0], radius: 6, radiusY: 1.5, from: 180, to: 360 }
        - { shape: arc, center: [0, 0], radius: 6, radiusY: 1.5, from: 0, to: 180, dashed: true }
        - { shape: line, points: [[0, 0], [6, 0]], accent: true }
        - { shape: point, at: [0, 0] }
        - { shape: line, points: [[8.5, 0], [8.5, 26]], arrow: both }
        - { shape: label, at: [8.5, 13], text: 26 ft, position: right }
        - { shape: label, at: [3, 1.2], text: 6 ft, position: above }
    choices:
      - text: $720\pi$
        rationale: This is the volume of the cylinder alone.
      - text: $744\pi$
        rationale: This squares the radius in the sphere formula instead of cubing it.
      - text: $864\pi$
        correct: true
        rationale: The cylinder holds $720\pi$, and the hemisphere holds $144\pi$.
      - text: $1{,}080\pi$
        rationale: This uses all 26 feet as the cylinder's height, but the hemisphere takes up 6 of them.
    explanation: |
      1. A hemisphere is as tall as its radius, so the cylinder is $26-6=20$ feet tall.
      2. The cylinder's volume is $\pi(6^2)(20)=720\pi$.
      3. The hemisphere is half of a sphere, so its volume is $\frac12\cdot\frac43\pi(6^3)=144\pi$.
      4. Add the two parts to get $864\pi$ cubic feet.

  - id: drill-math-solids-07
    conceptId: solids
    difficulty: 2
    stem: A thin knitting needle fits exactly between opposite corners $A$ and $B$ of the rectangular box shown. To the nearest 0.1 inch, how long is the needle?
    figure:
      type: diagram
      description: A box 12 inches long, 4 inches deep, and 6 inches tall. A segment runs through its interior from the bottom front left corner, A, to the top back right corner, B.
      elements:
        - { shape: polygon, points: [[0, 0], [12, 0], [12, 6], [0, 6]] }
        - { shape: line, points: [[12, 0], [13.7, 2], [13.7, 8], [1.7, 8], [0, 6]] }
        - { shape: line, points: [[12, 6], [13.7, 8]] }
        - { shape: line, points: [[0, 0], [1.7, 2], [13.7, 2]], dashed: true }
        - { shape: line, points: [[1.7, 2], [1.7, 8]], dashed: true }
        - { shape: line, points: [[0, 0], [13.7, 8]], accent: true }
        - { shape: point, at: [0, 0], text: $A$, position: below }
        - { shape: point, at: [13.7, 8], text: $B$ }
        - { shape: label, at: [6, 0], text: 12 in, position: below }
        - { shape: label, at: [12.85, 1], text: 4 in, position: below-right }
        - { shape: label, at: [13.7, 5], text: 6 in, position: right }
    choices:
      - text: $12.6$
        rationale: This is the diagonal of the bottom face, which ignores the height.
      - text: $14.0$
        correct: true
        rationale: The length is $\sqrt{12^2+4^2+6^2}=14$.
      - text: $18.6$
        rationale: This adds the height to the bottom diagonal instead of using the Pythagorean theorem again.
      - text: $22.0$
        rationale: This adds the three dimensions, which measures a path along the edges.
    explanation: |
      1. The diagonal of the bottom face has a length of $\sqrt{12^2+4^2}=\sqrt{160}$.
      2. That diagonal and the 6-inch vertical edge are the legs of a right triangle whose hypotenuse is the needle: $\sqrt{160+36}=14$.
      3. To do both steps at once, add the squares of all three dimensions and take the square root.

  - id: drill-math-solids-08
    conceptId: solids
    difficulty: 2
    stem: The shaded triangle is rotated $360^\circ$ about the $y$-axis to form a solid. What is the volume of the solid, in cubic coordinate units?
    figure:
      type: diagram
      description: A shaded right triangle in the coordinate plane has vertices at the origin, (6, 0), and (0, 4).
      xAxis: { min: -2, max: 8, step: 1 }
      yAxis: { min: -1, max: 5, step: 1 }
      hidesGrid: true
      elements:
        - { shape: polygon, points: [[0, 0], [6, 0], [0, 4]], fill: shaded }
        - { shape: point, at: [6, 0], text: '$(6,0)$', position: below }
        - { shape: point, at: [0, 4], text: '$(0,4)$', position: left }
    choices:
      - text: $12\pi$
        rationale: This treats 6 as the diameter. The side of length 6 sweeps out the base, so it is the radius.
      - text: $32\pi$
        rationale: This rotates the triangle about the $x$-axis, which makes the radius 4 and the height 6.
      - text: $48\pi$
        correct: true
        rationale: The solid is a cone with a radius of 6 and a height of 4.
      - text: $144\pi$
        rationale: This leaves out the factor $\frac13$, which gives the volume of a cylinder.
    explanation: |
      1. A right triangle that spins around one of its legs sweeps out a cone.
      2. The leg on the axis of rotation stays put and becomes the height, 4. The other leg sweeps out the circular base, so the radius is 6.
      3. The volume is $\frac13\pi(6^2)(4)=48\pi$.

  - id: drill-math-solids-09
    conceptId: solids
    difficulty: 3
    stem: A pyramid has a square base with 16-inch sides and 4 congruent triangular faces. Its volume is 1,280 cubic inches. What is its total surface area, including the base, in square inches?
    figure:
      type: diagram
      description: A pyramid whose apex is directly above the center of its square base. Each side of the base is 16 inches.
      elements:
        - { shape: polygon, points: [[0, 0], [16, 0], [11.5, 17.5]], fill: light }
        - { shape: polygon, points: [[16, 0], [23, 5], [11.5, 17.5]], fill: light }
        - { shape: line, points: [[0, 0], [7, 5], [23, 5]], dashed: true }
        - { shape: line, points: [[7, 5], [11.5, 17.5]], dashed: true }
        - { shape: label, at: [8, 0], text: 16 in, position: below }
        - { shape: label, at: [19.5, 2.5], text: 16 in, position: below-right }
    choices:
      - text: $392$
        rationale: This adds the base to only one of the 4 triangular faces.
      - text: $544$
        rationale: This is the area of the 4 triangular faces without the base.
      - text: $736$
        rationale: This uses the pyramid's height, 15, as the height of each face. The faces lean, so they are taller.
      - text: $800$
        correct: true
        rationale: The base has an area of 256, and each of the 4 faces has an area of 136.
    explanation: |
      1. The base has an area of 256. From $\frac13(256)h=1{,}280$, the pyramid's height is 15.
      2. The height of a face runs from the apex to the midpoint of a base edge, which is 8 inches from the center. It measures $\sqrt{15^2+8^2}=17$.
      3. Each face has an area of $\frac12(16)(17)=136$, so the total is $256+4(136)=800$.

  - id: drill-math-solids-10
    conceptId: solids
    difficulty: 3
    stem: A tall rectangular tank with a base of 20 centimeters by 15 centimeters holds water 6 centimeters deep. A solid steel cube with 10-centimeter edges is lowered until one face rests flat on the bottom. How many centimeters deep is the water now?
    choices:
      - text: $8$
        rationale: This counts only the cube's lowest 6 centimeters as underwater, but the rising water covers more of it.
      - text: $9$
        correct: true
        rationale: The same 1,800 cubic centimeters of water now stand on 200 square centimeters of floor.
      - text: $\dfrac{28}{3}$
        rationale: This adds the cube's entire volume, but that depth is less than 10, so the cube is not entirely underwater.
      - text: $11$
        rationale: This spreads the cube's entire volume over the 200 square centimeters around it and adds that rise to 6.
    explanation: |
      1. The volume of the water stays at $20(15)(6)=1{,}800$ cubic centimeters.
      2. The cube covers 100 of the floor's 300 square centimeters, so the water stands on the other 200.
      3. Its depth is $1{,}800\div200=9$ centimeters. That is less than the cube's height, which confirms that the water surrounds the cube without covering it.

  - id: drill-math-solids-11
    conceptId: solids
    difficulty: 3
    stem: A right circular cone with a height of 9 inches is inscribed in a sphere with a radius of 5 inches, so that its vertex and the rim of its base lie on the sphere. What is the volume of the cone, in cubic inches?
    figure:
      type: diagram
      description: A cone inside a sphere. The vertex is at the top of the sphere, and the rim of the base is on the sphere below its center. The cone's 9-inch height passes through the center.
      elements:
        - { shape: circle, center: [0, 0], radius: 5, fill: light }
        - { shape: line, points: [[-3, -4], [0, 5], [3, -4]], accent: true }
        - { shape: arc, center: [0, -4], radius: 3, radiusY: 0.45, from: 180, to: 360, accent: true }
        - { shape: arc, center: [0, -4], radius: 3, radiusY: 0.45, from: 0, to: 180, dashed: true }
        - { shape: line, points: [[0, 5], [0, -4]], dashed: true }
        - { shape: point, at: [0, 0] }
    choices:
      - text: $27\pi$
        correct: true
        rationale: The cone's radius is 3, so its volume is $\frac13\pi(3^2)(9)$.
      - text: $48\pi$
        rationale: This uses 4 as the cone's radius, but 4 is the distance from the sphere's center to the base.
      - text: $75\pi$
        rationale: This gives the cone the sphere's radius, which would require the base to pass through the center.
      - text: $81\pi$
        rationale: This finds the right radius but leaves out the factor $\frac13$.
    explanation: |
      1. The first 5 inches of the height run from the vertex to the sphere's center, so the base is $9-5=4$ inches below the center.
      2. Draw a radius of the sphere to the rim of the base. It is the hypotenuse of a right triangle, so the cone's radius is $\sqrt{5^2-4^2}=3$.
      3. The volume is $\frac13\pi(3^2)(9)=27\pi$.

  - id: drill-math-solids-12
    conceptId: solids
    difficulty: 3
    stem: The paper sector shown has a radius of 15 centimeters and a central angle of $216^\circ$. Its 2 straight edges are taped together, without overlap, to form a right circular cone. What is the volume of the cone, in cubic centimeters?
    figure:
      type: diagram
      description: A sector of a circle with a radius of 15 centimeters and a central angle of 216 degrees.
      elements:
        - { shape: arc, center: [0, 0], radius: 15, from: 0, to: 216, fill: light }
        - { shape: arc, center: [0, 0], radius: 2.2, from: 0, to: 216 }
        - { shape: label, at: [-0.5, 2.3], text: '$216^\circ$', position: above }
        - { shape: label, at: [8, 0], text: 15 cm, position: below }
    choices:
      - text: $135\pi$
        rationale: This is the area of the paper, not the volume that it encloses.
      - text: $324\pi$
        correct: true
        rationale: The cone has a radius of 9 and a height of 12.
      - text: $405\pi$
        rationale: This uses the slant height, 15, as the height of the cone.
      - text: $432\pi$
        rationale: This switches the cone's radius and height, using a radius of 12 and a height of 9.
    explanation: |
      1. The sector's arc becomes the rim of the cone. Its length is $\frac{216}{360}(30\pi)=18\pi$, so the cone's radius is 9.
      2. The sector's radius becomes the slant height, which makes the cone's height $\sqrt{15^2-9^2}=12$.
      3. The volume is one third of the base area times the height: $\frac13\pi(9^2)(12)=324\pi$.
