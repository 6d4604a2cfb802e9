conceptId: circles
body: |
  ## The rule

  **Find the radius first.** Nearly everything follows from it, starting with the circumference, $2\pi r$, and the area, $\pi r^2$.

  An arc or a sector is just a **fraction of the circle**. Divide its central angle by $360^\circ$. Take that fraction of the circumference for arc length, or of the area for sector area.

  A *central* angle has its vertex at the center and equals its arc. An *inscribed* angle has its vertex on the circle and is **half** its arc.

  ![](inscribed)

  It follows that an angle inscribed in a semicircle is $90^\circ$, and that opposite angles of an inscribed quadrilateral total $180^\circ$.

  When you are stuck, **draw a radius** to each important point and look for a triangle:

  - Two radii and a chord make an isosceles triangle.
  - A radius meets a tangent at a right angle.
  - A perpendicular from the center cuts a chord in half.
  - When two circles touch, their centers line up with the point of contact.

  ## Worked example

  *Points $A$, $B$, and $C$ lie on a circle with a diameter of 18, and $\angle ACB$ measures $40^\circ$. How long is minor arc $AB$?*

  1. The radius is 9, so the circumference is $18\pi$.
  2. The angle is inscribed, so double it. The arc measures $80^\circ$.
  3. Take that fraction of the circumference: $\frac{80}{360}\cdot18\pi=4\pi$.

  ## The usual trap

  The problem gives you a **diameter**, but the formula needs a **radius**. Mix them up and a length comes out 2 times too large, or an area 4 times too large. Expect that number among the choices. Write down the radius before you do anything else.
figures:
  inscribed:
    type: diagram
    caption: Both angles open onto arc AB. The inscribed angle is half the central angle.
    description: A circle with central angle AOB of 80 degrees and inscribed angle ACB of 40 degrees, both opening onto minor arc AB.
    elements:
      - { shape: circle, center: [0, 0], radius: 5 }
      - { shape: arc, center: [0, 0], radius: 5, from: -40, to: 40, accent: true }
      - { shape: line, points: [[3.83, 3.214], [0, 0], [3.83, -3.214]] }
      - { shape: line, points: [[3.83, 3.214], [-5, 0], [3.83, -3.214]] }
      - { shape: angle, points: [[3.83, 3.214], [0, 0], [3.83, -3.214]], text: '$80^\circ$' }
      - { shape: angle, points: [[3.83, 3.214], [-5, 0], [3.83, -3.214]], text: '$40^\circ$' }
      - { shape: point, at: [0, 0], text: $O$, position: left }
      - { shape: point, at: [3.83, 3.214], text: $A$, position: above-right }
      - { shape: point, at: [3.83, -3.214], text: $B$, position: below-right }
      - { shape: point, at: [-5, 0], text: $C$, position: left }
