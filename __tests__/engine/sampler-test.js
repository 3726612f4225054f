import {sampleImage} from '../../lib/engine/frame-render';
import {collectPoints} from '../../lib/engine/sample-points';
import {
  createSampler,
  createSamplerState,
} from '../../lib/engine/sampling/sampler';
import {WALKER_COUNT} from '../../lib/engine/sampling/walkers';
import {createSimilarity, IDENTITY_AFFINE} from '../../lib/math/affine';
import {bindRandomState} from '../../lib/math/random';
import {createLens, createMove} from '../../lib/project/create-project';
import {
  buildDotMove,
  buildPalette,
  buildProject,
} from '../../test/builders/project';
import {buildVersion1Preset} from '../../test/builders/version-1-presets';
import {runLiteralLoop} from '../../test/reference/literal-loop';

const SIDE = 16;
const ITERATION_COUNT = 400 * WALKER_COUNT;

const MOVES = [
  createMove({
    id: 'move-1',
    ...createSimilarity({scale: 0.45, angle: 0.7, x: 0.4}),
    weight: 3,
  }),
  createMove({
    id: 'move-2',
    ...createSimilarity({scale: 0.4, x: -0.3, y: 0.6}),
    colorIndex: 1,
    colorSpeed: 0.8,
    bends: [
      {type: 'sinusoidal', amount: 0.8},
      {type: 'spherical', amount: 0.05},
    ],
  }),
];
const LINKED_MOVES = [
  {...MOVES[0], transitionWeights: {'move-1': 0.1}},
  {...MOVES[1], transitionWeights: {'move-2': 0}},
];
const POST = createSimilarity({scale: 0.8, angle: 1, y: 0.1});
const LENS = createLens({c: 0.4, bend: {type: 'sinusoidal', amount: 1}});

function sampleProject(project, options) {
  const {sums} = sampleImage(project, {
    width: SIDE,
    height: SIDE,
    sampleCount: ITERATION_COUNT,
    ...options,
  });
  const getChannel = (channel) =>
    sums.filter((_, index) => index % 4 === channel);
  return {
    counts: getChannel(3),
    colorSums: getChannel(0).map((red) => red / 255),
  };
}

/** Returns the fraction of the samples that would have to move for the two to be equal. */
function measureDifference(first, second) {
  const sum = first.reduce(
    (total, value, index) => total + Math.abs(value - second[index]),
    0,
  );
  return sum / (2 * ITERATION_COUNT);
}

function buildScene(fields) {
  return buildProject({
    moves: MOVES,
    palette: buildPalette('#000000', '#ffffff'),
    camera: {cx: 0, cy: 0, zoom: 1},
    ...fields,
  });
}

function runRounds(
  roundCount,
  {project = buildProject(), state = createSamplerState(project, 0)} = {},
) {
  const sampler = createSampler(project, state);
  return {
    points: collectPoints(sampler, roundCount),
    state: sampler.getState(),
  };
}

describe.each([
  ['weighted Moves with summed bends', {}],
  ['a slowly contracting Move', {moves: buildVersion1Preset('Spiral').moves}],
  [
    'all weights at their minimum',
    {moves: MOVES.map((move) => ({...move, weight: 0.01}))},
  ],
  [
    'summed linear bends',
    {
      moves: [
        {
          ...MOVES[0],
          bends: [0.9, -0.3].map((amount) => ({type: 'linear', amount})),
        },
        MOVES[1],
      ],
    },
  ],
  ['post affines', {moves: MOVES.map((move) => ({...move, post: POST}))}],
  [
    'a translucent Move',
    {moves: [{...MOVES[0], opacity: 0.3}, MOVES[1]], symmetry: 2},
  ],
  [
    'a translucent Move and a Lens',
    {moves: [{...MOVES[0], opacity: 0.3}, MOVES[1]], lens: LENS},
  ],
  ['iterated symmetry', {symmetry: 3}],
  [
    'iterated symmetry with a mirror and a Lens',
    {symmetry: 3, isMirrored: true, lens: LENS},
  ],
  [
    'plotted symmetry with a Lens',
    {symmetry: 3, symmetryMode: 'plotted', lens: LENS},
  ],
  ['a Lens with a post affine', {lens: {...LENS, post: POST}}],
  ['a Lens without a bend', {lens: {...LENS, bend: null}}],
  ['transition weights', {moves: LINKED_MOVES}],
  [
    'transition weights, a translucent Move and symmetry',
    {moves: [{...LINKED_MOVES[0], opacity: 0.3}, LINKED_MOVES[1]], symmetry: 3},
  ],
  ['a disabled Lens', {lens: {...LENS, enabled: false}}],
])('with %s', (_, fields) => {
  const project = buildScene(fields);
  let actual;
  let expected;
  beforeAll(() => {
    actual = sampleProject(project);
    expected = runLiteralLoop(project, {
      side: SIDE,
      iterationCount: ITERATION_COUNT,
    });
  });

  it('has the density of the literal loop', () => {
    expect(measureDifference(actual.counts, expected.counts)).toBeLessThan(
      0.025,
    );
  });

  it('has the colors of the literal loop', () => {
    expect(
      measureDifference(actual.colorSums, expected.colorSums),
    ).toBeLessThan(0.015);
  });
});

it.each([
  ['iterated symmetry', {symmetry: 3}],
  ['a slowly contracting Move', {moves: buildVersion1Preset('Spiral').moves}],
  ['a translucent Move', {moves: [{...MOVES[0], opacity: 0.3}, MOVES[1]]}],
])(
  'has the density of the literal loop in one of several streams, with %s',
  (_, fields) => {
    const project = buildScene(fields);
    const expected = runLiteralLoop(project, {
      side: SIDE,
      iterationCount: ITERATION_COUNT,
    });

    const {counts} = sampleProject(project, {streamCount: 2});

    expect(measureDifference(counts, expected.counts)).toBeLessThan(0.025);
  },
);

it('gives a Move its probability even if that is less than one walker', () => {
  const moves = [
    buildDotMove({x: -0.99, y: -0.99, weight: 0.01}),
    buildDotMove({x: 0, y: 0, weight: 9.99}),
  ];

  const {counts} = sampleProject(buildScene({moves}));

  expect((1000 * counts[0]) / ITERATION_COUNT).toBeCloseTo(1, 0.5);
});

it.each([
  ['x', -1, 1],
  ['y', -1, 1],
  ['color', 0, 256],
])('seeds %s at random from %d to %d', (field, min, max) => {
  const moves = [createMove({...IDENTITY_AFFINE, colorSpeed: 0})];

  const {state} = runRounds(21, {project: buildProject({moves})});

  const fractions = state.walkers[field].map(
    (value) => (value - min) / (max - min),
  );
  expect(Math.min(...fractions)).toBeCloseTo(0, 1);
  expect(Math.max(...fractions)).toBeCloseTo(1, 1);
});

it('applies a pre-bend before the other bends, whatever their order', () => {
  // Hemisphere maps the plane into the unit disc, so a blur added after it would exceed 1.
  const bends = [
    {type: 'hemisphere', amount: 1},
    {type: 'gaussian_blur', amount: 2, phase: 'pre'},
  ];
  const project = buildScene({moves: [buildDotMove({x: 0, y: 0, bends})]});

  const {walkers} = runRounds(1, {project}).state;

  expect(Math.max(...walkers.x)).toBeGreaterThan(0.8);
  expect(Math.max(...walkers.x)).toBeLessThan(1);
});

it.each([
  ['without', null],
  ['with', LENS],
])('plots nothing during the first 20 iterations %s a Lens', (_, lens) => {
  const {points} = runRounds(20, {project: buildProject({lens})});

  expect(points).toHaveLength(0);
});

it('plots every walker at the 21st iteration', () => {
  expect(runRounds(21).points).toHaveLength(WALKER_COUNT);
});

it.each([
  ['x', NaN],
  ['x', Infinity],
  ['x', -4e10],
  ['y', NaN],
  ['y', -Infinity],
  ['y', 4e10],
])(
  'discards the next point of a walker at %s = %p, seeds it again and skips 20 iterations',
  (axis, value) => {
    const {state} = runRounds(30);
    state.walkers[axis][0] = value;

    const {points} = runRounds(25, {state});

    expect(points).toHaveLength(25 * WALKER_COUNT - 1 - 20);
  },
);

it('does not plot an escaped point that the Lens would bring back into view', () => {
  const {state} = runRounds(30);
  const project = buildScene({
    moves: [buildDotMove({x: 2e10, y: 0})],
    lens: LENS,
  });

  const {points} = runRounds(1, {project, state});

  expect(points).toHaveLength(0);
});

it('keeps the generator exact, as multiply-with-carry in integers is', () => {
  const base = BigInt(2 ** 32);
  const state = {fraction: 1 - 2 ** -32, carry: 2095531};
  const random = bindRandomState(state);
  let expectedProduct = 2095531n * base + (base - 1n);

  for (let index = 0; index < 10000; index++) {
    random();
    expectedProduct =
      2095533n * (expectedProduct % base) + expectedProduct / base;
  }

  expect(state).toEqual({
    fraction: Number(expectedProduct % base) / 2 ** 32,
    carry: Number(expectedProduct / base),
  });
});
