import {
  describeOpenings,
  describeReplies,
  listOpenPositions,
} from './matchDayLabels';

test.each([
  [2, 1, 'Needs 1 outfield, 1 goalkeeper', [false, true]],
  [1, 0, 'Needs 1 player', [false]],
  [1, 1, 'Needs 1 goalkeeper', [true]],
  [0, 0, 'No places open', []],
])(
  '%i places with %i in goal read "%s"',
  (playerCount, goalkeeperCount, expectedText, expectedPositions) => {
    const vacancy = { playerCount, goalkeeperCount };

    expect(describeOpenings(vacancy)).toBe(expectedText);
    expect(listOpenPositions(vacancy)).toEqual(expectedPositions);
  },
);

test('reply counts of zero are omitted', () => {
  const counts = { outCount: 0, unansweredCount: 2, missingCount: 1 };

  expect(describeReplies(counts)).toBe('2 yet to reply · 1 short');
});
