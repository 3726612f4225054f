import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {Linking, PermissionsAndroid, Platform} from 'react-native';

import {createCodedError, ERROR_CODES} from '../errors';
import {convertPathToUri} from './file-uri';
import {convertNativeError} from './native-error';

/** From this Android API level, adding to the MediaStore needs no permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

const ERROR_CODES_BY_NATIVE_CODE = {
  E_PHOTO_LIBRARY_AUTH_DENIED: ERROR_CODES.PERMISSION_DENIED,
  E_PHOTO_LIBRARY_AUTH_RESTRICTED: ERROR_CODES.PERMISSION_DENIED,
};

async function requestLegacyStoragePermission() {
  const permission = PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE;
  const result = await PermissionsAndroid.request(permission);
  if (result !== PermissionsAndroid.RESULTS.GRANTED) {
    throw createCodedError(
      ERROR_CODES.PERMISSION_DENIED,
      `Request for ${permission} returned ${result}`,
    );
  }
}

/** @type {import('../service-types').PhotoLibrary} */
export const photoLibrary = {
  async saveFile({path, mimeType}) {
    if (
      Platform.OS === 'android' &&
      Platform.Version < SCOPED_STORAGE_API_LEVEL
    ) {
      await requestLegacyStoragePermission();
    }
    try {
      // With an `album` option, iOS would ask for full access instead of add-only access.
      await CameraRoll.saveAsset(convertPathToUri(path), {
        type: mimeType.startsWith('video/') ? 'video' : 'photo',
      });
    } catch (error) {
      throw convertNativeError(error, ERROR_CODES_BY_NATIVE_CODE);
    }
  },

  openPermissionSettings: () => Linking.openSettings(),
};
