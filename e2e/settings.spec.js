import { readFile } from 'node:fs/promises';

import { partnerDiary } from '../dev/seed/sampleDiaries.mjs';
import {
  fillField,
  getControl,
  getText,
  logMoment,
  signIn,
  tapControl,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { choosePin, enterPin, PIN, setVisibility } from './support/lockActions.js';

test.beforeEach(async ({ page, account }) => {
  await account.addDiary(partnerDiary);
  await signIn(page, account);
});

test('a PIN locks the app at start, whatever the server says', async ({ page, account }) => {
  await tapControl(page, 'Settings', 'tab');
  await choosePin(page);
  await expect.poll(async () => (await account.request('GET', '/account')).appLock).toBe(true);
  await account.request('PATCH', '/account', { appLock: false });

  await page.reload();

  await expect(getText(page, 'Enter your PIN')).toBeVisible();
  await expect(getControl(page, 'Diaries', 'heading')).toBeHidden();
  await enterPin(page, PIN);
  await expect(getControl(page, 'Diaries', 'heading')).toBeVisible();
});

/** Sets a PIN, types into Quick Log, then leaves the app and returns to it. */
async function lockOverDraft(page) {
  await tapControl(page, 'Settings', 'tab');
  await choosePin(page);
  await tapControl(page, 'Log a moment');
  await fillField(page, 'What happened?', 'Half a thought');
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
}

test('leaving the app locks an open sheet and keeps its text', async ({ page }) => {
  await lockOverDraft(page);

  await expect(getControl(page, 'What happened?', 'textbox')).toBeHidden();
  await enterPin(page, PIN);
  await expect(getControl(page, 'What happened?', 'textbox')).toHaveValue('Half a thought');
});

test('a hardware keyboard reaches no field behind the lock', async ({ page }) => {
  await lockOverDraft(page);

  for (let pressCount = 0; pressCount < 40; pressCount += 1) {
    await page.keyboard.press('Tab');
    await page.keyboard.type('x');
  }

  await enterPin(page, PIN);
  await expect(getControl(page, 'What happened?', 'textbox')).toHaveValue('Half a thought');
});

test('the account password replaces a forgotten PIN', async ({ page, account }) => {
  await tapControl(page, 'Settings', 'tab');
  await choosePin(page);
  await page.reload();

  await tapControl(page, 'Forgot your PIN?');
  await fillField(page, 'Account password', account.password);
  await tapControl(page, 'Unlock');
  await enterPin(page, '730164730164');

  await expect(getControl(page, 'Diaries', 'heading')).toBeVisible();
});

test('an offline export holds synced and unsent entries', async ({ page, context }) => {
  await context.setOffline(true);
  await logMoment(page, 'Written on the “train” 🚆');
  await tapControl(page, 'Done');
  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, /^Export everything/);

  const download = page.waitForEvent('download');
  await tapControl(page, 'Choose where it goes');

  const { entries } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  const expectedTexts = [
    ...partnerDiary.entries.map(({ text }) => text),
    'Written on the “train” 🚆',
  ];
  expect(entries.map(({ text }) => text).sort()).toEqual(expectedTexts.sort());
});
