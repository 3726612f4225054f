import {interpolateLinear, TAU} from '../../engine/math';
import {createRandom} from '../../engine/random';

/**
 * Uniform distributions that share one seeded generator.
 * @typedef {object} RandomSource
 * @property {(min: number, max: number) => number} drawNumber
 * @property {(min: number, max: number) => number} drawInteger Both bounds are inclusive.
 * @property {() => number} drawAngle Radians, over a full turn.
 * @property {() => number} drawSign 1 or −1.
 * @property {(probability?: number) => boolean} drawBoolean
 * @property {<Item>(items: Item[]) => Item} drawItem
 */

/**
 * @param {number} seed An integer.
 * @returns {RandomSource}
 */
export function createRandomSource(seed) {
  const random = createRandom(seed);
  const drawNumber = (min, max) => interpolateLinear(min, max, random());
  const drawInteger = (min, max) => Math.floor(drawNumber(min, max + 1));
  const drawBoolean = (probability = 0.5) => random() < probability;
  return {
    drawNumber,
    drawInteger,
    drawBoolean,
    drawAngle: () => drawNumber(0, TAU),
    drawSign: () => (drawBoolean() ? 1 : -1),
    drawItem: (items) => items[drawInteger(0, items.length - 1)],
  };
}
