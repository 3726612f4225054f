import {createCodedError, ERROR_CODES} from '../errors';
import {assertSizeLimit} from '../formats/size-limit';
import {runInTemporaryDirectory} from '../storage/output-files';
import {listExtractedFiles, selectEntryPaths} from './archive-entries';
import {importText} from './import-text';
import {IMPORT_LIMITS} from './limits';

/** Allows a zip archive of `.loci` files. */
const MAX_ARCHIVE_DEPTH = 2;

/**
 * @typedef {object} ImportEntry
 * @property {import('../project/types').Project} project
 * @property {import('../project/types').Warning[]} warnings
 *
 * @typedef {object} ImportResult
 * @property {ImportEntry[]} entries
 * @property {import('../project/types').Palette[]} palettes
 * @property {number} skippedFileCount Files in an archive that could not be opened.
 * @property {boolean} isLibrary Whether the file is an archive from `packLibrary`.
 */

function mergeResults(results) {
  return {
    entries: results.flatMap(({entries = []}) => entries),
    palettes: results.flatMap(({palettes = []}) => palettes),
    skippedFileCount: results.reduce(
      (sum, {skippedFileCount = 0}) => sum + skippedFileCount,
      0,
    ),
    isLibrary: results.some(({isLibrary}) => isLibrary),
  };
}

/** Skips the files that fail; rejects with the first error only if nothing was imported. */
async function importEachFile(files, importOneFile) {
  const results = [];
  const errors = [];
  for (const file of files) {
    try {
      results.push(await importOneFile(file));
    } catch (error) {
      errors.push(error);
    }
  }
  const result = mergeResults([...results, {skippedFileCount: errors.length}]);
  if (result.entries.length + result.palettes.length === 0) {
    throw (
      errors[0] ??
      createCodedError(
        ERROR_CODES.MALFORMED_FILE,
        'The file has no project and no palette',
      )
    );
  }
  return result;
}

async function importPath(context, {path, name}, archiveDepth) {
  const {fileSystem, archiver, workerPool, totals} = context;
  const fileSize = await fileSystem.getFileSize(path);
  assertSizeLimit('fileSize', fileSize, IMPORT_LIMITS.fileSize);

  const archiveEntries = await archiver.listEntries(path).catch(() => null);
  if (archiveEntries === null) {
    const text = await fileSystem.readText(path);
    return importText(text, {fileName: name, workerPool});
  }

  assertSizeLimit('archiveDepth', archiveDepth, MAX_ARCHIVE_DEPTH);
  const entryPaths = selectEntryPaths(archiveEntries, totals);
  return runInTemporaryDirectory(fileSystem, async (directory) => {
    await archiver.extractEntries(path, directory, entryPaths);
    const files = await listExtractedFiles(fileSystem, directory);
    return importEachFile(files, (file) =>
      importPath(context, file, archiveDepth + 1),
    );
  });
}

/**
 * Reads a `.loci` file, a library archive, a project JSON file, a flame file, a palette file or
 * a zip archive of those. Stores nothing, and does not delete `file`.
 * @param {object} services
 * @param {import('../service-types').FileSystem} services.fileSystem
 * @param {import('../service-types').Archiver} services.archiver
 * @param {Pick<import('../renderer/worker-pool').WorkerPool, 'sendRequest'>} services.workerPool
 *   Used for flame files only.
 * @param {import('../service-types').IncomingFile} file
 * @returns {Promise<ImportResult>} Holds at least one entry or palette. Pass a rejection to
 *   `describeImportError`.
 */
export function importFile(services, file) {
  const context = {...services, totals: {entryCount: 0, unpackedSize: 0}};
  return importEachFile([file], () => importPath(context, file, 1));
}
