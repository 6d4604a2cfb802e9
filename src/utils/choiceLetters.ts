/** As on the real test, odd-numbered questions use A–E and even-numbered ones F–K without I. */
export function getChoiceLetter(questionNumber: number, choiceIndex: number): string {
  return (questionNumber % 2 === 1 ? 'ABCDE' : 'FGHJK')[choiceIndex];
}
