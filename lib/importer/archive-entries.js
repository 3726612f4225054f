import {createCodedError, ERROR_CODES} from '../errors';
import {assertSizeLimit} from '../formats/size-limit';
import {PALETTES_ENTRY_NAME, PROJECT_ENTRY_NAME} from '../storage/loci-file';
import {IMPORT_LIMITS} from './limits';

const IMPORTABLE_SUFFIXES = [
  PROJECT_ENTRY_NAME,
  PALETTES_ENTRY_NAME,
  '.loci',
  '.flame',
  '.flam3',
  '.ugr',
  '.gradient',
  '.map',
];

/** @typedef {{entryCount: number, unpackedSize: number}} ArchiveTotals */

function isImportableEntry({path, isDirectory}) {
  // Some Windows tools separate segments with a backslash.
  const segments = path.toLowerCase().split(/[/\\]/);
  const name = segments[segments.length - 1];
  const isFinderMetadata = name.startsWith('._');
  const isInsideArchive = segments[0] !== '' && !segments.includes('..');
  return (
    !isDirectory &&
    !isFinderMetadata &&
    isInsideArchive &&
    IMPORTABLE_SUFFIXES.some((suffix) => name.endsWith(suffix))
  );
}

/**
 * Adds `entries` to `totals`, and chooses the entries to extract.
 * @param {import('../service-types').ArchiveEntry[]} entries
 * @param {ArchiveTotals} totals Updated in place.
 * @returns {string[]} At least one entry path.
 * @throws An error with the code `FILE_TOO_LARGE` or `MALFORMED_FILE`.
 */
export function selectEntryPaths(entries, totals) {
  totals.entryCount += entries.length;
  totals.unpackedSize += entries.reduce((sum, {size}) => sum + size, 0);
  assertSizeLimit('entryCount', totals.entryCount, IMPORT_LIMITS.entryCount);
  assertSizeLimit(
    'unpackedSize',
    totals.unpackedSize,
    IMPORT_LIMITS.unpackedSize,
  );

  const entryPaths = entries.filter(isImportableEntry).map(({path}) => path);
  if (entryPaths.length === 0) {
    throw createCodedError(
      ERROR_CODES.MALFORMED_FILE,
      `None of the ${entries.length} entries is importable`,
    );
  }
  return entryPaths;
}

/**
 * Finds extracted files by listing, so that no path is built from an entry's name.
 * @param {import('../service-types').FileSystem} fileSystem
 * @param {string} directory
 * @returns {Promise<import('../service-types').DirectoryEntry[]>} The files at any depth, sorted
 *   by path.
 */
export async function listExtractedFiles(fileSystem, directory) {
  const entries = await fileSystem.listDirectory(directory);
  entries.sort((first, second) => (first.name < second.name ? -1 : 1));
  const fileLists = await Promise.all(
    entries.map((entry) =>
      entry.isDirectory ? listExtractedFiles(fileSystem, entry.path) : [entry],
    ),
  );
  return fileLists.flat();
}
