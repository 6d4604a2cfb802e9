conceptId: procedures
body: |
  ## The rule

  Questions about a step or a piece of equipment send you to the description of the experiment, which you may have skimmed. Find the step, read what comes just before and after it, and ask, **"What would go wrong without this?"**

  Most steps do one of four jobs.

  - **Keep the test fair:** a water bath holds every sample at one temperature.
  - **Remove something unwanted:** rinsing a beaker clears out the last solution.
  - **Make a measurement accurate:** zeroing a balance leaves out the container's mass.
  - **Reduce the effect of chance:** repeating trials allows an average.

  ## Worked example

  To find how much water a sample of wood chips contained, students weighed it and placed it in a drying oven. They weighed it again every 2 hours and stopped when two readings in a row were equal.

  ![](table-1)

  The students most likely waited for two equal readings to make sure that:

  - the oven's temperature was steady.
  - the chips had finished losing water.
  - the chips were all the same size.
  - the balance read zero when empty.

  1. Recall the goal. The students want the mass of the water, which is the mass that the chips lose.
  2. Imagine skipping the step. Stopping at 2 hours would give a loss of 12 g, but the full loss is 20 g. Water would have been left uncounted.
  3. Name the purpose. Once the mass stopped changing, the students knew that **the chips had finished losing water**.

  ## The usual trap

  Wrong choices often describe good laboratory practice. A steady oven and a zeroed balance are both desirable, but two equal readings would not prove either one. Pick the purpose that this particular step can achieve.
figures:
  table-1:
    type: table
    label: Table 1
    rows:
      - [Time in oven (hours), Mass (g)]
      - [0, 50.0]
      - [2, 38.0]
      - [4, 32.0]
      - [6, 30.0]
      - [8, 30.0]
