module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod and htmlparser2 use `export * as`, which the preset rejects.
    '@babel/plugin-transform-export-namespace-from',
    [
      'react-native-worklets/plugin',
      {
        // Bundle Mode lets worker runtimes require the engine as precompiled bytecode. Jest has
        // one runtime, and would write and transform a file for each worklet.
        bundleMode: !api.env('test'),
        importForwarding: {relativePaths: ['lib/native']},
      },
    ],
  ],
});
