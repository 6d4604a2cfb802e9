subject: english
passage:
  id: drill-english-adding-deleting-1
  title: The Road That Goes Nowhere
  passageType: informational
  body: |
    On a long mountain descent, the brakes of a loaded truck can grow so hot that they stop working. The driver is then steering as much as forty tons with no way to slow down. [](#q1) For this emergency, highway engineers build runaway truck ramps.

    A typical ramp branches off the highway and ends in a long bed of loose gravel. The truck's wheels sink into the stones, which drag the vehicle to a halt within seconds. [The gravel stops the truck quickly.](#q2) Many ramps also slope uphill so that gravity can help.

    Not just any gravel will do. Jagged pieces lock together into a firm surface, so engineers prefer stones that are [smooth, round, and about the size of marbles.](#q3) These roll aside under a tire instead of supporting it.

    A ramp needs attention after every use. A truck that plows into the bed leaves two deep ruts behind it. [](#q4) Only then is the ramp ready for the next driver who needs it.
questions:
  - id: drill-english-adding-deleting-1-01
    conceptId: adding-deleting
    difficulty: 1
    anchorId: q1
    stem: |
      At this point, the writer is considering adding the following true sentence:

      > Many long-haul trucks have a bed behind the driver's seat.

      Should the writer make this addition?
    choices:
      - text: Yes, because it helps explain why trucks are so heavy.
        rationale: The weight comes from the load, and the sentence says nothing about weight.
      - text: Yes, because it describes a feature that protects drivers when brakes fail.
        rationale: A place to sleep is no help in stopping a truck.
      - text: No, because it distracts from the paragraph's focus on brake failure.
        correct: true
        rationale: Sleeping arrangements have nothing to do with the emergency being described.
      - text: No, because it repeats a detail given earlier in the paragraph.
        rationale: The verdict is right, but the detail is new. Its fault is that it is irrelevant.
    explanation: |
      1. Sum up the paragraph: trucks can lose their brakes, so engineers build ramps.
      2. Ask whether the new sentence helps make that point. It is about trucks, but not about brakes or ramps.
      3. It would also separate *this emergency* from the emergency itself. Leave it out because it strays from the focus.
  - id: drill-english-adding-deleting-1-02
    conceptId: adding-deleting
    difficulty: 1
    anchorId: q2
    stem: The writer is considering deleting the underlined sentence. Should the sentence be kept or deleted?
    choices:
      - text: Kept, because it is the first mention of what a ramp is made of.
        rationale: Gravel is introduced two sentences earlier.
      - text: Kept, because it explains why many ramps slope uphill.
        rationale: The next sentence gives that reason, which is gravity.
      - text: Deleted, because it is unrelated to how the ramps work.
        rationale: The sentence is on the topic. Its fault is that it says nothing new.
      - text: Deleted, because it repeats the point of the preceding sentence.
        correct: true
        rationale: The reader has just learned that the stones halt the truck within seconds.
    explanation: |
      1. Read the paragraph without the sentence and see whether any information disappears.
      2. The previous sentence says that the stones *drag the vehicle to a halt within seconds*. *Stops the truck quickly* is the same fact in vaguer words.
      3. A sentence can be on the topic and still deserve deletion if it only repeats.
  - id: drill-english-adding-deleting-1-03
    conceptId: adding-deleting
    difficulty: 1
    anchorId: q3
    stem: 'If the writer were to delete the underlined words and end the sentence with "more suitable," the paragraph would primarily lose:'
    choices:
      - text: an explanation of where the stones come from.
        rationale: The words describe the stones but never give their source.
      - text: a warning about the damage that stones can do to tires.
        rationale: Tires appear in the next sentence, and no damage is mentioned.
      - text: a specific description of the stones that work best.
        correct: true
        rationale: The words give the texture, shape and size of the preferred stones.
      - text: a comparison of the costs of two kinds of stone.
        rationale: Two kinds are contrasted, but by shape and not by price.
    explanation: |
      1. Look only at the words that would go: *smooth, round, and about the size of marbles*.
      2. Say what they do before you read the choices. They tell you what the right kind of gravel looks like.
      3. Match that job to a choice. The words say nothing about source, damage or cost.
  - id: drill-english-adding-deleting-1-04
    conceptId: adding-deleting
    difficulty: 2
    anchorId: q4
    stem: |
      At this point, the writer is considering adding the following true sentence:

      > Once the vehicle has been towed out, a crew must loosen and level the gravel.

      Should the writer make this addition?
    choices:
      - text: Yes, because it supplies the step to which the next sentence refers.
        correct: true
        rationale: The words *Only then* need an action that makes the ramp ready again.
      - text: Yes, because it explains how a tow truck avoids sinking into the gravel.
        rationale: The verdict is right, but the sentence only mentions towing and does not say how it is done.
      - text: No, because it shifts the paragraph's focus from drivers to road crews.
        rationale: The paragraph's first sentence shows that its focus is already the upkeep of the ramp.
      - text: No, because the essay has already said that the gravel is loose.
        rationale: The essay has not said that the gravel must be loosened again after each use.
    explanation: |
      1. Read the paragraph without the addition. A truck leaves deep ruts, and *only then is the ramp ready*. That makes the ruts sound like the repair.
      2. A step is missing, and the new sentence provides it, so the answer is yes.
      3. Check the reasons. The sentence gives *only then* something to refer to, but it explains nothing about tow trucks.
