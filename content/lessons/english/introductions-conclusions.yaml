conceptId: introductions-conclusions
body: |
  ## The rule

  An opening sentence makes a promise that the rest of the paragraph keeps. You cannot choose it until you know what follows, so **read the whole paragraph first**. The right choice covers all of it without promising much more.

  A conclusion looks back. It completes the main idea and opens no new subject. If the question asks for an ending that echoes the introduction, reread the introduction and find the image or phrase to be echoed.

  ## Worked example

  > [Flour was a staple in American kitchens of the 1930s.](#) Families washed the soft cotton and sewed it into dresses and shirts. Smaller pieces became dish towels. Even the scraps were saved for quilts.

  Which choice best introduces the paragraph?

  - NO CHANGE
  - In the 1930s, an empty flour sack was too useful to throw away.
  - In the 1930s, many children wore shirts made from flour sacks.
  - The 1930s changed American life in many ways.

  1. Skip the underlined sentence and sum up the rest: *people reused some cloth in many ways*.
  2. Notice what the second sentence needs. *The soft cotton* makes no sense until the sacks have been named. That rules out the original and the broad statement about American life.
  3. Compare the remaining two. Children's shirts are only one use. **An empty flour sack was too useful to throw away** covers the clothes, the towels and the quilts.

  ## The usual trap

  The underline comes at the start of the paragraph, so it is natural to answer as soon as you reach it. At that point, every choice sounds like a fine beginning. Keep reading, and come back when you know what is being introduced.
