subject: english
passage:
  id: enhanced-2-english-passage-6
  title: Against the Matching Street
  passageType: argumentative
  body: |
    [A street lined with identical trees is as fragile as it is beautiful.](#q36) A century ago, American towns planted elms by the mile, and the branches met over the pavement like the ceiling of a cathedral. Then came Dutch elm disease. The fungus—carried from tree to tree by [beetles, killed](#q37) tens of millions of elms, stripping some neighborhoods bare in a few summers. [A]

    Many towns responded by replanting those same streets with rows of ash trees. [B] In 2002, an insect called the emerald ash borer was identified near Detroit, and soon the chain saws were back. Had planners drawn the right lesson from the first disaster, they [had avoided](#q38) much of the second. They blamed the elm when the real [convict](#q39) was sameness.

    Cities should require that every block contain a mix of unrelated species. Many of the deadliest pests attack only a narrow range of hosts. [Consequently,](#q40) an outbreak on a street of oaks, lindens, ginkgoes, and hackberries leaves a few gaps rather than a row of stumps. Most of the shade that keeps sidewalks cool and electric bills low [survives,](#q41) as does the character of the neighborhood. [](#q42) The city can then replace its losses without straining its budget. [C]

    Admittedly, variety has drawbacks. Nurseries charge less for trees they grow in bulk, and crews must learn how to care for each species. Some residents will also miss the stately look of matching rows. Designers can preserve much of that effect, though, by choosing trees of similar height and shape. As for the expense of the extra species, [they are](#q43) small beside the cost of removing every tree on a street at once. [D]

    No one knows which pest will arrive next or which tree it will favor. That uncertainty is the best reason [not to stake a neighborhood's future on a single species.](#q44) A sapling planted this spring may need to stand for a hundred years.
questions:
  - id: enhanced-2-english-36
    conceptId: introductions-conclusions
    difficulty: 3
    anchorId: q36
    stem: Which choice most effectively introduces both the paragraph and the essay's argument?
    choices:
      - text: No Change
        correct: true
        rationale: The paragraph shows the beauty and then the collapse, and the essay blames the collapse on identical planting.
      - text: No tree has ever suited the American street as well as the elm once did.
        rationale: This leads into the paragraph, but the essay argues against favoring any one tree.
      - text: A street lined with healthy trees is cooler and quieter than a bare one.
        rationale: The essay takes the value of trees for granted and argues about how to choose them.
      - text: Some kinds of trees are simply too delicate to be planted along a street.
        rationale: This blames the species, which is the very mistake that the second paragraph criticizes.
    explanation: |
      1. Sum up the paragraph: streets planted only with elms were lovely, and one disease wiped them out.
      2. Sum up the argument: *sameness* is the danger, so every block should have a mix.
      3. The opening must fit both. *Beautiful* and *fragile* preview the paragraph's two halves, and *identical* names the cause that the essay attacks.
  - id: enhanced-2-english-37
    conceptId: colons-semicolons-dashes
    difficulty: 1
    anchorId: q37
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: A comma cannot close an interruption that a dash opened.
      - text: beetles—killed
        correct: true
        rationale: The second dash closes the interruption just before the main verb.
      - text: beetles; killed
        rationale: A semicolon does not pair with a dash, and it cuts the subject off from its verb.
      - text: beetles killed
        rationale: With no closing mark, the interruption runs into the main sentence.
    explanation: |
      1. Look earlier in the sentence. A dash after *fungus* opens an interruption.
      2. Find where the main sentence resumes: *The fungus killed tens of millions of elms.* The interruption ends at *beetles*.
      3. The marks on the two sides of an interruption must match, so a second dash is needed.
  - id: enhanced-2-english-38
    conceptId: verb-tense
    difficulty: 2
    anchorId: q38
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: This copies the *had* of the condition, but the result needs *would have*.
      - text: would have avoided
        correct: true
        rationale: This gives the imagined past result of a condition that was not met.
      - text: will have avoided
        rationale: This looks ahead to the future, but the second disaster has already happened.
      - text: avoided
        rationale: The simple past states as fact something that did not occur.
    explanation: |
      1. *Had planners drawn the right lesson* means *if planners had drawn the right lesson*. They did not, so the sentence imagines a different past.
      2. The result of an unreal past condition takes *would have* plus a past participle.
      3. The sentence should say that they *would have avoided* much of the second disaster.
  - id: enhanced-2-english-39
    conceptId: precise-wording
    difficulty: 2
    anchorId: q39
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: No Change
        rationale: A convict is a person serving a sentence. The word is not used for the cause of a problem.
      - text: scapegoat
        rationale: A scapegoat is blamed unfairly, which describes the elm and not the true cause.
      - text: culprit
        correct: true
        rationale: This means the person or thing that is actually responsible for harm.
      - text: casualty
        rationale: A casualty suffers harm and does not cause it.
    explanation: |
      1. Follow the contrast. Planners *blamed the elm*, but something else truly deserved the blame.
      2. The word must therefore mean the actual cause of the trouble and not its victim or the one wrongly accused.
      3. *Culprit* has that meaning and can describe a thing, such as *sameness*, as well as a person.
  - id: enhanced-2-english-40
    conceptId: transitions
    difficulty: 2
    anchorId: q40
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        correct: true
        rationale: A mixed street loses few trees because each pest attacks few kinds.
      - text: Nevertheless,
        rationale: Limited damage is what a narrow range of hosts would lead you to expect, so there is no contrast.
      - text: Similarly,
        rationale: The sentence gives the effect of the pests' habits and not a second, comparable case.
      - text: Otherwise,
        rationale: This would mean that the damage is limited only if pests attack many kinds of trees.
    explanation: |
      1. The previous sentence states a fact: many pests attack *only a narrow range of hosts*.
      2. This sentence says that a street with four kinds of trees loses only a few of them.
      3. The second statement is true because of the first, so the transition must signal a result.
  - id: enhanced-2-english-41
    conceptId: subject-verb-agreement
    difficulty: 3
    anchorId: q41
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        correct: true
        rationale: The subject *Most* refers to *shade*, so it is singular.
      - text: survive,
        rationale: This agrees with *sidewalks* and *bills*, which are inside the *that* clause.
      - text: are preserved,
        rationale: This treats *Most* as always plural, but it is singular when it refers to a singular noun.
      - text: surviving,
        rationale: This mistakes *keeps* for the main verb and leaves the sentence a fragment.
    explanation: |
      1. Cross out the clause *that keeps sidewalks cool and electric bills low*. The subject is *Most of the shade*.
      2. *Most* takes its number from the noun after *of*: most of the trees *survive*, but most of the shade *survives*.
      3. *Shade* is singular, so the verb is singular.
  - id: enhanced-2-english-42
    conceptId: adding-deleting
    difficulty: 1
    anchorId: q42
    stem: |
      At this point, the writer is considering adding the following accurate sentence:

      > The ginkgo, known for its fan-shaped leaves, is native to China.

      Should the writer make this addition?
    choices:
      - text: Yes, because it explains why ginkgoes are able to resist most pests.
        rationale: The sentence gives the tree's leaf shape and origin and says nothing of pests.
      - text: Yes, because it identifies the tree that the writer believes should replace the ash.
        rationale: The writer argues for a mix and against any single replacement.
      - text: No, because it strays from the paragraph's focus on the benefits of mixed planting.
        correct: true
        rationale: Facts about one tree's leaves and origin do not advance the argument.
      - text: No, because it repeats a description of the ginkgo that was given earlier.
        rationale: Ginkgoes were named earlier but not described.
    explanation: |
      1. State the paragraph's point: a mix of species limits the damage that a pest can do.
      2. Ask whether the new sentence supports that point. The shape of a ginkgo's leaves and its home country have no bearing on it.
      3. Sharing a word with the paragraph is not enough, so the sentence should be left out as irrelevant.
  - id: enhanced-2-english-43
    conceptId: pronouns
    difficulty: 3
    anchorId: q43
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The plural *they* points to the nearby *species*, but the trees are not what is being compared with a cost.
      - text: these are
        rationale: The plural *these* cannot refer to the singular *expense*.
      - text: which is
        rationale: The number is right, but *which* makes the clause dependent and leaves a fragment.
      - text: it is
        correct: true
        rationale: The singular *it* refers to *expense* and serves as the subject of the sentence.
    explanation: |
      1. Ask what is *small beside the cost* of removing the trees. A cost is compared with another cost, so the answer is *the expense*.
      2. *Of the extra species* only describes that noun, which is singular.
      3. The opening *As for* phrase is not a clause, so the pronoun must also begin the main clause: *it is small*.
  - id: enhanced-2-english-44
    conceptId: style-tone
    difficulty: 2
    anchorId: q44
    stem: Which choice most effectively maintains the essay's tone?
    choices:
      - text: No Change
        correct: true
        rationale: This is serious and direct, with the same light use of imagery as the rest of the essay.
      - text: not to go and bet the whole farm on just one kind of tree.
        rationale: The folksy *go and bet the whole farm* is more casual than the essay.
      - text: to operationalize a multispecies risk-mitigation framework.
        rationale: This bureaucratic jargon is unlike the essay's plain, concrete language.
      - text: to quit the idiotic practice of planting one tree everywhere.
        rationale: The insult clashes with an essay that treats opposing views fairly.
    explanation: |
      1. Describe the essay's voice. It is persuasive but measured, granting that *variety has drawbacks*, and it uses everyday words such as *stumps* and *chain saws*.
      2. Tone can go wrong in several directions: too chatty, too technical or too hostile.
      3. The wording about staking *a neighborhood's future* is firm without being any of those.
  - id: enhanced-2-english-45
    conceptId: sentence-order
    difficulty: 3
    stem: |
      The writer wants to add the following sentence to the essay:

      > That larger bill, moreover, tends to arrive with little warning.

      The sentence would most logically be placed at:
    choices:
      - text: Point A in Paragraph 1.
        rationale: The elms died quickly, but the paragraph mentions no costs for *That larger bill* to refer to.
      - text: Point B in Paragraph 2.
        rationale: The borer arrived unexpectedly, but no two costs have been compared.
      - text: Point C in Paragraph 3.
        rationale: A budget is mentioned here, but the only expense is a small and manageable one.
      - text: Point D in Paragraph 4.
        correct: true
        rationale: The previous sentence compares two costs, and removing every tree is the larger one.
    explanation: |
      1. *That larger bill* must follow a comparison of two costs, and *moreover* must add a second drawback of the greater one.
      2. The mention of a *budget* in the third paragraph involves money but no such comparison.
      3. The fourth paragraph ends by calling one expense *small beside the cost of removing every tree*. The new sentence adds that this cost is sudden as well as high.
