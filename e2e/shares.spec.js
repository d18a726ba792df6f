import { AxeBuilder } from '@axe-core/playwright';

import {
  fillField,
  getControl,
  getText,
  openDiary,
  openEntry,
  signIn,
  tapControl,
} from './support/actions.js';
import { test as baseTest, expect } from './support/fixtures.js';
import { createShare, submitRead, visitPageStates } from './support/shares.js';

const LABELS = { dimension: 'communication', lifeArea: 'social', kind: 'withheld' };
const DIARY = {
  name: 'Daniel',
  entries: [
    'Daniel cancelled again without texting',
    'Brought soup round when I was ill',
    'Called my idea cute in front of Marcus',
    'Something I would never share',
  ].map((text, index) => ({ text, daysAgo: 4 - index, ...LABELS })),
};

/** `friendPage` is in a separate browser context, with JavaScript off. */
const test = baseTest.extend({
  diary: async ({ account }, provide) => provide(await account.addDiary(DIARY)),
  friendPage: async ({ browser }, provide) => {
    const context = await browser.newContext({ javaScriptEnabled: false });
    await provide(await context.newPage());
    await context.close();
  },
});

async function openShare(page) {
  await tapControl(page, 'Shares', 'tab');
  await tapControl(page, /Inner circle · Daniel/);
}

test('acceptance check 7: the link shows exactly the three previewed entries', async ({
  page,
  account,
  friendPage,
}) => {
  await account.addDiary(DIARY);
  const expectedTexts = [
    '[Partner] cancelled again without texting',
    'Brought soup round when I was ill',
    'Called my idea cute in front of [hidden]',
  ];
  await signIn(page, account);
  await openDiary(page, 'Daniel');
  await tapControl(page, 'Share');
  await tapControl(page, /^Inner circle/);
  for (const name of [/cancelled again/, /Brought soup/, /my idea/])
    await tapControl(page, name, 'checkbox');
  await tapControl(page, 'Next');
  await tapControl(page, 'Preview');
  await page.getByRole('listitem').getByText('Marcus', { exact: true }).click();

  const previewEntries = page.getByRole('listitem');
  await expect(previewEntries).toContainText(expectedTexts);
  await expect(previewEntries).toHaveCount(3);

  await tapControl(page, 'Create link');
  const link = await page.waitForFunction(() => globalThis.lastSharedLink);
  await friendPage.goto(await link.jsonValue());
  await expect(friendPage.locator('.entry .user-text')).toHaveText(expectedTexts);
  await expect(getControl(friendPage, 'Send my read')).toBeVisible();
});

test('acceptance check 8: a read arrives live, and opens a seeded reflection', async ({
  page,
  account,
  diary,
  friendPage,
}) => {
  const share = await createShare(account, diary);
  await signIn(page, account);
  await openShare(page);
  await expect(getText(page, /They’ll appear here/)).toBeVisible();

  await friendPage.goto(share.url);
  await submitRead(friendPage, { nickname: 'Josie', standsOut: 'The cute comment was unkind' });
  await expect(getControl(friendPage, 'Thank you', 'heading')).toBeVisible();
  await expect(getControl(page, 'Josie', 'heading')).toBeVisible();
  await expect(getText(page, 'The cute comment was unkind')).toBeVisible();

  await tapControl(page, 'Reflect on this');
  await tapControl(page, 'What did my friends say?');
  await expect(getText(page, /Josie.*concerning/)).toBeVisible();
  const { sessions } = await account.request('GET', '/sync/pull?since=0');
  expect(sessions).toMatchObject([{ seededShareId: share.id }]);
});

test('acceptance check 9: a revoked link shows the unavailable message', async ({
  page,
  account,
  diary,
  friendPage,
}) => {
  const share = await createShare(account, diary);
  await friendPage.goto(share.url);
  await expect(friendPage.getByText('Brought soup')).toBeVisible();

  await signIn(page, account);
  await openShare(page);
  await tapControl(page, /^Turn off link/);
  await tapControl(page, 'Turn off link');
  await expect(getText(page, 'Link turned off')).toBeVisible();

  await friendPage.reload();
  await expect(friendPage.getByText('This link is no longer available.')).toBeVisible();
});

test('acceptance check 10: deleting a shared entry warns, and the snapshot stays', async ({
  page,
  account,
  diary,
  friendPage,
}) => {
  const share = await createShare(account, diary);
  await signIn(page, account);
  await openDiary(page, 'Daniel');
  await openEntry(page, 'Brought soup');
  await tapControl(page, 'Delete entry');
  await expect(getText(page, /This entry is in 1 active share/)).toBeVisible();
  await tapControl(page, 'Delete');

  const countDeletedEntries = async () => {
    const { entries } = await account.request('GET', '/sync/pull?since=0');
    return entries.filter(({ deleted }) => deleted).length;
  };
  await expect.poll(countDeletedEntries).toBe(1);
  await friendPage.goto(share.url);
  await expect(friendPage.getByText('Brought soup round when I was ill')).toBeVisible();
});

test('markup, right-to-left text, emoji and line breaks show as typed', async ({
  page,
  account,
  friendPage,
}) => {
  const text = '<b>bold</b> {{ 7*7 }} &amp;\nשלום עולם 👩‍👩‍👧\n\n  </textarea>';
  const answer = text + '\na'.repeat(500).slice(0, 999 - [...text].length) + 'z';
  const diary = await account.addDiary({ name: 'Daniel', entries: [{ text, ...LABELS }] });
  const share = await createShare(account, diary, { question: text });

  await friendPage.goto(share.url);
  expect(await friendPage.locator('.user-text').allInnerTexts()).toEqual([text, text]);
  await submitRead(friendPage, { nickname: ' ', standsOut: answer });
  await friendPage.waitForURL(/respond$/);
  await expect(getControl(friendPage, 'What stands out', 'textbox')).toHaveValue(answer);
  await fillField(friendPage, 'Nickname', 'Jo');
  await tapControl(friendPage, 'Send my read');
  await friendPage.waitForURL(/thanks$/);

  await signIn(page, account);
  await openShare(page);
  expect(await getText(page, /z$/).innerText()).toBe(answer);
});

for (const colorScheme of ['light', 'dark']) {
  test(`no ${colorScheme} page has an axe violation or overflows a small phone`, async ({
    page,
    account,
    diary,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 568 });
    await visitPageStates(page, account, diary, async (name) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(violations, name).toEqual([]);
      await expect(page.locator('html'), name).toHaveJSProperty('scrollWidth', 320);
    });
  });
}

test('the app shows a therapist share with the table and notes of its page', async ({
  page,
  account,
  diary,
  friendPage,
}) => {
  const share = await createShare(account, diary, { type: 'therapist' });
  const readTexts = async (source) => {
    const parts = source
      .getByRole('columnheader')
      .or(source.getByRole('rowheader'))
      .or(source.getByRole('cell'))
      .or(source.getByText(/^(From the selected|Shared with you)/));
    return (await parts.allTextContents()).map((text) => text.replace(/\s/g, ' '));
  };
  await friendPage.goto(share.url);
  const expectedTexts = await readTexts(friendPage);
  await signIn(page, account);
  await tapControl(page, 'Shares', 'tab');
  await tapControl(page, /Therapist · Daniel/);

  await tapControl(page, /^See what you shared/);

  await page.getByRole('table').waitFor();
  expect(await readTexts(page)).toEqual(expectedTexts);
});
