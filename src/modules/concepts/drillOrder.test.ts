import { orderDrillItems, type LatestResponse } from './drillOrder';

function orderIds(difficulties: Record<string, number>, latestResponses: LatestResponse[]) {
  const items = Object.entries(difficulties).map(([id, difficulty]) => ({
    question: { id, difficulty },
    passage: null,
  }));
  return orderDrillItems(items, latestResponses).map(item => item.question.id);
}

it('orders unseen questions by rising difficulty', () => {
  expect(orderIds({ hard: 3, easy: 1, medium: 2 }, [])).toEqual(['easy', 'medium', 'hard']);
});

it('puts unseen questions before missed ones, and those before correct ones', () => {
  const latestResponses = [
    { questionId: 'correct', isCorrect: true, answeredAt: '2027-01-01' },
    { questionId: 'missed', isCorrect: false, answeredAt: '2027-01-02' },
  ];

  expect(orderIds({ correct: 1, missed: 1, unseen: 3 }, latestResponses)).toEqual([
    'unseen',
    'missed',
    'correct',
  ]);
});

it('orders correct questions from the least recently seen', () => {
  const latestResponses = [
    { questionId: 'newer', isCorrect: true, answeredAt: '2027-01-02' },
    { questionId: 'older', isCorrect: true, answeredAt: '2027-01-01' },
  ];

  expect(orderIds({ newer: 1, older: 3 }, latestResponses)).toEqual(['older', 'newer']);
});
