/**
 * A multiply-with-carry generator, computed in doubles because Hermes has no
 * fast integer multiplication. MULTIPLIER · 2³² − 1 is a safe prime, so the
 * period is about 2⁵², and every intermediate value is exact.
 */
const MULTIPLIER = 2095533;
const WORD_SCALE = 2 ** -32;

/** @typedef {() => number} Random Returns a uniform value in [0, 1). */

/** @typedef {{fraction: number, carry: number}} RandomState Serializable generator state. */

/** Mixes the bits of a 32-bit integer, so that consecutive seeds are unrelated. */
function hashInteger(value) {
  let hash = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}

/**
 * @param {number} seed An integer; its low 32 bits are used.
 * @returns {RandomState}
 */
export function createRandomState(seed) {
  const word = hashInteger(seed + 0x9e3779b9);
  return {
    fraction: word * WORD_SCALE,
    carry: 1 + (hashInteger(word) % (MULTIPLIER - 2)),
  };
}

/**
 * @param {RandomState} state Advanced in place by each call of the result.
 * @returns {Random}
 */
export function bindRandomState(state) {
  return () => {
    const product = MULTIPLIER * state.fraction + state.carry * WORD_SCALE;
    const carry = product | 0;
    const fraction = product - carry;
    state.carry = carry;
    state.fraction = fraction;
    return fraction;
  };
}

/**
 * @param {number} seed An integer; its low 32 bits are used.
 * @returns {Random}
 */
export function createRandom(seed) {
  return bindRandomState(createRandomState(seed));
}

/** @returns {number} A seed that differs at each call. */
export function createSeed() {
  return Math.floor(Math.random() / WORD_SCALE);
}
