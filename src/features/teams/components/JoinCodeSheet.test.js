import { parseInviteCode } from './JoinCodeSheet';

test.each([
  ['ABCD2345', 'ABCD2345'],
  [' abcd-2345 ', 'ABCD2345'],
  ['Join us: https://kickslot.test/join/ABCD2345 See you!', 'ABCD2345'],
  ['Are you in? https://kickslot.test/play/ABCD2345EFGH', 'ABCD2345EFGH'],
  [' - ', ''],
])('parseInviteCode(%j) returns %j', (text, expected) => {
  expect(parseInviteCode(text)).toBe(expected);
});
