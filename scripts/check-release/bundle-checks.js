const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const {statSync} = require('node:fs');
const {before, describe, it} = require('node:test');

const licenses = require('../../assets/licenses.json');
const {
  buildBundle,
  findGlobalReferences,
  findPackageDirectories,
  findReachableModules,
} = require('./bundle');
const {resolvePath} = require('./repository');

const HERMESC_PATH = resolvePath(
  'node_modules/hermes-compiler/hermesc',
  {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'}[
    process.platform
  ],
  'hermesc',
);

const WORKLETS_ENTRY_PATH = 'node_modules/react-native-worklets/src/index.ts';

const DEVELOPMENT_PATH =
  /^(__tests__|bench|dev|e2e|scripts|test)\/|node_modules\/(next|react-dom|react-native-web)\//;

/** Globals that Hermes lacks, wholly or in part, on the main runtime or on worker runtimes. */
const UNSUPPORTED_GLOBALS = [
  'Atomics',
  'Buffer',
  'Intl',
  'SharedArrayBuffer',
  'TextDecoder',
  'WebAssembly',
  'Worker',
  'crypto',
  'structuredClone',
];

/** Built-in methods that Node and browsers have, and Hermes lacks. */
const UNSUPPORTED_CALL =
  /(\.toSorted|Array\.fromAsync|Promise\.try|RegExp\.escape)\(/;

/** Metro's replacement for a use of an import. `default;` is Babel's own import of a helper. */
const INLINE_REQUIRE = /\(_dependencyMap\[\d+\]\)\.(?!default;)/;

/** References that cannot fail on a phone, by the directory that holds them. */
const SAFE_REFERENCES = {
  // Each is behind a check or in a try block, with a JavaScript decoder as the alternative.
  'node_modules/@exodus/bytes/': ['SharedArrayBuffer', 'TextDecoder'],
  // Web implementation; never called.
  'node_modules/@shopify/react-native-skia/src/skia/web/': ['Buffer'],
  // Behind a typeof check.
  'node_modules/buffer/': ['SharedArrayBuffer'],
  // TextDecoder is behind a typeof check. Only the asynchronous API starts a Worker.
  'node_modules/fflate/': ['TextDecoder', 'Worker'],
};

function findUnsupportedReferences({sourcePath, code}) {
  const safeNames = Object.entries(SAFE_REFERENCES).flatMap(
    ([directory, names]) => (sourcePath.includes(directory) ? names : []),
  );
  return findGlobalReferences(code, UNSUPPORTED_GLOBALS)
    .filter((name) => !safeNames.includes(name))
    .map((name) => `${name} in ${sourcePath}`);
}

function findSourcePaths(modules, pattern) {
  return modules
    .map(({sourcePath}) => sourcePath)
    .filter((sourcePath) => pattern.test(sourcePath));
}

for (const platform of ['android', 'ios']) {
  describe(`${platform} release bundle`, () => {
    let bundlePath;
    let modules;

    before(() => {
      ({bundlePath, modules} = buildBundle(platform));
    });

    function findWorkerModules() {
      const worklet = modules.find(({sourcePath}) =>
        sourcePath.startsWith('lib/native/create-worker.inline-'),
      );
      assert.ok(worklet, 'Bundle Mode emitted no module for the worker');
      // Bundle Mode starts every runtime from worklets' entry, so requiring that loads nothing more.
      const entry = modules.find(
        ({sourcePath}) => sourcePath === WORKLETS_ENTRY_PATH,
      );
      const appModules = modules.map((module) => ({
        ...module,
        dependencyIds: module.dependencyIds.filter((id) => id !== entry.id),
      }));
      return findReachableModules(appModules, worklet);
    }

    it('compiles to Hermes bytecode', () => {
      const bytecodePath = `${bundlePath}.hbc`;

      execFileSync(HERMESC_PATH, [
        '-O',
        '-w',
        '-emit-binary',
        '-out',
        bytecodePath,
        bundlePath,
      ]);

      assert.notEqual(statSync(bytecodePath).size, 0);
    });

    it('contains no development module', () => {
      assert.deepEqual(findSourcePaths(modules, DEVELOPMENT_PATH), []);
    });

    it('needs no global that Hermes lacks', () => {
      assert.deepEqual(modules.flatMap(findUnsupportedReferences), []);
    });

    it('calls no built-in method that Hermes lacks', () => {
      const callers = modules.filter(({code}) => UNSUPPORTED_CALL.test(code));

      assert.deepEqual(
        callers.map(({sourcePath}) => sourcePath),
        [],
      );
    });

    it('has no inline require in the engine', () => {
      const engineModules = modules.filter(({sourcePath}) =>
        sourcePath.startsWith('lib/engine/'),
      );
      const callers = engineModules.filter(({code}) =>
        INLINE_REQUIRE.test(code),
      );

      assert.notEqual(engineModules.length, 0);
      assert.deepEqual(
        callers.map(({sourcePath}) => sourcePath),
        [],
      );
    });

    it('has the license of each of its packages', () => {
      const unlistedDirectories = findPackageDirectories(modules).filter(
        (directory) =>
          !licenses.some(({name}) =>
            directory.endsWith(`node_modules/${name}`),
          ),
      );

      assert.deepEqual(unlistedDirectories, []);
    });

    it('lets worker runtimes require the request handler', () => {
      assert.deepEqual(findSourcePaths(findWorkerModules(), /handle-request/), [
        'lib/workers/handle-request.js',
      ]);
    });

    it('loads no React Native module on worker runtimes', () => {
      assert.deepEqual(
        findSourcePaths(findWorkerModules(), /react-native/),
        [],
      );
    });
  });
}
