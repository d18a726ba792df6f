import { buildLongDiary, sampleDiaries } from '../../dev/seed/sampleDiaries.mjs';
import {
  fillCredentials,
  fillField,
  logMoment,
  openApp,
  openDiary,
  openEntry,
  signIn,
  tap,
} from '../support/actions.js';
import { API_URL } from '../support/environment.js';
import { createCredentials, test } from '../support/fixtures.js';
import { saveScreenshot } from '../support/saveScreenshot.js';

test('signing up and in', async ({ page }) => {
  await openApp(page);
  await page.getByText('Create my diary').waitFor();
  await saveScreenshot(page, 'auth-welcome');
  await tap(page, 'Create my diary');
  await tap(page, 'Create account');
  await saveScreenshot(page, 'auth-sign-up-invalid');
  await tap(page, 'Back');
  await tap(page, /Sign in$/);
  await fillCredentials(page, createCredentials());
  await tap(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await saveScreenshot(page, 'auth-sign-in-refused');
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await tap(page, 'Sign in');
  await saveScreenshot(page, 'auth-sign-in-unreachable');
});

test('the first diary', async ({ page, account }) => {
  await signIn(page, account);
  await saveScreenshot(page, 'diaries-empty');
  await tap(page, 'Add a person');
  await fillField(page, 'Name', 'Daniel');
  await saveScreenshot(page, 'diaries-add-person');
  await tap(page, 'Start diary');
  await saveScreenshot(page, 'diary-empty');
  await logMoment(page, 'Said he’d call after work. Didn’t.');
  await saveScreenshot(page, 'quick-log-first-saved');
});

test('logging and searching', async ({ page, context, account }) => {
  for (const diary of sampleDiaries) await account.addDiary(diary);
  await signIn(page, account);
  await saveScreenshot(page, 'diaries');
  await context.setOffline(true);
  await tap(page, 'Log a moment');
  await fillField(page, 'What happened?', 'He cancelled again without texting');
  await tap(page, 'Low', 'radio');
  await saveScreenshot(page, 'quick-log');
  await tap(page, 'When: Now');
  await saveScreenshot(page, 'quick-log-when');
  await tap(page, 'An hour ago');
  await tap(page, 'Save');
  await saveScreenshot(page, 'quick-log-saved-offline');
  await tap(page, 'Done');
  await openDiary(page, 'Daniel');
  await saveScreenshot(page, 'diary');
  await fillField(page, 'Search this diary', "it's fine");
  await saveScreenshot(page, 'diary-search');
  await tap(page, 'Filters');
  await tap(page, 'Trust', 'checkbox');
  await saveScreenshot(page, 'diary-filters');
  await tap(page, 'Show entries');
  await saveScreenshot(page, 'diary-no-matches');
});

test('one entry', async ({ page, account }) => {
  for (const diary of sampleDiaries) await account.addDiary(diary);
  await signIn(page, account);
  await openDiary(page, 'Daniel');
  await openEntry(page, 'Brought soup');
  await saveScreenshot(page, 'entry');
  await tap(page, /^What it touched/);
  await saveScreenshot(page, 'entry-correct-chip');
  await tap(page, /^Treatment/);
  await tap(page, 'Delete entry');
  await saveScreenshot(page, 'entry-delete');
  await tap(page, 'Cancel');
  await tap(page, 'Edit entry');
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
  await tap(page, /^Archived/);
  await saveScreenshot(page, 'diaries-archived');
  await tap(page, 'Back');
  await openDiary(page, name);
  await saveScreenshot(page, 'diary-long');
  await tap(page, 'Log a moment');
  await fillField(page, 'What happened?', 'Too much to say. '.repeat(130));
  await tap(page, 'Save');
  await saveScreenshot(page, 'quick-log-too-long');
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 10, y: 5 } });
  await tap(page, 'Edit, archive or delete');
  await saveScreenshot(page, 'diary-edit');
  await tap(page, /^Delete diary/);
  await saveScreenshot(page, 'diary-delete');
});
