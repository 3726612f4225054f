const fs = require('node:fs');
const path = require('node:path');

const {devDependencies} = require('../../package.json');

const CONFIGURATION_PATHS = [__filename, require.resolve('../../package.json')];

/** Unlike the modification time, the change time is new after any checkout or installation. */
const getChangeTime = (filePath) =>
  fs.statSync(filePath, {throwIfNoEntry: false})?.ctimeMs;

/** The manifest maps the path of each source and output to its change time. */
function isUpToDate(manifestPath) {
  return (
    fs.existsSync(manifestPath) &&
    Object.entries(JSON.parse(fs.readFileSync(manifestPath, 'utf8'))).every(
      ([filePath, changeTime]) => getChangeTime(filePath) === changeTime,
    )
  );
}

/** A concurrent run never reads a partial file. */
function writeFileAtomically(filePath, contents) {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  fs.writeFileSync(temporaryPath, contents);
  fs.renameSync(temporaryPath, filePath);
}

/**
 * Bundles each entry point into `outputDirectory`, unless no source has changed since the last call.
 * The bundles include the app's packages, less their unused parts, so that threads start fast.
 * @param {Record<string, string>} entryPoints The path of each entry, by the name of its bundle.
 * @param {string} outputDirectory
 * @returns {Promise<void>}
 */
async function updateBundle(entryPoints, outputDirectory) {
  const manifestPath = path.join(outputDirectory, 'manifest.json');
  if (isUpToDate(manifestPath)) {
    return;
  }
  const startTime = Date.now();
  // eslint-disable-next-line global-require -- Loading esbuild would slow an up-to-date run.
  const {outputFiles, metafile} = await require('esbuild').build({
    entryPoints,
    external: Object.keys(devDependencies),
    bundle: true,
    platform: 'node',
    outdir: outputDirectory,
    metafile: true,
    write: false,
  });
  fs.mkdirSync(outputDirectory, {recursive: true});
  outputFiles.forEach((file) => writeFileAtomically(file.path, file.contents));
  const sourcePaths = [...CONFIGURATION_PATHS, ...Object.keys(metafile.inputs)];
  // A source that was saved during the build may be missing from it.
  if (sourcePaths.some((filePath) => getChangeTime(filePath) > startTime + 1)) {
    return;
  }
  const changeTimes = [...sourcePaths, ...Object.keys(metafile.outputs)].map(
    (filePath) => [filePath, getChangeTime(filePath)],
  );
  writeFileAtomically(
    manifestPath,
    JSON.stringify(Object.fromEntries(changeTimes)),
  );
}

module.exports = {updateBundle};
