subject: english
questions:
  - id: drill-english-idioms-01
    conceptId: idioms
    difficulty: 1
    stem: |
      The gate was open and the pasture was empty. Someone [must of forgotten](#) to fasten the latch.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This spells the sound of *must've*, but *of* is not a verb.
      - text: must of forgot
        rationale: This keeps the mistaken *of* and also drops the participle.
      - text: might of forgotten
        rationale: Changing the first word does not help, because the error is *of*.
      - text: must have forgotten
        correct: true
        rationale: The helping verb *have* belongs between *must* and the participle.
    explanation: |
      1. In speech, *must have* shrinks to *must've*, which sounds just like *must of*.
      2. Remove *must* and see what the sentence needs. You would write *they have forgotten* and never *they of forgotten*.
      3. After *must*, *might*, *could*, *should* and *would*, the word that sounds like *of* is always written *have*.
  - id: drill-english-idioms-02
    conceptId: idioms
    difficulty: 1
    stem: |
      Everyone on the stage crew has one job. This year, I am responsible [for](#) the fog machine.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: A person is responsible *for* a task or a thing.
      - text: of
        rationale: This borrows the preposition from *in charge of*.
      - text: to
        rationale: You are responsible *to* a boss, and the fog machine is not the writer's boss.
      - text: with
        rationale: This borrows the preposition from *trusted with*.
    explanation: |
      1. When the choices are all prepositions, find the word that controls them. Here it is *responsible*.
      2. Try that word in a short sentence of your own, such as *Who is responsible for this mess?*
      3. The same pairing applies to any duty, so the writer is *responsible for* the fog machine.
  - id: drill-english-idioms-03
    conceptId: idioms
    difficulty: 1
    stem: |
      The umpires could not agree about [weather the field was to](#) wet for the game to continue.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: Both words are sound-alikes of the ones that the sentence needs.
      - text: whether the field was too
        correct: true
        rationale: The word *whether* introduces a question, and *too* means excessively.
      - text: whether the field was to
        rationale: The first word is fixed, but *to* cannot mean excessively.
      - text: weather the field was too
        rationale: The sentence involves rain, but the noun *weather* cannot introduce a clause.
    explanation: |
      1. Two words change among the choices, so settle them one at a time.
      2. The umpires face a yes-or-no question, and the word for that is *whether*. *Weather* is rain or sunshine.
      3. The field may be excessively wet. That meaning is spelled *too*, with the extra *o*.
  - id: drill-english-idioms-04
    conceptId: idioms
    difficulty: 2
    stem: |
      My counselor gave me some useful [advise: except](#) the offer from the college that feels most like home.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The word *advise* is a verb, and *except* means to leave out.
      - text: 'advice: accept'
        correct: true
        rationale: The noun is *advice*, and *accept* means to say yes to.
      - text: 'advice: except'
        rationale: The noun is fixed, but *except* would mean excluding the offer.
      - text: 'advise: accept'
        rationale: The verb *advise* cannot follow the adjective *useful*.
    explanation: |
      1. After *some useful*, you need a noun. *Advice*, which rhymes with *ice*, is the noun. *Advise*, which rhymes with *wise*, is the verb.
      2. The counselor is telling the writer to take the offer.
      3. *Accept* means to take or receive. *Except* begins like *exclude* and has a similar meaning.
  - id: drill-english-idioms-05
    conceptId: idioms
    difficulty: 2
    stem: |
      On their fourth attempt, the firefighters succeeded [to coax](#) the escaped parrot down from the flagpole.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This borrows the pattern of *managed to*, but *succeed* does not take an infinitive.
      - text: for coaxing
        rationale: This borrows the preposition from phrases such as *praised for*.
      - text: in coaxing
        correct: true
        rationale: The standard pattern is *succeed in* doing something.
      - text: coaxing
        rationale: This borrows the pattern of *finished coaxing*, but *succeed* needs a preposition.
    explanation: |
      1. Each verb has its own pattern for adding a second action. You *manage to do* something, *finish doing* it or *succeed in doing* it.
      2. Verbs with similar meanings often have different patterns, so test the exact verb in a short sentence: *We succeeded in winning.*
      3. Carry that pattern over: *succeeded in coaxing*.
  - id: drill-english-idioms-06
    conceptId: idioms
    difficulty: 2
    stem: |
      The mayor promised a new skate park during her campaign, and two years later she [followed up to](#) that promise by cutting the ribbon herself.

      Which choice makes the sentence most logical and grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This blends *followed through on* with *lived up to*.
      - text: fell through on
        rationale: A plan that *falls through* fails, but the park was built.
      - text: carried away with
        rationale: This blends *carried out* with *got carried away*, which means lost self-control.
      - text: followed through on
        correct: true
        rationale: To *follow through on* a promise is to do what was promised.
    explanation: |
      1. Decide on the meaning first. The mayor cut the ribbon, so she kept her promise.
      2. In a phrasal verb, every small word matters. *Carry out*, *live up to* and *follow through on* could all express that meaning, but their parts cannot be mixed.
      3. Only *followed through on* appears among the choices intact.
  - id: drill-english-idioms-07
    conceptId: idioms
    difficulty: 2
    stem: |
      Until the well pump broke, we had always [taken running water for granted.](#)

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: To *take something for granted* is to assume that it will always be there.
      - text: taken running water for granite.
        rationale: This replaces *granted* with a similar-sounding word for a kind of rock.
      - text: held running water for granted.
        rationale: This borrows the verb from *held dear*, but the expression requires *take*.
      - text: taken running water with granted.
        rationale: The preposition in a fixed expression cannot be changed.
    explanation: |
      1. The sentence means that the family never appreciated running water until it was gone.
      2. English has a fixed expression for this, *take for granted*. It treats something as *granted*, or given.
      3. A fixed expression allows no substitutes for its verb, its preposition or its last word, so keep the original.
  - id: drill-english-idioms-08
    conceptId: idioms
    difficulty: 2
    stem: |
      Having been stung twice the previous summer, the roofer was [weary of](#) the small gray nest under the eaves and approached it slowly, ready to run.

      Which choice makes the sentence most logical and grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: To be *weary of* something is to be tired of it, which does not explain being ready to run.
      - text: wary of
        correct: true
        rationale: To be *wary of* something is to be cautious about it.
      - text: wary from
        rationale: The adjective is right, but it takes *of* before the thing that is feared.
      - text: weary from
        rationale: This would mean that the nest had already worn the roofer out.
    explanation: |
      1. Gather the clues. Someone who has been stung and who approaches *slowly, ready to run* is being cautious.
      2. Separate the look-alikes. *Wary*, which is related to *beware*, means cautious. *Weary* means tired.
      3. Check the preposition in a short sentence of your own: *Be wary of strangers.*
  - id: drill-english-idioms-09
    conceptId: idioms
    difficulty: 3
    stem: |
      The strict rules [with which](#) the guild's silversmiths, even the most celebrated, were expected to adhere governed everything from the purity of the metal to the length of the workday.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This borrows the preposition from *comply with*, but the verb is *adhere*.
      - text: by which
        rationale: This borrows the preposition from *abide by*.
      - text: that
        rationale: This would suit *follow* or *obey*, but *adhere* cannot take an object without a preposition.
      - text: to which
        correct: true
        rationale: People *adhere to* rules.
    explanation: |
      1. A preposition before *which* is controlled by a word later in the clause. Read ahead, past the interruption, to *adhere*.
      2. Put the clause in ordinary order: *the silversmiths were expected to adhere to the rules*.
      3. Move that same preposition to the front. Synonyms are no guide here, since you *comply with*, *abide by* and *adhere to* the very same rules.
  - id: drill-english-idioms-10
    conceptId: idioms
    difficulty: 3
    stem: |
      The new superintendent hoped to [effect a change in the bus schedule without affecting](#) the start of the school day, and by October she had brought it about.

      Which choice makes the sentence most logical and grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The verb *effect* means to bring about, and *affect* means to influence.
      - text: affect a change in the bus schedule without affecting
        rationale: This assumes that the verb is always *affect*, but she wanted to cause a change and not to influence one.
      - text: affect a change in the bus schedule without effecting
        rationale: This puts each verb where the other belongs.
      - text: effect a change in the bus schedule without effecting
        rationale: The second verb would mean causing the school day to start, when the point is leaving its start unaltered.
    explanation: |
      1. Both words are verbs here, so the shortcut that *effect* is a noun will not help. As a verb, *effect* means to bring about, while *affect* means to influence.
      2. Substitute the meanings. She hoped to *bring about* a change, as the end of the sentence confirms.
      3. She wanted to do so without *influencing* the start of the day.
  - id: drill-english-idioms-11
    conceptId: idioms
    difficulty: 3
    stem: |
      The young architect openly [flaunted the central tenets](#) of her training, putting the kitchen on the roof precisely because her teachers had forbidden such things.

      Which choice makes the sentence most logical and grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: To *flaunt* is to show off, but she was defying these principles.
      - text: flaunted the central tenants
        rationale: This has her showing off people who pay rent.
      - text: flouted the central tenets
        correct: true
        rationale: To *flout* is to defy openly, and *tenets* are principles.
      - text: flouted the central tenants
        rationale: The verb is right, but *tenants* are renters, however natural the word seems in a sentence about buildings.
    explanation: |
      1. Restate the idea in plain words. She did what was forbidden, so she *defied the principles* of her training.
      2. *Flout* means to defy a rule. *Flaunt* means to display something proudly. Both are done openly, which is why they are confused.
      3. A principle is a *tenet*, with no second *n*. A *tenant* rents an apartment.
  - id: drill-english-idioms-12
    conceptId: idioms
    difficulty: 3
    stem: |
      The recipe called for sour cream, but the cook had only yogurt. She decided to [substitute sour cream for yogurt,](#) and no one noticed the difference.

      Which choice makes the sentence most logical and grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The idiom is sound, but it says that she used sour cream, which she did not have.
      - text: replace yogurt with sour cream,
        rationale: This also puts sour cream into the dish, since the thing after *with* is the one used.
      - text: substitute yogurt for sour cream,
        correct: true
        rationale: The thing named right after *substitute* is the one that is actually used.
      - text: replace sour cream for yogurt,
        rationale: The order suits *replace*, but the preposition is borrowed from *substitute*.
    explanation: |
      1. Get the facts straight: yogurt went into the dish, and sour cream did not.
      2. The two verbs run in opposite directions. You *substitute* the new thing *for* the old one, but you *replace* the old thing *with* the new one.
      3. Yogurt is the new thing, so she would *substitute yogurt for sour cream*.
