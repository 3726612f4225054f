import {
  createGifPalette,
  encodeGifFrame,
  mapToGifPalette,
} from '../../formats/gif';

/** Worker requests that encode a GIF. They keep no state, so any worker can answer each. */
export default {
  createGifPalette: ({samples, background}) => ({
    palette: createGifPalette(samples, background),
  }),

  mapToGifPalette: ({pixels, palette}) => ({
    indices: mapToGifPalette(pixels, palette),
  }),

  encodeGifFrame: ({indices, frameIndex, format}) => ({
    bytes: encodeGifFrame(indices, frameIndex, format),
  }),
};
