import { expect, test } from './support/fixtures';
import { tapButton } from './support/screens';

async function dragDown(page, locator, distance) {
  await locator.hover();
  const { x, y } = await locator.boundingBox();
  await page.mouse.move(x + 10, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + 10 + distance, { steps: 8 });
  await page.mouse.up();
}

test('dragging a sheet down closes it, and it opens again in place', async ({
  openApp,
  player,
}) => {
  const page = await openApp(player, '/fields');
  const heading = page.getByRole('heading', { name: 'Filters' });
  await tapButton(page, 'Filters');
  await heading.hover();
  const expectedBox = await heading.boundingBox();

  await dragDown(page, heading, 160);

  await expect(heading).toHaveCount(0);
  await tapButton(page, 'Filters');
  await expect.poll(() => heading.boundingBox()).toEqual(expectedBox);
});

test('tapping above a sheet closes it', async ({ openApp, player }) => {
  const page = await openApp(player, '/settings');
  const sheet = page.getByRole('dialog', { name: 'Sign out of Kickslot?' });
  await tapButton(page, /^Sign out/);
  await sheet.getByRole('button', { name: 'Not now' }).hover();

  await page.mouse.click(195, 200);

  await expect(sheet).toHaveCount(0);
});
