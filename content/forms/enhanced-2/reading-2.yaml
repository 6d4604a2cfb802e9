subject: reading
passage:
  id: enhanced-2-reading-passage-2
  title: You Can't Miss It
  passageType: social-science
  body: |
    > *The study described in this passage is hypothetical.*

    A request for directions looks like the simplest of transactions. One person lacks a piece of information, another has it, and it changes hands. But there is nearly always more than one way to get somewhere, and the person who has been asked must pick among them in about two seconds. A group of geographers wanted to know what governs the choice.

    They sent students out into a small port city, each carrying an overnight bag. Starting from the public pool, the dental school, and six other points, the students asked the way to the window where ferry tickets are sold. To keep them from favoring friendly faces, the rule was to take every fifth adult who came around the corner. Once someone had been [marked](#q12), from half a block away, the student had to go through with it, however forbidding that person looked up close. Six hundred people gave answers.

    A block farther on, each of them was stopped by a second student, who claimed to be conducting a survey about street life and asked whom they had last spoken to. Most said a tourist. Nine said something like "your friend with the empty bag," and their directions were thrown out. Everyone was then told the truth and asked a few questions, including where they lived.

    The geographers had expected people to recommend whichever route had the fewest turns, since that would be the easiest to describe and the hardest to get wrong. People from other parts of town often did. But most of those stopped were within a few blocks of home, and they sent the stranger around by the old customs house, or through the square where the chestnuts were in bloom, cheerfully taking on three or four extra turns to do it. They steered around vacant lots as a host steers guests past the door of an untidy bedroom. Asked how they went to the ferry themselves, they named the direct route.

    [These detours were not trivial.](#q16) People tended to introduce them with the words "just go," and with a flick of the hand suggesting that the harbor lay around the next corner. When the students later paced off every route with a stopwatch, however, the recommended ones averaged fourteen minutes, against ten for the direct ones. That is a considerable tax to levy on someone with luggage and a boat to catch.

    Company strengthened the effect. When the person stopped had a companion, the two settled on a route with the same number of turns as a lone resident's, and they named about as many streets. But each kept supplying sights the other had left out, the fountain, the blue church, the house with the figurehead, until the directions resembled a tour. Even self-interest gave way. One woman owned a flower shop on the direct route, a drab street of warehouses, and told the second student that she was desperate for passing trade. She had just sent a potential customer through the square.

    The study has its weaknesses. It was done in a single city, in a spell of fine weather, and all of the askers were about twenty, though there is no strong reason to think that any of this changed the outcome. More troubling is that some four hundred people shook their heads and kept walking, and nothing is known about them. If those who stop for a stranger are also those who are proudest of where they live, the geographers have measured the habits of a self-appointed welcoming committee.

    Most travelers now consult a phone, which has no hometown and will march them past the warehouses without a qualm. That is a gain; the four minutes are theirs to keep. Yet reading the transcripts, I was struck by a kind of sentence that no phone has ever said to me. "You'll see a sign for the harbor, but that's for trucks." "There's a lane that looks like a shortcut. Pay no attention." My phone is admirably brief, and I do not need to hear its reasons. But it knows only the right way, whereas a resident also knows each spot where the wrong way will look right. The designers might borrow that, and leave the chestnuts to the locals.
questions:
  - id: enhanced-2-reading-10
    conceptId: main-idea
    difficulty: 2
    unscored: true
    stem: 'The central claim of the passage is that most people who give directions choose the route that:'
    choices:
      - text: is easiest for them to put into words.
        rationale: This is what the geographers had expected, but most people took on extra turns.
      - text: they are in the habit of taking themselves.
        rationale: Residents took the direct route themselves and recommended a different one.
      - text: leaves the least room for a mistake.
        rationale: The route that was "hardest to get wrong" was favored only by people from other parts of town.
      - text: shows their neighborhood at its best.
        correct: true
        rationale: Residents sent strangers past attractive sights and away from vacant lots.
    explanation: |
      1. Paragraph 4 gives an expectation, the route with the fewest turns, and then the finding after "But."
      2. Most people were near home and chose routes past handsome places, avoiding eyesores "as a host steers guests past the door of an untidy bedroom."
      3. Later paragraphs build on this idea of local pride, calling the directions "a tour."
  - id: enhanced-2-reading-11
    conceptId: stated-details
    difficulty: 1
    unscored: true
    stem: 'According to the passage, the destination that the students asked about was a:'
    choices:
      - text: historic customs house.
        rationale: The customs house is a sight along the recommended route and not its end.
      - text: public swimming pool.
        rationale: The pool was one of the points from which the students started.
      - text: school of dentistry.
        rationale: The dental school was a starting point and not the destination.
      - text: ferry ticket office.
        correct: true
        rationale: The students asked the way to "the window where ferry tickets are sold."
    explanation: |
      1. The procedure is described in paragraph 2, where one sentence names three places.
      2. The pool and the dental school follow "Starting from," so they are where the students stood.
      3. The destination follows "asked the way to," and it is "the window where ferry tickets are sold."
  - id: enhanced-2-reading-12
    conceptId: words-in-context
    difficulty: 1
    anchorId: q12
    unscored: true
    stem: 'As it is used in paragraph 2, the word *marked* most nearly means:'
    choices:
      - text: stained.
        rationale: This takes the word physically, but the student is half a block away and leaves no trace on anyone.
      - text: honored.
        rationale: An anniversary is marked in this sense, but the passerby is only being picked out.
      - text: graded.
        rationale: Papers are marked in this sense, but the rule was meant to keep students from judging people.
      - text: targeted.
        correct: true
        rationale: The person has been singled out as the one whom the student must approach.
    explanation: |
      1. The previous sentence gives a rule for choosing people: "take every fifth adult who came around the corner."
      2. Once someone was marked, "the student had to go through with it" and ask that person.
      3. To be marked is thus to be picked out for an approach, or *targeted*.
  - id: enhanced-2-reading-13
    conceptId: sequence-cause
    difficulty: 2
    unscored: true
    stem: 'Compared with directions from a resident who was alone, directions from two people together tended to include:'
    choices:
      - text: more landmarks.
        correct: true
        rationale: Each companion added sights, such as the fountain and the blue church.
      - text: more warnings.
        rationale: Warnings are quoted in the last paragraph, but they are not linked to pairs.
      - text: fewer turns.
        rationale: Pairs chose routes with "the same number of turns" as a lone resident's.
      - text: fewer street names.
        rationale: Pairs "named about as many streets" as people who were alone.
    explanation: |
      1. Pairs are discussed in paragraph 6. Turns and street names are mentioned as things that stayed the same.
      2. The difference follows "But." Each person "kept supplying sights the other had left out."
      3. A fountain, a church, and a distinctive house are all landmarks.
  - id: enhanced-2-reading-14
    conceptId: structure-function
    difficulty: 3
    unscored: true
    stem: 'The author mentions the owner of a flower shop mainly in order to:'
    choices:
      - text: show that a pattern held despite a reason to break it.
        correct: true
        rationale: She needed customers on the direct route and still recommended the prettier one.
      - text: suggest a hidden motive behind many of the responses.
        rationale: This assumes that she steered the traveler toward her shop. She steered the traveler away from it.
      - text: illustrate a difficulty in classifying the responses.
        rationale: Her directions were easy to classify. Like other residents, she chose the route through the square.
      - text: give a voice to those who reject the study's conclusion.
        rationale: She complains about a lack of trade and says nothing about the study's conclusion.
    explanation: |
      1. An example usually supports the sentence just before it. Here that sentence is "Even self-interest gave way."
      2. The woman's shop is "on the direct route," and she is "desperate for passing trade," so she would gain by sending people that way.
      3. She sends the traveler "through the square" anyway, which shows how strong the residents' tendency is.
  - id: enhanced-2-reading-15
    conceptId: inference
    difficulty: 3
    unscored: true
    stem: 'It can reasonably be inferred that the first question asked by the second student was designed to reveal whether a passerby:'
    choices:
      - text: had been paying attention.
        rationale: The question sounds like a memory check, but the nine who were excluded were the most observant of all.
      - text: had suspected an experiment.
        correct: true
        rationale: The only people excluded were those who had guessed that the traveler was not a real one.
      - text: would give the same answer twice.
        rationale: The second student posed as a survey taker and did not open by asking for directions.
      - text: lived in the neighborhood.
        rationale: People were asked where they lived only afterward, once they had been told the truth.
    explanation: |
      1. To find a question's purpose, see how the replies were used. In paragraph 3, people who said "a tourist" stayed in the study.
      2. Those who said "your friend with the empty bag" were dropped. They had realized that the bag was a prop and that the two students were working together.
      3. The researchers wanted only people who had believed that the request was real, so the question screened for suspicion.
  - id: enhanced-2-reading-16
    conceptId: claims-evidence
    difficulty: 2
    anchorId: q16
    unscored: true
    stem: 'The author supports the highlighted claim mainly with:'
    choices:
      - text: a comparison of walking times.
        correct: true
        rationale: The recommended routes averaged fourteen minutes, and the direct ones averaged ten.
      - text: a count of a particular phrase.
        rationale: The phrase "just go" is quoted but not counted, and it makes the detours sound small.
      - text: a description of people's gestures.
        rationale: The flick of the hand suggests that the detours were trivial, the impression that the author is correcting.
      - text: an account of one student's experience.
        rationale: The person "with luggage and a boat to catch" is an imagined traveler, and the evidence is an average of all routes.
    explanation: |
      1. The claim is that the detours "were not trivial," so the support must show that they were large.
      2. The words and gestures in the next sentence make them seem small. The word "however" then introduces the real evidence.
      3. Timed with a stopwatch, the routes took "fourteen minutes, against ten for the direct ones."
  - id: enhanced-2-reading-17
    conceptId: claims-evidence
    difficulty: 2
    unscored: true
    stem: 'The author indicates that the study''s most serious limitation is that it:'
    choices:
      - text: was carried out in only one location.
        rationale: The single city is among the weaknesses that the author doubts "changed the outcome."
      - text: relied on askers who were all of one age.
        rationale: The askers' age is mentioned and then dismissed as unlikely to matter.
      - text: left out people who declined to help.
        correct: true
        rationale: The author finds it "more troubling" that nothing is known about the people who kept walking.
      - text: took place only during good weather.
        rationale: Fine weather might favor scenic routes, but the author groups it with the minor weaknesses.
    explanation: |
      1. Paragraph 7 lists four weaknesses, so look for words that rank them.
      2. The city, the weather, and the askers' age are set aside, since there is "no strong reason" to think that they mattered.
      3. "More troubling" introduces the four hundred people who "kept walking." They may feel less local pride than those who stopped.
  - id: enhanced-2-reading-18
    conceptId: inference
    difficulty: 3
    unscored: true
    stem: 'The passage suggests that, in the author''s view, navigation apps would be improved if they:'
    choices:
      - text: offered a wider choice of routes.
        rationale: The author is content with the direct route and would "leave the chestnuts to the locals."
      - text: told their users what to ignore.
        correct: true
        rationale: The author admires residents' warnings about a misleading sign and a false shortcut.
      - text: explained the basis for their choices.
        rationale: The author says of the phone, "I do not need to hear its reasons."
      - text: gave fewer instructions at a time.
        rationale: The author already finds the phone "admirably brief" and wants it to add something.
    explanation: |
      1. The passage ends by saying that designers "might borrow that." Work backward to find what *that* is.
      2. A resident knows "each spot where the wrong way will look right."
      3. The two quotations show this knowledge in use. Each points out something tempting, a sign or a lane, and tells the traveler to disregard it.
