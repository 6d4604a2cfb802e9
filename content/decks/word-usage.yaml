id: word-usage
name: Word usage
subject: english
order: 10
cards:
  # Homophones and near-homophones
  - id: word-usage-001
    front:
      text: |
        Its, it's or its'?

        "The crab shed ____ shell."
    back:
      text: |
        ## its

        *Its* is possessive, like *his*. *It's* means "it is" or "it has." The form with a final apostrophe is never correct.
  - id: word-usage-002
    front:
      text: |
        Their, there or they're?

        "The twins say ____ bringing dessert."
    back:
      text: |
        ## they're

        *They're* means "they are." *Their* shows ownership, and *there* points to a place or says that something exists.
  - id: word-usage-003
    front:
      text: |
        Who's or whose?

        "We rested under an oak ____ branches touched the ground."
    back:
      text: |
        ## whose

        *Whose* is possessive and works for things as well as people. *Who's* means "who is" or "who has."
  - id: word-usage-004
    front:
      text: |
        Your or you're?

        "Call me when ____ close to the station."
    back:
      text: |
        ## you're

        Expand it to check: "when you are close" works. *Your* shows ownership, as in "your ticket."
  - id: word-usage-005
    front:
      text: |
        Than or then?

        "She chose to walk rather ____ wait for the bus."
    back:
      text: |
        ## than

        *Than* compares or weighs alternatives: *rather than*, *more than*. *Then* tells when something happens or what follows.
  - id: word-usage-006
    front:
      text: |
        Fix one word.

        "We should of left earlier."
    back:
      text: |
        ## should have

        *Should've* only sounds like "should of." Write *should have*, *could have*, *would have* and *might have*.
  - id: word-usage-007
    front:
      text: |
        Affect or effect?

        "A late frost can ____ the whole harvest."
    back:
      text: |
        ## affect

        *Affect* is usually a verb meaning "influence." After *can*, you need a verb.
  - id: word-usage-008
    front:
      text: |
        Affect or effect?

        "The new sign had no ____ on sales."
    back:
      text: |
        ## effect

        *Effect* is usually a noun meaning "result." Look for *an*, *the* or *no* in front of it.
  - id: word-usage-009
    front:
      text: |
        Accept or except?

        "The museum is open every day ____ Monday."
    back:
      text: |
        ## except

        *Except* means "leaving out," like *exclude*. *Accept* is a verb meaning "receive" or "agree to."
  - id: word-usage-010
    front:
      text: |
        Too or to?

        "The current was far ____ strong for swimmers."
    back:
      text: |
        ## too

        *Too* means "excessively" or "also." *To* shows direction or comes before a verb.
  - id: word-usage-011
    front:
      text: |
        Led or lead?

        "Last spring, a ranger ____ us through the canyon."
    back:
      text: |
        ## led

        The past tense of the verb *lead* is *led*. The word *lead* that rhymes with "red" is the metal.
  - id: word-usage-012
    front:
      text: |
        Passed or past?

        "We drove ____ the exit without noticing."
    back:
      text: |
        ## past

        *Passed* is a verb, and this sentence already has one: *drove*. Here *past* means "beyond."
  - id: word-usage-013
    front:
      text: |
        Lose or loose?

        "Maples ____ their leaves each fall."
    back:
      text: |
        ## lose

        *Lose* is the opposite of *keep* or *win*. *Loose*, which rhymes with "goose," is the opposite of *tight*.
  - id: word-usage-014
    front:
      text: |
        Principal or principle?

        "Cost was the ____ reason for the change."
    back:
      text: |
        ## principal

        *Principal* means "main," or the head of a school. *Principle* is always a noun and means a rule or belief.
  - id: word-usage-015
    front:
      text: |
        Compliments or complements?

        "The tart sauce ____ the sweet cake."
    back:
      text: |
        ## complements

        To *complement* is to complete something or go well with it. To *compliment* is to praise.
  - id: word-usage-016
    front:
      text: |
        Cite, site or sight?

        "Crews cleared the ____ where the clinic will be built."
    back:
      text: |
        ## site

        A *site* is a location. A *sight* is something seen, and to *cite* is to name as a source or example.
  - id: word-usage-017
    front:
      text: |
        Precede or proceed?

        "A short rehearsal will ____ the ceremony."
    back:
      text: |
        ## precede

        To *precede* is to come before. To *proceed* is to go ahead or continue.
  - id: word-usage-018
    front:
      text: |
        Allusion or illusion?

        "The song's title is an ____ to a Greek myth."
    back:
      text: |
        ## allusion

        An *allusion* is an indirect reference. An *illusion* is a false appearance.
  - id: word-usage-019
    front:
      text: |
        Illicit or elicit?

        "The joke failed to ____ a single laugh."
    back:
      text: |
        ## elicit

        *Elicit* is a verb meaning "draw out." *Illicit* is an adjective meaning "forbidden" or "illegal."
  - id: word-usage-020
    front:
      text: |
        Peaked, peeked or piqued?

        "The locked drawer ____ my curiosity."
    back:
      text: |
        ## piqued

        To *pique* curiosity is to stir it up. To *peak* is to reach a high point, and to *peek* is to glance.
  # Commonly confused words
  - id: word-usage-021
    front:
      text: |
        Fewer or less?

        "The new route has ____ stops."
    back:
      text: |
        ## fewer

        Use *fewer* for things you count, such as stops. Use *less* for things you measure, such as time or traffic.
  - id: word-usage-022
    front:
      text: |
        Amount or number?

        "A large ____ of voters stayed home."
    back:
      text: |
        ## number

        *Number* goes with countable nouns, as *many* does. *Amount* goes with uncountable ones, as *much* does.
  - id: word-usage-023
    front:
      text: |
        Among or between?

        "The app is especially popular ____ teenagers."
    back:
      text: |
        ## among

        *Among* refers to a group taken as a whole. *Between* relates distinct individuals or items, most often two.
  - id: word-usage-024
    front:
      text: |
        Lay or lie?

        "The dog likes to ____ in the sun."
    back:
      text: |
        ## lie

        To *lie* is to recline. To *lay* is to put something down, so it needs an object: "Lay the towel here."
  - id: word-usage-025
    front:
      text: |
        Rise or raise?

        "Temperatures will ____ by noon."
    back:
      text: |
        ## rise

        Things *rise* on their own. You *raise* something else, such as a flag or a question.
  - id: word-usage-026
    front:
      text: |
        Implied or inferred?

        "From his muddy boots, I ____ that it had rained."
    back:
      text: |
        ## inferred

        A reader or observer *infers* by drawing a conclusion. A writer or speaker *implies* by hinting.
  - id: word-usage-027
    front:
      text: |
        Assured or ensured?

        "The vet ____ us that the kitten was healthy."
    back:
      text: |
        ## assured

        You *assure* a person, to remove doubt. You *ensure* a result, by making certain it happens.
  - id: word-usage-028
    front:
      text: |
        Eminent or imminent?

        "Dark clouds warned that a storm was ____."
    back:
      text: |
        ## imminent

        *Imminent* means "about to happen." *Eminent* means "famous and respected."
  - id: word-usage-029
    front:
      text: |
        Adverse or averse?

        "The launch was delayed by ____ weather."
    back:
      text: |
        ## adverse

        *Adverse* conditions are unfavorable. A person who is *averse* to something dislikes it.
  - id: word-usage-030
    front:
      text: |
        Conscience or conscious?

        "He made a ____ effort to speak slowly."
    back:
      text: |
        ## conscious

        *Conscious* is an adjective meaning "aware" or "deliberate." Your *conscience* is your sense of right and wrong.
  # Idioms
  - id: word-usage-031
    front:
      text: |
        Keep "capable" and fix the idiom.

        "The crane is capable to lift forty tons."
    back:
      text: |
        ## capable of lifting

        You are *able to* do something but *capable of* doing it.
  - id: word-usage-032
    front:
      text: |
        Fix the idiom.

        "The film is based off of a true story."
    back:
      text: |
        ## based on

        "Based off of" is common in speech, but standard written English uses *based on*.
  - id: word-usage-033
    front:
      text: |
        Supply the preposition.

        "A fence prevents the deer ____ eating the lettuce."
    back:
      text: |
        ## from

        *Prevent*, *prohibit* and *discourage* all follow one pattern: someone *from* doing something.
  - id: word-usage-034
    front:
      text: |
        Supply the preposition.

        "A string quartet consists ____ four players."
    back:
      text: |
        ## of

        A whole *consists of* its parts, or *is composed of* them.
  - id: word-usage-035
    front:
      text: |
        Supply the preposition.

        "She attributes her success ____ daily practice."
    back:
      text: |
        ## to

        You *attribute* a result *to* its cause. When other words come between, find the verb that controls the preposition.
  - id: word-usage-036
    front:
      text: |
        With or to?

        "Louis Braille is credited ____ inventing a system of raised dots."
    back:
      text: |
        ## with

        A person is *credited with* an achievement. The achievement is *credited to* the person.
  - id: word-usage-037
    front:
      text: |
        As or for?

        "The town is known ____ its covered bridges."
    back:
      text: |
        ## for

        *Known for* gives the reason for fame. *Known as* gives a name or a role.
  - id: word-usage-038
    front:
      text: |
        Fix the idiom.

        "My uncle insisted to pay for dinner."
    back:
      text: |
        ## insisted on paying

        *Insist* takes *on* with an *-ing* form. It is never followed directly by *to* and a verb.
  - id: word-usage-039
    front:
      text: |
        Supply the preposition.

        "Every restaurant must comply ____ the fire code."
    back:
      text: |
        ## with

        You *comply with* a rule. Its synonyms take other prepositions: *abide by*, *adhere to*.
  - id: word-usage-040
    front:
      text: |
        Keep "superior" and fix one word.

        "This glue is superior than that one."
    back:
      text: |
        ## superior to

        *Superior*, *inferior* and *preferable* make comparisons with *to*, not *than*.
  - id: word-usage-041
    front:
      text: |
        Meeting or meet?

        "We look forward to ____ the new coach."
    back:
      text: |
        ## meeting

        In *look forward to*, the word *to* is a preposition, so a noun or an *-ing* form follows it.
  - id: word-usage-042
    front:
      text: |
        Complete the pair.

        "The cabin has neither heat ____ running water."
    back:
      text: |
        ## nor

        *Neither* pairs with *nor*. *Either* pairs with *or*.
  - id: word-usage-043
    front:
      text: |
        Keep "both" and fix the sentence.

        "The fabric is both light as well as warm."
    back:
      text: |
        ## both light and warm

        *Both* pairs only with *and*, never with *as well as* or *plus*.
  - id: word-usage-044
    front:
      text: |
        Keep "between" and fix one word.

        "I had to choose between band or soccer."
    back:
      text: |
        ## band and soccer

        *Between* pairs with *and*, even when you can pick only one of the two.
  - id: word-usage-045
    front:
      text: |
        Fix one word.

        "The sequel is nearly twice as long than the original."
    back:
      text: |
        ## as long as

        A comparison that opens with *as* closes with *as*. *Than* follows forms such as *longer* and *more*.
  # Precise wording
  - id: word-usage-046
    front:
      text: |
        Committed, conducted or behaved?

        "The class ____ an experiment on mold."
    back:
      text: |
        ## conducted

        Near-synonyms go with different nouns. You *conduct* an experiment or a survey, but you *commit* a crime or an error.
  - id: word-usage-047
    front:
      text: |
        Pose, place or put?

        "Loose wires ____ a threat to workers."
    back:
      text: |
        ## pose

        Something *poses* a threat, risk or challenge. Read each choice together with the noun that follows it.
  - id: word-usage-048
    front:
      text: |
        Pull, drag or draw?

        "It is too soon to ____ a conclusion."
    back:
      text: |
        ## draw

        All three verbs can mean "tug," but only *draw* goes with *conclusion*, *comparison* and *distinction*.
  - id: word-usage-049
    front:
      text: |
        Exceeded, overdid or outgrew?

        "The driver was fined because he ____ the speed limit."
    back:
      text: |
        ## exceeded

        To *exceed* is to go beyond a number or limit. You *overdo* an activity and *outgrow* a coat.
  - id: word-usage-050
    front:
      text: |
        Receded, retracted or revoked?

        "After three days, the floodwaters ____."
    back:
      text: |
        ## receded

        Water *recedes*, or moves back. A person *retracts* a statement, and an authority *revokes* a license.
  - id: word-usage-051
    front:
      text: |
        Adopted or adapted?

        "Camels are well ____ to desert life."
    back:
      text: |
        ## adapted

        To *adapt* is to change to suit conditions. To *adopt* is to take something as your own.
  - id: word-usage-052
    front:
      text: |
        Which word praises someone who spends little: stingy, thrifty or miserly?
    back:
      text: |
        ## thrifty

        The three share a basic meaning, but *stingy* and *miserly* criticize. Match a word's connotation to the writer's attitude.
  - id: word-usage-053
    front:
      text: |
        Renowned or notorious?

        "The beloved doctor was ____ for her kindness."
    back:
      text: |
        ## renowned

        *Renowned* means famous for something admired. *Notorious* means famous for something bad.
  - id: word-usage-054
    front:
      text: |
        Which verb shows exhaustion: strolled, went or trudged?

        "The hikers ____ back to camp."
    back:
      text: |
        ## trudged

        To *trudge* is to walk with slow, heavy steps. *Strolled* suggests ease, and *went* shows nothing.
  - id: word-usage-055
    front:
      text: |
        Which verb shows close attention: scrutinized, skimmed or glimpsed?

        "The jeweler ____ the stone."
    back:
      text: |
        ## scrutinized

        To *scrutinize* is to examine in detail. The other two verbs describe a quick or partial look.
  - id: word-usage-056
    front:
      text: |
        Exhausting or exhaustive?

        "The catalog is ____: it lists every stamp ever issued."
    back:
      text: |
        ## exhaustive

        *Exhaustive* means "complete, leaving nothing out." *Exhausting* means "tiring."
  - id: word-usage-057
    front:
      text: |
        Economical or economic?

        "This small car is very ____ to run."
    back:
      text: |
        ## economical

        *Economical* means "not wasteful." *Economic* usually means "related to the economy," as in "economic growth."
  - id: word-usage-058
    front:
      text: |
        Respectfully or respectively?

        "The pie and the tart cost nine and six dollars, ____."
    back:
      text: |
        ## respectively

        *Respectively* means "in the order just given." *Respectfully* means "politely."
  - id: word-usage-059
    front:
      text: |
        Prospective or perspective?

        "The college offers tours for ____ students."
    back:
      text: |
        ## prospective

        *Prospective* means "possible or expected in the future." A *perspective* is a point of view.
  # Nonstandard expressions
  - id: word-usage-060
    front:
      text: |
        Fix one word.

        "The package was suppose to arrive on Friday."
    back:
      text: |
        ## supposed to

        The final *d* is hard to hear, but you must write it in "was supposed to" and "we used to."
  - id: word-usage-061
    front:
      text: |
        Fix one word.

        "The game will be played irregardless of the weather."
    back:
      text: |
        ## regardless

        *Irregardless* is nonstandard. The ending *-less* already makes the word negative.
  - id: word-usage-062
    front:
      text: |
        Keep "hardly" and fix the sentence.

        "We couldn't hardly hear the announcer."
    back:
      text: |
        ## could hardly hear

        *Hardly*, *barely* and *scarcely* are already negative. Adding *not* creates a double negative.
