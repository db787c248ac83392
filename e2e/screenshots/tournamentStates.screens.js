// The states that the demo data lacks, with names of the maximum length.
import { createUser } from '../support/api';
import { test } from '../support/fixtures';
import { backdateFixture } from '../support/results';
import { tapButton, tapTab } from '../support/screens';
import { createTeam } from '../support/teams';
import { captureWithText } from './capture';

const TOURNAMENT_NAME = 'Campeonato Metropolitano de Veteranos 27';
const NICKNAME = 'Maximiliano Fernández de la Torre y Ruiz';
const TEAM_NAME = 'Real Club Deportivo Ciudad Universitaria';
const RIVAL_NAME = 'Agrupación Deportiva Hermanos Valdivieso';

/** Creates a draft of a new captain's team, and a ghost team for each of `ghostNames`. */
async function createDraft(owner, format, ghostNames) {
  const captain = await createUser(owner.region, { nickname: NICKNAME });
  const team = await createTeam(captain, { name: TEAM_NAME, memberCount: 5 });
  const { id } = await owner.post('/tournaments', {
    name: TOURNAMENT_NAME,
    format,
  });
  const path = `/tournaments/${id}`;
  await captain.put(`${path}/entries/${team.id}`);
  await owner.post(`${path}/entries/${team.id}/admit`);
  for (const name of ghostNames) {
    await owner.post(`${path}/ghost-teams`, { name });
  }
  return { captain, team, path };
}

/** Starts a tournament whose only match was played yesterday. */
async function createPlayedFinal(owner, format) {
  const draft = await createDraft(owner, format, [RIVAL_NAME]);
  await owner.post(`${draft.path}/fixtures`);
  const [{ match }] = (await owner.get(`${draft.path}/fixtures`)).items;
  await backdateFixture(owner, match);
  return { ...draft, match };
}

test('a new tournament', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/leagues');
  await tapButton(page, 'New tournament');
  await tapButton(page, 'Open for entry');
  await captureWithText(page, 'Check the marked', 'tournament-form-errors');

  await page.getByLabel('Name', { exact: true }).fill(TOURNAMENT_NAME);
  await tapButton(page, 'Open for entry');
  await captureWithText(page, 'Add a team by name', 'tournament-draft-empty');
});

test('seeding a knockout', async ({ openApp, owner }) => {
  const { path } = await createDraft(owner, 'knockout', [RIVAL_NAME, 'Ajax']);
  const page = await openApp(owner, path);
  await captureWithText(page, 'Seed 3', 'tournament-seeds');

  await tapButton(page, 'Generate fixtures');
  await captureWithText(page, 'Start with 3 teams?', 'tournament-start');
  await tapButton(page, 'Start tournament');
  await captureWithText(page, 'Semi-finals', 'knockout-bye');
});

test('a league with a deduction', async ({ openApp, owner }) => {
  const { path, team } = await createPlayedFinal(owner, 'league');
  await owner.post(`${path}/deductions`, {
    teamId: team.id,
    points: 12,
    reason: 'Fielded an unregistered player',
  });
  const page = await openApp(owner, path);
  await captureWithText(page, 'Ties:', 'league-table-long');
  await tapTab(page, 'Results');
  await captureWithText(page, 'No results yet', 'league-results-empty');
  await tapTab(page, 'Scorers');
  await captureWithText(page, 'No goals yet', 'league-scorers-empty');

  await tapButton(page, 'Manage tournament');
  await captureWithText(page, 'Deductions', 'tournament-management-long');
});

test('a final won on penalties', async ({ openApp, owner }) => {
  const { captain, match, path } = await createPlayedFinal(owner, 'knockout');
  const page = await openApp(owner, `/matches/${match.id}`);
  await tapButton(page, 'Enter the result');
  await tapButton(page, `Increase ${NICKNAME}'s goals`);
  await tapButton(page, `Increase ${RIVAL_NAME} score`);
  await tapButton(page, `Increase ${TEAM_NAME} penalties`);
  await captureWithText(page, 'Penalty shoot-out', 'result-form-long');
  await tapButton(page, 'Confirm result');
  await captureWithText(page, /^Confirmed$/, 'result-confirmed-long');

  const captainPage = await openApp(captain, `/matches/${match.id}/rate`);
  await tapButton(captainPage, /^Send rating/);
  await captureWithText(captainPage, 'Thanks for rating', 'rating-sent');
  await tapButton(captainPage, 'See the rankings');
  await captureWithText(captainPage, / pts$/, 'rankings-long');
  await captainPage.goto('/profile');
  await captureWithText(captainPage, 'Medals', 'profile-long');

  await page.goto(path);
  await captureWithText(page, 'Finish tournament', 'knockout-complete');
  await tapButton(page, 'Finish tournament');
  await captureWithText(page, 'Crown the champions?', 'tournament-finish');
  await tapButton(page, 'Finish and celebrate');
  await captureWithText(page, 'Runners-up', 'celebration-long');
});
