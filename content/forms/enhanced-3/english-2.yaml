subject: english
passage:
  id: enhanced-3-english-passage-2
  title: Once More, from the Top
  passageType: argumentative
  body: |
    When an orchestra performs Beethoven's Fifth Symphony, most people in the hall know which theme is about to return, and they lean forward to greet it. A new composition enjoys no such advantage. Even the most [attentive, concertgoers spend a premiere](#q6) trying to get their bearings. Just as they begin to succeed, the piece ends. Orchestras should adopt a simple remedy: when a new work is short, they should play it twice in the same concert.

    [Vienna has long been a center of musical innovation.](#q7) In 1918, the composer Arnold Schoenberg founded a Viennese society devoted to modern music. Convinced that audiences could not judge what they had not had time to understand, he [insisted on presenting](#q8) difficult works more than once, sometimes within a single evening.

    Psychology supports his instinct. Research on everything from melodies to unfamiliar faces [suggest](#q9) that people like a thing better the more often they encounter [it, at least up to a point.](#q10) The first hearing of a piece is like a walk through a strange city, where every turn is a surprise. On the second hearing, [the ingredients begin to blend.](#q11) A stray phrase in the clarinet, barely noticed before, now points the way to the finale.

    The obvious objection is time. A concert lasts only about two hours, and to repeat one work is [giving up](#q12) the chance to present another. Yet the costly part of a premiere is the preparation. By opening night, the orchestra has already paid the composer and devoted hours to rehearsal. A second performance gives that effort another chance to win the audience over.

    [Accordingly,](#q13) some listeners who disliked a piece at eight o'clock will dislike it just as much at nine. But their verdict will at least be an informed one. Others will discover, to their [unexpected surprise,](#q14) that they are waiting for a favorite passage to come around. For a few minutes, they will be hearing a living composer the way they hear Beethoven.
questions:
  - id: enhanced-3-english-06
    conceptId: commas
    difficulty: 1
    anchorId: q6
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: A comma cannot separate an adjective from the noun that it describes.
      - text: attentive concertgoers, spend a premiere
        rationale: This comma separates the subject from its verb.
      - text: attentive concertgoers spend, a premiere,
        rationale: These commas mark *a premiere* as removable, but it is the object of *spend*.
      - text: attentive concertgoers spend a premiere
        correct: true
        rationale: The subject, verb and object follow one another with nothing to set off.
    explanation: |
      1. Identify the parts: the subject is *the most attentive concertgoers*, the verb is *spend*, and the object is *a premiere*.
      2. Look for a reason to use a comma, such as a list, an introduction or an aside. There is none.
      3. The core parts of a sentence are not separated, so use no commas.
  - id: enhanced-3-english-07
    conceptId: transitions
    difficulty: 2
    anchorId: q7
    stem: Which choice provides the most effective transition from the preceding paragraph to this paragraph?
    choices:
      - text: No Change
        rationale: This leads toward Vienna but has no link to the proposal just made.
      - text: Such a remedy would, of course, create some problems of its own.
        rationale: This looks back to the proposal, but the paragraph gives a precedent and not problems.
      - text: Many composers have also been active as teachers and organizers.
        rationale: This fits Schoenberg but ignores the idea of playing a work twice.
      - text: Eccentric as the idea may sound, it has been tried before.
        correct: true
        rationale: The words *the idea* refer to the proposal, and *tried before* introduces the example from 1918.
    explanation: |
      1. Note where the preceding paragraph ends: orchestras should play a new work twice.
      2. Note what this paragraph shows: a composer did just that more than a century ago.
      3. A transition must touch both. Only the sentence saying that *the idea* has *been tried before* refers to the proposal and predicts a historical example.
  - id: enhanced-3-english-08
    conceptId: idioms
    difficulty: 2
    anchorId: q8
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: The verb *insist* takes *on* and an *-ing* form.
      - text: insisted to present
        rationale: An infinitive can follow *decided* or *demanded* but not *insisted*.
      - text: insisted in presenting
        rationale: This borrows the preposition from *persisted in*.
      - text: insisted for presenting
        rationale: This borrows the preposition from *argued for*.
    explanation: |
      1. The choices differ only in the words that follow *insisted*, so this is a question of which pairing English uses.
      2. Try the verb in a short, familiar sentence: *She insisted on paying.*
      3. The same pattern applies here: *he insisted on presenting difficult works more than once*.
  - id: enhanced-3-english-09
    conceptId: subject-verb-agreement
    difficulty: 2
    anchorId: q9
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The plural *suggest* agrees with the nearby *faces* and not with the subject.
      - text: have suggested
        rationale: The plural *have* would suit *studies*, but *Research* is singular.
      - text: suggesting
        rationale: An *-ing* form alone leaves the sentence without a main verb.
      - text: suggests
        correct: true
        rationale: The singular verb agrees with *Research*.
    explanation: |
      1. Cross out the prepositional phrases: *on everything*, *from melodies* and *to unfamiliar faces*.
      2. The subject that remains is *Research*. It may involve many experiments, but the noun itself is singular.
      3. A singular subject takes the present-tense verb that ends in *s*: *Research suggests*.
  - id: enhanced-3-english-10
    conceptId: adding-deleting
    difficulty: 3
    anchorId: q10
    stem: 'If the writer were to delete the phrase "at least up to a point" (adjusting the punctuation as needed), the sentence would primarily lose:'
    choices:
      - text: an admission that the research may not apply to music.
        rationale: The research includes *melodies*. The phrase limits the amount of repetition and not the subjects covered.
      - text: an acknowledgment that the benefit of repetition has limits.
        correct: true
        rationale: Without the phrase, the sentence would claim that liking grows with every repetition forever.
      - text: a suggestion that a minimum number of hearings is required.
        rationale: This misreads *at least* as a minimum, but *up to a point* sets a maximum.
      - text: an indication that researchers disagree about the findings.
        rationale: The phrase is part of the finding and mentions no dispute.
    explanation: |
      1. Read the sentence without the phrase: people like a thing better *the more often they encounter it*. That claim has no limit.
      2. Restore the phrase. *Up to a point* means that the effect eventually stops, as when a song is played too often.
      3. The phrase is a qualification, and deleting it would leave the claim overstated.
  - id: enhanced-3-english-11
    conceptId: style-tone
    difficulty: 3
    anchorId: q11
    stem: Which choice is most consistent with the imagery used in the rest of the paragraph?
    choices:
      - text: No Change
        rationale: This switches to an image from cooking, which nothing else in the paragraph uses.
      - text: the tide begins to turn.
        rationale: This echoes the word *turn*, but its image comes from the sea and not from a city.
      - text: the seeds begin to sprout.
        rationale: This conveys growing appreciation through an unrelated image from gardening.
      - text: landmarks begin to appear.
        correct: true
        rationale: Landmarks are what a walker recognizes on a second trip through a city.
    explanation: |
      1. Find the image already in use. A first hearing is *a walk through a strange city*, and afterward a phrase *points the way*.
      2. Every choice suggests that things are improving, so meaning alone will not decide. The right one must stay within that picture.
      3. *Landmarks* belong to a city, and they are what help a walker find the way.
  - id: enhanced-3-english-12
    conceptId: parallelism
    difficulty: 3
    anchorId: q12
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The *-ing* form does not match the infinitive *to repeat* on the other side of *is*.
      - text: to give up
        correct: true
        rationale: The two actions being equated are both infinitives.
      - text: when you give up
        rationale: A *when* clause names a time and cannot be equated with *to repeat*.
      - text: the giving up of
        rationale: A noun phrase does not match the infinitive *to repeat*.
    explanation: |
      1. Notice that *is* works like an equal sign here, linking two actions: repeating one work and losing the chance to present another.
      2. Actions linked in this way must have the same form, as in *to see is to believe*.
      3. The first is *to repeat*, so the second must be *to give up*.
  - id: enhanced-3-english-13
    conceptId: transitions
    difficulty: 3
    anchorId: q13
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        rationale: Continued dislike is not a result of having another chance to win listeners over.
      - text: Granted,
        correct: true
        rationale: The writer concedes a point here and answers it with *But* in the next sentence.
      - text: Moreover,
        rationale: This would add another advantage, since the previous paragraph ends in the proposal's favor.
      - text: Instead,
        rationale: This would cancel the previous claim, but the writer is only admitting an exception to it.
    explanation: |
      1. Look back: a second performance may *win the audience over*. This sentence admits that it will not work on everyone.
      2. Look ahead: *But their verdict will at least be an informed one.* The writer returns at once to the argument.
      3. Admitting a point before answering it is a concession, and *Granted* is the word that signals one.
  - id: enhanced-3-english-14
    conceptId: concision
    difficulty: 1
    anchorId: q14
    stem: Which choice is least redundant in context?
    choices:
      - text: No Change
        rationale: Every surprise is unexpected.
      - text: surprise,
        correct: true
        rationale: The one noun conveys the whole idea.
      - text: surprise and astonishment,
        rationale: The two nouns name the same feeling.
      - text: surprise, without having foreseen it,
        rationale: The added phrase only explains what a surprise is.
    explanation: |
      1. Every choice includes *surprise*, which is the feeling caused by something unexpected.
      2. Ask whether the extra words in the longer choices add to that meaning. Each of them merely defines the noun or gives a synonym for it.
      3. Keep the noun alone: *Others will discover, to their surprise*.
  - id: enhanced-3-english-15
    conceptId: essay-purpose
    difficulty: 3
    stem: Suppose the writer's primary purpose had been to give an impartial account of the advantages and disadvantages of a concert practice. Would this essay accomplish that purpose?
    choices:
      - text: Yes, because it notes both that repetition can increase enjoyment and that it takes up time.
        rationale: Both points appear, but mentioning two sides is not the same as being impartial between them.
      - text: Yes, because it relies on history and psychology instead of stating the writer's own view.
        rationale: The writer states a view outright and uses history and psychology to support it.
      - text: No, because it raises the disadvantages only to answer them in defense of the practice.
        correct: true
        rationale: Each objection is followed by a rebuttal, beginning with *Yet* or *But*.
      - text: No, because it promotes the practice without acknowledging that there are any disadvantages.
        rationale: The essay does take a side, but it acknowledges the lost time and the unpersuaded listeners.
    explanation: |
      1. The key word in the question is *impartial*, meaning not taking a side.
      2. The first paragraph says that orchestras *should* play new works twice, so the essay is an argument and does not fit the purpose.
      3. Choose the accurate reason. The writer does mention drawbacks in the last two paragraphs but rebuts each one immediately.
