/** Mocks react-native-zip-archive with fflate. */
import {Platform} from 'react-native';

import {createFflateArchiver} from '../../../scripts/services/fflate-archiver';
import {createNativeError, device} from './device';

export async function zip(sourceDirectory, archivePath) {
  if (await device.disk.hasPath(archivePath)) {
    throw new Error(`Android would keep the old entries of ${archivePath}`);
  }
  await createFflateArchiver(device.disk).zipDirectory(
    sourceDirectory,
    archivePath,
  );
  return archivePath;
}

export function listContents(archivePath) {
  const code =
    Platform.OS === 'ios' ? 'ERR_FILE_NOT_FOUND' : 'ERR_CORRUPT_ARCHIVE';
  return createFflateArchiver(device.disk)
    .listEntries(archivePath)
    .catch(() => Promise.reject(createNativeError(code)));
}

export async function unzip(archivePath, outputDirectory, {entries}) {
  if (entries.length === 0) {
    throw createNativeError('ERR_INVALID_ARGS');
  }
  await createFflateArchiver(device.disk).extractEntries(
    archivePath,
    outputDirectory,
    entries,
  );
  return outputDirectory;
}
