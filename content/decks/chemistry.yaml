id: chemistry
name: Chemistry
subject: science
order: 1
cards:
  - id: chemistry-001
    front:
      text: How do you calculate a sample's density from its mass and volume?
    back:
      text: |
        $d = \frac{m}{V}$

        Divide mass by volume. A 54 g block with a volume of 20 cm³ has a density of 2.7 g/cm³.
      plainText: |
        d = m/V

        Divide mass by volume. A 54 g block with a volume of 20 cm³ has a density of 2.7 g/cm³.
  - id: chemistry-002
    front:
      text: What is the approximate density of liquid water, in g/mL?
    back:
      text: |
        ## 1 g/mL

        So 250 mL of water has a mass of about 250 g. One milliliter is the same volume as one cubic centimeter.
  - id: chemistry-003
    front:
      text: A solid block has a density of 0.9 g/cm³. Does it float or sink in a liquid with a density of 1.2 g/cm³?
    back:
      text: |
        ## It floats

        An object floats when it is less dense than the liquid, however heavy it is.
      figure:
        type: diagram
        description: A block of density 0.9 grams per cubic centimeter floats, three-quarters submerged, in a liquid of density 1.2.
        elements:
          - { shape: polygon, points: [[0, 0], [12, 0], [12, 6], [0, 6]], fill: light }
          - { shape: line, points: [[0, 8], [0, 0], [12, 0], [12, 8]] }
          - { shape: polygon, points: [[3.5, 3], [8.5, 3], [8.5, 7], [3.5, 7]], fill: blank }
          - { shape: label, at: [6, 5], text: 0.9 g/cm³ }
          - { shape: label, at: [6, 1.4], text: 1.2 g/cm³ }
  - id: chemistry-004
    front:
      text: A pebble sinks in a graduated cylinder, and the water level rises from 30 mL to 38 mL. What is the pebble's volume?
    back:
      text: |
        ## 8 mL, or 8 cm³

        A fully submerged object displaces its own volume of liquid, so subtract the first reading from the second.
  - id: chemistry-005
    front:
      text: What is the term for a liquid's resistance to flow?
    back:
      text: |
        ## Viscosity

        Honey is more viscous than water, so a marble sinks through it more slowly. Most liquids become less viscous as they warm.
  - id: chemistry-006
    front:
      text: Which of the three common states of matter expands to fill any container?
    back:
      text: |
        ## Gas

        Its particles are far apart and move freely, which also makes a gas easy to compress. Liquids and solids keep their volume.
  - id: chemistry-007
    front:
      text: What property of a substance's particles does temperature measure?
    back:
      text: |
        ## Average kinetic energy

        The hotter a sample is, the faster its particles move on average.
  - id: chemistry-008
    front:
      text: At 1 atm, pure water freezes at what Celsius temperature?
    back:
      text: |
        ## 0 °C

        That is 32 °F. A pure substance melts and freezes at the same temperature.
  - id: chemistry-009
    front:
      text: At 1 atm, pure water boils at what Celsius temperature?
    back:
      text: |
        ## 100 °C

        That is 212 °F. A pressure of 1 atm is typical air pressure at sea level.
  - id: chemistry-010
    front:
      text: How do you convert a Celsius temperature to kelvins?
    back:
      text: |
        ## Add 273

        So 25 °C is about 298 K. The Kelvin scale starts at absolute zero, the lower limit of temperature.
  - id: chemistry-011
    front:
      text: A substance melts at −20 °C and boils at 65 °C. What is its state at 10 °C?
    back:
      text: |
        ## Liquid

        A substance is solid below its melting point, gas above its boiling point, and liquid in between.
  - id: chemistry-012
    front:
      text: What is the change from a gas to a liquid called?
    back:
      text: |
        ## Condensation

        It releases heat and is the reverse of vaporization. The droplets on a cold glass are condensed water vapor.
  - id: chemistry-013
    front:
      text: What is the change from a solid directly to a gas called?
    back:
      text: |
        ## Sublimation

        Dry ice, which is solid CO₂, sublimes at ordinary pressure. The reverse change is deposition.
  - id: chemistry-014
    front:
      text: A pure solid is heated steadily. What happens to its temperature while it melts?
    back:
      text: |
        ## It stays constant

        The added energy loosens the attractions between particles instead of speeding them up. Each flat part of a heating curve is a phase change.
      figure:
        type: diagram
        description: A heating curve. As heat is added, temperature rises, stays flat during melting, rises, stays flat for longer during boiling, and rises again.
        xAxis: { label: Heat, min: 0, max: 12, step: 1 }
        yAxis: { label: Temp., min: 0, max: 7, step: 1 }
        hidesGrid: true
        elements:
          - { shape: line, points: [[0, 0.5], [1.3, 2], [4.3, 2], [6.3, 5], [10.8, 5], [12, 6.8]], accent: true }
          - { shape: label, at: [2.9, 1.9], text: Melting, position: below }
          - { shape: label, at: [8.6, 4.9], text: Boiling, position: below }
  - id: chemistry-015
    front:
      text: What happens to a liquid's boiling point when the pressure above it decreases?
    back:
      text: |
        ## It decreases

        A liquid boils when its vapor pressure equals the surrounding pressure. That is why water boils below 100 °C on a mountain.
  - id: chemistry-016
    front:
      text: On a phase diagram, what is the point where solid, liquid, and gas all coexist called?
    back:
      text: |
        ## The triple point

        The three boundary lines meet there. Crossing any one line is a phase change.
      figure:
        type: diagram
        description: A phase diagram of pressure by temperature. Solid is at the left, liquid at the upper middle and gas at the lower right. Their boundaries meet at the triple point.
        xAxis: { label: Temp., min: 0, max: 10, step: 1 }
        yAxis: { label: Pressure, min: 0, max: 7, step: 1 }
        hidesGrid: true
        elements:
          - { shape: curve, expression: 0.3 + 2.2*(x/3.5)^2, from: 0.3, to: 3.5 }
          - { shape: curve, expression: 2.5 + 0.2*(x-3.5) + 0.07*(x-3.5)^2, from: 3.5, to: 9.3 }
          - { shape: line, points: [[3.5, 2.5], [4.2, 7]], accent: true }
          - { shape: point, at: [3.5, 2.5], text: Triple point, position: below-right }
          - { shape: label, at: [1.8, 4.3], text: Solid }
          - { shape: label, at: [5.9, 5.4], text: Liquid }
          - { shape: label, at: [8.7, 2.7], text: Gas }
  - id: chemistry-017
    front:
      text: Which particle in an atom has a positive charge?
    back:
      text: |
        ## The proton

        Each has a charge of +1. Protons are in the nucleus, so every nucleus is positive.
  - id: chemistry-018
    front:
      text: Which particle in an atom has no electric charge?
    back:
      text: |
        ## The neutron

        It has about the same mass as a proton. Together, neutrons and protons make up nearly all of an atom's mass.
  - id: chemistry-019
    front:
      text: Which particle in an atom is found outside the nucleus?
    back:
      text: |
        ## The electron

        It has a charge of −1 and very little mass. A neutral atom has as many electrons as protons.
  - id: chemistry-020
    front:
      text: What does an element's atomic number count?
    back:
      text: |
        ## Protons in each atom

        The number of protons identifies the element. Every atom with 6 protons is carbon.
  - id: chemistry-021
    front:
      text: An atom has atomic number 11 and mass number 23. How many neutrons does it have?
    back:
      text: |
        ## 12 neutrons

        Mass number counts protons plus neutrons, so subtract the atomic number: $23 - 11 = 12$.
      plainText: |
        12 neutrons

        Mass number counts protons plus neutrons, so subtract the atomic number: 23 − 11 = 12.
  - id: chemistry-022
    front:
      text: What are atoms of the same element with different numbers of neutrons called?
    back:
      text: |
        ## Isotopes

        Carbon-12 and carbon-14 each have 6 protons, but they have 6 and 8 neutrons, respectively.
  - id: chemistry-023
    front:
      text: A neutral atom loses two electrons. What is the charge of the resulting ion?
    back:
      text: |
        ## +2

        It now has two more protons than electrons. A positive ion is a cation, and a negative ion is an anion.
  - id: chemistry-024
    front:
      text: An isotope has a half-life of 5 days. How much of an 80 g sample is still undecayed after 15 days?
    back:
      text: |
        ## 10 g

        Fifteen days is three half-lives, so halve the amount three times: 40 g, 20 g, 10 g.
      figure:
        type: line-graph
        description: A decay curve. The undecayed mass is 80, 40, 20, 10 and 5 grams at 0, 5, 10, 15 and 20 days.
        xAxis: { label: Time (days), min: 0, max: 20, step: 5 }
        yAxis: { label: Mass left (g), min: 0, max: 80, step: 20, minorStep: 10 }
        series:
          - { style: curve, points: [[0, 80], [5, 40], [10, 20], [15, 10], [20, 5]] }
  - id: chemistry-025
    front:
      text: Lithium, sodium, and potassium share a column of the periodic table and react similarly. Their atoms have the same number of what?
    back:
      text: |
        ## Valence electrons

        These are the outermost electrons, the ones involved in bonding. Each of these three metals has one.
  - id: chemistry-026
    front:
      text: Helium, neon, and argon belong to which family of unreactive elements?
    back:
      text: |
        ## The noble gases

        Their outer electron shells are full. Experimenters often fill a container with argon to keep a sample from reacting with air.
  - id: chemistry-027
    front:
      text: What type of bond forms when a metal atom transfers electrons to a nonmetal atom?
    back:
      text: |
        ## An ionic bond

        The resulting positive and negative ions attract each other. Table salt, NaCl, is an ionic compound.
  - id: chemistry-028
    front:
      text: What type of bond forms when two atoms share a pair of electrons?
    back:
      text: |
        ## A covalent bond

        It usually joins nonmetals, as in H₂O and CO₂. In a structural formula, each line is one shared pair.
  - id: chemistry-029
    front:
      text: What word describes a molecule, such as water, with one slightly positive end and one slightly negative end?
    back:
      text: |
        ## Polar

        Polar liquids tend to dissolve polar and ionic substances. Oil is nonpolar, so it does not mix with water.
  - id: chemistry-030
    front:
      text: Liquid X has stronger attractions between its molecules than Liquid Y has. Which liquid should have the higher boiling point?
    back:
      text: |
        ## Liquid X

        Stronger intermolecular forces take more energy to overcome, so the molecules need a higher temperature to escape as a gas.
  - id: chemistry-031
    front:
      text: How many atoms are in one molecule of sulfuric acid, H₂SO₄?
    back:
      text: |
        ## 7 atoms

        There are 2 hydrogen, 1 sulfur, and 4 oxygen. A subscript counts the element just before it, and no subscript means one.
  - id: chemistry-032
    front:
      text: Which compound has the formula CH₄?
    back:
      text: |
        ## Methane

        It is the main component of natural gas and the simplest hydrocarbon, a compound made of only carbon and hydrogen.
  - id: chemistry-033
    front:
      text: In a chemical equation, what are the substances to the left of the arrow called?
    back:
      text: |
        ## Reactants

        Their amounts fall as the reaction proceeds, while the amounts of the products, on the right, rise.
  - id: chemistry-034
    front:
      text: In a sealed flask, 12 g of carbon and 32 g of oxygen react, with neither left over. What mass of product forms?
    back:
      text: |
        ## 44 g

        Mass is conserved. A chemical reaction rearranges atoms without creating or destroying them.
  - id: chemistry-035
    front:
      text: |
        What coefficient of NH₃ balances this equation?

        $\mathrm{N_2} + 3\,\mathrm{H_2} \to {?}\,\mathrm{NH_3}$
      plainText: |
        What coefficient of NH₃ balances this equation?

        N₂ + 3 H₂ → ? NH₃
    back:
      text: |
        ## 2

        Each side then has 2 nitrogen atoms and 6 hydrogen atoms. Balance an equation by changing coefficients, never subscripts.
  - id: chemistry-036
    front:
      text: Which unit stands for about $6.02 \times 10^{23}$ particles of a substance?
      plainText: Which unit stands for about 6.02 × 10²³ particles of a substance?
    back:
      text: |
        ## The mole (mol)

        It is a count, like a dozen. Equal numbers of moles contain equal numbers of particles, even when their masses differ.
  - id: chemistry-037
    front:
      text: The molar mass of water is 18 g/mol. How many moles are in 90 g of water?
    back:
      text: |
        ## 5 mol

        Divide the mass by the molar mass: $90 \div 18 = 5$.
      plainText: |
        5 mol

        Divide the mass by the molar mass: 90 ÷ 18 = 5.
  - id: chemistry-038
    front:
      text: |
        With excess H₂, how many moles of water form from 3 mol of O₂?

        $2\,\mathrm{H_2} + \mathrm{O_2} \to 2\,\mathrm{H_2O}$
      plainText: |
        With excess H₂, how many moles of water form from 3 mol of O₂?

        2 H₂ + O₂ → 2 H₂O
    back:
      text: |
        ## 6 mol

        Coefficients give the ratio of moles, not of grams. Each mole of O₂ yields 2 mol of H₂O.
  - id: chemistry-039
    front:
      text: What is the term for the reactant that runs out first?
    back:
      text: |
        ## The limiting reactant

        It sets how much product can form. Adding more of a reactant that is already in excess makes no more product.
  - id: chemistry-040
    front:
      text: What two compounds form when a hydrocarbon burns completely in oxygen?
    back:
      text: |
        ## CO₂ and H₂O

        In this reaction, called combustion, the fuel's carbon ends up in carbon dioxide and its hydrogen ends up in water.
  - id: chemistry-041
    front:
      text: Two clear solutions are mixed, and an insoluble solid forms. What is that solid called?
    back:
      text: |
        ## A precipitate

        It is a sign that a chemical reaction has made a new substance.
  - id: chemistry-042
    front:
      text: When an atom is oxidized, does it gain or lose electrons?
    back:
      text: |
        ## It loses electrons

        Remember OIL RIG: oxidation is loss, reduction is gain. Iron is oxidized when it rusts.
  - id: chemistry-043
    front:
      text: What word describes a reaction that releases heat and warms its surroundings?
    back:
      text: |
        ## Exothermic

        In a data table, look for a final temperature that is higher than the initial one. Burning is exothermic.
  - id: chemistry-044
    front:
      text: As a salt dissolves, the water cools from 22 °C to 15 °C. What word describes this kind of energy change?
    back:
      text: |
        ## Endothermic

        The process absorbs heat from its surroundings, so the water's temperature falls. Instant cold packs work this way.
  - id: chemistry-045
    front:
      text: What is the minimum energy that colliding particles need in order to react called?
    back:
      text: |
        ## Activation energy

        On an energy diagram, it is the rise from the reactants to the peak, marked $E_a$.
      plainText: |
        Activation energy

        On an energy diagram, it is the rise from the reactants to the peak, marked Eₐ.
      figure:
        type: diagram
        description: Energy rises from the reactants to a peak, then falls to lower-energy products. An arrow from the level of the reactants to the peak marks the activation energy.
        elements:
          - { shape: line, points: [[0, 7], [0, 0], [12, 0]], arrow: both }
          - { shape: curve, expression: 3 + 3.5*exp(-(x-5.5)^2/2.6) - 1.8/(1+exp(-2.5*(x-8))), from: 0.2, to: 11.8 }
          - { shape: line, points: [[2.5, 3], [6.5, 3]], dashed: true }
          - { shape: line, points: [[5.5, 3.1], [5.5, 6.3]], arrow: both }
          - { shape: label, at: [5.4, 3.9], text: $E_a$, position: right }
          - { shape: label, at: [2, 2.9], text: Reactants, position: below }
          - { shape: label, at: [10.5, 1.4], text: Products, position: above }
          - { shape: label, at: [0.1, 6.8], text: Energy, position: right }
          - { shape: label, at: [6, 0], text: Reaction progress, position: below }
  - id: chemistry-046
    front:
      text: What is the term for a substance that speeds up a reaction without being used up?
    back:
      text: |
        ## A catalyst

        It provides a route with a lower activation energy. The same amount of product forms, but sooner.
  - id: chemistry-047
    front:
      text: How does raising the temperature usually affect the time a reaction takes to finish?
    back:
      text: |
        ## The time decreases

        Warmer particles collide more often and with more energy. A shorter time means a faster rate, so check which one a table reports.
  - id: chemistry-048
    front:
      text: Which reacts faster with the same acid, a 5 g lump of zinc or 5 g of zinc powder?
    back:
      text: |
        ## The powder

        Smaller pieces expose more surface area, so more zinc atoms touch the acid at once.
  - id: chemistry-049
    front:
      text: What state has a reversible reaction reached when its forward and reverse rates are equal?
    back:
      text: |
        ## Equilibrium

        The concentrations of reactants and products stop changing, so their graphs level off. The concentrations need not be equal.
  - id: chemistry-050
    front:
      text: A spoonful of sugar dissolves in a glass of water. Which substance is the solute?
    back:
      text: |
        ## The sugar

        The solute is what dissolves. The water is the solvent, and the mixture is the solution.
  - id: chemistry-051
    front:
      text: A 2 L solution contains 0.5 mol of solute. What is its molarity?
    back:
      text: |
        ## 0.25 M

        Molarity is a measure of concentration: moles of solute divided by liters of solution.
  - id: chemistry-052
    front:
      text: Water is added to 10 mL of a 6 M solution until the volume is 30 mL. What is the new concentration?
    back:
      text: |
        ## 2 M

        The same solute now occupies three times the volume, so the concentration is one-third as great: $M_1V_1 = M_2V_2$.
      plainText: |
        2 M

        The same solute now occupies three times the volume, so the concentration is one-third as great: M₁V₁ = M₂V₂.
  - id: chemistry-053
    front:
      text: What word describes a solution that holds as much solute as will dissolve at its temperature?
    back:
      text: |
        ## Saturated

        Any extra solute stays undissolved. The limit is the solute's solubility, which for most solids in water rises with temperature.
  - id: chemistry-054
    front:
      text: As water warms from 5 °C to 30 °C, what happens to the amount of oxygen that can dissolve in it?
    back:
      text: |
        ## It decreases

        Gases are generally less soluble in warmer water. That is also why a warm soda goes flat quickly.
  - id: chemistry-055
    front:
      text: How does dissolving salt in water change the water's freezing point?
    back:
      text: |
        ## It lowers it

        The more dissolved particles there are, the lower the freezing point. That is why salt is spread on icy roads.
  - id: chemistry-056
    front:
      text: Is a solution with a pH of 9 acidic, neutral, or basic?
    back:
      text: |
        ## Basic

        At 25 °C, a pH of 7 is neutral. Lower values are acidic, and higher values are basic, or alkaline.
      figure:
        type: diagram
        description: The pH scale from 0 to 14. Seven is neutral. Solutions are more acidic toward 0 and more basic toward 14.
        xAxis: { label: pH, min: 0, max: 14, step: 1 }
        elements:
          - { shape: point, at: [7, 0], text: Neutral }
          - { shape: line, points: [[5, 1.2], [0, 1.2]], arrow: end, accent: true }
          - { shape: line, points: [[9, 1.2], [14, 1.2]], arrow: end, accent: true }
          - { shape: label, at: [2.6, 1.3], text: More acidic, position: above }
          - { shape: label, at: [11.4, 1.3], text: More basic, position: above }
  - id: chemistry-057
    front:
      text: Which ion becomes more concentrated as a solution's pH falls?
    back:
      text: |
        ## The hydrogen ion

        Acids release $\mathrm{H^+}$, which exists in water as hydronium, $\mathrm{H_3O^+}$. Bases instead raise the concentration of hydroxide, $\mathrm{OH^-}$.
      plainText: |
        The hydrogen ion

        Acids release H⁺, which exists in water as hydronium, H₃O⁺. Bases instead raise the concentration of hydroxide, OH⁻.
  - id: chemistry-058
    front:
      text: The hydrogen ion concentration at pH 3 is how many times that at pH 5?
    back:
      text: |
        ## 100 times

        Each step down the pH scale multiplies the hydrogen ion concentration by 10.
  - id: chemistry-059
    front:
      text: What two products form when the acid HCl neutralizes the base NaOH?
    back:
      text: |
        ## A salt and water

        Here the salt is NaCl. Adding a base to an acidic solution raises its pH.
  - id: chemistry-060
    front:
      text: Which lab procedure finds an acid's concentration by slowly adding a base of known concentration until an indicator changes color?
    back:
      text: |
        ## Titration

        The more base it takes to reach the color change, the more acid the sample contained.
  - id: chemistry-061
    front:
      text: At constant temperature, a sealed sample of ideal gas is compressed to half its volume. What happens to its pressure?
    back:
      text: |
        ## It doubles

        Pressure and volume are inversely proportional. This is Boyle's law: $P_1V_1 = P_2V_2$.
      plainText: |
        It doubles

        Pressure and volume are inversely proportional. This is Boyle's law: P₁V₁ = P₂V₂.
      figure:
        type: line-graph
        description: Pressure falls along a curve as volume rises. It is 6, 4, 3, 2, 1.5 and 1 atmospheres at 1, 1.5, 2, 3, 4 and 6 liters.
        xAxis: { label: Volume (L), min: 0, max: 6, step: 1 }
        yAxis: { label: Pressure (atm), min: 0, max: 6, step: 1 }
        series:
          - { style: curve, points: [[1, 6], [1.5, 4], [2, 3], [3, 2], [4, 1.5], [6, 1]] }
  - id: chemistry-062
    front:
      text: At constant pressure, a sealed sample of ideal gas warms from 200 K to 600 K. What happens to its volume?
    back:
      text: |
        ## It triples

        Volume is directly proportional to temperature in kelvins, not in degrees Celsius. This is Charles's law.
  - id: chemistry-063
    front:
      text: A gas is heated in a sealed, rigid tank. What happens to its pressure?
    back:
      text: |
        ## It increases

        The gas cannot expand, and its faster particles strike the walls harder and more often.
  - id: chemistry-064
    front:
      text: Which lab technique separates an undissolved solid from a liquid by pouring the mixture through porous paper?
    back:
      text: |
        ## Filtration

        The solid stays on the paper. The liquid that passes through, the filtrate, still contains anything that was dissolved.
  - id: chemistry-065
    front:
      text: Which lab technique separates liquids by their different boiling points?
    back:
      text: |
        ## Distillation

        The liquid with the lowest boiling point vaporizes most readily, so it is condensed and collected first.
