/** Shares through the real API, and a friend's browser. */
import { randomUUID } from 'node:crypto';

import { fillField, tapControl } from './actions.js';

/** Shares the `diary` that `account.addDiary` returned. `fields` replace the request's defaults. */
export async function createShare(account, diary, fields) {
  const body = { type: 'circle', relationshipId: diary.id, entryIds: diary.entryIds, ...fields };
  const { previewDigest } = await account.request('POST', '/shares/preview', body);
  return account.request('POST', '/shares', { ...body, id: randomUUID(), previewDigest });
}

/** Answers as a friend whose browser has no cookie. */
export async function postResponse(share, fields) {
  const body = new URLSearchParams({ nickname: 'Ana', read: 'mixed', ...fields });
  const response = await fetch(`${share.url}/respond`, { method: 'POST', body });
  if (!response.ok) throw new Error(`The response was refused with status ${response.status}.`);
}

const fillShare = (share) => Promise.all(Array.from({ length: 12 }, () => postResponse(share)));

export async function submitRead(page, { nickname = 'Jo', standsOut = '' } = {}) {
  await fillField(page, 'Nickname', nickname);
  await tapControl(page, 'Concerning', 'radio');
  await fillField(page, 'What stands out', standsOut);
  await tapControl(page, 'Send my read');
}

/** Opens each state of the public pages in `page`, and awaits `onState(name)` in each. */
export async function visitPageStates(page, account, diary, onState) {
  const share = await createShare(account, diary, { question: 'Am I reading too much into this?' });
  const fullShare = await createShare(account, diary, { includeName: true });
  const therapistShare = await createShare(account, diary, {
    type: 'therapist',
    includeDates: true,
  });
  await fillShare(fullShare);

  const steps = {
    'friend-read': () => page.goto(share.url),
    'form-error': async () => {
      await submitRead(page, { nickname: ' ', standsOut: 'It keeps happening. '.repeat(51) });
      await page.waitForURL(/respond$/);
    },
    thanks: async () => {
      await submitRead(page);
      await page.waitForURL(/thanks$/);
    },
    answered: () => page.goto(share.url),
    full: () => page.goto(fullShare.url),
    therapist: () => page.goto(therapistShare.url),
    unavailable: () => page.goto(`${share.url}x`),
  };
  for (const [name, runStep] of Object.entries(steps)) {
    await runStep();
    await onState(name);
  }
}
