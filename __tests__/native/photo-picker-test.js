import '../../test/fakes/native/mock-device-libraries';

import {PNG} from 'pngjs';
import {launchImageLibrary} from 'react-native-image-picker';

import {photoPicker} from '../../lib/native/photo-picker';
import {buildStripedImage} from '../../test/builders/image';
import {
  CACHES_DIRECTORY,
  device,
  resetDevice,
} from '../../test/fakes/native/device';

const COPY_PATH = `${CACHES_DIRECTORY}/picked.png`;
const IMAGE = buildStripedImage('#ff0000', '#0080ff');
const PNG_BYTES = PNG.sync.write({...IMAGE, data: Buffer.from(IMAGE.pixels)});

/** Makes the picker answer with a temporary copy that holds `bytes`. */
async function providePhoto(bytes) {
  await device.disk.writeBytes(COPY_PATH, bytes);
  launchImageLibrary.mockImplementation(async ({includeBase64}) => ({
    assets: [
      {
        uri: `file://${COPY_PATH}`,
        ...(includeBase64 && {base64: bytes.toString('base64')}),
      },
    ],
  }));
}

beforeEach(() => resetDevice('android'));

it('resolves with the pixels of the photo', async () => {
  await providePhoto(PNG_BYTES);

  expect(await photoPicker.pickPhoto()).toEqual(IMAGE);
});

it('deletes the temporary copy', async () => {
  await providePhoto(PNG_BYTES);

  await photoPicker.pickPhoto();

  expect(await device.disk.hasPath(COPY_PATH)).toBe(false);
});

it('rejects a file that is not an image', async () => {
  await providePhoto(Buffer.from('text'));

  await expect(photoPicker.pickPhoto()).rejects.toThrow('cannot decode');
});

it('resolves with null when the picker is cancelled', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  expect(await photoPicker.pickPhoto()).toBeNull();
});

it("rejects with the picker's error code", async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'others'});

  await expect(photoPicker.pickPhoto()).rejects.toThrow('others');
});
