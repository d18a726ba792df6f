import { act, screen, waitFor } from '@testing-library/react-native';

import { press, renderSignedInApp, typeInto } from '../../../../../dev/testing/renderApp';
import { addResponse, addShare, listServerRows } from '../../../../../dev/testing/shares';

const diaries = [{ name: 'Daniel', entries: [{ text: 'Brought soup', dimension: 'support' }] }];

function renderWithShare({ responses = [], ...fields } = {}) {
  const prepare = async (store, { server }) => {
    await addShare(store, fields);
    for (const response of responses) addResponse(server, response);
  };
  return renderSignedInApp({ diaries, prepare });
}

async function openShare(options) {
  const services = await renderWithShare(options);
  await press('Shares', 'tab');
  await press(/Inner circle · Daniel/);
  return services;
}

async function openEntryDeletion() {
  const services = await renderWithShare();
  await press(/^Daniel/);
  await press(/Brought soup/);
  await press('Delete entry');
  await screen.findByText(/This entry is in 1 active share/);
  return services;
}

const getStatus = (server) => listServerRows(server, 'shares')[0].status;

test('a response appears while the share is open, with the spread of reads', async () => {
  const { server } = await openShare({ responses: [{ nickname: 'Ana' }] });
  await act(async () => addResponse(server, { read: 'concerning', standsOut: 'The soup' }));

  expect(await screen.findByText('The soup')).toBeOnTheScreen();
  expect(screen.getByText('1 mixed, 1 concerning. These reads are their own.')).toBeOnTheScreen();
});

test('responses count as new until their share is opened', async () => {
  await renderWithShare({ responses: [{}, {}] });
  await press('Shares', 'tab');
  await press(/2 new/);
  await press('Back');

  await screen.findByText('2 reads');
  expect(screen.queryByText('2 new')).toBeNull();
});

test('a response can be removed', async () => {
  const { server } = await openShare({ responses: [{}] });
  await press('Remove Jo’s read');
  await press('Remove');

  await screen.findByText(/They’ll appear here/);
  expect(listServerRows(server, 'responses')).toEqual([]);
});

test('the link can be sent again', async () => {
  const { server, sharing } = await openShare();
  await press('Send the link again');
  const [{ url }] = listServerRows(server, 'shares');
  await waitFor(() => expect(sharing.shareLink).toHaveBeenCalledWith(url));
});

test('the snapshot can be read again', async () => {
  await openShare();
  await press(/See what you shared/);
  expect(await screen.findByText('Brought soup')).toBeOnTheScreen();
});

test('a revoked link cannot be sent again', async () => {
  const { server } = await openShare();
  await press(/^Turn off link/);
  await press('Turn off link');

  await screen.findByLabelText(/^Turned off · shared/);
  expect(getStatus(server)).toBe('revoked');
  expect(screen.queryByText('Send the link again')).toBeNull();
});

test('a failed revocation leaves the share active', async () => {
  const { server } = await openShare();
  server.setFault('POST /shares/{id}/revoke', 'unreachable');
  await press(/^Turn off link/);
  await press('Turn off link');

  await screen.findByText(/We can’t reach Tuckleaf/);
  expect(screen.getByLabelText(/^Active · /)).toBeOnTheScreen();
});

test('a share past its expiry shows as expired before the server marks it', async () => {
  await openShare({ expiresInDays: -1 });
  expect(await screen.findByLabelText(/^Expired · shared/)).toBeOnTheScreen();
});

test('a share can be deleted from the menu', async () => {
  await openShare({ responses: [{}] });
  await press('More options');
  await press('Delete share');
  await press('Delete');
  expect(await screen.findByText('Nothing is shared')).toBeOnTheScreen();
});

test('deleting a shared entry leaves the link on unless it is turned off', async () => {
  const { server } = await openEntryDeletion();
  await press('Delete');

  await waitFor(() => expect(listServerRows(server, 'entries')).toEqual([]));
  expect(getStatus(server)).toBe('active');
});

test('an entry is not deleted when its link could not be turned off', async () => {
  const { server } = await openEntryDeletion();
  server.setFault('POST /shares/{id}/revoke', 'unreachable');
  await press('Turn off the link too', 'switch');
  await press('Delete');

  await screen.findByText(/nothing was deleted/);
  expect(listServerRows(server, 'entries')).toHaveLength(1);
});

test('deleting a shared diary warns, and can revoke its link', async () => {
  const { server } = await renderWithShare();
  await press(/^Daniel/);
  await press(/^Edit/);
  await press(/^Delete diary/);
  await screen.findByText(/This diary is in 1 active share/);
  await press('Turn off the link too', 'switch');
  await typeInto('Their name', 'Daniel');
  await press('Delete forever');

  await waitFor(() => expect(listServerRows(server, 'relationships')).toEqual([]));
  expect(getStatus(server)).toBe('revoked');
});

test('the home screen counts unread responses and opens them', async () => {
  await renderWithShare({ responses: [{ standsOut: 'The soup' }] });
  await press('1 new read from your circle');
  expect(await screen.findByText('The soup')).toBeOnTheScreen();
});
