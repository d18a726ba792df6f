import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import { press, renderSignedInApp } from '../../../../dev/testing/renderApp';

const KEYBOARD = { isVisible: true, height: 300 };

test('opening a sheet hides the previous toast', async () => {
  await renderSignedInApp();
  await press('Settings', 'tab');
  await press(/Daily reminder/);
  await press('Turn on reminder');
  await screen.findByText('Reminder set');

  await press(/Appearance/);

  expect(screen.queryByText('Reminder set')).toBeNull();
});

test('toasts are positioned above an open keyboard', async () => {
  useKeyboardState.mockImplementation((selector) => selector(KEYBOARD));

  await renderSignedInApp();

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(KEYBOARD.height);
});
