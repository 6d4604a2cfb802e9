conceptId: center-spread
body: |
  ## The rule

  Ask two things about any data set: where is its middle, and how spread out is it?

  - The **mean** is the sum divided by the count. An extreme value drags it along.
  - The **median** is the middle of the *sorted* list, or the mean of the two middle values. An extreme value barely moves it.
  - The **mode** is the most common value.
  - The **range** is the greatest value minus the least.
  - The **standard deviation** measures the typical distance from the mean. You can usually compare by eye: tightly bunched data have a small one.

  A box plot cuts sorted data into quarters. The length of the box, $Q_3-Q_1$, is the **interquartile range**.

  ![](box-plot)

  In a bell-shaped **normal distribution**, about 68% of the values lie within 1 standard deviation of the mean, and about 95% lie within 2.

  ## Worked example

  *The table shows how many pets 15 students have. What are the median and the mean?*

  ![](pets)

  1. Picture the list behind the table: five 0s, four 1s, three 2s, and so on.
  2. The middle of 15 values is the 8th. The 0s fill positions 1 through 5 and the 1s fill 6 through 9, so the median is 1.
  3. For the mean, multiply each value by its frequency and add: $0+4+6+6+8=24$. Then $24\div15=1.6$.

  Notice the pull of the one student with 8 pets. Without that student, the mean would drop to about 1.1, but the median would still be 1.

  ## The usual trap

  Bigger numbers do not mean a bigger spread. If you **add** 10 to every value, the whole set slides over. The mean and median rise by 10, but the range and standard deviation stay put. If you **multiply** every value by 10, the gaps stretch too, and all four become 10 times as large.
figures:
  box-plot:
    type: diagram
    caption: Each of the four sections holds about 25% of the data, however long it looks.
    description: Box plot with minimum 2, first quartile 6, median 9, third quartile 14 and maximum 20.
    xAxis: { min: 0, max: 22, step: 2 }
    elements:
      - { shape: polygon, points: [[6, 1], [14, 1], [14, 3.4], [6, 3.4]], fill: light }
      - { shape: line, points: [[9, 1], [9, 3.4]], accent: true }
      - { shape: line, points: [[2, 2.2], [6, 2.2]] }
      - { shape: line, points: [[14, 2.2], [20, 2.2]] }
      - { shape: point, at: [2, 2.2], text: Min }
      - { shape: point, at: [20, 2.2], text: Max }
      - { shape: label, at: [5.7, 3.4], text: $Q_1$, position: above }
      - { shape: label, at: [9.3, 3.4], text: Median, position: above }
      - { shape: label, at: [14, 3.4], text: $Q_3$, position: above }
  pets:
    type: table
    rows:
      - [Pets, Students]
      - [0, 5]
      - [1, 4]
      - [2, 3]
      - [3, 2]
      - [8, 1]
