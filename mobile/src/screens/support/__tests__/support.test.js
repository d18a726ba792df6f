import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import createScreenServices from '../../../../../dev/testing/createScreenServices';
import {
  createSignedInServices,
  press,
  renderSignedInApp,
} from '../../../../../dev/testing/renderApp';
import EntrySupportCard from '../../../components/support/EntrySupportCard';
import PendingSupportNotice from '../../../components/support/PendingSupportNotice';
import SupportCard from '../../../components/support/SupportCard';
import Typography from '../../../components/Typography';
import { AppearanceProvider } from '../../../context/AppearanceContext';
import { ServicesContext } from '../../../context/ServicesContext';
import createAppStore from '../../../store/createAppStore';
import { createEntryRow } from '../../../store/entries/entryRows';
import { selectSupportDueEntryIds } from '../../../store/reflections';
import { selectSessionStatus } from '../../../store/session';
import { applyVaultChanges } from '../../../store/vaultState';
import SupportScreen from '../SupportScreen';

const Stack = createNativeStackNavigator();
const CARD_TITLE = 'You don’t have to hold this alone';
const LONG_AGO = '2020-03-01T12:00:00.000Z';

const buildTree = (services, renderContent) => (
  <ServicesContext value={services}>
    <AppearanceProvider>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test">{renderContent}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppearanceProvider>
  </ServicesContext>
);

describe('Get support, with no store', () => {
  function renderSupport(regionCode, overrides) {
    const services = createScreenServices({ getRegionCode: () => regionCode, ...overrides });
    render(buildTree(services, () => <SupportScreen />));
    return services;
  }

  test.each([
    ['US', /^Call National Domestic Violence/, 'tel:18007997233'],
    ['US', /^Text National Domestic Violence/, 'sms:88788?&body=START'],
    ['AU', /^Call Emergency services/, 'tel:000'],
    ['GB', /^Call Abuse helpline, Scotland/, 'tel:08000271234'],
    ['CA', /^Open ShelterSafe/, 'https://sheltersafe.ca'],
  ])('in %s, %s opens %s', async (regionCode, name, expectedUrl) => {
    const { openUrl } = renderSupport(regionCode);

    await press(name);

    expect(openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  test.each(['DE', null])('the region %s gets the international directory', async (regionCode) => {
    renderSupport(regionCode);

    expect(await screen.findAllByText('findahelpline.com')).toHaveLength(2);
  });
});

test.each(['abuse', null])(
  'in the United Kingdom, the card for the kind %s shows a number for every nation',
  async (crisisKind) => {
    const services = createScreenServices({ getRegionCode: () => 'GB' });
    render(buildTree(services, () => <SupportCard crisisKind={crisisKind} />));

    expect(await screen.findAllByRole('button', { name: /^Call Abuse helpline/ })).toHaveLength(4);
  },
);

test('a chosen region is shown, and stored for the next launch', async () => {
  const services = await renderSignedInApp({ getRegionCode: () => 'GB' });
  await press('Settings', 'tab');
  await press(/^Get support/);
  await press(/^Region/);
  fireEvent.press(await screen.findByText('Wales'));
  await screen.findByRole('button', { name: /^Call Live Fear Free/ });
  screen.unmount();

  render(buildTree(services, () => <SupportScreen />));

  expect(await screen.findByRole('button', { name: /^Call Live Fear Free/ })).toBeOnTheScreen();
});

describe('the support card for an entry', () => {
  /** An entry that the server flagged and the phrase list misses. */
  const buildEntry = (fields) => ({
    ...createEntryRow({ id: 'ab', text: 'A bad night', occurredAt: new Date().toISOString() }),
    isUnsent: false,
    classStatus: 'done',
    isCrisis: true,
    ...fields,
  });
  let app;

  async function renderWithEntry(entry, content) {
    const services = await createSignedInServices();
    app = createAppStore(services);
    await waitFor(() => expect(selectSessionStatus(app.store.getState())).toBe('signedIn'));
    app.store.dispatch(applyVaultChanges({ entries: [entry] }));
    const renderContent = () => (
      <>
        <Typography>Ready</Typography>
        {content}
      </>
    );
    render(<Provider store={app.store}>{buildTree(services, renderContent)}</Provider>);
    await screen.findByText('Ready');
  }

  const listDueIds = () => selectSupportDueEntryIds(app.store.getState());

  afterEach(() => {
    screen.unmount();
    return app.stop();
  });

  test('an ordinary entry has none', async () => {
    const entry = buildEntry({ isCrisis: false });
    await renderWithEntry(entry, <EntrySupportCard entry={entry} />);

    expect(screen.queryByText(CARD_TITLE)).toBeNull();
  });

  test('self-harm gets its own helpline without the server', async () => {
    const entry = buildEntry({ isCrisis: false, text: 'I want to kill myself' });
    await renderWithEntry(entry, <EntrySupportCard entry={entry} />);

    expect(screen.getByRole('button', { name: 'Call 988 Lifeline, 988' })).toBeOnTheScreen();
  });

  test('an entry that only the server flagged is due until dismissed', async () => {
    await renderWithEntry(buildEntry(), <PendingSupportNotice />);

    await press('Dismiss');

    await waitFor(() => expect(screen.queryByText(CARD_TITLE)).toBeNull());
  });

  test('an entry whose own card was shown is not due', async () => {
    const entry = buildEntry();
    await renderWithEntry(
      entry,
      <>
        <PendingSupportNotice />
        <EntrySupportCard entry={entry} />
      </>,
    );

    await waitFor(() => expect(screen.getAllByText(CARD_TITLE)).toHaveLength(1));
    expect(listDueIds()).toEqual([]);
  });

  test('a years-old entry on a new phone is not due until it changes', async () => {
    const entry = buildEntry({ occurredAt: LONG_AGO, updatedAt: LONG_AGO });
    await renderWithEntry(entry, <PendingSupportNotice />);
    expect(listDueIds()).toEqual([]);

    const updatedAt = new Date(Date.now() + 60_000).toISOString();
    app.store.dispatch(applyVaultChanges({ entries: [{ ...entry, updatedAt }] }));

    expect(await screen.findByText(CARD_TITLE)).toBeOnTheScreen();
  });
});
