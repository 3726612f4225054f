import {createRandom} from './random';
import {interpolateLinear, TAU} from './scalar';

/**
 * Uniform distributions that share one seeded generator.
 * @typedef {object} RandomSource
 * @property {(min: number, max: number) => number} sampleNumber
 * @property {(min: number, max: number) => number} sampleInteger Both bounds are inclusive.
 * @property {() => number} sampleAngle Radians, over a full turn.
 * @property {() => number} sampleSign 1 or −1.
 * @property {(probability?: number) => boolean} sampleBoolean
 * @property {<Item>(items: Item[]) => Item} pickRandomItem
 */

/**
 * @param {number} seed An integer.
 * @returns {RandomSource}
 */
export function createRandomSource(seed) {
  const random = createRandom(seed);
  const sampleNumber = (min, max) => interpolateLinear(min, max, random());
  const sampleInteger = (min, max) => Math.floor(sampleNumber(min, max + 1));
  const sampleBoolean = (probability = 0.5) => random() < probability;
  return {
    sampleNumber,
    sampleInteger,
    sampleBoolean,
    sampleAngle: () => sampleNumber(0, TAU),
    sampleSign: () => (sampleBoolean() ? 1 : -1),
    pickRandomItem: (items) => items[sampleInteger(0, items.length - 1)],
  };
}
