id: writing
name: Writing
subject: english
order: 11
cards:
  # Concision
  - id: writing-001
    front:
      text: |
        Two choices are both grammatical and clear, and they say the same thing. Which does the ACT prefer?
    back:
      text: |
        ## The shorter one

        Extra words must add meaning. Check grammar and clarity first, and then let length decide.
  - id: writing-002
    front:
      text: |
        Cut two words.

        "The annual chili contest is held in October every year."
    back:
      text: |
        ## Cut "every year"

        *Annual* already says it. The word that makes a phrase redundant is often far from the underline, so read the whole sentence.
  - id: writing-003
    front:
      text: |
        Cut the redundant word.

        "After the update failed, the phone reverted back to its factory settings."
    back:
      text: |
        ## Cut "back"

        *Revert* means "go back." Watch for verbs that already contain the word after them, as in "combine together."
  - id: writing-004
    front:
      text: |
        Replace five words with one.

        "Practice ended early due to the fact that lightning was near."
    back:
      text: |
        ## because

        *Due to the fact that* and *for the reason that* are long ways to say *because*.
  - id: writing-005
    front:
      text: |
        Name the flaw.

        "The directions were brief, short, and concise."
    back:
      text: |
        ## Redundancy

        Three synonyms say no more than one does. Each item in a pair or list must add a new idea.
  - id: writing-006
    front:
      text: |
        Rewrite in the active voice.

        "The bus was missed by us."
    back:
      text: |
        ## We missed the bus.

        Make the doer the subject. The passive voice is grammatical, but the active is usually shorter and clearer.
  - id: writing-007
    front:
      text: |
        Cut one word.

        "The repair might possibly take a week."
    back:
      text: |
        ## Cut "possibly"

        *Might* already expresses doubt. One word of uncertainty is enough.
  - id: writing-008
    front:
      text: |
        One choice is "DELETE the underlined portion." What should you try first?
    back:
      text: |
        ## Read without those words

        If the sentence stays grammatical and loses nothing it needs, delete them. If it breaks or becomes unclear, compare the other choices.
  # Style and tone
  - id: writing-009
    front:
      text: |
        Which phrase breaks the tone?

        "Engineers inspected the dam and documented a bunch of structural defects."
    back:
      text: |
        ## a bunch of

        It is too casual beside *inspected* and *documented*. *Numerous* or *several* would match the rest of the sentence.
  - id: writing-010
    front:
      text: |
        "Ate" or "partook of"?

        "We kicked off our sneakers, flopped on the couch, and ____ cold pizza."
    back:
      text: |
        ## ate

        A choice can be too formal. Match the voice of the passage, which here is relaxed and plain.
  - id: writing-011
    front:
      text: |
        Which word is too vague?

        "The divers recovered coins, a compass, and stuff from the captain's cabin."
    back:
      text: |
        ## stuff

        *Stuff* and *things* make the reader guess. A precise noun, such as *dishes*, is better even if it takes more space.
  - id: writing-012
    front:
      text: |
        Which verb keeps the image going: sailed, galloped or blossomed?

        "Her idea took root, grew, and finally ____."
    back:
      text: |
        ## blossomed

        *Took root* and *grew* compare the idea to a plant. Switching to a ship or a horse would mix the metaphor.
  # Transitions
  - id: writing-013
    front:
      text: |
        Before you look at the choices in a transition question, what should you decide?
    back:
      text: |
        ## How the two ideas relate

        Read the sentences on both sides without the transition. Name the link yourself: contrast, result, example, addition or time.
  - id: writing-014
    front:
      text: |
        However, therefore or likewise?

        "Most spiders live alone. A few species, ____, build shared webs."
    back:
      text: |
        ## however

        The second sentence gives an exception to the first, so it needs a contrast word.
  - id: writing-015
    front:
      text: |
        Nevertheless, consequently or similarly?

        "The freezer lost power. ____, the ice cream melted."
    back:
      text: |
        ## Consequently

        The first event caused the second. *Consequently*, *therefore*, *thus* and *as a result* all introduce an effect.
  - id: writing-016
    front:
      text: |
        Instead, in conclusion or for instance?

        "Some animals use tools. ____, sea otters crack shells with rocks."
    back:
      text: |
        ## For instance

        The writer moves from a general claim to one specific case of it.
  - id: writing-017
    front:
      text: |
        Moreover, for example or thus?

        "The apartment is cheap. ____, it is close to campus."
    back:
      text: |
        ## Moreover

        The location is a second, separate advantage. *Moreover*, *furthermore* and *in addition* add a point on the same side.
  - id: writing-018
    front:
      text: |
        Accordingly, nevertheless or likewise?

        "Her ankle throbbed with every step. ____, she finished the race."
    back:
      text: |
        ## Nevertheless

        *Nevertheless*, *still* and *even so* mean "in spite of that." The outcome goes against what you would expect.
  - id: writing-019
    front:
      text: |
        Besides, similarly or instead?

        "He did not throw the broken chair away. ____, he repaired it."
    back:
      text: |
        ## Instead

        *Instead* introduces what happened in place of something else. It often follows a sentence with *not*.
  - id: writing-020
    front:
      text: |
        Similarly, as a result or in contrast?

        "Bats find prey by listening for echoes. ____, dolphins use echoes to locate fish."
    back:
      text: |
        ## Similarly

        Two different subjects share a trait, and neither causes the other. *Likewise* does the same job.
  - id: writing-021
    front:
      text: |
        Even so, in fact or meanwhile?

        "The show was popular. ____, it sold out in four minutes."
    back:
      text: |
        ## In fact

        *In fact* and *indeed* introduce a stronger or more striking version of the point just made.
  - id: writing-022
    front:
      text: |
        Therefore, likewise or otherwise?

        "Keep the clay covered. ____, it will dry out."
    back:
      text: |
        ## Otherwise

        *Otherwise* means "if not." It introduces what will happen if the advice is ignored.
  - id: writing-023
    front:
      text: |
        Meanwhile, for example or in short?

        "Dad searched the attic. ____, I was hunting through the garage."
    back:
      text: |
        ## Meanwhile

        *Meanwhile* connects two things that happen at the same time.
  - id: writing-024
    front:
      text: |
        Previously or subsequently?

        "She finished the novel in 2011. It was ____ made into a film."
    back:
      text: |
        ## subsequently

        *Subsequently* means "afterward." Unlike *consequently*, it shows order in time without claiming a cause.
  - id: writing-025
    front:
      text: |
        In addition, in other words or by contrast?

        "The species is nocturnal. ____, it is active at night."
    back:
      text: |
        ## In other words

        The second sentence adds no new fact. It restates the first more plainly.
  - id: writing-026
    front:
      text: |
        Granted, hence or finally?

        "Trains are the best way to travel. ____, they can be slow, but the views are worth it."
    back:
      text: |
        ## Granted

        *Granted*, *admittedly* and *of course* concede a point before the writer returns to the main claim.
  - id: writing-027
    front:
      text: |
        The choices are "Therefore," "Thus," "As a result" and "However." Which is almost certainly right?
    back:
      text: |
        ## However

        The other three mean the same thing, and they cannot all be correct. Rule out interchangeable transitions, then confirm in the passage.
  - id: writing-028
    front:
      text: |
        Keep "Therefore," change it to "However" or delete it?

        "My neighbor owns a parrot. Therefore, its name is Biscuit."
    back:
      text: |
        ## Delete it

        The second sentence simply continues, with no contrast or result. A transition that signals a false link is worse than none.
  - id: writing-029
    front:
      text: |
        One paragraph covers a singer's training. The next covers her first tour. What should a transition sentence between them mention?
    back:
      text: |
        ## Both topics

        A paragraph transition looks back and then ahead: "After six years of lessons, she was ready for the road."
  # Adding and deleting
  - id: writing-030
    front:
      text: |
        A proposed sentence is true, new and interesting. What else must it be before you add it?
    back:
      text: |
        ## Relevant to the paragraph

        Sum up the paragraph in a few words. Add the sentence only if it supports or clarifies that point.
  - id: writing-031
    front:
      text: |
        A paragraph explains how maple sap becomes syrup. Add this sentence?

        "Maple wood is often used for bowling pins."
    back:
      text: |
        ## No: it is off topic

        Sharing the word *maple* is not enough. The paragraph's focus is making syrup, and this sentence interrupts it.
  - id: writing-032
    front:
      text: |
        An essay for general readers keeps using the unexplained term "selvage." Add this sentence?

        "A selvage is a fabric's finished edge."
    back:
      text: |
        ## Yes: it defines a key term

        An addition belongs when readers need it in order to follow the rest of the essay.
  - id: writing-033
    front:
      text: |
        You have decided that a sentence should be deleted, but two choices say "Deleted, because . . ." What separates them?
    back:
      text: |
        ## Whether the reason is true

        Check each reason against the passage. If one says the sentence repeats information, you must be able to find the repetition.
  - id: writing-034
    front:
      text: |
        What is lost if "no bigger than a grain of rice" is deleted?

        "The tag, no bigger than a grain of rice, tracks the fish."
    back:
      text: |
        ## A sense of the tag's size

        For "would primarily lose" questions, describe the job of the deleted words only, not that of the whole sentence.
  - id: writing-035
    front:
      text: |
        What goes wrong if the first sentence is deleted?

        "The crew dug three trenches. These channels carried the water away."
    back:
      text: |
        ## "These channels" is unclear

        Before you delete a sentence, read the next one. It may point back to something that only the deleted sentence names.
  # Stated goals
  - id: writing-036
    front:
      text: |
        A question begins, "Given that all the choices are true, which one best . . ." What decides the answer?
    back:
      text: |
        ## The goal in the question

        Every choice is accurate and usually grammatical. Pick the one that does exactly what is asked, even if it is the longest.
  - id: writing-037
    front:
      text: |
        Which best shows that a market was crowded?

        Shoppers "came from nearby towns" or "stood elbow to elbow"
    back:
      text: |
        ## stood elbow to elbow

        The right detail shows the quality directly. Shoppers could come from nearby towns and still be few.
  - id: writing-038
    front:
      text: |
        Which is more specific?

        The pumpkin weighed "412 pounds" or "a truly astonishing amount"
    back:
      text: |
        ## 412 pounds

        Specific means something you could measure, name or picture. Strong adjectives add emphasis but no information.
  - id: writing-039
    front:
      text: |
        Which conveys both sound and movement?

        The cart "rolled downhill," "creaked loudly" or "rattled downhill"
    back:
      text: |
        ## rattled downhill

        When a goal has two parts, the answer must meet both. The tempting wrong choices meet only one.
  - id: writing-040
    front:
      text: |
        Which best supports the claim that tutoring improved grades?

        "Test averages rose" or "Students enjoyed the sessions"
    back:
      text: |
        ## Test averages rose

        Support must match the exact claim. Enjoyment is a good result, but it says nothing about grades.
  # Sentence and paragraph order
  - id: writing-041
    front:
      text: |
        What must come just before this sentence?

        "This mixture is then poured into molds."
    back:
      text: |
        ## A sentence about the mixture

        *This*, *these* and *such* point backward. Place the sentence directly after the one that names what they point to.
  - id: writing-042
    front:
      text: |
        Which sentence comes first?

        "The letter had no stamp." or "A letter lay on the mat."
    back:
      text: |
        ## A letter lay on the mat.

        *A* introduces something new. *The* refers to something the reader has already met.
  - id: writing-043
    front:
      text: |
        Which mention comes earlier in an essay?

        "biologist Rachel Carson" or "Carson"
    back:
      text: |
        ## biologist Rachel Carson

        Writers introduce a person with a full name and description. Later sentences use the last name or a pronoun.
  - id: writing-044
    front:
      text: |
        Put these in order.

        [1] Once dry, it is painted. [2] The mask is shaped from wet paper. [3] It then sits overnight to dry.
    back:
      text: |
        ## 2, 3, 1

        A process follows time order. *Then* needs an earlier step, and *once dry* must follow the drying.
  - id: writing-045
    front:
      text: |
        Where does "Neither one fit" belong?

        "I found two keys. [A] I tried them in the lock. [B] So I called a locksmith. [C]"
    back:
      text: |
        ## Point B

        A well-placed sentence connects on both sides. This one reports the result of trying the keys and gives the reason for the call.
  - id: writing-046
    front:
      text: |
        A writer wants to split one long paragraph in two. Where should the break go?
    back:
      text: |
        ## Where the focus shifts

        Start the new paragraph with the first sentence about the new topic, time or place. Keep each example with the claim it supports.
  # Introductions, conclusions and purpose
  - id: writing-047
    front:
      text: |
        You are asked for the best opening sentence of a paragraph. What should you read before choosing?
    back:
      text: |
        ## The rest of the paragraph

        An introduction must fit what follows it. You cannot judge that until you know what the paragraph says.
  - id: writing-048
    front:
      text: |
        A paragraph covers bamboo in floors, fabric and food. What is wrong with this topic sentence?

        "Bamboo makes durable flooring."
    back:
      text: |
        ## It is too narrow

        A topic sentence covers the whole paragraph: "Bamboo has a surprising range of uses."
  - id: writing-049
    front:
      text: |
        An essay describes learning to swim. What is wrong with this last sentence?

        "Tennis is also good exercise."
    back:
      text: |
        ## It opens a new topic

        A conclusion completes the idea that the essay developed. It should not raise a subject that needs its own paragraph.
  - id: writing-050
    front:
      text: |
        A question asks for an ending that "refers back to the opening." What should you look for in the first paragraph?
    back:
      text: |
        ## An image or phrase to echo

        Reread it instead of trusting your memory. The right ending picks up something specific from that paragraph.
  - id: writing-051
    front:
      text: |
        An essay describes one family's diner. Would it meet the goal of tracing the history of American restaurants?
    back:
      text: |
        ## No: the goal is too broad

        Purpose questions test scope. An essay about a single example does not survey a whole field.
  - id: writing-052
    front:
      text: |
        An essay neutrally explains how wind turbines work. Would it meet the goal of persuading towns to build them?
    back:
      text: |
        ## No: it only informs

        Check the goal's verb as well as its topic. To persuade, an essay must take a side and give reasons.
  # Optional essay
  - id: writing-053
    front:
      text: |
        With standard timing, how long do you have for the optional ACT essay?
    back:
      text: |
        ## 40 minutes

        One workable split is 8 minutes to plan, 28 to write and 4 to proofread.
  - id: writing-054
    front:
      text: |
        The ACT essay prompt offers three perspectives. How many other perspectives must you relate to your own?
    back:
      text: |
        ## At least one

        State your own view and analyze how it relates to at least one other. You do not have to discuss all three.
  - id: writing-055
    front:
      text: |
        Does the optional essay count toward your ACT Composite score?
    back:
      text: |
        ## No

        The essay gets its own score, from 2 to 12. It changes neither your Composite nor your English score.
  - id: writing-056
    front:
      text: |
        The essay is scored in four areas. Three are "Ideas and Analysis," "Organization" and "Language Use and Conventions." What is the other?
    back:
      text: |
        ## Development and Support

        This area rewards reasons and examples that are fully explained. One developed example does more than three that are only named.
  - id: writing-057
    front:
      text: |
        What does this thesis lack?

        "People have many different opinions about homework."
    back:
      text: |
        ## A position

        A thesis makes a claim that someone could dispute: "Schools should limit homework because rested students learn more."
  - id: writing-058
    front:
      text: |
        Your body paragraph states a claim and gives an example. What must come next?
    back:
      text: |
        ## Your reasoning

        Explain how the example supports the claim and why that matters to your thesis. Do not leave the link to the reader.
  - id: writing-059
    front:
      text: |
        In an essay that favors free buses, what is this sentence called?

        "Critics argue that the city cannot afford to lose the fares."
    back:
      text: |
        ## A counterargument

        It states an objection to the writer's position. Raising a strong objection fairly shows that you understand the whole issue.
  - id: writing-060
    front:
      text: |
        Your essay has just presented the other side's best objection. What should follow?
    back:
      text: |
        ## A rebuttal

        Grant whatever is true in the objection, then show why your position still holds. An unanswered objection weakens your case.
  - id: writing-061
    front:
      text: |
        Which word makes this claim hardest to defend?

        "Competition always improves performance."
    back:
      text: |
        ## always

        One exception defeats an absolute claim. Qualify it by saying when it holds: "Competition improves performance when rivals are evenly matched."
  - id: writing-062
    front:
      text: |
        Besides restating your position, what should your essay's conclusion tell the reader?
    back:
      text: |
        ## Why it matters

        Name what follows if you are right: who is affected, or what is gained or lost. Do not start a new argument.
