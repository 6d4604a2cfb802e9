subject: english
passage:
  id: classic-1-english-passage-4
  title: The Bird in the Canyon Wall
  passageType: informational
  body: |
    In December 1946, biologist Edmund Jaeger was hiking with two students through a canyon in California's Chuckwalla Mountains. Tucked into a small hollow in the rock wall, [the hikers noticed a bird.](#q46) It was a common poorwill, a nocturnal insect eater whose mottled gray feathers [agreed with](#q47) the stone almost perfectly. [Although](#q48) the bird did not stir when Jaeger picked it up, it appeared to be dead. Then, as he was putting it back, it opened one eye.

    At the time, scientists generally believed that birds had just two ways of coping with [winter: leaving](#q49) for a warmer climate or [they stayed](#q50) behind to search for whatever food remained. Hibernation was for animals such as ground squirrels and bats. Jaeger began to suspect otherwise.

    [1] The next winter, he found a poorwill in the same hollow and began a series of tests. [2] A thermometer showed that the bird's temperature, normally above 100 degrees [Fahrenheit, had fallen](#q51) to about 65. [3] A stethoscope detected no heartbeat, and a cold mirror held to the nostrils collected no fog. [4] Even a light aimed straight into one eye produced no [visible response that could be seen.](#q52) [5] Yet when the weather warmed, the bird flew away. [](#q53)

    The poorwill's strategy is a matter of economy. The supply of moths and beetles on which these birds [depend shrink](#q54) sharply in cold weather, just when staying warm requires the most fuel. Some other birds, including hummingbirds, save energy by letting their bodies cool, but typically for only a night at a time. The poorwill, [for example,](#q55) can remain inactive for weeks, [subsisting](#q56) on its small store of fat until the insects return.

    Jaeger's reports surprised his fellow biologists, [few of them](#q57) had taken the idea of a hibernating bird seriously. Perhaps they [should of spoken](#q58) with the Hopi people of Arizona. The traditional Hopi name for the poorwill [is one of several names the bird has been given.](#q59)
questions:
  - id: classic-1-english-46
    conceptId: modifiers
    difficulty: 3
    anchorId: q46
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This says that the hikers were tucked into the hollow.
      - text: a bird's presence was noticed by the hikers.
        rationale: The possessive *bird's* comes first, but the subject is *presence*, which cannot be tucked anywhere.
      - text: the hikers' attention was drawn to a bird.
        rationale: This says that the hikers' attention was tucked into the hollow.
      - text: a bird caught the hikers' attention.
        correct: true
        rationale: The subject is *a bird*, which is what was tucked into the hollow.
    explanation: |
      1. An opening descriptive phrase modifies the subject of the main clause. Ask what was *tucked into a small hollow*: the bird.
      2. Find the true subject of each choice: *hikers*, *presence*, *attention* and *bird*.
      3. A possessive such as *bird's* only describes another noun, so it does not count. The subject must be *a bird* itself.
  - id: classic-1-english-47
    conceptId: precise-wording
    difficulty: 1
    anchorId: q47
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: NO CHANGE
        rationale: Opinions and figures agree with each other, but the phrase does not describe camouflage.
      - text: equaled
        rationale: This means being the same in amount or value, not in appearance.
      - text: matched
        correct: true
        rationale: This is the usual verb for having the same color and pattern.
      - text: coincided with
        rationale: This means happening at the same time or occupying the same position.
    explanation: |
      1. Decide what the sentence means before looking at the choices: the *mottled gray feathers* looked just like the stone.
      2. All four verbs express some kind of sameness, so ask what each is normally used for.
      3. Amounts are equal, events coincide and opinions agree. Colors and patterns *match*.
  - id: classic-1-english-48
    conceptId: joining-clauses
    difficulty: 2
    anchorId: q48
    stem: Which choice most logically joins the two parts of the sentence?
    choices:
      - text: NO CHANGE
        rationale: This sets up a contrast, but not stirring and seeming dead point the same way.
      - text: Unless
        rationale: This turns something that really happened into an exception or condition.
      - text: Because
        correct: true
        rationale: The bird's stillness is the reason that it seemed dead.
      - text: Whereas
        rationale: This contrasts two facts, but the first fact here explains the second.
    explanation: |
      1. Separate the two ideas: the bird did not stir, and it appeared to be dead.
      2. The first is the evidence for the second, so the joining word should show cause.
      3. The surprise comes only in the next sentence, when the bird opens an eye. Do not move that contrast into this one.
  - id: classic-1-english-49
    conceptId: colons-semicolons-dashes
    difficulty: 2
    anchorId: q49
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The colon follows a complete sentence and introduces the *two ways*.
      - text: winter; leaving
        rationale: A semicolon needs a complete sentence after it, and what follows is a pair of phrases.
      - text: winter leaving
        rationale: With no punctuation, the list runs into the main clause.
      - text: 'winter, which were: leaving'
        rationale: A colon cannot come between a verb such as *were* and the words that complete it.
    explanation: |
      1. The words through *winter* form a complete sentence, and *two ways* promises a list.
      2. The words after *winter* name those two ways but could not stand alone.
      3. A colon introduces a list after a complete sentence. A semicolon would require a complete sentence on both sides.
  - id: classic-1-english-50
    conceptId: parallelism
    difficulty: 2
    anchorId: q50
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: A clause with its own subject does not match the phrase that begins with *leaving*.
      - text: to stay
        rationale: This matches the nearby *to search*, but the word it must match is *leaving*.
      - text: stayed
        rationale: This matches *believed* and *had*, which are not part of the pair joined by *or*.
      - text: staying
        correct: true
        rationale: The two ways, *leaving* and *staying*, now have the same form.
    explanation: |
      1. The word *or* joins the two ways of coping with winter.
      2. Find the first one: *leaving for a warmer climate*. It begins with an *-ing* form.
      3. Items joined by *or* need the same form, so the second is *staying behind to search for whatever food remained*.
  - id: classic-1-english-51
    conceptId: commas
    difficulty: 2
    anchorId: q51
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The comma closes the interruption that began after *temperature*.
      - text: Fahrenheit had fallen
        rationale: The interruption opens with a comma and is never closed.
      - text: Fahrenheit had fallen,
        rationale: The closing comma comes too late and traps the verb inside the interruption.
      - text: Fahrenheit, had fallen,
        rationale: The second comma needlessly separates *had fallen* from *to about 65*.
    explanation: |
      1. The comma after *temperature* opens an interruption. Find its end by seeing which words can be lifted out.
      2. Without *normally above 100 degrees Fahrenheit*, the clause reads smoothly: *the bird's temperature had fallen to about 65*.
      3. The closing comma belongs after *Fahrenheit*, and no other is needed.
  - id: classic-1-english-52
    conceptId: concision
    difficulty: 1
    anchorId: q52
    stem: Which choice is least redundant in context?
    choices:
      - text: NO CHANGE
        rationale: The clause *that could be seen* repeats *visible*.
      - text: visible response or reaction.
        rationale: The nouns *response* and *reaction* mean the same thing.
      - text: visible response.
        correct: true
        rationale: This states the result once.
      - text: visible response to the light.
        rationale: The light is already the subject of the sentence.
    explanation: |
      1. All four choices share *visible response*, so examine what each one adds.
      2. One addition defines *visible*, one gives a synonym of *response*, and one repeats the sentence's subject, *a light*.
      3. None of them gives new information, so the two shared words are enough.
  - id: classic-1-english-53
    conceptId: sentence-order
    difficulty: 3
    anchorId: q53
    stem: |
      The writer wants to add the following sentence to Paragraph 3:

      > Other instruments gave him no reading at all.

      The sentence would most logically be placed:
    choices:
      - text: after Sentence 1.
        rationale: No instrument has been named yet, so *Other* has nothing to refer to.
      - text: after Sentence 2.
        correct: true
        rationale: It contrasts with the thermometer's low reading and introduces the two tools that detected nothing.
      - text: after Sentence 3.
        rationale: The stethoscope and mirror gave no reading either, so *Other* and *at all* would mark a contrast that is not there.
      - text: after Sentence 4.
        rationale: The tests that showed nothing have all been described, so the sentence would introduce examples that never come.
    explanation: |
      1. *Other instruments* must follow the mention of at least one instrument.
      2. *No reading at all* implies that the earlier instrument did give a reading. Only the thermometer in Sentence 2 does.
      3. Check the other side. Sentence 3 then supplies two examples, the stethoscope and the mirror, so the sentence fits between them.
  - id: classic-1-english-54
    conceptId: subject-verb-agreement
    difficulty: 3
    anchorId: q54
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The plural *shrink* agrees with *moths and beetles* or *birds*, but its subject is *supply*.
      - text: depends shrink
        rationale: Both verbs are matched to the wrong subjects. *Birds* is plural, and *supply* is singular.
      - text: depends shrinks
        rationale: This makes both verbs agree with *supply*, but it is the *birds* that depend.
      - text: depend shrinks
        correct: true
        rationale: The *birds depend*, and the *supply shrinks*.
    explanation: |
      1. Two verbs stand side by side, and each has its own subject.
      2. The first belongs to the inner clause, *on which these birds depend*. *Birds* is plural.
      3. Remove that clause and the phrase *of moths and beetles* to find the main clause: *The supply shrinks sharply.* *Supply* is singular.
  - id: classic-1-english-55
    conceptId: transitions
    difficulty: 3
    anchorId: q55
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: NO CHANGE
        rationale: The poorwill cannot be an example of *other birds* that cool down for only a night.
      - text: by contrast,
        correct: true
        rationale: The poorwill's weeks of inactivity are set against the single night of other birds.
      - text: likewise,
        rationale: Both kinds of bird cool down, but the sentences stress the difference in how long they do so.
      - text: as a result,
        rationale: What hummingbirds do does not cause the poorwill's behavior.
    explanation: |
      1. Read the previous sentence to its end. Its final point is that other birds cool down *for only a night at a time*.
      2. This sentence says that the poorwill can stay inactive *for weeks*.
      3. The behavior is similar, but the sentences are built around the difference between a night and weeks, so the transition must show contrast.
  - id: classic-1-english-56
    conceptId: precise-wording
    difficulty: 3
    anchorId: q56
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: To *subsist on* something is to stay alive on a limited amount of it.
      - text: subsiding
        rationale: This look-alike means sinking or becoming less intense, as a flood does.
      - text: sustaining
        rationale: The meaning is close, but this verb needs an object, as in *sustaining itself*.
      - text: feasting
        rationale: This suggests eating plentifully, but the bird is inactive and its store is small.
    explanation: |
      1. Put the idea in your own words: the bird is barely staying alive on *its small store of fat*.
      2. The verb must carry that meaning and must also fit directly before *on*.
      3. *Subsisting on* does both. *Sustaining* would work only with *itself* after it, and *feasting* contradicts the paragraph's point about economy.
  - id: classic-1-english-57
    conceptId: pronouns
    difficulty: 3
    anchorId: q57
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: With *them*, the second clause is a complete sentence, so the comma becomes a comma splice.
      - text: few of who
        rationale: The pronoun is the object of *of*, so it cannot be *who*. The subject of *had taken* is *few*.
      - text: few of whom
        correct: true
        rationale: The relative pronoun makes the clause dependent and is in the object form after *of*.
      - text: DELETE the underlined portion.
        rationale: This leaves *had taken* with no subject of its own and nothing to join it to the sentence.
    explanation: |
      1. *Jaeger's reports surprised his fellow biologists* is complete, and only a comma follows it. The next clause must therefore be dependent.
      2. *Few of them had taken the idea seriously* could stand alone, so a relative pronoun, *who* or *whom*, must replace *them*.
      3. After a preposition such as *of*, use *whom*. Wherever *them* fits, the matching form is *whom*.
  - id: classic-1-english-58
    conceptId: verb-tense
    difficulty: 1
    anchorId: q58
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The phrase *should of* is a misspelling of the sound of *should've*.
      - text: should of spoke
        rationale: This uses *of* for *have* and the simple past for the participle.
      - text: should have spoken
        correct: true
        rationale: The helping verb *have* is followed by the past participle *spoken*.
      - text: should have spoke
        rationale: After *have*, the verb must be *spoken* and not the simple past *spoke*.
    explanation: |
      1. *Should*, *could* and *would* are followed by *have* and never by *of*, although the two sound alike in speech.
      2. *Have* takes the past participle. The forms of this verb are *speak, spoke, have spoken*.
      3. Together, the two rules give *should have spoken*.
  - id: classic-1-english-59
    conceptId: stated-goal
    difficulty: 2
    anchorId: q59
    stem: Which choice most strongly suggests that the Hopi already knew of the behavior that Jaeger documented?
    choices:
      - text: NO CHANGE
        rationale: Having a name for the bird shows no knowledge of how it spends the winter.
      - text: is often translated as "the sleeping one."
        correct: true
        rationale: The meaning of the name points to the bird's long periods of stillness.
      - text: was in use long before Jaeger made his hike.
        rationale: This shows that the Hopi already knew the bird, but not that they knew of its behavior.
      - text: has been mentioned in books about desert wildlife.
        rationale: This tells where the name has appeared and nothing about what it reveals.
    explanation: |
      1. Name the behavior that Jaeger documented: the poorwill stays motionless through much of the winter.
      2. The right choice must connect the Hopi to that behavior and not merely to the bird.
      3. A name that means *the sleeping one* does so. The word *traditional*, outside the underline, already shows that the name is old.
  - id: classic-1-english-60
    conceptId: essay-purpose
    difficulty: 2
    stem: Suppose the writer's primary purpose had been to describe an observation that challenged a scientific assumption. Would the essay as a whole accomplish that purpose?
    choices:
      - text: Yes, because it tells how a chance find led to evidence that a bird can hibernate.
        correct: true
        rationale: Scientists assumed that birds did not hibernate, and the poorwill in the canyon showed otherwise.
      - text: Yes, because it tells how Jaeger disproved the belief that hummingbirds stay warm at night.
        rationale: Hummingbirds are a brief comparison, and the essay never says that Jaeger studied them.
      - text: No, because it indicates that Jaeger's tests confirmed what most biologists expected.
        rationale: The last paragraph says that his reports surprised other biologists.
      - text: No, because it mainly offers a general description of the poorwill's diet and habitat.
        rationale: Diet and habitat appear only as background to the discovery.
    explanation: |
      1. Look for both parts of the purpose, an assumption and an observation that challenged it.
      2. Paragraph 2 gives the assumption: birds either leave or keep searching for food in winter. Paragraphs 1 and 3 give the observation of a bird that did neither.
      3. These ideas organize the whole essay, so the answer is yes, for the reason that names hibernation.
