subject: reading
passage:
  id: drill-reading-main-idea-2
  title: Unclaimed
  passageType: social-science
  body: |
    > *The office and the study described in this passage are hypothetical.*

    A city's buses and trains deliver about forty thousand stray objects a year to its lost-property office, and from the shelves alone the clerks could draw a map. The line that serves the hospital district yields stethoscopes and sensible shoes. The harbor line yields thermoses. From the streets around the conservatory come clarinets, and from the new suburbs, very small mittens. One clerk who has never visited the east side can tell you what it eats for lunch and which languages it reads.

    Only one object in five is ever claimed. Officials long supposed that riders called too soon, or sat waiting for the office to call them. But when a sociologist interviewed six hundred regular riders who had lost something and never found it, she learned that most had searched for weeks. They had telephoned the restaurant, ransacked their desks, and gone back twice to the gym. Hardly any had thought of the ride in between.

    The sociologist took their descriptions to the clerks, who had no trouble matching them. More than half of the missing things were on the shelves. An umbrella, she concluded, is left on the bus, but it is not missed until it rains, and by then its owner has been to three other places and clearly remembers having it at two.

    Those who do come in must prove ownership, and the clerks have learned what to listen for. A cry of joy proves nothing, and descriptions are little better, since people who have carried a bag for years cannot say where it is scuffed. But every object is tagged with the place and time it was found, and an owner, once she has thought of the bus at all, knows that it was Tuesday, that she was coming from the dentist, that she sat near the back. A claimant who can tell the story of her afternoon generally leaves with her umbrella.

    The transit agency has since replaced its posters, which used to give only the office's address and hours. The new ones say, "Sure you left it at work? Try us anyway."
questions:
  - id: drill-reading-main-idea-2-01
    conceptId: main-idea
    difficulty: 2
    stem: 'The main idea of paragraph 1 is that the objects that reach the office:'
    choices:
      - text: are often worth more than one would expect.
        rationale: Stethoscopes and clarinets may be costly, but the paragraph never mentions value.
      - text: form a record of how the city's habits have changed.
        rationale: The objects differ from one area to another. No change over time is described.
      - text: reflect the character of different parts of the city.
        correct: true
        rationale: Each district sends its own kinds of objects, so reliably that the clerks "could draw a map."
      - text: are mostly things that people are unused to carrying.
        rationale: Thermoses and work equipment are things that their owners would carry every day.
    explanation: |
      1. Ask why the clerks "could draw a map." The examples answer that: stethoscopes from the hospital district, thermoses from the harbor, clarinets from the conservatory.
      2. The last sentence adds that a clerk knows the east side without having been there.
      3. Every sentence points to one idea, that lost objects reveal the neighborhoods they come from.
  - id: drill-reading-main-idea-2-02
    conceptId: main-idea
    difficulty: 2
    stem: 'The central idea of the passage is that lost property often goes unclaimed because its owners:'
    choices:
      - text: are mistaken about where they lost it.
        correct: true
        rationale: Riders search restaurants, desks, and gyms for things that they left on a bus or train.
      - text: make their inquiries at the wrong time.
        rationale: Officials supposed that riders called too soon, but hardly any had thought of the transit system at all.
      - text: describe it differently than clerks do.
        rationale: The clerks "had no trouble matching" the riders' descriptions.
      - text: expect to be contacted when it is found.
        rationale: Officials supposed so, but most riders "had searched for weeks."
    explanation: |
      1. Paragraph 2 poses the puzzle and offers two old explanations. The word *But* dismisses both and introduces a new fact: riders search everywhere except the transit system.
      2. Paragraph 3 shows why. By the time an object is missed, its owner "has been to three other places."
      3. Confirm with the ending. The new poster, "Sure you left it at work?" addresses exactly that mistake.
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
