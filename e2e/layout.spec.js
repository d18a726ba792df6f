/** Layout on the smallest supported screen. */
import { partnerDiary } from '../dev/seed/sampleDiaries.mjs';
import { openSetting } from './support/account.js';
import { getControl, getText, signIn, tapControl } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { askWren, openReflection } from './support/reflections.js';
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
