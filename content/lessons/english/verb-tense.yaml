conceptId: verb-tense
body: |
  ## The rule

  A verb's tense comes from its context. Look at the nearby verbs and time words, and **change tense only when the time changes**.

  - **Simple past** for a finished event: *She moved in 2020.*
  - **Present perfect** for something that continues up to now: *She has lived here since 2020.*
  - **Past perfect** for something before another past event: *She had left by the time I called.*

  Check the form as well. The helpers *has*, *have* and *had* take the past participle: *had gone*, *has written*, *have swum*. Without a helper, use the simple past: *went*, *wrote*, *swam*.

  ## Worked example

  > We ran the last three blocks to the dock, but we were too late. By the time we arrived, the race [has begun](#), and the boats were far from shore.

  Which choice makes the sentence most grammatically acceptable?

  - NO CHANGE
  - had began
  - begins
  - had begun

  1. Find the time frame. *Ran*, *arrived* and *were* put the story in the past. *Has begun* and *begins* are both tied to the present, so they are out.
  2. Order the events. *By the time* tells you that the race started before we arrived. An earlier past takes *had*.
  3. Check the form. The verb goes *begin, began, begun*, and a helper takes the last of these. The answer is **had begun**.

  ## The usual trap

  Matching the neighboring verbs usually works, but a time word outranks them. In *The building opened as a bank, and today it houses a gym*, the shift to the present is correct because of *today*. Scan for words such as *now*, *since* and *by then* before you choose.
