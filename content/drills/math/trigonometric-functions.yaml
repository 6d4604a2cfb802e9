subject: math
questions:
  - id: drill-math-trigonometric-functions-01
    conceptId: trigonometric-functions
    difficulty: 1
    stem: A security camera turns through an angle of $\dfrac{7\pi}{9}$ radians. Through how many degrees does it turn?
    choices:
      - text: $20^\circ$
        rationale: This converts $\frac\pi9$ and forgets to multiply by 7.
      - text: $40^\circ$
        rationale: This is the reference angle, $180^\circ-140^\circ$, not the angle turned.
      - text: $70^\circ$
        rationale: This treats $\pi$ radians as $90^\circ$ instead of $180^\circ$.
      - text: $140^\circ$
        correct: true
        rationale: The angle is $\frac79$ of $180^\circ$.
    explanation: |
      1. Half a turn is both $\pi$ radians and $180^\circ$, so you can replace $\pi$ with $180^\circ$.
      2. Divide first to keep the numbers small: $180^\circ\div9=20^\circ$, and $7(20^\circ)=140^\circ$.
      3. The size makes sense, because the angle is a little less than half a turn.

  - id: drill-math-trigonometric-functions-02
    conceptId: trigonometric-functions
    difficulty: 1
    stem: The terminal side of an angle $\theta$ in standard position meets the unit circle at $P\left(-\frac{8}{17},\frac{15}{17}\right)$, as shown. What is $\cos\theta$?
    figure:
      type: diagram
      description: A unit circle centered at the origin. Angle theta opens counterclockwise from the positive x-axis to point P in Quadrant II.
      xAxis: { min: -1.3, max: 1.3, step: 1 }
      yAxis: { min: -1.3, max: 1.3, step: 1 }
      hidesGrid: true
      elements:
        - { shape: circle, center: [0, 0], radius: 1 }
        - { shape: line, points: [[0, 0], [-0.471, 0.882]], accent: true }
        - { shape: angle, points: [[1, 0], [0, 0], [-0.471, 0.882]], text: '$\theta$' }
        - { shape: point, at: [-0.471, 0.882], text: $P$, position: above-left }
        - { shape: label, at: [1, 0], text: $1$, position: below-right }
    choices:
      - text: $-\dfrac{15}{8}$
        rationale: This divides $y$ by $x$, which gives the tangent.
      - text: $-\dfrac{8}{17}$
        correct: true
        rationale: On the unit circle, the cosine is the $x$-coordinate.
      - text: $\dfrac{8}{17}$
        rationale: This drops the sign. Cosine is negative to the left of the $y$-axis.
      - text: $\dfrac{15}{17}$
        rationale: This is the $y$-coordinate, which is the sine.
    explanation: |
      1. The terminal side of an angle meets the unit circle at $(\cos\theta,\sin\theta)$. Both pairs are in alphabetical order: $x$ before $y$, and cosine before sine.
      2. Read the first coordinate of $P$, including its sign. No calculation is needed to get $\cos\theta=-\frac8{17}$.

  - id: drill-math-trigonometric-functions-03
    conceptId: trigonometric-functions
    difficulty: 1
    stem: Two cycles of a sine function are graphed in the standard $(x,y)$ coordinate plane shown. What is the amplitude of the function?
    figure:
      type: diagram
      description: A sine curve starts at (0, 5) and completes two cycles by x = 12. Its highest points have y = 7, and its lowest points have y = 3.
      xAxis: { min: 0, max: 12, step: 2, minorStep: 1 }
      yAxis: { min: 0, max: 8, step: 1 }
      elements:
        - { shape: curve, expression: 5+2*sin(pi*x/3), from: 0, to: 12 }
    choices:
      - text: $2$
        correct: true
        rationale: The curve goes 2 units above and 2 units below its midline.
      - text: $4$
        rationale: This is the full distance from the minimum to the maximum. The amplitude is half of it.
      - text: $6$
        rationale: This is the period, the horizontal length of one cycle.
      - text: $7$
        rationale: This is the maximum value, measured from the $x$-axis instead of from the midline.
    explanation: |
      1. Read the highest and lowest values from the graph. The maximum is 7, and the minimum is 3.
      2. The amplitude is half the distance between them: $\frac{7-3}{2}=2$.
      3. As a check, the midline is $y=5$, and each peak is 2 units above it.

  - id: drill-math-trigonometric-functions-04
    conceptId: trigonometric-functions
    difficulty: 2
    stem: With $x$ measured in radians, what is the period of $g(x)=5\tan(3x)-2$?
    choices:
      - text: $\dfrac{\pi}{3}$
        correct: true
        rationale: Tangent repeats every $\pi$, and the 3 makes it repeat 3 times as often.
      - text: $\dfrac{2\pi}{3}$
        rationale: This starts from $2\pi$, the period of sine and cosine. The period of tangent is $\pi$.
      - text: $\pi$
        rationale: This is the period of $\tan x$, which ignores the coefficient of $x$.
      - text: $3\pi$
        rationale: This multiplies the period by 3 instead of dividing it by 3.
    explanation: |
      1. The 5 and the $-2$ are outside the function. They change the graph vertically and have no effect on the period.
      2. Tangent completes one cycle each time its input grows by $\pi$.
      3. The input $3x$ grows by $\pi$ when $x$ grows by $\frac\pi3$, so that is the period.

  - id: drill-math-trigonometric-functions-05
    conceptId: trigonometric-functions
    difficulty: 2
    stem: An angle $\theta$ satisfies $\pi<\theta<\dfrac{3\pi}{2}$ and $\cos\theta=-\dfrac{21}{29}$. What is $\tan\theta$?
    choices:
      - text: $-\dfrac{20}{21}$
        rationale: This takes the sine to be positive. In Quadrant III, sine and cosine are both negative.
      - text: $-\dfrac{20}{29}$
        rationale: This is $\sin\theta$, before it is divided by the cosine.
      - text: $\dfrac{20}{21}$
        correct: true
        rationale: Dividing the sine, $-\frac{20}{29}$, by the cosine gives a positive ratio.
      - text: $\dfrac{21}{20}$
        rationale: This divides the cosine by the sine, which gives the cotangent.
    explanation: |
      1. Use a right triangle for the size. With an adjacent side of 21 and a hypotenuse of 29, the opposite side is $\sqrt{29^2-21^2}=20$.
      2. Use the quadrant for the sign. The angle ends in Quadrant III, where both coordinates are negative.
      3. Tangent is $\frac yx$, so it equals $\frac{-20}{-21}=\frac{20}{21}$.

  - id: drill-math-trigonometric-functions-06
    conceptId: trigonometric-functions
    difficulty: 2
    stem: Wherever it is defined, the expression $\dfrac{1-\cos^2x}{\sin x\tan x}$ is equal to which of the following?
    choices:
      - text: $-\cos x$
        rationale: This replaces $1-\cos^2x$ with $-\sin^2x$, which equals $\cos^2x-1$.
      - text: $\cos x$
        correct: true
        rationale: The expression is $\sin^2x$ divided by $\frac{\sin^2x}{\cos x}$.
      - text: $\sec x$
        rationale: This cancels $\sin^2x$ and keeps $\frac1{\cos x}$, forgetting that this fraction is in the denominator.
      - text: $\sin x\tan x$
        rationale: This rewrites the tangent upside down, as $\frac{\cos x}{\sin x}$, which leaves $\frac{\sin^2x}{\cos x}$.
    explanation: |
      1. By the identity $\sin^2x+\cos^2x=1$, the numerator equals $\sin^2x$.
      2. Replace the tangent with $\frac{\sin x}{\cos x}$, so that the denominator becomes $\frac{\sin^2x}{\cos x}$.
      3. To divide by a fraction, multiply by its reciprocal. The factors of $\sin^2x$ cancel, leaving $\cos x$.

  - id: drill-math-trigonometric-functions-07
    conceptId: trigonometric-functions
    difficulty: 2
    stem: Two angles in standard position have the same terminal side. One measures $-\dfrac{16\pi}{3}$ radians, and the other measures between 0 and $2\pi$ radians. What is the radian measure of the other angle?
    choices:
      - text: $\dfrac{\pi}{3}$
        rationale: This is the reference angle. It ends in Quadrant I, but the given angle ends in Quadrant II.
      - text: $\dfrac{2\pi}{3}$
        correct: true
        rationale: This differs from the given angle by $6\pi$, or 3 full turns.
      - text: $\dfrac{4\pi}{3}$
        rationale: This drops the negative sign and subtracts 2 full turns from $\frac{16\pi}{3}$.
      - text: $\dfrac{5\pi}{3}$
        rationale: This adds $7\pi$, which is not a whole number of turns, so the side points the opposite way.
    explanation: |
      1. Adding a full turn does not move the terminal side. In thirds, a full turn is $2\pi=\frac{6\pi}{3}$.
      2. Keep adding full turns until the measure is positive. You get $-\frac{10\pi}{3}$, then $-\frac{4\pi}{3}$, and then $\frac{2\pi}{3}$, which is between 0 and $2\pi$.

  - id: drill-math-trigonometric-functions-08
    conceptId: trigonometric-functions
    difficulty: 2
    stem: A Ferris wheel with a diameter of 40 meters turns at a constant rate, once every 8 minutes. At $t=0$, a seat is at its lowest point, 3 meters above the ground. Which of the following gives the height of the seat, in meters, after $t$ minutes?
    choices:
      - text: $23+20\cos\left(\frac{\pi}{4}t\right)$
        rationale: This starts the seat at the top, 43 meters up, because cosine starts at its maximum.
      - text: $23-20\cos\left(\frac{\pi}{8}t\right)$
        rationale: This divides $\pi$ instead of $2\pi$ by the period, so one turn would take 16 minutes.
      - text: $23-20\cos\left(\frac{\pi}{4}t\right)$
        correct: true
        rationale: This gives 3 meters at $t=0$, 43 meters at $t=4$, and 3 meters again at $t=8$.
      - text: $43-40\cos\left(\frac{\pi}{4}t\right)$
        rationale: This uses the diameter as the radius, so the seat would rise to 83 meters.
    explanation: |
      1. The amplitude is the radius, 20. The midline is the height of the wheel's center, $3+20=23$.
      2. The period is 8, so the coefficient of $t$ is $\frac{2\pi}{8}=\frac\pi4$.
      3. Cosine starts at its maximum, but the seat starts at its minimum, so subtract the cosine term. As a quick check, half a turn ($t=4$) must give 43 meters.

  - id: drill-math-trigonometric-functions-09
    conceptId: trigonometric-functions
    difficulty: 3
    stem: What is the sum of all solutions of $2\cos^2x=1+\sin x$ in the interval $0\le x<2\pi$?
    choices:
      - text: $\pi$
        rationale: This adds the solutions of $\sin x=\frac12$ but discards $\sin x=-1$, which is also possible.
      - text: $\dfrac{5\pi}{3}$
        rationale: This misses $\frac{5\pi}{6}$, the Quadrant II angle whose sine is $\frac12$.
      - text: $2\pi$
        rationale: This solves $\sin x=-1$ as $x=\pi$, which is where the cosine is $-1$.
      - text: $\dfrac{5\pi}{2}$
        correct: true
        rationale: The solutions are $\frac\pi6$, $\frac{5\pi}{6}$, and $\frac{3\pi}{2}$.
    explanation: |
      1. Get an equation in one function by replacing $\cos^2x$ with $1-\sin^2x$. Rearranging gives $2\sin^2x+\sin x-1=0$.
      2. Factor it as $(2\sin x-1)(\sin x+1)=0$, so the sine is $\frac12$ or $-1$.
      3. The unit circle has a height of $\frac12$ at $\frac\pi6$ and $\frac{5\pi}{6}$, and a height of $-1$ at $\frac{3\pi}{2}$. These add to $\frac{5\pi}{2}$.

  - id: drill-math-trigonometric-functions-10
    conceptId: trigonometric-functions
    difficulty: 3
    stem: If $\sin\theta-\cos\theta=\dfrac13$, what is the value of $\tan\theta+\cot\theta$?
    choices:
      - text: $-\dfrac94$
        rationale: This gives the middle term of the square a plus sign, which makes $\sin\theta\cos\theta$ negative.
      - text: $\dfrac49$
        rationale: This is $\sin\theta\cos\theta$. The requested sum is its reciprocal.
      - text: $\dfrac98$
        rationale: This leaves the 2 out of the middle term when squaring, which gives $\sin\theta\cos\theta=\frac89$.
      - text: $\dfrac94$
        correct: true
        rationale: The sum is the reciprocal of $\sin\theta\cos\theta$, which equals $\frac49$.
    explanation: |
      1. Rewrite the goal as $\frac{\sin\theta}{\cos\theta}+\frac{\cos\theta}{\sin\theta}$. Over a common denominator, the numerator is $\sin^2\theta+\cos^2\theta=1$, so the sum is $\frac{1}{\sin\theta\cos\theta}$.
      2. To find that product, square the given equation. The same identity leaves $1-2\sin\theta\cos\theta=\frac19$.
      3. Solve to get $\sin\theta\cos\theta=\frac49$. The requested sum is its reciprocal, $\frac94$.

  - id: drill-math-trigonometric-functions-11
    conceptId: trigonometric-functions
    difficulty: 3
    stem: |
      In standard position, angle $\alpha$ ends in Quadrant IV and angle $\beta$ ends in Quadrant III. Given that $\sin\alpha=-\frac35$ and $\tan\beta=\frac{12}{5}$, what is $\cos(\alpha+\beta)$?

      Note: $\cos(\alpha+\beta)=\cos\alpha\cos\beta-\sin\alpha\sin\beta$
    choices:
      - text: $-\dfrac{56}{65}$
        correct: true
        rationale: The product of the cosines is $-\frac{20}{65}$, and the product of the sines is $\frac{36}{65}$.
      - text: $-\dfrac{16}{65}$
        rationale: This makes all four values positive, as if both angles were acute.
      - text: $\dfrac{16}{65}$
        rationale: This adds the two products instead of subtracting, which gives $\cos(\alpha-\beta)$.
      - text: $\dfrac{56}{65}$
        rationale: This takes $\sin\beta$ and $\cos\beta$ to be positive because the tangent is. In Quadrant III, both are negative.
    explanation: |
      1. Angle $\alpha$ has a 3-4-5 reference triangle. Cosine is positive in Quadrant IV, so $\cos\alpha=\frac45$.
      2. Angle $\beta$ has a 5-12-13 reference triangle. Both coordinates are negative in Quadrant III, so $\cos\beta=-\frac5{13}$ and $\sin\beta=-\frac{12}{13}$.
      3. Substitute all four values into the formula: $\frac45\left(-\frac5{13}\right)-\left(-\frac35\right)\left(-\frac{12}{13}\right)=-\frac{56}{65}$.

  - id: drill-math-trigonometric-functions-12
    conceptId: trigonometric-functions
    difficulty: 3
    stem: |
      What is the least positive value of $x$ at which the function below reaches its maximum?

      $f(x)=1-4\sin\left(2x+\dfrac{\pi}{3}\right)$
    choices:
      - text: $\dfrac{\pi}{12}$
        rationale: This makes the sine equal 1. Because the sine term is subtracted, that gives the minimum.
      - text: $\dfrac{5\pi}{12}$
        rationale: This shifts the peak at $\frac{3\pi}{4}$ left by $\frac\pi3$. Factoring out the 2 shows that the shift is only $\frac\pi6$.
      - text: $\dfrac{7\pi}{12}$
        correct: true
        rationale: The input of the sine is then $\frac{3\pi}{2}$, so $f(x)=1-4(-1)=5$.
      - text: $\dfrac{7\pi}{6}$
        rationale: This is the value of $2x$, before it is divided by 2.
    explanation: |
      1. The sine is multiplied by a negative number, so $f$ is greatest when the sine equals $-1$.
      2. As $x$ increases from 0, the input of the sine increases from $\frac\pi3$. The sine first equals $-1$ when that input reaches $\frac{3\pi}{2}$.
      3. Solve $2x+\frac\pi3=\frac{3\pi}{2}$ to get $2x=\frac{7\pi}{6}$, so $x=\frac{7\pi}{12}$.
