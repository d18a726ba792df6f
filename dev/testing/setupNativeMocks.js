/** The mocks that the native libraries ship for Jest. */
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

// The first render of a file loads every screen, which is slow on a cold cache.
configure({ asyncUtilTimeout: 20_000 });

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no rows until it has measured itself, which needs a native layout pass.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
  };
});

// The vault and the sync engine update the store in the background, as on a phone, so tests wait
// for what appears instead of wrapping each update in `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
