const RADIX = 36;
const RANDOM_DIGIT_COUNT = 10;

/**
 * @returns {string} An id of lower-case letters and digits that is unique on this device and
 *   valid as a file name.
 */
export function createUniqueId() {
  const randomNumber = Math.floor(Math.random() * RADIX ** RANDOM_DIGIT_COUNT);
  return `${Date.now().toString(RADIX)}${randomNumber.toString(RADIX)}`;
}
