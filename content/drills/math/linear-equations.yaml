subject: math
questions:
  - id: drill-math-linear-equations-01
    conceptId: linear-equations
    difficulty: 1
    stem: The expressions $5(x-3)$ and $2x+9$ are equal for one value of $x$. What is that value?
    choices:
      - text: $-2$
        rationale: This subtracts 15 from the right side instead of adding it, giving $3x=-6$.
      - text: $\frac{24}{7}$
        rationale: This adds $2x$ to the left side instead of subtracting it, giving $7x=24$.
      - text: $4$
        rationale: This multiplies only the $x$ by 5 and solves $5x-3=2x+9$.
      - text: $8$
        correct: true
        rationale: Both expressions equal 25 when $x=8$.
    explanation: |
      1. Set the expressions equal, and distribute the 5 to both terms in the parentheses: $5x-15=2x+9$.
      2. Subtract $2x$ from both sides and add 15 to both sides to get $3x=24$.
      3. Divide by 3, so $x=8$. To check, substitute 8 and confirm that each side is 25.

  - id: drill-math-linear-equations-02
    conceptId: linear-equations
    difficulty: 1
    stem: A pottery studio charges an \$18 entry fee plus \$4 for each pound of clay used. Odalys paid \$46 for one visit. Which of the following equations gives the number of pounds of clay, $p$, that she used?
    choices:
      - text: $18p+4=46$
        rationale: This swaps the two charges, making the clay \$18 per pound and the entry fee \$4.
      - text: $22p=46$
        rationale: This adds the entry fee to the price of every pound. The fee is paid only once.
      - text: $4p+18=46$
        correct: true
        rationale: The clay costs $4p$ dollars, and the \$18 fee is added once.
      - text: $4p-18=46$
        rationale: This subtracts the entry fee from the cost of the clay, as if it were a discount.
    explanation: |
      1. The words "for each pound" mark the charge that multiplies the variable. The clay costs $4p$ dollars.
      2. The entry fee is paid once, no matter how much clay is used, so 18 is added as a constant.
      3. The two charges make up the total: $4p+18=46$.

  - id: drill-math-linear-equations-03
    conceptId: linear-equations
    difficulty: 1
    stem: Nine more than 4 times the number $n$ is $-3$. What is the value of $2n-1$?
    choices:
      - text: $-7$
        correct: true
        rationale: The number is $-3$, and $2(-3)-1=-7$.
      - text: $-3$
        rationale: This is the value of $n$. The question asks for $2n-1$.
      - text: $2$
        rationale: This adds 9 to the right side instead of subtracting it, giving $n=1.5$.
      - text: $5$
        rationale: This drops the negative sign when dividing $-12$ by 4 and uses $n=3$.
    explanation: |
      1. Translate the sentence into an equation: $4n+9=-3$.
      2. Subtract 9 from both sides to get $4n=-12$, and divide by 4 to get $n=-3$.
      3. Reread the question before you answer. It asks for $2n-1$, so substitute the value you found: $2(-3)-1=-7$.

  - id: drill-math-linear-equations-04
    conceptId: linear-equations
    difficulty: 2
    stem: |
      Which of the following numbers is the solution of this equation?

      $\frac{x+2}{3}-\frac{x-4}{5}=2$
    choices:
      - text: $4$
        correct: true
        rationale: Substituting 4 makes the left side $2-0$, which equals 2.
      - text: $8$
        rationale: This stops at $2x=8$ without dividing by 2.
      - text: $12$
        rationale: This multiplies only the $x$ in each numerator and solves $5x+2-3x+4=30$.
      - text: $16$
        rationale: This expands $-3(x-4)$ as $-3x-12$. The minus sign applies to the whole numerator.
    explanation: |
      1. Clear the fractions by multiplying every term by 15. Keep each numerator in parentheses: $5(x+2)-3(x-4)=30$.
      2. Distribute, remembering that $-3$ times $-4$ is positive: $5x+10-3x+12=30$.
      3. Combine like terms to get $2x+22=30$. Subtract 22 from both sides and divide by 2, so $x=4$.

  - id: drill-math-linear-equations-05
    conceptId: linear-equations
    difficulty: 2
    stem: The number of pipes in a tapered stack is $S=\frac{n}{2}(t+b)$, where $n$ is the number of rows, $t$ is the number of pipes in the top row, and $b$ is the number in the bottom row. Which of the following gives $b$ in terms of $S$, $n$, and $t$?
    choices:
      - text: $\frac{2S}{n}-t$
        correct: true
        rationale: Multiplying by 2 and dividing by $n$ isolates $t+b$, and subtracting $t$ leaves $b$.
      - text: $\frac{2S}{n}+t$
        rationale: This moves $t$ to the other side without changing its sign.
      - text: $\frac{2S-t}{n}$
        rationale: This expands $n(t+b)$ as $t+nb$. The $n$ multiplies both terms.
      - text: $\frac{S}{2n}-t$
        rationale: This divides by 2 again. To undo a division by 2, multiply by 2.
    explanation: |
      1. Treat the other letters as numbers, and undo the operations on $b$ from the outside in. First multiply both sides by 2 to get $2S=n(t+b)$.
      2. Divide both sides by $n$, which removes the parentheses: $\frac{2S}{n}=t+b$.
      3. Subtract $t$ from both sides: $b=\frac{2S}{n}-t$.

  - id: drill-math-linear-equations-06
    conceptId: linear-equations
    difficulty: 2
    stem: The table shows what 2 shops charge to print an order of team shirts. For an order of how many shirts do the shops charge the same total amount?
    figure:
      type: table
      rows:
        - [Shop, Setup fee, Price per shirt]
        - [Downtown, '\$105', '\$6']
        - [Lakeside, '\$45', '\$9']
    choices:
      - text: $4$
        rationale: This adds the prices per shirt instead of subtracting them and solves $15n=60$.
      - text: $20$
        correct: true
        rationale: Each shop charges \$225 for 20 shirts.
      - text: $50$
        rationale: This adds the setup fees instead of subtracting them and solves $3n=150$.
      - text: $225$
        rationale: This is the equal total charge in dollars, not the number of shirts.
    explanation: |
      1. For $n$ shirts, Downtown charges $105+6n$ dollars and Lakeside charges $45+9n$ dollars.
      2. Set the totals equal: $105+6n=45+9n$.
      3. Subtract $6n$ and 45 from both sides to get $60=3n$, so $n=20$.

      Faster: Downtown starts \$60 higher, and each shirt closes the gap by \$3.

  - id: drill-math-linear-equations-07
    conceptId: linear-equations
    difficulty: 2
    stem: |
      In this equation, $k$ is a constant.

      $k(x+2)-5x=3(x+4)$

      No value of $x$ makes the equation true. What is the value of $k$?
    choices:
      - text: $3$
        rationale: This matches $k$ with the 3 on the right side but ignores the $-5x$ on the left.
      - text: $5$
        rationale: This removes $x$ from only the left side. The equation $10=3x+12$ still has a solution.
      - text: $6$
        rationale: This matches the constant terms, $2k=12$, which makes $x=0$ a solution.
      - text: $8$
        correct: true
        rationale: The equation becomes $3x+16=3x+12$, which is never true.
    explanation: |
      1. Distribute, and group the $x$-terms on the left side: $(k-5)x+2k=3x+12$.
      2. A linear equation has no solution when the $x$-terms on the two sides match but the constants do not. So $k-5=3$, and $k=8$.
      3. Check the constants. They are 16 and 12, which differ, so no value of $x$ works.

  - id: drill-math-linear-equations-08
    conceptId: linear-equations
    difficulty: 2
    stem: Two wires of equal length are bent to form the square and the equilateral triangle shown. The side lengths are given in centimeters. How many centimeters long is each side of the square?
    figure:
      type: diagram
      description: A square with side length x − 2 and an equilateral triangle with side length x + 1.
      elements:
        - { shape: polygon, points: [[0, 0], [9, 0], [9, 9], [0, 9]], accent: true }
        - { shape: polygon, points: [[12, 0], [24, 0], [18, 10.39]], accent: true }
        - { shape: label, at: [4.5, 0], text: $x-2$, position: below }
        - { shape: label, at: [18, 0], text: $x+1$, position: below }
    choices:
      - text: $9$
        correct: true
        rationale: The perimeters are equal when $x=11$, and then $x-2=9$.
      - text: $11$
        rationale: This is the value of $x$. The side of the square is 2 centimeters less.
      - text: $12$
        rationale: This is the side length of the triangle, $x+1$.
      - text: $36$
        rationale: This is the length of a whole wire, which is the perimeter of the square.
    explanation: |
      1. Wires of equal length make equal perimeters. The square has 4 equal sides and the triangle has 3, so $4(x-2)=3(x+1)$.
      2. Distribute to get $4x-8=3x+3$, which gives $x=11$.
      3. The question asks for the side of the square, so substitute: $11-2=9$ centimeters.

  - id: drill-math-linear-equations-09
    conceptId: linear-equations
    difficulty: 3
    stem: A cooler holds 24 liters of punch that is 25% juice. A caterer will pour out some of the punch and replace it with an equal volume of a blend that is 85% juice, so that the new mixture is 40% juice. To the nearest 0.1 liter, how many liters of punch must be poured out?
    choices:
      - text: $3.6$
        rationale: This is the required increase in pure juice. Each liter replaced adds only 0.6 liter of juice.
      - text: $4.2$
        rationale: This solves $6+0.85x=9.6$, which ignores the juice lost in the punch that is poured out.
      - text: $6.0$
        correct: true
        rationale: The 18 liters kept hold 4.5 liters of juice, and the 6 liters added hold 5.1, for a total of 9.6.
      - text: $8.0$
        rationale: This is how much blend would be needed if no punch were poured out and the total volume grew.
    explanation: |
      1. Track the pure juice. The cooler starts with $0.25(24)=6$ liters and must end with $0.40(24)=9.6$ liters.
      2. Replacing $x$ liters removes $0.25x$ liters of juice and adds $0.85x$ liters, so $6-0.25x+0.85x=9.6$.
      3. Simplify to $0.6x=3.6$, so $x=6$.

      Faster: 40% is one-fourth of the way from 25% to 85%, so replace one-fourth of the punch.

  - id: drill-math-linear-equations-10
    conceptId: linear-equations
    difficulty: 3
    stem: Tevita always leaves home at the same time and bikes the same route to rehearsal. When he averages 8 miles per hour, he arrives 5 minutes late. When he averages 12 miles per hour, he arrives 10 minutes early. To the nearest 0.1 mile per hour, what average speed gets him there exactly on time?
    choices:
      - text: $9.0$
        correct: true
        rationale: The route is 6 miles long, and an on-time trip takes 40 minutes.
      - text: $9.3$
        rationale: This goes one-third of the way from 8 to 12, as if each extra mile per hour saved the same number of minutes.
      - text: $10.0$
        rationale: This averages the two speeds. At this speed, he arrives 4 minutes early.
      - text: $10.3$
        rationale: This subtracts 10 minutes instead of 5 from the 45-minute late trip, and so covers the 6 miles in 35 minutes.
    explanation: |
      1. The late trip and the early trip differ by 15 minutes, or $\frac{1}{4}$ hour. For a route of $d$ miles, $\frac{d}{8}-\frac{d}{12}=\frac{1}{4}$.
      2. Multiply by 24 to get $3d-2d=6$, so the route is 6 miles long.
      3. At 8 miles per hour, the trip takes 45 minutes. That is 5 minutes too long, so he has 40 minutes, or $\frac{2}{3}$ hour.
      4. The required speed is $6\div\frac{2}{3}=9$ miles per hour.

  - id: drill-math-linear-equations-11
    conceptId: linear-equations
    difficulty: 3
    stem: A water company charges an \$18 monthly service fee plus the usage rates in the table. A 10% tax is then added to the entire amount. One household's bill for a month is \$132, including tax. How many units of water did the household use that month?
    figure:
      type: table
      rows:
        - [Monthly usage, Rate per unit]
        - [First 6 units, '\$3']
        - [Next 9 units, '\$4']
        - [Each additional unit, '\$6']
    choices:
      - text: $8$
        rationale: This counts only the units billed at \$6 and leaves out the first 15.
      - text: $17$
        rationale: This divides the whole \$102 usage charge by \$6, ignoring the two lower rates.
      - text: $23$
        correct: true
        rationale: The charges are $18+18+36+48=120$ dollars, and the tax brings the bill to \$132.
      - text: $25$
        rationale: This ignores the tax and solves $72+6(u-15)=132$.
    explanation: |
      1. Remove the tax by dividing, not by subtracting 10%. The amount before tax is $132\div1.10=120$ dollars.
      2. The fee and the first 15 units cost $18+6(3)+9(4)=72$ dollars, so the household used more than 15 units.
      3. For a total of $u$ units, $72+6(u-15)=120$.
      4. Then $u-15=8$, so $u=23$.

  - id: drill-math-linear-equations-12
    conceptId: linear-equations
    difficulty: 3
    stem: In the morning, a vendor sold 4 more than $\frac{1}{3}$ of her melons. In the afternoon, she sold 3 more than $\frac{1}{4}$ of the melons that remained. She was then left with exactly $\frac{2}{5}$ of the melons she had started with. How many melons did she sell in all?
    choices:
      - text: $18$
        rationale: This leaves out the 3 extra melons in the afternoon, which gives a starting number of 30.
      - text: $24$
        rationale: This is $\frac{2}{5}$ of 60, the number of melons left at the end.
      - text: $36$
        correct: true
        rationale: She started with 60 melons and sold 24 in the morning and 12 in the afternoon.
      - text: $60$
        rationale: This is the number of melons she started with, not the number she sold.
    explanation: |
      1. Track what remains of the original $x$ melons. After the morning, she has $\frac{2}{3}x-4$.
      2. After the afternoon, she has $\frac{3}{4}$ of those, minus 3. That is $\frac{3}{4}\left(\frac{2}{3}x-4\right)-3$, or $\frac{1}{2}x-6$.
      3. Solve $\frac{1}{2}x-6=\frac{2}{5}x$. Multiplying by 10 gives $5x-60=4x$, so $x=60$.
      4. She has 24 melons left, so she sold $60-24=36$.
