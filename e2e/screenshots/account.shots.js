import { addDays } from 'date-fns';

import {
  fillMailedCode,
  openSetting,
  requestCode,
  setStoreBehavior,
  tapRow,
} from '../support/account.js';
import { fillField, getText, logMoment, openApp, signIn, tapControl } from '../support/actions.js';
import { API_URL } from '../support/environment.js';
import { test } from '../support/fixtures.js';
import { spendSessions } from '../support/reflections.js';
import { saveScreenshot } from '../support/saveScreenshot.js';

test('the paywall and deletion', async ({ page, context, account }) => {
  await spendSessions(account, 5);
  await signIn(page, account);
  await setStoreBehavior(page, 'unreachable');
  await openSetting(page, 'Free plan');
  await saveScreenshot(page, 'paywall-store-unreachable');
  await setStoreBehavior(page, 'cancelled');
  await tapControl(page, 'Try again');
  await saveScreenshot(page, 'paywall');
  await tapControl(page, 'Subscribe');
  await saveScreenshot(page, 'paywall-cancelled');
  await setStoreBehavior(page, 'failed');
  await tapControl(page, 'Subscribe');
  await saveScreenshot(page, 'paywall-failed');
  await setStoreBehavior(page, undefined);
  await tapControl(page, 'Subscribe');
  await getText(page, 'Tuckleaf Plus is on').waitFor();
  await tapRow(page, 'Tuckleaf Plus');
  await saveScreenshot(page, 'paywall-manage');
  await tapControl(page, 'Done');
  await tapRow(page, 'Delete account');
  await saveScreenshot(page, 'account-delete');
  await context.setOffline(true);
  await getText(page, 'Delete everything').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'account-delete-offline');
});

test('recovery, devices and signing out', async ({ page, context, account }) => {
  const { email, password } = account;
  const deviceName = 'Galaxy Tab S9 Ultra 5G Enterprise Edition';
  await account.request('POST', '/auth/login', { email, password, deviceName });
  await account.addDiary({ name: 'Daniel' });
  await signIn(page, account);
  await openSetting(page, 'Recovery');
  await requestCode(page, 'wrong');
  await page.getByRole('alert').waitFor();
  await saveScreenshot(page, 'account-recovery');
  await requestCode(page, password);
  await fillMailedCode(page, email);
  await saveScreenshot(page, 'account-recovery-code');
  await tapControl(page, 'Confirm');
  await getText(page, 'Recovery is on').waitFor();
  await saveScreenshot(page, 'account-recovery-on');
  await tapControl(page, 'Done');
  await tapRow(page, 'Signed-in devices');
  await getText(page, deviceName).waitFor();
  await saveScreenshot(page, 'account-devices');
  await tapControl(page, 'Change password');
  await saveScreenshot(page, 'account-change-password');
  await tapControl(page, 'Back');
  await context.setOffline(true);
  await logMoment(page, 'Said he’d call after work. Didn’t.');
  await tapControl(page, 'Done');
  await tapRow(page, 'Sign out');
  await saveScreenshot(page, 'account-sign-out-unsent');
});

test('resetting a password, and the legal pages', async ({ page }) => {
  await openApp(page);
  await tapControl(page, /Sign in$/);
  await fillField(page, 'Email', 'maya@example.com');
  await tapControl(page, 'Forgot your password?');
  await saveScreenshot(page, 'account-reset');
  await tapControl(page, 'Send me a code');
  await tapControl(page, 'Save and sign in');
  await saveScreenshot(page, 'account-reset-invalid');
  for (const name of ['privacy', 'terms']) {
    await page.goto(`${API_URL}/${name}`);
    await saveScreenshot(page, `page-${name}`);
  }
});

test('the offer of recovery', async ({ page, account }) => {
  await account.addDiary({ name: 'Daniel', entries: [{ text: 'Forgot to call' }] });
  await page.clock.setSystemTime(addDays(new Date(), 2));
  await signIn(page, account);
  await tapControl(page, 'Don’t lock');
  await getText(page, 'Set up recovery').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'account-recovery-offer');
});
