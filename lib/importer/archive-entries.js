import {assertWellFormed} from '../formats/well-formed';

const IMPORTABLE_EXTENSIONS = [
  '.json',
  '.loci',
  '.flame',
  '.flam3',
  '.ugr',
  '.gradient',
  '.map',
];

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
    IMPORTABLE_EXTENSIONS.some((extension) => name.endsWith(extension))
  );
}

/**
 * Chooses the entries to extract.
 * @param {import('../service-types').ArchiveEntry[]} entries
 * @returns {string[]} At least one entry path.
 * @throws An error with the code `MALFORMED_FILE`.
 */
export function selectEntryPaths(entries) {
  const entryPaths = entries.filter(isImportableEntry).map(({path}) => path);
  assertWellFormed(
    entryPaths.length > 0,
    `None of the ${entries.length} entries is importable`,
  );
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
