const MODULUS = 65521;

/**
 * The Adler-32 sums of a run of bytes, without the initial 1, so that runs can be joined.
 * @typedef {{length: number, sum: number, weightedSum: number}} AdlerSums
 */

/** @type {AdlerSums} Precedes the first run. */
export const INITIAL_ADLER_SUMS = {length: 0, sum: 1, weightedSum: 0};

/**
 * @param {Uint8Array} bytes At most 8 MB, so that the sums are exact in doubles.
 * @returns {AdlerSums}
 */
export function computeAdlerSums(bytes) {
  const {length} = bytes;
  let sum = 0;
  let weightedSum = 0;
  for (let index = 0; index < length; index++) {
    sum += bytes[index];
    weightedSum += sum;
  }
  return {length, sum: sum % MODULUS, weightedSum: weightedSum % MODULUS};
}

/**
 * @param {AdlerSums} first
 * @param {AdlerSums} second
 * @returns {AdlerSums} The sums of the two runs in sequence.
 */
export function joinAdlerSums(first, second) {
  return {
    length: first.length + second.length,
    sum: (first.sum + second.sum) % MODULUS,
    weightedSum:
      (first.weightedSum + first.sum * second.length + second.weightedSum) %
      MODULUS,
  };
}
