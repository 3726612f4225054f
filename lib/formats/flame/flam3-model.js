import {interpolateLinear} from '../../math/scalar';

/** @typedef {import('../color-table').Rgb} Rgb */

/**
 * The settings of flam3's tone mapping.
 * @typedef {object} FlameTone
 * @property {number} brightness
 * @property {number} contrast
 * @property {number} gamma
 * @property {number} gammaThreshold
 * @property {number} highlightPower From 0 up, overexposed colors keep their hue. At −1 each channel
 *   is clipped.
 * @property {Rgb} background
 */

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

/** Below `gammaThreshold`, flam3 blends its gamma curve into a straight line. */
function computeFlameAlpha(
  density,
  {brightness, contrast, gamma, gammaThreshold},
) {
  const intensity =
    brightness * contrast * getFlameIntensity(density / contrast);
  const alpha = intensity ** (1 / gamma);
  if (intensity >= gammaThreshold) {
    return alpha;
  }
  const fraction = intensity / gammaThreshold;
  return fraction * (alpha + (1 - fraction) * gammaThreshold ** (1 / gamma));
}

function applyHighlightPower(color, highlightPower) {
  const overexposure = Math.max(1, Math.max(...color) / 255);
  return color.map((value) =>
    highlightPower < 0
      ? interpolateLinear(
          value / overexposure,
          value,
          Math.min(1, -highlightPower),
        )
      : interpolateLinear(
          255,
          value / overexposure,
          overexposure ** -highlightPower,
        ),
  );
}

/**
 * @param {{density: number, color: Rgb}} samples The density and the mean color of a pixel's samples.
 * @param {FlameTone} tone
 * @returns {Rgb} The pixel that flam3 draws.
 */
export function computeFlamePixel({density, color}, tone) {
  const alpha = computeFlameAlpha(density, tone);
  const transparency = Math.max(0, 1 - alpha);
  return applyHighlightPower(
    color.map((value) => alpha * value),
    tone.highlightPower,
  ).map((value, channel) =>
    Math.min(255, value + transparency * tone.background[channel]),
  );
}
