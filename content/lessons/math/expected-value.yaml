conceptId: expected-value
body: |
  ## The rule

  **Expected value** is the average result you would get if you repeated a chance process many times. To find it, **multiply each value by its probability, then add.**

  ![](spinner)

  For this spinner, the expected number of points is

  $0\left(\frac{1}{2}\right)+4\left(\frac{1}{4}\right)+10\left(\frac{1}{4}\right)=3.5$

  If the formula slips your mind, imagine 4 perfectly typical spins: 0, 0, 4, and 10. That is 14 points in 4 spins, or 3.5 per spin. No single spin ever scores 3.5, and that is fine. An average need not be a possible result, so do not round it.

  Three facts handle most variations:

  - The probabilities must total 1. Use that to find a missing one.
  - Over $n$ tries, the expected total is $n$ times the expected value of one try.
  - A game is **fair** when the expected net gain is 0.

  ## Worked example

  *You pay \$3 to roll a fair number cube. A 6 wins \$9, a 4 or 5 wins \$3, and anything else wins nothing. What is your expected net gain?*

  1. Pair each prize with its probability: \$9 with $\frac{1}{6}$, \$3 with $\frac{2}{6}$, and \$0 with $\frac{3}{6}$.
  2. Multiply and add: $\frac{9}{6}+\frac{6}{6}+0=2.5$. The expected prize is \$2.50.
  3. You pay every time, win or lose, so subtract the whole cost: $2.50-3=-0.50$.

  On average, you lose 50 cents per play.

  ## The usual trap

  You average the possible values as though they were equally likely. For the spinner, $\frac{0+4+10}{3}\approx4.7$ is too high, because 0 comes up twice as often as either other score. Likely values must count for more.

  Then reread the question. If it says *net gain* or *profit*, the expected prize will be among the choices, but you still have a cost to subtract.
figures:
  spinner:
    type: diagram
    caption: Each score counts in proportion to its share of the spinner.
    description: Spinner with one half marked 0 points, one quarter marked 4 points and one quarter marked 10 points.
    elements:
      - { shape: circle, center: [0, 0], radius: 4 }
      - { shape: arc, center: [0, 0], radius: 4, from: 0, to: 90, fill: light }
      - { shape: arc, center: [0, 0], radius: 4, from: 270, to: 360, fill: shaded }
      - { shape: line, points: [[0, 0], [-1.5, 2.4]], arrow: end, accent: true }
      - { shape: point, at: [0, 0] }
      - { shape: label, at: [-2.1, -0.3], text: 0 points }
      - { shape: label, at: [1.8, 1.5], text: 4 points }
      - { shape: label, at: [1.8, -1.4], text: 10 points }
