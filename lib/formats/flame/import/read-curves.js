import {clampToRange, interpolateLinear} from '../../../math/scalar';
import {sumValues} from '../../../math/statistics';

/** @typedef {(value: number) => number} Curve Maps a channel from 0–255 to 0–255. */

const CURVE_NAMES = ['overall_curve', 'red_curve', 'green_curve', 'blue_curve'];

/** In `curves`, each curve has four control points of x, y and a weight. */
const BEZIER_VALUE_COUNT = 12;
const BINOMIAL_COEFFICIENTS = [1, 3, 3, 1];

/** Apophysis can write NAN, which must not fail the flame. */
const readValues = (reader, name) =>
  reader
    .getText(name)
    ?.split(/\s+/, 4 * BEZIER_VALUE_COUNT)
    .map(Number);

function listPoints(values, stride) {
  return values
    .map((_, index) => values.slice(index, index + stride))
    .filter(([x, y], index) => index % stride === 0 && Number.isFinite(x + y));
}

function evaluatePolyline(points, position) {
  const [endX, endY] =
    points.find(([x]) => x >= position) ?? points[points.length - 1];
  const [startX, startY] = points.findLast(([x]) => x < position) ?? points[0];
  return endX === startX
    ? endY
    : interpolateLinear(startY, endY, (position - startX) / (endX - startX));
}

function evaluateBezier(points, position) {
  const weights = points.map(
    ([, , weight], index) =>
      (weight || 1) *
      BINOMIAL_COEFFICIENTS[index] *
      position ** index *
      (1 - position) ** (3 - index),
  );
  return (
    sumValues(points.map(([, y], index) => y * weights[index])) /
    (sumValues(weights) || 1)
  );
}

/**
 * Reads Fractorium's curves, which pass through their points, or else the Bézier curves of Apophysis.
 * @param {import('./attribute-reader').AttributeReader} reader Reads the `<flame>`.
 * @returns {Curve[]} The curve of all channels, and then those of red, green and blue.
 */
export function readCurves(reader) {
  const bezierValues = readValues(reader, 'curves') ?? [];
  return CURVE_NAMES.map((name, index) => {
    const values = readValues(reader, name);
    const points = values
      ? listPoints(values, 2).sort(([firstX], [secondX]) => firstX - secondX)
      : listPoints(
          bezierValues.slice(
            index * BEZIER_VALUE_COUNT,
            (index + 1) * BEZIER_VALUE_COUNT,
          ),
          3,
        );
    const evaluateCurve = values ? evaluatePolyline : evaluateBezier;
    return points.every(([x, y]) => x === y)
      ? (value) => value
      : (value) =>
          255 *
          clampToRange(evaluateCurve(points, value / 255), {min: 0, max: 1});
  });
}
