subject: english
passage:
  id: enhanced-1-english-passage-3
  title: The Voice Beside the Screen
  passageType: informational
  body: |
    In Japan, silent movies were rarely silent. From the time motion pictures reached the country in the 1890s, nearly every screening featured a live performer [who was there in person and was](#q16) known as a *benshi*. Stationed beside the screen, the benshi introduced the story, explained unfamiliar customs, and [the characters' voices were supplied.](#q17) In a single scene, one narrator might growl as a bandit, plead as a child, and then pause to recite a few lines of poetry about the moon.

    [Japanese audiences had many kinds of entertainment to choose from.](#q18) For centuries, the country's puppet theater had relied on a chanter who sat at the side of the stage and spoke for every figure. Kabuki plays often used narrators as well. To people raised on such performances, it seemed only natural that the action should come from one place and the voice from another.

    By the 1920s, thousands of benshi were at work, each with a personal style. The celebrated Tokyo [narrator Musei Tokugawa](#q19) specialized in foreign films and was admired for his [restriction.](#q20) While others shouted and sobbed, he spoke quietly and let some moments pass without a word. Performers of his rank were major stars. [They often worked alongside a small group of musicians.](#q21)

    Recorded sound threatened all of this. The narrators fought back, even going on strike, and Japanese studios continued to make silent films for years after Hollywood had abandoned them. By the end of the 1930s, though, talking pictures [have driven](#q22) most benshi into other lines of work. Tokugawa himself became an actor and a popular storyteller on the radio.

    Still, a few devoted performers have kept the art alive. [Nevertheless,](#q23) Midori Sawato, who made her debut in the 1970s, has narrated hundreds of films and trained a number of younger artists. Like their predecessors, today's benshi write their own [scripts, no two of which](#q24) are quite alike. A viewer can watch the same hundred-year-old comedy on two different nights and come away feeling that it was hardly the same movie at all.
questions:
  - id: enhanced-1-english-16
    conceptId: concision
    difficulty: 1
    anchorId: q16
    unscored: true
    stem: Which choice is least redundant in context?
    choices:
      - text: No Change
        rationale: A *live* performer is by definition there in person.
      - text: who gave a performance and was
        rationale: The noun *performer* already says that this person performed.
      - text: present at most showings and
        rationale: This repeats *nearly every screening featured*.
      - text: DELETE the underlined portion.
        correct: true
        rationale: The phrase *a live performer known as a benshi* is complete and repeats nothing.
    explanation: |
      1. When deleting is offered, try it first: *nearly every screening featured a live performer known as a benshi*. The sentence is complete.
      2. Check whether any other choice adds a fact. Each restates *live*, *performer* or *nearly every screening*.
      3. Since nothing is lost, leave the words out.
  - id: enhanced-1-english-17
    conceptId: parallelism
    difficulty: 1
    anchorId: q17
    unscored: true
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: This ends a list of verbs with a whole new clause that has a different subject.
      - text: supplying the characters' voices.
        rationale: The *-ing* form does not match *introduced* and *explained*.
      - text: supplied the characters' voices.
        correct: true
        rationale: A third past-tense verb completes the list of what the benshi did.
      - text: to supply the characters' voices.
        rationale: An infinitive does not match the two past-tense verbs before it.
    explanation: |
      1. Spot the list: the benshi *introduced* the story, *explained* customs, and did one more thing.
      2. Items in a list take the same form, so the third must also begin with a past-tense verb.
      3. Test it directly after the subject: *the benshi supplied the characters' voices*.
  - id: enhanced-1-english-18
    conceptId: introductions-conclusions
    difficulty: 3
    anchorId: q18
    unscored: true
    stem: Given that all the choices are accurate, which one most effectively introduces the paragraph?
    choices:
      - text: No Change
        rationale: The paragraph names two kinds of theater, but its point is what they shared with movies and not how varied they were.
      - text: The technology was new, but the arrangement was a familiar one.
        correct: true
        rationale: The *arrangement* is a speaker beside the action, which the paragraph traces to older forms of theater.
      - text: Some of the earliest Japanese films were recordings of stage plays.
        rationale: This links film with theater, but the paragraph never discusses what early films showed.
      - text: Such rapid changes of voice took years of practice to master.
        rationale: This follows from the previous paragraph but introduces training, which this one does not cover.
    explanation: |
      1. Read the rest of the paragraph first. Puppet theater and Kabuki used narrators, so a narrator at the movies *seemed only natural*.
      2. The opening sentence should state that point and not merely mention theater or voices.
      3. *The technology* looks back to motion pictures, and *a familiar* arrangement looks ahead to the centuries of narrated plays.
  - id: enhanced-1-english-19
    conceptId: commas
    difficulty: 3
    anchorId: q19
    unscored: true
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: The name identifies which of many narrators is meant, so it takes no commas.
      - text: narrator, Musei Tokugawa,
        rationale: Two commas mark the name as removable, but without it the reader cannot tell which narrator is meant.
      - text: narrator, Musei Tokugawa
        rationale: This treats the opening words as an introductory phrase, but they are a label that belongs with the name.
      - text: narrator Musei Tokugawa,
        rationale: This comma separates the subject from its verb, *specialized*.
    explanation: |
      1. Remove the name: *The celebrated Tokyo narrator specialized in foreign films.* No narrator has been singled out yet, and there were *thousands*, so the reader must ask which one.
      2. A name that answers that question is essential and is not set off.
      3. The label and the name together form the subject, which runs straight into its verb.
  - id: enhanced-1-english-20
    conceptId: precise-wording
    difficulty: 3
    anchorId: q20
    unscored: true
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: No Change
        rationale: A restriction is a limit imposed by a rule and not a personal quality.
      - text: reluctance.
        rationale: This would mean that he was unwilling to perform, but his quietness was a chosen style.
      - text: confinement.
        rationale: This means being shut in a place, which has nothing to do with a way of speaking.
      - text: restraint.
        correct: true
        rationale: This means deliberate self-control, as shown by his quiet, sparing delivery.
    explanation: |
      1. Let the next sentence define the word: *While others shouted and sobbed, he spoke quietly.*
      2. He was *admired* for this, so the word must name a skill and not a hardship or an unwillingness.
      3. All four nouns involve holding back, but only *restraint* means holding back on purpose, for artistic effect.
  - id: enhanced-1-english-21
    conceptId: stated-goal
    difficulty: 2
    anchorId: q21
    unscored: true
    stem: Given that all the choices are accurate, which one best supports the claim made in the preceding sentence?
    choices:
      - text: No Change
        rationale: Working with musicians describes the job and does not show fame.
      - text: They might narrate several showings in a day, which put a great strain on their voices.
        rationale: This shows that the work was hard, which was as true for unknown narrators as for stars.
      - text: Fans often chose a theater for its narrator, no matter what film was playing.
        correct: true
        rationale: Drawing an audience by name alone is what makes a performer a star.
      - text: Many of the films they narrated featured Hollywood's most famous actors.
        rationale: This concerns the fame of the actors and not of the benshi.
    explanation: |
      1. Find the claim: the top benshi *were major stars*.
      2. Support for that claim must show how the public felt about the narrators themselves, and not how they worked or who was on the screen.
      3. If fans cared more about the narrator than about the film, the narrator was the attraction.
  - id: enhanced-1-english-22
    conceptId: verb-tense
    difficulty: 2
    anchorId: q22
    unscored: true
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The present perfect reaches up to today and cannot be used with a deadline in the 1930s.
      - text: had drove
        rationale: After *had*, the verb needs its past participle, *driven*.
      - text: will have driven
        rationale: This treats the end of the 1930s as a time still to come.
      - text: had driven
        correct: true
        rationale: The past perfect shows an action completed before a point in the past.
    explanation: |
      1. Find the time marker: *By the end of the 1930s*.
      2. An action finished by a certain time in the past takes the past perfect, which is *had* plus a past participle.
      3. The forms of this verb are *drive*, *drove* and *driven*, so the sentence needs *had driven*.
  - id: enhanced-1-english-23
    conceptId: transitions
    difficulty: 2
    anchorId: q23
    unscored: true
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        rationale: The turn from decline to survival was already made by *Still*, and Sawato's career agrees with that sentence.
      - text: In addition,
        rationale: This presents Sawato as separate from the devoted performers, but she is one of them.
      - text: In other words,
        rationale: The sentence gives new facts about one person and does not restate the general claim.
      - text: For instance,
        correct: true
        rationale: Sawato is an example of the performers who have kept the art alive.
    explanation: |
      1. The previous sentence makes a general statement: *a few devoted performers have kept the art alive*.
      2. This sentence names one such performer and tells what she has done.
      3. A move from a group to one of its members calls for a transition that introduces an example.
  - id: enhanced-1-english-24
    conceptId: joining-clauses
    difficulty: 3
    anchorId: q24
    unscored: true
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: The word *which* makes the second clause dependent, so a comma can attach it.
      - text: scripts, no two of them
        rationale: With *them*, the second clause is a complete sentence, and the comma creates a splice.
      - text: scripts; no two of which
        rationale: A semicolon needs an independent clause after it, but a *which* clause is dependent.
      - text: scripts, and no two of which
        rationale: Either *and* or *which* can join the clauses, but the two cannot be used together here.
    explanation: |
      1. *Today's benshi write their own scripts* is a complete sentence.
      2. Test the second part. *No two of them are quite alike* could stand alone, but *no two of which are quite alike* could not.
      3. Match the link to the clause. The dependent *which* version takes a comma alone, with no semicolon and no *and*.
  - id: enhanced-1-english-25
    conceptId: essay-purpose
    difficulty: 2
    unscored: true
    stem: Suppose the writer's primary purpose had been to give an overview of a performing tradition. Would this essay accomplish that purpose?
    choices:
      - text: Yes, because it explains what benshi did and traces their art from its roots to the present.
        correct: true
        rationale: The paragraphs cover the narrators' role, origins, peak, decline and survival.
      - text: Yes, because it describes how puppet theater and Kabuki have changed over the centuries.
        rationale: Those forms appear only as background, and no change in them is described.
      - text: No, because it focuses on the career of one narrator who had an unusual style.
        rationale: Tokugawa is an example in two paragraphs and not the subject of the essay.
      - text: No, because it mainly compares the film industries of Japan and the United States.
        rationale: Hollywood is mentioned once, only to show how long silent films lasted in Japan.
    explanation: |
      1. Sum up the essay before reading the choices: who the benshi were, why Japan welcomed them, and how they flourished, declined and survived.
      2. That broad sweep is an overview, and film narration is a performing tradition, so the essay fits the purpose.
      3. Choose the reason that describes the whole essay and not a single paragraph.
