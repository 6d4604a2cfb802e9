id: grammatical-errors
name: Grammatical errors
subject: english
order: 9
cards:
  # Sentence boundaries
  - id: grammatical-errors-001
    front:
      text: |
        Sentence or fragment?

        "It leaked."
    back:
      text: |
        ## Sentence

        It has a subject and a verb, and it can stand alone. That makes it an independent clause, however short it is.
  - id: grammatical-errors-002
    front:
      text: |
        Delete one word to make a sentence.

        "Although the gym had been repainted over the summer."
    back:
      text: |
        ## Delete "Although"

        Words such as *although*, *because* and *when* make a clause dependent. Without a main clause attached, it is a fragment.
  - id: grammatical-errors-003
    front:
      text: |
        Change one word to make a sentence.

        "Last night, the drummer losing a stick during her solo."
    back:
      text: |
        ## the drummer lost

        An *-ing* word cannot be the main verb by itself. A sentence needs a verb with a tense.
  - id: grammatical-errors-004
    front:
      text: |
        Delete one word to make a sentence.

        "The mechanic who rebuilt the engine in three days."
    back:
      text: |
        ## Delete "who"

        *Who* takes *rebuilt* as its own verb, which leaves *the mechanic* without one.
  - id: grammatical-errors-005
    front:
      text: |
        Name the error.

        "The trail was icy, we turned back."
    back:
      text: |
        ## Comma splice

        A comma alone cannot join two independent clauses. Use a period, a semicolon or a comma with a conjunction: "icy, so we turned back."
  - id: grammatical-errors-006
    front:
      text: |
        Where does the missing period go?

        "The soup needed salt nobody told the cook."
    back:
      text: |
        ## After "salt"

        Two independent clauses with nothing between them form a run-on. Look for the spot where a new subject and verb begin.
  - id: grammatical-errors-007
    front:
      text: |
        Which seven conjunctions can follow a comma to join two independent clauses?
    back:
      text: |
        ## FANBOYS

        *For, and, nor, but, or, yet, so.* Words such as *however*, *then* and *therefore* are not on the list.
  - id: grammatical-errors-008
    front:
      text: |
        Change one punctuation mark so that the second idea contrasts with the first.

        "The tickets were free, however, few people came."
    back:
      text: |
        ## free; however,

        *However* cannot join two independent clauses. Put a semicolon or a period where the first clause ends.
  - id: grammatical-errors-009
    front:
      text: |
        Them or which?

        "She owns six guitars, two of ____ are electric."
    back:
      text: |
        ## which

        "Two of them are electric" is a full sentence, so it would create a comma splice. *Which* makes the clause dependent.
  - id: grammatical-errors-010
    front:
      text: |
        Keep the first word and fix the sentence.

        "Although the oven was old, but it heated evenly."
    back:
      text: |
        ## Delete "but"

        Two clauses need only one joining word. *Although* already connects them and shows the contrast.
  # Commas
  - id: grammatical-errors-011
    front:
      text: |
        Add one comma.

        "When the bell rang the hallway filled with students."
    back:
      text: |
        ## rang, the hallway

        A dependent clause that opens a sentence is followed by a comma. The comma shows where the main clause begins.
  - id: grammatical-errors-012
    front:
      text: |
        Add one comma.

        "Our oldest goat, who hates rain refused to leave the barn."
    back:
      text: |
        ## rain, refused

        Extra information in the middle of a sentence needs a comma on each side. Lift out *who hates rain*, and the sentence still works.
  - id: grammatical-errors-013
    front:
      text: |
        Only some runners skipped warm-ups. Fix the punctuation.

        "The runners, who skipped warm-ups, got cramps."
    back:
      text: |
        ## Delete both commas

        The clause tells you which runners got cramps, so it is essential. With commas, the sentence says that all of them skipped warm-ups.
  - id: grammatical-errors-014
    front:
      text: |
        Which words need commas around them?

        "The okapi a relative of the giraffe lives in rain forests."
    back:
      text: |
        ## a relative of the giraffe

        A phrase that renames a noun is an appositive. When it only adds information, set it off on both sides.
  - id: grammatical-errors-015
    front:
      text: |
        Fix the punctuation.

        "Astronaut, Mae Jemison, flew to space in 1992."
    back:
      text: |
        ## Delete both commas

        A name that directly follows a title is essential. Test it by lifting it out: "Astronaut flew to space" does not work.
  - id: grammatical-errors-016
    front:
      text: |
        Fix the punctuation.

        "The tall stack of library books beside my bed, toppled overnight."
    back:
      text: |
        ## Delete the comma

        A single comma does not belong between a subject and its verb, even when the subject is long enough to make you pause.
  - id: grammatical-errors-017
    front:
      text: |
        Fix the punctuation.

        "The goalie dove left, and blocked the shot."
    back:
      text: |
        ## Delete the comma

        One subject has two verbs here. *Blocked the shot* is not an independent clause, so *and* needs no comma.
  - id: grammatical-errors-018
    front:
      text: |
        Delete the incorrect comma.

        "The shop repairs instruments such as, flutes, oboes, and clarinets."
    back:
      text: |
        ## such as flutes

        Commas go between the items of a list. No punctuation separates *such as* or *including* from the first item.
  - id: grammatical-errors-019
    front:
      text: |
        Which phrase needs a comma?

        "a red brick wall" or "a rude impatient customer"
    back:
      text: |
        ## a rude, impatient customer

        Use a comma when you could swap the adjectives or put *and* between them. "A red and brick wall" fails that test.
  - id: grammatical-errors-020
    front:
      text: |
        Fix the punctuation.

        "The dentist explained that, the tooth could be saved."
    back:
      text: |
        ## Delete the comma

        When *that* introduces what someone says, thinks or finds, no single comma goes before or after it.
  # Semicolons, colons and dashes
  - id: grammatical-errors-021
    front:
      text: |
        Comma or semicolon?

        "Because the pool was closed ____ we practiced on land."
    back:
      text: |
        ## Comma

        A semicolon between clauses works only where a period would. *Because the pool was closed* cannot stand alone.
  - id: grammatical-errors-022
    front:
      text: |
        Semicolon or colon?

        "The recipe has one surprising ingredient ____ black pepper."
    back:
      text: |
        ## Colon

        A colon follows a complete statement and delivers what it promised. Unlike a semicolon, it can be followed by just a word or phrase.
  - id: grammatical-errors-023
    front:
      text: |
        Fix the punctuation.

        "The kit contains: gauze, tape, and scissors."
    back:
      text: |
        ## Delete the colon

        The words before a colon must form a complete sentence. *The kit contains* does not.
  - id: grammatical-errors-024
    front:
      text: |
        Is the colon correct?

        "The plan had a flaw: none of us could drive."
    back:
      text: |
        ## Yes

        A colon does not need a list. It can join two independent clauses when the second explains the first.
  - id: grammatical-errors-025
    front:
      text: |
        Keep the dash and fix the sentence.

        "My first job—bagging groceries, taught me to work fast."
    back:
      text: |
        ## groceries—taught

        An interruption opens and closes with matching marks: two dashes, two commas or two parentheses.
  # Apostrophes
  - id: grammatical-errors-026
    front:
      text: |
        Add one apostrophe.

        "That trucks brakes squeal on hills."
    back:
      text: |
        ## truck's

        A singular noun shows possession with an apostrophe and *s*. *That* tells you there is only one truck.
  - id: grammatical-errors-027
    front:
      text: |
        Add one apostrophe.

        "All three dancers costumes were blue."
    back:
      text: |
        ## dancers'

        When a plural owner already ends in *s*, add only an apostrophe.
  - id: grammatical-errors-028
    front:
      text: |
        Add one apostrophe.

        "The womens relay starts at noon."
    back:
      text: |
        ## women's

        A plural that does not end in *s* takes an apostrophe and *s*: *women's*, *children's*, *people's*.
  - id: grammatical-errors-029
    front:
      text: |
        City's, cities or cities'?

        "Several coastal ____ have built seawalls."
    back:
      text: |
        ## cities

        A plain plural takes no apostrophe. The word is the subject of *have built*, and nothing in the sentence belongs to it.
  - id: grammatical-errors-030
    front:
      text: |
        Fix the error.

        "The green backpack is her's."
    back:
      text: |
        ## hers

        *Hers, his, its, ours, yours* and *theirs* are already possessive. They never take an apostrophe.
  # Subject–verb agreement
  - id: grammatical-errors-031
    front:
      text: |
        Is or are?

        "A crate of ripe peaches ____ blocking the door."
    back:
      text: |
        ## is

        The subject is *crate*. Cross out prepositional phrases such as *of ripe peaches* before you match the verb.
  - id: grammatical-errors-032
    front:
      text: |
        Makes or make?

        "The smell of sawdust and the whine of the drill ____ me homesick."
    back:
      text: |
        ## make

        Two subjects joined by *and* are plural: the *smell* and the *whine* make me homesick.
  - id: grammatical-errors-033
    front:
      text: |
        Has or have?

        "The mayor, along with two aides, ____ arrived."
    back:
      text: |
        ## has

        *Along with*, *as well as* and *in addition to* do not make a subject plural. The subject is still *mayor*.
  - id: grammatical-errors-034
    front:
      text: |
        Hangs or hang?

        "Above the fireplace ____ two wooden oars."
    back:
      text: |
        ## hang

        The subject can follow its verb. Turn the sentence around: "Two wooden oars hang above the fireplace."
  - id: grammatical-errors-035
    front:
      text: |
        Need or needs?

        "Each of the bicycles ____ a new chain."
    back:
      text: |
        ## needs

        As subjects, *each*, *one*, *everyone* and *nobody* are singular, even when a plural noun comes before the verb.
  - id: grammatical-errors-036
    front:
      text: |
        Was or were?

        "Neither the pilot nor the passengers ____ hurt."
    back:
      text: |
        ## were

        When *or* or *nor* joins two subjects, the verb agrees with the nearer one: *passengers*.
  - id: grammatical-errors-037
    front:
      text: |
        Takes or take?

        "Restoring antique radios ____ a steady hand."
    back:
      text: |
        ## takes

        An *-ing* phrase used as a subject names one activity, so it is singular. The subject is *restoring*, not *radios*.
  - id: grammatical-errors-038
    front:
      text: |
        Is or are?

        "There ____ several reasons for the delay."
    back:
      text: |
        ## are

        After an opening *there*, the verb agrees with the noun that follows it: *reasons*.
  # Verb tense and form
  - id: grammatical-errors-039
    front:
      text: |
        Fix one verb.

        "Yesterday he unlocked the shop, swept the floor, and opens the blinds."
    back:
      text: |
        ## opened

        Keep the tense steady unless the time changes. *Yesterday*, *unlocked* and *swept* all point to the past.
  - id: grammatical-errors-040
    front:
      text: |
        Has or had?

        "By the time we found our seats, the play ____ started."
    back:
      text: |
        ## had

        The past perfect, *had started*, marks an action that happened before another past action.
  - id: grammatical-errors-041
    front:
      text: |
        Has coached or coached?

        "She ____ the team ever since 2019 and has no plans to stop."
    back:
      text: |
        ## has coached

        Use the present perfect for something that began in the past and continues now. *Since* is the usual clue.
  - id: grammatical-errors-042
    front:
      text: |
        Keep "had" and fix the verb.

        "The pond had froze by December."
    back:
      text: |
        ## had frozen

        After the helping verb *has*, *have* or *had*, use the past participle: *frozen, gone, written, taken, swum*.
  - id: grammatical-errors-043
    front:
      text: |
        Began or begun?

        "The parade ____ an hour ago."
    back:
      text: |
        ## began

        With no helping verb, use the simple past: *began, sang, drank, saw*. As main verbs, *begun, sung, drunk* and *seen* need a helper.
  - id: grammatical-errors-044
    front:
      text: |
        Fix the first clause.

        "If I would have known, I would have called."
    back:
      text: |
        ## If I had known

        For a past that did not happen, use *had* in the *if* clause and save *would have* for the result.
  - id: grammatical-errors-045
    front:
      text: |
        Will or would?

        "In 1990, nobody guessed that the mill ____ close just two years later."
    back:
      text: |
        ## would

        *Would* looks ahead from a moment in the past. *Will* looks ahead from now.
  # Pronouns
  - id: grammatical-errors-046
    front:
      text: |
        Its or their?

        "The orchestra is beginning ____ tenth season."
    back:
      text: |
        ## its

        A group acting as a unit, such as an orchestra, team or company, takes a singular pronoun. The verb *is* confirms it.
  - id: grammatical-errors-047
    front:
      text: |
        Fix the pronoun.

        "The strings on my violin were worn, so I replaced it with new ones."
    back:
      text: |
        ## replaced them

        A pronoun matches the noun it stands for, which may not be the nearest noun. The *strings* were replaced.
  - id: grammatical-errors-048
    front:
      text: |
        What is wrong?

        "When the vase hit the mirror, it cracked."
    back:
      text: |
        ## "It" is ambiguous

        *It* could be the vase or the mirror. When a pronoun could point to two things, name the noun.
  - id: grammatical-errors-049
    front:
      text: |
        I or me?

        "The librarian saved a copy for my brother and ____."
    back:
      text: |
        ## me

        Drop the other person and listen: "saved a copy for me." A preposition such as *for* takes an object pronoun.
  - id: grammatical-errors-050
    front:
      text: |
        Fix the pronoun.

        "My cousin and myself painted the fence."
    back:
      text: |
        ## My cousin and I

        A *-self* pronoun cannot be the subject. It points back to someone already named, as in "I taught myself."
  - id: grammatical-errors-051
    front:
      text: |
        Who or whom?

        "She is the architect ____ designed our school."
    back:
      text: |
        ## who

        *Who* is a subject, like *she* or *they*. Here it is the subject of *designed*.
  - id: grammatical-errors-052
    front:
      text: |
        Who or whom?

        "We thanked the volunteers, many of ____ had worked all night."
    back:
      text: |
        ## whom

        *Whom* is an object, like *him* or *them*. You would say "many of them," so write "many of whom."
  - id: grammatical-errors-053
    front:
      text: |
        Fix the last clause.

        "When you first try to juggle, one drops nearly everything."
    back:
      text: |
        ## you drop

        Keep the same person throughout. A sentence that starts with *you* should not shift to *one*.
  - id: grammatical-errors-054
    front:
      text: |
        Fix the pronoun.

        "My aunt, which raises alpacas, sent me a scarf."
    back:
      text: |
        ## who raises alpacas

        Use *who* or *whom* for people. *Which* is for things.
  # Modifiers
  - id: grammatical-errors-055
    front:
      text: |
        Name the error.

        "Jogging through the park, my keys fell out."
    back:
      text: |
        ## Dangling modifier

        The keys were not jogging. An opening description must be followed by the person or thing it describes: "Jogging through the park, I dropped my keys."
  - id: grammatical-errors-056
    front:
      text: |
        As written, what is "a gifted chef" describing?

        "A gifted chef, my sister's menu changes daily."
    back:
      text: |
        ## The menu

        The subject is *menu*, not the possessive *sister's*. Make the person the subject: "A gifted chef, my sister changes her menu daily."
  - id: grammatical-errors-057
    front:
      text: |
        Which phrase is misplaced?

        "We served lemonade to the guests in paper cups."
    back:
      text: |
        ## in paper cups

        Keep a description beside the thing it describes: "We served lemonade in paper cups to the guests."
  - id: grammatical-errors-058
    front:
      text: |
        Fix one word.

        "The surgeon tied each knot very careful."
    back:
      text: |
        ## carefully

        A word that tells how an action is done is an adverb. The adjective *careful* would describe a noun.
  - id: grammatical-errors-059
    front:
      text: |
        Remarkable or remarkably?

        "Spider silk is ____ strong."
    back:
      text: |
        ## remarkably

        Adverbs also describe adjectives. The word tells how *strong* the silk is.
  # Comparisons and parallelism
  - id: grammatical-errors-060
    front:
      text: |
        Steeper or steepest?

        "Of the two trails, this one is the ____."
    back:
      text: |
        ## steeper

        Use *-er* or *more* for two things. Save *-est* or *most* for three or more.
  - id: grammatical-errors-061
    front:
      text: |
        Delete one word.

        "The new elevator is much more faster than the old one."
    back:
      text: |
        ## Delete "more"

        A comparison takes *more* or *-er*, never both. The same goes for *most* and *-est*.
  - id: grammatical-errors-062
    front:
      text: |
        Fix the comparison.

        "The climate of Arizona is drier than Ohio."
    back:
      text: |
        ## than that of Ohio

        Compare a climate with a climate, not with a state. "Than Ohio's" also works.
  - id: grammatical-errors-063
    front:
      text: |
        Fix the list.

        "The job involves greeting guests, answering phones, and to sort mail."
    back:
      text: |
        ## sorting mail

        Items in a list take the same grammatical form: *greeting, answering, sorting*. This is parallel structure.
  - id: grammatical-errors-064
    front:
      text: |
        Add one word to make this parallel.

        "The play succeeded not only with critics but also audiences."
    back:
      text: |
        ## but also with audiences

        Whatever form follows *not only* must also follow *but also*. The same holds for *both/and* and *either/or*.
