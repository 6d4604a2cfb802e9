subject: reading
passage:
  id: drill-reading-structure-function-1
  title: The Friday Envelope
  passageType: social-science
  body: |
    > *Savings circles are real. The laundry and its workers are fictional.*

    Mrs. Quiambao has never been late, and she does not quite believe in other people's traffic. She irons her dollar bills. In twenty years at the laundry of a downtown hotel, she has corrected the arithmetic of four managers and sat up all night with at least as many sick coworkers, scolding the whole time. People are a little afraid of her, and they give her their spare keys.

    Every Friday she collects fifty dollars from each of twelve workers, herself included, and hands the whole envelope to one of them. The turn rotates until everyone has had it. [The pressers are farmers' daughters from Mexico, raised on the *tanda*; the folders learned the *susu* as market traders in Ghana; Mrs. Quiambao ran her first *paluwagan* as a schoolteacher in the Philippines.](#q2) They have come by very different roads to the same basement.

    Economists call such a circle a rotating savings and credit association, and it has its hazards. One is that a woman may find herself carrying six hundred dollars onto a late bus. The members have thought of that. [There is a bank directly across the street.](#q4) Whoever has the envelope is walked there at the end of the shift, a coworker on each side, and in nine years not a dollar has gone astray.

    The money seldom stays there long. Fifty dollars a week would melt away unnoticed, but six hundred at once can accomplish something, and it often does so in a household thousands of miles away. ["My last turn is the roof over my father,"](#q3) one presser explains, "and my next is a year of school for my niece."

    Lately, several companies have built phone apps that organize such circles among strangers. Mrs. Quiambao's daughter uses one, and every payment has arrived on time. But she knows the other members only as initials. Nobody asked what she was saving for, and when her turn came, nobody demanded to see a picture of the sofa. The app has copied the arithmetic exactly and left out the company.

    This Friday, as always, Mrs. Quiambao wipes the lint off the top of a dryer, counts the bills twice, and seals the flap. Then she announces that she has been thinking. In January there will be a second envelope, which no one will take home. The owner of a coin laundry on her street is getting old, and in four years, by her arithmetic, the twelve of them can make him an offer.
questions:
  - id: drill-reading-structure-function-1-01
    conceptId: structure-function
    difficulty: 1
    stem: 'The main function of paragraph 1 is to:'
    choices:
      - text: pose a question that the passage goes on to answer.
        rationale: The paragraph raises no question or puzzle. It describes a person.
      - text: recount how a custom first got started.
        rationale: The paragraph covers twenty years but never mentions the circle or its beginning.
      - text: describe the workplace where a group meets.
        rationale: The laundry is named, but nothing is said about what it is like.
      - text: portray the personality of a group's leader.
        correct: true
        rationale: 'Every sentence shows a trait of the woman who runs the circle: she is punctual, exact, stern, and trusted.'
    explanation: |
      1. Sum up what the paragraph says: Mrs. Quiambao is never late, corrects managers, nurses coworkers, and is trusted with keys.
      2. Then ask what that does for the reader. It shows what kind of person she is before you see her handling everyone's money.
      3. In a function question, check each choice's whole description against the paragraph.
  - id: drill-reading-structure-function-1-02
    conceptId: structure-function
    difficulty: 1
    anchorId: q2
    stem: 'Within paragraph 2, the highlighted sentence mainly serves to:'
    choices:
      - text: trace the route by which a practice spread.
        rationale: Three countries are named, but the author never says that the practice traveled from one to another.
      - text: compare the rules of three forms of a practice.
        rationale: The sentence gives three names for the practice but describes no rules.
      - text: sketch the earlier lives of a group's members.
        correct: true
        rationale: The sentence tells where the workers came from and what they were before they joined the laundry.
      - text: explain the source of a misunderstanding.
        rationale: The workers know different words for the circle, but no confusion results.
    explanation: |
      1. Notice what each part of the sentence supplies: farmers' daughters from Mexico, market traders in Ghana, a schoolteacher in the Philippines.
      2. Read the next sentence for the point. The workers "have come by very different roads to the same basement."
      3. The highlighted sentence describes those roads, which are the members' backgrounds.
  - id: drill-reading-structure-function-1-03
    conceptId: structure-function
    difficulty: 1
    anchorId: q3
    stem: 'The quotation in paragraph 4 is included mainly to illustrate the point that the arrangement:'
    choices:
      - text: makes members ashamed to miss a payment.
        rationale: The quotation concerns how the money is spent and says nothing about missing a week.
      - text: helps members provide for their relatives.
        correct: true
        rationale: The presser's turns pay for her father's roof and her niece's schooling.
      - text: gives members a reason to know one another.
        rationale: Companionship comes up in paragraph 5. The people in the quotation are outside the circle.
      - text: can be adjusted to meet an emergency.
        rationale: A roof may sound urgent, but the presser takes her turns as they come.
    explanation: |
      1. A quotation usually illustrates the claim just before it, so read that sentence.
      2. It says that the money often accomplishes something "in a household thousands of miles away."
      3. Check the match. The presser names two such uses, one for her father and one for her niece.
  - id: drill-reading-structure-function-1-04
    conceptId: structure-function
    difficulty: 2
    anchorId: q4
    stem: 'The author includes the highlighted sentence in paragraph 3 primarily to:'
    choices:
      - text: explain how the workers guard against a risk.
        correct: true
        rationale: A nearby bank lets a member deposit the cash instead of carrying it onto a late bus.
      - text: suggest that the workers have been overlooked.
        rationale: The bank has not shut the workers out. One of them uses it every Friday.
      - text: establish that the workers have another option.
        rationale: A bank could replace the circle, but the paragraph presents it as a step in the circle's routine.
      - text: introduce an estimate of what the workers give up.
        rationale: The paragraph never mentions interest or any other cost of belonging to the circle.
    explanation: |
      1. A plain fact gets its purpose from the sentences around it.
      2. Before it comes a hazard, carrying six hundred dollars at night, and "The members have thought of that."
      3. After it, the member is walked to the bank, and "not a dollar has gone astray." The sentence begins the solution to the problem.
  - id: drill-reading-structure-function-1-05
    conceptId: structure-function
    difficulty: 2
    stem: 'In relation to the paragraphs before it, paragraph 5 mainly serves to:'
    choices:
      - text: show what is lost when a custom is imitated.
        correct: true
        rationale: The app "has copied the arithmetic exactly and left out the company."
      - text: extend the discussion to a promising development.
        rationale: The apps are new and reliable, but everything after *But* describes a shortcoming.
      - text: concede that an arrangement sometimes fails.
        rationale: No circle collapses. In the daughter's, "every payment has arrived on time."
      - text: place a local custom within a longer history.
        rationale: The paragraph turns to something recent and says nothing about the custom's past.
    explanation: |
      1. Note the transition. *Lately* moves the passage from one laundry to phone apps that copy its kind of circle.
      2. Find the turn. The payments arrive, *but* the members are only initials, and nobody takes an interest in anyone else.
      3. The last sentence states the paragraph's job: to show what the copy has "left out."
  - id: drill-reading-structure-function-1-06
    conceptId: structure-function
    difficulty: 2
    stem: Which choice best describes the shift that occurs within the last paragraph?
    choices:
      - text: From a present scene to an early memory
        rationale: The paragraph does leave the present, but it moves forward to January and beyond.
      - text: From one member's view to another's doubts
        rationale: Only Mrs. Quiambao speaks, and no one objects.
      - text: From a familiar routine to a new proposal
        correct: true
        rationale: Mrs. Quiambao counts the money "as always" and then announces a second envelope.
      - text: From a small mishap to its quick solution
        rationale: Wiping off lint and counting twice are her habits. Nothing has gone wrong.
    explanation: |
      1. Find the word that divides the paragraph. Here it is *Then*.
      2. Label each part. Before it, Mrs. Quiambao does what she does every Friday, "as always." After it, she describes a plan to save for a coin laundry.
      3. Choose the description in which both halves match your labels.
