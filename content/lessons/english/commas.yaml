conceptId: commas
body: |
  ## The rule

  Every comma needs a reason. On the ACT, four reasons cover nearly all of them.

  - **After an introduction:** *When the rain stopped, we left.*
  - **Around extra information:** *My oldest cousin, a nurse, works nights.*
  - **Before a conjunction that joins two full sentences:** *I called, but nobody answered.*
  - **Between list items or reversible adjectives:** *a cold, windy day*

  To see whether information is extra, lift it out. If the sentence still works and is still about the same person or thing, put a comma on **both** sides. If the words tell you which one is meant, as in *students who arrive late*, use **no** commas.

  ## Worked example

  > The tuba has many admirers, but anyone [who has carried one through a parade,](#) knows its main drawback.

  Which choice makes the sentence most grammatically acceptable?

  - NO CHANGE
  - who has carried one, through a parade,
  - who, has carried one through a parade
  - who has carried one through a parade

  1. Lift out the clause. *Anyone knows its main drawback* changes the meaning. The whole clause, parade included, tells you which people know, so it is essential.
  2. Look for another reason. There is no introduction or list here. A comma after *parade* or *who* would only split a subject from its verb.
  3. With no reason for a comma, use none: **who has carried one through a parade**.

  ## The usual trap

  "Put a comma wherever you pause" will cost you points. You naturally take a breath after a long subject, and the test offers you a comma in exactly that spot. If you cannot name a comma's job, leave it out.
