import {composeAffines, createSimilarity} from './affine';
import {convertToRadians} from './math';

/**
 * @typedef {object} Camera
 * @property {number} cx World x at the center of the image.
 * @property {number} cy World y at the center of the image.
 * @property {number} zoom At 1, the shorter side of the image spans 2 world units.
 * @property {number} rotation Degrees by which the picture turns clockwise.
 */

/** @typedef {{width: number, height: number}} Size */

/**
 * @param {Camera} camera
 * @param {Size} size Of the image, in pixels or points.
 * @returns {import('./affine').Affine} The map from world to image coordinates.
 */
export function createViewAffine({cx, cy, zoom, rotation}, {width, height}) {
  return composeAffines(
    createSimilarity({
      scale: (zoom * Math.min(width, height)) / 2,
      angle: convertToRadians(rotation),
      x: width / 2,
      y: height / 2,
    }),
    createSimilarity({x: -cx, y: -cy}),
  );
}
