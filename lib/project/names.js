import {LIMITS} from './limits';

/**
 * @param {string} name
 * @returns {number} The length in code points, so that an emoji counts once.
 */
export function getNameLength(name) {
  return Array.from(name).length;
}

/**
 * @param {string} name Already trimmed.
 * @returns {boolean}
 */
export function isValidName(name) {
  const length = getNameLength(name);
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
