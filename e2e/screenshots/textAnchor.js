import { expect } from '../support/fixtures';
import { getVisibleText } from '../support/screens';
import { captureScreen } from './capture';

/** Waits for `text`, and captures the screen scrolled to it at each size. */
export async function captureAtText(page, text, name) {
  const anchor = getVisibleText(page, text).first();
  await expect(anchor).toBeVisible();
  await captureScreen(page, name, { anchor });
}
