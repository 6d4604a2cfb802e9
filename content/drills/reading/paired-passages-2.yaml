subject: reading
passage:
  id: drill-reading-paired-passages-2
  title: The Storekeeper's Ledger
  passageType: social-science
  paired: true
  body: |
    > *Two historians interpret the same document. The storekeeper and his ledger are fictional.*

    ## Passage A

    The ledger that Eben Thrale kept at his crossroads store from 1838 to 1857 records some thirty thousand purchases, and fewer than one in ten was made with cash. Customers took what they needed and paid months later in butter, cordwood, or days of hauling. Thrale charged no interest. Accounts ran for years without being settled, and when he and a customer did reckon up, [they commonly left a few cents owing](#q3), as though to reach zero would have been unfriendly.

    It is hard to call this a business in our sense. Thrale was closer to a village bookkeeper, through whose pages neighbors traded with one another: the blacksmith's debt to the weaver was paid by moving a figure from one column to the next. In nineteen years he took only four customers to court. A man bent on profit would surely have been less patient.

    The final pages show this world ending. After the railroad arrived in 1853, cash entries multiply, and the old, companionable accounts are closed one by one. People had begun to deal with each other as strangers do.

    ## Passage B

    Anyone who reads Thrale's ledger alone will come away fond of him. I did, until I found the invoices from his wholesaler in a city archive and laid them alongside it. On sugar sold for cash, Thrale's markup was twenty percent. On the same sugar sold on account, it was forty-five. He had no need to charge interest under that name.

    Nor was he eager to be paid off. A family that owed Thrale something, however little, was expected to bring him its butter, and he decided what butter was worth. It is true that he seldom sued. But the court's files show that each of the four people he did sue had lately begun trading at another store. In a small place, four lessons would have been plenty.

    I do not call him a villain. Coin was scarce, some debts were never collected, and without someone willing to carry them from one harvest to the next, many farms could not have operated at all. He died only modestly well off. Still, we should notice what his customers did once the railroad brought buyers who paid in money. Within four years, nearly all had cleared their accounts to the penny. They left no diaries to tell us how they had felt about the old arrangement, but I think that they have told us.
questions:
  - id: drill-reading-paired-passages-2-01
    conceptId: paired-passages
    difficulty: 2
    stem: 'The authors'' methods differ in that only the author of Passage B:'
    choices:
      - text: draws on the private writings of Thrale's customers.
        rationale: Passage B says that the customers "left no diaries."
      - text: traces how the ledger's entries changed over time.
        rationale: Both authors describe how the accounts changed after the railroad came.
      - text: compares Thrale's prices with those of a rival store.
        rationale: Another store is mentioned, but the prices compared are Thrale's own, for cash and on account.
      - text: checks the ledger against a supplier's records.
        correct: true
        rationale: The author laid "the invoices from his wholesaler" alongside the ledger.
    explanation: |
      1. List each author's sources. Passage A names only the ledger.
      2. Passage B opens by warning against reading the ledger "alone" and then adds two sources, the wholesaler's invoices and the court's files.
      3. A wholesaler is a supplier, and the invoices are what allow the second author to work out Thrale's markups.
  - id: drill-reading-paired-passages-2-02
    conceptId: paired-passages
    difficulty: 2
    stem: 'Both authors would most likely agree that Thrale:'
    choices:
      - text: was content to let debts stand for a long time.
        correct: true
        rationale: Passage A says that accounts "ran for years," and Passage B says that he was not "eager to be paid off."
      - text: was trusted by most of the people he dealt with.
        rationale: Passage A implies this, but Passage B suggests that his customers left as soon as they could.
      - text: cared more about his standing than about his income.
        rationale: Passage A doubts that he was "bent on profit," but Passage B shows him pursuing it closely.
      - text: left a ledger that shows clearly how he did business.
        rationale: Passage A relies on the ledger, but Passage B warns that reading it "alone" gives a false impression.
    explanation: |
      1. Authors who disagree about motives often agree about facts. Look for a fact that appears in both passages.
      2. Passage A says that accounts "ran for years without being settled" and calls Thrale patient. Passage B says, "Nor was he eager to be paid off."
      3. One author sees kindness and the other sees strategy, but both describe a man who was in no hurry to collect.
  - id: drill-reading-paired-passages-2-03
    conceptId: paired-passages
    difficulty: 3
    anchorId: q3
    stem: 'The author of Passage B would most likely interpret the practice highlighted in Passage A as a way for Thrale to:'
    choices:
      - text: assure himself a steady supply of farm goods.
        correct: true
        rationale: A family that owed him anything, "however little," was expected to bring him its butter.
      - text: collect interest without appearing to do so.
        rationale: Passage B finds the hidden interest in his higher prices, not in the few cents left owing.
      - text: cope with a local shortage of small coins.
        rationale: Passage B says that coin was scarce, but it gives a different reason for small debts. He was not "eager to be paid off."
      - text: build a useful reputation for generosity.
        rationale: Passage B says that the ledger charms modern readers, not that Thrale was trying to charm his customers.
    explanation: |
      1. Name the practice: leaving "a few cents owing" instead of settling an account completely.
      2. Passage B never mentions the cents directly, so look for the same idea in other words. It is in paragraph 5: "A family that owed Thrale something, however little."
      3. Such a family had to "bring him its butter," at his price. To this author, a tiny debt preserved Thrale's hold on the family's produce.
  - id: drill-reading-paired-passages-2-04
    conceptId: paired-passages
    difficulty: 3
    stem: 'In discussing Thrale''s lawsuits, the author of Passage B suggests that an account like Passage A overlooks:'
    choices:
      - text: how many disputes never reached a court.
        rationale: Passage B mentions no other disputes. It looks more closely at the same four.
      - text: how little the defendants had owed.
        rationale: Small debts are discussed nearby, but the amounts in the lawsuits are never given.
      - text: what the defendants lost as a result.
        rationale: The suits are called "lessons," but their outcomes are never given.
      - text: where the defendants had been shopping.
        correct: true
        rationale: All four "had lately begun trading at another store," which suggests that the suits were punishments.
    explanation: |
      1. Passage A reasons from the number: only four suits, so Thrale was patient.
      2. Passage B accepts the number ("It is true that he seldom sued") and adds what the four people had in common. Each had taken business elsewhere.
      3. Calling the suits "lessons" implies that he picked those people in order to warn the rest. The dispute is about whom he sued, not how often.
  - id: drill-reading-paired-passages-2-05
    conceptId: paired-passages
    difficulty: 3
    stem: 'Unlike the author of Passage A, the author of Passage B treats what happened after 1853 as evidence of:'
    choices:
      - text: Thrale's skill at adapting to new conditions.
        rationale: Passage B focuses on what the customers did. It does not discuss Thrale's response to the railroad.
      - text: the farmers' growing dependence on distant buyers.
        rationale: Passage B mentions the new buyers but places the dependence before the railroad.
      - text: the weakening of the village's personal ties.
        rationale: This is the view of Passage A, in which people begin to deal "as strangers do."
      - text: the customers' attitudes during the earlier years.
        correct: true
        rationale: Passage B reads the paid-off accounts as a sign of "how they had felt about the old arrangement."
    explanation: |
      1. The authors agree on the fact: after the railroad came, customers closed their accounts.
      2. Passage A treats this as a loss of warmth. "Companionable" accounts end, and people deal "as strangers do."
      3. Passage B ends indirectly. The customers left no diaries, but "they have told us" how they felt by paying off Thrale as soon as they could. Their action is a judgment on the old arrangement.
  - id: drill-reading-paired-passages-2-06
    conceptId: paired-passages
    difficulty: 3
    stem: Which discovery, if made, would most strengthen Passage A's position against an argument in Passage B?
    choices:
      - text: Thrale sued far fewer customers than other storekeepers did.
        rationale: Passage B already grants that he "seldom sued." Its argument concerns whom he sued.
      - text: Thrale left only a modest estate to his heirs when he died.
        rationale: Passage B already grants that he "died only modestly well off," so this answers none of its arguments.
      - text: Thrale's own creditors made him call in every debt after 1853.
        correct: true
        rationale: If customers were required to pay up, their doing so would not show that they had disliked the old arrangement.
      - text: Thrale never collected some of the debts that he was owed.
        rationale: This sounds generous, but Passage B already allows that "some debts were never collected."
    explanation: |
      1. Set aside whatever Passage B already concedes: few lawsuits, some uncollected debts, and modest wealth. Confirming those points changes nothing.
      2. Find an argument that rests on an assumption. Passage B takes the clearing of accounts as proof that customers had wanted out, which assumes that they *chose* to pay.
      3. If Thrale was forced to collect, the payments reveal nothing about their feelings, and the accounts may have been as "companionable" as Passage A says.
