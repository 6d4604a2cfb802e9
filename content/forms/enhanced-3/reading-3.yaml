subject: reading
passage:
  id: enhanced-3-reading-passage-3
  title: For the Record
  passageType: social-science
  paired: true
  body: |
    > *Both passages are by fictional writers, and the research and records in Passage B are hypothetical. Minutes are the official written record of a meeting.*

    ## Passage A

    In my first year as secretary of our apartment cooperative, I produced a sentence of which I was rather proud: "The board voted not to replace the boiler." It was accurate, it was brief, and it told absent members and the superintendent all they needed to know. Nine years later a new board, facing the same boiler, looked up that sentence and split into factions over what we had meant. Had we judged the thing sound, or merely been short of money? They telephoned me, and I could not remember. They voted twice and tied twice. The quarrel lasted until someone cleaning a closet found a paid bill showing that we'd had the boiler entirely rebuilt.

    That wasted winter [moved](#q20) me to reconsider my job. People who miss a meeting can ask a neighbor, and people with tasks to perform generally know it. The reader who has nowhere else to turn is the one who will sit in our chairs after we have gone. Buildings ask the same few questions over and over, and what that reader needs is our reasons. Whatever I leave out will, for her, never have happened. Nobody runs against me for secretary, which shows how little my neighbors understand about who will be governing this place in twenty years.

    I now record the options we rejected and what we were afraid of. If we chose the cheaper roof knowing that it would last only fifteen years, I say that we knew. [Before a major debate begins, I also go around the table, ask each member to say aloud where he or she stands, and enter the answer beside the member's name.](#q27) The results go into a binder in the basement, where no one is likely to look for a decade. My minutes have tripled in length, and the present board finds them tedious. I reply, as politely as I can, that I am not writing to them.

    ## Passage B

    Reformers tend to assume that a fuller record is simply a clearer window. But people behave differently in front of a window. I have studied forty town councils, half of which switched from recording only decisions to recording who said what, while the other half carried on as before. The two sets of towns were alike in size and wealth, and they faced the same round of potholes, dog licenses, and school budgets. For three years my assistants and I sat at the back of their meeting rooms, so that we could know what had happened as well as what was written down.

    In one typical town, the old minutes had been masterpieces of reticence. An hour of amiable talk about the budget appeared as "Approved." The clerk reserved the words "after discussion" for a few occasions, among them the night a member threw his agenda across the room and the night two others had to be seated apart. Readers who knew her code could follow along; the rest learned what she saw fit to tell them, and more than one mayor owed his reelection to her choice of verbs. Once remarks were recorded, the insults ceased. So did adjourning by nine, since every member now wished to be seen to have spoken.

    Talking for the record is often blamed on modern media, as though officials had been perfectly natural until someone pointed a camera at them. Yet I found this in a letter that a councilman wrote in 1887: ["Since the clerk began taking down our speeches, nobody has addressed a word to anyone in the room."](#q23)

    The details of the method matter. Where minutes were promptly posted for the public, frank conversation migrated to the parking lot. Where members could hand in prepared statements, the best writers gained influence. And wherever names were attached to opinions voiced early in a meeting, even in records that hardly anyone read, members clung to those opinions. In councils that recorded only decisions, about one member in five ended up voting against the side he or she had first favored. In the others, it was one in twenty. A remark can be forgotten, but an entry has to be retracted.

    None of this is an argument for secrecy. Citizens may reasonably decide that knowing what their officials said is worth the price. They should only understand that there is a price, and that the meeting they read about is not the one that would have taken place if nobody had been writing it down.
questions:
  - id: enhanced-3-reading-19
    conceptId: main-idea
    difficulty: 2
    stem: 'The main claim of Passage A is that minutes should be written chiefly for people who:'
    choices:
      - text: were unable to attend the meeting.
        rationale: The author says that these people "can ask a neighbor."
      - text: must carry out the decisions made.
        rationale: The author says that people with tasks "generally know it" without the minutes.
      - text: will one day face the same questions.
        correct: true
        rationale: The author writes for the reader "who will sit in our chairs after we have gone."
      - text: were on the losing side of a vote.
        rationale: Rejected options are recorded to inform later boards and not to satisfy those who favored them.
    explanation: |
      1. Paragraph 2 considers three kinds of readers and dismisses two, absent members and people with tasks.
      2. The remaining reader "will sit in our chairs after we have gone," and buildings "ask the same few questions over and over."
      3. The ending confirms the claim. Of the present board, the author says, "I am not writing to them."
  - id: enhanced-3-reading-20
    conceptId: words-in-context
    difficulty: 1
    anchorId: q20
    stem: 'As it is used in paragraph 2 of Passage A, the word *moved* most nearly means:'
    choices:
      - text: proposed.
        rationale: This is the word's usual meaning in minutes, but a winter cannot make a motion.
      - text: saddened.
        rationale: A sad story can move someone, but here the word leads to an action, "to reconsider."
      - text: transferred.
        rationale: The author stays in the same building and the same job.
      - text: prompted.
        correct: true
        rationale: The experience caused the author to think again about the job.
    explanation: |
      1. Look at the pattern of the sentence: "That wasted winter moved me to reconsider my job."
      2. The subject is an experience, and what follows is an action that the experience brought about.
      3. To move someone to do something is to *prompt* that person to do it.
  - id: enhanced-3-reading-21
    conceptId: stated-details
    difficulty: 1
    stem: 'According to Passage A, the dispute over the boiler ended when:'
    choices:
      - text: an officer was telephoned.
        rationale: The board did call the author, who "could not remember."
      - text: a receipt was discovered.
        correct: true
        rationale: The quarrel lasted until someone "found a paid bill" in a closet.
      - text: a second vote was taken.
        rationale: The second vote, like the first, was a tie.
      - text: a repair was completed.
        rationale: The boiler had been rebuilt years before the dispute began.
    explanation: |
      1. Paragraph 1 lists attempts to settle the dispute. A telephone call and two votes all fail.
      2. The words "The quarrel lasted until" introduce what succeeded.
      3. Someone "found a paid bill," or receipt, which showed why the earlier board had kept the boiler.
  - id: enhanced-3-reading-22
    conceptId: sequence-cause
    difficulty: 3
    stem: 'Passage B indicates that after one town changed its way of keeping minutes, its council meetings became:'
    choices:
      - text: longer and more courteous.
        correct: true
        rationale: The insults stopped, and so did the practice of finishing by nine.
      - text: longer and more quarrelsome.
        rationale: More members spoke, but "the insults ceased." The quarrels described took place under the old system.
      - text: shorter and more courteous.
        rationale: This misreads "So did adjourning by nine," which means that early endings ceased along with the insults.
      - text: shorter and more quarrelsome.
        rationale: This describes the meetings before the change and not after it.
    explanation: |
      1. The change comes at the end of paragraph 5: "Once remarks were recorded, the insults ceased." The meetings grew more polite.
      2. The next sentence borrows its verb from that one. "So did adjourning by nine" means that adjourning by nine also ceased.
      3. With every member wanting to speak, the meetings ran later.
  - id: enhanced-3-reading-23
    conceptId: structure-function
    difficulty: 2
    anchorId: q23
    stem: 'In Passage B, the highlighted quotation mainly serves to:'
    choices:
      - text: suggest a remedy for a common problem.
        rationale: The councilman complains about the situation but proposes nothing.
      - text: present a view that the author disputes.
        rationale: The author agrees with the councilman. The disputed view is that modern media are to blame.
      - text: show that a problem is older than it seems.
        correct: true
        rationale: A letter from 1887 shows officials talking for the record long before modern media.
      - text: point out an exception to a general trend.
        rationale: This takes the letter to mean that members fell silent. They were making speeches for the record, just as members do now.
    explanation: |
      1. Read the setup in paragraph 6. Talking for the record "is often blamed on modern media."
      2. "Yet" signals that the quotation will count against that belief, and the author supplies its date, 1887.
      3. The councilman describes colleagues who address the record instead of one another, so the habit existed well before modern media.
  - id: enhanced-3-reading-24
    conceptId: inference
    difficulty: 2
    stem: 'It can reasonably be inferred from Passage B that the clerk used the phrase "after discussion" to signal that:'
    choices:
      - text: an exchange had been heated.
        correct: true
        rationale: She used it for nights when a member threw an agenda and when two had to be separated.
      - text: a debate had been lengthy.
        rationale: A full hour of friendly talk was recorded simply as "Approved," so length did not earn the phrase.
      - text: a question was likely to return.
        rationale: Recurring questions are the concern of Passage A and have no part in the clerk's code.
      - text: a vote had been very close.
        rationale: The tied votes are in Passage A. The clerk's examples involve conduct and not vote counts.
    explanation: |
      1. Paragraph 5 never translates the clerk's "code," so compare the cases.
      2. She did not use the phrase for "An hour of amiable talk." She did use it when a member "threw his agenda" and when two "had to be seated apart."
      3. What the last two occasions share, and the first lacks, is anger.
  - id: enhanced-3-reading-25
    conceptId: paired-passages
    difficulty: 3
    stem: 'The authors of both passages would most likely agree that:'
    choices:
      - text: a group decides more wisely when its reasons are recorded.
        rationale: Passage A hopes to help later boards, but Passage B finds that fuller records make members rigid and less frank.
      - text: the person who takes the minutes holds real power.
        correct: true
        rationale: Passage A's secretary expects to be "governing" the future, and Passage B's clerk affected elections.
      - text: minutes have little effect unless they are widely read.
        rationale: Passage A writes for a rare future reader, and Passage B finds effects even from records that "hardly anyone read."
      - text: brief minutes are usually meant to conceal disagreement.
        rationale: This fits only the clerk in Passage B. The brief sentence in Passage A was not meant to hide anything.
    explanation: |
      1. Neither author states the point outright. In paragraph 2, whatever the secretary omits will "never have happened," and the neighbors do not realize "who will be governing this place."
      2. In paragraph 5, the public learned what the clerk "saw fit to tell them," and mayors owed their reelection to "her choice of verbs."
      3. Both portray the record keeper as quietly influential.
  - id: enhanced-3-reading-26
    conceptId: paired-passages
    difficulty: 2
    stem: Which of the following best describes a difference in the kinds of support that the two authors use?
    choices:
      - text: Passage A draws on its author's own mistake, while Passage B draws on a comparison of groups.
        correct: true
        rationale: Passage A grows out of an inadequate sentence that its author wrote, and Passage B compares two sets of councils.
      - text: Passage A draws on a comparison of groups, while Passage B draws on its author's own mistake.
        rationale: This reverses the passages. The author of Passage B admits no mistake.
      - text: Passage A draws on a published manual, while Passage B draws on a historical document.
        rationale: Passage B does quote an old letter, but the binder in Passage A holds the author's own minutes and is not a manual.
      - text: Passage A draws on a historical document, while Passage B draws on a published manual.
        rationale: An old bill appears in Passage A, but Passage B cites no manual. The clerk's "code" was unwritten.
    explanation: |
      1. Identify the basis of Passage A. The author once wrote a sentence that left out the board's reasons and caused a "wasted winter."
      2. Identify the basis of Passage B. The author studied "forty town councils," half of which changed their minutes and half of which did not.
      3. Check both halves of a choice before accepting it.
  - id: enhanced-3-reading-27
    conceptId: paired-passages
    difficulty: 3
    anchorId: q27
    stem: 'The author of Passage B would most likely predict that the practice highlighted in Passage A would:'
    choices:
      - text: make members slower to change their minds.
        correct: true
        rationale: The practice attaches names to early opinions, which Passage B says makes members cling to them.
      - text: push candid debate outside the meeting.
        rationale: Passage B ties this effect to minutes that are promptly posted, but these go into a basement binder.
      - text: favor the members who write most fluently.
        rationale: Passage B ties this effect to prepared statements, but these members answer aloud.
      - text: leave members' behavior largely unaffected.
        rationale: This assumes that an unread record is harmless. Passage B finds an effect even when hardly anyone reads it.
    explanation: |
      1. List the features of the practice. Opinions are given aloud, before debate, and entered by name in a binder that few will read.
      2. Paragraph 7 pairs three methods with three effects. Public posting and prepared statements do not apply here.
      3. The third method does. Where "names were attached to opinions voiced early," even in little-read records, "members clung to those opinions."
