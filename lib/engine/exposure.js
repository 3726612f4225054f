import {createViewAffine, getCentralSquare} from './camera';

/** The cells along each side of the grid that covers the exposure view. */
const GRID_SIDE = 128;

/** Counts are expressed as if the exposure view held this many samples for each pixel. */
export const REFERENCE_DENSITY = 8;

/** A typical `maxCount`, for an exposure view that holds no sample. */
const DEFAULT_MAX_COUNT = 256;

/**
 * An edit can leave the exposure view in a hole of the attractor. For a camera that has zoomed out
 * of that view, it counts as at least this dense, relative to the attractor's core.
 */
const MIN_RELATIVE_DENSITY = 0.4;

/** With this factor, `estimatePeakCount` is within 5% on average over the presets, from 10,000 samples on. */
const PEAK_SHARPNESS = 2.5;

/**
 * @typedef {object} ExposureGrid
 * @property {Uint32Array} counts The hits of each cell.
 * @property {number} hitCount The sum of `counts`.
 * @property {number} sampleCount The samples that were tested against the grid.
 */

/**
 * What the tone mapping needs to make a point's color independent of the camera, the size and the
 * number of samples.
 * @typedef {object} Exposure
 * @property {number} countScale Converts a pixel's samples to the reference density.
 * @property {number} maxCount An estimate of the densest cell, at the reference density.
 */

/** @returns {ExposureGrid} */
export function createExposureGrid() {
  return {counts: new Uint32Array(GRID_SIDE ** 2), hitCount: 0, sampleCount: 0};
}

/**
 * @param {import('./camera').Camera} exposureView
 * @returns {import('./sampling/plotter').PlotTarget}
 */
export function createExposureTarget(exposureView) {
  const size = {width: GRID_SIDE, height: GRID_SIDE};
  return {...size, affine: createViewAffine(exposureView, size)};
}

/**
 * @param {ExposureGrid} grid
 * @param {import('./sampling/plotter').Plot} plot
 */
export function addExposurePlot(grid, {records, sampleCount}) {
  const {counts} = grid;
  const recordCount = records.length;
  for (let index = 0; index < recordCount; index++) {
    counts[records[index] >>> 8]++;
  }
  grid.hitCount += recordCount;
  grid.sampleCount += sampleCount;
}

/** Returns the number of cells that have each nonzero count, by count. */
function countFrequencies(counts) {
  const cellCount = counts.length;
  let maxCount = 0;
  for (let index = 0; index < cellCount; index++) {
    if (counts[index] > maxCount) {
      maxCount = counts[index];
    }
  }
  const frequencies = new Uint16Array(maxCount + 1);
  for (let index = 0; index < cellCount; index++) {
    if (counts[index] > 0) {
      frequencies[counts[index]]++;
    }
  }
  return frequencies;
}

/** Returns the mean of the counts, each weighted by its power of `exponent`. */
function getWeightedCount(frequencies, exponent) {
  const maxCount = frequencies.length - 1;
  let weightSum = 0;
  let weightedSum = 0;
  for (let count = 1; count <= maxCount; count++) {
    if (frequencies[count] > 0) {
      const weight = frequencies[count] * (count / maxCount) ** exponent;
      weightSum += weight;
      weightedSum += weight * count;
    }
  }
  return weightedSum / weightSum;
}

/**
 * Estimates the expected hits of the densest cell. While hits are few, noise inflates the largest
 * count, which would darken the image and make it flicker. A weighted mean varies less, and
 * approaches the largest count as the hits grow. Only cells with a hit have a weight, so that mean
 * is up to 1 too high. The result is the geometric mean of its two bounds.
 * @param {Uint32Array} counts At least one is nonzero.
 * @returns {number}
 */
function estimatePeakCount(counts) {
  const frequencies = countFrequencies(counts);
  const exponent = PEAK_SHARPNESS * Math.sqrt(getWeightedCount(frequencies, 1));
  const count = getWeightedCount(frequencies, exponent);
  return Math.sqrt(count * (count - 1));
}

/** Returns the fraction of the samples that the exposure view is taken to hold. */
function getHitFraction({project, attractor, exposureGrid}) {
  const {core, exposureView} = attractor;
  const {hitCount, sampleCount} = exposureGrid;
  const areaFraction =
    1 / Math.max(1, exposureView.zoom * (core?.radius ?? 0)) ** 2;
  if (hitCount === 0) {
    return areaFraction;
  }
  const floorWeight = Math.min(1, exposureView.zoom / project.camera.zoom - 1);
  return Math.max(
    hitCount / sampleCount,
    floorWeight * MIN_RELATIVE_DENSITY * areaFraction,
  );
}

function measureMaxCount({counts, hitCount}) {
  return hitCount === 0
    ? DEFAULT_MAX_COUNT
    : REFERENCE_DENSITY *
        Math.max(1, (estimatePeakCount(counts) * counts.length) / hitCount);
}

/**
 * @param {import('./histogram').Histogram} histogram
 * @returns {Exposure} It is equal for all bands of an image.
 */
export function measureExposure(histogram) {
  const {project, band, attractor, exposureGrid, imageSums} = histogram;
  const viewSide =
    (getCentralSquare(band).side * project.camera.zoom) /
    attractor.exposureView.zoom;
  const hitCount =
    Math.max(1, imageSums.sampleCount) * getHitFraction(histogram);
  return {
    countScale: (REFERENCE_DENSITY * viewSide ** 2) / hitCount,
    maxCount: measureMaxCount(exposureGrid),
  };
}
