import { screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import createFakeBilling from '../../../../../dev/fakes/createFakeBilling';
import { CREDENTIALS, press, renderSignedInApp } from '../../../../../dev/testing/renderApp';
import productionBilling from '../../../services/billing';
import { purchaseSubscription } from '../../../store/subscription';

const PAID_PLAN = { name: /^Tuckleaf Plus/ };
const STORE_UNAVAILABLE = /The store isn’t available right now/;

let controls;

beforeEach(() => {
  controls = {};
});

const getUser = ({ server }) => server.database.accountsByEmail.get(CREDENTIALS.email).user;

async function openSettings(options) {
  const services = await renderSignedInApp({ billing: createFakeBilling(controls), ...options });
  await press('Settings', 'tab');
  return services;
}

async function openPaywall(options) {
  const services = await openSettings(options);
  await press(/^Free plan/);
  await screen.findByText('$4.99');
  return services;
}

/** Buys at the store without telling the server, as a renewal or another phone does. */
const purchaseAtStore = (services, userId = getUser(services).id) =>
  services.billing.purchase({ userId });

test('it shows the renewal terms and when free reflections return', async () => {
  await openPaywall({
    prepare(_store, services) {
      getUser(services).sessionsThisMonth = 5;
    },
  });

  expect(await screen.findByText(/Your 5 free reflections return on 1 \w+/)).toBeOnTheScreen();
  expect(screen.getByText(/\$4.99 a month until you cancel/)).toBeOnTheScreen();
});

test('Not now closes it', async () => {
  await openPaywall();

  await press('Not now');

  expect(screen.queryByText('Keep reflecting with Wren')).toBeNull();
});

test('a purchase closes it and shows the paid plan', async () => {
  await openPaywall();

  await press('Subscribe');

  expect(await screen.findByRole('button', PAID_PLAN)).toBeOnTheScreen();
});

test('the button is disabled while the store is purchasing', async () => {
  await openPaywall({ billing: { ...createFakeBilling(), purchase: () => new Promise(() => {}) } });

  await press('Subscribe');

  expect(await screen.findByRole('button', { name: 'Waiting for the store' })).toBeDisabled();
});

test.each([
  ['cancelled', /You haven’t been charged/],
  ['pending', /still approving your payment/],
  ['failed', /couldn’t complete the purchase/],
  ['unreachable', STORE_UNAVAILABLE],
])('a purchase that is %s is explained and leaves the free tier', async (behavior, message) => {
  const services = await openPaywall();
  controls.fakeStoreBehavior = behavior;

  await press('Subscribe');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getUser(services).tier).toBe('free');
});

test('a purchase that missed the server is confirmed without a second charge', async () => {
  const { server, billing } = await openPaywall();
  const purchase = jest.spyOn(billing, 'purchase');
  server.setFault('POST /subscription/receipts', 'timeout', 1);
  await press('Subscribe');

  await press('Confirm my purchase');

  expect(await screen.findByRole('button', PAID_PLAN)).toBeOnTheScreen();
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('restoring an earlier purchase shows the paid plan', async () => {
  await purchaseAtStore(await openPaywall());

  await press('Restore purchase');

  expect(await screen.findByRole('button', PAID_PLAN)).toBeOnTheScreen();
});

test('restoring without a purchase says so', async () => {
  await openPaywall();

  await press('Restore purchase');

  expect(await screen.findByText(/no active subscription to restore/)).toBeOnTheScreen();
});

test('another account’s subscription is not restored', async () => {
  await purchaseAtStore(await openPaywall(), 'another-user-id');

  await press('Restore purchase');

  expect(await screen.findByText(/belongs to another Tuckleaf account/)).toBeOnTheScreen();
});

test('a renewal reaches the server when the app returns to the foreground', async () => {
  const services = await openSettings();
  await screen.findByText('Free plan');
  services.appState.setCurrent('background');
  await purchaseAtStore(services);

  services.appState.setCurrent('active');

  expect(await screen.findByRole('button', PAID_PLAN)).toBeOnTheScreen();
});

test('a renewal reaches the server at start, without opening Settings', async () => {
  const services = await renderSignedInApp({
    prepare: (_store, preparedServices) => purchaseAtStore(preparedServices),
  });

  await waitFor(() => expect(getUser(services).tier).toBe('paid'));
});

test('the last known tier holds while the store is unreachable', async () => {
  await openSettings({
    async prepare(store) {
      await store.dispatch(purchaseSubscription());
      controls.fakeStoreBehavior = 'unreachable';
    },
  });

  expect(await screen.findByRole('button', PAID_PLAN)).toBeOnTheScreen();
});

test('the production adapter reports the store as unavailable', async () => {
  await openSettings({ billing: productionBilling });

  await press(/^Free plan/);

  expect(await screen.findByText(STORE_UNAVAILABLE)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test.each([
  ['Terms', '/terms'],
  ['Privacy', '/privacy'],
])('%s opens its page', async (name, path) => {
  const { apiBaseUrl, openUrl } = await openPaywall();

  await press(name, 'link');

  expect(openUrl).toHaveBeenCalledWith(apiBaseUrl + path);
});

test.each([
  [1, false],
  [2, true],
])('at font scale %i, Subscribe scrolls with the price: %s', async (fontScale, expected) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  await openPaywall();

  let scrollView = screen.getByText('$4.99');
  while (scrollView.type !== 'RCTScrollView') scrollView = scrollView.parent;

  expect(within(scrollView).queryByText('Subscribe') !== null).toBe(expected);
});
