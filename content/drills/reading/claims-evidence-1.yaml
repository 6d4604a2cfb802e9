subject: reading
passage:
  id: drill-reading-claims-evidence-1
  title: Play First
  passageType: social-science
  body: |
    > *In this fictional letter to a school board, the writer and the data are invented.*

    In all six of our elementary schools, board policy has long required that children eat lunch and then go out to recess. Last fall one school, Fairmount, was allowed to reverse the order for good. I manage its cafeteria, and I am writing to ask that the board drop the policy and leave the order of lunch and recess to the head of each school.

    Under the old schedule, lunch was the only thing standing between a child and the playground, and children disposed of it accordingly. For four weeks before the change and four weeks after, my staff weighed everything scraped into the bins. The daily average fell from ninety pounds to sixty. Attendance was the same in both periods, so no one can say that we simply had fewer trays to scrape.

    There have been other gains. The nurse's log shows eleven midday stomachaches a week before the change and four after it. Our sales records show that we go through two more crates of milk a day. Garnet Oyelaran, who teaches third grade, timed her class and found that it settles down to afternoon work six minutes sooner. And I am convinced that the children are kinder to one another.

    Some parents worry that children will come to the table with dirty hands. They were right to raise the point, and we have since put a washing station at the playground door. Others say that the youngest pupils cannot wait so long to eat. But kindergartners used to be served at 10:45, when many were not yet hungry; they now eat at 11:10, which is still earlier than most of them have lunch at home on a Saturday.

    I will not pretend that the change was painless. It took the principal three tries to rebuild the timetable, and we have not yet found a good place for two hundred wet coats. I should also say that Fairmount has the fewest pupils of any of our schools and needs only two lunch shifts. Elsewhere there are as many as five, and one class that came in late would hold up all the rest. That is why I do not ask you to impose the change on anyone, even as a trial.

    But I have worked in school kitchens for nineteen years, and I have seen posters, prizes, and a visiting actor dressed as a carrot. None of them got as much food into children as letting them run around first. A lunch does no good in the bin, however carefully it was planned.
questions:
  - id: drill-reading-claims-evidence-1-01
    conceptId: claims-evidence
    difficulty: 1
    stem: 'The writer''s central claim is that the board should:'
    choices:
      - text: extend Fairmount's schedule to the whole district in stages.
        rationale: This goes too far. The writer does not ask the board "to impose the change on anyone."
      - text: let principals decide whether to follow Fairmount.
        correct: true
        rationale: The writer asks the board to leave the order "to the head of each school."
      - text: let Fairmount keep its schedule for another year.
        rationale: Nothing suggests that Fairmount's schedule is at risk. The request concerns other schools.
      - text: test Fairmount's schedule at a second school.
        rationale: A test might seem the natural next step, but the writer does not want the change imposed "even as a trial."
    explanation: |
      1. In a persuasive letter, the central claim is the action that the writer requests. Look for wording such as "I am writing to ask."
      2. Paragraph 1 asks the board to leave the order of lunch and recess "to the head of each school," that is, to the principals.
      3. Match the size of the claim. The writer is enthusiastic, but paragraph 5 confirms that no school would be made to change.
  - id: drill-reading-claims-evidence-1-02
    conceptId: claims-evidence
    difficulty: 1
    stem: 'The writer cites Garnet Oyelaran as a source of evidence that children now:'
    choices:
      - text: begin their lessons more promptly.
        correct: true
        rationale: She found that her class "settles down to afternoon work six minutes sooner."
      - text: complain less often of feeling ill.
        rationale: The evidence about stomachaches comes from the nurse's log.
      - text: get along better with classmates.
        rationale: The next sentence makes this claim, but it rests only on the writer's own belief, "I am convinced."
      - text: stay alert later into the afternoon.
        rationale: She timed how soon her class starts working, not how long it stays attentive.
    explanation: |
      1. Scan for the name. It appears once, in paragraph 3, in a list in which each claim has its own source.
      2. Read only her sentence. She "timed her class" and found that it gets down to work "six minutes sooner."
      3. Evidence supports just what was measured. Her timing shows a quicker start and nothing more.
  - id: drill-reading-claims-evidence-1-03
    conceptId: claims-evidence
    difficulty: 1
    stem: 'The writer supports the claim about milk by referring to:'
    choices:
      - text: a count of unopened cartons.
        rationale: No one counts cartons. The milk is measured in crates sold.
      - text: the weight of the trash bins.
        rationale: The weighing in paragraph 2 supports the claim about waste in general.
      - text: the cafeteria's sales figures.
        correct: true
        rationale: The writer says, "Our sales records show" two more crates a day.
      - text: a log kept by the school nurse.
        rationale: The nurse's log, in the sentence before, is the evidence about stomachaches.
    explanation: |
      1. Find the claim. Paragraph 3 says that the school goes through "two more crates of milk a day."
      2. Ask how the writer knows. The verb *show* usually links evidence to a claim, and its subject here is "our sales records."
      3. The passage contains other evidence too, but each piece supports a different claim.
  - id: drill-reading-claims-evidence-1-04
    conceptId: claims-evidence
    difficulty: 2
    stem: 'The writer responds to the objection concerning the youngest pupils by:'
    choices:
      - text: granting it and describing a remedy now in place.
        rationale: This is how the writer handles the other objection, about dirty hands.
      - text: admitting that no solution has yet been found.
        rationale: The unsolved problem is the wet coats in paragraph 5.
      - text: reporting that those who raised it have changed their minds.
        rationale: The passage never says what the parents think now.
      - text: making a comparison to show that it is unfounded.
        correct: true
        rationale: The new lunchtime is "still earlier" than the time at which most of the children eat at home.
    explanation: |
      1. Paragraph 4 has two objections, and the writer treats them differently. Locate the second: the youngest "cannot wait so long to eat."
      2. The reply begins with *But*, so the writer is disputing it instead of conceding.
      3. Name the method. The writer compares 11:10 with the children's Saturday lunchtime to show that the wait is not long.
  - id: drill-reading-claims-evidence-1-05
    conceptId: claims-evidence
    difficulty: 2
    stem: 'In paragraph 2, the writer guards against the objection that the measured change was really caused by a difference in:'
    choices:
      - text: the appeal of the dishes offered.
        rationale: A change of menu could affect the totals, but the writer never addresses it.
      - text: the length of the lunch period.
        rationale: The four-week measuring periods were equal, but the paragraph says nothing about how long lunch lasts.
      - text: the number of children eating.
        correct: true
        rationale: Attendance was the same, "so no one can say that we simply had fewer trays to scrape."
      - text: the size of the portions served.
        rationale: The writer mentions how many trays there were, not how much was put on each.
    explanation: |
      1. Look for the place where the writer imagines a critic. The words "so no one can say" mark it.
      2. The imagined critic says that there were "fewer trays," meaning that waste fell only because fewer children ate lunch.
      3. Equal attendance rules that out. Other objections might be reasonable, but the question asks which one the writer actually answers.
  - id: drill-reading-claims-evidence-1-06
    conceptId: claims-evidence
    difficulty: 2
    stem: 'The writer acknowledges that Fairmount may be an unusual case because of:'
    choices:
      - text: the size of its enrollment.
        correct: true
        rationale: It "has the fewest pupils" and so needs only two lunch shifts.
      - text: the layout of its building.
        rationale: The playground door and the wet coats are mentioned, but the building is never compared with any other.
      - text: the dedication of its staff.
        rationale: The staff worked hard, but the writer does not suggest that other staffs would do less.
      - text: the ages of its pupils.
        rationale: All six are elementary schools, and no difference in ages is mentioned.
    explanation: |
      1. Concessions are often flagged. Paragraph 5 has "I will not pretend" and "I should also say."
      2. Only the second compares Fairmount with other schools: it "has the fewest pupils."
      3. That limits the evidence, because a schedule that works with two lunch shifts might break down with five.
