conceptId: adding-deleting
body: |
  ## The rule

  A sentence earns its place by helping **its own paragraph**. Being true or interesting is not enough. Sum up the paragraph in a few words, and then judge the sentence against that summary.

  - **Add or keep it** if it explains a term, supplies a missing step or supports the point.
  - **Leave it out** if it wanders off or repeats what the reader already knows.

  Decide yes or no before you read the reasons. If you are asked what a deletion would "primarily lose," describe what the deleted words alone were doing.

  ## Worked example

  > An ice resurfacer repairs a rink in a single pass. First, a blade shaves off the scarred top layer. [A] The water fills any remaining grooves and freezes smooth.

  Should the writer add this sentence at Point A?

  > Next, the machine spreads a thin coat of warm water.

  - Yes, because it explains why warm water works better than cold.
  - Yes, because it supplies a step that the next sentence depends on.
  - No, because it repeats a detail about the blade.
  - No, because it strays from the paragraph's focus.

  1. Name the focus: *how the machine repairs ice*.
  2. Read the paragraph without the addition. *The water* arrives from nowhere, so the answer is yes.
  3. Test the two yes reasons. The sentence never compares warm water with cold, but it does **supply a step that the next sentence depends on**.

  ## The usual trap

  The right verdict often comes with a false reason. Once you have settled on yes or no, you are only halfway done. Check every word after *because* against the passage.
