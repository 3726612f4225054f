/**
 * @param {{x: Float64Array, y: Float64Array}} points
 * @returns {{x: Float64Array, y: Float64Array}} A view of the same arrays with x and y exchanged.
 */
export function swapAxes({x, y}) {
  return {x: y, y: x};
}
