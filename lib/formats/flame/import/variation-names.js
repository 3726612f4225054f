import {BEND_DEFINITIONS} from '../../../engine/bends';

/**
 * What a variation name means: a bend, its `FlameMapping`, and the fields of the alias if the name
 * is one.
 * @typedef {import('../../../engine/bends').FlameMapping & import('../../../engine/bends').FlameAlias &
 *   {definition: import('../../../engine/bends').BendDefinition}} KnownVariation
 */

const PHASE_PREFIX_PATTERN = /^(pre|post)_/;

/** @type {Map<string, KnownVariation[]>} By lower-case name. Those with `fixedParams` come first. */
const variationsByName = new Map();

/** The lower-case attribute names of every bend's parameters. */
const parameterNames = new Set();

function registerVariation(variation) {
  const {
    definition,
    fixedParams,
    parameterPrefix,
    ignoredParams = [],
  } = variation;
  const name = variation.name.toLowerCase();
  const others = variationsByName.get(name) ?? [];
  variationsByName.set(
    name,
    fixedParams ? [variation, ...others] : [...others, variation],
  );
  const suffixes = [
    ...definition.parameters.map(
      (parameter) => variation.params?.[parameter.name] ?? parameter.name,
    ),
    ...ignoredParams,
  ];
  for (const suffix of suffixes.filter((value) => typeof value === 'string')) {
    parameterNames.add(`${name}_${suffix}`.toLowerCase());
    parameterNames.add(
      `${parameterPrefix ?? `${name}_`}${suffix}`.toLowerCase(),
    );
  }
}

for (const definition of BEND_DEFINITIONS) {
  const variation = {definition, name: definition.type, ...definition.flame};
  if (variation.name !== null) {
    registerVariation(variation);
  }
  variation.aliases?.forEach((alias) =>
    registerVariation({...variation, ...alias}),
  );
}

/**
 * @param {string} name
 * @returns {string} `name` without the `#1#` with which JWildfire marks a repeated variation.
 */
export function removeRepeatSuffix(name) {
  return name.replace(/#\d+#/, '');
}

/**
 * @param {string} name A lower-case variation name.
 * @returns {import('../../../project/types').Bend['phase']}
 */
export function getVariationPhase(name) {
  return PHASE_PREFIX_PATTERN.exec(name)?.[1] ?? 'sum';
}

/**
 * @param {string} name A lower-case attribute name.
 * @returns {string} `name` without its phase prefix and its repeat suffix.
 */
export function getBaseName(name) {
  return removeRepeatSuffix(name).replace(PHASE_PREFIX_PATTERN, '');
}

/**
 * @param {string} name A lower-case attribute name.
 * @param {import('./attribute-reader').AttributeReader} reader Reads the `<xform>`.
 * @returns {KnownVariation | undefined}
 */
export function findVariation(name, reader) {
  const candidates =
    variationsByName.get(removeRepeatSuffix(name)) ??
    variationsByName.get(getBaseName(name));
  return candidates?.find(({fixedParams = {}}) =>
    Object.entries(fixedParams).every(
      ([suffix, value]) => reader.getNumber(`${name}_${suffix}`) === value,
    ),
  );
}

/**
 * @param {string} name A lower-case attribute name.
 * @returns {boolean} Whether it names a parameter of a bend. Some editors write parameters without
 *   their variation.
 */
export function isKnownParameter(name) {
  return parameterNames.has(getBaseName(name));
}
