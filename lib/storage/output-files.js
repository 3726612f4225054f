import {nanoid} from 'nanoid/non-secure';

import {truncateName} from '../project/names';
import {detectFullDisk} from './free-space';
import {getParentDirectory} from './paths';

/** A receiving app can read a shared file long after the share sheet closes. */
const OUTPUT_RETENTION_MS = 24 * 60 * 60 * 1000;

const DEFAULT_FILE_STEM = 'Filigree';

/**
 * Matches white space, the punctuation that file systems and URIs reserve, control characters,
 * direction overrides and unpaired surrogates.
 */
const UNSAFE_CHARACTERS =
  /[^\w!&'()+,.\-\u00a1-\u2027\u2030-\u205e\u2070-\ud7ff\ue000-\u{10ffff}]+/gu;

const getOutputRoot = (fileSystem) => `${fileSystem.cachesDirectory}/output`;

function createFileName(name, extension) {
  const stem = name
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/^[ .-]+|[ .]+$/g, '');
  return `${truncateName(stem) || DEFAULT_FILE_STEM}.${extension}`;
}

async function createOutputDirectory(fileSystem) {
  const directory = `${getOutputRoot(fileSystem)}/${nanoid()}`;
  await detectFullDisk(fileSystem, () => fileSystem.makeDirectory(directory));
  return directory;
}

/**
 * Deletes a temporary file or directory. Never rejects, so that it cannot replace the result of
 * the operation that it follows; a later launch deletes what remains.
 * @param {import('../service-types').FileSystem} fileSystem
 * @param {string} path
 * @returns {Promise<void>}
 */
export function discardPath(fileSystem, path) {
  return fileSystem.deletePath(path).catch(() => {});
}

/**
 * @param {import('../service-types').FileSystem} fileSystem
 * @param {string} path A result of `writeOutputFile`.
 * @returns {Promise<void>}
 */
export function deleteOutputFile(fileSystem, path) {
  return discardPath(fileSystem, getParentDirectory(path));
}

/**
 * Calls `writeFile` with an unused path in the caches, the only directory that Android shares
 * from. If `writeFile` rejects, the partial file is deleted and a full disk becomes `NO_SPACE`.
 * @param {import('../service-types').FileSystem} fileSystem
 * @param {{name: string, extension: string}} file `name` is any text; `extension` has no dot.
 * @param {(path: string) => Promise<unknown>} writeFile
 * @returns {Promise<string>} The path.
 */
export async function writeOutputFile(
  fileSystem,
  {name, extension},
  writeFile,
) {
  const directory = await createOutputDirectory(fileSystem);
  const path = `${directory}/${createFileName(name, extension)}`;
  try {
    await detectFullDisk(fileSystem, () => writeFile(path));
    return path;
  } catch (error) {
    await deleteOutputFile(fileSystem, path);
    throw error;
  }
}

/**
 * Calls `task` with an empty directory, and deletes the directory when `task` settles.
 * @template T
 * @param {import('../service-types').FileSystem} fileSystem
 * @param {(directory: string) => Promise<T>} task
 * @returns {Promise<T>}
 */
export async function runInTemporaryDirectory(fileSystem, task) {
  const directory = await createOutputDirectory(fileSystem);
  try {
    return await detectFullDisk(fileSystem, () => task(directory));
  } finally {
    await discardPath(fileSystem, directory);
  }
}

/**
 * Deletes output files and abandoned temporary directories that are more than a day old.
 * @param {import('../service-types').FileSystem} fileSystem
 * @returns {Promise<void>} Never rejects.
 */
export async function clearOldOutput(fileSystem) {
  const outputRoot = getOutputRoot(fileSystem);
  const entries = await fileSystem.listDirectory(outputRoot).catch(() => []);
  await Promise.all(
    entries
      .filter(({modifiedAt}) => Date.now() - modifiedAt > OUTPUT_RETENTION_MS)
      .map(({path}) => discardPath(fileSystem, path)),
  );
}
