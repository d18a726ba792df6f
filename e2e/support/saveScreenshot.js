import { test } from '@playwright/test';

const SETTLE_TIME_MS = 500;

/** Writes screenshots/<theme>-<size>/<name>.png. */
export async function saveScreenshot(page, name) {
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
}
