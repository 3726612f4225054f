/**
 * @param {import('../../math/affine').Point} point
 * @returns {string} The coordinates, for SVG path data.
 */
export function formatPoint({x, y}) {
  return `${Math.round(10 * x) / 10} ${Math.round(10 * y) / 10}`;
}

/**
 * @param {import('../../math/affine').Point[]} points
 * @returns {string} SVG path data for the line through `points`.
 */
export function formatPolyline(points) {
  return `M${points.map(formatPoint).join('L')}`;
}

/**
 * @param {import('../../math/affine').Point[]} points
 * @returns {string} SVG path data that draws a dot at each point, given round line caps.
 */
export function formatDots(points) {
  return points.map((point) => `M${formatPoint(point)}h0.1`).join('');
}
