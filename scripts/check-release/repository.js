const {execFileSync} = require('node:child_process');
const {readFileSync} = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/release');

/** Resolves path segments against the repository's root. */
function resolvePath(...segments) {
  return path.resolve(ROOT_DIRECTORY, ...segments);
}

/** Reads the UTF-8 file at the given path segments. */
function readText(...segments) {
  return readFileSync(resolvePath(...segments), 'utf8');
}

/** Returns the first capture group of each match of the global `pattern`. */
function findCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), (match) => match[1]);
}

/** Runs a React Native CLI command with `options` as `--name value`, and returns its output. */
function runReactNative(command, options = {}) {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    String(value),
  ]);
  return execFileSync(
    process.execPath,
    [
      resolvePath('node_modules/react-native/cli.js'),
      command,
      ...optionArguments,
    ],
    {cwd: ROOT_DIRECTORY, encoding: 'utf8', stdio: 'pipe'},
  );
}

let autolinkedLibraries;

/** Returns the autolinking configuration of each library, by package name. */
function getAutolinkedLibraries() {
  autolinkedLibraries ??= JSON.parse(runReactNative('config')).dependencies;
  return autolinkedLibraries;
}

module.exports = {
  OUTPUT_DIRECTORY,
  findCaptures,
  getAutolinkedLibraries,
  readText,
  resolvePath,
  runReactNative,
};
