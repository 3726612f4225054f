import tinycolor from 'tinycolor2';

import {PALETTE_SIZE} from '../engine/palette';
import {interpolateLinear} from '../math/scalar';

/** @typedef {[number, number, number]} Rgb Channels from 0 to 255. */

/** @type {import('../math/scalar').Range} */
export const CHANNEL_RANGE = {min: 0, max: 255};

/**
 * @param {string | object} color Anything that tinycolor reads.
 * @returns {Rgb}
 */
export function convertToRgb(color) {
  const {r, g, b} = tinycolor(color).toRgb();
  return [r, g, b];
}

/**
 * Samples a gradient that wraps around from its last color to its first.
 * @param {{index: number, color: Rgb}[]} entries At least one, in any order. Indexes wrap at
 *   `period`.
 * @param {number} period The number of indexes in the gradient.
 * @returns {Rgb[]} `PALETTE_SIZE` colors, from index 0 to `period` − 1.
 */
export function sampleCyclicGradient(entries, period) {
  const sortedEntries = entries
    .map(({index, color}) => ({
      index: ((index % period) + period) % period,
      color,
    }))
    .sort((first, second) => first.index - second.index);
  const first = sortedEntries[0];
  const last = sortedEntries[sortedEntries.length - 1];
  const nodes = [
    {...last, index: last.index - period},
    ...sortedEntries,
    {...first, index: first.index + period},
  ];
  let nodeIndex = 0;
  return Array.from({length: PALETTE_SIZE}, (_, step) => {
    const index = (step * (period - 1)) / (PALETTE_SIZE - 1);
    while (nodes[nodeIndex + 1].index <= index) {
      nodeIndex++;
    }
    const previous = nodes[nodeIndex];
    const next = nodes[nodeIndex + 1];
    const fraction = (index - previous.index) / (next.index - previous.index);
    return previous.color.map((value, channel) =>
      interpolateLinear(value, next.color[channel], fraction),
    );
  });
}
