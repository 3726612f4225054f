import {Linking, Platform} from 'react-native';

import {createMemoryFileSystem} from '../../../scripts/services/memory-file-system';

export const DOCUMENTS_DIRECTORY = '/app/documents';
export const CACHES_DIRECTORY = '/app/caches';

/**
 * The state behind the mocked device libraries. `resetDevice` fills it.
 * @type {object}
 * @property {ReturnType<typeof createMemoryFileSystem>} disk
 * @property {Map<string, {name?: string, size?: number, bytes: Uint8Array}>} providerFiles By
 *   `content:` URI.
 * @property {Set<Function>} urlListeners
 * @property {string} clipboardText
 * @property {boolean} isShareDismissed Whether the user closes the share sheet without a choice.
 * @property {ReceivedFile[]} sharedFiles What the share sheet received.
 * @property {ReceivedFile[]} savedAssets What the photo library received.
 * @property {Uint8Array[]} wallpapers What the wallpaper chooser received.
 * @property {object[]} skiaImages Every Skia image, in order of creation.
 */
export const device = {};

/** @typedef {{name: string, type: string, bytes: Uint8Array}} ReceivedFile */

/**
 * @param {string} code
 * @returns {Error} An error as a native module rejects with it.
 */
export function createNativeError(code) {
  return Object.assign(new Error(`Native call failed with ${code}`), {code});
}

/**
 * Starts a device with an empty disk.
 * @param {'ios' | 'android'} platform
 * @param {{apiLevel?: number}} [options]
 * @returns {Promise<void>}
 */
export async function resetDevice(platform, {apiLevel = 35} = {}) {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  Object.assign(device, {
    disk: createMemoryFileSystem({platform}),
    providerFiles: new Map(),
    urlListeners: new Set(),
    clipboardText: '',
    isShareDismissed: false,
    sharedFiles: [],
    savedAssets: [],
    wallpapers: [],
    skiaImages: [],
  });
  await device.disk.makeDirectory(DOCUMENTS_DIRECTORY);
  await device.disk.makeDirectory(CACHES_DIRECTORY);

  jest.replaceProperty(Platform, 'OS', platform);
  jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(platform === 'ios' ? '18.0' : apiLevel);
  Linking.openSettings.mockResolvedValue();
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockImplementation((type, listener) => {
    device.urlListeners.add(listener);
    return {remove: () => device.urlListeners.delete(listener)};
  });
}

/**
 * Makes another app's file available as the platform does: as a copy in the inbox on iOS, and
 * behind an opaque `content:` URI on Android.
 * @param {string} name
 * @param {Uint8Array} bytes
 * @returns {Promise<string>} The URI that the app receives.
 */
export async function provideExternalFile(name, bytes) {
  if (Platform.OS === 'android') {
    const uri = `content://downloads/document/msf%3A${device.providerFiles.size}`;
    device.providerFiles.set(uri, {name, size: bytes.length, bytes});
    return uri;
  }
  const inboxDirectory = `${DOCUMENTS_DIRECTORY}/Inbox`;
  await device.disk.makeDirectory(inboxDirectory);
  await device.disk.writeBytes(`${inboxDirectory}/${name}`, bytes);
  return `file://${inboxDirectory}/${encodeURIComponent(name)}`;
}

/**
 * Opens `url` with the running app.
 * @param {string} url
 */
export function emitUrl(url) {
  device.urlListeners.forEach((listener) => listener({url}));
}
