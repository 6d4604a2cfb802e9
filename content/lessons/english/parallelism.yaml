conceptId: parallelism
body: |
  ## The rule

  Parts of a sentence that do the same job must take **the same grammatical form**. Look for this in three places.

  - **Lists:** *hiking, fishing, and camping*, not *hiking, fishing, and to camp*
  - **Pairs:** *not only in spring but also in fall*. The same goes for *both/and*, *either/or* and *neither/nor*.
  - **Comparisons:** *easier to start than to finish*, not *easier to start than finishing*

  The items that are not underlined cannot change, so they set the pattern. Find the word that leads into the series, and check that each item can follow it.

  ## Worked example

  > Before each flight, a balloon pilot must study the forecast, inspect the fabric, and [the burners have to be tested](#).

  Which choice makes the sentence most grammatically acceptable?

  - NO CHANGE
  - test the burners
  - testing the burners
  - to test the burners

  1. Spot the series. The commas and the word *and* link three things that the pilot must do.
  2. Find the pattern. The lead-in is *must*, and each fixed item starts with a plain verb: *must study*, *must inspect*.
  3. Attach each choice to the lead-in. *Must testing*, *must to test* and *must the burners have to be tested* all fail. *Must* **test the burners** works.

  ## The usual trap

  In a long sentence, you may have forgotten how the series began by the time you reach the underline, and a choice that sounds fine alone slips through. Strip each item down to its first word or two, and say them in a row: *study, inspect, test*. Variety is good elsewhere in writing, but within a series you want the repeated shape.
