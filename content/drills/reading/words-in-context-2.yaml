subject: reading
passage:
  id: drill-reading-words-in-context-2
  title: Up from the Basement
  passageType: humanities
  body: |
    In the late nineteenth century, an American city that wanted a museum did not need to wait for masterpieces. It could order them from a catalog. European workshops took molds from famous statues and shipped plaster copies by the crate, so that for the price of one doubtful marble a town might [command](#q1) the whole history of sculpture, from Egypt to the Renaissance, and consult any chapter of it on a Saturday afternoon.

    Nobody was deceived, and nobody was embarrassed. The value of a statue was thought to lie in its form, and the form was all there. Because every museum ordered from much the same list, the casts also gave the public a common stock of images. A lecturer could mention the *Discus Thrower* in Pittsburgh or in Boston and be sure that the same [figure](#q2) crouched in every mind.

    Then great fortunes began bringing originals across the Atlantic, and curators discovered that they had always found plaster a little dead. It lacked the glow of marble; it had never felt the master's hand. Some of these objections were sincere. Others were plainly [interested](#q3), coming as they did from dealers with marbles to sell and donors with galleries to fill. By the middle of the twentieth century most of the casts had been lent to schools, sent to basements, or broken up. Museums that had once boasted of them now treated them as [poor relations](#q4): the connection could not be denied, but it was not brought up in front of company.

    The basement, however, is a safe place to spend a century. While the copies sat in the dark, many of the originals stood outdoors in the smoke of industrial cities. On some monuments, faces that were crisp when the molds were taken have since blurred like soap. The cast, having no ideas of its own, has gone on repeating what it was told in 1870, and scholars who wish to count the straps on a sandal are now grateful for so [simple](#q5) a witness. A cleverer copyist would have improved something.

    A few museums have accordingly dusted off their collections, and I recently spent a day in one. I had expected to feel the chill that the curators complained of. But originals are so precious that each is given its own wall and its own hush, whereas casts can be crowded together like commuters, a Greek athlete at the elbow of a Gothic saint. The arrangement is wonderfully [free](#q6) with comparisons; it hands you three or four every time you turn your head.

    I do not say that plaster is as good as marble. But the case against it was always pressed further than the evidence would go, and I left thinking that a city could do worse than send for the catalog.
questions:
  - id: drill-reading-words-in-context-2-01
    conceptId: words-in-context
    difficulty: 2
    anchorId: q1
    stem: 'As it is used in paragraph 1, the word *command* most nearly means:'
    choices:
      - text: have the use of.
        correct: true
        rationale: The town has all of sculpture at its disposal and can "consult any chapter of it."
      - text: be worthy of.
        rationale: This is the sense in *command respect*. The town buys the casts rather than deserving them.
      - text: look out over.
        rationale: This is the sense in *command a view*, which describes a high location.
      - text: be sold for.
        rationale: The nearby word *price* suggests this sense, but the town is the buyer, not the thing being sold.
    explanation: |
      1. Find the subject and the object. A *town* commands "the whole history of sculpture" by buying copies.
      2. The rest of the sentence says what that allows: the town can "consult any chapter of it" whenever it likes.
      3. To be able to consult something at will is to *have the use of* it.
  - id: drill-reading-words-in-context-2-02
    conceptId: words-in-context
    difficulty: 2
    anchorId: q2
    stem: 'As it is used in paragraph 2, the word *figure* most nearly means:'
    choices:
      - text: prominent person.
        rationale: This is the sense in *a public figure*. The statue is famous, but listeners picture its pose, not a well-known individual.
      - text: bodily shape.
        correct: true
        rationale: Everyone pictures the same crouching body, known from casts of the statue.
      - text: symbolic expression.
        rationale: This is the sense in *a figure of speech*. The lecturer is naming an actual statue.
      - text: printed illustration.
        rationale: The nearby word *images* suggests this sense, but people knew the statue from plaster casts, not from a page.
    explanation: |
      1. Find what the word refers to. The lecturer has just mentioned a statue, the *Discus Thrower*.
      2. Use the verb. This figure "crouched," which is something that a body does, and the paragraph has said that a statue's value lay in its "form."
      3. What every listener pictures is the statue's *bodily shape*.
  - id: drill-reading-words-in-context-2-03
    conceptId: words-in-context
    difficulty: 3
    anchorId: q3
    stem: 'As it is used in paragraph 3, the word *interested* most nearly means:'
    choices:
      - text: self-serving.
        correct: true
        rationale: The dealers and donors stood to benefit if the casts were removed.
      - text: well-informed.
        rationale: Dealers may know a great deal, but the sentence stresses what they had to gain, and knowledge does not contrast with *sincere*.
      - text: deeply felt.
        rationale: This would make the second group of objections the same as the "sincere" ones, although *Others* signals a contrast.
      - text: meddlesome.
        rationale: This catches the disapproving tone but not its reason. The fault is a hidden motive, not interference.
    explanation: |
      1. Use the structure *Some . . . Others*. The word must contrast with "sincere."
      2. Use the evidence that follows. These objections came from "dealers with marbles to sell," people who would profit if plaster fell out of favor.
      3. An objection made for the speaker's own benefit is *self-serving*. The same sense appears in the phrase *conflict of interest*.
  - id: drill-reading-words-in-context-2-04
    conceptId: words-in-context
    difficulty: 3
    anchorId: q4
    stem: 'As it is used in paragraph 3, the phrase *poor relations* most nearly refers to things that are:'
    choices:
      - text: inaccurate copies.
        rationale: This reads *poor* as inaccurate. No one disputed that the casts reproduced the statues' form.
      - text: financial burdens.
        rationale: Needy relatives may cost money, but the sentence says nothing about expense.
      - text: objects of pity.
        rationale: This reads *poor* as unfortunate. The museums felt shame, not sympathy.
      - text: mild embarrassments.
        correct: true
        rationale: The museums could not deny the connection but avoided mentioning it.
    explanation: |
      1. A colon often introduces a definition. Here it says that the connection "could not be denied, but it was not brought up in front of company."
      2. The sentence also sets up a contrast. The museums had "once boasted" of the casts and *now* do the opposite.
      3. Something that you own up to only when you must, and keep quiet about before guests, is a mild embarrassment.
  - id: drill-reading-words-in-context-2-05
    conceptId: words-in-context
    difficulty: 3
    anchorId: q5
    stem: 'As it is used in paragraph 4, the word *simple* most nearly means:'
    choices:
      - text: undecorated.
        rationale: The casts keep more fine detail than the originals do, down to the straps on a sandal.
      - text: understandable.
        rationale: Scholars can read the cast easily, but the word is set against *cleverer*, not against *confusing*.
      - text: unpretentious.
        rationale: Plaster is a humble material, but the scholars value the cast for inventing nothing, not for modesty.
      - text: unimaginative.
        correct: true
        rationale: The cast has "no ideas of its own" and only repeats what it was told.
    explanation: |
      1. The phrase "so simple a witness" points back to a quality that was just described: having "no ideas of its own" and "repeating what it was told."
      2. The next sentence supplies the opposite, "a cleverer copyist," who would have changed things.
      3. So *simple* means lacking invention. The scholars' gratitude may make you expect a flattering word, but the author's joke is that dullness makes a good witness.
  - id: drill-reading-words-in-context-2-06
    conceptId: words-in-context
    difficulty: 3
    anchorId: q6
    stem: 'As it is used in paragraph 5, the word *free* most nearly means:'
    choices:
      - text: inexact.
        rationale: This is the sense in *a free translation*. The author is counting the comparisons, not questioning their accuracy.
      - text: generous.
        correct: true
        rationale: The arrangement "hands you three or four" comparisons at every turn.
      - text: informal.
        rationale: The crowded room is informal, but the phrase "free with comparisons" tells how many it offers.
      - text: impertinent.
        rationale: Putting an athlete beside a saint might seem disrespectful, but the clause after the semicolon is about abundance.
    explanation: |
      1. Keep the whole phrase together. The arrangement is free *with* something, as a person may be free with money or advice.
      2. The clause after the semicolon restates the idea: "it hands you three or four every time you turn your head."
      3. Handing out a great deal is being *generous*. Other choices suit the room's atmosphere but do not fit this phrase.
