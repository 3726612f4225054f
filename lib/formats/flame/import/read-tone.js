import tinycolor from 'tinycolor2';

import {clampToRange} from '../../../math/scalar';

/**
 * flam3's tone mapping settings.
 * @typedef {{brightness: number, gamma: number, gammaThreshold: number, vibrancy: number}} FlameTone
 */

const MIN_FLAME_GAMMA = 0.1;

/** JWildfire divides the brightness by `white_level`. At this value it matches flam3. */
const NEUTRAL_WHITE_LEVEL = 220;

/**
 * @param {import('./attribute-reader').AttributeReader} reader Reads the `<flame>`.
 * @returns {FlameTone}
 */
export function readTone(reader) {
  const whiteLevel = Math.max(
    1,
    reader.getNumber('white_level', NEUTRAL_WHITE_LEVEL),
  );
  return {
    brightness:
      (Math.max(0, reader.getNumber('brightness', 4)) * NEUTRAL_WHITE_LEVEL) /
      whiteLevel,
    gamma: Math.max(MIN_FLAME_GAMMA, reader.getNumber('gamma', 4)),
    gammaThreshold: reader.getNumber('gamma_threshold', 0.01),
    vibrancy: clampToRange(reader.getNumber('vibrancy', 1), {min: 0, max: 1}),
  };
}

/**
 * Channels run from 0 to 1, or to 255 in files from early versions of Apophysis.
 * @param {import('./attribute-reader').AttributeReader} reader Reads the `<flame>`.
 * @returns {string} `#rrggbb`.
 */
export function readBackground(reader) {
  const channels = reader.getNumbers(
    'background',
    reader.getNumbers('background_ul', [0, 0, 0]),
  );
  const scale = channels.some((value) => value > 1) ? 1 : 255;
  const [r, g, b] = channels.map((value) => Math.round(value * scale));
  return tinycolor({r, g, b}).toHexString();
}
