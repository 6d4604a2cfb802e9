subject: english
passage:
  id: enhanced-4-english-passage-1
  title: The Peach Walls
  passageType: informational
  body: |
    The peach is a warm-weather fruit, and a single spring frost can destroy a year's crop. The chilly outskirts of Paris would seem a poor place for an orchard. Beginning in the 1600s, [consequently,](#q1) the town of Montreuil, just east of the city, made peaches its specialty. So fine was the fruit that came from its [gardens that even kings](#q2) sent for it. [A]

    The town's secret was its walls, which stood about nine feet high and were coated with plaster from local quarries. Growers [with strips of cloth](#q3) planted young trees along the base and fastened the branches flat against the surface. All day, the thick masonry [consumed](#q4) the sun's heat. All night, it slowly gave that heat back. The air in the long, narrow plots that the walls enclosed [were](#q5) often many degrees warmer than the air outside. [B]

    [Such walls required constant repair.](#q6) As neighbor copied neighbor, open fields and vineyards were carved into hundreds of roofless rooms. Country lanes became corridors, and nearly every view in town ended in white plaster. A stranger could easily get lost. By the 1870s, Montreuil had more than three hundred miles of walls, a maze that yielded some seventeen million [peaches a year on an annual basis.](#q7) [C]

    What finally defeated the walls was not the weather but the railroad. Ripe peaches bruise too easily to survive days in a wagon, so distance had always kept rivals away. Once trains could rush fruit to Paris from the south of [France, where peaches ripened earlier and needed no shelter,](#q8) Montreuil's laborious methods could not compete. Over the course of the twentieth century, one garden after another gave way to houses, factories, and roads. [D]

    Today Montreuil is a crowded suburb, and only about ten miles of the walls are left. [Most of them are clustered in a single neighborhood.](#q9) On a cool evening, a visitor who lays a hand on the old plaster can still feel the warmth of the afternoon.
questions:
  - id: enhanced-4-english-01
    conceptId: transitions
    difficulty: 1
    anchorId: q1
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        rationale: A chilly climate is not a reason to specialize in a warm-weather fruit.
      - text: for example,
        rationale: A successful peach town is not an example of a poor place for orchards.
      - text: however,
        correct: true
        rationale: Montreuil grew peaches even though its location seemed unsuitable.
      - text: furthermore,
        rationale: This would add another drawback of the area, but the sentence reports a success.
    explanation: |
      1. The previous sentence sets up an expectation: the area *would seem a poor place for an orchard*.
      2. This sentence overturns it: a town in that very area *made peaches its specialty*.
      3. When a fact goes against what seemed likely, the sentence needs a contrast word such as *however*.
  - id: enhanced-4-english-02
    conceptId: joining-clauses
    difficulty: 3
    anchorId: q2
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: This second *that* introduces the result that the opening *So fine* promises.
      - text: gardens; that even kings
        rationale: The word *that* makes the result a dependent clause, which cannot stand alone after a semicolon.
      - text: gardens, which even kings
        rationale: The word *which* cannot complete *So fine*, and it competes with *it* as the object of *for*.
      - text: gardens, so even kings
        rationale: A sentence that opens with *So fine* introduces its result with *that* and not with another *so*.
    explanation: |
      1. Put the sentence in normal order: *The fruit that came from its gardens was so fine that even kings sent for it.*
      2. The first *that* begins a description of the fruit. It does not complete the pattern *so fine that*.
      3. A second *that*, with no punctuation before it, is needed to attach the result, even though the repetition may sound odd.
  - id: enhanced-4-english-03
    conceptId: modifiers
    difficulty: 2
    anchorId: q3
    stem: Which placement of the underlined portion makes the sentence most logical?
    choices:
      - text: No Change
        rationale: Here the phrase only identifies certain growers and does not tell what the cloth was for.
      - text: After the word *trees*
        rationale: This says that the cloth was planted with the trees or used to plant them.
      - text: After the word *base*
        rationale: This attaches the cloth to the base of the wall or to the act of planting.
      - text: After the word *surface* (and before the period)
        correct: true
        rationale: Here the phrase tells how the branches were fastened.
    explanation: |
      1. Decide what the phrase describes. Strips of cloth are useless for planting but good for tying, so it goes with *fastened*.
      2. A modifier belongs in the same part of the sentence as the word that it modifies.
      3. The phrase follows that verb only at the end of the sentence: *fastened the branches flat against the surface with strips of cloth*.
  - id: enhanced-4-english-04
    conceptId: precise-wording
    difficulty: 1
    anchorId: q4
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: No Change
        rationale: Heat that was consumed would be used up and could not be given back.
      - text: absorbed
        correct: true
        rationale: This means took in and held, so the heat could be released later.
      - text: repelled
        rationale: A wall that turned the heat away would have none to release at night.
      - text: generated
        rationale: The heat was produced by the sun and not by the masonry.
    explanation: |
      1. Read the next sentence: at night, the wall *slowly gave that heat back*.
      2. To give heat back, the wall must first have taken it in and kept it, without destroying it or turning it away.
      3. *Absorbed* is the verb for soaking something up in that way.
  - id: enhanced-4-english-05
    conceptId: subject-verb-agreement
    difficulty: 2
    anchorId: q5
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The plural *were* agrees with *plots* or *walls*, neither of which is the subject.
      - text: have been
        rationale: This is plural, and it also leaves the paragraph's past tense.
      - text: being
        rationale: This mistakes *enclosed* for the main verb and leaves the sentence a fragment.
      - text: was
        correct: true
        rationale: The singular verb agrees with *air*.
    explanation: |
      1. Cross out the phrase *in the long, narrow plots* and the clause *that the walls enclosed*.
      2. The subject that remains is *The air*. The end of the sentence confirms this by comparing it with *the air outside*.
      3. *Air* is singular, so the verb is *was*.
  - id: enhanced-4-english-06
    conceptId: introductions-conclusions
    difficulty: 3
    anchorId: q6
    stem: Given that all the choices are accurate, which one most effectively introduces the paragraph?
    choices:
      - text: No Change
        rationale: The paragraph describes new walls going up and never mentions repairs.
      - text: Grapes had long been grown in the area around Paris.
        rationale: Vineyards are mentioned only as something that the walls replaced.
      - text: Growers took pride in the size and flavor of their peaches.
        rationale: The paragraph gives the size of the harvest but says nothing about the quality of the fruit.
      - text: The technique gradually remade the landscape.
        correct: true
        rationale: Every sentence that follows shows how the spreading walls changed the town's appearance.
    explanation: |
      1. Read the rest of the paragraph and list its details: fields became *roofless rooms*, lanes became *corridors*, and the town became *a maze*.
      2. Ask what they have in common. All describe a place being physically changed over time.
      3. A topic sentence must cover all the details and not just echo one word, such as *vineyards* or *peaches*.
  - id: enhanced-4-english-07
    conceptId: concision
    difficulty: 1
    anchorId: q7
    stem: Which choice is least redundant in context?
    choices:
      - text: No Change
        rationale: The phrase *on an annual basis* repeats *a year*.
      - text: peaches a year, more or less.
        rationale: The word *some* before the number already shows that it is approximate.
      - text: peaches a year by that decade.
        rationale: The sentence has already said *By the 1870s*.
      - text: peaches a year.
        correct: true
        rationale: This completes the figure without repeating anything.
    explanation: |
      1. All the choices begin with *peaches a year*, so test what comes after those words.
      2. Compare each addition with the whole sentence. *A year* gives the period, *some* marks the number as an estimate, and *By the 1870s* gives the date.
      3. Each addition repeats one of those, so end the sentence at *year*.
  - id: enhanced-4-english-08
    conceptId: commas
    difficulty: 3
    anchorId: q8
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: The commas set off the *where* clause, and the second one also ends the opening *Once* clause.
      - text: France, where peaches ripened earlier and needed no shelter;
        rationale: Everything before the semicolon depends on *Once* and cannot stand alone.
      - text: France, where peaches ripened earlier, and needed no shelter
        rationale: This closes the *where* clause too soon and leaves no comma before the main clause.
      - text: France where, peaches ripened earlier and needed no shelter,
        rationale: The first comma belongs before *where* and not between that word and its clause.
    explanation: |
      1. Find the main clause. It comes last: *Montreuil's laborious methods could not compete*. All the words before it form an introduction beginning with *Once*, which must end in a comma.
      2. Inside that introduction, *where peaches ripened earlier and needed no shelter* is extra information about the south of France.
      3. Open that clause with a comma before *where*, and keep its two verbs together.
  - id: enhanced-4-english-09
    conceptId: stated-goal
    difficulty: 2
    anchorId: q9
    stem: Given that all the choices are accurate, which one best shows that the growers' tradition is still being practiced?
    choices:
      - text: No Change
        rationale: This tells where the walls are and not that anyone uses them.
      - text: A local museum displays the tools and baskets that the growers once used.
        rationale: This shows that the tradition is remembered and not that it is practiced.
      - text: Volunteers repair them and train new peach trees along their sides.
        correct: true
        rationale: People today are doing the same work that the growers did.
      - text: Some of the old plots now serve as settings for concerts and plays.
        rationale: The walls are still in use here, but not for growing fruit.
    explanation: |
      1. Identify the tradition: growing peaches flat against warm walls.
      2. *Still being practiced* means that someone does that now. Displaying old tools or finding a new use for the gardens is not the same thing.
      3. Volunteers who *train new peach trees* against the walls are carrying on the growers' actual work.
  - id: enhanced-4-english-10
    conceptId: sentence-order
    difficulty: 3
    stem: |
      The writer wants to add the following sentence to the essay:

      > As far as the trees could tell, they were growing hundreds of miles to the south.

      The sentence would most logically be placed at:
    choices:
      - text: Point A in Paragraph 1.
        rationale: So far the essay has called the area chilly and given no reason that the trees would feel otherwise.
      - text: Point B in Paragraph 2.
        correct: true
        rationale: The comparison expresses how much warmer the air was inside the walls.
      - text: Point C in Paragraph 3.
        rationale: Hundreds of miles are mentioned here, but they measure the length of the walls and have no link to warmth.
      - text: Point D in Paragraph 4.
        rationale: The south is mentioned in this paragraph, but by this point the gardens and their trees are gone.
    explanation: |
      1. Work out what the sentence implies. In France, the south is warmer, so the trees must have been enjoying an unusually mild climate.
      2. Look for the place where the orchards are said to be warmer than their surroundings, and ignore mere matches with *south* or *miles*.
      3. The second paragraph ends with air *many degrees warmer than the air outside*.
