subject: math
questions:
  - id: drill-math-center-spread-01
    conceptId: center-spread
    difficulty: 1
    stem: The 6 icicles hanging from a porch roof have lengths of 34, 21, 40, 26, 21, and 36 centimeters. What is the median of these lengths, in centimeters?
    choices:
      - text: $19$
        rationale: This is the range, $40-21$, which measures spread rather than center.
      - text: $21$
        rationale: This is the mode, the length that occurs most often.
      - text: $30$
        correct: true
        rationale: The two middle values of the sorted list are 26 and 34, and 30 is halfway between them.
      - text: $33$
        rationale: This averages 40 and 26, the middle entries of the list before it is sorted.
    explanation: |
      1. Always sort before you look for a median: 21, 21, 26, 34, 36, 40.
      2. With 6 values there is no single middle one, so use the 3rd and 4th values, 26 and 34.
      3. The median is their mean, $\frac{26+34}{2}=30$ centimeters.

  - id: drill-math-center-spread-02
    conceptId: center-spread
    difficulty: 1
    stem: Which of the following data sets has the greatest standard deviation?
    choices:
      - text: $\{90,90,90,90,90\}$
        rationale: This set has the greatest mean, but its values do not vary at all. Its standard deviation is 0.
      - text: $\{88,89,89,89,92\}$
        rationale: This set has the greatest single value, but all its values are within 3 of its mean.
      - text: $\{40,45,50,55,60\}$
        rationale: Evenly spread is not the same as widely spread. No value here is more than 10 from the mean.
      - text: $\{5,10,25,40,45\}$
        correct: true
        rationale: Four of the five values are at least 15 from the mean of 25, farther than in any other set.
    explanation: |
      1. Standard deviation measures how far the values typically lie from their own mean. How large the values are does not matter.
      2. Compare by eye instead of calculating. The set that runs from 5 to 45 has values 15 and 20 away from its mean. In each of the other sets, every value is within 10 of the mean.

  - id: drill-math-center-spread-03
    conceptId: center-spread
    difficulty: 1
    stem: A gardener opened 15 pea pods and recorded the number of peas in each. In the dot plot shown, each dot represents 1 pod. What is the range of the numbers of peas per pod?
    figure:
      type: diagram
      caption: Peas per pod
      description: Dot plot with 1 dot at 2, 2 dots at 4, 4 dots at 5, 3 dots at 6, 2 dots at 7, 2 dots at 8 and 1 dot at 10.
      xAxis: { min: 1, max: 11, step: 1 }
      elements:
        - { shape: point, at: [2, 0.6] }
        - { shape: point, at: [4, 0.6] }
        - { shape: point, at: [4, 1.1] }
        - { shape: point, at: [5, 0.6] }
        - { shape: point, at: [5, 1.1] }
        - { shape: point, at: [5, 1.6] }
        - { shape: point, at: [5, 2.1] }
        - { shape: point, at: [6, 0.6] }
        - { shape: point, at: [6, 1.1] }
        - { shape: point, at: [6, 1.6] }
        - { shape: point, at: [7, 0.6] }
        - { shape: point, at: [7, 1.1] }
        - { shape: point, at: [8, 0.6] }
        - { shape: point, at: [8, 1.1] }
        - { shape: point, at: [10, 0.6] }
    choices:
      - text: $3$
        rationale: This subtracts the heights of the tallest and shortest stacks, $4-1$. The heights count pods, not peas.
      - text: $5$
        rationale: This is the mode, the value under the tallest stack.
      - text: $6$
        rationale: This is the median, the value of the 8th dot from the left.
      - text: $8$
        correct: true
        rationale: The fullest pod had 10 peas and the emptiest had 2, and $10-2=8$.
    explanation: |
      1. In a dot plot, the data values are on the number line. The height of a stack tells you only how often a value occurs.
      2. The leftmost dot is at 2, and the rightmost dot is at 10.
      3. The range is the greatest value minus the least, $10-2=8$.

  - id: drill-math-center-spread-04
    conceptId: center-spread
    difficulty: 2
    stem: The box plot summarizes the times that visitors spent finding their way through a corn maze. What is the interquartile range of the times, in minutes?
    figure:
      type: diagram
      caption: Time in the maze (minutes)
      description: Box plot whose whiskers end at 10 and 70. The box extends from 25 to 45, with a line inside it at 40.
      xAxis: { min: 0, max: 80, step: 10 }
      elements:
        - { shape: polygon, points: [[25, 4], [45, 4], [45, 13], [25, 13]], fill: light }
        - { shape: line, points: [[40, 4], [40, 13]] }
        - { shape: line, points: [[10, 8.5], [25, 8.5]] }
        - { shape: line, points: [[45, 8.5], [70, 8.5]] }
        - { shape: point, at: [10, 8.5], text: '10' }
        - { shape: point, at: [70, 8.5], text: '70' }
        - { shape: label, at: [25, 13], text: '25', position: above }
        - { shape: label, at: [39.2, 13], text: '40', position: above }
        - { shape: label, at: [46, 13], text: '45', position: above }
    choices:
      - text: $20$
        correct: true
        rationale: The box runs from the first quartile, 25, to the third quartile, 45.
      - text: $30$
        rationale: This is half of the range. The middle half of the data need not cover half of the range.
      - text: $40$
        rationale: This is the median, marked by the line inside the box.
      - text: $60$
        rationale: This is the full range, $70-10$, from the end of one whisker to the end of the other.
    explanation: |
      1. A box plot marks five values, from left to right: the minimum, the first quartile, the median, the third quartile, and the maximum.
      2. The edges of the box are the quartiles, so $Q_1=25$ and $Q_3=45$.
      3. The interquartile range is the length of the box, $45-25=20$ minutes.

  - id: drill-math-center-spread-05
    conceptId: center-spread
    difficulty: 2
    stem: A veterinarian recorded the weights of 11 dogs, no 2 of which were equal. The least weight was recorded as 41 pounds, but it should have been 14 pounds. When this error is corrected, what happens to the median and the standard deviation of the weights?
    choices:
      - text: The median decreases, and the standard deviation increases.
        rationale: This treats the median like the mean. The mean decreases, but the 6th weight in order is unchanged.
      - text: The median decreases, and the standard deviation decreases.
        rationale: This assumes that lowering one value lowers every statistic. Neither of these two decreases.
      - text: The median stays the same, and the standard deviation increases.
        correct: true
        rationale: The middle weight is untouched, and the least weight moves farther from all the others.
      - text: The median stays the same, and the standard deviation decreases.
        rationale: This confuses a smaller value with a smaller spread. Lowering the least weight spreads the data out.
    explanation: |
      1. The median of 11 weights is the 6th in order. The lightest dog is still the lightest after the correction, so the order and the 6th weight stay the same.
      2. Standard deviation measures spread. The least weight was already below the mean, and it moves 27 pounds farther from the other weights, so the standard deviation increases.

  - id: drill-math-center-spread-06
    conceptId: center-spread
    difficulty: 2
    stem: |
      The masses of 2,000 jars of honey are approximately normally distributed, with a mean of 500 grams and a standard deviation of 4 grams. About how many of the jars have a mass between 504 grams and 508 grams?

      (Note: In a normal distribution, about 68% of the values are within 1 standard deviation of the mean, and about 95% are within 2.)
    choices:
      - text: $270$
        correct: true
        rationale: About 13.5% of the jars are between 1 and 2 standard deviations above the mean.
      - text: $320$
        rationale: This is 16% of the jars, which counts every jar above 504 grams, including those above 508.
      - text: $540$
        rationale: This uses $95\%-68\%=27\%$ without halving it, so it also counts the jars from 492 to 496 grams.
      - text: $950$
        rationale: This is 47.5% of the jars, which counts all those from 500 to 508 grams.
    explanation: |
      1. Convert the masses to standard deviations: 504 grams is 1 above the mean, and 508 grams is 2 above.
      2. The share of jars between 1 and 2 standard deviations from the mean is $95\%-68\%=27\%$.
      3. The distribution is symmetric, so half of those, 13.5%, are on the high side. That is $0.135(2{,}000)=270$ jars.

  - id: drill-math-center-spread-07
    conceptId: center-spread
    difficulty: 2
    stem: The graph shows the distribution of the ages, in whole years, of the 45 people at a family reunion. Which of the following intervals contains the median age?
    figure:
      type: bar-graph
      description: Bar graph of people by age. Ages 0 to 9 have 14 people, 10 to 19 have 10, 20 to 29 have 4, 30 to 39 have 15, and 40 to 49 have 2.
      xAxis: { label: Age (years), categories: [0–9, 10–19, 20–29, 30–39, 40–49] }
      yAxis: { label: People, min: 0, max: 16, step: 2, minorStep: 1 }
      series:
        - { values: [14, 10, 4, 15, 2] }
    choices:
      - text: 10–19 years
        correct: true
        rationale: The 15th through 24th ages are in this interval, and the median is the 23rd.
      - text: 20–29 years
        rationale: This is the middle interval on the axis, but it does not hold the middle person.
      - text: 30–39 years
        rationale: This interval has the tallest bar, which makes it the most common interval, not the middle one.
      - text: Cannot be determined from the given information
        rationale: The exact median cannot be found, but the counts are enough to show which interval contains it.
    explanation: |
      1. With 45 ages in order, the median is the 23rd, because 22 ages lie on each side of it.
      2. Keep a running total from the left. The first bar covers 14 people, and the second brings the total to $14+10=24$.
      3. The 23rd person is in the second bar, so the median is in the interval 10–19 years.

  - id: drill-math-center-spread-08
    conceptId: center-spread
    difficulty: 2
    stem: The table describes the scores on the 2 parts of a welding exam. Mehwish scored 74 on the written part. Her scores on the 2 parts were the same number of standard deviations above their respective means. What was her score on the practical part?
    figure:
      type: table
      rows:
        - [Part, Mean, Standard deviation]
        - [Written, 62, 8]
        - [Practical, 150, 20]
    choices:
      - text: $162$
        rationale: This adds the same number of points, 12, rather than the same number of standard deviations.
      - text: $170$
        rationale: This is only 1 standard deviation above the mean, but her written score was 1.5 above.
      - text: $180$
        correct: true
        rationale: Both 74 and 180 are 1.5 standard deviations above their means.
      - text: $185$
        rationale: This multiplies her whole written score by $\frac{20}{8}$. Only her distance from the mean scales that way.
    explanation: |
      1. Her written score is $74-62=12$ points above the mean.
      2. Divide by the standard deviation of that part. She is $\frac{12}{8}=1.5$ standard deviations above the mean.
      3. On the practical part, 1.5 standard deviations is $1.5(20)=30$ points, so her score was $150+30=180$.

  - id: drill-math-center-spread-09
    conceptId: center-spread
    difficulty: 3
    stem: The scores on a physics test had a mean of 52 and a standard deviation of 12. The teacher replaced each score, $x$, with $ax+b$, where $a$ and $b$ are positive constants. The new scores have a mean of 75 and a standard deviation of 9. One student's score rose by exactly 20 points. What was that student's *original* score?
    choices:
      - text: $12$
        rationale: This takes $b$ to be $75-52=23$, forgetting that the mean is multiplied by $a$ before $b$ is added.
      - text: $64$
        correct: true
        rationale: The rule is $0.75x+36$, which turns 64 into 84, a rise of 20 points.
      - text: $84$
        rationale: This is the student's new score, not the original one.
      - text: $144$
        rationale: This solves $0.75x+36=x$, which describes a score that does not change.
    explanation: |
      1. Adding $b$ does not affect spread, so only $a$ changes the standard deviation: $12a=9$, and $a=0.75$.
      2. The mean is affected by both constants: $0.75(52)+b=75$, so $b=36$.
      3. For this student, the new score is 20 more than the old one: $0.75x+36=x+20$.
      4. Then $16=0.25x$, so the original score was 64.

  - id: drill-math-center-spread-10
    conceptId: center-spread
    difficulty: 3
    stem: A list of 7 positive integers has a mean of 12 and a median of 10. The only mode of the list is 6. What is the greatest possible range of the list?
    choices:
      - text: $29$
        rationale: This assumes that 6 must be the least value, which leads to 6, 6, 6, 10, 10, 11, 35.
      - text: $37$
        correct: true
        rationale: The list 1, 6, 6, 10, 11, 12, 38 meets every condition, and $38-1=37$.
      - text: $38$
        rationale: This is the greatest possible value in the list. The range subtracts the least value from it.
      - text: $40$
        rationale: This uses 1, 6, 6, 10, 10, 10, 41, whose mode is 10 rather than 6.
    explanation: |
      1. The sum is $7(12)=84$. To stretch the range, make the first six values as small as possible.
      2. The 4th value is 10, and 6 must appear at least twice, so begin with 1, 6, 6, 10.
      3. With only two 6s, nothing else may repeat, so 11 and 12 come next. The last value is $84-46=38$, and the range is 37.
      4. Check the other case. Three 6s allow 6, 6, 6, 10, 10, 11, 35, but its range is only 29.

  - id: drill-math-center-spread-11
    conceptId: center-spread
    difficulty: 3
    stem: The mean of the 5 numbers 14, 6, 21, 11, and $x$ is equal to their median. What is the sum of all possible values of $x$?
    choices:
      - text: $13$
        rationale: This considers only the case in which $x$ itself is the median.
      - text: $21$
        rationale: This adds 3 and 18 but misses the case in which $x$ itself is the median.
      - text: $31$
        rationale: This adds 13 and 18 but misses the case in which $x$ is small and the median is 11.
      - text: $34$
        correct: true
        rationale: The values 3, 13, and 18 each make the mean equal to the median.
    explanation: |
      1. The mean is $\frac{52+x}{5}$. The median depends on where $x$ falls among 6, 11, 14, and 21, so take cases.
      2. If $x\le11$, the median is 11. Then $52+x=55$, so $x=3$.
      3. If $11<x<14$, the median is $x$. Then $52+x=5x$, so $x=13$.
      4. If $x\ge14$, the median is 14. Then $52+x=70$, so $x=18$.

      Each value fits its own case, and $3+13+18=34$.

  - id: drill-math-center-spread-12
    conceptId: center-spread
    difficulty: 3
    stem: |
      A set of 6 measurements has a mean of 30 and a standard deviation of 8. Two more measurements, 28 and 32, are added to the set. What is the standard deviation of all 8 measurements?

      (Note: The standard deviation is the square root of the mean of the squared distances of the values from their mean.)
    choices:
      - text: $6.5$
        rationale: This averages the distances without squaring them, as $\frac{6(8)+2+2}{8}$.
      - text: $7$
        correct: true
        rationale: The squared distances total 392, and $\sqrt{392\div8}=7$.
      - text: $8$
        rationale: This assumes that the spread is unchanged because the mean is. Adding values near the mean reduces the spread.
      - text: $49$
        rationale: This is the mean of the squared distances, before the square root is taken.
    explanation: |
      1. The new values balance around 30, so the mean is still 30.
      2. Work the definition backward. The original squared distances have a mean of $8^2=64$, so they total $6(64)=384$.
      3. Each new value is 2 from the mean, which brings the total to $384+4+4=392$.
      4. The new standard deviation is $\sqrt{\frac{392}{8}}=\sqrt{49}=7$.
