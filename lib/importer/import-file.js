import {assertSizeLimit, assertWellFormed} from '../formats/assertions';
import {sumValues} from '../math/statistics';
import {assertFreeSpace} from '../storage/free-space';
import {runInTemporaryDirectory} from '../storage/output-files';
import {
  extractValidEntries,
  isLibraryArchive,
  selectEntryPaths,
} from './archive-entries';
import {isContentError} from './describe-import-error';
import {countItems, mergeResults} from './import-result';
import {importText} from './import-text';
import {IMPORT_LIMITS, LIBRARY_LIMITS} from './limits';
import {readTextFile} from './read-text-file';

/**
 * @typedef {object} ImportServices
 * @property {import('../service-types').FileSystem} fileSystem
 * @property {import('../service-types').Archiver} archiver
 * @property {Pick<import('../workers/worker-pool').WorkerPool, 'sendRequest'>} workerPool Decodes
 *   text, and converts flames and gradients.
 */

/**
 * The state of one call of `importFile`, which the functions below share as `context`. `totals`
 * grow with each file, and `limits` become `LIBRARY_LIMITS` inside a library archive.
 * @typedef {ImportServices & {limits: typeof IMPORT_LIMITS,
 *   totals: Record<'entryCount' | 'unpackedSize' | 'itemCount', number>}} ImportContext
 */

const assertLimit = ({limits}, name, value) =>
  assertSizeLimit(name, value, limits[name]);

function assertTotals(context) {
  Object.entries(context.totals).forEach(([name, total]) =>
    assertLimit(context, name, total),
  );
}

/**
 * Merges the results of `importOneFile` for `files`, and counts those with invalid content as
 * skipped. Rejects with the first error if none opens, and at once on an exceeded total or on any
 * other failure.
 */
async function importEachFile(context, files, importOneFile) {
  const results = [];
  const errors = [];
  for (const file of files) {
    try {
      results.push(await importOneFile(file));
    } catch (error) {
      if (!isContentError(error)) {
        throw error;
      }
      errors.push(error);
    }
    assertTotals(context);
  }
  const result = mergeResults([...results, {skippedFileCount: errors.length}]);
  if (countItems(result) === 0 && errors.length > 0) {
    throw errors[0];
  }
  assertWellFormed(
    countItems(result) > 0,
    'The file has no project and no palette',
  );
  return result;
}

async function importTextFile(context, file) {
  const {fileSystem, workerPool, totals} = context;
  assertLimit(context, 'fileSize', await fileSystem.getFileSize(file.path));
  const text = await readTextFile(context, file);
  const result = await importText(text, {fileName: file.name, workerPool});
  totals.itemCount += countItems(result);
  return result;
}

async function importPath(context, file, archiveDepth) {
  const {fileSystem, archiver, totals} = context;
  const entries = await archiver.listEntries(file.path).catch(() => null);
  if (entries === null) {
    return importTextFile(context, file);
  }

  assertLimit(context, 'archiveDepth', archiveDepth);
  const isLibrary = isLibraryArchive(entries);
  if (isLibrary) {
    context.limits = LIBRARY_LIMITS;
  }
  const unpackedSize = sumValues(entries.map(({size}) => size));
  totals.entryCount += entries.length;
  totals.unpackedSize += unpackedSize;
  assertTotals(context);
  if (context.limits === LIBRARY_LIMITS) {
    await assertFreeSpace(fileSystem, unpackedSize);
  }
  const entryPaths = selectEntryPaths(entries);
  return runInTemporaryDirectory(fileSystem, async (directory) => {
    const files = await extractValidEntries(context, {
      archivePath: file.path,
      directory,
      entryPaths,
    });
    assertWellFormed(
      files.length > 0,
      `None of the ${entryPaths.length} importable entries could be extracted`,
      'It is damaged, or protected by a password.',
    );
    const result = await importEachFile(context, files, (extractedFile) =>
      importPath(context, extractedFile, archiveDepth + 1),
    );
    const skippedFileCount = entryPaths.length - files.length;
    return mergeResults([result, {skippedFileCount, isLibrary}]);
  });
}

/**
 * Reads a `.loci` file, a library archive, a project JSON file, a flame file, a palette file or
 * a zip archive of those. Stores nothing, and does not delete `file`.
 * @param {ImportServices} services
 * @param {import('../service-types').IncomingFile} file
 * @returns {Promise<import('./import-result').ImportResult>} Holds at least one entry or palette.
 *   Pass a rejection to `describeImportError`.
 */
export function importFile(services, file) {
  const context = {
    ...services,
    limits: IMPORT_LIMITS,
    totals: {entryCount: 0, unpackedSize: 0, itemCount: 0},
  };
  return importEachFile(context, [file], () => importPath(context, file, 1));
}
