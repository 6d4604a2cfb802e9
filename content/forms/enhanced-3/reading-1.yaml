subject: reading
passage:
  id: enhanced-3-reading-passage-1
  title: And Again, to the Left
  passageType: humanities
  body: |
    > *This passage is a personal essay by a fictional writer.*

    At twenty-three I owned a decent piano and a conservatory diploma, and I could not play in front of six people without my hands turning to cheese. My sister, who danced, suggested a cure. There existed, she said, a job in which you performed for hours every day before a roomful of people, not one of whom would ever look at you. I meant to accompany ballet classes for a few months, until the shaking stopped. It stopped thirty-one years ago.

    A ballet class is the same class every day. It begins at the barre with slow bends of the knees, proceeds through an order of exercises that a dancer would recognize in any country, and ends with jumps. Whatever is done to the right is then done to the left. A professional will go through this sequence many thousands of times, and it does her good only so long as she is paying attention. The teacher can demand attention, but not ten thousand times. Somebody has to persuade her that this particular bend of the knees has never happened before, and that somebody is in the corner, behind the piano.

    [Music was never a decoration added to the lesson.](#q8) Before there were pianos in studios, ballet masters played for their own classes on the violin, correcting a pupil and supplying the tune almost in one breath. Teaching and playing were a single job, which has since been divided between two people. I did not know this when I began. I thought of myself as a sort of caterer.

    So I found out what everyone liked. One dancer had a favorite waltz, another had a lucky polka, and I served these up every morning, on request, and was extremely popular. Madame Orsolya, who ran the school, watched her pupils gliding along with the peaceful faces of people on a familiar bus. After a month she stopped by the piano. ["I had an aunt like you," she said. "Her dogs adored her, and not one of them could get up the stairs."](#q4)

    The next day I played a tango for the knee bends, and twenty heads came up. Since then I have tried never to use the same tune for the same exercise within a season. I will steal from anyone. I have used hymns, football songs, and the jingle of a carpet warehouse. Teenagers who consider my show tunes hopelessly [square](#q3), the sort of thing their great-grandparents courted to, nevertheless jump higher for them, once. I keep the oddest material for the moment when a class begins to tire. Dancers' faces and arms are trained to conceal this, but I do not need to look up. Fresh dancers come down like cats, and tired ones like luggage.

    I used to imagine that my inventions were being savored. Then a student, preparing for an audition, made a recording of a class, one of my best, in which a sly change of key had lifted the entire room an inch off the floor. The following week I came upon her playing it in the lounge for several others who had been there. They thought it was lovely. They asked whether I knew the pianist, and whether I could ever play that kind of thing for them. The music had gone straight to their legs, apparently, without stopping upstairs.

    Evenings, I play for adult beginners, who are dentists and bus mechanics by day. They wince at a wrong note exactly as the professionals do, and they are just as sorry when the hour is over. But where a professional leans back on the beat, spending every bit of it, the beginners are so anxious not to be late that they arrive early and stand waiting for the music with one foot in the air. For their first year or so I can play them anything, since it is all new. Then one night I see the bus-rider look on somebody's face, and I am delighted. She has finally done it often enough to need me.

    Young pianists sometimes ask how to get started. Learn two hundred tunes, and be able to turn any of them into a waltz. Keep a list of what you played, with dates. Sit where you can see the teacher's feet. Give four counts of introduction, no more, and stop when the exercise stops, even in the middle of a phrase. Bring a pencil and your own cushion. Class is at ten, so be there at a quarter to.
questions:
  - id: enhanced-3-reading-01
    conceptId: main-idea
    difficulty: 2
    unscored: true
    stem: 'The main idea of the passage is that a good class pianist must above all:'
    choices:
      - text: hold the dancers to a tempo.
        rationale: Keeping time comes up only in the paragraph on beginners and is never presented as the pianist's chief task.
      - text: make repetition feel fresh.
        correct: true
        rationale: The class never changes, so the pianist varies the music to keep dancers attentive.
      - text: sense what the teacher leaves unsaid.
        rationale: The author shares the teacher's work but never describes having to guess a teacher's wishes.
      - text: be content to go unnoticed.
        rationale: The author does go unnoticed, but that is a circumstance of the job and not the service that she provides.
    explanation: |
      1. Paragraph 2 states a problem: "A ballet class is the same class every day," and it helps only a dancer who is paying attention.
      2. It then defines the pianist's task, to persuade the dancer that a movement "has never happened before."
      3. The tango, the borrowed tunes, and the beginner who finally needs the author all develop this idea.
  - id: enhanced-3-reading-02
    conceptId: stated-details
    difficulty: 1
    unscored: true
    stem: 'According to the passage, the author first took work as a class pianist in order to:'
    choices:
      - text: pay for her schooling.
        rationale: She already had her conservatory diploma, and money is never mentioned.
      - text: gain the use of a piano.
        rationale: She already "owned a decent piano."
      - text: overcome stage fright.
        correct: true
        rationale: She could not play before six people, and the job was suggested as "a cure."
      - text: fill in for a relative.
        rationale: Her sister suggested the job but was a dancer and not a pianist.
    explanation: |
      1. Paragraph 1 describes a problem. The author "could not play in front of six people" without losing control of her hands.
      2. Her sister proposes the job as "a cure," since no one in a ballet class looks at the pianist.
      3. The author plans to stay "until the shaking stopped."
  - id: enhanced-3-reading-03
    conceptId: words-in-context
    difficulty: 1
    anchorId: q3
    unscored: true
    stem: 'As it is used in paragraph 5, the word *square* most nearly means:'
    choices:
      - text: old-fashioned.
        correct: true
        rationale: The teenagers associate the tunes with their great-grandparents.
      - text: honest.
        rationale: This is the meaning in *a square deal*, but "hopelessly" shows that the word is a complaint.
      - text: evenly measured.
        rationale: Musicians do call a regular rhythm square, but the teenagers are objecting to the tunes' age.
      - text: substantial.
        rationale: This is the meaning in *a square meal*, which has nothing to do with an earlier generation's taste.
    explanation: |
      1. The word gives the teenagers' opinion of the author's show tunes, and "hopelessly" shows that the opinion is low.
      2. The next phrase restates it: "the sort of thing their great-grandparents courted to."
      3. Music that belongs to a much earlier generation is *old-fashioned*.
  - id: enhanced-3-reading-04
    conceptId: inference
    difficulty: 3
    anchorId: q4
    unscored: true
    stem: 'Madame Orsolya''s highlighted remark is best understood as a criticism of the author for being too:'
    choices:
      - text: elaborate in her playing.
        rationale: The complaint concerns who chooses the music and not how ornate it is.
      - text: partial to certain dancers.
        rationale: The author found out what "everyone" liked, so she was not playing favorites.
      - text: sluggish in her pacing.
        rationale: The dancers are lulled because the tunes are familiar. Nothing says that the tunes are slow.
      - text: ready to be agreeable.
        correct: true
        rationale: Like an aunt who pampers her dogs, the author does harm by granting every request.
    explanation: |
      1. Identify the behavior in paragraph 4. The author plays the dancers' favorites "every morning, on request."
      2. Work out the comparison. Dogs that adore their owner but cannot climb stairs have been pampered until they are unfit.
      3. Madame Orsolya means that the author's eagerness to please is similarly bad for the dancers.
  - id: enhanced-3-reading-05
    conceptId: inference
    difficulty: 3
    unscored: true
    stem: 'The passage suggests that the author can tell that a class is tiring by the:'
    choices:
      - text: sound of the dancers' landings.
        correct: true
        rationale: Without looking up, she notices that tired dancers come down "like luggage."
      - text: look on the dancers' faces.
        rationale: The bus-rider look signals habit and not fatigue. Faces are trained to conceal tiredness.
      - text: position of the dancers' arms.
        rationale: Arms, like faces, are "trained to conceal" tiredness.
      - text: height of the dancers' jumps.
        rationale: Height is mentioned as a response to new tunes, and judging it would require looking up.
    explanation: |
      1. Tiredness is discussed at the end of paragraph 5. The author says, "I do not need to look up," so the sign is something that she does not see.
      2. Fresh dancers "come down like cats," and tired ones come down "like luggage."
      3. Cats land silently, while luggage lands with a thud. She hears the difference.
  - id: enhanced-3-reading-06
    conceptId: structure-function
    difficulty: 3
    unscored: true
    stem: 'The author includes the anecdote about the recording mainly to:'
    choices:
      - text: concede that recorded music has an advantage.
        rationale: The dancers admire the recording, but it is the same playing that had lifted them in class.
      - text: show how she discovered a weakness in her playing.
        rationale: She calls that class "one of my best." What she discovers concerns her listeners.
      - text: explain a change in her standing at the school.
        rationale: The dancers never realize that she is the pianist, so their praise does not alter her standing.
      - text: illustrate how little dancers consciously hear.
        correct: true
        rationale: Dancers who had responded to the music in class did not recognize it a week later.
    explanation: |
      1. Paragraph 6 opens with a belief that the anecdote will correct: "I used to imagine that my inventions were being savored."
      2. Dancers who were in the class hear it again and do not know that they have heard it before.
      3. The last sentence gives the point. The music reached their legs "without stopping upstairs," meaning without entering their awareness.
  - id: enhanced-3-reading-07
    conceptId: sequence-cause
    difficulty: 2
    unscored: true
    stem: 'Compared with professionals, the adult beginners described in the passage are:'
    choices:
      - text: more particular about tunes.
        rationale: The author says that she can "play them anything" in their first year.
      - text: more inclined to hurry.
        correct: true
        rationale: Beginners get ahead of the beat, while a professional uses all of it.
      - text: less bothered by wrong notes.
        rationale: They wince at a wrong note "exactly as the professionals do."
      - text: less willing to stop.
        rationale: They are "just as sorry" when class ends, so this is a likeness.
    explanation: |
      1. Paragraph 7 begins with two likenesses, signaled by "exactly as" and "just as."
      2. The difference follows "But." A professional "leans back on the beat," whereas beginners "arrive early and stand waiting for the music."
      3. Arriving early here means finishing a movement ahead of the beat, or hurrying.
  - id: enhanced-3-reading-08
    conceptId: claims-evidence
    difficulty: 2
    anchorId: q8
    unscored: true
    stem: Which of the following does the author offer in support of the highlighted claim?
    choices:
      - text: The testimony of an experienced teacher
        rationale: Madame Orsolya speaks in the next paragraph, on a different matter. The early ballet masters are described and not quoted.
      - text: An analogy with another occupation
        rationale: The comparison with a caterer expresses the mistaken view that the claim rejects.
      - text: The result of an informal test
        rationale: The tango in paragraph 5 shows the effect of novelty and not what music's place has always been.
      - text: A fact about the history of ballet
        correct: true
        rationale: She notes that ballet masters once played the violin for their own classes.
    explanation: |
      1. The claim is that music has always been part of the lesson itself.
      2. The support follows at once: "Before there were pianos in studios, ballet masters played for their own classes," so teaching and playing "were a single job."
      3. That is historical information. The caterer at the end of the paragraph shows what the author thought before she learned it.
  - id: enhanced-3-reading-09
    conceptId: purpose-tone
    difficulty: 1
    unscored: true
    stem: 'The tone of the last paragraph is best described as:'
    choices:
      - text: rueful and self-mocking.
        rationale: The author laughs at herself earlier, but the last paragraph says nothing about her own failings.
      - text: proud and defiant.
        rationale: She is answering a friendly question and neither boasts nor challenges anyone.
      - text: wistful and subdued.
        rationale: An essay on a long career might end by looking back, but this one ends with instructions.
      - text: brisk and practical.
        correct: true
        rationale: The paragraph is a quick series of concrete instructions.
    explanation: |
      1. Look at the form of the sentences. Nearly all are short commands, beginning with "Learn," "Keep," "Sit," "Give," and "Bring."
      2. Look at their content, which includes a list, a pencil, a cushion, and an arrival time.
      3. Rapid, useful advice without reflection creates a businesslike tone.
