subject: math
questions:
  - id: drill-math-inequalities-01
    conceptId: inequalities
    difficulty: 1
    stem: Which of the following describes all the values of $x$ for which $7-3x$ is greater than 19?
    choices:
      - text: $x<-4$
        correct: true
        rationale: Dividing $-3x>12$ by $-3$ reverses the symbol.
      - text: $x>-4$
        rationale: This divides by $-3$ without reversing the symbol.
      - text: $x<4$
        rationale: This reverses the symbol but drops the negative sign from $12\div(-3)$.
      - text: $x>4$
        rationale: This loses the minus sign in front of $3x$ and solves $3x>12$.
    explanation: |
      1. Write the inequality $7-3x>19$, and subtract 7 from both sides to get $-3x>12$.
      2. Divide both sides by $-3$. Dividing by a negative number reverses the symbol, so $x<-4$.
      3. Check with a number from that solution. For $x=-5$, the expression equals 22, which is greater than 19.

  - id: drill-math-inequalities-02
    conceptId: inequalities
    difficulty: 1
    stem: The number line shows all the temperatures, $t$ degrees Celsius, for which a certain ski wax is recommended. Which of the following inequalities describes these temperatures?
    figure:
      type: diagram
      description: Number line with a closed circle at −3, an open circle at 2, and the segment between them shaded.
      xAxis: { min: -5, max: 4, step: 1 }
      elements:
        - { shape: line, points: [[-3, 0], [2, 0]], accent: true }
        - { shape: point, at: [-3, 0] }
        - { shape: point, at: [2, 0], open: true }
    choices:
      - text: $-3<t<2$
        rationale: This excludes $-3$, but the closed circle shows that $-3$ is included.
      - text: $-3\le t<2$
        correct: true
        rationale: The closed circle includes $-3$, and the open circle excludes 2.
      - text: $-3<t\le2$
        rationale: This swaps the meanings of the open and closed circles.
      - text: $-3\le t\le2$
        rationale: This includes 2, but the open circle shows that 2 is excluded.
    explanation: |
      1. The shaded segment covers the numbers between $-3$ and 2.
      2. A closed circle includes its endpoint, so $t$ can equal $-3$. That end needs the symbol $\le$.
      3. An open circle excludes its endpoint, so $t$ must stay below 2. Together, the conditions are $-3\le t<2$.

  - id: drill-math-inequalities-03
    conceptId: inequalities
    difficulty: 1
    stem: When $a=4$ and $b=-3$, what does the expression $|a-11|-|b|$ equal?
    choices:
      - text: $-10$
        rationale: This leaves $4-11$ as $-7$ instead of taking its absolute value.
      - text: $4$
        correct: true
        rationale: The absolute values are 7 and 3, and $7-3=4$.
      - text: $10$
        rationale: This treats the second pair of bars as parentheses and computes $7-(-3)$.
      - text: $12$
        rationale: This changes the subtraction inside the bars to addition and computes $15-3$.
    explanation: |
      1. Substitute, and simplify inside the absolute value bars first. The expression becomes $|{-7}|-|{-3}|$.
      2. An absolute value is a distance from 0, so it is never negative. The two values are 7 and 3.
      3. The minus sign between them is outside the bars, so it stays: $7-3=4$.

  - id: drill-math-inequalities-04
    conceptId: inequalities
    difficulty: 2
    stem: Which of the following sets contains all the real solutions of $|2x-7|=11$, and no other numbers?
    choices:
      - text: $\{9\}$
        rationale: This solves only $2x-7=11$. The expression inside the bars can also equal $-11$.
      - text: $\{-9,9\}$
        rationale: This takes the opposite of the first solution. It is the 11 that changes sign in the second case.
      - text: $\{-9,2\}$
        rationale: This subtracts 7 from the right side in both cases instead of adding it.
      - text: $\{-2,9\}$
        correct: true
        rationale: These values make $2x-7$ equal to $-11$ and 11.
    explanation: |
      1. Two numbers have an absolute value of 11, so the expression inside the bars is either 11 or $-11$.
      2. If $2x-7=11$, then $2x=18$ and $x=9$.
      3. If $2x-7=-11$, then $2x=-4$ and $x=-2$. Both values satisfy the original equation, so both belong in the set.

  - id: drill-math-inequalities-05
    conceptId: inequalities
    difficulty: 2
    stem: A steel rod passes inspection if and only if its diameter, $d$ millimeters, is at least 24.6 and at most 25.2. Which of the following inequalities gives exactly the diameters that pass?
    choices:
      - text: $|d-0.3|\le24.9$
        rationale: This swaps the center of the interval with the allowed distance from it.
      - text: $|d-24.9|\ge0.3$
        rationale: This reverses the symbol, so it describes diameters at least 0.3 millimeter from the center.
      - text: $|d-24.9|\le0.3$
        correct: true
        rationale: The diameters within 0.3 of 24.9 run from 24.6 through 25.2.
      - text: $|d-24.9|\le0.6$
        rationale: This uses the full width of the interval. The distance from the center to an end is half of that.
    explanation: |
      1. The inequality $|d-c|\le r$ says that $d$ is no more than $r$ away from the center $c$.
      2. The center is the average of the two limits: $(24.6+25.2)\div2=24.9$.
      3. Each limit is $25.2-24.9=0.3$ millimeter from the center, so the diameters that pass satisfy $|d-24.9|\le0.3$.

  - id: drill-math-inequalities-06
    conceptId: inequalities
    difficulty: 2
    stem: In the standard $(x,y)$ coordinate plane shown, the shaded triangle, including its sides, is the solution set of $x\ge0$, $y\le0$, and a third inequality. Which of the following is the third inequality?
    figure:
      type: diagram
      description: Coordinate plane with a solid line through (0, −2) and (3, 0). The triangle with vertices (0, 0), (3, 0) and (0, −2) is shaded.
      xAxis: { min: -2, max: 5, step: 1 }
      yAxis: { min: -4, max: 2, step: 1 }
      hidesGrid: true
      elements:
        - { shape: polygon, points: [[0, 0], [3, 0], [0, -2]], fill: shaded }
        - { shape: line, points: [[-1.8, -3.2], [4.8, 1.2]], arrow: both }
        - { shape: point, at: [3, 0], text: '$(3,0)$', position: below-right }
        - { shape: point, at: [0, -2], text: '$(0,-2)$', position: below-right }
    choices:
      - text: $2x+3y\le6$
        rationale: This loses the sign of the $y$-intercept. Its boundary passes through $(0,2)$, not $(0,-2)$.
      - text: $2x-3y\ge6$
        rationale: This assumes that shading above a line always means $\ge$. That holds only after you solve for $y$.
      - text: $2x-3y\le6$
        correct: true
        rationale: Both intercepts lie on $2x-3y=6$, and the shaded corner $(0,0)$ satisfies the inequality.
      - text: $3x-2y\le6$
        rationale: This uses the intercepts as the coefficients. Its boundary passes through $(2,0)$ and $(0,-3)$.
    explanation: |
      1. The slanted boundary passes through $(0,-2)$ and $(3,0)$, so its equation is $y=\frac{2}{3}x-2$. Multiply by 3 and rearrange to get $2x-3y=6$.
      2. Test a shaded point that is not on this line. At $(0,0)$, the left side is 0, which is less than 6.
      3. The boundary is included, so the inequality is $2x-3y\le6$.

  - id: drill-math-inequalities-07
    conceptId: inequalities
    difficulty: 2
    stem: A freight elevator can carry at most 1,500 pounds. A 185-pound worker boards with a 70-pound cart and some boxes that weigh 48 pounds each. What is the greatest number of boxes that can be on the elevator with the worker and the cart?
    choices:
      - text: $25$
        correct: true
        rationale: With 25 boxes the load is 1,455 pounds, and one more box would exceed the limit.
      - text: $26$
        rationale: This rounds 25.9 up. With 26 boxes the load is 1,503 pounds.
      - text: $27$
        rationale: This leaves out the weight of the cart.
      - text: $31$
        rationale: This divides 1,500 by 48, leaving out both the worker and the cart.
    explanation: |
      1. "At most" means less than or equal to. For $b$ boxes, $185+70+48b\le1{,}500$.
      2. Subtract 255 to get $48b\le1{,}245$. Dividing by 48 shows that $b$ can be no more than about 25.9.
      3. The number of boxes must be a whole number that stays within the limit, so round down to 25.

  - id: drill-math-inequalities-08
    conceptId: inequalities
    difficulty: 2
    stem: A real number $x$ satisfies $3|x+2|-4>11$ if and only if it meets which of the following conditions?
    choices:
      - text: $x>3$
        rationale: This drops the absolute value bars and misses the case $x+2<-5$.
      - text: $-7<x<3$
        rationale: This uses the pattern for "less than," so it gives the numbers less than 5 units from $-2$.
      - text: $x<-3$ or $x>7$
        rationale: This measures the distance from 2. The expression $|x+2|$ is the distance from $-2$.
      - text: $x<-7$ or $x>3$
        correct: true
        rationale: These are the numbers more than 5 units from $-2$.
    explanation: |
      1. Isolate the absolute value before you split it into cases. Add 4 and divide by 3 to get $|x+2|>5$.
      2. A number more than 5 units from 0 is either below $-5$ or above 5. So $x+2<-5$ or $x+2>5$.
      3. Subtract 2 in each case: $x<-7$ or $x>3$.

  - id: drill-math-inequalities-09
    conceptId: inequalities
    difficulty: 3
    stem: The real numbers $x$ and $y$ satisfy $|x+1|\le4$ and $|2y+3|\le9$. What is the least possible value of $x^2-y^2$?
    choices:
      - text: $-36$
        correct: true
        rationale: The value $x=0$ makes $x^2$ least, and $y=-6$ makes $y^2$ greatest.
      - text: $-27$
        rationale: This tests only the endpoints and uses $x=3$. The least square comes from $x=0$, inside the interval.
      - text: $-11$
        rationale: This uses the least value of each variable, $x=-5$ and $y=-6$. But $x=-5$ makes $x^2$ greatest.
      - text: $-9$
        rationale: This pairs $x=0$ with the greatest value of $y$, which is 3. The value $y=-6$ has a greater square.
    explanation: |
      1. Solve each inequality. From $-4\le x+1\le4$, you get $-5\le x\le3$. From $-9\le2y+3\le9$, you get $-6\le y\le3$.
      2. To minimize the difference, make $x^2$ as small as possible and $y^2$ as large as possible.
      3. The interval for $x$ contains 0, so $x^2$ can be 0. The value of $y$ farthest from 0 is $-6$, so $y^2$ can be 36.
      4. The least value is $0-36=-36$.

  - id: drill-math-inequalities-10
    conceptId: inequalities
    difficulty: 3
    stem: For how many integers $n$ is the compound inequality $3<|5-2n|\le11$ true?
    choices:
      - text: $8$
        correct: true
        rationale: The integers are $-3$ through 0 and 5 through 8.
      - text: $10$
        rationale: This includes 1 and 4, for which the absolute value equals 3. It must be greater than 3.
      - text: $12$
        rationale: This counts every integer from $-3$ through 8, ignoring the condition that the absolute value exceed 3.
      - text: $16$
        rationale: This counts all the integers with absolute values from 4 through 11. But $5-2n$ can equal only the odd ones.
    explanation: |
      1. Opposites have the same absolute value, so replace $|5-2n|$ with $|2n-5|$. That avoids dividing by a negative number.
      2. If $2n-5$ is positive, then $3<2n-5\le11$. This gives $4<n\le8$, so $n$ is 5, 6, 7, or 8.
      3. If it is negative, then $-11\le2n-5<-3$. This gives $-3\le n<1$, so $n$ is $-3$, $-2$, $-1$, or 0.
      4. The two cases give 8 integers in all.

  - id: drill-math-inequalities-11
    conceptId: inequalities
    difficulty: 3
    stem: For certain nonzero constants $a$ and $b$, the inequality $ax+b>0$ is equivalent to $x<4$. The inequality $bx+2a<0$ must be equivalent to which of the following?
    choices:
      - text: $x<\frac{1}{2}$
        correct: true
        rationale: The constant $a$ is negative and $b=-4a$, so dividing $bx<-2a$ by the positive $b$ keeps the symbol.
      - text: $x>\frac{1}{2}$
        rationale: This reverses the symbol when dividing by $-4a$. Because $a$ is negative, $-4a$ is positive.
      - text: $x<-\frac{1}{2}$
        rationale: This moves $2a$ to the right side without changing its sign and solves $bx<2a$.
      - text: $x>-\frac{1}{2}$
        rationale: This uses $b=4a$. The boundary equation $4a+b=0$ gives $b=-4a$.
    explanation: |
      1. Solving $ax>-b$ turned $>$ into $<$, so $a$ must be negative.
      2. At the boundary $x=4$, the expression equals 0. So $4a+b=0$, and $b=-4a$, a positive number.
      3. The second inequality becomes $-4ax<-2a$. Dividing by the positive number $-4a$ keeps the symbol: $x<\frac{1}{2}$.

      Faster: $-x+4>0$ fits the description, so use $a=-1$ and $b=4$ and solve $4x-2<0$.

  - id: drill-math-inequalities-12
    conceptId: inequalities
    difficulty: 3
    stem: A region in the standard $(x,y)$ coordinate plane consists of all the points that satisfy both $y\ge|x-2|$ and $2y-x\le4$. What is the area of the region, in square coordinate units?
    choices:
      - text: $9$
        rationale: This includes only the part with $x\ge2$ and misses the left branch of the absolute value graph.
      - text: $12$
        correct: true
        rationale: The region is a right triangle with vertices $(2,0)$, $(0,2)$, and $(8,6)$.
      - text: $24$
        rationale: This multiplies the legs of the triangle but does not take half of the product.
      - text: $32$
        rationale: This is the whole trapezoid between the line and the $x$-axis from $x=0$ to $x=8$, including the points below the V.
    explanation: |
      1. Sketch the region. It lies above a V with its vertex at $(2,0)$ and below the line $y=\frac{1}{2}x+2$.
      2. The line meets the right branch, $y=x-2$, at $(8,6)$. It meets the left branch, $y=2-x$, at $(0,2)$.
      3. The branches have slopes 1 and $-1$, so they are perpendicular. They form the legs of a right triangle, with lengths $6\sqrt{2}$ and $2\sqrt{2}$.
      4. The area is $\frac{1}{2}(6\sqrt{2})(2\sqrt{2})=12$.
