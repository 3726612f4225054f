import {getBendDefinition} from '../../../engine/bends';
import {isSummedBend} from '../../../engine/transform';
import {createLinearBend, mergeBends} from '../merge-bends';
import {quoteName} from '../warning-log';
import {
  DEPTH_VARIATION_PATTERN,
  EQUIVALENT_BEND_TYPES,
  INDEXED_VARIATION_NAMES,
  NON_VARIATION_PATTERNS,
  PARAMETER_DEFAULTS,
  SIMILAR_BEND_TYPES,
} from './variation-tables';
import {IMPORT_WARNINGS} from './warnings';

/** No variation name has more words than this. */
const MAX_NAME_WORD_COUNT = 6;

/** JWildfire's value of `elliptic_mode` for the standard formula at higher precision. */
const PRECISE_ELLIPTIC_MODE = 2;

/** JWildfire writes the second use of a variation as `name#1#`. */
const removeRepeatSuffix = (name) => name.replace(/#\d+#$/, '');

function findDefinition(name) {
  const baseName = removeRepeatSuffix(name);
  // flam3's split is a different function from the bend of that name.
  if (baseName === 'split') {
    return undefined;
  }
  return getBendDefinition(
    EQUIVALENT_BEND_TYPES.get(baseName) ??
      SIMILAR_BEND_TYPES.get(baseName) ??
      baseName,
  );
}

function isKnownParameter(name, ownerName) {
  return findDefinition(ownerName)?.parameters.some(
    (parameter) => name === `${ownerName}_${parameter.name}`,
  );
}

/** Returns the variation that the attribute `name` is a parameter of, if any. */
function findOwnerName(name, reader) {
  // JWildfire gives every variation a priority.
  if (findDefinition(name) || reader.isNumber(`${name}_fx_priority`)) {
    return undefined;
  }
  const words = name.split('_', MAX_NAME_WORD_COUNT + 1);
  return words
    .map((_, index) => words.slice(0, -1 - index).join('_'))
    .find(
      (prefix) => reader.isNumber(prefix) || isKnownParameter(name, prefix),
    );
}

/** Whether the parameter `name` enables an unsupported option of a supported variation. */
function isUnsupportedParameter(name, ownerName, reader) {
  const definition = findDefinition(ownerName);
  if (
    !definition ||
    SIMILAR_BEND_TYPES.has(ownerName) ||
    isKnownParameter(name, ownerName)
  ) {
    return false;
  }
  const value = reader.getNumber(name);
  if (name.endsWith('_fx_priority')) {
    return value !== (definition.isPreBend ? -1 : 0);
  }
  return (
    value !== 0 &&
    !(name === 'elliptic_mode' && value === PRECISE_ELLIPTIC_MODE)
  );
}

function listNamedVariations(reader, addWarning) {
  const names = reader.names.filter(
    (name) =>
      (reader.isNumber(name) || findDefinition(name)) &&
      !NON_VARIATION_PATTERNS.some((pattern) => pattern.test(name)),
  );
  return names.flatMap((name) => {
    const ownerName = findOwnerName(name, reader);
    if (!ownerName) {
      return [{name, amount: reader.getNumber(name)}];
    }
    if (isUnsupportedParameter(name, ownerName, reader)) {
      addWarning(
        IMPORT_WARNINGS.omittedSetting,
        quoteName(reader.getWrittenName(name)),
      );
    }
    return [];
  });
}

function listIndexedVariations(reader) {
  const getName = (index) =>
    INDEXED_VARIATION_NAMES[index] ?? `variation ${index}`;
  return reader.isNumber('var1')
    ? [{name: getName(reader.getNumber('var1')), amount: 1}]
    : reader
        .getNumbers('var')
        .map((amount, index) => ({name: getName(index), amount}));
}

function readParams({type, parameters}, prefix, reader) {
  return Object.fromEntries(
    parameters.map(({name}) => {
      // Apophysis writes the parameters of mobius without a prefix.
      const defaultValue =
        type === 'mobius'
          ? reader.getNumber(name)
          : PARAMETER_DEFAULTS[type]?.[name];
      return [name, reader.getNumber(`${prefix}_${name}`, defaultValue)];
    }),
  );
}

/** Returns the bend for one variation, or none. */
function convertVariation({name, amount}, reader, addWarning) {
  const definition = findDefinition(name);
  const quotedName = quoteName(removeRepeatSuffix(reader.getWrittenName(name)));
  if (definition) {
    if (SIMILAR_BEND_TYPES.has(removeRepeatSuffix(name))) {
      addWarning(
        IMPORT_WARNINGS.similarVariation,
        `${definition.label} for ${quotedName}`,
      );
    }
    return [
      {
        type: definition.type,
        amount,
        params: readParams(definition, name, reader),
      },
    ];
  }
  // These run before or after the sum of the others, so linear cannot replace them.
  if (/^(pre|post)_/.test(name)) {
    addWarning(IMPORT_WARNINGS.omittedSetting, quotedName);
    return [];
  }
  addWarning(IMPORT_WARNINGS.unknownVariation, quotedName);
  return [createLinearBend(amount)];
}

/**
 * Reads the variations of an `<xform>`. Every numeric attribute that is neither a setting nor
 * a parameter is a variation, since plugins may have any name.
 * @param {import('./attribute-reader').AttributeReader} reader
 * @param {import('../warning-log').AddWarning} addWarning
 * @returns {import('../../../project/types').Bend[]} At least one that is not a pre-bend. Their
 *   number and amounts may exceed `LIMITS`.
 */
export function readBends(reader, addWarning) {
  const bends = [
    ...listIndexedVariations(reader),
    ...listNamedVariations(reader, addWarning),
  ]
    .filter(
      ({name, amount}) =>
        amount !== 0 && !DEPTH_VARIATION_PATTERN.test(removeRepeatSuffix(name)),
    )
    .flatMap((variation) => convertVariation(variation, reader, addWarning));
  // An empty sum of variations is the origin, whereas an empty list of bends is linear.
  const isSumEmpty = !bends.some(isSummedBend);
  return mergeBends(isSumEmpty ? [...bends, createLinearBend(0)] : bends);
}
