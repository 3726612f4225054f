/** The Jest transformer of the `react-native` project. SWC is several times faster than Babel. */
const path = require('node:path');

const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

const FLOW_SYNTAX = {
  syntax: 'flow',
  all: true,
  components: true,
  enums: true,
  jsx: true,
  patternMatching: true,
};

const WORKLET_PATTERN =
  /'worklet'|'react-native-(gesture-handler|reanimated|worklets)'/;

/** As with Metro's inline requires, a module is loaded on the first use of one of its exports. */
const LAZY_IMPORTS = {lazy: {patterns: ['.']}};

const createSwcTransformer = (parser, module) =>
  swcJest.createTransformer({
    jsc: {
      parser,
      // React Native's Babel preset also assigns class fields, and `VirtualizedList` relies on it.
      transform: {
        react: {runtime: 'automatic'},
        useDefineForClassFields: false,
      },
    },
    module,
    inputSourceMap: false,
    sourceMaps: true,
    swcrc: false,
  });

const babelTransformer = babelJest.createTransformer();
const flowTransformer = createSwcTransformer(FLOW_SYNTAX, LAZY_IMPORTS);
const testTransformer = createSwcTransformer({syntax: 'ecmascript', jsx: true});
const typeScriptTransformer = createSwcTransformer(
  {syntax: 'typescript', tsx: true},
  LAZY_IMPORTS,
);

function selectTransformer(source, filePath, {config}) {
  const [directory] = path.relative(config.rootDir, filePath).split(path.sep);
  // Only babel.config.js has the worklets plugin.
  if (directory === 'lib' && WORKLET_PATTERN.test(source)) {
    return babelTransformer;
  }
  // The imports of a suite register hooks and mocks, so they cannot be lazy.
  if (directory === '__tests__' || directory === 'test') {
    return testTransformer;
  }
  return filePath.endsWith('.js') ? flowTransformer : typeScriptTransformer;
}

module.exports = {
  getCacheKey: (...args) => selectTransformer(...args).getCacheKey(...args),
  process: (...args) => selectTransformer(...args).process(...args),
};
