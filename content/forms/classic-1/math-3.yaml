subject: math
passage:
  id: classic-1-math-passage-3
  title: The Curling Club
  passageType: shared-information
  body: |
    A curling club rents out its playing surfaces, called *sheets*. A group pays a sheet fee for each hour of play, with part of an hour charged proportionally. Each person who borrows gear also pays a gear fee once per visit. The table gives the regular fees.

    ![](fees)

    A target painted on one sheet includes 3 circles that have the same center. Their *diameters* are 4 feet, 8 feet, and 12 feet. The inner circle and the outer ring are shaded, as shown.

    ![](target)
  figures:
    fees:
      type: table
      rows:
        - [Time, Sheet fee per hour, Gear fee per person]
        - [Weekday, '\$60', '\$4']
        - [Weeknight, '\$80', '\$5']
        - [Weekend, '\$120', '\$6']
    target:
      type: diagram
      description: Three concentric circles with diameters of 4, 8 and 12 feet. The smallest circle is shaded, the ring around it is not shaded, and the outer ring is shaded.
      elements:
        - { shape: circle, center: [0, 0], radius: 6, fill: shaded }
        - { shape: circle, center: [0, 0], radius: 4, fill: blank }
        - { shape: circle, center: [0, 0], radius: 2, fill: shaded }
        - { shape: line, points: [[-6, -7], [6, -7]], arrow: both }
        - { shape: label, at: [0, -7], text: 12 ft, position: below }
questions:
  - id: classic-1-math-31
    conceptId: ratios-rates
    difficulty: 2
    stem: A group of 8 friends will rent 1 sheet for $2\frac{1}{2}$ hours on a weekend at the regular fees, and all 8 will borrow gear. They will share the total cost equally. How much will each friend pay?
    choices:
      - text: $\$21.00$
        rationale: This charges the sheet fee for only 1 hour.
      - text: $\$37.50$
        rationale: This is each friend's share of the sheet fee, without the gear fee.
      - text: $\$38.25$
        rationale: This charges one \$6 gear fee for the whole group instead of one for each person.
      - text: $\$43.50$
        correct: true
        rationale: Each friend pays \$37.50 toward the sheet and \$6 for gear.
      - text: $\$52.50$
        rationale: This charges the gear fee by the hour, but it is paid once per visit.
    explanation: |
      1. Use the weekend row of the table. The sheet costs $2.5(120) = 300$ dollars.
      2. Share that cost among the 8 friends: $300 \div 8 = 37.50$ dollars each.
      3. The gear fee is already a cost per person, so add it once: $37.50 + 6 = 43.50$ dollars.

  - id: classic-1-math-32
    conceptId: area-perimeter
    difficulty: 2
    stem: What is the total area, in square feet, of the shaded regions of the target?
    choices:
      - text: $24\pi$
        correct: true
        rationale: The outer ring has area $20\pi$, and the inner circle has area $4\pi$.
      - text: $32\pi$
        rationale: This removes the inner circle from the whole target instead of removing the unshaded ring.
      - text: $36\pi$
        rationale: This is the area of the whole target, including the unshaded ring.
      - text: $40\pi$
        rationale: This adds the largest and smallest circles without subtracting the middle circle.
      - text: $96\pi$
        rationale: This uses the diameters as radii, giving $144\pi - 64\pi + 16\pi$.
    explanation: |
      1. Halve the diameters to get radii of 2, 4 and 6 feet. By $A = \pi r^2$, the circles have areas $4\pi$, $16\pi$ and $36\pi$.
      2. The outer ring is the largest circle without the middle circle: $36\pi - 16\pi = 20\pi$.
      3. Add the inner circle: $20\pi + 4\pi = 24\pi$ square feet.

  - id: classic-1-math-33
    conceptId: fractions-percentages
    difficulty: 2
    stem: A team that buys a \$260 season pass gets 30% off all its sheet fees. One team has its own gear and rents 1 sheet at a time, only on weeknights. What is the least whole number of hours that this team must play for its total cost to be less with the pass than without it?
    choices:
      - text: $4$
        rationale: This divides 260 by the full \$80 fee and rounds up, as though the pass made the sheet free.
      - text: $5$
        rationale: This divides 260 by the discounted fee, \$56, instead of by the saving per hour.
      - text: $10$
        rationale: This rounds down. After 10 hours the team has saved only \$240, less than the price of the pass.
      - text: $11$
        correct: true
        rationale: After 11 hours the team has saved \$264, which is the first total above \$260.
      - text: $15$
        rationale: This uses the weekday fee, on which the pass saves only \$18 per hour.
    explanation: |
      1. The weeknight sheet fee is \$80, so the pass saves $0.30(80) = 24$ dollars per hour.
      2. The pass is cheaper overall once the savings for $h$ hours exceed its price: $24h > 260$.
      3. Since $260 \div 24 \approx 10.8$, the least whole number of hours that works is 11.
