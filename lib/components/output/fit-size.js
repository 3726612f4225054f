import {scaleSize} from '../../renderer/image-size';

/** @typedef {import('../../engine/camera').Size} Size */

/**
 * @param {Size} size
 * @param {Size} bounds
 * @returns {Size} The largest size within `bounds` that has the aspect ratio of `size`.
 */
export function fitSize(size, bounds) {
  const scale = Math.min(
    bounds.width / size.width,
    bounds.height / size.height,
  );
  return scaleSize(size, scale);
}
