import {
  getIncrement,
  getLogarithmicStepRange,
} from '../../lib/components/numeric/number-steps';
import {
  formatNumber,
  parseNumber,
} from '../../lib/components/numeric/number-text';
import {createSliderScale} from '../../lib/components/numeric/slider-scale';

const RANGE = {min: -5, max: 5};

describe('parseNumber', () => {
  it.each([
    ['2', 2],
    ['0,25', 0.25],
    ['-.5', -0.5],
    ['−1.5', -1.5],
    ['3.', 3],
  ])('reads %p', (text, value) => {
    expect(parseNumber(text, RANGE, {})).toEqual({value});
  });

  it.each(['', 'abc', '1,2,3', '0x2', '5.01'])(
    'rejects %p with the range',
    (text) => {
      expect(parseNumber(text, RANGE, {})).toEqual({
        error: 'Enter a number from -5 to 5.',
      });
    },
  );

  it('rejects a fraction for an integer', () => {
    expect(parseNumber('2.5', RANGE, {isInteger: true}).error).toBe(
      'Enter a whole number from -5 to 5.',
    );
  });
});

it.each([
  [0.5, {}, '0.50'],
  [0.7341, {}, '0.734'],
  [-0.0001, {}, '0.00'],
  [6, {isInteger: true, unit: ' s'}, '6 s'],
  [44.96, {isAngle: true}, '45°'],
])('formats %p with %p as %p', (value, format, expectedText) => {
  expect(formatNumber(value, format)).toBe(expectedText);
});

it.each([
  [{}, 0.1],
  [{isInteger: true}, 1],
  [{isAngle: true}, 5],
])('steps %p by %p at the step size 0.1', (format, expectedIncrement) => {
  expect(getIncrement(0.1, format)).toBe(expectedIncrement);
});

describe('a step on a logarithmic track', () => {
  const TRACK_RANGE = {min: 0.05, max: 100};

  it('at most halves or doubles the value', () => {
    expect(getLogarithmicStepRange(0.85, TRACK_RANGE)).toEqual({
      min: 0.425,
      max: 1.7,
    });
  });

  it('stops at the start of the track', () => {
    expect(getLogarithmicStepRange(0.06, TRACK_RANGE).min).toBe(0.05);
  });

  it('can increase a typed 0', () => {
    expect(getLogarithmicStepRange(0, TRACK_RANGE)).toEqual({
      min: 0,
      max: 0.05,
    });
  });
});

it('puts the geometric mean in the middle of a logarithmic track', () => {
  expect(
    createSliderScale({min: 0.1, max: 10}, true).getValue(0.5),
  ).toBeCloseTo(1);
});
