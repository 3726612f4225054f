import {delMany, entries, set} from 'idb-keyval';

import {getParentDirectory} from '../../lib/storage/paths';
import {createMemoryFileSystem} from '../../scripts/services/memory-file-system';

/**
 * The in-memory file system, with each file also held as a Blob, so that it has a URL, and the
 * documents also written to IndexedDB, so that they survive a reload.
 * @returns {Promise<ReturnType<typeof createMemoryFileSystem>>}
 */
export async function createBrowserFileSystem() {
  const memory = createMemoryFileSystem();
  const files = new Map();

  async function mirrorFile(path) {
    const bytes = await memory.readBytes(path);
    URL.revokeObjectURL(files.get(path)?.url);
    files.set(path, {chunks: [bytes]});
    if (path.startsWith(memory.documentsDirectory)) {
      await set(path, bytes);
    }
  }

  function deleteMirroredFiles(rootPath) {
    const paths = [...files.keys()].filter((path) =>
      `${path}/`.startsWith(`${rootPath}/`),
    );
    for (const path of paths) {
      URL.revokeObjectURL(files.get(path).url);
      files.delete(path);
    }
    return delMany(paths);
  }

  for (const [path, bytes] of await entries()) {
    await memory.makeDirectory(getParentDirectory(path));
    await memory.writeBytes(path, bytes);
    files.set(path, {chunks: [bytes]});
  }

  return {
    ...memory,
    async writeText(path, text) {
      await memory.writeText(path, text);
      await mirrorFile(path);
    },
    async writeBytes(path, bytes) {
      await memory.writeBytes(path, bytes);
      await mirrorFile(path);
    },
    // Only output files are appended to, and those are not persisted.
    async appendBytes(path, bytes) {
      await memory.appendBytes(path, bytes);
      files.set(path, {chunks: [...(files.get(path)?.chunks ?? []), bytes]});
    },
    async copyFile(sourcePath, destinationPath) {
      await memory.copyFile(sourcePath, destinationPath);
      await mirrorFile(destinationPath);
    },
    async moveFile(sourcePath, destinationPath) {
      await memory.moveFile(sourcePath, destinationPath);
      await mirrorFile(destinationPath);
      await deleteMirroredFiles(sourcePath);
    },
    async deletePath(path) {
      await memory.deletePath(path);
      await deleteMirroredFiles(path);
    },
    getFileUri(path) {
      const file = files.get(path) ?? {chunks: []};
      file.url ??= URL.createObjectURL(new Blob(file.chunks));
      return file.url;
    },
  };
}
