/* global jest */
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Importing expo-router/testing-library replaces Reanimated with a mock that react-native-sortables
// cannot use, so its mocks are loaded here and the real module is restored afterwards.
require('expo-router/build/testing-library/mocks');
jest.dontMock('react-native-reanimated');

// react-native-gesture-handler calls getUIRuntimeHolder, which throws without a native runtime.
jest.doMock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
require('react-native-reanimated').setUpTests();
