conceptId: exponentials-logarithms
body: |
  ## The rule

  A linear function adds the same amount at each step. An **exponential** function multiplies by the same amount:

  $y=a\cdot b^t$

  Here $a$ is the starting value and $b$ is the multiplier. Growing 7% means $b=1.07$. Shrinking 7% means $b=0.93$. The exponent counts how many times you multiply, so doubling every 5 years is $2^{t/5}$.

  **A logarithm is an exponent.** Read $\log_2 8$ as "2 to what power is 8?"

  $\log_b x=y$ means $b^y=x$

  ![](powers)

  Plain $\log$ has base 10, and $\ln$ has base $e$. Because logarithms are exponents, they follow the exponent rules:

  - **Product:** $\log(xy)=\log x+\log y$
  - **Quotient:** $\log\frac xy=\log x-\log y$
  - **Power:** $\log x^n=n\log x$
  - **Change of base:** $\log_b x=\frac{\log x}{\log b}$

  When the unknown is in an exponent, write both sides with the same base and match the exponents. If you cannot, isolate the power and take a logarithm.

  ## Worked example

  *Solve $\log_6 x+\log_6(x+5)=2$.*

  1. Combine with the product rule: $\log_6(x^2+5x)=2$.
  2. Rewrite without the logarithm: $x^2+5x=6^2$.
  3. Subtract 36 and factor: $(x+9)(x-4)=0$.
  4. Check both results in the original equation. A logarithm accepts only positive inputs, so $-9$ fails and $x=4$.

  ## The usual trap

  There is **no rule for the logarithm of a sum**. You cannot split $\log(x+y)$ into $\log x+\log y$.

  If you are unsure of a rule, test it with powers of 10. Here $\log10+\log10=2$, which is $\log100$ and certainly not $\log20$.
figures:
  powers:
    type: table
    caption: Each row states one fact in two ways.
    rows:
      - [Power, Logarithm]
      - ['$2^3=8$', '$\log_2 8=3$']
      - ['$2^0=1$', '$\log_2 1=0$']
      - ['$2^{-2}=\frac14$', '$\log_2\frac14=-2$']
