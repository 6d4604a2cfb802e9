subject: english
passage:
  id: drill-english-style-tone-2
  title: Five Dollars, All Day
  passageType: narrative
  body: |
    My great-aunt Vesta lives across the road from the county fairgrounds, and for one week every August, her lawn is a parking lot. I'm the staff. I get a lawn chair, an orange flag, and [such refreshment as I may require.](#q1)

    The job's trickier than it looks. Put one pickup in crooked at eight in the morning, and you'll be paying for it at noon. My first year, I fit in nineteen cars and boxed in six of them. These days I can [achieve a total capacity of thirty-one vehicular units](#q2) without touching the birdbath.

    Aunt Vesta handles the money and the complaints. She has never used two words where one would do. When a man in a convertible once argued that five dollars was too much, she pointed down the long, hot road and said, ["You're certainly welcome to look for something cheaper."](#q3)

    My favorite part comes on the last night, after the final car has bumped away. We sit on the porch steps, too tired to talk, and share a bag of kettle corn while [the lights of the Ferris wheel blink softly off to sleep.](#q4) I wouldn't trade that half hour for any ride at the fair.
questions:
  - id: drill-english-style-tone-2-01
    conceptId: style-tone
    difficulty: 2
    anchorId: q1
    stem: Which choice most effectively maintains the essay's tone?
    choices:
      - text: NO CHANGE
        rationale: This old-fashioned formality does not sound like the narrator who says *I'm the staff*.
      - text: an adequate provision of beverages.
        rationale: This might suit an official report, but the essay is a relaxed personal story.
      - text: all the lemonade I can drink.
        correct: true
        rationale: This everyday wording matches the narrator's easygoing voice.
      - text: access to complimentary drink service.
        rationale: This is the language of a hotel brochure.
    explanation: |
      1. Let the passage set the level. Contractions and short sentences such as *I'm the staff* show that the narrator is chatting.
      2. In such an essay, the formal choices are the ones that stick out.
      3. *All the lemonade I can drink* is as homey and concrete as the lawn chair and the flag in the same list.
  - id: drill-english-style-tone-2-02
    conceptId: style-tone
    difficulty: 2
    anchorId: q2
    stem: Which choice is most consistent with the style of the paragraph?
    choices:
      - text: NO CHANGE
        rationale: The terms *capacity* and *vehicular units* are a traffic engineer's jargon.
      - text: squeeze in thirty-one
        correct: true
        rationale: This short, physical verb matches *fit in* and *boxed in*.
      - text: optimize the site for thirty-one clients
        rationale: The words *optimize* and *clients* belong in a business presentation.
      - text: accommodate thirty-one automobiles
        rationale: This is clear and correct, but it is stiffer than anything else that the narrator says.
    explanation: |
      1. See how the narrator has already described the same action: *I fit in nineteen cars and boxed in six*.
      2. The underlined sentence completes a then-and-now comparison, so it should use the same kind of language.
      3. *Squeeze in* does. Technical or business vocabulary makes it seem that a different writer has taken over in the middle of the paragraph.
  - id: drill-english-style-tone-2-03
    conceptId: style-tone
    difficulty: 2
    anchorId: q3
    stem: Which choice is most consistent with Aunt Vesta's style of speaking as the essay describes it?
    choices:
      - text: NO CHANGE
        rationale: This is courteous, but it is far too long for a woman who never wastes a word.
      - text: '"Well, now, honey, there''s always another lot somewhere."'
        rationale: This suits the informal essay, but it makes Aunt Vesta chatty.
      - text: '"Alternative facilities are available."'
        rationale: This is fairly brief, but it sounds like a printed sign and still uses more words than she needs.
      - text: '"Walk."'
        correct: true
        rationale: One blunt word, with the gesture, makes her whole point.
    explanation: |
      1. Dialogue should match the character who speaks it, who may not sound like the narrator.
      2. Find the description: Aunt Vesta *has never used two words where one would do*.
      3. She is already pointing down the long, hot road, so a single word is enough to tell the man what his alternative is.
  - id: drill-english-style-tone-2-04
    conceptId: style-tone
    difficulty: 2
    anchorId: q4
    stem: Which choice best maintains the mood of the final paragraph?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The words *softly* and *sleep* suit a tired, contented moment.
      - text: the skeleton of the Ferris wheel looms over us in the dark.
        rationale: The words *skeleton* and *looms* make a happy scene threatening.
      - text: the forsaken Ferris wheel mourns another lost summer.
        rationale: The fair is ending, but the narrator feels pleasure and not grief.
      - text: the Ferris wheel blazes and whirls in a frenzy of color.
        rationale: This is cheerful, but its energy breaks the stillness of the scene.
    explanation: |
      1. Name the mood from the clues. *My favorite part*, *too tired to talk* and the shared snack suggest quiet contentment.
      2. Each choice describes the same Ferris wheel with a different feeling: peace, menace, sorrow or excitement.
      3. The answer must be both quiet and pleasant, and only the lights going *softly off to sleep* are both.
