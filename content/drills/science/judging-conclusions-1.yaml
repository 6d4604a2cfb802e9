subject: science
passage:
  id: drill-science-judging-conclusions-1
  title: Whirlwinds on Mars
  passageType: research-summary
  body: |
    *The landers, studies, and data in this passage are hypothetical.*

    On Mars, air rising from sun-warmed ground can form a spinning column called a *vortex* (plural, *vortices*). As a vortex passes over a lander, the air pressure briefly drops. A vortex that is carrying dust also dims the sunlight reaching the lander; a dust-free vortex does not.

    Two landers with identical instruments were placed on Mars, one at Site X and one at Site Y.

    ## Study 1

    Each lander measured the air pressure twice per second from 8 a.m. to 4 p.m., local time. Every brief drop of at least 0.5 pascal (Pa) was counted as a vortex. The Site X lander collected data on 60 days, and the Site Y lander on 30 days. Figure 1 shows the total number of vortices detected in each of 4 periods of the day.

    ![](figure-1)

    ## Study 2

    Five of the vortices at Site X were examined in detail. Table 1 shows each one's pressure drop, its peak wind speed, the time it took to pass, and the percent by which it dimmed the sunlight.

    ![](table-1)
  figures:
    figure-1:
      type: bar-graph
      label: Figure 1
      description: Bar graph of vortices by period of the day. In the periods 8 to 10, 10 to noon, noon to 2 and 2 to 4, Site X had 10, 50, 35 and 15 vortices, and Site Y had 5, 20, 30 and 40.
      xAxis: { label: Local time, categories: [8–10, 10–noon, noon–2, 2–4] }
      yAxis: { label: Vortices detected, min: 0, max: 60, step: 10, minorStep: 5 }
      series:
        - { name: Site X, values: [10, 50, 35, 15] }
        - { name: Site Y, values: [5, 20, 30, 40] }
    table-1:
      type: table
      label: Table 1
      rows:
        - [Vortex, Drop (Pa), Wind (m/s), Time (s), Dimming (%)]
        - [1, 1.5, 16, 12, 2]
        - [2, 4.1, 18, 18, 3]
        - [3, 2.2, 12, 25, 0]
        - [4, 0.8, 9, 30, 0]
        - [5, 3.0, 21, 8, 5]
questions:
  - id: drill-science-judging-conclusions-1-01
    conceptId: judging-conclusions
    difficulty: 1
    stem: A scientist predicted that the number of vortices would peak later in the day at Site Y than at Site X. Do the results of Study 1 support this prediction?
    choices:
      - text: Yes; the peak came before noon at Site X and after 2 p.m. at Site Y.
        correct: true
        rationale: The tallest bar is from 10 a.m. to noon for Site X and from 2 to 4 p.m. for Site Y.
      - text: Yes; the peak came before 10 a.m. at Site X and just after noon at Site Y.
        rationale: The verdict is right, but this reads each peak one period too early.
      - text: No; the peak came before noon at Site Y and after 2 p.m. at Site X.
        rationale: This swaps the two sites in the legend.
      - text: No; the peak came before 10 a.m. at Site Y and just after noon at Site X.
        rationale: This takes the shortest bar for Site Y and assumes a midday peak for Site X.
    explanation: |
      1. Turn the prediction into something you can see: the tallest Site Y bar should be to the right of the tallest Site X bar.
      2. In Figure 1, Site X peaks between 10 a.m. and noon, and Site Y peaks between 2 and 4 p.m. The prediction is supported.

  - id: drill-science-judging-conclusions-1-02
    conceptId: judging-conclusions
    difficulty: 1
    stem: A student claimed that the vortex with the greatest pressure drop in Study 2 also took the longest time to pass. Is this claim consistent with Table 1?
    choices:
      - text: Yes; Vortex 2 had both the greatest pressure drop and the longest time.
        rationale: This checks only the pressure column. Two vortices took longer to pass than Vortex 2.
      - text: Yes; Vortex 4 had both the greatest pressure drop and the longest time.
        rationale: This checks only the time column. Vortex 4 had the least pressure drop.
      - text: No; Vortex 2 had the greatest drop, but Vortex 4 had the longest time.
        correct: true
        rationale: The greatest drop, 4.1 Pa, and the longest time, 30 s, are in different rows.
      - text: No; Vortex 4 had the greatest drop, but Vortex 2 had the longest time.
        rationale: The verdict is right, but the reason swaps the two columns.
    explanation: |
      1. If the claim is true, the greatest values in the pressure drop and time columns will be in the same row.
      2. The greatest drop, 4.1 Pa, belongs to Vortex 2. The longest time, 30 s, belongs to Vortex 4.
      3. The rows differ, so the claim is not consistent with the table.

  - id: drill-science-judging-conclusions-1-03
    conceptId: judging-conclusions
    difficulty: 1
    stem: The results for which vortex in Study 2 contradict the conclusion that every vortex with a pressure drop greater than 1.0 Pa carries dust?
    choices:
      - text: Vortex 1
        rationale: Its dimming was small, but any dimming shows that it carried dust, as the conclusion predicts.
      - text: Vortex 2
        rationale: This vortex agrees with the conclusion. It had a 4.1 Pa drop and dimmed the sunlight.
      - text: Vortex 3
        correct: true
        rationale: It had a 2.2 Pa drop but caused no dimming, so it was free of dust.
      - text: Vortex 4
        rationale: It carried no dust, but its drop was only 0.8 Pa, so the conclusion does not apply to it.
    explanation: |
      1. To contradict the conclusion, a vortex needs both a drop greater than 1.0 Pa and no dust.
      2. The introduction says that a dust-free vortex does not dim the sunlight. That describes Vortices 3 and 4.
      3. Of those two, only Vortex 3 had a drop greater than 1.0 Pa.

  - id: drill-science-judging-conclusions-1-04
    conceptId: judging-conclusions
    difficulty: 2
    stem: A scientist concluded that a vortex at Site X carries dust if, and only if, its peak wind speed exceeds a certain value. The results of Study 2 are consistent with this conclusion if that value is which of the following?
    choices:
      - text: 8 m/s
        rationale: All five vortices exceeded this speed, yet two of them carried no dust.
      - text: 11 m/s
        rationale: This accounts for Vortex 4 but overlooks Vortex 3, which reached 12 m/s without carrying dust.
      - text: 14 m/s
        correct: true
        rationale: The three vortices faster than this carried dust, and the two slower ones did not.
      - text: 17 m/s
        rationale: This overlooks Vortex 1, which carried dust at only 16 m/s.
    explanation: |
      1. Sort the vortices by whether they dimmed the sunlight. The dust-free ones had peak winds of 9 and 12 m/s. The dusty ones had peak winds of 16, 18 and 21 m/s.
      2. The conclusion fits only if the value separates the two groups, so it must lie between 12 and 16 m/s.

  - id: drill-science-judging-conclusions-1-05
    conceptId: judging-conclusions
    difficulty: 2
    stem: Consider the statement "More than three-fourths of the vortices detected at the site occurred between 10 a.m. and 2 p.m." Figure 1 supports this statement for which of the sites, if either?
    choices:
      - text: Site X only
        correct: true
        rationale: Those hours account for 85 of 110 vortices at Site X but only 50 of 95 at Site Y.
      - text: Site Y only
        rationale: This swaps the sites in the legend. At Site Y, those hours account for only about half of the vortices.
      - text: Both Site X and Site Y
        rationale: This checks for more than half instead of more than three-fourths.
      - text: Neither Site X nor Site Y
        rationale: This counts only one of the two periods between 10 a.m. and 2 p.m.
    explanation: |
      1. The hours from 10 a.m. to 2 p.m. cover the two middle periods. For those to hold more than three-fourths, they must total more than 3 times the two outer periods.
      2. Site X has 85 vortices in the middle periods and 25 in the outer ones, so it passes.
      3. Site Y has 50 and 45, so it does not.

  - id: drill-science-judging-conclusions-1-06
    conceptId: judging-conclusions
    difficulty: 2
    stem: 'After adding up the bars for each site in Figure 1, a student concluded that vortices occur more often at Site X than at Site Y. This conclusion is *not* justified, because the Site X lander:'
    choices:
      - text: collected data on a greater number of days.
        correct: true
        rationale: It had 60 days to detect vortices, and the Site Y lander had only 30.
      - text: collected data for more hours of each day.
        rationale: That would make the totals unfair to compare, but both landers worked from 8 a.m. to 4 p.m.
      - text: counted smaller pressure drops as vortices.
        rationale: This assumes a difference that the study rules out. Both landers counted drops of at least 0.5 Pa.
      - text: measured the pressure more times per second.
        rationale: This assumes that the instruments differed. Both landers took 2 measurements per second.
    explanation: |
      1. *How often* is a rate, so totals can be compared only if they cover equal amounts of time.
      2. Study 1 says that the Site X lander worked for 60 days and the Site Y lander for 30.
      3. Site X had 110 vortices, fewer than 2 per day. Site Y had 95, more than 3 per day. The data point the opposite way.
