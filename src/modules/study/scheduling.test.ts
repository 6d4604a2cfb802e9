import { computeSchedule } from './scheduling';

it('matches the published py-fsrs intervals when each review is on time', () => {
  const results = [
    ...Array(6).fill('knew'),
    ...Array(2).fill('learning'),
    ...Array(5).fill('knew'),
  ];
  const reviews = [];
  const intervals = [];
  let reviewedAt = '2022-11-29T12:30:00.000Z';

  for (const [index, result] of results.entries()) {
    reviews.push({ id: String(index), cardId: 'card', result, reviewedAt });
    const schedule = computeSchedule(reviews);
    intervals.push(schedule.intervalDays);
    reviewedAt = schedule.dueAt;
  }

  expect(intervals).toEqual([0, 2, 11, 46, 163, 498, 0, 0, 2, 4, 7, 12, 21]);
});

it('gives the same schedule for reviews that arrive in either order', () => {
  const reviews = [
    { id: 'a', cardId: 'card', result: 'learning', reviewedAt: '2027-01-01T00:00:00.000Z' },
    { id: 'b', cardId: 'card', result: 'knew', reviewedAt: '2027-01-03T00:00:00.000Z' },
  ];

  expect(computeSchedule([...reviews].reverse())).toEqual(computeSchedule(reviews));
});
