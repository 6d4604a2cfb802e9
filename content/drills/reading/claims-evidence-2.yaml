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
      - text: A spider does not always decorate its web.
        correct: true
        rationale: The author has noticed "on my own morning walks" that a spider decorates on some days and not on others.
      - text: Birds change course when they approach a decorated web.
        rationale: The orchard results suggest this, but the author never reports seeing it happen.
      - text: A spider spends the day at the center of its web.
        rationale: Paragraph 4 states this as a general fact. The author gives no account of having watched it.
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
    stem: 'The author uses the laboratory study to argue that the meadow survey''s result may ultimately be due to differences in:'
    choices:
      - text: how thoroughly the webs were searched.
        rationale: The author grants that the survey's "counts were careful."
      - text: where the webs happened to be built.
        correct: true
        rationale: A spider in "a rich corner" would catch more and, being well fed, would also decorate more.
      - text: how much area the webs covered.
        rationale: The laboratory study concerns the size of the zigzags. The size of the webs never comes up.
      - text: how large the zigzags were.
        rationale: Zigzag size varied in the laboratory, but as a result of feeding. The author doubts that the zigzag caused the larger catch.
    explanation: |
      1. State the reasoning under attack: decorated webs hold more insects, so decorations must attract insects.
      2. State the laboratory result: spiders that are fed more spin bigger decorations. Food may lead to zigzags instead of the reverse.
      3. Ask why some meadow spiders would have more food to begin with. The author points to location. A spider "in a rich corner" would have "both a full web and a fancy one."
  - id: drill-reading-claims-evidence-2-04
    conceptId: claims-evidence
    difficulty: 3
    stem: 'The author responds to the argument in paragraph 5 by:'
    choices:
      - text: questioning whether its facts hold for most species.
        rationale: The author accepts the facts without limiting them, saying, "Both statements are true."
      - text: showing that its facts favor the opposing view.
        rationale: This goes a step too far. The author says that the facts are not "the property of either" side.
      - text: supplying a fact that it leaves out.
        correct: true
        rationale: The author adds that "many birds can see it too," so a warning would reflect ultraviolet just as a lure would.
      - text: noting that a prediction based on it has failed.
        rationale: The author speaks of what both sides "would have predicted," but that prediction came true.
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
      - text: Well-fed spiders spin larger zigzags after their webs have been torn.
        rationale: This would strengthen the reasoning, since it is how a buyer of insurance would act.
      - text: Underfed spiders catch more insects on days when they spin no zigzag.
        rationale: This agrees with the author's view that the zigzag costs a few meals.
      - text: Well-fed spiders change the shape of their zigzags as they age.
        rationale: The reasoning concerns whether a spider decorates, so the decoration's shape does not affect it.
      - text: Underfed spiders cannot produce the type of silk used in zigzags.
        correct: true
        rationale: Hungry spiders would then go without zigzags even if zigzags did attract food.
    explanation: |
      1. Lay out the reasoning. If the zigzag were a lure, hungry spiders would be the most eager to spin it. Paragraph 2 shows that they spin it least, so it is not a lure.
      2. Find the assumption: a hungry spider *could* spin a zigzag and chooses not to.
      3. Attack the assumption. If underfed spiders cannot make the silk, their plain webs reveal nothing about what the zigzag is for.
