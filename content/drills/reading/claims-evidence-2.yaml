subject: reading
passage:
  id: drill-reading-claims-evidence-2
  title: The Zigzag in the Web
  passageType: natural-science
  body: |
    > *The spiders and the debate are real. The three studies are hypothetical.*

    A web works best, one would think, when it cannot be seen. Yet some garden spiders finish their webs by stitching a bold white zigzag through the center. Biologists have argued over this decoration for more than a century. One camp holds that it lures insects. Another holds that it warns off birds, which would otherwise blunder through and wreck a night's work.

    The lure camp likes to cite a meadow survey in which decorated webs held half again as many insects as plain ones. The survey was large, and its counts were careful. But the spiders had decided for themselves whether to decorate, and that is a serious flaw. In a later laboratory study, spiders given extra flies spun large zigzags, while those on short rations spun small ones or none. A spider in a rich corner of the meadow, then, would have both a full web and a fancy one, even if no insect ever gave the zigzag a glance.

    A better test was run in an orchard. Researchers removed the spiders from eighty decorated webs, flipped a coin for each web, and cut the zigzag out of those that lost the toss, snipping an equal number of plain threads in the rest. By evening, the stripped webs had been torn by birds twice as often as the others. They had also caught slightly more insects.

    I find this persuasive, with one reservation. A garden spider is a large, boldly marked animal that ordinarily sits all day at the hub, and a bird that can see the owner may need no further notice. The experiment shows that a zigzag protects a vacant property. Whether it adds anything to an occupied one, we have yet to learn.

    Defenders of the lure have a different complaint. They point out that the zigzag reflects ultraviolet light, as many flowers do, and that many insects can see ultraviolet. Both statements are true. But many birds can see it too. A fact that both sides would have predicted cannot be claimed as the property of either.

    For now, I side with the warning. It accounts for something that has always struck me on my own morning walks, which is that the same spider will decorate on one day and not on the next. If the zigzag brought in food, a hungry spider should be the most eager to spin one. If it buys safety [at the price of a few meals](#q5), it is a kind of insurance, and insurance is what any household drops first when times are hard.
questions:
  - id: drill-reading-claims-evidence-2-01
    conceptId: claims-evidence
    difficulty: 2
    stem: Which claim does the author support with personal observation?
    choices:
      - text: An individual spider's webs vary from day to day.
        correct: true
        rationale: The author has noticed this "on my own morning walks."
      - text: Birds change course when they approach a decorated web.
        rationale: The orchard results suggest this, but the author never reports seeing it happen.
      - text: A decoration makes a web easy to see from a distance.
        rationale: The zigzag is called "bold," but the author gives no account of spotting one from far off.
      - text: Plain webs are often found torn by the end of the day.
        rationale: The evidence about torn webs comes from the orchard researchers, not from the author.
    explanation: |
      1. Personal observation is something that the author has seen firsthand. Scan for *I*, *me*, and *my*.
      2. "I find this persuasive" and "I side with the warning" are opinions. Only "my own morning walks," in the last paragraph, introduces something seen.
      3. What the author saw is that "the same spider will decorate on one day and not on the next."
  - id: drill-reading-claims-evidence-2-02
    conceptId: claims-evidence
    difficulty: 2
    stem: 'The author''s reservation about the orchard study is that:'
    choices:
      - text: the cause of the damage was never confirmed.
        rationale: The author accepts without question that birds tore the webs.
      - text: the procedure may have weakened one group of webs.
        rationale: The researchers guarded against this by snipping threads in both groups, and the author does not raise it.
      - text: the two groups of webs hung in different surroundings.
        rationale: A coin toss assigned the webs to groups, and the author raises no concern about location.
      - text: the webs were less conspicuous than they normally are.
        correct: true
        rationale: The spiders had been removed, and a large, boldly marked spider might be warning enough without a zigzag.
    explanation: |
      1. The word *reservation* opens paragraph 4, so the answer is in that paragraph.
      2. Translate the metaphor. A "vacant property" is a web without its spider, and paragraph 3 says that the spiders were removed.
      3. Ask why that matters. A "boldly marked" spider makes a web easier for birds to see, so the zigzag may have counted for more in the test than it does in nature.
  - id: drill-reading-claims-evidence-2-03
    conceptId: claims-evidence
    difficulty: 3
    stem: 'The author uses the laboratory study to argue that those who cite the meadow survey may have:'
    choices:
      - text: relied on counts that left out part of the catch.
        rationale: The author grants that the survey's "counts were careful."
      - text: mistaken a result of good feeding for its cause.
        correct: true
        rationale: If well-fed spiders spin more zigzags, then a large catch may produce the decoration instead of the reverse.
      - text: credited a web's decoration with an effect of its size.
        rationale: The laboratory study concerns the size of the zigzags. The size of the webs never comes up.
      - text: drawn a broad conclusion from one unusual location.
        rationale: The "rich corner" is an illustration of how spiders within the meadow differ, not a claim that the meadow is unusual.
    explanation: |
      1. State the reasoning under attack: decorated webs hold more insects, so decorations must attract insects.
      2. State the laboratory result: spiders that are fed more spin bigger decorations.
      3. Put them together. The same pattern would appear in the meadow if food led to zigzags, "even if no insect ever gave the zigzag a glance." The author accepts the data but questions which is cause and which is effect.
  - id: drill-reading-claims-evidence-2-04
    conceptId: claims-evidence
    difficulty: 3
    stem: 'The author responds to the argument in paragraph 5 by contending that the facts it relies on:'
    choices:
      - text: have been confirmed for only a few species.
        rationale: The author accepts the facts without limiting them, saying, "Both statements are true."
      - text: give more support to the opposing view.
        rationale: This goes a step too far. The author says that the facts are not "the property of either" side.
      - text: fit the two competing views equally well.
        correct: true
        rationale: Birds as well as insects see ultraviolet, so a warning would be expected to reflect it just as a lure would.
      - text: matter less than results obtained outdoors.
        rationale: The author values the orchard test, but paragraph 5 does not rank kinds of research.
    explanation: |
      1. There are two ways to attack evidence: deny that it is true, or deny that it proves the point. "Both statements are true" rules out the first.
      2. The author adds that birds see ultraviolet too. A signal to either audience would therefore reflect it.
      3. The conclusion is a tie. A fact that "both sides would have predicted" favors neither, not even the side that the author prefers.
  - id: drill-reading-claims-evidence-2-05
    conceptId: claims-evidence
    difficulty: 3
    anchorId: q5
    stem: 'The highlighted phrase in the last paragraph is most directly supported by the finding about:'
    choices:
      - text: insects caught in the meadow.
        rationale: In the meadow, decorated webs held more insects, which suggests a gain instead of a price.
      - text: insects caught in the orchard.
        correct: true
        rationale: Webs without the zigzag "caught slightly more insects," so having one costs a little food.
      - text: webs damaged in the orchard.
        rationale: The torn webs support the words just before the phrase, that the zigzag "buys safety."
      - text: webs spun in the laboratory.
        rationale: That study shows how meals affect the zigzag, not how the zigzag affects meals.
    explanation: |
      1. Turn the phrase into a claim. "At the price of a few meals" means that a zigzag slightly reduces a spider's catch.
      2. Decide what would support it: a comparison in which webs without a zigzag catch a little more.
      3. The last sentence of paragraph 3 reports exactly that. The stripped webs in the orchard "caught slightly more insects."
  - id: drill-reading-claims-evidence-2-06
    conceptId: claims-evidence
    difficulty: 3
    stem: Which finding, if true, would most weaken the reasoning in the last paragraph?
    choices:
      - text: Spiders whose webs have just been torn spin larger zigzags the next day.
        rationale: This would strengthen the reasoning, since it is how a buyer of insurance would act.
      - text: Some insects learn to steer away from webs that have zigzags.
        rationale: This agrees with the author's view that the zigzag costs a few meals.
      - text: Young spiders spin zigzags of a different shape from those of adults.
        rationale: The reasoning concerns whether a spider decorates, so the decoration's shape does not affect it.
      - text: Underfed spiders are unable to make the type of silk used in zigzags.
        correct: true
        rationale: Hungry spiders would then go without zigzags even if zigzags did attract food.
    explanation: |
      1. Lay out the reasoning. If the zigzag were a lure, hungry spiders would be the most eager to spin it. Paragraph 2 shows that they spin it least, so it is not a lure.
      2. Find the assumption: a hungry spider *could* spin a zigzag and chooses not to.
      3. Attack the assumption. If underfed spiders cannot make the silk, their plain webs reveal nothing about what the zigzag is for.
