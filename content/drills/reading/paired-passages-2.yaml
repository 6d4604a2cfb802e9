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
      - text: provided a service that his neighbors relied on.
        correct: true
        rationale: In Passage A neighbors trade through his books, and in Passage B many farms "could not have operated" without his credit.
      - text: preferred to be paid in cash whenever he could be.
        rationale: Neither says so. Passage B argues that he earned more on credit and was not "eager to be paid off."
      - text: cared more about his standing than about his income.
        rationale: Passage A doubts that he was "bent on profit," but Passage B shows him pursuing it closely.
      - text: kept more exact records than others in his trade.
        rationale: Both authors use his records, but neither compares them with another storekeeper's.
    explanation: |
      1. When two authors disagree, look for common ground in the critic's concessions. Passage B's begin at "I do not call him a villain."
      2. There the author grants that without credit like Thrale's, "many farms could not have operated at all."
      3. Confirm with Passage A, which describes him as a bookkeeper through whom "neighbors traded with one another." Both see him as useful.
  - id: drill-reading-paired-passages-2-03
    conceptId: paired-passages
    difficulty: 3
    anchorId: q3
    stem: 'The author of Passage B would most likely interpret the practice highlighted in Passage A as a way for Thrale to:'
    choices:
      - text: keep a claim on what a household produced.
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
      - text: how many suits went unrecorded.
        rationale: The authors agree on the number. Both say four.
      - text: how small the disputed debts were.
        rationale: Small debts are discussed nearby, but the amounts in the lawsuits are never given.
      - text: how costly it was to go to court.
        rationale: Expense could explain why he seldom sued, but Passage B does not raise it.
      - text: how the defendants were chosen.
        correct: true
        rationale: All four "had lately begun trading at another store," which suggests that the suits were punishments.
    explanation: |
      1. Passage A reasons from the number: only four suits, so Thrale was patient.
      2. Passage B accepts the number ("It is true that he seldom sued") and adds what the four people had in common. Each had taken business elsewhere.
      3. Calling the suits "lessons" implies that he picked those people in order to warn the rest. The dispute is about whom he sued, not how often.
  - id: drill-reading-paired-passages-2-05
    conceptId: paired-passages
    difficulty: 3
    stem: Which choice best describes how the authors view what happened after 1853?
    choices:
      - text: Passage A sees a merchant's failure to adapt; Passage B sees his shrewd withdrawal.
        rationale: Both authors focus on what the customers did. Neither discusses Thrale's response to the railroad.
      - text: Passage A sees the start of prosperity; Passage B sees a new kind of dependence.
        rationale: Passage A regrets the spread of cash, and Passage B places the dependence before the railroad.
      - text: Passage A sees a sharp break with custom; Passage B sees old habits continuing.
        rationale: Passage B sees a break too. Nearly all the customers cleared their accounts within four years.
      - text: Passage A sees a cooling of relationships; Passage B sees a verdict on them.
        correct: true
        rationale: One author says that neighbors became like strangers, and the other reads the paid-off accounts as proof that customers had wanted out.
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
      - text: Thrale often urged struggling families not to hurry their payments.
        rationale: This sounds kindly, but it is just what Passage B would predict of a man who was not "eager to be paid off."
      - text: Thrale ended up earning no more on a credit sale than on a cash sale.
        correct: true
        rationale: The higher credit price would then have merely covered his costs, as one would expect of a man not seeking profit.
      - text: Thrale stated in a letter that he had never charged interest.
        rationale: Passage B agrees that he charged none "under that name." The statement leaves his higher prices unexplained.
    explanation: |
      1. State the disagreement. Passage A says that Thrale was not "bent on profit." Passage B replies that he profited from credit through a markup of forty-five percent instead of twenty.
      2. A helpful discovery must give that markup an innocent explanation.
      3. Passage B admits that some debts were never collected. If such losses consumed all of the extra charge, then Thrale gained nothing by offering credit, and the picture of a patient neighbor survives.
