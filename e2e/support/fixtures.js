import { test as base, expect } from '@playwright/test';
import { createComplex, createRegion, createUser } from './api';

// Chromium logs every refused request, including the ones that a flow expects.
const EXPECTED_ERROR_PATTERN =
  /Failed to load resource|WebSocket connection to/;

function storeToken(token) {
  if (!sessionStorage.getItem('has-launched')) {
    sessionStorage.setItem('has-launched', 'true');
    localStorage.setItem('kickslot-token', token);
  }
}

export const test = base.extend({
  /**
   * `openApp(user, path, contextOptions)` opens the app on a phone of its own, signed in as `user`
   * unless that is null. Location is denied by default. An error in the console fails the test.
   */
  openApp: async ({ browser }, use) => {
    const contexts = [];
    const errors = [];
    await use(async (user, path = '/', contextOptions = {}) => {
      const context = await browser.newContext({
        permissions: ['clipboard-read', 'clipboard-write'],
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => errors.push(error.stack));
      page.on('console', message => {
        if (
          message.type() === 'error' &&
          !EXPECTED_ERROR_PATTERN.test(message.text())
        ) {
          errors.push(message.text());
        }
      });
      if (user) {
        await page.addInitScript(storeToken, user.token);
      }
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
  region: async ({}, use) => use(await createRegion()),
  player: async ({ region }, use) => use(await createUser(region)),
  owner: async ({ region }, use) =>
    use(await createUser(region, { nickname: 'Carmen', role: 'owner' })),
  /** A 7-a-side turf field at 100.00, ×1.5 at weekends, with a 30% deposit. */
  field: async ({ owner }, use) => use((await createComplex(owner))[0]),
});

export { expect };
