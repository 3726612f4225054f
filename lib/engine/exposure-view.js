import {clampToRange, interpolateLinear} from '../math/scalar';

/** The fraction of the points that the core leaves out at each end of each axis. */
const TAIL_FRACTION = 0.1;

/** As a multiple of the view's radius, the distance up to which a core counts as in view. */
const MAX_CORE_OFFSET = 0.9;

/** A close-up can lie anywhere on the attractor, so its bound is this times its squared magnification. */
const CLOSE_UP_OFFSET_SCALE = 1.4;

/** The view reaches the core at this multiple of the distance at which it starts to follow. */
const FULL_FOLLOW_RATIO = 1.4;

/**
 * The square that holds most of an attractor's points, in world coordinates.
 * @typedef {{x: number, y: number, radius: number}} Core
 */

function measureAxis(coordinates) {
  const sorted = new Float64Array(coordinates).sort();
  const tailCount = Math.floor(sorted.length * TAIL_FRACTION);
  const min = sorted[tailCount];
  const max = sorted[sorted.length - 1 - tailCount];
  return {center: (min + max) / 2, radius: (max - min) / 2};
}

/**
 * @param {import('../math/affine').Point[]} points
 * @returns {Core | null} `null` if there are no points.
 */
export function measureCore(points) {
  if (points.length === 0) {
    return null;
  }
  const horizontal = measureAxis(points.map(({x}) => x));
  const vertical = measureAxis(points.map(({y}) => y));
  return {
    x: horizontal.center,
    y: vertical.center,
    radius: Math.max(horizontal.radius, vertical.radius),
  };
}

/**
 * Keeps the exposure view on the attractor after an edit has moved the attractor away. The view
 * moves gradually with the distance, so that the exposure never jumps during a drag or a clip.
 * @param {import('./camera').Camera} view The project's `exposureView`.
 * @param {Core | null} core
 * @returns {import('./camera').Camera} `view` if it shows `core` or is a close-up of the attractor.
 */
export function resolveExposureView(view, core) {
  if (!core) {
    return view;
  }
  const offset =
    view.zoom *
    Math.max(Math.abs(core.x - view.cx), Math.abs(core.y - view.cy));
  const magnification = view.zoom * core.radius;
  const maxOffset = Math.max(
    MAX_CORE_OFFSET,
    CLOSE_UP_OFFSET_SCALE * magnification ** 2,
  );
  const fraction = clampToRange(
    (offset / maxOffset - 1) / (FULL_FOLLOW_RATIO - 1),
    {min: 0, max: 1},
  );
  return {
    ...view,
    cx: interpolateLinear(view.cx, core.x, fraction),
    cy: interpolateLinear(view.cy, core.y, fraction),
  };
}
