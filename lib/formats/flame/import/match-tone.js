import tinycolor from 'tinycolor2';

import {getToneSettings} from '../../../engine/tone';
import {applyContrast, computeAlpha} from '../../../engine/tone-curve';
import {
  clampToRange,
  interpolateLinear,
  roundToDecimals,
} from '../../../math/scalar';
import {LIMITS} from '../../../project/limits';
import {CHANNEL_RANGE, convertToRgb} from '../../color-table';
import {computeFlamePixel} from '../flam3-model';
import {computePixels, measurePixelGroups} from '../pixel-groups';
import {fitTone} from '../tone-fit';
import {IMPORT_WARNINGS} from './warnings';

/** @typedef {import('./read-tone').FlameAppearance} FlameAppearance */

/** The alpha at which a palette holds the curve of a single channel exactly. */
const TYPICAL_ALPHA = 0.6;

/** A channel's curve that moves one of `PROBE_VALUES` farther than this adds a warning. */
const MAX_SILENT_CURVE_SHIFT = 50;
const PROBE_VALUES = [0, 64, 128, 192, 255];

/** A larger error of the fit, in RGB units, adds a warning. */
const MAX_SILENT_TONE_ERROR = 20;

/**
 * @param {import('../../color-table').Rgb} color A color of the flame's palette.
 * @param {FlameAppearance} appearance
 * @returns {import('../../color-table').Rgb} `color` with the adjustments that change its hue.
 */
export function adjustPaletteColor(
  color,
  {balance, channelCurves, gamma, vibrancy},
) {
  return color.map((flameValue, channel) => {
    const value = (flameValue * balance[channel]) / Math.max(...balance);
    // Below a vibrancy of 1, flam3 applies gamma to each channel too, which pales the color.
    const paleValue = 255 * (value / 255) ** (1 / gamma);
    const pixelValue =
      TYPICAL_ALPHA *
      clampToRange(
        interpolateLinear(paleValue, value, vibrancy),
        CHANNEL_RANGE,
      );
    return Math.min(255, channelCurves[channel](pixelValue) / TYPICAL_ALPHA);
  });
}

/**
 * @param {FlameAppearance} appearance
 * @returns {string} The background after the curves, as `#rrggbb`.
 */
export function convertBackground({background, overallCurve, channelCurves}) {
  const [r, g, b] = background.map((value, channel) =>
    Math.round(channelCurves[channel](overallCurve(value))),
  );
  return tinycolor({r, g, b}).toHexString();
}

/** Applies all that `adjustPaletteColor` has left out. */
function computeTargetPixel({density, color}, appearance) {
  const {balance, overallCurve, saturation} = appearance;
  const balancedColor = color.map((value) => value * Math.max(...balance));
  const [r, g, b] = computeFlamePixel(
    {density, color: balancedColor},
    appearance,
  ).map(overallCurve);
  return saturation === 1
    ? [r, g, b]
    : convertToRgb(tinycolor({r, g, b}).saturate(100 * (saturation - 1)));
}

/** Leaves the contrast at 1 unless the curve is beyond the limits of brightness and gamma. */
function createSettings({gain, exponent, colorSetting}) {
  const limitValue = (value, field) =>
    roundToDecimals(clampToRange(value, LIMITS[field]), 2);
  const solveContrast = (brightness) =>
    1 + Math.log(gain / brightness ** exponent) / Math.log(applyContrast(1, 2));
  const gainRange = {
    min: solveContrast(LIMITS.brightness.max),
    max: solveContrast(LIMITS.brightness.min),
  };
  const exponentRange = {
    min: exponent * LIMITS.gamma.min,
    max: exponent * LIMITS.gamma.max,
  };
  const contrast = limitValue(
    clampToRange(clampToRange(1, gainRange), exponentRange),
    'contrast',
  );
  return {
    brightness: limitValue(
      (gain / applyContrast(1, contrast)) ** (1 / exponent),
      'brightness',
    ),
    gamma: limitValue(contrast / exponent, 'gamma'),
    contrast,
    saturation: limitValue(colorSetting, 'saturation'),
  };
}

/**
 * Chooses the tone settings that come closest to the original's image of `project`.
 * @param {import('../../../project/types').Project} project
 * @param {FlameAppearance} appearance
 * @param {import('../warning-log').AddWarning} addWarning
 * @returns {Partial<import('../../../project/types').Project>} Empty if no sample lands in the view.
 */
export function matchTone(project, appearance, addWarning) {
  const isStrongCurve = (curve) =>
    PROBE_VALUES.some(
      (value) => Math.abs(curve(value) - value) > MAX_SILENT_CURVE_SHIFT,
    );
  if (appearance.channelCurves.some(isStrongCurve)) {
    addWarning(IMPORT_WARNINGS.approximateTone);
  }
  const {groups, exposure} = measurePixelGroups(project);
  if (groups.length === 0) {
    return {};
  }
  const tone = {...getToneSettings(project), ...exposure};
  const targetPixels = groups.map((group) =>
    computeTargetPixel(group, appearance),
  );
  const {settings, error} = fitTone(groups, targetPixels, {
    getIntensity: ({count}) =>
      computeAlpha({...exposure, brightness: 1, gamma: 1}, count),
    createSettings,
    defaultColorSetting: clampToRange(appearance.saturation, LIMITS.saturation),
    renderGroups: (candidate) => computePixels(groups, {...tone, ...candidate}),
  });
  if (error > MAX_SILENT_TONE_ERROR) {
    addWarning(IMPORT_WARNINGS.approximateTone);
  }
  return settings;
}
