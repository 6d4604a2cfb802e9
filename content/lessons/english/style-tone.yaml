conceptId: style-tone
body: |
  ## The rule

  An essay should sound as if one person wrote it from start to finish. Most ACT passages have the voice of a good magazine article: clear, polished and not showy. A wrong choice breaks that voice in one of three ways.

  - **Too casual:** *a ton of*, *super weird*, *freaked out*
  - **Too stiff:** *commenced to partake of luncheon*
  - **Too emotional:** *an outrageous disaster* in a neutral report

  Read a sentence or two around the underline, and describe their voice in a word. Then pick **the choice that blends in**.

  ## Worked example

  > Inspectors examined the footbridge in March and found corrosion on two of its cables. Their report concluded that the structure [was in pretty rough shape](#) and recommended closing it until summer.

  Which choice most effectively maintains the essay's tone?

  - NO CHANGE
  - had fallen into a most lamentable decrepitude
  - was a horrifying death trap
  - needed substantial repairs

  1. Listen to the surrounding words: *examined*, *corrosion*, *concluded*. The voice is calm and factual.
  2. Remove what stands out. *Pretty rough shape* is conversation. *Lamentable decrepitude* belongs in an old novel. *Horrifying death trap* is alarm that the rest of the passage does not share.
  3. Read what is left in place. **Needed substantial repairs** sounds like the same writer.

  ## The usual trap

  Because this is a test, the most formal choice can feel safest. But the task is to match the passage, and inflated language misses as badly as slang does. In a relaxed personal story, *we headed home* is right and *we proceeded to our residence* is wrong. Let the passage set the level.
