subject: reading
passage:
  id: classic-1-reading-passage-2
  title: Paying for Gravel
  passageType: social-science
  body: |
    > *The study described in this passage is hypothetical.*

    Turn off a county highway almost anywhere in rural America and you may find yourself on a road that no government maintains. It belongs to the six or ten or twenty households strung along it, and every spring, when the thaw has turned it to ruts, someone must persuade them all to pay for gravel. Economists have a gloomy name for what ought to happen next: the free-rider problem. A household that keeps its money still gets to drive on the road, so each has reason to wait for the others. By this logic, private roads should be uniformly terrible. In fact, only some of them are.

    To learn why, a team of rural sociologists examined 140 dead-end private roads in a single hilly county. Their first difficulty was deciding what counted as a good road. Residents were useless as judges. Those who had paid for repairs liked to think the money had been well spent, and those who had not paid liked to think no repairs were needed, so the verdict was much the same everywhere. The team finally turned to a propane company, whose trucks visited every road in the study and automatically logged their own speed. The faster a driver dared to go, the better the road was taken to be.

    The researchers then tried the obvious explanations and watched them fail. Roads with wealthy residents were no better than other roads. Roads with few households were no better than roads with many, and old neighbors did no better than new ones. It made no difference whether costs were split evenly or by distance driven. Roads governed by a written maintenance agreement were actually somewhat worse than the rest, a result that puzzled the team until it looked into where the documents came from. Most had been drawn up at the insistence of a lender who, having seen the potholes, would not otherwise approve a buyer's mortgage. Blaming the agreements would be like blaming crutches for broken legs.

    What did matter was a detail the team had recorded only in order to know where to mail its questionnaires: the address of the person who collected the money. On most roads the job had fallen to someone living near the far end, who bumps over every rut and has the most to gain. But on thirty-one roads the collector lived in the first house, a few car lengths from the pavement. On those roads, about nine households in ten paid their share. Elsewhere about six in ten did, and the propane trucks crawled.

    The team's first thought was embarrassment. Everyone on a dead-end road must pass the first house, and it is disagreeable to wave each morning to a person to whom one owes two hundred dollars. If that were the explanation, though, the advantage should vanish wherever the collector was not there to be waved at. Nine of the thirty-one spent most of the year elsewhere and sent their requests by mail. They were paid just as [faithfully](#q16) as the other twenty-two.

    Interviews suggested another account. When the request came from the far end, neighbors heard it as a plea for a personal favor, and a favor may be declined, or put off until a better month. ["It's really his driveway,"](#q17) one woman said of a road she cheerfully admitted using every day. The same request from the first house, whose owner stood to gain almost nothing, sounded like the announcement of a duty. Residents of these roads seldom spoke of helping anyone. They spoke of what the road needed, as if it were an elderly aunt to whom they were all equally related.

    The finding has its skeptics. One economist who reviewed the study points out that nobody assigned the collectors to their posts. A person who volunteers to raise money for a road she barely uses, he argues, is probably unusual in other ways—more energetic, better liked—and might succeed from any address. The researchers concede that they cannot rule this out. They do note four cases in which a collector moved from one house to another on the same road and kept the job; payments rose or fell just as their account would predict. But four cases, they admit, make a thin plank to stand on.

    Meanwhile, the arrangement has a weakness that no one disputes. Collectors at the far end, however poor their results, keep at it for an average of eleven years; they cannot afford to stop. Collectors at the entrance last about three. Nothing goes wrong, as a rule. They simply get busy and, having little at stake, hand the ledger to whoever seems to care the most. [That person is easy to find. He lives at the end of the road.](#q20)
questions:
  - id: classic-1-reading-11
    conceptId: main-idea
    difficulty: 2
    stem: 'The central finding of the study is that a private road tends to be better maintained when:'
    choices:
      - text: its costs are split evenly instead of according to use.
        rationale: Paragraph 3 says that the way costs were split made no difference.
      - text: its newer residents outnumber its longtime ones.
        rationale: Paragraph 3 says that old neighbors did no better than new ones, which does not mean that they did worse.
      - text: its residents can easily tell who has and has not paid.
        rationale: The study never examines whether payments are public, and it rejects embarrassment as the explanation.
      - text: its funds are raised by someone who drives little of it.
        correct: true
        rationale: Payment was highest where the collector lived in the first house, a few car lengths from the pavement.
    explanation: |
      1. Paragraph 3 lists explanations that failed. The main finding arrives with "What did matter" in paragraph 4.
      2. Where the collector lived in the first house, nine households in ten paid, compared with six in ten elsewhere.
      3. That collector "barely uses" the road, as paragraph 7 puts it, and the rest of the passage explores why this helps.
  - id: classic-1-reading-12
    conceptId: stated-details
    difficulty: 1
    stem: 'The researchers judged the quality of each road by using:'
    choices:
      - text: repair bills from a local tire shop.
        rationale: The passage mentions repairs to roads but never repairs to vehicles.
      - text: ratings given by rural mail carriers.
        rationale: Mail appears only as the way that questionnaires and requests were sent.
      - text: speed records from a fuel company.
        correct: true
        rationale: A propane company's trucks logged their speed, and faster travel was taken to mean a better road.
      - text: sales receipts from a gravel pit.
        rationale: Residents buy gravel, but the team did not measure their purchases.
    explanation: |
      1. The problem of "what counted as a good road" is raised in paragraph 2.
      2. The team "finally turned to a propane company," whose trucks "automatically logged their own speed."
      3. Propane is a fuel, so *speed records from a fuel company* restates the detail in different words.
  - id: classic-1-reading-13
    conceptId: sequence-cause
    difficulty: 2
    stem: 'According to the passage, most of the written maintenance agreements came about because:'
    choices:
      - text: neighbors had quarreled over an unpaid bill.
        rationale: Some households do not pay, but the passage traces no agreement to a quarrel.
      - text: an outside party was troubled by a road's condition.
        correct: true
        rationale: A lender who had seen the potholes insisted on an agreement before approving a mortgage.
      - text: a longtime organizer had retired or moved away.
        rationale: Collectors do give up the job in paragraph 8, but this is never linked to the agreements.
      - text: new buyers wanted to know what their share would be.
        rationale: Buyers are mentioned, but the demand came from their lenders.
    explanation: |
      1. Find *written maintenance agreement* in paragraph 3 and read on to where the documents came from.
      2. Most were drawn up "at the insistence of a lender who, having seen the potholes," would not otherwise approve a mortgage.
      3. The lender is an outside party, and the potholes came first. Bad roads led to agreements, as broken legs lead to crutches.
  - id: classic-1-reading-14
    conceptId: inference
    difficulty: 3
    stem: 'It can reasonably be inferred that, when residents were asked about the condition of their roads:'
    choices:
      - text: those who had paid were more critical than those who had not.
        rationale: Those who had paid wanted to believe that the money was well spent, so they were not critical.
      - text: those who had not paid were more critical than those who had.
        rationale: Those who had not paid wanted to believe that no repairs were needed, so they were not critical either.
      - text: both those who had paid and those who had not tended to complain.
        rationale: The verdict was the same everywhere, but each group had a motive to praise the road.
      - text: both those who had paid and those who had not tended to approve.
        correct: true
        rationale: Money well spent and no repairs needed both amount to saying that the road is fine.
    explanation: |
      1. Paragraph 2 says that "the verdict was much the same everywhere" but does not state the verdict.
      2. Work it out for each group. Payers liked to think that "the money had been well spent," so they called the road good.
      3. Nonpayers liked to think that "no repairs were needed," so they called it good too.
  - id: classic-1-reading-15
    conceptId: structure-function
    difficulty: 2
    stem: 'The main function of paragraph 5 is to:'
    choices:
      - text: identify the social pressure that accounts for a result.
        rationale: The paragraph begins with embarrassment, but its evidence shows that embarrassment is not the cause.
      - text: describe a group of roads that broke the general pattern.
        rationale: The nine roads with absent collectors followed the pattern, since their payments were just as high.
      - text: give the grounds for setting one explanation aside.
        correct: true
        rationale: Absent collectors did equally well, which should not happen if embarrassment explained the result.
      - text: show the strain that debts place on neighbors.
        rationale: The awkward morning wave is part of a hypothesis and not a finding about neighbors.
    explanation: |
      1. Track the paragraph's moves. It offers a "first thought," that people pay to avoid embarrassment.
      2. It then makes a prediction: the advantage "should vanish" where the collector is away.
      3. The advantage did not vanish, so the idea fails. Paragraph 6 confirms this by turning to "another account."
  - id: classic-1-reading-16
    conceptId: words-in-context
    difficulty: 1
    anchorId: q16
    stem: 'As it is used in paragraph 5, the highlighted word most nearly means:'
    choices:
      - text: literally.
        rationale: A text can be translated faithfully in this sense, but a bill is not paid that way.
      - text: reliably.
        correct: true
        rationale: The point is that households paid absent collectors as dependably as they paid the others.
      - text: trustingly.
        rationale: This draws on *faith* as trust, but the comparison concerns whether people paid and not what they believed.
      - text: warmly.
        rationale: This suggests a faithful friend's affection, which the payment figures do not measure.
    explanation: |
      1. Ask what is being compared: how well two groups of collectors were paid.
      2. Paragraph 4 measures that by the number of households that paid their share, about nine in ten.
      3. To be paid "just as faithfully" is therefore to be paid just as regularly, or *reliably*.
  - id: classic-1-reading-17
    conceptId: inference
    difficulty: 2
    anchorId: q17
    stem: 'The woman whose remark is highlighted in paragraph 6 most likely believes that:'
    choices:
      - text: she uses the road too rarely to owe a full share.
        rationale: She cheerfully admits to using the road every day.
      - text: the road has a claim on every household equally.
        rationale: This is the attitude on roads with a collector in the first house. She illustrates the other kind.
      - text: paying for the road is a kindness she may withhold.
        correct: true
        rationale: She illustrates neighbors who hear the request as a personal favor, which "may be declined."
      - text: a neighbor has been making decisions without asking her.
        rationale: Calling the road *his* means that he benefits most. She makes no complaint about his taking control.
    explanation: |
      1. A quotation usually illustrates the sentence before it.
      2. That sentence says that a request from the far end sounds like "a plea for a personal favor, and a favor may be declined."
      3. By calling a shared road "his driveway," the woman treats the repairs as his concern, so anything she pays is optional help.
  - id: classic-1-reading-18
    conceptId: claims-evidence
    difficulty: 3
    stem: 'The four cases mentioned in paragraph 7 are useful as evidence because, in each case:'
    choices:
      - text: the person changed while the location stayed the same.
        rationale: This reverses the cases. A new person at the same address would not remove the effect of personality.
      - text: the households changed while the rules stayed the same.
        rationale: Only the collector is said to have moved, and the objection is not about the other households.
      - text: the location changed while the person stayed the same.
        correct: true
        rationale: One collector had different results at different addresses, which personality cannot explain.
      - text: the rules changed while the households stayed the same.
        rationale: Payments rose or fell, but no change in any road's rules is mentioned.
    explanation: |
      1. State the objection: successful collectors may simply be energetic, likable people who "might succeed from any address."
      2. To answer it, the researchers need to hold the person constant and vary the address.
      3. In the four cases, a collector moved and "kept the job," and payments changed. The personality was the same, so the address appears to matter.
  - id: classic-1-reading-19
    conceptId: stated-details
    difficulty: 1
    stem: 'The researchers originally recorded the detail discussed in paragraph 4 in order to:'
    choices:
      - text: estimate household wealth.
        rationale: Wealth is one of the failed explanations in paragraph 3 and is not tied to this detail.
      - text: check a resident's hunch.
        rationale: No one predicted that the detail would matter.
      - text: send out their surveys.
        correct: true
        rationale: The team noted each collector's address "only in order to know where to mail its questionnaires."
      - text: plan their own visits.
        rationale: The team did conduct interviews, but the stated purpose of the addresses was mailing.
    explanation: |
      1. Go to the first sentence of paragraph 4. The detail is the address of the person who collected the money.
      2. The same sentence says that it was recorded "only in order to know where to mail its questionnaires."
      3. Mailing questionnaires is the same as sending out surveys.
  - id: classic-1-reading-20
    conceptId: purpose-tone
    difficulty: 3
    anchorId: q20
    stem: 'The author most likely ends with the highlighted sentences in order to suggest that:'
    choices:
      - text: most roads have a resident who can be counted on to rescue them.
        rationale: The ending sounds reassuring, but collectors at the far end are the ones who get poor results.
      - text: roads tend to drift back toward a less effective arrangement.
        correct: true
        rationale: The job passes from the resident best placed to collect to the one whose requests are most easily refused.
      - text: the residents who do the most for a road get the least thanks.
        rationale: The paragraph is about who holds the job and for how long. Gratitude is not discussed.
      - text: a neglected road could be improved by one simple change.
        rationale: The study might imply this, but the change described in these sentences makes a road worse.
    explanation: |
      1. The paragraph's first sentence announces "a weakness," so the ending should describe a problem.
      2. Collectors at the entrance soon hand the job to whoever cares most, and that person lives at the far end.
      3. Paragraph 4 showed that such collectors get only six households in ten to pay. The author is noting, wryly, that the better arrangement undoes itself.
