import fc from 'fast-check';

import {
  BEND_DEFINITIONS,
  BEND_GROUPS,
  createBend,
  getBendDefinition,
} from '../../../lib/engine/bends';
import {createRandom} from '../../../lib/math/random';
import {
  applyBendToPoint,
  buildBendContext,
  createPointBuffer,
} from '../../../test/drivers/apply-bend';

/** One point in each quadrant, inside and outside the unit circle. */
const POINTS = [
  [0.3, -0.4],
  [-0.1, 0.2],
  [1.3, 0.8],
  [-0.6, -1.9],
];

const SPIRAL_POINTS = Array.from({length: 24}, (_, index) =>
  [Math.cos(index + 1), Math.sin(index + 1)].map(
    (value) => 0.083 * (index + 1) * value,
  ),
);

const createFilledBuffer = (point) =>
  createPointBuffer(POINTS.map(() => point));

describe('the list of bends', () => {
  it.each(['type', 'label', 'summary', 'description'])(
    'has a distinct %s for each bend',
    (key) => {
      const values = BEND_DEFINITIONS.map((definition) => definition[key]);

      expect(new Set(values.filter(Boolean)).size).toBe(values.length);
    },
  );

  it('starts with the nine essential bends', () => {
    expect(BEND_GROUPS[0].bends.map(({type}) => type)).toEqual([
      'linear',
      'sinusoidal',
      'spherical',
      'swirl',
      'horseshoe',
      'polar',
      'julia',
      'elliptic',
      'split',
    ]);
  });

  it('has each default parameter within its slider range', () => {
    const parameters = BEND_DEFINITIONS.flatMap(
      (definition) => definition.parameters,
    );

    const outOfRange = parameters.filter(
      ({min, max, defaultValue}) =>
        !(min <= defaultValue && defaultValue <= max),
    );

    expect(outOfRange).toEqual([]);
  });

  it('has no definition for an unknown type', () => {
    expect(getBendDefinition('constructor')).toBeUndefined();
  });

  it('creates a bend with its defaults', () => {
    expect(createBend('split')).toEqual({
      type: 'split',
      amount: 1,
      params: {splitX: 1, splitY: 1},
      phase: 'sum',
    });
  });
});

it.each(BEND_DEFINITIONS.filter(({needsLinearBase}) => needsLinearBase))(
  '$type, which has needsLinearBase, is a random offset around the origin',
  ({type}) => {
    const random = createRandom(1);

    const radii = Array.from({length: 200}, () =>
      Math.hypot(...applyBendToPoint(type, POINTS[2], {random})),
    );

    expect(Math.min(...radii)).toBeLessThan(0.1 * Math.max(...radii));
  },
);

describe.each(BEND_DEFINITIONS)('$type', (definition) => {
  const {type, parameters, applyBend} = definition;
  /** A parameter of 0 can hide a term of the formula. */
  const nonzeroParams = Object.fromEntries(
    parameters.map(({name, defaultValue, isInteger}) => [
      name,
      isInteger ? defaultValue : defaultValue || 0.1,
    ]),
  );
  const applyToPoints = ({random = createRandom(1), ...fields} = {}) =>
    SPIRAL_POINTS.flatMap((point) =>
      applyBendToPoint(type, point, {
        ...fields,
        random,
        params: {...nonzeroParams, ...fields.params},
      }),
    );

  it('adds to output from start to end only', () => {
    const [x, y] = applyBendToPoint(type, POINTS[2]);
    const output = createFilledBuffer([5, 7]);

    applyBend(createPointBuffer(POINTS), output, 2, 3, buildBendContext(type));

    expect([...output.x]).toEqual([5, 5, expect.closeTo(5 + x, 9), 5]);
    expect([...output.y]).toEqual([7, 7, expect.closeTo(7 + y, 9), 7]);
  });

  it('does not write to input', () => {
    const input = createPointBuffer(POINTS);

    applyBend(input, createFilledBuffer([0, 0]), 0, 4, buildBendContext(type));

    expect(input).toEqual(createPointBuffer(POINTS));
  });

  it('calls random if and only if isStochastic is set', () => {
    const random = jest.fn(createRandom(1));

    applyToPoints({random});

    expect(random.mock.calls.length > 0).toBe(Boolean(definition.isStochastic));
  });

  it('is proportional to amount unless isNonlinearInAmount is set', () => {
    const unitValues = applyToPoints({amount: 1});

    const isProportional = applyToPoints({amount: -0.7}).every(
      (value, index) => Math.abs(value + 0.7 * unitValues[index]) < 1e-9,
    );

    expect(isProportional).toBe(!definition.isNonlinearInAmount);
  });

  it('has isOffset if and only if it ignores its input or has needsLinearBase', () => {
    const results = POINTS.map((point) =>
      String(applyBendToPoint(type, point)),
    );

    const ignoresInput = new Set(results).size === 1;
    expect(Boolean(definition.isOffset)).toBe(
      ignoresInput || Boolean(definition.needsLinearBase),
    );
  });

  it('responds to each of its parameters', () => {
    const defaultValues = applyToPoints();

    const ignoredParameters = parameters.filter(({name, defaultValue}) =>
      applyToPoints({params: {[name]: defaultValue + 0.9}}).every(
        (value, index) => value === defaultValues[index],
      ),
    );

    expect(ignoredParameters).toEqual([]);
  });

  it('does not throw for any finite point, amount and parameters', () => {
    const finite = fc.oneof(
      fc.constant(0),
      fc.double({noNaN: true, noDefaultInfinity: true}),
    );
    const params = fc.record(
      Object.fromEntries(parameters.map(({name}) => [name, finite])),
    );

    fc.assert(
      fc.property(
        fc.tuple(finite, finite),
        fc.record({amount: finite, params}),
        (point, fields) => {
          expect(() => applyBendToPoint(type, point, fields)).not.toThrow();
        },
      ),
      {seed: 1, numRuns: 30},
    );
  });
});
