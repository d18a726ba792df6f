import { tapRow } from './support/account.js';
import {
  fillCredentials,
  fillField,
  getText,
  logMoment,
  openApp,
  tapControl,
} from './support/actions.js';
import { createCredentials, expect, test } from './support/fixtures.js';
import { askWren } from './support/reflections.js';

const TEXTS = [
  'He cancelled again without texting',
  'Made me tea and asked about my interview',
  'Didn’t reply to my messages all day',
  'Called my idea cute in front of his friends',
  'Left me on read again',
  'Cooked dinner and did the dishes',
  'Ignored my texts all evening',
  'Said I’m too sensitive',
  'Forgot my mum’s birthday dinner',
  'No reply for two days. It’s fine',
];

/** What the saved sheet offers, by entry count. */
const EXPECTED_SUGGESTIONS = {
  1: 'How did it feel?',
  3: 'Your first patterns are ready',
  10: /time in 30 days|Ask your circle/,
};

test('a new user gets a next step and a reflection at entries 1, 3 and 10', async ({ page }) => {
  test.slow();
  await openApp(page);
  await tapControl(page, 'Create my diary');
  await fillCredentials(page, createCredentials());
  await tapControl(page, 'Create account');
  await tapControl(page, 'Add a person');
  await fillField(page, 'Name', 'Daniel');
  await tapControl(page, 'Start diary');

  for (const [index, text] of TEXTS.entries()) {
    await logMoment(page, text);
    const expectedSuggestion = EXPECTED_SUGGESTIONS[index + 1];
    if (!expectedSuggestion) {
      await tapControl(page, 'Done');
      continue;
    }
    await expect(getText(page, expectedSuggestion)).toBeVisible();
    await tapRow(page, 'Ask Wren about this');
    const reply = await askWren(page, 'What do you notice about this?');
    expect(reply.citedEntryIds).not.toHaveLength(0);
    expect(reply.text).toMatch(/\?$/);
    await tapControl(page, 'Back');
  }
});
