import { act, screen, waitFor } from '@testing-library/react-native';

import {
  askWren,
  ENTRY_TEXT,
  getServerAccount,
  listServerRows,
  MESSAGE_ROUTE,
  openReflection,
  REPLY_QUESTION,
  writeToWren,
} from '../../../../../dev/testing/reflections';
import { press, typeInto } from '../../../../../dev/testing/renderApp';

const QUESTION = 'Should I leave?';
const CRISIS_TEXT = 'He hit me';
const SUPPORT_TITLE = 'You don’t have to hold this alone';
const PAYWALL = { name: 'Keep reflecting with Wren' };
const OFFLINE_TEXT = 'Reflection needs a connection; your entries are safe.';
const AT_LIMIT = { user: { sessionsThisMonth: 5 } };

const listMessageBodies = ({ server }) =>
  server.exchanges.filter(({ routeName }) => routeName === MESSAGE_ROUTE).map(({ body }) => body);

test('a free user is told the cost, and the first reply lowers the counter', async () => {
  await openReflection();
  await screen.findByText(/^Sending starts 1 of your 5 free reflections/);

  await askWren(QUESTION);

  expect(await screen.findByText('4 of 5 left')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: new RegExp(`^Open the entry.*${ENTRY_TEXT}`) }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Wren is an AI/)).toBeOnTheScreen();
});

test('a paid user sees no counter', async () => {
  await openReflection({ user: { tier: 'paid', sessionsThisMonth: 9 } });

  await askWren(QUESTION);

  expect(screen.queryByText(/of 5 left/)).toBeNull();
});

test('an opener and a suggested reply go to one session', async () => {
  const services = await openReflection();

  await press('What do you notice?');
  await press('I’m not sure');

  await screen.findByRole('button', { name: 'What else do you notice?' });
  expect(await screen.findByLabelText('You: I’m not sure')).toBeOnTheScreen();
  expect(listServerRows(services, 'sessions')).toHaveLength(1);
});

test('the typing state shows while the reply is pending', async () => {
  const { server } = await openReflection();
  server.handleRequest = () => new Promise(() => {});

  await writeToWren(QUESTION);

  expect(await screen.findByText('Wren is reading your entries')).toBeOnTheScreen();
});

test('a failed message is retried with the same id', async () => {
  const services = await openReflection();
  services.server.setFault(MESSAGE_ROUTE, 'serverError', 1);
  await writeToWren(QUESTION);

  await press('Try again');

  await screen.findByText(REPLY_QUESTION);
  const [firstBody, secondBody] = listMessageBodies(services);
  expect(secondBody).toEqual(firstBody);
});

test('a failed message returns to the composer for editing', async () => {
  const { server } = await openReflection();
  server.setFault(MESSAGE_ROUTE, 'serverError');
  await writeToWren(QUESTION);

  await press('Edit');

  expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
});

test('a new message carries the failed one before it', async () => {
  const services = await openReflection();
  services.server.setFault(MESSAGE_ROUTE, 'serverError', 1);
  await writeToWren(QUESTION);
  await screen.findByRole('button', { name: 'Try again' });

  await askWren('I can’t sleep');

  expect(listMessageBodies(services).at(-1).text).toBe(`${QUESTION}\n\nI can’t sleep`);
});

test('the reply of a lost response arrives by sync, once', async () => {
  const { server } = await openReflection();
  server.setFault(MESSAGE_ROUTE, 'lostResponse');

  await askWren(QUESTION);

  expect(screen.getAllByText(QUESTION)).toHaveLength(1);
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('a message over the limit is refused and kept', async () => {
  const services = await openReflection();

  await writeToWren('a'.repeat(2001));

  expect(await screen.findByText(/2,?000/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('a'.repeat(2001))).toBeOnTheScreen();
  expect(listMessageBodies(services)).toEqual([]);
});

test('a draft survives leaving the screen', async () => {
  await openReflection();
  await typeInto('Write to Wren', 'Half a thought');

  await press('Back');
  await press('Reflect');

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('a 402 opens the Paywall and keeps the text', async () => {
  const services = await openReflection();
  await screen.findByText('5 of 5 left');
  getServerAccount(services).user.sessionsThisMonth = 5;

  await writeToWren(QUESTION);
  await screen.findByRole('heading', PAYWALL);
  await press('Close');

  expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
  expect(await screen.findByText('0 of 5 left')).toBeOnTheScreen();
});

test('a 402 that arrives after leaving the screen opens no Paywall', async () => {
  const services = await openReflection();
  const { server } = services;
  const { handleRequest } = server;
  getServerAccount(services).user.sessionsThisMonth = 5;
  let releaseRequests;
  const release = new Promise((resolve) => {
    releaseRequests = resolve;
  });
  server.handleRequest = (request) => release.then(() => handleRequest(request));
  await writeToWren(QUESTION);
  await press('Back');

  await act(async () => releaseRequests());

  await waitFor(() => expect(server.exchanges.at(-1).routeName).toBe('GET /sync/pull'));
  expect(screen.queryByRole('heading', PAYWALL)).toBeNull();
});

test('a crisis message shows the support card beside its reply', async () => {
  await openReflection();

  await askWren(CRISIS_TEXT);

  expect(screen.getByText(SUPPORT_TITLE)).toBeOnTheScreen();
  await press('Get support');
  expect(await screen.findByRole('heading', { name: 'Get support' })).toBeOnTheScreen();
});

test('offline, a crisis message shows the support card and is not sent', async () => {
  const services = await openReflection();
  services.network.setOnline(false);
  await screen.findByText(OFFLINE_TEXT);

  await writeToWren(CRISIS_TEXT);

  expect(await screen.findByText(SUPPORT_TITLE)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(CRISIS_TEXT)).toBeOnTheScreen();
  expect(listMessageBodies(services)).toEqual([]);
});

test('with no session left, a crisis message shows the support card and no Paywall', async () => {
  await openReflection(AT_LIMIT);
  await screen.findByRole('heading', PAYWALL);
  await press('Close');

  await writeToWren(CRISIS_TEXT);

  expect(await screen.findByText(SUPPORT_TITLE)).toBeOnTheScreen();
  expect(screen.queryByRole('heading', PAYWALL)).toBeNull();
});

test('a session that the server has closed keeps the text for a new one', async () => {
  const services = await openReflection();
  await askWren(QUESTION);
  listServerRows(services, 'sessions')[0].startedAt = new Date(0).toISOString();

  await writeToWren('One more thing');
  await press('Start a new reflection');

  expect(await screen.findByText(/^Sending starts 1 of your 4 free/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('One more thing')).toBeOnTheScreen();
});
