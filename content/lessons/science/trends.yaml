conceptId: trends
body: |
  ## The rule

  A trend question asks what one quantity does as another changes. There are only a few possibilities.

  - Both rise together, which is a **direct** relationship.
  - One rises as the other falls, which is an **inverse** relationship.
  - The trend turns around at a peak or a low point.
  - The values level off, stay constant or show no pattern.

  Find the quantity that follows the word *as* in the question. Put its values in order, and then follow the other quantity through **every** data point.

  ## Worked example

  A student dropped paper spinners with different wing lengths from the same height and timed each fall.

  ![](table-1)

  As wing length increased, the fall time:

  - increased only.
  - decreased only.
  - increased and then decreased.
  - decreased and then increased.

  1. Check the order. The rows are listed by trial, not by wing length.
  2. Read them from the shortest wing to the longest: 4, 6, 8, 10 and 12 cm. The times are 1.3, 1.8, 2.1, 1.9 and 1.6 s.
  3. Describe the path. The time climbs to a peak at 8 cm and then drops, so it **increased and then decreased**.

  ## The usual trap

  A table does not have to be sorted for you. Read this one straight down, and the times seem to fall and then rise, which is the opposite of the real trend. Comparing only the shortest and longest wings fails too, because it hides the peak.

  Watch the direction of the question as well. If it says "as wing length *decreased*," start from the longest wing and work back.
figures:
  table-1:
    type: table
    label: Table 1
    rows:
      - [Trial, Wing length (cm), Fall time (s)]
      - [1, 8, 2.1]
      - [2, 6, 1.8]
      - [3, 4, 1.3]
      - [4, 12, 1.6]
      - [5, 10, 1.9]
