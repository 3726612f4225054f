import {findVariation, isKnownParameter} from './variation-names';

/**
 * @typedef {object} ListedVariation
 * @property {string} name The variation's name, in lower case.
 * @property {number} amount Never 0.
 * @property {string[]} unknownParameterNames The attributes of its parameters that no bend has.
 */

/** No variation name has more words than this. */
const MAX_NAME_WORD_COUNT = 6;

/** The variations that early flam3 files give by index, in `var` and `var1`. */
const INDEXED_VARIATION_NAMES = [
  'linear',
  'sinusoidal',
  'spherical',
  'swirl',
  'horseshoe',
  'polar',
  'handkerchief',
  'heart',
  'disc',
  'spiral',
  'hyperbolic',
  'diamond',
  'ex',
  'julia',
  'bent',
  'waves',
  'fisheye',
  'popcorn',
  'exponential',
  'power',
  'cosine',
  'rings',
  'fan',
];

/** Attributes of an `<xform>` that are neither variations nor their parameters. */
const SETTING_PATTERNS = [
  /^(weight|color|color_speed|symmetry|opacity|chaos|coefs|post|enabled|name|animate|var1?)$/,
  // Fractorium and Apophysis.
  /^(var|animate|motion)_/,
  // JWildfire's materials, color modifiers, weighting fields and animation curves.
  /^(material|mod_|wfield_)/,
  /_(enabled|view_[xy]m(in|ax)|selected_idx|locked|point_count|[xy]\d+)$/,
];

/** Returns the variation that the attribute `name` is a parameter of, if any. */
function findOwnerName(name, reader) {
  // JWildfire gives every variation a priority.
  const hasPriority = (prefix) => reader.isNumber(`${prefix}_fx_priority`);
  if (findVariation(name, reader) || hasPriority(name)) {
    return undefined;
  }
  // Beside an unused `blur`, `blur_linear` is a plugin.
  const isUnusedBend = (prefix) =>
    reader.getNumber(prefix) === 0 &&
    findVariation(prefix, reader) &&
    !hasPriority(prefix);
  const words = name.split('_', MAX_NAME_WORD_COUNT + 1);
  return words
    .map((_, index) => words.slice(0, -1 - index).join('_'))
    .find((prefix) => reader.isNumber(prefix) && !isUnusedBend(prefix));
}

function listNamedVariations(reader) {
  const attributes = reader.names
    .filter(
      (name) =>
        (reader.isNumber(name) || findVariation(name, reader)) &&
        !isKnownParameter(name) &&
        !SETTING_PATTERNS.some((pattern) => pattern.test(name)),
    )
    .map((name) => ({name, ownerName: findOwnerName(name, reader)}));
  const variationsByName = new Map(
    attributes
      .filter(({ownerName}) => !ownerName)
      .map(({name}) => [
        name,
        {name, amount: reader.getNumber(name), unknownParameterNames: []},
      ]),
  );
  for (const {name, ownerName} of attributes) {
    variationsByName.get(ownerName)?.unknownParameterNames.push(name);
  }
  return Array.from(variationsByName.values());
}

function listIndexedVariations(reader) {
  const createVariation = (amount, index) => ({
    name: INDEXED_VARIATION_NAMES[index] ?? `variation ${index}`,
    amount,
    unknownParameterNames: [],
  });
  return reader.isNumber('var1')
    ? [createVariation(1, reader.getNumber('var1'))]
    : reader.getNumbers('var').map(createVariation);
}

/**
 * Every numeric attribute that is neither a setting nor a parameter is a variation, since plugins
 * may have any name.
 * @param {import('./attribute-reader').AttributeReader} reader Reads an `<xform>`.
 * @returns {ListedVariation[]} The variations, in the order of their attributes.
 */
export function listVariations(reader) {
  return [
    ...listIndexedVariations(reader),
    ...listNamedVariations(reader),
  ].filter(({amount}) => amount !== 0);
}
