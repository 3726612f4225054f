import {getBloomGridSize} from './bloom';
import {addPlot, createColorSums} from './color-sums';
import {addExposurePlot, createExposureGrid} from './exposure';
import {createProjectColorTable} from './palette';

/**
 * A horizontal strip of an image, with fewer than 2²⁴ pixels. `endRow` is exclusive.
 * @typedef {import('./camera').Size & {startRow: number, endRow: number}} Band
 */

/**
 * The samples of a band.
 * @typedef {object} Histogram
 * @property {import('../project/types').Project} project
 * @property {Band} band
 * @property {import('./sampling/stream').Attractor} attractor
 * @property {import('./color-sums').ColorSums} imageSums One cell for each pixel of the band.
 * @property {import('./color-sums').ColorSums} bloomSums A small image of the whole frame.
 * @property {import('./exposure').ExposureGrid} exposureGrid
 */

/**
 * @param {import('./camera').Size & Partial<Band>} size
 * @returns {Band} Its rows default to the whole image.
 */
export function createBand({
  width,
  height,
  viewport,
  startRow = 0,
  endRow = height,
}) {
  return {width, height, viewport, startRow, endRow};
}

/**
 * @param {object} options
 * @param {import('../project/types').Project} options.project
 * @param {Band} options.band
 * @param {import('./sampling/stream').Stream} options.stream Any of the streams that will fill it.
 * @param {Histogram} [previous] A discarded histogram, whose memory is reused if it suffices.
 * @returns {Histogram}
 */
export function createHistogram({project, band, stream}, previous) {
  const colorTable = createProjectColorTable(project);
  const bandSize = {width: band.width, height: band.endRow - band.startRow};
  return {
    project,
    band,
    attractor: stream.attractor,
    imageSums: createColorSums(bandSize, colorTable, previous?.imageSums),
    bloomSums: createColorSums(getBloomGridSize(band), colorTable),
    exposureGrid: createExposureGrid(),
  };
}

/**
 * The second stage: accumulates `batch`.
 * @param {Histogram} histogram
 * @param {import('./sampling/sample-batch').SampleBatch} batch Sampled for the histogram's band.
 */
export function addBatch(histogram, {image, bloom, exposure}) {
  addPlot(histogram.imageSums, image);
  addPlot(histogram.bloomSums, bloom);
  addExposurePlot(histogram.exposureGrid, exposure);
}
