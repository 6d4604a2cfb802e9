conceptId: averages-charts
body: |
  ## The rule

  All three of these skills begin with one question: **what is the total?**

  **Averages.** The mean is the total divided by the count. Harder questions run that backward, so the moment you are given a mean, turn it into a total:

  **total = mean × count**

  **Charts.** Read the labels and the scale before you read the data. One gridline may stand for 2, 5, or 1,000. In a circle graph, the total is 100%, or 360°.

  **Probability.** When outcomes are equally likely, divide the number you want by the total number. With 3 winning tickets and 7 losing tickets, the probability of winning is $\frac{3}{10}$, not $\frac{3}{7}$. The probability of *not* winning is what remains, $1-\frac{3}{10}=\frac{7}{10}$.

  ## Worked example

  *The graph shows how many pages you read on 4 days. How many must you read on Friday to average 30 pages per day for all 5 days?*

  ![](pages)

  1. Check the scale. The gridlines are 5 pages apart, so the bars show 25, 35, 15, and 30.
  2. Find the total you have: $25+35+15+30=105$.
  3. Find the total you need: $30\cdot5=150$.
  4. Subtract: $150-105=45$ pages.

  To check, compare each day with 30. You were 5 under, 5 over, 15 under, and even, so Friday must be 15 over.

  ## The usual trap

  You average two averages. If 10 students average 90 and 30 students average 70, the overall mean is not 80, because the larger group pulls harder. Go back to totals:

  $\frac{10(90)+30(70)}{40}=75$

  A combined mean always lands closer to the mean of the bigger group. That fact alone can often rule out two choices before you calculate anything.
figures:
  pages:
    type: bar-graph
    description: Bar graph of pages read by day. Monday has 25, Tuesday 35, Wednesday 15 and Thursday 30.
    xAxis: { categories: [Mon, Tue, Wed, Thu] }
    yAxis: { label: Pages read, min: 0, max: 40, step: 10, minorStep: 5 }
    series:
      - { values: [25, 35, 15, 30] }
