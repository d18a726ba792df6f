import { partnerDiary } from '../../dev/seed/sampleDiaries.mjs';
import { dismissSheet, fillField, getText, signIn, tapControl } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { enterPin, PIN, setVisibility } from '../support/lockActions.js';
import { saveScreenshot } from '../support/saveScreenshot.js';

test.beforeEach(async ({ page, account }) => {
  await account.addDiary(partnerDiary);
  await signIn(page, account);
});

test('settings and its sheets', async ({ page }) => {
  await saveScreenshot(page, 'lock-offer');
  await tapControl(page, 'Settings', 'tab');
  await saveScreenshot(page, 'settings');
  await tapControl(page, /^Appearance/);
  await saveScreenshot(page, 'settings-appearance');
  await dismissSheet(page);
  await tapControl(page, /^Export everything/);
  await saveScreenshot(page, 'settings-export');
  await dismissSheet(page);
  await tapControl(page, /^Daily reminder/);
  await saveScreenshot(page, 'settings-reminder');
  await tapControl(page, 'Turn on reminder');
  await getText(page, /^Tuckleaf \d/).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'settings-end');
  await setVisibility(page, 'hidden');
  await saveScreenshot(page, 'lock-app-switcher');
});

test('the phone’s own lock', async ({ page }) => {
  await tapControl(page, 'Settings', 'tab');
  page.once('dialog', (dialog) => dialog.accept());
  await tapControl(page, 'App lock', 'switch');
  await saveScreenshot(page, 'settings-lock-on');
  await page.reload();
  await getText(page, 'Use account password').waitFor();
  await saveScreenshot(page, 'lock-device');
});

test('a separate PIN', async ({ page, context }) => {
  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, /^Separate PIN/);
  await enterPin(page, PIN.slice(0, 2));
  await saveScreenshot(page, 'lock-pin-setup');
  await enterPin(page, PIN.slice(2) + PIN);
  await tapControl(page, /^Separate PIN/);
  await saveScreenshot(page, 'settings-pin-menu');
  await tapControl(page, 'Change PIN');
  await saveScreenshot(page, 'lock-confirm');
  await page.reload();
  await enterPin(page, '000000');
  await saveScreenshot(page, 'lock-pin-wrong');
  await enterPin(page, '000000'.repeat(4));
  await saveScreenshot(page, 'lock-pin-delay');
  await tapControl(page, 'Forgot your PIN?');
  await context.setOffline(true);
  await fillField(page, 'Account password', 'a guess');
  await tapControl(page, 'Unlock');
  await saveScreenshot(page, 'lock-password-offline');
});
