subject: reading
passage:
  id: drill-reading-paired-passages-1
  title: The Day the House Moved
  passageType: literary-narrative
  paired: true
  body: |
    > *In these fictional memoirs, a sister and a brother recall the same day.*

    ## Passage A

    I was seven when the state widened the highway and our house had to be moved two miles, and I have never since had so good a day. Men slid steel beams under the floor and jacked the whole thing onto wheels. At sunrise it pulled out into the road, curtains and all, like a cow that had made up its mind.

    The whole town walked behind. A man rode on the roof with a forked pole, lifting the telephone wires, and I decided that I would have his job when I grew up. My brother Anselmo, who was fifteen, stalked along far ahead of everyone with his eyes on the pavement. He was at the age when a family is an embarrassment, and ours was blocking both lanes.

    Mama had left a glass of water on the kitchen table, because the mover had boasted that he wouldn't spill a drop. That evening, when the house had been set down among the pear trees, I was the first one through the front door. There stood the glass, full to the brim. I have been told a number of discouraging things about the world since then, but I have always had that glass to set against them.

    ## Passage B

    What I chiefly remember is the arithmetic. The state had paid us eleven hundred dollars, the mover wanted nine hundred, and anything that broke was our own lookout. Papa had explained this to me the night before, on the steps, as he would have to another man. Then he gave me a job. I was to walk well out in front and kick every stone off the road, since one good jolt could bring down the chimney.

    So I saw very little of the famous procession. I saw two miles of asphalt. Behind me I could hear the timbers groaning, the neighbors laughing, and my sister Wilda asking the man on the roof how much he was paid. It took until four o'clock, and the chimney held.

    While the others were thanking the crew, I climbed in at the back to look for damage. There was a crack over the stairs, which is there yet. The glass had rolled under the stove, unbroken. I stood holding it, and through the window I could see Wilda hopping from foot to foot, waiting to be let in. The pipes weren't connected, of course. I had to use what was left in my canteen.

    She tells the story every Thanksgiving, and she tells it very well. I generally go and see about the pie.
questions:
  - id: drill-reading-paired-passages-1-01
    conceptId: paired-passages
    difficulty: 1
    stem: Which detail is mentioned in both passages?
    choices:
      - text: The beams under the floor
        rationale: The steel beams appear only in Passage A.
      - text: The man who rode on the roof
        correct: true
        rationale: He lifts the wires in Passage A, and Wilda questions him in Passage B.
      - text: The crack over the stairs
        rationale: The crack appears only in Passage B.
      - text: The trees at the new site
        rationale: The pear trees appear only in Passage A.
    explanation: |
      1. Check the choices against one passage at a time. Passage A has the beams, the man on the roof, and the pear trees, but no crack.
      2. Look for those three in Passage B. Only one is there: Wilda is heard "asking the man on the roof how much he was paid."
      3. For a *both* question, be able to point to a sentence in each passage.
  - id: drill-reading-paired-passages-1-02
    conceptId: paired-passages
    difficulty: 1
    stem: 'Unlike Passage A, Passage B tells the reader:'
    choices:
      - text: why the house had to be moved.
        rationale: This is backward. Only Passage A mentions the widening of the highway.
      - text: what it cost to move the house.
        correct: true
        rationale: Only Passage B says that "the mover wanted nine hundred" dollars.
      - text: how far the house was moved.
        rationale: Both passages give the distance as two miles.
      - text: when the house began to move.
        rationale: Passage A gives the starting time, sunrise. Passage B gives only the time of arrival.
    explanation: |
      1. The answer must pass two tests. It has to be in Passage B, and it has to be missing from Passage A.
      2. Passage B gives two of the four facts: the mover's price and the two-mile distance.
      3. Passage A also says "two miles" but never mentions money, so only the cost passes both tests.
  - id: drill-reading-paired-passages-1-03
    conceptId: paired-passages
    difficulty: 1
    stem: 'Compared with Passage A''s description of the house on the road, Passage B''s description relies more on:'
    choices:
      - text: stories told afterward.
        rationale: Anselmo hears Wilda's story every Thanksgiving, but his description comes from the day itself.
      - text: playful comparisons.
        rationale: This is backward. It is Passage A that compares the house to a cow.
      - text: remembered sounds.
        correct: true
        rationale: With his eyes on the road, Anselmo "could hear" the timbers, the neighbors, and his sister.
      - text: details of the equipment.
        rationale: The steel beams, the wheels, and the forked pole are all in Passage A.
    explanation: |
      1. Find the part of Passage B that covers the same event. It is paragraph 5, which begins, "So I saw very little of the famous procession."
      2. Note what he offers instead: "Behind me I could hear" groaning timbers, laughing neighbors, and Wilda's question.
      3. Two narrators can report one event differently because of where they were. She watched from behind, and he listened from in front.
  - id: drill-reading-paired-passages-1-04
    conceptId: paired-passages
    difficulty: 2
    stem: 'Passage B indicates that the behavior Wilda observes in her brother in paragraph 2 was actually the result of:'
    choices:
      - text: a sadness that he was trying to hide from her.
        rationale: He does hide something from her later, but he reports no sadness about the move.
      - text: a remark that he had overheard from a neighbor.
        rationale: He hears the neighbors laughing, but he is already walking in front by then.
      - text: an order that he had been given by his father.
        correct: true
        rationale: Papa told him to "walk well out in front and kick every stone off the road."
      - text: a bargain that he had struck with the mover.
        rationale: The job came from Papa. The mover never speaks to Anselmo.
    explanation: |
      1. Identify the behavior in Passage A. Anselmo walks "far ahead of everyone with his eyes on the pavement," and Wilda assumes that he is embarrassed.
      2. Find the same behavior in Passage B. Papa has told him to "walk well out in front" and clear away stones.
      3. The job explains both his position and his lowered eyes. Wilda saw the action correctly but mistook the reason.
  - id: drill-reading-paired-passages-1-05
    conceptId: paired-passages
    difficulty: 2
    stem: Which of Wilda's beliefs does Passage B show to be mistaken?
    choices:
      - text: That the mover was as skillful as he claimed
        correct: true
        rationale: The glass had rolled under the stove, and Anselmo refilled it before she came in.
      - text: That the move was finished in a single day
        rationale: Passage B agrees. The trip "took until four o'clock."
      - text: That she was the first to use the front door
        rationale: Anselmo was inside before her, but he "climbed in at the back."
      - text: That her mother had left a glass on the table
        rationale: Anselmo finds the glass on the floor, but only because it fell. He does not dispute that Mama left it out.
    explanation: |
      1. In Passage A, the mover boasts that he won't "spill a drop," and Wilda finds the glass full.
      2. In Passage B, Anselmo gets inside first and finds that the glass has "rolled under the stove."
      3. He never says outright what he did, but "I had to use what was left in my canteen" tells you. The water had spilled, and he replaced it.
  - id: drill-reading-paired-passages-1-06
    conceptId: paired-passages
    difficulty: 2
    stem: 'The endings of the two passages are similar in that each one:'
    choices:
      - text: hints at something left unsaid in the family.
        rationale: This fits only Passage B. Wilda has no secret and does not suspect that her brother has one.
      - text: moves forward to the narrator's later life.
        correct: true
        rationale: Wilda still draws comfort from the glass, and Anselmo still slips away when she tells the story.
      - text: admits that the narrator's memory may be faulty.
        rationale: The accounts differ, but neither narrator expresses any doubt about his or her own.
      - text: pays a compliment to the narrator's sibling.
        rationale: Anselmo says that Wilda tells the story "very well," but her ending does not mention him.
    explanation: |
      1. Reread the last sentence or two of each passage, and watch the time words.
      2. Passage A moves to "since then" and "always." Passage B moves to "every Thanksgiving."
      3. Both narrators leave the day itself to show its lasting effect: she keeps her faith in the glass, and he keeps his secret. Reject a choice that fits only one ending.
