import { suggestRoundDate } from './roundDates';

const fixtures = [
  { roundNumber: 2, match: { start: '2027-01-14T23:00:00-05:00' } },
  { roundNumber: 3, match: { start: null } },
];

test.each([
  ['the first dated round is tomorrow', 1, '2027-01-10', '2027-01-11'],
  ['a partly dated round keeps its day', 2, '2027-01-10', '2027-01-14'],
  ['later rounds are a week apart', 4, '2027-01-10', '2027-01-28'],
  ['a past date becomes tomorrow', 3, '2027-02-01', '2027-02-02'],
])('%s', (_, roundNumber, today, expectedDate) => {
  expect(suggestRoundDate(fixtures, roundNumber, today)).toBe(expectedDate);
});
