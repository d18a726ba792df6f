import {
  buildLongDiary,
  coworkerDiary,
  familyDiary,
  partnerDiary,
  sampleDiaries,
} from '../../dev/seed/sampleDiaries.mjs';
import {
  getControl,
  getText,
  logMoment,
  openDiary,
  signIn,
  tapControl,
} from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { saveScreenshot } from '../support/saveScreenshot.js';

const changeEntries = (diary, fields) => ({
  ...diary,
  entries: diary.entries.map((entry) => ({ ...entry, ...fields })),
});

async function openPatterns(page, account, diaries) {
  for (const diary of diaries) await account.addDiary(diary);
  await signIn(page, account);
  await tapControl(page, 'Patterns', 'tab');
}

async function choosePerson(page, name) {
  await tapControl(page, /Change diary$/);
  await page.getByRole('dialog').getByText(name).click();
}

async function saveSection(page, heading, name) {
  await getControl(page, heading, 'heading').evaluate((element) => element.scrollIntoView());
  await saveScreenshot(page, name);
}

async function saveSections(page, prefix) {
  await saveScreenshot(page, prefix);
  await saveSection(page, /What keeps happening/i, `${prefix}-cards`);
  await saveSection(page, /Which way/i, `${prefix}-trend`);
  await saveSection(page, /Month by month/i, `${prefix}-months`);
}

test('a three-month diary', async ({ page, account }) => {
  await openPatterns(page, account, sampleDiaries);
  await saveSections(page, 'patterns');
  await tapControl(page, /^Communication · withheld/);
  await saveScreenshot(page, 'patterns-entries');
  await tapControl(page, 'Back');
  await tapControl(page, 'Show as a list');
  await saveScreenshot(page, 'patterns-week-list');
  await tapControl(page, 'Diaries', 'tab');
  await saveScreenshot(page, 'patterns-strips');
});

test('three entries', async ({ page, account }) => {
  await openPatterns(page, account, [{ ...familyDiary, entries: familyDiary.entries.slice(1) }]);
  await saveSections(page, 'patterns-3');
});

test('2,000 entries', async ({ page, account }) => {
  const diary = buildLongDiary(2000, 400);
  const entries = diary.entries.map((entry) => ({
    ...entry,
    feeling: Math.round(3 + 2 * Math.sin(entry.daysAgo / 9) * Math.abs(Math.cos(entry.daysAgo))),
  }));
  await openPatterns(page, account, [{ ...diary, entries }]);
  await tapControl(page, '90 days', 'radio');
  await saveSections(page, 'patterns-2000');
  await tapControl(page, /^See all/);
  await saveScreenshot(page, 'patterns-2000-all-months');
});

test('what is missing', async ({ page, context, account }) => {
  const name = 'Alexandria-Josephine Featherstonehaugh';
  await openPatterns(page, account, [
    { ...changeEntries(partnerDiary, { feeling: null }), name },
    coworkerDiary,
    changeEntries(familyDiary, { daysAgo: 120 }),
  ]);
  await context.setOffline(true);
  await logMoment(page, 'Left without a word');
  await tapControl(page, 'Done');
  await saveScreenshot(page, 'patterns-no-feelings');
  await choosePerson(page, 'Priya');
  await saveScreenshot(page, 'patterns-too-few');
  await choosePerson(page, 'Mum');
  await saveScreenshot(page, 'patterns-empty-window');
});

test('no diaries', async ({ page, account }) => {
  await openPatterns(page, account, []);
  await saveScreenshot(page, 'patterns-no-diaries');
});

test('suggestions', async ({ page, context, account }) => {
  await account.addDiary(partnerDiary);
  await signIn(page, account);
  await openDiary(page, 'Daniel');
  await context.setOffline(true);
  await logMoment(page, 'No reply to my texts for two days again');
  await saveScreenshot(page, 'suggestions-offline');
  await context.setOffline(false);
  await tapControl(page, 'Low', 'radio');
  await getText(page, /time in 30 days/).waitFor();
  await saveScreenshot(page, 'suggestions');
  await tapControl(page, 'Done');
  await logMoment(page, 'He hit me last night');
  await saveScreenshot(page, 'suggestions-crisis');
});
