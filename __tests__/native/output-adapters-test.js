import '../../test/fakes/native/mock-device-libraries';

import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Linking, PermissionsAndroid} from 'react-native';
import {getDeviceType, getTotalMemorySync} from 'react-native-device-info';
import {trigger} from 'react-native-haptic-feedback';
import Share from 'react-native-share';

import {createDeviceCapabilities} from '../../lib/native/device-capabilities';
import {mp4Encoder} from '../../lib/native/mp4-encoder';
import {photoLibrary} from '../../lib/native/photo-library';
import {shareSheet} from '../../lib/native/share-sheet';
import {wallpaperManager} from '../../lib/native/wallpaper-manager';
import NativeMp4Encoder from '../../specs/NativeMp4Encoder';
import NativeWallpaper from '../../specs/NativeWallpaper';
import {
  CACHES_DIRECTORY,
  createNativeError,
  device,
  resetDevice,
} from '../../test/fakes/native/device';

const FILE_NAME = 'Rosé #1 (2).png';
const FILE_BYTES = Uint8Array.of(1, 2, 3);
const FILE = {path: `${CACHES_DIRECTORY}/${FILE_NAME}`, mimeType: 'image/png'};

async function resetDeviceWithFile(platform, options) {
  await resetDevice(platform, options);
  await device.disk.writeBytes(FILE.path, FILE_BYTES);
}

beforeEach(() => resetDeviceWithFile('ios'));

describe('shareSheet', () => {
  it('shares the file with its name and MIME type', async () => {
    await shareSheet.shareFile(FILE);

    expect(device.sharedFiles).toEqual([
      {name: FILE_NAME, type: 'image/png', bytes: FILE_BYTES},
    ]);
  });

  it.each([
    ['a choice', true],
    ['a dismissal', false],
  ])('resolves after %s with %s', async (_, isShared) => {
    device.isShareDismissed = !isShared;

    expect(await shareSheet.shareFile(FILE)).toBe(isShared);
  });

  it('rejects when the chosen activity fails', async () => {
    const error = createNativeError('error');
    Share.open.mockRejectedValueOnce(error);

    await expect(shareSheet.shareFile(FILE)).rejects.toBe(error);
  });
});

describe('photoLibrary', () => {
  const mockPermissionResult = (result) =>
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);

  it.each([
    ['image/png', 'photo'],
    ['image/gif', 'photo'],
    ['video/mp4', 'video'],
  ])('saves %s as a %s outside any album', async (mimeType, type) => {
    await photoLibrary.saveFile({...FILE, mimeType});

    expect(CameraRoll.saveAsset).toHaveBeenCalledWith(
      'file:///app/caches/Ros%C3%A9%20%231%20(2).png',
      {type},
    );
  });

  it.each([
    ['E_PHOTO_LIBRARY_AUTH_DENIED', 'PERMISSION_DENIED'],
    ['E_PHOTO_LIBRARY_AUTH_RESTRICTED', 'PERMISSION_DENIED'],
    ['E_UNABLE_TO_SAVE', 'E_UNABLE_TO_SAVE'],
  ])('reports %s as %s', async (nativeCode, code) => {
    CameraRoll.saveAsset.mockRejectedValueOnce(createNativeError(nativeCode));

    await expect(photoLibrary.saveFile(FILE)).rejects.toMatchObject({code});
  });

  it('saves on Android 9 once the storage permission is granted', async () => {
    await resetDeviceWithFile('android', {apiLevel: 28});
    const request = mockPermissionResult('granted');

    await photoLibrary.saveFile(FILE);

    expect(request).toHaveBeenCalledWith(
      'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    expect(device.savedAssets).toHaveLength(1);
  });

  it.each(['denied', 'never_ask_again'])(
    'reports the result %s on Android 9 as PERMISSION_DENIED',
    async (result) => {
      await resetDeviceWithFile('android', {apiLevel: 28});
      mockPermissionResult(result);

      await expect(photoLibrary.saveFile(FILE)).rejects.toMatchObject({
        code: 'PERMISSION_DENIED',
      });
    },
  );

  it('requests no permission on Android 10', async () => {
    await resetDeviceWithFile('android', {apiLevel: 29});
    const request = mockPermissionResult('denied');

    await photoLibrary.saveFile(FILE);

    expect(request).not.toHaveBeenCalled();
  });

  it("opens the app's page in the system settings", async () => {
    await photoLibrary.openPermissionSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('wallpaperManager', () => {
  it('opens the chooser with the image', async () => {
    await resetDeviceWithFile('android');

    await wallpaperManager.openChooser(FILE.path);

    expect(device.wallpapers).toEqual([FILE_BYTES]);
  });

  it('rejects when no chooser opens', async () => {
    await resetDeviceWithFile('android');
    const error = createNativeError('E_WALLPAPER_FAILED');
    NativeWallpaper.openChooser.mockRejectedValueOnce(error);

    await expect(wallpaperManager.openChooser(FILE.path)).rejects.toBe(error);
  });
});

describe('mp4Encoder', () => {
  const outputPath = `${CACHES_DIRECTORY}/clip.mp4`;
  const options = {outputPath, width: 4, height: 2, fps: 24};
  const frame = {width: 4, height: 2, pixels: new Uint8ClampedArray(32)};

  it('passes the format and every frame to the module', async () => {
    await mp4Encoder.startEncoding(options);
    await mp4Encoder.appendFrame(frame);
    await mp4Encoder.appendFrame(frame);
    await mp4Encoder.finishEncoding();

    expect(JSON.parse(await device.disk.readText(outputPath))).toEqual({
      width: 4,
      height: 2,
      fps: 24,
      frameCount: 2,
    });
  });

  it.each([
    [240, 240, 15, 1_000_000],
    [720, 720, 24, 12_441_600],
    [2160, 3840, 30, 20_000_000],
  ])(
    'encodes %i × %i at %i fps with %i bit/s',
    async (width, height, fps, bitRate) => {
      await mp4Encoder.startEncoding({outputPath, width, height, fps});

      expect(NativeMp4Encoder.startEncoding).toHaveBeenCalledWith(
        outputPath,
        width,
        height,
        fps,
        bitRate,
      );
    },
  );

  it.each([
    ['startEncoding', options],
    ['appendFrame', frame],
    ['finishEncoding', undefined],
  ])(
    'reports an interruption of %s as ENCODER_INTERRUPTED',
    async (method, argument) => {
      NativeMp4Encoder[method].mockRejectedValueOnce(
        createNativeError('E_ENCODER_INTERRUPTED'),
      );

      await expect(mp4Encoder[method](argument)).rejects.toMatchObject({
        code: 'ENCODER_INTERRUPTED',
      });
    },
  );

  it('reports a full disk as NO_SPACE', async () => {
    NativeMp4Encoder.appendFrame.mockRejectedValueOnce(
      createNativeError('E_NO_SPACE'),
    );

    await expect(mp4Encoder.appendFrame(frame)).rejects.toMatchObject({
      code: 'NO_SPACE',
    });
  });

  it("cancels the module's encoding", async () => {
    await mp4Encoder.startEncoding(options);

    await mp4Encoder.cancelEncoding();

    expect(NativeMp4Encoder.cancelEncoding).toHaveBeenCalledTimes(1);
  });
});

describe('deviceCapabilities', () => {
  it.each([
    [0.9, 2],
    [2.8, 3],
    [3.6, 4],
    [12, 4],
  ])(
    'gives a device with %d GiB of memory %i workers',
    (gibibytes, workerCount) => {
      getTotalMemorySync.mockReturnValueOnce(gibibytes * 1024 ** 3);

      expect(createDeviceCapabilities().workerCount).toBe(workerCount);
    },
  );

  it.each([
    ['ios', false],
    ['android', true],
  ])('reports wallpaper support on %s as %s', async (platform, isSupported) => {
    await resetDevice(platform);

    expect(await createDeviceCapabilities().isWallpaperSupported()).toBe(
      isSupported,
    );
  });

  it('reports no wallpaper support when Android disallows it', async () => {
    await resetDevice('android');
    NativeWallpaper.isSupported.mockResolvedValueOnce(false);

    expect(await createDeviceCapabilities().isWallpaperSupported()).toBe(false);
  });

  it('reports no wallpaper support on Android TV', async () => {
    await resetDevice('android');
    getDeviceType.mockReturnValueOnce('Tv');

    expect(await createDeviceCapabilities().isWallpaperSupported()).toBe(false);
  });

  it.each([
    [true, activateKeepAwake],
    [false, deactivateKeepAwake],
  ])('forwards setKeepAwake(%s)', (isEnabled, expectedFunction) => {
    createDeviceCapabilities().setKeepAwake(isEnabled);

    expect(expectedFunction).toHaveBeenCalledTimes(1);
  });

  it('plays the selection haptic as its tick', () => {
    createDeviceCapabilities().triggerHapticTick();

    expect(trigger).toHaveBeenCalledWith('selection');
  });
});
