conceptId: claims-evidence
body: |
  ## The rule

  A **claim** is something that the author wants you to believe. **Evidence** is what the author offers to make you believe it: a number, an example, an observation or an expert's word. To tell them apart, put *because* between the two statements. The claim fits before it, and the evidence fits after.

  When you are asked what supports a claim, first state the claim exactly. Then look for the detail that bears on **that claim**, not just on the same topic. To weaken a claim, look for a conflicting fact or another explanation.

  ## Worked example

  > Our clinic's text reminders have made patients more likely to show up. The system costs only pennies a message, and nine in ten patients say they like it. Last year, patients chosen at random to get reminders missed half as many visits as the rest. Two neighboring clinics now plan to copy the idea.

  Which detail most directly supports the claim in the first sentence?

  - The cost of each message
  - The patients' opinion of the system
  - The comparison of missed visits
  - The plans of neighboring clinics

  1. State the claim exactly: reminders *improve attendance*.
  2. Predict the ideal evidence: attendance with reminders and without them.
  3. Find it. Only **the comparison of missed visits** measures whether people came. The other details show that the system is cheap, popular and admired, which are three different claims.

  ## The usual trap

  A statistic feels like proof, whatever it measures. *Nine in ten* is the most impressive number here, but patients could enjoy the messages and still skip their appointments. Ask, "Could this detail be true while the claim is false?" The more easily it could, the weaker the support.
