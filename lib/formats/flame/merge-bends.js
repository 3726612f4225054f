import {createBend, getBendDefinition} from '../../engine/bends';
import {isSummedBend} from '../../engine/transform';

/** @typedef {import('../../project/types').Bend} Bend */

/**
 * @param {number} amount
 * @returns {Bend}
 */
export function createLinearBend(amount) {
  return {...createBend('linear'), amount};
}

function isAdditive(bend) {
  const {isNonlinearInAmount, isStochastic} = getBendDefinition(bend.type);
  return isSummedBend(bend) && !isNonlinearInAmount && !isStochastic;
}

/**
 * Sums the amounts of equal bends, wherever that keeps the image.
 * @param {Bend[]} bends None of them has an `amountScale`.
 * @returns {Bend[]}
 */
export function mergeBends(bends) {
  const bendsByKey = new Map();
  bends.forEach((bend, index) => {
    const key = isAdditive(bend)
      ? JSON.stringify([bend.type, bend.params])
      : index;
    const amount = bend.amount + (bendsByKey.get(key)?.amount ?? 0);
    bendsByKey.set(key, {...bend, amount});
  });
  return Array.from(bendsByKey.values());
}
