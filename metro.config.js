const {readdirSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {getBundleModeMetroConfig} = require('react-native-worklets/bundleMode');

const ENGINE_DIRECTORY = path.join(__dirname, 'lib/engine');

/** An inline require calls a function at each use of an import, which slows the engine by up to 12%. */
const blockList = Object.fromEntries(
  readdirSync(ENGINE_DIRECTORY, {recursive: true}).map((name) => [
    path.join(ENGINE_DIRECTORY, name),
    true,
  ]),
);

module.exports = getBundleModeMetroConfig(
  mergeConfig(getDefaultConfig(__dirname), {
    transformer: {
      getTransformOptions: async () => ({
        transform: {inlineRequires: {blockList}},
      }),
    },
  }),
);
