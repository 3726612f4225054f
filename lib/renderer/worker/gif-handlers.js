import {
  createGifPalette,
  encodeGifFrame,
  mapToGifPalette,
} from '../../formats/gif';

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
