import { partnerDiary } from '../../dev/seed/sampleDiaries.mjs';
import {
  fillField,
  getControl,
  getText,
  openDiary,
  openEntry,
  signIn,
  tapControl,
} from '../support/actions.js';
import { API_URL } from '../support/environment.js';
import { test } from '../support/fixtures.js';
import { saveScreenshot } from '../support/saveScreenshot.js';
import { createShare, postResponse, visitPageStates } from '../support/shares.js';

const QUESTION = 'Am I reading too much into this?';

async function addSampleDiary(account) {
  const { id, entryIds } = await account.addDiary(partnerDiary);
  return { id, entryIds: [entryIds[5], entryIds[7], entryIds[12]] };
}

test('the Share Builder', async ({ page, account }) => {
  await addSampleDiary(account);
  await signIn(page, account);
  await tapControl(page, 'Shares', 'tab');
  await saveScreenshot(page, 'shares-empty');
  await tapControl(page, 'Choose what to share');
  await saveScreenshot(page, 'shares-builder-audience');
  await tapControl(page, /^Inner circle/);
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await saveScreenshot(page, 'shares-builder-entries');
  await tapControl(page, 'Next');
  await fillField(page, 'Your question (optional)', 'Am I being unfair to Daniel about Mina?');
  await saveScreenshot(page, 'shares-builder-details');

  await page.route(`${API_URL}/shares/preview`, (route) => route.abort(), { times: 1 });
  await tapControl(page, 'Preview');
  await page.getByRole('alert').waitFor();
  await saveScreenshot(page, 'shares-preview-error');
  await tapControl(page, 'Try again');
  await page.getByRole('heading').getByText('Mina', { exact: true }).click();
  await getText(page, '[hidden]').first().waitFor();
  await saveScreenshot(page, 'shares-preview');
  await tapControl(page, 'Hidden words (1)');
  await saveScreenshot(page, 'shares-hidden-words');
  await tapControl(page, 'Done');
  await page.context().setOffline(true);
  await saveScreenshot(page, 'shares-preview-offline');
  await page.context().setOffline(false);
  await tapControl(page, 'Create link');
  await getControl(page, 'Send the link again').waitFor();
  await saveScreenshot(page, 'shares-no-responses');
});

test('shares and responses', async ({ page, account }) => {
  const diary = await addSampleDiary(account);
  const revokedShare = await createShare(account, diary);
  await account.request('POST', `/shares/${revokedShare.id}/revoke`);
  await createShare(account, diary, { type: 'therapist', includeDates: true, expiresInDays: 1 });
  const share = await createShare(account, diary, { question: QUESTION });
  await postResponse(share, { nickname: 'Wilhelmina from the book club', read: 'unsure' });
  await postResponse(share, {
    standsOut: 'He shows up for the big things and not the small ones.',
    wantYouToKnow: 'You’re allowed to want both.',
  });
  await postResponse(share, {
    nickname: 'Jo',
    read: 'concerning',
    standsOut: 'You explain it away every time.',
    wantYouToKnow: 'My spare room is always yours for a night off.',
  });

  await signIn(page, account);
  await saveScreenshot(page, 'shares-home-unread');
  await tapControl(page, 'Shares', 'tab');
  await saveScreenshot(page, 'shares-list');
  await tapControl(page, /Am I reading/);
  await saveScreenshot(page, 'shares-responses');
  await tapControl(page, 'More options');
  await saveScreenshot(page, 'shares-menu');
  await tapControl(page, /^Turn off link/);
  await saveScreenshot(page, 'shares-revoke');
  await tapControl(page, 'Cancel');
  await tapControl(page, 'Back');
  await tapControl(page, /Therapist · Daniel/);
  await tapControl(page, /^See what you shared/);
  await saveScreenshot(page, 'shares-therapist-snapshot');
  await tapControl(page, 'Back');
  await tapControl(page, 'Back');

  await tapControl(page, 'Diaries', 'tab');
  await openDiary(page, 'Daniel');
  await fillField(page, 'Search this diary', 'traffic');
  await openEntry(page, 'traffic');
  await tapControl(page, 'Delete entry');
  await saveScreenshot(page, 'shares-delete-entry');
  await tapControl(page, 'Cancel');
  await tapControl(page, 'Back');
  await tapControl(page, /^Edit/);
  await tapControl(page, /^Delete diary/);
  await saveScreenshot(page, 'shares-delete-diary');
});

test('the public pages', async ({ page, account }) => {
  const phoneSize = page.viewportSize();
  await visitPageStates(page, account, await addSampleDiary(account), async (name) => {
    await page.setViewportSize({ ...phoneSize, height: 1400 });
    await saveScreenshot(page, `pages-${name}`);
    await page.setViewportSize({ width: 1100, height: 800 });
    await saveScreenshot(page, `pages-${name}-desktop`);
    if (name !== 'therapist') return;
    await page.emulateMedia({ media: 'print' });
    await saveScreenshot(page, 'pages-therapist-print');
    await page.emulateMedia({ media: 'screen' });
  });
});
