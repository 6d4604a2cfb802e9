subject: reading
passage:
  id: enhanced-1-reading-passage-3
  title: Painted Horses
  passageType: humanities
  paired: true
  body: |
    > *Both passages are personal essays by fictional writers.*

    ## Passage A

    When a carousel horse comes into my shop, its owner wants to show me the face, or the jeweled side that was turned toward the crowd. I go first to the opening where the pole passed through. Every painter who ever worked on the animal let a little run over that edge, and none bothered to sand it off. Later I will check under the jaw and behind the saddle, but here I can count all the coats at once. Tinted postcards will lie to you about color, and old customers will lie worse. That half inch of rim, battered as it is, makes a [sound](#q20) witness.

    I have counted as many as twenty-six coats. Only the lowest came from the factory, whose painters knew perfectly well that they were supplying the first of a series; one shop I know of shipped its horses with advice on preparing them for the next. The rest were applied by park mechanics, in winter, with whatever was left over from the fences. My colleagues groan at these men. I think of one prying open a can of orange, looking at a white horse, and consulting nobody. I spend days matching a stranger's gray, and I would give a good deal for one such afternoon.

    Most of what puzzles an owner has a plain cause. A blue blanket turns green because the varnish over it has yellowed. Dapples grow clumsy on the inner flank, where the apprentice was allowed to practice. Reds go pale on whichever side got the sun. And where a mechanic replaced broken basswood with a scrap of oak, the two will swell and shrink at their own rates forever, and no paint of mine will keep their disagreement private for long.

    What I am sorriest to cover is the bare place on the neck, rubbed through all twenty-six coats by children patting a thing that they knew was made of wood. No sculptor in a museum ever had such a review. Owners always apologize for the spot, and they are paying me to make it disappear, so I fill it and paint it and send the horse home. But I hope to see it back.

    ## Passage B

    They reopened the carousel in our park two years ago, but I put off going until my granddaughter was old enough to ride. I had told her all about my horse, who was coal black. We came through the turnstile, and there in his place, with his same tossed head, stood a creamy palomino. Had I invented him, then? I stood there wondering what else about being seven I had gotten wrong, until an attendant explained that the black had been merely the ninth coat.

    Some of my neighbors consider the restoration a kind of vandalism. They miss the shabbiness, and they speak tenderly of the saddles worn down by generations. [For eleven summers I was the nurse at that park's first-aid station.](#q23) Where the paint wore off, the wood splintered, and where the stirrups wore smooth, feet slid out of them. I met the results with tweezers and ice, and I cannot get sentimental about them.

    Nor do I agree with the brochure, which says that the horses now look as their first painters meant them to look for all time. Those people were decorating something to be kicked by children, outdoors. They can no more have supposed theirs would be the last coat than a barber supposes he is giving the last haircut. If they could see the horses today, I think they would admire the job and then ask who was signed up to do it next.

    Still, I went over that palomino like a customs inspector. The work was lovely, though [a crack as fine as a hair already circled one foreleg above the knee; the attendant said that it closed up every August and was back by New Year's](#q27). I suppose I stayed longer at the next horse, a stout, sleepy gray, but only because my hip was aching and he was the right height to lean on. I may have been stroking his ear. My granddaughter, who had been pulling toward a charger in gold armor ever since the turnstile, stopped pulling and studied me.

    When the bell rang, she gave the charger one last look and asked to be lifted onto the gray. "We can share him," she said kindly. I have not corrected her, and I expect she will remember him as purple.
questions:
  - id: enhanced-1-reading-19
    conceptId: stated-details
    difficulty: 1
    stem: 'According to Passage A, the author begins work on a carousel horse by examining the:'
    choices:
      - text: underside of the jaw.
        rationale: The author checks under the jaw "later," not at the start.
      - text: side that faces inward.
        rationale: The inner flank appears in paragraph 3 as the place where apprentices practiced.
      - text: area behind the saddle.
        rationale: Like the jaw, this is a place that the author checks afterward.
      - text: hole made for the pole.
        correct: true
        rationale: The author goes "first to the opening where the pole passed through."
    explanation: |
      1. Paragraph 1 names several parts of the horse, so look for words that show order.
      2. The author goes "first to the opening where the pole passed through," because every coat of paint can be counted there.
      3. The jaw and the saddle follow the word "Later."
  - id: enhanced-1-reading-20
    conceptId: words-in-context
    difficulty: 2
    anchorId: q20
    stem: 'As it is used in paragraph 1 of Passage A, the word *sound* most nearly means:'
    choices:
      - text: prudent.
        rationale: A sound investment is a prudent one, but the rim is valued for its accuracy and not for caution.
      - text: undamaged.
        rationale: Sound wood is undamaged, but this rim is described as "battered."
      - text: forceful.
        rationale: A sound blow is a forceful one, but the contrast here is between lying and telling the truth.
      - text: trustworthy.
        correct: true
        rationale: Unlike postcards and customers, which "lie," the rim gives a true record of the colors.
    explanation: |
      1. The word describes a "witness," so ask what kind of witness the rim is.
      2. The previous sentence supplies a contrast: postcards "will lie to you about color, and old customers will lie worse."
      3. A witness that does not lie is *trustworthy*. The phrase "battered as it is" rules out the physical meaning.
  - id: enhanced-1-reading-21
    conceptId: purpose-tone
    difficulty: 3
    stem: 'The author of Passage A regards the park employees who repainted horses in the past mainly with:'
    choices:
      - text: gratitude for the protection that their paint provided.
        rationale: Extra coats might protect a carving, but the author never says so or thanks the mechanics for it.
      - text: envy of a freedom that restorers do not have.
        correct: true
        rationale: A mechanic could choose orange while "consulting nobody," and the author longs for "one such afternoon."
      - text: sympathy for the haste that was forced on them.
        rationale: They used leftover paint, but nothing says that they were rushed. The author wishes for their afternoon and does not pity it.
      - text: respect for a skill that collectors overlook.
        rationale: The author declines to groan at them but never claims that they painted well.
    explanation: |
      1. In paragraph 2, colleagues "groan at these men," and the author then offers a different response.
      2. The author pictures a mechanic choosing a color and "consulting nobody," then contrasts that with spending "days matching a stranger's gray."
      3. To "give a good deal for one such afternoon" is to want what the mechanic had, the liberty to choose.
  - id: enhanced-1-reading-22
    conceptId: stated-details
    difficulty: 1
    stem: 'In Passage B, the author''s first reaction on seeing the restored carousel was to:'
    choices:
      - text: suspect that the horses had been rearranged.
        rationale: The author recognizes the horse "in his place, with his same tossed head." Only the color is different.
      - text: feel ashamed of its former condition.
        rationale: The former shabbiness comes up later, and the author objects to it on grounds of safety and not shame.
      - text: doubt the accuracy of a childhood memory.
        correct: true
        rationale: Finding a palomino where a black horse should be, the author asks, "Had I invented him, then?"
      - text: worry that riding would be forbidden.
        rationale: The author waited until the child was old enough to ride and never doubts that riding is allowed.
    explanation: |
      1. The first sight of the carousel is in paragraph 5. The author remembers a black horse and finds a cream-colored one.
      2. The immediate response is a question: "Had I invented him, then?"
      3. The author goes on to wonder "what else about being seven" was wrong, which is doubt about a memory.
  - id: enhanced-1-reading-23
    conceptId: structure-function
    difficulty: 2
    anchorId: q23
    stem: 'In Passage B, the highlighted sentence mainly serves to:'
    choices:
      - text: concede a point to people with whom the author disagrees.
        rationale: The sentence begins the author's reply to the neighbors and grants them nothing.
      - text: explain why the author's testimony should carry weight.
        correct: true
        rationale: As the park's nurse, the author saw firsthand what the neighbors overlook.
      - text: correct an impression left by the preceding paragraph.
        rationale: The preceding paragraph concerns a horse's color, and this sentence changes nothing about it.
      - text: account for the author's attachment to a particular place.
        rationale: Eleven summers might suggest fondness, but the author uses them to explain a refusal to be sentimental.
    explanation: |
      1. Look at what comes before the sentence. Neighbors speak tenderly of the worn horses.
      2. Look at what follows. The author reports splinters and slips and "met the results with tweezers and ice."
      3. The sentence between them tells how the author knows. It presents a credential for disagreeing with the neighbors.
  - id: enhanced-1-reading-24
    conceptId: inference
    difficulty: 2
    stem: 'Passage B most strongly suggests that the child chooses the horse that she does because it:'
    choices:
      - text: seems to her to have been neglected.
        rationale: The gray is plain, but her kindness is directed at the author and not at the horse.
      - text: is the one she thinks the author prefers.
        correct: true
        rationale: She sees the author lingering at the gray and stroking its ear, and she offers to share it.
      - text: will keep her within sight of the author.
        rationale: She shows no fear of being apart. She has been pulling away toward another horse.
      - text: looks as though it is leading the others.
        rationale: That might describe the armored charger, which she gives up for the "stout, sleepy gray."
    explanation: |
      1. In paragraph 8, the author leans on the gray because of a sore hip and may be "stroking his ear."
      2. The child does not know about the hip. She "stopped pulling and studied me."
      3. She then gives up the charger and says, "We can share him," which shows that she takes the gray to be the author's favorite.
  - id: enhanced-1-reading-25
    conceptId: paired-passages
    difficulty: 2
    stem: 'The authors of both passages would most likely agree that the original painters of carousel horses:'
    choices:
      - text: expected their work to be painted over.
        correct: true
        rationale: Passage A says that they knew theirs was "the first of a series," and Passage B compares their work to a haircut.
      - text: cared more about onlookers than about riders.
        rationale: Only Passage A mentions a showier side facing the crowd. Passage B says nothing about onlookers.
      - text: had gaudier taste than people now suppose.
        rationale: The gaudy orange in Passage A is a later mechanic's choice, and neither author calls the first colors gaudy.
      - text: deserve as much credit as the carvers.
        rationale: Neither author ranks the painters against the carvers.
    explanation: |
      1. Find the original painters in Passage A. In paragraph 2, they "knew perfectly well that they were supplying the first of a series."
      2. Find them in Passage B. In paragraph 7, they cannot have "supposed theirs would be the last coat."
      3. Both statements mean that the painters knew that other coats would cover their own.
  - id: enhanced-1-reading-26
    conceptId: paired-passages
    difficulty: 3
    stem: Which of the following best describes a difference in how the two authors treat the wear left by riders?
    choices:
      - text: Passage A treats it as a clue to age, while Passage B treats it as an invitation.
        rationale: Passage A reads a horse's history in the paint at the pole opening, not in riders' wear, and Passage B finds nothing inviting in wear.
      - text: Passage A treats it as a hazard, while Passage B treats it as a clue to age.
        rationale: The danger belongs to Passage B. It is the neighbors, and not that author, who think of the generations behind the wear.
      - text: Passage A treats it as a compliment, while Passage B treats it as a hazard.
        correct: true
        rationale: Passage A calls a rubbed spot a "review" that any sculptor might want, and Passage B links worn spots to injuries.
      - text: Passage A treats it as an invitation, while Passage B treats it as a compliment.
        rationale: This gives the neighbors' tender view to the author of Passage B, who rejects it.
    explanation: |
      1. In Passage A, riders' wear appears only in paragraph 4. Of the spot that children have patted bare, the author says, "No sculptor in a museum ever had such a review." The wear is praise.
      2. In Passage B, separate the author from the neighbors in paragraph 6. They love the worn saddles, but the author recalls splinters and slipping feet. The wear is a danger.
  - id: enhanced-1-reading-27
    conceptId: paired-passages
    difficulty: 3
    anchorId: q27
    stem: 'The author of Passage A would most likely explain the highlighted detail in Passage B as the result of:'
    choices:
      - text: varnish that had changed with age.
        rationale: Passage A blames old varnish for a change of color, not for a crack that opens and closes.
      - text: a repair made with a different wood.
        correct: true
        rationale: Two woods that swell and shrink at different rates would open and close a crack where they join.
      - text: a task handed to an apprentice.
        rationale: Passage A blames apprentices for clumsy dapples, and poor brushwork would not change with the seasons.
      - text: sunlight that fell from one direction.
        rationale: August may suggest sun, but in Passage A sunlight fades one side. This crack circles the whole leg.
    explanation: |
      1. Note the features of the flaw. It is a crack, it goes all the way around a leg, and it comes and goes with the seasons.
      2. Test the four causes in paragraph 3. Three affect only color or brushwork.
      3. The fourth involves movement: basswood and oak "swell and shrink at their own rates," and paint cannot hide "their disagreement." The lower leg is probably a replacement.
