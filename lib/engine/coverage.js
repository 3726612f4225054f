import {clampToRange} from '../math/scalar';

/** A dot can straddle the corner of four cells of the exposure grid. */
const MAX_DOT_CELL_COUNT = 4;

/** As a fraction of the view's radius, the largest core that is a dot. */
const MAX_DOT_RADIUS = 1 / 64;

/** Below this visible fraction, the image is mostly out of view. */
const MIN_VISIBLE_FRACTION = 0.15;

/** A core with a larger radius, in world units, is far beyond the widest view. */
const MAX_CORE_RADIUS = 1000;

/** A fitted view has at least about this visible fraction, and needs no extra passes. */
const FITTED_VISIBLE_FRACTION = 0.8;

const PASS_MULTIPLIER_RANGE = {min: 1, max: 8};

/**
 * Why a view shows little or nothing.
 * - `hidden`: every Move has an opacity of 0.
 * - `diverged`: the walkers escape to infinity.
 * - `empty`: no sample is in view.
 * - `collapsed`: the image is a single dot.
 * - `offscreen`: the image would fit the view, but most of it is outside.
 * @typedef {'normal' | 'hidden' | 'diverged' | 'empty' | 'collapsed' | 'offscreen'} Coverage
 */

function isDot({counts, hitCount}) {
  return (
    hitCount > 0 &&
    counts.filter((count) => count > 0).length <= MAX_DOT_CELL_COUNT
  );
}

function classifyCoverage({project, attractor, exposureGrid}, visibleFraction) {
  const radius = attractor.core?.radius ?? Infinity;
  const relativeRadius = radius * project.camera.zoom;
  const isMostlyOutside =
    visibleFraction < MIN_VISIBLE_FRACTION * attractor.plottedFraction;
  if (project.moves.every(({opacity}) => opacity === 0)) {
    return 'hidden';
  }
  if (visibleFraction === 0) {
    return radius > MAX_CORE_RADIUS ? 'diverged' : 'empty';
  }
  if (relativeRadius < MAX_DOT_RADIUS && isDot(exposureGrid)) {
    return 'collapsed';
  }
  if (isMostlyOutside && radius > MAX_CORE_RADIUS) {
    return 'diverged';
  }
  return isMostlyOutside && relativeRadius < 1 ? 'offscreen' : 'normal';
}

/**
 * @param {import('./histogram').Histogram} histogram
 * @returns {{coverage: Coverage, visibleFraction: number}} `visibleFraction` is the fraction of the
 *   samples that were plotted in the histogram.
 */
export function measureCoverage(histogram) {
  const {hitCount, sampleCount} = histogram.imageSums;
  const visibleFraction = hitCount / Math.max(1, sampleCount);
  return {
    coverage: classifyCoverage(histogram, visibleFraction),
    visibleFraction,
  };
}

/**
 * @param {number} visibleFraction
 * @returns {number} The factor on a quality level's passes that makes up for the samples outside
 *   the view, up to a cap.
 */
export function getPassMultiplier(visibleFraction) {
  return clampToRange(
    FITTED_VISIBLE_FRACTION / visibleFraction,
    PASS_MULTIPLIER_RANGE,
  );
}
