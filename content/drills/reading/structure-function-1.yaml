subject: reading
passage:
  id: drill-reading-structure-function-1
  title: The Friday Envelope
  passageType: social-science
  body: |
    > *Savings circles are real. The laundry and its workers are fictional.*

    Every Friday, in the laundry of a downtown hotel, twelve workers each hand Mrs. Quiambao fifty dollars. She counts the bills on top of a dryer, puts all six hundred dollars into an envelope, and gives the envelope to one of the twelve. Next Friday it will be someone else's turn. After twelve weeks, everyone will have paid in exactly what she has taken out, and the circle will begin again.

    Economists call this a rotating savings and credit association. [In Mexico it is a *tanda*, in much of West Africa a *susu*, in the Philippines a *paluwagan*.](#q2) The laundry's workers come from all three places, and for the first month they could not agree on which word to use. They settled on "the envelope."

    On paper, the arrangement makes little sense. The member who collects first gets a loan without interest, but the member who collects last has merely waited twelve weeks for her own money, and has run the risk that someone will quit in the meantime. [There is a bank directly across the street.](#q4) Its accounts are free, and most of the twelve already have one. Whatever keeps the circle going, it is not a lack of alternatives.

    The members themselves see no mystery. A bank, they point out, does not notice if you skip a week. Eleven coworkers do. And money in a bank can be asked for, by a cousin or a landlord or one's own weaker self, while money promised to the circle is out of reach. ["I can't say no to my brother,"](#q3) one presser explains, "but I can tell him it's in the envelope."

    Lately, several companies have built phone apps that organize such circles among strangers. The apps send reminders, keep perfect records, and guarantee the payout if a member disappears. Mrs. Quiambao's daughter uses one and has bought a car with it. Circles like hers can be far larger than any laundry could support, and some report payments to credit bureaus, which helps members qualify for ordinary loans. The old idea appears to have plenty of life ahead of it.

    Mrs. Quiambao has looked at the app and thinks it very nice. Then Friday comes, and she wipes the lint off the top of the dryer. This week the envelope goes to the newest member, who needs a deposit for an apartment. She has been told that there is no need to count it, and that everyone does.
questions:
  - id: drill-reading-structure-function-1-01
    conceptId: structure-function
    difficulty: 1
    stem: 'The main function of paragraph 1 is to:'
    choices:
      - text: pose a question that the passage goes on to answer.
        rationale: The puzzle of why anyone joins is not raised until paragraph 3. Paragraph 1 presents a smooth routine.
      - text: recount how a custom first got started.
        rationale: The paragraph tells what happens "every Friday," not how the circle began.
      - text: portray the personality of a group's leader.
        rationale: Mrs. Quiambao handles the money, but nothing is said about her character.
      - text: lay out the rules of an arrangement.
        correct: true
        rationale: The paragraph follows the money as it is collected, handed over, and rotated.
    explanation: |
      1. Sum up what the paragraph says: twelve people pay in, one takes the total, and the turn rotates.
      2. Then ask what that does for the reader. It explains how the circle works, which you need to know before the author can discuss why people join.
      3. In a function question, check each choice's whole description against the paragraph.
  - id: drill-reading-structure-function-1-02
    conceptId: structure-function
    difficulty: 1
    anchorId: q2
    stem: 'Within paragraph 2, the highlighted list of terms mainly serves to:'
    choices:
      - text: trace the route by which a practice spread.
        rationale: Three places are named, but the author never says that the practice traveled from one to another.
      - text: distinguish among three forms of a practice.
        rationale: The terms are three names for the same thing. No differences are described.
      - text: set up an account of a disagreement within a group.
        correct: true
        rationale: The next sentence says that the workers could not agree on which of these words to use.
      - text: define words used in the rest of the passage.
        rationale: None of the three words appears again. The workers say "the envelope."
    explanation: |
      1. To find what a sentence does, read the sentence after it.
      2. That sentence depends on the list. The workers come from "all three places" and "could not agree on which word to use."
      3. Without the three terms, you would not know what the workers were disagreeing about. The list prepares for that little story.
  - id: drill-reading-structure-function-1-03
    conceptId: structure-function
    difficulty: 1
    anchorId: q3
    stem: 'The quotation in paragraph 4 is included mainly to illustrate the point that the arrangement:'
    choices:
      - text: makes members ashamed to miss a payment.
        rationale: The paragraph makes this point earlier, but the quotation says nothing about missing a week.
      - text: puts money where it cannot be touched.
        correct: true
        rationale: Her brother is one example of a person who might ask for money that the circle keeps "out of reach."
      - text: helps members provide for their relatives.
        rationale: This stops at "I can't say no to my brother." The rest of the quotation shows her turning him down.
      - text: depends on trust instead of contracts.
        rationale: The circle may run on trust, but the quotation is about a brother who is outside it.
    explanation: |
      1. A quotation usually illustrates the claim just before it, so read that sentence.
      2. It says that relatives and others can ask for money in a bank, but the circle's money is "out of reach."
      3. Check the match. The presser uses the envelope in just that way when her brother asks for money.
  - id: drill-reading-structure-function-1-04
    conceptId: structure-function
    difficulty: 2
    anchorId: q4
    stem: 'The author includes the highlighted sentence in paragraph 3 primarily to:'
    choices:
      - text: establish that the workers have a choice.
        correct: true
        rationale: A nearby bank shows that the workers do not use the circle for "lack of alternatives."
      - text: suggest that the workers have been overlooked.
        rationale: The bank has not shut them out. Its accounts are free, and most of the workers have one.
      - text: explain how the workers guard against a risk.
        rationale: The sentence before mentions a risk, but the bank does nothing to protect the circle from it.
      - text: show why the workers distrust an institution.
        rationale: Most of the workers have accounts at the bank, and nothing suggests that they distrust it.
    explanation: |
      1. A plain fact often gets its purpose from the conclusion that it leads to. Read to the end of the paragraph.
      2. The conclusion is "Whatever keeps the circle going, it is not a lack of alternatives."
      3. A reader might have guessed that the workers have no access to a bank. The highlighted sentence removes that guess.
  - id: drill-reading-structure-function-1-05
    conceptId: structure-function
    difficulty: 2
    stem: 'In relation to the paragraphs before it, paragraph 5 mainly serves to:'
    choices:
      - text: extend the discussion to a promising development.
        correct: true
        rationale: The paragraph moves beyond the laundry to apps and lists only their advantages.
      - text: show what is lost when a custom is imitated.
        rationale: You might expect the author to find fault with the apps, but the paragraph names no drawback.
      - text: concede that an arrangement sometimes fails.
        rationale: A disappearing member is mentioned only as something that the apps guard against. No failure is reported.
      - text: confirm the workers' views with wider research.
        rationale: The paragraph widens the view, but it describes products and cites no research.
    explanation: |
      1. Note the transition. *Lately* moves the passage from one laundry to something new, phone apps.
      2. Check whether the details are favorable. Perfect records, guaranteed payouts, a car, and better credit all are.
      3. The last sentence states the paragraph's job: to show that the idea has "plenty of life ahead of it."
  - id: drill-reading-structure-function-1-06
    conceptId: structure-function
    difficulty: 2
    stem: Which choice best describes the shift from paragraph 3 to paragraph 4?
    choices:
      - text: From a practice's main risk to a case in which it was overcome
        rationale: Paragraph 3 mentions the risk that someone will quit, but paragraph 4 tells of no one who quit. It explains why members join.
      - text: From a practice's financial rewards to its social pleasures
        rationale: Paragraph 3 argues that the circle "makes little sense" financially, and paragraph 4 is about saving money, not enjoying company.
      - text: From a practice's drawbacks to its advantages
        correct: true
        rationale: Paragraph 3 says why the circle "makes little sense" on paper, and paragraph 4 says why members value it.
      - text: From outsiders' praise of a practice to members' doubts
        rationale: This reverses the attitudes. The doubts come first, and the members "see no mystery."
    explanation: |
      1. Compare the two opening sentences, which usually signal a shift: "On paper, the arrangement makes little sense" and "The members themselves see no mystery."
      2. Label each paragraph. The first lists drawbacks, waiting and risk. The second lists benefits, pressure to save and protection from requests.
      3. Choose the description in which both halves match your labels.
