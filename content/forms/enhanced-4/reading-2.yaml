subject: reading
passage:
  id: enhanced-4-reading-passage-2
  title: Free to a Good Home
  passageType: social-science
  body: |
    > *The city, the study, and the data in this passage are hypothetical.*

    A chair on a porch belongs to somebody. Carry it twenty feet, to the strip of grass between the sidewalk and the street, and it becomes [common](#q12) property, as much one passerby's as another's. No money changes hands when it is taken, no record is made, and the two parties seldom meet. Economists, who like receipts, have therefore had little to say about a trade that furnishes a good many first apartments.

    One research team spent a year trying to measure it in a midsize city. The first difficulty was finding the goods before someone else did. Dog walkers were willing but covered too little ground, and bus drivers saw only the main roads. The team came to depend on the people who deliver the morning paper, who travel nearly every street before dawn and could send in a list by six. An observer would then settle down within sight of each item and watch it until dusk, returning the next day if necessary. Anyone who stopped to load something up was asked a few questions, and most people were glad to talk.

    ["We call it the tide," one longtime resident told an observer. "You put a thing out, and the tide gets it."](#q13) The tide, the team soon found, ran much more strongly in some districts than in others, and the difference had little to do with income or with how well neighbors knew one another. It followed the map of the sanitation department. On the east side, where a truck collects bulky items every week, little was set out except on the eve of collection, and little was rescued. On the west side, residents must telephone for an appointment and wait a month. There the curbs were stocked daily, and people made a habit of looking.

    The boundary between the two systems runs down the middle of a single avenue, and the tide was three times as strong along its western curb as along its eastern one. When budget cuts moved one eastern district to the appointment system in midyear, its residents were behaving like westerners within two months. They had not suddenly grown more generous. They had a dresser in the hall and no quicker way to be rid of it.

    The table summarizes the five kinds of items whose fates the observers were regularly able to witness. Mattresses are absent, although they were plentiful and fell under the same city rules as everything else. A mattress would lie untouched through an observer's entire shift, and when she came back at sunrise there would be only a rectangle of flattened grass.

    ![](table-1)

    Takers came in several varieties. Students wanted anything that would hold books. Secondhand dealers, who cruised the west side in vans, would slow down for a dresser and sometimes stop for a chair, but they would cross two lanes of traffic for anything with a cord and a shade. Most takers, however, were simply people on their way somewhere else, who had not known that they needed a thing until they saw it. One of the dealers offered the team a law of the trade: ["The more it weighs, the worse its chances of ever being taken."](#q17) Givers seemed to believe something similar, and they often came outside to help lift.

    The tide has its opponents. A deputy sanitation commissioner has proposed fining anyone who leaves furniture out without an appointment. Unclaimed pieces get rained on and become eyesores in every month of the year, he says, and sending crews after them costs the city ninety thousand dollars annually, all of which a ban would save. His figure for the crews is accurate, and plenty of residents share his irritation. But most of what the observers saw set out was carried off by volunteers, and those things would not evaporate under a ban. They would wait their month indoors and then ride, in the commissioner's trucks, to a landfill that charges by the ton.

    The researchers stop short of recommending that cities make their services worse on purpose. They do point out that a weekly truck, for all its convenience, crushes a great deal of usable furniture before anyone has had a chance to want it. One of them has suggested a compromise for the east side: keep the truck, but invite residents to put things out two days early, and let the tide come in first.
  figures:
    table-1:
      type: table
      caption: Items left at the curb. Weights and waits are typical values, and waits are for items that were taken.
      rows:
        - [Item, Weight (lb), Percent taken, Wait (hr)]
        - [Bookcases, 45, 60, 4]
        - [Chairs, 15, 75, 2]
        - [Desks, 70, 85, 7]
        - [Dressers, 100, 45, 5]
        - [Lamps, 6, 90, 1]
questions:
  - id: enhanced-4-reading-10
    conceptId: main-idea
    difficulty: 2
    stem: 'The main idea of the passage is that curbside giving:'
    choices:
      - text: depends on trust that builds up among longtime neighbors.
        rationale: Paragraph 3 says that the differences had little to do with "how well neighbors knew one another."
      - text: mostly benefits people who resell what they take.
        rationale: Dealers are only one kind of taker. Most takers were ordinary passersby.
      - text: moves goods from wealthier districts to poorer ones.
        rationale: The contrast between east and west is one of collection systems and had "little to do with income."
      - text: thrives where official services are least convenient.
        correct: true
        rationale: Giving was far more active where residents had to wait a month for a city pickup.
    explanation: |
      1. Paragraph 3 states the main finding. The amount of giving "followed the map of the sanitation department."
      2. It was weak where a truck came weekly and strong where residents had to "wait a month."
      3. The following paragraph adds two pieces of evidence for that link, and the last two paragraphs consider what it means for city policy.
  - id: enhanced-4-reading-11
    conceptId: stated-details
    difficulty: 1
    stem: 'According to the passage, the researchers learned of newly discarded items mainly from:'
    choices:
      - text: dog walkers.
        rationale: Dog walkers "covered too little ground."
      - text: bus drivers.
        rationale: Bus drivers "saw only the main roads."
      - text: sanitation workers.
        rationale: The sanitation department figures in the findings, but its workers did not report items to the team.
      - text: newspaper carriers.
        correct: true
        rationale: The team depended on "the people who deliver the morning paper."
    explanation: |
      1. Paragraph 2 takes up the problem of "finding the goods before someone else did."
      2. Dog walkers and bus drivers are each named along with a shortcoming.
      3. The team "came to depend on the people who deliver the morning paper," because they cover nearly every street before dawn.
  - id: enhanced-4-reading-12
    conceptId: words-in-context
    difficulty: 1
    anchorId: q12
    stem: 'As it is used in paragraph 1, the word *common* most nearly means:'
    choices:
      - text: frequent.
        rationale: Chairs may often be left out, but the sentence is about who owns one chair.
      - text: shared.
        correct: true
        rationale: The chair is now "as much one passerby's as another's."
      - text: inferior.
        rationale: A discarded chair might be shabby, but moving it changes its ownership and not its quality.
      - text: familiar.
        rationale: This is the meaning in *a common sight*, which does not contrast with belonging to somebody.
    explanation: |
      1. The first two sentences form a contrast. On a porch, the chair "belongs to somebody," but at the curb it becomes common property.
      2. The next phrase explains the term: "as much one passerby's as another's."
      3. Property to which everyone has an equal claim is *shared*.
  - id: enhanced-4-reading-13
    conceptId: structure-function
    difficulty: 2
    anchorId: q13
    stem: 'The author includes the highlighted quotation mainly to:'
    choices:
      - text: illustrate a feeling that the figures cannot capture.
        rationale: The resident matter-of-factly names a practice, and the author goes on to measure it.
      - text: introduce a term used in the rest of the passage.
        correct: true
        rationale: The author adopts "the tide" as a name for curbside giving and uses it through the final sentence.
      - text: suggest that people misreport their own behavior.
        rationale: The resident's description agrees with what the observers saw.
      - text: offer an explanation for an unexpected result.
        rationale: The quotation names the practice without explaining it. The explanation comes from the sanitation map.
    explanation: |
      1. The quotation supplies a local nickname: "We call it the tide."
      2. See what the author does with it. The very next sentence begins, "The tide, the team soon found."
      3. The word returns in "The tide has its opponents" and in the closing line, so the quotation sets up the author's own vocabulary.
  - id: enhanced-4-reading-14
    conceptId: inference
    difficulty: 3
    stem: 'It can reasonably be inferred that the researchers left mattresses out of the table because mattresses were:'
    choices:
      - text: seldom removed from the curb.
        rationale: They lay untouched during a shift, but the flattened grass shows that they were gone by morning.
      - text: covered by a special regulation.
        rationale: They "fell under the same city rules as everything else."
      - text: too rarely put out to be counted.
        rationale: The passage says that they "were plentiful."
      - text: usually carried off after dark.
        correct: true
        rationale: They disappeared between dusk and sunrise, when no observer was there to see what happened.
    explanation: |
      1. Paragraph 5 says that the table includes only items whose fates observers could "witness."
      2. Paragraph 2 gives the observers' hours. They watched "until dusk" and came back the next day.
      3. A mattress was still there when a shift ended but had left only "a rectangle of flattened grass" by sunrise. It had been removed at night, unseen.
  - id: enhanced-4-reading-15
    conceptId: text-graphics
    difficulty: 1
    stem: According to the table, which of the following kinds of items had the longest typical wait before being taken?
    choices:
      - text: Bookcases
        rationale: Bookcases have the lowest percent taken of these four, but their wait was only 4 hours.
      - text: Chairs
        rationale: Chairs waited 2 hours, the second-shortest time in the table.
      - text: Desks
        correct: true
        rationale: Desks waited 7 hours, longer than any other item.
      - text: Lamps
        rationale: Lamps have the largest number in the percent column, but they had the shortest wait.
    explanation: |
      1. The question asks about waiting time, so use the last column and ignore weight and percent taken.
      2. Read the values for the four items: bookcases 4 hours, chairs 2, desks 7, and lamps 1.
      3. The greatest of these is 7 hours, the wait for desks.
  - id: enhanced-4-reading-16
    conceptId: text-graphics
    difficulty: 2
    stem: Consider the kind of item that, according to the passage, dealers were most eager to obtain. According to the table, what percent of the items of that kind were taken?
    choices:
      - text: 45%
        rationale: This is the figure for dressers, for which dealers would only "slow down."
      - text: 60%
        rationale: This is the figure for bookcases, which students wanted.
      - text: 75%
        rationale: This is the figure for chairs, for which dealers would only "sometimes stop."
      - text: 90%
        correct: true
        rationale: Dealers were most eager for lamps, and 90% of lamps were taken.
    explanation: |
      1. Paragraph 6 ranks the dealers' interests. They slow down for a dresser, sometimes stop for a chair, and "cross two lanes of traffic for anything with a cord and a shade."
      2. An item with a cord and a shade is a lamp.
      3. In the row for lamps, the percent taken is 90.
  - id: enhanced-4-reading-17
    conceptId: text-graphics
    difficulty: 3
    anchorId: q17
    stem: The data in the table would be fully consistent with the highlighted generalization if which kind of item were left out?
    choices:
      - text: Bookcases
        rationale: Without bookcases, desks would still be taken more often than the much lighter chairs.
      - text: Chairs
        rationale: Without chairs, desks would still be taken more often than the lighter bookcases.
      - text: Desks
        correct: true
        rationale: Desks are the second-heaviest item but the second most often taken. The other four follow the rule.
      - text: Dressers
        rationale: Leaving out dressers would make waits rise with weight, but the generalization concerns the chance of ever being taken.
    explanation: |
      1. The claim links weight to the chance of "ever being taken," so use the percent column and not the wait.
      2. Reorder the rows from lightest to heaviest: lamps 90%, chairs 75%, bookcases 60%, desks 85%, dressers 45%.
      3. The percents should fall at every step. Only removing desks produces that result: 90, 75, 60, 45.
  - id: enhanced-4-reading-18
    conceptId: claims-evidence
    difficulty: 3
    stem: 'The author suggests that the city official''s argument is weak because it:'
    choices:
      - text: treats a seasonal problem as a constant one.
        rationale: He says that the problem occurs in every month, and the author does not dispute this.
      - text: assumes that residents would obey a new rule.
        rationale: The author also assumes obedience, picturing the furniture waiting its month indoors.
      - text: relies on complaints from a few residents.
        rationale: The author concedes that "plenty of residents share his irritation."
      - text: overlooks an expense that his plan would create.
        correct: true
        rationale: Under a ban, the city would have to haul away and pay to dump everything that people now take for free.
    explanation: |
      1. State the argument in paragraph 7. Clearing unclaimed furniture costs ninety thousand dollars, "all of which a ban would save."
      2. The author accepts that figure and objects only after "But."
      3. Items now "carried off by volunteers" would instead go in city trucks to "a landfill that charges by the ton." The official has counted what a ban would save but not what it would cost.
