id: biology
name: Biology
subject: science
order: 4
cards:
  - id: biology-001
    front:
      text: A student gives seedlings different amounts of fertilizer and then measures their heights. What is the independent variable?
    back:
      text: |
        ## The amount of fertilizer

        The independent variable is what the experimenter deliberately changes. It usually appears on a graph's horizontal axis.
  - id: biology-002
    front:
      text: A student keeps crickets at four temperatures and counts their chirps per minute. What is the dependent variable?
    back:
      text: |
        ## Chirps per minute

        The dependent variable is the result that is measured. It usually appears on a graph's vertical axis.
  - id: biology-003
    front:
      text: In an antibiotic experiment, one dish of bacteria gets no antibiotic but is otherwise treated identically. What is that dish called?
    back:
      text: |
        ## The control

        It shows what happens without the treatment, giving a baseline for judging the other dishes.
  - id: biology-004
    front:
      text: What are the building blocks of proteins?
    back:
      text: |
        ## Amino acids

        Peptide bonds link them into chains. Their order determines how a protein folds and what it does.
  - id: biology-005
    front:
      text: Starch, glycogen, and cellulose are all chains of which simple sugar?
    back:
      text: |
        ## Glucose (C₆H₁₂O₆)

        All three are carbohydrates. Plants store glucose as starch, and animals store it as glycogen.
  - id: biology-006
    front:
      text: Fats, oils, and waxes belong to which class of biological molecules?
    back:
      text: |
        ## Lipids

        They dissolve poorly in water. Lipids store energy and form the main structure of cell membranes.
  - id: biology-007
    front:
      text: What is a protein that speeds up a specific chemical reaction called?
    back:
      text: |
        ## An enzyme

        The molecule it acts on is its substrate. Enzyme names often end in *-ase*: lactase breaks down lactose.
  - id: biology-008
    front:
      text: What happens to an enzyme that is heated far above its optimal temperature?
    back:
      text: |
        ## It denatures

        The protein loses its shape and no longer binds its substrate, so activity drops sharply. Extreme pH can do the same.
      figure:
        type: diagram
        description: Enzyme activity rises gradually with temperature to a peak at the optimum, then falls steeply to zero.
        xAxis: { label: Temp., min: 0, max: 10, step: 1 }
        yAxis: { label: Activity, min: 0, max: 6, step: 1 }
        hidesGrid: true
        elements:
          - { shape: curve, expression: 5*exp(-(x-6.5)^2/12), from: 0, to: 6.5 }
          - { shape: curve, expression: 5*exp(-(x-6.5)^2/1.6), from: 6.5, to: 9.5 }
          - { shape: line, points: [[6.5, 0], [6.5, 5]], dashed: true }
          - { shape: label, at: [6.5, 5.1], text: Optimum, position: above }
  - id: biology-009
    front:
      text: What is the term for a single-celled organism, such as a bacterium, that has no nucleus or other membrane-bound organelles?
    back:
      text: |
        ## A prokaryote

        Its DNA lies in the cytoplasm. Plants, animals, and fungi are eukaryotes.
  - id: biology-010
    front:
      text: Which organelle holds most of a eukaryotic cell's DNA?
    back:
      text: |
        ## The nucleus

        Inside it, the DNA is wound around proteins and organized into chromosomes.
  - id: biology-011
    front:
      text: Which organelles produce most of an animal cell's ATP?
    back:
      text: |
        ## Mitochondria

        They carry out most of aerobic respiration. Plant cells have them too.
  - id: biology-012
    front:
      text: In which organelles does a plant carry out photosynthesis?
    back:
      text: |
        ## Chloroplasts

        They contain chlorophyll, a pigment that absorbs red and blue light more strongly than green.
  - id: biology-013
    front:
      text: Which cell structures assemble proteins?
    back:
      text: |
        ## Ribosomes

        They read messenger RNA and join amino acids in the order it specifies, a process called translation.
  - id: biology-014
    front:
      text: Which structure controls what enters and leaves a cell?
    back:
      text: |
        ## The cell membrane

        This double layer of phospholipids is selectively permeable: some substances cross it easily, and others do not.
  - id: biology-015
    front:
      text: Which rigid outer layer do plant cells have that animal cells lack?
    back:
      text: |
        ## A cell wall

        In plants, it is made largely of cellulose. It supports the cell and keeps it from bursting when water enters.
  - id: biology-016
    front:
      text: What is the net movement of particles from higher to lower concentration called?
    back:
      text: |
        ## Diffusion

        It needs no energy from the cell. Oxygen moves from the lungs into the blood this way.
  - id: biology-017
    front:
      text: What is the diffusion of water across a selectively permeable membrane called?
    back:
      text: |
        ## Osmosis

        Water moves toward the side with the higher concentration of dissolved solute.
      figure:
        type: diagram
        description: A membrane divides a tank. The left side has few solute particles and the right side has many. An arrow shows water moving from left to right.
        elements:
          - { shape: polygon, points: [[0, 0], [12, 0], [12, 5], [0, 5]], fill: light }
          - { shape: line, points: [[6, 0], [6, 5.5]], dashed: true }
          - { shape: line, points: [[3, 2.3], [8, 2.3]], arrow: end, accent: true }
          - { shape: point, at: [1.4, 3.8] }
          - { shape: point, at: [2.2, 1] }
          - { shape: point, at: [7.2, 4.1] }
          - { shape: point, at: [7.5, 0.8] }
          - { shape: point, at: [8.7, 3.4] }
          - { shape: point, at: [9.2, 1.5] }
          - { shape: point, at: [10, 4.2] }
          - { shape: point, at: [10.1, 2.6] }
          - { shape: point, at: [10.8, 0.9] }
          - { shape: point, at: [11.3, 3.3] }
          - { shape: label, at: [4.3, 2.3], text: Water, position: above }
          - { shape: label, at: [6, 5.5], text: Membrane, position: above }
          - { shape: label, at: [3, 0], text: Less solute, position: below }
          - { shape: label, at: [9, 0], text: More solute, position: below }
  - id: biology-018
    front:
      text: An animal cell is placed in a solution much saltier than its interior. Does the cell swell or shrink?
    back:
      text: |
        ## It shrinks

        The solution is hypertonic, so water leaves the cell by osmosis. In pure water, the cell would swell.
  - id: biology-019
    front:
      text: Which type of transport uses a cell's energy to move a substance from lower to higher concentration?
    back:
      text: |
        ## Active transport

        Membrane proteins pump the substance against its concentration gradient, usually using ATP.
  - id: biology-020
    front:
      text: Which molecule directly supplies the energy for most of a cell's work?
    back:
      text: |
        ## ATP

        Cells make adenosine triphosphate using energy from food or light. They use it to move, build molecules, and pump ions.
  - id: biology-021
    front:
      text: In photosynthesis, plants use light to turn carbon dioxide and water into which two products?
    back:
      text: |
        ## Glucose and oxygen

        Six CO₂ and six H₂O yield one C₆H₁₂O₆ and six O₂. Experiments often measure the rate of photosynthesis by the oxygen released.
  - id: biology-022
    front:
      text: In aerobic respiration, cells use oxygen to break glucose down into which two compounds?
    back:
      text: |
        ## Carbon dioxide and water

        The energy released is used to make ATP. Plants respire as well as animals, in both light and darkness.
  - id: biology-023
    front:
      text: Which process lets yeast get energy from sugar without oxygen, producing ethanol and carbon dioxide?
    back:
      text: |
        ## Fermentation

        It is anaerobic, meaning that it uses no oxygen. It yields far less ATP per glucose molecule than aerobic respiration does.
  - id: biology-024
    front:
      text: Which DNA bases pair, in order, with the bases A, G, T, C?
    back:
      text: |
        ## T, C, A, G

        Adenine (A) pairs with thymine (T), and guanine (G) pairs with cytosine (C).
  - id: biology-025
    front:
      text: Which base does RNA use in place of thymine?
    back:
      text: |
        ## Uracil (U)

        It pairs with adenine. A sequence written with U is RNA, and one written with T is DNA.
  - id: biology-026
    front:
      text: What is the copying of a gene's DNA sequence into messenger RNA called?
    back:
      text: |
        ## Transcription

        It is the first step in making a protein. Information flows from DNA to RNA to protein.
  - id: biology-027
    front:
      text: How many bases of messenger RNA make up one codon?
    back:
      text: |
        ## Three

        Each codon specifies one amino acid or a stop signal. Coding for 10 amino acids takes 30 bases.
  - id: biology-028
    front:
      text: What is a change in an organism's DNA sequence called?
    back:
      text: |
        ## A mutation

        It may be harmful, helpful, or neutral. Mutations are the original source of genetic variation.
  - id: biology-029
    front:
      text: Which type of cell division produces two genetically identical body cells?
    back:
      text: |
        ## Mitosis

        It is used for growth and repair. The DNA is copied first, so each new cell has the parent cell's chromosome number.
  - id: biology-030
    front:
      text: Which type of cell division produces an animal's eggs or sperm?
    back:
      text: |
        ## Meiosis

        One diploid cell ($2n$) divides twice, giving genetically different haploid cells ($n$), each with a single set of chromosomes.
      plainText: |
        Meiosis

        One diploid cell (2n) divides twice, giving genetically different haploid cells (n), each with a single set of chromosomes.
      figure:
        type: diagram
        description: One diploid cell, labeled 2n, divides into two haploid cells, labeled n. Each divides again, giving four haploid cells.
        elements:
          - { shape: line, points: [[-3, 3], [0, 6], [3, 3]] }
          - { shape: line, points: [[-4.5, 0], [-3, 3], [-1.5, 0]] }
          - { shape: line, points: [[4.5, 0], [3, 3], [1.5, 0]] }
          - { shape: circle, center: [0, 6], radius: 1.1, fill: blank }
          - { shape: circle, center: [-3, 3], radius: 0.9, fill: blank }
          - { shape: circle, center: [3, 3], radius: 0.9, fill: blank }
          - { shape: circle, center: [-4.5, 0], radius: 0.8, fill: blank, accent: true }
          - { shape: circle, center: [-1.5, 0], radius: 0.8, fill: blank, accent: true }
          - { shape: circle, center: [1.5, 0], radius: 0.8, fill: blank, accent: true }
          - { shape: circle, center: [4.5, 0], radius: 0.8, fill: blank, accent: true }
          - { shape: label, at: [0, 6], text: $2n$ }
          - { shape: label, at: [-3, 3], text: $n$ }
          - { shape: label, at: [3, 3], text: $n$ }
          - { shape: label, at: [-4.5, 0], text: $n$ }
          - { shape: label, at: [-1.5, 0], text: $n$ }
          - { shape: label, at: [1.5, 0], text: $n$ }
          - { shape: label, at: [4.5, 0], text: $n$ }
  - id: biology-031
    front:
      text: A typical human body cell has 46 chromosomes. How many does a human gamete have?
    back:
      text: |
        ## 23

        A gamete (egg or sperm) carries one chromosome from each pair. Fertilization joins two gametes into a zygote with 46.
  - id: biology-032
    front:
      text: What are different versions of the same gene called?
    back:
      text: |
        ## Alleles

        For most genes, you inherit one allele from each parent. A capital letter usually marks a dominant allele, and lowercase a recessive one.
  - id: biology-033
    front:
      text: What is the term for an organism's observable traits, such as its flower color?
    back:
      text: |
        ## Phenotype

        The alleles it carries are its genotype. With complete dominance, the genotypes *BB* and *Bb* give the same phenotype.
  - id: biology-034
    front:
      text: What word describes a genotype with two different alleles, such as *Bb*?
    back:
      text: |
        ## Heterozygous

        A genotype with two matching alleles, *BB* or *bb*, is homozygous.
  - id: biology-035
    front:
      text: In pea plants, tall (*T*) is dominant to short (*t*). What is the genotype of a short plant?
    back:
      text: |
        ## *tt*

        A recessive trait appears only when no dominant allele is present. Both *TT* and *Tt* plants are tall.
  - id: biology-036
    front:
      text: Two parents both have genotype *Bb*. What is the probability that a given offspring has genotype *bb*?
    back:
      text: |
        ## 25%

        One of the four boxes in the Punnett square is *bb*. With complete dominance, the expected ratio of dominant to recessive phenotypes is 3:1.
      figure:
        type: diagram
        description: A Punnett square for two heterozygous parents. One box has two dominant alleles, two boxes are heterozygous, and one shaded box has two recessive alleles.
        elements:
          - { shape: polygon, points: [[2, 0], [4, 0], [4, 2], [2, 2]], fill: shaded }
          - { shape: polygon, points: [[0, 0], [4, 0], [4, 4], [0, 4]] }
          - { shape: line, points: [[2, 0], [2, 4]] }
          - { shape: line, points: [[0, 2], [4, 2]] }
          - { shape: label, at: [1, 4.5], text: $B$ }
          - { shape: label, at: [3, 4.5], text: $b$ }
          - { shape: label, at: [-0.5, 3], text: $B$ }
          - { shape: label, at: [-0.5, 1], text: $b$ }
          - { shape: label, at: [1, 3], text: $BB$ }
          - { shape: label, at: [3, 3], text: $Bb$ }
          - { shape: label, at: [1, 1], text: $Bb$ }
          - { shape: label, at: [3, 1], text: $bb$ }
  - id: biology-037
    front:
      text: A red-flowered snapdragon crossed with a white-flowered one produces all pink offspring. What is this inheritance pattern called?
    back:
      text: |
        ## Incomplete dominance

        The heterozygote's phenotype is intermediate between those of the two homozygotes.
  - id: biology-038
    front:
      text: From which parent does a boy with XY chromosomes inherit an X-linked allele?
    back:
      text: |
        ## His mother

        His father supplies the Y. With only one X, a single recessive allele is enough to produce a trait such as red-green color blindness.
  - id: biology-039
    front:
      text: By what process do inherited traits that improve survival and reproduction become more common in a population?
    back:
      text: |
        ## Natural selection

        It acts on variation that already exists. Populations evolve over generations; an individual does not evolve.
  - id: biology-040
    front:
      text: In evolutionary biology, what does an organism's fitness measure?
    back:
      text: |
        ## Reproductive success

        The fittest individuals leave the most surviving offspring. They need not be the strongest or the longest-lived.
  - id: biology-041
    front:
      text: What is a change in allele frequencies caused by chance alone called?
    back:
      text: |
        ## Genetic drift

        It is strongest in small populations, where an allele can disappear even if it is helpful.
  - id: biology-042
    front:
      text: On an evolutionary tree, Species W branches off first, then X. Finally, Y and Z split. Which two species are most closely related?
      figure:
        type: diagram
        description: An evolutionary tree. From the root, W branches off first, then X, and the last branch splits into Y and Z.
        elements:
          - { shape: line, points: [[3.7, -0.8], [9, 4.5]] }
          - { shape: line, points: [[4.5, 0], [0, 4.5]] }
          - { shape: line, points: [[6, 1.5], [3, 4.5]] }
          - { shape: line, points: [[7.5, 3], [6, 4.5]] }
          - { shape: point, at: [4.5, 0] }
          - { shape: point, at: [6, 1.5] }
          - { shape: point, at: [7.5, 3] }
          - { shape: label, at: [0, 4.5], text: W, position: above }
          - { shape: label, at: [3, 4.5], text: X, position: above }
          - { shape: label, at: [6, 4.5], text: Y, position: above }
          - { shape: label, at: [9, 4.5], text: Z, position: above }
    back:
      text: |
        ## Y and Z

        They share the most recent common ancestor. Each branch point on such a tree, or cladogram, represents an ancestor.
  - id: biology-043
    front:
      text: In the scientific name *Canis lupus*, which level of classification does *Canis* name?
    back:
      text: |
        ## The genus

        Species that share a genus are close relatives, like the wolf (*Canis lupus*) and the coyote (*Canis latrans*).
  - id: biology-044
    front:
      text: Fish, amphibians, reptiles, birds, and mammals all have a backbone. What are such animals called?
    back:
      text: |
        ## Vertebrates

        Animals without a backbone, such as insects, worms, and snails, are invertebrates.
  - id: biology-045
    front:
      text: What is an animal that relies mainly on its surroundings for body heat called?
    back:
      text: |
        ## An ectotherm

        Lizards, frogs, and most fish are ectotherms. Birds and mammals are endotherms, warmed mainly by their own metabolism.
  - id: biology-046
    front:
      text: What is the maintenance of stable conditions inside an organism called?
    back:
      text: |
        ## Homeostasis

        It usually works by negative feedback, in which a change triggers a response that reverses it. Sweating cools an overheated body.
  - id: biology-047
    front:
      text: Which hormone lowers the concentration of glucose in the blood?
    back:
      text: |
        ## Insulin

        The pancreas releases it when blood glucose rises, as after a meal. It signals cells to take up glucose.
  - id: biology-048
    front:
      text: Which protein in red blood cells carries oxygen?
    back:
      text: |
        ## Hemoglobin

        Its iron binds oxygen in the lungs and releases it in the tissues.
  - id: biology-049
    front:
      text: Which type of blood vessel carries blood away from the heart?
    back:
      text: |
        ## An artery

        Remember *a* for *away*. Veins return blood to the heart, and tiny capillaries connect the two.
  - id: biology-050
    front:
      text: Which Y-shaped proteins does the immune system make to bind specific foreign molecules?
    back:
      text: |
        ## Antibodies

        White blood cells called B cells produce them. The molecule that an antibody recognizes is its antigen.
  - id: biology-051
    front:
      text: Which cells carry electrical signals through the nervous system?
    back:
      text: |
        ## Neurons

        A signal travels along a neuron's axon. Chemicals called neurotransmitters usually carry it across the synapse to the next cell.
  - id: biology-052
    front:
      text: What is the loss of water vapor through the pores in a plant's leaves called?
    back:
      text: |
        ## Transpiration

        The pores, called stomata, open to let in carbon dioxide. Closing them saves water but slows photosynthesis.
  - id: biology-053
    front:
      text: What is the sprouting of a seed called?
    back:
      text: |
        ## Germination

        Most seeds need water, oxygen, and a suitable temperature. The seedling lives on stored food until it can photosynthesize.
  - id: biology-054
    front:
      text: In a food web, what is an organism that makes its own food called?
    back:
      text: |
        ## A producer, or autotroph

        Plants and algae are producers. Consumers, or heterotrophs, get their energy by feeding on other organisms.
  - id: biology-055
    front:
      text: A grasshopper eats grass, a frog eats the grasshopper, and a snake eats the frog. Which organism is the secondary consumer?
    back:
      text: |
        ## The frog

        It eats the primary consumer, the grasshopper. In a food web, arrows point from the food to the eater.
  - id: biology-056
    front:
      text: About what percentage of the energy at one level of a food chain passes to the next level?
    back:
      text: |
        ## About 10%

        The rest is released as heat, lost in waste, or never eaten. That is why top predators are few.
      figure:
        type: diagram
        description: An energy pyramid. Producers at the base have 10,000 joules, herbivores have 1,000 joules and carnivores at the top have 100 joules.
        caption: Not to scale
        elements:
          - { shape: polygon, points: [[-6, 0], [6, 0], [6, 1.8], [-6, 1.8]], fill: light }
          - { shape: polygon, points: [[-4.6, 1.8], [4.6, 1.8], [4.6, 3.6], [-4.6, 3.6]], fill: light }
          - { shape: polygon, points: [[-3.2, 3.6], [3.2, 3.6], [3.2, 5.4], [-3.2, 5.4]], fill: light }
          - { shape: label, at: [0, 0.9], text: 'Producers: 10,000 J' }
          - { shape: label, at: [0, 2.7], text: 'Herbivores: 1,000 J' }
          - { shape: label, at: [0, 4.5], text: 'Carnivores: 100 J' }
  - id: biology-057
    front:
      text: What is the ecological term for fungi and bacteria that break down dead organisms?
    back:
      text: |
        ## Decomposers

        They return nutrients such as nitrogen and phosphorus to the soil and water, where producers can reuse them.
  - id: biology-058
    front:
      text: What is a relationship between two species in which both benefit called?
    back:
      text: |
        ## Mutualism

        A bee gets nectar from a flower, and the flower gets pollinated.
  - id: biology-059
    front:
      text: What is a relationship in which one species lives on or in another and harms it called?
    back:
      text: |
        ## Parasitism

        The parasite benefits at the expense of its host, as when a tick feeds on a deer.
  - id: biology-060
    front:
      text: What is the largest population that an environment can support over time called?
    back:
      text: |
        ## Carrying capacity

        As food or space runs short, growth slows and the population curve levels off.
      figure:
        type: diagram
        description: An S-shaped curve of population by time. Growth is slow, then fast, then levels off at a dashed line labeled carrying capacity.
        xAxis: { label: Time, min: 0, max: 10, step: 1 }
        yAxis: { label: Number, min: 0, max: 6, step: 1 }
        hidesGrid: true
        elements:
          - { shape: line, points: [[0, 5], [10, 5]], dashed: true }
          - { shape: curve, expression: 5/(1+exp(-(x-4))), from: 0, to: 10 }
          - { shape: label, at: [5.5, 5.1], text: Carrying capacity, position: above }
