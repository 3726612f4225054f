import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';
import {launchImageLibrary} from 'react-native-image-picker';

import {fileSystem} from './file-system';
import {convertUriToPath} from './file-uri';

/**
 * The system's picker needs no permission unless `includeExtra` is set. Scaling converts a HEIC
 * photo, which Skia cannot decode, to JPEG.
 */
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 256,
  maxHeight: 256,
  quality: 0.9,
  includeBase64: true,
};

function decodeImage(base64) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  const size = image && {width: image.width(), height: image.height()};
  const bytes = image?.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image?.dispose();
  if (!bytes) {
    throw new Error('Skia cannot decode the picked image');
  }
  return {...size, pixels: new Uint8ClampedArray(bytes.buffer)};
}

/** @type {import('../service-types').PhotoPicker} */
export const photoPicker = {
  async pickPhoto() {
    const {assets, didCancel, errorCode, errorMessage} =
      await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed with ${errorCode}: ${errorMessage}`,
      );
    }
    // `uri` is the library's scaled copy in a temporary directory, never the user's own file.
    const [{uri, base64}] = assets;
    await fileSystem.deletePath(convertUriToPath(uri));
    return decodeImage(base64);
  },
};
