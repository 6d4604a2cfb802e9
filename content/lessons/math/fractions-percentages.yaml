conceptId: fractions-percentages
body: |
  ## The rule

  Every fraction or percent is a part *of something*. Before you calculate, ask, **"Of what?"** Then translate: *of* means multiply, *is* means equals, and *percent* means divide by 100. So "18 is 30% of what?" becomes $18=0.30x$.

  For a change, the "something" is always the starting amount:

  **percent change = change ÷ original × 100**

  The fastest way to apply a change is with one **multiplier**:

  - To increase by 15%, multiply by 1.15.
  - To decrease by 15%, multiply by 0.85, the part that is left.
  - For several changes in a row, multiply the multipliers.
  - To get back to the original, divide by the multiplier.

  With fractions, use a common denominator to add, subtract, or compare. To divide, multiply by the reciprocal. Watch for "of the rest," which means that the whole has just changed.

  ## Worked example

  *After a 20% discount, a tent costs \$96. What was its original price?*

  ![](discount)

  1. Ask "20% of what?" It is 20% of the original price, which you do not know yet. Call it $x$.
  2. You pay the other 80%, so $0.80x=96$.
  3. Divide: $x=120$. To check, 20% of \$120 is \$24, and $120-24=96$.

  Adding 20% to \$96 would give \$115.20, because it takes 20% of the wrong number.

  ## The usual trap

  You add or subtract percents that have different wholes. A price that rises 50% and then falls 50% does not end where it began: \$100 becomes \$150, and half of *that* is \$75. The multipliers show it at once, since $1.5\times0.5=0.75$.

  When a percent problem gives you no starting amount, start with 100 and follow it through each step.
figures:
  discount:
    type: diagram
    caption: The sale price is four of the five equal parts of the original price.
    description: A bar for the original price is cut into five parts of 24 dollars each. Four shaded parts make the 96 dollars paid, or 80%. The last part is the 20% discount.
    elements:
      - { shape: polygon, points: [[0, 0], [8, 0], [8, 1.4], [0, 1.4]], fill: shaded }
      - { shape: line, points: [[8, 0], [10, 0], [10, 1.4], [8, 1.4]], dashed: true }
      - { shape: line, points: [[2, 0], [2, 1.4]] }
      - { shape: line, points: [[4, 0], [4, 1.4]] }
      - { shape: line, points: [[6, 0], [6, 1.4]] }
      - { shape: label, at: [1, 0.7], text: '$\$24$' }
      - { shape: label, at: [3, 0.7], text: '$\$24$' }
      - { shape: label, at: [5, 0.7], text: '$\$24$' }
      - { shape: label, at: [7, 0.7], text: '$\$24$' }
      - { shape: label, at: [9, 0.7], text: '$\$24$' }
      - { shape: line, points: [[0, 1.9], [10, 1.9]], arrow: both }
      - { shape: label, at: [5, 1.9], text: Original price (100%), position: above }
      - { shape: line, points: [[0, -0.5], [8, -0.5]], arrow: both }
      - { shape: label, at: [4, -0.5], text: You pay (80%), position: below }
