subject: math
questions:
  - id: drill-math-counting-01
    conceptId: counting
    difficulty: 1
    stem: To have a poster framed, a customer chooses 1 of 5 frames, 1 of 3 mats, and 1 of 2 kinds of glass. In how many different ways can the customer make these choices?
    choices:
      - text: $10$
        rationale: This adds the numbers of options, which counts the ways to choose just one item.
      - text: $30$
        correct: true
        rationale: One choice is made from each category, so there are $5\cdot3\cdot2$ ways.
      - text: $120$
        rationale: This chooses any 3 of the 10 items, which would allow 3 frames and no glass.
      - text: $180$
        rationale: This also multiplies by the 6 orders in which the choices could be made, but the order changes nothing.
    explanation: |
      1. The customer makes 3 separate decisions and needs all of them, so multiply the numbers of options.
      2. Each of the 5 frames can go with each of the 3 mats, which makes 15 pairs.
      3. Each pair can go with either kind of glass, so there are $15\cdot2=30$ ways.

  - id: drill-math-counting-02
    conceptId: counting
    difficulty: 1
    stem: A courier must visit 5 different offices, each exactly once. In how many different orders can she visit them?
    choices:
      - text: $15$
        rationale: This adds 5, 4, 3, 2, and 1 instead of multiplying them.
      - text: $20$
        rationale: This is $5\cdot4$, which decides only the first two stops.
      - text: $25$
        rationale: This multiplies 5 offices by 5 positions, which counts the ways to schedule just one of the stops.
      - text: $120$
        correct: true
        rationale: Five different offices can be arranged in $5!=120$ orders.
    explanation: |
      1. Draw a box for each of the 5 stops. The first stop can be any of the 5 offices.
      2. No office is repeated, so there are 4 options for the second stop, then 3, then 2, and then 1.
      3. Multiply to get $5\cdot4\cdot3\cdot2\cdot1=120$ orders.

  - id: drill-math-counting-03
    conceptId: counting
    difficulty: 1
    stem: In a bocce league with 9 teams, each team plays each of the other teams exactly once. How many games are played in all?
    choices:
      - text: $36$
        correct: true
        rationale: There is one game for each pair of teams, and 9 teams form 36 pairs.
      - text: $45$
        rationale: This adds the integers from 9 down to 1, but the first team has only 8 opponents.
      - text: $72$
        rationale: This is $9\cdot8$, which counts each game twice, once for each team in it.
      - text: $81$
        rationale: This is $9\cdot9$, which has each team play itself and counts every real game twice.
    explanation: |
      1. Each of the 9 teams has 8 opponents, which suggests $9\cdot8=72$ games.
      2. Swapping the two teams in a game does not make a new game, so every game has been counted twice.
      3. Divide by 2 to get 36 games. This is the combination ${}_9C_2$.

  - id: drill-math-counting-04
    conceptId: counting
    difficulty: 2
    stem: Each bin in a warehouse has a code made of 2 letters followed by 3 digits. The letters are chosen from the 6 letters A through F and may repeat. The digits are chosen from 0 through 9 and may NOT repeat. How many different codes are possible?
    choices:
      - text: $4{,}320$
        rationale: This counts only the 120 unordered sets of digits, but rearranging the digits makes a different code.
      - text: $21{,}600$
        rationale: This uses $6\cdot5$ for the letters, although the letters may repeat.
      - text: $25{,}920$
        correct: true
        rationale: There are 36 ways to write the letters and 720 ways to write the digits.
      - text: $36{,}000$
        rationale: This uses $10\cdot10\cdot10$ for the digits, although the digits may not repeat.
    explanation: |
      1. Draw 5 boxes. The letters may repeat, so each of the first two boxes has 6 options.
      2. There are 10 digits, counting 0. They may not repeat, so the last three boxes have 10, 9, and 8 options.
      3. Multiply to get $6\cdot6\cdot10\cdot9\cdot8=25{,}920$ codes.

  - id: drill-math-counting-05
    conceptId: counting
    difficulty: 2
    stem: An animal shelter will take 3 of its 7 dogs and 2 of its 5 cats to an adoption fair. How many different groups of 5 animals could the shelter take?
    choices:
      - text: $45$
        rationale: This adds the 35 sets of dogs and the 10 sets of cats instead of pairing each with each.
      - text: $210$
        rationale: This multiplies $7\cdot3$ by $5\cdot2$, but the number of ways to choose 3 of 7 is not $7\cdot3$.
      - text: $350$
        correct: true
        rationale: Each of the 35 sets of dogs can go with each of the 10 sets of cats.
      - text: $4{,}200$
        rationale: This uses permutations, $210\cdot20$, but the order in which the animals are picked does not matter.
    explanation: |
      1. Picking the same animals in a different order gives the same group, so use combinations.
      2. The dogs can be chosen in $\frac{7\cdot6\cdot5}{3\cdot2\cdot1}=35$ ways, and the cats in $\frac{5\cdot4}{2\cdot1}=10$ ways.
      3. The shelter needs a set of dogs *and* a set of cats, so multiply: $35\cdot10=350$.

  - id: drill-math-counting-06
    conceptId: counting
    difficulty: 2
    stem: A sailor makes a signal by hanging 7 flags in a vertical line. She has 4 identical striped flags, 2 identical checkered flags, and 1 plain flag. How many different signals can she make using all 7 flags?
    choices:
      - text: $8$
        rationale: This is $4\cdot2\cdot1$, the number of ways to pick one flag of each kind, not to arrange all 7.
      - text: $105$
        correct: true
        rationale: Dividing $7!$ by $4!$ and by $2!$ removes the rearrangements that look the same.
      - text: $630$
        rationale: This divides $7!$ by $4\cdot2$, but the striped flags can be rearranged in $4!=24$ ways, not 4.
      - text: $5{,}040$
        rationale: This is $7!$, which treats all 7 flags as different.
    explanation: |
      1. If all the flags were different, there would be $7!=5{,}040$ orders.
      2. Rearranging the striped flags, in $4!=24$ ways, or the checkered flags, in 2 ways, leaves the signal unchanged. Divide: $\frac{5{,}040}{24\cdot2}=105$.

      You can also choose positions. The plain flag has 7, the checkered pair then has ${}_6C_2=15$, and $7\cdot15=105$.

  - id: drill-math-counting-07
    conceptId: counting
    difficulty: 2
    stem: Six friends will ride in a van that has 6 seats, including the driver's seat. Only 2 of the friends are allowed to drive. How many different seating arrangements, with 1 person in each seat, are possible?
    choices:
      - text: $240$
        correct: true
        rationale: There are 2 options for the driver and $5!=120$ ways to seat everyone else.
      - text: $360$
        rationale: This divides $6!$ by 2, but an allowed driver is at the wheel in $\frac{2}{6}$ of the arrangements, not half.
      - text: $720$
        rationale: This is $6!$, which lets any of the 6 friends drive.
      - text: $1{,}440$
        rationale: This is $2\cdot6!$, which chooses a driver and then seats all 6 people again.
    explanation: |
      1. Fill the restricted seat first. There are 2 options for the driver.
      2. Five people remain, including the allowed driver who was not picked. They can fill the other 5 seats in $5\cdot4\cdot3\cdot2\cdot1=120$ ways.
      3. Multiply the two counts to get $2\cdot120=240$ arrangements.

  - id: drill-math-counting-08
    conceptId: counting
    difficulty: 2
    stem: A search team of 3 people will be chosen from 6 rangers and 4 medics. How many different teams include at least 1 medic?
    choices:
      - text: $20$
        rationale: This is the number of teams with no medic, which should be subtracted from the total.
      - text: $60$
        rationale: This counts only the teams with exactly 1 medic.
      - text: $96$
        rationale: This counts the teams with 1 or 2 medics but leaves out the 4 teams made entirely of medics.
      - text: $100$
        correct: true
        rationale: Of the 120 possible teams, only 20 have no medic.
    explanation: |
      1. For "at least 1," it is faster to count every team and remove those that fail.
      2. There are ${}_{10}C_3=120$ ways to choose any 3 of the 10 people.
      3. A team with no medic comes entirely from the 6 rangers, in ${}_6C_3=20$ ways.
      4. That leaves $120-20=100$ teams.

  - id: drill-math-counting-09
    conceptId: counting
    difficulty: 3
    stem: How many *even* integers between 1,000 and 9,999 have 4 different digits, all chosen from 0, 1, 2, 3, 4, 5, and 6?
    choices:
      - text: $300$
        rationale: This counts the integers ending in 2, 4, or 6 but leaves out those ending in 0.
      - text: $360$
        rationale: This takes half of all 720 such integers, but there are more even last digits than odd ones.
      - text: $400$
        rationale: This allows only 5 first digits in every case. When the last digit is 0, there are 6.
      - text: $420$
        correct: true
        rationale: There are 120 such integers that end in 0 and 300 that end in 2, 4, or 6.
    explanation: |
      1. The last digit must be even, and the first cannot be 0. The digit 0 affects both restrictions, so split into cases.
      2. If the last digit is 0, the other places can be filled in $6\cdot5\cdot4=120$ ways.
      3. If it is 2, 4, or 6, the first digit has only 5 options. Zero is then available again, so the middle digits have 5 and 4. That gives $3\cdot5\cdot5\cdot4=300$.
      4. Add the cases: $120+300=420$.

  - id: drill-math-counting-10
    conceptId: counting
    difficulty: 3
    stem: The grid shows the streets of a neighborhood. A parade will travel along the streets from $S$ to $F$, moving only east (right) or north (up). The intersection at $X$ is closed. How many different routes do NOT pass through $X$?
    figure:
      type: diagram
      description: Street grid 5 blocks wide and 4 blocks tall. S is the lower left corner and F is the upper right corner. X is 2 blocks east and 2 blocks north of S.
      elements:
        - { shape: polygon, points: [[0, 0], [5, 0], [5, 4], [0, 4]] }
        - { shape: line, points: [[1, 0], [1, 4]] }
        - { shape: line, points: [[2, 0], [2, 4]] }
        - { shape: line, points: [[3, 0], [3, 4]] }
        - { shape: line, points: [[4, 0], [4, 4]] }
        - { shape: line, points: [[0, 1], [5, 1]] }
        - { shape: line, points: [[0, 2], [5, 2]] }
        - { shape: line, points: [[0, 3], [5, 3]] }
        - { shape: point, at: [0, 0], text: $S$, position: left }
        - { shape: point, at: [5, 4], text: $F$, position: right }
        - { shape: point, at: [2, 2], open: true, text: $X$, position: above-right }
    choices:
      - text: $16$
        rationale: This adds the 6 routes to $X$ and the 10 routes from $X$, and stops there.
      - text: $60$
        rationale: This is the number of routes that *do* pass through $X$.
      - text: $66$
        correct: true
        rationale: Of the 126 routes from $S$ to $F$, 60 pass through $X$.
      - text: $110$
        rationale: This subtracts $6+10$ from 126, but each route to $X$ pairs with each route from $X$, so the counts multiply.
    explanation: |
      1. Every route is 9 blocks long and is determined by which 4 of those blocks go north. There are ${}_9C_4=126$ routes.
      2. In the same way, there are ${}_4C_2=6$ routes from $S$ to $X$ and ${}_5C_2=10$ routes from $X$ to $F$.
      3. So $6\cdot10=60$ routes pass through $X$, and $126-60=66$ avoid it.

  - id: drill-math-counting-11
    conceptId: counting
    difficulty: 3
    stem: The 12 points shown are evenly spaced in 3 rows and 4 columns. How many different sets of 3 of these points are the vertices of a triangle?
    figure:
      type: diagram
      description: Twelve points in a square grid with 3 horizontal rows of 4 points each.
      elements:
        - { shape: point, at: [0, 0] }
        - { shape: point, at: [1, 0] }
        - { shape: point, at: [2, 0] }
        - { shape: point, at: [3, 0] }
        - { shape: point, at: [0, 1] }
        - { shape: point, at: [1, 1] }
        - { shape: point, at: [2, 1] }
        - { shape: point, at: [3, 1] }
        - { shape: point, at: [0, 2] }
        - { shape: point, at: [1, 2] }
        - { shape: point, at: [2, 2] }
        - { shape: point, at: [3, 2] }
    choices:
      - text: $200$
        correct: true
        rationale: Of the 220 sets of 3 points, 20 lie along a row, a column, or a diagonal.
      - text: $204$
        rationale: This removes the sets along rows and columns but misses the 4 along diagonals.
      - text: $209$
        rationale: This removes only 1 set for each row, but a row of 4 points contains 4 sets of 3.
      - text: $220$
        rationale: This counts every set of 3 points, including those that lie on one line.
    explanation: |
      1. There are ${}_{12}C_3=220$ sets of 3 points. Each makes a triangle unless its points lie on one line.
      2. Each row contains ${}_4C_3=4$ such sets, so the 3 rows contain 12. The 4 columns contain 1 each.
      3. Two rising diagonals and two falling diagonals also pass through 3 points each, which makes 4 more.
      4. Subtract them all: $220-12-4-4=200$.

  - id: drill-math-counting-12
    conceptId: counting
    difficulty: 3
    stem: A bakery sells 4 kinds of empanadas. Yusra will order exactly 10 empanadas, including at least 1 of each kind. Two orders are different only if they contain different numbers of some kind. How many different orders are possible?
    choices:
      - text: $9$
        rationale: This counts the ways to write 10 as a sum of 4 positive integers but ignores which kind gets which number.
      - text: $84$
        correct: true
        rationale: Each order matches one way to put 3 dividers into the 9 gaps in a row of 10 empanadas.
      - text: $210$
        rationale: This is ${}_{10}C_4$, which chooses 4 of 10 different objects rather than splitting 10 among 4 kinds.
      - text: $286$
        rationale: This is ${}_{13}C_3$, which also counts the orders that leave out one or more kinds.
    explanation: |
      1. Picture the 10 empanadas in a row, sorted by kind. Three dividers split the row into the 4 kinds.
      2. There are 9 gaps between neighboring empanadas. Putting the dividers in 3 different gaps guarantees at least 1 of each kind.
      3. Each choice of gaps gives exactly one order, so there are ${}_9C_3=84$ orders.
