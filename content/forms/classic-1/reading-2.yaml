subject: reading
passage:
  id: classic-1-reading-passage-2
  title: Paying for Gravel
  passageType: social-science
  body: |
    > *The study described in this passage is hypothetical.*

    Turn off a county highway almost anywhere in rural America and you may find yourself on a road that no government maintains. It belongs to the six or ten or twenty households strung along it, and every spring, when the thaw has turned it to ruts, someone must persuade them all to pay for gravel. Economists have a gloomy name for what ought to happen next: the free-rider problem. A household that keeps its money still gets to drive on the road, so each has reason to wait for the others. By this logic, private roads should be uniformly terrible. In fact, only some of them are.

    To learn why, a team of rural sociologists examined 140 dead-end private roads in a single hilly county. Their first difficulty was deciding what [counted](#q16) as a good road. Residents were useless as judges. Those who had paid for repairs liked to think the money had been well spent, and those who had not paid liked to think no repairs were needed, so the verdict was much the same everywhere. The team finally turned to a propane company, whose trucks visited every road in the study and automatically logged their own speed. The faster a driver dared to go, the better the road was taken to be.

    The researchers then tried the obvious explanations and watched them fail. Roads with wealthy residents were no better than other roads. Roads with few households were no better than roads with many, and old neighbors did no better than new ones. It made no difference whether costs were split evenly or by distance driven. Roads governed by a written maintenance agreement were actually somewhat worse than the rest, a result that puzzled the team until it looked into where the documents came from. Most had been drawn up at the insistence of a trash hauler who, having seen the potholes, would not otherwise keep sending a truck. Blaming the agreements would be like blaming crutches for broken legs.

    What did matter was a detail the team had recorded only in order to know where to mail its questionnaires: the address of the person who collected the money. On most roads the job had fallen to someone living near the far end, who bumps over every rut and has the most to gain. But on thirty-one roads the collector lived in the first house, a few car lengths from the pavement. On those roads, about nine households in ten paid their share. Elsewhere about six in ten did, and the propane trucks crawled.

    The team's first thought was embarrassment. Everyone on a dead-end road must pass the first house, and it is disagreeable to wave each morning to a person to whom one owes two hundred dollars. If that were the explanation, though, the advantage should vanish wherever the collector was not there to be waved at. Nine of the thirty-one spent most of the year elsewhere and sent their requests by mail. They were paid just as faithfully as the other twenty-two.

    Interviews suggested another account. When the request came from the far end, neighbors heard it as a plea for a personal favor, and a favor may be declined, or put off until a better month. ["It's really his driveway,"](#q17) one woman said of a road she cheerfully admitted using every day. The same request from the first house, whose owner stood to gain almost nothing, sounded like the announcement of a duty. Residents of these roads seldom spoke of helping anyone. They spoke of what the road needed, as if it were an elderly aunt to whom they were all equally related.

    The finding has its skeptics. One economist who reviewed the study points out that nobody assigned the collectors to their posts. A person who volunteers to raise money for a road she barely uses, he argues, is probably unusual in other ways—more energetic, better liked—and might succeed from any address. The researchers concede that they cannot rule this out. They do note four cases in which a collector moved from one house to another on the same road and kept the job; payments rose or fell just as their account would predict. But four cases, they admit, make a thin plank to stand on.

    Meanwhile, the arrangement has a weakness that no one disputes. Collectors at the far end, however poor their results, keep at it for an average of eleven years; they cannot afford to stop. Collectors at the entrance last about three. Nothing goes wrong, as a rule. They simply get busy and, having little at stake, hand the ledger to whoever seems to care the most. [That person is easy to find. He lives at the end of the road.](#q20)
questions:
  - id: classic-1-reading-11
    conceptId: main-idea
    difficulty: 2
    stem: 'The central finding of the study is that a private road tends to be better maintained when the money for it is requested:'
    choices:
      - text: in equal shares rather than according to use.
        rationale: Paragraph 3 says that the way costs were split made no difference.
      - text: by a newcomer rather than by a longtime resident.
        rationale: Paragraph 3 finds no advantage for old neighbors, but that does not mean that newcomers did better.
      - text: as a personal favor rather than as an obligation.
        rationale: This reverses paragraph 6, in which a request that sounds like a favor is the easier one to refuse.
      - text: by someone at its entrance rather than farther in.
        correct: true
        rationale: Payment was highest where the collector lived in the first house, a few car lengths from the pavement.
    explanation: |
      1. Paragraph 3 lists explanations that failed. The main finding arrives with "What did matter" in paragraph 4.
      2. Where the collector lived in the first house, nine households in ten paid. Elsewhere, with most collectors near the far end, six in ten paid and "the propane trucks crawled."
      3. The rest of the passage explores why the collector's address matters.
  - id: classic-1-reading-12
    conceptId: stated-details
    difficulty: 1
    stem: 'The researchers judged the quality of each road by using records from:'
    choices:
      - text: a tire repair shop.
        rationale: The passage mentions repairs to roads but never repairs to vehicles.
      - text: a parcel carrier.
        rationale: The records did come from delivery trucks, but those trucks carried propane.
      - text: a fuel company.
        correct: true
        rationale: A propane company's trucks logged their speed, and faster travel was taken to mean a better road.
      - text: a gravel pit.
        rationale: Residents buy gravel, but the team did not measure their purchases.
    explanation: |
      1. The problem of "what counted as a good road" is raised in paragraph 2.
      2. The team "finally turned to a propane company," whose trucks "automatically logged their own speed."
      3. Propane is a fuel, so *a fuel company* restates the detail in different words.
  - id: classic-1-reading-13
    conceptId: sequence-cause
    difficulty: 2
    stem: 'According to the passage, most of the written maintenance agreements came about because:'
    choices:
      - text: neighbors had already stopped trusting one another.
        rationale: The agreements did follow trouble, but the trouble was potholes. The passage traces none to distrust.
      - text: residents were in danger of losing a service.
        correct: true
        rationale: A trash hauler would not keep sending a truck unless an agreement was drawn up.
      - text: a lender had refused to finance a home sale.
        rationale: A lender might make such a demand, but the one in the passage came from a trash hauler.
      - text: a longtime organizer had given up the job.
        rationale: Collectors do give up the job in paragraph 8, but this is never linked to the agreements.
    explanation: |
      1. Find *written maintenance agreement* in paragraph 3 and read on to where the documents came from.
      2. Most were drawn up "at the insistence of a trash hauler who, having seen the potholes, would not otherwise keep sending a truck."
      3. Residents therefore stood to lose their trash pickup. Bad roads led to agreements, as broken legs lead to crutches.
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
    stem: 'The main function of paragraph 5 is to cast doubt on the idea that residents:'
    choices:
      - text: pay only when they believe that others have paid.
        rationale: Waiting for others belongs to the free-rider problem in paragraph 1. Paragraph 5 does not test it.
      - text: pay less willingly if they are away much of the year.
        rationale: The nine people who were often away were collecting the money. Their own willingness to pay is not at issue.
      - text: pay because of whom they see on their daily drive.
        correct: true
        rationale: Absent collectors did equally well, which should not happen if people paid to avoid an awkward wave.
      - text: pay in proportion to what they are able to afford.
        rationale: Wealth is set aside in paragraph 3. The two hundred dollars in paragraph 5 is only an example of a debt.
    explanation: |
      1. Track the paragraph's moves. It offers a "first thought," that people pay because passing the collector each morning would otherwise be embarrassing.
      2. It then makes a prediction: the advantage "should vanish" where the collector is away.
      3. The advantage did not vanish, so the idea fails. Paragraph 6 confirms this by turning to "another account."
  - id: classic-1-reading-16
    conceptId: words-in-context
    difficulty: 1
    anchorId: q16
    stem: 'As it is used in paragraph 2, the highlighted word most nearly means:'
    choices:
      - text: mattered.
        rationale: This is the sense in *every vote counted*, which does not fit before *as a good road*.
      - text: qualified.
        correct: true
        rationale: The team needed a standard that a road had to meet in order to be called good.
      - text: calculated.
        rationale: The researchers do work with numbers, but here the word describes a road and not their arithmetic.
      - text: depended.
        rationale: This is the sense of *counted on*, but the phrase here is *counted as*.
    explanation: |
      1. Read the word with what follows it: the difficulty was "deciding what counted as a good road."
      2. The rest of the paragraph describes the search for a fair test of which roads deserve to be called good.
      3. Something that passes such a test *qualifies* as good.
  - id: classic-1-reading-17
    conceptId: inference
    difficulty: 2
    anchorId: q17
    stem: 'The highlighted remark in paragraph 6 most likely refers to a man who:'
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
    stem: 'The four cases mentioned in paragraph 7 serve as evidence against the possibility that the study''s main result:'
    choices:
      - text: applies only to people who volunteered for a job.
        rationale: The economist does mention volunteers, but nobody assigned these four collectors to the job either.
      - text: fades once an arrangement is no longer new.
        rationale: The passage does not say how long the changes in the four cases lasted.
      - text: is due to the personalities of certain residents.
        correct: true
        rationale: The same collector had different results at different addresses, which personality cannot explain.
      - text: holds only in the county where the research was done.
        rationale: The four cases come from the same study, so they show nothing about other counties.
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
      3. Paragraph 4 showed that such collectors get only six households in ten to pay, instead of nine. The author is noting, wryly, that the better arrangement undoes itself.
