import {createCodedError, ERROR_CODES} from '../errors';

/** The space that an output file must leave free, so that edits can still be saved. */
const FREE_SPACE_MARGIN = 2 * 1024 ** 2;

/** A native library can delete its partial output, so a full disk does not always report 0. */
const FULL_DISK_THRESHOLD = 32 * 1024 ** 2;

/**
 * @param {import('../service-types').FileSystem} fileSystem
 * @param {number} byteCount Expected size of the output.
 * @returns {Promise<void>} Rejects with `NO_SPACE` unless `byteCount` and a margin are free.
 */
export async function assertFreeSpace(fileSystem, byteCount) {
  const freeSpace = await fileSystem.getFreeSpace();
  const requiredSpace = byteCount + FREE_SPACE_MARGIN;
  if (freeSpace < requiredSpace) {
    throw createCodedError(
      ERROR_CODES.NO_SPACE,
      `freeSpace must be at least ${requiredSpace} bytes, got ${freeSpace}`,
    );
  }
}

/**
 * Runs `writeFiles`, and replaces its error with `NO_SPACE` if the disk is full: no platform
 * has a reliable code for that. Delete partial output after this call, not inside `writeFiles`,
 * because deleting it frees the space. Errors with one of `ERROR_CODES` pass unchanged.
 * @template T
 * @param {import('../service-types').FileSystem} fileSystem
 * @param {() => Promise<T>} writeFiles
 * @returns {Promise<T>}
 */
export async function detectFullDisk(fileSystem, writeFiles) {
  try {
    return await writeFiles();
  } catch (error) {
    const isClassified = Object.values(ERROR_CODES).includes(error.code);
    if (
      isClassified ||
      (await fileSystem.getFreeSpace()) >= FULL_DISK_THRESHOLD
    ) {
      throw error;
    }
    throw createCodedError(
      ERROR_CODES.NO_SPACE,
      `A write failed with less than ${FULL_DISK_THRESHOLD} bytes free`,
      error,
    );
  }
}
