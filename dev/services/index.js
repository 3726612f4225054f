import {createCodedError, ERROR_CODES} from '../../lib/errors';
import {createClipEncoder} from '../../lib/exporter/clip-encoder';
import {clampToRange} from '../../lib/math/scalar';
import packageJson from '../../package.json';
import {createFflateArchiver} from '../../scripts/services/fflate-archiver';
import {writeSampleLibrary} from '../sample-library';
import {
  createFailingWorker,
  createSlowWorker,
  createWebWorker,
} from './create-worker';
import {createFakeClipEncoder} from './fake-clip-encoder';
import {createBrowserFileSystem} from './file-system';
import {createFileImportSource, downloadFile} from './file-transfer';
import {photoPicker} from './photo-picker';
import PixelView from './PixelView';
import SafeAreaProvider from './SafeAreaProvider';
import {createVideoPlayer} from './video-player';
import {createWebCodecsMp4Encoder} from './web-codecs-mp4-encoder';

const WORKER_FACTORIES = {failing: createFailingWorker, slow: createSlowWorker};

function createPreviewClipEncoder(fileSystem, encoderOption) {
  if (!encoderOption) {
    return createClipEncoder({
      fileSystem,
      mp4Encoder: createWebCodecsMp4Encoder(fileSystem),
    });
  }
  const failureCode = encoderOption === 'fake' ? null : encoderOption;
  return createFakeClipEncoder({fileSystem, failureCode});
}

function createPhotoLibrary(fileSystem, isDenied) {
  return {
    async saveFile({path}) {
      if (isDenied) {
        throw createCodedError(
          ERROR_CODES.PERMISSION_DENIED,
          'The URL has photos=denied',
        );
      }
      await downloadFile(fileSystem, path);
    },
    openPermissionSettings: async () => {},
  };
}

/**
 * @param {URLSearchParams} query Selects failure states; docs/testing.md lists its keys.
 * @returns {Promise<import('../../lib/service-types').Services>}
 */
export async function createPreviewServices(query) {
  const fileSystem = await createBrowserFileSystem();
  if (query.has('samples')) {
    await writeSampleLibrary(fileSystem, Number(query.get('samples')));
  }
  if (query.has('capacity')) {
    fileSystem.setCapacity(Number(query.get('capacity')));
  }
  return {
    fileSystem,
    keyValueStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    archiver: createFflateArchiver(fileSystem),
    createWorker: WORKER_FACTORIES[query.get('worker')] ?? createWebWorker,
    PixelView,
    clipEncoder: createPreviewClipEncoder(fileSystem, query.get('encoder')),
    VideoPlayer: createVideoPlayer(fileSystem),
    shareSheet: {shareFile: ({path}) => downloadFile(fileSystem, path)},
    clipboard: navigator.clipboard,
    photoLibrary: createPhotoLibrary(
      fileSystem,
      query.get('photos') === 'denied',
    ),
    photoPicker,
    wallpaperManager: {openChooser: (path) => downloadFile(fileSystem, path)},
    fileImportSource: createFileImportSource(fileSystem),
    deviceCapabilities: {
      appVersion: packageJson.version,
      workerCount: clampToRange(navigator.hardwareConcurrency, {
        min: 2,
        max: 4,
      }),
      isWallpaperSupported: async () =>
        query.get('wallpaper') !== 'unsupported',
      setKeepAwake() {},
      triggerHapticTick() {},
    },
    SafeAreaProvider,
  };
}
