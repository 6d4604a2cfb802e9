subject: math
questions:
  - id: drill-math-compound-probability-01
    conceptId: compound-probability
    difficulty: 1
    stem: On Tobiah's drive to work, the probability that he must stop at a railroad crossing is 0.6, and the probability that he must stop at a drawbridge is 0.3. The 2 events are independent. What is the probability that he must stop at both?
    choices:
      - text: $0.12$
        rationale: This is $0.4(0.3)$, the probability that he stops at the drawbridge but not at the crossing.
      - text: $0.18$
        correct: true
        rationale: For independent events, the probability of both is the product, $0.6(0.3)$.
      - text: $0.45$
        rationale: This averages the two probabilities instead of multiplying them.
      - text: $0.90$
        rationale: This adds the two probabilities. Both events together cannot be more likely than either one.
    explanation: |
      1. The question asks for one event *and* another. The events are independent, so multiply their probabilities.
      2. The product is $0.6(0.3)=0.18$.

      To see why, picture 100 drives. He stops at the crossing on about 60 of them, and on 30% of those, or 18 drives, he also stops at the bridge.

  - id: drill-math-compound-probability-02
    conceptId: compound-probability
    difficulty: 1
    stem: The table classifies the 80 rooms of an inn by floor and by view. One of the 80 rooms will be chosen at random for an inspection. What is the probability that the room will be on the lower floor and have a lake view?
    figure:
      type: table
      rows:
        - [Floor, Lake view, Street view, Total]
        - [Lower, 12, 36, 48]
        - [Upper, 18, 14, 32]
        - [Total, 30, 50, 80]
    choices:
      - text: $\frac{3}{20}$
        correct: true
        rationale: Of all 80 rooms, 12 meet both conditions.
      - text: $\frac{1}{4}$
        rationale: This is $\frac{12}{48}$, which assumes that the room is chosen from the lower floor only.
      - text: $\frac{2}{5}$
        rationale: This is $\frac{12}{30}$, which assumes that the room is chosen from the lake-view rooms only.
      - text: $\frac{33}{40}$
        rationale: This counts the 66 rooms that are on the lower floor *or* have a lake view.
    explanation: |
      1. Write the denominator first. The room is chosen from the whole inn, so there are 80 possible outcomes.
      2. A room that meets both conditions is in the cell where the lower-floor row meets the lake-view column. There are 12 such rooms.
      3. The probability is $\frac{12}{80}=\frac{3}{20}$.

  - id: drill-math-compound-probability-03
    conceptId: compound-probability
    difficulty: 1
    stem: Each capsule from a toy machine contains exactly 1 prize. The probability that the prize is a whistle is 0.15, and the probability that it is a ring is 0.20. What is the probability that the prize in a capsule is either a whistle or a ring?
    choices:
      - text: $0.03$
        rationale: This multiplies the probabilities, which is the rule for two independent events both happening.
      - text: $0.32$
        rationale: This subtracts an overlap of $0.15(0.20)$, but one prize cannot be both a whistle and a ring.
      - text: $0.35$
        correct: true
        rationale: The events cannot both happen, so their probabilities add.
      - text: $0.65$
        rationale: This is the probability that the prize is neither a whistle nor a ring.
    explanation: |
      1. A capsule holds only one prize, so it cannot hold both a whistle and a ring. The events are mutually exclusive.
      2. For one event *or* another, add the probabilities. There is no overlap to subtract here, so the probability is $0.15+0.20=0.35$.

  - id: drill-math-compound-probability-04
    conceptId: compound-probability
    difficulty: 2
    stem: A tin contains only 6 mint tea bags and 4 ginger tea bags. Two tea bags will be taken from the tin at random, without replacement. What is the probability that they will be the same flavor?
    choices:
      - text: $\frac{2}{45}$
        rationale: This multiplies the probabilities of two mints and two gingers. Those are alternatives, so they should be added.
      - text: $\frac{1}{3}$
        rationale: This is the probability of two mints only. Two gingers also match.
      - text: $\frac{21}{50}$
        rationale: This reduces the numerators for the second draw but leaves the denominator at 10, giving $\frac{30+12}{100}$.
      - text: $\frac{7}{15}$
        correct: true
        rationale: The two ways to match have probabilities $\frac{30}{90}$ and $\frac{12}{90}$, which total $\frac{42}{90}$.
    explanation: |
      1. After the first draw, 9 bags remain, and the flavor that was drawn has 1 fewer.
      2. The probability of two mints is $\frac{6}{10}\cdot\frac{5}{9}=\frac{30}{90}$.
      3. The probability of two gingers is $\frac{4}{10}\cdot\frac{3}{9}=\frac{12}{90}$.
      4. Either result is a match, so add them: $\frac{42}{90}=\frac{7}{15}$.

  - id: drill-math-compound-probability-05
    conceptId: compound-probability
    difficulty: 2
    stem: The 60 lockers in a hallway are numbered 1 through 60. A new student will be assigned 1 of these lockers at random. What is the probability that the locker's number will be a multiple of 4, a multiple of 6, or both?
    choices:
      - text: $\frac{1}{12}$
        rationale: This counts only the 5 numbers that are multiples of both 4 and 6.
      - text: $\frac{1}{4}$
        rationale: This removes the 5 common multiples from both lists, so they are not counted at all.
      - text: $\frac{1}{3}$
        correct: true
        rationale: There are $15+10-5=20$ such numbers among the 60.
      - text: $\frac{5}{12}$
        rationale: This adds 15 and 10, which counts each multiple of 12 twice.
    explanation: |
      1. From 1 through 60, there are 15 multiples of 4 and 10 multiples of 6.
      2. The numbers on both lists are the multiples of 12, the least common multiple of 4 and 6. There are 5 of them.
      3. Count the overlap only once: $15+10-5=20$. The probability is $\frac{20}{60}=\frac{1}{3}$.

  - id: drill-math-compound-probability-06
    conceptId: compound-probability
    difficulty: 2
    stem: On any night, the probability that a certain trail camera photographs a bobcat is 0.4, independent of what happens on other nights. What is the probability that the camera photographs a bobcat on at least 1 of the next 3 nights?
    choices:
      - text: $0.064$
        rationale: This is $0.4^3$, the probability of a bobcat on all 3 nights.
      - text: $0.216$
        rationale: This is $0.6^3$, the probability of no bobcat at all. It still has to be subtracted from 1.
      - text: $0.432$
        rationale: This is the probability of a bobcat on exactly 1 night, which leaves out 2 or 3 nights.
      - text: $0.784$
        correct: true
        rationale: The only way to fail is to miss on all 3 nights, and $1-0.6^3=0.784$.
    explanation: |
      1. "At least 1" covers many cases, but its opposite, "none," is a single case. Start there.
      2. The probability of no bobcat on one night is $1-0.4=0.6$, so the probability of none on 3 nights is $0.6^3=0.216$.
      3. Subtract that from 1 to get $1-0.216=0.784$.

  - id: drill-math-compound-probability-07
    conceptId: compound-probability
    difficulty: 2
    stem: The Venn diagram shows how many of the 50 campers at a camp signed up for canoeing only, archery only, both, or neither. A camper is selected at random. Given that the camper did NOT sign up for canoeing, what is the probability that the camper signed up for archery?
    figure:
      type: diagram
      description: Venn diagram with 18 in the canoeing circle only, 6 in the overlap, 9 in the archery circle only and 17 outside both circles.
      elements:
        - { shape: polygon, points: [[0, 0], [13, 0], [13, 8.4], [0, 8.4]] }
        - { shape: circle, center: [4.7, 3.7], radius: 3, fill: light }
        - { shape: circle, center: [8.3, 3.7], radius: 3, fill: light }
        - { shape: label, at: [4.2, 7.45], text: Canoeing }
        - { shape: label, at: [8.8, 7.45], text: Archery }
        - { shape: label, at: [3.5, 3.7], text: '18' }
        - { shape: label, at: [6.5, 3.7], text: '6' }
        - { shape: label, at: [9.5, 3.7], text: '9' }
        - { shape: label, at: [12, 0.9], text: '17' }
    choices:
      - text: $\frac{9}{50}$
        rationale: This divides by all 50 campers, ignoring the given condition.
      - text: $\frac{9}{26}$
        correct: true
        rationale: Of the 26 campers outside the canoeing circle, 9 signed up for archery.
      - text: $\frac{15}{26}$
        rationale: This counts all 15 archers, including the 6 whom the condition rules out.
      - text: $\frac{3}{5}$
        rationale: This reverses the condition. It is $\frac{9}{15}$, the probability that an archer did not sign up for canoeing.
    explanation: |
      1. The word *given* shrinks the group. Cover the entire canoeing circle, including the overlap.
      2. The campers who remain are the 9 in archery only and the 17 in neither activity, so the denominator is 26.
      3. Of those 26 campers, 9 signed up for archery. The probability is $\frac{9}{26}$.

  - id: drill-math-compound-probability-08
    conceptId: compound-probability
    difficulty: 2
    stem: The tree diagram gives the probability that a morning at a small airport is foggy or clear and, for each kind of morning, the probability that the mail plane leaves late or on time. What is the probability that the plane leaves late on a randomly selected morning?
    figure:
      type: diagram
      description: Tree diagram. Foggy has probability 0.3, followed by late 0.6 or on time 0.4. Clear has probability 0.7, followed by late 0.1 or on time 0.9.
      elements:
        - { shape: line, points: [[3, 1.8], [0, 0], [3, -1.8]] }
        - { shape: line, points: [[8.2, 2.7], [5.2, 1.8], [8.2, 0.9]] }
        - { shape: line, points: [[8.2, -0.9], [5.2, -1.8], [8.2, -2.7]] }
        - { shape: label, at: [4.1, 1.8], text: Foggy }
        - { shape: label, at: [4.1, -1.8], text: Clear }
        - { shape: label, at: [9.5, 2.7], text: Late }
        - { shape: label, at: [9.5, 0.9], text: On time }
        - { shape: label, at: [9.5, -0.9], text: Late }
        - { shape: label, at: [9.5, -2.7], text: On time }
        - { shape: label, at: [1.1, 1.4], text: '0.3' }
        - { shape: label, at: [1.1, -1.4], text: '0.7' }
        - { shape: label, at: [6.5, 2.75], text: '0.6' }
        - { shape: label, at: [6.5, 0.85], text: '0.4' }
        - { shape: label, at: [6.5, -0.85], text: '0.1' }
        - { shape: label, at: [6.5, -2.75], text: '0.9' }
    choices:
      - text: $0.06$
        rationale: This multiplies the two late branches, $0.6(0.1)$, but they are on different paths.
      - text: $0.18$
        rationale: This counts only foggy mornings. The plane is sometimes late on clear mornings too.
      - text: $0.25$
        correct: true
        rationale: The two paths that end in a late departure have probabilities 0.18 and 0.07.
      - text: $0.70$
        rationale: This adds 0.6 and 0.1 without weighting them by how often each kind of morning occurs.
    explanation: |
      1. Two paths end in a late departure. Multiply along each one.
      2. The probability of foggy and late is $0.3(0.6)=0.18$. The probability of clear and late is $0.7(0.1)=0.07$.
      3. A morning follows only one path, so add the results: $0.18+0.07=0.25$.

  - id: drill-math-compound-probability-09
    conceptId: compound-probability
    difficulty: 3
    stem: At a tile factory, 5% of the tiles have a hidden crack. A scanner rejects 80% of the cracked tiles and accepts 90% of the uncracked tiles. Every tile is either accepted or rejected. What is the probability that a tile chosen at random from those rejected is cracked?
    choices:
      - text: $\frac{8}{27}$
        correct: true
        rationale: Out of every 1,000 tiles, 135 are rejected, and 40 of those are cracked.
      - text: $\frac{8}{19}$
        rationale: This divides the 40 cracked rejects per 1,000 tiles by the 95 uncracked rejects instead of by all 135 rejects.
      - text: $\frac{4}{5}$
        rationale: This reverses the condition. It is the probability that a cracked tile is rejected.
      - text: $\frac{8}{9}$
        rationale: This is $\frac{80}{80+10}$, which treats cracked and uncracked tiles as equally common.
    explanation: |
      1. Turn the percents into counts. Out of 1,000 tiles, 50 are cracked and 950 are not.
      2. The scanner rejects 80% of the 50 cracked tiles, or 40. It also rejects 10% of the 950 uncracked tiles, or 95.
      3. The tile is chosen from the $40+95=135$ rejects, so the probability that it is cracked is $\frac{40}{135}=\frac{8}{27}$.

  - id: drill-math-compound-probability-10
    conceptId: compound-probability
    difficulty: 3
    stem: Events $A$ and $B$ are independent, and $P(A)>P(B)$. The probability that both events occur is 0.12, and the probability that neither occurs is 0.32. What is the probability that $A$ occurs and $B$ does NOT occur?
    choices:
      - text: $0.08$
        rationale: This swaps the events. It is $0.2(0.4)$, the probability that $B$ occurs and $A$ does not.
      - text: $0.20$
        rationale: This is $P(B)$, the lesser root of the quadratic, rather than the probability requested.
      - text: $0.28$
        rationale: This splits the probability of exactly one event, 0.56, evenly, but $A$ is more likely than $B$.
      - text: $0.48$
        correct: true
        rationale: The probabilities are $P(A)=0.6$ and $P(B)=0.2$, and $0.6(0.8)=0.48$.
    explanation: |
      1. Let $a=P(A)$ and $b=P(B)$. Independence gives $ab=0.12$.
      2. At least one event occurs with probability $1-0.32=0.68$. So $a+b-0.12=0.68$, and $a+b=0.8$.
      3. Two numbers with sum 0.8 and product 0.12 are the roots of $t^2-0.8t+0.12=0$, which are 0.6 and 0.2. The greater is $a$.
      4. The probability of $A$ without $B$ is $0.6(1-0.2)=0.48$.

  - id: drill-math-compound-probability-11
    conceptId: compound-probability
    difficulty: 3
    stem: Gudrun and Kwabena will play games of table tennis until one of them has won 3 games. In each game, independent of the others, Gudrun wins with probability $\frac{2}{3}$ and Kwabena wins otherwise. What is the probability that they will play exactly 4 games?
    choices:
      - text: $\frac{10}{27}$
        correct: true
        rationale: Gudrun finishes in the 4th game with probability $\frac{24}{81}$, and Kwabena does so with probability $\frac{6}{81}$.
      - text: $\frac{32}{81}$
        rationale: This is the probability that Gudrun wins any 3 of 4 games. It includes winning the first 3 and ignores a win by Kwabena.
      - text: $\frac{40}{81}$
        rationale: This allows the winner's one loss to be in any of the 4 games, but after 3 straight wins no 4th game is played.
      - text: $\frac{19}{27}$
        rationale: This is the probability of *at most* 4 games, which includes the matches that end after 3.
    explanation: |
      1. The winner must take the 4th game and lose exactly 1 of the first 3. That loss can come in 3 positions.
      2. Gudrun wins this way with probability $3\left(\frac{2}{3}\right)^3\left(\frac{1}{3}\right)=\frac{24}{81}$.
      3. Kwabena wins this way with probability $3\left(\frac{1}{3}\right)^3\left(\frac{2}{3}\right)=\frac{6}{81}$.
      4. Either player may be the winner, so add: $\frac{30}{81}=\frac{10}{27}$.

  - id: drill-math-compound-probability-12
    conceptId: compound-probability
    difficulty: 3
    stem: Noor and Pavel take turns tossing a ring at a peg, and the first to land a ring on the peg wins. Noor goes first. Each of Noor's tosses lands on the peg with probability $\frac{1}{5}$, and each of Pavel's with probability $\frac{1}{3}$. The tosses are independent, and play continues until someone wins. What is the probability that Noor wins?
    choices:
      - text: $\frac{3}{8}$
        rationale: This divides $\frac{1}{5}$ by $\frac{1}{5}+\frac{1}{3}$, which ignores that Pavel tosses only after Noor misses.
      - text: $\frac{3}{7}$
        correct: true
        rationale: In each round, Noor wins with probability $\frac{3}{15}$ and Pavel with probability $\frac{4}{15}$, so she wins 3 of every 7 games.
      - text: $\frac{7}{15}$
        rationale: This is the probability that either player wins within the first 2 tosses.
      - text: $\frac{4}{7}$
        rationale: This is the probability that Pavel wins.
    explanation: |
      1. Noor wins on her first toss with probability $\frac{1}{5}$.
      2. Both players miss with probability $\frac{4}{5}\cdot\frac{2}{3}=\frac{8}{15}$, and then the game is back where it started.
      3. If $p$ is Noor's probability of winning, then $p=\frac{1}{5}+\frac{8}{15}p$. So $\frac{7}{15}p=\frac{3}{15}$, and $p=\frac{3}{7}$.

      A faster route is to compare their chances within one round: $\frac{3}{15}$ for Noor and $\frac{4}{5}\cdot\frac{1}{3}=\frac{4}{15}$ for Pavel, a ratio of 3 to 4.
