subject: english
passage:
  id: drill-english-style-tone-3
  title: Ten Past Four
  passageType: argumentative
  body: |
    The clock on our town hall has read ten past four for eleven years. The council should repair it. Neglect is a kind of borrowing: each year that we put off the work, we take out another small loan, and [the rust goes on adding interest.](#q1)

    Several council members oppose the expense. They have roads to pave and a thin budget to do it with, and they [like to trot out the line](#q2) that nearly everyone now carries a phone. They are right that no one needs the clock in order to learn the time.

    A public clock, however, tells more than the time. A swept sidewalk says that someone is paying attention. A painted bench says that someone expects company. [The message of a running clock is one of confidence in the future.](#q3) A stopped one speaks just as plainly to every visitor who might have opened a shop here.

    I do not claim that a few new gears would fill our empty storefronts. Towns decline for many reasons, and they recover slowly when they recover at all. Still, the repair [would unquestionably mark the beginning of a new era.](#q4) It has been ten past four long enough.
questions:
  - id: drill-english-style-tone-3-01
    conceptId: style-tone
    difficulty: 3
    anchorId: q1
    stem: Which choice most effectively sustains the figurative language of the sentence?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: Interest is what makes a loan grow, so this extends the image of borrowing.
      - text: the rust goes on gaining ground.
        rationale: This is figurative, but it switches from money to a battle or a race.
      - text: the rust goes on paying dividends.
        rationale: This is financial language, but dividends are a benefit to an investor and not a cost to a borrower.
      - text: the rust goes on ticking away.
        rationale: This echoes the essay's subject, a clock, but drops the comparison that the sentence has set up.
    explanation: |
      1. Identify the comparison. *Borrowing* and *loan* present neglect as a debt.
      2. The end of the sentence should stay inside that image. Two choices use the language of money.
      3. Check that the image also makes sense. Rust makes the eventual repair cost more, just as *interest* makes a debt grow. *Dividends* would mean that the town profits from waiting.
  - id: drill-english-style-tone-3-02
    conceptId: style-tone
    difficulty: 3
    anchorId: q2
    stem: Which choice best maintains the attitude that the writer takes toward the council members in the rest of the paragraph?
    choices:
      - text: NO CHANGE
        rationale: To *trot out a line* is to repeat a tired excuse, which mocks people whom the writer otherwise treats fairly.
      - text: would have us believe
        rationale: This is formal enough, but it hints at deception, and the writer agrees with the claim.
      - text: point out, reasonably enough,
        correct: true
        rationale: This grants the opponents' point in the same fair spirit as *They are right*.
      - text: observe, with dazzling insight,
        rationale: Such high praise for an obvious fact reads as sarcasm.
    explanation: |
      1. The writer disagrees with these members, but look at how. The paragraph sympathizes with their *thin budget* and admits that *they are right* on one point.
      2. The attitude is respectful, so reject any wording that sneers, however polished it sounds.
      3. *Would have us believe* implies dishonesty, and *dazzling insight* is ironic. *Point out, reasonably enough* is sincere.
  - id: drill-english-style-tone-3-03
    conceptId: style-tone
    difficulty: 3
    anchorId: q3
    stem: Which choice most closely maintains the stylistic pattern that the writer has established in this paragraph?
    choices:
      - text: NO CHANGE
        rationale: The idea fits, but abstract nouns replace the pattern of an object that *says* something.
      - text: A running clock says that someone plans to stay.
        correct: true
        rationale: This repeats the frame of the two previous sentences and ends just as simply.
      - text: A running clock says that municipal confidence remains high.
        rationale: This begins in the pattern but trades the everyday *someone* for official language.
      - text: Someone who plans to stay keeps a clock running.
        rationale: This keeps the plain words but reverses the order, so the object no longer speaks.
    explanation: |
      1. Line up the two previous sentences: *A swept sidewalk says that someone . . .* and *A painted bench says that someone . . .*
      2. The repetition is deliberate, and it builds toward a third example, the one that the writer cares about.
      3. Keep every part of the frame: the cared-for object, *says that someone* and a short, plain ending.
  - id: drill-english-style-tone-3-04
    conceptId: style-tone
    difficulty: 3
    anchorId: q4
    stem: Which choice is most consistent with the tone of the final paragraph?
    choices:
      - text: NO CHANGE
        rationale: This grand promise clashes with the caution of the two sentences before it.
      - text: would be a modest sign that we mean to try.
        correct: true
        rationale: This is hopeful but restrained, and it is as plainly worded as its neighbors.
      - text: might conceivably be of some slight use, perhaps.
        rationale: So many hedges make the writer sound unsure, although the next sentence is firm.
      - text: would positively impact perceptions of the downtown area.
        rationale: The claim is suitably limited, but the wording is that of a consultant's report.
    explanation: |
      1. Describe the paragraph's voice. *I do not claim* is cautious, *long enough* is firm, and the vocabulary is plain throughout.
      2. The answer needs all three qualities. *A new era* is not cautious, a string of hedges is not firm, and *positively impact perceptions* is not plain.
      3. *A modest sign that we mean to try* makes a small claim with conviction.
