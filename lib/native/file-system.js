import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  readDir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
// eslint-disable-next-line import/extensions -- The package exports this name.
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {fromByteArray, toByteArray} from 'base64-js';

import {concatenateBytes} from '../formats/bytes';
import {convertPathToUri} from './file-uri';

/**
 * The bytes, or UTF-16 code units, of one native call. Content crosses the bridge as base64, which
 * the JavaScript thread converts, so a large file is transferred in slices.
 */
const SLICE_LENGTH = 24 * 1024;

/** Passes the bytes of `range` to `onSlice`, in order. */
async function readSlices(path, {position = 0, length = Infinity}, onSlice) {
  // Android rejects a read at the end of the file.
  const end = Math.min(position + length, (await stat(path)).size);
  for (let start = position; start < end; start += SLICE_LENGTH) {
    const sliceLength = Math.min(SLICE_LENGTH, end - start);
    onSlice(toByteArray(await read(path, sliceLength, start, 'base64')));
  }
}

async function readBytes(path, range = {}) {
  const slices = [];
  await readSlices(path, range, (slice) => slices.push(slice));
  return concatenateBytes(slices);
}

async function readText(path) {
  const decoder = new TextDecoder('utf-8', {ignoreBOM: true});
  const texts = [];
  await readSlices(path, {}, (slice) =>
    texts.push(decoder.decode(slice, {stream: true})),
  );
  return texts.join('') + decoder.decode();
}

async function appendBytes(path, bytes) {
  for (let start = 0; start < bytes.length; start += SLICE_LENGTH) {
    const slice = bytes.subarray(start, start + SLICE_LENGTH);
    await appendFile(path, fromByteArray(slice), 'base64');
  }
}

async function writeBytes(path, bytes) {
  await writeFile(path, '', 'base64');
  await appendBytes(path, bytes);
}

async function writeText(path, text) {
  // A surrogate pair that spans `index` belongs to the earlier slice.
  const alignIndex = (index) =>
    text.codePointAt(index - 1) > 0xffff ? index + 1 : index;
  const encoder = new TextEncoder();
  function encodeSlice(start) {
    const slice = text.slice(
      alignIndex(start),
      alignIndex(start + SLICE_LENGTH),
    );
    return fromByteArray(encoder.encode(slice));
  }
  await writeFile(path, encodeSlice(0), 'base64');
  for (let start = SLICE_LENGTH; start < text.length; start += SLICE_LENGTH) {
    await appendFile(path, encodeSlice(start), 'base64');
  }
}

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
  getModifiedAt: async (path) => (await stat(path)).mtime.getTime(),
  readBytes,
  readText,
  writeText,
  writeBytes,
  appendBytes,
  moveFile: (sourcePath, destinationPath) =>
    moveFile(sourcePath, destinationPath),
  copyFile: (sourcePath, destinationPath) =>
    copyFile(sourcePath, destinationPath),
  deletePath,
  getFreeSpace: async () => (await getFSInfo()).freeSpace,
  getFileUri: convertPathToUri,
};
