conceptId: transitions
body: |
  ## The rule

  A transition names the relationship between two ideas. Ignore the one that is printed, read the sentences on both sides and **name the relationship yourself**.

  - **Contrast:** however, nevertheless, instead
  - **Result:** therefore, thus, consequently
  - **Addition:** also, moreover, furthermore
  - **Example:** for example, for instance
  - **Time:** meanwhile, later, eventually

  If two choices are interchangeable, such as *thus* and *therefore*, neither can be the answer. If one choice has no transition at all, try it first. Sentences that simply continue a thought do not need one.

  ## Worked example

  > A cast-iron skillet is heavy, slow to heat, and quick to rust. [Consequently,](#) many cooks refuse to use anything else. No other pan, they say, browns food so well.

  Which transition is most logical in context?

  - NO CHANGE
  - For example,
  - Nevertheless,
  - As a result,

  1. Put each idea in a few words. Before: *the pan has drawbacks*. After: *cooks love it*.
  2. Name the link. Cooks love the pan in spite of its drawbacks, not because of them. You need a contrast.
  3. Match it. *Consequently* and *as a result* mean the same thing, so they fall together. Loyalty to a pan is not an example of its faults. **Nevertheless** is the answer, and the third sentence confirms it by giving the cooks' real reason.

  ## The usual trap

  Almost any transition sounds fine if you read only the sentence it sits in. The evidence is in the sentence **before**, so always back up. This holds even when the transition comes in the middle, as in "Many cooks, however, refuse." It still links that sentence to the previous one.
