import tinycolor from 'tinycolor2';

import {applyContrast} from '../engine/tone-curve';
import {clampToRange, roundToDecimals} from '../math/scalar';
import {LIMITS} from './limits';

/** @typedef {import('./types').Project} Project */

/**
 * A preset has no `brightness` or `gamma`, since they fit the density of one project.
 * @typedef {object} TonePreset
 * @property {string} name Shown to the user.
 * @property {Pick<Project, 'contrast' | 'saturation' | 'bloom' | 'vignette' | 'blendMode'>} fields
 */

const NEUTRAL_FIELDS = {
  contrast: 1,
  saturation: 1,
  bloom: 0,
  vignette: 0,
  blendMode: 'additive',
};

const CHANGED_FIELDS_BY_NAME = {
  Natural: {},
  Radiant: {contrast: 1.1, saturation: 1.35, bloom: 0.8},
  Deep: {contrast: 1.6, saturation: 1.6, bloom: 0.15, vignette: 0.55},
  Ink: {contrast: 1.2, saturation: 1.1, blendMode: 'subtractive'},
  Mist: {contrast: 0.8, saturation: 0.6, bloom: 0.6, vignette: 0.3},
  Silver: {contrast: 1.4, saturation: 0, bloom: 0.3, vignette: 0.25},
  Graphite: {
    contrast: 1.4,
    saturation: 0,
    vignette: 0.3,
    blendMode: 'subtractive',
  },
};

/** The background that a preset sets when the project's own does not suit its blend mode. */
export const DEFAULT_BACKGROUNDS = {
  additive: '#000000',
  subtractive: '#f4efe4',
};

/** @type {TonePreset[]} */
export const TONE_PRESETS = Object.entries(CHANGED_FIELDS_BY_NAME).map(
  ([name, fields]) => ({name, fields: {...NEUTRAL_FIELDS, ...fields}}),
);

/**
 * @param {string} background `#rrggbb`.
 * @returns {Pick<Project, 'background' | 'blendMode'>} `background`, and the blend mode in which an
 *   image contrasts with it.
 */
export function getBackgroundFields(background) {
  return {
    background,
    blendMode: tinycolor(background).isLight() ? 'subtractive' : 'additive',
  };
}

/** Returns the brightness at which the same density reaches alpha 1 with `nextContrast`. */
function getCompensatedBrightness({brightness, contrast, gamma}, nextContrast) {
  const alphaScale =
    applyContrast(1, 1 / nextContrast) / applyContrast(1, 1 / contrast);
  return alphaScale === 1
    ? brightness
    : clampToRange(
        roundToDecimals(brightness * alphaScale ** gamma, 2),
        LIMITS.brightness,
      );
}

/**
 * @param {Project} project
 * @param {TonePreset} preset
 * @returns {Partial<Project>} The fields that apply `preset` without moving the white point. The
 *   background of `project` is kept if it suits the preset's blend mode.
 */
export function getTonePresetFields(project, {fields}) {
  const {background, blendMode} = getBackgroundFields(project.background);
  return {
    ...fields,
    brightness: getCompensatedBrightness(project, fields.contrast),
    background:
      blendMode === fields.blendMode
        ? background
        : DEFAULT_BACKGROUNDS[fields.blendMode],
  };
}

/**
 * @param {Project} project
 * @param {TonePreset} preset
 * @returns {boolean} Whether applying `preset` would leave `project` unchanged.
 */
export function hasTonePreset(project, preset) {
  return Object.entries(getTonePresetFields(project, preset)).every(
    ([name, value]) => project[name] === value,
  );
}
