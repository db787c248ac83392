import { API_URL } from './support/addresses';
import {
  createComplex,
  createRegion,
  createUniqueName,
  createUser,
} from './support/api';
import { expect, test } from './support/fixtures';
import { getVisibleText, tapButton, tapTab } from './support/screens';
import {
  chooseRegion,
  signInThroughScreens,
  signUpThroughScreens,
  submitProfileStep,
} from './support/signUp';

const getSignInButton = page =>
  page.getByRole('button', { name: 'Send me a code' });
const getHeading = (page, name) => page.getByRole('heading', { name });
const readStorage = page =>
  page.evaluate(() => JSON.stringify(Object.entries(localStorage)));
const grantLocation = ({ lat, lng }) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lng },
});

async function signOut(page) {
  await tapTab(page, 'Profile');
  await tapButton(page, 'Settings');
  await tapButton(page, /Sign out/);
  await tapButton(page, 'Sign out');
  await expect(getSignInButton(page)).toBeVisible();
}

async function authorizeAtProvider(page, claims) {
  // The provider's page links to a stylesheet on the internet.
  await page.context().route('https://**', route => route.abort());
  const popupPromise = page.waitForEvent('popup');
  await tapButton(page, 'Continue with Local ID');
  const popup = await popupPromise;
  await popup.getByPlaceholder('sub').fill(claims.email);
  const userUrl = new URL(`/users/${claims.email}`, popup.url());
  await page.request.put(userUrl.href, { data: claims });
  await tapButton(popup, 'Authorize');
}

test('acceptance 1: a new player has no bookings and is prompted to find a field', async ({
  openApp,
  region,
}) => {
  const page = await openApp(null);

  await signUpThroughScreens(page, { region });

  await expect(getVisibleText(page, 'No bookings yet')).toBeVisible();
  await tapButton(page, 'Find a field');
  await expect(getHeading(page, 'Find a field')).toBeVisible();
});

test('acceptance 12: with location denied, search uses the chosen city', async ({
  openApp,
  owner,
}) => {
  const chosenRegion = await createRegion({
    city: 'Vigo',
    lat: 42.24,
    lng: -8.72,
  });
  const localOwner = await createUser(chosenRegion, { role: 'owner' });
  await createComplex(localOwner, { fields: [{ name: 'Harbour Field' }] });
  await createComplex(owner, { fields: [{ name: 'Distant Field' }] });
  const page = await openApp(null, '/', { permissions: [] });

  await signUpThroughScreens(page, { region: chosenRegion });
  await tapTab(page, 'Fields');

  await expect(getVisibleText(page, 'Harbour Field')).toBeVisible();
  await expect(page.getByText('Distant Field')).toHaveCount(0);
});

test('social sign-in needs a verified email, and opens its account', async ({
  openApp,
  player: { email },
}) => {
  const page = await openApp(null);

  await authorizeAtProvider(page, { email, email_verified: false });
  await expect(page.getByText("hasn't verified your email")).toBeVisible();
  await authorizeAtProvider(page, { email, email_verified: true });

  await expect(getHeading(page, ', Dani')).toBeVisible();
});

test('a link opened while signed out is followed after sign-up, once', async ({
  openApp,
  region,
  player,
}) => {
  const page = await openApp(null, '/notifications');

  await signUpThroughScreens(page, { region });
  await expect(getHeading(page, 'Notifications')).toBeVisible();
  await tapButton(page, 'Back');
  await signOut(page);
  await signInThroughScreens(page, player.email);

  await expect(getHeading(page, ', Dani')).toBeVisible();
});

test("sign-up takes the device's region", async ({ openApp }) => {
  const region = await createRegion({ lat: 43.26, lng: -2.93 });
  const username = createUniqueName('player');
  const page = await openApp(null, '/', grantLocation(region.centre));

  await signInThroughScreens(page, `${username}@kickslot.test`);
  await expect(getHeading(page, 'Welcome to Kickslot')).toBeVisible();
  await tapButton(page, 'Continue');
  await expect(page.getByText('Found from your location.')).toBeVisible();
  await tapButton(page, 'Continue');
  await submitProfileStep(page, { nickname: 'Alex', username });

  await expect(getHeading(page, ', Alex')).toBeVisible();
  await expect(getVisibleText(page, region.name).first()).toBeVisible();
});

test('the region follows the device at launch, and can be changed by hand', async ({
  openApp,
  region,
  player,
}) => {
  const deviceRegion = await createRegion({ lat: 41.65, lng: -0.88 });
  const page = await openApp(
    player,
    '/settings',
    grantLocation(deviceRegion.centre),
  );

  await tapButton(page, new RegExp(`Region ${deviceRegion.name}`));
  await chooseRegion(page, region);
  await tapButton(page, 'Save region');

  await expect(
    page.getByRole('button', { name: `Region ${region.name}` }),
  ).toBeVisible();
});

test('an edited nickname shows on the profile', async ({ openApp, owner }) => {
  const page = await openApp(owner, '/profile');

  await tapButton(page, 'Edit profile');
  await page.getByRole('textbox', { name: 'Nickname' }).fill(' Carmen Núñez ');
  await tapButton(page, 'Save');

  await expect(getVisibleText(page, 'Carmen Núñez')).toBeVisible();
});

test("a 401 returns to sign-in, and the next user does not get the last one's screen", async ({
  openApp,
  region,
  player,
}) => {
  const nextPlayer = await createUser(region, { nickname: 'Marta' });
  const page = await openApp(player, '/profile');
  // The real socket would report the revocation before any request does.
  await page.routeWebSocket(/socket/, () => {});
  await page.reload();
  await tapButton(page, 'Edit profile');

  await player.post('/auth/sign-out');
  await tapButton(page, 'Save');
  await signInThroughScreens(page, nextPlayer.email);

  await expect(getHeading(page, ', Marta')).toBeVisible();
});

test('sign-out revokes the token and purges the cache', async ({
  openApp,
  player,
}) => {
  const page = await openApp(player);
  await expect.poll(() => readStorage(page)).toContain(player.email);

  await signOut(page);

  await expect.poll(() => readStorage(page)).not.toContain(player.email);
  await expect(player.get('/me')).rejects.toThrow('status=401');
});

test('an offline sign-out revokes the token on reconnecting', async ({
  openApp,
  player,
}) => {
  const page = await openApp(player);
  await expect(getHeading(page, ', Dani')).toBeVisible();
  await page.route(`${API_URL}/**`, route => route.abort());

  await signOut(page);
  await page.unrouteAll();

  await expect.poll(() => readStorage(page)).not.toContain(player.token);
  await expect(player.get('/me')).rejects.toThrow('status=401');
});
