/**
 * The squared radii at which the vignette starts and is complete. The middle of each edge of the
 * viewport is at 1, and each corner at 2.
 */
const SQUARED_RADIUS_RANGE = {min: 0.2, max: 2};

/**
 * Fades `alphas` with the distance from the viewport's center. It precedes the coloring, so that a
 * faded highlight regains its color instead of turning gray.
 * @param {Float32Array} alphas One for each cell of a grid of `size`. They are overwritten.
 * @param {{width: number, height: number}} size
 * @param {import('./camera').ViewportRectangle} viewport The viewport, in the cells of that grid.
 * @param {number} strength A fraction from 0 to 1, at which the corners are empty.
 */
export function applyVignette(alphas, size, viewport, strength) {
  const {min, max} = SQUARED_RADIUS_RANGE;
  const columnScale = (2 / viewport.width) ** 2 / (max - min);
  let index = 0;
  for (let row = 0; row < size.height; row++) {
    const relativeY = (2 * (row + 0.5 - viewport.y)) / viewport.height;
    const rowPosition = (relativeY ** 2 - min) / (max - min);
    const rowEnd = index + size.width;
    for (let deltaX = 0.5 - viewport.x; index < rowEnd; index++, deltaX++) {
      const position = rowPosition + columnScale * deltaX * deltaX;
      if (position > 0 && alphas[index] > 0) {
        const remainder = position < 1 ? 1 - position : 0;
        alphas[index] *=
          1 -
          strength +
          strength * remainder * remainder * remainder * (1 + 2 * position);
      }
    }
  }
}
