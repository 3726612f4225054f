import {createRandom} from '../../../math/random';
import {TAU} from '../../../math/scalar';

/** The displacements of the cell centers repeat after this many cells. It is a power of two. */
const JITTER_PERIOD = 32;
const MAX_JITTER = 0.65;
const JITTER_ANGLE_PER_Z = 2.5;

function createJitterTable(seed) {
  const random = createRandom(seed);
  return Float64Array.from(
    {length: JITTER_PERIOD ** 2},
    () => MAX_JITTER * (2 * random() - 1),
  );
}

const JITTER_X = createJitterTable(1);
const JITTER_Y = createJitterTable(2);

/** A cell, followed by its eight neighbors. */
const COLUMN_OFFSETS = [0, -1, 0, 1, -1, 1, -1, 0, 1];
const ROW_OFFSETS = [0, -1, -1, -1, 0, 0, 1, 1, 1];
const CENTER_COUNT = COLUMN_OFFSETS.length;

const centersX = new Float64Array(CENTER_COUNT);
const centersY = new Float64Array(CENTER_COUNT);

/** Fills `centersX` and `centersY`. `sine` and `cosine` rotate and scale the displacements. */
function loadCenters(firstColumn, firstRow, sine, cosine) {
  const mask = JITTER_PERIOD - 1;
  for (let index = 0; index < CENTER_COUNT; index++) {
    const column = firstColumn + COLUMN_OFFSETS[index];
    const row = firstRow + ROW_OFFSETS[index];
    const jitterIndex = (row & mask) * JITTER_PERIOD + (column & mask);
    const jitterX = JITTER_X[jitterIndex];
    const jitterY = JITTER_Y[jitterIndex];
    centersX[index] = column + jitterX * cosine - jitterY * sine;
    centersY[index] = row + jitterX * sine + jitterY * cosine;
  }
}

function findNearestCenter(x, y) {
  let nearestIndex = 0;
  let minDistanceSquared = Infinity;
  for (let index = 0; index < CENTER_COUNT; index++) {
    const deltaX = centersX[index] - x;
    const deltaY = centersY[index] - y;
    const distanceSquared = deltaX * deltaX + deltaY * deltaY;
    if (distanceSquared < minDistanceSquared) {
      minDistanceSquared = distanceSquared;
      nearestIndex = index;
    }
  }
  return nearestIndex;
}

/** Returns 0 for the first center, and 1 for an offset on the border of its Voronoi cell. */
function getCellNorm(offsetX, offsetY) {
  let norm = 0;
  for (let index = 1; index < CENTER_COUNT; index++) {
    const deltaX = centersX[index] - centersX[0];
    const deltaY = centersY[index] - centersY[0];
    norm = Math.max(
      norm,
      (2 * (offsetX * deltaX + offsetY * deltaY)) /
        (deltaX * deltaX + deltaY * deltaY),
    );
  }
  return norm;
}

/** @type {import('..').BendDefinition} */
export default {
  type: 'crackle',
  label: 'Crackle',
  summary: 'Paints cracked glaze.',
  description:
    'Replaces the picture with a patch of glowing cells, like stained glass or dried mud, for the other Moves to repeat. Disorder bends the grid, and Pattern rearranges it.',
  defaultAmount: 0.8,
  parameters: [
    {
      name: 'cellsize',
      label: 'Cell size',
      min: 0.05,
      max: 2,
      defaultValue: 0.5,
      flameDefault: 1,
    },
    {
      name: 'scale',
      label: 'Fill',
      min: 0,
      max: 2,
      defaultValue: 0.92,
      flameDefault: 1,
    },
    {
      name: 'power',
      label: 'Pinch',
      min: -1,
      max: 2,
      defaultValue: 0.2,
      flameDefault: 0.2,
    },
    {name: 'distort', label: 'Disorder', min: 0, max: 1, defaultValue: 0.6},
    {name: 'z', label: 'Pattern', min: 0, max: 2.5, defaultValue: 0},
  ],
  isStochastic: true,
  isOffset: true,
  flame: {
    isPlugin: true,
    // Other editors displace the centers with their own noise table.
    isApproximate: ({params, phase}) => params.distort !== 0 || phase !== 'sum',
  },
  applyBend(input, output, start, end, {amount, params, random}) {
    const {abs, cos, floor, sin} = Math;
    const {x: outputX, y: outputY} = output;
    const {power, distort: distortion} = params;
    const spacing = abs(params.cellsize) / 2;
    if (spacing === 0) {
      return;
    }
    const sine = distortion * sin(JITTER_ANGLE_PER_Z * params.z);
    const cosine = distortion * cos(JITTER_ANGLE_PER_Z * params.z);
    for (let index = start; index < end; index++) {
      // A random point of a soft disc, in units of `spacing`.
      const radius =
        ((random() + random()) / 2 + (random() - 0.5) / 4) / spacing;
      const angle = TAU * random();
      const x = radius * sin(angle);
      const y = radius * cos(angle);
      loadCenters(floor(x), floor(y), sine, cosine);
      const nearestIndex = findNearestCenter(x, y);
      loadCenters(
        floor(x) + COLUMN_OFFSETS[nearestIndex],
        floor(y) + ROW_OFFSETS[nearestIndex],
        sine,
        cosine,
      );
      const offsetX = x - centersX[0];
      const offsetY = y - centersY[0];
      const scale = params.scale * getCellNorm(offsetX, offsetY) ** (power - 1);
      outputX[index] += amount * spacing * (centersX[0] + scale * offsetX);
      outputY[index] += amount * spacing * (centersY[0] + scale * offsetY);
    }
  },
};
