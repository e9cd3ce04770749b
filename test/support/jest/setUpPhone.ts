import { configure } from '@testing-library/react-native';

import { ignoreWarnings } from '../ignoreWarnings';

// Screens query a real SQLite database, which exceeds the 1 s default on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });

// The database and the upload queue update the screen from outside React, so no `act` scope can
// contain those updates. Tests await the result with `findBy*` instead.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// @react-navigation/stack triggers this warning when it is imported, so once per test file.
ignoreWarnings(['InteractionManager has been deprecated']);

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout engine, and FlashList renders no rows into a list of zero height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
