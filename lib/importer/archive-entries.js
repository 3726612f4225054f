import {ERROR_CODES} from '../errors';
import {PALETTES_ENTRY_NAME} from '../exporter/loci-file';
import {assertWellFormed} from '../formats/assertions';
import {detectFullDisk} from '../storage/free-space';

const IMPORTABLE_EXTENSIONS = [
  '.json',
  '.loci',
  '.flame',
  '.flam3',
  '.ugr',
  '.gradient',
  '.ggr',
  '.map',
];

/** Some Windows tools separate segments with a backslash. */
const splitEntryPath = (path) => path.toLowerCase().split(/[/\\]/);

function isImportableEntry({path, isDirectory}) {
  const segments = splitEntryPath(path);
  const name = segments[segments.length - 1];
  const isFinderMetadata = name.startsWith('._');
  const isInsideArchive = segments[0] !== '' && !segments.includes('..');
  return (
    !isDirectory &&
    !isFinderMetadata &&
    isInsideArchive &&
    IMPORTABLE_EXTENSIONS.some((extension) => name.endsWith(extension))
  );
}

/**
 * @param {import('../service-types').ArchiveEntry[]} entries
 * @returns {boolean} Whether they are those of one archive from `packLibrary`, even if its palettes
 *   are corrupt or it was zipped again inside a directory.
 */
export function isLibraryArchive(entries) {
  const isPalettesEntry = ({path}) =>
    splitEntryPath(path).pop() === PALETTES_ENTRY_NAME;
  return entries.filter(isPalettesEntry).length === 1;
}

/**
 * Chooses the entries to extract.
 * @param {import('../service-types').ArchiveEntry[]} entries
 * @returns {string[]} The distinct entry paths, sorted. At least one.
 * @throws An error with the code `MALFORMED_FILE`.
 */
export function selectEntryPaths(entries) {
  const entryPaths = entries.filter(isImportableEntry).map(({path}) => path);
  assertWellFormed(
    entryPaths.length > 0,
    `None of the ${entries.length} entries is importable`,
  );
  return Array.from(new Set(entryPaths)).sort();
}

/** Lists `directory` recursively, so that no path is built from an entry's name. */
async function listExtractedFiles(fileSystem, directory) {
  const entries = await fileSystem.listDirectory(directory);
  entries.sort((first, second) => (first.name < second.name ? -1 : 1));
  const fileLists = await Promise.all(
    entries.map((entry) =>
      entry.isDirectory ? listExtractedFiles(fileSystem, entry.path) : [entry],
    ),
  );
  return fileLists.flat();
}

/**
 * Extracts the entries that are not corrupt. One corrupt entry fails a whole call of the archiver,
 * so after a failure each half of `entryPaths` is extracted separately.
 * @param {import('../exporter/loci-file').ArchiveServices} services
 * @param {{archivePath: string, directory: string, entryPaths: string[]}} extraction
 * @returns {Promise<import('../service-types').DirectoryEntry[]>} The files, at any depth under
 *   `directory`. Rejects with `NO_SPACE` if the disk is full.
 */
export async function extractValidEntries(
  services,
  {archivePath, directory, entryPaths},
) {
  const {fileSystem, archiver} = services;
  try {
    return await detectFullDisk(fileSystem, async () => {
      await fileSystem.makeDirectory(directory);
      await archiver.extractEntries(archivePath, directory, entryPaths);
      return listExtractedFiles(fileSystem, directory);
    });
  } catch (error) {
    if (error.code === ERROR_CODES.NO_SPACE) {
      throw error;
    }
  }
  await fileSystem.deletePath(directory);
  if (entryPaths.length === 1) {
    return [];
  }
  const extractRange = (start, end) =>
    extractValidEntries(services, {
      archivePath,
      directory: `${directory}/${start}`,
      entryPaths: entryPaths.slice(start, end),
    });
  const middleIndex = Math.floor(entryPaths.length / 2);
  return [
    ...(await extractRange(0, middleIndex)),
    ...(await extractRange(middleIndex, entryPaths.length)),
  ];
}
