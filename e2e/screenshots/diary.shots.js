import { buildLongDiary, sampleDiaries } from '../../dev/seed/sampleDiaries.mjs';
import {
  dismissSheet,
  fillCredentials,
  fillField,
  logMoment,
  openApp,
  openDiary,
  openEntry,
  signIn,
  tapControl,
} from '../support/actions.js';
import { API_URL } from '../support/environment.js';
import { createCredentials, test } from '../support/fixtures.js';
import { saveScreenshot } from '../support/saveScreenshot.js';

test('signing up and in', async ({ page }) => {
  await openApp(page);
  await page.getByText('Create my diary').waitFor();
  await saveScreenshot(page, 'auth-welcome');
  await tapControl(page, 'Create my diary');
  await tapControl(page, 'Create account');
  await saveScreenshot(page, 'auth-sign-up-invalid');
  await tapControl(page, 'Back');
  await tapControl(page, /Sign in$/);
  await fillCredentials(page, createCredentials());
  await tapControl(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await saveScreenshot(page, 'auth-sign-in-refused');
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await tapControl(page, 'Sign in');
  await saveScreenshot(page, 'auth-sign-in-unreachable');
});

test('the first diary', async ({ page, account }) => {
  await signIn(page, account);
  await saveScreenshot(page, 'diaries-empty');
  await tapControl(page, 'Add a person');
  await fillField(page, 'Name', 'Daniel');
  await saveScreenshot(page, 'diaries-add-person');
  await tapControl(page, 'Start diary');
  await saveScreenshot(page, 'diary-empty');
  await logMoment(page, 'Said he’d call after work. Didn’t.');
  await saveScreenshot(page, 'quick-log-first-saved');
});

test('logging and searching', async ({ page, context, account }) => {
  for (const diary of sampleDiaries) await account.addDiary(diary);
  await signIn(page, account);
  await saveScreenshot(page, 'diaries');
  await context.setOffline(true);
  await tapControl(page, 'Log a moment');
  await fillField(page, 'What happened?', 'He cancelled again without texting');
  await tapControl(page, 'Low', 'radio');
  await saveScreenshot(page, 'quick-log');
  await tapControl(page, 'When: Now');
  await saveScreenshot(page, 'quick-log-when');
  await tapControl(page, 'An hour ago');
  await tapControl(page, 'Save');
  await saveScreenshot(page, 'quick-log-saved-offline');
  await tapControl(page, 'Done');
  await openDiary(page, 'Daniel');
  await saveScreenshot(page, 'diary');
  await fillField(page, 'Search this diary', "it's fine");
  await saveScreenshot(page, 'diary-search');
  await tapControl(page, 'Filters');
  await tapControl(page, 'Trust', 'checkbox');
  await saveScreenshot(page, 'diary-filters');
  await tapControl(page, 'Show entries');
  await saveScreenshot(page, 'diary-no-matches');
});

test('one entry', async ({ page, account }) => {
  for (const diary of sampleDiaries) await account.addDiary(diary);
  await signIn(page, account);
  await openDiary(page, 'Daniel');
  await openEntry(page, 'Brought soup');
  await saveScreenshot(page, 'entry');
  await tapControl(page, /^What it touched/);
  await saveScreenshot(page, 'entry-correct-chip');
  await tapControl(page, /^Treatment/);
  await tapControl(page, 'Delete entry');
  await saveScreenshot(page, 'entry-delete');
  await tapControl(page, 'Cancel');
  await tapControl(page, 'Edit entry');
  await saveScreenshot(page, 'entry-edit');
});

test('long names, long text and thousands of entries', async ({ page, account }) => {
  const name = 'Maximiliana Wolfeschlegelstein-Hausenber';
  const diary = buildLongDiary(2000, 1000);
  const longEntry = { text: 'We went round and round the same argument again. '.repeat(40) };
  await account.addDiary({ ...diary, name, entries: [...diary.entries, longEntry] });
  await account.addDiary({ name: 'Sam', role: 'friend', archived: true });
  await signIn(page, account);
  await saveScreenshot(page, 'diaries-long-name');
  await tapControl(page, /^Archived/);
  await saveScreenshot(page, 'diaries-archived');
  await tapControl(page, 'Back');
  await openDiary(page, name);
  await saveScreenshot(page, 'diary-long');
  await tapControl(page, 'Log a moment');
  await fillField(page, 'What happened?', 'Too much to say. '.repeat(130));
  await tapControl(page, 'Save');
  await saveScreenshot(page, 'quick-log-too-long');
  await dismissSheet(page);
  await tapControl(page, 'Edit, archive or delete');
  await saveScreenshot(page, 'diary-edit');
  await tapControl(page, /^Delete diary/);
  await saveScreenshot(page, 'diary-delete');
});
