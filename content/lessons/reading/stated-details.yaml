conceptId: stated-details
body: |
  ## The rule

  When a question says "according to the passage" or "the passage states," the answer is written down. Your job is to **look it up, not remember it**.

  Pick a word from the question that will be easy to spot, such as a name, a date or an unusual noun. Scan for it or a synonym. Then read from the sentence before it through the sentence after it, and answer in your own words before you look at the choices. Expect the right choice to be a paraphrase.

  ## Worked example

  > The pickle works changed little until the founder's daughter took over. She replaced the paper labels, which peeled in damp cellars, with painted ones. She also gave up the tall jars. Customers had admired them, and they were cheap to ship, but grocers complained that they would not fit on a standard shelf.

  According to the passage, the company stopped using tall jars because they:

  - were hard for stores to stock.
  - were costly to ship.
  - did poorly in damp cellars.
  - drew complaints from customers.

  1. Scan for *tall jars*. That sentence gives no reason, so read the next one.
  2. The reason follows *but*: the jars did not fit on grocers' shelves.
  3. Find the paraphrase: they **were hard for stores to stock**. Shipping was cheap, the cellars were a problem for the labels, and the complaints came from grocers.

  ## The usual trap

  Each wrong choice above borrows the passage's exact words, while the right one borrows none of its key terms. If you work from memory, familiar wording feels like proof. Go back and check who did what to which thing.
