import {createBend} from '../../lib/engine/bends';
import {getPassMultiplier} from '../../lib/engine/coverage';
import {
  measureVisibleFraction,
  renderFrameSync,
} from '../../lib/engine/frame-render';
import {buildDotMove, buildProject} from '../../test/builders/project';

const buildMoves = (moveCount, fields) =>
  buildProject({moveCount}).moves.map((move) => ({...move, ...fields}));

it.each([
  ['normal', {}],
  ['normal', {moves: buildMoves(3, {opacity: 0.05})}],
  ['hidden', {moves: buildMoves(3, {opacity: 0})}],
  ['diverged', {moves: buildMoves(3, {a: 2, e: 2})}],
  ['diverged', {moves: buildMoves(3, {a: 100, e: 100})}],
  ['empty', {camera: {cx: 50, cy: 0, zoom: 1}}],
  ['offscreen', {camera: {cx: 1.65, cy: 0, zoom: 1}}],
  ['collapsed', {moves: [buildDotMove({x: 0.2, y: 0.1})]}],
])('reports the coverage %s (case %#)', (expectedCoverage, fields) => {
  const {coverage} = renderFrameSync(buildProject(fields), {
    width: 32,
    height: 32,
    sampleCount: 5000,
  });

  expect(coverage).toBe(expectedCoverage);
});

it.each([
  [{width: 1000, height: 1000}, 0.75],
  [{width: 2000, height: 1000}, 1],
])('measures the visible fraction at %j as %d', (size, expectedFraction) => {
  const project = buildProject({
    moves: [
      buildDotMove({x: 0, y: 0, weight: 3}),
      buildDotMove({x: 1.5, y: 0}),
    ],
  });

  expect(measureVisibleFraction(project, size)).toBeCloseTo(expectedFraction);
});

it.each([
  [0.9, 1],
  [0.2, 4],
  [0, 8],
])(
  'multiplies the passes for a visible fraction of %d by %d',
  (visibleFraction, expectedMultiplier) => {
    expect(getPassMultiplier(visibleFraction)).toBe(expectedMultiplier);
  },
);

describe('at the limits of a project', () => {
  const FOUR_BENDS = ['linear', 'swirl', 'julia', 'elliptic'].map((type) => ({
    ...createBend(type),
    amount: 0.25,
  }));
  // (0.8, 0) is the fixed point of the first Move, so it is in the image at any zoom.
  const buildCamera = (zoom) => ({cx: 0.8, cy: 0, zoom});

  it.each([
    ['12 Moves of 4 bends', {moves: buildMoves(12, {bends: FOUR_BENDS})}],
    [
      '12 Moves and 24 symmetric copies',
      {moveCount: 12, symmetry: 12, isMirrored: true},
    ],
    ['all weights at 0.01', {moves: buildMoves(3, {weight: 0.01})}],
    ['x arrows of length 0', {moves: buildMoves(3, {a: 0, d: 0})}],
    ['zoom 0.05', {camera: buildCamera(0.05)}],
    ['zoom 100', {camera: buildCamera(100)}],
  ])('draws more than a dot with %s', (_, fields) => {
    const {coverage} = renderFrameSync(buildProject(fields), {
      width: 64,
      height: 64,
      sampleCount: 200000,
    });

    expect(coverage).toBe('normal');
  });
});
