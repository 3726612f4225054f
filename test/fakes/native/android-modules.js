/** Mocks the TurboModules that only Android registers. */
import {Platform} from 'react-native';

import {createNativeError, device} from './device';

function createAndroidModule(methods) {
  return {
    __esModule: true,
    get default() {
      return Platform.OS === 'android' ? methods : null;
    },
  };
}

export const contentMetadataModule = createAndroidModule({
  async getMetadata(uri) {
    if (!device.providerFiles.has(uri)) {
      throw createNativeError('E_CONTENT_UNREADABLE');
    }
    const {name, size} = device.providerFiles.get(uri);
    return {name, size};
  },
});

export const wallpaperModule = createAndroidModule({
  isSupported: jest.fn(async () => true),
  openChooser: jest.fn(async (imagePath) => {
    device.wallpapers.push(await device.disk.readBytes(imagePath));
  }),
});
