import tinycolor from 'tinycolor2';

import {sampleImage} from '../../engine/frame-render';
import {toneMapGrid} from '../../engine/tone-mapping';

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

const IMAGE_SIDE = 64;
const SAMPLE_COUNT = 2 ** 14;

/** A view that holds less than this fraction of the samples gets `CLOSE_UP_SAMPLE_COUNT`. */
const CLOSE_UP_FRACTION = 0.25;
const CLOSE_UP_SAMPLE_COUNT = 2 ** 17;

/** Pixels with fewer samples are mostly noise, so those of each block are averaged. */
const MIN_RELIABLE_COUNT = 4;
const BLOCK_SIDE = 4;

/** @returns {Map} `pools`, after adding `values` to the sums that it holds for `key`. */
function addToPool(pools, key, values) {
  const sums = pools.get(key);
  return pools.set(
    key,
    sums ? values.map((value, index) => value + sums[index]) : values,
  );
}

/** Returns the summed red, green, blue, samples and pixels of each group. */
function groupPixels(sums) {
  const regions = new Map();
  for (let index = 0; index < IMAGE_SIDE ** 2; index++) {
    const offset = 4 * index;
    const values = [
      sums[offset],
      sums[offset + 1],
      sums[offset + 2],
      sums[offset + 3],
      1,
    ];
    const blockIndex =
      Math.floor(index / (IMAGE_SIDE * BLOCK_SIDE)) * IMAGE_SIDE +
      Math.floor((index % IMAGE_SIDE) / BLOCK_SIDE);
    addToPool(
      regions,
      values[3] < MIN_RELIABLE_COUNT ? -1 - blockIndex : index,
      values,
    );
  }
  const groups = new Map();
  for (const values of regions.values()) {
    const [red, green, blue, sampleCount, pixelCount] = values;
    if (sampleCount > 0) {
      const octave = Math.floor(Math.log2(sampleCount / pixelCount));
      addToPool(
        groups,
        3 * octave + values.indexOf(Math.max(red, green, blue)),
        values,
      );
    }
  }
  return Array.from(groups.values());
}

/**
 * @param {import('../../project/types').Project} project
 * @returns {{groups: PixelGroup[], exposure: import('../../engine/exposure').Exposure}} `groups` is
 *   empty if no sample lands in the view.
 */
export function measurePixelGroups(project) {
  const sampleView = (sampleCount) =>
    sampleImage(project, {width: IMAGE_SIDE, height: IMAGE_SIDE, sampleCount});
  const probe = sampleView(SAMPLE_COUNT);
  const {sums, sampleCount, exposure} =
    probe.visibleFraction < CLOSE_UP_FRACTION
      ? sampleView(CLOSE_UP_SAMPLE_COUNT)
      : probe;
  const pixelArea = (2 / (project.camera.zoom * IMAGE_SIDE)) ** 2;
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
