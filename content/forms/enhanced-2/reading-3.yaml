subject: reading
passage:
  id: enhanced-2-reading-passage-3
  title: The Garden Behind Everyone
  passageType: humanities
  body: |
    > *Painted backdrops were common in nineteenth-century portrait studios. The people and the collection in this passage are fictional.*

    For her first six years at a county historical society, Ottilie Wrenshall looked at old portraits the way everyone does: she looked at the people. Then one afternoon, sorting prints from the 1890s, she glanced behind a bride at a painted garden, with its urn, its swan, and its long evening shadows, and saw that the stairs to the terrace went from the third tread to the fifth with nothing between. She had seen that gap an hour earlier, behind a man holding a trombone. By closing time she had found it forty times.

    The garden, she eventually learned, was the work of Amos Verhage, who appears in the town's histories, when he appears at all, as a painter of wagons. She has since identified eleven of his scenes in some three thousand photographs. Following them takes persistence, because [a backdrop lived the life of a good winter coat in a large family](#q23). The garden appears first on mounts stamped in gold with one name, then on plainer mounts bearing another, and finally on penny cards from the fair.

    Along the way it changed, and the changes let Wrenshall put undated pictures in order. The height of the horizon is no help, since it depended on how the cloth was hung that day, and rugs came and went. But sitters brushed against the shrubbery and wore it thin, and every spring Verhage was called in to go over the leaves. He never touched the sky. After each visit, less of the white canvas glimmered through, so that over fifteen years the garden seems to pass slowly from May to August.

    Wrenshall came to believe that Verhage had been, in his day, the best-loved artist in the county. Her argument was numerical. The leading studio owned five backdrops, four of them ordered from a city catalog, yet Verhage's appears in three-quarters of its portraits. A curator at the state museum was unmoved. He accepted her count, and he agreed that the surviving pictures were a fair sample. "But all you have discovered," he wrote, "is the taste of one photographer. You might as well judge what patients like from the position of the dentist's chair."

    The studio's account books were silent on the matter, and its newspaper advertisements promised only "scenery." Wrenshall found her answer on a glass negative that had never been printed because it was spoiled by a blur. A family is arranged before one of the catalog backdrops, a library. The blur is the grandmother's arm. She has flung it out in mid-exposure and is pointing, unmistakably, at something beyond the edge of the picture. On the next plate in the box, the same family stands in Verhage's garden, and the grandmother is holding perfectly still.

    "It [figures](#q21)," Wrenshall says. "She was paying, and she might never have another picture taken. Of course she spoke up."

    For years she assumed that she would never see the garden itself. Backdrops were tough, and people like to imagine that they ended up as tarpaulins or stage curtains, but few were so lucky. Ten feet wide and nailed to a heavy roller, they were simply more trouble to cart away than anyone would take once the fashion had passed, and they came down with the buildings. Then a roofer called about something in the rafters of a fairground shed.

    She knew every inch of it, and so, as it was unrolled, she was entirely unprepared. She had always pictured it gray. The bushes were brick red. The marble urn was blue. It took her a full minute to understand: the plates of that era recorded blue as pale and red as dark, and Verhage had painted for the camera's eye instead of his own.

    The garden now hangs in the state museum, where a label written by the same curator calls Verhage "a regional master, once widely admired." Visitors are allowed to stand in front of it. Nearly all of them turn their backs on it and hand someone a phone.
questions:
  - id: enhanced-2-reading-19
    conceptId: main-idea
    difficulty: 2
    stem: 'The main purpose of the passage is to describe how Wrenshall''s study of backdrops:'
    choices:
      - text: restored a forgotten painter's reputation.
        correct: true
        rationale: Verhage goes from being barely remembered as a wagon painter to being displayed as "a regional master."
      - text: revealed connections among distant towns.
        rationale: The garden passes among three photographers, but the passage traces no links between towns.
      - text: allowed families to identify their ancestors.
        rationale: She puts undated pictures in order, but none of the sitters is ever identified.
      - text: exposed errors in a museum's records.
        rationale: She disagrees with a curator about how to interpret her own count and not about his museum's records.
    explanation: |
      1. Compare the beginning with the end. In paragraph 2, histories mention Verhage, if at all, "as a painter of wagons."
      2. In the last paragraph, a state museum calls him "a regional master, once widely admired."
      3. The paragraphs between show how Wrenshall brought this about by identifying his work and proving its popularity.
  - id: enhanced-2-reading-20
    conceptId: stated-details
    difficulty: 1
    stem: 'According to the passage, Wrenshall first recognized that two portraits shared a backdrop when she noticed a:'
    choices:
      - text: shadow falling the wrong way.
        rationale: The garden has "long evening shadows," but nothing is said to be wrong with them.
      - text: crack painted on an urn.
        rationale: The urn is listed as part of the scene, but no crack is mentioned.
      - text: staircase missing a step.
        correct: true
        rationale: The stairs went "from the third tread to the fifth with nothing between."
      - text: swan that was out of scale.
        rationale: The swan is listed as part of the scene, but its size is never described.
    explanation: |
      1. The discovery is in paragraph 1, which lists several features of the painted garden.
      2. Only one is odd: the stairs go "from the third tread to the fifth with nothing between."
      3. The next sentence confirms that this was the clue. She "had seen that gap an hour earlier" in another portrait.
  - id: enhanced-2-reading-21
    conceptId: words-in-context
    difficulty: 1
    anchorId: q21
    stem: 'As it is used in paragraph 6, the word *figures* most nearly means:'
    choices:
      - text: does sums.
        rationale: Wrenshall's earlier argument was numerical, but nothing is being calculated here.
      - text: plays a part.
        rationale: This is the meaning in *she figures in the story*, which needs a phrase beginning with *in*.
      - text: takes shape.
        rationale: This draws on the noun *figure*, meaning a form, but she is commenting on behavior and not on an image.
      - text: makes sense.
        correct: true
        rationale: Wrenshall goes on to explain why the grandmother's behavior was only to be expected.
    explanation: |
      1. Read the rest of the quotation. Wrenshall gives reasons for the grandmother's action: "She was paying, and she might never have another picture taken."
      2. She ends with "Of course she spoke up," which restates her opening words.
      3. Something that is to be expected *makes sense*.
  - id: enhanced-2-reading-22
    conceptId: inference
    difficulty: 3
    stem: 'Based on the passage, if two portraits show the same outdoor backdrop, Wrenshall would judge the later one to be the one in which the:'
    choices:
      - text: horizon is lower.
        rationale: The horizon "is no help," because its height depended on how the cloth was hung.
      - text: sky is emptier.
        rationale: Verhage "never touched the sky," and the passage reports no change in it.
      - text: rug is more worn.
        rationale: It was the painted shrubbery that wore thin. Rugs "came and went," so they cannot date a picture.
      - text: foliage is darker.
        correct: true
        rationale: Each yearly repainting of the leaves covered more of the white canvas.
    explanation: |
      1. Paragraph 3 explains how she puts pictures in order. It first sets aside the horizon and the rugs.
      2. The useful change is in the leaves, which were repainted every spring: "After each visit, less of the white canvas glimmered through."
      3. With less white showing, the bushes look darker. Darker foliage means more repaintings and therefore a later date.
  - id: enhanced-2-reading-23
    conceptId: structure-function
    difficulty: 3
    anchorId: q23
    stem: 'The highlighted comparison mainly serves to suggest that backdrops were:'
    choices:
      - text: brought out only in certain seasons.
        rationale: This seizes on the word *winter*, but nothing suggests that backdrops were seasonal.
      - text: valued more for use than for beauty.
        rationale: A coat is practical, but the comparison explains why a backdrop is hard to follow, and the garden was loved for its looks.
      - text: passed from one owner to another.
        correct: true
        rationale: Like a coat handed down among children, the garden went to three photographers in turn.
      - text: used to cover up signs of poverty.
        rationale: A good coat can hide shabby clothes, but the ever cheaper mounts trace the backdrop's travels and not anything that it concealed.
    explanation: |
      1. Ask what happens to a good coat "in a large family." It is handed down from child to child.
      2. Check that reading against the next sentence. The garden appears under "one name," then "another," and finally at the fair, so different photographers had it in turn.
      3. The changes of ownership explain why following a backdrop "takes persistence."
  - id: enhanced-2-reading-24
    conceptId: claims-evidence
    difficulty: 3
    stem: 'The curator''s objection to Wrenshall''s reasoning rests on the assumption that:'
    choices:
      - text: sitters had little say in how they were shown.
        correct: true
        rationale: The count reflects only the photographer's taste if the photographer, like a dentist, made the decisions.
      - text: identical backdrops were sold to many studios.
        rationale: Four backdrops came from a catalog, but the curator's objection concerns who chose among the five.
      - text: the surviving portraits are not typical ones.
        rationale: He agrees that the surviving pictures are "a fair sample."
      - text: people found it unpleasant to be photographed.
        rationale: This misreads the comparison with a dentist, which concerns who positions the chair and not discomfort.
    explanation: |
      1. State Wrenshall's reasoning in paragraph 4. The garden appears in most portraits, so the public must have loved it.
      2. The curator accepts the count but says that it shows only "the taste of one photographer." Patients do not decide how a dentist's chair is set.
      3. That follows only if customers did not choose their backdrops, the very assumption that the pointing grandmother overturns.
  - id: enhanced-2-reading-25
    conceptId: claims-evidence
    difficulty: 1
    stem: Which of the following does Wrenshall rely on to answer the curator's objection?
    choices:
      - text: An entry in an account book
        rationale: The account books "were silent on the matter."
      - text: A notice in a newspaper
        rationale: The advertisements promised only "scenery," which settles nothing.
      - text: A page from a catalog
        rationale: A catalog supplied four of the backdrops, but she never uses it as evidence.
      - text: A flaw in a negative
        correct: true
        rationale: The blur that spoiled one negative is a sitter's arm pointing toward another backdrop.
    explanation: |
      1. The objection ends paragraph 4, so look for the reply in paragraph 5.
      2. Account books and advertisements are mentioned as sources that did not help.
      3. Wrenshall "found her answer on a glass negative" that was "spoiled by a blur." The blur shows a customer demanding a different scene.
  - id: enhanced-2-reading-26
    conceptId: purpose-tone
    difficulty: 2
    stem: 'Wrenshall''s reaction on seeing an actual backdrop is best described as:'
    choices:
      - text: astonishment at its colors.
        correct: true
        rationale: Having pictured it gray, she is "entirely unprepared" for red bushes and a blue urn.
      - text: dismay at its crudeness.
        rationale: Red bushes might seem crude, but she comes to see them as a skilled adjustment to the camera.
      - text: tenderness toward its repairs.
        rationale: The yearly repainting is discussed in paragraph 3 and plays no part in this scene.
      - text: unease at its familiarity.
        rationale: She "knew every inch of it," but what strikes her is how unfamiliar it looks.
    explanation: |
      1. The backdrop is unrolled in paragraph 8, and Wrenshall is "entirely unprepared."
      2. The next sentences say why. She knew it only from photographs and "had always pictured it gray," but the bushes are red and the urn is blue.
      3. Needing "a full minute to understand" is a sign of astonishment.
  - id: enhanced-2-reading-27
    conceptId: sequence-cause
    difficulty: 1
    stem: 'According to the passage, few backdrops survive mainly because they were:'
    choices:
      - text: cut up and put to other uses.
        rationale: This is what "people like to imagine," but the passage says that few were reused.
      - text: painted with unstable materials.
        rationale: The painted shrubbery needed touching up, but the passage calls backdrops "tough."
      - text: too bulky to be worth moving.
        correct: true
        rationale: They were wide and heavy, "more trouble to cart away than anyone would take."
      - text: stored under leaking roofs.
        rationale: A roofer finds the one that did survive. Water damage is never mentioned.
    explanation: |
      1. Paragraph 7 explains the losses. It first rejects the idea that backdrops became tarpaulins or curtains.
      2. It then gives the cause: "Ten feet wide and nailed to a heavy roller," they were too much "trouble to cart away."
      3. Left where they were, they were destroyed along with the buildings.
