/** Conversations with the companion, on the screen and through the API. */
import { randomUUID } from 'node:crypto';

import { fillField, openDiary, signIn, tapControl } from './actions.js';

export async function openReflection(page, account, name) {
  await signIn(page, account);
  await openDiary(page, name);
  await tapControl(page, 'Reflect');
}

export async function writeToWren(page, text) {
  await fillField(page, 'Write to Wren', text);
  await tapControl(page, 'Send');
}

/** Sends `text`, and resolves to the server's reply. */
export async function askWren(page, text) {
  const response = page.waitForResponse(
    (candidate) => candidate.url().endsWith('/messages') && candidate.request().method() === 'POST',
  );
  await writeToWren(page, text);
  return (await response).json();
}

/** Spends `count` sessions in a diary of their own, so that no other diary has an open one. */
export async function spendSessions(account, count) {
  const diary = await account.addDiary({ name: 'Sam', entries: [{ text: 'Forgot to call' }] });
  for (let index = 0; index < count; index += 1) {
    const body = { messageId: randomUUID(), relationshipId: diary.id, text: 'What do you notice?' };
    await account.request('POST', `/reflections/${randomUUID()}/messages`, body);
  }
}
