import {listContents, unzip, zip} from 'react-native-zip-archive';

import {fileSystem} from './file-system';

/** @type {import('../service-types').Archiver} */
export const archiver = {
  async zipDirectory(sourceDirectory, archivePath) {
    // On Android, `zip` adds to an existing archive instead of replacing it.
    await fileSystem.deletePath(archivePath);
    await zip(sourceDirectory, archivePath);
  },

  listEntries: (archivePath) => listContents(archivePath),

  async extractEntries(archivePath, outputDirectory, entryPaths) {
    // `unzip` rejects an empty `entries` array.
    if (entryPaths.length > 0) {
      await unzip(archivePath, outputDirectory, {entries: entryPaths});
    }
  },
};
