/** @typedef {import('./affine').Point} Vector */

/** @type {Vector} */
export const ZERO_VECTOR = {x: 0, y: 0};

/** @type {(first: Vector, second: Vector) => Vector} */
export const addVectors = (first, second) => ({
  x: first.x + second.x,
  y: first.y + second.y,
});

/** @type {(first: Vector, second: Vector) => Vector} */
export const subtractVectors = (first, second) => ({
  x: first.x - second.x,
  y: first.y - second.y,
});

/** @type {(vector: Vector, scale: number) => Vector} */
export const scaleVector = ({x, y}, scale) => ({x: x * scale, y: y * scale});

/** @type {(first: Vector, second: Vector) => Vector} */
export const getMidpoint = (first, second) =>
  scaleVector(addVectors(first, second), 0.5);

/** @type {(vector: Vector) => number} */
export const getLength = ({x, y}) => Math.hypot(x, y);

/** @type {(first: Vector, second: Vector) => number} */
export const getDistance = (first, second) =>
  getLength(subtractVectors(first, second));

/** @type {(vector: Vector) => number} Radians from the x axis, clockwise on screen. */
export const getAngle = ({x, y}) => Math.atan2(y, x);

/** @type {(length: number, angle: number) => Vector} */
export const createPolarVector = (length, angle) => ({
  x: length * Math.cos(angle),
  y: length * Math.sin(angle),
});
