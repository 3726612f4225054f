import {ERROR_CODES} from '../errors';
import {assertSizeLimit, assertWellFormed} from '../formats/assertions';
import {runInTemporaryDirectory} from '../storage/output-files';
import {extractValidEntries, selectEntryPaths} from './archive-entries';
import {importText} from './import-text';
import {IMPORT_LIMITS} from './limits';

/**
 * @typedef {object} ImportEntry
 * @property {import('../project/types').Project} project
 * @property {import('../project/types').Warning[]} warnings
 *
 * @typedef {object} ImportResult
 * @property {ImportEntry[]} entries
 * @property {import('../project/types').Palette[]} palettes
 * @property {number} skippedFileCount Files in an archive that could not be opened.
 * @property {number} skippedPaletteCount Corrupt palettes in a file whose others opened.
 * @property {boolean} isLibrary Whether the file is an archive from `packLibrary`.
 */

const assertLimit = (name, value) =>
  assertSizeLimit(name, value, IMPORT_LIMITS[name]);

function assertTotals(totals) {
  Object.entries(totals).forEach(([name, total]) => assertLimit(name, total));
}

const countItems = ({entries = [], palettes = []}) =>
  entries.length + palettes.length;

const sumField = (items, name) =>
  items.reduce((sum, item) => sum + (item[name] ?? 0), 0);

function mergeResults(results) {
  return {
    entries: results.flatMap(({entries = []}) => entries),
    palettes: results.flatMap(({palettes = []}) => palettes),
    skippedFileCount: sumField(results, 'skippedFileCount'),
    skippedPaletteCount: sumField(results, 'skippedPaletteCount'),
    isLibrary: results.some(({isLibrary}) => isLibrary),
  };
}

/**
 * Merges the results of `importOneFile` for `files`, and counts those that fail as skipped.
 * Rejects with the first error if none opens, and at once on a cancellation or an exceeded total.
 */
async function importEachFile(files, totals, importOneFile) {
  const results = [];
  const errors = [];
  for (const file of files) {
    try {
      results.push(await importOneFile(file));
    } catch (error) {
      if (error.code === ERROR_CODES.CANCELLED) {
        throw error;
      }
      errors.push(error);
    }
    assertTotals(totals);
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

async function importPath(context, {path, name}, archiveDepth) {
  const {fileSystem, archiver, workerPool, totals} = context;
  assertLimit('fileSize', await fileSystem.getFileSize(path));

  const archiveEntries = await archiver.listEntries(path).catch(() => null);
  if (archiveEntries === null) {
    const text = await fileSystem.readText(path);
    const result = await importText(text, {fileName: name, workerPool});
    totals.itemCount += countItems(result);
    return result;
  }

  assertLimit('archiveDepth', archiveDepth);
  totals.entryCount += archiveEntries.length;
  totals.unpackedSize += sumField(archiveEntries, 'size');
  assertTotals(totals);
  const entryPaths = selectEntryPaths(archiveEntries);
  return runInTemporaryDirectory(fileSystem, async (directory) => {
    const files = await extractValidEntries(context, {
      archivePath: path,
      directory,
      entryPaths,
    });
    assertWellFormed(
      files.length > 0,
      `None of the ${entryPaths.length} importable entries could be extracted`,
      'It is damaged, or protected by a password.',
    );
    const result = await importEachFile(files, totals, (file) =>
      importPath(context, file, archiveDepth + 1),
    );
    const skippedFileCount = entryPaths.length - files.length;
    return mergeResults([result, {skippedFileCount}]);
  });
}

/**
 * Reads a `.loci` file, a library archive, a project JSON file, a flame file, a palette file or
 * a zip archive of those. Stores nothing, and does not delete `file`.
 * @param {object} services
 * @param {import('../service-types').FileSystem} services.fileSystem
 * @param {import('../service-types').Archiver} services.archiver
 * @param {Pick<import('../workers/worker-pool').WorkerPool, 'sendRequest'>} services.workerPool
 *   Converts flames and gradients.
 * @param {import('../service-types').IncomingFile} file
 * @returns {Promise<ImportResult>} Holds at least one entry or palette. Pass a rejection to
 *   `describeImportError`.
 */
export function importFile(services, file) {
  const totals = {entryCount: 0, unpackedSize: 0, itemCount: 0};
  return importEachFile([file], totals, () =>
    importPath({...services, totals}, file, 1),
  );
}
