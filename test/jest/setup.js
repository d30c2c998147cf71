/* global afterAll, jest */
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
const reanimated = require('react-native-reanimated');
reanimated.setUpTests();
// react-native-sortables causes warnings about native views, which do not exist under Jest.
reanimated.configureReanimatedLogger({ level: reanimated.ReanimatedLogLevel.error });

// Testing Library would include an icon's glyph in the accessible name of its control.
jest.mock('@expo/vector-icons/Ionicons', () => () => null);

// The preset's Modal never reports its dismissal, which iOS does and which sheets wait for.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useRef } = require('react');
  function Modal({ visible, onDismiss, children }) {
    const wasVisibleRef = useRef(false);
    useEffect(() => {
      const wasVisible = wasVisibleRef.current;
      wasVisibleRef.current = visible;
      if (wasVisible && !visible) onDismiss?.();
    });
    return visible ? children : null;
  }
  return { __esModule: true, default: Modal };
});

require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });

// Reanimated finishes an unmount on the next frames, which must come before the teardown.
afterAll(() => new Promise((resolve) => setTimeout(resolve, 100)));
