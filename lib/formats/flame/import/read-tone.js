import {clampToRange} from '../../../math/scalar';
import {CHANNEL_RANGE} from '../../color-table';
import {readCurves} from './read-curves';

/**
 * flam3's tone settings, and the color adjustments that other editors add.
 * @typedef {import('../flam3-model').FlameTone & {vibrancy: number, saturation: number,
 *   balance: number[], overallCurve: import('./read-curves').Curve,
 *   channelCurves: import('./read-curves').Curve[]}} FlameAppearance
 */

const MIN_FLAME_GAMMA = 0.1;

/** Keeps a setting that is used as a divisor positive. */
const MIN_FACTOR = 1e-3;

/** JWildfire divides the brightness by `white_level`. At this value it matches flam3. */
const NEUTRAL_WHITE_LEVEL = 220;

/** Channels run from 0 to 1, or to 255 in files from early versions of Apophysis. */
function readBackground(reader) {
  const channels = reader
    .getNumbers('background', reader.getNumbers('background_ul', [0, 0, 0]))
    .slice(0, 3);
  const scale = channels.some((value) => value > 1) ? 1 : 255;
  return channels.map((value) => clampToRange(value * scale, CHANNEL_RANGE));
}

/**
 * @param {import('./attribute-reader').AttributeReader} reader Reads the `<flame>`.
 * @returns {FlameAppearance}
 */
export function readTone(reader) {
  const readFactor = (name) => Math.max(MIN_FACTOR, reader.getNumber(name, 1));
  const whiteLevel = Math.max(
    1,
    reader.getNumber('white_level', NEUTRAL_WHITE_LEVEL),
  );
  const [overallCurve, ...channelCurves] = readCurves(reader);
  return {
    brightness:
      (Math.max(0, reader.getNumber('brightness', 4)) * NEUTRAL_WHITE_LEVEL) /
      whiteLevel,
    contrast: readFactor('contrast'),
    gamma: Math.max(MIN_FLAME_GAMMA, reader.getNumber('gamma', 4)),
    gammaThreshold: reader.getNumber('gamma_threshold', 0.01),
    highlightPower: reader.getNumber('highlight_power', -1),
    background: readBackground(reader),
    vibrancy: reader.getNumber('vibrancy', 1),
    saturation: reader.getNumber('saturation', 1),
    balance: ['red', 'green', 'blue'].map((channel) =>
      readFactor(`balancing_${channel}`),
    ),
    overallCurve,
    channelCurves,
  };
}
