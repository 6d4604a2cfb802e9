subject: english
passage:
  id: drill-english-adding-deleting-2
  title: Daylight Underfoot
  passageType: informational
  body: |
    In the older districts of Seattle, New York, and other cities, some sidewalks are studded with small pieces of glass known as vault lights. [A vault, in this sense, is a part of a basement that extends beneath the pavement.](#q1) Before electric lighting was common, the glass made such spaces usable without the smoke and danger of an open flame.

    The cleverest versions were flat on top but shaped into prisms below. Each prism caught the daylight falling from above and turned it sideways, [much as a bend in a pipe redirects water,](#q2) so that it reached deep into the room.

    Most of the glass was colorless when it was installed. Manufacturers made it so by adding manganese, which canceled a natural greenish tint. [](#q3) As a result, many surviving panels are now a rich purple.

    Cheap electricity made vault lights unnecessary, and a great many were paved over. In recent decades, however, the remaining ones have come to be valued. [](#q4) Glass that was meant to be useful from below is now admired from above.
questions:
  - id: drill-english-adding-deleting-2-01
    conceptId: adding-deleting
    difficulty: 2
    anchorId: q1
    stem: The writer is considering deleting the underlined sentence. Should the sentence be kept or deleted?
    choices:
      - text: Kept, because it defines a term and identifies the spaces mentioned next.
        correct: true
        rationale: It explains the name *vault lights* and gives *such spaces* something to refer to.
      - text: Kept, because it explains why builders extended basements under sidewalks.
        rationale: It says that some basements extend there but gives no reason.
      - text: Deleted, because it turns from the subject of sidewalks to that of basements.
        rationale: The basements are the reason for the glass, so they are part of the subject.
      - text: Deleted, because it gives the meaning of a word that readers already know.
        rationale: Readers know other meanings of *vault*, which is why this special one needs explaining.
    explanation: |
      1. Read the paragraph without the sentence. You reach *such spaces* without having heard of any spaces.
      2. You would also be left to guess what glass in a sidewalk has to do with a vault. The sentence should be kept.
      3. Test the two reasons for keeping it. It tells what a vault is and not why vaults were built.
  - id: drill-english-adding-deleting-2-02
    conceptId: adding-deleting
    difficulty: 2
    anchorId: q2
    stem: 'If the writer were to delete the underlined portion (adjusting the punctuation as needed), the paragraph would primarily lose:'
    choices:
      - text: an indication that the prisms also helped drain the sidewalk.
        rationale: This takes the water literally, but it appears only in a comparison.
      - text: the information that the prisms changed the direction of light.
        rationale: The words *turned it sideways* would still give that information.
      - text: a comparison that makes an unfamiliar process easier to picture.
        correct: true
        rationale: The pipe is an everyday image for what the prism does to light.
      - text: an explanation of why it was useful to turn the light.
        rationale: That explanation comes after the underline, in *so that it reached deep into the room*.
    explanation: |
      1. Read the sentence without the underlined words. It still says that the prism turned the light, and it still says why.
      2. Anything that remains cannot be what is lost, so rule out the choices that describe those parts.
      3. *Much as* introduces a comparison. The pipe is there only to help you imagine the light changing direction.
  - id: drill-english-adding-deleting-2-03
    conceptId: adding-deleting
    difficulty: 2
    anchorId: q3
    stem: |
      At this point, the writer is considering adding the following true sentence:

      > Years of sunlight, however, alter the manganese so that it gives the glass a color of its own.

      Should the writer make this addition?
    choices:
      - text: Yes, because it shows that manufacturers intended the glass to change color.
        rationale: The manufacturers wanted colorless glass, and the change was a side effect.
      - text: Yes, because it provides the cause of the result described next.
        correct: true
        rationale: Without it, nothing explains how colorless glass became purple.
      - text: No, because it contradicts the claim that the glass was colorless.
        rationale: The glass was colorless *when it was installed*, and the color came years later.
      - text: No, because it adds a technical detail that the paragraph does not use.
        rationale: The very next sentence depends on this detail.
    explanation: |
      1. Read across the gap. Manganese made the glass colorless, and *as a result* the panels are purple. That does not follow.
      2. The new sentence provides the missing link: sunlight slowly changes the manganese.
      3. Choose the yes answer whose reason is accurate. The sentence explains a cause but says nothing about anyone's intentions.
  - id: drill-english-adding-deleting-2-04
    conceptId: adding-deleting
    difficulty: 2
    anchorId: q4
    stem: Given that all the following sentences are accurate, which one, if added here, would best support the claim in the preceding sentence?
    choices:
      - text: Some owners have paid to restore panels that would have been cheaper to remove.
        correct: true
        rationale: Choosing the costlier course is evidence that people value the panels.
      - text: Some panels have cracked and now let rainwater drip into the rooms below.
        rationale: This is a reason to get rid of the panels and not a sign that they are prized.
      - text: Similar prisms were once set into the decks of wooden sailing ships.
        rationale: This is related history, but it says nothing about present attitudes.
      - text: Nineteenth-century landlords valued the panels because bright basements were easier to rent.
        rationale: This repeats the word *valued*, but the claim is about recent decades.
    explanation: |
      1. State the claim exactly: *in recent decades*, the remaining vault lights have *come to be valued*.
      2. Support must match both parts. It has to concern the present, and it has to show someone caring about the glass.
      3. Owners who spend extra money to save the panels meet both tests. The landlords belong to the wrong century.
