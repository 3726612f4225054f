/**
 * Usage: node scripts/run-bundled.js ENTRY [ARGUMENT...]
 *
 * Runs a script that imports lib/. Node cannot resolve lib/'s extensionless imports, so esbuild
 * first bundles the script and the worker entry into build/.
 */
const {mkdirSync, mkdtempSync, rmSync} = require('node:fs');
const path = require('node:path');
const {pathToFileURL} = require('node:url');
const {build} = require('esbuild');

const {devDependencies} = require('../package.json');

const [entryPath] = process.argv.splice(2, 1);
const buildDirectory = path.join(__dirname, '../build');

// Each run has its own directory, so that concurrent runs do not overwrite each other.
mkdirSync(buildDirectory, {recursive: true});
const outputDirectory = mkdtempSync(path.join(buildDirectory, 'script-'));
process.on('exit', () => rmSync(outputDirectory, {recursive: true}));

// The bundles include the app's packages, less their unused parts, so that threads start fast.
build({
  entryPoints: {
    main: entryPath,
    worker: path.join(__dirname, 'node/worker.js'),
  },
  external: Object.keys(devDependencies),
  bundle: true,
  platform: 'node',
  outdir: outputDirectory,
}).then(() => import(pathToFileURL(path.join(outputDirectory, 'main.js'))));
