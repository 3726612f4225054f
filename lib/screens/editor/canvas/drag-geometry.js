import {applyAffine, invertAffine, setOrigin} from '../../../math/affine';
import {
  clampToRange,
  convertToRadians,
  roundToDecimals,
  snapToMultiple,
} from '../../../math/scalar';
import {
  addVectors,
  createPolarVector,
  getAngle,
  getLength,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
} from '../../../math/vector';
import {LIMITS} from '../../../project/limits';

const SNAP_ANGLE = convertToRadians(15);
const SNAP_ANGLE_TOLERANCE = convertToRadians(2);
const SNAP_LENGTH_TOLERANCE = 0.03;

/** Points of travel that change a bend's amount by 1. */
const BEND_DRAG_DISTANCE = 90;

/** @typedef {import('../../../math/affine').Affine} Affine */
/** @typedef {import('../../../components/gestures/touch-tracker').Motion} Motion */

/**
 * @param {Motion} motion
 * @param {number} gain
 * @returns {Motion} The fraction `gain` of the translation, rotation and scaling of `motion`.
 */
export function scaleMotion({from, to, scale, angle}, gain) {
  return {
    from,
    to: addVectors(from, scaleVector(subtractVectors(to, from), gain)),
    scale: scale ** gain,
    // The pointers' `angle` can differ from their rotation by a full turn.
    angle: getAngle(createPolarVector(1, angle)) * gain,
  };
}

/**
 * @param {Motion} motion
 * @param {Affine} viewAffine
 * @returns {import('../../../math/affine').Point} The pointers' travel in world units.
 */
export function getWorldOffset({from, to}, viewAffine) {
  return applyAffine(
    invertAffine(setOrigin(viewAffine, ZERO_VECTOR)),
    subtractVectors(to, from),
  );
}

/**
 * @param {import('../../../math/affine').Point} vector An axis.
 * @returns {{vector: import('../../../math/affine').Point, snapKeys: string[]}} The axis, pulled
 *   to a nearby multiple of 15° and to unit length, and a key for each value that holds it.
 */
export function snapAxisVector(vector) {
  const angle = snapToMultiple(
    getAngle(vector),
    SNAP_ANGLE,
    SNAP_ANGLE_TOLERANCE,
  );
  const isAngleSnapped = angle === snapToMultiple(angle, SNAP_ANGLE, Infinity);
  const isLengthSnapped =
    Math.abs(getLength(vector) - 1) <= SNAP_LENGTH_TOLERANCE;
  return {
    vector: createPolarVector(isLengthSnapped ? 1 : getLength(vector), angle),
    snapKeys: [
      isAngleSnapped && `angle ${angle}`,
      isLengthSnapped && 'length',
    ].filter(Boolean),
  };
}

/**
 * @param {number} amount The bend amount at the start of the drag.
 * @param {import('../../../components/handles/handle-layout').HandleLayout} layout
 * @param {Motion} motion
 * @returns {number} Larger as the pointer moves away from the origin along the affine's diagonal.
 */
export function getDraggedBendAmount(amount, {origin, corner}, {from, to}) {
  const travel = subtractVectors(to, from);
  const outwardAngle = getAngle(subtractVectors(corner, origin));
  const distance =
    getLength(travel) * Math.cos(getAngle(travel) - outwardAngle);
  return clampToRange(
    roundToDecimals(amount + distance / BEND_DRAG_DISTANCE, 2),
    LIMITS.bendAmount,
  );
}
