import crc32 from 'crc-32';
import {unzipSync, zipSync} from 'fflate';

import {getParentDirectory} from '../../lib/storage/paths';
import {readZipChecksums} from './zip-checksums';

/** Returns each `ArchiveEntry`, in directory order. */
function readEntries(archive) {
  const entries = [];
  // A filter that accepts nothing visits the central directory without inflating.
  unzipSync(archive, {
    filter({name, originalSize}) {
      entries.push({
        path: name,
        size: originalSize,
        isDirectory: name.endsWith('/'),
      });
      return false;
    },
  });
  return entries;
}

/** Returns `[entryPath, bytes]` for each of `entryPaths`, and throws if one is corrupt. */
function inflateEntries(archive, entryPaths) {
  const entryPathSet = new Set(entryPaths);
  const files = unzipSync(archive, {
    filter: ({name}) => entryPathSet.has(name),
  });
  const checksums = readZipChecksums(archive);
  const checksumsByPath = new Map(
    readEntries(archive).map(({path}, index) => [path, checksums[index]]),
  );
  for (const [entryPath, bytes] of Object.entries(files)) {
    if (crc32.buf(bytes) !== checksumsByPath.get(entryPath)) {
      throw new Error(`Entry ${entryPath} does not match its CRC-32`);
    }
  }
  return Object.entries(files);
}

/**
 * Creates an `Archiver` that runs wherever JavaScript does.
 * @param {import('../../lib/service-types').FileSystem &
 *   {readBytes: (path: string) => Promise<Uint8Array>}} fileSystem
 * @returns {import('../../lib/service-types').Archiver}
 */
export function createFflateArchiver(fileSystem) {
  /** Returns `[entryPath, bytes]` for each file under `directory`. */
  async function readFiles(directory, prefix = '') {
    const entries = await fileSystem.listDirectory(directory);
    const fileLists = await Promise.all(
      entries.map(async ({name, path, isDirectory}) =>
        isDirectory
          ? readFiles(path, `${prefix}${name}/`)
          : [[`${prefix}${name}`, await fileSystem.readBytes(path)]],
      ),
    );
    return fileLists.flat();
  }

  return {
    async zipDirectory(sourceDirectory, archivePath) {
      const files = Object.fromEntries(await readFiles(sourceDirectory));
      await fileSystem.writeBytes(archivePath, zipSync(files));
    },

    listEntries: async (archivePath) =>
      readEntries(await fileSystem.readBytes(archivePath)),

    async extractEntries(archivePath, outputDirectory, entryPaths) {
      const archive = await fileSystem.readBytes(archivePath);
      for (const [entryPath, bytes] of inflateEntries(archive, entryPaths)) {
        if (entryPath.split(/[/\\]/).includes('..')) {
          throw Object.assign(
            new Error(`Entry ${entryPath} is outside outputDirectory`),
            {code: 'ERR_UNSAFE_PATH'},
          );
        }
        const path = `${outputDirectory}/${entryPath}`;
        await fileSystem.makeDirectory(getParentDirectory(path));
        await fileSystem.writeBytes(path, bytes);
      }
    },
  };
}
