subject: english
passage:
  id: drill-english-introductions-conclusions-3
  title: A Ribbon for Going Second
  passageType: argumentative
  body: |
    Science fair judges commonly award points for originality, so students strain to think of questions that no one has asked. The ambition is healthy, but it leaves out half of science. A finding is only a rumor until someone else has obtained it too. [Originality, therefore, should play no part in the judging.](#q1)

    [Repeating an experiment is more demanding than it sounds.](#q2) A student who sets out to follow last year's winning report soon discovers how much it omits. How warm was the "warm water"? Were the seedlings measured from the soil or from the root? She must track down each answer, and if her results differ, she must work out why.

    [Such projects would also be inexpensive to carry out.](#q3) A competitor who knew that a classmate might rerun his experiment next spring would keep a better notebook. He would think twice before dropping an awkward measurement or claiming more than his five trials could show.

    The change would require only one more table in the gym and one more ribbon. Let the grand prize go, as it always has, to the student who announces something new. [Science fairs, after all, have inspired young people for generations.](#q4)
questions:
  - id: drill-english-introductions-conclusions-3-01
    conceptId: introductions-conclusions
    difficulty: 3
    anchorId: q1
    stem: Which choice most accurately states the central claim that the essay goes on to develop?
    choices:
      - text: NO CHANGE
        rationale: This goes too far, since the last paragraph leaves the grand prize to original work.
      - text: Every student, therefore, should have to repeat an experiment before designing one.
        rationale: The essay proposes an added award and not a requirement for everyone.
      - text: Judges, therefore, should verify each project's results before awarding any prize.
        rationale: In the essay, students do the checking, and they do it a year later.
      - text: Fairs, therefore, should also honor students who test the results of others.
        correct: true
        rationale: This matches the proposal of one more ribbon alongside the existing prizes.
    explanation: |
      1. All four claims could follow from the first paragraph, so the rest of the essay must decide.
      2. The body describes students who repeat earlier projects. The ending asks for *one more ribbon* and keeps the grand prize as it is.
      3. The thesis must match that modest proposal. It abolishes nothing and requires nothing, and the word *also* captures this.
  - id: drill-english-introductions-conclusions-3-02
    conceptId: introductions-conclusions
    difficulty: 3
    anchorId: q2
    stem: Which choice best introduces this paragraph as a step in the writer's argument?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: Every sentence shows work that the student must do, which is why such a project deserves a prize.
      - text: Many winning projects turn out to have reached false conclusions.
        rationale: The paragraph says that reports omit details and only that results might differ.
      - text: Repeating an experiment is an ideal task for a student who is short of time.
        rationale: This names the right topic, but the details show extra labor and not a shortcut.
      - text: Experiments with plants are especially difficult to describe in writing.
        rationale: The seedlings are only an illustration, and this claim would not advance the argument.
    explanation: |
      1. Find what the sentences share. The student *discovers* gaps, *must track down* answers and *must work out* any differences.
      2. Ask why the writer includes this. A reader might think that repeating an experiment is mere copying and deserves no award.
      3. The topic sentence should make the point that answers this doubt: the task is *more demanding than it sounds*.
  - id: drill-english-introductions-conclusions-3-03
    conceptId: introductions-conclusions
    difficulty: 3
    anchorId: q3
    stem: Which choice best introduces the main idea of this paragraph?
    choices:
      - text: NO CHANGE
        rationale: Low cost is raised in the next paragraph and not in this one.
      - text: Students who repeat experiments would also learn to keep careful records.
        rationale: The careful notebook belongs to the student whose work might be repeated and not to the one repeating it.
      - text: Such projects would also expose the cheating that is common at fairs.
        rationale: The paragraph is about preventing carelessness and never claims that cheating is common.
      - text: Such projects would improve even the work of students who never attempt one.
        correct: true
        rationale: The competitor does original work more carefully just because it might be checked.
    explanation: |
      1. Identify whom the paragraph describes. This competitor is not rerunning an experiment. He is the one whose experiment a classmate *might rerun*.
      2. State the effect on him: the mere possibility of being checked makes him more careful.
      3. The main idea is that the benefit spreads to students doing original projects. The choice about *careful records* borrows the right detail but gives it to the wrong person.
  - id: drill-english-introductions-conclusions-3-04
    conceptId: introductions-conclusions
    difficulty: 3
    anchorId: q4
    stem: The writer wants to end by restating the essay's proposal in a way that recalls an image from the first paragraph. Which choice best accomplishes that goal?
    choices:
      - text: NO CHANGE
        rationale: This general praise includes neither the proposal nor an earlier image.
      - text: But save some applause for the one who finds out whether the rumor is true.
        correct: true
        rationale: This calls for honoring the student who checks, and it brings back the image of a finding as a rumor.
      - text: But set aside a second award for the one who carefully repeats an earlier project.
        rationale: This restates the proposal in literal terms and recalls no image.
      - text: But remember that rumors travel quickly through the halls of any school.
        rationale: This repeats the word *rumor* in its everyday sense and leaves out the proposal.
    explanation: |
      1. Find the image in the first paragraph: an unconfirmed finding is *only a rumor*.
      2. Two choices use that word, but an echo must keep its meaning. School gossip is not an unconfirmed finding.
      3. Check for the proposal. *Save some applause* means give recognition, and finding out *whether the rumor is true* means repeating the experiment.
