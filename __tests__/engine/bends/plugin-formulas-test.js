import {BEND_DEFINITIONS} from '../../../lib/engine/bends';
import {createRandom} from '../../../lib/math/random';
import {applyBendToPoint} from '../../../test/drivers/apply-bend';

const AMOUNT = 0.8;

/**
 * Each case holds a type, parameters, a point, the successive random values and the result. The
 * results were computed in Python from the published form of each formula, with complex arithmetic
 * and an exhaustive search for the nearest cell.
 */
const CASES = [
  [
    'crop',
    {
      left: -0.5,
      right: 0.5,
      top: -0.6,
      bottom: 0.6,
      scatter_area: 0.2,
      zero: 0,
    },
    [0.3, -0.4],
    [],
    [0.24, -0.32],
  ],
  [
    'crop',
    {
      left: 0.5,
      right: -0.5,
      top: -0.6,
      bottom: 0.6,
      scatter_area: 0.2,
      zero: 0,
    },
    [-1.3, 0.9],
    [0.25, 0.5],
    [-0.38, 0.432],
  ],
  ['crop', {zero: 1}, [-1.3, 0.9], [], [0.0, 0.0]],
  ['circlecrop', {radius: 0.7, x: 0.1, y: 0.2}, [0.3, -0.4], [], [0.26, -0.28]],
  [
    'circlecrop',
    {radius: 0.7, x: 0.1, y: 0.2, scatter_area: 0.4, zero: 0},
    [-1.3, 0.9],
    [0.25],
    [-0.436656, 0.468328],
  ],
  ['circlecrop', {x: 0.1, zero: 1}, [-1.3, 0.9], [], [0.0, 0.0]],
  [
    'bwraps',
    {cellsize: 1, space: 0.3, gain: 1.5, inner_twist: 0.4, outer_twist: -1},
    [0.3, -0.4],
    [],
    [0.203101, -0.318648],
  ],
  [
    'bwraps',
    {cellsize: 1, space: 0.3, gain: 3, inner_twist: 0.4, outer_twist: -1},
    [0.3, -0.4],
    [],
    [0.084554, -0.587504],
  ],
  ['bwraps', {cellsize: 1}, [0.05, 0.05], [], [0.04, 0.04]],
  ['bwraps', {cellsize: 0}, [0.3, -0.4], [], [0.24, -0.32]],
  ['glynnia', {}, [0.3, -0.4], [0.75], [-0.505964, 0.252982]],
  ['glynnia', {}, [0.3, -0.4], [0.25], [-1.011929, -0.505964]],
  ['glynnia', {}, [-1.3, 0.9], [0.75], [0.299941, -0.96019]],
  ['glynnia', {}, [-1.3, 0.9], [0.25], [0.189699, 0.607277]],
  [
    'epispiral',
    {n: 6, thickness: 0, holes: 1},
    [0.3, -0.4],
    [],
    [0.158135, -0.210847],
  ],
  [
    'epispiral',
    {n: 3, thickness: 2, holes: 0.5},
    [0.3, -0.4],
    [0.25],
    [-0.49641, 0.66188],
  ],
  ['unpolar', {}, [0.3, -0.4], [], [0.025222, 0.081536]],
  ['hypertile', {p: 3, q: 7, n: 1}, [0.3, -0.4], [], [0.063772, -0.492488]],
  ['hypertile1', {p: 5, q: 4}, [0.3, -0.4], [0.5], [-0.262772, -0.510523]],
  ['hypertile2', {p: 5, q: 4}, [0.3, -0.4], [0.5], [-0.591058, -0.235699]],
  [
    'hexes',
    {cellsize: 0.4, power: 1.5, rotate: 0.1, scale: 0.9},
    [0.3, -0.4],
    [],
    [0.310676, -0.195011],
  ],
  [
    'hexes',
    {cellsize: 0.4, power: 1.5, rotate: 0.1, scale: 0.9},
    [-1.3, 0.9],
    [],
    [-0.938228, 0.674839],
  ],
  [
    'hexes',
    {cellsize: 0.4, power: 1.5, rotate: 0.1, scale: 0.9},
    [0.05, 0.1],
    [],
    [0.038386, 0.019927],
  ],
  [
    'hexes',
    {cellsize: 0.4, power: 1.5, rotate: 0.1, scale: 0.9},
    [0.55, 0.1],
    [],
    [0.367173, 0.173633],
  ],
  [
    'crackle',
    {cellsize: 0.8, power: 0.2, distort: 0, scale: 0.9},
    [0.3, -0.4],
    [0.9, 0.6, 0.7, 0.15],
    [0.50355, 0.382719],
  ],
  [
    'boarders2',
    {c: 0.4, left: 0.65, right: 0.35},
    [-1.3, 0.9],
    [0.55],
    [-0.896, 0.768],
  ],
  [
    'boarders2',
    {c: 0.4, left: 0.65, right: 0.35},
    [-1.3, 0.9],
    [0.53],
    [-1.104, 0.698667],
  ],
  [
    'julian2',
    {power: 3, dist: 2, a: 1.1, b: 0.2, c: -0.3, d: 0.9, e: 0.5, f: -0.1},
    [0.3, -0.4],
    [0.5],
    [-0.234476, 0.725286],
  ],
  ['sineblur', {power: 2}, [0.3, -0.4], [0.1, 0.6], [0.382072, 0.277592]],
  ['circleblur', {}, [0.3, -0.4], [0.1, 0.6], [0.501329, 0.364237]],
  [
    'blur_zoom',
    {length: 0.5, x: 0.1, y: 0.2},
    [0.3, -0.4],
    [0.6],
    [0.288, -0.368],
  ],
  [
    'starblur',
    {power: 5, range: 0.4},
    [0.3, -0.4],
    [0.23, 0.6],
    [0.456252, -0.194203],
  ],
  [
    'starblur',
    {power: 5, range: 0.4},
    [0.3, -0.4],
    [0.37, 0.6],
    [0.341822, -0.00383],
  ],
  [
    'blur3D',
    {},
    [0.3, -0.4],
    [0.1, 0.3, 0.9, 0.8, 0.7, 0.6],
    [0.523607, 0.380423],
  ],
  [
    'blur_linear',
    {length: 0.5, angle: 1},
    [0.3, -0.4],
    [0.6],
    [0.369673, -0.118047],
  ],
  ['linearT', {powX: 2, powY: 0.5}, [0.3, -0.4], [], [0.072, -0.505964]],
  ['twoface', {}, [0.3, -0.4], [], [0.96, -1.28]],
  ['twoface', {}, [-1.3, 0.9], [], [-1.04, 0.72]],
  ['elliptic2', {}, [0.3, -0.4], [0.25], [0.142923, 0.160929]],
  ['elliptic2', {}, [0.3, -0.4], [0.75], [0.142923, -0.160929]],
  ['hemisphere', {}, [0.3, -0.4], [], [0.214663, -0.286217]],
  [
    'mirror',
    {axis: 0, rotation: 30, centre_x: 0.1, centre_y: 0.2},
    [0.3, -0.4],
    [0.25],
    [0.319615, -0.619615],
  ],
  [
    'mirror',
    {axis: 0, rotation: 30, centre_x: 0.1, centre_y: 0.2},
    [0.3, -0.4],
    [0.75],
    [-0.119615, -0.619615],
  ],
  [
    'mirror',
    {axis: 1, rotation: 30, centre_x: 0.1, centre_y: 0.2},
    [0.3, -0.4],
    [0.75],
    [0.173205, 0.473205],
  ],
  ['eclipse', {shift: 0.25}, [0.3, -0.4], [], [0.4, -0.32]],
  ['eclipse', {shift: 1}, [0.3, -0.4], [], [-0.24, -0.32]],
  ['eclipse', {shift: 1}, [1.0, 1.0], [], [0.8, 0.8]],
  ['collideoscope', {num: 4, a: 0.3}, [0.3, -0.4], [], [0.037434, -0.398245]],
  ['collideoscope', {num: 4, a: 0.3}, [-1.3, 0.9], [], [-1.262945, 0.070502]],
  [
    'waffle',
    {slices: 4, xthickness: 0.3, ythickness: 0.6, rotation: 1},
    [0.3, -0.4],
    [0.1, 0.3, 0.5, 0.6, 0.7],
    [0.531541, 0.067968],
  ],
  [
    'waffle',
    {slices: 4, xthickness: 0.3, ythickness: 0.6, rotation: 1},
    [0.3, -0.4],
    [0.3, 0.3, 0.5, 0.6],
    [0.599656, 0.028516],
  ],
  [
    'spirograph',
    {a: 3, b: 2, c1: 1, c2: 0.5, d: 0.2, tmin: -1, tmax: 3, ymin: 0, ymax: 1},
    [0.3, -0.4],
    [0.6, 0.3],
    [1.696229, 4.479784],
  ],
  ['taurus', {r: 3, n: 5, inv: 1.5}, [0.3, -0.4], [], [3.060498, 0.946723]],
];

it('has a case for every bend that flam3 lacks', () => {
  const pluginTypes = BEND_DEFINITIONS.filter(({flame}) => flame?.isPlugin).map(
    ({type}) => type,
  );

  expect(new Set(CASES.map(([type]) => type))).toEqual(new Set(pluginTypes));
});

it.each(CASES)(
  '%s with %j maps %j and the random values %j to %j',
  (type, params, point, randomValues, expected) => {
    const remainingValues = [...randomValues];
    const random = () => remainingValues.shift() ?? 0;

    const result = applyBendToPoint(type, point, {
      amount: AMOUNT,
      params,
      random,
    });

    expect(result).toEqual(expected.map((value) => expect.closeTo(value, 5)));
  },
);

it('moves each point of a distorted crackle toward the nearest center', () => {
  const sampleCrackle = (scale) => {
    const fields = {
      params: {distort: 0.5, z: 1, power: 1, scale},
      random: createRandom(1),
    };
    return Array.from({length: 200}, () =>
      applyBendToPoint('crackle', [0, 0], fields),
    );
  };
  const [points, centers] = [1, 0].map(sampleCrackle);

  const misassignedPoints = points.filter(([x, y], index) => {
    const distances = centers.map(([centerX, centerY]) =>
      Math.hypot(x - centerX, y - centerY),
    );
    return distances[index] > Math.min(...distances);
  });

  expect(misassignedPoints).toEqual([]);
});
