import '../../test/fakes/native/mock-device-libraries';

import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {act, screen, waitFor} from '@testing-library/react-native';
import {Linking, PermissionsAndroid} from 'react-native';
import Share from 'react-native-share';

import {createNativeServices} from '../../lib/native';
import ResultScreen from '../../lib/screens/result/ResultScreen';
import NativeMp4Encoder from '../../specs/NativeMp4Encoder';
import NativeWallpaper from '../../specs/NativeWallpaper';
import {buildClipProject} from '../../test/builders/clip';
import {countOutputFiles} from '../../test/drivers/output-files';
import {renderScreen} from '../../test/drivers/render-screen';
import {pressControl} from '../../test/drivers/touch';
import {
  createNativeError,
  device,
  resetDevice,
} from '../../test/fakes/native/device';

/** Renders `outputType` with the phone's services, until the job is done or has failed. */
async function runRender(outputType) {
  const request = {
    outputType,
    project: buildClipProject(),
    width: 16,
    height: 16,
    passes: 60,
  };
  const services = await renderScreen(ResultScreen, {
    services: createNativeServices(),
    params: {request},
  });
  await screen.findByRole('heading', {name: /^(Ready|Stopped)$/});
  // Runs the effects that React has scheduled after that commit.
  await act(async () => {});
  return services;
}

const waitForOneItem = (items) => waitFor(() => expect(items).toHaveLength(1));

describe('on iOS', () => {
  beforeEach(async () => {
    await resetDevice('ios');
    await runRender('image');
  });

  describe('the share sheet', () => {
    it('receives the file', async () => {
      await pressControl('Share');

      await waitForOneItem(device.sharedFiles);
    });

    it('is dismissed without an error, and the file counts as unsaved', async () => {
      device.isShareDismissed = true;

      await pressControl('Share');
      await pressControl('Back');

      expect(screen.queryByText(/didn’t open/)).toBeNull();
      expect(
        await screen.findByRole('button', {name: 'Discard'}),
      ).toBeOnTheScreen();
    });

    it('reports a failed activity', async () => {
      Share.open.mockRejectedValueOnce(createNativeError('error'));

      await pressControl('Share');

      expect(await screen.findByText(/sheet didn’t open/)).toBeOnTheScreen();
    });
  });

  describe('Photos', () => {
    async function failSave(code) {
      CameraRoll.saveAsset.mockRejectedValueOnce(createNativeError(code));
      await pressControl('Save to Photos');
    }

    it('confirms a save', async () => {
      await pressControl('Save to Photos');

      expect(await screen.findAllByText('Saved to Photos')).not.toHaveLength(0);
      expect(device.savedAssets).toHaveLength(1);
    });

    it.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
      'offers the share sheet after %s',
      async (code) => {
        await failSave(code);

        await pressControl('Share instead');

        await waitForOneItem(device.sharedFiles);
      },
    );

    it('claims no save on a full disk', async () => {
      await failSave('E_UNABLE_TO_SAVE');

      expect(await screen.findByText(/free space/)).toBeOnTheScreen();
      expect(screen.queryByText('Saved to Photos')).toBeNull();
    });
  });
});

describe('on Android 9', () => {
  const mockPermissionResult = (result) =>
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);

  beforeEach(async () => {
    await resetDevice('android', {apiLevel: 28});
    await runRender('wallpaper');
  });

  it('Photos leads to the settings after a denial', async () => {
    mockPermissionResult('never_ask_again');
    await pressControl('Save to Photos');

    await pressControl('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('Photos reports the IOException of a full disk', async () => {
    mockPermissionResult('granted');
    CameraRoll.saveAsset.mockRejectedValueOnce(
      createNativeError('EUNSPECIFIED'),
    );

    await pressControl('Save to Photos');

    expect(await screen.findByText(/free space/)).toBeOnTheScreen();
  });

  it('the wallpaper chooser opens again, since it reports no dismissal', async () => {
    await pressControl('Set as wallpaper');
    await waitForOneItem(device.wallpapers);

    await pressControl('Set as wallpaper');

    await waitFor(() => expect(device.wallpapers).toHaveLength(2));
  });

  it('the wallpaper chooser reports that it did not open', async () => {
    NativeWallpaper.openChooser.mockRejectedValueOnce(
      createNativeError('E_WALLPAPER_FAILED'),
    );

    await pressControl('Set as wallpaper');

    expect(await screen.findByText(/chooser didn’t open/)).toBeOnTheScreen();
  });
});

describe.each(['startEncoding', 'appendFrame', 'finishEncoding'])(
  'a failure of the MP4 module in %s',
  (methodName) => {
    it.each([
      ['ios', 'E_NO_SPACE', /doesn’t fit/],
      ['ios', 'E_ENCODER_INTERRUPTED', /Switching apps/],
      ['android', 'E_ENCODER_FAILED', /Your piece is unchanged/],
    ])('on %s explains %s and leaves no file', async (platform, code, text) => {
      await resetDevice(platform);
      NativeMp4Encoder[methodName].mockRejectedValueOnce(
        createNativeError(code),
      );

      const services = await runRender('clip');

      expect(await screen.findByText(text)).toBeOnTheScreen();
      expect(await countOutputFiles(services)).toBe(0);
    });

    it('on Android names a full disk, which has no code of its own', async () => {
      await resetDevice('android');
      NativeMp4Encoder[methodName].mockImplementationOnce(async () => {
        device.disk.setCapacity(0);
        throw createNativeError('E_ENCODER_FAILED');
      });

      await runRender('clip');

      expect(await screen.findByText('Not enough space')).toBeOnTheScreen();
    });
  },
);
