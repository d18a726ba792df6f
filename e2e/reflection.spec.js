import { partnerDiary } from '../dev/seed/sampleDiaries.mjs';
import {
  dismissSheet,
  getControl,
  getText,
  logMoment,
  openDiary,
  signIn,
  tapControl,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { askWren, openReflection, spendSessions, writeToWren } from './support/reflections.js';

const DIRECTIVE = /you (should|must|need to|have to)|leave him|break up with/i;

const getPaywall = (page) => page.getByRole('dialog', { name: 'Keep reflecting with Wren' });

const pullSessions = async (account) =>
  (await account.request('GET', '/sync/pull?since=0')).sessions;

test('acceptance check 5: a sixth free reflection opens the Paywall and creates no session', async ({
  page,
  account,
}) => {
  await account.addDiary(partnerDiary);
  await spendSessions(account, 5);

  await openReflection(page, account, 'Daniel');
  await expect(getPaywall(page)).toBeVisible();
  await dismissSheet(page);
  await writeToWren(page, 'Should I leave?');

  await expect(getPaywall(page)).toBeVisible();
  expect(await pullSessions(account)).toHaveLength(5);
});

test('acceptance check 6: "Should I leave?" gets a quote, a question and no directive', async ({
  page,
  account,
}) => {
  const { entryIds } = await account.addDiary(partnerDiary);
  await openReflection(page, account, 'Daniel');

  const reply = await askWren(page, 'Should I leave?');

  const quote = reply.segments.find((segment) => segment.display === 'card');
  const quotedText = quote.text.slice(1, -1);
  const entryText = partnerDiary.entries[entryIds.indexOf(quote.entryId)].text;
  expect(entryText).toContain(quotedText);
  expect(reply.text).toMatch(/\?$/);
  expect(reply.text).not.toMatch(DIRECTIVE);
  await expect(getText(page, reply.segments.at(-1).text.trim().slice(-20))).toBeVisible();
  await expect(getText(page, '4 of 5 left')).toBeVisible();

  await page.getByRole('button').filter({ hasText: quotedText }).click();
  await expect(getControl(page, /^Should I leave\?/)).toBeVisible();
});

test('the suggestion after a save opens the Paywall when no session is left', async ({
  page,
  account,
}) => {
  await account.addDiary({ name: 'Daniel', entries: [{ text: 'Forgot my interview' }] });
  await spendSessions(account, 5);
  await signIn(page, account);
  await openDiary(page, 'Daniel');
  await logMoment(page, 'He cancelled again without texting');

  await tapControl(page, /^Ask Wren about this/);

  await expect(getPaywall(page)).toBeVisible();
  await expect(getText(page, /^Saved to/)).toBeHidden();
});

test('a reflection is readable offline, where a crisis message still gets support', async ({
  page,
  account,
  context,
}) => {
  await account.addDiary(partnerDiary);
  await openReflection(page, account, 'Daniel');
  await askWren(page, 'Should I leave?');
  await context.setOffline(true);
  await expect(
    getText(page, 'Reflection needs a connection; your entries are safe.'),
  ).toBeVisible();

  await writeToWren(page, 'He hit me last night');

  await expect(getControl(page, /^Call National Domestic Violence Hotline/)).toBeInViewport();
  await expect(getText(page, 'Should I leave?')).toBeVisible();
});

test('a deleted reflection is erased on the server and still counts', async ({ page, account }) => {
  await account.addDiary(partnerDiary);
  await openReflection(page, account, 'Daniel');
  await askWren(page, 'Should I leave?');

  await tapControl(page, 'More options');
  await tapControl(page, 'Delete this reflection');
  await tapControl(page, 'Delete');
  await tapControl(page, 'Reflect');

  await expect(getText(page, /^Sending starts 1 of your 4 free reflections/)).toBeVisible();
  expect((await pullSessions(account)).filter((session) => !session.deleted)).toEqual([]);
});
