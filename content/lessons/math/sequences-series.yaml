conceptId: sequences-series
body: |
  ## The rule

  First ask how you get from one term to the next.

  An **arithmetic** sequence *adds* the same difference, $d$, each time:

  $a_n=a_1+(n-1)d$

  A **geometric** sequence *multiplies* by the same ratio, $r$, each time:

  $a_n=a_1\cdot r^{n-1}$

  A **series** is a sum of terms. Three formulas cover nearly every question:

  - **Arithmetic:** average the first and last terms, then multiply by the number of terms. $S_n=n\cdot\frac{a_1+a_n}{2}$
  - **Geometric:** $S_n=a_1\cdot\frac{1-r^n}{1-r}$
  - **Infinite geometric**, only when $|r|<1$: $S=\frac{a_1}{1-r}$

  Do not let notation slow you down. In a recursive rule, $a_{n-1}$ just means "the term before." The symbol $\sum$ means "substitute each integer from the lower number to the upper one, and add." When only a few terms are involved, write them out.

  ## Worked example

  *In an arithmetic sequence, the 3rd term is 11 and the 8th term is 26. What is the sum of the first 20 terms?*

  1. From term 3 to term 8 is 5 steps, and the value rises 15. So $d=3$.
  2. Go back 2 steps from term 3: $a_1=11-6=5$.
  3. Go forward 19 steps from term 1: $a_{20}=5+19(3)=62$.
  4. The sum is $20\cdot\frac{5+62}{2}=670$.

  ## The usual trap

  **Count steps, not terms.** You start on the first term, so reaching the 20th takes only 19 steps.

  ![](steps)

  The same trap runs in reverse. From 5 to 62 by threes is $57\div3=19$ steps, so the list has 20 terms. Expect a wrong choice that is off by exactly one step.
figures:
  steps:
    type: diagram
    caption: Five terms have only four steps between them.
    description: The terms 5, 8, 11, 14, and 17 in a row, joined by four arrows that are each labeled plus 3.
    elements:
      - { shape: label, at: [0, 0], text: $5$ }
      - { shape: label, at: [3, 0], text: $8$ }
      - { shape: label, at: [6, 0], text: $11$ }
      - { shape: label, at: [9, 0], text: $14$ }
      - { shape: label, at: [12, 0], text: $17$ }
      - { shape: line, points: [[0.7, 0], [2.3, 0]], arrow: end, accent: true }
      - { shape: line, points: [[3.7, 0], [5.3, 0]], arrow: end, accent: true }
      - { shape: line, points: [[6.7, 0], [8.3, 0]], arrow: end, accent: true }
      - { shape: line, points: [[9.7, 0], [11.3, 0]], arrow: end, accent: true }
      - { shape: label, at: [1.4, 0.1], text: $+3$, position: above }
      - { shape: label, at: [4.4, 0.1], text: $+3$, position: above }
      - { shape: label, at: [7.4, 0.1], text: $+3$, position: above }
      - { shape: label, at: [10.4, 0.1], text: $+3$, position: above }
