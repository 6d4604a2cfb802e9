subject: math
questions:
  - id: drill-math-exponentials-logarithms-01
    conceptId: exponentials-logarithms
    difficulty: 1
    stem: What is the value of $\log_4\dfrac{1}{64}$?
    choices:
      - text: $-3$
        correct: true
        rationale: Raising 4 to the power $-3$ gives $\frac1{64}$.
      - text: $-\dfrac13$
        rationale: This switches the base and the input. It is the power of $\frac1{64}$ that equals 4.
      - text: $\dfrac13$
        rationale: This assumes that a reciprocal needs a reciprocal exponent. The exponent $\frac13$ means a cube root.
      - text: $3$
        rationale: This is $\log_4 64$, which ignores that 64 is in the denominator.
    explanation: |
      1. A logarithm is an exponent, so ask, "4 to what power equals $\frac1{64}$?"
      2. Start with the whole number: $4^3=64$.
      3. A negative exponent produces a reciprocal, so $4^{-3}=\frac1{64}$. The exponent that you needed, $-3$, is the value of the logarithm.

  - id: drill-math-exponentials-logarithms-02
    conceptId: exponentials-logarithms
    difficulty: 1
    stem: A print shop buys a press for \$18,000. Each year, the press loses 12% of the value that it had at the start of that year. Which of the following gives its value, in dollars, $t$ years after the purchase?
    choices:
      - text: $18{,}000(0.12)^t$
        rationale: This keeps 12% of the value each year instead of losing 12%.
      - text: $18{,}000(0.88)^t$
        correct: true
        rationale: The press keeps 88% of its value each year.
      - text: $18{,}000(1.12)^t$
        rationale: This adds 12% each year, which models growth.
      - text: $18{,}000(1-0.12t)$
        rationale: This subtracts 12% of the original price every year, not 12% of the current value.
    explanation: |
      1. Think about what remains. Losing 12% leaves 88%, so each year multiplies the value by 0.88.
      2. After $t$ years, the starting value has been multiplied by 0.88 a total of $t$ times. Repeated multiplication is a power, so the value is $18{,}000(0.88)^t$.

  - id: drill-math-exponentials-logarithms-03
    conceptId: exponentials-logarithms
    difficulty: 1
    stem: Duckweed is spreading across a pond. The area that it covers grows exponentially, as shown in the table. If this growth continues, how many square feet will be covered at Week 4?
    figure:
      type: table
      rows:
        - [Week, Area (ft²)]
        - [0, 16]
        - [1, 24]
        - [2, 36]
        - [3, 54]
    choices:
      - text: $62$
        rationale: This adds the first week's increase, 8, as if the growth were linear.
      - text: $72$
        rationale: This repeats the latest increase, 18, but the increases keep getting larger.
      - text: $81$
        correct: true
        rationale: Each area is 1.5 times the one before it, and $54(1.5)=81$.
      - text: $108$
        rationale: This assumes that exponential growth means doubling. The multiplier here is 1.5.
    explanation: |
      1. Exponential growth has a constant multiplier, so divide neighboring values instead of subtracting them.
      2. The ratios $\frac{24}{16}$, $\frac{36}{24}$, and $\frac{54}{36}$ all equal 1.5.
      3. Multiply once more to move from Week 3 to Week 4: $54(1.5)=81$ square feet.

  - id: drill-math-exponentials-logarithms-04
    conceptId: exponentials-logarithms
    difficulty: 2
    stem: The graph of $y=\log_b(x+3)$, where $b$ is a constant, passes through $(13,2)$, as shown. What is the value of $b$?
    figure:
      type: diagram
      description: A logarithmic curve rises from a dashed vertical asymptote left of the y-axis and flattens as it passes through (13, 2).
      xAxis: { min: -5, max: 17, step: 1 }
      yAxis: { min: -2, max: 3, step: 1 }
      hidesGrid: true
      stretches: true
      elements:
        - { shape: line, points: [[-3, -2], [-3, 3]], dashed: true }
        - { shape: curve, expression: log(x+3)/log(4), from: -2.93, to: 17 }
        - { shape: point, at: [13, 2], text: '$(13,2)$' }
    choices:
      - text: $4$
        correct: true
        rationale: The point gives $b^2=16$, and a base must be positive.
      - text: $8$
        rationale: This solves $2b=16$ instead of $b^2=16$.
      - text: $16$
        rationale: This stops at $b^2=16$ without taking the square root.
      - text: $256$
        rationale: This puts the exponent on 16 and computes $b=16^2$. The exponent belongs on the base.
    explanation: |
      1. A point on a graph makes its equation true. Substitute $x=13$ and $y=2$ to get $2=\log_b16$.
      2. Rewrite this in exponential form. The base stays the base, and the logarithm is the exponent: $b^2=16$.
      3. The base of a logarithm is positive, so $b=4$.

  - id: drill-math-exponentials-logarithms-05
    conceptId: exponentials-logarithms
    difficulty: 2
    stem: For a base $b>1$, let $p=\log_b2$ and $q=\log_b3$. In terms of $p$ and $q$, what is $\log_b72$?
    choices:
      - text: $p^3q^2$
        rationale: This replaces 2 with $p$ and 3 with $q$ in $2^3\cdot3^2$, but $p$ and $q$ are the logarithms of those numbers.
      - text: $p^3+q^2$
        rationale: This leaves the exponents as powers. The power rule turns them into coefficients.
      - text: $6pq$
        rationale: This multiplies $3p$ by $2q$. The logarithm of a product is a sum.
      - text: $3p+2q$
        correct: true
        rationale: Because $72=2^3\cdot3^2$, its logarithm is $3\log_b2+2\log_b3$.
    explanation: |
      1. Build 72 from the numbers whose logarithms you know: $72=2^3\cdot3^2$.
      2. The logarithm of a product is the sum of the logarithms, so $\log_b72=\log_b2^3+\log_b3^2$.
      3. The power rule moves each exponent to the front as a coefficient, which gives $3p+2q$.

  - id: drill-math-exponentials-logarithms-06
    conceptId: exponentials-logarithms
    difficulty: 2
    stem: A tracer dye breaks down in water so that the amount remaining is cut in half every 7 hours. How many hours does it take for 640 milligrams of the dye to be reduced to 20 milligrams?
    choices:
      - text: $5$
        rationale: This is the number of halvings. Each one takes 7 hours.
      - text: $28$
        rationale: This counts only the 4 amounts between 640 and 20, leaving out the last halving.
      - text: $35$
        correct: true
        rationale: It takes 5 halvings of 7 hours each.
      - text: $224$
        rationale: This uses $640\div20=32$ as the number of halvings, but dividing by 32 takes only 5 of them.
    explanation: |
      1. Find the fraction that remains: $\frac{20}{640}=\frac1{32}$.
      2. Because $32=2^5$, the amount is halved 5 times. You can also list the results and count them: 320, 160, 80, 40, 20.
      3. Each halving takes 7 hours, so the total time is $5(7)=35$ hours.

  - id: drill-math-exponentials-logarithms-07
    conceptId: exponentials-logarithms
    difficulty: 2
    stem: A choir deposits \$2,500 in an account that pays 6% annual interest, compounded quarterly. With no other deposits or withdrawals, which of the following gives the balance, in dollars, after 5 years?
    choices:
      - text: $2{,}500(1.06)^5$
        rationale: This compounds the interest once a year instead of 4 times a year.
      - text: $2{,}500(1.06)^{20}$
        rationale: This pays the full annual rate every quarter.
      - text: $2{,}500(1.015)^5$
        rationale: This uses the quarterly rate but counts only 5 quarters.
      - text: $2{,}500(1.015)^{20}$
        correct: true
        rationale: The balance grows by 1.5% in each of 20 quarters.
    explanation: |
      1. Express both the rate and the time in quarters. The rate for one quarter is $6\%\div4=1.5\%$, so the multiplier is 1.015.
      2. Five years contain $5(4)=20$ quarters, so the deposit is multiplied by 1.015 a total of 20 times.
      3. The balance is $2{,}500(1.015)^{20}$ dollars.

  - id: drill-math-exponentials-logarithms-08
    conceptId: exponentials-logarithms
    difficulty: 2
    stem: Which of the following is the exact real solution of $4e^{3x}+8=28$?
    choices:
      - text: $(\ln5)-3$
        rationale: This solves $3x=\ln5$ by subtracting 3 instead of dividing by 3.
      - text: $\dfrac{\ln20}{12}$
        rationale: This treats $\ln(4e^{3x})$ as $4(3x)$. Divide by 4 before taking the logarithm.
      - text: $\ln\dfrac53$
        rationale: This divides the 5 by 3. The whole logarithm must be divided by 3.
      - text: $\dfrac{\ln5}{3}$
        correct: true
        rationale: The equation reduces to $e^{3x}=5$, so $3x=\ln5$.
    explanation: |
      1. Isolate the power before you take a logarithm. Subtract 8 and divide by 4 to get $e^{3x}=5$.
      2. Take the natural logarithm of both sides. It undoes the base $e$ and leaves $3x=\ln5$.
      3. Divide both sides by 3 to get $x=\frac{\ln5}{3}$.

  - id: drill-math-exponentials-logarithms-09
    conceptId: exponentials-logarithms
    difficulty: 3
    stem: |
      What is the sum of all real values of $x$ that satisfy this equation?

      $\log_2(1-x)=5-\log_2(5-x)$
    choices:
      - text: $-3$
        correct: true
        rationale: The only solution is $-3$, for which both sides equal 2.
      - text: $3$
        rationale: This reverses the signs, factoring the quadratic as $(x+9)(x-3)$, and keeps the positive root without testing it.
      - text: $6$
        rationale: This adds both roots of the quadratic, but 9 makes the input of each logarithm negative.
      - text: $9$
        rationale: This rejects $-3$ for being negative. It is the input of each logarithm, not $x$, that must be positive.
    explanation: |
      1. Move both logarithms to the left and combine them: $\log_2[(1-x)(5-x)]=5$.
      2. Rewrite as $(1-x)(5-x)=32$. This becomes $x^2-6x-27=0$, or $(x-9)(x+3)=0$.
      3. Test both roots. With $x=9$, the inputs of the logarithms are $-8$ and $-4$, which are not allowed. With $x=-3$, they are 4 and 8. The only solution, and therefore the sum, is $-3$.

  - id: drill-math-exponentials-logarithms-10
    conceptId: exponentials-logarithms
    difficulty: 3
    stem: The graphs of $y=9^x+27$ and $y=4\cdot3^{x+1}$ intersect at exactly 2 points. What is the sum of the $x$-coordinates of those points?
    choices:
      - text: $2$
        rationale: This solves $3^x=3$ as $x=0$ and adds that to the other solution, 2.
      - text: $3$
        correct: true
        rationale: The graphs meet where $3^x$ is 3 or 9, which is at $x=1$ and $x=2$.
      - text: $12$
        rationale: This adds the two values of $3^x$ without solving for $x$.
      - text: $144$
        rationale: This adds the $y$-coordinates of the points, 36 and 108.
    explanation: |
      1. Write both sides in terms of $u=3^x$. Then $9^x=u^2$, and $4\cdot3^{x+1}=4\cdot3\cdot3^x=12u$.
      2. The graphs meet where $u^2+27=12u$. This quadratic factors as $(u-3)(u-9)=0$, so $u$ is 3 or 9.
      3. Return to $x$. The equations $3^x=3$ and $3^x=9$ give 1 and 2, whose sum is 3.

  - id: drill-math-exponentials-logarithms-11
    conceptId: exponentials-logarithms
    difficulty: 3
    stem: |
      A positive number $x$ satisfies the equation below.

      $\log_2x+\log_4x+\log_{16}x=21$

      What is the value of $\log_8x$?
    choices:
      - text: $1$
        rationale: This treats $\log_4x$ and $\log_{16}x$ as 2 and 4 times $\log_2x$, which gives $x=8$. A larger base needs a smaller exponent.
      - text: $\dfrac32$
        rationale: This divides $\log_2x=12$ by 8 instead of by $\log_28=3$.
      - text: $4$
        correct: true
        rationale: The equation gives $x=2^{12}$, which is $8^4$.
      - text: $12$
        rationale: This is $\log_2x$, before it is converted to base 8.
    explanation: |
      1. Every base is a power of 2, so let $L=\log_2x$. By the change-of-base rule, $\log_4x=\frac L2$ and $\log_{16}x=\frac L4$.
      2. The equation becomes $L+\frac L2+\frac L4=21$. That is $\frac74L=21$, so $L=12$.
      3. Change the base once more. Because $8=2^3$, you get $\log_8x=\frac L3=4$.

  - id: drill-math-exponentials-logarithms-12
    conceptId: exponentials-logarithms
    difficulty: 3
    stem: A sound of intensity $I$ has a level of $10\log_{10}\dfrac{I}{K}$ decibels, where $K$ is a constant. At a workbench, a sander alone measures 80 decibels and a saw alone measures 86 decibels. When both run, their *intensities* add. To the nearest decibel, what is the level at the workbench when both run?
    choices:
      - text: $83$
        rationale: This averages the levels. Adding intensity cannot make the sound quieter than the saw alone.
      - text: $87$
        correct: true
        rationale: The total intensity is about $4.98\times10^8$ times $K$, which is about 87 decibels.
      - text: $89$
        rationale: This doubles the saw's intensity, but the sander has only about a quarter of that intensity.
      - text: $166$
        rationale: This adds the levels. Adding logarithms multiplies their inputs instead of adding them.
    explanation: |
      1. Turn each level back into an intensity. For the sander, $\log_{10}\frac IK=8$, so $I=10^8K$. For the saw, $I=10^{8.6}K$.
      2. Add the intensities: $10^8K+10^{8.6}K\approx(4.98\times10^8)K$.
      3. Put the total into the formula, where $K$ cancels: $10\log_{10}(4.98\times10^8)\approx86.97$. To the nearest decibel, the level is 87.
