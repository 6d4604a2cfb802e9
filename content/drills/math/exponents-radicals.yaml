subject: math
questions:
  - id: drill-math-exponents-radicals-01
    conceptId: exponents-radicals
    difficulty: 1
    stem: Which of the following expressions is the square of $5a^3b^4$?
    choices:
      - text: $10a^6b^8$
        rationale: This doubles the coefficient instead of squaring it.
      - text: $25a^6b^8$
        correct: true
        rationale: The coefficient is squared, and each exponent is multiplied by 2.
      - text: $25a^5b^6$
        rationale: This adds 2 to each exponent. A power of a power multiplies the exponents.
      - text: $25a^9b^{16}$
        rationale: This squares the exponents instead of multiplying them by 2.
    explanation: |
      1. The square is $(5a^3b^4)^2$. The outer exponent applies to every factor inside the parentheses, including the coefficient.
      2. Square the coefficient: $5^2=25$.
      3. To raise a power to a power, multiply the exponents: $(a^3)^2=a^6$ and $(b^4)^2=b^8$. Together, the three factors give $25a^6b^8$.

  - id: drill-math-exponents-radicals-02
    conceptId: exponents-radicals
    difficulty: 1
    stem: A sample with a volume of $2.1\times10^{-3}$ liter contains $8.4\times10^7$ yeast cells. How many yeast cells per liter is this?
    choices:
      - text: $2.5\times10^{-11}$
        rationale: This divides the volume by the number of cells, which gives liters per cell.
      - text: $4.0\times10^4$
        rationale: This computes the exponent as $7-3$. The exponent being subtracted is $-3$.
      - text: $4.0\times10^{10}$
        correct: true
        rationale: The coefficients divide to 4.0, and the exponent is $7-(-3)=10$.
      - text: $6.3\times10^{10}$
        rationale: This subtracts the coefficients along with the exponents. The coefficients must be divided.
    explanation: |
      1. "Cells per liter" means the number of cells divided by the number of liters.
      2. Divide the coefficients: $8.4\div2.1=4.0$.
      3. Divide the powers of 10 by subtracting their exponents: $7-(-3)=10$. The result is $4.0\times10^{10}$.

      As a check, a whole liter must hold far more cells than this small sample does.

  - id: drill-math-exponents-radicals-03
    conceptId: exponents-radicals
    difficulty: 1
    stem: What is the value of $t^{-2}$ when $t=\frac{2}{5}$?
    choices:
      - text: $-\frac{4}{5}$
        rationale: This multiplies $t$ by $-2$ instead of raising it to that power.
      - text: $-\frac{4}{25}$
        rationale: This treats the negative exponent as a negative sign. It calls for a reciprocal instead.
      - text: $\frac{4}{25}$
        rationale: This squares $t$ but never takes the reciprocal.
      - text: $\frac{25}{4}$
        correct: true
        rationale: The reciprocal of $t$ is $\frac{5}{2}$, and this is its square.
    explanation: |
      1. A negative exponent tells you to take the reciprocal of the base. It does not change the sign of the value.
      2. Flip the fraction and make the exponent positive: $\left(\frac{2}{5}\right)^{-2}=\left(\frac{5}{2}\right)^2$.
      3. Square both the numerator and the denominator to get $\frac{25}{4}$.

  - id: drill-math-exponents-radicals-04
    conceptId: exponents-radicals
    difficulty: 2
    stem: Two square tiles with areas of 125 square inches and 20 square inches stand side by side, as shown. What is $d$, the difference in their heights, in inches?
    figure:
      type: diagram
      description: A square of area 125 square inches and a square of area 20 square inches stand side by side on one line. The vertical distance from the top of the smaller square to the level of the top of the larger square is d.
      elements:
        - { shape: polygon, points: [[0, 0], [11.18, 0], [11.18, 11.18], [0, 11.18]], fill: light }
        - { shape: polygon, points: [[11.18, 0], [15.65, 0], [15.65, 4.47], [11.18, 4.47]], fill: light }
        - { shape: line, points: [[11.18, 11.18], [15.65, 11.18]], dashed: true }
        - { shape: line, points: [[13.4, 4.6], [13.4, 11.05]], arrow: both }
        - { shape: label, at: [13.4, 7.8], text: $d$, position: right }
        - { shape: label, at: [5.59, 5.59], text: 125 in² }
        - { shape: label, at: [13.42, 2.24], text: 20 in² }
    choices:
      - text: $3\sqrt{5}$
        correct: true
        rationale: The heights are $5\sqrt{5}$ inches and $2\sqrt{5}$ inches.
      - text: $\sqrt{105}$
        rationale: This subtracts the areas before taking the root. Square roots do not distribute over subtraction.
      - text: $7\sqrt{5}$
        rationale: This adds the side lengths, which gives the combined width of the tiles.
      - text: $21\sqrt{5}$
        rationale: This moves 25 and 4 outside the radicals without taking their square roots.
    explanation: |
      1. The side of a square is the square root of its area, so the heights are $\sqrt{125}$ and $\sqrt{20}$ inches.
      2. Pull a perfect square out of each: $\sqrt{25\cdot5}=5\sqrt{5}$ and $\sqrt{4\cdot5}=2\sqrt{5}$.
      3. The radicals now match, so subtract them as like terms: $5\sqrt{5}-2\sqrt{5}=3\sqrt{5}$.

  - id: drill-math-exponents-radicals-05
    conceptId: exponents-radicals
    difficulty: 2
    stem: For all $x>0$, the product $\sqrt[4]{x^3}\cdot\sqrt[3]{x}$ is equal to $x^p$. What is the value of $p$?
    choices:
      - text: $\frac{1}{4}$
        rationale: This multiplies the exponents $\frac{3}{4}$ and $\frac{1}{3}$. Multiplying powers of one base adds their exponents.
      - text: $\frac{13}{12}$
        correct: true
        rationale: The exponents are $\frac{3}{4}$ and $\frac{1}{3}$, and this is their sum.
      - text: $\frac{15}{4}$
        rationale: This converts the first radical correctly but writes $\sqrt[3]{x}$ as $x^3$.
      - text: $\frac{13}{3}$
        rationale: This writes both exponents as root over power and adds $\frac{4}{3}+3$. The root belongs in the denominator.
    explanation: |
      1. Rewrite each radical with a fractional exponent, putting the power over the root: $\sqrt[4]{x^3}=x^{3/4}$ and $\sqrt[3]{x}=x^{1/3}$.
      2. The bases match and the powers are multiplied, so add the exponents.
      3. Use a common denominator of 12 to find the sum: $p=\frac{9}{12}+\frac{4}{12}=\frac{13}{12}$.

  - id: drill-math-exponents-radicals-06
    conceptId: exponents-radicals
    difficulty: 2
    stem: For what real number $x$ are $9^{x+4}$ and $27^{2x}$ equal?
    choices:
      - text: $1$
        rationale: This writes $2(x+4)$ as $2x+4$. The 2 multiplies the whole exponent.
      - text: $2$
        correct: true
        rationale: The expressions become $9^6$ and $27^4$, and both equal $3^{12}$.
      - text: $4$
        rationale: This sets $x+4=2x$ while the bases are still different.
      - text: $12$
        rationale: This swaps the conversions, using $3^3$ for 9 and $3^2$ for 27, and solves $3x+12=4x$.
    explanation: |
      1. You can compare exponents only when the bases match. Both bases here are powers of 3, since $9=3^2$ and $27=3^3$.
      2. Substitute and multiply the exponents: $3^{2x+8}=3^{6x}$.
      3. Now set the exponents equal to each other: $2x+8=6x$. That gives $8=4x$, so $x=2$.

  - id: drill-math-exponents-radicals-07
    conceptId: exponents-radicals
    difficulty: 2
    stem: |
      For all nonzero $x$ and $y$, which of the following is equivalent to this expression?

      $\left(\frac{6x^{-2}y^5}{2x^3y^{-1}}\right)^{-2}$
    choices:
      - text: $\frac{1}{9x^2y^8}$
        rationale: This adds the exponents while dividing, which gives $3xy^4$ inside the parentheses. Dividing subtracts them.
      - text: $\frac{3x^{10}}{y^{12}}$
        rationale: This applies the outer exponent to the variables but not to the coefficient 3.
      - text: $\frac{x^{10}}{9y^{12}}$
        correct: true
        rationale: The quotient is $3x^{-5}y^6$, and each of its factors is raised to the power $-2$.
      - text: $\frac{9y^{12}}{x^{10}}$
        rationale: This squares the quotient but ignores the negative sign of the outer exponent.
    explanation: |
      1. Simplify inside the parentheses first. Divide the coefficients and subtract the exponents: $-2-3=-5$ for $x$ and $5-(-1)=6$ for $y$. The quotient is $3x^{-5}y^6$.
      2. Raise every factor to the power $-2$ to get $3^{-2}x^{10}y^{-12}$.
      3. Move the factors with negative exponents to the denominator: $\frac{x^{10}}{9y^{12}}$.

  - id: drill-math-exponents-radicals-08
    conceptId: exponents-radicals
    difficulty: 2
    stem: A rectangle has an area of 12 square meters and a length of $(\sqrt{7}+2)$ meters. What is its width, in meters?
    choices:
      - text: $4\sqrt{7}-8$
        correct: true
        rationale: Multiplying $4(\sqrt{7}-2)$ by the length gives $4(7-4)=12$.
      - text: $12\sqrt{7}-24$
        rationale: This multiplies the numerator by the conjugate but drops the new denominator, 3.
      - text: $\frac{12\sqrt{7}}{7}+6$
        rationale: This divides 12 by $\sqrt{7}$ and by 2 separately. A denominator cannot be split at a plus sign.
      - text: $4\sqrt{7}+8$
        rationale: This multiplies the denominator by $\sqrt{7}-2$ but the numerator by $\sqrt{7}+2$. Both need the same factor.
    explanation: |
      1. The width is the area divided by the length: $\frac{12}{\sqrt{7}+2}$.
      2. To clear the radical, multiply the numerator and the denominator by the conjugate, $\sqrt{7}-2$. The denominator becomes a difference of squares, $7-4=3$.
      3. Simplify: $\frac{12(\sqrt{7}-2)}{3}=4\sqrt{7}-8$.

      With a calculator, you can instead find the width, about 2.58, and match the decimal.

  - id: drill-math-exponents-radicals-09
    conceptId: exponents-radicals
    difficulty: 3
    stem: |
      What value of $k$ makes this equation true?

      $\sqrt{9^{150}+9^{150}+9^{150}}=27^k$
    choices:
      - text: $\frac{151}{6}$
        rationale: This writes $3\cdot9^{150}$ as $3^{151}$ without first converting $9^{150}$ to $3^{300}$.
      - text: $\frac{301}{6}$
        correct: true
        rationale: The sum is $3^{301}$. The square root halves that exponent, and the base 27 divides it by 3.
      - text: $\frac{151}{3}$
        rationale: This takes the square root of each term separately and gets $3\cdot3^{150}$. Roots do not distribute over addition.
      - text: $150$
        rationale: This adds the exponents to get $9^{450}$, which is the product of the three terms, not their sum.
    explanation: |
      1. No exponent rule covers a sum, so turn it into a product. Three equal terms make $3\cdot9^{150}$.
      2. Convert to base 3: $3\cdot(3^2)^{150}=3^{301}$.
      3. A square root halves the exponent, so the left side is $3^{301/2}$. The right side is $(3^3)^k=3^{3k}$.
      4. Set the exponents equal: $3k=\frac{301}{2}$, so $k=\frac{301}{6}$.

  - id: drill-math-exponents-radicals-10
    conceptId: exponents-radicals
    difficulty: 3
    stem: |
      Given real numbers $a$ and $b$ such that $a<0<b$, which of the following must equal this sum?

      $\sqrt{4a^2}+\sqrt[3]{a^3}+\sqrt{(a-b)^2}$
    choices:
      - text: $4a-b$
        rationale: This cancels every root with its power. Both $2a$ and $a-b$ are negative, so neither can be the value of a square root.
      - text: $-b$
        rationale: This handles the first two terms correctly but uses $a-b$, a negative number, for the last square root.
      - text: $b-2a$
        correct: true
        rationale: The three terms equal $-2a$, $a$, and $b-a$.
      - text: $b-4a$
        rationale: This makes the cube root positive too. The cube root of a negative number is negative, so it equals $a$.
    explanation: |
      1. A square root is never negative, so $\sqrt{4a^2}=|2a|$. Because $a$ is negative, that equals $-2a$.
      2. A cube root keeps the sign, so $\sqrt[3]{a^3}=a$.
      3. Since $a<b$, the difference $a-b$ is negative. So $\sqrt{(a-b)^2}=b-a$.
      4. Add: $-2a+a+b-a=b-2a$.

      Faster: try $a=-1$ and $b=3$. The sum is $2-1+4=5$, and only $b-2a$ gives 5.

  - id: drill-math-exponents-radicals-11
    conceptId: exponents-radicals
    difficulty: 3
    stem: For a real number $x$, let $p=4^x$ and $q=27^x$. Which of the following gives $18^{x+1}$ in terms of $p$ and $q$?
    choices:
      - text: $18p^{1/2}q^{2/3}$
        correct: true
        rationale: The power equals $18\cdot2^x\cdot9^x$, where $2^x=p^{1/2}$ and $9^x=q^{2/3}$.
      - text: $18p^{1/2}q^{1/3}$
        rationale: This includes only one of the two factors of 3 in the base, so it equals $18\cdot6^x$.
      - text: $18p^2q^{3/2}$
        rationale: This inverts both exponents. Since $p$ is the square of $2^x$, you need the square root of $p$, not its square.
      - text: $18+p^{1/2}q^{2/3}$
        rationale: This splits $18^{x+1}$ into $18^x+18$. Adding 1 to the exponent multiplies the value by 18.
    explanation: |
      1. Split the exponent and factor the base: $18^{x+1}=18\cdot18^x=18\cdot2^x\cdot(3^x)^2$.
      2. Since $p=4^x=(2^x)^2$, take a square root to get $2^x=p^{1/2}$.
      3. Since $q=27^x=(3^x)^3$, take a cube root to get $3^x=q^{1/3}$. Its square is $q^{2/3}$.
      4. Substitute: $18p^{1/2}q^{2/3}$.

      Faster: let $x=1$, so that $p=4$ and $q=27$, and find the expression that equals $18^2=324$.

  - id: drill-math-exponents-radicals-12
    conceptId: exponents-radicals
    difficulty: 3
    stem: Let $a=2^{1{,}400}$, $b=3^{800}$, and $c=5^{600}$. Which of the following orders these numbers from least to greatest?
    choices:
      - text: $a<b<c$
        rationale: This compares only the bases, which is valid only when the exponents match.
      - text: $c<b<a$
        rationale: This compares only the exponents, which is valid only when the bases match.
      - text: $b<a<c$
        rationale: This multiplies each base by its exponent and compares 2,400, 2,800, and 3,000.
      - text: $b<c<a$
        correct: true
        rationale: In this order, the numbers are $81^{200}$, $125^{200}$, and $128^{200}$.
    explanation: |
      1. These numbers overflow most calculators, and their bases are different primes. Make the exponents match instead. The greatest common factor of the exponents is 200.
      2. Rewrite each number as a power of a power: $a=(2^7)^{200}$, $b=(3^4)^{200}$, and $c=(5^3)^{200}$.
      3. With equal exponents, the bases decide. Since $81<125<128$, the order is $b<c<a$.
