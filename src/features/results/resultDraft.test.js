import {
  buildResultRequest,
  createDraft,
  setPlayerStatistic,
} from './resultDraft';

const MATCH = {
  lineUp: [
    { user: { id: 'dani' }, side: 'home', isParticipant: true },
    { user: { id: 'kike' }, side: 'home', isParticipant: false },
    { user: { id: 'marta' }, side: 'away', isParticipant: true },
  ],
};

test('a new draft gives every participant the whole match', () => {
  const draft = createDraft(MATCH, null, 60);

  expect(draft.players).toMatchObject([
    { userId: 'dani', minutes: 60, goals: 0 },
    { userId: 'marta', minutes: 60, goals: 0 },
  ]);
});

test('a goal beyond the score raises the score', () => {
  const draft = createDraft(MATCH, null, 60);

  const nextDraft = setPlayerStatistic(draft, draft.players[1], 'goals', 1);

  expect(nextDraft).toMatchObject({ homeScore: 0, awayScore: 1 });
});

test('a goal within the score leaves the score unchanged', () => {
  const draft = createDraft(MATCH, { homeScore: 3, players: [] }, 60);

  const nextDraft = setPlayerStatistic(draft, draft.players[0], 'goals', 1);

  expect(nextDraft.homeScore).toBe(3);
});

test.each([
  [{ homeScore: 1, needsShootout: true }, 4],
  [{ homeScore: 2, needsShootout: true }, undefined],
  [{ homeScore: 1, needsShootout: false }, undefined],
])('only a knockout draw sends its shoot-out: %o', (input, expectedScore) => {
  const result = { ...input, awayScore: 1, homeShootoutScore: 4, players: [] };
  const draft = createDraft(MATCH, result, 60);

  const request = buildResultRequest(draft, input.needsShootout);

  expect(request.homeShootoutScore).toBe(expectedScore);
});
