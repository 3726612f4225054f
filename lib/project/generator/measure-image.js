import {REFERENCE_DENSITY} from '../../engine/exposure';
import {sampleImage} from '../../engine/frame-render';
import {getMean, sumValues} from '../../math/statistics';

const SQUARE_GRID_SIZE = {width: 48, height: 48};

const SAMPLE_COUNT = 15000;

/** With these fields, the red channel of a sample is 255 times its palette position. */
const POSITION_COLOR_FIELDS = {
  palette: {
    stops: [
      {pos: 0, color: '#000000'},
      {pos: 1, color: '#ff0000'},
    ],
  },
  paletteShift: 0,
  paletteRepeat: 1,
  paletteHue: 0,
};

/** Two adjacent cells with fewer hits than this say too little about their contrast. */
const MIN_PAIR_HIT_COUNT = 4;

/** The quantile of the nonzero cells that counts as a highlight. */
const HIGHLIGHT_QUANTILE = 0.85;

/**
 * Describes the view of a project.
 * @typedef {object} ImageMetrics
 * @property {number} visibleFraction Fraction of the samples that are inside it.
 * @property {number} coverage Fraction of its area that is nonzero.
 * @property {number} detail Contrast between adjacent cells, from 0 for a smooth cloud to 1.
 * @property {number} colorSpread Standard deviation of the nonzero cells' palette positions.
 * @property {number} highlightDensity The density of the bright areas, relative to the mean.
 * @property {number} peakDensity The density of the exposure's densest cell, relative to the mean.
 * @property {Float32Array} hitCounts The hits in each cell of a coarse grid.
 */

function measureDetail(hitCounts, columnCount) {
  let contrastSum = 0;
  let pairCount = 0;
  const addPair = (first, second) => {
    const total = first + second;
    if (total >= MIN_PAIR_HIT_COUNT) {
      // An estimate of the squared relative difference that sampling noise does not bias.
      contrastSum += ((first - second) ** 2 - total) / (total * (total - 1));
      pairCount++;
    }
  };
  for (let index = columnCount; index < hitCounts.length; index++) {
    addPair(hitCounts[index], hitCounts[index - columnCount]);
    if (index % columnCount > 0) {
      addPair(hitCounts[index], hitCounts[index - 1]);
    }
  }
  return contrastSum / Math.max(1, pairCount);
}

function computeStandardDeviation(values) {
  const mean = getMean(values);
  return Math.sqrt(getMean(values.map((value) => (value - mean) ** 2)));
}

/**
 * Measures a short run of `project`.
 * @param {import('../types').Project} project
 * @param {import('../../engine/camera').Size} [gridSize] The size in cells, which sets the view's
 *   aspect ratio.
 * @returns {ImageMetrics | null} `null` if no sample is inside the view.
 */
export function measureImage(project, gridSize = SQUARE_GRID_SIZE) {
  const {sums, hitCounts, visibleFraction, exposure} = sampleImage(
    {...project, ...POSITION_COLOR_FIELDS},
    {...gridSize, sampleCount: SAMPLE_COUNT},
  );
  if (visibleFraction === 0) {
    return null;
  }
  const nonzeroHitCounts = hitCounts.filter((hitCount) => hitCount > 0).sort();
  const highlightHitCount =
    nonzeroHitCounts[Math.floor(HIGHLIGHT_QUANTILE * nonzeroHitCounts.length)];
  const palettePositions = Array.from(
    hitCounts,
    (hitCount, index) => sums[4 * index] / hitCount / 255,
  ).filter(Number.isFinite);
  return {
    visibleFraction,
    coverage: nonzeroHitCounts.length / hitCounts.length,
    detail: measureDetail(hitCounts, gridSize.width),
    colorSpread: computeStandardDeviation(palettePositions),
    highlightDensity:
      (highlightHitCount * exposure.countScale) / REFERENCE_DENSITY,
    peakDensity: exposure.maxCount / REFERENCE_DENSITY,
    hitCounts,
  };
}

/** Returns each cell's fraction of the light, on the logarithmic scale of the tone mapper. */
function getIntensityFractions({hitCounts}) {
  const intensities = Array.from(hitCounts, Math.log1p);
  const totalIntensity = sumValues(intensities);
  return intensities.map((intensity) => intensity / totalIntensity);
}

/**
 * @param {ImageMetrics} first
 * @param {ImageMetrics} second
 * @returns {number} The total variation distance of the two images: 0 if equal, 1 if disjoint.
 */
export function measureDistance(first, second) {
  const secondFractions = getIntensityFractions(second);
  const differences = getIntensityFractions(first).map((fraction, index) =>
    Math.abs(fraction - secondFractions[index]),
  );
  return sumValues(differences) / 2;
}
