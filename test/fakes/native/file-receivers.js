/** Mocks react-native-share and camera-roll. Both parse a `file:` URI and read the file. */
import {getBaseName} from '../../../lib/storage/paths';
import {CACHES_DIRECTORY, device} from './device';

async function readReceivedFile(uri, type) {
  const path = decodeURIComponent(new URL(uri).pathname);
  if (!path.startsWith(`${CACHES_DIRECTORY}/`)) {
    throw new Error(
      `Android cannot share ${path}, which is outside ${CACHES_DIRECTORY}`,
    );
  }
  return {
    name: getBaseName(path),
    type,
    bytes: await device.disk.readBytes(path),
  };
}

export const shareModule = {
  open: jest.fn(async ({url, type, failOnCancel = true}) => {
    if (device.isShareDismissed) {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return {dismissedAction: true, success: false, message: ''};
    }
    device.sharedFiles.push(await readReceivedFile(url, type));
    return {success: true, message: ''};
  }),
};

export const cameraRollModule = {
  CameraRoll: {
    // With patches/ applied, iOS resolves without an asset.
    saveAsset: jest.fn(async (uri, {type}) => {
      device.savedAssets.push(await readReceivedFile(uri, type));
    }),
  },
};
