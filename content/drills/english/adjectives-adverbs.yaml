subject: english
questions:
  - id: drill-english-adjectives-adverbs-01
    conceptId: adjectives-adverbs
    difficulty: 1
    stem: |
      The crane operator lowered the church bell [gently](#) onto the bed of the truck.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The adverb tells how the operator lowered the bell.
      - text: gentle
        rationale: The word sits beside a noun, but it describes the lowering, so an adjective is wrong.
      - text: real gentle
        rationale: This casual phrase uses two adjectives where adverbs are needed.
      - text: gentlest
        rationale: This is a superlative adjective, and nothing is being compared.
    explanation: |
      1. Ask what the word describes. The bell is not gentle. The way in which it was *lowered* is.
      2. A word that describes a verb must be an adverb, even when other words come between the two.
      3. The adverb form of *gentle* is *gently*, so the sentence is right as written.
  - id: drill-english-adjectives-adverbs-02
    conceptId: adjectives-adverbs
    difficulty: 1
    stem: |
      Once we had oiled the hinges, the barn door was [more easier](#) to open than it had been in years.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: Both *more* and *-er* form a comparative, and they cannot be used together.
      - text: easiest
        rationale: A superlative cannot be followed by *than*.
      - text: easier
        correct: true
        rationale: This is the comparative form that *than* calls for.
      - text: more easily
        rationale: This is an adverb, but the word follows *was* and describes the door.
    explanation: |
      1. *Than* shows that two things are being compared: the door now and the door before.
      2. The word describes the door, so it is an adjective in the comparative form.
      3. A comparative takes either *-er* or *more* and never both. *Easy* takes the ending and becomes *easier*.
  - id: drill-english-adjectives-adverbs-03
    conceptId: adjectives-adverbs
    difficulty: 1
    stem: |
      Of all the haircuts I have had in my life, the one that my little sister gave me was the [worse.](#)

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The form *worse* compares only two things.
      - text: most bad.
        rationale: The adjective *bad* is irregular and does not form its superlative with *most*.
      - text: worst.
        correct: true
        rationale: The superlative singles out one haircut from all the rest.
      - text: most worst.
        rationale: The word *worst* is already a superlative, so *most* doubles it.
    explanation: |
      1. Count the things being compared. *All the haircuts I have had in my life* means many more than two.
      2. To pick one out of three or more, use the superlative.
      3. *Bad* has irregular forms: *bad, worse, worst*. The last is the superlative, and it needs no extra word.
  - id: drill-english-adjectives-adverbs-04
    conceptId: adjectives-adverbs
    difficulty: 2
    stem: |
      Although the cabin had been shut up all winter, the blankets in the cedar chest still smelled [wonderfully freshly.](#)

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The adverb *freshly* treats *smelled* as an action, as though the blankets had noses.
      - text: wonderful freshly.
        rationale: This reverses the two forms that are needed.
      - text: wonderful fresh.
        rationale: The adjective *wonderful* cannot modify another adjective.
      - text: wonderfully fresh.
        correct: true
        rationale: The adjective *fresh* describes the blankets, and the adverb tells how fresh.
    explanation: |
      1. The blankets are not sniffing anything. *Smelled* is a linking verb here, and you could replace it with *were*.
      2. After a linking verb, use an adjective to describe the subject: the blankets were *fresh*.
      3. The word before it tells how fresh they were. A word that modifies an adjective is an adverb, *wonderfully*.
  - id: drill-english-adjectives-adverbs-05
    conceptId: adjectives-adverbs
    difficulty: 2
    stem: |
      The tractor is older than my father, but it still runs [remarkably good](#) on cold mornings.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The word *good* is an adjective and cannot describe how the tractor runs.
      - text: remarkably well
        correct: true
        rationale: The adverb *well* describes *runs*, and *remarkably* describes *well*.
      - text: remarkable well
        rationale: The adjective *remarkable* cannot modify the adverb *well*.
      - text: remarkable good
        rationale: Both words are adjectives, but neither describes a noun.
    explanation: |
      1. *Runs* is an action, so the word that tells how the tractor runs must be an adverb.
      2. *Good* has no *-ly* form for this job. Its adverb is *well*: a good engine runs well.
      3. The first word tells how well. Only an adverb can modify another adverb, so it stays *remarkably*.
  - id: drill-english-adjectives-adverbs-06
    conceptId: adjectives-adverbs
    difficulty: 2
    stem: |
      Both ferries cross the strait in under an hour, but the [older of the two carries more](#) cars.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: Exactly two ferries are compared, so both words are comparatives.
      - text: oldest of the two carries more
        rationale: The superlative *oldest* needs a group of at least three.
      - text: more older of the two carries more
        rationale: The word *older* is already a comparative and cannot take *more*.
      - text: oldest of the two carries the most
        rationale: The two forms match each other, but both are superlatives used for only two boats.
    explanation: |
      1. Count the ferries. *Both* and *of the two* tell you that there are exactly two.
      2. In edited English, two things take the comparative (*older*, *more*), even after *the*. Superlatives (*oldest*, *most*) are for three or more.
      3. The underline makes two comparisons, one of age and one of cars, and both already use the right form.
  - id: drill-english-adjectives-adverbs-07
    conceptId: adjectives-adverbs
    difficulty: 2
    stem: |
      After a year of practice, the apprentice could shuck oysters almost [as rapidly](#) with her left hand as her teacher could with his right.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The adverb describes *shuck*, and the first *as* pairs with the later one.
      - text: as rapid
        rationale: The pair of *as* words is intact, but an adjective cannot describe the action.
      - text: more rapidly
        rationale: A comparative needs *than*, but the sentence continues with *as*.
      - text: equally rapid
        rationale: This is an adjective, and *equally* cannot pair with the later *as*.
    explanation: |
      1. Read past the underline to find the other half of the comparison: *as her teacher could*. That *as* needs an earlier *as*.
      2. To choose the word between them, drop the comparison: she could shuck oysters *rapidly*.
      3. The frame *as . . . as* does not change the form of the word inside it, so the adverb stays.
  - id: drill-english-adjectives-adverbs-08
    conceptId: adjectives-adverbs
    difficulty: 2
    stem: |
      Since the airline began charging for suitcases, its planes have carried [fewer luggage, and less](#) bags have gone missing.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This reverses the two words. Bags can be counted, and *luggage* cannot.
      - text: fewer luggage, and fewer
        rationale: Luggage is made up of separate pieces, but the noun has no plural and cannot take *fewer*.
      - text: less luggage, and less
        rationale: The countable plural *bags* needs *fewer*.
      - text: less luggage, and fewer
        correct: true
        rationale: The word *less* goes with an amount, and *fewer* goes with a number.
    explanation: |
      1. Use *fewer* with nouns that you can count and *less* with nouns that you cannot.
      2. Test each noun by putting a number before it. *Three luggages* is impossible, so write *less luggage*.
      3. *Three bags* is fine, so write *fewer bags*. The rule depends on the word and not on the object it names.
  - id: drill-english-adjectives-adverbs-09
    conceptId: adjectives-adverbs
    difficulty: 3
    stem: |
      The hind feet of a snowshoe hare, which spread its weight over soft drifts, are much larger than [a cottontail of the same age.](#)

      Which choice makes the sentence most logical and grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This says that a hare's feet are larger than an entire rabbit.
      - text: those of a cottontail of the same age.
        correct: true
        rationale: The word *those* stands for *hind feet*, so feet are compared with feet.
      - text: that of a cottontail of the same age.
        rationale: The singular *that* could stand for *weight* but not for *feet*.
      - text: those of a cottontail's of the same age.
        rationale: Either *those of* or the possessive would repair the comparison, but this uses both.
    explanation: |
      1. Skip the clause between the commas: *The hind feet of a hare are much larger than a cottontail.*
      2. A comparison must set like against like, so the second side has to be a cottontail's feet and not the whole animal.
      3. *Those of* repeats a plural noun without naming it again. It already shows possession, so no apostrophe is needed.
  - id: drill-english-adjectives-adverbs-10
    conceptId: adjectives-adverbs
    difficulty: 3
    stem: |
      Alaska, which joined the Union in 1959, covers more land than [any state](#) in the nation, including Texas.

      Which choice makes the comparison most logical?
    choices:
      - text: NO CHANGE
        rationale: Alaska is itself a state in the nation, so this makes it larger than itself.
      - text: every state
        rationale: Changing *any* to *every* still includes Alaska in the group that it exceeds.
      - text: that of any state
        rationale: This adds a pronoun with nothing to do and still fails to leave Alaska out.
      - text: any other state
        correct: true
        rationale: The word *other* removes Alaska from the group with which it is compared.
    explanation: |
      1. Check that the two sides are alike. Alaska is being compared with states, so no *that of* is needed.
      2. Check whether the first item belongs to the group on the other side. Alaska is one of the states in the nation.
      3. Nothing can be larger than itself. When you compare one member with the rest of its group, add *other* or *else*.
  - id: drill-english-adjectives-adverbs-11
    conceptId: adjectives-adverbs
    difficulty: 3
    stem: |
      A thick layer of sawdust kept the blocks of ice that farmers cut from the pond each January [reliably solidly](#) until late summer.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The adverb *solidly* describes the act of keeping, but the sentence needs to say what state the ice was in.
      - text: reliable and solidly
        rationale: This joins an adjective to an adverb as though they did the same job.
      - text: reliably solid
        correct: true
        rationale: The adjective *solid* describes the blocks, and *reliably* modifies that adjective.
      - text: reliable solid
        rationale: The first word tells how dependably the ice stayed solid, so it must be an adverb.
    explanation: |
      1. Remove the long *that* clause: *Sawdust kept the blocks of ice solid.*
      2. Verbs such as *keep*, *make* and *find* can take an object and then an adjective that describes it, as in *keep the soup warm*. It is the blocks that are solid.
      3. The word that modifies that adjective is an adverb, *reliably*.
  - id: drill-english-adjectives-adverbs-12
    conceptId: adjectives-adverbs
    difficulty: 3
    stem: |
      The customs officer looked [suspicious at the crate, although its paperwork appeared perfect](#) in every detail.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This treats *looked* as a linking verb, but looking *at* something is an action.
      - text: suspiciously at the crate, although its paperwork appeared perfect
        correct: true
        rationale: An adverb describes the action *looked*, and an adjective follows the linking verb *appeared*.
      - text: suspiciously at the crate, although its paperwork appeared perfectly
        rationale: This treats *appeared* as an action, as though the paperwork came into view in a perfect way.
      - text: suspicious at the crate, although its paperwork appeared perfectly
        rationale: This gives each verb the form that the other one needs.
    explanation: |
      1. *Look* and *appear* can be either actions or linking verbs. Test each by substituting *seemed*.
      2. *The officer seemed at the crate* is nonsense, so *looked* is an action and takes the adverb *suspiciously*.
      3. *The paperwork seemed perfect* keeps the meaning, so *appeared* is a linking verb and takes the adjective *perfect*.
