subject: english
passage:
  id: drill-english-essay-purpose-5
  title: Eighteen Inches
  passageType: informational
  body: |
    The pronghorn, the fastest land animal in North America, can run at more than fifty miles an hour. Yet a waist-high fence can stop it. Having evolved on open plains, where there was little to leap over, pronghorn seldom jump. They prefer to crawl beneath an obstacle.

    That habit became costly once the West was strung with barbed wire. A low bottom strand scrapes the hair from an animal's back, exposing the skin to frostbite. Where the wire is lower still, a migrating herd may walk for miles in search of a gap, spending energy that it needs for winter.

    Removing the fences is rarely practical, since ranchers depend on them to hold cattle. Cattle, however, do not crawl. If the bottom strand is replaced with smooth wire and set about eighteen inches above the ground, pronghorn slip under it while cows stay put. Ranchers and volunteers in Montana, Wyoming, and Alberta have now refitted hundreds of miles of fence in this way.

    Far more remains untouched. Still, cameras at the altered crossings show pronghorn pausing, dipping their heads, and continuing on their way.
questions:
  - id: drill-english-essay-purpose-5-01
    conceptId: essay-purpose
    difficulty: 3
    stem: Suppose the writer's primary purpose had been to show how knowledge of animal behavior can help reconcile competing needs. Would this essay accomplish that purpose?
    choices:
      - text: Yes, because it explains how a difference between two species allows one fence to suit both wildlife and ranchers.
        correct: true
        rationale: Pronghorn crawl and cattle do not, so a raised wire lets herds migrate while holding livestock.
      - text: Yes, because it explains how pronghorn have changed their behavior in order to live alongside cattle.
        rationale: The pronghorn behave as they always have. It is the fences that have changed.
      - text: No, because it concerns the design of fences and not the behavior of animals.
        rationale: The design is based entirely on how the two animals behave.
      - text: No, because it admits that most fences have not yet been altered.
        rationale: The essay does admit this, but a solution can be shown to work before it is used everywhere.
    explanation: |
      1. Translate the abstract purpose into the essay's terms. The *behavior* is crawling. The *competing needs* are the pronghorn's need to travel and the ranchers' need to hold cattle.
      2. The raised wire meets both needs, so the answer is yes.
      3. A true statement, such as the one about unaltered fences, is wrong if it does not bear on the purpose.
  - id: drill-english-essay-purpose-5-02
    conceptId: essay-purpose
    difficulty: 3
    stem: Suppose the writer's purpose in Paragraph 1 had been to explain how the pronghorn came to be so fast. Would the paragraph accomplish that purpose?
    choices:
      - text: Yes, because it attributes the animal's speed to its having evolved on open plains.
        rationale: The open plains are offered to explain why pronghorn seldom jump and not why they are fast.
      - text: Yes, because it indicates that the animal gained speed by giving up the ability to jump.
        rationale: The paragraph describes no such trade, and *seldom* does not mean that the animal is unable.
      - text: No, because it cites the animal's speed only to make a limitation seem surprising.
        correct: true
        rationale: The speed sets up *Yet a waist-high fence can stop it*, and the rest explains that limitation.
      - text: No, because it describes the animal as it is today without referring to its origins.
        rationale: The verdict is right, but the paragraph does refer to where the pronghorn evolved.
    explanation: |
      1. The paragraph mentions both speed and evolution, so check whether it connects them.
      2. *Having evolved on open plains* is attached to *seldom jump*. The speed is stated and never explained, so the answer is no.
      3. Ask why the speed is there at all. *Yet* shows that it sets up a contrast with the animal's helplessness at a fence.
