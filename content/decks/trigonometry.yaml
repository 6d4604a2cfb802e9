id: trigonometry
name: Trigonometry
subject: math
order: 7
cards:
  - id: trigonometry-001
    front:
      text: In a right triangle, which ratio of sides gives the sine of an acute angle $\theta$?
      plainText: In a right triangle, which ratio of sides gives the sine of an acute angle θ?
    back:
      text: |
        ## Opposite ÷ hypotenuse

        This is the SOH in SOH-CAH-TOA. The opposite leg is the side that does not touch the angle.
      figure:
        type: diagram
        description: A right triangle with acute angle theta. The leg opposite theta and the hypotenuse are labeled.
        elements:
          - { shape: polygon, points: [[0, 0], [8, 0], [8, 5]], fill: light }
          - { shape: line, points: [[0, 0], [8, 5], [8, 0]], accent: true }
          - { shape: angle, points: [[0, 0], [8, 0], [8, 5]], right: true }
          - { shape: angle, points: [[8, 0], [0, 0], [8, 5]], text: $\theta$ }
          - { shape: label, at: [9.5, 2.5], text: Opposite }
          - { shape: label, at: [4, 2.6], text: Hypotenuse, position: above-left }
  - id: trigonometry-002
    front:
      text: In a right triangle, which ratio of sides gives the cosine of an acute angle $\theta$?
      plainText: In a right triangle, which ratio of sides gives the cosine of an acute angle θ?
    back:
      text: |
        ## Adjacent ÷ hypotenuse

        This is the CAH in SOH-CAH-TOA. The adjacent leg runs from the angle to the right angle.
      figure:
        type: diagram
        description: A right triangle with acute angle theta. The leg adjacent to theta and the hypotenuse are labeled.
        elements:
          - { shape: polygon, points: [[0, 0], [8, 0], [8, 5]], fill: light }
          - { shape: line, points: [[8, 0], [0, 0], [8, 5]], accent: true }
          - { shape: angle, points: [[0, 0], [8, 0], [8, 5]], right: true }
          - { shape: angle, points: [[8, 0], [0, 0], [8, 5]], text: $\theta$ }
          - { shape: label, at: [4, 0], text: Adjacent, position: below }
          - { shape: label, at: [4, 2.6], text: Hypotenuse, position: above-left }
  - id: trigonometry-003
    front:
      text: In a right triangle, which ratio of sides gives the tangent of an acute angle $\theta$?
      plainText: In a right triangle, which ratio of sides gives the tangent of an acute angle θ?
    back:
      text: |
        ## Opposite ÷ adjacent

        This is the TOA in SOH-CAH-TOA. Use it when a problem involves both legs but not the hypotenuse.
      figure:
        type: diagram
        description: A right triangle with acute angle theta. The legs opposite and adjacent to theta are labeled.
        elements:
          - { shape: polygon, points: [[0, 0], [8, 0], [8, 5]], fill: light }
          - { shape: line, points: [[0, 0], [8, 0], [8, 5]], accent: true }
          - { shape: angle, points: [[0, 0], [8, 0], [8, 5]], right: true }
          - { shape: angle, points: [[8, 0], [0, 0], [8, 5]], text: $\theta$ }
          - { shape: label, at: [4, 0], text: Adjacent, position: below }
          - { shape: label, at: [9.5, 2.5], text: Opposite }
  - id: trigonometry-004
    front:
      text: Right triangle $ABC$ has legs $AC = 8$ and $BC = 15$ and hypotenuse $AB = 17$. What is $\cos A$?
      plainText: Right triangle ABC has legs AC = 8 and BC = 15 and hypotenuse AB = 17. What is cos A?
      figure:
        type: diagram
        description: Right triangle ABC with the right angle at C. AC is 8, BC is 15 and AB is 17.
        elements:
          - { shape: polygon, points: [[0, 0], [15, 0], [0, 8]], fill: light }
          - { shape: angle, points: [[15, 0], [0, 0], [0, 8]], right: true }
          - { shape: label, at: [0, 8], text: $A$, position: above }
          - { shape: label, at: [15, 0], text: $B$, position: below }
          - { shape: label, at: [0, 0], text: $C$, position: below }
          - { shape: label, at: [0, 4], text: $8$, position: left }
          - { shape: label, at: [7.5, 0], text: $15$, position: below }
          - { shape: label, at: [7.5, 4], text: $17$, position: above-right }
    back:
      text: |
        $\frac{8}{17}$

        The adjacent leg is the one that touches $\angle A$. It need not be the horizontal side.
      plainText: |
        8/17

        The adjacent leg is the one that touches ∠A. It need not be the horizontal side.
  - id: trigonometry-005
    front:
      text: If $\theta$ is acute and $\sin\theta = \frac{7}{25}$, what is $\tan\theta$?
      plainText: If θ is acute and sin θ = 7/25, what is tan θ?
    back:
      text: |
        $\frac{7}{24}$

        Sketch a right triangle with opposite leg 7 and hypotenuse 25. The Pythagorean theorem gives the adjacent leg, 24.
      plainText: |
        7/24

        Sketch a right triangle with opposite leg 7 and hypotenuse 25. The Pythagorean theorem gives the adjacent leg, 24.
  - id: trigonometry-006
    front:
      text: A 12-foot ladder leans against a vertical wall at $65^\circ$ to level ground. Which expression gives the height $h$ it reaches, in feet?
      plainText: A 12-foot ladder leans against a vertical wall at 65° to level ground. Which expression gives the height h it reaches, in feet?
      figure:
        type: diagram
        description: A 12-foot ladder makes a 65 degree angle with the ground and reaches height h on a wall.
        elements:
          - { shape: line, points: [[-2, 0], [5.071, 0], [5.071, 12]] }
          - { shape: line, points: [[0, 0], [5.071, 10.876]], accent: true }
          - { shape: angle, points: [[0, 0], [5.071, 0], [5.071, 12]], right: true }
          - { shape: angle, points: [[5.071, 0], [0, 0], [5.071, 10.876]], text: $65^\circ$ }
          - { shape: label, at: [2.5, 5.4], text: 12 ft, position: above-left }
          - { shape: label, at: [5.071, 5.4], text: $h$, position: right }
    back:
      text: |
        $12\sin 65^\circ$

        The height is opposite the angle, and the ladder is the hypotenuse, so $\sin 65^\circ = \frac{h}{12}$.
      plainText: |
        12 sin 65°

        The height is opposite the angle, and the ladder is the hypotenuse, so sin 65° = h/12.
  - id: trigonometry-007
    front:
      text: In a right triangle, the leg adjacent to a $28^\circ$ angle has length 9. Which expression gives the hypotenuse $c$?
      plainText: In a right triangle, the leg adjacent to a 28° angle has length 9. Which expression gives the hypotenuse c?
      figure:
        type: diagram
        description: A right triangle with a 28 degree angle, an adjacent leg of 9 and hypotenuse c.
        elements:
          - { shape: polygon, points: [[0, 0], [9, 0], [0, 4.785]], fill: light }
          - { shape: angle, points: [[9, 0], [0, 0], [0, 4.785]], right: true }
          - { shape: angle, points: [[0, 0], [9, 0], [0, 4.785]], text: $28^\circ$ }
          - { shape: label, at: [4.5, 0], text: $9$, position: below }
          - { shape: label, at: [4.5, 2.4], text: $c$, position: above-right }
    back:
      text: |
        $\frac{9}{\cos 28^\circ}$

        Start from $\cos 28^\circ = \frac{9}{c}$. When the unknown is in the denominator, you end up dividing by the trigonometric value.
      plainText: |
        9/(cos 28°)

        Start from cos 28° = 9/c. When the unknown is in the denominator, you end up dividing by the trigonometric value.
  - id: trigonometry-008
    front:
      text: A ramp rises 3 feet over a horizontal distance of 10 feet. Which expression gives its angle $\theta$ with the ground?
      plainText: A ramp rises 3 feet over a horizontal distance of 10 feet. Which expression gives its angle θ with the ground?
      figure:
        type: diagram
        description: A ramp forms a right triangle with a horizontal leg of 10 feet, a vertical leg of 3 feet and angle theta at the ground.
        elements:
          - { shape: polygon, points: [[0, 0], [10, 0], [10, 3]], fill: light }
          - { shape: angle, points: [[0, 0], [10, 0], [10, 3]], right: true }
          - { shape: angle, points: [[10, 0], [0, 0], [10, 3]], text: $\theta$ }
          - { shape: label, at: [5, 0], text: 10 ft, position: below }
          - { shape: label, at: [10, 1.5], text: 3 ft, position: right }
    back:
      text: |
        $\tan^{-1}\left(\frac{3}{10}\right)$

        An inverse trigonometric function turns a ratio into an angle. Inverse tangent is also written $\arctan$; it is not a reciprocal.
      plainText: |
        tan⁻¹(3/10)

        An inverse trigonometric function turns a ratio into an angle. Inverse tangent is also written arctan; it is not a reciprocal.
  - id: trigonometry-009
    front:
      text: From level ground 40 meters from a tower's base, the angle of elevation to its top is $32^\circ$. Which expression gives its height, in meters?
      plainText: From level ground 40 meters from a tower's base, the angle of elevation to its top is 32°. Which expression gives its height, in meters?
    back:
      text: |
        $40\tan 32^\circ$

        An angle of elevation is measured up from the horizontal. The height is the opposite leg, and the ground distance is the adjacent leg.
      plainText: |
        40 tan 32°

        An angle of elevation is measured up from the horizontal. The height is the opposite leg, and the ground distance is the adjacent leg.
      figure:
        type: diagram
        description: A dashed line of sight rises at 32 degrees from a point on the ground to the top of a tower of height h, 40 meters away.
        elements:
          - { shape: line, points: [[0, 0], [40, 0]] }
          - { shape: polygon, points: [[40, 0], [43, 0], [43, 25], [40, 25]], fill: shaded }
          - { shape: line, points: [[0, 0], [40, 25]], dashed: true }
          - { shape: angle, points: [[40, 0], [0, 0], [40, 25]], text: $32^\circ$ }
          - { shape: angle, points: [[0, 0], [40, 0], [40, 25]], right: true }
          - { shape: label, at: [20, 0], text: 40 m, position: below }
          - { shape: label, at: [43, 12.5], text: $h$, position: right }
  - id: trigonometry-010
    front:
      text: An angle of depression is measured between the line of sight and what other line?
    back:
      text: |
        ## The horizontal

        It is measured down from the observer's eye level, never from the vertical. It equals the angle of elevation from the object to the observer.
      figure:
        type: diagram
        description: An observer on a cliff looks down at a boat. The angle theta below the observer's dashed horizontal equals the angle theta above the water at the boat.
        elements:
          - { shape: polygon, points: [[-1, 0], [0, 0], [0, 5], [-1, 5]], fill: shaded }
          - { shape: line, points: [[0, 0], [10, 0]] }
          - { shape: line, points: [[0, 5], [10, 5]], dashed: true }
          - { shape: line, points: [[0, 5], [9, 0]], accent: true }
          - { shape: angle, points: [[10, 5], [0, 5], [9, 0]], text: $\theta$ }
          - { shape: angle, points: [[0, 0], [9, 0], [0, 5]], text: $\theta$ }
          - { shape: point, at: [0, 5], text: Observer }
          - { shape: point, at: [9, 0], text: Boat, position: below }
          - { shape: label, at: [7.5, 5], text: Horizontal, position: above }
  - id: trigonometry-011
    front:
      text: For which acute angle $\theta$ does $\cos\theta = \sin 20^\circ$?
      plainText: For which acute angle θ does cos θ = sin 20°?
    back:
      text: |
        $70^\circ$

        The sine of an angle equals the cosine of its complement. In a right triangle, one acute angle's opposite leg is the other's adjacent leg.
      plainText: |
        70°

        The sine of an angle equals the cosine of its complement. In a right triangle, one acute angle's opposite leg is the other's adjacent leg.
  - id: trigonometry-012
    front:
      text: Cosecant is the reciprocal of which trigonometric function?
    back:
      text: |
        ## Sine

        $\csc\theta = \frac{1}{\sin\theta}$

        In a right triangle, cosecant is the hypotenuse divided by the opposite leg.
      plainText: |
        Sine

        csc θ = 1/(sin θ)

        In a right triangle, cosecant is the hypotenuse divided by the opposite leg.
  - id: trigonometry-013
    front:
      text: Secant is the reciprocal of which trigonometric function?
    back:
      text: |
        ## Cosine

        $\sec\theta = \frac{1}{\cos\theta}$

        In a right triangle, secant is the hypotenuse divided by the adjacent leg.
      plainText: |
        Cosine

        sec θ = 1/(cos θ)

        In a right triangle, secant is the hypotenuse divided by the adjacent leg.
  - id: trigonometry-014
    front:
      text: If $\tan\theta = \frac{2}{9}$, what is $\cot\theta$?
      plainText: If tan θ = 2/9, what is cot θ?
    back:
      text: |
        $\frac{9}{2}$

        Cotangent is the reciprocal of tangent: the adjacent leg divided by the opposite leg.
      plainText: |
        9/2

        Cotangent is the reciprocal of tangent: the adjacent leg divided by the opposite leg.
  - id: trigonometry-015
    front:
      text: What is the exact value of $\sin 30^\circ$?
      plainText: What is the exact value of sin 30°?
    back:
      text: |
        $\frac{1}{2}$

        The leg opposite a $30^\circ$ angle is half the hypotenuse. This is also the value of $\cos 60^\circ$.
      plainText: |
        1/2

        The leg opposite a 30° angle is half the hypotenuse. This is also the value of cos 60°.
      figure:
        type: diagram
        description: A right triangle with side 1 opposite the 30 degree angle, the square root of 3 opposite the 60 degree angle, and hypotenuse 2.
        elements:
          - { shape: polygon, points: [[0, 0], [1.732, 0], [1.732, 1]], fill: light }
          - { shape: angle, points: [[0, 0], [1.732, 0], [1.732, 1]], right: true }
          - { shape: angle, points: [[1.732, 0], [0, 0], [1.732, 1]], text: $30^\circ$ }
          - { shape: angle, points: [[0, 0], [1.732, 1], [1.732, 0]], text: $60^\circ$ }
          - { shape: label, at: [0.866, 0], text: '$\sqrt{3}$', position: below }
          - { shape: label, at: [1.732, 0.5], text: $1$, position: right }
          - { shape: label, at: [0.866, 0.5], text: $2$, position: above-left }
  - id: trigonometry-016
    front:
      text: What is the exact value of $\cos 30^\circ$?
      plainText: What is the exact value of cos 30°?
    back:
      text: |
        $\frac{\sqrt{3}}{2}$

        In a triangle with sides 1, $\sqrt{3}$, and 2, the longer leg is adjacent to $30^\circ$. This is also the value of $\sin 60^\circ$.
      plainText: |
        √3/2

        In a triangle with sides 1, √3, and 2, the longer leg is adjacent to 30°. This is also the value of sin 60°.
  - id: trigonometry-017
    front:
      text: What is the exact value of $\tan 60^\circ$?
      plainText: What is the exact value of tan 60°?
    back:
      text: |
        $\sqrt{3}$

        The leg opposite $60^\circ$ is $\sqrt{3}$ times as long as the adjacent leg. The reciprocal is $\tan 30^\circ$.
      plainText: |
        √3

        The leg opposite 60° is √3 times as long as the adjacent leg. The reciprocal is tan 30°.
  - id: trigonometry-018
    front:
      text: What exact value do $\sin 45^\circ$ and $\cos 45^\circ$ share?
      plainText: What exact value do sin 45° and cos 45° share?
    back:
      text: |
        $\frac{\sqrt{2}}{2}$

        A right triangle with legs of 1 has hypotenuse $\sqrt{2}$. Both ratios are $\frac{1}{\sqrt{2}}$, which is the same number.
      plainText: |
        √2/2

        A right triangle with legs of 1 has hypotenuse √2. Both ratios are 1/√2, which is the same number.
      figure:
        type: diagram
        description: A right triangle with a 45 degree angle, two legs of length 1 and a hypotenuse of the square root of 2.
        elements:
          - { shape: polygon, points: [[0, 0], [1, 0], [1, 1]], fill: light }
          - { shape: angle, points: [[0, 0], [1, 0], [1, 1]], right: true }
          - { shape: angle, points: [[1, 0], [0, 0], [1, 1]], text: $45^\circ$ }
          - { shape: label, at: [0.5, 0], text: $1$, position: below }
          - { shape: label, at: [1, 0.5], text: $1$, position: right }
          - { shape: label, at: [0.5, 0.5], text: '$\sqrt{2}$', position: above-left }
  - id: trigonometry-019
    front:
      text: Which acute angle has a tangent of 1?
    back:
      text: |
        $45^\circ$

        A tangent of 1 means that the opposite and adjacent legs are equal, so the right triangle is isosceles.
      plainText: |
        45°

        A tangent of 1 means that the opposite and adjacent legs are equal, so the right triangle is isosceles.
  - id: trigonometry-020
    front:
      text: How many radians are in one full revolution?
    back:
      text: |
        $2\pi$

        So $\pi$ radians is $180^\circ$, and a right angle is $\frac{\pi}{2}$ radians.
      plainText: |
        2π

        So π radians is 180°, and a right angle is π/2 radians.
  - id: trigonometry-021
    front:
      text: What is $150^\circ$ in radians?
      plainText: What is 150° in radians?
    back:
      text: |
        $\frac{5\pi}{6}$

        To convert degrees to radians, multiply by $\frac{\pi}{180}$ and reduce.
      plainText: |
        5π/6

        To convert degrees to radians, multiply by π/180 and reduce.
  - id: trigonometry-022
    front:
      text: What is $\frac{7\pi}{4}$ radians in degrees?
      plainText: What is 7π/4 radians in degrees?
    back:
      text: |
        $315^\circ$

        Replace $\pi$ radians with $180^\circ$ and simplify: $7 \cdot 45^\circ = 315^\circ$.
      plainText: |
        315°

        Replace π radians with 180° and simplify: 7 · 45° = 315°.
  - id: trigonometry-023
    front:
      text: In a circle with radius $r$, what is the length $s$ of an arc whose central angle is $\theta$ radians?
      plainText: In a circle with radius r, what is the length s of an arc whose central angle is θ radians?
    back:
      text: |
        $s = r\theta$

        An angle of 1 radian cuts off an arc one radius long. The formula does not work with degrees.
      plainText: |
        s = rθ

        An angle of 1 radian cuts off an arc one radius long. The formula does not work with degrees.
  - id: trigonometry-024
    front:
      text: An angle in standard position starts on the positive $x$-axis. In which direction does a positive angle turn?
      plainText: An angle in standard position starts on the positive x-axis. In which direction does a positive angle turn?
    back:
      text: |
        ## Counterclockwise

        A negative angle turns clockwise. The ray where the angle ends is its terminal side.
  - id: trigonometry-025
    front:
      text: Which angle between $0^\circ$ and $360^\circ$ is coterminal with $-50^\circ$?
      plainText: Which angle between 0° and 360° is coterminal with −50°?
    back:
      text: |
        $310^\circ$

        Coterminal angles differ by a multiple of $360^\circ$. They share a terminal side, so their trigonometric values are the same.
      plainText: |
        310°

        Coterminal angles differ by a multiple of 360°. They share a terminal side, so their trigonometric values are the same.
  - id: trigonometry-026
    front:
      text: What are the coordinates of the point where the terminal side of angle $\theta$, in standard position, meets the unit circle?
      plainText: What are the coordinates of the point where the terminal side of angle θ, in standard position, meets the unit circle?
    back:
      text: |
        $(\cos\theta, \sin\theta)$

        The radius is 1, so cosine is the $x$-coordinate and sine is the $y$-coordinate, in every quadrant.
      plainText: |
        (cos θ, sin θ)

        The radius is 1, so cosine is the x-coordinate and sine is the y-coordinate, in every quadrant.
      figure:
        type: diagram
        description: In the first quadrant of the unit circle, a radius at angle theta is the hypotenuse of a right triangle with horizontal leg cosine theta and vertical leg sine theta.
        xAxis: { min: -0.3, max: 1.4, step: 1 }
        yAxis: { min: -0.15, max: 1.1, step: 1 }
        hidesGrid: true
        elements:
          - { shape: arc, center: [0, 0], radius: 1, from: -8, to: 105 }
          - { shape: polygon, points: [[0, 0], [0.6, 0], [0.6, 0.8]], fill: light, accent: true }
          - { shape: angle, points: [[1, 0], [0, 0], [0.6, 0.8]], text: $\theta$ }
          - { shape: point, at: [0.6, 0.8], text: '$(\cos\theta, \sin\theta)$', position: above-right }
          - { shape: label, at: [0.3, 0.4], text: $1$, position: above-left }
          - { shape: label, at: [0.3, 0], text: $\cos\theta$, position: below }
          - { shape: label, at: [0.6, 0.3], text: $\sin\theta$, position: right }
  - id: trigonometry-027
    front:
      text: What is the value of $\sin 90^\circ$?
      plainText: What is the value of sin 90°?
    back:
      text: |
        $1$

        A quarter turn reaches the top of the unit circle, $(0, 1)$, and sine is the $y$-coordinate.
      plainText: |
        1

        A quarter turn reaches the top of the unit circle, (0, 1), and sine is the y-coordinate.
  - id: trigonometry-028
    front:
      text: With the angle in radians, what is the value of $\cos\pi$?
      plainText: With the angle in radians, what is the value of cos π?
    back:
      text: |
        $-1$

        A half turn reaches the leftmost point of the unit circle, $(-1, 0)$, and cosine is the $x$-coordinate.
      plainText: |
        −1

        A half turn reaches the leftmost point of the unit circle, (−1, 0), and cosine is the x-coordinate.
  - id: trigonometry-029
    front:
      text: In which quadrant is sine negative and tangent positive?
    back:
      text: |
        ## Quadrant III

        From Quadrant I to IV, the positive functions are all, sine, tangent, and cosine. Remember "All Students Take Calculus."
      figure:
        type: diagram
        caption: Where each function is positive
        description: All three functions are positive in Quadrant I, sine in Quadrant II, tangent in Quadrant III and cosine in Quadrant IV.
        xAxis: { min: -5, max: 5, step: 1 }
        yAxis: { min: -3, max: 3, step: 1 }
        hidesGrid: true
        elements:
          - { shape: label, at: [2.5, 1.5], text: 'I: all' }
          - { shape: label, at: [-2.5, 1.5], text: 'II: sine' }
          - { shape: label, at: [-2.5, -1.5], text: 'III: tangent' }
          - { shape: label, at: [2.5, -1.5], text: 'IV: cosine' }
  - id: trigonometry-030
    front:
      text: What is the reference angle for $140^\circ$?
      plainText: What is the reference angle for 140°?
    back:
      text: |
        $40^\circ$

        A reference angle is the acute angle between the terminal side and the $x$-axis, never the $y$-axis.
      plainText: |
        40°

        A reference angle is the acute angle between the terminal side and the x-axis, never the y-axis.
      figure:
        type: diagram
        description: An angle of 140 degrees in standard position. Its terminal side makes a 40 degree angle with the negative x-axis.
        xAxis: { min: -5, max: 4, step: 1 }
        yAxis: { min: -0.7, max: 4, step: 1 }
        hidesGrid: true
        elements:
          - { shape: line, points: [[0, 0], [-4.213, 3.535]], arrow: end, accent: true }
          - { shape: arc, center: [0, 0], radius: 1.1, from: 0, to: 140 }
          - { shape: angle, points: [[-5, 0], [0, 0], [-4.213, 3.535]], text: $40^\circ$ }
          - { shape: label, at: [0.75, 0.85], text: $140^\circ$, position: above-right }
  - id: trigonometry-031
    front:
      text: What is the exact value of $\cos 240^\circ$?
      plainText: What is the exact value of cos 240°?
    back:
      text: |
        $-\frac{1}{2}$

        The reference angle, $60^\circ$, gives the size. The quadrant gives the sign: cosine is negative in Quadrant III.
      plainText: |
        −1/2

        The reference angle, 60°, gives the size. The quadrant gives the sign: cosine is negative in Quadrant III.
  - id: trigonometry-032
    front:
      text: The terminal side of angle $\theta$, in standard position, passes through $(-4, 3)$. What is $\cos\theta$?
      plainText: The terminal side of angle θ, in standard position, passes through (−4, 3). What is cos θ?
      figure:
        type: diagram
        description: Angle theta turns from the positive x-axis to a segment from the origin to (negative 4, 3).
        xAxis: { min: -5, max: 4, step: 1 }
        yAxis: { min: -0.7, max: 4, step: 1 }
        hidesGrid: true
        elements:
          - { shape: line, points: [[0, 0], [-4, 3]], accent: true }
          - { shape: arc, center: [0, 0], radius: 0.7, from: 0, to: 143.13 }
          - { shape: label, at: [0.5, 0.5], text: $\theta$, position: above-right }
          - { shape: point, at: [-4, 3], text: '$(-4, 3)$' }
    back:
      text: |
        $-\frac{4}{5}$

        Use $\cos\theta = \frac{x}{r}$, where $r$ is the point's distance from the origin. Here $r = 5$.
      plainText: |
        −4/5

        Use cos θ = x/r, where r is the point's distance from the origin. Here r = 5.
  - id: trigonometry-033
    front:
      text: If $\cos\theta = \frac{5}{13}$ and $\frac{3\pi}{2} < \theta < 2\pi$, what is $\sin\theta$?
      plainText: If cos θ = 5/13 and 3π/2 < θ < 2π, what is sin θ?
    back:
      text: |
        $-\frac{12}{13}$

        A 5-12-13 triangle gives the size. The interval is Quadrant IV, where sine is negative.
      plainText: |
        −12/13

        A 5-12-13 triangle gives the size. The interval is Quadrant IV, where sine is negative.
  - id: trigonometry-034
    front:
      text: A nonvertical line makes an angle $\theta$, measured counterclockwise, with the positive $x$-axis. What is its slope in terms of $\theta$?
      plainText: A nonvertical line makes an angle θ, measured counterclockwise, with the positive x-axis. What is its slope in terms of θ?
    back:
      text: |
        $\tan\theta$

        Rise over run is the same ratio as opposite over adjacent.
      plainText: |
        tan θ

        Rise over run is the same ratio as opposite over adjacent.
  - id: trigonometry-035
    front:
      text: Write $\tan\theta$ in terms of $\sin\theta$ and $\cos\theta$.
      plainText: Write tan θ in terms of sin θ and cos θ.
    back:
      text: |
        $\tan\theta = \frac{\sin\theta}{\cos\theta}$

        Tangent is zero where sine is zero, and undefined where cosine is zero.
      plainText: |
        tan θ = (sin θ)/(cos θ)

        Tangent is zero where sine is zero, and undefined where cosine is zero.
  - id: trigonometry-036
    front:
      text: For any angle $\theta$, what is the value of $\sin^2\theta + \cos^2\theta$?
      plainText: For any angle θ, what is the value of sin² θ + cos² θ?
    back:
      text: |
        $1$

        This is the Pythagorean theorem on the unit circle. It lets you replace $1 - \sin^2\theta$ with $\cos^2\theta$.
      plainText: |
        1

        This is the Pythagorean theorem on the unit circle. It lets you replace 1 − sin² θ with cos² θ.
  - id: trigonometry-037
    front:
      text: Write $1 + \tan^2\theta$ as the square of a single trigonometric function.
      plainText: Write 1 + tan² θ as the square of a single trigonometric function.
    back:
      text: |
        $\sec^2\theta$

        To derive it, divide every term of $\cos^2\theta + \sin^2\theta = 1$ by $\cos^2\theta$.
      plainText: |
        sec² θ

        To derive it, divide every term of cos² θ + sin² θ = 1 by cos² θ.
  - id: trigonometry-038
    front:
      text: |
        For an acute angle $\theta$, write this as a single function:

        $\sin\theta \cdot \cot\theta$
      plainText: |
        For an acute angle θ, write this as a single function:

        sin θ · cot θ
    back:
      text: |
        $\cos\theta$

        Rewrite everything in sines and cosines. Since $\cot\theta = \frac{\cos\theta}{\sin\theta}$, the sines cancel.
      plainText: |
        cos θ

        Rewrite everything in sines and cosines. Since cot θ = (cos θ)/(sin θ), the sines cancel.
  - id: trigonometry-039
    front:
      text: If $\sin\theta = 0.3$, what is $\sin(-\theta)$?
      plainText: If sin θ = 0.3, what is sin(−θ)?
    back:
      text: |
        $-0.3$

        Sine is an odd function. Turning the other way around the unit circle changes the sign of the $y$-coordinate.
      plainText: |
        −0.3

        Sine is an odd function. Turning the other way around the unit circle changes the sign of the y-coordinate.
  - id: trigonometry-040
    front:
      text: 'Which function has a graph that is symmetric about the $y$-axis: sine, cosine, or tangent?'
      plainText: 'Which function has a graph that is symmetric about the y-axis: sine, cosine, or tangent?'
    back:
      text: |
        ## Cosine

        It is an even function: $\cos(-x) = \cos x$. Its graph has a peak at $(0, 1)$.
      plainText: |
        Cosine

        It is an even function: cos(−x) = cos x. Its graph has a peak at (0, 1).
      figure:
        type: diagram
        description: The cosine curve has a peak at (0, 1), and its left and right halves are mirror images.
        xAxis: { min: -6.5, max: 6.5, step: 1 }
        yAxis: { min: -1.4, max: 1.6, step: 1 }
        hidesGrid: true
        stretches: true
        elements:
          - { shape: curve, expression: cos(x), from: -6.283, to: 6.283 }
          - { shape: point, at: [0, 1], text: '$(0, 1)$', position: above-right }
  - id: trigonometry-041
    front:
      text: Write $\sin 2\theta$ in terms of $\sin\theta$ and $\cos\theta$.
      plainText: Write sin 2θ in terms of sin θ and cos θ.
    back:
      text: |
        $2\sin\theta\cos\theta$

        Doubling an angle does not simply double its sine. If $\sin\theta = 0.6$ and $\cos\theta = 0.8$, then $\sin 2\theta = 0.96$.
      plainText: |
        2 sin θ cos θ

        Doubling an angle does not simply double its sine. If sin θ = 0.6 and cos θ = 0.8, then sin 2θ = 0.96.
  - id: trigonometry-042
    front:
      text: |
        Write as the sine of one angle:

        $\sin A\cos B + \cos A\sin B$
      plainText: |
        Write as the sine of one angle:

        sin A cos B + cos A sin B
    back:
      text: |
        $\sin(A + B)$

        This sum identity gives exact values for new angles. For $\sin 75^\circ$, use $A = 45^\circ$ and $B = 30^\circ$.
      plainText: |
        sin(A + B)

        This sum identity gives exact values for new angles. For sin 75°, use A = 45° and B = 30°.
  - id: trigonometry-043
    front:
      text: What is the range of $y = \sin x$?
      plainText: What is the range of y = sin x?
    back:
      text: |
        $-1 \le y \le 1$

        Sine is a coordinate on the unit circle, so it never goes beyond these values. Cosine has the same range.
      plainText: |
        −1 ≤ y ≤ 1

        Sine is a coordinate on the unit circle, so it never goes beyond these values. Cosine has the same range.
  - id: trigonometry-044
    front:
      text: What is the period of $y = \sin x$, in radians?
      plainText: What is the period of y = sin x, in radians?
    back:
      text: |
        $2\pi$

        The period is the length of one full cycle. Sine and cosine both repeat after one trip around the unit circle.
      plainText: |
        2π

        The period is the length of one full cycle. Sine and cosine both repeat after one trip around the unit circle.
      figure:
        type: diagram
        description: One cycle of the sine curve starts at the origin, rises to 1, crosses the x-axis at pi, falls to negative 1 and returns to the axis at 2 pi.
        xAxis: { min: 0, max: 7, step: 1 }
        yAxis: { min: -1.4, max: 1.4, step: 1 }
        hidesGrid: true
        stretches: true
        elements:
          - { shape: curve, expression: sin(x), from: 0, to: 6.283 }
          - { shape: point, at: [3.142, 0], text: $\pi$, position: above-right }
          - { shape: point, at: [6.283, 0], text: $2\pi$ }
          - { shape: line, points: [[-0.1, 1], [0.1, 1]] }
          - { shape: line, points: [[-0.1, -1], [0.1, -1]] }
          - { shape: label, at: [0, 1], text: $1$, position: left }
          - { shape: label, at: [0, -1], text: $-1$, position: left }
  - id: trigonometry-045
    front:
      text: What is the amplitude of $y = -3\sin x$?
      plainText: What is the amplitude of y = −3 sin x?
    back:
      text: |
        $3$

        The amplitude of $y = a\sin x$ is $|a|$, the distance from the midline to a peak. The negative sign only reflects the graph.
      plainText: |
        3

        The amplitude of y = a sin x is |a|, the distance from the midline to a peak. The negative sign only reflects the graph.
      figure:
        type: diagram
        description: A sine curve that first falls to negative 3 and then rises to 3. An arrow from the x-axis to the peak is labeled 3.
        xAxis: { min: 0, max: 6.6, step: 1 }
        yAxis: { min: -3.5, max: 3.5, step: 1 }
        hidesGrid: true
        stretches: true
        elements:
          - { shape: curve, expression: -3*sin(x), from: 0, to: 6.283 }
          - { shape: line, points: [[4.712, 0.1], [4.712, 2.87]], arrow: both }
          - { shape: label, at: [4.712, 1.4], text: $3$, position: right }
  - id: trigonometry-046
    front:
      text: For $b > 0$, what is the period of $y = \sin(bx)$, in radians?
      plainText: For b > 0, what is the period of y = sin(bx), in radians?
    back:
      text: |
        $\frac{2\pi}{b}$

        A larger $b$ makes each cycle shorter. The period of $y = \sin(2x)$ is $\pi$.
      plainText: |
        2π/b

        A larger b makes each cycle shorter. The period of y = sin(2x) is π.
      figure:
        type: diagram
        description: From 0 to 2 pi, the solid graph of sine of 2x completes two cycles while the dashed graph of sine of x completes one.
        xAxis: { min: 0, max: 7, step: 1 }
        yAxis: { min: -1.3, max: 1.5, step: 1 }
        hidesGrid: true
        stretches: true
        elements:
          - { shape: curve, expression: sin(x), from: 0, to: 6.283, dashed: true }
          - { shape: curve, expression: sin(2*x), from: 0, to: 6.283 }
          - { shape: point, at: [6.283, 0], text: $2\pi$ }
          - { shape: label, at: [1.9, 1], text: $\sin x$, position: above }
          - { shape: label, at: [4.1, 1], text: $\sin(2x)$, position: above }
  - id: trigonometry-047
    front:
      text: What is the equation of the midline of $y = 2\cos x + 3$?
      plainText: What is the equation of the midline of y = 2 cos x + 3?
    back:
      text: |
        $y = 3$

        The added constant shifts the wave vertically. The midline lies halfway between the maximum and the minimum.
      plainText: |
        y = 3

        The added constant shifts the wave vertically. The midline lies halfway between the maximum and the minimum.
      figure:
        type: diagram
        description: A cosine curve oscillates between 1 and 5 around the dashed line y = 3.
        xAxis: { min: 0, max: 9.5, step: 1 }
        yAxis: { min: 0, max: 5.5, step: 1 }
        hidesGrid: true
        elements:
          - { shape: line, points: [[0, 3], [9.5, 3]], dashed: true }
          - { shape: curve, expression: 2*cos(x) + 3, from: 0, to: 9.425 }
          - { shape: line, points: [[-0.12, 1], [0.12, 1]] }
          - { shape: label, at: [0, 5], text: $5$, position: left }
          - { shape: label, at: [0, 3], text: $3$, position: left }
          - { shape: label, at: [0, 1], text: $1$, position: left }
  - id: trigonometry-048
    front:
      text: What is the maximum value of $y = 5\sin x - 1$?
      plainText: What is the maximum value of y = 5 sin x − 1?
    back:
      text: |
        $4$

        Sine is at most 1, so the maximum is $5(1) - 1$. In general, add the amplitude to the midline value.
      plainText: |
        4

        Sine is at most 1, so the maximum is 5(1) − 1. In general, add the amplitude to the midline value.
  - id: trigonometry-049
    front:
      text: A sine wave has a maximum value of 11 and a minimum value of 3. What is its amplitude?
    back:
      text: |
        $4$

        Amplitude is half the distance from the minimum to the maximum: $\frac{11 - 3}{2}$.
      plainText: |
        4

        Amplitude is half the distance from the minimum to the maximum: (11 − 3)/2.
  - id: trigonometry-050
    front:
      text: What is the smallest horizontal shift that turns the graph of $y = \sin x$ into that of $y = \sin\left(x - \frac{\pi}{3}\right)$?
      plainText: What is the smallest horizontal shift that turns the graph of y = sin x into that of y = sin(x − π/3)?
    back:
      text: |
        ## Right by $\frac{\pi}{3}$

        Subtracting from $x$ moves a graph to the right. For a wave, this is called a phase shift.
      plainText: |
        Right by π/3

        Subtracting from x moves a graph to the right. For a wave, this is called a phase shift.
      figure:
        type: diagram
        caption: The dashed curve is the original.
        description: A dashed sine cycle starts at the origin. An identical solid cycle starts at pi over 3 on the x-axis.
        xAxis: { min: 0, max: 7.6, step: 1 }
        yAxis: { min: -1.3, max: 1.3, step: 1 }
        hidesGrid: true
        stretches: true
        elements:
          - { shape: curve, expression: sin(x), from: 0, to: 6.283, dashed: true }
          - { shape: curve, expression: sin(x - 1.0472), from: 1.0472, to: 7.33 }
          - { shape: point, at: [1.0472, 0], text: '$\frac{\pi}{3}$', position: below }
  - id: trigonometry-051
    front:
      text: What is the period of $y = \tan x$, in radians?
      plainText: What is the period of y = tan x, in radians?
    back:
      text: |
        $\pi$

        Tangent repeats twice as often as sine and cosine. For $b > 0$, the period of $y = \tan(bx)$ is $\frac{\pi}{b}$.
      plainText: |
        π

        Tangent repeats twice as often as sine and cosine. For b > 0, the period of y = tan(bx) is π/b.
  - id: trigonometry-052
    front:
      text: What is the smallest positive value of $x$, in radians, at which $y = \tan x$ has a vertical asymptote?
      plainText: What is the smallest positive value of x, in radians, at which y = tan x has a vertical asymptote?
    back:
      text: |
        $x = \frac{\pi}{2}$

        Cosine is zero there, so tangent is undefined. The asymptotes repeat every $\pi$ units.
      plainText: |
        x = π/2

        Cosine is zero there, so tangent is undefined. The asymptotes repeat every π units.
      figure:
        type: diagram
        description: Two rising branches of the tangent graph lie between dashed asymptotes at negative pi over 2, pi over 2 and 3 pi over 2.
        xAxis: { min: -2, max: 5.2, step: 1 }
        yAxis: { min: -4, max: 4, step: 1 }
        hidesGrid: true
        stretches: true
        elements:
          - { shape: line, points: [[-1.571, -4], [-1.571, 4]], dashed: true }
          - { shape: line, points: [[1.571, -4], [1.571, 4]], dashed: true }
          - { shape: line, points: [[4.712, -4], [4.712, 4]], dashed: true }
          - { shape: curve, expression: tan(x), from: -1.5, to: 4.65 }
          - { shape: label, at: [-1.571, -4], text: $-\pi/2$, position: below }
          - { shape: label, at: [1.571, -4], text: $\pi/2$, position: below }
          - { shape: label, at: [4.712, -4], text: $3\pi/2$, position: below }
  - id: trigonometry-053
    front:
      text: One solution of $\sin\theta = \frac{1}{2}$ is $30^\circ$. What is the other solution between $0^\circ$ and $360^\circ$?
      plainText: One solution of sin θ = 1/2 is 30°. What is the other solution between 0° and 360°?
    back:
      text: |
        $150^\circ$

        Supplementary angles have the same sine, because they reach the same height on the unit circle. A calculator's inverse sine gives only one solution.
      plainText: |
        150°

        Supplementary angles have the same sine, because they reach the same height on the unit circle. A calculator's inverse sine gives only one solution.
      figure:
        type: diagram
        description: On the upper half of the unit circle, the points at 30 degrees and 150 degrees lie on the same dashed horizontal line.
        xAxis: { min: -1.35, max: 1.35, step: 1 }
        yAxis: { min: -0.15, max: 1.15, step: 1 }
        hidesGrid: true
        elements:
          - { shape: arc, center: [0, 0], radius: 1, from: 0, to: 180 }
          - { shape: line, points: [[-0.866, 0.5], [0.866, 0.5]], dashed: true }
          - { shape: line, points: [[-0.866, 0.5], [0, 0], [0.866, 0.5]], accent: true }
          - { shape: point, at: [0.866, 0.5], text: $30^\circ$, position: above-right }
          - { shape: point, at: [-0.866, 0.5], text: $150^\circ$, position: above-left }
  - id: trigonometry-054
    front:
      text: Which other angle between $0^\circ$ and $360^\circ$ has the same cosine as $70^\circ$?
      plainText: Which other angle between 0° and 360° has the same cosine as 70°?
    back:
      text: |
        $290^\circ$

        The angles $\theta$ and $360^\circ - \theta$ are mirror images across the $x$-axis, so they share an $x$-coordinate on the unit circle.
      plainText: |
        290°

        The angles θ and 360° − θ are mirror images across the x-axis, so they share an x-coordinate on the unit circle.
  - id: trigonometry-055
    front:
      text: |
        Find the exact value:

        $\sin\left(\cos^{-1}\frac{3}{5}\right)$
      plainText: Find the exact value of sin(cos⁻¹(3/5)).
    back:
      text: |
        $\frac{4}{5}$

        The inner expression is an angle with adjacent leg 3 and hypotenuse 5. Its opposite leg is 4.
      plainText: |
        4/5

        The inner expression is an angle with adjacent leg 3 and hypotenuse 5. Its opposite leg is 4.
  - id: trigonometry-056
    front:
      text: In $\triangle ABC$, sides $a$ and $b$ lie opposite angles $A$ and $B$. How does the law of sines relate them?
      plainText: In △ABC, sides a and b lie opposite angles A and B. How does the law of sines relate them?
      figure:
        type: diagram
        description: Triangle ABC with side a opposite angle A and side b opposite angle B.
        elements:
          - { shape: polygon, points: [[0, 0], [9, 0], [3, 4.8]], fill: light }
          - { shape: label, at: [0, 0], text: $A$, position: below }
          - { shape: label, at: [9, 0], text: $B$, position: below }
          - { shape: label, at: [3, 4.8], text: $C$, position: above }
          - { shape: label, at: [6, 2.4], text: $a$, position: above-right }
          - { shape: label, at: [1.5, 2.4], text: $b$, position: above-left }
    back:
      text: |
        $\frac{a}{\sin A} = \frac{b}{\sin B}$

        Pair each side with the angle across from it. The law holds in every triangle.
      plainText: |
        a/(sin A) = b/(sin B)

        Pair each side with the angle across from it. The law holds in every triangle.
  - id: trigonometry-057
    front:
      text: A triangle has sides $a$, $b$, and $c$, with angle $C$ opposite side $c$. By the law of cosines, what does $c^2$ equal?
      plainText: A triangle has sides a, b, and c, with angle C opposite side c. By the law of cosines, what does c² equal?
      figure:
        type: diagram
        description: A triangle with angle C between sides a and b, and side c opposite that angle.
        elements:
          - { shape: polygon, points: [[0, 0], [9, 0], [3.2, 5.2]], fill: light }
          - { shape: angle, points: [[9, 0], [0, 0], [3.2, 5.2]], text: $C$ }
          - { shape: label, at: [4.5, 0], text: $a$, position: below }
          - { shape: label, at: [1.6, 2.6], text: $b$, position: above-left }
          - { shape: label, at: [6.1, 2.6], text: $c$, position: above-right }
    back:
      text: |
        $a^2 + b^2 - 2ab\cos C$

        When $C = 90^\circ$, the last term is zero, leaving the Pythagorean theorem.
      plainText: |
        a² + b² − 2ab cos C

        When C = 90°, the last term is zero, leaving the Pythagorean theorem.
  - id: trigonometry-058
    front:
      text: You know two angles and one side of a triangle with no right angle. Which law finds another side directly?
    back:
      text: |
        ## The law of sines

        It needs one known side and its opposite angle. If that angle is missing, subtract the other two from $180^\circ$.
      plainText: |
        The law of sines

        It needs one known side and its opposite angle. If that angle is missing, subtract the other two from 180°.
  - id: trigonometry-059
    front:
      text: You know all three sides of a triangle but no angles. Which law finds an angle?
    back:
      text: |
        ## The law of cosines

        $\cos C = \frac{a^2 + b^2 - c^2}{2ab}$

        Side $c$ is opposite the angle you want. A negative cosine means that the angle is obtuse.
      plainText: |
        The law of cosines

        cos C = (a² + b² − c²)/(2ab)

        Side c is opposite the angle you want. A negative cosine means that the angle is obtuse.
  - id: trigonometry-060
    front:
      text: Two sides of a triangle have lengths 5 and 8 and meet at a $60^\circ$ angle. How long is the third side, $x$?
      plainText: Two sides of a triangle have lengths 5 and 8 and meet at a 60° angle. How long is the third side, x?
      figure:
        type: diagram
        description: A triangle with a 60 degree angle between sides of 5 and 8. The third side is x.
        elements:
          - { shape: polygon, points: [[0, 0], [8, 0], [2.5, 4.33]], fill: light }
          - { shape: angle, points: [[8, 0], [0, 0], [2.5, 4.33]], text: $60^\circ$ }
          - { shape: label, at: [4, 0], text: $8$, position: below }
          - { shape: label, at: [1.25, 2.165], text: $5$, position: above-left }
          - { shape: label, at: [5.25, 2.165], text: $x$, position: above-right }
    back:
      text: |
        $x = 7$

        Two sides and their included angle call for the law of cosines: $x^2 = 25 + 64 - 80\cos 60^\circ = 49$.
      plainText: |
        x = 7

        Two sides and their included angle call for the law of cosines: x² = 25 + 64 − 80 cos 60° = 49.
  - id: trigonometry-061
    front:
      text: What is the area of a triangle with sides $a$ and $b$ and included angle $C$?
      plainText: What is the area of a triangle with sides a and b and included angle C?
    back:
      text: |
        $\frac{1}{2}ab\sin C$

        This is half the base times the height. With base $a$, the height is $b\sin C$.
      plainText: |
        (1/2)ab sin C

        This is half the base times the height. With base a, the height is b sin C.
      figure:
        type: diagram
        description: A triangle with angle C between base a and side b. Its dashed height is labeled b sine C.
        elements:
          - { shape: polygon, points: [[0, 0], [10, 0], [4, 5.4]], fill: light }
          - { shape: line, points: [[4, 0], [4, 5.4]], dashed: true }
          - { shape: angle, points: [[10, 0], [4, 0], [4, 5.4]], right: true }
          - { shape: angle, points: [[10, 0], [0, 0], [4, 5.4]], text: $C$ }
          - { shape: label, at: [5, 0], text: $a$, position: below }
          - { shape: label, at: [2, 2.7], text: $b$, position: above-left }
          - { shape: label, at: [4, 2.1], text: $b\sin C$, position: right }
