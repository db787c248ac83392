import { parseInviteCode } from './JoinCodeSheet';

test.each([
  ['ABCD2345', 'ABCD2345'],
  [' abcd-2345 ', 'ABCD2345'],
  ['Join us: https://kickslot.test/join/ABCD2345 See you!', 'ABCD2345'],
  [' - ', ''],
])('parseInviteCode(%j) returns %j', (text, expected) => {
  expect(parseInviteCode(text)).toBe(expected);
});
