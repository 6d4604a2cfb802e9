conceptId: new-evidence
body: |
  ## The rule

  When a question introduces a new finding, accept it as true. Then ask **what each viewpoint would have predicted**.

  - A finding that matches the prediction **supports** the viewpoint.
  - A finding that conflicts with the prediction **weakens** it.
  - If the viewpoint predicts nothing about the finding, it is **unaffected**.

  Judge each viewpoint separately. Evidence against one is not automatically evidence for another, and a single result can support both or neither.

  ## Worked example

  Two students explain why grass is thin under a large tree.

  > **Student 1:** The leaves block sunlight. The grass has enough water but too little light.

  > **Student 2:** The roots dry out the soil. The grass has enough light but too little water.

  Later, a class gives extra water to one plot under the tree and compares its growth with that of two unwatered plots.

  ![](figure-1)

  These results support the viewpoint of:

  - Student 1 only.
  - Student 2 only.
  - both students.
  - neither student.

  1. Predict for Student 1. Watering adds no light, so the watered plot should stay thin.
  2. Predict for Student 2. Watering supplies what is missing, so the plot should grow about as well as the open lawn.
  3. Compare. With water, growth under the tree was 55 g instead of 20 g, close to the open lawn's 60 g. That weakens the first view and supports **Student 2 only**.

  ## The usual trap

  Evidence that both sides expect cannot decide between them. The open lawn beat the unwatered plot under the tree, which may look like a win for sunlight. But the open lawn is also far from the roots, so both students predict that result. Look for the comparison on which their predictions differ.
figures:
  figure-1:
    type: bar-graph
    label: Figure 1
    description: Bar graph of grass growth by plot. Growth is 60 grams on the open lawn, 20 grams under the tree and 55 grams under the tree with extra water.
    xAxis: { label: Plot, categories: [Open lawn, Tree, Tree + water] }
    yAxis: { label: Grass growth (g), min: 0, max: 70, step: 10, minorStep: 5 }
    series:
      - { values: [60, 20, 55] }
