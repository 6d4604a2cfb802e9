subject: science
passage:
  id: drill-science-new-evidence-2
  title: The Humming Footbridge
  passageType: conflicting-viewpoints
  body: |
    *The bridge, viewpoints, and findings in this set are hypothetical.*

    A new footbridge hums in the wind. Its deck hangs from steel cables. Its railing is made of slats 5 mm thick and carries open-topped tubes, 20 cm deep, for holding flags.

    With the bridge empty, a wind speed of 10 m/s, and a temperature of 20 °C, the hum has a frequency of 400 hertz (Hz). Three engineers agree that the hum has a single source and grows louder as the wind speed increases. They disagree about the source.

    ## Engineer 1

    The slats cause the hum. Air flowing past a slat breaks into a regular series of swirls, and each swirl makes a pulse of sound. The frequency is directly proportional to the wind speed and inversely proportional to the thickness of the slats. Nothing else affects it.

    ## Engineer 2

    The tubes cause the hum. Wind blowing across a tube's opening makes the air inside vibrate. The frequency is inversely proportional to the depth of the tubes and directly proportional to the speed of sound, which is slightly greater in warmer air. Nothing else affects it.

    ## Engineer 3

    The cables cause the hum. Wind makes them vibrate like guitar strings. The frequency depends only on the cables' tension, and it rises as the tension increases. Weight on the deck tightens the cables. Warming makes the steel expand, which loosens them.
questions:
  - id: drill-science-new-evidence-2-01
    conceptId: new-evidence
    difficulty: 2
    stem: Suppose that the results in the graph were obtained with the bridge empty and the temperature at 20 °C. These results would be consistent with the viewpoint of which of the engineers?
    figure:
      type: line-graph
      description: Line graph of the hum's frequency by wind speed. At 5, 10, 15 and 20 m/s, the frequency is 200, 400, 600 and 800 Hz.
      xAxis: { label: Wind speed (m/s), min: 0, max: 20, step: 5 }
      yAxis: { label: Frequency (Hz), min: 0, max: 1000, step: 200 }
      series:
        - { points: [[5, 200], [10, 400], [15, 600], [20, 800]] }
    choices:
      - text: Engineer 1 only
        correct: true
        rationale: Only Engineer 1 says that the frequency is proportional to the wind speed.
      - text: Engineer 2 only
        rationale: This confuses the speed of the wind with the speed of sound, which is the speed in Engineer 2's view.
      - text: Engineer 3 only
        rationale: This assumes that wind tightens the cables, but Engineer 3 links tension only to weight and temperature.
      - text: Engineers 1, 2, and 3
        rationale: All three agree that faster wind makes the hum louder, but the graph shows frequency, not loudness.
    explanation: |
      1. Describe the new result. Doubling the wind speed doubles the frequency, so the two are directly proportional.
      2. Engineer 1 predicts exactly that relationship.
      3. For Engineers 2 and 3, the frequency is set by tube depth, temperature or weight on the deck. None of those changed, so both would predict a flat line at 400 Hz.

  - id: drill-science-new-evidence-2-02
    conceptId: new-evidence
    difficulty: 2
    stem: Suppose that the frequency of the hum rose when heavy steel plates were laid flat on the deck, while the wind and the temperature stayed the same. How would this finding affect the viewpoints of Engineers 1 and 2?
    choices:
      - text: It would support Engineer 1's viewpoint and weaken Engineer 2's.
        rationale: Engineer 1 would expect a rise only with faster wind or thinner slats, and neither changed.
      - text: It would weaken Engineer 1's viewpoint and support Engineer 2's.
        rationale: This gives Engineer 2 the claim about weight, which belongs to Engineer 3.
      - text: It would weaken the viewpoints of both of these engineers.
        correct: true
        rationale: Each names the only factors that affect the frequency, and weight is not among them.
      - text: It would have no bearing on the viewpoint of either engineer.
        rationale: Neither engineer mentions weight, but each says that nothing else affects the frequency, which rules weight out.
    explanation: |
      1. Work out each prediction. Engineer 1 says that only wind speed and slat thickness affect the frequency. Engineer 2 says that only tube depth and the speed of sound do.
      2. The plates changed none of these, so both engineers predict no change.
      3. The frequency did change, which counts against both viewpoints.

  - id: drill-science-new-evidence-2-03
    conceptId: new-evidence
    difficulty: 3
    stem: Suppose that the measurements in the table were made on 3 days when the bridge was empty. Considered alone, these measurements would weaken the viewpoint of which of the engineers?
    figure:
      type: table
      rows:
        - [Wind (m/s), Temp. (°C), Frequency (Hz)]
        - [5, 5, 390]
        - [10, 20, 400]
        - [15, 35, 410]
    choices:
      - text: Engineer 3 only
        rationale: This checks only the direction for Engineer 1. Tripling the wind speed should have tripled the frequency.
      - text: Engineers 1 and 2 only
        rationale: This reverses the effects of warming. It raises the frequency for Engineer 2 and lowers it for Engineer 3.
      - text: Engineers 1 and 3 only
        correct: true
        rationale: The rise is far too small for Engineer 1 and is in the wrong direction for Engineer 3.
      - text: Engineers 2 and 3 only
        rationale: This credits the rise to the wind, but the temperature also rose, and Engineer 2 predicts a slight rise from that.
    explanation: |
      1. Two conditions changed together, so make each engineer's prediction from the condition that matters in that view.
      2. Engineer 1 predicts frequencies proportional to the wind speed: 200, 400 and 600 Hz. The actual change is far smaller.
      3. Engineer 2 predicts a slight rise as the air warms, which matches.
      4. Engineer 3 predicts that warming loosens the cables and lowers the frequency, but it rose.

  - id: drill-science-new-evidence-2-04
    conceptId: new-evidence
    difficulty: 3
    stem: Suppose that the railing is rebuilt with slats 10 mm thick and tubes 10 cm deep. The hum of the empty bridge is then measured at 20 °C in a 15 m/s wind. Which measured frequency would best support Engineer 1's viewpoint?
    choices:
      - text: 200 Hz
        rationale: This allows for the thicker slats but not for the faster wind.
      - text: 300 Hz
        correct: true
        rationale: Doubling the thickness halves 400 Hz, and 1.5 times the wind speed raises the result to 300 Hz.
      - text: 600 Hz
        rationale: This allows for the faster wind but not for the thicker slats.
      - text: 800 Hz
        rationale: This is the frequency that Engineer 2 predicts for tubes half as deep.
    explanation: |
      1. The best support is the value that Engineer 1 predicts. Start from 400 Hz, with 5 mm slats and a 10 m/s wind, and ignore the tubes.
      2. Frequency is inversely proportional to thickness, so slats twice as thick give 200 Hz.
      3. It is directly proportional to wind speed, so a wind 1.5 times as fast gives $200 \times 1.5 = 300$ Hz.

  - id: drill-science-new-evidence-2-05
    conceptId: new-evidence
    difficulty: 3
    stem: Suppose that only the tubes of the original bridge were replaced, and the hum of the empty bridge was measured once at 20 °C. The frequency matched the predictions of exactly 2 of the engineers. Which of the following could have been the tube depth and the wind speed?
    choices:
      - text: 10 cm and 20 m/s
        correct: true
        rationale: Engineers 1 and 2 both predict 800 Hz, and Engineer 3 predicts 400 Hz.
      - text: 10 cm and 5 m/s
        rationale: This halves both values, as though both relationships were direct. The three predictions are 200, 800 and 400 Hz.
      - text: 30 cm and 5 m/s
        rationale: This assumes that a 50% deeper tube matches a 50% slower wind. The predictions are 200, about 270 and 400 Hz.
      - text: 30 cm and 20 m/s
        rationale: This adds 10 to each original value instead of using ratios. The predictions are 800, about 270 and 400 Hz.
    explanation: |
      1. Nothing changed the cables, so Engineer 3 predicts 400 Hz. Every listed depth and speed differs from the original, so the two who agree must be Engineers 1 and 2.
      2. They agree only if the wind speed is multiplied by the same factor that the depth is divided by.
      3. Doubling the wind to 20 m/s and halving the depth to 10 cm makes both predict 800 Hz.

  - id: drill-science-new-evidence-2-06
    conceptId: new-evidence
    difficulty: 3
    stem: Wrapping any part of the bridge in foam keeps that part from making sound. Suppose that the hum stopped when the slats and the tubes were both wrapped. Which additional result, in the same wind, would leave Engineer 2's viewpoint as the only one consistent with both tests?
    choices:
      - text: The hum continues when only the tubes and the cables are wrapped.
        rationale: This treats the wrapped part as the source. A hum that continues must come from the unwrapped slats, as Engineer 1 claims.
      - text: The hum continues when only the cables are wrapped.
        rationale: This rules out Engineer 3 a second time but does not separate the slats from the tubes.
      - text: The hum continues when only the slats and the cables are wrapped.
        correct: true
        rationale: The tubes are the only proposed source left unwrapped, so only Engineer 2 predicts a hum.
      - text: The hum stops when the slats, tubes, and cables are all wrapped.
        rationale: Engineer 2 predicts this result, but so does Engineer 1, so both viewpoints would remain.
    explanation: |
      1. In the first test, the cables were free and there was no hum. That rules out Engineer 3 and leaves Engineers 1 and 2.
      2. To separate those two, the next test must treat the slats and the tubes differently.
      3. With the slats wrapped and the tubes open, Engineer 1 predicts silence and Engineer 2 predicts a hum. A continuing hum leaves only Engineer 2.
