import {TAU} from '../../math/scalar';

/** A power of two, so that `INDEX_MASK` reduces an index modulo the length. */
const TABLE_LENGTH = 4096;
const INDEX_MASK = TABLE_LENGTH - 1;
const ANGLE_STEP = TAU / TABLE_LENGTH;

/** A larger angle is first reduced, so that its number of steps fits in 32 bits. */
const MAX_SQUARED_ANGLE = 1e12;

const ANGLES = new Float64Array(TABLE_LENGTH).map(
  (_, index) => index * ANGLE_STEP,
);
const COSINES = ANGLES.map(Math.cos);
const SINES = ANGLES.map(Math.sin);

/**
 * Adds `radius` · (cos `angle`, sin `angle`) to one point, with an error under 10⁻⁹ · `radius`. The
 * whole steps of the angle come from a table, and the remainder from a Taylor series. Compared with
 * `sin` and `cos`, a call is about 30 ns faster on V8 and 20 ns slower on Hermes. That is up to a
 * quarter of an iteration's time on V8, and about 4% of it on Hermes.
 * @param {Float64Array} outputX
 * @param {Float64Array} outputY
 * @param {number} index
 * @param {number} radius
 * @param {number} angle
 */
export function addPolarPoint(outputX, outputY, index, radius, angle) {
  const reducedAngle = angle * angle < MAX_SQUARED_ANGLE ? angle : angle % TAU;
  const stepCount = (reducedAngle / ANGLE_STEP) | 0;
  const remainder = reducedAngle - stepCount * ANGLE_STEP;
  const x = radius * (1 - 0.5 * remainder * remainder);
  const y = radius * remainder;
  const tableIndex = stepCount & INDEX_MASK;
  const cosine = COSINES[tableIndex];
  const sine = SINES[tableIndex];
  outputX[index] += x * cosine - y * sine;
  outputY[index] += x * sine + y * cosine;
}
