conceptId: text-graphics
body: |
  ## The rule

  When a passage comes with a graph or a table, expect to be asked how the two fit together. A graphic can support a statement in the text, limit it, contradict it or say nothing about it.

  Read the caption, labels and units first. Then find the statement in the passage and **turn it into a prediction**: if this is true, what should the graphic show? Check each part of the prediction against the data.

  ## Worked example

  This passage and its data describe an imaginary town.

  > After the town pool added evening hours, its manager declared that attendance had risen in every age group. Adults, she supposed, were finally able to swim after work.

  ![](figure-1)

  How does the graph relate to the manager's statements?

  - It confirms that attendance rose in every group.
  - It confirms that adults came to swim after work.
  - It supports her attendance claim for two groups only.
  - It shows that total attendance fell.

  1. Predict. If attendance rose in *every* group, each "After" bar should be taller than its "Before" bar.
  2. Check. Teens rose from 40 to 60, and adults rose from 30 to 70. Children fell from 80 to 70.
  3. Match. The graph **supports her attendance claim for two groups only**. The total did not fall: it went from 150 to 200.

  ## The usual trap

  It is easy to credit the graph with something that you read in the text. The jump among adults fits the manager's idea about swimming after work, but the graph only counts visits. It does not show when people came or why. If it is not in the labels, the graphic cannot confirm it.
figures:
  figure-1:
    type: bar-graph
    caption: Pool attendance before and after evening hours were added
    description: Bar graph of average daily visits by age group, before and after evening hours were added. Children had 80 before and 70 after. Teens had 40 before and 60 after. Adults had 30 before and 70 after.
    xAxis: { label: Age group, categories: [Children, Teens, Adults] }
    yAxis: { label: Average daily visits, min: 0, max: 100, step: 20, minorStep: 10 }
    series:
      - { name: Before, values: [80, 40, 30] }
      - { name: After, values: [70, 60, 70] }
