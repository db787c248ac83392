import {
  createComplex,
  createPaidBooking,
  createUser,
  findSaturdaySlot,
} from './support/api';
import { getSlotTile, openSlotDay } from './support/booking';
import { expect, test } from './support/fixtures';
import { getVisibleText, tapButton } from './support/screens';

async function selectFilter(page, title, optionName) {
  await tapButton(page, new RegExp(`^${title}:`));
  await page.getByRole('radio', { name: optionName, exact: true }).click();
  await expect(page.getByRole('radiogroup', { name: title })).toBeHidden();
}

test('acceptance 2: a turf field is absent under natural grass, and shown under artificial', async ({
  openApp,
  player,
  field,
}) => {
  const page = await openApp(player, '/fields');
  const fieldCard = getVisibleText(page, field.name);

  await selectFilter(page, 'Surface', 'Natural grass');
  await expect(getVisibleText(page, 'No fields match')).toBeVisible();
  await expect(fieldCard).toHaveCount(0);

  await selectFilter(page, 'Surface', 'Artificial turf');
  await expect(fieldCard).toBeVisible();
  await expect(getVisibleText(page, '30% deposit · +8% fee')).toBeVisible();
});

test('a date and a time window narrow the free times', async ({
  openApp,
  player,
  field,
}) => {
  const slot = await findSaturdaySlot(player, field);
  const page = await openApp(player, '/fields');

  await tapButton(page, 'Filters');
  await page.getByRole('radio', { name: 'Other date' }).click();
  await page.getByLabel('Pick a date').fill(slot.start.slice(0, 10));
  await tapButton(page, 'Done');
  await page.getByRole('radio', { name: 'Evening' }).click();
  await tapButton(page, 'Increase start time');
  await tapButton(page, 'Show fields');

  await expect(page.getByRole('button', { name: /^Book Sat/ })).toHaveText([
    '18:00',
    '19:00',
    '20:00',
  ]);
  await expect(getVisibleText(page, '€150 /h')).toBeVisible();
});

test('a map marker shows the fields of its complex, within the distance', async ({
  openApp,
  player,
  owner,
  region,
  field,
}) => {
  await createComplex(owner, {
    complex: { name: 'Club La Dehesa', lat: region.centre.lat + 0.04 },
    fields: [{ name: 'The Meadow' }],
  });
  const page = await openApp(player, '/fields');
  await tapButton(page, 'Show map');

  await tapButton(page, /^Club La Dehesa/);
  await expect(getVisibleText(page, 'The Meadow')).toBeVisible();

  await selectFilter(page, 'Distance', '2 km');
  await expect(getVisibleText(page, field.name)).toBeVisible();
  await expect(getVisibleText(page, 'The Meadow')).toHaveCount(0);
});

test("the grid follows another player's booking, and deselects the slot", async ({
  openApp,
  player,
  region,
  field,
}) => {
  const slot = await findSaturdaySlot(player, field);
  const page = await openApp(player, `/fields/${field.id}`);
  await openSlotDay(page, slot);
  await getSlotTile(page, '19:00, €150.00').click();
  await getSlotTile(page, '20:00, €150.00').click();
  await expect(getVisibleText(page, '€324.00')).toBeVisible();

  await createPaidBooking(await createUser(region), field, slot);

  await expect(getSlotTile(page, '19:00, Booked')).toBeVisible();
  await expect(
    getVisibleText(page, 'That time is no longer free'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeHidden();
});

test('two consecutive slots reach checkout as one booking', async ({
  openApp,
  player,
  field,
}) => {
  const page = await openApp(player, `/fields/${field.id}`);
  await openSlotDay(page, await findSaturdaySlot(player, field));
  await getSlotTile(page, '20:00, €150.00').click();
  await getSlotTile(page, '19:00, €150.00').click();

  await tapButton(page, 'Continue');

  await expect(getVisibleText(page, '19:00–21:00')).toBeVisible();
  await expect(page.getByRole('radio', { name: /30% deposit/ })).toContainText(
    '€97.20',
  );
});
