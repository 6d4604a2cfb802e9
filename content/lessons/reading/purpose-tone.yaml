conceptId: purpose-tone
body: |
  ## The rule

  These questions are about the person behind the words.

  - **Purpose** is what the author wants to do. Check the verb in each choice: *explain*, *argue*, *recall* and *evaluate* describe very different passages.
  - **Viewpoint** is who is speaking and what that speaker knows. Keep the author's opinions apart from those of people who are quoted.
  - **Tone** is the author's attitude. It shows in words that judge, such as *ingenious*, *merely* or *so-called*.

  For tone, settle the **direction** first: positive, negative, mixed or neutral. Then settle the **strength**. Annoyed and furious point the same way, but they are different answers.

  ## Worked example

  > The publisher calls this first cookbook "flawless." It is not: the index is a muddle, and one soup requires eleven pans. Still, the author explains technique with such patience and good humor that I forgave her by the third chapter. My copy is already spattered with sauce.

  The reviewer's attitude toward the cookbook is best described as:

  - unreserved admiration.
  - mild disappointment.
  - scholarly detachment.
  - approval despite some faults.

  1. Sort the voices. *Flawless* is the publisher's word, and the reviewer rejects it.
  2. Collect the reviewer's own judgments. *Muddle* is negative. *Patience*, *good humor* and *forgave* are positive.
  3. See which side wins. The praise comes after *still*, and a spattered cookbook is one that gets used. The attitude is **approval despite some faults**.

  ## The usual trap

  It is easy to take the tone from one striking sentence. Stop at the eleven pans, and you would choose disappointment. Writers often grant a point before giving their real verdict, so read past *but*, *yet* or *still* to see where they end up.
