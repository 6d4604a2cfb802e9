conceptId: solids
body: |
  ## The rule

  You do not need a separate volume formula for every solid. Sort it into one of three families, where $B$ is the area of the base:

  - **Same cross section all the way up** (box, prism, cylinder): $V=Bh$. For a cylinder, that is $\pi r^2h$.
  - **Narrows to a point** (pyramid, cone): $V=\frac13Bh$.
  - **Sphere:** $V=\frac43\pi r^3$.

  **Surface area** is the total area of the outside, so list the faces and add. The side of a cylinder unrolls into a rectangle with an area of $2\pi rh$. A sphere's surface area is $4\pi r^2$.

  The longest segment inside a box joins opposite corners:

  $d=\sqrt{\ell^2+w^2+h^2}$

  When something is poured or melted, its volume stays the same, so set the two volumes equal.

  ## Worked example

  *A cone has a diameter of 10 and a slant height of 13. What is its volume?*

  ![](cone)

  1. Halve the diameter: $r=5$.
  2. Volume needs the straight-up height, not the slant. Use the right triangle inside the cone: $h=\sqrt{13^2-5^2}=12$.
  3. The cone narrows to a point, so $V=\frac13\pi(5^2)(12)=100\pi$.

  ## The usual trap

  **Volume does not scale the way length does.** Multiply every length by $k$, and surface area is multiplied by $k^2$ and volume by $k^3$. A box that is twice as large in every direction holds 8 times as much.

  Units work the same way. A yard is 3 feet, but a cubic yard is $3^3=27$ cubic feet. The safest habit is to convert every length to the same unit *before* you multiply.
figures:
  cone:
    type: diagram
    description: A cone with a right triangle drawn inside it. The legs are the height h and the radius r, and the hypotenuse is the slant height, 13.
    elements:
      - { shape: polygon, points: [[0, 0], [5, 0], [0, 12]], fill: light, dashed: true }
      - { shape: arc, center: [0, 0], radius: 5, radiusY: 1.6, from: 180, to: 360 }
      - { shape: arc, center: [0, 0], radius: 5, radiusY: 1.6, from: 0, to: 180, dashed: true }
      - { shape: line, points: [[-5, 0], [0, 12], [5, 0]] }
      - { shape: angle, points: [[5, 0], [0, 0], [0, 12]], right: true }
      - { shape: label, at: [0, 5], text: $h$, position: left }
      - { shape: label, at: [2.2, -0.65], text: $r$ }
      - { shape: label, at: [2.7, 6.3], text: $13$, position: right }
