import {addPolarPoint} from '../../../lib/engine/bends/add-polar-point';

function computePoint(radius, angle) {
  const [x, y] = [new Float64Array(1), new Float64Array(1)];
  addPolarPoint(x, y, 0, radius, angle);
  return {x: x[0], y: y[0]};
}

function measureError(angle) {
  const {x, y} = computePoint(1, angle);
  return Math.hypot(x - Math.cos(angle), y - Math.sin(angle));
}

it('is within 10⁻⁹ of sin and cos over several turns in both directions', () => {
  const angles = Array.from({length: 20000}, (_, index) => index / 500 - 20);

  expect(Math.max(...angles.map(measureError))).toBeLessThan(1e-9);
});

it.each([999999, -1000001, 4e6, -3e10])(
  'is within the precision of the angle %d',
  (angle) => {
    expect(measureError(angle)).toBeLessThan(
      1e-9 + Math.abs(angle) * Number.EPSILON,
    );
  },
);

it.each([NaN, Infinity])('yields NaN for the angle %p', (angle) => {
  expect(computePoint(1, angle)).toEqual({x: NaN, y: NaN});
});

it('adds the scaled direction to the selected point only', () => {
  const [x, y] = [Float64Array.of(1, 2), Float64Array.of(3, 4)];

  addPolarPoint(x, y, 1, -5, Math.atan2(4, 3));

  expect([...x, ...y]).toEqual([1, expect.closeTo(-1), 3, expect.closeTo(0)]);
});
