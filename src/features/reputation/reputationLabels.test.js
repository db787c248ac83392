import {
  describeMedalStatus,
  describeOwnRank,
  formatRank,
} from './reputationLabels';

test.each([
  [1, '1st'],
  [3, '3rd'],
  [11, '11th'],
  [112, '112th'],
  [1022, '1,022nd'],
])('rank %i reads %s', (rank, expectedText) => {
  expect(formatRank(rank)).toBe(expectedText);
});

test('the own rank names the gap to the next better one', () => {
  const ownRank = { rank: 12, points: 31, nextRank: 11, nextRankPoints: 34 };

  expect(describeOwnRank(ownRank)).toBe('3 points behind 11th');
});

test.each([
  [{ count: 0, progress: 0 }, 'Not yet'],
  [{ count: 0, progress: 3 }, '3 of 5 weeks'],
  [{ type: 'top_scorer', count: 0, progress: 5 }, 'Leading'],
  [{ count: 1, progress: 3 }, 'Earned'],
  [{ count: 3, progress: 0 }, 'Earned ×3'],
])('a medal with %o reads %s', (values, expectedText) => {
  const medal = { type: 'streak', target: 5, ...values };

  expect(describeMedalStatus(medal)).toBe(expectedText);
});
