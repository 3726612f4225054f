/** Layers of lib/, lowest first. A module imports only from its own layer and earlier ones. */
const LAYERS = [
  ['math'],
  ['engine'],
  ['project'],
  ['formats'],
  ['storage'],
  ['workers'],
  ['renderer'],
  ['exporter'],
  ['importer'],
  ['store'],
  ['hooks'],
  ['components'],
  ['color-picker'],
  ['screens'],
];

const getLayerPaths = (layer) => layer.map((name) => `./lib/${name}`);

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: getLayerPaths(layer),
  from: getLayerPaths(LAYERS.slice(index + 1).flat()),
}));

module.exports = {
  root: true,
  extends: ['airbnb', 'airbnb/hooks', 'prettier'],
  plugins: ['simple-import-sort'],
  parser: '@babel/eslint-parser',
  parserOptions: {
    requireConfigFile: false,
    babelOptions: {configFile: false, parserOpts: {plugins: ['jsx', 'flow']}},
  },
  env: {es2022: true, 'shared-node-browser': true},
  globals: {
    cancelAnimationFrame: 'readonly',
    requestAnimationFrame: 'readonly',
  },
  ignorePatterns: ['/build/', '/cache/', '/playwright-report/', '!.*.js'],
  reportUnusedDisableDirectives: true,
  settings: {'import/ignore': ['node_modules', '\\.(json|png|ttf)$']},
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: [
              './App.js',
              './dev',
              './lib/*.js',
              ...getLayerPaths(LAYERS.flat()),
            ],
            from: './lib/native',
          },
          {
            target: ['./index.js', './App.js', './lib'],
            from: ['./dev', './test', './scripts', './bench'],
          },
        ],
      },
    ],
    // The plugin's resolver cannot read the `exports` maps of these packages.
    'import/no-unresolved': [
      'error',
      {commonjs: true, ignore: ['^lucide-react-native/', '^@react-native/']},
    ],
    'import/order': 'off',
    'import/prefer-default-export': 'off',
    // Render jobs and file operations are sequential by design.
    'no-await-in-loop': 'off',
    // Typed arrays, refs and Immer drafts are written in place.
    'no-param-reassign': ['error', {props: false}],
    'no-plusplus': 'off',
    'no-restricted-syntax': [
      'error',
      'ForInStatement',
      'LabeledStatement',
      'WithStatement',
    ],
    'react/jsx-filename-extension': ['error', {extensions: ['.js']}],
    'react/jsx-props-no-spreading': 'off',
    // As for arrow functions, which the rule already allows.
    'react/jsx-no-bind': [
      'error',
      {allowArrowFunctions: true, allowFunctions: true},
    ],
    // Palette stops and bends have no identity other than their index.
    'react/no-array-index-key': 'off',
    // React 19 ignores propTypes and needs no import for JSX.
    'react/prop-types': 'off',
    'react/react-in-jsx-scope': 'off',
    'react/require-default-props': 'off',
    'simple-import-sort/imports': 'error',
  },
  overrides: [
    {
      files: [
        'lib/{math,engine,project,formats,storage,workers,renderer,exporter,importer}/**',
      ],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react', 'react-*', '@react-native*/**']},
        ],
      },
    },
    {
      // Sample records, pixels and file headers are packed into bits.
      files: ['lib/{math,engine,formats}/**'],
      rules: {'no-bitwise': 'off'},
    },
    {
      files: ['*.config.js', '{__tests__,bench,dev,e2e,scripts,test}/**'],
      rules: {
        'import/no-extraneous-dependencies': ['error', {devDependencies: true}],
      },
    },
    {files: ['{__tests__,test}/**'], env: {jest: true}},
    {files: ['{bench,dev,e2e}/**'], env: {browser: true}},
    {files: ['{bench,scripts}/**'], rules: {'no-console': 'off'}},
  ],
};
