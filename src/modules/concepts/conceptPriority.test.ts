import { rankConceptsByGain } from './conceptPriority';

function buildMastery(id: string, testShare: number, correctCount: number, answeredCount: number) {
  return { concept: { id, testShare }, correctCount, answeredCount };
}

it('ranks a concept that is often missed above one with a single miss', () => {
  const masteries = [
    buildMastery('single', 0.05, 0, 1),
    buildMastery('frequent', 0.05, 4, 12),
    buildMastery('strong', 0.05, 20, 20),
  ];

  expect(rankConceptsByGain(masteries)[0].concept.id).toBe('frequent');
});

it('ranks a small weak concept above a large strong one', () => {
  const masteries = [
    buildMastery('large', 0.1, 17, 20),
    buildMastery('small', 0.01, 0, 4),
    buildMastery('other', 0.05, 20, 20),
  ];

  expect(rankConceptsByGain(masteries)[0].concept.id).toBe('small');
});

it('ranks the larger share of the test first at equal miss rates', () => {
  expect(
    rankConceptsByGain([buildMastery('rare', 0.02, 5, 10), buildMastery('common', 0.1, 5, 10)])[0]
      .concept.id,
  ).toBe('common');
});
