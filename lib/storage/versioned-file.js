/**
 * JSON files that survive a failed write, a process exit and a power loss. The platforms return
 * from a write before it reaches the disk, so a version is kept as a backup until a newer one has
 * been synced. Calls for one `path` must not overlap.
 */
import {detectFullDisk} from './free-space';
import {formatJson, parseJson} from './json-file';
import {discardPath} from './output-files';
import {getParentDirectory, listOptionalDirectory} from './paths';

/** The age at which a file counts as synced. Both kernels flush their caches about every 30 s. */
const SYNC_DELAY_MS = 60000;

/**
 * @typedef {import('../service-types').FileSystem} FileSystem
 * @typedef {{path: string, text: string}} FileVersion
 */

const getTemporaryPath = (path) => `${path}.tmp`;
const getBackupDirectory = (path) => `${path}.backups`;

/** The only backup that release 1.0.0 kept. */
const getVersion1BackupPath = (path) => `${path}.bak`;

/** The absolute value covers a clock that was set back after the write. */
const isSynced = (modifiedAt) =>
  Math.abs(Date.now() - modifiedAt) >= SYNC_DELAY_MS;

/** Resolves with the backups, newest first. The name of each is its sequence number. */
async function listBackups(fileSystem, path) {
  const entries = await listOptionalDirectory(
    fileSystem,
    getBackupDirectory(path),
  );
  return entries.sort((first, second) => second.name - first.name);
}

/** Moves the file at `path` to the backups, and deletes those older than the newest synced one. */
async function moveToBackups(fileSystem, path) {
  const directory = getBackupDirectory(path);
  const backups = await listBackups(fileSystem, path);
  const syncedBackups = backups.filter(({modifiedAt}) => isSynced(modifiedAt));
  for (const backup of syncedBackups.slice(1)) {
    await fileSystem.deletePath(backup.path);
  }
  await fileSystem.makeDirectory(directory);
  const sequenceNumber = Number(backups[0]?.name ?? 0) + 1;
  await fileSystem.moveFile(path, `${directory}/${sequenceNumber}`);
}

async function deleteBackups(fileSystem, path) {
  await fileSystem.deletePath(getVersion1BackupPath(path));
  await fileSystem.deletePath(getBackupDirectory(path));
}

/**
 * Makes `value` the newest version of `path`. After a rejection the previous one is the newest.
 * @param {FileSystem} fileSystem
 * @param {string} path
 * @param {unknown} value
 * @returns {Promise<void>} Rejects with `NO_SPACE` if the disk is full.
 */
export async function writeVersion(fileSystem, path, value) {
  const temporaryPath = getTemporaryPath(path);
  try {
    await detectFullDisk(fileSystem, async () => {
      await fileSystem.makeDirectory(getParentDirectory(path));
      await fileSystem.writeText(temporaryPath, formatJson(value));
      if (await fileSystem.hasPath(path)) {
        await moveToBackups(fileSystem, path);
      }
      await fileSystem.moveFile(temporaryPath, path);
    });
  } catch (error) {
    await discardPath(fileSystem, temporaryPath);
    throw error;
  }
}

/**
 * Reads the versions of `path`, newest first, until `parseText` accepts one. Changes no file.
 * @template T
 * @param {FileSystem} fileSystem
 * @param {string} path
 * @param {(text: string) => T | undefined} [parseText] Returns `undefined` for a corrupt version.
 * @returns {Promise<{value?: T, validPath?: string, corruptVersions: FileVersion[]}>} The accepted
 *   version, if any, and those that are newer.
 */
export async function readVersions(fileSystem, path, parseText = parseJson) {
  const backups = await listBackups(fileSystem, path);
  const corruptVersions = [];
  for (const versionPath of [
    path,
    ...backups.map((backup) => backup.path),
    getVersion1BackupPath(path),
  ]) {
    if (await fileSystem.hasPath(versionPath)) {
      const text = await fileSystem.readText(versionPath);
      const value = parseText(text);
      if (value !== undefined) {
        return {value, validPath: versionPath, corruptVersions};
      }
      corruptVersions.push({path: versionPath, text});
    }
  }
  return {corruptVersions};
}

/**
 * Deletes the backups of `path` if the file at `path` is synced.
 * @param {FileSystem} fileSystem
 * @param {string} path Holds a valid version.
 * @returns {Promise<void>}
 */
export async function deleteObsoleteBackups(fileSystem, path) {
  if (isSynced(await fileSystem.getModifiedAt(path))) {
    await deleteBackups(fileSystem, path);
  }
}

/**
 * Reads the newest valid version, moves it to `path` and deletes the files that it makes obsolete.
 * If no version is valid, the newest corrupt one is kept instead.
 * @param {FileSystem} fileSystem
 * @param {string} path
 * @returns {Promise<{value: unknown} | null>} `null` if `path` has no version. `value` is
 *   `undefined` if none is JSON.
 */
export async function recoverVersion(fileSystem, path) {
  await fileSystem.deletePath(getTemporaryPath(path));
  const {value, validPath, corruptVersions} = await readVersions(
    fileSystem,
    path,
  );
  const newestPath = validPath ?? corruptVersions.shift()?.path;
  if (!newestPath) {
    return null;
  }
  for (const version of corruptVersions) {
    await fileSystem.deletePath(version.path);
  }
  if (newestPath !== path) {
    await fileSystem.moveFile(newestPath, path);
  }
  await deleteObsoleteBackups(fileSystem, path);
  return {value};
}

/**
 * Deletes `path` after its backups, so that an interruption cannot restore one of them.
 * @param {FileSystem} fileSystem
 * @param {string} path
 * @returns {Promise<void>}
 */
export async function deleteVersions(fileSystem, path) {
  await fileSystem.deletePath(getTemporaryPath(path));
  await deleteBackups(fileSystem, path);
  await fileSystem.deletePath(path);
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
