import {getParentDirectory} from '../../lib/storage/paths';

/** What remains of a file whose content had not reached the disk; `null` if it is missing. */
const OUTCOMES = [
  (bytes) => bytes,
  (bytes) => bytes.subarray(0, bytes.length / 2),
  (bytes) => new Uint8Array(bytes.length),
  () => new Uint8Array(0),
  () => null,
];

/**
 * @param {import('../../lib/service-types').FileSystem} fileSystem
 * @param {string} [directory]
 * @returns {Promise<import('../../lib/service-types').DirectoryEntry[]>} The files at any depth.
 */
export async function listFiles(
  fileSystem,
  directory = fileSystem.documentsDirectory,
) {
  const entries = await fileSystem.listDirectory(directory);
  const fileLists = await Promise.all(
    entries.map((entry) =>
      entry.isDirectory ? listFiles(fileSystem, entry.path) : entry,
    ),
  );
  return fileLists.flat();
}

/**
 * Copies the documents as a power loss leaves them: each file written after `syncedAt` is complete,
 * truncated, zeroed, empty or missing.
 * @param {import('../../lib/service-types').FileSystem} source
 * @param {import('../../lib/service-types').FileSystem} destination Empty, of the same platform.
 * @param {{syncedAt: number, random: import('../../lib/math/random').Random}} options
 * @returns {Promise<void>}
 */
export async function copyWithPowerLoss(
  source,
  destination,
  {syncedAt, random},
) {
  for (const {path, modifiedAt} of await listFiles(source)) {
    const outcomeIndex =
      modifiedAt > syncedAt ? Math.floor(random() * OUTCOMES.length) : 0;
    const bytes = OUTCOMES[outcomeIndex](await source.readBytes(path));
    if (bytes) {
      await destination.makeDirectory(getParentDirectory(path));
      await destination.writeBytes(path, bytes);
    }
  }
}
