import {createBend, getBendDefinition} from '../engine/bends';
import {isSummedBend} from '../engine/transform';
import {roundToDecimals} from '../math/scalar';
import {LIMITS} from './limits';

/** @typedef {import('./types').Bend} Bend */

/**
 * Scales the default amount of a bend that is summed with others. At its full amount it about
 * doubles the Move's size, which turns most images into noise.
 */
const BLENDED_AMOUNT_SCALE = 0.15;

/**
 * @param {string} type
 * @param {Bend[]} otherBends The bends that stay on the target.
 * @param {Bend['phase']} [phase]
 * @returns {Bend} A bend with its initial amount beside `otherBends`.
 */
export function createAddedBend(type, otherBends, phase = 'sum') {
  const bend = {...createBend(type), phase};
  const isBlended =
    isSummedBend(bend) &&
    otherBends.some(isSummedBend) &&
    !getBendDefinition(type).needsLinearBase;
  return isBlended
    ? {...bend, amount: roundToDecimals(bend.amount * BLENDED_AMOUNT_SCALE, 3)}
    : bend;
}

/**
 * A Move without a summed bend is linear. A blur would erase the image if it replaced that implicit
 * bend, so it is added together with an explicit one.
 * @param {Bend[]} bends The bends of a Move.
 * @param {string} type
 * @returns {Bend[]} `bends` and a new bend of `type`, or `bends` itself at `LIMITS.bendCount.max`.
 */
export function appendBend(bends, type) {
  const freeCount = LIMITS.bendCount.max - bends.length;
  if (freeCount === 0) {
    return bends;
  }
  const isLinearAdded =
    freeCount > 1 &&
    getBendDefinition(type).needsLinearBase &&
    !bends.some(isSummedBend);
  const otherBends = isLinearAdded ? [...bends, createBend('linear')] : bends;
  return [...otherBends, createAddedBend(type, otherBends)];
}

/**
 * @param {Bend} bend
 * @param {Bend[]} otherBends
 * @param {Bend['phase']} phase
 * @returns {Partial<Bend>} The fields that move `bend` to `phase`. An amount that is still the
 *   initial one becomes the initial amount of `phase`.
 */
export function getPhaseFields(bend, otherBends, phase) {
  const getInitialAmount = (bendPhase) =>
    createAddedBend(bend.type, otherBends, bendPhase).amount;
  return bend.amount === getInitialAmount(bend.phase)
    ? {phase, amount: getInitialAmount(phase)}
    : {phase};
}
