conceptId: sequence-cause
body: |
  ## The rule

  These questions ask how two things are related. Finding both in the passage is not enough. You need **the words that link them**.

  - **Sequence:** Writers often tell events out of order. Trust dates, words such as *earlier* and *by then*, and the helping verb *had*, which marks an earlier past.
  - **Cause:** Look for *because*, *led to*, *prompted* and *stemmed from*, and note which way the link runs.
  - **Comparison:** Look for *unlike*, *whereas* and *both*, and keep track of which trait belongs to which side.

  ## Worked example

  > The roller rink reopened in June with a new maple floor. The owners had closed it in February, after the old boards buckled. Skaters blamed the crowds at the New Year's party, but the damage stemmed from a pipe that had been dripping under the floor since autumn.

  Which event happened first?

  - The rink closed.
  - A pipe began to leak.
  - The old boards buckled.
  - The rink held a party.

  1. Attach a time to each event. The closing was in February, the party was at New Year's, and the dripping began in autumn.
  2. Place the event that has no date. The buckling *stemmed from* the leak, and a cause comes before its effect.
  3. Take the earliest: **a pipe began to leak**. It is mentioned last, but it happened first.

  ## The usual trap

  Do not confuse order with cause. If the next question asked why the boards buckled, the party would be tempting, since it came shortly before the closing and the skaters blamed it. But the author gives the real cause after *but*. Accept a cause only when the passage itself makes the link.
