import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { getVisibleText, tapButton } from '../support/screens';
import { captureSmallScreen, signInDemoUser } from './capture';

// No intercepted request reaches the API, so an identifier needs no resource behind it.
const ID = '00000000-0000-4000-8000-000000000000';
const PERIOD = 'start=2030-01-05T19:00:00Z&end=2030-01-05T20:00:00Z';
const SESSION_PATHS = ['/config', '/me'];

const PLAYER_ROUTES = [
  { name: 'home', path: '/' },
  { name: 'fields', path: '/fields' },
  { name: 'field', path: `/fields/${ID}` },
  { name: 'checkout', path: `/checkout/${ID}?${PERIOD}` },
  { name: 'payment', path: `/bookings/${ID}/payments/${ID}` },
  { name: 'receipt', path: `/bookings/${ID}/receipts/${ID}` },
  { name: 'bookings', path: '/bookings' },
  { name: 'booking', path: `/bookings/${ID}` },
  { name: 'reservation', path: `/reservations/${ID}` },
  { name: 'calendar', path: '/calendar' },
  { name: 'matches', path: '/matches' },
  { name: 'match', path: `/matches/${ID}` },
  { name: 'match-invitation', path: '/play/ABCD2345' },
  { name: 'cost-split', path: `/matches/${ID}/cost-split` },
  { name: 'rate-match', path: `/matches/${ID}/rate` },
  { name: 'report-result', path: `/matches/${ID}/report` },
  { name: 'amend-result', path: `/matches/${ID}/amend` },
  { name: 'dispute-result', path: `/matches/${ID}/dispute` },
  { name: 'vacancies', path: '/vacancies' },
  { name: 'vacancy', path: `/vacancies/${ID}` },
  { name: 'challenges', path: '/challenges' },
  { name: 'challenge', path: `/challenges/${ID}` },
  { name: 'challenge-form', path: '/challenges', button: 'New challenge' },
  { name: 'teams', path: '/teams' },
  { name: 'team', path: `/teams/${ID}` },
  { name: 'join-team', path: '/join/ABCD2345' },
  { name: 'chats', path: '/teams?tab=chats' },
  { name: 'chat', path: `/chats/${ID}` },
  { name: 'players', path: '/players' },
  { name: 'player', path: `/players/${ID}` },
  { name: 'rankings', path: '/rankings' },
  { name: 'leagues', path: '/leagues' },
  { name: 'tournament', path: `/tournaments/${ID}` },
  { name: 'celebration', path: `/tournaments/${ID}/celebration` },
  { name: 'profile', path: '/profile' },
  { name: 'notifications', path: '/notifications' },
  { name: 'notification-settings', path: '/settings/notifications' },
  { name: 'blocked-players', path: '/settings/blocked-players' },
  { name: 'delete-account', path: '/settings/delete-account' },
];

const OWNER_ROUTES = [
  { name: 'dashboard', path: '/owner/dashboard' },
  { name: 'schedule', path: '/owner/schedule' },
  { name: 'owner-booking', path: `/owner/bookings/${ID}` },
  { name: 'owner-fields', path: '/owner/fields' },
  { name: 'complex-setup', path: `/owner/complexes/${ID}` },
  { name: 'field-photos', path: `/owner/fields/${ID}/photos` },
  { name: 'field-prices', path: `/owner/fields/${ID}/prices` },
  { name: 'owner-profile', path: '/profile' },
  { name: 'settlement', path: '/profile', button: /^Settlement/ },
  { name: 'campaigns', path: '/owner/campaigns' },
];

/** Suspends every API request outside `SESSION_PATHS`, and returns a function that fails them. */
async function suspendRequests(page) {
  let failRequests;
  const failure = new Promise(resolve => {
    failRequests = resolve;
  });
  await page.route(
    url => url.origin === API_URL && !SESSION_PATHS.includes(url.pathname),
    async route => {
      await failure;
      await route.fulfill({ status: 500 });
    },
  );
  return failRequests;
}

function testQueryStates(username, { name, path, button }) {
  test(`${name} while loading, failed and offline`, async ({ openApp }) => {
    // The first page is outside the app, so no response is saved before requests are suspended.
    const page = await openApp(
      await signInDemoUser(username),
      `${API_URL}/config`,
    );
    const failRequests = await suspendRequests(page);
    const retryButton = page.getByRole('button', { name: 'Try again' }).first();

    await page.goto(path);
    // The launch screen has a progress bar too.
    await page
      .getByRole('heading')
      .filter({ hasNotText: 'Kickslot' })
      .first()
      .waitFor();
    if (button) {
      await tapButton(page, button);
    }
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await captureSmallScreen(page, `state-${name}-loading`);

    failRequests();
    await expect(retryButton).toBeVisible();
    await captureSmallScreen(page, `state-${name}-error`);

    await page.unrouteAll({ behavior: 'wait' });
    await page.context().setOffline(true);
    await retryButton.click();
    await expect(getVisibleText(page, 'No connection').first()).toBeVisible();
    await page.emulateMedia({ colorScheme: 'dark' });
    await captureSmallScreen(page, `state-${name}-offline`);
  });
}

PLAYER_ROUTES.forEach(route => testQueryStates('dani', route));
OWNER_ROUTES.forEach(route => testQueryStates('carmen', route));
