import {unzipSync, zipSync} from 'fflate';

import {getParentDirectory} from '../../lib/storage/paths';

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

    async listEntries(archivePath) {
      const entries = [];
      // A filter that accepts nothing visits the central directory without inflating.
      unzipSync(await fileSystem.readBytes(archivePath), {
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
    },

    async extractEntries(archivePath, outputDirectory, entryPaths) {
      const entryPathSet = new Set(entryPaths);
      const files = unzipSync(await fileSystem.readBytes(archivePath), {
        filter: ({name}) => entryPathSet.has(name),
      });
      for (const [entryPath, bytes] of Object.entries(files)) {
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
