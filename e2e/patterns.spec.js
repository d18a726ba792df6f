import { AxeBuilder } from '@axe-core/playwright';

import { partnerDiary } from '../dev/seed/sampleDiaries.mjs';
import {
  getControl,
  getText,
  logMoment,
  openDiary,
  signIn,
  tapControl,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const buildWithheldDiary = (dayOffsets) => ({
  name: 'Daniel',
  entries: dayOffsets.map((daysAgo) => ({
    text: `Silence ${daysAgo} days ago`,
    daysAgo,
    feeling: 2,
    dimension: 'communication',
    lifeArea: 'other',
    kind: 'withheld',
  })),
});

test('acceptance check 4: four withheld entries show as 4 times in 60 days', async ({
  page,
  context,
  account,
}) => {
  await account.addDiary(buildWithheldDiary([0, 20, 45, 59, 60]));
  await signIn(page, account);
  await context.setOffline(true);
  await tapControl(page, 'Patterns', 'tab');
  await tapControl(page, '60 days', 'radio');

  await expect(getText(page, '4 times in 60 days')).toBeVisible();
  await tapControl(page, /^Communication · withheld/);
  await expect(getControl(page, /^Silence/)).toHaveCount(4);
});

test('a suggestion counts the new entry once its chips arrive', async ({
  page,
  context,
  account,
}) => {
  await account.addDiary(buildWithheldDiary([3, 10, 40]));
  await signIn(page, account);
  await context.setOffline(true);
  await logMoment(page, 'He ignored my texts and never replied');
  await expect(getControl(page, /^Ask Wren about this/)).toBeVisible();

  await context.setOffline(false);

  await tapControl(page, /^3rd time in 30 days/);
  await expect(page.getByLabel(/^3 entries · /)).toBeVisible();
});

for (const colorScheme of ['dark', 'light']) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme, viewport: { width: 320, height: 568 } });

    test('Patterns has no accessibility violations', async ({ page, account }) => {
      await account.addDiary(partnerDiary);
      await signIn(page, account);
      await openDiary(page, 'Daniel');
      await tapControl(page, 'Patterns');
      await expect(getControl(page, /^Communication · withheld/)).toBeVisible();

      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa'])
        .analyze();

      expect(violations).toEqual([]);
    });
  });
}
