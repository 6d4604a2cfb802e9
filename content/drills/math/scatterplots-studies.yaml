subject: math
questions:
  - id: drill-math-scatterplots-studies-01
    conceptId: scatterplots-studies
    difficulty: 1
    stem: The scatterplot shows the age and the battery life of each of 10 cordless drills. Which of the following best describes the association between age and battery life?
    figure:
      type: line-graph
      description: Scatterplot of battery life in minutes by age in months, with points (4, 54), (8, 53), (12, 46), (16, 45), (20, 38), (24, 39), (28, 31), (32, 30), (36, 23) and (40, 22).
      xAxis: { label: Age (months), min: 0, max: 50, step: 10 }
      yAxis: { label: Battery life (min), min: 0, max: 60, step: 10 }
      series:
        - { style: scatter, points: [[4, 54], [8, 53], [12, 46], [16, 45], [20, 38], [24, 39], [28, 31], [32, 30], [36, 23], [40, 22]] }
    choices:
      - text: Strong and positive
        rationale: The values are all positive, but a positive association means that the points rise from left to right.
      - text: Weak and positive
        rationale: This focuses on the one small rise between neighboring points instead of the overall downward trend.
      - text: Strong and negative
        correct: true
        rationale: The points fall from left to right and stay close to a line.
      - text: Weak and negative
        rationale: This treats any scatter as weakness. In a weak association, the points form a loose cloud.
    explanation: |
      1. Find the direction by reading from left to right. As age increases, battery life decreases, so the association is negative.
      2. Find the strength by imagining a line through the middle of the points. Every point would be very close to that line, so the association is strong.

  - id: drill-math-scatterplots-studies-02
    conceptId: scatterplots-studies
    difficulty: 1
    stem: A vendor plotted the number of cups of hot cider she sold each day, $y$, against that day's high temperature, $x$ degrees Fahrenheit. The line of best fit is $y=-2.5x+140$. How many cups does the line predict she will sell on a day with a high of 44°F?
    choices:
      - text: $30$
        correct: true
        rationale: Substituting 44 for $x$ gives $-110+140=30$.
      - text: $38.4$
        rationale: This substitutes 44 for $y$ and solves for $x$, but the temperature is $x$.
      - text: $110$
        rationale: This stops at $2.5(44)$, the amount that must be subtracted from 140.
      - text: $250$
        rationale: This drops the negative sign of the slope and computes $110+140$.
    explanation: |
      1. Match the given number to its variable. The temperature is $x$, so $x=44$.
      2. Substitute it into the equation of the line: $y=-2.5(44)+140$.
      3. The result is $-110+140=30$ cups. Actual sales on such a day may differ, because the line gives only a prediction.

  - id: drill-math-scatterplots-studies-03
    conceptId: scatterplots-studies
    difficulty: 1
    stem: A principal wants to estimate the percent of the 1,400 students at her school who favor a later start time. Surveying which of the following groups is most likely to give an unbiased estimate?
    choices:
      - text: The first 100 students who arrive at school on a Monday
        rationale: This group is convenient, but students who arrive early may feel differently about start times than others do.
      - text: The 300 students who choose to answer a poll on the school's website
        rationale: A larger sample does not fix bias. Students who volunteer tend to be those with strong opinions.
      - text: 100 students chosen at random from the school's enrollment list
        correct: true
        rationale: Every student in the school has the same chance of being chosen.
      - text: 100 students chosen at random from the school's sports rosters
        rationale: The selection is random, but only athletes can be chosen, so the sample represents only athletes.
    explanation: |
      1. Identify the population, which is the group the principal wants to describe. Here it is all 1,400 students.
      2. An unbiased method selects at random from that entire population. Drawing from the enrollment list is the only method that leaves no one out and lets no one select themselves.

  - id: drill-math-scatterplots-studies-04
    conceptId: scatterplots-studies
    difficulty: 2
    stem: The scatterplot shows the height, $y$ centimeters, of each of 9 tomato plants $x$ weeks after it was transplanted. Which of the following equations best models the data?
    figure:
      type: line-graph
      description: Scatterplot with gridlines every 2 weeks and every 20 centimeters. The points are (1, 27), (2, 28), (3, 37), (4, 38), (6, 52), (7, 52), (8, 61), (10, 68) and (11, 78).
      xAxis: { label: Time (weeks), min: 0, max: 12, step: 2 }
      yAxis: { label: Height (cm), min: 0, max: 100, step: 20 }
      series:
        - { style: scatter, points: [[1, 27], [2, 28], [3, 37], [4, 38], [6, 52], [7, 52], [8, 61], [10, 68], [11, 78]] }
    choices:
      - text: $y=-5x+20$
        rationale: This subtracts the coordinates in opposite orders. Points that rise from left to right need a positive slope.
      - text: $y=0.2x+20$
        rationale: This divides the run by the rise, $\frac{8}{40}$.
      - text: $y=0.5x+20$
        rationale: This counts grid spaces, 2 up for every 4 across, without using the scales on the axes.
      - text: $y=5x+20$
        correct: true
        rationale: The trend starts near a height of 20 and rises about 5 centimeters per week.
    explanation: |
      1. Sketch a line through the middle of the points. It passes near $(0,20)$ and $(8,60)$.
      2. Use the numbers on the axes to find the slope: $\frac{60-20}{8-0}=5$.
      3. With a $y$-intercept of 20, the model is $y=5x+20$.

      A faster route is to substitute $x=8$ into each equation. Only one gives a height near 60.

  - id: drill-math-scatterplots-studies-05
    conceptId: scatterplots-studies
    difficulty: 2
    stem: For the used vans on a dealer's lot, the line of best fit relating price to mileage is $y=21.4-0.08x$, where $y$ is the price in *thousands* of dollars and $x$ is the distance driven in *thousands* of miles. By how much does the predicted price decrease for each additional 10,000 miles driven?
    choices:
      - text: $\$0.80$
        rationale: This finds that $y$ decreases by 0.8 but forgets that $y$ is measured in thousands of dollars.
      - text: $\$80$
        rationale: This is the decrease for each additional 1,000 miles, not 10,000 miles.
      - text: $\$800$
        correct: true
        rationale: When $x$ increases by 10, $y$ decreases by 0.8, which represents \$800.
      - text: $\$20{,}600$
        rationale: This is the predicted price of a van with 10,000 miles, not the change in price.
    explanation: |
      1. The slope, $-0.08$, is the change in $y$ when $x$ increases by 1. The intercept plays no part in a change.
      2. Since $x$ is in thousands of miles, 10,000 more miles increases $x$ by 10, and $y$ decreases by $0.08(10)=0.8$.
      3. Since $y$ is in thousands of dollars, that decrease is \$800.

  - id: drill-math-scatterplots-studies-06
    conceptId: scatterplots-studies
    difficulty: 2
    stem: The scatterplot shows the number of volunteers, $x$, and the number of bags of litter collected, $y$, at each of 6 beach cleanups, along with the line of best fit. What is the greatest number of bags by which the line *overestimates* the result of any of these cleanups?
    figure:
      type: diagram
      description: Scatterplot with points (2, 12), (4, 16), (6, 30), (8, 26), (10, 24) and (12, 36). The line of best fit passes through (0, 10) and (10, 30).
      stretches: true
      xAxis: { min: 0, max: 14, step: 2 }
      yAxis: { min: 0, max: 40, step: 10, minorStep: 2 }
      elements:
        - { shape: line, points: [[0, 10], [14, 38]], accent: true }
        - { shape: point, at: [2, 12] }
        - { shape: point, at: [4, 16] }
        - { shape: point, at: [6, 30] }
        - { shape: point, at: [8, 26] }
        - { shape: point, at: [10, 24] }
        - { shape: point, at: [12, 36] }
    choices:
      - text: $6$
        correct: true
        rationale: For 10 volunteers, the line predicts 30 bags, but only 24 were collected.
      - text: $8$
        rationale: This is the gap at 6 volunteers. That point is above the line, so the line underestimates it.
      - text: $24$
        rationale: This is the actual number of bags at the most overestimated cleanup, not the size of the error.
      - text: $30$
        rationale: This is the predicted number of bags at the most overestimated cleanup, not the size of the error.
    explanation: |
      1. The line overestimates when its prediction is greater than the actual value, so look only at points *below* the line.
      2. The point farthest below the line is $(10,24)$.
      3. At $x=10$, the height of the line is 30. The overestimate is $30-24=6$ bags.

  - id: drill-math-scatterplots-studies-07
    conceptId: scatterplots-studies
    difficulty: 2
    stem: Researchers selected 600 adults at random from a city and asked each one whether they garden and how long they sleep. On average, the gardeners reported significantly more sleep than the others. Which of the following correctly describes the study and what it can show about adults in the city?
    choices:
      - text: It is an experiment, and it can show that gardening causes longer sleep.
        rationale: This mistakes random selection for random assignment. No one was assigned to garden.
      - text: It is an experiment, and it can show only that gardening is associated with longer sleep.
        rationale: Comparing two groups does not make a study an experiment. The researchers would have to impose a treatment.
      - text: It is an observational study, and it can show that gardening causes longer sleep.
        rationale: A significant difference does not establish a cause. Gardeners may differ in other ways, such as having more free time.
      - text: It is an observational study, and it can show only that gardening is associated with longer sleep.
        correct: true
        rationale: The adults chose for themselves whether to garden, so another factor could explain the difference.
    explanation: |
      1. Ask who decided which adults would garden. The adults did, and the researchers only recorded their answers, so the study is observational.
      2. Random *selection* lets the result extend to the city's adults. Without random *assignment*, though, something else, such as being retired, could explain both the gardening and the sleep. The study shows only an association.

  - id: drill-math-scatterplots-studies-08
    conceptId: scatterplots-studies
    difficulty: 2
    stem: In a random sample of 400 of a town's 6,000 households, 140 households said that they compost food scraps. The survey's margin of error is 5 percentage points. Based on the survey, which of the following is the interval of plausible values for the number of households in the town that compost?
    choices:
      - text: $120$ to $160$
        rationale: This applies 30% and 40% to the 400 sampled households instead of to the whole town.
      - text: $1{,}800$ to $2{,}400$
        correct: true
        rationale: The plausible percents run from 30% to 40% of the 6,000 households.
      - text: $1{,}950$ to $2{,}250$
        rationale: This splits the margin into 2.5 points on each side. The full margin applies in both directions.
      - text: $1{,}995$ to $2{,}205$
        rationale: This adds and subtracts 5% of the estimate, 2,100, rather than 5 percentage points.
    explanation: |
      1. In the sample, $\frac{140}{400}=35\%$ of the households compost.
      2. The margin of error extends 5 percentage points in each direction, so the plausible values for the town run from 30% to 40%.
      3. Apply both percents to the whole town: $0.30(6{,}000)=1{,}800$ and $0.40(6{,}000)=2{,}400$.

  - id: drill-math-scatterplots-studies-09
    conceptId: scatterplots-studies
    difficulty: 3
    stem: A factory surveyed a separate random sample of the workers on each of its 3 shifts, asking whether they would ride a shuttle. The table shows the results. Of all the factory's workers who would ride the shuttle, which of the following is the best estimate of the percent who work the day shift?
    figure:
      type: table
      rows:
        - [Shift, Workers, Sample size, Said yes]
        - [Day, '1,200', 40, 28]
        - [Evening, 600, 60, 24]
        - [Night, 200, 100, 10]
    choices:
      - text: $45\%$
        rationale: This pools the samples to get $\frac{28}{62}$, but the day shift was sampled at a much lower rate than the others.
      - text: $60\%$
        rationale: This is the day shift's share of all 2,000 workers, whether or not they would ride.
      - text: $70\%$
        rationale: This is the percent of day workers who would ride, not the percent of riders who are day workers.
      - text: $76\%$
        correct: true
        rationale: An estimated 840 of the 1,100 riders work the day shift.
    explanation: |
      1. The shifts were sampled at very different rates, so the samples cannot simply be combined. Scale each one up to its own shift first.
      2. The estimates are $\frac{28}{40}(1{,}200)=840$ day riders, $\frac{24}{60}(600)=240$ evening riders, and $\frac{10}{100}(200)=20$ night riders.
      3. That makes 1,100 riders in all, and the day shift's share is $\frac{840}{1{,}100}\approx76\%$.

  - id: drill-math-scatterplots-studies-10
    conceptId: scatterplots-studies
    difficulty: 3
    stem: A student estimated the number of duckweed plants, $N$, in a pond $x$ weeks after the plants first appeared. She plotted $y=\log_{10}N$ against $x$ and drew the line shown to model the data. According to this model, for what value of $x$ will the pond have 100,000 duckweed plants?
    figure:
      type: diagram
      description: Scatterplot of y against x in which the points lie close to a line through the labeled points (0, 1) and (8, 3).
      stretches: true
      xAxis: { min: 0, max: 10, step: 2 }
      yAxis: { min: 0, max: 4, step: 1 }
      elements:
        - { shape: line, points: [[0, 1], [10, 3.5]], accent: true }
        - { shape: point, at: [0, 1], text: '$(0,1)$', position: below-right }
        - { shape: point, at: [1, 1.4] }
        - { shape: point, at: [2, 1.35] }
        - { shape: point, at: [3, 1.6] }
        - { shape: point, at: [4, 2.15] }
        - { shape: point, at: [5, 2.4] }
        - { shape: point, at: [6, 2.35] }
        - { shape: point, at: [7, 2.65] }
        - { shape: point, at: [8, 3], text: '$(8,3)$', position: above-left }
        - { shape: point, at: [9, 3.35] }
    choices:
      - text: $16$
        correct: true
        rationale: At $x=16$, the line gives $y=5$, so $N=10^5$.
      - text: $20$
        rationale: This leaves out the intercept and solves $\frac{1}{4}x=5$.
      - text: $24$
        rationale: This adds the intercept to 5 instead of subtracting it, giving $\frac{1}{4}x=6$.
      - text: $808$
        rationale: This assumes that $N$ itself grows linearly, by 990 plants every 8 weeks. Only its logarithm is linear.
    explanation: |
      1. The line has slope $\frac{3-1}{8-0}=\frac{1}{4}$ and intercept 1, so its equation is $y=\frac{1}{4}x+1$.
      2. The vertical axis shows the logarithm of the count, not the count. Since $100{,}000=10^5$, you need $y=5$.
      3. Solve $\frac{1}{4}x+1=5$ to get $x=16$.

      As a check, the count is multiplied by 10 every 4 weeks: 1,000 at week 8, then 10,000, then 100,000.

  - id: drill-math-scatterplots-studies-11
    conceptId: scatterplots-studies
    difficulty: 3
    stem: A coach gave her team a 200-word spelling test. She plotted each student's number of *correct* words, $y$, against the *minutes* the student practiced, $x$. The line of best fit was $y=0.5x+110$, with correlation coefficient $r=0.8$. She then plotted each student's *percent* of words *misspelled*, from 0 to 100, against *hours* practiced. What are the slope, $m$, of the line of best fit and the value of $r$ for the new plot?
    choices:
      - text: $m=-30$ and $r=-0.8$
        rationale: This is the change in misspelled words per hour. It has not been converted to a percent of 200 words.
      - text: $m=-15$ and $r=-0.8$
        correct: true
        rationale: Each hour predicts 30 fewer misspelled words, or 15 percentage points, and the fit is just as tight as before.
      - text: $m=-0.25$ and $r=-0.8$
        rationale: This is the change in the percent misspelled per minute, not per hour.
      - text: $m=15$ and $r=0.8$
        rationale: This converts both units but describes the percent correct. The percent misspelled falls as practice increases.
    explanation: |
      1. The original slope is 0.5 correct word per minute, which is $0.5(60)=30$ correct words per hour.
      2. Thirty more correct words means 30 fewer misspelled words, and 30 is 15% of 200. The new slope is $-15$.
      3. Changing units does not change how closely the points follow a line, so the size of $r$ stays 0.8. Its sign must match the slope, so $r=-0.8$.

  - id: drill-math-scatterplots-studies-12
    conceptId: scatterplots-studies
    difficulty: 3
    stem: |
      The line of best fit for the 5 data points in the table is $y=3x+5$. What is the value of $k$?

      (Note: The line of best fit passes through $(\bar{x},\bar{y})$, where $\bar{x}$ is the mean of the $x$-values and $\bar{y}$ is the mean of the $y$-values.)
    figure:
      type: table
      rows:
        - [$x$, $y$]
        - [1, 10]
        - [2, 10]
        - [4, 18]
        - [5, $k$]
        - [8, 31]
    choices:
      - text: $-1$
        rationale: This multiplies the mean, 17, by the 4 known $y$-values instead of by all 5, giving $68-69$.
      - text: $16$
        correct: true
        rationale: With $k=16$, the means are 4 and 17, and $(4,17)$ is on the line.
      - text: $17$
        rationale: This is the mean of all 5 of the $y$-values, not the missing one.
      - text: $20$
        rationale: This is the line's prediction at $x=5$. An individual data point need not lie on the line.
    explanation: |
      1. You cannot substitute $x=5$, because data points need not be on the line. Use the one point that must be on it.
      2. The mean of the $x$-values is $\frac{20}{5}=4$, so the mean of the $y$-values is $3(4)+5=17$.
      3. The five $y$-values therefore total $5(17)=85$.
      4. The four known values total 69, so $k=85-69=16$.
