subject: english
passage:
  id: classic-1-english-passage-3
  title: Joseph Kekuku's Sliding Steel
  passageType: informational
  body: |
    According to one often-told story, Hawaiian [musician, Joseph Kekuku,](#q31) was a boy walking beside a railroad track on Oahu when he picked up a metal bolt and touched it to the strings of his guitar. The story may have been polished in the retelling, but there is no doubt about the [affect that the sound had on](#q32) him. He spent years learning to control it.

    Ordinarily, a guitarist presses the strings against metal ridges called [frets, which divide](#q33) the instrument's range into fixed steps. Kekuku bypassed the frets altogether. [Having laid](#q34) the guitar across his lap, he plucked with one hand and slid a piece of steel along the strings with the other. The notes [melted together, swooping and quavering like a singer's voice.](#q35)

    As a student at the Kamehameha School for Boys in Honolulu, Kekuku kept experimenting. After trying a comb and a pocketknife, he went to the school's shop and [makes](#q36) a smooth steel bar that fit his hand. He also raised the strings [to a higher level](#q37) so that the bar would not clatter against the frets. [](#q38) His classmates took up the technique and, on returning to their homes, spread [them](#q39) throughout the islands.

    [The new sound would soon travel much farther.](#q40) In 1904, Kekuku sailed for the United States mainland, where he performed and gave lessons; later, he toured Europe. Other Hawaiian players made similar journeys, and before long, mainland musicians were [dying to get in on the action.](#q41) Country bands eventually made the steel guitar so thoroughly their [own. That](#q42) many listeners now assume it was invented in Nashville.

    Kekuku died in New Jersey in 1932, just as one of the first electric guitars was reaching the market. Nicknamed the "frying pan" for [it's](#q43) round body and long neck, that instrument was designed to be played on the lap with a steel bar. Today, steel guitars can be heard in Nigerian dance bands, Indian film songs, and American gospel services. [](#q44)
questions:
  - id: classic-1-english-31
    conceptId: commas
    difficulty: 3
    anchorId: q31
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The commas mark the name as removable, but *Hawaiian musician was a boy* is not a sentence.
      - text: musician Joseph Kekuku
        correct: true
        rationale: The words *Hawaiian musician* act as a title before the name, so no commas are used.
      - text: musician, Joseph Kekuku
        rationale: This comma separates a title from the name that it belongs to.
      - text: musician Joseph Kekuku,
        rationale: This comma seems to pair with the one after *story*, but it separates the subject from *was*.
    explanation: |
      1. Commas around a name mean that the name can be lifted out. Try it: *According to one often-told story, Hawaiian musician was a boy.*
      2. The sentence breaks, so the name is essential.
      3. A description with no *a* or *the* before it works like a title, as in *Doctor Kekuku*, and takes no commas.
  - id: classic-1-english-32
    conceptId: idioms
    difficulty: 2
    anchorId: q32
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The noun that means influence is *effect*. In that sense, *affect* is a verb.
      - text: affect that the sound had to
        rationale: This confuses *affect* with *effect* and also uses the wrong preposition.
      - text: effect that the sound had on
        correct: true
        rationale: The noun is *effect*, and the expression is *have an effect on*.
      - text: effect that the sound had to
        rationale: The noun is right, but something has an effect *on* a person and not *to* a person.
    explanation: |
      1. The word follows *the*, so it is a noun. The noun that means influence or result is *effect*.
      2. The choices also differ in their last word. Put the expression in its usual order: *the sound had an effect on him*.
      3. Only one choice has both *effect* and *on*.
  - id: classic-1-english-33
    conceptId: joining-clauses
    difficulty: 2
    anchorId: q33
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: A comma and *which* attach a dependent clause that explains what frets do.
      - text: frets, these divide
        rationale: The pronoun *these* begins a second complete sentence and creates a comma splice.
      - text: frets; which divide
        rationale: A *which* clause cannot stand alone, so it cannot follow a semicolon.
      - text: frets, and dividing
        rationale: The conjunction *and* cannot join *dividing* to the main verb *presses*.
    explanation: |
      1. The sentence is complete at *frets*. What follows adds information about that noun.
      2. A clause beginning with *which* is dependent, so a comma is the right way to attach it.
      3. Words such as *these* and *they* look similar to *which*, but they start a new sentence and would need a period or semicolon.
  - id: classic-1-english-34
    conceptId: idioms
    difficulty: 3
    anchorId: q34
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The verb *lay* means to put something down, and its form after *having* is *laid*.
      - text: Having lain
        rationale: This is a form of *lie*, to recline, which cannot take an object such as *the guitar*.
      - text: Having lay
        rationale: The word *having* needs a past participle, and *lay* is not one.
      - text: Lying
        rationale: This is also a form of *lie*. A person cannot *lie* a guitar anywhere.
    explanation: |
      1. Look for an object. Kekuku puts *the guitar* somewhere, so the verb is *lay* (to place) and not *lie* (to recline).
      2. Recall the forms: *lay, laid, have laid* and *lie, lay, have lain*.
      3. After *Having*, use the third form, *laid*. As a check, *Having placed the guitar* makes sense.
  - id: classic-1-english-35
    conceptId: stated-goal
    difficulty: 1
    anchorId: q35
    stem: Which choice gives the most vivid description of how Kekuku's playing sounded?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The verbs and the comparison with a voice let the reader imagine the sound.
      - text: were quite unlike those that other guitarists of the day produced.
        rationale: This says that the sound was different without saying what it was like.
      - text: depended on exactly where the gleaming steel touched the strings.
        rationale: The detail is visual and mechanical. It does not describe a sound.
      - text: astonished and delighted the people who heard them.
        rationale: This gives the listeners' reaction instead of describing what they heard.
    explanation: |
      1. The goal has two parts: the wording must be *vivid*, and it must tell how the playing *sounded*.
      2. For each choice, ask whether you could imitate the sound after reading it.
      3. Only *melted together, swooping and quavering like a singer's voice* passes that test. The others talk around the sound.
  - id: classic-1-english-36
    conceptId: verb-tense
    difficulty: 1
    anchorId: q36
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The present tense does not match *went* in the same sentence.
      - text: has made
        rationale: The present perfect links the action to the present, but it ended in Kekuku's school days.
      - text: made
        correct: true
        rationale: The simple past matches *went* and the rest of the paragraph.
      - text: will make
        rationale: The making came after the trip to the shop, but both are in the past.
    explanation: |
      1. The subject *he* has two verbs joined by *and*: *went* and the underlined verb.
      2. They describe two steps of one past event, and the nearby verbs *kept* and *raised* are in the past as well.
      3. Nothing signals a change of time, so use the simple past, *made*.
  - id: classic-1-english-37
    conceptId: concision
    difficulty: 1
    anchorId: q37
    stem: Which choice is least redundant in context?
    choices:
      - text: NO CHANGE
        rationale: Anything that is raised goes to a higher level.
      - text: by elevating them
        rationale: The word *elevating* is a synonym of *raising* and does not tell how it was done.
      - text: above their former height
        rationale: This sounds like a detail, but it only restates *raised*.
      - text: DELETE the underlined portion.
        correct: true
        rationale: The verb *raised* carries the whole meaning.
    explanation: |
      1. Look just outside the underline for a word with the same meaning. *Raised* already means moved higher.
      2. Read the sentence without the phrase: *He also raised the strings so that the bar would not clatter against the frets.*
      3. It is complete and loses nothing, so delete the phrase.
  - id: classic-1-english-38
    conceptId: adding-deleting
    difficulty: 2
    anchorId: q38
    stem: 'If the writer were to delete the words "so that the bar would not clatter against the frets" from the preceding sentence, the paragraph would primarily lose:'
    choices:
      - text: a description of the method Kekuku used to alter the strings.
        rationale: The words tell why he raised the strings, not how he did it.
      - text: an indication of the problem that one of Kekuku's changes solved.
        correct: true
        rationale: Without these words, the reader would not know what raising the strings was for.
      - text: an explanation of why Kekuku gave up on the comb and the pocketknife.
        rationale: The clatter is a problem with the bar. The essay never says what was wrong with the earlier tools.
      - text: a suggestion that Kekuku had made the steel bar carelessly.
        rationale: The bar is called smooth and well fitted. The clatter came from the height of the strings.
    explanation: |
      1. Read the sentence without the words. It now says only that Kekuku raised the strings.
      2. Ask what question a reader would be left with: why did he do that?
      3. *So that* introduces a purpose. Here the purpose is to prevent clattering, so the words identify the problem that the change solved.
  - id: classic-1-english-39
    conceptId: pronouns
    difficulty: 2
    anchorId: q39
    stem: Which choice makes the sentence clearest and most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The plural *them* points to *homes* or *classmates*, but what was spread is the technique.
      - text: it
        correct: true
        rationale: The singular pronoun agrees with *the technique*.
      - text: these
        rationale: This is also plural, so it cannot stand for *the technique*.
      - text: one
        rationale: This is singular, but it means any technique and not the particular one just mentioned.
    explanation: |
      1. Ask what the classmates spread throughout the islands. It was *the technique*.
      2. Ignore the plural *homes*, which is closer to the pronoun but sits inside an interrupting phrase.
      3. One specific thing takes the pronoun *it*: they *took up the technique and spread it*.
  - id: classic-1-english-40
    conceptId: transitions
    difficulty: 2
    anchorId: q40
    stem: Which choice provides the most effective transition from the preceding paragraph to this one?
    choices:
      - text: NO CHANGE
        correct: true
        rationale: The word *farther* builds on the spread through the islands and leads into the mainland and Europe.
      - text: The school offered training in several trades.
        rationale: This looks back to the school and does nothing to introduce Kekuku's travels.
      - text: Guitars had reached Hawaii decades earlier.
        rationale: This moves backward in time and describes an arrival, while the paragraph describes a departure.
      - text: Country music has drawn on many different traditions.
        rationale: This anticipates the paragraph's last sentence but connects with neither sentence beside it.
    explanation: |
      1. Read the end of the previous paragraph: the technique spreads *throughout the islands*.
      2. Read what follows the underline: Kekuku takes it to the mainland and to Europe.
      3. A transition should touch both ideas. *Travel much farther* recalls the first journey and announces the longer ones.
  - id: classic-1-english-41
    conceptId: style-tone
    difficulty: 1
    anchorId: q41
    stem: Which choice most effectively maintains the essay's tone?
    choices:
      - text: NO CHANGE
        rationale: Both *dying to* and *get in on the action* are too casual for this essay.
      - text: going nuts over the whole thing.
        rationale: This is slang, and *the whole thing* is vague.
      - text: desirous of emulating said methodology.
        rationale: This reads like a legal document and is much stiffer than the essay.
      - text: eager to learn the style.
        correct: true
        rationale: The wording is clear and moderately formal, like the rest of the essay.
    explanation: |
      1. The essay is an informative biography in standard, unshowy language, such as *he performed and gave lessons*.
      2. Slang falls below that level, and inflated wording rises above it. The most formal choice is not automatically the best.
      3. *Eager to learn the style* could sit in any paragraph of the essay without drawing attention.
  - id: classic-1-english-42
    conceptId: fragments-run-ons
    difficulty: 3
    anchorId: q42
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: The period strands the *That* clause as a fragment and leaves *so thoroughly* unfinished.
      - text: own that
        correct: true
        rationale: The *that* clause completes *so thoroughly*, and no punctuation comes between them.
      - text: own, which
        rationale: The clause already has the subject *it*, so *which* has no role, and *so thoroughly* is never completed.
      - text: own; that
        rationale: A semicolon needs a complete sentence after it, just as a period does.
    explanation: |
      1. Test the second word group. *That many listeners now assume it was invented in Nashville* cannot stand alone.
      2. Look back for what it depends on. *So thoroughly* sets up a result that must begin with *that*.
      3. No punctuation divides this pattern, however long it runs. Compare *so loud that we left*.
  - id: classic-1-english-43
    conceptId: apostrophes
    difficulty: 1
    anchorId: q43
    stem: Which choice makes the sentence most grammatically acceptable?
    choices:
      - text: NO CHANGE
        rationale: This contraction means *it is*, and *for it is round body* makes no sense.
      - text: its
        correct: true
        rationale: The possessive *its* refers to *that instrument* and has no apostrophe.
      - text: its'
        rationale: This form does not exist in standard English.
      - text: their
        rationale: The plural matches *guitars* in the previous sentence, but the owner here is *that instrument*.
    explanation: |
      1. Ask whose round body is meant. The answer comes after the comma: *that instrument*, which is singular.
      2. The singular possessive pronoun is *its*. Like *his* and *hers*, it has no apostrophe.
      3. Use *it's* only where *it is* or *it has* would fit.
  - id: classic-1-english-44
    conceptId: introductions-conclusions
    difficulty: 2
    anchorId: q44
    stem: The writer wants to add a final sentence that follows from the preceding sentence and recalls the essay's opening. Which choice best accomplishes that goal?
    choices:
      - text: Each of these traditions has adapted the instrument to suit its own needs.
        rationale: This follows from the preceding sentence but recalls nothing from the opening.
      - text: Few of the railroad tracks that once crossed Oahu are still in use.
        rationale: This recalls the opening's setting but has no link to the music just described.
      - text: Some modern versions even have pedals that change the pitch of the strings.
        rationale: This introduces a new detail instead of returning to the opening.
      - text: If the old story is true, one stray bolt has echoed around the world.
        correct: true
        rationale: The bolt recalls the opening story, and *around the world* sums up the preceding sentence.
    explanation: |
      1. Reread the opening: a boy picks up a bolt, in a story that may have been polished.
      2. Reread the preceding sentence: steel guitars are now played on several continents.
      3. The question sets two requirements, so reject choices that meet only one. A *stray bolt* that has *echoed around the world* meets both.
  - id: classic-1-english-45
    conceptId: essay-purpose
    difficulty: 3
    stem: Suppose the writer's primary purpose had been to trace the development and spread of a musical innovation. Would the essay as a whole accomplish that purpose?
    choices:
      - text: Yes, because it explains how Kekuku designed an electric guitar that was later sold in many countries.
        rationale: The essay mentions an early electric guitar but never says that Kekuku designed it.
      - text: Yes, because it tells how Kekuku refined a way of playing that other musicians then adopted.
        correct: true
        rationale: The first three paragraphs cover the development, and the rest follow the technique abroad.
      - text: No, because it surveys the main events of Kekuku's life instead of following any one achievement.
        rationale: The essay runs from boyhood to death, but nearly every detail concerns the steel guitar.
      - text: No, because it concludes that too little is known about the steel guitar to say who developed it.
        rationale: The writer doubts only the details of the bolt story and not Kekuku's role.
    explanation: |
      1. Split the purpose into its parts: an innovation, its development and its spread.
      2. Find each one. The innovation is playing with a steel bar. Paragraphs 2 and 3 show Kekuku improving it, and Paragraphs 4 and 5 follow it around the world.
      3. The answer is yes. Check the reason word by word: Kekuku created a technique, and the essay does not credit him with the electric guitar.
