conceptId: judging-conclusions
body: |
  ## The rule

  "Do the results support this claim?" usually comes with two yes choices and two no choices. Leave them until you have your own answer.

  First **turn the claim into a prediction**: if it were true, which number would be highest, lowest or rising? Then look at the data and decide. Finally, pick the reason that both matches the data and leads to your verdict.

  Judge by the results alone, even if you expected something else. Remember, too, that results cannot support a claim about something that was never tested.

  ## Worked example

  A student put a buzzer in a box, lined the box with equally thick layers of different materials in turn, and measured the sound level outside. She had predicted that foam would block sound best.

  ![](figure-1)

  Do the results support her prediction?

  - Yes, because foam gave the highest sound level of the three linings.
  - Yes, because foam gave the lowest sound level of the three linings.
  - No, because rubber gave a lower sound level than foam did.
  - No, because rubber gave a higher sound level than foam did.

  1. Translate the claim. The best blocker lets the least sound out, so foam should have the *shortest* bar.
  2. Check. Foam reads 70 decibels (dB), cork 60 dB and rubber 50 dB. The verdict is no.
  3. Pick the reason that matches the graph: **rubber gave a lower sound level than foam did**.

  ## The usual trap

  The best result is not always the biggest number. Foam really did give the highest level of the three linings, so that choice survives a quick check against the graph. But that fact makes foam the worst blocker. Decide what success would look like before you read the data.
figures:
  figure-1:
    type: bar-graph
    label: Figure 1
    description: Bar graph of the sound level outside the box by lining. The level is 80 decibels with no lining, 70 with foam, 50 with rubber and 60 with cork.
    xAxis: { label: Lining, categories: [None, Foam, Rubber, Cork] }
    yAxis: { label: Sound level (dB), min: 0, max: 100, step: 20, minorStep: 10 }
    series:
      - { values: [80, 70, 50, 60] }
