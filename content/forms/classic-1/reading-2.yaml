subject: reading
passage:
  id: classic-1-reading-passage-2
  title: Paying for Gravel
  passageType: social-science
  body: |
    > *The study described in this passage is hypothetical.*

    Ask the highway office of one hilly county how many private roads lie within its borders, and a clerk will consult a list and say thirty-five. The list omits lanes that were never named, logging tracks that have sprouted cabins, and driveways that became roads when a farm was divided. Tax maps show many of these as unbroken pasture. When a team of rural sociologists turned in at every cluster of mailboxes, they found 140, all dead ends.

    Each belongs to the households strung along it, and every spring someone must persuade them all to pay for gravel. Economists have a gloomy name for what ought to happen next: the free-rider problem. A household that keeps its money still gets to drive on the road, so each has reason to wait for the others. By this logic, private roads should be uniformly terrible. Only some of them are.

    To learn why, the team first had to tell good roads from bad. Residents were useless as judges. Those who had paid were eager to show what their neighbors' stinginess had led to, and those who had not were eager to show how little the collections accomplished, so the verdict was much the same everywhere. School buses stopped at the pavement, and neither the parcel carriers nor the power company would open their files. But the county's paramedics drove every road on practice runs, automatically logging their speed. The faster they dared to go, the better the road was taken to be.

    The researchers then tried the obvious explanations and watched them fail. Roads with wealthy residents were no better than other roads. Roads with few households were no better than roads with many, and old neighbors did no better than new ones. It made no difference whether costs were split evenly or by distance driven. Roads governed by a written maintenance agreement were actually somewhat worse than the rest, a result that puzzled the team until it looked into where the documents came from. Most had been drawn up on a lawyer's advice, after some visitor broke an axle in a pothole and sued. Blaming the agreements would be like blaming crutches for broken legs.

    What did matter was a detail the team had recorded only in order to know where to mail its questionnaires: the address of the person who collected the money. On most roads the job had fallen to someone living near the far end, who bumps over every rut and has the most to gain. But on thirty-one roads the collector lived in the first house, a few car lengths from the pavement. On those roads, about nine households in ten [settled](#q16) their bills. Elsewhere about six in ten did, and the paramedics crawled.

    The team's first thought was gratitude. The occupant of a first house takes in packages and lets the neighbors park in the yard when snow closes the hill, and it is hard to refuse two hundred dollars to such a person. If that were the explanation, though, the advantage should vanish wherever the collector was less obliging. Nine of the thirty-one, who made the same rounds each spring as the rest, had never been known to lend so much as a shovel. They were paid just as faithfully.

    Interviews suggested another account. When the request came from the far end, neighbors heard it as a plea for a personal favor, and a favor may be declined, or put off until a better month. ["It's really his driveway,"](#q17) one woman said of a road she cheerfully admitted using every day. The same request from the first house, whose owner stood to gain almost nothing, sounded like the announcement of a duty. Residents of these roads seldom spoke of helping anyone. They spoke of what the road needed, as if it were an elderly aunt to whom they were all equally related.

    The finding has its skeptics. One economist points out that most of the first-house collectors had taken over only recently. Any fresh face, he argues, can shake loose a few checks. The researchers concede that they cannot rule this out. They do note four cases in which a first-house collector had served for more than a decade; the latest pages of those ledgers were as full as the earliest. But four cases, they admit, make a thin plank to stand on.

    Meanwhile, the arrangement has a weakness that no one disputes. Collectors at the far end, however poor their results, keep at it for an average of eleven years; they cannot afford to stop. Collectors at the entrance last about three. Nothing goes wrong, as a rule. They simply get busy and, having little at stake, hand the ledger to whoever seems to care the most. [That person is easy to find. He lives at the end of the road.](#q20)
questions:
  - id: classic-1-reading-11
    conceptId: main-idea
    difficulty: 2
    stem: 'The main idea of paragraph 1 is that the county''s private roads:'
    choices:
      - text: vary more in quality than a theory predicts.
        rationale: This is the point of paragraph 2. Paragraph 1 says nothing about the roads' condition.
      - text: carry more traffic than they were built for.
        rationale: Some began as tracks or driveways, but those origins explain why they are unlisted. Traffic is not discussed.
      - text: remain private because residents prefer it.
        rationale: The roads have escaped official notice, but nothing suggests that residents arranged this.
      - text: are more common than its records indicate.
        correct: true
        rationale: The county lists thirty-five, but the researchers found 140.
    explanation: |
      1. Compare the paragraph's first and last sentences. A clerk says that there are thirty-five private roads, and the researchers find 140.
      2. Ask what the sentences between them do. Unnamed lanes, logging tracks and outdated tax maps all explain the gap.
      3. The main idea covers every sentence: the official count is far too low.
  - id: classic-1-reading-12
    conceptId: stated-details
    difficulty: 1
    stem: 'The researchers judged the quality of each road by using records from:'
    choices:
      - text: a school district.
        rationale: School buses "stopped at the pavement," so they never used the private roads.
      - text: a parcel carrier.
        rationale: The parcel carriers would not open their files.
      - text: an ambulance service.
        correct: true
        rationale: The county's paramedics logged their speed on practice runs, and faster travel was taken to mean a better road.
      - text: an electric utility.
        rationale: The power company would not open its files.
    explanation: |
      1. The problem of telling good roads from bad is raised in paragraph 3.
      2. Three possible sources are dismissed, and *But* introduces the one that worked: "the county's paramedics drove every road on practice runs, automatically logging their speed."
      3. Paramedics drive ambulances, so *an ambulance service* restates the detail in different words.
  - id: classic-1-reading-13
    conceptId: sequence-cause
    difficulty: 2
    stem: 'According to the passage, most of the written maintenance agreements came about because:'
    choices:
      - text: a lender had refused to finance a home sale.
        rationale: A lender might make such a demand, but the passage mentions only a lawyer and a visitor.
      - text: an outsider had sought payment for damage.
        correct: true
        rationale: Most were drawn up after a visitor broke an axle and sued.
      - text: an insurer had threatened to raise its rates.
        rationale: A broken axle may suggest an insurance claim, but no insurer is mentioned.
      - text: the county had made them a condition of aid.
        rationale: The county does not even list most of the roads, and the passage mentions no aid.
    explanation: |
      1. Find *written maintenance agreement* in paragraph 4 and read on to where the documents came from.
      2. Most were drawn up "after some visitor broke an axle in a pothole and sued."
      3. A visitor who sues over an axle is an outsider seeking payment for damage. Bad roads led to agreements, as broken legs lead to crutches.
  - id: classic-1-reading-14
    conceptId: inference
    difficulty: 3
    stem: 'It can reasonably be inferred that, when residents were asked about the condition of their roads:'
    choices:
      - text: those who had paid were more critical than those who had not.
        rationale: Payers were critical, but so were nonpayers, who wanted to show that the collections accomplished little.
      - text: those who had not paid were more critical than those who had.
        rationale: This assumes that payers defended their purchase. They wanted to display the results of their neighbors' stinginess.
      - text: both those who had paid and those who had not tended to approve.
        rationale: The verdict was the same everywhere, but each group had a motive to find fault with the road.
      - text: both those who had paid and those who had not tended to complain.
        correct: true
        rationale: One group blamed stingy neighbors and the other blamed useless collections, but each needed the road to look bad.
    explanation: |
      1. Paragraph 3 says that "the verdict was much the same everywhere" but does not state the verdict.
      2. Work it out for each group. Payers wanted to show "what their neighbors' stinginess had led to," so they called the road bad.
      3. Nonpayers wanted to show "how little the collections accomplished," so they called it bad too.
  - id: classic-1-reading-15
    conceptId: structure-function
    difficulty: 2
    stem: 'The main function of paragraph 6 is to cast doubt on the idea that residents:'
    choices:
      - text: pay more readily when they believe that others have paid.
        rationale: Waiting for others belongs to the free-rider problem in paragraph 2. Paragraph 6 does not test it.
      - text: pay more readily when they are asked face to face.
        rationale: All thirty-one collectors "made the same rounds," so the manner of asking is not what varies.
      - text: pay more readily when they have a kindness to return.
        correct: true
        rationale: Unhelpful collectors did equally well, which should not happen if people paid out of gratitude.
      - text: pay more readily when they can easily afford to.
        rationale: Wealth is set aside in paragraph 4. The two hundred dollars in paragraph 6 is only an example of a bill.
    explanation: |
      1. Track the paragraph's moves. It offers a "first thought," that people pay because they are grateful for the collector's help.
      2. It then makes a prediction: the advantage "should vanish" where the collector is not helpful.
      3. The advantage did not vanish, so the idea fails. Paragraph 7 confirms this by turning to "another account."
  - id: classic-1-reading-16
    conceptId: words-in-context
    difficulty: 1
    anchorId: q16
    stem: 'As it is used in paragraph 5, the highlighted word most nearly means:'
    choices:
      - text: agreed on.
        rationale: This is the sense of *settled on*, but agreeing on an amount would not buy any gravel.
      - text: paid off.
        correct: true
        rationale: To settle a bill is to hand over what is owed.
      - text: put in order.
        rationale: This is the sense in *settled her affairs*, but the households are sending money, not organizing papers.
      - text: put up with.
        rationale: This is close to *settled for*, but the sentence reports what households did, not how they felt.
    explanation: |
      1. Read the word with what follows it: nine households in ten "settled their bills."
      2. The paragraph concerns collecting money for gravel, and the next one says that certain collectors "were paid just as faithfully."
      3. A household that settles its bill has *paid off* what it owes.
  - id: classic-1-reading-17
    conceptId: inference
    difficulty: 2
    anchorId: q17
    stem: 'The highlighted remark in paragraph 7 most likely refers to a man who:'
    choices:
      - text: lives closer to the highway than the speaker does.
        rationale: The remark illustrates requests "from the far end," so the man lives farther along the road.
      - text: makes repairs without consulting his neighbors.
        rationale: Calling the road *his* means that he benefits most. The woman makes no complaint about his taking control.
      - text: has asked the speaker to contribute money.
        correct: true
        rationale: The remark shows how neighbors react to a collector who lives at the far end of the road.
      - text: has quietly been paying more than his share.
        rationale: The woman may think that he should pay more, but nothing indicates that he has done so.
    explanation: |
      1. The passage never says who is meant by *his*, so use the sentence that the quotation illustrates.
      2. That sentence says that "when the request came from the far end, neighbors heard it as a plea for a personal favor."
      3. The woman is one of those neighbors. The man is the collector who made the request, and she calls the road "his driveway" because he has the most to gain.
  - id: classic-1-reading-18
    conceptId: claims-evidence
    difficulty: 3
    stem: 'The four cases mentioned in paragraph 8 serve as evidence against the possibility that the study''s main result:'
    choices:
      - text: mistakes an effect of good roads for a cause.
        rationale: The four cases compare early payments with later ones. They do not show whether the roads were good beforehand.
      - text: is due to the personalities of certain residents.
        rationale: The "fresh face" in the objection stands for newness, not charm. Each of the four kept the same personality throughout.
      - text: fades once an arrangement is no longer new.
        correct: true
        rationale: After more than a decade, these collectors were taking in as much as they had at the start.
      - text: rests on records that were carelessly kept.
        rationale: The researchers rely on the four ledgers, but no one questions or checks their accuracy.
    explanation: |
      1. State the objection: most first-house collectors were recent, and "any fresh face" can succeed for a while.
      2. To answer it, the researchers need first-house collectors who are no longer fresh.
      3. The four had served "for more than a decade," and their latest pages were "as full as the earliest." Their success outlasted the novelty.
  - id: classic-1-reading-19
    conceptId: stated-details
    difficulty: 1
    stem: 'The researchers originally recorded the detail discussed in paragraph 5 in order to:'
    choices:
      - text: estimate household wealth.
        rationale: Wealth is one of the failed explanations in paragraph 4 and is not tied to this detail.
      - text: check a resident's hunch.
        rationale: No one predicted that the detail would matter.
      - text: send out their surveys.
        correct: true
        rationale: The team noted each collector's address "only in order to know where to mail its questionnaires."
      - text: plan their own visits.
        rationale: The team did conduct interviews, but the stated purpose of the addresses was mailing.
    explanation: |
      1. Go to the first sentence of paragraph 5. The detail is the address of the person who collected the money.
      2. The same sentence says that it was recorded "only in order to know where to mail its questionnaires."
      3. Mailing questionnaires is the same as sending out surveys.
  - id: classic-1-reading-20
    conceptId: purpose-tone
    difficulty: 3
    anchorId: q20
    stem: 'The author most likely ends with the highlighted sentences in order to suggest that, on the roads being discussed:'
    choices:
      - text: the right person for the job has been close by all along.
        rationale: The ending sounds reassuring, but collectors at the far end are the ones who get poor results.
      - text: the number of households that pay is likely to fall.
        correct: true
        rationale: The job passes from the resident best placed to collect to the one whose requests are most easily refused.
      - text: the resident who does the most gets the least thanks.
        rationale: The paragraph is about who holds the job and for how long. Gratitude is not discussed.
      - text: the job will go on changing hands every few years.
        rationale: Only collectors at the entrance quit so soon. Those at the far end stay for an average of eleven years.
    explanation: |
      1. The paragraph's first sentence announces "a weakness," so the ending should describe a problem.
      2. Collectors at the entrance soon hand the job to whoever cares most, and that person lives at the far end.
      3. Paragraph 5 showed that such collectors get only six households in ten to pay, instead of nine. The author is noting, wryly, that the better arrangement undoes itself.
