import {clampToRange} from '../../math/scalar';

/** @typedef {import('../color-table').Rgb} Rgb */

/**
 * Both tone mappers have the form alpha = gain · intensity ^ exponent.
 * @typedef {object} ToneCurve
 * @property {number} gain
 * @property {number} exponent
 * @property {number} colorSetting The value of one more setting from 0 to 2.
 */

/** The search runs over log₂ of the alpha at the mean intensity, log₂ `exponent` and `colorSetting`. */
const SEARCH_RANGES = [
  {min: -10, max: 5},
  {min: -3.3, max: 1},
  {min: 0, max: 2},
];

/** Far from the optimum the settings are at their limits, where a step shows no direction. */
const START_LOG_ALPHAS = [-9, -7, -5, -3, -1, 1];
const STEP_SIZES = [1 / 2, 1 / 8, 1 / 32];

/** The error that a change of `colorSetting` by 1 must save, so that it does not drift without cause. */
const COLOR_SETTING_COST = 3;

/** Walks from the best of `starts` along one axis at a time, in ever smaller steps. */
function findMinimum(starts, computeCost) {
  let best = starts
    .map((point) => ({point, cost: computeCost(point)}))
    .reduce((first, second) => (second.cost < first.cost ? second : first));
  const tryStep = (axis, step) => {
    const point = best.point.map((value, index) =>
      index === axis ? clampToRange(value + step, SEARCH_RANGES[axis]) : value,
    );
    const cost = computeCost(point);
    const isBetter = cost < best.cost;
    best = isBetter ? {point, cost} : best;
    return isBetter;
  };
  for (const stepSize of STEP_SIZES) {
    let hasMoved = true;
    while (hasMoved) {
      hasMoved = SEARCH_RANGES.map(
        (_, axis) => tryStep(axis, stepSize) || tryStep(axis, -stepSize),
      ).includes(true);
    }
  }
  return best.point;
}

/**
 * Finds the settings with which one tone mapper comes closest to the pixels of the other.
 * @template Settings
 * @param {import('./pixel-groups').PixelGroup[]} groups Must not be empty.
 * @param {Rgb[]} targetPixels One for each group.
 * @param {object} toneMapper
 * @param {(group: import('./pixel-groups').PixelGroup) => number} toneMapper.getIntensity
 * @param {(curve: ToneCurve) => Settings} toneMapper.createSettings
 * @param {(settings: Settings) => Rgb[]} toneMapper.renderGroups
 * @param {number} [toneMapper.defaultColorSetting]
 * @returns {{settings: Settings, error: number}} `error` is the root mean square over the image, in
 *   RGB units.
 */
export function fitTone(
  groups,
  targetPixels,
  {getIntensity, createSettings, renderGroups, defaultColorSetting = 1},
) {
  const sumOverArea = (getValue) =>
    groups.reduce(
      (sum, group, index) => sum + group.areaFraction * getValue(group, index),
      0,
    );
  const meanIntensity = sumOverArea(getIntensity) / sumOverArea(() => 1);
  const convertToSettings = ([logAlpha, logExponent, colorSetting]) => {
    const exponent = 2 ** logExponent;
    return createSettings({
      gain: 2 ** logAlpha / meanIntensity ** exponent,
      exponent,
      colorSetting,
    });
  };
  const measureError = (settings) => {
    const pixels = renderGroups(settings);
    const getSquaredDistance = (_, index) =>
      pixels[index].reduce(
        (sum, value, channel) =>
          sum + (value - targetPixels[index][channel]) ** 2,
        0,
      );
    return Math.sqrt(sumOverArea(getSquaredDistance) / 3);
  };
  const settings = convertToSettings(
    findMinimum(
      START_LOG_ALPHAS.map((logAlpha) => [logAlpha, -1, defaultColorSetting]),
      (point) =>
        measureError(convertToSettings(point)) +
        COLOR_SETTING_COST * Math.abs(point[2] - defaultColorSetting),
    ),
  );
  return {settings, error: measureError(settings)};
}
