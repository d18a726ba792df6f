import { act, fireEvent, screen } from '@testing-library/react-native';

import dispatchOnSecondPhone from '../../../../../dev/testing/dispatchOnSecondPhone';
import { press, renderSignedInApp, typeInto } from '../../../../../dev/testing/renderApp';
import { deleteRelationship, saveRelationship } from '../../../store/relationships';
import getInputHeights from '../getInputHeights';

const TEXT = 'Cancelled again without texting';
const DANIEL = { name: 'Daniel', entries: [{ text: 'Made tea' }] };
const MUM = { name: 'Mum', role: 'family' };

const deleteDiary = ({ diary }) => deleteRelationship(diary.id);

async function startEntry(diaries) {
  const services = await renderSignedInApp({ diaries });
  await press('Log a moment');
  await typeInto('What happened?', TEXT);
  return services;
}

/** Delays every write to `keyValueStorage` until the returned function is called. */
function suspendWrites(keyValueStorage) {
  let resumeWrites;
  const resumption = new Promise((resolve) => {
    resumeWrites = resolve;
  });
  const setItem = keyValueStorage.setItem.bind(keyValueStorage);
  keyValueStorage.setItem = (key, value) => resumption.then(() => setItem(key, value));
  return resumeWrites;
}

test('a tap outside the sheet during a save does not close it', async () => {
  const { keyValueStorage } = await startEntry([DANIEL]);
  const resumeWrites = suspendWrites(keyValueStorage);
  await press('Save');
  await screen.findByRole('button', { name: 'Save', busy: true });

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  resumeWrites();

  expect(await screen.findByText('Saved to Daniel’s diary')).toBeOnTheScreen();
});

test('an entry cannot be saved to a diary that another device deleted', async () => {
  const services = await startEntry([DANIEL, MUM]);

  await dispatchOnSecondPhone(services, deleteDiary);

  expect(await screen.findByText('That diary was deleted on another device.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('after the deletion, the text is saved to the chosen diary', async () => {
  const services = await startEntry([DANIEL, MUM]);
  await dispatchOnSecondPhone(services, deleteDiary);

  await press('Choose another diary');
  await press(/^Mum/);
  await press('Save');

  expect(await screen.findByText('Saved to Mum’s diary')).toBeOnTheScreen();
  expect(screen.getByText(TEXT)).toBeOnTheScreen();
});

test('after the only diary is deleted, the draft is kept for a new one', async () => {
  const services = await startEntry([DANIEL]);
  await dispatchOnSecondPhone(services, deleteDiary);

  await press('Add a person');
  await typeInto('Name', 'Sam');
  await press('Start diary');
  await screen.findByText('Start with one moment');
  await press('Log a moment');

  expect(await screen.findByDisplayValue(TEXT)).toBeOnTheScreen();
});

test('archiving the diary on another device does not redirect the entry', async () => {
  const services = await startEntry([DANIEL, MUM]);
  await dispatchOnSecondPhone(services, ({ diary }) =>
    saveRelationship({ id: diary.id, archived: true }),
  );
  await screen.findByText('Archived', { includeHiddenElements: true });

  await press('Save');

  expect(await screen.findByText('Saved to Daniel’s diary')).toBeOnTheScreen();
});

test('deleting a diary erases the draft that was written for it', async () => {
  await startEntry([DANIEL, MUM]);
  await press('Close');
  await press(/^Daniel/);
  await press('Edit, archive or delete');
  await press(/^Delete diary/);
  await typeInto('Their name', 'Daniel');
  await press('Delete forever');
  await screen.findByText('Diary deleted');

  await press('Log a moment');

  expect(await screen.findByPlaceholderText('One line is enough')).toHaveDisplayValue('');
});

test('an entry written offline in a deleted diary is reported as not backed up', async () => {
  const services = await startEntry([DANIEL]);
  act(() => services.network.setOnline(false));
  await press('Save');
  await screen.findByText('Saved to Daniel’s diary');
  await dispatchOnSecondPhone(services, deleteDiary);

  act(() => services.network.setOnline(true));

  expect(await screen.findByText(/its diary was deleted on another device/)).toBeOnTheScreen();
  await press('Done');
  expect(await screen.findByText('Not everything is backed up')).toBeOnTheScreen();
});

test.each([
  [568, { minHeight: 72, maxHeight: 72 }],
  [667, { minHeight: 104, maxHeight: 127 }],
  [844, { minHeight: 104, maxHeight: 208 }],
])('a window %i points tall limits the input to %j', (windowHeight, expectedHeights) => {
  expect(getInputHeights(windowHeight)).toEqual(expectedHeights);
});
