import {pickBrowserFile} from './file-transfer';

const SIDE = 256;

/**
 * A file input stands in for the system's photo picker.
 * @type {import('../../lib/service-types').PhotoPicker}
 */
export const photoPicker = {
  async pickPhoto() {
    const file = await pickBrowserFile('image/*');
    if (!file) {
      return null;
    }
    const context = new OffscreenCanvas(SIDE, SIDE).getContext('2d');
    context.drawImage(await createImageBitmap(file), 0, 0, SIDE, SIDE);
    const {data} = context.getImageData(0, 0, SIDE, SIDE);
    return {width: SIDE, height: SIDE, pixels: data};
  },
};
