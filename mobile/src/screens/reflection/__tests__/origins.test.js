import { screen } from '@testing-library/react-native';

import { askWren, REPLY_QUESTION } from '../../../../../dev/testing/reflections';
import { press, renderSignedInApp, typeInto } from '../../../../../dev/testing/renderApp';
import { addResponse, addShare, listServerRows } from '../../../../../dev/testing/shares';

const LABELS = { dimension: 'respect', lifeArea: 'social', kind: 'said' };
const entries = ['Mocked me', 'Talked over me', 'Called it cute'].map((text) => ({
  text,
  ...LABELS,
}));
const diaries = [{ name: 'Daniel', entries }];
const PATTERN_OPENER = /^I’ve logged “Respect · said” 3 times/;

async function reflectOnResponses() {
  const prepare = async (store, { server }) => {
    await addShare(store);
    addResponse(server);
  };
  const services = await renderSignedInApp({ diaries, prepare });
  await press('1 new read from your circle');
  await press('Reflect on this');
  return services;
}

async function reflectOnPattern() {
  const services = await renderSignedInApp({ diaries });
  await press('Patterns', 'tab');
  await press(/3 times in/);
  await press('Ask Wren');
  await screen.findByDisplayValue(PATTERN_OPENER);
  return services;
}

test('"Reflect on this" seeds the session with the share', async () => {
  const { server } = await reflectOnResponses();

  await press('What did my friends say?');

  await screen.findByText(REPLY_QUESTION);
  const [share] = listServerRows(server, 'shares');
  expect(listServerRows(server, 'sessions')).toMatchObject([{ seededShareId: share.id }]);
});

test('the notice about the responses ends with the first reply', async () => {
  await reflectOnResponses();
  await screen.findByText('Wren will read your friends’ responses too.');

  await askWren('What now?');

  expect(screen.queryByText('Wren will read your friends’ responses too.')).toBeNull();
});

test('an opener is sent only when Send is pressed, and only once', async () => {
  const { server } = await reflectOnPattern();
  expect(listServerRows(server, 'messages')).toEqual([]);

  await press('Send');

  await screen.findByText(REPLY_QUESTION);
  expect(listServerRows(server, 'messages')[0].text).toMatch(PATTERN_OPENER);
  expect(screen.queryByDisplayValue(PATTERN_OPENER)).toBeNull();
});

test('a cleared opener does not return', async () => {
  await reflectOnPattern();

  await typeInto('Write to Wren', '');

  await screen.findByRole('button', { name: 'What do you notice about this?' });
  expect(screen.queryByDisplayValue(PATTERN_OPENER)).toBeNull();
});

test('coming from a crisis entry offers support before any message', async () => {
  await renderSignedInApp({ diaries: [{ name: 'Daniel', entries: [{ text: 'He hit me' }] }] });
  await press(/^Daniel/);
  await press(/He hit me/);

  await press(/^Ask Wren about this/);

  expect(await screen.findByRole('button', { name: 'Get support' })).toBeOnTheScreen();
});
