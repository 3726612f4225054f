import {compileTransform, transformPoints} from '../../lib/engine/transform';
import {IDENTITY_AFFINE} from '../../lib/math/affine';

const buildBend = (type, amount, phase = 'sum') => ({
  type,
  amount,
  phase,
  params: {},
});

/** With this random value, blur yields the offset (0, amount / 4). */
const getFixedRandom = () => 0.25;

function transformPoint(bends, post = null) {
  const transform = compileTransform(
    {...IDENTITY_AFFINE, bends, post},
    getFixedRandom,
  );
  const [{x, y}] = transformPoints(transform, [{x: 2, y: 0}]);
  return [x, y];
}

const matchPoint = (point) => point.map((value) => expect.closeTo(value, 9));

describe('the phase of a bend', () => {
  it.each([
    ['pre', Math.sin(1 / 2)],
    ['sum', Math.sin(2) + 1 / 2],
    ['post', 1 / Math.sin(2)],
  ])(
    'places spherical in the phase %s relative to sinusoidal',
    (phase, expectedX) => {
      const bends = [
        buildBend('sinusoidal', 1),
        buildBend('spherical', 1, phase),
      ];

      expect(transformPoint(bends)).toEqual(matchPoint([expectedX, 0]));
    },
  );

  it.each(['pre', 'post'])(
    'runs %s bends in their order, around an implied linear',
    (phase) => {
      const bends = [
        buildBend('linear', 2, phase),
        buildBend('spherical', 1, phase),
      ];

      expect(transformPoint(bends)).toEqual(matchPoint([1 / 4, 0]));
    },
  );

  it('multiplies linear bends of different phases', () => {
    const bends = [buildBend('linear', 2, 'pre'), buildBend('linear', 1.5)];

    expect(transformPoint(bends)).toEqual(matchPoint([6, 0]));
  });

  it.each(['pre', 'post'])(
    'adds the offset of a %s blur to the point',
    (phase) => {
      expect(transformPoint([buildBend('blur', 1, phase)])).toEqual(
        matchPoint([2, 0.25]),
      );
    },
  );

  it('runs a post bend before the post affine', () => {
    const point = transformPoint([buildBend('spherical', 1, 'post')], {
      ...IDENTITY_AFFINE,
      c: 1,
    });

    expect(point).toEqual(matchPoint([1.5, 0]));
  });
});

it.each([
  ['linear', 12],
  ['spherical', 3],
])('multiplies the amount of %s by amountScale', (type, expectedX) => {
  const bend = {...buildBend(type, 2), amountScale: 3};

  expect(transformPoint([bend])).toEqual(matchPoint([expectedX, 0]));
});
