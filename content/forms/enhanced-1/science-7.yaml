subject: science
passage:
  id: enhanced-1-science-passage-7
  title: The Shadow of an Asteroid
  passageType: data-representation
  body: |
    *The event and data in this passage are hypothetical.*

    An *occultation* occurs when an asteroid passes in front of a distant star and blocks all of the star's light. The asteroid's shadow, which has the same size and outline as the asteroid, sweeps across Earth.

    During one occultation, the star was directly overhead and the shadow moved from west to east at 12 km/s. Observers at 6 sites along a north–south line timed how long the star was hidden (see Table 1).

    ![](table-1)

    Near the time of the occultation, the star and the asteroid appeared as a single point of light. Figure 1 shows the brightness of that point as recorded at one of the sites.

    ![](figure-1)
  figures:
    table-1:
      type: table
      label: Table 1
      rows:
        - [Site, Distance north of Site 1 (km), Time hidden (s)]
        - [1, 0, not hidden]
        - [2, 20, 4.0]
        - [3, 40, 7.5]
        - [4, 60, 9.0]
        - [5, 80, 6.0]
        - [6, 100, not hidden]
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of brightness by recording time. The brightness is 100 units from 0 to 3 s, drops abruptly to 60 units, stays there until 9 s, and then returns abruptly to 100 units until 12 s.
      xAxis: { label: Recording time (s), min: 0, max: 12, step: 1 }
      yAxis: { label: Brightness (units), min: 0, max: 120, step: 20 }
      series:
        - { style: curve, points: [[0, 100], [2.95, 100], [3.05, 60], [8.95, 60], [9.05, 100], [12, 100]] }
questions:
  - id: enhanced-1-science-36
    conceptId: combining-data
    difficulty: 2
    stem: Based on Table 1, the data in Figure 1 were most likely recorded at which site?
    choices:
      - text: Site 2
        rationale: The star was hidden there for 4.0 s, which is closer to the time before the dip than to the length of the dip.
      - text: Site 3
        rationale: This matches the 40-unit depth of the dip to a distance of 40 km. The depth does not indicate the site.
      - text: Site 4
        rationale: This takes the moment at which the dip ended, 9 s, as its length.
      - text: Site 5
        correct: true
        rationale: The dip lasts from 3 s to 9 s, which matches this site's 6.0 s.
    explanation: |
      1. The point of light is dimmer while the star is hidden. In Figure 1, the dip begins at 3 s and ends at 9 s.
      2. The star was therefore hidden for $9 - 3 = 6$ s. In Table 1, that time belongs to Site 5.

  - id: enhanced-1-science-37
    conceptId: combining-data
    difficulty: 2
    stem: What was the west-to-east length of the part of the shadow that passed over Site 3?
    choices:
      - text: 40 km
        rationale: This is the distance of Site 3 from Site 1, which is measured from south to north.
      - text: 48 km
        rationale: This uses the 4.0 s recorded at Site 2.
      - text: 72 km
        rationale: This uses the 6 s dip in Figure 1, which was not recorded at Site 3.
      - text: 90 km
        correct: true
        rationale: A shadow moving at 12 km/s travels 90 km in 7.5 s.
    explanation: |
      1. The star is hidden for as long as the shadow takes to pass over a site. At Site 3, that was 7.5 s.
      2. The passage gives the shadow's speed as 12 km/s. Length is speed times time, so this part of the shadow was $12 \times 7.5 = 90$ km long.

  - id: enhanced-1-science-38
    conceptId: judging-conclusions
    difficulty: 3
    stem: Of the 2 objects that formed the point of light, one produced its own visible light and the other only reflected light. Figure 1 supports which ratio of the brightness of the light-producing object to that of the reflecting object?
    choices:
      - text: '3:5'
        rationale: This compares the brightness during the dip with the brightness before it, which is the asteroid compared with both objects together.
      - text: '2:3'
        correct: true
        rationale: The star, which produces its own light, supplied 40 units, and the asteroid supplied 60 units.
      - text: '3:2'
        rationale: This assigns the 60 units to the star, but the star was hidden when that brightness was recorded.
      - text: '5:3'
        rationale: This assigns all 100 units to the star, but that brightness includes the light from the asteroid.
    explanation: |
      1. Recall that stars produce their own light, while asteroids are visible because they reflect sunlight.
      2. Before the dip, the 100 units came from the star and the asteroid together. During the dip, all of the star's light was blocked, so the remaining 60 units came from the asteroid.
      3. The star alone supplied $100 - 60 = 40$ units. The ratio is 40:60, or 2:3.

  - id: enhanced-1-science-39
    conceptId: judging-conclusions
    difficulty: 3
    stem: 'Assume that the shadow was a single, unbroken shape. The data in Table 1 establish that its north-to-south width must have been between:'
    choices:
      - text: 20 km and 60 km.
        rationale: This treats the 60 km from Site 2 to Site 5 as the greatest possible width. It is the least possible width.
      - text: 40 km and 80 km.
        rationale: This assumes that the shadow ended at Site 5. It could have reached almost to Site 6 and been 90 km wide.
      - text: 60 km and 100 km.
        correct: true
        rationale: The shadow covered sites 60 km apart and passed between sites 100 km apart.
      - text: 80 km and 120 km.
        rationale: This measures the least width from Site 1 to Site 5, but the shadow missed Site 1. It could have been 70 km wide.
    explanation: |
      1. The star was hidden at Sites 2 through 5, so the shadow reached at least from 20 km to 80 km north. Its width was at least 60 km.
      2. The star was not hidden at Site 1 or Site 6, so the shadow fit between 0 km and 100 km.
      3. Each edge could lie anywhere in the gap between 2 sites, so the width was between 60 km and 100 km.

  - id: enhanced-1-science-40
    conceptId: interpolation
    difficulty: 1
    stem: 'Suppose that another observer had been on the same line, 50 km north of Site 1. For that observer, the star would most likely have been hidden for:'
    choices:
      - text: less than 4.0 s.
        rationale: Times this short would be expected only near an edge of the shadow. This observer would be near its middle.
      - text: between 4.0 s and 6.0 s.
        rationale: This uses the times at Sites 2 and 5, which are each 30 km away, instead of those at the 2 nearest sites.
      - text: between 6.0 s and 7.5 s.
        rationale: This puts the observer just south of Site 3. North of that site, the time increases toward 9.0 s.
      - text: more than 7.5 s.
        correct: true
        rationale: This observer would be between Site 3, where the time was 7.5 s, and Site 4, where it was 9.0 s.
    explanation: |
      1. A position 50 km north of Site 1 lies between Site 3, at 40 km, and Site 4, at 60 km.
      2. The star was hidden for 7.5 s at Site 3 and for 9.0 s at Site 4. Between them, the time would most likely be a little over 8 s.
