subject: math
questions:
  - id: drill-math-sequences-series-01
    conceptId: sequences-series
    difficulty: 1
    stem: An arithmetic sequence begins 7, 11, 15, 19. What is its 30th term?
    choices:
      - text: $123$
        correct: true
        rationale: The 30th term is 29 steps of 4 beyond 7.
      - text: $127$
        rationale: This takes 30 steps from the first term, which lands on the 31st term.
      - text: $207$
        rationale: This switches the first term and the common difference, computing $4+29(7)$.
      - text: $210$
        rationale: This multiplies the first term by 30, as if the terms were the multiples of 7.
    explanation: |
      1. Subtract neighboring terms to find the common difference: $11-7=4$.
      2. You start on the 1st term, so reaching the 30th term takes 29 steps, one fewer than its position.
      3. Add those 29 steps to the first term: $7+29(4)=123$.

  - id: drill-math-sequences-series-02
    conceptId: sequences-series
    difficulty: 1
    stem: The numbers 5, $-15$, and 45 are, in order, the first 3 terms of a geometric sequence. Which of the following is the 5th term?
    choices:
      - text: $-1{,}215$
        rationale: This multiplies the first term by the ratio 5 times, which gives the 6th term.
      - text: $-405$
        rationale: This evaluates $(-3)^4$ as $-81$. An even power of a negative number is positive.
      - text: $-135$
        rationale: This stops at the next term, which is the 4th.
      - text: $405$
        correct: true
        rationale: The ratio is $-3$, and $5(-3)^4=405$.
    explanation: |
      1. Divide a term by the one before it to find the common ratio: $-15\div5=-3$.
      2. Only two more terms are needed, so write them out. The 4th is $45(-3)=-135$, and the 5th is $-135(-3)=405$.
      3. Check the sign. The signs alternate, and every odd-numbered term is positive.

  - id: drill-math-sequences-series-03
    conceptId: sequences-series
    difficulty: 1
    stem: A sequence is defined by $a_1=4$ and $a_n=2a_{n-1}+3$ for $n\ge2$. What is $a_4$?
    choices:
      - text: $53$
        correct: true
        rationale: The first four terms are 4, 11, 25, and 53.
      - text: $74$
        rationale: This adds 3 before doubling, which produces 4, 14, 34, and 74.
      - text: $109$
        rationale: This applies the rule 4 times, which gives $a_5$.
      - text: $134$
        rationale: This triples each term and adds 2, switching the two numbers in the rule.
    explanation: |
      1. The symbol $a_{n-1}$ means the previous term, so the rule says, "Double the previous term, then add 3."
      2. Build the terms one at a time, labeling each so that you know when to stop: $a_2=2(4)+3=11$ and $a_3=2(11)+3=25$.
      3. One more step gives $a_4=2(25)+3=53$.

  - id: drill-math-sequences-series-04
    conceptId: sequences-series
    difficulty: 2
    stem: The figure shows rows of 1, 2, and 3 houses made of toothpicks. Each wall, floor, ceiling, and side of a roof is 1 toothpick, and neighboring houses share a wall. What is the greatest number of complete houses in a single row that can be made from 200 toothpicks?
    figure:
      type: diagram
      description: Rows of one, two, and three houses. Each house is a square of 4 toothpicks topped by a roof of 2 toothpicks, and neighboring houses share one vertical toothpick.
      elements:
        - { shape: polygon, points: [[0, 0], [1, 0], [1, 1], [0, 1]] }
        - { shape: line, points: [[0, 1], [0.5, 1.866], [1, 1]] }
        - { shape: polygon, points: [[2, 0], [4, 0], [4, 1], [2, 1]] }
        - { shape: line, points: [[2, 1], [2.5, 1.866], [3, 1], [3.5, 1.866], [4, 1]] }
        - { shape: line, points: [[3, 0], [3, 1]] }
        - { shape: polygon, points: [[5, 0], [8, 0], [8, 1], [5, 1]] }
        - { shape: line, points: [[5, 1], [5.5, 1.866], [6, 1], [6.5, 1.866], [7, 1], [7.5, 1.866], [8, 1]] }
        - { shape: line, points: [[6, 0], [6, 1]] }
        - { shape: line, points: [[7, 0], [7, 1]] }
        - { shape: label, at: [0.5, 0], text: 1 house, position: below }
        - { shape: label, at: [3, 0], text: 2 houses, position: below }
        - { shape: label, at: [6.5, 0], text: 3 houses, position: below }
    choices:
      - text: $33$
        rationale: This uses 6 toothpicks for every house, counting each shared wall twice.
      - text: $38$
        rationale: This uses $6+5n$ for $n$ houses, which counts one house too many.
      - text: $39$
        correct: true
        rationale: A row of 39 houses takes 196 toothpicks, and a row of 40 would take 201.
      - text: $40$
        rationale: This uses 5 toothpicks for every house, but the first house needs 6.
    explanation: |
      1. The rows use 6, 11, and 16 toothpicks. Each new house adds only 5 because one of its walls is already there.
      2. A row of $n$ houses uses $6+5(n-1)=5n+1$ toothpicks.
      3. Solve $5n+1\le200$ to get $n\le39.8$. Only complete houses count, so round down to 39.

  - id: drill-math-sequences-series-05
    conceptId: sequences-series
    difficulty: 2
    stem: A wedge-shaped vineyard has 18 rows of vines. The shortest row has 14 vines, and each row after it has 3 more vines than the row before. How many vines are in the vineyard?
    choices:
      - text: $65$
        rationale: This is the number of vines in the longest row alone.
      - text: $303$
        rationale: This computes $18(14)+17(3)$, giving each later row only 3 more vines than the shortest row.
      - text: $711$
        correct: true
        rationale: The 18 rows average $\frac{14+65}{2}=39.5$ vines each.
      - text: $738$
        rationale: This uses 18 increases instead of 17, which puts 68 vines in the longest row.
    explanation: |
      1. The row sizes form an arithmetic sequence. The 18th row is 17 steps past the first, so it has $14+17(3)=65$ vines.
      2. The average of evenly spaced numbers is the average of the first and last: $\frac{14+65}{2}=39.5$.
      3. Multiply by the number of rows: $18(39.5)=711$.

  - id: drill-math-sequences-series-06
    conceptId: sequences-series
    difficulty: 2
    stem: In a geometric sequence of real numbers, $a_2=96$ and $a_5=324$. What is the value of $a_7$?
    choices:
      - text: $216$
        rationale: This takes 2 steps from $a_2$ instead of from $a_5$, which gives $a_4$.
      - text: $476$
        rationale: This treats the sequence as arithmetic, with a common difference of 76.
      - text: $486$
        rationale: This multiplies $a_5$ by the ratio only once, which gives $a_6$.
      - text: $729$
        correct: true
        rationale: The ratio is 1.5, and $324(1.5)^2=729$.
    explanation: |
      1. Going from the 2nd term to the 5th multiplies by the ratio 3 times, so $96r^3=324$.
      2. Then $r^3=\frac{27}{8}$, and the cube root gives $r=\frac32$.
      3. The 7th term is 2 steps past the 5th, so it is $324\cdot\frac94=729$. You never need the first term.

  - id: drill-math-sequences-series-07
    conceptId: sequences-series
    difficulty: 2
    stem: |
      The geometric series below continues without end. What is its sum?

      $45-30+20-\cdots$
    choices:
      - text: $18$
        rationale: This divides the terms in the wrong order and uses $r=-\frac32$.
      - text: $27$
        correct: true
        rationale: With $r=-\frac23$, the sum is $45\div\frac53=27$.
      - text: $35$
        rationale: This adds only the 3 terms that are shown.
      - text: $135$
        rationale: This uses $r=\frac23$, but alternating signs mean that the ratio is negative.
    explanation: |
      1. Divide the second term by the first, keeping its sign: $r=\frac{-30}{45}=-\frac23$.
      2. Because $|r|<1$, the terms shrink toward 0 and the series has the sum $\frac{a_1}{1-r}$.
      3. Subtracting the negative ratio makes the denominator $1+\frac23=\frac53$, so the sum is $45\cdot\frac35=27$.

  - id: drill-math-sequences-series-08
    conceptId: sequences-series
    difficulty: 2
    stem: |
      Which of the following is equal to this sum?

      $\displaystyle\sum_{k=3}^{8}5\left(2^{k-1}\right)$
    choices:
      - text: $620$
        rationale: This adds only $8-3=5$ terms. Counting both ends, there are 6.
      - text: $1{,}260$
        correct: true
        rationale: The terms are 20, 40, 80, 160, 320, and 640.
      - text: $1{,}275$
        rationale: This starts at $k=1$, which adds the extra terms 5 and 10.
      - text: $2{,}520$
        rationale: This uses the exponent $k$ instead of $k-1$, which doubles every term.
    explanation: |
      1. The notation tells you to substitute each integer from 3 through 8 and add the results. That makes 6 terms.
      2. The first term is $5(2^2)=20$, and each term after it is twice as large.
      3. Add the six terms directly, or use the geometric sum formula: $20\cdot\frac{1-2^6}{1-2}=20(63)=1{,}260$.

  - id: drill-math-sequences-series-09
    conceptId: sequences-series
    difficulty: 3
    stem: For every positive integer $n$, the *sum* of the first $n$ terms of a certain sequence is $2n^2+5n$. Of the terms of the sequence that are greater than 100, which is the least?
    choices:
      - text: $101$
        rationale: This takes the terms to be $2n+5$. Dividing the sum by $n$ gives the average term, not the last one.
      - text: $102$
        rationale: This is the first sum that exceeds 100, at $n=6$, not the first term that does.
      - text: $103$
        correct: true
        rationale: The terms are given by $4n+3$, so the 24th is 99 and the 25th is 103.
      - text: $106$
        rationale: This treats the first two sums, 7 and 18, as terms and keeps adding 11.
    explanation: |
      1. The formula gives running totals. For $n=1$, 2, and 3, they are 7, 18, and 33.
      2. Each term is the change in the total, so the terms begin 7, 11, 15. Subtracting the formula at $n-1$ from the formula at $n$ confirms that $a_n=4n+3$.
      3. The inequality $4n+3>100$ first holds at $n=25$, and that term is 103.

  - id: drill-math-sequences-series-10
    conceptId: sequences-series
    difficulty: 3
    stem: A ball is dropped from a height of 162 centimeters. After each bounce, it rises straight up to $\frac23$ of the height from which it last fell. How many centimeters has the ball traveled in all, up and down, at the moment it hits the floor for the 5th time?
    choices:
      - text: $422$
        rationale: This adds the 5 falls and leaves out the 4 rises.
      - text: $682$
        correct: true
        rationale: The first fall is 162, and the 4 rebounds add $2(260)=520$.
      - text: $810$
        rationale: This uses the infinite series, as if the ball kept bouncing forever.
      - text: $844$
        rationale: This doubles all 5 heights, but the ball never rises to the starting height.
    explanation: |
      1. The first hit comes after a single fall of 162 centimeters.
      2. Between the 1st hit and the 5th, there are 4 rebounds. Their heights form a geometric sequence: 108, 72, 48, and 32, which total 260.
      3. The ball covers each rebound height twice, once up and once down. The distance is $162+2(260)=682$ centimeters.

  - id: drill-math-sequences-series-11
    conceptId: sequences-series
    difficulty: 3
    stem: An arithmetic sequence has a nonzero common difference. Its 3rd, 7th, and 13th terms, in that order, are consecutive terms of a geometric sequence. What is the common ratio of the geometric sequence?
    choices:
      - text: $\dfrac32$
        correct: true
        rationale: With a common difference of $d$, the three terms must be $8d$, $12d$, and $18d$.
      - text: $\dfrac{13}{7}$
        rationale: This divides the positions of the last two terms instead of their values.
      - text: $\dfrac94$
        rationale: This divides the 13th term by the 3rd, which gives the square of the ratio.
      - text: $\dfrac52$
        rationale: This measures both gaps from the 3rd term and divides $10d$ by $4d$. The second gap is $6d$.
    explanation: |
      1. Call the 3rd term $x$ and the common difference $d$. The three terms are $x$, $x+4d$, and $x+10d$.
      2. Equal ratios mean that $(x+4d)^2=x(x+10d)$. This simplifies to $16d^2=2xd$, so $x=8d$.
      3. The terms are $8d$, $12d$, and $18d$, and the ratio is $\frac32$.
      4. For a faster route, the gaps in a geometric sequence grow by the same ratio as its terms: $\frac{6d}{4d}=\frac32$.

  - id: drill-math-sequences-series-12
    conceptId: sequences-series
    difficulty: 3
    stem: The arithmetic sequences $2,6,10,\ldots$ and $4,10,16,\ldots$ each have exactly 50 terms. What is the sum of the distinct numbers that appear in *both* sequences?
    choices:
      - text: $190$
        rationale: This is the greatest shared number, not the sum of the shared numbers.
      - text: $752$
        rationale: This spaces the shared numbers $4\cdot6=24$ apart. The least common multiple is 12.
      - text: $1{,}500$
        rationale: This counts the 15 steps from 10 to 190 as 15 terms. There are 16.
      - text: $1{,}600$
        correct: true
        rationale: The 16 shared numbers run from 10 to 190 and average 100.
    explanation: |
      1. The first shared number is 10. The sequences move by 4 and by 6, so they meet again every 12, the least common multiple.
      2. The sequences end at 198 and 298, so a shared number can be at most 198. The last one is $10+15(12)=190$.
      3. Fifteen steps make 16 terms, whose sum is $16\cdot\frac{10+190}{2}=1{,}600$.
