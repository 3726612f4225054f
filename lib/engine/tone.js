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
