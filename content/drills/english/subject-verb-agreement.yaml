subject: english
questions:
  - id: drill-english-subject-verb-agreement-01
    conceptId: subject-verb-agreement
    difficulty: 1
    stem: |
      A jar of mismatched buttons [sit](#) on the windowsill above the tailor's workbench.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This agrees with the nearby *buttons*, which is not the subject.
      - text: are sitting
        rationale: The helper *are* is plural, but there is only one jar.
      - text: have sat
        rationale: Changing the tense does not help, because *have* is still plural.
      - text: sits
        correct: true
        rationale: The singular verb agrees with *jar*.
    explanation: |
      1. Cross out the prepositional phrase *of mismatched buttons*. The noun in such a phrase only describes the subject.
      2. What remains is *a jar*, which is singular.
      3. Replace the subject with *it* and try the choices. You would say *it sits*, and never *it sit*, *it are* or *it have*.
  - id: drill-english-subject-verb-agreement-02
    conceptId: subject-verb-agreement
    difficulty: 1
    stem: |
      Every Sunday, my uncle and his oldest friend [plays](#) dominoes on the porch until the streetlights come on.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This agrees with *friend* alone and forgets the uncle.
      - text: is playing
        rationale: The helper *is* is singular, but two people are playing.
      - text: play
        correct: true
        rationale: Two subjects joined by *and* take a plural verb.
      - text: has played
        rationale: The helper *has* is singular and cannot go with two people.
    explanation: |
      1. Ask who is at the table: *my uncle and his oldest friend*.
      2. Each noun is singular, but *and* adds them together into a plural subject.
      3. Replace the pair with *they*. You would say *they play*. Remember that a present-tense verb ending in *s* is the singular form.
  - id: drill-english-subject-verb-agreement-03
    conceptId: subject-verb-agreement
    difficulty: 1
    stem: |
      The geese that nest beside the golf course [chase](#) anyone who comes too close.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The plural verb agrees with *geese*.
      - text: chases
        rationale: This agrees with *golf course*, which is not doing the chasing.
      - text: has chased
        rationale: The helper *has* is singular, but *geese* is plural even without an *s*.
      - text: is known to chase
        rationale: The verb *is* would fit one goose and not several.
    explanation: |
      1. Ask who does the chasing. It is the geese. The clause *that nest beside the golf course* only tells which geese.
      2. *Geese* is an irregular plural, as the verb *nest* confirms.
      3. Put the subject next to its verb to check: *the geese chase*. The sentence is right as written.
  - id: drill-english-subject-verb-agreement-04
    conceptId: subject-verb-agreement
    difficulty: 2
    stem: |
      The carousel has forty wooden horses. Each of these animals, from the largest chargers to the smallest ponies, [were carved](#) from basswood.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This agrees with *animals* or *ponies*, both of which are inside prepositional phrases.
      - text: have been carved
        rationale: The helper *have* treats *each* as a plural because many horses are meant.
      - text: was carved
        correct: true
        rationale: The subject *each* is singular.
      - text: are carved
        rationale: This changes the tense but keeps a plural verb.
    explanation: |
      1. Remove the phrase between the commas, and then remove *of these animals*.
      2. The subject that remains is *each*. It takes the forty horses one at a time, so it is singular.
      3. Read it as *each one*, and the verb is easy to hear: *each one was carved*.
  - id: drill-english-subject-verb-agreement-05
    conceptId: subject-verb-agreement
    difficulty: 2
    stem: |
      The captain's logbook, together with two sea chests and a bundle of letters, [are going](#) on display next month.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This treats *together with* as though it were *and*.
      - text: goes
        correct: true
        rationale: The subject is the singular *logbook*.
      - text: go
        rationale: This agrees with *letters*, which is inside the interrupting phrase.
      - text: are scheduled to go
        rationale: Several objects will be shown, but *are* does not agree with the one that is the subject.
    explanation: |
      1. Only *and* joins nouns into a plural subject. Phrases that begin with *together with*, *along with* or *as well as* are side remarks.
      2. Cross out everything between the commas, including the *and* inside it.
      3. That leaves *the captain's logbook*, which is singular: the logbook *goes* on display.
  - id: drill-english-subject-verb-agreement-06
    conceptId: subject-verb-agreement
    difficulty: 2
    stem: |
      Memorizing the names of two hundred new students [takes](#) the principal about three weeks each fall.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The subject is one activity, *memorizing*, so the verb is singular.
      - text: take
        rationale: This agrees with *students*, the nearest noun.
      - text: have taken
        rationale: This agrees with *names*, which is only the object of *memorizing*.
      - text: tend to take
        rationale: The verb that must agree is now *tend*, and it is plural.
    explanation: |
      1. Ask what requires three weeks. It is not the names or the students but the act of *memorizing* them.
      2. An *-ing* phrase used as a subject names a single activity, however many plural nouns it contains.
      3. Replace the whole phrase with *it*: *it takes the principal about three weeks*.
  - id: drill-english-subject-verb-agreement-07
    conceptId: subject-verb-agreement
    difficulty: 2
    stem: |
      The island looks deserted from the water. There [are,](#) according to the most recent census, eleven people living on it year-round.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The subject, *eleven people*, comes after the verb and is plural.
      - text: is,
        rationale: This treats *there* or *census* as the subject.
      - text: seems to be,
        rationale: The verb *seems* must agree with the subject too, and it is singular.
      - text: has been,
        rationale: The helper *has* is singular and cannot go with *eleven people*.
    explanation: |
      1. When a sentence opens with *there*, the verb agrees with a noun that comes later.
      2. Skip the interruption, *according to the most recent census*, and you reach that noun: *eleven people*.
      3. Turn the sentence around to check it. *Eleven people are living on it* needs the plural verb.
  - id: drill-english-subject-verb-agreement-08
    conceptId: subject-verb-agreement
    difficulty: 2
    stem: |
      Neither the tenants nor the building's owner [know](#) who planted the tulips that appeared by the front steps in April.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This adds the two subjects together, but *nor* keeps them separate.
      - text: knows
        correct: true
        rationale: With *neither . . . nor*, the verb agrees with the nearer subject, *owner*.
      - text: have learned
        rationale: This agrees with *tenants*, the subject farther from the verb.
      - text: are sure
        rationale: The plural *are* does not agree with *owner*.
    explanation: |
      1. The subjects are joined by *nor*, which does not add them together as *and* would.
      2. With *or* and *nor*, the verb agrees with whichever subject is closer to it.
      3. Cover everything through *nor* and read what is left: *the building's owner knows who planted the tulips*.
  - id: drill-english-subject-verb-agreement-09
    conceptId: subject-verb-agreement
    difficulty: 3
    stem: |
      Beyond the last of the warehouses, half hidden by willows, [stand](#) the only one of the city's nine original pumping stations that has never been altered.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This agrees with *warehouses* or *willows*, but both are objects of prepositions.
      - text: stands
        correct: true
        rationale: The subject follows the verb and is singular, *the only one*.
      - text: there stand
        rationale: Adding *there* leaves the same singular subject after a plural verb.
      - text: are found
        rationale: This looks past the verb but agrees with *stations*, which is inside an *of* phrase.
    explanation: |
      1. Everything before the verb tells where. None of those nouns can be the subject, so the sentence is inverted.
      2. Look after the verb: *the only one of the city's nine original pumping stations*. Cross out the *of* phrase, and the subject is *one*.
      3. Restore the usual order: *the only one stands beyond the warehouses*.
  - id: drill-english-subject-verb-agreement-10
    conceptId: subject-verb-agreement
    difficulty: 3
    stem: |
      The botanist photographed the tiny hooks on the surface of the bur that [fastens](#) themselves to the fur of any passing animal.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This assumes that *that* refers to the nearest noun, *bur*, but one bur cannot be *themselves*.
      - text: has fastened
        rationale: The singular *has* would fit *bur* or *surface*, and neither matches *themselves*.
      - text: is able to fasten
        rationale: The infinitive looks plural, but the verb that must agree is the singular *is*.
      - text: fasten
        correct: true
        rationale: The word *that* stands for *hooks*, as the plural *themselves* shows.
    explanation: |
      1. The subject of the verb is *that*, which takes its number from the noun it stands for. The candidates are *hooks*, *surface* and *bur*.
      2. Read past the underline. *Themselves* refers to the same subject, and it is plural.
      3. The only plural candidate is *hooks*, so the clause means *hooks that fasten themselves to the fur*.
  - id: drill-english-subject-verb-agreement-11
    conceptId: subject-verb-agreement
    difficulty: 3
    stem: |
      Since the new lanes were painted, the number of commuters who [bicycle to their jobs have](#) nearly doubled.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This makes both verbs agree with *commuters*, but it is the number that doubled.
      - text: bicycles to their jobs has
        rationale: This makes both verbs agree with *number*, but it is the commuters who bicycle.
      - text: bicycles to their jobs have
        rationale: This matches each verb with the other one's subject.
      - text: bicycle to their jobs has
        correct: true
        rationale: The plural *bicycle* agrees with *commuters*, and the singular *has* agrees with *the number*.
    explanation: |
      1. Two verbs are underlined, so find a subject for each.
      2. The first is inside the *who* clause, and *who* stands for *commuters*: commuters *bicycle*.
      3. The second is the main verb. Its subject is *the number*, a single figure: the number *has* doubled. *A number of*, which means several, would be plural, but *the number of* is singular.
  - id: drill-english-subject-verb-agreement-12
    conceptId: subject-verb-agreement
    difficulty: 3
    stem: |
      [The criteria](#) by which the festival's judges select a dozen films from among thousands of entries has never been made public.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The word *criteria* lacks an *s*, but it is the plural of *criterion* and cannot take *has*.
      - text: The standards
        rationale: This plural suits the nearby *select*, but that verb belongs to *judges*.
      - text: The set of rules
        correct: true
        rationale: The subject is the singular *set*, which agrees with *has*.
      - text: The method and the timetable
        rationale: Each noun is singular, but *and* makes the subject plural.
    explanation: |
      1. Here the subject is underlined, so work backward from the verb. Skip the clause from *by which* to *entries*, and you reach *has never been made public*.
      2. *Has* requires a singular subject.
      3. *Criteria* is a plural, like *phenomena*. *The set of rules* ends in a plural noun, but its main word is *set*, so it is the only singular choice.
