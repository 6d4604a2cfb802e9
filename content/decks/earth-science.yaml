id: earth-science
name: Earth science
subject: science
order: 2
cards:
  - id: earth-science-001
    front:
      text: Which layer of Earth lies between the crust and the core?
    back:
      text: |
        ## The mantle

        Its hot rock is solid but flows very slowly. It makes up most of Earth's volume.
      figure:
        type: diagram
        description: A quarter section of Earth. From the center outward are the inner core, the outer core, the thick mantle and the very thin crust.
        elements:
          - { shape: arc, center: [0, 0], radius: 6.37, from: 0, to: 90, fill: light }
          - { shape: arc, center: [0, 0], radius: 3.48, from: 0, to: 90, fill: light }
          - { shape: arc, center: [0, 0], radius: 1.22, from: 0, to: 90, fill: shaded }
          - { shape: arc, center: [0, 0], radius: 6.37, from: 0, to: 90, accent: true }
          - { shape: line, points: [[-0.6, 6.37], [0, 6.37]] }
          - { shape: line, points: [[-0.6, 4.8], [0.5, 4.8]] }
          - { shape: line, points: [[-0.6, 2.3], [0.5, 2.3]] }
          - { shape: line, points: [[-0.6, 0.5], [0.5, 0.5]] }
          - { shape: label, at: [-0.6, 6.37], text: Crust, position: left }
          - { shape: label, at: [-0.6, 4.8], text: Mantle, position: left }
          - { shape: label, at: [-0.6, 2.3], text: Outer core, position: left }
          - { shape: label, at: [-0.6, 0.5], text: Inner core, position: left }
  - id: earth-science-002
    front:
      text: Which of Earth's interior layers is liquid metal?
    back:
      text: |
        ## The outer core

        Its flowing iron and nickel generate Earth's magnetic field. The inner core is hotter, but pressure keeps it solid.
  - id: earth-science-003
    front:
      text: How do temperature and pressure change with increasing depth inside Earth?
    back:
      text: |
        ## Both increase

        Deeper rock is closer to the hot core and bears the weight of more rock above it.
  - id: earth-science-004
    front:
      text: What is Earth's rigid outer shell, made of the crust and uppermost mantle, called?
    back:
      text: |
        ## The lithosphere

        It is broken into tectonic plates, which typically move a few centimeters a year over the softer asthenosphere.
  - id: earth-science-005
    front:
      text: Which is denser, oceanic crust or continental crust?
    back:
      text: |
        ## Oceanic crust

        Its basaltic rock has a density of about 3.0 g/cm³. The thicker, granitic continental crust averages about 2.7 g/cm³.
  - id: earth-science-006
    front:
      text: At what type of plate boundary do two plates move apart?
    back:
      text: |
        ## A divergent boundary

        Magma rises into the gap and forms new crust, so the seafloor is youngest at a mid-ocean ridge.
  - id: earth-science-007
    front:
      text: What is the process in which one tectonic plate sinks beneath another?
    back:
      text: |
        ## Subduction

        It happens at convergent boundaries, where the denser plate descends. It produces deep ocean trenches and chains of volcanoes.
      figure:
        type: diagram
        description: A thin oceanic plate moves right and bends down into the mantle beneath a thicker continental plate, which moves left and carries a volcano.
        elements:
          - { shape: polygon, points: [[0, 4], [5, 4], [10.5, 0], [9.7, -1], [4.6, 2.7], [0, 2.7]], fill: shaded }
          - { shape: polygon, points: [[5, 4], [6.2, 4.9], [8.2, 4.9], [9, 6], [9.4, 6], [10.2, 4.9], [13, 4.9], [13, 2.2], [7.475, 2.2]], fill: light }
          - { shape: label, at: [2.3, 3.35], text: Oceanic }
          - { shape: label, at: [9.8, 3.5], text: Continental }
          - { shape: label, at: [3, 0.6], text: Mantle }
          - { shape: label, at: [9.2, 6], text: Volcano, position: above }
          - { shape: line, points: [[1.2, 4.7], [3.2, 4.7]], arrow: end, accent: true }
          - { shape: line, points: [[12.9, 5.5], [10.9, 5.5]], arrow: end, accent: true }
  - id: earth-science-008
    front:
      text: At what type of plate boundary do two plates slide horizontally past each other?
    back:
      text: |
        ## A transform boundary

        The plates stick and then slip, causing earthquakes. California's San Andreas Fault is an example.
  - id: earth-science-009
    front:
      text: What is the point on Earth's surface directly above an earthquake's origin called?
    back:
      text: |
        ## The epicenter

        The underground point where the rock first breaks is the focus.
  - id: earth-science-010
    front:
      text: After an earthquake, which type of seismic wave reaches a recording station first?
    back:
      text: |
        ## P waves

        Primary waves travel faster than secondary (S) waves. The longer the gap between their arrivals, the farther away the earthquake was.
  - id: earth-science-011
    front:
      text: Which seismic waves cannot travel through a liquid, P waves or S waves?
    back:
      text: |
        ## S waves

        They do not cross Earth's outer core, which is evidence that it is liquid.
  - id: earth-science-012
    front:
      text: What is molten rock called while it is still underground?
    back:
      text: |
        ## Magma

        Once it erupts onto the surface, it is called lava.
  - id: earth-science-013
    front:
      text: Which class of rock forms when molten rock cools and hardens?
    back:
      text: |
        ## Igneous rock

        Slow cooling underground grows large crystals, as in granite. Fast cooling at the surface leaves small ones, as in basalt.
  - id: earth-science-014
    front:
      text: Which class of rock forms when layers of loose particles are compacted and cemented together?
    back:
      text: |
        ## Sedimentary rock

        Sandstone and shale are examples. Nearly all fossils are found in this class of rock.
  - id: earth-science-015
    front:
      text: Which class of rock forms when heat and pressure change existing rock without melting it?
    back:
      text: |
        ## Metamorphic rock

        Limestone becomes marble, and shale becomes slate.
  - id: earth-science-016
    front:
      text: Mineral X scratches Mineral Y, but Y cannot scratch X. Which has the higher number on the Mohs scale?
    back:
      text: |
        ## Mineral X

        The Mohs scale ranks hardness from 1 (talc) to 10 (diamond). A harder mineral scratches a softer one.
  - id: earth-science-017
    front:
      text: What is the breakdown of rock in place, without being carried away, called?
    back:
      text: |
        ## Weathering

        It can be physical, as when ice widens a crack, or chemical, as when acidic water dissolves limestone.
  - id: earth-science-018
    front:
      text: What is the removal of soil and rock by moving water, wind, or ice called?
    back:
      text: |
        ## Erosion

        Steep slopes and fast flow increase it. Plant roots reduce it by holding soil in place.
  - id: earth-science-019
    front:
      text: 'As a river slows, which sediment settles first: clay, gravel, sand, or silt?'
    back:
      text: |
        ## Gravel

        The largest particles are deposited first. From largest to smallest, the order is gravel, sand, silt, clay.
  - id: earth-science-020
    front:
      text: In an undisturbed stack of sedimentary rock layers, where is the oldest layer?
    back:
      text: |
        ## At the bottom

        New layers settle on top of old ones. This principle, superposition, also applies to ice cores and lake sediments.
  - id: earth-science-021
    front:
      text: A band of igneous rock cuts across three sedimentary layers. Is it older or younger than those layers?
    back:
      text: |
        ## Younger

        The layers had to exist before anything could cut through them. The same reasoning applies to faults.
      figure:
        type: diagram
        description: Three flat rock layers are numbered 1 to 3 from the bottom up, with 1 the oldest. A slanted band that cuts through all three is numbered 4, the youngest.
        elements:
          - { shape: polygon, points: [[0, 0], [12, 0], [12, 2], [0, 2]], fill: light }
          - { shape: polygon, points: [[0, 2], [12, 2], [12, 4], [0, 4]] }
          - { shape: polygon, points: [[0, 4], [12, 4], [12, 6], [0, 6]], fill: light }
          - { shape: polygon, points: [[6, 0], [7.5, 0], [10, 6], [8.5, 6]], fill: blank }
          - { shape: polygon, points: [[6, 0], [7.5, 0], [10, 6], [8.5, 6]], fill: shaded }
          - { shape: label, at: [0.3, 1], text: 1 (oldest), position: right }
          - { shape: label, at: [0.3, 3], text: '2', position: right }
          - { shape: label, at: [0.3, 5], text: '3', position: right }
          - { shape: label, at: [9.25, 6.1], text: 4 (youngest), position: above }
  - id: earth-science-022
    front:
      text: Which method finds a rock's age in years from the decay of unstable isotopes inside it?
    back:
      text: |
        ## Radiometric dating

        A parent isotope decays into a daughter product at a known rate. The higher the ratio of daughter to parent, the older the rock.
  - id: earth-science-023
    front:
      text: About how old is Earth?
    back:
      text: |
        ## About 4.5 billion years

        Geologic ages count backward from today, so a rock dated to 300 mya (million years ago) is older than one dated to 100 mya.
  - id: earth-science-024
    front:
      text: What is the term for the percentage of a rock's or soil's volume that is open space?
    back:
      text: |
        ## Porosity

        It sets how much water the material can hold when every pore is full.
  - id: earth-science-025
    front:
      text: What is the term for how easily water flows through a rock or soil?
    back:
      text: |
        ## Permeability

        Gravel has large, connected pores and drains quickly. Clay has tiny pores and drains slowly.
  - id: earth-science-026
    front:
      text: What is the upper surface of the zone saturated with groundwater called?
    back:
      text: |
        ## The water table

        Below it, water fills the pores in soil and rock. It rises after wet weather and falls with drought or heavy pumping.
  - id: earth-science-027
    front:
      text: What is an underground layer of permeable rock or sediment that supplies water to wells called?
    back:
      text: |
        ## An aquifer

        Sand, gravel, and sandstone make good aquifers. Water soaking down from the surface recharges them.
  - id: earth-science-028
    front:
      text: Which process in the water cycle turns liquid water at the ocean's surface into vapor?
    back:
      text: |
        ## Evaporation

        It is faster in warm, dry, windy conditions. Dissolved salts stay behind.
  - id: earth-science-029
    front:
      text: What is the general term for rain, snow, sleet, and hail?
    back:
      text: |
        ## Precipitation

        It is water, liquid or solid, that falls from clouds. It is reported as a depth, such as millimeters per month.
  - id: earth-science-030
    front:
      text: What is rainwater that flows over the land instead of soaking in called?
    back:
      text: |
        ## Runoff

        Pavement, steep slopes, and saturated soil increase it. The soaking of water into the ground is infiltration.
  - id: earth-science-031
    front:
      text: What does the salinity of seawater measure?
    back:
      text: |
        ## Dissolved salt concentration

        The ocean averages about 35 parts per thousand. Evaporation raises salinity, while rain, rivers, and melting ice lower it.
  - id: earth-science-032
    front:
      text: Cold, salty seawater meets warm, less salty seawater. Which one sinks?
    back:
      text: |
        ## The cold, salty water

        Both cooling and added salt make seawater denser. This sinking feeds deep ocean currents.
  - id: earth-science-033
    front:
      text: What is the most abundant gas in Earth's atmosphere?
    back:
      text: |
        ## Nitrogen (N₂)

        It makes up about 78% of dry air by volume. Oxygen is second, at about 21%.
      figure:
        type: bar-graph
        description: Bar graph of dry air by volume. Nitrogen is 78 percent, oxygen is 21 percent and all other gases total 1 percent.
        xAxis: { categories: [Nitrogen, Oxygen, Other] }
        yAxis: { label: Share of dry air (%), min: 0, max: 80, step: 20 }
        series:
          - { values: [78, 21, 1] }
  - id: earth-science-034
    front:
      text: In which layer of the atmosphere does nearly all weather occur?
    back:
      text: |
        ## The troposphere

        It is the lowest layer, averaging about 12 km thick. Within it, temperature generally falls as altitude increases.
  - id: earth-science-035
    front:
      text: Which gas in the stratosphere shields Earth's surface from most of the Sun's harmful ultraviolet radiation?
    back:
      text: |
        ## Ozone (O₃)

        The energy it absorbs warms the stratosphere, where temperature rises with altitude.
  - id: earth-science-036
    front:
      text: How does air pressure change as altitude increases?
    back:
      text: |
        ## It decreases

        There is less air overhead pressing down. At about 5.5 km, pressure is half its sea-level value.
      figure:
        type: line-graph
        description: Air pressure falls along a curve. It is about 101, 54, 26, 12 and 5.5 kilopascals at 0, 5, 10, 15 and 20 kilometers.
        xAxis: { label: Altitude (km), min: 0, max: 20, step: 5 }
        yAxis: { label: Pressure (kPa), min: 0, max: 120, step: 20 }
        series:
          - { style: curve, points: [[0, 101], [5, 54], [10, 26], [15, 12], [20, 5.5]] }
  - id: earth-science-037
    front:
      text: Near the ground, does air flow toward higher pressure or toward lower pressure?
    back:
      text: |
        ## Toward lower pressure

        The greater the pressure difference over a given distance, the stronger the wind.
  - id: earth-science-038
    front:
      text: On a sunny afternoon, the land is warmer than the nearby sea. Which way does the surface breeze blow?
    back:
      text: |
        ## From sea to land

        Warm, less dense air rises over the land, and cooler air from over the water flows in to replace it.
      figure:
        type: diagram
        description: A loop of arrows. Warm air rises over the land and moves out to sea. Cool air sinks over the sea and blows back toward the land as a breeze.
        elements:
          - { shape: polygon, points: [[0, 0], [6, 0], [6, 1.2], [0, 1.2]], fill: light }
          - { shape: polygon, points: [[6, 0], [12, 0], [12, 1.6], [7, 1.6], [6, 1.2]] }
          - { shape: label, at: [3, 0.6], text: Sea }
          - { shape: label, at: [9, 0.7], text: Land }
          - { shape: line, points: [[3.2, 2.4], [8.8, 2.4]], arrow: end, accent: true }
          - { shape: line, points: [[9.3, 2.8], [9.3, 5.6]], arrow: end }
          - { shape: line, points: [[8.8, 6], [3.2, 6]], arrow: end }
          - { shape: line, points: [[2.7, 5.6], [2.7, 2.8]], arrow: end }
          - { shape: label, at: [6, 2.4], text: Breeze, position: above }
          - { shape: label, at: [9.3, 4.2], text: Warm, position: right }
          - { shape: label, at: [2.7, 4.2], text: Cool, position: left }
  - id: earth-science-039
    front:
      text: Which measure gives the air's water vapor as a percentage of the amount needed for saturation at that temperature?
    back:
      text: |
        ## Relative humidity

        At 100%, the air is saturated. Cooling the air raises its relative humidity even when no vapor is added.
  - id: earth-science-040
    front:
      text: What is the temperature to which air must cool for its water vapor to begin condensing called?
    back:
      text: |
        ## The dew point

        Rising air expands and cools. Clouds start to form at the height where it reaches its dew point.
  - id: earth-science-041
    front:
      text: What type of front forms when advancing cool, dense air wedges under warmer air?
    back:
      text: |
        ## A cold front

        It forces the warm air up quickly, often bringing brief, heavy storms followed by lower temperatures.
  - id: earth-science-042
    front:
      text: Which effect of Earth's rotation makes large-scale winds and ocean currents curve?
    back:
      text: |
        ## The Coriolis effect

        Moving air and water curve to their right in the Northern Hemisphere and to their left in the Southern Hemisphere.
  - id: earth-science-043
    front:
      text: Which coordinate tells how far north or south of the equator a place is?
    back:
      text: |
        ## Latitude

        It runs from 0° at the equator to 90° at each pole. Higher latitudes get less direct sunlight and are generally colder.
  - id: earth-science-044
    front:
      text: Greenhouse gases warm Earth by absorbing which type of radiation given off by its surface?
    back:
      text: |
        ## Infrared radiation

        Water vapor, carbon dioxide, and methane absorb it and emit some of that energy back toward the ground.
  - id: earth-science-045
    front:
      text: Which human activity adds the most carbon dioxide to the atmosphere?
    back:
      text: |
        ## Burning fossil fuels

        Coal, oil, and natural gas formed from ancient organisms. Burning them releases carbon that was stored for millions of years.
  - id: earth-science-046
    front:
      text: What is the term for the fraction of incoming sunlight that a surface reflects?
    back:
      text: |
        ## Albedo

        Fresh snow has a high albedo. Dark surfaces such as asphalt have a low albedo, so they absorb more energy.
  - id: earth-science-047
    front:
      text: Which motion of Earth causes day and night?
    back:
      text: |
        ## Rotation on its axis

        Earth spins from west to east about once every 24 hours, so the Sun appears to rise in the east.
  - id: earth-science-048
    front:
      text: How long does Earth take to complete one revolution around the Sun?
    back:
      text: |
        ## One year

        That is about 365.25 days. The time any body takes to complete one orbit is its orbital period.
  - id: earth-science-049
    front:
      text: What causes Earth's seasons?
    back:
      text: |
        ## The tilt of its axis

        The axis tilts about 23.5°. The hemisphere leaning toward the Sun gets longer days and more direct light. Distance from the Sun is not the cause.
      figure:
        type: diagram
        caption: Not to scale
        description: Earth is shown on both sides of the Sun with its axis tilted the same way. The north end leans toward the Sun in June and away from it in December.
        elements:
          - { shape: circle, center: [0, 0], radius: 1.5, fill: light }
          - { shape: label, at: [0, 0], text: Sun }
          - { shape: circle, center: [-5, 0], radius: 0.9, fill: shaded }
          - { shape: circle, center: [5, 0], radius: 0.9, fill: shaded }
          - { shape: line, points: [[-5.6, -1.38], [-4.4, 1.38]] }
          - { shape: line, points: [[4.4, -1.38], [5.6, 1.38]] }
          - { shape: label, at: [-4.3, 1.38], text: N, position: above }
          - { shape: label, at: [5.7, 1.38], text: N, position: above }
          - { shape: label, at: [-5, -1.5], text: June, position: below }
          - { shape: label, at: [5, -1.5], text: December, position: below }
  - id: earth-science-050
    front:
      text: When it is summer in the Northern Hemisphere, what season is it in the Southern Hemisphere?
    back:
      text: |
        ## Winter

        When one hemisphere leans toward the Sun, the other leans away. July is a winter month in southern Australia.
  - id: earth-science-051
    front:
      text: What is the name for either date when day and night are about equally long worldwide?
    back:
      text: |
        ## An equinox

        Equinoxes fall in March and September, when neither hemisphere leans toward the Sun. The longest and shortest days are the solstices.
  - id: earth-science-052
    front:
      text: About how many days pass from one full moon to the next?
    back:
      text: |
        ## About 29.5 days

        As the Moon orbits Earth, we see changing amounts of its sunlit half. New moon comes about two weeks after full moon.
  - id: earth-science-053
    front:
      text: 'During a solar eclipse, which body is between the other two: the Sun, Earth, or the Moon?'
    back:
      text: |
        ## The Moon

        Its shadow falls on part of Earth. This can happen only at new moon.
      figure:
        type: diagram
        caption: Not to scale
        description: The Sun, the Moon and Earth lie in a line in that order. The Moon's narrow shadow reaches Earth.
        elements:
          - { shape: circle, center: [0, 0], radius: 1.7, fill: light }
          - { shape: polygon, points: [[6, 0.52], [8.5, 0.04], [8.5, -0.04], [6, -0.52]], fill: shaded }
          - { shape: circle, center: [6, 0], radius: 0.52, fill: blank }
          - { shape: circle, center: [9.7, 0], radius: 1.2, fill: light }
          - { shape: label, at: [0, 0], text: Sun }
          - { shape: label, at: [6, -0.6], text: Moon, position: below }
          - { shape: label, at: [9.7, 0], text: Earth }
  - id: earth-science-054
    front:
      text: A lunar eclipse can occur only during which phase of the Moon?
    back:
      text: |
        ## Full moon

        Only then is the Moon on the far side of Earth from the Sun, where it can pass through Earth's shadow.
      figure:
        type: diagram
        caption: Not to scale
        description: The Sun, Earth and the Moon lie in a line in that order. The Moon is inside Earth's shadow.
        elements:
          - { shape: circle, center: [0, 0], radius: 1.7, fill: light }
          - { shape: polygon, points: [[6, 1.2], [11, 0.78], [11, -0.78], [6, -1.2]], fill: shaded }
          - { shape: circle, center: [6, 0], radius: 1.2, fill: blank }
          - { shape: circle, center: [9.7, 0], radius: 0.5, fill: blank }
          - { shape: label, at: [0, 0], text: Sun }
          - { shape: label, at: [6, 0], text: Earth }
          - { shape: label, at: [9.7, -1], text: Moon, position: below }
  - id: earth-science-055
    front:
      text: Which body's gravity is the main cause of Earth's ocean tides?
    back:
      text: |
        ## The Moon's

        Most coasts have two high tides and two low tides each day. The Sun's tidal effect is a little under half as strong.
  - id: earth-science-056
    front:
      text: During which two Moon phases is the difference between high and low tide greatest?
    back:
      text: |
        ## New moon and full moon

        The Sun, Earth, and Moon line up, so the solar and lunar tides add together. These are spring tides.
  - id: earth-science-057
    front:
      text: Which four planets are the rocky, or terrestrial, planets?
    back:
      text: |
        ## Mercury, Venus, Earth, Mars

        That is their order from the Sun. They are smaller and denser than the outer planets.
  - id: earth-science-058
    front:
      text: Moving outward from the Sun, what is the order of the four giant planets?
    back:
      text: |
        ## Jupiter, Saturn, Uranus, Neptune

        All lie beyond the asteroid belt and have thick atmospheres rich in hydrogen and helium. Jupiter is the largest.
  - id: earth-science-059
    front:
      text: What distance does one astronomical unit (AU) represent?
    back:
      text: |
        ## The average Earth–Sun distance

        It is about 150 million km. A body at 5 AU is five times as far from the Sun as Earth is.
  - id: earth-science-060
    front:
      text: Planet X orbits the Sun at a greater average distance than Planet Y does. Which has the longer orbital period?
    back:
      text: |
        ## Planet X

        A more distant planet has a longer path and moves along it more slowly. Jupiter takes about 12 Earth years.
  - id: earth-science-061
    front:
      text: At what point in its elliptical orbit does a comet move fastest?
    back:
      text: |
        ## Closest to the Sun

        Gravity speeds the comet up as it approaches and slows it as it moves away. Planets behave the same way.
      figure:
        type: diagram
        description: An elliptical orbit with the Sun at the left focus. The end nearest the Sun is marked fastest, and the far end is marked slowest.
        elements:
          - { shape: circle, center: [0, 0], radius: 5, radiusY: 3.57, dashed: true }
          - { shape: circle, center: [-3.5, 0], radius: 0.5, fill: shaded }
          - { shape: label, at: [-3, 0], text: Sun, position: right }
          - { shape: point, at: [-5, 0] }
          - { shape: label, at: [-6.5, 0], text: Fastest }
          - { shape: point, at: [5, 0], text: Slowest, position: left }
  - id: earth-science-062
    front:
      text: Which process in the Sun's core produces its energy?
    back:
      text: |
        ## Nuclear fusion

        Hydrogen nuclei combine to form helium, and a small part of their mass becomes energy.
  - id: earth-science-063
    front:
      text: Which has the hotter surface, a blue star or a red star?
    back:
      text: |
        ## A blue star

        Hotter objects glow most strongly at shorter wavelengths. From coolest to hottest, stars are red, orange, yellow, white, and blue.
  - id: earth-science-064
    front:
      text: What kind of quantity does a light-year measure?
    back:
      text: |
        ## Distance

        It is how far light travels in one year. We see a star 100 light-years away as it was 100 years ago.
  - id: earth-science-065
    front:
      text: A distant galaxy's light is shifted toward longer wavelengths. What does this redshift show about the galaxy's motion?
    back:
      text: |
        ## It is moving away

        More distant galaxies generally show greater redshifts, which is evidence that the universe is expanding.
