const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const shippedFiles = ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}', 'modules/**/*.ts'];
const testFiles = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const NETWORK_MESSAGE = 'Shipped code must not open a network connection.';
const networkGlobals = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const networkMethods = [
  ...networkGlobals,
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'prefetch',
];
const networkImports = [
  { name: 'expo/fetch', message: NETWORK_MESSAGE },
  { name: 'expo-file-system/legacy', message: NETWORK_MESSAGE },
  {
    name: 'expo-file-system',
    importNames: ['DownloadTask', 'UploadTask'],
    message: NETWORK_MESSAGE,
  },
  {
    name: 'expo-sharing',
    importNames: ['getResolvedSharedPayloadsAsync', 'useIncomingShare'],
    message: NETWORK_MESSAGE,
  },
];
const entryPointImports = [
  { name: 'date-fns', message: 'Import one function, as in date-fns/format.' },
  { name: 'pdf-lib', message: 'Import from pdf-lib/cjs.' },
  { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons.' },
];

const userInterfaceLayers = ['./src/components', './src/hooks', './src/theme'];
const screenLayers = ['./app', './src/screens', './src/root'];

/** Each zone forbids `target` to import `from`: app → screens → workflows → store, services → core. */
const layerZones = [
  {
    target: ['./index.ts', './app', './src', './modules'],
    from: ['./dev', './test', './e2e', './bench'],
  },
  {
    target: ['./app', './src/!(services)/**', './src/services/*.{ts,tsx}'],
    from: './src/services/device',
  },
  { target: './src', from: './app' },
  { target: userInterfaceLayers, from: screenLayers },
  { target: './src/workflows', from: [...screenLayers, ...userInterfaceLayers] },
  {
    target: ['./src/store', './src/services'],
    from: [...screenLayers, ...userInterfaceLayers, './src/workflows'],
  },
  { target: './src/core', from: './src', except: ['./core'] },
];

module.exports = defineConfig([
  globalIgnores(['ios', 'android', 'dist', '**/.expo', 'dev/public', 'dev/.data']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc reports these faster, and without parsing every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // These run on Node, where Metro does not inline environment variables.
    files: ['bench/**', 'e2e/**'],
    rules: { 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: shippedFiles,
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-globals': [
        'error',
        ...networkGlobals.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...networkMethods.map((property) => ({ property, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [...networkImports, ...entryPointImports],
          patterns: [{ group: ['node:*'], message: 'Node modules do not exist on the device.' }],
        },
      ],
    },
  },
  {
    files: ['src/{core,store,workflows}/**/*.ts'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react-native|@shopify/react-native-skia$)',
              allowTypeImports: true,
              message: 'This layer also runs on Node: take the capability from Services.',
            },
          ],
        },
      ],
    },
  },
]);
