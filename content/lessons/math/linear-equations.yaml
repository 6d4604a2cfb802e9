conceptId: linear-equations
body: |
  ## The rule

  An equation stays balanced as long as you do the same thing to both sides. One routine solves every linear equation:

  1. **Clear fractions** by multiplying every term by the common denominator.
  2. **Distribute** and combine like terms.
  3. **Collect** the variable on one side and everything else on the other.
  4. **Divide** by the coefficient.

  To solve a formula for one letter, use the same routine and treat the other letters as numbers.

  If the variable cancels out, read what is left. A false statement, such as $3=8$, means **no solution**. A true one, such as $3=3$, means **every number** is a solution.

  ## Worked example

  *A bike repair costs \$35 for parts plus \$24 for each hour of labor. The bill is \$131. How many hours did the repair take?*

  ![](repair-bill)

  1. Name the unknown, with its unit. Let $h$ be the number of hours.
  2. Separate what happens once from what repeats. The word *each* or *per* marks the number that multiplies the variable: $35+24h=131$.
  3. Subtract 35 to get $24h=96$, so $h=4$.
  4. Check in the story. Four hours cost \$96, and the parts bring that to \$131.

  If you cannot see the equation, test a middle answer choice. Whether it comes out too high or too low tells you which way to go.

  ## The usual trap

  A minus sign in front of parentheses changes **every** term inside. So $10-2(x-3)$ is $10-2x+6$, not $10-2x-6$. A fraction bar acts as parentheses, too.

  And before you answer, reread the question's last sentence. If it asks for $x+1$, or for the longest side, expect plain $x$ to be waiting among the wrong choices.
figures:
  repair-bill:
    type: diagram
    caption: Take away the one-time cost, then count how many times the hourly rate fits.
    description: A bar that totals 131 is divided into one section of 35 for parts and four sections of 24 for labor.
    elements:
      - { shape: polygon, points: [[0, 0], [35, 0], [35, 18], [0, 18]] }
      - { shape: polygon, points: [[35, 0], [131, 0], [131, 18], [35, 18]], fill: light }
      - { shape: line, points: [[59, 0], [59, 18]] }
      - { shape: line, points: [[83, 0], [83, 18]] }
      - { shape: line, points: [[107, 0], [107, 18]] }
      - { shape: line, points: [[0, 24], [131, 24]], arrow: both }
      - { shape: label, at: [65.5, 24], text: '131', position: above }
      - { shape: label, at: [17.5, 9], text: '35' }
      - { shape: label, at: [47, 9], text: '24' }
      - { shape: label, at: [71, 9], text: '24' }
      - { shape: label, at: [95, 9], text: '24' }
      - { shape: label, at: [119, 9], text: '24' }
      - { shape: label, at: [17.5, 0], text: parts, position: below }
      - { shape: label, at: [83, 0], text: labor, position: below }
