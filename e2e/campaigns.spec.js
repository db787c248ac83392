import { createRegion, createUser } from './support/api';
import { expect, test } from './support/fixtures';
import { getVisibleText, tapButton } from './support/screens';

async function getEventCounts(owner) {
  const { items } = await owner.get('/owner/campaigns');
  return [items[0].impressions, items[0].taps];
}

test('acceptance 10: a campaign for North shows no banner in South', async ({
  openApp,
  owner,
  field,
  player: northPlayer,
}) => {
  const southPlayer = await createUser(await createRegion());
  const ownerPage = await openApp(owner);
  await tapButton(ownerPage, /^Banner campaigns/);
  await tapButton(ownerPage, 'Create a campaign');
  await ownerPage.getByLabel('Headline').fill('Winter nights');
  const fileChooser = ownerPage.waitForEvent('filechooser');
  await tapButton(ownerPage, 'Choose photo');
  await (await fileChooser).setFiles('assets/illustrations/pitch-dusk.jpg');
  await expect(getVisibleText(ownerPage, 'Change the photo')).toBeVisible();
  await tapButton(ownerPage, 'Publish');
  await expect(getVisibleText(ownerPage, /^Live$/)).toBeVisible();

  const southPage = await openApp(southPlayer);
  const homeResponse = southPage.waitForResponse('**/home');
  await southPage.reload();
  expect(await (await homeResponse).json()).toMatchObject({ banners: [] });
  await expect(southPage.getByText('Sponsored')).toHaveCount(0);

  const northPage = await openApp(northPlayer);
  await expect.poll(() => getEventCounts(owner)).toEqual([1, 0]);
  await tapButton(northPage, /^Sponsored: Winter nights/);
  await expect(northPage).toHaveURL(new RegExp(`/fields/${field.id}`));
  await expect.poll(() => getEventCounts(owner)).toEqual([1, 1]);

  await tapButton(ownerPage, 'Pause: Winter nights');
  await expect(getVisibleText(ownerPage, 'Paused')).toBeVisible();
  expect(await northPlayer.get('/home')).toMatchObject({ banners: [] });
});
