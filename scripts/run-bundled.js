/**
 * Usage: node scripts/run-bundled.js ENTRY [ARGUMENT...]
 *
 * Runs a script that imports lib/. Node cannot resolve lib/'s extensionless imports, so the script
 * and the worker entry are first bundled into build/scripts/.
 */
const path = require('node:path');

const {updateBundle} = require('./node/bundle');

const [entryPath] = process.argv.splice(2, 1);
const outputDirectory = path.join(
  __dirname,
  '../build/scripts',
  entryPath.replaceAll(/\W/g, '-'),
);

updateBundle(
  {main: entryPath, worker: path.join(__dirname, 'node/worker.js')},
  outputDirectory,
  // eslint-disable-next-line global-require, import/no-dynamic-require -- It is built just before.
).then(() => require(path.join(outputDirectory, 'main.js')));
