subject: math
questions:
  - id: drill-math-averages-charts-01
    conceptId: averages-charts
    difficulty: 1
    stem: A crabber pulled up 6 traps and found 7, 0, 13, 10, 13, and 5 crabs in them. What was the mean number of crabs per trap?
    choices:
      - text: $8$
        correct: true
        rationale: There were 48 crabs in 6 traps, and $48\div6=8$.
      - text: $8.5$
        rationale: This is the median, halfway between 7 and 10.
      - text: $9.6$
        rationale: This divides 48 by 5, leaving out the empty trap.
      - text: $13$
        rationale: This is the mode, the count that occurs most often.
    explanation: |
      1. Add the counts to find the total: $7+0+13+10+13+5=48$ crabs.
      2. Divide by the number of traps. The empty trap adds nothing to the total, but it still counts as one of the 6 traps, so the mean is $48\div6=8$.

  - id: drill-math-averages-charts-02
    conceptId: averages-charts
    difficulty: 1
    stem: To set the order of a talent show, each act draws a slip from a hat. The hat holds 20 slips, numbered 1 through 20. If the first slip is drawn at random, what is the probability that its number is greater than 14?
    choices:
      - text: $\frac{3}{10}$
        correct: true
        rationale: Six of the 20 slips, those numbered 15 through 20, are greater than 14.
      - text: $\frac{7}{20}$
        rationale: This counts 14 itself, which is not greater than 14.
      - text: $\frac{3}{7}$
        rationale: This divides the 6 favorable slips by the 14 other slips instead of by all 20.
      - text: $\frac{7}{10}$
        rationale: This is the probability that the number is 14 or less.
    explanation: |
      1. List the favorable outcomes. "Greater than 14" does not include 14, so they are 15, 16, 17, 18, 19, and 20.
      2. All 20 slips are equally likely, so divide the 6 favorable outcomes by the total number of outcomes: $\frac{6}{20}=\frac{3}{10}$.

  - id: drill-math-averages-charts-03
    conceptId: averages-charts
    difficulty: 1
    stem: The graph shows the numbers of adult tickets and child tickets that a planetarium sold on each of 4 days. On which day did the number of child tickets exceed the number of adult tickets by the greatest amount?
    figure:
      type: bar-graph
      description: Double bar graph of tickets sold. Thursday has 60 adult and 20 child. Friday has 40 adult and 50 child. Saturday has 40 adult and 70 child. Sunday has 70 adult and 90 child.
      xAxis: { categories: [Thu, Fri, Sat, Sun] }
      yAxis: { label: Tickets sold, min: 0, max: 100, step: 20, minorStep: 10 }
      series:
        - { name: Adult, values: [60, 40, 40, 70] }
        - { name: Child, values: [20, 50, 70, 90] }
    choices:
      - text: Thursday
        rationale: This day has the largest gap, but it is the adult tickets that exceed the child tickets.
      - text: Friday
        rationale: This is the first day on which child tickets exceed adult tickets, but only by 10.
      - text: Saturday
        correct: true
        rationale: Child tickets exceed adult tickets by $70-40=30$, more than on any other day.
      - text: Sunday
        rationale: This day has the most child tickets, but they exceed the adult tickets by only 20.
    explanation: |
      1. Check the legend, and keep only the days on which the child bar is the taller one. That rules out Thursday.
      2. Compare the gaps, not the heights. They are 10 tickets on Friday, 30 on Saturday, and 20 on Sunday, so Saturday's is the greatest.

  - id: drill-math-averages-charts-04
    conceptId: averages-charts
    difficulty: 2
    stem: Leocadia scored 78, 85, 74, and 83 on her first 4 lab reports. What must the mean of her next 2 scores be for the mean of all 6 scores to be exactly 84?
    choices:
      - text: $84$
        rationale: Scoring the target from now on would not make up for the first 4 scores, which average only 80.
      - text: $88$
        rationale: This puts 84 halfway between 80 and 88, as though 2 reports counted as much as 4.
      - text: $92$
        correct: true
        rationale: Two scores averaging 92 raise her total from 320 to 504, which is $6(84)$.
      - text: $100$
        rationale: This is the score she would need if only 1 report remained.
    explanation: |
      1. Turn the target mean into a total. Six scores with a mean of 84 add up to $6(84)=504$.
      2. So far she has $78+85+74+83=320$ points, so she needs $504-320=184$ more.
      3. Those points are spread over 2 reports, for a mean of $184\div2=92$.

  - id: drill-math-averages-charts-05
    conceptId: averages-charts
    difficulty: 2
    stem: On a hiking trip, the packs of the 12 adults have a mean weight of 30 pounds, and the packs of the 18 teenagers have a mean weight of 20 pounds. Each person has 1 pack. What is the mean weight, in pounds, of all the packs?
    choices:
      - text: $14.4$
        rationale: This divides the total weight by $30+20$, the sum of the means, instead of by the number of packs.
      - text: $24$
        correct: true
        rationale: The 30 packs weigh 720 pounds in all, and $720\div30=24$.
      - text: $25$
        rationale: This averages the two means, ignoring that there are more teenagers than adults.
      - text: $26$
        rationale: This swaps the group sizes, using 18 packs at 30 pounds and 12 packs at 20 pounds.
    explanation: |
      1. Turn each mean into a total. The adults carry $12(30)=360$ pounds, and the teenagers carry $18(20)=360$ pounds.
      2. Divide the combined weight by the combined number of packs: $\frac{720}{12+18}=24$ pounds.

      As a check, the result should be closer to 20 than to 30, because the teenagers are the larger group.

  - id: drill-math-averages-charts-06
    conceptId: averages-charts
    difficulty: 2
    stem: The circle graph shows, by weight, all the material that a recycling center collected last month. The percent for metal is not shown. The center collected 90 tons of glass. How many tons of metal did it collect?
    figure:
      type: diagram
      description: Circle graph with four sectors. Paper is 40%, glass is 25%, plastic is 20% and metal has no percent shown.
      elements:
        - { shape: arc, center: [0, 0], radius: 4, from: 90, to: 234, fill: light }
        - { shape: arc, center: [0, 0], radius: 4, from: 0, to: 90, fill: light }
        - { shape: arc, center: [0, 0], radius: 4, from: 234, to: 306, fill: light }
        - { shape: arc, center: [0, 0], radius: 4, from: 306, to: 360, fill: shaded }
        - { shape: label, at: [-2.1, 1], text: Paper }
        - { shape: label, at: [-2.1, 0.2], text: 40% }
        - { shape: label, at: [1.7, 2.1], text: Glass }
        - { shape: label, at: [1.7, 1.3], text: 25% }
        - { shape: label, at: [0, -2.3], text: Plastic }
        - { shape: label, at: [0, -3.1], text: 20% }
        - { shape: label, at: [2.4, -1.1], text: Metal }
    choices:
      - text: $13.5$
        rationale: This takes 15% of the 90 tons of glass instead of 15% of all the material.
      - text: $54$
        correct: true
        rationale: Metal is 15% of a total of 360 tons.
      - text: $80$
        rationale: This subtracts 10 tons because metal is 10 percentage points below glass, but each point is 3.6 tons.
      - text: $360$
        rationale: This is the total weight of all 4 materials.
    explanation: |
      1. The sectors of a circle graph total 100%, so metal accounts for $100-40-25-20=15$ percent.
      2. The 90 tons of glass are 25%, or one quarter, of the total. The total is $4(90)=360$ tons.
      3. The center collected $0.15(360)=54$ tons of metal.

  - id: drill-math-averages-charts-07
    conceptId: averages-charts
    difficulty: 2
    stem: A cooler holds only lime, mango, and coconut ice pops. When 1 pop is chosen at random, the probability that it is lime is $\frac{1}{4}$, and the probability that it is mango is $\frac{2}{5}$. There are 21 coconut pops. How many mango pops are in the cooler?
    choices:
      - text: $14$
        rationale: This treats the 21 coconut pops as $\frac{3}{5}$ of the total, forgetting the lime pops.
      - text: $15$
        rationale: This is the number of lime pops.
      - text: $24$
        correct: true
        rationale: The cooler holds 60 pops, and $\frac{2}{5}$ of 60 is 24.
      - text: $60$
        rationale: This is the total number of pops in the cooler.
    explanation: |
      1. The three probabilities must total 1, so the probability of coconut is $1-\frac{5}{20}-\frac{8}{20}=\frac{7}{20}$.
      2. If $\frac{7}{20}$ of the pops is 21, then $\frac{1}{20}$ is 3, and the cooler holds 60 pops.
      3. The number of mango pops is $\frac{2}{5}(60)=24$.

  - id: drill-math-averages-charts-08
    conceptId: averages-charts
    difficulty: 2
    stem: The graph shows the *total* distance that a kayaker had paddled by the end of each day of a 5-day trip. What was the mean number of miles she paddled per day on Days 3, 4, and 5?
    figure:
      type: line-graph
      description: Line graph of total distance. It starts at 0 and reads 10, 25, 30, 50 and 70 miles at the ends of days 1, 2, 3, 4 and 5.
      xAxis: { label: End of day, min: 0, max: 5, step: 1 }
      yAxis: { label: Total distance (mi), min: 0, max: 80, step: 10, minorStep: 5 }
      series:
        - { points: [[0, 0], [1, 10], [2, 25], [3, 30], [4, 50], [5, 70]] }
    choices:
      - text: $15$
        correct: true
        rationale: She paddled 5, 20, and 20 miles on those days, or 45 miles in 3 days.
      - text: $20$
        rationale: This starts from the end of Day 3, so it is the mean for Days 4 and 5 only.
      - text: $22.5$
        rationale: This divides the 45 miles by $5-3=2$, but Days 3, 4, and 5 are 3 days.
      - text: $50$
        rationale: This averages the running totals 30, 50, and 70 as though they were daily distances.
    explanation: |
      1. The graph shows a running total, so the distance for any stretch of days is the difference between two readings.
      2. Day 3 begins where Day 2 ends, at 25 miles, and Day 5 ends at 70 miles. She paddled $70-25=45$ miles.
      3. Over 3 days, the mean is $45\div3=15$ miles per day.

  - id: drill-math-averages-charts-09
    conceptId: averages-charts
    difficulty: 3
    stem: When a 52-year-old joined a pottery class, the mean age of the students increased by exactly 2 years. When a 20-year-old joined later that day, the mean age decreased by exactly 1 year from its new value. What was the mean age, in years, before either person joined?
    choices:
      - text: $10$
        rationale: This is the original number of students, not their mean age.
      - text: $30$
        correct: true
        rationale: Ten students with a total age of 300 give means of $\frac{352}{11}=32$ and then $\frac{372}{12}=31$.
      - text: $31$
        rationale: This is the mean age after both people joined.
      - text: $32$
        rationale: This is the mean age after only the 52-year-old joined.
    explanation: |
      1. Work with totals. At first, $n$ students with mean age $m$ have a total age of $nm$.
      2. After the first arrival, $nm+52=(n+1)(m+2)$, which simplifies to $m+2n=50$.
      3. After the second, the mean is $m+1$, so $nm+72=(n+2)(m+1)$, which simplifies to $2m+n=70$.
      4. Double the second equation and subtract the first: $3m=90$, so $m=30$.

  - id: drill-math-averages-charts-10
    conceptId: averages-charts
    difficulty: 3
    stem: The graph shows all the ratings that a food truck has received. What is the least number of additional 5-star ratings that would raise the truck's mean rating, without rounding, to at least 4.3 stars?
    figure:
      type: bar-graph
      description: Bar graph of ratings. There are 4 one-star, 2 two-star, 6 three-star, 10 four-star and 8 five-star ratings.
      xAxis: { label: Stars, categories: ['1', '2', '3', '4', '5'] }
      yAxis: { label: Number of ratings, min: 0, max: 12, step: 2 }
      series:
        - { values: [4, 2, 6, 10, 8] }
    choices:
      - text: $5$
        rationale: This supplies the 23 stars needed to reach $4.3(30)=129$ but forgets that each new rating also raises the count.
      - text: $23$
        rationale: This is the shortage in stars, but each new rating closes that gap by only 0.7, not by 1.
      - text: $32$
        rationale: This rounds 32.9 down. The mean would be $\frac{266}{62}$, or about 4.29, which is still too low.
      - text: $33$
        correct: true
        rationale: With 33 more ratings, the mean is $\frac{271}{63}$, just above 4.3.
    explanation: |
      1. The bars show 30 ratings. Multiply each rating by its frequency to find the total: $4+4+18+40+40=106$ stars.
      2. Adding $x$ five-star ratings changes both the total and the count, so you need $106+5x\ge4.3(30+x)$.
      3. This simplifies to $0.7x\ge23$, so $x$ must be at least about 32.9. The least whole number that works is 33.

  - id: drill-math-averages-charts-11
    conceptId: averages-charts
    difficulty: 3
    stem: A dockworker weighs 4 crates in groups of 3, using each possible group once. The mean weights of the crates in the 4 groups are 40, 43, 45, and 48 kilograms. What is the weight, in kilograms, of the heaviest crate?
    choices:
      - text: $32$
        rationale: This is the crate left out of the heaviest group, which makes it the lightest crate.
      - text: $44$
        rationale: This is the mean weight of all 4 crates.
      - text: $48$
        rationale: This is the mean weight of the 3 heaviest crates, not the weight of the heaviest one.
      - text: $56$
        correct: true
        rationale: All 4 crates weigh 176 kilograms, and the 3 lightest weigh 120.
    explanation: |
      1. Multiply each mean by 3 to get the group totals: 120, 129, 135, and 144 kilograms. Their sum is 528.
      2. Each crate is in exactly 3 of the groups, so that sum counts every crate 3 times. The 4 crates weigh $528\div3=176$ kilograms.
      3. The lightest group is the one that leaves out the heaviest crate, which weighs $176-120=56$ kilograms.

  - id: drill-math-averages-charts-12
    conceptId: averages-charts
    difficulty: 3
    stem: Trams and buses leave a station every hour at the times shown in the table. Anselm will reach the station at a random moment between 1:00 p.m. and 2:00 p.m. and take whichever vehicle leaves next. What is the probability that he will take a tram?
    figure:
      type: table
      rows:
        - [Vehicle, Minutes past the hour]
        - [Tram, '0, 20, 40']
        - [Bus, '4, 34']
    choices:
      - text: $\frac{3}{10}$
        rationale: This is the probability that he will take a bus.
      - text: $\frac{3}{5}$
        rationale: This counts 3 trams among 5 departures, but the departures are not equally likely to be next.
      - text: $\frac{19}{30}$
        rationale: This adds the intervals that *follow* each tram, $4+14+20$ minutes, when he has just missed it.
      - text: $\frac{7}{10}$
        correct: true
        rationale: A tram is the next departure during 42 of the 60 minutes.
    explanation: |
      1. It is the arrival times that are equally likely, so measure minutes rather than counting vehicles.
      2. Put the departures in order: bus at 1:04, tram at 1:20, bus at 1:34, tram at 1:40, and tram at 2:00.
      3. He takes a tram if he arrives in an interval that ends with one. Those intervals last 16, 6, and 20 minutes.
      4. The probability is $\frac{42}{60}=\frac{7}{10}$.
