/** Packages that are published as ES modules or with JSX. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@dr.pogodin',
  '@gorhom',
  '@react-navigation',
  '@reduxjs',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
  'immer',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*-test.js'],
  testPathIgnorePatterns: ['<rootDir>/__tests__/reference/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/jest-setup.js'],
  // Jest cannot load the package's .mjs build.
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  // A global lookup inside Jest's sandbox is slow, and these are read in hot loops.
  sandboxInjectedGlobals: [
    'Array',
    'ArrayBuffer',
    'Float64Array',
    'Math',
    'Number',
    'Object',
  ],
  maxWorkers: '100%',
  testTimeout: 120000,
  // A pending autosave or notice keeps a timer for a few seconds after the last test.
  workerGracefulExitTimeout: 5000,
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  ],
};
