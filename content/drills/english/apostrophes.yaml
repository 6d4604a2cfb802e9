subject: english
questions:
  - id: drill-english-apostrophes-01
    conceptId: apostrophes
    difficulty: 1
    stem: |
      A gust of wind lifted the [referees cap](#) off her head and carried it into the stands.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: Without an apostrophe, *referees* is a plural and cannot show ownership.
      - text: referee's cap
        correct: true
        rationale: The cap belongs to one referee.
      - text: referees' cap
        rationale: This means several referees, but *her head* shows that there is one.
      - text: referees cap's
        rationale: This puts the apostrophe on the thing owned instead of on the owner.
    explanation: |
      1. Turn the phrase around. *The cap of the referee* makes sense, so the first noun is an owner and needs an apostrophe.
      2. Count the owners. *Her head* tells you that there is one referee.
      3. For one owner, add an apostrophe and then an *s*: *the referee's cap*.
  - id: drill-english-apostrophes-02
    conceptId: apostrophes
    difficulty: 1
    stem: |
      The old pickup has lost most of [it's](#) paint, but the engine starts on the first try.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This contraction means *it is* or *it has*.
      - text: its
        correct: true
        rationale: The possessive form of *it* has no apostrophe.
      - text: its'
        rationale: This imitates a plural possessive, but there is no such word.
      - text: their
        rationale: This is possessive but plural, and there is only one pickup.
    explanation: |
      1. Expand the contraction to test it. *The pickup has lost most of it is paint* is nonsense.
      2. The paint belongs to one truck, so you need a singular possessive pronoun.
      3. Possessive pronouns such as *his*, *hers* and *its* never take an apostrophe, so write *its paint*.
  - id: drill-english-apostrophes-03
    conceptId: apostrophes
    difficulty: 1
    stem: |
      On Saturday mornings, two [brother's sell tamale's](#) from a cart outside the laundromat.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This uses apostrophes to form plurals, but neither noun owns anything.
      - text: brothers' sell tamales
        rationale: A possessive needs something to own, but *brothers* is followed by a verb.
      - text: brothers sell tamales
        correct: true
        rationale: Both nouns are simple plurals.
      - text: brothers sell tamale's
        rationale: A noun that ends in a vowel still forms its plural without an apostrophe.
    explanation: |
      1. For each noun, ask whether it owns the word that follows it.
      2. *Brothers* is followed by the verb *sell*, and *tamales* is followed by the preposition *from*. Neither is followed by a possession.
      3. Both words just mean more than one, and an ordinary plural takes no apostrophe.
  - id: drill-english-apostrophes-04
    conceptId: apostrophes
    difficulty: 2
    stem: |
      By the end of the race, the [rower's hands](#) were so blistered that all eight women needed help untying their shoes.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: An apostrophe before the *s* means one rower, but there are eight.
      - text: rowers hands
        rationale: This is plural, but it does not show that the hands belong to the rowers.
      - text: rowers' hands'
        rationale: The hands own nothing, so the second apostrophe is wrong.
      - text: rowers' hands
        correct: true
        rationale: An apostrophe after the *s* shows that the hands belong to several rowers.
    explanation: |
      1. *The hands of the rowers* makes sense, so the first noun is possessive.
      2. Look outside the underline for the number of owners. *All eight women* tells you that there are several.
      3. Write the plural first, *rowers*, and then add the apostrophe. *Hands* is followed by a verb, so it stays a plain plural.
  - id: drill-english-apostrophes-05
    conceptId: apostrophes
    difficulty: 2
    stem: |
      Every evening, the [fishermens' nets](#) are spread along the seawall to dry.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This follows the pattern for regular plurals, but *fishermens* is not a word.
      - text: fishermens nets
        rationale: This adds an *s* to a word that is already plural and shows no possession.
      - text: fishermans' nets
        rationale: This forms the plural incorrectly, since the plural of *fisherman* is *fishermen*.
      - text: fishermen's nets
        correct: true
        rationale: A plural that does not end in *s* takes an apostrophe and then an *s*.
    explanation: |
      1. Name the owners without any possessive ending: the nets of the *fishermen*.
      2. That plural does not end in *s*, so it forms its possessive just as a singular noun does.
      3. To check any possessive, cover the apostrophe and what follows it. The letters that remain must spell the owner, and only *fishermen* is a real word.
  - id: drill-english-apostrophes-06
    conceptId: apostrophes
    difficulty: 2
    stem: |
      The neighbor [who's ladder we borrowed says that its](#) ours to keep.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This puts a contraction where a possessive belongs and a possessive where a contraction belongs.
      - text: who's ladder we borrowed says that it's
        rationale: The first contraction expands to *the neighbor who is ladder*.
      - text: whose ladder we borrowed says that its
        rationale: The possessive *its* leaves the last clause without a subject or a verb.
      - text: whose ladder we borrowed says that it's
        correct: true
        rationale: The ladder belongs to the neighbor, and *it's* means *it is*.
    explanation: |
      1. With these pronouns, an apostrophe always marks a contraction. Test each word by expanding it.
      2. *The neighbor who is ladder* fails, so the first word is the possessive *whose*.
      3. *Says that it is ours to keep* works, so the second word is the contraction *it's*, even though the clause is about ownership.
  - id: drill-english-apostrophes-07
    conceptId: apostrophes
    difficulty: 2
    stem: |
      Sea turtles cannot breathe underwater, but when [they're resting, their](#) hearts slow so much that one breath can last for hours.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The first word means *they are*, and the second shows whose hearts are meant.
      - text: their resting, their
        rationale: The possessive leaves the *when* clause without a subject or a verb.
      - text: they're resting, they're
        rationale: The second contraction expands to *they are hearts slow*.
      - text: their resting, there
        rationale: The first word should be a contraction, and *there* names a place instead of an owner.
    explanation: |
      1. Try *they are* in each position. *When they are resting* makes sense, so the first word is the contraction *they're*.
      2. *They are hearts* makes no sense. The hearts belong to the turtles, so the second word is the possessive *their*.
      3. Both words are already spelled correctly.
  - id: drill-english-apostrophes-08
    conceptId: apostrophes
    difficulty: 2
    stem: |
      After the storm, [everyone elses tent was still standing, but our's](#) was hanging from a pine tree.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The apostrophe is missing from *else's* and wrongly added to *ours*.
      - text: everyone else's tent was still standing, but ours
        correct: true
        rationale: The phrase *everyone else* forms a possessive as a singular noun does, and *ours* needs no apostrophe.
      - text: everyone else's tent was still standing, but our's
        rationale: The pronoun *ours* is already possessive and never takes an apostrophe.
      - text: everyone elses' tent was still standing, but ours
        rationale: This treats *everyone else* as a plural, but it is grammatically singular.
    explanation: |
      1. Words such as *everyone*, *somebody* and *everyone else* are singular, and they form possessives as nouns do: *everyone else's tent*.
      2. The personal pronouns are different. *Ours*, *yours*, *hers* and *theirs* are possessive already.
      3. The first owner therefore takes an apostrophe before the *s*, and the second takes none.
  - id: drill-english-apostrophes-09
    conceptId: apostrophes
    difficulty: 3
    stem: |
      The bookkeeper gave [three weeks' notice, but several months](#) passed before the firm found anyone who could decipher her filing system.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The first phrase means *notice of three weeks*, and *months* is a plain plural subject.
      - text: three weeks notice, but several months
        rationale: Weeks cannot literally own anything, but a measure of time before a noun takes the possessive.
      - text: three week's notice, but several months
        rationale: This apostrophe indicates one week, which contradicts *three*.
      - text: three weeks' notice, but several months'
        rationale: This treats both time phrases alike, but *months* is followed by the verb *passed*.
    explanation: |
      1. A period of time that measures a noun is written as a possessive. Try the singular to hear it: you say *one week's notice* and not *one week notice*.
      2. There are three weeks, so the apostrophe follows the *s*.
      3. Test the second phrase in the same way. *One month passed* has no added *s*, so *months* is only a plural.
  - id: drill-english-apostrophes-10
    conceptId: apostrophes
    difficulty: 3
    stem: |
      Both cellists played the sonata beautifully, but the younger [musician's tempos were steadier than her rival's.](#)

      Which choice makes the sentence most logical and grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: Each possessive names one owner, and *tempos* is understood after the second.
      - text: musician's tempos were steadier than her rivals.
        rationale: No noun follows, but without an apostrophe the sentence compares tempos with people.
      - text: musician's tempos were steadier than her rivals'.
        rationale: This gives her several rivals, but *both* shows that there is only one other cellist.
      - text: musicians' tempos were steadier than her rival's.
        rationale: Two musicians played, but only one of them is the younger.
    explanation: |
      1. *Both cellists* means two people, so there is one younger musician and one rival.
      2. The tempos belong to that one musician: *musician's tempos*.
      3. The sentence compares her tempos with her rival's tempos. A possessive keeps its apostrophe when the noun after it is left unstated, so the last word is *rival's*.
  - id: drill-english-apostrophes-11
    conceptId: apostrophes
    difficulty: 3
    stem: |
      The [Lindqvist's have lived next door to the Marches'](#) orchard for so long that the two families no longer remember where the property line is.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This uses an apostrophe to make a family name plural, but the first family owns nothing here.
      - text: Lindqvists' have lived next door to the Marches'
        rationale: The first name is the subject of *have lived* and is not a possessive.
      - text: Lindqvists have lived next door to the Marches'
        correct: true
        rationale: The first name is a plain plural, and the second is a plural possessive.
      - text: Lindqvists have lived next door to the March's
        rationale: The orchard belongs to a family, so the name must be made plural before the apostrophe is added.
    explanation: |
      1. Family names follow the rules for ordinary nouns. Form the plural first: the *Lindqvists* and the *Marches*.
      2. The first name is followed by a verb and owns nothing, so it takes no apostrophe.
      3. The second family owns the orchard. Its name is a plural ending in *s*, so the apostrophe goes at the very end.
  - id: drill-english-apostrophes-12
    conceptId: apostrophes
    difficulty: 3
    stem: |
      The [laboratories' records show that its technician's](#) work shifts of twelve hours, even though their contracts specify eight.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The word *its* shows that there is one laboratory, and *technician's* leaves the clause without a subject.
      - text: laboratory's records show that its technicians'
        rationale: This reads *work shifts* as a thing that is owned, which leaves the *that* clause with no verb.
      - text: laboratory's records show that its technicians
        correct: true
        rationale: One laboratory owns the records, and *technicians* is the subject of the verb *work*.
      - text: laboratories records show that its technicians
        rationale: The plural *laboratories* sounds like the possessive but shows no ownership and disagrees with *its*.
    explanation: |
      1. The records belong to the laboratory, and *its* tells you that there is only one. Keep the *y* and write *laboratory's*.
      2. *Work shifts* looks like a noun that someone could own. Read on, though, and the *that* clause has no other verb.
      3. *Work* must be the verb: the *technicians work* shifts of twelve hours. As a plain plural subject, the word takes no apostrophe.
