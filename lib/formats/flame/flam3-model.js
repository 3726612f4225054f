/** flam3 weights each point by its transform's opacity raised to this power. */
export const OPACITY_EXPONENT = Math.log2(10);

/** flam3 multiplies `brightness` by this constant. */
const BRIGHTNESS_FACTOR = 268 / 256;

/**
 * @param {number} density The fraction of all iterations that lands in a unit of world area.
 * @returns {number} flam3's pixel intensity at brightness 1, before gamma.
 */
export function getFlameIntensity(density) {
  return BRIGHTNESS_FACTOR * Math.log1p(density);
}
