conceptId: comparing-viewpoints
body: |
  ## The rule

  One Science passage offers competing explanations of the same observation. Your job is to know **who claims what**, not who is right.

  The introduction gives facts that everyone accepts. As you read each viewpoint, reduce it to a short chain from cause to effect. Then compare the chains to see where they overlap and where they split. When a question names one person, answer from that person's view, even if you think the science is wrong.

  ## Worked example

  Two students explain why minnows gather where a stream enters a pond.

  ![](table-1)

  > **Student 1:** The stream splashes over rocks, which mixes oxygen into the water. Minnows seek out that oxygen. Temperature plays no part.

  > **Student 2:** The stream is shaded, so its water is cold. It carries more oxygen only because cold water can hold more. Minnows go wherever oxygen is most plentiful.

  Both students would agree that:

  - minnows are drawn to water with more oxygen.
  - splashing raises the oxygen level at the inlet.
  - low temperature raises the oxygen level at the inlet.
  - minnows are drawn to shade.

  1. Trace Student 1's chain: *splashing, more oxygen, more minnows*.
  2. Trace Student 2's chain: *cold water, more oxygen, more minnows*.
  3. Compare them. The students split over why the inlet has more oxygen, but both say that **minnows are drawn to water with more oxygen**.

  ## The usual trap

  A choice can fit the data and still not be someone's view. Table 1 shows that the inlet is colder, and cold water really can hold more oxygen. But Student 1 says that temperature plays no part. For a question about both students, find the supporting sentence in each viewpoint.
figures:
  table-1:
    type: table
    label: Table 1
    rows:
      - [Site, Temp. (°C), Oxygen (mg/L), Minnows]
      - [Inlet, 16, 9, 42]
      - [Far shore, 23, 6, 7]
