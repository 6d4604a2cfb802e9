subject: math
questions:
  - id: drill-math-quadratics-01
    conceptId: quadratics
    difficulty: 1
    stem: For which 2 values of $x$ does the expression $x^2-3x-28$ equal 0?
    choices:
      - text: $-14$ and $2$
        rationale: This uses $(x+14)(x-2)$, which has the right constant but a middle term of $12x$.
      - text: $-7$ and $-4$
        rationale: This uses $(x+7)(x+4)$, ignoring the negative constant, which requires opposite signs.
      - text: $-7$ and $4$
        rationale: These are the numbers inside the factors $(x-7)(x+4)$. The solutions are their opposites.
      - text: $-4$ and $7$
        correct: true
        rationale: Each value makes one factor of $(x+4)(x-7)$ equal 0.
    explanation: |
      1. Look for two numbers that multiply to $-28$ and add to $-3$. They are 4 and $-7$.
      2. Use them to factor the equation: $(x+4)(x-7)=0$.
      3. A product is 0 only when one of its factors is 0. So $x=-4$ or $x=7$.

  - id: drill-math-quadratics-02
    conceptId: quadratics
    difficulty: 1
    stem: A parabola and its vertex are shown in the standard $(x,y)$ coordinate plane. One of the following is an equation of the parabola. Which one?
    figure:
      type: diagram
      description: A parabola opens upward from its vertex at (−2, −3) and crosses the y-axis slightly above the origin.
      xAxis: { min: -6, max: 3, step: 1 }
      yAxis: { min: -4.5, max: 4, step: 1 }
      hidesGrid: true
      elements:
        - { shape: curve, expression: (x+2)^2-3, from: -4.7, to: 0.7 }
        - { shape: point, at: [-2, -3], text: '$(-2,-3)$', position: below }
    choices:
      - text: $y=(x+2)^2-3$
        correct: true
        rationale: This parabola opens upward and reaches its least value, $-3$, at $x=-2$.
      - text: $y=(x-2)^2-3$
        rationale: This copies the sign of $-2$ into the parentheses, which puts the vertex at $(2,-3)$.
      - text: $y=(x+3)^2-2$
        rationale: This swaps the coordinates, which puts the vertex at $(-3,-2)$.
      - text: $y=-(x+2)^2-3$
        rationale: This has the right vertex, but the negative coefficient makes the parabola open downward.
    explanation: |
      1. A parabola with vertex $(h,k)$ has an equation of the form $y=a(x-h)^2+k$.
      2. Here $h=-2$ and $k=-3$. Subtracting $-2$ is the same as adding 2, so $y=a(x+2)^2-3$.
      3. The parabola opens upward, so $a$ must be positive. The only equation that fits is $y=(x+2)^2-3$.

  - id: drill-math-quadratics-03
    conceptId: quadratics
    difficulty: 1
    stem: Two real numbers satisfy $2(x-3)^2=50$. What is the greater of the two?
    choices:
      - text: $-2$
        rationale: This is the lesser solution, which comes from $x-3=-5$.
      - text: $2$
        rationale: This subtracts 3 from 5. To undo the subtraction in $x-3$, add 3.
      - text: $5$
        rationale: This is the value of $x-3$, not of $x$.
      - text: $8$
        correct: true
        rationale: Substituting gives $2(5)^2=50$, and the other solution is $-2$.
    explanation: |
      1. The variable appears only inside a square, so there is no need to expand. Divide by 2 to get $(x-3)^2=25$.
      2. Take both square roots: $x-3=5$ or $x-3=-5$.
      3. Add 3 in each case. The solutions are 8 and $-2$, and the greater is 8.

  - id: drill-math-quadratics-04
    conceptId: quadratics
    difficulty: 2
    stem: Three times the square of a number is 2 more than 4 times the number. Which of the following gives both possible values of the number?
    choices:
      - text: $\frac{-2\pm\sqrt{10}}{3}$
        rationale: This begins the numerator with $b$ instead of $-b$. Since $b=-4$, it begins with 4.
      - text: $\frac{2\pm\sqrt{10}}{3}$
        correct: true
        rationale: The quadratic formula gives $\frac{4\pm2\sqrt{10}}{6}$, and every term is then divided by 2.
      - text: $\frac{2\pm2\sqrt{10}}{3}$
        rationale: This reduces the 4 and the 6 by a factor of 2 but leaves the radical term unchanged.
      - text: $\frac{4\pm2\sqrt{10}}{3}$
        rationale: This divides by $a=3$ instead of by $2a=6$.
    explanation: |
      1. Translate to $3x^2=4x+2$, and get 0 on one side: $3x^2-4x-2=0$. So $a=3$, $b=-4$, and $c=-2$.
      2. The discriminant is $(-4)^2-4(3)(-2)=40$, and $\sqrt{40}=2\sqrt{10}$.
      3. The quadratic formula gives $x=\frac{4\pm2\sqrt{10}}{6}$.
      4. Divide both terms of the numerator, and the denominator, by 2 to get $\frac{2\pm\sqrt{10}}{3}$.

  - id: drill-math-quadratics-05
    conceptId: quadratics
    difficulty: 2
    stem: A mascot launches a T-shirt into the stands. Its height, $h$ feet above the floor, is modeled by $h=-16t^2+48t+5$, where $t$ is the number of seconds after launch. According to the model, what is the shirt's maximum height above the floor, in feet?
    choices:
      - text: $1.5$
        rationale: This is the time, in seconds, at which the shirt is highest, not its height.
      - text: $36$
        rationale: This is the rise above the launcher. It leaves out the starting height of 5 feet.
      - text: $41$
        correct: true
        rationale: At the vertex, $t=1.5$ and $h=-36+72+5=41$.
      - text: $53$
        rationale: This substitutes $t=1.5$ but does not square it, giving $-24+72+5$.
    explanation: |
      1. The coefficient of $t^2$ is negative, so the graph opens downward and its vertex is the maximum.
      2. The vertex is at $t=-\frac{b}{2a}=-\frac{48}{2(-16)}=1.5$ seconds.
      3. That tells you when, not how high. Substitute it into the model to find the height: $-16(1.5)^2+48(1.5)+5=41$ feet.

  - id: drill-math-quadratics-06
    conceptId: quadratics
    difficulty: 2
    stem: In the standard $(x,y)$ coordinate plane, the graph of $y=3x^2-24x+c$ touches the $x$-axis at exactly 1 point. What is the constant $c$?
    choices:
      - text: $-48$
        rationale: This writes the discriminant as $b^2+4ac$ and solves $576+12c=0$.
      - text: $4$
        rationale: This is the $x$-coordinate of the point where the graph touches the axis.
      - text: $16$
        rationale: This completes the square for $x^2-8x$ but does not multiply by the 3 that was factored out.
      - text: $48$
        correct: true
        rationale: The equation becomes $y=3(x-4)^2$, which is 0 only at $x=4$.
    explanation: |
      1. Exactly one $x$-intercept means that $3x^2-24x+c=0$ has exactly one real solution. That happens when the discriminant, $b^2-4ac$, equals 0.
      2. Substitute $a=3$ and $b=-24$ into the discriminant: $(-24)^2-4(3)c=0$.
      3. Simplify to $576=12c$, and divide both sides by 12 to get $c=48$.

  - id: drill-math-quadratics-07
    conceptId: quadratics
    difficulty: 2
    stem: A rectangular pond that measures 14 feet by 10 feet is surrounded by a deck of uniform width $x$ feet, as shown. The pond and the deck together cover 320 square feet. What is the value of $x$?
    figure:
      type: diagram
      description: A 14-foot by 10-foot rectangle is centered in a larger rectangle. The shaded border between them has width x on every side.
      elements:
        - { shape: polygon, points: [[0, 0], [20, 0], [20, 16], [0, 16]], fill: light }
        - { shape: polygon, points: [[3, 3], [17, 3], [17, 13], [3, 13]], fill: blank }
        - { shape: label, at: [10, 3], text: 14 ft, position: above }
        - { shape: label, at: [3, 8], text: 10 ft, position: right }
        - { shape: line, points: [[17, 8], [20, 8]], arrow: both }
        - { shape: label, at: [18.5, 8], text: $x$, position: above }
        - { shape: line, points: [[10, 13], [10, 16]], arrow: both }
        - { shape: label, at: [10, 14.5], text: $x$, position: right }
    choices:
      - text: $3$
        correct: true
        rationale: The outer rectangle is then 20 feet by 16 feet, or 320 square feet.
      - text: $3.75$
        rationale: This divides the deck's area, 180, by the pond's perimeter, 48, which ignores the four corner squares.
      - text: $6$
        rationale: This adds $x$ only once to each dimension. The deck extends on both sides of the pond.
      - text: $15$
        rationale: This reads the factor $x+15$ as the solution 15. That factor gives $-15$, which cannot be a width.
    explanation: |
      1. The deck adds $x$ feet at both ends of each dimension, so $(14+2x)(10+2x)=320$.
      2. Expand and subtract 320 to get $4x^2+48x-180=0$. Divide by 4: $x^2+12x-45=0$.
      3. Factor: $(x+15)(x-3)=0$. A width must be positive, so $x=3$.

      Faster: test the choices in the first equation. A width of 3 gives $20\cdot16=320$.

  - id: drill-math-quadratics-08
    conceptId: quadratics
    difficulty: 2
    stem: In the standard $(x,y)$ coordinate plane, which of the following gives all the values of $x$, and only those, for which the parabola $y=x^2$ lies below the line $y=2x+15$?
    choices:
      - text: $x<5$
        rationale: This uses only the positive boundary. To the left of $x=-3$, the parabola is above the line again.
      - text: $-5<x<3$
        rationale: This takes the numbers inside $(x-5)(x+3)$ as the boundaries instead of their opposites.
      - text: $-3<x<5$
        correct: true
        rationale: Between $-3$ and 5, the factors of $(x+3)(x-5)$ have opposite signs, so their product is negative.
      - text: $x<-3$ or $x>5$
        rationale: This chooses the intervals outside the boundaries, where the parabola is above the line.
    explanation: |
      1. "Below" means $x^2<2x+15$. Get 0 on one side: $x^2-2x-15<0$.
      2. Factor to $(x+3)(x-5)<0$. The product equals 0 at $-3$ and 5, so these are the boundaries.
      3. A quadratic with a positive leading coefficient is negative only between its zeros, so $-3<x<5$. To confirm, test $x=0$, which gives the true statement $0<15$.

  - id: drill-math-quadratics-09
    conceptId: quadratics
    difficulty: 3
    stem: For a constant $k$, the equation $2x^2-12x+k=0$ has solutions $r$ and $s$. Given that $r^2+s^2=22$, what is the value of $k$?
    choices:
      - text: $-14$
        rationale: This uses $-\frac{k}{2}$ for the product of the solutions. Only the formula for the sum has a negative sign.
      - text: $3.5$
        rationale: This divides 7 by 2 when solving $\frac{k}{2}=7$ instead of multiplying.
      - text: $7$
        rationale: This is the product $rs$. It would equal $k$ only if the leading coefficient were 1.
      - text: $14$
        correct: true
        rationale: The solutions are then $3\pm\sqrt{2}$, and their squares total 22.
    explanation: |
      1. The solutions of $ax^2+bx+c=0$ have a sum of $-\frac{b}{a}$ and a product of $\frac{c}{a}$. Here $r+s=6$ and $rs=\frac{k}{2}$.
      2. Connect these to the given fact by squaring the sum: $(r+s)^2=r^2+s^2+2rs$.
      3. Substitute the known values to get $36=22+2rs$, so $rs=7$.
      4. Then $\frac{k}{2}=7$, and $k=14$.

  - id: drill-math-quadratics-10
    conceptId: quadratics
    difficulty: 3
    stem: The parabolic arch shown has a vertical axis of symmetry and is 24 feet wide at level ground. A vertical post 4 feet from one end of the arch meets the arch at a height of 10 feet. What is the height, in feet, of the highest point of the arch?
    figure:
      type: diagram
      description: A parabolic arch spans 24 feet of level ground. A 10-foot vertical post stands 4 feet from the left end and touches the arch.
      elements:
        - { shape: line, points: [[-1.5, 0], [25.5, 0]] }
        - { shape: curve, expression: x*(24-x)/8, from: 0, to: 24 }
        - { shape: line, points: [[4, 0], [4, 10]] }
        - { shape: angle, points: [[24, 0], [4, 0], [4, 10]], right: true }
        - { shape: label, at: [4, 5], text: 10 ft, position: right }
        - { shape: label, at: [2, 0], text: 4 ft, position: below }
        - { shape: line, points: [[0, -3.8], [24, -3.8]], arrow: both }
        - { shape: label, at: [12, -3.8], text: 24 ft, position: below }
    choices:
      - text: $18$
        correct: true
        rationale: The arch follows $y=\frac{1}{8}x(24-x)$, which equals 18 at the center.
      - text: $22.5$
        rationale: This treats 10 feet as the drop from the top of the arch to the post and computes $10\left(\frac{12}{8}\right)^2$.
      - text: $30$
        rationale: This triples the height because the center is 3 times as far from the end, as if the arch were a straight line.
      - text: $90$
        rationale: This multiplies the height by $3^2$, as if the vertex of the parabola were at the end of the arch.
    explanation: |
      1. Put the origin at the left end of the arch. The zeros are then 0 and 24, so $y=ax(24-x)$ for some constant $a$.
      2. The top of the post is the point $(4,10)$. Substitute to get $10=a(4)(20)$, so $a=\frac{1}{8}$.
      3. The highest point is halfway between the zeros, at $x=12$. Its height is $\frac{1}{8}(12)(12)=18$ feet.

  - id: drill-math-quadratics-11
    conceptId: quadratics
    difficulty: 3
    stem: A skating rink sells 400 tickets a week at \$12 each. The manager predicts that each \$0.50 increase in the price will reduce weekly sales by 10 tickets. The rink's costs are a fixed amount each week plus \$2 per ticket sold. Based on this prediction, what ticket price maximizes weekly *profit*?
    choices:
      - text: $\$16$
        rationale: This price maximizes revenue. It ignores the cost of \$2 per ticket.
      - text: $\$17$
        correct: true
        rationale: Profit peaks after 10 increases of \$0.50, when 300 tickets earn \$15 each before fixed costs.
      - text: $\$22$
        rationale: This finds that 10 increases are best but adds \$10 to the price instead of 10 times \$0.50.
      - text: $\$27$
        rationale: This treats each increase as \$1 and maximizes $(10+n)(400-10n)$.
    explanation: |
      1. After $n$ increases, the rink sells $400-10n$ tickets and keeps $12+0.5n-2$ dollars from each.
      2. The fixed cost does not affect which price is best, so maximize $(10+0.5n)(400-10n)$.
      3. Do not expand. The factors are 0 at $n=-20$ and $n=40$, and the vertex is halfway between them, at $n=10$.
      4. The best price is $12+0.5(10)=17$ dollars.

  - id: drill-math-quadratics-12
    conceptId: quadratics
    difficulty: 3
    stem: For how many integer values of $m$ do the line $y=mx-4$ and the parabola $y=x^2+3x+5$ have NO points in common in the standard $(x,y)$ coordinate plane?
    choices:
      - text: $3$
        rationale: This combines the constants as $5-4=1$ instead of $5+4=9$ and solves $(3-m)^2<4$.
      - text: $8$
        rationale: This counts only the positive values of $m$. The slopes $-2$, $-1$, and 0 also work.
      - text: $11$
        correct: true
        rationale: The discriminant is negative for the integers from $-2$ through 8.
      - text: $13$
        rationale: This includes $-3$ and 9. For those slopes the discriminant is 0, so the line touches the parabola.
    explanation: |
      1. A common point would satisfy $x^2+3x+5=mx-4$, which rearranges to $x^2+(3-m)x+9=0$.
      2. This equation has no real solution when its discriminant is negative: $(3-m)^2-36<0$.
      3. So $|3-m|<6$. In other words, $m$ is less than 6 units from 3, and $-3<m<9$.
      4. The integers from $-2$ through 8 make 11 values.
