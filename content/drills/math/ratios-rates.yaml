subject: math
questions:
  - id: drill-math-ratios-rates-01
    conceptId: ratios-rates
    difficulty: 1
    stem: On a map, 2 centimeters represents 5 kilometers. Two fire towers are 14 centimeters apart on the map. What is the actual distance between the towers, in kilometers?
    choices:
      - text: $5.6$
        rationale: This turns the scale upside down and multiplies 14 by $\frac{2}{5}$.
      - text: $17$
        rationale: This adds 3 because 5 is 3 more than 2, but a scale works by multiplying.
      - text: $28$
        rationale: This multiplies by the 2 in the scale, as though each centimeter represented 2 kilometers.
      - text: $35$
        correct: true
        rationale: Each centimeter represents 2.5 kilometers, and $14(2.5)=35$.
    explanation: |
      1. Write a proportion with kilometers over centimeters on both sides: $\frac{5}{2}=\frac{x}{14}$.
      2. Multiply both sides by 14 to get $x=35$ kilometers.

      You can also scale up directly. Since 14 centimeters is 7 times 2 centimeters, the distance is 7 times 5 kilometers.

  - id: drill-math-ratios-rates-02
    conceptId: ratios-rates
    difficulty: 1
    stem: Every book on a library cart is either a paperback or a hardcover. The ratio of paperbacks to hardcovers is $5:3$, and there are 45 hardcovers. How many books are on the cart?
    choices:
      - text: $72$
        rationale: This matches the 45 hardcovers with the 5 in the ratio instead of the 3.
      - text: $75$
        rationale: This is the number of paperbacks only.
      - text: $120$
        correct: true
        rationale: The cart holds 75 paperbacks and 45 hardcovers.
      - text: $360$
        rationale: This multiplies 45 by 8, treating the hardcovers as 1 part instead of 3.
    explanation: |
      1. Hardcovers are named second, so they are the 3 parts in the ratio. One part is $45\div3=15$ books.
      2. The question asks for all the books, and the whole cart is $5+3=8$ parts.
      3. So the cart holds $8(15)=120$ books.

  - id: drill-math-ratios-rates-03
    conceptId: ratios-rates
    difficulty: 1
    stem: A grocery store sells the same cocoa powder in the 4 packages listed in the table. Which package has the lowest price per ounce?
    figure:
      type: table
      rows:
        - [Package, Ounces, Price]
        - [Bag, 10, '\$3.20']
        - [Box, 32, '\$8.96']
        - [Jar, 12, '\$4.20']
        - [Tin, 20, '\$5.00']
    choices:
      - text: Bag
        rationale: The bag has the lowest total price, but it costs \$0.32 per ounce.
      - text: Box
        rationale: The largest package is not always the best value. The box costs \$0.28 per ounce.
      - text: Jar
        rationale: The jar gives the lowest result when ounces are divided by price, which makes it the most expensive per ounce.
      - text: Tin
        correct: true
        rationale: At \$0.25 per ounce, the tin has the lowest unit price.
    explanation: |
      1. The phrase "price per ounce" tells you the order of the division: price divided by ounces.
      2. Per ounce, the bag costs \$0.32, the box costs \$0.28, the jar costs \$0.35, and the tin costs \$0.25. The tin's unit price is the lowest.

  - id: drill-math-ratios-rates-04
    conceptId: ratios-rates
    difficulty: 2
    stem: A rider travels the entire length of a 990-foot zip line in 18 seconds. What is the rider's average speed, in *miles per hour*? (1 mile = 5,280 feet)
    choices:
      - text: $37.5$
        correct: true
        rationale: A speed of 55 feet per second is 198,000 feet per hour, or 37.5 miles per hour.
      - text: $55$
        rationale: This is the speed in feet per second, before any conversion.
      - text: $675$
        rationale: This converts 990 feet per second, forgetting to divide by the 18 seconds.
      - text: $3{,}300$
        rationale: This multiplies 55 by 60 and stops, which gives feet per minute.
    explanation: |
      1. Find the speed in the given units: $990\div18=55$ feet per second.
      2. An hour has $60\cdot60=3{,}600$ seconds, so the rider would cover $55(3{,}600)=198{,}000$ feet in an hour.
      3. Miles are longer than feet, so there must be fewer of them. Divide: $198{,}000\div5{,}280=37.5$ miles per hour.

  - id: drill-math-ratios-rates-05
    conceptId: ratios-rates
    difficulty: 2
    stem: A ranch has a total of 186 alpacas, sheep, and goats. The ratio of alpacas to sheep is $3:4$, and the ratio of sheep to goats is $6:5$. How many goats does the ranch have?
    choices:
      - text: $30$
        rationale: This finds 6 animals per part but uses 5 parts for the goats. In the combined ratio, they have 10.
      - text: $54$
        rationale: This is the number of alpacas.
      - text: $60$
        correct: true
        rationale: The ranch has 54 alpacas, 72 sheep, and 60 goats, which fits both ratios.
      - text: $72$
        rationale: This is the number of sheep.
    explanation: |
      1. Sheep appear in both ratios, so rescale until the sheep numbers match. The ratio $3:4$ becomes $9:12$, and $6:5$ becomes $12:10$.
      2. The combined ratio is $9:12:10$, which has 31 parts. Each part is $186\div31=6$ animals.
      3. The goats make up 10 parts, so there are 60 goats.

  - id: drill-math-ratios-rates-06
    conceptId: ratios-rates
    difficulty: 2
    stem: Working alone, one machine can fold a batch of brochures in 36 minutes, and an older machine can fold the same batch in 45 minutes. Working together at these constant rates, how many minutes will the 2 machines take to fold 1 batch?
    choices:
      - text: $9$
        rationale: This subtracts the times. Even two of the faster machines would need 18 minutes.
      - text: $20$
        correct: true
        rationale: Together the machines fold $\frac{1}{20}$ of the batch each minute.
      - text: $20\frac{1}{4}$
        rationale: This averages the two times and halves the result. It is the rates that combine, not the times.
      - text: $40\frac{1}{2}$
        rationale: This averages the times, but two machines together must be faster than either one alone.
    explanation: |
      1. Turn each time into a rate. In 1 minute, the machines fold $\frac{1}{36}$ and $\frac{1}{45}$ of the batch.
      2. Add the rates: $\frac{5}{180}+\frac{4}{180}=\frac{9}{180}=\frac{1}{20}$ of the batch per minute.
      3. The time for one whole batch is the reciprocal of that rate, 20 minutes.

  - id: drill-math-ratios-rates-07
    conceptId: ratios-rates
    difficulty: 2
    stem: A gear with 24 teeth meshes with a gear with 40 teeth, so the same number of teeth on each gear pass the point of contact each minute. When the smaller gear makes 90 revolutions per minute, how many revolutions per minute does the larger gear make?
    choices:
      - text: $33.75$
        rationale: This multiplies 90 by $\frac{24}{64}$, comparing the smaller gear with the total number of teeth.
      - text: $54$
        correct: true
        rationale: Both gears move 2,160 teeth per minute, since $24(90)=40(54)$.
      - text: $74$
        rationale: This subtracts the difference of 16 teeth from 90 instead of using a ratio.
      - text: $150$
        rationale: This uses a direct proportion, but the gear with more teeth turns more slowly.
    explanation: |
      1. Each minute, $24(90)=2{,}160$ teeth of the smaller gear pass the point of contact.
      2. The larger gear moves the same 2,160 teeth at 40 per revolution, so it makes $2{,}160\div40=54$ revolutions per minute.

      This is an inverse proportion. The *product* stays constant, rather than the quotient.

  - id: drill-math-ratios-rates-08
    conceptId: ratios-rates
    difficulty: 2
    stem: A 260-liter aquarium already held some water when a hose was turned on. The graph shows the volume of water during the first 8 minutes. If the rate stays constant, how many minutes after the hose was turned on will the aquarium be full?
    figure:
      type: line-graph
      description: Line graph of volume by time. A straight line passes through 20 liters at 0 minutes, 50 liters at 4 minutes and 80 liters at 8 minutes.
      xAxis: { label: Time (min), min: 0, max: 10, step: 2 }
      yAxis: { label: Volume (liters), min: 0, max: 100, step: 20, minorStep: 10 }
      series:
        - { points: [[0, 20], [4, 50], [8, 80]] }
    choices:
      - text: $24$
        rationale: This counts from the end of the graph, leaving out the first 8 minutes.
      - text: $26$
        rationale: This uses the proportion $\frac{80}{8}=\frac{260}{t}$, which would work only if the aquarium had started empty.
      - text: $32$
        correct: true
        rationale: The hose must add 240 liters at 7.5 liters per minute.
      - text: $34\frac{2}{3}$
        rationale: This divides all 260 liters by the correct rate, although 20 liters were already there.
    explanation: |
      1. The volume rises from 20 liters to 80 liters in 8 minutes, so the rate is $\frac{60}{8}=7.5$ liters per minute.
      2. The aquarium started with 20 liters, so the hose must supply $260-20=240$ liters.
      3. Divide the amount by the rate: $\frac{240}{7.5}=32$ minutes.

  - id: drill-math-ratios-rates-09
    conceptId: ratios-rates
    difficulty: 3
    stem: A train passes through a 720-meter tunnel at a constant speed. From the moment the front of the train enters the tunnel until the moment the rear leaves it, 40 seconds pass. For 24 of those seconds, the *entire* train is inside the tunnel. How long is the train, in meters?
    choices:
      - text: $180$
        correct: true
        rationale: The train covers 900 meters in 40 seconds and 540 meters in 24 seconds, both at 22.5 meters per second.
      - text: $288$
        rationale: This takes the speed to be $\frac{720}{40}=18$ meters per second and multiplies it by the 16-second difference.
      - text: $360$
        rationale: This is the distance covered in the 16-second difference, which is two train lengths, one entering and one leaving.
      - text: $480$
        rationale: This takes the speed to be $\frac{720}{24}=30$ meters per second and multiplies it by the 16-second difference. The train moves less than 720 meters while fully inside.
    explanation: |
      1. Follow the front of a train of length $L$. In 40 seconds, it travels the tunnel plus one train length, $720+L$.
      2. The train is fully inside from when its front is $L$ meters in until its front reaches the exit, a distance of $720-L$.
      3. The speeds are equal, so $\frac{720+L}{40}=\frac{720-L}{24}$.
      4. Cross-multiply and simplify to get $64L=11{,}520$, so $L=180$.

  - id: drill-math-ratios-rates-10
    conceptId: ratios-rates
    difficulty: 3
    stem: A crew of 12 workers has 30 days to replant a hillside. After 18 days, they have finished only $\frac{2}{5}$ of the job. The workers all keep the same constant pace, and trainees who each work at $\frac{3}{4}$ of that pace join them for the remaining days. What is the least number of trainees needed to finish on time?
    choices:
      - text: $8$
        rationale: This takes the remaining work to be $\frac{3}{5}$ of $12(30)=360$ worker-days, a shortage of only 6 workers. The crew's actual progress shows that the whole job takes 540.
      - text: $12$
        rationale: This multiplies the shortage of 15 workers by $\frac{3}{4}$ and rounds up. Slower helpers mean that more are needed, not fewer.
      - text: $15$
        rationale: This is the number of additional full-pace workers needed. Trainees are slower.
      - text: $20$
        correct: true
        rationale: Twenty trainees do the work of 15 workers, which brings the crew to the equivalent of 27.
    explanation: |
      1. Measure the job in worker-days. Two fifths of it took $12(18)=216$, so each fifth takes 108, and the remaining three fifths take 324.
      2. With 12 days left, the job needs $324\div12=27$ workers, which is 15 more than the crew has.
      3. Each trainee counts as $\frac{3}{4}$ of a worker, so the crew needs $15\div\frac{3}{4}=20$ trainees.

  - id: drill-math-ratios-rates-11
    conceptId: ratios-rates
    difficulty: 3
    stem: Two salad dressings contain only vinegar and oil. By volume, the ratio of vinegar to oil is $1:3$ in the mild dressing and $3:2$ in the tart dressing. A cook will combine the dressings to make 70 cups of a blend that has equal volumes of vinegar and oil. How many cups of the mild dressing should the cook use?
    choices:
      - text: $20$
        correct: true
        rationale: Twenty cups of mild dressing and 50 cups of tart dressing hold $5+30=35$ cups of vinegar.
      - text: $30$
        rationale: This takes a weighted average of the ratios $\frac{1}{3}$ and $\frac{3}{2}$ to get 1. Only fractions of the whole can be averaged that way.
      - text: $35$
        rationale: This uses equal volumes of the two dressings, which does not give equal volumes of vinegar and oil.
      - text: $50$
        rationale: This is the number of cups of the tart dressing.
    explanation: |
      1. Change each ratio to a fraction of the whole. Vinegar is $\frac{1}{4}$ of the mild dressing and $\frac{3}{5}$ of the tart dressing.
      2. The blend needs 35 cups of vinegar. With $m$ cups of mild dressing, $0.25m+0.6(70-m)=35$.
      3. This simplifies to $42-0.35m=35$, so $m=20$ cups.

  - id: drill-math-ratios-rates-12
    conceptId: ratios-rates
    difficulty: 3
    stem: Two runners circle the same track, each at a constant speed. When they run in opposite directions, they meet every 40 seconds. When they run in the same direction, the faster runner passes the slower runner every 360 seconds. How many seconds does the *slower* runner take to run 1 lap?
    choices:
      - text: $72$
        rationale: This is the faster runner's time for 1 lap.
      - text: $90$
        correct: true
        rationale: Rates of $\frac{1}{72}$ and $\frac{1}{90}$ lap per second have a sum of $\frac{1}{40}$ and a difference of $\frac{1}{360}$.
      - text: $160$
        rationale: This takes half the difference of the two times. That step applies to the rates, not the times.
      - text: $200$
        rationale: This averages 40 and 360, but neither number is a runner's lap time.
    explanation: |
      1. The track's length is not given, so choose a convenient one, such as 360 meters.
      2. Running toward each other, they cover 1 lap *together* in 40 seconds. Their speeds add to 9 meters per second.
      3. Running the same way, the faster runner *gains* 1 lap in 360 seconds. Their speeds differ by 1 meter per second.
      4. The speeds are therefore 5 and 4, and the slower runner's lap takes $360\div4=90$ seconds.
