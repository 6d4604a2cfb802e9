- subject: english
  reportingCategory: Production of Writing
  concepts:
    adding-deleting: Adding or deleting
    stated-goal: Meeting a stated goal
    essay-purpose: Essay purpose
    transitions: Transitions
    sentence-order: Sentence and paragraph order
    introductions-conclusions: Introductions and conclusions
- subject: english
  reportingCategory: Knowledge of Language
  concepts:
    concision: Concision
    precise-wording: Precise wording
    style-tone: Style and tone
- subject: english
  reportingCategory: Conventions of Standard English
  concepts:
    fragments-run-ons: Fragments and run-ons
    joining-clauses: Joining clauses
    modifiers: Modifier placement
    parallelism: Parallelism
    verb-tense: Verb tense and form
    subject-verb-agreement: Subject–verb agreement
    pronouns: Pronouns
    adjectives-adverbs: Adjectives, adverbs and comparisons
    idioms: Idioms and confused words
    commas: Commas
    apostrophes: Apostrophes
    colons-semicolons-dashes: Colons, semicolons and dashes
- subject: math
  reportingCategory: Number and Quantity
  concepts:
    number-properties: Number properties
    exponents-radicals: Exponents and radicals
    complex-numbers: Complex numbers
    vectors-matrices: Vectors and matrices
- subject: math
  reportingCategory: Algebra
  concepts:
    linear-equations: Linear equations
    inequalities: Inequalities and absolute value
    systems: Systems
    quadratics: Quadratics
    polynomials: Polynomials
    algebraic-fractions: Algebraic fractions and radical equations
- subject: math
  reportingCategory: Functions
  concepts:
    function-notation: Notation, domain and range
    composition-inverses: Composition and inverses
    function-graphs: Graphs, asymptotes and transformations
    exponentials-logarithms: Exponentials and logarithms
    sequences-series: Sequences and series
    trigonometric-functions: Trigonometric functions and identities
- subject: math
  reportingCategory: Geometry
  concepts:
    angles-polygons: Angles and polygons
    triangles: Triangles and similarity
    circles: Circles
    solids: Solids
    coordinate-geometry: Coordinate geometry
    conics: Conics
    triangle-trigonometry: Triangle trigonometry
- subject: math
  reportingCategory: Statistics and Probability
  concepts:
    center-spread: Center, spread and distributions
    scatterplots-studies: Scatterplots and study design
    compound-probability: Compound and conditional probability
    counting: Counting
    expected-value: Expected value
- subject: math
  reportingCategory: Integrating Essential Skills
  concepts:
    fractions-percentages: Fractions and percentages
    ratios-rates: Ratios, rates and units
    area-perimeter: Area and perimeter
    averages-charts: Averages, charts and simple probability
- subject: reading
  reportingCategory: Key Ideas and Details
  concepts:
    stated-details: Stated details
    main-idea: Main idea and theme
    inference: Inference
    sequence-cause: Sequence, cause and comparison
- subject: reading
  reportingCategory: Craft and Structure
  concepts:
    words-in-context: Words in context
    structure-function: Structure and function
    purpose-tone: Purpose, tone and viewpoint
- subject: reading
  reportingCategory: Integration of Knowledge and Ideas
  concepts:
    claims-evidence: Claims and evidence
    paired-passages: Paired passages
    text-graphics: Text with graphics
- subject: science
  reportingCategory: Interpretation of Data
  concepts:
    tables-graphs: Reading tables and graphs
    trends: Trends
    interpolation: Interpolation and extrapolation
    combining-data: Combining, converting and calculating
- subject: science
  reportingCategory: Scientific Investigation
  concepts:
    variables-controls: Variables and controls
    procedures: Procedures and apparatus
    extending-experiments: Comparing and extending experiments
- subject: science
  reportingCategory: Evaluation of Models
  concepts:
    judging-conclusions: Judging conclusions
    comparing-viewpoints: Comparing viewpoints
    new-evidence: Weighing new evidence
