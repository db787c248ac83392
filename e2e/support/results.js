import { advanceClock } from './api';
import { createTeam } from './teams';

export const HOUR_SECONDS = 3600;

/** Moves the clock to one minute after `match` ends. */
export async function finishMatch(match) {
  const { now } = await advanceClock(0);
  await advanceClock((Date.parse(match.end) - Date.parse(now)) / 1000 + 60);
}

/** Dates a fixture yesterday, so that its result is due. */
export async function backdateFixture(organiser, match) {
  const { now } = await advanceClock(0);
  const yesterday = new Date(Date.parse(now) - 24 * HOUR_SECONDS * 1000);
  await organiser.put(`/fixtures/${match.id}/schedule`, {
    date: yesterday.toISOString().slice(0, 10),
    time: '12:00',
    venueName: 'Town park',
  });
}

/** Starts a league of the two captains' new teams. Its only match was played yesterday. */
export async function createPlayedFixture(organiser, captains) {
  const tournament = await organiser.post('/tournaments', {
    name: 'City League',
  });
  const path = `/tournaments/${tournament.id}`;
  for (const [index, name] of ['North Wolves', 'Río Rovers'].entries()) {
    const team = await createTeam(captains[index], { name, memberCount: 7 });
    await captains[index].put(`${path}/entries/${team.id}`);
    await organiser.post(`${path}/entries/${team.id}/admit`);
  }
  await organiser.post(`${path}/fixtures`);
  const [{ match }] = (await organiser.get(`${path}/fixtures`)).items;
  await backdateFixture(organiser, match);
  return { tournamentPath: path, matchPath: `/matches/${match.id}` };
}
