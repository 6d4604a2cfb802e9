subject: english
passage:
  id: enhanced-1-english-passage-6
  title: A River in Concrete
  passageType: informational
  body: |
    The Mississippi River and its tributaries drain all or part of thirty-one states, and a change anywhere in that system can have [conclusions](#q41) many miles away. A levee that protects one town, for example, may push higher water toward the next. In the early 1940s, no one had a practical way to calculate so many effects at once. The US Army Corps of Engineers therefore settled on a bold [alternative; building](#q42) a working copy of the river and flooding it on purpose.

    The Mississippi River Basin Model, begun in 1943 on a site near Clinton, [Mississippi, and eventually covering](#q43) about two hundred acres. German prisoners of war did much of the early digging. Later crews reproduced the landscape in miniature, laying concrete panels molded into [small-scale channels, bluffs, and floodplains.](#q44) A visitor could cross a mile of countryside in a single step.

    Bare concrete, though, is much smoother than a real valley. The builders slowed the water to a realistic pace not only by studding the channels with metal plugs but also [they set out](#q45) folded wire screen to imitate forests. Like distance, time was drastically compressed. [In addition,](#q46) a full day on the river went by in about five minutes on the model.

    That speed proved its worth in April 1952, when the Missouri River rose toward Omaha, Nebraska. Hundreds of miles to the south, operators ran the flood through the model again and again. [](#q47) Knowing in advance which levees were high enough and which would be [overtopped allowed crews](#q48) on the real river to pile sandbags where they mattered most. The model was credited with helping to prevent an estimated \$65 million in damage.

    Computers gradually took over such work, and by the mid-1990s the pumps had been shut off for good. Today the model [lies within a public park, not far from some soccer fields.](#q49) Volunteers have been working to clear the site so that visitors can once again stroll from Nebraska to Louisiana in an afternoon.
questions:
  - id: enhanced-1-english-41
    conceptId: precise-wording
    difficulty: 2
    anchorId: q41
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: No Change
        rationale: Conclusions are endings or judgments and not the physical results of a change.
      - text: sequels
        rationale: A sequel continues a story. The word does not describe an effect felt in another place.
      - text: aspects
        rationale: Aspects are features of a thing and not results that it produces elsewhere.
      - text: consequences
        correct: true
        rationale: This means results, such as the higher water that one town's levee sends to another.
    explanation: |
      1. Use the example that follows: a levee in one town causes higher water in the next.
      2. The sentence after that calls such things *effects*, so look for a word with that meaning.
      3. Several choices name something that comes afterward, but only *consequences* means the effects of an action.
  - id: enhanced-1-english-42
    conceptId: colons-semicolons-dashes
    difficulty: 2
    anchorId: q42
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: A semicolon needs a complete sentence after it, but *building* and *flooding* begin only phrases.
      - text: alternative. Building
        rationale: The period leaves the two *-ing* phrases as a fragment.
      - text: 'alternative building:'
        rationale: The colon comes one word late, so the engineers seem to have chosen an *alternative building*.
      - text: 'alternative: building'
        correct: true
        rationale: The colon follows a complete sentence and introduces what the alternative was.
    explanation: |
      1. The first part, ending with *settled on a bold alternative*, is a complete sentence that makes the reader ask what the alternative was.
      2. The second part answers that question but has no subject or main verb.
      3. A colon can introduce such a phrase. A semicolon or a period would need a full sentence after it.
  - id: enhanced-1-english-43
    conceptId: fragments-run-ons
    difficulty: 3
    anchorId: q43
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: Both *begun* and *covering* are participles, so the subject has no main verb.
      - text: Mississippi, and eventually covered
        rationale: The *and* treats *begun* as a first main verb, but *begun* cannot be one without *was*.
      - text: Mississippi, eventually covered
        correct: true
        rationale: The comma closes the descriptive phrase, and *covered* becomes the main verb.
      - text: Mississippi, where it eventually covered
        rationale: The word *where* puts the only verb inside a dependent clause, leaving a fragment.
    explanation: |
      1. Find the subject, *The Mississippi River Basin Model*, and look for its verb.
      2. *Begun* is not it. Without a helping verb, *begun in 1943 on a site near Clinton, Mississippi* is only a description.
      3. Lift that description out and test what is left. *The Model eventually covered about two hundred acres* is the only complete sentence.
  - id: enhanced-1-english-44
    conceptId: concision
    difficulty: 2
    anchorId: q44
    stem: Which choice is least redundant in context?
    choices:
      - text: No Change
        rationale: The adjective *small-scale* repeats *in miniature* from earlier in the sentence.
      - text: channels, bluffs, and floodplains that copied the terrain.
        rationale: The added clause repeats *reproduced the landscape*.
      - text: channels, bluffs, and floodplains made of concrete.
        rationale: The sentence has already said that the panels were concrete.
      - text: channels, bluffs, and floodplains.
        correct: true
        rationale: This names the landforms without restating their size, purpose or material.
    explanation: |
      1. No choice repeats itself, so compare each one with the rest of the sentence.
      2. The sentence already says that the crews *reproduced the landscape*, that they did so *in miniature*, and that they used *concrete*.
      3. The only new information is the list of landforms, so the list should stand alone.
  - id: enhanced-1-english-45
    conceptId: parallelism
    difficulty: 2
    anchorId: q45
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: A full clause after *but also* does not match the phrase after *not only*.
      - text: set out
        rationale: This matches *slowed*, but *not only* comes after that verb and is followed by *by studding*.
      - text: to set out
        rationale: An infinitive does not match *by studding*, and it turns a method into a purpose.
      - text: by setting out
        correct: true
        rationale: This matches *by studding*, giving two parallel ways of slowing the water.
    explanation: |
      1. The pair *not only* and *but also* must be followed by the same kind of wording.
      2. Look directly after *not only*: *by studding the channels*. That is *by* plus an *-ing* form.
      3. The second half needs the same pattern: *but also by setting out folded wire screen*.
  - id: enhanced-1-english-46
    conceptId: transitions
    difficulty: 3
    anchorId: q46
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        rationale: This announces a separate point, but the five-minute day is the very compression just mentioned.
      - text: Even so,
        rationale: This would contrast with the slowing of the water, but the sentence follows the one about compressed time.
      - text: In fact,
        correct: true
        rationale: The sentence strengthens the claim before it by showing just how drastic the compression was.
      - text: Similarly,
        rationale: Time is similar to distance, but that comparison is already complete. This sentence is still about time.
    explanation: |
      1. The previous sentence makes a claim: time was *drastically compressed*.
      2. Ask whether this sentence makes a second point or the same one more exactly. A day that passes in five minutes is the same point, with a surprising number.
      3. *In fact* introduces a detail that confirms and intensifies a claim. Words of addition or comparison need a new point.
  - id: enhanced-1-english-47
    conceptId: adding-deleting
    difficulty: 2
    anchorId: q47
    stem: |
      At this point, the writer is considering adding the following accurate sentence:

      > They relayed the water levels they measured to officials in the flood's path.

      Should the writer make this addition?
    choices:
      - text: Yes, because it describes the instruments that the operators used to measure the water.
        rationale: The sentence mentions measurements but no instruments.
      - text: Yes, because it explains how distant crews came to know what the river would do.
        correct: true
        rationale: It supplies the step between the tests in Mississippi and the sandbagging near Omaha.
      - text: No, because it shifts the paragraph's focus from the model to local government.
        rationale: The officials appear only as receivers of the model's results, so the focus does not change.
      - text: No, because it repeats what the preceding sentence says about the operators.
        rationale: The preceding sentence says that they ran tests and not that they shared the results.
    explanation: |
      1. Read across the gap. Operators run tests *hundreds of miles* away, and suddenly crews on the real river know which levees are too low.
      2. A step is missing: the results had to reach those crews.
      3. The new sentence supplies that step, so it should be added for that reason.
  - id: enhanced-1-english-48
    conceptId: commas
    difficulty: 3
    anchorId: q48
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: The long *Knowing* phrase is the subject of *allowed*, so no comma comes between them.
      - text: overtopped, allowed crews
        rationale: This mistakes the *Knowing* phrase for an introduction and separates the subject from its verb.
      - text: overtopped allowed crews,
        rationale: This cuts *crews* off from *on the real river*, the phrase that identifies them.
      - text: overtopped, allowed crews,
        rationale: A pair of commas marks words as removable, but these include the main verb.
    explanation: |
      1. An opening *-ing* phrase often takes a comma, but only when a separate subject follows it.
      2. Here the next word is the verb *allowed*. Ask what allowed the crews to act: *Knowing in advance which levees were high enough and which would be overtopped*.
      3. That entire phrase is the subject. However long a subject is, no comma separates it from its verb.
  - id: enhanced-1-english-49
    conceptId: stated-goal
    difficulty: 1
    anchorId: q49
    stem: Given that all the choices are accurate, which one most clearly shows that nature has overtaken the model?
    choices:
      - text: No Change
        rationale: A park is outdoors, but this gives only the model's location.
      - text: is remembered by engineers as one of the largest ever constructed.
        rationale: This concerns the model's reputation and not its condition.
      - text: lies under vines, with real trees rising among its wire forests.
        correct: true
        rationale: Vines and trees growing over the model show nature taking it back.
      - text: receives far fewer tourists than it did when the water was running.
        rationale: This shows that people have left and not that nature has moved in.
    explanation: |
      1. Pick out the goal: showing that *nature* has *overtaken* the model.
      2. Look for living things that are covering or crowding it. Its location, fame and popularity do not meet that goal.
      3. *Vines* and *real trees* do, and they also explain why volunteers must *clear the site* in the next sentence.
  - id: enhanced-1-english-50
    conceptId: essay-purpose
    difficulty: 2
    stem: Suppose the writer's primary purpose had been to recount how one city survived a major flood. Would this essay accomplish that purpose?
    choices:
      - text: Yes, because it explains how crews near Omaha decided where to place their sandbags.
        rationale: The essay does explain this, but in only one of its five paragraphs.
      - text: Yes, because it describes the channels that were dug to carry water away from Clinton.
        rationale: The channels near Clinton were part of the model and did not protect that town.
      - text: No, because it argues that levees do more harm than good to the towns along a river.
        rationale: The essay notes one side effect of levees but makes no argument against them.
      - text: No, because it mentions one city's flood only to show the value of a research tool.
        correct: true
        rationale: The essay is about the model, and the 1952 flood is an example of its usefulness.
    explanation: |
      1. State the subject of the whole essay: why a giant river model was built, how it worked and what became of it.
      2. Compare that with the proposed purpose. One city's flood takes up a single paragraph, so it is not the primary purpose.
      3. That paragraph begins *That speed proved its worth*, which shows that the flood is there as evidence about the model.
