import { readFile } from 'node:fs/promises';
import { createPaidBooking, createUser, findSaturdaySlot } from './support/api';
import { expect, test } from './support/fixtures';
import { getVisibleText, tapButton } from './support/screens';

test('a deposit reaches the dashboard, the settlement and its export', async ({
  openApp,
  region,
  owner,
  field,
}) => {
  const player = await createUser(region, { nickname: 'Peña "Sur", FC' });
  const page = await openApp(owner);
  await expect(getVisibleText(page, /^€0\.00$/)).toBeVisible();

  await createPaidBooking(player, field, await findSaturdaySlot(player, field));
  await expect(getVisibleText(page, /^€36\.60$/)).toBeVisible();

  await tapButton(page, /^Settlement/);
  await expect(
    page.getByRole('button', {
      name: /^Peña "Sur", FC.*36\.60.*48\.60.paid.*12\.00.fee/,
    }),
  ).toBeVisible();

  const download = page.waitForEvent('download');
  await tapButton(page, 'Export as CSV');
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain('"Peña ""Sur"", FC"');
  expect(csv).toContain('48.60,12.00,0.00,36.60');
});
