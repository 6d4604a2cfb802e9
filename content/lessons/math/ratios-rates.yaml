conceptId: ratios-rates
body: |
  ## The rule

  **For a ratio, find the size of one part.** If 40 cups of punch are juice and seltzer in the ratio $3:5$, there are 8 equal parts, so each is 5 cups. That means 15 cups of juice. Notice that juice is $\frac{3}{8}$ of the punch, not $\frac{3}{5}$.

  ![](parts)

  **For a rate, let the units lead.** *Per* means divide, and one pattern covers speed, pay, and work:

  **amount = rate × time**

  To convert units, multiply by a fraction equal to 1, such as 60 minutes over 1 hour. Write it so that the unit you do not want cancels.

  When two people work together, add their **rates**, never their times. If they need 3 hours and 6 hours alone, together they do $\frac{1}{3}+\frac{1}{6}=\frac{1}{2}$ of the job each hour and finish in 2 hours.

  ## Worked example

  *A faucet leaks 2 fluid ounces every 5 minutes. How many gallons does it leak in 24 hours? (1 gallon = 128 fluid ounces)*

  1. Start with the unit rate: $2\div5=0.4$ ounce per minute.
  2. Put the time in matching units: $24\cdot60=1{,}440$ minutes.
  3. Multiply rate by time: $0.4(1{,}440)=576$ ounces.
  4. Gallons are bigger than ounces, so there must be fewer of them. Divide: $576\div128=4.5$ gallons.

  ## The usual trap

  You average two speeds. Suppose you ride 12 miles uphill at 6 miles per hour and come back at 12 miles per hour. Your average speed is not 9, because you spend twice as long going slowly. Always divide **total distance by total time**: 24 miles in $2+1=3$ hours is 8 miles per hour.

  Before you set up any proportion, also ask whether the answer should go up or down. Twice as many painters need *half* the time.
figures:
  parts:
    type: diagram
    caption: A ratio of 3 to 5 splits the whole into 8 equal parts.
    description: A bar for 40 cups is cut into 8 parts of 5 cups each. Three parts are juice and five parts are seltzer.
    elements:
      - { shape: polygon, points: [[0, 0], [3, 0], [3, 1], [0, 1]], fill: shaded }
      - { shape: polygon, points: [[3, 0], [8, 0], [8, 1], [3, 1]], fill: light }
      - { shape: line, points: [[1, 0], [1, 1]] }
      - { shape: line, points: [[2, 0], [2, 1]] }
      - { shape: line, points: [[4, 0], [4, 1]] }
      - { shape: line, points: [[5, 0], [5, 1]] }
      - { shape: line, points: [[6, 0], [6, 1]] }
      - { shape: line, points: [[7, 0], [7, 1]] }
      - { shape: label, at: [0.5, 0.5], text: '5' }
      - { shape: label, at: [1.5, 0.5], text: '5' }
      - { shape: label, at: [2.5, 0.5], text: '5' }
      - { shape: label, at: [3.5, 0.5], text: '5' }
      - { shape: label, at: [4.5, 0.5], text: '5' }
      - { shape: label, at: [5.5, 0.5], text: '5' }
      - { shape: label, at: [6.5, 0.5], text: '5' }
      - { shape: label, at: [7.5, 0.5], text: '5' }
      - { shape: label, at: [1.5, 0], text: Juice, position: below }
      - { shape: label, at: [5.5, 0], text: Seltzer, position: below }
      - { shape: line, points: [[0, 1.4], [8, 1.4]], arrow: both }
      - { shape: label, at: [4, 1.4], text: 40 cups, position: above }
