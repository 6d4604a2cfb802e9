subject: math
questions:
  - id: drill-math-number-properties-01
    conceptId: number-properties
    difficulty: 1
    stem: An art teacher will pack 72 brushes and 108 tubes of paint into identical kits, with nothing left over. What is the greatest number of kits the teacher can pack?
    choices:
      - text: $6$
        rationale: This uses each shared prime only once, $2\cdot3$. The two numbers share two 2s and two 3s.
      - text: $12$
        rationale: This is $2^2\cdot3$, which misses the second 3 that the numbers share.
      - text: $18$
        rationale: This is $2\cdot3^2$, which misses the second 2 that the numbers share.
      - text: $36$
        correct: true
        rationale: Each of 36 kits gets 2 brushes and 3 tubes, and no greater number divides both 72 and 108.
    explanation: |
      1. The number of kits must divide both 72 and 108 evenly, so you need their greatest common factor.
      2. Factor into primes: $72=2^3\cdot3^2$ and $108=2^2\cdot3^3$.
      3. Take each shared prime to its lower power: $2^2\cdot3^2=36$.

      Faster: when a question asks for the greatest value, test the greatest choice first.

  - id: drill-math-number-properties-02
    conceptId: number-properties
    difficulty: 1
    stem: Exactly one of the following numbers CANNOT be written as a ratio of two integers. Which one?
    choices:
      - text: $\sqrt{0.4}$
        correct: true
        rationale: This equals $\frac{\sqrt{10}}{5}$, and 10 is not a perfect square.
      - text: $0.\overline{72}$
        rationale: A decimal that never ends is still rational if it repeats. This one equals $\frac{8}{11}$.
      - text: $\sqrt{\frac{25}{16}}$
        rationale: A radical sign alone does not make a number irrational. This one simplifies to $\frac{5}{4}$.
      - text: $\frac{22}{7}$
        rationale: This confuses $\pi$ with a fraction that only approximates it. The fraction is already a ratio of integers.
    explanation: |
      1. A number that cannot be written as a ratio of integers is irrational. Fractions of integers and repeating decimals are always rational, so look at the radicals.
      2. Both 25 and 16 are perfect squares, so their radical simplifies to $\frac{5}{4}$.
      3. Write 0.4 as $\frac{10}{25}$. Its square root is $\frac{\sqrt{10}}{5}$, which is irrational. Do not confuse it with $\sqrt{0.04}=0.2$.

  - id: drill-math-number-properties-03
    conceptId: number-properties
    difficulty: 1
    stem: Four runners wear the numbers 57, 91, 119, and 127. Which of these numbers is prime?
    choices:
      - text: $57$
        rationale: This skips the test for 3. The digits add to 12, and $57=3\cdot19$.
      - text: $91$
        rationale: This stops after testing 2, 3, and 5. The next prime divides it, since $91=7\cdot13$.
      - text: $119$
        rationale: A number that is missing from the times tables is not always prime. Here $119=7\cdot17$.
      - text: $127$
        correct: true
        rationale: None of 2, 3, 5, 7, or 11 divides 127, and the next prime is greater than its square root.
    explanation: |
      1. To test whether a number is prime, divide it by each prime up to its square root. All four numbers are less than $12^2$, so try only 2, 3, 5, 7, and 11.
      2. Three of the numbers factor: $57=3\cdot19$, $91=7\cdot13$, and $119=7\cdot17$.
      3. None of those five primes divides 127, so 127 is prime.

  - id: drill-math-number-properties-04
    conceptId: number-properties
    difficulty: 2
    stem: Given that $m$ is an odd integer and $n$ is an even integer, which of the following *must* be an odd integer?
    choices:
      - text: $3mn$
        rationale: Odd factors do not make a product odd. The even factor $n$ makes the whole product even.
      - text: $5m+n+1$
        rationale: The sum $5m+n$ is odd, but this overlooks the final 1, which makes it even.
      - text: $m^2+3n$
        correct: true
        rationale: The square of an odd integer is odd, $3n$ is even, and odd plus even is odd.
      - text: $m+\frac{n}{2}$
        rationale: This assumes that half of an even integer is even. With $m=1$ and $n=2$, the sum is 2.
    explanation: |
      1. A product of integers is odd only when every factor is odd. So $m^2$ is odd and $3n$ is even.
      2. An odd integer plus an even integer is odd, so $m^2+3n$ is always odd.

      Faster: try $m=1$ and $n=2$. Three of the expressions come out even, and one counterexample is enough to eliminate each of them.

  - id: drill-math-number-properties-05
    conceptId: number-properties
    difficulty: 2
    stem: Three misters in a greenhouse switch on every 12 minutes, every 18 minutes, and every 30 minutes, respectively. All 3 switch on at noon. How many minutes after noon do all 3 next switch on at the same time?
    choices:
      - text: $90$
        rationale: This is the least common multiple of only 18 and 30. It is not a multiple of 12.
      - text: $180$
        correct: true
        rationale: This is the least positive number that 12, 18, and 30 all divide.
      - text: $1{,}080$
        rationale: This divides the product by the greatest common factor, 6. That shortcut is reliable only for two numbers.
      - text: $6{,}480$
        rationale: The product $12\cdot18\cdot30$ is a common multiple, but not the least one.
    explanation: |
      1. The misters coincide after a number of minutes that is a multiple of all three intervals, so you need the least common multiple.
      2. Factor: $12=2^2\cdot3$, $18=2\cdot3^2$, and $30=2\cdot3\cdot5$.
      3. Take the highest power of each prime: $2^2\cdot3^2\cdot5=180$.

      You can also count by 30s and stop at the first number that both 12 and 18 divide.

  - id: drill-math-number-properties-06
    conceptId: number-properties
    difficulty: 2
    stem: The real numbers $a$ and $b$ are graphed on the number line shown. Which of the following expressions has the *least* value?
    figure:
      type: diagram
      description: Number line from −2 to 3. Point a lies between −1 and 0, and point b lies between 1 and 2.
      xAxis: { min: -2, max: 3, step: 1 }
      elements:
        - { shape: point, at: [-0.5, 0], text: $a$ }
        - { shape: point, at: [1.5, 0], text: $b$ }
    choices:
      - text: $ab$
        rationale: This assumes that multiplying moves a number away from 0. Because $a$ is between $-1$ and 0, $ab$ is closer to 0 than $-b$ is.
      - text: $\frac{b}{a}$
        correct: true
        rationale: Dividing by a number between $-1$ and 0 makes $b$ negative and moves it farther from 0.
      - text: $\frac{a}{b}$
        rationale: This value is closest to 0. Among negative numbers, that makes it the greatest, not the least.
      - text: $-b$
        rationale: This assumes that dividing always moves a number toward 0. Dividing $b$ by $a$ gives a value even less than $-b$.
    explanation: |
      1. Read convenient values from the number line, such as $a=-0.5$ and $b=1.5$.
      2. Evaluate each expression: $ab=-0.75$, $\frac{b}{a}=-3$, $\frac{a}{b}\approx-0.33$, and $-b=-1.5$.
      3. All four values are negative, so the least is the one farthest to the left of 0. That is $\frac{b}{a}$.

  - id: drill-math-number-properties-07
    conceptId: number-properties
    difficulty: 2
    stem: When $\frac{5}{13}$ is written as a repeating decimal, what is the 123rd digit to the right of the decimal point?
    choices:
      - text: $3$
        rationale: This is the remainder of $123\div6$. The remainder gives a position in the repeating block, not the digit.
      - text: $4$
        correct: true
        rationale: After 20 complete blocks of 384615, the 123rd digit is the 3rd digit of the next block.
      - text: $6$
        rationale: This starts a new block at the 120th digit. The 120th digit ends a block, so the count goes one too far.
      - text: $8$
        rationale: This counts the 0 before the decimal point as the 1st digit, so it stops one digit early.
    explanation: |
      1. Divide to find the pattern: $\frac{5}{13}=0.\overline{384615}$. The repeating block has 6 digits.
      2. Since $123=20\cdot6+3$, the first 120 digits form 20 complete blocks, and 3 digits are left over.
      3. Count 3 digits into the next block: 3, 8, 4. The 123rd digit is 4.

  - id: drill-math-number-properties-08
    conceptId: number-properties
    difficulty: 2
    stem: Dividing the positive integer $n$ by 9 leaves a remainder of 7. What remainder is left when $4n+5$ is divided by 9?
    choices:
      - text: $1$
        rationale: This is the remainder for $4n$ alone. The 5 still has to be added.
      - text: $3$
        rationale: This adds 5 to the remainder without multiplying by 4, so it is the remainder for $n+5$.
      - text: $6$
        correct: true
        rationale: The remainder matches that of $4(7)+5=33$, which is 6 more than 27.
      - text: $7$
        rationale: This assumes that the remainder stays the same. Multiplying and adding both change it.
    explanation: |
      1. Every number that fits the description gives the same answer, so choose the simplest one. Dividing 7 by 9 leaves a remainder of 7, so let $n=7$.
      2. Then $4n+5=33$.
      3. Since $33=3\cdot9+6$, the remainder is 6.

      To confirm, try $n=16$. It gives 69, which is 6 more than 63.

  - id: drill-math-number-properties-09
    conceptId: number-properties
    difficulty: 3
    stem: How many of the positive factors of 3,600 are multiples of 6?
    choices:
      - text: $8$
        rationale: This counts the possible powers of 2 and 3, $4\cdot2$, but leaves out every factor that contains a 5.
      - text: $16$
        rationale: The product $4\cdot2\cdot2$ requires at least one 5, but a multiple of 6 may contain no 5 at all.
      - text: $24$
        correct: true
        rationale: There are 4 possible powers of 2, 2 possible powers of 3, and 3 possible powers of 5.
      - text: $45$
        rationale: This counts all $5\cdot3\cdot3$ positive factors, including those that are not multiples of 6.
    explanation: |
      1. Factor: $3{,}600=2^4\cdot3^2\cdot5^2$. You build any factor by choosing how many of each prime to use.
      2. A multiple of 6 needs at least one 2 and at least one 3. The exponent of 2 can be 1, 2, 3, or 4, and the exponent of 3 can be 1 or 2.
      3. The exponent of 5 is unrestricted: 0, 1, or 2.
      4. Multiply the numbers of possibilities: $4\cdot2\cdot3=24$.

  - id: drill-math-number-properties-10
    conceptId: number-properties
    difficulty: 3
    stem: Let $P$ be the product of all the integers from 1 through 30. What is the greatest integer $k$ such that $12^k$ is a factor of $P$?
    choices:
      - text: $13$
        correct: true
        rationale: The 26 factors of 2 form only 13 pairs, and each 12 needs a pair.
      - text: $14$
        rationale: This counts the 3s and assumes that they run out first. Each 12 uses two 2s, so the 2s run out sooner.
      - text: $26$
        rationale: This counts the 2s in $P$, so it is the greatest exponent for a base of 2, not 12.
      - text: $27$
        rationale: This adds the 13 pairs of 2s to the 14 factors of 3. Each 12 needs one of each, so the lesser count decides.
    explanation: |
      1. Since $12=2^2\cdot3$, each factor of 12 uses two 2s and one 3.
      2. Count the 2s in $P$. The multiples of 2, 4, 8, and 16 each supply one more: $15+7+3+1=26$. That makes 13 pairs.
      3. Count the 3s from the multiples of 3, 9, and 27: $10+3+1=14$.
      4. With 13 pairs of 2s and 14 factors of 3, you can build only 13 factors of 12.

  - id: drill-math-number-properties-11
    conceptId: number-properties
    difficulty: 3
    stem: Two positive integers $a$ and $b$, where $a<b$, have a greatest common factor of 12 and a least common multiple of 720. How many different pairs $(a,b)$ are possible?
    choices:
      - text: $4$
        correct: true
        rationale: The pairs are $(12,720)$, $(36,240)$, $(48,180)$, and $(60,144)$.
      - text: $6$
        rationale: This counts every factor pair of 60. Two of them give $(24,360)$ and $(72,120)$, whose greatest common factor is 24.
      - text: $8$
        rationale: This counts each valid pair in both orders, ignoring the condition $a<b$.
      - text: $12$
        rationale: This counts the individual factors of $720\div12=60$ instead of the pairs that meet the conditions.
    explanation: |
      1. Write $a=12m$ and $b=12n$. The integers $m$ and $n$ share no prime, or the greatest common factor would exceed 12.
      2. The least common multiple is then $12mn=720$, so $mn=60$.
      3. With $m<n$, the factor pairs are $1\cdot60$, $2\cdot30$, $3\cdot20$, $4\cdot15$, $5\cdot12$, and $6\cdot10$.
      4. Discard $2\cdot30$ and $6\cdot10$, in which both numbers are even. That leaves 4 pairs.

  - id: drill-math-number-properties-12
    conceptId: number-properties
    difficulty: 3
    stem: The positive integers $a$ and $b$ satisfy $2{,}400a=b^3$. What is the least possible value of $a+b$?
    choices:
      - text: $90$
        rationale: This is the least value of $a$ alone. The question asks for $a+b$.
      - text: $126$
        rationale: This builds a perfect square, with $a=6$ and $b=120$, instead of a perfect cube.
      - text: $150$
        correct: true
        rationale: With $a=90$, the product is 216,000, which is $60^3$.
      - text: $840$
        rationale: This raises the exponent of 2 to 9, giving $a=720$ and $b=120$. An exponent of 6 is already enough for a cube.
    explanation: |
      1. Factor: $2{,}400=2^5\cdot3\cdot5^2$. In a perfect cube, the exponent of every prime is a multiple of 3.
      2. The least $a$ supplies only what is missing, which is one 2, two 3s, and one 5. So $a=2\cdot3^2\cdot5=90$.
      3. Then $b^3=2^6\cdot3^3\cdot5^3$. Divide each exponent by 3 to get $b=2^2\cdot3\cdot5=60$.
      4. Add: $90+60=150$.
