const ignoredPaths = ['/node_modules/', '<rootDir>/e2e/'];
// A global is slow to look up in Jest's sandbox, and image analysis reads these in inner loops.
const sandboxInjectedGlobals = ['Math', 'Infinity', 'Number', 'Array'];

/** `*.test.ts`: logic and workflows, on plain Node. */
const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ignoredPaths,
  sandboxInjectedGlobals,
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform: 'web', isServer: true } },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!(@exodus|@mermaid-js))'],
};

/** `*.test.tsx`: screens, routes and device adapters, on React Native's Jest preset. */
const appProject = {
  displayName: 'app',
  preset: 'jest-expo',
  testEnvironment: '<rootDir>/test/jest/skiaEnvironment.js',
  testMatch: ['**/*.test.tsx'],
  testPathIgnorePatterns: ignoredPaths,
  sandboxInjectedGlobals,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@shopify|@exodus|@mermaid-js|standard-navigation|yaml))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  projects: [logicProject, appProject],
  // With a cold cache, the first route test also transforms the whole app and its dependencies.
  testTimeout: 300_000,
};
