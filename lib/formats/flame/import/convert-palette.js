import {createColorTable, PALETTE_SIZE} from '../../../engine/palette';
import {pickRandomMove} from '../../../engine/transform';
import {getTransitionProbabilities} from '../../../engine/transitions';
import {createRandom} from '../../../math/random';
import {clampToRange, interpolateLinear} from '../../../math/scalar';
import {fitStops} from '../../fit-stops';
import {adjustPaletteColor} from './match-tone';
import {readColors} from './read-colors';
import {IMPORT_WARNINGS} from './warnings';

const USAGE_SAMPLE_COUNT = 2048;
const USAGE_SEED = 1;

/** A larger mean error of the plotted colors, in RGB units, adds a warning. */
const MAX_SILENT_COLOR_ERROR = 30;

function getPaletteIndex(position) {
  return clampToRange(Math.floor(position * PALETTE_SIZE), {
    min: 0,
    max: PALETTE_SIZE - 1,
  });
}

function applyColorMap(position, {colorIndex, colorSpeed}) {
  return interpolateLinear(position, colorIndex, colorSpeed);
}

/**
 * Iterates only the color coordinate, which does not depend on the geometry. Returns the sample
 * count of each palette index, plus 1 so that every count is positive.
 */
function countColorUsage(moves) {
  const random = createRandom(USAGE_SEED);
  const counts = new Array(PALETTE_SIZE).fill(1);
  let position = random();
  const successors = moves.map((move) =>
    getTransitionProbabilities(moves, move).map((weight, moveIndex) => ({
      weight,
      moveIndex,
    })),
  );
  let moveIndex = 0;
  for (let index = 0; index < USAGE_SAMPLE_COUNT; index++) {
    ({moveIndex} = pickRandomMove(successors[moveIndex], random));
    const move = moves[moveIndex];
    position = applyColorMap(position, move);
    counts[getPaletteIndex(position)] += move.opacity;
  }
  return counts;
}

function measureMeanError(stops, colors, weights) {
  let errorSum = 0;
  let weightSum = 0;
  createColorTable(stops).forEach(({r, g, b}, index) => {
    const [red, green, blue] = colors[index];
    errorSum += weights[index] * Math.hypot(r - red, g - green, b - blue);
    weightSum += weights[index];
  });
  return errorSum / weightSum;
}

function reportMissingColors({reader, getChildren, addWarning}) {
  const libraryNumber =
    getChildren('palette')[0]?.getNumber('index0', -1) ??
    reader.getNumber('palette', -1);
  if (libraryNumber >= 0) {
    addWarning(IMPORT_WARNINGS.libraryPalette, String(libraryNumber));
  } else {
    addWarning(IMPORT_WARNINGS.missingPalette);
  }
}

/**
 * Fits the flame's colors to a palette, with the most stops where the Moves plot most.
 * @param {import('./flame-source').FlameSource} source
 * @param {object} options
 * @param {string} options.name
 * @param {import('../../../project/types').Move[]} options.moves
 * @param {import('./convert-lens').ColorMap} options.finalColorMap
 * @param {import('./read-tone').FlameAppearance} options.tone
 * @returns {import('../../../project/types').Palette | null} `null` if the flame has no colors.
 */
export function convertPalette(source, {name, moves, finalColorMap, tone}) {
  const flameColors = readColors(source);
  if (!flameColors) {
    reportMissingColors(source);
    return null;
  }
  const colors = flameColors.map((_, index) => {
    const position = applyColorMap((index + 0.5) / PALETTE_SIZE, finalColorMap);
    return adjustPaletteColor(flameColors[getPaletteIndex(position)], tone);
  });
  const weights = countColorUsage(moves);
  const stops = fitStops(colors, weights);
  if (measureMeanError(stops, colors, weights) > MAX_SILENT_COLOR_ERROR) {
    source.addWarning(IMPORT_WARNINGS.smoothedPalette);
  }
  return {name, stops};
}
