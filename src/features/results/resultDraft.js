// A draft is a result being edited. Its `players` also carry their `user` and `side`.

export const SIDES = ['home', 'away'];

export const getScore = (result, side) => result[`${side}Score`];
export const getTeam = (match, side) => match[`${side}Team`];

/** Every participant starts with the whole match played, and nothing else. */
export function createDraft(match, result, durationMinutes) {
  return {
    homeScore: result?.homeScore ?? 0,
    awayScore: result?.awayScore ?? 0,
    homeShootoutScore: result?.homeShootoutScore ?? 0,
    awayShootoutScore: result?.awayShootoutScore ?? 0,
    players: match.lineUp
      .filter(entry => entry.isParticipant)
      .map(({ user, side }) => ({
        user,
        side,
        userId: user.id,
        goals: 0,
        assists: 0,
        yellow: 0,
        red: 0,
        minutes: durationMinutes,
        ...result?.players.find(({ userId }) => userId === user.id),
      })),
  };
}

export const listSidePlayers = (draft, side) =>
  draft.players.filter(player => player.side === side);

export const sumStatistic = (draft, side, statistic) =>
  listSidePlayers(draft, side).reduce(
    (total, player) => total + player[statistic],
    0,
  );

export const getMinScore = (draft, side) =>
  Math.max(
    sumStatistic(draft, side, 'goals'),
    sumStatistic(draft, side, 'assists'),
  );

/** A goal or an assist beyond the side's score raises the score. */
export function setPlayerStatistic(draft, { userId, side }, statistic, value) {
  const players = draft.players.map(player =>
    player.userId === userId ? { ...player, [statistic]: value } : player,
  );
  const minScore = getMinScore({ players }, side);
  const score = Math.max(getScore(draft, side), minScore);
  return { ...draft, players, [`${side}Score`]: score };
}

export const hasShootout = (draft, needsShootoutOnDraw) =>
  needsShootoutOnDraw && draft.homeScore === draft.awayScore;

export const buildPlayerRequests = players =>
  players.map(({ userId, goals, assists, yellow, red, minutes }) => ({
    userId,
    goals,
    assists,
    yellow,
    red,
    minutes,
  }));

export function buildResultRequest(draft, needsShootoutOnDraw) {
  const { homeScore, awayScore, homeShootoutScore, awayShootoutScore } = draft;
  return {
    homeScore,
    awayScore,
    ...(hasShootout(draft, needsShootoutOnDraw) && {
      homeShootoutScore,
      awayShootoutScore,
    }),
    players: buildPlayerRequests(draft.players),
  };
}
