import {getBendDefinition} from '../../../engine/bends';
import {isSummedBend} from '../../../engine/transform';
import {createLinearBend, mergeBends} from '../merge-bends';
import {quoteName} from '../warning-log';
import {EXPORT_WARNINGS} from './warnings';

const quoteLabel = (type) => quoteName(getBendDefinition(type).label);

function convertBend(bend, addWarning) {
  // flam3's variation of this name is a different function.
  if (bend.type === 'split') {
    addWarning(EXPORT_WARNINGS.replacedBend, quoteLabel(bend.type));
    return createLinearBend(bend.amount);
  }
  if (bend.type === 'hemisphere') {
    addWarning(EXPORT_WARNINGS.pluginBend, quoteLabel(bend.type));
  }
  return bend;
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
    .map((bend) => convertBend(bend, addWarning));
  const attributes = {};
  for (const {type, amount, params} of mergeBends(activeBends)) {
    if (type in attributes) {
      addWarning(EXPORT_WARNINGS.repeatedBend, quoteLabel(type));
    } else {
      attributes[type] = amount;
      for (const [name, value] of Object.entries(params)) {
        attributes[`${type}_${name}`] = value;
      }
    }
  }
  return attributes;
}
