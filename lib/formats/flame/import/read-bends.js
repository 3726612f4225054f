import {isSummedBend} from '../../../engine/transform';
import {quoteName} from '../../../project/names';
import {createLinearBend, mergeBends} from '../merge-bends';
import {isDepthOnlyVariation} from './depth';
import {listVariations} from './list-variations';
import {
  findVariation,
  getVariationPhase,
  removeRepeatSuffix,
} from './variation-names';
import {IMPORT_WARNINGS} from './warnings';

/** The `fx_priority` with which JWildfire leaves a variation in its own phase. */
const NEUTRAL_PRIORITIES = {pre: -1, sum: 0, post: 1};

const NEUTRAL_TOLERANCE = 1e-5;

function readParams(variation, name, reader) {
  const {definition, params, parameterPrefix = `${name}_`} = variation;
  const readValue = (suffix, defaultValue) =>
    reader.getNumber(
      `${name}_${suffix}`,
      reader.getNumber(parameterPrefix + suffix, defaultValue),
    );
  return Object.fromEntries(
    definition.parameters.map((parameter) => {
      const mapping = params?.[parameter.name] ?? parameter.name;
      return [
        parameter.name,
        typeof mapping === 'number'
          ? mapping
          : readValue(mapping.toLowerCase(), parameter.flameDefault),
      ];
    }),
  );
}

/** Warns of each parameter that the bend lacks, unless its value has no effect. */
function reportUnknownParameters(
  {name, unknownParameterNames},
  variation,
  reader,
  addWarning,
) {
  const neutralValues = new Map(
    Object.entries({
      fx_priority: NEUTRAL_PRIORITIES[getVariationPhase(name)],
      ...variation.neutralParams,
      ...variation.fixedParams,
    }),
  );
  for (const parameterName of unknownParameterNames) {
    const value = reader.getNumber(parameterName);
    const neutralValue =
      neutralValues.get(parameterName.slice(name.length + 1)) ?? 0;
    if (value !== 0 && Math.abs(value - neutralValue) > NEUTRAL_TOLERANCE) {
      addWarning(
        IMPORT_WARNINGS.omittedSetting,
        quoteName(reader.getWrittenName(parameterName)),
      );
    }
  }
}

function isApproximation(bend, {match, isApproximate}, {hasDepth}) {
  return (
    match === 'similar' ||
    (match === 'flat' && hasDepth) ||
    isApproximate?.(bend)
  );
}

/** Returns the bend for one variation, or none. */
function convertVariation(listedVariation, reader, source) {
  const {name, amount} = listedVariation;
  const {addWarning} = source;
  const variation = findVariation(name, reader);
  const phase = getVariationPhase(name);
  const quotedName = quoteName(removeRepeatSuffix(reader.getWrittenName(name)));
  if (!variation) {
    // Linear keeps a missing term's fraction of the sum. A step before or after the sum has none.
    const isSummed = phase === 'sum';
    addWarning(
      isSummed
        ? IMPORT_WARNINGS.unknownVariation
        : IMPORT_WARNINGS.omittedSetting,
      quotedName,
    );
    return isSummed ? [createLinearBend(amount)] : [];
  }
  const {type, label} = variation.definition;
  const bend = {
    type,
    amount,
    params: readParams(variation, name, reader),
    phase,
  };
  if (isApproximation(bend, variation, source)) {
    addWarning(IMPORT_WARNINGS.similarVariation, `${label} for ${quotedName}`);
  } else {
    reportUnknownParameters(listedVariation, variation, reader, addWarning);
  }
  return [bend];
}

/**
 * @param {import('./attribute-reader').AttributeReader} reader Reads an `<xform>`.
 * @param {import('./flame-source').FlameSource} source
 * @returns {import('../../../project/types').Bend[]} At least one of them is summed. Their number
 *   and amounts may exceed `LIMITS`.
 */
export function readBends(reader, source) {
  const bends = listVariations(reader)
    .filter(({name}) => !isDepthOnlyVariation(name))
    .flatMap((variation) => convertVariation(variation, reader, source));
  // An empty sum of variations is the origin, whereas an empty sum of bends is linear.
  const isSumEmpty = !bends.some(isSummedBend);
  return mergeBends(isSumEmpty ? [...bends, createLinearBend(0)] : bends);
}
