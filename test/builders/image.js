import tinycolor from 'tinycolor2';

/**
 * @param {...string} colors `#rrggbb` or `#rrggbbaa`.
 * @returns {import('../../lib/service-types').Frame} One row, with a pixel for each of `colors`.
 */
export function buildStripedImage(...colors) {
  const bytes = colors.flatMap((color) => {
    const {r, g, b, a} = tinycolor(color).toRgb();
    return [r, g, b, 255 * a];
  });
  return {
    width: colors.length,
    height: 1,
    pixels: new Uint8ClampedArray(bytes),
  };
}
