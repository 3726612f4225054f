const {
  NON_NODE_DIRECTORIES,
  REACT_NATIVE_DIRECTORIES,
} = require('./test/batches/suites');

/** Packages that are published as ES modules or with JSX. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@dr.pogodin',
  '@exodus',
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
  'nanoid',
  'p-limit',
  'p-map',
  'react-error-boundary',
  'react-redux',
  'yocto-queue',
];

const getSuitePath = (directory) => `<rootDir>/__tests__/${directory}/`;

const baseProject = {
  testMatch: ['**/*-test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/reset-globals.js'],
  restoreMocks: true,
  // A global lookup inside Jest's sandbox is slow, and these are read in hot loops. No module
  // may declare one of these names at its top level.
  sandboxInjectedGlobals: [
    'Array',
    'ArrayBuffer',
    'Boolean',
    'Error',
    'Float32Array',
    'Float64Array',
    'Infinity',
    'Int32Array',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Promise',
    'Reflect',
    'RegExp',
    'Set',
    'String',
    'Uint16Array',
    'Uint32Array',
    'Uint8Array',
    'Uint8ClampedArray',
    'globalThis',
    'isNaN',
    'parseFloat',
    'parseInt',
  ],
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  ],
};

const nodeProject = {
  ...baseProject,
  displayName: 'node',
  roots: ['<rootDir>/__tests__'],
  testPathIgnorePatterns: NON_NODE_DIRECTORIES.map(getSuitePath),
  transform: {
    '\\.js$': ['@swc/jest', {inputSourceMap: false, sourceMaps: true}],
  },
};

const reactNativeProject = {
  ...baseProject,
  displayName: 'react-native',
  preset: '@react-native/jest-preset',
  // The preset's mocks, such as `AppState.addEventListener`, outlive a test.
  clearMocks: true,
  // `StatusBar` clears its last immediate in the next test. Given a fake one, Node's
  // `clearImmediate` miscounts its queue, and no later immediate runs.
  fakeTimers: {doNotFake: ['clearImmediate', 'setImmediate']},
  resolver: 'react-native-reanimated/jest/resolver',
  roots: REACT_NATIVE_DIRECTORIES.map(getSuitePath),
  setupFiles: [
    '@testing-library/react-native/dont-cleanup-after-each',
    'react-native-gesture-handler/jestSetup',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/test/jest-setup.js',
    ...baseProject.setupFilesAfterEnv,
  ],
  transform: {'^.+\\.(js|ts|tsx)$': '<rootDir>/test/transformer.js'},
  moduleNameMapper: {
    // Metro also reads these sources. The CommonJS builds load every component at once.
    '^react-native-(paper|screens|svg)$':
      '<rootDir>/node_modules/react-native-$1/src',
    '^lucide-react-native/icons/': '<rootDir>/test/fakes/lucide-icon.js',
  },
};

module.exports = {
  projects: [nodeProject, reactNativeProject],
  // Each worker loads Jest and the compilers, and resolves every module, for itself.
  maxWorkers: 2,
  // Finished suites linger in a worker's heap. Renders allocate buffers, every 64 MB of which start
  // a full collection, whose cost grows with the heap.
  workerIdleMemoryLimit: '400MB',
  testTimeout: 120000,
  // A pending autosave or notice keeps a timer for a few seconds after the last test.
  workerGracefulExitTimeout: 5000,
};
