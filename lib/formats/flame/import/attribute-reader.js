import {MAX_MAGNITUDE} from '../../../project/limits';
import {assertWellFormed} from '../../assertions';
import {FLAME_FILE_LIMITS} from './file-limits';

/** The longest meaningful list is `chaos`, with one value for each transform. */
const MAX_LIST_LENGTH = FLAME_FILE_LIMITS.elementCountPerFlame;

const IDENTITY_COEFFICIENTS = [1, 0, 0, 1, 0, 0];

/**
 * Reads the attributes of one element by lower-case name. An empty value counts as missing.
 * The numeric getters throw an error with the code `MALFORMED_FILE` for an invalid value.
 * @typedef {object} AttributeReader
 * @property {string[]} names
 * @property {(name: string) => string} getWrittenName The name in the file's letter case.
 * @property {(name: string) => string | undefined} getText
 * @property {(name: string) => boolean} isNumber
 * @property {(name: string, defaultValue?: number) => number} getNumber The default is 0.
 * @property {(name: string, defaultValues?: number[]) => number[]} getNumbers Returns at least
 *   as many values as `defaultValues` has.
 * @property {(name: string) => import('../../../math/affine').Affine} getAffine The default
 *   is the identity.
 */

/**
 * Lists are separated by spaces, so a comma can only be a decimal comma. Adding 0 turns -0, which
 * JSON cannot represent, into 0.
 */
const parseNumber = (text) => Number(text.replace(',', '.')) + 0;

const isValidNumber = (value) => Math.abs(value) <= MAX_MAGNITUDE;

/**
 * @param {[string, string][]} attributes
 * @returns {AttributeReader}
 */
export function createAttributeReader(attributes) {
  const attributesByName = new Map(
    attributes
      .map(([name, value]) => ({name, text: value.trim()}))
      .filter(({text}) => text !== '')
      .map((attribute) => [attribute.name.toLowerCase(), attribute]),
  );
  const getText = (name) => attributesByName.get(name)?.text;

  const getNumbers = (name, defaultValues = []) => {
    const text = getText(name);
    const values =
      text?.split(/\s+/, MAX_LIST_LENGTH).map(parseNumber) ?? defaultValues;
    assertWellFormed(
      values.length >= defaultValues.length && values.every(isValidNumber),
      `attribute ${name} must hold ${defaultValues.length} or more numbers, got "${text}"`,
    );
    return values;
  };

  return {
    names: Array.from(attributesByName.keys()),
    getWrittenName: (name) => attributesByName.get(name)?.name ?? name,
    getText,
    isNumber: (name) =>
      attributesByName.has(name) && isValidNumber(parseNumber(getText(name))),
    getNumber: (name, defaultValue = 0) => getNumbers(name, [defaultValue])[0],
    getNumbers,
    getAffine(name) {
      const [a, d, b, e, c, f] = getNumbers(name, IDENTITY_COEFFICIENTS);
      return {a, b, c, d, e, f};
    },
  };
}
