import {
  applyAffine,
  composeAffines,
  createSimilarity,
  invertAffine,
} from '../math/affine';
import {convertToRadians} from '../math/scalar';
import {clampZoom} from './camera-edits';

/** @typedef {import('../engine/camera').Camera} Camera */
/** @typedef {import('../engine/camera').Size} Size */
/** @typedef {import('../engine/fit-camera').Bounds} Bounds */

/**
 * Symmetry and most bends are centered on the origin, which the bounds of a shape of odd order are
 * not. An origin within this fraction of the radius from the center of the bounds is the center.
 */
const ORIGIN_TOLERANCE = 0.25;

/**
 * @param {Size} size
 * @returns {string} The key of `project.framings`. Rounding gives a scaled size the same key.
 */
export function getFramingKey({width, height}) {
  return (width / height).toFixed(2);
}

/** Maps world coordinates to offsets from `center` along the axes of an image at `rotation`. */
function createOffsetAffine({x, y}, rotation) {
  return composeAffines(
    createSimilarity({angle: convertToRadians(rotation)}),
    createSimilarity({x: -x, y: -y}),
  );
}

/** Returns half of each side of the view, in world units at zoom 1. */
function getViewRadii({width, height}) {
  const side = Math.min(width, height);
  return {x: width / side, y: height / side};
}

function listCorners({center, radii, rotation}) {
  const toWorld = invertAffine(createOffsetAffine(center, rotation));
  return [-radii.x, radii.x].flatMap((x) =>
    [-radii.y, radii.y].map((y) => applyAffine(toWorld, {x, y})),
  );
}

const getMidrange = (values) => (Math.min(...values) + Math.max(...values)) / 2;

/** A dot has an infinite `zoom`, and keeps that of `camera`. */
const aimCamera = (camera, {x, y}, zoom) =>
  clampZoom({
    ...camera,
    cx: x,
    cy: y,
    zoom: Number.isFinite(zoom) ? zoom : camera.zoom,
  });

/**
 * @param {Bounds} bounds
 * @returns {import('../math/affine').Point} The point that looks like the center of the image.
 */
export function getVisualCenter({center, radii}) {
  const tolerance = ORIGIN_TOLERANCE * Math.min(radii.x, radii.y);
  return Math.hypot(center.x, center.y) < tolerance ? {x: 0, y: 0} : center;
}

/**
 * @param {Camera} camera
 * @param {Bounds[]} boundsList The bounds of an image, or of several frames of a clip.
 * @param {Size} size
 * @returns {Camera} The closest camera that shows all of each.
 */
export function createFitCamera(camera, boundsList, size) {
  const corners = boundsList.flatMap(listCorners);
  const center = {
    x: getMidrange(corners.map(({x}) => x)),
    y: getMidrange(corners.map(({y}) => y)),
  };
  const viewRadii = getViewRadii(size);
  const zooms = boundsList.flatMap((bounds) => {
    const offset = applyAffine(
      createOffsetAffine(center, bounds.rotation),
      bounds.center,
    );
    return ['x', 'y'].map(
      (axis) => viewRadii[axis] / (bounds.radii[axis] + Math.abs(offset[axis])),
    );
  });
  return aimCamera(camera, center, Math.min(...zooms));
}

/**
 * @param {Camera} camera
 * @param {Bounds} bounds
 * @param {Size} size
 * @returns {Camera} The camera whose corners lie on the ellipse inside `bounds`, so that even a
 *   round image reaches every edge.
 */
export function createFillCamera(camera, bounds, size) {
  const {x, y} = getViewRadii(size);
  const zoom = Math.hypot(x / bounds.radii.x, y / bounds.radii.y);
  return aimCamera(camera, getVisualCenter(bounds), zoom);
}

/**
 * Centers `camera` on `center` along each axis of the image on which it is within `tolerance`.
 * @param {Camera} camera
 * @param {import('../math/affine').Point} center In world coordinates.
 * @param {number} tolerance A fraction of the shorter side of the image.
 * @returns {{camera: Camera, snappedAxes: import('../math/affine').Axis[]}}
 */
export function snapToCenter(camera, center, tolerance) {
  const toOffset = createOffsetAffine(center, camera.rotation);
  const offset = applyAffine(toOffset, {x: camera.cx, y: camera.cy});
  const snappedAxes = ['x', 'y'].filter(
    (axis) => (Math.abs(offset[axis]) * camera.zoom) / 2 <= tolerance,
  );
  snappedAxes.forEach((axis) => {
    offset[axis] = 0;
  });
  const {x, y} = applyAffine(invertAffine(toOffset), offset);
  return {camera: {...camera, cx: x, cy: y}, snappedAxes};
}
