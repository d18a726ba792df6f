import { screen } from '@testing-library/react-native';

import { press, renderApp, renderSignedInApp } from '../../../../../dev/testing/renderApp';

const OFFER_TITLE = 'Keep this to yourself?';
const WITH_ENTRY = { diaries: [{ name: 'Daniel', entries: [{ text: 'Made tea' }] }] };

test('before the first entry there is no offer and no lock button', async () => {
  await renderSignedInApp({ diaries: [{ name: 'Daniel' }] });

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Lock now' })).toBeNull();
});

test('a declined offer does not return after a restart', async () => {
  const services = await renderSignedInApp(WITH_ENTRY);
  await press('Don’t lock');
  await screen.unmountAsync();

  renderApp(services);

  await screen.findByRole('heading', { name: 'Diaries' });
  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('accepting adds a one-tap lock, which starts no prompt', async () => {
  const { biometrics } = await renderSignedInApp(WITH_ENTRY);
  await press('Use my phone’s lock');

  await press('Lock now');

  await screen.findByRole('button', { name: 'Unlock' });
  expect(screen.queryByText('Daniel')).toBeNull();
  expect(biometrics.promptCount).toBe(1);
});
