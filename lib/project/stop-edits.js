import {getGradientColor} from '../engine/palette';
import {clampToRange, roundToDecimals} from '../math/scalar';

/** @typedef {import('../engine/palette').PaletteStop} PaletteStop */

/** @typedef {{stops: PaletteStop[], stopIndex: number}} StopEdit The stops, and the edited one. */

/** Positions of the stops between the two edge stops. */
export const INNER_STOP_RANGE = {min: 0.001, max: 0.999};

/**
 * @param {string[]} colors At least two, as `#rrggbb`.
 * @returns {PaletteStop[]} Evenly spaced from 0 to 1.
 */
export function createEvenStops(colors) {
  return colors.map((color, index) => ({
    pos: roundToDecimals(index / (colors.length - 1), 3),
    color,
  }));
}

/**
 * @param {PaletteStop[]} stops
 * @param {number} stopIndex
 * @returns {boolean} Whether the stop is pinned at 0 or 1.
 */
export function isEdgeStop(stops, stopIndex) {
  return stopIndex === 0 || stopIndex === stops.length - 1;
}

/**
 * @param {PaletteStop[]} stops
 * @param {number} position
 * @param {string} [color] Defaults to the gradient's color there.
 * @returns {StopEdit}
 */
export function insertStop(
  stops,
  position,
  color = getGradientColor(stops, position),
) {
  const pos = clampToRange(roundToDecimals(position, 3), INNER_STOP_RANGE);
  const stopIndex = stops.findIndex((stop) => stop.pos > pos);
  return {
    stops: [
      ...stops.slice(0, stopIndex),
      {pos, color},
      ...stops.slice(stopIndex),
    ],
    stopIndex,
  };
}

/**
 * @param {PaletteStop[]} stops
 * @param {number} stopIndex Not an edge stop.
 * @returns {StopEdit} The remaining stops, and the index of the previous stop.
 */
export function deleteStop(stops, stopIndex) {
  return {
    stops: stops.filter((_, index) => index !== stopIndex),
    stopIndex: stopIndex - 1,
  };
}

/**
 * Moves a stop, and keeps the stops sorted.
 * @param {PaletteStop[]} stops
 * @param {number} stopIndex Not an edge stop.
 * @param {number} position
 * @returns {StopEdit}
 */
export function moveStop(stops, stopIndex, position) {
  return insertStop(
    deleteStop(stops, stopIndex).stops,
    position,
    stops[stopIndex].color,
  );
}

/**
 * @param {PaletteStop[]} stops
 * @param {number} stopIndex
 * @param {string} color `#rrggbb`.
 * @returns {StopEdit}
 */
export function recolorStop(stops, stopIndex, color) {
  return {
    stops: stops.map((stop, index) =>
      index === stopIndex ? {...stop, color} : stop,
    ),
    stopIndex,
  };
}

/**
 * @param {PaletteStop[]} stops
 * @param {number} stopIndex
 * @returns {StopEdit}
 */
export function reverseStops(stops, stopIndex) {
  return {
    stops: stops
      .map(({pos, color}) => ({pos: roundToDecimals(1 - pos, 6), color}))
      .reverse(),
    stopIndex: stops.length - 1 - stopIndex,
  };
}

/**
 * @param {PaletteStop[]} stops
 * @returns {number} The middle of the widest gap between two stops.
 */
export function findWidestGapCenter(stops) {
  const gaps = stops
    .slice(1)
    .map(({pos}, index) => ({end: pos, width: pos - stops[index].pos}));
  const widest = gaps.reduce((best, gap) =>
    gap.width > best.width ? gap : best,
  );
  return widest.end - widest.width / 2;
}
