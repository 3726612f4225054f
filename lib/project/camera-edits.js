import {createViewAffine} from '../engine/camera';
import {applyAffine, createSimilarity, invertAffine} from '../math/affine';
import {
  clampToRange,
  convertToDegrees,
  convertToRadians,
  snapToMultiple,
} from '../math/scalar';
import {LIMITS} from './limits';

/** A pinch always rotates slightly, so a rotation snaps to a right angle within this many degrees. */
const ROTATION_SNAP_TOLERANCE = 5;

/** The ratio of the view's extent to that of the points that `zoomOutToPoints` includes. */
const ZOOM_OUT_MARGIN = 1.15;

const convertToWorld = (camera, size, point) =>
  applyAffine(invertAffine(createViewAffine(camera, size)), point);

/**
 * @param {import('../engine/camera').Camera} camera
 * @returns {import('../engine/camera').Camera} `camera` with its `zoom` inside `LIMITS.zoom`.
 */
export function clampZoom(camera) {
  return {...camera, zoom: clampToRange(camera.zoom, LIMITS.zoom)};
}

/**
 * @param {import('../engine/camera').Camera} camera
 * @param {number} degrees `camera.rotation` converts from the world's axes to the screen's.
 * @returns {import('../engine/camera').Camera} `camera` with its center rotated about the world's origin.
 */
export function rotateCameraCenter(camera, degrees) {
  const rotation = createSimilarity({angle: convertToRadians(degrees)});
  const {x, y} = applyAffine(rotation, {x: camera.cx, y: camera.cy});
  return {...camera, cx: x, cy: y};
}

/**
 * @param {import('../engine/camera').Camera} camera
 * @param {import('../math/affine').Point[]} points
 * @returns {import('../engine/camera').Camera} `camera` itself if its central square holds every
 *   point, and otherwise zoomed out until it does.
 */
export function zoomOutToPoints(camera, points) {
  const viewAffine = createViewAffine(camera, {width: 2, height: 2});
  const radius = Math.max(
    ...points
      .map((point) => applyAffine(viewAffine, point))
      .flatMap(({x, y}) => [Math.abs(x - 1), Math.abs(y - 1)]),
  );
  return radius > 1
    ? {...camera, zoom: camera.zoom / (radius * ZOOM_OUT_MARGIN)}
    : camera;
}

/**
 * Zooms and rotates the image, and moves the part of it that was at `from` to `to`.
 * @param {import('../engine/camera').Camera} camera
 * @param {import('../engine/camera').Size} size The size of the view.
 * @param {object} motion
 * @param {import('../math/affine').Point} motion.from The start point in view coordinates.
 * @param {import('../math/affine').Point} motion.to
 * @param {number} motion.scale
 * @param {number} motion.angle Radians, clockwise on screen.
 * @returns {import('../engine/camera').Camera}
 */
export function moveCamera(camera, size, {from, to, scale, angle}) {
  const rotation =
    angle === 0
      ? camera.rotation
      : snapToMultiple(
          camera.rotation + convertToDegrees(angle),
          90,
          ROTATION_SNAP_TOLERANCE,
        ) % 360;
  const rotatedCamera = clampZoom({
    ...camera,
    zoom: camera.zoom * scale,
    rotation,
  });
  const anchor = convertToWorld(camera, size, from);
  const displacedAnchor = convertToWorld(rotatedCamera, size, to);
  return {
    ...rotatedCamera,
    cx: camera.cx + anchor.x - displacedAnchor.x,
    cy: camera.cy + anchor.y - displacedAnchor.y,
  };
}
