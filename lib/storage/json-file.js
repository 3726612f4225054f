import {detectFullDisk} from './free-space';
import {getParentDirectory, listOptionalDirectory} from './paths';

const TEMPORARY_SUFFIX = '.tmp';
const BACKUP_SUFFIX = '.bak';

/**
 * @param {unknown} value
 * @returns {string} Indented JSON with a final newline.
 */
export function formatJson(value) {
  return `${JSON.stringify(value, null, 2)}\n`;
}

/**
 * @param {string} text JSON, with or without a byte order mark.
 * @returns {unknown} `undefined` if `text` is not JSON, which every schema then rejects.
 */
export function parseJson(text) {
  try {
    // `trimStart` counts U+FEFF as white space.
    return JSON.parse(text.trimStart());
  } catch {
    return undefined;
  }
}

/**
 * Replaces the file at `path`. At every step either `path` or its backup holds a complete
 * version. The platforms do not sync writes to disk, so the backup stays until `recoverJsonFile`
 * has read the new version. Calls for one `path` must not overlap.
 * @param {import('../service-types').FileSystem} fileSystem
 * @param {string} path
 * @param {unknown} value
 * @returns {Promise<void>} Rejects with `NO_SPACE` if the disk is full.
 */
export function writeJsonFile(fileSystem, path, value) {
  const temporaryPath = `${path}${TEMPORARY_SUFFIX}`;
  const backupPath = `${path}${BACKUP_SUFFIX}`;
  return detectFullDisk(fileSystem, async () => {
    await fileSystem.makeDirectory(getParentDirectory(path));
    await fileSystem.writeText(temporaryPath, formatJson(value));
    if (await fileSystem.hasPath(path)) {
      await fileSystem.deletePath(backupPath);
      await fileSystem.moveFile(path, backupPath);
    }
    await fileSystem.moveFile(temporaryPath, path);
  });
}

/**
 * Restores the backup of `path` if the last write was interrupted, and deletes the auxiliary
 * files of `writeJsonFile`.
 * @param {import('../service-types').FileSystem} fileSystem
 * @param {string} path
 * @returns {Promise<boolean>} Whether `path` exists afterwards.
 */
export async function recoverJsonFile(fileSystem, path) {
  const backupPath = `${path}${BACKUP_SUFFIX}`;
  await fileSystem.deletePath(`${path}${TEMPORARY_SUFFIX}`);
  const hasFile = await fileSystem.hasPath(path);
  if (!(await fileSystem.hasPath(backupPath))) {
    return hasFile;
  }
  if (hasFile && parseJson(await fileSystem.readText(path)) !== undefined) {
    await fileSystem.deletePath(backupPath);
  } else {
    await fileSystem.deletePath(path);
    await fileSystem.moveFile(backupPath, path);
  }
  return true;
}

/**
 * Deletes `path` after its auxiliary files, so that an interruption cannot restore the backup.
 * @param {import('../service-types').FileSystem} fileSystem
 * @param {string} path
 * @returns {Promise<void>}
 */
export async function deleteJsonFile(fileSystem, path) {
  await fileSystem.deletePath(`${path}${TEMPORARY_SUFFIX}`);
  await fileSystem.deletePath(`${path}${BACKUP_SUFFIX}`);
  await fileSystem.deletePath(path);
}

/**
 * Lists the JSON files in `directory`, including those of which only an auxiliary file exists.
 * @param {import('../service-types').FileSystem} fileSystem
 * @param {string} directory
 * @returns {Promise<{stem: string, needsRecovery: boolean}[]>} The most recently written first.
 *   `stem` is the file name without `.json`.
 */
export async function listJsonFiles(fileSystem, directory) {
  const entries = await listOptionalDirectory(fileSystem, directory);
  entries.sort((first, second) => second.modifiedAt - first.modifiedAt);
  const names = new Set(entries.map(({name}) => name));
  const stems = new Set(
    entries.flatMap(({name}) => name.match(/^.+(?=\.json\b)/) ?? []),
  );
  return Array.from(stems, (stem) => ({
    stem,
    needsRecovery: [TEMPORARY_SUFFIX, BACKUP_SUFFIX].some((suffix) =>
      names.has(`${stem}.json${suffix}`),
    ),
  }));
}
