import { buildLongDiary, familyDiary } from '../../dev/seed/sampleDiaries.mjs';
import {
  dismissSheet,
  fillCredentials,
  fillField,
  getText,
  logMoment,
  openApp,
  openDiary,
  openEntry,
  signIn,
  tapControl,
} from '../support/actions.js';
import { API_URL } from '../support/environment.js';
import { expect, test } from '../support/fixtures.js';
import { saveScreenshot } from '../support/saveScreenshot.js';

const TEXT = 'Said he’d call after work. Didn’t.';
const DIARY = { name: 'Daniel', entries: [{ text: TEXT, feeling: 2 }] };

/** Edits a row of `tableName` through the API, as a second device would. */
async function editRemoteRow(account, tableName, id, fields) {
  const pull = await account.request('GET', '/sync/pull?since=0');
  const row = pull[tableName].find((candidate) => candidate.id === id);
  const updatedAt = new Date().toISOString();
  const rows = [{ ...row, ...fields, updatedAt, baseUpdatedAt: row.updatedAt }];
  await account.request('POST', '/sync/push', {
    relationships: [],
    entries: [],
    [tableName]: rows,
  });
}

async function openFirstDiary(page, account) {
  const diary = await account.addDiary(DIARY);
  await account.addDiary(familyDiary);
  await signIn(page, account);
  await openDiary(page, 'Daniel');
  return diary;
}

test('an entry edited on two devices', async ({ page, context, account }) => {
  const [entryId] = (await openFirstDiary(page, account)).entryIds;
  await openEntry(page, TEXT);
  await tapControl(page, 'Edit entry');
  await fillField(page, 'What happened?', 'Said he’d call after work. I waited until midnight.');
  await editRemoteRow(account, 'entries', entryId, { text: 'Said he’d call. Didn’t.' });
  await getText(page, /Another device just changed/).waitFor();
  await saveScreenshot(page, 'entry-edit-changed-elsewhere');
  await context.setOffline(true);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await editRemoteRow(account, 'entries', entryId, {
    text: 'Said he’d call after work. Texted at 1 am.',
  });
  await tapControl(page, 'Save');
  await getText(page, 'How it’s sorted').waitFor();
  await page.unrouteAll();
  await context.setOffline(false);
  await getText(page, /edited on two devices/).waitFor();
  await saveScreenshot(page, 'entry-conflict');
});

test('an entry that the server rejects', async ({ page, account }) => {
  await openFirstDiary(page, account);
  await page.route(`${API_URL}/sync/push`, (route) => {
    const { entries } = route.request().postDataJSON();
    const rejected = entries.map(({ id }) => ({ id, code: 'not_found', detail: 'Rejected.' }));
    return route.fulfill({ json: { rejected }, headers: { 'access-control-allow-origin': '*' } });
  });
  await logMoment(page, 'Left without a word');
  await tapControl(page, 'Done');
  await getText(page, /^Only on this phone/).waitFor();
  await saveScreenshot(page, 'diary-rejected');
  await openEntry(page, 'Left without a word');
  await saveScreenshot(page, 'entry-rejected');
});

test('an entry whose classification fails', async ({ page, account }) => {
  await page.clock.install();
  await page.route(`${API_URL}/entries/*/classify`, (route) =>
    route.fulfill({ status: 500, headers: { 'access-control-allow-origin': '*' } }),
  );
  await openFirstDiary(page, account);
  await expect(async () => {
    await page.clock.fastForward('01:00:00');
    await expect(getText(page, 'Tap to classify')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await saveScreenshot(page, 'diary-classification-failed');
});

test('a diary deleted on another device', async ({ page, context, account }) => {
  const diary = await openFirstDiary(page, account);
  await context.setOffline(true);
  await logMoment(page, 'Left without a word');
  await tapControl(page, 'Log another');
  await fillField(page, 'What happened?', 'Came back at two');
  await editRemoteRow(account, 'relationships', diary.id, { name: '', deleted: true });
  await context.setOffline(false);
  await getText(page, /That diary was deleted/).waitFor();
  await saveScreenshot(page, 'quick-log-diary-deleted');
  await dismissSheet(page);
  await saveScreenshot(page, 'diary-missing');
  await tapControl(page, 'Go back');
  await saveScreenshot(page, 'diaries-orphaned');
  await tapControl(page, /needs a new diary/);
  await saveScreenshot(page, 'entries-orphaned');
  await openEntry(page, 'Left without a word');
  await saveScreenshot(page, 'entry-orphaned');
});

test('a restore in progress', async ({ page, account }) => {
  await account.addDiary(buildLongDiary(1500, 700));
  // Requests for the pages after the first stay unanswered.
  await page.route(/sync\/pull\?since=(?!0$)/, () => {});
  await openApp(page);
  await tapControl(page, /Sign in$/);
  await fillCredentials(page, account);
  await tapControl(page, 'Sign in');
  await getText(page, /Bringing your diaries back · [1-9]/).waitFor();
  await saveScreenshot(page, 'diaries-restoring');
});

test('a vault that fails to load', async ({ page, account }) => {
  await openFirstDiary(page, account);
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function readUnlessVault(key) {
      if (key.startsWith('vault/')) throw new Error('Storage is unavailable.');
      return getItem.call(this, key);
    };
  });
  await page.reload();
  await getText(page, 'Tuckleaf couldn’t open').waitFor();
  await saveScreenshot(page, 'startup-load-failed');
});
