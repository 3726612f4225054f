import {sampleImage} from '../../engine/frame-render';
import {toneMapGrid} from '../../engine/tone-mapping';
import {convertToRgb} from '../color-table';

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

/** Most images are not square, so they show this much more than the camera's central square. */
const VIEW_SCALE = 1.25;

const IMAGE_SIDE = 128;

/** With fewer samples, a small peak does not stand out from the noise, and the exposure is wrong. */
const SAMPLE_COUNT = 2 ** 17;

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

/**
 * @param {import('../../project/types').Project} project
 * @returns {{groups: PixelGroup[], exposure: import('../../engine/exposure').Exposure}} `groups` is
 *   empty if no sample lands in the view.
 */
export function measurePixelGroups(project) {
  const camera = {...project.camera, zoom: project.camera.zoom / VIEW_SCALE};
  const {sums, sampleCount, exposure} = sampleImage(
    {...project, camera},
    {width: IMAGE_SIDE, height: IMAGE_SIDE, sampleCount: SAMPLE_COUNT},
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
  return {groups, exposure};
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
