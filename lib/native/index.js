import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {createClipEncoder} from '../exporter/clip-encoder';
import {archiver} from './archiver';
import {clipboard} from './clipboard';
import {createWorker} from './create-worker';
import {createDeviceCapabilities} from './device-capabilities';
import {createFileImportSource} from './file-import-source';
import {fileSystem} from './file-system';
import {mp4Encoder} from './mp4-encoder';
import {photoLibrary} from './photo-library';
import {photoPicker} from './photo-picker';
import PixelView from './PixelView';
import SafeAreaProvider from './SafeAreaProvider';
import {shareSheet} from './share-sheet';
import VideoPlayer from './VideoPlayer';
import {wallpaperManager} from './wallpaper-manager';

/**
 * Builds the services that run on a phone.
 * @returns {import('../service-types').Services}
 */
export function createNativeServices() {
  return {
    fileSystem,
    keyValueStorage: createAsyncStorage('filigree'),
    archiver,
    createWorker,
    PixelView,
    clipEncoder: createClipEncoder({fileSystem, mp4Encoder}),
    VideoPlayer,
    shareSheet,
    clipboard,
    photoLibrary,
    photoPicker,
    wallpaperManager,
    fileImportSource: createFileImportSource(),
    deviceCapabilities: createDeviceCapabilities(),
    SafeAreaProvider,
  };
}
