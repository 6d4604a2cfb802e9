conceptId: exponents-radicals
body: |
  ## The rule

  An exponent counts factors. The product $x^2\cdot x^3$ is two factors of $x$ next to three more, so it is $x^5$. If you ever blank on a rule, write out a tiny case like that one and count.

  ![](exponent-rules)

  Read a negative exponent as "take the reciprocal." It never changes the sign of the value. Read a fractional exponent as "power over root," and take the root first to keep the numbers small: $8^{2/3}=2^2=4$.

  To simplify a square root, pull out a perfect square: $\sqrt{72}=\sqrt{36}\cdot\sqrt{2}=6\sqrt{2}$. Matching radicals combine as like terms, so $6\sqrt{2}+\sqrt{2}=7\sqrt{2}$. To clear a denominator such as $\sqrt{3}+1$, multiply the top and bottom by its **conjugate**, $\sqrt{3}-1$.

  ## Worked example

  *What value of $x$ satisfies $8^{x-1}=4^{x+2}$?*

  1. You can compare exponents only when the bases match. Write both sides as powers of 2: $(2^3)^{x-1}=(2^2)^{x+2}$.
  2. Multiply the exponents, distributing fully: $2^{3x-3}=2^{2x+4}$.
  3. Set the exponents equal: $3x-3=2x+4$, so $x=7$.

  Whenever you see 4, 8 and 32, or 9, 27 and 81, look for the common base.

  ## The usual trap

  Powers and roots distribute over multiplication, but **not over addition**. The root $\sqrt{9+16}$ is $\sqrt{25}=5$, not $3+4$. Likewise, $2^5+2^5$ is not $2^{10}$.

  When powers are added, factor instead: $2^5+2^5=2\cdot2^5=2^6$.
figures:
  exponent-rules:
    type: table
    caption: For positive x and y
    rows:
      - [Operation, Rule]
      - [Multiply, '$x^a\cdot x^b=x^{a+b}$']
      - [Divide, '$\frac{x^a}{x^b}=x^{a-b}$']
      - [Power of a power, '$(x^a)^b=x^{ab}$']
      - [Power of a product, '$(xy)^a=x^ay^a$']
      - [Zero exponent, '$x^0=1$']
      - [Negative exponent, '$x^{-a}=\frac{1}{x^a}$']
      - [Fractional exponent, '$x^{a/b}=\sqrt[b]{x^a}$']
