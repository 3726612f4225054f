/** Mocks @dr.pogodin/react-native-fs. Contents are strings in the given encoding. */
import {
  CACHES_DIRECTORY,
  createNativeError,
  device,
  DOCUMENTS_DIRECTORY,
} from './device';

export const DocumentDirectoryPath = DOCUMENTS_DIRECTORY;
export const CachesDirectoryPath = CACHES_DIRECTORY;

function encodeContents(contents, encoding) {
  if (typeof contents !== 'string') {
    throw new TypeError(`contents must be a string, got ${typeof contents}`);
  }
  return Buffer.from(contents, encoding);
}

export const mkdir = jest.fn((path) => device.disk.makeDirectory(path));

export const exists = (path) => device.disk.hasPath(path);

export const stat = async (path) => ({
  size: await device.disk.getFileSize(path),
  mtime: new Date(await device.disk.getModifiedAt(path)),
});

export const getFSInfo = async () => ({
  freeSpace: await device.disk.getFreeSpace(),
});

export async function readDir(directory) {
  const entries = await device.disk.listDirectory(directory);
  return entries.map(({name, path, size, modifiedAt, isDirectory}) => ({
    name,
    // iOS resolves the symlink at the root of the app's container.
    path: `/private${path}`,
    size,
    mtime: new Date(modifiedAt),
    isDirectory: () => isDirectory,
  }));
}

export async function read(path, length, position, encoding) {
  const bytes = await device.disk.readBytes(path, {position, length});
  if (bytes.length === 0) {
    // At the end of a file, Android encodes a byte count of -1 and throws.
    throw createNativeError('RNFS');
  }
  return Buffer.from(bytes).toString(encoding);
}

export function writeFile(path, contents, encoding) {
  return device.disk.writeBytes(path, encodeContents(contents, encoding));
}

export function appendFile(path, contents, encoding) {
  return device.disk.appendBytes(path, encodeContents(contents, encoding));
}

export function moveFile(sourcePath, destinationPath) {
  return device.disk.moveFile(sourcePath, destinationPath);
}

export function copyFile(source, destinationPath) {
  return device.providerFiles.has(source)
    ? device.disk.writeBytes(
        destinationPath,
        device.providerFiles.get(source).bytes,
      )
    : device.disk.copyFile(source, destinationPath);
}

export const unlink = jest.fn(async (path) => {
  if (!(await device.disk.hasPath(path))) {
    throw createNativeError('ENOENT');
  }
  await device.disk.deletePath(path);
});
