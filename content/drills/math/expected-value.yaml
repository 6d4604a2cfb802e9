subject: math
questions:
  - id: drill-math-expected-value-01
    conceptId: expected-value
    difficulty: 1
    stem: Each seed in a packet of okra seeds has a probability of 0.85 of sprouting. If 240 of these seeds are planted, what is the expected number of seeds that will sprout?
    choices:
      - text: $36$
        rationale: This is $0.15(240)$, the expected number of seeds that will not sprout.
      - text: $85$
        rationale: This is the expected number out of 100 seeds, not out of 240.
      - text: $120$
        rationale: This treats sprouting and not sprouting as equally likely.
      - text: $204$
        correct: true
        rationale: On average, 85% of the 240 seeds will sprout.
    explanation: |
      1. A probability of 0.85 means that, in the long run, 85% of the seeds sprout.
      2. An expected count is the number of tries times the probability of success on each try. Here that is $240(0.85)=204$ seeds, though any one planting may give a few more or fewer.

  - id: drill-math-expected-value-02
    conceptId: expected-value
    difficulty: 1
    stem: The table gives the probability distribution of the number of flat tires that a bike rental shop repairs in a day. What is the expected number of flat tires repaired in a day?
    figure:
      type: table
      rows:
        - [Flat tires, Probability]
        - [0, 0.45]
        - [1, 0.30]
        - [2, 0.15]
        - [3, 0.10]
    choices:
      - text: $0.90$
        correct: true
        rationale: The products of the values and their probabilities are 0, 0.30, 0.30, and 0.30.
      - text: $1.00$
        rationale: This rounds to a whole number of tires. An expected value is an average and need not be a possible outcome.
      - text: $1.35$
        rationale: This counts $0(0.45)$ as 0.45 instead of 0.
      - text: $1.50$
        rationale: This averages 0, 1, 2, and 3 as though they were equally likely.
    explanation: |
      1. In each row, multiply the number of flat tires by its probability: $0(0.45)=0$, $1(0.30)=0.30$, $2(0.15)=0.30$, and $3(0.10)=0.30$.
      2. Add the products to get 0.90. The shop can never repair 0.9 of a tire, but over 100 days it would repair about 90.

  - id: drill-math-expected-value-03
    conceptId: expected-value
    difficulty: 1
    stem: The 6 faces of a fair cube are numbered 1, 1, 1, 2, 4, and 9. What is the expected value of the number that lands on top when the cube is rolled once?
    choices:
      - text: $1$
        rationale: This is the most likely result, not the average result.
      - text: $3$
        correct: true
        rationale: The 6 equally likely faces total 18, so their mean is 3.
      - text: $3.5$
        rationale: This is the expected value for an ordinary cube numbered 1 through 6.
      - text: $4$
        rationale: This averages 1, 2, 4, and 9, ignoring that 1 is on three faces.
    explanation: |
      1. The cube is fair, so each *face* has probability $\frac{1}{6}$. When outcomes are equally likely, the expected value is simply their mean.
      2. Add all 6 faces, including the repeats: $1+1+1+2+4+9=18$.
      3. Divide by the number of faces to get an expected value of $\frac{18}{6}=3$.

  - id: drill-math-expected-value-04
    conceptId: expected-value
    difficulty: 2
    stem: A shopper spins the wheel shown and wins a coupon for the amount in the sector that stops at the top. The wheel is equally likely to stop in any position. What is the expected value of the coupon?
    figure:
      type: diagram
      description: Wheel with 3 sectors. A 180 degree sector is worth 6 dollars, a 120 degree sector is worth 9 dollars and a 60 degree sector is worth 30 dollars.
      elements:
        - { shape: arc, center: [0, 0], radius: 4, from: 0, to: 60, fill: light }
        - { shape: arc, center: [0, 0], radius: 4, from: 60, to: 180, fill: light }
        - { shape: arc, center: [0, 0], radius: 4, from: 180, to: 360, fill: light }
        - { shape: point, at: [0, 0] }
        - { shape: label, at: [1.15, 0.55], text: 60° }
        - { shape: label, at: [-0.55, 0.65], text: 120° }
        - { shape: label, at: [0, -0.65], text: 180° }
        - { shape: label, at: [2.5, 1.6], text: '$\$30$' }
        - { shape: label, at: [-1.4, 2.4], text: '$\$9$' }
        - { shape: label, at: [0, -2.6], text: '$\$6$' }
    choices:
      - text: $\$6.00$
        rationale: This is the most likely coupon, not the average value.
      - text: $\$11.00$
        correct: true
        rationale: The three sectors contribute \$3, \$3, and \$5 to the expected value.
      - text: $\$12.75$
        rationale: This gives each of the two smaller sectors a probability of $\frac{1}{4}$, but their angles differ.
      - text: $\$15.00$
        rationale: This averages the three amounts as though the sectors were the same size.
    explanation: |
      1. Turn each angle into a probability by dividing it by 360°. The \$6, \$9, and \$30 sectors have probabilities $\frac{1}{2}$, $\frac{1}{3}$, and $\frac{1}{6}$.
      2. Multiply each amount by its probability, and add the results: $\frac{6}{2}+\frac{9}{3}+\frac{30}{6}=3+3+5$. The expected value of the coupon is \$11.

  - id: drill-math-expected-value-05
    conceptId: expected-value
    difficulty: 2
    stem: The table lists every possible value of a random variable $X$ with its probability, where $k$ is a constant. What is the expected value of $X$?
    figure:
      type: table
      rows:
        - [$x$, $P(X=x)$]
        - [$0$, $0.1$]
        - [$10$, $0.3$]
        - [$20$, $k$]
        - [$50$, $2k$]
    choices:
      - text: $20$
        rationale: This averages the four values without using their probabilities.
      - text: $21$
        rationale: This swaps the missing probabilities, using 0.4 for 20 and 0.2 for 50.
      - text: $24$
        rationale: This splits the remaining probability evenly, using 0.3 for both 20 and 50.
      - text: $27$
        correct: true
        rationale: With $k=0.2$, the products are 0, 3, 4, and 20.
    explanation: |
      1. The probabilities in a distribution must total 1, so $0.1+0.3+k+2k=1$.
      2. Then $3k=0.6$ and $k=0.2$. The last two probabilities in the table are 0.2 and 0.4.
      3. For the expected value, multiply each value by its probability and add the products: $0+10(0.3)+20(0.2)+50(0.4)=27$.

  - id: drill-math-expected-value-06
    conceptId: expected-value
    difficulty: 2
    stem: A fire company sells 500 raffle tickets for \$5 each. In a random drawing, 1 ticket will win \$600, 4 other tickets will win \$100 each, and the rest will win nothing. What is the expected *net* gain (winnings minus cost) for a person who buys 1 ticket?
    choices:
      - text: $-\$3.00$
        correct: true
        rationale: The ticket wins \$2 on average and costs \$5.
      - text: $-\$2.95$
        rationale: This charges the \$5 only to the 495 losing tickets. The winners paid for their tickets too.
      - text: $\$2.00$
        rationale: This is the expected prize before the cost of the ticket is subtracted.
      - text: $\$3.00$
        rationale: This subtracts in the wrong order. It is the fire company's gain per ticket, not the buyer's.
    explanation: |
      1. The prizes total $600+4(100)=1{,}000$ dollars.
      2. All 500 tickets have the same chances, so the expected prize for one ticket is $\frac{1{,}000}{500}=2$ dollars. This is faster than handling each prize separately.
      3. Every buyer pays \$5, win or lose, so the expected net gain is $2-5=-3$ dollars.

  - id: drill-math-expected-value-07
    conceptId: expected-value
    difficulty: 2
    stem: On each turn of a board game, a player rolls 2 fair cubes, each numbered 1 through 6. If the sum is at least 10, the player gains $n$ points. Otherwise, the player loses 3 points. For what value of $n$ is the expected change in the player's score on a turn equal to 0?
    choices:
      - text: $8$
        rationale: This treats the 11 possible sums as equally likely, with 3 that win and 8 that lose.
      - text: $15$
        correct: true
        rationale: A loss is 5 times as likely as a gain, so the gain must be 5 times as large.
      - text: $18$
        rationale: This solves $\frac{1}{6}n=3$, as though the player lost 3 points on winning turns too.
      - text: $33$
        rationale: This leaves out a sum of exactly 10, counting 3 rolls that win and 33 that lose.
    explanation: |
      1. Of the 36 equally likely rolls, 3 give a sum of 10, 2 give 11, and 1 gives 12. The probability of gaining is $\frac{6}{36}=\frac{1}{6}$.
      2. The probability of losing is $\frac{5}{6}$, so the expected change is $\frac{1}{6}n-\frac{5}{6}(3)$.
      3. Set that equal to 0 and multiply by 6 to get $n=15$.

  - id: drill-math-expected-value-08
    conceptId: expected-value
    difficulty: 2
    stem: A promoter must choose a location for a concert before knowing the weather. The table gives the profit in each case, with a loss shown as negative. The probability of rain is 0.3. Which location has the greater expected profit, and by how much?
    figure:
      type: table
      rows:
        - [Location, Rain, No rain]
        - [Indoors, '\$3,500', '\$4,500']
        - [Outdoors, '−\$2,000', '\$9,000']
    choices:
      - text: Indoors, by \$500
        rationale: This treats rain and no rain as equally likely, comparing \$4,000 with \$3,500.
      - text: Indoors, by \$2,500
        rationale: This swaps the probabilities, using 0.7 for rain and 0.3 for no rain.
      - text: Outdoors, by \$1,500
        correct: true
        rationale: The expected profit is \$5,700 outdoors and \$4,200 indoors.
      - text: Outdoors, by \$2,700
        rationale: This counts the \$2,000 loss as a profit, which gives \$6,900 for outdoors.
    explanation: |
      1. The probability of no rain is $1-0.3=0.7$. Use the same two probabilities for both rows of the table.
      2. Indoors, the expected profit is $0.3(3{,}500)+0.7(4{,}500)=4{,}200$ dollars.
      3. Outdoors, keep the loss negative: $0.3(-2{,}000)+0.7(9{,}000)=5{,}700$ dollars.
      4. The outdoor location is better by $5{,}700-4{,}200=1{,}500$ dollars.

  - id: drill-math-expected-value-09
    conceptId: expected-value
    difficulty: 3
    stem: Each morning, a florist makes 3 wreaths at a cost of \$12 each. She sells them for \$30 each until they run out, and she discards any that are unsold at closing. The table gives the probability distribution of the number of wreaths that customers request in a day. What is her expected daily profit from wreaths?
    figure:
      type: table
      rows:
        - [Wreaths requested, Probability]
        - [0, 0.1]
        - [1, 0.1]
        - [2, 0.2]
        - [3, 0.4]
        - [4, 0.2]
    choices:
      - text: $\$15$
        rationale: This counts no sales on the days with 4 requests, but she sells all 3 wreaths on those days.
      - text: $\$18$
        rationale: This averages the profits for the 5 rows as though they were equally likely.
      - text: $\$33$
        correct: true
        rationale: She sells 2.3 wreaths per day on average, which brings in \$69 against a cost of \$36.
      - text: $\$39$
        rationale: This uses the expected number of requests, 2.5, but she cannot sell a 4th wreath.
    explanation: |
      1. Requests are not the same as sales. On a day with 4 requests she still sells only 3, so she sells 3 with probability $0.4+0.2=0.6$.
      2. The expected number sold is $1(0.1)+2(0.2)+3(0.6)=2.3$, which brings in $2.3(30)=69$ dollars.
      3. She pays for all 3 wreaths whether or not they sell, so her expected profit is $69-36=33$ dollars.

  - id: drill-math-expected-value-10
    conceptId: expected-value
    difficulty: 3
    stem: Exactly 2 of the 6 markers in a box still write. A teacher will test the markers one at a time, in random order and without replacement, and will stop as soon as a tested marker writes. What is the expected number of markers that the teacher will test?
    choices:
      - text: $1$
        rationale: This is the most likely number of tests, not the average number.
      - text: $\frac{4}{3}$
        rationale: This counts only the dry markers that are tested and leaves out the one that writes.
      - text: $\frac{7}{3}$
        correct: true
        rationale: Weighting 1 through 5 tests by their probabilities gives $\frac{35}{15}$.
      - text: $3$
        rationale: This averages 1 through 5 as though they were equally likely, but short searches are more likely than long ones.
    explanation: |
      1. The teacher stops after 1 test with probability $\frac{2}{6}=\frac{5}{15}$.
      2. Stopping after 2 takes a dry marker and then a good one: $\frac{4}{6}\cdot\frac{2}{5}=\frac{4}{15}$.
      3. Continuing this way, 3, 4, and 5 tests have probabilities $\frac{3}{15}$, $\frac{2}{15}$, and $\frac{1}{15}$. The five probabilities total 1, as they should.
      4. Multiply each count by its probability and add: $\frac{5+8+9+8+5}{15}=\frac{7}{3}$.

  - id: drill-math-expected-value-11
    conceptId: expected-value
    difficulty: 3
    stem: A drum holds only \$1 vouchers and \$10 vouchers. The expected value of a voucher drawn from it at random is \$4. If 15 more \$1 vouchers were added before the drawing, the expected value would be \$3. How many \$10 vouchers are in the drum?
    choices:
      - text: $10$
        correct: true
        rationale: Ten \$10 vouchers and twenty \$1 vouchers average \$4, and 15 more \$1 vouchers lower the average to \$3.
      - text: $12$
        rationale: This divides the drum's total value, \$120, by \$10, ignoring the value of the \$1 vouchers.
      - text: $20$
        rationale: This is the number of \$1 vouchers now in the drum.
      - text: $30$
        rationale: This is the total number of vouchers now in the drum.
    explanation: |
      1. The expected value is the total value divided by the number of vouchers. So $n$ vouchers are now worth $4n$ dollars.
      2. Adding 15 vouchers adds \$15, so $4n+15=3(n+15)$. This gives $n=30$, and the drum is worth \$120.
      3. If $t$ of the vouchers are worth \$10, then $10t+(30-t)=120$, so $t=10$.

  - id: drill-math-expected-value-12
    conceptId: expected-value
    difficulty: 3
    stem: A contestant may roll a fair cube, numbered 1 through 6, up to 3 times. After each of the first 2 rolls, she may either stop or roll again. Her score is the last number she rolls. If she always makes the decision that gives the greater expected score, what is her expected score?
    choices:
      - text: $3\frac{1}{2}$
        rationale: This is the expected value of one roll. It ignores her chance to reject low numbers.
      - text: $4\frac{1}{4}$
        rationale: This is her expected score when only 2 rolls are allowed.
      - text: $4\frac{5}{8}$
        rationale: This keeps a 4 on the first roll, but continuing with 2 rolls left is worth more than 4.
      - text: $4\frac{2}{3}$
        correct: true
        rationale: She keeps a 5 or 6 on the first roll and a 4, 5, or 6 on the second.
    explanation: |
      1. Work backward. A third roll must be kept, and its expected value is 3.5.
      2. On the second roll, she keeps what beats 3.5, namely 4, 5, or 6, which average 5. Reaching that roll is worth $\frac{1}{2}(5)+\frac{1}{2}(3.5)=4.25$.
      3. On the first roll, she keeps only what beats 4.25, namely 5 or 6, which average 5.5.
      4. Her expected score is $\frac{1}{3}(5.5)+\frac{2}{3}(4.25)=4\frac{2}{3}$.
