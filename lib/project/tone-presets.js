import tinycolor from 'tinycolor2';

/** @typedef {import('./types').Project} Project */

/**
 * A preset leaves `brightness` and `gamma` alone, since they fit the density of one project.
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
  Radiant: {contrast: 1.1, saturation: 1.2, bloom: 0.5},
  Deep: {contrast: 1.5, saturation: 1.3, bloom: 0.15, vignette: 0.5},
  Ink: {contrast: 1.1, saturation: 1.1, blendMode: 'subtractive'},
  Mist: {contrast: 0.7, saturation: 0.75, bloom: 0.8, vignette: 0.3},
  Silver: {contrast: 1.3, saturation: 0, bloom: 0.2, vignette: 0.3},
  Graphite: {
    contrast: 1.2,
    saturation: 0,
    vignette: 0.4,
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

/**
 * @param {Project} project
 * @param {TonePreset} preset
 * @returns {Partial<Project>} The fields that apply `preset`. The background of `project` is kept
 *   if it suits the preset's blend mode.
 */
export function getTonePresetFields({background}, {fields}) {
  return getBackgroundFields(background).blendMode === fields.blendMode
    ? fields
    : {...fields, background: DEFAULT_BACKGROUNDS[fields.blendMode]};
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
