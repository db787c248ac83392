import { signInUser } from '../support/api';
import { expect } from '../support/fixtures';
import { getVisibleText } from '../support/screens';

const DEFAULT_SIZE = { width: 390, height: 844 };
const SIZES = [
  DEFAULT_SIZE,
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];
const LAYOUT_DELAY_MS = 200;

export const signInDemoUser = username =>
  signInUser({ email: `${username}@kickslot.test` });

/** Saves the current screen in both themes, at each size. Wait for its content first. */
export async function captureScreen(page, name) {
  for (const size of SIZES) {
    await page.setViewportSize(size);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        animations: 'disabled',
        path: `build/screenshots/${size.width}x${size.height}/${name}-${colorScheme}.png`,
      });
    }
  }
  await page.setViewportSize(DEFAULT_SIZE);
}

export async function captureWithText(page, text, name) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}
