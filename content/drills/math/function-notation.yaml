subject: math
questions:
  - id: drill-math-function-notation-01
    conceptId: function-notation
    difficulty: 1
    stem: A function of 2 variables is defined by $g(x,y)=x^2-3y$. What is the value of $g(-4,2)$?
    choices:
      - text: $-22$
        rationale: This evaluates $(-4)^2$ as $-16$. The square of a negative number is positive.
      - text: $-14$
        rationale: This doubles $-4$ instead of squaring it.
      - text: $10$
        correct: true
        rationale: Substituting gives $(-4)^2-3(2)=10$.
      - text: $16$
        rationale: This switches the inputs and finds $g(2,-4)$.
    explanation: |
      1. Match the inputs to the variables in order. The first number is $x$ and the second is $y$, so $x=-4$ and $y=2$.
      2. Substitute with parentheses so that the negative sign is squared too: $(-4)^2-3(2)$.
      3. Simplify to get $16-6=10$.

  - id: drill-math-function-notation-02
    conceptId: function-notation
    difficulty: 1
    stem: A rain barrel holds $W(t)$ gallons of water $t$ minutes after its drain is opened. Which of the following is the meaning of $W(12)=45$?
    choices:
      - text: The barrel loses 12 gallons in 45 minutes.
        rationale: This switches the input and the output, and it reads an amount as a change.
      - text: The barrel loses 45 gallons in 12 minutes.
        rationale: The output is the amount in the barrel. The amount lost would be $W(0)-W(12)$.
      - text: The barrel holds 12 gallons after 45 minutes.
        rationale: This switches the input and the output. It describes $W(45)=12$.
      - text: The barrel holds 45 gallons after 12 minutes.
        correct: true
        rationale: The input, 12, is the time, and the output, 45, is the amount in the barrel.
    explanation: |
      1. The number inside the parentheses is the input. It takes the place of $t$, so it means 12 minutes after the drain is opened.
      2. The number after the equal sign is the output. The function reports how much water the barrel holds, so it holds 45 gallons at that moment.

  - id: drill-math-function-notation-03
    conceptId: function-notation
    difficulty: 1
    stem: The entire graph of $y=f(x)$ is shown in the standard $(x,y)$ coordinate plane. What is the range of $f$?
    figure:
      type: diagram
      description: Three connected segments run from (−4, −1) up to (−1, 4), down to (3, −3), and up to (5, 1).
      xAxis: { min: -5, max: 6, step: 2, minorStep: 1 }
      yAxis: { min: -4, max: 5, step: 2, minorStep: 1 }
      elements:
        - { shape: line, points: [[-4, -1], [-1, 4], [3, -3], [5, 1]], accent: true }
        - { shape: point, at: [-4, -1] }
        - { shape: point, at: [5, 1] }
    choices:
      - text: $-4\le y\le5$
        rationale: This reads the graph from left to right, which gives the domain.
      - text: $-3\le y\le4$
        correct: true
        rationale: The graph reaches every height from its lowest, $-3$, to its highest, 4.
      - text: $-1\le y\le1$
        rationale: This uses only the heights of the endpoints. The graph goes both higher and lower between them.
      - text: $-1\le y\le3$
        rationale: This uses the $x$-coordinates of the highest and lowest points instead of their $y$-coordinates.
    explanation: |
      1. The range is the set of $y$-values, so scan the graph from bottom to top.
      2. The lowest point is $(3,-3)$, and the highest point is $(-1,4)$.
      3. The graph has no breaks, so it reaches every height between those two. The range is $-3\le y\le4$.

  - id: drill-math-function-notation-04
    conceptId: function-notation
    difficulty: 2
    stem: |
      For the piecewise function below, what is $f(-2)+f(4)$?

      $f(x)=\begin{cases}1-3x,&x<-1\\x^2,&-1\le x<4\\5x+2,&x\ge4\end{cases}$
    choices:
      - text: $17$
        rationale: This evaluates $1-3(-2)$ as $1-6=-5$ and then adds 22.
      - text: $23$
        rationale: This uses $x^2$ for the input 4, but the condition $x<4$ excludes 4.
      - text: $26$
        rationale: This uses $x^2$ for the input $-2$, as if $-2$ were greater than $-1$.
      - text: $29$
        correct: true
        rationale: The two outputs are $f(-2)=7$ and $f(4)=22$.
    explanation: |
      1. Choose the rule separately for each input. Because $-2<-1$, use $1-3x$ to get $f(-2)=1+6=7$.
      2. The input 4 is on a boundary, so look for the condition that includes equality. That is $x\ge4$, which gives $f(4)=5(4)+2=22$.
      3. Add the outputs: $7+22=29$.

  - id: drill-math-function-notation-05
    conceptId: function-notation
    difficulty: 2
    stem: The domain of $h(x)=\dfrac{\sqrt{10-2x}}{x+3}$ is the set of all real numbers $x$ for which $h(x)$ is real. Which of the following describes this domain?
    choices:
      - text: $x\le5$ and $x\ne-3$
        correct: true
        rationale: These inputs keep $10-2x$ from being negative and keep the denominator from being 0.
      - text: $x\le5$ and $x\ne3$
        rationale: This solves $x+3=0$ with the wrong sign. The denominator is 0 at $-3$.
      - text: $x<5$ and $x\ne-3$
        rationale: This excludes 5, but $\sqrt0$ is a real number and $h(5)=0$.
      - text: $x\ge5$
        rationale: This divides $-2x\ge-10$ by $-2$ without reversing the inequality.
    explanation: |
      1. The expression under a square root may be positive or 0. Solving $10-2x\ge0$ gives $x\le5$.
      2. A denominator may not be 0, so $x+3\ne0$, or $x\ne-3$.
      3. An input must pass both tests. The domain is every number up to and including 5, except $-3$.

  - id: drill-math-function-notation-06
    conceptId: function-notation
    difficulty: 2
    stem: Given $f(x)=x^2-4x$, which of the following expressions is equivalent to $f(a+3)$?
    choices:
      - text: $a^2-4a-3$
        rationale: This expands $(a+3)^2$ as $a^2+9$, losing the middle term, $6a$.
      - text: $a^2-4a+3$
        rationale: This is $f(a)+3$, which adds 3 to the output instead of the input.
      - text: $a^2+2a-3$
        correct: true
        rationale: This is $(a+3)^2-4(a+3)$, simplified.
      - text: $a^2+2a+12$
        rationale: This writes $-4(a+3)$ as $-4a+3$. The $-4$ multiplies both terms.
    explanation: |
      1. Replace every $x$ with the whole input, in parentheses: $(a+3)^2-4(a+3)$.
      2. Expand to get $a^2+6a+9-4a-12$, which simplifies to $a^2+2a-3$.
      3. You can also test a number. When $a=2$, the input is 5 and $f(5)=5$, so the right expression must equal 5 when $a=2$.

  - id: drill-math-function-notation-07
    conceptId: function-notation
    difficulty: 2
    stem: The table gives 4 values of the linear function $f$. What is the value of $k$?
    figure:
      type: table
      rows:
        - [$x$, $f(x)$]
        - [$-2$, $17$]
        - [$1$, $11$]
        - [$7$, $-1$]
        - [$k$, $-15$]
    choices:
      - text: $13$
        rationale: This uses 11 as the $y$-intercept, but 11 is $f(1)$, not $f(0)$.
      - text: $14$
        correct: true
        rationale: The rule is $f(x)=13-2x$, and $13-2(14)=-15$.
      - text: $21$
        rationale: This adds the whole drop in output, 14, to the input 7. The output drops 2 for each step in $x$.
      - text: $43$
        rationale: This is $f(-15)$, which treats the given output as an input.
    explanation: |
      1. From $x=-2$ to $x=1$, the output falls 6 while the input rises 3, so the slope is $-2$.
      2. Step back from $f(1)=11$ to get $f(0)=13$. The rule is $f(x)=13-2x$.
      3. The last row says that $f(k)=-15$. Solve $13-2k=-15$ to get $k=14$.

  - id: drill-math-function-notation-08
    conceptId: function-notation
    difficulty: 2
    stem: A relation consists of the 4 ordered pairs $(2,5)$, $(6,5)$, $(k,7)$, and $(k+3,1)$. For which of the following values of $k$ is the relation NOT a function?
    choices:
      - text: $-1$
        correct: true
        rationale: The relation then contains both $(2,5)$ and $(2,1)$, so the input 2 has two outputs.
      - text: $1$
        rationale: This makes 1 an input of one pair and an output of another, which a function allows.
      - text: $5$
        rationale: This solves $k+3=2$ by adding 3. The inputs would be 2, 6, 5, and 8, all different.
      - text: $9$
        rationale: This solves $k+3=6$ by adding 3. The inputs would be 2, 6, 9, and 12, all different.
    explanation: |
      1. A relation fails to be a function when one input has two different outputs. A repeated output, such as the 5 here, is fine.
      2. An input repeats if $k$ or $k+3$ equals 2 or 6. That happens when $k$ is 2, 6, $-1$, or 3.
      3. Of those values, only $-1$ is offered. It pairs the input 2 with both 5 and 1.

  - id: drill-math-function-notation-09
    conceptId: function-notation
    difficulty: 3
    stem: A function $f$ satisfies $f(2t-1)=4t^2+2t$ for every real number $t$. Which of the following expressions gives $f(x)$?
    choices:
      - text: $x^2-x$
        rationale: This solves $x=2t-1$ as $2t=x-1$, moving the 1 without changing its sign.
      - text: $x^2+3x+2$
        correct: true
        rationale: With $2t=x+1$, the output is $(x+1)^2+(x+1)$.
      - text: $4x^2+10x+6$
        rationale: This substitutes $t=x+1$, forgetting to divide by 2.
      - text: $16x^2-12x+2$
        rationale: This substitutes $2x-1$ for $t$, which repeats the change to the input instead of undoing it.
    explanation: |
      1. Name the whole input: let $x=2t-1$, so that $2t=x+1$.
      2. The output $4t^2+2t$ equals $(2t)^2+2t$. Substituting gives $(x+1)^2+(x+1)=x^2+3x+2$.
      3. For a faster route, let $t=2$. The given equation becomes $f(3)=20$, and only one of the expressions equals 20 when $x=3$.

  - id: drill-math-function-notation-10
    conceptId: function-notation
    difficulty: 3
    stem: The domain of the function $y=\dfrac{72}{x^2-4x+6}$ is restricted to $0\le x\le6$. What is the range of the function on this domain?
    choices:
      - text: $2\le y\le18$
        rationale: This is the range of the denominator alone.
      - text: $4\le y\le12$
        rationale: This checks only the endpoints, $x=0$ and $x=6$, and misses the peak at $x=2$.
      - text: $4\le y\le36$
        correct: true
        rationale: The denominator runs from 2 to 18, so the quotient runs from 36 down to 4.
      - text: $12\le y\le36$
        rationale: This checks $x=0$ and the peak but skips $x=6$, where the output is least.
    explanation: |
      1. Find the range of the denominator first. Completing the square gives $(x-2)^2+2$, so its least value is 2, at $x=2$.
      2. Its greatest value is at the endpoint farther from 2. At $x=6$, it equals 18.
      3. A larger positive denominator makes a smaller quotient, so the outputs run from $\frac{72}{18}=4$ to $\frac{72}{2}=36$.

  - id: drill-math-function-notation-11
    conceptId: function-notation
    difficulty: 3
    stem: |
      The equation below is true for all real numbers $x$.

      $f(x)+2f(6-x)=3x^2$

      What is the value of $f(1)$?
    choices:
      - text: $-23$
        rationale: This is $f(5)$, the other unknown in the system.
      - text: $1$
        rationale: This treats $f(5)$ as equal to $f(1)$ and solves $3f(1)=3$.
      - text: $26$
        rationale: This adds the two equations and divides by 3, which gives $f(1)+f(5)$.
      - text: $49$
        correct: true
        rationale: The values $f(1)=49$ and $f(5)=-23$ satisfy the equation at both $x=1$ and $x=5$.
    explanation: |
      1. Substitute $x=1$ to get $f(1)+2f(5)=3$. This has two unknowns, so you need a second equation.
      2. Substitute $x=5$, which produces the same two unknowns: $f(5)+2f(1)=75$.
      3. Double the second equation and subtract the first to eliminate $f(5)$. That leaves $3f(1)=147$, so $f(1)=49$.

  - id: drill-math-function-notation-12
    conceptId: function-notation
    difficulty: 3
    stem: The function $f$ is defined for all inputs from $-2$ through 10 and for no others. How many integers are in the domain of $g(x)=\dfrac{f(x^2-6)}{x-3}$?
    choices:
      - text: $5$
        correct: true
        rationale: The integers are $-4$, $-3$, $-2$, 2, and 4.
      - text: $6$
        rationale: This keeps $x=3$, which makes the denominator 0.
      - text: $8$
        rationale: This ignores the requirement $x^2-6\ge-2$, so it also counts $-1$, 0, and 1.
      - text: $12$
        rationale: This removes 3 from the 13 integers in the domain of $f$. The limits apply to $x^2-6$, not to $x$.
    explanation: |
      1. Whatever goes into $f$ must lie in its domain, so $-2\le x^2-6\le10$.
      2. Add 6 throughout to get $4\le x^2\le16$. The integers that work are $\pm2$, $\pm3$, and $\pm4$.
      3. The denominator rules out $x=3$ but not $x=-3$. That leaves 5 integers.
