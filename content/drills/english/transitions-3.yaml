subject: english
passage:
  id: drill-english-transitions-3
  title: A Newcomer to the Old West
  passageType: informational
  body: |
    The tumbleweed that rolls through so many Western films is not an ancient feature of the American landscape. [In fact,](#q1) it was unknown there until the 1870s, when its seeds reached what is now South Dakota, probably in a shipment of flaxseed. By 1900, the plant, properly called Russian thistle, had spread to the Pacific coast.

    It owes that speed to an unusual life cycle. In autumn, the mature plant dries out, snaps off at the base, and blows away, scattering thousands of seeds as it bounces along. The tumbleweed does its most important work, [by comparison,](#q2) after it has died.

    Farmers have little affection for it. [Accordingly,](#q3) the young shoots can be fed to cattle, and they kept some herds alive during the droughts of the 1930s. But that service hardly makes up for the water the plant steals, the ditches it clogs, and the fires it spreads.

    Few experts expect that the weed will ever be eliminated. Clearing one field accomplishes little. Next year's crop, [even so,](#q4) may be growing miles away, waiting for a strong wind.
questions:
  - id: drill-english-transitions-3-01
    conceptId: transitions
    difficulty: 3
    anchorId: q1
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The sentence strengthens the previous claim by showing just how recent the plant is.
      - text: However,
        rationale: The date may surprise the reader, but it agrees with the statement that the plant is *not* ancient.
      - text: As a result,
        rationale: The late arrival is the evidence for the first sentence and not an effect of it.
      - text: Similarly,
        rationale: This needs a second, comparable case, but both sentences make one point about one plant.
    explanation: |
      1. Read the first sentence carefully. It has already denied the popular belief: the tumbleweed is *not* ancient in America.
      2. The second sentence goes further in the same direction: it did not arrive until the 1870s.
      3. *In fact* introduces a stronger, more exact version of a claim. A contrast word would fit only if the first sentence had stated the belief.
  - id: drill-english-transitions-3-02
    conceptId: transitions
    difficulty: 3
    anchorId: q2
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: NO CHANGE
        rationale: The *mature plant* and the *tumbleweed* are the same thing, so nothing is being compared.
      - text: in other words,
        correct: true
        rationale: The sentence restates the process just described as a single striking idea.
      - text: moreover,
        rationale: This promises an additional fact, but the work done after death is the seed scattering already described.
      - text: meanwhile,
        rationale: This suggests a separate event at the same time, but there is only one event.
    explanation: |
      1. Match the parts of the two sentences. *Dries out* and *snaps off* correspond to *has died*. *Scattering thousands of seeds* corresponds to *its most important work*.
      2. The second sentence therefore adds no new event. It says the same thing from a new angle.
      3. A restatement takes *in other words* and not a transition of addition.
  - id: drill-english-transitions-3-03
    conceptId: transitions
    difficulty: 3
    anchorId: q3
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: NO CHANGE
        rationale: The plant's value as feed does not follow from farmers' dislike of it.
      - text: On the contrary,
        rationale: This would reject the previous statement, but the paragraph goes on to defend it.
      - text: For one thing,
        rationale: This promises a reason for the dislike, but the sentence gives a point in the plant's favor.
      - text: Admittedly,
        correct: true
        rationale: This grants a point on the other side before *But* returns to the main claim.
    explanation: |
      1. Read the sentence after the underline as well as the one before it. The paragraph runs: farmers dislike the plant; it has one use; *but* that use does not outweigh the harm.
      2. The middle sentence is a concession, a point that the writer grants without changing position.
      3. *Admittedly* marks a concession and prepares for the *But* that follows.
  - id: drill-english-transitions-3-04
    conceptId: transitions
    difficulty: 3
    anchorId: q4
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: NO CHANGE
        rationale: This signals a contrast, but the sentence supports the claim that clearing a field does little.
      - text: after all,
        correct: true
        rationale: This introduces the reason for the statement just made.
      - text: therefore,
        rationale: This reverses the logic. The distant plants are the cause of the failure and not its result.
      - text: finally,
        rationale: The sentence ends the essay, but it is not the last item in a series.
    explanation: |
      1. Sum up the two ideas. Clearing a field does little, and new weeds can blow in from miles away.
      2. Decide which explains which. Clearing does little *because* the weeds blow in, so the reason comes second.
      3. *Therefore* introduces a result, while *after all* introduces a reason. It has nothing to do with time here.
