subject: math
questions:
  - id: drill-math-fractions-percentages-01
    conceptId: fractions-percentages
    difficulty: 1
    stem: A marina has 48 boat slips, and 18 of them are empty. What percent of the slips are empty?
    choices:
      - text: $30\%$
        rationale: This is $48-18$, the number of occupied slips, written as a percent.
      - text: $37.5\%$
        correct: true
        rationale: The empty slips are $\frac{18}{48}=0.375$ of all the slips.
      - text: $60\%$
        rationale: This divides 18 by the 30 occupied slips instead of by all 48.
      - text: $62.5\%$
        rationale: This is the percent of the slips that are occupied.
    explanation: |
      1. The question asks for a percent *of the slips*, so the whole is 48 and the part is 18.
      2. Divide the part by the whole: $\frac{18}{48}=\frac{3}{8}=0.375$.
      3. Move the decimal point two places to the right to write the result as a percent, 37.5%.

  - id: drill-math-fractions-percentages-02
    conceptId: fractions-percentages
    difficulty: 1
    stem: Three friends have read $\frac{5}{8}$, $\frac{7}{12}$, and $\frac{3}{5}$ of the same novel. Which of the following correctly orders these fractions from least to greatest?
    choices:
      - text: $\frac{7}{12}<\frac{3}{5}<\frac{5}{8}$
        correct: true
        rationale: As decimals, the fractions are about 0.583, 0.600, and 0.625.
      - text: $\frac{7}{12}<\frac{5}{8}<\frac{3}{5}$
        rationale: This assumes that a larger denominator always means a smaller fraction, ignoring the numerators.
      - text: $\frac{3}{5}<\frac{5}{8}<\frac{7}{12}$
        rationale: This orders the numerators, which works only when the denominators are the same.
      - text: $\frac{5}{8}<\frac{3}{5}<\frac{7}{12}$
        rationale: This lists the fractions from greatest to least.
    explanation: |
      1. Fractions are easy to compare when their denominators match. The least common denominator of 8, 12, and 5 is 120.
      2. Rewrite them: $\frac{7}{12}=\frac{70}{120}$, $\frac{3}{5}=\frac{72}{120}$, and $\frac{5}{8}=\frac{75}{120}$. That is their order from least to greatest.

      With a calculator, it is faster to divide and compare the decimals.

  - id: drill-math-fractions-percentages-03
    conceptId: fractions-percentages
    difficulty: 1
    stem: One lap around a reservoir is $\frac{3}{4}$ mile. How many laps must Thandeka skate to cover exactly $7\frac{1}{2}$ miles?
    choices:
      - text: $5\frac{5}{8}$
        rationale: This multiplies by $\frac{3}{4}$ instead of dividing by it.
      - text: $6\frac{3}{4}$
        rationale: This subtracts $\frac{3}{4}$, which gives the miles left after one lap.
      - text: $10$
        correct: true
        rationale: Ten laps of $\frac{3}{4}$ mile each make $7\frac{1}{2}$ miles.
      - text: $30$
        rationale: This multiplies by 4 but does not divide by 3, so it counts quarter miles.
    explanation: |
      1. You need to know how many times $\frac{3}{4}$ fits into $7\frac{1}{2}$, so divide. Each lap is less than a mile, so expect more than $7\frac{1}{2}$ laps.
      2. Write the mixed number as $\frac{15}{2}$, and multiply by the reciprocal of the divisor: $\frac{15}{2}\cdot\frac{4}{3}=10$ laps.

  - id: drill-math-fractions-percentages-04
    conceptId: fractions-percentages
    difficulty: 2
    stem: The table gives the number of members in each of 4 school clubs last year and this year. Which club had the greatest percent *increase* in membership?
    figure:
      type: table
      rows:
        - [Club, Last year, This year]
        - [Art, 80, 104]
        - [Chess, 25, 35]
        - [Drama, 120, 138]
        - [Film, 40, 22]
    choices:
      - text: Art
        rationale: This club gained the most members, 24, but that is only 30% of 80.
      - text: Chess
        correct: true
        rationale: A gain of 10 members is 40% of 25, the greatest percent increase.
      - text: Drama
        rationale: This club has the most members, but its gain of 18 is only 15% of 120.
      - text: Film
        rationale: This club had the greatest percent change, 45%, but the change was a decrease.
    explanation: |
      1. Percent increase compares a gain with the *starting* number. The film club lost members, so set it aside.
      2. Divide each gain by last year's membership. Art grew by $\frac{24}{80}=30\%$, chess by $\frac{10}{25}=40\%$, and drama by $\frac{18}{120}=15\%$.
      3. Chess had the smallest gain but the greatest percent increase.

  - id: drill-math-fractions-percentages-05
    conceptId: fractions-percentages
    difficulty: 2
    stem: The number of subscribers to a podcast increased by 20% during March and then increased by 35% during April. By what percent did the number of subscribers increase over the 2 months combined?
    choices:
      - text: $7\%$
        rationale: This is $0.20(0.35)$. It multiplies the rates instead of the multipliers 1.20 and 1.35.
      - text: $27.5\%$
        rationale: This averages the two increases instead of applying one after the other.
      - text: $55\%$
        rationale: This adds the percents, but April's 35% applies to a number that had already grown.
      - text: $62\%$
        correct: true
        rationale: The combined multiplier is $1.20(1.35)=1.62$.
    explanation: |
      1. No starting number is given, so use 100. After March, there are 120 subscribers.
      2. April's increase is 35% of 120, or 42, which brings the number to 162.
      3. Going from 100 to 162 is a 62% increase.

      The faster route is to multiply the multipliers: $1.20(1.35)=1.62$.

  - id: drill-math-fractions-percentages-06
    conceptId: fractions-percentages
    difficulty: 2
    stem: A store took 25% off the regular price of a pair of boots and then added 8% sales tax to the discounted price. The total came to \$68.04. What was the regular price of the boots?
    choices:
      - text: $\$63.00$
        rationale: This removes the tax but not the discount, so it is the sale price.
      - text: $\$78.75$
        rationale: This adds 25% of the \$63 sale price, but the discount was 25% of the regular price.
      - text: $\$84.00$
        correct: true
        rationale: Taking 25% off \$84 leaves \$63, and 8% tax brings that to \$68.04.
      - text: $\$90.72$
        rationale: This divides by 0.75 to undo the discount but leaves the tax in.
    explanation: |
      1. The discount multiplies the regular price, $p$, by 0.75, and the tax multiplies the result by 1.08.
      2. Together they multiply it by $0.75(1.08)=0.81$, so $0.81p=68.04$.
      3. To undo a multiplier, divide by it. The regular price was $\frac{68.04}{0.81}=84$ dollars.

  - id: drill-math-fractions-percentages-07
    conceptId: fractions-percentages
    difficulty: 2
    stem: A community garden spent $\frac{1}{4}$ of a grant on lumber and then spent $\frac{2}{5}$ of the remaining money on soil. After these 2 purchases, \$540 of the grant was left. What was the amount of the grant?
    choices:
      - text: $\$720$
        rationale: This divides by $\frac{3}{4}$, which accounts for the lumber but ignores the soil.
      - text: $\$900$
        rationale: This is the amount that remained after the lumber was bought, not the whole grant.
      - text: $\$945$
        rationale: This increases \$540 by $\frac{2}{5}$ and then by $\frac{1}{4}$, taking each fraction of the amount after the purchase instead of before.
      - text: $\$1{,}200$
        correct: true
        rationale: Spending \$300 leaves \$900, and then spending \$360 leaves \$540.
    explanation: |
      1. Track what is left rather than what is spent. After the lumber, $\frac{3}{4}$ of the grant remains.
      2. After the soil, $\frac{3}{5}$ of that amount remains, which is $\frac{3}{5}\cdot\frac{3}{4}=\frac{9}{20}$ of the grant.
      3. If $\frac{9}{20}$ of the grant is \$540, then $\frac{1}{20}$ is \$60, and the whole grant is \$1,200.

  - id: drill-math-fractions-percentages-08
    conceptId: fractions-percentages
    difficulty: 2
    stem: For positive numbers $a$, $b$, and $c$, the value of $a$ is 40% of $b$, and the value of $c$ is 150% of $b$. The value of $c$ is what percent *greater than* the value of $a$?
    choices:
      - text: $73\frac{1}{3}\%$
        rationale: This divides the difference by $c$, which tells by what percent $a$ is less than $c$.
      - text: $110\%$
        rationale: This subtracts the percents. The difference is 110% of $b$, not of $a$.
      - text: $275\%$
        correct: true
        rationale: The difference, $1.1b$, is 2.75 times $0.4b$.
      - text: $375\%$
        rationale: This is $c$ as a percent *of* $a$. "Greater than" counts only the part beyond 100%.
    explanation: |
      1. Both percents refer to $b$, so let $b=100$. Then $a=40$ and $c=150$.
      2. The value of $c$ exceeds the value of $a$ by 110.
      3. The quantity after the word *than* is the base of the comparison, so divide by $a$: $\frac{110}{40}=2.75$, or 275%.

  - id: drill-math-fractions-percentages-09
    conceptId: fractions-percentages
    difficulty: 3
    stem: A nursery bought a shipment of ferns, paying the same cost for each. Of these, 20% wilted and were thrown away. The nursery sold $\frac{3}{4}$ of the rest at the regular price and all the others at 25% off that price. The money from these sales was 17% more than the cost of the whole shipment. The regular price of a fern was what percent *greater than* its cost?
    choices:
      - text: $56\%$
        correct: true
        rationale: For every 100 ferns, the sales equal 75 regular prices and also 117 times the cost of a fern, and $117\div75=1.56$.
      - text: $80\%$
        rationale: This sells the discounted ferns at 25% *of* the regular price instead of 25% off, which gives $117\div65=1.80$.
      - text: $95\%$
        rationale: This leaves out the money from the discounted ferns, which gives $117\div60=1.95$.
      - text: $156\%$
        rationale: This is the regular price as a percent *of* the cost. Only the part beyond 100% is the increase.
    explanation: |
      1. No amounts are given, so suppose that the nursery bought 100 ferns at \$1 each. The sales then total \$117.
      2. After 20 ferns wilt, 80 remain. Of those, 60 sell at the regular price, $p$ dollars, and 20 sell at $0.75p$ dollars.
      3. So $60p+20(0.75p)=117$, which simplifies to $75p=117$.
      4. The regular price is \$1.56, which is 56% greater than the \$1 cost.

  - id: drill-math-fractions-percentages-10
    conceptId: fractions-percentages
    difficulty: 3
    stem: The number of trout in a lake decreased by $p\%$ in one year and then increased by $2p\%$ in the next year, where $p>0$. The lake then had 2,200 trout, which was 12% fewer than it had at the start of the 2 years. By how many trout did the number decrease in the first year?
    choices:
      - text: $300$
        rationale: This is the overall decrease for both years, $2{,}500-2{,}200$.
      - text: $1{,}000$
        rationale: This is the number of trout that remained after the first year.
      - text: $1{,}200$
        rationale: This is the increase during the second year.
      - text: $1{,}500$
        correct: true
        rationale: A 60% decrease takes 2,500 down to 1,000, and a 120% increase brings that to 2,200.
    explanation: |
      1. The final number is 88% of the starting number, so the lake started with $\frac{2{,}200}{0.88}=2{,}500$ trout.
      2. Let $x=\frac{p}{100}$. The two multipliers must combine to 0.88, so $(1-x)(1+2x)=0.88$.
      3. Expand and rearrange to get $2x^2-x-0.12=0$. The roots are 0.6 and $-0.1$, so $p=60$.
      4. The first year's decrease was $0.60(2{,}500)=1{,}500$ trout.

  - id: drill-math-fractions-percentages-11
    conceptId: fractions-percentages
    difficulty: 3
    stem: Of the apartments in a building, $\frac{4}{5}$ have a dishwasher, $\frac{3}{4}$ have a balcony, and $\frac{2}{3}$ have a parking space. What is the *least* possible fraction of the apartments that have all 3 of these features?
    choices:
      - text: $\frac{13}{60}$
        correct: true
        rationale: At most $\frac{47}{60}$ of the apartments can be missing a feature, so the rest must have all 3.
      - text: $\frac{2}{5}$
        rationale: This multiplies the three fractions, which assumes that the features are independent. They can overlap less than that.
      - text: $\frac{5}{12}$
        rationale: This is the least possible fraction with both a balcony and a parking space. It ignores the dishwashers.
      - text: $\frac{2}{3}$
        rationale: This is the greatest possible fraction with all 3 features.
    explanation: |
      1. Think about what is missing: $\frac{1}{5}$ of the apartments lack a dishwasher, $\frac{1}{4}$ lack a balcony, and $\frac{1}{3}$ lack a parking space.
      2. The fewest apartments have everything when these three groups do not overlap. Then $\frac{12}{60}+\frac{15}{60}+\frac{20}{60}=\frac{47}{60}$ of the apartments lack something.
      3. The remaining $\frac{13}{60}$ must have all 3 features.

  - id: drill-math-fractions-percentages-12
    conceptId: fractions-percentages
    difficulty: 3
    stem: Everyone at an orientation is either a senior or a freshman. For one activity, $\frac{2}{3}$ of the seniors and $\frac{3}{8}$ of the freshmen form pairs. Each pair has 1 senior and 1 freshman, and no one is in more than 1 pair. What fraction of all the people at the orientation are in a pair?
    choices:
      - text: $\frac{6}{25}$
        rationale: This divides the number of pairs by the number of people, but each pair holds 2 people.
      - text: $\frac{12}{25}$
        correct: true
        rationale: For every 6 pairs, there are 9 seniors and 16 freshmen, so 12 of every 25 people are paired.
      - text: $\frac{25}{48}$
        rationale: This averages the two fractions, which would work only if the two classes were the same size.
      - text: $\frac{9}{16}$
        rationale: This is the ratio of seniors to freshmen, not the fraction who are paired.
    explanation: |
      1. The numbers of paired seniors and paired freshmen must be equal. Choose a number of pairs that both numerators divide, such as 6.
      2. If 6 is $\frac{2}{3}$ of the seniors, there are 9 seniors. If 6 is $\frac{3}{8}$ of the freshmen, there are 16 freshmen.
      3. The 6 pairs hold 12 of the $9+16=25$ people, so the fraction is $\frac{12}{25}$.
