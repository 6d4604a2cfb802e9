subject: reading
passage:
  id: drill-reading-stated-details-1
  title: The Wig Room
  passageType: humanities
  body: |
    > *This profile describes a fictional opera company.*

    The opera's wig room is on the fourth floor, in a space that was built to store sheet music. Zdenka Harrop, who has run it for twenty-six years, was once offered larger quarters beside the costume shop, where the orchestra used to leave its instrument cases. She turned them down. The fourth floor has a tall north window, and she likes to work by daylight.

    Harrop came to the trade sideways. Her mother altered wedding gowns and her father tied fishing flies, so she grew up among people who squinted for a living. She herself had spent six years repairing eyeglasses when a customer, who painted scenery for the opera, watched her hands for a while and mentioned that there was an opening upstairs.

    Every wig begins with a particular head. Harrop wraps the singer's scalp in plastic film, stiffens the film with tape, and traces the hairline in marker. Over this shell a cap of fine lace is sewn. Then the hair is knotted into the lace with a tiny hook: five strands to a knot at the nape, three at the temples, two at the crown, and just one along the part, where a clumsy knot would show from the balcony.

    A full wig takes about fifty hours, and Harrop could not get through a season without her two assistants. They sew the caps, they dye the hair, and after a few years they are even trusted with the scissors. The washing, however, she leaves to no one else. "That's when you find out what is about to give way," she says.

    Visitors assume that singers object to having their ears covered, and a few do. Others mention the heat, which by the third act is considerable, or the smell of the glue. But what Harrop hears about most often is the pull of the pins. She listens with sympathy and then adds another pin. In her first season she watched a tenor bow to the audience and come up bareheaded, and she does not intend to see it twice.

    When a production closes, each wig goes into a box with an index card. The card gives the year the wig was made, the length of its hair, and the name of every singer who has worn it. It says nothing about roles, because Harrop does not want anyone thinking that a wig can be only one thing. The oldest in the collection, a gray one, has been a countess, a judge, and a witch. It is on her table now, in curlers, getting ready to be an innkeeper.
questions:
  - id: drill-reading-stated-details-1-01
    conceptId: stated-details
    difficulty: 1
    stem: 'According to the passage, the space that is now the wig room was built to store:'
    choices:
      - text: instrument cases.
        rationale: The cases were kept in the larger room that Harrop turned down.
      - text: sheet music.
        correct: true
        rationale: The first sentence says the space "was built to store sheet music."
      - text: painted scenery.
        rationale: Scenery comes up only as the work of Harrop's customer in paragraph 2.
      - text: spare costumes.
        rationale: The costume shop is next to the room Harrop was offered. It is not connected with the room she uses.
    explanation: |
      1. Pick the words to scan for: *built to store*. They appear in the first sentence.
      2. That sentence says the fourth-floor space "was built to store sheet music."
      3. The next sentence describes a second room, which Harrop refused. When a paragraph mentions two places, check which one each detail belongs to.
  - id: drill-reading-stated-details-1-02
    conceptId: stated-details
    difficulty: 1
    stem: 'The passage states that before she joined the opera, Harrop worked at:'
    choices:
      - text: tying fishing flies.
        rationale: This was her father's work, not hers.
      - text: altering wedding gowns.
        rationale: This was her mother's work, not hers.
      - text: painting stage scenery.
        rationale: This was the work of the customer who told her about the opening.
      - text: repairing eyeglasses.
        correct: true
        rationale: Paragraph 2 says that she "had spent six years repairing eyeglasses."
    explanation: |
      1. Harrop's background is in paragraph 2, which names four jobs held by four people.
      2. Match each job to its person. The words "She herself" introduce Harrop's own: six years of repairing eyeglasses.
      3. Seeing a choice's words in the passage is not enough. They must be attached to the person the question asks about.
  - id: drill-reading-stated-details-1-03
    conceptId: stated-details
    difficulty: 1
    stem: 'According to the passage, hair is tied two strands to a knot at the:'
    choices:
      - text: nape.
        rationale: The nape, the first item in the list, gets five strands to a knot.
      - text: temples.
        rationale: The word *temples* comes just before *two* in the list, but the temples get three strands.
      - text: crown.
        correct: true
        rationale: Paragraph 3 says "two at the crown."
      - text: part.
        rationale: The part, the last item in the list, gets just one strand.
    explanation: |
      1. Scan for *strands* or *knot*. Both lead to the list at the end of paragraph 3.
      2. In that list each number comes before its location: five at the nape, three at the temples, "two at the crown," and one along the part.
      3. Look a list up rather than trusting your memory, because neighboring items are easy to swap.
  - id: drill-reading-stated-details-1-04
    conceptId: stated-details
    difficulty: 2
    stem: The passage indicates that Harrop always performs which task personally?
    choices:
      - text: Washing the wigs
        correct: true
        rationale: Paragraph 4 says that she leaves the washing "to no one else."
      - text: Trimming the wigs
        rationale: Experienced assistants are "trusted with the scissors," so the trimming is shared.
      - text: Dyeing the hair
        rationale: Dyeing is on the list of jobs that the assistants do.
      - text: Sewing the caps
        rationale: Paragraph 3 does not say who sews the caps, and paragraph 4 gives that job to the assistants.
    explanation: |
      1. The word *personally* is not in the passage, so look for the idea: how the work is divided. That is paragraph 4.
      2. The assistants sew, dye, and eventually use the scissors, which is another way of saying that they trim.
      3. *However* marks the exception: "The washing, however, she leaves to no one else."
  - id: drill-reading-stated-details-1-05
    conceptId: stated-details
    difficulty: 2
    stem: 'According to the passage, the complaint that singers most frequently make about a wig is that it:'
    choices:
      - text: muffles their hearing.
        rationale: Visitors assume that covered ears are the problem, but only "a few" singers object to that.
      - text: tugs where it is fastened.
        correct: true
        rationale: This restates "the pull of the pins," which Harrop hears about most often.
      - text: grows warm as the show goes on.
        rationale: Some singers mention the heat, but the passage ranks another complaint above it.
      - text: gives off an odor of glue.
        rationale: The smell is one of the things that "others mention," not the most frequent complaint.
    explanation: |
      1. Paragraph 5 lists four complaints, so the deciding words in the question are *most frequently*.
      2. Find the matching signal: "what Harrop hears about most often is the pull of the pins."
      3. Expect a paraphrase. Pins fasten the wig, and a pull is a tug, so the wig tugs where it is fastened.
  - id: drill-reading-stated-details-1-06
    conceptId: stated-details
    difficulty: 2
    stem: 'The card stored with a wig records all of the following EXCEPT:'
    choices:
      - text: which performers have used it.
        rationale: The card does record this. It names "every singer who has worn it."
      - text: when it was constructed.
        rationale: The card does record this. It gives "the year the wig was made."
      - text: how long its hair is.
        rationale: The card does record this. It gives "the length of its hair."
      - text: what parts it was worn for.
        correct: true
        rationale: Paragraph 6 says that the card "says nothing about roles."
    explanation: |
      1. In an EXCEPT question, three choices are true. Find the list, here in paragraph 6, and cross off each match.
      2. The card gives the year, the hair length, and the singers' names.
      3. That leaves the parts, or roles. The author tells you the gray wig's roles, but the card itself "says nothing" about them.
