import {clampToRange} from '../../../math/scalar';
import {LIMITS} from '../../../project/limits';

/** @typedef {import('../symmetry-group').Xform} Xform */

/** A transition weight this close to 1 differs from it only by a rounding error. */
const NEUTRAL_TOLERANCE = 1e-9;

/**
 * @param {Xform[]} xforms
 * @param {Xform[]} keptXforms Elements of `xforms`.
 * @returns {Xform[]} Copies of `keptXforms` whose `chaos` has one factor for each of them. A missing
 *   factor becomes 1.
 */
export function selectXforms(xforms, keptXforms) {
  const indices = keptXforms.map((xform) => xforms.indexOf(xform));
  return keptXforms.map((xform) => ({
    ...xform,
    chaos: indices.map((index) => xform.chaos?.[index] ?? 1),
  }));
}

/**
 * Brings the weights and the xaos within `LIMITS` without changing any probability. All weights are
 * scaled by the factor nearest to 1, and what a weight still lacks to the minimum goes into the
 * transition weights that lead to it.
 * @param {Xform[]} xforms
 * @returns {Pick<import('../../../project/types').Move, 'id' | 'weight' | 'transitionWeights'>[]}
 */
export function convertWeights(xforms) {
  const flameWeights = xforms.map(({weight}) => weight);
  const divisor = Math.max(
    Math.max(...flameWeights) / LIMITS.weight.max,
    Math.min(1, Math.min(...flameWeights) / LIMITS.weight.min),
  );
  const moves = flameWeights.map((weight, index) => ({
    id: `move-${index + 1}`,
    weight: clampToRange(weight / divisor, LIMITS.weight),
  }));
  const createTransitionWeights = (chaos) => {
    const factors = chaos.map(
      (factor, index) =>
        factor * (flameWeights[index] / divisor / moves[index].weight),
    );
    const excessFactor = Math.max(
      1,
      Math.max(...factors) / LIMITS.transitionWeight.max,
    );
    const entries = moves.map(({id}, index) => [
      id,
      clampToRange(factors[index] / excessFactor, LIMITS.transitionWeight),
    ]);
    return Object.fromEntries(
      entries.filter(([, factor]) => Math.abs(factor - 1) > NEUTRAL_TOLERANCE),
    );
  };
  return moves.map((move, index) => ({
    ...move,
    transitionWeights: createTransitionWeights(xforms[index].chaos),
  }));
}
