import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { press, renderSignedInApp } from '../../../../../dev/testing/renderApp';

beforeEach(async () => {
  await renderSignedInApp();
  await press('Settings', 'tab');
  await press(/Daily reminder/);
});

test.each([
  ['An hour earlier', '7:00 pm'],
  ['5 minutes earlier', '7:55 pm'],
  ['5 minutes later', '8:05 pm'],
  ['An hour later', '9:00 pm'],
])('"%s" changes 8:00 pm to %s', async (name, expectedTime) => {
  await press(name);
  expect(await screen.findByText(expectedTime)).toBeOnTheScreen();
});

test('a screen reader announces the new time', async () => {
  await press('An hour later');
  await screen.findByText('9:00 pm');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('9:00 pm');
});
