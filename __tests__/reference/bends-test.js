import {BEND_DEFINITIONS, getBendDefinition} from '../../lib/engine/bends';
import {swapAxes} from '../../lib/engine/bends/swap-axes';
import {sampleImage} from '../../lib/engine/frame-render';
import {serializeFlame} from '../../lib/formats/flame';
import {createSimilarity} from '../../lib/math/affine';
import {createLens, createMove} from '../../lib/project/create-project';
import {buildProject} from '../../test/builders/project';
import {correlateFrames} from '../../test/reference/correlation';
import {renderWithFlam3} from '../../test/reference/flam3';

const MIN_CORRELATION = 0.99;
const SIZE = {width: 96, height: 96};
const GRID_SIZE = 48;
const PASSES = 50;

/** Both images show the logarithm of the density, at a gamma of 1. */
const FLAM3_BRIGHTNESS = 0.2;
const GRAY_LEVEL = 0x80;

/** Exported flames have a quality of 200 samples for each pixel. */
const FLAM3_QUALITY_SCALE = PASSES / 200;

const FLAM3_TYPES = BEND_DEFINITIONS.filter(
  ({flame}) => flame?.name !== null && !flame?.isPlugin,
).map(({type}) => type);

/** At this zoom the view's area is 1/8, so the density is high enough for the logarithm to show. */
const ZOOM = 2 * Math.sqrt(8);

/** The bend's results are in view up to this distance from the origin, on each axis. */
const VIEW_RADIUS = 1.5;

/** A sparse attractor without any symmetry, so that every misplaced part shows. */
const MOVES = [
  {scale: 0.42, angle: 0.3, x: -0.7, y: -0.55},
  {scale: 0.36, angle: -0.9, x: 0.8, y: -0.4},
  {scale: 0.4, angle: 2.1, x: -0.25, y: 0.75},
  {scale: 0.3, angle: 1.2, x: 0.3, y: 0.15},
].map((similarity, index) =>
  createMove({id: `move-${index + 1}`, ...createSimilarity(similarity)}),
);

/** Every coefficient is distinct, for the bends that read the affine. */
const LENS_AFFINE = {a: 1.15, b: 0.25, c: 0.45, d: -0.15, e: 1.05, f: -0.35};

const GRAY_PALETTE = {
  name: 'Gray',
  stops: [0, 1].map((pos) => ({pos, color: '#808080'})),
};

/** Moves each parameter off its default by a different step, since 0, 1 and ties hide errors. */
function buildBend(type, {amount = 0.85, phase = 'sum', ...params} = {}) {
  const entries = getBendDefinition(type).parameters.map(
    ({name, defaultValue, isInteger}, index) => [
      name,
      defaultValue + (isInteger ? 0 : 0.17 + 0.06 * index),
    ],
  );
  return {
    type,
    amount,
    phase,
    params: {...Object.fromEntries(entries), ...params},
  };
}

/**
 * Shows the attractor through a Lens with `bend`. Two formulas run only beside another bend, so
 * they go on the Moves: pre_blur, and linear, which the sampler otherwise folds into the affine.
 */
function buildScene(bend) {
  const isOnMove = bend.phase === 'pre' || bend.type === 'linear';
  return buildProject({
    moves: MOVES.map((move) => ({
      ...move,
      bends: isOnMove ? [bend, buildBend('polar')] : [],
    })),
    lens: createLens({
      ...LENS_AFFINE,
      bend: isOnMove ? null : bend,
      post: createSimilarity({scale: 1 / (ZOOM * VIEW_RADIUS)}),
    }),
    palette: GRAY_PALETTE,
    camera: {cx: 0, cy: 0, zoom: ZOOM},
  });
}

/** Leaves out the density estimation, which flam3's image does not have either. */
function renderUnfiltered(project) {
  const {sums} = sampleImage(project, {
    ...SIZE,
    sampleCount: PASSES * SIZE.width * SIZE.height,
  });
  const densityScale = 1 / (PASSES * (2 / ZOOM) ** 2);
  const pixels = Uint8ClampedArray.from(sums, (_, offset) => {
    const count = sums[offset - (offset % 4) + 3];
    return GRAY_LEVEL * FLAM3_BRIGHTNESS * Math.log1p(densityScale * count);
  });
  return {...SIZE, pixels};
}

/** flam3's images by bend, because each is compared with several formulas. */
const expectedFrames = new Map();

function renderExpectedFrame(project) {
  const flameText = serializeFlame(project, SIZE)
    .text.replace(/ (brightness|gamma|gamma_threshold)="[^"]*"/g, '')
    .replace('<flame ', `<flame brightness="${FLAM3_BRIGHTNESS}" gamma="1" `);
  return renderWithFlam3(flameText, {qs: FLAM3_QUALITY_SCALE});
}

function correlateWithFlam3(bend) {
  const project = buildScene(bend);
  const key = JSON.stringify(bend);
  if (!expectedFrames.has(key)) {
    expectedFrames.set(key, renderExpectedFrame(project));
  }
  return correlateFrames(
    renderUnfiltered(project),
    expectedFrames.get(key),
    GRID_SIZE,
  );
}

it('has a bend for each of the 99 variations of flam3 but pre_blur, which is a phase', () => {
  expect(FLAM3_TYPES).toHaveLength(98);
});

describe('a bend matches flam3', () => {
  it.each(FLAM3_TYPES)('%s', (type) => {
    const correlation = correlateWithFlam3(buildBend(type));

    expect(correlation).toBeGreaterThanOrEqual(MIN_CORRELATION);
  });

  it.each([
    ['gaussian_blur', {phase: 'pre'}],
    ['modulus', {x: -0.4}],
    ['wedge_julia', {power: -3}],
    ['pie', {slices: 2.5}],
    ['cell', {size: -0.3}],
    ['flux', {amount: -0.4}],
    ['julian', {power: -3, dist: 2}],
    ['julian', {power: 2.5}],
    ['juliascope', {power: -3}],
    ['cpow', {power: -2}],
    ['disc2', {twist: 7}],
    ['disc2', {twist: -8}],
    ['bipolar', {shift: -2.6}],
    ['fan2', {y: -0.4}],
    ['ngon', {sides: -7}],
    ['rectangles', {x: 0}],
    ['wedge', {count: -3}],
    ['lazysusan', {amount: -0.7}],
    ['loonie', {amount: -0.7}],
    ['scry', {amount: -0.7}],
    ['whorl', {amount: -0.7}],
  ])('%s with %j', (type, values) => {
    const correlation = correlateWithFlam3(buildBend(type, values));

    expect(correlation).toBeGreaterThanOrEqual(MIN_CORRELATION);
  });
});

describe('a wrong formula does not match flam3', () => {
  /** Replaces the formula of `type` with `createFormula(originalFormula)` for one test. */
  function replaceFormula(type, createFormula) {
    const definition = getBendDefinition(type);
    const formula = createFormula(definition.applyBend);
    jest.spyOn(definition, 'applyBend').mockImplementation(formula);
  }

  it.each(FLAM3_TYPES)('%s with an amount that is 30%% too large', (type) => {
    replaceFormula(
      type,
      (applyBend) => (input, output, start, end, context) =>
        applyBend(input, output, start, end, {
          ...context,
          amount: 1.3 * context.amount,
        }),
    );

    const correlation = correlateWithFlam3(buildBend(type));

    expect(correlation).toBeLessThan(MIN_CORRELATION);
  });

  it.each(['polar', 'julia', 'julian', 'elliptic', 'disc', 'noise'])(
    '%s with x and y exchanged',
    (type) => {
      replaceFormula(
        type,
        (applyBend) =>
          (input, ...rest) =>
            applyBend(swapAxes(input), ...rest),
      );

      const correlation = correlateWithFlam3(buildBend(type));

      expect(correlation).toBeLessThan(MIN_CORRELATION);
    },
  );

  it.each([
    ['julian', 'juliascope'],
    ['bubble', 'hemisphere'],
    ['polar', 'polar2'],
    ['fisheye', 'eyefish'],
    ['sinusoidal', 'cylinder'],
    ['blur', 'gaussian_blur'],
  ])('%s computed as %s', (type, similarType) => {
    replaceFormula(type, () => getBendDefinition(similarType).applyBend);

    const correlation = correlateWithFlam3(buildBend(type));

    expect(correlation).toBeLessThan(MIN_CORRELATION);
  });
});
