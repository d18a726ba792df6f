import { expect } from '@playwright/test';

import { getText, tapControl } from './actions.js';

export const PIN = '482915';

export async function enterPin(page, digits) {
  for (const digit of digits) await tapControl(page, digit);
}

/** Sets PIN from the Settings tab, with the lock off. */
export async function choosePin(page) {
  await tapControl(page, /^Separate PIN/);
  await enterPin(page, PIN + PIN);
  await expect(getText(page, /^PIN set/)).toBeVisible();
}

/** The preview's app state follows the page's visibility. */
export function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
