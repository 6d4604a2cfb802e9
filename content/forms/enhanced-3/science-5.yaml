subject: science
passage:
  id: enhanced-3-science-passage-5
  title: Broods Without Sons
  passageType: conflicting-viewpoints
  body: |
    *The species and findings in this passage are hypothetical.*

    In a certain species of fly, females have 2 X chromosomes, and males have 1 X chromosome and 1 Y chromosome. When 2 ordinary flies mate, nearly all the eggs hatch, and about half of the *brood* (the offspring) are male.

    Biologists discovered that a few mated pairs produce the usual number of eggs but have broods that are entirely female. They proposed 3 hypotheses.

    ## Hypothesis 1

    The mother is infected with a bacterium that enters all her eggs. The eggs are fertilized normally, but the bacterium kills every male embryo before it hatches. Female embryos are unharmed. They grow up infected and have all-female broods of their own. The mother's choice of mate makes no difference.

    ## Hypothesis 2

    The father has a rare allele on his X chromosome. The allele destroys his Y-bearing sperm as they form, but enough X-bearing sperm remain to fertilize all the eggs. No microorganism is involved, and no embryos are harmed.

    Each daughter in the brood has 1 copy of the allele. It has no effect in females, which pass it on like any other allele. Every male that inherits it fathers only all-female broods.

    ## Hypothesis 3

    The mother is infected with a bacterium that enters all her eggs and causes them to develop without being fertilized. Although she mates, the sperm contribute no genes. No embryos are harmed. Each one is an infected genetic copy of the mother and later has all-female broods of her own. Without the bacterium, the eggs would be fertilized normally.
questions:
  - id: enhanced-3-science-24
    conceptId: comparing-viewpoints
    difficulty: 1
    stem: Both members of a pair that had an all-female brood are given a drug that kills all the bacteria in their bodies. Which of the hypotheses predict(s) that the pair's later broods will include males?
    choices:
      - text: Hypothesis 1 only
        rationale: This overlooks Hypothesis 3, in which a bacterium is also the cause, although it kills no embryos.
      - text: Hypothesis 2 only
        rationale: Hypothesis 2 is the one in which no microorganism is involved, so the drug would change nothing.
      - text: Hypotheses 1 and 3 only
        correct: true
        rationale: Both attribute all-female broods to a bacterium in the mother.
      - text: Hypotheses 2 and 3 only
        rationale: Treating the father would not remove the allele described in Hypothesis 2.
    explanation: |
      1. The drug can restore males only if a bacterium is the reason that they are missing.
      2. Hypotheses 1 and 3 each begin by saying that the mother is infected with a bacterium. Hypothesis 2 blames an allele and says that no microorganism is involved.

  - id: enhanced-3-science-25
    conceptId: new-evidence
    difficulty: 2
    stem: The biologists followed the eggs of 2 pairs of flies, as shown in the table. These results are consistent with which of the hypotheses?
    figure:
      type: table
      rows:
        - [Pair, Eggs laid, Females hatched, Males hatched]
        - [1, 160, 78, 77]
        - [2, 164, 80, 0]
    choices:
      - text: Hypothesis 1 only
        correct: true
        rationale: About half of the eggs in the all-female brood failed to hatch, as expected if male embryos die.
      - text: Hypothesis 3 only
        rationale: Hypothesis 3 says that no embryos are harmed, so nearly all 164 eggs should have produced females.
      - text: Hypotheses 1 and 2 only
        rationale: In Hypothesis 2, sperm are destroyed, but every egg is still fertilized and should hatch.
      - text: Hypotheses 2 and 3 only
        rationale: The 2 pairs had similar numbers of daughters, but these hypotheses predict twice as many for Pair 2.
    explanation: |
      1. Pair 2 had the all-female brood. Only 80 of its 164 eggs hatched, or about half.
      2. Hypothesis 1 says that the male embryos, about half of the total, die before hatching. That fits.
      3. Hypotheses 2 and 3 say that every egg becomes an unharmed female embryo, so they predict about 160 daughters.

  - id: enhanced-3-science-26
    conceptId: comparing-viewpoints
    difficulty: 3
    stem: A female from an all-female brood mates with an ordinary male and has 120 offspring. According to Hypothesis 2, about how many of these offspring would have all-female broods if they were mated with ordinary flies?
    choices:
      - text: '0'
        rationale: The allele has no effect in the mother, but she still passes it to some of her sons.
      - text: '15'
        rationale: This gives the allele to one-fourth of the sons, as if they needed a copy from each parent.
      - text: '30'
        correct: true
        rationale: About 60 offspring are male, and half of them inherit the X chromosome that has the allele.
      - text: '60'
        rationale: This counts every offspring that inherits the allele, but the allele has no effect in the daughters.
    explanation: |
      1. By Hypothesis 2, the female has the allele on 1 of her 2 X chromosomes, and it does not affect her brood. About 60 of her offspring are sons.
      2. Recall that a son receives his X chromosome from his mother and is equally likely to receive either one. About 30 sons get the allele.
      3. Only males with the allele have all-female broods.

  - id: enhanced-3-science-27
    conceptId: new-evidence
    difficulty: 3
    stem: In this species, dark wings are dominant to pale wings. Suppose that a pale-winged female mated with a dark-winged male and had an all-female brood in which every fly had dark wings. This result would be consistent with which hypotheses?
    choices:
      - text: Hypotheses 1 and 2 only
        correct: true
        rationale: The daughters must have received the dominant allele from their father, which both hypotheses allow.
      - text: Hypotheses 1 and 3 only
        rationale: These hypotheses share a bacterium, but Hypothesis 3 predicts pale-winged copies of the mother.
      - text: Hypotheses 2 and 3 only
        rationale: This takes Hypothesis 1 to deny the father any genetic role. It is Hypothesis 3 that does so.
      - text: Hypotheses 1, 2, and 3
        rationale: The mother mates in all 3 hypotheses, but in Hypothesis 3 the sperm contribute no genes.
    explanation: |
      1. Recall that a female with a recessive trait has no copy of the dominant allele. The daughters' dark wings must have come from their father.
      2. In Hypotheses 1 and 2, the eggs are fertilized, so daughters receive their father's alleles.
      3. In Hypothesis 3, daughters are genetic copies of their mother and would all have pale wings.

  - id: enhanced-3-science-28
    conceptId: comparing-viewpoints
    difficulty: 1
    stem: 'According to Hypothesis 3, some broods have no males because:'
    choices:
      - text: the eggs develop without fertilization.
        correct: true
        rationale: Hypothesis 3 says that unfertilized eggs develop into copies of the mother.
      - text: the male embryos die before hatching.
        rationale: This is the cause proposed in Hypothesis 1. Hypothesis 3 says that no embryos are harmed.
      - text: the Y-bearing sperm are destroyed early.
        rationale: This is the cause proposed in Hypothesis 2.
      - text: the male embryos develop into females.
        rationale: In Hypothesis 3, every embryo is a genetic copy of the mother, so none is ever male.
    explanation: |
      1. Hypothesis 3 begins in the same way as Hypothesis 1, so read on to see what the bacterium does.
      2. It causes the eggs to develop without being fertilized. Each offspring is then a genetic copy of its mother and so is female.

  - id: enhanced-3-science-29
    conceptId: new-evidence
    difficulty: 2
    stem: 'A pair that had an all-female brood was separated, and each fly was mated with an ordinary fly. The original male then had another all-female brood, while the original female had offspring of both sexes. These results support:'
    choices:
      - text: Hypothesis 1 and weaken Hypothesis 2.
        rationale: This would be true if the all-female broods had followed the female instead of the male.
      - text: Hypothesis 1 and weaken Hypothesis 3.
        rationale: Both hypotheses place the cause in the mother, so the results weaken both.
      - text: Hypothesis 2 and weaken Hypothesis 3.
        correct: true
        rationale: The trait followed the father, as Hypothesis 2 predicts, and not the mother.
      - text: Hypothesis 3 and weaken Hypothesis 1.
        rationale: Hypothesis 3 predicts that the original female would have only daughters with any mate.
    explanation: |
      1. Changing partners shows which parent carries the cause. Here, the all-female broods followed the male.
      2. Hypothesis 2 places the cause in the father, so it is supported. Hypotheses 1 and 3 place the cause in the mother, so both are weakened.
