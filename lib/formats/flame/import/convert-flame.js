import tinycolor from 'tinycolor2';

import {clampToRange} from '../../../engine/math';
import {createProject} from '../../../project/create-project';
import {assertWellFormed} from '../../well-formed';
import {createWarningLog} from '../warning-log';
import {convertCamera} from './convert-camera';
import {convertLens} from './convert-lens';
import {convertMoves} from './convert-moves';
import {convertPalette} from './convert-palette';
import {createFlameSource} from './flame-source';
import {matchTone} from './match-tone';
import {reportFlameFeatures} from './unsupported-features';

/**
 * flam3's tone mapping settings.
 * @typedef {{brightness: number, gamma: number, gammaThreshold: number, vibrancy: number}} FlameTone
 */

const MIN_FLAME_GAMMA = 0.1;

/** JWildfire divides the brightness by `white_level`. At this value it matches flam3. */
const NEUTRAL_WHITE_LEVEL = 220;

function readTone(reader) {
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

/** Channels run from 0 to 1, or to 255 in files from early versions of Apophysis. */
function readBackground(reader) {
  const channels = reader.getNumbers(
    'background',
    reader.getNumbers('background_ul', [0, 0, 0]),
  );
  const scale = channels.some((value) => value > 1) ? 1 : 255;
  const [r, g, b] = channels.map((value) => Math.round(value * scale));
  return tinycolor({r, g, b}).toHexString();
}

/**
 * Converts one flame to a project. It runs a short render, so call it in a worker.
 * @param {import('./read-elements').FlameElement} flame
 * @param {string} name A valid project name.
 * @returns {{project: import('../../../project/types').Project,
 *   warnings: import('../../../project/types').Warning[]}}
 * @throws An error with the code `MALFORMED_FILE`.
 */
export function convertFlame(flame, name) {
  assertWellFormed(flame.isComplete, '<flame> has no end tag');
  const {addWarning, getWarnings} = createWarningLog();
  const source = createFlameSource(flame, addWarning);
  const {moves, ...symmetryFields} = convertMoves(source);
  const {lens, finalColorMap} = convertLens(source);
  const tone = readTone(source.reader);
  const palette = convertPalette(source, {name, moves, finalColorMap, tone});
  reportFlameFeatures(source.reader, addWarning);
  const project = createProject({
    name,
    moves,
    ...symmetryFields,
    ...convertCamera(source.reader, lens),
    ...(palette && {palette}),
    background: readBackground(source.reader),
  });
  return {
    project: {...project, ...matchTone(project, tone)},
    warnings: getWarnings(),
  };
}
