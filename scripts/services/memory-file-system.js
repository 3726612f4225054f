import {concatenateBytes} from '../../lib/formats/bytes';
import {getBaseName, getParentDirectory} from '../../lib/storage/paths';

const DEFAULT_CAPACITY = 16 * 1024 ** 3;

/** The directories of each platform, and the codes that react-native-fs gives for a full disk. */
const PLATFORMS = {
  ios: {
    documentsDirectory: '/container/Documents',
    cachesDirectory: '/container/Library/Caches',
    canOverwriteDestination: false,
    fullDiskCodes: {
      write: 'ENOENT',
      append: 'RNFS:0',
      copy: 'NSCocoaErrorDomain:640',
    },
  },
  android: {
    documentsDirectory: '/data/app.filigree/files',
    cachesDirectory: '/data/app.filigree/cache',
    canOverwriteDestination: true,
    fullDiskCodes: {write: 'RNFS', append: 'RNFS', copy: 'RNFS'},
  },
};

function createFileError(code, message) {
  return Object.assign(new Error(message), {code});
}

/**
 * Creates a `FileSystem` in memory that fails as react-native-fs does: a write needs its parent
 * directory, a write to a full disk leaves a truncated file and has no code of its own, iOS
 * does not move or copy onto an existing file, and `readText` keeps a byte order mark.
 * @param {object} [options]
 * @param {'ios' | 'android'} [options.platform]
 * @param {number} [options.capacity] Size of the disk in bytes.
 * @returns {import('../../lib/service-types').FileSystem & {
 *   setCapacity: (byteCount: number) => void,
 * }}
 */
export function createMemoryFileSystem({
  platform = 'ios',
  capacity: initialCapacity = DEFAULT_CAPACITY,
} = {}) {
  const {canOverwriteDestination, fullDiskCodes, ...rootDirectories} =
    PLATFORMS[platform];
  const nodes = new Map();
  let capacity = initialCapacity;

  function countFreeBytes() {
    const sizes = Array.from(nodes.values(), (node) => node.size);
    return Math.max(0, capacity - sizes.reduce((sum, size) => sum + size, 0));
  }

  function getNode(path, {isDirectory}) {
    const node = nodes.get(path);
    if (node?.isDirectory !== isDirectory) {
      throw createFileError('ENOENT', `No such file or directory: ${path}`);
    }
    return node;
  }

  const getFile = (path) => getNode(path, {isDirectory: false});
  const assertDirectory = (path) => getNode(path, {isDirectory: true});

  function addNode(path, {isDirectory}) {
    nodes.set(path, {isDirectory, chunks: [], size: 0, modifiedAt: Date.now()});
  }

  function addDirectory(path) {
    if (path !== '' && !nodes.has(path)) {
      addDirectory(getParentDirectory(path));
      addNode(path, {isDirectory: true});
    }
  }

  function appendToFile(path, bytes, fullDiskCode) {
    const file = getFile(path);
    const chunk = new Uint8Array(bytes.subarray(0, countFreeBytes()));
    file.chunks.push(chunk);
    file.size += chunk.length;
    file.modifiedAt = Date.now();
    if (chunk.length < bytes.length) {
      throw createFileError(fullDiskCode, `Could not write ${path}`);
    }
  }

  function writeFile(path, bytes, fullDiskCode = fullDiskCodes.write) {
    assertDirectory(getParentDirectory(path));
    addNode(path, {isDirectory: false});
    appendToFile(path, bytes, fullDiskCode);
  }

  function assertDestination(path) {
    assertDirectory(getParentDirectory(path));
    if (nodes.has(path) && !canOverwriteDestination) {
      throw createFileError('NSCocoaErrorDomain:516', `${path} already exists`);
    }
  }

  const readFile = (path) => concatenateBytes(getFile(path).chunks);

  Object.values(rootDirectories).forEach(addDirectory);

  return {
    ...rootDirectories,
    makeDirectory: async (path) => addDirectory(path),
    async listDirectory(directory) {
      assertDirectory(directory);
      return Array.from(nodes)
        .filter(([path]) => getParentDirectory(path) === directory)
        .map(([path, {size, modifiedAt, isDirectory}]) => ({
          name: getBaseName(path),
          path,
          size,
          modifiedAt,
          isDirectory,
        }));
    },
    hasPath: async (path) => nodes.has(path),
    getFileSize: async (path) => getFile(path).size,
    getModifiedAt: async (path) => getFile(path).modifiedAt,
    readBytes: async (path, {position = 0, length = Infinity} = {}) =>
      readFile(path).slice(position, position + length),
    readText: async (path) =>
      new TextDecoder('utf-8', {ignoreBOM: true}).decode(readFile(path)),
    writeText: async (path, text) =>
      writeFile(path, new TextEncoder().encode(text)),
    writeBytes: async (path, bytes) => writeFile(path, bytes),
    async appendBytes(path, bytes) {
      if (nodes.has(path)) {
        appendToFile(path, bytes, fullDiskCodes.append);
      } else {
        writeFile(path, bytes);
      }
    },
    async moveFile(sourcePath, destinationPath) {
      const file = getFile(sourcePath);
      assertDestination(destinationPath);
      nodes.delete(sourcePath);
      nodes.set(destinationPath, file);
    },
    async copyFile(sourcePath, destinationPath) {
      const bytes = readFile(sourcePath);
      assertDestination(destinationPath);
      writeFile(destinationPath, bytes, fullDiskCodes.copy);
    },
    async deletePath(rootPath) {
      Array.from(nodes.keys())
        .filter((path) => `${path}/`.startsWith(`${rootPath}/`))
        .forEach((path) => nodes.delete(path));
    },
    getFreeSpace: async () => countFreeBytes(),
    getFileUri: (path) => `file://${encodeURI(path)}`,
    setCapacity(byteCount) {
      capacity = byteCount;
    },
  };
}
