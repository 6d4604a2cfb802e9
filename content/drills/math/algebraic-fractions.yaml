subject: math
questions:
  - id: drill-math-algebraic-fractions-01
    conceptId: algebraic-fractions
    difficulty: 1
    stem: The sum of $\sqrt{x-4}$ and 2 is 7. What number is $x$?
    choices:
      - text: $9$
        rationale: This removes the radical without squaring the other side and solves $x-4=5$.
      - text: $21$
        rationale: This subtracts 4 from 25 instead of adding it.
      - text: $29$
        correct: true
        rationale: Substituting gives $\sqrt{25}+2=7$.
      - text: $49$
        rationale: This squares each term separately and solves $x-4+4=49$. Isolate the radical before squaring.
    explanation: |
      1. Write the equation $\sqrt{x-4}+2=7$. Get the radical alone by subtracting 2 from both sides: $\sqrt{x-4}=5$.
      2. Square both sides to get $x-4=25$.
      3. Add 4, so $x=29$. Check it in the original equation. The square root of 25 is 5, and $5+2=7$.

  - id: drill-math-algebraic-fractions-02
    conceptId: algebraic-fractions
    difficulty: 1
    stem: The fraction $\frac{x+5}{3x-12}$ is defined for every real number $x$ EXCEPT which of the following?
    choices:
      - text: $-5$
        rationale: This makes the numerator 0. The fraction then equals 0, which is a defined value.
      - text: $-4$
        rationale: This solves $3x-12=0$ with the wrong sign. At $x=-4$, the denominator is $-24$.
      - text: $0$
        rationale: This makes only the term $3x$ equal 0. The whole denominator is then $-12$.
      - text: $4$
        correct: true
        rationale: This makes the denominator 0, and division by 0 is undefined.
    explanation: |
      1. A fraction is undefined only when its denominator equals 0. A numerator of 0 is allowed, so you can ignore $x+5$.
      2. Set the whole denominator equal to 0: $3x-12=0$.
      3. Add 12 to both sides and divide by 3 to get $x=4$.

  - id: drill-math-algebraic-fractions-03
    conceptId: algebraic-fractions
    difficulty: 1
    stem: |
      What value of $n$ makes this proportion true?

      $\frac{5}{n-1}=\frac{3}{n+3}$
    choices:
      - text: $-18$
        rationale: This stops at $2n=-18$ without dividing by 2.
      - text: $-9$
        correct: true
        rationale: Both fractions equal $-\frac{1}{2}$ when $n=-9$.
      - text: $-2$
        rationale: This cross multiplies without distributing and solves $5n+3=3n-1$.
      - text: $7$
        rationale: This multiplies each numerator by its own denominator and solves $5(n-1)=3(n+3)$.
    explanation: |
      1. When one fraction equals another, cross multiply. Each numerator multiplies the entire denominator of the other fraction: $5(n+3)=3(n-1)$.
      2. Distribute to get $5n+15=3n-3$.
      3. Subtract $3n$ and 15 from both sides. Then $2n=-18$, so $n=-9$. This value makes neither denominator 0, so it is valid.

  - id: drill-math-algebraic-fractions-04
    conceptId: algebraic-fractions
    difficulty: 2
    stem: |
      For all $x>4$, this fraction reduces to which of the following?

      $\frac{x^2-x-12}{16-x^2}$
    choices:
      - text: $\frac{x+3}{x+4}$
        rationale: This cancels $x-4$ and $4-x$ as if they were equal. They are opposites, so their quotient is $-1$.
      - text: $\frac{x-3}{4-x}$
        rationale: This factors the numerator as $(x+4)(x-3)$, which has a middle term of $+x$.
      - text: $-\frac{x+12}{16}$
        rationale: This crosses out the $x^2$-terms. Only factors can be canceled.
      - text: $-\frac{x+3}{x+4}$
        correct: true
        rationale: The opposite factors $x-4$ and $4-x$ cancel and leave a factor of $-1$.
    explanation: |
      1. Factor the numerator as $(x-4)(x+3)$. The denominator is a difference of squares, $(4-x)(4+x)$.
      2. The factors $x-4$ and $4-x$ are opposites, so their quotient is $-1$.
      3. What remains is $-\frac{x+3}{x+4}$.

      To check, let $x=5$. The original fraction and the reduced one both equal $-\frac{8}{9}$.

  - id: drill-math-algebraic-fractions-05
    conceptId: algebraic-fractions
    difficulty: 2
    stem: |
      Which of the following expresses this difference as a single fraction, wherever the difference is defined?

      $\frac{4}{x-3}-\frac{2}{x+1}$
    choices:
      - text: $\frac{2x+10}{(x-3)(x+1)}$
        correct: true
        rationale: Over the common denominator, the numerator is $4(x+1)-2(x-3)=2x+10$.
      - text: $\frac{2x-2}{(x-3)(x+1)}$
        rationale: This expands $-2(x-3)$ as $-2x-6$ instead of $-2x+6$.
      - text: $\frac{2x-14}{(x-3)(x+1)}$
        rationale: This multiplies each numerator by its own denominator instead of by the other one.
      - text: $\frac{2}{(x-3)(x+1)}$
        rationale: This changes the denominators but subtracts the original numerators, $4-2$.
    explanation: |
      1. The denominators share no factor, so the common denominator is their product, $(x-3)(x+1)$.
      2. Multiply each numerator by the factor that its denominator lacks. The combined numerator is $4(x+1)-2(x-3)$.
      3. Distribute, applying the minus sign to both terms: $4x+4-2x+6=2x+10$. Write this over the common denominator.

  - id: drill-math-algebraic-fractions-06
    conceptId: algebraic-fractions
    difficulty: 2
    stem: |
      For every positive number $x$, this complex fraction has the same value as which of the following?

      $\frac{1-\dfrac{25}{x^2}}{3+\dfrac{15}{x}}$
    choices:
      - text: $\frac{x-5}{3x}$
        correct: true
        rationale: After the small fractions are cleared, the common factor $x+5$ cancels.
      - text: $\frac{x+5}{3x}$
        rationale: This factors $x^2-25$ as $(x+5)^2$. A difference of squares has one factor with each sign.
      - text: $\frac{x-5}{3}$
        rationale: This multiplies the numerator by $x^2$ but the denominator by only $x$.
      - text: $\frac{3x}{x-5}$
        rationale: This takes the reciprocal of the numerator instead of the denominator when dividing.
    explanation: |
      1. Clear both small fractions at once by multiplying the whole numerator and the whole denominator by $x^2$. The result is $\frac{x^2-25}{3x^2+15x}$.
      2. Factor the difference of squares on top and the common factor below: $\frac{(x+5)(x-5)}{3x(x+5)}$.
      3. Cancel the factor $x+5$ to get $\frac{x-5}{3x}$.

  - id: drill-math-algebraic-fractions-07
    conceptId: algebraic-fractions
    difficulty: 2
    stem: Let $S$ be the set of all real numbers $x$ for which $\sqrt{x+11}=x-1$. Which of the following is $S$?
    choices:
      - text: $\{-5,2\}$
        rationale: These are the numbers inside the factors $(x-5)(x+2)$. Neither satisfies the equation.
      - text: $\{-2\}$
        rationale: This keeps the extraneous solution and discards the valid one.
      - text: $\{5\}$
        correct: true
        rationale: At $x=5$ both sides equal 4, and the only other candidate, $-2$, fails the check.
      - text: $\{-2,5\}$
        rationale: This skips the check. At $x=-2$, the left side is 3 and the right side is $-3$.
    explanation: |
      1. Square both sides: $x+11=x^2-2x+1$.
      2. Rearrange to $x^2-3x-10=0$, which factors as $(x-5)(x+2)=0$. The candidates are 5 and $-2$.
      3. Squaring can create extraneous solutions, so test each in the original equation. For 5, you get $\sqrt{16}=4$, which is true. For $-2$, you get $\sqrt{9}=-3$, which is false. Only 5 is in $S$.

  - id: drill-math-algebraic-fractions-08
    conceptId: algebraic-fractions
    difficulty: 2
    stem: On a certain test track, the speed of a car, $s$ miles per hour, and the length of its skid, $d$ feet, are related by $s=\sqrt{24d}$. How many feet longer is the skid at 48 miles per hour than at 36 miles per hour?
    choices:
      - text: $6$
        rationale: This substitutes the difference of the speeds, 12. Each speed must be squared before subtracting.
      - text: $42$
        correct: true
        rationale: The two skids are 96 feet and 54 feet long.
      - text: $96$
        rationale: This is the length of the longer skid, not the difference between the skids.
      - text: $1{,}008$
        rationale: This is $48^2-36^2$, which still has to be divided by 24.
    explanation: |
      1. You need $d$ twice, so solve the formula for it first. Squaring both sides gives $s^2=24d$, so $d=\frac{s^2}{24}$.
      2. At 48 miles per hour, the skid is $48^2\div24=96$ feet long. At 36 miles per hour, it is $36^2\div24=54$ feet long.
      3. The difference is $96-54=42$ feet.

  - id: drill-math-algebraic-fractions-09
    conceptId: algebraic-fractions
    difficulty: 3
    stem: Each of 2 pumps works at its own constant rate. Alone, the small pump takes 4 hours longer than the large pump to empty a full tank. The small pump runs alone on the full tank for 2 hours, and then both pumps together finish emptying it in 4 more hours. To the nearest 0.1 hour, how long would the large pump take to empty the full tank alone?
    choices:
      - text: $6.5$
        rationale: This ignores the first 2 hours, as if the pumps emptied the whole tank in 4 hours together.
      - text: $8.0$
        correct: true
        rationale: The large pump empties half of the tank in 4 hours, and the 12-hour small pump empties the other half in 6.
      - text: $8.7$
        rationale: This credits the first 2 hours to the large pump instead of the small one.
      - text: $12.0$
        rationale: This is the time that the small pump would take alone.
    explanation: |
      1. If the large pump takes $x$ hours, it empties $\frac{1}{x}$ of the tank per hour, and the small pump empties $\frac{1}{x+4}$.
      2. The large pump runs 4 hours and the small pump runs 6. Their shares make one tank: $\frac{4}{x}+\frac{6}{x+4}=1$.
      3. Multiply by $x(x+4)$ to get $10x+16=x^2+4x$, or $x^2-6x-16=0$.
      4. Factor: $(x-8)(x+2)=0$. A time must be positive, so $x=8$.

  - id: drill-math-algebraic-fractions-10
    conceptId: algebraic-fractions
    difficulty: 3
    stem: |
      There are constants $A$ and $B$ that make this equation true for every $x$ other than $-4$ and 3.

      $\frac{x-17}{x^2+x-12}=\frac{A}{x-3}+\frac{B}{x+4}$

      What is $A-B$?
    choices:
      - text: $-5$
        correct: true
        rationale: The constants are $A=-2$ and $B=3$, since $-2(x+4)+3(x-3)=x-17$.
      - text: $1$
        rationale: This is $A+B$, the coefficient of $x$ in the combined numerator.
      - text: $5$
        rationale: This multiplies each constant by its own denominator, which swaps the values of $A$ and $B$.
      - text: $7$
        rationale: This uses the values of $x-17$ at 3 and $-4$ as $A$ and $B$, without dividing by 7 and $-7$.
    explanation: |
      1. The left denominator factors as $(x-3)(x+4)$. Multiply both sides by it to get $x-17=A(x+4)+B(x-3)$.
      2. These two linear expressions are identical, so you may now substitute any number. Choose $x=3$ to eliminate $B$. Then $-14=7A$, so $A=-2$.
      3. Choose $x=-4$ to eliminate $A$. Then $-21=-7B$, so $B=3$.
      4. Subtract: $A-B=-2-3=-5$.

  - id: drill-math-algebraic-fractions-11
    conceptId: algebraic-fractions
    difficulty: 3
    stem: |
      What is the sum of all the real values of $x$ that satisfy this equation?

      $\sqrt{2x-3}-\sqrt{x-5}=2$
    choices:
      - text: $2$
        rationale: This squares each term separately and solves $(2x-3)-(x-5)=4$.
      - text: $14$
        rationale: This assumes that the lesser candidate is extraneous. But $x=6$ works, since $3-1=2$.
      - text: $16$
        rationale: This expands $(x-2)^2$ as $x^2+4$ and reads the sum of the solutions from $x^2-16x+84=0$.
      - text: $20$
        correct: true
        rationale: Both 6 and 14 satisfy the original equation.
    explanation: |
      1. Isolate one radical: $\sqrt{2x-3}=2+\sqrt{x-5}$. Square both sides, keeping the middle term: $2x-3=4+4\sqrt{x-5}+x-5$.
      2. Isolate the remaining radical, $x-2=4\sqrt{x-5}$, and square again: $x^2-4x+4=16x-80$.
      3. Rearrange to $x^2-20x+84=0$, which gives $x=6$ or $x=14$.
      4. Check both in the original equation. They give $3-1=2$ and $5-3=2$, so neither is extraneous. The sum is 20.

  - id: drill-math-algebraic-fractions-12
    conceptId: algebraic-fractions
    difficulty: 3
    stem: |
      For certain values of the constant $k$, this equation has NO solution for $x$.

      $\frac{kx}{x-3}=2+\frac{15}{x-3}$

      What is the sum of all such values of $k$?
    choices:
      - text: $1$
        rationale: This takes the excluded value to be $x=-3$ instead of $x=3$, and so adds $k=-1$ to $k=2$.
      - text: $2$
        rationale: This finds only the value that cancels the $x$-terms and misses the one that gives an extraneous solution.
      - text: $5$
        rationale: This finds only the value that gives an extraneous solution and misses the one that cancels the $x$-terms.
      - text: $7$
        correct: true
        rationale: With $k=2$ the equation reduces to $0=9$, and with $k=5$ its only candidate makes the denominators 0.
    explanation: |
      1. Multiply every term by $x-3$ to get $kx=2(x-3)+15$. This simplifies to $(k-2)x=9$.
      2. If $k=2$, the equation says $0=9$, so it has no solution.
      3. Otherwise there is one candidate for $x$, and it fails only if it is 3, which makes the denominators 0. That happens when $3(k-2)=9$, or $k=5$.
      4. The sum is $2+5=7$.
