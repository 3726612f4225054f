import {LIMITS} from './limits';

/** The name of a project or palette that has none. */
export const DEFAULT_NAME = 'Untitled';

/** The longest number that `createNameAllocator` appends. */
const MAX_SUFFIX_LENGTH = ' (999999)'.length;

/** Matches the number of a copy. It has at most three digits, so that a year is not replaced. */
const COPY_NUMBER_PATTERN = / \((\d{1,3})\)$/;

/**
 * @param {string} text
 * @returns {boolean} Whether `text` has only white space, control and zero-width characters.
 */
export function isBlankName(text) {
  return /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u.test(text);
}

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
 * @param {string} name A name from a file, which can exceed `LIMITS.nameLength`.
 * @returns {string} The start of `name`, in quotation marks.
 */
export function quoteName(name) {
  return `“${truncateName(name)}”`;
}

/**
 * @param {string} text Can exceed `LIMITS.nameLength`.
 * @returns {string} The start of `text`, or `DEFAULT_NAME` if it is blank.
 */
export function createValidName(text) {
  const name = truncateName(text);
  return isBlankName(name) ? DEFAULT_NAME : name;
}

/**
 * Creates a function that returns each name at most once, in constant amortized time. An unused name
 * is returned unchanged. A used one gets the next free number, within the length limit: "Rose"
 * becomes "Rose (2)", and "Rose (2)" becomes "Rose (3)".
 * @param {Iterable<string>} usedNames
 * @returns {(name: string) => string}
 */
export function createNameAllocator(usedNames) {
  const usedNameSet = new Set(usedNames);
  const lastNumberByName = new Map();
  return function allocateName(name) {
    const stem = name.replace(COPY_NUMBER_PATTERN, '');
    let number =
      lastNumberByName.get(name) ??
      Number(name.match(COPY_NUMBER_PATTERN)?.[1] ?? 1);
    let candidate = name;
    while (usedNameSet.has(candidate)) {
      number++;
      const suffix = ` (${number})`;
      candidate = `${truncateName(stem, LIMITS.nameLength.max - suffix.length)}${suffix}`;
    }
    lastNumberByName.set(name, number);
    usedNameSet.add(candidate);
    return candidate;
  };
}

/**
 * @param {string} name
 * @param {string[]} usedNames
 * @returns {string} The one name that `createNameAllocator(usedNames)` gives for `name`.
 */
export function createUniqueName(name, usedNames) {
  return createNameAllocator(usedNames)(name);
}

/**
 * @param {string} name
 * @returns {string} The start of `name` that every numbered copy of it has too.
 */
export function getNameStem(name) {
  return truncateName(
    name.replace(/( \(\d+\))+$/, ''),
    LIMITS.nameLength.max - MAX_SUFFIX_LENGTH,
  );
}
