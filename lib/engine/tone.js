/** The project fields that only the stages after the histogram read. */
export const TONE_FIELDS = [
  'brightness',
  'gamma',
  'contrast',
  'saturation',
  'blendMode',
  'bloom',
  'vignette',
  'background',
];

/** The project fields that a histogram depends on. */
export const SAMPLE_FIELDS = [
  'moves',
  'lens',
  'symmetry',
  'symmetryMode',
  'isMirrored',
  'mirrorAngle',
  'palette',
  'paletteShift',
  'paletteRepeat',
  'paletteHue',
  'camera',
  'exposureView',
];

/**
 * The `TONE_FIELDS` of a project, and whether the background is left transparent.
 * @typedef {Partial<import('../project/types').Project> & {isTransparent: boolean}} ToneSettings
 */

/** @typedef {ToneSettings & import('./exposure').Exposure} Tone */

/**
 * @param {import('../project/types').Project} project
 * @param {boolean} [isTransparent]
 * @returns {ToneSettings}
 */
export function getToneSettings(project, isTransparent = false) {
  return {
    ...Object.fromEntries(TONE_FIELDS.map((field) => [field, project[field]])),
    isTransparent,
  };
}

/**
 * @param {import('../project/types').Project} first
 * @param {import('../project/types').Project} second
 * @returns {boolean} Whether a histogram of `first` is also one of `second`. Fields are compared by
 *   identity.
 */
export function hasSameSamples(first, second) {
  return SAMPLE_FIELDS.every((field) => first[field] === second[field]);
}
