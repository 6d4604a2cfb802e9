subject: reading
passage:
  id: drill-reading-sequence-cause-2
  title: When a Creek Shuts Its Mouth
  passageType: natural-science
  body: |
    > *The process described here is real. The two creeks and the study are hypothetical.*

    On coasts with dry summers, many streams spend part of the year cut off from the sea. Waves are always pushing sand into a stream's mouth, and once the current is too weak to push it back out, a bar forms and a lagoon rises behind it. For one year, researchers followed two such lagoons, at Tessel Creek and Marl Creek.

    Tessel drains the larger valley and carries more water in every month, so the team expected it to stay open longer. Yet Tessel closed on June 20, three weeks ahead of its neighbor. Both beaches face south, into the summer swell, and the tides are identical. But Tessel's mouth lies beside a crumbling sandstone bluff, while Marl's lies between headlands of hard rock that give the waves little to work with.

    Each bar trapped a layer of seawater, which, being dense, settled beneath the fresh water and began to lose its oxygen. At Marl the salty layer was gone by September. The team first credited wind, until the instruments showed that the layers had never mixed; the salt water had seeped out through the base of the bar. Tessel's bar leaked just as freely, but its salt water lay in a pit left by gravel mining, too low to drain, and there it stayed.

    The young steelhead trout in Tessel spent late summer crowded at the lagoon's upstream end. When herons gathered there in the last week of August, the fish had already been in the shallows for ten days. They had moved within hours of a die-off of pondweed, whose decay used up much of the oxygen remaining in the main basin. The weed, for its part, had been shaded out by a bloom of algae. A heat wave, which local residents blamed for the whole affair, did not begin until the fish had moved, though it was over before the first heron came.

    A bar can fail in several ways. A rising lagoon may spill over the top, storm waves may cut in from the ocean side, or seepage may undermine the sand until it slumps. Marl's bar gave way to waves on November 9, before any rain had fallen. Tessel's lagoon was within inches of spilling over after the storms of early December. It threatened no roads or houses, but the county needed to fix a water main that ran beneath it and sent an excavator that week to dig a trench through the bar.

    The two openings had different results. Marl, which was low at the time, emptied gently and kept most of its fish until spring. Tessel dropped six feet in an afternoon, and the rush swept many of its trout to sea months early. The same rush, however, cut a channel so deep that the tides could reach the old pit and flush it. By January, the bottom water at Tessel held as much oxygen as the bottom water at Marl.
questions:
  - id: drill-reading-sequence-cause-2-01
    conceptId: sequence-cause
    difficulty: 2
    stem: 'The passage attributes the difference in the two creeks'' closing dates to a difference in the:'
    choices:
      - text: direction in which their beaches face.
        rationale: Both beaches "face south," so direction cannot explain a difference.
      - text: volume of water that they carry.
        rationale: The creeks do differ in flow, but that difference should have made Tessel close later, not earlier.
      - text: strength of the tides at their mouths.
        rationale: Paragraph 2 says that "the tides are identical."
      - text: kind of rock found along their shores.
        correct: true
        rationale: Crumbling sandstone supplies the waves with sand at Tessel, while Marl's hard rock supplies little.
    explanation: |
      1. Paragraph 2 compares four features. Cross out the two that are the same at both creeks: direction and tides.
      2. Of the two differences, flow points the wrong way. *Yet* tells you that Tessel closed first in spite of its greater flow.
      3. That leaves the rock. Tessel lies beside "a crumbling sandstone bluff," and paragraph 1 explains that waves build a bar out of sand.
  - id: drill-reading-sequence-cause-2-02
    conceptId: sequence-cause
    difficulty: 2
    stem: 'According to the passage, the bar at Marl Creek opened as a direct result of:'
    choices:
      - text: erosion from the ocean side.
        correct: true
        rationale: Marl's bar "gave way to waves," which cut in from the ocean side.
      - text: water spilling over its top.
        rationale: This nearly happened at Tessel. Marl opened while it was low, before any rain.
      - text: seepage weakening its base.
        rationale: Water did seep through Marl's bar in summer, but that is not what opened it in November.
      - text: digging by a county crew.
        rationale: The excavator opened Tessel's bar, not Marl's.
    explanation: |
      1. Paragraph 5 first lists the ways in which a bar *can* fail. Those are possibilities, so keep reading for what did happen.
      2. Find the sentence about Marl: its bar "gave way to waves on November 9."
      3. Match that to the list, which says that waves "cut in from the ocean side."
  - id: drill-reading-sequence-cause-2-03
    conceptId: sequence-cause
    difficulty: 3
    stem: Of the following events at Tessel Creek, which began last?
    choices:
      - text: The die-off of pondweed
        rationale: The die-off is described after the trout's move, but it caused that move and so came before it.
      - text: The spell of hot weather
        correct: true
        rationale: The heat wave "did not begin until the fish had moved," and the other two events came before the move.
      - text: The movement of the trout
        rationale: The move ends the chain of causes, but the heat wave, which was not part of that chain, began later still.
      - text: The bloom of algae
        rationale: The bloom is the last link to be mentioned because the chain is told backward. It happened first.
    explanation: |
      1. Paragraph 4 moves from effects back to causes, so reverse it. Algae shaded the pondweed, the pondweed died, and the trout moved.
      2. Now place the event that is outside the chain. The heat wave "did not begin until the fish had moved."
      3. The order is bloom, die-off, move, heat wave. The residents' blame makes the heat sound like the first event, but the passage shows that they were wrong.
  - id: drill-reading-sequence-cause-2-04
    conceptId: sequence-cause
    difficulty: 3
    stem: 'The passage indicates that seawater remained in one lagoon longer than in the other because the lagoons differed in:'
    choices:
      - text: how exposed they were to the wind.
        rationale: Wind was the team's first idea, and the instruments ruled it out.
      - text: how easily water passed through their bars.
        rationale: Marl's salt water did leave through the bar, but "Tessel's bar leaked just as freely."
      - text: how the ground at the bottom of each was shaped.
        correct: true
        rationale: Tessel's bed had a mining pit that held the salt water too low for it to drain.
      - text: how often waves washed into them.
        rationale: Waves explain the closing dates. The passage never says that they added seawater to a closed lagoon.
    explanation: |
      1. Paragraph 3 explains why Marl lost its salt water: seepage, not wind. But the question asks why the lagoons *differed*.
      2. Seepage cannot be the difference, because Tessel's bar "leaked just as freely."
      3. The difference follows *but*. Tessel's salt water "lay in a pit left by gravel mining, too low to drain." A pit is a feature of the shape of the lagoon's bed.
  - id: drill-reading-sequence-cause-2-05
    conceptId: sequence-cause
    difficulty: 3
    stem: 'Compared with the mouth of Tessel Creek, the mouth of Marl Creek:'
    choices:
      - text: closed later and reopened earlier.
        correct: true
        rationale: Marl closed three weeks after Tessel and opened on November 9, while Tessel stayed shut until December.
      - text: closed later and reopened later.
        rationale: Marl kept its fish "until spring," but its mouth had opened in November, before Tessel's.
      - text: closed earlier and reopened earlier.
        rationale: The team expected Marl to close first, but Tessel closed three weeks ahead of it.
      - text: closed earlier and reopened later.
        rationale: This reverses the comparison. It describes Tessel as compared with Marl.
    explanation: |
      1. The answer has two parts, found in two places. For the closings, paragraph 2 says that Tessel closed "three weeks ahead of its neighbor," so Marl closed later.
      2. For the openings, paragraph 5 gives November 9 for Marl and a time after "the storms of early December" for Tessel, so Marl reopened earlier.
      3. Before you answer, check that your sentence has the same subject as the question's: Marl.
  - id: drill-reading-sequence-cause-2-06
    conceptId: sequence-cause
    difficulty: 3
    stem: 'The passage traces the condition of Tessel''s bottom water in January back through a chain of events that includes:'
    choices:
      - text: an effort to free the trout.
        rationale: The trench did send trout to sea, but that was a side effect. The county dug it for another reason.
      - text: a plan to repair a pipe.
        correct: true
        rationale: The water main led to the trench, the trench to the rush, and the rush to a channel that let the tides flush the pit.
      - text: the storm waves of November.
        rationale: Those waves opened Marl. Tessel's bar held until December.
      - text: the flooding of a road.
        rationale: The lagoon was very full, but it "threatened no roads or houses."
    explanation: |
      1. Start from the result in the last sentence and keep asking why. The bottom water had oxygen because tides flushed the pit.
      2. Tides reached the pit because the rush of water cut a deep channel, and the rush came from opening a very full lagoon.
      3. Paragraph 5 supplies the next link. The county dug the opening because it "needed to fix a water main" under the lagoon.
