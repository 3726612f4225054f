import {sampleImage} from '../../engine/frame-render';
import {createDitherer} from '../../formats/dither';
import {createGifPalette, encodeGifFrame} from '../../formats/gif';
import {measureMotion} from '../../project/clip/measure-motion';

/** Exposure is measured on a grid of its own, so the image can be minimal. */
const EXPOSURE_OPTIONS = {width: 16, height: 16, sampleCount: 2 ** 16};

let cachedDitherer = null;

function getDitherer(palette) {
  const key = palette.join();
  if (cachedDitherer?.key !== key) {
    cachedDitherer = {key, ditherFrame: createDitherer(palette)};
  }
  return cachedDitherer.ditherFrame;
}

/** Worker requests for clips. They keep only a cache, so any worker can answer each. */
export default {
  measureMaxCount: ({project}) => ({
    maxCount: sampleImage(project, EXPOSURE_OPTIONS).exposure.maxCount,
  }),

  measureMotion: ({project, change}) => measureMotion(project, change),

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
