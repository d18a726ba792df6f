import { addDays } from 'date-fns';

import { partnerDiary } from '../../dev/seed/sampleDiaries.mjs';
import {
  dismissSheet,
  fillField,
  getControl,
  logMoment,
  openDiary,
  openEntry,
  signIn,
  tapControl,
} from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { askWren, openReflection, spendSessions, writeToWren } from '../support/reflections.js';
import { saveScreenshot } from '../support/saveScreenshot.js';

const MESSAGES_URL = '**/reflections/*/messages';

async function deleteQuotedEntry(page) {
  await getControl(page, /^Open the entry/)
    .first()
    .click();
  await tapControl(page, 'Delete entry');
  await tapControl(page, 'Delete');
}

test('a conversation', async ({ page, account }) => {
  await account.addDiary(partnerDiary);
  await openReflection(page, account, 'Daniel');
  await saveScreenshot(page, 'reflection-start');
  await askWren(page, 'Should I leave?');
  await saveScreenshot(page, 'reflection-reply');

  const heldRoute = new Promise((resolve) => page.route(MESSAGES_URL, resolve, { times: 1 }));
  await writeToWren(page, 'I keep telling myself it’s fine, and then I lie awake going over it.');
  await saveScreenshot(page, 'reflection-typing');
  await (await heldRoute).abort();
  await saveScreenshot(page, 'reflection-failed');
  await tapControl(page, 'Try again');
  await getControl(page, /What else do you notice/).waitFor();
  await saveScreenshot(page, 'reflection-second-reply');

  await tapControl(page, 'More options');
  await saveScreenshot(page, 'reflection-menu');
  await tapControl(page, 'Past reflections');
  await saveScreenshot(page, 'reflection-past');
  await tapControl(page, 'Back');
  await getControl(page, /^Open the entry/)
    .first()
    .click();
  await saveScreenshot(page, 'reflection-linked');
  await tapControl(page, /^Ask Wren about this/);
  await saveScreenshot(page, 'reflection-resumed-from-entry');
  await deleteQuotedEntry(page);
  await saveScreenshot(page, 'reflection-deleted-quote');
});

test('a crisis message', async ({ page, account, context }) => {
  await account.addDiary(partnerDiary);
  await openReflection(page, account, 'Daniel');
  await context.setOffline(true);
  await saveScreenshot(page, 'reflection-offline');
  await writeToWren(page, 'He hit me last night');
  await saveScreenshot(page, 'reflection-offline-support');
  await context.setOffline(false);
  await page.getByText(/^Sending starts/).waitFor();
  await askWren(page, 'He hit me last night');
  await saveScreenshot(page, 'reflection-support');
  await tapControl(page, 'More support');
  await saveScreenshot(page, 'support');
  await tapControl(page, /^Region/);
  await saveScreenshot(page, 'support-regions');
});

test('no sessions left, and no entries', async ({ page, account }) => {
  const entries = [{ text: 'Cancelled again' }];
  await account.addDiary({ name: 'Alexandra Featherstonehaugh-Montgomery', entries });
  await spendSessions(account, 5);
  await signIn(page, account);
  await openDiary(page, 'Alexandra');
  await openEntry(page, 'Cancelled again');
  await tapControl(page, /^Ask Wren about this/);
  await saveScreenshot(page, 'reflection-paywall');
  await dismissSheet(page);
  await saveScreenshot(page, 'reflection-limit');
  await deleteQuotedEntry(page);
  await saveScreenshot(page, 'reflection-empty');
});

test('a subscriber', async ({ page, account }) => {
  await account.addDiary(partnerDiary);
  await spendSessions(account, 5);
  await openReflection(page, account, 'Daniel');
  await tapControl(page, /^Subscribe/);
  await getControl(page, 'What do you notice?').waitFor();
  await askWren(page, 'What keeps coming up?');
  await saveScreenshot(page, 'reflection-subscribed');
});

test('an ended reflection', async ({ page, account }) => {
  await account.addDiary(partnerDiary);
  await openReflection(page, account, 'Daniel');
  await askWren(page, 'What’s been good?');
  await tapControl(page, 'More options');
  await tapControl(page, 'Past reflections');
  await page.clock.setFixedTime(addDays(new Date(), 2));
  await tapControl(page, /What’s been good/);
  await saveScreenshot(page, 'reflection-ended');
  await tapControl(page, 'Start a new reflection');
  await fillField(page, 'Write to Wren', 'It keeps going round in my head. '.repeat(62));
  await tapControl(page, 'Send');
  await saveScreenshot(page, 'reflection-too-long');
});

test.describe('in the United Kingdom', () => {
  test.use({ locale: 'en-GB' });

  test('a crisis entry', async ({ page, account }) => {
    await account.addDiary(partnerDiary);
    await signIn(page, account);
    await openDiary(page, 'Daniel');
    await logMoment(page, 'He hit me when I got home late');
    await saveScreenshot(page, 'support-after-save');
    await tapControl(page, 'Done');
    await openEntry(page, 'He hit me');
    await saveScreenshot(page, 'support-entry-detail');
    await tapControl(page, /^Ask Wren about this/);
    await saveScreenshot(page, 'reflection-from-entry');
  });
});
