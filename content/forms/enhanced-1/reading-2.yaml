subject: reading
passage:
  id: enhanced-1-reading-passage-2
  title: Call Your Own
  passageType: social-science
  body: |
    > *The study described in this passage is hypothetical.*

    A sociologist was eating lunch beside a lakefront basketball court when a ball bounced off somebody's knee and rolled under her bench. She held it out, but no one came for it. Ten adults were debating whose knee it had been, and they were still debating when she finished her sandwich. She herself played every weekday in an old armory across town, where such a matter would have been closed with a nod. Walking back to her office, she began sketching a plan to find out why.

    Pickup basketball has no referees. Players announce fouls and violations themselves, and any announcement can be challenged. Over two years, the sociologist and her students watched some nine hundred games on six courts, timing every disagreement. Deciding when to stop the watch took thought. Defenders may drift back to their positions only to come storming out again, and reciting the score is as likely to start a quarrel as to finish one. The team settled on the moment when the ball was passed in and the game resumed, whatever was still being said.

    The courts differed enormously. The typical dispute lasted six seconds at the armory and nearly a minute at the lakefront. The length of the line waiting to play explained little of this, and it made no difference whether teams were chosen by captains or by order of arrival. What mattered was the calendar. The armory's players would face one another again within a day, while the lakefront drew visitors who might not cross paths for months. The other four courts fell in between, in just the order that their schedules predicted. ["At the armory, your word is accepted only because people have learned to count on seeing you tomorrow,"](#q17) the sociologist says. "They know they'll get their turn."

    At the lakefront, where arguments [carry](#q13) across the water to the far side of the marina, players did sometimes give way. But the students noticed who did it, and when. The concession nearly always came from the fresher team, at a moment when its opponents were bent over with their hands on their knees and showing every sign of wishing to discuss the matter fully. "Your ball," the generous party would say, already running. "Let's go."

    One pattern held everywhere. The researchers had assumed that tempers would rise as a game neared its end, when a single call could decide it. Instead, challenges thinned out over the last few points, and those that did arise were dispatched in about half the usual time. Nobody, it seems, wants a victory that will be remembered as having been talked into existence.

    [A skeptic might object that courts with steady schedules simply attract more agreeable people.](#q16) As it happened, one of the six supplied a test. A group that had long met in a school gym three evenings a week switched, midway through the study, to one Saturday a month. The roster did not change by a single name. Within half a year, its disputes were running four times as long as before. If these were agreeable people, they had been agreeable on a schedule.

    The city's parks department, which receives the complaints from the marina, proposes to put up a board at the lakefront on which players can sign up for a regular day of the week. Official attempts to improve informal games have a poor record; a sportsmanship code posted years ago is now used mainly for hanging up jackets. And nothing would compel anyone to sign. But lakefront players already chalk their names on the pavement to claim the next game, and a few have long added a note, such as "back Thurs.," for the benefit of anyone wanting a rematch. The board would only move that practice out of the rain. It might well work.

    The sociologist, for her part, still plays at noon. Last week she was called for stepping out of bounds when she was, she says, a clear foot inside the line. She handed over the ball.
questions:
  - id: enhanced-1-reading-10
    conceptId: main-idea
    difficulty: 1
    stem: 'The main idea of the passage is that the way pickup players settle disputes depends largely on:'
    choices:
      - text: how many people are waiting to play.
        rationale: Paragraph 3 says that the length of the line "explained little."
      - text: how the teams were put together.
        rationale: Paragraph 3 says that the method of choosing teams "made no difference."
      - text: how soon the players will meet again.
        correct: true
        rationale: Disputes were shortest where players met daily and longest where they might not meet for months.
      - text: how the court's first regulars behaved.
        rationale: The passage discusses regular players but never traces a court's habits to its founders.
    explanation: |
      1. Paragraph 3 dismisses two explanations and then states the finding: "What mattered was the calendar."
      2. Players who would face one another "within a day" settled disputes in seconds, and those who might not meet for months took far longer.
      3. Paragraphs 6 and 7 test and apply the same idea, which confirms that it is central.
  - id: enhanced-1-reading-11
    conceptId: stated-details
    difficulty: 1
    stem: 'According to the passage, the researchers considered a dispute to be over when:'
    choices:
      - text: the ball was put back in play.
        correct: true
        rationale: They stopped the watch when "the ball was passed in and the game resumed."
      - text: someone announced the score.
        rationale: They rejected this signal because reciting the score can start a new quarrel.
      - text: the defenders returned to their positions.
        rationale: They rejected this signal because defenders may come back out to resume the argument.
      - text: someone changed the subject.
        rationale: The watch stopped "whatever was still being said," so the subject of the talk did not matter.
    explanation: |
      1. The method is in paragraph 2, at "Deciding when to stop the watch."
      2. Two possible signals are mentioned and set aside before the words "The team settled on."
      3. What follows those words is the answer: "the moment when the ball was passed in and the game resumed."
  - id: enhanced-1-reading-12
    conceptId: structure-function
    difficulty: 2
    stem: 'The main function of the first paragraph is to:'
    choices:
      - text: describe an incident that is later shown to have been misread.
        rationale: The passage never returns to the argument about the knee or changes its meaning.
      - text: illustrate a popular belief that the study overturned.
        rationale: The paragraph reports one person's observation, and the study bears that observation out.
      - text: recount the event that prompted the study.
        correct: true
        rationale: After watching the argument, the sociologist begins planning her research on the walk back.
      - text: introduce an exception that is never fully explained.
        rationale: Long arguments prove to be normal at the lakefront, and paragraph 3 explains them.
    explanation: |
      1. Summarize the paragraph. A sociologist sees a long argument at one court and thinks of how quickly it would end at another.
      2. Its last sentence shows why the story is told: "she began sketching a plan to find out why."
      3. The next paragraph describes that plan in action, so the opening gives the origin of the research.
  - id: enhanced-1-reading-13
    conceptId: words-in-context
    difficulty: 1
    anchorId: q13
    stem: 'As it is used in paragraph 4, the word *carry* most nearly means:'
    choices:
      - text: support.
        rationale: A beam carries a load in this sense, but the arguments are not holding anything up.
      - text: involve.
        rationale: A plan can carry risks in this sense, but here the word has no object and is followed by a distance.
      - text: prevail.
        rationale: A motion carries when it wins a vote, but this sentence is about where arguments are heard and not who wins them.
      - text: travel.
        correct: true
        rationale: The sound of the arguments crosses the water and reaches the far side of the marina.
    explanation: |
      1. Read the words that follow: "across the water to the far side of the marina."
      2. They describe a path and a destination, so the verb must express movement.
      3. The arguments are loud enough for their sound to *travel* that far, which is why people at the marina later complain.
  - id: enhanced-1-reading-14
    conceptId: inference
    difficulty: 3
    stem: 'It can reasonably be inferred that a player who gives way in a dispute at the lakefront court is most likely hoping to:'
    choices:
      - text: be repaid on a later call.
        rationale: Expecting a turn later is the motive at the armory. Lakefront concessions depend on which team is tired.
      - text: impress the people on the sideline.
        rationale: This takes "the generous party" at face value. The phrase is ironic, and no spectators are mentioned in the paragraph.
      - text: keep a teammate out of trouble.
        rationale: The timing of a concession depends on the condition of the opponents and not on anything that a teammate does.
      - text: deny the other side a rest.
        correct: true
        rationale: The fresher team concedes just when its exhausted opponents would welcome a long argument.
    explanation: |
      1. Paragraph 4 never states the motive, so use "who did it, and when."
      2. The "fresher team" concedes while its opponents are "bent over with their hands on their knees." Those opponents want a full discussion because it would let them catch their breath.
      3. The player who concedes is "already running." Giving up the ball restarts the game before the tired team can recover.
  - id: enhanced-1-reading-15
    conceptId: sequence-cause
    difficulty: 2
    stem: 'According to the passage, compared with disputes earlier in a game, disputes near the end of a game were:'
    choices:
      - text: more frequent but shorter.
        rationale: They were shorter, but "thinned out" means that there were fewer of them.
      - text: more frequent and longer.
        rationale: This fits what the researchers had assumed and is the opposite of what they found.
      - text: less frequent and shorter.
        correct: true
        rationale: Challenges "thinned out" and took "about half the usual time."
      - text: less frequent but longer.
        rationale: There were fewer, but being "dispatched" in half the time means that they ended sooner.
    explanation: |
      1. Paragraph 5 gives an expectation first. The finding begins at "Instead."
      2. Check frequency: challenges "thinned out over the last few points," so there were fewer.
      3. Check length separately: the remaining ones were "dispatched in about half the usual time," so they were also shorter.
  - id: enhanced-1-reading-16
    conceptId: claims-evidence
    difficulty: 2
    anchorId: q16
    stem: 'The author responds to the highlighted objection mainly by:'
    choices:
      - text: citing the behavior of players who used several courts.
        rationale: The players in paragraph 6 changed their schedule. The passage follows no one from court to court.
      - text: describing what happened when one group changed a custom.
        correct: true
        rationale: When the school gym group began meeting less often, the same people argued longer.
      - text: reporting what players admitted in private interviews.
        rationale: The evidence is the measured length of disputes, and no interviews with the players are reported.
      - text: pointing to similar results from an earlier investigation.
        rationale: The test came from "one of the six" courts in this same study.
    explanation: |
      1. The objection is that personality, and not scheduling, explains the short disputes.
      2. The rest of paragraph 6 describes a group that went from three evenings a week to "one Saturday a month" with the same roster.
      3. Its disputes grew four times as long. Since only the meeting custom changed, personality cannot be the cause.
  - id: enhanced-1-reading-17
    conceptId: claims-evidence
    difficulty: 3
    anchorId: q17
    stem: Which of the following findings about the armory, if true, would most weaken the highlighted claim?
    choices:
      - text: Calls by one-time guests are accepted as often as calls by regulars.
        correct: true
        rationale: No one counts on seeing a one-time guest tomorrow, so the claim predicts that a guest's word would be accepted less often.
      - text: Calls by unskilled players are accepted as often as calls by skilled ones.
        rationale: The claim does not rest on skill. Weak and strong players alike can be expected back the next day.
      - text: Calls by the losing team are accepted as often as calls by the winning team.
        rationale: Both teams will return tomorrow, so equal treatment is consistent with the claim.
      - text: Calls that look mistaken are accepted as often as calls that look correct.
        rationale: This would support the claim by showing that acceptance depends on something other than a call's accuracy.
    explanation: |
      1. Isolate the cause that the claim names. A player's word is accepted "only because" others expect to see that player tomorrow.
      2. To weaken it, find a case in which the cause is missing but the effect remains.
      3. A one-time guest will not be back. If that guest's calls are accepted just as often, something else must explain the trust. The other findings leave the expectation of meeting again untouched.
  - id: enhanced-1-reading-18
    conceptId: purpose-tone
    difficulty: 3
    stem: 'The author''s attitude toward the parks department''s proposal is best described as:'
    choices:
      - text: hopeful, because it builds on an existing habit.
        correct: true
        rationale: Players already chalk up their names and return days, so the author concludes that the board "might well work."
      - text: doubtful, because it would be easy to ignore.
        rationale: The author concedes that no one would have to sign, but the word "But" turns away from that doubt.
      - text: approving, because it would protect newcomers.
        rationale: The attitude is close, but the author says nothing about how newcomers are treated.
      - text: uneasy, because it would displace a tradition.
        rationale: The board would "only move" the chalked notes out of the rain, which the author counts in its favor.
    explanation: |
      1. Paragraph 7 gives reasons for doubt first: official efforts have "a poor record," and no one would have to sign.
      2. Watch for the turn at "But." Players "already chalk their names" and sometimes note when they will be back.
      3. The author's own verdict follows the turn. Since the board continues that practice, "It might well work."
