import {isSummedBend} from '../../../engine/transform';
import {isIdentityAffine} from '../../../math/affine';
import {clampToRange} from '../../../math/scalar';
import {LIMITS} from '../../../project/limits';
import {quoteName} from '../../../project/names';
import {selectTopItems} from './select-top-items';
import {IMPORT_WARNINGS} from './warnings';

/** Beside bends of other phases, a sum that is only linear with amount 1 needs no entry. */
function removeImpliedLinear(bends) {
  const [first, ...others] = bends.filter(isSummedBend);
  const isImplied =
    bends.length > 1 &&
    others.length === 0 &&
    first.type === 'linear' &&
    first.amount === 1;
  return isImplied ? bends.filter((bend) => bend !== first) : bends;
}

/** The other phases rank last, because they only modify the sum. */
const getBendScore = (bend) =>
  isSummedBend(bend) ? Math.abs(bend.amount) : -1;

/** Moves the part of an amount that is beyond `LIMITS.bendAmount` into `amountScale`. */
function limitAmount(bend, addWarning) {
  const excessFactor = Math.abs(bend.amount) / LIMITS.bendAmount.max;
  if (excessFactor <= 1) {
    return bend;
  }
  if (excessFactor > LIMITS.bendAmountScale.max) {
    addWarning(
      IMPORT_WARNINGS.clampedValue,
      `the amount of ${quoteName(bend.type)}`,
    );
  }
  return {
    ...bend,
    amount: clampToRange(bend.amount, LIMITS.bendAmount),
    amountScale: clampToRange(excessFactor, LIMITS.bendAmountScale),
  };
}

/**
 * Brings the number and the amounts of the bends of `xform` within `LIMITS`.
 * @param {import('../symmetry-group').Xform} xform
 * @param {number} maxBendCount
 * @param {import('../warning-log').AddWarning} addWarning
 * @returns {Pick<import('../../../project/types').Move, 'bends' | 'post'>}
 */
export function limitBends(xform, maxBendCount, addWarning) {
  const bends = removeImpliedLinear(xform.bends);
  const keptBends = selectTopItems(bends, maxBendCount, getBendScore);
  bends
    .filter((bend) => !keptBends.includes(bend))
    .forEach(({type}) =>
      addWarning(IMPORT_WARNINGS.bendCount, quoteName(type)),
    );
  return {
    bends: keptBends.map((bend) => limitAmount(bend, addWarning)),
    post: isIdentityAffine(xform.post) ? null : xform.post,
  };
}
