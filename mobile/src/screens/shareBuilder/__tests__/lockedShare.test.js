import { screen, waitFor } from '@testing-library/react-native';

import { press, renderSignedInApp } from '../../../../../dev/testing/renderApp';

const diaries = [{ name: 'Daniel', entries: [{ text: 'Brought soup', dimension: 'support' }] }];

test('the share sheet stays closed if the app locks while the link is created', async () => {
  const { appState, server, sharing } = await renderSignedInApp({ diaries });
  await press('Use my phone’s lock');
  await screen.findByRole('button', { name: /^Lock/ });
  await press('Shares', 'tab');
  await press('Choose what to share');
  await press(/^Inner circle/);
  await press(/Brought soup/, 'checkbox');
  await press('Next');
  await press('Preview');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Create link' })).toBeEnabled());
  server.beforeResponse = ({ routeName }) => {
    if (routeName === 'POST /shares') appState.setCurrent('background');
  };

  await press('Create link');

  await screen.findByText(/0 of 12/, { includeHiddenElements: true });
  expect(sharing.shareLink).not.toHaveBeenCalled();
});
