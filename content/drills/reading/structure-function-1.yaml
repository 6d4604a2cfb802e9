subject: reading
passage:
  id: drill-reading-structure-function-1
  title: The Friday Envelope
  passageType: social-science
  body: |
    > *Savings circles are real. The laundry and its workers are fictional.*

    Every Friday, in the laundry of a downtown hotel, twelve workers each hand Mrs. Quiambao fifty dollars. She counts the bills on top of a dryer, puts all six hundred dollars into an envelope, and gives the envelope to one of the twelve. Next Friday it will be someone else's turn. After twelve weeks, everyone will have paid in exactly what she has taken out, and the circle will begin again.

    Economists call this a rotating savings and credit association. [In Mexico it is a *tanda*, in much of West Africa a *susu*, in the Philippines a *paluwagan*.](#names) The laundry's workers come from all three places, and for the first month they could not agree on which word to use. They settled on "the envelope."

    On paper, the arrangement makes little sense. The member who collects first gets a loan without interest, but the member who collects last has merely waited twelve weeks for her own money, and has run the risk that someone will quit in the meantime. [There is a bank directly across the street.](#bank) Its accounts are free, and most of the twelve already have one. Whatever keeps the circle going, it is not a lack of alternatives.

    The members themselves see no mystery. A bank, they point out, does not notice if you skip a week. Eleven coworkers do. And money in a bank can be asked for, by a cousin or a landlord or one's own weaker self, while money promised to the circle is out of reach. ["I can't say no to my brother,"](#brother) one presser explains, "but I can tell him it's in the envelope."

    Lately, several companies have built phone apps that organize such circles among strangers. The apps send reminders, keep perfect records, and guarantee the payout if a member disappears. Mrs. Quiambao's daughter uses one and has bought a car with it. Circles like hers can be far larger than any laundry could support, and some report payments to credit bureaus, which helps members qualify for ordinary loans. The old idea appears to have plenty of life ahead of it.

    Mrs. Quiambao has looked at the app and thinks it very nice. Then Friday comes, and she wipes the lint off the top of the dryer. This week the envelope goes to the newest member, who needs a deposit for an apartment. She has been told that there is no need to count it, and that everyone does.
questions:
  - id: drill-reading-structure-function-1-01
    conceptId: structure-function
    difficulty: 1
    stem: 'The main function of paragraph 1 is to:'
    choices:
      - text: describe a problem that a group of workers faces.
        rationale: The paragraph presents a smooth routine. No difficulty is mentioned.
      - text: recount how a custom first got started.
        rationale: The paragraph tells what happens "every Friday," not how the circle began.
      - text: portray the personality of a group's leader.
        rationale: Mrs. Quiambao handles the money, but nothing is said about her character.
      - text: show the steps by which a system operates.
        correct: true
        rationale: The paragraph follows the money as it is collected, handed over, and rotated.
    explanation: |
      1. Sum up what the paragraph says: twelve people pay in, one takes the total, and the turn rotates.
      2. Then ask what that does for the reader. It explains how the circle works, which you need to know before the author can discuss why people join.
      3. In a function question, check each choice's whole description against the paragraph.
  - id: drill-reading-structure-function-1-02
    conceptId: structure-function
    difficulty: 1
    anchorId: names
    stem: 'Within paragraph 2, the highlighted list of terms mainly serves to:'
    choices:
      - text: trace the route by which a practice spread.
        rationale: Three places are named, but the author never says that the practice traveled from one to another.
      - text: distinguish among three forms of a practice.
        rationale: The terms are three names for the same thing. No differences are described.
      - text: set up an account of a small disagreement.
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
    anchorId: brother
    stem: 'The quotation in paragraph 4 is included mainly to:'
    choices:
      - text: raise a doubt about the statement before it.
        rationale: The presser agrees with the statement before hers. Her *but* contrasts two things that she can say to her brother.
      - text: give an instance of the statement before it.
        correct: true
        rationale: Her brother is one example of a person who might ask for money that the circle keeps out of reach.
      - text: introduce the subject of the next paragraph.
        rationale: The next paragraph is about phone apps, which the quotation does not mention.
      - text: reveal a cost that the members had overlooked.
        rationale: Being unable to get at the money could be a cost, but the presser describes it as a benefit.
    explanation: |
      1. Read the sentence before the quotation. It makes a general claim: relatives and others can ask for money in a bank, but the circle's money is "out of reach."
      2. The quotation shows one member using the circle in just that way with her brother.
      3. A specific case that follows a general claim serves as an example of it.
  - id: drill-reading-structure-function-1-04
    conceptId: structure-function
    difficulty: 2
    anchorId: bank
    stem: 'The author includes the highlighted sentence in paragraph 3 primarily to:'
    choices:
      - text: rule out one possible explanation.
        correct: true
        rationale: A nearby bank shows that the workers do not use the circle for "lack of alternatives."
      - text: point to a contrast between rich and poor.
        rationale: The bank is not presented as a place for the rich. Most of the workers have accounts there.
      - text: recommend a safer course of action.
        rationale: The paragraph mentions a risk, but the author is setting out a puzzle, not advising the workers.
      - text: identify a threat to a tradition.
        rationale: The circle keeps going in spite of the bank, and nothing suggests that it is in danger.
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
      - text: From a practice's early history to its present form
        rationale: Both paragraphs are about the present. The passage gives no history.
      - text: From a single group's experience to a worldwide pattern
        rationale: Both paragraphs stay with the twelve workers. Other countries appear only in paragraph 2.
      - text: From a practice's seeming flaws to its attractions
        correct: true
        rationale: Paragraph 3 says why the circle "makes little sense" on paper, and paragraph 4 says why members value it.
      - text: From a group's official rules to the ways they are bent
        rationale: The phrase "on paper" means in theory, not in a rulebook, and no member bends a rule.
    explanation: |
      1. Compare the two opening sentences, which usually signal a shift: "On paper, the arrangement makes little sense" and "The members themselves see no mystery."
      2. Label each paragraph. The first lists drawbacks, waiting and risk. The second lists benefits, pressure to save and protection from requests.
      3. Choose the description in which both halves match your labels.
