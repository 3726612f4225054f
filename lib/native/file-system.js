import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';

import {convertPathToUri} from './file-uri';

async function listDirectory(directory) {
  const items = await readDir(directory);
  return items.map((item) => ({
    name: item.name,
    // iOS resolves the /var symlink in `item.path`, which then lacks the `directory` prefix.
    path: `${directory}/${item.name}`,
    size: item.size,
    modifiedAt: item.mtime?.getTime() ?? 0,
    isDirectory: item.isDirectory(),
  }));
}

async function deletePath(path) {
  try {
    await unlink(path);
  } catch (error) {
    // `unlink` rejects a missing path, with a different code on each platform.
    if (await exists(path)) {
      throw error;
    }
  }
}

/** @type {import('../service-types').FileSystem} */
export const fileSystem = {
  documentsDirectory: DocumentDirectoryPath,
  cachesDirectory: CachesDirectoryPath,
  makeDirectory: (path) => mkdir(path, {NSURLIsExcludedFromBackupKey: true}),
  listDirectory,
  hasPath: (path) => exists(path),
  getFileSize: async (path) => (await stat(path)).size,
  readText: (path) => readFile(path, 'utf8'),
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  writeBytes: (path, bytes) => writeFile(path, fromByteArray(bytes), 'base64'),
  appendBytes: (path, bytes) =>
    appendFile(path, fromByteArray(bytes), 'base64'),
  moveFile: (sourcePath, destinationPath) =>
    moveFile(sourcePath, destinationPath),
  copyFile: (sourcePath, destinationPath) =>
    copyFile(sourcePath, destinationPath),
  deletePath,
  getFreeSpace: async () => (await getFSInfo()).freeSpace,
  getFileUri: convertPathToUri,
};
