import {
  getAngle,
  getDistance,
  getMidpoint,
  subtractVectors,
} from '../../math/vector';
import {createFrameThrottle} from './frame-throttle';

/** A touch that moves less than this many points is a tap. */
const TAP_TOLERANCE = 4;

/** @typedef {import('../../math/affine').Point} Point */

/**
 * How one or two pointers have moved since their number last changed.
 * @typedef {object} Motion
 * @property {Point} from Their center then.
 * @property {Point} to Their center now.
 * @property {number} scale
 * @property {number} angle Radians, clockwise on screen.
 */

/**
 * @typedef {object} TouchListeners
 * @property {() => void} [onBegin] The first pointer is down.
 * @property {(points: Point[]) => ((motion: Motion) => void) | null} onDragStart The number of pointers
 *   changed. Returns the function that receives their motion, once for each animation frame. The
 *   pointer that remains of a pinch starts no drag.
 * @property {(point: Point) => void} [onTap]
 * @property {() => void} [onEnd] The last pointer is up, or the system took the touches.
 */

function getMotion([startFirst, startSecond], [first, second]) {
  if (!second) {
    return {from: startFirst, to: first, scale: 1, angle: 0};
  }
  return {
    from: getMidpoint(startFirst, startSecond),
    to: getMidpoint(first, second),
    scale:
      Math.max(1, getDistance(first, second)) /
      Math.max(1, getDistance(startFirst, startSecond)),
    angle:
      getAngle(subtractVectors(second, first)) -
      getAngle(subtractVectors(startSecond, startFirst)),
  };
}

/**
 * Derives drags, pinches and taps from raw touches. The library's own pan and pinch values have
 * activation thresholds, which would separate a handle from the pointer.
 * @param {() => TouchListeners} getListeners
 * @returns {object} Callbacks for the configuration of a gesture.
 */
export function createTouchTracker(getListeners) {
  const pointsById = new Map();
  const {scheduleUpdate, flushUpdate} = createFrameThrottle();
  let startPoints = [];
  let handleMotion = null;
  let isActive = false;
  let isTap = false;

  const getPoints = () => Array.from(pointsById.values()).slice(0, 2);

  function restartMotion() {
    startPoints = getPoints();
    handleMotion = getListeners().onDragStart(startPoints);
  }

  function endGesture() {
    flushUpdate();
    pointsById.clear();
    if (isActive) {
      isActive = false;
      getListeners().onEnd?.();
    }
  }

  return {
    onTouchesDown({changedTouches}) {
      flushUpdate();
      changedTouches.forEach(({id, x, y}) => pointsById.set(id, {x, y}));
      isTap = !isActive && pointsById.size === 1;
      if (!isActive) {
        isActive = true;
        getListeners().onBegin?.();
      }
      restartMotion();
    },
    onTouchesMove({allTouches}) {
      if (!isActive) {
        return;
      }
      allTouches
        .filter(({id}) => pointsById.has(id))
        .forEach(({id, x, y}) => pointsById.set(id, {x, y}));
      const motion = getMotion(startPoints, getPoints());
      isTap = isTap && getDistance(motion.from, motion.to) < TAP_TOLERANCE;
      if (!isTap) {
        scheduleUpdate(() => handleMotion?.(motion));
      }
    },
    onTouchesUp({changedTouches}) {
      flushUpdate();
      changedTouches.forEach(({id}) => pointsById.delete(id));
      if (pointsById.size > 1) {
        restartMotion();
      } else if (pointsById.size === 1) {
        handleMotion = null;
      } else {
        if (isActive && isTap) {
          getListeners().onTap?.(startPoints[0]);
        }
        endGesture();
      }
    },
    onTouchesCancel: endGesture,
  };
}
