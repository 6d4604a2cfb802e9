conceptId: compound-probability
body: |
  ## The rule

  One small word in the question tells you what to do.

  - **And:** multiply. If the first event changes the situation, as drawing without replacement does, update the second probability. If it has no effect, the events are *independent*.
  - **Or:** add, then subtract the probability of both, so the overlap counts only once. *Mutually exclusive* events have no overlap to subtract.
  - **At least one:** find the probability of *none*, and subtract it from 1.
  - **Given:** shrink the group. Set aside everyone who does not meet the condition, and use the number left as your denominator.

  When something happens in stages, sketch a tree. Multiply along each path, then add the paths you want.

  ## Worked example

  *A bowl holds 3 sweet cherries and 2 sour cherries that look alike. You eat 2 at random. What is the probability that you get one of each kind?*

  ![](tree)

  1. Sweet and then sour has probability $\frac{3}{5}\cdot\frac{2}{4}=\frac{6}{20}$. The second denominator is 4 because one cherry is gone.
  2. The other order counts too. Sour and then sweet has probability $\frac{2}{5}\cdot\frac{3}{4}=\frac{6}{20}$.
  3. Add the two paths: $\frac{12}{20}=\frac{3}{5}$.

  ## The usual trap

  You divide by the wrong total. Suppose a class of 30 has 12 band members and 10 athletes, and 4 students are in both groups.

  - The probability that a *student* is in both groups is $\frac{4}{30}$.
  - The probability that a *band member* is an athlete is $\frac{4}{12}$.
  - The probability that an *athlete* is in the band is $\frac{4}{10}$.

  Expect to see all three among the choices. Find the words that say who is being picked, and write that denominator first.
figures:
  tree:
    type: diagram
    caption: Two paths give one cherry of each kind.
    description: Tree diagram. The first cherry is sweet with probability 3/5 or sour with probability 2/5. After sweet, the second is sweet with probability 2/4 or sour with 2/4. After sour, it is sweet with 3/4 or sour with 1/4.
    elements:
      - { shape: line, points: [[0, 0], [3, 1.8]], accent: true }
      - { shape: line, points: [[0, 0], [3, -1.8]], accent: true }
      - { shape: line, points: [[5.2, 1.8], [8.2, 2.7]] }
      - { shape: line, points: [[5.2, 1.8], [8.2, 0.9]], accent: true }
      - { shape: line, points: [[5.2, -1.8], [8.2, -0.9]], accent: true }
      - { shape: line, points: [[5.2, -1.8], [8.2, -2.7]] }
      - { shape: label, at: [4.1, 1.8], text: Sweet }
      - { shape: label, at: [4.1, -1.8], text: Sour }
      - { shape: label, at: [9.3, 2.7], text: Sweet }
      - { shape: label, at: [9.3, 0.9], text: Sour }
      - { shape: label, at: [9.3, -0.9], text: Sweet }
      - { shape: label, at: [9.3, -2.7], text: Sour }
      - { shape: label, at: [1.1, 1.4], text: 3/5 }
      - { shape: label, at: [1.1, -1.4], text: 2/5 }
      - { shape: label, at: [6.5, 2.75], text: 2/4 }
      - { shape: label, at: [6.5, 0.85], text: 2/4 }
      - { shape: label, at: [6.5, -0.85], text: 3/4 }
      - { shape: label, at: [6.5, -2.75], text: 1/4 }
