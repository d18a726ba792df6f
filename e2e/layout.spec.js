/** Layout on the smallest supported screen. */
import { partnerDiary } from '../dev/seed/sampleDiaries.mjs';
import { openSetting } from './support/account.js';
import { fillField, getControl, getText, signIn, tapControl } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { askWren, openReflection, writeToWren } from './support/reflections.js';
import { createShare } from './support/shares.js';

test.use({ viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' });

const getBottom = ({ y, height }) => y + height;
const getRight = ({ x, width }) => x + width;

test('a toast covers neither the title nor the tab bar', async ({ page, account }) => {
  await signIn(page, account);
  await openSetting(page, 'Daily reminder');
  await tapControl(page, 'Turn on reminder');

  const titleBox = await getControl(page, 'Settings', 'heading').boundingBox();
  const tabBarBox = await page.getByRole('tablist').boundingBox();
  await expect(async () => {
    const toastBox = await getText(page, 'Reminder set').boundingBox();
    expect(toastBox.y).toBeGreaterThan(getBottom(titleBox));
    expect(getBottom(toastBox)).toBeLessThan(tabBarBox.y);
  }).toPass({ timeout: 3000 });
});

test('a wrapped caption shows no separator at the line break', async ({ page, account }) => {
  await account.addDiary(partnerDiary);
  await signIn(page, account);
  const caption = page.getByLabel(/^Partner · 22 entries · /);
  const captionBox = await caption.boundingBox();

  const separators = caption.getByText('·');
  const [inlineBox, wrappedBox] = await Promise.all(
    [1, 2].map((index) => separators.nth(index).boundingBox()),
  );

  expect(inlineBox.x).toBeGreaterThan(captionBox.x);
  expect(getRight(wrappedBox)).toBeLessThanOrEqual(captionBox.x);
});

test('the therapist’s table stays inside its card', async ({ page, account }) => {
  const diary = await account.addDiary(partnerDiary);
  const share = await createShare(account, diary, { type: 'therapist' });

  await page.goto(share.url);

  const tableBox = await page.getByRole('table').boundingBox();
  const headingBox = await getControl(page, 'Pattern counts', 'heading').boundingBox();
  expect(getRight(tableBox)).toBeLessThanOrEqual(getRight(headingBox));
});

test('a reply taller than the screen is shown from the message that it answers', async ({
  page,
  account,
}) => {
  await account.addDiary(partnerDiary);
  await openReflection(page, account, 'Daniel');

  await askWren(page, 'Should I leave?');

  await getControl(page, /^Open the entry/)
    .first()
    .waitFor();
  await expect(getText(page, 'Should I leave?')).toBeInViewport({ ratio: 1 });
});

async function expectSupportCardInViewport(page) {
  await expect(getText(page, 'You don’t have to hold this alone')).toBeInViewport({ ratio: 1 });
  await expect(getText(page, '1-800-799-7233')).toBeInViewport({ ratio: 1 });
}

test('a reply to a crisis message leaves the support card in view', async ({ page, account }) => {
  await account.addDiary(partnerDiary);
  await openReflection(page, account, 'Daniel');

  await askWren(page, 'He hit me last night');

  await getControl(page, 'Get support').waitFor();
  await expectSupportCardInViewport(page);
});

test('offline, the support card is shown from its heading', async ({ page, account, context }) => {
  await account.addDiary(partnerDiary);
  await openReflection(page, account, 'Daniel');
  await context.setOffline(true);
  await getText(page, /^Reflection needs a connection/).waitFor();

  await writeToWren(page, 'He hit me last night');

  await expectSupportCardInViewport(page);
});

test('a toast stays above the suggested replies', async ({ page, account }) => {
  await account.addDiary(partnerDiary);
  await openReflection(page, account, 'Daniel');
  await askWren(page, 'Should I leave?');
  await getControl(page, /^Open the entry/)
    .first()
    .click();
  await tapControl(page, 'Delete entry');

  await tapControl(page, 'Delete');

  const suggestionBox = await getControl(page, /What else do you notice/).boundingBox();
  await expect(async () => {
    const toastBox = await getText(page, 'Entry deleted').boundingBox();
    expect(getBottom(toastBox)).toBeLessThan(suggestionBox.y);
  }).toPass({ timeout: 3000 });
});

test('the message field grows with its text', async ({ page, account }) => {
  await account.addDiary(partnerDiary);
  await openReflection(page, account, 'Daniel');

  await fillField(page, 'Write to Wren', 'One\nTwo\nThree\nFour');

  const field = getControl(page, 'Write to Wren', 'textbox');
  expect(await field.evaluate((element) => element.scrollHeight - element.clientHeight)).toBe(0);
});
