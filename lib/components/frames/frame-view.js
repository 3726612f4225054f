import {createViewAffine} from '../../engine/camera';

/** Keeps a whole handle on screen, and away from the system's edge gestures. */
const HORIZONTAL_MARGIN = 32;
const VERTICAL_MARGIN = 20;

/**
 * @param {import('../../engine/camera').Camera} camera
 * @param {import('../../engine/camera').Size} size In points, with a viewport.
 * @returns {import('./frame-layout').FrameView}
 */
export function createFrameView(camera, size) {
  const {width, height, viewport} = size;
  return {
    affine: createViewAffine(camera, size),
    bounds: {
      left: HORIZONTAL_MARGIN,
      right: width - HORIZONTAL_MARGIN,
      top: height * viewport.top + VERTICAL_MARGIN,
      bottom: height * viewport.bottom - VERTICAL_MARGIN,
    },
  };
}
