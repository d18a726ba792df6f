import { coworkerDiary, partnerDiary } from '../dev/seed/sampleDiaries.mjs';
import {
  fillCredentials,
  fillField,
  getControl,
  getText,
  logMoment,
  openApp,
  openDiary,
  openEntry,
  signIn,
  tapControl,
} from './support/actions.js';
import { API_URL } from './support/environment.js';
import { createCredentials, expect, test } from './support/fixtures.js';

const ENTRY_TEXT = 'He cancelled again without texting';

const pullEntries = async (account) => (await account.request('GET', '/sync/pull?since=0')).entries;

test('acceptance check 1: a new account starts empty', async ({ page }) => {
  await openApp(page);
  await tapControl(page, 'Create my diary');
  await fillCredentials(page, createCredentials());
  await tapControl(page, 'Create account');

  await expect(getText(page, 'Add the first person you want to track.')).toBeVisible();
});

test('the Welcome example shows the labels that the classifier gives it', async ({
  page,
  account,
}) => {
  const text = 'Didn’t talk to me at the party.';
  const { entryIds } = await account.addDiary({ name: 'Daniel', entries: [{ text }] });
  const { dimension, lifeArea, kind } = await account.request(
    'POST',
    `/entries/${entryIds[0]}/classify`,
  );

  await openApp(page);

  const card = getText(page, text).locator('..');
  await expect(card).toContainText(dimension + lifeArea + kind, { ignoreCase: true });
});

test('acceptance check 2: an entry logged offline gets its chips after reconnecting', async ({
  page,
  context,
  account,
}) => {
  await signIn(page, account);
  await context.setOffline(true);
  await tapControl(page, 'Add a person');
  await fillField(page, 'Name', 'Daniel');
  await tapControl(page, 'Start diary');
  await logMoment(page, ENTRY_TEXT);
  await tapControl(page, 'Done');
  const card = getControl(page, new RegExp(`^${ENTRY_TEXT}`));
  await expect(card).toContainText('sorts when online');

  await context.setOffline(false);

  await expect(card).toContainText(/(Communication|Respect)Social(Withheld|Did)/, {
    timeout: 30_000,
  });
});

test('acceptance check 3: a corrected chip survives an edit of the text', async ({
  page,
  account,
}) => {
  const entry = { text: ENTRY_TEXT, dimension: 'respect', lifeArea: 'social', kind: 'did' };
  await account.addDiary({ name: 'Daniel', entries: [entry] });
  await signIn(page, account);
  await openDiary(page, 'Daniel');
  await openEntry(page, ENTRY_TEXT);
  await tapControl(page, 'Said, did or withheld: Did');
  await tapControl(page, /^Withheld/);

  await tapControl(page, 'Edit entry');
  await fillField(page, 'What happened?', 'He said he loved the dinner I cooked');
  await tapControl(page, 'Save');

  await expect
    .poll(() => pullEntries(account))
    .toMatchObject([
      { text: 'He said he loved the dinner I cooked', kind: 'withheld', classStatus: 'userSet' },
    ]);
  await expect(getControl(page, 'Said, did or withheld: Withheld')).toBeVisible();
});

test('acceptance check 11: search stays within one diary', async ({ page, account }) => {
  await account.addDiary({
    ...partnerDiary,
    entries: [{ text: ENTRY_TEXT }, { text: 'Made tea' }],
  });
  await account.addDiary(coworkerDiary);
  await signIn(page, account);
  await openDiary(page, 'Priya');

  await fillField(page, 'Search this diary', 'cancelled');

  await expect(getText(page, '1 match')).toBeVisible();
  await expect(getText(page, 'Covered my stand-up when the train was cancelled')).toBeVisible();
  await expect(getText(page, ENTRY_TEXT)).toBeHidden();
});

test('the app opens into the diary while the API is unreachable', async ({ page, account }) => {
  await account.addDiary(coworkerDiary);
  await signIn(page, account);
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.reload();
  await openDiary(page, 'Priya');

  await expect(getText(page, 'Presented my slides as her own')).toBeVisible();
});

test('the stored values hold no entry text or name', async ({ page, account }) => {
  await account.addDiary({ name: 'Daniel' });
  await signIn(page, account);
  await logMoment(page, ENTRY_TEXT);

  const storedValues = await page.evaluate(() => JSON.stringify(localStorage));

  expect(storedValues).toContain('vault');
  expect(storedValues).not.toMatch(/cancelled|Daniel/);
});
