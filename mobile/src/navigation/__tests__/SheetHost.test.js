import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { press, renderSignedInApp } from '../../../../dev/testing/renderApp';
import SheetHost from '../SheetHost';

test('the back button closes only the top sheet', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderSignedInApp({ diaries: [{ name: 'Daniel' }] });
  await press('Log a moment');
  await press('When: Now');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.queryByText('When was it?')).toBeNull();
  expect(screen.getByText('What happened?')).toBeOnTheScreen();
});

test('a screen reader cannot reach the screen under a sheet', async () => {
  await renderSignedInApp({ diaries: [{ name: 'Daniel' }] });

  await press('Log a moment');

  expect(screen.queryByRole('heading', { name: 'Diaries' })).toBeNull();
});

test('a screen reader announces the title of a sheet', async () => {
  await renderSignedInApp({ diaries: [{ name: 'Daniel' }] });

  await press('Log a moment');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('What happened?');
});

test('the views that a sheet hides from screen readers are never flattened', async () => {
  await renderSignedInApp({ diaries: [{ name: 'Daniel' }] });
  await press('Log a moment');
  await press('When: Now');

  const wrappers = screen.UNSAFE_getByType(SheetHost).children;

  expect(wrappers.map(({ props }) => props.collapsable)).toEqual([false, false, false]);
});
