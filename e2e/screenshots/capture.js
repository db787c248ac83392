import { signInUser } from '../support/api';
import { expect } from '../support/fixtures';
import { getVisibleText } from '../support/screens';
import { checkAccessibility } from './accessibility';
import { runWithFontScale } from './fontScale';

const DEFAULT_SIZE = { width: 390, height: 844 };
const SMALL_SIZE = { width: 320, height: 568 };
const LARGE_SIZE = { width: 430, height: 932 };
const COLOR_SCHEMES = ['dark', 'light'];
const LARGE_FONT_SCALE = 1.3;
const LAYOUT_DELAY_MS = 200;

export const signInDemoUser = username =>
  signInUser({ email: `${username}@kickslot.test` });

async function saveScreenshot(page, fileName, anchor) {
  const { width, height } = page.viewportSize();
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await anchor?.evaluate(element =>
    element.scrollIntoView({ block: 'nearest' }),
  );
  await page.screenshot({
    animations: 'disabled',
    path: `build/screenshots/${width}x${height}/${fileName}.png`,
  });
}

/**
 * Saves the current screen in both themes at each size, and with large text at the smallest, and
 * checks it with axe. Wait for its content first. The locator `anchor` stays in view at each size.
 */
export async function captureScreen(page, name, { anchor } = {}) {
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const size of [DEFAULT_SIZE, LARGE_SIZE, SMALL_SIZE]) {
      await page.setViewportSize(size);
      await saveScreenshot(page, `${name}-${colorScheme}`, anchor);
      if (size === LARGE_SIZE) {
        await checkAccessibility(page, `${name}-${colorScheme}`);
      }
    }
  }
  await runWithFontScale(page, LARGE_FONT_SCALE, () =>
    saveScreenshot(page, `${name}-large-text`, anchor),
  );
  await page.setViewportSize(DEFAULT_SIZE);
}

/** Saves the current screen at the smallest size only, in the current theme. */
export async function captureSmallScreen(page, name) {
  await page.setViewportSize(SMALL_SIZE);
  await saveScreenshot(page, name);
}

export async function captureWithText(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}
