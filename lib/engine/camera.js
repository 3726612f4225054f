import {composeAffines, createSimilarity} from '../math/affine';
import {convertToRadians} from '../math/scalar';

/**
 * @typedef {object} Camera
 * @property {number} cx World x at the center of the image.
 * @property {number} cy World y at the center of the image.
 * @property {number} zoom At 1, the shorter side of the image spans 2 world units.
 * @property {number} rotation Degrees by which the image turns clockwise.
 */

/**
 * The rows that the camera frames, as fractions of the height. The image continues outside them,
 * under the Editor's controls.
 * @typedef {{top: number, bottom: number}} Viewport
 */

/** @typedef {{width: number, height: number, viewport?: Viewport}} Size */

const FULL_VIEWPORT = {top: 0, bottom: 1};

/** As a fraction of the height. At 0 the view affine has no inverse, and below 0 it is upside down. */
const MIN_VIEWPORT_HEIGHT = 0.1;

/** @typedef {{x: number, y: number, width: number, height: number}} ViewportRectangle (x, y) is its center. */

/**
 * @param {Size} size
 * @returns {ViewportRectangle}
 */
export function getViewportRectangle({
  width,
  height,
  viewport = FULL_VIEWPORT,
}) {
  return {
    x: width / 2,
    y: (height * (viewport.top + viewport.bottom)) / 2,
    width,
    height: height * (viewport.bottom - viewport.top),
  };
}

/**
 * @param {Size} size
 * @returns {{x: number, y: number, side: number}} The center and the side of the square that every
 *   size and aspect ratio shows.
 */
export function getCentralSquare(size) {
  const {x, y, width, height} = getViewportRectangle(size);
  return {x, y, side: Math.min(width, height)};
}

/**
 * @param {Camera} camera
 * @param {Size} size The size of the image, in pixels or points.
 * @returns {import('../math/affine').Affine} The map from world to image coordinates.
 */
export function createViewAffine({cx, cy, zoom, rotation}, size) {
  const {x, y, side} = getCentralSquare(size);
  const angle = convertToRadians(rotation);
  return composeAffines(
    createSimilarity({scale: (zoom * side) / 2, angle, x, y}),
    createSimilarity({x: -cx, y: -cy}),
  );
}

/**
 * @param {Size} size
 * @param {number} topInset
 * @param {number} bottomInset
 * @returns {Size} `size` with a viewport that leaves out the insets. Both shrink in proportion if
 *   they would leave less than `MIN_VIEWPORT_HEIGHT`.
 */
export function insetViewport({width, height}, topInset, bottomInset) {
  const requiredHeight = (topInset + bottomInset) / (1 - MIN_VIEWPORT_HEIGHT);
  const totalHeight = Math.max(height, requiredHeight);
  return {
    width,
    height,
    viewport: {
      top: topInset / totalHeight,
      bottom: 1 - bottomInset / totalHeight,
    },
  };
}
