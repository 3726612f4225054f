import {LIMITS} from './limits';

/** The name of a project or palette that has none. */
export const DEFAULT_NAME = 'Untitled';

/**
 * @param {string} name Already trimmed.
 * @returns {boolean} Whether its length is within `LIMITS`, in code points.
 */
export function isValidName(name) {
  const {length} = Array.from(name);
  return length >= LIMITS.nameLength.min && length <= LIMITS.nameLength.max;
}

/**
 * Trims `name` and cuts it to `maxLength` code points.
 * @param {string} name
 * @param {number} [maxLength]
 * @returns {string}
 */
export function truncateName(name, maxLength = LIMITS.nameLength.max) {
  return Array.from(name.trim()).slice(0, maxLength).join('').trimEnd();
}

/**
 * @param {string} text Can exceed `LIMITS.nameLength`.
 * @returns {string} The start of `text`, or `DEFAULT_NAME` if it is blank.
 */
export function createValidName(text) {
  return truncateName(text) || DEFAULT_NAME;
}

/**
 * @param {string} name
 * @param {string[]} usedNames
 * @returns {string} `name` if it is unused; otherwise `name` with " (2)", " (3)" and so on,
 *   shortened to fit the length limit.
 */
export function createUniqueName(name, usedNames) {
  const usedNameSet = new Set(usedNames);
  let candidate = name;
  for (let number = 2; usedNameSet.has(candidate); number++) {
    const suffix = ` (${number})`;
    const stem = truncateName(name, LIMITS.nameLength.max - suffix.length);
    candidate = `${stem}${suffix}`;
  }
  return candidate;
}

/**
 * @param {string} name
 * @returns {string} `name` without the number that `createUniqueName` appends.
 */
export function removeNumberSuffix(name) {
  return name.replace(/ \(\d+\)$/, '');
}
