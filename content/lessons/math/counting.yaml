conceptId: counting
body: |
  ## The rule

  Draw a box for each decision, write how many options it has, and **multiply**. If one box has a restriction, fill that box first. Here are the ways that 8 runners can take 3 medals.

  ![](medals)

  Then ask the question that settles most counting problems: *if I swap two of my picks, do I get something different?*

  - **Yes:** order matters, and you are finished. This is a **permutation**, ${}_8P_3=336$.
  - **No:** you have counted each group several times, so divide by the number of ways to arrange one group. This is a **combination**. Three runners can be arranged in $3!=3\cdot2\cdot1=6$ ways, so the number of ways to choose a team of 3 is ${}_8C_3=336\div6=56$.

  Multiply when you make one choice *and* another. Add when a problem splits into separate cases, this *or* that. For "at least one," count everything and subtract the outcomes that have none.

  ## Worked example

  *A club with 9 members will choose 1 captain and 2 assistants. The assistants have the same job. How many different results are possible?*

  1. The captain can be any of the 9 members.
  2. That leaves $8\cdot7=56$ ways to name a first assistant and then a second.
  3. Swapping the assistants changes nothing, so divide by 2 to get 28 pairs.
  4. You need a captain *and* a pair, so multiply: $9\cdot28=252$.

  ## The usual trap

  You count the same outcome more than once. In the example, $9\cdot8\cdot7=504$ would be waiting among the choices, but it treats "Ana and Raj" as different from "Raj and Ana."

  Identical objects cause the same trouble. The letters of NOON have 6 arrangements, not $4!=24$, because swapping the two Ns or the two Os changes nothing. Divide by $2!$ for each pair.
figures:
  medals:
    type: diagram
    caption: Each medal awarded leaves one fewer runner for the next.
    description: Three boxes labeled Gold, Silver and Bronze hold 8, 7 and 6. Their product is 336.
    elements:
      - { shape: polygon, points: [[0, 0], [2, 0], [2, 2], [0, 2]], fill: light }
      - { shape: polygon, points: [[3.2, 0], [5.2, 0], [5.2, 2], [3.2, 2]], fill: light }
      - { shape: polygon, points: [[6.4, 0], [8.4, 0], [8.4, 2], [6.4, 2]], fill: light }
      - { shape: label, at: [1, 1], text: $8$ }
      - { shape: label, at: [2.6, 1], text: $\times$ }
      - { shape: label, at: [4.2, 1], text: $7$ }
      - { shape: label, at: [5.8, 1], text: $\times$ }
      - { shape: label, at: [7.4, 1], text: $6$ }
      - { shape: label, at: [9.1, 1], text: $=$ }
      - { shape: label, at: [10.3, 1], text: $336$ }
      - { shape: label, at: [1, 0], text: Gold, position: below }
      - { shape: label, at: [4.2, 0], text: Silver, position: below }
      - { shape: label, at: [7.4, 0], text: Bronze, position: below }
