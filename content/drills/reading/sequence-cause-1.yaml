subject: reading
passage:
  id: drill-reading-sequence-cause-1
  title: Two Market Towns
  passageType: social-science
  body: |
    To see how a small decision can settle a large question, imagine two towns, Aldery and Brinsop, standing seven miles apart on the same river. In 1820 there is little to choose between them. Aldery has a few hundred more people and the better road. Brinsop has five inns to Aldery's three. Each has a stone bridge, each charges a penny for a stall, and each holds its market on Saturday.

    In 1824 Brinsop moves its market to Thursday. Later generations will say that the council shrewdly meant to get ahead of its rival, or that the county's only inspector of weights could not attend two markets at once. The council's minutes tell a humbler story. The minister had written three times to say that he was tired of wading to church through cabbage leaves on Sunday mornings, and the council was tired of hearing from him.

    Farmers, who dislike changing their habits, take years to respond, and the cattle dealers wait to see what the farmers will do. But the cloth sellers notice within a month that they can now work both markets, and they naturally unroll their best goods at the one that comes first in the week. By Saturday the stock has been picked over. Shoppers begin to say that Aldery gets the leftovers. In the second summer, the potters follow the shoppers.

    One thing leads to another. The bank that opens in Brinsop in 1835 is often taken for the start of the town's rise, but the bankers have been attracted by the wool warehouse, built four years earlier. The warehouse, in turn, would have gone elsewhere if the mail coach had not already added a stop. By 1838 there is enough happening to fill a newspaper, and one is founded.

    Aldery does not give up quietly. Its council debates lowering the stall fee, changing its own market day, and putting a roof over the square. In the end it votes for something that looks easier, a rule that no trader may sell in both towns in the same week. The council expects the traders to abandon Brinsop. Instead they keep their Thursday stalls and send their apprentices to Aldery, where the service is soon as second-rate as the stock.

    When the railway's surveyors come through the valley in 1850, they report that Aldery offers flatter ground and cheaper land, and that the valley's freight will come to the line wherever it stops. The directors thank them and put the station at Brinsop, whose bank has offered them a loan. A century later, visitors to the busy city and the sleepy village will look for some natural advantage to explain the difference. They will probably find one, too.
questions:
  - id: drill-reading-sequence-cause-1-01
    conceptId: sequence-cause
    difficulty: 1
    stem: 'According to the passage, compared with Aldery in 1820, Brinsop has:'
    choices:
      - text: more residents.
        rationale: This reverses the comparison. Aldery has "a few hundred more people."
      - text: a better road.
        rationale: The better road belongs to Aldery.
      - text: more inns.
        correct: true
        rationale: Brinsop has "five inns to Aldery's three."
      - text: a lower stall fee.
        rationale: This turns a similarity into a difference. Each town charges a penny.
    explanation: |
      1. The date 1820 sends you to paragraph 1.
      2. Sort its details into three groups. Aldery leads in people and roads, Brinsop leads in inns, and everything introduced by *each* is the same in both towns.
      3. Check the direction of the question. It asks what Brinsop has, so the answer is the inns.
  - id: drill-reading-sequence-cause-1-02
    conceptId: sequence-cause
    difficulty: 1
    stem: 'The passage indicates that Brinsop makes its change in 1824 because of:'
    choices:
      - text: a conflict in an inspector's schedule.
        rationale: This is a story told by later generations, which the council's minutes do not support.
      - text: a plan to outdo a neighbor.
        rationale: Getting ahead of Aldery is the result of the change. Only later is it mistaken for the purpose.
      - text: a complaint about litter in a public place.
        correct: true
        rationale: The minister objected to the cabbage leaves left by the Saturday market.
      - text: a change in the mail coach's route.
        rationale: The coach stop is one of the later effects of the change, not its cause.
    explanation: |
      1. Paragraph 2 gives three possible causes, so check where each one comes from.
      2. Two are only what "later generations will say." The third comes from the council's own minutes, and the author accepts it.
      3. The minutes say that the minister kept writing about "cabbage leaves on Sunday mornings." That is a complaint about litter.
  - id: drill-reading-sequence-cause-1-03
    conceptId: sequence-cause
    difficulty: 1
    stem: Which group is the first to react to the change made in 1824?
    choices:
      - text: The cloth sellers
        correct: true
        rationale: They respond "within a month," sooner than any other group.
      - text: The cattle dealers
        rationale: They wait for the farmers, so they are the last to react.
      - text: The farmers
        rationale: They are mentioned first in paragraph 3, but they "take years to respond."
      - text: The potters
        rationale: They do not come until "the second summer."
    explanation: |
      1. All four groups are in paragraph 3, but not in time order. Attach a time phrase to each.
      2. Farmers take "years," cattle dealers wait for the farmers, cloth sellers act "within a month," and potters come in "the second summer."
      3. A month is the shortest of these. The group that is mentioned first is not always the group that acts first.
  - id: drill-reading-sequence-cause-1-04
    conceptId: sequence-cause
    difficulty: 2
    stem: Of the following, which does Brinsop gain second?
    choices:
      - text: A bank
        rationale: The bank opens in 1835, after both the coach stop and the warehouse. It is third.
      - text: A warehouse
        correct: true
        rationale: The warehouse is built in 1831, after the coach stop and before the bank.
      - text: A newspaper
        rationale: The newspaper has the second date that is printed in the paragraph, but 1838 makes it the last of the four.
      - text: A coach stop
        rationale: The stop had "already" been added when the warehouse was built, so it is first.
    explanation: |
      1. Paragraph 4 runs backward before it runs forward, so build a timeline around the bank, which opens in 1835.
      2. The warehouse came "four years earlier," in 1831. The coach had "already" added its stop by then. The newspaper follows in 1838.
      3. The order is coach stop, warehouse, bank, newspaper.
  - id: drill-reading-sequence-cause-1-05
    conceptId: sequence-cause
    difficulty: 2
    stem: 'According to the passage, the measure adopted by Aldery''s council causes traders to:'
    choices:
      - text: stop traveling to Brinsop for a time.
        rationale: The council expects traders to abandon Brinsop, but *Instead* shows that they do not.
      - text: come to Aldery on a different day.
        rationale: Changing the day is debated but not adopted.
      - text: withdraw their goods from Aldery.
        rationale: The traders themselves stay away, but their goods are still sold there by apprentices.
      - text: leave their Aldery stalls to beginners.
        correct: true
        rationale: They work in Brinsop themselves and "send their apprentices to Aldery."
    explanation: |
      1. In paragraph 5, separate what the council debates from what it adopts. It adopts only the rule against selling in both towns.
      2. Then separate the intended effect from the actual one. *Expects* introduces the intention, and *Instead* introduces the result.
      3. The result is that the traders "send their apprentices," who are still learning the trade, to Aldery.
  - id: drill-reading-sequence-cause-1-06
    conceptId: sequence-cause
    difficulty: 2
    stem: 'The passage indicates that the site of the railway station is determined by a difference between the towns in:'
    choices:
      - text: the price of their land.
        rationale: Land is cheaper in Aldery, the town that does not get the station.
      - text: the levelness of their ground.
        rationale: The surveyors report flatter ground in Aldery, but the directors set the report aside.
      - text: the amount of freight that they ship.
        rationale: Brinsop is busier, but the surveyors report that freight will come to the line "wherever it stops."
      - text: the financing that they can supply.
        correct: true
        rationale: The station goes to Brinsop, "whose bank has offered them a loan."
    explanation: |
      1. Find the outcome first. In paragraph 6, the station goes to Brinsop.
      2. The cause must be something that favors Brinsop. Flat ground and cheap land both favor Aldery, and the freight would be the same at either site.
      3. The cause is given without the word *because*: Brinsop's bank "has offered them a loan."
