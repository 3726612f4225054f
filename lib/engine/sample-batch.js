import {DENSITY_GRID_SIZE} from './exposure';
import {createFullBand, createPlotter} from './plotter';
import {createSampler, getRemainingBurnIn} from './sampler';
import {createSymmetryAffines} from './symmetry';
import {WALKER_COUNT} from './walkers';

const DENSITY_BAND = createFullBand({
  width: DENSITY_GRID_SIZE,
  height: DENSITY_GRID_SIZE,
});

/** Shared by the batches of a worker, because fresh memory costs a page fault for every 4 KB. */
let scratchRecords = new Int32Array(0);

function reserveScratchRecords(length) {
  if (scratchRecords.length < length) {
    // The headroom saves an allocation each time that the adaptive batch size grows.
    scratchRecords = new Int32Array(2 * length);
  }
  return scratchRecords;
}

/**
 * @typedef {object} SampleBatch
 * @property {Int32Array} records The samples inside the band.
 * @property {number} sampleCount All samples, inside the band or not.
 * @property {Int32Array} densityRecords The samples inside the density grid.
 * @property {number} densityHitCount The length of `densityRecords`.
 * @property {number} densitySampleCount Samples that were tested against the density grid.
 */

/**
 * @param {import('../project/types').Project} project
 * @param {boolean} isEveryCopyPlotted
 * @returns {number} The samples that one round yields.
 */
export function getSamplesPerRound(project, isEveryCopyPlotted) {
  const copyCount = isEveryCopyPlotted
    ? createSymmetryAffines(project).length
    : 1;
  return WALKER_COUNT * copyCount;
}

/**
 * Continues `stream` for `roundCount` rounds. The samples do not depend on how a stream's rounds
 * are divided into batches.
 * @param {object} options
 * @param {import('../project/types').Project} options.project
 * @param {import('./sampler').Stream} options.stream
 * @param {import('./plotter').Band} options.band
 * @param {number} options.roundCount
 * @param {number} options.densityHitQuota Rounds make density records until there are this many.
 * @param {boolean} options.isEveryCopyPlotted
 * @returns {{batch: SampleBatch, stream: import('./sampler').Stream}}
 */
export function sampleBatch({
  project,
  stream,
  band,
  roundCount,
  densityHitQuota,
  isEveryCopyPlotted,
}) {
  const sampler = createSampler(project, stream, isEveryCopyPlotted);
  const {camera} = project;
  const {copyAffines} = sampler;
  const burnInRoundCount = Math.min(getRemainingBurnIn(stream), roundCount);
  const capacity =
    (roundCount - burnInRoundCount) *
    getSamplesPerRound(project, isEveryCopyPlotted);
  const records = reserveScratchRecords(2 * capacity);
  const imagePlotter = createPlotter({
    camera,
    band,
    copyAffines,
    records: records.subarray(0, capacity),
  });
  const densityPlotter = createPlotter({
    camera,
    band: DENSITY_BAND,
    copyAffines,
    records: records.subarray(capacity),
  });

  function plotSamplesAndDensity(samples, start, end, copyIndex) {
    imagePlotter.plotSamples(samples, start, end, copyIndex);
    densityPlotter.plotSamples(samples, start, end, copyIndex);
  }

  for (let index = 0; index < roundCount; index++) {
    // The grid takes whole rounds, because a part of one holds only some of the symmetric copies.
    const isQuotaMet = densityPlotter.getRecordCount() >= densityHitQuota;
    sampler.runRound(
      isQuotaMet ? imagePlotter.plotSamples : plotSamplesAndDensity,
    );
  }
  return {
    batch: {
      records: imagePlotter.getRecords(),
      sampleCount: imagePlotter.getSampleCount(),
      densityRecords: densityPlotter.getRecords(),
      densityHitCount: densityPlotter.getRecordCount(),
      densitySampleCount: densityPlotter.getSampleCount(),
    },
    stream: sampler.getStream(),
  };
}
