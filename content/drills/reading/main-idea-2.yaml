subject: reading
passage:
  id: drill-reading-main-idea-2
  title: Unclaimed
  passageType: social-science
  body: |
    > *The office and the study described in this passage are hypothetical.*

    A city's buses and trains deliver about forty thousand stray objects a year to its lost-property office, and the clerks there hardly need a calendar. Gloves arrive with the first frost and sunglasses in May. September brings clarinets, left by children not yet used to carrying them. The head clerk clears a shelf for each wave a week before it comes, and she is seldom wrong.

    Only one object in five is ever claimed. Officials long supposed that goods had become too cheap to be worth fetching, or that riders expected finders to be keepers. But when a sociologist interviewed six hundred riders who had never recovered something, many were still mourning the loss, and most had thought well enough of their neighbors to telephone the office. They had called that evening or the next morning, been told that nothing had come in, and left it at that.

    The sociologist then had assistants leave two hundred bags, phones, and wallets on seats around the system. More than three-quarters reached the office, but they traveled by way of a driver's locker, a depot, and a weekly van, and the typical trip took six days. The riders' own belongings were very likely sitting on a shelf, having arrived after everyone had stopped asking for them.

    Those who do come in must prove ownership, and the clerks have learned what to listen for. A cry of joy proves nothing, and descriptions are little better, since people who have carried a bag for years cannot say where it is scuffed. But every object is tagged with the place and time it was found, and an owner knows that it was Tuesday, that she was coming from the dentist, that she sat near the back. A claimant who can tell the story of her afternoon generally leaves with her umbrella.

    The transit agency has since replaced its posters, which used to give only the office's address and hours. The new ones say, "Lost it today? Call us next week."
questions:
  - id: drill-reading-main-idea-2-01
    conceptId: main-idea
    difficulty: 2
    stem: 'The main idea of paragraph 1 is that the objects that reach the office:'
    choices:
      - text: reveal a good deal about the people who lost them.
        rationale: Only the clarinets are linked to particular owners. The examples are organized by time of year.
      - text: form a record of how the city's habits have changed.
        rationale: The objects change with the seasons, but the same cycle repeats every year. No lasting change is described.
      - text: seldom come as a surprise to the staff.
        correct: true
        rationale: Each season brings its own objects, so reliably that the head clerk prepares a week ahead.
      - text: are mostly things people are unused to carrying.
        rationale: This stretches a remark about the clarinets to cover everything in the office.
    explanation: |
      1. Ask why the clerks "hardly need a calendar." The examples answer that: gloves at first frost, sunglasses in May, clarinets in September.
      2. The last sentence adds that the head clerk prepares for each wave and "is seldom wrong."
      3. Every sentence points to one idea, that the losses follow a predictable schedule.
  - id: drill-reading-main-idea-2-02
    conceptId: main-idea
    difficulty: 2
    stem: 'The central idea of the passage is that lost property often goes unclaimed because its owners:'
    choices:
      - text: make their inquiries at the wrong time.
        correct: true
        rationale: Riders call within a day, but a lost object typically takes six days to reach the office.
      - text: find replacing it easier than fetching it.
        rationale: Paragraph 2 raises the idea that goods are too cheap to fetch and then rejects it. Many owners still mourned the loss.
      - text: are mistaken about where they lost it.
        rationale: The riders called the right office, and paragraph 4 says that owners remember their trips well.
      - text: underrate the honesty of other riders.
        rationale: Officials supposed so, but most riders "thought well enough of their neighbors" to call.
    explanation: |
      1. Paragraph 2 poses the puzzle and offers two old explanations. The word *But* dismisses both and introduces a new fact: riders call once, within a day.
      2. Paragraph 3 shows why that fails. Objects typically take six days and arrive "after everyone had stopped asking."
      3. Confirm with the ending. The new poster, "Call us next week," corrects exactly that mistake.
  - id: drill-reading-main-idea-2-03
    conceptId: main-idea
    difficulty: 2
    stem: 'The main point of paragraph 4 is that clerks recognize a true owner chiefly by the person''s:'
    choices:
      - text: memory of the trip on which the object was lost.
        correct: true
        rationale: The day, the errand, and the seat can be checked against the tag on the object.
      - text: familiarity with the object's small defects.
        rationale: The paragraph says that even longtime owners "cannot say where it is scuffed."
      - text: reaction on first seeing the object again.
        rationale: The paragraph dismisses this sign. "A cry of joy proves nothing."
      - text: story of how the object came to matter.
        rationale: The story that counts is about an afternoon of travel, not about what the object means to its owner.
    explanation: |
      1. The paragraph first lists what does not prove ownership: a joyful reaction and a description.
      2. After *But* it lists what does: the day, the errand, the seat. Name the category. These are all facts about a trip.
      3. The last sentence sums up the point. The person who can "tell the story of her afternoon" gets the object.
