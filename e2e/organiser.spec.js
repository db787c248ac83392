import { expect, test } from './support/fixtures';
import { getVisibleText, tapButton, tapTab } from './support/screens';

/** Returns the path of a draft whose teams are ghosts, seeded in the order of `teamNames`. */
async function createDraft(organiser, format, teamNames) {
  const { id } = await organiser.post('/tournaments', { name: 'Cup', format });
  for (const name of teamNames) {
    await organiser.post(`/tournaments/${id}/ghost-teams`, { name });
  }
  return `/tournaments/${id}`;
}

async function setTimeAndVenue(page, date) {
  await tapButton(page, 'Set time and venue');
  await page.getByLabel('Venue').fill('Town park');
  await tapButton(page, /^Day/);
  await page.getByLabel('Pick a date').fill(date);
  await tapButton(page, 'Done');
  await expect(page.getByLabel('Pick a date')).toBeHidden();
  await tapButton(page, /^Kick-off/);
  await page.getByRole('radio', { name: '30' }).click();
  await tapButton(page, 'Done');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, '19:30–20:30')).toBeVisible();
}

async function getDateFromToday(organiser, path, dayOffset) {
  const date = new Date((await organiser.get(path)).today);
  date.setUTCDate(date.getUTCDate() + dayOffset);
  return date.toISOString().slice(0, 10);
}

test('a seeded knockout is decided by a shoot-out and a walkover', async ({
  openApp,
  owner,
}) => {
  const path = await createDraft(owner, 'knockout', ['Ants', 'Bees', 'Cats']);
  const page = await openApp(owner, path);
  await tapButton(page, 'Seed Bees higher');
  await expect(page.getByLabel('Seed Ants higher')).toBeVisible();
  await tapButton(page, 'Generate fixtures');
  await tapButton(page, 'Start tournament');

  await tapButton(page, /Ants.*Cats/);
  await setTimeAndVenue(page, await getDateFromToday(owner, path, -2));
  await tapButton(page, 'Enter the result');
  await tapButton(page, 'Increase Cats penalties');
  await tapButton(page, 'Confirm result');
  await expect(getVisibleText(page, '1 on penalties')).toBeVisible();
  await tapButton(page, 'Back');

  await tapButton(page, /Bees.*Cats/);
  await tapButton(page, 'Walkover');
  await page.getByRole('radio', { name: /Cats win/ }).click();
  await tapButton(page, 'Record walkover');
  await expect(getVisibleText(page, "Bees didn't play")).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Finish tournament');
  await tapButton(page, 'Finish and celebrate');

  await expect(page.getByRole('heading', { name: 'Cats' })).toBeVisible();
});

test('an organiser postpones a fixture, deducts a point and withdraws a team', async ({
  openApp,
  owner,
}) => {
  const path = await createDraft(owner, 'league', ['Ants', 'Bees', 'Cats']);
  await owner.post(`${path}/fixtures`);
  const page = await openApp(owner, path);

  await tapTab(page, 'Fixtures');
  await tapButton(page, /Ants.*Bees|Bees.*Ants/);
  await setTimeAndVenue(page, await getDateFromToday(owner, path, 2));
  await tapButton(page, 'Postpone');
  await tapButton(page, 'Postpone match');
  await expect(getVisibleText(page, 'Not scheduled')).toBeVisible();
  await tapButton(page, 'Back');

  await tapButton(page, 'Manage tournament');
  await tapButton(page, /^Deduct points/);
  await page.getByRole('radio', { name: 'Ants' }).click();
  await page.getByLabel('Reason').fill('Unpaid fee');
  await tapButton(page, 'Deduct');
  await expect(getVisibleText(page, '1 point deducted')).toBeVisible();
  await expect(page.getByLabel('Reason')).toBeHidden();
  await tapButton(page, /^Withdraw a team/);
  await page.getByRole('radio', { name: 'Cats' }).click();
  await tapButton(page, 'Withdraw Cats');
  await expect(page.getByRole('heading', { name: 'Withdrawn' })).toBeVisible();
  await tapButton(page, 'Back');

  await tapTab(page, 'Table');
  await expect(page.getByLabel(/^2\. Ants, -1 point/)).toBeVisible();
  await expect(getVisibleText(page, 'Cats withdrew')).toBeVisible();
});
