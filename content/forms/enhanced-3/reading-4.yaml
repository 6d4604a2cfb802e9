subject: reading
passage:
  id: enhanced-3-reading-passage-4
  title: What the Shrike Collected
  passageType: natural-science
  body: |
    > *Shrikes and their food storing are real. The study described here and its results are hypothetical.*

    The loggerhead shrike is a gray songbird, a little smaller than a robin, that lives like a hawk. It has a hooked bill and takes grasshoppers, lizards, and mice. Lacking a hawk's powerful feet, it wedges its catch in a forked twig or spikes it on a thorn or a barbed-wire fence, and it often leaves the item hanging there. For this it has been called the butcherbird and accused of killing for amusement. The charge is simply false, and it is tiresome to find it still repeated. A shrike with a row of grasshoppers is no more depraved than a person with a refrigerator. Biologists call the collections larders.

    To one group of grassland ecologists, the larders looked like something else as well: free samples. The group had been hired to judge whether former cropland, replanted with native grasses, was recovering its small animals. The standard method is to bury hundreds of cups level with the soil and identify whatever falls in. Information obtained that way is [dear](#q30); a single field can consume a technician's whole summer and most of a small budget. Yet on many of the same fields, an expert collector was already at work from dawn to dusk and was pinning its specimens up in plain view.

    Following the birds by telescope proved slow, and an appeal to rural mail carriers produced just three reports. Most of the two hundred larders in the study were found by trudging beside one fence after another, checking the wire and the thorny shrubs that grow up along it. The researchers soon learned to look for two larders in each territory, the male's and the female's, usually at opposite ends. They spent most of a week searching for the second one near a grain elevator before they saw both birds of that pair arrive, minutes apart, at the same hawthorn, and realized that they could stop.

    Larders had to be read with care. Thorns held the mice and lizards, which might hang for a week in the shelter of the leaves. Wire held mostly crickets and beetles, which were generally reclaimed within a day. [The researchers think that shrikes are not born with this system but arrive at it gradually, each bird learning from one loss after another that a big prize left in the open will be stolen by crows.](#q34) Whatever its origin, the pattern meant that a surveyor who checked only the wire would miss half the story.

    With both kinds of storage counted, the team compared larders with the catch from buried cups in twelve fields. [The fields that the cups showed to be poorest in animal life, oddly enough, had the fullest larders.](#q32)

    The explanation emerged when the researchers stopped counting items and began counting kinds. A poor field is typically overrun by one or two species of grasshopper, which appear all at once and then vanish. A shrike living there stores them by the dozen while it can. In a healthy field, something is always in season, so there is less reason to hoard, and the larder is small but various: a cricket, a skink, three different beetles. The number of species in a field's larders turned out to track the number in its cups closely. A survey that had taken a summer could be approximated in about four mornings.

    Not everyone is pleased. One ornithologist who reviewed the work grants that three seasons of data are ample and that prey swallowed on the spot, which never reaches a larder, probably would not alter the rankings. Her concern is for the collectors. Loggerhead shrikes have declined across much of their range, and larders are often close to nests. Each inspection, she points out, drove the adults off for as long as half an hour, leaving eggs uncovered. The team has since begun photographing larders from the road with a long lens.

    The method has other limits. It is useless where there are no shrikes, and it says nothing about creatures too small or too well hidden to interest one. But every sampling device has its blind spots; a buried cup seldom catches anything that can fly out of it. The land managers who commissioned the study did not need a complete list of inhabitants. They needed to know which of their fields were coming back to life and which required more help, and it appears that the answer has been hanging on their fences all along.
questions:
  - id: enhanced-3-reading-28
    conceptId: main-idea
    difficulty: 2
    stem: 'The main purpose of the passage is to explain how a bird''s habit:'
    choices:
      - text: serves different ends in different seasons.
        rationale: The passage gives the larders only one function for the bird, storing food.
      - text: develops over the course of the bird's life.
        rationale: Learning is proposed in one sentence of paragraph 4 and is not the subject of the whole passage.
      - text: affects the other species that live nearby.
        rationale: The larders reveal which species are present, but the passage does not examine the shrike's effect on them.
      - text: can be used to assess the bird's surroundings.
        correct: true
        rationale: Ecologists use the variety in shrikes' larders to judge whether fields are recovering.
    explanation: |
      1. Paragraph 2 sets the goal. Ecologists must judge whether replanted land is "recovering its small animals," and they see larders as "free samples."
      2. The middle paragraphs show how the team found the larders and learned to interpret them.
      3. The conclusion returns to the goal of learning which fields "were coming back to life."
  - id: enhanced-3-reading-29
    conceptId: stated-details
    difficulty: 1
    stem: 'According to the passage, the researchers located most of the larders by:'
    choices:
      - text: following birds with a telescope.
        rationale: They tried this, but it "proved slow."
      - text: walking along fence lines.
        correct: true
        rationale: Most were found "by trudging beside one fence after another."
      - text: taking photographs from roads.
        rationale: The team adopted photography later, as a gentler way to inspect larders.
      - text: asking local mail carriers.
        rationale: This appeal "produced just three reports."
    explanation: |
      1. Paragraph 3 describes the search and begins with two methods that worked poorly.
      2. The question's word *most* leads to the next sentence: "Most of the two hundred larders in the study were found by trudging beside one fence after another."
      3. To trudge is to walk.
  - id: enhanced-3-reading-30
    conceptId: words-in-context
    difficulty: 1
    anchorId: q30
    stem: 'As it is used in paragraph 2, the word *dear* most nearly means:'
    choices:
      - text: beloved.
        rationale: This is the most common meaning, but the sentence describes a drawback of the method.
      - text: costly.
        correct: true
        rationale: The method uses up a summer of work and most of a budget.
      - text: heartfelt.
        rationale: This is the meaning in *a dear wish*, but information from traps is not a feeling.
      - text: charming.
        rationale: This is the meaning in *a dear little house*, which does not fit a complaint about time and money.
    explanation: |
      1. The clause after the semicolon explains the word. One field "can consume a technician's whole summer and most of a small budget."
      2. The paragraph also offers an opposite, since the larders are "free samples."
      3. Something that takes much time and money is *costly*.
  - id: enhanced-3-reading-31
    conceptId: sequence-cause
    difficulty: 2
    stem: 'The passage indicates that, compared with items stored on thorns, items stored on wire were generally:'
    choices:
      - text: larger and retrieved sooner.
        rationale: They were retrieved sooner, but the big prey, mice and lizards, went on thorns.
      - text: larger and retrieved later.
        rationale: This reverses the comparison and describes the items on thorns.
      - text: smaller and retrieved sooner.
        correct: true
        rationale: Wire held insects for about a day, while thorns held mice and lizards for up to a week.
      - text: smaller and retrieved later.
        rationale: They were smaller, but it was the items on thorns that "might hang for a week."
    explanation: |
      1. Paragraph 4 describes both kinds of storage. Thorns held "mice and lizards, which might hang for a week."
      2. Wire held "crickets and beetles, which were generally reclaimed within a day."
      3. Insects are smaller than mice and lizards, and a day is sooner than a week.
  - id: enhanced-3-reading-32
    conceptId: structure-function
    difficulty: 2
    anchorId: q32
    stem: 'The highlighted sentence mainly serves to:'
    choices:
      - text: reveal a flaw in an established method.
        rationale: The surprise does not show that the cups were wrong. The team goes on using them as its standard.
      - text: give an example of the preceding claim.
        rationale: The preceding discussion concerns thorns and wire, while this sentence reports a new and unexpected result.
      - text: introduce a point that a critic later attacks.
        rationale: The critic in paragraph 7 accepts the findings and objects only to how they were gathered.
      - text: raise a puzzle that the next paragraph solves.
        correct: true
        rationale: Full larders in poor fields seem odd until paragraph 6 explains why shrikes hoard there.
    explanation: |
      1. The words "oddly enough" flag a result that runs against expectation. Poor fields should not have the fullest larders.
      2. Paragraph 6 begins, "The explanation emerged," and shows that shrikes in poor fields hoard a few briefly abundant species.
      3. The sentence therefore poses the problem that leads to the team's main discovery.
  - id: enhanced-3-reading-33
    conceptId: inference
    difficulty: 3
    stem: 'It can reasonably be inferred that the two shrikes near the grain elevator were unusual in that they:'
    choices:
      - text: hunted side by side.
        rationale: They arrived "minutes apart," so nothing suggests that they hunted together.
      - text: had an oversized territory.
        rationale: The search was long because there was no second larder to find and not because the area was large.
      - text: kept one larder well hidden.
        rationale: This would explain the week of searching, but not why the researchers "could stop" without finding anything more.
      - text: stored their food together.
        correct: true
        rationale: Most pairs kept two larders, but both of these birds used the same hawthorn.
    explanation: |
      1. Establish what is normal. Paragraph 3 says that each territory has "two larders," one for each bird.
      2. Near the elevator, the team could not find "the second one" and then saw both birds come to "the same hawthorn."
      3. The researchers "could stop" because no second larder existed. This pair shared one.
  - id: enhanced-3-reading-34
    conceptId: claims-evidence
    difficulty: 3
    anchorId: q34
    stem: Which of the following findings about the pattern described in paragraph 4, if true, would most strengthen the highlighted explanation?
    choices:
      - text: It is strongest in the fields with the fewest crows.
        rationale: If theft by crows teaches the pattern, it should be weakest where crows are scarce.
      - text: It is strongest among the oldest shrikes.
        correct: true
        rationale: Older birds have had the most losses to learn from, as gradual learning requires.
      - text: It appears in shrikes raised alone in captivity.
        rationale: Birds that had never been robbed could not have learned from losses, so this would suggest that the pattern is inborn.
      - text: It appears in male and female shrikes alike.
        rationale: This would be expected whether the pattern was learned or inborn, so it favors neither account.
    explanation: |
      1. State the explanation. Shrikes "are not born with this system" and acquire it "gradually," through repeated losses to crows.
      2. Ask what follows if that is true but not if the habit is inborn. Birds with more experience should sort their prey more consistently.
      3. Age is a measure of experience, so a pattern that strengthens with age supports learning.
  - id: enhanced-3-reading-35
    conceptId: claims-evidence
    difficulty: 2
    stem: 'The ornithologist mentioned in the passage faults the researchers mainly for:'
    choices:
      - text: generalizing from too few seasons.
        rationale: She grants that "three seasons of data are ample."
      - text: demanding too much of their assistants.
        rationale: This takes "the collectors" to be people. As in paragraph 2, the collectors are the shrikes.
      - text: disturbing the birds that they studied.
        correct: true
        rationale: She points out that each inspection drove the adults away from their eggs.
      - text: overlooking items that were eaten at once.
        rationale: She grants that such prey "probably would not alter the rankings."
    explanation: |
      1. In paragraph 7, separate what the ornithologist "grants" from what she objects to. She accepts the amount of data and the omission of prey that is never stored.
      2. Her objection begins at "Her concern."
      3. Each inspection "drove the adults off," leaving the eggs of a declining species uncovered.
  - id: enhanced-3-reading-36
    conceptId: purpose-tone
    difficulty: 2
    stem: 'The author''s attitude toward the shrike''s popular reputation is best described as:'
    choices:
      - text: impatient, because it rests on an error.
        correct: true
        rationale: The author calls the accusation "simply false" and its repetition "tiresome."
      - text: tolerant, because it contains some truth.
        rationale: The bird does hang up its prey, but the author allows no truth to the charge that it kills for fun.
      - text: concerned, because it has done the bird harm.
        rationale: Shrikes have declined, but the passage never blames their reputation for the decline.
      - text: puzzled, because similar birds have escaped it.
        rationale: Hawks are mentioned to explain the shrike's way of life and not to compare reputations.
    explanation: |
      1. The reputation appears in paragraph 1, where the shrike is "accused of killing for amusement."
      2. The next sentence gives both the author's reason, "The charge is simply false," and the author's feeling, "it is tiresome to find it still repeated."
      3. Someone who is tired of hearing a falsehood is impatient with it.
