/** Mocks the part of @shopify/react-native-skia that draws an image from bytes, or decodes a PNG. */
import {PNG} from 'pngjs';

import {device} from './device';

export const Canvas = 'SkiaCanvas';
export const Image = 'SkiaImage';
export const AlphaType = {Unpremul: 'Unpremul'};
export const ColorType = {RGBA_8888: 'RGBA_8888'};

function createDisposable(fields) {
  return {
    ...fields,
    isDisposed: false,
    dispose() {
      this.isDisposed = true;
    },
  };
}

export const Skia = {
  Data: {
    fromBase64: (text) =>
      createDisposable({bytes: Buffer.from(text, 'base64')}),
    // Skia copies the whole buffer, whatever the view's offset and length.
    fromBytes: (view) =>
      createDisposable({bytes: new Uint8Array(view.buffer.slice(0))}),
  },
  Image: {
    MakeImageFromEncoded({bytes}) {
      try {
        const {width, height, data} = PNG.sync.read(bytes);
        return createDisposable({
          width: () => width,
          height: () => height,
          readPixels: () => new Uint8Array(data),
        });
      } catch {
        return null;
      }
    },
    MakeImage(info, data, bytesPerRow) {
      if (data.isDisposed) {
        throw new Error('data is disposed');
      }
      if (bytesPerRow * info.height !== data.bytes.length) {
        return null;
      }
      const image = createDisposable({info, data, width: () => info.width});
      device.skiaImages.push(image);
      return image;
    },
  },
};
