import {createViewAffine} from '../../../engine/camera';
import {createColorTable, PALETTE_SIZE} from '../../../engine/palette';
import {samplePoints} from '../../../engine/sample-points';
import {applyAffine} from '../../../math/affine';
import {clampToRange, interpolateLinear} from '../../../math/scalar';
import {sumValues} from '../../../math/statistics';
import {fitStops} from '../../fit-stops';
import {adjustPaletteColor} from './match-tone';
import {readColors} from './read-colors';
import {IMPORT_WARNINGS} from './warnings';

/** The grid over the view in which the plotted colors are counted. */
const GRID_SIZE = {width: 32, height: 32};

/** The weight of a color that no sampled point has, where a cell with one point has 1. */
const MIN_COLOR_WEIGHT = 0.1;

/**
 * A larger mean distance of the plotted colors, in RGB units, adds a warning. A pixel averages and
 * dims its colors, so this is about 8 in each channel of the image.
 */
const MAX_SILENT_COLOR_ERROR = 40;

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
 * Returns the palette position and the weight of each point of a short run. The points of a cell
 * share its logarithmic brightness, so a rare color that covers a wide area counts too.
 */
function sampleColorPositions(project) {
  const {width, height} = GRID_SIZE;
  const viewAffine = createViewAffine(project.camera, GRID_SIZE);
  const cells = [];
  for (const point of samplePoints(project)) {
    const {x, y} = applyAffine(viewAffine, point);
    if (x >= 0 && x < width && y >= 0 && y < height) {
      const cellIndex = Math.floor(y) * width + Math.floor(x);
      cells[cellIndex] ??= [];
      cells[cellIndex].push(point.colorIndex);
    }
  }
  return cells.flatMap((positions) => {
    const weight = Math.log2(1 + positions.length) / positions.length;
    return positions.map((position) => ({position, weight}));
  });
}

/**
 * Averages the flame's colors over the samples of each palette index. The engine rounds a color
 * coordinate where flam3 truncates it, so the two can pick neighboring entries.
 */
function createWeightedTable(colorSamples, getFlameColor) {
  const colors = Array.from({length: PALETTE_SIZE}, (_, index) =>
    getFlameColor((index + 0.5) / PALETTE_SIZE),
  );
  const weights = colors.map(() => MIN_COLOR_WEIGHT);
  for (const {position, weight} of colorSamples) {
    const index = getPaletteIndex(position);
    const color = getFlameColor(
      (position * PALETTE_SIZE - 0.5) / (PALETTE_SIZE - 1),
    );
    weights[index] += weight;
    colors[index] = colors[index].map((value, channel) =>
      interpolateLinear(value, color[channel], weight / weights[index]),
    );
  }
  return {colors, weights};
}

function measureMeanError(stops, colors, weights) {
  const errors = createColorTable(stops).map(({r, g, b}, index) => {
    const [red, green, blue] = colors[index];
    return weights[index] * Math.hypot(r - red, g - green, b - blue);
  });
  return sumValues(errors) / sumValues(weights);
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
 * Fits the flame's colors to a palette, with the most stops where the view shows most.
 * @param {import('./flame-source').FlameSource} source
 * @param {object} options
 * @param {import('../../../project/types').Project} options.project Holds the flame's geometry.
 * @param {import('./convert-lens').ColorMap} options.finalColorMap
 * @param {import('./read-tone').FlameAppearance} options.appearance
 * @returns {import('../../../project/types').Palette} That of `project` if the flame has no colors.
 */
export function convertPalette(source, {project, finalColorMap, appearance}) {
  const flameColors = readColors(source);
  if (!flameColors) {
    reportMissingColors(source);
    return project.palette;
  }
  const adjustedColors = flameColors.map((color) =>
    adjustPaletteColor(color, appearance),
  );
  const {colors, weights} = createWeightedTable(
    sampleColorPositions(project),
    (coordinate) =>
      adjustedColors[getPaletteIndex(applyColorMap(coordinate, finalColorMap))],
  );
  const stops = fitStops(colors, weights);
  if (measureMeanError(stops, colors, weights) > MAX_SILENT_COLOR_ERROR) {
    source.addWarning(IMPORT_WARNINGS.smoothedPalette);
  }
  return {name: project.name, stops};
}
