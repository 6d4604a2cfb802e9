conceptId: modifiers
body: |
  ## The rule

  A modifier is a word or phrase that describes something, and it belongs **next to what it describes**. *I saw a moose driving to work* puts the moose behind the wheel.

  The ACT's favorite version opens with a description and a comma: *Driving to work, . . .* Stop at the comma and ask who or what is being described. That person or thing must be the subject that follows: *Driving to work, I saw a moose.*

  If a question asks where a phrase should go, decide what it describes, and then put it as close to that word as you can.

  ## Worked example

  > Soaked to the skin by the storm, [the mail carrier's route was finished in squelching shoes](#).

  Which choice makes the sentence most grammatically acceptable?

  - NO CHANGE
  - it was in squelching shoes that the mail carrier finished her route
  - the mail carrier finished her route in squelching shoes
  - finishing the route meant squelching shoes for the mail carrier

  1. Stop at the comma. Who was soaked to the skin? The mail carrier.
  2. Find the subject of each choice: *route*, *it*, *mail carrier* and *finishing*. You need only the first few words of each.
  3. Match them. **The mail carrier finished her route in squelching shoes** is the only choice that makes her the subject.

  ## The usual trap

  A possessive looks like the right noun in the right place. In *the mail carrier's route*, though, the subject is *route*, and *mail carrier's* only tells you whose route it is. Your mind repairs sentences like this automatically, because you know what the writer meant. Read what the words literally say.
