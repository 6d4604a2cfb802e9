subject: reading
passage:
  id: drill-reading-main-idea-2
  title: Unclaimed
  passageType: social-science
  body: |
    > *The study described in this passage is hypothetical.*

    A city's buses and trains deliver about forty thousand stray objects a year to its lost-property office, and the clerks there hardly need a calendar. Gloves arrive with the first frost and sunglasses in May. September brings clarinets, left by children not yet used to carrying them. The head clerk clears a shelf for each wave a week before it comes, and she is seldom wrong.

    Only one object in five is ever claimed. Officials long blamed the office's location, at the far end of a bus line. Others supposed that goods had become too cheap to be worth fetching. But when a sociologist interviewed six hundred riders who had lost something and never asked after it, few mentioned distance, and many were still mourning the loss. They had not inquired, they said, because whoever found the thing had surely kept it.

    The sociologist then had assistants leave two hundred bags, phones, and wallets on seats around the system. More than three-quarters reached the office. The riders she had interviewed, asked to predict that figure, had typically guessed one-quarter. Their belongings were very likely sitting on a shelf, kept from them by nothing but a low opinion of their neighbors.

    Those who do come in must prove ownership, and the clerks have learned what to listen for. A cry of joy proves nothing, and descriptions are little better, since people who have carried a bag for years cannot say where it is scuffed. But every object is tagged with the place and time it was found, and an owner knows that it was Tuesday, that she was coming from the dentist, that she sat near the back. A claimant who can tell the story of her afternoon generally leaves with her umbrella.

    The transit agency has since replaced its posters, which used to give only the office's address and hours. The new ones say, "Somebody probably turned it in."
questions:
  - id: drill-reading-main-idea-2-01
    conceptId: main-idea
    difficulty: 2
    stem: 'The main idea of paragraph 1 is that the objects that reach the office:'
    choices:
      - text: are more numerous than the staff can store.
        rationale: The total is large, but the head clerk makes room in advance. No shortage of space is described.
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
      - text: underrate the honesty of their fellow passengers.
        correct: true
        rationale: Riders assume that finders keep things, although more than three-quarters of the planted items were turned in.
      - text: find replacing it easier than fetching it.
        rationale: Paragraph 2 raises the idea that goods are too cheap to fetch and then rejects it. Many owners still mourned the loss.
      - text: do not know that there is an office to ask.
        rationale: The old posters already gave the address. Riders stayed away because they doubted that anything had been turned in.
      - text: discover that they do not really miss it.
        rationale: This reverses the interviews, in which many riders were "still mourning the loss."
    explanation: |
      1. Paragraph 2 poses the puzzle and offers two old explanations. The word *But* dismisses both and introduces the real one: riders think that finders keep things.
      2. Paragraph 3 shows that the riders are wrong and blames their "low opinion of their neighbors."
      3. Confirm with the ending. The new poster, "Somebody probably turned it in," corrects exactly that belief.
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
