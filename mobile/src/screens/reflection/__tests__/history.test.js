import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  askWren,
  ENTRY_TEXT,
  listServerRows,
  openDiary,
  openReflection,
  REPLY_QUESTION,
} from '../../../../../dev/testing/reflections';
import { press } from '../../../../../dev/testing/renderApp';

const QUESTION = 'Should I leave?';

async function deleteQuotedEntry() {
  await press(/^Open the entry/);
  await press('Delete entry');
  await press('Delete');
}

async function askAboutEntry(options) {
  const services = await openDiary(options);
  await press(new RegExp(options?.entryText ?? ENTRY_TEXT));
  await press(/^Ask Wren about this/);
  return services;
}

test('Entry Detail links its reflection and offers to continue it', async () => {
  await openReflection();
  await askWren(QUESTION);

  await press(/^Open the entry/);

  expect(await screen.findByText('Continue your reflection')).toBeOnTheScreen();
  await press(/^Should I leave\?/);
  expect(await screen.findByText(REPLY_QUESTION)).toBeOnTheScreen();
});

test('a message from Entry Detail names the entry', async () => {
  const services = await askAboutEntry();

  await askWren(QUESTION);

  const [message] = listServerRows(services, 'messages');
  expect(message.citedEntryIds).toEqual([listServerRows(services, 'entries')[0].id]);
});

test('with no session left, a crisis entry leads to support instead of the Paywall', async () => {
  await askAboutEntry({ entryText: 'He hit me', user: { sessionsThisMonth: 5 } });

  await screen.findByText('0 of 5 left');

  expect(screen.getByText('You don’t have to hold this alone')).toBeOnTheScreen();
  expect(screen.queryByText('Keep reflecting with Wren')).toBeNull();
});

test('the last free session resumes without the Paywall', async () => {
  await openReflection({ user: { sessionsThisMonth: 4 } });
  await askWren(QUESTION);

  await press('Back');
  await press('Reflect');

  expect(await screen.findByText(REPLY_QUESTION)).toBeOnTheScreen();
  expect(screen.queryByText('Keep reflecting with Wren')).toBeNull();
});

test('the quote of a deleted entry is blanked', async () => {
  await openReflection();
  await askWren(QUESTION);

  await deleteQuotedEntry();

  expect(await screen.findByText('You deleted this entry')).toBeOnTheScreen();
  expect(screen.queryByText(ENTRY_TEXT)).toBeNull();
});

test('a diary with no entries asks for one', async () => {
  await askAboutEntry();

  await deleteQuotedEntry();

  expect(await screen.findByText('Wren starts from your words')).toBeOnTheScreen();
});

test('a past reflection is listed and read offline', async () => {
  const { network } = await openReflection();
  await askWren(QUESTION);
  network.setOnline(false);

  await press('More options');
  await press('Past reflections');
  await press(/^Should I leave\?/);

  expect(await screen.findByText(REPLY_QUESTION)).toBeOnTheScreen();
});

test('a deleted reflection is gone and still counted', async () => {
  const services = await openReflection();
  await askWren(QUESTION);

  await press('More options');
  await press('Delete this reflection');
  await press('Delete');
  await press('Reflect');

  expect(await screen.findByText(/^Sending starts 1 of your 4 free/)).toBeOnTheScreen();
  expect(listServerRows(services, 'messages')).toEqual([]);
});

test('a reply is announced when it arrives, and not when it is opened again', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  await openReflection();
  await askWren(QUESTION);

  await press('Back');
  await press('Reflect');
  await screen.findByText(REPLY_QUESTION);

  const messages = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(messages.filter((message) => message.includes(ENTRY_TEXT))).toHaveLength(1);
});
