import {applyAffine, invertAffine} from '../engine/affine';
import {createViewAffine} from '../engine/camera';
import {clampToRange, convertToDegrees, snapToMultiple} from '../engine/math';
import {LIMITS} from './limits';

/** A pinch always rotates slightly, so a rotation snaps to a right angle within this many degrees. */
const ROTATION_SNAP_TOLERANCE = 5;

const convertToWorld = (camera, size, point) =>
  applyAffine(invertAffine(createViewAffine(camera, size)), point);

/**
 * @param {import('../engine/camera').Camera} camera
 * @returns {import('../engine/camera').Camera} With `zoom` inside its limits.
 */
export function clampZoom(camera) {
  return {...camera, zoom: clampToRange(camera.zoom, LIMITS.zoom)};
}

/**
 * Zooms and rotates the picture, and moves the part of it that was at `from` to `to`.
 * @param {import('../engine/camera').Camera} camera
 * @param {import('../engine/camera').Size} size Of the view.
 * @param {object} motion
 * @param {import('../engine/affine').Point} motion.from In view coordinates.
 * @param {import('../engine/affine').Point} motion.to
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
