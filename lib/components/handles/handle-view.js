import {createViewAffine} from '../../engine/camera';

/** Keeps a whole handle on screen, and away from the system's edge gestures. */
const HORIZONTAL_MARGIN = 32;
const VERTICAL_MARGIN = 20;

/**
 * @param {import('../../engine/camera').Camera} camera
 * @param {import('../../engine/camera').Size} size The size of the view in points, with a viewport.
 * @param {{top: number, bottom: number, horizontal: number}} [insets] Parts of the viewport that hold no handle.
 * @returns {import('./handle-layout').HandleView}
 */
export function createHandleView(
  camera,
  size,
  insets = {top: 0, bottom: 0, horizontal: 0},
) {
  const {width, height, viewport} = size;
  return {
    affine: createViewAffine(camera, size),
    bounds: {
      left: insets.horizontal + HORIZONTAL_MARGIN,
      right: width - insets.horizontal - HORIZONTAL_MARGIN,
      top: height * viewport.top + insets.top + VERTICAL_MARGIN,
      bottom: height * viewport.bottom - insets.bottom - VERTICAL_MARGIN,
    },
  };
}
