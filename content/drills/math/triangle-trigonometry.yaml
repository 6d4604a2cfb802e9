subject: math
questions:
  - id: drill-math-triangle-trigonometry-01
    conceptId: triangle-trigonometry
    difficulty: 1
    stem: The side lengths of right triangle $DEF$ are shown. What is $\sin D$?
    figure:
      type: diagram
      description: Triangle DEF has a right angle at E. DE is 35, EF is 12, and DF is 37.
      elements:
        - { shape: polygon, points: [[35, 0], [0, 0], [0, 12]], fill: light }
        - { shape: angle, points: [[35, 0], [0, 0], [0, 12]], right: true }
        - { shape: label, at: [35, 0], text: $D$, position: below }
        - { shape: label, at: [0, 0], text: $E$, position: below-left }
        - { shape: label, at: [0, 12], text: $F$, position: above-left }
        - { shape: label, at: [16, 0], text: $35$, position: below }
        - { shape: label, at: [0, 6], text: $12$, position: left }
        - { shape: label, at: [17.5, 6], text: $37$, position: above-right }
    choices:
      - text: $\dfrac{12}{37}$
        correct: true
        rationale: The side opposite $\angle D$ is 12, and the hypotenuse is 37.
      - text: $\dfrac{12}{35}$
        rationale: This is opposite over adjacent, which is $\tan D$.
      - text: $\dfrac{35}{37}$
        rationale: This is adjacent over hypotenuse, which is $\cos D$.
      - text: $\dfrac{37}{12}$
        rationale: This puts the hypotenuse on top. A sine can never be greater than 1.
    explanation: |
      1. Label the sides from the point of view of $\angle D$. The opposite side is the one that does not touch $D$, and its length is 12.
      2. The hypotenuse faces the right angle, and its length is 37.
      3. Sine is opposite over hypotenuse, so $\sin D=\frac{12}{37}$.

  - id: drill-math-triangle-trigonometry-02
    conceptId: triangle-trigonometry
    difficulty: 1
    stem: A kite is tied to a stake in level ground by a straight 80-meter string, which makes a $56^\circ$ angle with the ground. To the nearest meter, how high above the ground is the kite?
    figure:
      type: diagram
      description: An 80-meter string rises from a stake at a 56 degree angle to the ground. A dashed vertical segment drops from the kite to the ground.
      elements:
        - { shape: line, points: [[-12, 0], [60, 0]] }
        - { shape: line, points: [[0, 0], [44.735, 66.323]], accent: true }
        - { shape: line, points: [[44.735, 66.323], [44.735, 0]], dashed: true }
        - { shape: angle, points: [[0, 0], [44.735, 0], [44.735, 66.323]], right: true }
        - { shape: angle, points: [[60, 0], [0, 0], [44.735, 66.323]], text: '$56^\circ$' }
        - { shape: point, at: [44.735, 66.323], text: kite }
        - { shape: point, at: [0, 0], text: stake, position: below }
        - { shape: label, at: [22.4, 33.2], text: 80 m, position: above-left }
        - { shape: label, at: [44.735, 33], text: '?', position: right }
    choices:
      - text: $42$
        rationale: This evaluates the sine with the calculator in radian mode and drops the negative sign.
      - text: $45$
        rationale: This uses the cosine, which gives the distance along the ground.
      - text: $66$
        correct: true
        rationale: The height is $80\sin56^\circ\approx66.3$ meters.
      - text: $119$
        rationale: This uses the tangent, but the string is the hypotenuse. The kite cannot be higher than its string is long.
    explanation: |
      1. The height is opposite the $56^\circ$ angle, and the string is the hypotenuse. The ratio that links those two sides is the sine.
      2. Write $\sin56^\circ=\frac{h}{80}$ and multiply both sides by 80.
      3. With your calculator in degree mode, $h=80\sin56^\circ\approx66$ meters.

  - id: drill-math-triangle-trigonometry-03
    conceptId: triangle-trigonometry
    difficulty: 1
    stem: A straight loading ramp rises 3 feet over a horizontal distance of 14 feet. Which of the following expressions gives the angle that the ramp makes with the horizontal?
    choices:
      - text: $\cos^{-1}\left(\dfrac{3}{14}\right)$
        rationale: This treats the rise as the adjacent side and 14 as the hypotenuse.
      - text: $\sin^{-1}\left(\dfrac{3}{14}\right)$
        rationale: This treats 14 as the length of the ramp itself, but 14 is the horizontal leg.
      - text: $\tan^{-1}\left(\dfrac{14}{3}\right)$
        rationale: This inverts the ratio, which gives the angle that the ramp makes with the vertical.
      - text: $\tan^{-1}\left(\dfrac{3}{14}\right)$
        correct: true
        rationale: The opposite side is 3 and the adjacent side is 14, so the tangent is $\frac3{14}$.
    explanation: |
      1. Sketch the ramp as a right triangle. From the angle at the bottom, the 3-foot rise is opposite and the 14-foot run is adjacent.
      2. Opposite over adjacent is the tangent, so $\tan\theta=\frac3{14}$.
      3. The inverse tangent turns that ratio back into the angle: $\theta=\tan^{-1}\left(\frac3{14}\right)$.

  - id: drill-math-triangle-trigonometry-04
    conceptId: triangle-trigonometry
    difficulty: 2
    stem: In $\triangle PQR$, $\angle R$ is a right angle, $\tan P=\dfrac{5}{12}$, and $PQ=78$ centimeters. How many centimeters long is $\overline{QR}$?
    choices:
      - text: $5$
        rationale: This reads the numerator of the ratio as an actual length, without scaling it.
      - text: $30$
        correct: true
        rationale: The triangle is a 5-12-13 triangle enlarged 6 times, and $\overline{QR}$ is opposite $\angle P$.
      - text: $32.5$
        rationale: This multiplies 78 by the tangent, as if $\overline{PQ}$ were the adjacent leg.
      - text: $72$
        rationale: This is the length of $\overline{PR}$, the leg adjacent to $\angle P$.
    explanation: |
      1. The tangent gives the ratio of the legs, so call them $5k$ and $12k$. By the Pythagorean theorem, the hypotenuse is $13k$.
      2. Side $\overline{PQ}$ faces the right angle, so $13k=78$ and $k=6$.
      3. Side $\overline{QR}$ is opposite $\angle P$, so its length is $5(6)=30$ centimeters.

  - id: drill-math-triangle-trigonometry-05
    conceptId: triangle-trigonometry
    difficulty: 2
    stem: |
      Lifeguards at $A$ and $B$ are 200 meters apart, and they sight a raft at $C$ at the angles shown. To the nearest meter, how far is the raft from $A$?

      Note: The law of sines states that $\frac{a}{\sin A}=\frac{b}{\sin B}=\frac{c}{\sin C}$, where each side faces the angle with the same letter.
    figure:
      type: diagram
      description: Triangle ABC with AB equal to 200 meters, a 64 degree angle at A, and a 71 degree angle at B.
      elements:
        - { shape: polygon, points: [[0, 0], [200, 0], [117.235, 240.367]], fill: light }
        - { shape: angle, points: [[200, 0], [0, 0], [117.235, 240.367]], text: '$64^\circ$' }
        - { shape: angle, points: [[0, 0], [200, 0], [117.235, 240.367]], text: '$71^\circ$' }
        - { shape: label, at: [0, 0], text: $A$, position: below-left }
        - { shape: label, at: [200, 0], text: $B$, position: below-right }
        - { shape: label, at: [117.235, 240.367], text: $C$, position: above }
        - { shape: label, at: [100, 0], text: 200 m, position: below }
    choices:
      - text: $150$
        rationale: This inverts the ratio of the sines, multiplying by $\sin45^\circ$ and dividing by $\sin71^\circ$.
      - text: $254$
        rationale: This uses the $64^\circ$ angle, which faces $\overline{BC}$, so it gives the distance from $B$.
      - text: $267$
        correct: true
        rationale: Side $\overline{AC}$ faces the $71^\circ$ angle, and the 200-meter side faces a $45^\circ$ angle.
      - text: $456$
        rationale: This divides 200 by $\cos64^\circ$, as if $\angle B$ were a right angle.
    explanation: |
      1. The law of sines needs one complete pair, so find the angle that faces the known side: $180^\circ-64^\circ-71^\circ=45^\circ$.
      2. The distance from $A$ to the raft faces the angle at $B$, so $\frac{AC}{\sin71^\circ}=\frac{200}{\sin45^\circ}$.
      3. Multiply both sides by $\sin71^\circ$ to get $AC\approx267$ meters.

  - id: drill-math-triangle-trigonometry-06
    conceptId: triangle-trigonometry
    difficulty: 2
    stem: |
      The 2 straight arms of a desk lamp are 11 inches and 14 inches long and meet at a $48^\circ$ angle, as shown. To the nearest 0.1 inch, what is the distance $d$ between their other ends?

      Note: The law of cosines states that $c^2=a^2+b^2-2ab\cos C$, where angle $C$ faces side $c$.
    figure:
      type: diagram
      description: Two segments, 11 inches and 14 inches long, meet at a 48 degree angle. A dashed segment labeled d joins their other ends.
      elements:
        - { shape: line, points: [[7.36, 8.175], [0, 0], [14, 0]], accent: true }
        - { shape: line, points: [[7.36, 8.175], [14, 0]], dashed: true }
        - { shape: angle, points: [[7.36, 8.175], [0, 0], [14, 0]], text: '$48^\circ$' }
        - { shape: label, at: [3.68, 4.09], text: 11 in, position: above-left }
        - { shape: label, at: [7, 0], text: 14 in, position: below }
        - { shape: label, at: [10.68, 4.09], text: $d$, position: above-right }
    choices:
      - text: $10.5$
        correct: true
        rationale: The law of cosines gives $d^2\approx110.9$.
      - text: $14.6$
        rationale: This leaves the factor 2 out of $2ab\cos C$.
      - text: $17.8$
        rationale: This uses the Pythagorean theorem, as if the arms met at a right angle.
      - text: $22.9$
        rationale: This adds $2ab\cos C$ instead of subtracting it.
    explanation: |
      1. You know two sides and the angle between them, and $d$ faces that angle. Substitute to get $d^2=11^2+14^2-2(11)(14)\cos48^\circ$.
      2. Work out the whole product before you subtract: $d^2\approx317-206.1=110.9$.
      3. Take the square root. The ends of the arms are about 10.5 inches apart.

  - id: drill-math-triangle-trigonometry-07
    conceptId: triangle-trigonometry
    difficulty: 2
    stem: Two sides of a triangular herb garden are 10 feet and 16 feet long, and the angle between them measures $120^\circ$. What is the area of the garden, in square feet?
    choices:
      - text: $40$
        rationale: This uses $\frac12$ for $\sin120^\circ$, confusing the sine of the $60^\circ$ reference angle with its cosine.
      - text: $40\sqrt2$
        rationale: This uses $\frac{\sqrt2}{2}$, which is the sine of $135^\circ$ and not of $120^\circ$.
      - text: $40\sqrt3$
        correct: true
        rationale: The area is $\frac12(10)(16)\sin120^\circ$.
      - text: $80$
        rationale: This uses one side as the height, but the two sides are not perpendicular.
    explanation: |
      1. With two sides and the angle between them, the area of a triangle is $\frac12ab\sin C$. The sine turns one slanted side into a height.
      2. Supplementary angles have the same sine, so $\sin120^\circ=\sin60^\circ=\frac{\sqrt3}{2}$.
      3. The area of the garden is $\frac12(10)(16)\cdot\frac{\sqrt3}{2}=40\sqrt3$ square feet.

  - id: drill-math-triangle-trigonometry-08
    conceptId: triangle-trigonometry
    difficulty: 2
    stem: Acute angles $A$ and $B$ measure $(3x+5)^\circ$ and $(2x+15)^\circ$, respectively. Given that $\sin A=\cos B$, what is the value of $x$?
    choices:
      - text: $10$
        rationale: This sets the angles equal to each other, but $\sin35^\circ$ does not equal $\cos35^\circ$.
      - text: $14$
        correct: true
        rationale: The angles are then $47^\circ$ and $43^\circ$, which are complementary.
      - text: $32$
        rationale: This makes the angles total $180^\circ$ instead of $90^\circ$.
      - text: $47$
        rationale: This is the degree measure of $\angle A$, not the value of $x$.
    explanation: |
      1. In a right triangle, the leg opposite one acute angle is adjacent to the other. So the sine of an acute angle equals the cosine of its complement.
      2. The two angles must therefore total $90^\circ$, which means that $(3x+5)+(2x+15)=90$.
      3. Simplify to get $5x=70$, so $x=14$.

  - id: drill-math-triangle-trigonometry-09
    conceptId: triangle-trigonometry
    difficulty: 3
    stem: From point $A$ on level ground, the angle of elevation to the top of a vertical cliff is $28^\circ$. From point $B$, 60 meters closer along a straight line to the cliff, it is $47^\circ$. To the nearest meter, how tall is the cliff?
    figure:
      type: diagram
      description: Points A and B are 60 meters apart on level ground, in line with the foot of a vertical cliff. The line of sight to the top rises at 28 degrees from A and at 47 degrees from B.
      elements:
        - { shape: polygon, points: [[119, 0], [127, 0], [127, 63.274], [119, 63.274]], fill: shaded }
        - { shape: line, points: [[0, 0], [119, 0]] }
        - { shape: line, points: [[0, 0], [119, 63.274], [60, 0]], dashed: true }
        - { shape: angle, points: [[0, 0], [119, 0], [119, 63.274]], right: true }
        - { shape: angle, points: [[119, 0], [0, 0], [119, 63.274]], text: '$28^\circ$' }
        - { shape: angle, points: [[119, 0], [60, 0], [119, 63.274]], text: '$47^\circ$' }
        - { shape: point, at: [0, 0], text: $A$, position: below }
        - { shape: point, at: [60, 0], text: $B$, position: below }
        - { shape: label, at: [30, 0], text: 60 m, position: below }
    choices:
      - text: $32$
        rationale: This is $60\tan28^\circ$, which treats 60 meters as the whole distance from $A$ to the cliff.
      - text: $63$
        correct: true
        rationale: The line of sight from $B$ is about 86.5 meters long, and $86.5\sin47^\circ\approx63$.
      - text: $87$
        rationale: This is the length of the line of sight from $B$, not the height.
      - text: $119$
        rationale: This is the distance along the ground from $A$ to the cliff.
    explanation: |
      1. Neither right triangle has a known side, so start with the triangle formed by $A$, $B$, and the top. Its angle at the top is $47^\circ-28^\circ=19^\circ$.
      2. By the law of sines, the line of sight from $B$ measures $\frac{60\sin28^\circ}{\sin19^\circ}\approx86.5$ meters.
      3. That is the hypotenuse of the smaller right triangle, so the height is $86.5\sin47^\circ\approx63$ meters.

  - id: drill-math-triangle-trigonometry-10
    conceptId: triangle-trigonometry
    difficulty: 3
    stem: In $\triangle ABC$, point $D$ lies on $\overline{BC}$, with $AB=8$, $AC=10$, $BD=8$, and $DC=4$. What is the length of $\overline{AD}$?
    figure:
      type: diagram
      description: Triangle ABC with a segment from A to point D on side BC. AB is 8, AC is 10, BD is 8, and DC is 4.
      elements:
        - { shape: polygon, points: [[4.5, 6.614], [0, 0], [12, 0]], fill: light }
        - { shape: line, points: [[4.5, 6.614], [8, 0]], accent: true }
        - { shape: label, at: [4.5, 6.614], text: $A$, position: above }
        - { shape: label, at: [0, 0], text: $B$, position: below }
        - { shape: label, at: [12, 0], text: $C$, position: below }
        - { shape: label, at: [8, 0], text: $D$, position: below }
        - { shape: label, at: [2.25, 3.307], text: $8$, position: above-left }
        - { shape: label, at: [8.25, 3.307], text: $10$, position: above-right }
        - { shape: label, at: [4, 0], text: $8$, position: below }
        - { shape: label, at: [10, 0], text: $4$, position: below }
    choices:
      - text: $2\sqrt{14}$
        correct: true
        rationale: With $\cos B=\frac9{16}$, the law of cosines gives $AD^2=56$.
      - text: $8$
        rationale: This assumes that $\triangle ABD$ is equilateral, but $\angle B$ is not $60^\circ$.
      - text: $2\sqrt{21}$
        rationale: This computes $\sqrt{10^2-4^2}$, as if $\overline{AD}$ were perpendicular to $\overline{BC}$.
      - text: $2\sqrt{23}$
        rationale: This leaves the factor 2 out of the law of cosines in $\triangle ABD$.
    explanation: |
      1. Triangles $ABC$ and $ABD$ share $\angle B$, and you know all three sides of the larger one, including $BC=12$.
      2. Apply the law of cosines there: $10^2=8^2+12^2-2(8)(12)\cos B$. This gives $\cos B=\frac9{16}$. You do not need the angle itself.
      3. Apply it again in $\triangle ABD$ to get $AD^2=64+64-128\cdot\frac9{16}=56$, so $AD=2\sqrt{14}$.

  - id: drill-math-triangle-trigonometry-11
    conceptId: triangle-trigonometry
    difficulty: 3
    stem: In $\triangle KLM$, $\angle K$ measures $35^\circ$, $LM=9$, and $KM=14$. The shortest side of the triangle is $\overline{KL}$. To the nearest degree, what is the measure of $\angle L$?
    choices:
      - text: $28^\circ$
        rationale: This is $\angle M$, the angle that faces the shortest side.
      - text: $63^\circ$
        rationale: This accepts the calculator's acute angle. Then $\angle M$ would be $82^\circ$, making $\overline{KL}$ the longest side.
      - text: $82^\circ$
        rationale: This subtracts both $35^\circ$ and $63^\circ$ from $180^\circ$, which gives $\angle M$ in the triangle that does not fit.
      - text: $117^\circ$
        correct: true
        rationale: This angle has the required sine and leaves the smallest angle, $28^\circ$, facing $\overline{KL}$.
    explanation: |
      1. By the law of sines, $\sin L=\frac{14\sin35^\circ}{9}\approx0.892$.
      2. Two angles have that sine: about $63^\circ$ and its supplement, $117^\circ$. They leave $82^\circ$ and $28^\circ$, respectively, for $\angle M$.
      3. The shortest side, $\overline{KL}$, faces $\angle M$, so that must be the smallest angle. Only $28^\circ$ is less than $35^\circ$, so $\angle L$ measures $117^\circ$.

  - id: drill-math-triangle-trigonometry-12
    conceptId: triangle-trigonometry
    difficulty: 3
    stem: A drone hovers 60 meters directly above point $F$ on a level field. From the drone, the angles of depression to markers $A$ and $B$ on the field are $45^\circ$ and $30^\circ$, respectively. On the field, $\angle AFB$ measures $150^\circ$. How many meters apart are the markers?
    choices:
      - text: $60$
        rationale: This takes $\cos150^\circ$ to be positive. The cosine of an obtuse angle is negative.
      - text: $20\sqrt{21}$
        rationale: This measures the angles of depression from the vertical, which makes $FB=20\sqrt3$.
      - text: $120$
        rationale: This uses the Pythagorean theorem on the field, as if $\angle AFB$ were a right angle.
      - text: $60\sqrt7$
        correct: true
        rationale: The markers are 60 and $60\sqrt3$ meters from $F$, with a $150^\circ$ angle between those directions.
    explanation: |
      1. Each marker forms a vertical right triangle with $F$ and the drone. The angle at the marker equals the angle of depression.
      2. So $FA=\frac{60}{\tan45^\circ}=60$ and $FB=\frac{60}{\tan30^\circ}=60\sqrt3$.
      3. Now use the law of cosines on the field. Because $\cos150^\circ=-\frac{\sqrt3}{2}$, its last term adds $2(60)(60\sqrt3)\cdot\frac{\sqrt3}{2}=10{,}800$.
      4. Then $AB^2=3{,}600+10{,}800+10{,}800=25{,}200$, and $AB=60\sqrt7$.
