import tinycolor from 'tinycolor2';

import {measureCoverage} from '../../engine/coverage';
import {REFERENCE_DENSITY} from '../../engine/exposure';
import {sampleHistogram, sampleImage} from '../../engine/frame-render';
import {toneMapGrid} from '../../engine/tone-mapping';
import {clampToRange} from '../../math/scalar';

/** @typedef {import('../color-table').Rgb} Rgb */

/**
 * Pixels of a short render that have a similar count and hue. Tone settings convert to and from
 * flam3's only for a given image, because only our tone mapping divides by the peak.
 * @typedef {object} PixelGroup
 * @property {number} count The mean number of samples in a pixel.
 * @property {number} density The same as a fraction of all samples in a unit of world area.
 * @property {Rgb} color The mean color of the samples.
 * @property {number} areaFraction The fraction of the image that the pixels cover.
 */

/** The side of the engine's exposure grid, so that the densest pixel is its densest cell. */
const IMAGE_SIDE = 128;
const PROBE_SAMPLE_COUNT = 2 ** 13;

/** The samples that should land in the view, and the most that are taken to reach them. */
const HIT_COUNT = 2 ** 16;
const MAX_SAMPLE_COUNT = 2 ** 18;

/** Pixels with fewer samples are mostly noise, so those of each block are averaged. */
const MIN_RELIABLE_COUNT = 4;
const BLOCK_SIDE = 8;

/** The summed red, green and blue of some pixels, their samples and their number. */
const createTotals = () => [0, 0, 0, 0, 0];

function addTotals(totals, values, offset, pixelCount) {
  for (let channel = 0; channel < 4; channel++) {
    totals[channel] += values[offset + channel];
  }
  totals[4] += pixelCount;
}

/** Returns the totals of each combination of an octave of the count and a strongest channel. */
function groupPixels(sums) {
  const groups = new Map();
  function addToGroup(values, offset, pixelCount) {
    const octave = Math.floor(Math.log2(values[offset + 3] / pixelCount));
    const redOrGreen = values[offset] > values[offset + 1] ? 0 : 1;
    const key =
      3 * octave +
      (values[offset + redOrGreen] > values[offset + 2] ? redOrGreen : 2);
    if (!groups.has(key)) {
      groups.set(key, createTotals());
    }
    addTotals(groups.get(key), values, offset, pixelCount);
  }

  const blocksPerRow = IMAGE_SIDE / BLOCK_SIDE;
  const blocks = Array.from({length: blocksPerRow ** 2}, createTotals);
  for (let index = 0; index < IMAGE_SIDE * IMAGE_SIDE; index++) {
    if (sums[4 * index + 3] >= MIN_RELIABLE_COUNT) {
      addToGroup(sums, 4 * index, 1);
    } else {
      const blockRow = (index / (IMAGE_SIDE * BLOCK_SIDE)) | 0;
      const blockColumn = ((index % IMAGE_SIDE) / BLOCK_SIDE) | 0;
      addTotals(
        blocks[blockRow * blocksPerRow + blockColumn],
        sums,
        4 * index,
        1,
      );
    }
  }
  blocks
    .filter((totals) => totals[3] > 0)
    .forEach((totals) => addToGroup(totals, 0, totals[4]));
  return Array.from(groups.values());
}

/** The probe's stream is continued, so the image holds none of the walkers' transient points. */
function sampleView(project) {
  const size = {width: IMAGE_SIDE, height: IMAGE_SIDE};
  const {histogram, stream} = sampleHistogram(project, {
    ...size,
    sampleCount: PROBE_SAMPLE_COUNT,
  });
  const sampleCount = Math.min(
    MAX_SAMPLE_COUNT,
    Math.ceil(HIT_COUNT / measureCoverage(histogram).visibleFraction),
  );
  return {
    ...sampleImage(project, {...size, stream, sampleCount}),
    exposureView: stream.attractor.exposureView,
  };
}

/**
 * The engine estimates `maxCount` from only a part of the hits. The largest count in an image of the
 * exposure view, less its standard deviation, is nearer to the value of a long render.
 */
function predictMaxCount({sums, sampleCount, visibleFraction, exposure}) {
  let largestCount = 0;
  for (let offset = 3; offset < sums.length; offset += 4) {
    largestCount = Math.max(largestCount, sums[offset]);
  }
  const meanCount =
    Math.max(1, sampleCount * visibleFraction) / IMAGE_SIDE ** 2;
  const relativePeak = (largestCount - Math.sqrt(largestCount)) / meanCount;
  // The image's jitter can carry in a far denser spot from just outside the view.
  return clampToRange(REFERENCE_DENSITY * relativePeak, {
    min: exposure.maxCount / 2,
    max: 2 * exposure.maxCount,
  });
}

/**
 * @param {import('../../project/types').Project} project
 * @returns {{groups: PixelGroup[], exposure: import('../../engine/exposure').Exposure}} `groups` is
 *   empty if no sample lands in the view.
 */
export function measurePixelGroups(project) {
  const {camera} = project;
  const image = sampleView(project);
  const {sums, sampleCount, exposure, exposureView} = image;
  const maxCount = predictMaxCount(
    JSON.stringify(exposureView) === JSON.stringify(camera)
      ? image
      : sampleView({...project, camera: exposureView}),
  );
  const pixelArea = (2 / (camera.zoom * IMAGE_SIDE)) ** 2;
  const groups = groupPixels(sums).map(
    ([red, green, blue, hitCount, pixelCount]) => ({
      count: hitCount / pixelCount,
      density: hitCount / (pixelCount * pixelArea * sampleCount),
      color: [red, green, blue].map((sum) => sum / hitCount),
      areaFraction: pixelCount / IMAGE_SIDE ** 2,
    }),
  );
  return {groups, exposure: {...exposure, maxCount}};
}

/**
 * @param {string | object} color Anything that tinycolor reads.
 * @returns {Rgb}
 */
export function convertToRgb(color) {
  const {r, g, b} = tinycolor(color).toRgb();
  return [r, g, b];
}

/**
 * @param {Pick<PixelGroup, 'count' | 'color'>[]} groups
 * @param {import('../../engine/tone').Tone} tone
 * @returns {Rgb[]} The pixels that the engine draws, without bloom and vignette.
 */
export function computePixels(groups, tone) {
  const sums = groups.flatMap(({count, color}) => [
    ...color.map((value) => value * count),
    count,
  ]);
  const {values} = toneMapGrid(
    {width: groups.length, height: 1, values: sums},
    tone,
  );
  const background = convertToRgb(tone.background);
  return groups.map((_, index) =>
    background.map(
      (value, channel) =>
        values[4 * index + channel] + (1 - values[4 * index + 3]) * value,
    ),
  );
}
