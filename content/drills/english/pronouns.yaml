subject: english
questions:
  - id: drill-english-pronouns-01
    conceptId: pronouns
    difficulty: 1
    stem: |
      The tomatoes on the back fence ripened all at once, so we picked [it](#) and spent the weekend making sauce.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The singular *it* points to the fence, which is not what was picked.
      - text: that
        rationale: This is also singular and cannot stand for *tomatoes*.
      - text: they
        rationale: The number is right, but a subject pronoun cannot be the object of *picked*.
      - text: them
        correct: true
        rationale: This plural object pronoun stands for *tomatoes*.
    explanation: |
      1. Ask what was picked. The answer is *the tomatoes*, even though *fence* is closer to the pronoun.
      2. *Tomatoes* is plural, so the pronoun must be *they* or *them*.
      3. The pronoun receives the action of *picked*, so it takes the object form, *them*.
  - id: drill-english-pronouns-02
    conceptId: pronouns
    difficulty: 1
    stem: |
      After the snowstorm, [me and my neighbor](#) shoveled every driveway on the block.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This is common in speech, but the object pronoun *me* cannot be a subject.
      - text: my neighbor and me
        rationale: Changing the order is polite, but *me* is still the wrong form.
      - text: my neighbor and I
        correct: true
        rationale: The subject pronoun *I* goes with the verb *shoveled*.
      - text: my neighbor and myself
        rationale: The word *myself* must refer back to an earlier *I* and cannot replace it.
    explanation: |
      1. When a pronoun is paired with another person, drop the other person and listen.
      2. *Me shoveled* and *myself shoveled* are plainly wrong. *I shoveled* is right, because the pronoun is the subject.
      3. Put the neighbor back without changing the pronoun: *my neighbor and I shoveled*.
  - id: drill-english-pronouns-03
    conceptId: pronouns
    difficulty: 1
    stem: |
      The electrician [which](#) rewired our kitchen found a newspaper from 1948 inside the wall.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The pronoun *which* refers to things and not to people.
      - text: whom
        rationale: This refers to a person, but it is an object form and cannot be the subject of *rewired*.
      - text: whose
        rationale: This possessive needs a noun after it.
      - text: who
        correct: true
        rationale: This refers to a person and serves as the subject of *rewired*.
    explanation: |
      1. The pronoun stands for *the electrician*, a person, so it should be a form of *who*.
      2. To pick the form, try *he* and *him* in the clause. You would say *he rewired our kitchen*.
      3. Where *he* fits, use *who*. Save *whom* for places where *him* would fit.
  - id: drill-english-pronouns-04
    conceptId: pronouns
    difficulty: 2
    stem: |
      Bronwyn and Ximena have run the food truck together for five years. Bronwyn does the cooking and Ximena keeps the books, although [she](#) is the one who went to culinary school.

      Which choice makes the sentence clearest and most logical?
    choices:
      - text: NO CHANGE
        rationale: Two women have just been named, and *she* leaves the reader to work out which is meant.
      - text: Ximena
        correct: true
        rationale: The name removes the doubt and explains *although*, since the trained chef is not the one cooking.
      - text: that woman
        rationale: A noun is no clearer than a pronoun when it fits both people.
      - text: her partner
        rationale: Each woman is the other's partner, so this could mean either one.
    explanation: |
      1. Look for the noun that *she* stands for. There are two candidates, Bronwyn and Ximena.
      2. When a pronoun could point to either of two people, replace it with wording that fits only one, even if you think you can guess.
      3. Only the name does that. It also fits *although*, because it is surprising that the bookkeeper has the chef's training.
  - id: drill-english-pronouns-05
    conceptId: pronouns
    difficulty: 2
    stem: |
      When we first moved to the desert, we were surprised by how cold the nights were. We soon learned to carry jackets with us whenever [one expects](#) to be out after sunset.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The formal *one* shifts away from the *we* used everywhere else.
      - text: we expected
        correct: true
        rationale: This keeps the point of view set by *we* and *us*.
      - text: you expected
        rationale: This shifts to the reader, whose plans would not affect the writer's jacket.
      - text: they expected
        rationale: The only plural nouns that *they* could stand for are *nights* and *jackets*.
    explanation: |
      1. Collect the other pronouns: *we moved*, *we were surprised*, *we learned*, *with us*.
      2. Ask who would be out after sunset. It is the same people who carry the jackets.
      3. The same people keep the same pronoun throughout, so there is no reason to switch to *one*, *you* or *they*.
  - id: drill-english-pronouns-06
    conceptId: pronouns
    difficulty: 2
    stem: |
      The final round of the spelling bee came down to a contest between a seventh grader from Tulsa and [I.](#)

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The phrase *and I* sounds proper, but a subject pronoun cannot follow the preposition *between*.
      - text: I myself.
        rationale: Adding *myself* for emphasis leaves the subject pronoun in an object's position.
      - text: mine.
        rationale: The possessive means something belonging to the writer, but the writer was the contestant.
      - text: me.
        correct: true
        rationale: The pronoun is an object of *between*, so it takes the object form.
    explanation: |
      1. Find the word that governs the pronoun. It is the preposition *between*, seven words back.
      2. Both people named after *between* are its objects.
      3. Replace the pair with one pronoun to hear the case. You would say *between us* and never *between we*, so use the matching object form, *me*.
  - id: drill-english-pronouns-07
    conceptId: pronouns
    difficulty: 2
    stem: |
      With no instructor in town, the two sisters taught [themselves](#) to weld, each working alone from a library manual.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The sisters both gave and received the teaching, so the plural reflexive is right.
      - text: them
        rationale: This would mean that the sisters taught some other people, who are never mentioned.
      - text: herself
        rationale: This agrees with the later *each*, but the subject of *taught* is the plural *sisters*.
      - text: theirselves
        rationale: This is formed by analogy with *ourselves*, but it is not a standard word.
    explanation: |
      1. Ask who taught and who was taught. The answer to both is *the two sisters*.
      2. When the object of a verb is the same as its subject, use a reflexive pronoun, one that ends in *-self* or *-selves*.
      3. The subject is plural, and the standard plural form is *themselves*.
  - id: drill-english-pronouns-08
    conceptId: pronouns
    difficulty: 2
    stem: |
      My cousin has admired veterinarians ever since one of them saved her horse, and she now plans to study [it](#) after college.

      Which choice makes the sentence clearest and most logical?
    choices:
      - text: NO CHANGE
        rationale: The field of study is never named, so *it* can point only to the horse.
      - text: animal medicine
        correct: true
        rationale: This names the subject that the earlier words only imply.
      - text: them
        rationale: This agrees with *veterinarians*, but she plans to study their field and not the people.
      - text: this
        rationale: A different pronoun still has no noun to stand for.
    explanation: |
      1. Try to put a finger on the noun that *it* replaces. *Veterinarians* are people, and *horse* is not what she will study.
      2. The writer means the profession, but that noun appears nowhere in the sentence.
      3. A pronoun cannot refer to an idea that is only implied. Choose the wording that names it.
  - id: drill-english-pronouns-09
    conceptId: pronouns
    difficulty: 3
    stem: |
      The lead role went to a sophomore [who the director believed was](#) ready for a challenge.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The pronoun is the subject of *was*, and *the director believed* merely interrupts.
      - text: whom the director believed was
        rationale: This treats the pronoun as the object of *believed*, which leaves *was* without a subject.
      - text: whom the director believed she was
        rationale: Adding *she* gives *was* a subject but leaves *whom* with no job in the clause.
      - text: of whom the director believed was
        rationale: The preposition justifies *whom*, but *was* again has no subject.
    explanation: |
      1. Rewrite the clause as a sentence with *she* or *her*: *the director believed she was ready*. You would not say *her was ready*.
      2. Where *she* fits, the relative pronoun is *who*.
      3. For a faster check, skip interruptions such as *the director believed* or *I think*. What remains is *a sophomore who was ready*.
  - id: drill-english-pronouns-10
    conceptId: pronouns
    difficulty: 3
    stem: |
      By tradition, the crew of the research ship awards a paper crown to [whoever spots](#) the first iceberg of the voyage.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The pronoun is the subject of *spots*, and the whole clause is the object of *to*.
      - text: whomever spots
        rationale: This lets the preposition *to* decide the case, but the pronoun's job is inside its own clause.
      - text: anyone whom spots
        rationale: The word *anyone* can follow *to*, but *whom* cannot be the subject of *spots*.
      - text: they who spot
        rationale: Here *they* really is the object of *to*, so the subject form is wrong.
    explanation: |
      1. A preposition usually takes an object pronoun, but the object of *to* here is a whole clause, *whoever spots the first iceberg*.
      2. A pronoun gets its case from its job inside its own clause.
      3. Test that clause alone: *he spots the iceberg*, not *him spots*. The subject form *whoever* is right.
  - id: drill-english-pronouns-11
    conceptId: pronouns
    difficulty: 3
    stem: |
      Although few shoppers would recognize [their name, the company that makes the zippers for these jackets sells their](#) products in seventy countries.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: Both pronouns are drawn to nearby plurals, but the name and the products belong to one company.
      - text: their name, the company that makes the zippers for these jackets sells its
        rationale: The second pronoun is fixed, but the first says that shoppers would not recognize their own name.
      - text: its name, the company that makes the zippers for these jackets sells its
        correct: true
        rationale: Both pronouns stand for the singular *company*.
      - text: its name, the company that makes the zippers for these jackets sells their
        rationale: The second pronoun agrees with *zippers* or *jackets*, which have no products.
    explanation: |
      1. Take the pronouns one at a time. Whose name is unfamiliar? It is the company's. A pronoun in an opening clause can point forward to the subject.
      2. Whose products are sold? Again they are the company's, despite the plural nouns in between.
      3. A company is one organization, as the verbs *makes* and *sells* confirm, so both pronouns must be *its*.
  - id: drill-english-pronouns-12
    conceptId: pronouns
    difficulty: 3
    stem: |
      The head chef rarely let [we apprentices, Dashiell and I,](#) near the stove during our first month.

      Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: Both pronouns are subject forms, but they name the object of *let*.
      - text: us apprentices, Dashiell and I,
        rationale: The first pronoun is fixed, but the words that rename it must be in the object case too.
      - text: us apprentices, Dashiell and me,
        correct: true
        rationale: Both pronouns are objects of *let* and take the object form.
      - text: we apprentices, Dashiell and me,
        rationale: The noun *apprentices* hides the error, but *let we* is ungrammatical.
    explanation: |
      1. Test the first pronoun without the noun beside it: the chef rarely let *us* near the stove.
      2. The words between the commas rename that object, so they share its case. Test the second pronoun alone: the chef rarely let *me* near the stove.
      3. Neither a following noun nor a pair of commas changes a pronoun's job in the sentence.
