id: physics
name: Physics
subject: science
order: 3
cards:
  - id: physics-001
    front:
      text: How many millimeters are in one meter?
    back:
      text: |
        ## 1,000

        *Milli-* means one-thousandth, *centi-* means one-hundredth, and *kilo-* means one thousand. Check the units before you compare two measurements.
  - id: physics-002
    front:
      text: A cyclist covers 150 m in 25 s. What is the cyclist's average speed?
    back:
      text: |
        ## 6 m/s

        $v = \frac{d}{t}$

        Divide the whole distance by the time it took.
      plainText: |
        6 m/s

        v = d/t

        Divide the whole distance by the time it took.
  - id: physics-003
    front:
      text: What does velocity tell you that speed does not?
    back:
      text: |
        ## Direction

        Velocity is a vector. Carts moving at +3 m/s and −3 m/s have the same speed but travel in opposite directions.
  - id: physics-004
    front:
      text: A car speeds up from 8 m/s to 20 m/s in 4 s on a straight road. What is its average acceleration?
    back:
      text: |
        ## 3 m/s²

        $a = \frac{\Delta v}{\Delta t}$

        Divide the change in velocity by the elapsed time.
      plainText: |
        3 m/s²

        a = Δv/Δt

        Divide the change in velocity by the elapsed time.
  - id: physics-005
    front:
      text: What does the slope of a position-versus-time graph represent?
    back:
      text: |
        ## Velocity

        A steeper line means faster motion, and a horizontal line means that the object is at rest.
      figure:
        type: line-graph
        description: Position rises steadily from 0 to 6 meters during the first 2 seconds, then stays at 6 meters until 5 seconds.
        xAxis: { label: Time (s), min: 0, max: 5, step: 1 }
        yAxis: { label: Position (m), min: 0, max: 8, step: 2 }
        series:
          - { points: [[0, 0], [2, 6], [5, 6]] }
  - id: physics-006
    front:
      text: What does the slope of a velocity-versus-time graph represent?
    back:
      text: |
        ## Acceleration

        A horizontal line means constant velocity and zero acceleration. The object is at rest only where the velocity is zero.
      figure:
        type: diagram
        description: A graph of velocity by time. A rising segment is labeled speeding up, and the horizontal segment after it is labeled constant velocity.
        xAxis: { label: $t$, min: 0, max: 10, step: 1 }
        yAxis: { label: $v$, min: 0, max: 5, step: 1 }
        hidesGrid: true
        elements:
          - { shape: line, points: [[0, 0], [4, 4], [10, 4]], accent: true }
          - { shape: label, at: [2.2, 1.8], text: Speeding up, position: right }
          - { shape: label, at: [7, 4.1], text: Constant velocity, position: above }
  - id: physics-007
    front:
      text: Near Earth's surface, what is the acceleration of an object in free fall?
    back:
      text: |
        ## About 9.8 m/s², downward

        This value is called $g$. Without air resistance, a dropped object gains about 9.8 m/s of speed every second.
      plainText: |
        About 9.8 m/s², downward

        This value is called g. Without air resistance, a dropped object gains about 9.8 m/s of speed every second.
  - id: physics-008
    front:
      text: A 1 kg ball and a 5 kg ball are dropped together from the same height in a vacuum. How do their fall times compare?
    back:
      text: |
        ## They are equal

        Without air resistance, all objects fall with the same acceleration, whatever their mass.
  - id: physics-009
    front:
      text: A ball is thrown straight up. What is its velocity at its highest point?
    back:
      text: |
        ## Zero

        It stops for an instant as it changes direction. Its acceleration there is still 9.8 m/s² downward.
  - id: physics-010
    front:
      text: Ignoring air resistance, what happens to a projectile's horizontal velocity during its flight?
    back:
      text: |
        ## It stays constant

        Gravity changes only the vertical velocity, so the projectile covers equal horizontal distances in equal times.
  - id: physics-011
    front:
      text: What is the SI unit of force?
    back:
      text: |
        ## The newton (N)

        A net force of 1 N gives a 1 kg mass an acceleration of 1 m/s².
  - id: physics-012
    front:
      text: A crate slides in a straight line at constant speed. What is the net force on it?
    back:
      text: |
        ## Zero

        By Newton's first law, velocity stays constant when the forces balance. A net force is needed only to change velocity.
      figure:
        type: diagram
        description: Four forces act on a crate. The upward normal force equals the downward weight, and the push to the right equals the friction to the left.
        elements:
          - { shape: polygon, points: [[-1, -1], [1, -1], [1, 1], [-1, 1]], fill: light }
          - { shape: line, points: [[0, 1], [0, 3.4]], arrow: end, accent: true }
          - { shape: line, points: [[0, -1], [0, -3.4]], arrow: end, accent: true }
          - { shape: line, points: [[1, 0], [2.6, 0]], arrow: end, accent: true }
          - { shape: line, points: [[-1, 0], [-2.6, 0]], arrow: end, accent: true }
          - { shape: label, at: [0, 4], text: Normal force }
          - { shape: label, at: [0, -4], text: Weight }
          - { shape: label, at: [2.7, 0], text: Push, position: right }
          - { shape: label, at: [-2.7, 0], text: Friction, position: left }
  - id: physics-013
    front:
      text: Which equation relates net force, mass, and acceleration?
    back:
      text: |
        $F = ma$

        This is Newton's second law. With the same net force, twice the mass gets half the acceleration.
      plainText: |
        F = ma

        This is Newton's second law. With the same net force, twice the mass gets half the acceleration.
  - id: physics-014
    front:
      text: One rope pulls a sled east with 50 N while another pulls it west with 30 N. What is the ropes' net force?
    back:
      text: |
        ## 20 N east

        Subtract forces that act in opposite directions. The result points the same way as the larger force.
  - id: physics-015
    front:
      text: A swimmer pushes on a pool wall with a force of 200 N. What force does the wall exert on the swimmer?
    back:
      text: |
        ## 200 N, in the opposite direction

        By Newton's third law, forces come in equal and opposite pairs that act on different objects.
  - id: physics-016
    front:
      text: How do you calculate an object's weight from its mass?
    back:
      text: |
        $W = mg$

        Weight is the force of gravity on the object. On Earth, a 10 kg mass weighs about 98 N.
      plainText: |
        W = mg

        Weight is the force of gravity on the object. On Earth, a 10 kg mass weighs about 98 N.
  - id: physics-017
    front:
      text: A rock is taken from Earth to the Moon. Which stays the same, its mass or its weight?
    back:
      text: |
        ## Its mass

        Mass does not depend on location. The rock's weight falls to about one-sixth because the Moon's surface gravity is weaker.
  - id: physics-018
    front:
      text: What is the force that a surface exerts on an object, perpendicular to the surface, called?
    back:
      text: |
        ## The normal force

        *Normal* means perpendicular. For a book lying by itself on a level table, this force equals the book's weight.
  - id: physics-019
    front:
      text: A block slides down a rough ramp. In which direction does friction act on the block?
    back:
      text: |
        ## Up the ramp

        Friction acts along the surface and opposes the sliding.
      figure:
        type: diagram
        description: A block on a ramp. Its motion arrow points down the ramp, and the friction arrow points up the ramp.
        elements:
          - { shape: polygon, points: [[0, 0], [12, 0], [0, 6]], fill: light }
          - { shape: polygon, points: [[5, 3.5], [7, 2.5], [7.7, 3.9], [5.7, 4.9]], fill: shaded }
          - { shape: line, points: [[5.2, 3.9], [2.8, 5.1]], arrow: end, accent: true }
          - { shape: line, points: [[7.8, 3], [10.2, 1.8]], arrow: end, dashed: true }
          - { shape: label, at: [3, 5.3], text: Friction, position: above-right }
          - { shape: label, at: [8.8, 2.6], text: Motion, position: above-right }
  - id: physics-020
    front:
      text: What is the constant velocity that a falling object reaches when air resistance equals its weight called?
    back:
      text: |
        ## Terminal velocity

        Air resistance, or drag, grows with speed until the forces balance. The object then keeps falling without accelerating.
  - id: physics-021
    front:
      text: The distance between the centers of two planets doubles. What happens to the gravitational force between them?
    back:
      text: |
        ## It drops to one-fourth

        $F = \frac{Gm_1m_2}{r^2}$

        Gravity weakens with the square of the distance.
      plainText: |
        It drops to one-fourth

        F = Gm₁m₂/r²

        Gravity weakens with the square of the distance.
  - id: physics-022
    front:
      text: An object moves in a circle at constant speed. In which direction does the net force on it point?
    back:
      text: |
        ## Toward the center

        This centripetal force keeps turning the object. Without it, the object would continue along a straight tangent line.
      figure:
        type: diagram
        description: An object at the top of a circular path. The force arrow points toward the center, and the velocity arrow is tangent to the circle.
        elements:
          - { shape: circle, center: [0, 0], radius: 4, dashed: true }
          - { shape: line, points: [[0, 4], [0, 1.2]], arrow: end, accent: true }
          - { shape: line, points: [[0, 4], [3.5, 4]], arrow: end }
          - { shape: circle, center: [0, 4], radius: 0.35, fill: blank }
          - { shape: point, at: [0, 0] }
          - { shape: label, at: [0, 2.3], text: Force, position: left }
          - { shape: label, at: [3.6, 4], text: Velocity, position: right }
  - id: physics-023
    front:
      text: A 2 N force stretches an ideal spring 3 cm. How far does a 6 N force stretch it?
    back:
      text: |
        ## 9 cm

        $F = kx$

        By Hooke's law, stretch is directly proportional to force. A stiffer spring has a larger spring constant, $k$.
      plainText: |
        9 cm

        F = kx

        By Hooke's law, stretch is directly proportional to force. A stiffer spring has a larger spring constant, k.
  - id: physics-024
    front:
      text: How is pressure calculated from a force and the area it presses on?
    back:
      text: |
        $P = \frac{F}{A}$

        The same force on a smaller area produces more pressure. One pascal (Pa) is 1 N/m².
      plainText: |
        P = F/A

        The same force on a smaller area produces more pressure. One pascal (Pa) is 1 N/m².
  - id: physics-025
    front:
      text: The buoyant force on a submerged object equals the weight of what?
    back:
      text: |
        ## The fluid it displaces

        This is Archimedes' principle. A larger submerged volume or a denser fluid gives a greater upward force.
  - id: physics-026
    front:
      text: What is the formula for an object's momentum?
    back:
      text: |
        $p = mv$

        Multiply mass by velocity. A 3 kg cart moving at 4 m/s has a momentum of 12 kg·m/s.
      plainText: |
        p = mv

        Multiply mass by velocity. A 3 kg cart moving at 4 m/s has a momentum of 12 kg·m/s.
  - id: physics-027
    front:
      text: On a frictionless track, a cart moving at 6 m/s hits an identical resting cart and sticks to it. How fast do they move?
    back:
      text: |
        ## 3 m/s

        Total momentum is conserved in the collision. The moving mass doubles, so the speed is halved.
  - id: physics-028
    front:
      text: A 20 N force pushes a box 3 m in the direction of the force. How much work does the force do?
    back:
      text: |
        ## 60 joules (J)

        $W = Fd$

        Work is energy transferred by a force. It has the same unit as every other form of energy.
      plainText: |
        60 joules (J)

        W = Fd

        Work is energy transferred by a force. It has the same unit as every other form of energy.
  - id: physics-029
    front:
      text: What is the formula for kinetic energy?
    back:
      text: |
        $KE = \frac{1}{2}mv^2$

        This is the energy of motion. Doubling the mass doubles it, but doubling the speed quadruples it.
      plainText: |
        KE = (1/2)mv²

        This is the energy of motion. Doubling the mass doubles it, but doubling the speed quadruples it.
  - id: physics-030
    front:
      text: What is the formula for gravitational potential energy near Earth's surface?
    back:
      text: |
        $PE = mgh$

        This is energy stored by height. Lifting an object twice as high above the reference level stores twice as much.
      plainText: |
        PE = mgh

        This is energy stored by height. Lifting an object twice as high above the reference level stores twice as much.
  - id: physics-031
    front:
      text: At what point in its swing does a pendulum have the most kinetic energy?
    back:
      text: |
        ## The lowest point

        Potential energy (PE) becomes kinetic energy (KE) as the bob descends. Without friction, their sum, the mechanical energy, stays constant.
      figure:
        type: diagram
        description: A pendulum in three positions. Potential energy is greatest at the two ends of the swing, and kinetic energy is greatest at the bottom.
        elements:
          - { shape: line, points: [[-1.5, 0], [1.5, 0]] }
          - { shape: arc, center: [0, 0], radius: 6, from: 230, to: 310, dashed: true }
          - { shape: line, points: [[-3.857, -4.596], [0, 0], [3.857, -4.596]], dashed: true }
          - { shape: line, points: [[0, 0], [0, -6]] }
          - { shape: circle, center: [-3.857, -4.596], radius: 0.4, fill: blank }
          - { shape: circle, center: [3.857, -4.596], radius: 0.4, fill: blank }
          - { shape: circle, center: [0, -6], radius: 0.4, fill: blank, accent: true }
          - { shape: label, at: [-4.2, -5.7], text: Most PE }
          - { shape: label, at: [4.2, -5.7], text: Most PE }
          - { shape: label, at: [0, -7], text: Most KE }
  - id: physics-032
    front:
      text: Friction brings a sliding block to rest on a level floor. Most of the block's kinetic energy becomes what form of energy?
    back:
      text: |
        ## Thermal energy

        The block and floor warm slightly. Energy changes form, but the total amount is conserved.
  - id: physics-033
    front:
      text: A motor does 600 J of work in 4 s. What is its average power output?
    back:
      text: |
        ## 150 watts (W)

        Power is work divided by time. One watt is one joule per second.
  - id: physics-034
    front:
      text: A metal block at 80 °C is placed in water at 20 °C. In which direction does heat flow?
    back:
      text: |
        ## From the block to the water

        Heat flows from higher to lower temperature until the two temperatures are equal, a state called thermal equilibrium.
  - id: physics-035
    front:
      text: Which type of heat transfer warms the handle of a metal spoon standing in hot soup?
    back:
      text: |
        ## Conduction

        Energy passes between particles in direct contact. Metals conduct heat well, while insulators such as foam conduct it poorly.
  - id: physics-036
    front:
      text: Which type of heat transfer occurs when warm fluid rises and cooler fluid sinks?
    back:
      text: |
        ## Convection

        The moving liquid or gas carries energy with it. The warm fluid rises because it is less dense.
  - id: physics-037
    front:
      text: Which type of heat transfer can cross a vacuum?
    back:
      text: |
        ## Radiation

        Electromagnetic waves need no matter to travel through. This is how the Sun's energy reaches Earth.
  - id: physics-038
    front:
      text: Equal masses of water and iron absorb equal amounts of heat. Water has the higher specific heat. Which one warms more?
    back:
      text: |
        ## The iron

        $Q = mc\Delta T$

        Specific heat, $c$, is the energy needed to warm 1 g by 1 °C. A lower value means a larger temperature change.
      plainText: |
        The iron

        Q = mcΔT

        Specific heat, c, is the energy needed to warm 1 g by 1 °C. A lower value means a larger temperature change.
  - id: physics-039
    front:
      text: What is the distance from one crest of a wave to the next called?
    back:
      text: |
        ## Wavelength

        Its symbol is $\lambda$ (lambda). It is the length of one complete cycle, so trough to trough gives the same distance.
      plainText: |
        Wavelength

        Its symbol is λ (lambda). It is the length of one complete cycle, so trough to trough gives the same distance.
      figure:
        type: diagram
        description: A wave with a horizontal arrow from one crest to the next, labeled wavelength.
        elements:
          - { shape: line, points: [[0, 0], [12.57, 0]], dashed: true }
          - { shape: curve, expression: 2*sin(x), from: 0, to: 12.57 }
          - { shape: line, points: [[1.57, 2.5], [7.85, 2.5]], arrow: both }
          - { shape: label, at: [4.71, 2.6], text: Wavelength, position: above }
  - id: physics-040
    front:
      text: What is the distance from a wave's rest position to a crest called?
    back:
      text: |
        ## Amplitude

        It is half the height from trough to crest. A sound wave with a greater amplitude is louder.
      figure:
        type: diagram
        description: A wave with a vertical arrow from its dashed rest line up to a crest, labeled amplitude.
        elements:
          - { shape: line, points: [[0, 0], [12.57, 0]], dashed: true }
          - { shape: curve, expression: 2.6*sin(x/2), from: 0, to: 12.57 }
          - { shape: line, points: [[3.14, 0.1], [3.14, 2.45]], arrow: both }
          - { shape: label, at: [3.14, 0], text: Amplitude, position: below }
  - id: physics-041
    front:
      text: Which property of a wave is measured in hertz (Hz)?
    back:
      text: |
        ## Frequency

        One hertz is one cycle per second. A sound with a higher frequency has a higher pitch.
  - id: physics-042
    front:
      text: A wave has a frequency of 4 Hz. What is its period?
    back:
      text: |
        ## 0.25 s

        $T = \frac{1}{f}$

        The period is the time for one cycle, the reciprocal of the frequency.
      plainText: |
        0.25 s

        T = 1/f

        The period is the time for one cycle, the reciprocal of the frequency.
  - id: physics-043
    front:
      text: Which change increases a simple pendulum's period, a heavier bob or a longer string?
    back:
      text: |
        ## A longer string

        For small swings, the period depends only on length and gravity. The bob's mass has no effect.
  - id: physics-044
    front:
      text: A wave's frequency doubles while its speed stays the same. What happens to its wavelength?
    back:
      text: |
        ## It is halved

        $v = f\lambda$

        At a fixed speed, frequency and wavelength are inversely proportional.
      plainText: |
        It is halved

        v = fλ

        At a fixed speed, frequency and wavelength are inversely proportional.
  - id: physics-045
    front:
      text: Is a sound wave in air transverse or longitudinal?
    back:
      text: |
        ## Longitudinal

        The air vibrates back and forth along the direction the wave travels. In a transverse wave, the vibration is perpendicular to that direction.
  - id: physics-046
    front:
      text: Which cannot travel through a vacuum, light or sound?
    back:
      text: |
        ## Sound

        Sound is a vibration of particles, so it needs a medium: a solid, a liquid, or a gas.
  - id: physics-047
    front:
      text: A siren's pitch is higher as it approaches you and lower as it moves away. What is this effect called?
    back:
      text: |
        ## The Doppler effect

        Waves bunch together ahead of a moving source and spread out behind it, changing the frequency you hear.
  - id: physics-048
    front:
      text: Which color of visible light has the longest wavelength?
    back:
      text: |
        ## Red

        Visible wavelengths run from about 400 nm (violet) to about 700 nm (red). Infrared is longer still, and ultraviolet is shorter than violet.
  - id: physics-049
    front:
      text: Which type of electromagnetic radiation carries the most energy per photon?
    back:
      text: |
        ## Gamma rays

        Photon energy rises with frequency. From lowest to highest: radio, microwave, infrared, visible, ultraviolet, X-ray, gamma.
  - id: physics-050
    front:
      text: A light ray strikes a flat mirror at 40° from the normal. At what angle from the normal does it reflect?
    back:
      text: |
        ## 40°

        The angle of reflection equals the angle of incidence. Both are measured from the normal, a line perpendicular to the mirror.
      figure:
        type: diagram
        description: A ray strikes a horizontal mirror and reflects. The incoming and outgoing rays each make a 40 degree angle with the dashed normal.
        elements:
          - { shape: polygon, points: [[-5, 0], [5, 0], [5, -0.4], [-5, -0.4]], fill: shaded }
          - { shape: line, points: [[0, 0], [0, 4.6]], dashed: true }
          - { shape: line, points: [[-3.857, 4.596], [0, 0], [3.857, 4.596]], arrow: end, accent: true }
          - { shape: angle, points: [[-3.857, 4.596], [0, 0], [0, 5]], text: 40° }
          - { shape: angle, points: [[3.857, 4.596], [0, 0], [0, 5]], text: 40° }
          - { shape: label, at: [0, 4.6], text: Normal, position: above }
  - id: physics-051
    front:
      text: What is the bending of light as it passes from one material into another called?
    back:
      text: |
        ## Refraction

        It happens because the light changes speed. Entering water from air at an angle, light slows and bends toward the normal.
      figure:
        type: diagram
        description: A ray in air meets water at 50 degrees from the normal and continues through the water at 35 degrees from the normal.
        elements:
          - { shape: polygon, points: [[-5, 0], [5, 0], [5, -4], [-5, -4]], fill: light }
          - { shape: line, points: [[0, -4], [0, 3.5]], dashed: true }
          - { shape: line, points: [[-3.83, 3.214], [0, 0], [2.524, -3.604]], arrow: end, accent: true }
          - { shape: angle, points: [[-3.83, 3.214], [0, 0], [0, 3]], text: 50° }
          - { shape: angle, points: [[0, -3], [0, 0], [2.524, -3.604]], text: 35° }
          - { shape: label, at: [3.8, 0.7], text: Air }
          - { shape: label, at: [3.8, -0.7], text: Water }
  - id: physics-052
    front:
      text: Which shape of glass lens brings parallel light rays together at a focal point, concave or convex?
    back:
      text: |
        ## Convex

        A convex, or converging, lens is thickest in the middle. A concave lens spreads the rays apart.
  - id: physics-053
    front:
      text: Do two negatively charged particles attract or repel each other?
    back:
      text: |
        ## They repel

        Like charges repel, and opposite charges attract. The force grows stronger as the charges get closer.
  - id: physics-054
    front:
      text: Which electrical quantity is measured in amperes (A)?
    back:
      text: |
        ## Current

        It is the rate at which charge flows past a point, and an ammeter measures it. In a metal wire, the moving charges are electrons.
  - id: physics-055
    front:
      text: Which electrical quantity is measured in ohms (Ω)?
    back:
      text: |
        ## Resistance

        It is how strongly a component opposes current. A longer or thinner wire of the same metal has more resistance.
  - id: physics-056
    front:
      text: Which equation relates voltage, current, and resistance?
    back:
      text: |
        $V = IR$

        This is Ohm's law. A 12 V battery drives a current of 3 A through a 4 Ω resistor.
      plainText: |
        V = IR

        This is Ohm's law. A 12 V battery drives a current of 3 A through a 4 Ω resistor.
  - id: physics-057
    front:
      text: A 2 Ω resistor and a 4 Ω resistor are connected in series. What is their total resistance?
      figure:
        type: diagram
        description: A battery, a 2 ohm resistor and a 4 ohm resistor are connected one after another in a single loop.
        elements:
          - { shape: line, points: [[0, 2.25], [0, 4], [1.5, 4], [1.7, 4.35], [2.1, 3.65], [2.5, 4.35], [2.9, 3.65], [3.3, 4.35], [3.7, 3.65], [3.9, 4], [6.1, 4], [6.3, 4.35], [6.7, 3.65], [7.1, 4.35], [7.5, 3.65], [7.9, 4.35], [8.3, 3.65], [8.5, 4], [10, 4], [10, 0], [0, 0], [0, 1.8]] }
          - { shape: line, points: [[-0.8, 2.25], [0.8, 2.25]], accent: true }
          - { shape: line, points: [[-0.4, 1.8], [0.4, 1.8]], accent: true }
          - { shape: label, at: [0.9, 2], text: Battery, position: right }
          - { shape: label, at: [2.7, 4.4], text: 2 Ω, position: above }
          - { shape: label, at: [7.3, 4.4], text: 4 Ω, position: above }
    back:
      text: |
        ## 6 Ω

        Resistances in series add. There is only one path, so the same current passes through both.
  - id: physics-058
    front:
      text: Two unequal resistors are connected in parallel across a battery. Which is the same for both, current or voltage?
      figure:
        type: diagram
        description: A battery is connected to two separate branches. One has a 3 ohm resistor and the other has a 6 ohm resistor.
        elements:
          - { shape: line, points: [[0, 2.75], [0, 5], [9, 5], [9, 3.7], [9.35, 3.5], [8.65, 3.1], [9.35, 2.7], [8.65, 2.3], [9.35, 1.9], [8.65, 1.5], [9, 1.3], [9, 0], [0, 0], [0, 2.3]] }
          - { shape: line, points: [[5, 5], [5, 3.7], [5.35, 3.5], [4.65, 3.1], [5.35, 2.7], [4.65, 2.3], [5.35, 1.9], [4.65, 1.5], [5, 1.3], [5, 0]] }
          - { shape: line, points: [[-0.8, 2.75], [0.8, 2.75]], accent: true }
          - { shape: line, points: [[-0.4, 2.3], [0.4, 2.3]], accent: true }
          - { shape: point, at: [5, 5] }
          - { shape: point, at: [5, 0] }
          - { shape: label, at: [4.6, 2.5], text: 3 Ω, position: left }
          - { shape: label, at: [8.6, 2.5], text: 6 Ω, position: left }
    back:
      text: |
        ## Voltage

        Each branch gets the battery's full voltage. The current splits, with more of it passing through the smaller resistance.
  - id: physics-059
    front:
      text: Which circuit component stores charge on two conducting plates separated by an insulator?
    back:
      text: |
        ## A capacitor

        Its voltage rises as it charges and falls as it discharges. Capacitance is measured in farads (F).
  - id: physics-060
    front:
      text: The north pole of one magnet attracts which pole of another magnet?
    back:
      text: |
        ## The south pole

        Opposite poles attract, and like poles repel. Outside a magnet, field lines run from north to south.
