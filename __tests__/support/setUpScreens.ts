import {configure} from '@testing-library/react-native';

// These are the Jest setups that the two libraries ship.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

configure({asyncUtilTimeout: 30_000});

// The real database and server update the screens at any time, which `act` cannot wrap.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
