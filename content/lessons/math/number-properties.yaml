conceptId: number-properties
body: |
  ## The rule

  When you see *factor*, *multiple* or *divisible*, break the numbers into primes. Split each number any way you like, and keep splitting until only primes are left.

  ![](factor-tree)

  The primes answer most questions:

  - **Greatest common factor (GCF):** take only the shared primes, each to its *lower* power. Use it to split things into equal groups.
  - **Least common multiple (LCM):** take every prime, each to its *higher* power. Use it to find when cycles line up.
  - **Number of factors:** add 1 to each exponent and multiply. So 90 has $2\cdot3\cdot2=12$ positive factors.
  - **Perfect squares** have only even exponents. In perfect cubes, every exponent is a multiple of 3.

  A **rational** number is a ratio of integers, so its decimal ends or repeats. Numbers such as $\pi$ and $\sqrt{7}$ do neither, and are **irrational**.

  ## Worked example

  *One buoy flashes every 24 seconds and another every 90 seconds. They have just flashed together. When will they next flash together?*

  1. Two cycles must line up, so you need the LCM.
  2. Factor: $24=2^3\cdot3$ and $90=2\cdot3^2\cdot5$.
  3. Take the higher power of each prime: $2^3\cdot3^2\cdot5=360$ seconds.

  Check the size of your answer. An LCM is never less than either number, and a GCF is never greater.

  ## The usual trap

  When a question asks what *must* be true, it is tempting to test one friendly number and stop. But one example cannot prove a statement, while one counterexample sinks it. The claim $x^2>x$ looks fine for 3 and fails for 0.5.

  Try a negative, a fraction, 0 and 1 whenever the question allows them. And remember the special cases: 0 is even, 1 is not prime, and 2 is the only even prime.
figures:
  factor-tree:
    type: diagram
    caption: 90 = 2 × 3² × 5
    description: Factor tree in which 90 splits into 9 and 10, 9 splits into 3 and 3, and 10 splits into 2 and 5. The four primes are circled.
    elements:
      - { shape: label, at: [0, 4], text: $90$ }
      - { shape: line, points: [[-0.45, 3.6], [-2, 2.4]] }
      - { shape: line, points: [[0.45, 3.6], [2, 2.4]] }
      - { shape: label, at: [-2.4, 2], text: $9$ }
      - { shape: label, at: [2.4, 2], text: $10$ }
      - { shape: line, points: [[-2.7, 1.5], [-3.3, 0.5]] }
      - { shape: line, points: [[-2.1, 1.5], [-1.5, 0.5]] }
      - { shape: line, points: [[2.1, 1.5], [1.5, 0.5]] }
      - { shape: line, points: [[2.7, 1.5], [3.3, 0.5]] }
      - { shape: circle, center: [-3.6, 0], radius: 0.5, fill: light, accent: true }
      - { shape: circle, center: [-1.2, 0], radius: 0.5, fill: light, accent: true }
      - { shape: circle, center: [1.2, 0], radius: 0.5, fill: light, accent: true }
      - { shape: circle, center: [3.6, 0], radius: 0.5, fill: light, accent: true }
      - { shape: label, at: [-3.6, 0], text: $3$ }
      - { shape: label, at: [-1.2, 0], text: $3$ }
      - { shape: label, at: [1.2, 0], text: $2$ }
      - { shape: label, at: [3.6, 0], text: $5$ }
