import tinycolor from 'tinycolor2';

import {clampToRange, interpolateLinear, roundToDecimals} from '../math/scalar';
import {LIMITS} from '../project/limits';
import {CHANNEL_RANGE} from './color-table';

/** @typedef {import('./color-table').Rgb} Rgb */

/** A segment whose colors are all this close, in RGB units, needs no further stop. */
const DISTANCE_TOLERANCE = 2;
const CANDIDATE_STOP_COUNT = 3 * LIMITS.stopCount.max;
const REFINEMENT_PASS_COUNT = 3;
const POSITION_DECIMAL_COUNT = 6;
const CHANNELS = [0, 1, 2];

/** Compares `colors` with the straight line between the entries `start` and `end`. */
function measureSegment(colors, weights, start, end) {
  const segment = {start, end, error: 0, splitIndex: start};
  let maxSquaredDistance = 0;
  for (let index = start + 1; index < end; index++) {
    const fraction = (index - start) / (end - start);
    let squaredDistance = 0;
    for (let channel = 0; channel < CHANNELS.length; channel++) {
      const value = interpolateLinear(
        colors[start][channel],
        colors[end][channel],
        fraction,
      );
      squaredDistance += (colors[index][channel] - value) ** 2;
    }
    segment.error += weights[index] * squaredDistance;
    // Ties resolve toward the middle, so that regular stripes do not gather the stops at one end.
    const isPreferredTie =
      squaredDistance === maxSquaredDistance && fraction <= 0.5;
    if (squaredDistance > maxSquaredDistance || isPreferredTie) {
      maxSquaredDistance = squaredDistance;
      segment.splitIndex = index;
    }
  }
  return maxSquaredDistance > DISTANCE_TOLERANCE ** 2
    ? segment
    : {...segment, error: 0};
}

/** Joins the two adjacent segments that lose the least by it, until the stops are within the limit. */
function mergeSegments(colors, weights, segments) {
  const measureMerge = (index) => {
    const [first, second] = segments.slice(index, index + 2);
    if (!second) {
      return {cost: Infinity};
    }
    const segment = measureSegment(colors, weights, first.start, second.end);
    return {segment, cost: segment.error - first.error - second.error};
  };
  const merges = segments.map((_, index) => measureMerge(index));
  while (segments.length >= LIMITS.stopCount.max) {
    const costs = merges.map(({cost}) => cost);
    const index = costs.indexOf(Math.min(...costs));
    segments.splice(index, 2, merges[index].segment);
    merges.splice(index, 2, measureMerge(index));
    if (index > 0) {
      merges[index - 1] = measureMerge(index - 1);
    }
  }
}

/**
 * Splits the segment with the largest error at its farthest color, up to `CANDIDATE_STOP_COUNT`, and
 * then removes the least useful stops.
 */
function chooseStopIndices(colors, weights) {
  const segments = [measureSegment(colors, weights, 0, colors.length - 1)];
  while (segments.length + 1 < CANDIDATE_STOP_COUNT) {
    const errors = segments.map((segment) => segment.error);
    const worstIndex = errors.indexOf(Math.max(...errors));
    const {start, end, error, splitIndex} = segments[worstIndex];
    if (error === 0) {
      break;
    }
    segments.splice(
      worstIndex,
      1,
      measureSegment(colors, weights, start, splitIndex),
      measureSegment(colors, weights, splitIndex, end),
    );
  }
  mergeSegments(colors, weights, segments);
  return [0, ...segments.map((segment) => segment.end)];
}

/** Returns the least-squares value of one channel of `stop`, with its `neighbors` fixed. */
function solveChannel(colors, weights, {stop, neighbors, channel}) {
  let numerator = weights[stop.index] * colors[stop.index][channel];
  let denominator = weights[stop.index];
  for (const neighbor of neighbors) {
    const span = neighbor.index - stop.index;
    for (let offset = 1; offset < Math.abs(span); offset++) {
      const index = stop.index + offset * Math.sign(span);
      const fraction = offset / Math.abs(span);
      const residual =
        colors[index][channel] - fraction * neighbor.color[channel];
      numerator += weights[index] * (1 - fraction) * residual;
      denominator += weights[index] * (1 - fraction) ** 2;
    }
  }
  return clampToRange(numerator / denominator, CHANNEL_RANGE);
}

/**
 * Approximates a color table by a gradient within the stop limit. Stop colors are solved by
 * least squares, so stripes too fine for the stops become their mean color.
 * @param {Rgb[]} colors At least two, evenly spaced from position 0 to 1.
 * @param {number[]} [weights] The positive weight of each color's error.
 * @returns {import('../engine/palette').PaletteStop[]}
 */
export function fitStops(colors, weights = colors.map(() => 1)) {
  const stops = chooseStopIndices(colors, weights).map((index) => ({
    index,
    color: colors[index],
  }));
  for (let pass = 0; pass < REFINEMENT_PASS_COUNT; pass++) {
    stops.forEach((stop, stopIndex) => {
      const neighbors = [stops[stopIndex - 1], stops[stopIndex + 1]].filter(
        Boolean,
      );
      stop.color = CHANNELS.map((channel) =>
        solveChannel(colors, weights, {stop, neighbors, channel}),
      );
    });
  }
  return stops.map(({index, color: [r, g, b]}) => ({
    pos: roundToDecimals(index / (colors.length - 1), POSITION_DECIMAL_COUNT),
    color: tinycolor({r, g, b}).toHexString(),
  }));
}
