/**
 * JSON files that survive a failed write, a process exit and a power loss. The platforms return
 * from a write before it reaches the disk, so a version is kept as a backup until a newer one has
 * been synced. Calls for one `path` must not overlap.
 */
import {detectFullDisk} from './free-space';
import {formatJson, parseJson} from './json-file';
import {getParentDirectory, listOptionalDirectory} from './paths';

/** The age at which a file counts as synced. Both kernels flush a write within about 35 s. */
export const SYNC_DELAY_MS = 60000;

const TEMPORARY_SUFFIX = '.tmp';

/** Newest first: the current version, the previous one, one that waits for its sync, a synced one. */
const VERSION_SUFFIXES = ['', '.bak', '.bak2', '.bak3'];

/**
 * @typedef {import('../service-types').FileSystem} FileSystem
 * @typedef {object} FileVersion
 * @property {string} path
 * @property {string} text
 * @property {unknown} value `undefined` if `text` is not JSON.
 */

const getVersionPaths = (path) =>
  VERSION_SUFFIXES.map((suffix) => `${path}${suffix}`);

/** The absolute value covers a clock that was set back after the write. */
async function isAwaitingSync(fileSystem, path) {
  return (
    (await fileSystem.hasPath(path)) &&
    Math.abs(Date.now() - (await fileSystem.getModifiedAt(path))) <
      SYNC_DELAY_MS
  );
}

/** Vacates `path` by moving each file to the next path. The file at the last path is deleted. */
async function shiftVersions(fileSystem, [path, ...olderPaths]) {
  if (olderPaths.length === 0) {
    await fileSystem.deletePath(path);
  } else if (await fileSystem.hasPath(path)) {
    await shiftVersions(fileSystem, olderPaths);
    await fileSystem.moveFile(path, olderPaths[0]);
  }
}

/**
 * Makes `value` the current version of `path`. After a rejection the previous one is the newest.
 * @param {FileSystem} fileSystem
 * @param {string} path
 * @param {unknown} value
 * @returns {Promise<void>} Rejects with `NO_SPACE` if the disk is full.
 */
export function writeVersion(fileSystem, path, value) {
  const temporaryPath = `${path}${TEMPORARY_SUFFIX}`;
  const versionPaths = getVersionPaths(path);
  const [, previousPath, waitingPath] = versionPaths;
  return detectFullDisk(fileSystem, async () => {
    await fileSystem.makeDirectory(getParentDirectory(path));
    await fileSystem.writeText(temporaryPath, formatJson(value));
    await shiftVersions(
      fileSystem,
      (await isAwaitingSync(fileSystem, waitingPath))
        ? [path, previousPath]
        : versionPaths,
    );
    await fileSystem.moveFile(temporaryPath, path);
  });
}

/**
 * @param {FileSystem} fileSystem
 * @param {string} path
 * @returns {Promise<FileVersion[]>} The stored versions of `path`, newest first.
 */
export async function readVersions(fileSystem, path) {
  const versions = [];
  for (const versionPath of getVersionPaths(path)) {
    if (await fileSystem.hasPath(versionPath)) {
      const text = await fileSystem.readText(versionPath);
      versions.push({path: versionPath, text, value: parseJson(text)});
    }
  }
  return versions;
}

/**
 * Moves the newest complete version to `path`, and deletes the files that it makes obsolete. If no
 * version is complete, the newest is kept.
 * @param {FileSystem} fileSystem
 * @param {string} path
 * @returns {Promise<{value: unknown} | null>} That version; `null` if `path` has none.
 */
export async function recoverVersion(fileSystem, path) {
  await fileSystem.deletePath(`${path}${TEMPORARY_SUFFIX}`);
  const versions = await readVersions(fileSystem, path);
  if (versions.length === 0) {
    return null;
  }
  const isComplete = ({value}) => value !== undefined;
  const newest = versions.find(isComplete) ?? versions[0];
  const needsBackups = await isAwaitingSync(fileSystem, newest.path);
  for (const version of versions) {
    if (version !== newest && !(needsBackups && isComplete(version))) {
      await fileSystem.deletePath(version.path);
    }
  }
  if (newest.path !== path) {
    await fileSystem.moveFile(newest.path, path);
  }
  return {value: newest.value};
}

/**
 * Deletes every version of `path`, oldest first, so that an interruption cannot restore a backup.
 * @param {FileSystem} fileSystem
 * @param {string} path
 * @returns {Promise<void>}
 */
export async function deleteVersions(fileSystem, path) {
  await fileSystem.deletePath(`${path}${TEMPORARY_SUFFIX}`);
  for (const versionPath of getVersionPaths(path).reverse()) {
    await fileSystem.deletePath(versionPath);
  }
}

/**
 * Lists the JSON files in `directory`, including those of which only an auxiliary file exists.
 * @param {FileSystem} fileSystem
 * @param {string} directory
 * @returns {Promise<{stem: string, needsRecovery: boolean}[]>} The most recently written first.
 *   `stem` is the file name without `.json`.
 */
export async function listVersionedFiles(fileSystem, directory) {
  const entries = await listOptionalDirectory(fileSystem, directory);
  entries.sort((first, second) => second.modifiedAt - first.modifiedAt);
  const findStems = (pattern) =>
    new Set(entries.flatMap(({name}) => name.match(pattern) ?? []));
  const auxiliaryStems = findStems(/^.+(?=\.json\.)/);
  return Array.from(findStems(/^.+(?=\.json\b)/), (stem) => ({
    stem,
    needsRecovery: auxiliaryStems.has(stem),
  }));
}
