module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod and htmlparser2 use `export * as`, which the preset rejects.
    '@babel/plugin-transform-export-namespace-from',
    [
      'react-native-worklets/plugin',
      // Bundle Mode lets worker runtimes require the engine as precompiled bytecode.
      {bundleMode: true, importForwarding: {relativePaths: ['lib/native']}},
    ],
  ],
};
