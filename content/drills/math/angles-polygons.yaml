subject: math
questions:
  - id: drill-math-angles-polygons-01
    conceptId: angles-polygons
    difficulty: 1
    stem: In the figure, $B$ lies on $\overline{AC}$, $\angle DBE$ is a right angle, and $\angle ABD$ measures $57^\circ$. What is the measure of $\angle EBC$?
    figure:
      type: diagram
      description: Two rays rise from point B on segment AC. From left to right, they form angle ABD of 57 degrees, right angle DBE, and angle EBC.
      elements:
        - { shape: line, points: [[-5, 0], [5, 0]] }
        - { shape: line, points: [[-2.723, 4.193], [0, 0], [4.193, 2.723]] }
        - { shape: angle, points: [[-5, 0], [0, 0], [-2.723, 4.193]], text: '$57^\circ$' }
        - { shape: angle, points: [[-2.723, 4.193], [0, 0], [4.193, 2.723]], right: true }
        - { shape: point, at: [-5, 0], text: $A$, position: below }
        - { shape: label, at: [0, 0], text: $B$, position: below }
        - { shape: point, at: [5, 0], text: $C$, position: below }
        - { shape: point, at: [-2.723, 4.193], text: $D$ }
        - { shape: point, at: [4.193, 2.723], text: $E$ }
    choices:
      - text: $33^\circ$
        correct: true
        rationale: The three angles form a straight line, and $57+90+33=180$.
      - text: $57^\circ$
        rationale: This treats the two outer angles as vertical angles, but their sides do not form two crossing lines.
      - text: $123^\circ$
        rationale: This subtracts only $57^\circ$ from $180^\circ$, which gives $\angle DBC$.
      - text: $147^\circ$
        rationale: This adds the two known angles, which gives $\angle ABE$.
    explanation: |
      1. The three angles at $B$ together form a straight line, so their measures total $180^\circ$.
      2. The two known angles account for $57^\circ+90^\circ=147^\circ$ of that total.
      3. The angle that remains measures $180^\circ-147^\circ=33^\circ$. An acute answer agrees with the figure.

  - id: drill-math-angles-polygons-02
    conceptId: angles-polygons
    difficulty: 1
    stem: A straight footpath crosses 2 parallel rails, as shown. What is the value of $x$?
    figure:
      type: diagram
      description: A path crosses two horizontal parallel rails. Between the rails and to the right of the path, the angle at the upper rail is 112 degrees and the angle at the lower rail is x degrees.
      elements:
        - { shape: line, points: [[-4, 0], [6, 0]] }
        - { shape: line, points: [[-4, 4], [6, 4]] }
        - { shape: line, points: [[-0.525, -1.3], [2.141, 5.3]], accent: true }
        - { shape: angle, points: [[6, 0], [0, 0], [1.616, 4]], text: '$x^\circ$' }
        - { shape: angle, points: [[6, 4], [1.616, 4], [0, 0]], text: '$112^\circ$' }
        - { shape: label, at: [-3.2, 4], text: rail, position: above }
        - { shape: label, at: [-3.2, 0], text: rail, position: above }
    choices:
      - text: $22$
        rationale: This subtracts 90 from 112, as if the two angles differed by a right angle.
      - text: $68$
        correct: true
        rationale: The two marked angles are supplementary, and $180-112=68$.
      - text: $112$
        rationale: This treats the angles as alternate interior angles, but they are on the same side of the path.
      - text: $248$
        rationale: This subtracts 112 from 360 instead of from 180.
    explanation: |
      1. Both marked angles lie between the parallel rails and on the same side of the path. Such angles are supplementary.
      2. Subtract to get $x=180-112=68$.
      3. If you forget the rule, look at the sizes. With parallel lines, one small angle and one large angle always total $180^\circ$.

  - id: drill-math-angles-polygons-03
    conceptId: angles-polygons
    difficulty: 1
    stem: The measures of 4 interior angles of a pentagonal paving stone are shown. What is the measure of the 5th interior angle?
    figure:
      type: diagram
      description: A pentagon whose interior angles, in order, are a right angle, 105 degrees, 110 degrees, 100 degrees, and an angle marked with a question mark.
      elements:
        - { shape: polygon, points: [[0, 0], [6, 0], [7.035, 3.864], [2.939, 6.732], [0, 3.793]], fill: light }
        - { shape: angle, points: [[6, 0], [0, 0], [0, 3.793]], right: true }
        - { shape: angle, points: [[0, 0], [6, 0], [7.035, 3.864]], text: '$105^\circ$' }
        - { shape: angle, points: [[6, 0], [7.035, 3.864], [2.939, 6.732]], text: '$110^\circ$' }
        - { shape: angle, points: [[7.035, 3.864], [2.939, 6.732], [0, 3.793]], text: '$100^\circ$' }
        - { shape: angle, points: [[2.939, 6.732], [0, 3.793], [0, 0]], text: '?' }
    choices:
      - text: $45^\circ$
        rationale: This is the exterior angle at that vertex, not the interior angle.
      - text: $80^\circ$
        rationale: This assumes that the angle is supplementary to its $100^\circ$ neighbor, which would require parallel sides.
      - text: $108^\circ$
        rationale: This divides $540^\circ$ by 5, but the angles of this pentagon are not all equal.
      - text: $135^\circ$
        correct: true
        rationale: The five angles total $540^\circ$, and the other four total $405^\circ$.
    explanation: |
      1. A pentagon can be cut into 3 triangles, so its interior angles total $3(180^\circ)=540^\circ$.
      2. Add the known angles, remembering that the small square marks a right angle: $90+105+110+100=405$.
      3. Subtract from the total to find the missing angle: $540^\circ-405^\circ=135^\circ$.

  - id: drill-math-angles-polygons-04
    conceptId: angles-polygons
    difficulty: 2
    stem: The floor of a carousel is a regular polygon in which each interior angle measures $165^\circ$. How many sides does the floor have?
    choices:
      - text: $12$
        rationale: This divides 180 by the exterior angle, but the exterior angles total $360^\circ$.
      - text: $15$
        rationale: This is the degree measure of each exterior angle, not the number of sides.
      - text: $22$
        rationale: This is $n-2$, the number of triangles in the interior angle formula.
      - text: $24$
        correct: true
        rationale: Each exterior angle is $15^\circ$, and $360\div15=24$.
    explanation: |
      1. An interior angle and its exterior angle form a line, so each exterior angle measures $180^\circ-165^\circ=15^\circ$.
      2. The exterior angles total $360^\circ$, so there are $360\div15=24$ of them, one for each side. This is quicker than solving $180(n-2)=165n$, which gives the same result.

  - id: drill-math-angles-polygons-05
    conceptId: angles-polygons
    difficulty: 2
    stem: In parallelogram $JKLM$, $\angle J$ measures $(x+25)^\circ$ and $\angle K$ measures $(3x-5)^\circ$. What is the measure of $\angle L$?
    choices:
      - text: $65^\circ$
        correct: true
        rationale: With $x=40$, both $\angle J$ and the opposite angle, $\angle L$, measure $65^\circ$.
      - text: $110^\circ$
        rationale: This makes the two given angles total $360^\circ$, which is the total of all four.
      - text: $115^\circ$
        rationale: This is the measure of $\angle K$, which is next to $\angle L$ and not opposite it.
      - text: $130^\circ$
        rationale: This is the total of $\angle J$ and $\angle L$, before it is divided between them.
    explanation: |
      1. The vertices are named in order, so $J$ and $K$ are neighbors, and $L$ is opposite $J$.
      2. Neighboring angles of a parallelogram are supplementary: $(x+25)+(3x-5)=180$. This gives $4x=160$, so $x=40$.
      3. Opposite angles are equal, so $\angle L$ measures the same as $\angle J$, which is $(40+25)^\circ=65^\circ$.

  - id: drill-math-angles-polygons-06
    conceptId: angles-polygons
    difficulty: 2
    stem: The supplement of a certain acute angle measures $12^\circ$ more than 4 times the angle's complement. What is the measure of the angle?
    choices:
      - text: $26^\circ$
        rationale: This is the complement of the angle, not the angle itself.
      - text: $56^\circ$
        rationale: This adds the $12^\circ$ to the supplement, which is already the larger quantity.
      - text: $64^\circ$
        correct: true
        rationale: Its supplement is $116^\circ$, its complement is $26^\circ$, and $116=4(26)+12$.
      - text: $116^\circ$
        rationale: This is the supplement of the angle, and it is not acute.
    explanation: |
      1. If the angle measures $x$ degrees, its supplement is $180-x$ and its complement is $90-x$.
      2. Translate the sentence, keeping the complement in parentheses: $180-x=4(90-x)+12$.
      3. Distribute to get $180-x=372-4x$. Collecting like terms gives $3x=192$, so the angle measures $64^\circ$.

  - id: drill-math-angles-polygons-07
    conceptId: angles-polygons
    difficulty: 2
    stem: Point $Q$ lies between parallel lines $\ell$ and $m$, with $P$ on $\ell$ and $R$ on $m$. Given the angle measures shown, what is the measure of $\angle PQR$?
    figure:
      type: diagram
      description: Horizontal line l is above line m. Point Q is between them, to the right of P and R. Segment PQ makes a 38 degree angle with the part of l to the right of P. Segment RQ makes a 150 degree angle with the part of m to the left of R.
      elements:
        - { shape: line, points: [[-8, 3], [2, 3]], arrow: both }
        - { shape: line, points: [[-8, -2.6], [2, -2.6]], arrow: both }
        - { shape: line, points: [[-3.84, 3], [0, 0], [-4.503, -2.6]], accent: true }
        - { shape: angle, points: [[2, 3], [-3.84, 3], [0, 0]], text: '$38^\circ$' }
        - { shape: angle, points: [[-8, -2.6], [-4.503, -2.6], [0, 0]], text: '$150^\circ$' }
        - { shape: label, at: [-3.84, 3], text: $P$, position: above }
        - { shape: label, at: [0, 0], text: $Q$, position: right }
        - { shape: label, at: [-4.503, -2.6], text: $R$, position: below }
        - { shape: label, at: [2.1, 3], text: '$\ell$', position: right }
        - { shape: label, at: [2.1, -2.6], text: $m$, position: right }
    choices:
      - text: $68^\circ$
        correct: true
        rationale: A parallel line through $Q$ splits the angle into parts of $38^\circ$ and $30^\circ$.
      - text: $76^\circ$
        rationale: This doubles $38^\circ$, but the two parts of the angle are not equal.
      - text: $112^\circ$
        rationale: This subtracts $38^\circ$ and $30^\circ$ from $180^\circ$, as if the three angles belonged to one triangle.
      - text: $172^\circ$
        rationale: This subtracts both marked angles from $360^\circ$. That route needs the $142^\circ$ angle at $P$, not the $38^\circ$ angle.
    explanation: |
      1. Draw a third parallel line through $Q$. It splits $\angle PQR$ into an upper part and a lower part.
      2. The upper part and the $38^\circ$ angle are alternate interior angles, so they are equal.
      3. The lower part and the $150^\circ$ angle are same-side interior angles, so the lower part is $30^\circ$. The whole angle is $38^\circ+30^\circ=68^\circ$.

  - id: drill-math-angles-polygons-08
    conceptId: angles-polygons
    difficulty: 2
    stem: Both hands of a 12-hour clock move at constant rates. At exactly 2:40, what is the measure of the smaller angle between the hour hand and the minute hand?
    choices:
      - text: $140^\circ$
        rationale: This moves the hour hand $1^\circ$ per minute. It moves only half a degree per minute.
      - text: $150^\circ$
        rationale: This puts the hour hand on the 3, which it does not reach for another 20 minutes.
      - text: $160^\circ$
        correct: true
        rationale: Measured from the 12, the hands are at $80^\circ$ and $240^\circ$.
      - text: $180^\circ$
        rationale: This leaves the hour hand on the 2, but it has been moving for 40 minutes.
    explanation: |
      1. The 12 numbers divide $360^\circ$ into angles of $30^\circ$. The minute hand points at the 8, which is $240^\circ$ clockwise from the 12.
      2. The hour hand is $\frac{40}{60}$ of the way from the 2 to the 3, at $60^\circ+20^\circ=80^\circ$.
      3. The angle between the hands is $240^\circ-80^\circ=160^\circ$.

  - id: drill-math-angles-polygons-09
    conceptId: angles-polygons
    difficulty: 3
    stem: A regular pentagon and a regular hexagon lie in the same plane and share side $\overline{AB}$, as shown. What is the measure of $\angle BPH$?
    figure:
      type: diagram
      description: A regular pentagon and a regular hexagon lie on opposite sides of their shared side AB. P is the other vertex next to A in the pentagon, and H is the other vertex next to A in the hexagon. Dashed segments join P to B and P to H.
      elements:
        - { shape: polygon, points: [[0, 0.5], [-0.951, 0.809], [-1.539, 0], [-0.951, -0.809], [0, -0.5]], fill: light }
        - { shape: polygon, points: [[0, 0.5], [0.866, 1], [1.732, 0.5], [1.732, -0.5], [0.866, -1], [0, -0.5]], fill: light }
        - { shape: line, points: [[0, -0.5], [-0.951, 0.809], [0.866, 1]], dashed: true }
        - { shape: label, at: [0, 0.5], text: $A$, position: below-right }
        - { shape: label, at: [0, -0.55], text: $B$, position: below }
        - { shape: label, at: [-0.951, 0.809], text: $P$, position: above-left }
        - { shape: label, at: [0.866, 1], text: $H$, position: above }
    choices:
      - text: $24^\circ$
        rationale: This is $\angle APH$, only the part outside the pentagon.
      - text: $36^\circ$
        rationale: This is $\angle APB$, only the part inside the pentagon.
      - text: $60^\circ$
        correct: true
        rationale: The two parts of the angle measure $36^\circ$ and $24^\circ$.
      - text: $84^\circ$
        rationale: This adds $48^\circ$ to $36^\circ$, but the $48^\circ$ is shared by both base angles of $\triangle PAH$.
    explanation: |
      1. At $A$, the pentagon's angle is $108^\circ$ and the hexagon's is $120^\circ$. That leaves $360^\circ-228^\circ=132^\circ$ for $\angle PAH$.
      2. The shared side makes all the sides equal, so $\triangle PAH$ is isosceles. Its base angle $\angle APH$ is $\frac{180^\circ-132^\circ}{2}=24^\circ$.
      3. Triangle $PAB$ is also isosceles, so $\angle APB$ is $\frac{180^\circ-108^\circ}{2}=36^\circ$.
      4. Add the parts: $24^\circ+36^\circ=60^\circ$.

  - id: drill-math-angles-polygons-10
    conceptId: angles-polygons
    difficulty: 3
    stem: A student adds the measures of the interior angles of a convex polygon but skips exactly 1 angle, getting a total of $2{,}190^\circ$. How many diagonals does the polygon have?
    choices:
      - text: $12$
        rationale: This counts the diagonals from only one of the 15 vertices.
      - text: $65$
        rationale: This uses $2{,}340\div180=13$ as the number of sides, but that quotient is $n-2$.
      - text: $77$
        rationale: This rounds the total down to $2{,}160^\circ$ and uses 14 sides. The true total must be greater than the student's.
      - text: $90$
        correct: true
        rationale: The polygon has 15 sides, so it has $\frac{15(12)}{2}=90$ diagonals.
    explanation: |
      1. The true total is a multiple of $180^\circ$, and the skipped angle is less than $180^\circ$. So the total is the next multiple above 2,190, which is $13(180)=2{,}340$.
      2. Then $n-2=13$, and there are 15 vertices.
      3. Each vertex has a diagonal to 12 others, all but itself and its two neighbors. That counts each diagonal from both ends, so there are $\frac{15(12)}{2}=90$.

  - id: drill-math-angles-polygons-11
    conceptId: angles-polygons
    difficulty: 3
    stem: In quadrilateral $ABCD$, the bisectors of $\angle DAB$ and $\angle ABC$ meet at $E$, forming the $106^\circ$ angle shown. The measure of $\angle D$ is $20^\circ$ greater than the measure of $\angle C$. What is the measure of $\angle C$?
    figure:
      type: diagram
      description: Quadrilateral ABCD with point E inside it. Segments AE and BE bisect the angles at A and B, and angle AEB is 106 degrees.
      elements:
        - { shape: polygon, points: [[0, 0], [10, 0], [8.871, 6.401], [2.403, 5.949]] }
        - { shape: line, points: [[0, 0], [5.544, 3.739], [10, 0]], accent: true }
        - { shape: angle, points: [[0, 0], [5.544, 3.739], [10, 0]], text: '$106^\circ$' }
        - { shape: label, at: [0, 0], text: $A$, position: below-left }
        - { shape: label, at: [10, 0], text: $B$, position: below-right }
        - { shape: label, at: [8.871, 6.401], text: $C$, position: above-right }
        - { shape: label, at: [2.403, 5.949], text: $D$, position: above-left }
        - { shape: label, at: [5.544, 3.739], text: $E$, position: above }
    choices:
      - text: $64^\circ$
        rationale: This uses $148^\circ$ as the total of $\angle C$ and $\angle D$. It is the total of the other two angles.
      - text: $96^\circ$
        correct: true
        rationale: Angles $C$ and $D$ total $212^\circ$ and differ by $20^\circ$.
      - text: $116^\circ$
        rationale: This is the measure of $\angle D$, the larger of the two angles.
      - text: $133^\circ$
        rationale: This subtracts only the half angles, which total $74^\circ$, from $360^\circ$.
    explanation: |
      1. In $\triangle AEB$, the angles at $A$ and $B$ total $180^\circ-106^\circ=74^\circ$. You need only their total, not each one.
      2. Each is half of a corner of the quadrilateral, so those two corners total $148^\circ$.
      3. That leaves $360^\circ-148^\circ=212^\circ$ for $\angle C$ and $\angle D$. Solve $c+(c+20)=212$ to get $c=96$.

  - id: drill-math-angles-polygons-12
    conceptId: angles-polygons
    difficulty: 3
    stem: Points $A$, $B$, $C$, $D$, and $E$ are consecutive vertices of a regular polygon, part of which is shown. When sides $\overline{AB}$ and $\overline{ED}$ are extended, they meet at $P$, and $\angle BPD$ measures $108^\circ$. How many sides does the polygon have?
    figure:
      type: diagram
      description: Four consecutive sides AB, BC, CD, and DE of a regular polygon form an arch. Dashed extensions of AB beyond B and of ED beyond D meet at P, outside the polygon and above C.
      elements:
        - { shape: line, points: [[-1.787, -0.796], [-0.978, -0.208], [0, 0], [0.978, -0.208], [1.787, -0.796]], accent: true }
        - { shape: line, points: [[-0.978, -0.208], [0, 0.503], [0.978, -0.208]], dashed: true }
        - { shape: point, at: [-1.787, -0.796], text: $A$, position: below }
        - { shape: point, at: [-0.978, -0.208], text: $B$, position: below-right }
        - { shape: point, at: [0, 0], text: $C$, position: below }
        - { shape: point, at: [0.978, -0.208], text: $D$, position: below-left }
        - { shape: point, at: [1.787, -0.796], text: $E$, position: below }
        - { shape: point, at: [0, 0.503], text: $P$ }
    choices:
      - text: $10$
        rationale: This splits the $72^\circ$ turn between $B$ and $D$ only, missing the turn at $C$.
      - text: $15$
        correct: true
        rationale: Three exterior angles total $72^\circ$, so each is $24^\circ$, and $360\div24=15$.
      - text: $20$
        rationale: This splits the $72^\circ$ turn among the 4 sides instead of the 3 vertices between them.
      - text: $24$
        rationale: This is the degree measure of one exterior angle, not the number of sides.
    explanation: |
      1. Imagine walking from $A$ to $E$ by way of $P$. You turn once, through $180^\circ-108^\circ=72^\circ$.
      2. Walking along the polygon instead, you start and finish facing the same directions as before, so your turns at $B$, $C$, and $D$ also total $72^\circ$.
      3. Those turns are equal exterior angles of $24^\circ$ each. The polygon has $360\div24=15$ sides.
