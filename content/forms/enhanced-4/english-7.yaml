subject: english
passage:
  id: enhanced-4-english-passage-7
  title: Hand Them the Whistle
  passageType: argumentative
  body: |
    Youth sports leagues across the country are running short of referees. Chief among the reasons that departing officials give for their decisions [are](#q41) the steady stream of insults from players, coaches, and parents. Leagues have responded with warning signs and codes of conduct. They should try something more direct: requiring every teenage player to referee a few games for younger children each season.

    [Referees for youth games are usually paid a modest fee.](#q42) A club with sixty teenage players, each working three games, could cover an entire season for its youngest teams and free its adult officials for harder assignments. The job is well within a teenager's abilities. A match between six-year-olds calls for little more than knowing the basic rules, keeping track of the time, and [an occasional shoelace must be tied.](#q43)

    The deeper benefit, though, would be a change in perspective. From the bench, every call looks easy. Players who pick up a whistle soon learn that [you get](#q44) one look, often from a bad angle, before they must decide. They will make mistakes, and they will know that those mistakes were honest. The next time a call goes against them, they will be slower to [contribute](#q45) it to bias.

    Their parents may gain a new outlook as well. [Many of them already spend every weekend driving from one field to another.](#q46)

    Some will argue that it is unfair to expose teenagers to the very treatment that is driving adults away. The concern is [legitimate, however it](#q47) can be addressed. Each young referee should be paired with an adult mentor who deals with the spectators. [For example,](#q48) beginners can wear a distinctive armband, as they already do in some leagues, to remind the crowd that the official is a minor.

    Most of these teenagers will put down the whistle as soon as they are allowed to, though a few may [get a huge kick out of the gig](#q49) and stay on. All of them will return to their own games knowing how the field looks from the middle.
questions:
  - id: enhanced-4-english-41
    conceptId: subject-verb-agreement
    difficulty: 3
    anchorId: q41
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The plural *are* agrees with *reasons*, which is the object of *among*.
      - text: have been
        rationale: This plural verb agrees with the surrounding plural nouns and not with the subject.
      - text: is
        correct: true
        rationale: The singular verb agrees with *stream*, the subject that follows it.
      - text: being
        rationale: This mistakes *give* for the main verb and leaves the sentence a fragment.
    explanation: |
      1. The sentence is inverted. *Reasons* follows the preposition *among*, and *officials* and *decisions* are inside a *that* clause, so none of them is the subject.
      2. Restore normal order: *The steady stream of insults is chief among the reasons.*
      3. Ignore *of insults* as well. The subject is the singular *stream*.
  - id: enhanced-4-english-42
    conceptId: introductions-conclusions
    difficulty: 3
    anchorId: q42
    stem: Which choice most effectively introduces the paragraph and fits the organization of the essay?
    choices:
      - text: No Change
        rationale: The paragraph counts games and players but never discusses pay.
      - text: The most obvious gain would be a larger supply of officials.
        correct: true
        rationale: This states the paragraph's point and prepares for *The deeper benefit* in the next paragraph.
      - text: The most important gain would be a new respect for officials.
        rationale: Respect is the subject of the next paragraph, while this one concerns numbers.
      - text: The main difficulty would be teaching teenagers so complex a job.
        rationale: The paragraph says that the job is simple and *well within a teenager's abilities*.
    explanation: |
      1. Sum up the paragraph: teenagers could cover many games, which would ease the shortage of referees.
      2. Check how the next paragraph begins. *The deeper benefit, though* implies that this one has presented a first, more apparent benefit.
      3. *The most obvious gain* sets up that contrast, and *a larger supply of officials* matches the paragraph's details.
  - id: enhanced-4-english-43
    conceptId: parallelism
    difficulty: 1
    anchorId: q43
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: A full clause does not match the two *-ing* phrases before it.
      - text: to tie an occasional shoelace.
        rationale: An infinitive does not match *knowing* and *keeping*.
      - text: tying an occasional shoelace.
        correct: true
        rationale: A third *-ing* phrase completes the list.
      - text: ties an occasional shoelace.
        rationale: This pairs with *calls* and has the match itself tying shoelaces.
    explanation: |
      1. Find the list of things that the job calls for: *knowing the basic rules*, *keeping track of the time*, and one more.
      2. The first two items begin with *-ing* forms, so the third must do the same.
      3. *Knowing*, *keeping* and *tying* all follow naturally from *little more than*.
  - id: enhanced-4-english-44
    conceptId: pronouns
    difficulty: 2
    anchorId: q44
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: This shifts to *you* in a sentence that calls the same people *Players* and *they*.
      - text: one gets
        rationale: The impersonal *one* does not match *they* later in the sentence.
      - text: they get
        correct: true
        rationale: The pronoun agrees with *Players* and matches *they must decide*.
      - text: he or she gets
        rationale: These singular pronouns cannot refer to the plural *Players*.
    explanation: |
      1. Ask who gets one look at the play. It is the *Players who pick up a whistle*.
      2. Read to the end of the sentence, where the same people are called *they*.
      3. A sentence must keep the same person and number for the same people, so this pronoun is *they* too.
  - id: enhanced-4-english-45
    conceptId: precise-wording
    difficulty: 3
    anchorId: q45
    stem: Which choice is clearest and most precise in context?
    choices:
      - text: No Change
        rationale: This resembles *attribute* but means give something or help to cause it.
      - text: subscribe
        rationale: A person can subscribe to a belief but cannot subscribe a call to anything.
      - text: ascribe
        correct: true
        rationale: To ascribe something to a cause is to regard it as resulting from that cause.
      - text: concede
        rationale: This means admit or surrender, but the players would be making an accusation.
    explanation: |
      1. Predict the meaning: players will be slower to say that a bad call was *caused by* bias.
      2. The verb must fit the pattern of assigning *it to* a cause. The familiar word is *attribute*, but it is not offered, and *contribute* only sounds like it.
      3. *Ascribe* is a synonym of *attribute* and takes the same pattern.
  - id: enhanced-4-english-46
    conceptId: stated-goal
    difficulty: 2
    anchorId: q46
    stem: Which choice best illustrates the claim made in the preceding sentence?
    choices:
      - text: No Change
        rationale: This describes what parents do now and shows no change in outlook.
      - text: A father who has heard his own child booed may hesitate to boo someone else's.
        correct: true
        rationale: This shows a parent coming to see referees differently because his child has been one.
      - text: A player who has missed a call herself may forgive the next referee who does.
        rationale: This shows a new outlook in a player and not in a parent.
      - text: A mother who has always treated officials politely will surely continue to do so.
        rationale: This parent behaves well, but her outlook is not new.
    explanation: |
      1. Find the claim: *parents* may gain *a new outlook* when their teenagers referee.
      2. An illustration must be about a parent, and it must show a change. Each wrong choice lacks one of those two things.
      3. A father who stops booing after his own child has been the target has both.
  - id: enhanced-4-english-47
    conceptId: joining-clauses
    difficulty: 2
    anchorId: q47
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: No Change
        rationale: The adverb *however* cannot join two sentences with only a comma.
      - text: legitimate, it
        rationale: A comma alone between two complete sentences creates a splice.
      - text: legitimate; although it
        rationale: An *although* clause is dependent and cannot follow a semicolon.
      - text: legitimate, but it
        correct: true
        rationale: A comma and the conjunction *but* correctly join two complete sentences.
    explanation: |
      1. *The concern is legitimate* and *it can be addressed* are both complete sentences.
      2. A comma can join them only with the help of a conjunction such as *and*, *but* or *so*.
      3. *However* has the right meaning but is an adverb and would need a semicolon before it. *But* has both the meaning and the grammar.
  - id: enhanced-4-english-48
    conceptId: transitions
    difficulty: 3
    anchorId: q48
    stem: Which transition word or phrase is most logical in context?
    choices:
      - text: No Change
        rationale: An armband is one way to address the concern, but it is not an example of mentoring, the subject just before it.
      - text: Instead,
        rationale: This would withdraw the mentors that the writer has just recommended.
      - text: That is,
        rationale: The armband is a separate measure and not a restatement of the first.
      - text: In addition,
        correct: true
        rationale: The armband is a second safeguard, to be used along with the mentor.
    explanation: |
      1. Outline the paragraph: a concern *can be addressed*, first with a mentor and then with an armband.
      2. A transition links a sentence to the one directly before it. *For example* could have introduced the mentor, but the armband does not illustrate what a mentor does.
      3. The two measures are equal items in a list, so the second needs a word of addition.
  - id: enhanced-4-english-49
    conceptId: style-tone
    difficulty: 1
    anchorId: q49
    stem: Which choice most effectively maintains the essay's tone?
    choices:
      - text: No Change
        rationale: Both *a huge kick* and *gig* are more casual than the rest of the essay.
      - text: think the whole deal is awesome
        rationale: This is conversational slang.
      - text: find that they enjoy the work
        correct: true
        rationale: The straightforward wording matches the essay's voice.
      - text: derive rapture from their adjudications
        rationale: This is comically inflated beside the essay's plain language.
    explanation: |
      1. Listen to the nearby sentences: *The concern is legitimate*, *will return to their own games*. The writer uses standard, unshowy English.
      2. The subject is teenagers and sports, but the essay never slips into slang, and it never strains to impress.
      3. *Find that they enjoy the work* keeps to that middle level.
  - id: enhanced-4-english-50
    conceptId: adding-deleting
    difficulty: 2
    stem: 'If the writer were to delete Paragraph 5, the essay would primarily lose:'
    choices:
      - text: its only explanation of why adult referees have been leaving youth sports.
        rationale: The first paragraph already explains that they leave because of insults.
      - text: its response to a likely objection to the writer's proposal.
        correct: true
        rationale: The paragraph raises the worry about exposing teenagers to abuse and offers two safeguards.
      - text: its evidence that some leagues already require players to referee.
        rationale: The paragraph says only that some leagues use armbands.
      - text: its admission that teenagers lack the skill to referee on their own.
        rationale: The mentor is there to handle spectators and not to help with calls.
    explanation: |
      1. Identify the paragraph's job from its opening words. *Some will argue* introduces an opposing view.
      2. The rest of the paragraph answers that view with mentors and armbands.
      3. No other paragraph considers an argument against the plan, so the essay would lose its reply to critics.
