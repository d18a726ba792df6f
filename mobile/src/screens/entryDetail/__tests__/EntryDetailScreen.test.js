import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { press, renderSignedInApp, typeInto } from '../../../../../dev/testing/renderApp';
import { selectDiaryEntries } from '../../../store/entries';
import { selectRelationships } from '../../../store/relationships';
import { applyVaultChanges } from '../../../store/vaultState';

const TEXT = 'Forgot my interview';
const diaries = [
  {
    name: 'Daniel',
    entries: [{ text: TEXT, dimension: 'support', lifeArea: 'work', kind: 'did' }],
  },
  { name: 'Mum', role: 'family' },
];

/** Opens the entry, with `storedFields` written over its row, on a phone that is offline. */
async function openEntry(storedFields = {}) {
  const prepare = (store, { network }) => {
    network.setOnline(false);
    const [{ id }] = selectRelationships(store.getState());
    const [entry] = selectDiaryEntries(store.getState(), id);
    store.dispatch(applyVaultChanges({ entries: [{ ...entry, ...storedFields }] }));
  };
  await renderSignedInApp({ diaries, prepare });
  await press(/^Daniel/);
  await press(new RegExp(TEXT));
}

test('a corrected chip is shown', async () => {
  await openEntry();

  await press('Said, did or withheld: Did');
  await press(/^Withheld/);

  expect(await screen.findByLabelText('Said, did or withheld: Withheld')).toBeOnTheScreen();
});

test('the chip editor offers the runner-up first', async () => {
  await openEntry({ runnerUpLabels: { dimension: 'trust' } });

  await press('What it touched: Support');

  const options = await screen.findAllByText(/^(Respect|Communication|Treatment|Trust)$/);
  expect(options[0]).toHaveTextContent('Trust');
});

test('"Tap to classify" queues the entry again', async () => {
  await openEntry({ classStatus: 'failed' });

  expect(await screen.findByText(/It gets sorted for you/)).toBeOnTheScreen();
});

test('an edited text is shown', async () => {
  await openEntry();
  await press('Edit entry');

  await typeInto('What happened?', 'Forgot my second interview');
  await press('Save');

  expect(await screen.findByText('Forgot my second interview')).toBeOnTheScreen();
});

test('leaving an edit asks before discarding it', async () => {
  await openEntry();
  await press('Edit entry');
  await typeInto('What happened?', 'Forgot my second interview');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a moved entry belongs to the other diary', async () => {
  await openEntry();

  await press('Move to another diary');
  await press(/^Mum/);

  expect(await screen.findByRole('heading', { name: 'Mum' })).toBeOnTheScreen();
});

test('a deleted entry leaves the diary', async () => {
  await openEntry();

  await press('Delete entry');
  await press('Delete');

  expect(await screen.findByText('Start with one moment')).toBeOnTheScreen();
});

test('keeping one version of a conflict drops the other', async () => {
  await openEntry({ conflictTexts: ['Forgot it twice'] });
  const [, keepConflictText] = await screen.findAllByRole('button', { name: 'Keep this one' });

  fireEvent.press(keepConflictText);

  await waitForElementToBeRemoved(() => screen.getByText(TEXT));
  expect(screen.getByText('Forgot it twice')).toBeOnTheScreen();
});

test('one tap adds a missing feeling', async () => {
  await openEntry();

  await press('Low', 'radio');

  expect(await screen.findByRole('radio', { name: 'Low', checked: true })).toBeOnTheScreen();
});
