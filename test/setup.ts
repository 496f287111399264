import fc from 'fast-check';

fc.configureGlobal({ seed: 20270110, numRuns: 50 });

// The libraries' own stand-ins for their native modules.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
