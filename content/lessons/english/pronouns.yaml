conceptId: pronouns
body: |
  ## The rule

  When a pronoun is underlined, **find the noun it stands for**. Then make three checks.

  - **Number:** One thing is *it*, and several are *they*. A company or a team acting as a unit is *it*.
  - **Clarity:** If the pronoun could mean two different things, or nothing in the passage, pick the choice that names the noun.
  - **Case:** Subjects are *I, he, she, we, they* and *who*. Objects are *me, him, her, us, them* and *whom*.

  To test case, drop the other person: *gave my friend and I* becomes *gave I*, which you can hear is wrong. Use *who* where *he* would fit and *whom* where *him* would.

  ## Worked example

  > The theater company mailed [their schedule to my sister and I](#) as soon as the dates were set.

  Which choice makes the sentence most grammatically acceptable?

  - NO CHANGE
  - their schedule to my sister and myself
  - its schedule to my sister and me
  - its schedule to my sister and I

  1. Find the noun. The schedule belongs to the *company*. It has many members, but it is one organization, so use *its*.
  2. Drop the other person. You would say *mailed its schedule to me*, never *to I*. *Myself* would work only if I had done the mailing.
  3. Combine the two results: **its schedule to my sister and me**.

  ## The usual trap

  *And I*, *myself* and *whom* sound more educated than *and me* and *who*, so they attract students who are trying to be careful. Formality has nothing to do with it. Only the pronoun's job in the sentence matters, so run the test even when a choice sounds proper.
