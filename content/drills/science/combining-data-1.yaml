subject: science
passage:
  id: drill-science-combining-data-1
  title: Salt Glands of Seabirds
  passageType: data-representation
  body: |
    *The data in this passage are hypothetical.*

    Seabirds take in a great deal of salt with their food and water. They get rid of much of it through a pair of *salt glands* near the eyes. The glands secrete a salty fluid that drips from the bill.

    Researchers studied adults of 4 seabird species (Species W, X, Y, and Z). For a typical bird of each species, Table 1 shows the body mass, the combined mass of the salt glands, and the mass of salt in each milliliter of the secreted fluid.

    ![](table-1)

    Figure 1 shows how the *secretion rate* (the volume of fluid produced per hour while the glands are working) was related to gland mass in these birds.

    ![](figure-1)

    Figure 2 shows the mass of salt that a typical bird of each species took in per day.

    ![](figure-2)
  figures:
    table-1:
      type: table
      label: Table 1
      rows:
        - [Species, Body mass (g), Gland mass (mg), Salt in fluid (mg/mL)]
        - [W, 800, 600, 40]
        - [X, '1,500', 400, 30]
        - [Y, 500, 200, 50]
        - [Z, '1,000', 800, 45]
    figure-1:
      type: line-graph
      label: Figure 1
      description: Line graph of secretion rate by gland mass. At 200, 400, 600 and 800 mg, the rate is 4, 10, 14 and 20 mL per hour.
      xAxis: { label: Gland mass (mg), min: 0, max: 800, step: 200 }
      yAxis: { label: Secretion rate (mL/hr), min: 0, max: 24, step: 4, minorStep: 2 }
      series:
        - { points: [[200, 4], [400, 10], [600, 14], [800, 20]] }
    figure-2:
      type: bar-graph
      label: Figure 2
      description: Bar graph of daily salt intake. Species W takes in 3 g, Species X 1.5 g, Species Y 2 g and Species Z 4.5 g.
      xAxis: { label: Species, categories: [W, X, Y, Z] }
      yAxis: { label: Daily salt intake (g), min: 0, max: 5, step: 1, minorStep: 0.5 }
      series:
        - { values: [3, 1.5, 2, 4.5] }
questions:
  - id: drill-science-combining-data-1-01
    conceptId: combining-data
    difficulty: 1
    stem: Based on Table 1 and Figure 1, the secretion rate of the species with a body mass of 1,000 g was closest to which of the following?
    choices:
      - text: 4 mL/hr
        rationale: This uses the gland mass one row too high in Table 1, the 200 mg of Species Y.
      - text: 10 mL/hr
        rationale: This is the rate for Species X, whose body mass is 1,500 g.
      - text: 14 mL/hr
        rationale: This carries 800 back to the body mass column and ends up with the rate for Species W.
      - text: 20 mL/hr
        correct: true
        rationale: The 1,000 g species has 800 mg of glands, which secrete 20 mL/hr.
    explanation: |
      1. Gland mass appears in both Table 1 and Figure 1, so it is the link between them.
      2. In Table 1, the species with a body mass of 1,000 g is Species Z. Its gland mass is 800 mg.
      3. In Figure 1, a gland mass of 800 mg gives a rate of 20 mL/hr.

  - id: drill-science-combining-data-1-02
    conceptId: combining-data
    difficulty: 1
    stem: Based on Table 1 and Figure 2, what was the body mass of the species that took in the least salt per day?
    choices:
      - text: 500 g
        rationale: This assumes that the smallest bird took in the least salt. Species Y took in more than Species X.
      - text: 800 g
        rationale: This reads the row for Species W, one row above the correct one.
      - text: 1,000 g
        rationale: This is the body mass of Species Z, which took in the most salt.
      - text: 1,500 g
        correct: true
        rationale: Species X has the shortest bar in Figure 2 and a body mass of 1,500 g.
    explanation: |
      1. Start with the source that shows salt intake. The shortest bar in Figure 2, at 1.5 g, belongs to Species X.
      2. Carry that species to Table 1. The row for Species X lists a body mass of 1,500 g. Trust the data even when you expected a smaller bird.

  - id: drill-science-combining-data-1-03
    conceptId: combining-data
    difficulty: 1
    stem: According to Table 1, what was the gland mass of a typical Species W bird, in *grams*?
    choices:
      - text: 0.6 g
        correct: true
        rationale: The gland mass is 600 mg, and 1,000 mg make 1 g.
      - text: 0.8 g
        rationale: This converts the 800 in the body mass column instead of the gland mass.
      - text: 6 g
        rationale: This divides 600 mg by 100 instead of by 1,000.
      - text: 8 g
        rationale: This takes 800 from the body mass column and divides it by 100.
    explanation: |
      1. Table 1 lists the gland mass of Species W as 600, and the column heading shows that the unit is milligrams.
      2. The prefix *milli-* means one thousandth, so divide by 1,000 to get grams. Moving the decimal point three places to the left gives 0.6 g.

  - id: drill-science-combining-data-1-04
    conceptId: combining-data
    difficulty: 2
    stem: Based on Table 1 and Figure 1, if the glands of a typical Species X bird worked for 3 hr, approximately what mass of salt would they secrete?
    choices:
      - text: 300 mg
        rationale: This is the mass secreted in 1 hr, not in 3 hr.
      - text: 600 mg
        rationale: This uses the row for Species Y, which secretes 4 mL/hr at 50 mg/mL.
      - text: 900 mg
        correct: true
        rationale: The bird would secrete 30 mL of fluid with 30 mg of salt in each milliliter.
      - text: 1,200 mg
        rationale: This multiplies the correct volume by 40 mg/mL, the concentration for Species W.
    explanation: |
      1. Table 1 gives Species X a gland mass of 400 mg, which corresponds to 10 mL/hr in Figure 1.
      2. In 3 hr, the glands produce $3 \times 10 = 30$ mL of fluid.
      3. Table 1 shows that each milliliter holds 30 mg of salt, so the total is $30 \times 30 = 900$ mg.

  - id: drill-science-combining-data-1-05
    conceptId: combining-data
    difficulty: 2
    stem: Approximately how long would the glands of a typical Species Y bird have to work to secrete all the salt that the bird takes in during 1 day?
    choices:
      - text: 2 hr
        rationale: This uses 20 mL/hr, the secretion rate of Species Z.
      - text: 4 hr
        rationale: This uses 10 mL/hr, the secretion rate of Species X.
      - text: 7.5 hr
        rationale: This uses 1.5 g, the daily intake of Species X.
      - text: 10 hr
        correct: true
        rationale: The bird takes in 2,000 mg and secretes 200 mg per hour.
    explanation: |
      1. Figure 2 shows that Species Y takes in 2 g of salt a day, which is 2,000 mg.
      2. Its 200 mg of glands secrete 4 mL/hr (Figure 1), and each milliliter holds 50 mg of salt (Table 1). That is 200 mg of salt per hour.
      3. Divide the amount by the rate: $2{,}000 \div 200 = 10$ hr.

  - id: drill-science-combining-data-1-06
    conceptId: combining-data
    difficulty: 2
    stem: Consider the species that secreted the saltiest fluid. A typical bird of this species had approximately what mass of salt glands per *kilogram* of body mass?
    choices:
      - text: 100 mg
        rationale: This multiplies the gland mass by 0.5 kg instead of dividing.
      - text: 200 mg
        rationale: This is the gland mass of the whole bird, which has a mass of only half a kilogram.
      - text: 270 mg
        rationale: This is the value for Species X, which secreted the least salty fluid.
      - text: 400 mg
        correct: true
        rationale: Species Y has 200 mg of glands in a 0.5 kg body.
    explanation: |
      1. The saltiest fluid in Table 1, at 50 mg/mL, belongs to Species Y.
      2. Convert its body mass to the unit in the question: 500 g is 0.5 kg.
      3. *Per* means divide, so the bird has $200 \div 0.5 = 400$ mg of glands per kilogram.
