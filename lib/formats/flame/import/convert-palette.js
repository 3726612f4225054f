import {createViewAffine} from '../../../engine/camera';
import {createColorTable, PALETTE_SIZE} from '../../../engine/palette';
import {samplePoints} from '../../../engine/sample-points';
import {applyAffine} from '../../../math/affine';
import {clampToRange, interpolateLinear} from '../../../math/scalar';
import {fitStops} from '../../fit-stops';
import {adjustPaletteColor} from './match-tone';
import {readColors} from './read-colors';
import {IMPORT_WARNINGS} from './warnings';

/** The grid over the view in which the plotted colors are counted. */
const GRID_SIZE = {width: 32, height: 32};

/** The weight of a color that no sampled point has, where a cell with one point has 1. */
const MIN_COLOR_WEIGHT = 0.5;

/** A larger mean error of the cells' colors, in RGB units, adds a warning. */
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
 * Returns the palette indices that a short run plots in each cell of the view. A cell's `weight`
 * grows as its brightness does, so a rare color that covers a wide area counts too.
 */
function sampleCells(project) {
  const {width, height} = GRID_SIZE;
  const viewAffine = createViewAffine(project.camera, GRID_SIZE);
  const cells = [];
  for (const point of samplePoints(project)) {
    const {x, y} = applyAffine(viewAffine, point);
    if (x >= 0 && x < width && y >= 0 && y < height) {
      const cellIndex = Math.floor(y) * width + Math.floor(x);
      cells[cellIndex] ??= [];
      cells[cellIndex].push(getPaletteIndex(point.colorIndex));
    }
  }
  return cells
    .filter(Boolean)
    .map((indices) => ({indices, weight: Math.log2(1 + indices.length)}));
}

function sumColorWeights(cells) {
  const weights = new Array(PALETTE_SIZE).fill(MIN_COLOR_WEIGHT);
  for (const {indices, weight} of cells) {
    indices.forEach((index) => {
      weights[index] += weight / indices.length;
    });
  }
  return weights;
}

/** A cell shows the mean of its colors, so stripes that mix within it are no loss. */
function isVisiblySmoothed(stops, colors, cells) {
  const differences = createColorTable(stops).map(({r, g, b}, index) =>
    [r, g, b].map((value, channel) => value - colors[index][channel]),
  );
  const measureError = (indices) =>
    Math.hypot(
      ...differences[0].map((_, channel) =>
        indices.reduce((sum, index) => sum + differences[index][channel], 0),
      ),
    ) / indices.length;
  const excessError = cells.reduce(
    (sum, {indices, weight}) =>
      sum + weight * (measureError(indices) - MAX_SILENT_COLOR_ERROR),
    0,
  );
  return excessError > 0;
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
 * @param {import('./read-tone').FlameAppearance} options.tone
 * @returns {import('../../../project/types').Palette} That of `project` if the flame has no colors.
 */
export function convertPalette(source, {project, finalColorMap, tone}) {
  const flameColors = readColors(source);
  if (!flameColors) {
    reportMissingColors(source);
    return project.palette;
  }
  const colors = flameColors.map((_, index) => {
    const position = applyColorMap((index + 0.5) / PALETTE_SIZE, finalColorMap);
    return adjustPaletteColor(flameColors[getPaletteIndex(position)], tone);
  });
  const cells = sampleCells(project);
  const stops = fitStops(colors, sumColorWeights(cells));
  if (isVisiblySmoothed(stops, colors, cells)) {
    source.addWarning(IMPORT_WARNINGS.smoothedPalette);
  }
  return {name: project.name, stops};
}
