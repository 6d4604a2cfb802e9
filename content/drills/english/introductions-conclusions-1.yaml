subject: english
passage:
  id: drill-english-introductions-conclusions-1
  title: The Dog That Says No
  passageType: informational
  body: |
    [Dogs have lived alongside people for thousands of years.](#q1) If its handler says "forward" while a car is turning into the crosswalk, the dog is supposed to stay where it is. Trainers call this kind of refusal intelligent disobedience.

    [The skill is taught in stages.](#q2) First, a young dog learns to follow commands reliably. Next, a trainer gives a command while a second trainer drives a car slowly across the dog's path, and the dog is rewarded for stopping. Finally, the pair practices on real streets.

    Handlers have something to learn as well. A person who is late for work may be tempted to urge a stalled dog onward. Instructors tell their students to resist that impulse, because the dog may have noticed an open trench or a silent bicycle. [In short, the handler must learn to trust the dog.](#q3)

    A good team therefore divides the work. The person knows the destination and chooses the route, while the dog judges whether the next step is safe. [Labrador retrievers are among the breeds most often chosen.](#q4)
questions:
  - id: drill-english-introductions-conclusions-1-01
    conceptId: introductions-conclusions
    difficulty: 1
    anchorId: q1
    stem: Which choice best introduces the main subject of the essay?
    choices:
      - text: NO CHANGE
        rationale: This is so broad that it could open any essay about dogs.
      - text: A guide dog must know when to ignore a command.
        correct: true
        rationale: This names the essay's subject and sets up the crosswalk example.
      - text: A guide dog wears a harness with a stiff handle.
        rationale: This introduces guide dogs, but the essay never discusses their equipment.
      - text: A careful driver slows down near a crosswalk.
        rationale: This picks up one detail from the next sentence, but the essay is not about drivers.
    explanation: |
      1. Read the whole essay before choosing its first sentence.
      2. Sum it up: guide dogs are trained to refuse unsafe commands, and their handlers learn to respect those refusals.
      3. Choose the sentence that announces that idea. It also gives *its handler* in the next sentence a particular kind of dog to refer to.
  - id: drill-english-introductions-conclusions-1-02
    conceptId: introductions-conclusions
    difficulty: 1
    anchorId: q2
    stem: Which choice best introduces this paragraph?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The paragraph goes on to list three stages of training.
      - text: The training is expensive.
        rationale: The paragraph never mentions cost.
      - text: Some dogs are afraid of traffic.
        rationale: Cars appear in the paragraph, but fear does not.
      - text: Most guide dogs retire after several years.
        rationale: The paragraph concerns the start of a dog's career and not its end.
    explanation: |
      1. Skip the underlined sentence and read the rest of the paragraph.
      2. Notice how it is organized. *First*, *Next* and *Finally* mark the steps by which a dog is trained.
      3. A topic sentence should cover all of those sentences, and *The skill is taught in stages* does so exactly.
  - id: drill-english-introductions-conclusions-1-03
    conceptId: introductions-conclusions
    difficulty: 1
    anchorId: q3
    stem: Which choice best concludes this paragraph by summing up its main point?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: This names the lesson that the paragraph's first sentence promised.
      - text: In short, the handler must always have the last word.
        rationale: This reverses the point, since the handler is told to give way to the dog.
      - text: In short, bicycles can be very difficult to hear.
        rationale: This repeats one small example instead of the main idea.
      - text: In short, it is wise to leave early for work.
        rationale: Being late is only the setting for the example.
    explanation: |
      1. The paragraph opens by saying that handlers *have something to learn*. Its conclusion should tell what that is.
      2. The middle sentences say not to push a dog that has stopped, because it may have a good reason.
      3. Put that advice in general terms, and you have *trust the dog*. The bicycle and the late start are just details.
  - id: drill-english-introductions-conclusions-1-04
    conceptId: introductions-conclusions
    difficulty: 2
    anchorId: q4
    stem: Which choice most effectively concludes the paragraph and the essay?
    choices:
      - text: NO CHANGE
        rationale: This opens a new subject, breeds, in the last sentence.
      - text: With practice, a person can memorize dozens of different routes.
        rationale: This follows from half of the previous sentence but leaves out the dog.
      - text: Their partnership works because one of them is free to refuse.
        correct: true
        rationale: This ties the paragraph's idea of teamwork to the essay's idea of disobedience.
      - text: Clearly, all pets would be better off with fewer rules.
        rationale: This sounds final, but it stretches the point far beyond guide dogs.
    explanation: |
      1. The sentence has two jobs. It must finish a paragraph about teamwork and an essay about intelligent disobedience.
      2. Rule out an ending that starts a new topic or draws a bigger lesson than the essay supports.
      3. *Partnership* covers the paragraph, and *free to refuse* covers the essay.
