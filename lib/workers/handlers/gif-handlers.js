import {createDitherer} from '../../formats/dither';
import {createGifPalette, encodeGifFrame} from '../../formats/gif';

let cachedDitherer = null;

function getDitherer(palette) {
  const key = palette.join();
  if (cachedDitherer?.key !== key) {
    cachedDitherer = {key, ditherFrame: createDitherer(palette)};
  }
  return cachedDitherer.ditherFrame;
}

/** Worker requests that encode a GIF. They keep only a cache, so any worker can answer each. */
export default {
  createGifPalette: ({samples, background}) => ({
    palette: createGifPalette(samples, background),
  }),

  mapToGifPalette: ({frame, palette}) => ({
    indices: getDitherer(palette)(frame),
  }),

  encodeGifFrame: ({indices, frameIndex, format}) => ({
    bytes: encodeGifFrame(indices, frameIndex, format),
  }),
};
