import {
  fillMailedCode,
  openSetting,
  requestCode,
  setStoreBehavior,
  tapRow,
} from './support/account.js';
import {
  fillCredentials,
  fillField,
  getText,
  openApp,
  signIn,
  tapControl,
} from './support/actions.js';
import { API_URL } from './support/environment.js';
import { expect, test } from './support/fixtures.js';
import { askWren, openReflection, spendSessions } from './support/reflections.js';

const DIARY = { name: 'Daniel', entries: [{ text: 'He cancelled again without texting' }] };
const SIGNED_OUT_NOTICE = 'Please sign in again. Everything on this phone is safe.';
const DELETED_NOTICE = 'That account was deleted, and erased from this phone.';

const listVaultKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('vault')));

async function signInOtherPhone(browser, account) {
  const page = await browser.newPage();
  await signIn(page, account);
  return page;
}

test('acceptance check 12: after deleting the account, the same email starts empty', async ({
  page,
  browser,
  account,
}) => {
  await account.addDiary(DIARY);
  await signIn(page, account);
  const otherPage = await signInOtherPhone(browser, account);
  expect(await listVaultKeys(page)).not.toEqual([]);

  await openSetting(page, 'Delete account');
  await fillField(page, 'Your password', account.password);
  await tapControl(page, 'Delete everything');

  for (const phonePage of [page, otherPage]) {
    await expect(getText(phonePage, DELETED_NOTICE)).toBeVisible();
    expect(await listVaultKeys(phonePage)).toEqual([]);
  }
  await otherPage.close();
  await tapControl(page, /Sign in$/);
  await fillCredentials(page, account);
  await tapControl(page, 'Sign in');
  await tapControl(page, 'Start a new diary with this email');
  await expect(getText(page, 'Add the first person you want to track.')).toBeVisible();
});

test('a purchase through the fake store unlocks the sixth reflection', async ({
  page,
  account,
}) => {
  await account.addDiary(DIARY);
  await spendSessions(account, 5);
  await openReflection(page, account, 'Daniel');

  await tapControl(page, 'Subscribe');

  await expect(page.getByRole('dialog')).toBeHidden();
  const reply = await askWren(page, 'What do you notice?');
  expect(reply.citedEntryIds).toHaveLength(1);
  expect((await account.request('GET', '/sync/pull?since=0')).sessions).toHaveLength(6);
});

test('the last known tier holds when the store and the server are unreachable', async ({
  page,
  account,
}) => {
  await signIn(page, account);
  await openSetting(page, 'Free plan');
  const readStoredUser = () =>
    page.evaluate((key) => localStorage.getItem(key), `vault/${account.user.id}/user`);
  const freeUser = await readStoredUser();
  await tapControl(page, 'Subscribe');
  await expect.poll(readStoredUser).not.toBe(freeUser);

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await setStoreBehavior(page, 'unreachable');
  await tapControl(page, 'Settings', 'tab');

  await expect(getText(page, 'Tuckleaf Plus')).toBeVisible();
});

test('recovery resets a forgotten password and signs the other phone out', async ({
  page,
  browser,
  account,
}) => {
  await account.addDiary(DIARY);
  const firstPage = await signInOtherPhone(browser, account);
  await openSetting(firstPage, 'Recovery');
  await requestCode(firstPage, account.password);
  await fillMailedCode(firstPage, account.email);
  await tapControl(firstPage, 'Confirm');
  await expect(getText(firstPage, 'Recovery is on')).toBeVisible();

  await openApp(page);
  await tapControl(page, /Sign in$/);
  await fillField(page, 'Email', account.email);
  await tapControl(page, 'Forgot your password?');
  await tapControl(page, 'Send me a code');
  await fillMailedCode(page, account.email);
  await fillField(page, 'New password', 'a different passphrase');
  await tapControl(page, 'Save and sign in');

  await expect(getText(page, 'Daniel')).toBeVisible();
  await expect(getText(firstPage, SIGNED_OUT_NOTICE)).toBeVisible();
  await firstPage.close();
});

test('signing out the other devices returns them to Welcome', async ({
  page,
  browser,
  account,
}) => {
  const otherPage = await signInOtherPhone(browser, account);
  await signIn(page, account);
  await tapControl(page, 'Settings', 'tab');
  await tapRow(page, 'Signed-in devices');

  await tapControl(page, 'Sign out all other devices');
  await tapControl(page, 'Sign out');

  await expect(getText(page, 'No other device is signed in.')).toBeVisible();
  await expect(getText(otherPage, SIGNED_OUT_NOTICE)).toBeVisible();
  await otherPage.close();
});
