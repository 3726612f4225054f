import {getBendDefinition} from '../../../engine/bends';
import {getEffectiveAmount, isSummedBend} from '../../../engine/transform';
import {quoteName} from '../../../project/names';
import {createLinearBend, mergeBends} from '../merge-bends';
import {EXPORT_WARNINGS} from './warnings';

const PHASE_SUFFIXES = {
  pre: ' before the other bends',
  sum: '',
  post: ' after the other bends',
};

const getFlameMapping = ({type}) => getBendDefinition(type).flame ?? {};

const describeBend = ({type, phase}) =>
  `${quoteName(getBendDefinition(type).label)}${PHASE_SUFFIXES[phase]}`;

function replaceUnmappedBend(bend, addWarning) {
  if (getFlameMapping(bend).name !== null) {
    return bend;
  }
  addWarning(EXPORT_WARNINGS.replacedBend, describeBend(bend));
  return {...createLinearBend(bend.amount), phase: bend.phase};
}

/** Returns the name of the variation for `bend`, and warns if an editor would draw it otherwise. */
function resolveVariationName(bend, addWarning) {
  const {
    name = bend.type,
    aliases,
    isPlugin,
    isApproximate,
  } = getFlameMapping(bend);
  const alias = aliases?.find(({phase}) => phase === bend.phase);
  if (alias) {
    return alias.name;
  }
  if (isApproximate?.(bend)) {
    addWarning(EXPORT_WARNINGS.approximateBend, describeBend(bend));
  } else if (isPlugin || !isSummedBend(bend)) {
    addWarning(EXPORT_WARNINGS.pluginBend, describeBend(bend));
  }
  return isSummedBend(bend) ? name : `${bend.phase}_${name}`;
}

/**
 * @param {import('../../../project/types').Bend[]} bends
 * @param {import('../warning-log').AddWarning} addWarning
 * @returns {Record<string, number>} The amounts and parameters, as attributes of an `<xform>`.
 */
export function createVariationAttributes(bends, addWarning) {
  // Without a summed bend a Move is linear, whereas flam3's empty sum is the origin.
  const impliedBends = bends.some(isSummedBend) ? [] : [createLinearBend(1)];
  const activeBends = [...bends, ...impliedBends]
    .filter((bend) => bend.amount !== 0)
    .map((bend) => ({
      ...bend,
      amount: getEffectiveAmount(bend),
      amountScale: 1,
    }))
    .map((bend) => replaceUnmappedBend(bend, addWarning));
  const attributes = {};
  for (const bend of mergeBends(activeBends)) {
    const name = resolveVariationName(bend, addWarning);
    if (name in attributes) {
      addWarning(EXPORT_WARNINGS.repeatedBend, describeBend(bend));
    } else {
      attributes[name] = bend.amount;
      const params = {...bend.params, ...getFlameMapping(bend).fixedParams};
      for (const [parameterName, value] of Object.entries(params)) {
        attributes[`${name}_${parameterName}`] = value;
      }
    }
  }
  return attributes;
}
