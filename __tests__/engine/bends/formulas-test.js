import {getBendDefinition} from '../../../lib/engine/bends';
import {
  applyBendToPoint,
  buildBendContext,
  createPointBuffer,
} from '../../../test/drivers/apply-bend';

const matchPoint = (point) => point.map((value) => expect.closeTo(value, 5));

// The reference suite compares every other formula with flam3.
describe('bend formulas', () => {
  it.each([
    ['linear', [0.3, -0.4], [0.3, -0.4]],
    ['sinusoidal', [0.3, -0.4], [0.29552, -0.389418]],
    ['spherical', [0.3, -0.4], [1.2, -1.6]],
    ['swirl', [0.3, -0.4], [0.461786, 0.191712]],
    ['horseshoe', [0.3, -0.4], [-0.14, -0.48]],
    ['polar', [0.3, -0.4], [0.795167, -0.5]],
    ['elliptic', [0.3, -0.4], [0.178654, -0.201161]],
    ['elliptic', [-0.3, 0.4], [-0.178654, 0.201161]],
    ['elliptic', [3, 0], [1, -0.945272]],
    ['hemisphere', [2, -2], [2 / 3, -2 / 3]],
  ])('%s maps %j to %j', (type, point, expected) => {
    expect(applyBendToPoint(type, point)).toEqual(matchPoint(expected));
  });

  it.each([
    [[0.3, -0.4], 0.25, [0.223607, 0.67082]],
    [[0.3, -0.4], 0.75, [-0.223607, -0.67082]],
    [[-0.3, -0.4], 0.25, [0.223607, -0.67082]],
    [[0, 4], 0.25, [2, 0]],
  ])('julia maps %j with random value %d to %j', (point, value, expected) => {
    const result = applyBendToPoint('julia', point, {random: () => value});

    expect(result).toEqual(matchPoint(expected));
  });

  it('keeps elliptic finite on the x axis, where rounding leaves the domains of asin and sqrt', () => {
    const xValues = Array.from(
      {length: 10001},
      (_, index) => (index - 5000) / 1000,
    );
    const input = createPointBuffer(xValues.map((x) => [x, 0]));
    const output = createPointBuffer(xValues.map(() => [0, 0]));

    getBendDefinition('elliptic').applyBend(
      input,
      output,
      0,
      xValues.length,
      buildBendContext('elliptic'),
    );

    expect([...output.x, ...output.y].every(Number.isFinite)).toBe(true);
  });

  it.each([
    [{splitX: 0, splitY: 0}, [0.3, -0.4]],
    [{splitX: 2, splitY: 0}, [-0.3, -0.4]],
    [{splitX: 1, splitY: 2}, [0.3, 0.4]],
    [{splitX: -3, splitY: 5}, [-0.3, -0.4]],
  ])(
    'split with %j reflects each axis by its own cosine',
    (params, expected) => {
      expect(applyBendToPoint('split', [0.3, -0.4], {params})).toEqual(
        expected,
      );
    },
  );

  it.each([
    [
      [0.3, -0.4],
      [0.8, -0.6],
    ],
    [
      [-0.3, 0],
      [-0.8, 0.2],
    ],
  ])('splits moves %j away from both axes', (point, expected) => {
    const result = applyBendToPoint('splits', point, {
      params: {x: 0.5, y: 0.2},
    });

    expect(result).toEqual(matchPoint(expected));
  });

  it.each([
    [{power: 3, dist: 1}, 0.1, [Math.sqrt(3), 1]],
    [{power: 3, dist: 1}, 0.5, [-Math.sqrt(3), 1]],
    [{power: 3, dist: -1}, 0.9, [0, -0.5]],
    [{power: -3, dist: 1}, 0.9, [0, 0.5]],
  ])(
    'julian with %j and random value %d picks a cube root of 8i',
    (params, value, expected) => {
      const result = applyBendToPoint('julian', [0, 8], {
        params,
        random: () => value,
      });

      expect(result).toEqual(matchPoint(expected));
    },
  );

  it('takes the angle and the radius of blur from random alone', () => {
    const random = jest.fn().mockReturnValueOnce(0.25).mockReturnValueOnce(0.6);

    const result = applyBendToPoint('blur', [7, 9], {random});

    expect(result).toEqual(matchPoint([0, 0.6]));
  });

  it('leaves an axis of rectangles unchanged when its size is 0', () => {
    const result = applyBendToPoint('rectangles', [0.3, -0.4], {
      params: {x: 0, y: 1},
    });

    expect(result).toEqual(matchPoint([0.3, -0.6]));
  });

  it.each(['waves', 'popcorn', 'rings', 'fan'])(
    'keeps %s finite when the affine has no translation',
    (type) => {
      const affine = {a: 1, b: 0, c: 0, d: 0, e: 1, f: 0};

      const result = applyBendToPoint(type, [0.3, -0.4], {affine});

      expect(result.every(Number.isFinite)).toBe(true);
    },
  );
});
