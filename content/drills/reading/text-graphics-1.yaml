subject: reading
passage:
  id: drill-reading-text-graphics-1
  title: A Library with No Books
  passageType: social-science
  body: |
    > *Tool libraries exist in many cities. This one and its data are hypothetical.*

    Most household tools spend nearly all of their lives on a shelf. A tool library puts that idle time to use: members pay a small yearly fee and borrow what they need for a few days. When Bashir Lindo opened one in a former dry cleaner's shop, he stocked five kinds of tools. The drills and saws were donated by a retiring carpenter, and the mowers and sanders were bought with a city grant. He nearly did without ladders, which barely fit through the door, but a neighbor talked him into it.

    After a year, Lindo studied his records and began to experiment. Members had told him that they were nervous about using sanders, so he offered a free Saturday class. Ladders were hard to carry home, so he began delivering them. Mowers kept coming back clogged and dented, so he required a twenty-dollar deposit. And because people who borrowed saws were always asking for extensions, he lengthened that loan from three days to seven. He left the rules for drills alone. The graph compares the year before these changes with the year after.

    ![](figure-1)

    Before the second year's totals were added up, the library's volunteers traded predictions. The treasurer expected every kind of tool to gain. The repair chief thought that mowers would hold steady. The Saturday clerk said that drills would take over first place, and the delivery driver was sure that ladders would stay ahead of sanders.

    Lindo cautions that a count of loans can mislead. [A tool that is kept longer by each borrower goes out fewer times, even if it is never on the shelf; in the second year, the tool with the new loan period had a waiting list for the first time.](#q5) Nor does every change have its cause inside the library. That same year, a large apartment building opened across the street, full of tenants with shelves to hang and no lawns to cut.

    Still, he keeps counting, because the city likes numbers and because he does too. His own favorite measure is not on any graph. It is a corkboard by the door, where members pin up photographs of porches, bookcases, and one slightly lopsided canoe.
  figures:
    figure-1:
      type: bar-graph
      caption: Loans by kind of tool
      description: Bar graph of loans by kind of tool in Year 1 and Year 2. Drills, 200 and 350. Ladders, 150 and 150. Mowers, 250 and 100. Saws, 300 and 250. Sanders, 100 and 200.
      xAxis: { label: Tool, categories: [Drills, Ladders, Mowers, Saws, Sanders] }
      yAxis: { label: Loans, min: 0, max: 400, step: 50 }
      series:
        - { name: Year 1, values: [200, 150, 250, 300, 100] }
        - { name: Year 2, values: [350, 150, 100, 250, 200] }
questions:
  - id: drill-reading-text-graphics-1-01
    conceptId: text-graphics
    difficulty: 1
    stem: According to the graph, which kind of tool was borrowed most often in Year 1?
    choices:
      - text: Drills
        rationale: Drills have the tallest bar on the graph, but that bar is for Year 2.
      - text: Mowers
        rationale: Mowers were second in Year 1, with 250 loans.
      - text: Saws
        correct: true
        rationale: Saws had 300 loans in Year 1, more than any other tool.
      - text: Sanders
        rationale: Sanders were borrowed least often in Year 1, not most often.
    explanation: |
      1. Read the legend first. Each tool has two bars, and the left one is Year 1.
      2. Compare only those bars: drills 200, ladders 150, mowers 250, saws 300, and sanders 100.
      3. Saws are highest. The tallest bar on the whole graph belongs to the other year, so it does not count.
  - id: drill-reading-text-graphics-1-02
    conceptId: text-graphics
    difficulty: 1
    stem: Based on the passage and the graph, how many loans were made in Year 1 of the kind of tool that Lindo almost decided not to stock?
    choices:
      - text: '100'
        rationale: This is the figure for sanders. They were the least borrowed, but Lindo did not hesitate to stock them.
      - text: '150'
        correct: true
        rationale: He "nearly did without ladders," and ladders had 150 loans in Year 1.
      - text: '200'
        rationale: This is the figure for drills, whose rules he left alone.
      - text: '250'
        rationale: This is the figure for mowers, which gave him trouble only after he had stocked them.
    explanation: |
      1. Use the passage to identify the tool. Paragraph 1 says that Lindo "nearly did without ladders."
      2. Use the graph to get the number. The Year 1 bar for ladders reaches 150.
      3. Many questions about graphics work this way. The text tells you where to look, and the graph supplies the value.
  - id: drill-reading-text-graphics-1-03
    conceptId: text-graphics
    difficulty: 1
    stem: 'Based on the passage and the graph, after Lindo began offering a class, loans of the tool that it covered:'
    choices:
      - text: rose by 100.
        correct: true
        rationale: The class covered sanders, which went from 100 loans to 200.
      - text: rose by 150.
        rationale: This is the change for drills, which had no class.
      - text: rose by 200.
        rationale: This is the Year 2 total for sanders, not the amount of the increase.
      - text: rose by 300.
        rationale: This adds the two bars for sanders instead of subtracting one from the other.
    explanation: |
      1. Find the class in paragraph 2. It was for members who were "nervous about using sanders."
      2. Read both bars for sanders: 100 loans in Year 1 and 200 in Year 2.
      3. *Rose by* asks for the difference between the bars, which is 100 loans.
  - id: drill-reading-text-graphics-1-04
    conceptId: text-graphics
    difficulty: 2
    stem: The graph shows that which volunteer's prediction was correct?
    choices:
      - text: The treasurer's
        rationale: Total loans rose slightly, but the treasurer expected every kind of tool to gain, and only two did.
      - text: The repair chief's
        rationale: Ladders held steady, but the prediction was about mowers, which fell from 250 to 100.
      - text: The Saturday clerk's
        correct: true
        rationale: Drills took over first place in Year 2, with 350 loans.
      - text: The delivery driver's
        rationale: Ladders led sanders only in Year 1. In Year 2 they trailed, 150 to 200.
    explanation: |
      1. Paragraph 3 lists four predictions about Year 2. Turn each into something that you can check on the graph.
      2. Not every tool gained, mowers did not hold steady, and ladders finished behind sanders. Those three predictions fail.
      3. The clerk said that drills would "take over first place." At 350, drills have the tallest Year 2 bar.
  - id: drill-reading-text-graphics-1-05
    conceptId: text-graphics
    difficulty: 2
    anchorId: q5
    stem: The highlighted sentence offers an explanation for which change shown in the graph?
    choices:
      - text: The drop from 250 loans to 100
        rationale: This is the change for mowers, which got a deposit, not a longer loan period.
      - text: The drop from 300 loans to 250
        correct: true
        rationale: Saws got the longer loan period, and a tool that is kept longer "goes out fewer times."
      - text: The rise from 100 loans to 200
        rationale: This is the change for sanders, whose loan period stayed the same.
      - text: The rise from 200 loans to 350
        rationale: A waiting list suggests the most popular tool, but this is the change for drills, whose rules were left alone.
    explanation: |
      1. The sentence refers to "the tool with the new loan period." Paragraph 2 identifies it: the loan for saws went from three days to seven.
      2. On the graph, saws fall from 300 loans to 250.
      3. Check that the explanation fits. Longer loans mean fewer loans, so the count could drop even while people were waiting for a saw.
  - id: drill-reading-text-graphics-1-06
    conceptId: text-graphics
    difficulty: 2
    stem: Based on the passage and the graph, what happened from Year 1 to Year 2 to the combined loans of the tools bought with the city grant?
    choices:
      - text: They rose by 250.
        rationale: This adds the two changes, 150 and 100, as though both were gains. Mowers fell.
      - text: They rose by 100.
        rationale: This is the change for sanders alone, or for the two donated tools together.
      - text: They rose by 50.
        rationale: This is the change for all five tools together.
      - text: They fell by 50.
        correct: true
        rationale: Mowers and sanders together had 350 loans in Year 1 and 300 in Year 2.
    explanation: |
      1. Paragraph 1 says that "the mowers and sanders were bought with a city grant."
      2. On the graph, mowers fell by 150, from 250 to 100, while sanders rose by 100, from 100 to 200.
      3. Combine the changes. A loss of 150 and a gain of 100 make a loss of 50.
