import {getBendDefinition} from '../../../engine/bends';
import {isSummedBend} from '../../../engine/transform';
import {
  composeAffines,
  createSimilarity,
  isIdentityAffine,
} from '../../../math/affine';
import {clampToRange} from '../../../math/scalar';
import {LIMITS} from '../../../project/limits';
import {quoteName} from '../warning-log';
import {selectTopItems} from './select-top-items';
import {IMPORT_WARNINGS} from './warnings';

/** A pre-bend ranks last, because it draws nothing without another bend. */
const getBendScore = (bend) =>
  isSummedBend(bend) ? Math.abs(bend.amount) : -1;

/** Returns the factor that can move from the amounts of `bends` into the post transform. */
function getExcessFactor(bends) {
  const summedBends = bends.filter(isSummedBend);
  if (
    summedBends.some(({type}) => getBendDefinition(type).isNonlinearInAmount)
  ) {
    return 1;
  }
  return Math.max(
    1,
    ...summedBends.map(({amount}) => Math.abs(amount) / LIMITS.bendAmount.max),
  );
}

/**
 * Brings the bends of `xform` within `LIMITS`. Amounts beyond the limit are folded into
 * the post transform where that is exact, and clamped otherwise.
 * @param {import('../symmetry-group').Xform} xform
 * @param {number} maxBendCount
 * @param {import('../warning-log').AddWarning} addWarning
 * @returns {Pick<import('../../../project/types').Move, 'bends' | 'post'>}
 */
export function limitBends(xform, maxBendCount, addWarning) {
  const keptBends = selectTopItems(xform.bends, maxBendCount, getBendScore);
  xform.bends
    .filter((bend) => !keptBends.includes(bend))
    .forEach(({type}) =>
      addWarning(IMPORT_WARNINGS.bendCount, quoteName(type)),
    );

  const scale = getExcessFactor(keptBends);
  const bends = keptBends.map((bend) => {
    const amount = isSummedBend(bend) ? bend.amount / scale : bend.amount;
    if (Math.abs(amount) > LIMITS.bendAmount.max) {
      addWarning(
        IMPORT_WARNINGS.clampedValue,
        `the amount of ${quoteName(bend.type)}`,
      );
    }
    return {...bend, amount: clampToRange(amount, LIMITS.bendAmount)};
  });
  const post = composeAffines(xform.post, createSimilarity({scale}));
  return {bends, post: isIdentityAffine(post) ? null : post};
}
